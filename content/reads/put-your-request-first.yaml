kind: skill
topic: writing
icon: vertical-align-top
title: Put your request first
levels:
  A2: |
    Budi writes a long email to Emma. He explains that the team's printer is old. He describes three problems and two visits from the repair company. In the last line, he asks for money for a new one. Emma reads the first half and replies, "Sorry to hear that!" She never sees his question.

    Many of us like to give the reasons first. It feels more polite. But at work, readers are often in a hurry. They want to know, "What do you need from me?"

    So Budi writes again. After saying hello, he asks, "Could we spend 400 dollars on a new printer?" Then he gives two short reasons. Emma says yes that afternoon. Before you send an email, look at your last sentence. Is it the most important one? Then move it to the top.
  B1: |
    Budi's email tells the whole sad story of the office printer. It covers three separate problems, two visits from the repair company and one very late report. In the final line, he asks for money to buy a new one. Emma reads the first half on the train and replies, "Sorry to hear that!"

    In many cultures, it is polite to explain the background before asking for anything. In English business email, however, readers usually expect the main point near the top. Until they find it, they don't know which details matter.

    Budi tries again. After a friendly greeting, he writes, "Could you approve 400 dollars for a new printer by Friday? Ours has broken three times this month, and repairs now cost more than replacing it." The history goes below, under the word "Background." Emma agrees that afternoon.

    Being direct doesn't mean being rude. Words like "could" and "please" keep the tone warm, wherever the request appears. If starting with it feels strange, write the email in your usual order. Then find the sentence that asks for something, and move it up before you press "Send."
  B2: |
    Budi's email tells the whole sad story of the office printer, beginning in January. It covers three separate faults, two visits from the repair company and one embarrassingly late report. Only in the final line does he ask for money to buy a new machine. Emma reads the first half on the train, assumes that he simply wants sympathy, and replies, "Sorry to hear that!"

    There is nothing foolish about his approach. In many cultures, a polite writer prepares the ground before asking for anything, and it is natural to describe events in the order that they happened. In English business email, however, readers generally expect the main point near the top. Until they find it, they can't tell which details matter, and many give up before they get there.

    Budi tries again. After a friendly greeting, he writes, "Could you approve 400 dollars for a new printer by Friday? Ours has broken down three times this month, and the repairs now cost more than a replacement would." The history goes underneath, with the heading "Background," for her to read if she wishes. Emma can now answer with a single word, and that afternoon she does.

    Being direct is not the same as being rude, because the politeness lies in your choice of words rather than in the delay. "I'm writing to ask whether" is a perfectly respectful opening, even for a stranger. If you have two requests, say so at the start and number them, or the second will probably be missed. And if beginning this way feels uncomfortable, write the message in your usual order first. Then find the sentence that asks for something, and move it to the top.
