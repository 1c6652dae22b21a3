kind: skill
topic: teamwork
icon: translate
title: When yes doesn't mean yes
levels:
  A2: |
    "Can you finish this by Friday?" Emma asks. Kenji is quiet for a moment. "Yes, I will try," he says. "It may be a little difficult." Emma hears "yes" and tells the customer. On Friday, the work isn't ready. She is upset, and Kenji is confused. He thinks that he clearly said no.

    People say no in different ways. Some use the word itself. Others feel that it is rude, so they use softer words. Both ways can work, but not always together.

    Now Emma asks questions that have no yes or no answer. "When can you finish this?" "What will be difficult?" Kenji has changed, too. He says, "I can't do Friday, but I can do Tuesday." He was afraid that this was rude. In fact, Emma is always glad to hear it.
  B1: |
    "Can you finish this by Friday?" Emma asked. Kenji paused. "It may be a little difficult, but I'll do my best," he said. Emma heard a promise and called the customer. Kenji believed that he had politely refused. When Friday came, each of them felt let down.

    In some families, companies and countries, people say no directly. In others, that would be rude, so the message is carried by a pause or a word like "difficult." Even "yes" may only mean "I'm listening." Neither style is wrong, but trouble starts when two people don't know that they are using different ones.

    If you are asking, avoid questions that make yes the only polite answer. Try, "When could you have this ready?" or "What might get in the way?" Listen for what is missing, too. A real yes usually comes with details. If you are unsure, ask again in private, where it is easier to be honest.

    If you are answering, remember that your gentle signal may not be noticed. You can be clear and still be kind: "I'm afraid Friday isn't possible, but I can do Tuesday." Most colleagues will be grateful to know.
  B2: |
    "Can you finish this by Friday?" Emma asked. Kenji paused and looked at his notebook. "It may be a little difficult, but I'll do my best," he said. Emma heard a modest promise and immediately called the customer. Kenji, meanwhile, believed that he had refused about as plainly as good manners allowed. When Friday came, she thought he was unreliable, and he thought she hadn't listened.

    In some families, companies and countries, people say no directly and think nothing of it. In others, a flat refusal would damage the relationship, so the message is carried by a pause, a change of subject or a word like "difficult." Even "yes" may mean no more than "I'm following you." Both systems work well among people who share them. It is unwise to guess from someone's passport, however, since individuals differ as much as nations do.

    If you are the one asking, avoid questions that leave yes as the only polite answer. "What would be a realistic date?" and "What might get in the way?" allow a colleague to give you bad news while still being helpful. Listen for what is missing, too, because a genuine yes usually comes with details about how and when. If you have doubts, follow up privately, where honesty is less embarrassing.

    If you are the one answering, bear in mind that your careful signal may not be received at all. You can put the politeness around the message and leave the message itself clear: "I'd like to help, but Friday isn't possible. I can do Tuesday." Emma and Kenji eventually discussed their misunderstanding and laughed about it. Now, whenever he calls something difficult, she asks, "Do you mean difficult, or impossible?"
