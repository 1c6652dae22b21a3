category: client
title:
  en: Reschedule a client meeting
  vi: Dời lịch họp với khách
  ja: お客様との会議を延期する
  es: Reprogramar una reunión con un cliente
  pt: Remarcar uma reunião com cliente
  th: ขอเลื่อนนัดลูกค้า
  id: Menjadwal ulang rapat dengan klien
subject: Moving our meeting on {date}
greeting:
  text: Dear {client},
  cue: greet-client-formal
  accepted:
    - Hello {client},
  distractors:
    - Dears
body:
  - text: I'm afraid I need to reschedule our meeting on {date}.
    cue:
      vi: Nói rất tiếc bạn cần dời cuộc họp vào ngày đó.
      ja: 恐縮ながらその日の会議の日程を変える必要があると伝えましょう。
      es: Diga que teme que necesita reprogramar la reunión de esa fecha.
      pt: Diga que, infelizmente, precisa remarcar a reunião dessa data.
      th: บอกว่าเกรงว่าต้องขอเลื่อนการประชุมวันนั้น
      id: Katakan sayangnya Anda perlu menjadwal ulang rapat pada tanggal itu.
    accepted:
      - I need to reschedule our meeting on {date}, I'm afraid.
      - I'm afraid I need to reschedule our {date} meeting.
    distractors:
      - rescheduling
  - text: An urgent matter has come up at our office.
    cue:
      vi: Nói văn phòng bạn vừa phát sinh một việc gấp.
      ja: 社内で急用が生じたと伝えましょう。
      es: Diga que ha surgido un asunto urgente en su oficina.
      pt: Diga que surgiu um assunto urgente no seu escritório.
      th: บอกว่ามีเรื่องด่วนเกิดขึ้นที่สำนักงานของคุณ
      id: Katakan ada urusan mendesak yang muncul di kantor Anda.
    accepted:
      - At our office, an urgent matter has come up.
    distractors:
      - coming
  - text: Would {new_date} at {time} suit you?
    cue:
      vi: Hỏi ngày mới và giờ đó có tiện cho họ không.
      ja: 新しい日時で都合がよいか尋ねましょう。
      es: Pregunte si le convendría la nueva fecha a esa hora.
      pt: Pergunte se a nova data nesse horário seria conveniente.
      th: ถามว่าวันใหม่ในเวลานั้นสะดวกไหม
      id: Tanyakan apakah tanggal baru pada jam itu cocok baginya.
    accepted:
      - Would {new_date} at {time} work for you?
    distractors:
      - suits
  - text: I apologize for the short notice.
    new_paragraph: true
    cue:
      vi: Xin lỗi vì báo gấp.
      ja: 直前の連絡になったことを詫びましょう。
      es: Discúlpese por avisar con poca anticipación.
      pt: Peça desculpas por avisar em cima da hora.
      th: ขออภัยที่แจ้งกะทันหัน
      id: Mintalah maaf atas pemberitahuan yang mendadak.
    accepted:
      - I am sorry for the short notice.
    distractors:
      - apology
sign_off:
  text: Kind regards,
  cue: close-warm
  accepted:
    - Warm regards,
    - Best regards,
  distractors:
    - Kindly
