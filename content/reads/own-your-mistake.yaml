kind: skill
topic: teamwork
icon: healing
title: Three things to say after a mistake
levels:
  A2: |
    On Tuesday morning, Kenji sees something terrible. He sent 300 boxes to the wrong city. Nobody knows yet. For a minute, he thinks about saying nothing. But the truck is getting farther away every hour.

    He goes to his manager and says three things. First, "I made a mistake. I used the customer's old address." Second, "I called the driver, and the boxes will arrive one day late." Third, "From now on, I'll check the address on every order." His manager isn't pleased, but she thanks him for coming so quickly.

    Everyone makes mistakes at work. Most of them are easy to fix early and hard to fix late. So say what happened, how you will fix it, and what you will change. You don't need to say sorry ten times. Once is enough.
  B1: |
    On Tuesday morning, Kenji discovers that he has sent 300 boxes to a customer's old address. Nobody else knows yet. For a minute, he wonders whether he could solve it secretly, or perhaps blame the computer. Meanwhile, the truck is getting farther away.

    He calls the driver and then walks straight to his manager's desk. "I've made a mistake, and I'm sorry," he says. "I used the old address. The truck has turned around, but the order will be a day late. I'd like to call the customer now." That afternoon, he also removes the old address from the system, so nobody can repeat his error.

    A useful apology says what you did, how you are fixing it, and what will be different next time. Use the word "I." "There was a problem with the address" sounds as if you are hiding. Be careful with "but," too. In "I'm sorry, but I was busy," the second half cancels the first.

    Don't go to the other extreme and apologize all week. Then your colleagues have to comfort you as well as solve the problem. Say it once, mean it, and get back to work.
  B2: |
    On Tuesday morning, Kenji discovers that he has sent 300 boxes to an address that the customer left a year ago. Nobody else knows yet. For a minute, he wonders whether he could sort it out secretly, or whether the computer might somehow be to blame. Meanwhile, the truck is traveling in the wrong direction, and the mistake is becoming more expensive by the mile.

    He calls the driver and then walks straight to his manager's desk. "I've made a mistake, and I'm sorry," he says. "I used the old address without checking. The truck has turned around, but the order will be a day late. I'd like to call the customer now, unless you'd rather do it." She isn't delighted, but within seconds they are discussing solutions. That afternoon, he removes the old address from the system so that nobody can repeat his error.

    A useful apology covers what you did, how you are repairing it, and what will prevent it from happening again. The grammar matters more than you might expect. "The wrong address was used" suggests someone hiding behind a sentence, while "I'm sorry, but I was busy" takes back the apology halfway through. As for prevention, "I'll be more careful" convinces nobody. Name something that will actually be different.

    It is possible to go too far the other way. If you apologize all week and call yourself stupid, your colleagues have to comfort you as well as deal with the problem. Say it once, mean it, and get back to work. Managers know that everyone makes mistakes, and what they really fear is not being told. Handled well, a bad morning can leave you more trusted than you were before.
