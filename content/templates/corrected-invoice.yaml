category: client
title:
  en: Correct a billing error
  vi: Sửa lỗi trên hóa đơn
  ja: 請求の誤りを訂正する
  es: Corregir un error de facturación
  pt: Corrigir um erro de cobrança
  th: แก้ไขใบแจ้งหนี้ที่ผิด
  id: Mengoreksi kesalahan tagihan
subject: Corrected invoice {reference}
greeting:
  text: Dear {client},
  cue: greet-client-formal
  accepted:
    - Hello {client},
  distractors:
    - Dears
body:
  - text: You are right that our last invoice was incorrect.
    cue:
      vi: Thừa nhận họ nói đúng rằng hóa đơn gần nhất bị sai.
      ja: 指摘のとおり前回の請求書は誤っていたと認めましょう。
      es: Diga que tiene razón en que la última factura era incorrecta.
      pt: Diga que ele está certo de que a última fatura estava incorreta.
      th: ยอมรับว่าเขาพูดถูกว่าใบแจ้งหนี้ล่าสุดไม่ถูกต้อง
      id: Akui ia benar bahwa faktur terakhir kalian keliru.
    accepted:
      - You are right, our last invoice was incorrect.
    distractors:
      - reason
  - text: We charged you twice for {product} by mistake.
    cue:
      vi: Nói bên bạn đã nhầm và tính tiền sản phẩm hai lần.
      ja: 誤ってその製品の代金を2回請求したと伝えましょう。
      es: Diga que por error le cobraron dos veces el producto.
      pt: Diga que, por engano, vocês cobraram o produto duas vezes.
      th: บอกว่าเราเรียกเก็บค่าสินค้าสองครั้งโดยไม่ได้ตั้งใจ
      id: Katakan kalian tidak sengaja menagih produk itu dua kali.
    accepted:
      - By mistake, we charged you twice for {product}.
      - We charged you for {product} twice by mistake.
      - We charged you twice by mistake for {product}.
    distractors:
      - two
  - text: The attached version shows the correct total of {amount}.
    cue:
      vi: Nói bản đính kèm ghi tổng tiền đúng và nêu số tiền.
      ja: 添付の版に正しい合計額が載っていると、金額とともに伝えましょう。
      es: Diga que la versión adjunta muestra el total correcto, e indíquelo.
      pt: Diga que a versão anexa mostra o total correto e informe o valor.
      th: บอกว่าฉบับที่แนบแสดงยอดรวมที่ถูกต้อง พร้อมระบุจำนวน
      id: Katakan versi terlampir menunjukkan total yang benar, dan sebutkan jumlahnya.
    accepted:
      - The attached version shows the right total of {amount}.
    distractors:
      - show
  - text: I apologize for any confusion this has caused.
    new_paragraph: true
    cue:
      vi: Xin lỗi vì mọi nhầm lẫn mà việc này đã gây ra.
      ja: このことで混乱を招いたことを詫びましょう。
      es: Discúlpese por cualquier confusión que esto haya causado.
      pt: Peça desculpas por qualquer confusão que isso tenha causado.
      th: ขออภัยในความสับสนใด ๆ ที่เกิดจากเรื่องนี้
      id: Mintalah maaf atas kebingungan apa pun yang ditimbulkannya.
    accepted:
      - I am sorry for any confusion this has caused.
    distractors:
      - confuse
sign_off:
  text: Kind regards,
  cue: close-warm
  accepted:
    - Warm regards,
    - Best regards,
  distractors:
    - Kindly
