a.determiner: an
a.determiner.per: an
one.pronoun: ones
