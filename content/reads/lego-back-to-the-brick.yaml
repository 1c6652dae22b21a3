kind: case-study
topic: strategy
icon: toys
title: How Lego grew by doing less
sources:
  - https://nzherald.co.nz/lifestyle/rebuilding-lego-brick-by-brick/5VMMEU5YOXYABNJOBFUULA2PBQ
  - https://www.themorningbusiness.com/p/15-2025-brick-by-brick-how-lego-built
  - https://alexdenne.com/companies/lego
business_words:
  - brick
  - sales
  - focus
levels:
  A2: |
    Children all over the world play with Lego bricks. But in 2003, the company was in big trouble. It was trying to do too many things. It had clothes, computer games and parks. It also made about 13,000 different pieces, and it was losing a lot of money.

    The next year, Lego got a new leader. His plan was simple: go back to the brick. He sold the parks and stopped making weak products. He cut the number of different pieces by about half. The company began to grow again. Ten years later, its sales were four times as high.

    Is your list of tasks too long? Doing more is not always the answer. Find the work that you do best. Then talk to your manager about what you can stop.
  B1: |
    It is hard to believe today, but Lego nearly went out of business. Worried that children no longer wanted plastic bricks, the Danish company tried many other things. It moved into clothes and computer games, and it ran its own parks. In 2003, it reported a record loss.

    The bricks themselves had also become a problem. Lego was producing about 13,000 different pieces. Each one had to be designed, made and stored, so costs kept rising.

    A new leader took over in 2004, the first from outside the family that owned the company. He did not begin by adding a great new product. Instead, he sold the parks, dropped products that were doing badly and cut the number of pieces by about half. Over the next ten years, sales grew to four times their size.

    Work often grows in the same way: one more report, one more meeting, one more small project. Each seems reasonable, but together they leave no time for what matters. Once in a while, list everything your team does. Then ask which things people would really miss if you stopped.
  B2: |
    When a business is in trouble, the natural reaction is to try something new. Lego tried almost everything. Facing competition from electronic toys and fearing that children had lost interest in plastic bricks, the Danish company expanded into clothing, jewelry and computer games, while also running its own parks. The result, in 2003, was a record loss and talk that a rival might buy the company.

    Even the basic product had become too complicated. Lego was producing about 13,000 different pieces, each of which had to be designed, made and stored. No single new piece seemed expensive, but together they pushed costs up and made it difficult to keep the right sets in stock.

    In 2004, the top job went for the first time to someone outside the family that owned the business. His plan was to focus on the brick again. He sold the parks, got rid of the weakest products and cut the number of different pieces by about half. For things like video games, Lego worked with partners instead of doing everything itself. Ten years of growth followed, during which sales rose to four times their earlier level.

    Teams collect activities in much the same way that Lego collected pieces. A weekly report is added here and an extra meeting there, and nobody is responsible for taking anything away. It is worth listing all your regular tasks once or twice a year and asking who actually uses the results. Stopping something can feel like admitting failure, but it is often the only way to find time for the work that you do better than anyone else.
