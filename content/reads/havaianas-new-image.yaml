kind: case-study
topic: marketing
icon: beach-access
title: Havaianas turns a cheap sandal over
sources:
  - http://www.nationmultimedia.com/life/Fashionable-flpos-30194812.html
  - https://theforeignpost.info/business/1149-havaianas-the-flip-flops-emblematic-of-brazil
  - http://www.nextsa.cl/en/portfolio/havaianas-en/
  - https://www.everipedia.com/havaianas/
  - https://intersport-martinique-guadeloupe.fr/actualites/havaianas-la-tong-championne-du-monde-dans-capital-sur-m6-photos
  - https://sostellar.co.nz/collections/havaianas?page=1
business_words:
  - sandal
  - sole
  - rubber
  - strap
  - version
levels:
  A2: |
    Havaianas are rubber sandals from Brazil. They first came out in 1962. They were strong and cheap, and almost every worker had a pair. But many people thought that they were only for the poor.

    The sandals were white on top, with a color under them. Then some people started to turn the soles over. Now their sandals were all one color. The company liked the idea. In 1994, it began to sell a new model in one color, at a higher price. Richer people wore it. Later, fashion stores in other countries wanted Havaianas, too.

    The sandal changed very little, but people saw it in a new way. Is there some good work that nobody notices in your office? You may not need to start again. Try showing it differently.
  B1: |
    For thirty years, Havaianas were the most ordinary shoes in Brazil. The rubber sandals appeared in 1962 and were so cheap and strong that nearly every worker owned a pair. The government even put them on a list of basic goods, together with rice and beans.

    That success had a cost, because people connected the brand with being poor. Then, in the 1990s, a street fashion appeared. The sandals had a white top and a colored bottom, and people began turning the soles over to get a single color.

    The company followed their example. In 1994, it launched a version in one color at a higher price, and people with more money began to wear the brand. New colors and patterns followed. The sandals reached more than 60 countries, while the traditional model stayed on sale.

    If people do not value something you offer, the thing itself may not be the problem. Look at how it is presented and who is seen using it. A clearer design and the support of one respected colleague can give good old work a new life.
  B2: |
    Can a product be too successful with one group of customers? Havaianas, the Brazilian rubber sandals, first appeared in 1962 and were soon worn by almost every worker in the country. They were considered so essential that the government included them on a list of basic goods, alongside rice and beans. But the brand became closely associated with poverty, which made it hard to sell to anyone who could afford something else.

    The solution came partly from the street. The traditional sandal had a white top, with a colored bottom and straps. In the 1990s, people started turning the soles over so that the whole sandal appeared to be one color. They were showing the company, at no charge, what a more stylish version might look like.

    In 1994, it launched exactly that, at a higher price, and richer customers who had always avoided the brand began to wear it. Next came a model with a small Brazilian flag for the 1998 World Cup. The sandals eventually reached more than 60 countries and the windows of luxury stores. Importantly, the cheap original remained available, so the company gained new customers without abandoning its old ones.

    Reputations inside an office can be just as fixed, and just as open to change. A useful report may be ignored because it looks dull, or a capable team may be seen as good only for routine tasks. Before rebuilding everything, consider whether the real problem is how the work is presented. Make one visible improvement, offer it first to people whose opinion counts, and let them do the talking.
