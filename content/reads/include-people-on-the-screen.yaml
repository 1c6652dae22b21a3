kind: skill
topic: meetings
icon: video-call
title: Don't forget the person on the screen
business_words:
  - microphone
levels:
  A2: |
    Five people are in the meeting room, and Yuki is joining from home. Someone tells a joke, but she can't hear it. Carlos draws on the board, but she can't see it. After half an hour, he says, "Oh, Yuki, are you still there?"

    It is hard to join a meeting through a screen. The people in the room need to help. Start by asking, "Can you hear all of us?" Speak one at a time, and stay near the microphone. Share pictures and notes online, so everyone sees the same thing.

    The next week, Carlos tries a new rule: people online speak first. "Yuki, let's start with you," he says. He also asks Ana to watch the chat for questions. This time, Yuki finds a big mistake in the plan.
  B1: |
    Five people are sitting in the meeting room, and Yuki is joining from home. She hears laughter but misses the joke. Carlos draws a plan on a board that her camera view doesn't show. After half an hour, he suddenly asks, "Oh, Yuki, are you still there?"

    Nobody means to leave her out. In a room, we show that we want to speak by moving forward or catching someone's eye. Those small signals don't travel well through a screen, so the people in the room have to make an extra effort.

    The following week, Carlos introduces a rule: people online speak first. "Yuki, let's start with you," he says after each question. He puts his plan in a shared document and asks Ana to watch the chat. Within ten minutes, Yuki has found a serious mistake in the schedule.

    Small habits help, too. Speak one at a time, stay near the microphone, and explain what is happening: "We're just waiting for Omar." Finally, when the call ends, end the discussion as well. If you change the decision on the way to the elevator, you have left someone out again.
  B2: |
    Five people are sitting in the meeting room, and Yuki is joining from home. She hears laughter but misses the joke, and every time someone opens a bag of snacks, it sounds like a storm. Carlos draws a plan on a board that she can't see, saying, "This part goes over here." After half an hour, he suddenly remembers her and asks whether she has anything to add.

    Nobody means to leave her out. In a room, we signal that we want to speak by leaning forward or catching someone's eye, and those signals barely travel through a screen. There is also a slight delay, so whenever Yuki notices a pause, somebody has already filled it. Since she can't solve these problems from home, the responsibility lies with the people in the room.

    The following week, Carlos introduces a rule that people online speak first. "Yuki, let's start with you," he says after each question. He moves his drawing into a shared document and asks Ana to keep an eye on the chat. "Yuki has her hand up," Ana says a few minutes later. Yuki has spotted a serious mistake in the schedule, one that she might have caught a week earlier if she had been able to see it.

    Smaller habits matter as well. Stay near the microphone, avoid side conversations, and describe anything that the camera misses: "Everyone here is nodding. How does it sound to you?" If several people are remote, consider having everybody join from their own desks. Finally, when the call ends, let the discussion end with it. A decision that changes on the way to the elevator has left someone out all over again.
