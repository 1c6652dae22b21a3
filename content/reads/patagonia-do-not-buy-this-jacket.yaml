kind: case-study
topic: marketing
icon: checkroom
title: Patagonia says, "Don't buy this jacket"
sources:
  - https://gearjunkie.com/winter/patagonia-black-friday
  - http://sportsvibe.com/patagonia-dont-buy-this-jacket-ad/
  - https://midcurrent.com/2011/11/28/patagonia-dont-buy-this-jacket/
  - https://www.gawker.com/5863364/oh-brother-patagonia-just-give-us-a-break-with-this-sanctimonious-crap?tag=fashion
business_words:
  - ad
  - environment
  - waste
levels:
  A2: |
    Patagonia is an American company that makes clothes for mountain sports. In 2011, it put a big ad in a newspaper. It was the busiest shopping day of the year. The ad showed one of its jackets and said, "Don't buy this jacket."

    The company explained why. Making one jacket used 135 liters of water. It asked people to think carefully and buy only what they needed. Some readers loved the ad, and others did not believe it. Two years later, Patagonia began to sell a kit for repairing old clothes.

    Sometimes the honest answer is "You don't need this." If a cheaper choice is better for your customer, say so. You may earn less today. But that person will believe you next time. Just make sure that your actions match your words.
  B1: |
    On the biggest shopping day of 2011, American newspapers were full of special offers. One page in The New York Times was different. It showed a jacket made by the outdoor clothing company Patagonia, under the words "Don't buy this jacket."

    The ad described what the product cost the environment. Making it used 135 liters of water, enough for 45 people to drink for a day. The company asked readers to buy less and to repair what they already owned.

    The ad got plenty of attention, but not everyone was impressed. Some critics felt that it was just a clever way to look good. A message like this is only believed if action follows. Two years later, on the same shopping day, Patagonia promoted a repair kit and showed a film about people's old clothes.

    Admitting a weakness can make the rest of your message stronger. If you tell a client that they do not need the expensive option, they will listen when you do recommend something. But people will watch what you do next, so only say what you are ready to act on.
  B2: |
    Advertisements normally hide a product's disadvantages. In November 2011, on the biggest shopping day of the American year, the outdoor clothing company Patagonia paid for a full page in The New York Times to list them. Above a picture of one of its own popular products were the words "Don't buy this jacket." Surrounded by discounts and special offers, the page was impossible to miss.

    The text explained what the jacket cost the environment. Producing it required 135 liters of water, enough for 45 people to drink for a day, and left behind waste equal to two thirds of its weight. Readers were asked to think before spending, to repair what they owned and to recycle what they could no longer use.

    Reactions were divided. Some people praised the company's honesty, while critics saw a clever way of selling expensive clothes to customers who wanted to feel good about themselves. The only convincing reply to that kind of doubt is consistent behavior. Two years later, on the same shopping day, Patagonia was promoting a repair kit and showing a film in its stores about clothes that people had kept for years.

    There is a useful principle here for anyone who gives advice. People expect you to argue for your own interest, so they notice when you speak against it. Telling a client that the cheaper plan is enough, or pointing out the weak spot in your own proposal, makes everything else you say easier to believe. It cannot be used as a trick, however. Once you have claimed to have standards, people will check whether you keep them.
