icon: local-cafe
title:
  en: Small talk
  vi: Trò chuyện xã giao
  ja: 雑談をする
  es: Conversación informal
  pt: Conversa informal
  th: คุยเรื่องทั่วไป
  id: Obrolan ringan
goal:
  en: Start a short, friendly chat and end it politely.
  vi: Bắt đầu một cuộc trò chuyện ngắn, thân thiện và kết thúc lịch sự.
  ja: 気軽な会話を始めて、感じよく切り上げましょう。
  es: Inicie una charla breve y amable, y termínela con cortesía.
  pt: Comece um papo breve e simpático e encerre com educação.
  th: เริ่มคุยสั้น ๆ อย่างเป็นกันเอง และจบอย่างสุภาพ
  id: Mulai obrolan singkat yang ramah dan akhiri dengan sopan.
lessons:
  - id: start-a-chat
    title:
      en: Start a friendly chat
      vi: Bắt chuyện thân thiện
      ja: 気軽に話しかける
      es: Iniciar una charla amable
      pt: Puxar uma conversa simpática
      th: เริ่มชวนคุย
      id: Membuka obrolan dengan ramah
    concepts:
      - id: hows-it-going
        kind: phrase
        text: How's it going?
        meaning:
          vi: dạo này thế nào?
          ja: 調子はどうですか
          es: ¿cómo le va?
          pt: como vão as coisas?
          th: เป็นอย่างไรบ้าง
          id: bagaimana kabarnya?
        explanation:
          vi: Lời chào thân mật giữa đồng nghiệp, dùng thay cho "Ăn cơm chưa?". Chỉ cần đáp ngắn rồi hỏi lại.
          ja: 同僚への「お疲れさまです」に近い気軽なあいさつです。短く答えて聞き返せば十分です。
          es: 'Es un saludo informal entre colegas. El sujeto es "it": no diga "How do you go?".'
          pt: É um "tudo bem?" entre colegas. Responda em poucas palavras e devolva a pergunta.
          th: เป็นคำทักเพื่อนร่วมงาน ใช้แทน "กินข้าวหรือยัง" และไม่ได้ถามว่าจะไปไหน
          id: Sapaan santai antarrekan. Ini bukan "mau ke mana?", jadi cukup jawab kabar Anda dengan singkat.
        example:
          speaker: daniel
          text: Hi, Maya. <How's it going>?
          accepted:
            - Hello, Maya. How's it going?
            - Hey, Maya. How's it going?
          translation:
            vi: Chào chị Maya. Dạo này thế nào?
            ja: こんにちは、マヤさん。調子はどうですか。
            es: Hola, Maya. ¿Cómo le va?
            pt: Oi, Maya. Como vão as coisas?
            th: สวัสดีครับคุณมายา เป็นอย่างไรบ้าง
            id: Hai, Maya. Bagaimana kabarnya?
        use:
          prompt: You see Kevin in the hall. Greet him.
          choice: Hey, Kevin. How's it going?
          distractors:
            - Hey, Kevin. Where's it going?
            - Hey, Kevin. How it's going?
          hint:
            vi: Hỏi "thế nào", và đặt động từ trước chủ ngữ.
            ja: 「どう」と尋ね、動詞を主語の前に出します。
            es: Pregunte "cómo", con el verbo antes del sujeto.
            pt: Pergunte "como", com o verbo antes do sujeito.
            th: ถามว่า "อย่างไร" และวางกริยาหน้าประธาน
            id: Tanyakan "bagaimana", dengan kata kerja sebelum subjek.
        react:
          question: Oh, hi! Good to see you.
          replies:
            - You too! <How's it going>?
            - Hi, Daniel. <How's it going> today?
        reviews:
          - gap: Morning, Ben. How's it <going>?
            distractors:
              - go
              - goes
          - prompt: Ask Maya about her new job.
            order: How's / it / going / in Operations?
            accepted:
              - In Operations, how's it going?
            distractors:
              - go
      - id: pretty-good
        kind: phrase
        text: pretty good
        meaning:
          vi: khá ổn
          ja: なかなか順調です
          es: bastante bien
          pt: bem, tudo certo
          th: ก็ดีทีเดียว
          id: cukup baik
        explanation:
          vi: Câu đáp tự nhiên cho lời hỏi thăm. "Pretty" ở đây nghĩa là "khá", không phải "xinh".
          ja: I'm fine, thank you より自然な返事です。この pretty は「かわいい」ではなく「なかなか」です。
          es: Es una respuesta natural a un saludo. Aquí "pretty" significa bastante, no bonito.
          pt: É uma resposta natural a um cumprimento. Aqui "pretty" significa bastante, não bonito.
          th: เป็นคำตอบที่เป็นธรรมชาติเวลามีคนทัก pretty ในที่นี้แปลว่า "ค่อนข้าง" ไม่ใช่ "สวย"
          id: Jawaban yang wajar saat ditanya kabar. Di sini "pretty" berarti cukup, bukan cantik.
        example:
          speaker: maya
          text: I'm <pretty good>, thanks for asking.
          accepted:
            - Pretty good, thanks for asking.
            - I'm pretty good, thank you for asking.
          translation:
            vi: Tôi khá ổn, cảm ơn anh đã hỏi thăm.
            ja: なかなか順調です。聞いてくださってありがとうございます。
            es: Estoy bastante bien, gracias por preguntar.
            pt: Estou bem, obrigada por perguntar.
            th: ฉันก็ดีทีเดียวค่ะ ขอบคุณที่ถาม
            id: Saya cukup baik, terima kasih sudah bertanya.
        use:
          gap: My week is going well. Things are <pretty good>.
          distractors:
            - good pretty
            - beautiful good
          hint:
            vi: Từ có nghĩa "khá" đứng trước tính từ.
            ja: 「なかなか」を表す語は形容詞の前です。
            es: La palabra para "bastante" va antes del adjetivo.
            pt: A palavra para "bastante" vem antes do adjetivo.
            th: คำที่แปลว่า "ค่อนข้าง" อยู่หน้าคำคุณศัพท์
            id: Kata "cukup" berada sebelum kata sifat.
        react:
          question: How's your morning so far?
          replies:
            - It's <pretty good>, thanks.
            - <Pretty good>, but a little busy.
        reviews:
          - prompt: Say that you quite like the coffee here.
            order: The / coffee / is / pretty good.
            distractors:
              - pretty well
          - prompt: Ben asks, "How's it going?" Answer him.
            choice: Pretty good, thanks.
            distractors:
              - By bus, thanks.
              - Good pretty, thanks.
      - id: weather
        kind: noun
        text: weather
        meaning:
          vi: thời tiết
          ja: 天気
          es: tiempo, clima
          pt: tempo (clima)
          th: อากาศ
          id: cuaca
        explanation:
          vi: Chủ đề an toàn để bắt chuyện, khác với tuổi tác hay lương. Không dùng "a" trước "weather".
          ja: 誰とでも話せる無難な話題です。数えられない名詞なので、a は付けません。
          es: Es un tema seguro para charlar. Este "tiempo" no es "time", y no lleva "a".
          pt: É um assunto seguro para puxar papo. Esse "tempo" não é "time", e não leva "a".
          th: เป็นหัวข้อที่ปลอดภัยกว่าเรื่องอายุหรือน้ำหนัก "อากาศ" ในความหมายนี้ไม่ใช่ air
          id: Topik yang aman, tidak seperti usia atau status pernikahan. Kata ini tidak memakai "a".
        example:
          speaker: daniel
          text: The <weather> is beautiful today.
          accepted:
            - Today the weather is beautiful.
            - The weather is very nice today.
          translation:
            vi: Hôm nay thời tiết đẹp quá.
            ja: 今日はすばらしい天気ですね。
            es: El tiempo está precioso hoy.
            pt: O tempo está lindo hoje.
            th: วันนี้อากาศดีมากครับ
            id: Cuacanya bagus sekali hari ini.
        use:
          order: How's / the / weather / in Seattle?
          accepted:
            - In Seattle, how's the weather?
          distractors:
            - time
          translation:
            vi: Thời tiết ở Seattle thế nào?
            ja: シアトルの天気はどうですか。
            es: ¿Cómo está el tiempo en Seattle?
            pt: Como está o tempo em Seattle?
            th: อากาศที่ซีแอตเทิลเป็นอย่างไร
            id: Bagaimana cuaca di Seattle?
          hint:
            vi: Bạn hỏi về nắng mưa, không phải giờ giấc.
            ja: 時刻ではなく、晴れか雨かの話です。
            es: Habla del sol y la lluvia, no del reloj.
            pt: O assunto é sol e chuva, não o relógio.
            th: ถามเรื่องแดดฝน ไม่ใช่เวลา
            id: Anda bertanya soal panas dan hujan, bukan jam.
        react:
          question: Do you like Portland?
          replies:
            - Yes, but the <weather> is very wet.
            - I love it, even the <weather>.
        reviews:
          - prompt: It is cold and rainy again. Comment on it.
            choice: What terrible weather!
            distractors:
              - What a terrible weather!
              - What terrible whether!
          - gap: I don't like this cold <weather>.
            distractors:
              - weathers
              - whether
      - id: isnt-it
        kind: grammar
        text: isn't it?
        meaning:
          vi: '... nhỉ?, phải không?'
          ja: 〜ですね
          es: ¿verdad?
          pt: não é?
          th: '...ว่าไหม, ...เนอะ'
          id: '..., ya?'
        explanation:
          vi: Thêm sau câu có "it is" để mời người kia đồng tình, như chữ "nhỉ". Hạ giọng ở cuối.
          ja: 「〜ですね」と共感を求める形で、it is の文の後ろに付けます。語尾を下げて言いましょう。
          es: Invita a estar de acuerdo tras una frase con "it is". No termine con "no?" ni "true?".
          pt: É o "né?" das frases com "it is". Não serve para qualquer frase, e "no?" não o substitui.
          th: เติมท้ายประโยคที่มี it is เพื่อชวนให้เห็นด้วย เหมือน "เนอะ" และลงเสียงต่ำตอนท้าย
          id: Seperti "ya?" atau "kan?" setelah kalimat dengan "it is". Tidak bisa dipakai untuk semua kalimat.
        example:
          speaker: maya
          text: It's cold this morning, <isn't it>?
          accepted:
            - This morning is cold, isn't it?
          translation:
            vi: Sáng nay trời lạnh nhỉ?
            ja: 今朝は寒いですね。
            es: Hace frío esta mañana, ¿verdad?
            pt: Está frio esta manhã, não é?
            th: เช้านี้หนาวนะคะ ว่าไหม
            id: Pagi ini dingin, ya?
        use:
          prompt: The office is quiet. Invite Ben to agree.
          choice: It's quiet today, isn't it?
          distractors:
            - It's quiet today, doesn't it?
            - It's quiet today, aren't it?
          hint:
            vi: Phần đuôi lặp lại đúng động từ của câu.
            ja: 文の前半と同じ動詞を、否定形で繰り返します。
            es: La coletilla repite el verbo de la oración.
            pt: O final repete o verbo da frase.
            th: ส่วนท้ายต้องใช้กริยาตัวเดียวกับในประโยค
            id: Ekornya mengulang kata kerja kalimat itu.
        react:
          question: Look at all that rain!
          replies:
            - I know. It's terrible, <isn't it>?
            - Yes, it's really heavy, <isn't it>?
        reviews:
          - gap: This cake is delicious, <isn't it>?
            distractors:
              - doesn't it
              - isn't this
          - prompt: Say that the day is lovely, and invite Nina to agree.
            order: It's / a lovely day, / isn't / it?
            distractors:
              - doesn't
  - id: talk-about-the-weekend
    title:
      en: Talk about your weekend
      vi: Kể về cuối tuần
      ja: 週末について話す
      es: Hablar del fin de semana
      pt: Falar do fim de semana
      th: เล่าเรื่องวันหยุดสุดสัปดาห์
      id: Bercerita tentang akhir pekan
    concepts:
      - id: go-hiking
        kind: phrase
        text: go hiking
        meaning:
          vi: đi bộ đường dài
          ja: ハイキングに行く
          es: hacer senderismo
          pt: fazer trilha
          th: ไปเดินป่า
          id: pergi mendaki
        explanation:
          vi: Nhiều hoạt động cuối tuần dùng "go" cộng -ing. Kể chuyện đã qua thì nói "went hiking".
          ja: 「〜しに行く」は go と -ing で表し、to は入れません。過去なら went hiking です。
          es: Muchas actividades usan "go" más -ing, no "make". En pasado es "went hiking".
          pt: Muitas atividades usam "go" mais -ing, não "make". No passado é "went hiking".
          th: กิจกรรมหลายอย่างใช้ go ตามด้วย -ing โดยไม่มี to ถ้าไปมาแล้วใช้ went hiking
          id: Banyak kegiatan memakai "go" dan -ing, tanpa "to". Jika sudah lewat, bentuknya "went hiking".
        example:
          speaker: daniel
          text: I often <go hiking> on Saturdays.
          accepted:
            - On Saturdays I often go hiking.
            - I usually go hiking on Saturdays.
          translation:
            vi: Tôi thường đi bộ đường dài vào thứ Bảy.
            ja: 土曜日はよくハイキングに行きます。
            es: A menudo hago senderismo los sábados.
            pt: Eu costumo fazer trilha aos sábados.
            th: วันเสาร์ผมมักไปเดินป่าครับ
            id: Saya sering pergi mendaki pada hari Sabtu.
        use:
          gap: We want to <go hiking> in the mountains.
          distractors:
            - go to hiking
            - make hiking
          hint:
            vi: Dùng động từ "đi", và không có giới từ xen giữa.
            ja: 「行く」の直後に、前置詞なしで続けます。
            es: Use el verbo "ir", sin preposición.
            pt: Use o verbo "ir", sem preposição.
            th: ใช้กริยา "ไป" โดยไม่มีบุพบทคั่น
            id: Pakai kata kerja "pergi", tanpa kata depan.
        react:
          question: What do you do on sunny weekends?
          replies:
            - I <go hiking> with my friends.
            - We usually <go hiking> near the river.
        reviews:
          - prompt: Tell Ben about last Sunday.
            order: I / went / hiking with / my sister.
            distractors:
              - to
          - prompt: Invite Emma to walk in the hills.
            choice: Do you want to go hiking?
            distractors:
              - Do you want to play hiking?
              - Do you want to go to hiking?
      - id: relax
        kind: verb
        text: relax
        meaning:
          vi: thư giãn
          ja: のんびりする
          es: relajarse
          pt: relaxar
          th: ผ่อนคลาย, พักสบาย ๆ
          id: bersantai
        explanation:
          vi: Câu trả lời tự nhiên khi cuối tuần bạn chỉ nghỉ ngơi. Nhớ đọc rõ /ks/ ở cuối.
          ja: 特に予定のない週末を話すのに便利です。動詞なので I'm relax とは言いません。
          es: 'Sirve para un fin de semana tranquilo. No es reflexivo: no agregue "me" ni "myself".'
          pt: Serve para um fim de semana tranquilo. É verbo, então "estou relax" não vira "I'm relax".
          th: ใช้เล่าถึงวันหยุดที่อยู่สบาย ๆ เป็นกริยา จึงไม่พูดว่า I'm relax
          id: Cocok untuk menceritakan akhir pekan yang santai. Pakai ini, bukan "refreshing".
        example:
          speaker: maya
          text: On Sundays I just <relax> at home.
          accepted:
            - I just relax at home on Sundays.
          translation:
            vi: Chủ nhật tôi chỉ thư giãn ở nhà.
            ja: 日曜日は家でのんびりするだけです。
            es: Los domingos solo me relajo en casa.
            pt: Aos domingos eu só relaxo em casa.
            th: วันอาทิตย์ฉันแค่พักสบาย ๆ อยู่บ้านค่ะ
            id: Pada hari Minggu saya hanya bersantai di rumah.
        use:
          order: I / want to / relax / this weekend.
          accepted:
            - This weekend I want to relax.
          distractors:
            - me
          translation:
            vi: Cuối tuần này tôi muốn thư giãn.
            ja: 今週末はのんびりしたいです。
            es: Quiero relajarme este fin de semana.
            pt: Quero relaxar neste fim de semana.
            th: สุดสัปดาห์นี้ฉันอยากพักสบาย ๆ
            id: Saya ingin bersantai akhir pekan ini.
          hint:
            vi: Động từ này không cần tân ngữ.
            ja: この動詞に目的語は要りません。
            es: Este verbo no lleva pronombre.
            pt: Este verbo não leva pronome.
            th: กริยานี้ไม่ต้องมีกรรม
            id: Kata kerja ini tidak perlu objek.
        react:
          question: Do you have any plans for Saturday?
          replies:
            - No, I just want to <relax>.
            - I'll <relax> and watch a movie.
        reviews:
          - prompt: Say what you do after work.
            choice: I relax with a book.
            distractors:
              - I'm relax with a book.
              - I relax me with a book.
          - gap: After a busy week, it's nice to <relax>.
            distractors:
              - relaxed
              - relaxing
      - id: how-about-you
        kind: phrase
        text: How about you?
        meaning:
          vi: còn bạn thì sao?
          ja: あなたはどうですか
          es: ¿y usted?
          pt: e você?
          th: แล้วคุณล่ะ
          id: bagaimana dengan Anda?
        explanation:
          vi: Dùng để hỏi lại sau khi bạn đã trả lời. Nó giúp cuộc trò chuyện không bị dừng.
          ja: 自分が答えた後、同じ質問を相手に返す表現です。答えっぱなしにしないのが雑談のこつです。
          es: Devuelve la pregunta después de responder. Sin ella, puede parecer que no quiere conversar.
          pt: Devolve a pergunta depois que você responde. Sem ela, pode parecer que você não quer conversar.
          th: ใช้ถามกลับหลังตอบแล้ว ช่วยให้บทสนทนาไปต่อได้
          id: Pakai untuk balik bertanya setelah menjawab. "Dengan" di sini adalah "about", bukan "with".
        example:
          speaker: maya
          text: I love movies. <How about you>?
          accepted:
            - I love movies. What about you?
          translation:
            vi: Tôi rất thích xem phim. Còn anh thì sao?
            ja: 私は映画が大好きです。あなたはどうですか。
            es: Me encantan las películas. ¿Y a usted?
            pt: Eu adoro filmes. E você?
            th: ฉันชอบดูหนังมากค่ะ แล้วคุณล่ะคะ
            id: Saya suka sekali film. Bagaimana dengan Anda?
        use:
          prompt: Ben asks about your day. Answer, and ask him too.
          choice: Not bad. How about you?
          distractors:
            - Not bad. How with you?
            - Not bad. How about your?
          hint:
            vi: Cần giới từ có nghĩa "về" và một đại từ chỉ người.
            ja: 「〜について」の前置詞と、相手を指す代名詞を使います。
            es: Use la preposición "acerca de" y un pronombre, no un posesivo.
            pt: Use a preposição "sobre" e um pronome, não um possessivo.
            th: ใช้บุพบท "เกี่ยวกับ" และสรรพนามที่ไม่ใช่รูปเจ้าของ
            id: Pakai kata depan "tentang" dan kata ganti orang, bukan kata milik.
        react:
          question: Are you having a good week?
          replies:
            - Yes, I am. <How about you>?
            - It's busy but good. <How about you>?
        reviews:
          - gap: I play tennis on Sundays. <How about> you?
            distractors:
              - How with
              - How is
          - prompt: You are fine. Tell Emma, then return her question.
            order: I'm / fine, thanks. / How / about you?
            distractors:
              - with you
      - id: was-were
        kind: grammar
        text: was, were
        say: it was, they were
        meaning:
          vi: dạng quá khứ của "be"
          ja: 〜でした
          es: fue, estuvo, era
          pt: foi, estava, era
          th: รูปอดีตของ is, am, are
          id: bentuk lampau dari "be"
        explanation:
          vi: Dùng để kể một việc đã qua như thế nào. "Was" đi với I, he, she, it, còn "were" đi với you, we, they.
          ja: 過去の感想や居場所を伝えます。I、he、she、it には was、you、we、they には were を使います。
          es: Son el pasado de "ser" y "estar". "Was" va con I, he, she e it, y "were" con you, we y they.
          pt: São o passado de "ser" e "estar". "Was" vai com I, he, she e it, e "were" com you, we e they.
          th: แม้มีคำว่า "เมื่อวาน" แล้วก็ต้องเปลี่ยนกริยา I, he, she, it ใช้ was ส่วน you, we, they ใช้ were
          id: Walau sudah ada "kemarin", kata kerjanya tetap berubah. "Was" untuk I, he, she, it, dan "were" untuk you, we, they.
        example:
          speaker: daniel
          text: How <was> your weekend, Maya?
          accepted:
            - Maya, how was your weekend?
          translation:
            vi: Cuối tuần vừa rồi của chị thế nào, Maya?
            ja: マヤさん、週末はどうでしたか。
            es: ¿Cómo estuvo su fin de semana, Maya?
            pt: Como foi seu fim de semana, Maya?
            th: สุดสัปดาห์ที่ผ่านมาเป็นอย่างไรบ้างครับ คุณมายา
            id: Bagaimana akhir pekan Anda kemarin, Maya?
        use:
          gap: We <were> at the beach last Sunday.
          distractors:
            - was
            - are
          hint:
            vi: Việc đã qua, và chủ ngữ là số nhiều.
            ja: 過去の話で、主語は複数です。
            es: Es pasado, y el sujeto es plural.
            pt: É passado, e o sujeito está no plural.
            th: เป็นเรื่องในอดีต และประธานเป็นพหูพจน์
            id: Ini sudah lewat, dan subjeknya jamak.
        react:
          question: Did you enjoy the concert on Saturday?
          replies:
            - Yes, it <was> great.
            - Yes, the singers <were> wonderful.
        reviews:
          - prompt: Tell Ben about yesterday's movie.
            order: The movie / was / really / funny.
            accepted:
              - The movie really was funny.
              - The movie was funny, really.
              - Really, the movie was funny.
            distractors:
              - were
          - prompt: Tell Emma about the stores last Saturday.
            choice: They were very busy.
            distractors:
              - They was very busy.
              - They did very busy.
  - id: keep-a-chat-going
    title:
      en: Keep a chat going, then end it
      vi: Duy trì rồi kết thúc câu chuyện
      ja: 会話を続けて切り上げる
      es: Mantener la charla y terminarla
      pt: Manter a conversa e encerrá-la
      th: คุยต่อแล้วจบบทสนทนา
      id: Melanjutkan lalu mengakhiri obrolan
    concepts:
      - id: free-time
        kind: noun
        text: free time
        meaning:
          vi: thời gian rảnh
          ja: 自由な時間
          es: tiempo libre
          pt: tempo livre
          th: เวลาว่าง
          id: waktu luang
        explanation:
          vi: Hỏi "in your free time" là cách tự nhiên để biết sở thích của đồng nghiệp. "Time" ở đây không thêm -s.
          ja: 「趣味は何ですか」は、What do you do in your free time? と聞くほうが自然です。
          es: 'Sirve para preguntar por los pasatiempos de un colega. Es incontable: no diga "free times".'
          pt: 'Serve para perguntar dos passatempos de um colega. "Nas horas vagas" fica no singular: "in your free time".'
          th: ใช้ถามถึงงานอดิเรกของเพื่อนร่วมงาน "ว่าง" ในที่นี้คือ free ไม่ใช่ empty
          id: Pakai untuk menanyakan hobi rekan. "Waktu kosong" bukan "empty time".
        example:
          speaker: maya
          text: What do you do in your <free time>?
          accepted:
            - What do you do in your spare time?
            - In your free time, what do you do?
          translation:
            vi: Anh làm gì trong thời gian rảnh?
            ja: 自由な時間には何をしますか。
            es: ¿Qué hace en su tiempo libre?
            pt: O que você faz no seu tempo livre?
            th: เวลาว่างคุณทำอะไรคะ
            id: Apa yang Anda lakukan di waktu luang?
        use:
          order: I don't / have / much free / time.
          distractors:
            - times
          translation:
            vi: Tôi không có nhiều thời gian rảnh.
            ja: 自由な時間があまりありません。
            es: No tengo mucho tiempo libre.
            pt: Não tenho muito tempo livre.
            th: ฉันไม่ค่อยมีเวลาว่าง
            id: Saya tidak punya banyak waktu luang.
          hint:
            vi: Tính từ đứng trước, và danh từ này không đếm được.
            ja: この意味の「時間」は数えられません。
            es: El adjetivo va primero, y el sustantivo es incontable.
            pt: O adjetivo vem primeiro, e o substantivo é incontável.
            th: คำคุณศัพท์มาก่อน และคำนามนี้นับไม่ได้
            id: Kata sifat di depan, dan bendanya tidak bisa dihitung.
        react:
          question: Do you have any hobbies?
          replies:
            - Yes, I paint in my <free time>.
            - In my <free time>, I play the guitar.
        reviews:
          - prompt: Tell Ben about your hobby.
            choice: I bake in my free time.
            distractors:
              - I bake in my empty time.
              - I bake in my time free.
          - gap: Daniel spends his <free time> with his kids.
            distractors:
              - time free
              - empty time
      - id: sounds-fun
        kind: phrase
        text: sounds fun
        meaning:
          vi: nghe vui đấy
          ja: 楽しそうですね
          es: suena divertido
          pt: parece divertido
          th: ฟังดูสนุกดี
          id: kedengarannya seru
        explanation:
          vi: Dùng để đáp khi ai đó kể về kế hoạch hay sở thích. "Fun" là vui, còn "funny" là buồn cười.
          ja: 相手の話への相づちです。聞いた話には looks でなく sounds を使い、funny（おかしい）とは区別します。
          es: Muestra interés por el plan de otro. "Fun" es divertido; "funny" es gracioso o raro.
          pt: Mostra interesse pelo programa de alguém. "Fun" é divertido; "funny" é engraçado ou esquisito.
          th: ใช้ตอบรับเมื่อฟังเรื่องของอีกฝ่าย fun แปลว่าสนุก ส่วน funny แปลว่าตลก
          id: Pakai untuk menanggapi cerita orang. "Fun" berarti seru, sedangkan "funny" berarti lucu atau aneh.
        example:
          speaker: daniel
          text: A cooking class? That <sounds fun>!
          accepted:
            - A cooking class? That sounds like fun!
            - A cooking class? Sounds fun!
          translation:
            vi: Lớp học nấu ăn à? Nghe vui đấy!
            ja: 料理教室ですか。楽しそうですね！
            es: ¿Una clase de cocina? ¡Suena divertido!
            pt: Uma aula de culinária? Parece divertido!
            th: คลาสทำอาหารหรือครับ ฟังดูสนุกดี
            id: Kelas memasak? Kedengarannya seru!
        use:
          prompt: Emma is going to a music festival. Show interest.
          choice: Oh, that sounds fun!
          distractors:
            - Oh, that hears fun!
            - Oh, that sound fun!
          hint:
            vi: Dùng động từ "nghe có vẻ", chia theo chủ ngữ số ít.
            ja: 「〜に聞こえる」の動詞を、三人称単数の形にします。
            es: Use "sonar", no "oír", en tercera persona.
            pt: Use "soar", não "ouvir", na terceira pessoa.
            th: ใช้กริยา "ฟังดู" และผันตามประธานเอกพจน์
            id: Pakai kata kerja "terdengar", sesuai subjek tunggal.
        react:
          question: I'm taking my kids camping this weekend.
          replies:
            - That <sounds fun>! Where are you going?
            - Camping <sounds fun>. Enjoy it!
        reviews:
          - gap: Your trip to the lake <sounds fun>.
            distractors:
              - listens fun
              - is sound fun
          - prompt: Ben plans a game night. React to the idea.
            order: A game / night / sounds / fun.
            accepted:
              - Sounds fun, a game night.
            distractors:
              - hears
      - id: get-back-to-work
        kind: phrase
        text: get back to work
        meaning:
          vi: quay lại làm việc
          ja: 仕事に戻る
          es: volver al trabajo
          pt: voltar ao trabalho
          th: กลับไปทำงาน
          id: kembali bekerja
        explanation:
          vi: Lý do lịch sự để kết thúc cuộc trò chuyện. Hãy nói về mình, vì nói với người khác sẽ thành mệnh lệnh.
          ja: 雑談を切り上げるときの定番です。I should を付けて自分のこととして言わないと、命令になります。
          es: Es una excusa cortés para terminar la charla. Dígalo de usted mismo; dirigido a otro es una orden.
          pt: É um motivo educado para encerrar o papo. Fale de si mesmo; dito a outra pessoa, vira ordem.
          th: เป็นวิธีขอตัวอย่างสุภาพ ให้พูดถึงตัวเอง เพราะถ้าพูดกับคนอื่นจะกลายเป็นคำสั่ง
          id: Alasan sopan untuk mengakhiri obrolan. Ucapkan tentang diri sendiri, karena kepada orang lain jadi perintah.
        example:
          speaker: maya
          text: Well, I should <get back to work>.
          accepted:
            - Well, I should go back to work.
            - Well, I need to get back to work.
          translation:
            vi: Thôi, tôi nên quay lại làm việc đây.
            ja: さて、そろそろ仕事に戻らないと。
            es: Bueno, debería volver al trabajo.
            pt: Bom, é melhor eu voltar ao trabalho.
            th: เอาละ ฉันควรกลับไปทำงานแล้วค่ะ
            id: Baiklah, saya sebaiknya kembali bekerja.
        use:
          gap: Nice talking to you. I need to <get back to work>.
          distractors:
            - get back work
            - get back to job
          hint:
            vi: Cần giới từ chỉ hướng và từ chỉ việc đang làm.
            ja: 方向の前置詞と、日々の「仕事」を表す語です。
            es: Necesita la preposición de destino y la palabra para la actividad.
            pt: Você precisa da preposição de destino e da palavra para a atividade.
            th: ต้องมีบุพบทบอกทิศทาง และคำที่หมายถึงการทำงาน
            id: Perlu kata depan tujuan dan kata untuk kegiatan bekerja.
        react:
          question: Do you want another coffee?
          replies:
            - No, thanks. I need to <get back to work>.
            - Sorry, it's time to <get back to work>.
        reviews:
          - prompt: Your break is over. Say so.
            order: It's / time / to get back to / work.
            distractors:
              - job
          - prompt: End a chat with your manager politely.
            choice: Sorry, I must get back to work.
            distractors:
              - Now you get back to work.
              - Sorry, I must back to work.
      - id: like-ing
        kind: grammar
        text: like + -ing
        say: I like cooking
        meaning:
          vi: thích làm gì
          ja: 〜するのが好きだ
          es: gustarle a uno + verbo
          pt: gostar de + verbo
          th: ชอบทำ...
          id: suka + kata kerja
        explanation:
          vi: Dùng để nói sở thích. Không đặt động từ nguyên mẫu ngay sau "like", hãy thêm -ing.
          ja: 趣味を話す形です。like の後ろの動詞を -ing にすると「〜すること」の意味になります。
          es: 'Habla de aficiones. El sujeto es la persona: "me gusta cocinar" es "I like cooking".'
          pt: 'Fala de passatempos. O "de" some: "gosto de cozinhar" é "I like cooking".'
          th: ใช้บอกงานอดิเรก ห้ามวางกริยารูปเดิมต่อจาก like ทันที ให้เติม -ing
          id: Pakai untuk hobi. "Suka masak" bukan "like cook", jadi tambahkan -ing.
        example:
          speaker: maya
          text: I <like cooking> for my friends.
          accepted:
            - I like to cook for my friends.
            - I enjoy cooking for my friends.
          translation:
            vi: Tôi thích nấu ăn cho bạn bè.
            ja: 友達に料理を作るのが好きです。
            es: Me gusta cocinar para mis amigos.
            pt: Gosto de cozinhar para meus amigos.
            th: ฉันชอบทำอาหารให้เพื่อน ๆ ค่ะ
            id: Saya suka memasak untuk teman-teman saya.
        use:
          order: Do / you / like / watching soccer?
          distractors:
            - watch soccer?
          translation:
            vi: Bạn có thích xem bóng đá không?
            ja: サッカーを見るのは好きですか。
            es: ¿Le gusta ver fútbol?
            pt: Você gosta de assistir futebol?
            th: คุณชอบดูฟุตบอลไหม
            id: Apakah Anda suka menonton sepak bola?
          hint:
            vi: Động từ thứ hai cần thêm đuôi.
            ja: 二つ目の動詞は「〜すること」の形にします。
            es: El segundo verbo necesita una terminación.
            pt: O segundo verbo precisa de uma terminação.
            th: กริยาตัวที่สองต้องเติมท้ายคำ
            id: Kata kerja kedua perlu akhiran.
        react:
          question: What do you enjoy doing after work?
          replies:
            - I <like running> in the park.
            - I <like reading> and listening to music.
        reviews:
          - prompt: Tell Maya about Ben's hobby.
            choice: He likes taking photos.
            distractors:
              - He likes take photos.
              - He likes of taking photos.
          - gap: My kids <like swimming> in the lake.
            distractors:
              - like swim
              - are like swimming
roleplay:
  - speaker: daniel
    text: Morning, Maya! How's it going?
    concepts:
      - hows-it-going
    translation:
      vi: Chào chị Maya! Mọi việc thế nào?
      ja: おはようございます、マヤさん！調子はどうですか。
      es: ¡Buenos días, Maya! ¿Cómo le va?
      pt: Bom dia, Maya! Como vão as coisas?
      th: อรุณสวัสดิ์ครับคุณมายา เป็นอย่างไรบ้าง
      id: Pagi, Maya! Bagaimana kabarnya?
  - speaker: maya
    text: Pretty good. The weather is lovely, isn't it?
    concepts:
      - pretty-good
      - weather
      - isnt-it
    translation:
      vi: Khá ổn. Thời tiết dễ chịu nhỉ?
      ja: なかなか順調です。いい天気ですね。
      es: Bastante bien. El tiempo está muy agradable, ¿verdad?
      pt: Tudo certo. O tempo está ótimo, não é?
      th: ก็ดีทีเดียวค่ะ อากาศดีจังนะคะ ว่าไหม
      id: Cukup baik. Cuacanya bagus, ya?
  - speaker: daniel
    text: Yes, finally! Was your weekend nice?
    concepts:
      - was-were
    translation:
      vi: Ừ, cuối cùng cũng đẹp! Cuối tuần của chị vui chứ?
      ja: ええ、やっとですね！いい週末でしたか。
      es: ¡Sí, por fin! ¿Estuvo bien su fin de semana?
      pt: Sim, finalmente! Seu fim de semana foi bom?
      th: ครับ ในที่สุด สุดสัปดาห์ของคุณดีไหมครับ
      id: Ya, akhirnya! Apakah akhir pekan Anda menyenangkan?
  - speaker: maya
    text: It was quiet, with time to relax. How about you?
    concepts:
      - was-were
      - relax
      - how-about-you
    translation:
      vi: Khá yên tĩnh, có thời gian thư giãn. Còn anh thì sao?
      ja: 静かで、のんびりできました。ダニエルさんはどうでしたか。
      es: Fue tranquilo, con tiempo para relajarme. ¿Y el suyo?
      pt: Foi tranquilo, com tempo para relaxar. E o seu?
      th: เงียบ ๆ ค่ะ มีเวลาได้พัก แล้วคุณล่ะคะ
      id: Tenang, ada waktu untuk bersantai. Bagaimana dengan Anda?
  - speaker: daniel
    text: I went hiking with my kids.
    concepts:
      - go-hiking
    translation:
      vi: Tôi đi bộ đường dài với các con.
      ja: 子どもたちとハイキングに行きました。
      es: Hice senderismo con mis hijos.
      pt: Fiz trilha com meus filhos.
      th: ผมไปเดินป่ากับลูก ๆ ครับ
      id: Saya pergi mendaki bersama anak-anak saya.
  - speaker: maya
    text: That sounds fun! I like walking, too.
    concepts:
      - sounds-fun
      - like-ing
    translation:
      vi: Nghe vui đấy! Tôi cũng thích đi bộ.
      ja: 楽しそうですね！私も歩くのが好きです。
      es: ¡Suena divertido! A mí también me gusta caminar.
      pt: Parece divertido! Eu também gosto de caminhar.
      th: ฟังดูสนุกดีค่ะ ฉันก็ชอบเดินเหมือนกัน
      id: Kedengarannya seru! Saya juga suka berjalan kaki.
  - speaker: daniel
    text: Then try Forest Park when you have free time.
    concepts:
      - free-time
    translation:
      vi: Vậy khi nào rảnh chị thử đến Forest Park xem.
      ja: それなら、時間があるときにフォレスト・パークへ行ってみてください。
      es: Entonces vaya a Forest Park cuando tenga tiempo libre.
      pt: Então conheça o Forest Park quando tiver tempo livre.
      th: งั้นถ้ามีเวลาว่างลองไปฟอเรสต์พาร์กดูครับ
      id: Kalau begitu, cobalah ke Forest Park saat ada waktu luang.
  - speaker: maya
    text: I will, thanks. Now I need to get back to work.
    concepts:
      - get-back-to-work
    translation:
      vi: Tôi sẽ thử, cảm ơn anh. Giờ tôi phải quay lại làm việc.
      ja: そうします、ありがとうございます。そろそろ仕事に戻りますね。
      es: Lo haré, gracias. Ahora necesito volver al trabajo.
      pt: Vou, sim, obrigada. Agora preciso voltar ao trabalho.
      th: จะลองดูค่ะ ขอบคุณนะคะ ตอนนี้ต้องกลับไปทำงานแล้ว
      id: Akan saya coba, terima kasih. Sekarang saya perlu kembali bekerja.
  - speaker: daniel
    text: Me too. See you later!
    translation:
      vi: Tôi cũng vậy. Gặp lại chị sau nhé!
      ja: 私もです。ではまた！
      es: Yo también. ¡Hasta luego!
      pt: Eu também. Até mais!
      th: ผมก็เหมือนกันครับ แล้วเจอกัน
      id: Saya juga. Sampai nanti!
