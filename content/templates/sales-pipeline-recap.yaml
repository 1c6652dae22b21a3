category: recap
title:
  en: Recap a sales review
  vi: Tóm tắt buổi rà soát cơ hội bán hàng
  ja: 商談の進捗会議をまとめる
  es: Resumir una revisión de ventas
  pt: Resumir uma revisão de vendas
  th: สรุปการทบทวนโอกาสการขาย
  id: Merangkum tinjauan peluang penjualan
subject: Pipeline review, {date}
greeting:
  text: Hi team,
  cue: greet-team
  accepted:
    - Hello team,
  distractors:
    - staffs
body:
  - text: We went through {number} open deals this morning.
    cue:
      vi: Cho biết sáng nay nhóm đã rà qua bao nhiêu thương vụ đang mở.
      ja: 今朝、進行中の商談を何件確認したか伝えましょう。
      es: Diga cuántos negocios abiertos repasaron esta mañana.
      pt: Diga quantos negócios em aberto vocês repassaram hoje de manhã.
      th: บอกว่าเมื่อเช้าเราไล่ดูดีลที่ยังเปิดอยู่กี่รายการ
      id: Sebutkan berapa transaksi terbuka yang kita telusuri pagi ini.
    accepted:
      - This morning, we went through {number} open deals.
    distractors:
      - though
  - text: '{client_company} is likely to sign this month.'
    cue:
      vi: Nói công ty khách hàng nhiều khả năng sẽ ký trong tháng này.
      ja: その顧客企業は今月契約する可能性が高いと伝えましょう。
      es: Diga que es probable que la empresa cliente firme este mes.
      pt: Diga que é provável que a empresa cliente assine este mês.
      th: บอกว่าบริษัทลูกค้ามีแนวโน้มจะเซ็นเดือนนี้
      id: Katakan perusahaan klien kemungkinan besar akan tanda tangan bulan ini.
    accepted:
      - This month, {client_company} is likely to sign.
    distractors:
      - probably
  - text: We agreed to drop leads that have stopped responding.
    cue:
      vi: Nói nhóm thống nhất bỏ các khách tiềm năng đã ngừng phản hồi.
      ja: 返事の途絶えた見込み客は外すことで合意したと伝えましょう。
      es: Diga que acordaron descartar a los prospectos que han dejado de responder.
      pt: Diga que vocês combinaram descartar os leads que pararam de responder.
      th: บอกว่าเราตกลงจะตัดผู้มุ่งหวังที่เลิกตอบกลับออก
      id: Katakan kita sepakat melepas prospek yang sudah berhenti merespons.
    accepted:
      - We agreed to drop leads who have stopped responding.
    distractors:
      - respond
  - text: Make sure your records are up to date by {deadline}.
    new_paragraph: true
    cue:
      vi: Dặn bảo đảm dữ liệu của mỗi người được cập nhật trước hạn.
      ja: 期限までに各自の記録を必ず最新にするよう伝えましょう。
      es: Pida que se aseguren de tener sus registros al día para la fecha límite.
      pt: Peça que garantam que os registros estejam em dia até o prazo.
      th: ขอให้ดูให้แน่ใจว่าข้อมูลของแต่ละคนเป็นปัจจุบันภายในกำหนด
      id: Mintalah mereka memastikan catatannya mutakhir paling lambat pada tenggat.
    accepted:
      - By {deadline}, make sure your records are up to date.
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
