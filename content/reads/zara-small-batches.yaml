kind: case-study
topic: operations
icon: checkroom
title: Zara makes a little and learns a lot
sources:
  - https://businessinsider.in/These-are-the-tricks-that-Zara-uses-to-figure-out-the-styles-you-want-before-you-even-do/articleshow/66490141.cms
  - https://www.fastcodesign.com/3066272/the-secret-behind-zaras-warp-speed-fashion-its-store-managers
  - https://www.stratrix.com/flywheel/how-zara-s-test-and-repeat
  - https://www.retail-week.com/fashion/inside-inditex/5008188.article
  - https://www.refinery29.com/en-us/2016/02/102423/zara-facts
business_words:
  - designer
  - sales
  - item
levels:
  A2: |
    Many clothes companies plan about six months ahead. They guess what people will want, and they make a lot of it. If the guess is wrong, nobody buys the clothes.

    Zara, from Spain, works differently. It makes only a small number of each new design. Then it watches what happens in the stores. Managers listen to customers and tell the designers what they hear. The company can make a new design in a few weeks. New clothes arrive in the stores twice a week.

    You can work this way, too. Do not spend a month on a long report and then show it to your boss. Write one page first, and ask, "Is this what you need?" If you are wrong, you lose only one day. Then you can try again.
  B1: |
    Nobody really knows what people will want to wear next season. Traditional clothing companies have to guess, because they order large amounts about six months ahead. When they guess wrong, they are left with piles of clothes that they cannot sell.

    Zara, which opened its first store in Spain in 1975, decided to guess less. It produces new designs in small amounts and sends fresh items to its stores twice a week. Store managers report what customers like and what they ask for. At head office, the designers use these reports to decide what to make next.

    Because the company can turn an idea into a product within weeks, it is able to act on that information. If a jacket sells well, similar ones soon follow. If it does not, very little has been lost.

    Office work also involves guessing what someone else wants. The longer you work without showing anyone, the bigger your guess becomes. So share a rough plan or a single example early, and listen to the reaction. Several small corrections cost much less than one large surprise on the day of the deadline.
  B2: |
    The fashion business has a basic problem: clothes must be made before anyone knows whether they will sell. Traditional companies place large orders about six months in advance and hope that their predictions are right. Zara, which opened its first store in Spain in 1975, built its success on a different idea. Instead of trying to predict better, it would react faster.

    New designs are produced in small quantities, and fresh items reach the stores twice a week. Each delivery is really an experiment. Store managers pass on what customers like and what they wish they could find, and some of them are even flown to head office in order to advise the designers. An idea can become a product within a few weeks, so the information is still useful when it is acted on.

    This way of working is not equally useful for everything. Basic items, for which demand is easy to predict, can safely be ordered well ahead. Speed matters most for fashionable pieces, where a wrong guess is most likely. If one of those fails, only a small number are left on the shelves, and the designers have learned something for the following week.

    That distinction is helpful in an office, too. When a task is familiar, go ahead and complete it in one go. When you are unsure what your manager or client wants, deliver a small piece first, such as an outline or a single sample page. Showing unfinished work can feel uncomfortable, but it is far less painful than discovering after a month that you have been answering the wrong question.
