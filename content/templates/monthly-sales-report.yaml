category: report
title:
  en: Report monthly sales
  vi: Báo cáo doanh số tháng
  ja: 月間売上を報告する
  es: Informar las ventas del mes
  pt: Relatar as vendas do mês
  th: รายงานยอดขายประจำเดือน
  id: Melaporkan penjualan bulanan
subject: Sales report for {month}
greeting:
  text: Hi {manager},
  cue: greet-manager
  accepted:
    - Hello {manager},
  distractors:
    - Mister
body:
  - text: Our sales in {month} were {amount}.
    cue:
      vi: Cho biết doanh số trong tháng đó là bao nhiêu.
      ja: その月の売上がいくらだったか伝えましょう。
      es: Diga de cuánto fueron las ventas en ese mes.
      pt: Diga de quanto foram as vendas nesse mês.
      th: บอกว่ายอดขายของเราในเดือนนั้นคือเท่าไร
      id: Sebutkan jumlah penjualan kita pada bulan itu.
    accepted:
      - In {month}, our sales were {amount}.
      - Our sales were {amount} in {month}.
      - Our {month} sales were {amount}.
    distractors:
      - was
  - text: That is {percent} higher than last year.
    cue:
      vi: Cho biết con số đó cao hơn năm ngoái bao nhiêu phần trăm.
      ja: それが昨年より何％高いか伝えましょう。
      es: Diga qué porcentaje más alto es eso que el año pasado.
      pt: Diga quantos por cento isso é maior que no ano passado.
      th: บอกว่าสูงกว่าปีที่แล้วกี่เปอร์เซ็นต์
      id: Sebutkan berapa persen itu lebih tinggi daripada tahun lalu.
    accepted:
      - That is {percent} more than last year.
    distractors:
      - highest
  - text: '{product} was our most popular product.'
    cue:
      vi: Cho biết sản phẩm nào được ưa chuộng nhất.
      ja: どれが一番人気の製品だったか伝えましょう。
      es: Diga cuál fue el producto más popular.
      pt: Diga qual foi o produto mais popular.
      th: บอกว่าสินค้าใดได้รับความนิยมที่สุด
      id: Sebutkan produk kita yang paling populer.
    accepted:
      - Our most popular product was {product}.
    distractors:
      - popularest
  - text: The store in {city} sold the most.
    cue:
      vi: Nói cửa hàng ở thành phố đó bán được nhiều nhất.
      ja: その都市の店が最も多く売ったと伝えましょう。
      es: Diga que la tienda de esa ciudad fue la que más vendió.
      pt: Diga que a loja dessa cidade foi a que mais vendeu.
      th: บอกว่าร้านที่เมืองนั้นขายได้มากที่สุด
      id: Katakan toko di kota itu menjual paling banyak.
    accepted:
      - The {city} store sold the most.
    distractors:
      - selled
  - text: You can see all the numbers in the attached file.
    new_paragraph: true
    cue:
      vi: Nói có thể xem toàn bộ số liệu trong tệp đính kèm.
      ja: すべての数字は添付ファイルで見られると伝えましょう。
      es: Diga que puede ver todas las cifras en el archivo adjunto.
      pt: Diga que ele pode ver todos os números no arquivo anexo.
      th: บอกว่าดูตัวเลขทั้งหมดได้ในไฟล์แนบ
      id: Katakan semua angkanya bisa dilihat di berkas terlampir.
    accepted:
      - In the attached file, you can see all the numbers.
    distractors:
      - attach
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
