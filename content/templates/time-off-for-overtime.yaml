category: leave
title:
  en: Turn overtime into time off
  vi: Xin nghỉ bù giờ tăng ca
  ja: 残業分の代休を取る
  es: Cambiar horas extra por descanso
  pt: Trocar horas extras por folga
  th: ขอหยุดชดเชยงานล่วงเวลา
  id: Menukar lembur dengan libur
subject: Time off for overtime
greeting:
  text: Hi {manager},
  cue: greet-manager
  accepted:
    - Hello {manager},
  distractors:
    - Mister
body:
  - text: I worked last weekend to finish {project}.
    cue:
      vi: Nói cuối tuần trước bạn đã làm việc để hoàn thành dự án.
      ja: プロジェクトを終えるため先週末に働いたと伝えましょう。
      es: Diga que trabajó el fin de semana pasado para terminar el proyecto.
      pt: Diga que trabalhou no fim de semana passado para terminar o projeto.
      th: บอกว่าสุดสัปดาห์ที่แล้วคุณทำงานเพื่อให้โครงการเสร็จ
      id: Katakan Anda bekerja akhir pekan lalu untuk menyelesaikan proyek.
    accepted:
      - Last weekend, I worked to finish {project}.
      - I worked to finish {project} last weekend.
    distractors:
      - for
  - text: The extra hours are recorded on my timesheet.
    cue:
      vi: Nói số giờ làm thêm đã được ghi trên bảng chấm công.
      ja: 残業時間は勤務表に記録されていると伝えましょう。
      es: Diga que las horas extra están registradas en su hoja de horas.
      pt: Diga que as horas extras estão registradas na sua folha de ponto.
      th: บอกว่าชั่วโมงที่ทำเพิ่มบันทึกอยู่ในใบลงเวลาแล้ว
      id: Katakan jam tambahannya tercatat di lembar waktu kerja Anda.
    accepted:
      - The extra hours are on my timesheet.
    distractors:
      - is
  - text: I would prefer time off instead of overtime pay.
    cue:
      vi: Nói bạn muốn nghỉ bù thay vì nhận tiền tăng ca.
      ja: 残業代ではなく代休を希望すると伝えましょう。
      es: Diga que preferiría tiempo libre en vez del pago de horas extra.
      pt: Diga que preferiria folga em vez do pagamento de horas extras.
      th: บอกว่าอยากได้วันหยุดแทนค่าล่วงเวลา
      id: Katakan Anda lebih memilih libur daripada uang lembur.
    accepted:
      - Instead of overtime pay, I would prefer time off.
    distractors:
      - preferring
  - text: Would {date} be a good day to take it?
    cue:
      vi: Hỏi ngày đó có thích hợp để nghỉ bù không.
      ja: その日が代休を取るのによい日か尋ねましょう。
      es: Pregunte si esa fecha sería un buen día para tomarlo.
      pt: Pergunte se essa data seria um bom dia para tirá-la.
      th: ถามว่าวันนั้นเหมาะจะใช้วันหยุดนี้ไหม
      id: Tanyakan apakah tanggal itu hari yang tepat untuk mengambilnya.
    accepted:
      - Is {date} a good day to take it?
    distractors:
      - taking
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
