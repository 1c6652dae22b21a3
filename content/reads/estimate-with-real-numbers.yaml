kind: skill
topic: productivity
icon: hourglass-top
title: How long will it really take?
levels:
  A2: |
    "When can you finish the guide?" Emma asks. "In two days," says Carlos. It takes five. He waits a day for some photos, and then his manager wants changes. The same thing happened last month.

    Carlos always imagines a perfect week, with no meetings and no problems. But that week never comes. So he starts to keep notes. For each job, he writes down his guess and the real time. He learns that most jobs take him twice as long as he thinks.

    Now he doesn't answer right away. He says, "Let me check, and I'll tell you this afternoon." He lists every step, including time for waiting. Then he asks himself, "How long did it take last time?" His dates are later than before, but people are happier. They can finally trust what he says.
  B1: |
    "Two days," said Carlos, when Emma asked how long the customer guide would take. It took five. The photos arrived late, his manager wanted changes, and Wednesday was full of meetings. He called it bad luck, but he had the same bad luck every month.

    When we plan, we imagine the work going perfectly. We count the writing and forget the waiting, checking and correcting. We also forget that two days of work rarely fit into two days, because other duties don't stop.

    Your past is a better guide than your imagination. Carlos began recording his guesses next to the real results, and he found that most jobs took twice as long as he expected. Now, when someone asks for a date, he says, "Let me look at it and tell you this afternoon." He lists the steps and asks himself how long a similar job took last time.

    If you are unsure, give a range and explain it: "Four to six days, depending on when the photos arrive." If things change, say so immediately. A short estimate makes people happy for a moment, but an honest one lets them plan.
  B2: |
    "Two days," said Carlos confidently, when Emma asked how long the customer guide would take. It took five. The photos arrived late, his manager wanted a different opening, and Wednesday vanished into meetings. He put this down to bad luck, until Emma gently observed that he seemed to have the same amount of bad luck every month.

    When we estimate, we picture the work going smoothly, because we can't know which particular thing will go wrong. We count the writing and overlook the waiting, reviewing and correcting. We also confuse effort with time on the calendar. A job that needs sixteen hours won't be done in two days if you only have three free hours in each. On top of all that, we want to please the person who is asking.

    Your history is a far better guide than your imagination. Carlos began recording his estimates beside the actual results, and discovered that he was wrong in a remarkably reliable way: nearly everything took twice as long. Now he avoids answering on the spot. "Let me look at what's involved and get back to you this afternoon," he says. Then he lists the steps, marks those that depend on other people, and checks how long the last similar job took.

    When there is real uncertainty, offer a range and name the cause: "Four to six days, depending on when the photos come in." If someone pushes for less, change the work rather than just the number, by saying, "I could do a version without photos by Thursday." And as soon as you see a date slipping, speak up. An optimistic estimate pleases people for a moment, but an accurate one allows them to make promises of their own.
