category: leave
title:
  en: Carry leave into next year
  vi: Xin chuyển phép sang năm sau
  ja: 休暇を翌年に繰り越す
  es: Pasar días al próximo año
  pt: Transferir férias para o ano seguinte
  th: ขอยกวันลาไปปีหน้า
  id: Mengalihkan cuti ke tahun depan
subject: Carrying over unused leave
greeting:
  text: Hi {manager},
  cue: greet-manager
  accepted:
    - Hello {manager},
  distractors:
    - Mister
body:
  - text: I still have {duration} of unused leave.
    cue:
      vi: Cho biết bạn vẫn còn bao nhiêu phép chưa dùng.
      ja: 未消化の休暇がまだどれだけあるか伝えましょう。
      es: Diga cuánto tiempo de vacaciones tiene todavía sin usar.
      pt: Diga quanto tempo de férias ainda tem sem usar.
      th: บอกว่ายังมีวันลาที่ไม่ได้ใช้เท่าไร
      id: Sebutkan berapa cuti Anda yang masih belum terpakai.
    accepted:
      - I have {duration} of unused leave still.
    distractors:
      - yet
  - text: I couldn't take it because of {project}.
    cue:
      vi: Nói bạn không nghỉ được vì dự án đó.
      ja: そのプロジェクトのために取れなかったと伝えましょう。
      es: Diga que no pudo tomarlo debido al proyecto.
      pt: Diga que não pôde tirá-lo por causa do projeto.
      th: บอกว่าใช้วันลาไม่ได้เพราะโครงการนั้น
      id: Katakan Anda tidak bisa mengambilnya karena proyek itu.
    accepted:
      - Because of {project}, I couldn't take it.
    distractors:
      - took
  - text: Am I allowed to carry it over to next year?
    new_paragraph: true
    cue:
      vi: Hỏi bạn có được phép chuyển số phép đó sang năm sau không.
      ja: 来年に繰り越すことが認められるか尋ねましょう。
      es: Pregunte si se le permite pasarlo al próximo año.
      pt: Pergunte se é permitido transferi-lo para o ano que vem.
      th: ถามว่าได้รับอนุญาตให้ยกไปปีหน้าไหม
      id: Tanyakan apakah Anda diizinkan mengalihkannya ke tahun depan.
    accepted:
      - Can I carry it over to next year?
    distractors:
      - allow
  - text: I would use it before the end of {month}.
    cue:
      vi: Nói khi đó bạn sẽ dùng trước cuối tháng ấy.
      ja: その場合はその月の末までに使うと伝えましょう。
      es: Diga que lo usaría antes de que termine ese mes.
      pt: Diga que o usaria antes do fim desse mês.
      th: บอกว่าหากได้ จะใช้ก่อนสิ้นเดือนนั้น
      id: Katakan Anda akan memakainya sebelum akhir bulan itu.
    accepted:
      - Before the end of {month}, I would use it.
    distractors:
      - using
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
