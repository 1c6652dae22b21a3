kind: skill
topic: presenting
icon: sports-score
title: Don't end with "That's all"
business_words:
  - password
levels:
  A2: |
    Kenji gives a good talk about keeping company information safe. Then he comes to his last slide. "So, yes, that's all," he says. "Any questions?" There are none. People go back to their desks, and nothing changes.

    The next week, he gives the same talk to another team. This time, he takes questions before the end. Then he says, "Let me finish with one thing. A weak password is like an open door. Please change yours before lunch today. It takes two minutes. Thank you." By noon, almost everyone has done it.

    People remember your last words, so plan them. Repeat your main idea in one sentence. Ask for one small action, and say when to do it. Then say thank you and stop. Don't add anything more, even if you want to.
  B1: |
    Kenji gave a clear, useful talk about computer security. Then he clicked past his last slide and seemed surprised to find nothing there. "So, yes, I think that's all," he said. Someone asked a long question about printers, and the meeting ended. Nobody did anything differently afterward.

    Before speaking to the next team, he asked himself, "What do I want them to do when they leave?" This time, he said, "Before I finish, what questions do you have?" After answering, he gave the ending he had practiced. "A weak password is an open door. Please change yours before lunch today. It takes two minutes, and the link is in your email. Thank you." By noon, almost everyone had done it.

    A good ending repeats your main message and asks for one action. Make that action small and specific. "Please think about security" gives people nothing to do. Taking questions first means that the last words they hear are yours.

    Your final slide stays on the screen longer than any other, so use it to show the next step. Then say thank you, and stop. If you suddenly remember another point, put it in an email.
  B2: |
    Kenji gave a clear and useful talk about computer security. Then he clicked past his last slide and seemed as surprised as anyone to find nothing there. "So, yes, I think that's about it," he said. Somebody asked a long question about printers, people began gathering their things, and the session faded away. A week later, not a single password had been changed.

    Before speaking to the next team, he asked himself what he wanted them to do when they left the room. He also changed the order. "Before I wrap up, what questions do you have?" he said, and only after answering did he deliver the ending that he had practiced. "A weak password is an open door. Please change yours before lunch today. It takes two minutes, and the link is already in your email. Thank you." By noon, nearly everyone had done it.

    The final moments of a talk are the ones that people carry out with them, so they are too valuable to leave to chance. Repeat your main message in a sentence, and then request one specific action. "Please take security seriously" is easy to agree with and impossible to do. Five requests are little better, since people who can't decide where to start usually don't. By taking questions first, you make sure that the last word belongs to you rather than to the printers.

    Your closing slide will stay on the screen longer than any other, so let it show the action and the deadline instead of just "Thank you." Then slow down, let your voice fall, and stop. You may feel a strong urge to add, "Oh, and one more thing." Whatever it is, it can go in an email.
