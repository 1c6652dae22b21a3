kind: skill
topic: teamwork
icon: volunteer-activism
title: A better way to say thank you
levels:
  A2: |
    Emma's manager loves her report. "The charts are so clear!" he says in the team meeting. Emma could just smile. But she says, "Thank you. Linh made those charts. She also found two mistakes in my numbers." Linh looks down, but she is smiling.

    "Good job" is nice to hear, but people forget it quickly. A better thank-you has two parts. Say what the person did, and say how it helped. For example: "Thanks for checking my numbers. You saved me from a big mistake."

    Look for work that nobody sees. Who books the rooms? Who helps the new people? Some of them enjoy thanks in front of the team. Others are shy and prefer a short message. You can also tell their manager. It takes two minutes, and they may remember it for years.
  B1: |
    "Excellent report, Emma," says the director. "Those charts made everything clear." Emma could simply accept the praise, and nobody would know. Instead, she says, "Thank you. The charts were Linh's idea, and she also caught two errors in my figures." It costs her nothing, and Linh remembers it all year.

    Most thanks at work are too general to mean much. "Great job, everyone" could be said by someone who wasn't even there. To make yours count, name the action and its result: "Thanks for staying to check my figures. Because of you, I walked into that meeting feeling confident." The details prove that you noticed. They also tell the person what to keep doing.

    Pay special attention to work that is only seen when it goes wrong. Somebody books the rooms, updates the customer list and answers the new employee's questions. These people can go for months without hearing a kind word.

    Think about how each colleague likes to be thanked. Some enjoy public praise, while others find it embarrassing. A short note to the person, with a copy to their manager, suits almost everyone. And when someone thanks you, don't argue. Just say, "I'm glad it helped."
  B2: |
    "Excellent report, Emma," says the director. "Those charts made everything clear." Emma could simply accept the compliment, and only one person in the room would know any better. Instead, she says, "Thank you. The charts were Linh's idea, and she also caught two errors in my figures." Emma looks no less capable for having said it, and the next time she needs help, Linh offers before being asked.

    Most thanks at work are too general to mean much. "Great job, everyone" could be said by someone who had slept through the entire project. To make yours count, name the action and the difference that it made: "Thanks for staying to check my figures. Because of you, I walked into that meeting feeling confident." The details prove that you were paying attention, and they tell your colleague which of her many efforts was worth repeating.

    Look out in particular for work that becomes visible only when it goes wrong. Somebody books the rooms, keeps the customer list up to date, and patiently answers the new employee's questions. Because these people prevent problems rather than solving dramatic ones, they can go for months without hearing a kind word. Their managers may be equally unaware of how much they do.

    Consider how each person would like to be recognized, since public praise delights some and deeply embarrasses others. A brief note with a copy to their manager suits almost everyone, and it may be remembered when salaries are discussed. Just don't attach a new request to it, or the thanks will look like a trick. And when it is your turn to be thanked, resist saying that it was nothing. "I'm glad it helped" is all you need.
