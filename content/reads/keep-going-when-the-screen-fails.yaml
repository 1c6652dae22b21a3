kind: skill
topic: presenting
icon: desktop-access-disabled
title: When the screen goes black
levels:
  A2: |
    Yuki is showing her plan to a customer when the screen goes black. She presses some buttons, but nothing happens. Eight people are watching her. She could spend ten minutes under the table, checking the computer.

    But she smiles and says, "Well, we don't need the slides for this part." She asks Omar to look at the problem. Then she takes a pen and writes her three main points on the board. People start asking questions, and the talk becomes a real conversation.

    Machines sometimes fail, so be ready. Keep a copy of your slides on your phone, and print one page of notes. If something breaks, try to fix it for one minute only. Then say, "Let's continue without it. I'll send you the slides later." People came to hear you, not to see your computer.
  B1: |
    Yuki is three slides into an important presentation when the screen goes black. She presses a few keys, but nothing happens. Eight customers are watching, and she has only half an hour with them.

    She gives herself one minute to solve it. When that doesn't work, she turns back to the room. "It seems the screen is taking a break," she says. "Omar, could you look at it while I continue?" Then she writes her three main points on the board. Without slides to stare at, the customers start asking questions, and it becomes her best meeting of the month.

    An audience takes its mood from the speaker. If you panic and keep apologizing, they feel uncomfortable. If you treat the problem as small, so will they. Nobody blames you for a broken cable, but they do notice how you behave.

    Yuki could stay calm because she had prepared. She had a page of notes on paper and a copy of the slides on her phone. For online talks, send the file ahead and agree on who takes over if your connection drops. Before any presentation, ask yourself, "Could I explain this with only a pen?"
  B2: |
    Yuki is three slides into an important presentation when the screen goes black. She presses a few keys and checks the cable, with no result. Eight customers are watching, and she has only half an hour of their time. She once saw a speaker in the same situation spend fifteen minutes under a table, apologizing to people's shoes.

    She allows herself one minute, and then turns back to the room. "It seems the screen has heard this talk before," she says. "Omar, would you mind looking into it while I carry on?" She writes her three main points on the board and draws a rough version of the key chart. With no slides to stare at, the customers begin asking questions. When the picture finally returns, nobody is particularly interested in it.

    An audience takes its mood from the speaker. If you panic, people suffer along with you and stop thinking about your message, but if you treat the problem as minor, so will they. No reasonable person blames you for faulty equipment. They are, however, getting a free demonstration of how you behave when things go wrong, and for a customer, that may be the most valuable information of the day.

    Yuki's calm was mostly preparation. She had one page of notes on paper and a copy of the slides on her phone. If you plan to show a live product, keep some pictures of it in reserve. For online talks, send the file ahead and agree on who will take over if your connection drops. Above all, ask yourself beforehand, "Could I explain this with nothing but a pen?" If you could, there is very little that a machine can do to you.
