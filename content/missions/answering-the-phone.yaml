icon: call
title:
  en: Answering the phone
  vi: Trả lời điện thoại
  ja: 電話に出る
  es: Contestar el teléfono
  pt: Atender o telefone
  th: รับโทรศัพท์
  id: Menjawab telepon
goal:
  en: Answer a work call and get the caller to the right person.
  vi: Nghe điện thoại công việc và chuyển máy đến đúng người.
  ja: 仕事の電話に出て、担当者に取り次ぎましょう。
  es: Atienda una llamada de trabajo y pásela a la persona indicada.
  pt: Atenda uma ligação de trabalho e encaminhe para a pessoa certa.
  th: รับสายเรื่องงานและโอนสายไปยังคนที่ถูกต้อง
  id: Jawab telepon kantor dan sambungkan ke orang yang tepat.
lessons:
  - id: answer-a-call
    title:
      en: Answer a work call
      vi: Nghe một cuộc gọi công việc
      ja: 仕事の電話を受ける
      es: Atender una llamada de trabajo
      pt: Atender uma ligação de trabalho
      th: รับสายเรื่องงาน
      id: Menjawab telepon kantor
    concepts:
      - id: speaking
        kind: phrase
        text: speaking
        meaning:
          vi: '... xin nghe'
          ja: （電話で）〜です、私です
          es: habla... (al teléfono)
          pt: é... quem fala
          th: '...กำลังพูดสาย'
          id: dengan... di sini (di telepon)
        explanation:
          vi: Khi nhấc máy, nói tên công ty rồi tên bạn kèm "speaking". Chỉ nói "Hello" như "a lô" thì chưa đủ.
          ja: 電話に出たら「もしもし」の代わりに、会社名、自分の名前、speaking の順に言います。
          es: Al contestar, diga la empresa, su nombre y "speaking". El nombre va antes, al revés que en "habla Maya".
          pt: Ao atender, diga a empresa, seu nome e "speaking". No trabalho, só um "Hello" não basta.
          th: เมื่อรับสายให้บอกชื่อบริษัท แล้วตามด้วยชื่อตัวเองและ speaking แทนการพูดแค่ "ฮัลโหล"
          id: Saat mengangkat telepon, sebut perusahaan, nama Anda, lalu "speaking". Jangan terjemahkan "dengan Maya" menjadi "with Maya".
        example:
          speaker: maya
          text: Good morning, Harbor Lighting. Maya <speaking>.
          accepted:
            - Harbor Lighting, good morning. Maya speaking.
            - Good morning, Harbor Lighting. This is Maya speaking.
          translation:
            vi: Chào buổi sáng, đây là Harbor Lighting. Maya xin nghe.
            ja: おはようございます、ハーバー・ライティングです。マヤがお受けします。
            es: Buenos días, Harbor Lighting. Habla Maya.
            pt: Bom dia, Harbor Lighting. É a Maya quem fala.
            th: อรุณสวัสดิ์ค่ะ ฮาร์เบอร์ ไลท์ติ้ง มายาพูดค่ะ
            id: Selamat pagi, Harbor Lighting. Dengan Maya di sini.
        use:
          prompt: You are Sofia. Your desk phone rings. Answer it.
          choice: Finance, Sofia speaking.
          distractors:
            - Finance, speaks Sofia.
            - Finance, Sofia saying.
          hint:
            vi: Tên đứng trước, sau đó là động từ "nói chuyện" thêm -ing.
            ja: 名前の後ろに「話す」の -ing 形を続けます。
            es: El nombre va primero, y el verbo es "hablar", no "decir".
            pt: O nome vem primeiro, e o verbo é "falar", não "dizer".
            th: ชื่อมาก่อน ตามด้วยกริยา "พูดคุย" เติม -ing
            id: Nama dahulu, lalu kata kerja "berbicara" dengan -ing.
        react:
          question: Hello? Is that Sam in Operations?
          replies:
            - Yes, this is Sam <speaking>.
            - Sam <speaking>. Good morning, Maya.
        reviews:
          - gap: Hello, sales department. Daniel <speaking>.
            distractors:
              - speaks
              - telling
          - prompt: You are Kevin. Answer your phone and give your name.
            order: Hello, / this / is / Kevin speaking.
            accepted:
              - This is Kevin speaking, hello.
            distractors:
              - Kevin speak
      - id: how-can-i-help-you
        kind: phrase
        text: How can I help you?
        meaning:
          vi: tôi có thể giúp gì cho anh, chị?
          ja: ご用件を承ります
          es: ¿en qué puedo ayudarle?
          pt: como posso ajudar?
          th: มีอะไรให้ช่วยไหม
          id: ada yang bisa saya bantu?
        explanation:
          vi: Nói sau lời chào để mời người gọi nêu yêu cầu. "What do you want?" nghe rất thô.
          ja: 名乗った後に用件を尋ねる決まり文句です。「お世話になっております」に当たる前置きは要りません。
          es: Va después del saludo e invita a explicar el motivo. Empieza con "how", no con "in what".
          pt: Vem depois do cumprimento e convida a pessoa a falar. "O que deseja?" traduzido como "What do you want?" soa grosseiro.
          th: พูดหลังทักทายเพื่อถามธุระ อย่าใช้ What do you want? เพราะห้วนมาก
          id: Ucapkan setelah salam untuk menanyakan keperluan. Awali dengan "how", bukan "what".
        example:
          speaker: maya
          text: Hello, Mr. Wilson. <How can I help you>?
          accepted:
            - Hello, Mr. Wilson. How may I help you?
            - Hello, Mr. Wilson. How can I help?
          translation:
            vi: Xin chào ông Wilson. Tôi có thể giúp gì cho ông?
            ja: こんにちは、ウィルソン様。ご用件を承ります。
            es: Hola, señor Wilson. ¿En qué puedo ayudarle?
            pt: Olá, senhor Wilson. Como posso ajudá-lo?
            th: สวัสดีค่ะคุณวิลสัน มีอะไรให้ช่วยไหมคะ
            id: Halo, Pak Wilson. Ada yang bisa saya bantu?
        use:
          gap: Good afternoon. <How can I> help you?
          distractors:
            - What can I
            - How I can
          hint:
            vi: Hãy hỏi "bằng cách nào", và đảo trợ động từ lên trước.
            ja: 「どのように」と尋ね、疑問文の語順にします。
            es: Pregunte "cómo", con el auxiliar antes del sujeto.
            pt: Pergunte "como", com o auxiliar antes do sujeito.
            th: ถามว่า "อย่างไร" และวางกริยาช่วยหน้าประธาน
            id: Tanyakan "bagaimana", dengan kata bantu sebelum subjek.
        react:
          question: Hi, I have a question about my order.
          replies:
            - Of course. <How can I help you>?
            - Certainly. <How can I help you> today?
        reviews:
          - prompt: A customer calls. Offer your help.
            order: How can / I / help / you this morning?
            distractors:
              - What can
          - prompt: You greet a caller. Ask politely what he needs.
            choice: How can I help you, sir?
            distractors:
              - What do you want, sir?
              - What can I help you, sir?
      - id: whos-calling
        kind: phrase
        text: Who's calling?
        meaning:
          vi: xin hỏi ai đang gọi ạ?
          ja: どちら様でしょうか
          es: ¿de parte de quién?
          pt: quem está falando?
          th: ใครโทรมา
          id: dari siapa ini?
        explanation:
          vi: Dùng để hỏi tên người gọi, nên thêm "please". Đừng hỏi "Who are you?".
          ja: 電話の相手の名前を尋ねる表現で、please を添えます。Who are you? は失礼です。
          es: Pide el nombre de quien llama; agregue "please". "De parte de quién" no se traduce literalmente.
          pt: Pede o nome de quem liga; acrescente "please". É a tradução natural de "Quem gostaria?".
          th: ใช้ถามชื่อผู้โทร และควรเติม please อย่าแปล "จากไหนคะ" ว่า Where are you from?
          id: Pakai untuk menanyakan nama penelepon, dan tambahkan "please". "Dari mana?" di telepon bukan "Where are you from?".
        example:
          speaker: maya
          text: Yes, she's here. <Who's calling>, please?
          accepted:
            - Yes, she's here. May I ask who's calling?
            - Yes, she's here. Who's calling?
          translation:
            vi: Vâng, chị ấy có ở đây. Xin hỏi ai đang gọi ạ?
            ja: はい、おります。どちら様でしょうか。
            es: Sí, ella está aquí. ¿De parte de quién?
            pt: Sim, ela está aqui. Quem está falando, por favor?
            th: ค่ะ เธออยู่ค่ะ ไม่ทราบว่าใครโทรมาคะ
            id: Ya, beliau ada. Maaf, dari siapa ini?
        use:
          order: Sorry, / who / is / calling?
          accepted:
            - Who is calling, sorry?
          distractors:
            - call
          translation:
            vi: Xin lỗi, ai đang gọi đấy ạ?
            ja: 失礼ですが、どちら様でしょうか。
            es: Disculpe, ¿quién llama?
            pt: Desculpe, quem está ligando?
            th: ขอโทษค่ะ ใครโทรมาคะ
            id: Maaf, siapa yang menelepon?
          hint:
            vi: Cuộc gọi đang diễn ra, nên động từ cần thêm đuôi.
            ja: 今かけている最中なので、進行形にします。
            es: La llamada ocurre ahora, así que use el gerundio.
            pt: A ligação acontece agora, então use o gerúndio.
            th: การโทรกำลังเกิดขึ้น กริยาจึงต้องเติมท้าย
            id: Panggilannya sedang berlangsung, jadi kata kerjanya berakhiran.
        react:
          question: Hello, is Daniel there, please?
          replies:
            - Yes, he is. <Who's calling>, please?
            - I think so. <Who's calling>?
        reviews:
          - prompt: A caller doesn't give his name. Ask politely.
            choice: Who's calling, please?
            distractors:
              - Who are you, please?
              - From who, please?
          - gap: Certainly. Can I ask <who's calling>?
            distractors:
              - who calling
              - whose calling
      - id: may-i-verb
        kind: grammar
        text: May I + verb
        say: May I speak to Laura?
        meaning:
          vi: tôi xin phép... được không?
          ja: 〜してもよろしいでしょうか
          es: ¿me permite...?
          pt: eu poderia...?
          th: ขออนุญาต...ได้ไหม
          id: bolehkah saya...? (resmi)
        explanation:
          vi: Trang trọng hơn "Can I", hợp với khách hàng và người lạ. Không dùng "May you" để nhờ người khác.
          ja: Can I より改まった形で、顧客との電話に向いています。相手への依頼に May you は使えません。
          es: Es más formal que "Can I" y va bien con clientes. Para pedirle algo a otro no se dice "May you".
          pt: É mais formal que "Can I" e cai bem com clientes. Para pedir algo a outra pessoa, não se diz "May you".
          th: เป็นทางการกว่า Can I เหมาะกับลูกค้าและคนที่ไม่รู้จัก "ขอสาย" คือ May I speak to
          id: Lebih resmi daripada "Can I", cocok untuk pelanggan. Untuk meminta orang lain, jangan pakai "May you".
        example:
          speaker: daniel
          text: <May I speak> to Laura Miller, please?
          accepted:
            - May I please speak to Laura Miller?
            - May I speak with Laura Miller, please?
            - May I speak to Laura Miller?
          translation:
            vi: Tôi xin phép nói chuyện với chị Laura Miller được không?
            ja: ローラ・ミラーさんとお話ししてもよろしいでしょうか。
            es: ¿Me permite hablar con Laura Miller, por favor?
            pt: Eu poderia falar com Laura Miller, por favor?
            th: ขอเรียนสายคุณลอร่า มิลเลอร์ได้ไหมครับ
            id: Bolehkah saya berbicara dengan Laura Miller?
        use:
          prompt: Ask a caller for her name in a formal way.
          choice: May I have your name?
          distractors:
            - May you give your name?
            - May I to have your name?
          hint:
            vi: Chính bạn xin phép, và động từ sau đó giữ nguyên.
            ja: 許可を求めるのは自分で、動詞は原形です。
            es: Quien pide permiso es usted, y el verbo va solo.
            pt: Quem pede permissão é você, e o verbo vem sozinho.
            th: ผู้ขออนุญาตคือตัวคุณ และกริยาเป็นรูปเดิม
            id: Yang meminta izin adalah Anda, dan kata kerjanya bentuk dasar.
        react:
          question: Falcon Shipping. Who would you like to speak to?
          replies:
            - <May I speak> to Mark Davis?
            - <May I talk> to your manager, please?
        reviews:
          - gap: <May I ask> you a question, Ms. Carter?
            distractors:
              - May I asking
              - May I to ask
          - prompt: Formally ask to use a client's phone.
            order: May / I / use / your phone?
            distractors:
              - using
  - id: transfer-a-call
    title:
      en: Transfer a call
      vi: Chuyển máy
      ja: 電話を取り次ぐ
      es: Transferir una llamada
      pt: Transferir uma ligação
      th: โอนสาย
      id: Menyambungkan telepon
    concepts:
      - id: hold-on
        kind: verb
        text: hold on
        meaning:
          vi: giữ máy, chờ một chút
          ja: （電話を）切らずに待つ
          es: esperar, no colgar
          pt: aguardar na linha
          th: ถือสายรอ
          id: tunggu (di telepon)
        explanation:
          vi: Dùng khi nhờ người gọi chờ máy. Với khách hàng, hãy thêm "please" hoặc "Could you".
          ja: 「少々お待ちください」に当たります。Wait! だけでは命令に聞こえるので、please を添えましょう。
          es: 'Pide a quien llama que espere en la línea. "Hang up" es lo contrario: colgar.'
          pt: 'Pede que a pessoa espere na linha. "Hang up" é o contrário: desligar.'
          th: ใช้ขอให้ผู้โทรรอสาย กับลูกค้าควรเติม please หรือ Could you
          id: Pakai untuk meminta penelepon menunggu. Kepada pelanggan, tambahkan "please" atau "Could you".
        example:
          speaker: maya
          text: Please <hold on> for a moment.
          accepted:
            - Hold on for a moment, please.
            - Please hold on a moment.
            - Please hold on for a minute.
          translation:
            vi: Xin vui lòng giữ máy một lát.
            ja: 切らずに少々お待ちください。
            es: Por favor, espere un momento en la línea.
            pt: Por favor, aguarde um momento na linha.
            th: กรุณาถือสายรอสักครู่นะคะ
            id: Mohon tunggu sebentar, jangan ditutup.
        use:
          gap: Could you <hold on>? I need to find a pen.
          distractors:
            - hold in
            - holding on
          hint:
            vi: Dùng động từ nguyên mẫu với tiểu từ chỉ sự tiếp tục.
            ja: 動詞の原形と、継続を表す語の組み合わせです。
            es: Use la forma base y la partícula que indica continuar.
            pt: Use a forma básica e a partícula que indica continuar.
            th: ใช้กริยารูปเดิมกับคำที่สื่อว่าทำต่อไป
            id: Pakai bentuk dasar dengan partikel yang berarti berlanjut.
        react:
          question: Is Sofia at her desk right now?
          replies:
            - <Hold on>, please. I can check.
            - I think so. Please <hold on>.
        reviews:
          - prompt: Ask a caller to wait.
            order: Can / you hold / on for / a second?
            distractors:
              - in for
          - prompt: You need time to look for a file. Keep the caller on the line.
            choice: Hold on, please.
            distractors:
              - Hang up, please.
              - Hold me, please.
      - id: put-through
        kind: verb
        text: put through
        meaning:
          vi: nối máy
          ja: （電話を）つなぐ
          es: comunicar, pasar la llamada
          pt: transferir a ligação
          th: ต่อสายให้
          id: menyambungkan
        explanation:
          vi: 'Dùng khi chuyển cuộc gọi cho người khác. Người gọi đứng giữa: "put you through to Laura".'
          ja: 取り次ぐときの表現で、put you through to Laura の形です。「代わります」を change と訳さないようにしましょう。
          es: 'Se usa al pasar la llamada: "put you through to Laura". "Le comunico" no es "I communicate you".'
          pt: 'Use ao passar a ligação: "put you through to Laura". "Vou passar você" não se diz com "pass".'
          th: ใช้เมื่อโอนสาย วางผู้โทรไว้ตรงกลาง เช่น put you through to Laura
          id: 'Pakai saat meneruskan telepon. Peneleponnya di tengah: "put you through to Laura".'
        example:
          speaker: maya
          text: I can <put you through> to Sales.
          accepted:
            - I can put you through to the sales department.
          translation:
            vi: Tôi có thể nối máy cho anh tới phòng kinh doanh.
            ja: 営業部におつなぎできます。
            es: Puedo comunicarlo con Ventas.
            pt: Posso transferir você para Vendas.
            th: ฉันต่อสายไปแผนกขายให้ได้ค่ะ
            id: Saya bisa menyambungkan Anda ke bagian Penjualan.
        use:
          order: Please put / me / through / to Tom.
          distractors:
            - with
          translation:
            vi: Vui lòng nối máy cho tôi tới anh Tom.
            ja: トムさんにつないでください。
            es: Por favor, comuníqueme con Tom.
            pt: Por favor, transfira-me para o Tom.
            th: กรุณาต่อสายคุณทอมให้ฉันด้วย
            id: Tolong sambungkan saya ke Tom.
          hint:
            vi: Người gọi đứng giữa hai phần của động từ.
            ja: 電話をかけた人は、動詞の2語の間に入ります。
            es: Quien llama va entre las dos partes del verbo.
            pt: Quem liga fica entre as duas partes do verbo.
            th: ผู้โทรอยู่ระหว่างสองส่วนของกริยา
            id: Penelepon berada di antara dua bagian kata kerja.
        react:
          question: I'd like to talk to someone in Finance.
          replies:
            - I can <put you through> to Sofia.
            - Certainly, I can <put you through> now.
        reviews:
          - prompt: Helen is on the line for Daniel. Ask him.
            choice: Can I put her through?
            distractors:
              - Can I put through her?
              - Can I communicate her?
          - gap: Thank you for waiting. I can <put you through> to Emma now.
            distractors:
              - put through you
              - put to you through
      - id: extension
        kind: noun
        text: extension
        meaning:
          vi: số máy lẻ
          ja: 内線（番号）
          es: extensión, interno
          pt: ramal
          th: เบอร์ต่อ
          id: nomor ekstensi
        explanation:
          vi: Là số ngắn của từng người trong công ty. Hãy đọc từng chữ số một.
          ja: 社内の内線番号のことです。番号は extension の後ろに、1桁ずつ読みます。
          es: Es el número interno de cada persona. En inglés se lee dígito por dígito.
          pt: É o número interno de cada pessoa. Leia dígito por dígito; o 6 é "six", nunca "half".
          th: คือเบอร์ภายในของแต่ละคน อ่านตัวเลขทีละหลัก
          id: Ini nomor telepon internal atau nomor pesawat. Bacalah angkanya satu per satu.
        example:
          speaker: daniel
          text: My <extension> is two one five.
          accepted:
            - My extension number is two one five.
          translation:
            vi: Số máy lẻ của tôi là hai một năm.
            ja: 私の内線は215です。
            es: Mi extensión es dos, uno, cinco.
            pt: Meu ramal é dois, um, cinco.
            th: เบอร์ต่อของผมคือสองหนึ่งห้าครับ
            id: Nomor ekstensi saya dua satu lima.
        use:
          prompt: You want Kevin's short office number. Ask him.
          choice: What's your extension?
          distractors:
            - What's your extend?
            - Who's your extension?
          hint:
            vi: Bạn hỏi một con số, và cần một danh từ.
            ja: 尋ねるのは人ではなく番号で、名詞が必要です。
            es: Pregunta por un número y necesita un sustantivo.
            pt: Você pergunta por um número e precisa de um substantivo.
            th: ถามถึงหมายเลข และต้องใช้คำนาม
            id: Anda menanyakan nomor, dan perlu kata benda.
        react:
          question: How can I call Emma from my desk?
          replies:
            - Her <extension> is three two four.
            - Just dial <extension> three two four.
        reviews:
          - gap: For the warehouse, dial <extension> four one one.
            distractors:
              - extend
              - expansion
          - prompt: Ask Nina for Laura's number inside the office.
            order: Do you / know / Laura's / extension?
            distractors:
              - extend
      - id: let-me-verb
        kind: grammar
        text: Let me + verb
        say: let me check
        meaning:
          vi: để tôi...
          ja: （私が）〜しますね
          es: permítame...
          pt: deixe-me...
          th: ขอ...ก่อน, เดี๋ยวฉัน...ให้
          id: biar saya...
        explanation:
          vi: Giống "để tôi", dùng khi bạn sắp làm ngay việc gì cho người kia. Động từ theo sau không có "to".
          ja: 相手のために今すぐ何かをするときの一言です。Let me check は「確認いたします」に当たります。
          es: Anuncia algo que hará enseguida por la otra persona. El verbo que sigue va sin "to".
          pt: Anuncia algo que você fará na hora pela pessoa. "Deixa eu" é "let me", nunca "let I".
          th: ใช้บอกว่ากำลังจะทำอะไรให้ทันที กริยาที่ตามมาไม่มี to
          id: Seperti "biar saya", untuk hal yang langsung Anda kerjakan. Kata kerja sesudahnya tanpa "to".
        example:
          speaker: maya
          text: <Let me check> his number for you.
          accepted:
            - Let me check his number.
            - Let me look up his number for you.
          translation:
            vi: Để tôi kiểm tra số của anh ấy giúp anh.
            ja: 彼の番号をお調べしますね。
            es: Permítame buscarle el número de él.
            pt: Deixe-me verificar o número dele para você.
            th: เดี๋ยวฉันเช็กเบอร์ของเขาให้นะคะ
            id: Biar saya periksakan nomornya untuk Anda.
        use:
          gap: One moment. <Let me ask> my manager.
          distractors:
            - Let me to ask
            - Let I ask
          hint:
            vi: Dùng đại từ tân ngữ, rồi động từ nguyên mẫu ngay sau.
            ja: 「私に」の形の後ろに、動詞の原形を直接続けます。
            es: Use el pronombre de objeto y luego el verbo solo.
            pt: Use o pronome de objeto e depois o verbo sozinho.
            th: ใช้สรรพนามรูปกรรม แล้วตามด้วยกริยารูปเดิมทันที
            id: Pakai kata ganti objek, lalu langsung kata kerja dasar.
        react:
          question: Is Robert in the office today?
          replies:
            - I'm not sure. <Let me check>.
            - <Let me call> his extension.
        reviews:
          - prompt: Offer to call a different number for the caller.
            order: Let / me / try / another number.
            distractors:
              - to
          - prompt: A caller needs a price. Offer to look for it.
            choice: Let me find it for you.
            distractors:
              - Let me finding it for you.
              - Leave me find it for you.
  - id: say-someone-is-busy
    title:
      en: Say that someone is busy
      vi: Báo rằng ai đó đang bận
      ja: 取り次げないことを伝える
      es: Decir que alguien está ocupado
      pt: Dizer que alguém está ocupado
      th: บอกว่าอีกคนไม่ว่าง
      id: Mengatakan bahwa seseorang sedang sibuk
    concepts:
      - id: available
        kind: adjective
        text: available
        meaning:
          vi: rảnh, có thể tiếp
          ja: 対応できる、手が空いている
          es: disponible
          pt: disponível
          th: ว่าง, สะดวกรับสาย
          id: bisa dihubungi, ada waktu
        explanation:
          vi: '"Not available" là cách lịch sự để báo ai đó không nghe máy được mà không cần nêu lý do.'
          ja: not available なら、理由を言わずに「ただ今電話に出られません」と伝えられます。
          es: '"Not available" dice con cortesía que alguien no puede atender, sin dar motivos. "Disposable" significa desechable.'
          pt: '"Not available" diz com educação que alguém não pode atender, sem dar motivo. "Disposable" significa descartável.'
          th: not available เป็นวิธีสุภาพในการบอกว่ารับสายไม่ได้โดยไม่ต้องให้เหตุผล คนว่างไม่ใช้ empty
          id: '"Not available" menyatakan dengan sopan bahwa seseorang tidak bisa menerima telepon, tanpa menyebut alasan.'
        example:
          speaker: maya
          text: Sorry, he isn't <available> right now.
          accepted:
            - I'm sorry, he isn't available right now.
            - Sorry, he isn't available at the moment.
          translation:
            vi: Xin lỗi, hiện giờ anh ấy không thể nghe máy.
            ja: 申し訳ありません、彼はただ今対応できません。
            es: Lo siento, él no está disponible en este momento.
            pt: Desculpe, ele não está disponível agora.
            th: ขอโทษค่ะ ตอนนี้เขาไม่สะดวกรับสาย
            id: Maaf, dia tidak bisa dihubungi saat ini.
        use:
          order: Is / Ms. Miller / available / this afternoon?
          accepted:
            - This afternoon, is Ms. Miller available?
          distractors:
            - Does
          translation:
            vi: Chiều nay bà Miller có rảnh không?
            ja: ミラーさんは今日の午後、手が空いていますか。
            es: ¿La señora Miller está disponible esta tarde?
            pt: A senhora Miller está disponível hoje à tarde?
            th: บ่ายนี้คุณมิลเลอร์ว่างไหม
            id: Apakah Ibu Miller ada waktu sore ini?
          hint:
            vi: Câu hỏi có tính từ thì bắt đầu bằng "be".
            ja: 形容詞を使う質問は be 動詞で始めます。
            es: Con un adjetivo, la pregunta empieza con "be".
            pt: Com adjetivo, a pergunta começa com "be".
            th: คำถามที่ใช้คำคุณศัพท์ขึ้นต้นด้วย verb to be
            id: Pertanyaan dengan kata sifat diawali "be".
        react:
          question: When can I talk to Laura?
          replies:
            - She's <available> after three.
            - She isn't <available> until tomorrow.
        reviews:
          - prompt: Daniel has time to talk now. Tell the caller.
            choice: Yes, he's available.
            distractors:
              - Yes, he's disposable.
              - Yes, he's empty.
          - gap: Mr. King <is available> at four o'clock.
            distractors:
              - available
              - has available
      - id: in-a-meeting
        kind: phrase
        text: in a meeting
        meaning:
          vi: đang họp
          ja: 会議中で
          es: en una reunión
          pt: em reunião
          th: ประชุมอยู่
          id: sedang rapat
        explanation:
          vi: Lý do phổ biến khi ai đó không nghe máy được. Đừng dịch "đang họp" thành "is meeting" rồi dừng lại.
          ja: 取り次げない理由の定番です。「会議中」は He is meeting ではなく He is in a meeting と言います。
          es: Es el motivo más común para no atender. "Reunion" en inglés es un reencuentro.
          pt: É o motivo mais comum para não atender. Leva o artigo "a", e "reunion" em inglês é reencontro.
          th: เป็นเหตุผลที่ใช้บ่อยเมื่อรับสายไม่ได้ "ติดประชุม" ต้องมีทั้ง in และ a
          id: Alasan umum saat seseorang tidak bisa menerima telepon. "Sedang meeting" harus lengkap dengan "in a".
        example:
          speaker: maya
          text: Daniel is <in a meeting> until noon.
          accepted:
            - Daniel is in a meeting until twelve.
            - Daniel is in a meeting till noon.
          translation:
            vi: Anh Daniel đang họp đến trưa.
            ja: ダニエルは正午まで会議中です。
            es: Daniel está en una reunión hasta el mediodía.
            pt: O Daniel está em reunião até o meio-dia.
            th: คุณแดเนียลประชุมอยู่จนถึงเที่ยงค่ะ
            id: Daniel sedang rapat sampai tengah hari.
        use:
          prompt: Laura is talking with her team in the Green Room. Tell a caller.
          choice: She's in a meeting.
          distractors:
            - She's in a reunion.
            - She's a meeting.
          hint:
            vi: Cần giới từ, cùng từ chỉ cuộc họp công việc.
            ja: 前置詞と、仕事の会議を表す語が必要です。
            es: Necesita una preposición; cuidado con el falso amigo.
            pt: É preciso uma preposição; cuidado com o falso cognato.
            th: ต้องมีบุพบท และคำที่หมายถึงการประชุมงาน
            id: Perlu kata depan dan kata untuk rapat kerja.
        react:
          question: Why isn't Robert answering his phone?
          replies:
            - He's <in a meeting> with a customer.
            - I think he's <in a meeting>.
        reviews:
          - gap: I can't talk now. I'm <in a meeting>.
            distractors:
              - in meeting
              - a meeting
          - prompt: Tell a caller why Emma can't talk.
            order: Emma / is / in / a meeting.
            distractors:
              - reunion.
      - id: im-afraid
        kind: phrase
        text: I'm afraid
        meaning:
          vi: tôi e là, rất tiếc là
          ja: あいにく〜です
          es: me temo que
          pt: infelizmente, receio que
          th: เกรงว่า
          id: sayangnya, mohon maaf
        explanation:
          vi: Đặt trước tin không vui để câu nói nhẹ đi, giống "tôi e là". Ở đây nó không có nghĩa là sợ hãi.
          ja: 相手の希望に沿えないときのクッション言葉です。「怖い」という意味ではありません。
          es: Suaviza una mala noticia, como "me temo que". Se forma con "be", no con "have".
          pt: Suaviza uma notícia ruim, como "infelizmente". Aqui não tem nada a ver com medo.
          th: ใช้นำหน้าข่าวไม่ดีให้ฟังนุ่มนวล เหมือน "เกรงว่า" ไม่ได้แปลว่ากลัว
          id: Pakai untuk memperhalus kabar yang mengecewakan. Di sini artinya bukan takut.
        example:
          speaker: maya
          text: <I'm afraid> the line is busy.
          accepted:
            - I'm afraid that the line is busy.
          translation:
            vi: Tôi e là đường dây đang bận.
            ja: あいにく話し中です。
            es: Me temo que la línea está ocupada.
            pt: Infelizmente, a linha está ocupada.
            th: เกรงว่าสายจะไม่ว่างค่ะ
            id: Sayangnya, salurannya sedang sibuk.
        use:
          gap: <I'm afraid> Sofia isn't here today.
          distractors:
            - I afraid
            - I'm afraid of
          hint:
            vi: Cần động từ "be", và không có giới từ trước mệnh đề.
            ja: be 動詞は必要ですが、文の前に前置詞は要りません。
            es: Hace falta "be", pero ninguna preposición antes de la oración.
            pt: É preciso "be", mas nenhuma preposição antes da oração.
            th: ต้องมี verb to be แต่ไม่มีบุพบทหน้าประโยคที่ตามมา
            id: Perlu "be", tetapi tanpa kata depan sebelum klausanya.
        react:
          question: Can I talk to Mr. King right now?
          replies:
            - <I'm afraid> he's with a customer.
            - <I'm afraid> he isn't available.
        reviews:
          - prompt: The caller wants a different company. Tell him gently.
            order: I'm / afraid / you have / the wrong number.
            accepted:
              - You have the wrong number, I'm afraid.
              - You have, I'm afraid, the wrong number.
            distractors:
              - of
          - prompt: Gently tell a caller that Tom is not in today.
            choice: I'm afraid he's away today.
            distractors:
              - I'm scared he's away today.
              - I have afraid he's away today.
      - id: be-ing-for-now
        kind: grammar
        text: be + -ing for now
        say: she's talking
        meaning:
          vi: đang + động từ
          ja: 今〜しています
          es: estar + gerundio
          pt: estar + gerúndio
          th: กำลัง...อยู่
          id: sedang + kata kerja
        explanation:
          vi: 'Dùng cho việc đang diễn ra lúc nói. Chữ "đang" cần cả hai phần: "am", "is" hoặc "are" và đuôi -ing.'
          ja: 今まさにしていることを表します。電話では「ただ今〜しております」と状況を伝えるのに使います。
          es: Describe lo que ocurre en este momento. Aunque en español diga "habla con un cliente", en inglés es "is talking".
          pt: Descreve o que acontece neste momento. O -ing equivale ao "-ndo", e o "be" não pode faltar.
          th: ใช้กับสิ่งที่กำลังเกิดขึ้น ต้องมีทั้ง am, is หรือ are และกริยาเติม -ing
          id: 'Pakai untuk hal yang sedang berlangsung. "Sedang" perlu dua bagian: "am", "is", atau "are" dan akhiran -ing.'
        example:
          speaker: maya
          text: She <is talking> to a customer now.
          accepted:
            - She is talking to a customer right now.
            - She is speaking with a customer now.
          translation:
            vi: Bây giờ chị ấy đang nói chuyện với khách hàng.
            ja: 彼女は今、お客様と話しています。
            es: Ella está hablando con un cliente ahora.
            pt: Ela está falando com um cliente agora.
            th: ตอนนี้เธอกำลังคุยกับลูกค้าอยู่ค่ะ
            id: Dia sedang berbicara dengan pelanggan sekarang.
        use:
          order: Tom / is / driving / to the warehouse.
          distractors:
            - drive
          translation:
            vi: Tom đang lái xe đến kho.
            ja: トムは車で倉庫に向かっています。
            es: Tom está manejando hacia el almacén.
            pt: O Tom está dirigindo para o depósito.
            th: ทอมกำลังขับรถไปคลังสินค้า
            id: Tom sedang menyetir ke gudang.
          hint:
            vi: Sau "be", động từ cần đuôi chỉ việc đang diễn ra.
            ja: be 動詞の後ろは、進行中を表す形にします。
            es: Después de "be" va el gerundio.
            pt: Depois de "be" vem o gerúndio.
            th: หลัง verb to be กริยาต้องอยู่ในรูปกำลังทำ
            id: Setelah "be", kata kerjanya memakai bentuk "sedang".
        react:
          question: Why can't Ben come to the phone?
          replies:
            - He <is helping> a visitor.
            - He <is having> lunch right now.
        reviews:
          - prompt: Kevin is busy with a laptop at this moment. Tell a caller.
            choice: He's fixing a laptop.
            distractors:
              - He fixing a laptop.
              - He's fix a laptop.
          - gap: Please be quiet. I <am making> a call.
            distractors:
              - making
              - am make
roleplay:
  - speaker: maya
    text: Harbor Lighting, Maya speaking. How can I help you?
    concepts:
      - speaking
      - how-can-i-help-you
    translation:
      vi: Harbor Lighting, Maya xin nghe. Tôi có thể giúp gì ạ?
      ja: ハーバー・ライティングのマヤです。ご用件を承ります。
      es: Harbor Lighting, habla Maya. ¿En qué puedo ayudarle?
      pt: Harbor Lighting, é a Maya quem fala. Como posso ajudar?
      th: ฮาร์เบอร์ ไลท์ติ้ง มายาพูดค่ะ มีอะไรให้ช่วยไหมคะ
      id: Harbor Lighting, dengan Maya. Ada yang bisa saya bantu?
  - speaker: daniel
    text: Good morning. May I speak to Laura, please?
    concepts:
      - may-i-verb
    translation:
      vi: Chào chị. Tôi xin phép nói chuyện với chị Laura được không?
      ja: おはようございます。ローラさんをお願いできますか。
      es: Buenos días. ¿Me permite hablar con Laura, por favor?
      pt: Bom dia. Eu poderia falar com a Laura, por favor?
      th: สวัสดีครับ ขอเรียนสายคุณลอร่าได้ไหมครับ
      id: Selamat pagi. Bolehkah saya berbicara dengan Laura?
  - speaker: maya
    text: Of course. Who's calling, please?
    concepts:
      - whos-calling
    translation:
      vi: Vâng ạ. Xin hỏi ai đang gọi ạ?
      ja: かしこまりました。どちら様でしょうか。
      es: Por supuesto. ¿De parte de quién?
      pt: Claro. Quem está falando, por favor?
      th: ได้ค่ะ ไม่ทราบว่าใครโทรมาคะ
      id: Tentu. Maaf, dari siapa ini?
  - speaker: daniel
    text: This is Mark Davis from Falcon Shipping.
    translation:
      vi: Tôi là Mark Davis ở Falcon Shipping.
      ja: ファルコン・シッピングのマーク・デイビスです。
      es: Soy Mark Davis, de Falcon Shipping.
      pt: Aqui é Mark Davis, da Falcon Shipping.
      th: ผมมาร์ก เดวิส จากฟอลคอน ชิปปิ้งครับ
      id: Saya Mark Davis dari Falcon Shipping.
  - speaker: maya
    text: Hold on, Mr. Davis. Let me try her extension.
    concepts:
      - hold-on
      - let-me-verb
      - extension
    translation:
      vi: Xin ông Davis giữ máy. Để tôi gọi thử máy lẻ của chị ấy.
      ja: デイビス様、少々お待ちください。内線にかけてみます。
      es: Espere, señor Davis. Permítame probar su extensión.
      pt: Aguarde, senhor Davis. Deixe-me tentar o ramal dela.
      th: ถือสายรอนะคะคุณเดวิส เดี๋ยวลองต่อเบอร์ของเธอให้ค่ะ
      id: Mohon tunggu, Pak Davis. Biar saya coba nomor ekstensinya.
  - speaker: daniel
    text: Thank you. I can wait.
    translation:
      vi: Cảm ơn chị. Tôi chờ được.
      ja: ありがとうございます。お待ちします。
      es: Gracias. Puedo esperar.
      pt: Obrigado. Posso esperar.
      th: ขอบคุณครับ ผมรอได้
      id: Terima kasih. Saya bisa menunggu.
  - speaker: maya
    text: I'm afraid she's in a meeting right now.
    concepts:
      - im-afraid
      - in-a-meeting
    translation:
      vi: Rất tiếc, hiện chị ấy đang họp.
      ja: あいにく、ただ今会議中です。
      es: Me temo que está en una reunión en este momento.
      pt: Infelizmente, ela está em reunião agora.
      th: เกรงว่าตอนนี้เธอประชุมอยู่ค่ะ
      id: Mohon maaf, beliau sedang rapat sekarang.
  - speaker: daniel
    text: Is Tom available? My driver is waiting outside the warehouse.
    concepts:
      - available
      - be-ing-for-now
    translation:
      vi: Anh Tom có rảnh không? Tài xế của tôi đang chờ ngoài kho.
      ja: トムさんは対応できますか。うちの運転手が倉庫の外で待っているんです。
      es: ¿Está disponible Tom? Mi conductor está esperando fuera del almacén.
      pt: O Tom está disponível? Meu motorista está esperando do lado de fora do depósito.
      th: คุณทอมว่างไหมครับ คนขับรถของผมรออยู่หน้าคลังสินค้า
      id: Apakah Tom bisa dihubungi? Sopir saya sedang menunggu di luar gudang.
  - speaker: maya
    text: Yes, he is. Let me put you through.
    concepts:
      - put-through
      - let-me-verb
    translation:
      vi: Có ạ. Để tôi nối máy cho ông.
      ja: はい、対応できます。おつなぎしますね。
      es: Sí, lo está. Permítame comunicarlo.
      pt: Está, sim. Deixe-me transferir a ligação.
      th: ว่างค่ะ เดี๋ยวต่อสายให้นะคะ
      id: Ya, bisa. Biar saya sambungkan.
  - speaker: daniel
    text: That's great. Thanks, Maya.
    translation:
      vi: Tốt quá. Cảm ơn chị Maya.
      ja: 助かります。ありがとうございます、マヤさん。
      es: Excelente. Gracias, Maya.
      pt: Ótimo. Obrigado, Maya.
      th: ดีเลยครับ ขอบคุณครับคุณมายา
      id: Bagus sekali. Terima kasih, Maya.
