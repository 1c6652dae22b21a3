icon: local-shipping
title:
  en: Explaining a delay
  vi: Giải thích sự chậm trễ
  ja: 遅れを説明する
  es: Explicar una demora
  pt: Explicar um atraso
  th: อธิบายความล่าช้า
  id: Menjelaskan keterlambatan
goal:
  en: Tell a client that an order is late, say why and offer a way forward.
  vi: Báo khách rằng đơn hàng bị trễ, nêu lý do và đề xuất hướng xử lý.
  ja: 納品の遅れとその理由を伝え、対応策を示しましょう。
  es: Avise al cliente de una demora, explique el motivo y ofrezca una salida.
  pt: Avise o cliente sobre um atraso, explique o motivo e ofereça uma saída.
  th: แจ้งลูกค้าว่าสินค้าล่าช้า บอกเหตุผล และเสนอทางออก
  id: Beri tahu klien bahwa pesanan terlambat, jelaskan sebabnya, dan tawarkan jalan keluar.
template: delivery-delay
lessons:
  - id: break-bad-news
    title:
      en: Tell a client about a delay
      vi: Báo khách về sự chậm trễ
      ja: 顧客に遅れを伝える
      es: Avisar de una demora
      pt: Avisar sobre um atraso
      th: แจ้งลูกค้าเรื่องความล่าช้า
      id: Mengabarkan keterlambatan
    concepts:
      - id: unfortunately
        kind: adverb
        text: unfortunately
        meaning:
          vi: rất tiếc là
          ja: あいにく、残念ながら
          es: lamentablemente
          pt: infelizmente
          th: น่าเสียดายที่
          id: sayangnya
        explanation:
          vi: Đặt đầu câu để khách chuẩn bị nghe tin xấu. Trọng âm rơi vào "for".
          ja: 悪い知らせの前置きです。謝罪の意味はないので、必要なら sorry を別に添えます。
          es: Prepara al cliente para una mala noticia. No es una disculpa; añádala aparte.
          pt: Prepara o cliente para uma má notícia. Não traduza como "unhappily".
          th: ใช้ขึ้นต้นก่อนแจ้งข่าวร้าย เน้นเสียงที่ for และยังไม่ถือเป็นคำขอโทษ
          id: Pembuka sebelum kabar buruk. Ini belum permintaan maaf, jadi tambahkan "sorry" bila perlu.
        example:
          speaker: maya
          text: <Unfortunately>, your order isn't ready yet.
          accepted:
            - Your order isn't ready yet, unfortunately.
          translation:
            vi: Rất tiếc là đơn hàng của anh chưa sẵn sàng.
            ja: あいにく、ご注文の品はまだ準備できていません。
            es: Lamentablemente, su pedido aún no está listo.
            pt: Infelizmente, seu pedido ainda não está pronto.
            th: น่าเสียดายที่ออร์เดอร์ของคุณยังไม่พร้อมค่ะ
            id: Sayangnya, pesanan Anda belum siap.
        use:
          gap: <Unfortunately>, I have some bad news about your lamps.
          distractors:
            - Fortunately
            - Unfortunate
          hint:
            vi: Cần trạng từ báo hiệu tin xấu.
            ja: 悪い知らせを予告する副詞です。
            es: Elija el adverbio que anuncia algo malo.
            pt: Escolha o advérbio que anuncia algo ruim.
            th: เลือกคำวิเศษณ์ที่นำข่าวร้าย
            id: Pilih kata keterangan yang mengawali kabar buruk.
        react:
          question: Will the lamps arrive on Monday as planned?
          replies:
            - <Unfortunately> not. They'll be a week late.
            - <Unfortunately>, we can't deliver them by then.
        reviews:
          - prompt: Tell a client that the black model is sold out.
            choice: Unfortunately, we have no black ones left.
            distractors:
              - Unfortunate, we have no black ones left.
              - Unlucky, we have no black ones left.
          - prompt: Signal that bad news is coming, then say what happened to the truck.
            order: Unfortunately, / the truck / broke / down.
            accepted:
              - The truck broke down, unfortunately.
              - The truck unfortunately broke down.
            distractors:
              - broken
      - id: shipment
        kind: noun
        text: shipment
        meaning:
          vi: lô hàng
          ja: 出荷品、積み荷
          es: envío, cargamento
          pt: remessa
          th: สินค้าที่จัดส่ง
          id: kiriman
        explanation:
          vi: Là lô hàng được gửi bằng bất kỳ phương tiện nào, không chỉ tàu biển. Âm đầu là /ʃ/.
          ja: 船便に限らず、発送された荷物全般を指します。送料や輸送そのものは shipping です。
          es: Es la mercancía enviada, por cualquier medio. Empieza con /ʃ/, no con "ch".
          pt: É a mercadoria enviada, por qualquer meio. O frete é "shipping".
          th: คือสินค้าที่ส่งในแต่ละรอบ ไม่จำกัดว่าทางเรือ ส่วนค่าส่งคือ shipping
          id: Barang yang dikirim dengan cara apa pun, tidak hanya kapal. Awali dengan bunyi "sy".
        example:
          speaker: maya
          text: Your <shipment> is still in Denver.
          accepted:
            - The shipment is still in Denver.
          translation:
            vi: Lô hàng của anh vẫn đang ở Denver.
            ja: お客様の荷物はまだデンバーにあります。
            es: Su envío todavía está en Denver.
            pt: Sua remessa ainda está em Denver.
            th: สินค้าของคุณยังอยู่ที่เดนเวอร์ค่ะ
            id: Kiriman Anda masih di Denver.
        use:
          prompt: Ask the carrier where your goods are.
          choice: Can you track our shipment?
          distractors:
            - Can you track our shipped?
            - Can you tracking our shipment?
          hint:
            vi: Cần động từ nguyên mẫu và một danh từ chỉ hàng hóa.
            ja: 動詞の原形と、荷物を表す名詞が必要です。
            es: Necesita un verbo base y un sustantivo para la mercancía.
            pt: Use o verbo na forma básica e um substantivo para a carga.
            th: ต้องใช้กริยารูปเดิมและคำนามที่หมายถึงสินค้า
            id: Perlu kata kerja dasar dan kata benda untuk barangnya.
        react:
          question: Have our lamps left the factory?
          replies:
            - Yes, the <shipment> left this morning.
            - No, the next <shipment> leaves on Thursday.
        reviews:
          - gap: We're expecting two <shipments> from Atlas this week.
            distractors:
              - shipment
              - shipped
          - prompt: Say what is in the delivery.
            order: This shipment / contains / three hundred / lamps.
            distractors:
              - contain
      - id: held-up
        kind: phrase
        text: held up
        meaning:
          vi: bị giữ lại, bị chậm
          ja: 足止めされて
          es: retenido, demorado
          pt: retido
          th: ติดขัด, ติดค้าง
          id: tertahan
        explanation:
          vi: Dùng cho hàng hoặc người bị chậm vì nguyên nhân bên ngoài. Đi sau "be" hoặc "get".
          ja: 外的な理由で荷物や人が止まっている状態です。「手を上げろ」の意味ではありません。
          es: Se dice de cargas o personas detenidas por algo externo. Va con "be" o "get".
          pt: Vale para cargas ou pessoas presas por algo externo. Vem com "be" ou "get".
          th: ใช้กับของหรือคนที่ล่าช้าเพราะเหตุภายนอก ใช้หลัง be หรือ get
          id: Untuk barang atau orang yang terhambat sebab luar. Dipakai setelah "be" atau "get".
        example:
          speaker: maya
          text: The cables are <held up> at the port.
          accepted:
            - The cables are being held up at the port.
          translation:
            vi: Dây cáp đang bị giữ lại ở cảng.
            ja: ケーブルが港で足止めされています。
            es: Los cables están retenidos en el puerto.
            pt: Os cabos estão retidos no porto.
            th: สายไฟติดค้างอยู่ที่ท่าเรือค่ะ
            id: Kabel-kabelnya tertahan di pelabuhan.
        use:
          order: The driver / got / held up in / traffic.
          distractors:
            - hold up in
          translation:
            vi: Tài xế bị kẹt xe nên chậm.
            ja: 運転手が渋滞で足止めされました。
            es: El conductor se demoró en el tráfico.
            pt: O motorista ficou retido no trânsito.
            th: คนขับล่าช้าเพราะรถติด
            id: Sopirnya tertahan kemacetan.
          hint:
            vi: Đây là nghĩa bị động nên cần phân từ.
            ja: 受け身なので過去分詞を使います。
            es: 'El sentido es pasivo: use el participio.'
            pt: 'O sentido é passivo: use o particípio.'
            th: เป็นรูปถูกกระทำ จึงใช้กริยาช่องสาม
            id: Maknanya pasif, jadi pakai bentuk ketiga.
        react:
          question: Why hasn't the truck arrived?
          replies:
            - It was <held up> by a snowstorm.
            - It got <held up> outside Denver.
        reviews:
          - gap: Your order was <held up> at customs for three days.
            distractors:
              - hold up
              - holded up
          - prompt: Explain that a strike stopped the parts.
            choice: The parts were held up by a strike.
            distractors:
              - The parts were hold up by a strike.
              - The parts were held on by a strike.
      - id: due-to-noun
        kind: grammar
        text: due to + noun
        say: due to bad weather
        meaning:
          vi: do, vì
          ja: 〜が原因で
          es: debido a
          pt: devido a
          th: เนื่องจาก
          id: akibat, karena
        explanation:
          vi: Cách nêu lý do trang trọng. Khác với "do", sau "due to" chỉ là danh từ, không phải cả câu.
          ja: 改まった理由の述べ方です。後ろは名詞で、文を続けるなら because を使います。
          es: Da una causa en tono formal. Le sigue un sustantivo; "debido a que" es "because".
          pt: Dá a causa em tom formal. Depois vem um substantivo; com oração, use "because".
          th: ใช้บอกสาเหตุอย่างเป็นทางการ ตามด้วยคำนามเท่านั้น ถ้าเป็นประโยคให้ใช้ because
          id: Cara resmi menyebut sebab. Hanya diikuti kata benda; untuk klausa, pakai "because".
        example:
          speaker: maya
          text: The delay is <due to> heavy snow.
          accepted:
            - The delay is due to the heavy snow.
          translation:
            vi: Sự chậm trễ là do tuyết rơi dày.
            ja: 遅れは大雪が原因です。
            es: La demora se debe a una fuerte nevada.
            pt: O atraso se deve à neve intensa.
            th: ความล่าช้านี้เนื่องมาจากหิมะตกหนักค่ะ
            id: Keterlambatan ini akibat salju lebat.
        use:
          gap: Production stopped <due to> a power failure.
          distractors:
            - due of
            - because
          hint:
            vi: Theo sau chỗ trống chỉ là một cụm danh từ.
            ja: 空所の後ろは文ではなく名詞です。
            es: Tras el espacio solo hay un sustantivo.
            pt: Depois da lacuna há apenas um substantivo.
            th: หลังช่องว่างมีแค่กลุ่มคำนาม
            id: Setelah bagian kosong hanya ada frasa benda.
        react:
          question: What's the reason for the delay?
          replies:
            - It's <due to> a problem at the factory.
            - We're behind <due to> high demand.
        reviews:
          - prompt: Explain why the road is closed.
            choice: The road is closed due to flooding.
            distractors:
              - The road is closed due to it flooded.
              - The road is closed due flooding.
          - prompt: Give the reason for a canceled delivery.
            order: We canceled it / due / to / a computer error.
            accepted:
              - Due to a computer error we canceled it.
            distractors:
              - of
  - id: give-a-new-estimate
    title:
      en: Give a reason and a new date
      vi: Nêu lý do và ngày giao mới
      ja: 理由と新しい予定を伝える
      es: Dar un motivo y una nueva fecha
      pt: Dar um motivo e uma nova data
      th: บอกเหตุผลและกำหนดใหม่
      id: Memberi alasan dan tanggal baru
    concepts:
      - id: shortage
        kind: noun
        text: shortage
        meaning:
          vi: sự thiếu hụt
          ja: 不足
          es: escasez
          pt: escassez, falta
          th: การขาดแคลน
          id: kelangkaan, kekurangan
        explanation:
          vi: Dùng khi nguồn hàng hay nhân lực không đủ. Nói "a shortage of" rồi đến thứ bị thiếu.
          ja: 部品や人手が足りない状況です。a shortage of の形で使います。
          es: 'Es la falta de material o personal. A diferencia de "hay escasez", lleva artículo: "a shortage".'
          pt: É a falta de material ou pessoal. Não use "fault", que é defeito ou culpa.
          th: ใช้เมื่อของหรือคนไม่พอ รูปที่ใช้บ่อยคือ a shortage of
          id: Untuk pasokan atau tenaga yang tidak cukup. "Kekurangan" yang berarti kelemahan adalah "weakness".
        example:
          speaker: maya
          text: There's a <shortage> of bulbs right now.
          accepted:
            - There's a bulb shortage right now.
            - Right now there's a shortage of bulbs.
          translation:
            vi: Hiện đang có tình trạng thiếu bóng đèn.
            ja: 現在、電球が不足しています。
            es: Ahora mismo hay escasez de focos.
            pt: Há uma escassez de lâmpadas no momento.
            th: ตอนนี้หลอดไฟขาดแคลนค่ะ
            id: Saat ini ada kelangkaan bohlam.
        use:
          prompt: Explain that the carrier lacks drivers.
          choice: Falcon has a shortage of drivers.
          distractors:
            - Falcon has a short of drivers.
            - Falcon is a shortage of drivers.
          hint:
            vi: Cần động từ "có" và một danh từ.
            ja: 「持つ」の動詞と名詞の組み合わせです。
            es: Use el verbo "tener" y un sustantivo.
            pt: Use o verbo "ter" e um substantivo.
            th: ใช้กริยา "มี" กับคำนาม
            id: Pakai kata kerja "memiliki" dan sebuah kata benda.
        react:
          question: Why can't the factory finish our order?
          replies:
            - They're dealing with a <shortage> of cables.
            - It's due to a staff <shortage>.
        reviews:
          - gap: The parts <shortage> has slowed production.
            distractors:
              - shortly
              - shorten
          - prompt: Ask about the length of the supply problem.
            order: How long / will / the shortage / last?
            distractors:
              - lasts?
      - id: beyond-our-control
        kind: phrase
        text: beyond our control
        meaning:
          vi: ngoài tầm kiểm soát của chúng tôi
          ja: 弊社の力の及ばない
          es: fuera de nuestro control
          pt: fora do nosso controle
          th: อยู่นอกเหนือการควบคุมของเรา
          id: di luar kendali kami
        explanation:
          vi: Chỉ dùng cho nguyên nhân thật sự khách quan như thời tiết. Nên nói tiếp cách khắc phục.
          ja: 天候など本当に不可抗力の場合に使います。言い訳に聞こえないよう対策も添えましょう。
          es: Resérvelo para causas externas reales. "Out of control" significa descontrolado.
          pt: Guarde para causas externas de verdade. "Out of control" quer dizer descontrolado.
          th: ใช้กับเหตุสุดวิสัยจริง ๆ เท่านั้น และควรเสนอทางแก้ตามมา
          id: Hanya untuk sebab luar yang nyata, seperti cuaca. "Out of control" berarti kacau.
        example:
          speaker: maya
          text: I'm afraid the weather is <beyond our control>.
          accepted:
            - Unfortunately, the weather is beyond our control.
          translation:
            vi: Tôi e rằng thời tiết nằm ngoài tầm kiểm soát của chúng tôi.
            ja: 申し訳ありませんが、天候は弊社ではどうにもなりません。
            es: Me temo que el clima está fuera de nuestro control.
            pt: Infelizmente, o tempo está fora do nosso controle.
            th: เกรงว่าสภาพอากาศอยู่นอกเหนือการควบคุมของเราค่ะ
            id: Sayangnya, cuaca berada di luar kendali kami.
        use:
          order: The strike / was / beyond / our / control.
          distractors:
            - behind
          translation:
            vi: Cuộc đình công nằm ngoài tầm kiểm soát của chúng tôi.
            ja: ストライキは弊社の力の及ばないものでした。
            es: La huelga estuvo fuera de nuestro control.
            pt: A greve estava fora do nosso controle.
            th: การนัดหยุดงานอยู่นอกเหนือการควบคุมของเรา
            id: Pemogokan itu di luar kendali kami.
          hint:
            vi: Chọn giới từ nghĩa là "vượt quá".
            ja: 「〜を超えて」の前置詞を選びます。
            es: Elija la preposición que significa "más allá".
            pt: Escolha a preposição que significa "além".
            th: เลือกบุพบทที่แปลว่า "เกินกว่า"
            id: Pilih kata depan yang berarti "melampaui".
        react:
          question: Couldn't you have prevented this?
          replies:
            - I'm sorry, the storm was <beyond our control>.
            - Not this time. Port delays are <beyond our control>.
        reviews:
          - gap: We're late for reasons <beyond our control>.
            distractors:
              - beyond of our control
              - behind our control
          - prompt: Say that you cannot influence customs checks.
            choice: Customs checks are beyond our control.
            distractors:
              - Customs checks are under our control.
              - Customs checks beyond our control.
      - id: estimate
        kind: noun
        text: estimate
        meaning:
          vi: con số ước tính
          ja: 見込み、概算
          es: estimación
          pt: estimativa, previsão
          th: การประมาณการ
          id: perkiraan
        explanation:
          vi: Là ngày hoặc chi phí dự tính, chưa phải cam kết. Khi là danh từ, âm cuối đọc nhẹ /mət/.
          ja: 確約ではない日程や費用の見込みです。名詞では語尾を「メイト」ではなく弱く読みます。
          es: Es un cálculo de fecha o costo, no una promesa. Como sustantivo, termina en /mət/.
          pt: É uma previsão de prazo ou custo, não promessa. "Estimative" não serve como substantivo.
          th: คือวันหรือค่าใช้จ่ายโดยประมาณ ไม่ใช่คำสัญญา เน้นเสียงพยางค์แรก
          id: Perkiraan tanggal atau biaya, belum janji. Tekanannya pada suku kata pertama.
        example:
          speaker: daniel
          text: Can you give me a new <estimate>?
          accepted:
            - Could you give me a new estimate?
          translation:
            vi: Chị có thể cho tôi một ước tính mới không?
            ja: 新しい見込みを教えていただけますか。
            es: ¿Puede darme una nueva estimación?
            pt: Você pode me dar uma nova estimativa?
            th: ช่วยบอกประมาณการใหม่ให้ผมได้ไหมครับ
            id: Bisakah Anda memberi saya perkiraan baru?
        use:
          gap: Ten days is only a rough <estimate>.
          distractors:
            - estimated
            - estimative
          hint:
            vi: Sau tính từ cần một danh từ.
            ja: 形容詞の後ろには名詞が入ります。
            es: Tras el adjetivo va un sustantivo.
            pt: Depois do adjetivo vem um substantivo.
            th: หลังคำคุณศัพท์ต้องเป็นคำนาม
            id: Setelah kata sifat perlu kata benda.
        react:
          question: How much longer will we have to wait?
          replies:
            - Our best <estimate> is two weeks.
            - I'll have an <estimate> for you by noon.
        reviews:
          - prompt: Warn that the date is not a promise.
            choice: That date is just an estimate.
            distractors:
              - That date is just a estimate.
              - That date is just an estimated.
          - prompt: Admit that your first guess was too hopeful.
            order: Our first / estimate / was / too optimistic.
            distractors:
              - estimated
      - id: be-likely-to-verb
        kind: grammar
        text: be likely to + verb
        say: It's likely to arrive soon
        meaning:
          vi: có khả năng sẽ
          ja: 〜しそうだ
          es: ser probable que
          pt: ser provável que
          th: มีแนวโน้มว่าจะ
          id: kemungkinan besar akan
        explanation:
          vi: Dùng để dự đoán mà không hứa chắc. "Likely" không liên quan đến "thích"; phủ định là "unlikely".
          ja: 確約せずに見通しを伝えます。可能性が低ければ unlikely を使います。
          es: 'Prevé sin prometer. El sujeto es la cosa: "The truck is likely to...".'
          pt: 'Prevê sem prometer. O sujeito é a própria coisa: "The truck is likely to...".'
          th: ใช้คาดการณ์โดยไม่รับปาก ไม่เกี่ยวกับ like ที่แปลว่าชอบ และต้องมี verb to be
          id: Memperkirakan tanpa berjanji. Tidak berkaitan dengan "suka"; lawannya "unlikely".
        example:
          speaker: maya
          text: The lamps <are likely to> arrive next Tuesday.
          accepted:
            - The lamps will likely arrive next Tuesday.
          translation:
            vi: Đèn có khả năng sẽ đến vào thứ Ba tuần sau.
            ja: ランプは来週の火曜日に届きそうです。
            es: Es probable que las lámparas lleguen el próximo martes.
            pt: É provável que as luminárias cheguem na próxima terça.
            th: โคมไฟมีแนวโน้มว่าจะมาถึงวันอังคารหน้าค่ะ
            id: Lampunya kemungkinan besar tiba Selasa depan.
        use:
          prompt: Say that the road will probably open tomorrow.
          choice: The road is likely to open tomorrow.
          distractors:
            - The road likely to open tomorrow.
            - The road is like to open tomorrow.
          hint:
            vi: Cần động từ "be" và từ có đuôi -ly.
            ja: be 動詞と、-ly で終わる語が必要です。
            es: Hacen falta "be" y una palabra en -ly.
            pt: É preciso "be" e uma palavra em -ly.
            th: ต้องมี verb to be และคำที่ลงท้าย -ly
            id: Perlu "be" dan kata berakhiran -ly.
        react:
          question: Do you think the date will change again?
          replies:
            - No, it <isn't likely to> change.
            - It <is likely to> move by a day or two.
        reviews:
          - gap: The shortage is likely <to continue> until spring.
            distractors:
              - continue
              - for continue
          - prompt: Ask whether the price will probably rise.
            order: Is / the price / likely / to / go up?
            distractors:
              - like
  - id: limit-the-impact
    title:
      en: Reduce the impact
      vi: Giảm bớt ảnh hưởng
      ja: 影響を抑える
      es: Reducir el impacto
      pt: Reduzir o impacto
      th: ลดผลกระทบ
      id: Mengurangi dampak
    concepts:
      - id: speed-up
        kind: verb
        text: speed up
        meaning:
          vi: đẩy nhanh
          ja: 早める
          es: acelerar
          pt: agilizar, acelerar
          th: เร่งให้เร็วขึ้น
          id: mempercepat
        explanation:
          vi: Dùng cho quy trình hay việc giao hàng. Đừng dùng "hurry up" với khách vì nghe như hối thúc.
          ja: 工程や配送を早めることです。it は間に入れて speed it up とします。
          es: Se usa con procesos y entregas. Empiece con "s", sin "e" delante.
          pt: Vale para processos e entregas. O passado é "sped up".
          th: ใช้กับขั้นตอนหรือการจัดส่ง ถ้าใช้ it ให้วางตรงกลางเป็น speed it up
          id: Untuk proses atau pengiriman. "Hurry up" ditujukan kepada orang dan bisa terdengar kasar.
        example:
          speaker: maya
          text: We're trying to <speed up> the delivery.
          accepted:
            - We're trying to speed the delivery up.
            - We're trying to speed up delivery.
          translation:
            vi: Chúng tôi đang cố đẩy nhanh việc giao hàng.
            ja: 配送を早めようとしています。
            es: Estamos intentando acelerar la entrega.
            pt: Estamos tentando agilizar a entrega.
            th: เรากำลังพยายามเร่งการจัดส่งค่ะ
            id: Kami sedang berusaha mempercepat pengirimannya.
        use:
          order: Can / you speed / it up / a little?
          distractors:
            - up it
          translation:
            vi: Anh có thể đẩy nhanh việc đó một chút không?
            ja: それを少し早められますか。
            es: ¿Puede acelerarlo un poco?
            pt: Você pode agilizar isso um pouco?
            th: ช่วยเร่งให้เร็วขึ้นอีกนิดได้ไหม
            id: Bisakah Anda mempercepatnya sedikit?
          hint:
            vi: Đại từ chen vào giữa cụm động từ.
            ja: 代名詞は二語の間に入ります。
            es: El pronombre va en medio del verbo.
            pt: O pronome fica no meio do verbo.
            th: สรรพนามแทรกกลางกริยาวลี
            id: Kata gantinya disisipkan di tengah.
        react:
          question: Is there any way to get them sooner?
          replies:
            - Air shipping would <speed up> the process.
            - I'll ask the factory to <speed up> production.
        reviews:
          - gap: We added a night shift to <speed up> the work.
            distractors:
              - fast up
              - speedy
          - prompt: The process is slow. Promise to make it faster.
            choice: We'll speed it up for you.
            distractors:
              - We'll speed up it for you.
              - We'll fast it up for you.
      - id: partial
        kind: adjective
        text: partial
        meaning:
          vi: một phần
          ja: 一部の
          es: parcial
          pt: parcial
          th: บางส่วน
          id: sebagian
        explanation:
          vi: Đứng trước "shipment", "payment" hay "refund" khi chưa đủ toàn bộ. Trái nghĩa là "full".
          ja: 分納や一部返金を提案するときに名詞の前に置きます。反対は full です。
          es: Va antes de "shipment", "payment" o "refund". La "ti" suena /ʃ/.
          pt: Vem antes de "shipment", "payment" ou "refund". O "ti" soa como "ch".
          th: วางหน้า shipment, payment หรือ refund เมื่อยังไม่ครบทั้งหมด ตรงข้ามกับ full
          id: Diletakkan sebelum "shipment", "payment", atau "refund". Lawannya "full".
        example:
          speaker: maya
          text: We can send a <partial> shipment today.
          accepted:
            - Today we can send a partial shipment.
          translation:
            vi: Hôm nay chúng tôi có thể gửi một phần lô hàng.
            ja: 本日、一部を出荷することができます。
            es: Podemos hacer un envío parcial hoy.
            pt: Podemos enviar uma remessa parcial hoje.
            th: วันนี้เราส่งสินค้าบางส่วนให้ได้ค่ะ
            id: Kami bisa mengirim sebagian barangnya hari ini.
        use:
          gap: We'll return half the money as a <partial> refund.
          distractors:
            - full
            - partly
          hint:
            vi: Chỉ trả một nửa, và cần một tính từ.
            ja: 返すのは半分で、形容詞が必要です。
            es: Es solo la mitad, y hace falta un adjetivo.
            pt: É só metade, e falta um adjetivo.
            th: คืนแค่ครึ่งเดียว และต้องใช้คำคุณศัพท์
            id: Hanya separuh, dan perlu kata sifat.
        react:
          question: We need at least some lamps this week.
          replies:
            - Then I'll arrange a <partial> delivery.
            - We could ship a <partial> order of one hundred.
        reviews:
          - prompt: Ask whether the client will take some of the order now.
            choice: Would you accept a partial delivery?
            distractors:
              - Would you accept a partly delivery?
              - Would you accept a delivery partial?
          - prompt: Admit that your idea fixes only some of the problem.
            order: It's / only / a partial / solution.
            accepted:
              - It's a partial solution only.
            distractors:
              - a partly
      - id: patience
        kind: noun
        text: patience
        meaning:
          vi: sự kiên nhẫn
          ja: 辛抱、忍耐
          es: paciencia
          pt: paciência
          th: ความอดทน
          id: kesabaran
        explanation:
          vi: Cảm ơn sự kiên nhẫn của khách thay vì xin lỗi mãi. Danh từ kết thúc bằng /s/; tính từ là "patient".
          ja: 何度も謝る代わりに、待ってくれたことに感謝する言い方で使います。
          es: Agradecerla suena mejor que disculparse otra vez. La primera sílaba suena "pei".
          pt: Agradecer por ela soa melhor que pedir desculpas de novo. A primeira sílaba soa "pei".
          th: ใช้ขอบคุณที่ลูกค้ารอ แทนการขอโทษซ้ำ ๆ ส่วน patient เป็นคำคุณศัพท์
          id: Berterima kasih atas kesabaran klien lebih baik daripada terus meminta maaf. Kata sifatnya "patient".
        example:
          speaker: maya
          text: Thank you very much for your <patience>.
          accepted:
            - Thank you so much for your patience.
          translation:
            vi: Cảm ơn anh rất nhiều vì sự kiên nhẫn.
            ja: 辛抱強くお待ちいただき、誠にありがとうございます。
            es: Muchas gracias por su paciencia.
            pt: Muito obrigada pela sua paciência.
            th: ขอบคุณมากค่ะที่อดทนรอ
            id: Terima kasih banyak atas kesabaran Anda.
        use:
          prompt: A client has waited two weeks. Show that you are grateful.
          choice: We really appreciate your patience.
          distractors:
            - We really appreciate your patient.
            - We really appreciate you patience.
          hint:
            vi: Cần từ sở hữu và danh từ chỉ đức tính.
            ja: 所有格と、性質を表す名詞を使います。
            es: Use un posesivo y el nombre de la cualidad.
            pt: Use um possessivo e o nome da qualidade.
            th: ใช้คำแสดงความเป็นเจ้าของกับคำนามบอกคุณลักษณะ
            id: Pakai kata kepunyaan dan kata benda untuk sifat itu.
        react:
          question: All right, we can wait one more week.
          replies:
            - Thanks for your <patience>, Mr. Wilson.
            - I'm grateful for your <patience> with us.
        reviews:
          - gap: After three delays, the client is losing <patience>.
            distractors:
              - patient
              - patiently
          - prompt: Ask the client to wait a bit longer.
            order: We ask / for / a little more / patience.
            distractors:
              - patient.
      - id: so-that-clause
        kind: grammar
        text: so that + clause
        say: so that you can start on time
        meaning:
          vi: để (cho)
          ja: 〜できるように
          es: para que
          pt: para que
          th: เพื่อให้
          id: agar, supaya
        explanation:
          vi: Dùng để nêu mục đích của giải pháp. Theo sau là chủ ngữ, thường có "can" hoặc "won't".
          ja: 対応の目的を伝えます。後ろには主語と can や won't が続くことが多いです。
          es: Explica el fin de su solución. "Para que" nunca es "for that"; suele seguirle "can".
          pt: Explica a finalidade da solução. "Para que" nunca é "for that"; costuma vir com "can".
          th: ใช้บอกจุดประสงค์ของทางแก้ ต้องตามด้วยประธานและกริยา มักมี can
          id: Menjelaskan tujuan solusi Anda. Setelahnya wajib ada subjek, berbeda dari "supaya bisa".
        example:
          speaker: maya
          text: We'll ship early <so that> you can open on time.
          accepted:
            - We'll ship early so you can open on time.
          translation:
            vi: Chúng tôi sẽ gửi hàng sớm để bên anh có thể khai trương đúng hạn.
            ja: 予定どおり開館できるように、早めに出荷します。
            es: Enviaremos antes para que puedan abrir a tiempo.
            pt: Vamos enviar antes para que vocês possam abrir no prazo.
            th: เราจะส่งเร็วขึ้นเพื่อให้คุณเปิดได้ตรงเวลาค่ะ
            id: Kami akan mengirim lebih awal agar Anda bisa buka tepat waktu.
        use:
          order: I'll call daily / so that / you / know the status.
          accepted:
            - So that you know the status I'll call daily.
          distractors:
            - for that
          translation:
            vi: Tôi sẽ gọi hằng ngày để anh nắm được tình hình.
            ja: 状況が分かるように、毎日お電話します。
            es: Llamaré a diario para que sepa cómo va todo.
            pt: Vou ligar todo dia para que você saiba a situação.
            th: ฉันจะโทรทุกวันเพื่อให้คุณทราบสถานะ
            id: Saya akan menelepon tiap hari agar Anda tahu statusnya.
          hint:
            vi: Mục đích được nối bằng hai từ, rồi đến chủ ngữ.
            ja: 目的は二語の接続表現で始め、主語を続けます。
            es: La finalidad empieza con dos palabras, sin preposición.
            pt: A finalidade começa com duas palavras, sem preposição.
            th: จุดประสงค์ขึ้นต้นด้วยคำเชื่อมสองคำ แล้วตามด้วยประธาน
            id: Tujuannya diawali penghubung dua kata, lalu subjek.
        react:
          question: Why do you need my cell phone number?
          replies:
            - <So that> the driver can reach you.
            - I need it <so that> I can text you updates.
        reviews:
          - gap: Here's the tracking number <so that> you can follow the truck.
            distractors:
              - for that
              - in order to
          - prompt: Explain why you are lending some lamps.
            choice: We'll lend you some so that students can study.
            distractors:
              - We'll lend you some for that students can study.
              - We'll lend you some so that can study.
roleplay:
  - speaker: maya
    text: Paul, it's Maya. Unfortunately, your shipment has been held up.
    concepts:
      - unfortunately
      - shipment
      - held-up
    translation:
      vi: Anh Paul, Maya đây. Rất tiếc là lô hàng của anh đang bị chậm.
      ja: ポールさん、マヤです。あいにく、お荷物が遅れております。
      es: Paul, habla Maya. Lamentablemente, su envío se ha demorado.
      pt: Paul, é a Maya. Infelizmente, sua remessa ficou retida.
      th: คุณพอล มายานะคะ น่าเสียดายที่สินค้าของคุณติดขัดค่ะ
      id: Paul, ini Maya. Sayangnya, kiriman Anda tertahan.
  - speaker: daniel
    text: Oh no. Our library opens next month. What happened?
    translation:
      vi: Ôi không. Tháng sau thư viện mở cửa rồi. Có chuyện gì vậy?
      ja: それは困りました。図書館は来月開館です。何があったのですか。
      es: Ay, no. La biblioteca abre el próximo mes. ¿Qué pasó?
      pt: Ah, não. A biblioteca abre mês que vem. O que houve?
      th: แย่แล้ว ห้องสมุดเปิดเดือนหน้า เกิดอะไรขึ้นครับ
      id: Aduh. Perpustakaan kami buka bulan depan. Apa yang terjadi?
  - speaker: maya
    text: It's due to a cable shortage, which is beyond our control.
    concepts:
      - due-to-noun
      - shortage
      - beyond-our-control
    translation:
      vi: Đó là do thiếu dây cáp, việc này ngoài tầm kiểm soát của chúng tôi.
      ja: ケーブル不足が原因で、弊社ではどうにもならないのです。
      es: Se debe a una escasez de cables, algo fuera de nuestro control.
      pt: Isso se deve a uma escassez de cabos, algo fora do nosso controle.
      th: เนื่องจากสายไฟขาดแคลน ซึ่งอยู่นอกเหนือการควบคุมของเราค่ะ
      id: Ini akibat kelangkaan kabel, yang di luar kendali kami.
  - speaker: daniel
    text: I see. What's your estimate for delivery now?
    concepts:
      - estimate
    translation:
      vi: Tôi hiểu. Giờ chị ước tính khi nào giao?
      ja: そうですか。現在の納品の見込みはいつですか。
      es: Entiendo. ¿Cuál es ahora su estimación de entrega?
      pt: Entendo. Qual é a sua previsão de entrega agora?
      th: เข้าใจครับ ตอนนี้คาดว่าจะส่งได้เมื่อไร
      id: Begitu. Kapan perkiraan pengirimannya sekarang?
  - speaker: maya
    text: The full order is likely to take three more weeks.
    concepts:
      - be-likely-to-verb
    translation:
      vi: Toàn bộ đơn hàng có khả năng mất thêm ba tuần.
      ja: 全数がそろうには、あと3週間かかりそうです。
      es: Es probable que el pedido completo tarde tres semanas más.
      pt: É provável que o pedido completo leve mais três semanas.
      th: ออร์เดอร์ทั้งหมดน่าจะใช้เวลาอีกสามสัปดาห์ค่ะ
      id: Seluruh pesanan kemungkinan perlu tiga minggu lagi.
  - speaker: daniel
    text: That's very tight. Can't you speed things up?
    concepts:
      - speed-up
    translation:
      vi: Vậy thì gấp quá. Chị không đẩy nhanh được sao?
      ja: ぎりぎりですね。早められませんか。
      es: Es muy justo. ¿No pueden acelerar las cosas?
      pt: Fica muito apertado. Não dá para agilizar?
      th: กระชั้นมากครับ เร่งให้เร็วขึ้นไม่ได้หรือ
      id: Itu mepet sekali. Tidak bisakah dipercepat?
  - speaker: maya
    text: We'll make a partial delivery tomorrow so that you can start installing.
    concepts:
      - partial
      - so-that-clause
    translation:
      vi: Ngày mai chúng tôi sẽ giao một phần để bên anh bắt đầu lắp đặt.
      ja: 設置を始められるように、明日一部を納品します。
      es: Haremos una entrega parcial mañana para que empiecen a instalar.
      pt: Faremos uma entrega parcial amanhã para que comecem a instalar.
      th: พรุ่งนี้เราจะส่งบางส่วนเพื่อให้คุณเริ่มติดตั้งได้ค่ะ
      id: Besok kami kirim sebagian agar Anda bisa mulai memasang.
  - speaker: daniel
    text: That should work. Please keep me posted on the rest.
    translation:
      vi: Vậy chắc ổn. Chị cập nhật cho tôi về phần còn lại nhé.
      ja: それなら大丈夫でしょう。残りの状況も知らせてください。
      es: Eso debería servir. Manténgame al tanto del resto.
      pt: Isso deve funcionar. Me mantenha informado sobre o resto.
      th: น่าจะได้ครับ ช่วยแจ้งความคืบหน้าส่วนที่เหลือด้วย
      id: Sepertinya bisa. Tolong terus kabari saya soal sisanya.
  - speaker: maya
    text: I will. Thank you for your patience, Paul.
    concepts:
      - patience
    translation:
      vi: Vâng. Cảm ơn anh đã kiên nhẫn, anh Paul.
      ja: 承知しました。お待ちいただきありがとうございます、ポールさん。
      es: Lo haré. Gracias por su paciencia, Paul.
      pt: Pode deixar. Obrigada pela paciência, Paul.
      th: ได้ค่ะ ขอบคุณที่อดทนรอนะคะคุณพอล
      id: Tentu. Terima kasih atas kesabaran Anda, Paul.
