category: recap
title:
  en: Recap a new colleague's first day
  vi: Tóm tắt ngày đầu cho người mới
  ja: 新人の初日をまとめる
  es: Resumir el primer día de un colega
  pt: Resumir o primeiro dia de um colega
  th: สรุปวันแรกให้เพื่อนร่วมงานใหม่
  id: Merangkum hari pertama rekan baru
subject: Notes from your first day
greeting:
  text: Hi {colleague},
  cue: greet-colleague
  accepted:
    - Hello {colleague},
  distractors:
    - Friend
body:
  - text: I hope you enjoyed your first day at {company}.
    cue:
      vi: Nói bạn hy vọng họ thích ngày đầu tiên ở công ty.
      ja: 会社での初日を楽しめたならうれしいと伝えましょう。
      es: Diga que espera que haya disfrutado su primer día en la empresa.
      pt: Diga que espera que ele tenha gostado do primeiro dia na empresa.
      th: บอกว่าหวังว่าเขาจะสนุกกับวันแรกที่บริษัท
      id: Katakan Anda berharap ia menikmati hari pertamanya di perusahaan.
    accepted:
      - I hope you liked your first day at {company}.
    distractors:
      - enjoying
  - text: We set up your laptop and met the {team} team.
    cue:
      vi: Nhắc lại hai người đã cài máy tính cho họ và gặp nhóm đó.
      ja: ノートパソコンを設定し、そのチームに会ったと振り返りましょう。
      es: Diga que configuraron su laptop y conocieron a ese equipo.
      pt: Diga que vocês configuraram o notebook dele e conheceram essa equipe.
      th: ทวนว่าเราตั้งค่าแล็ปท็อปของเขาและได้พบทีมนั้น
      id: Katakan kalian menyiapkan laptopnya dan bertemu tim itu.
    accepted:
      - We set your laptop up and met the {team} team.
      - We met the {team} team and set up your laptop.
    distractors:
      - setted
  - text: You still need to get your ID card.
    cue:
      vi: Nói họ vẫn cần đi lấy thẻ nhân viên.
      ja: 社員証をまだ受け取る必要があると伝えましょう。
      es: Diga que todavía necesita obtener su credencial.
      pt: Diga que ele ainda precisa pegar o crachá.
      th: บอกว่าเขายังต้องไปรับบัตรพนักงาน
      id: Katakan ia masih perlu mengambil kartu identitasnya.
    accepted:
      - You still have to get your ID card.
    distractors:
      - yet
  - text: Let's meet at my desk tomorrow at {time}.
    new_paragraph: true
    cue:
      vi: Hẹn gặp ở bàn của bạn vào giờ đó ngày mai.
      ja: 明日その時刻に自分の席で会おうと誘いましょう。
      es: Proponga verse en su escritorio mañana a esa hora.
      pt: Proponha se encontrarem na sua mesa amanhã nesse horário.
      th: ชวนมาเจอกันที่โต๊ะของคุณพรุ่งนี้เวลานั้น
      id: Ajak bertemu di meja Anda besok pada jam itu.
    accepted:
      - Let's meet tomorrow at {time} at my desk.
      - Let's meet at my desk at {time} tomorrow.
      - Let's meet tomorrow at my desk at {time}.
      - Let's meet at {time} tomorrow at my desk.
      - Tomorrow at {time}, let's meet at my desk.
    distractors:
      - meeting
sign_off:
  text: Best wishes,
  cue: close-good-wishes
  accepted:
    - All the best,
  distractors:
    - wish
