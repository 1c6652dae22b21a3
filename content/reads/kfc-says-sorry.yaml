kind: case-study
topic: customers
icon: fastfood
title: The week KFC had no chicken
sources:
  - http://www.arabnews.com/node/1250526/offbeat
  - https://marketingmagazine.com.my/kfcs-fowl-mouthed-apology-after-chicken-shortage/
  - https://uk.news.yahoo.com/apos-fck-apos-kfc-issues-130235088.html
  - https://entertainment.ie/amp/trending/pic-kfcs-spot-on-apology-for-their-chicken-shortage-this-week-will-make-you-laugh-327957
  - https://www.telegraaf.nl/nieuws/1715277/fck-kfc-biedt-op-ludieke-manier-excuses-aan-voor-kiptekort
business_words:
  - delivery
  - ad
  - apology
levels:
  A2: |
    In February 2018, KFC changed its delivery company in Britain. Things went wrong right away. The chicken did not arrive. More than half of its 900 restaurants had to close. Customers were angry, and some even called the police.

    KFC put a big ad in the newspapers. It showed an empty chicken bucket and said, "We're sorry." The company made a small joke about itself. It thanked its customers and its workers. It also said that things were getting better. Many people liked the ad and shared it online.

    Everyone makes mistakes at work. When you do, say sorry in simple words. Show that you understand the other person's trouble. Then explain what you are doing about it. Do not write a long story about why it was not your fault.
  B1: |
    A chicken restaurant with no chicken sounds like a joke, but it really happened to KFC. In February 2018, the company moved to a new delivery partner in Britain, and the system broke down. With nothing to cook, over half of its 900 restaurants shut their doors. The police even had to ask people to stop contacting them about it.

    Many companies would have published a cold, formal statement. KFC bought a full page in two newspapers and showed an empty bucket. Under it were the words "We're sorry."

    The short text admitted how silly the situation was. It apologized especially to people who had traveled to a closed restaurant. It thanked the staff and said that progress was being made. The ad was widely praised online. People liked it because it sounded honest and human.

    A good apology names the problem, recognizes the trouble it caused and says what happens next. It does not hide behind long words or blame someone else. Be careful with humor, though. It worked here because nobody was hurt, and because the company was laughing at itself and not at its customers.
  B2: |
    In February 2018, KFC ran out of chicken in Britain. The company had just switched to a new delivery partner, and supplies failed to reach its kitchens. More than half of its 900 restaurants were forced to close, while others offered a limited menu. Customers were so upset that police in London had to remind them that a shortage of fried chicken was not a police matter.

    The standard response would have been a formal statement regretting any inconvenience. Instead, KFC bought a full page in two national newspapers. The picture showed an empty bucket, with the three letters of the company's name rearranged to suggest a rude word that many of its managers had probably been using all week. Underneath, it said simply, "We're sorry."

    The rest of the text was brief. It admitted that the situation was ridiculous, apologized especially to those who had made a journey only to find a locked door, and thanked employees for their efforts. It also reported that progress was being made, without pretending that everything was fixed. People shared the ad widely, and much of the conversation moved from the failure to the quality of the apology.

    You probably should not copy the rude joke, which worked only because nobody had been harmed and the company was laughing at itself. The structure, however, suits almost any mistake. Say sorry first, in the words that you would use face to face. Show that you understand what the problem cost the other person, and then explain what you are doing about it. Leave out the paragraph about whose fault it really was.
