kind: case-study
topic: innovation
icon: headphones
title: Sony's tape machine that could not record
sources:
  - https://cmonionline.com/2023/07/01/on-this-day-1979-sony-introduced-the-walkman-to-the-market
  - https://mholloway63.wordpress.com/2014/07/01/what-happened-on-july-1st-the-first-sony-walkman-was-sold/
business_words:
  - founder
  - player
levels:
  A2: |
    One of Sony's founders loved listening to music on long flights. But his tape machine was big and heavy. In 1979, he asked for a smaller one. His team changed a machine that the company already made. It could play music through headphones, but it could not record.

    Many people at Sony thought that nobody would buy it. In the first month, they seemed to be right. Sony sold only 3,000. Then the company sent people into the streets of Tokyo. They asked others to try the Walkman. By the end of the next month, all 30,000 were gone.

    Some ideas are hard to explain with words. If people do not understand yours, stop talking and show them. Make a small example. Let them try it for one minute and decide for themselves.
  B1: |
    The Walkman contained almost no new technology. In 1979, Sony's founder Masaru Ibuka was tired of carrying a heavy tape machine on flights. At his request, engineers took a small recorder made for journalists and turned it into a music player with headphones.

    Ibuka loved it, but many people in the company had doubts. Who would pay for a tape machine that could not record? Sony produced 30,000 anyway and launched the product on July 1. In the first month, it sold only 3,000.

    The problem was that nobody had ever walked down the street with their own music. They could not imagine how it felt. So Sony sent staff out in Tokyo to invite people to listen. By the end of August, the rest had been sold. The company went on to sell about 200 million tape players under that name.

    If your idea is really new, a description may not be enough. People will compare it with what they know and notice only what is missing. Instead of adding more slides, prepare something that they can try. One minute of experience can do more than an hour of explanation.
  B2: |
    Described in words, the Walkman sounded like a step backward: it was a tape recorder that could not record. It began as a personal request from Masaru Ibuka, one of Sony's founders, who liked listening to music on international flights but found his equipment too heavy. In early 1979, engineers adapted a small machine designed for journalists, so that it played music through headphones and did nothing else.

    The batteries ran out halfway through his flight, but Ibuka was delighted. Many of his colleagues were not, and they questioned whether anyone would pay for such a limited device. The company's leaders went ahead regardless. The product was developed in just four months, and 30,000 were made for the launch on July 1. After a month, only 3,000 had been sold.

    The difficulty was that customers had nothing to compare it with. Nobody knew that they wanted to walk through a city surrounded by their own music, because nobody had done it. So Sony's representatives went out into the streets of Tokyo and invited people to put on the headphones. By the end of August, there were none left in the stores, and about 200 million of the tape players were eventually sold.

    When people hear about something new, they tend to judge it against the nearest familiar thing and notice what it lacks. More explanation seldom helps, since the benefit is exactly the part that they cannot picture. If your proposal keeps meeting polite doubt, look for the quickest way to let people experience it. A rough sample, a short demonstration or a trial for one week may settle a discussion that could otherwise last for months.
