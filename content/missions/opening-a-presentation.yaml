icon: co-present
title:
  en: Opening a presentation
  vi: Mở đầu bài thuyết trình
  ja: プレゼンを始める
  es: Abrir una presentación
  pt: Abrir uma apresentação
  th: เปิดการนำเสนอ
  id: Membuka presentasi
goal:
  en: Welcome your audience, outline your talk and make people want to listen.
  vi: Chào khán giả, nêu bố cục và khiến mọi người muốn lắng nghe.
  ja: 聞き手を迎え、話の流れを示し、関心を引きつけましょう。
  es: Dé la bienvenida, anticipe su charla y despierte el interés del público.
  pt: Receba o público, apresente o roteiro e desperte o interesse de todos.
  th: ต้อนรับผู้ฟัง บอกโครงเรื่อง และทำให้ทุกคนอยากฟัง
  id: Sambut hadirin, paparkan garis besar, dan buat mereka ingin menyimak.
pronunciations:
  used: Y UW1 S T
lessons:
  - id: welcome-an-audience
    title:
      en: Welcome your audience
      vi: Chào đón khán giả
      ja: 聞き手を迎える
      es: Dar la bienvenida al público
      pt: Dar boas-vindas ao público
      th: ต้อนรับผู้ฟัง
      id: Menyambut hadirin
    concepts:
      - id: audience
        kind: noun
        text: audience
        meaning:
          vi: khán giả, người nghe
          ja: 聴衆
          es: público
          pt: público, plateia
          th: ผู้ฟัง
          id: hadirin
        explanation:
          vi: Chỉ cả nhóm người nghe nên thường ở số ít. Nói "in the audience", không dùng "on".
          ja: 聞き手全体を一つのまとまりとして指します。人数の多さは many ではなく large で表します。
          es: Es el grupo que escucha su charla. "The public" es la gente en general.
          pt: É o grupo que assiste à palestra. "The public" é a população em geral.
          th: หมายถึงผู้ฟังทั้งกลุ่ม จึงมักเป็นเอกพจน์ ผู้ฟังเยอะคือ a large audience
          id: Merujuk pada seluruh pendengar sebagai satu kelompok. Hadirin yang banyak adalah "a large audience".
        example:
          speaker: maya
          text: It's great to see such a large <audience>.
          accepted:
            - It's great to see such a big audience.
          translation:
            vi: Thật vui khi thấy khán giả đông thế này.
            ja: こんなに大勢の聴衆にお会いできてうれしいです。
            es: Es genial ver un público tan numeroso.
            pt: É ótimo ver um público tão grande.
            th: ดีใจที่เห็นผู้ฟังมากขนาดนี้ค่ะ
            id: Senang melihat hadirin sebanyak ini.
        use:
          gap: Can everyone in the <audience> hear me?
          distractors:
            - public
            - audition
          hint:
            vi: Cần từ chỉ nhóm người đang ngồi nghe.
            ja: 会場で聞いている人々を表す語です。
            es: Piense en quienes asisten, no en la gente en general.
            pt: Pense em quem assiste, não nas pessoas em geral.
            th: หาคำที่หมายถึงกลุ่มคนที่นั่งฟัง
            id: Cari kata untuk kelompok yang sedang menyimak.
        react:
          question: Who will be listening to your talk?
          replies:
            - The <audience> is mostly sales staff.
            - We'll have an <audience> of about forty people.
        reviews:
          - prompt: Say that few people came to your talk.
            choice: We had a small audience.
            distractors:
              - We had a few audience.
              - We had a small audition.
          - prompt: Give a new speaker some advice.
            order: Always look / at / your / audience.
            distractors:
              - yours
      - id: delighted
        kind: adjective
        text: delighted
        meaning:
          vi: rất hân hạnh
          ja: 大変うれしい
          es: encantado
          pt: muito feliz, encantado
          th: ยินดีเป็นอย่างยิ่ง
          id: sangat gembira
        explanation:
          vi: Trang trọng và nồng nhiệt hơn "happy". Bản thân từ đã mạnh nên thường không thêm "very".
          ja: happy より改まった、あいさつ向きの語です。自分の気持ちなので delightful とは言いません。
          es: Abre una charla con calidez. "Encantado" no es "enchanted", que suena a hechizo.
          pt: Abre a palestra com simpatia. "Enchanted" lembra feitiço e não serve aqui.
          th: เป็นทางการและอบอุ่นกว่า happy ความหมายแรงอยู่แล้ว จึงมักไม่เติม very
          id: Lebih resmi dan hangat daripada "happy". Maknanya sudah kuat, jadi tidak perlu "very".
        example:
          speaker: maya
          text: I'm <delighted> to be here today.
          accepted:
            - Today I'm delighted to be here.
          translation:
            vi: Tôi rất hân hạnh có mặt ở đây hôm nay.
            ja: 本日ここに来られて大変うれしく思います。
            es: Estoy encantada de estar aquí hoy.
            pt: Estou muito feliz por estar aqui hoje.
            th: ฉันยินดีเป็นอย่างยิ่งที่ได้มาที่นี่วันนี้ค่ะ
            id: Saya sangat gembira berada di sini hari ini.
        use:
          prompt: Say how pleased you are to greet the Denver team.
          choice: We're delighted to welcome the Denver team.
          distractors:
            - We're delight to welcome the Denver team.
            - We're delighting to welcome the Denver team.
          hint:
            vi: Tính từ chỉ cảm xúc của người có đuôi riêng.
            ja: 人の気持ちを表す語尾を選びましょう。
            es: Elija la terminación que expresa cómo se siente alguien.
            pt: Escolha a terminação que indica como alguém se sente.
            th: เลือกคำลงท้ายที่บอกความรู้สึกของคน
            id: Pilih akhiran yang menyatakan perasaan orang.
        react:
          question: Would you present the results on Friday?
          replies:
            - I'd be <delighted> to present them.
            - Of course, I'd be <delighted> to.
        reviews:
          - gap: I'm <delighted> that so many of you could come.
            distractors:
              - delightful
              - delight
          - prompt: Say how Robert feels about the results.
            order: Robert / is / delighted with / the results.
            distractors:
              - delighting with
      - id: overview
        kind: noun
        text: overview
        meaning:
          vi: cái nhìn tổng quan
          ja: 概要
          es: panorama general
          pt: visão geral
          th: ภาพรวม
          id: gambaran umum
        explanation:
          vi: Dùng khi nêu ý chính mà chưa đi vào chi tiết. Cụm quen thuộc là "give an overview of".
          ja: 詳細の前に全体像を示すときに使います。give an overview of の形が定番です。
          es: Presenta lo esencial sin detalles. Es una sola palabra y lleva "an".
          pt: Apresenta o essencial sem detalhes. É uma palavra só; não diga "general vision".
          th: ใช้เมื่อจะเล่าภาพกว้างก่อนลงรายละเอียด ใช้คู่กับกริยา give
          id: Untuk pokok-pokok sebelum masuk ke perincian. Pasangannya kata kerja "give".
        example:
          speaker: daniel
          text: I'll give you a short <overview> of the launch.
          accepted:
            - I'll give you a brief overview of the launch.
          translation:
            vi: Tôi sẽ trình bày tổng quan ngắn gọn với các bạn về đợt ra mắt.
            ja: 発売について簡単な概要をお伝えします。
            es: Les daré un breve panorama general del lanzamiento.
            pt: Vou dar a vocês uma breve visão geral do lançamento.
            th: ผมจะเล่าภาพรวมสั้น ๆ ของการเปิดตัวให้ฟังครับ
            id: Saya akan memberi Anda gambaran umum singkat tentang peluncurannya.
        use:
          order: Here is / an / overview / of / our year.
          distractors:
            - a
          translation:
            vi: Đây là tổng quan về một năm của chúng ta.
            ja: こちらが私たちの一年の概要です。
            es: Este es un panorama general de nuestro año.
            pt: Aqui está uma visão geral do nosso ano.
            th: นี่คือภาพรวมตลอดปีของเรา
            id: Berikut gambaran umum tahun kita.
          hint:
            vi: Danh từ này bắt đầu bằng nguyên âm.
            ja: 名詞が母音で始まることに注意しましょう。
            es: El sustantivo empieza con vocal.
            pt: O substantivo começa com vogal.
            th: คำนามนี้ขึ้นต้นด้วยเสียงสระ
            id: Kata bendanya diawali bunyi vokal.
        react:
          question: Will you go into all the details?
          replies:
            - No, this is just a quick <overview>.
            - I'll start with an <overview>, then give details.
        reviews:
          - gap: The first slide gives an <overview of> our products.
            distractors:
              - overlook of
              - overview at
          - prompt: Ask a colleague for the main points only.
            choice: Could you give us a general overview?
            distractors:
              - Could you give us a general overlook?
              - Could you say us a general overview?
      - id: for-those-who-verb
        kind: grammar
        text: For those who + verb
        say: For those who don't know me
        meaning:
          vi: với những ai
          ja: 〜の方のために
          es: para quienes
          pt: para quem
          th: สำหรับผู้ที่
          id: bagi yang
        explanation:
          vi: Dùng để nói riêng với một phần khán giả. "Those" là số nhiều nên động từ không thêm "s".
          ja: 聞き手の一部に向けて補足する前置きです。those は複数なので動詞に s を付けません。
          es: Se dirige a una parte del público. "Los que" es "those who", no "the who".
          pt: Fala com parte da plateia. Ao contrário de "para quem", o verbo vai no plural.
          th: ใช้พูดกับผู้ฟังบางกลุ่ม those เป็นพหูพจน์ กริยาจึงไม่เติม s
          id: Untuk menyapa sebagian hadirin. Jangan hilangkan "those", dan kata kerjanya jamak.
        example:
          speaker: maya
          text: <For those who> don't know me, I'm Maya.
          accepted:
            - For those of you who don't know me, I'm Maya.
          translation:
            vi: Với những ai chưa biết tôi, tôi là Maya.
            ja: 私をご存じない方のために申しますと、マヤです。
            es: Para quienes no me conocen, soy Maya.
            pt: Para quem não me conhece, sou a Maya.
            th: สำหรับผู้ที่ยังไม่รู้จัก ฉันชื่อมายาค่ะ
            id: Bagi yang belum mengenal saya, saya Maya.
        use:
          gap: For those who <are> new, I work in Sales.
          distractors:
            - is
            - be
          hint:
            vi: Chủ ngữ ở đây chỉ nhiều người.
            ja: 主語は複数の人を指しています。
            es: El sujeto se refiere a varias personas.
            pt: O sujeito se refere a várias pessoas.
            th: ประธานหมายถึงหลายคน
            id: Subjeknya merujuk pada banyak orang.
        react:
          question: Some people missed the last meeting. Can you help them?
          replies:
            - Sure. <For those who> missed it, here's a summary.
            - Yes, I have notes <for those who> were away.
        reviews:
          - prompt: Tell people who came late where to sit.
            choice: For those who just arrived, there are seats here.
            distractors:
              - For those which just arrived, there are seats here.
              - For who just arrived, there are seats here.
          - prompt: Offer printed slides to anyone interested.
            order: I have copies / for / those / who / want them.
            accepted:
              - For those who want them I have copies.
            distractors:
              - wants them.
  - id: outline-a-talk
    title:
      en: Outline your talk
      vi: Nêu bố cục bài nói
      ja: 話の流れを示す
      es: Anticipar la estructura
      pt: Apresentar o roteiro
      th: บอกโครงเรื่อง
      id: Memaparkan garis besar
    concepts:
      - id: outline
        kind: verb
        text: outline
        meaning:
          vi: nêu khái quát
          ja: 概要を述べる
          es: esbozar, resumir
          pt: apresentar em linhas gerais
          th: สรุปประเด็นหลัก
          id: menguraikan garis besar
        explanation:
          vi: Dùng để báo trước các ý chính. Tân ngữ theo ngay sau, không có "about".
          ja: 要点を先に示すときに動詞として使えます。about は付けません。
          es: Anuncia los puntos principales sin desarrollarlos. "Underline" es subrayar.
          pt: Anuncia os pontos principais sem detalhar. "Underline" é sublinhar.
          th: ใช้เป็นกริยาเพื่อบอกหัวข้อหลักล่วงหน้า ไม่ต้องมี about
          id: Untuk menyebut pokok-pokok lebih dulu. Objeknya langsung mengikuti, tanpa "about".
        example:
          speaker: daniel
          text: First, I'll <outline> our main goals.
          accepted:
            - I'll outline our main goals first.
          translation:
            vi: Trước tiên, tôi sẽ nêu khái quát các mục tiêu chính của chúng ta.
            ja: まず、私たちの主な目標の概要を述べます。
            es: Primero, esbozaré nuestros objetivos principales.
            pt: Primeiro, vou apresentar em linhas gerais nossas principais metas.
            th: ก่อนอื่น ผมจะสรุปเป้าหมายหลักของเราครับ
            id: Pertama, saya akan menguraikan garis besar tujuan utama kita.
        use:
          prompt: Say that you will give the main points of the plan.
          choice: Let me briefly outline the plan.
          distractors:
            - Let me briefly outline about the plan.
            - Let me briefly outlining the plan.
          hint:
            vi: Động từ giữ nguyên mẫu và không cần giới từ.
            ja: 動詞は原形で、前置詞は不要です。
            es: El verbo va en forma base y sin preposición.
            pt: O verbo fica na forma básica e sem preposição.
            th: กริยาเป็นรูปเดิมและไม่มีบุพบท
            id: Kata kerjanya dasar dan tanpa kata depan.
        react:
          question: What will you do in the first five minutes?
          replies:
            - I'll <outline> the three topics of my talk.
            - I'm going to <outline> the problem.
        reviews:
          - gap: This slide <outlines> our next steps.
            distractors:
              - outline
              - outlines about
          - prompt: Ask the speaker for the main options.
            order: Could / you outline / the / options?
            distractors:
              - about
      - id: divide-into
        kind: verb
        text: divide into
        meaning:
          vi: chia thành
          ja: 〜に分ける
          es: dividir en
          pt: dividir em
          th: แบ่งออกเป็น
          id: membagi menjadi
        explanation:
          vi: Dùng để cho biết bài nói có mấy phần. Khi bài nói là chủ ngữ, dùng "is divided into".
          ja: 話の構成を伝えます。話を主語にするなら is divided into と受け身にします。
          es: Anuncia cuántas partes tiene la charla. Prefiera "into" a "in"; no es reflexivo.
          pt: Anuncia quantas partes tem a palestra. Prefira "into" a "in"; o segundo "i" de "divide" soa "ai".
          th: ใช้บอกว่าการนำเสนอมีกี่ส่วน ถ้าเรื่องเป็นประธานต้องใช้ is divided into
          id: Untuk menyebut jumlah bagian presentasi. "Menjadi" di sini adalah "into", bukan "become".
        example:
          speaker: maya
          text: My talk is <divided into> three parts.
          accepted:
            - My presentation is divided into three parts.
          translation:
            vi: Bài nói của tôi được chia thành ba phần.
            ja: 私の話は三つの部分に分かれています。
            es: Mi charla está dividida en tres partes.
            pt: Minha palestra está dividida em três partes.
            th: การนำเสนอของฉันแบ่งออกเป็นสามส่วนค่ะ
            id: Presentasi saya dibagi menjadi tiga bagian.
        use:
          order: I've / divided the / session / into / two halves.
          distractors:
            - divide the
          translation:
            vi: Tôi đã chia buổi này thành hai nửa.
            ja: このセッションを前半と後半に分けました。
            es: He dividido la sesión en dos mitades.
            pt: Dividi a sessão em duas metades.
            th: ฉันแบ่งช่วงนี้ออกเป็นสองครึ่ง
            id: Saya sudah membagi sesi ini menjadi dua paruh.
          hint:
            vi: Thứ được chia đứng trước giới từ.
            ja: 分けるものを前置詞より先に置きます。
            es: Lo que se divide va antes de la preposición.
            pt: O que se divide vem antes da preposição.
            th: สิ่งที่ถูกแบ่งอยู่หน้าบุพบท
            id: Yang dibagi diletakkan sebelum kata depan.
        react:
          question: How is your presentation organized?
          replies:
            - It's <divided into> four short sections.
            - I've <divided it into> results and plans.
        reviews:
          - gap: The report is <divided into> five chapters.
            distractors:
              - divide into
              - divided at
          - prompt: Tell the audience about group work later.
            choice: We'll divide you into small groups.
            distractors:
              - We'll divide you become small groups.
              - We'll divided you into small groups.
      - id: focus-on
        kind: verb
        text: focus on
        meaning:
          vi: tập trung vào
          ja: 〜に焦点を当てる
          es: centrarse en
          pt: focar em
          th: เน้นที่
          id: berfokus pada
        explanation:
          vi: Cho người nghe biết trọng tâm của bạn. Sau "on" là danh từ hoặc động từ thêm -ing.
          ja: 話の中心を示します。on の後ろは名詞か -ing 形です。
          es: Señala el tema central. La preposición es "on", no "in", y no es reflexivo.
          pt: Indica o tema central. A preposição é "on", não "in".
          th: ใช้บอกประเด็นสำคัญ ต้องมี on เสมอเมื่อมีกรรม ต่างจากคำว่า "โฟกัส" ในภาษาไทย
          id: Menunjukkan inti presentasi. Pasangannya "on", bukan "to" atau "at".
        example:
          speaker: daniel
          text: Today I'll <focus on> online sales.
          accepted:
            - I'll focus on online sales today.
          translation:
            vi: Hôm nay tôi sẽ tập trung vào bán hàng trực tuyến.
            ja: 今日はオンライン販売に焦点を当てます。
            es: Hoy me centraré en las ventas en línea.
            pt: Hoje vou focar nas vendas on-line.
            th: วันนี้ผมจะเน้นที่ยอดขายออนไลน์ครับ
            id: Hari ini saya akan berfokus pada penjualan daring.
        use:
          gap: The second part <focuses on> customer opinions.
          distractors:
            - focuses in
            - focus on
          hint:
            vi: Kiểm tra cả giới từ lẫn cách chia động từ.
            ja: 前置詞と、三単現の形を確認しましょう。
            es: Revise la preposición y la tercera persona.
            pt: Confira a preposição e a terceira pessoa.
            th: ดูทั้งบุพบทและการผันกริยา
            id: Periksa kata depan dan bentuk kata kerjanya.
        react:
          question: Will you talk about both models?
          replies:
            - No, I'll <focus on> the Nova.
            - Briefly, but I want to <focus on> the new one.
        reviews:
          - prompt: Say that your main topic is lower costs.
            choice: I'd like to focus on reducing costs.
            distractors:
              - I'd like to focus on reduce costs.
              - I'd like to focus in reducing costs.
          - prompt: Time is short. Suggest covering only the results.
            order: Let's / focus / on / the results.
            distractors:
              - at
      - id: begin-by-ing
        kind: grammar
        text: begin by + -ing
        say: I'll begin by explaining why
        meaning:
          vi: bắt đầu bằng việc
          ja: まず〜することから始める
          es: empezar por + infinitivo
          pt: começar + gerúndio
          th: เริ่มด้วยการ
          id: memulai dengan
        explanation:
          vi: Dùng để báo bước đầu tiên của bài nói. Hành động đi với "by"; danh từ đi với "with".
          ja: 最初にすることを予告します。動作なら by と -ing、名詞なら with を使います。
          es: Anuncia el primer paso. Tras "by" va -ing, nunca el infinitivo.
          pt: Anuncia o primeiro passo. "Começar explicando" ganha um "by" no meio.
          th: ใช้บอกสิ่งแรกที่จะทำ ถ้าเป็นการกระทำใช้ by กับ -ing ถ้าเป็นคำนามใช้ with
          id: Mengumumkan langkah pertama. Tindakan memakai "by" dan -ing; kata benda memakai "with".
        example:
          speaker: maya
          text: I'll <begin by> showing a short video.
          accepted:
            - I'll start by showing a short video.
          translation:
            vi: Tôi sẽ bắt đầu bằng việc chiếu một video ngắn.
            ja: まず短い動画をお見せすることから始めます。
            es: Empezaré por mostrar un video corto.
            pt: Vou começar mostrando um vídeo curto.
            th: ฉันจะเริ่มด้วยการเปิดวิดีโอสั้น ๆ ค่ะ
            id: Saya akan memulai dengan menayangkan video singkat.
        use:
          prompt: Open your talk with thanks to the team.
          choice: Let me begin by thanking the team.
          distractors:
            - Let me begin by thank the team.
            - Let me begin by to thank the team.
          hint:
            vi: Sau giới từ, động từ phải đổi dạng.
            ja: 前置詞の後ろでは動詞の形が変わります。
            es: Tras una preposición no va el infinitivo.
            pt: Depois de preposição não vem infinitivo.
            th: กริยาหลังบุพบทต้องเปลี่ยนรูป
            id: Setelah kata depan, kata kerja berubah bentuk.
        react:
          question: How are you going to start?
          replies:
            - I'll <begin by> telling a customer's story.
            - I want to <begin by> asking a question.
        reviews:
          - gap: Daniel began <by introducing> the new staff.
            distractors:
              - by introduce
              - for introducing
          - prompt: Suggest looking at last year first.
            order: Let's / begin by / reviewing / last year.
            distractors:
              - to review
  - id: catch-attention
    title:
      en: Catch people's attention
      vi: Thu hút sự chú ý
      ja: 聞き手の関心を引く
      es: Captar la atención
      pt: Prender a atenção
      th: ดึงความสนใจ
      id: Menarik perhatian
    concepts:
      - id: imagine
        kind: verb
        text: imagine
        meaning:
          vi: hãy tưởng tượng
          ja: 想像する
          es: imaginar
          pt: imaginar
          th: ลองนึกภาพ
          id: membayangkan
        explanation:
          vi: Mở đầu bằng từ này để kéo người nghe vào tình huống. Động từ theo sau thêm -ing.
          ja: 聞き手を場面に引き込む切り出し方です。「イメージする」は image ではなく imagine です。
          es: Mete al público en una escena. Le sigue -ing, no infinitivo, y no lleva "yourself" por "imagínese".
          pt: Coloca a plateia dentro de uma cena. Depois vem -ing, não infinitivo.
          th: ใช้ชวนผู้ฟังนึกตาม กริยาที่ตามมาต้องเติม -ing และเน้นเสียงพยางค์ที่สอง
          id: Mengajak hadirin masuk ke suatu situasi. Kata kerja sesudahnya berakhiran -ing.
        example:
          speaker: maya
          text: <Imagine> a desk without any cables.
          accepted:
            - Imagine a desk with no cables.
            - Imagine a desk without cables.
          translation:
            vi: Hãy tưởng tượng một chiếc bàn không có sợi dây cáp nào.
            ja: ケーブルが一本もない机を想像してください。
            es: Imaginen un escritorio sin ningún cable.
            pt: Imaginem uma mesa sem nenhum cabo.
            th: ลองนึกภาพโต๊ะที่ไม่มีสายไฟเลยสักเส้นค่ะ
            id: Bayangkan sebuah meja tanpa kabel sama sekali.
        use:
          order: Imagine / working / in / a dark / office.
          distractors:
            - to work
          translation:
            vi: Hãy tưởng tượng làm việc trong một văn phòng tối.
            ja: 暗いオフィスで働くことを想像してください。
            es: Imaginen trabajar en una oficina oscura.
            pt: Imaginem trabalhar em um escritório escuro.
            th: ลองนึกภาพการทำงานในออฟฟิศมืด ๆ
            id: Bayangkan bekerja di kantor yang gelap.
          hint:
            vi: Động từ thứ hai không ở dạng nguyên mẫu.
            ja: 二つ目の動詞は不定詞にしません。
            es: El segundo verbo no va en infinitivo.
            pt: O segundo verbo não fica no infinitivo.
            th: กริยาตัวที่สองไม่ใช้ to
            id: Kata kerja kedua bukan infinitif.
        react:
          question: Why does a charger in a lamp matter?
          replies:
            - <Imagine> your phone dying before an important call.
            - Just <imagine> never looking for a cable again.
        reviews:
          - gap: Can you imagine <saving> an hour every day?
            distractors:
              - to save
              - save
          - prompt: Ask the audience to picture being a hotel guest.
            choice: Imagine that you're a hotel guest.
            distractors:
              - Image that you're a hotel guest.
              - Imagine to be a hotel guest.
      - id: show-of-hands
        kind: phrase
        text: show of hands
        meaning:
          vi: việc giơ tay (để khảo sát)
          ja: 挙手
          es: mano alzada
          pt: levantar de mãos
          th: การยกมือ
          id: angkat tangan
        explanation:
          vi: Cách hỏi nhanh để khán giả cùng tham gia. "Hands" luôn ở số nhiều.
          ja: 挙手を求めて聞き手を巻き込む表現です。Hands up だと「手を上げろ」に聞こえることがあります。
          es: Hace participar al público con una encuesta rápida. Aquí "show" no es espectáculo.
          pt: Envolve a plateia numa enquete rápida. Aqui "show" não é espetáculo.
          th: ใช้ขอให้ผู้ฟังยกมือตอบเพื่อให้มีส่วนร่วม hands ต้องมี s เสมอ
          id: Cara cepat mengajak hadirin ikut serta. "Hands" selalu jamak.
        example:
          speaker: daniel
          text: Can I see a quick <show of hands>?
          accepted:
            - Could I see a quick show of hands?
            - Can I have a quick show of hands?
          translation:
            vi: Mọi người giơ tay nhanh cho tôi xem được không?
            ja: ちょっと挙手をお願いできますか。
            es: ¿Pueden levantar la mano un momento?
            pt: Vocês podem levantar a mão rapidinho?
            th: ช่วยยกมือให้ผมดูสักครู่ได้ไหมครับ
            id: Boleh saya minta hadirin angkat tangan sebentar?
        use:
          gap: By a <show of hands>, who works from home?
          distractors:
            - show of hand
            - show for hands
          hint:
            vi: Có nhiều người giơ tay; hãy xem cả giới từ.
            ja: 手は複数で、前置詞にも注意が必要です。
            es: Son varias manos; revise también la preposición.
            pt: São várias mãos; confira também a preposição.
            th: มีหลายมือ และดูบุพบทด้วย
            id: Tangannya banyak; periksa juga kata depannya.
        react:
          question: How can we find out who has tried it?
          replies:
            - Let's ask for a <show of hands>.
            - A quick <show of hands> will tell us.
        reviews:
          - prompt: Suggest a simple way to vote.
            choice: Let's vote by a show of hands.
            distractors:
              - Let's vote by a show of arms.
              - Let's vote by a hands of show.
          - prompt: Say how Maya opened her talk.
            order: Maya asked / for / a show / of / hands.
            distractors:
              - hand.
      - id: relevant
        kind: adjective
        text: relevant
        meaning:
          vi: có liên quan, thiết thực
          ja: 関係のある
          es: pertinente
          pt: pertinente, relevante
          th: เกี่ยวข้อง
          id: relevan
        explanation:
          vi: Dùng để nói vì sao chủ đề đáng nghe với khán giả. Đi với "to", không phải "with".
          ja: 話が聞き手に関係することを伝えます。相手は to で続け、最初の音は r です。
          es: Significa que atañe a alguien, no solo que es importante. Suele ir con "to".
          pt: Quer dizer que diz respeito a alguém, não só que é importante. O "r" inicial não soa como "h".
          th: ใช้บอกว่าเรื่องนี้เกี่ยวกับผู้ฟังอย่างไร ใช้กับ to ไม่ใช่ with
          id: Menjelaskan mengapa topiknya penting bagi hadirin. "Relevan dengan" adalah "relevant to", bukan "with".
        example:
          speaker: maya
          text: This topic is <relevant> to all of you.
          accepted:
            - This subject is relevant to all of you.
            - This topic is relevant to you all.
          translation:
            vi: Chủ đề này liên quan đến tất cả các bạn.
            ja: この話題は皆さん全員に関係があります。
            es: Este tema es pertinente para todos ustedes.
            pt: Este tema é relevante para todos vocês.
            th: หัวข้อนี้เกี่ยวข้องกับทุกท่านค่ะ
            id: Topik ini relevan bagi Anda semua.
        use:
          prompt: Tell Finance that the last part concerns them.
          choice: The last part is relevant to Finance.
          distractors:
            - The last part is relevant with Finance.
            - The last part relevants to Finance.
          hint:
            vi: Đây là tính từ, và giới từ không phải "với".
            ja: 動詞ではなく形容詞で、前置詞にも注意です。
            es: Es un adjetivo y no va con "con".
            pt: É um adjetivo e não vai com "com".
            th: คำนี้เป็นคุณศัพท์ และบุพบทไม่ใช่คำว่า "กับ"
            id: Ini kata sifat, dan kata depannya bukan "dengan".
        react:
          question: Why should the warehouse team attend?
          replies:
            - The new boxes are <relevant> to their work.
            - The second half is especially <relevant> to them.
        reviews:
          - gap: I'll only show the most <relevant> numbers.
            distractors:
              - relevance
              - relevantly
          - prompt: Ask how the topic connects with your team.
            order: How / is this / relevant to / our team?
            accepted:
              - How relevant to our team is this?
            distractors:
              - relevant with
      - id: used-to-verb
        kind: grammar
        text: used to + verb
        say: We used to sell one model
        meaning:
          vi: trước đây từng
          ja: 以前は〜していた
          es: solía
          pt: costumava
          th: เมื่อก่อนเคย
          id: dulu biasa
        explanation:
          vi: Dùng để so sánh trước kia với bây giờ. Chỉ dành cho việc lặp lại hoặc kéo dài, không phải một lần.
          ja: 今と違う過去の習慣を示し、変化を印象づけます。前に be 動詞は付けません。
          es: 'Contrasta el pasado con el presente. No tiene presente: "suelo" se dice "I usually".'
          pt: 'Contrasta o passado com o presente. Não existe no presente: "costumo" é "I usually".'
          th: ใช้กับสิ่งที่เคยทำประจำแต่เลิกแล้ว ไม่ใช้กับ "เคย" ที่เป็นประสบการณ์ครั้งเดียว
          id: Untuk kebiasaan lama yang sudah berubah. Bukan untuk "pernah" yang hanya sekali.
        example:
          speaker: daniel
          text: We <used to> sell only one model.
          accepted:
            - We used to sell just one model.
            - We only used to sell one model.
          translation:
            vi: Trước đây chúng ta chỉ bán một mẫu.
            ja: 以前は一つのモデルしか販売していませんでした。
            es: Antes solíamos vender un solo modelo.
            pt: Costumávamos vender só um modelo.
            th: เมื่อก่อนเราเคยขายแค่รุ่นเดียวครับ
            id: Dulu kita biasa menjual satu model saja.
        use:
          order: Delivery / used / to / take / two weeks.
          distractors:
            - taking
          translation:
            vi: Trước đây giao hàng mất hai tuần.
            ja: 以前は配送に2週間かかっていました。
            es: La entrega solía tardar dos semanas.
            pt: A entrega costumava levar duas semanas.
            th: เมื่อก่อนการจัดส่งเคยใช้เวลาสองสัปดาห์
            id: Dulu pengiriman biasa memakan waktu dua minggu.
          hint:
            vi: Động từ chính giữ nguyên mẫu.
            ja: 中心になる動詞は原形です。
            es: El verbo principal va en forma base.
            pt: O verbo principal fica na forma básica.
            th: กริยาหลักเป็นรูปเดิม
            id: Kata kerja utamanya berbentuk dasar.
        react:
          question: What has changed in the last five years?
          replies:
            - We <used to> take every order by phone.
            - Our lamps <used to> be much heavier.
        reviews:
          - gap: Customers <used to> visit stores, but now they shop online.
            distractors:
              - use to
              - are used to
          - prompt: Ask the audience about an old habit.
            choice: Who used to order by fax?
            distractors:
              - Who used to ordering by fax?
              - Who was use to order by fax?
roleplay:
  - speaker: maya
    text: Good morning! I'm delighted to see such a big audience.
    concepts:
      - delighted
      - audience
    translation:
      vi: Chào buổi sáng! Tôi rất vui khi thấy khán giả đông thế này.
      ja: おはようございます。大勢の方にお集まりいただき、大変うれしいです。
      es: ¡Buenos días! Estoy encantada de ver tanto público.
      pt: Bom dia! Estou muito feliz em ver uma plateia tão grande.
      th: สวัสดีตอนเช้าค่ะ ยินดีอย่างยิ่งที่เห็นผู้ฟังมากขนาดนี้
      id: Selamat pagi! Saya sangat gembira melihat hadirin sebanyak ini.
  - speaker: daniel
    text: Maya, could you give an overview for those who are new?
    concepts:
      - overview
      - for-those-who-verb
    translation:
      vi: Maya, chị nói tổng quan cho những người mới được không?
      ja: マヤさん、新しい人のために概要を話してもらえますか。
      es: Maya, ¿podría dar un panorama para quienes son nuevos?
      pt: Maya, você pode dar uma visão geral para quem é novo?
      th: คุณมายา ช่วยเล่าภาพรวมสำหรับคนที่มาใหม่ได้ไหมครับ
      id: Maya, bisa beri gambaran umum bagi yang baru bergabung?
  - speaker: maya
    text: Of course. Today I'll focus on the Nova's first year.
    concepts:
      - focus-on
    translation:
      vi: Tất nhiên. Hôm nay tôi sẽ tập trung vào năm đầu tiên của Nova.
      ja: もちろんです。今日はノヴァの一年目に焦点を当てます。
      es: Claro. Hoy me centraré en el primer año de la Nova.
      pt: Claro. Hoje vou focar no primeiro ano da Nova.
      th: ได้ค่ะ วันนี้จะเน้นที่ปีแรกของโนวา
      id: Tentu. Hari ini saya berfokus pada tahun pertama Nova.
  - speaker: daniel
    text: Will it be relevant to the sales team, too?
    concepts:
      - relevant
    translation:
      vi: Nội dung có liên quan đến cả nhóm kinh doanh không?
      ja: 営業チームにも関係がありますか。
      es: ¿También será pertinente para el equipo de ventas?
      pt: Vai ser relevante para a equipe de vendas também?
      th: จะเกี่ยวข้องกับทีมขายด้วยไหมครับ
      id: Apakah relevan juga bagi tim penjualan?
  - speaker: maya
    text: 'Very. It''s divided into two parts: I''ll outline our results, then our plans.'
    concepts:
      - divide-into
      - outline
    translation:
      vi: 'Rất liên quan. Bài có hai phần: tôi sẽ nêu kết quả, rồi đến kế hoạch.'
      ja: 大いにあります。二部構成で、実績、次に計画の概要を述べます。
      es: 'Mucho. Está dividida en dos partes: resumiré los resultados y luego los planes.'
      pt: 'Muito. Está dividida em duas partes: vou resumir os resultados e depois os planos.'
      th: มากค่ะ แบ่งเป็นสองส่วน จะสรุปผลงานก่อนแล้วตามด้วยแผน
      id: 'Sangat. Ada dua bagian: saya uraikan hasil kita, lalu rencana kita.'
  - speaker: daniel
    text: Perfect. That's just what we need to hear.
    translation:
      vi: Tuyệt. Đó đúng là điều chúng tôi cần nghe.
      ja: いいですね。まさに聞きたかった内容です。
      es: Perfecto. Es justo lo que necesitamos oír.
      pt: Perfeito. É bem o que precisamos ouvir.
      th: ดีเลยครับ ตรงกับที่เราอยากฟังพอดี
      id: Bagus. Itulah yang perlu kami dengar.
  - speaker: maya
    text: I'll begin by asking for a show of hands. Who often loses chargers?
    concepts:
      - begin-by-ing
      - show-of-hands
    translation:
      vi: Tôi sẽ bắt đầu bằng việc mời mọi người giơ tay. Ai hay làm mất sạc?
      ja: まず挙手をお願いします。充電器をよくなくす方は？
      es: Empezaré pidiendo que levanten la mano. ¿Quién pierde cargadores a menudo?
      pt: Vou começar pedindo que levantem a mão. Quem vive perdendo carregador?
      th: ขอเริ่มด้วยการให้ยกมือนะคะ ใครทำที่ชาร์จหายบ่อยบ้าง
      id: Saya mulai dengan meminta angkat tangan. Siapa yang sering kehilangan pengisi daya?
  - speaker: daniel
    text: I used to lose one every month!
    concepts:
      - used-to-verb
    translation:
      vi: Trước đây tháng nào tôi cũng mất một cái!
      ja: 以前は毎月一つなくしていましたよ！
      es: ¡Yo solía perder uno cada mes!
      pt: Eu costumava perder um por mês!
      th: เมื่อก่อนผมทำหายเดือนละอันเลยครับ
      id: Dulu saya kehilangan satu setiap bulan!
  - speaker: maya
    text: Now imagine thousands of people like Daniel. They're our customers.
    concepts:
      - imagine
    translation:
      vi: Giờ hãy tưởng tượng hàng nghìn người như anh Daniel. Họ là khách hàng của chúng ta.
      ja: では、ダニエルさんのような人が何千人もいると想像してください。それが私たちのお客様です。
      es: Ahora imaginen a miles de personas como Daniel. Son nuestros clientes.
      pt: Agora imaginem milhares de pessoas como o Daniel. São os nossos clientes.
      th: ทีนี้ลองนึกภาพคนแบบคุณแดเนียลหลายพันคน นั่นคือลูกค้าของเราค่ะ
      id: Sekarang bayangkan ribuan orang seperti Daniel. Merekalah pelanggan kita.
