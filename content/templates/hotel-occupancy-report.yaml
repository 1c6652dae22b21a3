category: report
title:
  en: Report hotel bookings
  vi: Báo cáo đặt phòng khách sạn
  ja: ホテルの稼働状況を報告する
  es: Informar la ocupación del hotel
  pt: Relatar a ocupação do hotel
  th: รายงานยอดจองโรงแรม
  id: Melaporkan hunian hotel
subject: Bookings in {month}
greeting:
  text: Hi {manager},
  cue: greet-manager
  accepted:
    - Hello {manager},
  distractors:
    - Mister
body:
  - text: On average, {percent} of our rooms were occupied in {month}.
    cue:
      vi: Cho biết trung bình bao nhiêu phần trăm phòng có khách trong tháng đó.
      ja: その月に平均で客室の何％が埋まっていたか伝えましょう。
      es: Diga qué porcentaje de habitaciones estuvo ocupado, en promedio, en ese mes.
      pt: Diga que porcentagem dos quartos ficou ocupada, em média, nesse mês.
      th: บอกว่าโดยเฉลี่ยมีห้องถูกเข้าพักกี่เปอร์เซ็นต์ในเดือนนั้น
      id: Sebutkan rata-rata berapa persen kamar kita terisi pada bulan itu.
    accepted:
      - In {month}, {percent} of our rooms were occupied on average.
      - In {month}, on average, {percent} of our rooms were occupied.
      - "{percent} of our rooms were occupied on average in {month}."
    distractors:
      - occupying
  - text: We were fully booked during {event}.
    cue:
      vi: Nói khách sạn kín phòng trong thời gian sự kiện.
      ja: そのイベントの期間中は満室だったと伝えましょう。
      es: Diga que estuvieron completamente llenos durante el evento.
      pt: Diga que vocês ficaram lotados durante o evento.
      th: บอกว่าห้องของเราถูกจองเต็มระหว่างงานนั้น
      id: Katakan kamar kita habis dipesan selama acara itu.
    accepted:
      - During {event}, we were fully booked.
    distractors:
      - while
  - text: Weekdays were much quieter than weekends.
    cue:
      vi: Nói ngày thường vắng hơn cuối tuần nhiều.
      ja: 平日は週末よりずっと静かだったと伝えましょう。
      es: Diga que los días de semana fueron mucho más tranquilos que los fines de semana.
      pt: Diga que os dias úteis foram bem mais calmos que os fins de semana.
      th: บอกว่าวันธรรมดาเงียบกว่าวันหยุดสุดสัปดาห์มาก
      id: Katakan hari kerja jauh lebih sepi daripada akhir pekan.
    accepted:
      - Weekdays were far quieter than weekends.
    distractors:
      - very
  - text: A special rate might attract more business travelers.
    new_paragraph: true
    cue:
      vi: Nói một mức giá ưu đãi có thể thu hút thêm khách công tác.
      ja: 特別料金で出張客をもっと呼べるかもしれないと伝えましょう。
      es: Diga que una tarifa especial podría atraer a más viajeros de negocios.
      pt: Diga que uma tarifa especial poderia atrair mais viajantes a negócios.
      th: บอกว่าราคาพิเศษอาจดึงดูดนักเดินทางเพื่อธุรกิจได้มากขึ้น
      id: Katakan tarif khusus mungkin menarik lebih banyak pelancong bisnis.
    accepted:
      - A special rate could attract more business travelers.
    distractors:
      - attractive
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
