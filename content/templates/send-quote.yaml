category: client
title:
  en: Send a quote
  vi: Gửi báo giá
  ja: 見積書を送る
  es: Enviar una cotización
  pt: Enviar uma cotação
  th: ส่งใบเสนอราคา
  id: Mengirim penawaran harga
subject: Quote for {product}
greeting:
  text: Dear {client},
  cue: greet-client-formal
  accepted:
    - Hello {client},
  distractors:
    - Dears
body:
  - text: Here is the quote you asked for.
    cue:
      vi: Nói đây là báo giá họ đã yêu cầu.
      ja: 依頼のあった見積書ですと伝えましょう。
      es: Diga que aquí está la cotización que pidió.
      pt: Diga que aqui está a cotação que ele pediu.
      th: บอกว่านี่คือใบเสนอราคาที่ขอไว้
      id: Katakan ini penawaran harga yang ia minta.
    accepted:
      - Here is the quote that you requested.
    distractors:
      - ask
  - text: The total for {number} units is {amount}.
    cue:
      vi: Cho biết tổng tiền cho số lượng sản phẩm đó.
      ja: その個数での合計金額を伝えましょう。
      es: Diga el total por esa cantidad de unidades.
      pt: Diga o total para essa quantidade de unidades.
      th: บอกยอดรวมสำหรับสินค้าจำนวนนั้น
      id: Sebutkan total harga untuk jumlah unit itu.
    accepted:
      - For {number} units, the total is {amount}.
      - The total is {amount} for {number} units.
    distractors:
      - are
  - text: This price includes shipping and installation.
    cue:
      vi: Nói giá này đã gồm vận chuyển và lắp đặt.
      ja: この価格には送料と設置費が含まれると伝えましょう。
      es: Diga que este precio incluye envío e instalación.
      pt: Diga que esse preço inclui frete e instalação.
      th: บอกว่าราคานี้รวมค่าขนส่งและติดตั้ง
      id: Katakan harga ini mencakup pengiriman dan pemasangan.
    accepted:
      - This price includes installation and shipping.
    distractors:
      - include
  - text: The offer is valid until {deadline}.
    cue:
      vi: Cho biết báo giá có hiệu lực đến ngày nào.
      ja: この条件がいつまで有効か伝えましょう。
      es: Diga hasta cuándo es válida la oferta.
      pt: Diga até quando a oferta é válida.
      th: บอกว่าข้อเสนอมีผลถึงวันไหน
      id: Sebutkan sampai kapan penawaran itu berlaku.
    accepted:
      - Until {deadline}, the offer is valid.
    distractors:
      - by
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
