category: recap
title:
  en: Recap a strategy day
  vi: Tóm tắt ngày họp chiến lược
  ja: 戦略合宿をまとめる
  es: Resumir una jornada de estrategia
  pt: Resumir um dia de estratégia
  th: สรุปวันประชุมกลยุทธ์
  id: Merangkum rapat strategi
subject: Outcomes of our strategy day
greeting:
  text: Hello everyone,
  cue: greet-everyone
  accepted:
    - Hi everyone,
  distractors:
    - everyones
body:
  - text: Our strategy day in {city} produced three clear conclusions.
    cue:
      vi: Nói ngày họp chiến lược ở thành phố đó đưa ra ba kết luận rõ ràng.
      ja: その都市での戦略会議から3つの明確な結論が出たと伝えましょう。
      es: Diga que la jornada de estrategia en esa ciudad produjo tres conclusiones claras.
      pt: Diga que o dia de estratégia nessa cidade gerou três conclusões claras.
      th: บอกว่าวันประชุมกลยุทธ์ที่เมืองนั้นได้ข้อสรุปชัดเจนสามข้อ
      id: Katakan rapat strategi di kota itu menghasilkan tiga kesimpulan jelas.
    accepted:
      - Our strategy day in {city} led to three clear conclusions.
    distractors:
      - clearly
  - text: First, we will compete on quality rather than price.
    new_paragraph: true
    cue:
      vi: Nói thứ nhất, công ty sẽ cạnh tranh bằng chất lượng thay vì giá.
      ja: 第一に、価格ではなく品質で競うと伝えましょう。
      es: Diga que, primero, competirán en calidad y no en precio.
      pt: Diga que, primeiro, vocês competirão em qualidade, e não em preço.
      th: บอกว่าข้อแรก เราจะแข่งด้วยคุณภาพแทนที่จะเป็นราคา
      id: Katakan pertama, kita akan bersaing pada mutu, bukan harga.
    accepted:
      - First, we will compete on quality instead of price.
    distractors:
      - then
  - text: Second, keeping existing customers matters more than winning new ones.
    cue:
      vi: Nói thứ hai, giữ khách hiện có quan trọng hơn giành khách mới.
      ja: 第二に、新規獲得より既存顧客の維持が重要だと伝えましょう。
      es: Diga que, segundo, conservar a los clientes actuales importa más que ganar nuevos.
      pt: Diga que, segundo, manter os clientes atuais importa mais do que conquistar novos.
      th: บอกว่าข้อสอง การรักษาลูกค้าเดิมสำคัญกว่าการหาลูกค้าใหม่
      id: Katakan kedua, mempertahankan pelanggan lama lebih penting daripada meraih yang baru.
    accepted:
      - Second, keeping existing customers is more important than winning new ones.
    distractors:
      - matter
  - text: Finally, we need to invest more heavily in {topic}.
    cue:
      vi: Nói cuối cùng, công ty cần đầu tư mạnh hơn vào lĩnh vực đó.
      ja: 最後に、その分野へさらに重点的に投資する必要があると伝えましょう。
      es: Diga que, por último, necesitan invertir con más fuerza en ese tema.
      pt: Diga que, por fim, vocês precisam investir mais fortemente nesse tema.
      th: บอกว่าสุดท้าย เราต้องลงทุนในเรื่องนั้นให้หนักขึ้น
      id: Katakan terakhir, kita perlu berinvestasi lebih besar pada bidang itu.
    accepted:
      - Finally, we must invest more heavily in {topic}.
    distractors:
      - heavy
  - text: Each manager will turn these into measurable goals.
    new_paragraph: true
    cue:
      vi: Nói mỗi quản lý sẽ biến những điều này thành mục tiêu đo lường được.
      ja: 各管理職がこれらを測定可能な目標に落とし込むと伝えましょう。
      es: Diga que cada gerente las convertirá en metas medibles.
      pt: Diga que cada gestor as transformará em metas mensuráveis.
      th: บอกว่าผู้จัดการแต่ละคนจะแปลงข้อเหล่านี้เป็นเป้าหมายที่วัดผลได้
      id: Katakan setiap manajer akan mengubahnya menjadi sasaran terukur.
    accepted:
      - Every manager will turn these into measurable goals.
    distractors:
      - managers
  - text: We will revisit our strategy in {month}.
    cue:
      vi: Nói mọi người sẽ xem lại chiến lược vào tháng đó.
      ja: その月に戦略を改めて見直すと伝えましょう。
      es: Diga que volverán a revisar la estrategia en ese mes.
      pt: Diga que vocês voltarão a rever a estratégia nesse mês.
      th: บอกว่าเราจะกลับมาทบทวนกลยุทธ์ในเดือนนั้น
      id: Katakan kita akan meninjau kembali strategi pada bulan itu.
    accepted:
      - In {month}, we will revisit our strategy.
    distractors:
      - strategic
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
