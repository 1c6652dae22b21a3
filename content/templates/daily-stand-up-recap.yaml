category: recap
title:
  en: Recap a daily stand-up
  vi: Tóm tắt buổi họp nhanh hằng ngày
  ja: 朝会をまとめる
  es: Resumir la reunión diaria
  pt: Resumir a reunião diária
  th: สรุปประชุมสั้นประจำวัน
  id: Merangkum rapat singkat harian
subject: Stand-up notes, {date}
greeting:
  text: Hi team,
  cue: greet-team
  accepted:
    - Hello team,
  distractors:
    - staffs
body:
  - text: Most of our tasks are going well.
    cue:
      vi: Nói phần lớn công việc của nhóm đang tiến triển tốt.
      ja: 作業の大半は順調だと伝えましょう。
      es: Diga que la mayoría de las tareas van bien.
      pt: Diga que a maioria das tarefas está indo bem.
      th: บอกว่างานส่วนใหญ่ของเราไปได้ดี
      id: Katakan sebagian besar tugas kita berjalan baik.
    accepted:
      - Most of our tasks are on track.
    distractors:
      - Almost
      - good
  - text: '{colleague} is still waiting for a reply from {supplier}.'
    cue:
      vi: Nói đồng nghiệp vẫn đang chờ nhà cung cấp trả lời.
      ja: 同僚はまだ仕入先の返事を待っていると伝えましょう。
      es: Diga que su colega sigue esperando una respuesta del proveedor.
      pt: Diga que seu colega ainda espera uma resposta do fornecedor.
      th: บอกว่าเพื่อนร่วมงานยังรอคำตอบจากซัพพลายเออร์อยู่
      id: Katakan rekan Anda masih menunggu balasan dari pemasok.
    accepted:
      - '{colleague} is still waiting for an answer from {supplier}.'
      - '{colleague} still is waiting for a reply from {supplier}.'
    distractors:
      - waited
  - text: I will call them this afternoon.
    cue:
      vi: Nói chiều nay bạn sẽ gọi cho họ.
      ja: 今日の午後に先方へ電話すると伝えましょう。
      es: Diga que los llamará esta tarde.
      pt: Diga que ligará para eles hoje à tarde.
      th: บอกว่าคุณจะโทรหาพวกเขาบ่ายนี้
      id: Katakan Anda akan menelepon mereka sore ini.
    accepted:
      - This afternoon, I will call them.
    distractors:
      - to
  - text: Tomorrow's stand-up starts at {time}.
    new_paragraph: true
    cue:
      vi: Cho biết buổi họp nhanh ngày mai bắt đầu lúc mấy giờ.
      ja: 明日の朝会が始まる時刻を伝えましょう。
      es: Diga a qué hora empieza la reunión diaria de mañana.
      pt: Diga a que horas começa a reunião diária de amanhã.
      th: บอกว่าประชุมสั้นของพรุ่งนี้เริ่มกี่โมง
      id: Sebutkan jam berapa rapat singkat besok dimulai.
    accepted:
      - Tomorrow's stand-up begins at {time}.
      - At {time}, tomorrow's stand-up starts.
    distractors:
      - start
sign_off:
  text: Thank you,
  cue: close-thank-you
  accepted:
    - Thanks,
    - Many thanks,
  distractors:
    - your
