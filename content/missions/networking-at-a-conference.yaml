icon: connect-without-contact
title:
  en: Networking at a conference
  vi: Kết nối tại hội nghị
  ja: カンファレンスで人脈を作る
  es: Hacer contactos en un congreso
  pt: Fazer contatos em um congresso
  th: สร้างเครือข่ายในงานประชุม
  id: Membangun relasi di konferensi
goal:
  en: Start a conversation with a stranger, find a connection and exchange details.
  vi: Bắt chuyện với người lạ, tìm điểm chung và trao đổi liên lạc.
  ja: 初対面の人に話しかけ、共通点を見つけて、連絡先を交換しましょう。
  es: Converse con un desconocido, encuentre algo en común e intercambie datos.
  pt: Puxe conversa com um desconhecido, ache algo em comum e troque contatos.
  th: ชวนคนที่ไม่รู้จักคุย หาจุดร่วม และแลกข้อมูลติดต่อ
  id: Sapa orang baru, temukan kesamaan, dan bertukar kontak.
template: trade-show-follow-up
lessons:
  - id: approach-a-stranger
    title:
      en: Start talking to someone new
      vi: Bắt chuyện với người mới gặp
      ja: 初対面の人に話しかける
      es: Hablar con alguien nuevo
      pt: Puxar conversa com alguém
      th: เริ่มคุยกับคนใหม่
      id: Menyapa orang baru
    concepts:
      - id: what-brings-you-here
        kind: phrase
        text: What brings you here?
        meaning:
          vi: điều gì đưa bạn đến đây?
          ja: どういったきっかけでこちらへ？
          es: ¿qué lo trae por aquí?
          pt: o que traz você aqui?
          th: อะไรทำให้คุณมาที่นี่
          id: apa yang membawa Anda kemari?
        explanation:
          vi: Câu bắt chuyện thân thiện ở sự kiện. "Why are you here?" nghe như tra hỏi.
          ja: イベントで来た目的を尋ねる定番です。Why are you here? だと詰問に聞こえます。
          es: Abre una charla en un evento. "Why are you here?" suena a interrogatorio.
          pt: Puxa conversa em eventos. "Why are you here?" soa como interrogatório.
          th: ใช้เปิดบทสนทนาในงาน สุภาพกว่า Why are you here? และไม่ได้ถามว่ามาอย่างไร
          id: Pembuka obrolan yang ramah di acara. "Why are you here?" terdengar menginterogasi.
        example:
          speaker: daniel
          text: So, <what brings you here> today?
          accepted:
            - So, what brings you here?
            - What brings you here today?
          translation:
            vi: Vậy hôm nay điều gì đưa chị đến đây?
            ja: ところで、今日はどういったきっかけでこちらへ？
            es: Y bien, ¿qué la trae por aquí hoy?
            pt: Então, o que traz você aqui hoje?
            th: แล้วอะไรทำให้คุณมาที่นี่วันนี้ครับ
            id: Jadi, apa yang membawa Anda kemari hari ini?
        use:
          gap: I'm here to find suppliers. <What brings you> here?
          distractors:
            - What bring you
            - What takes you
          hint:
            vi: Cần động từ "mang đến", chia ở ngôi thứ ba số ít.
            ja: 「連れて来る」の動詞を三人称単数の形にします。
            es: Use "traer", no "llevar", en tercera persona.
            pt: Use "trazer", não "levar", na terceira pessoa.
            th: ใช้กริยา "พามา" ในรูปประธานเอกพจน์
            id: Pakai kata "membawa kemari" dengan subjek tunggal.
        react:
          question: Hi, I don't think we've met. I'm Daniel.
          replies:
            - Nice to meet you. <What brings you here>?
            - Hello, Daniel. <What brings you here> this year?
        reviews:
          - prompt: Ask a stranger politely why she came to the event.
            choice: What brings you to the conference?
            distractors:
              - What do you bring to the conference?
              - What does bring you at the conference?
          - prompt: Ask someone about the reason for his trip.
            order: What / brings / you / to Chicago?
            distractors:
              - bring
      - id: keynote
        kind: noun
        text: keynote
        meaning:
          vi: bài phát biểu chính
          ja: 基調講演
          es: conferencia principal
          pt: palestra principal
          th: ปาฐกถาหลัก
          id: pidato utama
        explanation:
          vi: Là bài nói quan trọng nhất của hội nghị, một chủ đề dễ bắt chuyện. Diễn giả là "keynote speaker".
          ja: 会議の中心となる講演で、話しかける話題に最適です。講演者は keynote speaker です。
          es: Es la charla central y un buen tema para empezar. "Conference" es el congreso entero.
          pt: É a palestra central e um bom assunto inicial. "Conference" é o evento inteiro.
          th: คือการบรรยายสำคัญที่สุดของงาน เหมาะใช้ชวนคุย ผู้พูดเรียกว่า keynote speaker
          id: Ceramah terpenting di konferensi, cocok untuk membuka obrolan. Pembicaranya "keynote speaker".
        example:
          speaker: maya
          text: What did you think of the <keynote>?
          accepted:
            - What did you think about the keynote?
            - How did you like the keynote?
          translation:
            vi: Anh thấy bài phát biểu chính thế nào?
            ja: 基調講演はどう思われましたか。
            es: ¿Qué le pareció la conferencia principal?
            pt: O que você achou da palestra principal?
            th: คุณคิดอย่างไรกับปาฐกถาหลักคะ
            id: Bagaimana pendapat Anda tentang pidato utamanya?
        use:
          prompt: Ask about the main speaker.
          choice: Who is giving the keynote?
          distractors:
            - Who is telling the keynote?
            - Who is saying the keynote?
          hint:
            vi: Bài phát biểu đi với động từ "cho".
            ja: 講演には「与える」の動詞を使います。
            es: Una charla se "da", igual que en español.
            pt: Uma palestra se "dá", como em português.
            th: การบรรยายใช้กับกริยาที่แปลว่า "ให้"
            id: Pidato dipasangkan dengan kata "memberi".
        react:
          question: Which talk have you enjoyed most so far?
          replies:
            - The <keynote> on smart buildings was excellent.
            - I liked this morning's <keynote> best.
        reviews:
          - gap: The <keynote speaker> designs lighting for museums.
            distractors:
              - speaker keynote
              - keynote speech
          - prompt: Say that you didn't get to hear the first main talk.
            order: I / missed / the / opening keynote.
            distractors:
              - lost
      - id: industry
        kind: noun
        text: industry
        meaning:
          vi: ngành
          ja: 業界
          es: sector
          pt: setor, ramo
          th: วงการ, อุตสาหกรรม
          id: industri, bidang usaha
        explanation:
          vi: Chỉ bất kỳ ngành nào, kể cả dịch vụ, không riêng công nghiệp. Trọng âm ở âm tiết đầu.
          ja: 製造業に限らず、あらゆる業界を指します。アクセントは最初の in です。
          es: Es cualquier sector, también de servicios. El acento va en la primera sílaba.
          pt: É qualquer setor, inclusive serviços. Uma fábrica é "factory", não "industry".
          th: ใช้กับทุกวงการ ไม่ใช่แค่โรงงาน เน้นเสียงพยางค์แรก
          id: Berlaku untuk bidang apa pun, termasuk jasa. Tekanannya di suku kata pertama.
        example:
          speaker: daniel
          text: Which <industry> do you work in?
          accepted:
            - What industry do you work in?
            - What industry are you in?
          translation:
            vi: Chị làm việc trong ngành nào?
            ja: どの業界でお仕事をされていますか。
            es: ¿En qué sector trabaja?
            pt: Em que setor você trabalha?
            th: คุณทำงานในวงการไหนครับ
            id: Anda bekerja di industri apa?
        use:
          order: I work / in / the / lighting industry.
          distractors:
            - industry lighting.
          translation:
            vi: Tôi làm trong ngành chiếu sáng.
            ja: 照明業界で働いています。
            es: Trabajo en el sector de la iluminación.
            pt: Trabalho no setor de iluminação.
            th: ฉันทำงานในวงการไฟส่องสว่าง
            id: Saya bekerja di industri pencahayaan.
          hint:
            vi: Tên lĩnh vực đứng trước danh từ chính.
            ja: 分野名を中心の名詞の前に置きます。
            es: El ramo va antes del sustantivo principal.
            pt: O ramo vem antes do substantivo principal.
            th: ชื่อสาขาอยู่หน้าคำนามหลัก
            id: Nama bidang mendahului kata benda utama.
        react:
          question: Have you always worked with lamps?
          replies:
            - No, I started in the shipping <industry>.
            - Yes, I've been in this <industry> for years.
        reviews:
          - gap: The hotel <industry> is changing fast.
            distractors:
              - industrial
              - factory
          - prompt: Say that you have just entered this field.
            choice: I'm new to the industry.
            distractors:
              - I'm new to the industrial.
              - I new to the industry.
      - id: negative-question-tags
        kind: grammar
        text: negative question tags
        say: You're from Chicago, aren't you?
        meaning:
          vi: phải không? (câu hỏi đuôi)
          ja: 〜ですよね（付加疑問）
          es: ¿verdad?, ¿no?
          pt: não é?
          th: '...ใช่ไหม'
          id: '..., bukan?'
        explanation:
          vi: Dùng để xác nhận và mời người kia nói tiếp. Khác "phải không", phần đuôi đổi theo động từ và chủ ngữ.
          ja: 確認しながら会話を促します。肯定文には、同じ主語と時制の否定形を付けます。
          es: Confirma algo e invita a hablar. A diferencia de "¿verdad?", cambia con el verbo y el sujeto.
          pt: Confirma algo e convida a falar. Ao contrário de "né?", muda com o verbo e o sujeito.
          th: ใช้ยืนยันและชวนคุยต่อ ต่างจาก "ใช่ไหม" ตรงที่ต้องเปลี่ยนตามกริยาและประธาน
          id: Memastikan sambil mengajak bicara. Berbeda dari "kan", bentuknya mengikuti kata kerja dan subjek.
        example:
          speaker: daniel
          text: You spoke this morning, <didn't you>?
          accepted:
            - You gave a talk this morning, didn't you?
          translation:
            vi: Sáng nay chị đã phát biểu, phải không?
            ja: 今朝、講演されましたよね。
            es: Usted habló esta mañana, ¿verdad?
            pt: Você palestrou hoje de manhã, não foi?
            th: เมื่อเช้าคุณขึ้นพูดใช่ไหมครับ
            id: Anda berbicara tadi pagi, bukan?
        use:
          gap: You work for Atlas Parts, <don't you>?
          distractors:
            - isn't it
            - aren't you
          hint:
            vi: Phần đuôi dùng trợ động từ của động từ thường.
            ja: 一般動詞に合う助動詞を使います。
            es: La coletilla usa el auxiliar de un verbo común.
            pt: A pergunta usa o auxiliar de um verbo comum.
            th: ส่วนท้ายใช้กริยาช่วยของกริยาทั่วไป
            id: Ekornya memakai kata bantu untuk kata kerja biasa.
        react:
          question: You look familiar. Have we met?
          replies:
            - I think so. You were here last year, <weren't you>?
            - Yes! You're Grace's colleague, <aren't you>?
        reviews:
          - prompt: Check that someone has attended before.
            choice: You've been here before, haven't you?
            distractors:
              - You've been here before, isn't it?
              - You've been here before, didn't you?
          - prompt: Say that the workshops are full, then add a short question that invites agreement.
            order: The workshops / are crowded, / aren't / they?
            distractors:
              - isn't
  - id: find-shared-interests
    title:
      en: Find shared interests
      vi: Tìm mối quan tâm chung
      ja: 共通の関心を見つける
      es: Encontrar intereses comunes
      pt: Encontrar interesses em comum
      th: หาความสนใจร่วมกัน
      id: Menemukan minat yang sama
    concepts:
      - id: be-involved-in
        kind: phrase
        text: be involved in
        meaning:
          vi: tham gia vào
          ja: 〜に携わっている
          es: participar en
          pt: estar envolvido em
          th: มีส่วนร่วมใน
          id: terlibat dalam
        explanation:
          vi: Dùng để kể về dự án mà không cần nêu chức danh. Sau "in" là danh từ hoặc động từ thêm -ing.
          ja: 役職を言わずに仕事の内容を伝えられます。「巻き込まれる」のような悪い響きはありません。
          es: Cuenta en qué proyectos participa, sin matiz negativo. Tras "in" va sustantivo o -ing.
          pt: Conta de quais projetos você participa. Escreve-se com "i" inicial e pede -ing depois de "in".
          th: ใช้เล่าว่าทำโครงการอะไรอยู่ ต้องมี verb to be และ -ed
          id: Untuk bercerita tentang proyek Anda, tanpa kesan negatif. Perlu "be" dan akhiran -ed.
        example:
          speaker: maya
          text: I <am involved in> our new repair service.
          accepted:
            - I'm involved with our new repair service.
          translation:
            vi: Tôi tham gia vào dịch vụ sửa chữa mới của công ty chúng tôi.
            ja: 弊社の新しい修理サービスに携わっています。
            es: Participo en nuestro nuevo servicio de reparación.
            pt: Estou envolvida no nosso novo serviço de reparos.
            th: ฉันมีส่วนร่วมในบริการซ่อมใหม่ของเราค่ะ
            id: Saya terlibat dalam layanan perbaikan baru kami.
        use:
          prompt: Ask whether she helps choose suppliers.
          choice: Are you involved in choosing suppliers?
          distractors:
            - Are you involved in choose suppliers?
            - Do you involved in choosing suppliers?
          hint:
            vi: Câu hỏi dùng "be", và động từ sau giới từ đổi dạng.
            ja: be 動詞で尋ね、前置詞の後ろは形を変えます。
            es: Pregunte con "be" y cambie el verbo tras la preposición.
            pt: Pergunte com "be" e mude o verbo após a preposição.
            th: ถามด้วย verb to be และเปลี่ยนรูปกริยาหลังบุพบท
            id: Bertanyalah dengan "be", dan ubah kata kerja setelah kata depan.
        react:
          question: What kind of projects do you work on?
          replies:
            - I <am involved in> planning product launches.
            - Our team <is involved in> several school projects.
        reviews:
          - gap: Daniel <was involved in> the Lakeside deal.
            distractors:
              - was involve in
              - involved in
          - prompt: Ask who took part in the design.
            order: Who / was / involved in / the design?
            distractors:
              - involve in
      - id: have-in-common
        kind: phrase
        text: have in common
        meaning:
          vi: có điểm chung
          ja: 共通点がある
          es: tener en común
          pt: ter em comum
          th: มีเหมือนกัน
          id: punya kesamaan
        explanation:
          vi: Dùng khi phát hiện hai người giống nhau ở điểm nào đó. "A lot" hay "something" đứng sau "have".
          ja: 共通点を見つけて距離を縮める表現です。a lot や something は have の直後に置きます。
          es: Crea cercanía al descubrir algo compartido. "Mucho" es "a lot" y va tras "have".
          pt: Aproxima ao descobrir algo compartilhado. "Muito" é "a lot", nunca "very".
          th: ใช้เมื่อพบจุดร่วม วาง a lot หรือ something หลัง have และ common ไม่ได้แปลว่าธรรมดา
          id: Mengakrabkan saat menemukan persamaan. "A lot" atau "something" mengikuti "have".
        example:
          speaker: daniel
          text: It sounds like we <have a lot in common>.
          accepted:
            - It seems we have a lot in common.
            - It seems like we have a lot in common.
          translation:
            vi: Nghe có vẻ chúng ta có nhiều điểm chung.
            ja: 私たちには共通点が多いようですね。
            es: Parece que tenemos mucho en común.
            pt: Parece que temos muito em comum.
            th: ฟังดูเรามีอะไรเหมือนกันหลายอย่างครับ
            id: Sepertinya kita punya banyak kesamaan.
        use:
          order: Our companies / have / something / in / common.
          distractors:
            - 'on'
          translation:
            vi: Hai công ty chúng ta có điểm chung.
            ja: 私たちの会社には共通点があります。
            es: Nuestras empresas tienen algo en común.
            pt: Nossas empresas têm algo em comum.
            th: บริษัทของเรามีบางอย่างเหมือนกัน
            id: Perusahaan kita punya suatu kesamaan.
          hint:
            vi: Điều chung đứng ngay sau động từ.
            ja: 共通するものを動詞の直後に置きます。
            es: Lo compartido va justo después del verbo.
            pt: O que é compartilhado vem logo após o verbo.
            th: สิ่งที่มีร่วมกันอยู่หลังกริยาทันที
            id: Hal yang sama itu langsung mengikuti kata kerja.
        react:
          question: I also moved here from another country.
          replies:
            - Really? Then we <have that in common>.
            - So we <have something in common>!
        reviews:
          - gap: What do hotels and colleges <have in common>?
            distractors:
              - have on common
              - are in common
          - prompt: You both studied in Singapore.
            choice: We have one thing in common.
            distractors:
              - We have one thing in the common.
              - We are one thing in common.
      - id: come-across
        kind: verb
        text: come across
        meaning:
          vi: tình cờ thấy
          ja: 偶然見つける
          es: toparse con
          pt: deparar com
          th: เจอโดยบังเอิญ
          id: tidak sengaja menemukan
        explanation:
          vi: Dùng khi gặp điều gì mà không chủ ý tìm. Không tách hai từ này.
          ja: 探していないのに見つけたときに使います。「渡って来る」の意味ではありません。
          es: Es encontrar algo sin buscarlo. No añada "with".
          pt: É encontrar algo sem procurar. Não acrescente "with".
          th: ใช้เมื่อเจอโดยไม่ได้ตั้งใจหา ไม่ได้แปลว่าข้ามมา รูปอดีตคือ came across
          id: Menemukan sesuatu tanpa mencarinya, bukan menyeberang. Bentuk lampaunya "came across".
        example:
          speaker: maya
          text: I <came across> your article last week.
          accepted:
            - Last week I came across your article.
          translation:
            vi: Tuần trước tôi tình cờ thấy bài viết của anh.
            ja: 先週、あなたの記事を偶然見つけました。
            es: Me topé con su artículo la semana pasada.
            pt: Deparei com o seu artigo na semana passada.
            th: สัปดาห์ที่แล้วฉันบังเอิญเจอบทความของคุณค่ะ
            id: Saya tidak sengaja menemukan artikel Anda minggu lalu.
        use:
          gap: Have you ever <come across> this problem?
          distractors:
            - came across
            - come across with
          hint:
            vi: Cần phân từ và không thêm giới từ.
            ja: 過去分詞を使い、前置詞は足しません。
            es: Use el participio, sin otra preposición.
            pt: Use o particípio, sem outra preposição.
            th: ใช้กริยาช่องสาม และไม่เติมบุพบท
            id: Pakai bentuk ketiga, tanpa kata depan tambahan.
        react:
          question: How did you hear about our company?
          replies:
            - I <came across> your website by chance.
            - I <came across> your lamps in a hotel.
        reviews:
          - prompt: Say that you found their booth by chance.
            choice: I came across it on my way to lunch.
            distractors:
              - I came it across on my way to lunch.
              - I came across with it on my way to lunch.
          - prompt: Ask her to tell you if she finds a good supplier.
            order: Tell me / if you / come / across / a good supplier.
            accepted:
              - If you come across a good supplier tell me.
            distractors:
              - with
      - id: ed-ing-adjectives
        kind: grammar
        text: -ed, -ing adjectives
        say: interested, interesting
        meaning:
          vi: tính từ đuôi -ed và -ing
          ja: -ed と -ing の形容詞
          es: adjetivos en -ed y en -ing
          pt: adjetivos em -ed e -ing
          th: คำคุณศัพท์ลงท้าย -ed และ -ing
          id: kata sifat berakhiran -ed dan -ing
        explanation:
          vi: Đuôi -ed tả cảm xúc của bạn; đuôi -ing tả thứ gây ra cảm xúc. "I'm boring" là "tôi nhàm chán".
          ja: -ed は感じる側、-ing は感じさせる側です。I'm boring は「私は退屈な人間だ」になります。
          es: -ed es cómo se siente; -ing, lo que lo causa. Es la diferencia entre "estar" y "ser" aburrido.
          pt: -ed é como você se sente; -ing é a causa. Como "interessado" e "interessante".
          th: -ed คือรู้สึก ส่วน -ing คือ "น่า..." ดังนั้น I'm boring แปลว่าฉันน่าเบื่อ
          id: -ed untuk perasaan, -ing untuk penyebabnya. Seperti "tertarik" dan "menarik".
        example:
          speaker: daniel
          text: I'm <interested> in your work. It sounds <exciting>.
          accepted:
            - I'm interested in your job. It sounds exciting.
          translation:
            vi: Tôi quan tâm đến công việc của chị. Nghe thật hấp dẫn.
            ja: あなたのお仕事に興味があります。わくわくしますね。
            es: Me interesa su trabajo. Suena emocionante.
            pt: Estou interessado no seu trabalho. Parece empolgante.
            th: ผมสนใจงานของคุณครับ ฟังดูน่าตื่นเต้น
            id: Saya tertarik pada pekerjaan Anda. Kedengarannya mengasyikkan.
        use:
          prompt: The results gave you a surprise. Say how you felt.
          choice: I was surprised by the results.
          distractors:
            - I was surprising by the results.
            - The results were surprised.
          hint:
            vi: Ai là người có cảm xúc, và cái gì gây ra nó?
            ja: 感じるのは誰で、原因は何かを考えましょう。
            es: ¿Quién siente la emoción y qué la causa?
            pt: Quem sente a emoção e o que a causa?
            th: ใครเป็นคนรู้สึก และอะไรเป็นต้นเหตุ
            id: Siapa yang merasakan, dan apa penyebabnya?
        react:
          question: How was the afternoon workshop?
          replies:
            - It was <fascinating>, but now I'm <tired>.
            - I was a bit <confused> at first.
        reviews:
          - gap: The last talk was so <boring> that people left.
            distractors:
              - bored
              - bore
          - prompt: Say how you feel about tomorrow's tour.
            order: I'm / excited / about / the factory tour.
            distractors:
              - exciting
  - id: exchange-contacts
    title:
      en: Exchange contacts and move on
      vi: Trao đổi liên lạc và cáo từ
      ja: 連絡先を交換して切り上げる
      es: Intercambiar datos y despedirse
      pt: Trocar contatos e se despedir
      th: แลกข้อมูลติดต่อและขอตัว
      id: Bertukar kontak dan berpamitan
    concepts:
      - id: business-card
        kind: noun
        text: business card
        meaning:
          vi: danh thiếp
          ja: 名刺
          es: tarjeta de presentación
          pt: cartão de visita
          th: นามบัตร
          id: kartu nama
        explanation:
          vi: Ở Mỹ, danh thiếp thường được trao cuối cuộc trò chuyện. Đừng nói "card visit".
          ja: 米国では最初ではなく、会話の終わりに気軽に渡します。name card とは普通言いません。
          es: En Estados Unidos suele darse al final de la charla. No diga "presentation card".
          pt: Nos Estados Unidos, costuma ser dado no fim da conversa. Não diga "visit card".
          th: คนอเมริกันมักให้ตอนจบบทสนทนา และไม่นิยมเรียกว่า name card
          id: Di Amerika biasanya diberikan di akhir obrolan. Istilahnya bukan "name card".
        example:
          speaker: maya
          text: Let me give you my <business card>.
          accepted:
            - Let me give you my card.
          translation:
            vi: Để tôi gửi anh danh thiếp của tôi.
            ja: 私の名刺をお渡しします。
            es: Permítame darle mi tarjeta de presentación.
            pt: Deixe-me dar a você o meu cartão de visita.
            th: ขอมอบนามบัตรของฉันไว้นะคะ
            id: Izinkan saya memberikan kartu nama saya.
        use:
          order: Do / you / have / a business / card?
          distractors:
            - a visit
          translation:
            vi: Anh có danh thiếp không?
            ja: 名刺はお持ちですか。
            es: ¿Tiene una tarjeta de presentación?
            pt: Você tem um cartão de visita?
            th: คุณมีนามบัตรไหม
            id: Apakah Anda punya kartu nama?
          hint:
            vi: Tên loại thẻ này nói về công việc.
            ja: このカードの名前には「仕事」の語が入ります。
            es: El nombre de esta tarjeta alude a los negocios.
            pt: O nome desse cartão fala de negócios.
            th: ชื่อบัตรนี้มีคำว่า "ธุรกิจ"
            id: Nama kartu ini berkaitan dengan bisnis.
        react:
          question: How can I contact you after the conference?
          replies:
            - My email is on my <business card>.
            - Here's my <business card>. Call me anytime.
        reviews:
          - gap: Sorry, I've run out of <business cards>.
            distractors:
              - business card
              - visit cards
          - prompt: Suggest giving each other your cards.
            choice: Shall we exchange business cards?
            distractors:
              - Shall we exchange presentation cards?
              - Shall we exchange cards business?
      - id: put-someone-in-touch
        kind: phrase
        text: put someone in touch
        meaning:
          vi: kết nối ai với ai
          ja: 人を引き合わせる
          es: poner en contacto
          pt: colocar em contato
          th: ช่วยให้ได้ติดต่อกัน
          id: menghubungkan seseorang
        explanation:
          vi: Dùng khi đề nghị giới thiệu một mối quan hệ hữu ích. Người thứ hai đi sau "with".
          ja: 役立つ人を紹介すると申し出る表現です。紹介先は with で続けます。
          es: Ofrece presentar a un contacto útil. La primera persona va después de "put", sin "to".
          pt: Oferece apresentar um contato útil. A primeira pessoa vem depois de "put"; a segunda, de "with".
          th: ใช้เสนอแนะนำคนที่ช่วยได้ touch ในที่นี้คือการติดต่อ ไม่ใช่สัมผัส
          id: Menawarkan kenalan yang bisa membantu. "Touch" di sini berarti kontak, bukan sentuhan.
        example:
          speaker: daniel
          text: I can <put you in touch> with our buyer.
          accepted:
            - I could put you in touch with our buyer.
          translation:
            vi: Tôi có thể kết nối chị với người phụ trách mua hàng bên tôi.
            ja: 弊社の購買担当者におつなぎできます。
            es: Puedo ponerla en contacto con nuestro comprador.
            pt: Posso colocar você em contato com o nosso comprador.
            th: ผมช่วยให้คุณติดต่อกับฝ่ายจัดซื้อของเราได้ครับ
            id: Saya bisa menghubungkan Anda dengan staf pembelian kami.
        use:
          gap: Could you put me <in touch with> your designer?
          distractors:
            - on touch with
            - in touch to
          hint:
            vi: Kiểm tra cả hai giới từ.
            ja: 二つの前置詞を両方確認しましょう。
            es: Revise las dos preposiciones.
            pt: Confira as duas preposições.
            th: ดูบุพบททั้งสองตัว
            id: Periksa kedua kata depannya.
        react:
          question: Do you know a reliable shipping company?
          replies:
            - Yes, I'll <put you in touch> with Mark Davis.
            - I do. Shall I <put you in touch>?
        reviews:
          - prompt: Thank someone for connecting you with Grace.
            choice: Thanks for putting me in touch with Grace.
            distractors:
              - Thanks for putting in touch me with Grace.
              - Thanks for keeping me touch with Grace.
          - prompt: Say who connected you with the college.
            order: Helen / put us / in / touch / with the college.
            distractors:
              - 'on'
      - id: mingle
        kind: verb
        text: mingle
        meaning:
          vi: đi giao lưu
          ja: いろいろな人と歓談する
          es: circular y conversar
          pt: circular, socializar
          th: เดินพูดคุยกับคนในงาน
          id: berbaur
        explanation:
          vi: Là đi quanh và trò chuyện với nhiều người. Đây cũng là lý do lịch sự để dừng câu chuyện.
          ja: 会場を回って多くの人と話すことです。会話を切り上げる丁寧な口実にもなります。
          es: Es moverse y hablar con varias personas. También sirve para cerrar una charla con cortesía.
          pt: É andar pelo evento conversando com várias pessoas. Também encerra um papo com educação.
          th: คือเดินคุยกับหลาย ๆ คนในงาน ใช้เป็นเหตุผลขอตัวอย่างสุภาพได้
          id: Berkeliling dan mengobrol dengan banyak orang. Bisa menjadi alasan sopan untuk pamit.
        example:
          speaker: maya
          text: I should go and <mingle> a little.
          accepted:
            - I should go mingle a little.
            - I should go and mingle a bit.
          translation:
            vi: Tôi nên đi giao lưu một chút.
            ja: 少しほかの方とも歓談してきます。
            es: Debería ir a conversar un poco con los demás.
            pt: Eu deveria ir circular um pouco.
            th: ฉันควรไปเดินคุยกับคนอื่นสักหน่อยค่ะ
            id: Saya sebaiknya pergi berbaur sebentar.
        use:
          prompt: Say that you like talking to different guests.
          choice: I enjoy mingling with the other guests.
          distractors:
            - I enjoy mingling the other guests.
            - I enjoy to mingle with the other guests.
          hint:
            vi: Chú ý dạng động từ sau "enjoy" và giới từ.
            ja: enjoy の後ろの形と前置詞に注意しましょう。
            es: Revise la forma tras "enjoy" y la preposición.
            pt: Confira a forma depois de "enjoy" e a preposição.
            th: ดูรูปกริยาหลัง enjoy และบุพบท
            id: Perhatikan bentuk setelah "enjoy" dan kata depannya.
        react:
          question: What happens after the last talk?
          replies:
            - There's an hour to <mingle> before dinner.
            - People usually <mingle> in the lobby.
        reviews:
          - gap: The coffee break is a good time to <mingle with> clients.
            distractors:
              - mingle to
              - mingling with
          - prompt: End a chat politely so that he can meet others.
            order: I'll / let / you / mingle now.
            distractors:
              - to
      - id: had-better-verb
        kind: grammar
        text: had better + verb
        say: I'd better go
        meaning:
          vi: nên... (kẻo)
          ja: 〜しないといけない
          es: más vale que
          pt: é melhor
          th: ควรจะ...ดีกว่า
          id: sebaiknya
        explanation:
          vi: Dùng với "I" để cáo từ lịch sự. Dùng với "you" có thể nghe như cảnh cáo.
          ja: I'd better は席を外すときに便利です。相手に使うと「〜したほうがいい」より強い警告になります。
          es: Con "I" permite retirarse con cortesía; con "you" suena a advertencia. No lleva "to".
          pt: Com "I", ajuda a sair com educação; com "you", soa como aviso. Não leva "to".
          th: ใช้กับ I เพื่อขอตัว ถ้าใช้กับ you จะเหมือนเตือน แม้มี had ก็ไม่ใช่อดีต
          id: Dengan "I" cocok untuk pamit; dengan "you" terdengar memperingatkan. Meski ada "had", ini bukan lampau.
        example:
          speaker: daniel
          text: I <had better> find my colleague now.
          accepted:
            - I'd better go find my colleague now.
            - I'd better look for my colleague now.
          translation:
            vi: Giờ tôi nên đi tìm đồng nghiệp của mình.
            ja: そろそろ同僚を探さないといけません。
            es: Más vale que busque a mi colega ahora.
            pt: É melhor eu procurar minha colega agora.
            th: ผมควรไปหาเพื่อนร่วมงานตอนนี้ดีกว่าครับ
            id: Sebaiknya saya mencari rekan saya sekarang.
        use:
          order: We'd / better / get / our seats.
          distractors:
            - to get
          translation:
            vi: Chúng ta nên vào chỗ ngồi thôi.
            ja: 席を取らないといけませんね。
            es: Más vale que tomemos asiento.
            pt: É melhor pegarmos nossos lugares.
            th: เราไปนั่งที่กันดีกว่า
            id: Sebaiknya kita mengambil tempat duduk.
          hint:
            vi: Động từ theo ngay sau, ở dạng nguyên mẫu trần.
            ja: 動詞の原形をそのまま続けます。
            es: El verbo sigue directamente, en forma base.
            pt: O verbo vem direto, na forma básica.
            th: กริยารูปเดิมตามมาทันที
            id: Kata kerja dasar langsung mengikuti.
        react:
          question: Doesn't your workshop start in five minutes?
          replies:
            - You're right, I <had better> hurry.
            - It does! We <had better> go upstairs.
        reviews:
          - gap: It's late, so I'd better <call> a taxi.
            distractors:
              - to call
              - calling
          - prompt: Say that you should not miss your flight.
            choice: I'd better not miss my flight.
            distractors:
              - I'd better don't miss my flight.
              - I'd better not to miss my flight.
roleplay:
  - speaker: daniel
    text: You were at the keynote, weren't you? I'm Sam, from Summit Hotels.
    concepts:
      - negative-question-tags
      - keynote
    translation:
      vi: Chị có dự bài phát biểu chính, phải không? Tôi là Sam, từ Summit Hotels.
      ja: 基調講演にいらっしゃいましたよね。サミット・ホテルズのサムです。
      es: Estuvo en la conferencia principal, ¿verdad? Soy Sam, de Summit Hotels.
      pt: Você estava na palestra principal, não estava? Sou o Sam, da Summit Hotels.
      th: คุณเข้าฟังปาฐกถาหลักใช่ไหมครับ ผมแซม จากซัมมิตโฮเทลส์
      id: Anda tadi hadir di pidato utama, bukan? Saya Sam, dari Summit Hotels.
  - speaker: maya
    text: Yes, it was inspiring. I'm Maya. What brings you here, Sam?
    concepts:
      - ed-ing-adjectives
      - what-brings-you-here
    translation:
      vi: Vâng, rất truyền cảm hứng. Tôi là Maya. Điều gì đưa anh đến đây, anh Sam?
      ja: はい、刺激的でした。マヤです。サムさんはどういったきっかけでこちらへ？
      es: Sí, fue inspiradora. Soy Maya. ¿Qué lo trae por aquí, Sam?
      pt: Sim, foi inspiradora. Sou a Maya. O que traz você aqui, Sam?
      th: ใช่ค่ะ สร้างแรงบันดาลใจมาก ฉันมายาค่ะ อะไรทำให้คุณแซมมางานนี้คะ
      id: Ya, sangat menginspirasi. Saya Maya. Apa yang membawa Anda kemari, Sam?
  - speaker: daniel
    text: I'm involved in cutting waste. Our industry throws away too much.
    concepts:
      - be-involved-in
      - industry
    translation:
      vi: Tôi tham gia việc giảm rác thải. Ngành chúng tôi vứt bỏ quá nhiều.
      ja: 廃棄物の削減に携わっています。この業界は捨てすぎなんです。
      es: Participo en la reducción de residuos. Nuestro sector desecha demasiado.
      pt: Estou envolvido na redução de resíduos. Nosso setor descarta demais.
      th: ผมมีส่วนร่วมในการลดขยะครับ วงการเราทิ้งของมากเกินไป
      id: Saya terlibat dalam pengurangan limbah. Industri kami terlalu banyak membuang.
  - speaker: maya
    text: We have that in common. My company repairs lamps for hotels.
    concepts:
      - have-in-common
    translation:
      vi: Vậy ta có điểm chung đấy. Công ty tôi sửa đèn cho khách sạn.
      ja: 共通点がありますね。弊社はホテル向けにランプを修理しています。
      es: Tenemos eso en común. Mi empresa repara lámparas para hoteles.
      pt: Temos isso em comum. Minha empresa conserta luminárias para hotéis.
      th: เราเหมือนกันเลยค่ะ บริษัทฉันซ่อมโคมไฟให้โรงแรม
      id: Kita punya kesamaan. Perusahaan saya memperbaiki lampu untuk hotel.
  - speaker: daniel
    text: I've never come across that. Let me put you in touch with our buyer.
    concepts:
      - come-across
      - put-someone-in-touch
    translation:
      vi: Tôi chưa từng thấy dịch vụ đó. Để tôi kết nối chị với người phụ trách mua hàng.
      ja: それは初めて聞きました。弊社の購買担当におつなぎしますよ。
      es: Nunca me había topado con eso. Permítame ponerla en contacto con nuestro comprador.
      pt: Nunca vi isso. Vou colocar você em contato com o nosso comprador.
      th: ผมไม่เคยเจอแบบนี้เลย ขอแนะนำให้ติดต่อฝ่ายจัดซื้อของเรานะครับ
      id: Saya belum pernah menemukan itu. Biar saya hubungkan Anda dengan staf pembelian kami.
  - speaker: maya
    text: That would be wonderful. Here's my business card.
    concepts:
      - business-card
    translation:
      vi: Vậy thì tuyệt quá. Đây là danh thiếp của tôi.
      ja: ぜひお願いします。こちらが私の名刺です。
      es: Sería estupendo. Aquí tiene mi tarjeta.
      pt: Seria ótimo. Aqui está o meu cartão.
      th: ดีมากเลยค่ะ นี่นามบัตรของฉัน
      id: Itu bagus sekali. Ini kartu nama saya.
  - speaker: daniel
    text: Thanks. Well, I'd better mingle before lunch ends.
    concepts:
      - had-better-verb
      - mingle
    translation:
      vi: Cảm ơn chị. Thôi, tôi nên đi giao lưu trước khi hết giờ trưa.
      ja: ありがとうございます。では、昼休みが終わる前にほかも回らないと。
      es: Gracias. Bueno, más vale que circule antes de que termine el almuerzo.
      pt: Obrigado. Bom, é melhor eu circular antes que o almoço acabe.
      th: ขอบคุณครับ ผมไปเดินคุยกับคนอื่นก่อนหมดพักเที่ยงดีกว่า
      id: Terima kasih. Sebaiknya saya berbaur sebelum makan siang usai.
  - speaker: maya
    text: Of course. It was great talking to you, Sam.
    translation:
      vi: Vâng. Rất vui được trò chuyện với anh, anh Sam.
      ja: ええ。お話しできてよかったです、サムさん。
      es: Claro. Fue un gusto hablar con usted, Sam.
      pt: Claro. Foi ótimo conversar com você, Sam.
      th: ได้ค่ะ ยินดีที่ได้คุยกันนะคะคุณแซม
      id: Tentu. Senang mengobrol dengan Anda, Sam.
