be.verb.existence: there _ none | everything there _ | there _ a/an/no/not/any/some/nothing/something/anything/another/only/also/too/more/many/little/still/never/always/one/NUMBER/STOP | there _ ADVERB/ADJECTIVE/NOUN | there MODAL/have _ | there MODAL not _ | _ there a/an/any/some/anything/something/someone/anyone/another
come.verb.form: _ in small | _ in a bag | phrase/usually/freedom _ with
for.preposition.object: wait/search/hunt/listen/hope/reach/push _ | watch _ improvement | ask PRONOUN/NAME/investors/users _ | ask DETERMINER manager/colleague/adult/users _ | ask a colleague beforehand _ | wait NUMBER minutes _ | look instead/around _ | look in particular _ | call/request/applications _ help/approval/a | to you _ help/an
for.preposition.price: sell _ NUMBER | buy/sell it/Slack _ NUMBER | the business/video _ NUMBER | young company _ NUMBER | _ about NUMBER a | _ that price | _ a low
for.preposition.reason: famous/known/sorry/grateful/apologize/apology/thanks/praised _ | thank you/her/him/employees _ | known mainly _ | blame you _ | foolish/capable _ ING
go.verb.change: Dropbox/score/Fujifilm/have _ from | he _ from desks
go.verb.choose: let's _ with
go.verb.release: let it/them _ | let the rest _
go.verb.spend: budget/week _ in/STOP
go.verb.transfer: email/it/results/learned _ to someone/Carlos/one/the | job _ for | thanks can _
going to.verb: _ be/miss/solve
hold.verb.contain: _ thousands/more/only/much/twelve | folder _ | that _ the
hold.verb.remain: _ steady
keep.verb.promise: _ ... promise/promises | whether you _ them
pay.verb.attention: _ special/proper attention
pay.verb.benefit: it _ to be
piece.noun.component: different/missing/collected _ | number of _ | single new _ | loaded the _ | furniture in _
point.noun.place: _ where | weak/highest/fixed _
put.verb.repair: _ things right
run.verb.conduct: _ a trial/series | can _ without
by.preposition.alone: _ myself/yourself/himself/herself/itself/ourselves/themselves
little.adjective.some: a _ warning/time/information
past.adjective: the _ NUMBER/month/week/year | through _ NOUN
in time.phrase.deadline: English _ STOP
