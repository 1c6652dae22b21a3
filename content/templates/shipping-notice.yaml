category: client
title:
  en: Say an order has shipped
  vi: Báo đã gửi hàng
  ja: 発送を知らせる
  es: Avisar que se envió un pedido
  pt: Avisar que o pedido foi enviado
  th: แจ้งจัดส่งสินค้า
  id: Mengabarkan pesanan telah dikirim
subject: Your order is on its way
greeting:
  text: Hello {client},
  cue: greet-client
  accepted:
    - Hi {client},
  distractors:
    - Customer
body:
  - text: Your package left our warehouse this morning.
    cue:
      vi: Báo kiện hàng của họ đã rời kho sáng nay.
      ja: 荷物が今朝倉庫を出たと伝えましょう。
      es: Diga que su paquete salió del almacén esta mañana.
      pt: Diga que o pacote saiu do depósito hoje de manhã.
      th: แจ้งว่าพัสดุออกจากคลังของเราเมื่อเช้านี้
      id: Sampaikan bahwa paketnya keluar dari gudang kalian pagi ini.
    accepted:
      - This morning, your package left our warehouse.
    distractors:
      - leaved
  - text: It should arrive in {city} on {date}.
    cue:
      vi: Nói hàng dự kiến đến thành phố đó vào ngày đó.
      ja: その日にその都市へ着くはずだと伝えましょう。
      es: Diga que debería llegar a esa ciudad en esa fecha.
      pt: Diga que ele deve chegar a essa cidade nessa data.
      th: บอกว่าน่าจะถึงเมืองนั้นในวันนั้น
      id: Katakan paket semestinya tiba di kota itu pada tanggal tersebut.
    accepted:
      - It should arrive on {date} in {city}.
      - On {date}, it should arrive in {city}.
    distractors:
      - to
  - text: The tracking number is {reference}.
    cue:
      vi: Cho biết mã theo dõi vận đơn.
      ja: 追跡番号を伝えましょう。
      es: Dé el número de rastreo.
      pt: Informe o código de rastreamento.
      th: บอกหมายเลขติดตามพัสดุ
      id: Sebutkan nomor pelacakannya.
    accepted:
      - '{reference} is the tracking number.'
    distractors:
      - tracked
  - text: The driver will ask you to sign for it.
    cue:
      vi: Nói tài xế sẽ đề nghị họ ký nhận.
      ja: 配達員が受け取りのサインを求めると伝えましょう。
      es: Diga que el conductor le pedirá firmar al recibirlo.
      pt: Diga que o motorista pedirá que ele assine o recebimento.
      th: บอกว่าคนขับจะขอให้เซ็นรับ
      id: Katakan pengemudi akan memintanya menandatangani tanda terima.
    accepted:
      - The driver will ask for your signature.
    distractors:
      - signing
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
