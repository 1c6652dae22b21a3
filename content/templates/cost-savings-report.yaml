category: report
title:
  en: Report cost savings
  vi: Báo cáo tiết kiệm chi phí
  ja: 経費削減の成果を報告する
  es: Informar un ahorro de costos
  pt: Relatar economia de custos
  th: รายงานการประหยัดค่าใช้จ่าย
  id: Melaporkan penghematan biaya
subject: Savings from going paperless
greeting:
  text: Hi {manager},
  cue: greet-manager
  accepted:
    - Hello {manager},
  distractors:
    - Mister
body:
  - text: We switched to digital invoices in {month}.
    cue:
      vi: Nói công ty đã chuyển sang hóa đơn điện tử vào tháng đó.
      ja: その月に電子請求書へ切り替えたと伝えましょう。
      es: Diga que cambiaron a facturas digitales en ese mes.
      pt: Diga que vocês mudaram para faturas digitais nesse mês.
      th: บอกว่าเราเปลี่ยนมาใช้ใบแจ้งหนี้ดิจิทัลในเดือนนั้น
      id: Katakan kita beralih ke faktur digital pada bulan itu.
    accepted:
      - In {month}, we switched to digital invoices.
    distractors:
      - switching
  - text: Since then, we have saved {amount} on paper and postage.
    cue:
      vi: Cho biết từ đó đã tiết kiệm bao nhiêu tiền giấy và bưu phí.
      ja: それ以来、紙代と郵送料をいくら節約したか伝えましょう。
      es: Diga cuánto han ahorrado desde entonces en papel y franqueo.
      pt: Diga quanto vocês economizaram desde então em papel e postagem.
      th: บอกว่าตั้งแต่นั้นเราประหยัดค่ากระดาษและค่าไปรษณีย์ได้เท่าไร
      id: Sebutkan berapa yang kita hemat sejak itu untuk kertas dan ongkos pos.
    accepted:
      - We have saved {amount} on paper and postage since then.
      - Since then, we have saved {amount} on postage and paper.
      - We have since saved {amount} on paper and postage.
    distractors:
      - save
  - text: The staff also spend less time filing documents.
    cue:
      vi: Nói nhân viên cũng tốn ít thời gian lưu hồ sơ hơn.
      ja: 社員が書類整理に使う時間も減ったと伝えましょう。
      es: Diga que el personal también pasa menos tiempo archivando documentos.
      pt: Diga que a equipe também gasta menos tempo arquivando documentos.
      th: บอกว่าพนักงานยังใช้เวลาจัดเก็บเอกสารน้อยลงด้วย
      id: Katakan staf juga menghabiskan lebih sedikit waktu mengarsipkan dokumen.
    accepted:
      - The staff spend less time filing documents too.
      - Also, the staff spend less time filing documents.
      - Staff also spend less time filing documents.
    distractors:
      - fewer
  - text: I suggest doing the same with contracts.
    new_paragraph: true
    cue:
      vi: Đề xuất làm tương tự với hợp đồng.
      ja: 契約書でも同じようにすることを提案しましょう。
      es: Sugiera hacer lo mismo con los contratos.
      pt: Sugira fazer o mesmo com os contratos.
      th: เสนอให้ทำแบบเดียวกันกับสัญญา
      id: Sarankan melakukan hal yang sama pada kontrak.
    accepted:
      - I suggest we do the same with contracts.
    distractors:
      - to
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
