kind: case-study
topic: innovation
icon: sticky-note-2
title: The weak glue that made 3M famous
sources:
  - https://www.logosindex.com/P/Post-it-logo/
  - https://bookrags.com/research/post-it-note-woi
  - https://elllo.org/english/Step/T007PostIts.html
business_words:
  - glue
  - sticky
  - stick
  - sample
levels:
  A2: |
    In 1968, a scientist at the company 3M made a new glue. It was very weak. Paper stuck to things, but you could easily take it off. Nobody knew how to use it. Still, he told other people in the company about it.

    Years later, one of them was singing in church. The small papers in his song book kept falling out. He remembered the weak glue and tried it. That was the start of Post-it Notes. At first, customers did not understand them. Then 3M gave away free samples, and people loved them.

    One person had an answer, and another person had a problem. They only needed to talk. So tell people what you are working on, even when it fails. Someone in another team may need exactly that idea.
  B1: |
    A glue that does not hold well sounds useless. That is what Spencer Silver, a scientist at 3M, created in 1968. It stuck to surfaces but came off again easily. He could not find a good use for it, but he kept telling his colleagues about it.

    Six years later, one of those colleagues, Art Fry, had a small problem. He sang in church, and the pieces of paper that marked his songs kept falling out of the book. He remembered Silver's glue. The company let him use part of his working time to develop the idea.

    The first sales test, in 1977, was disappointing because people did not see why they needed sticky notes. The next year, 3M filled one city with free samples. After trying them, more than 90 percent of users said that they would buy them.

    Post-it Notes exist because one man talked about a result that had no value yet. In many offices, people share only their successes. Try also sharing what you found but could not use. You never know which colleague has the problem that matches your solution.
  B2: |
    The sticky notes on your desk took more than ten years to get there. In 1968, Spencer Silver, a scientist at 3M, produced a glue that was remarkably weak. It would hold a piece of paper in place, but it could be pulled off and used again. By the normal standards of a glue company, this was a failure. Silver believed that it must be good for something, and he kept describing it to colleagues.

    One of them, Art Fry, sang in a church, where the slips of paper marking his songs were always falling out of the book. One Sunday in 1974, he remembered Silver's glue. Because 3M allowed staff to spend part of their time on their own projects, he was able to experiment until the paper came away cleanly, and he handed out samples around the office.

    Even then, success was not immediate. A sales test in four cities in 1977 was disappointing, since customers could not imagine needing something that they had never used. The following year, the company flooded one city with free samples, and more than 90 percent of those who tried them said that they would buy. By 1980, Post-it Notes were on sale across the United States.

    The story is often told as a lucky accident, but the luck had help. Silver shared a result that he could easily have hidden, and Fry had a little free time in which to follow a thought. Both conditions can be created in an ordinary office. Set aside a few minutes in team meetings for things that did not work, and take an interest in what other departments are struggling with.
