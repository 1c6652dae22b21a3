about.preposition: know/worry/complain/talk/think/ask/call/disagree/thinking/story/all/more _ STOP/one/three/next/how/what's | is/was _ STOP/and | are/be _ one/lower
age.verb: skin _
annoyed.adjective: feeling _
annoying.adjective: how _ | _ STOP
answer.verb: colleague _ immediately | client _ STOP | that _ it | always _ STOP | reports _ calls
as.conjunction: messages _ ideas | just _ a traveler | power _ dust | STOP _ IKEA/Grove/Netflix/Red | grow _ its | _ a stranger would | too STOP _ a photograph | folders _ a search
as.preposition: brand _ something | this _ being
as.preposition.comparison: just/twice/times/only _ | _ well/revealing/plainly/long as | well/revealing/long _ | _ high STOP
attack.verb: than _
average.noun: an _ of
be.verb.continuous: _ being/having
before.adverb: people _ that | than _ STOP
before.preposition: _ ING/being
beginning.noun: from _ to
best.adjective: DETERMINER _ | is/are _ | five _
best.adverb: do/work _ STOP | work _ when | STOP _ of all
best.noun: try/do my/our/his _ STOP/with | only his _
bet.verb: and _ on
better.adjective: DETERMINER _ NOUN/ADJECTIVE/ING/way | be/get/feel/look/sound/seem _ | be no/little/much/far/even/also _ | little _ | _ NOUN/way/pay/digital | something/nothing/them/it/one/lives _ | felt/feels _ | the _ she | no _ | take _ pictures
better.adverb: _ known | work/do _ | work even _ | subject/area/schedules/process/this _ | far _ than | predict/say/any _ | the _ you | did much _ | talk a little _
board.verb: _ planes
booking.noun: a _
broken.adjective: be _ STOP
build.verb: _ passenger
building.noun: special/bigger/small/a/the _ | in _ materials
call.noun: take _
calm.adjective: stay _
can.verb: neither _ | _ we/you/I
care.verb: people _
change.verb: decision that _ | light/topic _ STOP | do _ something
chief.adjective: first _
cleaning.noun: only _
complete.adjective: and _ | _ strangers/amateur/beginners
confused.adjective: feel/be _ STOP
confusing.adjective: be _
cooking.noun: in _ | _ pot
correct.adjective: and _ STOP | already _
cost.verb: one/loading _ between/almost | this _ STOP | them/music _ less/money | day _ you
count.verb: opinion _
demand.noun: enough _
demanding.adjective: _ users
design.noun: teaching _ | his _ | _ software/firm/team
design.verb: _ for hands
do.verb.auxiliary: long/often/much _ it/I/you/we/they | _ it/that/this take/mean/sound
done.adjective: be _ STOP/for/by | anything/work/it _ STOP | either _ | already _ STOP | said _ STOP | I'm _
down.adjective: was _ for
drop.verb: connection _
earlier.adjective: the/an/their _
earlier.adverb: week/month/year/years/leaving/in _
either.conjunction: _ ... or | STOP _ for | than _ team
end.noun: to _ STOP | beginning to _ | the _ | an _
end.verb: never _ | really _ | meeting/paragraph/call/review/idea/discussion _ STOP/and/with/without | STOP _ with | sentences _ STOP
equal.adjective: waste _
existing.adjective: _ stores/ones
experience.noun: the passengers _
failed.adjective: a/the _
fall.verb: voice _
fear.verb: really _
fewer.adjective: _
fine.adjective: STOP _
finish.noun: start to _
finish.verb: let her _
fixed.adjective: as _ avoid
forward.adverb: you _
further.adverb: _
future.adjective: _ versions/users/positions
giant.adjective: _ brands/Danish
gone.adjective: be _
have.verb: ever/never _ STOP
have.verb.perfect: _ since/long/each PAST | _ NAME/she ADVERB/PAST PAST/argued/blamed | _ had | _ changed/understood/made/proved/expressed/arrived
help.noun: for _ | _ page/desk | offer/offered/got/need/needs/wants _ | does _ come | kind of _
help.verb: answer all _ | work _ that | colleague _ | company _ out | _ you/them/him/her/me/us | can/could/would/will/to _ | arrive and _
her.determiner: testing _ commitment | or _ name
her.pronoun: take _ long | takes _ thirty | call/calling _ six | to _ myself | save _ time | sends/sent/gave/shows/showed _ DETERMINER | taught _ more
hurt.adjective: be/feel _ STOP
interested.adjective: _ in
interesting.adjective: _ STOP/it
kind.adjective: feel/both/be _ STOP/and | few/a _ words/word/young
kind.noun: what/which _ | _ of
know.verb: have _ | had _
known.adjective: best/better/be/become _ | STOP _ as | still _
last.adjective.previous: _ week/week's/year/year's/month/month's/Tuesday/summer/time | _ century | my/your _ company | her _ vacation | their _ trip
last.adverb: STOP _ STOP | come/vote/choose/address _ STOP | was _ done
last.verb: should/to/not _ and/longer/for/long | trip/otherwise _ for | batteries _
late.adjective: the/and _ messages/phone
later.adverb: _ STOP | or two _ | that _
latest.adjective: _
lead.verb: action than _ | _ it
least.noun: the _ of
leave.verb: many _
left.adjective: turn _ | _ turns
left.adjective.remaining: minutes/nothing/energy/attention _ STOP/to/for | enthusiasm was _ | number are _
left.noun: on the _
light.noun: the _
like.preposition: words/word/openings/stories/relationships/problems/expressions/claims/sounds/sound/service/verb/meeting/always _ | not always _ | other people _ | just _
like.verb: not/don't/didn't _ | you/I/they/people/customers/will/may/us/someone _ to/about/it/this/the/Ana's/your/and | don't I _
like.verb.would: I'd/you'd/we'd _ | would you/person _ | would _ to
limit.noun: the _ applied
list.noun: the _
list.verb: and _ her
live.verb: sentences _
loading.noun: traditional _ | of _ cost
longer.adjective: _
look.verb: reader/both/file _
mark.verb: really/physically _
matter.noun: which _ Sofia
matter.verb: did _ | that _ most/to | ask/question/choose/understood/look/timing/line/one/work/thing _ as/far/more/less/too/STOP/to/most | grammar/pattern/request/that _ more/less/STOP
measure.verb: chart _ | team _ STOP
meeting.noun: o'clock _ | for a _
mind.verb: rarely _ | would/do you _
misleading.adjective: _
miss.verb: I'm/I _ | of _
missing.adjective: be _ STOP/from/information | always _
most.adjective: _ of | and _ will | _ NOUN
most.adverb: the/its/your/his/their/DETERMINER _ ADJECTIVE/ADVERB
move.noun: first _
move.verb: replaced _
much.adverb: _ larger/quicker/bigger/smaller/better/lower
name.noun: has a _
name.verb: _ it/a/the | they _ it
named.adjective: NOUN _ NAME
need.noun: no _
need.verb: that _ practice
next.adverb: STOP _ STOP | comes/came/happened/happens/do/try/day _ STOP
no.determiner: there was _ | absolutely _
no.interjection: say/says/said _ STOP/to/directly | yes or _ | sometimes _ only
no.noun: a/firm _ hurts/may/in
note.verb: please _ | and _ one
notice.verb: all/actually _
number.noun: to _ two
off.preposition: _ his/the
offer.verb: morning _ three
once.adverb: price _ | STOP _ a/again | _ or twice/STOP/again/more | building _
once.conjunction: words _ we | came _ the | STOP _ PRONOUN/that/the/people/English/Linh | _ a discussion
only.adverb: is/has _ half
open.adjective: position/unusually/as/email _ STOP/to/all
opposite.adjective: _ approach/danger
opposite.noun: the _ STOP/of/is
order.verb: and _ office | customer/store _ a/too
over.adjective: is _ STOP/in
over.adverb: soles/sandal _ | times _ STOP | it/that _ STOP
own.adjective: the supermarket's _
pause.verb: and _ after
picture.noun: take better _
plan.noun: sales _
plan.verb: STOP _ for | them _ STOP
planning.noun: in/on/and _ now/STOP/effort
pleased.adjective: rather _
point.verb: they all _ | manager/out _ to
practice.verb: and _ out
present.adjective: everyone _
professional.adjective: sound _ | _ English/design
professional.noun: real _
promise.verb: and _ to
promising.adjective: a _
public.adjective: _ ones
public.noun: to the _ in
race.verb: starts _
racing.noun: _ drivers
record.adjective: _ loss/levels
remaining.adjective: _
reply.verb: culture/meeting/ends/half/train/sympathy _ that/STOP | meeting/ends/half/train/sympathy and _
report.noun: the _
report.verb: and _ back
right.adjective: be _ STOP/about/to/for | go _ | get/put ... _ STOP | look _ | date/guess _ STOP | everything _ | is that _ | _ one/ones
right.adjective.side: on/to the _ STOP | turn _ | _ turn/turns
right.interjection: first/Thursday _ STOP
right.noun: the/every _ to
search.verb: person _ for
second.adjective: DETERMINER _ STOP | the _ deserves/had/does/will/to | your _ may | in _ place
second.adverb: STOP _ STOP | come _
second.noun: NUMBER _ | a _ after/or | one _
secret.adjective: them _
sense.verb: usually _
set.verb: now _ an
shake.verb: paper _
share.verb: she _
shared.adjective: a/the/and _ NOUN
show.noun: television _
show.verb: contrast/once _ that
sign.noun: which/up _
since.preposition: _ March/Monday/noon/school/NUMBER
slip.verb: does _
slow.verb: usually _ things
so.adverb: scattered _ | _ much/many
so.conjunction: and _ | STOP _ will they
sound.verb: other/leaving/fifteen/address/English _ nice/like/as/better
sound.verb.alarm: _ an alarm
square.adjective: _ meters/patterns/code
square.noun: white _ | small _
start.verb: one/day _ with/at
stay.verb: half/fit _ in/out
store.verb: to _ and/what/tasks
surprise.verb: _ you | that _ or
sweet.adjective: less _ | _ yellow
talk.noun: his next _
talk.noun.negotiation: years of _
talk.noun.rumor: loss and _
talk.verb: typing and _ | decide or _ | will next _ | made her _ | go and _ to
taste.verb: clean and _ | product _ like
test.noun: sales _
test.verb: and _ soap | then/so _
thank.verb: morning _ Daniel | she/he _ | and _ his/colleagues
thanks.interjection: say _ | STOP _ STOP/for
thanks.noun: enjoy/most/your/the/customer's/of _
that.conjunction: warn/announce/learn/know/see/believe/prove/convinced/show/discover/think/feel/remember/guess/joke/say/predict/reveal/forget/find/explain/sure/report/notice/worried/fear/understand/argue/mean/conclude/doubt/worry/calculate/hope/imagine/saying _ NOUN/ADJECTIVE/most/many/one/other/half/NUMBER/professional/work | is/was _ NOUN/half/busy/good/tiredness | out _ most | tells you _
that.determiner: _ year/day/evening/night/morning/afternoon/July/December/week STOP | STOP _ year/evening/afternoon/night/July/way/question/distinction | _ way STOP | _ number sounds | _ last step | _ version is | _ same afternoon | _ success had | _ person has/probably | _ stranger will | times _ amount | what _ client | percent _ year | billion _ year
that.pronoun: is _ clear/right/a | STOP _ doesn't/would/left/meant/took/could/made/gave/failed/did/created/may/happened | would/does _ work/help/match/affect | did _ happen | put/found _ another/out | let _ sink | how _ sounded | learned _ cheaply | make _ your | others/customer/you/results STOP _ would/may/must
there.adverb: _ STOP | store _ sells/cost | factory _ was | moved _ | people _ | businessman _ | _ quickly/first/in/or | STOP _ she | message _ | everything _ was
there.pronoun: _ is/are/was/were STOP/no/a/an/only/nothing/two/three/NUMBER | is/are/was _ a/an/some/something/anything/another/someone
think.verb: some/arrived _ that/STOP
thinking.noun: best/same/this _
third.adjective: send/do/in a/the _ STOP/in | a _ probably/wondered
third.adverb: STOP _ STOP | arriving _
tire.verb: what _ them
tiring.adjective: is _
to.preposition: _ number | coming _ work | attention _ work | start/beginning _ finish/end | discussion _ talk
to.preposition.infinitive: pays _ store | need _ | _ almost destroy
transport.noun: _ companies
transport.verb: and _ that
travel.noun: _ plans/section/costs/expenses
trip.verb: _ over
turn.noun.road: left/right _ | make _ all | one _ takes
turn.verb: and _ straight/about
type.noun: _ of
type.verb: one _ it
typing.noun: _ mistake
update.verb: STOP _ the
upset.adjective: so/less _
use.noun: find/new _ for
used.adjective: into _ glass
wait.verb: message/and _ before/STOP
waiting.noun: the _ STOP/was/times | those _ times
walk.verb: and _ around
waste.verb: late _
wear.verb: _ by
well.adjective: you're/is _ STOP
well.interjection: STOP _ STOP
work.noun: at/after/of/own/your/the/their/his/her/my/our/good/hard/office _ | back to _ | attention to _ that | that _ is | to _ STOP and how | early _ | daily/real/necessary _ | STOP _ often
work.verb: team/reader _ STOP/in/harder | Spain _ | about _ here
working.adjective: _ time/day/days/hours/notes/weeks/language/life/people | a _ machine
worn.adjective: more _
worried.adjective: be _ | STOP _ | I'm _ | probably _
worse.adjective: _
worst.adjective: _
yet.conjunction: and _ be | STOP _
