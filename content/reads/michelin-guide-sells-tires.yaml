kind: case-study
topic: marketing
icon: restaurant
title: Why a tire company gives stars to restaurants
sources:
  - https://www.slashgear.com/1864937/michelin-tire-company-star-restaurant-rating-system-how-connected-explained/
  - https://www.michelin.com/eng/innovation/fields-of-innovation/mobility-solutions/1900-First-Michelin-Guide2
  - https://nzherald.co.nz/whanganui-chronicle/news/museum-notebook-the-origin-of-michelin-stars/Y6IRYMM46ZBR5OFZ2METZDINQ4
  - https://argia.eus/en/argia-astekaria/2439/gurpilak-saltzeko-ideia-biribila-jatetxe-gida-ezagunenaren-jatorri
business_words:
  - tire
  - guide
levels:
  A2: |
    Michelin makes tires. It also gives stars to the best restaurants. How did that happen? In 1900, there were only about 3,000 cars in France. Driving was difficult, so people did not go far. They did not need many new tires.

    The two Michelin brothers made a free guide for drivers. It showed where to get gas, repair a car and find a hotel. They printed 35,000 copies. With the guide, people could take longer trips. Later, the guide added restaurants, and the first stars came in 1926.

    The brothers did not just say, "Buy our tires." They helped people enjoy driving. You can do the same. What questions do your customers often ask? Write down clear answers and share them for free. People remember who helped them.
  B1: |
    Top chefs dream of winning a star from Michelin, a company that makes tires. The connection goes back to 1900, when France had only about 3,000 cars. Fuel was hard to find, and a long drive was a real adventure.

    The Michelin brothers understood that people would buy more tires only if they drove more. So they published a guide that made travel easier. It listed garages, hotels and places to buy fuel, and it explained how to change a tire. In the first year, they gave away 35,000 copies.

    The guide became so useful that from 1920 the company was able to sell it. In 1926, it began marking good restaurants with a star. Now drivers had more than information; they had a reason to travel to another town.

    Instead of asking how to sell more, ask what stops people from needing your product. Perhaps they find it hard to get started or do not know what is possible. A short, honest guide can remove that problem. It also makes you the person they think of when they are ready to buy.
  B2: |
    One of the highest honors in cooking is awarded by a tire company. This makes little sense until you picture France in 1900, when the whole country had only about 3,000 cars. Mechanics were rare, fuel was difficult to find, and any long journey was an adventure. For the Michelin brothers, the real obstacle was not a rival brand but the fact that people hardly drove.

    Their response was a small guide, of which they gave away 35,000 copies. It listed garages, hotels and places to buy fuel, using simple symbols that even foreign tourists could understand, and it explained how to deal with a damaged tire. Every page made a trip seem a little less risky. More trips would mean more worn tires, and the name on the cover would be the first that drivers remembered.

    Guides to other countries soon followed. By 1920, the book was valued enough for the company to start charging for it, and in 1926 it began marking good restaurants with a star. Having made travel easier, Michelin was now giving people a reason to set out. More than a century later, the guide is still published, while nearly all the advertisements of its time have been forgotten.

    The approach works because the help is real, whether or not the reader buys anything. Think about what your customers are trying to do and where they get stuck, even if that point seems far from your product. A clear answer to a common question can keep working for years. The same applies among colleagues, where the author of a really useful guide soon becomes known as the expert.
