mind.noun.opinion: change her/his/your/their _
open.adjective.unresolved: _ task/questions/question
order.noun.command: like an _ | boss's/give/really _ | first _ surprised
order.noun.sequence: _ of events | in the _ that/he | in _ STOP | usual/different _ STOP/first | about _ | propose an _ | changed the _ | events in _ | discuss the _ | them/things/up in _
order.verb.command: _ herself | Burke _
place.noun.rank: second _ | regained its _
plant.noun.factory: the _ closed | some _ have
point.noun.moment: this/no/some/that _ in/did/on | at some/no _
point.noun.purpose: no _ in | precisely the _ | is the _ STOP
point.noun.score: get/earn _
put.verb.attribute: _ this down
raise.verb.mention: _ it/problems | _ the matter/subject/issue | _ three items | _ a doubt/problem | _ questions
share.noun.part: own _
slip.noun.paper: _ of paper
still.adverb.comparative: better _
turn.verb.change: _ ... into | _ yellow/green/red | _ the others
turn.verb.flip: _ ... over
