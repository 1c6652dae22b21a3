kind: case-study
topic: strategy
icon: flight
title: Embraer wins with smaller planes
sources:
  - http://airwaysmag.com/new-post/maiden-flight-embraer-erj-145
  - https://brazilianairlines.com/como-nasceu-a-embraer-a-historia-de-uma-startup-brasileira
  - https://www.key.aero/article/history-embraer-its-birthday
  - https://newsday.co.tt/2025/01/09/embraer-the-latin-american-jets-coming-to-cal
  - https://aviacaocomercial.net/aeronaves.htm
  - https://www.slashgear.com/1866144/how-embraer-started-making-jets-history-explained/
  - http://viagemdeincentivo.com.br/embraer-completa-40-anos-de-sucesso-e-se-torna-uma-das-maiores-fabricantes-de-avioes-do-mundo
business_words:
  - jet
  - airline
  - regional
levels:
  A2: |
    Embraer makes planes in Brazil. The government started the company in 1969. By the early 1990s, it had big money problems. In 1994, it was sold to private owners.

    Two very large companies, Boeing and Airbus, made big planes. Embraer did not try to do the same. It saw that airlines also needed small, fast planes for short trips. So it built a jet with up to 50 seats. The jet was a great success. Next came planes with about 70 to 120 seats. Embraer became the third largest maker of passenger planes in the world.

    You do not have to be the best at everything. Look around your office. Is there an important job that nobody does well? Learn to do it. Soon people will come to you for help.
  B1: |
    How can a company compete with giants like Boeing and Airbus? Embraer, from Brazil, found a good answer: it mostly does not. It builds planes for trips where a large jet would have too many empty seats.

    The government created the company in 1969, and its first plane carried only about 20 people. In the late 1980s, Embraer saw that regional airlines would soon want small jets, which were faster and more comfortable. But it fell into a financial crisis, and in 1994 it was sold to private owners.

    The new owners continued with the small jet, which had up to 50 seats. Airlines around the world ordered it, and the company recovered. Embraer then took one more step, to planes with about 70 to 120 seats. It is now the world's third largest maker of passenger planes.

    The same thinking can help your career. It is hard to get noticed in an area where others have twenty years of experience. Look for a need that is real but too small to interest them. Become the expert there, and grow one step at a time.
  B2: |
    Building passenger planes is one of the hardest businesses to enter, and two giants, Boeing and Airbus, control most of it. Yet the third largest producer in the world comes from Brazil. Embraer reached that position by concentrating on smaller planes, for routes where a large jet would fly with too many empty seats.

    The government founded the company in 1969, and its first model carried only about 20 passengers. In the late 1980s, Embraer predicted that regional airlines would want to replace their older and slower planes with small jets, and it began to design one. Seeing the opportunity was not enough, however. One of its projects failed, government money dried up, and in 1994 the struggling company was sold to private owners.

    Its recovery was built on a jet with up to 50 seats, which sold to airlines around the world. Even then, Embraer did not rush to challenge the giants with a huge plane. Its next family of jets, which entered service in 2004, had roughly 70 to 120 seats. Each step used the knowledge and customer relationships gained in the previous one, and the company became a leader in its chosen part of the market.

    People can choose their markets, too. If you compete with senior colleagues on their strongest subject, you may spend years in second place. Look instead for work that matters to the company but that nobody has claimed, such as a small group of foreign clients or an unfamiliar tool. Being the first person whom others call about one thing is a strong base from which to grow.
