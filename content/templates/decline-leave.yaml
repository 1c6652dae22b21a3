category: leave
title:
  en: Decline a leave request kindly
  vi: Từ chối đơn nghỉ một cách khéo léo
  ja: 休暇申請を丁寧に断る
  es: Rechazar un permiso con tacto
  pt: Recusar uma folga com gentileza
  th: ปฏิเสธคำขอลาอย่างนุ่มนวล
  id: Menolak pengajuan cuti dengan halus
subject: Your leave request for {dates}
greeting:
  text: Hi {colleague},
  cue: greet-colleague
  accepted:
    - Hello {colleague},
  distractors:
    - Friend
body:
  - text: Thank you for sending your request in advance.
    cue:
      vi: Cảm ơn họ đã gửi đơn từ sớm.
      ja: 前もって申請を送ってくれたお礼を言いましょう。
      es: Agradezca que enviara su solicitud con anticipación.
      pt: Agradeça por ter enviado o pedido com antecedência.
      th: ขอบคุณที่ส่งคำขอมาล่วงหน้า
      id: Ucapkan terima kasih karena ia mengirim pengajuan jauh-jauh hari.
    accepted:
      - Thanks for sending your request in advance.
    distractors:
      - advanced
  - text: I'm afraid I can't approve time off for {dates}.
    cue:
      vi: Nói rất tiếc bạn không thể duyệt nghỉ những ngày đó.
      ja: 残念ながらその日程の休みは承認できないと伝えましょう。
      es: Diga que teme no poder aprobar tiempo libre para esas fechas.
      pt: Diga que, infelizmente, não pode aprovar folga nessas datas.
      th: บอกว่าเกรงว่าจะอนุมัติให้หยุดช่วงนั้นไม่ได้
      id: Katakan sayangnya Anda tidak bisa menyetujui libur pada tanggal-tanggal itu.
    accepted:
      - I can't approve time off for {dates}, I'm afraid.
    distractors:
      - scared
  - text: Several people will already be away, leaving us short-staffed.
    cue:
      vi: Giải thích đã có vài người sẽ vắng, khiến nhóm thiếu người.
      ja: すでに数人が不在になる予定で人手が足りなくなると説明しましょう。
      es: Explique que varias personas ya estarán fuera, lo que los deja sin suficiente personal.
      pt: Explique que várias pessoas já estarão fora, deixando a equipe desfalcada.
      th: อธิบายว่าจะมีหลายคนลาอยู่แล้ว ทำให้คนไม่พอ
      id: Jelaskan bahwa beberapa orang sudah akan cuti sehingga tim kekurangan staf.
    accepted:
      - Several people will be away already, leaving us short-staffed.
    distractors:
      - leave
  - text: Would you be willing to go after {new_date} instead?
    new_paragraph: true
    cue:
      vi: Hỏi họ có sẵn lòng chuyển sang nghỉ sau ngày khác đó không.
      ja: 代わりに別の日より後に休む気はないか尋ねましょう。
      es: Pregunte si estaría dispuesto a irse más bien después de la otra fecha.
      pt: Pergunte se ele estaria disposto a sair depois da outra data.
      th: ถามว่าจะเต็มใจไปหลังวันที่ใหม่แทนไหม
      id: Tanyakan apakah ia bersedia pergi setelah tanggal lain itu sebagai gantinya.
    accepted:
      - Instead, would you be willing to go after {new_date}?
      - Would you instead be willing to go after {new_date}?
    distractors:
      - going
sign_off:
  text: Kind regards,
  cue: close-warm
  accepted:
    - Warm regards,
    - Best regards,
  distractors:
    - Kindly
