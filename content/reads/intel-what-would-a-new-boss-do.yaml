kind: case-study
topic: strategy
icon: memory
title: The question that saved Intel
sources:
  - http://fortune.com/2016/03/22/ceo-daily-tuesday-march-22/
  - https://www.businessobserverfl.com/news/2025/sep/09/retired-nuclear-sub-captain-reframe-remain-calm
business_words:
  - chip
  - profit
  - processor
levels:
  A2: |
    Intel became successful by making memory chips for computers. But by 1985, Japanese companies were winning that market. Intel was making almost no profit. Its two leaders talked about the problem for a long time. They could not decide what to do.

    One day, Andy Grove asked Gordon Moore a question. What would a new boss do in their place? Moore knew the answer right away. A new boss would stop making memory chips. So they decided to do it themselves. Intel began to put its effort into a different kind of chip. The company grew for many years.

    It is hard to stop something after years of work. When you cannot decide, imagine a new person in your job. What would that person do first? You may already know the answer.
  B1: |
    In 1985, Intel was in serious trouble. It had created the market for memory chips, but Japanese competitors were now winning it. In just one year, its profit fell from $198 million to less than $2 million.

    The company had another product, the processor, which acts as the brain of a computer. Moving to it made sense, but memory was what Intel had always done. Its leaders, Andy Grove and Gordon Moore, discussed the choice again and again without deciding.

    Then Grove asked what would happen if they both lost their jobs. What would the new boss do? Moore answered immediately that he would leave the memory business. Grove suggested that they walk out of the door, come back in and do it themselves. They did, and processors brought decades of growth.

    The facts had not changed; only the point of view had. A new person has no old decisions to defend. Try the same question on a project that has been going badly for months. If you were starting this job today, would you begin that project? If not, it may be time to talk about ending it.
  B2: |
    Sometimes the hardest decisions are those in which the answer is already obvious. Memory chips were the product that had made Intel successful, but by 1985 Japanese competitors were taking the market away from it. Profits fell from $198 million to less than $2 million in a single year. The company did have a promising second product, the processor, although it was more complicated and much less established.

    Andy Grove and Gordon Moore, who ran the company, debated the matter for a long time without reaching a conclusion. They were not short of information or intelligence. The trouble was that memory chips were the foundation of everything they had built, and giving them up felt like giving up the company's identity.

    As Grove later told the story, he finally asked Moore what would happen if the board replaced them. What would a new chief executive do? Moore replied without hesitation that he would get out of memory. Grove then proposed that the two of them should walk out of the door, come back in and do it themselves. Intel shifted to processors, and decades of growth followed.

    The question works because it removes everything that should not count: the years already spent, the promises made and the embarrassment of changing your mind. A newcomer would consider only what is likely to happen from now on. You can use it on a much smaller scale, with a supplier who keeps disappointing you or a project that is always nearly finished. Imagine handing your job to a capable stranger tomorrow. If you know what they would stop in their first week, why wait for them?
