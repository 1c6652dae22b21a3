kind: case-study
topic: leadership
icon: account-balance
title: Siam Cement tells its banks the truth
sources:
  - https://asia.nikkei.com/Business/Siam-Cement-acquires-Vietnam-plant-in-ASEAN-push
  - http://www.businessweek.com/stories/1999-11-28/online-original-the-problems-have-to-be-solved-one-at-a-time-intl-edition
  - https://www.bloomberg.com/news/articles/2001-05-27/thailand-half-way-there
  - http://www.cnn.com/ASIANOW/asiaweek/97/1024/biz3.html
  - https://www.nationthailand.com/business/30319488
business_words:
  - debt
  - billion
  - profit
levels:
  A2: |
    Siam Cement is one of Thailand's biggest companies. In the 1990s, it borrowed more than $4 billion from abroad. Then, in 1997, Thai money lost a lot of its value. Suddenly, the debt was much harder to pay back.

    Many companies had the same problem, and many bosses tried to hide from their banks. The head of Siam Cement did not. He met the banks and showed them how bad things were. He also had a plan. The company sold many of its smaller businesses. The banks believed him, and in a few years it was making a profit again.

    When you cannot keep a promise, you may want to avoid the other person. Do not wait for their call. Call them first. Tell them the truth, and bring a new plan.
  B1: |
    By 1996, Siam Cement had grown into a group of about 130 companies. It made everything from paper to tires, and it had borrowed more than $4 billion in foreign money. In 1997, the value of the Thai baht fell sharply. The debt became far heavier, and the group lost $1.3 billion that year.

    Many Thai business leaders were in the same position. A common response was to avoid their banks and blame foreigners. Chumpol NaLamlieng, the president of Siam Cement, did the opposite. He met his lenders and showed them the full size of the problem.

    He also proved that he was ready to make painful changes. The group set out to sell smaller companies and concentrated on its main businesses. The banks were convinced, and by 2001 it was earning a profit again. It later expanded across Southeast Asia.

    If you are going to miss a deadline or a payment, the other side will find out anyway. The only question is whether they hear it from you. Contact them early, give them the real numbers and explain what you will do. Bad news with a plan can actually increase their trust.
  B2: |
    In 1996, Siam Cement looked unstoppable. Thailand's largest industrial group contained about 130 companies, making everything from paper and steel to tires, and it had paid for its expansion by borrowing over $4 billion in foreign currency. Then, in July 1997, the Thai baht began to collapse. Without the group borrowing another cent, its debt became far heavier in local terms, and it lost $1.3 billion that year.

    Dozens of other Thai businesses were in the same position, and many of their leaders responded by avoiding their lenders and blaming foreigners. The president of Siam Cement, Chumpol NaLamlieng, took the opposite approach. He asked to see his bankers and told them exactly how bad things were. It was a risk, since they might have panicked, but it meant that they no longer had to guess.

    Honesty was followed by action. The group decided which businesses were central to its future and set out to sell the others, while giving strict profit targets to those that remained. Convinced that he was serious, the lenders worked with him, and by 2001 the company had returned to profit. It went on to expand across Southeast Asia in building materials, chemicals and paper.

    The instinct to hide is just as strong when the debt is only a late report. We stop answering messages and hope to fix everything before anyone notices. But the other person usually senses that something is wrong, and silence damages their trust more than the delay itself. Make the call before they do, give the complete picture in one go, and say what you are prepared to give up in order to put things right.
