category: client
title:
  en: Send product samples
  vi: Gửi hàng mẫu
  ja: サンプルを送る
  es: Enviar muestras
  pt: Enviar amostras
  th: ส่งสินค้าตัวอย่าง
  id: Mengirim sampel produk
subject: Samples of {product}
greeting:
  text: Hello {client},
  cue: greet-client
  accepted:
    - Hi {client},
  distractors:
    - Customer
body:
  - text: I mailed you some samples of {product} today.
    cue:
      vi: Báo hôm nay bạn đã gửi bưu điện cho họ vài mẫu sản phẩm.
      ja: 今日、製品のサンプルをいくつか郵送したと伝えましょう。
      es: Diga que hoy le mandó por correo unas muestras del producto.
      pt: Diga que hoje postou para ele algumas amostras do produto.
      th: แจ้งว่าวันนี้คุณส่งตัวอย่างสินค้าไปทางไปรษณีย์แล้ว
      id: Sampaikan bahwa hari ini Anda mengeposkan beberapa sampel produk untuknya.
    accepted:
      - Today I mailed you some samples of {product}.
      - I mailed you some {product} samples today.
    distractors:
      - sample
  - text: The box has one of each color.
    cue:
      vi: Nói trong hộp có mỗi màu một chiếc.
      ja: 箱には各色1つずつ入っていると伝えましょう。
      es: Diga que la caja tiene uno de cada color.
      pt: Diga que a caixa tem um de cada cor.
      th: บอกว่าในกล่องมีสีละหนึ่งชิ้น
      id: Katakan kotak itu berisi satu dari setiap warna.
    accepted:
      - There is one of each color in the box.
    distractors:
      - colors
  - text: You don't need to send them back.
    cue:
      vi: Nói họ không cần gửi trả lại.
      ja: 返送する必要はないと伝えましょう。
      es: Diga que no necesita devolverlas.
      pt: Diga que ele não precisa devolvê-las.
      th: บอกว่าไม่ต้องส่งคืน
      id: Katakan ia tidak perlu mengirimnya kembali.
    accepted:
      - You don't have to return them.
    distractors:
      - sending
  - text: Which one do you like best?
    new_paragraph: true
    cue:
      vi: Hỏi họ thích chiếc nào nhất.
      ja: どれが一番好きか尋ねましょう。
      es: Pregunte cuál le gusta más.
      pt: Pergunte de qual ele gosta mais.
      th: ถามว่าชอบชิ้นไหนที่สุด
      id: Tanyakan mana yang paling ia sukai.
    accepted:
      - Which one do you like most?
    distractors:
      - are
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
