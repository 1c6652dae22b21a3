kind: skill
topic: presenting
icon: show-chart
title: Walk people through a chart
levels:
  A2: |
    Linh shows a chart and says, "As you can see, we have a problem." But nobody can see it. There are five lines in five colors. Linh has looked at this chart all week. The others are seeing it for the first time.

    She starts again, more slowly. First, she says what it is: "This chart shows our sales for each month." Next, she tells them where to look: "Please look at the red line. That's our airport store." Then she says what happened: "Sales fell in June." Last, she explains why it matters: "A new cafe opened next door, so we need a plan."

    Now everyone understands. Use the same four steps with your charts. You don't have to read every number. Just show people the one thing that they should remember.
  B1: |
    "As you can see, we have a problem," says Linh, and she moves to the next slide. Nobody could see anything of the kind. She has been studying that chart all week, but her audience had four seconds to understand five colored lines.

    When someone asks her to go back, she takes it step by step. She begins with what the chart measures: "This shows monthly sales for our five stores, from January to August." She pauses while people look. Then she directs their eyes: "I'd like you to focus on the red line, which is the airport store."

    Only now does she describe the change. "Sales were steady until May, and then they fell sharply." Finally, she gives the meaning: "That's when a new cafe opened next door, so we need to respond." Speakers often forget this last step, although it is the reason for showing the chart.

    You can make the job easier when you design the slide. Use a bright color for the line that matters, and make the others gray. Don't read out every number. And say "the red line at the bottom" instead of "this one," because people online can't see your finger.
  B2: |
    "As you can see, we have a problem," says Linh, and she clicks to the next slide. In fact, nobody could see anything of the kind. She has been living with that chart all week, so its meaning seems to jump off the screen. Her audience had four seconds to make sense of five colored lines, and most of them were still working out what the numbers on the left meant.

    When someone asks her to go back, she behaves more like a tour guide. She begins with what is being measured: "This shows monthly sales for our five stores, in thousands of dollars, from January to August." She stays silent for a moment while people find their way around. Then she directs their attention: "I'd like you to focus on the red line at the bottom, which is the airport store."

    Only now does she describe the movement. "Sales held steady until May, dropped sharply in June, and haven't recovered since." Finally, she explains why it matters: "June is when a competitor opened next door. If this continues, the store will be losing money by December." Speakers often skip that last step because it seems obvious to them, yet it is the whole reason for showing the chart.

    Good design can do half of the work for you. Give the important line a strong color, turn the others gray, and label it directly, since not everyone can tell red from green. Avoid saying "this one here," which means nothing to people who are joining online. And choose your verbs honestly. If you announce that sales have collapsed when they have slipped by two percent, the audience will stop trusting your other charts.
