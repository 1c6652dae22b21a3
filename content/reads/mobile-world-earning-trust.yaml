kind: case-study
topic: customers
icon: smartphone
title: Mobile World learns to earn trust
sources:
  - https://business-standard.com/amp/article/international/everyone-laughed-at-me-how-a-street-vendor-s-son-became-vietnam-tycoon-118061300143_1.html
  - https://saigoneer.com/society/society-categories/13610-from-gadgets-to-groceries-the-story-of-the-gioi-di-dong-founder-nguyen-duc-tai
  - http://nghean24h.vn/tu-con-trai-nguoi-ban-hang-rong-den-ong-chu-the-gioi-di-dong-a529185.html
  - https://baohatinh.vn/ong-chu-the-gioi-di-dong-cau-chuyen-truyen-cam-hung-cua-mot-ty-phu-tu-than-post156356.html
business_words:
  - location
levels:
  A2: |
    In 2003, few people in Vietnam had the money for a mobile phone. Nguyen Duc Tai wanted to change that. He left his job and opened three shops in small streets. After a few months, he had to close them. The locations were bad, and people did not trust the shops.

    In 2004, he tried again with some friends. They called the new company Mobile World. It opened stores on big streets, where customers felt sure that the phones were real. By 2018, his company was the biggest phone seller in the country.

    You know that you are honest, but a new customer does not. What can you show them? A clear price, a real address and a quick answer all help.
  B1: |
    In 2003, mobile phones were still too expensive for most people in Vietnam. Nguyen Duc Tai, who was a director at a phone company, believed that this could change one day. He left his job to start a business of his own.

    He opened three small shops in narrow side streets. They failed within months, because the locations were poor and customers did not trust them. It was a hard start, but it was not the end of his plan. In 2004, he tried again with a group of friends, and they started Mobile World.

    A phone was an expensive thing to buy, and people needed to feel safe. So the company opened proper stores on main streets, where customers could be confident about quality and origin. By 2018, it had over 1,000 stores and about 45 percent of the market.

    When people do not accept a good offer, we often lower the price. But the real problem may be fear. Ask what a stranger might worry about before working with you. Then give them proof that they can see for themselves.
  B2: |
    Nguyen Duc Tai came from a poor family in Ho Chi Minh City, where his mother sold food on the street. By 2003, he was a director at a phone company, in a country where only senior managers and the rich could afford a mobile phone. Believing that this could change, he left his job to start a business of his own.

    His first attempt went badly. He opened three small shops in narrow side streets of the city, and they failed within months. The locations were poor, and customers had little confidence in the shops. In 2004, he tried again, this time with a group of friends, and together they set up Mobile World.

    To succeed, he had to understand not only what customers wanted but also what they feared. A phone was a major purchase, and buyers needed to be sure of its quality and of where it had come from. The company therefore developed a chain of stores on main streets, where people could feel secure about both. By 2018, it was the largest phone seller in Vietnam, with over 1,000 stores and about 45 percent of the market.

    It is easy to forget how risky you look from the outside, because you already know that you will keep your promises. A new client has only small signals to go on, such as how quickly you reply and whether your documents contain mistakes. If a good offer is being refused, resist cutting the price. Find out what the person is afraid of, and provide evidence that answers it.
