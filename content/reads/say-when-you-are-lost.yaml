kind: skill
topic: meetings
icon: help-outline
title: What to say when you don't understand
business_words:
  - client
levels:
  A2: |
    A client is speaking very fast on a call. Budi hears "send," "samples" and "Thursday," but he misses the rest. He wants to smile and say yes. But what is he saying yes to?

    He decides to ask. He doesn't say only "Sorry?" because she may repeat everything just as fast. He says, "You need the samples on Thursday. Is that right?" The client answers, "No, please send them on Thursday. I need them on Monday." Now it is clear.

    When you get lost, say the part that you understood. Then ask about the other part. Try, "Sorry, how many did you say?" or "What does that word mean?" For names and numbers, ask, "Could you type that in the chat?" A short question now can stop a big mistake later.
  B1: |
    The client is friendly, but she speaks very fast. Budi catches "send," "samples" and "Thursday," and the rest disappears. He has already said "Sorry?" once, and she simply repeated everything at the same speed. It would be so easy to smile and say yes.

    Instead, he tells her what he thinks he heard. "Let me check that I've understood. You need the samples on Thursday, right?" "Not quite," she replies. "Send them on Thursday, so they arrive by Monday." One question has saved him from paying for an expensive overnight delivery.

    A general question doesn't tell the speaker what went wrong, so try to name the problem. If it is speed, say, "Could you slow down a little?" If it is one word, ask, "What do you mean by that?" If you missed a detail, repeat the sentence up to the gap: "Sorry, you need how many?" Names and numbers are safest in writing, so ask for them in the chat.

    You may worry that questions make your English look weak. To the client, however, they show that you care about getting her order right.
  B2: |
    The client is friendly, but she speaks extremely fast, and the connection isn't helping. Budi catches "send," "samples" and "Thursday," while everything in between disappears. He has already said "Sorry?" once, and she responded by repeating the whole thing at the same speed, only louder. It would be so easy to smile, say yes, and hope to work it out later.

    Instead, he offers her his best guess. "Let me check that I've understood. You need the samples on Thursday, is that right?" "Not quite," she replies. "Send them on Thursday, so that they arrive by Monday." The exchange takes ten seconds, and it saves him from a late night and an expensive overnight delivery that nobody had asked for.

    A general request to repeat gives the speaker no clue about what went wrong, so it pays to be specific. If the problem is speed, say, "Could you slow down a little? I want to get this right." If it is an unfamiliar expression, ask, "Could you put that another way?" When only one detail is missing, show where the gap is: "I followed you up to the part about the price." Names, addresses and numbers are safest in writing, so ask for them in the chat.

    Timing matters, too. It is easy to admit that you missed the last sentence, but much harder to admit that you have been lost for twenty minutes. Ask early, and remember that native speakers check with each other all the time. You may fear that questions draw attention to your English. What the client actually notices is that you are someone who takes care over her order.
