category: leave
title:
  en: Ask for a day to recover from stress
  vi: Xin nghỉ để giảm căng thẳng
  ja: ストレス回復のために休む
  es: Pedir un día por estrés
  pt: Pedir um dia por estresse
  th: ขอลาพักจากความเครียด
  id: Meminta libur untuk pulih dari stres
subject: Taking a day to rest
greeting:
  text: Hi {manager},
  cue: greet-manager
  accepted:
    - Hello {manager},
  distractors:
    - Mister
body:
  - text: I have been under a lot of pressure recently.
    cue:
      vi: Nói gần đây bạn chịu rất nhiều áp lực.
      ja: 最近大きなプレッシャーを受けていると伝えましょう。
      es: Diga que ha estado bajo mucha presión recientemente.
      pt: Diga que tem estado sob muita pressão recentemente.
      th: บอกว่าช่วงนี้คุณอยู่ภายใต้ความกดดันมาก
      id: Katakan belakangan ini Anda mengalami banyak tekanan.
    accepted:
      - Recently, I have been under a lot of pressure.
      - I have recently been under a lot of pressure.
    distractors:
      - below
  - text: It is starting to affect my concentration.
    cue:
      vi: Nói điều đó bắt đầu ảnh hưởng đến sự tập trung của bạn.
      ja: それが集中力に影響し始めていると伝えましょう。
      es: Diga que eso está empezando a afectar su concentración.
      pt: Diga que isso está começando a afetar sua concentração.
      th: บอกว่าเรื่องนี้เริ่มส่งผลต่อสมาธิของคุณ
      id: Katakan hal itu mulai memengaruhi konsentrasi Anda.
    accepted:
      - It is beginning to affect my concentration.
    distractors:
      - effect
  - text: I'd like to take {date} off to recharge.
    cue:
      vi: Nói bạn muốn nghỉ ngày đó để lấy lại sức.
      ja: 英気を養うためにその日は休みたいと伝えましょう。
      es: Diga que quisiera tomarse libre esa fecha para recargar energías.
      pt: Diga que gostaria de folgar nessa data para recarregar as energias.
      th: บอกว่าอยากหยุดวันนั้นเพื่อเติมพลัง
      id: Katakan Anda ingin libur pada tanggal itu untuk memulihkan tenaga.
    accepted:
      - I'd like to take off {date} to recharge.
      - To recharge, I'd like to take {date} off.
    distractors:
      - recharging
  - text: When I'm back, could we talk about my workload?
    new_paragraph: true
    cue:
      vi: Hỏi khi bạn trở lại, hai bên có thể nói về khối lượng công việc không.
      ja: 戻ったら仕事量について話せるか尋ねましょう。
      es: Pregunte si, cuando vuelva, podrían hablar de su carga de trabajo.
      pt: Pergunte se, quando voltar, poderiam falar sobre sua carga de trabalho.
      th: ถามว่าเมื่อกลับมาแล้วจะคุยเรื่องปริมาณงานกันได้ไหม
      id: Tanyakan apakah setelah Anda kembali kalian bisa membicarakan beban kerja Anda.
    accepted:
      - Could we talk about my workload when I'm back?
    distractors:
      - talking
sign_off:
  text: Kind regards,
  cue: close-warm
  accepted:
    - Warm regards,
    - Best regards,
  distractors:
    - Kindly
