ask-for-help-the-right-way:
  work.verb.function: will _ on the next
ask-the-interviewer-good-questions:
  go.verb: she _ into her
bring-a-meeting-back-on-topic:
  well.adverb: just as _ as/with
choose-three-tasks-for-today:
  so.adverb: much _ that
clear-the-air-with-a-colleague:
  way out.noun: the _
cut-the-words-you-do-not-need:
  as.preposition.comparison: twice/exactly _ long
  in.preposition: point _ time
  time.noun: point in _
estimate-with-real-numbers:
  as.preposition.comparison: twice/exactly _ long
  put.verb.attribute: _ this down
explain-it-to-another-team:
  mean.verb: _ for me
finish-with-a-next-step:
  carry.verb: people _ out
guide-listeners-with-signposts:
  had better.verb: end _
hand-over-your-work:
  go.verb: Sofia is _ away
include-people-on-the-screen:
  go.verb.belong: _ over here
introduce-two-people-by-email:
  time.noun: a few _ STOP and I'll
keep-a-waiting-list:
  moment.noun: at the _ of/when
leave-your-job-well:
  last.adjective: his _ weeks | remember your _ month
look-back-without-blame:
  look.verb.seem: file _ right
make-a-short-checklist:
  make.verb.perform: often _ mistakes
name-files-so-people-find-them:
  make.verb.perform: _ her best guess
  moment.noun: at the _ of/when
  one.pronoun: chooses _ and
one-message-on-each-slide:
  one.pronoun: Show _ to
  time.noun: waiting _
  waiting.noun: whereas _ times
read-each-email-once:
  go.verb.belong: _ on her task
say-thank-you-with-details:
  keep.verb: _ the customer list
  up to date.adjective: list _
say-when-you-are-lost:
  care.noun: takes _ over
  take.verb.perform: _ care over
take-a-real-break:
  one.pronoun: take _ STOP
try-a-role-before-you-move:
  get.verb: only _ by having
write-an-out-of-office-message:
  go.verb: Daniel _ on vacation
  time.noun: during this _
