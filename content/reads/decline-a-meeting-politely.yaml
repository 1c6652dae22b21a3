kind: skill
topic: meetings
icon: event-busy
title: How to say no to a meeting
business_words:
  - invitation
levels:
  A2: |
    Omar has six meetings on Thursday. He also has to finish an important report. Then Emma invites him to one more meeting. It is about the new website, and he doesn't know why she needs him.

    He doesn't just click "No." He writes, "Thanks for inviting me. What do you need from me in this meeting?" Emma answers quickly. She only needs last month's sales numbers. Omar sends them and asks, "Could you share the notes with me later?" Emma has her numbers, and Omar has a free hour.

    Before you say no, ask why you are invited. Then offer another way to help. You can say, "I can join for the first ten minutes." If you aren't sure, ask your manager. And always reply early, so nobody waits for you.
  B1: |
    Omar already has six meetings on Thursday and a report to finish. Then another invitation arrives, this time from Emma, about the new website. He has no idea why he is on the list, but he doesn't want to seem rude.

    Instead of accepting or refusing, he asks a question: "Thanks for including me. What would you like from me in this meeting?" It turns out that Emma only needs last month's sales figures. He sends them in five minutes and asks her to share the notes. Both of them are happy.

    People often invite colleagues just to be polite, so a no may be more welcome than you think. The secret is to refuse the meeting while still offering your help. You could say, "I can't make it, but I'll send my comments today." Another choice is, "Could I join just for the part about sales?"

    Some meetings do need you, especially when a decision affects your work. If you aren't sure, ask your manager which matters more. Whatever you decide, reply early. The worst answer is to accept and then leave an empty chair.
  B2: |
    Omar already has six meetings on Thursday, and the report he promised for Friday hasn't been started. Then another invitation arrives, this time from Emma, about the new website. He has no idea why he is on the list. His usual solution would be to accept, sit at the back, and secretly answer emails, which would help neither the website nor the report.

    This time, he asks a question first: "Thanks for including me. So that I can prepare, what would you like from me in this meeting?" It turns out that Emma only needs last month's sales figures, and she invited him in case anyone asked about them. He sends the figures with a short explanation and promises to read the notes. She gets what she needs, and he gets an hour back.

    Many invitations are sent out of a wish not to leave anyone out, and they are accepted for equally polite reasons. You can break this pattern by turning down the meeting while still supporting its purpose. Try, "I can't make it, but I'll send my comments beforehand," or, "Could I join just for the part about sales?" If a colleague knows the subject better, check with her and then suggest, "Yuki could speak for our team."

    Of course, some meetings deserve your time, especially those where a decision will affect your work. When the invitation comes from someone senior, explain the choice: "I'm finishing Friday's report. Would you rather I attended or kept working on that?" Whatever you decide, reply early and accept what is agreed in your absence. People forgive a clear no far more easily than an empty chair.
