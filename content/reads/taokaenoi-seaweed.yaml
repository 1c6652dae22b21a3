kind: case-study
topic: strategy
icon: storefront
title: From chestnuts to seaweed at Taokaenoi
sources:
  - https://backscoop.com/newsletter-posts/taokaenoi-the-rags-to-riches-founding-story-of-the-thai-seaweed-snack-loved-around-the-world
  - https://www.todayonline.com/world/founding-taokaenoi-thailands-seaweed-snack-millionaire-itthipat-tob-peeradechapan-faced-his
business_words:
  - seaweed
  - chestnut
  - stall
  - sales
  - debt
levels:
  A2: |
    In 2002, a Thai teenager called Tob learned that his family had a large debt. He left university to earn money. He began to sell hot chestnuts inside big supermarkets. At 19, he had 30 stalls.

    Then the supermarkets moved his stalls outside because of the smoke. Sales fell fast. One day, his girlfriend brought him some fried seaweed. He liked it and learned to make it. Seaweed came in a bag, so any store could sell it. Today, his company, Taokaenoi, sells its snacks in about 40 countries.

    Tob changed his product, but he kept his goal. When your plan stops working, ask what you really wanted. Is there another way to get there? Keep what you learned, and try that way. A plan is only one road to a goal.
  B1: |
    The Thai snack brand Taokaenoi was started by a teenager with a serious problem. In 2002, Itthipat Peeradechapan, known as Tob, found out that his parents owed more than 40 million baht. He left university to help.

    After trying to sell DVD players, he moved on to hot chestnuts. This went well, and by the age of 19 he had 30 stalls inside large supermarkets. Then the stalls were moved outside because of the smoke, and sales dropped sharply. One decision by someone else had broken his business.

    A new idea arrived when his girlfriend brought him some fried seaweed. It took many attempts to get the recipe right. But a snack in a bag makes no smoke and can sit on any shelf. Taokaenoi became the leader in its market and now exports to about 40 countries.

    When a plan fails, it helps to separate the goal from the method. Tob's goal was never to sell chestnuts; it was to help his family. Ask what you were really trying to achieve and why this method failed. Then choose a new one that does not have the same weakness.
  B2: |
    Taokaenoi means "little boss" in Thai, and the name began as a father's joke about his teenage son. The situation behind it was not funny. The family's construction business had collapsed in 1997, and in 2002 the son, known as Tob, discovered that his parents owed more than 40 million baht. He left university in his first year to concentrate on making money.

    An attempt to sell DVD players went nowhere, but roasted chestnuts did much better. By the age of 19, he was running 30 stalls inside large supermarkets across Thailand. Then the stalls were moved outside because of the smoke, and sales collapsed. He had built a business that depended on a few square meters of floor, and that floor belonged to somebody else.

    He might have spent years fighting to get back inside. Instead, when his girlfriend brought him some fried seaweed from her university store, he saw a product without the same weakness. A snack in a bag needs no cook and makes no smoke, so it can be sold from any shelf. After a long struggle with the recipe, he launched it under the old name. The company came to hold about 70 percent of its market and to export to around 40 countries.

    We are often told never to give up, but that advice leaves out the important question of what to hold on to. Tob gave up two products without ever giving up his purpose. When a project of yours hits a wall, write down separately what you are trying to achieve and how you have been trying to achieve it. Be stubborn about the first and flexible about the second.
