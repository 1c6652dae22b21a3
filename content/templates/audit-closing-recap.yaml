category: recap
title:
  en: Recap an audit meeting
  vi: Tóm tắt cuộc họp kiểm toán
  ja: 監査の講評をまとめる
  es: Resumir una reunión de auditoría
  pt: Resumir uma reunião de auditoria
  th: สรุปประชุมปิดการตรวจสอบ
  id: Merangkum rapat audit
subject: Results of the audit meeting
greeting:
  text: Hello everyone,
  cue: greet-everyone
  accepted:
    - Hi everyone,
  distractors:
    - everyones
body:
  - text: The auditors presented their findings this afternoon.
    cue:
      vi: Nói chiều nay các kiểm toán viên đã trình bày kết quả.
      ja: 今日の午後、監査人が所見を発表したと伝えましょう。
      es: Diga que los auditores presentaron sus hallazgos esta tarde.
      pt: Diga que os auditores apresentaram as conclusões hoje à tarde.
      th: บอกว่าบ่ายนี้ผู้ตรวจสอบนำเสนอสิ่งที่ตรวจพบ
      id: Katakan auditor memaparkan temuan mereka sore ini.
    accepted:
      - This afternoon, the auditors presented their findings.
    distractors:
      - there
  - text: They found no evidence of serious violations.
    cue:
      vi: Nói họ không thấy bằng chứng nào về vi phạm nghiêm trọng.
      ja: 重大な違反の証拠は見つからなかったと伝えましょう。
      es: Diga que no hallaron evidencia de infracciones graves.
      pt: Diga que eles não encontraram evidências de violações graves.
      th: บอกว่าพวกเขาไม่พบหลักฐานการฝ่าฝืนร้ายแรง
      id: Katakan mereka tidak menemukan bukti pelanggaran serius.
    accepted:
      - They did not find any evidence of serious violations.
    distractors:
      - evidences
  - text: Nevertheless, {number} purchases had been made without written approval.
    cue:
      vi: Nói dù vậy, có chừng đó khoản mua đã thực hiện mà không có phê duyệt bằng văn bản.
      ja: とはいえ、その件数の購入が書面の承認なしに行われていたと伝えましょう。
      es: Diga que, no obstante, ese número de compras se había hecho sin aprobación escrita.
      pt: Diga que, ainda assim, esse número de compras tinha sido feito sem aprovação por escrito.
      th: บอกว่าถึงกระนั้น มีการซื้อจำนวนนั้นที่ทำไปโดยไม่มีการอนุมัติเป็นลายลักษณ์อักษร
      id: Katakan meski begitu, sejumlah pembelian itu telah dilakukan tanpa persetujuan tertulis.
    accepted:
      - '{number} purchases had nevertheless been made without written approval.'
    distractors:
      - wrote
  - text: We are required to submit an action plan within {duration}.
    new_paragraph: true
    cue:
      vi: Nói công ty được yêu cầu nộp kế hoạch khắc phục trong thời hạn đó.
      ja: その期間内に改善計画を提出するよう求められていると伝えましょう。
      es: Diga que se les exige presentar un plan de acción dentro de ese plazo.
      pt: Diga que vocês são obrigados a apresentar um plano de ação dentro desse prazo.
      th: บอกว่าเราถูกกำหนดให้ส่งแผนปฏิบัติการภายในระยะนั้น
      id: Katakan kita diwajibkan menyerahkan rencana tindakan dalam jangka itu.
    accepted:
      - Within {duration}, we are required to submit an action plan.
    distractors:
      - requiring
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
