category: recap
title:
  en: Recap a weekly team meeting
  vi: Tóm tắt cuộc họp nhóm hằng tuần
  ja: 週次会議をまとめる
  es: Resumir la reunión semanal
  pt: Resumir a reunião semanal
  th: สรุปประชุมทีมประจำสัปดาห์
  id: Merangkum rapat tim mingguan
subject: Team meeting notes, {date}
greeting:
  text: Hi team,
  cue: greet-team
  accepted:
    - Hello team,
  distractors:
    - staffs
body:
  - text: Here are the notes from today's meeting.
    cue:
      vi: Nói đây là ghi chép của cuộc họp hôm nay.
      ja: 今日の会議のメモですと伝えましょう。
      es: Diga que aquí están las notas de la reunión de hoy.
      pt: Diga que aqui estão as anotações da reunião de hoje.
      th: บอกว่านี่คือบันทึกจากการประชุมวันนี้
      id: Katakan ini catatan dari rapat hari ini.
    accepted:
      - These are the notes from today's meeting.
    distractors:
      - is
  - text: We talked about our goals for {month}.
    new_paragraph: true
    cue:
      vi: Nói cả nhóm đã nói về mục tiêu của tháng đó.
      ja: その月の目標について話したと伝えましょう。
      es: Diga que hablaron de sus metas para ese mes.
      pt: Diga que vocês falaram sobre as metas para esse mês.
      th: บอกว่าเราคุยกันเรื่องเป้าหมายของเดือนนั้น
      id: Katakan kita membicarakan sasaran untuk bulan itu.
    accepted:
      - We discussed our goals for {month}.
      - We talked about our {month} goals.
    distractors:
      - said
  - text: '{colleague} will update {task} by {deadline}.'
    cue:
      vi: Nói đồng nghiệp sẽ cập nhật phần việc đó trước hạn.
      ja: 同僚が期限までにその資料を更新すると伝えましょう。
      es: Diga que su colega actualizará ese trabajo para la fecha límite.
      pt: Diga que seu colega atualizará esse trabalho até o prazo.
      th: บอกว่าเพื่อนร่วมงานจะอัปเดตงานนั้นภายในกำหนด
      id: Katakan rekan Anda akan memperbarui tugas itu paling lambat pada tenggat.
    accepted:
      - By {deadline}, {colleague} will update {task}.
    distractors:
      - until
  - text: Our next meeting is on {new_date}.
    cue:
      vi: Cho biết cuộc họp tiếp theo vào ngày nào.
      ja: 次の会議の日を伝えましょう。
      es: Diga cuándo es la próxima reunión.
      pt: Diga quando é a próxima reunião.
      th: บอกว่าการประชุมครั้งถัดไปคือวันไหน
      id: Sebutkan kapan rapat kita berikutnya.
    accepted:
      - Our next meeting will be on {new_date}.
    distractors:
      - at
  - text: Tell me if I forgot anything.
    new_paragraph: true
    cue:
      vi: Dặn mọi người báo bạn nếu bạn quên điều gì.
      ja: 書き忘れがあれば教えるよう伝えましょう。
      es: Pida que le digan si olvidó algo.
      pt: Peça que digam se você esqueceu algo.
      th: ขอให้บอกหากคุณลืมอะไรไป
      id: Mintalah mereka memberi tahu jika Anda lupa sesuatu.
    accepted:
      - If I forgot anything, tell me.
      - Let me know if I forgot anything.
    distractors:
      - forgotten
sign_off:
  text: Many thanks,
  cue: close-thanks
  accepted:
    - Thanks,
    - Thank you,
  distractors:
    - thank
