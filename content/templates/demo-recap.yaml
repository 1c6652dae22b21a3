category: recap
title:
  en: Recap a product demo
  vi: Tóm tắt buổi demo sản phẩm
  ja: 製品デモをまとめる
  es: Resumir una demostración
  pt: Resumir uma demonstração
  th: สรุปการสาธิตสินค้า
  id: Merangkum demo produk
subject: After today's demo of {product}
greeting:
  text: Hello {client},
  cue: greet-client
  accepted:
    - Hi {client},
  distractors:
    - Customer
body:
  - text: I hope you found the demo of {product} useful.
    cue:
      vi: Nói bạn hy vọng họ thấy buổi demo sản phẩm hữu ích.
      ja: 製品のデモが役に立ったならうれしいと伝えましょう。
      es: Diga que espera que la demostración del producto le haya resultado útil.
      pt: Diga que espera que ele tenha achado útil a demonstração do produto.
      th: บอกว่าหวังว่าการสาธิตสินค้าจะเป็นประโยชน์
      id: Katakan Anda berharap ia merasa demo produk itu bermanfaat.
    accepted:
      - I hope you found the {product} demo useful.
    distractors:
      - usefully
  - text: We showed your team how to create reports.
    cue:
      vi: Nói bên bạn đã chỉ cho nhóm họ cách tạo báo cáo.
      ja: 先方のチームにレポートの作り方を見せたと伝えましょう。
      es: Diga que le mostraron a su equipo cómo crear informes.
      pt: Diga que vocês mostraram à equipe dele como criar relatórios.
      th: บอกว่าเราแสดงวิธีสร้างรายงานให้ทีมของเขาดู
      id: Katakan kalian menunjukkan kepada timnya cara membuat laporan.
    accepted:
      - We showed your team how to make reports.
    distractors:
      - creating
  - text: You asked whether it works with your accounting software.
    cue:
      vi: Nhắc lại họ đã hỏi nó có chạy với phần mềm kế toán của họ không.
      ja: 会計ソフトと連携できるかという質問があったことに触れましょう。
      es: Diga que preguntó si funciona con su software de contabilidad.
      pt: Diga que ele perguntou se funciona com o software de contabilidade dele.
      th: ทวนว่าเขาถามว่าใช้กับซอฟต์แวร์บัญชีของเขาได้หรือไม่
      id: Katakan ia bertanya apakah produk itu cocok dengan perangkat lunak akuntansinya.
    accepted:
      - You asked if it works with your accounting software.
    distractors:
      - softwares
  - text: I will check with our engineers and get back to you.
    cue:
      vi: Nói bạn sẽ hỏi lại các kỹ sư rồi phản hồi họ.
      ja: 技術者に確認して折り返し連絡すると伝えましょう。
      es: Diga que consultará con sus ingenieros y le responderá.
      pt: Diga que verificará com seus engenheiros e dará um retorno.
      th: บอกว่าจะตรวจสอบกับวิศวกรแล้วแจ้งกลับ
      id: Katakan Anda akan mengecek dengan teknisi dan mengabarinya kembali.
    accepted:
      - I will ask our engineers and get back to you.
    distractors:
      - getting
  - text: Meanwhile, your free trial runs until {end_date}.
    new_paragraph: true
    cue:
      vi: Nói trong lúc đó, bản dùng thử miễn phí kéo dài đến ngày đó.
      ja: その間、無料体験はその日まで続くと伝えましょう。
      es: Diga que, mientras tanto, su prueba gratuita dura hasta esa fecha.
      pt: Diga que, enquanto isso, o teste grátis vai até essa data.
      th: บอกว่าระหว่างนี้ การทดลองใช้ฟรีมีถึงวันนั้น
      id: Katakan sementara itu, uji coba gratisnya berlaku sampai tanggal itu.
    accepted:
      - In the meantime, your free trial runs until {end_date}.
      - Your free trial, meanwhile, runs until {end_date}.
    distractors:
      - run
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
