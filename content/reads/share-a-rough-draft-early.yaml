kind: skill
topic: productivity
icon: draw
title: Show your work before it is perfect
business_words:
  - draft
levels:
  A2: |
    Daniel's manager asks him for a report on customers. He wants it to be perfect, so he works alone for two weeks. He makes thirty beautiful pages. She looks at them and says, "Oh, I only needed one page about our new customers."

    The next time, Daniel works for just one hour. He writes the main points on half a page and shows it to her. "This is only a rough draft," he says. "Am I going in the right direction?" She takes out one point and adds another. It takes five minutes, and he finishes the report in two days.

    It can be hard to show work that isn't ready. But changes are easy at the start and hard at the end. Say that it is early, and ask one clear question. You can make it beautiful later.
  B1: |
    When Daniel was asked for a report on customers, he disappeared for two weeks. He came back with thirty beautiful pages, having checked every sentence twice. His manager looked uncomfortable. "This is impressive," she said, "but I only needed one page about the new ones."

    He had kept the work private because he wanted her to see only his best. But no amount of care can save a report that answers the wrong question. The sooner someone sees it, the less you have to throw away.

    For his next task, he spent one hour writing headings and a few notes. "This is a very rough draft," he told her. "Please ignore the wording for now. Are these the right topics?" She removed one and added another. The conversation took five minutes, and he finished in two days.

    When you share early work, say what stage it has reached and what kind of comments you want. Otherwise, people will correct your spelling and miss the big problem. Let it look unfinished, too. Colleagues feel free to question a pencil drawing, but they hate to criticize something that clearly took you all weekend.
  B2: |
    When Daniel was asked for a report on customers, he disappeared for two weeks. He returned with thirty beautiful pages, in which every sentence had been checked twice and every chart matched the company colors. His manager turned them over with an uncomfortable expression. "This is really impressive," she said, "but all I needed was a page on the ones who joined this year."

    He had kept the work to himself because he wanted her to see only his best. However, no amount of polish can rescue a report that answers the wrong question. Requests are often unclear, and the people who make them may not know exactly what they want until they see something that isn't it. The sooner that moment comes, the less you have to throw away.

    On his next assignment, he spent one hour producing some headings and a chart drawn by hand. "This is a very rough draft, so please ignore the wording," he told her. "Before I go any further, is this the kind of thing you had in mind?" She crossed out one section and added another. The conversation lasted five minutes, and because he had invested so little, the changes didn't hurt at all.

    Whenever you share early work, say what stage it has reached and which comments would help. Otherwise, people will correct your spelling and overlook the fact that the whole plan is wrong. Let it look unfinished, too, since colleagues hesitate to criticize something that obviously took all weekend. This is also the moment to ask, "How polished does the final version need to be?" A proposal for a client may deserve another day, but notes for Tuesday's team meeting probably don't.
