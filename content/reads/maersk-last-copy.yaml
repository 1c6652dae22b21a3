kind: case-study
topic: operations
icon: backup
title: The power cut that saved Maersk
sources:
  - https://www.securityweek.com/maersk-reinstalled-50000-computers-after-notpetya-attack/
  - https://boingboing.net/2018/08/22/andy-greenberg.html
  - https://theloadstar.com/?p=81346
  - https://tildes.net/~tech/5fn/the_untold_story_of_notpetya_the_most_devastating_cyberattack_in_history
  - https://www.phishingforanswers.com/blog/how-ghana-saved-a-conglomerate-from-cyberattack
business_words:
  - virus
  - network
  - server
  - employee
levels:
  A2: |
    Maersk is a very large shipping company from Denmark. One day in 2017, a computer virus got into its network. In a few hours, thousands of computers stopped working. The company needed one important set of information to start again. But the virus had destroyed every copy it could reach.

    Then the team found one last copy in an office in West Africa. The power had gone off there, so that computer was not on the network. Workers carried the copy to England by plane. With it, the company built its system again.

    Maersk was lucky. You may not be. Think about your most important work. Where is the second copy? Is it in a different place? Ask your IT team, and try to open that copy before you really need it.
  B1: |
    On June 27, 2017, screens began to go dark at Maersk, the giant Danish shipping company. A computer virus was spreading through its network. Employees ran through the offices telling each other to turn everything off, but within hours the damage was done.

    To rebuild the system, the company needed the records that said who could use what. It kept copies on many servers around the world. However, they were all connected to each other, so the virus had destroyed them together.

    After calling offices in many countries, the team found one survivor in West Africa. A power cut had taken that server off the network before the attack. Its disk was carried by hand to England. In about ten days, the company set up 4,000 servers and 45,000 computers again.

    Having many copies is not the same as being safe. If one accident can reach all of them, you really have only one. Ask where your team's most important documents are kept and how you would get them back. Keep a list of key phone numbers on paper, too. Then test the plan on a quiet day.
  B2: |
    One of the world's largest shipping companies owes a great deal to an unreliable electricity supply. On June 27, 2017, a computer virus entered the network of the Danish group Maersk and spread at astonishing speed. Employees ran through the head office shouting at colleagues to disconnect their machines, but within a few hours almost nothing was working.

    As the technical staff prepared to rebuild, they made a frightening discovery. The records that controlled who could use each system had been stored on many servers around the world, which had seemed perfectly safe, since any one of them could replace another. But all of those servers were connected, and the virus had wiped them at the same time. The plan covered the failure of any one copy, not of every copy.

    After calling hundreds of colleagues, they found a single survivor in an office in West Africa. A power cut had knocked it off the network before the attack, and it had never been connected again. Its disk was passed from one employee to another and flown to England. In an extraordinary ten days, the company installed 4,000 servers and 45,000 computers, although a full recovery took months.

    The question to take from this is not whether you have a backup plan, but whether it could fail for the same reason as the original. A second file in the same folder, or two suppliers who use the same factory, may offer less protection than you think. Imagine arriving tomorrow to find that no computer will start. Work out whom you would need to call, and check that you could actually find their numbers.
