category: report
title:
  en: Report on a new employee
  vi: Báo cáo về nhân viên thử việc
  ja: 試用期間の評価を報告する
  es: Informar sobre un período de prueba
  pt: Relatar um período de experiência
  th: รายงานผลทดลองงาน
  id: Melaporkan masa percobaan karyawan
subject: Probation report for {colleague}
greeting:
  text: Dear {recipient},
  cue: greet-recipient-formal
  accepted:
    - Hello {recipient},
  distractors:
    - Dears
body:
  - text: '{colleague} has been working on my team for {duration}.'
    cue:
      vi: Cho biết đồng nghiệp đã làm trong nhóm bạn được bao lâu.
      ja: 同僚が自分のチームで働いてどのくらいになるか伝えましょう。
      es: Diga cuánto tiempo lleva su colega trabajando en su equipo.
      pt: Diga há quanto tempo seu colega trabalha na sua equipe.
      th: บอกว่าเพื่อนร่วมงานทำงานในทีมคุณมานานเท่าไรแล้ว
      id: Sebutkan sudah berapa lama rekan Anda bekerja di tim Anda.
    accepted:
      - For {duration}, {colleague} has been working on my team.
    distractors:
      - since
  - text: The quality of the work has been consistently high.
    cue:
      vi: Nói chất lượng công việc luôn ở mức cao.
      ja: 仕事の質は一貫して高いと伝えましょう。
      es: Diga que la calidad del trabajo ha sido siempre alta.
      pt: Diga que a qualidade do trabalho tem sido consistentemente alta.
      th: บอกว่าคุณภาพงานสูงอย่างสม่ำเสมอ
      id: Katakan mutu pekerjaannya secara konsisten tinggi.
    accepted:
      - The quality of the work has consistently been high.
    distractors:
      - consistent
  - text: Time management was weak at first but has improved.
    cue:
      vi: Nói việc quản lý thời gian lúc đầu còn yếu nhưng đã cải thiện.
      ja: 時間管理は当初弱かったが改善したと伝えましょう。
      es: Diga que la gestión del tiempo era débil al principio, pero ha mejorado.
      pt: Diga que a gestão do tempo era fraca no início, mas melhorou.
      th: บอกว่าการบริหารเวลาตอนแรกยังอ่อน แต่ดีขึ้นแล้ว
      id: Katakan manajemen waktunya awalnya lemah, tetapi sudah membaik.
    accepted:
      - At first, time management was weak but has improved.
      - Time management was at first weak but has improved.
    distractors:
      - firstly
  - text: I have no hesitation in recommending a permanent contract.
    new_paragraph: true
    cue:
      vi: Nói bạn không chút do dự khi đề xuất hợp đồng chính thức.
      ja: 正式な雇用契約をためらいなく推薦すると伝えましょう。
      es: Diga que no tiene ninguna duda en recomendar un contrato permanente.
      pt: Diga que não tem nenhuma hesitação em recomendar um contrato efetivo.
      th: บอกว่าคุณไม่ลังเลเลยที่จะเสนอให้ทำสัญญาจ้างประจำ
      id: Katakan Anda tidak ragu merekomendasikan kontrak tetap.
    accepted:
      - I do not hesitate to recommend a permanent contract.
    distractors:
      - hesitated
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
