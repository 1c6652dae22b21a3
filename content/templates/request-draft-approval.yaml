category: client
title:
  en: Ask a client to approve a draft
  vi: Nhờ khách duyệt bản nháp
  ja: 初稿の承認を依頼する
  es: Pedir la aprobación de un borrador
  pt: Pedir aprovação de um rascunho
  th: ขอให้ลูกค้าอนุมัติแบบร่าง
  id: Meminta persetujuan draf
subject: First draft for {project}
greeting:
  text: Hello {client},
  cue: greet-client
  accepted:
    - Hi {client},
  distractors:
    - Customer
body:
  - text: The first draft is ready for your review.
    cue:
      vi: Báo bản nháp đầu tiên đã sẵn sàng để họ xem.
      ja: 初稿を確認してもらう準備ができたと伝えましょう。
      es: Diga que el primer borrador está listo para su revisión.
      pt: Diga que o primeiro rascunho está pronto para a revisão dele.
      th: แจ้งว่าร่างแรกพร้อมให้ตรวจแล้ว
      id: Sampaikan bahwa draf pertama siap ia tinjau.
    accepted:
      - The first draft is ready for you to review.
      - The first draft is ready for review.
    distractors:
      - you're
  - text: We used the colors that you chose.
    cue:
      vi: Nói bên bạn đã dùng các màu họ chọn.
      ja: 先方が選んだ色を使ったと伝えましょう。
      es: Diga que usaron los colores que eligió.
      pt: Diga que vocês usaram as cores que ele escolheu.
      th: บอกว่าเราใช้สีที่เขาเลือก
      id: Katakan kalian memakai warna yang ia pilih.
    accepted:
      - We used the colors you chose.
    distractors:
      - choosed
  - text: Could you check that all the names are spelled correctly?
    new_paragraph: true
    cue:
      vi: Nhờ họ kiểm tra tất cả các tên đã viết đúng chính tả chưa.
      ja: 名前のつづりがすべて正しいか確認をお願いしましょう。
      es: Pregunte si podría revisar que todos los nombres estén bien escritos.
      pt: Pergunte se ele poderia conferir se todos os nomes estão escritos corretamente.
      th: ขอให้ช่วยตรวจว่าชื่อทั้งหมดสะกดถูกต้อง
      id: Mintalah ia memeriksa bahwa semua nama dieja dengan benar.
    accepted:
      - Can you check that all the names are spelled correctly?
      - Could you check that the names are all spelled correctly?
      - Could you check all the names are spelled correctly?
      - Could you check that all the names are correctly spelled?
    distractors:
      - spelling
  - text: With your approval, we will print it on {date}.
    cue:
      vi: Nói khi được họ duyệt, bên bạn sẽ in vào ngày đó.
      ja: 承認が得られればその日に印刷すると伝えましょう。
      es: Diga que, con su aprobación, lo imprimirán en esa fecha.
      pt: Diga que, com a aprovação dele, vocês o imprimirão nessa data.
      th: บอกว่าเมื่อได้รับอนุมัติ เราจะพิมพ์ในวันนั้น
      id: Katakan dengan persetujuannya, kalian akan mencetaknya pada tanggal itu.
    accepted:
      - We will print it on {date} with your approval.
    distractors:
      - approve
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
