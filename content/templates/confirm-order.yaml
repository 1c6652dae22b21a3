category: client
title:
  en: Confirm an order
  vi: Xác nhận đơn hàng
  ja: 注文を確認する
  es: Confirmar un pedido
  pt: Confirmar um pedido
  th: ยืนยันคำสั่งซื้อ
  id: Mengonfirmasi pesanan
subject: Order {reference} confirmed
greeting:
  text: Dear {client},
  cue: greet-client-formal
  accepted:
    - Hello {client},
  distractors:
    - Dears
body:
  - text: We received your order for {product} today.
    cue:
      vi: Báo hôm nay bên bạn đã nhận đơn đặt sản phẩm của họ.
      ja: 本日その製品の注文を受けたと伝えましょう。
      es: Diga que hoy recibieron su pedido del producto.
      pt: Diga que hoje vocês receberam o pedido do produto.
      th: แจ้งว่าวันนี้เราได้รับคำสั่งซื้อสินค้านั้นแล้ว
      id: Sampaikan bahwa kalian menerima pesanan produknya hari ini.
    accepted:
      - Today we received your order for {product}.
      - We received your {product} order today.
    distractors:
      - receiving
  - text: Your order number is {reference}.
    cue:
      vi: Cho họ biết số đơn hàng.
      ja: 注文番号を伝えましょう。
      es: Diga cuál es su número de pedido.
      pt: Informe o número do pedido.
      th: บอกเลขที่คำสั่งซื้อของเขา
      id: Sebutkan nomor pesanannya.
    accepted:
      - '{reference} is your order number.'
    distractors:
      - You're
  - text: We will send it to {address} on {date}.
    cue:
      vi: Cho biết bên bạn sẽ gửi hàng đến địa chỉ nào, vào ngày nào.
      ja: どの住所へいつ発送するか伝えましょう。
      es: Diga a qué dirección y en qué fecha lo enviarán.
      pt: Diga para que endereço e em que data vocês o enviarão.
      th: บอกว่าเราจะส่งไปที่อยู่ใดในวันไหน
      id: Sebutkan ke alamat mana dan kapan kalian akan mengirimnya.
    accepted:
      - On {date}, we will send it to {address}.
      - We will send it on {date} to {address}.
    distractors:
      - sending
  - text: If anything is wrong, let me know.
    new_paragraph: true
    cue:
      vi: Dặn nếu có gì sai thì báo cho bạn.
      ja: 何か間違いがあれば知らせるよう伝えましょう。
      es: Pida que le avise si algo está mal.
      pt: Peça que avise se algo estiver errado.
      th: บอกว่าหากมีอะไรผิด ให้แจ้งคุณ
      id: Mintalah ia mengabari Anda jika ada yang salah.
    accepted:
      - Let me know if anything is wrong.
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
