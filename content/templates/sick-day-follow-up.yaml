category: leave
title:
  en: Follow up after calling in sick
  vi: Gửi email sau khi gọi báo ốm
  ja: 病欠の電話の後にメールする
  es: Escribir tras avisar que está enfermo
  pt: Escrever após avisar que está doente
  th: ส่งอีเมลหลังโทรลาป่วย
  id: Mengirim email setelah menelepon izin sakit
subject: Sick day on {date}
greeting:
  text: Hi {manager},
  cue: greet-manager
  accepted:
    - Hello {manager},
  distractors:
    - Mister
body:
  - text: Thank you for taking my call this morning.
    cue:
      vi: Cảm ơn quản lý đã nghe điện thoại của bạn sáng nay.
      ja: 今朝電話に出てくれたお礼を言いましょう。
      es: Agradezca que atendiera su llamada esta mañana.
      pt: Agradeça por ter atendido sua ligação hoje de manhã.
      th: ขอบคุณที่รับสายของคุณเมื่อเช้านี้
      id: Ucapkan terima kasih karena telepon Anda diangkat pagi ini.
    accepted:
      - Thanks for taking my call this morning.
    distractors:
      - take
  - text: I have a fever, so I need to stay home.
    cue:
      vi: Nói bạn bị sốt nên cần ở nhà.
      ja: 熱があるので家で休む必要があると伝えましょう。
      es: Diga que tiene fiebre, así que necesita quedarse en casa.
      pt: Diga que está com febre, então precisa ficar em casa.
      th: บอกว่าคุณมีไข้ จึงต้องพักอยู่บ้าน
      id: Katakan Anda demam, jadi perlu tinggal di rumah.
    accepted:
      - I have a fever, so I have to stay home.
    distractors:
      - staying
      - needs
  - text: '{colleague} will answer my urgent emails.'
    new_paragraph: true
    cue:
      vi: Báo đồng nghiệp sẽ trả lời các email gấp của bạn.
      ja: 急ぎのメールには同僚が返信すると伝えましょう。
      es: Diga que su colega responderá sus correos urgentes.
      pt: Diga que seu colega responderá aos seus e-mails urgentes.
      th: แจ้งว่าเพื่อนร่วมงานจะตอบอีเมลด่วนของคุณ
      id: Sampaikan bahwa rekan Anda akan menjawab email mendesak Anda.
    accepted:
      - '{colleague} will reply to my urgent emails.'
    distractors:
      - answering
  - text: I hope to be back on {return_date}.
    cue:
      vi: Nói bạn hy vọng trở lại vào ngày dự kiến.
      ja: 予定の日に復帰したいと伝えましょう。
      es: Diga que espera estar de vuelta en la fecha prevista.
      pt: Diga que espera estar de volta na data prevista.
      th: บอกว่าหวังว่าจะกลับมาในวันที่คาดไว้
      id: Katakan Anda berharap kembali pada tanggal yang diperkirakan.
    accepted:
      - I hope to return on {return_date}.
      - On {return_date}, I hope to be back.
    distractors:
      - in
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
