kind: skill
topic: career
icon: groups
title: A room full of strangers
levels:
  A2: |
    Kenji is at a business event, and he doesn't know anyone. Everyone seems to be talking with old friends. He stands by the wall and looks at his phone. Then he gives himself a small goal: talk to two people.

    He sees a woman standing alone near the coffee. "Hi, I'm Kenji. Is this your first time here?" he asks. She looks happy that someone spoke to her. He asks about her work and listens. After ten minutes, he says, "It was nice talking to you. Can we stay in touch?"

    The next day, he sends her the name of a book they talked about. You don't need to be funny or meet everyone. Look for someone who is alone, ask an easy question, and write to them soon. Many people in the room are as nervous as you.
  B1: |
    At his first conference, Kenji spent the coffee break reading old messages on his phone. Everyone else seemed to know each other. At lunch, he gave himself a goal that he could manage: have two real conversations, and then he was free to hide.

    He noticed a woman standing alone and asked, "Do you mind if I join you?" She looked relieved. "What did you think of the last talk?" he continued. Soon she was describing a problem with late deliveries, one that his own team had faced the year before.

    You don't need a clever opening, because you already share a situation. Ask, "What brings you here?" and follow the answer with another question. Being interested is easier than being interesting, especially in a second language. Many people also worry about how to leave. Just say, "I've enjoyed talking with you. I'll let you meet some other people."

    The real value comes afterward. Kenji made a note of her name and her problem. The next morning, he sent a short message with an article that had helped his team. Two people who remember you are worth more than fifty business cards in a drawer.
  B2: |
    At his first conference, Kenji spent the entire coffee break studying old messages on his phone with an expression of great importance. Everyone else appeared to have known each other for years. It didn't occur to him that several of the people nearby were doing exactly the same thing. At lunch, he made a deal with himself: after two real conversations, he would be allowed to hide.

    He spotted a woman standing alone and asked, "Do you mind if I join you?" She looked distinctly relieved. "What did you make of the last talk?" he went on, and before long she was describing her struggle with late deliveries, a problem that his own team had faced the previous year. He had expected to have to sell himself, but all he was doing was comparing notes.

    There is no need for a clever opening, since you already have the event in common. "What brings you here?" works almost anywhere, as long as you follow up on the answer. Approach people on their own, or groups that have left a gap in their circle, and avoid pairs who are deep in discussion. It is also easier to begin when you know how to finish. "I've really enjoyed this. Shall we exchange details before the next session?" lets you both move on without any excuses.

    Most of the value is created afterward. Kenji made a note of her name and her problem, and the next morning he sent her an article that had helped his team, asking for nothing in return. A year later, she told him about an opening at her company. Two people who remember you with pleasure are worth far more than fifty business cards in a drawer.
