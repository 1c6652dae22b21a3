kind: case-study
topic: leadership
icon: flight
title: Japan Airlines learns to count its costs
sources:
  - https://global.kyocera.com/inamori/special/lectures/life/life04.html
  - https://www.japantimes.co.jp/news/2012/08/04/business/tse-approves-sept-19-jal-relisting/
  - http://www.cityam.com/article/new-japan-airlines-chief-lead-rescue
  - https://today.thefinancialexpress.com.bd/print/japan-airlines-emerges-from-bankruptcy
  - https://www.japantimes.co.jp/news/2020/01/19/business/corporate-business/10-years-japan-airlines-bankruptcy-bailout/
  - https://www.capitalfm.co.ke/business/2010/01/buddhist-to-revive-japan-airlines/
  - https://www.taylorfrancis.com/chapters/mono/10.4324/9781315200019-12/story-comeback-bankruptcy-takashi-shimizu?context=ubx&refId=0212ed8e-c36a-4a80-8e4a-1b5e975e1e7a
  - https://info.wiara.pl/doc/411441.Czy-mnichmiliarder-uratuje-JAL
business_words:
  - airline
  - profit
  - debt
  - employee
levels:
  A2: |
    In 2010, Japan Airlines could not pay its debts. The government gave it money, and many people lost their jobs. The airline also got a new leader, Kazuo Inamori. He was 77 years old and knew little about planes. He worked without pay.

    Inamori saw that people did not think about costs. So he divided the company into small teams. Each team made its own plan and looked at its own numbers. Now people could see if their work made money or lost it. In less than three years, the airline was strong again.

    Big company numbers can feel far away from your desk. Try to find the small numbers for your own team. What do you spend each month, and what do you bring in? When you can see them, you can improve them.
  B1: |
    Japan Airlines was once a symbol of national pride, but in January 2010 it collapsed under enormous debts. The government asked Kazuo Inamori, the founder of a successful electronics company, to lead it. He was 77, took no salary and admitted that he knew nothing about the industry.

    The rescue was painful and expensive. The airline received public money, banks gave up part of what they were owed, and thousands of jobs were cut. But Inamori believed that the way people thought also had to change. Poor results had become normal, and few employees paid attention to costs.

    He brought in a method from his own company. The business was divided into small units, and each one made its own plans and followed its own profit. Just 32 months after its failure, the airline returned to the stock market.

    It is hard to care about a number that is too big for you to affect. A total for the whole company tells you nothing about what to do on Monday. Work out two or three figures that belong to your own team. Look at them together every month, and let everyone suggest improvements.
  B2: |
    When Japan Airlines collapsed in January 2010, with debts of 2.3 trillion yen, the government chose an unlikely person to rescue it. Kazuo Inamori was 77 years old and had retired to become a Buddhist monk. Although he had founded two major companies, he told reporters that he was a complete amateur in transport. He accepted the job without a salary.

    It would be wrong to give him all the credit for what followed. The airline received a large amount of public money, banks canceled part of its debt, and it cut routes and thousands of jobs. Critics still argue that this support was unfair to competitors. But money alone would not have changed a company in which poor results had become normal and costs were seen as someone else's concern.

    Inamori's contribution was a method that he had developed in his own business. The organization is divided into small units, each of which makes its own plans and keeps track of its own profit. Members can see how their daily choices affect the result, so they begin to think like owners. He also explained his ideas about work to managers and employees. Only 32 months after its failure, the company returned to the stock market.

    Telling employees to be careful with costs rarely works, because a single person's effect on the total is invisible. People need a score that is close enough for them to change. If your team has no such figures, try creating simple ones, such as the hours spent on each client compared with what that client pays. Share them with everyone, not just the manager, and ask what they would do differently.
