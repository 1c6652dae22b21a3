category: leave
title:
  en: Give notice of jury duty
  vi: Báo nghỉ làm bồi thẩm viên
  ja: 陪審員の務めを知らせる
  es: Avisar que será jurado
  pt: Avisar sobre convocação para júri
  th: แจ้งลาไปเป็นลูกขุน
  id: Memberitahukan tugas juri pengadilan
subject: Jury duty from {start_date}
greeting:
  text: Dear {manager},
  cue: greet-manager-formal
  accepted:
    - Hello {manager},
  distractors:
    - Dears
body:
  - text: I have been called for jury duty starting on {start_date}.
    cue:
      vi: Báo bạn được gọi làm bồi thẩm viên bắt đầu từ ngày đó.
      ja: その日から陪審員として呼び出されたと伝えましょう。
      es: Diga que le han citado como jurado a partir de esa fecha.
      pt: Diga que foi convocado para o júri a partir dessa data.
      th: แจ้งว่าคุณถูกเรียกไปเป็นลูกขุนตั้งแต่วันนั้น
      id: Sampaikan bahwa Anda dipanggil menjadi juri pengadilan mulai tanggal itu.
    accepted:
      - I have been summoned for jury duty starting on {start_date}.
      - I have been called for jury duty starting {start_date}.
    distractors:
      - call
  - text: According to the court, the trial may last {duration}.
    cue:
      vi: Nói theo tòa án, phiên xử có thể kéo dài bao lâu.
      ja: 裁判所によると審理がどのくらい続く可能性があるか伝えましょう。
      es: Diga cuánto puede durar el juicio, según el tribunal.
      pt: Diga quanto o julgamento pode durar, segundo o tribunal.
      th: บอกว่าตามที่ศาลแจ้ง การพิจารณาคดีอาจนานเท่าไร
      id: Sebutkan berapa lama sidang mungkin berlangsung menurut pengadilan.
    accepted:
      - The trial may last {duration}, according to the court.
    distractors:
      - lasting
  - text: A copy of the official notice is attached.
    cue:
      vi: Nói bản sao thông báo chính thức được đính kèm.
      ja: 正式な通知の写しを添付していると伝えましょう。
      es: Diga que se adjunta una copia del aviso oficial.
      pt: Diga que uma cópia da notificação oficial está anexada.
      th: บอกว่าแนบสำเนาหนังสือแจ้งอย่างเป็นทางการมาด้วย
      id: Katakan salinan surat panggilan resmi terlampir.
    accepted:
      - Attached is a copy of the official notice.
    distractors:
      - attaching
  - text: If I am released early, I will come straight back.
    cue:
      vi: Nói nếu được cho về sớm, bạn sẽ quay lại ngay.
      ja: 早く任務を解かれたらすぐ戻ると伝えましょう。
      es: Diga que, si le liberan antes, volverá de inmediato.
      pt: Diga que, se for dispensado mais cedo, voltará imediatamente.
      th: บอกว่าหากพ้นหน้าที่ก่อนกำหนด จะกลับมาทันที
      id: Katakan jika dibebastugaskan lebih awal, Anda akan langsung kembali.
    accepted:
      - I will come straight back if I am released early.
    distractors:
      - releasing
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
