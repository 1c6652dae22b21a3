category: recap
title:
  en: Recap your performance review
  vi: Tóm tắt buổi đánh giá hiệu suất
  ja: 人事評価の面談をまとめる
  es: Resumir su evaluación de desempeño
  pt: Resumir sua avaliação de desempenho
  th: สรุปการประเมินผลงาน
  id: Merangkum penilaian kinerja Anda
subject: Summary of my performance review
greeting:
  text: Dear {manager},
  cue: greet-manager-formal
  accepted:
    - Hello {manager},
  distractors:
    - Dears
body:
  - text: I appreciated your constructive feedback during my review.
    cue:
      vi: Nói bạn trân trọng góp ý xây dựng của quản lý trong buổi đánh giá.
      ja: 評価面談での建設的なフィードバックがありがたかったと伝えましょう。
      es: Diga que apreció sus comentarios constructivos durante su evaluación.
      pt: Diga que apreciou o feedback construtivo durante sua avaliação.
      th: บอกว่าขอบคุณสำหรับข้อเสนอแนะเชิงสร้างสรรค์ระหว่างการประเมิน
      id: Katakan Anda menghargai masukan membangunnya selama penilaian Anda.
    accepted:
      - During my review, I appreciated your constructive feedback.
    distractors:
      - feedbacks
  - text: I was glad that my work on {project} was recognized.
    cue:
      vi: Nói bạn vui vì công sức của mình trong dự án được ghi nhận.
      ja: プロジェクトでの仕事が認められてうれしかったと伝えましょう。
      es: Diga que le alegró que se reconociera su trabajo en el proyecto.
      pt: Diga que ficou feliz por seu trabalho no projeto ter sido reconhecido.
      th: บอกว่าดีใจที่ผลงานในโครงการได้รับการยอมรับ
      id: Katakan Anda senang kerja Anda di proyek itu diakui.
    accepted:
      - I was glad my work on {project} was recognized.
    distractors:
      - recognize
  - text: We identified public speaking as an area for improvement.
    cue:
      vi: Nói hai bên xác định nói trước đám đông là điểm cần cải thiện.
      ja: 人前で話すことを改善点として挙げたと伝えましょう。
      es: Diga que identificaron hablar en público como un área de mejora.
      pt: Diga que vocês identificaram falar em público como um ponto a melhorar.
      th: บอกว่าเราเห็นว่าการพูดต่อหน้าคนเป็นด้านที่ควรพัฒนา
      id: Katakan kalian menetapkan berbicara di depan umum sebagai bidang yang perlu ditingkatkan.
    accepted:
      - We identified public speaking as an area to improve.
    distractors:
      - improve
  - text: To build confidence, I will present at our monthly meetings.
    cue:
      vi: Nói để thêm tự tin, bạn sẽ thuyết trình ở các cuộc họp tháng.
      ja: 自信をつけるため月例会議で発表すると伝えましょう。
      es: Diga que, para ganar confianza, presentará en las reuniones mensuales.
      pt: Diga que, para ganhar confiança, apresentará nas reuniões mensais.
      th: บอกว่าเพื่อสร้างความมั่นใจ คุณจะนำเสนอในการประชุมรายเดือน
      id: Katakan untuk membangun percaya diri, Anda akan presentasi di rapat bulanan.
    accepted:
      - I will present at our monthly meetings to build confidence.
    distractors:
      - confident
  - text: We will assess my progress in {month}.
    new_paragraph: true
    cue:
      vi: Nói hai bên sẽ đánh giá tiến bộ của bạn vào tháng đó.
      ja: その月に進歩の度合いを一緒に評価すると伝えましょう。
      es: Diga que evaluarán su progreso en ese mes.
      pt: Diga que vocês avaliarão seu progresso nesse mês.
      th: บอกว่าเราจะประเมินความก้าวหน้าของคุณในเดือนนั้น
      id: Katakan kalian akan menilai kemajuan Anda pada bulan itu.
    accepted:
      - In {month}, we will assess my progress.
    distractors:
      - progresses
sign_off:
  text: Kind regards,
  cue: close-warm
  accepted:
    - Warm regards,
    - Best regards,
  distractors:
    - Kindly
