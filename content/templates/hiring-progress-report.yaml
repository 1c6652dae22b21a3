category: report
title:
  en: Report hiring progress
  vi: Báo cáo tiến độ tuyển dụng
  ja: 採用の進捗を報告する
  es: Informar el avance de una contratación
  pt: Relatar o andamento de uma contratação
  th: รายงานความคืบหน้าการรับสมัคร
  id: Melaporkan kemajuan rekrutmen
subject: Hiring update for the {team} team
greeting:
  text: Hi {manager},
  cue: greet-manager
  accepted:
    - Hello {manager},
  distractors:
    - Mister
body:
  - text: So far, {number} people have applied for the job.
    cue:
      vi: Cho biết đến nay có bao nhiêu người ứng tuyển công việc này.
      ja: これまでに何人がその職に応募したか伝えましょう。
      es: Diga cuántas personas han postulado al puesto hasta ahora.
      pt: Diga quantas pessoas se candidataram à vaga até agora.
      th: บอกว่าจนถึงตอนนี้มีผู้สมัครงานนี้กี่คน
      id: Sebutkan berapa orang yang telah melamar pekerjaan itu sejauh ini.
    accepted:
      - '{number} people have applied for the job so far.'
      - "{number} people have so far applied for the job."
    distractors:
      - has
  - text: Only a few of them have enough experience.
    cue:
      vi: Nói chỉ vài người trong số đó có đủ kinh nghiệm.
      ja: 十分な経験があるのはそのうち数人だけだと伝えましょう。
      es: Diga que solo unas pocas tienen suficiente experiencia.
      pt: Diga que só algumas delas têm experiência suficiente.
      th: บอกว่ามีเพียงไม่กี่คนที่มีประสบการณ์พอ
      id: Katakan hanya beberapa dari mereka yang cukup berpengalaman.
    accepted:
      - Only a few have enough experience.
    distractors:
      - little
  - text: I will interview the best ones on {date}.
    cue:
      vi: Nói bạn sẽ phỏng vấn những người tốt nhất vào ngày đó.
      ja: その日に最も有望な人たちを面接すると伝えましょう。
      es: Diga que entrevistará a las mejores en esa fecha.
      pt: Diga que entrevistará as melhores nessa data.
      th: บอกว่าคุณจะสัมภาษณ์คนที่ดีที่สุดในวันนั้น
      id: Katakan Anda akan mewawancarai yang terbaik pada tanggal itu.
    accepted:
      - On {date}, I will interview the best ones.
    distractors:
      - goodest
  - text: We hope to hire someone by {deadline}.
    new_paragraph: true
    cue:
      vi: Nói nhóm hy vọng tuyển được người trước hạn đó.
      ja: 期限までに誰かを採用したいと伝えましょう。
      es: Diga que esperan contratar a alguien para la fecha límite.
      pt: Diga que vocês esperam contratar alguém até o prazo.
      th: บอกว่าเราหวังจะจ้างใครสักคนได้ภายในกำหนด
      id: Katakan kalian berharap merekrut seseorang paling lambat pada tenggat.
    accepted:
      - By {deadline}, we hope to hire someone.
    distractors:
      - rent
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
