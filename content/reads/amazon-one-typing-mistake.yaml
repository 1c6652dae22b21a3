kind: case-study
topic: operations
icon: keyboard
title: One typing mistake at Amazon
sources:
  - http://venturebeat.com/2017/03/02/aws-apologizes-for-february-28-outage-takes-steps-to-prevent-similar-events/
  - http://in.reuters.com/article/brief-amazoncoms-aws-says-will-make-chan-idINFWN1GF0Y0
  - http://uplogix.com/2017/03/network-outage-at-aws/
  - http://boston.cbslocal.com/2017/03/03/amazon-internet-cloud-outage-typo/
  - https://loopinsight.com/2017/03/02/amazon-s3-disruption-was-caused-by-human-error
business_words:
  - server
  - command
  - employee
  - service
levels:
  A2: |
    Amazon is not only an online store. Many other companies run their websites on its computers. One morning in 2017, an employee wanted to turn off a few of those computers. The employee followed the normal steps but made a typing mistake. Too many computers stopped. Many websites did not work for hours.

    Amazon explained the problem in a public report. It did not just ask people to be more careful. It said that it was changing its system. Then the same kind of mistake could not cause so much trouble.

    Everyone types the wrong thing sometimes. So look for the places where one small mistake is dangerous. Add a simple check there. For example, ask a second person to look at a large bill before you pay it. Good systems help tired people.
  B1: |
    On a Tuesday morning in February 2017, many popular websites suddenly stopped working. They all depended on Amazon, which stores information for other companies on its servers. The cause was not an attack or a storm. It was a typing mistake.

    An employee was looking into a problem with the billing system and needed to remove a small number of servers. The employee had permission and was following the usual instructions. But one part of the command was entered incorrectly, and far more servers were removed. Starting everything again took hours.

    In its public report, Amazon described the error clearly. Its answer was to change the system so that a wrong command could not do the same damage again. After all, even the best employee will press the wrong key one day.

    When something goes wrong in your team, "be more careful" is a weak solution. It works for a week or two, and then people forget. Ask instead why the mistake was so easy to make. A limit on payments, a locked cell in a table or a second pair of eyes will protect you for much longer.
  B2: |
    On February 28, 2017, a surprising amount of the internet stopped working. News sites, office tools and many other services had problems at the same time, because they all depended on Amazon, which stores data for other businesses on its servers. Even the page that was supposed to report such problems was affected. The cause turned out to be a single typing mistake.

    A member of Amazon's staff had been investigating why a billing system was running slowly. Following established instructions, the employee entered a command to remove a small number of servers. One part of it was typed incorrectly, and a much larger group was removed instead. Important systems then had to be started again, something that had not been done for many years, and the trouble lasted about four hours.

    It would have been easy to treat this as the story of one careless person. But the employee had permission, was using the approved method and made the kind of slip that everyone makes daily. The real question was why such a slip was able to do so much damage. Amazon explained the incident publicly and said that it was changing its system so that an incorrect command could not have the same effect again.

    Think about where one wrong key could cause a disaster in your own work. Perhaps it could add a zero to a payment or send private information to every client. Reminding people to be careful will help for a week or two, but attention always fades. A limit, a short delay before sending or a required second approval keeps working even when everyone is tired.
