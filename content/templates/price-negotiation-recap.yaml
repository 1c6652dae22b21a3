category: recap
title:
  en: Confirm negotiated terms
  vi: Xác nhận điều khoản đã đàm phán
  ja: 交渉の合意内容を確認する
  es: Confirmar lo negociado
  pt: Confirmar os termos negociados
  th: ยืนยันเงื่อนไขที่เจรจา
  id: Mengonfirmasi hasil negosiasi
subject: Terms agreed on {date}
greeting:
  text: Dear {client},
  cue: greet-client-formal
  accepted:
    - Hello {client},
  distractors:
    - Dears
body:
  - text: I would like to put our agreement in writing.
    cue:
      vi: Nói bạn muốn ghi lại thỏa thuận bằng văn bản.
      ja: 合意内容を書面に残したいと伝えましょう。
      es: Diga que quisiera dejar el acuerdo por escrito.
      pt: Diga que gostaria de registrar o acordo por escrito.
      th: บอกว่าอยากบันทึกข้อตกลงเป็นลายลักษณ์อักษร
      id: Katakan Anda ingin menuangkan kesepakatan secara tertulis.
    accepted:
      - I want to put our agreement in writing.
    distractors:
      - write
  - text: We settled on a price of {amount} per unit.
    new_paragraph: true
    cue:
      vi: Nói hai bên đã chốt mức giá đó cho mỗi đơn vị.
      ja: 単価はその金額で決着したと伝えましょう。
      es: Diga que acordaron ese precio por unidad.
      pt: Diga que vocês fecharam nesse preço por unidade.
      th: บอกว่าเราตกลงกันที่ราคานั้นต่อหน่วย
      id: Katakan kita menyepakati harga itu per unit.
    accepted:
      - We agreed on a price of {amount} per unit.
      - We settled on {amount} per unit.
    distractors:
      - units
  - text: In return, you committed to ordering at least {number} units.
    cue:
      vi: Nói đổi lại, họ cam kết đặt ít nhất số lượng đó.
      ja: その代わり、先方は最低その個数を注文すると約束したと伝えましょう。
      es: Diga que, a cambio, se comprometió a pedir al menos esas unidades.
      pt: Diga que, em troca, ele se comprometeu a pedir pelo menos essas unidades.
      th: บอกว่าเป็นการแลกกัน เขารับปากจะสั่งอย่างน้อยจำนวนนั้น
      id: Katakan sebagai imbalannya, ia berkomitmen memesan setidaknya sebanyak itu.
    accepted:
      - You committed to ordering at least {number} units in return.
    distractors:
      - less
  - text: Payment will be made within {duration} of delivery.
    cue:
      vi: Nói việc thanh toán sẽ thực hiện trong vòng chừng đó kể từ khi giao hàng.
      ja: 支払いは納品からその期間内に行われると伝えましょう。
      es: Diga que el pago se hará dentro de ese plazo desde la entrega.
      pt: Diga que o pagamento será feito dentro desse prazo após a entrega.
      th: บอกว่าจะชำระเงินภายในระยะนั้นนับจากส่งมอบ
      id: Katakan pembayaran akan dilakukan dalam jangka itu sejak pengiriman.
    accepted:
      - Within {duration} of delivery, payment will be made.
    distractors:
      - making
  - text: Could you confirm that this reflects your understanding?
    new_paragraph: true
    cue:
      vi: Nhờ họ xác nhận điều này đúng với cách hiểu của họ.
      ja: これが先方の認識どおりか確認をお願いしましょう。
      es: Pregunte si podría confirmar que esto refleja lo que entendió.
      pt: Pergunte se ele poderia confirmar que isso reflete o entendimento dele.
      th: ขอให้ช่วยยืนยันว่าตรงกับความเข้าใจของเขา
      id: Mintalah ia mengonfirmasi bahwa ini mencerminkan pemahamannya.
    accepted:
      - Can you confirm that this matches your understanding?
      - Could you confirm this reflects your understanding?
    distractors:
      - reflect
sign_off:
  text: Sincerely,
  cue: close-formal
  accepted:
    - Yours sincerely,
    - Sincerely yours,
  distractors:
    - Sincere
