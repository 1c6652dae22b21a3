3m-weak-glue:
  stick.verb: _ to things/surfaces
aldi-low-prices:
  go.verb.belong: Products _ on the
chupa-chups-candy-on-a-stick:
  go.verb.belong: should/to _ on top/your
dyson-5127-tries:
  work.verb.function: principle _ on
fujifilm-from-film-to-skin-care:
  film.noun.camera: _
gojek-call-center:
  come.verb: _ in 2015/1926/small/a
ikea-flat-boxes:
  go.verb: _ well beyond
indomie-in-nigeria:
  in.preposition: samples and _ time
intel-what-would-a-new-boss-do:
  memory.noun.computer: _
kodak-first-digital-camera:
  film.noun.camera: _
maersk-last-copy:
  that.determiner: so _ computer
mcdonalds-starts-again:
  carry.verb: _ meals out
michelin-guide-sells-tires:
  come.verb: _ in 2015/1926/small/a
microsoft-learn-it-all:
  use.verb: he _ to tackle
nintendo-game-boy:
  look.verb.seem: already _ out
nummi-same-workers:
  line.noun.production: _
pixar-honest-advice:
  find.verb: _ the way out
  way.noun: the _ out
red-bull-thai-roots:
  come.verb: _ in 2015/1926/small/a
ritz-carlton-2000-dollar-rule:
  well.adverb: just as _ as/with
sealed-air-bubble-wrap:
  go.verb.belong: should/to _ on top/your
southwest-ten-minute-turn:
  look.verb: ground _ at
  time.noun: at the _ between | waiting _
taokaenoi-seaweed:
  come.verb: _ in 2015/1926/small/a
toyota-call-for-help:
  line.noun.production: _
volvo-seat-belt:
  as.preposition.comparison: _ long as necessary
yamato-eleven-packages:
  take.verb.time: _ up to a
