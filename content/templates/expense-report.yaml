category: report
title:
  en: Submit an expense report
  vi: Nộp báo cáo chi phí
  ja: 経費を精算する
  es: Presentar un informe de gastos
  pt: Enviar um relatório de despesas
  th: ส่งรายงานค่าใช้จ่าย
  id: Mengajukan laporan pengeluaran
subject: Expenses for {dates}
greeting:
  text: Hello {recipient},
  cue: greet-recipient
  accepted:
    - Hi {recipient},
  distractors:
    - Mister
body:
  - text: This is my expense report for {event}.
    cue:
      vi: Nói đây là báo cáo chi phí của bạn cho sự kiện đó.
      ja: これがそのイベントの経費報告だと伝えましょう。
      es: Diga que este es su informe de gastos del evento.
      pt: Diga que este é seu relatório de despesas do evento.
      th: บอกว่านี่คือรายงานค่าใช้จ่ายของคุณสำหรับงานนั้น
      id: Katakan ini laporan pengeluaran Anda untuk acara itu.
    accepted:
      - Here is my expense report for {event}.
      - This is my {event} expense report.
    distractors:
      - expensive
  - text: I spent {amount} on taxis and meals.
    cue:
      vi: Cho biết bạn đã chi bao nhiêu cho taxi và ăn uống.
      ja: タクシーと食事にいくら使ったか伝えましょう。
      es: Diga cuánto gastó en taxis y comidas.
      pt: Diga quanto gastou com táxis e refeições.
      th: บอกว่าคุณจ่ายค่าแท็กซี่และอาหารไปเท่าไร
      id: Sebutkan berapa yang Anda keluarkan untuk taksi dan makan.
    accepted:
      - I spent {amount} on meals and taxis.
    distractors:
      - spended
  - text: I paid with my own credit card.
    cue:
      vi: Nói bạn đã trả bằng thẻ tín dụng của chính mình.
      ja: 自分のクレジットカードで払ったと伝えましょう。
      es: Diga que pagó con su propia tarjeta de crédito.
      pt: Diga que pagou com seu próprio cartão de crédito.
      th: บอกว่าคุณจ่ายด้วยบัตรเครดิตของตัวเอง
      id: Katakan Anda membayar dengan kartu kredit sendiri.
    accepted:
      - I used my own credit card.
    distractors:
      - payed
  - text: Photos of all the receipts are attached.
    cue:
      vi: Nói ảnh của tất cả biên nhận được đính kèm.
      ja: すべての領収書の写真を添付していると伝えましょう。
      es: Diga que se adjuntan fotos de todos los recibos.
      pt: Diga que as fotos de todos os recibos estão anexadas.
      th: บอกว่าแนบรูปใบเสร็จทั้งหมดมาแล้ว
      id: Katakan foto semua kuitansi terlampir.
    accepted:
      - Attached are photos of all the receipts.
    distractors:
      - recipes
  - text: When will I get the money back?
    new_paragraph: true
    cue:
      vi: Hỏi khi nào bạn sẽ được hoàn lại tiền.
      ja: いつお金が戻るか尋ねましょう。
      es: Pregunte cuándo le devolverán el dinero.
      pt: Pergunte quando receberá o dinheiro de volta.
      th: ถามว่าคุณจะได้เงินคืนเมื่อไร
      id: Tanyakan kapan Anda akan menerima uangnya kembali.
    accepted:
      - When will I get back the money?
    distractors:
      - got
sign_off:
  text: Thank you,
  cue: close-thank-you
  accepted:
    - Thanks,
    - Many thanks,
  distractors:
    - your
