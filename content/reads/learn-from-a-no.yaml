kind: skill
topic: career
icon: replay
title: After you don't get the job
business_words:
  - feedback
levels:
  A2: |
    Sofia wanted to be the new team leader. She prepared for weeks, but the company chose someone else. She feels sad and a little angry. That evening, she wants to write a long email. She calls her sister instead.

    Two days later, she talks to her manager. "I was disappointed, but I want to learn," she says. "What should I improve for next time?" He tells her that her interview was good. But the other person had managed a budget, and she never has. "Could I help with ours this year?" she asks. He agrees.

    A no hurts, so give yourself some time. Then say thank you, and ask for one thing to work on. Don't argue with the answer. Sometimes no only means "not yet." A year later, Sofia tries again, and she is ready.
  B1: |
    Sofia had prepared for weeks, and everyone said that the team leader job would be hers. It went to someone else. That evening, she wrote a long email about how unfair this was, and then she sensibly called her sister instead of sending it.

    Two days later, she asked her manager for a few minutes. "I'm disappointed, but I respect the decision," she said. "What would make me a stronger candidate next time?" This works better than "Why didn't you choose me?" A question about the past makes people defend themselves, while a question about the future invites advice.

    At first, he only said that she needed more experience. "Which kind of experience would help most?" she asked. It turned out that she had never managed a budget. She offered to help with the next one, and they agreed to talk again in six months.

    When another company turns you down, you may get no feedback at all. Reply anyway: "Thank you for letting me know. Please keep me in mind for future positions." Remember that you can do everything right and still come second. One decision tells you very little, but the same comment three times tells you what to learn.
  B2: |
    Sofia had prepared for weeks, and several colleagues had assured her that the team leader position was as good as hers. It went to someone who had joined the company a year after she did. That evening, she composed a long email on the subject of loyalty, and then had the good sense to call her sister instead of sending it.

    She gave herself two days to feel miserable, congratulated the winner, and asked her manager for a few minutes. "I won't pretend I'm not disappointed, but I respect the decision," she said. "What would make me the obvious choice next time?" The wording was deliberate. "Why didn't you pick me?" forces people to defend the past, so they retreat into safe, empty phrases. A question about the future allows them to be honest and helpful at once.

    Even so, his first answer was merely that she needed more experience. "Which kind would make the biggest difference?" she asked, and it emerged that the directors had wanted someone who had managed a budget. She could have argued that nobody had ever offered her one. Instead, she asked to help with next year's, and they agreed to review her progress in six months.

    When the rejection comes from another company, you may receive no explanation at all. It is still worth replying, "Thank you for letting me know. I enjoyed meeting the team, and I hope you'll keep me in mind." First choices sometimes change their plans, and new positions open. Try not to read too much into a single result, since you can do everything right and still come second. If you hear the same comment three times, however, you have been handed a plan.
