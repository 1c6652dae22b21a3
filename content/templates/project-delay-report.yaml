category: report
title:
  en: Report a project delay
  vi: Báo cáo dự án bị chậm
  ja: プロジェクトの遅れを報告する
  es: Informar un retraso del proyecto
  pt: Relatar um atraso no projeto
  th: รายงานโครงการล่าช้า
  id: Melaporkan keterlambatan proyek
subject: '{project} is behind schedule'
greeting:
  text: Hi {manager},
  cue: greet-manager
  accepted:
    - Hello {manager},
  distractors:
    - Mister
body:
  - text: '{project} is running {duration} behind schedule.'
    cue:
      vi: Cho biết dự án đang chậm tiến độ bao lâu.
      ja: プロジェクトが予定よりどれだけ遅れているか伝えましょう。
      es: Diga cuánto retraso lleva el proyecto respecto del cronograma.
      pt: Diga quanto o projeto está atrasado em relação ao cronograma.
      th: บอกว่าโครงการล่าช้ากว่ากำหนดอยู่เท่าไร
      id: Sebutkan berapa lama proyek tertinggal dari jadwal.
    accepted:
      - '{project} is {duration} behind schedule.'
    distractors:
      - back
  - text: The parts from {supplier} arrived later than expected.
    cue:
      vi: Giải thích linh kiện từ nhà cung cấp đến muộn hơn dự kiến.
      ja: 仕入先からの部品が予想より遅く届いたと説明しましょう。
      es: Explique que las piezas del proveedor llegaron más tarde de lo esperado.
      pt: Explique que as peças do fornecedor chegaram mais tarde que o esperado.
      th: อธิบายว่าชิ้นส่วนจากซัพพลายเออร์มาถึงช้ากว่าที่คาด
      id: Jelaskan bahwa komponen dari pemasok tiba lebih lambat dari perkiraan.
    accepted:
      - The parts from {supplier} came later than expected.
      - The parts arrived from {supplier} later than expected.
    distractors:
      - expecting
  - text: Our new completion date is {new_date}.
    cue:
      vi: Cho biết ngày hoàn thành mới.
      ja: 新しい完了日を伝えましょう。
      es: Diga cuál es la nueva fecha de finalización.
      pt: Diga qual é a nova data de conclusão.
      th: บอกวันแล้วเสร็จใหม่ของเรา
      id: Sebutkan tanggal penyelesaian kita yang baru.
    accepted:
      - '{new_date} is our new completion date.'
    distractors:
      - complete
  - text: With one more engineer, we could finish sooner.
    new_paragraph: true
    cue:
      vi: Nói nếu có thêm một kỹ sư, nhóm có thể xong sớm hơn.
      ja: 技術者がもう1人いればもっと早く終えられると伝えましょう。
      es: Diga que, con un ingeniero más, podrían terminar antes.
      pt: Diga que, com mais um engenheiro, vocês poderiam terminar antes.
      th: บอกว่าหากมีวิศวกรเพิ่มอีกหนึ่งคน เราอาจเสร็จเร็วขึ้น
      id: Katakan dengan satu insinyur lagi, kalian bisa selesai lebih cepat.
    accepted:
      - We could finish sooner with one more engineer.
    distractors:
      - engineers
  - text: Do you want me to inform the client?
    cue:
      vi: Hỏi quản lý có muốn bạn báo cho khách hàng không.
      ja: 顧客に知らせたほうがよいか尋ねましょう。
      es: Pregunte si quiere que usted informe al cliente.
      pt: Pergunte se ele quer que você informe o cliente.
      th: ถามว่าต้องการให้คุณแจ้งลูกค้าไหม
      id: Tanyakan apakah atasan ingin Anda memberi tahu klien.
    accepted:
      - Would you like me to inform the client?
    distractors:
      - informing
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
