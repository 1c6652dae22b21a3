category: client
title:
  en: Confirm a cancellation
  vi: Xác nhận hủy dịch vụ
  ja: 解約を確認する
  es: Confirmar una cancelación
  pt: Confirmar um cancelamento
  th: ยืนยันการยกเลิกบริการ
  id: Mengonfirmasi pembatalan
subject: Your cancellation is confirmed
greeting:
  text: Dear {client},
  cue: greet-client-formal
  accepted:
    - Hello {client},
  distractors:
    - Dears
body:
  - text: We have canceled your plan, as you requested.
    cue:
      vi: Báo bên bạn đã hủy gói theo yêu cầu của họ.
      ja: 依頼どおりプランを解約したと伝えましょう。
      es: Diga que han cancelado su plan, como lo solicitó.
      pt: Diga que vocês cancelaram o plano, como ele solicitou.
      th: แจ้งว่าเรายกเลิกแพ็กเกจตามที่ขอแล้ว
      id: Sampaikan bahwa kalian telah membatalkan paketnya sesuai permintaan.
    accepted:
      - As you requested, we have canceled your plan.
    distractors:
      - cancel
  - text: You can keep using the service until {end_date}.
    cue:
      vi: Nói họ có thể tiếp tục dùng dịch vụ đến ngày đó.
      ja: その日まではサービスを使い続けられると伝えましょう。
      es: Diga que puede seguir usando el servicio hasta esa fecha.
      pt: Diga que ele pode continuar usando o serviço até essa data.
      th: บอกว่ายังใช้บริการต่อได้ถึงวันนั้น
      id: Katakan ia bisa terus memakai layanan sampai tanggal itu.
    accepted:
      - Until {end_date}, you can keep using the service.
    distractors:
      - use
  - text: Remember to download your files before then.
    cue:
      vi: Dặn họ nhớ tải tệp về trước lúc đó.
      ja: それまでに忘れずファイルをダウンロードするよう伝えましょう。
      es: Pídale que recuerde descargar sus archivos antes de entonces.
      pt: Peça que se lembre de baixar os arquivos antes disso.
      th: เตือนให้ดาวน์โหลดไฟล์ก่อนถึงวันนั้น
      id: Ingatkan untuk mengunduh berkasnya sebelum itu.
    accepted:
      - Before then, remember to download your files.
    distractors:
      - Remind
  - text: May I ask why you decided to leave?
    new_paragraph: true
    cue:
      vi: Xin phép hỏi vì sao họ quyết định ngừng dùng.
      ja: やめることにした理由を聞いてもよいか尋ねましょう。
      es: Pida permiso para preguntar por qué decidió irse.
      pt: Peça licença para perguntar por que ele decidiu sair.
      th: ขออนุญาตถามว่าทำไมจึงตัดสินใจเลิกใช้
      id: Mintalah izin bertanya mengapa ia memutuskan berhenti.
    accepted:
      - Could I ask why you decided to leave?
    distractors:
      - leaving
  - text: You are always welcome to come back.
    cue:
      vi: Nói họ luôn được chào đón quay lại.
      ja: いつでもまた歓迎すると伝えましょう。
      es: Diga que siempre será bienvenido si vuelve.
      pt: Diga que ele é sempre bem-vindo para voltar.
      th: บอกว่ายินดีต้อนรับกลับมาเสมอ
      id: Katakan ia selalu dipersilakan untuk kembali.
    accepted:
      - You are welcome to come back anytime.
    distractors:
      - coming
sign_off:
  text: Best wishes,
  cue: close-good-wishes
  accepted:
    - All the best,
  distractors:
    - wish
