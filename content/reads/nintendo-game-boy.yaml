kind: case-study
topic: innovation
icon: videogame-asset
title: Nintendo wins with old technology
sources:
  - https://www.die-neue-sammlung.de/en/objekt/handheld-console-game-boy-mod-dmg-01/
  - http://bobdenton.co.uk/2015/04/21/nintendo-game-boy-launch-history/
  - http://finalbossreview.blogspot.com/2013/07/the-revolution-is-mobile.html
  - https://www.mentalfloss.com/fun/video-games/nintendo-game-boy-history
business_words:
  - technology
  - engineer
levels:
  A2: |
    In 1989, the Japanese company Nintendo began to sell the Game Boy. It was a small game machine with a simple green screen. Even then, it was not modern. Other companies soon had more powerful machines.

    But the Game Boy's engineer, Gunpei Yokoi, chose old technology for a reason. It was cheap, and engineers knew it very well. It also used very little power. Children could play for many hours with four small batteries. That was important on a long trip. With the later color model, Nintendo sold more than 118 million.

    The newest tool is not always the best one. Before you buy new software, think about what people really need. Can you do it with something you already have? A simple thing that always works is often the better choice.
  B1: |
    When Nintendo launched the Game Boy in 1989, its technology was already old. The screen was small and green, and competing machines were much more powerful. Yet it beat them all, selling more than 118 million units, including the later color model.

    This was exactly what its designer, Gunpei Yokoi, intended. He believed in finding new uses for technology that was cheap and well understood. Years earlier, he had watched a bored passenger on a train playing with a calculator. People did not need amazing pictures, he saw; they needed something fun to carry with them.

    The simple screen kept the price under $90. It also meant that four ordinary batteries lasted for many hours, far longer than in the other machines. A beautiful screen is no use when it goes dark in the middle of a trip.

    At work, it is tempting to solve each problem with the latest tool. But new tools take time to learn and often fail in unexpected ways. First, decide which two things matter most to the people who will use your solution. Then see whether a shared list or a simple form can already provide them.
  B2: |
    Compared feature by feature, the Game Boy should have lost. When Nintendo launched it in 1989, its small green screen already looked out of date, and rival machines offered far more power. Nevertheless, it dominated the market and went on to sell more than 118 million units, including the later color model. Its weakness was not an accident but a deliberate choice.

    The designer, Gunpei Yokoi, had joined the Japanese company when it was still known mainly for playing cards. He believed in taking mature technology, which is cheap and whose faults are well understood, and finding an imaginative new use for it. His interest in pocket games began on a train, where he watched a bored passenger pressing the buttons of a calculator. If that could be entertaining, advanced pictures were clearly not essential.

    What did matter was the situation in which people would play: on a journey, away from any source of electricity. The basic screen allowed four ordinary batteries to last for many hours, which the competition could not match, and it helped to keep the price below $90. The other machines were more impressive for five minutes in a store. The Game Boy was better for an afternoon in the back of a car.

    Choosing tools at work involves the same temptation to compare lists of features. The newest system always wins that contest, and its costs in training, errors and frustration only appear later. Start instead by describing an ordinary day for the people who will use it, and identify the two or three things that must never fail. You may find that the creative solution is a new use for something that everyone already knows.
