category: report
title:
  en: Write a final project report
  vi: Viết báo cáo kết thúc dự án
  ja: プロジェクトの完了報告を書く
  es: Escribir el informe final de un proyecto
  pt: Escrever o relatório final de um projeto
  th: เขียนรายงานปิดโครงการ
  id: Menulis laporan akhir proyek
subject: Final report on {project}
greeting:
  text: Dear {manager},
  cue: greet-manager-formal
  accepted:
    - Hello {manager},
  distractors:
    - Dears
body:
  - text: '{project} was officially completed on {end_date}.'
    cue:
      vi: Báo dự án đã chính thức hoàn thành vào ngày đó.
      ja: プロジェクトがその日に正式に完了したと伝えましょう。
      es: Diga que el proyecto se completó oficialmente en esa fecha.
      pt: Diga que o projeto foi oficialmente concluído nessa data.
      th: รายงานว่าโครงการเสร็จสมบูรณ์อย่างเป็นทางการเมื่อวันนั้น
      id: Laporkan bahwa proyek resmi diselesaikan pada tanggal itu.
    accepted:
      - On {end_date}, {project} was officially completed.
      - '{project} was completed officially on {end_date}.'
    distractors:
      - official
  - text: All of the original objectives have been achieved.
    cue:
      vi: Nói tất cả mục tiêu ban đầu đều đã đạt được.
      ja: 当初の目標はすべて達成されたと伝えましょう。
      es: Diga que se han logrado todos los objetivos originales.
      pt: Diga que todos os objetivos originais foram alcançados.
      th: บอกว่าวัตถุประสงค์เดิมทั้งหมดบรรลุแล้ว
      id: Katakan semua tujuan awal telah tercapai.
    accepted:
      - All the original objectives have been met.
      - All the original objectives have been achieved.
    distractors:
      - has
  - text: The final cost came to {amount}, slightly under budget.
    cue:
      vi: Cho biết chi phí cuối cùng, thấp hơn ngân sách một chút.
      ja: 最終費用の額と、予算をやや下回ったことを伝えましょう。
      es: Diga a cuánto llegó el costo final, ligeramente por debajo del presupuesto.
      pt: Diga a quanto chegou o custo final, um pouco abaixo do orçamento.
      th: บอกต้นทุนสุดท้าย ซึ่งต่ำกว่างบเล็กน้อย
      id: Sebutkan biaya akhirnya, sedikit di bawah anggaran.
    accepted:
      - The final cost was {amount}, slightly under budget.
    distractors:
      - slight
  - text: Involving users from the start proved extremely valuable.
    cue:
      vi: Nói việc cho người dùng tham gia từ đầu đã tỏ ra cực kỳ giá trị.
      ja: 最初から利用者を巻き込んだことが非常に有益だったと伝えましょう。
      es: Diga que involucrar a los usuarios desde el inicio resultó sumamente valioso.
      pt: Diga que envolver os usuários desde o início se mostrou extremamente valioso.
      th: บอกว่าการให้ผู้ใช้มีส่วนร่วมตั้งแต่ต้นพิสูจน์แล้วว่ามีค่ายิ่ง
      id: Katakan melibatkan pengguna sejak awal terbukti sangat berharga.
    accepted:
      - Involving users from the beginning proved extremely valuable.
    distractors:
      - Involve
  - text: Ongoing support has been handed over to the {team} team.
    new_paragraph: true
    cue:
      vi: Nói việc hỗ trợ về sau đã được bàn giao cho nhóm đó.
      ja: 今後のサポートはそのチームに引き継がれたと伝えましょう。
      es: Diga que el soporte continuo se ha traspasado a ese equipo.
      pt: Diga que o suporte contínuo foi repassado a essa equipe.
      th: บอกว่างานสนับสนุนต่อเนื่องส่งมอบให้ทีมนั้นแล้ว
      id: Katakan dukungan lanjutan telah diserahkan kepada tim itu.
    accepted:
      - We have handed ongoing support over to the {team} team.
      - Ongoing support has been handed to the {team} team.
    distractors:
      - handing
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
