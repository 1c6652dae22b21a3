category: leave
title:
  en: Say you are back at work
  vi: Báo đã đi làm lại
  ja: 休暇明けを知らせる
  es: Avisar que ya volvió
  pt: Avisar que voltou ao trabalho
  th: แจ้งว่ากลับมาทำงานแล้ว
  id: Mengabarkan sudah masuk kembali
subject: Back at work
greeting:
  text: Hi team,
  cue: greet-team
  accepted:
    - Hello team,
  distractors:
    - staffs
body:
  - text: I am back after a relaxing vacation.
    cue:
      vi: Báo bạn đã trở lại sau kỳ nghỉ thư thái.
      ja: ゆっくりした休暇から戻ったと伝えましょう。
      es: Diga que está de vuelta tras unas vacaciones relajantes.
      pt: Diga que está de volta depois de férias relaxantes.
      th: บอกว่ากลับมาแล้วหลังพักร้อนอย่างผ่อนคลาย
      id: Katakan Anda sudah kembali setelah liburan yang menenangkan.
    accepted:
      - After a relaxing vacation, I am back.
    distractors:
      - relax
  - text: I have a lot of emails to read.
    cue:
      vi: Nói bạn có rất nhiều email cần đọc.
      ja: 読むべきメールがたくさんあると伝えましょう。
      es: Diga que tiene muchos correos por leer.
      pt: Diga que tem muitos e-mails para ler.
      th: บอกว่ามีอีเมลต้องอ่านมากมาย
      id: Katakan ada banyak email yang harus Anda baca.
    accepted:
      - I have to read a lot of emails.
      - I have many emails to read.
    distractors:
      - much
  - text: If something is urgent, send it to me again.
    cue:
      vi: Dặn nếu có gì gấp thì gửi lại cho bạn.
      ja: 急ぎのものがあればもう一度送るよう伝えましょう。
      es: Pida que, si algo es urgente, se lo envíen de nuevo.
      pt: Peça que, se algo for urgente, enviem de novo para você.
      th: บอกว่าหากมีเรื่องด่วน ให้ส่งมาให้คุณอีกครั้ง
      id: Mintalah agar hal yang mendesak dikirim lagi kepada Anda.
    accepted:
      - Send it to me again if something is urgent.
    distractors:
      - urgency
  - text: There are some snacks from {city} in the kitchen.
    new_paragraph: true
    cue:
      vi: Báo trong bếp có ít đồ ăn vặt mang về từ thành phố đó.
      ja: キッチンにその都市のお菓子があると伝えましょう。
      es: Diga que hay unos bocadillos de esa ciudad en la cocina.
      pt: Diga que há uns petiscos dessa cidade na cozinha.
      th: บอกว่ามีขนมจากเมืองนั้นอยู่ในครัว
      id: Katakan ada camilan dari kota itu di dapur.
    accepted:
      - In the kitchen, there are some snacks from {city}.
      - There are some snacks in the kitchen from {city}.
    distractors:
      - is
sign_off:
  text: Many thanks,
  cue: close-thanks
  accepted:
    - Thanks,
    - Thank you,
  distractors:
    - thank
