category: recap
title:
  en: Recap a company-wide meeting
  vi: Tóm tắt cuộc họp toàn công ty
  ja: 全社会議をまとめる
  es: Resumir una reunión general
  pt: Resumir uma reunião geral
  th: สรุปประชุมทั้งบริษัท
  id: Merangkum rapat seluruh perusahaan
subject: News from the company meeting
greeting:
  text: Hi team,
  cue: greet-team
  accepted:
    - Hello team,
  distractors:
    - staffs
body:
  - text: These are the highlights of the company meeting.
    cue:
      vi: Nói đây là những điểm nổi bật của cuộc họp công ty.
      ja: これが全社会議の要点だと伝えましょう。
      es: Diga que estos son los puntos destacados de la reunión de la empresa.
      pt: Diga que estes são os destaques da reunião da empresa.
      th: บอกว่านี่คือประเด็นเด่นของการประชุมบริษัท
      id: Katakan inilah pokok-pokok penting rapat perusahaan.
    accepted:
      - Here are the highlights of the company meeting.
    distractors:
      - This
  - text: Our CEO announced that we are opening an office in {city}.
    new_paragraph: true
    cue:
      vi: Nói tổng giám đốc thông báo công ty sắp mở văn phòng ở thành phố đó.
      ja: その都市にオフィスを開くとCEOが発表したと伝えましょう。
      es: Diga que el director general anunció que abrirán una oficina en esa ciudad.
      pt: Diga que o CEO anunciou que vocês vão abrir um escritório nessa cidade.
      th: บอกว่าซีอีโอประกาศว่าเราจะเปิดสำนักงานที่เมืองนั้น
      id: Katakan CEO mengumumkan bahwa kita akan membuka kantor di kota itu.
    accepted:
      - Our CEO announced we are opening an office in {city}.
    distractors:
      - open
  - text: About {number} new employees will be hired there.
    cue:
      vi: Cho biết khoảng bao nhiêu nhân viên mới sẽ được tuyển ở đó.
      ja: そこで新たに採用されるおおよその人数を伝えましょう。
      es: Diga cuántos empleados nuevos se contratarán allí, aproximadamente.
      pt: Diga cerca de quantos funcionários novos serão contratados lá.
      th: บอกว่าจะจ้างพนักงานใหม่ที่นั่นประมาณกี่คน
      id: Sebutkan kira-kira berapa karyawan baru yang akan direkrut di sana.
    accepted:
      - Around {number} new employees will be hired there.
    distractors:
      - hiring
  - text: Anyone who wants to transfer should speak to {manager}.
    cue:
      vi: Nói ai muốn chuyển công tác nên nói với quản lý.
      ja: 異動を希望する人は上司に話すとよいと伝えましょう。
      es: Diga que quien quiera trasladarse debe hablar con el jefe.
      pt: Diga que quem quiser se transferir deve falar com o gestor.
      th: บอกว่าใครที่ต้องการย้ายควรคุยกับหัวหน้า
      id: Katakan siapa pun yang ingin pindah sebaiknya bicara dengan atasan.
    accepted:
      - Anyone who wants to transfer should talk to {manager}.
    distractors:
      - want
  - text: A recording will be available tomorrow.
    new_paragraph: true
    cue:
      vi: Nói ngày mai sẽ có bản ghi hình.
      ja: 録画は明日見られるようになると伝えましょう。
      es: Diga que mañana estará disponible una grabación.
      pt: Diga que uma gravação estará disponível amanhã.
      th: บอกว่าพรุ่งนี้จะมีวิดีโอบันทึกให้ดู
      id: Katakan rekamannya akan tersedia besok.
    accepted:
      - Tomorrow, a recording will be available.
    distractors:
      - availability
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
