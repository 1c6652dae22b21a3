kind: skill
topic: presenting
icon: timer
title: When thirty minutes becomes five
levels:
  A2: |
    Daniel has prepared a talk of thirty minutes for the directors. But their meeting is running late. When he walks in, one of them says, "Sorry, we only have five minutes."

    He doesn't try to speak six times faster. He closes his computer and starts with the end. "I think we should hire two more drivers," he says. "There are two reasons. Orders are arriving late, and we are losing customers. It will cost 6,000 dollars a month. What else would you like to know?" They ask two questions and say yes.

    This happens often with busy people, so always prepare a short talk, too. It needs three things: your idea, your best reasons and the cost. Leave some time for questions. You can always say, "I'll send you the details this afternoon."
  B1: |
    Daniel spent two weeks preparing a thirty-minute presentation for the directors. On the day, he waited outside while their meeting ran later and later. When the door finally opened, someone said, "Sorry, can you do it in five?"

    Many speakers would rush through every slide and run out of time just before the conclusion. Daniel closed his laptop and began at the end. "I recommend hiring two more drivers," he said. "One order in five is arriving late, and we've lost three customers because of it. It would cost 6,000 dollars a month, and I need a decision by Friday. What would you like to know?"

    That took less than a minute. The directors spent the other four asking about the things that worried them, and he opened just one slide to answer. They agreed before he left the room.

    When your time is cut, say less instead of speaking faster. Prepare for this by writing a short version with your recommendation, two reasons, the cost and what you need. Leave out the story of how hard you worked. You may find that the short version is also the best way to begin the long one.
  B2: |
    Daniel spent two weeks preparing a thirty-minute presentation for the directors. It moved carefully from background to research to options, and revealed his recommendation on slide twenty-four. On the day, he sat outside while their meeting ran later and later. When the door finally opened, someone said, "I'm so sorry, but could you do it in five?"

    The natural reaction is to show every slide at six times the speed, and to be stopped just before the conclusion. Fortunately, a colleague had warned him that this might happen. He closed his laptop and began at the end. "I recommend hiring two more drivers. One order in five is arriving late, and we've already lost three customers as a result. It would cost 6,000 dollars a month, and I need a decision by Friday. Where would you like more detail?"

    That took under a minute, which left four for the directors' own concerns. They turned out to have no interest in his research methods, but they did want to know whether temporary drivers would be cheaper. He opened the one slide that answered this, and they approved the plan before he left the room. The other slides weren't wasted, since preparing them was the reason he could answer so confidently.

    When your time is cut, reduce the content rather than increasing the speed, and don't spend any of it complaining. Prepare by writing a version that contains only your recommendation, your two strongest reasons, the cost and the decision you need. If the matter truly can't be settled so quickly, say, "I'll give you the main points now. Could we find twenty minutes this week?" You may discover that the short version is also the best opening for the long one.
