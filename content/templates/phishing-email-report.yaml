category: report
title:
  en: Report a suspicious email
  vi: Báo email đáng ngờ
  ja: 不審なメールを報告する
  es: Informar un correo sospechoso
  pt: Comunicar um e-mail suspeito
  th: แจ้งอีเมลน่าสงสัย
  id: Melaporkan email mencurigakan
subject: Suspicious email
greeting:
  text: Hello {recipient},
  cue: greet-recipient
  accepted:
    - Hi {recipient},
  distractors:
    - Mister
body:
  - text: I received a suspicious email at {time} today.
    cue:
      vi: Báo bạn nhận được một email đáng ngờ vào giờ đó hôm nay.
      ja: 今日その時刻に不審なメールを受け取ったと伝えましょう。
      es: Diga que hoy recibió un correo sospechoso a esa hora.
      pt: Diga que recebeu um e-mail suspeito hoje nesse horário.
      th: แจ้งว่าคุณได้รับอีเมลน่าสงสัยวันนี้เวลานั้น
      id: Laporkan bahwa Anda menerima email mencurigakan pada jam itu hari ini.
    accepted:
      - Today at {time}, I received a suspicious email.
      - I received a suspicious email today at {time}.
      - At {time} today, I received a suspicious email.
    distractors:
      - suspect
  - text: The sender was pretending to be {manager}.
    cue:
      vi: Nói người gửi giả làm quản lý.
      ja: 送信者は上司になりすましていたと伝えましょう。
      es: Diga que el remitente se hacía pasar por su jefe.
      pt: Diga que o remetente fingia ser seu gestor.
      th: บอกว่าผู้ส่งแอบอ้างเป็นหัวหน้า
      id: Katakan pengirimnya berpura-pura menjadi atasan Anda.
    accepted:
      - The sender pretended to be {manager}.
    distractors:
      - pretend
  - text: The message asked me to transfer {amount} urgently.
    cue:
      vi: Nói thư yêu cầu bạn chuyển gấp số tiền đó.
      ja: その金額を至急振り込むよう求める内容だったと伝えましょう。
      es: Diga que el mensaje le pedía transferir ese monto con urgencia.
      pt: Diga que a mensagem pedia que você transferisse esse valor com urgência.
      th: บอกว่าข้อความขอให้คุณโอนเงินจำนวนนั้นโดยด่วน
      id: Katakan pesan itu meminta Anda segera mentransfer sejumlah itu.
    accepted:
      - The message asked me to urgently transfer {amount}.
    distractors:
      - urgent
  - text: I didn't reply or click on any links.
    cue:
      vi: Nói bạn không trả lời hay nhấp vào liên kết nào.
      ja: 返信もリンクのクリックもしなかったと伝えましょう。
      es: Diga que no respondió ni hizo clic en ningún enlace.
      pt: Diga que não respondeu nem clicou em nenhum link.
      th: บอกว่าคุณไม่ได้ตอบหรือคลิกลิงก์ใด ๆ
      id: Katakan Anda tidak membalas atau mengeklik tautan apa pun.
    accepted:
      - I didn't click on any links or reply.
    distractors:
      - replied
  - text: You may want to warn other employees.
    new_paragraph: true
    cue:
      vi: Gợi ý nhẹ rằng họ có thể nên cảnh báo các nhân viên khác.
      ja: ほかの社員に注意を促すとよいかもしれないと伝えましょう。
      es: Sugiera que quizá quiera advertir a otros empleados.
      pt: Sugira que talvez ele queira alertar outros funcionários.
      th: เสนออย่างสุภาพว่าอาจควรเตือนพนักงานคนอื่น
      id: Sarankan dengan halus bahwa ia mungkin perlu memperingatkan karyawan lain.
    accepted:
      - You might want to warn other employees.
    distractors:
      - warning
sign_off:
  text: Thank you,
  cue: close-thank-you
  accepted:
    - Thanks,
    - Many thanks,
  distractors:
    - your
