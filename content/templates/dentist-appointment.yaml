category: leave
title:
  en: Step out for the dentist
  vi: Xin ra ngoài đi khám răng
  ja: 歯医者のため中抜けする
  es: Salir para ir al dentista
  pt: Sair para ir ao dentista
  th: ขอออกไปหาหมอฟัน
  id: Izin ke dokter gigi
subject: Dentist appointment on {date}
greeting:
  text: Hi {manager},
  cue: greet-manager
  accepted:
    - Hello {manager},
  distractors:
    - Mister
body:
  - text: I have a dentist appointment on {date} at {time}.
    cue:
      vi: Báo bạn có hẹn khám răng, nêu ngày và giờ.
      ja: 歯医者の予約があることを日時とともに伝えましょう。
      es: Diga que tiene cita con el dentista, con fecha y hora.
      pt: Diga que tem consulta no dentista, com data e horário.
      th: แจ้งว่ามีนัดหมอฟัน พร้อมวันและเวลา
      id: Sampaikan bahwa Anda ada janji dokter gigi, dengan tanggal dan jamnya.
    accepted:
      - I have a dentist appointment at {time} on {date}.
      - On {date} at {time}, I have a dentist appointment.
      - On {date}, I have a dentist appointment at {time}.
    distractors:
      - promise
  - text: I couldn't get an evening appointment.
    cue:
      vi: Nói bạn không đặt được lịch hẹn buổi tối.
      ja: 夜の予約が取れなかったと伝えましょう。
      es: Diga que no pudo conseguir una cita por la noche.
      pt: Diga que não conseguiu uma consulta à noite.
      th: บอกว่าคุณนัดช่วงเย็นไม่ได้
      id: Katakan Anda tidak bisa mendapat jadwal malam.
    accepted:
      - I wasn't able to get an evening appointment.
    distractors:
      - got
      - a
  - text: I will be out for about {hours}.
    cue:
      vi: Cho biết bạn sẽ ra ngoài khoảng bao lâu.
      ja: どのくらい外出するか、おおよその時間を伝えましょう。
      es: Diga cuánto tiempo estará fuera, aproximadamente.
      pt: Diga por quanto tempo ficará fora, aproximadamente.
      th: บอกว่าจะออกไปประมาณนานเท่าไร
      id: Sebutkan kira-kira berapa lama Anda akan keluar.
    accepted:
      - I will be away for around {hours}.
      - I will be out about {hours}.
    distractors:
      - since
  - text: I can stay late to make up the time.
    cue:
      vi: Nói bạn có thể ở lại muộn để làm bù giờ.
      ja: その分、遅くまで残れると伝えましょう。
      es: Diga que puede quedarse hasta tarde para reponer el tiempo.
      pt: Diga que pode ficar até tarde para compensar o tempo.
      th: บอกว่าอยู่ดึกเพื่อชดเชยเวลาได้
      id: Katakan Anda bisa pulang lebih malam untuk mengganti waktunya.
    accepted:
      - To make up the time, I can stay late.
      - I can stay late to make the time up.
    distractors:
      - lately
sign_off:
  text: Thank you,
  cue: close-thank-you
  accepted:
    - Thanks,
    - Many thanks,
  distractors:
    - your
