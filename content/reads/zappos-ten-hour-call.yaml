kind: case-study
topic: customers
icon: support-agent
title: The ten-hour phone call at Zappos
sources:
  - https://www.businessinsider.in/a-zappos-employee-broke-the-record-for-the-longest-customer-service-call-ever-at-10-hours-and-43-minutes/articleshow/53403857.cms
  - https://www.refinery29.com/en-us/2016/07/118020/zappos-customer-service-call
  - https://footwearnews.com/2019/business/retail/zappos-customer-service-stories-calls-1202778070/
  - https://footwearnews.com/2009/business/news/zappos-milestone-customer-service-90539/
  - https://l3.zassets.com/about/stories/customer-service-things-to-know
business_words:
  - employee
  - service
  - limit
levels:
  A2: |
    Many companies want phone calls to be short. Zappos, an American online shoe store, is different. Its number is on every page of its website. Workers can talk to a customer for as long as the customer wants.

    In 2016, a woman called about a small order. She and the worker started to talk about trips and their home towns. The call took ten hours and 43 minutes! The company was not angry. It was proud. Zappos believes that happy customers tell their friends. All new workers answer the phone during their training, even the engineers.

    You do not need to talk for ten hours. But when a customer calls, do not look at the clock. Listen until you understand the problem. Before you say goodbye, ask, "Is there anything else?"
  B1: |
    In most call centers, employees are judged by how quickly they finish each call. At the online shoe store Zappos, there is no time limit. In 2016, one employee helped a customer order a few items, and then they kept chatting. The call lasted ten hours and 43 minutes, and colleagues brought him food and water.

    Very few calls are like that, of course. But the company tells the story proudly because it shows what matters there. Zappos sees a call as a chance to build a relationship, not as a cost. It even puts its phone number on every page of its website.

    All new employees spend time on the phones during their four weeks of training, whatever their job is. The idea is that good service works like advertising, because happy customers tell other people.

    Look at what your own team measures. If people are praised for closing requests quickly, they will close them quickly, whether or not the problem is solved. Try adding one more question: did the customer have to contact us again? People pay attention to the things that their managers count.
  B2: |
    In June 2016, an employee of the online shoe store Zappos answered a call from a woman who needed help ordering a few items. Once that was settled, they moved on to vacations, home towns and childhood memories. He took one short break, colleagues brought him food and water, and the conversation ended after ten hours and 43 minutes. In most call centers, he would have been in trouble; Zappos told the press.

    The company sets no limit on the length of calls, and it prints its phone number on every page of its website. Its former chief executive, Tony Hsieh, explained the logic by saying that customers did the marketing. Money that others would spend on advertising goes into service that people want to talk about, even when this is clearly not efficient in the short term.

    The attitude is not left to one department. New employees, whatever their role, work on the phones during their four weeks of training, and staff from across the company help out in the busy holiday season. Hsieh used to take calls himself. As a result, even the people who design the website have heard real customers trying to use it.

    Your company may have good reasons not to allow ten-hour conversations. The broader point is that employees believe what is measured, not what is written on the wall. A manager who talks about customer care but counts only the number of requests closed will get speed. Look at the figures on your team's weekly report and ask what behavior they encourage. If it is not the behavior that you want, change the figures.
