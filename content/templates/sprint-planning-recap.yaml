category: recap
title:
  en: Recap sprint planning
  vi: Tóm tắt buổi lập kế hoạch sprint
  ja: スプリント計画をまとめる
  es: Resumir la planificación del sprint
  pt: Resumir o planejamento da sprint
  th: สรุปการวางแผนสปรินต์
  id: Merangkum perencanaan sprint
subject: Sprint plan for {dates}
greeting:
  text: Hi team,
  cue: greet-team
  accepted:
    - Hello team,
  distractors:
    - staffs
body:
  - text: The new sprint runs from {start_date} to {end_date}.
    cue:
      vi: Cho biết sprint mới kéo dài từ ngày nào đến ngày nào.
      ja: 新しいスプリントがいつからいつまでか伝えましょう。
      es: Diga de qué fecha a qué fecha va el nuevo sprint.
      pt: Diga de que data a que data vai a nova sprint.
      th: บอกว่าสปรินต์ใหม่เริ่มวันไหนถึงวันไหน
      id: Sebutkan dari kapan sampai kapan sprint baru berjalan.
    accepted:
      - The new sprint goes from {start_date} to {end_date}.
    distractors:
      - since
  - text: We picked {number} tasks from the backlog.
    cue:
      vi: Cho biết nhóm đã chọn bao nhiêu việc từ danh sách tồn.
      ja: バックログから選んだタスクの数を伝えましょう。
      es: Diga cuántas tareas eligieron de la lista de pendientes.
      pt: Diga quantas tarefas vocês escolheram do backlog.
      th: บอกว่าเราเลือกงานจากแบ็กล็อกมากี่งาน
      id: Sebutkan berapa tugas yang kita pilih dari backlog.
    accepted:
      - We chose {number} tasks from the backlog.
      - From the backlog, we picked {number} tasks.
    distractors:
      - task
  - text: Fixing the payment page is our top priority.
    cue:
      vi: Nói sửa trang thanh toán là ưu tiên hàng đầu.
      ja: 決済ページの修正が最優先だと伝えましょう。
      es: Diga que arreglar la página de pago es la máxima prioridad.
      pt: Diga que corrigir a página de pagamento é a maior prioridade.
      th: บอกว่าการแก้หน้าชำระเงินสำคัญที่สุดสำหรับเรา
      id: Katakan memperbaiki halaman pembayaran adalah prioritas utama kita.
    accepted:
      - Our top priority is fixing the payment page.
    distractors:
      - Fix
  - text: Any new requests will have to wait until the next sprint.
    cue:
      vi: Nói mọi yêu cầu mới sẽ phải chờ đến sprint sau.
      ja: 新しい依頼は次のスプリントまで待つことになると伝えましょう。
      es: Diga que cualquier solicitud nueva tendrá que esperar al próximo sprint.
      pt: Diga que quaisquer pedidos novos terão de esperar até a próxima sprint.
      th: บอกว่าคำขอใหม่ใด ๆ จะต้องรอถึงสปรินต์ถัดไป
      id: Katakan permintaan baru apa pun harus menunggu sampai sprint berikutnya.
    accepted:
      - Any new requests must wait until the next sprint.
    distractors:
      - waiting
sign_off:
  text: Thank you,
  cue: close-thank-you
  accepted:
    - Thanks,
    - Many thanks,
  distractors:
    - your
