kind: case-study
topic: operations
icon: precision-manufacturing
title: Same workers, better cars at NUMMI
sources:
  - https://www.baltimoresun.com/news/bs-xpm-1993-09-05-1993248189-story.html
  - https://dailycaller.com/2010/04/06/the-gift-from-toyota-that-gm-threw-away/
business_words:
  - employee
  - suggestion
levels:
  A2: |
    General Motors once had a very bad factory in California. Workers often stayed at home, and the cars had many problems. Managers did not listen to the workers. In 1982, the factory closed.

    Two years later, it opened again as a new company with Toyota. Its name was NUMMI. Toyota did something surprising. It gave jobs to many of the same workers. It taught them a new way to work in teams. They could stop the line to fix a problem. Managers used most of their ideas. Soon the factory was making excellent cars.

    When work goes badly, it is easy to blame the people. But look at the system first. Do they have good training? Can they fix a problem when they see it? Does anyone listen to their ideas?
  B1: |
    In the 1970s, the General Motors factory in Fremont, California, was one of the worst in the country. On average, workers missed one day a week. Managers ignored their suggestions, and the line never stopped, even when cars were being built wrong. The factory closed in 1982.

    In 1984, it opened again as NUMMI, a company that General Motors shared with Toyota. To everyone's surprise, Toyota hired many of the old workers and flew some of them to Japan for training.

    The rules were now completely different. Employees had secure jobs, worked in teams and could stop the line when they saw a problem. They sent in thousands of suggestions a year, and managers used about 80 percent of them. Soon the same people were building some of the most reliable cars in America.

    If one person keeps failing, the problem may be that person. If almost everyone is failing, it is probably the system. Before you call a team lazy or careless, look at its training, its tools and what happens when someone speaks up. You may already have the right people.
  B2: |
    Business rarely offers a clean experiment, but one took place in Fremont, California. In the 1970s, the General Motors factory there was known for the terrible relationship between its managers and staff. Workers missed an average of one day a week and produced famously bad cars. Managers, for their part, treated suggestions as rudeness and kept the line moving no matter what. The plant closed in 1982.

    Two years later, it opened again as NUMMI, a company owned jointly by General Motors and Toyota. Toyota could have insisted on new people, but it hired much of the old staff and flew groups of them to Japan for training. The building was the same, and so were most of the workers. What changed was the way in which they were managed.

    Employees now had job security, worked in teams and helped to design their own work areas. They were allowed to stop the line when something was wrong. By 1993, they were sending in thousands of suggestions a year, about 80 percent of which were put into practice, and their cars were among the most reliable on the market. That year, the American government praised the factory as a model for other workplaces.

    When we see poor work, we naturally assume that it reveals someone's character. Yet people who appear lazy in one system can be excellent in another. If a whole team has stopped caring, ask what it has learned from experience. What happened the last time someone reported a fault or proposed an improvement? Replacing the people will achieve little if the newcomers are going to be taught the same thing.
