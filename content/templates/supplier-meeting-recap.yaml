category: recap
title:
  en: Recap a supplier meeting
  vi: Tóm tắt cuộc họp với nhà cung cấp
  ja: 仕入先との会議をまとめる
  es: Resumir una reunión con un proveedor
  pt: Resumir uma reunião com fornecedor
  th: สรุปประชุมกับซัพพลายเออร์
  id: Merangkum rapat dengan pemasok
subject: Meeting with {supplier}
greeting:
  text: Hi {manager},
  cue: greet-manager
  accepted:
    - Hello {manager},
  distractors:
    - Mister
body:
  - text: I met with the sales manager from {supplier} yesterday.
    cue:
      vi: Nói hôm qua bạn đã gặp trưởng phòng kinh doanh của nhà cung cấp.
      ja: 昨日、仕入先の営業部長と会ったと伝えましょう。
      es: Diga que ayer se reunió con el gerente de ventas del proveedor.
      pt: Diga que ontem se reuniu com o gerente de vendas do fornecedor.
      th: บอกว่าเมื่อวานคุณพบกับผู้จัดการฝ่ายขายของซัพพลายเออร์
      id: Katakan kemarin Anda bertemu manajer penjualan dari pemasok.
    accepted:
      - Yesterday, I met with the sales manager from {supplier}.
      - I met the sales manager from {supplier} yesterday.
      - I met yesterday with the sales manager from {supplier}.
      - Yesterday, I met the sales manager from {supplier}.
    distractors:
      - meet
  - text: They want to raise their prices by {percent}.
    cue:
      vi: Cho biết họ muốn tăng giá bao nhiêu phần trăm.
      ja: 先方が何％値上げしたがっているか伝えましょう。
      es: Diga en qué porcentaje quieren subir sus precios.
      pt: Diga em que porcentagem eles querem aumentar os preços.
      th: บอกว่าพวกเขาต้องการขึ้นราคากี่เปอร์เซ็นต์
      id: Sebutkan berapa persen mereka ingin menaikkan harga.
    accepted:
      - They want to increase their prices by {percent}.
    distractors:
      - rise
  - text: I told them that we couldn't accept that.
    cue:
      vi: Nói bạn đã bảo họ rằng bên mình không thể chấp nhận điều đó.
      ja: それは受け入れられないと先方に言ったと伝えましょう。
      es: Diga que les dijo que no podían aceptar eso.
      pt: Diga que disse a eles que vocês não podiam aceitar isso.
      th: บอกว่าคุณแจ้งพวกเขาว่าเรารับไม่ได้
      id: Katakan Anda memberi tahu mereka bahwa kita tidak bisa menerimanya.
    accepted:
      - I told them we couldn't accept that.
    distractors:
      - telled
  - text: They promised to send a better offer by {deadline}.
    cue:
      vi: Nói họ hứa gửi đề nghị tốt hơn trước hạn đó.
      ja: 先方は期限までにより良い条件を送ると約束したと伝えましょう。
      es: Diga que prometieron enviar una mejor oferta para la fecha límite.
      pt: Diga que eles prometeram enviar uma oferta melhor até o prazo.
      th: บอกว่าพวกเขาสัญญาจะส่งข้อเสนอที่ดีกว่าภายในกำหนด
      id: Katakan mereka berjanji mengirim tawaran lebih baik paling lambat pada tenggat.
    accepted:
      - They promised to make a better offer by {deadline}.
    distractors:
      - sending
  - text: Should I get quotes from other suppliers too?
    new_paragraph: true
    cue:
      vi: Hỏi bạn có nên lấy thêm báo giá từ các nhà cung cấp khác không.
      ja: ほかの仕入先からも見積もりを取るべきか尋ねましょう。
      es: Pregunte si debe pedir cotizaciones a otros proveedores también.
      pt: Pergunte se deve pedir cotações a outros fornecedores também.
      th: ถามว่าควรขอใบเสนอราคาจากซัพพลายเออร์รายอื่นด้วยไหม
      id: Tanyakan apakah Anda perlu meminta penawaran dari pemasok lain juga.
    accepted:
      - Should I also get quotes from other suppliers?
    distractors:
      - getting
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
