kind: skill
topic: meetings
icon: people
title: Make the most of time with your manager
levels:
  A2: |
    Every two weeks, Carlos has thirty minutes alone with his manager, Maya. She always asks, "How is everything?" He always says, "Fine." Then he lists his tasks, and they finish early. But everything is not fine. He is having trouble with a difficult customer.

    This week, Carlos brings a short note. It has one piece of good news, one problem and one question. "I have three things today," he says. "Can we start with the problem?" Maya knows this customer well. In ten minutes, she gives him two useful ideas.

    This kind of meeting is your time, so plan it. Send simple news by email before you meet. Use the time for things that need a real conversation. You can say, "I'd like your advice on something." Your manager can't help with a secret problem.
  B1: |
    Every two weeks, Carlos has thirty minutes alone with his manager, Maya. For months, these meetings were all the same. She asked how things were going, he said, "Fine," and then he listed tasks that she already knew about. Meanwhile, a difficult customer was keeping him awake at night.

    One day, he arrived with a short note. It contained one piece of good news, one problem and one question about his future. "I have three things today," he said. "Could we start with the hardest?" Maya had worked with the same customer for years, and her advice took just ten minutes.

    A private meeting with your manager is too valuable to spend on news. Send that in writing the day before. Keep a list during the week, and bring the things that need a real conversation. Say what kind of help you want: "I'd like your advice," or "I need a decision."

    Leave a little time for the other direction, too. Ask, "Is there anything I should know about next month?" And if your manager has to cancel, don't just say, "No problem." Suggest another day.
  B2: |
    Every two weeks, Carlos has thirty minutes alone with his manager, Maya. For months, these meetings followed the same script. She asked how things were going, he said, "Fine," and then he described tasks that she already knew about. They usually finished early, and Maya concluded that he needed no support. Meanwhile, a difficult customer was keeping him awake at night.

    Things changed when he started keeping a list between meetings. From it, he chose one piece of good news, one problem and one question about his future. "I have three things today," he said. "Could we start with the hardest?" It turned out that Maya had dealt with the same customer for years. In ten minutes, she explained what he had been trying to work out for six weeks.

    Private time with your manager is too valuable to spend on routine news, which you can send in writing the day before. Save the conversation for whatever would be awkward in a group or too complicated for a message. It also helps to say what kind of response you are hoping for. "I need a decision," "I'd like your advice," and "I just want you to be aware of this" lead to three very different discussions.

    Leave a few minutes for the other direction, too. Questions such as "What's your biggest concern at the moment?" can explain requests that had seemed strange, and may show you where you could be useful. Busy managers sometimes cancel, especially on people who always seem fine. When that happens, don't simply reply, "No problem." Say, "I do have a couple of things to discuss. Would Thursday work instead?"
