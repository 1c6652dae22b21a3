category: client
title:
  en: Ask for customs documents
  vi: Xin chứng từ hải quan
  ja: 通関書類を依頼する
  es: Pedir documentos de aduana
  pt: Pedir documentos aduaneiros
  th: ขอเอกสารศุลกากร
  id: Meminta dokumen bea cukai
subject: Customs documents for shipment {reference}
greeting:
  text: Dear {client},
  cue: greet-client-formal
  accepted:
    - Hello {client},
  distractors:
    - Dears
body:
  - text: Your shipment is being held by customs in {city}.
    cue:
      vi: Báo lô hàng của họ đang bị hải quan giữ ở thành phố đó.
      ja: 貨物がその都市の税関で止められていると伝えましょう。
      es: Diga que su envío está retenido por la aduana en esa ciudad.
      pt: Diga que a carga está retida pela alfândega nessa cidade.
      th: แจ้งว่าสินค้าถูกศุลกากรกักไว้ที่เมืองนั้น
      id: Sampaikan bahwa kirimannya sedang ditahan bea cukai di kota itu.
    accepted:
      - Your shipment is being held in {city} by customs.
      - Customs is holding your shipment in {city}.
    distractors:
      - hold
  - text: The officers require a copy of your import license.
    cue:
      vi: Nói cán bộ hải quan yêu cầu bản sao giấy phép nhập khẩu của họ.
      ja: 係官が輸入許可証の写しを求めていると伝えましょう。
      es: Diga que los agentes exigen una copia de su licencia de importación.
      pt: Diga que os fiscais exigem uma cópia da licença de importação.
      th: บอกว่าเจ้าหน้าที่ต้องการสำเนาใบอนุญาตนำเข้าของเขา
      id: Katakan petugas mensyaratkan salinan izin impornya.
    accepted:
      - The officers need a copy of your import license.
    distractors:
      - requires
  - text: Could you forward it to me as soon as possible?
    cue:
      vi: Nhờ họ chuyển cho bạn càng sớm càng tốt.
      ja: できるだけ早く転送してもらえるか尋ねましょう。
      es: Pregunte si podría reenviársela lo antes posible.
      pt: Pergunte se ele poderia encaminhá-la a você o quanto antes.
      th: ขอให้ช่วยส่งต่อมาให้คุณโดยเร็วที่สุด
      id: Tanyakan apakah ia bisa meneruskannya kepada Anda secepat mungkin.
    accepted:
      - Can you send it to me as soon as possible?
    distractors:
      - forwarding
  - text: Otherwise, storage fees will be charged after {deadline}.
    new_paragraph: true
    cue:
      vi: Nói nếu không, phí lưu kho sẽ bị tính sau hạn đó.
      ja: さもないと期限後に保管料が請求されると伝えましょう。
      es: Diga que, de lo contrario, se cobrará almacenaje después de la fecha límite.
      pt: Diga que, caso contrário, serão cobradas taxas de armazenagem após o prazo.
      th: บอกว่ามิฉะนั้นจะถูกเรียกเก็บค่าฝากสินค้าหลังกำหนด
      id: Katakan jika tidak, biaya penyimpanan akan dikenakan setelah tenggat.
    accepted:
      - Otherwise, after {deadline}, storage fees will be charged.
      - Storage fees will otherwise be charged after {deadline}.
    distractors:
      - charging
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
