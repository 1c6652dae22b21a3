kind: skill
topic: career
icon: emoji-events
title: Write down what you do well
levels:
  A2: |
    "What did you do well this year?" Mali's manager asks. Mali worked hard for twelve months, but now she can't remember anything. "I helped customers," she says. On the bus home, she thinks of five better answers.

    The next Friday, she starts a new file. Every week, she writes one or two lines in it. She notes what she did and what changed. For example: "I wrote answers to common questions. Now we get twenty fewer calls a week." When a customer thanks her, she saves the message there, too.

    A year later, her manager asks the same question. This time, Mali says, "I'm proud of three things," and she gives the numbers. Your manager can't remember all your work, and neither can you. Five minutes a week is enough. The file is also nice to read on a bad day.
  B1: |
    "What were your biggest achievements this year?" Mali's manager asked. She had worked hard for twelve months, but she could only remember the last two weeks. "I helped a lot of customers," she said. On the bus home, she thought of five better answers.

    She had always believed that good work speaks for itself. But her manager has nine people to think about, and solved problems are quickly forgotten. So Mali started a simple file. Every Friday, she spends five minutes adding what she did and what changed as a result.

    "Updated the help page" is only an activity. "Updated the help page, and calls fell by twenty a week" is an achievement. She writes down numbers while they are easy to find, and she copies in messages of thanks. She also includes quiet work, such as training a new colleague.

    At her next review, she said, "There are three things I'm especially proud of." It didn't feel like showing off, because she was only reporting facts. The same file will help when she applies for a new job. And on days when nothing goes right, it reminds her how much she has learned.
  B2: |
    "What would you say were your main achievements this year?" Mali's manager asked. She had worked hard for twelve months, yet all that came to mind was the past two weeks and one embarrassing mistake in April. "I helped a lot of customers," she said eventually. On the bus home, she thought of five far better answers.

    She had been brought up to believe that good work speaks for itself. Unfortunately, it speaks rather quietly. Her manager has nine people to keep track of, and a problem that has been solved well leaves no trace. If Mali couldn't remember her own year, she could hardly expect anyone else to. So she opened a document and set a reminder to spend five minutes on it every Friday.

    Each entry records what she did and what changed as a result. "Updated the help page" is merely an activity, whereas "Updated the help page, which cut calls by twenty a week" is an achievement. She notes figures while they are still easy to find, and copies in any messages of thanks. She also includes the kind of work that never appears in reports, such as training a new colleague or calming a customer who was about to leave.

    Before her next review, she sent her manager a summary of the five best items. It didn't feel like boasting, since she was simply reporting facts, and he was grateful to have something to show his own boss. The record has had an unexpected benefit, too. Reading it through, she noticed that her proudest moments all involved teaching someone. She had set out to document her past, and ended up with an idea for her future.
