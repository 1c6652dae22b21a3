kind: case-study
topic: leadership
icon: visibility
title: GitLab tells everyone what went wrong
sources:
  - https://businessinsider.in/a-startup-with-25-million-in-funding-is-in-crisis-mode-because-an-employee-deleted-the-wrong-files/articleshow/56925016.cms
  - https://www.bdq.cloud/blog/posts/2017/february/gitlabs-database-incident
  - https://about.gitlab.com/blog/2017/02/01/gitlab-dot-com-database-incident/
  - https://www.linux.com/news/postmortem-gitlab-database-outage-january-31/
business_words:
  - data
  - engineer
  - delete
  - service
levels:
  A2: |
    GitLab is an online service for software teams. One night in 2017, an engineer was trying to fix a problem. He deleted some data on the wrong computer. He quickly saw his mistake and tried to stop it, but it was too late. The service stopped, and customers lost about six hours of data.

    The company did not hide anything. It shared its notes online while it was still working on the problem. The next day, it explained what happened. Later, it wrote about its plans to stop this from happening again.

    When something goes wrong, you may want to stay quiet until you fix it. But people worry more when they hear nothing. Tell them what you know and what you are doing. Then tell them when you will write again.
  B1: |
    Late on January 31, 2017, an engineer at GitLab was dealing with a difficult technical problem. He decided to delete a spare copy of the data and start again. Too late, he realized that he was working on the wrong computer, the one that held the customers' data.

    The online service, which software teams use for their daily work, was down for many hours. The company had to use a copy that was six hours old. Changes to about 5,000 projects were lost forever.

    GitLab's response was unusually open. It let the public read its notes while the team was still working. The next day, it published the events in order, saying what was lost and what was safe. A full report with planned improvements followed on February 10.

    After a serious mistake, it is natural to wait until you have good news. But the people affected have decisions to make, and they will imagine the worst. Send a short message early. Say what happened, who is affected and when you will know more. People can forgive an error more easily than a secret.
  B2: |
    Most people know the cold feeling of realizing, one second too late, that they have clicked the wrong thing. Late on January 31, 2017, it happened to an engineer at GitLab, an online service for software teams. After hours of technical trouble, he tried to remove the data from a spare computer. He was actually connected to the main one, and he was deleting customers' data.

    The service was unavailable for many hours and had to be restored from a copy that was six hours old. By the company's own estimate, about 5,000 projects, 5,000 comments and 700 new accounts were affected. For a business that asks customers to trust it with their work, it is hard to think of a more embarrassing accident.

    Many companies would have announced some "technical difficulties" and said no more. GitLab made its working notes public while the repair was still going on. The next day, it published a record of events that stated exactly what had been lost and what was safe, and it called the loss unacceptable. The engineer appeared in that account only as a numbered team member. A detailed report, including plans to prevent a repeat, followed on February 10.

    This is a good model for any team that has to deliver bad news. Speak early, even if you do not yet have all the answers, because silence forces people to guess. Be precise about the damage, so that those who are not affected can stop worrying. Finally, describe the actions instead of naming the person. Colleagues who see that will be quicker to report their own mistakes.
