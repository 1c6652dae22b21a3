category: leave
title:
  en: Stay home for a repair
  vi: Xin ở nhà chờ thợ sửa
  ja: 修理のため在宅にする
  es: Quedarse en casa por una reparación
  pt: Ficar em casa para um conserto
  th: ขออยู่บ้านรอช่างซ่อม
  id: Di rumah karena ada perbaikan
subject: Working from home on {date}
greeting:
  text: Hi {manager},
  cue: greet-manager
  accepted:
    - Hello {manager},
  distractors:
    - Mister
body:
  - text: A pipe is leaking in my bathroom.
    cue:
      vi: Báo một đường ống trong phòng tắm nhà bạn đang rò nước.
      ja: 浴室の配管が水漏れしていると伝えましょう。
      es: Diga que una tubería está goteando en su baño.
      pt: Diga que um cano está vazando no seu banheiro.
      th: บอกว่าท่อในห้องน้ำที่บ้านกำลังรั่ว
      id: Katakan ada pipa yang bocor di kamar mandi Anda.
    accepted:
      - A pipe in my bathroom is leaking.
      - In my bathroom, a pipe is leaking.
    distractors:
      - leak
  - text: The plumber is coming to fix it on {date}.
    cue:
      vi: Nói thợ ống nước sẽ đến sửa vào ngày đó.
      ja: その日に配管業者が修理に来ると伝えましょう。
      es: Diga que el plomero irá a arreglarla en esa fecha.
      pt: Diga que o encanador virá consertá-lo nessa data.
      th: บอกว่าช่างประปาจะมาซ่อมในวันนั้น
      id: Katakan tukang leding akan datang memperbaikinya pada tanggal itu.
    accepted:
      - On {date}, the plumber is coming to fix it.
      - The plumber is coming on {date} to fix it.
    distractors:
      - for
  - text: Someone has to be there to open the door.
    cue:
      vi: Nói phải có người ở đó để mở cửa.
      ja: ドアを開けるために誰かがいなければならないと伝えましょう。
      es: Diga que alguien tiene que estar allí para abrir la puerta.
      pt: Diga que alguém tem que estar lá para abrir a porta.
      th: บอกว่าต้องมีคนอยู่เพื่อเปิดประตู
      id: Katakan harus ada orang di sana untuk membukakan pintu.
    accepted:
      - Someone needs to be there to open the door.
      - To open the door, someone has to be there.
    distractors:
      - have
  - text: May I work from home that day?
    new_paragraph: true
    cue:
      vi: Xin phép làm việc tại nhà hôm đó.
      ja: その日は在宅勤務をしてよいか尋ねましょう。
      es: Pida permiso para trabajar desde casa ese día.
      pt: Peça permissão para trabalhar de casa nesse dia.
      th: ขออนุญาตทำงานจากบ้านในวันนั้น
      id: Mintalah izin bekerja dari rumah hari itu.
    accepted:
      - That day, may I work from home?
    distractors:
      - house
sign_off:
  text: Thank you,
  cue: close-thank-you
  accepted:
    - Thanks,
    - Many thanks,
  distractors:
    - your
