category: client
title:
  en: Remind a client to sign
  vi: Nhắc khách ký hợp đồng
  ja: 署名を催促する
  es: Recordar una firma pendiente
  pt: Lembrar o cliente de assinar
  th: เตือนลูกค้าให้ลงนาม
  id: Mengingatkan klien untuk tanda tangan
subject: Signature needed by {deadline}
greeting:
  text: Dear {client},
  cue: greet-client-formal
  accepted:
    - Hello {client},
  distractors:
    - Dears
body:
  - text: We haven't received the signed agreement yet.
    cue:
      vi: Nói bên bạn vẫn chưa nhận được thỏa thuận đã ký.
      ja: 署名済みの合意書をまだ受け取っていないと伝えましょう。
      es: Diga que aún no han recibido el acuerdo firmado.
      pt: Diga que vocês ainda não receberam o acordo assinado.
      th: บอกว่าเรายังไม่ได้รับข้อตกลงที่ลงนามแล้ว
      id: Katakan kalian belum menerima perjanjian yang ditandatangani.
    accepted:
      - We haven't yet received the signed agreement.
    distractors:
      - receive
  - text: Is there anything you would like us to clarify?
    cue:
      vi: Hỏi có điều gì họ muốn bên bạn làm rõ không.
      ja: こちらから明確にしてほしい点があるか尋ねましょう。
      es: Pregunte si hay algo que quisiera que le aclaren.
      pt: Pergunte se há algo que ele gostaria que vocês esclarecessem.
      th: ถามว่ามีอะไรที่อยากให้เราชี้แจงไหม
      id: Tanyakan apakah ada hal yang ia ingin kalian perjelas.
    accepted:
      - Is there anything that you want us to clarify?
    distractors:
      - we
  - text: To start on {start_date}, we need your signature by {deadline}.
    new_paragraph: true
    cue:
      vi: Nói để bắt đầu đúng ngày, bên bạn cần chữ ký trước hạn đó.
      ja: 開始日に始めるには期限までに署名が必要だと伝えましょう。
      es: Diga que, para empezar en la fecha de inicio, necesitan su firma para la fecha límite.
      pt: Diga que, para começar na data de início, precisam da assinatura até o prazo.
      th: บอกว่าเพื่อให้เริ่มได้ตามวัน เราต้องได้ลายเซ็นภายในกำหนด
      id: Katakan agar bisa mulai pada tanggalnya, kalian perlu tanda tangannya sebelum tenggat berakhir.
    accepted:
      - We need your signature by {deadline} to start on {start_date}.
    distractors:
      - sign
  - text: A scanned copy will be fine.
    cue:
      vi: Nói bản quét là được rồi.
      ja: スキャンした写しで構わないと伝えましょう。
      es: Diga que una copia escaneada estará bien.
      pt: Diga que uma cópia digitalizada será suficiente.
      th: บอกว่าสำเนาที่สแกนมาก็ใช้ได้
      id: Katakan salinan hasil pindai sudah cukup.
    accepted:
      - A scanned copy is fine.
    distractors:
      - scanning
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
