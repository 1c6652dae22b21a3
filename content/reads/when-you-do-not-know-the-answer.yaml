kind: skill
topic: presenting
icon: question-answer
title: When you don't know the answer
levels:
  A2: |
    Sofia's talk is going well. Then a director asks, "How much will this cost in the second year?" Sofia has no idea. Everyone is looking at her. She could guess a number, and maybe nobody would know.

    But people make plans with numbers, so a wrong one is dangerous. She says, "I don't have that number with me. I know that the first year costs 8,000 dollars. I'll check and email you by tomorrow." She writes the question down. The director says, "Fine, thanks," and the meeting continues.

    Nobody expects you to know everything. Say what you don't know, share what you do know, and promise a time for the answer. Then keep your promise. Sofia sends the number that same afternoon. Now the director trusts her other numbers even more.
  B1: |
    Sofia's presentation is going well until a director asks, "What will this cost in the second year?" She has no idea. She could guess, or she could talk for a while and hope that he forgets the question. She has seen other speakers do both.

    Instead, she says, "I don't have that figure, and I don't want to guess. What I can tell you is that the first year costs 8,000 dollars. I'll check and get back to you by tomorrow." She writes the question down where he can see her do it. He thanks her, and the meeting moves on.

    A guess is dangerous because people forget that it was a guess. Next month, it may appear in a budget with your name beside it. Admitting one gap, on the other hand, makes your other answers easier to believe.

    Before you say that you don't know, make sure you have understood. Ask, "Do you mean the total cost, or just the software?" If an expert is in the room, you can invite her to help. Most importantly, send the answer when you promised. Sofia's email goes out that afternoon, to everyone who was there.
  B2: |
    Sofia's presentation is going smoothly until a director asks, "And what will this cost us in the second year?" She has absolutely no idea. Two escape routes occur to her: she could invent a reasonable figure, or she could talk about something related until he forgets what he asked. She has watched other speakers try both, and she remembers that nobody was fooled.

    "I don't have that figure, and I'd rather not guess," she says. "What I can tell you is that the first year costs 8,000 dollars, including training. I'll check with the supplier and get back to you by tomorrow." She makes a point of writing the question down. The director thanks her, and the whole crisis is over in fifteen seconds.

    Guessing is dangerous because people remember the number and forget the doubt. A month later, it turns up in a budget with your name beside it. Admitting a gap, by contrast, shows that you can tell the difference between what you know and what you don't, which makes everything else you have said more convincing. If someone insists on an estimate, give a range and label it clearly: "Very roughly, between five and seven thousand, but please let me confirm that."

    Before giving up on a question, check that you have understood it. "Could you say more about what's behind that?" often uncovers a concern that you can address after all. You can also reduce surprises by asking a colleague beforehand for the five hardest questions she can think of. Most importantly, deliver what you promised. Sofia's answer goes out that afternoon to everyone who attended, and it is her speed that the director remembers.
