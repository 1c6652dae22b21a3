category: report
title:
  en: Report on a business trip
  vi: Báo cáo chuyến công tác
  ja: 出張報告を書く
  es: Informar sobre un viaje de trabajo
  pt: Relatar uma viagem de trabalho
  th: รายงานการเดินทางไปติดต่องาน
  id: Melaporkan perjalanan dinas
subject: Report on my trip to {city}
greeting:
  text: Hi {manager},
  cue: greet-manager
  accepted:
    - Hello {manager},
  distractors:
    - Mister
body:
  - text: I traveled to {city} on {date} to meet distributors.
    cue:
      vi: Nói bạn đã đến thành phố đó vào ngày đó để gặp các nhà phân phối.
      ja: 販売代理店に会うため、その日にその都市へ出張したと伝えましょう。
      es: Diga que viajó a esa ciudad en esa fecha para reunirse con distribuidores.
      pt: Diga que viajou a essa cidade nessa data para encontrar distribuidores.
      th: บอกว่าคุณเดินทางไปเมืองนั้นเมื่อวันนั้นเพื่อพบตัวแทนจำหน่าย
      id: Katakan Anda pergi ke kota itu pada tanggal tersebut untuk menemui distributor.
    accepted:
      - On {date}, I traveled to {city} to meet distributors.
      - I traveled to {city} to meet distributors on {date}.
    distractors:
      - for
  - text: Of all the companies, {client_company} showed the strongest interest.
    cue:
      vi: Nói trong tất cả các công ty, công ty khách đó quan tâm mạnh nhất.
      ja: 全社の中でその会社が最も強い関心を示したと伝えましょう。
      es: Diga que, de todas las empresas, esa mostró el mayor interés.
      pt: Diga que, de todas as empresas, essa mostrou o maior interesse.
      th: บอกว่าในบรรดาบริษัททั้งหมด บริษัทนั้นแสดงความสนใจมากที่สุด
      id: Katakan dari semua perusahaan, perusahaan itu menunjukkan minat terkuat.
    accepted:
      - '{client_company} showed the strongest interest of all the companies.'
    distractors:
      - interesting
  - text: They would like our packaging in the local language.
    cue:
      vi: Nói họ muốn bao bì của mình bằng tiếng địa phương.
      ja: 先方は現地語のパッケージを希望していると伝えましょう。
      es: Diga que quisieran el empaque en el idioma local.
      pt: Diga que eles gostariam da embalagem no idioma local.
      th: บอกว่าพวกเขาอยากได้บรรจุภัณฑ์ของเราเป็นภาษาท้องถิ่น
      id: Katakan mereka ingin kemasan kita dalam bahasa setempat.
    accepted:
      - They want our packaging in the local language.
    distractors:
      - likes
  - text: I believe this market is worth entering.
    new_paragraph: true
    cue:
      vi: Nói bạn tin thị trường này đáng để gia nhập.
      ja: この市場は参入する価値があると思うと伝えましょう。
      es: Diga que cree que vale la pena entrar en este mercado.
      pt: Diga que acredita que vale a pena entrar nesse mercado.
      th: บอกว่าคุณเชื่อว่าตลาดนี้คุ้มค่าที่จะเข้าไป
      id: Katakan Anda yakin pasar ini layak dimasuki.
    accepted:
      - I think this market is worth entering.
    distractors:
      - enter
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
