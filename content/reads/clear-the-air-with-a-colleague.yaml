kind: skill
topic: teamwork
icon: handshake
title: Fix a problem between you and a coworker
levels:
  A2: |
    Linh and Carlos used to have coffee together. Then he changed her slides without asking, and she felt hurt. She said nothing. For two weeks, she has sent him only short, cold emails. Their work is getting slower.

    Finally, she says, "Things feel different between us. Can we talk?" They find a quiet room. "When you changed my slides, I thought you didn't trust me," she says. "How did you see it?" Carlos is surprised. "You looked so busy," he says. "I wanted to help."

    We can see what people do, but we can't see why. So we guess, and we often guess wrong. Talk to the person, not to everyone else. Say how you felt, and ask for their side. Then agree on one change. Now Carlos always asks first, and they are having coffee again.
  B1: |
    Two weeks ago, Carlos changed Linh's slides the night before a presentation, without telling her. She said nothing, but she has been collecting reasons to dislike him ever since. Their emails have become short and extremely polite. The rest of the team has started to notice.

    At last, she decides to speak. "I feel that things have been uncomfortable between us, and I'd like to fix that," she says. "When I saw the changes, I thought you didn't trust my work. How did you see it?" Carlos looks shocked. She had seemed so busy that he had stayed late to help, and he had been wondering why she never thanked him.

    We see what people do, but we invent their reasons. That is why it helps to offer your story as a guess and then ask for theirs. Admit your own part as well. Linh adds, "I should have said something sooner."

    Have this kind of conversation in private, and use your voice rather than email. You don't need to agree about the past. You only need one agreement about the future, such as, "Let's ask before changing each other's work."
  B2: |
    Two weeks ago, Carlos rewrote several of Linh's slides the night before a presentation, without telling her. She said nothing at the time, but she has been collecting evidence against him ever since. Even the way he says good morning now seems insulting. Their emails have become short and extremely polite, and questions that once took a minute are being passed through other people.

    Eventually, she asks him to join her for a walk. "I feel that things have been tense between us, and I'd like to sort it out," she begins. "When I saw those changes, I assumed that you didn't trust my work. How did it look from your side?" Carlos is astonished. She had seemed so exhausted that he had stayed late to help, and he has spent two weeks wondering why she never thanked him.

    We can observe what people do, but we have to invent their reasons, and when we are hurt, we rarely invent generous ones. Complaining to friends only makes the story more solid. The way out is to present your version as an impression rather than a fact, and then to listen with real curiosity. It also helps to admit your own share, however small. Once Linh says, "I should have spoken up sooner," Carlos finds it easy to reply, "And I should have asked."

    You don't have to agree about the past or become close friends. All you need is one practical agreement, such as, "Let's check before changing each other's work." This approach is meant for ordinary misunderstandings between colleagues, of course. If someone is threatening you or repeatedly treating you badly, you needn't handle it alone. Keep a record and talk to your manager.
