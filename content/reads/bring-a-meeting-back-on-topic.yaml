kind: skill
topic: meetings
icon: alt-route
title: Bring the discussion back on topic
levels:
  A2: |
    The team is meeting to choose a new printer. Then Carlos says, "The internet is slow, too." Soon everyone is talking about the internet. There are only ten minutes left, and nobody is thinking about the printer.

    Sofia stands up and writes "Later" on the board. Under it, she writes "Slow internet." She says, "That's important, Carlos. Can we come back to it? First, let's choose the printer." Carlos is happy because he can see his idea on the board.

    You can do the same in your meetings. Thank the speaker, write the idea down, and repeat the main question. But don't forget your list. Read it again before everyone leaves. Ask, "Who can look at this?" Then people will know that "later" doesn't mean "never."
  B1: |
    The team has half an hour to choose a new printer. Then Carlos mentions that the internet has been slow all week. Everyone has a story about that, and soon there are only ten minutes left.

    Sofia goes to the board, writes "Later" in one corner, and adds "Slow internet" below it. "That's worth discussing, Carlos," she says. "Can we come back to it at the end? Right now, we need to choose between these two printers." Carlos nods, and the group returns to its question.

    Notice her three steps. She showed respect for the point, recorded it where everyone could see it, and repeated the goal. People often keep talking because they are afraid their idea will be forgotten. Once it is written down, they can relax. On a video call, the chat works just as well as a board.

    The method only succeeds if you really return to the list. Save the last few minutes for it, and ask, "Who would like to look into this?" If "later" always means "never," your colleagues will soon notice, and they won't stop so politely next time.
  B2: |
    The team has half an hour to choose a new printer. Things are going well until Carlos mentions that the internet has been slow all week. Everyone has a story about that, and each story reminds somebody of another. With ten minutes left, the group is complaining about passwords, and the printer has been completely forgotten.

    Sofia walks to the board, writes "Later" in one corner, and adds "Slow internet" below it. "That's worth discussing, Carlos, and I don't want to lose it," she says. "Can we come back to it at the end? Right now, we need to choose between these two printers." Carlos nods, and five minutes later the decision is made.

    She has done three things: shown respect for the point, recorded it where everyone can see it, and reminded the group of its goal. People often keep talking because they suspect that their concern will otherwise be ignored, so seeing it in writing allows them to let it go. You don't have to be leading the meeting to help, either. Anyone can say, "I'm aware of the time. Shall we get back to the printer?" If you aren't sure that a comment is off topic, ask, "How does that affect today's decision?" Occasionally, the answer will surprise you.

    The method depends on trust, so save the last few minutes for the list. Go through each item and ask, "Who would like to look into this?" Some will need a meeting of their own, while others will no longer seem important. If "later" always turns out to mean "never," your colleagues will notice, and they won't give way so politely next time.
