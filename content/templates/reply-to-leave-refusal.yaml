category: leave
title:
  en: Suggest a compromise after a refusal
  vi: Đề xuất phương án khi bị từ chối nghỉ
  ja: 休暇を断られて代案を出す
  es: Proponer un acuerdo tras una negativa
  pt: Propor um meio-termo após uma recusa
  th: เสนอทางออกเมื่อถูกปฏิเสธวันลา
  id: Mengusulkan jalan tengah setelah ditolak
subject: Another option for my leave
greeting:
  text: Hi {manager},
  cue: greet-manager
  accepted:
    - Hello {manager},
  distractors:
    - Mister
body:
  - text: I understand why you had to turn down my request.
    cue:
      vi: Nói bạn hiểu vì sao quản lý phải từ chối đơn của bạn.
      ja: 申請を断らざるを得なかった理由は分かると伝えましょう。
      es: Diga que entiende por qué tuvo que rechazar su solicitud.
      pt: Diga que entende por que ele teve que recusar seu pedido.
      th: บอกว่าเข้าใจว่าทำไมหัวหน้าต้องปฏิเสธคำขอ
      id: Katakan Anda paham mengapa atasan harus menolak pengajuan Anda.
    accepted:
      - I understand why you had to turn my request down.
    distractors:
      - turning
  - text: However, this family reunion means a great deal to me.
    cue:
      vi: Nói tuy nhiên buổi đoàn tụ gia đình này rất ý nghĩa với bạn.
      ja: しかし今回の親族の集まりはとても大切だと伝えましょう。
      es: Diga que, sin embargo, esta reunión familiar significa mucho para usted.
      pt: Diga que, porém, esse reencontro de família significa muito para você.
      th: บอกว่าอย่างไรก็ตาม งานรวมญาติครั้งนี้มีความหมายต่อคุณมาก
      id: Katakan namun reuni keluarga ini sangat berarti bagi Anda.
    accepted:
      - This family reunion, however, means a great deal to me.
      - This family reunion means a great deal to me, however.
    distractors:
      - mean
  - text: Would you reconsider if I shortened my leave to {duration}?
    new_paragraph: true
    cue:
      vi: Hỏi quản lý có xem xét lại không nếu bạn rút ngắn kỳ nghỉ còn chừng đó.
      ja: 休暇をその期間に短縮したら再検討してもらえるか尋ねましょう。
      es: Pregunte si lo reconsideraría si usted acortara su permiso a ese tiempo.
      pt: Pergunte se ele reconsideraria se você encurtasse a folga para esse período.
      th: ถามว่าจะพิจารณาใหม่ไหมหากคุณลดวันลาเหลือเท่านั้น
      id: Tanyakan apakah atasan mau mempertimbangkan lagi jika cuti dipersingkat menjadi sekian.
    accepted:
      - If I shortened my leave to {duration}, would you reconsider?
    distractors:
      - shorter
  - text: I could also deliver {task} ahead of schedule.
    cue:
      vi: Nói bạn cũng có thể nộp phần việc đó trước thời hạn.
      ja: その仕事を予定より早く仕上げることもできると伝えましょう。
      es: Diga que también podría entregar la tarea antes de lo previsto.
      pt: Diga que também poderia entregar a tarefa antes do previsto.
      th: บอกว่าคุณยังส่งงานนั้นก่อนกำหนดได้ด้วย
      id: Katakan Anda juga bisa menyerahkan tugas itu lebih cepat dari jadwal.
    accepted:
      - I also could deliver {task} ahead of schedule.
      - Also, I could deliver {task} ahead of schedule.
    distractors:
      - delivery
sign_off:
  text: Kind regards,
  cue: close-warm
  accepted:
    - Warm regards,
    - Best regards,
  distractors:
    - Kindly
