kind: skill
topic: meetings
icon: record-voice-over
title: Speak in the first ten minutes
levels:
  A2: |
    Kenji often had good ideas in meetings, but he didn't share them. First, he wanted to make a perfect English sentence in his head. When it was ready, the team was already talking about something else.

    So he made a rule for himself: say one thing in the first ten minutes. Before Monday's meeting, he wrote a short question in his notebook. His hands were cold, but he asked it. "Good question," his manager said. After that, speaking again was much easier.

    Your first words don't need to be special. You can agree with someone: "I like Ana's idea." You can ask for more: "Could you give us an example?" Prepare one sentence before your next meeting, and use it early. People want your ideas, even with a few mistakes.
  B1: |
    Kenji often left meetings feeling annoyed with himself. He had ideas, but he always tried to build a perfect English sentence before speaking. By the time it was ready, the team had moved on. The longer he stayed quiet, the harder it became to open his mouth.

    Then he made a simple rule: say one thing in the first ten minutes. Before Monday's meeting, he read the plan and wrote a question in his notebook. "Will the new prices be the same in every store?" he asked. Nobody had thought about that. Later, he spoke twice more without preparing at all.

    Speaking early works because fear grows while you wait. Once people have heard your voice, they are also more likely to turn to you for an opinion.

    Your first comment doesn't have to be clever. Support a colleague with "I agree with Ana, especially about the cost," or ask, "Could you give us an example?" If the discussion has already moved on, say, "Can I go back to the last point?" A useful idea with a grammar mistake is still a useful idea.
  B2: |
    Kenji often left meetings feeling annoyed with himself. He had plenty of ideas, but he insisted on building a perfect English sentence in his head before he spoke. By the time it was ready, the discussion had moved on, or someone else had made the same point. Worse, the longer he stayed silent, the more he felt that his first comment had to be brilliant.

    Eventually, he set himself a simple rule: say one thing in the first ten minutes. Before Monday's meeting, he read the sales plan and wrote a single question in his notebook. "Will the new prices be the same in every store?" he asked, a little too quietly. It turned out that nobody had considered this. To his surprise, he spoke twice more that morning without preparing at all.

    Speaking early works because it gives your fear no time to grow. It also changes how others treat you. People tend to look toward those who have already spoken, so you are more likely to be included in whatever comes next. Meanwhile, you can stop worrying about when to jump in and pay proper attention to what is being said.

    Your first comment doesn't have to be original. You can support a colleague by saying, "I agree with Ana, especially about the cost," or ask, "Could you give us an example?" If you need time to find your words, begin with, "I'm still thinking this through, but here is my first reaction." And if the moment has passed, try, "Can I go back to the last point?" Your colleagues will remember the idea long after they have forgotten the grammar.
