kind: case-study
topic: marketing
icon: school
title: How KitKat became a lucky gift in Japan
sources:
  - http://www.warc.com/LatestNews/News/Nestl%C3%A9_takes_Media_honours_at_Cannes.news?ID=25314
  - https://morikami.org/kitkat/
  - https://juken.oricon.co.jp/61213/
  - https://marcommnews.com/jwt-japan-kit-mail-hologram-offer-cheer-to-hard-working-students
  - https://justjapanstuff.com/2016/01/28/lucky-exam-kit-kats-in-japan/
  - http://usacream.com/17798/18955/kit-kat-mail
business_words:
  - sales
  - package
levels:
  A2: |
    Every winter, students in Japan take important exams. Every winter, sales of KitKat chocolate go up, too. Why? In Japanese, the name sounds like the words for "you will win." People give the chocolate to students for good luck.

    The company noticed this and decided to help. It made special packages with space for a message. Then it worked with the Japanese post office. Now people could write a few kind words, add a stamp and mail the chocolate. A simple snack became a way to show love.

    The best idea came from the customers. Do people use your product in a way that surprises you? Do not tell them that they are wrong. Ask them why they do it. Then make it easier for them to do it again.
  B1: |
    In most countries, KitKat is just a chocolate bar. In Japan, it is also a way to wish someone luck. The name sounds like a Japanese phrase that means "you will surely win," so people buy it for students who are taking entrance exams.

    Its maker, Nestle, noticed that sales rose every year in the exam season. It could have treated this as a happy accident. Instead, it created special packages with space for a personal note.

    Then it went a step further and worked with the national postal service. Parents, friends and teachers could buy a box at the post office, write a message, add a stamp and mail it. This put KitKat in about 20,000 new places, far from the competition on crowded supermarket shelves.

    Customers often find uses for a product that its makers never imagined. The same is true of the reports and tools you make for colleagues. When you see a number that you cannot explain, or someone using your work in a strange way, be curious. They may be showing you what to do next.
  B2: |
    Companies spend fortunes trying to give their products an emotional meaning. In Japan, KitKat received one for free. The name of the chocolate bar happens to sound like a Japanese phrase meaning "you will surely win." In a country where entrance exams can shape a young person's whole future, people began giving it to students as a small sign of support.

    Its maker, Nestle, noticed that sales jumped every year around the exam season, which comes in the winter. Having understood why, it built on the habit instead of inventing a message of its own. Special packages appeared with space for a personal note, along with advertisements encouraging nervous students. The product inside hardly needed to change, because what people were really buying was a way to say that they cared.

    The cleverest step was a partnership with the national postal service. Parents, friends and teachers could buy a box at the post office, write on it, add a stamp and send it to a student far away. This gave KitKat about 20,000 new places to sell, with no rival snacks beside it. The campaign won a major international advertising prize, and the boxes became a regular product.

    Most workplaces have their own unexplained jump in the figures, or a group of customers using something in the "wrong" way. It is easy to ignore these details because they were not part of the plan. Yet they show what people want so much that they will do it without any encouragement. Next time you spot one, call a few of those people, ask what they are trying to achieve and help them do it.
