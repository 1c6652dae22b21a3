kind: skill
topic: writing
icon: content-cut
title: Say it in fewer words
levels:
  A2: |
    Sofia wants her English to sound professional, so she uses many long words. She writes, "I would like to let you know that it will not be possible for us to finish today." Her friend Daniel reads it. "What do you mean?" he asks. "We can't finish today," she says. "Great," he says. "Write that."

    Short sentences are easier to write, and they have fewer mistakes. They are also easier to read. Remember that many of your readers are learning English, too.

    After you write a message, read it once more. Look for words that do no work. Change "at this point in time" to "now." Change "have a discussion" to "talk." If a sentence has two ideas, cut it in two. But always keep "please" and "thank you." Those words do a lot of work.
  B1: |
    Sofia believed that professional English had to be long. "I would like to inform you that it will not be possible for us to complete the work today," she wrote to a customer. Daniel read it over her shoulder and asked what she meant. "Sorry, we can't finish today," she said. "Good," he replied. "Write that."

    Long sentences give you more chances to make mistakes, and they make your reader work harder. That matters even more when the reader is also using a second language. Nobody has ever complained that an email was too easy to understand.

    Write your message first, and cut it afterward. Start with empty openings, such as "I just wanted to say that." Next, replace long phrases with short ones: "due to the fact that" simply means "because." Then look for verbs that are hiding inside nouns. You don't need to "make a decision" or "have a discussion" when you can decide or talk.

    Be careful not to cut the warmth along with the waste. "Send file" is short, but it sounds like an order. "Could you send me the file, please?" is exactly as long as it needs to be.
  B2: |
    Sofia believed that professional English had to be long. "I would like to inform you that, due to the fact that some parts have not been received, it will not be possible to complete the work today," she wrote to a customer. Daniel read it twice and asked what she meant. "Sorry, we can't finish today because some parts are late," she said. "Good," he replied. "Write that."

    Many of us learned at school that longer answers earn better grades. At work, the opposite is usually true. Every extra phrase gives you another chance to make a mistake and gives your reader another place to get lost, especially if that reader is also using a second language. Nobody has ever complained that an email was too easy to understand.

    Since it is hard to write and edit at the same time, get your thoughts down first and cut afterward. Begin with empty openings such as "I just wanted to mention that." Next, replace long expressions with short ones, so that "at this point in time" becomes "now." Then hunt for verbs that are hiding inside nouns: there is no need to "carry out an investigation" when you can investigate. Finally, say who does what. "We will call you" is both shorter and more comforting than "You will be contacted by telephone."

    Take care not to remove the warmth along with the waste. "Send file" is certainly brief, but it sounds like an order, and it doesn't say which file you mean. The aim is for every word to have a job, and making the reader feel respected is a real job. When in doubt, ask yourself how you would say it across a desk.
