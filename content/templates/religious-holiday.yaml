category: leave
title:
  en: Take a religious holiday
  vi: Xin nghỉ lễ tôn giáo
  ja: 宗教上の祝日に休む
  es: Pedir libre una fiesta religiosa
  pt: Pedir folga em feriado religioso
  th: ขอลาในวันสำคัญทางศาสนา
  id: Meminta libur hari raya keagamaan
subject: Religious holiday on {date}
greeting:
  text: Hi {manager},
  cue: greet-manager
  accepted:
    - Hello {manager},
  distractors:
    - Mister
body:
  - text: '{date} is an important holiday in my religion.'
    cue:
      vi: Nói ngày đó là một lễ quan trọng trong tôn giáo của bạn.
      ja: その日は自分の宗教で大切な祝日だと伝えましょう。
      es: Diga que esa fecha es una fiesta importante en su religión.
      pt: Diga que essa data é um feriado importante na sua religião.
      th: บอกว่าวันนั้นเป็นวันสำคัญในศาสนาของคุณ
      id: Katakan tanggal itu adalah hari raya penting dalam agama Anda.
    accepted:
      - In my religion, {date} is an important holiday.
    distractors:
      - religious
  - text: I would like to spend the day with my family.
    cue:
      vi: Nói bạn muốn dành ngày đó bên gia đình.
      ja: その日は家族と過ごしたいと伝えましょう。
      es: Diga que le gustaría pasar el día con su familia.
      pt: Diga que gostaria de passar o dia com sua família.
      th: บอกว่าอยากใช้เวลาวันนั้นกับครอบครัว
      id: Katakan Anda ingin menghabiskan hari itu bersama keluarga.
    accepted:
      - I want to spend the day with my family.
    distractors:
      - spending
  - text: May I use one of my personal days?
    cue:
      vi: Xin phép dùng một trong các ngày nghỉ việc riêng của bạn.
      ja: 私用休暇のうち1日を使ってよいか尋ねましょう。
      es: Pida permiso para usar uno de sus días personales.
      pt: Peça permissão para usar um dos seus dias de folga pessoal.
      th: ขออนุญาตใช้วันลากิจหนึ่งวัน
      id: Mintalah izin memakai salah satu hari cuti pribadi Anda.
    accepted:
      - Could I use one of my personal days?
    distractors:
      - day
  - text: I am happy to work on another holiday instead.
    cue:
      vi: Nói bạn sẵn lòng làm bù vào một ngày lễ khác.
      ja: 代わりに別の祝日に喜んで働くと伝えましょう。
      es: Diga que con gusto trabaja otro día festivo en su lugar.
      pt: Diga que trabalha com prazer em outro feriado no lugar desse.
      th: บอกว่ายินดีทำงานในวันหยุดอื่นแทน
      id: Katakan Anda bersedia bekerja pada hari libur lain sebagai gantinya.
    accepted:
      - Instead, I am happy to work on another holiday.
      - I am happy to work another holiday instead.
    distractors:
      - other
sign_off:
  text: Kind regards,
  cue: close-warm
  accepted:
    - Warm regards,
    - Best regards,
  distractors:
    - Kindly
