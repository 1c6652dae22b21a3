category: recap
title:
  en: Recap a call with an unhappy client
  vi: Tóm tắt cuộc gọi với khách không hài lòng
  ja: 不満を持つ顧客との電話をまとめる
  es: Resumir una llamada con un cliente molesto
  pt: Resumir ligação com cliente insatisfeito
  th: สรุปการคุยกับลูกค้าที่ไม่พอใจ
  id: Merangkum telepon dengan klien yang kecewa
subject: Urgent call with {client_company}
greeting:
  text: Hi {manager},
  cue: greet-manager
  accepted:
    - Hello {manager},
  distractors:
    - Mister
body:
  - text: I have just had a difficult call with {client}.
    cue:
      vi: Báo bạn vừa có một cuộc gọi khó khăn với khách hàng.
      ja: たった今お客様と厳しい電話をしたと伝えましょう。
      es: Diga que acaba de tener una llamada difícil con el cliente.
      pt: Diga que acabou de ter uma ligação difícil com o cliente.
      th: แจ้งว่าคุณเพิ่งคุยโทรศัพท์กับลูกค้าอย่างยากลำบาก
      id: Sampaikan bahwa Anda baru saja menjalani telepon yang sulit dengan klien.
    accepted:
      - I just had a difficult call with {client}.
    distractors:
      - difficulty
  - text: '{client_company} is threatening to cancel because of repeated delays.'
    cue:
      vi: Nói công ty khách đang dọa hủy vì bị chậm trễ nhiều lần.
      ja: 度重なる遅延を理由に顧客企業が解約を迫っていると伝えましょう。
      es: Diga que la empresa cliente amenaza con cancelar por los retrasos repetidos.
      pt: Diga que a empresa cliente ameaça cancelar por causa dos atrasos repetidos.
      th: บอกว่าบริษัทลูกค้าขู่จะยกเลิกเพราะความล่าช้าซ้ำ ๆ
      id: Katakan perusahaan klien mengancam membatalkan karena keterlambatan berulang.
    accepted:
      - Because of repeated delays, {client_company} is threatening to cancel.
    distractors:
      - canceling
  - text: I apologized and promised to provide daily updates.
    cue:
      vi: Nói bạn đã xin lỗi và hứa cập nhật hằng ngày.
      ja: 謝罪し、毎日状況を報告すると約束したと伝えましょう。
      es: Diga que se disculpó y prometió dar informes diarios.
      pt: Diga que pediu desculpas e prometeu dar atualizações diárias.
      th: บอกว่าคุณขอโทษและสัญญาจะแจ้งความคืบหน้าทุกวัน
      id: Katakan Anda meminta maaf dan berjanji memberi kabar setiap hari.
    accepted:
      - I apologized and promised to give daily updates.
    distractors:
      - providing
  - text: They have given us until {deadline} to put things right.
    cue:
      vi: Nói họ cho bên mình đến hạn đó để khắc phục.
      ja: 事態を正すために期限まで猶予をもらったと伝えましょう。
      es: Diga que les han dado hasta la fecha límite para arreglar las cosas.
      pt: Diga que eles deram a vocês até o prazo para acertar as coisas.
      th: บอกว่าพวกเขาให้เวลาเราถึงกำหนดเพื่อแก้ไขให้เรียบร้อย
      id: Katakan mereka memberi kita waktu sampai tenggat untuk membereskannya.
    accepted:
      - They have given us until {deadline} to fix things.
    distractors:
      - giving
  - text: A personal call from you might reassure them.
    new_paragraph: true
    cue:
      vi: Nói một cuộc gọi riêng từ quản lý có thể khiến họ yên tâm.
      ja: 上司から直接電話があれば先方は安心するかもしれないと伝えましょう。
      es: Diga que una llamada personal de su jefe podría tranquilizarlos.
      pt: Diga que uma ligação pessoal do gestor poderia tranquilizá-los.
      th: บอกว่าหากหัวหน้าโทรไปเอง อาจทำให้พวกเขาวางใจ
      id: Katakan telepon pribadi dari atasan mungkin menenangkan mereka.
    accepted:
      - A personal call from you could reassure them.
    distractors:
      - reassuring
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
