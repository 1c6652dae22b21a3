icon: headset-mic
title:
  en: A first client call
  vi: Cuộc gọi đầu với khách hàng
  ja: 見込み客への初めての電話
  es: La primera llamada a un cliente
  pt: A primeira ligação para um cliente
  th: โทรหาลูกค้าครั้งแรก
  id: Telepon pertama dengan klien
goal:
  en: Present your company, learn what a client needs and agree on a next step.
  vi: Giới thiệu công ty, tìm hiểu nhu cầu của khách và thống nhất bước tiếp theo.
  ja: 自社を紹介し、相手の要望を聞いて、次の段取りを決めましょう。
  es: Presente su empresa, averigüe qué necesita el cliente y acuerde el siguiente paso.
  pt: Apresente sua empresa, descubra o que o cliente precisa e combine o próximo passo.
  th: แนะนำบริษัท สอบถามความต้องการของลูกค้า และตกลงขั้นตอนต่อไป
  id: Perkenalkan perusahaan, gali kebutuhan klien, dan sepakati langkah berikutnya.
template: discovery-call-recap
lessons:
  - id: open-a-client-call
    title:
      en: Open a first call
      vi: Mở đầu cuộc gọi đầu tiên
      ja: 初めての電話を切り出す
      es: Iniciar una primera llamada
      pt: Iniciar uma primeira ligação
      th: เริ่มบทสนทนาในการโทรครั้งแรก
      id: Membuka telepon pertama
    concepts:
      - id: reach-out
        kind: verb
        text: reach out
        meaning:
          vi: chủ động liên hệ
          ja: 連絡を取る
          es: ponerse en contacto
          pt: entrar em contato
          th: ติดต่อไป
          id: menghubungi
        explanation:
          vi: Cách nói thân thiện khi bạn là người liên hệ trước. Cần "to" trước tên người.
          ja: 自分から連絡するときの柔らかい言い方です。contact と違い、相手の前に to が必要です。
          es: Suena cordial cuando usted da el primer paso. La persona va con "to", no con "with".
          pt: Soa cordial quando você toma a iniciativa. A pessoa vem com "to", não com "with".
          th: ใช้เมื่อเราเป็นฝ่ายติดต่อก่อน ฟังเป็นมิตร ต้องมี to หน้าคนที่ติดต่อ
          id: Terdengar ramah saat Anda menghubungi lebih dulu. Tambahkan "to" sebelum orangnya.
        example:
          speaker: maya
          text: I'm <reaching out> about your new library.
          accepted:
            - I'm reaching out regarding your new library.
          translation:
            vi: Tôi liên hệ về thư viện mới của bên anh.
            ja: そちらの新しい図書館の件でご連絡しています。
            es: Me pongo en contacto por su nueva biblioteca.
            pt: Estou entrando em contato sobre a sua nova biblioteca.
            th: ฉันติดต่อมาเรื่องห้องสมุดใหม่ของคุณค่ะ
            id: Saya menghubungi Anda mengenai perpustakaan baru Anda.
        use:
          gap: We <reached out to> five colleges last week.
          distractors:
            - reached out
            - reached out at
          hint:
            vi: Cần giới từ chỉ hướng tới người nhận.
            ja: 連絡する相手の前には、方向を表す前置詞が入ります。
            es: Falta la preposición que señala al destinatario.
            pt: Falta a preposição que indica o destinatário.
            th: ต้องมีบุพบทที่ชี้ไปยังผู้รับ
            id: Perlu kata depan yang menunjuk penerima.
        react:
          question: Has anyone contacted Lakeside College yet?
          replies:
            - Yes, Daniel <reached out> to them yesterday.
            - Not yet, but I'll <reach out> today.
        reviews:
          - prompt: A possible client emailed you first. Thank her.
            choice: Thank you for reaching out.
            distractors:
              - Thank you for reach out.
              - Thank you for reaching out us.
          - prompt: Invite a client to contact you.
            order: Please feel / free to / reach out to / our team.
            distractors:
              - reaching
      - id: on-behalf-of
        kind: phrase
        text: on behalf of
        meaning:
          vi: thay mặt cho
          ja: 〜を代表して、〜に代わって
          es: en nombre de
          pt: em nome de
          th: ในนามของ
          id: atas nama
        explanation:
          vi: Cách nói trang trọng khi bạn đại diện cho công ty hoặc người khác. Không có "the" trước "behalf".
          ja: 会社や人の代理で話すときの改まった表現です。behalf に the は付けません。
          es: Es formal e indica a quién representa. Evite "in name of", que es un calco.
          pt: É formal e indica quem você representa. Evite a tradução literal "in name of".
          th: เป็นสำนวนทางการเมื่อพูดแทนบริษัทหรือผู้อื่น คำว่า behalf ไม่ออกเสียง l
          id: Ungkapan resmi saat mewakili perusahaan atau orang lain. Bukan untuk pesanan "atas nama", yang memakai "under".
        example:
          speaker: daniel
          text: I'm calling <on behalf of> Harbor Lighting.
          accepted:
            - I'm phoning on behalf of Harbor Lighting.
          translation:
            vi: Tôi gọi điện thay mặt cho Harbor Lighting.
            ja: ハーバー・ライティングを代表してお電話しています。
            es: Llamo en nombre de Harbor Lighting.
            pt: Estou ligando em nome da Harbor Lighting.
            th: ผมโทรมาในนามของฮาร์เบอร์ ไลท์ติ้งครับ
            id: Saya menelepon atas nama Harbor Lighting.
        use:
          prompt: Your director is away, so you speak for him.
          choice: I'm speaking on behalf of our director.
          distractors:
            - I'm speaking on behalf our director.
            - I'm speaking in name of our director.
          hint:
            vi: Cụm này có giới từ ở cả hai đầu.
            ja: この表現は前後両方に前置詞が付きます。
            es: Evite el calco y revise las dos preposiciones.
            pt: Evite a tradução literal e confira as duas preposições.
            th: สำนวนนี้มีบุพบททั้งหน้าและหลัง
            id: Ungkapan ini diapit dua kata depan.
        react:
          question: Which company are you calling for?
          replies:
            - I'm calling <on behalf of> Greenwood Hotels.
            - I'm contacting you <on behalf of> Atlas Parts.
        reviews:
          - gap: Sofia signed the letter <on behalf of> Mr. King.
            distractors:
              - on behalf to
              - by behalf of
          - prompt: Say that you write for your whole team.
            order: I'm writing / on / behalf / of / the whole team.
            accepted:
              - On behalf of the whole team I'm writing.
            distractors:
              - at
      - id: refer
        kind: verb
        text: refer
        meaning:
          vi: giới thiệu (ai đến với ai)
          ja: 紹介する
          es: recomendar, remitir
          pt: indicar, encaminhar
          th: แนะนำให้ติดต่อ
          id: merujuk, mereferensikan
        explanation:
          vi: Nêu người giới thiệu để khách mới tin tưởng hơn. Khác "introduce", hai bên không cần gặp mặt.
          ja: 紹介者の名前を出すと信頼されやすくなります。直接引き合わせる introduce と違い、連絡先を教える紹介です。
          es: 'Decir quién lo recomendó genera confianza. Aquí no significa "referirse": es "refer someone to someone".'
          pt: Dizer quem fez a indicação gera confiança. "Indicar" um contato é "refer", não "indicate".
          th: ใช้บอกว่าใครแนะนำให้ติดต่อมา ต่างจาก introduce ที่เป็นการพาให้รู้จักกัน
          id: Sebutkan pemberi referensi agar klien baru percaya. Polanya "refer" + orang + "to".
        example:
          speaker: maya
          text: Helen Carter <referred> me to you.
          accepted:
            - I was referred to you by Helen Carter.
          translation:
            vi: Chị Helen Carter đã giới thiệu tôi đến anh.
            ja: ヘレン・カーターさんが私にあなたを紹介してくださいました。
            es: Helen Carter me remitió a usted.
            pt: A Helen Carter me encaminhou a você.
            th: คุณเฮเลน คาร์เตอร์แนะนำให้ฉันติดต่อคุณค่ะ
            id: Helen Carter mereferensikan saya kepada Anda.
        use:
          order: Who / referred / you / to our company?
          distractors:
            - at our company?
          translation:
            vi: Ai đã giới thiệu anh đến công ty chúng tôi?
            ja: どなたから弊社を紹介されましたか。
            es: ¿Quién lo remitió a nuestra empresa?
            pt: Quem encaminhou você à nossa empresa?
            th: ใครแนะนำให้คุณติดต่อบริษัทของเรา
            id: Siapa yang mereferensikan Anda ke perusahaan kami?
          hint:
            vi: Người được giới thiệu đứng ngay sau động từ.
            ja: 紹介を受けた人を動詞の直後に置きます。
            es: La persona va justo después del verbo.
            pt: A pessoa vem logo depois do verbo.
            th: วางคนที่ได้รับคำแนะนำไว้หลังกริยาทันที
            id: Orangnya langsung mengikuti kata kerja.
        react:
          question: How did you get my number?
          replies:
            - One of your colleagues <referred> me to you.
            - I was <referred> by Greenwood Hotels.
        reviews:
          - gap: Happy clients often <refer> their friends to us.
            distractors:
              - refers
              - refer to
          - prompt: Thank Helen for sending you a new client.
            choice: Thanks for referring Paul to us.
            distractors:
              - Thanks for referring to Paul us.
              - Thanks for refer Paul to us.
      - id: i-understand-that-clause
        kind: grammar
        text: I understand that + clause
        say: I understand that you need lamps
        meaning:
          vi: tôi được biết là
          ja: 〜と伺っています
          es: tengo entendido que
          pt: pelo que entendi, soube que
          th: ทราบมาว่า
          id: saya mendapat informasi bahwa
        explanation:
          vi: Dùng để lịch sự nêu điều bạn đã nghe về khách. Ở đây "understand" là "được biết" và không thêm -ing.
          ja: 事前に得た情報を丁寧に確認する表現です。ここでは「理解する」ではなく「伺っている」の意味です。
          es: Presenta con tacto algo que sabe del cliente. Va en presente simple, no "I have understood".
          pt: Apresenta com tato algo que você soube do cliente. Use o presente simples, nunca "I'm understanding".
          th: ใช้เกริ่นข้อมูลที่รู้มาเกี่ยวกับลูกค้าอย่างสุภาพ ในที่นี้ไม่ได้แปลว่า "เข้าใจ"
          id: Cara sopan menyebut hal yang Anda dengar tentang klien. Setelah "that" perlu subjek dan kata kerja.
        example:
          speaker: maya
          text: <I understand that> you need new lamps.
          accepted:
            - I understand you need new lamps.
          translation:
            vi: Tôi được biết là bên anh cần đèn mới.
            ja: 新しいランプが必要だと伺っています。
            es: Tengo entendido que necesitan lámparas nuevas.
            pt: Soube que vocês precisam de luminárias novas.
            th: ฉันทราบมาว่าคุณต้องการโคมไฟใหม่ค่ะ
            id: Saya mendapat informasi bahwa Anda membutuhkan lampu baru.
        use:
          gap: I <understand that> you manage the college buildings.
          distractors:
            - am understand that
            - understand about
          hint:
            vi: Chỉ cần một động từ, theo sau là cả mệnh đề.
            ja: 動詞は一つだけで、後ろに文が続きます。
            es: Basta un verbo, seguido de una oración completa.
            pt: Basta um verbo, seguido de uma oração completa.
            th: ใช้กริยาตัวเดียว แล้วตามด้วยประโยคเต็ม
            id: Cukup satu kata kerja, lalu klausa lengkap.
        react:
          question: What do you know about our plans?
          replies:
            - <I understand that> you're opening a library.
            - <I understand that> you're looking for a supplier.
        reviews:
          - prompt: You heard about a client's move. Mention it politely.
            choice: I understand that you're moving in June.
            distractors:
              - I understand that moving in June.
              - I'm understand that you're moving in June.
          - prompt: Mention what you heard about their contract.
            order: I / understand that your / contract / ends soon.
            distractors:
              - understand what your
  - id: present-your-company
    title:
      en: Present your company
      vi: Giới thiệu công ty
      ja: 自社を紹介する
      es: Presentar su empresa
      pt: Apresentar sua empresa
      th: แนะนำบริษัท
      id: Memperkenalkan perusahaan
    concepts:
      - id: specialize-in
        kind: verb
        text: specialize in
        meaning:
          vi: chuyên về
          ja: 〜を専門とする
          es: especializarse en
          pt: ser especializado em
          th: เชี่ยวชาญด้าน
          id: berspesialisasi dalam
        explanation:
          vi: Dùng để nêu thế mạnh của công ty. "Chuyên về" đi với "in", không phải "about".
          ja: 自社の得意分野を伝えます。in の後ろは名詞か -ing 形です。
          es: Resume el fuerte de su empresa. No es reflexivo ni lleva una "e" antes de la "s".
          pt: Resume o forte da empresa. Comece pelo som de "s", sem "i" antes.
          th: ใช้บอกจุดแข็งของบริษัท หลัง in เป็นคำนามหรือกริยาเติม -ing
          id: Pakai untuk menyebut keahlian perusahaan. Ini kata kerja, berbeda dari "specialist".
        example:
          speaker: daniel
          text: We <specialize in> lighting for schools.
          accepted:
            - We specialize in school lighting.
          translation:
            vi: Chúng tôi chuyên về chiếu sáng cho trường học.
            ja: 弊社は学校向けの照明を専門としています。
            es: Nos especializamos en iluminación para escuelas.
            pt: Somos especializados em iluminação para escolas.
            th: เราเชี่ยวชาญด้านไฟส่องสว่างสำหรับโรงเรียนครับ
            id: Kami berspesialisasi dalam pencahayaan untuk sekolah.
        use:
          prompt: Tell a client what your designer does best.
          choice: Ben specializes in designing small lamps.
          distractors:
            - Ben specializes to design small lamps.
            - Ben specializes about small lamps.
          hint:
            vi: Kiểm tra giới từ đứng trước lĩnh vực.
            ja: 分野の前に置く前置詞を確認しましょう。
            es: Revise la preposición que introduce el área.
            pt: Confira a preposição que introduz a área.
            th: ดูบุพบทที่อยู่หน้าสาขางาน
            id: Periksa kata depan sebelum bidangnya.
        react:
          question: What kind of products do you make?
          replies:
            - We <specialize in> modern desk lamps.
            - Our company <specializes in> office lighting.
        reviews:
          - gap: Falcon Shipping <specializes in> fast deliveries.
            distractors:
              - specialize in
              - specializes at
          - prompt: Ask about a supplier's main area.
            order: What / does / your company / specialize / in?
            accepted:
              - In what does your company specialize?
            distractors:
              - specializes
      - id: a-range-of
        kind: phrase
        text: a range of
        meaning:
          vi: nhiều loại
          ja: さまざまな
          es: una gama de
          pt: uma variedade de
          th: หลากหลาย
          id: beragam
        explanation:
          vi: Cho khách thấy họ có nhiều lựa chọn. Danh từ đếm được theo sau phải ở số nhiều.
          ja: 品ぞろえを伝える表現です。wide を加えると「幅広い」になり、後ろの可算名詞は複数形です。
          es: Muestra al cliente que hay opciones. "Una amplia gama" es "a wide range".
          pt: Mostra ao cliente que há opções. Para "grande variedade", diga "a wide range".
          th: ใช้บอกลูกค้าว่ามีตัวเลือกมาก คำนามนับได้ที่ตามมาต้องเป็นพหูพจน์
          id: Menunjukkan bahwa pilihannya banyak. Kata benda terhitung sesudahnya harus jamak.
        example:
          speaker: daniel
          text: We offer <a range of> delivery options.
          accepted:
            - We have a range of delivery options.
          translation:
            vi: Chúng tôi cung cấp nhiều lựa chọn giao hàng.
            ja: さまざまな配送方法をご用意しています。
            es: Ofrecemos una gama de opciones de entrega.
            pt: Oferecemos uma variedade de opções de entrega.
            th: เรามีตัวเลือกการจัดส่งหลากหลายครับ
            id: Kami menawarkan beragam pilihan pengiriman.
        use:
          order: Atlas sells / a / wide / range / of cables.
          distractors:
            - from cables.
          translation:
            vi: Atlas bán rất nhiều loại dây cáp.
            ja: アトラス社は幅広い種類のケーブルを販売しています。
            es: Atlas vende una amplia gama de cables.
            pt: A Atlas vende uma grande variedade de cabos.
            th: แอตลาสขายสายไฟหลากหลายชนิด
            id: Atlas menjual beragam jenis kabel.
          hint:
            vi: Tính từ đứng giữa mạo từ và danh từ.
            ja: 形容詞は冠詞と名詞の間に置きます。
            es: El adjetivo va entre el artículo y el sustantivo.
            pt: O adjetivo fica entre o artigo e o substantivo.
            th: คำคุณศัพท์อยู่ระหว่างคำนำหน้านามกับคำนาม
            id: Kata sifat terletak di antara artikel dan kata benda.
        react:
          question: Do you only work with hotels?
          replies:
            - No, we work with <a range of> businesses.
            - No, we supply <a range of> schools and offices.
        reviews:
          - gap: The bulbs come in <a range of> sizes.
            distractors:
              - range of
              - a range for
          - prompt: Say that you have many different services.
            choice: We provide a range of services.
            distractors:
              - We provide a range services.
              - We provide range of service.
      - id: reputation
        kind: noun
        text: reputation
        meaning:
          vi: danh tiếng, uy tín
          ja: 評判
          es: reputación
          pt: reputação
          th: ชื่อเสียง
          id: reputasi
        explanation:
          vi: Dùng để nói công ty được biết đến vì điều gì. Mẫu thường gặp là "have a reputation for".
          ja: have a reputation for で「〜に定評がある」です。悪い評判にも使えます。
          es: Indica por qué es conocida una empresa. "Fama de" es "a reputation for".
          pt: Indica pelo que a empresa é conhecida. "Fama de" é "a reputation for".
          th: ใช้บอกว่าบริษัทเป็นที่รู้จักเรื่องใด ใช้ได้ทั้งแง่ดีและแง่ร้าย ตามด้วย for
          id: Menyatakan hal yang membuat perusahaan dikenal. Polanya "have a reputation for".
        example:
          speaker: daniel
          text: We have a <reputation> for good service.
          accepted:
            - Our company has a reputation for good service.
          translation:
            vi: Chúng tôi có tiếng là phục vụ tốt.
            ja: 弊社は良いサービスで定評があります。
            es: Tenemos reputación de dar buen servicio.
            pt: Temos reputação de bom atendimento.
            th: เรามีชื่อเสียงด้านการบริการที่ดีครับ
            id: Kami memiliki reputasi pelayanan yang baik.
        use:
          gap: Harbor has built a <reputation for> quality.
          distractors:
            - reputation to
            - reputable for
          hint:
            vi: Cần danh từ và giới từ chỉ lý do.
            ja: 名詞と、理由を表す前置詞が必要です。
            es: Necesita un sustantivo y la preposición de motivo.
            pt: Use um substantivo e a preposição de motivo.
            th: ต้องใช้คำนามกับบุพบทที่บอกเหตุผล
            id: Perlu kata benda dan kata depan penunjuk alasan.
        react:
          question: Why should we choose your company?
          replies:
            - We have an excellent <reputation> with hotels.
            - We have a <reputation> for delivering on time.
        reviews:
          - prompt: Praise a client's college.
            choice: Your college has a great reputation.
            distractors:
              - Your college is a great reputation.
              - Your college makes great reputation.
          - prompt: Warn your team about the effect of late orders.
            order: Late orders / could / hurt / our reputation.
            distractors:
              - hurts
      - id: help-object-verb
        kind: grammar
        text: help + object + verb
        say: We help clients save money
        meaning:
          vi: giúp ai làm gì
          ja: 人が〜するのを助ける
          es: ayudar a alguien a hacer algo
          pt: ajudar alguém a fazer algo
          th: ช่วยให้ใครทำอะไร
          id: membantu seseorang melakukan sesuatu
        explanation:
          vi: Dùng để nêu lợi ích cho khách. Động từ thứ hai ở dạng nguyên mẫu, có "to" hay không đều được.
          ja: 顧客のメリットを伝える形です。help、人、動詞の原形の順で、to は省けます。
          es: Sirve para expresar el beneficio del cliente. No ponga "to" antes de la persona.
          pt: Serve para mostrar o benefício ao cliente. O segundo verbo dispensa "to" e não leva -ing.
          th: ใช้บอกประโยชน์ที่ลูกค้าจะได้ ไม่ต้องแปลคำว่า "ให้" และกริยาตัวหลังไม่ผัน
          id: Pakai untuk menyebut manfaat bagi klien. Kata kerja kedua berbentuk dasar, tanpa "for".
        example:
          speaker: maya
          text: We <help colleges save> energy.
          accepted:
            - We help colleges to save energy.
          translation:
            vi: Chúng tôi giúp các trường cao đẳng tiết kiệm năng lượng.
            ja: 弊社は大学がエネルギーを節約するお手伝いをしています。
            es: Ayudamos a las universidades a ahorrar energía.
            pt: Ajudamos faculdades a economizar energia.
            th: เราช่วยให้วิทยาลัยต่าง ๆ ประหยัดพลังงานค่ะ
            id: Kami membantu perguruan tinggi menghemat energi.
        use:
          prompt: Explain why good light matters in a library.
          choice: It helps students focus.
          distractors:
            - It helps to students focus.
            - It helps students focused.
          hint:
            vi: Người được giúp đứng ngay sau động từ, và động từ sau không chia.
            ja: 人は動詞の直後に置き、次の動詞は形を変えません。
            es: La persona va sin preposición y el segundo verbo no se conjuga.
            pt: A pessoa vem sem preposição e o segundo verbo não é conjugado.
            th: คนอยู่หลังกริยาทันที และกริยาตัวหลังไม่เปลี่ยนรูป
            id: Orangnya tanpa kata depan, dan kata kerja kedua tidak berubah.
        react:
          question: What can your company do for us?
          replies:
            - We can <help you reduce> your costs.
            - We can <help you choose> the right lamps.
        reviews:
          - gap: Last year we helped Greenwood <cut> its power bill.
            distractors:
              - cuts
              - for cut
          - prompt: Offer help with planning the rooms.
            order: Our designer / can help you / plan / the rooms.
            distractors:
              - planned
  - id: ask-about-needs
    title:
      en: Ask about the client's needs
      vi: Hỏi nhu cầu của khách
      ja: 顧客の要望を尋ねる
      es: Preguntar qué necesita el cliente
      pt: Perguntar o que o cliente precisa
      th: ถามความต้องการของลูกค้า
      id: Menanyakan kebutuhan klien
    concepts:
      - id: requirement
        kind: noun
        text: requirement
        meaning:
          vi: yêu cầu bắt buộc
          ja: 要件
          es: requisito
          pt: requisito
          th: ข้อกำหนด
          id: persyaratan
        explanation:
          vi: Chỉ điều khách nhất thiết phải có, mạnh hơn "request". Đáp ứng yêu cầu là "meet requirements".
          ja: 顧客にとって必須の条件で、request より強い語です。「満たす」は meet を使います。
          es: Es lo que el cliente necesita sin falta. "Cumplir" los requisitos se dice "meet".
          pt: É o que o cliente exige, não um "requerimento". "Atender" aos requisitos é "meet", não "attend".
          th: คือสิ่งที่ลูกค้าจำเป็นต้องได้ หนักกว่า request มักใช้คู่กับกริยา meet
          id: Hal yang wajib dipenuhi, lebih kuat daripada "request". "Memenuhi" di sini adalah "meet".
        example:
          speaker: maya
          text: What are your main <requirements>?
          accepted:
            - What are your key requirements?
          translation:
            vi: Những yêu cầu chính của anh là gì?
            ja: 主な要件は何でしょうか。
            es: ¿Cuáles son sus principales requisitos?
            pt: Quais são os seus principais requisitos?
            th: ข้อกำหนดหลักของคุณมีอะไรบ้างคะ
            id: Apa saja persyaratan utama Anda?
        use:
          order: This model / meets / all / your requirements.
          distractors:
            - attends
          translation:
            vi: Mẫu này đáp ứng mọi yêu cầu của anh.
            ja: このモデルはご要件をすべて満たしています。
            es: Este modelo cumple todos sus requisitos.
            pt: Este modelo atende a todos os seus requisitos.
            th: รุ่นนี้ตรงตามข้อกำหนดของคุณทุกข้อ
            id: Model ini memenuhi semua persyaratan Anda.
          hint:
            vi: Động từ cần dùng cũng có nghĩa là "gặp".
            ja: 「会う」という意味もある動詞を使います。
            es: El verbo correcto también significa "reunirse".
            pt: O verbo certo também significa "encontrar".
            th: กริยาที่ถูกต้องแปลว่า "พบ" ได้ด้วย
            id: Kata kerja yang tepat juga berarti "bertemu".
        react:
          question: What matters most to your college?
          replies:
            - Our main <requirement> is low energy use.
            - Safety is our most important <requirement>.
        reviews:
          - gap: Do you have any special <requirements>?
            distractors:
              - requires
              - required
          - prompt: Ask a client to email what they need.
            choice: Could you send us your requirements?
            distractors:
              - Could you send us your requires?
              - Could you send us your required?
      - id: currently
        kind: adverb
        text: currently
        meaning:
          vi: hiện tại
          ja: 現在
          es: actualmente
          pt: atualmente
          th: ในปัจจุบัน
          id: saat ini
        explanation:
          vi: Trang trọng hơn "now", hợp khi hỏi tình hình của khách. Thường đứng trước động từ chính.
          ja: now より改まった語で、現状を尋ねるときに便利です。一般動詞の前、be 動詞の後ろに置きます。
          es: 'Sirve para preguntar por la situación del cliente. Ojo: "actually" significa "en realidad".'
          pt: 'Serve para perguntar a situação do cliente. Cuidado: "actually" quer dizer "na verdade".'
          th: เป็นทางการกว่า now ใช้ถามสถานการณ์ของลูกค้า มักวางหน้ากริยาหลัก
          id: Lebih resmi daripada "now" untuk menanyakan keadaan klien. Biasanya sebelum kata kerja utama.
        example:
          speaker: maya
          text: Which lamps do you <currently> use?
          accepted:
            - Which lamps are you currently using?
            - What lamps do you currently use?
          translation:
            vi: Hiện tại bên anh dùng loại đèn nào?
            ja: 現在はどのランプをお使いですか。
            es: ¿Qué lámparas usan actualmente?
            pt: Quais luminárias vocês usam atualmente?
            th: ปัจจุบันคุณใช้โคมไฟแบบไหนอยู่คะ
            id: Lampu mana yang Anda gunakan saat ini?
        use:
          gap: We are <currently> looking for a new supplier.
          distractors:
            - current
            - actual
          hint:
            vi: Cần một trạng từ chỉ thời gian.
            ja: 時を表す副詞を選びましょう。
            es: Necesita un adverbio de tiempo.
            pt: Você precisa de um advérbio de tempo.
            th: ต้องใช้คำวิเศษณ์บอกเวลา
            id: Perlu kata keterangan waktu.
        react:
          question: Who supplies your lighting at the moment?
          replies:
            - We <currently> buy from a local store.
            - We don't <currently> have a regular supplier.
        reviews:
          - prompt: Say how many students you have now.
            choice: We currently have two thousand students.
            distractors:
              - We current have two thousand students.
              - We currently had two thousand students.
          - prompt: Ask who their supplier is now.
            order: Who / do / you currently / work with?
            distractors:
              - works with?
      - id: have-in-mind
        kind: phrase
        text: have in mind
        meaning:
          vi: dự tính, nhắm tới
          ja: 考えている、想定している
          es: tener en mente
          pt: ter em mente
          th: คิดไว้ในใจ
          id: terpikirkan, membayangkan
        explanation:
          vi: Cách hỏi nhẹ nhàng về ngân sách hay ý định của khách. Không thêm "the" trước "mind".
          ja: 予算や希望を柔らかく尋ねる表現です。「覚えておく」の keep in mind とは別物です。
          es: Pregunta con tacto por una idea o un presupuesto. Lo que se piensa va entre "have" e "in mind".
          pt: Pergunta com tato sobre uma ideia ou um orçamento. O objeto fica entre "have" e "in mind".
          th: ใช้ถามงบหรือแบบที่ลูกค้าคิดไว้อย่างนุ่มนวล ไม่ต้องใส่ the หน้า mind
          id: Cara halus menanyakan anggaran atau keinginan klien. Berbeda dari "keep in mind" (mengingat).
        example:
          speaker: maya
          text: What budget do you <have in mind>?
          accepted:
            - What budget did you have in mind?
          translation:
            vi: Anh dự tính ngân sách bao nhiêu?
            ja: ご予算はどのくらいをお考えですか。
            es: ¿Qué presupuesto tiene en mente?
            pt: Que orçamento você tem em mente?
            th: คุณคิดงบประมาณไว้เท่าไรคะ
            id: Berapa anggaran yang Anda bayangkan?
        use:
          prompt: Ask whether the client has thought of a color.
          choice: Do you have a color in mind?
          distractors:
            - Do you have a color on mind?
            - Are you have a color in mind?
          hint:
            vi: Ý tưởng nằm "trong" đầu.
            ja: 考えは頭の「中」にあると考えましょう。
            es: La idea está "dentro" de la mente.
            pt: A ideia está "dentro" da mente.
            th: ความคิดอยู่ "ใน" ใจ
            id: Gagasannya ada "di dalam" pikiran.
        react:
          question: Is this the style that you wanted?
          replies:
            - Yes, that's exactly what I <had in mind>.
            - Not quite. I <had something smaller in mind>.
        reviews:
          - gap: Which delivery date did you <have in mind>?
            distractors:
              - have on mind
              - had in mind
          - prompt: Say that you have already thought of a model.
            order: I have / a particular / model / in / mind.
            accepted:
              - I have in mind a particular model.
            distractors:
              - at
      - id: do-you-know-if-clause
        kind: grammar
        text: Do you know if + clause
        say: Do you know if it's ready?
        meaning:
          vi: bạn có biết liệu... không?
          ja: 〜かどうかご存じですか
          es: ¿sabe si...?
          pt: você sabe se...?
          th: ทราบไหมว่า...หรือไม่
          id: apakah Anda tahu apakah...?
        explanation:
          vi: Cách hỏi lịch sự khi khách có thể chưa biết. Sau "if" giữ trật tự câu kể.
          ja: 相手が知らないかもしれないことを丁寧に尋ねます。if の後ろは肯定文の語順です。
          es: Suaviza una pregunta de sí o no. Después de "if", el sujeto va antes del verbo.
          pt: Suaviza uma pergunta de sim ou não. Depois de "if", não use o auxiliar de pergunta.
          th: ใช้ถามอย่างสุภาพเมื่ออีกฝ่ายอาจไม่รู้ หลัง if เรียงคำแบบประโยคบอกเล่า
          id: Memperhalus pertanyaan ya atau tidak. "If" di sini berarti "apakah", diikuti susunan kalimat berita.
        example:
          speaker: maya
          text: <Do you know if> the desks have outlets?
          accepted:
            - Do you know whether the desks have outlets?
          translation:
            vi: Anh có biết các bàn có ổ cắm không?
            ja: 机にコンセントがあるかどうかご存じですか。
            es: ¿Sabe si los escritorios tienen enchufes?
            pt: Você sabe se as mesas têm tomadas?
            th: ทราบไหมคะว่าโต๊ะมีเต้ารับหรือไม่
            id: Anda tahu apakah meja-mejanya punya stopkontak?
        use:
          order: Do you know / if / the budget / is / approved?
          distractors:
            - does
          translation:
            vi: Anh có biết ngân sách đã được duyệt chưa không?
            ja: 予算が承認されているかご存じですか。
            es: ¿Sabe si el presupuesto está aprobado?
            pt: Você sabe se o orçamento está aprovado?
            th: ทราบไหมว่างบได้รับอนุมัติหรือยัง
            id: Anda tahu apakah anggarannya sudah disetujui?
          hint:
            vi: Ở vế sau, chủ ngữ đứng trước động từ.
            ja: 後半は主語を動詞より先に置きます。
            es: En la segunda parte, el sujeto va primero.
            pt: Na segunda parte, o sujeito vem primeiro.
            th: ท่อนหลังให้วางประธานก่อนกริยา
            id: Di bagian kedua, subjek mendahului kata kerja.
        react:
          question: Is there anything else you'd like to ask?
          replies:
            - Yes. <Do you know if> they prefer black?
            - <Do you know if> the building has an elevator?
        reviews:
          - gap: Do you know if <the library opens> in August?
            distractors:
              - does the library open
              - opens the library
          - prompt: Ask politely about the director's interest.
            choice: Do you know if she is interested?
            distractors:
              - Do you know if is she interested?
              - Are you know if she is interested?
  - id: agree-on-a-next-step
    title:
      en: Agree on the next step
      vi: Thống nhất bước tiếp theo
      ja: 次の段取りを決める
      es: Acordar el siguiente paso
      pt: Combinar o próximo passo
      th: ตกลงขั้นตอนต่อไป
      id: Menyepakati langkah berikutnya
    concepts:
      - id: quote
        kind: noun
        text: quote
        meaning:
          vi: bản báo giá
          ja: 見積もり
          es: cotización
          pt: cotação, orçamento
          th: ใบเสนอราคา
          id: penawaran harga
        explanation:
          vi: Là giá bạn báo trước khi khách đặt hàng; hóa đơn sau đó là "invoice". Nhớ âm /t/ cuối.
          ja: 注文前に出す見積もりで、会話では quotation より一般的です。品物は for で続けます。
          es: Es el precio que se ofrece antes de un pedido. No lo llame "budget", que es el dinero disponible.
          pt: É o orçamento que o fornecedor envia. "Budget" é só a verba disponível.
          th: คือราคาที่เสนอก่อนสั่งซื้อ ในภาษาพูดใช้บ่อยกว่า quotation
          id: Harga yang ditawarkan sebelum pemesanan. Dalam bisnis, artinya bukan "kutipan".
        example:
          speaker: maya
          text: I'll send you a <quote> this afternoon.
          accepted:
            - This afternoon I'll send you a quote.
            - I'll send a quote to you this afternoon.
          translation:
            vi: Chiều nay tôi sẽ gửi anh bản báo giá.
            ja: 今日の午後、見積もりをお送りします。
            es: Le enviaré una cotización esta tarde.
            pt: Vou lhe enviar uma cotação hoje à tarde.
            th: บ่ายนี้ฉันจะส่งใบเสนอราคาให้ค่ะ
            id: Saya akan mengirimi Anda penawaran harga sore ini.
        use:
          gap: Before we decide, could you give us a <quote> for eighty lamps?
          distractors:
            - receipt
            - quota
          hint:
            vi: Khách chưa mua mà chỉ muốn biết giá.
            ja: 購入前に価格を知るための書類です。
            es: Aún no compran; solo quieren saber el precio.
            pt: Eles ainda não compraram; só querem saber o preço.
            th: ลูกค้ายังไม่ได้ซื้อ แค่อยากรู้ราคา
            id: Klien belum membeli, hanya ingin tahu harganya.
        react:
          question: Can I have the price in writing?
          replies:
            - Of course. I'll prepare a <quote> today.
            - Sure, I'll email the <quote> right away.
        reviews:
          - prompt: Ask whether shipping is part of the offered price.
            choice: Does the quote include shipping?
            distractors:
              - Does the quota include shipping?
              - Is the quote include shipping?
          - prompt: Say how long your price is good for.
            order: This quote / is good / for / thirty days.
            accepted:
              - For thirty days this quote is good.
            distractors:
              - during
      - id: sample
        kind: noun
        text: sample
        meaning:
          vi: hàng mẫu
          ja: 見本、サンプル
          es: muestra
          pt: amostra
          th: สินค้าตัวอย่าง
          id: sampel
        explanation:
          vi: Là hàng gửi khách dùng thử. "Example" là ví dụ để giải thích.
          ja: 試してもらう実物のことです。説明のための「例」は example です。
          es: Es un producto para que el cliente lo pruebe. "Example" es solo un ejemplo que explica algo.
          pt: É um produto para o cliente testar. Pronuncie o "l" final, sem transformá-lo em "u".
          th: คือของจริงที่ส่งให้ลูกค้าลอง ส่วน "ตัวอย่าง" ที่ใช้อธิบายคือ example
          id: Barang untuk dicoba klien. "Contoh" dalam penjelasan adalah "example".
        example:
          speaker: daniel
          text: Could you send us a free <sample>?
          accepted:
            - Can you send us a free sample?
          translation:
            vi: Chị có thể gửi chúng tôi một mẫu miễn phí không?
            ja: 無料のサンプルを送っていただけますか。
            es: ¿Podría enviarnos una muestra gratis?
            pt: Você poderia nos enviar uma amostra grátis?
            th: ช่วยส่งสินค้าตัวอย่างฟรีให้เราได้ไหมครับ
            id: Bisakah Anda mengirimi kami sampel gratis?
        use:
          prompt: A client wants to test one lamp. Offer to mail it.
          choice: I can mail you a sample.
          distractors:
            - I can mail you a simple.
            - I can mail you samples one.
          hint:
            vi: Chú ý nguyên âm của từ và dạng số ít.
            ja: 似た単語の母音と、単数の形に注意しましょう。
            es: Fíjese en la vocal de la palabra y en el singular.
            pt: Repare na vogal da palavra e no singular.
            th: สังเกตสระของคำและรูปเอกพจน์
            id: Perhatikan vokal katanya dan bentuk tunggalnya.
        react:
          question: Can we test the lamp before we order?
          replies:
            - Certainly. I'll bring a <sample> on Monday.
            - Yes, we can ship a <sample> today.
        reviews:
          - gap: We sent two <samples>, one black and one white.
            distractors:
              - sample
              - sampling
          - prompt: Check that the test lamp arrived.
            order: Did you / receive / the / sample?
            distractors:
              - received
      - id: get-back-to
        kind: phrase
        text: get back to
        meaning:
          vi: phản hồi lại sau
          ja: 折り返し連絡する
          es: responder más tarde a
          pt: dar um retorno a
          th: ติดต่อกลับ
          id: mengabari kembali
        explanation:
          vi: Dùng khi hứa trả lời sau, qua điện thoại hay email đều được. Nên kèm thời hạn với "by".
          ja: 「確認してご連絡します」に当たり、電話にもメールにも使えます。期限は by で添えます。
          es: Promete una respuesta posterior, por teléfono o correo. La persona va después de "to".
          pt: É o nosso "dar um retorno". Não diga "give a return".
          th: ใช้รับปากว่าจะให้คำตอบภายหลัง ทางโทรศัพท์หรืออีเมลก็ได้ ไม่ใช้ contact back
          id: Pakai untuk berjanji menjawab nanti, lewat telepon atau email. Orangnya disebut setelah "to".
        example:
          speaker: daniel
          text: I'll <get back to> you by Thursday.
          accepted:
            - By Thursday I'll get back to you.
          translation:
            vi: Tôi sẽ phản hồi chị chậm nhất là thứ Năm.
            ja: 木曜日までに折り返しご連絡します。
            es: Le responderé a más tardar el jueves.
            pt: Vou lhe dar um retorno até quinta-feira.
            th: ผมจะติดต่อกลับภายในวันพฤหัสบดีครับ
            id: Saya akan mengabari Anda kembali paling lambat Kamis.
        use:
          order: When / can you / get / back / to me?
          distractors:
            - at me?
          translation:
            vi: Khi nào anh có thể phản hồi tôi?
            ja: いつお返事をいただけますか。
            es: ¿Cuándo puede responderme?
            pt: Quando você pode me dar um retorno?
            th: คุณจะติดต่อกลับมาได้เมื่อไร
            id: Kapan Anda bisa mengabari saya kembali?
          hint:
            vi: Người nhận đứng cuối, sau giới từ chỉ hướng.
            ja: 相手は、方向を表す前置詞と一緒に最後に置きます。
            es: La persona va al final, con la preposición de destino.
            pt: A pessoa vai no fim, com a preposição de destino.
            th: ผู้รับอยู่ท้ายสุด หลังบุพบทบอกทิศทาง
            id: Penerimanya di akhir, setelah kata depan tujuan.
        react:
          question: Can you deliver before the first of August?
          replies:
            - Let me check and <get back to> you.
            - I'll ask Tom and <get back to> you today.
        reviews:
          - gap: Thanks for <getting back to> me so quickly.
            distractors:
              - get back to
              - getting back
          - prompt: Promise a client an answer tomorrow.
            choice: We'll get back to you tomorrow.
            distractors:
              - We'll get you back to tomorrow.
              - We'll go back you tomorrow.
      - id: as-soon-as-present
        kind: grammar
        text: as soon as + present
        say: as soon as it arrives
        meaning:
          vi: ngay khi
          ja: 〜したらすぐに
          es: en cuanto
          pt: assim que
          th: ทันทีที่
          id: begitu, segera setelah
        explanation:
          vi: Dùng để hứa làm ngay. Dù nói về tương lai, vế sau "as soon as" không có "will".
          ja: すぐ対応すると約束する形です。未来のことでも as soon as の後ろは現在形にします。
          es: Promete una acción inmediata. Donde el español usa subjuntivo, el inglés usa presente, sin "will".
          pt: Promete ação imediata. O futuro do subjuntivo ("chegar") vira presente simples, sem "will".
          th: ใช้รับปากว่าจะทำทันที แม้เป็นเรื่องอนาคต ท่อนหลัง as soon as ก็ไม่ใช้ will
          id: Pakai untuk berjanji segera bertindak. Klausa setelah "as soon as" tidak memakai "will".
        example:
          speaker: daniel
          text: I'll call you <as soon as> the sample arrives.
          accepted:
            - As soon as the sample arrives, I'll call you.
          translation:
            vi: Tôi sẽ gọi chị ngay khi hàng mẫu đến.
            ja: サンプルが届いたらすぐにお電話します。
            es: La llamaré en cuanto llegue la muestra.
            pt: Vou ligar para você assim que a amostra chegar.
            th: ผมจะโทรหาคุณทันทีที่สินค้าตัวอย่างมาถึงครับ
            id: Saya akan menelepon Anda begitu sampelnya tiba.
        use:
          gap: We'll start as soon as Paul <approves> the quote.
          distractors:
            - will approve
            - approve
          hint:
            vi: Vế này dùng thì hiện tại, chia theo chủ ngữ số ít.
            ja: この部分は現在形で、主語は三人称単数です。
            es: Use el presente y recuerde la tercera persona.
            pt: Use o presente e lembre a terceira pessoa.
            th: ท่อนนี้ใช้ปัจจุบันกาล และประธานเป็นเอกพจน์
            id: Pakai bentuk sekarang dengan subjek tunggal.
        react:
          question: When will you send the price list?
          replies:
            - I'll send it <as soon as> we finish this call.
            - You'll have it <as soon as> Sofia checks it.
        reviews:
          - prompt: Promise to share news immediately.
            choice: I'll write as soon as I know more.
            distractors:
              - I'll write as soon as I will know more.
              - I'll write as soon I know more.
          - prompt: Promise to ship right after the contract is signed.
            order: We'll ship / as soon as / you / sign the contract.
            accepted:
              - As soon as you sign the contract we'll ship.
            distractors:
              - will
roleplay:
  - speaker: maya
    text: Mr. Wilson? I'm Maya Chen, reaching out on behalf of Harbor Lighting.
    concepts:
      - reach-out
      - on-behalf-of
    translation:
      vi: Ông Wilson phải không ạ? Tôi là Maya Chen, liên hệ thay mặt Harbor Lighting.
      ja: ウィルソン様ですか。ハーバー・ライティングを代表してご連絡しました、マヤ・チェンです。
      es: ¿Señor Wilson? Soy Maya Chen y lo contacto en nombre de Harbor Lighting.
      pt: Senhor Wilson? Sou Maya Chen e falo em nome da Harbor Lighting.
      th: คุณวิลสันใช่ไหมคะ ฉันมายา เฉิน ติดต่อมาในนามฮาร์เบอร์ ไลท์ติ้งค่ะ
      id: Pak Wilson? Saya Maya Chen, menghubungi atas nama Harbor Lighting.
  - speaker: daniel
    text: Hello. I've heard of your good reputation. Who referred you?
    concepts:
      - reputation
      - refer
    translation:
      vi: Chào chị. Tôi có nghe tiếng tốt của bên chị. Ai giới thiệu chị vậy?
      ja: こんにちは。良い評判は聞いています。どなたのご紹介ですか。
      es: Hola. Conozco su buena reputación. ¿Quién la remitió?
      pt: Olá. Já ouvi falar da boa reputação de vocês. Quem fez a indicação?
      th: สวัสดีครับ ผมได้ยินชื่อเสียงมาบ้าง ใครแนะนำมาครับ
      id: Halo. Saya sudah mendengar reputasi baik Anda. Siapa yang mereferensikan Anda?
  - speaker: maya
    text: Helen Carter did. I understand that Lakeside is building a library.
    concepts:
      - i-understand-that-clause
    translation:
      vi: Chị Helen Carter ạ. Tôi được biết Lakeside đang xây thư viện.
      ja: ヘレン・カーターさんです。レイクサイド大学が図書館を建設中だと伺っています。
      es: Helen Carter. Tengo entendido que Lakeside está construyendo una biblioteca.
      pt: A Helen Carter. Soube que a Lakeside está construindo uma biblioteca.
      th: คุณเฮเลน คาร์เตอร์ค่ะ ทราบมาว่าเลคไซด์กำลังสร้างห้องสมุด
      id: Helen Carter. Saya dengar Lakeside sedang membangun perpustakaan.
  - speaker: daniel
    text: That's right. We're currently comparing a range of suppliers.
    concepts:
      - currently
      - a-range-of
    translation:
      vi: Đúng vậy. Hiện chúng tôi đang so sánh nhiều nhà cung cấp.
      ja: はい。現在、さまざまな業者を比較しています。
      es: Así es. Actualmente estamos comparando varios proveedores.
      pt: Isso. Atualmente estamos comparando vários fornecedores.
      th: ใช่ครับ ตอนนี้เรากำลังเปรียบเทียบผู้ขายหลายราย
      id: Betul. Saat ini kami membandingkan beragam pemasok.
  - speaker: maya
    text: We specialize in desk lamps. What do you have in mind?
    concepts:
      - specialize-in
      - have-in-mind
    translation:
      vi: Chúng tôi chuyên về đèn bàn. Ông đang dự tính thế nào?
      ja: 弊社はデスクランプが専門です。どのようなものをお考えですか。
      es: Nos especializamos en lámparas de escritorio. ¿Qué tiene en mente?
      pt: Somos especializados em luminárias de mesa. O que o senhor tem em mente?
      th: เราเชี่ยวชาญด้านโคมไฟตั้งโต๊ะค่ะ คุณคิดแบบไหนไว้คะ
      id: Spesialisasi kami lampu meja. Seperti apa yang Bapak bayangkan?
  - speaker: daniel
    text: 'We have one requirement: they must help us save power.'
    concepts:
      - requirement
      - help-object-verb
    translation:
      vi: 'Chúng tôi có một yêu cầu: đèn phải giúp tiết kiệm điện.'
      ja: 要件は一つで、節電に役立つことです。
      es: 'Tenemos un requisito: deben ayudarnos a ahorrar electricidad.'
      pt: 'Temos um requisito: elas precisam nos ajudar a economizar energia.'
      th: เรามีข้อกำหนดข้อเดียว คือต้องช่วยประหยัดไฟครับ
      id: 'Syarat kami satu: lampunya harus membantu kami menghemat listrik.'
  - speaker: maya
    text: The Nova does. Shall I send a sample and a quote?
    concepts:
      - sample
      - quote
    translation:
      vi: Đèn Nova làm được điều đó. Tôi gửi hàng mẫu và báo giá nhé?
      ja: ノヴァなら可能です。サンプルと見積もりをお送りしましょうか。
      es: La Nova lo hace. ¿Le envío una muestra y una cotización?
      pt: A Nova faz isso. Posso enviar uma amostra e uma cotação?
      th: รุ่นโนวาทำได้ค่ะ ให้ส่งตัวอย่างกับใบเสนอราคาไปไหมคะ
      id: Nova bisa. Boleh saya kirim sampel dan penawaran harga?
  - speaker: daniel
    text: Please do. I'll get back to you as soon as I test it.
    concepts:
      - get-back-to
      - as-soon-as-present
    translation:
      vi: Chị gửi nhé. Thử xong là tôi phản hồi chị ngay.
      ja: お願いします。試したらすぐにご連絡します。
      es: Sí, por favor. Le responderé en cuanto la pruebe.
      pt: Por favor. Dou um retorno assim que testar.
      th: ส่งมาได้เลยครับ ผมจะติดต่อกลับทันทีที่ได้ลอง
      id: Silakan. Saya akan mengabari Anda begitu selesai mencobanya.
