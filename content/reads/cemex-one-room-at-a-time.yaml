kind: case-study
topic: customers
icon: foundation
title: Cemex admits what it does not know
sources:
  - https://www.basisconsulting.mx/patrimonio-hoy
  - https://vdocuments.mx/latin-america-the-caribbean-mexico-united-states-gro-america-the-caribbean.html
  - https://ssir.org/articles/entry/block_by_block
  - http://mirror.unhabitat.org/content.asp?cid=9123&catid=292&typeid=2
  - http://www.4-traders.com/CEMEX-SAB-DE-CV-6492888/news/Cemex-SAB-de-CV--Patrimonio-Hoy-A-Home-for-Everyone-21162849/
  - https://slideplayer.com/slide/8507779
business_words:
  - cement
  - architect
  - program
levels:
  A2: |
    Cemex is a big cement company in Mexico. Many poor families there build their own homes. In the 1990s, the company said something unusual. It said that it did not understand these customers. Then it went to study them.

    It learned that one room could take four years to build. It was hard to save money. People also had no plan and no safe place to keep materials. So Cemex started a new program. Families paid a little every week. They got materials, a fixed price and advice from an architect. They could build much faster.

    It is all right to say, "I don't know." It is the first step to learning. Ask your customers what they are trying to do. They may need more from you than just your product.
  B1: |
    In the 1990s, the Mexican cement company Cemex made an unusual statement. It admitted that it had no idea how to serve the millions of poor families who build their own homes. Then it set out to learn.

    It found that a single room typically took four years. Families found it hard to save and could not borrow from banks. Prices kept changing, and without good plans or storage, about 30 percent of the material was wasted. Cheaper cement alone would not have solved these problems.

    So the company created a program in which families pay a small amount every week. In return, they get materials at a fixed price, delivered when they are ready to use them. An architect helps them plan one room at a time. By 2015, the program had helped over two million people in Latin America.

    At work, we often feel that we must appear to know the answer. But a team that pretends to understand its customers stops asking questions. Make a list of what you are only guessing about them. Then go and find out what happens after they buy.
  B2: |
    Large companies seldom announce their ignorance, but Cemex did so formally. In the 1990s, during a severe economic crisis in Mexico, the cement producer declared that it had no idea how to reach the millions of poor families who build their own homes. These people were already buying its product, a little at a time, through small stores. The company simply knew almost nothing about them.

    When it studied their lives, it discovered that cement was the least of their problems. Adding one room typically took four years. Families had irregular incomes and no access to credit, and the price of materials could jump at any time. With no technical advice and nowhere to store what they had bought, they wasted about 30 percent of it. What they wanted was not a cheaper bag but a finished room.

    The program that Cemex created was built around that goal. Families make a small weekly payment, prices are frozen for 70 weeks, and materials are stored until they are needed. An architect helps to plan the house one room at a time. According to the company, this cuts the building time by about two thirds, and by 2015 more than two million people in Latin America had benefited.

    None of this would have been discovered by managers who felt that they already understood the market. Admitting ignorance is uncomfortable, particularly for experienced people, but it gives everyone permission to ask basic questions. At the start of your next project, try listing what the team knows about the customer and what it merely assumes. The second list is usually longer, and it is where the opportunities are.
