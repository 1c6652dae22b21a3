kind: skill
topic: presenting
icon: mic
title: Practice out loud, from key words
levels:
  A2: |
    For her first talk in English, Linh wrote every word and learned it all by heart. On the day, she forgot one sentence in the middle. Without it, she couldn't find the next one. She read the rest from her paper and never looked up.

    Now she prepares in a different way. She writes only a few key words for each slide, such as "late orders, two reasons, new plan." Then she stands up and practices out loud. She does this three times. The sentences are a little different each time, and that is fine.

    Reading silently is not enough. Your mouth needs practice, too. When a word is hard to say, change it to an easier one. Use a clock, and ask a friend to listen once. Remember your ideas, and the words will come.
  B1: |
    For her first presentation in English, Linh wrote four pages and learned them by heart. It went perfectly until she forgot one sentence in the middle. Each line was tied to the one before, so she lost all the rest as well. She finished by reading from her paper.

    These days, she learns the path instead of the words. For each slide, she writes three or four key words on a card, such as "late orders, two causes, new plan." Then she stands up and explains them out loud. The sentences come out differently every time. That is the point: she now has several ways to express each idea.

    Looking through your slides in silence doesn't count as practice. Only speaking will show you which words are hard to say and where you have nothing to connect two slides. If you trip over a word twice, replace it with an easier one.

    Three rounds are usually enough. Use the first to find problems and the second to check your time. Do the third in front of a colleague, without stopping for mistakes. Then ask, "What do you think my main point was?"
  B2: |
    For her first presentation in English, Linh wrote out four pages and learned them by heart. It went perfectly, if a little mechanically, until someone sneezed and she lost a sentence in the middle. Since each line was attached only to the one before it, everything that followed disappeared too. She finished by reading from her script, without once raising her eyes.

    These days, she learns the route rather than the words. For each slide, she puts three or four key words on a card, such as "late orders, two causes, new plan." Then she stands up and explains them aloud to her kitchen. The sentences come out differently every time, and that is precisely the point. Having expressed each idea in several ways, she can always find another if one of them escapes her.

    Clicking through your slides in silence feels like preparation, but in your head you are always fluent. Only speaking reveals the term that you can't pronounce, or the two slides with no bridge between them. If you trip over a word twice, replace it, as nobody will ever know what you had planned to say. Spoken sentences also tend to be shorter than written ones, which makes them easier for your audience to follow.

    Three rounds are usually enough, ideally on different days. Use the first to find the problems and the second to check your timing, remembering that the real thing often runs longer. Give the third to a colleague, and keep going whatever happens, because recovering from mistakes is a skill that needs practice too. Afterward, don't ask, "Was it OK?" Ask, "What would you say my main point was?" If the answer surprises you, there is still time.
