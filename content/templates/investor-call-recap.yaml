category: recap
title:
  en: Recap an investor call
  vi: Tóm tắt cuộc gọi với nhà đầu tư
  ja: 投資家との電話会議をまとめる
  es: Resumir una llamada con inversionistas
  pt: Resumir uma ligação com investidores
  th: สรุปการคุยกับนักลงทุน
  id: Merangkum panggilan dengan investor
subject: Investor call on {date}
greeting:
  text: Hi {manager},
  cue: greet-manager
  accepted:
    - Hello {manager},
  distractors:
    - Mister
body:
  - text: Overall, the investors responded positively to our pitch.
    cue:
      vi: Nói nhìn chung các nhà đầu tư phản hồi tích cực với bài giới thiệu.
      ja: 全体として投資家は提案に好意的な反応だったと伝えましょう。
      es: Diga que, en general, los inversionistas respondieron positivamente a la presentación.
      pt: Diga que, no geral, os investidores reagiram positivamente à apresentação.
      th: บอกว่าโดยรวมนักลงทุนตอบรับการนำเสนอของเราในเชิงบวก
      id: Katakan secara umum, investor menanggapi presentasi kita dengan positif.
    accepted:
      - The investors responded positively to our pitch overall.
    distractors:
      - positive
  - text: They wanted to know when we would become profitable.
    cue:
      vi: Nói họ muốn biết khi nào công ty sẽ có lãi.
      ja: いつ黒字になるのかを知りたがっていたと伝えましょう。
      es: Diga que querían saber cuándo serían rentables.
      pt: Diga que eles queriam saber quando vocês se tornariam lucrativos.
      th: บอกว่าพวกเขาอยากรู้ว่าเราจะมีกำไรเมื่อไร
      id: Katakan mereka ingin tahu kapan kita akan menghasilkan laba.
    accepted:
      - They asked when we would become profitable.
    distractors:
      - profit
  - text: They also questioned whether we could compete with {competitor}.
    cue:
      vi: Nói họ cũng nghi ngại liệu công ty có cạnh tranh nổi với đối thủ không.
      ja: 競合と渡り合えるのかも疑問視していたと伝えましょう。
      es: Diga que también cuestionaron si podrían competir con el competidor.
      pt: Diga que eles também questionaram se vocês conseguiriam competir com o concorrente.
      th: บอกว่าพวกเขายังตั้งคำถามว่าเราจะแข่งกับคู่แข่งได้หรือไม่
      id: Katakan mereka juga mempertanyakan apakah kita bisa bersaing dengan pesaing itu.
    accepted:
      - They also asked whether we could compete with {competitor}.
      - Also, they questioned whether we could compete with {competitor}.
    distractors:
      - weather
  - text: They may invest up to {amount}, subject to further checks.
    cue:
      vi: Nói họ có thể đầu tư tối đa số tiền đó, tùy kết quả thẩm định thêm.
      ja: 追加の調査を条件に、最大でその金額を出資する可能性があると伝えましょう。
      es: Diga que podrían invertir hasta ese monto, sujeto a más verificaciones.
      pt: Diga que eles podem investir até esse valor, sujeito a mais verificações.
      th: บอกว่าพวกเขาอาจลงทุนสูงสุดจำนวนนั้น โดยขึ้นกับการตรวจสอบเพิ่มเติม
      id: Katakan mereka mungkin berinvestasi hingga sejumlah itu, bergantung pada pemeriksaan lanjutan.
    accepted:
      - Subject to further checks, they may invest up to {amount}.
    distractors:
      - investment
  - text: We owe them our financial statements by {deadline}.
    new_paragraph: true
    cue:
      vi: Nói bên mình còn phải gửi họ báo cáo tài chính trước hạn.
      ja: 期限までに財務諸表を先方へ渡す義務があると伝えましょう。
      es: Diga que les deben sus estados financieros para la fecha límite.
      pt: Diga que vocês devem a eles as demonstrações financeiras até o prazo.
      th: บอกว่าเรายังค้างส่งงบการเงินให้พวกเขาภายในกำหนด
      id: Katakan kita masih harus menyerahkan laporan keuangan kepada mereka paling lambat pada tenggat.
    accepted:
      - By {deadline}, we must send them our financial statements.
    distractors:
      - own
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
