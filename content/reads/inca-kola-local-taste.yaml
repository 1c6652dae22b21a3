kind: case-study
topic: marketing
icon: local-drink
title: The yellow drink that beat Coca-Cola
sources:
  - https://sobreruedas.news/destinos/la-increible-historia-de-inca-kola
  - https://coca-cola.fandom.com/wiki/Inca_Kola
  - http://enperublog.com/2010/11/15/sabor-nacional-the-history-of-inca-kola
  - http://foodpassages.com/jottings-by-joel/jottings/inca-kola-peruvian-passion
  - https://libero.pe/amp/ocio/curiosidades/2022/07/02/como-gano-inca-kola-coca-cola-obligo-pagar-millones-66284
  - http://www.gci275.com/log/2002/03/forbes-reuters-perus-inca-kola-eyes.shtml
business_words:
  - flavor
  - local
levels:
  A2: |
    Coca-Cola is the top soda in many countries. But in Peru, it had a problem: a sweet, yellow drink called Inca Kola. A family from England started to make it in Lima in 1935. Coca-Cola arrived one year later.

    The small company did not try to copy the big one. It used a local flavor and a name from Peru's history. Its advertising said that the drink belonged to the country. People loved it with their favorite local food. For many years, Coca-Cola could not win. Finally, in 1999, it bought a large part of the brand.

    Sometimes you have to work against a much bigger company. Do not try to be the same. What do you know about your customers that it does not? Make that your main message, and repeat it often.
  B1: |
    There are not many countries where a local soft drink has sold more than Coca-Cola. Peru is one of them. Inca Kola is bright yellow and very sweet, and visitors often find it strange. For many people in Peru, it is the taste of home.

    The drink was created by the Lindley family, who had moved there from England. They launched it in 1935, when Lima was celebrating its 400th birthday. The flavor came from a local plant, and the name came from the country's history.

    Coca-Cola arrived a year later, but Inca Kola never tried to look like it. Its ads called it the national flavor, and it became the natural partner for local food. After decades of competition, Coca-Cola chose a different approach. In 1999, it made a deal with the family and bought a large part of the brand.

    When you face a larger competitor, copying it only makes you a smaller copy. Look for something true about you that it cannot claim. You may know the area better, speak the client's language or be able to visit tomorrow. Build your message around that.
  B2: |
    Coca-Cola is used to winning, but in Peru it spent most of the last century struggling against a bright yellow soft drink that foreigners often compare to chewing gum. Inca Kola was created by the Lindleys, an English family who had settled in Lima and opened a small drinks business. They launched it in 1935, during the celebrations for the city's 400th anniversary.

    Everything about it was local by design. The flavor was based on a plant that was already familiar to people in Peru, while the name recalled the country's ancient empire. When Coca-Cola arrived the following year, the family did not try to imitate it. Their advertising presented Inca Kola as the national flavor, something that belonged to Peru, and it became closely tied to popular local dishes.

    This was a position that the global giant could not attack. It had far more money, but it could hardly claim to be from Peru, and its international image only strengthened the contrast. After decades of competition, it settled for a partnership. In 1999, Coca-Cola bought a large part of the brand, and the family's company began producing its old rival's drinks in Peru.

    Small companies, and small teams, often try to hide their size by sounding like their larger rivals. In doing so, they throw away their best argument. When you prepare a proposal, ask what you can honestly say that the other side cannot. Perhaps you understand local rules, or the client will always deal with the same person. The strongest advantage is one that your competitor could not copy without ceasing to be itself.
