make.verb: hour _ them
make.verb.attend: can't _ it
make.verb.cause: _ me/you/him/her/it/us/them/people/someone/things/everyone/everything/anyone ADJECTIVE/VERB/ADVERB/feel/look/sound/cry/care/doubt/work/matter/less/more/better/worse/easier/the/a/this | _ NOUN/NAME/that/this/yours/yes ADJECTIVE/look/feel/age/count | _ DETERMINER NOUN ADJECTIVE/VERB/look/feel/more/less/much/even/work/sound/seem/ring/harder | _ ... easy/easier/possible/difficult/famous/efficient/familiar/smaller/shorter/faster/clear/clearer/available/gray/profitable/painful/sticky/safer/stronger/unusual/simpler/specific/larger/nervous/responsible/look/feel/seem/sound | _ the others/rest | _ English part | _ yes the | _ that your/page/action/part | _ bad movies | _ a weak one | _ the change as | _ her talk | _ buying | _ checking | _ this one | _ the honest/first/limits | _ that one thing | GitLab _ | _ a short trip | taste _ less
make.verb.earn: _ only about | _ ... profit | _ a lot of money
make.verb.perform: _ decision/decisions/mistake/mistakes/choice/choices/suggestions/promises/predictions/plans/turns | _ DETERMINER/one/NUMBER mistake/decision/choice/effort/attempt/guess/prediction/offer/deal/call/change/changes/journey/note | _ DETERMINER/one/small/painful/such/great/any ADJECTIVE/NOUN mistake/decision/decisions/choice/effort/attempt/statement/payment/discovery/point/improvement/move/guess/call/joke/loss | _ small/painful/such/great/any choices/changes/decisions/progress/adjustments | decision/choice/promises/decisions/sales ... _ STOP/openly/and/in/was/through/either | _ the kind of slip | you _ a mistake | often _ mistakes | _ her best guess | _ two painful | _ painful changes | _ decisions
make.verb.think: you _ of
mean.verb.intend: _ it STOP/and | _ to/for
meet.verb.gather: been/is _ for/to | before you _
meet.verb.satisfy: can't _ it
meter.noun.length: square _
mind.noun.opinion: change her/his/your/their _
miss.verb.lack: really _
missing.adjective: is/was _ STOP/from
old.adjective.age: years/hours _
on the side.phrase.job: ran _ | businesses ... _
open.adjective.unresolved: _ task/questions/question
order.noun.command: like an _ | boss's/give/really _ | first _ surprised
order.noun.sequence: _ of events | in the _ that/he | in _ STOP | usual/different _ STOP/first | propose an _ | changed the _ | events in _ | them/things/up in _ | thought about _ | to discuss the _
order.verb.command: _ herself | Burke _
over.preposition.during: _ the next/following/week | _ lunch/years/nearly | _ a few/cold/year | _ his first
over.preposition.more: _ NUMBER/half | _ a fifth
own.adjective.alone: on their _ STOP or
pass.verb.skip: acceptable to _
place.noun.rank: second _ | regained its _
plant.noun.factory: the _ closed | some _ have
player.noun.game: enough _
point.noun.moment: at some/no _ | this/that _ in/on
point.noun.purpose: no _ in | precisely the _ | is the _ STOP
point.noun.score: get/earn _
poor.adjective.money: _ families | the _ STOP | being _
power.noun.electricity: _ had gone | little _
put.verb.attribute: _ this down
put.verb.express: _ it/that another | _ that in | _ the same questions | _ the problem into
quarter.noun.period: first _
raise.verb.mention: _ it/problems | _ the matter/subject/issue | _ three items | _ a doubt/problem | _ questions
rather.adverb.preference: would/I'd/you'd _ | would you/much _
rest.noun.break: of _ | STOP _ is | a _ STOP | that _ is
room.noun.audience: the _ wakes | tells/to/at the _ STOP/that
room.noun.space: less _ | have _ STOP
rough.adjective.bumpy: _ roads
run.verb.last: _ later/longer/from | notes now _
run.verb.move: _ to a colleague | _ for her | _ through the | _ together | STOP _ to a colleague
save.verb.rescue: _ Intel/Maersk/me/him/lives | _ ... lives | worth _ | could be _ | _ a company/report
save.verb.store: _ it | _ the last/message/conversation | she had _ | _ one small/black | _ something/documents | it was _ | been _ for | _ your explanations | a _ reply | written _ | _ a copy | is _ for
sense.noun.judgment: good _
share.noun.part: own _
side.noun.minor: _ conversations/streets
slip.noun.paper: _ of paper
still.adverb.comparative: better _
straw.noun.plant: or _
switch.verb.on: _ it on
table.noun.data: in a _ | first/that/detailed _ | fixing/tidying the _ | the _ that did
take.verb.accept: _ ... seriously | _ questions/feedback/responsibility/calls | _ your advice | _ this STOP | _ it from here | _ another/other job/jobs | _ no salary | _ a call | _ the risk | _ the boss's | _ an interest | _ its mood
take.verb.medicine: _ Tylenol | _ a popular medicine | _ a drink
take.verb.perform: _ important/entrance exams | _ one step | _ one more/short step/break | _ the opposite | _ a different view | could _ right | _ longer trips | _ an expensive | _ particular care | we _ five minutes | to _ one STOP | _ some yourself | busy to _ | _ the lead
take.verb.photo: _ photo/photos/pictures | _ ADJECTIVE/a/the photo/pictures | had _ them on | _ better pictures
take.verb.time: _ NUMBER/hours/months/years/longer/long/seconds/time/courage/twice/almost/about/under | _ a/an minute/week/moment/long/hour | _ only/less/too/so/far/many/half/just/considerably/more | _ me/him/her/them NUMBER/long/months/twice/an/a | _ Knight | long ... _ | all it _ | _ all/the weekend/time | _ you all | _ up to | _ last time | each/really/would/will _ STOP | job/part/task _ STOP
take.verb.transport: _ motorcycle
tell.verb.distinguish: hard to _ | way of _ which | can't/couldn't _ which/whether | _ red | _ the difference | as she could _
term.noun.school: whole/entire _
time.noun.occasion: NUMBER/several/many/few/million _ | NUMBER more _ | each/every/this/next/first/second/third/last _ | thousands/hundreds of _
turn.verb.change: _ ... into | _ yellow/green/red | _ the others
turn.verb.flip: _ ... over
used to.adjective.accustomed: be _
way.noun.route: on the/his _ | _ home/back/around | which _ up | long _ | too far the other _ | face the other _ | their _ STOP/around
well.adverb.degree: _ over/ahead/beyond | may _
wipe.verb.erase: had _ them
work.verb.function: did/does/would/may/could/will not/never _ | doesn't/don't _ | plan/it/chat/idea/video/note/question/approach/principle/system/part/blade/name/break/language/service/five/floor/here/early/nothing/something/what/which/systems/costs/Spain/product/instructions/yours/one ... _ STOP/because/for/very/well/just/even/when/here/as/like/almost/best/differently/only/was/and/in/anywhere/a/among/better | stop/stops/stopped _ STOP | keep/keeps _ even/for | that already/always _ | still _ when/if | can _ STOP | make it _ | one could _ | this/that/Thursday _ for/in/instead/better/STOP | ones _ every | method/way to _ STOP collecting | not have _ STOP | how they _ STOP | finally _ | idea/note/question/five/approach/early/here/floor/service/always/this/that/Thursday/product/websites/internet/computers/plan/system/week _ STOP/for/because/in/even/almost/well/like/is/instead/anywhere | stop/stopped _ STOP | teams _ better
