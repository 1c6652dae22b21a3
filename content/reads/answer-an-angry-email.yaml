kind: skill
topic: writing
icon: drafts
title: Before you answer an angry email
levels:
  A2: |
    The email comes at four o'clock. "Your numbers are wrong AGAIN," it says. Carlos feels his face get hot. His numbers are right! He quickly types an angry answer. Then he stops, saves it, and goes for a walk.

    Twenty minutes later, he reads the email again. This time, he sees something new. The writer, Emma, is using last week's report. She also has a big meeting tomorrow, so she is probably worried.

    Carlos starts a new message. "I can see why you're worried," he writes. "I think you have the old report. Here is the new one. Shall we talk for five minutes?" Emma calls and says sorry.

    When an email makes you angry, wait before you reply. Then answer only the problem. A bad feeling goes away, but an email stays forever.
  B1: |
    "Your numbers are wrong AGAIN," says the email, and Emma has copied the whole department. Carlos feels his face get hot. He types a reply that begins, "If you had actually read my report," and his finger moves toward "Send." Then he saves it and goes for a walk.

    Twenty minutes later, he reads her message again and notices two things. She is using last week's file, and she has to present the figures tomorrow morning. She is probably more frightened than angry.

    He deletes his first reply and starts again. "I can see why you're concerned," he writes. "It looks like those figures come from the earlier report. I've attached the latest one. Shall we go through it together?" Emma calls him five minutes later to apologize.

    When a message upsets you, give yourself time before answering. Separate the problem from the tone, and reply only to the problem. Leave out words like "always" and "obviously," which invite another fight. Before sending, imagine your manager reading your answer a month from now. If the other person is still angry after that, stop typing and talk.
  B2: |
    "Your numbers are wrong AGAIN," says the email, and Emma has copied the entire department. Carlos, who checked those numbers three times, feels his face get hot. Within a minute, he has typed a reply that begins, "If you had actually bothered to read my report." It is the most fluent English he has produced all year. Fortunately, he goes for a walk before sending it.

    Twenty minutes later, he reads her message again and notices two things that he missed the first time. She is quoting from last week's file, and she has to present the figures to the directors tomorrow morning. What sounded like an attack now looks more like panic. That doesn't excuse her tone, but it does tell him what she needs.

    He deletes his draft and starts again. "I can see why you're concerned," he writes. "It looks as though those figures come from the earlier version, so I've attached the latest one. Would it help to go through it together?" Everyone on the list can see that his numbers were correct, and also that he stayed calm. Emma calls five minutes later to apologize.

    When a message upsets you, separate the problem from the tone and answer only the problem. If you need to write an angry version first, do it in a blank document, where it can't be sent by accident. Remove words like "always" and "obviously," and imagine your manager reading the result a month from now. Should the rudeness become a habit, raise it privately, in conversation: "If you spot a problem, could you come to me first?" Arguments are easy to start by email, but they are rarely finished there.
