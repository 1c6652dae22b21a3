category: client
title:
  en: Send a friendly payment reminder
  vi: Nhắc thanh toán nhẹ nhàng
  ja: 支払いをやんわり催促する
  es: Recordar un pago con amabilidad
  pt: Lembrar um pagamento com gentileza
  th: เตือนชำระเงินอย่างสุภาพ
  id: Mengingatkan pembayaran dengan ramah
subject: Reminder about invoice {reference}
greeting:
  text: Dear {client},
  cue: greet-client-formal
  accepted:
    - Hello {client},
  distractors:
    - Dears
body:
  - text: This is a friendly reminder about invoice {reference}.
    cue:
      vi: Nói đây là lời nhắc nhẹ về hóa đơn số đó.
      ja: その番号の請求書について念のための連絡だと伝えましょう。
      es: Diga que este es un recordatorio amable sobre esa factura.
      pt: Diga que este é um lembrete amigável sobre essa fatura.
      th: บอกว่านี่เป็นการเตือนอย่างเป็นมิตรเรื่องใบแจ้งหนี้เลขที่นั้น
      id: Katakan ini pengingat ramah tentang faktur bernomor itu.
    accepted:
      - Just a friendly reminder about invoice {reference}.
    distractors:
      - remind
  - text: The payment of {amount} was due on {date}.
    cue:
      vi: Cho biết khoản tiền đó đã đến hạn vào ngày nào.
      ja: その金額の支払期日がいつだったか伝えましょう。
      es: Diga cuándo vencía el pago de ese monto.
      pt: Diga quando venceu o pagamento desse valor.
      th: บอกว่ายอดชำระจำนวนนั้นครบกำหนดเมื่อวันไหน
      id: Sebutkan kapan pembayaran sejumlah itu jatuh tempo.
    accepted:
      - On {date}, the payment of {amount} was due.
      - The {amount} payment was due on {date}.
    distractors:
      - were
  - text: Could you tell us when we can expect it?
    cue:
      vi: Nhờ họ cho biết khi nào bên bạn có thể nhận được.
      ja: いつ頃入金を見込めるか教えてもらいましょう。
      es: Pregunte si podría decirles para cuándo pueden esperarlo.
      pt: Pergunte se ele poderia dizer para quando vocês podem esperá-lo.
      th: ขอให้ช่วยบอกว่าเราจะได้รับเมื่อไร
      id: Tanyakan apakah ia bisa memberi tahu kapan kalian akan menerimanya.
    accepted:
      - Could you let us know when we can expect it?
    distractors:
      - wait
  - text: If you have already paid, please ignore this message.
    new_paragraph: true
    cue:
      vi: Đề nghị bỏ qua thư này nếu họ đã thanh toán.
      ja: 支払い済みならこの連絡は無視するようお願いしましょう。
      es: Pida que ignore este mensaje si ya pagó.
      pt: Peça que ignore esta mensagem se já tiver pago.
      th: ขอให้ไม่ต้องสนใจข้อความนี้หากชำระแล้ว
      id: Mintalah ia mengabaikan pesan ini jika sudah membayar.
    accepted:
      - Please ignore this message if you have already paid.
      - If you have paid already, please ignore this message.
    distractors:
      - payed
sign_off:
  text: Kind regards,
  cue: close-warm
  accepted:
    - Warm regards,
    - Best regards,
  distractors:
    - Kindly
