category: report
title:
  en: Report on deliveries
  vi: Báo cáo tình hình giao hàng
  ja: 配送実績を報告する
  es: Informar sobre las entregas
  pt: Relatar as entregas
  th: รายงานผลการจัดส่ง
  id: Melaporkan kinerja pengiriman
subject: Delivery report for {month}
greeting:
  text: Hi {manager},
  cue: greet-manager
  accepted:
    - Hello {manager},
  distractors:
    - Mister
body:
  - text: Our drivers made {number} deliveries in {month}.
    cue:
      vi: Cho biết các tài xế đã giao bao nhiêu chuyến trong tháng đó.
      ja: ドライバーがその月に何件配送したか伝えましょう。
      es: Diga cuántas entregas hicieron los conductores en ese mes.
      pt: Diga quantas entregas os motoristas fizeram nesse mês.
      th: บอกว่าคนขับของเราส่งของกี่เที่ยวในเดือนนั้น
      id: Sebutkan berapa pengiriman yang dilakukan pengemudi kita pada bulan itu.
    accepted:
      - In {month}, our drivers made {number} deliveries.
    distractors:
      - delivery
  - text: About {percent} of the orders were late.
    cue:
      vi: Cho biết khoảng bao nhiêu phần trăm đơn bị trễ.
      ja: 注文の約何％が遅れたか伝えましょう。
      es: Diga qué porcentaje aproximado de los pedidos llegó tarde.
      pt: Diga cerca de que porcentagem dos pedidos atrasou.
      th: บอกว่าคำสั่งซื้อประมาณกี่เปอร์เซ็นต์ล่าช้า
      id: Sebutkan kira-kira berapa persen pesanan yang terlambat.
    accepted:
      - Around {percent} of the orders were late.
      - About {percent} of orders were late.
    distractors:
      - lately
  - text: The main reason was heavy traffic in {city}.
    cue:
      vi: Nói lý do chính là giao thông đông đúc ở thành phố đó.
      ja: 主な理由はその都市の渋滞だったと伝えましょう。
      es: Diga que la razón principal fue el tráfico pesado en esa ciudad.
      pt: Diga que o principal motivo foi o trânsito pesado nessa cidade.
      th: บอกว่าสาเหตุหลักคือรถติดหนักในเมืองนั้น
      id: Katakan alasan utamanya adalah lalu lintas padat di kota itu.
    accepted:
      - Heavy traffic in {city} was the main reason.
    distractors:
      - traffics
  - text: From next week, the trucks will leave earlier.
    new_paragraph: true
    cue:
      vi: Nói từ tuần sau xe tải sẽ xuất phát sớm hơn.
      ja: 来週からトラックはもっと早く出発すると伝えましょう。
      es: Diga que, desde la próxima semana, los camiones saldrán más temprano.
      pt: Diga que, a partir da semana que vem, os caminhões sairão mais cedo.
      th: บอกว่าตั้งแต่สัปดาห์หน้า รถบรรทุกจะออกเร็วขึ้น
      id: Katakan mulai minggu depan, truk akan berangkat lebih awal.
    accepted:
      - The trucks will leave earlier from next week.
    distractors:
      - more
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
