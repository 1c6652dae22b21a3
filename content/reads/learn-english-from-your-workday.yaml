kind: skill
topic: career
icon: school
title: Turn your workday into an English class
business_words:
  - phrase
levels:
  A2: |
    Ana wants better English for her career, but she is too tired to study at night. Then she notices something. She reads and hears English all day at work. Her lessons are already there!

    She starts a small notebook. When someone uses a helpful phrase, she writes down all of it. On Monday, a customer writes, "Thanks for getting back to me." On Tuesday, Ana uses the same words in her own email. She chooses only three phrases a week, and she uses each one three times.

    She also asks Daniel for help. "After the meeting, could you tell me one thing to say better?" One thing is easy for him to notice and easy for her to remember. After a year, her notebook has about 150 phrases. Every one of them is useful in her job.
  B1: |
    Ana knew that better English would help her career, but after nine hours at the office, she had no energy for textbooks. Then she realized that she was surrounded by exactly the English she needed. It was in every email and every meeting.

    She began collecting phrases instead of single words. When a customer wrote, "Thanks for getting back to me so quickly," she copied the whole sentence into a notebook and added who had used it. A complete phrase comes with its grammar already correct. Each week, she chose three and looked for chances to use them.

    She also kept a page for things she had wanted to say but couldn't. After a call, she would look up one of them and practice it aloud. The same situations come up again and again at work, so she never waited long for a second chance.

    Colleagues rarely correct your English, because they don't want to be rude. Ana made it easy by asking Daniel, "After the meeting, could you tell me one thing I could say more naturally?" None of this took more than ten minutes a day. A year later, a new colleague started copying phrases from her.
  B2: |
    Ana knew that stronger English would open doors for her, but after nine hours at the office, she had no energy left for a textbook chapter about going to the zoo. She had been stuck at the same level for years, able to get by and therefore never forced to improve. Then it struck her that the exact language she needed was passing across her screen all day, free of charge.

    She started collecting whole phrases rather than single words. When a client wrote, "Thanks for getting back to me so quickly," she copied it into a notebook, along with who had said it to whom. A complete phrase arrives with its grammar already correct, and the context tells you whether it is safe to use with a director. Each week she picked just three, stuck them on her screen, and looked for excuses to use them.

    A second page was reserved for things that she had wanted to say but couldn't. After a frustrating call, she would choose one, find out how to express it, and repeat it aloud on the way home. Working life is so repetitive that the same situation nearly always came around again within two weeks, and this time she was ready for it.

    Colleagues seldom correct you, partly out of politeness and partly because they are listening to your ideas. "Please correct all my mistakes" is too big a job, so Ana asked Daniel for something smaller: "After the meeting, could you tell me one thing I could have said more naturally?" The whole routine took ten minutes a day, and her progress was too gradual to feel. Then, a year later, she noticed a new colleague quietly writing down something she had said.
