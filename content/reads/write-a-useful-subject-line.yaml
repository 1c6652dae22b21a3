kind: skill
topic: writing
icon: subject
title: A subject line that gets an answer
business_words:
  - contract
levels:
  A2: |
    Ana needs her manager to sign a contract by Friday. She sends him an email with the subject "Question." He gets eighty emails a day, and he reads most of them on his phone. Her message doesn't look important, so he leaves it for later.

    On Thursday, she tries again. This time, the subject is "Please sign by Friday: hotel contract." He signs it in ten minutes.

    A good subject line says what the email is about and what the reader should do. Add a date if there is one. Put the most important words first, because a phone shows only a few. If you are just sharing news, write "No reply needed." And when you have a new topic, start a new email. It will be much easier to find next month.
  B1: |
    Ana needed her manager to sign a contract by Friday, so on Monday she sent him an email called "Question." He receives about eighty messages a day and checks them on his phone between meetings. Hers looked like something that could wait, and so it waited.

    On Thursday, she sent the same message with a new subject: "Please sign by Friday: hotel contract." It came back signed in ten minutes. Nothing else had changed.

    Busy people use subject lines to decide what to open first. Help them by including the action, the topic and the date. Begin with the most important words, since a small screen cuts off the end. "Decision needed" and "For your information" both tell the reader what to expect. Sometimes the subject can carry the whole message, as in "Today's training has moved to Room 4."

    Avoid writing "Urgent" unless it really is, or people will stop believing you. Finally, start a new email when the topic changes. Three months from now, nobody will think of looking for the new price list inside a conversation called "Lunch on Tuesday."
  B2: |
    Ana needed her manager to sign a contract by Friday, so on Monday she wrote him a careful, polite email and called it "Question." He receives about eighty messages a day, most of which he sorts on his phone while walking between meetings. Hers looked like something that could wait, and by lunchtime it had disappeared below twenty others.

    On Thursday, she sent exactly the same message with a new subject: "Please sign by Friday: hotel contract." It came back signed within ten minutes. She had spent half an hour on the body of the email and two seconds on the only line that he was certain to read.

    Busy people use subject lines to decide what to open now and what to leave, so give them the action, the topic and the date. Put the essential words first, since a small screen cuts off the end. Labels such as "Decision needed" or "No action required" tell the reader how much attention to set aside. Occasionally, the subject can carry the entire message, as in "Today's training has moved to Room 4." Be careful with "Urgent," though. A real date is more convincing, and a warning that appears every week soon stops working.

    Remember that a subject line has a second job, which begins months later when someone is searching for your message. Include the word that they are likely to type, such as the client's name or the order number. For the same reason, start a fresh email whenever the topic changes. Nobody will think of looking for the new price list at the bottom of a conversation called "Lunch on Tuesday."
