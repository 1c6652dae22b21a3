kind: skill
topic: career
icon: work-outline
title: In an interview, give an example
levels:
  A2: |
    "Are you good with difficult customers?" the manager asks. "Yes, I'm very patient," says Budi. It is true, but everyone says the same thing. He doesn't get the job.

    Before his next interview, he prepares some short, true stories. Each one has three parts: the problem, his action and the result. When he hears the same question, he is ready. "Last year, a customer got the wrong order before her wedding. I called three stores and drove the right one to her myself. She still buys from us today."

    He never says the word "patient," but the manager can see it. Prepare four or five stories like this. Think of a success, a mistake and a problem in a team. Say "I" when you talk about your own part. You can begin with, "Let me give you an example."
  B1: |
    "How do you deal with difficult customers?" the interviewer asked. "I'm patient, and I always try my best," said Budi. It was true, but the four people before him had said the same thing. He didn't get the job.

    For his next interview, he prepared examples instead of adjectives. When the question came, he said, "Let me tell you about a time last year. A customer received the wrong wine glasses two days before her wedding. I listened, apologized and called three stores until I found the right ones. I delivered them myself that evening. She has since sent us four new customers."

    A good answer describes the situation, your actions and the result. Keep the background short, and spend most of your time on what you did. Say "I" when you mean yourself. It may feel more polite to say "we," but the company isn't hiring your whole team.

    You don't need a story for every possible question. Five will cover most of them: a success, a mistake, a disagreement, a difficult deadline and something you learned quickly. Practice each one aloud in under two minutes. If you need time to choose, say, "Let me think of a good example."
  B2: |
    "How do you handle difficult customers?" the interviewer asked. "I'm very patient, and I always put the customer first," said Budi. This was entirely true, but the four candidates before him had said the same, and at least one of them had been lying. With no way of telling which, the interviewer wrote nothing down. Budi didn't get the job.

    For his next interview, he prepared evidence instead of adjectives. "Let me give you an example," he said. "Last year, a customer received the wrong wine glasses two days before her wedding, and she was furious. I let her finish, apologized, and promised to call back within an hour. I tried three stores until I found the right ones, and delivered them that evening. She has since sent us four new customers." He never used the word "patient," but the interviewer wrote it down.

    A convincing answer moves from the situation to your actions and then to the result. Most people spend too long on the background, so limit it to two sentences. Be careful with "we," as well. It may feel more modest, but the company isn't hiring your whole team and needs to know which part was yours. You can be fair to everyone by saying, "There were four of us, and my role was to deal with the supplier."

    There is no need for a separate story for every possible question. Five will cover most interviews: a success, a failure, a disagreement, a tight deadline and something that you had to learn quickly. For the failure, choose a real one, and finish with what you do differently now. Keep them all true, because a good interviewer will ask for details, and only real stories have them.
