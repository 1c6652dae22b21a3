category: leave
title:
  en: Take a day off to move
  vi: Xin nghỉ để chuyển nhà
  ja: 引っ越しで休む
  es: Pedir un día para mudarse
  pt: Pedir folga para mudança
  th: ขอลาย้ายบ้าน
  id: Meminta libur untuk pindah rumah
subject: Day off to move on {date}
greeting:
  text: Hi {manager},
  cue: greet-manager
  accepted:
    - Hello {manager},
  distractors:
    - Mister
body:
  - text: I am moving to a new apartment on {date}.
    cue:
      vi: Báo bạn sẽ chuyển đến căn hộ mới vào ngày đó.
      ja: その日に新しいアパートへ引っ越すと伝えましょう。
      es: Diga que se muda a un nuevo departamento en esa fecha.
      pt: Diga que vai se mudar para um novo apartamento nessa data.
      th: แจ้งว่าจะย้ายไปอพาร์ตเมนต์ใหม่ในวันนั้น
      id: Sampaikan bahwa Anda pindah ke apartemen baru pada tanggal itu.
    accepted:
      - On {date}, I am moving to a new apartment.
    distractors:
      - move
      - an
  - text: The movers can't come on the weekend.
    cue:
      vi: Nói đội chuyển nhà không thể đến vào cuối tuần.
      ja: 引っ越し業者が週末は来られないと伝えましょう。
      es: Diga que los de la mudanza no pueden ir el fin de semana.
      pt: Diga que a equipe de mudança não pode ir no fim de semana.
      th: บอกว่าคนขนย้ายมาวันหยุดสุดสัปดาห์ไม่ได้
      id: Katakan jasa pindahan tidak bisa datang pada akhir pekan.
    accepted:
      - On the weekend, the movers can't come.
    distractors:
      - comes
  - text: Is it OK if I take that day off?
    cue:
      vi: Hỏi bạn nghỉ ngày hôm đó có được không.
      ja: その日に休んでも大丈夫か尋ねましょう。
      es: Pregunte si está bien que se tome ese día libre.
      pt: Pergunte se tudo bem tirar esse dia de folga.
      th: ถามว่าจะเป็นอะไรไหมถ้าคุณหยุดวันนั้น
      id: Tanyakan apakah tidak apa-apa jika Anda libur hari itu.
    accepted:
      - Is it OK if I take off that day?
      - Is it all right if I take that day off?
    distractors:
      - Does
  - text: I will give my new address to HR.
    new_paragraph: true
    cue:
      vi: Nói bạn sẽ báo địa chỉ mới cho phòng nhân sự.
      ja: 新しい住所は人事に知らせると伝えましょう。
      es: Diga que dará su nueva dirección a Recursos Humanos.
      pt: Diga que passará seu novo endereço ao RH.
      th: บอกว่าจะแจ้งที่อยู่ใหม่กับฝ่ายบุคคล
      id: Katakan Anda akan memberikan alamat baru kepada HRD.
    accepted:
      - I will give HR my new address.
    distractors:
      - direction
sign_off:
  text: Many thanks,
  cue: close-thanks
  accepted:
    - Thanks,
    - Thank you,
  distractors:
    - thank
