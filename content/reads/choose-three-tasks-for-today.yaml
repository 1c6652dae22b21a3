kind: skill
topic: productivity
icon: filter-3
title: Choose three things for today
levels:
  A2: |
    Ana's list has twenty-six tasks on it. Every morning, she starts with the easy ones, because it feels good to finish something. She is busy all day. But at six o'clock, the big, important jobs are still there.

    One Monday, she tries something new. Before she opens her email, she asks, "Which three things matter most today?" She writes them on a small piece of paper and puts the long list away. She starts with number one. When it is finished, she moves to number two.

    Small jobs still come, and she does them in the afternoon. Some days, she finishes only two of her three. But they are the right two. Try it tomorrow, and write tasks that you can really finish. "Write the first page" is better than "Work on the report."
  B1: |
    Ana's list had twenty-six items on it, and she always began with the easiest. Crossing them off felt wonderful. Yet every evening, the budget she had promised her manager was still there, and she went home feeling both tired and guilty.

    A long list is a good place to store tasks, but it is a poor plan for a day. It makes ordering pens look as important as preparing the budget. So Ana now asks herself a question before opening her email: "If I could finish only three things today, which would I choose?" She writes them on a small card and puts the long list in a drawer.

    Each item has to be something she can complete. "Work on the budget" never ends, but "Finish the travel section" does. She starts with the most important one and leaves small jobs for the afternoon. On days full of meetings, she chooses just one.

    Surprises still happen, of course. When a new task arrives, she compares it with the card. If it matters more, it replaces something. If not, it goes in the drawer. She does fewer things than before, but the budget is finished.
  B2: |
    Ana's list had twenty-six items on it, and she always began with the easiest. Crossing them off felt wonderful, so much so that she sometimes added things she had already done. Yet every evening, the budget that she had promised her manager was still sitting there, untouched. She went home exhausted, with the odd feeling of having worked all day and achieved nothing.

    A long list is an excellent place to store tasks, but it makes a poor plan. Every item takes up one line, so ordering pens looks just as significant as preparing the budget, and it offers a much quicker reward. Ana now asks herself a question before opening her email: "If I could finish only three things today, which would I be most glad about on Friday?" She writes the answers on a card and puts the long list in a drawer.

    Each item must have a clear finishing line. "Work on the budget" could go on forever, whereas "Complete the travel section" is either done or not. She tackles the most important one first, before the day has had a chance to go wrong, and sweeps up the small jobs in the afternoon. She also checks her calendar before choosing. On a day with five meetings, one task is ambitious enough.

    Surprises still arrive, but now she has something to measure them against. If a new request matters more than what is on the card, it replaces an item instead of becoming a fourth. Once a week, she goes through the drawer, and she often finds that several tasks have quietly stopped mattering. She crosses off fewer things than she used to, but the budget went in two days early.
