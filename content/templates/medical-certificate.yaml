category: leave
title:
  en: Send a doctor's note to HR
  vi: Gửi giấy khám bệnh cho nhân sự
  ja: 人事に診断書を送る
  es: Enviar un certificado médico
  pt: Enviar um atestado ao RH
  th: ส่งใบรับรองแพทย์ให้ฝ่ายบุคคล
  id: Mengirim surat dokter ke HRD
subject: Medical certificate for {dates}
greeting:
  text: Hello {recipient},
  cue: greet-recipient
  accepted:
    - Hi {recipient},
  distractors:
    - Mister
body:
  - text: I was sick from {start_date} to {end_date}.
    cue:
      vi: Cho biết bạn đã bị ốm từ ngày nào đến ngày nào.
      ja: いつからいつまで病気だったか伝えましょう。
      es: Diga de qué fecha a qué fecha estuvo enfermo.
      pt: Diga de que data a que data esteve doente.
      th: บอกว่าคุณป่วยตั้งแต่วันไหนถึงวันไหน
      id: Sebutkan dari tanggal berapa sampai tanggal berapa Anda sakit.
    accepted:
      - From {start_date} to {end_date}, I was sick.
    distractors:
      - were
  - text: I have attached a note from my doctor.
    cue:
      vi: Nói bạn đã đính kèm giấy của bác sĩ.
      ja: 医師の診断書を添付したと伝えましょう。
      es: Diga que ha adjuntado una nota de su médico.
      pt: Diga que anexou um atestado do seu médico.
      th: บอกว่าได้แนบใบรับรองจากแพทย์มาแล้ว
      id: Katakan Anda telah melampirkan surat dari dokter Anda.
    accepted:
      - I have attached my doctor's note.
    distractors:
      - attaching
  - text: Could you record these days as sick leave?
    cue:
      vi: Nhờ ghi nhận những ngày này là nghỉ ốm.
      ja: この期間を病気休暇として記録してもらえるか尋ねましょう。
      es: Pregunte si podría registrar estos días como licencia médica.
      pt: Pergunte se poderia registrar esses dias como licença médica.
      th: ขอให้ช่วยบันทึกวันเหล่านี้เป็นวันลาป่วย
      id: Tanyakan apakah hari-hari ini bisa dicatat sebagai cuti sakit.
    accepted:
      - Can you record these days as sick leave?
    distractors:
      - recording
  - text: Do you need the original document?
    new_paragraph: true
    cue:
      vi: Hỏi họ có cần giấy tờ bản gốc không.
      ja: 書類の原本が必要か尋ねましょう。
      es: Pregunte si necesita el documento original.
      pt: Pergunte se precisa do documento original.
      th: ถามว่าต้องการเอกสารตัวจริงไหม
      id: Tanyakan apakah dokumen aslinya diperlukan.
    accepted:
      - Do you need the original?
    distractors:
      - Are
      - origin
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
