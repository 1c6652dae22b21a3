category: leave
title:
  en: Write an out-of-office reply
  vi: Viết thư trả lời tự động
  ja: 不在時の自動返信を書く
  es: Escribir una respuesta de ausencia
  pt: Escrever um aviso de ausência
  th: เขียนข้อความตอบกลับอัตโนมัติ
  id: Menulis balasan otomatis saat cuti
subject: Out of office until {return_date}
greeting:
  text: Hello there,
  cue: greet-any-reader
  accepted:
    - Hello,
    - Hi there,
  distractors:
    - their
body:
  - text: Thank you for your message.
    cue:
      vi: Cảm ơn họ đã gửi tin nhắn.
      ja: メッセージへのお礼を言いましょう。
      es: Agradezca el mensaje.
      pt: Agradeça pela mensagem.
      th: ขอบคุณสำหรับข้อความ
      id: Ucapkan terima kasih atas pesannya.
    accepted:
      - Thanks for your message.
    distractors:
      - you're
  - text: I am out of the office until {return_date}.
    cue:
      vi: Nói bạn vắng mặt ở văn phòng cho đến ngày trở lại.
      ja: 復帰日まで不在にしていると伝えましょう。
      es: Diga que está fuera de la oficina hasta su fecha de regreso.
      pt: Diga que está fora do escritório até a data de retorno.
      th: บอกว่าไม่อยู่ที่สำนักงานจนถึงวันที่กลับมา
      id: Katakan Anda tidak di kantor sampai tanggal masuk kembali.
    accepted:
      - Until {return_date}, I am out of the office.
      - I am out of office until {return_date}.
    distractors:
      - by
  - text: For urgent questions, call {colleague} at {phone}.
    cue:
      vi: Dặn nếu có câu hỏi gấp thì gọi đồng nghiệp theo số đó.
      ja: 急ぎの質問は同僚のその番号へ電話するよう案内しましょう。
      es: Indique que, para preguntas urgentes, llamen a su colega a ese número.
      pt: Oriente que, para dúvidas urgentes, liguem para seu colega nesse número.
      th: แนะนำว่าหากมีคำถามด่วน ให้โทรหาเพื่อนร่วมงานที่เบอร์นั้น
      id: Untuk pertanyaan mendesak, arahkan agar menelepon rekan Anda di nomor itu.
    accepted:
      - Call {colleague} at {phone} for urgent questions.
    distractors:
      - urgently
  - text: I will reply when I get back.
    cue:
      vi: Nói bạn sẽ trả lời khi quay lại.
      ja: 戻ったら返信すると伝えましょう。
      es: Diga que responderá cuando regrese.
      pt: Diga que responderá quando voltar.
      th: บอกว่าจะตอบเมื่อกลับมา
      id: Katakan Anda akan membalas saat kembali.
    accepted:
      - When I get back, I will reply.
    distractors:
      - got
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
