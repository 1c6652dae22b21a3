category: client
title:
  en: Respond to a service complaint
  vi: Phản hồi khiếu nại về dịch vụ
  ja: 対応への苦情に返答する
  es: Responder a una queja de servicio
  pt: Responder a uma reclamação de atendimento
  th: ตอบข้อร้องเรียนเรื่องบริการ
  id: Menanggapi keluhan layanan
subject: Your complaint of {date}
greeting:
  text: Dear {client},
  cue: greet-client-formal
  accepted:
    - Hello {client},
  distractors:
    - Dears
body:
  - text: Thank you for bringing this matter to our attention.
    cue:
      vi: Cảm ơn họ đã cho bên bạn biết về việc này.
      ja: この件を知らせてくれたことに感謝しましょう。
      es: Agradezca que les haya hecho notar este asunto.
      pt: Agradeça por trazer esse assunto à atenção de vocês.
      th: ขอบคุณที่แจ้งเรื่องนี้ให้เราทราบ
      id: Ucapkan terima kasih karena telah menyampaikan hal ini kepada kalian.
    accepted:
      - Thank you for drawing this matter to our attention.
    distractors:
      - bring
  - text: You should not have been kept waiting so long.
    cue:
      vi: Nói lẽ ra họ không phải chờ lâu đến thế.
      ja: あれほど長く待たせるべきではなかったと伝えましょう。
      es: Diga que no debieron haberle hecho esperar tanto.
      pt: Diga que ele não deveria ter ficado esperando tanto tempo.
      th: บอกว่าเขาไม่ควรถูกปล่อยให้รอนานขนาดนั้น
      id: Katakan ia tidak seharusnya dibiarkan menunggu begitu lama.
    accepted:
      - You should not have had to wait so long.
    distractors:
      - keep
  - text: I completely understand why you are frustrated.
    cue:
      vi: Nói bạn hoàn toàn hiểu vì sao họ bực bội.
      ja: 不満に思う理由はよく分かると伝えましょう。
      es: Diga que entiende perfectamente por qué está frustrado.
      pt: Diga que entende perfeitamente por que ele está frustrado.
      th: บอกว่าเข้าใจอย่างยิ่งว่าทำไมเขาจึงไม่พอใจ
      id: Katakan Anda sepenuhnya paham mengapa ia kesal.
    accepted:
      - I understand completely why you are frustrated.
    distractors:
      - frustrating
  - text: I am personally looking into what went wrong.
    new_paragraph: true
    cue:
      vi: Nói bạn đang đích thân tìm hiểu sai sót ở đâu.
      ja: 何が問題だったのか自ら調べていると伝えましょう。
      es: Diga que está investigando personalmente qué salió mal.
      pt: Diga que está apurando pessoalmente o que deu errado.
      th: บอกว่าคุณกำลังตรวจสอบด้วยตนเองว่าเกิดอะไรผิดพลาด
      id: Katakan Anda sendiri sedang menyelidiki apa yang salah.
    accepted:
      - I am looking into what went wrong personally.
      - I personally am looking into what went wrong.
    distractors:
      - personal
  - text: You will receive a full explanation by {deadline}.
    cue:
      vi: Nói họ sẽ nhận được giải trình đầy đủ trước hạn đó.
      ja: 期限までに詳しい説明が届くと伝えましょう。
      es: Diga que recibirá una explicación completa para la fecha límite.
      pt: Diga que ele receberá uma explicação completa até o prazo.
      th: บอกว่าเขาจะได้รับคำชี้แจงครบถ้วนภายในกำหนด
      id: Katakan ia akan menerima penjelasan lengkap paling lambat pada tenggat itu.
    accepted:
      - By {deadline}, you will receive a full explanation.
    distractors:
      - explain
sign_off:
  text: Sincerely,
  cue: close-formal
  accepted:
    - Yours sincerely,
    - Sincerely yours,
  distractors:
    - Sincere
