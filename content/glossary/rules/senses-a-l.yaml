a.determiner.per: NUMBER _ day/week/month/year | meeting _ week
account for.verb.explain: _ every
account.noun.client: major _ | my _ are
account.noun.report: in that _
address.verb.solve: can _
afraid.adjective.regret: I'm _ Friday
appear.verb.seem: _ to | _ serious/lazy
apply.verb.request: _ through/abroad | him to _
background.noun.sound: _ music
base.noun.foundation: strong _
beat.verb.heart: heart _ | heart is _
board.noun.directors: _ replaced
by.preposition.amount: fall/fell/rose/up/drop/slipped/costs/calls/time/pieces _ NUMBER/about/over/a
by.preposition.deadline: _ the age | done _ ten | _ December | it _ three for | and/but _ NUMBER/then | _ eleven
by.preposition.near: stands _
call.verb.name: _ NAME/Old/Waiting/Proposal/Prices/Question/Lunch | _ it/this bad/the/positioning/question | _ the result/loss/tool | _ something difficult | researchers _ | _ all noodles | _ yourself | _ a team lazy | what we _ | are _ the boss | was _ STOP ... STOP
case.noun.argument: his _ on | support her _
catch.verb.hear: hard to _ | Budi _
catch.verb.trick: _ everybody | _ by surprise
character.noun.letter: NUMBER _ | thousands of _
cleaner.noun.machine: his _
come away.verb.leave: he _ with
company.noun.companionship: silence more than _
condition.noun.illness: had a _ | painful _
copy.noun.book: printed/away NUMBER _
copy.noun.email: the _ line | person a _ | a _ to their
copy.verb.email: _ her manager | only _ on | when _ somebody's | has _ the whole/entire | am/I'm _ NAME | _ someone's boss | _ the person's manager
cover.verb.pay: _ its costs
cover.verb.substitute: _ for/mine | _ your calls
credit.noun.praise: the _ STOP/for
cross.verb.strike: _ ask
deliver.verb.speak: _ the ending/speech | _ bad news | satisfying to _ | _ five | _ them while | _ her first
do.verb: what do we/you _ | what did you _ | they _ STOP he | _ it when | had _ STOP | to _ STOP not | STOP _ the calculation | _ the slides
do.verb.auxiliary: what/how/where/why/when _ DETERMINER/last/that/I ... VERB/look/mean/affect | _ that match | point _ Linh | _ the other | only ... _ the/he/she | then _ the airline | and _ help
do.verb.emphatic: it/she/something/thought/meetings/ads/company/they/I/you/he/what/Dubin _ tell/have/slip/turn/need/bring/want/notice/speak/recommend/change/know/prove/matter | finally _ speak
draw.verb.attract: _ their/attention
drop.noun.liquid: few _
drop.verb.abandon: _ it/everything/him/products
drop.verb.put: _ them
expression.noun.face: uncomfortable _ | an _ of great
far.adverb.degree: _ more/better/safer/too/less/longer/bigger/heavier
find.verb.consider: _ it/this/him hard/easy/strange/confusing/so/embarrassing/annoying/hardest/rather | _ the talk | _ email/his too/equipment | _ worthwhile
find.verb.discover: _ that DETERMINER/PRONOUN/NOUN/ADJECTIVE/about
fit.verb.install: _ with
flat.adjective.direct: _ refusal
flat.adjective.unchanged: been _
for.preposition.duration: _ much longer | _ long | _ too long
form.noun.shape: the _ of
free.adjective.available: _ time/hour/hours | Emma/is/was _ to | he is _
gate.noun.entrance: factory _
get.verb.arrive: _ there/home
get.verb.become: _ smaller/bigger/worse/better/angry/sticky/slower/stuck/bored/nervous/rich/ready/noticed/repeated/paid/copied/put/farther/moving | _ much easier | _ more involved | face _ hot
get.verb.cause: _ ... done/right/ready/excited | _ wrong | _ your thoughts | _ them all
go on.verb.use: signals to _
go.verb.become: _ black/dark
go.verb.belong: _ in the drawer/an/a | _ below/underneath/before/into | _ at the top
go.verb.progress: _ perfectly/smoothly/badly/right | things were _ | keep it _
happy.adjective.lucky: _ accident
hard.adjective.effort: work/worked/works/try/thinking/concentrate _ | _ work | works as _ | how _ you
hard.adjective.harsh: _ criticism
have.verb.cause: STOP _ people write | she _ people | _ everybody/everyone join/type | O'Neill _ the
have.verb.consume: _ coffee/lunch | _ a drink | not _ one in
head.noun.leader: _ of
heart.noun.core: the _ of
heavy.adjective.traffic: _ traffic | is very _
hold.verb.event: _ one short/last | company _ NUMBER
hold.verb.own: _ the patent | _ your job | _ it that | _ about NUMBER
however.adverb.degree: _ respectful/small/interesting
just.adverb.exactly: _ as/like/before
just.adverb.recent: have/has/had _ PAST
keep.verb.continue: _ ING
keep.verb.record: _ a/notes ... list/diary/record/note/page | _ notes
key.noun.door: and _ STOP/in | his _ and
leave.verb.keep: _ it/herself/instructions/people/viewers/Sofia/Emma/packages | _ a coin/note/couple/little/few/second/gap/short | _ your colleague/candy | _ you/him/them more/knowing/off/alone | _ small/everyone/no/some/yes/careful/just/something/four | _ the drawer/person/message/discussion/decision/nervous | _ an empty | note _ | _ to chance/one | _ your work | being/was/are _ alone/without/with | _ his phone | _ her paper/notes | and _ out
let.verb.inform: _ me/you/her/us/them know
letter.noun.alphabet: three _
lie.verb.deceive: been _
line.noun.queue: in a _ | no _ STOP
little.adjective.amount: very/so/too/how/what _ | had/have/has/is/mean/knew/makes/with/achieve/attracted/showed/are _ money/chance/time/reason/sense/confidence/English/interest/outside/about/if/better | you _ without
look.verb.seem: _ ADJECTIVE/uncomfortable/stupid/older/better/shocked/surprised/relieved/out | _ more like | _ as/just/so/very/no/completely/distinctly | did it _ from | risky you _ | how you/it _ | everyone _ STOP
