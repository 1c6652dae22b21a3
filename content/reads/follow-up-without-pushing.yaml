kind: skill
topic: writing
icon: mark-email-unread
title: When nobody answers your email
levels:
  A2: |
    Kenji asked Mali for some photos four days ago. She hasn't answered. Is she angry? Did he write something wrong? Probably not. She is just busy, and his email is now under fifty others.

    He doesn't write, "Why didn't you reply?" He sends a friendly note under his first message. "Hi Mali, I'm checking on the photos. Could you send them by Wednesday? We print the new menu on Thursday." Now she knows what he needs, when he needs it, and why. She sends the photos an hour later.

    It is normal to write again after two or three working days. Repeat your question, so the reader doesn't have to search for it. Make it easy to answer. If two emails don't work, don't send a third. Pick up the phone and say hello.
  B1: |
    Four days ago, Kenji asked Mali for some photos, and he has heard nothing. He has started to wonder whether he said something wrong. In fact, she opened his email in a taxi, planned to answer later, and forgot.

    Most silence has a simple explanation like this, so write your second message as if the reader wants to help. Kenji replies to his own email: "Hi Mali, I'm following up on the photos for the menu. Could you send them by Wednesday? We go to print on Thursday." They arrive within an hour.

    His note works because it repeats the request, gives a date and explains the reason. It doesn't ask Mali to feel guilty. Avoid phrases such as "As I already told you" or "I am still waiting." They may be true, but they sound angry, and people delay answering angry messages.

    Two or three working days is usually long enough to wait. If you can, make the job smaller: "Even three photos would be enough." You could also ask, "Is there someone else I should contact?" When two emails have failed, a third probably will too, so try a quick call.
  B2: |
    Four days ago, Kenji asked Mali for some photos, and he has heard nothing since. He has read his message several times, searching for anything that might have offended her. The truth is far less dramatic. She opened it in a taxi, decided to answer properly when she reached her desk, and never thought about it again.

    Most silence has an explanation like this, so write your reminder on the assumption that the reader would like to help. Kenji replies to his own email, keeping the original underneath: "Hi Mali, I'm following up on the photos for the menu. Could you send them by Wednesday? We go to print on Thursday, and even three or four would be enough." They arrive within the hour, along with an apology.

    His note succeeds because it repeats the request, gives a deadline with a reason, and makes the job look small. Just as importantly, it doesn't ask Mali to feel guilty. Phrases such as "As I already told you" and "I am still waiting" may be accurate, but they turn a simple task into an uncomfortable one, and uncomfortable tasks get put off. There is no need to apologize for writing, either. A reminder after two or three working days is perfectly normal.

    If the second message also fails, change your method rather than your tone. Make a quick call, or ask, "Is there someone else I should contact about this?" For minor decisions, you can even make a reply unnecessary: "Unless I hear from you by Wednesday, I'll use last year's photos." Copying the person's manager should come last, since it may get you the photos but cost you a friend.
