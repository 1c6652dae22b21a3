category: report
title:
  en: Report market research
  vi: Báo cáo nghiên cứu thị trường
  ja: 市場調査を報告する
  es: Informar un estudio de mercado
  pt: Relatar uma pesquisa de mercado
  th: รายงานการวิจัยตลาด
  id: Melaporkan riset pasar
subject: Market research on {city}
greeting:
  text: Dear {manager},
  cue: greet-manager-formal
  accepted:
    - Hello {manager},
  distractors:
    - Dears
body:
  - text: You asked me to assess demand for {product} in {city}.
    cue:
      vi: Nhắc rằng quản lý đã giao bạn đánh giá nhu cầu sản phẩm ở thành phố đó.
      ja: その都市での製品需要の評価を頼まれていたことに触れましょう。
      es: Diga que le pidió evaluar la demanda del producto en esa ciudad.
      pt: Diga que ele pediu que você avaliasse a demanda pelo produto nessa cidade.
      th: เท้าความว่าหัวหน้าขอให้คุณประเมินความต้องการสินค้าในเมืองนั้น
      id: Katakan atasan meminta Anda menilai permintaan produk di kota itu.
    accepted:
      - You asked me to evaluate demand for {product} in {city}.
      - You asked me to assess {product} demand in {city}.
    distractors:
      - access
  - text: My research suggests that the market is growing by {percent} annually.
    cue:
      vi: Nói nghiên cứu của bạn cho thấy thị trường tăng theo tỷ lệ đó mỗi năm.
      ja: 調査によれば市場は年にその割合で成長しているようだと伝えましょう。
      es: Diga que su investigación sugiere que el mercado crece ese porcentaje al año.
      pt: Diga que sua pesquisa sugere que o mercado cresce essa porcentagem ao ano.
      th: บอกว่างานวิจัยของคุณชี้ว่าตลาดโตปีละเปอร์เซ็นต์นั้น
      id: Katakan riset Anda menunjukkan pasar tumbuh sekian persen per tahun.
    accepted:
      - My research suggests that the market is growing annually by {percent}.
      - My research suggests the market is growing by {percent} annually.
      - My research suggests that the market is growing {percent} annually.
    distractors:
      - annual
  - text: Local buyers tend to value reliability over price.
    cue:
      vi: Nói người mua địa phương có xu hướng coi trọng độ tin cậy hơn giá.
      ja: 現地の買い手は価格より信頼性を重視する傾向があると伝えましょう。
      es: Diga que los compradores locales tienden a valorar la confiabilidad por encima del precio.
      pt: Diga que os compradores locais tendem a valorizar a confiabilidade acima do preço.
      th: บอกว่าผู้ซื้อท้องถิ่นมักให้ค่ากับความน่าเชื่อถือมากกว่าราคา
      id: Katakan pembeli setempat cenderung mengutamakan keandalan daripada harga.
    accepted:
      - Local buyers tend to value reliability more than price.
    distractors:
      - reliable
  - text: The biggest obstacle would be obtaining the necessary licenses.
    cue:
      vi: Nói trở ngại lớn nhất sẽ là xin các giấy phép cần thiết.
      ja: 最大の障害は必要な許認可の取得になるだろうと伝えましょう。
      es: Diga que el mayor obstáculo sería obtener las licencias necesarias.
      pt: Diga que o maior obstáculo seria obter as licenças necessárias.
      th: บอกว่าอุปสรรคใหญ่ที่สุดน่าจะเป็นการขอใบอนุญาตที่จำเป็น
      id: Katakan hambatan terbesarnya adalah memperoleh izin yang diperlukan.
    accepted:
      - Obtaining the necessary licenses would be the biggest obstacle.
    distractors:
      - obtain
  - text: On balance, the benefits outweigh the risks.
    new_paragraph: true
    cue:
      vi: Kết luận rằng xét tổng thể, lợi ích lớn hơn rủi ro.
      ja: 総合的に見て利点がリスクを上回ると結論づけましょう。
      es: Concluya que, en conjunto, los beneficios superan los riesgos.
      pt: Conclua que, no balanço geral, os benefícios superam os riscos.
      th: สรุปว่าเมื่อชั่งน้ำหนักแล้ว ประโยชน์มีมากกว่าความเสี่ยง
      id: Simpulkan bahwa setelah ditimbang, manfaatnya melebihi risikonya.
    accepted:
      - The benefits outweigh the risks, on balance.
    distractors:
      - overweight
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
