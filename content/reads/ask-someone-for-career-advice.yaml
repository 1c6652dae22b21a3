kind: skill
topic: career
icon: coffee
title: Ask for twenty minutes of advice
levels:
  A2: |
    Yuki wants to become a team leader, but she doesn't know how. She admires Maya, a director on another floor. Yuki almost writes, "Will you be my teacher?" But that is a very big thing to ask a busy person.

    So she asks for something small. "I heard that you started in customer service, like me. Could I ask you about it for twenty minutes?" Maya says yes. Yuki brings three questions, takes notes, and finishes on time. Maya tells her to try leading one small meeting.

    A month later, Yuki writes again. "I followed your advice, and it went well. Thank you!" Maya is pleased, because most people never tell her what happened. "Let's have coffee again," she replies. Many people are happy to help you. Ask a clear question, use the answer, and tell them the result.
  B1: |
    Yuki wanted to become a team leader, and she admired Maya, a director in another department. She began an email with "Would you be willing to guide my career?" and then deleted it. It sounded like asking a stranger for years of free work.

    Her second attempt asked for much less. "I heard that you started in customer service, as I did. I'm thinking about how to move into management. Could I have twenty minutes of your time?" Maya agreed the same day. The request was small, and it explained why she was the right person to ask.

    Yuki came with three questions. The most useful was, "What do you wish you had known at my stage?" She listened, took notes, and watched the clock herself. Maya suggested that she offer to run the weekly team meeting.

    The most important step came a month later. Yuki wrote, "I took your advice, and here's what happened." Experienced people give plenty of advice, but they rarely hear whether it helped. Maya suggested another coffee, and they have now been meeting for two years. Long relationships like this usually grow from one good question.
  B2: |
    Yuki wanted to become a team leader, and she had long admired Maya, a director in another department. She began an email with "Would you be willing to guide my career?" and then, wisely, deleted it. However respectful it sounded, she was asking someone who barely knew her to accept a job with no description and no end date.

    Her second attempt was more modest. "I heard that you started out in customer service, as I did. I'm trying to work out how to move into management, and I'd value your view. Could you spare twenty minutes sometime this month?" Maya accepted within the hour. The request had clear limits, it named a topic, and it explained why she in particular had been chosen.

    Yuki arrived with three questions that couldn't have been answered by searching online. The most productive was, "What do you wish you had known at my stage?" She didn't ask for a job or complain about her manager, and after twenty minutes, she was the one who pointed out the time. Maya's main suggestion was that she should offer to run her team's weekly meeting, and find out whether she actually enjoyed leading.

    The step that mattered most came a month later, when Yuki wrote, "I took your advice, and here's what happened." Senior people hand out a great deal of advice and almost never learn what became of it, so someone who acts and reports back is a rare pleasure. Maya proposed another coffee, and they have now been meeting for two years. You needn't aim as high as a director, either. A colleague who is just two steps ahead may remember your problems much more clearly.
