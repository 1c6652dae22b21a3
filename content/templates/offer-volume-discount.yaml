category: client
title:
  en: Offer a discount on a large order
  vi: Đề nghị giảm giá cho đơn lớn
  ja: まとめ買いの割引を提案する
  es: Ofrecer descuento por volumen
  pt: Oferecer desconto por volume
  th: เสนอส่วนลดเมื่อสั่งจำนวนมาก
  id: Menawarkan diskon pesanan besar
subject: A better price on {product}
greeting:
  text: Hello {client},
  cue: greet-client
  accepted:
    - Hi {client},
  distractors:
    - Customer
body:
  - text: I noticed that you order {product} every month.
    cue:
      vi: Nói bạn để ý thấy tháng nào họ cũng đặt sản phẩm đó.
      ja: 毎月その製品を注文していることに気づいたと伝えましょう。
      es: Diga que notó que pide el producto todos los meses.
      pt: Diga que notou que ele pede o produto todo mês.
      th: บอกว่าสังเกตเห็นว่าเขาสั่งสินค้านั้นทุกเดือน
      id: Katakan Anda perhatikan ia memesan produk itu setiap bulan.
    accepted:
      - I noticed you order {product} every month.
      - I noticed that every month you order {product}.
    distractors:
      - months
  - text: If you buy {number} units, we will take {percent} off.
    cue:
      vi: Nói nếu họ mua số lượng đó, bên bạn sẽ giảm theo tỷ lệ đó.
      ja: その個数を買えばその割合を値引きすると伝えましょう。
      es: Diga que, si compra esas unidades, le descontarán ese porcentaje.
      pt: Diga que, se ele comprar essas unidades, vocês darão essa porcentagem de desconto.
      th: บอกว่าหากซื้อจำนวนนั้น เราจะลดให้ตามเปอร์เซ็นต์นั้น
      id: Katakan jika ia membeli sebanyak itu, kalian akan memotong sekian persen.
    accepted:
      - We will take {percent} off if you buy {number} units.
      - If you buy {number} units, we will take off {percent}.
    distractors:
      - bought
  - text: That would save you {amount} a year.
    cue:
      vi: Cho biết như vậy họ sẽ tiết kiệm bao nhiêu mỗi năm.
      ja: それで年間いくらの節約になるか伝えましょう。
      es: Diga cuánto le ahorraría eso al año.
      pt: Diga quanto isso economizaria para ele por ano.
      th: บอกว่าจะช่วยให้เขาประหยัดได้ปีละเท่าไร
      id: Sebutkan berapa penghematannya dalam setahun.
    accepted:
      - You would save {amount} a year.
    distractors:
      - safe
  - text: We can store the goods until you need them.
    cue:
      vi: Nói bên bạn có thể giữ hàng trong kho đến khi họ cần.
      ja: 必要になるまで商品を保管できると伝えましょう。
      es: Diga que pueden almacenar la mercancía hasta que la necesite.
      pt: Diga que vocês podem armazenar as mercadorias até ele precisar delas.
      th: บอกว่าเราเก็บสินค้าไว้ให้จนกว่าจะต้องการใช้ได้
      id: Katakan kalian bisa menyimpan barangnya sampai ia membutuhkannya.
    accepted:
      - Until you need them, we can store the goods.
    distractors:
      - it
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
