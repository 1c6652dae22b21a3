kind: case-study
topic: leadership
icon: train
title: Indonesia's railway starts with the toilets
sources:
  - http://bisniskeuangan.kompas.com/read/2012/08/31/15443791/jonan.mengubah.indonesia.lewat.kereta.api
  - https://money.kompas.com/read/2021/09/28/211641526/kilas-balik-pembenahan-wajah-kereta-api-indonesia?page=4
  - https://m.tribunnews.com/mata-lokal-memilih/2023/12/06/profil-ignasius-jonan-mantan-dirut-kai-yang-ingin-digandeng-anies-bangun-transportasi-umum?page=3
  - https://olnewsindonesia.com/berita/282022/ketika-ignasius-jonan-merubah-wajah-kai-dimulai-dari-toilet-stasiun
  - https://finance.detik.com/sosok/d-4739012/jadi-buah-bibir-apa-prestasi-jonan-selama-jabat-dirut-kai
  - https://fbeta.republika.co.id/berita/en/national-politics/15/06/04/npf60r-minister-jonan-admits-he-ever-underestimated-in-kai
business_words:
  - profit
  - employee
  - salary
levels:
  A2: |
    In 2009, Indonesia's railway company, KAI, was losing money. Its stations were dirty, and passengers were unhappy. Then it got a new boss, Ignasius Jonan. He had never worked with trains. There were many big problems, but he started with a small one: the station toilets.

    Some managers thought that this was silly. He did not agree. If the company could not clean a toilet, how could it do anything harder? The toilets got better, and everyone could see it. Next came other changes, like online tickets and better pay for workers. In a short time, the company was making a good profit.

    When there are too many problems, choose one small thing that people see every day. Fix it completely. Then your team will believe that bigger changes are possible, too.
  B1: |
    When Ignasius Jonan became the head of Indonesia's railway company in 2009, many people doubted him. He had studied accounting and had no experience in transportation. The company, KAI, was losing money, and its stations were dirty and badly organized.

    His first order surprised everyone: clean the toilets. Station managers complained that a top leader should not be talking about such things. He replied that if they could not do this, all their bigger plans were just words. If they failed, he would close their private toilets, and they would have to use the public ones.

    The toilets improved, and larger changes followed. The company raised salaries, rewarded good work and began selling tickets online. Its stations became clean and well organized. By 2012, it was making a healthy profit, and train travel had a completely new image.

    People who have heard many promises will not be moved by another plan. They need to see something actually change. When you take over a difficult situation, pick a problem that is small, visible and annoying to everyone. Solve it properly, and use that success to ask for the next step.
  B2: |
    Ignasius Jonan had plenty of large problems to choose from when he took over Indonesia's state railway company, KAI, in 2009. It was losing money, its service had a terrible reputation, and many people doubted that a man trained in accounting could understand trains. He decided to begin with the station toilets, which he said must be clean at all times.

    Senior colleagues thought that the subject was beneath a chief executive, and station managers protested. His reasoning was that an organization unable to manage something so simple had no business discussing anything more ambitious. To show that he was serious, he warned that if the public toilets did not improve, he would close the managers' private ones. They would then share the passengers' experience every day.

    The toilets improved, and with them the belief that instructions from the top now meant something. Harder reforms followed. He raised salaries step by step, and he made sure that people were promoted for good work instead of for their years of service. Tickets went on sale online, and stations were brought under control. By 2012, the company was earning a healthy profit.

    A first project is a message as much as a task. Jonan's was well chosen because every passenger would notice it, anyone could check it, and it required daily discipline but no great investment. If you inherit a discouraged team, you may be tempted to start with a three-year strategy. Consider first fixing the one small thing that everybody has stopped expecting to be fixed. It will tell them more about the future than any presentation could.
