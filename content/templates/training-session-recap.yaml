category: recap
title:
  en: Recap a training session
  vi: Tóm tắt buổi đào tạo
  ja: 研修をまとめる
  es: Resumir una capacitación
  pt: Resumir um treinamento
  th: สรุปการอบรม
  id: Merangkum sesi pelatihan
subject: Today's training on {topic}
greeting:
  text: Hello everyone,
  cue: greet-everyone
  accepted:
    - Hi everyone,
  distractors:
    - everyones
body:
  - text: Thank you for coming to the training on {topic}.
    cue:
      vi: Cảm ơn mọi người đã đến buổi đào tạo về chủ đề đó.
      ja: そのテーマの研修に来てくれたお礼を言いましょう。
      es: Agradezca que asistieran a la capacitación sobre ese tema.
      pt: Agradeça por virem ao treinamento sobre esse tema.
      th: ขอบคุณที่มาร่วมอบรมเรื่องนั้น
      id: Ucapkan terima kasih karena datang ke pelatihan tentang topik itu.
    accepted:
      - Thanks for attending the training on {topic}.
      - Thank you for coming to the {topic} training.
    distractors:
      - come
  - text: We learned the basic rules and practiced in pairs.
    cue:
      vi: Nói mọi người đã học các quy tắc cơ bản và luyện tập theo cặp.
      ja: 基本ルールを学び、ペアで練習したと伝えましょう。
      es: Diga que aprendieron las reglas básicas y practicaron en parejas.
      pt: Diga que vocês aprenderam as regras básicas e praticaram em duplas.
      th: บอกว่าเราเรียนกฎพื้นฐานและฝึกเป็นคู่
      id: Katakan kita mempelajari aturan dasar dan berlatih berpasangan.
    accepted:
      - We learned the basic rules and practiced with a partner.
    distractors:
      - pair
  - text: You can find the slides in our team folder.
    cue:
      vi: Nói có thể tìm thấy bài trình chiếu trong thư mục của nhóm.
      ja: スライドはチームのフォルダーにあると伝えましょう。
      es: Diga que pueden encontrar las diapositivas en la carpeta del equipo.
      pt: Diga que eles podem achar os slides na pasta da equipe.
      th: บอกว่าหาสไลด์ได้ในโฟลเดอร์ของทีม
      id: Katakan slide bisa ditemukan di folder tim kita.
    accepted:
      - In our team folder, you can find the slides.
    distractors:
      - finding
  - text: Your homework is a short quiz, due on {deadline}.
    new_paragraph: true
    cue:
      vi: Nói bài về nhà là một bài kiểm tra ngắn, nộp vào hạn đó.
      ja: 宿題は短い小テストで、その日が期限だと伝えましょう。
      es: Diga que la tarea es un cuestionario corto, para la fecha límite.
      pt: Diga que a lição de casa é um teste curto, para a data limite.
      th: บอกว่าการบ้านคือแบบทดสอบสั้น ๆ ส่งในวันครบกำหนด
      id: Katakan PR-nya adalah kuis singkat, dikumpulkan pada tenggat itu.
    accepted:
      - Your homework is a short quiz that is due on {deadline}.
    distractors:
      - homeworks
sign_off:
  text: Many thanks,
  cue: close-thanks
  accepted:
    - Thanks,
    - Thank you,
  distractors:
    - thank
