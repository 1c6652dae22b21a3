category: client
title:
  en: Confirm a refund
  vi: Xác nhận hoàn tiền
  ja: 返金を知らせる
  es: Confirmar un reembolso
  pt: Confirmar um reembolso
  th: ยืนยันการคืนเงิน
  id: Mengonfirmasi pengembalian dana
subject: Your refund for order {reference}
greeting:
  text: Dear {client},
  cue: greet-client-formal
  accepted:
    - Hello {client},
  distractors:
    - Dears
body:
  - text: Your return arrived at our store on {date}.
    cue:
      vi: Báo hàng trả lại đã đến cửa hàng vào ngày đó.
      ja: 返品がその日に店に届いたと伝えましょう。
      es: Diga que su devolución llegó a la tienda en esa fecha.
      pt: Diga que a devolução chegou à loja nessa data.
      th: แจ้งว่าสินค้าที่ส่งคืนถึงร้านของเราเมื่อวันนั้น
      id: Sampaikan bahwa barang returnya tiba di toko kalian pada tanggal itu.
    accepted:
      - On {date}, your return arrived at our store.
    distractors:
      - to
  - text: We have refunded {amount} to your card.
    cue:
      vi: Cho biết bên bạn đã hoàn bao nhiêu tiền vào thẻ của họ.
      ja: カードに返金した金額を伝えましょう。
      es: Diga cuánto han reembolsado a su tarjeta.
      pt: Diga quanto vocês reembolsaram no cartão dele.
      th: บอกว่าเราคืนเงินเข้าบัตรแล้วเท่าไร
      id: Sebutkan jumlah yang telah kalian kembalikan ke kartunya.
    accepted:
      - We refunded {amount} to your card.
    distractors:
      - refund
  - text: The money may take {duration} to appear.
    cue:
      vi: Nói có thể mất chừng đó thời gian tiền mới hiện lên.
      ja: 入金の反映にその期間かかる場合があると伝えましょう。
      es: Diga cuánto puede tardar el dinero en aparecer.
      pt: Diga quanto tempo o dinheiro pode levar para aparecer.
      th: บอกว่าอาจใช้เวลานานเท่าไรกว่ายอดเงินจะแสดง
      id: Sebutkan berapa lama dana itu mungkin baru muncul.
    accepted:
      - It may take {duration} for the money to appear.
    distractors:
      - moneys
  - text: We hope to serve you again soon.
    new_paragraph: true
    cue:
      vi: Nói bên bạn mong sớm được phục vụ họ lần nữa.
      ja: 近いうちにまた利用してもらいたいと伝えましょう。
      es: Diga que esperan atenderle de nuevo pronto.
      pt: Diga que vocês esperam atendê-lo novamente em breve.
      th: บอกว่าหวังว่าจะได้ให้บริการอีกในเร็ว ๆ นี้
      id: Katakan kalian berharap dapat segera melayaninya lagi.
    accepted:
      - We hope to be able to serve you again soon.
    distractors:
      - serving
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
