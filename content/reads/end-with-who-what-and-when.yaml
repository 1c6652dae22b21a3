kind: skill
topic: meetings
icon: assignment-turned-in
title: End with who, what and when
levels:
  A2: |
    "We should call the hotel," someone said at Monday's meeting. Everyone agreed. On Friday, Ana asked, "So, did we get the rooms?" The team looked at each other. Nobody had called, and now the hotel was full.

    "We" is not a person, and "soon" is not a day. Every task needs three things: who, what and when. Now Ana saves the last five minutes of each meeting for this. She asks, "Who will do this?" Then she asks, "When can you finish it?"

    The answers are short and clear: "Budi will call another hotel by Tuesday." Choose only one name for each task, even when others help. Read the list to the group, and send it the same day. Then start your next meeting with that list.
  B1: |
    "We should book the hotel soon," someone said at Monday's meeting, and everyone agreed. On Friday, Ana asked whether they had the rooms. There was a long silence. Each person had thought that somebody else was calling, and now the hotel was full.

    Words like "we" and "soon" feel friendly, but they don't get anything done. A real task has three parts: one person, one clear action and a date. "Budi will book six rooms by Tuesday" has all three. Other people can help him, but everyone knows who to ask.

    These days, Ana stops every discussion five minutes early. "Before we go, let's agree on the next steps," she says. For each task, she asks, "Who will take this?" and "When can you have it done?" She lets people suggest their own dates, because they know their schedules better than she does.

    If nobody offers to do a task, don't just leave it on the list. Ask whether it really matters, and either give it to someone or drop it. Send the list the same day, and begin the next meeting by going through it together.
  B2: |
    "We should book the hotel soon," someone said at Monday's meeting, and heads nodded all around the table. On Friday, Ana asked whether the rooms had been confirmed. There was a long silence, during which it became clear that each person had assumed somebody else was calling. By then, the hotel was full, and the nearest alternative was forty minutes from the conference.

    Nobody had been lazy. The trouble is that words like "we" and "soon" create a feeling of agreement without making anyone responsible. A real task has three parts: one owner, a clear action and a date. "Budi will book six rooms by Tuesday" passes the test, while "The team will think about hotels" fails on every count. The owner doesn't have to do all the work, but he does have to make sure that it happens.

    These days, Ana stops the discussion five minutes early, however interesting it is. "Before we go, let's agree on the next steps," she says. For each item, she asks, "Who will take this?" followed by "What's a realistic date?" Then she has people describe their tasks in their own words. This takes only seconds, and it often reveals that two colleagues have understood the same decision quite differently.

    Sometimes nobody volunteers, and it is easy to write "everyone" and move on. Instead, ask, "Is this important enough for one of us to own?" If it isn't, drop it openly. Send the list the same day, and begin the next meeting by going through it. Once people know that they will be asked, they become much more careful about what they promise.
