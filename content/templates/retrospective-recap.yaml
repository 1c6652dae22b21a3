category: recap
title:
  en: Recap a retrospective
  vi: Tóm tắt buổi rút kinh nghiệm
  ja: 振り返り会をまとめる
  es: Resumir una retrospectiva
  pt: Resumir uma retrospectiva
  th: สรุปการถอดบทเรียน
  id: Merangkum rapat evaluasi
subject: Lessons from {project}
greeting:
  text: Hi team,
  cue: greet-team
  accepted:
    - Hello team,
  distractors:
    - staffs
body:
  - text: Thank you for speaking so openly about {project}.
    cue:
      vi: Cảm ơn mọi người đã nói rất cởi mở về dự án.
      ja: プロジェクトについてとても率直に話してくれたことに感謝しましょう。
      es: Agradezca que hablaran tan abiertamente del proyecto.
      pt: Agradeça por falarem tão abertamente sobre o projeto.
      th: ขอบคุณที่พูดถึงโครงการอย่างเปิดใจมาก
      id: Ucapkan terima kasih karena berbicara begitu terbuka tentang proyek.
    accepted:
      - Thanks for talking so openly about {project}.
    distractors:
      - open
  - text: Everyone felt that our communication had improved.
    new_paragraph: true
    cue:
      vi: Nói ai cũng thấy việc trao đổi trong nhóm đã tốt lên.
      ja: 意思疎通が改善したと全員が感じていたと伝えましょう。
      es: Diga que todos sintieron que la comunicación había mejorado.
      pt: Diga que todos sentiram que a comunicação tinha melhorado.
      th: บอกว่าทุกคนรู้สึกว่าการสื่อสารของเราดีขึ้น
      id: Katakan semua merasa komunikasi kita telah membaik.
    accepted:
      - Everyone felt our communication had improved.
    distractors:
      - improving
  - text: On the other hand, we should have started testing sooner.
    cue:
      vi: Nói mặt khác, lẽ ra nhóm nên bắt đầu kiểm thử sớm hơn.
      ja: 一方で、もっと早くテストを始めるべきだったと伝えましょう。
      es: Diga que, por otro lado, debieron haber empezado las pruebas antes.
      pt: Diga que, por outro lado, deveriam ter começado os testes mais cedo.
      th: บอกว่าในอีกด้านหนึ่ง เราควรเริ่มทดสอบเร็วกว่านี้
      id: Katakan di sisi lain, kita seharusnya mulai menguji lebih awal.
    accepted:
      - We should have started testing sooner, on the other hand.
      - On the other hand, we should have started testing earlier.
    distractors:
      - start
  - text: We also underestimated how long approvals would take.
    cue:
      vi: Nói nhóm cũng đã ước lượng thiếu thời gian phê duyệt.
      ja: 承認にかかる時間も甘く見積もっていたと伝えましょう。
      es: Diga que también subestimaron cuánto tardarían las aprobaciones.
      pt: Diga que também subestimaram quanto tempo as aprovações levariam.
      th: บอกว่าเรายังประเมินเวลาที่ใช้ในการอนุมัติต่ำไปด้วย
      id: Katakan kita juga meremehkan lamanya waktu persetujuan.
    accepted:
      - We also underestimated how much time approvals would take.
      - Also, we underestimated how long approvals would take.
    distractors:
      - taking
  - text: From now on, every plan will include {duration} of extra time.
    new_paragraph: true
    cue:
      vi: Nói từ nay mọi kế hoạch sẽ có thêm chừng đó thời gian dự phòng.
      ja: 今後はどの計画にもその期間の予備時間を含めると伝えましょう。
      es: Diga que, de ahora en adelante, cada plan incluirá ese tiempo extra.
      pt: Diga que, de agora em diante, todo plano incluirá esse tempo extra.
      th: บอกว่าจากนี้ไป ทุกแผนจะมีเวลาเผื่อตามระยะนั้น
      id: Katakan mulai sekarang, setiap rencana akan memuat waktu cadangan sekian.
    accepted:
      - Every plan will include {duration} of extra time from now on.
    distractors:
      - plans
sign_off:
  text: Many thanks,
  cue: close-thanks
  accepted:
    - Thanks,
    - Thank you,
  distractors:
    - thank
