kind: skill
topic: meetings
icon: pan-tool
title: Interrupt without being rude
business_words:
  - interrupt
levels:
  A2: |
    Daniel is explaining his plan to the team. "We have ten thousand dollars for this," he says. But Sofia knows that the budget changed yesterday. Now they have only six thousand. Should she wait until he finishes?

    No, because the rest of his plan uses the wrong number. She raises her hand a little and waits for the end of his sentence. Then she says, "Sorry, Daniel, can I add something? The budget is now six thousand." He thanks her. "Please go on," she says.

    It is OK to interrupt when your information can't wait. Use the person's name, keep it short, and let them continue. And what if someone interrupts you? Smile and say, "Just a moment, please. I'm almost finished." Then remember to ask for their idea.
  B1: |
    Daniel is presenting a plan that will cost ten thousand dollars. Sofia knows that the budget was cut to six thousand yesterday. She was taught never to interrupt, but if she waits, the team will spend half an hour on an impossible plan.

    She raises her hand slightly and listens for the end of a sentence. "Sorry, Daniel, can I jump in here?" she says. "The budget changed yesterday, and it's now six thousand. I thought you'd want to know before going further." He looks surprised, and then grateful.

    A polite interruption has a clear shape. First, give a signal with your hand or your face. Next, use the speaker's name, since people hear their own names even while talking. Make one short point, and then hand the conversation back: "Sorry, please go on."

    Not every thought is worth stopping someone for. Ask yourself whether waiting would waste time or lead to a mistake. If not, make a note and raise it later. And when somebody cuts you off too early, stay friendly but continue: "Let me just finish this point, and then I'd like to hear yours."
  B2: |
    Daniel is five minutes into presenting a plan that will cost ten thousand dollars. Sofia happens to know that the budget was cut to six thousand yesterday afternoon. She was brought up never to interrupt, and Daniel shows no sign of pausing. If she waits for her turn, however, eight people will spend half an hour discussing something that the company can't afford.

    She leans forward, raises her hand slightly, and listens for the end of a sentence. "Sorry, Daniel, can I jump in here?" she says. "The budget changed yesterday, and it's now six thousand. I thought you'd want to know before going any further." He looks surprised, then grateful, and turns straight to the cheaper of his two options.

    A polite interruption follows a pattern. You give a visible signal, use the speaker's name, make one brief point, and hand the conversation back with, "Sorry, you were saying?" That last step is what separates adding to someone's turn from stealing it. Before you begin, ask yourself whether waiting would waste time or lead to a mistake. If it wouldn't, make a note and raise the matter when the speaker has finished.

    Keep in mind that habits vary from team to team. In some, talking over each other is a sign of enthusiasm, and a person who waits for silence may wait all day. In others, it causes real offense, so watch a new group before you copy anyone. And when you are the one being cut off, you have every right to continue. Say calmly, "Let me just finish this point, and then I'd like to hear yours," and keep that promise.
