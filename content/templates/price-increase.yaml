category: client
title:
  en: Announce a price increase
  vi: Thông báo tăng giá
  ja: 値上げを知らせる
  es: Anunciar un aumento de precios
  pt: Anunciar um aumento de preço
  th: แจ้งขึ้นราคา
  id: Mengumumkan kenaikan harga
subject: Price change from {start_date}
greeting:
  text: Dear {client},
  cue: greet-client-formal
  accepted:
    - Hello {client},
  distractors:
    - Dears
body:
  - text: Our material costs have risen sharply this year.
    cue:
      vi: Nói năm nay chi phí nguyên liệu của bên bạn đã tăng mạnh.
      ja: 今年、材料費が大幅に上がったと伝えましょう。
      es: Diga que sus costos de materiales han subido mucho este año.
      pt: Diga que seus custos de material subiram muito este ano.
      th: บอกว่าปีนี้ต้นทุนวัตถุดิบของเราสูงขึ้นมาก
      id: Katakan biaya bahan kalian naik tajam tahun ini.
    accepted:
      - This year, our material costs have risen sharply.
      - Our material costs have sharply risen this year.
    distractors:
      - raised
  - text: As a result, our prices will increase by {percent} on {start_date}.
    cue:
      vi: Nói do đó giá sẽ tăng theo tỷ lệ đó vào ngày đó.
      ja: その結果、その日に価格がその割合だけ上がると伝えましょう。
      es: Diga que, como resultado, sus precios subirán ese porcentaje en esa fecha.
      pt: Diga que, como resultado, seus preços aumentarão nessa porcentagem nessa data.
      th: บอกว่าด้วยเหตุนี้ ราคาจะเพิ่มขึ้นตามเปอร์เซ็นต์นั้นในวันนั้น
      id: Katakan akibatnya harga kalian akan naik sekian persen pada tanggal itu.
    accepted:
      - As a result, on {start_date} our prices will increase by {percent}.
      - Our prices will increase by {percent} on {start_date} as a result.
      - As a result, our prices will increase on {start_date} by {percent}.
    distractors:
      - raise
  - text: We did not make this decision lightly.
    cue:
      vi: Nói bên bạn không đưa ra quyết định này một cách dễ dãi.
      ja: この決定は軽々しく下したものではないと伝えましょう。
      es: Diga que no tomaron esta decisión a la ligera.
      pt: Diga que vocês não tomaram essa decisão de forma leviana.
      th: บอกว่าเราไม่ได้ตัดสินใจเรื่องนี้อย่างง่าย ๆ
      id: Katakan kalian tidak mengambil keputusan ini dengan enteng.
    accepted:
      - We did not take this decision lightly.
    distractors:
      - made
  - text: Orders placed before then will be billed at current rates.
    new_paragraph: true
    cue:
      vi: Nói các đơn đặt trước lúc đó sẽ được tính theo giá hiện tại.
      ja: それ以前の注文は現行料金で請求すると伝えましょう。
      es: Diga que los pedidos hechos antes se facturarán a las tarifas actuales.
      pt: Diga que os pedidos feitos antes disso serão cobrados pelos preços atuais.
      th: บอกว่าคำสั่งซื้อก่อนหน้านั้นจะคิดตามอัตราปัจจุบัน
      id: Katakan pesanan yang dibuat sebelum itu akan ditagih dengan tarif sekarang.
    accepted:
      - Orders placed before then will be charged at current rates.
    distractors:
      - placing
  - text: We value your business and appreciate your understanding.
    cue:
      vi: Nói bên bạn coi trọng sự hợp tác và cảm kích sự thông cảm của họ.
      ja: 取引を大切に思っており、理解に感謝すると伝えましょう。
      es: Diga que valoran su preferencia y agradecen su comprensión.
      pt: Diga que vocês valorizam a parceria e agradecem a compreensão.
      th: บอกว่าเราเห็นคุณค่าของการทำธุรกิจร่วมกันและขอบคุณที่เข้าใจ
      id: Katakan kalian menghargai kerja samanya dan berterima kasih atas pengertiannya.
    accepted:
      - We appreciate your understanding and value your business.
    distractors:
      - valuable
sign_off:
  text: Sincerely,
  cue: close-formal
  accepted:
    - Yours sincerely,
    - Sincerely yours,
  distractors:
    - Sincere
