kind: case-study
topic: operations
icon: storefront
title: Who orders the food at 7-Eleven Japan?
sources:
  - http://cmuscm.blogspot.com/2013/09/who-orders-goods-and-fresh-foods-at-7.html
  - https://tiffena.me/posts/7-11-japan-innovations
business_words:
  - sales
  - item
  - delivery
levels:
  A2: |
    7-Eleven has thousands of stores in Japan. They sell a lot of fresh food. If a store orders too much, it must throw food away. If it orders too little, customers go somewhere else.

    The company became famous for its answer to this problem. It let the store workers decide, even the part-time ones. First, a worker looks at the weather and at events in the area. Then the worker makes a guess and orders the food. Later, he or she checks the sales. Was the guess right? The next order can be a little better.

    Try this in your own job. Before you do something, write down what you think will happen. Then check the result. If you were wrong, ask why. You will learn a little more every day.
  B1: |
    How many rice balls will one small store sell tomorrow? The question matters to 7-Eleven in Japan, because fresh food cannot wait. Ordering too much creates waste, and ordering too little disappoints customers.

    You might expect head office to decide. Instead, the company became known for giving the job to people in each store, including part-time workers. A device shows them the weather forecast, local events and current offers. With that information, they make a prediction for each item and place an order.

    The next step is the most important one. They check the sales to see whether they were right. Since fresh food is delivered three times a day, they get many chances to improve. They also care more about selling the products, because they chose them.

    Most of us make predictions at work but never check them. How long will this task take? How many clients will reply? Write your guess down, together with your reason, and look at it again afterward. Ten years of experience teach you little without this habit. With it, even a few months can teach you a lot.
  B2: |
    A convenience store has very little space, and much of what it sells in Japan stays fresh for only a short time. Every order is therefore a small bet. Too many lunches will end up in the trash, while too few will send customers to the rival across the street. 7-Eleven, the country's largest chain, became famous for the way it placed these bets.

    Instead of leaving the decision to head office or to an automatic system, it gave the job to people in each store, including part-time staff. A device provided them with the weather forecast, details of nearby events and news of current campaigns. Using these, they formed a theory about what customers would want and ordered item by item. A sports event on a hot day, for example, calls for a different order from a rainy Monday.

    Afterward, the sales figures showed whether the theory had been correct. With deliveries arriving three times a day, a worker could go through this cycle hundreds of times a year. There was a second benefit as well: people who have chosen the products themselves feel responsible for selling them. As a result, two stores in the same chain could have noticeably different shelves.

    The habit is easy to borrow. Before sending an offer or starting a task, write down what you expect to happen and why, and then compare it with the result. Without a written prediction, we tend to believe that we knew the answer all along, and so we learn nothing. If you manage others, let them make such decisions too, and discuss their reasons instead of only their results.
