category: leave
title:
  en: Correct your leave record
  vi: Xin sửa dữ liệu ngày phép
  ja: 休暇記録の誤りを直してもらう
  es: Corregir su registro de ausencias
  pt: Corrigir o registro de folgas
  th: ขอแก้ไขบันทึกวันลา
  id: Mengoreksi catatan cuti
subject: Error in my leave record
greeting:
  text: Hello {recipient},
  cue: greet-recipient
  accepted:
    - Hi {recipient},
  distractors:
    - Mister
body:
  - text: There seems to be a mistake in my leave record.
    cue:
      vi: Nói hình như có nhầm lẫn trong dữ liệu nghỉ phép của bạn.
      ja: 休暇の記録に誤りがあるようだと伝えましょう。
      es: Diga que parece haber un error en su registro de permisos.
      pt: Diga que parece haver um erro no seu registro de folgas.
      th: บอกว่าดูเหมือนบันทึกวันลาของคุณมีข้อผิดพลาด
      id: Katakan tampaknya ada kesalahan dalam catatan cuti Anda.
    accepted:
      - There seems to be an error in my leave record.
    distractors:
      - seem
  - text: The system shows {date} as a vacation day.
    cue:
      vi: Nói hệ thống hiển thị ngày đó là ngày nghỉ phép.
      ja: システムではその日が休暇日と表示されていると伝えましょう。
      es: Diga que el sistema muestra esa fecha como día de vacaciones.
      pt: Diga que o sistema mostra essa data como dia de férias.
      th: บอกว่าระบบแสดงวันนั้นเป็นวันลาพักร้อน
      id: Katakan sistem menampilkan tanggal itu sebagai hari cuti.
    accepted:
      - The system lists {date} as a vacation day.
    distractors:
      - show
  - text: In fact, I was visiting a client that day.
    cue:
      vi: Nói thực ra hôm đó bạn đang đi gặp khách hàng.
      ja: 実際にはその日は顧客を訪問していたと伝えましょう。
      es: Diga que, en realidad, ese día estaba visitando a un cliente.
      pt: Diga que, na verdade, estava visitando um cliente nesse dia.
      th: บอกว่าที่จริงวันนั้นคุณไปพบลูกค้าอยู่
      id: Katakan sebenarnya Anda sedang mengunjungi klien hari itu.
    accepted:
      - In fact, that day I was visiting a client.
      - I was, in fact, visiting a client that day.
      - I was visiting a client that day, in fact.
    distractors:
      - visit
  - text: My manager, {manager}, can confirm this.
    cue:
      vi: Nêu tên quản lý của bạn và nói người đó có thể xác nhận.
      ja: 上司の名前を挙げ、その人が証明できると伝えましょう。
      es: Nombre a su jefe y diga que puede confirmarlo.
      pt: Cite seu gestor e diga que ele pode confirmar isso.
      th: ระบุชื่อหัวหน้าและบอกว่าท่านยืนยันเรื่องนี้ได้
      id: Sebut nama atasan Anda dan katakan ia bisa memastikannya.
    accepted:
      - '{manager}, my manager, can confirm this.'
    distractors:
      - confirming
  - text: Could you add the day back to my balance?
    new_paragraph: true
    cue:
      vi: Nhờ cộng lại ngày đó vào số phép của bạn.
      ja: その1日を残日数に戻してもらえるか尋ねましょう。
      es: Pregunte si podría devolver ese día a su saldo.
      pt: Pergunte se poderia devolver esse dia ao seu saldo.
      th: ขอให้ช่วยเพิ่มวันนั้นคืนในยอดคงเหลือ
      id: Tanyakan apakah hari itu bisa ditambahkan kembali ke sisa cuti Anda.
    accepted:
      - Could you add back the day to my balance?
      - Can you add the day back to my balance?
    distractors:
      - adding
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
