category: recap
title:
  en: Recap a change in priorities
  vi: Tóm tắt việc đổi ưu tiên
  ja: 優先順位の変更をまとめる
  es: Resumir un cambio de prioridades
  pt: Resumir uma mudança de prioridades
  th: สรุปการเปลี่ยนลำดับความสำคัญ
  id: Merangkum perubahan prioritas
subject: Our new priorities
greeting:
  text: Hi team,
  cue: greet-team
  accepted:
    - Hello team,
  distractors:
    - staffs
body:
  - text: We all agreed that we are trying to do too much.
    cue:
      vi: Nói tất cả đều đồng ý rằng nhóm đang cố làm quá nhiều.
      ja: 手を広げすぎているという点で全員が一致したと伝えましょう。
      es: Diga que todos coincidieron en que intentan hacer demasiado.
      pt: Diga que todos concordaram que estão tentando fazer coisas demais.
      th: บอกว่าเราทุกคนเห็นตรงกันว่ากำลังพยายามทำมากเกินไป
      id: Katakan kita semua sepakat bahwa kita mencoba mengerjakan terlalu banyak.
    accepted:
      - We all agreed we are trying to do too much.
    distractors:
      - many
  - text: We are putting {project} on hold until {month}.
    cue:
      vi: Nói nhóm sẽ tạm dừng dự án đến tháng đó.
      ja: その月までプロジェクトを保留にすると伝えましょう。
      es: Diga que pondrán el proyecto en pausa hasta ese mes.
      pt: Diga que vocês vão deixar o projeto em espera até esse mês.
      th: บอกว่าเราจะพักโครงการไว้จนถึงเดือนนั้น
      id: Katakan kita menangguhkan proyek sampai bulan itu.
    accepted:
      - Until {month}, we are putting {project} on hold.
    distractors:
      - holding
  - text: This will free up time for customer requests.
    cue:
      vi: Nói việc này sẽ giải phóng thời gian cho các yêu cầu của khách.
      ja: これで顧客の依頼に使える時間が空くと伝えましょう。
      es: Diga que esto liberará tiempo para las solicitudes de los clientes.
      pt: Diga que isso liberará tempo para os pedidos dos clientes.
      th: บอกว่าการทำเช่นนี้จะทำให้มีเวลาว่างสำหรับคำขอของลูกค้า
      id: Katakan ini akan membebaskan waktu untuk permintaan pelanggan.
    accepted:
      - This will free time up for customer requests.
    distractors:
      - freeing
  - text: Check with {manager} before accepting any new work.
    new_paragraph: true
    cue:
      vi: Dặn hỏi ý quản lý trước khi nhận bất kỳ việc mới nào.
      ja: 新しい仕事を引き受ける前に上司に確認するよう伝えましょう。
      es: Indique que consulten con el jefe antes de aceptar trabajo nuevo.
      pt: Oriente que consultem o gestor antes de aceitar qualquer trabalho novo.
      th: บอกให้ถามหัวหน้าก่อนรับงานใหม่ใด ๆ
      id: Mintalah mereka bertanya kepada atasan sebelum menerima pekerjaan baru.
    accepted:
      - Before accepting any new work, check with {manager}.
    distractors:
      - accept
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
