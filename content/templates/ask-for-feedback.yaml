category: client
title:
  en: Ask for feedback
  vi: Xin ý kiến khách hàng
  ja: 感想を尋ねる
  es: Pedir una opinión
  pt: Pedir uma avaliação
  th: ขอความคิดเห็น
  id: Meminta masukan
subject: Your opinion of {product}
greeting:
  text: Hello {client},
  cue: greet-client
  accepted:
    - Hi {client},
  distractors:
    - Customer
body:
  - text: You started using {product} {duration} ago.
    cue:
      vi: Nhắc rằng họ bắt đầu dùng sản phẩm cách đây bao lâu.
      ja: どのくらい前に製品を使い始めたかに触れましょう。
      es: Diga hace cuánto empezó el cliente a usar el producto.
      pt: Diga há quanto tempo ele começou a usar o produto.
      th: เท้าความว่าเขาเริ่มใช้สินค้าเมื่อนานเท่าไรมาแล้ว
      id: Sebutkan berapa lama yang lalu ia mulai memakai produk itu.
    accepted:
      - '{duration} ago, you started using {product}.'
    distractors:
      - before
  - text: Are you happy with it so far?
    cue:
      vi: Hỏi đến giờ họ có hài lòng với nó không.
      ja: 今のところ満足しているか尋ねましょう。
      es: Pregunte si está contento con él hasta ahora.
      pt: Pergunte se ele está satisfeito com ele até agora.
      th: ถามว่าจนถึงตอนนี้พอใจกับสินค้าไหม
      id: Tanyakan apakah sejauh ini ia puas dengannya.
    accepted:
      - So far, are you happy with it?
    distractors:
      - Do
  - text: What can we do better?
    cue:
      vi: Hỏi bên bạn có thể làm gì tốt hơn.
      ja: もっとよくできる点は何か尋ねましょう。
      es: Pregunte qué pueden hacer mejor.
      pt: Pergunte o que vocês podem fazer melhor.
      th: ถามว่าเราทำอะไรให้ดีขึ้นได้บ้าง
      id: Tanyakan apa yang bisa kalian lakukan dengan lebih baik.
    accepted:
      - What could we do better?
    distractors:
      - best
  - text: Even a short answer will help us a lot.
    new_paragraph: true
    cue:
      vi: Nói dù chỉ một câu trả lời ngắn cũng giúp bên bạn rất nhiều.
      ja: 短い回答でも大いに助かると伝えましょう。
      es: Diga que incluso una respuesta corta les ayudará mucho.
      pt: Diga que até uma resposta curta ajudará muito vocês.
      th: บอกว่าแม้คำตอบสั้น ๆ ก็ช่วยเราได้มาก
      id: Katakan jawaban singkat pun akan sangat membantu kalian.
    accepted:
      - Even a short reply will help us a lot.
    distractors:
      - helping
sign_off:
  text: Many thanks,
  cue: close-thanks
  accepted:
    - Thanks,
    - Thank you,
  distractors:
    - thank
