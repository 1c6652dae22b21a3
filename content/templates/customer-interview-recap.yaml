category: recap
title:
  en: Recap a customer interview
  vi: Tóm tắt buổi phỏng vấn khách hàng
  ja: 顧客インタビューをまとめる
  es: Resumir una entrevista a un cliente
  pt: Resumir uma entrevista com cliente
  th: สรุปการสัมภาษณ์ลูกค้า
  id: Merangkum wawancara pelanggan
subject: Interview notes from {client_company}
greeting:
  text: Hi team,
  cue: greet-team
  accepted:
    - Hello team,
  distractors:
    - staffs
body:
  - text: I spent {hours} talking to users at {client_company}.
    cue:
      vi: Cho biết bạn đã dành bao lâu nói chuyện với người dùng ở công ty khách hàng.
      ja: 顧客企業の利用者と話すのにかけた時間を伝えましょう。
      es: Diga cuánto tiempo pasó hablando con usuarios de la empresa cliente.
      pt: Diga quanto tempo passou conversando com usuários da empresa cliente.
      th: บอกว่าคุณใช้เวลาคุยกับผู้ใช้ที่บริษัทลูกค้านานเท่าไร
      id: Sebutkan berapa lama Anda berbicara dengan pengguna di perusahaan klien.
    accepted:
      - I spent {hours} speaking with users at {client_company}.
      - I spent {hours} at {client_company} talking to users.
    distractors:
      - talk
  - text: They mostly use {product} on their phones.
    cue:
      vi: Nói họ chủ yếu dùng sản phẩm trên điện thoại.
      ja: 主にスマートフォンで製品を使っていると伝えましょう。
      es: Diga que usan el producto sobre todo en sus teléfonos.
      pt: Diga que eles usam o produto principalmente no celular.
      th: บอกว่าพวกเขาใช้ผลิตภัณฑ์บนโทรศัพท์เป็นส่วนใหญ่
      id: Katakan mereka kebanyakan memakai produk di ponsel.
    accepted:
      - They use {product} mostly on their phones.
      - Mostly, they use {product} on their phones.
    distractors:
      - there
  - text: What annoys them most is having to log in repeatedly.
    cue:
      vi: Nói điều làm họ khó chịu nhất là phải đăng nhập nhiều lần.
      ja: 最も不満なのは何度もログインしなければならないことだと伝えましょう。
      es: Diga que lo que más les molesta es tener que iniciar sesión una y otra vez.
      pt: Diga que o que mais os irrita é ter que fazer login repetidamente.
      th: บอกว่าสิ่งที่พวกเขารำคาญที่สุดคือการต้องเข้าสู่ระบบซ้ำ ๆ
      id: Katakan yang paling mengganggu mereka adalah harus masuk berulang kali.
    accepted:
      - Having to log in repeatedly is what annoys them most.
      - What most annoys them is having to log in repeatedly.
      - What annoys them most is having to repeatedly log in.
    distractors:
      - annoy
  - text: Surprisingly, nobody knew about the search feature.
    cue:
      vi: Nói thật bất ngờ là không ai biết về tính năng tìm kiếm.
      ja: 意外にも検索機能を誰も知らなかったと伝えましょう。
      es: Diga que, sorprendentemente, nadie conocía la función de búsqueda.
      pt: Diga que, surpreendentemente, ninguém conhecia o recurso de busca.
      th: บอกว่าน่าแปลกที่ไม่มีใครรู้จักฟีเจอร์ค้นหา
      id: Katakan yang mengejutkan, tidak ada yang tahu fitur pencarian.
    accepted:
      - Surprisingly, no one knew about the search feature.
      - Nobody knew about the search feature, surprisingly.
    distractors:
      - didn't
  - text: Let's discuss how to make it easier to find.
    new_paragraph: true
    cue:
      vi: Rủ nhóm cùng bàn cách làm cho nó dễ tìm hơn.
      ja: どうすれば見つけやすくなるか話し合おうと呼びかけましょう。
      es: Proponga discutir cómo hacerla más fácil de encontrar.
      pt: Proponha discutir como torná-lo mais fácil de achar.
      th: ชวนหารือว่าจะทำให้หาเจอง่ายขึ้นอย่างไร
      id: Ajak membahas cara membuatnya lebih mudah ditemukan.
    accepted:
      - Let's talk about how to make it easier to find.
    distractors:
      - about
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
