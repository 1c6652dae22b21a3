category: client
title:
  en: Follow up after a trade show
  vi: Liên hệ lại sau hội chợ
  ja: 展示会の後に連絡する
  es: Dar seguimiento tras una feria
  pt: Retomar contato após uma feira
  th: ติดตามหลังงานแสดงสินค้า
  id: Menindaklanjuti setelah pameran
subject: Good to meet you at {event}
greeting:
  text: Hello {client},
  cue: greet-client
  accepted:
    - Hi {client},
  distractors:
    - Customer
body:
  - text: It was a pleasure to meet you at {event}.
    cue:
      vi: Nói rất hân hạnh được gặp họ tại sự kiện.
      ja: イベントで会えてうれしかったと伝えましょう。
      es: Diga que fue un placer conocerle en el evento.
      pt: Diga que foi um prazer conhecê-lo no evento.
      th: บอกว่ายินดีมากที่ได้พบกันในงานนั้น
      id: Katakan senang sekali bertemu dengannya di acara itu.
    accepted:
      - It was a pleasure meeting you at {event}.
    distractors:
      - pleased
      - know
  - text: You seemed interested in {product}.
    cue:
      vi: Nói họ có vẻ quan tâm đến sản phẩm đó.
      ja: その製品に関心がある様子だったと伝えましょう。
      es: Diga que parecía interesado en el producto.
      pt: Diga que ele pareceu interessado no produto.
      th: บอกว่าเขาดูสนใจสินค้านั้น
      id: Katakan ia tampak tertarik pada produk itu.
    accepted:
      - You seemed to be interested in {product}.
    distractors:
      - interesting
  - text: As promised, I am sending you our catalog.
    cue:
      vi: Nói như đã hứa, bạn gửi họ ca-ta-lô của công ty.
      ja: 約束どおりカタログを送ると伝えましょう。
      es: Diga que, como prometió, le envía su catálogo.
      pt: Diga que, como prometido, está enviando o catálogo.
      th: บอกว่าคุณส่งแค็ตตาล็อกมาให้ตามที่สัญญาไว้
      id: Katakan sesuai janji, Anda mengirimkan katalog perusahaan.
    accepted:
      - I am sending you our catalog, as promised.
    distractors:
      - promising
  - text: I would love to continue our conversation.
    new_paragraph: true
    cue:
      vi: Nói bạn rất muốn tiếp tục cuộc trò chuyện.
      ja: ぜひ話の続きをしたいと伝えましょう。
      es: Diga que le encantaría continuar la conversación.
      pt: Diga que adoraria continuar a conversa.
      th: บอกว่าอยากสานต่อบทสนทนากันมาก
      id: Katakan Anda ingin sekali melanjutkan percakapan kalian.
    accepted:
      - I would love to carry on our conversation.
    distractors:
      - continues
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
