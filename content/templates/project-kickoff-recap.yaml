category: recap
title:
  en: Recap a project kickoff
  vi: Tóm tắt buổi khởi động dự án
  ja: キックオフをまとめる
  es: Resumir el arranque de un proyecto
  pt: Resumir o início de um projeto
  th: สรุปประชุมเปิดโครงการ
  id: Merangkum rapat awal proyek
subject: Kickoff summary for {project}
greeting:
  text: Hello everyone,
  cue: greet-everyone
  accepted:
    - Hi everyone,
  distractors:
    - everyones
body:
  - text: Thank you all for joining the kickoff for {project}.
    cue:
      vi: Cảm ơn tất cả đã dự buổi khởi động dự án.
      ja: プロジェクトのキックオフへの参加を全員に感謝しましょう。
      es: Agradezca a todos por unirse al arranque del proyecto.
      pt: Agradeça a todos por participarem do início do projeto.
      th: ขอบคุณทุกคนที่ร่วมประชุมเปิดโครงการ
      id: Ucapkan terima kasih kepada semua karena mengikuti rapat awal proyek.
    accepted:
      - Thank you all for attending the kickoff for {project}.
      - Thank you all for joining the {project} kickoff.
    distractors:
      - join
  - text: Our goal is to launch by {deadline}.
    new_paragraph: true
    cue:
      vi: Nói mục tiêu là ra mắt chậm nhất vào hạn đó.
      ja: 目標は期限までに公開することだと伝えましょう。
      es: Diga que la meta es lanzar para la fecha límite.
      pt: Diga que a meta é lançar até o prazo.
      th: บอกว่าเป้าหมายของเราคือเปิดตัวภายในกำหนด
      id: Katakan tujuan kita adalah meluncurkannya paling lambat pada tenggat.
    accepted:
      - Our aim is to launch by {deadline}.
    distractors:
      - until
  - text: We have a total budget of {amount}.
    cue:
      vi: Cho biết nhóm có tổng ngân sách bao nhiêu.
      ja: 総予算がいくらあるか伝えましょう。
      es: Diga con qué presupuesto total cuentan.
      pt: Diga qual é o orçamento total que vocês têm.
      th: บอกว่าเรามีงบประมาณรวมเท่าไร
      id: Sebutkan total anggaran yang kita miliki.
    accepted:
      - Our total budget is {amount}.
    distractors:
      - has
  - text: '{colleague} will be responsible for the schedule.'
    cue:
      vi: Nói đồng nghiệp sẽ chịu trách nhiệm về tiến độ.
      ja: 同僚がスケジュールの責任者になると伝えましょう。
      es: Diga que su colega será responsable del cronograma.
      pt: Diga que seu colega será responsável pelo cronograma.
      th: บอกว่าเพื่อนร่วมงานจะรับผิดชอบกำหนดการ
      id: Katakan rekan Anda akan bertanggung jawab atas jadwal.
    accepted:
      - '{colleague} will be in charge of the schedule.'
    distractors:
      - responsibility
      - of
  - text: We agreed to meet once a week.
    cue:
      vi: Nói mọi người đã thống nhất họp mỗi tuần một lần.
      ja: 週に1回集まることで合意したと伝えましょう。
      es: Diga que acordaron reunirse una vez por semana.
      pt: Diga que vocês combinaram se reunir uma vez por semana.
      th: บอกว่าเราตกลงจะประชุมสัปดาห์ละครั้ง
      id: Katakan kita sepakat bertemu seminggu sekali.
    accepted:
      - We agreed to meet weekly.
    distractors:
      - meeting
      - one
  - text: I'm excited to get started with you.
    new_paragraph: true
    cue:
      vi: Nói bạn háo hức được bắt đầu cùng mọi người.
      ja: 一緒に始めるのが楽しみだと伝えましょう。
      es: Diga que le entusiasma empezar con ellos.
      pt: Diga que está animado para começar com eles.
      th: บอกว่าตื่นเต้นที่จะได้เริ่มงานกับทุกคน
      id: Katakan Anda bersemangat untuk memulai bersama mereka.
    accepted:
      - I'm excited to start working with you.
    distractors:
      - exciting
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
