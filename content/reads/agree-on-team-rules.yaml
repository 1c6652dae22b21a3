kind: skill
topic: teamwork
icon: rule
title: Agree on how your team works
business_words:
  - urgent
levels:
  A2: |
    Omar likes to work at night, so he often sends messages at eleven. Yuki thinks that she must answer right away. She sleeps with her phone next to her, and she is always tired. Omar has no idea. He doesn't expect an answer until morning.

    One day, the team talks about how they work. They ask three questions. When can we contact each other? How fast should we reply? What do we do in an emergency? Everyone's answers are different!

    Together, they write a few simple rules. "We answer messages within one working day. Nobody has to reply after six. If it's urgent, we call." They try the rules for a month, and then they talk again. Does your team have rules like these? If not, ask, "Can we agree on how we use chat?"
  B1: |
    Omar does his best thinking at night, so he often sends messages at eleven. Yuki believes that a good colleague answers immediately, so she sleeps with her phone beside her. He thinks she enjoys working late. She thinks he is testing her. This continues for six months.

    Every team has rules, but when nobody says them aloud, each person follows a different set. The solution is to spend half an hour making them together. Ask everyone, "When are you happy to be contacted?" and "How quickly do you expect a reply?" It is also useful to ask, "What makes your day harder?"

    Omar's team ends up with three sentences. "We answer messages within one working day. Nobody needs to reply after six. If something is urgent, we call." Because real emergencies now come by phone, Yuki can safely ignore everything else until morning.

    Keep your list short, and describe actions instead of values. "We respect each other" sounds nice, but it doesn't tell anyone what to do at eleven at night. Try the rules for a month, and review them whenever someone joins. If one is broken, a friendly "Remember what we agreed?" is usually enough.
  B2: |
    Omar does his best thinking late at night, and he sends messages as ideas occur to him. Yuki was trained to believe that a good colleague responds immediately, so she sleeps with her phone on the pillow. He assumes that she enjoys working late, while she assumes that he is testing her commitment. This continues for six months, until she falls asleep during a training session.

    Every team has rules, but unless they are spoken aloud, each member follows a private set brought from a previous job. Behavior that looks rude or lazy is often just someone obeying different instructions. The cure is to spend half an hour comparing expectations. Ask, "When are you happy to be contacted?" and "How long can a message wait before you start to worry?" Have people write their answers first, so that they don't simply copy the manager's.

    Omar's team ends up with three sentences. "We answer messages within one working day. Nobody is expected to reply after six. If something is urgent, we call." The last rule is what makes the others possible: since a real emergency will come by phone, Yuki can safely ignore everything else. Omar still writes at midnight, but he now schedules his messages to arrive at nine.

    Keep the list short, and describe behavior rather than values. "We respect each other's time" is a fine thought, but it doesn't tell anybody what to do on a Sunday evening. Treat the rules as an experiment, and review them after a month or whenever someone new joins. Above all, senior people have to follow them. If the manager keeps replying at midnight, the team will believe what she does and forget what was written.
