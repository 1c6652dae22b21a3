category: client
title:
  en: Contact a possible client
  vi: Liên hệ khách hàng tiềm năng
  ja: 見込み客に初めて連絡する
  es: Contactar a un posible cliente
  pt: Contatar um cliente em potencial
  th: ติดต่อว่าที่ลูกค้าครั้งแรก
  id: Menghubungi calon klien
subject: An idea for {client_company}
greeting:
  text: Dear {client},
  cue: greet-client-formal
  accepted:
    - Hello {client},
  distractors:
    - Dears
body:
  - text: I read that {client_company} is expanding into {city}.
    cue:
      vi: Nói bạn đọc được tin công ty họ đang mở rộng sang thành phố đó.
      ja: 先方がその都市へ進出すると読んだと伝えましょう。
      es: Diga que leyó que su empresa se está expandiendo a esa ciudad.
      pt: Diga que leu que a empresa dele está se expandindo para essa cidade.
      th: บอกว่าได้อ่านข่าวว่าบริษัทของเขากำลังขยายไปเมืองนั้น
      id: Katakan Anda membaca bahwa perusahaannya sedang berekspansi ke kota itu.
    accepted:
      - I read {client_company} is expanding into {city}.
    distractors:
      - expand
  - text: At {company}, we help growing businesses control their costs.
    cue:
      vi: Nói công ty bạn giúp các doanh nghiệp đang phát triển kiểm soát chi phí.
      ja: 自社は成長企業のコスト管理を支援していると伝えましょう。
      es: Diga que en su empresa ayudan a negocios en crecimiento a controlar sus costos.
      pt: Diga que na sua empresa vocês ajudam negócios em crescimento a controlar custos.
      th: บอกว่าบริษัทคุณช่วยธุรกิจที่กำลังเติบโตควบคุมต้นทุน
      id: Katakan perusahaan Anda membantu bisnis yang sedang tumbuh mengendalikan biaya.
    accepted:
      - We help growing businesses control their costs at {company}.
      - We at {company} help growing businesses control their costs.
    distractors:
      - controlling
  - text: One similar client cut its spending by {percent}.
    cue:
      vi: Cho biết một khách hàng tương tự đã giảm chi tiêu bao nhiêu phần trăm.
      ja: 似た顧客の一社が支出を何％削減したか伝えましょう。
      es: Diga en qué porcentaje redujo sus gastos un cliente similar.
      pt: Diga em que porcentagem um cliente parecido cortou os gastos.
      th: บอกว่าลูกค้าที่คล้ายกันรายหนึ่งลดค่าใช้จ่ายได้กี่เปอร์เซ็นต์
      id: Sebutkan berapa persen satu klien serupa memangkas pengeluarannya.
    accepted:
      - One similar client reduced its spending by {percent}.
      - One similar client cut spending by {percent}.
    distractors:
      - it's
  - text: Would you be open to a short call next week?
    new_paragraph: true
    cue:
      vi: Hỏi họ có sẵn lòng nhận một cuộc gọi ngắn vào tuần tới không.
      ja: 来週、短い電話に応じてもらえるか尋ねましょう。
      es: Pregunte si estaría abierto a una llamada breve la próxima semana.
      pt: Pergunte se ele estaria aberto a uma ligação rápida na semana que vem.
      th: ถามว่าสะดวกจะคุยโทรศัพท์สั้น ๆ สัปดาห์หน้าไหม
      id: Tanyakan apakah ia terbuka untuk panggilan singkat minggu depan.
    accepted:
      - Next week, would you be open to a short call?
    distractors:
      - opened
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
