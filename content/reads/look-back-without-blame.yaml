kind: skill
topic: teamwork
icon: manage-search
title: Ask what went wrong, not who
levels:
  A2: |
    The company printed 2,000 menus with the old prices. Now the team is meeting to talk about it. Everyone is looking at the floor. They are waiting for Maya to ask, "Who did this?"

    But she asks a different question: "How did this happen?" Slowly, people begin to talk. There were two files with almost the same name. Sofia usually checks the prices, but she was sick that day. Nobody else knew about her check. "So any of us could make this mistake," Maya says.

    The team decides on two changes. They will keep only one price file, and two people will learn to check it. When people are afraid, they hide the facts. Then the same problem comes back. After something goes wrong, ask, "What can we change for next time?"
  B1: |
    Two thousand menus have been printed with last year's prices, and the team has been called to a meeting. Budi, who sent the file, hasn't slept well. Everyone expects Maya to ask whose fault it was.

    "We're here to understand what happened, not to blame anyone," she begins. "Let's go through it step by step." Slowly, the story comes out. There were two files with almost the same name. The printer wanted the order a day early. Sofia, who normally checks the prices, was sick, and nobody knew that she did this check.

    If Maya had simply blamed Budi, all three problems would still be there, waiting for the next person. People who are afraid also hide information, so the team learns nothing. That is why her questions start with "what" and "how." "What made that file look right?" gets a much more useful answer than "Why didn't you check?"

    Finish a review like this with one or two real changes, each with an owner. Maya's team moves old files to a separate folder and trains a second person to check prices. They also ask, "What went well?" After all, somebody noticed before any customer did.
  B2: |
    Two thousand menus have been printed with last year's prices, and the team has been called to a meeting. Budi, who sent the file, has barely slept. The others have each prepared a short explanation of why it had nothing to do with them. Everyone is waiting for Maya to ask whose fault it was.

    "I'm assuming that we all did our best with what we knew," she begins. "Let's go through what happened, step by step." Gradually, the story emerges. There were two files with almost identical names, and the printer had asked for the order a day early. Sofia, who normally checks the prices, was out sick, and since her check had never been written down, nobody realized that it was missing.

    Had Maya simply blamed Budi, the meeting would have been shorter, and all three traps would still be waiting for the next person. Worse, everyone would have learned to keep quiet about their own mistakes. That is why her questions begin with "what" and "how." "Why didn't you check?" produces only an apology, whereas "What made that file look like the right one?" produces information. She also asks what went well, and learns that a waiter spotted the error before any customer did.

    Avoiding blame doesn't mean avoiding responsibility. A good review ends with one or two specific changes, each with an owner and a date. Budi volunteers to move the old files to a separate folder, and Sofia agrees to train a second person. To test your own solution, ask, "Would this still work if someone were new, tired or in a hurry?" If it depends on everybody being perfect, keep looking.
