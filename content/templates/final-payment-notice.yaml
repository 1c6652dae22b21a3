category: client
title:
  en: Send a final payment notice
  vi: Gửi thông báo nợ lần cuối
  ja: 最終の支払督促を送る
  es: Enviar un último aviso de pago
  pt: Enviar o último aviso de cobrança
  th: ส่งหนังสือทวงถามครั้งสุดท้าย
  id: Mengirim peringatan pembayaran terakhir
subject: Final notice for invoice {reference}
greeting:
  text: Dear {client},
  cue: greet-client-formal
  accepted:
    - Hello {client},
  distractors:
    - Dears
body:
  - text: Despite several reminders, invoice {reference} remains unpaid.
    cue:
      vi: Nói dù đã nhắc nhiều lần, hóa đơn đó vẫn chưa được thanh toán.
      ja: 何度かの督促にもかかわらず請求書が未払いのままだと伝えましょう。
      es: Diga que, pese a varios recordatorios, la factura sigue sin pagarse.
      pt: Diga que, apesar de vários lembretes, a fatura continua em aberto.
      th: บอกว่าแม้เตือนหลายครั้ง ใบแจ้งหนี้นั้นก็ยังค้างชำระ
      id: Katakan meski sudah beberapa kali diingatkan, faktur itu tetap belum dibayar.
    accepted:
      - Invoice {reference} remains unpaid despite several reminders.
    distractors:
      - Although
  - text: The outstanding balance now stands at {amount}.
    cue:
      vi: Cho biết số dư nợ hiện ở mức bao nhiêu.
      ja: 未払い残高が現在いくらか伝えましょう。
      es: Diga a cuánto asciende ahora el saldo pendiente.
      pt: Diga em quanto está agora o saldo devedor.
      th: บอกว่ายอดค้างชำระขณะนี้อยู่ที่เท่าไร
      id: Sebutkan berapa sisa tagihannya sekarang.
    accepted:
      - The outstanding balance stands at {amount} now.
      - Now the outstanding balance stands at {amount}.
    distractors:
      - stand
  - text: Unless it is settled by {deadline}, we will suspend your account.
    cue:
      vi: Nói trừ khi được thanh toán trước hạn, bên bạn sẽ tạm khóa tài khoản.
      ja: 期限までに精算されない限りアカウントを停止すると伝えましょう。
      es: Diga que, a menos que se liquide para la fecha límite, suspenderán su cuenta.
      pt: Diga que, a menos que seja quitado até o prazo, vocês suspenderão a conta.
      th: บอกว่าเว้นแต่จะชำระภายในกำหนด เราจะระงับบัญชี
      id: Katakan kecuali dilunasi paling lambat pada tenggat, kalian akan menangguhkan akunnya.
    accepted:
      - We will suspend your account unless it is settled by {deadline}.
    distractors:
      - settle
  - text: We would much rather avoid taking this step.
    new_paragraph: true
    cue:
      vi: Nói bên bạn thật sự muốn tránh phải làm bước này.
      ja: できればこの措置を取るのは避けたいと伝えましょう。
      es: Diga que preferirían con mucho evitar dar este paso.
      pt: Diga que vocês prefeririam muito evitar tomar essa medida.
      th: บอกว่าเราอยากหลีกเลี่ยงการใช้มาตรการนี้อย่างยิ่ง
      id: Katakan kalian jauh lebih ingin menghindari langkah ini.
    accepted:
      - We would much prefer to avoid taking this step.
      - We would rather avoid taking this step.
    distractors:
      - take
  - text: If you are having difficulties, call me at {phone}.
    cue:
      vi: Dặn nếu họ đang gặp khó khăn thì gọi bạn theo số đó.
      ja: 困っていることがあればその番号に電話するよう伝えましょう。
      es: Indique que, si está teniendo dificultades, le llame a ese número.
      pt: Oriente que, se estiver com dificuldades, ligue para você nesse número.
      th: บอกว่าหากกำลังมีปัญหา ให้โทรหาคุณที่เบอร์นั้น
      id: Sampaikan jika ia sedang kesulitan, teleponlah Anda di nomor itu.
    accepted:
      - Call me at {phone} if you are having difficulties.
    distractors:
      - difficult
sign_off:
  text: Sincerely,
  cue: close-formal
  accepted:
    - Yours sincerely,
    - Sincerely yours,
  distractors:
    - Sincere
