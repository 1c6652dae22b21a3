category: leave
title:
  en: Swap a shift
  vi: Xin đổi ca
  ja: シフトを交代してもらう
  es: Cambiar un turno
  pt: Trocar de turno
  th: ขอแลกกะ
  id: Bertukar sif
subject: Shift swap on {date}
greeting:
  text: Hi {colleague},
  cue: greet-colleague
  accepted:
    - Hello {colleague},
  distractors:
    - Friend
body:
  - text: I can't work my shift on {date}.
    cue:
      vi: Nói bạn không thể làm ca của mình vào ngày đó.
      ja: その日のシフトに入れないと伝えましょう。
      es: Diga que no puede trabajar su turno en esa fecha.
      pt: Diga que não pode trabalhar no seu turno nessa data.
      th: บอกว่าเข้ากะของคุณในวันนั้นไม่ได้
      id: Katakan Anda tidak bisa masuk sif pada tanggal itu.
    accepted:
      - On {date}, I can't work my shift.
    distractors:
      - working
  - text: Could you swap shifts with me?
    cue:
      vi: Hỏi họ có thể đổi ca với bạn không.
      ja: シフトを交換してもらえるか尋ねましょう。
      es: Pregunte si podría intercambiar turnos con usted.
      pt: Pergunte se ele poderia trocar de turno com você.
      th: ถามว่าแลกกะกับคุณได้ไหม
      id: Tanyakan apakah ia bisa bertukar sif dengan Anda.
    accepted:
      - Can you switch shifts with me?
    distractors:
      - to
  - text: I can take yours on {new_date}.
    cue:
      vi: Nói bạn có thể nhận ca của họ vào ngày khác đó.
      ja: 別の日に相手の分を引き受けられると伝えましょう。
      es: Diga que puede tomar el de su colega en la otra fecha.
      pt: Diga que pode ficar com o dele na outra data.
      th: บอกว่าคุณรับกะของเขาในอีกวันหนึ่งได้
      id: Katakan Anda bisa mengambil sifnya pada tanggal yang lain.
    accepted:
      - On {new_date}, I can take yours.
    distractors:
      - your
  - text: If that's OK, I will tell {manager}.
    cue:
      vi: Nói nếu được, bạn sẽ báo cho quản lý.
      ja: それでよければ上司に話すと伝えましょう。
      es: Diga que, si le parece bien, avisará al jefe.
      pt: Diga que, se estiver tudo bem, avisará o gestor.
      th: บอกว่าถ้าตกลง คุณจะบอกหัวหน้า
      id: Katakan jika ia setuju, Anda akan memberi tahu atasan.
    accepted:
      - I will tell {manager} if that's OK.
    distractors:
      - say
sign_off:
  text: Many thanks,
  cue: close-thanks
  accepted:
    - Thanks,
    - Thank you,
  distractors:
    - thank
