category: leave
title:
  en: Ask a colleague to cover for you
  vi: Nhờ đồng nghiệp làm thay
  ja: 同僚に代わりを頼む
  es: Pedir a un colega que le cubra
  pt: Pedir a um colega que cubra você
  th: ขอให้เพื่อนร่วมงานทำงานแทน
  id: Meminta rekan menggantikan Anda
subject: Can you cover for me?
greeting:
  text: Hi {colleague},
  cue: greet-colleague
  accepted:
    - Hello {colleague},
  distractors:
    - Friend
body:
  - text: I will be on vacation from {start_date} to {end_date}.
    cue:
      vi: Cho biết bạn sẽ đi nghỉ từ ngày nào đến ngày nào.
      ja: いつからいつまで休暇中になるか伝えましょう。
      es: Diga de qué fecha a qué fecha estará de vacaciones.
      pt: Diga de que data a que data estará de férias.
      th: บอกว่าจะลาพักร้อนตั้งแต่วันไหนถึงวันไหน
      id: Sebutkan dari kapan sampai kapan Anda akan berlibur.
    accepted:
      - From {start_date} to {end_date}, I will be on vacation.
    distractors:
      - in
  - text: Would you mind checking my inbox while I'm gone?
    cue:
      vi: Hỏi đồng nghiệp có phiền kiểm tra hộp thư khi bạn đi vắng không.
      ja: 留守中に受信箱を確認してもらっても構わないか尋ねましょう。
      es: Pregunte si le molestaría revisar su bandeja mientras usted no está.
      pt: Pergunte se ele se importaria de olhar sua caixa de entrada na sua ausência.
      th: ถามว่าจะรังเกียจไหมหากช่วยดูกล่องอีเมลตอนคุณไม่อยู่
      id: Tanyakan apakah ia keberatan memeriksa kotak masuk selama Anda pergi.
    accepted:
      - While I'm gone, would you mind checking my inbox?
    distractors:
      - check
  - text: It should only take {hours} a day.
    cue:
      vi: Nói việc này chắc chỉ mất chừng đó thời gian mỗi ngày.
      ja: 1日にその程度の時間しかかからないはずだと伝えましょう。
      es: Diga que solo debería tomar ese tiempo al día.
      pt: Diga que deve levar só esse tempo por dia.
      th: บอกว่าน่าจะใช้เวลาเพียงเท่านั้นต่อวัน
      id: Katakan itu semestinya hanya memakan waktu sekian sehari.
    accepted:
      - It should take only {hours} a day.
    distractors:
      - taking
  - text: I'd be happy to do the same for you.
    cue:
      vi: Nói bạn sẵn lòng làm điều tương tự cho họ.
      ja: 自分も喜んで同じことをすると伝えましょう。
      es: Diga que con gusto haría lo mismo por su colega.
      pt: Diga que teria prazer em fazer o mesmo por ele.
      th: บอกว่าคุณยินดีทำแบบเดียวกันให้เขา
      id: Katakan Anda dengan senang hati melakukan hal yang sama untuknya.
    accepted:
      - I'd be glad to do the same for you.
    distractors:
      - make
sign_off:
  text: Many thanks,
  cue: close-thanks
  accepted:
    - Thanks,
    - Thank you,
  distractors:
    - thank
