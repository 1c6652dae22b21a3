kind: skill
topic: productivity
icon: nights-stay
title: The last ten minutes of your day
levels:
  A2: |
    Linh works from home, and her day never really ends. She checks her email during dinner. In bed, she suddenly thinks, "Did I answer Omar?" In the morning, she needs half an hour to remember where she stopped.

    Now she uses her last ten minutes to close the day. She writes down everything that isn't finished. She looks at tomorrow's calendar. Then she leaves herself a short note: "Start with page three. Ask Omar about the price." She tells her team, "I'm done for today. See you tomorrow!" Finally, she puts her computer in a drawer.

    Sometimes she still thinks about work in the evening. But she can tell herself, "It's on the list." Her evenings are quieter, and her mornings are faster. She just reads the note and begins.
  B1: |
    Since Linh started working from home, her days have had no clear ending. She would answer one more message during dinner and then lie awake wondering what she had forgotten. Each morning, she needed half an hour just to work out where she had stopped.

    Unfinished tasks keep returning to your mind because you are afraid of losing them. You can't finish everything by six, but you can put it all somewhere safe. Linh now sets an alarm for ten minutes before the end of her day.

    First, she writes down every open task and any promises she has made. Next, she checks tomorrow's calendar for surprises. Then she leaves herself a note about exactly where to begin: "Page three needs the June figures. Ask Omar." She tells her team, "I'm signing off now. I'll pick this up in the morning." Finally, she puts her laptop in a drawer and walks around the block.

    The last step can be anything, as long as it is the same every day. It tells you that work is over. If an idea still comes during the evening, write it on paper. Don't open the laptop, because one minute easily becomes an hour.
  B2: |
    When Linh began working from home, she lost her journey on the train, and with it the only clear ending that her day had ever had. She would answer one more message during dinner, and then lie awake wondering what she had forgotten. Oddly, all this thinking didn't help the next morning, when she still needed half an hour to work out where she had stopped.

    Unfinished tasks keep returning to your mind because it doesn't trust you to remember them otherwise. You can't complete everything by six o'clock, but you can make sure that it is all recorded somewhere reliable. Linh now sets an alarm for ten minutes before the end of her day, and treats it as seriously as she once treated the train.

    She begins by writing down every loose end, including promises made in passing. She checks tomorrow's calendar for surprises, and notes one thing that she achieved today. Then she leaves instructions, as if for a colleague who knows nothing: "Page three needs the June figures, which Omar has." She tells her team, "I'm signing off now, and I'll pick this up in the morning." Finally, she shuts her laptop in a drawer and walks around the block, arriving home for the second time that day.

    The closing action can be anything, provided that it is always the same. Take care, though, not to make checking email your final step, since you may find a problem that you can worry about but can't solve. If a thought does turn up during the evening, put it on paper and leave the drawer closed. You will be surprised how often the answer is waiting for you in the morning.
