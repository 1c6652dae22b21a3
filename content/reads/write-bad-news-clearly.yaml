kind: skill
topic: writing
icon: report-problem
title: How to write bad news
levels:
  A2: |
    Mali has bad news for a customer. His fifty chairs will be a week late. She wants to wait until tomorrow to tell him. But he is opening a restaurant, and he needs time to make a new plan.

    So she writes today, and she gives the news first. "I'm sorry, but your chairs will arrive on May 12, not May 5." She adds one short reason: "A machine at our factory broke." Then she offers some help. "We can lend you other chairs for your first week. Would that be useful?"

    The customer isn't happy, but he accepts her offer. He also thanks her for telling him early. When you have bad news, don't hide it in a long message. Say what happened, say sorry once, and explain what you will do next.
  B1: |
    Mali has just learned that a customer's fifty chairs will be a week late. He needs them for the opening of his restaurant. Her first email begins with two paragraphs of thanks and then mentions "a possible small change to the schedule." Reading it again, she realizes that he might not even notice the problem.

    Her second attempt is clearer. "I'm sorry to tell you that your chairs will arrive on May 12 instead of May 5. A machine at our factory broke down yesterday. We can lend you fifty similar chairs for your opening, free of charge. Would that help?"

    This message answers the reader's questions in the order he will ask them. What has happened? Why? What are you going to do about it? It apologizes once and doesn't blame anyone. The customer is disappointed, but he accepts the offer.

    Send bad news as early as you can, while the other person still has choices. If you don't have all the facts yet, say when you will: "I'll write again by noon tomorrow." And don't promise a date just to make someone feel better. You may have to write the same email twice.
  B2: |
    Mali has just learned that a customer's fifty chairs will be a week late, and he needs them for the opening of his restaurant. Her first draft begins with two paragraphs about how much the company values him. Somewhere in the third, it mentions "a possible slight adjustment to the schedule." Reading it over, she realizes that he could reach the end without understanding that his guests will have nowhere to sit.

    Her second attempt is harder to write but easier to read. "I'm sorry to tell you that your chairs will arrive on May 12 instead of May 5. A machine at our factory broke down yesterday. I know that you open on May 8, so we would like to lend you fifty similar chairs, free of charge. Would that work for you?"

    This version answers his questions in the order that he will ask them: what has happened, why, and what comes next. It apologizes once, shows that she understands the effect on him, and blames nobody. Soft, unclear language may feel kind, but the person it really protects is the writer. The customer is disappointed, of course, yet he accepts the offer and later orders his tables from her too.

    Send bad news as early as possible, while the other person still has options. If you don't have all the facts, share what you know and add, "I'll update you by noon tomorrow." When the news is serious, call first and confirm the details in writing afterward. Above all, resist the urge to promise a date that you are only hoping for. Most customers can forgive one delay, but a second makes them doubt everything you say.
