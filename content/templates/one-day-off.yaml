category: leave
title:
  en: Ask for one day off
  vi: Xin nghỉ một ngày
  ja: 1日の休みを願い出る
  es: Pedir un día libre
  pt: Pedir um dia de folga
  th: ขอลาหนึ่งวัน
  id: Meminta libur sehari
subject: Day off on {date}
greeting:
  text: Hi {manager},
  cue: greet-manager
  accepted:
    - Hello {manager},
  distractors:
    - Mister
body:
  - text: Can I take a day off on {date}?
    cue:
      vi: Hỏi bạn có thể nghỉ một ngày vào hôm đó không.
      ja: その日に1日休めるか尋ねましょう。
      es: Pregunte si puede tomarse un día libre en esa fecha.
      pt: Pergunte se pode tirar um dia de folga nessa data.
      th: ถามว่าขอหยุดหนึ่งวันในวันที่นั้นได้ไหม
      id: Tanyakan apakah Anda boleh libur sehari pada tanggal itu.
    accepted:
      - Could I have a day off on {date}?
      - On {date}, can I take a day off?
    distractors:
      - at
  - text: I need to take care of a personal matter.
    cue:
      vi: Nói bạn cần giải quyết một việc riêng.
      ja: 私用を済ませる必要があると伝えましょう。
      es: Diga que necesita atender un asunto personal.
      pt: Diga que precisa cuidar de um assunto pessoal.
      th: บอกว่าต้องไปจัดการธุระส่วนตัว
      id: Katakan Anda perlu mengurus suatu urusan pribadi.
    accepted:
      - I have to deal with a personal matter.
    distractors:
      - person
  - text: I don't have any meetings that day.
    cue:
      vi: Nói hôm đó bạn không có cuộc họp nào.
      ja: その日は会議がないと伝えましょう。
      es: Diga que no tiene ninguna reunión ese día.
      pt: Diga que não tem nenhuma reunião nesse dia.
      th: บอกว่าวันนั้นคุณไม่มีประชุม
      id: Katakan Anda tidak ada rapat hari itu.
    accepted:
      - That day, I don't have any meetings.
      - I have no meetings that day.
    distractors:
      - doesn't
  - text: If you agree, I will add it to the calendar.
    new_paragraph: true
    cue:
      vi: Nói nếu quản lý đồng ý, bạn sẽ thêm vào lịch.
      ja: 了承が得られればカレンダーに入れると伝えましょう。
      es: Diga que, si está de acuerdo, lo agregará al calendario.
      pt: Diga que, se concordar, você incluirá isso no calendário.
      th: บอกว่าหากหัวหน้าเห็นด้วย คุณจะเพิ่มลงในปฏิทิน
      id: Katakan jika disetujui, Anda akan menambahkannya ke kalender.
    accepted:
      - I will add it to the calendar if you agree.
    distractors:
      - are
sign_off:
  text: Thank you,
  cue: close-thank-you
  accepted:
    - Thanks,
    - Many thanks,
  distractors:
    - your
