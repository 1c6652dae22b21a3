category: client
title:
  en: Remind a client to renew
  vi: Nhắc khách gia hạn
  ja: 契約更新を案内する
  es: Recordar una renovación
  pt: Lembrar o cliente de renovar
  th: เตือนลูกค้าให้ต่ออายุ
  id: Mengingatkan perpanjangan
subject: Time to renew {product}
greeting:
  text: Hello {client},
  cue: greet-client
  accepted:
    - Hi {client},
  distractors:
    - Customer
body:
  - text: Your subscription to {product} ends on {end_date}.
    cue:
      vi: Cho biết gói đăng ký sản phẩm của họ kết thúc ngày nào.
      ja: 製品の利用契約が終わる日を伝えましょう。
      es: Diga cuándo termina su suscripción al producto.
      pt: Diga quando termina a assinatura do produto.
      th: บอกว่าการสมัครใช้สินค้านั้นสิ้นสุดวันไหน
      id: Sebutkan kapan langganan produknya berakhir.
    accepted:
      - On {end_date}, your subscription to {product} ends.
      - Your {product} subscription ends on {end_date}.
    distractors:
      - end
  - text: You can renew for another year for {amount}.
    cue:
      vi: Nói họ có thể gia hạn thêm một năm với số tiền đó.
      ja: その金額でもう1年更新できると伝えましょう。
      es: Diga que puede renovar por otro año por ese monto.
      pt: Diga que ele pode renovar por mais um ano por esse valor.
      th: บอกว่าต่ออายุได้อีกหนึ่งปีในราคานั้น
      id: Katakan ia bisa memperpanjang setahun lagi dengan harga itu.
    accepted:
      - For {amount}, you can renew for another year.
      - You can renew for {amount} for another year.
    distractors:
      - other
  - text: Customers who renew early get an extra month free.
    cue:
      vi: Nói khách gia hạn sớm được tặng thêm một tháng.
      ja: 早めに更新する顧客は1か月分が無料で付くと伝えましょう。
      es: Diga que los clientes que renuevan antes reciben un mes extra gratis.
      pt: Diga que os clientes que renovam cedo ganham um mês extra grátis.
      th: บอกว่าลูกค้าที่ต่ออายุล่วงหน้าได้ฟรีเพิ่มหนึ่งเดือน
      id: Katakan pelanggan yang memperpanjang lebih awal mendapat satu bulan tambahan gratis.
    accepted:
      - Customers who renew early get an extra free month.
    distractors:
      - gets
  - text: Would you like me to prepare the paperwork?
    new_paragraph: true
    cue:
      vi: Hỏi họ có muốn bạn chuẩn bị giấy tờ không.
      ja: 書類をこちらで用意してほしいか尋ねましょう。
      es: Pregunte si desea que usted prepare el papeleo.
      pt: Pergunte se ele gostaria que você preparasse a papelada.
      th: ถามว่าต้องการให้คุณเตรียมเอกสารไหม
      id: Tanyakan apakah ia ingin Anda menyiapkan dokumennya.
    accepted:
      - Shall I prepare the paperwork?
    distractors:
      - paperworks
      - I
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
