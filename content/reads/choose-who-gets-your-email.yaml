kind: skill
topic: writing
icon: reply-all
title: Who really needs this email?
levels:
  A2: |
    Emma needs a new photo for the website. She sends an email to eight people: "Can someone help?" Two days pass, and nobody answers. Each person thinks that one of the other seven will do it.

    She tries again. This time, she writes only to Carlos, and she uses his name. "Carlos, could you take a photo of the new store?" She copies her manager and explains why: "I'm copying Maya so she knows the plan." Carlos sends the photo that day.

    Before you send an email, look at the names. Who needs to do something? Write to that person. Who only needs to know? Send that person a copy. Leave everyone else out. And think before you click "Reply all." Twenty people don't need to read your "Thanks!"
  B1: |
    Emma needed a photo for the website, so she wrote to eight colleagues and asked, "Can someone help?" Two days passed without a reply. Everyone had read the message, and everyone had decided that it was meant for one of the other seven.

    Her second email went to one person. "Carlos, could you take a photo of the new store by Thursday? I'm copying Maya so she knows the plan." The photo arrived that afternoon.

    The address lines of an email carry a message of their own. The first line is for people who need to act. The copy line is for those who only need to know. If you want things from several people, give each one a sentence that starts with their name.

    Be especially careful about copying someone's boss. You may only mean to share information, but it can look like a complaint. When you add a person to a conversation, tell the others: "I'm adding Linh, who manages the budget." Check the earlier messages first, because she will be able to read them all. And before you choose "Reply all," ask whether twenty people really need to see you say thanks.
  B2: |
    Emma needed a photo for the website, and to improve her chances, she wrote to eight colleagues at once. "Can someone help?" she asked. Two days passed without a reply. Everyone had read the message, glanced at the long list of names, and concluded that it was meant for one of the other seven. Her second email went to Carlos alone, and the photo arrived that afternoon.

    The address lines of an email carry a message of their own. The first is for people who are expected to act, while the copy line is for those who merely need to stay informed. Many readers skip anything that they are only copied on, so never hide a request there. If you need things from several people, give each one a separate sentence, beginning with their name: "Carlos, could you take the photo? Linh, could you approve the cost?"

    Take particular care when copying somebody's boss. You may only intend to share information, but halfway through a disagreement it looks very much like a threat. Whenever you change the audience, say so openly: "I'm adding Maya, who manages the budget." Before you do, read down to the bottom of the conversation. She will be able to see all of it, including the joke that somebody made last Tuesday.

    Removing people can be just as thoughtful as including them. Once a discussion narrows to details, write, "Carlos and I will take it from here and let you know the result." Few colleagues will feel left out, and most will be quietly grateful. As for "Reply all," use it when your answer changes what the others should do. Your thanks can go to the one person who earned them.
