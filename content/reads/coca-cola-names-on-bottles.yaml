kind: case-study
topic: marketing
icon: local-drink
title: When Coca-Cola put your name on the bottle
sources:
  - https://spiff3d.com/share-a-coke-campaign-case-study/
  - https://www2.spikes.asia/winners/2012/integrated/entry.cfm?entryid=5053&award=99&order=0&direction=1
  - https://campaignbrief.com/30000-aussies-have-voted-on-50
  - https://storybox.io/coca-cola-share-a-coke-ad-campaign/
business_words:
  - percent
  - campaign
  - vote
levels:
  A2: |
    In 2011, Coca-Cola had a problem in Australia. Everyone knew the brand, but many young people were not drinking it. The company needed to get their attention again.

    Its idea was very simple. It printed 150 popular first names on its bottles. Then it invited people to share a drink with someone. People looked for their own names and their friends' names. They took photos and put them online. In three months, young adults drank 7 percent more. Later, the idea traveled to more than 70 countries.

    We all notice our own name. Use this when you write at work. An email to everyone is easy to forget. Write to one person, and use his or her name. Say why you are asking that person. You will get more answers.
  B1: |
    Being famous is not the same as being chosen. In 2011, everyone in Australia knew Coca-Cola, but half of teenagers and young adults had not had one in the past month. Many felt that the brand was not really talking to them.

    The company's answer was to give up the best space on its bottles. Where its own name usually appeared, it printed 150 of the country's most popular first names. The campaign invited people to share a drink with someone they knew.

    Customers searched the shelves for their friends and posted photos online. When the company asked which names to add, it received more than 65,000 suggestions in less than a week. Young adults drank 7 percent more during the campaign, and the idea later spread to over 70 countries.

    People pay attention to things that seem to be meant for them. A request sent to twenty colleagues often gets no reply, because each one thinks that another will answer. Choose one person, use their name and explain why you need their help in particular. It takes only a minute longer.
  B2: |
    By 2011, Coca-Cola had nothing left to gain in Australia from being better known. Its difficulty was that half of the country's teenagers and young adults had not drunk one in the previous month. Research suggested that they respected the brand as something big and famous, but did not feel that it was speaking to them as equals. More of the usual advertising was unlikely to change that.

    The marketing team decided to give away the most valuable space it owned. On bottles and cans, the famous name was replaced with 150 of the most popular first names in Australia, together with an invitation to share a drink. Suddenly there was a reason to stop at the shelf, and a reason to buy a bottle for somebody else.

    Customers did much of the advertising themselves by posting photos online. When the company asked which 50 names should be added, it received more than 65,000 suggestions and stories in under a week, and the final list was chosen by public vote. Consumption among young adults rose by 7 percent during the campaign, despite an unusually wet summer. The idea was later repeated in more than 70 countries.

    The drink had not changed at all; it had simply stopped addressing a crowd. Much workplace writing still does, with openings like "Dear all" and requests that belong to nobody. If you need action, name the person, mention something specific to their situation and explain why you thought of them. A short message that was obviously written for one reader will usually achieve more than a perfect one sent to fifty.
