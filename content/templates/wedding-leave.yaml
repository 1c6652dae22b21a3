category: leave
title:
  en: Take time off for your wedding
  vi: Xin nghỉ cưới
  ja: 結婚休暇を取る
  es: Pedir días por su boda
  pt: Pedir folga para o casamento
  th: ขอลาแต่งงาน
  id: Mengajukan cuti menikah
subject: Time off for my wedding
greeting:
  text: Hi {manager},
  cue: greet-manager
  accepted:
    - Hello {manager},
  distractors:
    - Mister
body:
  - text: I am getting married on {date}!
    cue:
      vi: Báo bạn sẽ kết hôn vào ngày đó.
      ja: その日に結婚すると伝えましょう。
      es: Cuente que se casa en esa fecha.
      pt: Conte que vai se casar nessa data.
      th: บอกว่าคุณจะแต่งงานในวันนั้น
      id: Kabarkan bahwa Anda akan menikah pada tanggal itu.
    accepted:
      - On {date}, I am getting married!
    distractors:
      - marry
  - text: Could I have {duration} off for the wedding and honeymoon?
    cue:
      vi: Xin nghỉ khoảng thời gian đó cho đám cưới và tuần trăng mật.
      ja: 結婚式と新婚旅行のためにその期間休めるか尋ねましょう。
      es: Pregunte si podría tener ese tiempo libre para la boda y la luna de miel.
      pt: Pergunte se poderia ter esse tempo de folga para o casamento e a lua de mel.
      th: ถามว่าขอหยุดตามระยะนั้นเพื่องานแต่งและฮันนีมูนได้ไหม
      id: Tanyakan apakah Anda boleh libur selama itu untuk pernikahan dan bulan madu.
    accepted:
      - Could I have {duration} off for the honeymoon and wedding?
      - Can I take {duration} off for the wedding and honeymoon?
    distractors:
      - of
  - text: My leave would begin on {start_date}.
    cue:
      vi: Cho biết kỳ nghỉ của bạn sẽ bắt đầu ngày nào nếu được duyệt.
      ja: 認められた場合に休暇が始まる日を伝えましょう。
      es: Diga en qué fecha empezaría su licencia.
      pt: Diga em que data sua licença começaria.
      th: บอกว่าการลาจะเริ่มวันไหนหากได้รับอนุมัติ
      id: Sebutkan kapan cuti Anda akan dimulai jika disetujui.
    accepted:
      - My leave would start on {start_date}.
      - On {start_date}, my leave would begin.
    distractors:
      - beginning
  - text: I am asking early so we have time to plan.
    cue:
      vi: Nói bạn hỏi sớm để hai bên có thời gian lên kế hoạch.
      ja: 計画する時間が取れるよう早めにお願いしていると伝えましょう。
      es: Diga que lo pide con anticipación para que tengan tiempo de planear.
      pt: Diga que está pedindo cedo para terem tempo de planejar.
      th: บอกว่าขอแต่เนิ่น ๆ เพื่อให้มีเวลาวางแผนกัน
      id: Katakan Anda meminta lebih awal agar ada waktu untuk merencanakan.
    accepted:
      - I am asking early so that we have time to plan.
    distractors:
      - planning
sign_off:
  text: Kind regards,
  cue: close-warm
  accepted:
    - Warm regards,
    - Best regards,
  distractors:
    - Kindly
