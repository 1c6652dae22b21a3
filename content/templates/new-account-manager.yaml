category: client
title:
  en: Introduce yourself as the new contact
  vi: Tự giới thiệu là người phụ trách mới
  ja: 新しい担当者として挨拶する
  es: Presentarse como nuevo contacto
  pt: Apresentar-se como novo contato
  th: แนะนำตัวเป็นผู้ดูแลคนใหม่
  id: Memperkenalkan diri sebagai narahubung baru
subject: Your new contact at {company}
greeting:
  text: Dear {client},
  cue: greet-client-formal
  accepted:
    - Hello {client},
  distractors:
    - Dears
body:
  - text: I am your new account manager at {company}.
    cue:
      vi: Giới thiệu bạn là người phụ trách khách hàng mới của họ tại công ty.
      ja: 自社での新しい担当者だと名乗りましょう。
      es: Diga que es su nuevo ejecutivo de cuenta en la empresa.
      pt: Diga que é o novo gerente de conta do cliente na empresa.
      th: แนะนำว่าคุณเป็นผู้ดูแลลูกค้าคนใหม่ของเขาที่บริษัท
      id: Katakan Anda manajer akun barunya di perusahaan Anda.
    accepted:
      - At {company}, I am your new account manager.
    distractors:
      - you're
  - text: '{colleague} has moved to a different team.'
    cue:
      vi: Báo đồng nghiệp của bạn đã chuyển sang nhóm khác.
      ja: 同僚は別のチームに異動したと伝えましょう。
      es: Diga que su colega se ha cambiado a otro equipo.
      pt: Diga que seu colega mudou para outra equipe.
      th: แจ้งว่าเพื่อนร่วมงานย้ายไปทีมอื่นแล้ว
      id: Sampaikan bahwa rekan Anda telah pindah ke tim lain.
    accepted:
      - '{colleague} has moved to another team.'
    distractors:
      - move
  - text: Your prices and services will not change.
    cue:
      vi: Nói giá và dịch vụ của họ sẽ không thay đổi.
      ja: 価格とサービスは変わらないと伝えましょう。
      es: Diga que sus precios y servicios no cambiarán.
      pt: Diga que os preços e serviços dele não mudarão.
      th: บอกว่าราคาและบริการของลูกค้าจะไม่เปลี่ยน
      id: Katakan harga dan layanannya tidak akan berubah.
    accepted:
      - Your services and prices will not change.
    distractors:
      - changing
  - text: My direct number is {phone}.
    new_paragraph: true
    cue:
      vi: Cho biết số điện thoại trực tiếp của bạn.
      ja: 自分の直通番号を伝えましょう。
      es: Dé su número directo.
      pt: Informe seu número direto.
      th: บอกเบอร์สายตรงของคุณ
      id: Sebutkan nomor langsung Anda.
    accepted:
      - '{phone} is my direct number.'
    distractors:
      - directly
  - text: I look forward to working with you.
    cue:
      vi: Nói bạn mong được làm việc với họ.
      ja: 一緒に仕事をするのを楽しみにしていると伝えましょう。
      es: Diga que espera con gusto trabajar con el cliente.
      pt: Diga que está ansioso para trabalhar com ele.
      th: บอกว่าตั้งตารอที่จะได้ร่วมงานกัน
      id: Katakan Anda menantikan bekerja sama dengannya.
    accepted:
      - I am looking forward to working with you.
    distractors:
      - work
sign_off:
  text: Kind regards,
  cue: close-warm
  accepted:
    - Warm regards,
    - Best regards,
  distractors:
    - Kindly
