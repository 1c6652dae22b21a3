kind: skill
topic: writing
icon: chat
title: Don't just say hello
levels:
  A2: |
    At nine o'clock, Linh sends Omar a chat message: "Hi." Then she waits. Omar is in a meeting. At eleven, he answers, "Hi, Linh!" But now she is with a customer. At two, she finally asks her question. He answers it in ten seconds.

    Linh only wanted to be polite. When we meet someone, we say hello and wait. But chat is different, because people are not always there at the same time.

    It is better to put everything in one message. Say hello, ask your question, and say when you need the answer. For example: "Hi Omar, I hope you're well! Where can I find the new price list? I need it by three." This is still friendly. Now Omar can answer when he is free, and nobody loses half a day.
  B1: |
    At nine o'clock, Linh sends Omar a chat message that says, "Hi." He sees it after his meeting and replies, "Hi, how are you?" By then, she is with a customer. It is two in the afternoon before she asks where the new price list is. The answer takes him ten seconds.

    Linh was only being polite. Face to face, it would be rude to ask for something before the other person had returned your greeting. But chat is more like leaving a note on someone's desk. A note that only says "Hi" gives the reader nothing to do except wonder.

    You can be just as friendly in one complete message: "Hi Omar, I hope you had a good weekend! Where can I find the new price list? I need it by three." Now he can see how big the question is and how soon it matters. He can even answer while she is away.

    The same idea works for calls. "Can we talk?" makes people nervous, especially when it comes from a manager. Add the topic and the time: "Do you have five minutes today to discuss the order? Nothing is wrong."
  B2: |
    At nine o'clock, Linh sends Omar a chat message that simply says, "Hi." He sees it when his meeting ends and replies, "Hi, how are you?" By then she is with a customer, so it is lunchtime before she writes, "Fine, thanks. Can I ask you something?" At two, she finally asks where the new price list is kept. The answer takes him ten seconds, and the conversation has taken five hours.

    Linh was only being polite. Face to face, it would be rude to demand something before the other person had returned your greeting. But although chat looks like a conversation, it behaves more like a note left on someone's desk. A note that only says "Hi" gives the reader no way to help and no idea whether the matter is urgent. Across time zones, each empty exchange can cost a whole day.

    The solution is to keep the greeting and lose the wait. "Hi Omar, I hope you had a good weekend! Where can I find the new price list? I need it by three for a customer." Now he can judge the size of the request and answer it even while she is away. Send it as a single message, too, rather than as six short lines that each make his phone ring.

    The same principle applies when you want a call. "Can we talk?" is enough to ruin someone's morning, particularly when it comes from a manager. Add the topic and the length: "Do you have five minutes today to discuss the order? Nothing is wrong." And if a colleague sends you a lonely hello, there is no need for a lecture. Just reply, "Hi! What can I do for you?"
