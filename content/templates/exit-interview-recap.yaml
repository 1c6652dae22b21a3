category: recap
title:
  en: Recap an exit interview
  vi: Tóm tắt buổi phỏng vấn thôi việc
  ja: 退職面談をまとめる
  es: Resumir una entrevista de salida
  pt: Resumir uma entrevista de desligamento
  th: สรุปการสัมภาษณ์ก่อนลาออก
  id: Merangkum wawancara pengunduran diri
subject: Exit interview with {colleague}
greeting:
  text: Hi {manager},
  cue: greet-manager
  accepted:
    - Hello {manager},
  distractors:
    - Mister
body:
  - text: I held an exit interview with {colleague} on {date}.
    cue:
      vi: Nói bạn đã phỏng vấn thôi việc với đồng nghiệp vào ngày đó.
      ja: その日に同僚の退職面談を行ったと伝えましょう。
      es: Diga que hizo una entrevista de salida a su colega en esa fecha.
      pt: Diga que fez uma entrevista de desligamento com seu colega nessa data.
      th: บอกว่าคุณสัมภาษณ์เพื่อนร่วมงานก่อนลาออกเมื่อวันนั้น
      id: Katakan Anda mengadakan wawancara keluar dengan rekan Anda pada tanggal itu.
    accepted:
      - On {date}, I held an exit interview with {colleague}.
      - I held an exit interview on {date} with {colleague}.
    distractors:
      - holded
  - text: The main reason for leaving was the long commute.
    cue:
      vi: Nói lý do chính của việc nghỉ là quãng đường đi làm dài.
      ja: 退職の主な理由は長い通勤だったと伝えましょう。
      es: Diga que el motivo principal de su salida fue el largo trayecto al trabajo.
      pt: Diga que o principal motivo da saída foi o longo trajeto ao trabalho.
      th: บอกว่าเหตุผลหลักที่ลาออกคือการเดินทางไปทำงานที่ไกล
      id: Katakan alasan utama keluar adalah perjalanan ke kantor yang jauh.
    accepted:
      - The long commute was the main reason for leaving.
    distractors:
      - leave
  - text: The team was described as friendly and supportive.
    cue:
      vi: Nói nhóm được nhận xét là thân thiện và hay hỗ trợ.
      ja: チームは親しみやすく協力的だと評されたと伝えましょう。
      es: Diga que el equipo fue descrito como amable y solidario.
      pt: Diga que a equipe foi descrita como simpática e solidária.
      th: บอกว่าทีมได้รับคำชมว่าเป็นมิตรและคอยช่วยเหลือ
      id: Katakan tim digambarkan ramah dan suka mendukung.
    accepted:
      - The team was described as supportive and friendly.
    distractors:
      - support
  - text: Flexible hours might have made a difference.
    cue:
      vi: Nói giờ làm linh hoạt lẽ ra có thể đã tạo khác biệt.
      ja: 柔軟な勤務時間があれば違ったかもしれないと伝えましょう。
      es: Diga que un horario flexible podría haber marcado la diferencia.
      pt: Diga que horários flexíveis poderiam ter feito diferença.
      th: บอกว่าเวลางานที่ยืดหยุ่นอาจทำให้ผลต่างออกไป
      id: Katakan jam kerja fleksibel mungkin bisa membuat hasilnya berbeda.
    accepted:
      - Flexible hours could have made a difference.
    distractors:
      - different
  - text: Please treat these comments as confidential.
    new_paragraph: true
    cue:
      vi: Đề nghị coi những ý kiến này là thông tin mật.
      ja: これらの意見は機密として扱うようお願いしましょう。
      es: Pida que trate estos comentarios como confidenciales.
      pt: Peça que trate esses comentários como confidenciais.
      th: ขอให้ถือว่าความเห็นเหล่านี้เป็นความลับ
      id: Mintalah agar komentar ini diperlakukan sebagai rahasia.
    accepted:
      - Treat these comments as confidential, please.
    distractors:
      - confident
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
