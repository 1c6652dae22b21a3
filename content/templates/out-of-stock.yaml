category: client
title:
  en: Say an item is out of stock
  vi: Báo hết hàng
  ja: 在庫切れを知らせる
  es: Avisar que no hay existencias
  pt: Avisar que um item esgotou
  th: แจ้งสินค้าหมด
  id: Mengabarkan stok habis
subject: '{product} is out of stock'
greeting:
  text: Dear {client},
  cue: greet-client-formal
  accepted:
    - Hello {client},
  distractors:
    - Dears
body:
  - text: I'm sorry, but {product} is sold out.
    cue:
      vi: Xin lỗi và báo sản phẩm đã bán hết.
      ja: 申し訳ないがその製品は売り切れだと伝えましょう。
      es: Diga que lo siente, pero el producto está agotado.
      pt: Diga que sente muito, mas o produto está esgotado.
      th: ขอโทษและแจ้งว่าสินค้าขายหมดแล้ว
      id: Mintalah maaf dan katakan produk itu habis terjual.
    accepted:
      - I'm sorry, but {product} is out of stock.
    distractors:
      - sell
  - text: We will have more on {date}.
    cue:
      vi: Nói bên bạn sẽ có thêm hàng vào ngày đó.
      ja: その日に追加が入ると伝えましょう。
      es: Diga que tendrán más en esa fecha.
      pt: Diga que vocês terão mais nessa data.
      th: บอกว่าเราจะมีของเพิ่มในวันนั้น
      id: Katakan kalian akan punya stok lagi pada tanggal itu.
    accepted:
      - On {date}, we will have more.
    distractors:
      - most
  - text: We also sell a similar model for the same price.
    cue:
      vi: Nói bên bạn cũng bán một mẫu tương tự với cùng mức giá.
      ja: 同じ価格で似たモデルも販売していると伝えましょう。
      es: Diga que también venden un modelo similar por el mismo precio.
      pt: Diga que vocês também vendem um modelo parecido pelo mesmo preço.
      th: บอกว่าเรายังขายรุ่นที่คล้ายกันในราคาเดียวกันด้วย
      id: Katakan kalian juga menjual model serupa dengan harga yang sama.
    accepted:
      - We sell a similar model for the same price, too.
      - For the same price, we also sell a similar model.
    distractors:
      - equal
  - text: Would you like to wait or change your order?
    new_paragraph: true
    cue:
      vi: Hỏi họ muốn chờ hay đổi đơn hàng.
      ja: 待つか注文を変更するか、希望を尋ねましょう。
      es: Pregunte si desea esperar o cambiar su pedido.
      pt: Pergunte se ele gostaria de esperar ou mudar o pedido.
      th: ถามว่าต้องการรอหรือเปลี่ยนคำสั่งซื้อ
      id: Tanyakan apakah ia ingin menunggu atau mengubah pesanannya.
    accepted:
      - Would you like to change your order or wait?
    distractors:
      - waiting
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
