kind: skill
topic: productivity
icon: inbox
title: Read each email only once
business_words:
  - inbox
levels:
  A2: |
    Mali opens an email, reads it, and thinks, "I'll do that later." In the afternoon, she reads it again. The next morning, she reads it a third time. There are 400 messages in her inbox, and she is afraid of missing something.

    Now she checks her email three times a day, and she makes a choice about each message. Can she answer in two minutes? Then she answers now. Is it a bigger job? She puts it on her task list with a date. Is it for someone else? She sends it to that person. Everything else goes into one folder.

    For bigger jobs, she also sends a quick reply: "Got it. I'll answer by Thursday." Then nobody needs to write again. Mali gets the same number of emails, but she thinks about them much less.
  B1: |
    Mali used to keep her email open all day. She read each message as it arrived, thought, "I'll deal with that later," and left it there. Some messages were read five times before they were answered. With 400 in her inbox, she was always afraid that something important was hiding among them.

    Her problem was that she was checking without deciding. Now she opens her email three times a day and makes one choice about each message. If it takes less than two minutes, she answers immediately. If it belongs to someone else, she passes it on. If it needs real work, it goes on her task list with a date. Then she moves the message out of sight.

    For bigger requests, she sends a short reply: "Thanks, I've got this. You'll have an answer by Thursday." People who know when to expect something don't send reminders, so she receives less mail.

    You don't need a complicated set of folders, because search will find almost anything. If your job requires fast replies, check every hour instead. What matters is that when you open a message, you decide what happens to it.
  B2: |
    Mali used to keep her email open all day. She read each message the moment it arrived, thought, "I'll deal with that later," and left it where it was. Some were read five times before they were answered, and they felt a little heavier each time. With 400 of them in her inbox, she lived with the constant suspicion that something important was buried near the bottom.

    Her trouble was that she was always checking and never deciding. Now she opens her email three times a day, starts at the top, and makes one decision about each message. Anything that takes under two minutes is answered on the spot, and anything that belongs to a colleague is passed on. Real work goes on her task list, with a date and a description of what she actually has to do. In every case, the message then leaves the inbox.

    For larger requests, she sends a brief reply: "Thanks, I've seen this, and you'll have a full answer by Thursday." It turns out that most people don't need an instant solution; they just need to know that they haven't been forgotten. Since they no longer send reminders, she receives noticeably less mail. She has also canceled every newsletter that she had been saving for a quiet day.

    There is no need for an elaborate system of folders, as a search will find almost anything. If you are starting with hundreds of old messages, look through the last two weeks and move the rest into a single folder, where they will be safe if anyone asks. And if your role demands quick responses, check every hour instead. How often you look matters less than whether looking leads to a decision.
