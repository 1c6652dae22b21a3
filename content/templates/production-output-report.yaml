category: report
title:
  en: Report production output
  vi: Báo cáo sản lượng
  ja: 生産実績を報告する
  es: Informar la producción
  pt: Relatar a produção
  th: รายงานยอดการผลิต
  id: Melaporkan hasil produksi
subject: Production report for {dates}
greeting:
  text: Hi {manager},
  cue: greet-manager
  accepted:
    - Hello {manager},
  distractors:
    - Mister
body:
  - text: The factory produced {number} units last week.
    cue:
      vi: Cho biết tuần trước nhà máy sản xuất bao nhiêu đơn vị.
      ja: 工場が先週何個生産したか伝えましょう。
      es: Diga cuántas unidades produjo la fábrica la semana pasada.
      pt: Diga quantas unidades a fábrica produziu na semana passada.
      th: บอกว่าสัปดาห์ที่แล้วโรงงานผลิตได้กี่หน่วย
      id: Sebutkan berapa unit yang diproduksi pabrik minggu lalu.
    accepted:
      - Last week, the factory produced {number} units.
    distractors:
      - producted
  - text: Output was {percent} above our plan.
    cue:
      vi: Cho biết sản lượng vượt kế hoạch bao nhiêu phần trăm.
      ja: 生産量が計画を何％上回ったか伝えましょう。
      es: Diga en qué porcentaje estuvo la producción por encima del plan.
      pt: Diga quantos por cento a produção ficou acima do plano.
      th: บอกว่าผลผลิตสูงกว่าแผนกี่เปอร์เซ็นต์
      id: Sebutkan berapa persen hasilnya di atas rencana kita.
    accepted:
      - Output was {percent} over our plan.
    distractors:
      - up
  - text: The new layout lets workers move materials more quickly.
    cue:
      vi: Nói cách bố trí mới giúp công nhân chuyển vật liệu nhanh hơn.
      ja: 新しい配置のおかげで作業員が資材をより速く運べると伝えましょう。
      es: Diga que la nueva distribución deja a los operarios mover materiales más rápido.
      pt: Diga que o novo layout permite aos operários mover materiais mais rapidamente.
      th: บอกว่าผังใหม่ช่วยให้คนงานเคลื่อนย้ายวัสดุได้เร็วขึ้น
      id: Katakan tata letak baru membuat pekerja bisa memindahkan bahan lebih cepat.
    accepted:
      - The new layout lets workers move materials faster.
    distractors:
      - to
  - text: Expect lower numbers on {date}, when we clean the line.
    new_paragraph: true
    cue:
      vi: Báo trước số lượng sẽ thấp hơn vào ngày vệ sinh dây chuyền.
      ja: ラインを清掃するその日は数が減ると見込んでおくよう伝えましょう。
      es: Indique que espere cifras más bajas en esa fecha, cuando limpian la línea.
      pt: Oriente que espere números menores nessa data, quando vocês limpam a linha.
      th: บอกให้คาดว่ายอดจะลดลงในวันนั้น ซึ่งเราล้างสายการผลิต
      id: Sampaikan agar memperkirakan angka lebih rendah pada tanggal itu, saat lini dibersihkan.
    accepted:
      - On {date}, when we clean the line, expect lower numbers.
      - When we clean the line on {date}, expect lower numbers.
    distractors:
      - Wait
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
