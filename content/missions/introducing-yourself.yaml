icon: waving-hand
title:
  en: Introducing yourself
  vi: Giới thiệu bản thân
  ja: 自己紹介をする
  es: Presentarse
  pt: Apresentar-se
  th: แนะนำตัวเอง
  id: Memperkenalkan diri
goal:
  en: Greet people on your first day and tell them who you are.
  vi: Chào hỏi mọi người và giới thiệu về mình trong ngày đầu đi làm.
  ja: 出社初日にあいさつをして、自分のことを伝えましょう。
  es: Salude en su primer día y cuente quién es.
  pt: Cumprimente as pessoas no primeiro dia e diga quem você é.
  th: ทักทายและแนะนำตัวกับทุกคนในวันแรกของการทำงาน
  id: Sapa rekan-rekan di hari pertama dan perkenalkan diri Anda.
lessons:
  - id: say-hello
    title:
      en: Say hello and give your name
      vi: Chào hỏi và nói tên mình
      ja: あいさつをして名乗る
      es: Saludar y decir su nombre
      pt: Cumprimentar e dizer seu nome
      th: ทักทายและบอกชื่อ
      id: Menyapa dan menyebutkan nama
    concepts:
      - id: nice-to-meet-you
        kind: phrase
        text: nice to meet you
        meaning:
          vi: rất vui được gặp bạn
          ja: はじめまして
          es: mucho gusto
          pt: prazer em conhecer você
          th: ยินดีที่ได้รู้จัก
          id: senang berkenalan dengan Anda
        explanation:
          vi: Chỉ dùng ở lần gặp đầu tiên, với cả sếp lẫn đồng nghiệp. Nhớ bật âm /s/ cuối từ "nice".
          ja: 初対面なら上司にも同僚にも使えます。「よろしくお願いします」の気持ちもこの一言で伝わります。
          es: Se dice solo en el primer encuentro. Conocer a alguien por primera vez es "meet", no "know".
          pt: Use só no primeiro encontro, com qualquer pessoa. Conhecer alguém pela primeira vez é "meet", não "know".
          th: ใช้เมื่อพบกันครั้งแรกเท่านั้น คำว่า "รู้จัก" ในสำนวนนี้ใช้ meet ไม่ใช่ know
          id: Ucapkan hanya saat pertama kali bertemu, kepada atasan maupun rekan. Untuk "berkenalan", pakai "meet", bukan "know".
        example:
          speaker: daniel
          text: Good morning, Maya. <Nice to meet you>.
          accepted:
            - Good morning, Maya. It's nice to meet you.
            - Good morning, Maya. Pleased to meet you.
          translation:
            vi: Chào buổi sáng, chị Maya. Rất vui được gặp chị.
            ja: おはようございます、マヤさん。はじめまして。
            es: Buenos días, Maya. Mucho gusto.
            pt: Bom dia, Maya. Prazer em conhecer você.
            th: อรุณสวัสดิ์ครับคุณมายา ยินดีที่ได้รู้จักครับ
            id: Selamat pagi, Maya. Senang berkenalan dengan Anda.
        use:
          prompt: You meet Laura for the first time. Greet her.
          choice: Hello, Laura. Nice to meet you.
          distractors:
            - Hello, Laura. Nice to see you again.
            - Hello, Laura. Nice meet you.
          hint:
            vi: Đây là lần gặp đầu tiên, và câu chào cần một từ nhỏ trước động từ.
            ja: 初対面の場面で、動詞の前には短い単語が必要です。
            es: Es el primer encuentro, y el verbo lleva una palabra corta delante.
            pt: É o primeiro encontro, e o verbo pede uma palavrinha antes.
            th: นี่คือการพบกันครั้งแรก และหน้ากริยาต้องมีคำสั้น ๆ หนึ่งคำ
            id: Ini pertemuan pertama, dan perlu satu kata pendek sebelum kata kerjanya.
        react:
          question: Hi there! My name is Daniel Brooks.
          replies:
            - <Nice to meet you>, Daniel.
            - Hello, Mr. Brooks. <Nice to meet you>.
        reviews:
          - gap: Hi, Emma. It's nice <to meet> you at last.
            distractors:
              - to meeting
              - meet
          - prompt: Kevin says "Nice to meet you." Answer him.
            order: Nice / to / meet you, / too.
            distractors:
              - met you,
      - id: call-me
        kind: phrase
        text: call me
        meaning:
          vi: cứ gọi tôi là
          ja: 〜と呼んでください
          es: llámeme, dígame (un nombre)
          pt: pode me chamar de
          th: เรียกฉันว่า
          id: panggil saya
        explanation:
          vi: Dùng để cho biết bạn muốn được gọi bằng tên nào. Đặt tên ngay sau "me", không thêm từ nào cho chữ "là".
          ja: 呼んでほしい名前を伝える表現です。英語の職場では上司も下の名前で呼ぶことが多く、自分の名前に Mr. などは付けません。
          es: Sirve para invitar a usar su nombre de pila o uno más corto. "Me" va después del verbo, nunca antes.
          pt: 'Serve para dizer como você prefere ser chamado. O "de" some: o nome vem logo depois de "me".'
          th: ใช้บอกชื่อเล่นหรือชื่อที่อยากให้เรียก วางชื่อต่อจาก me ได้เลย ไม่ต้องแปลคำว่า "ว่า"
          id: Pakai untuk memberi tahu nama panggilan Anda. Nama langsung mengikuti "me", tanpa "with" atau "as".
        example:
          speaker: daniel
          text: You can <call me> Daniel.
          accepted:
            - Please call me Daniel.
            - Just call me Daniel.
          translation:
            vi: Chị có thể gọi tôi là Daniel.
            ja: ダニエルと呼んでいただいていいですよ。
            es: Puede llamarme Daniel.
            pt: Você pode me chamar de Daniel.
            th: เรียกผมว่าแดเนียลก็ได้ครับ
            id: Anda boleh memanggil saya Daniel.
        use:
          gap: My name is Benjamin, but please <call me> Ben.
          distractors:
            - say me
            - call to me
          hint:
            vi: Cần động từ dùng cho tên gọi, và không có giới từ theo sau.
            ja: 名前を「呼ぶ」動詞を選び、前置詞は付けません。
            es: No traduzca "dígame" literalmente ni agregue una preposición.
            pt: Use o verbo de "chamar", sem preposição.
            th: ใช้กริยาที่แปลว่า "เรียก" และไม่ต้องมีบุพบท
            id: Pilih kata kerja untuk "memanggil", tanpa kata depan.
        react:
          question: Do you like Sam or Samantha better?
          replies:
            - Please just <call me> Sam.
            - You can <call me> Samantha, thanks.
        reviews:
          - prompt: Someone calls you "Mr. King". Offer your first name.
            order: You / can / call / me Robert.
            distractors:
              - say
          - prompt: Your name is Katherine. You like the short name Kate.
            choice: Please call me Kate.
            distractors:
              - Please call me is Kate.
              - Please tell me Kate.
      - id: welcome-to
        kind: phrase
        text: welcome to
        meaning:
          vi: chào mừng đến với
          ja: 〜へようこそ
          es: bienvenido a
          pt: bem-vindo a
          th: ยินดีต้อนรับสู่
          id: selamat datang di
        explanation:
          vi: Dùng để đón người mới hoặc khách, theo sau là tên công ty, nhóm hay nơi chốn. Đừng nhầm với "You're welcome" (không có gì).
          ja: 新しい仲間や来客を迎えるときに使います。会社名やチーム名は to の後ろに置きます。
          es: Se usa para recibir a un compañero nuevo o a una visita. "Welcome" no cambia con el género ni el número.
          pt: Use para receber um colega novo ou uma visita. "Welcome" não tem feminino nem plural.
          th: ใช้ต้อนรับพนักงานใหม่หรือแขก ตามด้วยชื่อบริษัท ทีม หรือสถานที่
          id: Pakai untuk menyambut rekan baru atau tamu. Kata "di" di sini menjadi "to", bukan "in" atau "at".
        example:
          speaker: daniel
          text: <Welcome to> our team, Maya!
          accepted:
            - Maya, welcome to our team!
            - Welcome to the team, Maya!
          translation:
            vi: Chào mừng chị đến với nhóm chúng tôi, Maya!
            ja: マヤさん、私たちのチームへようこそ！
            es: ¡Bienvenida a nuestro equipo, Maya!
            pt: Bem-vinda à nossa equipe, Maya!
            th: ยินดีต้อนรับสู่ทีมของเราครับ คุณมายา
            id: Selamat datang di tim kami, Maya!
        use:
          order: Welcome / to / our / new / office!
          distractors:
            - at
          translation:
            vi: Chào mừng đến với văn phòng mới của chúng tôi!
            ja: 私たちの新しいオフィスへようこそ！
            es: ¡Bienvenido a nuestra nueva oficina!
            pt: Bem-vindo ao nosso novo escritório!
            th: ยินดีต้อนรับสู่ออฟฟิศใหม่ของเรา
            id: Selamat datang di kantor baru kami!
          hint:
            vi: Dùng giới từ chỉ hướng đến, và đặt tính từ trước danh từ.
            ja: 「〜へ」と方向を表す前置詞を使います。
            es: Use la preposición de destino y ponga el adjetivo antes del sustantivo.
            pt: Use a preposição de destino e ponha o adjetivo antes do substantivo.
            th: ใช้บุพบทบอกทิศทาง และวางคำคุณศัพท์ไว้หน้าคำนาม
            id: Pakai kata depan penunjuk tujuan, dan letakkan kata sifat sebelum kata benda.
        react:
          question: Excuse me, is this Harbor Lighting?
          replies:
            - Yes, it is. <Welcome to> Harbor Lighting!
            - That's right. <Welcome to> our office!
        reviews:
          - prompt: A new person starts in Sales today. Greet her.
            choice: Welcome to the sales team!
            distractors:
              - Welcome for the sales team!
              - Welcome the sales team to!
          - gap: Good afternoon, Ms. Carter, and <welcome to> Portland.
            distractors:
              - welcome at
              - welcomes to
      - id: im-name
        kind: grammar
        text: I'm + name
        say: I'm Maya
        meaning:
          vi: tôi là + tên
          ja: 私は〜です（名乗る）
          es: soy + nombre
          pt: eu sou + nome
          th: ฉันชื่อ + ชื่อ
          id: saya + nama
        explanation:
          vi: Đây là cách nói tên tự nhiên nhất khi gặp trực tiếp. Hãy khép môi để nghe rõ âm /m/, và nói tên trước, họ sau.
          ja: 対面で名乗るときの最も自然な形です。名字だけでなく、下の名前かフルネームを言います。
          es: Es la forma más natural de presentarse en persona. No omita "I" ni traduzca "me llamo" palabra por palabra.
          pt: 'É o jeito mais natural de se apresentar pessoalmente. Não use artigo: "sou a Maya" é só "I''m Maya".'
          th: เป็นวิธีบอกชื่อที่เป็นธรรมชาติที่สุดเมื่อเจอหน้ากัน อย่าแปล "ฉันชื่อ" ตรงตัวว่า I name
          id: Ini cara paling wajar untuk menyebut nama saat bertatap muka. "Saya Maya" tetap perlu "am", jadi bukan "I Maya".
        example:
          speaker: maya
          text: Hello, everyone. <I'm> Maya Chen.
          accepted:
            - Hi, everyone. I'm Maya Chen.
            - Hello, everyone. My name is Maya Chen.
          translation:
            vi: Xin chào mọi người. Tôi là Maya Chen.
            ja: 皆さん、こんにちは。マヤ・チェンです。
            es: Hola a todos. Soy Maya Chen.
            pt: Olá a todos. Eu sou Maya Chen.
            th: สวัสดีค่ะทุกคน ฉันชื่อมายา เฉินค่ะ
            id: Halo, semuanya. Saya Maya Chen.
        use:
          prompt: You are Emma. Give your name to a new employee.
          choice: Good morning. I'm Emma.
          distractors:
            - Good morning. I Emma.
            - Good morning. My name Emma.
          hint:
            vi: Câu giới thiệu tên cần có động từ.
            ja: 名乗る文にも動詞が必要です。
            es: Busque la oración que tiene verbo.
            pt: Procure a frase que tem verbo.
            th: ประโยคบอกชื่อต้องมีกริยาด้วย
            id: Kalimat perkenalan tetap memerlukan kata kerja.
        react:
          question: Hi! Sorry, I don't know your name.
          replies:
            - Hi, <I'm> Sam from Sales.
            - That's okay. <I'm> Sam Taylor.
        reviews:
          - gap: Hello, <I'm> Kevin. I help with the computers.
            distractors:
              - I
              - I name
          - prompt: You are Sofia. Give your name, then say that you are new.
            order: I'm / Sofia, / and I'm / new here.
            distractors:
              - name
  - id: say-you-are-new
    title:
      en: Say that you are new
      vi: Nói rằng mình là người mới
      ja: 新しく入ったことを伝える
      es: Decir que acaba de llegar
      pt: Dizer que acabou de chegar
      th: บอกว่าเป็นพนักงานใหม่
      id: Mengatakan bahwa Anda pegawai baru
    concepts:
      - id: first-day
        kind: noun
        text: first day
        meaning:
          vi: ngày đầu tiên (đi làm)
          ja: 初日
          es: primer día
          pt: primeiro dia
          th: วันแรก (ของการทำงาน)
          id: hari pertama
        explanation:
          vi: Nói "my first day" để mọi người biết bạn mới vào và sẵn lòng giúp. Khác tiếng Việt, "first" đứng trước "day".
          ja: my first day と言えば「出社初日」だと伝わります。my や your を忘れずに付けましょう。
          es: Diga "my first day" para que sepan que acaba de entrar. No hace falta agregar "of work".
          pt: Diga "my first day" para avisar que acabou de entrar. Não ponha "the" antes de "my".
          th: พูดว่า my first day เพื่อบอกว่าเพิ่งเริ่มงาน คำว่า first อยู่หน้า day ซึ่งกลับกับภาษาไทย
          id: Ucapkan "my first day" agar orang tahu Anda baru mulai. Urutannya kebalikan dari "hari pertama saya".
        example:
          speaker: maya
          text: Today is my <first day> here.
          accepted:
            - It's my first day here today.
            - This is my first day here.
          translation:
            vi: Hôm nay là ngày đầu tiên của tôi ở đây.
            ja: 今日がここでの初日です。
            es: Hoy es mi primer día aquí.
            pt: Hoje é meu primeiro dia aqui.
            th: วันนี้เป็นวันแรกของฉันที่นี่ค่ะ
            id: Hari ini hari pertama saya di sini.
        use:
          gap: I'm a little nervous. It's my <first day>.
          distractors:
            - day first
            - one day
          hint:
            vi: Cần từ chỉ thứ tự, đặt trước danh từ.
            ja: 数ではなく順番を表す語を、名詞の前に置きます。
            es: Necesita un ordinal antes del sustantivo.
            pt: Você precisa de um ordinal antes do substantivo.
            th: ใช้คำบอกลำดับ และวางไว้หน้าคำนาม
            id: Pakai kata penunjuk urutan sebelum kata benda.
        react:
          question: You look a little lost. Is everything okay?
          replies:
            - Yes, thanks. It's just my <first day>.
            - Well, it's my <first day> in this office.
        reviews:
          - prompt: Maya is new. Ask her about today.
            order: How / is / your / first day?
            distractors:
              - day first
          - prompt: Ben starts his new job tomorrow. Wish him luck.
            choice: Good luck on your first day!
            distractors:
              - Good luck on your last day!
              - Good luck on your day first!
      - id: join
        kind: verb
        text: join
        meaning:
          vi: gia nhập, vào làm
          ja: （会社やチームに）入る
          es: incorporarse a, unirse a
          pt: entrar para, juntar-se a
          th: เข้าร่วม, เข้าทำงานกับ
          id: bergabung dengan
        explanation:
          vi: Dùng khi vào một công ty hay một nhóm. Sau "join" là tên nhóm luôn, không thêm "to" hay "into".
          ja: 入社や配属を伝える動詞です。「〜に入る」につられて to を付けないようにしましょう。
          es: Se usa al entrar en una empresa o un equipo. Aunque en español es "unirse a", no lleva "to".
          pt: Use ao entrar para uma empresa ou equipe. Não leva "to" nem "for" depois.
          th: ใช้เมื่อเข้าทำงานกับบริษัทหรือทีม ตามด้วยชื่อทีมได้เลย ไม่ต้องเติม with
          id: Pakai saat masuk ke perusahaan atau tim. Kata "dengan" tidak perlu diterjemahkan menjadi "with".
        example:
          speaker: maya
          text: I'm happy to <join> this company.
          accepted:
            - I'm glad to join this company.
          translation:
            vi: Tôi rất vui được gia nhập công ty này.
            ja: この会社に入れてうれしいです。
            es: Me alegra incorporarme a esta empresa.
            pt: Estou feliz por entrar para esta empresa.
            th: ฉันดีใจที่ได้เข้าทำงานกับบริษัทนี้ค่ะ
            id: Saya senang bergabung dengan perusahaan ini.
        use:
          order: I'm excited / to / join / your / team.
          distractors:
            - at
          translation:
            vi: Tôi rất háo hức được gia nhập nhóm của anh.
            ja: あなたのチームに入れてわくわくしています。
            es: Me entusiasma unirme a su equipo.
            pt: Estou animada para entrar na sua equipe.
            th: ฉันตื่นเต้นที่จะได้เข้าร่วมทีมของคุณ
            id: Saya bersemangat bergabung dengan tim Anda.
          hint:
            vi: Không có giới từ nào giữa động từ và tên nhóm.
            ja: 動詞と「チーム」の間に前置詞は入りません。
            es: No va ninguna preposición entre el verbo y el equipo.
            pt: Não há preposição entre o verbo e a equipe.
            th: ไม่มีบุพบทคั่นระหว่างกริยากับทีม
            id: Tidak ada kata depan di antara kata kerja dan timnya.
        react:
          question: When do you start with us?
          replies:
            - I <join> the team on Monday.
            - I <join> the company next week.
        reviews:
          - prompt: Tell Kevin about two new people.
            choice: They join our team in April.
            distractors:
              - They join to our team in April.
              - They join at our team in April.
          - gap: Nina wants to <join> the sales team.
            distractors:
              - join to
              - joining
      - id: department
        kind: noun
        text: department
        meaning:
          vi: phòng, bộ phận
          ja: 部署
          es: departamento, área
          pt: departamento, setor
          th: แผนก
          id: departemen, bagian
        explanation:
          vi: 'Dùng để nói bạn thuộc phòng nào. Tên phòng đứng trước: "phòng kinh doanh" là "the sales department".'
          ja: 所属を伝えるときは in the sales department のように言います。日本語の「デパート」は department store です。
          es: 'Nombra un área de la empresa, y el nombre va primero: "the sales department". Una vivienda es "apartment".'
          pt: 'Indica o setor da empresa. O nome vem antes e sem "of": "the sales department".'
          th: ใช้บอกว่าอยู่แผนกไหน ชื่อแผนกอยู่ข้างหน้า เช่น "แผนกขาย" คือ the sales department
          id: 'Pakai untuk menyebut bagian tempat Anda bekerja. Namanya di depan: "bagian penjualan" menjadi "the sales department".'
        example:
          speaker: daniel
          text: I'm in the sales <department>.
          accepted:
            - I work in the sales department.
          translation:
            vi: Tôi ở phòng kinh doanh.
            ja: 私は営業部に所属しています。
            es: Estoy en el departamento de ventas.
            pt: Estou no departamento de vendas.
            th: ผมอยู่แผนกขายครับ
            id: Saya di departemen penjualan.
        use:
          prompt: Sofia works with the company's money. Say where she works.
          choice: She's in the finance department.
          distractors:
            - She's in the department finance.
            - She's in the finance apartment.
          hint:
            vi: Chú ý trật tự từ, và đừng nhầm với từ "căn hộ".
            ja: 語順と、音の似た「住まい」の単語に注意しましょう。
            es: Revise el orden y no confunda el área con una vivienda.
            pt: Confira a ordem e não confunda o setor com uma moradia.
            th: ดูลำดับคำ และอย่าสับสนกับคำที่แปลว่าห้องพัก
            id: Perhatikan urutan kata, dan jangan tertukar dengan tempat tinggal.
        react:
          question: Which part of the company are you in?
          replies:
            - I'm in the marketing <department>.
            - The finance <department>, with Sofia.
        reviews:
          - gap: Sales is a big <department> with twelve people.
            distractors:
              - apartment
              - departure
          - prompt: Ask Ben which part of the company he is in.
            order: Which / department / are you / in?
            accepted:
              - In which department are you?
            distractors:
              - do you
      - id: are-you
        kind: grammar
        text: Are you + ...?
        say: Are you new here?
        meaning:
          vi: bạn có phải là... không?
          ja: あなたは〜ですか
          es: ¿es usted...?, ¿está usted...?
          pt: você é...?, você está...?
          th: คุณเป็น...ใช่ไหม
          id: apakah Anda...?
        explanation:
          vi: Đưa "are" lên trước "you" để hỏi tên, vai trò hay trạng thái của ai đó. Trả lời ngắn là "Yes, I am" hoặc "No, I'm not".
          ja: 名前・立場・状態を確かめる質問です。後ろが名詞や形容詞なら、Do you ではなく Are you を使います。
          es: Sirve para preguntar quién es o cómo está alguien. Además de cambiar la entonación, ponga "are" antes de "you".
          pt: Serve para perguntar quem a pessoa é ou como está. Além de mudar a entonação, ponha "are" antes de "you".
          th: ใช้ถามชื่อ ตำแหน่ง หรือสภาพของคู่สนทนา ภาษาอังกฤษย้าย are มาไว้หน้าประโยคแทนการเติม "ไหม" ท้ายประโยค
          id: Pakai untuk menanyakan nama, peran, atau keadaan seseorang. Sebelum kata benda atau kata sifat, "apakah Anda" adalah "Are you", bukan "Do you".
        example:
          speaker: daniel
          text: <Are you> new in this office?
          accepted:
            - Are you new to this office?
          translation:
            vi: Chị có phải là người mới ở văn phòng này không?
            ja: このオフィスには新しく来られたのですか。
            es: ¿Es usted nueva en esta oficina?
            pt: Você é nova neste escritório?
            th: คุณเป็นพนักงานใหม่ของออฟฟิศนี้ใช่ไหมครับ
            id: Apakah Anda orang baru di kantor ini?
        use:
          gap: Excuse me, <are you> Laura Miller?
          distractors:
            - do you
            - is you
          hint:
            vi: Sau chỗ trống là một cái tên, nên cần dạng đúng của "be".
            ja: 後ろは名前なので、主語に合う be 動詞が必要です。
            es: Después viene un nombre, así que necesita la forma correcta de "be".
            pt: Depois vem um nome, então use a forma certa de "be".
            th: หลังช่องว่างเป็นชื่อคน จึงต้องใช้ verb to be ที่ตรงกับประธาน
            id: Setelahnya ada nama, jadi pakai bentuk "be" yang tepat.
        react:
          question: Hello! Are you looking for someone?
          replies:
            - Yes. <Are you> Daniel Brooks?
            - Yes, I am. <Are you> the sales manager?
        reviews:
          - prompt: Ask Maya if she is ready to start. Ask a full question.
            order: Are / you / ready / to start?
            distractors:
              - Do
          - prompt: You think that this man is the designer. Ask him.
            choice: Are you the designer?
            distractors:
              - Do you the designer?
              - Is you the designer?
  - id: share-your-background
    title:
      en: Say where you are from
      vi: Nói mình đến từ đâu
      ja: 出身を伝える
      es: Decir de dónde es
      pt: Dizer de onde você é
      th: บอกว่ามาจากที่ไหน
      id: Menyebutkan asal Anda
    concepts:
      - id: be-from
        kind: phrase
        text: be from
        meaning:
          vi: đến từ, quê ở
          ja: 〜の出身である
          es: ser de
          pt: ser de
          th: มาจาก
          id: berasal dari
        explanation:
          vi: Dùng để nói quê quán hoặc đất nước của bạn. Sau "from" là tên nước (Vietnam), không phải quốc tịch (Vietnamese).
          ja: 出身地を伝える定番の形です。I came from だと「（今）〜から来た」という移動の話に聞こえます。
          es: Indica su ciudad o país de origen. El "de" de origen es "from", no "of".
          pt: 'Indica sua cidade ou país de origem. Quase nenhum país leva artigo: "sou do Brasil" é "I''m from Brazil".'
          th: ใช้บอกบ้านเกิดหรือประเทศ หลัง from ใช้ชื่อประเทศ (Thailand) ไม่ใช่สัญชาติ (Thai)
          id: Pakai untuk menyebut kota atau negara asal. Jangan lupa "am", "is", atau "are" sebelum "from".
        example:
          speaker: maya
          text: My family <is from> Singapore.
          accepted:
            - My family comes from Singapore.
          translation:
            vi: Gia đình tôi đến từ Singapore.
            ja: 私の家族はシンガポールの出身です。
            es: Mi familia es de Singapur.
            pt: Minha família é de Singapura.
            th: ครอบครัวของฉันมาจากสิงคโปร์ค่ะ
            id: Keluarga saya berasal dari Singapura.
        use:
          order: Daniel / is / from / Chicago.
          distractors:
            - of
          translation:
            vi: Daniel đến từ Chicago.
            ja: ダニエルはシカゴの出身です。
            es: Daniel es de Chicago.
            pt: O Daniel é de Chicago.
            th: แดเนียลมาจากชิคาโก
            id: Daniel berasal dari Chicago.
          hint:
            vi: Sau động từ, hãy dùng giới từ chỉ nơi xuất phát.
            ja: 動詞の後ろに、起点を表す前置詞を置きます。
            es: Después del verbo va la preposición de origen, no la de posesión.
            pt: Depois do verbo vem a preposição de origem, não a de posse.
            th: หลังกริยาให้ใช้บุพบทที่บอกต้นทาง
            id: Setelah kata kerja, pakai kata depan penunjuk asal.
        react:
          question: Is Portland your hometown?
          replies:
            - No, <I'm from> a small town near Boston.
            - No, it isn't. <I'm from> another country.
        reviews:
          - prompt: Your home country is Mexico. Tell Ben.
            choice: I'm from Mexico.
            distractors:
              - I from Mexico.
              - I'm from Mexican.
          - gap: Emma and Kevin <are from> Canada.
            distractors:
              - is from
              - are come from
      - id: move-to
        kind: verb
        text: move to
        meaning:
          vi: chuyển đến
          ja: 〜へ引っ越す、異動する
          es: mudarse a
          pt: mudar-se para
          th: ย้ายไป, ย้ายมา
          id: pindah ke
        explanation:
          vi: Dùng khi chuyển nơi ở hoặc chuyển phòng ban. Nếu đã chuyển rồi thì nói "moved", nhớ bật âm /d/ cuối.
          ja: 引っ越しにも異動にも使えます。済んだことなら moved とし、here の前では to を省きます。
          es: Sirve para un cambio de ciudad o de área; en pasado es "moved". No es reflexivo, así que no agregue "me".
          pt: Vale para mudança de cidade ou de setor; no passado é "moved". Não use "change" nesse sentido.
          th: ใช้ได้ทั้งย้ายที่อยู่และย้ายแผนก ถ้าย้ายแล้วให้ใช้ moved และไม่ต้องเติม go หรือ come
          id: Pakai untuk pindah kota atau pindah bagian. Jika sudah terjadi, bentuknya "moved".
        example:
          speaker: maya
          text: I <moved to> Portland last month.
          accepted:
            - Last month I moved to Portland.
          translation:
            vi: Tôi đã chuyển đến Portland tháng trước.
            ja: 先月ポートランドに引っ越しました。
            es: Me mudé a Portland el mes pasado.
            pt: Eu me mudei para Portland no mês passado.
            th: ฉันย้ายมาพอร์ตแลนด์เมื่อเดือนที่แล้วค่ะ
            id: Saya pindah ke Portland bulan lalu.
        use:
          prompt: You lived in Boston. Now you live in Seattle. Say what changed.
          choice: I moved to Seattle in May.
          distractors:
            - I moved to Boston in May.
            - I moved me to Seattle in May.
          hint:
            vi: Hãy nêu nơi ở mới, và động từ này không cần tân ngữ.
            ja: 引っ越し先はどちらかを考え、余分な語がない文を選びましょう。
            es: Nombre la ciudad nueva, sin pronombre reflexivo.
            pt: Diga a cidade nova, sem pronome reflexivo.
            th: ให้บอกเมืองที่อยู่ตอนนี้ และกริยานี้ไม่ต้องมีกรรม
            id: Sebutkan kota yang baru, tanpa objek setelah kata kerjanya.
        react:
          question: Are you new in town?
          replies:
            - Yes, I <moved to> this city in January.
            - No, I <moved to> Portland five years ago.
        reviews:
          - gap: Ben wants to <move to> a bigger city.
            distractors:
              - move at
              - moving to
          - prompt: Say where Sofia's new home is.
            order: Sofia / moved / to / a new / apartment.
            distractors:
              - at
      - id: look-forward-to
        kind: phrase
        text: look forward to
        meaning:
          vi: mong được, mong chờ
          ja: 〜を楽しみにする
          es: tener muchas ganas de
          pt: aguardar com expectativa
          th: ตั้งตารอ
          id: menantikan
        explanation:
          vi: Đây là cách lịch sự để kết thúc lời giới thiệu. Sau "to" dùng danh từ hoặc động từ thêm -ing.
          ja: 自己紹介の締めの「これからよろしくお願いします」に当たる表現です。to の後ろは名詞か -ing 形です。
          es: Es un cierre cortés al presentarse. Después de "to" va un sustantivo o un verbo con -ing, nunca el infinitivo.
          pt: É um fecho educado para a apresentação, melhor que "I'm anxious", que indica preocupação. Depois de "to" vem substantivo ou verbo com -ing.
          th: ใช้ปิดท้ายการแนะนำตัวอย่างสุภาพ คล้าย "ฝากเนื้อฝากตัวด้วย" หลัง to ต้องเป็นคำนามหรือกริยาเติม -ing
          id: Ini penutup perkenalan yang sopan. Setelah "to", pakai kata benda atau kata kerja berakhiran -ing.
        example:
          speaker: maya
          text: I <look forward to> working with you.
          accepted:
            - I'm looking forward to working with you.
          translation:
            vi: Tôi rất mong được làm việc với anh.
            ja: 一緒に働けるのを楽しみにしています。
            es: Tengo muchas ganas de trabajar con usted.
            pt: Estou ansiosa para trabalhar com você.
            th: ฉันตั้งตารอที่จะได้ร่วมงานกับคุณค่ะ
            id: Saya menantikan kesempatan bekerja dengan Anda.
        use:
          gap: I look forward <to meeting> the team.
          distractors:
            - to meet
            - meeting
          hint:
            vi: Cụm này cần một giới từ, và động từ theo sau phải đổi dạng.
            ja: 前置詞が必要で、その後ろの動詞は原形になりません。
            es: La expresión lleva preposición, y el verbo que sigue no va en infinitivo.
            pt: A expressão pede preposição, e o verbo seguinte não fica no infinitivo.
            th: สำนวนนี้ต้องมีบุพบท และกริยาที่ตามมาต้องเปลี่ยนรูป
            id: Ungkapan ini perlu kata depan, dan kata kerja sesudahnya berubah bentuk.
        react:
          question: Your training starts tomorrow at nine.
          replies:
            - Great, I <look forward to> it.
            - Thank you. I <look forward to> learning more.
        reviews:
          - prompt: Laura is back tomorrow. Say that you will be happy to see her.
            order: I / look / forward / to / seeing her.
            distractors:
              - see her
          - prompt: End your first email to the team.
            choice: I look forward to our first meeting.
            distractors:
              - I look forward our first meeting.
              - I look forward for our first meeting.
      - id: where-be
        kind: grammar
        text: Where + be
        say: Where are you from?
        meaning:
          vi: '... ở đâu?'
          ja: 〜はどこですか
          es: ¿dónde está...?, ¿de dónde es...?
          pt: onde fica...?, de onde é...?
          th: '...อยู่ที่ไหน'
          id: di mana...?, dari mana...?
        explanation:
          vi: Dùng để hỏi nơi chốn hoặc quê quán. Khác với "ở đâu", "where" đứng đầu câu, rồi đến "is" hoặc "are".
          ja: 場所や出身を尋ねる形です。Where、is か are、主語の順に並べ、出身を聞くなら最後に from を付けます。
          es: 'Pregunta por un lugar o un origen. En "¿de dónde...?", la preposición va al final: "Where are you from?".'
          pt: 'Pergunta por lugar ou origem. O verbo vem antes do sujeito, e o "de" vai para o fim: "Where are you from?".'
          th: ใช้ถามสถานที่หรือบ้านเกิด where อยู่ต้นประโยค ไม่ใช่ท้ายประโยคแบบ "ที่ไหน" แล้วตามด้วย is หรือ are
          id: Pakai untuk menanyakan tempat atau asal. Setelah "where" harus ada "is" atau "are", baru subjeknya.
        example:
          speaker: daniel
          text: <Where are> you from, Maya?
          accepted:
            - Maya, where are you from?
            - Where do you come from, Maya?
          translation:
            vi: Chị đến từ đâu vậy, Maya?
            ja: マヤさん、ご出身はどちらですか。
            es: ¿De dónde es usted, Maya?
            pt: De onde você é, Maya?
            th: คุณมาจากที่ไหนครับ คุณมายา
            id: Anda berasal dari mana, Maya?
        use:
          order: Where / is / my / new / desk?
          distractors:
            - are
          translation:
            vi: Bàn làm việc mới của tôi ở đâu?
            ja: 私の新しい机はどこですか。
            es: ¿Dónde está mi nuevo escritorio?
            pt: Onde fica a minha nova mesa?
            th: โต๊ะทำงานใหม่ของฉันอยู่ที่ไหน
            id: Di mana meja baru saya?
          hint:
            vi: Bắt đầu bằng từ để hỏi, và nhớ rằng chỉ có một cái bàn.
            ja: 疑問詞から始め、机が一つであることに注意しましょう。
            es: Empiece con la palabra interrogativa y recuerde que es un solo escritorio.
            pt: Comece pela palavra interrogativa e lembre que é uma mesa só.
            th: ขึ้นต้นด้วยคำถาม และสังเกตว่ามีโต๊ะแค่ตัวเดียว
            id: Mulailah dengan kata tanya, dan ingat bahwa mejanya hanya satu.
        react:
          question: Do you have any questions for me?
          replies:
            - Yes. <Where is> Laura's office?
            - Just one. <Where are> the restrooms?
        reviews:
          - prompt: Ask Kevin about Emma's hometown.
            choice: Where is Emma from?
            distractors:
              - Where Emma is from?
              - Where does Emma from?
          - gap: Excuse me, <where are> the meeting rooms?
            distractors:
              - where is
              - where do
roleplay:
  - speaker: daniel
    text: Good morning! Are you Maya Chen?
    concepts:
      - are-you
    translation:
      vi: Chào buổi sáng! Chị có phải là Maya Chen không?
      ja: おはようございます。マヤ・チェンさんですか。
      es: ¡Buenos días! ¿Es usted Maya Chen?
      pt: Bom dia! Você é a Maya Chen?
      th: อรุณสวัสดิ์ครับ คุณคือมายา เฉินใช่ไหมครับ
      id: Selamat pagi! Apakah Anda Maya Chen?
  - speaker: maya
    text: Yes, I am. It's my first day.
    concepts:
      - first-day
    translation:
      vi: Vâng, đúng rồi. Hôm nay là ngày đầu tôi đi làm.
      ja: はい、そうです。今日が初日です。
      es: Sí, soy yo. Es mi primer día.
      pt: Sim, sou eu. É meu primeiro dia.
      th: ใช่ค่ะ วันนี้ฉันมาทำงานวันแรกค่ะ
      id: Ya, betul. Ini hari pertama saya.
  - speaker: daniel
    text: Welcome to Harbor Lighting! I'm Daniel Brooks.
    concepts:
      - welcome-to
      - im-name
    translation:
      vi: Chào mừng chị đến với Harbor Lighting! Tôi là Daniel Brooks.
      ja: ハーバー・ライティングへようこそ！ダニエル・ブルックスです。
      es: ¡Bienvenida a Harbor Lighting! Soy Daniel Brooks.
      pt: Bem-vinda à Harbor Lighting! Eu sou Daniel Brooks.
      th: ยินดีต้อนรับสู่ฮาร์เบอร์ ไลท์ติ้งครับ ผมแดเนียล บรูกส์ครับ
      id: Selamat datang di Harbor Lighting! Saya Daniel Brooks.
  - speaker: maya
    text: Thank you. Nice to meet you, Mr. Brooks.
    concepts:
      - nice-to-meet-you
    translation:
      vi: Cảm ơn ông. Rất vui được gặp ông, ông Brooks.
      ja: ありがとうございます。はじめまして、ブルックスさん。
      es: Gracias. Mucho gusto, señor Brooks.
      pt: Obrigada. Prazer em conhecê-lo, senhor Brooks.
      th: ขอบคุณค่ะ ยินดีที่ได้รู้จักค่ะ คุณบรูกส์
      id: Terima kasih. Senang berkenalan dengan Anda, Pak Brooks.
  - speaker: daniel
    text: Please, call me Daniel. Which department are you joining?
    concepts:
      - call-me
      - department
      - join
    translation:
      vi: Cứ gọi tôi là Daniel. Chị vào làm ở phòng nào?
      ja: ダニエルと呼んでください。どの部署に入るのですか。
      es: Por favor, llámeme Daniel. ¿A qué departamento se incorpora?
      pt: Por favor, me chame de Daniel. Para qual departamento você está entrando?
      th: เรียกผมว่าแดเนียลเถอะครับ คุณมาทำงานแผนกไหนครับ
      id: Panggil saja saya Daniel. Anda bergabung dengan departemen apa?
  - speaker: maya
    text: Operations. Are you in Operations, too?
    concepts:
      - are-you
    translation:
      vi: Phòng vận hành. Anh cũng ở phòng vận hành à?
      ja: 業務部です。ダニエルさんも業務部ですか。
      es: A Operaciones. ¿Usted también está en Operaciones?
      pt: Operações. Você também é de Operações?
      th: แผนกปฏิบัติการค่ะ คุณอยู่แผนกปฏิบัติการเหมือนกันไหมคะ
      id: Operasional. Apakah Anda juga di bagian Operasional?
  - speaker: daniel
    text: No, I'm in Sales. So, where are you from?
    concepts:
      - where-be
    translation:
      vi: Không, tôi ở phòng kinh doanh. Thế chị đến từ đâu?
      ja: いいえ、営業部です。ところで、ご出身はどちらですか。
      es: No, estoy en Ventas. Y usted, ¿de dónde es?
      pt: Não, sou de Vendas. E você, de onde é?
      th: ไม่ครับ ผมอยู่แผนกขาย แล้วคุณมาจากที่ไหนครับ
      id: Bukan, saya di bagian Penjualan. Omong-omong, Anda berasal dari mana?
  - speaker: maya
    text: I'm from Singapore. I moved to Portland in February.
    concepts:
      - be-from
      - move-to
    translation:
      vi: Tôi đến từ Singapore. Tôi chuyển đến Portland hồi tháng Hai.
      ja: シンガポールの出身です。2月にポートランドに引っ越しました。
      es: Soy de Singapur. Me mudé a Portland en febrero.
      pt: Sou de Singapura. Eu me mudei para Portland em fevereiro.
      th: ฉันมาจากสิงคโปร์ค่ะ ย้ายมาพอร์ตแลนด์เมื่อเดือนกุมภาพันธ์
      id: Saya dari Singapura. Saya pindah ke Portland pada bulan Februari.
  - speaker: daniel
    text: Great! Come in and meet everyone.
    translation:
      vi: Hay quá! Mời chị vào gặp mọi người.
      ja: そうなんですね！中に入って、みんなに会ってください。
      es: ¡Qué bien! Pase y conozca a todos.
      pt: Que bom! Entre e conheça o pessoal.
      th: ดีเลยครับ เชิญเข้ามารู้จักทุกคนครับ
      id: Bagus! Mari masuk dan berkenalan dengan semuanya.
  - speaker: maya
    text: Thanks, Daniel. I look forward to working here.
    concepts:
      - look-forward-to
    translation:
      vi: Cảm ơn anh Daniel. Tôi rất mong được làm việc ở đây.
      ja: ありがとうございます、ダニエルさん。ここで働くのが楽しみです。
      es: Gracias, Daniel. Tengo muchas ganas de trabajar aquí.
      pt: Obrigada, Daniel. Estou animada para trabalhar aqui.
      th: ขอบคุณค่ะคุณแดเนียล ฉันตั้งตารอที่จะได้ทำงานที่นี่ค่ะ
      id: Terima kasih, Daniel. Saya menantikan kesempatan bekerja di sini.
