category: recap
title:
  en: Correct your meeting notes
  vi: Đính chính biên bản họp
  ja: 議事メモを訂正する
  es: Corregir las notas de una reunión
  pt: Corrigir as anotações da reunião
  th: แก้ไขบันทึกการประชุม
  id: Meralat catatan rapat
subject: Correction to the meeting notes
greeting:
  text: Hello everyone,
  cue: greet-everyone
  accepted:
    - Hi everyone,
  distractors:
    - everyones
body:
  - text: There was a mistake in the notes I sent earlier.
    cue:
      vi: Báo có một lỗi trong bản ghi chép bạn gửi lúc trước.
      ja: 先ほど送ったメモに誤りがあったと伝えましょう。
      es: Diga que había un error en las notas que envió antes.
      pt: Diga que havia um erro nas anotações que enviou mais cedo.
      th: แจ้งว่ามีข้อผิดพลาดในบันทึกที่ส่งไปก่อนหน้านี้
      id: Sampaikan bahwa ada kesalahan dalam catatan yang Anda kirim tadi.
    accepted:
      - There was an error in the notes I sent earlier.
    distractors:
      - were
  - text: The deadline is {deadline}, not {date}.
    cue:
      vi: Nêu hạn chót đúng, rồi nói không phải ngày đã ghi.
      ja: 正しい期限を示し、記載した日付ではないと伝えましょう。
      es: Diga cuál es la fecha límite correcta, y no la fecha anotada.
      pt: Diga qual é o prazo correto, e não a data anotada.
      th: บอกกำหนดส่งที่ถูกต้อง และบอกว่าไม่ใช่วันที่ที่เขียนไว้
      id: Sebutkan tenggat yang benar, bukan tanggal yang tertulis.
    accepted:
      - The deadline is not {date} but {deadline}.
    distractors:
      - 'no'
  - text: Thanks to {colleague} for noticing it.
    cue:
      vi: Gửi lời cảm ơn đồng nghiệp đã phát hiện ra.
      ja: 気づいてくれた同僚への感謝を述べましょう。
      es: Dé las gracias a su colega por notarlo.
      pt: Agradeça ao seu colega por ter notado.
      th: กล่าวขอบคุณเพื่อนร่วมงานที่สังเกตเห็น
      id: Sampaikan terima kasih kepada rekan Anda yang menyadarinya.
    accepted:
      - Thanks to {colleague} for spotting it.
    distractors:
      - notice
  - text: Please change the date in your calendars.
    new_paragraph: true
    cue:
      vi: Đề nghị mọi người sửa ngày trong lịch của mình.
      ja: 各自のカレンダーの日付を変えるようお願いしましょう。
      es: Pida que cambien la fecha en sus calendarios.
      pt: Peça que mudem a data nos calendários.
      th: ขอให้ทุกคนเปลี่ยนวันที่ในปฏิทิน
      id: Mintalah mereka mengubah tanggal di kalender masing-masing.
    accepted:
      - Change the date in your calendars, please.
    distractors:
      - changing
sign_off:
  text: Thank you,
  cue: close-thank-you
  accepted:
    - Thanks,
    - Many thanks,
  distractors:
    - your
