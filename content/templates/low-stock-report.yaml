category: report
title:
  en: Report low stock
  vi: Báo sắp hết hàng
  ja: 在庫の不足を報告する
  es: Informar pocas existencias
  pt: Relatar estoque baixo
  th: รายงานสินค้าใกล้หมด
  id: Melaporkan stok menipis
subject: Low stock of {product}
greeting:
  text: Hi {manager},
  cue: greet-manager
  accepted:
    - Hello {manager},
  distractors:
    - Mister
body:
  - text: We are running out of {product}.
    cue:
      vi: Báo bên mình sắp hết sản phẩm đó.
      ja: その製品がなくなりかけていると伝えましょう。
      es: Diga que se les está acabando el producto.
      pt: Diga que o produto está acabando.
      th: รายงานว่าสินค้านั้นของเราใกล้หมด
      id: Laporkan bahwa kita hampir kehabisan produk itu.
    accepted:
      - We are running low on {product}.
    distractors:
      - run
  - text: There are only {number} units left.
    cue:
      vi: Cho biết chỉ còn lại bao nhiêu đơn vị.
      ja: 残りが何個しかないか伝えましょう。
      es: Diga cuántas unidades quedan solamente.
      pt: Diga quantas unidades restam, apenas.
      th: บอกว่าเหลืออยู่เพียงกี่หน่วย
      id: Sebutkan hanya berapa unit yang tersisa.
    accepted:
      - Only {number} units are left.
    distractors:
      - is
  - text: '{supplier} needs {duration} to send more.'
    cue:
      vi: Cho biết nhà cung cấp cần bao lâu để gửi thêm.
      ja: 仕入先が追加を送るのに必要な期間を伝えましょう。
      es: Diga cuánto tiempo necesita el proveedor para enviar más.
      pt: Diga de quanto tempo o fornecedor precisa para enviar mais.
      th: บอกว่าซัพพลายเออร์ต้องใช้เวลาเท่าไรในการส่งเพิ่ม
      id: Sebutkan berapa lama pemasok perlu untuk mengirim lagi.
    accepted:
      - To send more, {supplier} needs {duration}.
    distractors:
      - need
  - text: I think we should order today.
    new_paragraph: true
    cue:
      vi: Nói bạn nghĩ nên đặt hàng hôm nay.
      ja: 今日注文すべきだと思うと伝えましょう。
      es: Diga que cree que deberían hacer el pedido hoy.
      pt: Diga que acha que vocês deveriam fazer o pedido hoje.
      th: บอกว่าคุณคิดว่าเราควรสั่งวันนี้
      id: Katakan menurut Anda kita sebaiknya memesan hari ini.
    accepted:
      - I think that we should order today.
      - I think today we should order.
    distractors:
      - to
sign_off:
  text: Thank you,
  cue: close-thank-you
  accepted:
    - Thanks,
    - Many thanks,
  distractors:
    - your
