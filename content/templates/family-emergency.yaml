category: leave
title:
  en: Leave for a family emergency
  vi: Nghỉ vì việc gấp trong gia đình
  ja: 家族の緊急事態で休む
  es: Ausentarse por una emergencia familiar
  pt: Sair por emergência familiar
  th: ลาเพราะเหตุฉุกเฉินในครอบครัว
  id: Izin karena keadaan darurat keluarga
subject: Family emergency
greeting:
  text: Hi {manager},
  cue: greet-manager
  accepted:
    - Hello {manager},
  distractors:
    - Mister
body:
  - text: There is an emergency in my family.
    cue:
      vi: Báo gia đình bạn có việc khẩn cấp.
      ja: 家族に緊急事態が起きたと伝えましょう。
      es: Diga que hay una emergencia en su familia.
      pt: Diga que há uma emergência na sua família.
      th: แจ้งว่ามีเหตุฉุกเฉินในครอบครัว
      id: Sampaikan bahwa ada keadaan darurat di keluarga Anda.
    accepted:
      - I have a family emergency.
      - In my family, there is an emergency.
      - There is a family emergency.
    distractors:
      - urgent
      - a
  - text: I have to go to {city} right away.
    cue:
      vi: Nói bạn phải đến thành phố đó ngay.
      ja: すぐにその都市へ行かなければならないと伝えましょう。
      es: Diga que tiene que ir a esa ciudad de inmediato.
      pt: Diga que tem que ir a essa cidade imediatamente.
      th: บอกว่าต้องไปเมืองนั้นทันที
      id: Katakan Anda harus segera pergi ke kota itu.
    accepted:
      - I need to go to {city} immediately.
      - Right away, I have to go to {city}.
    distractors:
      - going
  - text: I don't know how long I will be away.
    cue:
      vi: Nói bạn không biết sẽ vắng mặt bao lâu.
      ja: どのくらい不在になるか分からないと伝えましょう。
      es: Diga que no sabe cuánto tiempo estará fuera.
      pt: Diga que não sabe quanto tempo ficará fora.
      th: บอกว่าไม่ทราบว่าจะไม่อยู่นานแค่ไหน
      id: Katakan Anda tidak tahu berapa lama akan pergi.
    accepted:
      - I'm not sure how long I will be away.
    distractors:
      - many
  - text: You can reach me at {phone}.
    cue:
      vi: Cho biết có thể liên lạc với bạn qua số nào.
      ja: 連絡がつく電話番号を伝えましょう。
      es: Diga en qué número puede localizarle.
      pt: Diga em que número pode falar com você.
      th: บอกว่าติดต่อคุณได้ที่เบอร์ใด
      id: Sebutkan di nomor berapa Anda bisa dihubungi.
    accepted:
      - You can call me at {phone}.
    distractors:
      - arrive
sign_off:
  text: Thank you,
  cue: close-thank-you
  accepted:
    - Thanks,
    - Many thanks,
  distractors:
    - your
