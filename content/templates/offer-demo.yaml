category: client
title:
  en: Offer a product demo
  vi: Mời xem demo sản phẩm
  ja: 製品デモを提案する
  es: Ofrecer una demostración
  pt: Oferecer uma demonstração
  th: เสนอสาธิตสินค้า
  id: Menawarkan demo produk
subject: A demo of {product}
greeting:
  text: Hello {client},
  cue: greet-client
  accepted:
    - Hi {client},
  distractors:
    - Customer
body:
  - text: Would you like to see how {product} works?
    cue:
      vi: Hỏi họ có muốn xem sản phẩm hoạt động thế nào không.
      ja: 製品がどう動くか見てみたいか尋ねましょう。
      es: Pregunte si le gustaría ver cómo funciona el producto.
      pt: Pergunte se ele gostaria de ver como o produto funciona.
      th: ถามว่าอยากดูไหมว่าสินค้าทำงานอย่างไร
      id: Tanyakan apakah ia ingin melihat cara kerja produk itu.
    accepted:
      - Do you want to see how {product} works?
    distractors:
      - does
  - text: I can give you a free online demo.
    cue:
      vi: Nói bạn có thể demo trực tuyến miễn phí cho họ.
      ja: 無料のオンラインデモができると伝えましょう。
      es: Diga que puede darle una demostración gratuita en línea.
      pt: Diga que pode fazer uma demonstração on-line gratuita.
      th: บอกว่าคุณสาธิตออนไลน์ให้ฟรีได้
      id: Katakan Anda bisa memberikan demo daring gratis.
    accepted:
      - I can give you a free demo online.
    distractors:
      - giving
  - text: Your coworkers are welcome to join us.
    cue:
      vi: Nói các đồng nghiệp của họ cũng được mời tham gia.
      ja: 先方の同僚の参加も歓迎すると伝えましょう。
      es: Diga que sus compañeros son bienvenidos a unirse.
      pt: Diga que os colegas dele são bem-vindos para participar.
      th: บอกว่ายินดีให้เพื่อนร่วมงานของเขาเข้าร่วมด้วย
      id: Katakan rekan-rekannya dipersilakan ikut bergabung.
    accepted:
      - Your colleagues are welcome to join us.
    distractors:
      - is
  - text: Are you free on {date} at {time}?
    new_paragraph: true
    cue:
      vi: Hỏi họ có rảnh vào ngày giờ đó không.
      ja: その日時に空いているか尋ねましょう。
      es: Pregunte si está libre en esa fecha y hora.
      pt: Pergunte se ele está livre nessa data e horário.
      th: ถามว่าว่างในวันและเวลานั้นไหม
      id: Tanyakan apakah ia luang pada tanggal dan jam itu.
    accepted:
      - Are you free at {time} on {date}?
      - On {date} at {time}, are you free?
      - On {date}, are you free at {time}?
    distractors:
      - Do
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
