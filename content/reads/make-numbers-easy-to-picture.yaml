kind: skill
topic: presenting
icon: calculate
title: Make big numbers easy to picture
business_words:
  - percent
levels:
  A2: |
    "Our team spends 2,080 hours a year copying orders by hand," Kenji tells the managers. Nobody looks surprised. Is that a lot? They don't know, and they can't picture it.

    So he says it another way. "That's the same as one person working all day, every day, for a year." Now the room wakes up. "We could use that person in sales!" one manager says.

    A number alone doesn't mean much. Compare it with something that people know, like last year or one working day. Make it simple, too. "About half" is easier to remember than "49.6 percent." Choose only two or three numbers for your talk, and say them slowly. "Fifteen" and "fifty" sound almost the same, so show important numbers on the screen as well.
  B1: |
    "We spend 2,080 hours a year copying orders by hand," Kenji told the managers. He had expected them to be shocked, but they only nodded. So he tried again. "That's one person, working full time, doing nothing else." Suddenly, everyone had questions.

    A number has no meaning until it is compared with something. Is 300 complaints good or bad? It depends on whether you had 100 last year or 900. Give your listeners that second number, with a phrase like "That's three times as many as last year." You can also bring a large figure down to a human size: "That's about one complaint every day."

    When you speak, use round numbers. "Almost half" stays in the memory, while "48.7 percent" is gone in seconds. "One customer in five" is better still, because people can imagine the five customers. Keep the exact figures ready in case someone asks.

    Finally, remember that numbers are hard to catch in a second language. "Fifteen" sounds like "fifty," and many listeners have to translate large amounts in their heads. Choose the three that matter most, show them on the screen, and pause after each one.
  B2: |
    "We spend 2,080 hours a year copying orders by hand," Kenji told the managers. It had taken him a week to calculate this, and he had expected them to be shocked, but they merely nodded. So he put it another way. "Imagine that we hired someone full time and told her to do nothing but copy. That's what we're doing now." Suddenly, everybody had questions.

    A number has no meaning until it stands next to another one. Whether 360 complaints is a disaster or a triumph depends on how many you received last year, and how many customers you serve. Supply the comparison yourself, with phrases such as "That's three times last year's figure" or "To put that in perspective." Alternatively, shrink the number to a human scale: 360 complaints is roughly one unhappy customer every day.

    When speaking, round your figures. "Almost half" stays in the memory, while "48.7 percent" is gone before you finish the sentence. "One customer in five" works even better, because listeners can picture the five people. Keep the exact data ready for anyone who asks, and make sure that your comparison is fair. Announcing that returns have doubled is misleading if they have gone from one to two.

    Bear in mind, too, that numbers are unusually hard to catch in a foreign language. "Fifteen" is easily confused with "fifty," and some languages group large amounts differently, so your listeners may be doing math while you move on. Choose the three figures that matter most, put them on the screen, and pause after each. If people can repeat just one of them to a colleague the next day, you have done well.
