kind: case-study
topic: innovation
icon: send-to-mobile
title: M-Pesa follows its first users
sources:
  - https://owaahh.com/the-age-of-mpesa/
  - https://docslib.org/doc/298559/m-pesa-mobile-money-for-the-unbanked-turning-cellphones-into-24-hour-tellers-in-kenya
  - https://afcacia.com/2022/03/16/inside-m-pesas-15-year-journey-of-impacting-lives/
business_words:
  - loan
  - service
  - user
levels:
  A2: |
    In 2005, the phone company Safaricom tested a new service in Kenya. People could use their phones to pay back small loans. A small group of people joined the test.

    Then the team saw something strange. People were using the service in other ways. One man lost all his money on the way home. His wife sent him the bus fare by phone. This was not in the plan, but it was very useful. So the team changed the plan. In 2007, M-Pesa started as a simple way to send money. Today, millions of people use it.

    A test is not only a way to show that you are right. It is a chance to learn. When you try a new idea, look for surprises. Ask people what they did and why.
  B1: |
    M-Pesa lets people send money with a simple phone, even if they have no bank account. It began with a much smaller goal. In 2005, the Kenyan phone company Safaricom and its partners tested a system for paying back small loans.

    The system worked, but the team noticed some payments that had nothing to do with loans. In one case, a man was robbed on his way home and had no money for the bus. His wife, who was in the test, sent him the fare by phone.

    The team could have blocked this kind of use. Instead, they realized that sending money to another person was the real need. When M-Pesa was launched in March 2007, that was its main purpose. More than 20,000 people joined in the first month. Fifteen years later, it had over 50 million customers in several countries.

    When you run a trial, it is easy to look only at the numbers that you planned to measure. Leave some time for the results that do not fit. Talk to the people behind them, and be ready to change your goal.
  B2: |
    Some of the most useful results of a test are the ones that look like errors. In 2005, the Kenyan phone company Safaricom and its partners began a trial with a group of customers of a lending organization. The aim was limited: to let people pay back small loans by phone, instead of bringing cash to a weekly meeting and then carrying it to a branch.

    The system did what it was designed to do, but the records contained some payments that the researchers could not explain. One of them involved a man who had been robbed on his way home and was left without his bus fare. He called his wife, who was taking part in the trial, and she sent him the money by phone. Users had discovered a purpose of their own.

    In a country where many people had no bank account, moving money safely over a distance was a far bigger problem than paying back loans. The team changed direction accordingly. When M-Pesa was launched in March 2007, it was presented as a simple way to send money to another person. Over 20,000 customers joined in the first month, which was more than the company had expected, and fifteen years later there were more than 50 million.

    Many trials at work are really performances, designed to prove that a decision already made was correct. Anything unexpected is treated as noise and left out of the report. To get more from yours, ask in advance who will look at the odd cases and talk to the people involved. It also helps to tell your manager at the start that the goal itself might change.
