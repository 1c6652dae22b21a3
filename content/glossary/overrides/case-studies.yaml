3m-weak-glue:
  stick.verb: _ to things | _ to surfaces
adobe-monthly-subscriptions:
  slow.verb: will usually _
aldi-low-prices:
  go.verb.belong: Products _ on the
chupa-chups-candy-on-a-stick:
  go.verb.belong: _ on top
  one.pronoun: take _ STOP
  take.verb: it and _ one
denso-qr-code:
  make.verb.perform: _ an unusual
dyson-5127-tries:
  work.verb.function: principle _ on
fujifilm-from-film-to-skin-care:
  film.noun.camera: _
gojek-call-center:
  come.verb: _ in 2015
google-best-teams:
  make.verb.perform: you _ a mistake STOP say
ikea-flat-boxes:
  go.verb: _ well beyond
indomie-in-nigeria:
  in time.phrase: so _
intel-what-would-a-new-boss-do:
  memory.noun.computer: _
kodak-first-digital-camera:
  film.noun.camera: _
maersk-last-copy:
  that.determiner: so _ computer
mcdonalds-starts-again:
  carry.verb: _ meals out
  take.verb: waiters _ food
michelin-guide-sells-tires:
  come.verb: _ in 1926
microsoft-learn-it-all:
  to.preposition.infinitive: he used _ tackle
  use.verb: he _ to tackle
mobile-world-earning-trust:
  call.verb.name: _ the new company
  poor.adjective.money: _ family
netflix-price-change-mistake:
  make.verb.perform: _ two painful
nintendo-game-boy:
  look.verb.seem: already _ out
nubank-easier-banking:
  take.verb.perform: hours _ more
nummi-same-workers:
  line.noun.production: _
pixar-honest-advice:
  find.verb: _ the way out
  way out.noun: the _
red-bull-thai-roots:
  come.verb.form: _ in small
  mean.verb: should _ to
ritz-carlton-2000-dollar-rule:
  get.verb: guests _ help
  help.noun: guests got _
  well.adverb: just as _ as/with
sealed-air-bubble-wrap:
  go.verb.belong: _ on your walls
siam-cement-faces-its-debts:
  right.adjective.corrected: put things _
  make.verb.perform: _ painful changes
slack-from-a-failed-game:
  leave.verb.keep: many _ something
  make.verb.perform: _ decisions many
southwest-ten-minute-turn:
  look.verb: ground _ at
  time.noun: at the _ between | waiting _
taokaenoi-seaweed:
  come.verb.form: _ in a bag
toyota-call-for-help:
  line.noun.production: _
volvo-seat-belt:
  as.preposition.comparison: _ long as necessary
yamato-eleven-packages:
  take.verb.time: _ up to a
