kind: case-study
topic: customers
icon: smartphone
title: Mobile World learns to earn trust
sources:
  - https://business-standard.com/amp/article/international/everyone-laughed-at-me-how-a-street-vendor-s-son-became-vietnam-tycoon-118061300143_1.html
  - https://saigoneer.com/society/society-categories/13610-from-gadgets-to-groceries-the-story-of-the-gioi-di-dong-founder-nguyen-duc-tai
  - http://www.vneconomictimes.com/article/business/proven-performer
  - http://nghean24h.vn/tu-con-trai-nguoi-ban-hang-rong-den-ong-chu-the-gioi-di-dong-a529185.html
  - https://baohatinh.vn/ong-chu-the-gioi-di-dong-cau-chuyen-truyen-cam-hung-cua-mot-ty-phu-tu-than-post156356.html
  - https://e.vnexpress.net/news/business/vietnam-s-leading-mobile-retailer-eyes-asean-expansion-3378056.html
business_words:
  - choice
  - location
levels:
  A2: |
    Nguyen Duc Tai wanted to buy a phone for his wife. He went to two shops in Vietnam, but each had only one or two to choose from. He had the money, and he could not spend it. That gave him a business idea.

    He tried three small shops and then a website, Mobile World. It did not go well. People did not trust a website or a tiny shop. So he changed the plan. He opened stores on big streets, where customers felt sure that the phones were real. By 2018, his company was the biggest phone seller in the country.

    You know that you are honest, but a new customer does not. What can you show them? A clear price, a real address and a quick answer all help.
  B1: |
    The idea for Mobile World came from a failed shopping trip. Nguyen Duc Tai wanted to buy his wife a phone for the Lunar New Year. He tried two shops, and each had only one or two to offer. He was ready to pay, yet he could not find what he wanted.

    In 2004, he and his partners started a company to sell phones online. At that time, however, few people in Vietnam trusted internet shopping. He had already tried three small shops in narrow side streets. They had failed within months, because the locations were poor and customers did not trust them either.

    A phone was an expensive thing to buy, and people needed to feel safe. So the company moved to proper stores on main streets, where customers could be confident about quality and origin. By 2018, it had over 1,000 stores and about 45 percent of the market.

    When people do not accept a good offer, we often lower the price. But the real problem may be fear. Ask what a stranger might worry about before working with you. Then give them proof that they can see for themselves.
  B2: |
    Nguyen Duc Tai found his business idea while failing to buy a present. Looking for a phone to give his wife for the Lunar New Year, he visited two shops and found that each had only one or two suitable models. He later recalled thinking that something was clearly wrong when a customer with money in his pocket could not find anything to spend it on.

    Offering more choice seemed to be the answer, and Mobile World was set up in 2004 mainly to sell online. But Vietnamese consumers at the time had little confidence in internet shopping. He had already tried three small shops in narrow side streets of Ho Chi Minh City, and they had failed within months. The locations were poor, and a tiny unknown store was hardly more convincing than a website.

    He had understood what customers wanted but not what they feared. A phone was a major purchase, and buyers needed to be sure of its quality and of where it had come from. The company therefore developed a chain of stores on main streets, where people could feel secure about both, while its website helped them to compare models. By 2018, it was the largest phone seller in Vietnam, with over 1,000 stores and about 45 percent of the market.

    It is easy to forget how risky you look from the outside, because you already know that you will keep your promises. A new client has only small signals to go on, such as how quickly you reply and whether your documents contain mistakes. If a good offer is being refused, resist cutting the price. Find out what the person is afraid of, and provide evidence that answers it.
