category: client
title:
  en: Offer a payment plan
  vi: Đề nghị trả góp
  ja: 分割払いを提案する
  es: Ofrecer un plan de pagos
  pt: Oferecer parcelamento
  th: เสนอแผนผ่อนชำระ
  id: Menawarkan cicilan
subject: Payment plan for {client_company}
greeting:
  text: Dear {client},
  cue: greet-client-formal
  accepted:
    - Hello {client},
  distractors:
    - Dears
body:
  - text: I appreciate your honesty about your cash flow.
    cue:
      vi: Nói bạn trân trọng sự thẳng thắn của họ về dòng tiền.
      ja: 資金繰りについて率直に話してくれたことに感謝しましょう。
      es: Diga que aprecia su honestidad sobre su flujo de caja.
      pt: Diga que agradece a honestidade dele sobre o fluxo de caixa.
      th: บอกว่าซาบซึ้งที่เขาพูดตรง ๆ เรื่องกระแสเงินสด
      id: Katakan Anda menghargai kejujurannya tentang arus kasnya.
    accepted:
      - Thank you for your honesty about your cash flow.
    distractors:
      - honest
  - text: We are prepared to spread the balance over {duration}.
    cue:
      vi: Nói bên bạn sẵn sàng chia số dư nợ ra trong khoảng thời gian đó.
      ja: 残額をその期間に分けて払う形にする用意があると伝えましょう。
      es: Diga que están dispuestos a repartir el saldo a lo largo de ese tiempo.
      pt: Diga que vocês estão dispostos a dividir o saldo ao longo desse período.
      th: บอกว่าเราพร้อมแบ่งยอดค้างให้จ่ายตลอดระยะนั้น
      id: Katakan kalian bersedia membagi sisa tagihan selama jangka waktu itu.
    accepted:
      - We are willing to spread the balance over {duration}.
    distractors:
      - spreading
  - text: The first installment of {amount} would be due on {date}.
    cue:
      vi: Cho biết số tiền đợt đầu và ngày sẽ đến hạn.
      ja: 初回の分割金の額と、その期日になる日を伝えましょう。
      es: Diga el monto de la primera cuota y cuándo vencería.
      pt: Diga o valor da primeira parcela e quando ela venceria.
      th: บอกจำนวนเงินงวดแรกและวันที่จะครบกำหนด
      id: Sebutkan jumlah cicilan pertama dan kapan akan jatuh tempo.
    accepted:
      - On {date}, the first installment of {amount} would be due.
      - The first {amount} installment would be due on {date}.
    distractors:
      - installation
  - text: No interest will be added, provided you pay on time.
    cue:
      vi: Nói sẽ không cộng lãi, miễn là họ trả đúng hạn.
      ja: 期日どおりに払う限り利息は付かないと伝えましょう。
      es: Diga que no se añadirán intereses, siempre que pague a tiempo.
      pt: Diga que não serão acrescidos juros, desde que ele pague em dia.
      th: บอกว่าจะไม่คิดดอกเบี้ย หากชำระตรงเวลา
      id: Katakan tidak ada bunga yang ditambahkan, asalkan ia membayar tepat waktu.
    accepted:
      - Provided you pay on time, no interest will be added.
    distractors:
      - interesting
  - text: If these terms suit you, I will draw up an agreement.
    new_paragraph: true
    cue:
      vi: Nói nếu các điều khoản này phù hợp, bạn sẽ soạn thỏa thuận.
      ja: この条件でよければ合意書を作成すると伝えましょう。
      es: Diga que, si le convienen estos términos, redactará un acuerdo.
      pt: Diga que, se essas condições servirem, você redigirá um acordo.
      th: บอกว่าหากเงื่อนไขเหล่านี้เหมาะสม คุณจะร่างข้อตกลงให้
      id: Katakan jika syarat ini cocok, Anda akan menyusun perjanjian.
    accepted:
      - I will draw up an agreement if these terms suit you.
    distractors:
      - suits
sign_off:
  text: Kind regards,
  cue: close-warm
  accepted:
    - Warm regards,
    - Best regards,
  distractors:
    - Kindly
