kind: skill
topic: teamwork
icon: waving-hand
title: Help a new teammate feel at home
levels:
  A2: |
    Mali remembers her first day at work. Her computer wasn't ready, and everyone was busy. She ate lunch alone in the park. So when Budi joins the team, she wants his first day to be different.

    She meets him at the door and asks, "What would you like us to call you?" She introduces him to three people, not thirty. At noon, she says, "We're going to lunch. Come with us!" In the afternoon, she gives him a small, real task. He goes home feeling useful.

    New people have many questions, but they are often afraid to ask. "Ask me anything" is not enough. Mali visits Budi's desk every day at four. She asks, "What was strange or difficult today?" He always has a list. You don't have to be a manager to do this.
  B1: |
    Mali still remembers her own first day. Her computer wasn't ready, she was given a hundred pages to read, and she ate lunch alone in the park. When she hears that Budi is joining the team, she decides that his week will be different.

    She meets him at the door and checks how to say his name. Instead of introducing thirty people, she chooses three and explains why each one matters: "This is Omar. Go to him when the order system stops working." She takes him to lunch, and afterward she gives him a small but real task. He goes home having done something useful.

    She also explains the rules that nobody writes down. Can you call the director by her first name? Is it OK to leave before the boss does? These things worry new people far more than the work itself.

    Everyone says, "Let me know if you have questions," but newcomers hate to interrupt. So Mali stops by at four each day and asks, "What was confusing today?" She continues for a month, because the hardest questions come after everyone else has stopped thinking of him as new.
  B2: |
    Mali still remembers her own first day. Her computer hadn't arrived, she was handed a hundred pages of company policy, and at noon everyone disappeared without a word. She ate her sandwich in the park and wondered whether her old job was still available. Nobody had been unkind; they had simply been busy. When she hears that Budi is joining the team, she decides that his experience will be different.

    She meets him at the door and checks how to pronounce his name. Rather than marching him past thirty desks, she picks three people and explains why each one matters: "This is Omar, the person to see when the order system freezes." She takes him to lunch, and afterward gives him a small but genuine task. That evening, when his family asks what he did all day, he has an answer.

    Over the week, she explains the rules that nobody writes down. Can you call the director by her first name? Does a nine o'clock meeting really start at nine, and is it acceptable to leave before the boss does? Such things worry newcomers far more than the work itself. In meetings, she quietly translates the team's private language, saying, "By the way, the blue sheet is what we call the weekly sales report."

    Everyone says, "Let me know if you have any questions," but that leaves the nervous person to make the first move. Mali stops by at four each day and asks, "What was confusing today?" She keeps this up for a month, and she learns something too. When Budi asks why they enter every order twice, she opens her mouth to explain and realizes that she has no idea.
