kind: case-study
topic: innovation
icon: bubble-chart
title: Bubble Wrap looks for its purpose
sources:
  - http://www.rheothing.com/2010/10/strange-history-of-bubble-wrap.html
  - https://designerscirclehq.com/did-you-know-bubble-wrap-was-invented-as-wallpaper/
business_words:
  - bubble
  - engineer
  - protect
  - curtain
  - wallpaper
levels:
  A2: |
    In 1957, two American engineers joined two plastic shower curtains together. Small bubbles of air stayed inside. They thought that it looked modern, so they tried to sell it as wallpaper. Almost nobody wanted it. Next, they tried to sell it for keeping plants warm. That failed, too.

    Then IBM made a new computer. It was expensive and easy to break. How could IBM send it safely? The plastic with air inside was perfect for the job. The engineers' company, Sealed Air, finally had a customer. Today, Bubble Wrap protects things in boxes all over the world.

    When people say no to your idea, it may still be a good idea. Maybe you are asking the wrong people. Think about what it does well. Then look for someone who really needs that.
  B1: |
    The plastic with little bubbles that protects your packages was meant to go on your walls. In 1957, two engineers in the United States pressed two shower curtains together and trapped air between them. They hoped that young people with modern taste would buy it as wallpaper. They did not.

    The inventors then offered it as a way to keep greenhouses warm. That did not sell either. They had an interesting material and a company, Sealed Air, but no real market.

    The answer came when IBM introduced a new computer. The machine was valuable and easy to damage, and at that time goods were often packed in old newspaper or straw. The people at Sealed Air suggested using the bubbles instead. IBM became the first customer, and Bubble Wrap turned into a standard for shipping.

    The product hardly changed during those years; only the customer did. If your proposal is refused, do not throw it away or simply repeat it more loudly. List what it does well, and ask who loses money or sleep without that. The department next door may be waiting for it.
  B2: |
    Some inventions are born as answers and have to go looking for a question. In 1957, two engineers working in New Jersey ran a pair of plastic shower curtains through a machine that sealed them together, trapping bubbles of air inside. They believed that they had created an exciting new kind of wallpaper for young people with modern taste. The young people disagreed.

    Their second plan was more practical. Since trapped air holds in heat, they promoted the material as a way of keeping greenhouses warm, but this attracted little interest either. They had now spent several years on a product that was light, soft and cheap, and that nobody appeared to need.

    Then IBM introduced a new business computer, and their company, Sealed Air, saw an opportunity that neither of its earlier plans had offered. The machine was delicate and had to be shipped to customers, at a time when boxes were commonly filled with newspaper or straw. The company proposed the bubbles as protection, and IBM became the first client. Having proved itself with electronics, Bubble Wrap went on to be a standard throughout the shipping industry.

    Notice what was different about the third attempt. Nobody suffers much from having ordinary walls, but a company with a broken computer has an expensive and urgent problem. When an idea of yours is rejected, it is worth separating the idea from the audience. Write down what it actually does, without mentioning the purpose that you had in mind, and then ask who is currently paying a high price for the lack of it. Someone who talks to customers may see the answer before you do.
