kind: skill
topic: teamwork
icon: psychology
title: When someone criticizes your work
business_words:
  - feedback
levels:
  A2: |
    Yuki worked on her report for a week. Her manager reads it and says, "This is hard to follow." Yuki feels terrible. She wants to explain that she had very little time. She also wants to run out of the room.

    She waits for a moment. Then she says, "Thank you for telling me. Could you show me an example?" Her manager points to page six. "Your main idea is here," he says. "I wanted it on page one." That is all! The problem is much smaller than she thought.

    It hurts to hear that your work isn't perfect. But don't fight back right away. Ask questions until you know what to change. If you feel upset, you can say, "Let me think about that." Remember, the words are about one report. They are not about you.
  B1: |
    Yuki spent a week on her report, and her manager's first comment is, "I found this hard to follow." Her heart beats faster. Part of her wants to explain how little time she had. Another part has already decided that her English is terrible and she should find a different job.

    She takes a breath and says, "Thanks for telling me. Could you show me where you got lost?" He turns to page six. "This is your main idea," he says. "I needed it on page one." It has nothing to do with her English, and she can fix it in half an hour.

    General criticism always sounds bigger than it is, so your first job is to make it specific. Ask for an example, or try, "What would make it better?" Then repeat what you heard: "So you'd like the conclusion first, right?" Save your explanations for later, because at this moment they will sound like excuses.

    Listening doesn't mean that you have to agree. It is fine to say, "I'd like to think about that. Can we talk tomorrow?" People who take feedback calmly get more of it, and they improve faster.
  B2: |
    Yuki spent a week on her report, and her manager's first comment is, "I found this rather hard to follow." Her heart starts racing. Part of her wants to point out how little time she was given, and how often he changed his mind. Another part has already concluded that her English is hopeless and that she ought to look for a different career.

    She lets both thoughts pass, takes a breath, and says, "Thanks for telling me. Could you show me where you got lost?" He turns to page six. "This is your recommendation, and it's a good one," he says. "I just needed it on page one." The problem has nothing to do with her English, and it will take half an hour to fix. Had she argued or simply apologized, she would never have found that out.

    Most people are not very skilled at giving feedback, so it often arrives as a general impression, which your imagination then makes larger. Your first job is to bring it down to size. Ask for an example, or try, "What would you do differently?" Then check your understanding: "So you'd like the conclusion first and the details afterward?" Hold back your reasons for now, since even good ones sound like excuses at this stage.

    Listening carefully doesn't commit you to agreeing. If you are upset or unsure, say, "I'd like to think that over. Could we talk again tomorrow?" You may decide that the comment was only a matter of taste, although if three people make it, it probably isn't. When you do change something, tell the person who suggested it. Colleagues who see that honesty is safe with you will warn you about problems while they are still small.
