category: recap
title:
  en: Confirm a phone call in writing
  vi: Xác nhận cuộc gọi bằng văn bản
  ja: 電話の内容をメールで確認する
  es: Confirmar una llamada por escrito
  pt: Confirmar uma ligação por escrito
  th: ยืนยันเรื่องที่คุยทางโทรศัพท์
  id: Mengonfirmasi telepon secara tertulis
subject: Our phone order for {product}
greeting:
  text: Hello {recipient},
  cue: greet-recipient
  accepted:
    - Hi {recipient},
  distractors:
    - Mister
body:
  - text: It was nice to speak with you on the phone.
    cue:
      vi: Nói rất vui được nói chuyện với họ qua điện thoại.
      ja: 電話で話せてよかったと伝えましょう。
      es: Diga que fue un gusto hablar por teléfono.
      pt: Diga que foi bom falar com ele ao telefone.
      th: บอกว่ายินดีที่ได้คุยกันทางโทรศัพท์
      id: Katakan senang berbicara dengannya di telepon.
    accepted:
      - It was nice speaking with you on the phone.
      - It was nice to speak on the phone with you.
    distractors:
      - in
  - text: We ordered {number} units of {product}.
    cue:
      vi: Nhắc lại bên bạn đã đặt bao nhiêu đơn vị sản phẩm.
      ja: その製品を何個注文したか確認しましょう。
      es: Diga cuántas unidades del producto pidieron.
      pt: Diga quantas unidades do produto vocês pediram.
      th: ทวนว่าเราสั่งสินค้านั้นกี่หน่วย
      id: Sebutkan berapa unit produk yang kalian pesan.
    accepted:
      - We placed an order for {number} units of {product}.
    distractors:
      - unit
  - text: You said the price is {amount}.
    cue:
      vi: Nhắc lại mức giá họ đã nói.
      ja: 相手が言った価格を確認しましょう。
      es: Repita el precio que le dijo.
      pt: Repita o preço que ele disse.
      th: ทวนราคาที่เขาบอก
      id: Ulangi harga yang ia sebutkan.
    accepted:
      - You told me the price is {amount}.
    distractors:
      - told
  - text: You will deliver them to our office on {date}.
    cue:
      vi: Nhắc lại họ sẽ giao đến văn phòng bạn vào ngày đó.
      ja: その日にオフィスへ届けてもらうことを確認しましょう。
      es: Diga que las entregará en su oficina en esa fecha.
      pt: Diga que ele as entregará no seu escritório nessa data.
      th: ทวนว่าเขาจะส่งมาที่สำนักงานของคุณในวันนั้น
      id: Katakan ia akan mengantarnya ke kantor Anda pada tanggal itu.
    accepted:
      - On {date}, you will deliver them to our office.
      - You will deliver them on {date} to our office.
    distractors:
      - delivery
  - text: Is all of this information correct?
    new_paragraph: true
    cue:
      vi: Hỏi toàn bộ thông tin này có đúng không.
      ja: この情報がすべて正しいか尋ねましょう。
      es: Pregunte si toda esta información es correcta.
      pt: Pergunte se todas essas informações estão corretas.
      th: ถามว่าข้อมูลทั้งหมดนี้ถูกต้องไหม
      id: Tanyakan apakah semua informasi ini benar.
    accepted:
      - Is all this information correct?
    distractors:
      - Are
      - these
sign_off:
  text: Thank you,
  cue: close-thank-you
  accepted:
    - Thanks,
    - Many thanks,
  distractors:
    - your
