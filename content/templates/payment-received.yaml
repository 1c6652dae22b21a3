category: client
title:
  en: Confirm a payment
  vi: Xác nhận đã nhận tiền
  ja: 入金を確認したと伝える
  es: Confirmar un pago
  pt: Confirmar um pagamento
  th: ยืนยันการรับชำระเงิน
  id: Mengonfirmasi pembayaran
subject: Payment received for invoice {reference}
greeting:
  text: Dear {client},
  cue: greet-client-formal
  accepted:
    - Hello {client},
  distractors:
    - Dears
body:
  - text: Thank you for your payment of {amount}.
    cue:
      vi: Cảm ơn họ về khoản thanh toán với số tiền đó.
      ja: その金額の支払いへのお礼を言いましょう。
      es: Agradezca su pago de ese monto.
      pt: Agradeça pelo pagamento desse valor.
      th: ขอบคุณสำหรับการชำระเงินจำนวนนั้น
      id: Ucapkan terima kasih atas pembayaran sejumlah itu.
    accepted:
      - Thanks for your payment of {amount}.
      - Thank you for your {amount} payment.
    distractors:
      - paid
  - text: It reached our bank on {date}.
    cue:
      vi: Cho biết tiền đã đến ngân hàng của bên bạn ngày nào.
      ja: 自社の銀行に着金した日を伝えましょう。
      es: Diga cuándo llegó a su banco.
      pt: Diga quando ele chegou ao banco de vocês.
      th: บอกว่าเงินถึงธนาคารของเราวันไหน
      id: Sebutkan kapan dana itu sampai di bank kalian.
    accepted:
      - On {date}, it reached our bank.
    distractors:
      - to
  - text: You do not owe us anything else.
    cue:
      vi: Nói họ không còn nợ bên bạn khoản nào khác.
      ja: ほかに未払いのものはないと伝えましょう。
      es: Diga que no les debe nada más.
      pt: Diga que ele não deve mais nada a vocês.
      th: บอกว่าเขาไม่มียอดอื่นค้างกับเราแล้ว
      id: Katakan ia tidak berutang apa pun lagi kepada kalian.
    accepted:
      - You owe us nothing else.
    distractors:
      - own
  - text: I have attached a receipt for your records.
    cue:
      vi: Nói bạn đã đính kèm biên nhận để họ lưu.
      ja: 控えとして領収書を添付したと伝えましょう。
      es: Diga que ha adjuntado un recibo para sus registros.
      pt: Diga que anexou um recibo para o arquivo dele.
      th: บอกว่าได้แนบใบเสร็จมาให้เก็บเป็นหลักฐาน
      id: Katakan Anda telah melampirkan kuitansi untuk arsipnya.
    accepted:
      - For your records, I have attached a receipt.
    distractors:
      - recipe
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
