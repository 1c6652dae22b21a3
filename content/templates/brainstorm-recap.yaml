category: recap
title:
  en: Recap a brainstorm
  vi: Tóm tắt buổi lên ý tưởng
  ja: アイデア会議をまとめる
  es: Resumir una lluvia de ideas
  pt: Resumir um brainstorming
  th: สรุปการระดมความคิด
  id: Merangkum curah gagasan
subject: Ideas from today's brainstorm
greeting:
  text: Hi team,
  cue: greet-team
  accepted:
    - Hello team,
  distractors:
    - staffs
body:
  - text: We came up with {number} ideas for promoting {product}.
    cue:
      vi: Cho biết nhóm đã nghĩ ra bao nhiêu ý tưởng để quảng bá sản phẩm.
      ja: 製品の宣伝のアイデアがいくつ出たか伝えましょう。
      es: Diga cuántas ideas se les ocurrieron para promocionar el producto.
      pt: Diga quantas ideias vocês tiveram para promover o produto.
      th: บอกว่าเราคิดไอเดียโปรโมตสินค้าได้กี่ข้อ
      id: Sebutkan berapa ide yang kita temukan untuk mempromosikan produk.
    accepted:
      - We thought of {number} ideas for promoting {product}.
    distractors:
      - promote
  - text: The most popular one was a video contest.
    cue:
      vi: Nói ý tưởng được thích nhất là một cuộc thi video.
      ja: 一番人気は動画コンテストだったと伝えましょう。
      es: Diga que la más popular fue un concurso de videos.
      pt: Diga que a mais popular foi um concurso de vídeos.
      th: บอกว่าข้อที่ได้รับความนิยมที่สุดคือการประกวดวิดีโอ
      id: Katakan yang paling disukai adalah lomba video.
    accepted:
      - A video contest was the most popular one.
    distractors:
      - popularest
  - text: '{colleague} suggested offering free samples in stores.'
    cue:
      vi: Nói đồng nghiệp đề xuất phát mẫu thử miễn phí tại cửa hàng.
      ja: 同僚が店頭での無料サンプル提供を提案したと伝えましょう。
      es: Diga que su colega sugirió ofrecer muestras gratis en las tiendas.
      pt: Diga que seu colega sugeriu oferecer amostras grátis nas lojas.
      th: บอกว่าเพื่อนร่วมงานเสนอให้แจกตัวอย่างฟรีในร้าน
      id: Katakan rekan Anda menyarankan menawarkan sampel gratis di toko.
    accepted:
      - '{colleague} suggested giving out free samples in stores.'
    distractors:
      - offer
  - text: Vote for your three favorites before {deadline}.
    new_paragraph: true
    cue:
      vi: Đề nghị bình chọn ba ý tưởng thích nhất trước hạn.
      ja: 期限より前にお気に入りの3つに投票するよう伝えましょう。
      es: Pida que voten por sus tres favoritas antes de la fecha límite.
      pt: Peça que votem nas três favoritas antes do prazo.
      th: ขอให้โหวตสามข้อที่ชอบที่สุดก่อนกำหนด
      id: Mintalah mereka memilih tiga favorit sebelum tenggat.
    accepted:
      - Before {deadline}, vote for your three favorites.
    distractors:
      - favorite
sign_off:
  text: Many thanks,
  cue: close-thanks
  accepted:
    - Thanks,
    - Thank you,
  distractors:
    - thank
