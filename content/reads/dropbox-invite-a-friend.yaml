kind: case-study
topic: marketing
icon: group-add
title: Dropbox asks its users for help
sources:
  - https://growthhackers.com/articles/how-dropbox-grew-3900-with-a-simple-referral-program
  - https://www.referralcandy.com/blog/dropbox-referral-program
  - https://www.theflyy.com/blog/dropbox-referral-program-a-case-study-of-3900-percent-growth-in-15-months
  - https://queueform.com/blog/how-dropbox-unlocked-3-900-growth-in-just-15-months-with-word-of-mouth-marketing
business_words:
  - user
  - storage
  - reward
  - file
levels:
  A2: |
    Dropbox keeps people's files online. When the company was new, it paid for ads on the internet. But it spent more than $200 to find each customer. The product cost only $99 a year. That was a bad deal.

    Then the team noticed something. Many new users came because a friend told them about Dropbox. So the company made an offer. If you invited a friend, you both got more space for free. The plan worked very well. In 15 months, Dropbox grew from 100,000 users to four million.

    People trust their friends more than ads. Do you have a happy customer? Ask that person to tell someone about you. Make it easy, and remember to say thank you. The best offer is good for both people, not just one.
  B1: |
    In its early days, the online storage company Dropbox tried to grow in the usual way, with internet ads. Then it checked the numbers. Each new paying customer cost between $233 and $388 to find, and the product sold for $99 a year. The company was losing money on every sale that the ads brought in.

    A closer look at its users showed a better way. About a third of them had come because someone recommended the service. The company decided to encourage what was already happening.

    Anyone who invited a friend received extra storage space, and so did the friend. Because both sides got a reward, the invitation felt like a gift. Sending it took only a moment. In 15 months, the number of users rose from 100,000 to four million.

    There are two lessons here for any office. First, work out what each result really costs, even when everyone else uses the same method. Second, find out where your best customers or job candidates come from now. It is often easier to strengthen something that already works than to start something new.
  B2: |
    Sometimes a simple calculation can save a company. Soon after it was founded in 2007, the online storage service Dropbox began buying internet ads, as most young businesses do. The ads did bring in paying customers, but each one cost between $233 and $388 to attract. Since the product sold for $99 a year, growing faster would only have meant losing money faster.

    When the team examined where its users actually came from, it found that about a third had been recommended by someone else. Nobody was paying these people to talk; they simply liked the product. Borrowing an idea from the payment company PayPal, which had rewarded invitations with cash, Dropbox designed an offer of its own.

    Anyone who invited a friend received extra storage space, and the friend received the same. This detail mattered, because it made the invitation feel like a favor instead of a sales trick. The reward also encouraged both people to use the product more. According to the company's founder, the program raised the number of people signing up by 60 percent. In 15 months, Dropbox went from 100,000 users to four million.

    Before you ask for a bigger budget, it is worth doing the same two pieces of homework. Calculate what each result currently costs, and find out how your best clients or employees first heard of you. If the answer is a personal recommendation, do not leave it to chance. Ask satisfied people directly, give them a short message that they can forward, and make sure that the person who receives it gains something as well.
