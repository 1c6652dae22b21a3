category: leave
title:
  en: Change your leave dates
  vi: Đổi ngày nghỉ phép
  ja: 休暇の日程を変更する
  es: Cambiar las fechas de vacaciones
  pt: Mudar as datas das férias
  th: ขอเปลี่ยนวันลา
  id: Mengubah tanggal cuti
subject: Change to my leave dates
greeting:
  text: Hi {manager},
  cue: greet-manager
  accepted:
    - Hello {manager},
  distractors:
    - Mister
body:
  - text: You recently approved my leave for {dates}.
    cue:
      vi: Nhắc rằng gần đây quản lý đã duyệt cho bạn nghỉ những ngày đó.
      ja: 先日その日程の休暇を承認してもらったことに触れましょう。
      es: Recuérdele que hace poco aprobó su permiso para esas fechas.
      pt: Lembre que ele aprovou recentemente sua folga para essas datas.
      th: เท้าความว่าหัวหน้าเพิ่งอนุมัติวันลาช่วงนั้น
      id: Ingatkan bahwa atasan baru-baru ini menyetujui cuti Anda pada tanggal-tanggal itu.
    accepted:
      - Recently, you approved my leave for {dates}.
      - You approved my leave for {dates} recently.
    distractors:
      - approval
  - text: Unfortunately, my travel plans have changed.
    cue:
      vi: Nói không may kế hoạch đi lại của bạn đã thay đổi.
      ja: あいにく旅行の予定が変わったと伝えましょう。
      es: Diga que, lamentablemente, sus planes de viaje han cambiado.
      pt: Diga que, infelizmente, seus planos de viagem mudaram.
      th: บอกว่าน่าเสียดายที่แผนเดินทางเปลี่ยนไป
      id: Katakan sayangnya rencana perjalanan Anda berubah.
    accepted:
      - My travel plans have changed, unfortunately.
      - My travel plans have unfortunately changed.
    distractors:
      - has
  - text: Could I move the first day to {new_date}?
    cue:
      vi: Hỏi có thể dời ngày đầu tiên sang ngày mới không.
      ja: 初日を新しい日付にずらせるか尋ねましょう。
      es: Pregunte si podría mover el primer día a la nueva fecha.
      pt: Pergunte se poderia mudar o primeiro dia para a nova data.
      th: ถามว่าขอเลื่อนวันแรกไปเป็นวันใหม่ได้ไหม
      id: Tanyakan apakah hari pertamanya boleh dipindah ke tanggal baru.
    accepted:
      - Can I change the first day to {new_date}?
    distractors:
      - moving
  - text: The total number of days will stay the same.
    cue:
      vi: Nói tổng số ngày sẽ giữ nguyên.
      ja: 合計の日数は変わらないと伝えましょう。
      es: Diga que el número total de días seguirá igual.
      pt: Diga que o número total de dias continuará o mesmo.
      th: บอกว่าจำนวนวันรวมจะยังเท่าเดิม
      id: Katakan jumlah total harinya akan tetap sama.
    accepted:
      - The total number of days will not change.
    distractors:
      - equal
sign_off:
  text: Many thanks,
  cue: close-thanks
  accepted:
    - Thanks,
    - Thank you,
  distractors:
    - thank
