category: recap
title:
  en: Recap a call that was cut off
  vi: Tóm tắt cuộc gọi bị ngắt
  ja: 途中で切れた通話をまとめる
  es: Resumir una llamada que se cortó
  pt: Resumir uma chamada que caiu
  th: สรุปสายที่หลุดกลางคัน
  id: Merangkum panggilan yang terputus
subject: The rest of our call
greeting:
  text: Hello {recipient},
  cue: greet-recipient
  accepted:
    - Hi {recipient},
  distractors:
    - Mister
body:
  - text: I'm sorry our video call ended so suddenly.
    cue:
      vi: Xin lỗi vì cuộc gọi video kết thúc quá đột ngột.
      ja: ビデオ通話があまりに急に終わったことを謝りましょう。
      es: Diga que lamenta que la videollamada terminara tan de repente.
      pt: Diga que sente muito que a videochamada tenha terminado tão de repente.
      th: ขอโทษที่วิดีโอคอลจบลงกะทันหันมาก
      id: Mintalah maaf karena panggilan video berakhir begitu tiba-tiba.
    accepted:
      - I'm sorry that our video call ended so suddenly.
    distractors:
      - sudden
  - text: My internet connection stopped working.
    cue:
      vi: Giải thích kết nối internet của bạn đã ngừng hoạt động.
      ja: インターネット接続が使えなくなったと説明しましょう。
      es: Explique que su conexión a internet dejó de funcionar.
      pt: Explique que sua conexão de internet parou de funcionar.
      th: อธิบายว่าอินเทอร์เน็ตของคุณหยุดทำงาน
      id: Jelaskan bahwa koneksi internet Anda berhenti berfungsi.
    accepted:
      - My internet connection went down.
    distractors:
      - work
  - text: Before that, we chose {date} for the workshop.
    cue:
      vi: Nói trước đó hai bên đã chọn ngày đó cho buổi hội thảo.
      ja: その前にワークショップの日をその日に決めたと伝えましょう。
      es: Diga que, antes de eso, eligieron esa fecha para el taller.
      pt: Diga que, antes disso, vocês escolheram essa data para a oficina.
      th: บอกว่าก่อนหน้านั้นเราเลือกวันนั้นสำหรับเวิร์กช็อป
      id: Katakan sebelum itu, kalian memilih tanggal itu untuk lokakarya.
    accepted:
      - We chose {date} for the workshop before that.
    distractors:
      - choosed
  - text: We didn't have time to talk about the cost.
    cue:
      vi: Nói hai bên chưa kịp nói về chi phí.
      ja: 費用について話す時間はなかったと伝えましょう。
      es: Diga que no tuvieron tiempo de hablar del costo.
      pt: Diga que vocês não tiveram tempo de falar sobre o custo.
      th: บอกว่าเราไม่มีเวลาได้คุยเรื่องค่าใช้จ่าย
      id: Katakan kalian tidak sempat membicarakan biayanya.
    accepted:
      - We had no time to discuss the cost.
    distractors:
      - had
  - text: Can we finish by phone at {time}?
    new_paragraph: true
    cue:
      vi: Hỏi hai bên có thể nói nốt qua điện thoại vào giờ đó không.
      ja: その時刻に電話で残りを済ませられるか尋ねましょう。
      es: Pregunte si pueden terminar por teléfono a esa hora.
      pt: Pergunte se podem terminar por telefone nesse horário.
      th: ถามว่าคุยให้จบทางโทรศัพท์ในเวลานั้นได้ไหม
      id: Tanyakan apakah kalian bisa menuntaskannya lewat telepon pada jam itu.
    accepted:
      - Can we finish at {time} by phone?
    distractors:
      - in
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
