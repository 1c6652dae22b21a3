kind: case-study
topic: marketing
icon: ramen-dining
title: How Indomie taught Nigeria to love noodles
sources:
  - https://www.vice.com/en/article/3d9p5y/how-indomie-became-insanely-popular-in-nigeria
  - https://www.okayafrica.com/indomie-unpacking-a-nigerian-tradition/
  - https://managingnigeria.com/2024/07/08/the-economic-revolution-of-nigeria-through-indomie-noodles/
  - https://awpnetwork.com/2015/12/22/nigeria-how-one-company-defied-the-odds-and-is-grossing-almost-1-billion-in-revenue/
  - https://newsheadline247.com/how-indomie-became-nigerias-most-dominant-noodle-brand
  - https://www.awarenessng.com/news/details/2308/how-the-humble-noodle-is-taming-mighty-nigeria
  - https://thepeopleofasia.com/blog/how-indomie-became-wildly-popular-in-nigeria
business_words:
  - noodle
  - percent
  - partner
  - truck
levels:
  A2: |
    Indomie is a brand of instant noodles from Indonesia. In 1988, a partner company began to sell it in Nigeria. Most people there did not eat noodles. They liked rice and other local food. The new product looked very strange to them.

    The company was patient. Over time, it made noodles that tasted like local food. It built a factory in Nigeria to keep the price low. It also bought trucks to take the noodles to small shops. Today, many people there call all noodles "Indomie."

    When people do not use your idea, ask three questions. Do they know what it is? Is it cheap enough? Is it easy to get? Work on each problem, one by one. And give people time, because a new habit grows slowly.
  B1: |
    When Indomie instant noodles arrived in Nigeria from Indonesia in 1988, there was no competition. Unfortunately, there were no customers either. Noodles were not part of the local diet, so most families had no reason to buy them.

    The companies behind the brand worked on three problems. To make the food familiar, they developed flavors that were based on popular local dishes. To keep it cheap, they opened a factory in Nigeria in the middle of the 1990s. To make it easy to find, they bought trucks and built their own delivery system.

    It took many years, but noodles slowly became an everyday meal across the country. By 2019, Indomie had about 74 percent of the market, although at least 15 other brands had appeared. Many Nigerians use its name for any kind of noodle.

    If nobody is asking for your idea, that does not prove that it is bad. People cannot want something they have never tried. Let them experience it, keep the cost of starting low and put it where they already are. Then be patient, because habits change more slowly than plans.
  B2: |
    Market research would probably have advised against selling instant noodles in Nigeria in 1988. Incomes were low, and noodles were not part of the local diet. Nevertheless, a trading group called Tolaram began importing the Indonesian brand Indomie. It reasoned that a growing population, increasingly living in cities, would welcome a meal that was cheap and quick to prepare.

    Creating that market meant solving three separate problems. People had to accept the food, so in time they were offered flavors based on dishes that they already knew. They had to be able to afford it, so the partners opened a factory in Nigeria in the middle of the 1990s, even investing in their own electricity and water treatment. Finally, they had to be able to find it, which required warehouses and hundreds of trucks to supply neighborhood shops.

    Progress took many years, but noodles gradually turned from a foreign curiosity into an everyday meal. Success attracted at least 15 competing brands, yet in 2019 Indomie still held about 74 percent of the market. For many Nigerians, its name has simply become the word for noodles, whoever makes them.

    The same three problems appear whenever you introduce something unfamiliar at work, such as a new tool or process. Colleagues may not understand it, may feel that it costs too much effort, or may not be able to find it when they need it. Solving only one of these is rarely enough. Before deciding that people just dislike change, check all three, and remember that letting someone try a thing is more persuasive than describing it.
