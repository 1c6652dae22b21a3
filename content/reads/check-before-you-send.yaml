kind: skill
topic: writing
icon: spellcheck
title: The one-minute check before you send
business_words:
  - attach
levels:
  A2: |
    Omar writes to a new customer and clicks "Send" right away. Then he sees three problems. He spelled her name wrong. He wrote 500 dollars, not 5,000. And he forgot to attach the file. His grammar was perfect, but that didn't help.

    Now he checks every important email for one minute. First, he looks at names. Next, he looks at numbers and dates. Then he opens the file to see if it is the right one. Last, he reads the message quietly to himself. His ears often find mistakes that his eyes miss.

    He also adds the address last, so he can't send anything too early. Of course, mistakes still happen sometimes. When they do, he writes a short note: "Sorry, the correct price is 5,000 dollars." Then he continues with his day.
  B1: |
    Omar spent twenty minutes on the grammar of his first email to a new customer. A second after sending it, he saw that he had spelled her name wrong. He had also typed 500 dollars instead of 5,000, and the file he mentioned wasn't attached.

    Most readers easily forgive a missing "the." The mistakes that cause real trouble are in names, numbers, dates and files, and your computer won't find most of them. You may not see them either, because your brain shows you what you meant to write.

    Omar now takes one minute to check, and he looks for one thing at a time. He compares the name with the customer's own message. He checks each number against the place it came from. He opens the file to make sure it is the latest one. Then he reads the text aloud, very quietly, and only after that does he add the address.

    If a mistake still gets through, correct it quickly and simply: "Sorry, the price in my last email should be 5,000 dollars." There is no need for a long apology. For small spelling errors, don't write again at all.
  B2: |
    Omar spent twenty minutes polishing the grammar of his first email to a new customer. One second after sending it, he noticed that he had spelled her name wrong. On closer inspection, he had also offered her a price of 500 dollars instead of 5,000, and the file described as "attached" was still sitting on his computer. His verbs, however, were perfect.

    People who write in a second language often worry about the wrong things. Most readers will hardly notice a missing "the," whereas errors in names, numbers, dates and files cause real trouble. Software catches few of these, and simply reading the message again doesn't help much either. Since you already know what it is supposed to say, that is what you see.

    The trick is to look for one kind of error at a time. Omar now compares the name with the customer's own signature, and checks every figure against its source. He opens the file to make sure that it is the final version, without anyone's private comments. Then he reads the text aloud under his breath, which slows him down enough to hear any missing words. Only then does he type the address, so nothing can leave before it is ready.

    It is also worth keeping a short list of your personal mistakes, since most of us repeat the same three or four. When something does slip through, decide whether it changes the meaning. If so, correct it at once: "Please note that the price should be 5,000 dollars. I'm sorry for the confusion." If not, let it go. A second email about a tiny spelling error only guarantees that everyone will go back and find it.
