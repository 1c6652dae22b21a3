category: report
title:
  en: Report a heavy workload
  vi: Báo cáo tình trạng quá tải
  ja: 業務の過多を報告する
  es: Informar una sobrecarga de trabajo
  pt: Relatar sobrecarga de trabalho
  th: รายงานภาระงานที่หนัก
  id: Melaporkan beban kerja berat
subject: Workload of the {team} team
greeting:
  text: Hi {manager},
  cue: greet-manager
  accepted:
    - Hello {manager},
  distractors:
    - Mister
body:
  - text: My team is currently handling {number} accounts.
    cue:
      vi: Cho biết nhóm bạn hiện đang phụ trách bao nhiêu khách hàng.
      ja: チームが現在いくつの取引先を担当しているか伝えましょう。
      es: Diga cuántas cuentas maneja actualmente su equipo.
      pt: Diga quantas contas sua equipe atende atualmente.
      th: บอกว่าขณะนี้ทีมคุณดูแลลูกค้ากี่ราย
      id: Sebutkan berapa akun yang saat ini ditangani tim Anda.
    accepted:
      - Currently, my team is handling {number} accounts.
      - My team is handling {number} accounts currently.
    distractors:
      - actually
  - text: That is more than we can manage well.
    cue:
      vi: Nói như vậy là nhiều hơn mức nhóm có thể lo tốt.
      ja: それは十分に対応できる量を超えていると伝えましょう。
      es: Diga que eso es más de lo que pueden manejar bien.
      pt: Diga que isso é mais do que vocês conseguem gerir bem.
      th: บอกว่านั่นมากเกินกว่าที่เราจะจัดการได้ดี
      id: Katakan itu lebih banyak daripada yang bisa kalian kelola dengan baik.
    accepted:
      - That is more than we can handle well.
    distractors:
      - then
  - text: People are getting tired, and mistakes are becoming more frequent.
    cue:
      vi: Nói mọi người đang mệt dần và sai sót xảy ra thường hơn.
      ja: 皆が疲れてきて、ミスが増えつつあると伝えましょう。
      es: Diga que la gente se está cansando y los errores se vuelven más frecuentes.
      pt: Diga que as pessoas estão ficando cansadas e os erros, mais frequentes.
      th: บอกว่าทุกคนเริ่มเหนื่อย และข้อผิดพลาดเกิดบ่อยขึ้น
      id: Katakan orang-orang mulai lelah dan kesalahan makin sering terjadi.
    accepted:
      - Mistakes are becoming more frequent, and people are getting tired.
    distractors:
      - tiring
  - text: Could we hire a temporary assistant for {duration}?
    new_paragraph: true
    cue:
      vi: Hỏi có thể thuê một trợ lý tạm thời trong khoảng thời gian đó không.
      ja: その期間、臨時のアシスタントを雇えるか尋ねましょう。
      es: Pregunte si podrían contratar a un asistente temporal por ese tiempo.
      pt: Pergunte se poderiam contratar um assistente temporário por esse período.
      th: ถามว่าเราจ้างผู้ช่วยชั่วคราวตามระยะนั้นได้ไหม
      id: Tanyakan apakah kita bisa merekrut asisten sementara selama waktu itu.
    accepted:
      - Can we hire a temporary assistant for {duration}?
    distractors:
      - temporarily
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
