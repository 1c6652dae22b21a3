kind: case-study
topic: customers
icon: local-shipping
title: Yamato's first day had only 11 packages
sources:
  - http://www.csm.or.jp/wp/100-2/ogura_masao/
  - https://park.org/Japan/NTT/DM-/html_ht/KA010600_e.html
  - https://bunshun.jp/bungeishunju/articles/h8965
  - http://soba.txt-nifty.com/tensei/2005/07/package_deliver.html
  - https://j-cast.com/kaisha/2020/12/20401165.html?p=2
  - https://ameblo.jp/tetuya43/entry-10778588083.html
business_words:
  - package
  - delivery
  - service
levels:
  A2: |
    Masao Ogura was the head of Yamato, a Japanese delivery company. One day, he wanted to send his son's old clothes to his brother's family. There was no easy way to do it. People had to carry packages to the post office or a station. Then they waited for days.

    In 1976, Yamato started a new service for families. It came to your door, even for one package. One phone call was enough, and the package arrived the next day. On the first day, there were only 11 packages. But people told their friends. In the first full year, there were 1.7 million.

    Small customers can become a big business when there are many of them. Make your service easy to understand and easy to use. And do not worry if the first day is quiet.
  B1: |
    Masao Ogura ran a Japanese transport company, but he could not find an easy way to send a box of children's clothes to his brother. In the 1970s, people had to take packages to a post office or a railway station. Delivery could take up to a week.

    Transport companies wanted large business customers and thought that collecting single boxes could never make money. Ogura's company, Yamato, was in serious trouble at the time, and he decided to try. In January 1976, it offered to collect even one package from a home and deliver it the next day.

    He kept everything simple for busy families. One phone call was enough, and people no longer had to carry their packages across town. On the first day, the service carried just 11. Then customers began telling each other, and the first full year brought 1.7 million.

    Experts can handle complicated prices and forms, but ordinary customers will just give up. Try explaining your service in one sentence, including the cost and the time. If you cannot, the service may need to become simpler, not the sentence.
  B2: |
    Masao Ogura was the president of a transport company, yet when he wanted to send his son's old clothes to his brother's little boy, he could find no easy way to do it. In Japan in the 1970s, a private person had to carry a package to a post office or railway station, and delivery could take a week. It occurred to him that millions of busy households must have the same problem.

    His industry had never thought of them as customers. Success meant winning large contracts from businesses, and collecting single boxes from homes was considered impossible to do at a profit. But his company, Yamato, was in serious difficulty by 1975, and he was ready to question that belief. The new service began in January 1976.

    It was designed for people who knew nothing about transport and did not wish to learn. Yamato would come to the door for even one package and deliver it the next day. One phone call was enough to arrange it, and customers no longer had to follow strict rules about packing. The first day produced only 11. As people told their friends, however, the numbers climbed, reaching 1.7 million in the first full year, and competitors rushed to follow.

    Specialists tend to design services that reflect their own costs and categories, and then expect the customer to understand them. Ogura did the opposite, accepting complexity inside the company so that the offer could be simple outside it. Look at the price list or request form that your team gives to others. Each question that they have to ask about it is a piece of your work that you have handed to them.
