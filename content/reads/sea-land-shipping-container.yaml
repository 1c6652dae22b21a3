kind: case-study
topic: operations
icon: directions-boat
title: The truck driver who changed shipping
sources:
  - http://www.gvct.co.uk/2012/04/april-26th-1956-the-container-ship%E2%80%99s-maiden-voyage/
  - https://portfolio.panynj.gov/2016/04/27/port-newarkmalcom-mcleans-box-changes-the-world/
  - https://zocalo-on.kcrw.com/2017/06/the-north-carolina-trucker-who-brought-the-world-to-america-in-a-box/
  - https://transportgeography.org/contents/chapter1/the-setting-of-global-transportation-systems/idealx-first-containeriship-1956/
  - http://www.containersalesuk.com/news/happy-60th-birthday-container/
business_words:
  - truck
  - ton
  - goods
  - port
levels:
  A2: |
    In 1937, a truck driver named Malcom McLean was waiting at a port. Workers were moving goods from trucks to a ship by hand. It was very slow. He thought, why not put the whole box from the truck on the ship?

    Almost twenty years later, he tried it. In 1956, his ship carried 58 big metal containers. The old way of loading cost almost $6 a ton. His way cost about 16 cents. His company, Sea-Land, grew fast. Today, containers carry goods all over the world.

    Work is often slow when it moves from one team to another. Does someone in your office type the same information a second time? Talk to the next team. Agree on one form that both of you can use. Then nobody has to do the work twice.
  B1: |
    Before the 1950s, loading a ship was slow, heavy work. Goods arrived by truck, and workers moved them on board piece by piece. In 1937, a young American driver named Malcom McLean had to wait while this was done. He wondered why nobody just lifted the whole back of the truck onto the ship.

    He went on to build a large truck business, but he never forgot the idea. In April 1956, he sent an old ship from New Jersey to Texas with 58 metal containers. Loading by hand cost almost $6 a ton. With containers, it cost about 16 cents.

    His company, Sea-Land, became a leader in shipping, and the container changed world trade. McLean had not made ships or trucks any faster. He had fixed the point where they met.

    In an office, the worst delays are also found between teams. One department sends information in an email, and the next one types it into a different system. Each team thinks that its own part works well. Sit down with the people who receive your work, and ask what they have to do before they can use it.
  B2: |
    One of the most important inventions of the last century is a plain metal box. Before it, goods were taken off trucks and carried onto ships piece by piece, and then the whole process was reversed at the other end. In 1937, a young American driver named Malcom McLean had a long wait at a port while his load of cotton was handled in this way. It occurred to him that it would be easier to lift the whole back of the truck on board.

    Nearly twenty years later, having built a large truck business, he sold it and bet on that thought. In April 1956, a ship that he had adapted left New Jersey for Texas with 58 containers, which had been loaded in under eight hours. McLean calculated that traditional loading cost almost $6 a ton, while his method cost about 16 cents.

    His company, Sea-Land, grew into one of the world's major container carriers. The full benefit came once the boxes were standard, so that any port could handle them without caring what was inside. It is probably no accident that the idea came from an outsider. Shipping companies thought about ships, whereas McLean thought about the entire journey of the goods.

    Organizations have ports as well: the places where work passes from sales to finance, or from one office to another. That is where information gets copied, checked and typed again, and because no single team owns the gap, nobody improves it. Ask the people who receive your work what they have to do before they can use it. Agreeing on one standard form may save more time than either team could alone.
