kind: case-study
topic: leadership
icon: translate
title: Rakuten changes its language to English
sources:
  - https://japantimes.co.jp/news/2010/07/16/national/rakutens-all-english-edict-a-bold-move-but-risky-too
  - https://www.japantimes.co.jp/opinion/2015/05/23/editorials/rakuten-forges-ahead-english/
  - https://www.japantimes.co.jp/news/2012/06/30/national/rakutens-english-drive-ready-to-take-full-effect-chief-says/
  - https://rakuten.today/blog/englishnization-personal-journey.html
  - https://www.japantimes.co.jp/news/2018/11/07/national/rakutens-english-drive-case-study-success-wider-adoption-japan-inc-much-slower-going/
business_words:
  - employee
levels:
  A2: |
    Rakuten is a big online shopping company in Japan. In 2010, its boss surprised his workers. He said that the company's language would be English. Meetings, emails and even lunch menus had to change. He wanted to do business all over the world.

    It was very hard. Many people knew little English, and some left the company. But Rakuten offered classes and time to study at work. The boss said that nobody needed perfect English. They only needed to be brave and speak. In five years, the average test score went from 526 to 802.

    Those workers were busy adults, just like you. They improved because they used English every day. Choose one small part of your job and do it in English. Do not wait until you feel ready.
  B1: |
    In 2010, Hiroshi Mikitani told thousands of employees that their company would stop working in Japanese. He wanted Rakuten, his online shopping business, to become global. Within two years, meetings, emails and documents would all be in English. Even the menus in the cafeteria changed.

    The news was a shock. Many employees had not studied English since school, and now their progress would be measured with a standard test. Work became slower, and some people left the company.

    Rakuten provided classes and let people study during working hours. Mikitani said that he did not expect them to sound like native speakers. He wanted the courage to say what they meant. By 2015, the average score had risen from 526 to 802 out of 990. The company was also able to hire many more people from abroad.

    You may not have a boss who forces you to practice, but you can copy the method. Set a clear goal with a date, and make English part of your normal day. Write your task list in it, or hold one short meeting a week. Being understood matters more than being perfect.
  B2: |
    Imagine arriving at a company meeting and learning that your working language is about to change. That happened to thousands of employees of Rakuten, the Japanese online shopping group, in 2010. Its founder, Hiroshi Mikitani, believed that the company could not grow globally while its head office communicated only in Japanese. He gave everyone two years to switch to English, for everything from meetings and emails to cafeteria menus.

    Progress was measured with a standard test, and board members were warned that they would lose their jobs if they could not speak English in time. Many had not used English since school. Documents took longer to prepare, experienced people suddenly found it hard to express their ideas, and Mikitani admitted that some staff left because of the policy.

    The company backed its demand with support, offering classes and allowing people to study during working hours. Mikitani also stressed that he was not asking for the level of a native speaker, only for the courage to speak. By 2015, the average score had climbed from 526 to 802 out of 990. Three years later, over a fifth of employees were from other countries, and the number of foreign staff was twenty times what it had been.

    Whether such a strict policy is right for other companies is open to debate. What it does prove is that busy adults, including those who failed at school, can make great progress when a language becomes part of daily work. You can create a gentler version for yourself. Choose one regular task to do in English, set a date for measuring your progress, and accept being slower for a while.
