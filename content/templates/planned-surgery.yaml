category: leave
title:
  en: Plan leave for an operation
  vi: Xin nghỉ để phẫu thuật
  ja: 手術のための休暇を相談する
  es: Planear una licencia por cirugía
  pt: Planejar licença para cirurgia
  th: แจ้งลาเพื่อผ่าตัด
  id: Merencanakan cuti operasi
subject: Medical leave from {start_date}
greeting:
  text: Dear {manager},
  cue: greet-manager-formal
  accepted:
    - Hello {manager},
  distractors:
    - Dears
body:
  - text: I am scheduled to have surgery on {start_date}.
    cue:
      vi: Báo bạn có lịch phẫu thuật vào ngày đó.
      ja: その日に手術を受ける予定だと伝えましょう。
      es: Diga que tiene programada una cirugía en esa fecha.
      pt: Diga que tem uma cirurgia marcada para essa data.
      th: แจ้งว่ามีกำหนดผ่าตัดในวันนั้น
      id: Sampaikan bahwa Anda dijadwalkan operasi pada tanggal itu.
    accepted:
      - On {start_date}, I am scheduled to have surgery.
    distractors:
      - schedule
  - text: My recovery is expected to take {duration}.
    cue:
      vi: Cho biết việc hồi phục dự kiến mất bao lâu.
      ja: 回復にかかる見込みの期間を伝えましょう。
      es: Diga cuánto se espera que tome su recuperación.
      pt: Diga quanto tempo sua recuperação deve levar.
      th: บอกว่าคาดว่าการพักฟื้นจะใช้เวลานานเท่าไร
      id: Sebutkan berapa lama pemulihan Anda diperkirakan berlangsung.
    accepted:
      - My recovery should take {duration}.
    distractors:
      - recover
  - text: I won't be able to work during that period.
    cue:
      vi: Nói bạn sẽ không thể làm việc trong thời gian đó.
      ja: その期間は働けないと伝えましょう。
      es: Diga que no podrá trabajar durante ese período.
      pt: Diga que não poderá trabalhar durante esse período.
      th: บอกว่าจะทำงานไม่ได้ในช่วงนั้น
      id: Katakan Anda tidak akan bisa bekerja selama masa itu.
    accepted:
      - During that period, I won't be able to work.
    distractors:
      - can
  - text: Could we meet to discuss who will handle my projects?
    new_paragraph: true
    cue:
      vi: Đề nghị gặp để bàn xem ai sẽ lo các dự án của bạn.
      ja: 誰が自分の案件を担当するか、会って相談できるか尋ねましょう。
      es: Pregunte si podrían reunirse para hablar de quién llevará sus proyectos.
      pt: Pergunte se podem se reunir para discutir quem cuidará dos seus projetos.
      th: ขอนัดคุยว่าใครจะดูแลโครงการของคุณ
      id: Ajak bertemu untuk membahas siapa yang akan menangani proyek Anda.
    accepted:
      - Can we meet to talk about who will handle my projects?
    distractors:
      - discussing
  - text: I would appreciate it if you kept the details private.
    cue:
      vi: Nói bạn sẽ rất cảm kích nếu chi tiết được giữ kín.
      ja: 詳細は内密にしてもらえるとありがたいと伝えましょう。
      es: Diga que agradecería que mantuviera los detalles en privado.
      pt: Diga que agradeceria se mantivesse os detalhes em sigilo.
      th: บอกว่าจะขอบคุณมากหากเก็บรายละเอียดเป็นความลับ
      id: Katakan Anda akan berterima kasih jika rinciannya dirahasiakan.
    accepted:
      - I would be grateful if you kept the details private.
      - If you kept the details private, I would appreciate it.
    distractors:
      - privacy
sign_off:
  text: Kind regards,
  cue: close-warm
  accepted:
    - Warm regards,
    - Best regards,
  distractors:
    - Kindly
