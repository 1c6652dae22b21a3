kind: skill
topic: productivity
icon: pending-actions
title: Keep track of what others owe you
levels:
  A2: |
    On Monday, Carlos asks Mali for some numbers. Then he forgets about it, because his part is done. On Friday, he sits down to write his report. The numbers aren't there, and Mali is on vacation.

    Most of us have a list of our own tasks. But we also need things from other people, and we don't write those down. So Carlos starts a second list, called "Waiting for." Each line has a name, a thing and a date. For example: "Mali, sales numbers, Wednesday."

    He reads the list every morning. It takes one minute. When a date is near, he sends a friendly message: "Is Wednesday still OK for you?" He also asks for things two days before he really needs them. Now a late answer is only a small problem.
  B1: |
    On Monday, Carlos asked Mali for some sales figures and happily crossed "Ask Mali" off his list. On Friday, he sat down to write his report and discovered that they had never arrived. He also discovered that she was on vacation. It was her mistake, but it was his report.

    Sending a request feels like finishing a task, so we stop thinking about it. And when a reply doesn't come, nothing appears on the screen to warn us. That is why Carlos now keeps a second list, called "Waiting for." Each line shows the person, the item and the date they agreed on.

    He adds to it the moment he asks for something, and he reads it every morning. If a date is close, he checks in: "Are we still OK for Wednesday?" When he meets a colleague, he can cover three items in one conversation instead of sending three messages.

    The list has changed how he plans, too. At the start of any job, he asks himself, "What will I need from other people?" He sends those requests first and leaves a couple of spare days. Then he does his own part while he waits.
  B2: |
    On Monday, Carlos asked Mali for some sales figures and crossed "Ask Mali" off his list with a sense of achievement. On Friday, he sat down to write his report and discovered that they had never arrived. Shortly afterward, he discovered that she had left for two weeks in the mountains. Strictly speaking, it was her mistake, but it was his name on the report.

    Sending a request feels like completing a task, so we stop thinking about it. The danger is that a missing reply makes no noise: nothing appears on your screen to announce that something hasn't happened. Carlos now keeps a second list, headed "Waiting for," on which each line records the person, the item and the agreed date. He adds to it at the moment of asking, and he reads it over his first coffee.

    When a date is approaching, he checks in while there is still time to act: "Are we still on track for Wednesday? Is there anything you need from me?" Quite often, it emerges that the other person has been waiting for him. The list also lets him raise three items in one conversation, rather than interrupting a colleague three times. Far from finding him annoying, people have begun to deal with his requests first, knowing that he won't forget.

    The habit has changed the way he plans, too. At the start of any job, he asks himself which parts depend on somebody else, and he sends those requests before doing anything of his own. He allows a couple of spare days, and he asks, "Will you be around next week?" His own work can be squeezed into a late evening if necessary, but other people's can't.
