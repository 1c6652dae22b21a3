icon: door-front
title:
  en: Welcoming a visitor
  vi: Đón tiếp khách
  ja: 来客を迎える
  es: Recibir a una visita
  pt: Receber uma visita
  th: ต้อนรับผู้มาเยือน
  id: Menyambut tamu
goal:
  en: Meet a visitor at reception, offer a drink and chat on the way to the meeting.
  vi: Đón khách ở quầy lễ tân, mời nước và trò chuyện trên đường vào họp.
  ja: 受付で来客を迎え、飲み物を勧め、会議室まで会話をしましょう。
  es: Reciba a una visita, ofrézcale algo de tomar y converse camino a la reunión.
  pt: Receba uma visita, ofereça uma bebida e converse a caminho da reunião.
  th: ต้อนรับแขกที่เคาน์เตอร์ เสนอเครื่องดื่ม และชวนคุยระหว่างเดินไปห้องประชุม
  id: Sambut tamu di resepsionis, tawarkan minuman, dan mengobrol menuju ruang rapat.
template: confirm-client-visit
lessons:
  - id: greet-a-visitor
    title:
      en: Greet a visitor at reception
      vi: Chào khách ở quầy lễ tân
      ja: 受付で来客にあいさつする
      es: Saludar a una visita en recepción
      pt: Cumprimentar a visita na recepção
      th: ทักทายแขกที่แผนกต้อนรับ
      id: Menyapa tamu di resepsionis
    concepts:
      - id: expect
        kind: verb
        text: expect
        meaning:
          vi: chờ (người đã hẹn)
          ja: （来る予定の人を）待つ
          es: esperar (a alguien con cita)
          pt: aguardar (alguém com hora marcada)
          th: รอ (คนที่นัดไว้)
          id: menantikan (tamu yang sudah membuat janji)
        explanation:
          vi: Dùng để cho khách biết họ đã có hẹn và đang được chờ. Khác "wait", từ này không cần "for".
          ja: 「お待ちしておりました」に当たり、「期待する」の意味ではありません。wait と違い、相手が遅れたようには聞こえません。
          es: Indica que sabe que alguien vendrá. "Wait" es pasar el tiempo esperando, y "hope" es desear.
          pt: Indica que você sabe que alguém vem. "Wait" é ficar esperando, e "hope" é torcer.
          th: ใช้บอกว่ารู้อยู่แล้วว่าแขกจะมา ไม่ได้แปลว่า "คาดหวัง" เสมอไป และไม่ต้องมี for
          id: Pakai untuk tamu yang memang dijadwalkan datang. Tidak seperti "wait", tidak perlu "for".
        example:
          speaker: maya
          text: Mr. Brooks is <expecting> you.
          accepted:
            - Mr. Brooks is waiting for you.
          translation:
            vi: Ông Brooks đang chờ ông theo lịch hẹn.
            ja: ブルックスがお待ちしております。
            es: El señor Brooks lo está esperando.
            pt: O senhor Brooks está aguardando você.
            th: คุณบรูกส์กำลังรอคุณอยู่ค่ะ
            id: Pak Brooks sedang menantikan Anda.
        use:
          order: We're / expecting a / visitor / at ten.
          accepted:
            - At ten we're expecting a visitor.
          distractors:
            - waiting a
          translation:
            vi: Chúng tôi có khách hẹn đến lúc mười giờ.
            ja: 10時に来客の予定があります。
            es: Esperamos una visita a las diez.
            pt: Estamos aguardando uma visita às dez.
            th: เรามีแขกนัดจะมาตอนสิบโมง
            id: Kami menantikan seorang tamu pada jam sepuluh.
          hint:
            vi: Chọn động từ không cần giới từ trước người được chờ.
            ja: 前置詞なしで人を続けられる動詞を選びます。
            es: Elija el verbo que no necesita preposición ante la persona.
            pt: Escolha o verbo que não pede preposição antes da pessoa.
            th: เลือกกริยาที่ตามด้วยคนได้โดยไม่ต้องมีบุพบท
            id: Pilih kata kerja yang tidak perlu kata depan sebelum orangnya.
        react:
          question: Hello, I'm here to see Laura Miller.
          replies:
            - Welcome! She's <expecting> you.
            - Yes, we were <expecting> you. Please come in.
        reviews:
          - gap: What time do you <expect> the client to arrive?
            distractors:
              - except
              - expecting
          - prompt: A visitor arrives. Ask if Robert knows about the visit.
            choice: Is Mr. King expecting you?
            distractors:
              - Is Mr. King hoping you?
              - Is Mr. King waiting you?
      - id: sign-in
        kind: verb
        text: sign in
        meaning:
          vi: ký sổ khách, đăng ký vào
          ja: （受付で）記帳する
          es: registrarse al entrar
          pt: registrar-se na entrada
          th: ลงชื่อเข้า
          id: mengisi buku tamu
        explanation:
          vi: Dùng khi mời khách ghi tên lúc đến. Khi về thì là "sign out".
          ja: 受付で名前を書いてもらうときに使い、帰るときは sign out です。Could you を付けると丁寧です。
          es: Es anotar el nombre al llegar; al irse es "sign out". No es reflexivo.
          pt: É registrar o nome ao chegar; na saída é "sign out". O "g" é mudo.
          th: ใช้ขอให้แขกลงชื่อเมื่อมาถึง ตอนกลับใช้ sign out ตัว g ไม่ออกเสียง
          id: Pakai saat meminta tamu mencatat nama ketika tiba; saat pulang, "sign out". Huruf "g" tidak dibunyikan.
        example:
          speaker: daniel
          text: Could you <sign in> here, please?
          accepted:
            - Could you please sign in here?
            - Can you sign in here, please?
          translation:
            vi: Bà vui lòng ký sổ khách ở đây được không ạ?
            ja: こちらで受付の記帳をお願いできますか。
            es: ¿Podría registrarse aquí, por favor?
            pt: Você poderia se registrar aqui, por favor?
            th: รบกวนลงชื่อเข้าตรงนี้ได้ไหมครับ
            id: Bisakah Anda mengisi buku tamu di sini?
        use:
          gap: All visitors have to <sign in> when they arrive.
          distractors:
            - sign out
            - signature in
          hint:
            vi: Khách vừa đến, và chỗ trống cần một động từ.
            ja: 到着したときの行動を表す動詞を選びます。
            es: Las visitas están llegando, y hace falta un verbo.
            pt: As visitas estão chegando, e falta um verbo.
            th: แขกเพิ่งมาถึง และช่องว่างต้องเป็นกริยา
            id: Tamu baru tiba, dan bagian kosong perlu kata kerja.
        react:
          question: Can I go straight to the meeting room?
          replies:
            - Please <sign in> first, then I'll take you.
            - Yes, after you <sign in> with Nina.
        reviews:
          - prompt: A visitor has no badge. Ask if she wrote her name at the door.
            choice: Did you sign in downstairs?
            distractors:
              - Did you signed in downstairs?
              - Did you sign you in downstairs?
          - prompt: You are a visitor. Ask where to write your name.
            order: Where / do / I / sign in?
            distractors:
              - am
      - id: front-desk
        kind: noun
        text: front desk
        meaning:
          vi: quầy lễ tân
          ja: 受付
          es: recepción
          pt: recepção
          th: เคาน์เตอร์ต้อนรับ
          id: meja resepsionis
        explanation:
          vi: Là quầy đón khách ở công ty hay khách sạn. "Ở quầy lễ tân" là "at the front desk".
          ja: 会社でもホテルでも使えます。「フロント」だけでは通じないので、desk まで言いましょう。
          es: Es la recepción de una oficina o un hotel. Se dice "at the front desk", no "in".
          pt: É a recepção de um escritório ou hotel. Diga "at the front desk", não "in".
          th: ใช้ได้ทั้งในบริษัทและโรงแรม อย่าพูดแค่ "ฟรอนต์" ต้องมี desk ด้วย
          id: Ini tempat menerima tamu di kantor atau hotel. "Receptionist" adalah orangnya, bukan tempatnya.
        example:
          speaker: maya
          text: Your visitor is at the <front desk>.
          accepted:
            - Your guest is at the front desk.
            - Your visitor is at reception.
          translation:
            vi: Khách của anh đang ở quầy lễ tân.
            ja: お客様が受付にいらっしゃいます。
            es: Su visita está en la recepción.
            pt: Sua visita está na recepção.
            th: แขกของคุณอยู่ที่เคาน์เตอร์ต้อนรับค่ะ
            id: Tamu Anda ada di meja resepsionis.
        use:
          prompt: Tell Helen where you will meet her.
          choice: I'll meet you at the front desk.
          distractors:
            - I'll meet you in the front desk.
            - I'll meet you at the desk front.
          hint:
            vi: Đây là một điểm hẹn, và từ "phía trước" đứng trước danh từ.
            ja: 地点を表す前置詞と、2語の順番を確かめましょう。
            es: Es un punto de encuentro, no un interior; revise también el orden.
            pt: É um ponto de encontro, não um interior; confira também a ordem.
            th: นี่คือจุดนัดพบ ไม่ใช่ข้างใน และให้ดูลำดับคำด้วย
            id: Ini titik temu, bukan bagian dalam; periksa juga urutan katanya.
        react:
          question: Where can I get a visitor badge?
          replies:
            - Nina has them at the <front desk>.
            - Please ask at the <front desk>.
        reviews:
          - prompt: Tell a driver where to put a package.
            order: Leave / it / at / the front desk.
            distractors:
              - of
          - gap: When you arrive, give your name at the <front desk>.
            distractors:
              - forward desk
              - desk front
      - id: you-must-be-name
        kind: grammar
        text: You must be + name
        say: You must be Helen
        meaning:
          vi: chắc hẳn anh/chị là...
          ja: 〜さんでいらっしゃいますね
          es: usted debe de ser...
          pt: você deve ser...
          th: คุณคงเป็น...
          id: Anda pasti...
        explanation:
          vi: Dùng khi lần đầu gặp người bạn đang chờ. "Must" ở đây là "chắc hẳn", không phải "phải".
          ja: 初めて会う来客に、見当をつけて声をかける表現です。この must は義務ではなく推量です。
          es: Saluda a alguien que espera y aún no conoce. Aquí "must" es suposición, y no lleva "to" ni "of".
          pt: Cumprimenta quem você aguarda e ainda não conhece. Aqui "deve" é "must", não "should".
          th: ใช้ทักคนที่นัดไว้แต่ยังไม่เคยเจอ must ตรงนี้เป็นการคาดเดา ไม่ได้แปลว่า "ต้องทำ"
          id: Pakai untuk menyapa tamu yang belum pernah Anda temui. "Must" di sini berarti "pasti", bukan "harus".
        example:
          speaker: daniel
          text: Hello, <you must be> Helen Carter.
          accepted:
            - Hi, you must be Helen Carter.
          translation:
            vi: Xin chào, chắc hẳn bà là Helen Carter.
            ja: こんにちは、ヘレン・カーター様でいらっしゃいますね。
            es: Hola, usted debe de ser Helen Carter.
            pt: Olá, você deve ser Helen Carter.
            th: สวัสดีครับ คุณคงเป็นคุณเฮเลน คาร์เตอร์
            id: Halo, Anda pasti Helen Carter.
        use:
          order: You / must / be / our new / designer.
          distractors:
            - are
          translation:
            vi: Chắc hẳn anh là nhà thiết kế mới của chúng tôi.
            ja: 新しいデザイナーの方ですね。
            es: Usted debe de ser nuestro nuevo diseñador.
            pt: Você deve ser nosso novo designer.
            th: คุณคงเป็นดีไซเนอร์คนใหม่ของเรา
            id: Anda pasti desainer baru kami.
          hint:
            vi: Sau từ chỉ phỏng đoán, động từ ở dạng nguyên mẫu.
            ja: 推量を表す語の後ろは、動詞の原形です。
            es: Después de la palabra de suposición, el verbo no se conjuga.
            pt: Depois da palavra de suposição, o verbo não se conjuga.
            th: หลังคำคาดเดาต้องใช้กริยารูปเดิม
            id: Setelah kata dugaan, kata kerjanya berbentuk dasar.
        react:
          question: Good morning. I'm from Falcon Shipping.
          replies:
            - Ah, <you must be> Mark Davis.
            - <You must be> Mr. Davis. Welcome!
        reviews:
          - gap: We spoke on the phone. You <must be> Grace Lee.
            distractors:
              - must to be
              - must are
          - prompt: You are expecting Susan. A woman arrives. Greet her.
            choice: Hi, you must be Susan.
            distractors:
              - Hi, you must Susan.
              - Hi, you need to be Susan.
  - id: offer-a-drink
    title:
      en: Make a visitor comfortable
      vi: Giúp khách thoải mái
      ja: 来客にくつろいでもらう
      es: Hacer que la visita esté cómoda
      pt: Deixar a visita à vontade
      th: ดูแลแขกให้สบายใจ
      id: Membuat tamu nyaman
    concepts:
      - id: have-a-seat
        kind: phrase
        text: have a seat
        meaning:
          vi: mời ngồi
          ja: おかけください
          es: tome asiento
          pt: sente-se, por favor
          th: เชิญนั่ง
          id: silakan duduk
        explanation:
          vi: Đây là cách mời ngồi lịch sự. "Sit down" dễ nghe như ra lệnh với khách.
          ja: 来客に席を勧める丁寧な表現です。Sit down. は命令のように聞こえることがあります。
          es: Es la forma cortés de ofrecer asiento. "Sit down" puede sonar a orden.
          pt: É o jeito educado de convidar a sentar. "Sit down" pode soar como ordem.
          th: เป็นการเชิญนั่งอย่างสุภาพ ส่วน Sit down อาจฟังเหมือนคำสั่ง
          id: Ini cara sopan mempersilakan duduk. "Sit down" bisa terdengar seperti perintah.
        example:
          speaker: daniel
          text: Please come in and <have a seat>.
          accepted:
            - Please come in and take a seat.
            - Come in and have a seat, please.
          translation:
            vi: Mời bà vào và ngồi ạ.
            ja: どうぞお入りになって、おかけください。
            es: Por favor, pase y tome asiento.
            pt: Por favor, entre e sente-se.
            th: เชิญเข้ามานั่งก่อนครับ
            id: Silakan masuk dan duduk.
        use:
          gap: Laura is on her way. Please <have a seat>.
          distractors:
            - have a sit
            - have seat
          hint:
            vi: Cần danh từ "chỗ ngồi" cùng với mạo từ.
            ja: 「座る」ではなく「席」を表す名詞に、冠詞を付けます。
            es: Necesita el sustantivo "asiento", con artículo.
            pt: Você precisa do substantivo "assento", com artigo.
            th: ต้องใช้คำนาม "ที่นั่ง" พร้อมคำนำหน้า
            id: Perlu kata benda "tempat duduk" beserta kata sandangnya.
        react:
          question: I'm a little early. Where can I wait?
          replies:
            - Please <have a seat> by the window.
            - You can <have a seat> right here.
        reviews:
          - prompt: A client is standing in your office. Offer her a chair politely.
            choice: Would you like to have a seat?
            distractors:
              - Would you like to have a sit?
              - Would you like have a seat?
          - prompt: Ask a visitor to sit during your call to Daniel.
            order: Have / a seat / while / I call / Daniel.
            accepted:
              - While I call Daniel, have a seat.
            distractors:
              - a seats
      - id: help-yourself
        kind: phrase
        text: help yourself
        meaning:
          vi: cứ tự nhiên (dùng)
          ja: ご自由にどうぞ
          es: sírvase
          pt: sirva-se, fique à vontade
          th: เชิญหยิบได้ตามสบาย
          id: silakan ambil sendiri
        explanation:
          vi: Dùng để mời khách tự lấy đồ ăn, thức uống, không có nghĩa "tự giúp mình". Món được mời đứng sau "to".
          ja: 飲み物やお菓子を自由に取ってもらう表現です。勧める物は to の後ろに置きます。
          es: Invita a tomar comida o bebida; no significa "ayúdese". Lo que ofrece va después de "to".
          pt: Convida a pegar comida ou bebida; não significa "ajude-se". O que você oferece vem após "to".
          th: ใช้เชิญให้หยิบของกินหรือเครื่องดื่มเอง เป็นคำสุภาพ ของที่เชิญวางไว้หลัง to
          id: Pakai untuk mempersilakan mengambil makanan atau minuman. Hidangannya disebut setelah "to".
        example:
          speaker: daniel
          text: Please <help yourself> to some coffee.
          accepted:
            - Please help yourself to coffee.
            - Help yourself to some coffee.
          translation:
            vi: Mời bà cứ tự nhiên dùng cà phê.
            ja: コーヒーをご自由にどうぞ。
            es: Por favor, sírvase un poco de café.
            pt: Por favor, sirva-se de café.
            th: เชิญรินกาแฟได้ตามสบายครับ
            id: Silakan ambil sendiri kopinya.
        use:
          prompt: A visitor asks, "May I have a cookie?" Say yes.
          choice: Of course, help yourself.
          distractors:
            - Of course, help you.
            - Of course, help myself.
          hint:
            vi: Người khách tự lấy cho chính họ.
            ja: 取るのは相手自身です。
            es: La visita se sirve a sí misma.
            pt: A visita serve a si mesma.
            th: แขกเป็นคนหยิบให้ตัวเอง
            id: Tamu mengambil untuk dirinya sendiri.
        react:
          question: Could I have a glass of water?
          replies:
            - Sure, <help yourself>. It's on the table.
            - Yes, please <help yourself> to anything here.
        reviews:
          - prompt: Offer a visitor the fruit on the table.
            order: Help / yourself / to / the fruit.
            distractors:
              - your
          - gap: There are sandwiches in the Green Room. Help <yourself to> one.
            distractors:
              - yourself of
              - you to
      - id: shortly
        kind: adverb
        text: shortly
        meaning:
          vi: lát nữa, trong chốc lát
          ja: まもなく
          es: en breve
          pt: em instantes
          th: ในอีกสักครู่
          id: sebentar lagi
        explanation:
          vi: Là cách nói "soon" lịch sự với khách đang chờ. Nó không có nghĩa "ngắn gọn".
          ja: 待っている来客に使う、soon の丁寧な言い方です。「手短に」という意味ではありません。
          es: Es un "soon" cortés para quien espera. No significa "brevemente", que es "briefly".
          pt: É um "soon" educado para quem espera. Não quer dizer "resumidamente", que é "briefly".
          th: เป็นคำสุภาพของ soon ใช้กับแขกที่รออยู่ ไม่ได้แปลว่า "อย่างสั้น ๆ"
          id: Ini bentuk sopan dari "soon" untuk tamu yang menunggu. Artinya bukan "secara singkat".
        example:
          speaker: daniel
          text: Laura will be with you <shortly>.
          accepted:
            - Laura will be with you soon.
            - Laura will see you shortly.
            - Laura will be with you in a moment.
          translation:
            vi: Lát nữa Laura sẽ ra tiếp bà.
            ja: ローラはまもなく参ります。
            es: Laura estará con usted en breve.
            pt: A Laura estará com você em instantes.
            th: ลอร่าจะมาพบคุณในอีกสักครู่ครับ
            id: Laura akan menemui Anda sebentar lagi.
        use:
          order: The meeting / will / begin / shortly.
          accepted:
            - The meeting will shortly begin.
            - Shortly the meeting will begin.
            - The meeting shortly will begin.
          distractors:
            - short
          translation:
            vi: Cuộc họp sẽ bắt đầu trong chốc lát.
            ja: 会議はまもなく始まります。
            es: La reunión comenzará en breve.
            pt: A reunião vai começar em instantes.
            th: การประชุมจะเริ่มในอีกสักครู่
            id: Rapat akan dimulai sebentar lagi.
          hint:
            vi: Cần trạng từ chỉ thời gian, không phải tính từ.
            ja: 形容詞ではなく、時を表す副詞を使います。
            es: Necesita un adverbio de tiempo, no un adjetivo.
            pt: Você precisa de um advérbio de tempo, não de um adjetivo.
            th: ต้องใช้กริยาวิเศษณ์บอกเวลา ไม่ใช่คุณศัพท์
            id: Perlu kata keterangan waktu, bukan kata sifat.
        react:
          question: Is Mr. King ready to see me?
          replies:
            - He's finishing a call. He'll come <shortly>.
            - Almost. He'll be here <shortly>.
        reviews:
          - gap: Thank you for waiting. Your taxi will arrive <shortly>.
            distractors:
              - short
              - lately
          - prompt: Daniel is two minutes away. Tell his visitor.
            choice: Daniel will join us shortly.
            distractors:
              - Daniel will join us short.
              - Daniel joined us shortly.
      - id: something-to-verb
        kind: grammar
        text: something to + verb
        say: something to drink
        meaning:
          vi: gì đó để...
          ja: 何か〜するもの
          es: algo de, algo para
          pt: algo para
          th: อะไรสักอย่างไว้...
          id: sesuatu untuk...
        explanation:
          vi: Dùng để mời mà không nêu món cụ thể. "Để" ở đây là "to", không phải "for".
          ja: 物を限定せずに勧めるときの形です。勧めるときは、疑問文でも something を使います。
          es: Sirve para ofrecer sin precisar qué. El "de" o "para" es "to", no "for".
          pt: Serve para oferecer sem dizer o quê. O "para" é "to", não "for".
          th: ใช้เสนอโดยไม่ระบุว่าเป็นอะไร หน้ากริยาใช้ to ไม่ใช่ for
          id: Pakai untuk menawarkan tanpa menyebut jenisnya. "Untuk" sebelum kata kerja adalah "to", bukan "for".
        example:
          speaker: daniel
          text: Would you like <something to drink>?
          accepted:
            - Would you like anything to drink?
            - Can I get you something to drink?
          translation:
            vi: Bà có muốn uống gì đó không ạ?
            ja: 何かお飲み物はいかがですか。
            es: ¿Le gustaría algo de tomar?
            pt: Você gostaria de algo para beber?
            th: รับเครื่องดื่มอะไรสักอย่างไหมครับ
            id: Apakah Anda ingin minum sesuatu?
        use:
          gap: You had a long trip. Can I get you something <to eat>?
          distractors:
            - for eat
            - eating
          hint:
            vi: Trước động từ chỉ mục đích cần đúng từ nối.
            ja: 「〜するための」は不定詞で表します。
            es: El propósito se expresa con el infinitivo.
            pt: A finalidade se expressa com o infinitivo.
            th: หน้ากริยาที่บอกจุดประสงค์ต้องมีคำเชื่อมที่ถูกต้อง
            id: Sebelum kata kerja tujuan, perlu penghubung yang tepat.
        react:
          question: I didn't have time for breakfast today.
          replies:
            - Let me get you <something to eat>.
            - We can find you <something to eat>.
        reviews:
          - prompt: A visitor has to wait. Offer a magazine.
            choice: Here's something to read.
            distractors:
              - Here's something for read.
              - Here's to read something.
          - prompt: A visitor has no pen. Offer one.
            order: Do you / need / something to / write with?
            distractors:
              - something for
  - id: chat-with-a-visitor
    title:
      en: Chat on the way to the meeting
      vi: Trò chuyện trên đường vào họp
      ja: 会議室まで会話をする
      es: Conversar camino a la reunión
      pt: Conversar a caminho da reunião
      th: ชวนคุยระหว่างไปห้องประชุม
      id: Mengobrol menuju ruang rapat
    concepts:
      - id: flight
        kind: noun
        text: flight
        meaning:
          vi: chuyến bay
          ja: フライト、飛行機の便
          es: vuelo
          pt: voo
          th: เที่ยวบิน
          id: penerbangan
        explanation:
          vi: Hỏi về chuyến bay là cách bắt chuyện an toàn với khách ở xa. Nhớ giữ âm /t/ cuối, kẻo thành "fly".
          ja: 遠方からの来客には、移動の話が無難な話題です。l を r にすると fright（恐怖）になります。
          es: Preguntar por el vuelo es un buen inicio de charla. "Flight" es el sustantivo; "fly", el verbo.
          pt: Perguntar do voo é um bom começo de conversa. "Flight" é o substantivo; "fly", o verbo.
          th: การถามเรื่องเที่ยวบินเป็นวิธีเริ่มคุยที่ดี ต้องออกเสียง t ท้ายคำ ไม่เช่นนั้นจะเป็น fly
          id: Menanyakan penerbangan adalah pembuka obrolan yang aman. "Flight" kata benda, sedangkan "fly" kata kerja.
        example:
          speaker: daniel
          text: How was your <flight> from Seattle?
          accepted:
            - How was the flight from Seattle?
          translation:
            vi: Chuyến bay từ Seattle của bà thế nào ạ?
            ja: シアトルからのフライトはいかがでしたか。
            es: ¿Cómo estuvo su vuelo desde Seattle?
            pt: Como foi seu voo de Seattle?
            th: เที่ยวบินจากซีแอตเทิลเป็นอย่างไรบ้างครับ
            id: Bagaimana penerbangan Anda dari Seattle?
        use:
          prompt: Your visitor came by plane. Ask about the trip.
          choice: Did you have a good flight?
          distractors:
            - Did you have a good fly?
            - Did you have a good fight?
          hint:
            vi: Cần danh từ chỉ chuyến đi, hãy nhìn kỹ từng chữ cái.
            ja: 空の旅を表す名詞を、つづりに注意して選びましょう。
            es: Necesita el sustantivo del viaje; mire bien cada letra.
            pt: Você precisa do substantivo da viagem; olhe bem cada letra.
            th: ต้องใช้คำนามที่หมายถึงการเดินทาง และดูตัวสะกดให้ดี
            id: Perlu kata benda untuk perjalanannya; cermati setiap huruf.
        react:
          question: You look tired. Was it a long trip?
          replies:
            - Yes, my <flight> was delayed.
            - No, but my <flight> left at six.
        reviews:
          - prompt: Ask Helen when she flies home.
            order: What time / is / your flight / home?
            distractors:
              - your fly
          - gap: Helen's <flight> arrives at nine thirty.
            distractors:
              - fly
              - flying
      - id: this-way
        kind: phrase
        text: this way
        meaning:
          vi: lối này, mời đi lối này
          ja: こちらへ
          es: por aquí
          pt: por aqui
          th: ทางนี้
          id: lewat sini
        explanation:
          vi: Nói kèm "please" và đưa tay chỉ hướng khi dẫn khách. Không cần giới từ phía trước.
          ja: 来客を案内するときの「こちらへどうぞ」です。前に to は付けません。
          es: Se dice al guiar a una visita, con un gesto de la mano. No traduzca "por aquí" como "for here".
          pt: Diga ao guiar uma visita, indicando com a mão. Não traduza "por aqui" como "by here".
          th: ใช้ตอนนำทางแขก เหมือน "เชิญทางนี้" ไม่ต้องใช้ invite และไม่ต้องมีบุพบท
          id: Ucapkan sambil menunjukkan arah kepada tamu. "Lewat" tidak perlu diterjemahkan.
        example:
          speaker: daniel
          text: The Green Room is <this way>.
          accepted:
            - The Green Room is right this way.
            - The Green Room is over this way.
          translation:
            vi: Phòng Xanh Lá ở lối này ạ.
            ja: グリーンルームはこちらです。
            es: La Sala Verde está por aquí.
            pt: A Sala Verde é por aqui.
            th: ห้องสีเขียวอยู่ทางนี้ครับ
            id: Ruang Hijau lewat sini.
        use:
          order: Please / come / this / way.
          accepted:
            - Come this way, please.
          distractors:
            - to
          translation:
            vi: Mời đi lối này.
            ja: どうぞこちらへお越しください。
            es: Por favor, venga por aquí.
            pt: Por favor, venha por aqui.
            th: เชิญมาทางนี้
            id: Silakan lewat sini.
          hint:
            vi: Cụm chỉ hướng này không cần giới từ.
            ja: この方向の表現に前置詞は要りません。
            es: Esta expresión de dirección no lleva preposición.
            pt: Essa expressão de direção não leva preposição.
            th: วลีบอกทางนี้ไม่ต้องมีบุพบท
            id: Ungkapan arah ini tidak perlu kata depan.
        react:
          question: Excuse me, where is the elevator?
          replies:
            - It's <this way>. I'll show you.
            - Come <this way>, it's down the hall.
        reviews:
          - gap: Robert's office is <this way>, next to the stairs.
            distractors:
              - these way
              - for here
          - prompt: Lead a visitor to the meeting room.
            choice: This way, please, Ms. Carter.
            distractors:
              - This road, please, Ms. Carter.
              - For here, please, Ms. Carter.
      - id: after-you
        kind: phrase
        text: after you
        meaning:
          vi: mời anh/chị đi trước
          ja: お先にどうぞ
          es: usted primero
          pt: você primeiro
          th: เชิญก่อน
          id: silakan duluan
        explanation:
          vi: Nói khi nhường khách qua cửa hay vào thang máy. Tiếng Anh nói "(tôi đi) sau bạn", không nói "trước".
          ja: ドアやエレベーターで先を譲る一言です。「私はあなたの後で」という発想なので after を使います。
          es: Se dice al ceder el paso en una puerta o un ascensor. Es como "después de usted", sin "of".
          pt: Diga ao dar passagem na porta ou no elevador. É como "depois de você", sem "of".
          th: ใช้เมื่อให้แขกผ่านประตูหรือเข้าลิฟต์ก่อน ภาษาอังกฤษคิดว่า "ฉันไปทีหลังคุณ" จึงใช้ after
          id: Ucapkan saat mendahulukan tamu di pintu atau lift. Maksudnya "saya setelah Anda", jadi pakai "after".
        example:
          speaker: daniel
          text: Here's the elevator. <After you>.
          accepted:
            - Here is the elevator. You first.
            - This is the elevator. After you.
          translation:
            vi: Thang máy đây ạ. Mời bà đi trước.
            ja: エレベーターはこちらです。お先にどうぞ。
            es: Aquí está el ascensor. Usted primero.
            pt: Aqui está o elevador. Você primeiro.
            th: ลิฟต์อยู่นี่ครับ เชิญก่อนครับ
            id: Ini liftnya. Silakan duluan.
        use:
          gap: Let me hold the door. <After you>, Ms. Carter.
          distractors:
            - Before you
            - After of you
          hint:
            vi: Bạn sẽ đi sau khách, và cụm này chỉ có hai từ.
            ja: 自分は相手の後から行く、という2語の表現です。
            es: Usted pasa después, y la expresión tiene solo dos palabras.
            pt: Você passa depois, e a expressão tem só duas palavras.
            th: คุณจะเดินทีหลังแขก และวลีนี้มีแค่สองคำ
            id: Anda masuk belakangan, dan ungkapannya hanya dua kata.
        react:
          question: Oh, sorry! Are you going in, too?
          replies:
            - Yes, but <after you>, please.
            - I am. Please, <after you>.
        reviews:
          - prompt: You and a client reach the door together. Let him go first.
            choice: Please, after you, Mr. Davis.
            distractors:
              - Please, after me, Mr. Davis.
              - Please, before you, Mr. Davis.
          - prompt: Tell Helen that the door is open, and let her go in first.
            order: The door / is open. / After / you.
            accepted:
              - After you. The door is open.
            distractors:
              - Before
      - id: have-you-ever-participle
        kind: grammar
        text: Have you ever + participle
        say: Have you ever been here?
        meaning:
          vi: anh/chị đã từng... chưa?
          ja: 〜したことはありますか
          es: ¿alguna vez ha...?
          pt: você já... alguma vez?
          th: คุณเคย...ไหม
          id: pernahkah Anda...?
        explanation:
          vi: Dùng để hỏi về trải nghiệm khi trò chuyện. "Từng đến" một nơi là "been to", và trả lời ngắn là "Yes, I have".
          ja: 経験を尋ねて雑談を広げる形です。「行ったことがある」は been to で、went は使いません。
          es: Pregunta por experiencias y anima la charla. Con lugares se usa "been to".
          pt: Pergunta por experiências, como "você já foi...?". O "já" aqui é "ever", e com lugares se usa "been to".
          th: ใช้ถามประสบการณ์เวลาชวนคุย ตามด้วยกริยาช่องที่ 3 และตอบว่า Yes, I have ไม่ใช่ I ever
          id: Pakai untuk menanyakan pengalaman. Jawab dengan "Yes, I have", bukan "Yes, I ever".
        example:
          speaker: daniel
          text: <Have you ever been> to Portland?
          accepted:
            - Have you been to Portland before?
            - Have you ever visited Portland?
            - Have you ever been to Portland before?
          translation:
            vi: Bà đã từng đến Portland chưa ạ?
            ja: ポートランドにいらしたことはありますか。
            es: ¿Alguna vez ha estado en Portland?
            pt: Você já esteve em Portland alguma vez?
            th: คุณเคยมาพอร์ตแลนด์ไหมครับ
            id: Pernahkah Anda ke Portland?
        use:
          prompt: You plan lunch with a visitor. Ask about her experience.
          choice: Have you ever tried Thai food?
          distractors:
            - Have you ever try Thai food?
            - Do you ever tried Thai food?
          hint:
            vi: Kiểm tra cả trợ động từ lẫn dạng của động từ chính.
            ja: 文頭の助動詞と、動詞の形の両方を確かめましょう。
            es: Revise el auxiliar y la forma del verbo principal.
            pt: Confira o auxiliar e a forma do verbo principal.
            th: ตรวจทั้งกริยาช่วยและรูปของกริยาหลัก
            id: Periksa kata bantu dan bentuk kata kerja utamanya.
        react:
          question: I love traveling in Asia.
          replies:
            - Really? <Have you ever visited> Singapore?
            - Me too. <Have you ever been> to Japan?
        reviews:
          - prompt: Ask if Helen knows Laura from an earlier meeting. Ask a full question.
            order: Have / you ever / met / Laura?
            distractors:
              - meet
          - gap: Have you ever <seen> our factory in Denver?
            distractors:
              - saw
              - see
roleplay:
  - speaker: daniel
    text: Good morning. You must be Helen. I'm Daniel Brooks.
    concepts:
      - you-must-be-name
    translation:
      vi: Chào buổi sáng. Chắc hẳn bà là Helen. Tôi là Daniel Brooks.
      ja: おはようございます。ヘレン様でいらっしゃいますね。ダニエル・ブルックスです。
      es: Buenos días. Usted debe de ser Helen. Soy Daniel Brooks.
      pt: Bom dia. Você deve ser a Helen. Eu sou Daniel Brooks.
      th: อรุณสวัสดิ์ครับ คุณคงเป็นคุณเฮเลน ผมแดเนียล บรูกส์ครับ
      id: Selamat pagi. Anda pasti Ibu Helen. Saya Daniel Brooks.
  - speaker: maya
    text: Yes, from Greenwood Hotels. I think Mr. King is expecting me.
    concepts:
      - expect
    translation:
      vi: Vâng, tôi từ Greenwood Hotels. Tôi nghĩ ông King đang chờ tôi.
      ja: はい、グリーンウッド・ホテルズの者です。キング様とお約束があるのですが。
      es: Sí, de Greenwood Hotels. Creo que el señor King me espera.
      pt: Sim, da Greenwood Hotels. Acho que o senhor King está me aguardando.
      th: ใช่ค่ะ จากกรีนวูด โฮเทลส์ คิดว่าคุณคิงรอฉันอยู่ค่ะ
      id: Ya, dari Greenwood Hotels. Sepertinya Pak King menantikan saya.
  - speaker: daniel
    text: He is. Did you sign in at the front desk?
    concepts:
      - sign-in
      - front-desk
    translation:
      vi: Đúng vậy. Bà đã ký sổ ở quầy lễ tân chưa ạ?
      ja: はい、伺っております。受付で記帳はお済みですか。
      es: Así es. ¿Se registró en la recepción?
      pt: Está, sim. Você se registrou na recepção?
      th: ใช่ครับ คุณลงชื่อที่เคาน์เตอร์ต้อนรับแล้วหรือยังครับ
      id: Benar. Apakah Anda sudah mengisi buku tamu di meja resepsionis?
  - speaker: maya
    text: Yes, I've already signed in.
    concepts:
      - sign-in
    translation:
      vi: Vâng, tôi ký rồi.
      ja: はい、もう記帳しました。
      es: Sí, ya me registré.
      pt: Sim, já me registrei.
      th: ค่ะ ฉันลงชื่อเรียบร้อยแล้ว
      id: Ya, saya sudah mengisinya.
  - speaker: daniel
    text: Great. This way, please. How was the flight?
    concepts:
      - this-way
      - flight
    translation:
      vi: Tốt quá. Mời bà đi lối này. Chuyến bay thế nào ạ?
      ja: では、こちらへどうぞ。フライトはいかがでしたか。
      es: Perfecto. Por aquí, por favor. ¿Qué tal el vuelo?
      pt: Ótimo. Por aqui, por favor. Como foi o voo?
      th: ดีครับ เชิญทางนี้ครับ เที่ยวบินเป็นอย่างไรบ้าง
      id: Bagus. Silakan lewat sini. Bagaimana penerbangannya?
  - speaker: maya
    text: Short and easy. Have you ever been to Seattle?
    concepts:
      - have-you-ever-participle
    translation:
      vi: Ngắn và thoải mái. Anh đã từng đến Seattle chưa?
      ja: 短くて楽でした。シアトルにいらしたことはありますか。
      es: Corto y tranquilo. ¿Alguna vez ha estado en Seattle?
      pt: Curto e tranquilo. Você já esteve em Seattle?
      th: สั้นและราบรื่นดีค่ะ คุณเคยไปซีแอตเทิลไหมคะ
      id: Singkat dan lancar. Pernahkah Anda ke Seattle?
  - speaker: daniel
    text: Only once, on vacation. Here's our room. After you.
    concepts:
      - after-you
    translation:
      vi: Mới một lần, hồi đi nghỉ. Phòng họp đây ạ. Mời bà vào trước.
      ja: 休暇で一度だけです。こちらの部屋です。お先にどうぞ。
      es: Solo una vez, de vacaciones. Esta es la sala. Usted primero.
      pt: Só uma vez, de férias. Esta é a sala. Você primeiro.
      th: เคยครั้งเดียวตอนพักร้อนครับ ห้องนี้ครับ เชิญก่อนครับ
      id: Baru sekali, saat berlibur. Ini ruangannya. Silakan duluan.
  - speaker: maya
    text: Thank you. Could I have something to drink?
    concepts:
      - something-to-verb
    translation:
      vi: Cảm ơn anh. Cho tôi xin chút gì để uống được không?
      ja: ありがとうございます。何か飲み物をいただけますか。
      es: Gracias. ¿Podría tomar algo?
      pt: Obrigada. Eu poderia beber alguma coisa?
      th: ขอบคุณค่ะ ขอเครื่องดื่มสักอย่างได้ไหมคะ
      id: Terima kasih. Boleh saya minta minum?
  - speaker: daniel
    text: Of course. Have a seat and help yourself to tea.
    concepts:
      - have-a-seat
      - help-yourself
    translation:
      vi: Dĩ nhiên ạ. Mời bà ngồi và cứ tự nhiên dùng trà.
      ja: もちろんです。おかけになって、お茶をご自由にどうぞ。
      es: Por supuesto. Tome asiento y sírvase té.
      pt: Claro. Sente-se e sirva-se de chá.
      th: ได้เลยครับ เชิญนั่งและรินชาได้ตามสบายครับ
      id: Tentu. Silakan duduk dan ambil sendiri tehnya.
  - speaker: maya
    text: Lovely. Is Mr. King on his way?
    translation:
      vi: Tuyệt quá. Ông King đang đến phải không?
      ja: うれしいです。キング様はこちらに向かっていらっしゃいますか。
      es: Qué bien. ¿El señor King viene en camino?
      pt: Que bom. O senhor King está a caminho?
      th: ดีจังค่ะ คุณคิงกำลังมาใช่ไหมคะ
      id: Senang sekali. Apakah Pak King sedang menuju ke sini?
  - speaker: daniel
    text: Yes, he'll be with us shortly.
    concepts:
      - shortly
    translation:
      vi: Vâng, lát nữa ông ấy sẽ tới.
      ja: はい、まもなく参ります。
      es: Sí, estará con nosotros en breve.
      pt: Sim, ele estará conosco em instantes.
      th: ครับ เขาจะมาในอีกสักครู่
      id: Ya, beliau akan bergabung sebentar lagi.
