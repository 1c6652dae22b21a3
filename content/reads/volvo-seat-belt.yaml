kind: case-study
topic: innovation
icon: airline-seat-recline-normal
title: Volvo makes the safe choice easy
sources:
  - https://www.autonews.com/article/20060116/ANA/301160001/bohlin-made-driving-safer
  - https://whatculture.com/offbeat/8-people-you-didnt-know-saved-your-life?page=2
  - https://knpo.org/blog/2020/7/10/e9bol31r6egvjytc3rh6r3b3lroueh
  - https://www.business-standard.com/opinion/columns/the-dopiness-bharat-ncap-cannot-solve-123082401247_1.html
business_words:
  - engineer
  - safety
  - patent
levels:
  A2: |
    In the 1950s, few drivers wore seat belts. The belts went only across the stomach, and they could hurt people in an accident. The Swedish car company Volvo asked an engineer to make a better one.

    Nils Bohlin had worked on planes before. He knew that pilots would take time to be safe. But drivers would not. So he made a belt that was both safe and easy. You could put it on with one hand in two seconds. It came out in 1959. Volvo let all other car companies use the design. The belt has probably saved more than a million lives.

    Do people in your office forget an important rule? Maybe it takes too long to follow. Do not just remind them again. Make the right thing easier to do.
  B1: |
    Before 1959, the seat belts in cars went only across the stomach. In a serious crash, they could cause injuries, and almost nobody except racing drivers wore them. Volvo hired Nils Bohlin, an engineer who had designed seats for military planes, to improve safety.

    Bohlin noticed a difference between his old and new customers. Pilots would spend as long as necessary putting on their equipment. Ordinary drivers would not. A belt that was safe but slow would simply not be used.

    His design went across both the chest and the hips, and it could be fastened with one hand in about two seconds. Volvo had a patent but allowed other car makers to use it. Fifty years later, it was estimated that the belt had saved around a million lives.

    Every office has rules that people skip, such as saving documents in the right place or recording customer calls. The usual response is another email to remind everyone. Try counting the steps instead. If you can turn five steps into one, you will probably achieve more than any number of warnings could.
  B2: |
    A safety device that people do not use is not a safety device. In the 1950s, cars could be fitted with belts, but hardly anyone apart from racing drivers wore them. They went only across the stomach and could cause serious injuries in a crash. In 1958, the Swedish company Volvo hired Nils Bohlin to lead its work on safety. Until then, he had been designing seats for military aircraft.

    Bohlin knew very well how to hold a human body in place. He also understood that his new users were nothing like his old ones. Pilots were willing to spend as long as necessary fastening their equipment, whereas someone driving to the store would give up if it took more than a moment. The challenge was as much about behavior as about engineering.

    His answer, introduced in 1959, was a single belt that crossed both the chest and the hips, where the body is strongest. It could be put on with one hand in about two seconds. Although Volvo held the patent, it made the design available to its competitors, and it gradually became standard everywhere. In its first fifty years, the belt is estimated to have saved around a million lives.

    People who write office procedures often design them for pilots, imagining users who are trained, careful and never in a hurry. When the procedure is ignored, they blame the users and send a reminder. It is more productive to watch a busy colleague try to follow it and count the steps. The version that people will actually complete every time is worth more than a perfect one that they skip.
