kind: skill
topic: teamwork
icon: swap-horiz
title: Leave your work in good hands
levels:
  A2: |
    Sofia is going away for two weeks, and Omar will do her job. On her last evening, she plans to tell him, "Everything is in my email. Good luck!" Then she remembers her last vacation. He had to call her six times.

    So she writes one page for him, three days early. For each task, she answers three questions. What is finished? What is the next step? Who can help? She also adds things that only she knows. For example, one customer never reads email, so it is better to call him.

    The next day, Omar tries the tasks while Sofia sits next to him. He can't open one important folder! They fix that in five minutes. Finally, she tells her customers, "Omar will take care of you." This time, her phone stays quiet.
  B1: |
    Before her last vacation, Sofia told Omar, "Everything's in the shared folder," and ran for her train. The folder held 400 files, and he had to call her six times. This year, she wants to do better.

    Three days before leaving, she writes a single page. For each piece of work, it gives the current situation, the next step, the date and the person to contact. The most urgent items come first. She also includes things that exist only in her head, such as the customer who never reads email but always answers the phone.

    Then she tells Omar how much he can decide alone. "You can agree to anything under 500 dollars," she says. "Above that, ask Maya. The new price list can wait until I'm back." Knowing what he can ignore is a great relief to him.

    The most useful step is a practice day. Omar does the tasks while Sofia is still there, and he soon finds that he can't open the order system. That takes five minutes to fix now, but it would have been a disaster next week. Finally, she introduces him to her main customers.
  B2: |
    Before her last vacation, Sofia told Omar, "Everything's in the shared folder," and ran for her train. This was perfectly true. The folder contained 400 files, and he had no way of knowing which three mattered. He ended up calling her six times, once while she was halfway up a mountain. This year, she is determined to do better.

    Three days before leaving, she writes a single page, with the most urgent items at the top. For each piece of work, it gives the current position, the next step, the deadline and the person to contact. She leaves out the history but includes the knowledge that exists only in her head. One customer never reads email, for instance, and another always claims that he was promised a discount.

    She also makes the limits of Omar's authority clear, since people who are covering for others often hesitate to decide anything. "You can approve anything under 500 dollars, and I'll support whatever you choose," she says. "Above that, check with Maya. The new price list can wait until I'm back." Given that he still has his own job to do, the list of things to ignore is the part he appreciates most.

    The real test is a practice day, on which Omar handles the work while Sofia is still within reach. He immediately discovers that he has no access to the order system, a five-minute problem today that would have been a crisis next week. Finally, she introduces him to her main customers. When she returns, she asks, "What happened that I should know about, and what was missing from my notes?" She also brings him a very large box of chocolates.
