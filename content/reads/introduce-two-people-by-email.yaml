kind: skill
topic: writing
icon: connect-without-contact
title: Introduce two people by email
business_words:
  - introduction
levels:
  A2: |
    Linh is planning her first big event, and she needs advice. Daniel knows the perfect person. His friend Sofia has planned events for ten years. But he doesn't give Linh her address right away. First, he asks Sofia, "May I introduce you to someone? It's fine to say no."

    Sofia agrees, so Daniel writes one email to both of them. "Sofia, this is Linh from my team. She is planning an event for 200 people. Linh, Sofia is the best planner I know." He ends with the next step: "Linh, could you suggest a time to talk?"

    Linh replies the same day, because she is the one who needs help. A good introduction is short. It says who each person is and why they should meet. And it always starts with asking first.
  B1: |
    Linh is organizing her first conference and has a hundred questions. Daniel's friend Sofia has been running events for ten years. He could simply put them both on an email, but then Sofia couldn't refuse without seeming rude. So he asks her privately: "Would you be open to a short call with my colleague? It's fine if you're too busy."

    Once she agrees, he writes to them together. "Sofia, meet Linh, who is planning our conference in June. Linh, Sofia has organized more events than anyone I know. I thought she could help you choose a hotel. I'll let you two take it from here."

    In four sentences, he has explained who they are and why they should talk. He has also made it clear that his part is finished.

    The person who wants help should answer first. Linh replies that morning, thanks Daniel, and offers Sofia three possible times. She leaves him off the later messages, since he doesn't need to watch them compare calendars. Two weeks later, though, she tells him how useful the call was. People who hear that an introduction went well are happy to make another.
  B2: |
    Linh is organizing her first conference and has a hundred questions, while Daniel's friend Sofia has been running events for ten years. The obvious move would be to put them both on an email and feel helpful. But that would leave Sofia unable to refuse without appearing rude to a stranger. So Daniel checks with her privately: "Would you be open to a short call with a colleague of mine? Feel free to say no."

    Once she has agreed, he writes to them together. "Sofia, meet Linh, who is planning our June conference for 200 guests. Linh, Sofia has organized more events than anyone I know, and she is especially good at dealing with hotels. Linh will suggest a few times, and I'll let you two take it from here." In three sentences, he has explained who they are, why they should talk, and whose turn it is.

    The person who is asking the favor should reply first and do the work of arranging things. Linh answers that morning, offers three possible times, and lists her two main questions. She thanks Daniel and drops him from the later messages, since he has no need to watch them compare calendars. Two weeks later, though, she writes to tell him how much money Sofia's advice has saved.

    If you are the one requesting an introduction, make it easy to give. Send a few lines that your contact can forward, saying who you are and exactly what you hope to learn. Remember that anyone who introduces you is lending you a little of their own reputation. Arrive on time, come prepared, and they will be glad to do it again.
