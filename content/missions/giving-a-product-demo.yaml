icon: touch-app
title:
  en: Giving a product demo
  vi: Trình diễn sản phẩm
  ja: 製品のデモをする
  es: Demostrar un producto
  pt: Demonstrar um produto
  th: สาธิตสินค้า
  id: Mendemonstrasikan produk
goal:
  en: Show a client how a product works and why it is worth buying.
  vi: Cho khách thấy sản phẩm hoạt động ra sao và vì sao đáng mua.
  ja: 製品の使い方と、選ぶ価値を顧客に伝えましょう。
  es: Muestre al cliente cómo funciona un producto y por qué vale la pena.
  pt: Mostre ao cliente como o produto funciona e por que vale a pena.
  th: แสดงให้ลูกค้าเห็นว่าสินค้าทำงานอย่างไรและทำไมจึงน่าซื้อ
  id: Tunjukkan cara kerja produk dan alasan produk itu layak dibeli.
template: demo-recap
lessons:
  - id: introduce-a-product
    title:
      en: Introduce a product
      vi: Giới thiệu sản phẩm
      ja: 製品を紹介する
      es: Presentar un producto
      pt: Apresentar um produto
      th: แนะนำสินค้า
      id: Memperkenalkan produk
    concepts:
      - id: walk-someone-through
        kind: phrase
        text: walk someone through
        meaning:
          vi: hướng dẫn từng bước
          ja: 順を追って説明する
          es: explicar paso a paso
          pt: explicar passo a passo
          th: อธิบายทีละขั้นตอน
          id: memandu langkah demi langkah
        explanation:
          vi: Dùng để mở đầu phần hướng dẫn cho khách hay đồng nghiệp. Người nghe đứng giữa "walk" và "through".
          ja: デモや手順説明の冒頭で使います。実際に歩くわけではなく、相手は walk の直後に置きます。
          es: 'Abre una demostración con tono amable. Nadie camina: la persona va entre "walk" y "through".'
          pt: 'Abre uma demonstração com simpatia. Ninguém caminha: a pessoa fica entre "walk" e "through".'
          th: ใช้เริ่มการสาธิต ไม่ได้หมายถึงเดินจริง วางผู้ฟังไว้ระหว่าง walk กับ through
          id: Pakai untuk membuka demo, bukan berjalan sungguhan. Pendengar disebut di antara "walk" dan "through".
        example:
          speaker: maya
          text: Let me <walk you through> our new model.
          accepted:
            - I'll walk you through our new model.
          translation:
            vi: Để tôi giới thiệu từng bước với anh về mẫu mới của chúng tôi.
            ja: 弊社の新モデルを順を追ってご説明します。
            es: Permítame explicarle paso a paso nuestro nuevo modelo.
            pt: Deixe-me explicar passo a passo o nosso novo modelo.
            th: ขออธิบายรุ่นใหม่ของเราให้คุณฟังทีละขั้นนะคะ
            id: Izinkan saya memandu Anda mengenal model baru kami.
        use:
          prompt: Ask for a step-by-step explanation of the setup.
          choice: Could you walk me through the setup?
          distractors:
            - Could you walk through me the setup?
            - Could you walk to me through the setup?
          hint:
            vi: Người nghe đứng ngay sau động từ.
            ja: 説明を受ける人は動詞の直後です。
            es: Quien escucha va justo después del verbo.
            pt: Quem ouve vem logo depois do verbo.
            th: ผู้ฟังต้องอยู่หลังกริยาทันที
            id: Pendengar langsung mengikuti kata kerja.
        react:
          question: I've never used this lamp. Where do I start?
          replies:
            - I'll <walk you through> the controls.
            - Let me <walk you through> the first steps.
        reviews:
          - gap: Ben <walked us through> the design yesterday.
            distractors:
              - walked through us
              - walks us through
          - prompt: Say what Daniel will explain to Paul.
            order: Daniel will / walk / Paul / through / the catalog.
            distractors:
              - walks
      - id: feature
        kind: noun
        text: feature
        meaning:
          vi: tính năng
          ja: 機能、特長
          es: característica, función
          pt: recurso, característica
          th: คุณสมบัติ, ฟีเจอร์
          id: fitur
        explanation:
          vi: Chỉ điều sản phẩm có hoặc làm được. Âm đầu là /iː/ dài, đừng đọc thành "future".
          ja: 製品の売りになる機能のことです。future と発音を混同しないようにしましょう。
          es: Es algo que el producto tiene o hace. En ventas suena más natural que "characteristic".
          pt: É algo que o produto tem ou faz. Um "recurso" do produto é "feature", não "resource".
          th: คือสิ่งที่สินค้ามีหรือทำได้ เน้นเสียงพยางค์แรก และอย่าสับสนกับ future
          id: Hal yang dimiliki atau bisa dilakukan produk. Ucapkan "fii-cer", bukan "fitur".
        example:
          speaker: maya
          text: This lamp has three new <features>.
          accepted:
            - There are three new features on this lamp.
          translation:
            vi: Chiếc đèn này có ba tính năng mới.
            ja: このランプには新しい機能が三つあります。
            es: Esta lámpara tiene tres funciones nuevas.
            pt: Esta luminária tem três recursos novos.
            th: โคมไฟนี้มีคุณสมบัติใหม่สามอย่างค่ะ
            id: Lampu ini punya tiga fitur baru.
        use:
          order: Which / feature / do students / use most?
          distractors:
            - future
          translation:
            vi: Sinh viên dùng tính năng nào nhiều nhất?
            ja: 学生が一番使うのはどの機能ですか。
            es: ¿Qué función usan más los estudiantes?
            pt: Qual recurso os alunos mais usam?
            th: นักศึกษาใช้ฟีเจอร์ไหนมากที่สุด
            id: Fitur mana yang paling sering dipakai mahasiswa?
          hint:
            vi: Có hai từ gần giống nhau; một từ nghĩa là "tương lai".
            ja: 似た二語のうち、一つは「未来」の意味です。
            es: Hay dos palabras parecidas; una significa "futuro".
            pt: Há duas palavras parecidas; uma significa "futuro".
            th: มีสองคำที่คล้ายกัน คำหนึ่งแปลว่า "อนาคต"
            id: Ada dua kata mirip; salah satunya berarti "masa depan".
        react:
          question: What's special about the Nova?
          replies:
            - Its best <feature> is the phone charger.
            - It has several <features> that save power.
        reviews:
          - gap: The charger is our most popular <feature>.
            distractors:
              - features
              - featuring
          - prompt: Start showing what the lamp can do.
            choice: Let's look at the main features.
            distractors:
              - Let's look at the main futures.
              - Let's look at the mainly features.
      - id: user-friendly
        kind: adjective
        text: user-friendly
        meaning:
          vi: dễ sử dụng
          ja: 使いやすい
          es: fácil de usar
          pt: fácil de usar
          th: ใช้งานง่าย
          id: mudah digunakan
        explanation:
          vi: Dùng cho thiết bị hay phần mềm, không dùng cho người. So sánh hơn là "more user-friendly".
          ja: 機器やソフトに使い、人には使いません。-ly で終わりますが形容詞です。
          es: Tranquiliza a un cliente poco técnico. Describe aparatos o programas, nunca personas.
          pt: Tranquiliza um cliente pouco técnico. Descreve aparelhos ou programas, nunca pessoas.
          th: ใช้กับอุปกรณ์หรือโปรแกรม ไม่ใช้กับคน ต้องมี is หรือ are นำหน้าเมื่อขยายประธาน
          id: Untuk alat atau aplikasi, bukan orang. Urutannya kebalikan dari "ramah pengguna".
        example:
          speaker: maya
          text: The controls are very <user-friendly>.
          accepted:
            - The controls are really user-friendly.
          translation:
            vi: Các nút điều khiển rất dễ sử dụng.
            ja: 操作部はとても使いやすいです。
            es: Los controles son muy fáciles de usar.
            pt: Os controles são muito fáceis de usar.
            th: ปุ่มควบคุมใช้งานง่ายมากค่ะ
            id: Kontrolnya sangat mudah digunakan.
        use:
          gap: Nobody needs a manual because it's so <user-friendly>.
          distractors:
            - friendly-user
            - use-friendly
          hint:
            vi: Từ chỉ người dùng đứng trước.
            ja: 「使う人」を表す語が先に来ます。
            es: Primero va la persona que lo usa.
            pt: Primeiro vem a pessoa que usa.
            th: คำที่แปลว่า "ผู้ใช้" มาก่อน
            id: Kata untuk "pengguna" disebut lebih dulu.
        react:
          question: Will our staff need any training?
          replies:
            - No, the lamp is extremely <user-friendly>.
            - Probably not. It has a <user-friendly> design.
        reviews:
          - prompt: Compare the new model with the old one.
            choice: The new model is more user-friendly.
            distractors:
              - The new model is user-friendly more.
              - The new model more user-friendly.
          - prompt: Say that Ben made controls that are easy to use.
            order: Ben created / a / user-friendly / control panel.
            distractors:
              - an
      - id: be-designed-to-verb
        kind: grammar
        text: be designed to + verb
        say: It's designed to save space
        meaning:
          vi: được thiết kế để
          ja: 〜するように設計されている
          es: estar diseñado para
          pt: ser projetado para
          th: ออกแบบมาเพื่อ
          id: dirancang untuk
        explanation:
          vi: Dùng để nói mục đích của sản phẩm. Cần "is" hoặc "are", và nhớ âm /d/ cuối "designed".
          ja: 製品の狙いを説明します。製品が主語なので受け身にし、to の後ろは原形です。
          es: Explica el propósito de un producto. Ante un infinitivo, "para" es "to", no "for".
          pt: Explica a finalidade de um produto. Antes do infinitivo, "para" é "to", não "for".
          th: ใช้บอกจุดประสงค์ของสินค้า ภาษาอังกฤษต้องใช้รูปถูกกระทำ จึงต้องมี is หรือ are
          id: Menjelaskan tujuan produk. Awalan "di-" menjadi "is" atau "are" ditambah "designed".
        example:
          speaker: maya
          text: The Nova <is designed to> last ten years.
          accepted:
            - The Nova is designed to last for ten years.
          translation:
            vi: Đèn Nova được thiết kế để dùng được mười năm.
            ja: ノヴァは10年もつように設計されています。
            es: La Nova está diseñada para durar diez años.
            pt: A Nova foi projetada para durar dez anos.
            th: โนวาออกแบบมาให้ใช้ได้นานสิบปีค่ะ
            id: Nova dirancang untuk bertahan sepuluh tahun.
        use:
          prompt: Explain why the base is small.
          choice: It's designed to fit narrow desks.
          distractors:
            - It designs to fit narrow desks.
            - It's designed for fit narrow desks.
          hint:
            vi: Đèn không tự thiết kế; hãy xem cả từ đứng trước "fit".
            ja: 製品は設計「される」側で、fit の前の語にも注意です。
            es: Use la voz pasiva y revise la palabra antes de "fit".
            pt: Use a voz passiva e confira a palavra antes de "fit".
            th: ใช้รูปถูกกระทำ และดูคำที่อยู่หน้า fit
            id: Pakai bentuk pasif dan periksa kata sebelum "fit".
        react:
          question: Why is the light so soft?
          replies:
            - It <is designed to> protect your eyes.
            - The shade <is designed to> spread the light evenly.
        reviews:
          - gap: These bulbs <are designed to> stay cool.
            distractors:
              - is designed to
              - are designing to
          - prompt: Explain the purpose of the thick box.
            order: The box / is / designed to / prevent damage.
            distractors:
              - designed for
  - id: show-how-it-works
    title:
      en: Show how it works
      vi: Chỉ cách sản phẩm hoạt động
      ja: 使い方を見せる
      es: Mostrar cómo funciona
      pt: Mostrar como funciona
      th: แสดงวิธีใช้งาน
      id: Menunjukkan cara kerjanya
    concepts:
      - id: adjust
        kind: verb
        text: adjust
        meaning:
          vi: điều chỉnh
          ja: 調節する
          es: ajustar, regular
          pt: ajustar, regular
          th: ปรับ
          id: menyetel, menyesuaikan
        explanation:
          vi: Dùng khi chỉnh độ cao, độ sáng hay âm lượng cho vừa ý. Giữ cụm âm /st/ cuối.
          ja: 高さや明るさを少し変えるときに使います。アクセントは後ろの just にあります。
          es: Es cambiar un poco la altura o el brillo. "Dj" suena como en "job", no como jota.
          pt: É mudar um pouco a altura ou o brilho. Termine em /st/, sem vogal depois.
          th: ใช้เมื่อปรับความสูงหรือความสว่างให้พอดี อย่าลืมเสียง /st/ ท้ายคำ
          id: Pakai untuk mengubah sedikit tinggi atau kecerahan. Ucapkan /st/ di akhirnya.
        example:
          speaker: maya
          text: You can <adjust> the height with one hand.
          accepted:
            - With one hand, you can adjust the height.
          translation:
            vi: Anh có thể điều chỉnh độ cao bằng một tay.
            ja: 片手で高さを調節できます。
            es: Puede ajustar la altura con una mano.
            pt: Você pode ajustar a altura com uma mão.
            th: คุณปรับความสูงได้ด้วยมือเดียวค่ะ
            id: Anda bisa menyetel tingginya dengan satu tangan.
        use:
          order: How / do I / adjust / the angle?
          distractors:
            - adjusting
          translation:
            vi: Tôi điều chỉnh góc như thế nào?
            ja: 角度はどうやって調節するのですか。
            es: ¿Cómo ajusto el ángulo?
            pt: Como eu ajusto o ângulo?
            th: ฉันจะปรับมุมได้อย่างไร
            id: Bagaimana cara saya menyetel sudutnya?
          hint:
            vi: Sau trợ động từ, động từ giữ nguyên mẫu.
            ja: 助動詞の後ろの動詞は原形です。
            es: Tras el auxiliar, el verbo va en forma base.
            pt: Depois do auxiliar, o verbo fica na forma básica.
            th: หลังกริยาช่วยใช้กริยารูปเดิม
            id: Setelah kata bantu, pakai bentuk dasar.
        react:
          question: What if the light is too bright?
          replies:
            - Just <adjust> it with this button.
            - You can <adjust> the brightness at any time.
        reviews:
          - gap: The arm is easy <to adjust>.
            distractors:
              - for adjust
              - to adjusting
          - prompt: Tell a client what the dial does.
            choice: This dial adjusts the brightness.
            distractors:
              - This dial adjust the brightness.
              - This dial adjusts the bright.
      - id: built-in
        kind: adjective
        text: built-in
        meaning:
          vi: tích hợp sẵn
          ja: 内蔵の
          es: integrado, incorporado
          pt: embutido
          th: ในตัว
          id: bawaan, terpasang
        explanation:
          vi: Chỉ bộ phận có sẵn trong sản phẩm, không cần mua thêm. Đặt trước danh từ.
          ja: 別売りではなく最初から組み込まれている部品に使います。build ではなく built です。
          es: Describe una pieza que ya viene dentro. Va antes del sustantivo y no tiene plural.
          pt: Descreve uma peça que já vem no produto. Fica antes do substantivo; o "u" é mudo.
          th: ใช้กับอุปกรณ์ที่มีมาในตัว ไม่ใช่แค่เฟอร์นิเจอร์ "บิวท์อิน" วางหน้าคำนาม
          id: Untuk komponen yang sudah menyatu dengan produk. Letaknya sebelum kata benda.
        example:
          speaker: maya
          text: The base has a <built-in> charger.
          accepted:
            - There's a built-in charger in the base.
          translation:
            vi: Đế đèn có bộ sạc tích hợp sẵn.
            ja: 台座には内蔵の充電器があります。
            es: La base tiene un cargador integrado.
            pt: A base tem um carregador embutido.
            th: ฐานมีที่ชาร์จในตัวค่ะ
            id: Dudukannya punya pengisi daya bawaan.
        use:
          gap: A <built-in> timer turns the lamp off at night.
          distractors:
            - build-in
            - building-in
          hint:
            vi: Cần dạng phân từ quá khứ.
            ja: 「組み込まれた」なので過去分詞を使います。
            es: Se forma con el participio.
            pt: A palavra se forma com o particípio.
            th: คำนี้สร้างจากกริยาช่องสาม
            id: Kata ini dibentuk dari kata kerja bentuk ketiga.
        react:
          question: Do we have to buy chargers separately?
          replies:
            - No, every Nova has a <built-in> charger.
            - No, you can use the <built-in> one.
        reviews:
          - prompt: Ask whether there is a battery inside the lamp.
            choice: Does it have a built-in battery?
            distractors:
              - Does it have a battery build-in?
              - Is it have a built-in battery?
          - prompt: Explain how the lamp knows that someone is there.
            order: It / uses / a built-in / sensor.
            distractors:
              - a build-in
      - id: give-it-a-try
        kind: phrase
        text: give it a try
        meaning:
          vi: thử xem
          ja: 試してみる
          es: probarlo
          pt: experimentar
          th: ลองดู
          id: mencobanya
        explanation:
          vi: Lời mời thân thiện để khách tự dùng thử. Nói liền "give it a" thành một hơi.
          ja: 相手に気軽に試してもらう誘い方です。give it a は「ギヴィラ」のようにつながります。
          es: Invita al cliente a probar sin presión. No use "prove", que significa "demostrar".
          pt: Convida o cliente a testar sem pressão. "Experiment" e "prove" não servem aqui.
          th: ใช้ชวนลูกค้าลองเองแบบเป็นกันเอง give ในสำนวนนี้ไม่ได้แปลว่า "ให้"
          id: Ajakan santai agar klien mencoba sendiri. "It" dan "a" tidak boleh dihilangkan.
        example:
          speaker: maya
          text: Would you like to <give it a try>?
          accepted:
            - Do you want to give it a try?
          translation:
            vi: Anh có muốn thử xem không?
            ja: 試してみませんか。
            es: ¿Le gustaría probarlo?
            pt: Você gostaria de experimentar?
            th: อยากลองดูไหมคะ
            id: Apakah Anda ingin mencobanya?
        use:
          prompt: Hand the lamp to Paul and invite him to test it.
          choice: Here, give it a try.
          distractors:
            - Here, give it try.
            - Here, make it a try.
          hint:
            vi: Cụm này dùng động từ "cho" và có mạo từ.
            ja: 「与える」の動詞と冠詞を使う表現です。
            es: La expresión lleva el verbo "dar" y un artículo.
            pt: A expressão leva o verbo "dar" e um artigo.
            th: สำนวนนี้ใช้กริยา "ให้" และมีคำนำหน้านาม
            id: Ungkapan ini memakai kata "memberi" dan sebuah artikel.
        react:
          question: Will the charger work with my phone?
          replies:
            - It should. Why don't you <give it a try>?
            - I think so. Let's <give it a try>.
        reviews:
          - gap: Helen <gave it a try> and ordered fifty.
            distractors:
              - gave it a tried
              - did it a try
          - prompt: Ask to test the lamp yourself.
            order: May I / give / it / a try?
            distractors:
              - make
      - id: allow-someone-to-verb
        kind: grammar
        text: allow someone to + verb
        say: It allows you to work faster
        meaning:
          vi: cho phép ai làm gì
          ja: 人が〜できるようにする
          es: permitir a alguien hacer algo
          pt: permitir que alguém faça algo
          th: ทำให้ใครสามารถทำอะไรได้
          id: memungkinkan seseorang melakukan sesuatu
        explanation:
          vi: Dùng để nói tính năng giúp khách làm được gì. Phải có người, rồi đến "to" và động từ.
          ja: 機能を主語にして「〜できます」と伝えます。ここでは「許可」の意味ではありません。
          es: 'Conecta una función con su utilidad. "Permite cargar" necesita persona: "allows you to charge".'
          pt: 'Liga um recurso à sua utilidade. "Permite carregar" exige a pessoa: "allows you to charge".'
          th: ใช้บอกว่าฟีเจอร์ช่วยให้ทำอะไรได้ ไม่ได้แปลว่าอนุญาตเสมอไป และไม่ต้องเติม can
          id: Menghubungkan fitur dengan gunanya. Sebutkan orangnya, lalu "to", tanpa "can".
        example:
          speaker: maya
          text: This button <allows you to> change the color.
          accepted:
            - This button lets you change the color.
          translation:
            vi: Nút này cho phép anh đổi màu.
            ja: このボタンで色を変えることができます。
            es: Este botón le permite cambiar el color.
            pt: Este botão permite que você mude a cor.
            th: ปุ่มนี้ทำให้คุณเปลี่ยนสีได้ค่ะ
            id: Tombol ini memungkinkan Anda mengubah warnanya.
        use:
          order: The charger / allows / students / to / stay longer.
          distractors:
            - can
          translation:
            vi: Bộ sạc cho phép sinh viên ở lại lâu hơn.
            ja: 充電器のおかげで学生はより長く滞在できます。
            es: El cargador permite a los estudiantes quedarse más tiempo.
            pt: O carregador permite que os alunos fiquem mais tempo.
            th: ที่ชาร์จทำให้นักศึกษาอยู่ได้นานขึ้น
            id: Pengisi dayanya memungkinkan mahasiswa tinggal lebih lama.
          hint:
            vi: Nêu người trước, rồi mới đến hành động.
            ja: 先に人、その後に不定詞を置きます。
            es: Primero va la persona y luego el infinitivo.
            pt: Primeiro vem a pessoa, depois o infinitivo.
            th: บอกคนก่อน แล้วจึงบอกการกระทำ
            id: Sebut orangnya dulu, baru tindakannya.
        react:
          question: Why is the arm so long?
          replies:
            - It <allows you to> light the whole desk.
            - It <allows two people to> share one lamp.
        reviews:
          - gap: The timer <allows us to> save electricity.
            distractors:
              - allows to
              - allows us can
          - prompt: Explain the use of the clip.
            choice: It allows you to attach the lamp anywhere.
            distractors:
              - It allows to attach the lamp anywhere.
              - It allows you attach the lamp anywhere.
  - id: explain-the-benefits
    title:
      en: Explain the benefits
      vi: Giải thích lợi ích
      ja: メリットを説明する
      es: Explicar los beneficios
      pt: Explicar os benefícios
      th: อธิบายประโยชน์
      id: Menjelaskan manfaat
    concepts:
      - id: benefit
        kind: noun
        text: benefit
        meaning:
          vi: lợi ích
          ja: メリット、利点
          es: beneficio
          pt: benefício
          th: ประโยชน์
          id: manfaat
        explanation:
          vi: Là điều khách nhận được từ một tính năng. Lợi nhuận của công ty là "profit".
          ja: 顧客が得る良い点です。日本語の「メリット」は merit より benefit が自然です。
          es: Es lo que gana el cliente con una función. El beneficio económico de una empresa es "profit".
          pt: É o que o cliente ganha com um recurso. A sílaba forte é a primeira.
          th: คือสิ่งดีที่ลูกค้าได้จากฟีเจอร์ ส่วนกำไรของบริษัทคือ profit
          id: Hal baik yang didapat klien dari sebuah fitur. Keuntungan berupa laba adalah "profit".
        example:
          speaker: maya
          text: The main <benefit> is a lower electricity bill.
          accepted:
            - A lower electricity bill is the main benefit.
            - The main benefit is a lower power bill.
          translation:
            vi: Lợi ích chính là hóa đơn tiền điện thấp hơn.
            ja: 主なメリットは電気代が安くなることです。
            es: El principal beneficio es una factura de luz más baja.
            pt: O principal benefício é uma conta de luz mais baixa.
            th: ประโยชน์หลักคือค่าไฟที่ถูกลงค่ะ
            id: Manfaat utamanya adalah tagihan listrik yang lebih rendah.
        use:
          gap: What are the <benefits of> switching to this model?
          distractors:
            - benefit of
            - beneficial of
          hint:
            vi: Động từ "are" cần danh từ số nhiều.
            ja: are に合う名詞の形を選びましょう。
            es: '"Are" pide un sustantivo en plural.'
            pt: '"Are" pede um substantivo no plural.'
            th: are ต้องใช้กับคำนามพหูพจน์
            id: '"Are" memerlukan kata benda jamak.'
        react:
          question: How would this help our students?
          replies:
            - One <benefit> is that their eyes get less tired.
            - The biggest <benefit> is better light for reading.
        reviews:
          - prompt: Add one more reason to buy.
            choice: Another benefit is its small size.
            distractors:
              - Another benefits is its small size.
              - Another beneficial is its small size.
          - prompt: Say that the staff gain something, too.
            order: There / are real / benefits / for your staff.
            accepted:
              - For your staff there are real benefits.
            distractors:
              - benefit
      - id: warranty
        kind: noun
        text: warranty
        meaning:
          vi: chế độ bảo hành
          ja: 保証
          es: garantía
          pt: garantia
          th: การรับประกันสินค้า
          id: garansi
        explanation:
          vi: Là cam kết sửa hoặc đổi hàng trong một thời hạn. "Còn bảo hành" là "under warranty".
          ja: 故障時の修理や交換の保証です。「保証期間中」は under warranty と言います。
          es: Es la garantía escrita de un producto. "En garantía" se dice "under warranty".
          pt: É a garantia escrita do produto. "Na garantia" se diz "under warranty".
          th: คือการรับประกันซ่อมหรือเปลี่ยนสินค้า ไม่ใช่ insurance "อยู่ในประกัน" คือ under warranty
          id: Jaminan perbaikan atau penggantian produk. "Masih bergaransi" adalah "under warranty".
        example:
          speaker: maya
          text: Every lamp comes with a three-year <warranty>.
          accepted:
            - Each lamp comes with a three-year warranty.
            - Every lamp has a three-year warranty.
          translation:
            vi: Mỗi chiếc đèn đều kèm bảo hành ba năm.
            ja: すべてのランプに3年保証が付いています。
            es: Cada lámpara viene con una garantía de tres años.
            pt: Toda luminária vem com garantia de três anos.
            th: โคมไฟทุกตัวมาพร้อมการรับประกันสามปีค่ะ
            id: Setiap lampu disertai garansi tiga tahun.
        use:
          prompt: A client's new lamp broke. Explain why the repair is free.
          choice: It's still under warranty.
          distractors:
            - It's still below warranty.
            - It still under warranty.
          hint:
            vi: Câu cần động từ và đúng giới từ cố định.
            ja: 動詞があるか、決まった前置詞かを確認しましょう。
            es: Hacen falta un verbo y la preposición fija.
            pt: É preciso um verbo e a preposição fixa.
            th: ประโยคต้องมีกริยาและบุพบทประจำสำนวน
            id: Kalimatnya perlu kata kerja dan kata depan yang baku.
        react:
          question: What happens if one of them breaks?
          replies:
            - The <warranty> covers repairs for three years.
            - We'll fix it if it's under <warranty>.
        reviews:
          - gap: Bulbs have a <one-year warranty>.
            distractors:
              - one-years warranty
              - warranty one-year
          - prompt: Ask what is included in the warranty.
            order: What / does / the warranty / cover?
            distractors:
              - covers
      - id: stand-out
        kind: verb
        text: stand out
        meaning:
          vi: nổi bật
          ja: 際立つ
          es: destacarse
          pt: destacar-se
          th: โดดเด่น
          id: menonjol
        explanation:
          vi: Dùng để nói sản phẩm hơn hẳn đối thủ. Đây là động từ, nên không thêm "is" phía trước.
          ja: 競合より目立って優れていることを表します。比べる相手は from で続けます。
          es: Dice qué distingue a su producto de la competencia. No es reflexivo en inglés.
          pt: Diz o que diferencia o produto da concorrência. Em inglês, não é reflexivo.
          th: ใช้บอกว่าสินค้าเด่นกว่าคู่แข่ง เป็นกริยา จึงไม่ต้องมี is และใช้ from นำหน้าคู่แข่ง
          id: Menyatakan produk lebih unggul dari pesaing. Ini kata kerja, jadi tidak perlu "is".
        example:
          speaker: daniel
          text: What makes this lamp <stand out>?
          accepted:
            - What makes the lamp stand out?
          translation:
            vi: Điều gì khiến chiếc đèn này nổi bật?
            ja: このランプが際立っている理由は何ですか。
            es: ¿Qué hace que esta lámpara se destaque?
            pt: O que faz esta luminária se destacar?
            th: อะไรทำให้โคมไฟนี้โดดเด่นครับ
            id: Apa yang membuat lampu ini menonjol?
        use:
          order: The Nova / stands / out from / other lamps.
          distractors:
            - up from
          translation:
            vi: Đèn Nova nổi bật so với các loại đèn khác.
            ja: ノヴァは他のランプより際立っています。
            es: La Nova se destaca entre otras lámparas.
            pt: A Nova se destaca das outras luminárias.
            th: โนวาโดดเด่นกว่าโคมไฟอื่น
            id: Nova menonjol dibandingkan lampu lain.
          hint:
            vi: Cụm này nói về việc vượt ra "ngoài" số đông.
            ja: 集団の「外」に出るイメージです。
            es: Piense en quedar "fuera" del montón.
            pt: Pense em ficar "fora" do comum.
            th: นึกถึงการ "ออก" มาจากกลุ่ม
            id: Bayangkan "keluar" dari kerumunan.
        react:
          question: Aren't all desk lamps about the same?
          replies:
            - Not really. Ours <stands out> for its quality.
            - No, the charger makes this one <stand out>.
        reviews:
          - gap: Of all the samples we tested, yours <stood out>.
            distractors:
              - standed out
              - was stand out
          - prompt: Say that your service is clearly better than others.
            choice: Our service really stands out.
            distractors:
              - Our service is really stand out.
              - Our service really stands itself out.
      - id: not-only-but-also
        kind: grammar
        text: not only, but also
        say: not only bright, but also cheap
        meaning:
          vi: không những... mà còn
          ja: 〜だけでなく…も
          es: no solo..., sino también
          pt: não só..., mas também
          th: ไม่เพียงแต่... แต่ยัง
          id: tidak hanya..., tetapi juga
        explanation:
          vi: Dùng để nhấn mạnh hai ưu điểm cùng lúc. Hai vế phải cùng loại từ.
          ja: 長所を二つ重ねて強調します。前後は形容詞同士など、同じ形にそろえます。
          es: Suma dos ventajas y resalta la segunda. "Sino" es "but", y ambas partes llevan la misma forma.
          pt: Soma duas vantagens e destaca a segunda. As duas partes devem ter a mesma forma.
          th: ใช้เน้นข้อดีสองอย่างพร้อมกัน ทั้งสองส่วนต้องเป็นคำชนิดเดียวกัน
          id: Menekankan dua keunggulan sekaligus. Kedua bagiannya harus sejenis, misalnya sama-sama kata sifat.
        example:
          speaker: maya
          text: It's <not only> light <but also> strong.
          accepted:
            - It's not just light but also strong.
          translation:
            vi: Nó không những nhẹ mà còn chắc.
            ja: 軽いだけでなく丈夫でもあります。
            es: No solo es ligera, sino también resistente.
            pt: Ela é não só leve, mas também resistente.
            th: ไม่เพียงแต่เบา แต่ยังแข็งแรงด้วยค่ะ
            id: Lampu ini tidak hanya ringan, tetapi juga kuat.
        use:
          gap: You'll save not only energy <but also> money.
          distractors:
            - and also
            - also but
          hint:
            vi: Vế sau mở đầu bằng liên từ chỉ sự tương phản.
            ja: 後半は逆接の接続詞で始まります。
            es: La segunda parte empieza con una conjunción de contraste.
            pt: A segunda parte começa com uma conjunção de contraste.
            th: ส่วนหลังขึ้นต้นด้วยคำเชื่อมที่แสดงความขัดแย้ง
            id: Bagian kedua diawali kata hubung pertentangan.
        react:
          question: Is it just a reading lamp?
          replies:
            - No, it's <not only> a lamp <but also> a charger.
            - No, it <not only> gives light <but also> charges phones.
        reviews:
          - prompt: Give two good points of the design.
            choice: It's not only modern but also practical.
            distractors:
              - It's not only modern and also practical.
              - It's not only modern but also practically.
          - prompt: Say that you do more than deliver.
            order: We / not only deliver / lamps / but also / install them.
            distractors:
              - installing
roleplay:
  - speaker: maya
    text: Good morning, Mr. Wilson. I'll walk you through the Nova's features.
    concepts:
      - walk-someone-through
      - feature
    translation:
      vi: Chào ông Wilson. Tôi sẽ giới thiệu lần lượt các tính năng của Nova.
      ja: おはようございます、ウィルソン様。ノヴァの機能を順にご説明します。
      es: Buenos días, señor Wilson. Le explicaré paso a paso las funciones de la Nova.
      pt: Bom dia, senhor Wilson. Vou explicar os recursos da Nova passo a passo.
      th: สวัสดีค่ะคุณวิลสัน ฉันจะอธิบายคุณสมบัติของโนวาทีละอย่างนะคะ
      id: Selamat pagi, Pak Wilson. Saya akan menjelaskan fitur Nova satu per satu.
  - speaker: daniel
    text: Great. I hope it's user-friendly, because students never read instructions.
    concepts:
      - user-friendly
    translation:
      vi: Tốt quá. Mong là nó dễ dùng, vì sinh viên chẳng bao giờ đọc hướng dẫn.
      ja: お願いします。学生は説明書を読まないので、使いやすいといいのですが。
      es: Bien. Ojalá sea fácil de usar, porque los estudiantes nunca leen las instrucciones.
      pt: Ótimo. Espero que seja fácil de usar, porque os alunos nunca leem instruções.
      th: ดีครับ หวังว่าจะใช้ง่าย เพราะนักศึกษาไม่เคยอ่านคู่มือ
      id: Baik. Semoga mudah digunakan, karena mahasiswa tidak pernah membaca petunjuk.
  - speaker: maya
    text: It's designed to be simple. One dial allows you to adjust the light.
    concepts:
      - be-designed-to-verb
      - allow-someone-to-verb
      - adjust
    translation:
      vi: Đèn được thiết kế thật đơn giản. Một núm xoay cho phép ông chỉnh ánh sáng.
      ja: シンプルに設計されています。ダイヤル一つで明かりを調節できます。
      es: Está diseñada para ser sencilla. Una perilla le permite ajustar la luz.
      pt: Ela foi projetada para ser simples. Um botão permite ajustar a luz.
      th: ออกแบบมาให้เรียบง่ายค่ะ ปุ่มหมุนปุ่มเดียวก็ปรับแสงได้
      id: Lampu ini dirancang sederhana. Satu kenop memungkinkan Bapak menyetel cahayanya.
  - speaker: daniel
    text: I see. And what's this circle on the base?
    translation:
      vi: Ra vậy. Còn vòng tròn trên đế là gì?
      ja: なるほど。台座のこの丸は何ですか。
      es: Ya veo. ¿Y qué es este círculo en la base?
      pt: Entendi. E o que é este círculo na base?
      th: อ๋อ แล้ววงกลมที่ฐานนี่คืออะไรครับ
      id: Begitu. Lalu lingkaran di dudukannya ini apa?
  - speaker: maya
    text: That's the built-in charger. Take out your phone and give it a try.
    concepts:
      - built-in
      - give-it-a-try
    translation:
      vi: Đó là bộ sạc tích hợp. Ông lấy điện thoại ra thử xem.
      ja: 内蔵の充電器です。携帯電話を出して試してみてください。
      es: Es el cargador integrado. Saque su teléfono y pruébelo.
      pt: É o carregador embutido. Pegue seu celular e experimente.
      th: ที่ชาร์จในตัวค่ะ หยิบโทรศัพท์ออกมาลองดูสิคะ
      id: Itu pengisi daya bawaan. Keluarkan ponsel Bapak dan cobalah.
  - speaker: daniel
    text: It works! That really stands out. What's the benefit for the college?
    concepts:
      - stand-out
      - benefit
    translation:
      vi: Sạc được rồi! Điểm này nổi bật thật. Nhà trường thì được lợi gì?
      ja: 充電できました！これは際立っていますね。大学側のメリットは何ですか。
      es: ¡Funciona! Eso sí que se destaca. ¿Cuál es el beneficio para la universidad?
      pt: Funciona! Isso se destaca mesmo. Qual é o benefício para a faculdade?
      th: ใช้ได้จริง โดดเด่นมากครับ แล้ววิทยาลัยได้ประโยชน์อะไร
      id: Berfungsi! Ini benar-benar menonjol. Apa manfaatnya bagi kampus?
  - speaker: maya
    text: You get not only lower bills but also a three-year warranty.
    concepts:
      - not-only-but-also
      - warranty
    translation:
      vi: Bên ông không những giảm tiền điện mà còn được bảo hành ba năm.
      ja: 電気代が下がるだけでなく、3年保証も付きます。
      es: Obtienen no solo facturas más bajas, sino también tres años de garantía.
      pt: Vocês têm não só contas mais baixas, mas também três anos de garantia.
      th: ไม่เพียงค่าไฟถูกลง แต่ยังได้รับประกันสามปีด้วยค่ะ
      id: Bapak mendapat tidak hanya tagihan lebih rendah, tetapi juga garansi tiga tahun.
  - speaker: daniel
    text: I like it. Let's talk about the price next week.
    translation:
      vi: Tôi thích đấy. Tuần sau ta bàn về giá nhé.
      ja: 気に入りました。来週、価格の話をしましょう。
      es: Me gusta. Hablemos del precio la próxima semana.
      pt: Gostei. Vamos falar do preço na semana que vem.
      th: ผมชอบครับ สัปดาห์หน้ามาคุยเรื่องราคากัน
      id: Saya suka. Mari bicarakan harganya minggu depan.
