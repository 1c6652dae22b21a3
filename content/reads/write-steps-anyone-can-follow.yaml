kind: skill
topic: writing
icon: format-list-numbered
title: Write steps that anyone can follow
levels:
  A2: |
    Every week, someone asks Yuki how to book a meeting room. So she writes a short guide: "Just choose a room in the system as usual." But people keep asking. Which system? What does "as usual" mean?

    Yuki knows the job too well, so she forgot the small steps. She tries again. This time, she books a room herself and writes down each action. She gives every step a number and starts it with a verb. "Open the calendar. Click the blue button. Choose a room." At the end, she adds, "You will get an email in one minute."

    Then she gives the guide to Budi, who is new. She watches him, but she doesn't help. When he stops at step four, she makes that step clearer. Now nobody needs to ask her.
  B1: |
    Tired of explaining how to book a meeting room, Yuki wrote a guide. It said, "Simply choose a room in the system as usual and confirm." The questions kept coming. Which system did she mean, and where was the button?

    When you know a task well, you stop noticing its steps. So Yuki booked a room slowly and wrote down everything her hands did. She numbered the steps, put one action in each, and began each with a verb: "Open the calendar. Click New Event. Choose a room from the list."

    She also thought about order. What readers need before starting, such as a password, went at the top. A warning went before the step it was about, because people act as they read. Finally, she described success: "You will receive an email within a minute."

    The real test came when she handed the guide to Budi, who had just joined. She watched in silence, although she badly wanted to help. He got stuck at step four, where she had written "Save" but the screen said "Done." If your reader gets lost, fix the instructions instead of blaming the reader.
  B2: |
    Tired of explaining how to book a meeting room, Yuki wrote a guide and sent it to the whole office. "Simply select a room in the system as usual and confirm," it said. The questions kept coming, only now they began with an apology. People didn't know which system she meant, and the word "simply" made them feel foolish for asking.

    When you know a task well, you stop noticing most of its steps. So Yuki booked a room slowly, writing down everything that her hands did, and was surprised to count seven separate actions. She numbered them and began each one with a verb: "Open the calendar. Click New Event. Choose a room from the list." She was also careful to use one name for each thing, since a beginner will assume that a "booking" and a "reservation" are different.

    Next, she thought about order. Anything that readers needed in advance, such as a password, went at the top. Conditions and warnings went before the action, because people tend to act as they read. "If you have visitors, choose the first floor" works well, whereas "Press Delete, but save a copy first" is a trap. She finished by describing success: "You will receive an email within a minute. If you don't, call the front desk."

    The real test came when she handed the guide to Budi, who had joined that week. She watched in silence, although she badly wanted to point at the screen. He got stuck at step four, where she had written "Save" but the button said "Done." Five minutes of watching taught her more than an hour of checking could have. Wherever your reader hesitates, the instructions need another look.
