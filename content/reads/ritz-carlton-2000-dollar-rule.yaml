kind: case-study
topic: customers
icon: hotel
title: The $2,000 rule at Ritz-Carlton
sources:
  - https://www.wownews24x7.com/news/wow-story-of-the-day-trust-over-control-how-ritz-carltons-2000-rule-redefined-luxury-hospitality-worldwide
  - https://runyoncanyon-losangeles.com/popular-lifehacks/how-does-ritz-carlton-empower-employees/
  - https://hotelnuggets.com/blog/ritz-carlton-budget
business_words:
  - employee
  - solve
  - limit
levels:
  A2: |
    You have a problem at a hotel. You tell a worker, but she says, "I have to ask my manager." You wait, and then you explain everything again. Now you are really unhappy.

    The Ritz-Carlton hotel company wanted to stop this. In the 1980s, it made a new rule. Every employee could spend up to $2,000 to solve a guest's problem. They did not have to ask anyone. The rule was for everybody, even the people who clean the rooms. It told them, "We trust you." And guests got help right away.

    Your company may not have that much money. A small number can work, too. Talk to your manager. Ask, "What can I decide by myself?" When you know the answer, you can help your customers much faster.
  B1: |
    Few sentences annoy a customer more than "I need to check with my manager." The problem is still there, and now there is a wait as well. In the 1980s, the luxury hotel company Ritz-Carlton decided to remove that sentence.

    It allowed every employee to spend up to $2,000 to solve a guest's problem, without asking for permission. The rule included waiters and the people who cleaned the rooms. Whoever heard the complaint could deal with it immediately.

    That sounds like a dangerous amount of money. However, a loyal guest returns for many years and spends far more than that. And most problems do not need a lot of money; they need someone to act quickly. The large number was mainly a way of telling the staff that they were trusted.

    You can use the idea with a much smaller limit. Look at the requests that your manager approved last month. If the answer was nearly always yes, the waiting was wasted time. Suggest a clear rule about what the team may decide alone, and agree to look at the results together after a month.
  B2: |
    When something goes wrong, customers are often less upset by the problem than by what follows. They explain it to one person, wait while permission is requested and then explain it again to someone more senior. In the 1980s, under the leadership of Horst Schulze, the luxury hotel company Ritz-Carlton introduced a rule designed to prevent all of that.

    Every employee was given the authority to spend up to $2,000 to solve a guest's problem or improve their stay. No manager had to approve it, and the limit applied to each incident, not to the year. The rule covered waiters and cleaners as well as the staff at the front desk, since they were often the first to hear that something was wrong.

    To many people in the industry, this looked like an invitation to waste money. The company's reasoning was that a loyal guest, returning year after year, is worth many times that amount, so losing one over a cold dinner is the truly expensive mistake. The figure also carried a message. Telling people to use their judgment is vague, but naming a large sum proves that you mean it and shows exactly where the boundary lies.

    The principle works just as well with $50. Many managers say that they want their teams to take responsibility, while requiring approval for every small discount or change of date. Look back at the last twenty requests that you made or received. If nearly all of them were approved, the process is adding delay without adding safety. Agree on a limit in writing, and review a few decisions together afterward instead of checking each one in advance.
