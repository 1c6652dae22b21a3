kind: skill
topic: productivity
icon: do-not-disturb-on
title: Protect one quiet hour
levels:
  A2: |
    Omar needs about two hours to write a report. He starts at nine. Then a message comes, and a friend stops at his desk. Each time, he forgets his place and has to read everything again. At five, he has only one page.

    The next day, he puts a meeting with himself on the calendar, from nine to eleven. He tells his team, "I'm working on the report until eleven. Call me if it can't wait." He closes his email and turns off the chat. When Sofia comes by, he asks, "Can I come and find you at eleven?" She says, "Of course."

    He finishes the report with ten minutes left. Then he goes to see Sofia, as he promised. Most people are happy to wait. They just need to know when you will be free.
  B1: |
    Omar's report should have taken two hours, but he had been writing it since Monday. Every few minutes, a message appeared or someone stopped at his desk. Each question took only a moment. Afterward, though, he had to read his last paragraph again and remember what he had been thinking.

    Difficult work needs time in one piece. So on Wednesday, Omar booked nine to eleven in his calendar and gave it a name: "Write sales report." He told his team, "I'll be offline until eleven. If it's urgent, please call." Then he closed his email and turned off the chat.

    When Sofia came by with a question, he said, "I'm in the middle of something. Can I find you at eleven?" She didn't mind at all. The harder problem was his own habit of checking things. He kept a piece of paper beside him, and whenever he remembered another task, he wrote it there and continued.

    Start with one hour, at a time when you think clearly. If your job involves answering customers, take turns with a colleague. And always come back when you said you would. That is why people will leave you alone next time.
  B2: |
    Omar's report should have taken two hours, yet he had been writing it since Monday. Every few minutes, a message popped up or somebody stopped by with a quick question. The questions really were quick. What took the time was finding his way back afterward, reading the last paragraph again and trying to recover a thought that had been almost complete.

    Demanding work needs time in one piece, and twelve gaps of ten minutes don't add up to two hours. So on Wednesday, Omar booked nine to eleven in his calendar. He labeled it "Write sales report," since people feel free to book over anything that just says "Busy." He told his team, "I'll be offline until eleven, but call if it's urgent," and closed everything except the document.

    When Sofia appeared at his desk, he said, "I'm in the middle of something. Could I come and find you at eleven?" She didn't mind in the least. To his embarrassment, the person who interrupted him most turned out to be himself. Whenever a sentence became difficult, he felt a sudden need to check the news or look up a price. He began noting these urges on a piece of paper and carrying on, and the report was done by ten forty.

    Start with a single hour, at whatever time of day you think most clearly. If your role involves responding to customers, arrange to take turns with a colleague: "I'll cover your calls this morning if you cover mine tomorrow." Should someone need that hour for a meeting, move it rather than deleting it. Above all, return when you said you would. People will respect your closed door as long as they can rely on it to open.
