category: report
title:
  en: Report an inventory count
  vi: Báo cáo kiểm kê
  ja: 棚卸しの結果を報告する
  es: Informar un conteo de inventario
  pt: Relatar a contagem de estoque
  th: รายงานการนับสต็อก
  id: Melaporkan hasil stok opname
subject: Inventory count on {date}
greeting:
  text: Hi {manager},
  cue: greet-manager
  accepted:
    - Hello {manager},
  distractors:
    - Mister
body:
  - text: We counted everything in the warehouse on {date}.
    cue:
      vi: Báo nhóm đã kiểm đếm mọi thứ trong kho vào ngày đó.
      ja: その日に倉庫のすべてを数えたと伝えましょう。
      es: Diga que contaron todo en el almacén en esa fecha.
      pt: Diga que vocês contaram tudo no depósito nessa data.
      th: รายงานว่าเรานับทุกอย่างในคลังเมื่อวันนั้น
      id: Laporkan bahwa kalian menghitung semua barang di gudang pada tanggal itu.
    accepted:
      - On {date}, we counted everything in the warehouse.
    distractors:
      - every
  - text: Most of the numbers match our records.
    cue:
      vi: Nói phần lớn số lượng khớp với sổ sách.
      ja: 数の大半は記録と一致していると伝えましょう。
      es: Diga que la mayoría de las cifras coinciden con los registros.
      pt: Diga que a maioria dos números bate com os registros.
      th: บอกว่าตัวเลขส่วนใหญ่ตรงกับบันทึกของเรา
      id: Katakan sebagian besar angkanya cocok dengan catatan kita.
    accepted:
      - Most numbers match our records.
    distractors:
      - matches
  - text: However, {number} units of {product} are missing.
    cue:
      vi: Nói tuy nhiên bị thiếu chừng đó đơn vị sản phẩm.
      ja: ただし、その製品がその個数だけ見当たらないと伝えましょう。
      es: Diga que, sin embargo, faltan esas unidades del producto.
      pt: Diga que, porém, estão faltando essas unidades do produto.
      th: บอกว่าอย่างไรก็ตาม สินค้านั้นหายไปจำนวนนั้น
      id: Katakan namun sejumlah unit produk itu hilang.
    accepted:
      - '{number} units of {product} are missing, however.'
      - "{number} units of {product}, however, are missing."
    distractors:
      - missed
  - text: They may be on the wrong shelf.
    cue:
      vi: Nói có thể chúng đang nằm nhầm kệ.
      ja: 違う棚にあるのかもしれないと伝えましょう。
      es: Diga que pueden estar en el estante equivocado.
      pt: Diga que elas podem estar na prateleira errada.
      th: บอกว่าอาจอยู่ผิดชั้นวาง
      id: Katakan barang itu mungkin ada di rak yang salah.
    accepted:
      - They might be on the wrong shelf.
    distractors:
      - maybe
  - text: '{colleague} and I will look for them tomorrow.'
    new_paragraph: true
    cue:
      vi: Nói ngày mai đồng nghiệp và bạn sẽ đi tìm.
      ja: 明日、同僚と自分で探すと伝えましょう。
      es: Diga que su colega y usted las buscarán mañana.
      pt: Diga que seu colega e você vão procurá-las amanhã.
      th: บอกว่าพรุ่งนี้เพื่อนร่วมงานกับคุณจะตามหา
      id: Katakan rekan Anda dan Anda akan mencarinya besok.
    accepted:
      - Tomorrow, {colleague} and I will look for them.
    distractors:
      - looking
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
