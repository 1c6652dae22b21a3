category: client
title:
  en: Follow up on a quote
  vi: Hỏi thăm sau khi báo giá
  ja: 見積もりの検討状況を尋ねる
  es: Dar seguimiento a una cotización
  pt: Acompanhar uma cotação
  th: ติดตามใบเสนอราคา
  id: Menindaklanjuti penawaran harga
subject: Following up on our quote
greeting:
  text: Hello {client},
  cue: greet-client
  accepted:
    - Hi {client},
  distractors:
    - Customer
body:
  - text: I'm following up on the quote I sent on {date}.
    cue:
      vi: Nói bạn liên hệ lại về báo giá đã gửi vào ngày đó.
      ja: その日に送った見積もりの件で連絡していると伝えましょう。
      es: Diga que da seguimiento a la cotización que envió en esa fecha.
      pt: Diga que está acompanhando a cotação que enviou nessa data.
      th: บอกว่าขอติดตามใบเสนอราคาที่ส่งไปเมื่อวันนั้น
      id: Katakan Anda menindaklanjuti penawaran yang Anda kirim pada tanggal itu.
    accepted:
      - I'm following up on the quote that I sent on {date}.
    distractors:
      - follow
  - text: Does it match what you had in mind?
    cue:
      vi: Hỏi báo giá có khớp với điều họ hình dung không.
      ja: 想定していた内容と合っているか尋ねましょう。
      es: Pregunte si coincide con lo que tenía en mente.
      pt: Pergunte se ela corresponde ao que ele tinha em mente.
      th: ถามว่าตรงกับที่คิดไว้หรือไม่
      id: Tanyakan apakah itu sesuai dengan yang ia bayangkan.
    accepted:
      - Does it fit what you had in mind?
    distractors:
      - matches
  - text: If not, we can adjust it to fit your budget.
    cue:
      vi: Nói nếu chưa, bên bạn có thể điều chỉnh cho hợp ngân sách của họ.
      ja: 合わなければ予算に合わせて調整できると伝えましょう。
      es: Diga que, si no, pueden ajustarla a su presupuesto.
      pt: Diga que, se não, vocês podem ajustá-la ao orçamento dele.
      th: บอกว่าหากไม่ตรง เราปรับให้เข้ากับงบได้
      id: Katakan jika tidak, kalian bisa menyesuaikannya dengan anggarannya.
    accepted:
      - If not, we can change it to fit your budget.
    distractors:
      - fitting
  - text: When do you expect to make a decision?
    new_paragraph: true
    cue:
      vi: Hỏi họ dự kiến khi nào đưa ra quyết định.
      ja: いつ頃決定する見込みか尋ねましょう。
      es: Pregunte cuándo espera tomar una decisión.
      pt: Pergunte quando ele espera tomar uma decisão.
      th: ถามว่าคาดว่าจะตัดสินใจเมื่อไร
      id: Tanyakan kapan ia memperkirakan akan mengambil keputusan.
    accepted:
      - When do you expect to decide?
    distractors:
      - deciding
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
