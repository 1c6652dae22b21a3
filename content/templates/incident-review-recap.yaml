category: recap
title:
  en: Recap an incident review
  vi: Tóm tắt buổi phân tích sự cố
  ja: 障害の検証会議をまとめる
  es: Resumir la revisión de un incidente
  pt: Resumir a análise de um incidente
  th: สรุปการทบทวนเหตุขัดข้อง
  id: Merangkum tinjauan insiden
subject: Review of incident {reference}
greeting:
  text: Hello everyone,
  cue: greet-everyone
  accepted:
    - Hi everyone,
  distractors:
    - everyones
body:
  - text: Our aim was to understand the incident, not to assign blame.
    cue:
      vi: Nói mục đích là hiểu sự cố chứ không phải quy lỗi.
      ja: 目的は責任追及ではなく障害の理解だったと伝えましょう。
      es: Diga que el objetivo era entender el incidente, no asignar culpas.
      pt: Diga que o objetivo era entender o incidente, não atribuir culpa.
      th: บอกว่าเป้าหมายคือทำความเข้าใจเหตุการณ์ ไม่ใช่หาคนผิด
      id: Katakan tujuan kita adalah memahami insiden, bukan mencari siapa yang salah.
    accepted:
      - Our goal was to understand the incident, not to assign blame.
      - Our aim was to understand the incident, not assign blame.
    distractors:
      - 'no'
  - text: We concluded that the warning had gone to the wrong team.
    cue:
      vi: Nói mọi người kết luận cảnh báo đã được gửi nhầm nhóm.
      ja: 警告が別のチームに届いていたという結論になったと伝えましょう。
      es: Diga que concluyeron que la alerta había llegado al equipo equivocado.
      pt: Diga que vocês concluíram que o alerta tinha ido para a equipe errada.
      th: บอกว่าเราสรุปว่าคำเตือนถูกส่งไปผิดทีม
      id: Katakan kita menyimpulkan bahwa peringatannya terkirim ke tim yang salah.
    accepted:
      - We concluded the warning had gone to the wrong team.
    distractors:
      - go
  - text: If we had seen it, we could have responded sooner.
    cue:
      vi: Nói nếu đã thấy nó thì nhóm có thể phản ứng sớm hơn.
      ja: それを見ていればもっと早く対応できたはずだと伝えましょう。
      es: Diga que, si la hubieran visto, podrían haber respondido antes.
      pt: Diga que, se o tivessem visto, poderiam ter reagido mais cedo.
      th: บอกว่าหากเราได้เห็น ก็คงรับมือได้เร็วกว่านี้
      id: Katakan seandainya melihatnya, kita bisa menanggapi lebih cepat.
    accepted:
      - We could have responded sooner if we had seen it.
      - Had we seen it, we could have responded sooner.
    distractors:
      - saw
  - text: '{colleague} volunteered to update the contact list by {deadline}.'
    new_paragraph: true
    cue:
      vi: Nói đồng nghiệp xung phong cập nhật danh sách liên lạc trước hạn.
      ja: 同僚が期限までに連絡先一覧を更新すると申し出たと伝えましょう。
      es: Diga que su colega se ofreció a actualizar la lista de contactos para la fecha límite.
      pt: Diga que seu colega se ofereceu para atualizar a lista de contatos até o prazo.
      th: บอกว่าเพื่อนร่วมงานอาสาอัปเดตรายชื่อผู้ติดต่อภายในกำหนด
      id: Katakan rekan Anda mengajukan diri memperbarui daftar kontak paling lambat pada tenggat.
    accepted:
      - '{colleague} offered to update the contact list by {deadline}.'
    distractors:
      - updating
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
