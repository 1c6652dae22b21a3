kind: skill
topic: productivity
icon: directions-walk
title: How to start the task you are avoiding
levels:
  A2: |
    "Write the training plan" has been on Sofia's list for three weeks. Every day, she looks at it and feels bad. Then she cleans her desk or makes more coffee. She isn't lazy. The job is just so big that she doesn't know where to begin.

    Her friend Kenji asks, "What could you do in ten minutes?" Sofia thinks. "I could open last year's plan and read it," she says. "Then do only that," he says. "After ten minutes, you can stop."

    She opens the file and sees some old dates. She changes them. Then she has an idea for the first class. When she looks up, forty minutes have passed.

    Don't wait until you feel ready. Make the first step very small, and do it now. Starting is usually the hardest part.
  B1: |
    "Write the training plan" had been on Sofia's list for three weeks. During that time, she had cleaned her desk twice and organized all her folders. The longer she waited, the better she felt the plan had to be, and the less she wanted to begin.

    People who delay a task are rarely lazy. Usually, the task is unclear, or they are afraid of doing it badly. "Write the training plan" isn't really one action. It is twenty actions, and Sofia hadn't decided which came first.

    Her colleague Kenji asked, "What's the smallest thing you could do right now?" She said that she could open last year's plan and read it. "Do that for ten minutes," he said, "and then you're allowed to stop." She noticed some old dates and corrected them. That gave her an idea for the first class, and when she looked up, forty minutes had passed.

    We often wait to feel ready, but that feeling tends to come after we start. Choose a step so small that it seems silly, and allow yourself to do it badly. If you still can't move, tell someone, "I'll show you a rough version at three."
  B2: |
    "Write the training plan" had been on Sofia's list for three weeks. During that time, she had cleaned her desk twice, reorganized her folders, and volunteered to order the office coffee. The longer she waited, the more impressive she felt the plan would have to be to justify the delay, and the less she wanted to begin it.

    People who put things off are seldom lazy; Sofia had never worked harder. What they are avoiding is usually a feeling, such as confusion or the fear of doing badly. It is worth asking yourself, "What exactly don't I like about this?" In her case, the task wasn't really one action at all. It was about twenty, and since she had never decided which came first, there was nothing that she could actually sit down and do.

    Her colleague Kenji asked, "What's the smallest step you could take right now?" She supposed that she could open last year's plan and read it. "Do that for ten minutes," he said, "and then you have my permission to stop." She noticed a few old dates and corrected them, which gave her an idea for the first session. When she next looked up, forty minutes had passed, and the monster had turned into an ordinary document.

    We tend to wait until we feel motivated, but motivation more often follows action than leads it. Choose a step so small that refusing would be ridiculous, and allow the first attempt to be terrible. If you discover that you are missing information, then your first step is to ask for it. And if you still can't get moving, borrow some pressure from a colleague: "Could I show you a rough outline at three?"
