kind: skill
topic: productivity
icon: folder-open
title: Which file is the final one?
levels:
  A2: |
    A customer is on the phone, and Emma needs the latest price list. She opens the team's folder. There she finds "Prices new," "Prices final" and "Prices final 2." She chooses one and reads out a price. It is the wrong one.

    After that, the team agrees on one way to name files. Each name says what the file is, who it is for, and the date. Nobody uses "new" or "final," because those words are soon untrue. Old files go into a folder called "Old."

    They also stop sending copies by email. Now they say, "Here's the link," and everyone works on the same file. When you save something, think about a person who needs it next year. What words will that person search for? Put those words in the name.
  B1: |
    With a customer waiting on the phone, Emma opened the team folder to check a price. She found "Prices new," "Prices final," "Prices final 2" and "Prices USE THIS ONE." She made her best guess, and it cost the company 300 dollars.

    Each of those names had made sense to someone on the day it was saved. But "new" and "final" don't stay true for long. A good name still works a year later, for a person who has never seen the file.

    Emma's team agreed on a simple pattern: the customer, the type of document and the date. They write the year first, then the month and the day, so that the files line up in order. Anything out of date moves to a folder called "Old." They also stopped attaching files to emails, because every attachment creates another copy. Now they write, "Here's the link. Please make your changes there."

    The exact pattern matters less than everyone using the same one. Don't try to rename ten years of documents. Start with today's files and the few that people open most. Then ask a new colleague to find something, and see how long it takes.
  B2: |
    With a customer waiting on the phone, Emma opened the team folder to check a price. She was offered a choice between "Prices new," "Prices final," "Prices final 2" and "Prices USE THIS ONE." She picked the last, which seemed reasonable, and quoted a figure that had been out of date since March. The company honored it, at a cost of 300 dollars.

    Every one of those names had made perfect sense to somebody on the day it was typed. The trouble is that we name files for ourselves, at the moment when we know most about them. Words like "new" and "final" don't stay true for long, and "Notes" could be anything at all. A good name is written for a stranger who is in a hurry, and in a year's time, that stranger will be you.

    Emma's team settled on a simple pattern: customer, type of document, date. They put the year first, followed by the month and the day, so that versions line up in order. Anything that has been replaced moves to a folder called "Old," leaving just one current file in view. They also gave up attaching documents to internal emails, since each attachment becomes a separate copy with a life of its own. Instead, they write, "Here's the link. Please make any changes there."

    Which pattern you choose matters far less than whether everyone follows it, so keep it simple enough to remember. Don't attempt to rename ten years of history; begin with new files and the handful that people use daily. When you send something outside the company, think about the other person's folder, too. Your client may receive five documents called "Proposal" this week, and yours should be the one she can find.
