kind: case-study
topic: customers
icon: hotel
title: The $2,000 rule at Ritz-Carlton
sources:
  - https://chiefexecutive.net/part-ii-ritz-carltons-schulze-on-empowering-employees-to-think-like-owners/
  - https://sardertv.com/tell-us-about-your-initiative-to-allow-all-employees-to-use-up-to-2000-to-make-customers-happy/
  - https://hotelnuggets.com/blog/ritz-carlton-budget
business_words:
  - employee
  - solve
  - limit
levels:
  A2: |
    You have a problem at a hotel. You tell a worker, but she says, "I have to ask my manager." You wait, and then you explain everything again. Now you are really unhappy.

    The Ritz-Carlton hotel company wanted to stop this. Many years ago, it made a new rule. Every employee could spend up to $2,000 to solve a guest's problem. They did not have to ask anyone. The rule was for everybody, even the people who wash the dishes. It told them, "We trust you." And guests got help right away.

    Your company may not have that much money. A small number can work, too. Talk to your manager. Ask, "What can I decide by myself?" When you know the answer, you can help your customers much faster.
  B1: |
    Few sentences annoy a customer more than "I need to check with my manager." The problem is still there, and now there is a wait as well. Many years ago, the luxury hotel company Ritz-Carlton decided to remove that sentence.

    It allowed every employee to spend up to $2,000 to solve a guest's problem, without asking for permission. The rule included the people who carried bags or washed dishes. Whoever heard the complaint could deal with it immediately.

    That sounds like a dangerous amount of money. However, a loyal guest returns for many years and spends far more than that. And most problems do not need a lot of money; they need someone to act quickly. The large number was mainly a way of telling the staff that they were trusted.

    You can use the idea with a much smaller limit. Look at the requests that your manager approved last month. If the answer was nearly always yes, the waiting was wasted time. Suggest a clear rule about what the team may decide alone, and agree to look at the results together after a month.
  B2: |
    When something goes wrong, customers are often less upset by the problem than by what follows. They explain it to one person, wait while permission is requested and then explain it again to someone more senior. Many years ago, under the leadership of Horst Schulze, the luxury hotel company Ritz-Carlton introduced a rule designed to prevent all of that.

    Every employee was given the authority to spend up to $2,000 to solve a guest's problem or improve their stay. No manager had to approve it, and the rule covered people at every level, including those who carried bags or washed dishes. According to its former leader, nobody needed the full amount, since a free lunch was usually enough.

    To some of the hotels' owners, this looked like an invitation to waste money. The company's reasoning was that a loyal guest, returning year after year, is worth many times that amount, so losing one over a cold dinner is the truly expensive mistake. The figure also carried a message. Telling people to use their judgment is vague, but naming a large sum proves that you mean it and shows exactly where the boundary lies.

    The principle works just as well with $50. Many managers say that they want their teams to take responsibility, while requiring approval for every small discount or change of date. Look back at the last twenty requests that you made or received. If nearly all of them were approved, the process is adding delay without adding safety. Agree on a limit in writing, and review a few decisions together afterward instead of checking each one in advance.
