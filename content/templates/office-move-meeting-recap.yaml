category: recap
title:
  en: Recap a meeting about moving offices
  vi: Tóm tắt cuộc họp chuyển văn phòng
  ja: オフィス移転の会議をまとめる
  es: Resumir la reunión sobre la mudanza
  pt: Resumir a reunião sobre a mudança
  th: สรุปประชุมเรื่องย้ายสำนักงาน
  id: Merangkum rapat pindah kantor
subject: Plan for the office move
greeting:
  text: Hello everyone,
  cue: greet-everyone
  accepted:
    - Hi everyone,
  distractors:
    - everyones
body:
  - text: Today we made a plan for the office move.
    cue:
      vi: Nói hôm nay mọi người đã lập kế hoạch chuyển văn phòng.
      ja: 今日、オフィス移転の計画を立てたと伝えましょう。
      es: Diga que hoy hicieron un plan para la mudanza de la oficina.
      pt: Diga que hoje vocês fizeram um plano para a mudança do escritório.
      th: บอกว่าวันนี้เราวางแผนการย้ายสำนักงานแล้ว
      id: Katakan hari ini kita membuat rencana pindah kantor.
    accepted:
      - We made a plan for the office move today.
      - We made a plan today for the office move.
    distractors:
      - did
  - text: Everyone needs to pack their things by {deadline}.
    cue:
      vi: Nói mọi người cần đóng gói đồ của mình trước hạn.
      ja: 全員が期限までに自分の荷物を詰める必要があると伝えましょう。
      es: Diga que todos necesitan empacar sus cosas para la fecha límite.
      pt: Diga que todos precisam embalar suas coisas até o prazo.
      th: บอกว่าทุกคนต้องเก็บของของตนภายในกำหนด
      id: Katakan semua orang perlu mengemas barangnya paling lambat pada tenggat.
    accepted:
      - By {deadline}, everyone needs to pack their things.
    distractors:
      - need
  - text: Write your name on each box.
    cue:
      vi: Dặn viết tên mình lên từng thùng.
      ja: それぞれの箱に名前を書くよう伝えましょう。
      es: Indique que escriban su nombre en cada caja.
      pt: Oriente que escrevam o nome em cada caixa.
      th: บอกให้เขียนชื่อของตนบนแต่ละกล่อง
      id: Mintalah mereka menulis nama pada setiap kotak.
    accepted:
      - On each box, write your name.
    distractors:
      - boxes
  - text: The IT team will move the computers.
    cue:
      vi: Nói nhóm IT sẽ chuyển máy tính.
      ja: パソコンはITチームが運ぶと伝えましょう。
      es: Diga que el equipo de TI trasladará las computadoras.
      pt: Diga que a equipe de TI levará os computadores.
      th: บอกว่าทีมไอทีจะย้ายคอมพิวเตอร์ให้
      id: Katakan tim TI akan memindahkan komputer.
    accepted:
      - The IT team will move our computers.
    distractors:
      - moving
  - text: We start working at {address} on {start_date}.
    new_paragraph: true
    cue:
      vi: Cho biết mọi người bắt đầu làm việc ở địa chỉ đó vào ngày nào.
      ja: その住所で勤務を始める日を伝えましょう。
      es: Diga cuándo empiezan a trabajar en esa dirección.
      pt: Diga quando vocês começam a trabalhar nesse endereço.
      th: บอกว่าเราเริ่มทำงานที่ที่อยู่นั้นวันไหน
      id: Sebutkan kapan kita mulai bekerja di alamat itu.
    accepted:
      - On {start_date}, we start working at {address}.
      - We start working on {start_date} at {address}.
    distractors:
      - worked
sign_off:
  text: Many thanks,
  cue: close-thanks
  accepted:
    - Thanks,
    - Thank you,
  distractors:
    - thank
