kind: case-study
topic: strategy
icon: local-shipping
title: Mercado Libre builds the missing pieces
sources:
  - https://expansion.mx/tecnologia/2025/12/31/como-mercado-libre-se-convirtio-empresa-mas-valiosa-latinoamerica
  - https://www.eltiempo.com/tecnosfera/novedades-tecnologia/mercado-libre-asi-nacio-y-se-convirtio-en-la-empresa-mas-valiosa-de-america-latina-529684
  - https://aimdigital.com.ar/economia/de-un-garage-a-la-bolsa-de-nueva-york-la-historia-de-mercado-libre.htm
  - https://www.lounn.mx/post/mercado-libre-la-maquina-que-reinvento-la-pyme-latinoamericana
  - https://www.lanacion.com.ar/lifestyle/mercado-libre-cual-es-la-trastienda-de-la-empresa-que-fundo-marcos-galperin-y-con-que-estrategia-nid02082024/
business_words:
  - payment
  - delivery
  - buyer
  - seller
  - service
  - founder
levels:
  A2: |
    Mercado Libre started in a garage in Argentina in 1999. It was a website where anyone could buy and sell things. The idea came from the United States. But Latin America was different. It was hard to pay online, and it was hard to send things.

    The company did not wait for others to fix these problems. In 2003, it started its own payment service. Later, it built a delivery business, too. Today it even uses planes. In 2020, it became the most valuable company in Latin America.

    A good idea from another place may not work in your office at first. Do not give up too soon. Ask what the other place has that you do not. Maybe you can build that missing piece. It could help many other people, too.
  B1: |
    Marcos Galperin discovered the shopping website eBay while he was studying in the United States. He decided to take the idea home to Argentina. In 1999, he and his partners opened Mercado Libre from a garage, and some of the first items on sale were his own.

    Copying the website was the easy part. In Latin America, there were no good systems for paying online or for delivering packages. Buyers and sellers who had never met had little reason to trust each other. For years, the company earned less than it spent.

    So it began to build what was missing. It launched its own payment service, Mercado Pago, in 2003, and later developed a delivery network that even includes planes. Payments grew into a huge business of their own. In 2020, Mercado Libre became the most valuable company in the region.

    When you borrow an idea from another company or country, look at what supports it there. Does your team have the same tools, information and trust? If not, the missing piece is your real project, and it may be worth more than the original idea.
  B2: |
    When Mercado Libre opened in a garage in Buenos Aires in 1999, its idea was not original. Marcos Galperin had come across eBay while studying in the United States and wanted to build something similar for Latin America. Around 40 other companies in the region were attempting the same thing, with more money behind them. The founders had only about 1,000 items to offer at first, and some of those belonged to Galperin himself.

    They soon learned that a website was only the visible part of the business. Online shopping depends on a safe way to pay and a reliable way to deliver, and in much of the region neither existed. Galperin later said that these gaps kept income below what the company needed. It did not cover its costs until 2006.

    Rather than waiting for banks and postal services to improve, the company built the missing pieces itself. Mercado Pago, its payment service, appeared in 2003 and made it safer for strangers to trade. A delivery network followed, eventually including planes in Brazil and Mexico. What began as a way around an obstacle grew into a major financial business, and in 2020 Mercado Libre became the most valuable company in Latin America.

    Something similar happens whenever a method is copied from head office or from a famous competitor. The method arrives, but the conditions that made it work are left behind. If a borrowed idea is failing in your team, ask what it quietly depends on, such as accurate records or quick approvals. Fixing that basic problem is rarely exciting, but it may turn out to be your most valuable contribution.
