kind: skill
topic: teamwork
icon: assignment-ind
title: Give someone a task, and let go
levels:
  A2: |
    Daniel is very busy, so he asks Ana, "Can you find a place for our team dinner?" She spends two days on it and finds a beautiful restaurant. But it is too expensive, and it is too noisy for speeches. "Next time, I'll do it myself," Daniel thinks.

    But Ana did nothing wrong. The important information was all in Daniel's head. So he tries again. "We need a quiet room for twenty people, because Omar is giving a speech. We can spend 600 dollars. Show me two places on Wednesday, and we'll choose together."

    When you give someone a task, describe the result you want. Explain why it matters, and give a time to check in. Then let them do it their own way. Ana finds a place that Daniel has never heard of. It is perfect.
  B1: |
    "Could you find somewhere for the team dinner?" Daniel asked on his way to a meeting. Ana spent two days searching and proudly presented a restaurant that was too expensive and far too noisy for speeches. "It's quicker to do things myself," he thought.

    But all the important information had stayed in his head. He tried again, and this time he described the result. "We need a quiet room for twenty, because we're thanking Omar for ten years with us. The budget is 600 dollars. Could you bring me two choices on Wednesday?" Ana found a place with a private garden that he had never heard of.

    When you hand over a task, explain the purpose, the limits and the date. Say who makes the final decision. "Check with me before you book" is very different from "Go ahead and book it." Then ask, "How are you thinking of starting?" The answer will show whether you have been clear.

    After that comes the hard part: leave the person alone until the time you agreed. Their method will be different from yours. If the result does the job, don't change it just to match your own taste.
  B2: |
    "Could you find somewhere for the team dinner?" Daniel asked on his way to a meeting. Ana spent two days searching and proudly presented a restaurant that was twice the budget and far too noisy for speeches. Daniel thanked her, privately concluding that it was quicker to do things himself. This belief explained why he was usually the last to leave the office.

    In fact, Ana had done exactly what he asked, and everything else had stayed in his head. So he tried again, this time describing the result. "We need a quiet room for twenty, because we're celebrating Omar's ten years with us. We can spend up to 600 dollars. Could you bring me two options on Wednesday?" Knowing the purpose, she remembered that Omar loved gardens, and found a place that Daniel would never have thought of.

    Whenever you hand over a task, explain why it matters, what the limits are, and when you will next talk. Be clear about authority as well, since "Check with me before you book" and "Use your judgment" are very different instructions. Then ask, "How are you thinking of approaching it?" The answer will expose any misunderstanding while it is still cheap to correct. A beginner may need an early review, whereas an experienced colleague may only need the deadline.

    After that comes the difficult part, which is keeping your hands off. If the person returns with a problem, don't take the task back; ask, "What do you suggest?" And if the result does the job, resist adjusting it to suit your own taste. Explaining may well take longer than doing it yourself the first time. You get that time back on every occasion afterward.
