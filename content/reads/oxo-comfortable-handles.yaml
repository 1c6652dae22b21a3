kind: case-study
topic: customers
icon: kitchen
title: OXO designs for hands that hurt
sources:
  - https://www-6.collection.cooperhewitt.org/people/18041021/bio
  - https://getpocket.com/explore/item/the-untold-story-of-the-vegetable-peeler-that-changed-the-world
  - https://rew.works/logbook/utility-empathy
  - https://www.latimes.com/archives/la-xpm-2000-sep-14-cl-20664-story.html
  - https://atissuejournal.com/2013/06/21/oxo-international-founder-sam-farbers-lasting-legacy/
business_words:
  - tool
  - pain
  - peel
levels:
  A2: |
    Sam and Betsey Farber were cooking on vacation in France. Betsey had pain in her hands. The thin metal tool for peeling apples hurt her. They asked a simple question. Why are kitchen tools so uncomfortable?

    They started a company called OXO and worked with a design team. In 1990, they began to sell tools with big, soft handles. The tools were made for people with weak hands. But other people bought them, too, because they felt better for everyone. Soon other companies were making the same kind of handle.

    Think about the person who has the most trouble with your work. Maybe a reader is new, or does not know much English. Write for that person. Use short sentences and clear words. All your other readers will be happy, too.
  B1: |
    Sam Farber had already retired from the kitchen goods business when he rented a house in France. One day, his wife Betsey was peeling apples. She had a condition that made her hands painful, and the thin metal tool was hard to hold.

    The couple realized that the blade worked well enough. The problem was the handle, which nobody had thought about for years. They started a company, OXO, and asked a design firm to create something better. In 1990, they introduced a range of tools with thick, soft handles that did not slip.

    They could have sold these as special products for people with a medical problem. Instead, they offered them to every cook. It turned out that a handle that is good for a weak hand is also good for a strong one. Other brands soon followed.

    You can use the same idea in your writing and planning. Think of the person who will find it hardest, such as a new colleague or someone reading in a second language. If your instructions work for that person, they will be quicker and more pleasant for everybody else as well.
  B2: |
    Designers are usually told to think about the average user. OXO became successful by thinking about someone else. In the late 1980s, Sam Farber, who had retired from the kitchen goods business, was staying in the south of France with his wife, Betsey. She had a painful condition in her hands, and as she peeled apples, the thin metal tool was clearly hurting her.

    Talking it over, they saw that manufacturers had paid attention to the blade and almost none to the handle. Most people put up with the discomfort without noticing it, but for Betsey it was impossible to ignore. The couple founded a company and worked with a design firm on thick, soft handles that were easy to hold. Their rule was that every tool had to work for everybody, at a price that ordinary people could afford.

    The first tools appeared in 1990. Crucially, they were not presented as medical equipment but as better tools for anyone who cooks. The range became so popular that other brands brought out their own versions. In 1994, one of the tools was even chosen for a famous collection of modern design.

    People who struggle with something are often the best guides to improving it, because they feel sharply what everyone else feels slightly. A colleague working in a second language will be stopped by the same confusing sentence that merely slows down a native speaker. So test your instructions on the newest member of the team, not the most experienced. Whatever you fix for that person will probably save time for all the rest.
