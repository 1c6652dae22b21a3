category: client
title:
  en: Confirm a client's visit
  vi: Xác nhận chuyến thăm của khách
  ja: お客様の来社を確認する
  es: Confirmar la visita de un cliente
  pt: Confirmar a visita de um cliente
  th: ยืนยันการมาเยี่ยมของลูกค้า
  id: Mengonfirmasi kunjungan klien
subject: Your visit on {date}
greeting:
  text: Dear {client},
  cue: greet-client-formal
  accepted:
    - Hello {client},
  distractors:
    - Dears
body:
  - text: I am writing to confirm your visit on {date}.
    cue:
      vi: Nói bạn viết thư để xác nhận chuyến thăm của họ vào ngày đó.
      ja: その日の来社を確認するため連絡したと伝えましょう。
      es: Diga que escribe para confirmar su visita en esa fecha.
      pt: Diga que escreve para confirmar a visita nessa data.
      th: บอกว่าเขียนมาเพื่อยืนยันการมาเยี่ยมในวันนั้น
      id: Katakan Anda menulis untuk mengonfirmasi kunjungannya pada tanggal itu.
    accepted:
      - I would like to confirm your visit on {date}.
    distractors:
      - confirmation
  - text: Our office is at {address}.
    cue:
      vi: Cho biết địa chỉ văn phòng của bạn.
      ja: オフィスの住所を伝えましょう。
      es: Diga en qué dirección está su oficina.
      pt: Diga em que endereço fica seu escritório.
      th: บอกที่ตั้งสำนักงานของคุณ
      id: Sebutkan alamat kantor Anda.
    accepted:
      - Our office is located at {address}.
    distractors:
      - are
  - text: You will need a photo ID to enter the building.
    cue:
      vi: Nói họ sẽ cần giấy tờ tùy thân có ảnh để vào tòa nhà.
      ja: 入館には写真付き身分証が必要になると伝えましょう。
      es: Diga que necesitará una identificación con foto para entrar al edificio.
      pt: Diga que ele precisará de documento com foto para entrar no prédio.
      th: บอกว่าจะต้องใช้บัตรที่มีรูปถ่ายเพื่อเข้าอาคาร
      id: Katakan ia akan perlu kartu identitas berfoto untuk masuk gedung.
    accepted:
      - To enter the building, you will need a photo ID.
    distractors:
      - entering
  - text: I will meet you in the lobby at {time}.
    cue:
      vi: Nói bạn sẽ đón họ ở sảnh vào giờ đó.
      ja: その時刻にロビーで出迎えると伝えましょう。
      es: Diga que le recibirá en el vestíbulo a esa hora.
      pt: Diga que o encontrará no saguão nesse horário.
      th: บอกว่าจะไปพบที่ล็อบบี้ในเวลานั้น
      id: Katakan Anda akan menemuinya di lobi pada jam itu.
    accepted:
      - At {time}, I will meet you in the lobby.
      - I will meet you at {time} in the lobby.
    distractors:
      - wait
  - text: We hope you have a safe trip.
    new_paragraph: true
    cue:
      vi: Thay mặt công ty chúc họ đi đường bình an.
      ja: 道中の無事を一同願っていると伝えましょう。
      es: Diga que esperan que tenga un viaje seguro.
      pt: Diga que vocês esperam que ele faça uma viagem segura.
      th: บอกว่าเราหวังว่าเขาจะเดินทางปลอดภัย
      id: Katakan kalian berharap perjalanannya aman.
    accepted:
      - I hope you have a safe trip.
    distractors:
      - safety
sign_off:
  text: Kind regards,
  cue: close-warm
  accepted:
    - Warm regards,
    - Best regards,
  distractors:
    - Kindly
