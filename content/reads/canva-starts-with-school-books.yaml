kind: case-study
topic: innovation
icon: palette
title: Canva starts small and hears "no" 100 times
sources:
  - https://startupbell.net/post/melanie-perkins-on-countless-rejections-and-perseverance
  - https://news.planetsmallbusiness.com/p/she-was-told-no-more-than-100-times-she-built-canva-anyway
  - https://guykawasaki.com/melanie-perkins-canva-ceo/
  - https://messmag.com/interview-with-melanie-perkins-ceo-of-canva-websummit-2019/
  - https://billiondollarmoves.com/ceo-series-melanie-perkins-canva/
  - https://www.digitalshadowcove.tech/from-100-rejections-to-a-dollar42-billion-design-empire
  - https://www.keep-thinking.com/founder-stories/melanie-perkins
business_words:
  - investor
  - tool
levels:
  A2: |
    Melanie Perkins was a student in Australia. She taught other students to use design software. It took them months just to learn where the buttons were. She wanted to make a simple tool for everyone.

    She had little money, so she started small. In 2007, she made a website for designing school photo books. Schools liked it. Then she asked investors for money for her big idea. More than 100 of them said no. Each time, she made her talk a little better. Finally, some said yes. Canva opened in 2013, and now millions of people use it.

    Is your idea too big to start? Find one small group and help them first. And when someone says no, ask why. Use the answer to get ready for your next meeting.
  B1: |
    As a university student in Australia, Melanie Perkins earned money by teaching design software. She saw that people needed a whole term just to learn where the buttons were. She believed that design should be online and simple enough for anyone.

    At 19, she could not compete with the big software companies. So in 2007, she and her partner chose one small problem: the books of photos that schools make each year. Their website became a real business, and it proved that beginners could design things by themselves.

    Getting money for the bigger idea was still hard. More than 100 investors refused. Perkins used their doubts to improve her presentation and her plan. In the end, she found support, and Canva was launched in 2013. It now has well over 100 million users.

    A large proposal is easy to refuse because it is only a promise. Try it first with one team or one client, and bring the results. If the answer is still no, ask what the main worry is. Then make sure that your next presentation answers it before anyone asks.
  B2: |
    While studying in Perth, Australia, Melanie Perkins taught other students how to use professional design software. It could take them an entire term just to learn where the buttons were, which struck her as ridiculous. She was convinced that design would one day be online and simple enough for anybody. But she was 19, could not write software and lived a very long way from the technology industry.

    Rather than attack the whole market, she and her partner picked a tiny corner of it. In 2007, with a loan from friends and family, they launched a website on which schools could design their annual books of class photos. It was not glamorous, but schools paid for it, and it grew into the largest business of its kind in the country. More importantly, it showed that complete beginners could produce good designs.

    Even with that evidence, over 100 investors turned down the bigger idea. Some did not believe that beginners wanted a design tool, and others would not invest in a company from Australia. Perkins treated each refusal as information, revising her presentation and strengthening the plan. She eventually found supporters and a technical partner, and Canva was launched in 2013. It has since attracted well over 100 million users.

    Her story is usually told as a lesson in not giving up, but simply repeating the same request would not have worked. She kept changing what she brought to the meeting. If you have an ambitious proposal, find the smallest version that you can run without much permission, and collect real results. Then keep a list of every objection that you hear, and answer each one in your next attempt.
