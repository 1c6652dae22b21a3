category: leave
title:
  en: Explain a late return
  vi: Báo về trễ vì hủy chuyến bay
  ja: 欠航で戻りが遅れると伝える
  es: Explicar un regreso tardío
  pt: Explicar um retorno atrasado
  th: แจ้งกลับช้าเพราะเที่ยวบินยกเลิก
  id: Menjelaskan keterlambatan pulang
subject: Flight canceled, back on {return_date}
greeting:
  text: Hi {manager},
  cue: greet-manager
  accepted:
    - Hello {manager},
  distractors:
    - Mister
body:
  - text: My flight home from {city} has been canceled.
    cue:
      vi: Báo chuyến bay về từ thành phố đó đã bị hủy.
      ja: その都市からの帰りの便が欠航になったと伝えましょう。
      es: Diga que han cancelado su vuelo de regreso desde esa ciudad.
      pt: Diga que seu voo de volta dessa cidade foi cancelado.
      th: แจ้งว่าเที่ยวบินกลับจากเมืองนั้นถูกยกเลิก
      id: Sampaikan bahwa penerbangan pulang Anda dari kota itu dibatalkan.
    accepted:
      - My flight home from {city} was canceled.
    distractors:
      - cancel
  - text: The next available seat is on {date}.
    cue:
      vi: Cho biết chỗ trống gần nhất là vào ngày nào.
      ja: 次に空席があるのはいつか伝えましょう。
      es: Diga para qué fecha es el próximo asiento disponible.
      pt: Diga para que data é o próximo assento disponível.
      th: บอกว่าที่นั่งว่างถัดไปคือวันไหน
      id: Sebutkan tanggal kursi berikutnya yang tersedia.
    accepted:
      - The next seat available is on {date}.
    distractors:
      - in
  - text: This means I can't get to the office before {return_date}.
    cue:
      vi: Nói điều này nghĩa là bạn không thể đến văn phòng trước ngày đó.
      ja: つまりその日より前には出社できないと伝えましょう。
      es: Diga que esto significa que no puede llegar a la oficina antes de esa fecha.
      pt: Diga que isso significa que não pode chegar ao escritório antes dessa data.
      th: บอกว่านั่นหมายความว่าคุณเข้าสำนักงานก่อนวันนั้นไม่ได้
      id: Katakan ini berarti Anda tidak bisa ke kantor sebelum tanggal itu.
    accepted:
      - This means that I can't reach the office before {return_date}.
    distractors:
      - meaning
  - text: Should I report the extra time as annual leave?
    new_paragraph: true
    cue:
      vi: Hỏi bạn có nên khai thời gian nghỉ thêm là phép năm không.
      ja: 延びた分を年次休暇として届け出るべきか尋ねましょう。
      es: Pregunte si debe reportar el tiempo extra como vacaciones anuales.
      pt: Pergunte se deve lançar o tempo extra como férias.
      th: ถามว่าควรแจ้งเวลาที่เกินเป็นวันลาพักร้อนไหม
      id: Tanyakan apakah waktu tambahan itu perlu dilaporkan sebagai cuti tahunan.
    accepted:
      - Should I record the extra time as annual leave?
    distractors:
      - reporting
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
