kind: skill
topic: productivity
icon: checklist
title: A checklist for the job you know well
business_words:
  - checklist
levels:
  A2: |
    Yuki sends bills to customers every month. She has done it fifty times, so she knows every step. But one day, the phone rings while she is working. After the call, she forgets to change the date. Thirty customers get the wrong bill.

    Yuki doesn't just promise to be more careful. She makes a checklist. It has only five questions, such as "Is the date right?" and "Is this the right customer?" She keeps it next to her screen. Before she sends anything, she reads each line and marks it with a pen.

    We often make mistakes in easy jobs, because we stop thinking about them. A checklist remembers for you, even when you are tired. Keep yours short, and write only the things that are easy to forget. It will also help the person who does your job when you're away.
  B1: |
    Yuki had sent out the monthly bills fifty times, and she could almost do it in her sleep. Then one day the phone rang in the middle of the job. When she returned to it, she skipped a step, and thirty customers received bills with last month's date.

    She knew perfectly well how to do the task, so more training wouldn't have helped. Familiar jobs go wrong because we stop paying attention to them. What she needed was a checklist.

    Her first one had thirty-two items, and she stopped using it within a week. The second had only five. She chose the steps that were both easy to forget and expensive to get wrong. Each was a clear question, such as "Does the total match the order?" She also chose an exact moment to use it: just before pressing "Send."

    Keep your list where the work happens, and really mark each line instead of just looking at it. When a new mistake appears, ask, "Should this be on the list?" Remove anything that is no longer useful. It may feel strange to need a list for something so simple, but pilots use one before every flight.
  B2: |
    Yuki had sent out the monthly bills fifty times and could practically do it in her sleep. That, as it turned out, was the problem. One afternoon the phone rang halfway through, and when she returned to the job, she had a clear memory of changing the date. Unfortunately, the memory was from the previous month. Thirty customers received bills that appeared to be four weeks late.

    Her first reaction was to promise to concentrate harder, but nobody can guarantee never to be tired or interrupted. Nor did she need training, since she knew the process better than anyone. Familiar tasks go wrong precisely because they no longer require our full attention. What she needed was something outside her own head, and so she made a checklist.

    The first version had thirty-two items, and she abandoned it within a week. A checklist isn't a manual, and there is no point in listing steps that you couldn't possibly miss. The second had five, each of them both easy to forget and expensive to get wrong. She wrote them as specific questions, so that "Check the amount" became "Does the total match the order?" She also tied the list to a particular moment, just before pressing "Send," when errors can still be fixed for free.

    Keep your own list where the work happens, and physically mark each line, so that you can find your place after an interruption. Whenever something slips through, consider adding it, but try to remove an old item at the same time. Experienced people sometimes feel that such lists are beneath them. It may help to remember that pilots, who know perfectly well how to fly, go through one before every flight.
