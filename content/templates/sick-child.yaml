category: leave
title:
  en: Stay home with a sick child
  vi: Ở nhà chăm con ốm
  ja: 子どもの看病で休む
  es: Quedarse con un hijo enfermo
  pt: Ficar com um filho doente
  th: ลาดูแลลูกที่ป่วย
  id: Menjaga anak yang sakit
subject: At home with my child today
greeting:
  text: Hi {manager},
  cue: greet-manager
  accepted:
    - Hello {manager},
  distractors:
    - Mister
body:
  - text: My child is sick and can't go to school.
    cue:
      vi: Báo con bạn bị ốm và không thể đi học.
      ja: 子どもが病気で学校に行けないと伝えましょう。
      es: Diga que su hijo está enfermo y no puede ir a la escuela.
      pt: Diga que seu filho está doente e não pode ir à escola.
      th: แจ้งว่าลูกป่วยและไปโรงเรียนไม่ได้
      id: Sampaikan bahwa anak Anda sakit dan tidak bisa ke sekolah.
    accepted:
      - My child is ill and can't go to school.
    distractors:
      - goes
  - text: I need to take family leave today.
    cue:
      vi: Nói hôm nay bạn cần nghỉ phép việc gia đình.
      ja: 今日は看護休暇を取る必要があると伝えましょう。
      es: Diga que hoy necesita tomar un permiso familiar.
      pt: Diga que hoje precisa tirar uma licença familiar.
      th: บอกว่าวันนี้ต้องลาเพื่อดูแลครอบครัว
      id: Katakan Anda perlu mengambil cuti keluarga hari ini.
    accepted:
      - Today I need to take family leave.
    distractors:
      - took
  - text: We are seeing the doctor at {time}.
    cue:
      vi: Cho biết hai người sẽ gặp bác sĩ lúc mấy giờ.
      ja: 何時に医師に診てもらう予定か伝えましょう。
      es: Diga a qué hora verán al médico.
      pt: Diga a que horas vocês irão ao médico.
      th: บอกว่าจะไปพบแพทย์กันกี่โมง
      id: Sebutkan jam berapa kalian akan menemui dokter.
    accepted:
      - At {time}, we are seeing the doctor.
      - We will see the doctor at {time}.
    distractors:
      - watching
  - text: I will update you after the appointment.
    new_paragraph: true
    cue:
      vi: Nói bạn sẽ báo lại tình hình sau buổi khám.
      ja: 診察の後で状況を連絡すると伝えましょう。
      es: Diga que le informará después de la consulta.
      pt: Diga que dará notícias depois da consulta.
      th: บอกว่าจะแจ้งความคืบหน้าหลังพบแพทย์
      id: Katakan Anda akan mengabari setelah pemeriksaan.
    accepted:
      - After the appointment, I will update you.
    distractors:
      - updating
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
