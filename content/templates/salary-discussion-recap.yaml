category: recap
title:
  en: Recap a salary discussion
  vi: Tóm tắt buổi trao đổi về lương
  ja: 給与の面談をまとめる
  es: Resumir una conversación salarial
  pt: Resumir uma conversa sobre salário
  th: สรุปการคุยเรื่องเงินเดือน
  id: Merangkum pembicaraan gaji
subject: Our salary discussion on {date}
greeting:
  text: Dear {manager},
  cue: greet-manager-formal
  accepted:
    - Hello {manager},
  distractors:
    - Dears
body:
  - text: Thank you for being willing to discuss my salary.
    cue:
      vi: Cảm ơn quản lý đã sẵn lòng bàn về lương của bạn.
      ja: 給与の話に応じてくれたことに感謝しましょう。
      es: Agradezca su disposición a hablar de su sueldo.
      pt: Agradeça pela disposição de discutir seu salário.
      th: ขอบคุณที่ยินดีหารือเรื่องเงินเดือนของคุณ
      id: Ucapkan terima kasih atas kesediaannya membahas gaji Anda.
    accepted:
      - Thanks for being willing to talk about my salary.
    distractors:
      - be
  - text: I explained that my responsibilities have grown considerably.
    cue:
      vi: Nhắc lại bạn đã giải thích trách nhiệm của mình tăng đáng kể.
      ja: 責任が大幅に増えたと説明したことを確認しましょう。
      es: Diga que explicó que sus responsabilidades han crecido considerablemente.
      pt: Diga que explicou que suas responsabilidades cresceram consideravelmente.
      th: ทวนว่าคุณอธิบายว่าความรับผิดชอบเพิ่มขึ้นมาก
      id: Katakan Anda menjelaskan bahwa tanggung jawab Anda bertambah cukup besar.
    accepted:
      - I explained my responsibilities have grown considerably.
      - I explained that my responsibilities have considerably grown.
    distractors:
      - considerable
  - text: You agreed to recommend a raise of {percent}.
    cue:
      vi: Nhắc lại quản lý đã đồng ý đề xuất tăng lương theo tỷ lệ đó.
      ja: その割合の昇給を推薦すると同意してもらったことを確認しましょう。
      es: Diga que aceptó recomendar un aumento de ese porcentaje.
      pt: Diga que ele concordou em recomendar um aumento dessa porcentagem.
      th: ทวนว่าหัวหน้าตกลงจะเสนอขึ้นเงินเดือนตามเปอร์เซ็นต์นั้น
      id: Katakan atasan setuju merekomendasikan kenaikan sekian persen.
    accepted:
      - You agreed to recommend an increase of {percent}.
    distractors:
      - recommending
  - text: If approved, it would apply from {month} onward.
    cue:
      vi: Nói nếu được duyệt, mức đó sẽ áp dụng từ tháng đó trở đi.
      ja: 承認されればその月以降に適用されると伝えましょう。
      es: Diga que, de aprobarse, se aplicaría de ese mes en adelante.
      pt: Diga que, se aprovado, valeria desse mês em diante.
      th: บอกว่าหากอนุมัติ จะมีผลตั้งแต่เดือนนั้นเป็นต้นไป
      id: Katakan jika disetujui, itu akan berlaku mulai bulan tersebut dan seterusnya.
    accepted:
      - It would apply from {month} onward if approved.
    distractors:
      - approving
  - text: I look forward to hearing the outcome.
    new_paragraph: true
    cue:
      vi: Nói bạn mong được biết kết quả.
      ja: 結果を聞くのを楽しみにしていると伝えましょう。
      es: Diga que espera con interés conocer el resultado.
      pt: Diga que aguarda com expectativa saber o resultado.
      th: บอกว่าคุณรอฟังผล
      id: Katakan Anda menantikan kabar hasilnya.
    accepted:
      - I am looking forward to hearing the outcome.
    distractors:
      - hear
sign_off:
  text: Kind regards,
  cue: close-warm
  accepted:
    - Warm regards,
    - Best regards,
  distractors:
    - Kindly
