category: report
title:
  en: Report website traffic
  vi: Báo cáo lượng truy cập web
  ja: サイトのアクセスを報告する
  es: Informar el tráfico web
  pt: Relatar o tráfego do site
  th: รายงานยอดเข้าชมเว็บไซต์
  id: Melaporkan kunjungan situs web
subject: Website traffic in {month}
greeting:
  text: Hi team,
  cue: greet-team
  accepted:
    - Hello team,
  distractors:
    - staffs
body:
  - text: Visits to our website increased by {percent} in {month}.
    cue:
      vi: Cho biết lượt truy cập trang web tăng bao nhiêu phần trăm trong tháng đó.
      ja: その月にサイトへの訪問が何％増えたか伝えましょう。
      es: Diga en qué porcentaje aumentaron las visitas al sitio en ese mes.
      pt: Diga em que porcentagem as visitas ao site aumentaram nesse mês.
      th: บอกว่ายอดเข้าชมเว็บไซต์เพิ่มกี่เปอร์เซ็นต์ในเดือนนั้น
      id: Sebutkan berapa persen kunjungan ke situs kita naik pada bulan itu.
    accepted:
      - In {month}, visits to our website increased by {percent}.
      - Visits to our website increased {percent} in {month}.
    distractors:
      - increasing
  - text: Traffic peaked after we published an article on {topic}.
    cue:
      vi: Nói lượng truy cập đạt đỉnh sau khi đăng bài về chủ đề đó.
      ja: そのテーマの記事を公開した後にアクセスが最高になったと伝えましょう。
      es: Diga que el tráfico llegó a su pico tras publicar un artículo sobre ese tema.
      pt: Diga que o tráfego atingiu o pico depois que publicaram um artigo sobre o tema.
      th: บอกว่ายอดเข้าชมพุ่งสูงสุดหลังเราเผยแพร่บทความเรื่องนั้น
      id: Katakan kunjungan memuncak setelah kita menerbitkan artikel tentang topik itu.
    accepted:
      - After we published an article on {topic}, traffic peaked.
    distractors:
      - picked
  - text: Unfortunately, many visitors leave without buying anything.
    cue:
      vi: Nói đáng tiếc là nhiều người rời đi mà không mua gì.
      ja: 残念ながら多くの訪問者は何も買わずに離れると伝えましょう。
      es: Diga que, lamentablemente, muchos visitantes se van sin comprar nada.
      pt: Diga que, infelizmente, muitos visitantes saem sem comprar nada.
      th: บอกว่าน่าเสียดายที่ผู้เข้าชมจำนวนมากออกไปโดยไม่ซื้ออะไร
      id: Katakan sayangnya banyak pengunjung pergi tanpa membeli apa pun.
    accepted:
      - Many visitors leave without buying anything, unfortunately.
      - Many visitors unfortunately leave without buying anything.
    distractors:
      - buy
  - text: We plan to test a shorter checkout form.
    new_paragraph: true
    cue:
      vi: Nói nhóm dự định thử một biểu mẫu thanh toán ngắn hơn.
      ja: より短い購入フォームを試す予定だと伝えましょう。
      es: Diga que planean probar un formulario de pago más corto.
      pt: Diga que vocês planejam testar um formulário de compra mais curto.
      th: บอกว่าเราวางแผนจะทดสอบแบบฟอร์มชำระเงินที่สั้นลง
      id: Katakan kita berencana menguji formulir pembayaran yang lebih pendek.
    accepted:
      - We are planning to test a shorter checkout form.
    distractors:
      - more
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
