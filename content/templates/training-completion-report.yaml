category: report
title:
  en: Report training completion
  vi: Báo cáo tình hình hoàn thành khóa học
  ja: 研修の受講状況を報告する
  es: Informar el avance de un curso
  pt: Relatar a conclusão de um curso
  th: รายงานการเข้าอบรม
  id: Melaporkan penyelesaian pelatihan
subject: Status of the {topic} course
greeting:
  text: Hi {manager},
  cue: greet-manager
  accepted:
    - Hello {manager},
  distractors:
    - Mister
body:
  - text: All employees must take the course on {topic}.
    cue:
      vi: Nói tất cả nhân viên phải học khóa về chủ đề đó.
      ja: 全社員がそのテーマの講座を受けなければならないと伝えましょう。
      es: Diga que todos los empleados deben tomar el curso sobre ese tema.
      pt: Diga que todos os funcionários devem fazer o curso sobre esse tema.
      th: บอกว่าพนักงานทุกคนต้องเรียนหลักสูตรเรื่องนั้น
      id: Katakan semua karyawan wajib mengikuti kursus tentang topik itu.
    accepted:
      - Every employee must take the course on {topic}.
      - All employees must take the {topic} course.
    distractors:
      - to
  - text: As of today, {number} people have passed the test.
    cue:
      vi: Cho biết tính đến hôm nay bao nhiêu người đã đỗ bài kiểm tra.
      ja: 今日の時点で何人がテストに合格したか伝えましょう。
      es: Diga cuántas personas han aprobado la prueba al día de hoy.
      pt: Diga quantas pessoas passaram no teste até hoje.
      th: บอกว่า ณ วันนี้มีผู้สอบผ่านแล้วกี่คน
      id: Sebutkan berapa orang yang telah lulus tes per hari ini.
    accepted:
      - '{number} people have passed the test as of today.'
    distractors:
      - past
  - text: The {team} team hasn't started yet.
    cue:
      vi: Nói nhóm đó vẫn chưa bắt đầu.
      ja: そのチームはまだ始めていないと伝えましょう。
      es: Diga que ese equipo aún no ha empezado.
      pt: Diga que essa equipe ainda não começou.
      th: บอกว่าทีมนั้นยังไม่ได้เริ่ม
      id: Katakan tim itu belum mulai.
    accepted:
      - The {team} team hasn't yet started.
    distractors:
      - start
  - text: I will remind them to finish by {deadline}.
    new_paragraph: true
    cue:
      vi: Nói bạn sẽ nhắc họ học xong trước hạn.
      ja: 期限までに終えるよう念を押すと伝えましょう。
      es: Diga que les recordará que terminen para la fecha límite.
      pt: Diga que vai lembrá-los de terminar até o prazo.
      th: บอกว่าคุณจะเตือนพวกเขาให้เรียนจบภายในกำหนด
      id: Katakan Anda akan mengingatkan mereka agar selesai paling lambat pada tenggat.
    accepted:
      - I will remind them to complete it by {deadline}.
    distractors:
      - remember
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
