category: report
title:
  en: Report on a fire drill
  vi: Báo cáo diễn tập chữa cháy
  ja: 避難訓練を報告する
  es: Informar sobre un simulacro
  pt: Relatar um simulado de incêndio
  th: รายงานการซ้อมหนีไฟ
  id: Melaporkan latihan kebakaran
subject: Fire drill results
greeting:
  text: Hello everyone,
  cue: greet-everyone
  accepted:
    - Hi everyone,
  distractors:
    - everyones
body:
  - text: We had a fire drill on {date}.
    cue:
      vi: Nói công ty đã diễn tập chữa cháy vào ngày đó.
      ja: その日に避難訓練を行ったと伝えましょう。
      es: Diga que tuvieron un simulacro de incendio en esa fecha.
      pt: Diga que vocês tiveram um simulado de incêndio nessa data.
      th: บอกว่าเราซ้อมหนีไฟเมื่อวันนั้น
      id: Katakan kita mengadakan latihan kebakaran pada tanggal itu.
    accepted:
      - On {date}, we had a fire drill.
    distractors:
      - has
  - text: All {number} people left the building safely.
    cue:
      vi: Nói toàn bộ số người đó đã rời tòa nhà an toàn.
      ja: その人数の全員が無事に建物を出たと伝えましょう。
      es: Diga que todas esas personas salieron del edificio a salvo, con la cifra.
      pt: Diga que todas as pessoas saíram do prédio em segurança, com o número.
      th: บอกว่าทั้งหมดจำนวนนั้นออกจากอาคารอย่างปลอดภัย
      id: Katakan seluruh orang, sebutkan jumlahnya, keluar gedung dengan selamat.
    accepted:
      - All {number} people safely left the building.
    distractors:
      - safety
  - text: A few people tried to use the elevator.
    cue:
      vi: Nói một vài người đã cố dùng thang máy.
      ja: 数人がエレベーターを使おうとしたと伝えましょう。
      es: Diga que unas pocas personas intentaron usar el ascensor.
      pt: Diga que algumas pessoas tentaram usar o elevador.
      th: บอกว่ามีสองสามคนพยายามใช้ลิฟต์
      id: Katakan beberapa orang mencoba memakai lift.
    accepted:
      - Some people tried to use the elevator.
    distractors:
      - little
  - text: In a fire, always take the stairs.
    new_paragraph: true
    cue:
      vi: Dặn khi có cháy, luôn đi cầu thang bộ.
      ja: 火災のときは必ず階段を使うよう伝えましょう。
      es: Indique que, en un incendio, siempre usen las escaleras.
      pt: Oriente que, em um incêndio, sempre usem as escadas.
      th: ย้ำว่าเมื่อเกิดไฟไหม้ ให้ใช้บันไดเสมอ
      id: Ingatkan saat kebakaran, selalu gunakan tangga.
    accepted:
      - Always take the stairs in a fire.
    distractors:
      - takes
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
