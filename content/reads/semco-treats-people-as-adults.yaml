kind: case-study
topic: leadership
icon: schedule
title: Semco lets workers decide
sources:
  - https://www.eweek.com/enterprise-apps/ricardo-semler-set-them-free
  - https://www.cnn.com/2004/BUSINESS/06/29/semler.profile/index.html
  - http://home.comcast.net/~gslinker/maverick/Maverick.html
  - https://bookhype.com/author/show/91574f45-ec5f-4799-9e19-fb948edd6300/ricardo-semler
  - http://ionglobaltrends.com/2005/06/capitalist-and-seven-day-weekend.html
business_words:
  - employee
  - sales
levels:
  A2: |
    Ricardo Semler was very young when he became the boss of his father's company in Brazil. At first, he tried to control everything. He worked from early morning until midnight. One day, he fell down in a factory. A doctor told him to change his life.

    He changed the company, Semco, too. Workers could choose their own hours. They could see all the company's numbers. They went only to meetings that were useful to them. He cared about results, not about time at a desk. In about twenty years, sales grew from $4 million to $160 million.

    Do you check everything that your team does? That is tiring for you and for them. Agree on the result and the date. Give people the information that they need. Then let them choose how to work.
  B1: |
    Ricardo Semler took over his father's machine company, Semco, when he was still very young. He tried to control every detail and worked from 7:30 in the morning until midnight. Then, while visiting a factory, he collapsed. A doctor warned him that he could not continue that way.

    He decided to change both his own life and the Brazilian company. Over time, employees were allowed to set their own hours and even their own pay. They could choose which meetings to attend. Semler did not want to know when people arrived; he wanted to agree on what they would achieve.

    This freedom came with information. The company's financial figures were open to everyone, and workers shared in the profits. They could see the effect of their own decisions. In about twenty years, annual sales rose from $4 million to $160 million.

    Few companies will go as far as Semco, but any team can take one step. Find a rule that exists only because somebody might behave badly. Try removing it for a month, and agree on the results that you expect instead. Most people respond well to being treated as adults.
  B2: |
    Ricardo Semler began his career as the kind of boss that he later became famous for criticizing. After taking over Semco, his father's machinery company in Brazil, at a very young age, he involved himself in every detail and worked from 7:30 in the morning until midnight. Then he collapsed during a factory visit. Doctors found nothing wrong, but warned that they soon would if he carried on.

    He resolved to find a better balance, both for himself and for his employees. Over the following years, Semco removed one control after another, including time clocks and dress codes. People set their own hours and even their own salaries, and they attended only the meetings that they found worthwhile. Semler said that he had no interest in when someone arrived, only in what they had agreed to deliver.

    This might sound like a recipe for chaos, but the freedom was balanced by openness. Financial information was available to everyone, people were taught how to read the figures, and part of their pay depended on profits. Anyone who took advantage of the system would have to face colleagues who could see the cost. In about twenty years, annual sales grew from $4 million to $160 million.

    Most offices could not copy all of this, and perhaps should not. But many of their rules were written to stop a few people from behaving badly, and they slow down everyone else. If you find yourself checking every detail, ask what information your team would need in order to make the same decisions without you. Sharing it may do more for quality, and for your own health, than another late night.
