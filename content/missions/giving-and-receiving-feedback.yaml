icon: rate-review
title:
  en: Giving and receiving feedback
  vi: Góp ý và tiếp nhận góp ý
  ja: フィードバックを伝える・受ける
  es: Dar y recibir comentarios
  pt: Dar e receber feedback
  th: ให้และรับคำติชม
  id: Memberi dan menerima masukan
goal:
  en: Praise good work, suggest changes kindly and take criticism well.
  vi: Khen việc làm tốt, góp ý khéo léo và đón nhận lời phê bình.
  ja: 良い仕事をほめ、改善点を穏やかに伝え、指摘を前向きに受け止めましょう。
  es: Elogie el buen trabajo, sugiera cambios con tacto y acepte las críticas.
  pt: Elogie um bom trabalho, sugira mudanças com tato e aceite bem as críticas.
  th: ชมงานที่ดี แนะนำอย่างนุ่มนวล และรับคำวิจารณ์อย่างเปิดใจ
  id: Puji hasil kerja yang baik, sarankan perbaikan dengan halus, dan terima kritik.
template: one-on-one-recap
lessons:
  - id: give-praise
    title:
      en: Give specific praise
      vi: Khen ngợi cụ thể
      ja: 具体的にほめる
      es: Elogiar algo concreto
      pt: Fazer elogios específicos
      th: ชมอย่างเจาะจง
      id: Memberi pujian yang spesifik
    concepts:
      - id: feedback
        kind: noun
        text: feedback
        meaning:
          vi: góp ý, nhận xét
          ja: フィードバック、意見
          es: comentarios, retroalimentación
          pt: feedback, retorno
          th: คำติชม
          id: masukan
        explanation:
          vi: Gồm cả khen lẫn chê. Không đếm được, nên nói "some feedback".
          ja: ほめ言葉も指摘も含みます。数えられないので some feedback と言います。
          es: Incluye elogios y críticas. Aunque "comentarios" sea plural, es incontable.
          pt: 'Inclui elogios e críticas. Em inglês é incontável: nada de "a feedback" ou "feedbacks".'
          th: รวมทั้งคำชมและคำติ เป็นนามนับไม่ได้ และใช้กับกริยา give
          id: Mencakup pujian dan kritik. Tak terhitung, jadi ucapkan "some feedback".
        example:
          speaker: daniel
          text: Can I give you some <feedback>?
          accepted:
            - May I give you some feedback?
            - Could I give you some feedback?
          translation:
            vi: Tôi góp ý với chị một chút được không?
            ja: 少しフィードバックをしてもいいですか。
            es: ¿Puedo darle algunos comentarios?
            pt: Posso dar um feedback a você?
            th: ผมขอให้คำติชมสักหน่อยได้ไหมครับ
            id: Boleh saya memberi Anda sedikit masukan?
        use:
          gap: We got <a lot of feedback> after the presentation.
          distractors:
            - many feedbacks
            - a feedback
          hint:
            vi: Danh từ này không đếm được.
            ja: この名詞には単数・複数の区別がありません。
            es: Este sustantivo es incontable.
            pt: Este substantivo é incontável.
            th: คำนี้เป็นนามนับไม่ได้
            id: Kata benda ini tak terhitung.
        react:
          question: What did the client say about my report?
          replies:
            - Her <feedback> was very positive.
            - She hasn't sent any <feedback> yet.
        reviews:
          - prompt: Ask a colleague to comment on your slides.
            choice: I'd love some feedback on my slides.
            distractors:
              - I'd love some feedbacks on my slides.
              - I'd love a feedback at my slides.
          - prompt: Say that the comments helped you.
            order: Your / feedback / was / really useful.
            distractors:
              - were
      - id: impressed
        kind: adjective
        text: impressed
        meaning:
          vi: thấy ấn tượng
          ja: 感心した
          es: impresionado
          pt: impressionado
          th: ประทับใจ
          id: terkesan
        explanation:
          vi: Lời khen mạnh, đi với "by" hoặc "with". Người thì "impressed", còn công việc thì "impressive".
          ja: 仕事ぶりに感心したと伝えます。人は impressed、仕事は impressive です。
          es: Es un elogio fuerte, siempre positivo. Usted está "impressed"; el trabajo es "impressive".
          pt: É um elogio forte, sempre positivo. Você fica "impressed"; o trabalho é "impressive".
          th: เป็นคำชมที่หนักแน่น คนรู้สึก impressed ส่วนงานนั้น impressive
          id: Pujian yang kuat. Orangnya "impressed", hasil kerjanya "impressive".
        example:
          speaker: daniel
          text: I was really <impressed> by your presentation.
          accepted:
            - I was really impressed with your presentation.
            - I was very impressed by your presentation.
          translation:
            vi: Tôi thật sự ấn tượng với bài thuyết trình của chị.
            ja: あなたのプレゼンには本当に感心しました。
            es: Quedé muy impresionado con su presentación.
            pt: Fiquei muito impressionado com a sua apresentação.
            th: ผมประทับใจการนำเสนอของคุณมากครับ
            id: Saya sangat terkesan dengan presentasi Anda.
        use:
          prompt: Tell Alex that Helen admired his work.
          choice: Helen was impressed with your work.
          distractors:
            - Helen was impressive with your work.
            - Helen impressed with your work.
          hint:
            vi: Cần "be" và tính từ tả cảm xúc của người.
            ja: be 動詞と、人の気持ちを表す形が必要です。
            es: Use "be" y el adjetivo que describe lo que ella sintió.
            pt: Use "be" e o adjetivo que descreve o que ela sentiu.
            th: ต้องมี verb to be กับคำที่บอกความรู้สึก
            id: Perlu "be" dan kata sifat untuk perasaannya.
        react:
          question: What did you think of Alex's first demo?
          replies:
            - I was <impressed> by his confidence.
            - Honestly, we were all very <impressed>.
        reviews:
          - gap: I'm <impressed> that you finished so quickly.
            distractors:
              - impressive
              - impressing
          - prompt: Say that Robert admired the results.
            order: Robert / seemed / impressed by / the results.
            distractors:
              - impressive by
      - id: thorough
        kind: adjective
        text: thorough
        meaning:
          vi: kỹ lưỡng
          ja: 綿密な、徹底した
          es: minucioso
          pt: minucioso
          th: ละเอียดถี่ถ้วน
          id: teliti, menyeluruh
        explanation:
          vi: Khen người hoặc công việc không bỏ sót gì. Có hai âm tiết, khác với "through".
          ja: 抜けのない仕事や人をほめる語です。through と違い二音節で、「サーロウ」に近い音です。
          es: Elogia un trabajo sin cabos sueltos. Tiene dos sílabas; no lo confunda con "through".
          pt: Elogia um trabalho sem lacunas. Tem duas sílabas; não confunda com "through".
          th: ใช้ชมคนหรืองานที่ไม่ตกหล่น มีสองพยางค์ ต่างจาก through
          id: Memuji orang atau pekerjaan yang tanpa celah. Dua suku kata, berbeda dari "through".
        example:
          speaker: daniel
          text: Your research was very <thorough>.
          accepted:
            - Your research was really thorough.
          translation:
            vi: Phần nghiên cứu của chị rất kỹ lưỡng.
            ja: あなたの調査はとても綿密でした。
            es: Su investigación fue muy minuciosa.
            pt: Sua pesquisa foi muito minuciosa.
            th: การค้นคว้าของคุณละเอียดถี่ถ้วนมากครับ
            id: Riset Anda sangat teliti.
        use:
          order: You / did / a / thorough / job.
          distractors:
            - through
          translation:
            vi: Chị đã làm việc rất kỹ lưỡng.
            ja: 綿密な仕事をしてくれましたね。
            es: Hizo un trabajo minucioso.
            pt: Você fez um trabalho minucioso.
            th: คุณทำงานได้ละเอียดถี่ถ้วน
            id: Anda bekerja dengan teliti.
          hint:
            vi: Trong hai từ giống nhau, một từ là giới từ.
            ja: 似た二語のうち、一つは前置詞です。
            es: De las dos palabras parecidas, una es preposición.
            pt: Das duas palavras parecidas, uma é preposição.
            th: คำที่คล้ายกันสองคำ มีคำหนึ่งเป็นบุพบท
            id: Dari dua kata yang mirip, satu adalah kata depan.
        react:
          question: Did I miss anything in the report?
          replies:
            - No, it was clear and <thorough>.
            - Nothing at all. You were extremely <thorough>.
        reviews:
          - gap: Sofia checks every line, because she's so <thorough>.
            distractors:
              - through
              - thoroughly
          - prompt: Thank Ben for his complete notes.
            choice: Thanks for such thorough notes.
            distractors:
              - Thanks for such thoroughly notes.
              - Thanks for such though notes.
      - id: the-way-clause
        kind: grammar
        text: the way + clause
        say: I like the way you explain things
        meaning:
          vi: cái cách mà
          ja: 〜するやり方
          es: la forma en que
          pt: o jeito como
          th: วิธีที่
          id: cara (seseorang melakukan)
        explanation:
          vi: Giúp lời khen cụ thể hơn. Không dùng "how" ngay sau "the way".
          ja: どこが良かったかを具体的にほめる形です。the way と how は並べて使えません。
          es: Hace concreto el elogio. "La forma como" no lleva "how" en inglés.
          pt: Torna o elogio específico. "O jeito como" não leva "how" em inglês.
          th: ทำให้คำชมเจาะจงขึ้น ตามด้วยประธานและกริยา ห้ามเติม how
          id: Membuat pujian lebih spesifik. "Cara bagaimana" tidak boleh menjadi "the way how".
        example:
          speaker: daniel
          text: I liked <the way> you answered the questions.
          accepted:
            - I liked the way that you answered the questions.
            - I liked how you answered the questions.
          translation:
            vi: Tôi thích cách chị trả lời các câu hỏi.
            ja: 質問への答え方が良かったです。
            es: Me gustó la forma en que respondió las preguntas.
            pt: Gostei do jeito como você respondeu às perguntas.
            th: ผมชอบวิธีที่คุณตอบคำถามครับ
            id: Saya suka cara Anda menjawab pertanyaan-pertanyaan itu.
        use:
          gap: I admire <the way> you deal with angry clients.
          distractors:
            - the way how
            - the form
          hint:
            vi: Chỉ cần một danh từ chỉ cách thức, không thêm từ để hỏi.
            ja: 方法を表す名詞だけでよく、疑問詞は不要です。
            es: No calque "forma" ni añada un interrogativo.
            pt: Não traduza "forma" ao pé da letra nem some um interrogativo.
            th: ใช้แค่คำนามที่แปลว่าวิธี ไม่ต้องมีคำถาม
            id: Cukup kata benda untuk "cara", tanpa kata tanya.
        react:
          question: Which part of my talk worked best?
          replies:
            - I loved <the way> you opened it.
            - <The way> you explained the chart was great.
        reviews:
          - prompt: Praise how Alex organized the files.
            choice: I like the way you organized the files.
            distractors:
              - I like the way how you organized the files.
              - I like the way did you organize the files.
          - prompt: Say that clients value how Nina greets them.
            order: Clients love / the / way / Nina / greets them.
            accepted:
              - Nina greets them the way clients love.
            distractors:
              - form
  - id: suggest-an-improvement
    title:
      en: Suggest an improvement
      vi: Gợi ý cải thiện
      ja: 改善を提案する
      es: Sugerir una mejora
      pt: Sugerir uma melhoria
      th: แนะนำสิ่งที่ควรปรับ
      id: Menyarankan perbaikan
    concepts:
      - id: room-for-improvement
        kind: phrase
        text: room for improvement
        meaning:
          vi: chỗ còn có thể cải thiện
          ja: 改善の余地
          es: margen de mejora
          pt: espaço para melhorar
          th: จุดที่ยังพัฒนาได้
          id: ruang untuk perbaikan
        explanation:
          vi: Cách nói nhẹ rằng chưa đủ tốt. "Room" ở đây không phải căn phòng nên không có "a".
          ja: 「まだ不十分」を穏やかに伝えます。この room は「余地」なので a を付けません。
          es: Dice con tacto que algo aún no basta. Aquí "room" es espacio y no lleva "a".
          pt: Diz com tato que ainda não está bom. Aqui "room" é espaço e não leva "a".
          th: ใช้บอกอ้อม ๆ ว่ายังไม่ดีพอ room ในที่นี้ไม่ใช่ห้อง จึงไม่มี a
          id: Cara halus mengatakan belum cukup baik. "Room" di sini bukan ruangan, jadi tanpa "a".
        example:
          speaker: daniel
          text: There's still some <room for improvement>.
          accepted:
            - There's still room for improvement.
          translation:
            vi: Vẫn còn vài chỗ có thể cải thiện.
            ja: まだ少し改善の余地があります。
            es: Todavía hay algo de margen de mejora.
            pt: Ainda há algum espaço para melhorar.
            th: ยังมีจุดที่พัฒนาได้อีกบ้างครับ
            id: Masih ada sedikit ruang untuk perbaikan.
        use:
          prompt: Say gently that the slides could be better.
          choice: I see room for improvement in the slides.
          distractors:
            - I see a room for improvement in the slides.
            - I see room for improve in the slides.
          hint:
            vi: Cả hai danh từ trong cụm đều không có mạo từ.
            ja: 二語とも名詞で、冠詞は付きません。
            es: Son dos sustantivos, ambos sin artículo.
            pt: São dois substantivos, ambos sem artigo.
            th: ทั้งสองคำเป็นคำนามและไม่มีคำนำหน้า
            id: Keduanya kata benda, tanpa artikel.
        react:
          question: Is my report ready to send?
          replies:
            - Almost, but there's <room for improvement> in the summary.
            - Not yet. I see some <room for improvement>.
        reviews:
          - gap: Even our best emails leave <room for improvement>.
            distractors:
              - rooms for improvement
              - room of improvement
          - prompt: Ask which part could be better.
            order: Where / is there / room / for / improvement?
            distractors:
              - a room
      - id: point-out
        kind: verb
        text: point out
        meaning:
          vi: chỉ ra
          ja: 指摘する
          es: señalar
          pt: apontar
          th: ชี้ให้เห็น
          id: menunjukkan
        explanation:
          vi: Dùng để lưu ý điều người khác chưa thấy. Nêu người nghe thì cần "to".
          ja: 相手が気づいていない点を伝える中立的な語です。that や it は間に置きます。
          es: Hace notar algo sin tono de reproche. "Point at" es apuntar con el dedo.
          pt: Chama a atenção para algo, sem bronca. "Appoint" é nomear alguém.
          th: ใช้บอกสิ่งที่อีกฝ่ายยังไม่เห็น ส่วน point at คือชี้นิ้ว
          id: Menyoroti hal yang belum disadari orang lain. "Point at" berarti menunjuk dengan jari.
        example:
          speaker: daniel
          text: May I <point out> one small thing?
          accepted:
            - Can I point out one small thing?
            - May I point one small thing out?
          translation:
            vi: Tôi xin chỉ ra một điểm nhỏ được không?
            ja: 小さな点を一つ指摘してもいいですか。
            es: ¿Puedo señalar una pequeña cosa?
            pt: Posso apontar uma coisinha?
            th: ผมขอชี้ให้เห็นเรื่องเล็ก ๆ เรื่องหนึ่งได้ไหมครับ
            id: Boleh saya menunjukkan satu hal kecil?
        use:
          order: Thanks / for / pointing that / out.
          accepted:
            - For pointing that out, thanks.
          distractors:
            - point that
          translation:
            vi: Cảm ơn anh đã chỉ ra điều đó.
            ja: ご指摘ありがとうございます。
            es: Gracias por señalar eso.
            pt: Obrigada por apontar isso.
            th: ขอบคุณที่ชี้ให้เห็นเรื่องนั้น
            id: Terima kasih sudah menunjukkan hal itu.
          hint:
            vi: Đại từ nằm giữa động từ và tiểu từ.
            ja: 代名詞は動詞と副詞の間です。
            es: El pronombre va entre el verbo y la partícula.
            pt: O pronome fica entre o verbo e a partícula.
            th: สรรพนามอยู่กลางกริยาวลี
            id: Kata ganti berada di antara kata kerja dan partikel.
        react:
          question: How did you find the error?
          replies:
            - Sofia <pointed it out> to me.
            - A client <pointed out> that the total was wrong.
        reviews:
          - gap: I should <point out> that two dates are missing.
            distractors:
              - point at
              - appoint
          - prompt: Say that Laura showed you a mistake.
            choice: Laura pointed out a mistake to me.
            distractors:
              - Laura pointed out me a mistake.
              - Laura appointed a mistake to me.
      - id: tend-to
        kind: verb
        text: tend to
        meaning:
          vi: có xu hướng, hay
          ja: 〜しがちだ
          es: tender a
          pt: tender a
          th: มักจะ
          id: cenderung
        explanation:
          vi: Mô tả thói quen nhẹ nhàng hơn "always". Theo sau là động từ nguyên mẫu.
          ja: always より柔らかく癖を指摘できます。be 動詞は付けず、後ろは原形です。
          es: Describe un hábito sin el reproche de "always". Le sigue el verbo base.
          pt: Descreve um hábito sem a acusação de "always". Depois vem o verbo na forma básica.
          th: ใช้พูดถึงนิสัยได้นุ่มนวลกว่า always เป็นกริยา จึงไม่มี verb to be
          id: Lebih halus daripada "always" untuk kebiasaan. Ini kata kerja, jadi tanpa "be".
        example:
          speaker: daniel
          text: You <tend to> speak a little too fast.
          accepted:
            - You tend to talk a little too fast.
            - You tend to speak a bit too fast.
          translation:
            vi: Chị hay nói hơi nhanh quá.
            ja: 少し早口になりがちですね。
            es: Usted tiende a hablar un poco más rápido de la cuenta.
            pt: Você tende a falar um pouco rápido demais.
            th: คุณมักจะพูดเร็วไปนิดครับ
            id: Anda cenderung berbicara sedikit terlalu cepat.
        use:
          gap: Alex <tends to> forget the attachments.
          distractors:
            - is tend to
            - tend to
          hint:
            vi: Chỉ một động từ, chia theo chủ ngữ số ít.
            ja: 動詞は一つで、三人称単数に合わせます。
            es: Un solo verbo, en tercera persona.
            pt: Um verbo só, na terceira pessoa.
            th: ใช้กริยาตัวเดียว ผันตามประธานเอกพจน์
            id: Satu kata kerja saja, sesuai subjek tunggal.
        react:
          question: Is there a problem with my emails?
          replies:
            - They <tend to> be a bit long.
            - You <tend to> put the main point last.
        reviews:
          - prompt: Admit a habit of yours.
            choice: I tend to rush when I'm nervous.
            distractors:
              - I tend to rushing when I'm nervous.
              - I'm tend to rush when I'm nervous.
          - prompt: Say that your meetings are often too long.
            order: Our meetings / tend / to run / late.
            distractors:
              - tends
      - id: you-might-want-to-verb
        kind: grammar
        text: You might want to + verb
        say: You might want to check that
        meaning:
          vi: có lẽ bạn nên
          ja: 〜するといいかもしれません
          es: quizá le convenga
          pt: talvez seja bom você
          th: คุณอาจจะลอง
          id: mungkin sebaiknya Anda
        explanation:
          vi: Lời khuyên nhẹ hơn "you should". Khi sếp nói vậy, hãy hiểu là bạn nên làm thật.
          ja: should より柔らかい助言で、「したいかも」ではありません。上司に言われたら実質は指示です。
          es: Aconseja con más suavidad que "you should". No habla de deseos, aunque lleve "want".
          pt: Aconselha com mais leveza que "you should". Apesar do "want", não fala de vontade.
          th: เป็นคำแนะนำที่นุ่มกว่า should ถ้าหัวหน้าพูดแบบนี้ แปลว่าควรทำจริง
          id: Saran yang lebih halus daripada "you should". Jika dari atasan, anggaplah permintaan.
        example:
          speaker: daniel
          text: <You might want to> use fewer slides.
          accepted:
            - You may want to use fewer slides.
          translation:
            vi: Có lẽ chị nên dùng ít slide hơn.
            ja: スライドを減らすといいかもしれません。
            es: Quizá le convenga usar menos diapositivas.
            pt: Talvez seja bom você usar menos slides.
            th: คุณอาจจะลองใช้สไลด์ให้น้อยลงครับ
            id: Mungkin sebaiknya Anda memakai lebih sedikit slide.
        use:
          prompt: Gently suggest adding a summary.
          choice: You might want to add a summary.
          distractors:
            - You might to want add a summary.
            - You might want adding a summary.
          hint:
            vi: Sau "might" và sau "want" là hai dạng động từ khác nhau.
            ja: might と want では、後ろに続く動詞の形が違います。
            es: Revise qué forma verbal pide "might" y cuál pide "want".
            pt: Confira qual forma verbal vem após "might" e qual vem após "want".
            th: กริยาที่ตามหลัง might กับ want ใช้รูปต่างกัน
            id: Bentuk kata kerja setelah "might" dan setelah "want" berbeda.
        react:
          question: How can I make this chart clearer?
          replies:
            - <You might want to> make the labels bigger.
            - <You might want to> remove a few lines.
        reviews:
          - gap: You might want <to practice> with a colleague first.
            distractors:
              - practicing
              - that you practice
          - prompt: Gently suggest a pause after each point.
            order: You / might / want / to pause after / each point.
            distractors:
              - wanting
  - id: accept-feedback
    title:
      en: Take feedback well
      vi: Tiếp nhận góp ý
      ja: 指摘を前向きに受け止める
      es: Recibir bien las críticas
      pt: Receber bem as críticas
      th: รับคำติชมอย่างเปิดใจ
      id: Menerima masukan dengan baik
    concepts:
      - id: constructive
        kind: adjective
        text: constructive
        meaning:
          vi: mang tính xây dựng
          ja: 建設的な
          es: constructivo
          pt: construtivo
          th: สร้างสรรค์ (คำวิจารณ์)
          id: membangun, konstruktif
        explanation:
          vi: Tả lời góp ý giúp người ta tiến bộ. Thường đi với "feedback" hoặc "criticism".
          ja: 改善につながる意見を表します。feedback や criticism と一緒に使います。
          es: Describe la crítica que ayuda a mejorar. Va antes del sustantivo.
          pt: Descreve a crítica que ajuda a melhorar. Pronuncie o "c" antes do "t".
          th: ใช้กับคำติเพื่อก่อ ส่วน "สร้างสรรค์" แบบมีไอเดียคือ creative
          id: Untuk kritik yang membantu. "Kritik membangun" bukan "building criticism".
        example:
          speaker: maya
          text: Thank you for the <constructive> comments.
          accepted:
            - Thanks for the constructive comments.
            - Thank you for your constructive comments.
          translation:
            vi: Cảm ơn anh vì những nhận xét mang tính xây dựng.
            ja: 建設的なご意見をありがとうございます。
            es: Gracias por los comentarios constructivos.
            pt: Obrigada pelos comentários construtivos.
            th: ขอบคุณสำหรับความเห็นที่สร้างสรรค์ค่ะ
            id: Terima kasih atas komentar yang membangun.
        use:
          order: I always / welcome / constructive / criticism.
          distractors:
            - construction
          translation:
            vi: Tôi luôn hoan nghênh lời phê bình mang tính xây dựng.
            ja: 建設的な批判はいつでも歓迎します。
            es: Siempre agradezco las críticas constructivas.
            pt: Sempre recebo bem críticas construtivas.
            th: ฉันยินดีรับคำวิจารณ์ที่สร้างสรรค์เสมอ
            id: Saya selalu menyambut kritik yang membangun.
          hint:
            vi: Cần tính từ, đặt trước danh từ.
            ja: 名詞の前に形容詞を置きます。
            es: Use el adjetivo, antes del sustantivo.
            pt: Use o adjetivo, antes do substantivo.
            th: ใช้คำคุณศัพท์วางหน้าคำนาม
            id: Pakai kata sifat, sebelum kata benda.
        react:
          question: Was I too hard on you?
          replies:
            - Not at all. It was very <constructive>.
            - No, I found your advice <constructive>.
        reviews:
          - gap: Let's keep this discussion <constructive>.
            distractors:
              - construction
              - constructing
          - prompt: Say that a rude comment did not help.
            choice: That comment wasn't very constructive.
            distractors:
              - That comment wasn't very building.
              - That comment wasn't very constructed.
      - id: take-personally
        kind: phrase
        text: take personally
        meaning:
          vi: để bụng, tự ái
          ja: 個人攻撃と受け取る
          es: tomarse como algo personal
          pt: levar para o lado pessoal
          th: เก็บไปคิดเป็นเรื่องส่วนตัว
          id: memasukkan ke hati
        explanation:
          vi: Thường ở dạng phủ định, để nói góp ý nhắm vào việc chứ không vào người. Cần "it" hoặc "this" ở giữa.
          ja: 否定形で「仕事の話で、人格の話ではない」と伝えます。間に it や this が必要です。
          es: En negativo, aclara que se critica el trabajo. Use el adverbio en -ly, con "it" en medio.
          pt: Na negativa, deixa claro que a crítica é ao trabalho. Não traduza "lado".
          th: มักใช้รูปปฏิเสธเพื่อบอกว่าติที่งาน ไม่ใช่ที่ตัวคน ต้องมี it หรือ this ตรงกลาง
          id: 'Biasanya dalam bentuk negatif: yang dikritik pekerjaannya. Perlu "it" atau "this" di tengah.'
        example:
          speaker: maya
          text: Don't worry, I won't <take it personally>.
          accepted:
            - Don't worry, I won't take this personally.
          translation:
            vi: Anh đừng lo, tôi sẽ không để bụng đâu.
            ja: ご心配なく。個人攻撃とは受け取りません。
            es: No se preocupe, no me lo tomaré como algo personal.
            pt: Não se preocupe, não vou levar para o lado pessoal.
            th: ไม่ต้องห่วงค่ะ ฉันไม่เก็บไปคิดเป็นเรื่องส่วนตัว
            id: Jangan khawatir, saya tidak akan memasukkannya ke hati.
        use:
          gap: It's about the work, so please don't <take it personally>.
          distractors:
            - take personally
            - make it personally
          hint:
            vi: Cần động từ "nhận lấy" và một tân ngữ.
            ja: 「受け取る」の動詞と目的語が必要です。
            es: Necesita el verbo "tomar" y un objeto.
            pt: É preciso o verbo "tomar" e um objeto.
            th: ต้องใช้กริยา "รับ" และมีกรรม
            id: Perlu kata kerja "mengambil" dan sebuah objek.
        react:
          question: Are you upset about what Robert said?
          replies:
            - No, I didn't <take it personally>.
            - A little, but I shouldn't <take it personally>.
        reviews:
          - prompt: Say that criticism hurts Ben too easily.
            choice: Ben takes criticism too personally.
            distractors:
              - Ben takes criticism too personnel.
              - Ben makes criticism too personally.
          - prompt: Advise Alex not to feel attacked by complaints.
            order: Try not / to take / complaints / personally.
            distractors:
              - personality.
      - id: be-aware-of
        kind: phrase
        text: be aware of
        meaning:
          vi: nhận thức được, biết
          ja: 〜に気づいている
          es: ser consciente de
          pt: estar ciente de
          th: รู้ตัว, ตระหนักถึง
          id: menyadari
        explanation:
          vi: '"I wasn''t aware of that" là cách đón nhận góp ý không phòng thủ. "Aware" là tính từ nên cần "be".'
          ja: I wasn't aware of that は、言い訳せずに指摘を受ける返事です。aware は形容詞です。
          es: '"I wasn''t aware of that" acepta una crítica sin excusas. Es más común que "conscious".'
          pt: '"I wasn''t aware of that" aceita a crítica sem desculpas. "Beware" é tomar cuidado.'
          th: I wasn't aware of that ใช้รับคำติโดยไม่แก้ตัว aware เป็นคุณศัพท์ ไม่ใช่กริยา
          id: '"I wasn''t aware of that" menerima kritik tanpa berdalih. "Aware" kata sifat, jadi perlu "be".'
        example:
          speaker: maya
          text: I <wasn't aware of> that habit.
          accepted:
            - I was unaware of that habit.
          translation:
            vi: Tôi đã không nhận ra thói quen đó.
            ja: その癖には気づいていませんでした。
            es: No era consciente de ese hábito.
            pt: Eu não estava ciente desse hábito.
            th: ฉันไม่รู้ตัวว่ามีนิสัยนั้นค่ะ
            id: Saya tidak menyadari kebiasaan itu.
        use:
          prompt: Say that you already know about the problem.
          choice: I'm aware of the problem.
          distractors:
            - I aware of the problem.
            - I'm aware the problem.
          hint:
            vi: Tính từ này cần một động từ phía trước và giới từ phía sau.
            ja: 前に動詞、後ろに前置詞が必要です。
            es: El adjetivo lleva verbo antes y preposición después.
            pt: O adjetivo pede verbo antes e preposição depois.
            th: ต้องมีกริยาข้างหน้าและบุพบทข้างหลัง
            id: Perlu kata kerja di depan dan kata depan di belakang.
        react:
          question: Did you know that you often interrupt people?
          replies:
            - No, I <wasn't aware of> it. I'm sorry.
            - Yes, I <am aware of> it, and I'm improving.
        reviews:
          - gap: <Were you aware of> the mistake in the title?
            distractors:
              - Did you aware of
              - Were you aware
          - prompt: Advise a speaker to watch the clock.
            order: Try / to be / aware / of / the time.
            distractors:
              - awareness
      - id: could-have-participle
        kind: grammar
        text: could have + participle
        say: I could have asked
        meaning:
          vi: lẽ ra đã có thể
          ja: 〜できたはずだ
          es: podría haber + participio
          pt: poderia ter + particípio
          th: น่าจะ...ได้ (แต่ไม่ได้ทำ)
          id: sebenarnya bisa (tetapi tidak)
        explanation:
          vi: Thừa nhận đã có cách làm tốt hơn. Nhẹ hơn "should have", vốn mang ý trách.
          ja: もっと良いやり方があったと認める形です。should have ほど責める響きがありません。
          es: Admite que había una opción mejor. Reprocha menos que "should have".
          pt: Admite que havia uma opção melhor. Cobra menos que "should have".
          th: ใช้ยอมรับว่ามีวิธีที่ดีกว่า เบากว่า should have และตามด้วยกริยาช่องสาม
          id: Mengakui ada cara yang lebih baik. Lebih ringan daripada "should have".
        example:
          speaker: maya
          text: You're right, I <could have prepared> more.
          accepted:
            - You're right, I could have prepared better.
          translation:
            vi: Anh nói đúng, lẽ ra tôi đã có thể chuẩn bị kỹ hơn.
            ja: おっしゃるとおり、もっと準備できたはずです。
            es: Tiene razón, podría haberme preparado más.
            pt: Você tem razão, eu poderia ter me preparado mais.
            th: คุณพูดถูกค่ะ ฉันน่าจะเตรียมตัวได้มากกว่านี้
            id: Anda benar, saya sebenarnya bisa bersiap lebih matang.
        use:
          order: What / could I / have / done differently?
          distractors:
            - did differently?
          translation:
            vi: Lẽ ra tôi đã có thể làm khác đi điều gì?
            ja: ほかにどんなやり方ができたでしょうか。
            es: ¿Qué podría haber hecho de otra manera?
            pt: O que eu poderia ter feito de diferente?
            th: ฉันน่าจะทำอะไรให้ต่างออกไปได้บ้าง
            id: Apa yang sebenarnya bisa saya lakukan secara berbeda?
          hint:
            vi: Sau "have" là phân từ, không phải quá khứ đơn.
            ja: have の後ろは過去形ではなく過去分詞です。
            es: Tras "have" va el participio.
            pt: Depois de "have" vem o particípio.
            th: หลัง have เป็นกริยาช่องสาม ไม่ใช่ช่องสอง
            id: Setelah "have" pakai bentuk ketiga, bukan kedua.
        react:
          question: The client didn't understand your email.
          replies:
            - That's fair. I <could have explained> it better.
            - I see. I <could have called> her instead.
        reviews:
          - gap: Looking back, I <could have asked> for help sooner.
            distractors:
              - could have ask
              - can have asked
          - prompt: Admit that a shorter talk was possible yesterday.
            choice: I could have made it shorter.
            distractors:
              - I could had made it shorter.
              - I could have make it shorter.
roleplay:
  - speaker: maya
    text: Daniel, I'd like your honest feedback on my first team meeting.
    concepts:
      - feedback
    translation:
      vi: Anh Daniel, tôi muốn nghe góp ý thẳng thắn về buổi họp nhóm đầu tiên của tôi.
      ja: ダニエルさん、初めてのチーム会議について率直な意見をください。
      es: Daniel, quisiera su opinión sincera sobre mi primera reunión de equipo.
      pt: Daniel, queria seu feedback sincero sobre minha primeira reunião de equipe.
      th: คุณแดเนียล อยากได้คำติชมตรง ๆ เรื่องการประชุมทีมครั้งแรกของฉันค่ะ
      id: Daniel, saya minta masukan jujur tentang rapat tim pertama saya.
  - speaker: daniel
    text: I was impressed. I liked the way you made such a thorough plan.
    concepts:
      - impressed
      - the-way-clause
      - thorough
    translation:
      vi: Tôi rất ấn tượng. Tôi thích cách chị lập kế hoạch kỹ lưỡng như vậy.
      ja: 感心しました。あれほど綿密に計画を立てたのが良かったです。
      es: Quedé impresionado. Me gustó cómo hizo un plan tan minucioso.
      pt: Fiquei impressionado. Gostei do jeito como você fez um plano tão minucioso.
      th: ผมประทับใจครับ ชอบที่คุณวางแผนละเอียดขนาดนั้น
      id: Saya terkesan. Saya suka cara Anda menyusun rencana seteliti itu.
  - speaker: maya
    text: Thanks, but I'm sure there's room for improvement.
    concepts:
      - room-for-improvement
    translation:
      vi: Cảm ơn anh, nhưng chắc chắn vẫn còn chỗ cải thiện.
      ja: ありがとうございます。でも改善の余地はあるはずです。
      es: Gracias, pero seguro que hay margen de mejora.
      pt: Obrigada, mas com certeza há espaço para melhorar.
      th: ขอบคุณค่ะ แต่ต้องมีจุดที่พัฒนาได้อีกแน่
      id: Terima kasih, tetapi pasti ada ruang untuk perbaikan.
  - speaker: daniel
    text: I'll point out one thing. You tend to answer your own questions.
    concepts:
      - point-out
      - tend-to
    translation:
      vi: Tôi xin chỉ ra một điều. Chị hay tự trả lời câu hỏi của mình.
      ja: 一つ指摘すると、自分の質問に自分で答えがちですね。
      es: Señalaré una cosa. Tiende a responder sus propias preguntas.
      pt: Vou apontar uma coisa. Você tende a responder às próprias perguntas.
      th: ขอชี้เรื่องเดียวครับ คุณมักจะตอบคำถามของตัวเอง
      id: Saya tunjukkan satu hal. Anda cenderung menjawab pertanyaan sendiri.
  - speaker: maya
    text: I wasn't aware of that. I could have waited longer.
    concepts:
      - be-aware-of
      - could-have-participle
    translation:
      vi: Tôi không nhận ra điều đó. Lẽ ra tôi có thể chờ lâu hơn.
      ja: 気づいていませんでした。もっと待てたはずですね。
      es: No era consciente de eso. Podría haber esperado más.
      pt: Eu não tinha percebido. Poderia ter esperado mais.
      th: ไม่รู้ตัวเลยค่ะ น่าจะรอได้นานกว่านั้น
      id: Saya tidak menyadarinya. Saya sebenarnya bisa menunggu lebih lama.
  - speaker: daniel
    text: You might want to count to five after you ask.
    concepts:
      - you-might-want-to-verb
    translation:
      vi: Có lẽ chị nên đếm đến năm sau khi hỏi.
      ja: 質問した後に五つ数えるといいかもしれません。
      es: Quizá le convenga contar hasta cinco después de preguntar.
      pt: Talvez seja bom contar até cinco depois de perguntar.
      th: อาจจะลองนับถึงห้าหลังถามดูครับ
      id: Mungkin sebaiknya Anda menghitung sampai lima setelah bertanya.
  - speaker: maya
    text: That's really constructive. I'll try it on Monday.
    concepts:
      - constructive
    translation:
      vi: Góp ý rất xây dựng. Thứ Hai tôi sẽ thử.
      ja: とても建設的な助言です。月曜日に試してみます。
      es: Es muy constructivo. Lo probaré el lunes.
      pt: Isso é muito construtivo. Vou tentar na segunda.
      th: เป็นคำแนะนำที่มีประโยชน์มากค่ะ วันจันทร์จะลองดู
      id: Itu sangat membangun. Akan saya coba hari Senin.
  - speaker: daniel
    text: Great. I'm glad you didn't take it personally.
    concepts:
      - take-personally
    translation:
      vi: Tốt quá. Tôi mừng vì chị không để bụng.
      ja: よかった。悪く受け取らないでくれて安心しました。
      es: Bien. Me alegra que no se lo tomara como algo personal.
      pt: Ótimo. Que bom que você não levou para o lado pessoal.
      th: ดีครับ ดีใจที่คุณไม่เก็บไปคิดมาก
      id: Bagus. Saya senang Anda tidak memasukkannya ke hati.
