kind: skill
topic: teamwork
icon: rate-review
title: Give feedback that people can use
business_words:
  - feedback
levels:
  A2: |
    Carlos often sends his numbers late, and then Ana has to work in the evening. She wants to say, "You never think about other people!" But that will only start a fight.

    She waits until they are alone. First, she says what happened: "Yesterday, your numbers came at five, not at two." Next, she explains the result: "I had to stay until eight." Then she asks a question: "What can we do next time?"

    Carlos is surprised. He didn't know that she was waiting for him. He explains that one store always answers him late. They agree that he will send the other numbers first.

    Good feedback is about an action, not about the person. Give it soon, and give it in private. Talk about one thing only, and then listen.
  B1: |
    For the third time this month, Carlos has sent his sales figures late, and Ana has missed dinner with her family. She would like to tell him that he is careless and selfish. But he would only defend himself, and the figures would still be late.

    The next morning, she asks for five minutes in private. "Yesterday, we agreed on two o'clock, and the figures came at five," she says. "That meant I had to stay until eight. What happened on your side?" Carlos had no idea that she used them the same day. He explains that one store always answers late, and they agree that he will send the rest first.

    Ana's feedback had three parts: the situation, the action and its effect. She described only things that a camera could record. People can argue all day about whether they are careless, but not about what time an email arrived.

    Speak soon, while you both remember the details, and choose just one issue. Avoid "always" and "never." Most importantly, finish with a real question. You know what the other person did, but you don't yet know why.
  B2: |
    For the third time this month, Carlos has sent his sales figures late, and Ana has missed dinner with her family. On the bus home, she prepares a speech about how careless and selfish he is. It would be satisfying to deliver, but she knows what would follow. He would defend his character, she would attack it again, and next week the figures would still be late.

    In the morning, she asks whether he has five minutes and finds an empty room. "Yesterday we agreed on two o'clock, and the figures came at five," she says. "That meant I was here until eight finishing the report. What happened on your side?" Carlos is genuinely surprised, having had no idea that she used them the same day. He explains that one store always responds late, and they agree that he will send the rest without waiting.

    Ana's feedback covered the situation, the behavior and its effect, and it included nothing that a camera couldn't have recorded. That is what made it possible to accept. People will argue all day about whether they are careless, but they can hardly argue about when an email arrived. She also ended with a real question, because although she knew what he had done, she could only guess at the reason.

    Raise the matter while you both remember the details, and stick to one issue rather than emptying a whole year's collection. Don't bury it between two compliments, either, or your colleague may leave believing that all is well. Finally, watch for improvement and mention it: "Getting those at two made a real difference." If you only speak up when things go wrong, people will start avoiding you in the hall.
