category: client
title:
  en: Apologize for an outage
  vi: Xin lỗi về sự cố gián đoạn
  ja: サービス障害を謝罪する
  es: Disculparse por una caída del servicio
  pt: Desculpar-se por uma interrupção
  th: ขออภัยที่ระบบล่ม
  id: Meminta maaf atas gangguan layanan
subject: Our apology for the outage on {date}
greeting:
  text: Dear {client},
  cue: greet-client-formal
  accepted:
    - Hello {client},
  distractors:
    - Dears
body:
  - text: Please accept our apologies for the outage on {date}.
    cue:
      vi: Mong họ nhận lời xin lỗi của bên bạn về sự cố gián đoạn hôm đó.
      ja: その日の障害についてお詫びを受け入れてほしいと伝えましょう。
      es: Pida que acepte sus disculpas por la interrupción de esa fecha.
      pt: Peça que aceite as desculpas de vocês pela interrupção nessa data.
      th: ขอให้รับคำขออภัยของเราเรื่องระบบล่มเมื่อวันนั้น
      id: Mohon ia menerima permintaan maaf kalian atas gangguan pada tanggal itu.
    accepted:
      - We apologize for the outage on {date}.
    distractors:
      - apologize
  - text: We realize how much your business relies on {product}.
    cue:
      vi: Nói bên bạn hiểu doanh nghiệp họ phụ thuộc vào sản phẩm đến mức nào.
      ja: 先方の事業がどれほど製品に頼っているか認識していると伝えましょう。
      es: Diga que comprenden cuánto depende su negocio del producto.
      pt: Diga que vocês sabem o quanto o negócio dele depende do produto.
      th: บอกว่าเราตระหนักว่าธุรกิจของเขาพึ่งพาผลิตภัณฑ์มากเพียงใด
      id: Katakan kalian sadar betapa bisnisnya mengandalkan produk itu.
    accepted:
      - We know how much your business depends on {product}.
    distractors:
      - rely
  - text: The disruption was caused by a power failure.
    cue:
      vi: Giải thích sự gián đoạn là do mất điện gây ra.
      ja: 障害は停電によって起きたと説明しましょう。
      es: Explique que la interrupción fue causada por una falla eléctrica.
      pt: Explique que a interrupção foi causada por uma falha de energia.
      th: อธิบายว่าการหยุดชะงักเกิดจากไฟฟ้าขัดข้อง
      id: Jelaskan bahwa gangguan disebabkan oleh listrik padam.
    accepted:
      - A power failure caused the disruption.
    distractors:
      - fail
  - text: We have installed backup systems to prevent it from recurring.
    cue:
      vi: Nói bên bạn đã lắp hệ thống dự phòng để ngăn tái diễn.
      ja: 再発を防ぐため予備システムを導入したと伝えましょう。
      es: Diga que han instalado sistemas de respaldo para evitar que se repita.
      pt: Diga que vocês instalaram sistemas de reserva para evitar que se repita.
      th: บอกว่าเราติดตั้งระบบสำรองเพื่อป้องกันไม่ให้เกิดซ้ำแล้ว
      id: Katakan kalian telah memasang sistem cadangan untuk mencegahnya terulang.
    accepted:
      - To prevent it from recurring, we have installed backup systems.
      - We have installed backup systems to prevent it recurring.
    distractors:
      - recur
  - text: A credit of {amount} will appear on your next bill.
    new_paragraph: true
    cue:
      vi: Nói khoản khấu trừ với số tiền đó sẽ có trên hóa đơn kỳ tới.
      ja: 次回の請求書にその金額の減額が載ると伝えましょう。
      es: Diga que en su próxima factura aparecerá un crédito por ese monto.
      pt: Diga que um crédito desse valor aparecerá na próxima conta.
      th: บอกว่าเครดิตจำนวนนั้นจะแสดงในบิลถัดไป
      id: Katakan potongan sejumlah itu akan muncul pada tagihan berikutnya.
    accepted:
      - On your next bill, a credit of {amount} will appear.
    distractors:
      - appearing
sign_off:
  text: Sincerely,
  cue: close-formal
  accepted:
    - Yours sincerely,
    - Sincerely yours,
  distractors:
    - Sincere
