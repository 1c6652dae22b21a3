kind: case-study
topic: strategy
icon: forum
title: The failed game that became Slack
sources:
  - https://www.cnbc.com/2018/07/26/how-billion-dollar-companies-from-facebook-to-venmo-got-started.html
  - http://futurescot.com/devs-1st-failure-became-flickr-25m-kerching-2nd-slack-future-tbc/
  - https://startupshortcut.com/knowledge-base/how-slack-emerged-from-failed-game
  - https://vator.tv/news/2018-04-03-when-slack-was-young-the-early-years
business_words:
  - tool
  - billion
  - message
  - player
levels:
  A2: |
    In 2009, a small team started to build an online game. They worked on it for years. The game was creative, but not enough people played it. In 2012, they had to close it.

    But the team had made something else, too. They worked in two different cities, so they built their own chat tool. It kept all their messages in one place. They could search it and find old answers. Maybe other teams needed the same thing. They called the tool Slack and began to sell it. Years later, a bigger company bought Slack for $27.7 billion.

    Sometimes a project fails. Before you forget about it, look at it one more time. Did you make a useful list or find a better way to work? Keep that part and share it.
  B1: |
    Slack is used in offices around the world, but its creators never planned to make office software. In 2009, Stewart Butterfield and a few colleagues started a company to build an online game. It opened to the public in 2011, failed to keep enough players and closed the following year.

    While making the game, the team had been divided between two cities. So they built a chat tool for themselves. It kept every message, and anyone could search it to find an old decision instead of asking again.

    When the game ended, they looked for anything worth saving. They realized that almost every team had the same communication problem as they did. They improved the tool and launched it as Slack in 2013. The software company Salesforce later bought it for $27.7 billion.

    When a project fails, most of us want to forget it as fast as possible. It is better to hold one last meeting first. Ask what you built or learned along the way, and who else could use it. The most valuable result may be something that was never in the plan.
  B2: |
    Stewart Butterfield has twice set out to make an online game, and twice ended up with something else. His first attempt failed, but a feature for sharing photos became the website Flickr. In 2009, he and several former colleagues tried again. Their new game was imaginative and had loyal fans, yet it could not keep enough players to pay for itself. It opened in 2011 and closed at the end of 2012.

    During those years, the team had been quietly solving a different problem. Programmers and artists needed to make decisions many times a day, although they were divided between two cities. So they built a chat tool that stored every message and allowed anyone to search through past conversations. Nobody thought of it as a product; it was simply how they got their work done.

    Only when they were deciding what could be saved did its value become clear. Very few people had wanted their game, but almost every company struggled with communication. Better still, the tool had already been tested by demanding users, since the team depended on it daily. They launched it as Slack in 2013, and the software company Salesforce eventually bought the business for $27.7 billion.

    Most failed projects do not hide a fortune, but many leave something useful behind. It might be a clever way to track orders, a set of customer interviews or a good relationship with another department. These things tend to be thrown away with the project because nobody wants to discuss a disappointment. Before your team moves on, spend an hour asking what you would be sorry to lose.
