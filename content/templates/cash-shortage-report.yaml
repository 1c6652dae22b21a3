category: report
title:
  en: Report a cash shortage
  vi: Báo thiếu tiền trong két
  ja: レジの現金不足を報告する
  es: Informar un faltante de caja
  pt: Relatar falta de dinheiro no caixa
  th: รายงานเงินในลิ้นชักขาด
  id: Melaporkan selisih kas
subject: Cash register short on {date}
greeting:
  text: Hi {manager},
  cue: greet-manager
  accepted:
    - Hello {manager},
  distractors:
    - Mister
body:
  - text: I closed the cash register at {time}.
    cue:
      vi: Cho biết bạn đã chốt két lúc mấy giờ.
      ja: 何時にレジを締めたか伝えましょう。
      es: Diga a qué hora cerró la caja registradora.
      pt: Diga a que horas fechou o caixa.
      th: บอกว่าคุณปิดเครื่องเก็บเงินกี่โมง
      id: Sebutkan jam berapa Anda menutup mesin kasir.
    accepted:
      - At {time}, I closed the cash register.
    distractors:
      - close
  - text: The cash was short by {amount}.
    cue:
      vi: Cho biết tiền mặt bị thiếu bao nhiêu.
      ja: 現金がいくら不足していたか伝えましょう。
      es: Diga cuánto efectivo faltaba.
      pt: Diga quanto dinheiro estava faltando.
      th: บอกว่าเงินสดขาดไปเท่าไร
      id: Sebutkan berapa kekurangan uang tunainya.
    accepted:
      - The cash was {amount} short.
    distractors:
      - were
  - text: '{colleague} counted it again and got the same result.'
    cue:
      vi: Nói đồng nghiệp đã đếm lại và ra cùng kết quả.
      ja: 同僚が数え直しても同じ結果だったと伝えましょう。
      es: Diga que su colega lo contó de nuevo y obtuvo el mismo resultado.
      pt: Diga que seu colega contou de novo e obteve o mesmo resultado.
      th: บอกว่าเพื่อนร่วมงานนับอีกครั้งและได้ผลเท่าเดิม
      id: Katakan rekan Anda menghitungnya lagi dan hasilnya sama.
    accepted:
      - '{colleague} recounted it and got the same result.'
    distractors:
      - get
  - text: Maybe we gave someone the wrong change.
    cue:
      vi: Nói có lẽ mình đã trả nhầm tiền thừa cho ai đó.
      ja: 誰かにおつりを間違えて渡したのかもしれないと伝えましょう。
      es: Diga que tal vez le dieron mal el cambio a alguien.
      pt: Diga que talvez vocês tenham dado o troco errado a alguém.
      th: บอกว่าบางทีเราอาจทอนเงินผิดให้ใครสักคน
      id: Katakan mungkin kalian memberi seseorang kembalian yang salah.
    accepted:
      - Perhaps we gave someone the wrong change.
      - Maybe we gave the wrong change to someone.
    distractors:
      - changes
  - text: What should I do next?
    new_paragraph: true
    cue:
      vi: Hỏi tiếp theo bạn nên làm gì.
      ja: 次に何をすべきか尋ねましょう。
      es: Pregunte qué debe hacer ahora.
      pt: Pergunte o que deve fazer em seguida.
      th: ถามว่าคุณควรทำอะไรต่อ
      id: Tanyakan apa yang harus Anda lakukan selanjutnya.
    accepted:
      - What do I do next?
    distractors:
      - to
sign_off:
  text: Thank you,
  cue: close-thank-you
  accepted:
    - Thanks,
    - Many thanks,
  distractors:
    - your
