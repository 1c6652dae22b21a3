category: recap
title:
  en: Recap a factory visit
  vi: Tóm tắt chuyến thăm nhà máy
  ja: 工場見学をまとめる
  es: Resumir una visita a una fábrica
  pt: Resumir uma visita à fábrica
  th: สรุปการเยี่ยมชมโรงงาน
  id: Merangkum kunjungan pabrik
subject: Our factory visit on {date}
greeting:
  text: Dear {recipient},
  cue: greet-recipient-formal
  accepted:
    - Hello {recipient},
  distractors:
    - Dears
body:
  - text: Thank you for showing us around your factory in {city}.
    cue:
      vi: Cảm ơn họ đã dẫn đoàn bạn tham quan nhà máy ở thành phố đó.
      ja: その都市の工場を案内してくれたお礼を言いましょう。
      es: Agradezca que les mostrara su fábrica en esa ciudad.
      pt: Agradeça por mostrar a vocês a fábrica nessa cidade.
      th: ขอบคุณที่พาพวกคุณชมโรงงานที่เมืองนั้น
      id: Ucapkan terima kasih karena mengajak kalian berkeliling pabriknya di kota itu.
    accepted:
      - Thanks for showing us around your factory in {city}.
    distractors:
      - we
  - text: It was helpful to see how each part is made.
    cue:
      vi: Nói được xem từng bộ phận được làm ra sao rất hữu ích.
      ja: 各部品の作られ方を見られて参考になったと伝えましょう。
      es: Diga que fue útil ver cómo se hace cada pieza.
      pt: Diga que foi útil ver como cada peça é feita.
      th: บอกว่าการได้เห็นวิธีผลิตแต่ละชิ้นส่วนเป็นประโยชน์
      id: Katakan bermanfaat melihat cara setiap komponen dibuat.
    accepted:
      - It was useful to see how each part is made.
    distractors:
      - parts
  - text: You confirmed that you can produce {number} units a day.
    cue:
      vi: Nhắc lại họ xác nhận có thể sản xuất số lượng đó mỗi ngày.
      ja: 1日にその個数を生産できるとの確認があったと伝えましょう。
      es: Diga que confirmó que puede producir esas unidades al día.
      pt: Diga que ele confirmou que pode produzir essas unidades por dia.
      th: ทวนว่าเขายืนยันว่าผลิตได้วันละจำนวนนั้น
      id: Katakan ia memastikan bisa memproduksi sebanyak itu sehari.
    accepted:
      - You confirmed you can produce {number} units a day.
    distractors:
      - product
  - text: We agreed to start with a trial order in {month}.
    new_paragraph: true
    cue:
      vi: Nói hai bên thống nhất bắt đầu bằng một đơn thử vào tháng đó.
      ja: その月に試験発注から始めることで合意したと伝えましょう。
      es: Diga que acordaron empezar con un pedido de prueba en ese mes.
      pt: Diga que vocês combinaram começar com um pedido de teste nesse mês.
      th: บอกว่าเราตกลงจะเริ่มด้วยคำสั่งซื้อทดลองในเดือนนั้น
      id: Katakan kalian sepakat memulai dengan pesanan percobaan pada bulan itu.
    accepted:
      - We agreed to begin with a trial order in {month}.
      - We agreed to start in {month} with a trial order.
    distractors:
      - starting
sign_off:
  text: Kind regards,
  cue: close-warm
  accepted:
    - Warm regards,
    - Best regards,
  distractors:
    - Kindly
