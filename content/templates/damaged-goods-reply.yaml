category: client
title:
  en: Reply about damaged goods
  vi: Phản hồi về hàng hư hỏng
  ja: 破損品の連絡に返信する
  es: Responder sobre mercancía dañada
  pt: Responder sobre mercadoria danificada
  th: ตอบเรื่องสินค้าเสียหาย
  id: Menanggapi barang rusak
subject: Damaged goods in order {reference}
greeting:
  text: Dear {client},
  cue: greet-client-formal
  accepted:
    - Hello {client},
  distractors:
    - Dears
body:
  - text: I was sorry to hear that your order arrived damaged.
    cue:
      vi: Nói bạn rất tiếc khi nghe hàng đến nơi bị hư hỏng.
      ja: 注文品が破損して届いたと聞き申し訳なく思ったと伝えましょう。
      es: Diga que lamentó saber que su pedido llegó dañado.
      pt: Diga que lamentou saber que o pedido chegou danificado.
      th: บอกว่าเสียใจที่ทราบว่าสินค้าไปถึงในสภาพเสียหาย
      id: Katakan Anda menyesal mendengar pesanannya tiba dalam keadaan rusak.
    accepted:
      - I am sorry to hear your order arrived damaged.
      - I was sorry to hear your order arrived damaged.
    distractors:
      - damage
      - listen
  - text: Could you send me photos of the broken parts?
    cue:
      vi: Nhờ họ gửi ảnh các bộ phận bị vỡ.
      ja: 壊れた部分の写真を送ってもらえるか尋ねましょう。
      es: Pregunte si podría enviarle fotos de las piezas rotas.
      pt: Pergunte se ele poderia enviar fotos das peças quebradas.
      th: ขอให้ช่วยส่งรูปชิ้นส่วนที่แตกหักมาให้
      id: Tanyakan apakah ia bisa mengirim foto bagian yang rusak.
    accepted:
      - Can you send me pictures of the broken parts?
      - Could you send photos of the broken parts?
    distractors:
      - broke
  - text: We need them for our claim with the carrier.
    cue:
      vi: Giải thích bên bạn cần ảnh để khiếu nại với hãng vận chuyển.
      ja: 運送会社への賠償請求に必要だと説明しましょう。
      es: Explique que las necesitan para su reclamo ante el transportista.
      pt: Explique que precisam delas para a reclamação com a transportadora.
      th: อธิบายว่าเราต้องใช้รูปเพื่อเคลมกับบริษัทขนส่ง
      id: Jelaskan bahwa kalian memerlukannya untuk klaim ke perusahaan ekspedisi.
    accepted:
      - We need them to make a claim with the carrier.
    distractors:
      - they
  - text: We will replace everything free of charge.
    new_paragraph: true
    cue:
      vi: Nói bên bạn sẽ thay toàn bộ miễn phí.
      ja: すべて無償で交換すると伝えましょう。
      es: Diga que reemplazarán todo sin cargo.
      pt: Diga que vocês substituirão tudo sem custo.
      th: บอกว่าเราจะเปลี่ยนให้ทั้งหมดโดยไม่คิดเงิน
      id: Katakan kalian akan mengganti semuanya tanpa biaya.
    accepted:
      - We will replace everything at no cost.
    distractors:
      - replacing
sign_off:
  text: Kind regards,
  cue: close-warm
  accepted:
    - Warm regards,
    - Best regards,
  distractors:
    - Kindly
