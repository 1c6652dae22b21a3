kind: skill
topic: presenting
icon: flag
title: Win the first thirty seconds
business_words:
  - presentation
levels:
  A2: |
    Ana used to begin every presentation the same way. She said her name, her job and the history of her team. Then she said, "Sorry, my English isn't very good." By then, people were looking at their phones.

    Today, she is talking about a new way to pay for business trips. She starts with a question: "Who is still waiting for money from their last trip?" Ten hands go up. "In ten minutes, I'll show you how to get it in three days," she says. Every phone goes down.

    People listen when you talk about their problem. So start there, and tell them what they will learn. You can say your name after that. Don't begin by saying sorry for your English. Practice your first three sentences until you can say them without notes.
  B1: |
    Ana used to begin every presentation with her name, her job title and a short history of her department. Then she apologized for her English. By the time she reached her subject, half the audience was checking messages.

    Last week, she had to introduce a new system for travel costs. She walked to the front, waited for silence, and asked, "Who is still waiting to be paid for their last trip?" Ten hands went up. "I'm Ana from Finance," she continued, "and in the next ten minutes, I'll show you how to get your money in three days." Nobody touched a phone.

    At the start of any talk, listeners are silently asking, "Why should I care?" A strong opening answers them in two steps. It names a problem that they recognize, and it promises something useful. You can use a question, a surprising fact or a short example. One helpful phrase is, "By the end of this talk, you'll know how to avoid that."

    Leave out the apology, since it only invites people to listen for mistakes. Instead, learn your first three sentences by heart. They will carry you through the moment when you are most nervous.
  B2: |
    Ana used to begin every presentation with her name, her job title and a brief history of her department. Next came a slide listing seven topics, followed by an apology for her English. It all felt safe and polite, but by the time she reached her actual subject, half the audience had quietly returned to their messages.

    Last week, she had to introduce a new system for travel expenses, which is nobody's idea of an exciting topic. She walked to the front, waited for silence, and asked, "Who is still waiting to be paid back for their last trip?" Ten hands went up, and somebody laughed bitterly. "I'm Ana from Finance," she continued, "and in the next ten minutes, I'll show you how to get your money in three days." Not one person reached for a phone.

    You will never have more attention than you do in the first thirty seconds, and your listeners use that time to decide whether you deserve any more. A strong opening names a problem that they recognize and promises something useful in return for listening. You could use a question, an unexpected fact or a short example. Jokes are a risk, since humor travels badly between cultures. To find your opening, complete the sentence, "By the end of this talk, you'll be able to," from the audience's point of view.

    Whatever you choose, leave out the apology. Telling people that your English is poor, or that you had little time to prepare, only invites them to look for proof. Instead, learn your first three sentences by heart and deliver them while looking at the room. They will carry you through the most nervous moment, and the interested faces will do the rest.
