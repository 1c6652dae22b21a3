kind: skill
topic: career
icon: science
title: Try a new career without leaving your job
business_words:
  - marketing
levels:
  A2: |
    Budi works with numbers all day, but he dreams about a job in marketing. There is one problem. Every marketing job asks for experience, and he has none. He also isn't sure that he will like the work.

    Then he hears that the marketing team needs help with a customer study. He asks his manager, "Could I help them on Friday afternoons for two months? I'll finish my own work first." She agrees to try it.

    Budi learns a lot. He doesn't enjoy writing advertisements, but he loves finding out why people buy things. His skill with numbers is useful, too. When a job opens the next year, the team already knows him.

    You don't have to leave your job to try something new. Look for a small task, offer your help, and agree on an end date.
  B1: |
    After four years in accounting, Budi dreamed of working in marketing. But every advertisement asked for experience, and he couldn't get experience without the job. He considered leaving to take an expensive course, although he wasn't even sure that he would like the work.

    Then he heard that the marketing team had hundreds of customer surveys and no time to study them. Numbers were something he could offer. He went to his own manager first. "I'd like to help them on Friday afternoons for two months," he said. "My reports will still be on time. If there's a problem, I'll stop." Because the request had clear limits, she agreed.

    The experiment taught him things that no course could. He found that he disliked writing advertisements but loved discovering why people buy. He also gained a real result for his resume, and five colleagues who knew his work. When a research position opened the next year, they called him.

    If another career attracts you, look for the smallest way to test it. Ask, "Is there anything your team never has time for?" Even if you hate the work, you will have learned that cheaply.
  B2: |
    After four years in accounting, Budi had convinced himself that he belonged in marketing, where people seemed to laugh more. But every advertisement demanded experience, which he could only get by having the job already. He was close to resigning and spending his savings on a course, all for a career that he had only ever observed from across the cafeteria.

    Then he heard that the marketing team had collected hundreds of customer surveys and had no time to analyze them. Here was a chance to trade a skill he had for experience he lacked. He spoke to his own manager first, so that she wouldn't hear about it from someone else. "I'd like to help them on Friday afternoons for two months," he said. "My reports will still be on time, and if they slip, I'll stop." An experiment with an end date was easy to approve.

    Those Fridays taught him more than any brochure could have. Marketing, it turned out, involved just as many dull meetings as accounting, and he had no talent whatever for writing advertisements. On the other hand, he loved working out why people buy things. He came away with a more precise goal, a genuine result for his resume, and five colleagues who had seen his work. When a research position opened the following year, they encouraged him to apply.

    If a different career attracts you, look for the smallest possible way to test it. Ask someone in that field, "What does your team never have time for?" or "Could I sit in on a meeting?" Just make sure that the extra work stays limited and really teaches you something. Discovering that you hate it also counts as success, and it is much cheaper than resigning.
