kind: skill
topic: meetings
icon: list-alt
title: Write your agenda as questions
business_words:
  - agenda
levels:
  A2: |
    Linh invited her team to a meeting. The agenda had only two words: "Summer party." Six people came, and they talked for an hour. Some talked about food, and others talked about music. They decided nothing.

    The next week, Linh tried something different. She wrote two questions: "Which day is best?" and "How much can we spend?" She sent them one day early. Everyone checked their calendars, and Omar brought last year's bill. The meeting took only twenty minutes.

    A question tells people how to prepare. It also tells you when to stop. When you have the answer, you can move on. Start your next meeting like this: "We have two questions to answer today." At the end, ask, "Did we answer both of them?"
  B1: |
    The agenda for Linh's meeting had only two words on it: "Summer party." Six people came and talked happily about food and music for an hour. When they left, nobody knew the date or the budget.

    A week later, Linh tried again, but this time she wrote questions. "Which day is best?" came first, followed by "How much can we spend?" She sent them out a day early. People arrived with their calendars, and Omar even brought last year's bill. They finished in twenty minutes.

    A topic only tells people what they will talk about. A question shows them what to prepare, and it makes clear when the discussion is over. It also helps you choose who to invite. If someone can't help with the answer, that person probably doesn't need to come.

    Put your most important question first, and give each one a time limit. You can open with, "We have two questions to answer today." Before moving on, check by asking, "Do we have our answer?" And if you can't think of any questions, perhaps an email would be enough.
  B2: |
    The agenda for Linh's meeting contained just two words: "Summer party." Six colleagues turned up, each with a different idea of why they were there. One wanted to discuss food, another had strong opinions about music, and a third wondered whether they needed a party at all. After a pleasant hour, they still had neither a date nor a budget.

    A week later, Linh tried again, but this time she replaced the topic with two questions: "Which day is best?" and "How much can we spend?" She sent them out a day in advance. People arrived having already checked their calendars, and Omar even brought last year's bill. Twenty minutes later, they were back at their desks with both decisions made.

    The difference is that a topic has no natural end, while a question is finished as soon as it has been answered. Writing questions also forces you to work out what you really need before you take up other people's time. It even gives you a guest list, since anyone who can't help with the answer can simply read the notes afterward.

    Put the most important question first, while everyone is still fresh, and give each one a time limit. Try to avoid wide questions such as "What do we think about the party?" because almost anything counts as an answer. You might open with, "By eleven, I'd like us to have answered two questions," and later check, "Do we have enough information to decide?" If you can't come up with a single question, what you have is probably an announcement, and an email will do.
