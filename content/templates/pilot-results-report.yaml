category: report
title:
  en: Report the results of a pilot
  vi: Báo cáo kết quả thử nghiệm
  ja: 試験導入の結果を報告する
  es: Informar los resultados de un piloto
  pt: Relatar os resultados de um piloto
  th: รายงานผลโครงการนำร่อง
  id: Melaporkan hasil uji coba
subject: Results of the self-checkout pilot
greeting:
  text: Dear {manager},
  cue: greet-manager-formal
  accepted:
    - Hello {manager},
  distractors:
    - Dears
body:
  - text: We piloted self-checkout at our {city} branch for {duration}.
    cue:
      vi: Nói công ty đã thử quầy tự thanh toán ở chi nhánh đó trong bao lâu.
      ja: その都市の支店でセルフレジをどの期間試験導入したか伝えましょう。
      es: Diga por cuánto tiempo probaron el autopago en la sucursal de esa ciudad.
      pt: Diga por quanto tempo testaram o autoatendimento na filial dessa cidade.
      th: บอกว่าเรานำร่องระบบจ่ายเงินเองที่สาขาเมืองนั้นนานเท่าไร
      id: Sebutkan berapa lama kita menguji coba kasir mandiri di cabang kota itu.
    accepted:
      - For {duration}, we piloted self-checkout at our {city} branch.
      - We piloted self-checkout for {duration} at our {city} branch.
    distractors:
      - since
  - text: Waiting times dropped by {percent} compared with other branches.
    cue:
      vi: Cho biết thời gian chờ giảm bao nhiêu phần trăm so với các chi nhánh khác.
      ja: 他店と比べて待ち時間が何％減ったか伝えましょう。
      es: Diga en qué porcentaje bajaron las esperas en comparación con otras sucursales.
      pt: Diga em que porcentagem as esperas caíram em comparação com outras filiais.
      th: บอกว่าเวลารอลดลงกี่เปอร์เซ็นต์เมื่อเทียบกับสาขาอื่น
      id: Sebutkan berapa persen waktu tunggu turun dibandingkan cabang lain.
    accepted:
      - Compared with other branches, waiting times dropped by {percent}.
    distractors:
      - comparing
  - text: Customers quickly got used to scanning their own items.
    cue:
      vi: Nói khách nhanh chóng quen với việc tự quét hàng.
      ja: 客は自分で商品を読み取ることにすぐ慣れたと伝えましょう。
      es: Diga que los clientes se acostumbraron rápido a escanear sus propios artículos.
      pt: Diga que os clientes logo se acostumaram a escanear os próprios itens.
      th: บอกว่าลูกค้าคุ้นกับการสแกนสินค้าเองอย่างรวดเร็ว
      id: Katakan pelanggan cepat terbiasa memindai barang mereka sendiri.
    accepted:
      - Customers got used to scanning their own items quickly.
    distractors:
      - scan
  - text: One drawback is that the machines do not accept cash.
    cue:
      vi: Nói một nhược điểm là máy không nhận tiền mặt.
      ja: 欠点の一つは機械が現金を受け付けないことだと伝えましょう。
      es: Diga que un inconveniente es que las máquinas no aceptan efectivo.
      pt: Diga que uma desvantagem é que as máquinas não aceitam dinheiro.
      th: บอกว่าข้อเสียอย่างหนึ่งคือเครื่องไม่รับเงินสด
      id: Katakan satu kelemahannya adalah mesin tidak menerima uang tunai.
    accepted:
      - One disadvantage is that the machines do not accept cash.
      - One drawback is the machines do not accept cash.
    distractors:
      - except
  - text: The evidence supports extending the trial to more locations.
    new_paragraph: true
    cue:
      vi: Nói các bằng chứng ủng hộ mở rộng thử nghiệm ra thêm địa điểm.
      ja: この結果は試験をより多くの拠点へ広げることを裏づけると伝えましょう。
      es: Diga que la evidencia respalda extender la prueba a más locales.
      pt: Diga que as evidências apoiam estender o teste a mais unidades.
      th: บอกว่าหลักฐานสนับสนุนให้ขยายการทดลองไปยังสาขาอื่นเพิ่ม
      id: Katakan buktinya mendukung perluasan uji coba ke lebih banyak lokasi.
    accepted:
      - The evidence supports expanding the trial to more locations.
    distractors:
      - extend
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
