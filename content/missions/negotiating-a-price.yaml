icon: handshake
title:
  en: Negotiating a price
  vi: Đàm phán giá
  ja: 価格を交渉する
  es: Negociar un precio
  pt: Negociar um preço
  th: เจรจาราคา
  id: Menegosiasikan harga
goal:
  en: Answer an offer, trade conditions and reach a price that suits both sides.
  vi: Phản hồi mức giá, trao đổi điều kiện và chốt giá có lợi cho đôi bên.
  ja: 提示額に応じ、条件を出し合って、双方が納得する価格にまとめましょう。
  es: Responda a una oferta, intercambie condiciones y logre un precio bueno para ambos.
  pt: Responda a uma oferta, troque condições e chegue a um preço bom para os dois lados.
  th: ตอบข้อเสนอ แลกเปลี่ยนเงื่อนไข และตกลงราคาที่พอใจทั้งสองฝ่าย
  id: Tanggapi tawaran, rundingkan syarat, dan capai harga yang cocok bagi kedua pihak.
template: price-negotiation-recap
pronunciations:
  close: K L OW1 Z
lessons:
  - id: discuss-a-first-offer
    title:
      en: Respond to a first offer
      vi: Phản hồi giá chào đầu tiên
      ja: 最初の提示額に応じる
      es: Responder a una primera oferta
      pt: Responder à primeira oferta
      th: ตอบข้อเสนอแรก
      id: Menanggapi tawaran pertama
    concepts:
      - id: unit-price
        kind: noun
        text: unit price
        meaning:
          vi: đơn giá
          ja: 単価
          es: precio unitario
          pt: preço unitário
          th: ราคาต่อหน่วย
          id: harga satuan
        explanation:
          vi: Là giá của một sản phẩm, dùng trong báo giá và hóa đơn. Nhớ âm /s/ cuối "price".
          ja: 見積もりや交渉で使う一個あたりの価格です。「高い・安い」は high と low で表します。
          es: Es el precio de una sola pieza en una cotización. "Unit" va primero; no diga "unitary".
          pt: É o preço de uma peça na cotação. "Unit" vem primeiro; não diga "unitary".
          th: คือราคาต่อชิ้นในใบเสนอราคา วาง unit ไว้หน้า price
          id: 'Harga satu barang dalam penawaran. Urutannya terbalik: "unit" dulu, baru "price".'
        example:
          speaker: maya
          text: The <unit price> is sixty dollars.
          accepted:
            - Our unit price is sixty dollars.
          translation:
            vi: Đơn giá là sáu mươi đô la.
            ja: 単価は60ドルです。
            es: El precio unitario es de sesenta dólares.
            pt: O preço unitário é de sessenta dólares.
            th: ราคาต่อหน่วยคือหกสิบดอลลาร์ค่ะ
            id: Harga satuannya enam puluh dolar.
        use:
          gap: The total is clear, but what's the <unit price>?
          distractors:
            - price unit
            - unity price
          hint:
            vi: Từ chính, nghĩa là "giá", đứng sau cùng.
            ja: 「価格」を表す語が後ろに来て、前の語は「一個」の意味です。
            es: La palabra principal va al final, y la otra no significa "unión".
            pt: A palavra principal vem no fim, e a outra não significa "união".
            th: คำหลักที่แปลว่า "ราคา" อยู่ท้าย
            id: Kata utama yang berarti "harga" ada di akhir.
        react:
          question: How much does each lamp cost?
          replies:
            - The <unit price> for the Classic is forty dollars.
            - The <unit price> depends on the quantity.
        reviews:
          - prompt: Ask whether tax is part of the price of each lamp.
            choice: Does the unit price include tax?
            distractors:
              - Does the price unit include tax?
              - Does the unit price includes tax?
          - prompt: Say what happens with a bigger order.
            order: Bigger orders / get / a lower / unit price.
            distractors:
              - gets
      - id: afford
        kind: verb
        text: afford
        meaning:
          vi: đủ khả năng chi trả
          ja: 〜を買う余裕がある
          es: poder pagar
          pt: ter condições de pagar
          th: มีเงินพอจ่าย
          id: mampu membayar
        explanation:
          vi: Thường đi với "can" hoặc "can't" để nói về giới hạn ngân sách. Sau nó là danh từ hoặc "to" và động từ.
          ja: can や can't と一緒に予算の限界を伝えます。後ろは名詞か to 不定詞です。
          es: Con "can't" marca el límite de su presupuesto. No es reflexivo, a diferencia de "permitirse".
          pt: Com "can't", marca o limite do orçamento. Não leva preposição, ao contrário de "arcar com".
          th: มักใช้กับ can หรือ can't เพื่อบอกว่าสู้ราคาไหวหรือไม่
          id: Biasanya bersama "can" atau "can't" untuk menyatakan batas anggaran. Jangan tertukar dengan "effort".
        example:
          speaker: daniel
          text: I'm afraid we can't <afford> that price.
          accepted:
            - Unfortunately, we can't afford that price.
          translation:
            vi: Tôi e là chúng tôi không đủ khả năng trả mức giá đó.
            ja: 申し訳ありませんが、その価格を払う余裕はありません。
            es: Me temo que no podemos pagar ese precio.
            pt: Infelizmente, não temos condições de pagar esse preço.
            th: เกรงว่าเราจะสู้ราคานั้นไม่ไหวครับ
            id: Sayangnya kami tidak mampu membayar harga itu.
        use:
          prompt: Your budget is too small to replace every lamp.
          choice: We can't afford to replace them all.
          distractors:
            - We can't afford replace them all.
            - We aren't afford to replace them all.
          hint:
            vi: Cần động từ khuyết thiếu, và một từ nối hai động từ.
            ja: 助動詞と、二つの動詞をつなぐ語が必要です。
            es: Necesita un modal y un enlace entre los dos verbos.
            pt: É preciso um modal e uma ligação entre os dois verbos.
            th: ต้องมีกริยาช่วย และคำเชื่อมระหว่างกริยาสองตัว
            id: Perlu kata modal dan penghubung di antara dua kata kerja.
        react:
          question: Is sixty dollars within your budget?
          replies:
            - No, we can only <afford> fifty.
            - Yes, but we can't <afford> the shipping.
        reviews:
          - gap: A small college <can't afford> such expensive lamps.
            distractors:
              - can't effort
              - isn't afford
          - prompt: Ask about the client's limit.
            order: How much / can / you / afford / to spend?
            distractors:
              - spending?
      - id: competitive
        kind: adjective
        text: competitive
        meaning:
          vi: (giá) cạnh tranh
          ja: 他社に負けない
          es: competitivo
          pt: competitivo
          th: (ราคา) แข่งขันได้
          id: bersaing, kompetitif
        explanation:
          vi: Dùng thay "cheap" khi nói giá tốt, vì "cheap" dễ gợi ý hàng kém. Trọng âm ở âm tiết thứ hai.
          ja: 価格の安さを前向きに伝えます。cheap だと「安っぽい」と聞こえることがあります。
          es: Elogia un precio sin decir "cheap", que sugiere mala calidad. El acento cae en "pe".
          pt: Elogia o preço sem dizer "cheap", que sugere má qualidade. A sílaba forte é "pe".
          th: ใช้แทน cheap ซึ่งอาจฟังเหมือนของไม่มีคุณภาพ เน้นเสียงพยางค์ที่สอง
          id: Lebih baik daripada "cheap", yang bisa berkesan murahan. Tekanannya pada suku kata kedua.
        example:
          speaker: maya
          text: We believe our prices are very <competitive>.
          accepted:
            - We think our prices are very competitive.
          translation:
            vi: Chúng tôi tin rằng giá của mình rất cạnh tranh.
            ja: 弊社の価格は非常に競争力があると考えています。
            es: Creemos que nuestros precios son muy competitivos.
            pt: Acreditamos que nossos preços são muito competitivos.
            th: เราเชื่อว่าราคาของเราแข่งขันได้ดีมากค่ะ
            id: Kami yakin harga kami sangat bersaing.
        use:
          order: We need / a / more / competitive / offer.
          distractors:
            - competition
          translation:
            vi: Chúng tôi cần một mức giá chào cạnh tranh hơn.
            ja: もっと競争力のある提案が必要です。
            es: Necesitamos una oferta más competitiva.
            pt: Precisamos de uma oferta mais competitiva.
            th: เราต้องการข้อเสนอที่แข่งขันได้มากกว่านี้
            id: Kami butuh tawaran yang lebih bersaing.
          hint:
            vi: Trước danh từ cần một tính từ.
            ja: 名詞の前には形容詞を置きます。
            es: Antes del sustantivo va un adjetivo.
            pt: Antes do substantivo vem um adjetivo.
            th: หน้าคำนามต้องเป็นคำคุณศัพท์
            id: Sebelum kata benda perlu kata sifat.
        react:
          question: Isn't that a bit expensive?
          replies:
            - With the warranty, it's quite <competitive>.
            - Actually, it's a <competitive> price for this quality.
        reviews:
          - gap: Atlas offers good cables at <competitive> prices.
            distractors:
              - compete
              - competitively
          - prompt: Tell a supplier that others charge less.
            choice: Your quote isn't very competitive.
            distractors:
              - Your quote isn't very competition.
              - Your quote doesn't very competitive.
      - id: much-slightly-comparative
        kind: grammar
        text: much, slightly + comparative
        say: much higher, slightly lower
        meaning:
          vi: hơn nhiều, hơn một chút
          ja: ずっと〜、少しだけ〜
          es: mucho más, un poco más
          pt: muito mais, um pouco mais
          th: '...กว่ามาก, ...กว่าเล็กน้อย'
          id: jauh lebih, sedikit lebih
        explanation:
          vi: Cho biết mức chênh lệch lớn hay nhỏ. Đặt trước dạng so sánh hơn và không dùng "very".
          ja: 差の大きさを伝えます。比較級は very では強められず、much を使います。
          es: Indica el tamaño de la diferencia. "Mucho más barato" es "much cheaper", sin "more".
          pt: Mostra o tamanho da diferença. Antes de comparativo, "muito" é "much", nunca "very".
          th: ใช้บอกว่าต่างกันมากหรือน้อย วางหน้าขั้นกว่า และห้ามใช้ very
          id: Menunjukkan besar selisihnya. "Jauh lebih murah" cukup "much cheaper", tanpa "more".
        example:
          speaker: daniel
          text: That's <much higher> than we expected.
          accepted:
            - That's a lot higher than we expected.
          translation:
            vi: Mức đó cao hơn nhiều so với chúng tôi dự tính.
            ja: それは予想していたよりずっと高いです。
            es: Eso es mucho más alto de lo que esperábamos.
            pt: Isso é muito mais alto do que esperávamos.
            th: นั่นสูงกว่าที่เราคาดไว้มากครับ
            id: Itu jauh lebih tinggi daripada perkiraan kami.
        use:
          gap: The Classic is <much cheaper> than the Nova.
          distractors:
            - very cheaper
            - much more cheaper
          hint:
            vi: Chỉ dùng một dấu hiệu so sánh, kèm từ nhấn mạnh phù hợp.
            ja: 比較の印は一つだけにし、比較級を強める語を選びます。
            es: No marque el comparativo dos veces ni use "muy".
            pt: Não marque o comparativo duas vezes e confira o intensificador.
            th: อย่าใช้ขั้นกว่าซ้อนกัน และเลือกคำเน้นให้ถูก
            id: Jangan gandakan bentuk perbandingan, dan pilih penguat yang tepat.
        react:
          question: How does our price compare with the others?
          replies:
            - It's <slightly higher>, but the quality is better.
            - Honestly, the others are <much cheaper>.
        reviews:
          - prompt: One offer is $58 and the other is $59.
            choice: The first offer is slightly lower.
            distractors:
              - The first offer is much higher.
              - The first offer is slight lower.
          - prompt: Ask for a small improvement in the price.
            order: Could you offer / a slightly / better / price?
            distractors:
              - a very
  - id: make-a-counteroffer
    title:
      en: Make a counteroffer
      vi: Đưa ra đề nghị ngược lại
      ja: 対案を出す
      es: Hacer una contraoferta
      pt: Fazer uma contraproposta
      th: ยื่นข้อเสนอกลับ
      id: Mengajukan tawaran balik
    concepts:
      - id: in-bulk
        kind: phrase
        text: in bulk
        meaning:
          vi: với số lượng lớn
          ja: 大量に、まとめて
          es: al por mayor
          pt: em grande quantidade
          th: ในปริมาณมาก
          id: dalam jumlah besar
        explanation:
          vi: Đi sau "buy" hoặc "order", thường là lý do xin giảm giá. Không có mạo từ.
          ja: buy や order の後ろに置き、値引きの根拠にします。冠詞は付けません。
          es: Va con "buy" u "order" y justifica un descuento. No lleva artículo ni plural.
          pt: Vai com "buy" ou "order" e justifica um desconto, como "no atacado". Não leva artigo.
          th: วางหลัง buy หรือ order ใช้เป็นเหตุผลขอส่วนลด ไม่เติม s
          id: Dipakai setelah "buy" atau "order" sebagai alasan meminta diskon, seperti "borongan".
        example:
          speaker: daniel
          text: Is there a discount if we buy <in bulk>?
          accepted:
            - If we buy in bulk, is there a discount?
          translation:
            vi: Nếu chúng tôi mua số lượng lớn thì có giảm giá không?
            ja: まとめて買えば割引はありますか。
            es: ¿Hay descuento si compramos al por mayor?
            pt: Há desconto se comprarmos em grande quantidade?
            th: ถ้าเราซื้อในปริมาณมากจะมีส่วนลดไหมครับ
            id: Apakah ada diskon jika kami membeli dalam jumlah besar?
        use:
          prompt: Explain how you save money on bulbs.
          choice: We always order them in bulk.
          distractors:
            - We always order them on bulk.
            - We always order them in bulks.
          hint:
            vi: Xem lại giới từ; danh từ này không có số nhiều.
            ja: 前置詞を確認し、名詞は複数形にしません。
            es: Revise la preposición; el sustantivo no cambia.
            pt: Confira a preposição; o substantivo não muda.
            th: ดูบุพบท และคำนามนี้ไม่เป็นพหูพจน์
            id: Periksa kata depannya; kata bendanya tidak jamak.
        react:
          question: How can we get a better price?
          replies:
            - It's cheaper if you order <in bulk>.
            - You could buy <in bulk> once a year.
        reviews:
          - gap: Hotels buy <in bulk>, so they pay less per lamp.
            distractors:
              - at bulk
              - in the bulk
          - prompt: Ask a supplier about large orders of cables.
            order: Do you / sell cables / in / bulk?
            distractors:
              - 'on'
      - id: bring-down
        kind: verb
        text: bring down
        meaning:
          vi: hạ (giá, chi phí)
          ja: 引き下げる
          es: bajar, reducir
          pt: baixar, reduzir
          th: ลด (ราคา) ลง
          id: menurunkan
        explanation:
          vi: 'Dùng khi ai đó chủ động hạ giá. Đại từ phải đứng giữa: "bring it down".'
          ja: 価格を下げるときの口語表現です。「プライスダウン」は通じにくく、it は bring と down の間に置きます。
          es: Alguien baja el precio con "bring down"; si baja solo, es "go down". "It" va en medio.
          pt: Alguém baixa o preço com "bring down"; se ele cai sozinho, é "go down". "It" fica no meio.
          th: ใช้เมื่อมีคนลดราคาลง ถ้าใช้ it ต้องวางตรงกลางเป็น bring it down
          id: '"Menurunkan" adalah "bring down", sedangkan "turun" adalah "go down". Kata "it" diletakkan di tengah.'
        example:
          speaker: daniel
          text: Could you <bring down> the price a little?
          accepted:
            - Could you bring the price down a little?
            - Can you bring the price down a bit?
          translation:
            vi: Chị có thể hạ giá một chút không?
            ja: 価格を少し下げていただけますか。
            es: ¿Podría bajar un poco el precio?
            pt: Você poderia baixar um pouco o preço?
            th: ช่วยลดราคาลงอีกนิดได้ไหมครับ
            id: Bisakah Anda menurunkan harganya sedikit?
        use:
          order: We can / bring / it down / to fifty-five.
          distractors:
            - down it
          translation:
            vi: Chúng tôi có thể hạ xuống còn năm mươi lăm.
            ja: 55まで下げられます。
            es: Podemos bajarlo a cincuenta y cinco.
            pt: Podemos baixá-lo para cinquenta e cinco.
            th: เราลดลงเหลือห้าสิบห้าได้
            id: Kami bisa menurunkannya menjadi lima puluh lima.
          hint:
            vi: Đại từ nằm giữa hai phần của cụm động từ.
            ja: 代名詞は句動詞の間に入ります。
            es: El pronombre separa las dos partes del verbo.
            pt: O pronome separa as duas partes do verbo.
            th: สรรพนามอยู่กลางกริยาวลี
            id: Kata ganti memisahkan kedua bagian kata kerja.
        react:
          question: The total is too high. What can you do?
          replies:
            - We could <bring down> the shipping cost.
            - A larger order would <bring down> the unit price.
        reviews:
          - gap: Smaller boxes <brought down> our costs last year.
            distractors:
              - went down
              - bringed down
          - prompt: The fee is high. Ask the seller to reduce it.
            choice: Can you bring it down?
            distractors:
              - Can you bring down it?
              - Can you go it down?
      - id: in-return
        kind: phrase
        text: in return
        meaning:
          vi: đổi lại
          ja: その代わりに、見返りに
          es: a cambio
          pt: em troca
          th: เป็นการแลกเปลี่ยน
          id: sebagai imbalannya
        explanation:
          vi: Dùng để đòi lại một điều khi bạn nhượng bộ. Trước danh từ thì thêm "for".
          ja: 譲歩する代わりに何かを求める表現です。別のものに置き換える instead とは違います。
          es: Pide algo por cada concesión. "A cambio de" es "in return for", no "in change".
          pt: Pede algo por cada concessão. "Em troca de" é "in return for", não "in change".
          th: ใช้ขอสิ่งตอบแทนเมื่อเรายอมให้บางอย่าง ถ้ามีคำนามตามให้เติม for
          id: Pakai untuk meminta balasan atas kelonggaran Anda. Tambahkan "for" sebelum kata benda.
        example:
          speaker: maya
          text: What can you offer us <in return>?
          accepted:
            - What can you give us in return?
            - In return, what can you offer us?
          translation:
            vi: Đổi lại, anh có thể dành cho chúng tôi điều gì?
            ja: その代わりに何をご提供いただけますか。
            es: ¿Qué puede ofrecernos a cambio?
            pt: O que você pode nos oferecer em troca?
            th: คุณเสนออะไรให้เราเป็นการแลกเปลี่ยนได้บ้างคะ
            id: Apa yang bisa Anda tawarkan kepada kami sebagai imbalannya?
        use:
          gap: We'll pay early <in return for> a discount.
          distractors:
            - in return of
            - in change for
          hint:
            vi: Cần từ nghĩa là "trả lại" và giới từ chỉ sự trao đổi.
            ja: 「返す」の語と、交換を表す前置詞を使います。
            es: No traduzca "cambio" ni "de" literalmente.
            pt: Não traduza "troca" nem "de" ao pé da letra.
            th: ใช้คำที่แปลว่า "คืน" กับบุพบทบอกการแลกเปลี่ยน
            id: Pakai kata untuk "kembali" dan kata depan pertukaran.
        react:
          question: Could you give us free delivery?
          replies:
            - Yes, but we'd like a longer contract <in return>.
            - We could. <In return>, would you pay in advance?
        reviews:
          - prompt: You gave a discount. Ask for something back.
            choice: In return, we'd like a larger order.
            distractors:
              - In change, we'd like a larger order.
              - In returning, we'd like a larger order.
          - prompt: Ask what the other side expects for the favor.
            order: What / do they / want in / return?
            distractors:
              - want on
      - id: be-willing-to-verb
        kind: grammar
        text: be willing to + verb
        say: We're willing to wait
        meaning:
          vi: sẵn lòng
          ja: 〜してもかまわない
          es: estar dispuesto a
          pt: estar disposto a
          th: ยินดีที่จะ, ยอมที่จะ
          id: bersedia
        explanation:
          vi: Cho thấy bạn chấp nhận nhượng bộ. "Willing" là tính từ nên cần "am", "is" hoặc "are".
          ja: 「喜んで」というより「応じる用意がある」という譲歩の表現です。be 動詞が必要です。
          es: Señala que acepta ceder en algo. No use "disposed", que aquí suena raro.
          pt: Sinaliza que você aceita ceder. Não use "disposed", que soa estranho aqui.
          th: ใช้บอกว่ายอมผ่อนปรน willing เป็นคำคุณศัพท์ ไม่ใช่ will จึงต้องมี verb to be
          id: Menandakan Anda mau mengalah. "Willing" adalah kata sifat, jadi perlu "am", "is", atau "are".
        example:
          speaker: daniel
          text: We <are willing to> sign a two-year contract.
          accepted:
            - We would be willing to sign a two-year contract.
          translation:
            vi: Chúng tôi sẵn lòng ký hợp đồng hai năm.
            ja: 2年契約を結んでもかまいません。
            es: Estamos dispuestos a firmar un contrato de dos años.
            pt: Estamos dispostos a assinar um contrato de dois anos.
            th: เรายินดีที่จะเซ็นสัญญาสองปีครับ
            id: Kami bersedia menandatangani kontrak dua tahun.
        use:
          prompt: Ask politely whether the client would accept a later date.
          choice: Would you be willing to wait until May?
          distractors:
            - Would you willing to wait until May?
            - Would you be willing waiting until May?
          hint:
            vi: Cần một động từ trước tính từ và dạng nguyên mẫu sau nó.
            ja: 形容詞の前に動詞、後ろに不定詞が必要です。
            es: El adjetivo lleva un verbo antes y un infinitivo después.
            pt: O adjetivo pede um verbo antes e um infinitivo depois.
            th: หน้าคำคุณศัพท์ต้องมีกริยา และข้างหลังต้องมี to
            id: Kata sifatnya perlu kata kerja di depan dan infinitif di belakang.
        react:
          question: Can you increase the size of your order?
          replies:
            - Yes, we <are willing to> take fifty more.
            - We might <be willing to>, at a lower price.
        reviews:
          - gap: Paul <is willing to> pay half now.
            distractors:
              - willing to
              - is will to
          - prompt: Say that you accept the cost of delivery.
            order: We're willing / to / cover / the delivery.
            distractors:
              - We're will
  - id: hold-your-position
    title:
      en: Hold your position
      vi: Giữ vững lập trường
      ja: 譲れない線を守る
      es: Mantener su posición
      pt: Manter sua posição
      th: ยืนยันจุดยืน
      id: Mempertahankan posisi
    concepts:
      - id: margin
        kind: noun
        text: margin
        meaning:
          vi: biên lợi nhuận
          ja: 利幅
          es: margen
          pt: margem
          th: อัตรากำไร
          id: margin laba
        explanation:
          vi: Là phần lãi còn lại sau chi phí, dùng để giải thích vì sao không thể giảm thêm. Chữ "g" đọc là /dʒ/.
          ja: 値下げできない理由に使える「利幅」です。日本語の「マージン」と違い、手数料は commission です。
          es: Explica por qué no puede bajar más. Un margen estrecho es "thin" o "tight".
          pt: Explica por que não dá para baixar mais. Margem apertada é "thin" ou "tight".
          th: คือกำไรหลังหักต้นทุน ใช้อธิบายว่าทำไมลดอีกไม่ได้ กำไรบางเรียกว่า thin margin
          id: Selisih harga jual dan biaya, alasan untuk menolak diskon. Huruf "g" dibaca seperti "j".
        example:
          speaker: maya
          text: Our <margin> on this model is already small.
          accepted:
            - Our margin is already small on this model.
          translation:
            vi: Biên lợi nhuận của chúng tôi ở mẫu này vốn đã thấp.
            ja: このモデルの利幅はすでに小さいのです。
            es: Nuestro margen en este modelo ya es pequeño.
            pt: Nossa margem neste modelo já é pequena.
            th: อัตรากำไรของเราในรุ่นนี้น้อยอยู่แล้วค่ะ
            id: Margin kami pada model ini sudah kecil.
        use:
          order: That discount / would / cut / our margin in half.
          distractors:
            - cutting
          translation:
            vi: Mức giảm đó sẽ làm biên lợi nhuận của chúng tôi mất một nửa.
            ja: その値引きでは利幅が半分になってしまいます。
            es: Ese descuento reduciría nuestro margen a la mitad.
            pt: Esse desconto cortaria nossa margem pela metade.
            th: ส่วนลดนั้นจะทำให้กำไรของเราลดลงครึ่งหนึ่ง
            id: Diskon itu akan memangkas margin kami hingga separuh.
          hint:
            vi: Sau động từ khuyết thiếu là dạng nguyên mẫu.
            ja: 助動詞の後ろは原形です。
            es: Después del modal, el verbo no cambia.
            pt: Depois do modal, o verbo não muda.
            th: หลังกริยาช่วย กริยาไม่ผัน
            id: Setelah kata modal, kata kerja tidak berubah.
        react:
          question: Why can't you go any lower?
          replies:
            - We'd have no <margin> left at all.
            - Our <margins> are very tight this year.
        reviews:
          - gap: We make a ten percent <margin> on each lamp.
            distractors:
              - marginal
              - border
          - prompt: Explain that you earn little on cables.
            choice: Our margin on cables is thin.
            distractors:
              - Our margin on cables is few.
              - Our marginal on cables is thin.
      - id: final-offer
        kind: noun
        text: final offer
        meaning:
          vi: mức giá cuối cùng
          ja: 最終提示
          es: última oferta
          pt: oferta final
          th: ข้อเสนอสุดท้าย
          id: tawaran terakhir
        explanation:
          vi: Chỉ nói khi bạn thật sự không nhượng bộ nữa. Thêm "I'm afraid" để bớt gay gắt.
          ja: 本当にこれ以上譲れないときだけ使います。I'm afraid を添えると角が立ちません。
          es: Dígalo solo si de verdad no cederá más. "Last offer" puede ser simplemente la anterior.
          pt: Diga só se realmente não for ceder mais. "Last offer" pode ser apenas a anterior.
          th: พูดเมื่อจะไม่ลดให้อีกแล้วจริง ๆ เติม I'm afraid จะฟังนุ่มนวลขึ้น
          id: Ucapkan hanya jika Anda benar-benar tidak akan mengalah lagi, seperti "harga pas".
        example:
          speaker: maya
          text: Fifty-four dollars is our <final offer>.
          accepted:
            - Our final offer is fifty-four dollars.
          translation:
            vi: Năm mươi tư đô la là mức giá cuối cùng của chúng tôi.
            ja: 54ドルが弊社の最終提示です。
            es: Cincuenta y cuatro dólares es nuestra última oferta.
            pt: Cinquenta e quatro dólares é a nossa oferta final.
            th: ห้าสิบสี่ดอลลาร์คือข้อเสนอสุดท้ายของเราค่ะ
            id: Lima puluh empat dolar adalah tawaran terakhir kami.
        use:
          gap: We can't go lower, so this is our <final offer>.
          distractors:
            - finally offer
            - offer final
          hint:
            vi: Dùng tính từ và đặt nó trước danh từ.
            ja: 副詞ではなく形容詞を名詞の前に置きます。
            es: Use un adjetivo, delante del sustantivo.
            pt: Use um adjetivo, antes do substantivo.
            th: ใช้คำคุณศัพท์และวางหน้าคำนาม
            id: Pakai kata sifat, di depan kata benda.
        react:
          question: Can you take off two more dollars?
          replies:
            - I'm sorry, that was our <final offer>.
            - One dollar, and that's my <final offer>.
        reviews:
          - prompt: Check whether the seller will move any further.
            choice: Is that your final offer?
            distractors:
              - Is that your finally offer?
              - Does that your final offer?
          - prompt: Report that the client said yes to the last price that you could give.
            order: Lakeside / accepted / our final / offer.
            distractors:
              - our finish
      - id: meet-halfway
        kind: phrase
        text: meet halfway
        meaning:
          vi: mỗi bên nhường một nửa
          ja: 歩み寄る、間を取る
          es: llegar a un punto medio
          pt: chegar a um meio-termo
          th: พบกันครึ่งทาง
          id: mengambil jalan tengah
        explanation:
          vi: 'Dùng để đề nghị hai bên cùng nhượng bộ. Có thể chèn người vào giữa: "meet you halfway".'
          ja: 双方が同じくらい譲る提案です。meet you halfway のように相手を間に入れられます。
          es: Propone que ambos cedan por igual. La "l" de "halfway" no suena.
          pt: Propõe que os dois cedam igualmente. O "l" de "halfway" é mudo.
          th: ความหมายตรงกับสำนวนไทย ใช้เสนอให้ถอยคนละก้าว ไม่ต้องมีบุพบทหน้า halfway
          id: Mengajak kedua pihak sama-sama mengalah. Tidak perlu kata depan sebelum "halfway".
        example:
          speaker: daniel
          text: Could we <meet halfway> on the price?
          accepted:
            - Can we meet halfway on the price?
          translation:
            vi: Về giá, mỗi bên nhường một nửa được không?
            ja: 価格について歩み寄れませんか。
            es: ¿Podríamos llegar a un punto medio en el precio?
            pt: Podemos chegar a um meio-termo no preço?
            th: เราพบกันครึ่งทางเรื่องราคาได้ไหมครับ
            id: Bisakah kita mengambil jalan tengah soal harga?
        use:
          prompt: You want $60 and they offer $50. Suggest the middle.
          choice: Let's meet halfway at fifty-five.
          distractors:
            - Let's meet halfway at forty-five.
            - Let's meet half at fifty-five.
          hint:
            vi: Tìm con số ở giữa và dùng đủ cả cụm từ.
            ja: 真ん中の金額と、表現の正しい形を確認しましょう。
            es: Busque la cifra intermedia y la expresión completa.
            pt: Procure o valor do meio e a expressão completa.
            th: หาตัวเลขตรงกลาง และใช้สำนวนให้ครบ
            id: Cari angka tengahnya dan ungkapan yang lengkap.
        react:
          question: We're still six dollars apart. What now?
          replies:
            - Why don't we <meet halfway>?
            - I can <meet you halfway> and take off three.
        reviews:
          - gap: After a long talk, we <met halfway>.
            distractors:
              - meeted halfway
              - met half
          - prompt: Tell the client that you will give up some ground, too.
            order: I'm willing / to / meet / you / halfway.
            distractors:
              - half
      - id: provided-that-clause
        kind: grammar
        text: provided that + clause
        say: provided that you pay today
        meaning:
          vi: với điều kiện là
          ja: 〜という条件であれば
          es: siempre que, con tal de que
          pt: desde que, contanto que
          th: โดยมีเงื่อนไขว่า
          id: asalkan, dengan syarat
        explanation:
          vi: Trang trọng và chặt chẽ hơn "if", hợp khi đàm phán. Vế sau dùng thì hiện tại.
          ja: if より強く条件を示す、交渉向きの表現です。後ろは未来のことでも現在形です。
          es: Fija una condición con más fuerza que "if". Le sigue el presente, sin "will".
          pt: Fixa uma condição com mais força que "if". Esse "desde que" nunca é "since".
          th: ใช้ตั้งเงื่อนไขอย่างเป็นทางการกว่า if ไม่ได้แปลว่า "จัดหา" และไม่ตามด้วย will
          id: Lebih tegas dan resmi daripada "if". Di sini "provided" tidak berarti "disediakan".
        example:
          speaker: maya
          text: We'll accept, <provided that> you pay in advance.
          accepted:
            - Provided that you pay in advance, we'll accept.
            - We'll accept, provided you pay in advance.
          translation:
            vi: Chúng tôi sẽ chấp nhận, với điều kiện là anh trả trước.
            ja: 前払いしていただくという条件であれば、お受けします。
            es: Aceptaremos, siempre que paguen por adelantado.
            pt: Vamos aceitar, desde que vocês paguem adiantado.
            th: เราจะตกลง โดยมีเงื่อนไขว่าคุณต้องจ่ายล่วงหน้าค่ะ
            id: Kami akan setuju, asalkan Anda membayar di muka.
        use:
          order: Delivery is free, / provided that / you / order today.
          accepted:
            - Provided that you order today, delivery is free.
          distractors:
            - provide that
          translation:
            vi: Giao hàng miễn phí, với điều kiện là anh đặt hôm nay.
            ja: 本日ご注文いただければ、配送は無料です。
            es: La entrega es gratis, siempre que haga el pedido hoy.
            pt: A entrega é grátis, desde que você faça o pedido hoje.
            th: จัดส่งฟรี โดยมีเงื่อนไขว่าต้องสั่งวันนี้
            id: Pengiriman gratis, asalkan Anda memesan hari ini.
          hint:
            vi: Từ nêu điều kiện có dạng phân từ.
            ja: 条件を表す語は過去分詞の形です。
            es: El conector tiene forma de participio.
            pt: O conector tem forma de particípio.
            th: คำบอกเงื่อนไขอยู่ในรูปกริยาช่องสาม
            id: Kata penanda syaratnya berbentuk partisip.
        react:
          question: Can you keep this price until June?
          replies:
            - Yes, <provided that> you sign this week.
            - We can, <provided that> our costs don't rise.
        reviews:
          - gap: We'll give ten percent off, <provided that> you take two hundred.
            distractors:
              - provide that
              - provided of
          - prompt: Agree, but make the delivery date a condition.
            choice: That's fine, provided that they arrive by August.
            distractors:
              - That's fine, provided that arrive by August.
              - That's fine, provide that they arrive by August.
  - id: close-a-deal
    title:
      en: Close the deal
      vi: Chốt thỏa thuận
      ja: 契約をまとめる
      es: Cerrar el trato
      pt: Fechar o negócio
      th: ปิดการขาย
      id: Menutup kesepakatan
    concepts:
      - id: terms
        kind: noun
        text: terms
        meaning:
          vi: các điều khoản
          ja: 条件
          es: condiciones, términos
          pt: condições, termos
          th: เงื่อนไข
          id: ketentuan
        explanation:
          vi: Chỉ các điều kiện về giá, thanh toán và giao hàng. Với nghĩa này luôn có "s".
          ja: 価格、支払い、納期などの取引条件です。この意味では複数形で使います。
          es: Son las condiciones de un acuerdo. Las de pago se llaman "payment terms".
          pt: São as condições de um acordo. Prazo e forma de pagamento são "payment terms".
          th: หมายถึงเงื่อนไขราคา การจ่ายเงิน และการส่งของ ความหมายนี้ต้องมี s
          id: Mencakup harga, pembayaran, dan pengiriman. Dalam arti ini bentuknya jamak.
        example:
          speaker: daniel
          text: We're happy with these <terms>.
          accepted:
            - We're satisfied with these terms.
          translation:
            vi: Chúng tôi hài lòng với các điều khoản này.
            ja: この条件に満足しています。
            es: Estamos conformes con estas condiciones.
            pt: Estamos satisfeitos com estas condições.
            th: เราพอใจกับเงื่อนไขเหล่านี้ครับ
            id: Kami puas dengan ketentuan ini.
        use:
          gap: Our <payment terms> are thirty days from delivery.
          distractors:
            - payment term
            - terms payment
          hint:
            vi: Từ chính đứng sau và phải hợp với "are".
            ja: 中心の名詞は後ろに置き、are に合わせます。
            es: El sustantivo principal va al final y concuerda con "are".
            pt: O substantivo principal vem no fim e concorda com "are".
            th: คำหลักอยู่ท้ายและต้องสอดคล้องกับ are
            id: Kata utamanya di akhir dan harus sesuai dengan "are".
        react:
          question: Is there anything left to discuss?
          replies:
            - Yes, let's go over the payment <terms>.
            - No, we've agreed on all the <terms>.
        reviews:
          - prompt: Check that the client accepts the conditions.
            choice: Are these terms acceptable to you?
            distractors:
              - Is these terms acceptable to you?
              - Are these term acceptable to you?
          - prompt: Say that Sofia must check the conditions.
            order: Sofia needs / to review the / terms / of the contract.
            distractors:
              - to reviewing the
      - id: draw-up
        kind: verb
        text: draw up
        meaning:
          vi: soạn thảo
          ja: (書類を)作成する
          es: redactar
          pt: redigir, elaborar
          th: ร่าง (สัญญา)
          id: menyusun
        explanation:
          vi: Dùng cho hợp đồng hay kế hoạch chính thức, không phải "vẽ". Quá khứ là "drew up".
          ja: 契約書など正式な書類を作ることで、「描く」ではありません。過去形は drew up です。
          es: Se usa con contratos y planes formales. No diga "redact", que es ocultar datos de un texto.
          pt: Use com contratos e planos formais. Não tem a ver com desenhar; o passado é "drew up".
          th: ใช้กับสัญญาหรือแผนที่เป็นทางการ ไม่ได้แปลว่าวาด รูปอดีตคือ drew up
          id: Untuk kontrak atau rencana resmi, bukan menggambar. Bentuk lampaunya "drew up".
        example:
          speaker: maya
          text: I'll <draw up> the contract tomorrow.
          accepted:
            - Tomorrow I'll draw up the contract.
            - I'll draw the contract up tomorrow.
          translation:
            vi: Ngày mai tôi sẽ soạn hợp đồng.
            ja: 明日、契約書を作成します。
            es: Redactaré el contrato mañana.
            pt: Vou redigir o contrato amanhã.
            th: พรุ่งนี้ฉันจะร่างสัญญาค่ะ
            id: Saya akan menyusun kontraknya besok.
        use:
          prompt: Say who prepared the agreement last week.
          choice: Our lawyer drew up the agreement.
          distractors:
            - Our lawyer drawed up the agreement.
            - Our lawyer drew down the agreement.
          hint:
            vi: Động từ này bất quy tắc; hãy xem cả tiểu từ.
            ja: 不規則動詞で、後ろの副詞にも注意が必要です。
            es: El verbo es irregular; revise también la partícula.
            pt: O verbo é irregular; confira também a partícula.
            th: กริยานี้ผันไม่ปกติ และดูคำที่ตามมาด้วย
            id: Kata kerjanya tak beraturan; periksa juga partikelnya.
        react:
          question: Can we get all this in writing?
          replies:
            - Of course. We'll <draw up> an agreement today.
            - Yes, Sofia is <drawing up> the papers now.
        reviews:
          - gap: Could you <draw up> a delivery schedule?
            distractors:
              - drew up
              - drawing up
          - prompt: Ask who will prepare the new contract.
            order: Who / will / draw up / the new contract?
            distractors:
              - drawing up
      - id: close-a-deal
        kind: phrase
        text: close a deal
        meaning:
          vi: chốt thỏa thuận
          ja: 商談をまとめる
          es: cerrar un trato
          pt: fechar um negócio
          th: ปิดดีล
          id: menutup kesepakatan
        explanation:
          vi: Nghĩa là đàm phán thành công, không phải hủy bỏ. Rất thông dụng trong nghề bán hàng.
          ja: 商談の成立を表す営業の定番表現です。「打ち切る」という意味ではありません。
          es: Es lograr el acuerdo final en una venta. En "close", la "s" suena como un zumbido /z/.
          pt: 'É chegar ao acordo final. Cuidado: "close a business" é encerrar uma empresa.'
          th: หมายถึงตกลงซื้อขายสำเร็จ อย่าลืมเสียง /z/ ท้าย close และ /l/ ท้าย deal
          id: Artinya berhasil mencapai kesepakatan, bukan membatalkannya. Lazim di bidang penjualan.
        example:
          speaker: daniel
          text: I'd like to <close the deal> today.
          accepted:
            - I want to close the deal today.
          translation:
            vi: Tôi muốn chốt thỏa thuận hôm nay.
            ja: 今日、商談をまとめたいと思っています。
            es: Me gustaría cerrar el trato hoy.
            pt: Eu gostaria de fechar o negócio hoje.
            th: ผมอยากปิดดีลวันนี้ครับ
            id: Saya ingin menutup kesepakatannya hari ini.
        use:
          order: Daniel / closed / a / deal with Lakeside.
          distractors:
            - shut
          translation:
            vi: Daniel đã chốt thỏa thuận với Lakeside.
            ja: ダニエルさんはレイクサイドとの商談をまとめました。
            es: Daniel cerró un trato con Lakeside.
            pt: O Daniel fechou um negócio com a Lakeside.
            th: แดเนียลปิดดีลกับเลคไซด์ได้แล้ว
            id: Daniel menutup kesepakatan dengan Lakeside.
          hint:
            vi: Chỉ một trong hai động từ "đóng" dùng được cho thỏa thuận.
            ja: 「閉じる」の二語のうち、商談に使えるのは一つです。
            es: Solo uno de los dos verbos para "cerrar" vale en negocios.
            pt: Só um dos dois verbos para "fechar" vale em negócios.
            th: คำว่า "ปิด" มีสองคำ แต่ใช้กับดีลได้คำเดียว
            id: Hanya satu dari dua kata "menutup" yang cocok untuk bisnis.
        react:
          question: How did the meeting with Paul go?
          replies:
            - Very well. We finally <closed the deal>!
            - Not bad. We should <close the deal> on Friday.
        reviews:
          - gap: It took three months <to close the deal>.
            distractors:
              - to shut the deal
              - for close the deal
          - prompt: Congratulate a colleague on a successful sale.
            choice: Congratulations on closing the deal!
            distractors:
              - Congratulations on close the deal!
              - Congratulations on shutting the deal!
      - id: the-more-the-more
        kind: grammar
        text: the more, the more
        say: The more you buy, the more you save
        meaning:
          vi: càng... càng
          ja: 〜すればするほど
          es: cuanto más..., más
          pt: quanto mais..., mais
          th: ยิ่ง... ยิ่ง
          id: semakin..., semakin
        explanation:
          vi: Dùng để nối hai thay đổi, như số lượng và giá. Mỗi vế bắt đầu bằng "the" và dạng so sánh hơn.
          ja: 数量と価格のように連動する変化を示します。前後とも the と比較級で始めます。
          es: Une dos cambios, como cantidad y precio. Ambas partes empiezan con "the" y un comparativo.
          pt: Liga duas mudanças, como quantidade e preço. "Quanto" vira "the", que aparece nas duas partes.
          th: ใช้เชื่อมสองสิ่งที่เปลี่ยนตามกัน ทั้งสองท่อนขึ้นต้นด้วย the และขั้นกว่า
          id: Menghubungkan dua perubahan, misalnya jumlah dan harga. Kedua bagian diawali "the" dan bentuk perbandingan.
        example:
          speaker: maya
          text: <The more> you order, <the more> you save.
          accepted:
            - The more you buy, the more you save.
          translation:
            vi: Anh đặt càng nhiều thì càng tiết kiệm.
            ja: 多くご注文いただくほど、お得になります。
            es: Cuanto más pida, más ahorra.
            pt: Quanto mais você pede, mais economiza.
            th: ยิ่งสั่งมาก ยิ่งประหยัดมากค่ะ
            id: Semakin banyak Anda memesan, semakin banyak Anda berhemat.
        use:
          gap: The longer the contract, <the lower> the price.
          distractors:
            - the lowest
            - the low
          hint:
            vi: Hai vế phải cùng một dạng tính từ.
            ja: 前半と同じ形の形容詞を使います。
            es: Las dos partes llevan el mismo grado del adjetivo.
            pt: As duas partes levam o mesmo grau do adjetivo.
            th: ทั้งสองท่อนต้องใช้คุณศัพท์ขั้นเดียวกัน
            id: Kedua bagian memakai tingkat kata sifat yang sama.
        react:
          question: Does the size of the order matter?
          replies:
            - Yes, <the more> you buy, <the less> each lamp costs.
            - It does. <The bigger> the order, <the better> the discount.
        reviews:
          - prompt: Encourage the client to sign quickly.
            choice: The sooner you sign, the sooner we can ship.
            distractors:
              - The soon you sign, the soon we can ship.
              - More soon you sign, more soon we can ship.
          - prompt: Say that the offer looks better each time you read it.
            order: The more / I read this offer, / the more / I like it.
            distractors:
              - the most
roleplay:
  - speaker: daniel
    text: Maya, your unit price is slightly higher than Lakeside can afford.
    concepts:
      - unit-price
      - much-slightly-comparative
      - afford
    translation:
      vi: Chị Maya, đơn giá bên chị hơi cao hơn khả năng chi trả của Lakeside.
      ja: マヤさん、御社の単価はレイクサイドの予算より少し高いのです。
      es: Maya, su precio unitario es un poco más alto de lo que Lakeside puede pagar.
      pt: Maya, seu preço unitário é um pouco mais alto do que a Lakeside pode pagar.
      th: คุณมายา ราคาต่อหน่วยสูงกว่าที่เลคไซด์จ่ายไหวเล็กน้อยครับ
      id: Maya, harga satuan Anda sedikit di atas kemampuan Lakeside.
  - speaker: maya
    text: It's competitive, Paul. But the more you buy, the more we can do.
    concepts:
      - competitive
      - the-more-the-more
    translation:
      vi: Giá này cạnh tranh đấy, anh Paul. Nhưng anh mua càng nhiều, chúng tôi càng dễ hỗ trợ.
      ja: 競争力のある価格ですよ、ポールさん。ただ、数が多いほどご相談に乗れます。
      es: Es competitivo, Paul. Pero cuanto más compren, más podemos hacer.
      pt: Ele é competitivo, Paul. Mas quanto mais comprarem, mais podemos fazer.
      th: ราคานี้แข่งขันได้นะคะคุณพอล แต่ยิ่งซื้อมาก เราก็ยิ่งช่วยได้มาก
      id: Harganya bersaing, Paul. Tetapi semakin banyak Anda membeli, semakin banyak kami bisa membantu.
  - speaker: daniel
    text: We're willing to buy in bulk if you bring it down to fifty.
    concepts:
      - be-willing-to-verb
      - in-bulk
      - bring-down
    translation:
      vi: Chúng tôi sẵn lòng mua số lượng lớn nếu chị hạ xuống năm mươi.
      ja: 50ドルに下げていただければ、まとめて買ってもかまいません。
      es: Estamos dispuestos a comprar al por mayor si lo baja a cincuenta.
      pt: Estamos dispostos a comprar em quantidade se você baixar para cinquenta.
      th: เรายินดีซื้อจำนวนมากถ้าลดเหลือห้าสิบครับ
      id: Kami bersedia membeli banyak jika Anda menurunkannya ke lima puluh.
  - speaker: maya
    text: That would leave us no margin. I can offer fifty-eight.
    concepts:
      - margin
    translation:
      vi: Như vậy chúng tôi không còn lãi. Tôi có thể để giá năm mươi tám.
      ja: それでは利幅がなくなります。58ドルなら可能です。
      es: Eso nos dejaría sin margen. Puedo ofrecer cincuenta y ocho.
      pt: Isso nos deixaria sem margem. Posso oferecer cinquenta e oito.
      th: แบบนั้นเราจะไม่เหลือกำไรเลยค่ะ ให้ได้ที่ห้าสิบแปด
      id: Kami tidak akan punya margin. Saya bisa menawarkan lima puluh delapan.
  - speaker: daniel
    text: Meet me halfway, and we'll order three hundred in return.
    concepts:
      - meet-halfway
      - in-return
    translation:
      vi: Mỗi bên nhường một nửa nhé, đổi lại chúng tôi sẽ đặt ba trăm chiếc.
      ja: 間を取っていただければ、代わりに300台注文します。
      es: Lleguemos a un punto medio y, a cambio, pediremos trescientas.
      pt: Vamos ficar no meio-termo e, em troca, pedimos trezentas.
      th: พบกันครึ่งทางนะครับ แล้วเราจะสั่งสามร้อยตัวเป็นการแลกเปลี่ยน
      id: Ambil jalan tengah, dan sebagai imbalannya kami memesan tiga ratus.
  - speaker: maya
    text: Fifty-four, provided that you pay within thirty days. That's my final offer.
    concepts:
      - provided-that-clause
      - final-offer
    translation:
      vi: Năm mươi tư, với điều kiện thanh toán trong ba mươi ngày. Đó là giá cuối cùng.
      ja: 30日以内のお支払いを条件に54ドルです。これが最終提示です。
      es: Cincuenta y cuatro, siempre que paguen en treinta días. Es mi última oferta.
      pt: Cinquenta e quatro, desde que paguem em trinta dias. É minha oferta final.
      th: ห้าสิบสี่ โดยต้องจ่ายภายในสามสิบวัน นี่คือข้อเสนอสุดท้ายค่ะ
      id: Lima puluh empat, asalkan dibayar dalam tiga puluh hari. Itu tawaran terakhir saya.
  - speaker: daniel
    text: Those terms are fair. Let's close the deal.
    concepts:
      - terms
      - close-a-deal
    translation:
      vi: Điều khoản vậy là hợp lý. Ta chốt thôi.
      ja: 妥当な条件ですね。それで決めましょう。
      es: Son condiciones justas. Cerremos el trato.
      pt: São condições justas. Vamos fechar o negócio.
      th: เงื่อนไขยุติธรรมดีครับ ปิดดีลกันเลย
      id: Ketentuannya adil. Mari kita sepakati.
  - speaker: maya
    text: Wonderful. I'll ask Sofia to draw up the contract.
    concepts:
      - draw-up
    translation:
      vi: Tuyệt quá. Tôi sẽ nhờ Sofia soạn hợp đồng.
      ja: ありがとうございます。ソフィアに契約書を作成してもらいます。
      es: Excelente. Le pediré a Sofia que redacte el contrato.
      pt: Maravilha. Vou pedir à Sofia para redigir o contrato.
      th: เยี่ยมเลยค่ะ ฉันจะให้โซเฟียร่างสัญญา
      id: Bagus sekali. Saya akan meminta Sofia menyusun kontraknya.
