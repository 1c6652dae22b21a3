category: leave
title:
  en: Request unpaid leave
  vi: Xin nghỉ không lương
  ja: 無給休暇を申請する
  es: Solicitar licencia sin sueldo
  pt: Pedir licença não remunerada
  th: ขอลาโดยไม่รับค่าจ้าง
  id: Mengajukan cuti tanpa gaji
subject: Request for unpaid leave
greeting:
  text: Dear {manager},
  cue: greet-manager-formal
  accepted:
    - Hello {manager},
  distractors:
    - Dears
body:
  - text: I have already used all my paid leave.
    cue:
      vi: Nói bạn đã dùng hết ngày phép có lương.
      ja: 有給休暇はすでに使い切ったと伝えましょう。
      es: Diga que ya ha usado todos sus días pagados.
      pt: Diga que já usou todas as suas folgas remuneradas.
      th: บอกว่าคุณใช้วันลาที่ได้รับค่าจ้างหมดแล้ว
      id: Katakan Anda sudah memakai semua cuti berbayar.
    accepted:
      - I have used all my paid leave already.
      - I already have used all my paid leave.
    distractors:
      - payed
  - text: However, I need time to settle some legal matters.
    cue:
      vi: Nói tuy nhiên bạn cần thời gian giải quyết vài việc pháp lý.
      ja: しかし法的な用件を片付ける時間が必要だと伝えましょう。
      es: Diga que, sin embargo, necesita tiempo para resolver unos asuntos legales.
      pt: Diga que, porém, precisa de tempo para resolver questões legais.
      th: บอกว่าอย่างไรก็ตาม คุณต้องใช้เวลาจัดการเรื่องทางกฎหมาย
      id: Katakan namun Anda perlu waktu untuk menyelesaikan beberapa urusan hukum.
    accepted:
      - I need time, however, to settle some legal matters.
      - I need time to settle some legal matters, however.
    distractors:
      - settling
  - text: Would you consider granting me unpaid leave for {dates}?
    new_paragraph: true
    cue:
      vi: Hỏi quản lý có cân nhắc cho bạn nghỉ không lương những ngày đó không.
      ja: その日程での無給休暇の許可を検討してもらえるか尋ねましょう。
      es: Pregunte si consideraría concederle licencia sin sueldo para esas fechas.
      pt: Pergunte se consideraria conceder licença não remunerada para essas datas.
      th: ถามว่าจะพิจารณาอนุญาตให้ลาโดยไม่รับค่าจ้างในช่วงนั้นได้ไหม
      id: Tanyakan apakah atasan mau mempertimbangkan memberi cuti tanpa gaji pada tanggal-tanggal itu.
    accepted:
      - Would you consider giving me unpaid leave for {dates}?
    distractors:
      - grant
  - text: I understand that my salary will be reduced accordingly.
    cue:
      vi: Nói bạn hiểu lương sẽ bị giảm tương ứng.
      ja: その分給与が減ることは承知していると伝えましょう。
      es: Diga que entiende que su sueldo se reducirá en consecuencia.
      pt: Diga que entende que seu salário será reduzido proporcionalmente.
      th: บอกว่าเข้าใจว่าเงินเดือนจะถูกหักตามนั้น
      id: Katakan Anda paham gaji akan dikurangi sesuai dengan itu.
    accepted:
      - I understand my salary will be reduced accordingly.
    distractors:
      - reduce
sign_off:
  text: Sincerely,
  cue: close-formal
  accepted:
    - Yours sincerely,
    - Sincerely yours,
  distractors:
    - Sincere
