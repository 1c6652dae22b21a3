category: report
title:
  en: Evaluate a supplier
  vi: Đánh giá nhà cung cấp
  ja: 仕入先の評価を報告する
  es: Evaluar a un proveedor
  pt: Avaliar um fornecedor
  th: ประเมินซัพพลายเออร์
  id: Mengevaluasi pemasok
subject: Annual review of {supplier}
greeting:
  text: Dear {manager},
  cue: greet-manager-formal
  accepted:
    - Hello {manager},
  distractors:
    - Dears
body:
  - text: I have completed the annual evaluation of {supplier}.
    cue:
      vi: Báo bạn đã hoàn tất đánh giá hằng năm về nhà cung cấp.
      ja: 仕入先の年次評価を終えたと伝えましょう。
      es: Diga que ha completado la evaluación anual del proveedor.
      pt: Diga que concluiu a avaliação anual do fornecedor.
      th: รายงานว่าคุณประเมินซัพพลายเออร์ประจำปีเสร็จแล้ว
      id: Laporkan bahwa Anda telah menyelesaikan evaluasi tahunan pemasok.
    accepted:
      - I have finished the annual evaluation of {supplier}.
    distractors:
      - evaluate
  - text: In terms of quality, they remain our strongest partner.
    cue:
      vi: Nói xét về chất lượng, họ vẫn là đối tác mạnh nhất.
      ja: 品質の面では依然として最も優れた取引先だと伝えましょう。
      es: Diga que, en términos de calidad, siguen siendo su socio más fuerte.
      pt: Diga que, em termos de qualidade, eles continuam sendo o parceiro mais forte.
      th: บอกว่าในแง่คุณภาพ พวกเขายังเป็นคู่ค้าที่ดีที่สุดของเรา
      id: Katakan dari segi mutu, mereka tetap mitra terkuat kita.
    accepted:
      - They remain our strongest partner in terms of quality.
    distractors:
      - term
  - text: Their communication, by contrast, leaves much to be desired.
    cue:
      vi: Nói ngược lại, việc trao đổi thông tin của họ còn nhiều thiếu sót.
      ja: 対照的に、連絡の面は大いに改善の余地があると伝えましょう。
      es: Diga que su comunicación, en cambio, deja mucho que desear.
      pt: Diga que a comunicação deles, em contraste, deixa muito a desejar.
      th: บอกว่าในทางกลับกัน การสื่อสารของพวกเขายังต้องปรับปรุงอีกมาก
      id: Katakan sebaliknya, komunikasi mereka masih jauh dari harapan.
    accepted:
      - By contrast, their communication leaves much to be desired.
      - Their communication leaves much to be desired, by contrast.
    distractors:
      - desiring
  - text: It often takes them {duration} to answer a simple question.
    cue:
      vi: Cho biết họ thường mất bao lâu để trả lời một câu hỏi đơn giản.
      ja: 簡単な質問に答えるのによくどのくらいかかるか伝えましょう。
      es: Diga cuánto suelen tardar en responder una pregunta sencilla.
      pt: Diga quanto eles costumam levar para responder a uma pergunta simples.
      th: บอกว่าพวกเขามักใช้เวลานานเท่าไรกว่าจะตอบคำถามง่าย ๆ
      id: Sebutkan berapa lama mereka sering perlu untuk menjawab pertanyaan sederhana.
    accepted:
      - It often takes them {duration} to reply to a simple question.
      - Often it takes them {duration} to answer a simple question.
    distractors:
      - take
  - text: I suggest renewing on condition that response times improve.
    new_paragraph: true
    cue:
      vi: Đề xuất gia hạn với điều kiện thời gian phản hồi được cải thiện.
      ja: 応答時間の改善を条件に更新することを提案しましょう。
      es: Sugiera renovar con la condición de que mejoren los tiempos de respuesta.
      pt: Sugira renovar com a condição de que os tempos de resposta melhorem.
      th: เสนอให้ต่อสัญญาโดยมีเงื่อนไขว่าเวลาตอบกลับต้องดีขึ้น
      id: Sarankan memperpanjang dengan syarat waktu tanggapnya membaik.
    accepted:
      - I suggest renewing, provided that response times improve.
    distractors:
      - renew
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
