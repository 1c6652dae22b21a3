category: report
title:
  en: Report going over budget
  vi: Báo cáo vượt ngân sách
  ja: 予算超過を報告する
  es: Informar un exceso de presupuesto
  pt: Relatar estouro de orçamento
  th: รายงานงบบานปลาย
  id: Melaporkan pembengkakan anggaran
subject: '{project} is over budget'
greeting:
  text: Dear {manager},
  cue: greet-manager-formal
  accepted:
    - Hello {manager},
  distractors:
    - Dears
body:
  - text: I need to flag a problem with the budget for {project}.
    cue:
      vi: Nói bạn cần lưu ý một vấn đề về ngân sách của dự án.
      ja: プロジェクトの予算の問題を知らせる必要があると伝えましょう。
      es: Diga que necesita señalar un problema con el presupuesto del proyecto.
      pt: Diga que precisa sinalizar um problema com o orçamento do projeto.
      th: บอกว่าคุณต้องแจ้งเตือนปัญหาเรื่องงบของโครงการ
      id: Katakan Anda perlu menyoroti masalah pada anggaran proyek.
    accepted:
      - I need to report a problem with the budget for {project}.
      - I need to flag a problem with the {project} budget.
    distractors:
      - flagging
  - text: At the current rate, we will overspend by {amount}.
    cue:
      vi: Cho biết với tốc độ hiện tại, nhóm sẽ chi vượt bao nhiêu.
      ja: 今のペースではいくら超過することになるか伝えましょう。
      es: Diga en cuánto se excederán en gastos al ritmo actual.
      pt: Diga em quanto vocês vão estourar os gastos no ritmo atual.
      th: บอกว่าด้วยอัตราปัจจุบัน เราจะใช้เกินงบเท่าไร
      id: Sebutkan berapa kelebihan belanja kita dengan laju saat ini.
    accepted:
      - We will overspend by {amount} at the current rate.
    distractors:
      - overspending
  - text: The weaker exchange rate has made imported parts more expensive.
    cue:
      vi: Giải thích tỷ giá yếu đi đã khiến linh kiện nhập khẩu đắt hơn.
      ja: 通貨安で輸入部品が高くなったと説明しましょう。
      es: Explique que el tipo de cambio más débil ha encarecido las piezas importadas.
      pt: Explique que o câmbio mais fraco deixou as peças importadas mais caras.
      th: อธิบายว่าค่าเงินที่อ่อนลงทำให้ชิ้นส่วนนำเข้าแพงขึ้น
      id: Jelaskan bahwa kurs yang melemah membuat komponen impor lebih mahal.
    accepted:
      - The weaker exchange rate has made imported parts costlier.
    distractors:
      - expensively
  - text: We can either reduce the scope or request additional funds.
    new_paragraph: true
    cue:
      vi: Nói nhóm có thể hoặc thu hẹp phạm vi hoặc xin thêm kinh phí.
      ja: 範囲を縮小するか追加資金を申請するかのどちらかができると伝えましょう。
      es: Diga que pueden o bien reducir el alcance o bien pedir fondos adicionales.
      pt: Diga que vocês podem ou reduzir o escopo ou pedir verba adicional.
      th: บอกว่าเราเลือกได้ว่าจะลดขอบเขตหรือขอเงินเพิ่ม
      id: Katakan kita bisa memilih antara mengurangi cakupan atau meminta dana tambahan.
    accepted:
      - We can either request additional funds or reduce the scope.
    distractors:
      - neither
  - text: Which option would you prefer me to pursue?
    cue:
      vi: Hỏi quản lý muốn bạn theo phương án nào hơn.
      ja: どちらの案を進めてほしいか尋ねましょう。
      es: Pregunte qué opción preferiría que usted siguiera.
      pt: Pergunte qual opção ele preferiria que você seguisse.
      th: ถามว่าอยากให้คุณดำเนินการทางเลือกไหนมากกว่า
      id: Tanyakan pilihan mana yang lebih ia inginkan untuk Anda tempuh.
    accepted:
      - Which option would you like me to pursue?
    distractors:
      - pursuing
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
