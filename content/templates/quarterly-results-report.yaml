category: report
title:
  en: Report quarterly results
  vi: Báo cáo kết quả quý
  ja: 四半期の業績を報告する
  es: Informar los resultados trimestrales
  pt: Relatar os resultados trimestrais
  th: รายงานผลประกอบการรายไตรมาส
  id: Melaporkan hasil triwulan
subject: Quarterly results for {company}
greeting:
  text: Hello everyone,
  cue: greet-everyone
  accepted:
    - Hi everyone,
  distractors:
    - everyones
body:
  - text: This report summarizes our financial performance last quarter.
    cue:
      vi: Nói báo cáo này tóm tắt kết quả tài chính quý trước.
      ja: この報告は前四半期の財務実績の要約だと伝えましょう。
      es: Diga que este informe resume el desempeño financiero del último trimestre.
      pt: Diga que este relatório resume o desempenho financeiro do último trimestre.
      th: บอกว่ารายงานนี้สรุปผลการเงินของเราในไตรมาสที่แล้ว
      id: Katakan laporan ini merangkum kinerja keuangan kita triwulan lalu.
    accepted:
      - This report sums up our financial performance last quarter.
    distractors:
      - summary
  - text: Revenue rose by {percent}, reaching {amount}.
    new_paragraph: true
    cue:
      vi: Cho biết doanh thu tăng bao nhiêu phần trăm, đạt mức nào.
      ja: 売上高が何％増えて、いくらに達したか伝えましょう。
      es: Diga en qué porcentaje subieron los ingresos y qué monto alcanzaron.
      pt: Diga em que porcentagem a receita subiu e que valor atingiu.
      th: บอกว่ารายได้เพิ่มกี่เปอร์เซ็นต์ และแตะระดับเท่าไร
      id: Sebutkan berapa persen pendapatan naik dan jumlah yang dicapai.
    accepted:
      - Revenue increased by {percent}, reaching {amount}.
      - Revenue rose {percent}, reaching {amount}.
    distractors:
      - raised
  - text: Growth was driven mainly by demand for {product}.
    cue:
      vi: Nói tăng trưởng chủ yếu đến từ nhu cầu về sản phẩm đó.
      ja: 成長は主にその製品への需要が牽引したと伝えましょう。
      es: Diga que el crecimiento fue impulsado principalmente por la demanda del producto.
      pt: Diga que o crescimento foi impulsionado principalmente pela demanda pelo produto.
      th: บอกว่าการเติบโตขับเคลื่อนโดยความต้องการสินค้านั้นเป็นหลัก
      id: Katakan pertumbuhan terutama didorong oleh permintaan akan produk itu.
    accepted:
      - Growth was mainly driven by demand for {product}.
    distractors:
      - drove
  - text: Profit, however, remained flat owing to higher wages.
    cue:
      vi: Nói tuy nhiên lợi nhuận đi ngang do tiền lương cao hơn.
      ja: しかし賃金の上昇により利益は横ばいだったと伝えましょう。
      es: Diga que la ganancia, sin embargo, se mantuvo plana debido a salarios más altos.
      pt: Diga que o lucro, porém, ficou estável devido a salários mais altos.
      th: บอกว่าอย่างไรก็ตาม กำไรทรงตัวเนื่องจากค่าจ้างที่สูงขึ้น
      id: Katakan namun laba tetap datar akibat upah yang lebih tinggi.
    accepted:
      - However, profit remained flat owing to higher wages.
      - Owing to higher wages, however, profit remained flat.
      - Profit remained flat, however, owing to higher wages.
    distractors:
      - owning
  - text: Controlling costs will therefore be our focus this quarter.
    new_paragraph: true
    cue:
      vi: Nói vì vậy kiểm soát chi phí sẽ là trọng tâm quý này.
      ja: したがって今四半期はコスト管理が重点になると伝えましょう。
      es: Diga que, por lo tanto, controlar los costos será el foco este trimestre.
      pt: Diga que, portanto, controlar custos será o foco neste trimestre.
      th: บอกว่าดังนั้นการควบคุมต้นทุนจะเป็นจุดเน้นของเราในไตรมาสนี้
      id: Katakan karena itu mengendalikan biaya akan menjadi fokus kita triwulan ini.
    accepted:
      - Therefore, controlling costs will be our focus this quarter.
      - Our focus this quarter will therefore be controlling costs.
      - This quarter, controlling costs will therefore be our focus.
    distractors:
      - Control
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
