kind: case-study
topic: innovation
icon: ramen-dining
title: How Nissin put noodles in a cup
sources:
  - https://rhymes4ourtimes.com/cup-noodles-turn-45-the-revolutionary-ramen-creation
  - https://www.ramen-culture.com/part-ii-instant-ramen
  - http://www2.ljworld.com/news/2007/jan/07/cup_noodle_creator_dies/
  - https://recipes.howstuffworks.com/cup-noodles.htm
business_words:
  - noodle
  - chopstick
levels:
  A2: |
    Momofuku Ando started the Japanese food company Nissin. In 1958, he invented instant noodles. People put them in a bowl, added hot water and ate them with chopsticks. In 1966, he went to the United States to sell them.

    There, he saw something surprising. The supermarket staff had no bowls or chopsticks. They broke the noodles and put them in paper cups. Then they added hot water and ate with forks. Ando did not say that they were wrong. He went home with a new idea. In 1971, Nissin began to sell noodles in a cup.

    Other people do not have your tools or your habits. Watch someone use your product, or even your form. Do not help or explain. You will see what you need to change, and you may get a new idea.
  B1: |
    Momofuku Ando, the founder of Nissin, invented instant noodles in 1958, after a year of experiments behind his house. They were a great success in Japan. When sales began to slow down, he looked for a new market in the United States.

    On a visit in 1966, he offered his product to supermarket staff. It was designed for a deep bowl and chopsticks, and they had neither. So they broke the noodles in half, put them in paper cups, added hot water and ate with forks.

    Ando could have explained the correct way to eat them. Instead, he realized that his product depended on things that many people did not own. In 1971, Nissin launched noodles in a cup that was the package, the pot and the bowl. They are now sold in more than 80 countries.

    Everything that we make expects something from the user. Your report may need a large screen, or your instructions may use words that only your team knows. The fastest way to find out is to watch someone from outside. When they do it "wrong," stay quiet and take notes.
  B2: |
    Momofuku Ando had already changed the way Japan ate before he had his second great idea. In 1958, after a year of experiments in a small building behind his house, he had invented instant noodles. By the middle of the 1960s, however, the Japanese market was crowded and sales at his company, Nissin, were falling. He traveled to the United States in 1966 to look for new customers.

    His product assumed that everyone had a deep bowl and a pair of chopsticks, an assumption so natural in Japan that it was invisible. The American supermarket staff who tried it had neither. They simply broke the noodles in half, dropped them into paper cups, poured in hot water and ate them with forks.

    A less curious inventor might have corrected them, or concluded that Americans were not ready for noodles. Ando saw that they had just shown him how to make the product work anywhere. In 1971, Nissin launched noodles in a cup that served as package, cooking pot and bowl all at once. An idea inspired by foreign customers became popular at home too, and it is now sold in more than 80 countries.

    Whatever you produce at work contains hidden assumptions of its own. A report may assume a large screen, although your director reads it on a phone, and a form may assume knowledge that new employees do not have. You cannot find these by thinking harder, because they are precisely what you take for granted. Give your work to someone from outside the team, watch what they do with it and resist the urge to explain.
