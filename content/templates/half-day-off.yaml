category: leave
title:
  en: Ask for a half day
  vi: Xin nghỉ nửa ngày
  ja: 半休を願い出る
  es: Pedir medio día libre
  pt: Pedir meio período de folga
  th: ขอลาครึ่งวัน
  id: Meminta cuti setengah hari
subject: Morning off on {date}
greeting:
  text: Hi {manager},
  cue: greet-manager
  accepted:
    - Hello {manager},
  distractors:
    - Mister
body:
  - text: May I take the morning off on {date}?
    cue:
      vi: Xin phép nghỉ buổi sáng vào ngày đó.
      ja: その日の午前中に休んでよいか尋ねましょう。
      es: Pida permiso para tomarse la mañana libre en esa fecha.
      pt: Peça permissão para tirar a manhã de folga nessa data.
      th: ขออนุญาตหยุดช่วงเช้าในวันที่นั้น
      id: Mintalah izin libur pagi pada tanggal itu.
    accepted:
      - Could I take the morning off on {date}?
      - On {date}, may I take the morning off?
    distractors:
      - of
  - text: I have to sign some papers at the bank.
    cue:
      vi: Nói bạn phải ký một số giấy tờ ở ngân hàng.
      ja: 銀行で書類に署名しなければならないと伝えましょう。
      es: Diga que tiene que firmar unos papeles en el banco.
      pt: Diga que tem que assinar alguns papéis no banco.
      th: บอกว่าต้องไปเซ็นเอกสารที่ธนาคาร
      id: Katakan Anda harus menandatangani beberapa berkas di bank.
    accepted:
      - I need to sign some documents at the bank.
    distractors:
      - signature
  - text: The bank is only open during office hours.
    cue:
      vi: Giải thích ngân hàng chỉ mở cửa trong giờ hành chính.
      ja: 銀行は勤務時間中しか開いていないと説明しましょう。
      es: Explique que el banco solo está abierto en horario de oficina.
      pt: Explique que o banco só fica aberto no horário comercial.
      th: อธิบายว่าธนาคารเปิดเฉพาะเวลาทำงาน
      id: Jelaskan bahwa bank hanya buka selama jam kantor.
    accepted:
      - The bank is open only during office hours.
      - The bank is open during office hours only.
    distractors:
      - while
  - text: I will be at my desk by {time}.
    cue:
      vi: Nói bạn sẽ có mặt ở bàn làm việc chậm nhất vào giờ đó.
      ja: その時刻までには席に着くと伝えましょう。
      es: Diga que estará en su escritorio a más tardar a esa hora.
      pt: Diga que estará na sua mesa até esse horário.
      th: บอกว่าจะถึงโต๊ะทำงานภายในเวลานั้น
      id: Katakan Anda akan ada di meja paling lambat pada jam itu.
    accepted:
      - By {time}, I will be at my desk.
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
