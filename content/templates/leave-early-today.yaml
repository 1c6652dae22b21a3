category: leave
title:
  en: Go home early when unwell
  vi: Xin về sớm vì mệt
  ja: 体調不良で早退する
  es: Irse temprano por malestar
  pt: Sair mais cedo por mal-estar
  th: ขอกลับก่อนเพราะไม่สบาย
  id: Pulang awal karena tidak enak badan
subject: Leaving early today
greeting:
  text: Hi {manager},
  cue: greet-manager
  accepted:
    - Hello {manager},
  distractors:
    - Mister
body:
  - text: I have a bad headache, and it's getting worse.
    cue:
      vi: Nói bạn đau đầu nhiều và càng lúc càng nặng.
      ja: 頭痛がひどく、悪化していると伝えましょう。
      es: Diga que tiene un fuerte dolor de cabeza y que está empeorando.
      pt: Diga que está com uma forte dor de cabeça e que está piorando.
      th: บอกว่าปวดหัวมากและอาการแย่ลงเรื่อย ๆ
      id: Katakan Anda sakit kepala berat dan makin parah.
    accepted:
      - I have a terrible headache, and it's getting worse.
    distractors:
      - worst
  - text: It is hard to look at my screen.
    cue:
      vi: Nói bạn thấy khó nhìn vào màn hình.
      ja: 画面を見るのがつらいと伝えましょう。
      es: Diga que es difícil mirar su pantalla.
      pt: Diga que é difícil olhar para a tela.
      th: บอกว่ามองหน้าจอได้ลำบาก
      id: Katakan sulit untuk menatap layar Anda.
    accepted:
      - It is difficult to look at my screen.
    distractors:
      - hardly
  - text: Could I go home at {time}?
    cue:
      vi: Hỏi bạn có thể về nhà vào giờ đó không.
      ja: その時刻に帰宅してよいか尋ねましょう。
      es: Pregunte si podría irse a casa a esa hora.
      pt: Pergunte se poderia ir para casa nesse horário.
      th: ถามว่าขอกลับบ้านเวลานั้นได้ไหม
      id: Tanyakan apakah Anda boleh pulang pada jam itu.
    accepted:
      - Can I go home at {time}?
    distractors:
      - to
  - text: I will finish {task} tomorrow morning.
    cue:
      vi: Nói sáng mai bạn sẽ làm xong phần việc đó.
      ja: その仕事は明日の朝に仕上げると伝えましょう。
      es: Diga que terminará la tarea mañana por la mañana.
      pt: Diga que terminará a tarefa amanhã de manhã.
      th: บอกว่าจะทำงานนั้นให้เสร็จพรุ่งนี้เช้า
      id: Katakan Anda akan menyelesaikan tugas itu besok pagi.
    accepted:
      - Tomorrow morning, I will finish {task}.
    distractors:
      - finishing
sign_off:
  text: Thank you,
  cue: close-thank-you
  accepted:
    - Thanks,
    - Many thanks,
  distractors:
    - your
