category: recap
title:
  en: Share conference takeaways
  vi: Chia sẻ điều học được ở hội nghị
  ja: カンファレンスの学びを共有する
  es: Compartir lo aprendido en un congreso
  pt: Compartilhar aprendizados de um congresso
  th: แบ่งปันสิ่งที่ได้จากงานสัมมนา
  id: Berbagi hasil konferensi
subject: What I learned at {event}
greeting:
  text: Hi team,
  cue: greet-team
  accepted:
    - Hello team,
  distractors:
    - staffs
body:
  - text: I just got back from {event} in {city}.
    cue:
      vi: Nói bạn vừa trở về từ sự kiện ở thành phố đó.
      ja: その都市でのイベントから戻ったばかりだと伝えましょう。
      es: Diga que acaba de volver del evento en esa ciudad.
      pt: Diga que acabou de voltar do evento nessa cidade.
      th: บอกว่าคุณเพิ่งกลับจากงานที่เมืองนั้น
      id: Katakan Anda baru saja kembali dari acara di kota itu.
    accepted:
      - I just returned from {event} in {city}.
    distractors:
      - to
  - text: The most interesting talk was about {topic}.
    cue:
      vi: Cho biết bài nói thú vị nhất là về chủ đề gì.
      ja: 一番興味深かった講演のテーマを伝えましょう。
      es: Diga de qué trató la charla más interesante.
      pt: Diga sobre o que foi a palestra mais interessante.
      th: บอกว่าการบรรยายที่น่าสนใจที่สุดเป็นเรื่องอะไร
      id: Sebutkan topik ceramah yang paling menarik.
    accepted:
      - The most interesting talk was on {topic}.
    distractors:
      - interested
  - text: The speaker advised testing ideas on a small scale first.
    cue:
      vi: Nói diễn giả khuyên nên thử ý tưởng ở quy mô nhỏ trước.
      ja: 講演者はまず小規模でアイデアを試すよう勧めたと伝えましょう。
      es: Diga que el ponente aconsejó probar primero las ideas a pequeña escala.
      pt: Diga que o palestrante aconselhou testar as ideias primeiro em pequena escala.
      th: บอกว่าวิทยากรแนะให้ทดลองไอเดียในขนาดเล็กก่อน
      id: Katakan pembicara menyarankan menguji ide dalam skala kecil dulu.
    accepted:
      - The speaker advised first testing ideas on a small scale.
      - The speaker advised testing ideas first on a small scale.
    distractors:
      - advice
  - text: I think we could apply this to {project}.
    cue:
      vi: Nói bạn nghĩ nhóm có thể áp dụng điều này vào dự án.
      ja: これをプロジェクトに応用できると思うと伝えましょう。
      es: Diga que cree que podrían aplicar esto al proyecto.
      pt: Diga que acha que vocês poderiam aplicar isso ao projeto.
      th: บอกว่าคุณคิดว่าเรานำสิ่งนี้มาใช้กับโครงการได้
      id: Katakan menurut Anda kita bisa menerapkan ini pada proyek.
    accepted:
      - I think that we could apply this to {project}.
    distractors:
      - applying
  - text: I'll share more at lunch on {date}.
    new_paragraph: true
    cue:
      vi: Nói bạn sẽ chia sẻ thêm trong bữa trưa ngày đó.
      ja: その日の昼食時にもっと詳しく話すと伝えましょう。
      es: Diga que compartirá más en el almuerzo de esa fecha.
      pt: Diga que contará mais no almoço dessa data.
      th: บอกว่าจะเล่าเพิ่มตอนมื้อเที่ยงวันนั้น
      id: Katakan Anda akan berbagi lebih banyak saat makan siang tanggal itu.
    accepted:
      - At lunch on {date}, I'll share more.
      - I'll share more on {date} at lunch.
    distractors:
      - sharing
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
