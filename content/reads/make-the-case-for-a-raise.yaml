kind: skill
topic: career
icon: payments
title: How to ask for more money
business_words:
  - salary
levels:
  A2: |
    Carlos has worked at his company for two years. He does much more now, but his salary is the same. He wants to say, "My rent went up, and I need more money." But that is not a reason for the company to pay more.

    So he prepares. He lists his new tasks and his best results. He checks what other companies pay for the same job. Then he asks his manager for a meeting. "I now look after our three biggest customers," he says. "I'd like to talk about a raise of 200 dollars a month." Then he stops talking and waits.

    She can't say yes today. Carlos stays friendly and asks, "What do I need to do to get there?" They agree on two goals and a date in March. He sends her the plan by email.
  B1: |
    In two years, Carlos had taken over three major customers and trained two new colleagues, but his salary hadn't changed. He kept hoping that someone would notice. When his rent went up, he finally decided to ask.

    He didn't mention the rent, though. A company pays for the value of your work, so he built his case on that. He listed his new responsibilities and results, and he checked what similar jobs paid. He also found out when budgets were decided and asked for a meeting a month before.

    "My role has grown a lot, and sales to my customers are up by a fifth," he said. "Based on that and on the market, I'd like to discuss a raise of eight percent." Then came the hardest part: he stopped talking. Nervous people often fill the silence by lowering their own request.

    His manager said that she couldn't promise anything yet. "I understand," he replied. "What would you need to see, and when could we review it?" They agreed on two goals and a date in March, which he confirmed by email. Don't compare yourself with colleagues, and never threaten to leave unless you are ready to go.
  B2: |
    In two years, Carlos had taken over three major accounts and trained two new colleagues, while his salary had stayed exactly where it was. He kept hoping that someone would notice, and grew a little more bitter each month that nobody did. When his rent went up, he finally decided to raise the subject himself.

    He didn't mention the rent, however. His manager would have to justify any increase to her own boss, and she would need business reasons to do so. He prepared a page showing how his responsibilities had grown, what he had achieved, and what similar roles paid elsewhere. He also found out when budgets were set, and requested a meeting a month earlier, telling her the topic so that she wouldn't be caught by surprise.

    "I enjoy working here, and my role has changed considerably," he began. "Sales to my accounts are up by a fifth. Based on that and on market rates, I'd like to discuss an increase of eight percent." Then he did what he had practiced most, which was to stop talking. The silence lasted perhaps five seconds. Many people find it so painful that they add, "But of course, anything would be fine," and lose the negotiation before it has started.

    She said that she couldn't commit to anything yet. "I understand," he replied. "What would you need to see, and when could we review it?" They settled on two goals and a date in March, which he confirmed in writing. If money really isn't available, consider asking about training, a new title or more flexible hours. Avoid comparing yourself with particular colleagues, and never threaten to resign unless you are prepared for the answer to be goodbye.
