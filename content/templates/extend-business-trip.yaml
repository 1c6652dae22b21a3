category: leave
title:
  en: Add leave to a business trip
  vi: Xin nghỉ thêm sau chuyến công tác
  ja: 出張に休暇をつなげる
  es: Sumar días libres a un viaje de trabajo
  pt: Emendar folga em viagem de trabalho
  th: ขอลาต่อจากทริปงาน
  id: Menyambung dinas dengan cuti
subject: Personal days after my trip to {city}
greeting:
  text: Hi {manager},
  cue: greet-manager
  accepted:
    - Hello {manager},
  distractors:
    - Mister
body:
  - text: My meetings in {city} end on {end_date}.
    cue:
      vi: Cho biết các cuộc họp ở thành phố đó kết thúc ngày nào.
      ja: その都市での会議が終わる日を伝えましょう。
      es: Diga cuándo terminan sus reuniones en esa ciudad.
      pt: Diga quando terminam suas reuniões nessa cidade.
      th: บอกว่าการประชุมที่เมืองนั้นจบวันไหน
      id: Sebutkan kapan rapat-rapat Anda di kota itu berakhir.
    accepted:
      - My meetings in {city} finish on {end_date}.
      - On {end_date}, my meetings in {city} end.
    distractors:
      - ends
  - text: I was wondering if I could stay {duration} longer.
    cue:
      vi: Hỏi khéo liệu bạn có thể ở lại thêm khoảng thời gian đó không.
      ja: その期間だけ長く滞在できないかと控えめに尋ねましょう。
      es: Diga que se preguntaba si podría quedarse ese tiempo más.
      pt: Diga que gostaria de saber se poderia ficar esse tempo a mais.
      th: ถามอย่างเกรงใจว่าจะอยู่ต่ออีกตามระยะนั้นได้ไหม
      id: Tanyakan dengan halus apakah Anda boleh tinggal lebih lama selama itu.
    accepted:
      - I was wondering whether I could stay {duration} longer.
    distractors:
      - wandering
  - text: The time would come out of my vacation allowance.
    cue:
      vi: Nói thời gian đó sẽ trừ vào số ngày phép của bạn.
      ja: その分は自分の休暇日数から差し引くことになると伝えましょう。
      es: Diga que ese tiempo saldría de sus días de vacaciones.
      pt: Diga que esse tempo sairia do seu saldo de férias.
      th: บอกว่าเวลานั้นจะหักจากสิทธิวันลาพักร้อนของคุณ
      id: Katakan waktu itu akan diambil dari jatah cuti Anda.
    accepted:
      - The time would be deducted from my vacation allowance.
    distractors:
      - coming
  - text: Naturally, I would pay any additional costs myself.
    cue:
      vi: Nói đương nhiên bạn sẽ tự trả mọi chi phí phát sinh.
      ja: 当然、追加の費用は自分で払うと伝えましょう。
      es: Diga que, naturalmente, usted mismo pagaría cualquier costo adicional.
      pt: Diga que, naturalmente, você mesmo pagaria qualquer custo adicional.
      th: บอกว่าแน่นอนว่าคุณจะจ่ายค่าใช้จ่ายที่เพิ่มขึ้นเอง
      id: Katakan tentu saja Anda akan membayar sendiri biaya tambahan apa pun.
    accepted:
      - I would naturally pay any additional costs myself.
      - I would pay any additional costs myself, naturally.
      - Naturally, I myself would pay any additional costs.
    distractors:
      - me
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
