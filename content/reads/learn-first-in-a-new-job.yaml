kind: skill
topic: career
icon: explore
title: Your first month in a new job
levels:
  A2: |
    Omar wants to look good in his new job. On his second day, he says, "At my old company, we did this better." He says it again on Wednesday and on Thursday. Soon, people stop inviting him to lunch.

    He decides to listen first. He asks his manager, "What should I be able to do after three months?" He has coffee with each person on the team. He asks, "What do you do, and what slows you down?" When something looks strange, he writes it in a notebook. Often, he later learns a good reason for it.

    Three people tell him about the same problem: an old customer list. Omar offers to fix it, and everyone is grateful. Now they want to hear his other ideas. In a new job, learn first, and change things later.
  B1: |
    Omar was eager to prove himself in his new job. By the end of the first week, he had suggested eleven improvements, most of them beginning with "At my last company." He couldn't understand why his colleagues had become so quiet.

    A friend advised him to spend a month learning instead. He started with his manager and asked, "What would success look like after three months?" Then he invited each colleague for a short coffee. He asked them all the same things: "What slows you down?" and "Who else should I talk to?"

    When something seemed strange, he wrote it in a notebook and asked, "Could you tell me the history of this?" About half of the strange things had good reasons. One slow extra check, for example, had been added after a very expensive mistake.

    Meanwhile, three different people had complained about the customer list, which was badly out of date. Omar offered to clean it up and finished in a week. It was a small job, but it was one that the team cared about. After that, they began asking what else he had noticed, and he still had the notebook.
  B2: |
    Omar was determined to prove that hiring him had been a good decision. By the end of his first week, he had proposed eleven improvements, most of which began with the words "At my last company." Several were excellent ideas. He couldn't understand why his new colleagues, who had built the systems he was criticizing, had become so quiet around him.

    On a friend's advice, he changed his goal for the month from impressing people to understanding them. He asked his manager, "What would success look like after three months?" and learned that her priorities were quite different from the job description. Then he invited each colleague for a short coffee and put the same questions to them all: "What slows you down? What should I be careful not to break? Who else should I talk to?"

    Whenever something struck him as odd, he wrote it in a notebook, knowing that in a few months he would no longer notice it. Instead of suggesting a change, he asked, "What's the history behind this?" Roughly half of the odd things turned out to have sensible explanations. One painfully slow approval step, for instance, had been introduced after a mistake that nearly lost the firm its largest client.

    Meanwhile, three different people had complained about the customer list, which was years out of date. Omar offered to clean it up, and did so within a week. It was hardly the grand achievement that he had imagined, but it solved a problem that the team had chosen, and it showed that he had been listening. Soon afterward, someone asked, "So how did you handle this at your last company?" He reached for the notebook.
