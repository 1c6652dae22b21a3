category: leave
title:
  en: Propose a sabbatical
  vi: Đề xuất nghỉ dài hạn
  ja: 長期休暇を提案する
  es: Proponer un período sabático
  pt: Propor um período sabático
  th: เสนอขอลาพักระยะยาว
  id: Mengusulkan cuti panjang
subject: Sabbatical proposal
greeting:
  text: Dear {manager},
  cue: greet-manager-formal
  accepted:
    - Hello {manager},
  distractors:
    - Dears
body:
  - text: I have greatly enjoyed my years at {company}.
    cue:
      vi: Nói bạn rất yêu thích những năm làm ở công ty.
      ja: 会社で過ごした年月はとても充実していたと伝えましょう。
      es: Diga que ha disfrutado mucho sus años en la empresa.
      pt: Diga que tem apreciado muito seus anos na empresa.
      th: บอกว่าคุณมีความสุขมากตลอดหลายปีที่บริษัท
      id: Katakan Anda sangat menikmati tahun-tahun Anda di perusahaan.
    accepted:
      - I have really enjoyed my years at {company}.
      - I have enjoyed my years at {company} greatly.
    distractors:
      - enjoy
  - text: I am writing to apply for a sabbatical beginning in {month}.
    cue:
      vi: Nói bạn viết thư để xin nghỉ dài hạn bắt đầu từ tháng đó.
      ja: その月からの長期休暇を申請するため連絡したと伝えましょう。
      es: Diga que escribe para solicitar un período sabático a partir de ese mes.
      pt: Diga que escreve para solicitar um período sabático a partir desse mês.
      th: บอกว่าเขียนมาเพื่อขอลาพักระยะยาวโดยเริ่มเดือนนั้น
      id: Katakan Anda menulis untuk mengajukan cuti panjang mulai bulan itu.
    accepted:
      - I am writing to request a sabbatical starting in {month}.
    distractors:
      - begin
  - text: I intend to spend {duration} studying {topic}.
    cue:
      vi: Nói bạn định dành thời gian đó để học về chủ đề đó.
      ja: その期間をその分野の勉強に充てるつもりだと伝えましょう。
      es: Diga que piensa pasar ese tiempo estudiando ese tema.
      pt: Diga que pretende passar esse período estudando esse tema.
      th: บอกว่าตั้งใจใช้เวลาช่วงนั้นศึกษาเรื่องนั้น
      id: Katakan Anda berniat memakai waktu itu untuk mempelajari topik tersebut.
    accepted:
      - I plan to spend {duration} studying {topic}.
    distractors:
      - studied
  - text: The whole team would benefit from what I learn.
    cue:
      vi: Nói cả nhóm sẽ hưởng lợi từ những gì bạn học được.
      ja: 学んだことはチーム全体の利益になるはずだと伝えましょう。
      es: Diga que todo el equipo se beneficiaría de lo que aprenda.
      pt: Diga que toda a equipe se beneficiaria do que você aprender.
      th: บอกว่าทั้งทีมจะได้ประโยชน์จากสิ่งที่คุณเรียนรู้
      id: Katakan seluruh tim akan mendapat manfaat dari yang Anda pelajari.
    accepted:
      - The entire team would benefit from what I learn.
    distractors:
      - of
  - text: I would welcome the chance to discuss this with you.
    new_paragraph: true
    cue:
      vi: Nói bạn rất mong có dịp trao đổi việc này với quản lý.
      ja: この件を相談する機会をもらえればうれしいと伝えましょう。
      es: Diga que agradecería la oportunidad de conversar sobre esto.
      pt: Diga que gostaria de ter a chance de conversar sobre isso.
      th: บอกว่ายินดีอย่างยิ่งหากมีโอกาสได้หารือเรื่องนี้ด้วยกัน
      id: Katakan Anda akan senang mendapat kesempatan membahas ini bersamanya.
    accepted:
      - I would welcome the opportunity to discuss this with you.
    distractors:
      - about
sign_off:
  text: Sincerely,
  cue: close-formal
  accepted:
    - Yours sincerely,
    - Sincerely yours,
  distractors:
    - Sincere
