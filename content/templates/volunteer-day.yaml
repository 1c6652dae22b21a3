category: leave
title:
  en: Take a day to volunteer
  vi: Xin nghỉ đi tình nguyện
  ja: ボランティア休暇を取る
  es: Pedir un día de voluntariado
  pt: Pedir um dia de voluntariado
  th: ขอลาไปทำงานอาสา
  id: Meminta cuti untuk menjadi relawan
subject: Volunteer day on {date}
greeting:
  text: Hi {manager},
  cue: greet-manager
  accepted:
    - Hello {manager},
  distractors:
    - Mister
body:
  - text: I understand that {company} offers paid volunteer days.
    cue:
      vi: Nói bạn được biết công ty có ngày nghỉ tình nguyện hưởng lương.
      ja: 会社に有給のボランティア休暇があると聞いていると伝えましょう。
      es: Diga que entiende que la empresa ofrece días pagados de voluntariado.
      pt: Diga que sabe que a empresa oferece dias remunerados de voluntariado.
      th: บอกว่าทราบมาว่าบริษัทมีวันลาทำงานอาสาโดยได้รับค่าจ้าง
      id: Katakan setahu Anda perusahaan menyediakan cuti relawan berbayar.
    accepted:
      - I understand {company} offers paid volunteer days.
    distractors:
      - offering
  - text: A local food bank needs helpers on {date}.
    cue:
      vi: Nói một ngân hàng thực phẩm địa phương cần người giúp vào ngày đó.
      ja: 地元のフードバンクがその日に手伝いを必要としていると伝えましょう。
      es: Diga que un banco de alimentos local necesita ayudantes en esa fecha.
      pt: Diga que um banco de alimentos local precisa de ajudantes nessa data.
      th: บอกว่าธนาคารอาหารในท้องถิ่นต้องการคนช่วยในวันนั้น
      id: Katakan bank pangan setempat butuh tenaga bantuan pada tanggal itu.
    accepted:
      - On {date}, a local food bank needs helpers.
    distractors:
      - need
  - text: I have offered to pack boxes for families in need.
    cue:
      vi: Nói bạn đã ngỏ ý đóng thùng hàng cho các gia đình khó khăn.
      ja: 困っている家庭向けの箱詰めを申し出たと伝えましょう。
      es: Diga que se ha ofrecido a empacar cajas para familias necesitadas.
      pt: Diga que se ofereceu para embalar caixas para famílias carentes.
      th: บอกว่าคุณอาสาบรรจุกล่องให้ครอบครัวที่ขัดสน
      id: Katakan Anda telah menawarkan diri mengemas kotak untuk keluarga yang membutuhkan.
    accepted:
      - I have volunteered to pack boxes for families in need.
    distractors:
      - packing
  - text: Could you approve this in the system?
    new_paragraph: true
    cue:
      vi: Nhờ quản lý duyệt việc này trên hệ thống.
      ja: システムでこれを承認してもらえるか尋ねましょう。
      es: Pregunte si podría aprobar esto en el sistema.
      pt: Pergunte se poderia aprovar isso no sistema.
      th: ขอให้ช่วยอนุมัติเรื่องนี้ในระบบ
      id: Tanyakan apakah atasan bisa menyetujuinya di sistem.
    accepted:
      - Can you approve this in the system?
    distractors:
      - approval
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
