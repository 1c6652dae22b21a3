category: report
title:
  en: Report on cash flow
  vi: Báo cáo dòng tiền
  ja: 資金繰りを報告する
  es: Informar el flujo de caja
  pt: Relatar o fluxo de caixa
  th: รายงานกระแสเงินสด
  id: Melaporkan arus kas
subject: Cash position on {date}
greeting:
  text: Dear {manager},
  cue: greet-manager-formal
  accepted:
    - Hello {manager},
  distractors:
    - Dears
body:
  - text: Our cash balance stood at {amount} on {date}.
    cue:
      vi: Cho biết số dư tiền mặt ở mức nào vào ngày đó.
      ja: その日の現金残高がいくらだったか伝えましょう。
      es: Diga en cuánto estaba el saldo de caja en esa fecha.
      pt: Diga em quanto estava o saldo de caixa nessa data.
      th: บอกว่ายอดเงินสดของเราอยู่ที่เท่าไรในวันนั้น
      id: Sebutkan posisi saldo kas kita pada tanggal itu.
    accepted:
      - On {date}, our cash balance stood at {amount}.
      - Our cash balance on {date} stood at {amount}.
    distractors:
      - standed
  - text: This is sufficient to cover operating expenses for {duration}.
    cue:
      vi: Cho biết số này đủ trang trải chi phí hoạt động trong bao lâu.
      ja: これで運営費をどの期間まかなえるか伝えましょう。
      es: Diga por cuánto tiempo basta esto para cubrir los gastos operativos.
      pt: Diga por quanto tempo isso basta para cobrir as despesas operacionais.
      th: บอกว่าจำนวนนี้เพียงพอสำหรับค่าใช้จ่ายดำเนินงานนานเท่าไร
      id: Sebutkan untuk berapa lama ini cukup menutup biaya operasional.
    accepted:
      - This is enough to cover operating expenses for {duration}.
    distractors:
      - covering
  - text: A large tax payment falls due in {month}.
    cue:
      vi: Nói một khoản thuế lớn sẽ đến hạn vào tháng đó.
      ja: その月に多額の納税期限が来ると伝えましょう。
      es: Diga que un pago grande de impuestos vence en ese mes.
      pt: Diga que um grande pagamento de imposto vence nesse mês.
      th: บอกว่ามียอดภาษีก้อนใหญ่ครบกำหนดในเดือนนั้น
      id: Katakan pembayaran pajak yang besar jatuh tempo pada bulan itu.
    accepted:
      - In {month}, a large tax payment falls due.
    distractors:
      - fall
  - text: It would be wise to delay major purchases until then.
    new_paragraph: true
    cue:
      vi: Nói sẽ là khôn ngoan nếu hoãn các khoản mua lớn đến lúc đó.
      ja: それまで大きな購入は控えるのが賢明だろうと伝えましょう。
      es: Diga que sería prudente aplazar las compras grandes hasta entonces.
      pt: Diga que seria prudente adiar compras grandes até lá.
      th: บอกว่าน่าจะเป็นการรอบคอบที่จะชะลอการซื้อรายการใหญ่ไปจนถึงตอนนั้น
      id: Katakan akan bijaksana menunda pembelian besar sampai saat itu.
    accepted:
      - Until then, it would be wise to delay major purchases.
    distractors:
      - wisely
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
