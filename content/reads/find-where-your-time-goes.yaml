kind: skill
topic: productivity
icon: pie-chart
title: Where does your week go?
levels:
  A2: |
    Sofia's job is to find new customers, but she never has enough time for it. She doesn't know why. So for one week, she keeps a time diary. Every hour, she writes a few words about what she did.

    On Friday, she adds up the hours, and she is surprised. She spent only six hours with customers. She spent five hours on a weekly report. On Monday, she asks her manager, "How do you use this report?" He says, "I only look at the first table." Now she sends only that table, and it takes thirty minutes.

    We often guess wrong about our own time. Try a diary for a week, and be honest. Nobody else has to see it. Then choose one thing to stop, make shorter, or share with someone. Use the free hours for your most important work.
  B1: |
    Sofia was hired to find new customers, yet she never seemed to have time to call any. She blamed meetings. To prove it, she kept a time diary for a week, writing a few words every hour about what she had just done.

    On Friday, she sorted the hours into groups and added them up. Meetings took only four hours. Customers got six. The surprise was a weekly report, which she had always thought of as a small job. Collecting the figures and fixing the tables took five hours, spread across three days.

    She brought the numbers to her manager. "This report takes me five hours a week," she said. "Which parts do you actually use?" He admitted that he only read the first table. It now takes her thirty minutes, and she has booked the extra time for sales calls.

    Memory is a poor judge of time. We notice the tasks that annoy us and miss the ones that have become habits. Choose a normal week, write things down as you go, and be honest. Then look at the largest items and ask, "What would happen if I stopped doing this?" One change is enough.
  B2: |
    Sofia was hired to find new customers, yet she never seemed to have time to call any. She was certain that meetings were to blame, and she decided to collect the evidence. For one week, she kept a time diary, pausing every hour to write a few words about what she had actually been doing, as opposed to what she had intended to do.

    On Friday, she sorted the hours into groups and added them up. Meetings, to her slight disappointment, accounted for only four. Customers got six. The real surprise was a weekly report that she had inherited from a former colleague and had always regarded as a small job. Gathering the figures and tidying the tables took five hours, scattered so thinly across three days that she had never noticed.

    She took the results to her manager. "This report costs me five hours a week, which I'd rather spend on sales calls," she said. "Which parts do you actually rely on?" He admitted that he had never read beyond the first table, and had assumed that the rest was produced automatically. It now takes her thirty minutes. She immediately booked the hours she had saved, before anything else could move into them.

    Memory is a poor judge of time, since it exaggerates the tasks we dislike and overlooks those that have become habits. To get a true picture, choose an ordinary week and record it as you go. Keep the diary private, or you will be tempted to improve it. Then take the largest items and ask whether each could be stopped, shortened or done less often. There is no need to account for every minute. One good discovery will repay the effort many times over.
