category: recap
title:
  en: Recap party planning
  vi: Tóm tắt buổi bàn về tiệc
  ja: 懇親会の打ち合わせをまとめる
  es: Resumir los planes de una fiesta
  pt: Resumir os planos de uma festa
  th: สรุปการวางแผนงานเลี้ยง
  id: Merangkum rencana pesta
subject: Plans for the staff party
greeting:
  text: Hi team,
  cue: greet-team
  accepted:
    - Hello team,
  distractors:
    - staffs
body:
  - text: We picked {date} for the staff party.
    cue:
      vi: Báo nhóm đã chọn ngày đó cho tiệc nhân viên.
      ja: 社員パーティーの日をその日に決めたと伝えましょう。
      es: Diga que eligieron esa fecha para la fiesta del personal.
      pt: Diga que vocês escolheram essa data para a festa dos funcionários.
      th: แจ้งว่าเราเลือกวันนั้นสำหรับงานเลี้ยงพนักงาน
      id: Sampaikan bahwa kita memilih tanggal itu untuk pesta karyawan.
    accepted:
      - We chose {date} for the staff party.
      - For the staff party, we picked {date}.
    distractors:
      - staffs
  - text: We can spend {amount} on food and drinks.
    cue:
      vi: Cho biết nhóm có thể chi bao nhiêu cho đồ ăn và thức uống.
      ja: 食べ物と飲み物にいくら使えるか伝えましょう。
      es: Diga cuánto pueden gastar en comida y bebidas.
      pt: Diga quanto vocês podem gastar com comida e bebida.
      th: บอกว่าเราใช้เงินกับอาหารและเครื่องดื่มได้เท่าไร
      id: Sebutkan berapa yang bisa kita belanjakan untuk makanan dan minuman.
    accepted:
      - We can spend {amount} on drinks and food.
    distractors:
      - in
  - text: '{colleague} is going to book a restaurant.'
    cue:
      vi: Nói đồng nghiệp định đặt nhà hàng.
      ja: 同僚がレストランを予約する予定だと伝えましょう。
      es: Diga que su colega va a reservar un restaurante.
      pt: Diga que seu colega vai reservar um restaurante.
      th: บอกว่าเพื่อนร่วมงานจะจองร้านอาหาร
      id: Katakan rekan Anda akan memesan restoran.
    accepted:
      - '{colleague} is going to reserve a restaurant.'
    distractors:
      - reservation
  - text: I will ask everyone about food allergies.
    cue:
      vi: Nói bạn sẽ hỏi mọi người về dị ứng thức ăn.
      ja: 食物アレルギーについて全員に聞くと伝えましょう。
      es: Diga que preguntará a todos sobre alergias alimentarias.
      pt: Diga que perguntará a todos sobre alergias alimentares.
      th: บอกว่าคุณจะถามทุกคนเรื่องการแพ้อาหาร
      id: Katakan Anda akan menanyai semua orang tentang alergi makanan.
    accepted:
      - I will ask everybody about food allergies.
    distractors:
      - allergic
  - text: Who wants to choose the music?
    new_paragraph: true
    cue:
      vi: Hỏi ai muốn chọn nhạc.
      ja: 誰が音楽を選びたいか尋ねましょう。
      es: Pregunte quién quiere elegir la música.
      pt: Pergunte quem quer escolher a música.
      th: ถามว่าใครอยากเลือกเพลง
      id: Tanyakan siapa yang mau memilih musiknya.
    accepted:
      - Who would like to choose the music?
    distractors:
      - want
sign_off:
  text: Many thanks,
  cue: close-thanks
  accepted:
    - Thanks,
    - Thank you,
  distractors:
    - thank
