agree-on-team-rules:
  moment.noun: at the _ of/when
answer-an-angry-email:
  moment.noun: at the _ of/when
answer-with-an-example:
  moment.noun: at the _ of/when
ask-for-help-the-right-way:
  moment.noun: at the _ of/when
  work.verb: will _ on the next
ask-someone-for-career-advice:
  moment.noun: at the _ of/when
ask-the-interviewer-good-questions:
  moment.noun: at the _ of/when
bring-a-meeting-back-on-topic:
  moment.noun: at the _ of/when
  well.adverb: just as _ as/with
check-before-you-send:
  moment.noun: at the _ of/when
choose-three-tasks-for-today:
  moment.noun: at the _ of/when
  so.adverb: much _ that
choose-who-gets-your-email:
  moment.noun: at the _ of/when
clear-the-air-with-a-colleague:
  moment.noun: at the _ of/when
  way.noun: the _ out
close-your-workday:
  as.preposition.comparison: _ long as he/it
  moment.noun: at the _ of/when
cut-the-words-you-do-not-need:
  as.preposition.comparison: _ long as he/it
  in.preposition: point _ time
  moment.noun: at the _ of/when
  time.noun: point in _
decline-a-meeting-politely:
  moment.noun: at the _ of/when
disagree-with-the-idea:
  moment.noun: at the _ of/when
do-not-just-say-hello:
  moment.noun: at the _ of/when
end-with-who-what-and-when:
  moment.noun: at the _ of/when
estimate-with-real-numbers:
  as.preposition.comparison: _ long as he/it
  moment.noun: at the _ of/when
explain-it-to-another-team:
  moment.noun: at the _ of/when
explain-what-you-do:
  moment.noun: at the _ of/when
find-out-what-yes-means:
  moment.noun: at the _ of/when
find-where-your-time-goes:
  moment.noun: at the _ of/when
finish-with-a-next-step:
  carry.verb: people _ out
give-feedback-people-can-use:
  moment.noun: at the _ of/when
give-the-five-minute-version:
  moment.noun: at the _ of/when
guide-listeners-with-signposts:
  moment.noun: at the _ of/when
hand-over-your-work:
  go.verb: Sofia is _ away
  moment.noun: at the _ of/when
include-people-on-the-screen:
  go.verb: _ over here
  moment.noun: at the _ of/when
introduce-two-people-by-email:
  moment.noun: at the _ of/when
keep-a-record-of-your-wins:
  moment.noun: at the _ of/when
keep-a-waiting-list:
  moment.noun: at the _ of/when
keep-going-when-the-screen-fails:
  moment.noun: at the _ of/when
lead-your-one-on-one:
  moment.noun: at the _ of/when
learn-english-from-your-workday:
  moment.noun: at the _ of/when
learn-first-in-a-new-job:
  moment.noun: at the _ of/when
learn-from-a-no:
  moment.noun: at the _ of/when
leave-your-job-well:
  moment.noun: at the _ of/when
look-back-without-blame:
  moment.noun: at the _ of/when
make-a-short-checklist:
  moment.noun: at the _ of/when
make-dates-and-times-clear:
  moment.noun: at the _ of/when
make-the-case-for-a-raise:
  moment.noun: at the _ of/when
name-files-so-people-find-them:
  moment.noun: at the _ of/when
one-message-on-each-slide:
  moment.noun: at the _ of/when
open-with-their-problem:
  moment.noun: at the _ of/when
own-your-mistake:
  moment.noun: at the _ of/when
protect-an-hour-of-focus:
  moment.noun: at the _ of/when
put-your-request-first:
  moment.noun: at the _ of/when
read-each-email-once:
  go.verb: it/work _ on her
  moment.noun: at the _ of/when
receive-criticism-calmly:
  moment.noun: at the _ of/when
say-thank-you-with-details:
  keep.verb: _ the customer list
  moment.noun: at the _ of/when
say-when-you-are-lost:
  moment.noun: at the _ of/when
share-a-rough-draft-early:
  moment.noun: at the _ of/when
show-results-on-your-resume:
  moment.noun: at the _ of/when
slow-down-with-pauses:
  moment.noun: at the _ of/when
speak-early-in-a-meeting:
  moment.noun: at the _ of/when
speak-when-you-are-nervous:
  moment.noun: at the _ of/when
start-a-conversation-at-an-event:
  moment.noun: at the _ of/when
start-with-a-tiny-step:
  moment.noun: at the _ of/when
take-a-real-break:
  moment.noun: at the _ of/when
take-notes-people-will-read:
  moment.noun: at the _ of/when
tell-one-small-story:
  moment.noun: at the _ of/when
try-a-role-before-you-move:
  get.verb: only _ by having
walk-people-through-a-chart:
  moment.noun: at the _ of/when
welcome-a-new-teammate:
  moment.noun: at the _ of/when
when-you-do-not-know-the-answer:
  moment.noun: at the _ of/when
write-a-useful-subject-line:
  moment.noun: at the _ of/when
write-an-out-of-office-message:
  go.verb: Daniel _ on vacation
  moment.noun: at the _ of/when
write-bad-news-clearly:
  moment.noun: at the _ of/when
write-ideas-before-talking:
  moment.noun: at the _ of/when
write-steps-anyone-can-follow:
  moment.noun: at the _ of/when
write-the-agenda-as-questions:
  moment.noun: at the _ of/when
