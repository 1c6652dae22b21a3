a.determiner: an
a.determiner.per: an
one.pronoun: ones | ONE
again.adverb: AGAIN
use.verb: USE
this.determiner: THIS
room.noun: Room
Lindley.name: Lindleys
hundred.number: hundreds
thousand.number: thousands
million.number: millions
billion.number: billions
hi.interjection: Hi
oh.interjection: Oh
dare.verb: dares | dared
