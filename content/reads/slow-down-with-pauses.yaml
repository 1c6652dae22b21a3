kind: skill
topic: presenting
icon: pause-circle
title: The power of a pause
business_words:
  - pause
levels:
  A2: |
    Carlos thinks that good English is fast English. So he gives his ten-minute talk in six minutes. When he needs a word, he says "um" again and again. At the end, a customer says, "Sorry, what was the price?" It was the most important part, and she missed it.

    Carlos records himself on his phone and listens. He can't hear where his sentences end! So he takes his notes and draws a line after each idea. At every line, he stops and counts to two. Before the price, he stops a little longer.

    At first, each pause feels very long to him. But on the recording, it sounds natural and sure. A pause gives your listeners time to understand. It also gives you time to find your next word. When you want to say "um," just close your mouth.
  B1: |
    Carlos believed that speaking quickly would make his English sound better. He once finished a ten-minute presentation in six, filling every gap with "um" and "you know." At the end, the customer asked, "Sorry, did you mention the price?" He had, twice.

    That night, he recorded himself on his phone. His grammar was fine, but the sentences ran together like one enormous word. He tried saying everything slowly, which only made him sound bored. What finally worked was speaking at his normal speed and stopping more often.

    Listeners need those stops, because that is when they understand what you have just said. Speak in short groups of words, and take a breath at the end of each idea. Pause before something important to create interest: "And the price?" Then pause again after it, so that people have time to remember it.

    To practice, mark your notes with a line wherever you want to stop. When you feel an "um" coming, close your mouth and let it be silent instead. Two seconds will feel like ten to you. To your audience, you will sound like someone who is choosing his words with care.
  B2: |
    Carlos used to believe that speed was proof of good English. He once got through a ten-minute presentation in six, filling every possible gap with "um" or "you know" in case anyone thought he had run out of words. He sat down feeling rather proud. Then the customer asked, "Sorry, did you mention the price?" He had mentioned it twice.

    That night, he recorded himself on his phone and listened with growing horror. His grammar was fine, but the sentences ran together like one enormous word, so that nothing seemed more important than anything else. He tried pronouncing everything slowly, which made him sound as if he were addressing a small child. What finally worked was keeping his natural speed and stopping more often.

    Pauses do for speech what punctuation does for writing. They show where one idea ends, and they give listeners a moment to absorb it, which is especially valuable for those who are translating in their heads. A pause before a key point creates expectation: "So what will this cost?" A pause after it tells the room that this is worth writing down. Meanwhile, you get a chance to breathe and to plan your next sentence, so your accuracy improves as well.

    To practice, mark your notes with one line for a short stop and two for a long one. Whenever you feel an "um" approaching, close your lips and let the moment pass in silence. Keep looking at your audience as you do so, because a speaker who stares at the floor seems lost, while one who looks up seems confident. Two seconds will feel like ten at first. Trust the recording rather than the feeling.
