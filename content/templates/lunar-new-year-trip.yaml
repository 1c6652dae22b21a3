category: leave
title:
  en: Go home for Lunar New Year
  vi: Xin nghỉ về quê ăn Tết
  ja: 旧正月に帰省する
  es: Viajar por el Año Nuevo lunar
  pt: Viajar no Ano-Novo Lunar
  th: ขอลากลับบ้านช่วงตรุษจีน
  id: Mudik saat Tahun Baru Imlek
subject: Leave for Lunar New Year
greeting:
  text: Hi {manager},
  cue: greet-manager
  accepted:
    - Hello {manager},
  distractors:
    - Mister
body:
  - text: I hope to visit my hometown for Lunar New Year.
    cue:
      vi: Nói bạn mong được về quê dịp Tết Nguyên đán.
      ja: 旧正月に故郷へ帰りたいと伝えましょう。
      es: Diga que espera visitar su ciudad natal por el Año Nuevo lunar.
      pt: Diga que espera visitar sua cidade natal no Ano-Novo Lunar.
      th: บอกว่าหวังจะกลับบ้านเกิดช่วงตรุษจีน
      id: Katakan Anda berharap pulang kampung saat Tahun Baru Imlek.
    accepted:
      - For Lunar New Year, I hope to visit my hometown.
    distractors:
      - visiting
  - text: The trip is long, so I need leave for {dates}.
    cue:
      vi: Nói đường xa nên bạn cần nghỉ những ngày đó.
      ja: 長旅なのでその日程で休暇が必要だと伝えましょう。
      es: Diga que el viaje es largo, así que necesita permiso para esas fechas.
      pt: Diga que a viagem é longa, então precisa de folga nessas datas.
      th: บอกว่าเดินทางไกล จึงต้องลาในช่วงวันนั้น
      id: Katakan perjalanannya jauh, jadi Anda perlu cuti pada tanggal-tanggal itu.
    accepted:
      - It is a long trip, so I need leave for {dates}.
    distractors:
      - needs
  - text: Tickets sell out very quickly at that time of year.
    cue:
      vi: Nói vào thời điểm đó trong năm, vé bán hết rất nhanh.
      ja: その時期はチケットがすぐ売り切れると伝えましょう。
      es: Diga que los boletos se agotan muy rápido en esa época del año.
      pt: Diga que as passagens esgotam muito rápido nessa época do ano.
      th: บอกว่าช่วงนั้นของปีตั๋วหมดเร็วมาก
      id: Katakan tiket sangat cepat habis pada musim itu.
    accepted:
      - At that time of year, tickets sell out very quickly.
    distractors:
      - sells
  - text: Could you give me an answer by {deadline}?
    new_paragraph: true
    cue:
      vi: Nhờ quản lý trả lời bạn trước hạn đó.
      ja: 期限までに返事をもらえるか尋ねましょう。
      es: Pregunte si podría darle una respuesta para la fecha límite.
      pt: Pergunte se poderia dar uma resposta até o prazo.
      th: ถามว่าให้คำตอบภายในกำหนดได้ไหม
      id: Tanyakan apakah Anda bisa diberi jawaban paling lambat pada tenggat itu.
    accepted:
      - Can you give me an answer by {deadline}?
    distractors:
      - until
sign_off:
  text: Many thanks,
  cue: close-thanks
  accepted:
    - Thanks,
    - Thank you,
  distractors:
    - thank
