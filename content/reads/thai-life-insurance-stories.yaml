kind: case-study
topic: marketing
icon: favorite
title: The Thai ads that make people cry
sources:
  - https://buhayshs.wordpress.com/2017/07/23/tears-of-sentiments/
  - https://www.fastcompany.com/3066694/thai-life-insurance-serves-up-yet-another-harrowing-ad-masterpiece
  - https://www.shenmantra.com/2016/07/07/unsung-hero-video/
  - https://www.brandchannel.com/2014/09/09/marketing-is-such-sweet-sorrow-5-questions-with-thai-lifes-heartbreaker/
  - http://www.mumbrella.asia/2015/01/thai-life-insurance-ads-consistently-tear-jerkingly-brilliant
  - https://digitalsynopsis.com/advertising/thai-life-insurance-unsung-hero/
business_words:
  - insurance
  - ad
levels:
  A2: |
    Most people think that insurance is boring. But millions of people choose to watch ads from Thai Life Insurance. The ads are short films about everyday life. They have no famous actors, and they do not talk about prices.

    One ad from 2014 shows a kind young man. Every day, he helps the people around him. He brings bananas to an old neighbor. He gives money to a little girl for school. He does not get rich, but he sees their lives get better. In one week, the film was watched six million times.

    People forget numbers, but they remember stories. Next time you give a talk, tell a true story about one person. How did your work help that customer? Then show your numbers. People will understand why they are important.
  B1: |
    Few people enjoy thinking about life insurance. Yet one Thai company makes ads that people around the world watch for pleasure and send to their friends. Thai Life Insurance has been telling emotional stories for about thirty years.

    Its most famous film, from 2014, follows an ordinary young man through his day. He waters a dry plant, brings bananas to an elderly neighbor and gives money to a girl for her education. Others shake their heads, because he gets nothing back. Slowly, we see the difference that he has made.

    The film has no stars and says almost nothing about the product. It was watched six million times in its first week. The company's advertising agency says that the aim is not to make people cry. It is to show that the company understands the value of life.

    Your subject may seem dry, too, but it affects somebody. Before you show a chart about delivery times, describe one real customer who was waiting. Keep it short and true. The story makes people care, and then the numbers show them how big the problem is.
  B2: |
    Life insurance is a difficult thing to advertise. It cannot be seen or tasted, the details are complicated, and it reminds people of a subject that they would rather avoid. Thai Life Insurance deals with this by hardly mentioning the product at all. For decades, it has been making short films about ordinary people, and they are famous for leaving viewers in tears.

    The best known, released in 2014, follows a young man who performs small acts of kindness every day. He waters a dying plant, brings bananas to an elderly neighbor and gives money to a girl who is collecting for her education. People around him shake their heads, since he gains nothing by it. There are no stars or special effects, yet the film was viewed six million times in a week.

    According to the company's advertising agency, making people cry is not the goal. Every film expresses the same idea, the value of life, which is also the reason anyone buys insurance. The approach has been so consistent that when other Thai businesses make emotional ads, viewers often assume that they come from Thai Life. Thanks to the internet, the films have found an audience around the world.

    You are unlikely to want tears at your monthly meeting, but the principle still applies. Figures tell an audience how large something is, while a story tells them why it matters. If you are asking for a better support system, begin with one real customer and what happened to her last Tuesday. Just be sure that the example is true and typical, and that it leads directly to your point.
