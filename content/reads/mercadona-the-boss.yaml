kind: case-study
topic: customers
icon: local-grocery-store
title: At Mercadona, the customer is "the boss"
sources:
  - https://www.laprovincia.es/economia/2021/12/05/mercadona-mejora-calidad-traves-jefes-60342833.html
  - https://fyh.es/mercadona-abrira-centro-co-innovacion-en-portugal-para-conocer-gustos-del-consumidor
  - https://www.directoalpaladar.com/n/como-sabe-mercadona-que-te-gusta-asi-hace
  - https://www.levante-emv.com/economia/2019/06/20/82--innovaciones-mercadona-aguanta/1891592.html
  - https://www.lavozdigital.es/espana/comunidad-valenciana/abci-laboratorio-mercadona-prueba-clientes-productos-hacendado-201903121833_noticia.html
  - https://financialfood.es/mercadona-refuerza-su-expansion-en-portugal-con-una-inversion-de-dos-millones-de-euros/
business_words:
  - percent
  - session
levels:
  A2: |
    Mercadona is a big supermarket company in Spain. Its workers have a special name for the customer: "the boss." And the company asks the boss before it sells something new.

    It has special centers with kitchens and washing machines, just like a home. Customers come in to cook, clean and taste. The staff watch and ask questions. Then they improve the product. In 2018, there were 9,000 of these meetings, and 300 new products came from them. The company says that most of its new products are still in stores a year later.

    Are you making something for other people, like a new form or a guide? Do not wait until it is finished. Invite two or three of them to try it now. It is much easier to change things early.
  B1: |
    Inside the Spanish supermarket chain Mercadona, customers are called "the boss." This could be just a nice phrase, but since 2011 the company has had a system for taking the boss's orders.

    It runs special centers that copy parts of a store and parts of a home. There are kitchens for cooking rice and washing machines for testing soap. Customers come in and use products as they normally would, while specialists watch and ask questions. The results go to the factories that make the products.

    In 2018, the company held 9,000 of these sessions, which led to 300 new products. It says that 82 percent of the things it launches are still on sale a year later. Before opening stores in Portugal, it opened a center there first, to learn about local tastes.

    We usually ask for opinions when the work is finished, and by then we only want to hear praise. Bring people in earlier, while changes are still cheap. Give them a real task to do, not just something to look at. What they do will often tell you more than what they say.
  B2: |
    Many companies claim that the customer is in charge. The Spanish supermarket chain Mercadona goes as far as referring to customers as "the boss" in its everyday language, and since 2011 it has had a method for finding out what the boss wants. Instead of developing a product and then trying to persuade people to buy it, the company invites them in at the beginning.

    The work takes place in special centers that reproduce parts of a supermarket and parts of a home. Customers cook rice in real kitchens and test soap in real washing machines, with a specialist beside them. This reveals things that a survey would miss, since people seldom remember their own small habits and frustrations. What is learned goes to the suppliers who make the company's own brands.

    In 2018 alone, there were 9,000 such sessions, resulting in 300 new products. According to the company, 82 percent of what it launches is still on the shelves more than a year later. It followed the same approach when it expanded into Portugal. A center opened there in 2017, two years before the first store, so that it would not have to assume that its neighbors shopped and ate in the same way.

    You do not need a special building to copy the idea. If you are preparing a new form, guide or process, ask two or three future users to complete a real task with an early version while you watch. Do it when the work is still rough enough that you will not mind changing it. Comments collected the day before the launch are not really research; they are a request for approval.
