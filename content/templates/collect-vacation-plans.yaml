category: leave
title:
  en: Collect the team's vacation plans
  vi: Thu thập lịch nghỉ của nhóm
  ja: チームの休暇予定を集める
  es: Reunir los planes de vacaciones
  pt: Reunir os planos de férias
  th: รวบรวมแผนวันลาของทีม
  id: Mengumpulkan rencana cuti tim
subject: Vacation plans for {month}
greeting:
  text: Hello everyone,
  cue: greet-everyone
  accepted:
    - Hi everyone,
  distractors:
    - everyones
body:
  - text: I am preparing the vacation schedule for {month}.
    cue:
      vi: Nói bạn đang chuẩn bị lịch nghỉ cho tháng đó.
      ja: その月の休暇予定表を作成中だと伝えましょう。
      es: Diga que está preparando el calendario de vacaciones de ese mes.
      pt: Diga que está preparando a escala de férias desse mês.
      th: บอกว่ากำลังจัดตารางวันลาของเดือนนั้น
      id: Katakan Anda sedang menyiapkan jadwal cuti untuk bulan itu.
    accepted:
      - I am making the vacation schedule for {month}.
    distractors:
      - prepare
  - text: Please send me your preferred dates by {deadline}.
    cue:
      vi: Đề nghị gửi cho bạn ngày họ muốn nghỉ trước hạn đó.
      ja: 期限までに希望日を送るようお願いしましょう。
      es: Pida que le envíen sus fechas preferidas para la fecha límite.
      pt: Peça que enviem as datas preferidas até o prazo.
      th: ขอให้ส่งวันที่ต้องการมาให้คุณภายในกำหนด
      id: Mintalah mereka mengirim tanggal pilihan paling lambat pada tenggat itu.
    accepted:
      - Send me your preferred dates by {deadline}, please.
      - By {deadline}, please send me your preferred dates.
      - Please send your preferred dates by {deadline}.
    distractors:
      - until
  - text: We need someone in the office every day.
    cue:
      vi: Nói ngày nào cũng cần có người ở văn phòng.
      ja: 毎日誰かがオフィスにいる必要があると伝えましょう。
      es: Diga que necesitan a alguien en la oficina todos los días.
      pt: Diga que precisam de alguém no escritório todos os dias.
      th: บอกว่าเราต้องมีคนอยู่สำนักงานทุกวัน
      id: Katakan kita perlu seseorang di kantor setiap hari.
    accepted:
      - Every day, we need someone in the office.
    distractors:
      - days
  - text: If dates overlap, we will find a fair solution.
    cue:
      vi: Nói nếu trùng ngày, cả nhóm sẽ tìm giải pháp công bằng.
      ja: 日程が重なったら公平な解決策を見つけると伝えましょう。
      es: Diga que, si las fechas coinciden, encontrarán una solución justa.
      pt: Diga que, se as datas coincidirem, vocês acharão uma solução justa.
      th: บอกว่าหากวันซ้อนกัน เราจะหาทางออกที่ยุติธรรม
      id: Katakan jika tanggalnya bentrok, kita akan mencari solusi yang adil.
    accepted:
      - We will find a fair solution if dates overlap.
    distractors:
      - overlaps
sign_off:
  text: Many thanks,
  cue: close-thanks
  accepted:
    - Thanks,
    - Thank you,
  distractors:
    - thank
