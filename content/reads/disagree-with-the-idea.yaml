kind: skill
topic: meetings
icon: forum
title: Disagree with the idea, not the person
levels:
  A2: |
    Emma wants to close the help desk at five o'clock to save money. Linh thinks this is a bad idea. Many customers call after work. But Emma is her manager, and Linh doesn't want to make her angry.

    She doesn't say, "You're wrong." She starts with something they both want: "I agree that we need to save money." Next, she gives a fact: "I'm worried because we got forty calls after five yesterday." Last, she offers another idea: "What if we open later in the morning?" Emma thinks for a moment and asks to see the numbers.

    Try these three steps when you disagree. Find the same goal, explain your worry, and suggest something new. Talk about the plan and not about the person. Then listen carefully to the answer.
  B1: |
    To save money, Emma wants to close the help desk at five instead of seven. Linh, who answers the phones, knows that many customers call after work. But Emma is her manager, and the whole team is listening.

    "I agree that we need to cut costs," Linh begins. "My concern is the evening. We had forty calls after five yesterday, but only three before ten. What if we opened later instead?" Emma thinks for a moment, and then she asks to see the figures for the whole month.

    Linh never said, "You're wrong." She started with a goal they shared, described her concern with a fact, and suggested another way. This made it easy for Emma to change her mind without feeling embarrassed. They were two people looking at one problem.

    Be polite, but don't be so gentle that nobody notices you disagree. "That's interesting" may sound like a yes. "I see it differently" is both kind and clear. It also helps to ask, "Is there something I'm missing?" The other person may have reasons that you don't know about. If the final decision goes against you, help to make it work.
  B2: |
    To save money, Emma proposes closing the help desk at five instead of seven. Linh, who actually answers the phones, knows that the early evening is the busiest part of the day. But Emma is her manager, the whole team is listening, and several people are already nodding. Saying nothing would certainly be more comfortable, at least until the complaints began.

    "I agree that we need to cut costs," Linh begins. "My concern is the timing. We had forty calls after five yesterday, but only three before ten in the morning. What if we opened later instead?" Emma thinks for a moment and asks whether yesterday was typical. They agree to look at the figures for the whole month before deciding anything.

    At no point did Linh say, "You're wrong." She started from a goal they shared, supported her concern with evidence, and offered an alternative in the form of a question. That left Emma free to change her mind without appearing to lose an argument. If the subject had been more sensitive, Linh could have gone further and said, "I have some thoughts on this. Could we talk after the meeting?"

    There is an opposite danger, which is being so gentle that nobody realizes you object. "That's interesting" may be a firm no in your own culture and sound like approval in someone else's. "I see it differently" is polite, yet impossible to misunderstand. Follow it with, "Is there something I'm missing?" and be prepared to discover that there is. Finally, if you have been heard and the decision still goes against you, support it. People will take your next objection more seriously as a result.
