category: leave
title:
  en: Request annual leave
  vi: Xin nghỉ phép năm
  ja: 年次休暇を申請する
  es: Solicitar vacaciones
  pt: Pedir férias
  th: ขอลาพักร้อน
  id: Mengajukan cuti tahunan
subject: Leave request for {dates}
greeting:
  text: Hi {manager},
  cue: greet-manager
  accepted:
    - Hello {manager},
  distractors:
    - Mister
body:
  - text: I would like to take annual leave from {start_date} to {end_date}.
    cue:
      vi: Nói bạn muốn nghỉ phép năm từ ngày đầu đến ngày cuối.
      ja: 開始日から終了日まで年次休暇を取りたいと伝えましょう。
      es: Diga que quisiera tomar sus vacaciones anuales de una fecha a otra.
      pt: Diga que gostaria de tirar férias de uma data a outra.
      th: บอกว่าอยากลาพักร้อนตั้งแต่วันแรกถึงวันสุดท้าย
      id: Katakan Anda ingin cuti tahunan dari tanggal mulai sampai tanggal selesai.
    accepted:
      - From {start_date} to {end_date}, I would like to take annual leave.
    distractors:
      - taking
      - since
  - text: I will finish my main tasks before I go.
    cue:
      vi: Nói bạn sẽ làm xong các việc chính trước khi đi.
      ja: 休む前に主な仕事を終えると伝えましょう。
      es: Diga que terminará sus tareas principales antes de irse.
      pt: Diga que terminará suas tarefas principais antes de sair.
      th: บอกว่าจะทำงานหลักให้เสร็จก่อนไป
      id: Katakan Anda akan menyelesaikan tugas utama sebelum pergi.
    accepted:
      - Before I go, I will finish my main tasks.
    distractors:
      - finishing
  - text: '{colleague} will cover my work while I''m away.'
    cue:
      vi: Báo đồng nghiệp sẽ làm thay khi bạn đi vắng.
      ja: 不在の間は同僚が仕事を代わると伝えましょう。
      es: Diga que su colega cubrirá su trabajo mientras no esté.
      pt: Diga que seu colega cobrirá seu trabalho enquanto você estiver fora.
      th: แจ้งว่าเพื่อนร่วมงานจะทำงานแทนระหว่างที่คุณไม่อยู่
      id: Sampaikan bahwa rekan Anda akan menangani pekerjaan Anda selama Anda pergi.
    accepted:
      - While I'm away, {colleague} will cover my work.
    distractors:
      - during
  - text: Could you let me know if these dates work?
    new_paragraph: true
    cue:
      vi: Nhờ quản lý cho biết những ngày này có được không.
      ja: この日程で問題ないか教えてもらえるか尋ねましょう。
      es: Pregunte si podría avisarle si estas fechas funcionan.
      pt: Pergunte se poderia avisar se essas datas funcionam.
      th: ขอให้ช่วยแจ้งว่าวันเหล่านี้สะดวกหรือไม่
      id: Tanyakan apakah atasan bisa mengabari jika tanggal ini cocok.
    accepted:
      - Can you tell me if these dates work?
    distractors:
      - works
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
