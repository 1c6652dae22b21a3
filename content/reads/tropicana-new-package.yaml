kind: case-study
topic: marketing
icon: shopping-basket
title: The juice box nobody could find
sources:
  - https://ageconsearch.umn.edu/record/104330
  - https://freakonomics.com/2009/04/orange-juice-black-eye/
  - https://www.aol.com/2009/02/25/tropicana-listens-to-consumers-brings-back-old-oj-box/
business_words:
  - package
  - percent
  - straw
  - sales
  - shelf
  - shopper
levels:
  A2: |
    Tropicana is a popular orange juice in the United States. For years, its package showed an orange with a straw in it. In January 2009, the company changed the design. The new package was clean and modern. It showed a glass of juice.

    The juice was the same, but shoppers could not find it. They were looking for the orange. Some thought that the new package was a cheap store brand. Sales fell by 20 percent. After less than two months, the company decided to bring the old design back.

    You may be bored with something that you see every day at work. But other people may need it to stay the same. Before you change a form or a page, ask how they use it. Then test your idea with a few of them.
  B1: |
    For years, Americans found Tropicana juice by looking for one picture: an orange with a straw in it. In January 2009, the company replaced it with a simple, modern design that showed a glass of juice.

    The product inside had not changed, but shoppers were confused. One writer described searching the shelves for several minutes. Even at home, he thought that he had bought the supermarket's own cheap brand. Sales dropped by 20 percent, and at the end of February the company announced that the old package would return.

    A study later estimated that the change had cost $27 million. The new design may have looked good in a meeting room. But people in a supermarket do not study packages; they reach for what they recognize.

    Keep this in mind before you improve a form, a shared folder or a monthly report. You may be tired of how it looks, while others depend on knowing where everything is. Ask a few users to find something in the new design, and watch them. If it goes badly, change it back quickly.
  B2: |
    In January 2009, Tropicana gave its most important orange juice a fresh look. The old package, which showed an orange with a straw stuck in it, was replaced by a clean, modern design featuring a glass of juice. It was part of a new advertising campaign, and the drink itself stayed exactly the same. It is hard to imagine a change that would seem safer.

    Shoppers, however, had been using that orange as a signal. Without it, many could not spot their usual juice. One writer described searching the shelves for several minutes and still believing, when he got home, that he had bought the supermarket's own cheap brand. Sales fell by 20 percent compared with the same period a year earlier.

    To its credit, the company did not spend a year defending the decision. At the end of February, it announced that the old package would return. Even so, researchers later estimated that those few weeks had cost $27 million. The mistake was not necessarily that the new design was ugly. It was that a package is judged slowly and alone in a meeting room, but chosen in seconds from a crowded shelf.

    The people who make something are always the first to get bored with it. Before you redesign a report, rename the shared folders or move the buttons on a form, find out which details others rely on to find their way. Test the new version in realistic conditions by giving someone a task, instead of asking whether they like it. And keep the old version within reach, so that going back is quick and cheap.
