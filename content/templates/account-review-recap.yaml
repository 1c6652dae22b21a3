category: recap
title:
  en: Recap a quarterly client review
  vi: Tóm tắt buổi đánh giá quý với khách
  ja: 顧客との四半期レビューをまとめる
  es: Resumir la revisión trimestral con un cliente
  pt: Resumir a revisão trimestral com cliente
  th: สรุปการทบทวนรายไตรมาสกับลูกค้า
  id: Merangkum tinjauan triwulan dengan klien
subject: Quarterly review with {client_company}
greeting:
  text: Dear {client},
  cue: greet-client-formal
  accepted:
    - Hello {client},
  distractors:
    - Dears
body:
  - text: Thank you for making time for our quarterly review.
    cue:
      vi: Cảm ơn họ đã dành thời gian cho buổi đánh giá hằng quý.
      ja: 四半期レビューに時間を割いてくれたお礼を言いましょう。
      es: Agradezca que se hiciera tiempo para la revisión trimestral.
      pt: Agradeça por reservar tempo para a revisão trimestral.
      th: ขอบคุณที่สละเวลาสำหรับการทบทวนรายไตรมาส
      id: Ucapkan terima kasih karena meluangkan waktu untuk tinjauan triwulan.
    accepted:
      - Thanks for making time for our quarterly review.
    distractors:
      - doing
  - text: As we saw, your use of {product} has grown by {percent}.
    cue:
      vi: Nói như đã thấy, mức sử dụng sản phẩm của họ đã tăng theo tỷ lệ đó.
      ja: 確認したとおり、製品の利用がその割合だけ伸びたと伝えましょう。
      es: Diga que, como vieron, su uso del producto ha crecido ese porcentaje.
      pt: Diga que, como viram, o uso do produto cresceu nessa porcentagem.
      th: บอกว่าดังที่เห็นกัน การใช้ผลิตภัณฑ์ของเขาเพิ่มขึ้นตามเปอร์เซ็นต์นั้น
      id: Katakan seperti yang kita lihat, pemakaian produknya tumbuh sekian persen.
    accepted:
      - Your use of {product} has grown by {percent}, as we saw.
    distractors:
      - growed
  - text: You pointed out that newer employees are struggling with it.
    cue:
      vi: Nhắc lại họ chỉ ra rằng nhân viên mới đang gặp khó khi dùng nó.
      ja: 新しい社員が使うのに苦労しているという指摘があったと伝えましょう。
      es: Diga que señaló que a los empleados más nuevos les está costando usarlo.
      pt: Diga que ele apontou que os funcionários mais novos estão tendo dificuldade com ele.
      th: ทวนว่าเขาชี้ว่าพนักงานใหม่กำลังมีปัญหาในการใช้งาน
      id: Katakan ia menyoroti bahwa karyawan baru sedang kesulitan memakainya.
    accepted:
      - You mentioned that newer employees are struggling with it.
      - You pointed out newer employees are struggling with it.
    distractors:
      - struggle
  - text: To address this, we will run a workshop in {month}.
    new_paragraph: true
    cue:
      vi: Nói để xử lý việc này, bên bạn sẽ tổ chức một buổi hướng dẫn vào tháng đó.
      ja: その対策としてその月に講習会を開くと伝えましょう。
      es: Diga que, para atender esto, darán un taller en ese mes.
      pt: Diga que, para resolver isso, vocês farão uma oficina nesse mês.
      th: บอกว่าเพื่อแก้เรื่องนี้ เราจะจัดเวิร์กช็อปในเดือนนั้น
      id: Katakan untuk mengatasinya, kalian akan mengadakan lokakarya pada bulan itu.
    accepted:
      - We will run a workshop in {month} to address this.
      - We will run a workshop to address this in {month}.
      - To address this, in {month} we will run a workshop.
    distractors:
      - addressing
sign_off:
  text: Kind regards,
  cue: close-warm
  accepted:
    - Warm regards,
    - Best regards,
  distractors:
    - Kindly
