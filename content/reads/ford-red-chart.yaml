kind: case-study
topic: leadership
icon: traffic
title: The day Ford's boss clapped for bad news
sources:
  - https://supplychainbrain.com/articles/9490-bad-news-bears-the-seeds-of-fords-turnaround-success
  - https://timnovate.wordpress.com/2010/10/13/a-rainbow-of-honesty-how-alan-mulally-rescued-ford/
  - https://www.associationuniverse.com/edition/weekly-leadership-marketing-2011-07-23/?open-article-id=1491396
  - https://rocknsand.com/2009/fords-weekly-executive-huddle/
  - https://jamiechapman.ca/rainbow-of-honesty
business_words:
  - billion
  - clap
levels:
  A2: |
    In 2006, the car company Ford was losing billions of dollars. Its new boss, Alan Mulally, started a meeting every Thursday. Managers showed their work with colors. Green meant good, and red meant a problem. But every chart was green. People were afraid to tell the truth.

    Then one manager showed a red chart. A new car had a problem, and it was not ready to sell. What would the boss do? He started to clap. Other people helped to fix the car. Soon the charts had many colors, and the team could work on the real problems.

    When someone brings you bad news, be careful. Everyone is watching your face. Do not get angry. First, say, "Thank you for telling me." Then ask, "How can we help?" Next time, they will tell you sooner.
  B1: |
    When Alan Mulally became the head of Ford in 2006, he started a weekly meeting. Managers marked each project green for good, yellow for a risk or red for a problem. The company was losing billions of dollars, yet every chart was green. In the past, admitting a problem had been dangerous.

    Then a manager named Mark Fields learned that there was a serious problem with the launch of a new car. He decided to mark the project red, although all the other managers were still showing green.

    When the chart appeared, Mulally began to clap. Colleagues offered help, and over the next few weeks the project turned yellow and then green. The other managers saw that Fields had not been punished. Soon their charts were full of colors, too, and the leaders could finally see the real business.

    If all the reports that you receive are good, you should be worried. Problems exist whether or not you hear about them. Think about how you reacted the last time someone gave you bad news. Your team remembers it, and it is deciding what to tell you now.
  B2: |
    Shortly after Alan Mulally took charge of Ford in 2006, he noticed something odd. He had introduced a weekly meeting at which senior managers marked each project green, yellow or red. The company was losing billions of dollars, yet chart after chart was green. He stopped the meeting to ask whether there was really nothing going badly, but years of experience had taught his managers that admitting a problem could end a career.

    The first to take the risk was Mark Fields. He was responsible for the launch of an important new car, and there was a serious problem with it. Nobody else in the room was admitting to any difficulty. Although he knew how bad news had been received in the past, Fields decided to show the project as red.

    When the chart appeared, Mulally started to clap. He liked to say that it was the issue that was red, not the person, and that the color was there so that others could help. They did, and over the following weeks the project moved to yellow and then to green. Only after seeing that Fields had survived did the other managers begin showing their own problems. Mulally described the resulting charts as a rainbow, and Ford went on to return to profit.

    Asking for honesty had achieved nothing; what worked was one visible reaction. If you lead a team, the few seconds after someone brings you bad news matter more than any speech about openness. A sigh or a sharp question will be noticed by everyone present. Thank the person first, ask what help they need, and leave the discussion of causes for another day.
