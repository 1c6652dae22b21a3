category: leave
title:
  en: Thank a colleague for covering
  vi: Cảm ơn đồng nghiệp đã làm thay
  ja: 代わってくれた同僚にお礼を言う
  es: Agradecer a quien le cubrió
  pt: Agradecer a quem cobriu você
  th: ขอบคุณที่ทำงานแทน
  id: Berterima kasih karena digantikan
subject: Thanks for covering for me
greeting:
  text: Hi {colleague},
  cue: greet-colleague
  accepted:
    - Hello {colleague},
  distractors:
    - Friend
body:
  - text: Thank you for doing my work last week.
    cue:
      vi: Cảm ơn họ đã làm phần việc của bạn tuần trước.
      ja: 先週、自分の仕事をしてくれたお礼を言いましょう。
      es: Agradezca que hiciera su trabajo la semana pasada.
      pt: Agradeça por ter feito seu trabalho na semana passada.
      th: ขอบคุณที่ทำงานของคุณให้เมื่อสัปดาห์ที่แล้ว
      id: Ucapkan terima kasih karena ia mengerjakan pekerjaan Anda minggu lalu.
    accepted:
      - Thanks for doing my work last week.
    distractors:
      - making
  - text: Your notes were very clear and helpful.
    cue:
      vi: Nói ghi chú của họ rất rõ ràng và hữu ích.
      ja: メモがとても分かりやすく役に立ったと伝えましょう。
      es: Diga que sus notas fueron muy claras y útiles.
      pt: Diga que as anotações dele foram muito claras e úteis.
      th: บอกว่าบันทึกของเขาชัดเจนและมีประโยชน์มาก
      id: Katakan catatannya sangat jelas dan membantu.
    accepted:
      - Your notes were very helpful and clear.
    distractors:
      - was
  - text: I told {manager} about your great work.
    cue:
      vi: Nói bạn đã kể với quản lý về việc họ làm rất tốt.
      ja: すばらしい仕事ぶりを上司に話したと伝えましょう。
      es: Diga que le contó al jefe sobre su gran trabajo.
      pt: Diga que contou ao gestor sobre o ótimo trabalho dele.
      th: บอกว่าคุณเล่าให้หัวหน้าฟังเรื่องผลงานที่ยอดเยี่ยมของเขา
      id: Katakan Anda memberi tahu atasan tentang kerja hebatnya.
    accepted:
      - I told {manager} about your excellent work.
    distractors:
      - said
  - text: Can I buy you lunch this week?
    new_paragraph: true
    cue:
      vi: Ngỏ ý mời họ ăn trưa trong tuần này.
      ja: 今週ランチをごちそうしてもよいか尋ねましょう。
      es: Pregunte si puede invitarle el almuerzo esta semana.
      pt: Pergunte se pode pagar um almoço para ele esta semana.
      th: ถามว่าขอเลี้ยงมื้อเที่ยงสัปดาห์นี้ได้ไหม
      id: Tanyakan apakah Anda boleh mentraktirnya makan siang minggu ini.
    accepted:
      - This week, can I buy you lunch?
    distractors:
      - pay
sign_off:
  text: Best wishes,
  cue: close-good-wishes
  accepted:
    - All the best,
  distractors:
    - wish
