icon: swap-horiz
title:
  en: Borrowing politely
  vi: Mượn đồ lịch sự
  ja: 丁寧に物を借りる
  es: Pedir prestado con cortesía
  pt: Pedir emprestado com educação
  th: ยืมของอย่างสุภาพ
  id: Meminjam dengan sopan
goal:
  en: Borrow, lend and return things at the office.
  vi: Mượn, cho mượn và trả đồ ở văn phòng.
  ja: 職場で物を借りる、貸す、返すときの言い方を覚えましょう。
  es: Pida prestado, preste y devuelva cosas en la oficina.
  pt: Peça emprestado, empreste e devolva coisas no escritório.
  th: ยืม ให้ยืม และคืนของในออฟฟิศ
  id: Pinjam, pinjamkan, dan kembalikan barang di kantor.
lessons:
  - id: ask-to-borrow
    title:
      en: Ask to borrow something
      vi: Hỏi mượn đồ
      ja: 物を借りたいと頼む
      es: Pedir algo prestado
      pt: Pedir algo emprestado
      th: ขอยืมของ
      id: Meminjam sesuatu
    concepts:
      - id: borrow
        kind: verb
        text: borrow
        meaning:
          vi: mượn
          ja: 借りる
          es: pedir prestado
          pt: pegar emprestado
          th: ยืม
          id: meminjam
        explanation:
          vi: Người nhận đồ là người "borrow". "Cho tôi mượn" không phải là "borrow me".
          ja: 持ち運べる物を無料で借りるときに使います。トイレを「借りる」なら use です。
          es: Quien recibe la cosa es quien hace "borrow". "Présteme" no es "borrow me".
          pt: Quem recebe a coisa é quem faz "borrow". "Me empresta" não é "borrow me".
          th: คนที่รับของไปเป็นผู้ borrow ส่วน "ให้ฉันยืม" ไม่ใช่ borrow me
          id: Yang menerima barang adalah yang "borrow". "Pinjami saya" bukan "borrow me".
        example:
          speaker: maya
          text: I need to <borrow> a pen.
          accepted:
            - I have to borrow a pen.
          translation:
            vi: Tôi cần mượn một cây bút.
            ja: ペンを借りる必要があります。
            es: Necesito pedir prestado un bolígrafo.
            pt: Preciso pegar uma caneta emprestada.
            th: ฉันต้องขอยืมปากกาสักด้ามค่ะ
            id: Saya perlu meminjam pulpen.
        use:
          gap: I don't have scissors, so I <borrow> them from Nina.
          distractors:
            - lend
            - give
          hint:
            vi: Bạn là người nhận, không phải người đưa.
            ja: あなたは渡す側ではなく、受け取る側です。
            es: Usted recibe las tijeras, no las entrega.
            pt: Você recebe a tesoura, não a entrega.
            th: คุณเป็นฝ่ายรับ ไม่ใช่ฝ่ายให้
            id: Anda yang menerima, bukan yang memberi.
        react:
          question: It's raining, and I don't have an umbrella.
          replies:
            - You can <borrow> my umbrella.
            - Maybe you can <borrow> one from Nina.
        reviews:
          - prompt: Tell Maya that your calculator is hers to use.
            order: You / can / borrow / my calculator.
            distractors:
              - lend
          - prompt: You need Ben's ruler. Ask him.
            choice: Can I borrow your ruler?
            distractors:
              - Can you borrow me your ruler?
              - Can I lend your ruler?
      - id: charger
        kind: noun
        text: charger
        meaning:
          vi: cục sạc
          ja: 充電器
          es: cargador
          pt: carregador
          th: ที่ชาร์จ
          id: pengisi daya
        explanation:
          vi: 'Nói rõ loại sạc bằng từ đứng trước: "phone charger", "laptop charger". "Charge" là động từ sạc.'
          ja: phone charger のように機器名を前に付けます。「コンセント」は英語では outlet です。
          es: 'El aparato se nombra primero: "phone charger". Cargar la batería es "charge", no "load".'
          pt: 'O aparelho vem primeiro: "phone charger". Carregar a bateria é "charge", não "carry".'
          th: ใส่ชื่ออุปกรณ์ไว้ข้างหน้า เช่น phone charger ส่วน charge เป็นกริยา
          id: 'Nama perangkatnya di depan: "phone charger". Kata kerja "mengecas" adalah "charge".'
        example:
          speaker: maya
          text: My phone <charger> is at home.
          accepted:
            - The charger for my phone is at home.
          translation:
            vi: Cục sạc điện thoại của tôi để ở nhà.
            ja: 私の携帯の充電器は家にあります。
            es: El cargador de mi teléfono está en casa.
            pt: O carregador do meu celular está em casa.
            th: ที่ชาร์จโทรศัพท์ของฉันอยู่ที่บ้านค่ะ
            id: Pengisi daya ponsel saya ada di rumah.
        use:
          order: Do you / have / a laptop / charger?
          distractors:
            - charge
          translation:
            vi: Bạn có cục sạc máy tính xách tay không?
            ja: ノートパソコンの充電器を持っていますか。
            es: ¿Tiene un cargador de laptop?
            pt: Você tem um carregador de notebook?
            th: คุณมีที่ชาร์จแล็ปท็อปไหม
            id: Apakah Anda punya pengisi daya laptop?
          hint:
            vi: Cuối câu cần tên đồ vật, không phải hành động.
            ja: 最後は動作ではなく、道具を表す語です。
            es: Al final va el objeto, no la acción.
            pt: No fim vem o objeto, não a ação.
            th: ท้ายประโยคต้องเป็นชื่อสิ่งของ ไม่ใช่การกระทำ
            id: Di akhir perlu nama alat, bukan tindakannya.
        react:
          question: Oh no, my battery is almost dead.
          replies:
            - Here, use my <charger>.
            - There's a <charger> on my desk.
        reviews:
          - prompt: Your battery is at two percent. Say what you need.
            choice: I need a phone charger.
            distractors:
              - I need a charger phone.
              - I need a phone loader.
          - gap: This <charger> doesn't fit my tablet.
            distractors:
              - charging
              - charged
      - id: for-a-minute
        kind: phrase
        text: for a minute
        meaning:
          vi: một lát
          ja: 少しの間
          es: un momento
          pt: por um minuto, rapidinho
          th: สักครู่
          id: sebentar
        explanation:
          vi: Thêm vào cuối lời nhờ để cho thấy bạn chỉ cần một lát. Không nhất thiết đúng sáu mươi giây.
          ja: 頼み事の最後に付けると「ちょっとだけ」という控えめな響きになります。正確に1分という意味ではありません。
          es: Al final de un pedido, indica que será breve. La duración lleva "for", no "by".
          pt: No fim do pedido, mostra que será rápido. A duração leva "for", não "by".
          th: เติมท้ายคำขอเพื่อบอกว่าใช้เวลาแป๊บเดียว ไม่ได้หมายถึงหนึ่งนาทีพอดี
          id: Tambahkan di akhir permintaan agar terdengar ringan. Artinya sebentar, tidak harus tepat satu menit.
        example:
          speaker: daniel
          text: I need your chair <for a minute>.
          accepted:
            - I need your chair for a moment.
            - I just need your chair for a minute.
          translation:
            vi: Tôi cần ghế của chị một lát.
            ja: 少しの間、あなたの椅子が必要なんです。
            es: Necesito su silla un momento.
            pt: Preciso da sua cadeira por um minuto.
            th: ผมขอใช้เก้าอี้ของคุณสักครู่ครับ
            id: Saya perlu kursi Anda sebentar.
        use:
          prompt: You want Ben to hold your coffee for a short time.
          choice: Please hold this for a minute.
          distractors:
            - Please hold this by a minute.
            - Please hold this for minute.
          hint:
            vi: Cần giới từ chỉ khoảng thời gian và một mạo từ.
            ja: 期間を表す前置詞と冠詞が必要です。
            es: Necesita la preposición de duración y un artículo.
            pt: Você precisa da preposição de duração e de um artigo.
            th: ต้องมีบุพบทบอกระยะเวลาและคำนำหน้านาม
            id: Perlu kata depan untuk durasi dan kata sandang.
        react:
          question: How long do you need my pen?
          replies:
            - Just <for a minute>, Daniel.
            - I only need it <for a minute>.
        reviews:
          - gap: Come and sit down <for a minute>.
            distractors:
              - during a minute
              - for minute
          - prompt: Ask Emma to come to your desk for a short time.
            order: Please / come here for / a / minute.
            accepted:
              - Come here for a minute, please.
            distractors:
              - come here during
      - id: can-i-verb
        kind: grammar
        text: Can I + verb
        say: Can I use this?
        meaning:
          vi: tôi có thể... được không?
          ja: 〜してもいいですか
          es: ¿puedo...?
          pt: posso...?
          th: ขอ...ได้ไหม
          id: bolehkah saya...?
        explanation:
          vi: Đây là cách xin phép thông dụng giữa đồng nghiệp. Thêm "please" ở cuối sẽ lịch sự hơn.
          ja: 同僚に許可を求める気軽な言い方です。最後に please を付けるとより丁寧になります。
          es: Pide permiso entre colegas. El verbo que sigue va sin "to", y "please" lo hace más cortés.
          pt: Pede permissão entre colegas. O verbo seguinte vem sem "to", e "please" deixa o pedido mais educado.
          th: ใช้ขออนุญาตเพื่อนร่วมงาน เติม please ท้ายประโยคให้สุภาพเหมือน "ครับ" หรือ "คะ"
          id: Cara umum meminta izin kepada rekan. Kata kerja sesudahnya tanpa "to", dan "please" membuatnya lebih sopan.
        example:
          speaker: maya
          text: <Can I use> your stapler, please?
          accepted:
            - Can I please use your stapler?
            - Could I use your stapler, please?
            - Can I use your stapler?
          translation:
            vi: Tôi dùng cái dập ghim của anh được không?
            ja: ホチキスを使ってもいいですか。
            es: ¿Puedo usar su engrapadora, por favor?
            pt: Posso usar seu grampeador, por favor?
            th: ขอใช้ที่เย็บกระดาษของคุณได้ไหมคะ
            id: Bolehkah saya memakai stapler Anda?
        use:
          gap: <Can I take> this chair, please?
          distractors:
            - Can I to take
            - Can I taking
          hint:
            vi: Động từ theo sau giữ nguyên dạng gốc.
            ja: 助動詞の後ろの動詞は原形のままです。
            es: El segundo verbo va solo, en su forma base.
            pt: O segundo verbo vem sozinho, na forma básica.
            th: กริยาที่ตามมาต้องเป็นรูปเดิม
            id: Kata kerja berikutnya tetap berbentuk dasar.
        react:
          question: Do you need something from my desk?
          replies:
            - Yes. <Can I have> some tape?
            - <Can I borrow> your scissors, please?
        reviews:
          - prompt: The room is hot. Ask for permission.
            order: Can / I / open / the window?
            distractors:
              - to
          - prompt: You want to sit at Kevin's table. Ask him.
            choice: Can I sit here?
            distractors:
              - Can I sitting here?
              - Do I can sit here?
  - id: lend-something
    title:
      en: Lend something or say no
      vi: Cho mượn hoặc từ chối
      ja: 貸す、または断る
      es: Prestar algo o decir que no
      pt: Emprestar algo ou dizer não
      th: ให้ยืมหรือปฏิเสธ
      id: Meminjamkan atau menolak
    concepts:
      - id: lend
        kind: verb
        text: lend
        meaning:
          vi: cho mượn
          ja: 貸す
          es: prestar
          pt: emprestar
          th: ให้ยืม
          id: meminjamkan
        explanation:
          vi: 'Chủ của món đồ là người "lend". Nói người trước, vật sau: "lend me a pen".'
          ja: 持ち主が無料で貸すときの動詞で、「lend＋人＋物」の順です。有料なら rent を使います。
          es: 'Quien entrega la cosa es quien hace "lend". Primero va la persona y luego el objeto: "lend me a pen".'
          pt: 'Quem entrega a coisa é quem faz "lend". Primeiro vem a pessoa, depois o objeto: "lend me a pen".'
          th: เจ้าของเป็นผู้ lend คำเดียวก็แปลว่า "ให้ยืม" แล้ว ไม่ต้องเติม give
          id: 'Pemilik barang adalah yang "lend". Sebut orangnya dahulu, lalu barangnya: "lend me a pen".'
        example:
          speaker: daniel
          text: I can <lend> you my laptop.
          accepted:
            - I can lend my laptop to you.
          translation:
            vi: Tôi có thể cho chị mượn máy tính xách tay của tôi.
            ja: 私のノートパソコンを貸してあげられますよ。
            es: Puedo prestarle mi laptop.
            pt: Posso emprestar meu notebook para você.
            th: ผมให้คุณยืมแล็ปท็อปของผมได้ครับ
            id: Saya bisa meminjamkan laptop saya kepada Anda.
        use:
          order: Can / you lend / me / a pencil?
          distractors:
            - you borrow
          translation:
            vi: Bạn cho tôi mượn một cây bút chì được không?
            ja: 鉛筆を貸してもらえますか。
            es: ¿Puede prestarme un lápiz?
            pt: Você pode me emprestar um lápis?
            th: คุณให้ฉันยืมดินสอได้ไหม
            id: Bisakah Anda meminjami saya pensil?
          hint:
            vi: Chủ ngữ là người đưa đồ.
            ja: 主語は物を渡す側の人です。
            es: El sujeto es quien entrega el lápiz.
            pt: O sujeito é quem entrega o lápis.
            th: ประธานคือคนที่ส่งของให้
            id: Subjeknya adalah orang yang menyerahkan barang.
        react:
          question: I have no money for the coffee machine.
          replies:
            - I can <lend> you two dollars.
            - Don't worry, I can <lend> you some.
        reviews:
          - prompt: Maya needs a book that you own. Offer it.
            choice: I can lend it to you.
            distractors:
              - I can borrow it to you.
              - I can lend it from you.
          - gap: Sorry, I never <lend> my ID badge to anyone.
            distractors:
              - borrow
              - lends
      - id: here-you-go
        kind: phrase
        text: here you go
        meaning:
          vi: đây này, của bạn đây
          ja: はい、どうぞ
          es: aquí tiene
          pt: aqui está
          th: นี่ครับ, นี่ค่ะ
          id: ini, silakan
        explanation:
          vi: Nói khi trao đồ cho ai đó. "Go" ở đây không có nghĩa là đi.
          ja: 物を手渡すときの「どうぞ」です。この場面で Please とは言いません。
          es: Se dice al entregar algo. No traduzca "aquí tiene" como "here you have".
          pt: Diga ao entregar algo. Aqui "go" não tem sentido de ir, e a ordem é fixa.
          th: พูดตอนยื่นของให้ผู้อื่น go ในที่นี้ไม่ได้แปลว่าไป
          id: Ucapkan saat menyerahkan barang. "Silakan" dalam situasi ini bukan "please".
        example:
          speaker: daniel
          text: Of course, Maya. <Here you go>.
          accepted:
            - Sure, Maya. Here you go.
            - Of course, Maya. Here you are.
          translation:
            vi: Tất nhiên rồi, Maya. Của chị đây.
            ja: もちろんです、マヤさん。はい、どうぞ。
            es: Por supuesto, Maya. Aquí tiene.
            pt: Claro, Maya. Aqui está.
            th: ได้แน่นอนครับคุณมายา นี่ครับ
            id: Tentu, Maya. Ini, silakan.
        use:
          prompt: Emma asks for your tape. You pass it to her.
          choice: Sure, here you go.
          distractors:
            - Sure, here you have.
            - Sure, you go here.
          hint:
            vi: Đây là cụm cố định, không phải lời chỉ đường.
            ja: 道案内ではなく、語順の決まった表現です。
            es: Es una frase fija que no se traduce palabra por palabra.
            pt: É uma frase fixa, não uma indicação de caminho.
            th: เป็นสำนวนตายตัว ไม่ใช่การบอกทาง
            id: Ini ungkapan tetap, bukan petunjuk arah.
        react:
          question: Can you pass me that folder?
          replies:
            - Yes, <here you go>.
            - This blue one? <Here you go>.
        reviews:
          - gap: You need a marker? <Here you go>.
            distractors:
              - Here you have
              - Here go you
          - prompt: Pass Daniel his coffee. Use a three-word phrase that starts with "Here".
            order: Here / you / go, / Daniel.
            accepted:
              - Daniel, here you go.
            distractors:
              - have,
      - id: spare
        kind: adjective
        text: spare
        meaning:
          vi: dự phòng, dư
          ja: 予備の
          es: de repuesto, de sobra
          pt: extra, reserva
          th: สำรอง
          id: cadangan
        explanation:
          vi: Chỉ món đồ bạn có dư và chưa dùng tới. Hỏi mượn đồ "spare" giúp người kia dễ đồng ý hơn.
          ja: 使っていない余分な物を指します。Do you have a spare...? と聞けば、相手に負担をかけずに頼めます。
          es: Describe algo que le sobra y puede prestar. Empieza con /s/, sin una "e" delante.
          pt: Descreve algo que está sobrando e pode ser emprestado. Comece pelo /s/, sem um "i" antes.
          th: หมายถึงของที่มีเกินและยังไม่ได้ใช้ วางไว้หน้าคำนาม และไม่แทรกเสียง "อะ" หลัง s
          id: Menyebut barang lebih yang tidak sedang dipakai. Letakkan sebelum kata benda.
        example:
          speaker: daniel
          text: I have a <spare> mouse in my drawer.
          accepted:
            - There's a spare mouse in my drawer.
            - I have an extra mouse in my drawer.
          translation:
            vi: Tôi có một con chuột dự phòng trong ngăn kéo.
            ja: 引き出しに予備のマウスがあります。
            es: Tengo un mouse de repuesto en mi cajón.
            pt: Tenho um mouse extra na minha gaveta.
            th: ผมมีเมาส์สำรองอยู่ในลิ้นชักครับ
            id: Saya punya mouse cadangan di laci saya.
        use:
          gap: Take this pen. I have <a spare one>.
          distractors:
            - a one spare
            - a spared one
          hint:
            vi: Tính từ đứng trước và không thêm đuôi.
            ja: 形容詞は前に置き、語尾は変えません。
            es: El adjetivo va delante y sin terminación.
            pt: O adjetivo vem antes e sem terminação.
            th: คำคุณศัพท์อยู่ข้างหน้าและไม่เติมท้ายคำ
            id: Kata sifatnya di depan dan tanpa akhiran.
        react:
          question: Is that your only cable?
          replies:
            - No, I have a <spare> one.
            - Yes, sorry. I don't have a <spare> cable.
        reviews:
          - prompt: You lost your key. Ask Nina for an extra one.
            order: Is there / a / spare / key?
            accepted:
              - Is there a key spare?
            distractors:
              - spared
          - prompt: You have two chargers and need only one. Offer the other.
            choice: Take my spare charger.
            distractors:
              - Take my charger spare.
              - Take my space charger.
      - id: mine-yours
        kind: grammar
        text: mine, yours
        say: it's mine, it's yours
        meaning:
          vi: của tôi, của bạn
          ja: 私のもの、あなたのもの
          es: el mío, el suyo
          pt: o meu, o seu
          th: ของฉัน, ของคุณ
          id: punya saya, punya Anda
        explanation:
          vi: Dùng thay cho "my" hoặc "your" cùng danh từ khi đã rõ đang nói về vật gì. Sau chúng không có danh từ.
          ja: 何の話か明らかなとき、名詞を繰り返さずに使います。mine や yours の後ろに名詞は置きません。
          es: 'Evitan repetir el objeto. No llevan artículo: "el mío" es solo "mine".'
          pt: 'Evitam repetir o objeto. Não levam artigo: "o meu" é só "mine".'
          th: ใช้เมื่อรู้กันแล้วว่าพูดถึงอะไร ห้ามมีคำนามตามหลัง ต่างจาก my และ your
          id: Pakai jika bendanya sudah jelas. Berbeda dengan "my" dan "your", keduanya tidak diikuti kata benda.
        example:
          speaker: daniel
          text: Sorry, that tablet isn't <mine>.
          accepted:
            - I'm sorry, that tablet isn't mine.
          translation:
            vi: Xin lỗi, cái máy tính bảng đó không phải của tôi.
            ja: すみません、そのタブレットは私のものではありません。
            es: Lo siento, esa tableta no es mía.
            pt: Desculpe, esse tablet não é meu.
            th: ขอโทษครับ แท็บเล็ตเครื่องนั้นไม่ใช่ของผม
            id: Maaf, tablet itu bukan punya saya.
        use:
          order: Is / this / notebook / yours?
          distractors:
            - you
          translation:
            vi: Cuốn sổ này có phải của bạn không?
            ja: このノートはあなたのものですか。
            es: ¿Este cuaderno es suyo?
            pt: Este caderno é seu?
            th: สมุดเล่มนี้เป็นของคุณใช่ไหม
            id: Apakah buku catatan ini punya Anda?
          hint:
            vi: Từ sở hữu đứng một mình ở cuối câu.
            ja: 文末には、単独で使える形を置きます。
            es: El posesivo va solo, al final.
            pt: O possessivo fica sozinho, no fim.
            th: คำแสดงความเป็นเจ้าของอยู่เดี่ยว ๆ ท้ายประโยค
            id: Kata miliknya berdiri sendiri di akhir.
        react:
          question: Is this your cup or my cup?
          replies:
            - I think it's <yours>.
            - That one is <mine>.
        reviews:
          - prompt: Ben's pen is dry. Offer him your pen.
            choice: You can use mine.
            distractors:
              - You can use my.
              - You can use the mine.
          - gap: My chair is broken. Can I use <yours>?
            distractors:
              - your
              - the yours
  - id: return-something
    title:
      en: Return what you borrowed
      vi: Trả lại đồ đã mượn
      ja: 借りた物を返す
      es: Devolver lo prestado
      pt: Devolver o que pegou emprestado
      th: คืนของที่ยืม
      id: Mengembalikan barang pinjaman
    concepts:
      - id: give-back
        kind: verb
        text: give back
        meaning:
          vi: trả lại
          ja: 返す
          es: devolver
          pt: devolver
          th: คืน
          id: mengembalikan
        explanation:
          vi: 'Dùng khi trả đồ cho chủ. "It" và "them" phải đứng giữa: "give it back".'
          ja: 会話で「返す」と言うときの定番です。it や them は give と back の間に入れます。
          es: 'Es la forma cotidiana de "devolver". "It" y "them" van en medio: "give it back".'
          pt: 'É o jeito cotidiano de dizer "devolver". Não omita o objeto: diga "give it back".'
          th: ใช้เมื่อคืนของให้เจ้าของ ต้องมี it หรือ them อยู่ตรงกลาง เช่น give it back
          id: 'Pakai saat mengembalikan barang ke pemiliknya. "It" atau "them" harus di tengah: "give it back".'
        example:
          speaker: maya
          text: I can <give it back> after lunch.
          accepted:
            - I can give it back to you after lunch.
            - I can return it after lunch.
          translation:
            vi: Tôi có thể trả lại sau bữa trưa.
            ja: 昼食の後にそれを返せます。
            es: Puedo devolverlo después del almuerzo.
            pt: Posso devolvê-lo depois do almoço.
            th: ฉันคืนให้หลังมื้อเที่ยงได้ค่ะ
            id: Saya bisa mengembalikannya setelah makan siang.
        use:
          prompt: You lend Ben your keys. You need them tomorrow.
          choice: Please give them back tomorrow.
          distractors:
            - Please give back them tomorrow.
            - Please back them tomorrow.
          hint:
            vi: Đại từ nằm giữa hai phần của động từ.
            ja: 代名詞は2語の間に入ります。
            es: El pronombre va entre las dos partes del verbo.
            pt: O pronome fica entre as duas partes do verbo.
            th: สรรพนามอยู่ระหว่างสองส่วนของกริยา
            id: Kata gantinya berada di antara dua bagian kata kerja.
        react:
          question: Do you still have my book?
          replies:
            - Yes, I can <give it back> today.
            - Yes, sorry. Can I <give it back> tomorrow?
        reviews:
          - gap: This is Nina's stapler. Please <give it back> to her.
            distractors:
              - give back it
              - back it
          - prompt: You have Kevin's headphones. Ask about returning them later.
            order: Can I / give / them / back later?
            distractors:
              - giving
      - id: by-mistake
        kind: phrase
        text: by mistake
        meaning:
          vi: do nhầm lẫn
          ja: 間違えて
          es: por error
          pt: por engano
          th: โดยเข้าใจผิด, เผลอ
          id: tidak sengaja, keliru
        explanation:
          vi: Cho biết bạn không cố ý, thường đặt cuối câu. "Lấy nhầm" là "take" cộng với "by mistake".
          ja: わざとではないと伝える表現で、文末に置きます。日本語の「ミス」は miss ではなく mistake です。
          es: Aclara que fue sin querer. Aquí "por" es "by", no "for", y no hay artículo.
          pt: Deixa claro que foi sem querer. Aqui "por" é "by", não "for", e não há artigo.
          th: ใช้บอกว่าไม่ได้ตั้งใจ เช่น "หยิบผิด" วางไว้ท้ายประโยค
          id: Menjelaskan bahwa Anda tidak sengaja, seperti "salah ambil". Letakkan di akhir kalimat.
        example:
          speaker: maya
          text: Sorry, I took your pen <by mistake>.
          accepted:
            - I'm sorry, I took your pen by mistake.
            - Sorry, I took your pen by accident.
          translation:
            vi: Xin lỗi, tôi đã lấy nhầm bút của anh.
            ja: すみません、間違えてあなたのペンを持っていきました。
            es: Perdón, tomé su bolígrafo por error.
            pt: Desculpe, peguei sua caneta por engano.
            th: ขอโทษค่ะ ฉันหยิบปากกาของคุณมาผิด
            id: Maaf, saya tidak sengaja mengambil pulpen Anda.
        use:
          gap: Oh no, I used Laura's cup <by mistake>.
          distractors:
            - for mistake
            - by a mistake
          hint:
            vi: Cụm này không có mạo từ, và giới từ chỉ cách thức.
            ja: 冠詞は不要で、手段を表す前置詞を使います。
            es: No lleva artículo, y la preposición indica el modo.
            pt: Não leva artigo, e a preposição indica o modo.
            th: สำนวนนี้ไม่มีคำนำหน้านาม และใช้บุพบทที่แปลว่า "โดย"
            id: Ungkapan ini tanpa kata sandang, dengan kata depan penunjuk cara.
        react:
          question: Why is my notebook in your bag?
          replies:
            - Sorry, I put it there <by mistake>.
            - Oh, I picked it up <by mistake>.
        reviews:
          - prompt: You didn't plan to open Ben's letter. Explain.
            order: I opened your / letter / by / mistake.
            accepted:
              - By mistake I opened your letter.
            distractors:
              - for
          - prompt: You have the wrong umbrella. It was an accident.
            choice: I took it by mistake.
            distractors:
              - I took it on purpose.
              - I took it for mistake.
      - id: no-problem
        kind: phrase
        text: no problem
        meaning:
          vi: không sao, không có gì
          ja: 大丈夫ですよ、いいですよ
          es: no hay problema
          pt: sem problema
          th: ไม่เป็นไร, ไม่มีปัญหา
          id: tidak masalah
        explanation:
          vi: Dùng để đáp lời cảm ơn, lời xin lỗi nhẹ hoặc lời nhờ của đồng nghiệp. Đừng dịch "không có gì" thành "nothing".
          ja: お礼や軽い謝罪、頼み事への気軽な返事です。「ドンマイ」のつもりで Don't mind とは言いません。
          es: Responde a un gracias, una disculpa leve o un pedido. Es informal y no lleva verbo.
          pt: Responde a um obrigado, uma desculpa leve ou um pedido. "De nada" não se traduz com "nothing".
          th: ใช้ตอบคำขอบคุณ คำขอโทษเล็ก ๆ หรือคำขอ เหมาะกว่า never mind ซึ่งแปลว่า "ช่างมันเถอะ"
          id: Jawaban santai untuk ucapan terima kasih, maaf, atau permintaan. Pakai "no", bukan "not".
        example:
          speaker: daniel
          text: <No problem>, I have another one.
          accepted:
            - That's no problem, I have another one.
            - No problem, I have one more.
          translation:
            vi: Không sao, tôi còn một cái khác.
            ja: 大丈夫ですよ、もう一つ持っていますから。
            es: No hay problema, tengo otro.
            pt: Sem problema, eu tenho outro.
            th: ไม่เป็นไรครับ ผมมีอีกอัน
            id: Tidak masalah, saya punya satu lagi.
        use:
          order: That's / no / problem at / all.
          distractors:
            - not
          translation:
            vi: Hoàn toàn không sao cả.
            ja: まったく問題ありませんよ。
            es: No hay ningún problema.
            pt: Não tem problema nenhum.
            th: ไม่มีปัญหาเลย
            id: Itu sama sekali tidak masalah.
          hint:
            vi: Chọn từ phủ định có thể đứng ngay trước danh từ.
            ja: 名詞の直前に置ける否定語を選びます。
            es: Elija la negación que va directamente ante un sustantivo.
            pt: Escolha a negação que vem direto antes de um substantivo.
            th: เลือกคำปฏิเสธที่วางหน้าคำนามได้ทันที
            id: Pilih kata ingkar yang bisa langsung mendahului kata benda.
        react:
          question: Sorry, I still have your calculator.
          replies:
            - <No problem>. Keep it until tomorrow.
            - That's <no problem>, Daniel.
        reviews:
          - prompt: Maya thanks you for the charger. Answer her.
            choice: No problem, Maya.
            distractors:
              - Not problem, Maya.
              - No have problem, Maya.
          - gap: You need it all day? <No problem>.
            distractors:
              - Not problem
              - Don't problem
      - id: whose-noun
        kind: grammar
        text: Whose + noun
        say: Whose bag is this?
        meaning:
          vi: '... của ai?'
          ja: 誰の〜
          es: ¿de quién es...?
          pt: de quem é...?
          th: '...ของใคร'
          id: '...milik siapa?'
        explanation:
          vi: Dùng để tìm chủ của một món đồ. "Whose" đứng đầu câu, danh từ theo ngay sau.
          ja: 持ち主を尋ねるときは、Whose のすぐ後ろに名詞を置きます。who's（who is）と同じ発音です。
          es: 'Pregunta por el dueño, y el objeto va justo después: "Whose bag is this?". No diga "of who".'
          pt: 'Pergunta pelo dono, e o objeto vem logo depois: "Whose bag is this?". Não diga "of who".'
          th: ใช้ถามหาเจ้าของ whose อยู่ต้นประโยคและตามด้วยคำนามทันที
          id: Pakai untuk mencari pemilik barang. "Whose" di awal kalimat, langsung diikuti bendanya.
        example:
          speaker: maya
          text: <Whose jacket> is on my chair?
          accepted:
            - Whose jacket is this on my chair?
          translation:
            vi: Áo khoác của ai ở trên ghế tôi vậy?
            ja: 私の椅子にあるのは誰のジャケットですか。
            es: ¿De quién es la chaqueta que está en mi silla?
            pt: De quem é a jaqueta que está na minha cadeira?
            th: เสื้อแจ็กเก็ตของใครอยู่บนเก้าอี้ฉันคะ
            id: Jaket siapa yang ada di kursi saya?
        use:
          prompt: You find a phone in the break room. Ask about its owner.
          choice: Whose phone is this?
          distractors:
            - Who's phone is this?
            - Of who is this phone?
          hint:
            vi: Cần từ để hỏi chỉ sở hữu, không phải dạng rút gọn.
            ja: 短縮形ではなく、所有を尋ねる疑問詞です。
            es: Use una sola palabra de posesión, sin apóstrofo.
            pt: Use uma só palavra de posse, sem apóstrofo.
            th: ใช้คำถามแสดงความเป็นเจ้าของ ไม่ใช่รูปย่อ
            id: Pakai kata tanya kepemilikan, bukan bentuk singkatan.
        react:
          question: Look, there are some keys on the floor.
          replies:
            - Oh! <Whose keys> are they?
            - I wonder <whose keys> they are.
        reviews:
          - gap: <Whose> glasses are these?
            distractors:
              - Who
              - Who's
          - prompt: You see a laptop on the table. Ask about its owner.
            order: Whose / laptop / is / that on the table?
            distractors:
              - Who
roleplay:
  - speaker: maya
    text: Daniel, can I borrow your charger?
    concepts:
      - can-i-verb
      - borrow
      - charger
    translation:
      vi: Anh Daniel, tôi mượn cục sạc của anh được không?
      ja: ダニエルさん、充電器を借りてもいいですか。
      es: Daniel, ¿me puede prestar su cargador?
      pt: Daniel, posso pegar seu carregador emprestado?
      th: คุณแดเนียล ขอยืมที่ชาร์จได้ไหมคะ
      id: Daniel, bolehkah saya meminjam pengisi daya Anda?
  - speaker: daniel
    text: Sorry, I need mine for a long call.
    concepts:
      - mine-yours
    translation:
      vi: Xin lỗi, tôi cần cái của tôi cho một cuộc gọi dài.
      ja: すみません、長い電話があるので自分のは必要なんです。
      es: Lo siento, necesito el mío para una llamada larga.
      pt: Desculpe, preciso do meu para uma ligação longa.
      th: ขอโทษครับ ผมต้องใช้ของผมเพราะต้องคุยโทรศัพท์นาน
      id: Maaf, punya saya diperlukan untuk panggilan yang lama.
  - speaker: maya
    text: That's okay. Does anyone have a spare one?
    concepts:
      - spare
    translation:
      vi: Không sao. Có ai có cái dự phòng không?
      ja: 大丈夫です。どなたか予備を持っていますか。
      es: Está bien. ¿Alguien tiene uno de repuesto?
      pt: Tudo bem. Alguém tem um extra?
      th: ไม่เป็นไรค่ะ มีใครมีอันสำรองไหมคะ
      id: Tidak apa-apa. Adakah yang punya cadangan?
  - speaker: daniel
    text: Wait for a minute. Yes, I can lend you this.
    concepts:
      - for-a-minute
      - lend
    translation:
      vi: Chờ một lát. Đây rồi, tôi có thể cho chị mượn cái này.
      ja: 少し待ってください。あ、これなら貸せますよ。
      es: Espere un momento. Sí, puedo prestarle este.
      pt: Espere um minuto. Sim, posso emprestar este.
      th: รอสักครู่ครับ มีครับ อันนี้ให้ยืมได้
      id: Tunggu sebentar. Ya, saya bisa meminjamkan yang ini.
  - speaker: maya
    text: Thanks! But whose name is on it?
    concepts:
      - whose-noun
    translation:
      vi: Cảm ơn anh! Nhưng trên đó ghi tên ai vậy?
      ja: ありがとうございます！でも、誰の名前が書いてあるのですか。
      es: ¡Gracias! Pero ¿de quién es el nombre que tiene?
      pt: Obrigada! Mas de quem é o nome escrito nele?
      th: ขอบคุณค่ะ แต่บนนั้นเป็นชื่อใครคะ
      id: Terima kasih! Tapi nama siapa yang tertulis di situ?
  - speaker: daniel
    text: Oh, it's Kevin's! I took it by mistake last week.
    concepts:
      - by-mistake
    translation:
      vi: Ôi, của Kevin! Tuần trước tôi lấy nhầm.
      ja: あ、ケビンのです！先週、間違えて持ってきてしまいました。
      es: ¡Ay, es de Kevin! Lo tomé por error la semana pasada.
      pt: Ah, é do Kevin! Peguei por engano na semana passada.
      th: อ้าว ของเควินนี่ครับ ผมหยิบผิดมาเมื่อสัปดาห์ก่อน
      id: Oh, ini punya Kevin! Saya salah ambil minggu lalu.
  - speaker: maya
    text: I can ask him and give it back later.
    concepts:
      - give-back
    translation:
      vi: Tôi có thể hỏi anh ấy rồi trả lại sau.
      ja: 本人に聞いて、後で私から返しておきますよ。
      es: Puedo preguntarle y devolvérselo después.
      pt: Posso falar com ele e devolver depois.
      th: ฉันไปขอเขาแล้วคืนให้ทีหลังได้ค่ะ
      id: Saya bisa minta izin kepadanya dan mengembalikannya nanti.
  - speaker: daniel
    text: Here you go. Please tell him I'm sorry!
    concepts:
      - here-you-go
    translation:
      vi: Của chị đây. Nhờ chị nói là tôi xin lỗi nhé!
      ja: はい、どうぞ。謝っていたと伝えてください！
      es: Aquí tiene. ¡Dígale que lo siento, por favor!
      pt: Aqui está. Por favor, diga a ele que sinto muito!
      th: นี่ครับ ฝากขอโทษเขาด้วยนะครับ
      id: Ini, silakan. Tolong sampaikan maaf saya!
  - speaker: maya
    text: No problem. Good luck with your call.
    concepts:
      - no-problem
    translation:
      vi: Không vấn đề gì. Chúc anh gọi điện suôn sẻ.
      ja: いいですよ。お電話、がんばってください。
      es: No hay problema. Suerte con su llamada.
      pt: Sem problema. Boa sorte na ligação.
      th: ไม่มีปัญหาค่ะ ขอให้คุยราบรื่นนะคะ
      id: Tidak masalah. Semoga panggilannya lancar.
