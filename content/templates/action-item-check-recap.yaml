category: recap
title:
  en: Follow up on action items
  vi: Theo dõi các việc sau cuộc họp
  ja: 会議の宿題を確認する
  es: Dar seguimiento a las tareas acordadas
  pt: Acompanhar as ações combinadas
  th: ติดตามงานจากที่ประชุม
  id: Menindaklanjuti butir tindakan
subject: Action items from {date}
greeting:
  text: Hi team,
  cue: greet-team
  accepted:
    - Hello team,
  distractors:
    - staffs
body:
  - text: We reviewed the action items from our meeting on {date}.
    cue:
      vi: Nói nhóm đã xem lại các việc cần làm từ cuộc họp ngày đó.
      ja: その日の会議で出た対応事項を見直したと伝えましょう。
      es: Diga que revisaron las tareas acordadas en la reunión de esa fecha.
      pt: Diga que vocês revisaram as ações da reunião dessa data.
      th: บอกว่าเราทบทวนรายการงานจากการประชุมวันนั้นแล้ว
      id: Katakan kita meninjau butir tindakan dari rapat tanggal itu.
    accepted:
      - We went over the action items from our meeting on {date}.
    distractors:
      - reviewing
  - text: All of them are done except {task}.
    cue:
      vi: Nói tất cả đã xong, trừ phần việc đó.
      ja: その仕事以外はすべて完了していると伝えましょう。
      es: Diga que todas están hechas excepto esa.
      pt: Diga que todas estão feitas, exceto essa.
      th: บอกว่าทั้งหมดเสร็จแล้ว ยกเว้นงานนั้น
      id: Katakan semuanya sudah selesai kecuali tugas itu.
    accepted:
      - Except {task}, all of them are done.
      - All of them except {task} are done.
    distractors:
      - expect
  - text: Nobody has taken responsibility for it yet.
    cue:
      vi: Nói vẫn chưa ai nhận trách nhiệm việc đó.
      ja: まだ誰もその担当を引き受けていないと伝えましょう。
      es: Diga que nadie se ha hecho responsable de ella todavía.
      pt: Diga que ninguém assumiu a responsabilidade por ela ainda.
      th: บอกว่ายังไม่มีใครรับผิดชอบงานนั้น
      id: Katakan belum ada yang mengambil tanggung jawab atasnya.
    accepted:
      - Nobody has yet taken responsibility for it.
    distractors:
      - taking
  - text: Could someone volunteer by the end of the day?
    new_paragraph: true
    cue:
      vi: Hỏi có ai xung phong được trước cuối ngày không.
      ja: 今日中に誰か名乗り出てもらえるか尋ねましょう。
      es: Pregunte si alguien podría ofrecerse antes de que termine el día.
      pt: Pergunte se alguém poderia se voluntariar até o fim do dia.
      th: ถามว่ามีใครอาสาได้ภายในสิ้นวันไหม
      id: Tanyakan apakah ada yang bisa mengajukan diri sebelum hari berakhir.
    accepted:
      - Can somebody volunteer by the end of the day?
      - By the end of the day, could someone volunteer?
    distractors:
      - until
sign_off:
  text: Many thanks,
  cue: close-thanks
  accepted:
    - Thanks,
    - Thank you,
  distractors:
    - thank
