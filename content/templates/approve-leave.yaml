category: leave
title:
  en: Approve someone's leave
  vi: Duyệt đơn nghỉ phép
  ja: 休暇を承認する
  es: Aprobar un permiso
  pt: Aprovar uma folga
  th: อนุมัติวันลา
  id: Menyetujui cuti
subject: Your leave is approved
greeting:
  text: Hi {colleague},
  cue: greet-colleague
  accepted:
    - Hello {colleague},
  distractors:
    - Friend
body:
  - text: I am happy to approve your leave for {dates}.
    cue:
      vi: Nói bạn vui lòng duyệt cho họ nghỉ những ngày đó.
      ja: その日程の休暇を喜んで承認すると伝えましょう。
      es: Diga que con gusto aprueba su permiso para esas fechas.
      pt: Diga que tem prazer em aprovar a folga para essas datas.
      th: บอกว่ายินดีอนุมัติวันลาช่วงนั้น
      id: Katakan Anda dengan senang hati menyetujui cutinya pada tanggal-tanggal itu.
    accepted:
      - I am pleased to approve your leave for {dates}.
    distractors:
      - approval
  - text: You worked hard, and you need a break.
    cue:
      vi: Nói họ đã làm việc chăm chỉ và cần nghỉ ngơi.
      ja: よく働いたので休みが必要だと伝えましょう。
      es: Diga que trabajó duro y necesita un descanso.
      pt: Diga que ele trabalhou muito e precisa de uma pausa.
      th: บอกว่าเขาทำงานหนักและควรได้พัก
      id: Katakan ia sudah bekerja keras dan perlu istirahat.
    accepted:
      - You have worked hard, and you need a break.
    distractors:
      - hardly
  - text: Don't forget to set an automatic reply.
    cue:
      vi: Dặn đừng quên đặt thư trả lời tự động.
      ja: 自動返信の設定を忘れないよう伝えましょう。
      es: Pídale que no olvide activar una respuesta automática.
      pt: Peça que não se esqueça de ativar uma resposta automática.
      th: เตือนว่าอย่าลืมตั้งข้อความตอบกลับอัตโนมัติ
      id: Ingatkan agar tidak lupa mengatur balasan otomatis.
    accepted:
      - Remember to set an automatic reply.
    distractors:
      - setting
  - text: I hope you have a wonderful time!
    cue:
      vi: Chúc họ có khoảng thời gian tuyệt vời.
      ja: すてきな時間を過ごせるよう願っていると伝えましょう。
      es: Diga que espera que lo pase de maravilla.
      pt: Diga que espera que ele aproveite muito.
      th: บอกว่าหวังว่าเขาจะมีช่วงเวลาที่ยอดเยี่ยม
      id: Katakan Anda berharap ia menikmati waktu yang menyenangkan.
    accepted:
      - I hope you have a great time!
      - I wish you a wonderful time!
    distractors:
      - wish
sign_off:
  text: Best wishes,
  cue: close-good-wishes
  accepted:
    - All the best,
  distractors:
    - wish
