kind: case-study
topic: strategy
icon: photo-camera
title: Instagram keeps only one idea
sources:
  - https://www.theatlantic.com/technology/archive/2014/07/instagram-used-to-be-called-brbn/373815/
  - https://www.rantapallo.fi/666places/from-burbn-to-instagram-lets-take-a-look-to-instagrams-history/
  - https://slashgear.com/884818/the-one-failure-that-changed-instagram-forever
  - https://www.factsjunction.com/instagram-origins/
  - https://medium.com/@CatalinaKesiah/the-story-of-instagram-8d3fa881f3ca
business_words:
  - app
  - user
  - billion
  - filter
levels:
  A2: |
    Before Instagram, there was an app called Burbn. It could do many things. You could tell friends where you were, make plans, get points and share photos. But it was confusing, and it was not very popular.

    Its makers looked at what users really did. Most people did not use the other features much. They just loved sharing photos. So the team took out almost everything else. In October 2010, the simple new app came out with a new name. On its first day, Instagram got 25,000 users.

    We often think that more is better. We add more pages to a report or more slides to a talk. Next time, ask which part people really use. Make that part very good. Then be brave and cut the other parts.
  B1: |
    Instagram began as a different app with a different name. It was called Burbn, and it let people share their location, make plans, earn points and post pictures. With so many features, users found it confusing, and it did not grow as its creators had hoped.

    Kevin Systrom and his Brazilian partner, Mike Krieger, studied how people actually used it. The information showed something clear. Users often ignored the location features, which were the main idea of the app. What they enjoyed was sharing photos.

    The two men removed almost everything else and added filters that made ordinary pictures look better. Instagram was launched in October 2010 and attracted 25,000 users on its first day. Two years later, Facebook agreed to buy it for $1 billion.

    It is painful to throw away something that you have worked hard on. But your readers and customers do not know how long each part took. They only know what helps them. Before you add anything new, find out which page of your report people actually read, and consider making that page the whole report.
  B2: |
    The most important decision in the history of Instagram was about what to remove. The product started as Burbn, an app that allowed people to share their location, make plans with friends, earn points and post pictures. It had attracted $500,000 from investors, but it was not attracting many users. There was simply so much in it that people struggled to understand what it was for.

    The usual response would have been to add yet another feature. Instead, Kevin Systrom and his Brazilian partner, Mike Krieger, examined what their users were actually doing. The evidence was uncomfortable: people often ignored the location features, which were supposed to be the heart of the app. The one thing that they clearly enjoyed was sharing photos.

    So the pair cut almost everything else, even though it represented months of work. They then improved what remained, adding filters that made ordinary phone pictures look attractive. The result was launched as Instagram in October 2010 and gained 25,000 users on its first day. In 2012, Facebook agreed to buy the young company for $1 billion.

    We tend to value each part of our work by the effort that it cost us, while other people judge it only by how useful it is. That is why reports grow to thirty pages and presentations to fifty slides. Pay attention to which chart gets copied, which section raises questions and which file is never opened. Behavior like this is more honest than polite comments. Once you know what people really use, give it more of your time and let the rest go.
