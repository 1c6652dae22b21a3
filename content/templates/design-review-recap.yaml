category: recap
title:
  en: Recap a design review
  vi: Tóm tắt buổi duyệt thiết kế
  ja: デザインレビューをまとめる
  es: Resumir una revisión de diseño
  pt: Resumir uma revisão de design
  th: สรุปการตรวจงานออกแบบ
  id: Merangkum tinjauan desain
subject: Design review for {product}
greeting:
  text: Hi {colleague},
  cue: greet-colleague
  accepted:
    - Hello {colleague},
  distractors:
    - Friend
body:
  - text: Everyone liked your new design for {product}.
    cue:
      vi: Nói mọi người đều thích thiết kế mới của họ cho sản phẩm.
      ja: 製品の新しいデザインを全員が気に入ったと伝えましょう。
      es: Diga que a todos les gustó su nuevo diseño del producto.
      pt: Diga que todos gostaram do novo design dele para o produto.
      th: บอกว่าทุกคนชอบแบบใหม่ที่เขาออกแบบให้สินค้า
      id: Katakan semua menyukai desain barunya untuk produk itu.
    accepted:
      - Everybody liked your new design for {product}.
      - Everyone liked your new {product} design.
    distractors:
      - like
  - text: It looks simpler than the old one.
    cue:
      vi: Nói nó trông đơn giản hơn bản cũ.
      ja: 以前のものよりシンプルに見えると伝えましょう。
      es: Diga que se ve más sencillo que el anterior.
      pt: Diga que ele parece mais simples que o antigo.
      th: บอกว่าดูเรียบง่ายกว่าแบบเก่า
      id: Katakan tampilannya lebih sederhana daripada yang lama.
    accepted:
      - It looks simpler than the previous one.
    distractors:
      - then
  - text: Some people said the text is too small.
    cue:
      vi: Nói vài người cho rằng chữ quá nhỏ.
      ja: 文字が小さすぎると言う人もいたと伝えましょう。
      es: Diga que algunas personas dijeron que el texto es demasiado pequeño.
      pt: Diga que algumas pessoas disseram que o texto está pequeno demais.
      th: บอกว่าบางคนว่าตัวหนังสือเล็กเกินไป
      id: Katakan beberapa orang bilang teksnya terlalu kecil.
    accepted:
      - Some people said that the text is too small.
    distractors:
      - told
  - text: Can you make it bigger before {deadline}?
    new_paragraph: true
    cue:
      vi: Hỏi họ có thể làm chữ to hơn trước hạn không.
      ja: 期限より前に大きくしてもらえるか尋ねましょう。
      es: Pregunte si puede agrandarlo antes de la fecha límite.
      pt: Pergunte se ele pode aumentá-lo antes do prazo.
      th: ถามว่าทำให้ใหญ่ขึ้นก่อนกำหนดได้ไหม
      id: Tanyakan apakah ia bisa memperbesarnya sebelum tenggat.
    accepted:
      - Before {deadline}, can you make it bigger?
    distractors:
      - more
sign_off:
  text: Many thanks,
  cue: close-thanks
  accepted:
    - Thanks,
    - Thank you,
  distractors:
    - thank
