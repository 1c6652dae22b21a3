category: client
title:
  en: Decline a refund
  vi: Từ chối hoàn tiền
  ja: 返金を断る
  es: Rechazar un reembolso
  pt: Recusar um reembolso
  th: ปฏิเสธการคืนเงิน
  id: Menolak pengembalian dana
subject: Your refund request for {product}
greeting:
  text: Dear {client},
  cue: greet-client-formal
  accepted:
    - Hello {client},
  distractors:
    - Dears
body:
  - text: We have reviewed your refund request carefully.
    cue:
      vi: Nói bên bạn đã xem xét kỹ yêu cầu hoàn tiền.
      ja: 返金の依頼を慎重に検討したと伝えましょう。
      es: Diga que han revisado con cuidado su solicitud de reembolso.
      pt: Diga que vocês analisaram com cuidado o pedido de reembolso.
      th: บอกว่าเราพิจารณาคำขอคืนเงินอย่างรอบคอบแล้ว
      id: Katakan kalian telah meninjau permintaan pengembalian dananya dengan cermat.
    accepted:
      - We have carefully reviewed your refund request.
    distractors:
      - careful
  - text: Our records show that your warranty expired on {date}.
    cue:
      vi: Nói hồ sơ cho thấy bảo hành của họ đã hết hạn vào ngày đó.
      ja: 記録では保証がその日に切れていると伝えましょう。
      es: Diga que sus registros muestran que la garantía venció en esa fecha.
      pt: Diga que seus registros mostram que a garantia venceu nessa data.
      th: บอกว่าข้อมูลของเราแสดงว่าประกันหมดอายุเมื่อวันนั้น
      id: Katakan catatan kalian menunjukkan garansinya berakhir pada tanggal itu.
    accepted:
      - Our records show your warranty expired on {date}.
      - Our records show that on {date} your warranty expired.
    distractors:
      - shows
  - text: For this reason, we cannot return your payment.
    cue:
      vi: Nói vì lý do này bên bạn không thể trả lại tiền.
      ja: このため代金は返せないと伝えましょう。
      es: Diga que, por esta razón, no pueden devolver su pago.
      pt: Diga que, por esse motivo, vocês não podem devolver o pagamento.
      th: บอกว่าด้วยเหตุนี้เราจึงคืนเงินที่ชำระไม่ได้
      id: Katakan karena alasan ini kalian tidak dapat mengembalikan pembayarannya.
    accepted:
      - We cannot return your payment for this reason.
    distractors:
      - returning
  - text: As a goodwill gesture, we can repair it at half price.
    new_paragraph: true
    cue:
      vi: Nói để tỏ thiện chí, bên bạn có thể sửa với nửa giá.
      ja: 誠意のしるしとして半額で修理できると伝えましょう。
      es: Diga que, como gesto de buena voluntad, pueden repararlo a mitad de precio.
      pt: Diga que, como gesto de boa vontade, podem consertá-lo pela metade do preço.
      th: บอกว่าเพื่อแสดงน้ำใจ เราซ่อมให้ได้ในครึ่งราคา
      id: Katakan sebagai iktikad baik, kalian bisa memperbaikinya dengan setengah harga.
    accepted:
      - We can repair it at half price as a goodwill gesture.
    distractors:
      - middle
  - text: Let me know how you wish to proceed.
    cue:
      vi: Đề nghị họ cho biết muốn tiếp tục thế nào.
      ja: どう進めたいか知らせるよう伝えましょう。
      es: Pida que le indique cómo desea proceder.
      pt: Peça que informe como deseja prosseguir.
      th: ขอให้แจ้งว่าต้องการดำเนินการต่ออย่างไร
      id: Mintalah ia memberi tahu bagaimana ia ingin melanjutkan.
    accepted:
      - Let me know how you would like to proceed.
    distractors:
      - do
sign_off:
  text: Sincerely,
  cue: close-formal
  accepted:
    - Yours sincerely,
    - Sincerely yours,
  distractors:
    - Sincere
