category: leave
title:
  en: Tell the team about your vacation
  vi: Báo kỳ nghỉ cho cả nhóm
  ja: チームに休暇を知らせる
  es: Avisar al equipo de sus vacaciones
  pt: Avisar a equipe sobre suas férias
  th: แจ้งทีมเรื่องวันพักร้อน
  id: Memberi tahu tim tentang liburan Anda
subject: My vacation starts on {start_date}
greeting:
  text: Hi team,
  cue: greet-team
  accepted:
    - Hello team,
  distractors:
    - staffs
body:
  - text: This is a reminder that my vacation starts on {start_date}.
    cue:
      vi: Nhắc mọi người rằng kỳ nghỉ của bạn bắt đầu vào ngày đó.
      ja: 念のため、休暇がその日に始まることを知らせましょう。
      es: Diga que esto es un recordatorio de cuándo empiezan sus vacaciones.
      pt: Diga que este é um lembrete de quando suas férias começam.
      th: แจ้งเตือนว่าวันพักร้อนของคุณเริ่มวันนั้น
      id: Katakan ini pengingat bahwa liburan Anda dimulai tanggal itu.
    accepted:
      - Just a reminder that my vacation starts on {start_date}.
      - This is a reminder that on {start_date} my vacation starts.
    distractors:
      - remind
  - text: I won't check email or chat during my trip.
    cue:
      vi: Nói bạn sẽ không xem email hay tin nhắn trong chuyến đi.
      ja: 旅行中はメールもチャットも確認しないと伝えましょう。
      es: Diga que no revisará el correo ni el chat durante su viaje.
      pt: Diga que não verá e-mail nem chat durante a viagem.
      th: บอกว่าจะไม่ดูอีเมลหรือแชตระหว่างเดินทาง
      id: Katakan Anda tidak akan memeriksa email atau obrolan selama perjalanan.
    accepted:
      - During my trip, I won't check email or chat.
      - I won't check chat or email during my trip.
    distractors:
      - while
  - text: If you need anything from me, ask before {deadline}.
    cue:
      vi: Dặn nếu cần gì ở bạn thì hỏi trước hạn đó.
      ja: 何か必要なら期限より前に頼むよう伝えましょう。
      es: Indique que, si necesitan algo de usted, lo pidan antes de la fecha límite.
      pt: Oriente que, se precisarem de algo seu, peçam antes do prazo.
      th: บอกว่าหากต้องการอะไรจากคุณ ให้ขอก่อนกำหนด
      id: Sampaikan jika perlu sesuatu dari Anda, mintalah sebelum tenggat.
    accepted:
      - Ask before {deadline} if you need anything from me.
    distractors:
      - needs
  - text: See you all on {return_date}!
    cue:
      vi: Hẹn gặp lại tất cả vào ngày bạn trở lại.
      ja: 復帰日にまた会いましょうと全員に伝えましょう。
      es: Despídase de todos hasta su fecha de regreso.
      pt: Diga que verá todos na data de retorno.
      th: บอกว่าแล้วพบกับทุกคนในวันที่กลับมา
      id: Ucapkan sampai jumpa kepada semua pada tanggal Anda kembali.
    accepted:
      - I will see you all on {return_date}!
    distractors:
      - at
sign_off:
  text: Many thanks,
  cue: close-thanks
  accepted:
    - Thanks,
    - Thank you,
  distractors:
    - thank
