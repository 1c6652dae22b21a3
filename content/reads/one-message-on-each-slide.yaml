kind: skill
topic: presenting
icon: slideshow
title: One slide, one message
levels:
  A2: |
    Omar's slide has twelve lines of small text, two charts and a photo. The title is "Customer Information." When he shows it, people stop listening and start reading. After a minute, his manager asks, "So what are you telling us?"

    "Customers are waiting too long on the phone," Omar says. "Then make that your title," she answers.

    That evening, he changes every slide. Each one now has one message, and the title says it in a full sentence. Under the title, there is one picture or chart. He moves the other details to his notes. He has more slides than before, but his talk is shorter.

    Try this test with your own slides. Show one to a friend for five seconds, and then hide it. Ask, "What was the message?" If your friend doesn't know, take something out.
  B1: |
    Omar's slide was called "Customer Service Information." It held twelve lines of small text, two charts and a photo of a telephone. As soon as it appeared, people stopped listening and started reading. Finally, his manager asked, "What are you actually telling us?" "Customers are waiting too long," he said. "Then why doesn't the slide say that?"

    People can't read one thing and listen to another at the same time. So give each slide a single message, and write that message as the title. "Waiting times have doubled since March" says much more than "Waiting times." Below it, show just enough to prove the point, such as one chart or one picture.

    Omar had filled his slides because he was afraid of forgetting his English. Now those sentences live in his notes, where only he can see them. The detailed figures go in a separate document. "I'll send you the full numbers afterward," he tells the audience.

    There are two easy ways to test your own slides. First, show one to a colleague for five seconds and ask what it means. Then read only the titles, from beginning to end. They should tell your whole story.
  B2: |
    Omar's slide was called "Customer Service Overview," and it contained twelve lines of tiny text, two charts and a photograph of a telephone. The moment it appeared, people stopped listening and started reading, each at a different speed. Finally, his manager asked, "What are you actually telling us?" "That customers are waiting too long," he said. She studied the screen. "Then why doesn't it say so anywhere?"

    An audience can't read one thing while listening to another, and when forced to choose, it usually reads. The answer is to give each slide a single message and to write that message as its title. "Waiting times" is only a label, whereas "Waiting times have doubled since March" is a claim that people can understand at a glance. Everything underneath should be evidence for that claim. If something isn't, it belongs on another slide or nowhere at all.

    Crowded slides usually come from trying to do three jobs at once. Omar's were supposed to support his talk, remind him of his English, and serve as a report for people who were absent. Now his sentences live in the speaker's notes, and the detailed figures go in a separate document. "I'll send you the full numbers afterward," he tells the room. He has more slides than before, yet he finishes sooner, because none of them needs to be explained twice.

    Two quick tests will show whether yours are working. First, let a colleague look at a slide for five seconds, then hide it and ask what it said. Second, read only the titles from beginning to end. They should form a complete argument, so that even a listener who misses half of your words will leave with the right idea.
