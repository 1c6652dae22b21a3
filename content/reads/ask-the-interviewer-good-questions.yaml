kind: skill
topic: career
icon: contact-support
title: Do you have any questions for us?
levels:
  A2: |
    At the end of the interview, the manager asks, "Do you have any questions for us?" Emma wants to be polite, so she says, "No, everything is clear." She gets the job. In her first week, she learns that the team works every Saturday.

    An interview is for both sides. The company is choosing you, but you are also choosing the company. Two years later, Emma has another interview, and she brings three questions. "What does a normal day look like?" "What is the hardest part of this job?" "What do you like about working here?"

    The answers tell her a lot, and the manager can see that she is serious. Prepare your own questions, but don't ask things that are on the website. Before you leave, ask one more: "What is the next step?"
  B1: |
    "Do you have any questions for us?" Emma thought that the polite answer was no, so she smiled and said that everything was clear. She got the job. Only then did she learn that she was the third person to hold it that year.

    Two years later, she went to another interview with a list. She had learned that general questions get general answers. If you ask, "Is this a good place to work?" everyone says yes. So she asked for facts and examples instead. "Why is this position open?" "What did last week look like for the team?" "What happened the last time a project was late?"

    She watched how people answered, too. One manager laughed and honestly described a difficult month, along with what he had changed afterward. She trusted him more than the one who said that there were never any problems.

    Good questions also show that you are already thinking about the work. Try, "What would you want me to achieve in the first six months?" Prepare five, since some will be answered during the interview, and ask two or three. Finish with, "What are the next steps, and when can I expect to hear?"
  B2: |
    "Do you have any questions for us?" Emma assumed that this was simply a polite way of ending the interview, so she smiled and said that everything was perfectly clear. She was offered the job and accepted at once. Only then did she learn that she was the third person to hold it that year, and it didn't take her long to discover why.

    Two years later, she went into her next round of interviews understanding that both sides were making a decision. She also knew that general questions produce advertisements. No manager, when asked about the company culture, replies that it is dreadful. So she asked for facts and examples instead: "How did this position become available?" "What did last week look like for the team?" "Could you tell me about the last time a deadline was missed?"

    How people responded was as revealing as what they said. One manager glanced at his colleague and announced that they never had problems, because they were like a family. Another laughed, described a difficult spring, and explained what she had changed as a result. Emma chose the second company, although it paid slightly less, and she is still there.

    Thoughtful questions also make you a stronger candidate. "What would you want me to have achieved after six months?" encourages the interviewer to picture you in the role, and it gives you a last chance to mention relevant experience. Prepare five, since some will be answered along the way, and skip anything that is explained on the website. Finally, ask, "What are the next steps, and when should I expect to hear from you?" It will save you a week of staring at your phone.
