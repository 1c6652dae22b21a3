kind: case-study
topic: strategy
icon: cell-tower
title: Viettel looks beyond the big cities
sources:
  - https://www.vccinews.com/news/29448/.html
  - https://telecoms.com/44453/viettel-lights-up-mozambique-with-fibre-and-mobile/
  - http://it-online.co.za/2012/05/17/new-mobile-network-in-mozambique/
  - http://vir.com.vn/viettel-launches-mobile-services-in-mozambique-10004.html
business_words:
  - network
  - service
  - income
  - competitor
  - rural
levels:
  A2: |
    Viettel is a phone company from Vietnam. In 2012, it opened a network in Mozambique, in Africa. Two other phone companies were already there. They worked mostly in the cities. Most people in the country still had no mobile phone.

    Viettel decided to go to the countryside, too. It built 1,800 mobile phone stations across the country. It paid local people to sell its service from door to door. It also promised free internet to 4,200 schools. After one year, it had two million customers there.

    It is natural to look for customers where everyone else looks. But that place is often crowded. Who is your company forgetting? Maybe they live far away or have less money. Go and talk to them. They may be happy that somebody finally came.
  B1: |
    When the Vietnamese phone company Viettel arrived in Mozambique, it was late. Two competitors were already there, serving mainly cities and people with higher incomes. However, only about 30 percent of the population had a mobile phone.

    Viettel decided to build its business on everyone else. Before opening in May 2012, it put up 1,800 mobile phone stations, half of all the stations in the country. Many rural areas received phone service for the first time.

    A signal alone was not enough, because people also needed an easy way to buy. The company hired local people to go from door to door in their own villages. In addition, it offered to connect 4,200 schools to the internet for free. One year after opening, the network had two million users.

    Companies usually study the customers they already have, and those of their competitors. It is easy to forget the people who buy from nobody. Go and meet some of them, and ask why they do not. If the answer is that the product is too far away or too difficult to get, you may have found a market with no competition.
  B2: |
    Arriving third in a market is rarely a comfortable position. That was the situation facing Viettel, a Vietnamese phone company, when it won permission to operate in Mozambique. Its two competitors were concentrating on cities and on people with higher incomes. A price war for those customers would have been expensive, but another figure was more interesting: only about 30 percent of the population had a mobile phone.

    Viettel chose to go after everyone else, and it built first and sold later. By the time its network opened in May 2012, the company had put up 1,800 mobile phone stations, half of the national total. Its signal covered twice as much as it had promised in its application. In many rural areas, it was the first phone service that people had ever had.

    The sales method was designed for the same customers. Instead of expecting people to travel to a store in town, the company hired local residents to go from door to door in their own communities. Free internet for 4,200 schools was part of the plan as well. A year after opening, the network had two million users, and it was reported to be signing up most of the country's new customers.

    Sales reports describe the people who already buy, so they say nothing about those who have never had the chance. The same blind spot exists inside companies, where training and support often reach head office but not the distant branches. Whatever you provide, ask who is not using it and what stands in their way. Reaching them may take more effort at the start, but you will probably have their full attention when you arrive.
