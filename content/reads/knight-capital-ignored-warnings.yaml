kind: case-study
topic: operations
icon: warning
title: Knight Capital and the emails nobody read
sources:
  - https://jrvarma.in/blog/Y2013/Knight-Capital.html
  - https://kosli.com/blog/knight-capital-a-story-about-devops-automated-governance
  - https://www.outagereports.net/in-the-matter-of-knight-capital-americas-llc-respondentpost-mortem/
  - http://in.reuters.com/article/kcg-sec-settlement-idINL1N0I612L20131016
  - https://www.tradersmagazine.com/departments/brokerage/knight-capital-agrees-to-12-million-settlement-for-2012-errors/
business_words:
  - share
  - warning
  - message
  - server
  - employee
levels:
  A2: |
    Knight Capital was an American company that bought and sold shares. In 2012, it needed to put new software on eight computers. A worker put it on only seven. Nobody checked the work.

    On the morning of August 1, the system sent many emails about an error. No one did anything about them. Then the market opened. The eighth computer began to buy and sell very fast. It took 45 minutes to stop it. By then, the company had lost more than $460 million.

    Two simple habits can stop a problem like this. First, ask another person to check important work. Second, decide who must read each warning. Do you get automatic emails that you never open? Find out what they mean. One of them may be very important.
  B1: |
    It took Knight Capital years to become a leader in trading shares on the American market. It took 45 minutes to almost destroy the company. The trouble began in 2012 with an ordinary task: copying new software to eight servers. One server was missed, and no rule said that anyone had to check.

    On the morning of August 1, the system sent employees dozens of emails about an error. Nobody acted on them. When the market opened, the forgotten server began buying and selling out of control.

    The company had received only 212 orders from customers, but it made more than four million trades. There was no plan for such an emergency, so stopping the system took far too long. Knight lost over $460 million, and within a year it had joined with another company.

    Several simple things could have prevented this. Someone could have checked the work against a list, or someone could have owned those emails. Look at the automatic messages that your team receives. Turn off the useless ones, and put one person's name next to each of the others.
  B2: |
    Great disasters are often made of small, boring failures. Knight Capital was one of the biggest traders of shares in the United States, and it was proud of its technology. In the summer of 2012, it needed to install new software on eight servers. A technician missed one of them, and there was no written procedure requiring a second person to check.

    The company was given a chance to notice. On the morning of August 1, its system sent employees dozens of automatic emails mentioning an error, but nobody acted on them. When the market opened, the forgotten server started running old instructions that should have been removed long before. In response to just 212 customer orders, it made more than four million trades.

    Staff could see that something was badly wrong, but they had no agreed plan for such an emergency, and stopping the system took 45 minutes. By then, the loss had passed $460 million. Knight needed to be rescued by investors within days, and it joined with another company the following year. Government officials, who fined it $12 million, concluded that the errors had been human ones and not simply bad luck with computers.

    Any one of three ordinary habits might have limited the damage: checking important changes, reading warnings and knowing how to stop. The second deserves special attention, because most offices produce so many automatic messages that people learn to ignore them all. Go through the ones that your team receives. If a message never requires action, turn it off, and if it sometimes does, make sure that one named person is responsible for it.
