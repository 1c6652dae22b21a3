category: report
title:
  en: Write a weekly status report
  vi: Viết báo cáo tiến độ tuần
  ja: 週次の進捗報告を書く
  es: Escribir un informe semanal
  pt: Escrever um relatório semanal
  th: เขียนรายงานสถานะประจำสัปดาห์
  id: Menulis laporan status mingguan
subject: Weekly status of {project}
greeting:
  text: Hi {manager},
  cue: greet-manager
  accepted:
    - Hello {manager},
  distractors:
    - Mister
body:
  - text: '{project} is on schedule this week.'
    cue:
      vi: Báo tuần này dự án đang đúng tiến độ.
      ja: 今週プロジェクトは予定どおりだと伝えましょう。
      es: Diga que el proyecto va según lo previsto esta semana.
      pt: Diga que o projeto está dentro do cronograma nesta semana.
      th: รายงานว่าสัปดาห์นี้โครงการเป็นไปตามกำหนด
      id: Laporkan bahwa proyek sesuai jadwal minggu ini.
    accepted:
      - This week, {project} is on schedule.
    distractors:
      - in
  - text: We have completed {percent} of the work.
    cue:
      vi: Cho biết nhóm đã hoàn thành bao nhiêu phần trăm công việc.
      ja: 作業の何％を完了したか伝えましょう。
      es: Diga qué porcentaje del trabajo han completado.
      pt: Diga que porcentagem do trabalho vocês concluíram.
      th: บอกว่าเราทำงานเสร็จแล้วกี่เปอร์เซ็นต์
      id: Sebutkan berapa persen pekerjaan yang telah kalian selesaikan.
    accepted:
      - We have finished {percent} of the work.
    distractors:
      - complete
  - text: Next week, we will work on {task}.
    cue:
      vi: Nói tuần tới nhóm sẽ làm phần việc đó.
      ja: 来週はその仕事に取り組むと伝えましょう。
      es: Diga que la próxima semana trabajarán en esa tarea.
      pt: Diga que na semana que vem vocês trabalharão nessa tarefa.
      th: บอกว่าสัปดาห์หน้าเราจะทำงานชิ้นนั้น
      id: Katakan minggu depan kalian akan mengerjakan tugas itu.
    accepted:
      - We will work on {task} next week.
    distractors:
      - working
  - text: There are no problems at the moment.
    new_paragraph: true
    cue:
      vi: Nói hiện tại không có vấn đề gì.
      ja: 現時点で問題はないと伝えましょう。
      es: Diga que no hay problemas por el momento.
      pt: Diga que não há problemas no momento.
      th: บอกว่าขณะนี้ไม่มีปัญหา
      id: Katakan tidak ada masalah saat ini.
    accepted:
      - At the moment, there are no problems.
    distractors:
      - is
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
