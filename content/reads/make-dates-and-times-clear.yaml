kind: skill
topic: writing
icon: public
title: Which Friday do you mean?
business_words:
  - zone
levels:
  A2: |
    Kenji works in Tokyo, and Ana works in Brazil. He writes, "Please send the file by tomorrow morning." But when it is morning for him, it is still the night before for her. The file comes twelve hours late, and they are both surprised.

    Dates can be a problem, too. In the United States, 3/4 means March 4. In many other countries, it means April 3. And "next Friday" means different days to different people.

    So write the day, the name of the month, and the time. Then add the city: "Friday, March 4, at ten in the morning, Tokyo time." It is even kinder to give the reader's time as well. Don't just write "soon" or "as soon as possible." For you, that may mean one hour. For your reader, it may mean one week.
  B1: |
    "Please send the file by tomorrow morning," Kenji wrote from Tokyo. Ana, in Brazil, sent it at nine the next day and felt pleased with herself. For Kenji, it was already nine at night, and his meeting had finished hours before. Both of them had understood the English perfectly.

    Words like "tomorrow" and "end of the day" depend on where the reader is and when she opens the message. Numbers can be just as dangerous. In the United States, 3/4 means March 4, but in many other countries it means April 3. Even people in the same office disagree about "next Friday."

    The safe way is to give the day, the date, the time and the place. Write the month as a word: "by Friday, March 4, at ten in the morning, Tokyo time." If you can, add the reader's time too: "That's Thursday evening for you." For meetings, send a calendar invitation, which changes the time zone automatically.

    Finally, be careful with "as soon as possible." One reader will drop everything, while another will do it next week. When you receive an unclear date yourself, just ask, "Do you mean your Friday or mine?"
  B2: |
    "Please send the file by tomorrow morning," Kenji wrote from Tokyo. Ana, in Brazil, sent it at nine the next day and felt rather pleased with herself. For Kenji, it was already nine at night, and he had struggled through his meeting without it. Each privately thought that the other was a little careless, although both had understood the English perfectly.

    Expressions like "tomorrow" and "by the end of the day" depend on where readers are and when they happen to open the message. Numbers are no safer. In the United States, 3/4 means March 4, whereas in much of the world it means April 3. Even colleagues who share a desk may disagree about whether "next Friday" is this week or the one after. The danger is that nobody feels confused, so nobody asks.

    The cure is to give the day, the date, the time and the place, with the month written as a word: "by Friday, March 4, at ten in the morning, Tokyo time." Including both the day and the date provides a useful check, because a reader will notice if they don't match. Better still, do the calculation for her and add, "That's Thursday evening for you." For meetings, rely on a calendar invitation, since some countries change their clocks in summer and others don't.

    Finally, think twice before writing "as soon as possible." One reader will cancel lunch to do it, while another will understand it as "whenever you have time." A real deadline allows people to plan, and to warn you if they can't meet it. When you are on the receiving end, a short question is all it takes: "Just to confirm, do you mean your Friday or mine?"
