category: recap
title:
  en: Recap a budget meeting
  vi: Tóm tắt cuộc họp ngân sách
  ja: 予算会議をまとめる
  es: Resumir una reunión de presupuesto
  pt: Resumir uma reunião de orçamento
  th: สรุปประชุมงบประมาณ
  id: Merangkum rapat anggaran
subject: Decisions from the budget meeting
greeting:
  text: Hello everyone,
  cue: greet-everyone
  accepted:
    - Hi everyone,
  distractors:
    - everyones
body:
  - text: We met on {date} to review next year's budget.
    cue:
      vi: Nói mọi người đã họp vào ngày đó để xem ngân sách năm sau.
      ja: 来年の予算を見直すためその日に集まったと伝えましょう。
      es: Diga que se reunieron en esa fecha para revisar el presupuesto del próximo año.
      pt: Diga que vocês se reuniram nessa data para revisar o orçamento do próximo ano.
      th: บอกว่าเราประชุมเมื่อวันนั้นเพื่อทบทวนงบปีหน้า
      id: Katakan kita bertemu pada tanggal itu untuk meninjau anggaran tahun depan.
    accepted:
      - On {date}, we met to review next year's budget.
      - We met to review next year's budget on {date}.
    distractors:
      - for
  - text: Travel spending will be reduced by {percent}.
    cue:
      vi: Cho biết chi phí đi lại sẽ bị giảm bao nhiêu phần trăm.
      ja: 出張費が何％削減されるか伝えましょう。
      es: Diga en qué porcentaje se reducirá el gasto en viajes.
      pt: Diga em que porcentagem os gastos com viagens serão reduzidos.
      th: บอกว่าค่าเดินทางจะถูกลดลงกี่เปอร์เซ็นต์
      id: Sebutkan berapa persen biaya perjalanan akan dikurangi.
    accepted:
      - Travel spending will be cut by {percent}.
    distractors:
      - reducing
  - text: We set aside {amount} for new equipment.
    cue:
      vi: Cho biết đã dành riêng bao nhiêu tiền cho thiết bị mới.
      ja: 新しい設備のために確保した金額を伝えましょう。
      es: Diga cuánto apartaron para equipo nuevo.
      pt: Diga quanto vocês reservaram para equipamentos novos.
      th: บอกว่าเรากันเงินไว้เท่าไรสำหรับอุปกรณ์ใหม่
      id: Sebutkan berapa yang kita sisihkan untuk peralatan baru.
    accepted:
      - We set {amount} aside for new equipment.
      - For new equipment, we set aside {amount}.
    distractors:
      - equipments
  - text: Each department must submit its figures by {deadline}.
    new_paragraph: true
    cue:
      vi: Nói mỗi phòng ban phải nộp số liệu của mình trước hạn.
      ja: 各部署は期限までに数字を提出しなければならないと伝えましょう。
      es: Diga que cada departamento debe entregar sus cifras para la fecha límite.
      pt: Diga que cada departamento deve entregar seus números até o prazo.
      th: บอกว่าแต่ละแผนกต้องส่งตัวเลขของตนภายในกำหนด
      id: Katakan setiap departemen harus menyerahkan angkanya paling lambat pada tenggat.
    accepted:
      - By {deadline}, each department must submit its figures.
    distractors:
      - departments
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
