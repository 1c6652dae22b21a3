category: leave
title:
  en: Extend your sick leave
  vi: Xin nghỉ ốm thêm
  ja: 病気休暇を延長する
  es: Extender una licencia médica
  pt: Prorrogar a licença médica
  th: ขอลาป่วยต่อ
  id: Memperpanjang cuti sakit
subject: Sick leave until {end_date}
greeting:
  text: Hi {manager},
  cue: greet-manager
  accepted:
    - Hello {manager},
  distractors:
    - Mister
body:
  - text: I'm afraid I haven't recovered yet.
    cue:
      vi: Nói rất tiếc là bạn vẫn chưa bình phục.
      ja: 残念ながらまだ回復していないと伝えましょう。
      es: Diga que, lamentablemente, aún no se ha recuperado.
      pt: Diga que, infelizmente, ainda não se recuperou.
      th: บอกว่าเกรงว่าคุณยังไม่หายดี
      id: Katakan sayangnya Anda belum pulih.
    accepted:
      - I'm afraid I haven't yet recovered.
      - I haven't recovered yet, I'm afraid.
    distractors:
      - recover
  - text: My doctor has advised me to rest until {end_date}.
    cue:
      vi: Nói bác sĩ khuyên bạn nghỉ ngơi đến ngày đó.
      ja: その日まで休むよう医師に勧められたと伝えましょう。
      es: Diga que su médico le ha aconsejado descansar hasta esa fecha.
      pt: Diga que seu médico aconselhou repouso até essa data.
      th: บอกว่าแพทย์แนะนำให้พักจนถึงวันนั้น
      id: Katakan dokter menyarankan Anda beristirahat sampai tanggal itu.
    accepted:
      - My doctor has told me to rest until {end_date}.
    distractors:
      - advice
  - text: Could you ask {colleague} to finish {task}?
    new_paragraph: true
    cue:
      vi: Nhờ quản lý bảo đồng nghiệp hoàn thành phần việc đó.
      ja: その仕事を仕上げるよう同僚に頼んでもらえるか尋ねましょう。
      es: Pregunte si podría pedirle a su colega que termine la tarea.
      pt: Pergunte se poderia pedir ao seu colega que termine a tarefa.
      th: ถามว่าช่วยขอให้เพื่อนร่วมงานทำงานนั้นให้เสร็จได้ไหม
      id: Tanyakan apakah atasan bisa meminta rekan Anda menyelesaikan tugas itu.
    accepted:
      - Can you ask {colleague} to complete {task}?
    distractors:
      - finishing
  - text: I'm sorry for the extra work this causes.
    cue:
      vi: Xin lỗi vì việc này làm phát sinh thêm công việc.
      ja: このことで仕事が増えることを謝りましょう。
      es: Discúlpese por el trabajo extra que esto causa.
      pt: Peça desculpas pelo trabalho extra que isso causa.
      th: ขอโทษที่เรื่องนี้ทำให้มีงานเพิ่ม
      id: Mintalah maaf atas pekerjaan tambahan yang ditimbulkannya.
    accepted:
      - I apologize for the extra work this causes.
    distractors:
      - cause
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
