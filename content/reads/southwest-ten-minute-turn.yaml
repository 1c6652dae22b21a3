kind: case-study
topic: operations
icon: flight-takeoff
title: Southwest Airlines and the ten-minute stop
sources:
  - https://www.southwestaircommunity.com/t5/Blog/Flashback-Fridays-Remembering-Bill-Franklin/m-p/42788
  - https://www.mediapost.com/publications/article/252920/the-man-who-saved-southwest-airlines-with-big-idea.html
  - https://community.southwest.com:443/t5/Blog/Flashback-Fridays-The-Ten-Minute-Turn-in-Pictures/ba-p/41125
business_words:
  - airline
  - employee
levels:
  A2: |
    In the early 1970s, Southwest Airlines was a small company in Texas. It had only four planes, and it was losing money. It had to sell one of them. But it did not want to lose any flights. How could three planes do the job?

    A manager named Bill Franklin had an idea. Most airlines needed a long time to get a plane ready between flights. Southwest would do it in ten minutes. Everyone had to work together, even the passengers. The plan worked, and the company stayed alive.

    A plane earns no money when it waits on the ground. Office work often waits, too. A letter waits for an answer, or a report sits on a desk. Find those waiting times and make them shorter. You may not need more people.
  B1: |
    Southwest Airlines has hundreds of planes today, but in the early 1970s it had just four. The young company flew between three cities in Texas and was losing money. To survive, it sold one of its planes.

    That created a new problem. Fewer planes normally mean fewer flights, and Southwest needed the money from every ticket. Bill Franklin, who managed operations on the ground, looked at the time between landing and leaving again. He said that his teams could get a plane ready in ten minutes, faster than any other airline.

    The solution needed no expensive equipment. It depended on planning, effort and help from both employees and passengers. With much shorter stops, three planes were able to keep the schedule, and the quick stop became a proud company tradition.

    When there is too much work, we usually ask for more people or more money. Before you do, follow one task from start to finish. How long is someone really working on it, and how long is it just waiting? You may find your extra plane in those lost hours.
  B2: |
    An airline earns money only when its planes are in the air. Southwest Airlines learned this the hard way in the early 1970s, when it was a tiny company flying four planes between three cities in Texas. In 1972, it lost $1.6 million, and it was forced to sell one of the planes. The obvious next step was to cut flights, but that would have meant losing income that it desperately needed.

    Bill Franklin, who was in charge of operations on the ground, saw another possibility. The planes could not fly any faster, but they could spend less time at the gate. Other airlines needed much longer than he thought necessary to get a plane ready for its next flight. Franklin proposed doing it in ten minutes, which would allow three planes to keep the existing schedule.

    There was no special technology behind the idea. It depended on careful planning, hard work and cooperation from employees and passengers alike. It succeeded, and an emergency measure turned into a tradition that the company still talks about with pride. Those saved minutes kept Southwest in business and helped to build its reputation as a reliable and efficient airline.

    Office work spends a surprising amount of time at the gate, too. A contract that needs two hours of actual attention may take two weeks, because it sits waiting for one person after another. Before asking for a bigger team, follow a single task from beginning to end and note every point where nothing is happening. Removing those delays is usually cheaper than hiring, and kinder than telling everyone to work faster.
