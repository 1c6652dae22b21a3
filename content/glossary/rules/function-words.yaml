a.determiner.per: once/twice/times _ minute/hour/day/week/month/year | NUMBER NOUN _ minute/hour/day/week/month/year
be.verb.continuous: _ ING | _ ADVERB ING | _ ADVERB ADVERB ING | _ I/you/we/they/he/she ING
be.verb.passive: _ PAST | _ ADVERB PAST | _ ADVERB ADVERB PAST
have.verb.perfect: _ PAST/been/had | _ ADVERB PAST/been/had | _ ADVERB ADVERB PAST/been/had | _ I/you/we/they/he/she PAST/been/had/ever
do.verb.auxiliary: _ not/I/you/we/they/he/she | STOP _ PRONOUN/DETERMINER/NOUN/NAME ... VERB | how/why/what/where/when _ PRONOUN/DETERMINER/NOUN/NAME ... VERB
to.preposition.infinitive: _ VERB | _ ADVERB VERB
for.preposition.duration: _ seconds/minutes/hours/days/weeks/months/years/decades | _ NUMBER/a/an/several/many second/minute/hour/day/week/month/year/decade/while/moment/long/few | _ about/almost/nearly/over/only/just NUMBER/a/an second/minute/hour/day/week/month/year/decade
by.preposition.deadline: _ NUMBER STOP | _ then/now/when/noon/today/tomorrow/tonight/lunchtime/Monday/Tuesday/Wednesday/Thursday/Friday | _ the end/time/early/late/middle | STOP _ NUMBER | STOP _ the NUMBER
about.adverb: _ NUMBER/half
as.preposition.comparison: _ ADJECTIVE/ADVERB as | _ many/much | as ADJECTIVE/ADVERB _ | as many/much NOUN _ | same _
too.adverb.also: _ STOP
so.conjunction: STOP _
there.pronoun: _ be | _ MODAL be | _ have been | is/are/was/were _ DETERMINER/anything/anyone/something
one.pronoun: which/this/that/each/every/the/ADJECTIVE _ STOP/VERB/PAST/MODAL/PREPOSITION/PRONOUN/CONJUNCTION
