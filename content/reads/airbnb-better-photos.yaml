kind: case-study
topic: customers
icon: add-a-photo
title: Airbnb knocks on its customers' doors
sources:
  - https://techcrunch.com/2015/08/19/airbnb-and-the-humble-hustle/
  - http://www.bnjs.co/transcript-paul-graham-in-conversation-with-nathan-blecharczyk
  - http://firstround.com/article/How-design-thinking-transformed-Airbnb-from-failing-startup-to-billion-dollar-business
business_words:
  - founder
  - double
  - income
levels:
  A2: |
    Airbnb is a website where people rent rooms to travelers. In its early days, it made only about $200 a week. The three founders worked on their computers all day, but nothing changed.

    One afternoon, they looked at the 40 homes on their site in New York. All the photos were bad. Travelers could not see what they were paying for. So the founders flew to New York and rented a camera. They visited the homes and took beautiful pictures. A week later, their income was $400 a week. It was a small number, but it was the first good news in months.

    You cannot understand every problem from your desk. Go and visit one or two customers. See what they see. Help them by hand, even if it is slow.
  B1: |
    In 2009, Airbnb was not growing at all. The website, which lets people rent out their homes to travelers, earned about $200 a week. Its three founders believed that every problem should be solved with software, so they stayed at their desks and wrote more of it.

    One afternoon, they went through the 40 homes listed in New York with an adviser. They noticed that all the photos were poor. Nobody wants to pay for a room that they cannot see properly.

    The adviser suggested something very simple. They should fly to New York, rent a camera and take better pictures themselves. This could never work for a million homes, but they did not have a million homes. Within a week, their income had doubled. It was the first improvement in more than eight months.

    We sometimes reject an idea because it would not work for every customer. But at the start, you only need to learn what helps. Choose five customers and give them far more attention than you can normally afford. If it makes a difference, you can look for a cheaper way to do it later.
  B2: |
    The founders of Airbnb once spent months trying to fix their business from behind their screens. Their website, which allows people to rent out their homes to travelers, was earning about $200 a week and refusing to grow. Like many people in technology, they believed that a solution was only worth having if it could serve ten million customers as easily as ten.

    One afternoon, they sat down with an adviser and looked through the 40 homes on offer in New York, just as a traveler would. A pattern appeared at once: the photos were terrible. Owners had taken them on their phones or copied them from old advertisements, and it was hard to tell what you would be paying for. No improvement to the software was going to solve that.

    The adviser proposed that they fly to New York, rent a camera and photograph the homes themselves. They had no data to support the idea, and it obviously could not be repeated in every city. They went anyway, spending time with the owners as they worked. A week later, income had doubled to $400, the first improvement in over eight months. One of the founders later described it as the company's turning point.

    In meetings, a promising idea is often killed by the question of how it would work for everyone. That question matters eventually, but asking it too early stops you from learning anything. Try giving a handful of customers an unreasonable amount of personal help, and see whether it changes their behavior. If it does, you have found something worth making efficient, and you will understand those customers far better than any report could teach you.
