category: recap
title:
  en: Recap a policy briefing
  vi: Tóm tắt buổi phổ biến chính sách
  ja: 新制度の説明会をまとめる
  es: Resumir una nueva política
  pt: Resumir uma nova política
  th: สรุปการชี้แจงนโยบาย
  id: Merangkum sosialisasi kebijakan
subject: New remote work policy
greeting:
  text: Hi team,
  cue: greet-team
  accepted:
    - Hello team,
  distractors:
    - staffs
body:
  - text: HR explained the new remote work policy to us today.
    cue:
      vi: Nói hôm nay nhân sự đã giải thích chính sách làm từ xa mới cho mọi người.
      ja: 今日、人事から新しいリモート勤務制度の説明があったと伝えましょう。
      es: Diga que hoy Recursos Humanos les explicó la nueva política de trabajo remoto.
      pt: Diga que hoje o RH explicou a vocês a nova política de trabalho remoto.
      th: บอกว่าวันนี้ฝ่ายบุคคลอธิบายนโยบายทำงานทางไกลใหม่ให้เราฟัง
      id: Katakan hari ini HRD menjelaskan kebijakan kerja jarak jauh yang baru kepada kita.
    accepted:
      - Today HR explained the new remote work policy to us.
    distractors:
      - explain
  - text: We will be allowed to work from home twice a week.
    cue:
      vi: Nói mọi người sẽ được phép làm ở nhà hai lần mỗi tuần.
      ja: 週2回の在宅勤務が認められるようになると伝えましょう。
      es: Diga que se les permitirá trabajar desde casa dos veces por semana.
      pt: Diga que vocês terão permissão para trabalhar de casa duas vezes por semana.
      th: บอกว่าเราจะได้รับอนุญาตให้ทำงานจากบ้านสัปดาห์ละสองครั้ง
      id: Katakan kita akan diizinkan bekerja dari rumah dua kali seminggu.
    accepted:
      - Twice a week, we will be allowed to work from home.
    distractors:
      - allow
  - text: However, team meetings must be attended in person.
    cue:
      vi: Nói tuy nhiên các cuộc họp nhóm phải được dự trực tiếp.
      ja: ただしチーム会議には対面で出席しなければならないと伝えましょう。
      es: Diga que, sin embargo, a las reuniones de equipo se debe asistir en persona.
      pt: Diga que, porém, as reuniões de equipe exigem presença física.
      th: บอกว่าอย่างไรก็ตาม การประชุมทีมต้องเข้าร่วมด้วยตนเอง
      id: Katakan namun rapat tim harus dihadiri secara langsung.
    accepted:
      - Team meetings, however, must be attended in person.
      - Team meetings must be attended in person, however.
    distractors:
      - attending
  - text: The policy takes effect on {start_date}.
    cue:
      vi: Cho biết chính sách có hiệu lực vào ngày nào.
      ja: 制度が施行される日を伝えましょう。
      es: Diga cuándo entra en vigor la política.
      pt: Diga quando a política entra em vigor.
      th: บอกว่านโยบายมีผลวันไหน
      id: Sebutkan kapan kebijakan itu mulai berlaku.
    accepted:
      - On {start_date}, the policy takes effect.
    distractors:
      - affect
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
