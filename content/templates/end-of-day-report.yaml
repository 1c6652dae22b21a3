category: report
title:
  en: Write an end-of-day report
  vi: Viết báo cáo cuối ngày
  ja: 日報を書く
  es: Escribir un informe del día
  pt: Escrever o relatório do dia
  th: เขียนรายงานสิ้นวัน
  id: Menulis laporan harian
subject: Daily report, {date}
greeting:
  text: Hi {manager},
  cue: greet-manager
  accepted:
    - Hello {manager},
  distractors:
    - Mister
body:
  - text: I answered {number} customer emails today.
    cue:
      vi: Cho biết hôm nay bạn đã trả lời bao nhiêu email của khách.
      ja: 今日、顧客のメールに何通返信したか伝えましょう。
      es: Diga cuántos correos de clientes respondió hoy.
      pt: Diga a quantos e-mails de clientes respondeu hoje.
      th: บอกว่าวันนี้คุณตอบอีเมลลูกค้ากี่ฉบับ
      id: Sebutkan berapa email pelanggan yang Anda jawab hari ini.
    accepted:
      - Today I answered {number} customer emails.
    distractors:
      - email
  - text: I also helped {colleague} with {task}.
    cue:
      vi: Nói bạn cũng đã giúp đồng nghiệp làm phần việc đó.
      ja: 同僚のその仕事も手伝ったと伝えましょう。
      es: Diga que también ayudó a su colega con esa tarea.
      pt: Diga que também ajudou seu colega com essa tarefa.
      th: บอกว่าคุณยังช่วยเพื่อนร่วมงานทำงานนั้นด้วย
      id: Katakan Anda juga membantu rekan Anda dengan tugas itu.
    accepted:
      - I helped {colleague} with {task} too.
      - Also, I helped {colleague} with {task}.
    distractors:
      - to
  - text: I called {client}, but there was no answer.
    cue:
      vi: Nói bạn đã gọi cho khách nhưng không ai trả lời.
      ja: お客様に電話したが応答がなかったと伝えましょう。
      es: Diga que llamó al cliente, pero no hubo respuesta.
      pt: Diga que ligou para o cliente, mas não houve resposta.
      th: บอกว่าคุณโทรหาลูกค้าแล้ว แต่ไม่มีคนรับ
      id: Katakan Anda menelepon klien, tetapi tidak ada jawaban.
    accepted:
      - I called {client}, but nobody answered.
    distractors:
      - not
  - text: I will try again in the morning.
    cue:
      vi: Nói bạn sẽ thử lại vào buổi sáng.
      ja: 朝にもう一度かけてみると伝えましょう。
      es: Diga que lo intentará de nuevo por la mañana.
      pt: Diga que tentará de novo de manhã.
      th: บอกว่าจะลองอีกครั้งตอนเช้า
      id: Katakan Anda akan mencoba lagi di pagi hari.
    accepted:
      - In the morning, I will try again.
    distractors:
      - 'on'
sign_off:
  text: Thank you,
  cue: close-thank-you
  accepted:
    - Thanks,
    - Many thanks,
  distractors:
    - your
