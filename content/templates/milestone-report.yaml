category: report
title:
  en: Report a milestone
  vi: Báo cáo cột mốc đạt được
  ja: 節目の達成を報告する
  es: Informar un hito
  pt: Relatar um marco
  th: รายงานความสำเร็จตามหมุดหมาย
  id: Melaporkan pencapaian tahap
subject: Good news about {project}
greeting:
  text: Hello everyone,
  cue: greet-everyone
  accepted:
    - Hi everyone,
  distractors:
    - everyones
body:
  - text: I have good news about {project}.
    cue:
      vi: Nói bạn có tin vui về dự án.
      ja: プロジェクトについて良い知らせがあると伝えましょう。
      es: Diga que tiene buenas noticias sobre el proyecto.
      pt: Diga que tem boas notícias sobre o projeto.
      th: บอกว่ามีข่าวดีเกี่ยวกับโครงการ
      id: Katakan Anda punya kabar baik tentang proyek.
    accepted:
      - I have some good news about {project}.
    distractors:
      - a
  - text: We finished the first stage {duration} early.
    cue:
      vi: Cho biết nhóm đã xong giai đoạn đầu sớm bao lâu.
      ja: 第1段階をどれだけ早く終えたか伝えましょう。
      es: Diga con cuánta anticipación terminaron la primera etapa.
      pt: Diga com quanta antecedência vocês terminaram a primeira etapa.
      th: บอกว่าเราทำระยะแรกเสร็จเร็วกว่ากำหนดเท่าไร
      id: Sebutkan berapa lama lebih awal kita menyelesaikan tahap pertama.
    accepted:
      - We completed the first stage {duration} early.
    distractors:
      - before
  - text: The {team} team did an excellent job.
    cue:
      vi: Khen nhóm đó đã làm rất xuất sắc.
      ja: そのチームがすばらしい仕事をしたと伝えましょう。
      es: Diga que ese equipo hizo un excelente trabajo.
      pt: Diga que essa equipe fez um excelente trabalho.
      th: ชมว่าทีมนั้นทำงานได้ยอดเยี่ยม
      id: Katakan tim itu bekerja dengan sangat baik.
    accepted:
      - The {team} team did a great job.
    distractors:
      - made
  - text: The second stage begins on {start_date}.
    new_paragraph: true
    cue:
      vi: Cho biết giai đoạn hai bắt đầu ngày nào.
      ja: 第2段階が始まる日を伝えましょう。
      es: Diga cuándo empieza la segunda etapa.
      pt: Diga quando começa a segunda etapa.
      th: บอกว่าระยะที่สองเริ่มวันไหน
      id: Sebutkan kapan tahap kedua dimulai.
    accepted:
      - On {start_date}, the second stage begins.
    distractors:
      - begin
sign_off:
  text: Many thanks,
  cue: close-thanks
  accepted:
    - Thanks,
    - Thank you,
  distractors:
    - thank
