kind: case-study
topic: customers
icon: devices
title: Magazine Luiza opens stores with nothing to take home
sources:
  - http://podevideo.blogspot.com/2005/05/lojas-virtuais-aceleram-crescimento-do.html
  - http://artigos.netsaber.com.br/resumo_artigo_69190/artigo_sobre_magazine-luiza-e-o-conceito-de-lojas-virtuais-locais
  - https://www.passeidireto.com/arquivo/1020883/canal-eletronico/7
business_words:
  - percent
  - sales
  - salesperson
  - virtual
levels:
  A2: |
    Magazine Luiza sells things for the home in Brazil. It wanted to reach small towns, but a big store there cost too much. In 1992, it tried something new. It opened a small store with almost no products.

    Customers looked at pictures on a screen and ordered what they liked. This was strange for many people. So a salesperson sat with them and helped. Later, the stores also had free internet and computer classes. People learned to trust this way of shopping. By 2005, there were 44 of these stores.

    New tools can make people nervous. If your team has a new system, do not only send an email about it. Sit next to people the first time they use it. A friendly face makes a new thing much easier to try.
  B1: |
    Years before most people had heard of online shopping, a Brazilian chain was already selling through screens. Magazine Luiza wanted to serve towns with fewer than 50,000 people, where a normal store would lose money. In 1992, it opened its first "virtual store," which kept no goods to take home.

    Customers chose from pictures on a computer, and their orders were delivered later. Many had never bought anything that way, so the company did not leave them alone with the machine. A salesperson helped with each order, in a real shop that they could come back to.

    Over time, the stores also offered free internet access and classes in cooking and computers. They became part of the community. By 2005, there were 44 of them, and about 12 percent of the company's sales were made through screens.

    When people refuse to use a new system, we often think that they need better instructions. What they may really need is someone to trust. Offer to do the first task together, and tell them who to ask if something goes wrong. After a few good experiences, most will continue by themselves.
  B2: |
    In 1992, when hardly anyone had heard of online shopping, the Brazilian chain Magazine Luiza opened a store that kept no goods in stock. The reason was practical. The company wanted to reach towns of fewer than 50,000 people, where there was not enough demand to support a building full of furniture and refrigerators. A small room with a few screens, however, could offer the same range at a much lower cost.

    The difficulty was trust. Customers were being asked to pay for something expensive that they could not touch, using a machine that many had never operated. So the company kept the most familiar part of shopping in place. A salesperson went through the pictures with each customer and placed the order, and there was a real door to come back to if anything went wrong.

    These "virtual stores" gradually became part of local life. From 2000, they offered free internet access with instructors on hand, and they provided space for courses in cooking and computing. By 2005, there were 44 of them, and about 12 percent of the company's sales were made either there or on its website. It had been teaching its customers to shop through a screen for more than a decade.

    Organizations often introduce technology in order to remove the human contact, and then wonder why nobody uses it. People can cope with a new tool or with being left alone, but both at once is a lot to ask. If you are moving clients or colleagues to a new system, plan for a period in which a real person guides them through it. That help is not a sign that the system has failed.
