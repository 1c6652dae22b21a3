category: client
title:
  en: Reply after losing a bid
  vi: Hồi âm khi không trúng thầu
  ja: 失注の連絡に返信する
  es: Responder tras perder una licitación
  pt: Responder após perder uma concorrência
  th: ตอบกลับเมื่อไม่ได้รับเลือก
  id: Membalas setelah kalah tender
subject: Your decision on {project}
greeting:
  text: Dear {client},
  cue: greet-client-formal
  accepted:
    - Hello {client},
  distractors:
    - Dears
body:
  - text: Thank you for informing us of your decision.
    cue:
      vi: Cảm ơn họ đã thông báo quyết định cho bên bạn.
      ja: 決定を知らせてくれたお礼を言いましょう。
      es: Agradezca que les informara de su decisión.
      pt: Agradeça por informar vocês da decisão.
      th: ขอบคุณที่แจ้งผลการตัดสินใจให้เราทราบ
      id: Ucapkan terima kasih karena telah memberitahukan keputusannya.
    accepted:
      - Thank you for telling us about your decision.
    distractors:
      - inform
  - text: Although we are disappointed, we respect your choice.
    cue:
      vi: Nói dù thất vọng, bên bạn tôn trọng lựa chọn của họ.
      ja: 残念ではあるが選択を尊重すると伝えましょう。
      es: Diga que, aunque están decepcionados, respetan su elección.
      pt: Diga que, embora desapontados, vocês respeitam a escolha dele.
      th: บอกว่าแม้จะผิดหวัง เราก็เคารพการตัดสินใจเลือกของเขา
      id: Katakan meskipun kecewa, kalian menghormati pilihannya.
    accepted:
      - We respect your choice, although we are disappointed.
    distractors:
      - disappointing
      - Despite
  - text: Could you share what we could have done differently?
    cue:
      vi: Nhờ họ chia sẻ lẽ ra bên bạn có thể làm gì khác đi.
      ja: 何を変えていればよかったか教えてもらえるか尋ねましょう。
      es: Pregunte si podría compartir qué podrían haber hecho de otra forma.
      pt: Pergunte se ele poderia contar o que vocês poderiam ter feito diferente.
      th: ขอให้ช่วยบอกว่าเราน่าจะทำอะไรต่างออกไปได้บ้าง
      id: Mintalah ia berbagi apa yang semestinya bisa kalian lakukan secara berbeda.
    accepted:
      - Could you tell us what we could have done differently?
    distractors:
      - did
  - text: We hope you will keep us in mind for future projects.
    new_paragraph: true
    cue:
      vi: Nói bên bạn mong họ sẽ nhớ đến mình cho các dự án sau.
      ja: 今後の案件でも候補に入れてほしいと伝えましょう。
      es: Diga que esperan que los tenga en cuenta para futuros proyectos.
      pt: Diga que vocês esperam ser lembrados em projetos futuros.
      th: บอกว่าหวังว่าเขาจะนึกถึงเราสำหรับโครงการในอนาคต
      id: Katakan kalian berharap ia mengingat kalian untuk proyek mendatang.
    accepted:
      - We hope that you will keep us in mind for future projects.
    distractors:
      - our
sign_off:
  text: Kind regards,
  cue: close-warm
  accepted:
    - Warm regards,
    - Best regards,
  distractors:
    - Kindly
