kind: case-study
topic: innovation
icon: science
title: James Dyson tries 5,127 times
sources:
  - https://gazetteandherald.co.uk/news/7338974.dyson-feature-clean-sweep-of-sales
  - https://docsbay.net/doc/567452/dyson-dual-cyclone-dco1
  - https://www.star2.com/people/2015/12/02/sir-james-dyson-celebrated-inventor-of-the-modern-age/
  - https://www.livemint.com/mint-lounge/business-of-life/sir-james-dyson-pencilvac-launch-interview/amp-11750157619638.html
  - http://usedvacuumcleaners.info/DysonHistory
business_words:
  - vacuum
levels:
  A2: |
    James Dyson was unhappy with his vacuum cleaner. When dust filled the bag, the machine became weak. He wanted to make one without a bag. He got the idea from a wood factory. There, fast air moved in a circle and took away the dust.

    His first model did not work well. So he changed one thing and tested it again. He did this for five years and made 5,127 models. Big companies did not want his design. In 1993, he opened his own factory. Soon his cleaner was the most popular one in Britain.

    When something does not work, we often change many things at once. Then we do not know which change helped. Try changing only one thing. Write down the result. Each small test will teach you something.
  B1: |
    In the late 1970s, James Dyson noticed that his vacuum cleaner lost power as dust blocked the bag. At a wood factory, he had seen a tall machine that removed dust by spinning the air. He wondered whether a small one could work in the home.

    Finding out took five years and 5,127 models. That number sounds like a story about never giving up, but it is also about method. Dyson says that an engineer should make one change at a time. That way, every failure gives you a clear piece of information.

    The big manufacturers did not want his design, so it was first sold in Japan. With the money from that deal, he opened his own factory in England in 1993. Within two years, his machine was the best seller in Britain.

    You can use the same method on a sales email or a weekly meeting. If you change the subject, the length and the time all at once, you will never know what made the difference. Change one thing, measure the result and keep a note. It feels slow, but you never have to learn the same lesson twice.
  B2: |
    James Dyson says that most of what an engineer does is fail. He has the numbers to prove it. In the late 1970s, annoyed that his vacuum cleaner lost power as dust blocked the bag, he set out to build one that needed no bag at all. The idea came from a wood factory, where he had seen a huge machine that separated dust from air by spinning it.

    Making the principle work on a small scale took five years and 5,127 models. The figure is usually quoted as an example of determination, but repeating a failure thousands of times would be foolish. What matters is how he describes the process: you make one change at a time. If the result improves or gets worse, you know exactly why, and that tells you what to try next.

    A working machine was not the end of his difficulties. The major manufacturers refused to take on the design, and it first went on sale in Japan, as an expensive luxury. Dyson used the income to open his own factory in England in 1993. Within two years, his cleaner was the best seller in Britain.

    When results are poor at work, there is strong pressure to change everything at once. The team rewrites the offer, lowers the price and picks a new audience, and if sales improve, nobody knows which decision deserves the credit. It is usually wiser to run a series of small, cheap tests and keep a written record of each. A failed test that answers a question has moved you forward, while a success that you cannot explain is difficult to repeat.
