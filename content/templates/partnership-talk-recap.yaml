category: recap
title:
  en: Recap partnership talks
  vi: Tóm tắt buổi bàn hợp tác
  ja: 提携の協議をまとめる
  es: Resumir una charla de alianza
  pt: Resumir uma conversa de parceria
  th: สรุปการหารือความร่วมมือ
  id: Merangkum pembicaraan kemitraan
subject: Exploring a partnership with {company}
greeting:
  text: Dear {recipient},
  cue: greet-recipient-formal
  accepted:
    - Hello {recipient},
  distractors:
    - Dears
body:
  - text: Yesterday's discussion showed how much our companies have in common.
    cue:
      vi: Nói buổi thảo luận hôm qua cho thấy hai công ty có nhiều điểm chung đến mức nào.
      ja: 昨日の協議で両社にいかに共通点が多いか分かったと伝えましょう。
      es: Diga que la conversación de ayer mostró cuánto tienen en común sus empresas.
      pt: Diga que a conversa de ontem mostrou quanto as empresas têm em comum.
      th: บอกว่าการหารือเมื่อวานแสดงว่าบริษัทของเรามีจุดร่วมกันมากเพียงใด
      id: Katakan diskusi kemarin menunjukkan betapa banyak kesamaan perusahaan kalian.
    accepted:
      - Yesterday's conversation showed how much our companies have in common.
    distractors:
      - has
  - text: We explored the possibility of selling {product} through your stores.
    cue:
      vi: Nói hai bên đã tìm hiểu khả năng bán sản phẩm qua cửa hàng của họ.
      ja: 先方の店舗を通じて製品を売る可能性を探ったと伝えましょう。
      es: Diga que exploraron la posibilidad de vender el producto a través de sus tiendas.
      pt: Diga que vocês exploraram a possibilidade de vender o produto pelas lojas dele.
      th: บอกว่าเราสำรวจความเป็นไปได้ที่จะขายสินค้าผ่านร้านของเขา
      id: Katakan kalian menjajaki kemungkinan menjual produk melalui toko-tokonya.
    accepted:
      - We discussed the possibility of selling {product} through your stores.
    distractors:
      - sell
  - text: Under this arrangement, you would receive {percent} of the revenue.
    cue:
      vi: Nói theo cách này, họ sẽ nhận tỷ lệ đó trong doanh thu.
      ja: この枠組みでは先方が売上のその割合を受け取ることになると伝えましょう。
      es: Diga que, bajo este esquema, recibiría ese porcentaje de los ingresos.
      pt: Diga que, nesse modelo, ele receberia essa porcentagem da receita.
      th: บอกว่าภายใต้รูปแบบนี้ เขาจะได้รายได้ตามเปอร์เซ็นต์นั้น
      id: Katakan dalam skema ini, ia akan menerima sekian persen dari pendapatan.
    accepted:
      - You would receive {percent} of the revenue under this arrangement.
    distractors:
      - Below
  - text: Neither side has made any commitment at this stage.
    cue:
      vi: Nói ở giai đoạn này chưa bên nào đưa ra cam kết gì.
      ja: 現段階ではどちらの側も何も確約していないと伝えましょう。
      es: Diga que ninguna de las partes ha asumido compromiso alguno en esta etapa.
      pt: Diga que nenhum dos lados assumiu qualquer compromisso nesta fase.
      th: บอกว่าในขั้นนี้ยังไม่มีฝ่ายใดให้คำมั่นใด ๆ
      id: Katakan belum ada pihak yang membuat komitmen apa pun pada tahap ini.
    accepted:
      - At this stage, neither side has made any commitment.
    distractors:
      - hasn't
  - text: I will circulate a draft outline by {deadline}.
    new_paragraph: true
    cue:
      vi: Nói bạn sẽ gửi cho các bên bản phác thảo trước hạn.
      ja: 期限までに骨子案を回覧すると伝えましょう。
      es: Diga que hará circular un borrador del esquema para la fecha límite.
      pt: Diga que fará circular um esboço preliminar até o prazo.
      th: บอกว่าคุณจะเวียนร่างโครงเรื่องภายในกำหนด
      id: Katakan Anda akan mengedarkan draf garis besar paling lambat pada tenggat.
    accepted:
      - By {deadline}, I will circulate a draft outline.
    distractors:
      - circulating
sign_off:
  text: Kind regards,
  cue: close-warm
  accepted:
    - Warm regards,
    - Best regards,
  distractors:
    - Kindly
