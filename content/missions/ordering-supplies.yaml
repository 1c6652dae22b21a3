icon: inventory-2
title:
  en: Ordering supplies
  vi: Đặt văn phòng phẩm
  ja: 備品を注文する
  es: Pedir artículos de oficina
  pt: Pedir material de escritório
  th: สั่งซื้ออุปกรณ์สำนักงาน
  id: Memesan perlengkapan kantor
goal:
  en: Check what the office needs, order it and report a problem with the delivery.
  vi: Kiểm tra văn phòng cần gì, đặt hàng và báo khi hàng giao có vấn đề.
  ja: 必要な備品を確認して注文し、納品の問題を伝えましょう。
  es: Revise qué falta en la oficina, pídalo y reporte un problema con la entrega.
  pt: Veja o que falta no escritório, faça o pedido e informe um problema na entrega.
  th: ตรวจว่าออฟฟิศต้องใช้อะไร สั่งซื้อ และแจ้งปัญหาเรื่องของที่มาส่ง
  id: Periksa kebutuhan kantor, pesan barangnya, dan laporkan masalah pengiriman.
template: phone-order-recap
lessons:
  - id: check-the-supplies
    title:
      en: Check what you need
      vi: Kiểm tra những gì cần mua
      ja: 必要なものを確認する
      es: Revisar qué hace falta
      pt: Verificar o que falta
      th: ตรวจดูว่าต้องใช้อะไร
      id: Memeriksa kebutuhan
    concepts:
      - id: run-out-of
        kind: verb
        text: run out of
        meaning:
          vi: hết, dùng hết
          ja: 〜を切らす
          es: quedarse sin
          pt: ficar sem
          th: (ใช้จน) หมด
          id: kehabisan
        explanation:
          vi: Dùng để báo một thứ đã hoặc sắp hết. Chủ ngữ là người dùng, và thứ bị hết đứng sau "of".
          ja: 備品を切らしたときに使い、過去形は ran です。running out of なら「なくなりかけている」です。
          es: '"Se nos acabó el papel" es "We ran out of paper". El sujeto es quien lo usa.'
          pt: '"Acabou o papel" é "We ran out of paper". O sujeito é quem usa, e não se diz "finished".'
          th: ใช้บอกว่าของหมดหรือใกล้หมด ประธานคือคนที่ใช้ และของอยู่หลัง of ไม่เกี่ยวกับการวิ่ง
          id: 'Sama seperti "kehabisan": subjeknya pemakai, dan barangnya setelah "of". Bentuk lampaunya "ran".'
        example:
          speaker: maya
          text: We <ran out of> paper this morning.
          accepted:
            - This morning we ran out of paper.
          translation:
            vi: Sáng nay chúng ta đã dùng hết giấy.
            ja: 今朝、紙を切らしてしまいました。
            es: Nos quedamos sin papel esta mañana.
            pt: Ficamos sem papel hoje de manhã.
            th: เมื่อเช้านี้เราใช้กระดาษหมดแล้วค่ะ
            id: Kita kehabisan kertas tadi pagi.
        use:
          gap: Please order today, or we'll <run out of> envelopes.
          distractors:
            - run out
            - run without
          hint:
            vi: Cụm này gồm ba từ, và từ cuối nối với danh từ.
            ja: 3語の表現で、最後の語が名詞につなぎます。
            es: La expresión tiene tres palabras, y "sin" no se traduce.
            pt: A expressão tem três palavras, e "sem" não se traduz.
            th: สำนวนนี้มีสามคำ และคำสุดท้ายเชื่อมกับคำนาม
            id: Ungkapannya tiga kata, dan kata terakhir menyambung ke kata benda.
        react:
          question: Why can't I print anything?
          replies:
            - The printer <ran out of> ink.
            - We've <run out of> paper again.
        reviews:
          - prompt: There is very little coffee left. Tell Nina.
            choice: We're running out of coffee.
            distractors:
              - We're running out coffee.
              - We are run out of coffee.
          - prompt: You can't find any tape. Ask if it is all gone.
            order: Did we / run / out of / tape?
            distractors:
              - ran
      - id: supplies
        kind: noun
        text: supplies
        meaning:
          vi: đồ dùng, văn phòng phẩm
          ja: 備品、消耗品
          es: artículos, insumos
          pt: materiais, suprimentos
          th: อุปกรณ์, ของใช้
          id: perlengkapan
        explanation:
          vi: Chỉ chung giấy, bút và những thứ dùng hằng ngày. Từ này ở số nhiều, nên nhớ âm /z/ cuối.
          ja: 紙やペンなどの消耗品をまとめて指し、複数形で使います。surprise と聞き違えられないよう l に注意しましょう。
          es: Abarca papel, bolígrafos y otros insumos, y va en plural. Quien los vende es el "supplier".
          pt: Abrange papel, canetas e afins, e fica no plural. "Material de escritório" é "office supplies".
          th: หมายรวมถึงกระดาษ ปากกา และของใช้สิ้นเปลือง ใช้เป็นพหูพจน์ ส่วนผู้ขายคือ supplier
          id: '"Office supplies" sama dengan ATK dan berbentuk jamak. Penjualnya disebut "supplier".'
        example:
          speaker: maya
          text: I order office <supplies> once a month.
          accepted:
            - Once a month I order office supplies.
            - I order office supplies every month.
          translation:
            vi: Tôi đặt văn phòng phẩm mỗi tháng một lần.
            ja: 私は月に1回、事務用品を注文します。
            es: Pido artículos de oficina una vez al mes.
            pt: Eu peço material de escritório uma vez por mês.
            th: ฉันสั่งอุปกรณ์สำนักงานเดือนละครั้งค่ะ
            id: Saya memesan perlengkapan kantor sebulan sekali.
        use:
          prompt: Tell Ben where the pens and paper are.
          choice: The supplies are in that closet.
          distractors:
            - The supplies is in that closet.
            - The suppliers are in that closet.
          hint:
            vi: Nói về đồ dùng chứ không phải người bán, và từ này ở số nhiều.
            ja: 業者ではなく品物の話で、主語は複数です。
            es: Son cosas, no vendedores, y el sujeto es plural.
            pt: São coisas, não vendedores, e o sujeito é plural.
            th: พูดถึงสิ่งของ ไม่ใช่ผู้ขาย และประธานเป็นพหูพจน์
            id: Yang dimaksud barang, bukan penjual, dan subjeknya jamak.
        react:
          question: What's in those boxes by the door?
          replies:
            - Those are our new office <supplies>.
            - They're cleaning <supplies> for the break room.
        reviews:
          - prompt: Ask Nina about the person who buys pens and paper.
            order: Who / orders / the / office supplies?
            distractors:
              - order
          - gap: We need pens, folders and other <supplies>.
            distractors:
              - supply
              - suppliers
      - id: a-box-of
        kind: phrase
        text: a box of
        meaning:
          vi: một hộp
          ja: 〜1箱
          es: una caja de
          pt: uma caixa de
          th: '...หนึ่งกล่อง'
          id: sekotak
        explanation:
          vi: Dùng để nêu số lượng khi đặt hàng. Đừng bỏ "of", và hai hộp là "two boxes of".
          ja: 注文の数量を伝える形です。中身が数えられる物なら、pens のように複数形にします。
          es: Indica la cantidad al hacer un pedido. El plural "boxes" suma una sílaba.
          pt: Indica a quantidade em um pedido. O plural "boxes" ganha uma sílaba.
          th: ใช้บอกจำนวนเวลาสั่งของ ลำดับกลับกับ "ปากกาหนึ่งกล่อง" คือกล่องมาก่อน
          id: Pakai untuk jumlah pesanan. "Sekotak pulpen" tetap perlu "of", dan "pens" berbentuk jamak.
        example:
          speaker: maya
          text: We need <a box of> blue pens.
          accepted:
            - We need one box of blue pens.
          translation:
            vi: Chúng ta cần một hộp bút xanh.
            ja: 青いペンが1箱必要です。
            es: Necesitamos una caja de bolígrafos azules.
            pt: Precisamos de uma caixa de canetas azuis.
            th: เราต้องการปากกาสีน้ำเงินหนึ่งกล่องค่ะ
            id: Kita perlu sekotak pulpen biru.
        use:
          order: I'd like / a / box / of / envelopes.
          distractors:
            - boxes
          translation:
            vi: Tôi muốn mua một hộp phong bì.
            ja: 封筒を1箱お願いします。
            es: Quisiera una caja de sobres.
            pt: Eu gostaria de uma caixa de envelopes.
            th: ฉันขอซองจดหมายหนึ่งกล่อง
            id: Saya ingin sekotak amplop.
          hint:
            vi: Chỉ có một hộp, và hộp được nêu trước thứ bên trong.
            ja: 箱は一つで、中身より先に言います。
            es: Es una sola caja, y va antes del contenido.
            pt: É uma caixa só, e ela vem antes do conteúdo.
            th: มีกล่องเดียว และพูดถึงกล่องก่อนของข้างใน
            id: Kotaknya hanya satu, dan disebut sebelum isinya.
        react:
          question: I'm ordering supplies. What do you need?
          replies:
            - Just <a box of> paper clips, please.
            - Could you get me <a box of> pencils?
        reviews:
          - gap: Please order three <boxes of> folders.
            distractors:
              - box of
              - boxes
          - prompt: Ask Peter for the price of twelve markers, packed together.
            choice: How much is a box of markers?
            distractors:
              - How much is a box markers?
              - How many is a box of markers?
      - id: some-any
        kind: grammar
        text: some, any
        say: some pens, any paper
        meaning:
          vi: một ít, (không)... nào
          ja: いくらか、少しも
          es: algo de, nada de
          pt: algum, nenhum
          th: บ้าง, (ไม่)...เลย
          id: beberapa, (tidak) sama sekali
        explanation:
          vi: Dùng "some" trong câu khẳng định, "any" trong câu phủ định và phần lớn câu hỏi. Khi mời hay xin thì vẫn dùng "some".
          ja: 肯定文では some、否定文や有無を尋ねる疑問文では any です。勧めたり頼んだりするときは some を使います。
          es: '"Some" va en afirmaciones y ofrecimientos; "any", en negaciones y preguntas. No diga "don''t have no".'
          pt: '"Some" vai em afirmações e ofertas; "any", em negações e perguntas. Não diga "don''t have no".'
          th: some ใช้ในประโยคบอกเล่าและการเสนอหรือขอ ส่วน any ใช้ในประโยคปฏิเสธและคำถามทั่วไป
          id: '"Some" untuk kalimat positif dan tawaran, "any" untuk kalimat negatif dan pertanyaan biasa.'
        example:
          speaker: maya
          text: We have <some> pens, but we don't have <any> tape.
          accepted:
            - We have some pens, but we have no tape.
            - We have some pens, but no tape.
          translation:
            vi: Chúng ta có vài cây bút, nhưng không có chút băng keo nào.
            ja: ペンは何本かありますが、テープはまったくありません。
            es: Tenemos algunos bolígrafos, pero no tenemos nada de cinta.
            pt: Temos algumas canetas, mas não temos nenhuma fita.
            th: เรามีปากกาอยู่บ้าง แต่ไม่มีเทปเลยค่ะ
            id: Kita punya beberapa pulpen, tetapi tidak punya selotip sama sekali.
        use:
          gap: The shelf is empty. There isn't <any> paper.
          distractors:
            - some
            - 'no'
          hint:
            vi: Câu này đã có từ phủ định rồi.
            ja: この文はすでに否定文です。
            es: La oración ya tiene una negación.
            pt: A frase já tem uma negação.
            th: ประโยคนี้มีคำปฏิเสธอยู่แล้ว
            id: Kalimat ini sudah mengandung kata negatif.
        react:
          question: Do we have any envelopes left?
          replies:
            - Yes, there are <some> in my desk.
            - No, we don't have <any>.
        reviews:
          - prompt: The batteries are all gone. Say what you will do.
            choice: I'll buy some batteries today.
            distractors:
              - I'll buy any batteries today.
              - I'll buy a batteries today.
          - prompt: You already have enough folders. Tell Peter.
            order: We / don't / need / any folders.
            distractors:
              - some folders
  - id: place-an-order
    title:
      en: Order from a supplier
      vi: Đặt hàng từ nhà cung cấp
      ja: 業者に注文する
      es: Hacer un pedido a un proveedor
      pt: Fazer um pedido ao fornecedor
      th: สั่งของจากผู้ขาย
      id: Memesan dari pemasok
    concepts:
      - id: place-an-order
        kind: phrase
        text: place an order
        meaning:
          vi: đặt hàng
          ja: 注文する、発注する
          es: hacer un pedido
          pt: fazer um pedido
          th: สั่งซื้อ
          id: melakukan pemesanan
        explanation:
          vi: Dùng để mở đầu cuộc gọi với nhà cung cấp. Món hàng đứng sau "for".
          ja: 業者への電話の切り出しに使う、少し改まった表現です。品物は for の後ろに置きます。
          es: Abre una llamada a un proveedor. El verbo habitual es "place", nunca "do".
          pt: Abre uma ligação para o fornecedor. O verbo usual é "place", nunca "do".
          th: ใช้เริ่มบทสนทนากับผู้ขาย place ตรงนี้เป็นกริยา ไม่ได้แปลว่า "สถานที่"
          id: Pakai untuk membuka telepon ke pemasok. "Place" di sini kata kerja, bukan "tempat".
        example:
          speaker: maya
          text: Hello, I'd like to <place an order>.
          accepted:
            - Hi, I'd like to place an order.
            - Hello, I want to place an order.
          translation:
            vi: Xin chào, tôi muốn đặt hàng.
            ja: こんにちは、注文をお願いしたいのですが。
            es: Hola, quisiera hacer un pedido.
            pt: Olá, eu gostaria de fazer um pedido.
            th: สวัสดีค่ะ ฉันต้องการสั่งซื้อสินค้าค่ะ
            id: Halo, saya ingin melakukan pemesanan.
        use:
          prompt: You ordered paper yesterday. Tell Sofia.
          choice: I placed an order for paper.
          distractors:
            - I did an order for paper.
            - I placed a order for paper.
          hint:
            vi: Động từ không phải "làm", và danh từ bắt đầu bằng nguyên âm.
            ja: 動詞は「する」の直訳ではなく、名詞は母音で始まります。
            es: El verbo no es "hacer", y el sustantivo empieza con vocal.
            pt: O verbo não é "fazer", e o substantivo começa com vogal.
            th: กริยาไม่ใช่คำว่า "ทำ" และคำนามขึ้นต้นด้วยสระ
            id: Kata kerjanya bukan "melakukan", dan kata bendanya diawali vokal.
        react:
          question: We're almost out of printer ink.
          replies:
            - I'll <place an order> this afternoon.
            - Don't worry, I've already <placed an order>.
        reviews:
          - prompt: Ask Peter if ordering on the website is possible.
            order: Can / I place / an / order online?
            distractors:
              - a
          - gap: I'm calling to <place an order> for ten chairs.
            distractors:
              - do an order
              - place a command
      - id: in-stock
        kind: phrase
        text: in stock
        meaning:
          vi: còn hàng, có sẵn
          ja: 在庫がある
          es: disponible, en existencia
          pt: em estoque
          th: มีสินค้าในสต็อก
          id: tersedia, ada stoknya
        explanation:
          vi: Dùng để hỏi hàng có sẵn không trước khi đặt. Hết hàng là "out of stock".
          ja: 注文の前に在庫を確かめる表現です。在庫切れは out of stock と言います。
          es: Pregúntelo antes de pedir; agotado es "out of stock". No ponga una "e" antes de "stock".
          pt: Pergunte antes de pedir; esgotado é "out of stock". Não ponha "i" antes nem depois de "stock".
          th: ใช้ถามว่ามีของพร้อมส่งหรือไม่ ถ้าของหมดคือ out of stock
          id: Pakai untuk menanyakan ketersediaan barang. "Ready stock" tidak lazim bagi penutur Amerika; katakan "in stock".
        example:
          speaker: maya
          text: Do you have black ink <in stock>?
          accepted:
            - Do you have any black ink in stock?
            - Is black ink in stock?
          translation:
            vi: Bên anh còn sẵn mực đen không?
            ja: 黒インクの在庫はありますか。
            es: ¿Tienen tinta negra en existencia?
            pt: Vocês têm tinta preta em estoque?
            th: มีหมึกสีดำในสต็อกไหมคะ
            id: Apakah tinta hitam ada stoknya?
        use:
          order: The blue folders / are / not / in / stock.
          distractors:
            - 'on'
          translation:
            vi: Bìa hồ sơ màu xanh hiện không còn hàng.
            ja: 青いフォルダーは在庫がありません。
            es: Las carpetas azules no están en existencia.
            pt: As pastas azuis não estão em estoque.
            th: แฟ้มสีน้ำเงินไม่มีในสต็อก
            id: Map birunya tidak ada stoknya.
          hint:
            vi: Hàng nằm bên trong kho, không phải bên trên.
            ja: 在庫の「中」にあるかどうか、と考えましょう。
            es: Piense en "dentro de", no en "sobre".
            pt: Pense em "dentro de", não em "sobre".
            th: ให้นึกว่าของอยู่ "ใน" คลัง ไม่ใช่ "บน"
            id: Bayangkan barangnya "di dalam" stok, bukan "di atas".
        react:
          question: Can you send fifty white lamps today?
          replies:
            - Yes, we have them <in stock>.
            - Sorry, we only have thirty <in stock>.
        reviews:
          - gap: We can ship it today, because it's <in stock>.
            distractors:
              - out of stock
              - in stocks
          - prompt: You need a chair quickly. Ask if the store has it now.
            choice: Is this chair in stock?
            distractors:
              - Does this chair in stock?
              - Is this chair have stock?
      - id: discount
        kind: noun
        text: discount
        meaning:
          vi: giảm giá, chiết khấu
          ja: 割引
          es: descuento
          pt: desconto
          th: ส่วนลด
          id: diskon, potongan harga
        explanation:
          vi: Có thể hỏi lịch sự khi mua nhiều. Nói "a discount on" + món hàng, và nhớ âm /nt/ cuối.
          ja: まとめ買いのときは尋ねても失礼ではありません。値引きの意味で「サービス」とは言わないようにしましょう。
          es: Es normal preguntarlo en un pedido grande. Los descuentos se dan con "give", no con "make".
          pt: É normal perguntar em um pedido grande. Desconto se dá com "give", não com "make".
          th: ถามได้เมื่อสั่งจำนวนมาก เป็นคำนามนับได้ จึงพูดว่า a discount และสินค้าอยู่หลัง on
          id: Wajar ditanyakan untuk pesanan besar. Ucapkan "dis-kaunt", bukan "diskon".
        example:
          speaker: maya
          text: Is there a <discount> for large orders?
          accepted:
            - Is there a discount on large orders?
            - Do you offer a discount for large orders?
            - Is there a discount for big orders?
          translation:
            vi: Đơn hàng lớn có được giảm giá không?
            ja: 大口の注文に割引はありますか。
            es: ¿Hay descuento para pedidos grandes?
            pt: Há desconto para pedidos grandes?
            th: มีส่วนลดสำหรับการสั่งจำนวนมากไหมคะ
            id: Apakah ada diskon untuk pesanan besar?
        use:
          gap: We buy from you every month. Can you <give us a discount>?
          distractors:
            - make us a discount
            - give us a cheap
          hint:
            vi: Cần động từ "cho" và một danh từ.
            ja: 「与える」の動詞と、名詞を組み合わせます。
            es: Use el verbo "dar" y un sustantivo.
            pt: Use o verbo "dar" e um substantivo.
            th: ใช้กริยา "ให้" กับคำนาม
            id: Pakai kata kerja "memberi" dan kata benda.
        react:
          question: Why is the price lower this month?
          replies:
            - Peter gave us a <discount>.
            - We got a ten percent <discount>.
        reviews:
          - prompt: The paper was $100, but you paid $80. Tell Sofia.
            choice: I got a discount on the paper.
            distractors:
              - I got a discounted on the paper.
              - I didn't get a discount on the paper.
          - prompt: Ask if the price already has the ten percent off.
            order: Does / this price / include / the discount?
            distractors:
              - includes
      - id: the-superlative
        kind: grammar
        text: the + superlative
        say: the cheapest
        meaning:
          vi: '... nhất'
          ja: いちばん〜な
          es: el más + adjetivo
          pt: o mais + adjetivo
          th: '...ที่สุด'
          id: paling + kata sifat
        explanation:
          vi: Dùng khi chọn trong nhiều loại. Tính từ ngắn thêm -est, tính từ dài dùng "the most", không dùng cả hai.
          ja: 3つ以上から選ぶときの形です。短い語は -est、長い語は the most で、good は the best になります。
          es: Sirve para elegir entre varias opciones. Los adjetivos cortos llevan -est; no diga "the more cheap".
          pt: Serve para escolher entre várias opções. Adjetivos curtos levam -est; não diga "the more cheap".
          th: ใช้เลือกจากหลายอย่าง คำสั้นเติม -est คำยาวใช้ the most และห้ามใช้ทั้งสองพร้อมกัน
          id: Pakai saat memilih dari beberapa pilihan. Kata pendek diberi -est, kata panjang "the most", jangan keduanya.
        example:
          speaker: maya
          text: Which paper is <the cheapest>?
          accepted:
            - Which is the cheapest paper?
            - What is the cheapest paper?
          translation:
            vi: Loại giấy nào rẻ nhất?
            ja: どの紙がいちばん安いですか。
            es: ¿Cuál papel es el más barato?
            pt: Qual papel é o mais barato?
            th: กระดาษแบบไหนถูกที่สุดคะ
            id: Kertas mana yang paling murah?
        use:
          prompt: You need the order tomorrow. Ask about the delivery choices.
          choice: What's the fastest way to ship it?
          distractors:
            - What's the most fastest way to ship it?
            - What's the more fast way to ship it?
          hint:
            vi: Tính từ ngắn chỉ cần thêm đuôi.
            ja: 短い形容詞は、語尾を変えるだけです。
            es: Un adjetivo corto solo necesita una terminación.
            pt: Um adjetivo curto só precisa de uma terminação.
            th: คุณศัพท์คำสั้นแค่เติมท้ายก็พอ
            id: Kata sifat pendek cukup diberi akhiran.
        react:
          question: We have three sizes. Which box would you like?
          replies:
            - I'll take <the biggest> one, please.
            - <The smallest> one is fine, thanks.
        reviews:
          - prompt: Say that no supplier has better prices than Peter.
            order: Peter / has / the / best / prices.
            distractors:
              - most
          - gap: Of these five chairs, this one is <the most expensive>.
            distractors:
              - the expensivest
              - the more expensive
  - id: check-a-delivery
    title:
      en: Check what arrived
      vi: Kiểm tra hàng đã giao
      ja: 届いたものを確認する
      es: Revisar lo que llegó
      pt: Conferir o que chegou
      th: ตรวจของที่มาส่ง
      id: Memeriksa barang yang tiba
    concepts:
      - id: invoice
        kind: noun
        text: invoice
        meaning:
          vi: hóa đơn (yêu cầu thanh toán)
          ja: 請求書
          es: factura
          pt: fatura
          th: ใบแจ้งหนี้
          id: faktur, tagihan
        explanation:
          vi: Là giấy bên bán gửi để yêu cầu thanh toán. Giấy xác nhận đã trả tiền là "receipt".
          ja: 会社間の請求書全般を指します。日本の「インボイス制度」の書類に限った語ではありません。
          es: Es el documento con el que un proveedor cobra. El comprobante de pago es "receipt".
          pt: É o documento com que o fornecedor cobra. O comprovante de pagamento é "receipt".
          th: คือเอกสารเรียกเก็บเงินจากผู้ขาย ส่วนใบเสร็จหลังจ่ายแล้วคือ receipt
          id: Ini dokumen tagihan dari pemasok. Bukti bahwa sudah dibayar disebut "receipt".
        example:
          speaker: maya
          text: Please send the <invoice> to Sofia.
          accepted:
            - Please send Sofia the invoice.
            - Send the invoice to Sofia, please.
          translation:
            vi: Vui lòng gửi hóa đơn cho Sofia.
            ja: 請求書はソフィアに送ってください。
            es: Por favor, envíe la factura a Sofia.
            pt: Por favor, envie a fatura para a Sofia.
            th: กรุณาส่งใบแจ้งหนี้ให้โซเฟียค่ะ
            id: Tolong kirim fakturnya kepada Sofia.
        use:
          order: There's a / mistake / on / the invoice.
          accepted:
            - On the invoice there's a mistake.
          distractors:
            - at
          translation:
            vi: Có một lỗi trên hóa đơn.
            ja: 請求書に間違いがあります。
            es: Hay un error en la factura.
            pt: Há um erro na fatura.
            th: มีข้อผิดพลาดในใบแจ้งหนี้
            id: Ada kesalahan pada fakturnya.
          hint:
            vi: Dùng giới từ cho chữ in trên mặt giấy.
            ja: 紙面の「上」に書かれている、と考えましょう。
            es: Use la preposición para algo impreso sobre una hoja.
            pt: Use a preposição para algo impresso sobre uma folha.
            th: ใช้บุพบทสำหรับสิ่งที่พิมพ์อยู่บนกระดาษ
            id: Pakai kata depan untuk tulisan di atas kertas.
        react:
          question: How much do we have to pay?
          replies:
            - The <invoice> says ninety dollars.
            - I don't know. The <invoice> hasn't arrived yet.
        reviews:
          - gap: We can't pay until you send us <an invoice>.
            distractors:
              - a invoice
              - a facture
          - prompt: Ask Sofia for the last day to pay the supplier.
            choice: When is the invoice due?
            distractors:
              - When is the receipt due?
              - When does the invoice due?
      - id: missing
        kind: adjective
        text: missing
        meaning:
          vi: bị thiếu
          ja: 足りない、見当たらない
          es: faltante
          pt: faltando
          th: ขาดไป, หายไป
          id: kurang, tidak ada
        explanation:
          vi: Dùng để báo thiếu hàng mà không trách ai. Món bị thiếu là chủ ngữ, theo sau là "is" hoặc "are".
          ja: あるはずの物がないことを、相手を責めずに伝えます。足りない物を主語にして be 動詞を続けます。
          es: '"Faltan dos cajas" es "Two boxes are missing". Lo que falta va primero.'
          pt: '"Faltam duas caixas" é "Two boxes are missing". O que falta vem primeiro.'
          th: ใช้แจ้งว่าของขาดโดยไม่โทษใคร ให้ของเป็นประธาน ตามด้วย is หรือ are
          id: Pakai untuk melaporkan barang kurang tanpa menuduh. "Kurang dua kotak" bukan "less two boxes".
        example:
          speaker: maya
          text: Two boxes are <missing> from our order.
          accepted:
            - Our order is missing two boxes.
            - There are two boxes missing from our order.
          translation:
            vi: Đơn hàng của chúng tôi bị thiếu hai hộp.
            ja: 注文した品が2箱足りません。
            es: Faltan dos cajas en nuestro pedido.
            pt: Estão faltando duas caixas no nosso pedido.
            th: ของที่เราสั่งขาดไปสองกล่องค่ะ
            id: Pesanan kami kurang dua kotak.
        use:
          gap: I ordered five staplers and got four. One is <missing>.
          distractors:
            - miss
            - less
          hint:
            vi: Cần một từ chỉ tình trạng "lẽ ra có mà không thấy".
            ja: 「あるはずなのにない」状態を表す形を選びます。
            es: Necesita la palabra para algo que debería estar y no está.
            pt: Você precisa da palavra para algo que deveria estar e não está.
            th: ต้องใช้คำบอกสภาพว่า "ควรมีแต่ไม่มี"
            id: Perlu kata untuk keadaan "seharusnya ada, tetapi tidak ada".
        react:
          question: Did everything arrive this morning?
          replies:
            - No, the envelopes are <missing>.
            - Yes, nothing is <missing>.
        reviews:
          - prompt: The invoice should have three pages, but it has two.
            choice: The last page is missing.
            distractors:
              - The last page is miss.
              - Is missing the last page.
          - prompt: Nina is checking the delivery. Ask if it is complete.
            order: Is / anything / missing / from / the delivery?
            accepted:
              - Is anything from the delivery missing?
              - From the delivery, is anything missing?
            distractors:
              - miss
      - id: send-back
        kind: verb
        text: send back
        meaning:
          vi: gửi trả lại
          ja: 返送する、返品する
          es: devolver (por envío)
          pt: devolver, mandar de volta
          th: ส่งคืน
          id: mengirim kembali, meretur
        explanation:
          vi: Dùng khi trả hàng sai hoặc hỏng qua đường giao hàng. Với đại từ, hãy nói "send it back".
          ja: 間違った品や不良品を送り返すときに使います。it や them は send と back の間に入れます。
          es: 'Es devolver por envío algo equivocado o roto. El pronombre va en medio: "send it back".'
          pt: 'É devolver por envio algo errado ou quebrado. O pronome fica no meio: "send it back".'
          th: ใช้เมื่อส่งของผิดหรือของเสียคืนผู้ขาย ถ้าใช้ it หรือ them ให้วางไว้ตรงกลาง
          id: 'Pakai saat meretur barang yang salah atau rusak. Kata gantinya di tengah: "send it back".'
        example:
          speaker: maya
          text: Can we <send back> the red folders?
          accepted:
            - Can we send the red folders back?
            - Could we send back the red folders?
            - Can we return the red folders?
          translation:
            vi: Chúng tôi gửi trả lại các bìa hồ sơ màu đỏ được không?
            ja: 赤いフォルダーを返送してもいいですか。
            es: ¿Podemos devolver las carpetas rojas?
            pt: Podemos devolver as pastas vermelhas?
            th: เราส่งแฟ้มสีแดงคืนได้ไหมคะ
            id: Bisakah kami mengirim kembali map merahnya?
        use:
          prompt: The pens are the wrong color. Say what you will do.
          choice: I'll send them back tomorrow.
          distractors:
            - I'll send back them tomorrow.
            - I'll back them tomorrow.
          hint:
            vi: Cần động từ "gửi", và hãy chú ý vị trí của đại từ.
            ja: 「送る」の動詞が必要で、代名詞の位置にも注意しましょう。
            es: Hace falta el verbo "enviar", y el pronombre tiene un lugar fijo.
            pt: É preciso o verbo "enviar", e o pronome tem lugar fixo.
            th: ต้องมีกริยา "ส่ง" และสังเกตตำแหน่งของสรรพนาม
            id: Perlu kata kerja "mengirim", dan perhatikan letak kata gantinya.
        react:
          question: This new chair is broken. What should we do?
          replies:
            - Let's <send it back> to the store.
            - We should <send back> the chair today.
        reviews:
          - prompt: The ink is the wrong kind. Tell Nina to return it.
            order: Please / send / it / back.
            accepted:
              - Send it back, please.
            distractors:
              - sending
          - gap: Last week we <sent back> two broken keyboards.
            distractors:
              - send back
              - sended back
      - id: a-few-a-little
        kind: grammar
        text: a few, a little
        say: a few pens, a little ink
        meaning:
          vi: một vài, một ít
          ja: 少しの（数、量）
          es: unos pocos, un poco de
          pt: alguns, um pouco de
          th: สองสาม, เล็กน้อย
          id: beberapa, sedikit
        explanation:
          vi: '"A few" đi với danh từ đếm được số nhiều. "A little" đi với thứ không đếm được, như giấy, mực hay thời gian.'
          ja: 数えられる物には a few、数えられない物には a little です。a を落とすと「ほとんどない」になります。
          es: '"A few" va con plurales y "a little" con incontables. Sin "a", la idea es "casi nada".'
          pt: '"A few" vai com plurais e "a little" com incontáveis. Não ponha "of" antes do substantivo.'
          th: a few ใช้กับคำนามนับได้พหูพจน์ a little ใช้กับคำนามนับไม่ได้ เช่น หมึกหรือเวลา
          id: '"A few" untuk benda yang bisa dihitung, "a little" untuk yang tidak, seperti tinta atau waktu.'
        example:
          speaker: maya
          text: We only got <a few> pens and <a little> ink.
          accepted:
            - We got only a few pens and a little ink.
            - We only received a few pens and a little ink.
          translation:
            vi: Chúng tôi chỉ nhận được vài cây bút và một ít mực.
            ja: ペン数本と少しのインクしか届きませんでした。
            es: Solo recibimos unos pocos bolígrafos y un poco de tinta.
            pt: Só recebemos algumas canetas e um pouco de tinta.
            th: เราได้รับแค่ปากกาสองสามด้ามกับหมึกเล็กน้อยค่ะ
            id: Kami hanya menerima beberapa pulpen dan sedikit tinta.
        use:
          order: I / have / a few / questions about the invoice.
          distractors:
            - a little
          translation:
            vi: Tôi có một vài câu hỏi về hóa đơn.
            ja: 請求書について、いくつか質問があります。
            es: Tengo algunas preguntas sobre la factura.
            pt: Tenho algumas perguntas sobre a fatura.
            th: ฉันมีคำถามสองสามข้อเกี่ยวกับใบแจ้งหนี้
            id: Saya punya beberapa pertanyaan tentang fakturnya.
          hint:
            vi: Câu hỏi là thứ đếm được.
            ja: 質問は数えられる名詞です。
            es: Las preguntas se pueden contar.
            pt: Perguntas podem ser contadas.
            th: คำถามเป็นสิ่งที่นับได้
            id: Pertanyaan bisa dihitung.
        react:
          question: Can you wait until the new supplies arrive?
          replies:
            - Yes, we can wait <a few> days.
            - Yes, we still have <a little> paper.
        reviews:
          - gap: I need <a little> time to count the boxes.
            distractors:
              - a few
              - a little of
          - prompt: Three of the cups arrived broken. Tell Peter.
            choice: A few cups are broken.
            distractors:
              - A little cups are broken.
              - A few cup are broken.
roleplay:
  - speaker: daniel
    text: City Office Supplies, Peter speaking. How can I help?
    concepts:
      - supplies
    translation:
      vi: City Office Supplies xin nghe, tôi là Peter. Tôi giúp gì được ạ?
      ja: シティ・オフィス・サプライズのピーターです。ご用件を承ります。
      es: City Office Supplies, habla Peter. ¿En qué puedo ayudarle?
      pt: City Office Supplies, aqui é o Peter. Como posso ajudar?
      th: ซิตี้ ออฟฟิศ ซัพพลายส์ ปีเตอร์พูดครับ มีอะไรให้ช่วยครับ
      id: City Office Supplies, dengan Peter. Ada yang bisa dibantu?
  - speaker: maya
    text: It's Maya from Harbor Lighting. I need to place an order.
    concepts:
      - place-an-order
    translation:
      vi: Tôi là Maya ở Harbor Lighting. Tôi cần đặt hàng.
      ja: ハーバー・ライティングのマヤです。注文をお願いします。
      es: Soy Maya, de Harbor Lighting. Necesito hacer un pedido.
      pt: É a Maya, da Harbor Lighting. Preciso fazer um pedido.
      th: มายาจากฮาร์เบอร์ ไลท์ติ้งค่ะ ฉันต้องการสั่งของค่ะ
      id: Ini Maya dari Harbor Lighting. Saya perlu memesan barang.
  - speaker: daniel
    text: Of course, Maya. What do you need today?
    translation:
      vi: Vâng, chị Maya. Hôm nay chị cần gì ạ?
      ja: かしこまりました、マヤ様。本日は何がご入用ですか。
      es: Claro, Maya. ¿Qué necesita hoy?
      pt: Claro, Maya. Do que você precisa hoje?
      th: ได้ครับคุณมายา วันนี้ต้องการอะไรบ้างครับ
      id: Tentu, Maya. Apa yang Anda perlukan hari ini?
  - speaker: maya
    text: We're running out of paper. Do you have any in stock?
    concepts:
      - run-out-of
      - some-any
      - in-stock
    translation:
      vi: Chúng tôi sắp hết giấy. Bên anh còn hàng không?
      ja: 紙がなくなりそうなんです。在庫はありますか。
      es: Nos estamos quedando sin papel. ¿Tienen en existencia?
      pt: Estamos ficando sem papel. Vocês têm em estoque?
      th: กระดาษของเราใกล้หมดแล้ว มีของในสต็อกไหมคะ
      id: Kami hampir kehabisan kertas. Apakah ada stoknya?
  - speaker: daniel
    text: Yes. The cheapest is twenty dollars, with a discount on ten boxes.
    concepts:
      - the-superlative
      - discount
    translation:
      vi: Còn ạ. Loại rẻ nhất giá hai mươi đô, mua mười thùng được giảm giá.
      ja: ございます。いちばん安いものは20ドルで、10箱なら割引があります。
      es: Sí. El más barato cuesta veinte dólares, con descuento por diez cajas.
      pt: Temos. O mais barato custa vinte dólares, com desconto para dez caixas.
      th: มีครับ แบบถูกที่สุดราคายี่สิบดอลลาร์ ซื้อสิบกล่องมีส่วนลดครับ
      id: Ada. Yang paling murah dua puluh dolar, dengan diskon untuk sepuluh kotak.
  - speaker: maya
    text: Ten, please, and a box of black pens.
    concepts:
      - a-box-of
    translation:
      vi: Cho tôi mười thùng, và một hộp bút đen.
      ja: では10箱と、黒いペンを1箱お願いします。
      es: Diez, por favor, y una caja de bolígrafos negros.
      pt: Dez, por favor, e uma caixa de canetas pretas.
      th: ขอสิบกล่องค่ะ กับปากกาสีดำหนึ่งกล่อง
      id: Sepuluh kotak, ya, dan sekotak pulpen hitam.
  - speaker: daniel
    text: Got it. Was your last delivery okay?
    translation:
      vi: Vâng ạ. Lần giao hàng trước có ổn không chị?
      ja: 承知しました。前回の納品は問題ありませんでしたか。
      es: Anotado. ¿Estuvo bien su última entrega?
      pt: Anotado. Sua última entrega veio certa?
      th: รับทราบครับ ของที่ส่งครั้งก่อนเรียบร้อยดีไหมครับ
      id: Baik. Apakah pengiriman terakhir tidak ada masalah?
  - speaker: maya
    text: Actually, a few folders were missing, and one stapler was broken.
    concepts:
      - a-few-a-little
      - missing
    translation:
      vi: Thật ra bị thiếu vài bìa hồ sơ, và một cái dập ghim bị hỏng.
      ja: 実は、フォルダーが数冊足りず、ホチキスが1つ壊れていました。
      es: La verdad, faltaban algunas carpetas y una engrapadora estaba rota.
      pt: Na verdade, faltaram algumas pastas, e um grampeador veio quebrado.
      th: ที่จริงแฟ้มขาดไปสองสามอัน และที่เย็บกระดาษเสียหนึ่งอันค่ะ
      id: Sebenarnya, mapnya kurang beberapa, dan satu stapler rusak.
  - speaker: daniel
    text: I apologize. Send back the stapler, and I'll correct the invoice.
    concepts:
      - send-back
      - invoice
    translation:
      vi: Tôi xin lỗi chị. Chị gửi trả cái dập ghim, tôi sẽ sửa hóa đơn.
      ja: 申し訳ございません。ホチキスはご返送ください。請求書も訂正します。
      es: Le pido disculpas. Devuelva la engrapadora y corregiré la factura.
      pt: Peço desculpas. Devolva o grampeador, e eu corrijo a fatura.
      th: ขออภัยครับ ส่งที่เย็บกระดาษคืนมาได้เลย แล้วผมจะแก้ใบแจ้งหนี้ให้
      id: Mohon maaf. Kirim kembali staplernya, dan saya akan memperbaiki fakturnya.
  - speaker: maya
    text: Thanks, Peter. I'll send it back today.
    concepts:
      - send-back
    translation:
      vi: Cảm ơn anh Peter. Hôm nay tôi sẽ gửi trả.
      ja: ありがとうございます、ピーターさん。今日返送します。
      es: Gracias, Peter. La devolveré hoy.
      pt: Obrigada, Peter. Vou devolver hoje.
      th: ขอบคุณค่ะคุณปีเตอร์ ฉันจะส่งคืนวันนี้
      id: Terima kasih, Peter. Saya kirim kembali hari ini.
