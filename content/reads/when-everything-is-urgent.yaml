kind: skill
topic: productivity
icon: low-priority
title: When everything is urgent
levels:
  A2: |
    Budi is working on a price list for Friday. Then his manager, Maya, gives him a new job. "Can you make some slides? They're for Friday, too." He can't do both well. In the past, he always said yes and worked until midnight.

    This time, he says, "I'm happy to help. I'm also doing the price list, and each job takes two days. Which one should I do first?" Maya looks surprised. She forgot about the price list. "Do the slides," she says. "The list can wait until Tuesday."

    Your manager doesn't always know how much work you have. When there is too much, don't keep it a secret. Show your tasks, say how long they take, and ask what comes first. Do it early in the week, while there is still time to change the plan.
  B1: |
    It is Wednesday, and Budi needs two more days to finish the new price list. Then his manager, Maya, asks for a set of slides, also by Friday. His usual answer would be "No problem," followed by two very late nights and several mistakes.

    This time, he shows her the choice. "I can do that," he says. "I'm also working on the price list, and I can't finish both by Friday. I'd suggest doing the slides first and the list by Tuesday. Would that work?" Maya had completely forgotten about the list. She agrees in ten seconds.

    Managers don't keep a perfect record of what they have asked for. If you always say yes, they will reasonably believe that you have time. Explaining the situation isn't complaining. It gives them the information they need to decide.

    "I'm too busy" is not very useful, so name the tasks and how long they take. Ask, "When do you really need it?" or "Would a shorter version be enough?" If two different managers both want to be first, ask them to agree with each other. Finally, tell anyone whose work will now be later.
  B2: |
    It is Wednesday morning, and Budi needs two more days to finish the new price list. Then his manager, Maya, stops by and asks for a set of slides, also by Friday. His usual response would be "No problem," followed by two very late nights and a price list full of errors. He has always thought of this as being helpful.

    This time, he lays out the choice. "I'd be glad to," he says. "I'm also working on the price list, and I can't do both properly by Friday. Since the slides are for a client, I'd suggest doing them first and finishing the list by Tuesday. Does that match your priorities?" Maya, who had entirely forgotten about the list, agrees in about ten seconds.

    Managers don't carry a complete record of everything they have requested, and if you keep saying yes, they will reasonably conclude that you have room. When there is more work than time, something is going to be late or badly done. The only question is whether it is chosen deliberately, by the person with the widest view, or discovered by accident on Friday afternoon. Raising the issue early is part of doing the job well.

    "I'm too busy" invites an argument, so name the tasks, say how long each will take, and propose an order. It is also worth testing the deadline with "What happens on Friday?" or "Would a shorter version do?" If two managers each insist on coming first, don't try to judge between them. Write to both and ask them to settle it. Once the decision is made, confirm it in a brief message, and warn anyone whose work has just moved down the line.
