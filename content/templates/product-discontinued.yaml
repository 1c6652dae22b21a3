category: client
title:
  en: Announce the end of a product
  vi: Thông báo ngừng sản phẩm
  ja: 製品の販売終了を知らせる
  es: Anunciar el retiro de un producto
  pt: Anunciar o fim de um produto
  th: แจ้งยกเลิกการผลิตสินค้า
  id: Mengumumkan penghentian produk
subject: '{product} is being discontinued'
greeting:
  text: Dear {client},
  cue: greet-client-formal
  accepted:
    - Hello {client},
  distractors:
    - Dears
body:
  - text: We have decided to stop producing {product} in {month}.
    cue:
      vi: Báo bên bạn đã quyết định ngừng sản xuất sản phẩm vào tháng đó.
      ja: その月に製品の生産をやめると決めたと伝えましょう。
      es: Diga que han decidido dejar de producir el producto en ese mes.
      pt: Diga que vocês decidiram parar de produzir o produto nesse mês.
      th: แจ้งว่าเราตัดสินใจหยุดผลิตสินค้านั้นในเดือนนั้น
      id: Sampaikan bahwa kalian memutuskan berhenti memproduksi produk itu pada bulan tersebut.
    accepted:
      - We have decided to stop making {product} in {month}.
    distractors:
      - produce
  - text: It is being replaced by a more efficient model.
    cue:
      vi: Nói sản phẩm đang được thay bằng một mẫu hiệu quả hơn.
      ja: より効率のよいモデルに置き換えられると伝えましょう。
      es: Diga que está siendo reemplazado por un modelo más eficiente.
      pt: Diga que ele está sendo substituído por um modelo mais eficiente.
      th: บอกว่าสินค้ากำลังถูกแทนที่ด้วยรุ่นที่มีประสิทธิภาพกว่า
      id: Katakan produk itu sedang digantikan model yang lebih efisien.
    accepted:
      - A more efficient model is replacing it.
    distractors:
      - replace
  - text: Spare parts will remain available for {duration}.
    cue:
      vi: Cho biết phụ tùng sẽ vẫn có sẵn trong bao lâu.
      ja: 交換部品が引き続き入手できる期間を伝えましょう。
      es: Diga por cuánto tiempo seguirán disponibles los repuestos.
      pt: Diga por quanto tempo as peças de reposição continuarão disponíveis.
      th: บอกว่าอะไหล่จะยังมีจำหน่ายอีกนานเท่าไร
      id: Sebutkan berapa lama suku cadang akan tetap tersedia.
    accepted:
      - For {duration}, spare parts will remain available.
    distractors:
      - remaining
  - text: Should you wish to upgrade, we can offer {percent} off.
    new_paragraph: true
    cue:
      vi: Nói trang trọng rằng nếu họ muốn nâng cấp, bên bạn có thể giảm theo tỷ lệ đó.
      ja: 買い替えを希望する場合はその割合の割引ができると改まって伝えましょう。
      es: Diga formalmente que, si desea actualizar, pueden ofrecer ese porcentaje de descuento.
      pt: Diga formalmente que, caso deseje atualizar, vocês podem oferecer esse desconto.
      th: บอกอย่างเป็นทางการว่าหากประสงค์จะอัปเกรด เราให้ส่วนลดตามเปอร์เซ็นต์นั้นได้
      id: Katakan secara resmi bahwa jika ia ingin beralih ke model baru, kalian bisa memberi diskon sekian persen.
    accepted:
      - We can offer {percent} off should you wish to upgrade.
      - If you wish to upgrade, we can offer {percent} off.
    distractors:
      - wishes
sign_off:
  text: Sincerely,
  cue: close-formal
  accepted:
    - Yours sincerely,
    - Sincerely yours,
  distractors:
    - Sincere
