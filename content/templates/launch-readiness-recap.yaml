category: recap
title:
  en: Recap a launch decision
  vi: Tóm tắt quyết định ra mắt
  ja: 発売の可否判断をまとめる
  es: Resumir la decisión de lanzamiento
  pt: Resumir a decisão de lançamento
  th: สรุปการตัดสินใจเปิดตัว
  id: Merangkum keputusan peluncuran
subject: '{product} is cleared for launch'
greeting:
  text: Hello everyone,
  cue: greet-everyone
  accepted:
    - Hi everyone,
  distractors:
    - everyones
body:
  - text: We have decided to go ahead with the launch of {product}.
    cue:
      vi: Báo mọi người đã quyết định tiến hành ra mắt sản phẩm.
      ja: 製品の発売を進めると決めたと伝えましょう。
      es: Diga que han decidido seguir adelante con el lanzamiento del producto.
      pt: Diga que vocês decidiram seguir em frente com o lançamento do produto.
      th: แจ้งว่าเราตัดสินใจเดินหน้าเปิดตัวสินค้า
      id: Sampaikan bahwa kita memutuskan melanjutkan peluncuran produk.
    accepted:
      - We have decided to proceed with the launch of {product}.
      - We have decided to go ahead with the {product} launch.
    distractors:
      - going
  - text: Every team confirmed that it is ready.
    cue:
      vi: Nói từng nhóm đều xác nhận đã sẵn sàng.
      ja: どのチームも準備完了だと確認したと伝えましょう。
      es: Diga que cada equipo confirmó que está listo.
      pt: Diga que cada equipe confirmou que está pronta.
      th: บอกว่าทุกทีมยืนยันว่าพร้อม
      id: Katakan setiap tim memastikan sudah siap.
    accepted:
      - Each team confirmed that it is ready.
      - Every team confirmed it is ready.
    distractors:
      - teams
  - text: The website goes live at {time} on {date}.
    cue:
      vi: Cho biết trang web chính thức hoạt động vào giờ nào, ngày nào.
      ja: ウェブサイトが公開される時刻と日付を伝えましょう。
      es: Diga a qué hora y en qué fecha sale al aire el sitio web.
      pt: Diga a que horas e em que data o site entra no ar.
      th: บอกเวลาและวันที่ที่เว็บไซต์จะเปิดใช้งาน
      id: Sebutkan jam dan tanggal situs web mulai tayang.
    accepted:
      - The website goes live on {date} at {time}.
      - On {date}, the website goes live at {time}.
      - At {time} on {date}, the website goes live.
    distractors:
      - alive
  - text: Keep your phones on in case there are problems.
    new_paragraph: true
    cue:
      vi: Dặn mọi người bật điện thoại phòng khi có vấn đề.
      ja: 問題が起きた場合に備えて電話の電源を入れておくよう伝えましょう。
      es: Pida que mantengan sus teléfonos encendidos por si hay problemas.
      pt: Peça que deixem os telefones ligados caso haja problemas.
      th: ขอให้เปิดโทรศัพท์ไว้เผื่อมีปัญหา
      id: Mintalah mereka tetap menyalakan ponsel kalau-kalau ada masalah.
    accepted:
      - In case there are problems, keep your phones on.
    distractors:
      - is
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
