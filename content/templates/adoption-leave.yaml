category: leave
title:
  en: Ask HR about adoption leave
  vi: Hỏi về nghỉ khi nhận con nuôi
  ja: 養子縁組の休暇について尋ねる
  es: Consultar la licencia por adopción
  pt: Perguntar sobre licença por adoção
  th: สอบถามการลาเพื่อรับบุตรบุญธรรม
  id: Menanyakan cuti adopsi
subject: Question about adoption leave
greeting:
  text: Dear {recipient},
  cue: greet-recipient-formal
  accepted:
    - Hello {recipient},
  distractors:
    - Dears
body:
  - text: I am in the process of adopting a child.
    cue:
      vi: Nói bạn đang làm thủ tục nhận con nuôi.
      ja: 養子を迎える手続き中だと伝えましょう。
      es: Diga que está en proceso de adoptar a un niño.
      pt: Diga que está em processo de adoção de uma criança.
      th: บอกว่าคุณอยู่ระหว่างขั้นตอนรับบุตรบุญธรรม
      id: Katakan Anda sedang dalam proses mengadopsi anak.
    accepted:
      - I am currently adopting a child.
    distractors:
      - adopt
  - text: The adoption should be finalized by {date}.
    cue:
      vi: Nói việc nhận nuôi dự kiến hoàn tất chậm nhất vào ngày đó.
      ja: 縁組はその日までに成立する見込みだと伝えましょう。
      es: Diga que la adopción debería concretarse para esa fecha.
      pt: Diga que a adoção deve ser finalizada até essa data.
      th: บอกว่าการรับบุตรบุญธรรมน่าจะเสร็จสิ้นภายในวันนั้น
      id: Katakan adopsi semestinya tuntas paling lambat tanggal itu.
    accepted:
      - By {date}, the adoption should be finalized.
    distractors:
      - until
  - text: Could you explain how much leave I am entitled to?
    new_paragraph: true
    cue:
      vi: Nhờ giải thích bạn được hưởng bao nhiêu thời gian nghỉ.
      ja: どれだけ休暇を取る権利があるか説明をお願いしましょう。
      es: Pregunte si podría explicar a cuánta licencia tiene derecho.
      pt: Pergunte se poderia explicar a quanto tempo de licença você tem direito.
      th: ขอให้ช่วยอธิบายว่าคุณมีสิทธิลาได้เท่าไร
      id: Mintalah penjelasan tentang berapa lama cuti yang menjadi hak Anda.
    accepted:
      - Could you tell me how much leave I am entitled to?
    distractors:
      - many
  - text: I would also like to know which documents are required.
    cue:
      vi: Nói bạn cũng muốn biết cần những giấy tờ nào.
      ja: どの書類が必要かも知りたいと伝えましょう。
      es: Diga que también quisiera saber qué documentos se requieren.
      pt: Diga que também gostaria de saber quais documentos são exigidos.
      th: บอกว่าอยากทราบด้วยว่าต้องใช้เอกสารใดบ้าง
      id: Katakan Anda juga ingin tahu dokumen apa yang diperlukan.
    accepted:
      - I would also like to know which documents you need.
      - Also, I would like to know which documents are required.
      - I also would like to know which documents are required.
    distractors:
      - requiring
sign_off:
  text: Kind regards,
  cue: close-warm
  accepted:
    - Warm regards,
    - Best regards,
  distractors:
    - Kindly
