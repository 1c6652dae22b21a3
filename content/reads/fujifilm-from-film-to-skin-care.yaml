kind: case-study
topic: strategy
icon: camera-roll
title: How Fujifilm went from film to skin care
sources:
  - https://www.faz.net/aktuell/stil/leib-seele/technologiekonzern-fujifilm-produziert-kosmetikartikel-15301528.html
  - http://monocle.com/magazine/issues/60/renewal-process
  - https://petapixel.com/2016/04/08/film-makeup-fuji-made-ultimate-pivot-business-dried/
business_words:
  - digital
  - skin
  - percent
  - collagen
  - demand
  - fade
  - sales
levels:
  A2: |
    For many years, the Japanese company Fujifilm was famous for camera film. Then people started to use digital cameras. After 2000, world demand for film fell by 90 percent in ten years. The company needed something new to sell.

    Its scientists knew a lot about collagen. This material is an important part of film, and it is also in our skin. They also knew how to keep photos safe from sunlight. Could the same ideas help people's skin? In 2007, Fujifilm began to sell skin care products. They were soon very popular in Japan.

    Your job may change one day, too. Do not think only about what you make now. Write a list of the things you know well. Then ask who else needs them. The answer may surprise you.
  B1: |
    What does a company do when people stop buying its most famous product? Fujifilm had to answer that question. World demand for camera film was at its highest in 2000. Over the next ten years, as digital cameras spread, it fell by 90 percent.

    The Japanese company found one answer in its own laboratories. One of the main materials in film is collagen, which is also an important part of human skin. Its scientists had also spent years learning how to stop photos from fading in sunlight. The same light makes skin look older.

    In 2007, Fujifilm used this knowledge to launch a skin care brand called Astalift. It seemed a strange product for a film company, but customers liked it. Within a few years, it was one of the leading brands of its kind in Japan.

    There is a lesson here for anyone whose job is changing. Your daily tasks may disappear, but the skills behind them can still be valuable. Try describing what you know without using your job title. You may discover that a very different team needs exactly that knowledge.
  B2: |
    Few markets have disappeared as quickly as the market for camera film. World demand reached its highest point in 2000 and then fell by 90 percent in ten years, as digital cameras took over. For Fujifilm, one of the biggest names in the industry, making better film was clearly not going to be enough. Its main rival, Kodak, faced exactly the same threat.

    One of the Japanese company's answers came from its own laboratories. One of the main materials in film is collagen, which also happens to be a major part of human skin. In addition, its scientists had spent years studying how to stop photos from fading in sunlight, and the same light makes skin age. Without planning to, they had built up much of the knowledge that a beauty company needs.

    In 2007, Fujifilm launched a skin care brand called Astalift. Face cream was hardly an obvious product for a film company, but the business had money, marketing experience and a name that customers already knew. By 2010, sales of the new brand had passed 10 billion yen a year. What looked like a wild jump from the outside was really a short step for the scientists.

    Most of us describe our work by its results: we write reports, answer calls or prepare bills. When technology changes those tasks, it can feel as if our experience has lost its value. Try listing the skills underneath instead, such as explaining numbers clearly or calming an angry customer. Then ask who else has a problem that those skills could solve. It is best to make that list before you need it.
