category: client
title:
  en: Announce a holiday closure
  vi: Thông báo nghỉ lễ
  ja: 休業期間を知らせる
  es: Anunciar un cierre por feriados
  pt: Avisar sobre o recesso
  th: แจ้งวันหยุดของบริษัท
  id: Mengumumkan libur kantor
subject: Holiday closing, {dates}
greeting:
  text: Dear {client},
  cue: greet-client-formal
  accepted:
    - Hello {client},
  distractors:
    - Dears
body:
  - text: Our office will be closed from {start_date} to {end_date}.
    cue:
      vi: Báo văn phòng sẽ đóng cửa từ ngày nào đến ngày nào.
      ja: オフィスがいつからいつまで休みになるか伝えましょう。
      es: Diga de qué fecha a qué fecha estará cerrada su oficina.
      pt: Diga de que data a que data o escritório estará fechado.
      th: แจ้งว่าสำนักงานจะปิดตั้งแต่วันไหนถึงวันไหน
      id: Sampaikan dari kapan sampai kapan kantor kalian akan tutup.
    accepted:
      - From {start_date} to {end_date}, our office will be closed.
    distractors:
      - close
  - text: We won't ship any orders on those days.
    cue:
      vi: Nói bên bạn sẽ không gửi đơn hàng nào trong những ngày đó.
      ja: その間は注文品を発送しないと伝えましょう。
      es: Diga que no enviarán ningún pedido esos días.
      pt: Diga que vocês não enviarão nenhum pedido nesses dias.
      th: บอกว่าเราจะไม่จัดส่งสินค้าในวันเหล่านั้น
      id: Katakan kalian tidak akan mengirim pesanan pada hari-hari itu.
    accepted:
      - On those days, we won't ship any orders.
    distractors:
      - that
  - text: For delivery before the holiday, order by {deadline}.
    cue:
      vi: Dặn muốn nhận hàng trước kỳ nghỉ thì đặt trước hạn đó.
      ja: 休み前の納品には期限までに注文するよう案内しましょう。
      es: Indique que, para entrega antes del feriado, pida para la fecha límite.
      pt: Oriente que, para entrega antes do feriado, peça até o prazo.
      th: แนะนำว่าหากต้องการรับของก่อนวันหยุด ให้สั่งภายในกำหนด
      id: Untuk pengiriman sebelum libur, arahkan agar memesan paling lambat pada tenggat.
    accepted:
      - Order by {deadline} for delivery before the holiday.
    distractors:
      - until
  - text: We wish you a happy holiday.
    new_paragraph: true
    cue:
      vi: Thay mặt công ty chúc họ kỳ nghỉ vui vẻ.
      ja: 一同から、よい休暇をと伝えましょう。
      es: Diga que le desean un feliz feriado.
      pt: Diga que vocês desejam a ele um bom feriado.
      th: อวยพรในนามบริษัทให้มีความสุขในวันหยุด
      id: Katakan kalian mengucapkan selamat berlibur kepadanya.
    accepted:
      - We hope you have a happy holiday.
    distractors:
      - hope
sign_off:
  text: Best wishes,
  cue: close-good-wishes
  accepted:
    - All the best,
  distractors:
    - wish
