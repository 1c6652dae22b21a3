category: report
title:
  en: Report on a competitor
  vi: Báo cáo về đối thủ
  ja: 競合の動きを報告する
  es: Informar sobre un competidor
  pt: Relatar sobre um concorrente
  th: รายงานความเคลื่อนไหวของคู่แข่ง
  id: Melaporkan langkah pesaing
subject: New offer from {competitor}
greeting:
  text: Hi team,
  cue: greet-team
  accepted:
    - Hello team,
  distractors:
    - staffs
body:
  - text: '{competitor} has launched a rival to {product}.'
    cue:
      vi: Báo đối thủ vừa ra mắt một mặt hàng cạnh tranh với sản phẩm của mình.
      ja: 競合が自社製品の対抗品を発売したと伝えましょう。
      es: Diga que el competidor ha lanzado un rival de su producto.
      pt: Diga que o concorrente lançou um rival do seu produto.
      th: รายงานว่าคู่แข่งเปิดตัวสินค้าที่มาชนกับสินค้าของเรา
      id: Laporkan bahwa pesaing telah meluncurkan tandingan produk kita.
    accepted:
      - '{competitor} has released a rival to {product}.'
    distractors:
      - launch
  - text: Their price is {percent} lower than ours.
    cue:
      vi: Cho biết giá của họ thấp hơn của mình bao nhiêu phần trăm.
      ja: 先方の価格が自社より何％低いか伝えましょう。
      es: Diga qué porcentaje más bajo es su precio que el de ustedes.
      pt: Diga quantos por cento o preço deles é menor que o de vocês.
      th: บอกว่าราคาของเขาต่ำกว่าของเรากี่เปอร์เซ็นต์
      id: Sebutkan berapa persen harga mereka lebih rendah daripada harga kita.
    accepted:
      - Their price is {percent} below ours.
    distractors:
      - our
  - text: Unlike us, they charge extra for support.
    cue:
      vi: Nói khác với mình, họ tính thêm phí hỗ trợ.
      ja: 自社と違い、先方はサポートに追加料金を取ると伝えましょう。
      es: Diga que, a diferencia de ustedes, ellos cobran extra por el soporte.
      pt: Diga que, ao contrário de vocês, eles cobram à parte pelo suporte.
      th: บอกว่าต่างจากเรา พวกเขาคิดเงินเพิ่มสำหรับบริการช่วยเหลือ
      id: Katakan tidak seperti kita, mereka menarik biaya tambahan untuk dukungan.
    accepted:
      - They charge extra for support, unlike us.
      - They, unlike us, charge extra for support.
    distractors:
      - Dislike
  - text: Their warranty is also not as long as ours.
    cue:
      vi: Nói bảo hành của họ cũng không dài bằng của mình.
      ja: 先方の保証も自社ほど長くないと伝えましょう。
      es: Diga que, además, su garantía no es tan larga como la de ustedes.
      pt: Diga que a garantia deles também não é tão longa quanto a de vocês.
      th: บอกว่าการรับประกันของเขาก็ไม่นานเท่าของเรา
      id: Katakan garansi mereka juga tidak selama garansi kita.
    accepted:
      - Also, their warranty is not as long as ours.
      - Their warranty also is not as long as ours.
    distractors:
      - than
  - text: Let's highlight these differences when talking to customers.
    new_paragraph: true
    cue:
      vi: Kêu gọi nhấn mạnh các khác biệt này khi nói chuyện với khách.
      ja: 顧客と話すときにこの違いを強調しようと呼びかけましょう。
      es: Proponga destacar estas diferencias al hablar con los clientes.
      pt: Proponha destacar essas diferenças ao falar com os clientes.
      th: ชวนให้เน้นความแตกต่างเหล่านี้เมื่อคุยกับลูกค้า
      id: Ajak menonjolkan perbedaan ini saat berbicara dengan pelanggan.
    accepted:
      - When talking to customers, let's highlight these differences.
    distractors:
      - different
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
