category: client
title:
  en: Invite a client to a webinar
  vi: Mời khách dự hội thảo trực tuyến
  ja: ウェビナーに招待する
  es: Invitar a un seminario web
  pt: Convidar para um webinar
  th: เชิญลูกค้าร่วมสัมมนาออนไลน์
  id: Mengundang klien ke webinar
subject: Free webinar on {topic}
greeting:
  text: Dear {client},
  cue: greet-client-formal
  accepted:
    - Hello {client},
  distractors:
    - Dears
body:
  - text: We would like to invite you to a webinar on {topic}.
    cue:
      vi: Nói bên bạn muốn mời họ dự hội thảo trực tuyến về chủ đề đó.
      ja: そのテーマのウェビナーに招待したいと伝えましょう。
      es: Diga que quisieran invitarle a un seminario web sobre ese tema.
      pt: Diga que vocês gostariam de convidá-lo para um webinar sobre esse tema.
      th: บอกว่าเราขอเชิญร่วมสัมมนาออนไลน์เรื่องนั้น
      id: Katakan kalian ingin mengundangnya ke webinar tentang topik itu.
    accepted:
      - We would like to invite you to a webinar about {topic}.
    distractors:
      - invitation
  - text: The session begins at {time} on {date}.
    cue:
      vi: Cho biết buổi đó bắt đầu vào giờ nào, ngày nào.
      ja: セッションが始まる時刻と日付を伝えましょう。
      es: Diga a qué hora y en qué fecha empieza la sesión.
      pt: Diga a que horas e em que data a sessão começa.
      th: บอกเวลาและวันที่ที่การสัมมนาเริ่ม
      id: Sebutkan jam dan tanggal sesi dimulai.
    accepted:
      - The session begins on {date} at {time}.
      - On {date}, the session begins at {time}.
    distractors:
      - begin
  - text: Our experts will share practical tips and answer questions.
    cue:
      vi: Nói các chuyên gia sẽ chia sẻ mẹo thực tế và trả lời câu hỏi.
      ja: 専門家が実践的なコツを紹介し質問に答えると伝えましょう。
      es: Diga que sus expertos compartirán consejos prácticos y responderán preguntas.
      pt: Diga que seus especialistas darão dicas práticas e responderão a perguntas.
      th: บอกว่าผู้เชี่ยวชาญของเราจะแบ่งปันเคล็ดลับที่ใช้ได้จริงและตอบคำถาม
      id: Katakan para ahli kalian akan berbagi kiat praktis dan menjawab pertanyaan.
    accepted:
      - Our experts will answer questions and share practical tips.
    distractors:
      - practice
  - text: Places are limited, so reply by {deadline} to reserve one.
    new_paragraph: true
    cue:
      vi: Nói số chỗ có hạn nên hãy trả lời trước hạn để giữ chỗ.
      ja: 席に限りがあるので、予約には期限までに返信するよう伝えましょう。
      es: Diga que los lugares son limitados, así que responda para la fecha límite para reservar uno.
      pt: Diga que as vagas são limitadas, então responda até o prazo para reservar uma.
      th: บอกว่าที่นั่งมีจำกัด จึงให้ตอบภายในกำหนดเพื่อจอง
      id: Katakan tempat terbatas, jadi balaslah paling lambat pada tenggat untuk memesan.
    accepted:
      - Places are limited, so to reserve one, reply by {deadline}.
    distractors:
      - limit
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
