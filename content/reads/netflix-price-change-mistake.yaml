kind: case-study
topic: strategy
icon: movie
title: The year Netflix moved too fast
sources:
  - http://content.time.com/time/specials/packages/printout/0,29239,2101344_2100509_2100510,00.html
  - https://www.cnet.com/tech/services-and-software/netflixs-lost-year-the-inside-story-of-the-price-hike-train-wreck?refer=mag_epmat
  - https://www.indiewire.com/2012/07/media-watch-looking-back-on-netflixs-rocky-year-240410/
  - https://www.flavorwire.com/210708/netflix-qwikster-price-hike
business_words:
  - dvd
  - percent
  - customer
  - cancel
  - service
  - share
levels:
  A2: |
    In 2011, Netflix customers paid about $10 a month. For that price, they watched movies online and got DVDs by mail. The company believed that the future was online. So it decided to divide the service into two parts.

    Now both parts together cost about $16. Customers were very angry. Then Netflix said that the DVD service would have a new name and a separate bill. That made things worse. The company lost 800,000 customers. After three weeks, it gave up the idea of the new name.

    Netflix was right about the future, but it moved too fast. Are you planning a big change at work? First, think about the people who will feel it. What will they lose? Explain your reasons, and give them time to get ready.
  B1: |
    In early 2011, Netflix offered a simple deal. For about $10 a month, customers could watch movies online and also receive DVDs by mail. Its leader, Reed Hastings, was sure that the future was online, and he wanted to get there quickly.

    That July, the company divided the plan in two. Keeping both services would now cost about $16, an increase of 60 percent. One manager had been worried about customers with little money. Hastings thought that only a few would complain.

    He was wrong. Then Netflix made things worse by announcing a separate DVD business with its own name and its own bill. The company lost 800,000 customers, and it canceled the new business after just three weeks. Hastings later admitted that he had handled the change badly.

    A plan can point in the right direction and still fail. Before you announce a change, look at it from the other side. What will people lose, and how much extra work will they have? If a colleague raises a doubt, take it seriously. It may be the cheapest warning you will ever get.
  B2: |
    Being right about the future is not the same as managing change well, as Netflix discovered in 2011. At the time, its customers paid about $10 a month to watch movies online and receive DVDs by mail. The chief executive, Reed Hastings, feared that the company would hold on to its old business for too long, and he decided to act quickly.

    In July, Netflix announced that the two services would be sold separately. Anyone who wanted both would pay about $16, an increase of 60 percent. At an earlier meeting, one manager had raised a doubt about charging so much more to people with little money. Hastings replied that the service was still excellent value, and he predicted that the anger would not last long.

    Instead, it grew. When the company then announced a separate DVD business with its own name, people realized that they would be paying more for something less convenient. Netflix lost 800,000 customers, its share price fell by about three quarters, and the new business was canceled after three weeks. Hastings admitted that he had handled the change badly and that he owed everyone an explanation, but even a public apology had not been enough to calm his customers.

    If you are introducing a new system or rule, remember that you have had months to get used to the idea, while everyone else hears it for the first time. Tell people why it is necessary, be honest about what they will lose, and avoid making two painful changes at once. Above all, listen to the colleague who asks the uncomfortable question before the announcement goes out.
