category: leave
title:
  en: Return to work gradually
  vi: Đi làm lại từng bước
  ja: 段階的に職場復帰する
  es: Volver al trabajo poco a poco
  pt: Voltar ao trabalho aos poucos
  th: ค่อย ๆ กลับมาทำงาน
  id: Kembali bekerja secara bertahap
subject: Returning to work on {return_date}
greeting:
  text: Dear {manager},
  cue: greet-manager-formal
  accepted:
    - Hello {manager},
  distractors:
    - Dears
body:
  - text: My doctor has cleared me to return on {return_date}.
    cue:
      vi: Báo bác sĩ đã cho phép bạn đi làm lại vào ngày đó.
      ja: その日に復帰する許可が医師から出たと伝えましょう。
      es: Diga que su médico le ha autorizado volver en esa fecha.
      pt: Diga que seu médico liberou seu retorno nessa data.
      th: แจ้งว่าแพทย์อนุญาตให้กลับมาทำงานในวันนั้น
      id: Sampaikan bahwa dokter telah mengizinkan Anda kembali pada tanggal itu.
    accepted:
      - My doctor has said I can return on {return_date}.
    distractors:
      - returning
  - text: However, I have been advised to increase my hours gradually.
    cue:
      vi: Nói tuy vậy bạn được khuyên tăng dần giờ làm.
      ja: ただし勤務時間は徐々に増やすよう勧められていると伝えましょう。
      es: Diga que, sin embargo, le han aconsejado aumentar sus horas gradualmente.
      pt: Diga que, porém, foi aconselhado a aumentar suas horas gradualmente.
      th: บอกว่าอย่างไรก็ตาม คุณได้รับคำแนะนำให้ค่อย ๆ เพิ่มชั่วโมงทำงาน
      id: Katakan namun Anda disarankan menambah jam kerja secara bertahap.
    accepted:
      - However, I have been advised to gradually increase my hours.
      - I have been advised, however, to increase my hours gradually.
      - I have been advised to increase my hours gradually, however.
    distractors:
      - gradual
  - text: Would it be possible to work mornings for {duration}?
    new_paragraph: true
    cue:
      vi: Hỏi liệu có thể làm buổi sáng trong khoảng thời gian đó không.
      ja: その期間は午前勤務にすることが可能か尋ねましょう。
      es: Pregunte si sería posible trabajar por las mañanas durante ese tiempo.
      pt: Pergunte se seria possível trabalhar de manhã por esse período.
      th: ถามว่าเป็นไปได้ไหมที่จะทำงานช่วงเช้าในระยะนั้น
      id: Tanyakan apakah mungkin bekerja pagi saja selama jangka waktu itu.
    accepted:
      - Could I work mornings for {duration}?
    distractors:
      - possibly
  - text: We could then review how things are going.
    cue:
      vi: Đề xuất sau đó cùng xem lại tình hình ra sao.
      ja: その後で状況を一緒に見直すことを提案しましょう。
      es: Sugiera que luego podrían revisar cómo van las cosas.
      pt: Sugira que depois vocês poderiam avaliar como as coisas estão indo.
      th: เสนอว่าจากนั้นค่อยมาทบทวนกันว่าเป็นอย่างไร
      id: Usulkan agar setelah itu kalian meninjau perkembangannya.
    accepted:
      - Then we could review how things are going.
      - We could review how things are going then.
    distractors:
      - is
sign_off:
  text: Kind regards,
  cue: close-warm
  accepted:
    - Warm regards,
    - Best regards,
  distractors:
    - Kindly
