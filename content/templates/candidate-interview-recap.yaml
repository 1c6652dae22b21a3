category: recap
title:
  en: Recap a job interview
  vi: Tóm tắt buổi phỏng vấn ứng viên
  ja: 採用面接をまとめる
  es: Resumir una entrevista de trabajo
  pt: Resumir uma entrevista de emprego
  th: สรุปการสัมภาษณ์ผู้สมัคร
  id: Merangkum wawancara kandidat
subject: Interview with {candidate}
greeting:
  text: Hi {manager},
  cue: greet-manager
  accepted:
    - Hello {manager},
  distractors:
    - Mister
body:
  - text: '{colleague} and I interviewed {candidate} this morning.'
    cue:
      vi: Nói sáng nay bạn và đồng nghiệp đã phỏng vấn ứng viên.
      ja: 今朝、同僚と自分で応募者を面接したと伝えましょう。
      es: Diga que su colega y usted entrevistaron al candidato esta mañana.
      pt: Diga que seu colega e você entrevistaram o candidato hoje de manhã.
      th: บอกว่าเพื่อนร่วมงานกับคุณสัมภาษณ์ผู้สมัครเมื่อเช้านี้
      id: Katakan rekan Anda dan Anda mewawancarai kandidat pagi ini.
    accepted:
      - This morning, {colleague} and I interviewed {candidate}.
    distractors:
      - interview
  - text: We were impressed by the candidate's knowledge of {topic}.
    cue:
      vi: Nói hai bạn ấn tượng với kiến thức của ứng viên về chủ đề đó.
      ja: その分野に関する応募者の知識に感心したと伝えましょう。
      es: Diga que les impresionó el conocimiento del candidato sobre ese tema.
      pt: Diga que ficaram impressionados com o conhecimento do candidato sobre o tema.
      th: บอกว่าเราประทับใจความรู้ของผู้สมัครในเรื่องนั้น
      id: Katakan kalian terkesan dengan pengetahuan kandidat tentang topik itu.
    accepted:
      - The candidate's knowledge of {topic} impressed us.
    distractors:
      - impressive
  - text: Our only concern is a lack of management experience.
    cue:
      vi: Nói điều lo ngại duy nhất là thiếu kinh nghiệm quản lý.
      ja: 唯一の懸念は管理職の経験が足りないことだと伝えましょう。
      es: Diga que su única preocupación es la falta de experiencia en gestión.
      pt: Diga que a única preocupação é a falta de experiência em gestão.
      th: บอกว่าข้อกังวลเดียวคือการขาดประสบการณ์บริหาร
      id: Katakan satu-satunya kekhawatiran kalian adalah kurangnya pengalaman manajemen.
    accepted:
      - A lack of management experience is our only concern.
    distractors:
      - concerned
  - text: We both recommend a second interview.
    new_paragraph: true
    cue:
      vi: Nói cả hai đều đề xuất phỏng vấn vòng hai.
      ja: 二人とも二次面接を勧めると伝えましょう。
      es: Diga que ambos recomiendan una segunda entrevista.
      pt: Diga que vocês dois recomendam uma segunda entrevista.
      th: บอกว่าเราทั้งคู่แนะนำให้สัมภาษณ์รอบสอง
      id: Katakan kalian berdua merekomendasikan wawancara kedua.
    accepted:
      - Both of us recommend a second interview.
    distractors:
      - recommends
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
