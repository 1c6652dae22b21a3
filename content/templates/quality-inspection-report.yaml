category: report
title:
  en: Report a quality inspection
  vi: Báo cáo kiểm tra chất lượng
  ja: 品質検査を報告する
  es: Informar una inspección de calidad
  pt: Relatar uma inspeção de qualidade
  th: รายงานการตรวจคุณภาพ
  id: Melaporkan inspeksi mutu
subject: Inspection of batch {reference}
greeting:
  text: Hi {manager},
  cue: greet-manager
  accepted:
    - Hello {manager},
  distractors:
    - Mister
body:
  - text: We inspected {number} samples from batch {reference}.
    cue:
      vi: Cho biết nhóm đã kiểm tra bao nhiêu mẫu từ lô đó.
      ja: そのロットから何個のサンプルを検査したか伝えましょう。
      es: Diga cuántas muestras de ese lote inspeccionaron.
      pt: Diga quantas amostras desse lote vocês inspecionaram.
      th: บอกว่าเราตรวจตัวอย่างจากล็อตนั้นกี่ชิ้น
      id: Sebutkan berapa sampel dari batch itu yang kalian periksa.
    accepted:
      - We checked {number} samples from batch {reference}.
    distractors:
      - inspection
  - text: About {percent} of them had scratches on the surface.
    cue:
      vi: Cho biết khoảng bao nhiêu phần trăm bị xước bề mặt.
      ja: そのうち約何％の表面に傷があったか伝えましょう。
      es: Diga qué porcentaje aproximado tenía rayones en la superficie.
      pt: Diga cerca de que porcentagem tinha riscos na superfície.
      th: บอกว่าประมาณกี่เปอร์เซ็นต์มีรอยขีดข่วนบนผิว
      id: Sebutkan kira-kira berapa persen yang tergores permukaannya.
    accepted:
      - Around {percent} of them had scratches on the surface.
    distractors:
      - they
  - text: This does not meet our quality standard.
    cue:
      vi: Nói như vậy không đạt tiêu chuẩn chất lượng.
      ja: これは品質基準を満たしていないと伝えましょう。
      es: Diga que esto no cumple su estándar de calidad.
      pt: Diga que isso não atende ao padrão de qualidade.
      th: บอกว่าผลนี้ไม่ผ่านมาตรฐานคุณภาพของเรา
      id: Katakan ini tidak memenuhi standar mutu kita.
    accepted:
      - This fails to meet our quality standard.
    distractors:
      - meets
  - text: The batch will not be shipped until we find the cause.
    new_paragraph: true
    cue:
      vi: Nói lô hàng sẽ không được xuất cho đến khi tìm ra nguyên nhân.
      ja: 原因が分かるまでそのロットは出荷しないと伝えましょう。
      es: Diga que el lote no se enviará hasta que encuentren la causa.
      pt: Diga que o lote não será enviado até vocês acharem a causa.
      th: บอกว่าล็อตนี้จะไม่ถูกจัดส่งจนกว่าเราจะพบสาเหตุ
      id: Katakan batch itu tidak akan dikirim sampai kita menemukan penyebabnya.
    accepted:
      - Until we find the cause, the batch will not be shipped.
    distractors:
      - shipping
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
