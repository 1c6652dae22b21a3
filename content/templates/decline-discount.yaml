category: client
title:
  en: Say no to a discount
  vi: Từ chối giảm giá
  ja: 値引きを断る
  es: Rechazar un descuento
  pt: Recusar um desconto
  th: ปฏิเสธการลดราคา
  id: Menolak permintaan diskon
subject: Your request for a discount
greeting:
  text: Dear {client},
  cue: greet-client-formal
  accepted:
    - Hello {client},
  distractors:
    - Dears
body:
  - text: I have discussed your request with my manager.
    cue:
      vi: Nói bạn đã trao đổi yêu cầu của họ với quản lý.
      ja: 要望について上司と話し合ったと伝えましょう。
      es: Diga que ha hablado de su solicitud con su jefe.
      pt: Diga que discutiu o pedido com seu gestor.
      th: บอกว่าได้หารือคำขอของเขากับหัวหน้าแล้ว
      id: Katakan Anda telah membahas permintaannya dengan atasan.
    accepted:
      - I have talked about your request with my manager.
    distractors:
      - about
  - text: Unfortunately, we are unable to lower the price by {percent}.
    cue:
      vi: Nói rất tiếc bên bạn không thể hạ giá theo tỷ lệ đó.
      ja: 残念ながらその割合の値下げはできないと伝えましょう。
      es: Diga que, lamentablemente, no pueden bajar el precio en ese porcentaje.
      pt: Diga que, infelizmente, vocês não podem baixar o preço nessa porcentagem.
      th: บอกว่าน่าเสียดายที่เราลดราคาตามเปอร์เซ็นต์นั้นไม่ได้
      id: Katakan sayangnya kalian tidak dapat menurunkan harga sebesar persentase itu.
    accepted:
      - We are unfortunately unable to lower the price by {percent}.
      - We are unable to lower the price by {percent}, unfortunately.
    distractors:
      - low
  - text: Doing so would mean using cheaper materials.
    cue:
      vi: Giải thích làm vậy đồng nghĩa với dùng vật liệu rẻ hơn.
      ja: そうすると安い材料を使うことになると説明しましょう。
      es: Explique que hacerlo implicaría usar materiales más baratos.
      pt: Explique que fazer isso significaria usar materiais mais baratos.
      th: อธิบายว่าการทำเช่นนั้นหมายถึงต้องใช้วัสดุที่ถูกลง
      id: Jelaskan bahwa melakukannya berarti memakai bahan yang lebih murah.
    accepted:
      - That would mean using cheaper materials.
    distractors:
      - use
  - text: What we can offer is free delivery.
    new_paragraph: true
    cue:
      vi: Nói điều bên bạn có thể dành cho họ là giao hàng miễn phí.
      ja: こちらが提供できるのは無料配送だと伝えましょう。
      es: Diga que lo que sí pueden ofrecer es la entrega gratuita.
      pt: Diga que o que vocês podem oferecer é a entrega grátis.
      th: บอกว่าสิ่งที่เราเสนอให้ได้คือการจัดส่งฟรี
      id: Katakan yang bisa kalian tawarkan adalah pengiriman gratis.
    accepted:
      - Free delivery is what we can offer.
      - We can offer free delivery.
    distractors:
      - offering
  - text: Would that be acceptable to you?
    cue:
      vi: Hỏi họ có chấp nhận được điều đó không.
      ja: それで受け入れてもらえるか尋ねましょう。
      es: Pregunte si eso le resultaría aceptable.
      pt: Pergunte se isso seria aceitável para ele.
      th: ถามว่าแบบนั้นพอจะยอมรับได้ไหม
      id: Tanyakan apakah itu dapat ia terima.
    accepted:
      - Would you find that acceptable?
      - Would you accept that?
    distractors:
      - accepting
sign_off:
  text: Kind regards,
  cue: close-warm
  accepted:
    - Warm regards,
    - Best regards,
  distractors:
    - Kindly
