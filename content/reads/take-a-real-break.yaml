kind: skill
topic: productivity
icon: local-cafe
title: Take a break that really helps
levels:
  A2: |
    It is three o'clock, and Kenji has read the same line four times. He ate lunch at his desk and hasn't stood up since noon. He takes out his phone and reads the news for ten minutes. After that, he feels even more tired.

    "That's not a break," says Sofia. "That's just a smaller screen. Come for a walk." They go around the building once and talk about her dog. When Kenji sits down again, he sees his mistake right away.

    A good break is different from your work. If you sit all day, move. If you talk all day, find a quiet place. Don't wait until you are too tired to think. Stop for a few minutes between tasks, and tell your team, "I'll be back in ten minutes." Rest is part of doing good work.
  B1: |
    By three o'clock, Kenji had read the same line four times. He had eaten lunch at his desk and had been working in English since eight. For a rest, he looked at the news on his phone, but somehow he felt worse afterward.

    "That's just a smaller screen," said Sofia. "Come outside." He said that he didn't have time, but she waited until he stood up. They walked around the building and talked about her dog. Back at his desk, he found the error in two minutes.

    A break works best when it is the opposite of your work. If you have been sitting and reading, move and look at something far away. If you have been talking to customers, find some silence. Using a foreign language all day is tiring too, so a few minutes in your own can help.

    Plan your breaks, because when you most need one, you will feel too busy to take it. Stand up between tasks, or suggest ending meetings five minutes early. In a long discussion, try asking, "Shall we take five minutes?" You will rarely be the only person who wanted to.
  B2: |
    By three o'clock, Kenji had read the same line four times without taking in a word. He had eaten lunch over his keyboard and had been operating in English since eight that morning. Every so often, he rewarded himself with ten minutes of news on his phone, from which he returned feeling both guilty and slightly more tired than before.

    "That isn't a break, it's just a smaller screen," said Sofia. "Come outside." He explained that he couldn't possibly spare the time, since he had been hunting for one error for an hour. She waited until he heard how that sounded. They walked around the building, discussing nothing more serious than her dog, and when he sat down again, he found the error almost immediately.

    A break refreshes you most when it is the opposite of whatever you have been doing. After sitting and reading, you need to move and look into the distance. After a morning of customer calls, you may need silence more than company. Don't underestimate the effort of working in a foreign language, either. A short chat in your own can feel like taking off a pair of tight shoes.

    The difficulty is that tiredness damages your judgment, so the more you need a rest, the less likely you are to take one. It is safer to attach breaks to events, such as finishing a task or ending a call. In a long meeting, ask, "Shall we take five minutes before the next item?" and notice how relieved everyone looks. If you manage people, let them see you leave your desk at lunchtime. They are unlikely to believe that rest is allowed until you take some yourself.
