category: recap
title:
  en: Recap a first client call
  vi: Tóm tắt cuộc gọi đầu với khách
  ja: 初回の商談をまとめる
  es: Resumir la primera llamada con un cliente
  pt: Resumir a primeira ligação com cliente
  th: สรุปการคุยครั้งแรกกับลูกค้า
  id: Merangkum panggilan pertama dengan klien
subject: Summary of our first call
greeting:
  text: Dear {client},
  cue: greet-client-formal
  accepted:
    - Hello {client},
  distractors:
    - Dears
body:
  - text: I enjoyed learning more about {client_company} today.
    cue:
      vi: Nói hôm nay bạn rất vui được hiểu thêm về công ty họ.
      ja: 今日は先方の会社について詳しく知れてよかったと伝えましょう。
      es: Diga que hoy disfrutó saber más sobre su empresa.
      pt: Diga que gostou de saber mais sobre a empresa dele hoje.
      th: บอกว่าวันนี้ยินดีที่ได้รู้จักบริษัทของเขามากขึ้น
      id: Katakan Anda senang mengetahui lebih banyak tentang perusahaannya hari ini.
    accepted:
      - Today I enjoyed learning more about {client_company}.
    distractors:
      - learn
  - text: You mentioned that your current process is too slow.
    cue:
      vi: Nhắc lại họ có nói quy trình hiện tại quá chậm.
      ja: 現在の業務手順が遅すぎるという話だったと確認しましょう。
      es: Diga que mencionó que su proceso actual es demasiado lento.
      pt: Diga que ele mencionou que o processo atual é lento demais.
      th: ทวนว่าเขากล่าวว่ากระบวนการปัจจุบันช้าเกินไป
      id: Katakan ia menyebut bahwa prosesnya saat ini terlalu lambat.
    accepted:
      - You said that your current process is too slow.
      - You mentioned your current process is too slow.
    distractors:
      - slowly
  - text: You need a solution in place by {month}.
    cue:
      vi: Nhắc lại họ cần có sẵn giải pháp chậm nhất vào tháng đó.
      ja: その月までに解決策を導入しておく必要があることを確認しましょう。
      es: Diga que necesita tener una solución lista para ese mes.
      pt: Diga que ele precisa de uma solução implantada até esse mês.
      th: ทวนว่าเขาต้องมีทางแก้พร้อมใช้ภายในเดือนนั้น
      id: Katakan ia perlu solusi yang sudah berjalan paling lambat bulan itu.
    accepted:
      - By {month}, you need a solution in place.
    distractors:
      - needs
  - text: As a next step, I will prepare two options.
    new_paragraph: true
    cue:
      vi: Nói bước tiếp theo là bạn sẽ chuẩn bị hai phương án.
      ja: 次のステップとして2つの案を用意すると伝えましょう。
      es: Diga que, como siguiente paso, preparará dos opciones.
      pt: Diga que, como próximo passo, preparará duas opções.
      th: บอกว่าขั้นต่อไป คุณจะเตรียมสองทางเลือก
      id: Katakan sebagai langkah berikutnya, Anda akan menyiapkan dua pilihan.
    accepted:
      - I will prepare two options as a next step.
    distractors:
      - option
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
