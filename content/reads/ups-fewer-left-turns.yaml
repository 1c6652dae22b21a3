kind: case-study
topic: operations
icon: turn-right
title: Why UPS trucks avoid turning left
sources:
  - https://www.goodnewsnetwork.org/usp-reduces-left-turns/
  - https://jalopnik.com/333603/ups-to-infuriate-nascar-eliminate-left-turns
  - https://www.techeblog.com/why-youll-never-see-a-ups-truck-turn-left-while-delivering-packages/
  - http://www.landlinemag.com/story.aspx?storyid=49481
business_words:
  - truck
  - fuel
  - route
  - package
  - delivery
  - mile
  - gallon
levels:
  A2: |
    UPS is a big delivery company. In the United States, its trucks try not to turn left. That may sound strange, but there is a good reason. Cars there drive on the right. To turn left, a driver must wait for other cars to pass. The truck uses fuel while it waits.

    One turn takes only a short time. But UPS has thousands of trucks, and they make turns all day. So the company uses software to plan routes with fewer left turns. In 2007, a report said that better routes saved three million gallons of fuel a year.

    What do you do many times every day? Maybe you look for the same folder or write the same email. Make that one thing a little faster. Small changes add up over a year.
  B1: |
    If you follow a UPS delivery truck in the United States, you may notice that it usually turns right. This is not the driver's personal habit. The company's software plans routes that avoid left turns when possible.

    Because Americans drive on the right, turning left means waiting for a gap in the traffic. The engine keeps running, and the packages go nowhere. For one driver, the waste is too small to worry about. But in 2007, UPS had more than 95,000 trucks on the road every day.

    That year, it was reported that better route planning had removed over 28 million miles from its trips. It had also saved about three million gallons of fuel. The trucks still turn left when it is necessary; they just do it less often.

    We tend to look for savings in big, rare events and ignore the small things that we repeat. Try some simple math. A task that wastes two minutes, ten times a day, costs you about two working weeks a year. Find one such task this week, and spend half an hour making it faster.
  B2: |
    Waiting to turn left is such a normal part of driving in the United States that few people think of it as a cost. The delivery company UPS does. Because traffic keeps to the right, a truck turning left has to sit with its engine running until there is a gap or the light changes. A right turn is usually quicker and is often allowed even when the light is red.

    For a family car, the difference is hardly worth measuring. However, UPS had more than 95,000 trucks on the road, and they were making turns all day. At that scale, a few seconds and a few drops of fuel become serious money. The company therefore built a preference for right turns into the software that plans its routes.

    By 2007, better route planning was reported to have cut more than 28 million miles from its trips in a year, saving around three million gallons of fuel. Two details are worth noticing. Left turns were reduced, not banned, since sometimes they really are the best choice. And drivers were not simply told to try harder; the improvement was built into the route that they were given each morning.

    Office work has its own left turns, such as searching for the latest version of a file or typing the same reply again and again. Each is too small to complain about, which is why it survives for years. Yet two minutes, ten times a day, adds up to roughly two working weeks a year. Pick one repeated task and change the setup, with a saved reply or a better folder name, so that the faster way needs no effort.
