kind: case-study
topic: strategy
icon: cloud
title: Adobe gets smaller before it gets bigger
sources:
  - https://bloom.bg/2snOzrL
  - https://www.stratrix.com/cannibalization-choice/why-adobe-disrupted-its-own-cash
business_words:
  - subscription
  - percent
  - billion
  - income
  - sales
  - revenue
  - monthly
levels:
  A2: |
    Adobe makes software for photos and design. For many years, it sold this software in boxes. Customers paid a high price once and kept it. In 2013, Adobe changed to subscriptions. Now people had to pay a smaller price every month.

    Many customers were unhappy. About 50,000 people signed a letter against the plan. That year, the company's income fell by 8 percent. But Adobe was not surprised. It had told people before that the numbers would go down. It kept going, and a few years later its income was much higher.

    A change often makes things worse before it makes them better. A new system at work may be slow at first. Tell your manager this before you start. Bad news is easier to accept when people expect it.
  B1: |
    Adobe, the company behind Photoshop, used to sell its design software in boxes. A full set cost at least $1,300, and customers paid again if they wanted a newer one. Sales jumped with each new version and then dropped, so it was hard to plan.

    The company wanted customers to pay monthly instead. That would bring in steady money, but much less of it at first. In 2011, its finance chief openly warned that income would fall. Then, in 2013, Adobe announced that new software would be available only by subscription.

    About 50,000 people signed an online protest. Income fell by 8 percent that year and hardly moved the next. However, the company stayed with its plan. A few years later, its income had risen from $4 billion to almost $6 billion.

    Many good changes begin with a bad period. A team that is learning a new system will be slower for a while. If you say so in advance, the drop looks like part of the plan. If you say nothing, it looks like failure, and someone may stop the project too early.
  B2: |
    It takes courage to tell people that your results are about to get worse. In 2011, the finance chief of Adobe, the company behind Photoshop, did exactly that. Adobe had always sold its design software in boxes, with a full set costing between $1,300 and $2,600. Sales jumped whenever a new version appeared and then faded, which made the business difficult to predict.

    The alternative was a monthly subscription. In the long run, it promised steady revenue, but in the short run the company would be exchanging large payments for small ones. Adobe prepared carefully: it tested the idea, explained the likely drop in advance and sold both options side by side for a time. In 2013, it announced that future versions would be available only by subscription.

    Many customers hated the thought of renting their tools forever, and about 50,000 signed an online protest. Revenue fell by 8 percent that year and barely moved in the next. A company that had not expected this might have panicked and turned back. Adobe continued, and within a few years its annual revenue had climbed from $4 billion to almost $6 billion, most of it from regular payments.

    Smaller changes often follow the same curve. New software, a new process or a new team member will usually slow things down before speeding them up. When you propose such a change, it is tempting to mention only the benefits. You will earn more trust if you also say how bad the difficult period will be, how long it should last and which signs will show that the plan is working.
