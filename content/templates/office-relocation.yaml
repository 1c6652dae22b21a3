category: client
title:
  en: Announce a new address
  vi: Thông báo địa chỉ mới
  ja: 事務所の移転を知らせる
  es: Anunciar una nueva dirección
  pt: Comunicar o novo endereço
  th: แจ้งที่อยู่ใหม่
  id: Mengumumkan alamat baru
subject: '{company} is moving'
greeting:
  text: Dear {client},
  cue: greet-client-formal
  accepted:
    - Hello {client},
  distractors:
    - Dears
body:
  - text: We are moving to a bigger office on {date}.
    cue:
      vi: Báo bên bạn sẽ chuyển đến văn phòng lớn hơn vào ngày đó.
      ja: その日により広いオフィスへ移転すると伝えましょう。
      es: Diga que se mudan a una oficina más grande en esa fecha.
      pt: Diga que vocês vão se mudar para um escritório maior nessa data.
      th: แจ้งว่าเราจะย้ายไปสำนักงานที่ใหญ่ขึ้นในวันนั้น
      id: Sampaikan bahwa kalian pindah ke kantor yang lebih besar pada tanggal itu.
    accepted:
      - On {date}, we are moving to a bigger office.
    distractors:
      - more
  - text: Our new address is {address}.
    cue:
      vi: Cho biết địa chỉ mới của bên bạn.
      ja: 新しい住所を伝えましょう。
      es: Diga cuál es su nueva dirección.
      pt: Informe o novo endereço.
      th: บอกที่อยู่ใหม่ของบริษัท
      id: Sebutkan alamat baru kalian.
    accepted:
      - '{address} is our new address.'
    distractors:
      - direction
  - text: Our phone numbers will stay the same.
    cue:
      vi: Nói các số điện thoại sẽ giữ nguyên.
      ja: 電話番号は同じままだと伝えましょう。
      es: Diga que sus números de teléfono seguirán siendo los mismos.
      pt: Diga que os números de telefone continuarão os mesmos.
      th: บอกว่าเบอร์โทรศัพท์ของเราจะยังเหมือนเดิม
      id: Katakan nomor telepon kalian akan tetap sama.
    accepted:
      - Our phone numbers will not change.
    distractors:
      - equal
  - text: Come and see us when you are in the area!
    new_paragraph: true
    cue:
      vi: Mời họ ghé thăm khi có dịp ở gần đó.
      ja: 近くに来たら立ち寄るよう誘いましょう。
      es: Invítele a ir a verlos cuando esté por la zona.
      pt: Convide-o a visitar vocês quando estiver na região.
      th: ชวนให้แวะมาหาเราเมื่ออยู่แถวนั้น
      id: Ajak ia mampir menemui kalian saat berada di daerah itu.
    accepted:
      - When you are in the area, come and see us!
      - Come see us when you are in the area!
    distractors:
      - watch
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
