category: recap
title:
  en: Recap a scheduling meeting
  vi: Tóm tắt cuộc họp xếp ca
  ja: シフト会議をまとめる
  es: Resumir una reunión de turnos
  pt: Resumir uma reunião de escala
  th: สรุปประชุมจัดกะ
  id: Merangkum rapat jadwal sif
subject: Shifts for {month}
greeting:
  text: Hi team,
  cue: greet-team
  accepted:
    - Hello team,
  distractors:
    - staffs
body:
  - text: The store will be very busy in {month}.
    cue:
      vi: Nói cửa hàng sẽ rất đông vào tháng đó.
      ja: その月は店がとても忙しくなると伝えましょう。
      es: Diga que la tienda tendrá mucho movimiento en ese mes.
      pt: Diga que a loja estará muito movimentada nesse mês.
      th: บอกว่าร้านจะยุ่งมากในเดือนนั้น
      id: Katakan toko akan sangat ramai pada bulan itu.
    accepted:
      - In {month}, the store will be very busy.
    distractors:
      - much
  - text: We decided to add an evening shift.
    cue:
      vi: Nói nhóm đã quyết định thêm một ca tối.
      ja: 夜のシフトを追加すると決めたと伝えましょう。
      es: Diga que decidieron agregar un turno de noche.
      pt: Diga que vocês decidiram acrescentar um turno da noite.
      th: บอกว่าเราตัดสินใจเพิ่มกะเย็น
      id: Katakan kita memutuskan menambah sif malam.
    accepted:
      - We agreed to add an evening shift.
    distractors:
      - a
      - adding
  - text: We will take turns working on Saturdays.
    cue:
      vi: Nói mọi người sẽ thay phiên làm các ngày thứ Bảy.
      ja: 土曜日は交代で勤務すると伝えましょう。
      es: Diga que se turnarán para trabajar los sábados.
      pt: Diga que vocês vão se revezar para trabalhar aos sábados.
      th: บอกว่าเราจะผลัดกันทำงานวันเสาร์
      id: Katakan kita akan bergiliran bekerja pada hari Sabtu.
    accepted:
      - On Saturdays, we will take turns working.
    distractors:
      - turn
  - text: The new schedule is on the break room wall.
    new_paragraph: true
    cue:
      vi: Nói lịch mới ở trên tường phòng nghỉ.
      ja: 新しい予定表は休憩室の壁にあると伝えましょう。
      es: Diga que el nuevo horario está en la pared de la sala de descanso.
      pt: Diga que a nova escala está na parede da sala de descanso.
      th: บอกว่าตารางใหม่อยู่บนผนังห้องพัก
      id: Katakan jadwal baru ada di dinding ruang istirahat.
    accepted:
      - On the break room wall is the new schedule.
    distractors:
      - brake
sign_off:
  text: Thank you,
  cue: close-thank-you
  accepted:
    - Thanks,
    - Many thanks,
  distractors:
    - your
