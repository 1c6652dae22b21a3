category: leave
title:
  en: Ask for study leave
  vi: Xin nghỉ ôn thi
  ja: 試験勉強の休暇を願い出る
  es: Pedir días de estudio
  pt: Pedir folga para estudar
  th: ขอลาเตรียมสอบ
  id: Mengajukan cuti belajar
subject: Study leave before my exam
greeting:
  text: Hi {manager},
  cue: greet-manager
  accepted:
    - Hello {manager},
  distractors:
    - Mister
body:
  - text: I have been taking an evening course in {topic}.
    cue:
      vi: Nói lâu nay bạn theo một khóa học buổi tối về chủ đề đó.
      ja: その分野の夜間講座を受け続けていると伝えましょう。
      es: Diga que ha estado tomando un curso nocturno sobre ese tema.
      pt: Diga que vem fazendo um curso noturno sobre esse tema.
      th: บอกว่าคุณเรียนหลักสูตรภาคค่ำเรื่องนั้นมาระยะหนึ่ง
      id: Katakan Anda selama ini mengikuti kursus malam tentang topik itu.
    accepted:
      - I have been taking an evening course on {topic}.
    distractors:
      - took
  - text: The final exam takes place on {date}.
    cue:
      vi: Cho biết kỳ thi cuối khóa diễn ra ngày nào.
      ja: 最終試験が行われる日を伝えましょう。
      es: Diga en qué fecha tiene lugar el examen final.
      pt: Diga em que data acontece a prova final.
      th: บอกวันที่จัดสอบปลายภาค
      id: Sebutkan kapan ujian akhir berlangsung.
    accepted:
      - The final exam is on {date}.
      - On {date}, the final exam takes place.
    distractors:
      - take
  - text: Could I take {duration} of study leave to prepare?
    cue:
      vi: Xin nghỉ học tập trong thời gian đó để chuẩn bị.
      ja: 準備のため、その期間の学習休暇を取れるか尋ねましょう。
      es: Pregunte si podría tomar ese tiempo de permiso de estudio para prepararse.
      pt: Pergunte se poderia tirar esse período de licença de estudos para se preparar.
      th: ถามว่าขอลาศึกษาตามระยะนั้นเพื่อเตรียมตัวได้ไหม
      id: Tanyakan apakah Anda boleh cuti belajar selama itu untuk bersiap.
    accepted:
      - To prepare, could I take {duration} of study leave?
    distractors:
      - preparing
  - text: This qualification will help me do my job better.
    cue:
      vi: Nói chứng chỉ này sẽ giúp bạn làm việc tốt hơn.
      ja: この資格は仕事をよりよくこなすのに役立つと伝えましょう。
      es: Diga que esta certificación le ayudará a hacer mejor su trabajo.
      pt: Diga que essa qualificação ajudará você a fazer melhor seu trabalho.
      th: บอกว่าวุฒินี้จะช่วยให้คุณทำงานได้ดีขึ้น
      id: Katakan kualifikasi ini akan membantu Anda bekerja lebih baik.
    accepted:
      - This qualification will help me to do my job better.
    distractors:
      - doing
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
