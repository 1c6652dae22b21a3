kind: skill
topic: presenting
icon: self-improvement
title: What to do with shaking hands
business_words:
  - breathe
levels:
  A2: |
    In five minutes, Mali will speak to forty people. Her heart is beating fast, and her hands are shaking. "Everyone will see that I'm afraid," she thinks.

    She remembers some advice from a friend. She puts both feet flat on the floor. She breathes in, and then she breathes out very slowly. She does it two more times. She leaves her paper on the table, because paper shakes when hands do. When she starts, she looks for one friendly face and talks to that person. After a minute, she feels a little better.

    Later, Daniel says, "You looked so relaxed!" Mali can't believe it. But people can't see most of what you feel. You don't have to stop being nervous before you speak. Come early, breathe slowly, and begin. The first minute is the hardest.
  B1: |
    Five minutes before her talk, Mali's heart is racing and her mouth is dry. Forty people are finding their seats. She tells herself to calm down, which only makes things worse.

    Then she remembers a colleague's advice: don't fight the feeling, just give your body something to do. She puts both feet flat on the floor and breathes out slowly, three times. She leaves her notes on the table, since paper makes shaking hands easy to see. Because she came early and chatted with a few people, there are some friendly faces in the room. She says her first sentence to one of them.

    Halfway through, her mind goes blank. She takes a drink of water, looks at her notes, and says, "Let me go back to the main point." It feels like a whole minute, but it is about four seconds. Afterward, Daniel tells her that she looked completely relaxed.

    Your audience can't hear your heart, and they want you to succeed. Try thinking less about how you look and more about what they need to know. Then find small chances to speak every week. The nerves may never disappear, but they will become familiar.
  B2: |
    Five minutes before her talk, Mali's heart is racing, her mouth is dry, and every word of English seems to have left her head. Forty people are finding their seats. She orders herself to calm down, and when that fails, she starts worrying about how worried she is. Surely a real professional wouldn't feel like this.

    Then she recalls what an experienced colleague once told her: he still gets nervous every time, and he has simply stopped treating it as an emergency. She plants both feet on the floor and breathes out slowly, three times. She leaves her notes on the table, since a sheet of paper shows every shake of the hand. Having arrived early and chatted with a few people, she has some friendly faces to look for, and she delivers her first sentence to one of them.

    Halfway through, the thing she feared most actually happens, and her mind goes blank. She takes a drink of water, glances at her notes, and says, "Let me come back to the main point." To her, the gap feels endless. To the audience, it looks like a thoughtful woman having a drink of water. Afterward, Daniel remarks that he wishes he could be so relaxed.

    We tend to assume that our nerves are obvious, but listeners can't hear a heart beating, and they would much rather see you succeed than fail. It helps to shift your attention from "How am I doing?" to "What do these people need from me?" In the long run, though, the best treatment is frequent, small doses. Give the weekly update, or introduce a visitor. The feeling may never vanish, but you will have proof that you can speak anyway.
