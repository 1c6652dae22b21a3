account for.verb.explain: _ every
care.noun.service: customer _
come away.verb.leave: he _ with
copy.noun.book: NUMBER _
copy.noun.email: the _ line | person a _ | a _ to their
copy.verb.email: _ her manager | _ the whole/entire | only _ on | you _ anyone | when _ somebody's
drop.noun.liquid: few _
drop.verb.abandon: _ it/everything/him/products
drop.verb.put: _ them
