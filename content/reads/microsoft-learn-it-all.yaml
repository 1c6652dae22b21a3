kind: case-study
topic: leadership
icon: psychology
title: Microsoft stops trying to know everything
sources:
  - https://goldsea.com/public/index.php/article_details/how-sons-cerebral-palsy-led-satya-nadella-to-key-to-supercharging-microsofts-growth
  - https://abdulquasimkhan.wordpress.com/2019/12/11/the-learn-it-all-does-better-than-the-know-it-all/
  - https://scroll.in/article/852214/secret-sauce-microsoft-ceo-satya-nadella-asked-employees-not-for-profits-but-for-individual-growth
  - https://marcelschwantes.substack.com/p/microsoft-ceo-satya-nadella-says
business_words:
  - employee
levels:
  A2: |
    In 2014, Satya Nadella became the head of Microsoft. The company had many smart people, but it had a problem. Everyone wanted to be right. Teams fought with each other, and other companies were moving faster.

    His wife had given him a book about learning. It said that our abilities can grow when we work at them. Nadella took this idea to the office. He asked people to stop showing how much they knew. He wanted them to ask questions and learn. Over the next ten years, the company changed a lot and grew fast.

    It can be hard to say, "I don't understand," especially in English. But it is the fastest way to learn. In your next meeting, ask one real question. Other people probably want to know the answer, too.
  B1: |
    When Satya Nadella became the head of Microsoft in 2014, the company was full of clever people. That was part of the problem. Employees felt that they had to prove how much they knew, and teams competed with each other. Meanwhile, other companies had taken the lead in phones and online services.

    Nadella found a useful idea in a book that his wife had given him. She had been thinking about one of their daughters, who had learning difficulties. The author, Carol Dweck, argues that people achieve more when they believe that ability can grow.

    He turned this into a simple message. Microsoft should stop being a company of people who know everything and become a company of people who learn everything. He often compares two students. One starts with more talent, but the other keeps learning and finally does better.

    Notice what you are trying to do in your next meeting. Are you defending your opinion, or finding out whether it is correct? Try asking, "What am I missing?" If you are the most senior person in the room, the question also gives everyone else permission to learn.
  B2: |
    A company full of brilliant people can have a particular weakness: nobody wants to be seen not knowing something. This was the situation that Satya Nadella found when he became chief executive of Microsoft in 2014. Employees put their energy into defending their expertise, and teams competed with one another. Meanwhile, rivals had taken the lead in phones and online services.

    The idea that he used to tackle this came from home. His wife had given him a book by the psychologist Carol Dweck, with one of their daughters in mind, who had learning difficulties. Dweck argues that people who see ability as fixed avoid challenges, because any failure seems to reveal their limits. Those who believe that ability can grow treat the same failure as part of getting better.

    Nadella reduced this to a phrase that everyone could remember, saying that Microsoft had to change from a "know-it-all" culture to a "learn-it-all" one. He often illustrates it with two students, one of whom has more natural talent while the other keeps learning. In the end, the second does better. The company grew enormously over the following decade, for many reasons, but he has continued to put this change at the center of the story.

    The idea has special value for anyone who works in a second language. It is tempting to nod through a meeting in order to protect your image, and then spend the afternoon guessing what was agreed. Asking for an explanation costs a moment of embarrassment and leaves you knowing more than before. Over a few years, the person who keeps asking will overtake the one who keeps nodding.
