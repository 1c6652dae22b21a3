kind: case-study
topic: operations
icon: lunch-dining
title: The McDonald brothers close to start again
sources:
  - https://www.kcet.org/food-living/the-real-mcdonalds-the-san-bernardino-origins-of-a-fast-food-empire
  - http://50pluslifepa.com/lifestyle/433-kickstarting-the-fast-food-nation
  - http://www.highwayhost.org/Mcdonalds/mcdonalds1.html
business_words:
  - service
  - sales
levels:
  A2: |
    In the 1940s, two brothers had a restaurant in California. It had a long menu, and waiters took food to people's cars. Business was good. But in 1948, the McDonald brothers closed it for a few months.

    They wanted to be faster and cheaper. They made the menu much shorter and changed the kitchen. There were no more waiters and no more dishes to wash. Customers came to get their own food. At first, this was strange for people. Then it became a great success. It was the start of the McDonald's that we know today.

    When we are busy, we have no time to improve our work. Sometimes you need to stop for a short while. Look at every step of a task. Which steps does your customer really need?
  B1: |
    Would you close a successful business in order to improve it? Richard and Maurice McDonald did. Their restaurant in California had a long menu, and waiters carried meals out to customers' cars. In the 1940s, it was so popular with young people that its parking lot was often full.

    In October 1948, the brothers shut the doors. They cut the menu and arranged the kitchen for speed. They also got rid of the waiters, plates and glasses, so there were no dishes to wash. The aim was to sell a few things quickly and cheaply to a large number of people.

    When the restaurant opened again in December, customers had to learn to serve themselves. Once they did, the idea was a huge success. People from across the industry took notice, and a global chain grew from it.

    Busy teams often say that they have no time to fix the way they work. But that time will never appear by itself. Choose one afternoon, and write down every step of a regular task. Before you try to make a step faster, ask whether you need it at all.
  B2: |
    The first McDonald's was not a fast food restaurant. Opened in California in 1940, it looked much like its competitors, with a long menu and a team of waiters who carried meals out to parked cars. It did well, and its parking lot was often full. Nevertheless, as conditions changed toward the end of the decade, Richard and Maurice McDonald began to question the whole way it worked.

    They could have made small adjustments while staying open. Instead, in October 1948, they closed completely. Most of the menu was dropped, and the kitchen was arranged for speed. The waiters lost their jobs, and the plates and glasses disappeared too, which meant that nobody had to collect or wash them. Each change supported the others, because a short menu made quick service possible and quick service made low prices profitable.

    When the restaurant opened again that December, customers had to get used to serving themselves. Once they understood the system, business grew so fast that other restaurant owners wanted to know the secret. One visitor, a salesman named Ray Kroc, opened his own branch in 1955 and later bought the business. What he went on to spread around the world was less a recipe than a process.

    Teams rarely redesign their work, because they are too busy doing it. At best, they speed up individual steps without asking why those steps exist. You probably cannot close for two months, but you may be able to protect one afternoon. Use it to map a regular task from start to finish, and ask what you would keep if you were setting it up for the first time today.
