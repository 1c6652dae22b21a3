category: report
title:
  en: Explain a missed target
  vi: Giải thích việc không đạt chỉ tiêu
  ja: 目標未達を説明する
  es: Explicar una meta no alcanzada
  pt: Explicar uma meta não atingida
  th: ชี้แจงเมื่อทำไม่ถึงเป้า
  id: Menjelaskan target yang meleset
subject: Our results for {month}
greeting:
  text: Dear {manager},
  cue: greet-manager-formal
  accepted:
    - Hello {manager},
  distractors:
    - Dears
body:
  - text: We fell short of our {month} target by {percent}.
    cue:
      vi: Cho biết nhóm hụt chỉ tiêu tháng đó bao nhiêu phần trăm.
      ja: その月の目標に何％届かなかったか伝えましょう。
      es: Diga en qué porcentaje quedaron por debajo de la meta de ese mes.
      pt: Diga em que porcentagem ficaram abaixo da meta desse mês.
      th: บอกว่าเราทำได้ต่ำกว่าเป้าของเดือนนั้นกี่เปอร์เซ็นต์
      id: Sebutkan berapa persen kalian kurang dari target bulan itu.
    accepted:
      - We missed our {month} target by {percent}.
      - We fell {percent} short of our {month} target.
    distractors:
      - felt
  - text: This was largely because {client_company} postponed a major order.
    cue:
      vi: Giải thích phần lớn là vì công ty khách hoãn một đơn lớn.
      ja: 主に顧客企業が大口注文を延期したためだと説明しましょう。
      es: Explique que se debió en gran parte a que la empresa cliente pospuso un pedido importante.
      pt: Explique que isso ocorreu em grande parte porque a empresa cliente adiou um pedido grande.
      th: อธิบายว่าส่วนใหญ่เป็นเพราะบริษัทลูกค้าเลื่อนคำสั่งซื้อรายใหญ่
      id: Jelaskan bahwa ini terutama karena perusahaan klien menunda pesanan besar.
    accepted:
      - This was mainly because {client_company} postponed a major order.
    distractors:
      - large
  - text: In hindsight, we relied too heavily on one account.
    cue:
      vi: Nói nhìn lại, nhóm đã dựa quá nhiều vào một khách hàng.
      ja: 振り返れば、1社の取引先に頼りすぎていたと伝えましょう。
      es: Diga que, en retrospectiva, dependieron demasiado de una sola cuenta.
      pt: Diga que, olhando para trás, vocês dependeram demais de uma só conta.
      th: บอกว่าเมื่อมองย้อนไป เราพึ่งลูกค้ารายเดียวมากเกินไป
      id: Katakan jika ditilik kembali, kalian terlalu bergantung pada satu akun.
    accepted:
      - We relied too heavily on one account, in hindsight.
    distractors:
      - heavy
  - text: We are now approaching {number} smaller prospects.
    new_paragraph: true
    cue:
      vi: Cho biết hiện nhóm đang tiếp cận bao nhiêu khách tiềm năng nhỏ hơn.
      ja: 現在、より小規模な見込み客何社に働きかけているか伝えましょう。
      es: Diga a cuántos prospectos más pequeños se están acercando ahora.
      pt: Diga quantos clientes potenciais menores vocês estão abordando agora.
      th: บอกว่าตอนนี้เรากำลังเข้าหาผู้มุ่งหวังรายเล็กกว่ากี่ราย
      id: Sebutkan berapa prospek lebih kecil yang kini sedang kalian dekati.
    accepted:
      - Now we are approaching {number} smaller prospects.
      - We are approaching {number} smaller prospects now.
    distractors:
      - approach
  - text: I am confident that we can close the gap.
    cue:
      vi: Nói bạn tin rằng nhóm có thể bù được phần hụt.
      ja: 差を埋められると確信していると伝えましょう。
      es: Diga que confía en que pueden cerrar la brecha.
      pt: Diga que está confiante de que vocês podem fechar a diferença.
      th: บอกว่าคุณมั่นใจว่าเราปิดส่วนต่างได้
      id: Katakan Anda yakin kalian bisa menutup selisihnya.
    accepted:
      - I am confident we can close the gap.
    distractors:
      - confidence
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
