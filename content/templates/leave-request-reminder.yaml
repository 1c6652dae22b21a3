category: leave
title:
  en: Follow up on a leave request
  vi: Nhắc về đơn xin nghỉ
  ja: 休暇申請の返事を催促する
  es: Dar seguimiento a su solicitud de vacaciones
  pt: Cobrar resposta sobre as férias
  th: ติดตามคำขอลา
  id: Menindaklanjuti pengajuan cuti
subject: Reminder about my leave request
greeting:
  text: Hi {manager},
  cue: greet-manager
  accepted:
    - Hello {manager},
  distractors:
    - Mister
body:
  - text: I sent you a leave request on {date}.
    cue:
      vi: Nhắc rằng bạn đã gửi đơn xin nghỉ vào ngày đó.
      ja: その日に休暇申請を送ったと伝えましょう。
      es: Diga que le envió una solicitud de permiso en esa fecha.
      pt: Diga que enviou um pedido de folga nessa data.
      th: บอกว่าคุณส่งคำขอลาให้เมื่อวันนั้น
      id: Katakan Anda mengirim pengajuan cuti pada tanggal itu.
    accepted:
      - On {date}, I sent you a leave request.
    distractors:
      - sended
  - text: I know you have been very busy lately.
    cue:
      vi: Nói bạn biết dạo này quản lý rất bận.
      ja: 最近とても忙しいのは承知していると伝えましょう。
      es: Diga que sabe que ha estado muy ocupado últimamente.
      pt: Diga que sabe que ele anda muito ocupado ultimamente.
      th: บอกว่าทราบว่าช่วงนี้หัวหน้ายุ่งมาก
      id: Katakan Anda tahu atasan sangat sibuk belakangan ini.
    accepted:
      - I know that you have been very busy recently.
      - I know lately you have been very busy.
    distractors:
      - late
  - text: Have you had a chance to look at it?
    cue:
      vi: Hỏi quản lý đã có dịp xem đơn chưa.
      ja: 目を通す機会があったか尋ねましょう。
      es: Pregunte si ha tenido oportunidad de verla.
      pt: Pergunte se já teve a chance de olhar o pedido.
      th: ถามว่ามีโอกาสได้ดูคำขอหรือยัง
      id: Tanyakan apakah atasan sudah sempat melihatnya.
    accepted:
      - Have you had time to look at it?
    distractors:
      - Did
  - text: I need to confirm my hotel booking by {deadline}.
    cue:
      vi: Nói bạn cần xác nhận đặt phòng khách sạn trước hạn đó.
      ja: 期限までにホテルの予約を確定する必要があると伝えましょう。
      es: Diga que necesita confirmar su reserva de hotel para la fecha límite.
      pt: Diga que precisa confirmar a reserva do hotel até o prazo.
      th: บอกว่าต้องยืนยันการจองโรงแรมภายในกำหนด
      id: Katakan Anda perlu mengonfirmasi pesanan hotel paling lambat pada tenggat itu.
    accepted:
      - By {deadline}, I need to confirm my hotel booking.
    distractors:
      - until
sign_off:
  text: Many thanks,
  cue: close-thanks
  accepted:
    - Thanks,
    - Thank you,
  distractors:
    - thank
