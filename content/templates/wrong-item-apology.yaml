category: client
title:
  en: Apologize for sending the wrong item
  vi: Xin lỗi vì gửi nhầm hàng
  ja: 誤配送を謝る
  es: Disculparse por un envío equivocado
  pt: Desculpar-se por item errado
  th: ขอโทษที่ส่งสินค้าผิด
  id: Meminta maaf karena salah kirim
subject: Wrong item in order {reference}
greeting:
  text: Dear {client},
  cue: greet-client-formal
  accepted:
    - Hello {client},
  distractors:
    - Dears
body:
  - text: I am very sorry that we sent the wrong item.
    cue:
      vi: Nói bạn rất xin lỗi vì bên bạn đã gửi nhầm hàng.
      ja: 違う品を送ってしまい大変申し訳ないと伝えましょう。
      es: Diga que lamenta mucho que enviaran el artículo equivocado.
      pt: Diga que sente muito por terem enviado o item errado.
      th: ขอโทษอย่างยิ่งที่เราส่งสินค้าผิด
      id: Katakan Anda sangat menyesal kalian mengirim barang yang salah.
    accepted:
      - I am very sorry we sent the wrong item.
    distractors:
      - sended
  - text: We made a mistake when we packed your box.
    cue:
      vi: Nói bên bạn đã mắc lỗi khi đóng thùng hàng của họ.
      ja: 箱詰めの際にミスをしたと伝えましょう。
      es: Diga que cometieron un error al empacar su caja.
      pt: Diga que vocês cometeram um erro ao embalar a caixa.
      th: บอกว่าเราทำพลาดตอนบรรจุกล่อง
      id: Katakan kalian membuat kesalahan saat mengemas kotaknya.
    accepted:
      - When we packed your box, we made a mistake.
    distractors:
      - did
  - text: The correct item will arrive on {date}.
    new_paragraph: true
    cue:
      vi: Cho biết món hàng đúng sẽ đến vào ngày nào.
      ja: 正しい品が届く日を伝えましょう。
      es: Diga cuándo llegará el artículo correcto.
      pt: Diga quando o item correto chegará.
      th: บอกว่าสินค้าที่ถูกต้องจะถึงวันไหน
      id: Sebutkan kapan barang yang benar akan tiba.
    accepted:
      - On {date}, the correct item will arrive.
    distractors:
      - correctly
  - text: Our driver will pick up the other one.
    cue:
      vi: Nói tài xế bên bạn sẽ lấy lại món kia.
      ja: もう一方の品は配達員が引き取ると伝えましょう。
      es: Diga que su conductor recogerá el otro.
      pt: Diga que seu motorista recolherá o outro.
      th: บอกว่าคนขับของเราจะไปรับอีกชิ้นคืน
      id: Katakan pengemudi kalian akan mengambil barang yang satunya.
    accepted:
      - Our driver will pick the other one up.
    distractors:
      - another
sign_off:
  text: Kind regards,
  cue: close-warm
  accepted:
    - Warm regards,
    - Best regards,
  distractors:
    - Kindly
