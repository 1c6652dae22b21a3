category: client
title:
  en: Send an invoice
  vi: Gửi hóa đơn
  ja: 請求書を送る
  es: Enviar una factura
  pt: Enviar uma fatura
  th: ส่งใบแจ้งหนี้
  id: Mengirim faktur
subject: Invoice {reference}
greeting:
  text: Dear {client},
  cue: greet-client-formal
  accepted:
    - Hello {client},
  distractors:
    - Dears
body:
  - text: I am sending you our invoice for {month}.
    cue:
      vi: Nói bạn gửi họ hóa đơn của tháng đó.
      ja: その月の請求書を送ると伝えましょう。
      es: Diga que le envía la factura de ese mes.
      pt: Diga que está enviando a fatura desse mês.
      th: บอกว่าคุณส่งใบแจ้งหนี้ของเดือนนั้นมาให้
      id: Katakan Anda mengirimkan faktur untuk bulan itu.
    accepted:
      - I am sending our invoice for {month} to you.
      - I am sending you our {month} invoice.
    distractors:
      - sent
  - text: The total amount is {amount}.
    cue:
      vi: Cho biết tổng số tiền.
      ja: 合計金額を伝えましょう。
      es: Diga cuál es el monto total.
      pt: Informe o valor total.
      th: บอกยอดเงินรวม
      id: Sebutkan jumlah totalnya.
    accepted:
      - '{amount} is the total amount.'
      - The total is {amount}.
    distractors:
      - totally
  - text: Payment is due on {deadline}.
    cue:
      vi: Cho biết ngày đến hạn thanh toán.
      ja: 支払期日を伝えましょう。
      es: Diga cuándo vence el pago.
      pt: Diga quando o pagamento vence.
      th: บอกวันครบกำหนดชำระเงิน
      id: Sebutkan kapan pembayaran jatuh tempo.
    accepted:
      - Payment is due by {deadline}.
      - On {deadline}, payment is due.
    distractors:
      - Pay
  - text: Our bank details are at the bottom of the page.
    cue:
      vi: Nói thông tin ngân hàng của bên bạn ở cuối trang.
      ja: 振込先はページの下にあると伝えましょう。
      es: Diga que sus datos bancarios están al pie de la página.
      pt: Diga que seus dados bancários estão no fim da página.
      th: บอกว่าข้อมูลธนาคารของเราอยู่ท้ายหน้า
      id: Katakan rincian bank kalian ada di bagian bawah halaman.
    accepted:
      - At the bottom of the page are our bank details.
    distractors:
      - is
sign_off:
  text: Thank you,
  cue: close-thank-you
  accepted:
    - Thanks,
    - Many thanks,
  distractors:
    - your
