category: leave
title:
  en: Cancel your leave
  vi: Hủy ngày nghỉ phép
  ja: 休暇を取り消す
  es: Cancelar sus vacaciones
  pt: Cancelar as férias
  th: ยกเลิกวันลา
  id: Membatalkan cuti
subject: Canceling my leave for {dates}
greeting:
  text: Hi {manager},
  cue: greet-manager
  accepted:
    - Hello {manager},
  distractors:
    - Mister
body:
  - text: I want to cancel my leave for {dates}.
    cue:
      vi: Nói bạn muốn hủy kỳ nghỉ vào những ngày đó.
      ja: その日程の休暇を取り消したいと伝えましょう。
      es: Diga que quiere cancelar su permiso para esas fechas.
      pt: Diga que quer cancelar sua folga nessas datas.
      th: บอกว่าต้องการยกเลิกวันลาช่วงนั้น
      id: Katakan Anda ingin membatalkan cuti pada tanggal-tanggal itu.
    accepted:
      - I would like to cancel my leave for {dates}.
    distractors:
      - canceling
  - text: My friends can't visit me after all.
    cue:
      vi: Nói rốt cuộc các bạn của bạn không thể đến thăm.
      ja: 結局、友人たちが訪ねて来られなくなったと伝えましょう。
      es: Diga que al final sus amigos no pueden visitarle.
      pt: Diga que, no fim das contas, seus amigos não podem visitar você.
      th: บอกว่าสุดท้ายแล้วเพื่อน ๆ มาเยี่ยมคุณไม่ได้
      id: Katakan ternyata teman-teman Anda tidak bisa berkunjung.
    accepted:
      - My friends can't come to visit me after all.
    distractors:
      - visits
  - text: I will come to work as usual.
    cue:
      vi: Nói bạn sẽ đi làm như thường lệ.
      ja: いつもどおり出勤すると伝えましょう。
      es: Diga que irá a trabajar como de costumbre.
      pt: Diga que irá trabalhar como de costume.
      th: บอกว่าจะมาทำงานตามปกติ
      id: Katakan Anda akan masuk kerja seperti biasa.
    accepted:
      - As usual, I will come to work.
    distractors:
      - usually
  - text: Can I save these days for later?
    cue:
      vi: Hỏi bạn có thể để dành những ngày này cho sau không.
      ja: この日数を後に取っておけるか尋ねましょう。
      es: Pregunte si puede guardar estos días para después.
      pt: Pergunte se pode guardar esses dias para depois.
      th: ถามว่าเก็บวันเหล่านี้ไว้ใช้ภายหลังได้ไหม
      id: Tanyakan apakah hari-hari ini bisa disimpan untuk nanti.
    accepted:
      - Could I keep these days for later?
    distractors:
      - saving
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
