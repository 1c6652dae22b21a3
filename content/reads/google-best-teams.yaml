kind: case-study
topic: leadership
icon: groups
title: Google looks for the perfect team
sources:
  - https://pagely.com/blog/google-team-building-process/?share=email
  - https://www.cnbc.com/2019/02/28/what-google-learned-in-its-quest-to-build-the-perfect-team.html
  - https://www.leadingsapiens.com/project-aristotle/
  - https://company.cura.healthcare/en/what-google-learned-about-building-the-perfect-team-and-why-it-starts-with-safety
  - https://www.simployer.com/blog/the-secret-to-team-efficiency-project-aristotle?hs_amp=true
business_words:
  - researcher
  - safety
levels:
  A2: |
    Why do some teams work better than others? In 2012, Google decided to find out. It studied 180 of its own teams for two years. It looked at people's education and experience. It also talked to more than 200 workers. None of this gave a clear answer.

    Then the researchers looked at how people acted. In the best teams, people felt safe. They could ask a simple question or say, "I made a mistake." Nobody laughed at them. Everyone had a chance to speak. This was more important than who was on the team.

    You can help your team feel safe, even if you are not the boss. Ask a quiet person, "What do you think?" Wait for the answer. And when you make a mistake, say so. Others will follow you.
  B1: |
    Google likes to answer questions with data. In 2012, it began studying 180 of its own teams to learn why some did better than others. The researchers expected to find the perfect mix of people.

    They compared education, experience and personality, and they talked to more than 200 employees. No clear pattern appeared. Teams that looked very similar could have completely different results.

    The answer was in the way that members treated each other. In the strongest teams, people felt safe to ask questions, disagree and admit mistakes. They did not fear looking stupid. Other things mattered too, such as clear roles and being able to depend on each other. But this feeling of safety came first, because a team cannot use an idea that nobody dares to say.

    At your next meeting, notice who speaks and who does not. In an international team, silence may only mean that someone needs more time to find the words. Send the questions in advance, and invite quiet people to answer first. When someone asks something basic, thank them. Everyone else is learning whether it is safe to do the same.
  B2: |
    If you wanted to build an excellent team, you would probably start by looking for excellent people. Google assumed much the same when it launched a study of 180 of its own teams in 2012. The researchers expected to discover an ideal combination of skills and personalities, which the company could then reproduce whenever it needed a new group.

    They examined education, experience, character and much more, and they talked to over 200 employees. To their frustration, none of it reliably explained why some teams succeeded while others struggled. Progress came only when they stopped asking who was on a team and began looking at its unwritten rules, the habits that determine how members actually treat one another.

    After two years, they had identified five factors, including clear roles and being able to depend on colleagues. The most important was what researchers call psychological safety: the belief that you can ask a question, disagree or admit a mistake without being embarrassed or punished. This is not the same as everyone being nice. In a safe team, people may argue more, because they are saying what they really think instead of protecting themselves.

    The finding is especially relevant when a team works in a language that is not everyone's own. Speaking up then carries a double risk, of being wrong and of sounding wrong, so the most fluent people can easily take over. Anyone can help to correct this. Share questions before the meeting, leave a few seconds of silence after asking them, and respond to the idea instead of the grammar. The best answer in the room is useless until someone feels able to say it.
