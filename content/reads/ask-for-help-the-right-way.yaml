kind: skill
topic: teamwork
icon: support
title: When and how to ask for help
levels:
  A2: |
    Budi's report shows the wrong total, and he doesn't know why. He is new, and he doesn't want to bother anyone. So he works on it alone for four hours. At last, he asks Mali. She finds the problem in two minutes.

    "Next time, try for twenty minutes," she says. "Then come and ask." She also teaches him how to ask. "Tell me three things. What do you want to do? What did you try? What happened?"

    A week later, Budi has another problem. He says, "I'm trying to print this report. I tried two printers, but the last page is always missing. Do you have five minutes?" Mali is happy to help, because she knows where to start. Budi writes down her answer. Next month, he will teach it to someone else.
  B1: |
    The total in Budi's report was wrong, and he couldn't see why. As the newest person on the team, he didn't want to bother anyone, so he struggled alone for four hours. When he finally asked Mali, she found the problem in two minutes. "I had the same trouble last year," she said.

    Asking too late wastes the team's time, but asking too soon means you never learn. Mali suggested a rule: try seriously for twenty minutes, and then ask.

    How you ask matters as well. "It doesn't work" leaves your colleague to guess everything. A good question explains your goal, what you have tried and what happened. For example: "I'm trying to match these two totals. I've checked the dates and the prices, but there's still a difference of 90 dollars. Could you take a look when you have a moment?" Sometimes you will find the answer just by preparing the question.

    While your colleague helps, keep your own hands on the keyboard and take notes. Later, let her know that it worked. People rarely mind being asked something once. What tires them is the same question every Monday.
  B2: |
    The total in Budi's report was wrong, and he couldn't see why. As the newest member of the team, he was anxious not to bother anyone, so he struggled alone for four hours and skipped lunch. When he finally approached Mali, she spotted the problem in two minutes. "That catches everybody," she said. "Why on earth didn't you ask me this morning?"

    He had been trying to save her time, but the team had lost half a day as a result. Of course, running to a colleague at the first difficulty is no better, since you never learn to solve anything yourself. Mali suggested a compromise: make a serious attempt for twenty minutes, and if you are no closer by then, ask. If a customer is waiting, ask sooner.

    The quality of the question matters as much as its timing. "It doesn't work" forces the other person to start from nothing. Instead, describe your goal, what you have tried, and what happened: "I'm trying to match these two totals. I've checked the dates and the prices, but there's still a difference of 90 dollars. Could you point me in the right direction?" This shows that you have made an effort. Surprisingly often, putting the problem into words reveals the answer before you have sent the message.

    While you are being helped, keep your own hands on the keyboard, and ask, "How did you know where to look?" The method is worth more than the answer, because it will work on the next problem too. Take notes, and let your colleague know how things turned out. Most people enjoy being asked for their knowledge. What wears them out is answering the same question every Monday.
