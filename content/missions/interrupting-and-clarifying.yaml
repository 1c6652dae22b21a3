icon: front-hand
title:
  en: Interrupting and clarifying
  vi: Ngắt lời và làm rõ
  ja: 話に入って確認する
  es: Interrumpir y aclarar
  pt: Interromper e esclarecer
  th: ขอแทรกและขอความชัดเจน
  id: Menyela dan meminta kejelasan
goal:
  en: Get a turn to speak, ask for details and return to your point.
  vi: Xin lượt nói, hỏi chi tiết và quay lại ý của mình.
  ja: 発言の機会をつかみ、詳しく尋ね、自分の話に戻りましょう。
  es: Tome la palabra, pida detalles y retome su idea.
  pt: Peça a palavra, pergunte detalhes e retome sua ideia.
  th: ขอโอกาสพูด ถามรายละเอียด และกลับเข้าประเด็นของคุณ
  id: Minta giliran bicara, tanyakan rincian, dan kembali ke pokok Anda.
lessons:
  - id: interrupt-politely
    title:
      en: Interrupt politely
      vi: Ngắt lời lịch sự
      ja: 丁寧に話に割って入る
      es: Interrumpir con cortesía
      pt: Interromper com educação
      th: ขอแทรกอย่างสุภาพ
      id: Menyela dengan sopan
    concepts:
      - id: interrupt
        kind: verb
        text: interrupt
        meaning:
          vi: ngắt lời
          ja: 話をさえぎる
          es: interrumpir
          pt: interromper
          th: ขัดจังหวะ
          id: menyela
        explanation:
          vi: Mở đầu bằng "Sorry to interrupt" thì nói với sếp cũng được. Nhớ đọc cụm /pt/ ở cuối.
          ja: Sorry to interrupt と一言添えれば、途中で発言しても失礼ではありません。r の音に注意しましょう。
          es: Con "Sorry to interrupt" puede tomar la palabra ante cualquiera. No lleva "to" delante de la persona.
          pt: Com "Sorry to interrupt" você pode pedir a palavra a qualquer um. O "rr" não soa como em "carro".
          th: เริ่มด้วย Sorry to interrupt แล้วแทรกได้แม้กับหัวหน้า เน้นเสียงพยางค์ท้าย
          id: Dengan "Sorry to interrupt", Anda boleh menyela atasan sekalipun. Ini kata kerja; "interupsi" adalah "interruption".
        example:
          speaker: maya
          text: Sorry to <interrupt>, but that number is wrong.
          accepted:
            - I'm sorry to interrupt, but that number is wrong.
            - Sorry to interrupt, but that number isn't right.
          translation:
            vi: Xin lỗi vì ngắt lời, nhưng con số đó sai rồi.
            ja: お話の途中すみませんが、その数字は間違っています。
            es: Perdón por interrumpir, pero ese número está mal.
            pt: Desculpe interromper, mas esse número está errado.
            th: ขอโทษที่ขัดจังหวะค่ะ แต่ตัวเลขนั้นผิด
            id: Maaf menyela, tetapi angka itu salah.
        use:
          prompt: Robert is speaking, and you have urgent news.
          choice: May I interrupt you for a second?
          distractors:
            - May I interrupt to you for a second?
            - May I interruption you for a second?
          hint:
            vi: Cần động từ, và tân ngữ theo ngay sau.
            ja: 動詞のすぐ後ろに目的語を置きます。
            es: Necesita un verbo sin preposición ante la persona.
            pt: Use um verbo seguido direto da pessoa.
            th: ต้องใช้กริยา แล้วตามด้วยกรรมทันที
            id: Perlu kata kerja yang langsung diikuti objek.
        react:
          question: Next, I'll show you twenty slides about our sales history.
          replies:
            - Sorry to <interrupt>, but we only have five minutes.
            - Can I <interrupt>? We saw those last week.
        reviews:
          - gap: I'm sorry for <interrupting>. Please continue.
            distractors:
              - interrupt
              - interrupted
          - prompt: Invite your listeners to stop you with questions.
            order: Please / interrupt / me / if you have / questions.
            accepted:
              - If you have questions, please interrupt me.
              - Interrupt me if you have questions, please.
              - Interrupt me, please, if you have questions.
              - If you have questions, interrupt me, please.
              - Please, if you have questions, interrupt me.
            distractors:
              - to
      - id: jump-in
        kind: verb
        text: jump in
        meaning:
          vi: xen vào, góp lời
          ja: 口を挟む、話に加わる
          es: intervenir
          pt: entrar na conversa
          th: ขอแทรก, ขอเสริม
          id: ikut bicara, menimpali
        explanation:
          vi: Thân mật hơn "interrupt", hợp với họp nhóm. Không có ý chê như "nhảy vào họng".
          ja: interrupt より気軽で、チームの会議に向きます。順番を待つより、この一言で入るのが普通です。
          es: Es más informal que "interrupt" y va bien entre colegas. La "j" suena como en "job", no como "y".
          pt: É mais informal que "interrupt" e vai bem entre colegas. Não soa rude como "se meter".
          th: เป็นกันเองกว่า interrupt เหมาะกับประชุมทีม ไม่ได้หมายถึงกระโดดจริง ๆ
          id: Lebih santai daripada "interrupt" dan cocok untuk rapat tim. Tidak dianggap lancang.
        example:
          speaker: daniel
          text: Can I <jump in> with a quick question?
          accepted:
            - Could I jump in with a quick question?
            - May I jump in with a quick question?
          translation:
            vi: Tôi xen vào với một câu hỏi nhanh được không?
            ja: 簡単な質問を一つ挟んでもいいですか。
            es: ¿Puedo intervenir con una pregunta rápida?
            pt: Posso entrar na conversa com uma pergunta rápida?
            th: ผมขอแทรกด้วยคำถามสั้น ๆ ได้ไหมครับ
            id: Bolehkah saya menyela dengan satu pertanyaan singkat?
        use:
          gap: Let me <jump in> here, because I spoke to the factory today.
          distractors:
            - jump out
            - jumping in
          hint:
            vi: Bạn đang đi vào cuộc trò chuyện, và "let me" cần động từ nguyên mẫu.
            ja: 会話に「入る」方向で、let me の後ろは原形です。
            es: Usted entra en la conversación, y "let me" pide la forma base.
            pt: Você entra na conversa, e "let me" pede a forma básica.
            th: คุณกำลังเข้าสู่บทสนทนา และหลัง let me ใช้กริยารูปเดิม
            id: Anda masuk ke percakapan, dan "let me" perlu bentuk dasar.
        react:
          question: Nobody here knows how much stock we have, so I'll guess.
          replies:
            - Can I <jump in>? We have eight hundred lamps.
            - Let me <jump in>. I checked this morning.
        reviews:
          - prompt: Ask to add something at this moment.
            order: Could / I / jump / in here?
            distractors:
              - jumping
          - prompt: Tell Alex that he can speak at any time.
            choice: Just jump in when you have an idea.
            distractors:
              - Just jump into when you have an idea.
              - Just jump you in when you have an idea.
      - id: go-ahead
        kind: phrase
        text: go ahead
        meaning:
          vi: mời bạn nói, cứ tự nhiên
          ja: どうぞ
          es: adelante
          pt: pode falar, vá em frente
          th: เชิญเลย
          id: silakan
        explanation:
          vi: Dùng để nhường lời hoặc cho phép. Rất hữu ích khi hai người cùng nói một lúc.
          ja: 発言を譲るときの「どうぞ」です。Please だけでは伝わりにくいので、この形で言いましょう。
          es: Cede la palabra o da permiso. Es muy útil cuando dos hablan a la vez; la "h" se aspira.
          pt: Passa a palavra ou dá permissão. Ajuda quando dois falam juntos; pronuncie o "h".
          th: ใช้ให้อีกฝ่ายพูดก่อนหรืออนุญาต "เชิญ" แบบนี้ไม่ใช่ invite
          id: Pakai untuk memberi giliran atau izin. "Please" saja sering kurang jelas sebagai "silakan".
        example:
          speaker: daniel
          text: Sorry, you were first. Please <go ahead>.
          accepted:
            - Sorry, you were first. Go ahead, please.
          translation:
            vi: Xin lỗi, chị nói trước mà. Mời chị.
            ja: すみません、そちらが先でしたね。どうぞ。
            es: Perdón, usted estaba primero. Adelante, por favor.
            pt: Desculpe, você foi a primeira. Pode falar, por favor.
            th: ขอโทษครับ คุณพูดก่อน เชิญเลยครับ
            id: Maaf, Anda duluan. Silakan.
        use:
          order: Go / ahead / and / ask / your question.
          distractors:
            - head
          translation:
            vi: Mời anh cứ đặt câu hỏi.
            ja: どうぞ質問してください。
            es: Adelante, haga su pregunta.
            pt: Vá em frente e faça sua pergunta.
            th: เชิญถามคำถามของคุณได้เลย
            id: Silakan ajukan pertanyaan Anda.
          hint:
            vi: Cần từ chỉ "phía trước", không phải bộ phận cơ thể.
            ja: 体の部位ではなく「前へ」の語を使います。
            es: Necesita una dirección, no una parte del cuerpo.
            pt: Você precisa de uma direção, não de uma parte do corpo.
            th: ใช้คำบอกทิศทาง ไม่ใช่อวัยวะ
            id: Perlu kata penunjuk arah, bukan anggota tubuh.
        react:
          question: Could I add something about the hotels?
          replies:
            - Of course, Daniel. <Go ahead>.
            - Sure, <go ahead>. We're all listening.
        reviews:
          - prompt: Sofia raises her hand. Let her speak.
            choice: Yes, Sofia, go ahead.
            distractors:
              - Yes, Sofia, go away.
              - Yes, Sofia, go in front.
          - gap: I've finished, Ben, so you can <go ahead> now.
            distractors:
              - go head
              - going ahead
      - id: do-you-mind-if-clause
        kind: grammar
        text: Do you mind if + clause
        say: Do you mind if I add something?
        meaning:
          vi: bạn có phiền nếu... không?
          ja: 〜しても構いませんか
          es: ¿le molesta si...?
          pt: você se importa se...?
          th: จะว่าอะไรไหมถ้า
          id: apakah Anda keberatan jika...?
        explanation:
          vi: Cách xin phép lịch sự với bất kỳ ai. Muốn đồng ý thì đáp "Not at all", vì "Yes" nghĩa là có phiền.
          ja: 丁寧に許可を求める形です。「気にしますか」と聞いているので、承諾の返事は Not at all です。
          es: Pide permiso con cortesía. El sujeto es "you", y para aceptar se responde "Not at all".
          pt: Pede permissão com educação. O verbo seguinte fica no presente, e "Not at all" quer dizer que pode.
          th: ใช้ขออนุญาตอย่างสุภาพ ถ้าอนุญาตให้ตอบ Not at all เพราะ Yes แปลว่าไม่สะดวก
          id: Ini cara sopan meminta izin. Jawaban "Not at all" berarti boleh, sedangkan "Yes" berarti keberatan.
        example:
          speaker: maya
          text: <Do you mind if> I add one thing?
          accepted:
            - Do you mind if I add something?
          translation:
            vi: Anh có phiền nếu tôi bổ sung một điều không?
            ja: 一つ付け加えても構いませんか。
            es: ¿Le molesta si agrego una cosa?
            pt: Você se importa se eu acrescentar uma coisa?
            th: จะว่าอะไรไหมคะถ้าฉันขอเสริมหนึ่งเรื่อง
            id: Apakah Anda keberatan jika saya menambahkan satu hal?
        use:
          prompt: Ask for permission to stop the speaker.
          choice: Do you mind if I stop you there?
          distractors:
            - Are you mind if I stop you there?
            - Do you mind if I stopping you there?
          hint:
            vi: Cả hai động từ đều là động từ thường ở thì hiện tại đơn.
            ja: 二つの動詞はどちらも一般動詞の現在形です。
            es: Ambos verbos van en presente simple, sin "be".
            pt: Os dois verbos ficam no presente simples, sem "be".
            th: กริยาทั้งสองเป็นปัจจุบันกาลธรรมดา ไม่ใช้ verb to be
            id: Kedua kata kerjanya berbentuk kini sederhana, tanpa "be".
        react:
          question: You look like you want to say something. Do you?
          replies:
            - Yes. <Do you mind if> I ask a question?
            - I do. <Do you mind if> we go back one slide?
        reviews:
          - gap: Do you <mind if> I jump in for a moment?
            distractors:
              - mind to
              - matter if
          - prompt: Ask for permission to record the call.
            order: Do you / mind / if / I record / this call?
            accepted:
              - If I record this call, do you mind?
            distractors:
              - Are you
  - id: ask-for-clarity
    title:
      en: Ask for a clearer answer
      vi: Xin câu trả lời rõ hơn
      ja: より明確な答えを求める
      es: Pedir una respuesta más clara
      pt: Pedir uma resposta mais clara
      th: ขอคำตอบที่ชัดเจนขึ้น
      id: Meminta jawaban yang lebih jelas
    concepts:
      - id: clarify
        kind: verb
        text: clarify
        meaning:
          vi: làm rõ
          ja: 明確にする
          es: aclarar
          pt: esclarecer
          th: ชี้แจง, อธิบายให้ชัด
          id: memperjelas
        explanation:
          vi: Dùng khi bạn nghe được nhưng chưa rõ ý. Không thêm "about" sau động từ này.
          ja: 聞き取れたけれど意味があいまいなときに使います。「確認」でも、正誤を確かめる confirm とは違います。
          es: Úselo cuando oyó bien, pero la idea es ambigua. "Acláreme eso" es "clarify that", sin "me" en medio.
          pt: Use quando ouviu bem, mas a ideia ficou vaga. "Me esclareça isso" é "clarify that", sem "me" no meio.
          th: ใช้เมื่อได้ยินแล้วแต่ยังไม่ชัด อย่าใช้ clear แบบคำว่า "เคลียร์" ในภาษาไทย
          id: Pakai saat Anda mendengar tetapi maksudnya kabur. Tidak seresmi "klarifikasi" dan tanpa "about".
        example:
          speaker: maya
          text: Could you <clarify> your last point, please?
          accepted:
            - Could you please clarify your last point?
            - Can you clarify your last point, please?
          translation:
            vi: Anh vui lòng làm rõ ý cuối của anh được không?
            ja: 最後の点を明確にしていただけますか。
            es: ¿Podría aclarar su último punto, por favor?
            pt: Você poderia esclarecer seu último ponto, por favor?
            th: ช่วยอธิบายประเด็นสุดท้ายของคุณให้ชัดหน่อยได้ไหมคะ
            id: Bisakah Anda memperjelas poin terakhir Anda?
        use:
          gap: Just to <clarify>, does that price include delivery?
          distractors:
            - clearly
            - clarification
          hint:
            vi: Sau "to" ở đây cần một động từ.
            ja: この to の後ろには動詞が必要です。
            es: Tras este "to" hace falta un verbo.
            pt: Depois desse "to" vem um verbo.
            th: หลัง to ตรงนี้ต้องเป็นกริยา
            id: Setelah "to" ini perlu kata kerja.
        react:
          question: You said it's ready, but also that it isn't. Which is it?
          replies:
            - Let me <clarify>. Only the design is ready.
            - To <clarify>, the lamp is ready, but the box isn't.
        reviews:
          - prompt: Say that one thing needs to be clearer.
            order: I'd like / to / clarify one / thing.
            distractors:
              - clarifying one
          - prompt: The dates in Helen's email are confusing.
            choice: I'll ask her to clarify the dates.
            distractors:
              - I'll ask her to clarify me the dates.
              - I'll ask her to clarity the dates.
      - id: specific
        kind: adjective
        text: specific
        meaning:
          vi: cụ thể
          ja: 具体的な
          es: específico, concreto
          pt: específico
          th: เจาะจง
          id: spesifik, terperinci
        explanation:
          vi: Dùng để xin con số, ngày hay ví dụ khi câu trả lời còn chung chung. Đọc liền /sp/ ở đầu.
          ja: あいまいな答えに数字や例を求めるときに使います。a little more を添えるとやわらかくなります。
          es: Pide cifras o ejemplos ante una respuesta vaga. Empieza con "s", sin "e" delante.
          pt: Pede números ou exemplos diante de uma resposta vaga. Começa com "s", sem vogal antes.
          th: ใช้ขอตัวเลขหรือตัวอย่างเมื่อคำตอบกว้างเกินไป อย่าสับสนกับ special ที่แปลว่าพิเศษ
          id: Pakai untuk meminta angka atau contoh saat jawabannya terlalu umum. Bunyi f-nya jangan menjadi p.
        example:
          speaker: daniel
          text: Could you be a little more <specific>?
          accepted:
            - Can you be a little more specific?
            - Could you be a bit more specific?
          translation:
            vi: Chị có thể nói cụ thể hơn một chút không?
            ja: もう少し具体的に言っていただけますか。
            es: ¿Podría ser un poco más específica?
            pt: Você poderia ser um pouco mais específica?
            th: ช่วยเจาะจงกว่านี้อีกนิดได้ไหมครับ
            id: Bisakah Anda sedikit lebih spesifik?
        use:
          order: Can you / give me / a specific / example?
          distractors:
            - a specifically
          translation:
            vi: Anh cho tôi một ví dụ cụ thể được không?
            ja: 具体的な例を挙げてもらえますか。
            es: ¿Puede darme un ejemplo concreto?
            pt: Você pode me dar um exemplo específico?
            th: ช่วยยกตัวอย่างที่เจาะจงได้ไหม
            id: Bisakah Anda memberi saya contoh yang spesifik?
          hint:
            vi: Trước danh từ là tính từ, không phải trạng từ.
            ja: 名詞を説明するのは副詞ではありません。
            es: Al sustantivo lo precede un adjetivo, no un adverbio.
            pt: Antes do substantivo vem adjetivo, não advérbio.
            th: หน้าคำนามใช้คุณศัพท์ ไม่ใช่คำวิเศษณ์
            id: Sebelum kata benda pakai kata sifat, bukan keterangan.
        react:
          question: The client wants the lamps sometime soon. Is that enough information?
          replies:
            - Not really. I need a <specific> date.
            - No, could you be more <specific> about the timing?
        reviews:
          - prompt: Ben says only that the box is "bad". Ask for detail.
            choice: Can you be more specific, Ben?
            distractors:
              - Can you be more special, Ben?
              - Can you more specific, Ben?
          - gap: The factory can't work with "a lot". It needs a <specific> number.
            distractors:
              - specify
              - specifically
      - id: in-other-words
        kind: phrase
        text: in other words
        meaning:
          vi: nói cách khác
          ja: 言い換えれば、つまり
          es: en otras palabras
          pt: em outras palavras
          th: พูดอีกอย่างก็คือ
          id: dengan kata lain
        explanation:
          vi: Dùng để nói lại cho đơn giản hoặc kiểm tra mình hiểu đúng chưa. "Words" luôn có -s.
          ja: 相手の話を言い換えて理解を確かめるときに便利です。the は付けず、words は複数形です。
          es: Repite una idea de forma más simple para comprobarla. "Other" no lleva plural.
          pt: Repete a ideia de forma mais simples para conferir. "Other" não vai para o plural.
          th: ใช้พูดซ้ำให้ง่ายขึ้นเพื่อเช็กความเข้าใจ words ต้องมี -s และไม่มี the
          id: Pakai untuk mengulang dengan lebih sederhana. "Dengan" di sini adalah "in", bukan "with".
        example:
          speaker: daniel
          text: <In other words>, we need a bigger warehouse.
          accepted:
            - In other words, we need a larger warehouse.
          translation:
            vi: Nói cách khác, chúng ta cần một nhà kho lớn hơn.
            ja: 言い換えれば、もっと大きな倉庫が必要なのですね。
            es: En otras palabras, necesitamos un almacén más grande.
            pt: Em outras palavras, precisamos de um armazém maior.
            th: พูดอีกอย่างก็คือ เราต้องการคลังสินค้าที่ใหญ่ขึ้นครับ
            id: Dengan kata lain, kita perlu gudang yang lebih besar.
        use:
          prompt: Sofia gives a long answer about money. Check her main idea.
          choice: In other words, it's too expensive?
          distractors:
            - In others words, it's too expensive?
            - With other word, it's too expensive?
          hint:
            vi: Chỉ danh từ mới ở số nhiều.
            ja: 複数形になるのは名詞だけです。
            es: Solo el sustantivo va en plural.
            pt: Só o substantivo vai para o plural.
            th: เฉพาะคำนามเท่านั้นที่เป็นพหูพจน์
            id: Hanya kata bendanya yang jamak.
        react:
          question: The factory is full in June, July and August. Do you follow?
          replies:
            - Yes. <In other words>, we can't start this summer.
            - So, <in other words>, we have to wait until September.
        reviews:
          - gap: Helen signed the order. <In other words>, we have our first customer.
            distractors:
              - In other word
              - On other words
          - prompt: Daniel gives many excuses. Signal that you are rephrasing, and check that he means no.
            order: In / other / words, / the answer is no?
            accepted:
              - The answer is no, in other words?
            distractors:
              - others
      - id: could-you-tell-me-indirect-question
        kind: grammar
        text: Could you tell me + indirect question
        say: Could you tell me what it costs?
        meaning:
          vi: bạn cho tôi biết... được không?
          ja: 〜か教えていただけますか
          es: ¿podría decirme...?
          pt: você poderia me dizer...?
          th: ช่วยบอกได้ไหมว่า
          id: bisakah Anda memberi tahu saya...?
        explanation:
          vi: Mềm hơn câu hỏi thẳng, hợp với sếp và khách. Sau từ để hỏi, dùng trật tự câu kể và bỏ "do".
          ja: 直接の質問より丁寧です。「教えて」は teach ではなく tell で、疑問詞の後ろは主語、動詞の順です。
          es: Es más cortés que la pregunta directa. A diferencia del español, el sujeto va antes del verbo.
          pt: É mais educado que a pergunta direta. O sujeito vem antes do verbo, sem "do" nem "does".
          th: สุภาพกว่าถามตรง ๆ หลังคำถามให้เรียงประธานก่อนกริยา และไม่ใช้ do หรือ does
          id: Lebih sopan daripada bertanya langsung. Setelah kata tanya, subjek mendahului kata kerja, tanpa "do".
        example:
          speaker: maya
          text: <Could you tell me> how many lamps they need?
          accepted:
            - Can you tell me how many lamps they need?
          translation:
            vi: Anh cho tôi biết họ cần bao nhiêu chiếc đèn được không?
            ja: 先方がランプを何台必要としているか教えていただけますか。
            es: ¿Podría decirme cuántas lámparas necesitan?
            pt: Você poderia me dizer de quantas luminárias eles precisam?
            th: ช่วยบอกได้ไหมคะว่าพวกเขาต้องการโคมไฟกี่ดวง
            id: Bisakah Anda memberi tahu saya berapa lampu yang mereka perlukan?
        use:
          gap: Could you tell me when <the test starts>?
          distractors:
            - does the test start
            - starts the test
          hint:
            vi: Phần sau từ để hỏi có trật tự như câu kể.
            ja: 疑問詞の後ろは普通の文の語順です。
            es: La segunda parte sigue el orden de una afirmación.
            pt: A segunda parte segue a ordem de uma afirmação.
            th: ส่วนหลังเรียงคำเหมือนประโยคบอกเล่า
            id: Bagian kedua disusun seperti kalimat berita.
        react:
          question: We've chosen a new supplier. What would you like to know?
          replies:
            - <Could you tell me> where they are based?
            - <Could you tell me> why you chose them?
        reviews:
          - prompt: Ask politely about the meaning of a number.
            order: Could you / tell me / what / this number / means?
            distractors:
              - does
          - prompt: Ask Robert politely about the next step.
            choice: Could you tell me what the plan is?
            distractors:
              - Could you tell me what does the plan be?
              - Could you say me what the plan is?
  - id: return-to-your-point
    title:
      en: Return to your point
      vi: Quay lại ý của mình
      ja: 自分の話に戻る
      es: Retomar su idea
      pt: Retomar sua ideia
      th: กลับเข้าประเด็นของคุณ
      id: Kembali ke pokok pembicaraan
    concepts:
      - id: as-i-was-saying
        kind: phrase
        text: as I was saying
        meaning:
          vi: như tôi đang nói lúc nãy
          ja: 先ほどの続きですが
          es: como decía
          pt: como eu estava dizendo
          th: อย่างที่พูดค้างไว้
          id: seperti yang tadi saya katakan
        explanation:
          vi: Dùng để nói tiếp sau khi bị ngắt lời. Hãy nói nhẹ giọng để không có vẻ bực bội.
          ja: 中断された話を再開する合図です。強く言うと不満に聞こえるので、穏やかに言いましょう。
          es: Retoma su idea tras una interrupción. Este "como" es "as", no "how".
          pt: Retoma sua fala após uma interrupção. Esse "como" é "as", não "how".
          th: ใช้พูดต่อหลังถูกขัดจังหวะ ควรใช้น้ำเสียงนุ่ม ไม่เช่นนั้นจะฟังเหมือนไม่พอใจ
          id: Pakai untuk melanjutkan setelah disela. Makna "tadi" sudah ada dalam "was saying".
        example:
          speaker: daniel
          text: <As I was saying>, hotels order in the spring.
          accepted:
            - As I was saying, hotels order in spring.
            - As I was saying, hotels place orders in the spring.
          translation:
            vi: Như tôi đang nói lúc nãy, các khách sạn đặt hàng vào mùa xuân.
            ja: 先ほどの続きですが、ホテルは春に注文します。
            es: Como decía, los hoteles hacen pedidos en primavera.
            pt: Como eu estava dizendo, os hotéis fazem pedidos na primavera.
            th: อย่างที่ผมพูดค้างไว้ โรงแรมจะสั่งซื้อในฤดูใบไม้ผลิครับ
            id: Seperti yang tadi saya katakan, hotel memesan pada musim semi.
        use:
          order: As / I / was / saying, / the box is too small.
          accepted:
            - The box is too small, as I was saying.
          distractors:
            - telling,
          translation:
            vi: Như tôi đang nói lúc nãy, cái hộp quá nhỏ.
            ja: 先ほどの続きですが、箱が小さすぎます。
            es: Como decía, la caja es demasiado pequeña.
            pt: Como eu estava dizendo, a caixa é pequena demais.
            th: อย่างที่พูดค้างไว้ กล่องเล็กเกินไป
            id: Seperti yang tadi saya katakan, kotaknya terlalu kecil.
          hint:
            vi: Chọn động từ không cần nêu người nghe.
            ja: 聞き手を目的語に取らない動詞を選びます。
            es: Elija el "decir" que no necesita nombrar al oyente.
            pt: Escolha o "dizer" que não precisa citar o ouvinte.
            th: เลือกกริยาที่ไม่ต้องระบุผู้ฟัง
            id: Pilih kata kerja yang tidak perlu menyebut pendengar.
        react:
          question: Sorry about my phone. You were talking about the cables?
          replies:
            - Yes. <As I was saying>, we need longer ones.
            - Right. <As I was saying>, they come from Atlas.
        reviews:
          - prompt: Nina brought in coffee while you were speaking. Continue.
            choice: As I was saying, sales are strong.
            distractors:
              - How I was saying, sales are strong.
              - As I was say, sales are strong.
          - gap: Thanks, Kevin. Now, as I <was saying>, we have two choices.
            distractors:
              - was said
              - saying
      - id: off-topic
        kind: adjective
        text: off topic
        meaning:
          vi: lạc đề
          ja: 本題から外れて
          es: fuera del tema
          pt: fora do assunto
          th: นอกเรื่อง
          id: keluar dari topik
        explanation:
          vi: Dùng để kéo cuộc họp về chủ đề chính. Nói "we" thay vì "you" để không ai thấy bị trách.
          ja: 脱線を指摘する表現です。主語を we にすると、誰も責めずに済みます。
          es: Avisa que la charla se desvió. Con "we" no culpa a nadie; este "fuera" es "off".
          pt: Avisa que a conversa desviou. Com "we" você não culpa ninguém; esse "fora" é "off".
          th: ใช้เตือนว่าคุยนอกเรื่องแล้ว ใช้ we แทน you จะไม่มีใครเสียหน้า
          id: Pakai untuk mengingatkan bahwa obrolan melenceng. Dalam rapat, orang berkata "off topic", bukan "OOT".
        example:
          speaker: maya
          text: I think we're getting <off topic>.
          accepted:
            - I think we're going off topic.
          translation:
            vi: Tôi nghĩ chúng ta đang lạc đề.
            ja: 話が本題から外れてきていると思います。
            es: Creo que nos estamos saliendo del tema.
            pt: Acho que estamos fugindo do assunto.
            th: ฉันว่าเรากำลังออกนอกเรื่องนะคะ
            id: Saya rasa kita mulai keluar dari topik.
        use:
          gap: Parking is important, but it's <off topic> in a design meeting.
          distractors:
            - of topic
            - out topic
          hint:
            vi: Cần từ trái nghĩa với "on".
            ja: on の反対の語を使います。
            es: Necesita lo contrario de "on".
            pt: Você precisa do contrário de "on".
            th: ใช้คำตรงข้ามกับ on
            id: Pakai lawan kata "on".
        react:
          question: By the way, has anyone tried that new Thai restaurant?
          replies:
            - I have, but we're getting a little <off topic>.
            - That's <off topic>, Daniel. Let's talk at lunch.
        reviews:
          - prompt: Apologize because you talked about something else.
            order: Sorry, I / went / off / topic.
            distractors:
              - out
          - prompt: Warn people that your question isn't about the agenda.
            choice: This is off topic, but who has my charger?
            distractors:
              - This is on topic, but who has my charger?
              - This off topic, but who has my charger?
      - id: misunderstanding
        kind: noun
        text: misunderstanding
        meaning:
          vi: sự hiểu lầm
          ja: 誤解、行き違い
          es: malentendido
          pt: mal-entendido
          th: ความเข้าใจผิด
          id: kesalahpahaman
        explanation:
          vi: Giúp đính chính mà không đổ lỗi cho ai. Đây là danh từ đếm được nên cần "a".
          ja: どちらのせいとも言わずに行き違いを正せます。You misunderstood より穏やかです。
          es: Permite corregir sin culpar a nadie. "Hubo un malentendido" empieza con "there was".
          pt: Permite corrigir sem culpar ninguém. "Teve um mal-entendido" começa com "there was", não "had".
          th: ใช้แก้ความเข้าใจโดยไม่โทษใคร "มี" ในที่นี้ใช้ there is ไม่ใช่ have
          id: Membantu meluruskan tanpa menyalahkan siapa pun. Kata benda ini perlu "a".
        example:
          speaker: maya
          text: I think there's been a <misunderstanding>.
          accepted:
            - I think there was a misunderstanding.
            - I think there is a misunderstanding.
          translation:
            vi: Tôi nghĩ đã có sự hiểu lầm.
            ja: 誤解があったようです。
            es: Creo que ha habido un malentendido.
            pt: Acho que houve um mal-entendido.
            th: ฉันคิดว่ามีความเข้าใจผิดเกิดขึ้นค่ะ
            id: Saya rasa telah terjadi kesalahpahaman.
        use:
          prompt: You said "fifteen", but Ben heard "fifty". Blame nobody.
          choice: It was just a small misunderstanding.
          distractors:
            - It was just a small misunderstand.
            - It was just a small misunderstood.
          hint:
            vi: Sau mạo từ và tính từ phải là danh từ.
            ja: 冠詞と形容詞の後ろは名詞です。
            es: Tras el artículo y el adjetivo va un sustantivo.
            pt: Depois do artigo e do adjetivo vem um substantivo.
            th: หลังคำคุณศัพท์ต้องเป็นคำนาม
            id: Setelah kata sifat harus ada kata benda.
        react:
          question: So you want to cancel the Nova completely?
          replies:
            - No, that's a <misunderstanding>. I only want more tests.
            - Not at all. Sorry for the <misunderstanding>.
        reviews:
          - gap: Let's put it in writing to avoid any <misunderstanding>.
            distractors:
              - misunderstand
              - understanding
          - prompt: Explain that people were confused about the date.
            order: There / was / a misunderstanding about / the date.
            distractors:
              - had
      - id: what-i-mean-is-clause
        kind: grammar
        text: What I mean is + clause
        say: What I mean is we need more time
        meaning:
          vi: ý tôi là
          ja: 私が言いたいのは〜です
          es: lo que quiero decir es que
          pt: o que eu quero dizer é que
          th: ที่ฉันหมายถึงคือ
          id: maksud saya adalah
        explanation:
          vi: Dùng để nói lại khi người nghe hiểu sai. Đừng dịch "ý tôi là" thành "my mean is".
          ja: 誤解されたときに言い直す形です。What I mean が主語なので、is を落とさないようにしましょう。
          es: Reformula algo que se entendió mal. "Lo que" es solo "what", y no hay que omitir "is".
          pt: Reformula algo que foi mal entendido. "O que" é só "what", sem "the" antes.
          th: ใช้อธิบายใหม่เมื่อถูกเข้าใจผิด mean เป็นกริยา จึงไม่พูดว่า my mean is
          id: Pakai untuk menjelaskan ulang saat disalahpahami. "Mean" adalah kata kerja, jadi bukan "my mean is".
        example:
          speaker: daniel
          text: <What I mean is> that we should start small.
          accepted:
            - What I mean is we should start small.
          translation:
            vi: Ý tôi là chúng ta nên bắt đầu từ quy mô nhỏ.
            ja: 私が言いたいのは、小さく始めるべきだということです。
            es: Lo que quiero decir es que deberíamos empezar en pequeño.
            pt: O que eu quero dizer é que devemos começar pequeno.
            th: ที่ผมหมายถึงคือเราควรเริ่มจากเล็ก ๆ ครับ
            id: Maksud saya adalah kita sebaiknya mulai dari yang kecil.
        use:
          order: What I / mean / is that / we need proof.
          distractors:
            - What my
          translation:
            vi: Ý tôi là chúng ta cần bằng chứng.
            ja: 私が言いたいのは、証拠が必要だということです。
            es: Lo que quiero decir es que necesitamos pruebas.
            pt: O que eu quero dizer é que precisamos de provas.
            th: ที่ฉันหมายถึงคือเราต้องมีหลักฐาน
            id: Maksud saya adalah kita perlu bukti.
          hint:
            vi: Từ chỉ "ý" ở đây là động từ, nên cần chủ ngữ.
            ja: mean は動詞なので、前に主語が要ります。
            es: Como "mean" es un verbo, necesita un sujeto.
            pt: Como "mean" é verbo, precisa de sujeito.
            th: mean เป็นกริยา จึงต้องมีประธาน
            id: Karena "mean" kata kerja, ia perlu subjek.
        react:
          question: Are you saying that Ben's design is bad?
          replies:
            - No, <what I mean is> that it's hard to pack.
            - Not at all. <What I mean is> it costs a lot.
        reviews:
          - prompt: Laura misunderstood you. Explain again.
            choice: What I mean is that the date may change.
            distractors:
              - What I mean that the date may change.
              - What do I mean is that the date may change.
          - gap: I'm not against the idea. What I <mean is> that it's too early.
            distractors:
              - meaning is
              - am mean
roleplay:
  - speaker: daniel
    text: Greenwood wants a lot of lamps, and they want them soon.
    translation:
      vi: Greenwood muốn nhiều đèn, và họ muốn có sớm.
      ja: グリーンウッドはランプをたくさん、しかも早く欲しいそうです。
      es: Greenwood quiere muchas lámparas, y las quiere pronto.
      pt: A Greenwood quer muitas luminárias, e quer logo.
      th: กรีนวูดอยากได้โคมไฟเยอะ และอยากได้เร็วด้วยครับ
      id: Greenwood ingin banyak lampu, dan ingin segera.
  - speaker: maya
    text: Sorry to interrupt. Do you mind if I jump in here?
    concepts:
      - interrupt
      - do-you-mind-if-clause
      - jump-in
    translation:
      vi: Xin lỗi vì ngắt lời. Anh có phiền nếu tôi xen vào không?
      ja: お話の途中すみません。ここで一言よろしいですか。
      es: Perdón por interrumpir. ¿Le molesta si intervengo aquí?
      pt: Desculpe interromper. Você se importa se eu entrar aqui?
      th: ขอโทษที่ขัดจังหวะค่ะ จะว่าอะไรไหมถ้าฉันขอแทรกตรงนี้
      id: Maaf menyela. Keberatan jika saya ikut bicara di sini?
  - speaker: daniel
    text: Not at all, Maya. Go ahead.
    concepts:
      - go-ahead
    translation:
      vi: Không sao, chị Maya. Mời chị.
      ja: 構いませんよ、マヤさん。どうぞ。
      es: Para nada, Maya. Adelante.
      pt: De jeito nenhum, Maya. Pode falar.
      th: ไม่ว่าเลยครับคุณมายา เชิญครับ
      id: Sama sekali tidak, Maya. Silakan.
  - speaker: maya
    text: I need a specific number. Could you tell me how many they've ordered?
    concepts:
      - specific
      - could-you-tell-me-indirect-question
    translation:
      vi: Tôi cần con số cụ thể. Anh cho biết họ đã đặt bao nhiêu được không?
      ja: 具体的な数が必要です。何台注文されたか教えていただけますか。
      es: Necesito un número concreto. ¿Podría decirme cuántas han pedido?
      pt: Preciso de um número específico. Poderia me dizer quantas eles pediram?
      th: ฉันต้องการตัวเลขที่เจาะจง ช่วยบอกได้ไหมคะว่าเขาสั่งมาเท่าไร
      id: Saya perlu angka spesifik. Bisa beri tahu berapa yang sudah mereka pesan?
  - speaker: daniel
    text: Oh, there's a misunderstanding. What I mean is that they're interested in five hundred.
    concepts:
      - misunderstanding
      - what-i-mean-is-clause
    translation:
      vi: Ồ, có sự hiểu lầm. Ý tôi là họ đang quan tâm đến năm trăm chiếc.
      ja: あ、誤解があります。私が言いたいのは、500台に関心があるということです。
      es: Ah, hay un malentendido. Lo que quiero decir es que les interesan quinientas.
      pt: Ah, há um mal-entendido. O que quero dizer é que eles têm interesse em quinhentas.
      th: อ้อ เข้าใจผิดกันแล้วครับ ที่ผมหมายถึงคือเขาสนใจห้าร้อยดวง
      id: Oh, ada kesalahpahaman. Maksud saya, mereka berminat pada lima ratus buah.
  - speaker: maya
    text: In other words, we don't have an order yet?
    concepts:
      - in-other-words
    translation:
      vi: Nói cách khác, chúng ta chưa có đơn hàng?
      ja: つまり、まだ注文はないのですね。
      es: En otras palabras, ¿todavía no tenemos un pedido?
      pt: Em outras palavras, ainda não temos um pedido?
      th: พูดอีกอย่างก็คือ เรายังไม่ได้คำสั่งซื้อใช่ไหมคะ
      id: Dengan kata lain, kita belum punya pesanan?
  - speaker: daniel
    text: Not yet. By the way, their new hotel has a wonderful pool.
    translation:
      vi: Chưa. À mà khách sạn mới của họ có hồ bơi tuyệt lắm.
      ja: まだです。ところで、先方の新しいホテルはプールが見事ですよ。
      es: Todavía no. Por cierto, su nuevo hotel tiene una piscina maravillosa.
      pt: Ainda não. Aliás, o novo hotel deles tem uma piscina maravilhosa.
      th: ยังครับ ว่าแต่โรงแรมใหม่ของเขามีสระว่ายน้ำสวยมาก
      id: Belum. Omong-omong, hotel baru mereka punya kolam renang yang indah.
  - speaker: maya
    text: We're a little off topic. Can you clarify what "soon" means?
    concepts:
      - off-topic
      - clarify
    translation:
      vi: Mình hơi lạc đề rồi. Anh làm rõ "sớm" là khi nào được không?
      ja: 少し本題から外れていますね。「早く」とはいつか、明確にしてもらえますか。
      es: Nos salimos un poco del tema. ¿Puede aclarar qué significa "pronto"?
      pt: Fugimos um pouco do assunto. Pode esclarecer o que significa "logo"?
      th: เรานอกเรื่องนิดหน่อยแล้วค่ะ ช่วยบอกให้ชัดได้ไหมว่า "เร็ว" คือเมื่อไร
      id: Kita agak keluar dari topik. Bisa perjelas apa arti "segera"?
  - speaker: daniel
    text: Sure. As I was saying, they want them soon, ideally in September.
    concepts:
      - as-i-was-saying
    translation:
      vi: Được. Như tôi đang nói, họ muốn có sớm, tốt nhất là tháng Chín.
      ja: はい。先ほどの続きですが、早めに、できれば9月に欲しいそうです。
      es: Claro. Como decía, las quieren pronto, de preferencia en septiembre.
      pt: Claro. Como eu dizia, eles querem logo, de preferência em setembro.
      th: ได้ครับ อย่างที่พูดค้างไว้ เขาอยากได้เร็ว ถ้าเป็นเดือนกันยายนจะดีที่สุด
      id: Tentu. Seperti tadi saya katakan, mereka ingin segera, idealnya September.
