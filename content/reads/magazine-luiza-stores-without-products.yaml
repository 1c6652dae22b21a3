kind: case-study
topic: customers
icon: devices
title: Magazine Luiza opens stores with nothing to take home
sources:
  - https://atelier.bnpparibas/en/retail/article/retailing-brazil-virtual-store-business-model-gain-ground
  - https://www.estadao.com.br/noticias/geral,magazine-luiza-quer-faturar-r1-bi-com-lojas-virtuais-em-2014,964230
  - https://hbswk.hbs.edu/item/how-magazine-luiza-courts-the-poor
business_words:
  - percent
  - sales
  - salesperson
  - virtual
levels:
  A2: |
    Magazine Luiza sells things for the home in Brazil. It wanted to reach small towns, but a big store there cost too much. In 1992, it tried something new. It opened a small store with almost no products.

    Customers looked at pictures on a screen and ordered what they liked. This was strange for many people. So a salesperson sat with them and helped. The stores also had cooking classes and other friendly events. People learned to trust this way of shopping. By 2012, there were 106 of these stores.

    New tools can make people nervous. If your team has a new system, do not only send an email about it. Sit next to people the first time they use it. A friendly face makes a new thing much easier to try.
  B1: |
    Years before most people had heard of online shopping, a Brazilian chain was already selling through screens. Magazine Luiza wanted to serve small towns, which other big chains were leaving because they saw no profit there. In 1992, it opened its first "virtual store," which kept no goods to take home.

    Customers chose from pictures on a computer, and their orders were delivered later. Many had never bought anything that way, so the company did not leave them alone with the machine. A salesperson helped with each order, in a real shop that they could come back to.

    The stores also offered cooking classes and other events for the people of the town. They became part of the community. By 2012, there were 106 of them, and each one cost much less to open than a normal store.

    When people refuse to use a new system, we often think that they need better instructions. What they may really need is someone to trust. Offer to do the first task together, and tell them who to ask if something goes wrong. After a few good experiences, most will continue by themselves.
  B2: |
    In 1992, when hardly anyone had heard of online shopping, the Brazilian chain Magazine Luiza opened a store that kept no goods in stock. The reason was practical. The company wanted to serve small towns, where other chains believed that there was not enough demand to support a building full of furniture and refrigerators. A small room with a few screens, however, could offer the same range at a much lower cost.

    The difficulty was trust. Customers were being asked to pay for something expensive that they could not touch, using a machine that many had never operated. So the company kept the most familiar part of shopping in place. A salesperson went through the pictures with each customer and placed the order, and there was a real door to come back to if anything went wrong.

    These "virtual stores" gradually became part of local life. They held cooking classes and other events, and people came in simply to spend time together. By 2012, there were 106 of them, and each needed only 15 percent of the investment of a traditional store. The company had been teaching its customers to shop through a screen for twenty years.

    Organizations often introduce technology in order to remove the human contact, and then wonder why nobody uses it. People can cope with a new tool or with being left alone, but both at once is a lot to ask. If you are moving clients or colleagues to a new system, plan for a period in which a real person guides them through it. That help is not a sign that the system has failed.
