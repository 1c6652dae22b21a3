kind: case-study
topic: innovation
icon: emoji-food-beverage
title: Sosro finds a product on the third try
sources:
  - http://muhammadsoleh.blogspot.com/2008/12/cap-botol-tea.html
  - http://indonesiathisday.blogspot.com/2010/03/teh-botol-sosro-founder-dies-at-77.html
  - http://www.thejakartapost.com/news/2005/09/03/local-preference-tea-puts-cocacola-cold-sweat.html
business_words:
  - truck
  - sample
  - pot
  - bottled
levels:
  A2: |
    In 1940, a family in Indonesia started to sell dry tea. Later, they wanted new customers in Jakarta. They went to markets and made free tea for people to try. But it took too long, and people did not want to wait.

    Next, they made the tea first and carried it in big pots. The roads were bad, and the tea spilled in the truck. Finally, they put it in clean glass bottles. People loved it because it was ready to drink. The family began to sell it that way. Teh Botol Sosro became one of the country's favorite drinks.

    Your first plan may not work, and your second may fail, too. Each time, ask exactly what went wrong. Fix that one thing and try again. Small changes can lead to a big idea.
  B1: |
    One of Indonesia's favorite drinks was invented almost by accident. The family behind Sosro began selling dry tea in a small town in 1940. In the 1960s, they tried to win customers in Jakarta by giving out free cups at markets.

    The first attempt failed because making the tea and letting it cool took too long. For the second, the staff prepared it in advance and carried it in large pots. Much of it spilled on the rough roads. On the third try, they poured it into clean glass bottles.

    The bottles were only meant to solve a transport problem, but customers loved tea that was ready to drink. The family realized that this was a product in itself. They named it Teh Botol, which means "bottled tea," and later built a factory to produce it.

    Notice that the family never changed their goal; they only fixed the latest problem. When a plan goes wrong at work, describe the exact reason before you give up. And pay attention if people like your temporary solution more than the thing you were trying to offer.
  B2: |
    Teh Botol Sosro, a sweet tea sold in glass bottles, can be found in almost every corner of Indonesia. Nobody set out to invent it. The family behind the brand had been selling dry tea since 1940, and in the 1960s they were simply trying to introduce it to Jakarta. Their plan was to visit markets and let people taste a free cup.

    It went badly. Boiling the water, making the tea and waiting for it to cool took so long that people lost patience. The staff then tried preparing it in advance and carrying it in large pots, but much of it spilled from the trucks on the rough roads. For their third attempt, they poured it into used glass bottles that had been carefully cleaned.

    This time the samples arrived safely, and something unexpected happened. Customers turned out to be less interested in making the tea at home than in drinking it right away. The family recognized that their transport solution was a product in itself and gave it a name meaning "bottled tea." A factory followed in the 1970s. Decades later, the drink was still the clear leader in its market, despite challenges from both Pepsi and Coca-Cola.

    We often imagine that innovation starts with a brilliant idea, but it frequently starts with an annoying practical problem. What the family did well was to treat each failure as specific information: too slow, then too messy. They also noticed when customers valued something other than what was being sold. If people keep asking for the quick solution that you created for yourself, it may deserve to become the main project.
