kind: case-study
topic: operations
icon: train
title: The team that cleans a train in seven minutes
sources:
  - https://japansauce.net/2016/05/25/super-fast-shinkansen-cleanup/
  - https://www.good.is/videos/seven-minute-miracle
  - https://mainichi.jp/english/articles/20160902/p2a/00m/0na/015000c
  - https://www.bbntimes.com/politics/the-truth-behind-japan-s-seven-minute-miracle
  - http://www.hbs.edu/faculty/Pages/item.aspx?num=50031
  - https://www.xcelliumconsulting.com/post/the-7-minutes-miracle-of-the-bullet-train-cleaning-crew
business_words:
  - service
  - employee
  - pride
  - complaint
levels:
  A2: |
    Fast trains stop at Tokyo Station for only twelve minutes. A company called Tessei has seven of those minutes to clean them. A team of 22 people cleans every one of the seats. Then they stand in a line and greet the passengers.

    It was not always like this. Years ago, the workers were unhappy, and many left. They made mistakes, and managers got angry. That did not help at all. In 2005, a new manager arrived. He said that their job was not only cleaning. It was a service for travelers. The workers began to feel pride in it.

    Some jobs are noticed only when something goes wrong. Who does that kind of work in your office? Tell them how it helps you. People work better when they know that their work is important.
  B1: |
    When a high-speed train arrives at Tokyo Station, the cleaning company Tessei has seven minutes. A team of 22 people wipes the tables, cleans the floors and turns all the seats around. Then they line up and bow. The train is ready again.

    Before 2005, the picture was very different. The job was seen as dirty and difficult, and employees often quit. There were many mistakes and complaints. Managers responded with more checking and more criticism, which only made people less willing to try.

    Then Teruo Yabe was sent to fix the company. He described it as a service business, not a cleaning business, and he helped people to see the work that its teams did. He believed that happy passengers and proud workers depended on each other. Harvard Business School later began teaching the story to its students.

    When a team makes mistakes, the usual answer is to watch it more closely. First, check whether people can see the value of what they do. Pass on a customer's thanks, or show them what happens after their part is finished. Pride can achieve things that pressure cannot.
  B2: |
    High-speed trains spend just twelve minutes at Tokyo Station, and passengers need five of those to get off and on. In the remaining seven, a team of 22 people from the company Tessei cleans the whole train, wipes every table, collects lost items and turns the seats to face the other way. When they finish, they line up on the platform and bow, and the train is ready to leave again.

    It is tempting to explain this by national character, but the same company used to perform badly. In the years before 2005, mistakes, complaints and resignations were all at or near record levels. The work was regarded as dirty, difficult and dangerous. Managers reacted by watching employees more closely and criticizing them on the spot, which destroyed what little enthusiasm was left.

    Teruo Yabe, who was sent in that year, took a different view. He treated Tessei as a service business whose purpose was to please travelers, and he used openness instead of control, so that the work was seen and appreciated. In his opinion, the satisfaction of passengers and the pride of workers could not be separated. The recovery was so complete that it became a case for students at Harvard Business School.

    Every organization has work that is invisible when done well, such as paying salaries, updating records or keeping the computers running. The people who do it may hear from others only when something has gone wrong. If their standards are slipping, more inspection is unlikely to be the cure. Make sure that they meet the people who depend on them, and that good days get noticed as well as bad ones.
