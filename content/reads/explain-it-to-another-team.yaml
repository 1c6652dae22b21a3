kind: skill
topic: teamwork
icon: extension
title: Explain your work to another team
business_words:
  - server
levels:
  A2: |
    Yuki works with computers, and Carlos works in sales. One morning, she tells him all about the new server. She uses many special words. Carlos says, "I see," but he understands nothing. On Saturday, he tries to send an order, and the system is closed.

    Every team has its own language. We use those words all day, so we forget that other people don't know them. And most people are too shy to ask.

    Yuki tries again. She starts with what Carlos needs to know: "You can't send orders on Saturday mornings this month." Then she compares it to something simple. "It's like moving a store to a bigger building. We have to close for a few hours." Now he understands. Before you explain something, ask yourself, "What does this change for my listener?"
  B1: |
    Yuki, who looks after the company's computers, spent ten minutes telling the sales team about the new server. Her explanation was complete and correct. Everyone nodded. On Saturday, Carlos tried to enter a large order and was amazed to find the system closed.

    Every department has its own language. After using a word fifty times a day, you forget that you once had to learn it. Your listeners rarely stop you, because each of them thinks that everyone else understands.

    The next time, Yuki began with the effect on them: "You won't be able to enter orders on Saturday mornings this month. After that, the system will be much faster." Then she compared it to something familiar. "It's like moving a store to a bigger building. We have to close while we carry everything across." She kept the technical details for anyone who asked.

    Before explaining your own work, find out where to begin: "How familiar are you with this?" Replace special terms with everyday words, or explain them the first time. At the end, don't ask, "Do you understand?" Ask, "How will this affect your week?" The answer tells you whether your message arrived.
  B2: |
    Yuki, who looks after the company's computers, spent ten minutes telling the sales team about the new server. Her explanation was complete, accurate and full of technical terms, and everybody nodded throughout. On Saturday, Carlos tried to enter the largest order of his career and was amazed to find the system closed. "But I told you," she said on Monday. In a sense, she had.

    Every department develops its own language, and after using a word fifty times a day, you forget that you ever had to learn it. Listeners seldom interrupt, because each one assumes that the others are following. Experts also tend to explain things in the order that interests them, starting with how something works. Their audience is usually waiting to hear just one thing: what does this mean for me?

    At the next meeting, Yuki began there. "You won't be able to enter orders on Saturday mornings this month. After that, the system will be much faster." Then she offered a comparison from their world. "It's like moving a store into a bigger building. We have to close while we carry everything across." It wasn't perfectly accurate, but it was accurate enough for the decisions that they had to make.

    Before explaining your own work, ask, "How familiar are you with this?" so that you neither lose people nor talk down to them. Your colleagues are experts too, just in something else. If a technical term is really necessary, define it once and then use it consistently. Finally, avoid asking, "Is that clear?" since the answer is always yes. Try, "How will this affect your team?" and you will soon hear whether the message has arrived.
