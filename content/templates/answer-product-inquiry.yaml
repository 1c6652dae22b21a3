category: client
title:
  en: Answer a product question
  vi: Trả lời câu hỏi về sản phẩm
  ja: 製品の問い合わせに答える
  es: Responder una consulta de producto
  pt: Responder a uma dúvida sobre produto
  th: ตอบคำถามเรื่องสินค้า
  id: Menjawab pertanyaan produk
subject: Your question about {product}
greeting:
  text: Dear {client},
  cue: greet-client-formal
  accepted:
    - Hello {client},
  distractors:
    - Dears
body:
  - text: Thank you for asking about {product}.
    cue:
      vi: Cảm ơn họ đã hỏi về sản phẩm.
      ja: 製品について問い合わせてくれたお礼を言いましょう。
      es: Agradezca que preguntara por el producto.
      pt: Agradeça por perguntar sobre o produto.
      th: ขอบคุณที่สอบถามเรื่องสินค้า
      id: Ucapkan terima kasih karena telah bertanya tentang produk itu.
    accepted:
      - Thanks for asking about {product}.
    distractors:
      - ask
  - text: Yes, we have it in stock.
    cue:
      vi: Xác nhận là có, bên bạn còn hàng.
      ja: はい、在庫がありますと答えましょう。
      es: Responda que sí, lo tienen en existencia.
      pt: Responda que sim, vocês o têm em estoque.
      th: ตอบว่าใช่ เรามีสินค้าในสต็อก
      id: Jawab ya, stoknya tersedia pada kalian.
    accepted:
      - Yes, it is in stock.
    distractors:
      - 'on'
  - text: It costs {amount}, including tax.
    cue:
      vi: Cho biết giá sản phẩm, đã gồm thuế.
      ja: 税込みでいくらか伝えましょう。
      es: Diga cuánto cuesta, impuestos incluidos.
      pt: Diga quanto custa, incluindo impostos.
      th: บอกราคาสินค้าซึ่งรวมภาษีแล้ว
      id: Sebutkan harganya, termasuk pajak.
    accepted:
      - Including tax, it costs {amount}.
    distractors:
      - costing
  - text: Delivery usually takes about {duration}.
    cue:
      vi: Cho biết giao hàng thường mất khoảng bao lâu.
      ja: 配送に通常どのくらいかかるか伝えましょう。
      es: Diga cuánto suele tardar la entrega, aproximadamente.
      pt: Diga quanto a entrega costuma levar, aproximadamente.
      th: บอกว่าปกติการจัดส่งใช้เวลาประมาณเท่าไร
      id: Sebutkan kira-kira berapa lama pengiriman biasanya.
    accepted:
      - Usually, delivery takes about {duration}.
      - Delivery takes about {duration}, usually.
    distractors:
      - take
  - text: To order, just reply to this email.
    new_paragraph: true
    cue:
      vi: Nói để đặt hàng, họ chỉ cần trả lời email này.
      ja: 注文はこのメールに返信するだけでよいと伝えましょう。
      es: Indique que, para pedirlo, solo responda a este correo.
      pt: Oriente que, para pedir, basta responder a este e-mail.
      th: บอกว่าหากจะสั่งซื้อ เพียงตอบอีเมลนี้
      id: Katakan untuk memesan, cukup balas email ini.
    accepted:
      - Just reply to this email to order.
    distractors:
      - replying
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
