category: report
title:
  en: Write a sales forecast
  vi: Viết dự báo doanh số
  ja: 売上予測を書く
  es: Escribir un pronóstico de ventas
  pt: Escrever uma previsão de vendas
  th: เขียนประมาณการยอดขาย
  id: Menulis prakiraan penjualan
subject: Sales forecast for next quarter
greeting:
  text: Dear {manager},
  cue: greet-manager-formal
  accepted:
    - Hello {manager},
  distractors:
    - Dears
body:
  - text: Sales are projected to reach {amount} next quarter.
    cue:
      vi: Cho biết doanh số quý tới được dự báo đạt bao nhiêu.
      ja: 来四半期の売上がいくらに達する見通しか伝えましょう。
      es: Diga a cuánto se proyecta que lleguen las ventas el próximo trimestre.
      pt: Diga quanto se projeta que as vendas atinjam no próximo trimestre.
      th: บอกว่าคาดการณ์ว่ายอดขายไตรมาสหน้าจะถึงเท่าไร
      id: Sebutkan berapa penjualan diproyeksikan tercapai triwulan depan.
    accepted:
      - Next quarter, sales are projected to reach {amount}.
    distractors:
      - arrive
  - text: This figure assumes that {client_company} renews its contract.
    cue:
      vi: Nói con số này giả định công ty khách gia hạn hợp đồng.
      ja: この数字は顧客企業の契約更新を前提にしていると伝えましょう。
      es: Diga que esta cifra supone que la empresa cliente renueva su contrato.
      pt: Diga que esse número pressupõe que a empresa cliente renove o contrato.
      th: บอกว่าตัวเลขนี้ตั้งสมมติฐานว่าบริษัทลูกค้าต่อสัญญา
      id: Katakan angka ini mengasumsikan perusahaan klien memperpanjang kontraknya.
    accepted:
      - This figure assumes {client_company} renews its contract.
    distractors:
      - it's
  - text: If that falls through, the total could be {percent} lower.
    cue:
      vi: Nói nếu việc đó không thành, tổng có thể thấp hơn theo tỷ lệ đó.
      ja: それが不調に終われば合計はその割合だけ下がりうると伝えましょう。
      es: Diga que, si eso no se concreta, el total podría ser ese porcentaje menor.
      pt: Diga que, se isso não der certo, o total pode ser essa porcentagem menor.
      th: บอกว่าหากเรื่องนั้นล้มไป ยอดรวมอาจต่ำลงตามเปอร์เซ็นต์นั้น
      id: Katakan jika itu batal, totalnya bisa lebih rendah sekian persen.
    accepted:
      - The total could be {percent} lower if that falls through.
    distractors:
      - though
  - text: Demand typically picks up toward the end of {month}.
    cue:
      vi: Nói nhu cầu thường tăng lên vào khoảng cuối tháng đó.
      ja: 需要は例年その月の終わりにかけて上向くと伝えましょう。
      es: Diga que la demanda suele repuntar hacia el final de ese mes.
      pt: Diga que a demanda costuma aquecer perto do fim desse mês.
      th: บอกว่าโดยปกติความต้องการจะกระเตื้องขึ้นช่วงปลายเดือนนั้น
      id: Katakan permintaan biasanya meningkat menjelang akhir bulan itu.
    accepted:
      - Typically, demand picks up toward the end of {month}.
      - Toward the end of {month}, demand typically picks up.
    distractors:
      - typical
  - text: I will revise the forecast once we know more.
    new_paragraph: true
    cue:
      vi: Nói bạn sẽ điều chỉnh dự báo khi có thêm thông tin.
      ja: さらに分かり次第、予測を修正すると伝えましょう。
      es: Diga que revisará el pronóstico una vez que sepan más.
      pt: Diga que revisará a previsão assim que souberem mais.
      th: บอกว่าคุณจะปรับประมาณการเมื่อเราทราบมากขึ้น
      id: Katakan Anda akan merevisi prakiraan begitu kita tahu lebih banyak.
    accepted:
      - Once we know more, I will revise the forecast.
    distractors:
      - knew
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
