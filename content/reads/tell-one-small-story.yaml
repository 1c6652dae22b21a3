kind: skill
topic: presenting
icon: auto-stories
title: Tell one small, true story
levels:
  A2: |
    Emma wants to make the company's website easier to use. She shows the managers a lot of numbers, but they look bored. So she stops and tells them a story.

    "Last Tuesday, a woman called us. She wanted to buy a cake for her son's birthday. She tried our website three times, but she couldn't find the button to pay. In the end, she went to another store." The room is quiet. Then Emma says, "Two hundred people had the same problem last month." Now the managers want to fix it.

    A work story can be very short. You need one person, one problem and an ending. Use something that really happened, and keep it under a minute. Then explain why you told it. People forget most numbers, but they will remember the birthday cake.
  B1: |
    Emma wanted money to improve the company's website. She had plenty of figures, but the managers had been looking at figures all morning. So she put down her notes.

    "Last Tuesday, I took a call from a woman who was ordering a cake for her son's sixth birthday," she said. "She had tried to pay three times. She asked me, 'Do you actually want my money?' Then she went to another store." Emma paused. "Two hundred people gave up on that same page last month." Weeks later, the managers were still talking about the birthday cake.

    A story at work doesn't need to be dramatic. It needs one person, something she wants, a problem and an ending. Begin with a time and a place, add one or two real details, and finish within a minute. Simple language works best, which is good news for anyone speaking a second language.

    Always connect the story to your point, with a phrase like "I'm telling you this because." Then add a number to show that it wasn't just one unlucky person. And never invent a story. Somebody will ask what happened next, and you will need to know.
  B2: |
    Emma wanted money to improve the company's website, and she had plenty of figures to support her case. Unfortunately, the managers had been looking at figures since eight that morning, and she could see that hers were making no impression. So she put down her notes and tried something else.

    "Last Tuesday, I took a call from a woman who was ordering a cake for her son's sixth birthday," she said. "She had typed in her card number three times, and each time the page went blank. She asked me whether we actually wanted her money. Then she went to the supermarket." Emma let that sink in. "Two hundred people gave up on the same page last month." The repair was approved, and it has been known as the birthday cake project ever since.

    A story at work needn't be dramatic or amusing. It requires only a person who wants something, an obstacle and an outcome. Begin with a particular time, include one or two details that listeners can picture, and finish within a minute. There is no need to announce that a story is coming, or to explain how everybody felt. Plain language works best, which makes this one area where a limited vocabulary is hardly a disadvantage.

    Stories are powerful enough to mislead, so use them responsibly. Choose one that is typical, and follow it with a number that shows how often it happens: the story makes people care, and the number tells them that they are right to. Remove anything that could identify a customer, and never invent details. If you think you have no stories, start noting down the moments that surprise or annoy you. Within a month, you will have several.
