kind: case-study
topic: innovation
icon: two-wheeler
title: Gojek starts with a phone and 20 drivers
sources:
  - https://ia-petabox.archive.org/details/BLOOMBERG_20180526_093000_Bloombergs_Studio_1.0
  - https://nextren.grid.id/read/011894671/nadiem-makarim-resmi-jadi-menteri-pendidikan-begini-kisah-uniknya-saat-mendirikan-gojek?page=2
  - https://suar.grid.id/read/201280204/sangar-tahun-2019-nanti-go-jek-siap-mengaspal-di-singapura-dan-filipina?page=3
  - https://blog.gojek.io/10-years-of-gojek-in-pictures-tracing-the-hustle-2/
  - https://www.nsi.vc/2015/08/29/this-guy-turned-go-jek-from-a-zombie-into-indonesias-hottest-startup/
  - https://sjecho.com.my/featured/gojek-not-just-riding-pillion/
  - https://outperformdaily.com/gojek-co-founder-resigns-ceo-post-to-join-new-indonesian-cabinet
  - https://www.inews.id/news/nasional/sosok-nadiem-makarim-pendiri-gojek-menuju-istana/2
  - https://gerbangbisnes.com/en/gojek-success-story/amp
business_words:
  - motorcycle
  - app
  - service
  - employee
levels:
  A2: |
    Traffic in Jakarta is very heavy, so many people take motorcycle taxis. Years ago, the drivers spent most of the day waiting for customers. At the same time, customers often could not find a driver.

    Gojek started in 2010 to fix this problem. It had no app, only a call center and 20 drivers. A customer called the office. Then the staff called drivers, one by one, until someone said yes. It was slow, but it showed that people wanted the service. The app came in 2015. Four years later, Gojek had more than two million drivers.

    You do not need a perfect system to start. Try your idea by hand first, with a phone and a list. See if people really use it. You can build the system later.
  B1: |
    Gojek is one of Indonesia's best known technology companies, but it began with very little technology. Its founder often took motorcycle taxis through Jakarta's heavy traffic. By talking to his driver, he learned that drivers spent much of the day waiting. Yet when he needed one, he often could not find any.

    In 2010, he opened a call center with 20 drivers. When an order came in, employees phoned the drivers one by one until somebody accepted it. The business stayed small for years, and he had to take other jobs to keep it going.

    The app finally appeared in January 2015. It was so popular that the company could not keep up with demand. By 2019, Gojek had more than two million drivers and also delivered food and shopping.

    People often delay an idea because they are waiting for software or a budget. Ask yourself how you could offer the same service tomorrow, by hand, to just a few people. It will not be efficient, but it will show you whether anyone wants it. You will also learn exactly what the software should do.
  B2: |
    In Jakarta, where traffic can make a short trip last for hours, motorcycle taxis have always been the fastest way to travel. The founder of Gojek used them regularly, and conversations with his driver revealed a curious situation. Drivers spent much of the day waiting for passengers, while passengers often could not find a driver when they needed one. Both sides were there; they just had no way to reach each other.

    The obvious solution today would be an app, but Gojek started in 2010 as a call center with 20 drivers. Everything was done by hand. When a customer ordered, employees phoned the drivers one after another until somebody accepted the job. The business remained so small that its founder had to work for other companies in order to keep it alive.

    Only in 2014, with support from an investor, did he decide to build an app. When it appeared in January 2015, demand was so great that the company struggled to cope. By 2019, it had more than two million drivers and had expanded into food delivery, shopping and payments. The technology made that growth possible, but the service itself had been tested over years of phone calls.

    Good ideas in offices often get stuck at the words "once we have a system for it." Doing the job by hand for a handful of users may feel unprofessional, yet it answers the most important question, which is whether anyone cares. It also exposes the awkward cases that no plan predicts. When you finally ask for a budget, you will be describing real demand instead of a hope.
