kind: case-study
topic: customers
icon: local-pizza
title: Domino's agrees that its pizza is bad
sources:
  - https://www.qsrmagazine.com/growth/consumer-trends/many-acts-dominos-pizza/
  - https://byl.my/blog/dominos-strategy-reset
  - https://www.warc.com/Content/fb71f00a-ef5a-424d-947b-0ed59a42ef6c
  - https://www.pmq.com/new-pizza-recipe-did-wonders-for-dominos-sales/
  - https://perishablenews.com/retailfoodservice/dominos-delivers-on-its-turnaround-plan
  - https://www.bizexperiences.com/money-finance/dominos-pizza-turnaround-pays-off/218649
business_words:
  - cardboard
  - recipe
  - sales
  - percent
  - complaint
levels:
  A2: |
    In 2009, Domino's Pizza was having a bad year in the United States. It closed more than 100 stores. Many customers did not like its pizza. Some said that it tasted like cardboard.

    The company did not argue. It changed its recipe after 49 years. There was new bread, new sauce and new cheese. Then it did something brave. It put the customers' complaints in its own TV ads. In the ads, it also promised a better pizza. People wanted to try it. In early 2010, sales in its stores went up by 14 percent.

    It hurts when someone does not like your work. But that person is giving you useful information. Say thank you, and fix the problem. Then go back and say, "You were right. Here is what I changed."
  B1: |
    Domino's was known for fast delivery, but not for good pizza. By 2009, its sales had been weak for years, and it closed more than 100 stores in the United States. Customers said that the base tasted like cardboard and the sauce like ketchup.

    The company decided that they were right. It threw away a recipe that it had used for 49 years and changed the base, the sauce and the cheese. It could have simply called the result "new and improved." Instead, its ads repeated the worst comments and promised that the company would do better.

    This was a big risk, since it reminded everyone how bad the old pizza was. But it gave people a reason to believe that something had really changed. In the first three months of 2010, sales in existing stores rose by over 14 percent.

    When you receive criticism, fixing the problem is only half of the job. People who have already formed an opinion may never look again. Go back to them, repeat what they told you and show what is different now. Then ask them to give you another try.
  B2: |
    Few companies would pay to tell the nation that their product tastes like cardboard. In December 2009, Domino's did. The chain had built its reputation on fast delivery, but its sales had been flat or falling for four years, and it had just closed more than 100 stores in the United States. Customers were blunt about the reason: they did not like the pizza.

    The company began by accepting that they were right. It abandoned a recipe that it had used for 49 years and changed the base, the sauce and the cheese. That left a second problem, which was that nobody believes the words "new and improved." People who had given up on Domino's had no reason to order again and find out.

    So the advertisements led with the complaints. They showed customers comparing the base to cardboard and the sauce to ketchup, and the company then promised to make something better. By admitting what everyone already thought, the company earned the right to be heard on what came next. In the first quarter of 2010, sales at existing stores rose by 14.3 percent, at a time when the pizza delivery market as a whole was shrinking.

    The order of events is important, because a confession without a better pizza would have been a disaster. If you have received hard criticism from a client or a manager, do the work first. But do not assume that the improvement will be noticed, since opinions tend to last longer than the facts behind them. Go back, repeat the criticism in their own words, show what you changed and ask to be judged again.
