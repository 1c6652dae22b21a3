kind: case-study
topic: strategy
icon: shopping-cart
title: Why Aldi sells so few things
sources:
  - https://www.fox4news.com/news/why-are-aldi-prices-so-low
  - https://www.simplemost.com/7-things-you-dont-know-about-aldi/
business_words:
  - cart
  - item
  - employee
  - shelf
levels:
  A2: |
    Aldi is a supermarket company from Germany. It is famous for low prices. A normal American supermarket sells about 40,000 items. An Aldi store there sells only about 1,700. It chooses the most popular ones.

    The stores save money in many small ways. Food stays in its boxes, so workers can fill the shelves quickly. There is no music, because music costs money. Customers put in a coin to use a shopping cart. They get it back when they return the cart. So nobody has to collect carts outside.

    Each idea is small, but they all have the same goal. What is the main goal of your team? Say it in a few words. Then use it when you make small choices. A clear goal helps you say no.
  B1: |
    Walk into an Aldi supermarket in the United States, and you will notice what is missing. There are only about five aisles, and no music is playing. A traditional store offers around 40,000 items, while Aldi has about 1,700.

    None of this is an accident. The company, which began in Germany, wants to keep prices low, and nearly every detail serves that goal. It sells only the most popular sizes and flavors, mostly under its own brands. Products go on the shelves in the boxes they arrived in, which saves hours of work.

    Customers help, too. They put in a coin to take a shopping cart and get it back when they return the cart. As a result, employees do not have to collect carts from the parking lot. Even the silence saves money, because stores must pay to play music.

    A good strategy tells you what not to do. If your team tries to be the fastest, the cheapest and the most personal, every decision becomes an argument. Agree on the one thing that matters most, and small choices will get much easier.
  B2: |
    Most supermarkets compete by offering more: more brands, more flavors and more services. Aldi, which began in Germany, has grown by offering less. A traditional American supermarket carries around 40,000 items, whereas an Aldi store in the same country has about 1,700, arranged in roughly five aisles. The company stocks only what sells well, and most of these products are its own brands.

    The limited choice is just the beginning. Products are displayed in the boxes in which they were delivered, so employees do not have to put them on the shelves one by one. Digital price signs remove the need to print and change labels. There is no background music, since playing it would mean paying a fee. Customers even leave a coin to take a shopping cart, which encourages them to bring it back themselves.

    None of these savings would matter much alone, and any competitor could copy one of them tomorrow. Their power comes from the fact that they all point in the same direction. Aldi accepts that some people will be disappointed when they cannot find a favorite product. In exchange, it can keep one clear promise to everyone else, which is that the bill will be low.

    Many teams say that they have a strategy when what they really have is a list of wishes. A useful test is to ask what you have decided to be less good at. If speed matters most, you may have to give up beautiful reports; if accuracy comes first, some answers will take longer. Once that choice is made openly, people can handle dozens of small decisions without asking the boss.
