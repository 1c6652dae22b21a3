category: recap
title:
  en: Recap a mentoring session
  vi: Tóm tắt buổi gặp người cố vấn
  ja: メンターとの面談をまとめる
  es: Resumir una sesión de mentoría
  pt: Resumir uma sessão de mentoria
  th: สรุปการคุยกับพี่เลี้ยง
  id: Merangkum sesi mentoring
subject: Thank you for your advice
greeting:
  text: Hello {recipient},
  cue: greet-recipient
  accepted:
    - Hi {recipient},
  distractors:
    - Mister
body:
  - text: Our conversation gave me a lot to think about.
    cue:
      vi: Nói cuộc trò chuyện cho bạn nhiều điều để suy nghĩ.
      ja: 話をして考えることがたくさんできたと伝えましょう。
      es: Diga que la conversación le dio mucho en qué pensar.
      pt: Diga que a conversa deu muito em que pensar.
      th: บอกว่าการสนทนาทำให้คุณมีเรื่องให้คิดมากมาย
      id: Katakan percakapan itu memberi Anda banyak bahan renungan.
    accepted:
      - Our talk gave me a lot to think about.
    distractors:
      - thinking
  - text: You encouraged me to build relationships outside my department.
    cue:
      vi: Nhắc lại họ khuyến khích bạn xây dựng quan hệ ngoài phòng ban mình.
      ja: 部署の外で人間関係を築くよう勧められたことに触れましょう。
      es: Diga que le animó a crear relaciones fuera de su departamento.
      pt: Diga que ele incentivou você a criar relações fora do seu departamento.
      th: ทวนว่าเขาสนับสนุนให้คุณสร้างความสัมพันธ์นอกแผนก
      id: Katakan ia mendorong Anda membangun hubungan di luar departemen Anda.
    accepted:
      - You encouraged me to make connections outside my department.
    distractors:
      - building
  - text: Following your advice, I have invited {colleague} to lunch.
    cue:
      vi: Nói theo lời khuyên của họ, bạn đã mời đồng nghiệp ăn trưa.
      ja: 助言に従って同僚を昼食に誘ったと伝えましょう。
      es: Diga que, siguiendo su consejo, ha invitado a su colega a almorzar.
      pt: Diga que, seguindo o conselho, convidou seu colega para almoçar.
      th: บอกว่าตามคำแนะนำ คุณได้ชวนเพื่อนร่วมงานไปกินมื้อเที่ยงแล้ว
      id: Katakan mengikuti sarannya, Anda telah mengundang rekan Anda makan siang.
    accepted:
      - I have invited {colleague} to lunch, following your advice.
    distractors:
      - advise
  - text: I'll tell you how it went on {new_date}.
    new_paragraph: true
    cue:
      vi: Nói vào ngày hẹn tới bạn sẽ kể mọi việc diễn ra thế nào.
      ja: 次回の日にどうだったか話すと伝えましょう。
      es: Diga que en la próxima fecha le contará cómo le fue.
      pt: Diga que na próxima data contará como foi.
      th: บอกว่าจะเล่าให้ฟังในนัดครั้งถัดไปว่าเป็นอย่างไร
      id: Katakan Anda akan menceritakan hasilnya pada tanggal berikutnya.
    accepted:
      - On {new_date}, I'll tell you how it went.
      - I'll tell you on {new_date} how it went.
    distractors:
      - gone
sign_off:
  text: Kind regards,
  cue: close-warm
  accepted:
    - Warm regards,
    - Best regards,
  distractors:
    - Kindly
