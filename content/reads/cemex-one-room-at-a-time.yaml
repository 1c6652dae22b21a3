kind: case-study
topic: customers
icon: foundation
title: Cemex asks what it does not know
sources:
  - https://www.iadb.org/en/news/idb-support-expansion-cemex-microfinance-program-low-income-families
  - https://bipiz.org/fr/bonnes-pratiques/cemex-permet-aux-plus-demunis-de-construire-une-maison-a-moindre-cout-.html
  - https://nextbillion.net/news/making-housing-more-affordable-in-mexico/
  - https://www.basisconsulting.mx/patrimonio-hoy
  - http://mirror.unhabitat.org/content.asp?cid=9123&catid=292&typeid=2
  - http://www.4-traders.com/CEMEX-SAB-DE-CV-6492888/news/Cemex-SAB-de-CV--Patrimonio-Hoy-A-Home-for-Everyone-21162849/
business_words:
  - cement
  - architect
  - program
levels:
  A2: |
    Cemex is a big cement company in Mexico. Many poor families there build their own homes. In the 1990s, business was bad, but many of these families kept buying. The company did not know why. So it went to study them.

    Building a home was very slow for them. They had little money, and they could not borrow from a bank. They also needed good advice. So Cemex started a new program. Families paid a little every week. They got materials, a fixed price and advice from an architect. They could build much faster.

    It is all right to say, "I don't know." It is the first step to learning. Ask your customers what they are trying to do. They may need more from you than just your product.
  B1: |
    In the 1990s, the Mexican cement company Cemex noticed something unusual. During a crisis, its sales fell sharply, but they fell much less among poor families who build their own homes. It set out to learn why.

    Such families build a little at a time, whenever they have some extra money, because they cannot borrow from banks. Working in this way is very slow, and both money and material are wasted. Cheaper cement alone would not have solved these problems.

    So the company created a program in which families pay a small amount every week. In return, they get materials at a fixed price, delivered when they are ready to use them. An architect helps them plan one room at a time. By 2015, the program had helped over two million people in Latin America.

    At work, we often feel that we must appear to know the answer. But a team that pretends to understand its customers stops asking questions. Make a list of what you are only guessing about them. Then go and find out what happens after they buy.
  B2: |
    A number that nobody can explain is often worth a closer look. In the 1990s, during a severe economic crisis in Mexico, the cement producer Cemex saw its sales to the formal building industry fall by half. Sales to poor families, who build their own homes, fell by only 10 to 20 percent. These people were already buying a large share of its product, and the company set out to understand them.

    Cement was the least of their problems. Such families have no access to credit from banks, so they add to their homes a little at a time, whenever there is some extra money. Building in this way is extremely slow, and both money and materials are wasted. What they needed was not a cheaper bag but a finished room.

    The program that Cemex created was built around that goal. Families make a small weekly payment, prices are frozen for 70 weeks, and materials are stored until they are needed. An architect helps to plan the house one room at a time. According to the company, this cuts the building time by about two thirds, and by 2015 more than two million people in Latin America had benefited.

    None of this would have been discovered by managers who felt that they already understood the market. Admitting ignorance is uncomfortable, particularly for experienced people, but it gives everyone permission to ask basic questions. At the start of your next project, try listing what the team knows about the customer and what it merely assumes. The second list is usually longer, and it is where the opportunities are.
