kind: case-study
topic: innovation
icon: qr-code-2
title: The QR code was made for a car factory
sources:
  - https://www.jpo.go.jp/e/news/koho/innovation/01_qrcode_e.html
  - https://ieeemilestones.ethw.org/Milestones:QR_Code
  - https://qqrcodegenerator.com/knowledge/history-of-qr-codes
  - https://barcode-test.com/aidc-founders-series/the-fascinating-history-of-the-qr-code/
  - https://www.business-standard.com/opinion/columns/sign-of-the-times-qr-code-turns-better-with-ai-123101500880_1.html
  - https://talkingqrcodes.com/blog/who-invented-qr-codes-history-denso-wave.php
business_words:
  - code
  - engineer
  - scan
  - patent
levels:
  A2: |
    You probably use QR codes to pay or to read a menu. But they were made for a factory. Denso is a Japanese company that makes car parts. Its workers had to scan several codes for one part. Each code held only a little information, so the work was slow.

    An engineer named Masahiro Hara worked on the problem with just one other person. In 1994, they made a square code. It held much more information, and it was quick to scan. Denso then let everyone use it for free. That is why you see it all over the world.

    Big ideas often start with a small, boring problem. Listen when people at work complain. Try to fix one thing really well. Then share your answer, because others may need it, too.
  B1: |
    The little black and white square on restaurant tables began life in a Japanese car parts company. In the early 1990s, workers at Denso used ordinary bar codes to follow parts through the factory. Each code held only about 20 characters, so they had to scan several, one after another.

    In 1992, an engineer named Masahiro Hara was asked to find something better. His team had just two people. After two years, they produced a code that could hold thousands of characters. Three small squares in its corners allowed a machine to read it quickly from any direction.

    Denso had a patent, so it could have charged everyone who used the invention. It decided not to. Because the QR code was free, other industries adopted it, and later phone cameras brought it to everyone.

    Hara did not start with restaurant tables. He started with a slow, annoying task that his colleagues did every day. If you want a useful project, start by asking people which part of their day they hate. And when you have solved it, make your solution easy for other teams to take.
  B2: |
    People now use QR codes to pay for street food, board planes and read menus, but none of this was in the original plan. The code was invented to solve a dull problem at Denso, a Japanese maker of car parts. In the early 1990s, its factories tracked parts with ordinary bar codes, each of which held only about 20 characters. Workers had to scan several in a row, lining up the reader carefully every time.

    In 1992, an engineer named Masahiro Hara was asked to create a code that would hold more and yet be faster to read. His team consisted of two people. Their solution, completed in 1994, stored information both across and down, and it used square patterns in three corners to tell the reader which way up it was. It could be scanned from any direction and still worked when partly damaged.

    The company then made an unusual decision. Although it held the patent, it allowed anyone to use the code without paying. A fee would have earned some money, but a code is only useful when many people can read it. Being free, it spread from industry to industry, and when phones with cameras arrived, it was ready for uses that had nothing to do with factories.

    There are two ideas here worth taking to the office. One is that a solution designed for real colleagues in difficult conditions often turns out to be strong enough for everyone. The other is that keeping control of your work is not always the way to make it matter. A tool that you share freely may do more for your reputation than one that only you can use.
