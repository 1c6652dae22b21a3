category: leave
title:
  en: Announce maternity leave
  vi: Báo nghỉ thai sản
  ja: 産休を知らせる
  es: Avisar de la licencia de maternidad
  pt: Comunicar a licença-maternidade
  th: แจ้งลาคลอด
  id: Memberitahukan cuti melahirkan
subject: Maternity leave from {start_date}
greeting:
  text: Dear {manager},
  cue: greet-manager-formal
  accepted:
    - Hello {manager},
  distractors:
    - Dears
body:
  - text: I am happy to tell you that I am expecting a baby.
    cue:
      vi: Vui mừng báo rằng bạn đang mang thai.
      ja: 赤ちゃんを授かったことをうれしく報告しましょう。
      es: Diga que le alegra contarle que espera un bebé.
      pt: Diga que está feliz em contar que espera um bebê.
      th: บอกว่ายินดีที่จะแจ้งว่าคุณกำลังตั้งครรภ์
      id: Katakan Anda senang mengabarkan bahwa Anda sedang mengandung.
    accepted:
      - I am pleased to tell you that I am expecting a baby.
      - I am happy to say that I am expecting a baby.
      - I am happy to tell you I am expecting a baby.
    distractors:
      - waiting
  - text: I plan to start my maternity leave on {start_date}.
    cue:
      vi: Cho biết ngày bạn dự định bắt đầu nghỉ thai sản.
      ja: 産休に入る予定の日を伝えましょう。
      es: Diga cuándo planea empezar su licencia de maternidad.
      pt: Diga quando planeja começar a licença-maternidade.
      th: บอกวันที่วางแผนจะเริ่มลาคลอด
      id: Sebutkan kapan Anda berencana memulai cuti melahirkan.
    accepted:
      - On {start_date}, I plan to start my maternity leave.
    distractors:
      - starting
  - text: If all goes well, I will return on {return_date}.
    cue:
      vi: Nói nếu mọi việc suôn sẻ, bạn sẽ trở lại vào ngày đó.
      ja: 順調ならその日に復帰すると伝えましょう。
      es: Diga que, si todo sale bien, volverá en esa fecha.
      pt: Diga que, se tudo correr bem, voltará nessa data.
      th: บอกว่าถ้าทุกอย่างราบรื่น จะกลับมาในวันนั้น
      id: Katakan jika semua lancar, Anda akan kembali pada tanggal itu.
    accepted:
      - I will return on {return_date} if all goes well.
    distractors:
      - good
  - text: I would be glad to help train my replacement.
    new_paragraph: true
    cue:
      vi: Nói bạn sẵn lòng giúp đào tạo người thay mình.
      ja: 後任の指導を喜んで手伝うと伝えましょう。
      es: Diga que con gusto ayudaría a capacitar a su reemplazo.
      pt: Diga que teria prazer em ajudar a treinar quem a substituir.
      th: บอกว่ายินดีช่วยสอนงานคนที่มาแทน
      id: Katakan Anda bersedia membantu melatih pengganti Anda.
    accepted:
      - I would be happy to help train my replacement.
    distractors:
      - replace
sign_off:
  text: Kind regards,
  cue: close-warm
  accepted:
    - Warm regards,
    - Best regards,
  distractors:
    - Kindly
