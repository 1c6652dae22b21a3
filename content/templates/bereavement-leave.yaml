category: leave
title:
  en: Ask for leave after a death
  vi: Xin nghỉ vì nhà có tang
  ja: 忌引休暇を願い出る
  es: Pedir licencia por duelo
  pt: Pedir licença por luto
  th: ขอลาเมื่อคนในครอบครัวเสียชีวิต
  id: Mengajukan cuti duka
subject: Bereavement leave
greeting:
  text: Dear {manager},
  cue: greet-manager-formal
  accepted:
    - Hello {manager},
  distractors:
    - Dears
body:
  - text: Sadly, a close family member has passed away.
    cue:
      vi: Đau buồn báo rằng một người thân của bạn vừa qua đời.
      ja: 悲しいことに近親者が亡くなったと伝えましょう。
      es: Diga que, tristemente, ha fallecido un familiar cercano.
      pt: Diga que, infelizmente, um familiar próximo faleceu.
      th: แจ้งด้วยความเสียใจว่าญาติสนิทเสียชีวิต
      id: Sampaikan dengan sedih bahwa keluarga dekat Anda telah meninggal.
    accepted:
      - A close family member has sadly passed away.
      - A close family member has passed away, sadly.
    distractors:
      - dead
  - text: The funeral will be held in {city} on {date}.
    cue:
      vi: Cho biết tang lễ sẽ tổ chức ở thành phố nào, ngày nào.
      ja: 葬儀が行われる都市と日付を伝えましょう。
      es: Diga en qué ciudad y fecha será el funeral.
      pt: Diga em que cidade e data será o funeral.
      th: บอกเมืองและวันที่ที่จะจัดงานศพ
      id: Sebutkan kota dan tanggal pemakaman akan diadakan.
    accepted:
      - The funeral will be held on {date} in {city}.
      - On {date}, the funeral will be held in {city}.
    distractors:
      - hold
  - text: I would like to request bereavement leave until {end_date}.
    cue:
      vi: Nói bạn muốn xin nghỉ chịu tang đến ngày đó.
      ja: その日まで忌引休暇を申請したいと伝えましょう。
      es: Diga que quisiera solicitar licencia por duelo hasta esa fecha.
      pt: Diga que gostaria de solicitar licença por luto até essa data.
      th: บอกว่าอยากขอลาเพื่อจัดงานศพจนถึงวันนั้น
      id: Katakan Anda ingin mengajukan cuti duka sampai tanggal itu.
    accepted:
      - I would like to take bereavement leave until {end_date}.
      - I would like to request leave for bereavement until {end_date}.
    distractors:
      - requesting
  - text: Thank you for your support at this difficult time.
    new_paragraph: true
    cue:
      vi: Cảm ơn sự hỗ trợ trong lúc khó khăn này.
      ja: このつらい時期の支えに感謝しましょう。
      es: Agradezca su apoyo en este momento difícil.
      pt: Agradeça pelo apoio neste momento difícil.
      th: ขอบคุณที่ให้กำลังใจในช่วงเวลาที่ยากลำบากนี้
      id: Ucapkan terima kasih atas dukungannya di masa sulit ini.
    accepted:
      - Thank you for your support during this difficult time.
    distractors:
      - difficulty
sign_off:
  text: Sincerely,
  cue: close-formal
  accepted:
    - Yours sincerely,
    - Sincerely yours,
  distractors:
    - Sincere
