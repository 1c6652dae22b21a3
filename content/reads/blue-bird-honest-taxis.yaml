kind: case-study
topic: customers
icon: local-taxi
title: Blue Bird sells an honest ride
sources:
  - https://www.cnbcindonesia.com/entrepreneur/20220330080714-25-327102/raja-taksi-ri-tak-disangka-blue-bird-berawal-hadiah-2-mobil
  - https://www.idxchannel.com/inspirator/sosok-di-balik-blue-bird-bird-berani-mulai-dengan-2-mobil/2
  - http://sariminsorno-sarimin.blogspot.com/2012/12/my-jakarta-blue-bird-taxi.html
  - https://jawawa.id/newsitem/honesty-and-responsibility-1447893297
  - https://yukbiz.com/Kisah-Blue-Bird-Dua-Sedan-Bekas-dan-Dekan-Fakultas-Hukum-Pertama-Universitas-Indonesia?page=2
business_words:
  - fare
  - honesty
levels:
  A2: |
    In 1965, a university teacher in Jakarta needed money after her husband died. Her family had two cars, so they started a taxi business. Her sons answered the phone and drove. In 1972, the business became Blue Bird, with 25 taxis.

    Its taxis had meters. Passengers did not have to argue about the fare, because they could see it. The company also chose its drivers carefully. When a driver did something honest, it told the story to all the others. People learned that they could trust Blue Bird. Forty years later, it had 25,000 taxis.

    Customers do not like surprises about money. Tell them the price before you start, and explain what it includes. If something changes, tell them right away. When people feel safe with you, they come back again and again.
  B1: |
    Blue Bird, Indonesia's best known taxi company, began with two cars. Mutiara Djokosoetono, a law teacher, needed to support her family after her husband's death. From 1965, one son answered the phone while another drove.

    She was refused a taxi license several times because she had no experience in transportation. She finally got one after collecting letters of support from hotels and customers. In 1972, Blue Bird started with 25 taxis. They had meters, so the fare depended on the trip and not on an argument.

    The company also worked to build a culture of honesty. It checked new drivers carefully. When a passenger wrote to praise an honest driver, the letter could appear in the company magazine for everyone to read. By 2012, there were 25,000 Blue Bird taxis.

    A reputation is built from many small moments, and each one depends on a single employee. Make the honest way the normal way: show your prices clearly, and explain any change before the bill arrives. And when a colleague does the right thing, tell the story. People copy the behavior that gets noticed.
  B2: |
    Getting into a taxi means trusting a stranger with your safety and your money. In Indonesia, one company built its whole business on making that feel easy. Blue Bird was started by Mutiara Djokosoetono, a law teacher who needed to support her family after her husband's death. In 1965, it consisted of two cars, with one son answering the phone and another driving.

    Her applications for a taxi license were rejected several times, since she had no background in transportation. What she did have was a record of good service, and she succeeded after collecting dozens of recommendations from hotels and customers. When Blue Bird officially began in 1972, its 25 taxis were fitted with meters and connected by radio to a central office. Passengers no longer had to negotiate a fare and hope that it was fair.

    A meter is only as honest as the person who switches it on, so the company also selected its drivers carefully and celebrated good behavior. In 2000, for example, a passenger reported trusting a driver to exchange $100 for her and receiving all the money back. A manager replied that the letter would be printed in the magazine read by every driver. By 2012, the company had 25,000 taxis.

    Trust may sound like a matter of personal character, but this story shows that it can be organized. Clear prices remove the opportunity to cheat, careful hiring reduces the wish to, and shared stories tell everyone what is admired. Consider which stories get repeated in your own workplace. If they are all about who won the biggest deal, and never about who admitted an error in the customer's favor, people will draw their own conclusions.
