kind: case-study
topic: customers
icon: music-note
title: United Airlines and the broken guitar
sources:
  - http://www.nbcnews.com/id/31836977/ns/travel-news/t/canadians-song-about-united-airlines-hit/
  - https://www.upi.com/Odd_News/2009/07/09/Singers-revenge-on-United-A-hit-song/UPI-79301247160917/
  - https://www.travelmole.com/news/united-airlines-hits-the-wrong-note-with-musician
  - https://www.reddeeradvocate.com/national-news/dont-get-mad-make-a-video/
  - https://celticlifeintl.com/united-breaks-guitars-reviewed/
  - https://gigulate.com/story/Dave-Carroll-Smashes-YouTube-Records-With--United-Breaks-Guitars-/date
business_words:
  - airline
  - complaint
  - employee
levels:
  A2: |
    In 2008, a Canadian singer named Dave Carroll flew with United Airlines. At the airport in Chicago, passengers saw workers throwing the bags. His guitar was broken. It was worth $3,500.

    He told the airline staff, but nobody seemed to care. For months, they sent him from one person to another. In the end, the airline said that it would not pay. So he wrote a funny song about it and made a cheap video. In a few days, more than a million people watched it. Then the airline was ready to listen.

    Sometimes a customer brings you a problem that is not your job. Do not just give them another phone number. Say, "I will find the right person for you." Later, check that they got an answer. It takes only a few minutes.
  B1: |
    In the spring of 2008, the Canadian musician Dave Carroll was changing planes in Chicago. Passengers could see United Airlines workers throwing instruments around outside. His $3,500 guitar was badly damaged.

    He asked the airline to pay for the repair, but its employees showed little interest. For months afterward, he was passed from one office to another. When the final answer came, it was that the airline would not pay. Carroll promised to write three songs about the experience.

    The first one was called "United Breaks Guitars." He made the video for $150 with help from friends and put it online in July 2009. Within a few days, it had been watched more than a million times, and he was appearing on television. Only then did the airline take his complaint seriously.

    The broken guitar was one mistake, but the real damage came from the months that followed. Probably each employee thought that the case belonged to someone else. When a complaint reaches you, stay with it until another person has clearly taken it over. Customers can accept a problem much more easily than the feeling that nobody cares.
  B2: |
    United Airlines had many chances to avoid becoming a song. In the spring of 2008, the Canadian musician Dave Carroll was changing planes in Chicago when passengers noticed baggage workers throwing instruments around. One of them was his $3,500 guitar, which turned out to be seriously damaged. He asked the airline to pay for the repair, but nobody seemed interested.

    What followed will be familiar to anyone who has complained to a large organization. For months, he was sent from one representative to another, and each conversation led nowhere. When he was finally told that he would receive nothing, he replied that he would write three songs about the experience and publish them online.

    The first, "United Breaks Guitars," was cheerful, polite and very easy to remember. The video cost $150 to make, with friends giving their time for free. It appeared in July 2009 and was watched more than a million times in its first few days, bringing Carroll invitations from television shows. The airline suddenly paid attention, and it even talked of using the video to train its staff.

    It is unlikely that any single employee set out to treat him badly. Each probably followed the rules for one small part of the process, and nobody was responsible for the whole. That is how reasonable people produce an unreasonable result. When a complaint lands on your desk, check how long the customer has already been trying and how many people they have spoken to. If you must pass it on, introduce the case yourself, so that they do not have to tell the story again.
