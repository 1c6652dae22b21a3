category: report
title:
  en: Report overdue invoices
  vi: Báo cáo hóa đơn quá hạn
  ja: 未回収の請求を報告する
  es: Informar facturas vencidas
  pt: Relatar faturas em atraso
  th: รายงานใบแจ้งหนี้ค้างชำระ
  id: Melaporkan faktur lewat tempo
subject: Overdue invoices in {month}
greeting:
  text: Hi {manager},
  cue: greet-manager
  accepted:
    - Hello {manager},
  distractors:
    - Mister
body:
  - text: We currently have {number} overdue invoices.
    cue:
      vi: Cho biết hiện có bao nhiêu hóa đơn quá hạn.
      ja: 現在、支払期限を過ぎた請求書が何件あるか伝えましょう。
      es: Diga cuántas facturas vencidas tienen actualmente.
      pt: Diga quantas faturas em atraso vocês têm atualmente.
      th: บอกว่าขณะนี้เรามีใบแจ้งหนี้เกินกำหนดกี่ใบ
      id: Sebutkan berapa faktur lewat tempo yang kita miliki saat ini.
    accepted:
      - Currently, we have {number} overdue invoices.
      - We have {number} overdue invoices currently.
    distractors:
      - actually
  - text: Together, they are worth {amount}.
    cue:
      vi: Cho biết cộng lại chúng trị giá bao nhiêu.
      ja: 合わせていくらになるか伝えましょう。
      es: Diga cuánto valen en conjunto.
      pt: Diga quanto elas valem juntas.
      th: บอกว่ารวมกันมีมูลค่าเท่าไร
      id: Sebutkan nilai semuanya jika digabung.
    accepted:
      - They are worth {amount} together.
    distractors:
      - worthy
  - text: The largest one belongs to {client_company}.
    cue:
      vi: Nói hóa đơn lớn nhất thuộc về công ty khách đó.
      ja: 最も大きいものはその顧客企業の分だと伝えましょう。
      es: Diga que la mayor pertenece a esa empresa cliente.
      pt: Diga que a maior pertence a essa empresa cliente.
      th: บอกว่าใบที่ใหญ่ที่สุดเป็นของบริษัทลูกค้ารายนั้น
      id: Katakan yang terbesar milik perusahaan klien itu.
    accepted:
      - The biggest one belongs to {client_company}.
    distractors:
      - belong
  - text: They have assured me that they will pay by {deadline}.
    cue:
      vi: Nói họ đã cam đoan với bạn sẽ trả trước hạn đó.
      ja: 先方は期限までに払うと請け合ったと伝えましょう。
      es: Diga que le han asegurado que pagarán para la fecha límite.
      pt: Diga que eles garantiram a você que pagarão até o prazo.
      th: บอกว่าพวกเขารับรองกับคุณว่าจะจ่ายภายในกำหนด
      id: Katakan mereka telah meyakinkan Anda akan membayar paling lambat pada tenggat.
    accepted:
      - They have assured me they will pay by {deadline}.
    distractors:
      - insured
  - text: I am contacting the others this week.
    new_paragraph: true
    cue:
      vi: Nói tuần này bạn sẽ liên hệ các bên còn lại.
      ja: ほかの取引先には今週連絡する予定だと伝えましょう。
      es: Diga que esta semana contactará a los demás.
      pt: Diga que vai contatar os outros nesta semana.
      th: บอกว่าสัปดาห์นี้คุณจะติดต่อรายที่เหลือ
      id: Katakan Anda menghubungi yang lainnya minggu ini.
    accepted:
      - This week, I am contacting the others.
    distractors:
      - with
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
