3m-weak-glue:
  moment.noun: at the _ of/when
  stick.verb: _ to things/surfaces
adobe-monthly-subscriptions:
  moment.noun: at the _ of/when
airbnb-better-photos:
  moment.noun: at the _ of/when
alcoa-safety-first:
  moment.noun: at the _ of/when
aldi-low-prices:
  go.verb: Products _ on the
  moment.noun: at the _ of/when
amazon-one-typing-mistake:
  moment.noun: at the _ of/when
canva-starts-with-school-books:
  moment.noun: at the _ of/when
cemex-one-room-at-a-time:
  moment.noun: at the _ of/when
chupa-chups-candy-on-a-stick:
  go.verb: should/to _ on top/your
  moment.noun: at the _ of/when
coca-cola-names-on-bottles:
  moment.noun: at the _ of/when
denso-qr-code:
  moment.noun: at the _ of/when
dollar-shave-club-video:
  moment.noun: at the _ of/when
dominos-listens-to-complaints:
  moment.noun: at the _ of/when
dropbox-invite-a-friend:
  moment.noun: at the _ of/when
dyson-5127-tries:
  moment.noun: at the _ of/when
  work.verb: principle _ on
embraer-smaller-jets:
  moment.noun: at the _ of/when
ford-red-chart:
  moment.noun: at the _ of/when
fujifilm-from-film-to-skin-care:
  moment.noun: at the _ of/when
gitlab-open-about-a-mistake:
  moment.noun: at the _ of/when
gojek-call-center:
  come.verb: _ in 2015/1926/small/a
  moment.noun: at the _ of/when
google-best-teams:
  moment.noun: at the _ of/when
havaianas-new-image:
  moment.noun: at the _ of/when
ikea-flat-boxes:
  go.verb: _ well beyond
  moment.noun: at the _ of/when
indomie-in-nigeria:
  in.preposition: samples and _ time
  moment.noun: at the _ of/when
instagram-one-feature:
  moment.noun: at the _ of/when
japan-airlines-small-teams:
  moment.noun: at the _ of/when
johnson-and-johnson-customers-first:
  moment.noun: at the _ of/when
kai-starts-with-toilets:
  moment.noun: at the _ of/when
kfc-says-sorry:
  moment.noun: at the _ of/when
kitkat-good-luck-in-japan:
  moment.noun: at the _ of/when
knight-capital-ignored-warnings:
  moment.noun: at the _ of/when
kodak-first-digital-camera:
  moment.noun: at the _ of/when
maersk-last-copy:
  moment.noun: at the _ of/when
  that.determiner: so _ computer
magazine-luiza-stores-without-products:
  moment.noun: at the _ of/when
mcdonalds-starts-again:
  carry.verb: _ meals out
  moment.noun: at the _ of/when
mercado-libre-missing-pieces:
  moment.noun: at the _ of/when
mercadona-the-boss:
  moment.noun: at the _ of/when
michelin-guide-sells-tires:
  come.verb: _ in 2015/1926/small/a
microsoft-learn-it-all:
  moment.noun: at the _ of/when
  use.verb: he _ to tackle
mobile-world-earning-trust:
  moment.noun: at the _ of/when
netflix-price-change-mistake:
  moment.noun: at the _ of/when
nintendo-game-boy:
  moment.noun: at the _ of/when
nissin-noodles-in-a-cup:
  moment.noun: at the _ of/when
nubank-easier-banking:
  moment.noun: at the _ of/when
nummi-same-workers:
  moment.noun: at the _ of/when
pixar-honest-advice:
  find.verb: _ the way out
  moment.noun: at the _ of/when
  way.noun: the _ out
rakuten-switches-to-english:
  moment.noun: at the _ of/when
red-bull-thai-roots:
  come.verb: _ in 2015/1926/small/a
  moment.noun: at the _ of/when
ritz-carlton-2000-dollar-rule:
  moment.noun: at the _ of/when
  well.adverb: just as _ as/with
safaricom-m-pesa:
  moment.noun: at the _ of/when
sea-land-shipping-container:
  moment.noun: at the _ of/when
sealed-air-bubble-wrap:
  go.verb: should/to _ on top/your
  moment.noun: at the _ of/when
semco-treats-people-as-adults:
  moment.noun: at the _ of/when
seven-eleven-japan-daily-guess:
  moment.noun: at the _ of/when
slack-from-a-failed-game:
  moment.noun: at the _ of/when
sony-walkman:
  moment.noun: at the _ of/when
sosro-tea-in-a-bottle:
  moment.noun: at the _ of/when
southwest-ten-minute-turn:
  look.verb: ground _ at
  moment.noun: at the _ of/when
  time.noun: at the _ between
taokaenoi-seaweed:
  come.verb: _ in 2015/1926/small/a
  moment.noun: at the _ of/when
tessei-seven-minutes:
  moment.noun: at the _ of/when
thai-life-insurance-stories:
  moment.noun: at the _ of/when
tropicana-new-package:
  moment.noun: at the _ of/when
united-broken-guitar:
  moment.noun: at the _ of/when
ups-fewer-left-turns:
  moment.noun: at the _ of/when
viettel-villages-first:
  moment.noun: at the _ of/when
vinamilk-own-milk:
  moment.noun: at the _ of/when
volvo-seat-belt:
  as.preposition.comparison: _ long as necessary
yamato-eleven-packages:
  moment.noun: at the _ of/when
  take.verb: _ up to a
zappos-ten-hour-call:
  moment.noun: at the _ of/when
zara-small-batches:
  moment.noun: at the _ of/when
