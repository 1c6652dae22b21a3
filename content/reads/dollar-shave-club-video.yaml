kind: case-study
topic: marketing
icon: videocam
title: The short video that built Dollar Shave Club
sources:
  - https://www.bostonglobe.com/business/2020/01/26/dollar-shave-gillette-lesson-for-new-era/NcdmiJjywe5UGc2MGj1gpL/story.html
  - https://www.cnbc.com/2019/03/23/dollar-shaves-dubin-admits-a-business-built-on-simplicity-can-get-complicated.html
  - https://www.bloombergquint.com/business/why-unilever-really-bought-dollar-shave-club
  - https://bus217.org/case-study-dollar-shave-club
business_words:
  - razor
  - billion
  - founder
  - subscription
  - blade
levels:
  A2: |
    Michael Dubin did not like buying razors. They were expensive, and stores often locked them in a case. He thought that other men felt the same. So he started Dollar Shave Club. It sent razors to your home every month for a low price.

    His company was tiny, and nobody knew it. In 2012, he made a short, funny video. He spoke to the camera like a friend and explained the idea. In two days, the company got 12,000 orders. Four years later, a big company bought it for $1 billion.

    You do not need difficult words to sound professional. When you explain an idea, start with a problem that people know. Then say how you can fix it. Keep it short, and talk like a real person.
  B1: |
    Buying razors used to annoy Michael Dubin. They were expensive, and many stores kept them locked up, so he had to find an employee first. He guessed that other men felt the same. His company, Dollar Shave Club, offered to mail simple razors every month at a low price.

    There was nothing special about the product, which came from another company's factory. What Dubin had was experience in comedy. In March 2012, he posted a 90-second video in which he joked about expensive razors and explained his offer in everyday language.

    So many people responded that the website crashed. The company received 12,000 orders in two days, and friends had to help pack them. In 2016, the global company Unilever bought the business for $1 billion.

    The jokes got attention, but the video worked because it was clear. Anyone who watched it could repeat the problem, the solution and the price. Try that test before your next presentation. Explain your idea to a colleague in 90 seconds, and then ask them to say it back to you. If they cannot, make it simpler.
  B2: |
    On paper, Dollar Shave Club had little chance. The American razor market was controlled by two giant brands, and the new company had no special technology, since it bought its blades from an existing manufacturer. What its founder, Michael Dubin, did have was a complaint that millions of men shared. Razors cost too much, and stores often kept them locked up, which made buying them even more annoying.

    His offer was a cheap monthly subscription, delivered by mail. To explain it, he drew on his training in comedy and made a 90-second video, with himself as the star. While traditional advertisements talked about advanced features, Dubin joked that customers were paying for things that they did not need. He sounded less like a company than like a friend who had found a good deal.

    The video went online in March 2012, and so many people responded that the website crashed. Within two days, there were 12,000 orders, and Dubin had to ask friends to help send them out. Only three years later, the company had almost half of the online market for razors. In 2016, Unilever bought the business for $1 billion.

    It would be a mistake to conclude that every presentation needs jokes. The humor attracted viewers, but they ordered because they understood the problem, the solution and the price after watching once. Many of us hide a good idea behind formal language because we want to appear serious, especially in a foreign language. Try saying it first as you would to a friend over lunch. That version is often the one to keep.
