category: client
title:
  en: Reply to a missed call
  vi: Hồi âm cuộc gọi nhỡ
  ja: 出られなかった電話に返信する
  es: Responder a una llamada perdida
  pt: Responder a uma ligação perdida
  th: ตอบกลับสายที่ไม่ได้รับ
  id: Membalas panggilan tak terjawab
subject: Sorry I missed your call
greeting:
  text: Hello {client},
  cue: greet-client
  accepted:
    - Hi {client},
  distractors:
    - Customer
body:
  - text: I'm sorry I missed your call today.
    cue:
      vi: Xin lỗi vì hôm nay bạn đã lỡ cuộc gọi của họ.
      ja: 今日電話に出られなかったことを謝りましょう。
      es: Diga que lamenta haber perdido su llamada hoy.
      pt: Diga que sente muito por ter perdido a ligação hoje.
      th: ขอโทษที่วันนี้ไม่ได้รับสาย
      id: Mintalah maaf karena melewatkan teleponnya hari ini.
    accepted:
      - I'm sorry that I missed your call today.
    distractors:
      - lost
  - text: I was in a meeting when you called.
    cue:
      vi: Nói bạn đang họp khi họ gọi.
      ja: 電話をもらったときは会議中だったと伝えましょう。
      es: Diga que estaba en una reunión cuando llamó.
      pt: Diga que estava em uma reunião quando ele ligou.
      th: บอกว่าคุณประชุมอยู่ตอนที่เขาโทรมา
      id: Katakan Anda sedang rapat saat ia menelepon.
    accepted:
      - When you called, I was in a meeting.
    distractors:
      - were
  - text: I got your message about {product}.
    cue:
      vi: Nói bạn đã nhận được lời nhắn của họ về sản phẩm.
      ja: 製品についての伝言を受け取ったと伝えましょう。
      es: Diga que recibió su mensaje sobre el producto.
      pt: Diga que recebeu o recado sobre o produto.
      th: บอกว่าได้รับข้อความเรื่องสินค้าแล้ว
      id: Katakan Anda menerima pesannya tentang produk itu.
    accepted:
      - I received your message about {product}.
    distractors:
      - gotten
  - text: Can I call you back at {time}?
    new_paragraph: true
    cue:
      vi: Hỏi bạn có thể gọi lại vào giờ đó không.
      ja: その時刻に折り返し電話してよいか尋ねましょう。
      es: Pregunte si puede devolverle la llamada a esa hora.
      pt: Pergunte se pode retornar a ligação nesse horário.
      th: ถามว่าขอโทรกลับเวลานั้นได้ไหม
      id: Tanyakan apakah Anda boleh menelepon balik pada jam itu.
    accepted:
      - May I call you back at {time}?
    distractors:
      - 'on'
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
