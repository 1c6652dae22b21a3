kind: case-study
topic: leadership
icon: health-and-safety
title: Alcoa's new boss talks only about safety
sources:
  - https://davidburkus.com/2020/04/how-paul-oneill-fought-for-safety-at-alcoa/
  - https://www.ecompliance.com/blog/deep-impact-safety-bottom-line/
  - https://preparetoact.com/iinvestigate-the-impressive-impact-of-safety-on-alcoas-success
business_words:
  - safety
  - profit
  - investor
  - billion
  - injury
levels:
  A2: |
    Alcoa is a big American metal company. In 1987, it got a new boss, Paul O'Neill. People came to his first speech to hear about profit. But he talked only about the safety of workers. His goal was zero injuries. Some investors thought that he was crazy.

    He really meant it. To stop accidents, managers had to learn exactly how the work was done. They had to listen to the workers' ideas. This helped them fix many other problems, too. The factories became much safer. When he left, the company was worth about nine times as much.

    A team with ten goals often forgets all of them. Choose one goal that everyone cares about. Talk about it at every meeting. When you improve that one thing, other things often get better, too.
  B1: |
    In October 1987, investors gathered to meet Paul O'Neill, the new head of the metal company Alcoa. The business had been doing badly, and they expected to hear about costs and profits. He spoke about worker safety and said that his goal was zero injuries. Some people left the meeting and told their clients to sell.

    Six months later, a worker was killed at one of the factories. O'Neill called the managers together and studied exactly what had happened. He said that the leaders, including himself, were responsible. Then he asked workers to send in their own suggestions.

    To prevent accidents, the company had to understand every step of its work and fix problems quickly. Those habits also improved quality and efficiency. By the time he left, injuries were rare, and the company's value had grown from $3 billion to more than $27 billion.

    It is hard to get people excited about a long list of targets. Look for one goal that everyone truly cares about and that requires good work in many areas. Then keep returning to it, especially when it is not convenient. That is when people decide whether you mean it.
  B2: |
    Paul O'Neill's first speech as head of the aluminum company Alcoa, in October 1987, was widely considered a disaster. The business had been performing poorly, and investors had come to hear how he would raise profits. Instead, he announced that he wanted to talk about worker safety and that his target was zero injuries. When they tried to ask about financial matters, he told them to watch the safety figures. Some hurried out to sell their shares.

    The real test came six months later, when a worker was killed while repairing a machine. Within a day, O'Neill had the factory's managers studying exactly how it had happened. He looked for the cause at the top of the company, and said that he and the other leaders had failed. New rules followed, and workers were encouraged to make suggestions of their own.

    Safety turned out to be a powerful choice because nobody could be against it and it could not be achieved in isolation. To prevent injuries, managers had to understand their processes in detail, hear bad news quickly and act on ideas from the factory floor. Those are also the habits of an efficient business. By the time he left, Alcoa was far safer than the average American workplace, and its value had risen from $3 billion to over $27 billion.

    No single decision explains a result like that, but the approach is worth borrowing. Instead of asking a team to improve ten things, look for one that people care about and that pulls the others along. Never making a client ask twice might be such a goal. Then expect to be tested, because people will believe you only after it has cost you something.
