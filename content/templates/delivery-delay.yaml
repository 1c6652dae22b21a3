category: client
title:
  en: Explain a delivery delay
  vi: Giải thích việc giao hàng chậm
  ja: 納品の遅れを説明する
  es: Explicar un retraso en la entrega
  pt: Explicar um atraso na entrega
  th: ชี้แจงการส่งของล่าช้า
  id: Menjelaskan keterlambatan pengiriman
subject: Delay to order {reference}
greeting:
  text: Dear {client},
  cue: greet-client-formal
  accepted:
    - Hello {client},
  distractors:
    - Dears
body:
  - text: I am sorry to tell you that your delivery is delayed.
    cue:
      vi: Nói bạn rất tiếc phải báo rằng việc giao hàng bị chậm.
      ja: 申し訳ないが納品が遅れていると伝えましょう。
      es: Diga que lamenta informarle que su entrega está retrasada.
      pt: Diga que lamenta informar que a entrega está atrasada.
      th: บอกว่าเสียใจที่ต้องแจ้งว่าการจัดส่งล่าช้า
      id: Katakan Anda menyesal mengabarkan bahwa pengirimannya tertunda.
    accepted:
      - I am sorry to say that your delivery is delayed.
      - I am sorry to tell you your delivery is delayed.
    distractors:
      - delay
  - text: The port was closed due to bad weather.
    cue:
      vi: Giải thích cảng đã đóng cửa do thời tiết xấu.
      ja: 悪天候のため港が閉鎖されたと説明しましょう。
      es: Explique que el puerto estuvo cerrado debido al mal tiempo.
      pt: Explique que o porto ficou fechado devido ao mau tempo.
      th: อธิบายว่าท่าเรือปิดเนื่องจากสภาพอากาศเลวร้าย
      id: Jelaskan bahwa pelabuhan ditutup akibat cuaca buruk.
    accepted:
      - Due to bad weather, the port was closed.
    distractors:
      - because
  - text: We now expect the goods to reach you by {new_date}.
    cue:
      vi: Nói hiện bên bạn dự kiến hàng đến tay họ chậm nhất vào ngày mới.
      ja: 現時点では新しい日付までに商品が届く見込みだと伝えましょう。
      es: Diga que ahora esperan que la mercancía le llegue para la nueva fecha.
      pt: Diga que agora vocês esperam que as mercadorias cheguem a ele até a nova data.
      th: บอกว่าขณะนี้คาดว่าสินค้าจะถึงมือภายในวันใหม่
      id: Katakan kini kalian memperkirakan barang sampai padanya paling lambat tanggal baru.
    accepted:
      - Now we expect the goods to reach you by {new_date}.
    distractors:
      - reaching
  - text: There will be no charge for shipping.
    new_paragraph: true
    cue:
      vi: Nói sẽ không tính phí vận chuyển.
      ja: 送料はかからないと伝えましょう。
      es: Diga que no habrá cargo por el envío.
      pt: Diga que não haverá cobrança de frete.
      th: บอกว่าจะไม่คิดค่าขนส่ง
      id: Katakan tidak akan ada biaya untuk pengiriman.
    accepted:
      - For shipping, there will be no charge.
      - There will be no shipping charge.
    distractors:
      - not
  - text: Thank you for your patience.
    cue:
      vi: Cảm ơn sự kiên nhẫn của họ.
      ja: 辛抱強く待ってくれることに感謝しましょう。
      es: Agradezca su paciencia.
      pt: Agradeça pela paciência.
      th: ขอบคุณที่อดทนรอ
      id: Ucapkan terima kasih atas kesabarannya.
    accepted:
      - Thank you for being patient.
    distractors:
      - patient
sign_off:
  text: Sincerely,
  cue: close-formal
  accepted:
    - Yours sincerely,
    - Sincerely yours,
  distractors:
    - Sincere
