category: recap
title:
  en: Recap a handover meeting
  vi: Tóm tắt buổi bàn giao
  ja: 引き継ぎの打ち合わせをまとめる
  es: Resumir una reunión de traspaso
  pt: Resumir uma reunião de transição
  th: สรุปประชุมส่งมอบงาน
  id: Merangkum rapat serah terima
subject: Handover of {project}
greeting:
  text: Hi {colleague},
  cue: greet-colleague
  accepted:
    - Hello {colleague},
  distractors:
    - Friend
body:
  - text: As discussed, you will take over {project} on {start_date}.
    cue:
      vi: Nói như đã bàn, họ sẽ tiếp quản dự án vào ngày đó.
      ja: 話し合ったとおり、その日にプロジェクトを引き継いでもらうと伝えましょう。
      es: Diga que, como hablaron, asumirá el proyecto en esa fecha.
      pt: Diga que, como conversado, ele assumirá o projeto nessa data.
      th: บอกว่าตามที่คุยกัน เขาจะรับช่วงโครงการในวันนั้น
      id: Katakan seperti yang dibahas, ia akan mengambil alih proyek pada tanggal itu.
    accepted:
      - As discussed, on {start_date} you will take over {project}.
      - You will take over {project} on {start_date}, as discussed.
    distractors:
      - discussing
  - text: I have given you access to all the documents.
    cue:
      vi: Nói bạn đã cấp cho họ quyền truy cập mọi tài liệu.
      ja: すべての資料へのアクセス権を付与したと伝えましょう。
      es: Diga que le ha dado acceso a todos los documentos.
      pt: Diga que deu a ele acesso a todos os documentos.
      th: บอกว่าคุณให้สิทธิเข้าถึงเอกสารทั้งหมดแก่เขาแล้ว
      id: Katakan Anda telah memberinya akses ke semua dokumen.
    accepted:
      - I gave you access to all the documents.
    distractors:
      - giving
  - text: Keep in mind that {client} prefers calls to emails.
    cue:
      vi: Dặn họ lưu ý khách hàng thích gọi điện hơn email.
      ja: お客様はメールより電話を好むことを覚えておくよう伝えましょう。
      es: Pídale que tenga presente que el cliente prefiere las llamadas a los correos.
      pt: Peça que tenha em mente que o cliente prefere ligações a e-mails.
      th: ขอให้จำไว้ว่าลูกค้าชอบโทรศัพท์มากกว่าอีเมล
      id: Mintalah ia mengingat bahwa klien lebih suka telepon daripada email.
    accepted:
      - Remember that {client} prefers calls to emails.
      - Keep in mind {client} prefers calls to emails.
    distractors:
      - than
  - text: I'll be around to answer questions until {end_date}.
    new_paragraph: true
    cue:
      vi: Nói bạn vẫn ở đây để trả lời câu hỏi cho đến ngày đó.
      ja: その日までは質問に答えられるようにしていると伝えましょう。
      es: Diga que estará por aquí para responder preguntas hasta esa fecha.
      pt: Diga que estará por perto para responder a perguntas até essa data.
      th: บอกว่าคุณจะยังอยู่ตอบคำถามจนถึงวันนั้น
      id: Katakan Anda masih ada untuk menjawab pertanyaan sampai tanggal itu.
    accepted:
      - Until {end_date}, I'll be around to answer questions.
      - I'll be around until {end_date} to answer questions.
    distractors:
      - answering
sign_off:
  text: Best wishes,
  cue: close-good-wishes
  accepted:
    - All the best,
  distractors:
    - wish
