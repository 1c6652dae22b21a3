kind: skill
topic: presenting
icon: signpost
title: Tell listeners where you are going
levels:
  A2: |
    Budi is talking about the move to a new office. He speaks about desks, then money, then dates, then desks again. After five minutes, Emma whispers, "Is this the problem or the plan?" Nobody is sure.

    Readers can look back at a page, but listeners can't. They need signs, like drivers on a road. So Budi puts his ideas into three groups. Next time, he begins, "I'll talk about three things: why we're moving, when, and what you need to do."

    Between the parts, he gives more signs. "That's why we're moving. Now let's look at the dates." Near the end, he says, "Finally, here is your part." Everyone picks up a pen. These short sentences are easy to learn, and you can use them in every talk. If people get lost, the next sign brings them back.
  B1: |
    Budi knew everything about the office move, and he tried to share it all. He went from desks to costs to dates and back to desks. Each sentence was clear, but after five minutes, Emma whispered, "Is this still the problem, or is it the plan?"

    A reader can see headings and turn back a page. A listener has only your voice, and everyone's attention wanders sometimes. That is why good speakers put up signs along the way.

    For his next talk, Budi started with a map: "I'll cover three things: why we're moving, when it will happen, and what you need to do." At each turn, he closed one part before opening another. "So that's the reason for the move. Now let's turn to the dates." Before his key point, he said, "If you remember only one thing, make it this." He saw several people pick up their pens.

    These phrases may feel too obvious when you say them, but audiences are grateful for them. They help you as well. Because they are the same in every talk, you can say them without thinking while you prepare your next idea.
  B2: |
    Budi knew everything there was to know about the office move, and he was eager to share it. He went from desks to costs to dates, remembered something else about desks, and then mentioned parking. Every individual sentence was clear. Nevertheless, after five minutes, Emma leaned toward her neighbor and whispered, "Is this still the problem, or have we reached the plan?"

    A reader can see headings, notice where a paragraph ends, and turn back a page. A listener has nothing but your voice, and even the most loyal one will drift off occasionally to think about lunch. Unless you say where you are, that person has no way of joining you again. The structure may be perfectly obvious in your notes, but the audience can't see your notes.

    For his next talk, Budi began with a map: "I'll cover why we're moving, when it will happen, and what you need to do." At each turn, he closed one section before opening the next. "So much for the reasons. That brings me to the dates." He warned people when he was leaving the main road, with "Just a quick word about parking," and he announced his key point in advance: "If you remember only one thing, make it this." All around the room, heads came up.

    Such phrases may feel painfully obvious to the speaker, but audiences rarely notice them; they simply find the talk easy to follow. Since the same ones work every time, they also give you a few seconds of rest in a foreign language. Just make sure that your signs tell the truth. If you promise three points, don't deliver five, and once you have said "finally," the end had better be near.
