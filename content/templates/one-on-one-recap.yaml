category: recap
title:
  en: Recap a one-on-one
  vi: Tóm tắt buổi trao đổi riêng
  ja: 1対1の面談をまとめる
  es: Resumir una reunión individual
  pt: Resumir uma conversa individual
  th: สรุปการคุยตัวต่อตัว
  id: Merangkum pertemuan empat mata
subject: Notes from our one-on-one
greeting:
  text: Hi {manager},
  cue: greet-manager
  accepted:
    - Hello {manager},
  distractors:
    - Mister
body:
  - text: Thanks for talking with me today.
    cue:
      vi: Cảm ơn quản lý đã trò chuyện với bạn hôm nay.
      ja: 今日話をしてくれたお礼を言いましょう。
      es: Dé las gracias por hablar con usted hoy.
      pt: Agradeça por conversar com você hoje.
      th: ขอบคุณที่คุยกับคุณวันนี้
      id: Ucapkan terima kasih karena telah berbicara dengan Anda hari ini.
    accepted:
      - Thank you for speaking with me today.
    distractors:
      - talk
  - text: You asked me to focus on {project}.
    cue:
      vi: Nhắc lại rằng quản lý đề nghị bạn tập trung vào dự án.
      ja: そのプロジェクトに集中するよう頼まれたことを確認しましょう。
      es: Diga que le pidió concentrarse en el proyecto.
      pt: Diga que ele pediu que você se concentrasse no projeto.
      th: ทวนว่าหัวหน้าขอให้คุณมุ่งที่โครงการนั้น
      id: Katakan atasan meminta Anda fokus pada proyek itu.
    accepted:
      - You told me to focus on {project}.
    distractors:
      - focusing
  - text: I will ask for help earlier next time.
    cue:
      vi: Nói lần sau bạn sẽ nhờ giúp sớm hơn.
      ja: 次回はもっと早く助けを求めると伝えましょう。
      es: Diga que la próxima vez pedirá ayuda antes.
      pt: Diga que da próxima vez pedirá ajuda mais cedo.
      th: บอกว่าครั้งหน้าจะขอความช่วยเหลือเร็วขึ้น
      id: Katakan lain kali Anda akan meminta bantuan lebih awal.
    accepted:
      - Next time, I will ask for help earlier.
    distractors:
      - more
  - text: You will look for a course on {topic} for me.
    cue:
      vi: Nhắc lại rằng quản lý sẽ tìm cho bạn một khóa học về chủ đề đó.
      ja: 上司がその分野の講座を探してくれることを確認しましょう。
      es: Diga que su jefe le buscará un curso sobre ese tema.
      pt: Diga que ele procurará um curso sobre esse tema para você.
      th: ทวนว่าหัวหน้าจะหาหลักสูตรเรื่องนั้นให้คุณ
      id: Katakan atasan akan mencarikan Anda kursus tentang topik itu.
    accepted:
      - You will look for a course for me on {topic}.
    distractors:
      - looking
  - text: Did I understand everything correctly?
    new_paragraph: true
    cue:
      vi: Hỏi bạn đã hiểu đúng mọi điều chưa.
      ja: すべて正しく理解できていたか尋ねましょう。
      es: Pregunte si entendió todo correctamente.
      pt: Pergunte se você entendeu tudo corretamente.
      th: ถามว่าคุณเข้าใจทุกอย่างถูกต้องไหม
      id: Tanyakan apakah Anda memahami semuanya dengan benar.
    accepted:
      - Have I understood everything correctly?
      - Did I correctly understand everything?
    distractors:
      - understood
sign_off:
  text: Many thanks,
  cue: close-thanks
  accepted:
    - Thanks,
    - Thank you,
  distractors:
    - thank
