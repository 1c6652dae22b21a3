kind: skill
topic: career
icon: badge
title: So, what do you do?
levels:
  A2: |
    "What do you do?" someone asks Linh at a lunch. She gives her job title. It is five words long, and even her mother doesn't understand it. "Oh, nice," the man says. Then they both look at their food.

    A title doesn't tell people much. It is better to say who you help and how. Linh tries this the next time. "I work for a supermarket company. I make sure that the stores never run out of milk." The woman next to her laughs and asks, "How do you know how much to buy?" They talk for twenty minutes.

    Prepare two simple sentences about your own job. Use words that a child could understand, and give one example. Don't tell your whole story. Stop, and let the other person ask for more. Then ask, "How about you?"
  B1: |
    Whenever someone asked Linh what she did, she gave her title: Senior Regional Supply Planning Specialist. People usually said, "Oh, interesting," and then looked around for the drinks. She decided that her job must be boring.

    The job was fine, but the answer gave people nothing to ask about. Titles mean little outside your own company. So she tried describing the problem she solves. "You know how annoying it is when the supermarket has no milk? My job is to stop that from happening." Now people ask how she knows what to order, and they tell her about their own local store.

    To build your answer, finish the sentence "I help" with a group of people and a result. Then add one example, starting with "At the moment, I'm working on." Keep it under twenty seconds. You only want to open a conversation.

    Adjust the details for your listener. Someone in the same industry will want the technical terms, while a director from your own company may like to hear a recent result. Whoever it is, never say "I'm just an assistant." If you sound interested in your work, other people will be too.
  B2: |
    Whenever someone asked Linh what she did, she gave her full title, which is Senior Regional Supply Planning Specialist. People would say, "Oh, interesting," and begin looking around for the drinks. For a while she tried a longer answer, starting with her university degree, but that only delayed their escape. She concluded that she must have an unusually boring job.

    In fact, the job was fine; it was the answer that gave people nothing to hold on to. Titles mean very little outside the organization that invented them. So she tried describing the problem that she solves. "You know how annoying it is when the supermarket has run out of milk? I'm the person who tries to prevent that." Now strangers want to know how she predicts demand, and whether it is true that the weather changes what people buy.

    To build your own answer, think about who would suffer if you stopped coming to work, and how. That gives you a first sentence, along the lines of "I help small companies get paid on time." Add one current example, beginning with "At the moment, I'm working on," and then stop. Twenty seconds is plenty, since the aim is to make the next question easy rather than to cover everything.

    It is worth having more than one version. Someone in your own industry will expect the technical terms, while a director you meet in the elevator may be more interested in a recent result. If you are hoping for a change, mention the direction: "I'm in planning now, and I'm getting more involved in training." Whoever is listening, remove the word "just" from "I'm just an assistant." People generally accept your own opinion of your work.
