icon: badge
title:
  en: Saying what you do
  vi: Nói về công việc của mình
  ja: 自分の仕事を説明する
  es: Explicar a qué se dedica
  pt: Dizer o que você faz
  th: เล่าว่าทำงานอะไร
  id: Menjelaskan pekerjaan Anda
goal:
  en: Describe your job, your workday and your company.
  vi: Mô tả công việc, ngày làm việc và công ty của bạn.
  ja: 担当業務、1日の流れ、会社について話しましょう。
  es: Describa su puesto, su jornada y su empresa.
  pt: Descreva seu cargo, sua rotina e sua empresa.
  th: เล่าถึงงาน กิจวัตร และบริษัทของคุณ
  id: Jelaskan pekerjaan, rutinitas, dan perusahaan Anda.
lessons:
  - id: name-your-job
    title:
      en: Name your job
      vi: Nói nghề nghiệp của mình
      ja: 職業を言う
      es: Decir cuál es su trabajo
      pt: Dizer qual é o seu trabalho
      th: บอกอาชีพของตัวเอง
      id: Menyebutkan pekerjaan Anda
    concepts:
      - id: what-do-you-do
        kind: phrase
        text: What do you do?
        meaning:
          vi: bạn làm nghề gì?
          ja: お仕事は何ですか
          es: ¿a qué se dedica?
          pt: com o que você trabalha?
          th: คุณทำงานอะไร
          id: apa pekerjaan Anda?
        explanation:
          vi: Đây là cách hỏi nghề nghiệp thông dụng nhất. "What are you doing?" lại hỏi việc đang làm lúc này.
          ja: 職業を尋ねる定番で、What is your job? より柔らかく響きます。会社名より職種を答えるのが普通です。
          es: Es la forma habitual de preguntar la ocupación. Lleva dos "do", y no se usa "make".
          pt: É o jeito comum de perguntar a profissão. Tem dois "do", e "make" não serve aqui.
          th: เป็นวิธีถามอาชีพที่ใช้บ่อยที่สุด ส่วน What are you doing? ถามว่าตอนนี้ทำอะไรอยู่
          id: Ini cara paling umum menanyakan pekerjaan. "What are you doing?" menanyakan kegiatan saat ini.
        example:
          speaker: daniel
          text: So, <what do you do>, Maya?
          accepted:
            - So, Maya, what do you do?
            - What do you do, Maya?
          translation:
            vi: Vậy chị làm công việc gì, Maya?
            ja: それで、マヤさんのお仕事は何ですか。
            es: Y bien, ¿a qué se dedica, Maya?
            pt: Então, com o que você trabalha, Maya?
            th: แล้วคุณทำงานอะไรครับ คุณมายา
            id: Jadi, apa pekerjaan Anda, Maya?
        use:
          prompt: You meet someone at a party. Ask about her job.
          choice: What do you do?
          distractors:
            - What are you doing?
            - What you do?
          hint:
            vi: Hãy hỏi về công việc nói chung, và đừng quên trợ động từ.
            ja: 今の動作ではなく普段のことを、助動詞を使って尋ねます。
            es: Pregunte por algo habitual y no olvide el auxiliar.
            pt: Pergunte sobre algo habitual e não esqueça o auxiliar.
            th: ถามถึงสิ่งที่ทำเป็นประจำ และอย่าลืมกริยาช่วย
            id: Tanyakan hal yang rutin, dan jangan lupa kata bantunya.
        react:
          question: I work in this building, too.
          replies:
            - Really? <What do you do>?
            - Oh, nice. <What do you do> here?
        reviews:
          - gap: I'm a designer. And what <do you do>?
            distractors:
              - you do
              - are you do
          - prompt: Ask Sofia about her job at the company.
            order: What / do you / do at / Harbor Lighting?
            distractors:
              - doing at
      - id: work-for
        kind: verb
        text: work for
        meaning:
          vi: làm việc cho
          ja: 〜に勤めている
          es: trabajar para
          pt: trabalhar para
          th: ทำงานให้กับ
          id: bekerja untuk
        explanation:
          vi: Theo sau là tên công ty trả lương cho bạn. Đừng bỏ giới từ như trong "tôi làm công ty A".
          ja: 勤務先を伝える表現です。「サラリーマンです」ではなく、work for と会社名で言いましょう。
          es: Va seguido de la empresa que lo emplea. Aquí "para" es "for", no "to".
          pt: Vem seguido da empresa que emprega você. Aqui "para" é "for", não "to".
          th: ตามด้วยชื่อบริษัทที่เป็นนายจ้าง ห้ามละบุพบทแบบ "ทำงานบริษัท ก"
          id: Diikuti nama perusahaan yang menggaji Anda. Kata depannya "for", bukan "to".
        example:
          speaker: maya
          text: I <work for> a lamp company.
          accepted:
            - I work for a lighting company.
          translation:
            vi: Tôi làm việc cho một công ty đèn.
            ja: 私はランプの会社に勤めています。
            es: Trabajo para una empresa de lámparas.
            pt: Eu trabalho para uma empresa de luminárias.
            th: ฉันทำงานให้กับบริษัทโคมไฟค่ะ
            id: Saya bekerja untuk sebuah perusahaan lampu.
        use:
          gap: Helen and her team <work for> Greenwood Hotels.
          distractors:
            - work to
            - work
          hint:
            vi: Cần một giới từ chỉ người hưởng lợi trước tên công ty.
            ja: 会社名の前に「〜のために」を表す前置詞が必要です。
            es: Falta la preposición de beneficiario, no la de destino.
            pt: Falta a preposição de beneficiário, não a de destino.
            th: หน้าชื่อบริษัทต้องมีบุพบทที่แปลว่า "ให้กับ"
            id: Sebelum nama perusahaan perlu kata depan yang berarti "untuk".
        react:
          question: Which company are you with?
          replies:
            - I <work for> Harbor Lighting.
            - I <work for> a small bank.
        reviews:
          - prompt: Ask a visitor about his company.
            order: Who / do / you / work for?
            distractors:
              - are
          - prompt: Falcon Shipping employs you. Tell a new contact.
            choice: I work for Falcon Shipping.
            distractors:
              - I work Falcon Shipping.
              - I work to Falcon Shipping.
      - id: work-in
        kind: verb
        text: work in
        meaning:
          vi: làm trong (lĩnh vực, bộ phận)
          ja: 〜の分野・部門で働く
          es: trabajar en (un área)
          pt: trabalhar em (uma área)
          th: ทำงานด้าน
          id: bekerja di bidang
        explanation:
          vi: Theo sau là lĩnh vực hoặc bộ phận, như "sales" hay "finance". Không cần "the" trước tên lĩnh vực.
          ja: 職種や部門を手短に伝えられます。sales や finance の前に the は付けません。
          es: Va con el área o el sector, como "sales" o "finance". El área no lleva artículo.
          pt: Vai com a área ou o setor, como "sales" ou "finance". "Trabalho com vendas" é "I work in sales".
          th: ตามด้วยสายงานหรือแผนก เช่น sales หรือ finance โดยไม่ต้องมี the
          id: Diikuti bidang atau bagian, seperti "sales" atau "finance". Tidak perlu menerjemahkan kata "bidang".
        example:
          speaker: daniel
          text: My wife and I <work in> sales.
          accepted:
            - My wife and I both work in sales.
          translation:
            vi: Tôi và vợ tôi đều làm trong lĩnh vực bán hàng.
            ja: 妻と私は営業の仕事をしています。
            es: Mi esposa y yo trabajamos en ventas.
            pt: Minha esposa e eu trabalhamos em vendas.
            th: ภรรยากับผมทำงานด้านการขายครับ
            id: Saya dan istri saya bekerja di bidang penjualan.
        use:
          order: Five / people / work in / marketing.
          distractors:
            - work to
          translation:
            vi: Có năm người làm ở bộ phận tiếp thị.
            ja: 5人がマーケティング部門で働いています。
            es: Cinco personas trabajan en marketing.
            pt: Cinco pessoas trabalham em marketing.
            th: มีห้าคนทำงานด้านการตลาด
            id: Lima orang bekerja di bidang pemasaran.
          hint:
            vi: Lĩnh vực đi với giới từ có nghĩa là "trong".
            ja: 分野には「〜の中で」を表す前置詞を使います。
            es: El área va con la preposición que significa "dentro de".
            pt: A área vai com a preposição que significa "dentro de".
            th: สายงานใช้บุพบทที่แปลว่า "ใน"
            id: Bidang kerja memakai kata depan yang berarti "di dalam".
        react:
          question: What kind of work do you do?
          replies:
            - I <work in> customer service.
            - I <work in> operations, with Laura.
        reviews:
          - prompt: Your field is finance. Tell Ben.
            choice: I work in finance.
            distractors:
              - I working in finance.
              - I'm work in finance.
          - gap: I want to <work in> design one day.
            distractors:
              - work to
              - working in
      - id: a-an-job
        kind: grammar
        text: a, an + job
        say: a designer, an engineer
        meaning:
          vi: a, an + nghề nghiệp
          ja: a、an + 職業
          es: a, an + profesión
          pt: a, an + profissão
          th: a, an + อาชีพ
          id: a, an + profesi
        explanation:
          vi: Khi nói nghề của một người, luôn có "a" hoặc "an". Dùng "an" trước âm nguyên âm.
          ja: 1人の職業を言うときは必ず a か an を付けます。母音の音で始まる語には an です。
          es: A diferencia de "soy ingeniera", en inglés la profesión lleva artículo. Use "an" ante sonido de vocal.
          pt: Ao contrário de "sou engenheira", em inglês a profissão leva artigo. Use "an" antes de som de vogal.
          th: เมื่อบอกอาชีพของคนหนึ่งคนต้องมี a หรือ an เสมอ ใช้ an หน้าเสียงสระ
          id: Profesi satu orang selalu memakai "a" atau "an". Gunakan "an" sebelum bunyi vokal.
        example:
          speaker: maya
          text: My brother is <an engineer>.
          accepted:
            - My brother works as an engineer.
          translation:
            vi: Anh trai tôi là kỹ sư.
            ja: 私の兄はエンジニアです。
            es: Mi hermano es ingeniero.
            pt: Meu irmão é engenheiro.
            th: พี่ชายของฉันเป็นวิศวกรค่ะ
            id: Kakak laki-laki saya seorang insinyur.
        use:
          prompt: Tell a visitor about Sofia's job.
          choice: She's an accountant.
          distractors:
            - She's accountant.
            - She's a accountant.
          hint:
            vi: Cần mạo từ, và hãy nghe âm đầu của tên nghề.
            ja: 冠詞が必要です。職業名の最初の音に注目しましょう。
            es: Hace falta un artículo; fíjese en el primer sonido de la profesión.
            pt: É preciso um artigo; repare no primeiro som da profissão.
            th: ต้องมีคำนำหน้า และให้ดูเสียงแรกของชื่ออาชีพ
            id: Perlu kata sandang, dan perhatikan bunyi awal profesinya.
        react:
          question: What's your job title?
          replies:
            - I'm <an office manager>.
            - I'm <a sales assistant>.
        reviews:
          - gap: Ben is <a designer> at our company.
            distractors:
              - an designer
              - designers
          - prompt: Tell Maya what Nina's job is.
            order: Nina / is / a / receptionist.
            distractors:
              - an
  - id: describe-your-duties
    title:
      en: Describe your duties
      vi: Mô tả nhiệm vụ của mình
      ja: 担当業務を説明する
      es: Describir sus funciones
      pt: Descrever suas funções
      th: อธิบายหน้าที่ของตัวเอง
      id: Menjelaskan tugas Anda
    concepts:
      - id: be-responsible-for
        kind: phrase
        text: be responsible for
        meaning:
          vi: phụ trách
          ja: 〜を担当している
          es: ser responsable de
          pt: ser responsável por
          th: รับผิดชอบ
          id: bertanggung jawab atas
        explanation:
          vi: Dùng để nêu nhiệm vụ chính của bạn. "Responsible" là tính từ nên phải có "am", "is" hoặc "are".
          ja: 担当業務を伝える表現で、管理職でなくても使えます。for の後ろは名詞か -ing 形です。
          es: 'Presenta su función principal. Lleva "for", no "of", y se escribe con "i": "responsible".'
          pt: Apresenta sua função principal. O "por" vira "for", não "by", e o verbo seguinte leva -ing.
          th: ใช้บอกหน้าที่หลัก responsible เป็นคำคุณศัพท์ จึงต้องมี am, is หรือ are
          id: Pakai untuk menyebut tugas utama. "Responsible" adalah kata sifat, jadi perlu "am", "is", atau "are".
        example:
          speaker: maya
          text: I'm <responsible for> orders and deliveries.
          accepted:
            - I'm responsible for the orders and deliveries.
          translation:
            vi: Tôi phụ trách đơn hàng và việc giao hàng.
            ja: 私は注文と配送を担当しています。
            es: Soy responsable de los pedidos y las entregas.
            pt: Sou responsável pelos pedidos e pelas entregas.
            th: ฉันรับผิดชอบเรื่องคำสั่งซื้อและการจัดส่งค่ะ
            id: Saya bertanggung jawab atas pesanan dan pengiriman.
        use:
          gap: Tom <is responsible for> the warehouse.
          distractors:
            - responsible for
            - is responsible of
          hint:
            vi: Cần cả động từ "be" lẫn giới từ đúng.
            ja: be 動詞と正しい前置詞の両方が必要です。
            es: No traduzca "de" literalmente, y conserve el verbo.
            pt: Mantenha o verbo e confira a preposição.
            th: ต้องมีทั้ง verb to be และบุพบทที่ถูกต้อง
            id: Perlu "be" dan kata depan yang tepat.
        react:
          question: What's your main job on the team?
          replies:
            - I'm <responsible for> the website.
            - I'm <responsible for> training new people.
        reviews:
          - prompt: Ask who looks after the computers.
            order: Who / is / responsible for / the computers?
            distractors:
              - responsible of
          - prompt: Emma finds new people for the company. Describe her duty.
            choice: She's responsible for hiring.
            distractors:
              - She's responsible for hire.
              - She responsible for hiring.
      - id: deal-with
        kind: verb
        text: deal with
        meaning:
          vi: xử lý, làm việc với
          ja: 〜に対応する
          es: ocuparse de, tratar con
          pt: lidar com
          th: จัดการ, ติดต่อกับ
          id: menangani
        explanation:
          vi: Dùng cho người hoặc vấn đề bạn thường phải xử lý. Luôn có "with" trước tân ngữ.
          ja: 日常的に対応する相手や問題を言うときに使います。with を落とさないようにしましょう。
          es: Sirve para las personas o los problemas que atiende a diario. Siempre lleva "with".
          pt: Serve para pessoas ou problemas do seu dia a dia. Sozinho, "deal" costuma ser um acordo.
          th: ใช้กับคนหรือปัญหาที่ต้องรับมือเป็นประจำ ไม่ได้หมายถึงแค่เจรจาแบบคำว่า "ดีล"
          id: Pakai untuk orang atau masalah yang biasa Anda tangani. Selalu sertakan "with" sebelum objeknya.
        example:
          speaker: daniel
          text: I <deal with> hotels and schools.
          accepted:
            - I work with hotels and schools.
          translation:
            vi: Tôi làm việc với các khách sạn và trường học.
            ja: 私はホテルや学校に対応しています。
            es: Trato con hoteles y escuelas.
            pt: Eu lido com hotéis e escolas.
            th: ผมติดต่อกับโรงแรมและโรงเรียนครับ
            id: Saya menangani hotel dan sekolah.
        use:
          order: We / deal / with / many / problems.
          distractors:
            - to
          translation:
            vi: Chúng tôi xử lý nhiều vấn đề.
            ja: 私たちは多くの問題に対応しています。
            es: Nos ocupamos de muchos problemas.
            pt: Nós lidamos com muitos problemas.
            th: เราจัดการปัญหามากมาย
            id: Kami menangani banyak masalah.
          hint:
            vi: Động từ này đi với giới từ có nghĩa là "với".
            ja: 「〜に」につられず、「〜と」の前置詞を選びます。
            es: Este verbo va con la preposición de "tratar con".
            pt: Este verbo usa a mesma preposição de "lidar".
            th: กริยานี้ใช้คู่กับบุพบทที่แปลว่า "กับ"
            id: Kata kerja ini berpasangan dengan kata depan "dengan".
        react:
          question: Who answers questions about late orders?
          replies:
            - Laura and I <deal with> them.
            - I <deal with> those questions.
        reviews:
          - prompt: You talk to suppliers every day. Describe this duty.
            choice: I deal with our suppliers.
            distractors:
              - I deal our suppliers.
              - I'm deal with our suppliers.
          - gap: Give me that email. I can <deal with> it.
            distractors:
              - deal
              - deal to
      - id: customer
        kind: noun
        text: customer
        meaning:
          vi: khách hàng
          ja: 顧客、お客様
          es: cliente
          pt: cliente
          th: ลูกค้า
          id: pelanggan
        explanation:
          vi: Là người hoặc công ty mua hàng của bạn. Khách đến chơi hay khách ở khách sạn là "guest".
          ja: 商品を買ってくれる人や会社のことです。来訪者は visitor、宿泊客は guest と言い分けます。
          es: Es quien compra sus productos; "client" se usa más para servicios y cuentas grandes. No lo confunda con "costume" (disfraz).
          pt: É quem compra seus produtos; "client" é mais comum em serviços e contas grandes. Não escreva "costumer".
          th: คือคนหรือบริษัทที่ซื้อสินค้า เน้นเสียงพยางค์แรก และเติม s เมื่อมีหลายราย
          id: Ini orang atau perusahaan yang membeli produk Anda. Jangan menulisnya "costumer".
        example:
          speaker: daniel
          text: Greenwood Hotels is our biggest <customer>.
          accepted:
            - Our biggest customer is Greenwood Hotels.
            - Greenwood Hotels is our largest customer.
          translation:
            vi: Greenwood Hotels là khách hàng lớn nhất của chúng ta.
            ja: グリーンウッド・ホテルズは当社の最大の顧客です。
            es: Greenwood Hotels es nuestro mayor cliente.
            pt: A Greenwood Hotels é nosso maior cliente.
            th: กรีนวูด โฮเทลส์เป็นลูกค้ารายใหญ่ที่สุดของเราครับ
            id: Greenwood Hotels adalah pelanggan terbesar kita.
        use:
          prompt: Parker Books buys lamps from you. Say who they are.
          choice: They're our customer.
          distractors:
            - They're our supplier.
            - They're our costumer.
          hint:
            vi: Họ mua chứ không bán, và hãy xem kỹ chính tả.
            ja: 相手は買う側です。つづりにも注意しましょう。
            es: Ellos compran, no venden; revise también la ortografía.
            pt: Eles compram, não vendem; confira também a grafia.
            th: เขาเป็นฝ่ายซื้อ และดูตัวสะกดให้ดี
            id: Mereka membeli, bukan menjual, dan periksa ejaannya.
        react:
          question: Who do you talk to on the phone?
          replies:
            - I talk to our <customers>.
            - Mostly <customers> with questions about orders.
        reviews:
          - gap: We have two hundred <customers> in this city.
            distractors:
              - customer
              - customs
          - prompt: Say that someone who buys from you is on the phone.
            order: A / customer is / on / the phone.
            distractors:
              - custom is
      - id: he-she-verb-s
        kind: grammar
        text: he, she + verb-s
        say: he works, she sells
        meaning:
          vi: he, she + động từ thêm -s
          ja: 三人称単数の -s
          es: he, she + verbo con -s
          pt: he, she + verbo com -s
          th: he, she + กริยาเติม -s
          id: he, she + kata kerja berakhiran -s
        explanation:
          vi: Khi kể việc thường ngày của một người khác, thêm -s vào động từ. Hãy đọc rõ âm cuối này.
          ja: 自分と相手以外の1人が普段することを言うとき、動詞に -s を付けます。have は has になります。
          es: Al contar lo que hace otra persona, el verbo termina en -s. Es al revés que en español, donde la -s es de "tú".
          pt: Ao contar o que outra pessoa faz, o verbo ganha -s. Com "you" isso não acontece.
          th: เมื่อเล่างานประจำของคนอื่นหนึ่งคน ต้องเติม -s ที่กริยาและออกเสียงท้ายด้วย
          id: Saat menceritakan tugas rutin satu orang lain, tambahkan -s pada kata kerja. Akhiran ini bukan tanda jamak.
        example:
          speaker: daniel
          text: Sofia <pays> all our bills.
          accepted:
            - Sofia pays all of our bills.
          translation:
            vi: Sofia thanh toán tất cả hóa đơn của chúng ta.
            ja: ソフィアが当社の請求書をすべて支払います。
            es: Sofia paga todas nuestras cuentas.
            pt: A Sofia paga todas as nossas contas.
            th: โซเฟียจ่ายบิลทั้งหมดของเราครับ
            id: Sofia membayar semua tagihan kita.
        use:
          gap: Every day, Nina <answers> the phone.
          distractors:
            - answer
            - answering
          hint:
            vi: Chủ ngữ là một người khác, nên động từ cần thêm đuôi.
            ja: 主語は第三者1人で、毎日の習慣の話です。
            es: Es una rutina de una tercera persona.
            pt: É a rotina de uma terceira pessoa.
            th: ประธานเป็นบุคคลที่สามคนเดียวและทำเป็นประจำ
            id: Ini kebiasaan satu orang ketiga.
        react:
          question: What's Ben's job here?
          replies:
            - He <designs> our lamps.
            - He <draws> new lamps for us.
        reviews:
          - prompt: Say what Daniel does.
            order: He / sells / lamps to / hotels.
            distractors:
              - sell
          - prompt: Say what Emma does.
            choice: She helps new employees.
            distractors:
              - She help new employees.
              - She is help new employees.
  - id: describe-your-routine
    title:
      en: Describe your workday
      vi: Kể về ngày làm việc
      ja: 1日の仕事を説明する
      es: Describir su jornada
      pt: Descrever seu dia de trabalho
      th: เล่ากิจวัตรในวันทำงาน
      id: Menjelaskan hari kerja Anda
    concepts:
      - id: start-work
        kind: phrase
        text: start work
        meaning:
          vi: bắt đầu làm việc
          ja: 仕事を始める
          es: empezar a trabajar
          pt: começar a trabalhar
          th: เริ่มงาน
          id: mulai bekerja
        explanation:
          vi: Dùng để nói giờ vào làm, với "at" trước giờ. Tan làm là "finish work".
          ja: 始業時刻を言う表現です。work に a や the は付けず、時刻の前には at を置きます。
          es: Indica su hora de entrada. No traduzca "entro a trabajar" con "enter".
          pt: Indica seu horário de entrada. Não traduza "entro no trabalho" com "enter".
          th: ใช้บอกเวลาเข้างาน โดยใส่ at หน้าเวลา อย่าแปล "เข้างาน" ว่า enter work
          id: Pakai untuk menyebut jam masuk, dengan "at" sebelum jamnya. "Masuk kerja" bukan "enter work".
        example:
          speaker: maya
          text: I <start work> at eight thirty.
          accepted:
            - I begin work at eight thirty.
            - I start working at eight thirty.
          translation:
            vi: Tôi bắt đầu làm việc lúc tám giờ rưỡi.
            ja: 私は8時半に仕事を始めます。
            es: Empiezo a trabajar a las ocho y media.
            pt: Eu começo a trabalhar às oito e meia.
            th: ฉันเริ่มงานตอนแปดโมงครึ่งค่ะ
            id: Saya mulai bekerja pukul setengah sembilan.
        use:
          order: Tom / starts / work at / six.
          distractors:
            - job at
          translation:
            vi: Tom bắt đầu làm việc lúc sáu giờ.
            ja: トムは6時に仕事を始めます。
            es: Tom empieza a trabajar a las seis.
            pt: O Tom começa a trabalhar às seis.
            th: ทอมเริ่มงานตอนหกโมง
            id: Tom mulai bekerja pukul enam.
          hint:
            vi: Chọn từ chỉ việc làm hằng ngày, không phải chức vụ.
            ja: 「職」ではなく、日々の「仕事」を表す語を使います。
            es: Use la palabra para la actividad, no para el puesto.
            pt: Use a palavra para a atividade, não para o emprego.
            th: ใช้คำที่หมายถึงการทำงาน ไม่ใช่ตำแหน่งงาน
            id: Pakai kata untuk kegiatan bekerja, bukan jabatan.
        react:
          question: When does your day begin?
          replies:
            - I <start work> at nine.
            - We all <start work> at eight.
        reviews:
          - prompt: Your hours are ten to six. Say when you begin.
            choice: I start work at ten.
            distractors:
              - I enter work at ten.
              - I start job at ten.
          - gap: On Fridays, we <start work> early.
            distractors:
              - start job
              - open work
      - id: check-email
        kind: phrase
        text: check email
        meaning:
          vi: kiểm tra email
          ja: メールを確認する
          es: revisar el correo
          pt: verificar o e-mail
          th: เช็กอีเมล
          id: memeriksa email
        explanation:
          vi: Nghĩa là mở hộp thư xem có thư mới không. Người ta thường nói "check my email".
          ja: 受信箱を見ることで、check my email の形がよく使われます。mail だけだと郵便の意味になりがちです。
          es: Es mirar si hay mensajes nuevos. "Revise" significa corregir un texto, no revisar el correo.
          pt: 'É ver se chegaram mensagens. Em inglês é comum usar o possessivo: "check my email".'
          th: คือเปิดดูว่ามีอีเมลใหม่ไหม มักพูดว่า check my email โดยออกเสียง ch ให้ต่างจาก sh
          id: 'Artinya melihat apakah ada pesan baru. Biasanya disertai kata milik: "check my email".'
        example:
          speaker: maya
          text: I <check my email> before lunch.
          accepted:
            - Before lunch, I check my email.
            - I check email before lunch.
          translation:
            vi: Tôi kiểm tra email trước bữa trưa.
            ja: 昼食の前にメールを確認します。
            es: Reviso mi correo antes del almuerzo.
            pt: Eu verifico meu e-mail antes do almoço.
            th: ฉันเช็กอีเมลก่อนมื้อเที่ยงค่ะ
            id: Saya memeriksa email sebelum makan siang.
        use:
          prompt: Your message is in Ben's inbox now. Ask him to read it.
          choice: Please check your email.
          distractors:
            - Please revise your email.
            - Please watch your email.
          hint:
            vi: Anh ấy chỉ cần xem qua, không phải sửa hay theo dõi.
            ja: 書き直すのでも、じっと見るのでもありません。
            es: No tiene que corregirlo ni mirarlo como una película.
            pt: Ele não vai corrigir nem assistir a nada.
            th: เขาแค่ต้องเปิดดู ไม่ใช่แก้ไขหรือเฝ้าดู
            id: Dia hanya perlu melihat, bukan merevisi atau menonton.
        react:
          question: What do you do first every morning?
          replies:
            - I <check email> and make coffee.
            - First, I <check my email>.
        reviews:
          - gap: Laura <checks her email> on the train.
            distractors:
              - check her email
              - looks her email
          - prompt: Say that you leave your inbox closed on Sundays.
            order: I never / check / email on / Sundays.
            distractors:
              - checks
      - id: once-a-week
        kind: phrase
        text: once a week
        meaning:
          vi: mỗi tuần một lần
          ja: 週に1回
          es: una vez por semana
          pt: uma vez por semana
          th: สัปดาห์ละครั้ง
          id: seminggu sekali
        explanation:
          vi: Dùng để nói tần suất, thường ở cuối câu. Số lần đứng trước, và hai lần là "twice a week".
          ja: 頻度は「回数＋期間」の順で、日本語と逆です。週2回なら twice a week です。
          es: Expresa frecuencia y suele ir al final. Aquí "por" es "a", no "for".
          pt: Expressa frequência e costuma ir no fim. Aqui "por" é "a", não "for" nem "by".
          th: ใช้บอกความถี่ โดยพูดจำนวนครั้งก่อน สัปดาห์ละสองครั้งคือ twice a week
          id: Menyatakan frekuensi, dengan jumlah kali di depan. Dua kali seminggu adalah "twice a week".
        example:
          speaker: maya
          text: I visit the warehouse <once a week>.
          accepted:
            - Once a week, I visit the warehouse.
            - I go to the warehouse once a week.
          translation:
            vi: Tôi đến kho mỗi tuần một lần.
            ja: 週に1回、倉庫を訪れます。
            es: Visito el almacén una vez por semana.
            pt: Eu visito o depósito uma vez por semana.
            th: ฉันไปคลังสินค้าสัปดาห์ละครั้งค่ะ
            id: Saya mengunjungi gudang seminggu sekali.
        use:
          gap: Our team meets <once a week>, on Mondays.
          distractors:
            - once for week
            - a week once
          hint:
            vi: Nói số lần trước, rồi đến mạo từ và khoảng thời gian.
            ja: 回数が先で、期間の前には冠詞を置きます。
            es: Primero van las veces, y luego un artículo con el período.
            pt: Primeiro vêm as vezes, depois um artigo com o período.
            th: พูดจำนวนครั้งก่อน ตามด้วยคำนำหน้านามและช่วงเวลา
            id: Sebut jumlah kali dahulu, lalu kata sandang dan periodenya.
        react:
          question: How often do you meet your manager?
          replies:
            - We meet <once a week>.
            - About <once a week>, on Tuesdays.
        reviews:
          - prompt: Every Friday you stay home to work. Say how often.
            order: I work from / home / once / a week.
            accepted:
              - Once a week I work from home.
            distractors:
              - one
          - prompt: You write a report every Thursday. Say how often.
            choice: I write it once a week.
            distractors:
              - I write it one a week.
              - I write it once a month.
      - id: usually-verb
        kind: grammar
        text: usually + verb
        say: I usually walk
        meaning:
          vi: thường + động từ
          ja: たいてい〜する
          es: normalmente + verbo
          pt: geralmente + verbo
          th: ปกติจะ + กริยา
          id: biasanya + kata kerja
        explanation:
          vi: Dùng để kể thói quen. "Usually" đứng trước động từ thường nhưng sau "am", "is", "are".
          ja: 習慣を伝える語です。一般動詞の前、be 動詞の後ろに置きます。
          es: Describe una costumbre y va antes del verbo. "Suelo salir" es "I usually leave", no "I use to leave".
          pt: Descreve um hábito e vem antes do verbo. "Costumo sair" é "I usually leave", não "I use to leave".
          th: ใช้เล่าสิ่งที่ทำเป็นปกติ วางหน้ากริยาทั่วไป และไม่ต้องเติม will แทนคำว่า "จะ"
          id: Pakai untuk kebiasaan. Letakkan sebelum kata kerja biasa, tetapi setelah "am", "is", atau "are".
        example:
          speaker: daniel
          text: I <usually call> customers in the morning.
          accepted:
            - Usually I call customers in the morning.
            - In the morning, I usually call customers.
          translation:
            vi: Tôi thường gọi cho khách hàng vào buổi sáng.
            ja: 私はたいてい午前中に顧客に電話します。
            es: Normalmente llamo a los clientes por la mañana.
            pt: Eu geralmente ligo para os clientes de manhã.
            th: ปกติผมโทรหาลูกค้าตอนเช้าครับ
            id: Saya biasanya menelepon pelanggan pada pagi hari.
        use:
          order: I usually / take / the bus to / work.
          distractors:
            - taking
          translation:
            vi: Tôi thường đi làm bằng xe buýt.
            ja: 私はたいていバスで通勤します。
            es: Normalmente tomo el autobús al trabajo.
            pt: Eu geralmente pego o ônibus para o trabalho.
            th: ปกติฉันนั่งรถเมล์ไปทำงาน
            id: Saya biasanya naik bus ke kantor.
          hint:
            vi: Thói quen dùng động từ ở dạng đơn giản.
            ja: 習慣には動詞のそのままの形を使います。
            es: Una costumbre lleva el verbo en su forma simple.
            pt: Um hábito pede o verbo na forma simples.
            th: กิจวัตรใช้กริยารูปธรรมดา
            id: Kebiasaan memakai kata kerja bentuk dasar.
        react:
          question: What time do you go home?
          replies:
            - I <usually leave> at five thirty.
            - I <usually go> home around six.
        reviews:
          - prompt: On most days you have lunch at noon. Tell Ben.
            choice: I usually eat at noon.
            distractors:
              - I use to eat at noon.
              - I'm usually eat at noon.
          - gap: Kevin <usually drinks> tea in the afternoon.
            distractors:
              - drinks usually
              - usual drinks
  - id: describe-your-company
    title:
      en: Describe your company
      vi: Giới thiệu công ty
      ja: 会社を説明する
      es: Describir su empresa
      pt: Descrever sua empresa
      th: เล่าถึงบริษัท
      id: Menjelaskan perusahaan Anda
    concepts:
      - id: product
        kind: noun
        text: product
        meaning:
          vi: sản phẩm
          ja: 製品、商品
          es: producto
          pt: produto
          th: สินค้า, ผลิตภัณฑ์
          id: produk
        explanation:
          vi: Là thứ công ty làm ra để bán. Nhấn âm đầu và giữ cụm /kt/ ở cuối.
          ja: 会社が作って売るものを指し、最初の音節を強く読みます。production は「生産」です。
          es: Es lo que su empresa fabrica o vende. El acento cae en la primera sílaba.
          pt: É o que sua empresa fabrica ou vende. A sílaba forte é a primeira, e o "c" se pronuncia.
          th: คือสิ่งที่บริษัทผลิตหรือขาย เน้นพยางค์แรก และอย่าสับสนกับกริยา produce
          id: Ini barang yang dibuat atau dijual perusahaan. Tekanannya di suku kata pertama, dan ada bunyi /t/ di akhir.
        example:
          speaker: daniel
          text: This lamp is our main <product>.
          accepted:
            - Our main product is this lamp.
          translation:
            vi: Chiếc đèn này là sản phẩm chính của chúng ta.
            ja: このランプが当社の主力製品です。
            es: Esta lámpara es nuestro producto principal.
            pt: Esta luminária é nosso principal produto.
            th: โคมไฟนี้เป็นสินค้าหลักของเราครับ
            id: Lampu ini produk utama kita.
        use:
          prompt: The Classic lamp sells very well. Tell a visitor.
          choice: It's a popular product.
          distractors:
            - It's a popular produce.
            - It's a product popular.
          hint:
            vi: Cần danh từ chỉ món hàng, đứng sau tính từ.
            ja: 「品物」を表す名詞を、形容詞の後ろに置きます。
            es: El sustantivo va después del adjetivo, y no es el verbo "producir".
            pt: O substantivo vem depois do adjetivo, e não é o verbo "produzir".
            th: ใช้คำนามที่หมายถึงสินค้า และวางหลังคำคุณศัพท์
            id: Pakai kata benda untuk barangnya, setelah kata sifat.
        react:
          question: What does your company sell?
          replies:
            - Our main <products> are desk lamps.
            - We sell <products> for offices.
        reviews:
          - gap: You can see all twelve <products> on our website.
            distractors:
              - product
              - produces
          - prompt: Say that the company has something new to sell.
            order: We / have / a new / product.
            distractors:
              - products
      - id: be-based-in
        kind: phrase
        text: be based in
        meaning:
          vi: có trụ sở tại, làm việc tại
          ja: 〜を拠点としている
          es: tener sede en
          pt: ter sede em, ficar baseado em
          th: มีสำนักงานอยู่ที่, ประจำอยู่ที่
          id: berkantor di
        explanation:
          vi: Cho biết trụ sở công ty hoặc nơi làm việc chính của một người. Nhớ có "be" và đuôi -ed.
          ja: 本社の所在地にも個人の勤務地にも使えます。based on（〜に基づく）と区別しましょう。
          es: Indica la sede de una empresa o dónde trabaja alguien. Con ciudades lleva "in", no "on".
          pt: Indica a sede da empresa ou onde alguém trabalha. Com cidades, use "in", não "on".
          th: ใช้บอกที่ตั้งบริษัทหรือที่ที่คนประจำอยู่ ต้องมี verb to be และ based เติม -d เสมอ
          id: Menyebut kantor pusat perusahaan atau tempat tugas seseorang. Jangan lupa "be" dan akhiran "-d".
        example:
          speaker: maya
          text: Our company <is based in> Portland.
          accepted:
            - The company is based in Portland.
          translation:
            vi: Công ty chúng tôi có trụ sở tại Portland.
            ja: 当社はポートランドを拠点としています。
            es: Nuestra empresa tiene su sede en Portland.
            pt: Nossa empresa tem sede em Portland.
            th: บริษัทของเรามีสำนักงานอยู่ที่พอร์ตแลนด์ค่ะ
            id: Perusahaan kami berkantor di Portland.
        use:
          gap: Greenwood Hotels <is based in> Seattle.
          distractors:
            - is base in
            - is based on
          hint:
            vi: Kiểm tra đuôi của từ chính và giới từ dùng cho thành phố.
            ja: 語尾の形と、都市に使う前置詞を確認しましょう。
            es: Revise la terminación y la preposición para ciudades.
            pt: Confira a terminação e a preposição usada com cidades.
            th: ดูท้ายคำและบุพบทที่ใช้กับเมือง
            id: Periksa akhiran kata dan kata depan untuk kota.
        react:
          question: Where is your head office?
          replies:
            - We're <based in> Portland, Oregon.
            - The company <is based in> Tokyo.
        reviews:
          - prompt: Say where the factory team works.
            order: The factory team / is / based in / Denver.
            distractors:
              - based on
          - prompt: Your usual office is in Chicago. Tell a customer.
            choice: I'm based in Chicago.
            distractors:
              - I'm base in Chicago.
              - I'm based on Chicago.
      - id: employee
        kind: noun
        text: employee
        meaning:
          vi: nhân viên
          ja: 従業員、社員
          es: empleado
          pt: funcionário
          th: พนักงาน
          id: karyawan
        explanation:
          vi: Dùng khi nói về quy mô công ty. Đừng nhầm với "employer" là người thuê lao động.
          ja: 会社の規模を言うときによく使います。staff と違って数えられ、employer は「雇う側」です。
          es: Se usa para decir el tamaño de una empresa. "Employer" es quien contrata.
          pt: Use para dizer o tamanho da empresa. "Employer" é quem contrata, e "functionary" não serve aqui.
          th: ใช้บอกขนาดบริษัท อย่าสับสนกับ employer ซึ่งแปลว่านายจ้าง
          id: Pakai saat menyebut besarnya perusahaan. "Employer" adalah pihak yang mempekerjakan.
        example:
          speaker: daniel
          text: We have about sixty <employees>.
          accepted:
            - We have around sixty employees.
          translation:
            vi: Chúng ta có khoảng sáu mươi nhân viên.
            ja: 当社には約60人の従業員がいます。
            es: Tenemos unos sesenta empleados.
            pt: Temos cerca de sessenta funcionários.
            th: เรามีพนักงานประมาณหกสิบคนครับ
            id: Kita punya sekitar enam puluh karyawan.
        use:
          order: Every / employee / gets / a laptop.
          distractors:
            - employees
          translation:
            vi: Mỗi nhân viên được nhận một máy tính xách tay.
            ja: 従業員は一人ひとりノートパソコンをもらえます。
            es: Cada empleado recibe una laptop.
            pt: Cada funcionário recebe um notebook.
            th: พนักงานแต่ละคนจะได้แล็ปท็อปหนึ่งเครื่อง
            id: Setiap karyawan mendapat laptop.
          hint:
            vi: Từ có nghĩa "mỗi" đi với danh từ số ít.
            ja: 「一人ひとり」を表す語の後ろは単数形です。
            es: Como "cada", la primera palabra pide singular.
            pt: Como "cada", a primeira palavra pede singular.
            th: คำที่แปลว่า "แต่ละ" ใช้กับนามเอกพจน์
            id: Kata "setiap" diikuti kata benda tunggal.
        react:
          question: How big is your company?
          replies:
            - It has two hundred <employees>.
            - It's small, with only ten <employees>.
        reviews:
          - prompt: Maya started her job this week. Describe her.
            choice: She's a new employee.
            distractors:
              - She's a new employer.
              - She's a new employ.
          - gap: This parking lot is for <employees> only.
            distractors:
              - employs
              - employments
      - id: do-you-does-it-verb
        kind: grammar
        text: Do you, Does it + verb
        say: Do you travel? Does it work?
        meaning:
          vi: có... không? (với động từ thường)
          ja: 〜しますか
          es: preguntas con do y does
          pt: perguntas com do e does
          th: '...ไหม (ถามด้วย do, does)'
          id: apakah...? (dengan kata kerja)
        explanation:
          vi: Dùng để hỏi về thói quen hoặc sự thật. "Does" đi với he, she, it, và động từ sau đó không thêm -s.
          ja: 一般動詞の質問は Do で始め、主語が he、she、it なら Does にします。その後の動詞に -s は付けません。
          es: Las preguntas sobre hábitos empiezan con "do" o "does", que no se traducen. Tras "does", el verbo pierde la -s.
          pt: Perguntas sobre hábitos começam com "do" ou "does", que não se traduzem. Depois de "does", o verbo perde o -s.
          th: ใช้ถามเรื่องทั่วไปหรือกิจวัตร he, she, it ใช้ does และกริยาที่ตามมาไม่เติม -s
          id: Pakai untuk menanyakan kebiasaan atau fakta. "Does" untuk he, she, it, dan kata kerjanya tanpa -s.
        example:
          speaker: maya
          text: <Do you travel> a lot for work?
          accepted:
            - Do you travel for work a lot?
            - Do you often travel for work?
          translation:
            vi: Anh có đi công tác nhiều không?
            ja: 仕事でよく出張しますか。
            es: ¿Viaja mucho por trabajo?
            pt: Você viaja muito a trabalho?
            th: คุณเดินทางไปติดต่องานบ่อยไหมคะ
            id: Apakah Anda sering bepergian untuk pekerjaan?
        use:
          prompt: Ask if Harbor Lighting has a factory.
          choice: Does the company have a factory?
          distractors:
            - Does the company has a factory?
            - Is the company have a factory?
          hint:
            vi: Sau trợ động từ đúng, động từ chính ở dạng nguyên mẫu.
            ja: 正しい助動詞の後ろでは、動詞は原形になります。
            es: Tras el auxiliar correcto, el verbo va en su forma base.
            pt: Depois do auxiliar certo, o verbo fica na forma básica.
            th: หลังกริยาช่วยที่ถูกต้อง กริยาหลักเป็นรูปเดิม
            id: Setelah kata bantu yang tepat, kata kerjanya berbentuk dasar.
        react:
          question: Ask me anything about our company.
          replies:
            - <Do you sell> lamps online?
            - <Does it have> offices in Asia?
        reviews:
          - gap: <Does> Laura work on Saturdays?
            distractors:
              - Do
              - Is
          - prompt: Ask Ben if he enjoys his work. Ask a full question.
            order: Do / you / like / your job?
            distractors:
              - Are
roleplay:
  - speaker: daniel
    text: So, Maya, what do you do in Operations?
    concepts:
      - what-do-you-do
    translation:
      vi: Thế chị làm gì ở phòng vận hành, Maya?
      ja: マヤさんは業務部でどんな仕事をするのですか。
      es: Y bien, Maya, ¿qué hace en Operaciones?
      pt: Então, Maya, o que você faz em Operações?
      th: คุณมายาทำอะไรในแผนกปฏิบัติการครับ
      id: Jadi, Maya, apa pekerjaan Anda di bagian Operasional?
  - speaker: maya
    text: I'm a coordinator. I'm responsible for deliveries.
    concepts:
      - a-an-job
      - be-responsible-for
    translation:
      vi: Tôi là điều phối viên. Tôi phụ trách việc giao hàng.
      ja: コーディネーターです。配送を担当しています。
      es: Soy coordinadora. Soy responsable de las entregas.
      pt: Sou coordenadora. Sou responsável pelas entregas.
      th: ฉันเป็นผู้ประสานงานค่ะ รับผิดชอบเรื่องการจัดส่ง
      id: Saya koordinator. Saya bertanggung jawab atas pengiriman.
  - speaker: daniel
    text: Do you deal with customers, too?
    concepts:
      - do-you-does-it-verb
      - deal-with
      - customer
    translation:
      vi: Chị có làm việc với khách hàng không?
      ja: 顧客対応もしますか。
      es: ¿También trata con clientes?
      pt: Você também lida com clientes?
      th: คุณติดต่อกับลูกค้าด้วยไหมครับ
      id: Apakah Anda juga menangani pelanggan?
  - speaker: maya
    text: Sometimes. I usually talk to the shipping company.
    concepts:
      - usually-verb
    translation:
      vi: Thỉnh thoảng. Tôi thường trao đổi với công ty vận chuyển.
      ja: ときどきです。たいていは運送会社と話します。
      es: A veces. Normalmente hablo con la empresa de transporte.
      pt: Às vezes. Geralmente falo com a transportadora.
      th: บางครั้งค่ะ ปกติฉันคุยกับบริษัทขนส่ง
      id: Kadang-kadang. Saya biasanya bicara dengan perusahaan pengiriman.
  - speaker: daniel
    text: Then you need Mark. He works for Falcon Shipping.
    concepts:
      - work-for
      - he-she-verb-s
    translation:
      vi: Vậy chị cần biết Mark. Anh ấy làm cho Falcon Shipping.
      ja: それならマークですね。ファルコン・シッピングに勤めています。
      es: Entonces necesita a Mark. Trabaja para Falcon Shipping.
      pt: Então você precisa do Mark. Ele trabalha para a Falcon Shipping.
      th: งั้นคุณต้องรู้จักมาร์กครับ เขาทำงานให้ฟอลคอน ชิปปิ้ง
      id: Kalau begitu, Anda perlu Mark. Dia bekerja untuk Falcon Shipping.
  - speaker: maya
    text: Is he based in Portland?
    concepts:
      - be-based-in
    translation:
      vi: Anh ấy làm việc tại Portland à?
      ja: その方の勤務地はポートランドですか。
      es: ¿Él trabaja en Portland?
      pt: Ele fica baseado em Portland?
      th: เขาประจำอยู่ที่พอร์ตแลนด์ไหมคะ
      id: Apakah dia berkantor di Portland?
  - speaker: daniel
    text: Yes. He picks up our products once a week.
    concepts:
      - product
      - once-a-week
    translation:
      vi: Vâng. Anh ấy đến lấy sản phẩm của ta mỗi tuần một lần.
      ja: はい。週に1回、うちの製品を集荷します。
      es: Sí. Recoge nuestros productos una vez por semana.
      pt: Sim. Ele retira nossos produtos uma vez por semana.
      th: ใช่ครับ เขามารับสินค้าของเราสัปดาห์ละครั้ง
      id: Ya. Dia mengambil produk kita seminggu sekali.
  - speaker: maya
    text: Good. What time does he start work?
    concepts:
      - start-work
    translation:
      vi: Tốt quá. Mấy giờ anh ấy bắt đầu làm việc?
      ja: なるほど。何時に仕事を始める方ですか。
      es: Bien. ¿A qué hora empieza a trabajar?
      pt: Ótimo. A que horas ele começa a trabalhar?
      th: ดีค่ะ เขาเริ่มงานกี่โมงคะ
      id: Bagus. Pukul berapa dia mulai bekerja?
  - speaker: daniel
    text: At seven, and he checks his email first.
    concepts:
      - check-email
    translation:
      vi: Lúc bảy giờ, và việc đầu tiên là kiểm tra email.
      ja: 7時です。最初にメールを確認しますよ。
      es: A las siete, y primero revisa su correo.
      pt: Às sete, e primeiro ele verifica o e-mail.
      th: เจ็ดโมงครับ และเขาเช็กอีเมลก่อนเลย
      id: Pukul tujuh, dan dia memeriksa emailnya lebih dahulu.
  - speaker: maya
    text: Perfect. I can write to him this afternoon.
    translation:
      vi: Tuyệt. Chiều nay tôi có thể viết thư cho anh ấy.
      ja: よかったです。今日の午後にメールできますね。
      es: Perfecto. Puedo escribirle esta tarde.
      pt: Perfeito. Posso escrever para ele hoje à tarde.
      th: เยี่ยมเลยค่ะ บ่ายนี้ฉันเขียนหาเขาได้
      id: Pas sekali. Saya bisa menulis kepadanya sore ini.
