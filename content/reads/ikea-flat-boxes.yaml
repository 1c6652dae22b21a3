kind: case-study
topic: operations
icon: table-restaurant
title: The table that did not fit in the car
sources:
  - https://www.curbed.com/2013/7/18/10218526/ikea-to-bring-back-table-that-began-flatpack-revolution
  - https://www.gizmodo.com.au/2013/07/ikea-resurrects-the-little-table-that-inspired-ikea-as-you-know-it/
  - https://www.uberkreative.com/blog/ikea-relaunches-table-began-%E2%80%98flatpack-revolution%E2%80%99
business_words:
  - flat
  - designer
  - truck
levels:
  A2: |
    IKEA is a furniture company from Sweden. It tells this story about its early days. In 1956, one of its designers needed to take a small table to a photographer. The table did not fit in his car. So he took off the legs and put them back on later.

    His boss loved the idea. Why not sell furniture in pieces? Flat boxes need less space in trucks and stores. Customers can take them home and build the furniture themselves. This keeps prices low. Today, IKEA is famous for its flat boxes.

    You probably have some small tricks that make your job easier. Do not keep them secret. Other people may have the same problem every day. Tell your team what you do. One small idea can save everyone a lot of time.
  B1: |
    IKEA did not always sell its furniture in flat boxes. According to the Swedish company's own story, that began in 1956. A young designer named Gillis Lundgren was taking a small table to be photographed, and it would not fit in his car. He took off the legs and attached them again when he arrived.

    That could have been the end of it. However, the company's founder saw something bigger in the idea and brought in three new designers to work on it. If one table was difficult to move, so were all the others.

    A finished table is mostly empty space, and a company pays to store and transport that space. In a flat box, the same table takes up much less room. Customers can carry it home themselves. They have to do some work, but they get a lower price.

    Most offices are full of clever little tricks that only one person knows. When you find a way around a problem, ask how often the same problem happens to others. Then spend five minutes showing your team. A personal trick becomes much more valuable when it turns into the normal way of working.
  B2: |
    Anyone who has spent an evening building a bookcase can blame a small table with three legs. As IKEA tells the story, a young designer named Gillis Lundgren was taking it to be photographed in 1956 when he found that it would not fit in his car. He removed the legs, loaded the pieces and put them back together when he arrived.

    People solve problems like this every day and think no more about it. What made the difference was that the company's founder recognized a general principle and brought in three new designers to work on it. Until then, IKEA had been a fairly ordinary seller of cheap furniture. From that point on, more and more of its products were designed from the start to be packed flat.

    The advantages go well beyond fitting into a car. A finished table consists mostly of air, and somebody has to pay for that air in every truck and warehouse along the way. Flat boxes can be piled up, so storing and transporting them costs less. The last step of manufacturing moves to the customer's living room, and in return the customer pays a lower price and can take the product straight home.

    In most workplaces, useful tricks stay with the person who invented them. Someone has a list that prevents a common error, or a quicker way to prepare the monthly figures, and nobody else knows. Try asking at your next team meeting what annoying problem each person has found a way around. Then ask the question that IKEA asked: what would happen if we did this every time, and planned for it from the beginning?
