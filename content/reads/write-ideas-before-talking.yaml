kind: skill
topic: meetings
icon: lightbulb
title: For better ideas, start in silence
levels:
  A2: |
    Mali's team needs a name for a new drink. "Any ideas?" she asks. The boss speaks first: "How about Green Morning?" After that, every idea has the word "green" in it. Half of the team says nothing.

    The next day, Mali gives everyone some small cards. "Let's write alone for five minutes," she says. "Put one idea on each card. Don't write your name." The room is very quiet. Soon there are thirty cards on the wall, and they are all different. Each person chooses three favorites. The winner comes from the newest person on the team.

    When people talk first, they often follow the first idea. When they write first, they think for themselves. Writing also gives everyone time to find the English words. So write, then share, and choose last.
  B1: |
    Mali's team needed a name for a new drink, so she asked for ideas. The director spoke first and suggested "Green Morning." For the next half hour, almost every idea included the word "green." Three people said nothing at all.

    The next day, she handed out small cards. "Let's write on our own for five minutes," she said. "One idea on each card, and no names, please." Soon there were thirty cards on the wall. The team put similar ones together, and each person voted for three. The winner came from their newest member.

    In an open discussion, the first idea pulls all the others toward it, especially when it comes from the boss. Writing lets everyone think before that happens. It is also fairer to people who need a moment to find the English words. For an online meeting, ask everyone to type an answer and send it at the same time.

    Keep collecting and judging separate. If somebody starts to criticize too soon, say, "Let's read them all first." Then encourage people to improve each other's ideas by asking, "What could we add to this one?"
  B2: |
    Mali's team needed a name for a new drink, so she gathered everyone together and asked for ideas. The director spoke first and suggested "Green Morning." For the next half hour, nearly every suggestion contained either "green" or "morning," and three people said nothing at all. It felt like a lively meeting, but it had really produced one idea in twelve different forms.

    The next day, she handed out small cards instead. "Let's write on our own for five minutes," she said. "One idea per card, no names, and silly ones are welcome." The silence was a little awkward, but soon there were thirty cards on the wall. The team grouped similar ones together, and each person voted for three. The winner came from their newest member, who had been among the silent ones the day before.

    In an open discussion, the first suggestion pulls all the others toward it, particularly when it comes from someone powerful. Only one person can speak at a time, while the rest forget their ideas or decide that they aren't good enough. Writing removes both problems, and it is fairer to anyone who needs a moment to find the English words. Online, you can achieve the same effect by having everyone type an answer and send it together.

    For the method to work, collecting and judging must stay separate. If somebody starts explaining why an idea will fail, say, "Let's get them all on the wall first." Then invite people to develop what they see: "Could we combine these two?" or "What would make this one work?" When it is time to choose, ask the most senior person to vote last.
