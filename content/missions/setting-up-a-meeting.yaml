icon: event-available
title:
  en: Setting up a meeting
  vi: Sắp xếp cuộc họp
  ja: 会議を設定する
  es: Organizar una reunión
  pt: Marcar uma reunião
  th: นัดประชุม
  id: Mengatur rapat
goal:
  en: Propose a meeting, agree on a time and move it politely if you must.
  vi: Đề xuất cuộc họp, thống nhất giờ và lịch sự dời lịch khi cần.
  ja: 会議を提案して日時を決め、必要なら丁寧に変更しましょう。
  es: Proponga una reunión, acuerde la hora y cámbiela con cortesía si hace falta.
  pt: Proponha uma reunião, combine o horário e remarque com educação se precisar.
  th: เสนอการประชุม ตกลงเวลา และขอเลื่อนอย่างสุภาพเมื่อจำเป็น
  id: Usulkan rapat, sepakati waktunya, dan ubah jadwalnya dengan sopan bila perlu.
template: reschedule-client-meeting
lessons:
  - id: propose-a-meeting
    title:
      en: Propose a meeting
      vi: Đề xuất một cuộc họp
      ja: 会議を提案する
      es: Proponer una reunión
      pt: Propor uma reunião
      th: เสนอให้มีการประชุม
      id: Mengusulkan rapat
    concepts:
      - id: arrange
        kind: verb
        text: arrange
        meaning:
          vi: sắp xếp, thu xếp
          ja: 手配する、設定する
          es: organizar, concertar
          pt: organizar, marcar
          th: จัด, นัดหมาย
          id: mengatur
        explanation:
          vi: Dùng khi bạn lo giờ giấc, địa điểm cho cuộc họp hay chuyến thăm. Nhớ phát âm /dʒ/ ở cuối.
          ja: 会議や訪問の段取りをするときに使います。日本語の「アレンジ」のような「手を加える」という意味ではありません。
          es: Se usa al fijar los detalles de una reunión o visita, también con clientes. No significa "arreglar" algo roto.
          pt: Use ao acertar os detalhes de uma reunião ou visita. "Marcar uma reunião" nunca é "mark a meeting".
          th: ใช้เมื่อจัดเตรียมวันเวลาของการประชุมหรือการเยี่ยมชม ตามด้วยคำนามได้เลย ไม่ต้องมีบุพบท
          id: Pakai saat menyiapkan waktu dan tempat rapat atau kunjungan. Untuk "mengatur" rapat, jangan pakai "regulate".
        example:
          speaker: daniel
          text: Can you <arrange> a meeting with Greenwood?
          accepted:
            - Could you arrange a meeting with Greenwood?
            - Can you set up a meeting with Greenwood?
          translation:
            vi: Chị có thể sắp xếp một cuộc họp với Greenwood không?
            ja: グリーンウッドとの会議を手配してもらえますか。
            es: ¿Puede organizar una reunión con Greenwood?
            pt: Você pode marcar uma reunião com a Greenwood?
            th: คุณช่วยนัดประชุมกับกรีนวูดได้ไหมครับ
            id: Bisakah Anda mengatur rapat dengan Greenwood?
        use:
          gap: I'd like <to arrange> a call with your manager.
          distractors:
            - arrange
            - to arranging
          hint:
            vi: Sau "I'd like", động từ cần một từ nhỏ đi trước và không thêm đuôi.
            ja: I'd like の後ろに動詞を続けるときの形を思い出しましょう。
            es: Después de "I'd like" va el infinitivo completo.
            pt: Depois de "I'd like" vem o infinitivo completo.
            th: หลัง I'd like ต้องมีคำเชื่อมก่อนกริยารูปเดิม
            id: Setelah "I'd like", perlu kata penghubung sebelum kata kerja dasar.
        react:
          question: Helen wants to talk about her next order.
          replies:
            - Okay, I'll <arrange> a call with her.
            - I can <arrange> a meeting for next week.
        reviews:
          - prompt: A client wants to see the warehouse. Offer to plan it.
            choice: I can arrange a visit for you.
            distractors:
              - I can arrange to a visit for you.
              - I can arranging a visit for you.
          - prompt: Say that Nina planned a taxi for the client.
            order: Nina / arranged / a taxi for / the client.
            distractors:
              - arranging
      - id: discuss
        kind: verb
        text: discuss
        meaning:
          vi: thảo luận, bàn về
          ja: 〜について話し合う
          es: hablar de, tratar
          pt: discutir, tratar de
          th: หารือ, พูดคุยเรื่อง
          id: membahas
        explanation:
          vi: Dùng để nêu nội dung cuộc họp. Tiếng Việt nói "bàn về", nhưng sau "discuss" không có "about".
          ja: 会議の議題を伝える動詞です。「〜について」につられて about を付けないようにしましょう。
          es: Presenta el tema de una reunión y, a diferencia de "discutir", no implica pelea. No lleva "about".
          pt: Apresenta o assunto de uma reunião, sem ideia de briga. Não leva "about".
          th: ใช้บอกหัวข้อที่จะคุยในที่ประชุม ไม่ต้องแปลคำว่า "เกี่ยวกับ" เป็น about
          id: Pakai untuk menyebut topik rapat. Jangan tambahkan "about" seperti pada "membahas tentang".
        example:
          speaker: maya
          text: We need to <discuss> the new order.
          accepted:
            - We need to talk about the new order.
            - We have to discuss the new order.
          translation:
            vi: Chúng ta cần bàn về đơn hàng mới.
            ja: 新しい注文について話し合う必要があります。
            es: Necesitamos hablar del nuevo pedido.
            pt: Precisamos discutir o novo pedido.
            th: เราต้องหารือเรื่องคำสั่งซื้อใหม่ค่ะ
            id: Kita perlu membahas pesanan baru itu.
        use:
          prompt: Tell Sofia the topic of the meeting.
          choice: I want to discuss the prices.
          distractors:
            - I want to discuss about the prices.
            - I want to discussion the prices.
          hint:
            vi: Cần một động từ, và chủ đề đứng ngay sau nó.
            ja: 動詞を使い、その直後に話題を置きます。
            es: Necesita un verbo seguido directamente del tema.
            pt: Você precisa de um verbo seguido direto do assunto.
            th: ต้องใช้กริยา และวางหัวข้อต่อท้ายทันที
            id: Pakai kata kerja yang langsung diikuti topiknya.
        react:
          question: What is tomorrow's meeting about?
          replies:
            - We're going to <discuss> the delivery dates.
            - Laura wants to <discuss> the Greenwood order.
        reviews:
          - prompt: Ask Tom for a talk about the problem.
            order: Can / we / discuss / this / problem?
            distractors:
              - about
          - gap: Yesterday we <discussed> the plan with Robert.
            distractors:
              - discussed about
              - discussing
      - id: half-an-hour
        kind: phrase
        text: half an hour
        meaning:
          vi: nửa tiếng
          ja: 30分
          es: media hora
          pt: meia hora
          th: ครึ่งชั่วโมง
          id: setengah jam
        explanation:
          vi: Dùng để báo trước cuộc họp dài bao lâu. Chữ "l" trong "half" và "h" trong "hour" đều câm.
          ja: 所要時間を伝えるとき、thirty minutes と同じように使えます。half の l と hour の h は発音しません。
          es: Sirve para avisar cuánto durará algo. A diferencia de "media hora", lleva artículo, y no se usa "middle".
          pt: Serve para avisar quanto algo vai durar. Ao contrário de "meia hora", leva artigo, e o "l" de "half" é mudo.
          th: ใช้บอกว่าจะใช้เวลานานเท่าไร ตัว l ใน half และ h ใน hour ไม่ออกเสียง
          id: Pakai untuk menyebut lama rapat. Ada "an" di tengah, dan "h" pada "hour" tidak dibunyikan.
        example:
          speaker: daniel
          text: I only need <half an hour>.
          accepted:
            - I just need half an hour.
            - I need only half an hour.
            - I only need thirty minutes.
          translation:
            vi: Tôi chỉ cần nửa tiếng thôi.
            ja: 必要なのは30分だけです。
            es: Solo necesito media hora.
            pt: Só preciso de meia hora.
            th: ผมต้องการแค่ครึ่งชั่วโมงครับ
            id: Saya hanya perlu setengah jam.
        use:
          order: The meeting / starts / in / half / an hour.
          accepted:
            - In half an hour the meeting starts.
          distractors:
            - a hour
          translation:
            vi: Nửa tiếng nữa cuộc họp bắt đầu.
            ja: 会議は30分後に始まります。
            es: La reunión empieza en media hora.
            pt: A reunião começa em meia hora.
            th: การประชุมจะเริ่มในอีกครึ่งชั่วโมง
            id: Rapat dimulai setengah jam lagi.
          hint:
            vi: Từ chỉ "giờ" bắt đầu bằng nguyên âm khi đọc, nên hãy chọn mạo từ cho đúng.
            ja: 「時間」を表す語は母音で始まるので、冠詞に注意しましょう。
            es: La "h" es muda, así que fíjese en el artículo.
            pt: O "h" é mudo, então preste atenção no artigo.
            th: คำว่า "ชั่วโมง" ขึ้นต้นด้วยเสียงสระ จึงต้องเลือกคำนำหน้าให้ถูก
            id: Kata untuk "jam" diawali bunyi vokal, jadi perhatikan kata sandangnya.
        react:
          question: How much time do we need?
          replies:
            - I think <half an hour> is enough.
            - We need about <half an hour>.
        reviews:
          - gap: I booked the Blue Room for <half an hour>.
            distractors:
              - half of hour
              - middle hour
          - prompt: The call is from 2:00 to 2:30. Say how long it is.
            choice: The call is half an hour long.
            distractors:
              - The call is an hour and a half long.
              - The call is half hours long.
      - id: shall-we-verb
        kind: grammar
        text: Shall we + verb
        say: Shall we meet?
        meaning:
          vi: chúng ta ... nhé?
          ja: 〜しましょうか
          es: ¿le parece si...?
          pt: vamos...?, que tal se...?
          th: เรา...กันดีไหม
          id: bagaimana kalau kita...?
        explanation:
          vi: Dùng để lịch sự rủ cùng làm, giống "nhé?" cuối câu. Sau "we" là động từ nguyên mẫu, không có "to".
          ja: 相手の意向を聞く分、Let's より丁寧な提案です。上司や取引先にも使え、後ろは動詞の原形です。
          es: Propone algo con cortesía, como "¿nos reunimos?". El verbo va sin "to".
          pt: Faz uma proposta educada, boa também com clientes. O verbo vem sem "to".
          th: ใช้ชวนอย่างสุภาพกว่า Let's ใช้กับหัวหน้าหรือลูกค้าได้ ตามด้วยกริยารูปเดิม
          id: Ini ajakan yang lebih sopan daripada "Let's". Kata kerjanya berbentuk dasar, tanpa "to".
        example:
          speaker: daniel
          text: <Shall we> meet in my office?
          accepted:
            - Should we meet in my office?
          translation:
            vi: Chúng ta họp ở phòng tôi nhé?
            ja: 私のオフィスで会いましょうか。
            es: ¿Le parece si nos reunimos en mi oficina?
            pt: Vamos nos reunir na minha sala?
            th: เราประชุมกันที่ห้องทำงานผมดีไหมครับ
            id: Bagaimana kalau kita bertemu di ruangan saya?
        use:
          gap: Everyone is here. Shall we <start>?
          distractors:
            - to start
            - starting
          hint:
            vi: Sau lời đề nghị này, động từ giữ dạng đơn giản nhất.
            ja: この提案の形では、動詞に何も付けません。
            es: En esta propuesta, el verbo va en su forma más simple.
            pt: Nessa proposta, o verbo fica na forma mais simples.
            th: ในประโยคชวนแบบนี้ กริยาไม่ต้องเติมอะไร
            id: Dalam ajakan ini, kata kerja tidak diberi tambahan apa pun.
        react:
          question: We should talk about this order soon.
          replies:
            - Yes. <Shall we> talk after lunch?
            - I agree. <Shall we> arrange a meeting?
        reviews:
          - prompt: You and Ben need a room. Suggest the Green Room.
            choice: Shall we book the Green Room?
            distractors:
              - Shall we to book the Green Room?
              - Do we shall book the Green Room?
          - prompt: The team looks tired. Suggest a short rest, as a question.
            order: Shall / we take / a short / break?
            distractors:
              - we taking
  - id: find-a-time
    title:
      en: Find a time that works
      vi: Tìm giờ phù hợp
      ja: 都合のよい時間を探す
      es: Encontrar un buen horario
      pt: Achar um bom horário
      th: หาเวลาที่สะดวก
      id: Mencari waktu yang cocok
    concepts:
      - id: calendar
        kind: noun
        text: calendar
        meaning:
          vi: lịch, lịch làm việc
          ja: 予定表、カレンダー
          es: agenda, calendario
          pt: agenda, calendário
          th: ปฏิทิน, ตารางนัด
          id: kalender, jadwal
        explanation:
          vi: Ở công sở, "my calendar" là lịch hẹn của bạn. Hãy nhấn âm tiết đầu.
          ja: 職場では my calendar で「自分の予定表」を指します。アクセントは「レ」ではなく最初の音節です。
          es: Su agenda personal es "my calendar". En inglés, "agenda" es el orden del día.
          pt: Sua agenda de compromissos é "my calendar". Em inglês, "agenda" é a pauta da reunião.
          th: ในที่ทำงาน my calendar หมายถึงตารางนัดของเรา เน้นเสียงที่พยางค์แรก
          id: Di kantor, "my calendar" berarti jadwal Anda. Tekanannya ada di suku kata pertama.
        example:
          speaker: maya
          text: Let me check my <calendar>.
          accepted:
            - Let me look at my calendar.
            - Let me check my schedule.
          translation:
            vi: Để tôi xem lịch của mình đã.
            ja: 予定表を確認させてください。
            es: Déjeme revisar mi agenda.
            pt: Deixe-me verificar minha agenda.
            th: ขอฉันเช็กตารางนัดก่อนนะคะ
            id: Coba saya periksa kalender saya.
        use:
          prompt: You have meetings all day on Monday. Tell Daniel.
          choice: My calendar is full on Monday.
          distractors:
            - My calendar is empty on Monday.
            - My calendar full on Monday.
          hint:
            vi: Hôm đó bạn không còn giờ trống, và câu cần có động từ.
            ja: その日は空きがなく、文には動詞も必要です。
            es: Ese día no tiene tiempo libre, y la oración necesita verbo.
            pt: Nesse dia não sobra tempo, e a frase precisa de verbo.
            th: วันนั้นไม่มีเวลาว่างเลย และประโยคต้องมีกริยา
            id: Hari itu tidak ada waktu kosong, dan kalimatnya perlu kata kerja.
        react:
          question: Are you free on Wednesday morning?
          replies:
            - Yes, there's nothing on my <calendar>.
            - One moment, I'll open my <calendar>.
        reviews:
          - prompt: Promise to save the meeting date.
            order: I'll / put / it on / my calendar.
            distractors:
              - it at
          - gap: Is Laura free at two? Look at <her calendar>.
            distractors:
              - she calendar
              - hers calendar
      - id: convenient
        kind: adjective
        text: convenient
        meaning:
          vi: thuận tiện
          ja: 都合がよい
          es: conveniente, cómodo
          pt: conveniente
          th: สะดวก
          id: cocok (waktunya), praktis
        explanation:
          vi: Dùng để hỏi giờ với khách hay cấp trên. Chủ ngữ là thời gian, nên "Anh có tiện không?" không phải "Are you convenient?".
          ja: 取引先や上司に都合を聞く丁寧な語です。主語は日時で、Are you convenient? とは言いません。
          es: Es la forma cortés de preguntar si un horario le queda bien a alguien. La persona va después de "for".
          pt: É o jeito educado de perguntar se um horário é bom. Para horários, não use "comfortable".
          th: ใช้ถามเวลากับลูกค้าหรือหัวหน้า ประธานต้องเป็นเวลา "คุณสะดวกไหม" จึงไม่ใช่ Are you convenient?
          id: Pakai untuk menanyakan waktu kepada klien atau atasan. Subjeknya adalah waktu, bukan orangnya.
        example:
          speaker: maya
          text: Is Tuesday morning <convenient> for you?
          accepted:
            - Would Tuesday morning be convenient for you?
            - Is Tuesday morning good for you?
          translation:
            vi: Sáng thứ Ba có tiện cho anh không?
            ja: 火曜日の午前はご都合がよろしいですか。
            es: ¿Le resulta conveniente el martes por la mañana?
            pt: Terça de manhã é conveniente para você?
            th: เช้าวันอังคารคุณสะดวกไหมคะ
            id: Apakah Selasa pagi cocok untuk Anda?
        use:
          order: What time / is / convenient for / you?
          distractors:
            - are
          translation:
            vi: Mấy giờ thì tiện cho anh?
            ja: 何時がご都合よろしいですか。
            es: ¿Qué hora le resulta conveniente?
            pt: Que horário é conveniente para você?
            th: คุณสะดวกกี่โมง
            id: Jam berapa yang cocok untuk Anda?
          hint:
            vi: Chủ ngữ là giờ giấc, không phải người nghe.
            ja: 主語は相手ではなく時刻です。
            es: El sujeto es la hora, no la persona.
            pt: O sujeito é o horário, não a pessoa.
            th: ประธานคือเวลา ไม่ใช่คนฟัง
            id: Subjeknya adalah waktu, bukan lawan bicara.
        react:
          question: Do you want to meet before or after lunch?
          replies:
            - After lunch is more <convenient> for me.
            - Before lunch is <convenient>, thank you.
        reviews:
          - gap: Sorry, eight o'clock isn't <convenient> for Helen.
            distractors:
              - convenience
              - conveniently
          - prompt: Ask a client if Friday is a good day.
            choice: Is Friday convenient for you?
            distractors:
              - Are you convenient on Friday?
              - Does Friday convenient for you?
      - id: make-it
        kind: phrase
        text: make it
        meaning:
          vi: đến được, dự được
          ja: 都合がつく、間に合う
          es: poder ir, llegar
          pt: conseguir ir
          th: ไปได้, มาทัน
          id: bisa hadir
        explanation:
          vi: Dùng với "can" hoặc "can't" để nói bạn có dự được không. Cụm này không có nghĩa "làm", và luôn giữ "it".
          ja: can や can't と一緒に、出席できるかどうかを伝えます。「作る」の意味はなく、it は省けません。
          es: Con "can" o "can't" indica si podrá asistir. No significa "hacerlo", y el "it" no se omite.
          pt: Com "can" ou "can't", diz se você consegue comparecer. Não significa "fazer isso", e o "it" não sai.
          th: ใช้กับ can หรือ can't เพื่อบอกว่าไปได้หรือไม่ ไม่ได้แปลว่า "ทำ" และต้องมี it เสมอ
          id: Pakai dengan "can" atau "can't" untuk menyatakan bisa hadir atau tidak. Artinya bukan "membuat", dan "it" wajib ada.
        example:
          speaker: daniel
          text: Sorry, I can't <make it> on Tuesday.
          accepted:
            - I'm sorry, I can't make it on Tuesday.
            - Sorry, I can't make it Tuesday.
            - Sorry, I can't come on Tuesday.
          translation:
            vi: Xin lỗi, thứ Ba tôi không đến được.
            ja: すみません、火曜日は都合がつきません。
            es: Lo siento, no puedo ir el martes.
            pt: Desculpe, não consigo ir na terça.
            th: ขอโทษครับ วันอังคารผมไปไม่ได้
            id: Maaf, saya tidak bisa hadir hari Selasa.
        use:
          gap: Tom is busy, so he can't <make it> to the meeting.
          distractors:
            - make
            - do it
          hint:
            vi: Cụm chỉ việc "đến được" gồm hai từ và không dịch theo nghĩa đen.
            ja: 「出席できる」は2語の決まった言い方で、「する」の直訳ではありません。
            es: La expresión de "poder ir" tiene dos palabras y no se traduce literalmente.
            pt: A expressão de "conseguir ir" tem duas palavras e não é literal.
            th: สำนวน "ไปได้" มีสองคำ และไม่ได้แปลตรงตัว
            id: Ungkapan "bisa hadir" terdiri atas dua kata dan tidak harfiah.
        react:
          question: We're meeting at four. Can you come?
          replies:
            - Yes, I can <make it> at four.
            - I'm afraid I can't <make it> today.
        reviews:
          - prompt: Sofia is busy, but she comes to your meeting. Greet her.
            choice: I'm glad you could make it.
            distractors:
              - I'm glad you could make.
              - I'm glad you could made it.
          - prompt: Ask if Ben can come to the training.
            order: Can / Ben / make it / to / the training?
            distractors:
              - makes it
      - id: how-about-time
        kind: grammar
        text: How about + time
        say: How about Thursday?
        meaning:
          vi: '... thì sao?'
          ja: 〜はどうですか
          es: ¿qué tal...?
          pt: que tal...?
          th: '...ดีไหม'
          id: bagaimana kalau...?
        explanation:
          vi: Dùng để gợi ý giờ khác sau khi từ chối. Khác với "thì sao", cụm này đứng đầu câu.
          ja: 断った後に別の日時を出すと、前向きな印象になります。日時をそのまま続け、is は入れません。
          es: Sirve para ofrecer otro horario después de decir que no. El día va sin "the".
          pt: Serve para sugerir outro horário depois de recusar um. O dia vem logo depois, sem verbo.
          th: ใช้เสนอเวลาอื่นหลังจากปฏิเสธ วางไว้ต้นประโยคแล้วตามด้วยวันเวลาได้เลย
          id: Pakai untuk menawarkan waktu lain setelah menolak. Kata "kalau" tidak perlu diterjemahkan sebelum nama hari.
        example:
          speaker: maya
          text: <How about> Thursday at ten?
          accepted:
            - What about Thursday at ten?
            - How about ten on Thursday?
            - How about Thursday at ten o'clock?
          translation:
            vi: Mười giờ thứ Năm thì sao?
            ja: 木曜日の10時はどうですか。
            es: ¿Qué tal el jueves a las diez?
            pt: Que tal quinta às dez?
            th: วันพฤหัสบดีสิบโมงดีไหมคะ
            id: Bagaimana kalau Kamis jam sepuluh?
        use:
          prompt: You are busy today. Suggest another time.
          choice: How about tomorrow afternoon?
          distractors:
            - How about is tomorrow afternoon?
            - How was tomorrow afternoon?
          hint:
            vi: Lời gợi ý này không cần động từ.
            ja: この提案の形に動詞は要りません。
            es: Esta sugerencia no necesita verbo.
            pt: Essa sugestão não precisa de verbo.
            th: การเสนอแบบนี้ไม่ต้องมีกริยา
            id: Usulan ini tidak memerlukan kata kerja.
        react:
          question: I'm busy all morning. When can we talk?
          replies:
            - <How about> two o'clock, then?
            - No problem. <How about> after lunch?
        reviews:
          - prompt: This week is full. Suggest Monday of the week after.
            order: How / about / next / Monday?
            accepted:
              - How about Monday next?
            distractors:
              - at
          - gap: Nine is too early for me. <How about> eleven?
            distractors:
              - How for
              - How much
  - id: send-an-invitation
    title:
      en: Send the invitation
      vi: Gửi lời mời họp
      ja: 招待を送る
      es: Enviar la invitación
      pt: Enviar o convite
      th: ส่งคำเชิญ
      id: Mengirim undangan
    concepts:
      - id: invite
        kind: verb
        text: invite
        meaning:
          vi: mời
          ja: 招待する、呼ぶ
          es: invitar
          pt: convidar
          th: เชิญ
          id: mengundang
        explanation:
          vi: Nói "invite" + người + "to" + cuộc họp. Đừng dùng từ này cho "mời ngồi" hay "mời dùng trà".
          ja: 「invite + 人 + to + 会議」の順で使います。人の前に to は付けません。
          es: La persona va justo después, sin la "a" del español. No implica que usted pague.
          pt: Use "invite" + pessoa + "to" + evento. O "para" do evento costuma ser "to".
          th: ใช้ invite ตามด้วยคน แล้วจึง to กับชื่องาน ไม่ใช้กับ "เชิญนั่ง" หรือ "เชิญทางนี้"
          id: Polanya "invite" + orang + "to" + acara. Kata bendanya, "undangan", adalah "invitation".
        example:
          speaker: daniel
          text: Please <invite> Sofia to the meeting.
          accepted:
            - Invite Sofia to the meeting, please.
          translation:
            vi: Chị mời Sofia dự cuộc họp giúp tôi nhé.
            ja: ソフィアさんを会議に招待してください。
            es: Por favor, invite a Sofia a la reunión.
            pt: Por favor, convide a Sofia para a reunião.
            th: ช่วยเชิญโซเฟียเข้าประชุมด้วยครับ
            id: Tolong undang Sofia ke rapat itu.
        use:
          order: Did you / invite / Tom / to / the call?
          distractors:
            - invited
          translation:
            vi: Anh đã mời Tom tham gia cuộc gọi chưa?
            ja: トムさんを電話会議に招待しましたか。
            es: ¿Invitó a Tom a la llamada?
            pt: Você convidou o Tom para a chamada?
            th: คุณเชิญทอมเข้าร่วมสายแล้วหรือยัง
            id: Apakah Anda mengundang Tom ke panggilan itu?
          hint:
            vi: Từ đầu câu đã chỉ quá khứ, nên động từ chính không đổi dạng.
            ja: 文頭の語が過去を表すので、動詞は形を変えません。
            es: El auxiliar ya marca el pasado, y la persona sigue al verbo.
            pt: O auxiliar já marca o passado, e a pessoa vem após o verbo.
            th: คำต้นประโยคบอกอดีตแล้ว กริยาหลักจึงไม่เปลี่ยนรูป
            id: Kata pertama sudah menandai lampau, jadi kata kerjanya tidak berubah.
        react:
          question: Who else should come to this meeting?
          replies:
            - Let's <invite> someone from Finance.
            - We should <invite> Tom from the warehouse.
        reviews:
          - gap: Thanks for <inviting me> to your team lunch.
            distractors:
              - invite me
              - inviting to me
          - prompt: You want Laura at the meeting. Say what you will do.
            choice: I'll invite Laura, too.
            distractors:
              - I'll invite to Laura, too.
              - I'll invitation Laura, too.
      - id: attend
        kind: verb
        text: attend
        meaning:
          vi: tham dự
          ja: 出席する
          es: asistir a
          pt: participar de, comparecer a
          th: เข้าร่วม
          id: menghadiri
        explanation:
          vi: Trang trọng hơn "go to", hợp với lời mời họp. Tên cuộc họp đứng ngay sau, không có "to" hay "in".
          ja: go to より改まった語で、会議の案内によく使います。「付き添う」という意味の和製英語「アテンド」とは違います。
          es: Es "asistir" a una reunión, sin "to". No use "assist", que significa ayudar.
          pt: É comparecer a uma reunião, sem preposição. Não quer dizer "atender" o telefone.
          th: เป็นทางการกว่า go to ใช้กับการประชุมหรือการอบรม ตามด้วยชื่องานได้เลย
          id: Lebih resmi daripada "go to". "Hadir di rapat" tidak memakai "in" atau "to".
        example:
          speaker: maya
          text: Five people will <attend> the meeting.
          accepted:
            - Five people are going to attend the meeting.
            - Five people are attending the meeting.
          translation:
            vi: Năm người sẽ tham dự cuộc họp.
            ja: 5人が会議に出席します。
            es: Cinco personas asistirán a la reunión.
            pt: Cinco pessoas vão participar da reunião.
            th: จะมีห้าคนเข้าร่วมการประชุมค่ะ
            id: Lima orang akan menghadiri rapat itu.
        use:
          gap: All new employees should <attend> the safety training.
          distractors:
            - assist to
            - attend in
          hint:
            vi: Động từ "tham dự" không cần giới từ.
            ja: 「〜に出席する」の「に」に当たる語は要りません。
            es: Cuidado con el falso amigo, y no agregue preposición.
            pt: Cuidado com o falso cognato, e não ponha preposição.
            th: กริยา "เข้าร่วม" ไม่ต้องมีบุพบท
            id: Kata kerja "menghadiri" tidak perlu kata depan.
        react:
          question: Is Robert coming on Thursday?
          replies:
            - Yes, he's going to <attend>.
            - No, he can't <attend> this time.
        reviews:
          - prompt: Decline a formal meeting invitation.
            choice: I'm sorry, I can't attend the meeting.
            distractors:
              - I'm sorry, I can't assist to the meeting.
              - I'm sorry, I don't can attend the meeting.
          - prompt: Ask about the number of people at yesterday's training.
            order: How many / people / attended / the training?
            distractors:
              - How much
      - id: in-person
        kind: phrase
        text: in person
        meaning:
          vi: trực tiếp (gặp mặt)
          ja: 対面で、直接会って
          es: en persona
          pt: pessoalmente
          th: แบบพบหน้ากัน, ด้วยตัวเอง
          id: secara tatap muka
        explanation:
          vi: Dùng để phân biệt với họp trực tuyến hay qua điện thoại. Đừng dịch "gặp trực tiếp" thành "meet directly".
          ja: オンラインや電話と区別するときに使います。「リアルで」を in real と言わないようにしましょう。
          es: Se opone a "online" y "by phone". Una reunión "presencial" es "in person", sin artículo.
          pt: É o contrário de "online" e "by phone". Para "presencial", não diga "presential".
          th: ใช้เมื่อต้องการบอกว่าไม่ใช่ออนไลน์หรือทางโทรศัพท์ ไม่ต้องมี a หรือ the
          id: Ini lawan dari "online". Untuk rapat luring, "in person" lebih wajar daripada "offline".
        example:
          speaker: daniel
          text: I want to meet Helen <in person>.
          accepted:
            - I'd like to meet Helen in person.
            - I want to see Helen in person.
          translation:
            vi: Tôi muốn gặp trực tiếp Helen.
            ja: ヘレンさんと対面で会いたいです。
            es: Quiero reunirme con Helen en persona.
            pt: Quero me reunir com a Helen pessoalmente.
            th: ผมอยากพบเฮเลนด้วยตัวเองครับ
            id: Saya ingin bertemu Helen secara tatap muka.
        use:
          prompt: You don't want a video call. Suggest a meeting in the office.
          choice: Let's discuss it in person.
          distractors:
            - Let's discuss it online.
            - Let's discuss it by person.
          hint:
            vi: Bạn muốn gặp mặt, và giới từ ở đây khác với khi nói "qua điện thoại".
            ja: 会って話す場面で、前置詞は「電話で」のときとは違います。
            es: Quiere verse cara a cara, y la preposición no es la de "por teléfono".
            pt: Você quer falar cara a cara, e a preposição não é a de "por telefone".
            th: คุณอยากเจอหน้ากัน และบุพบทต่างจากตอนพูดว่า "ทางโทรศัพท์"
            id: Anda ingin bertatap muka, dan kata depannya berbeda dari "lewat telepon".
        react:
          question: Is Thursday's meeting online?
          replies:
            - No, it's <in person>, in the Green Room.
            - No, everyone will attend <in person>.
        reviews:
          - prompt: Ask if Helen can come to the office herself.
            order: Can / Helen / attend / in / person?
            distractors:
              - 'on'
          - gap: We often email, but we never meet <in person>.
            distractors:
              - in persons
              - on person
      - id: be-ing-for-plans
        kind: grammar
        text: be + -ing for plans
        say: We're meeting tomorrow
        meaning:
          vi: sẽ (việc đã lên lịch)
          ja: 〜する予定です
          es: voy a... (plan ya fijado)
          pt: vou... (plano já marcado)
          th: จะ... (นัดไว้แล้ว)
          id: akan... (sudah dijadwalkan)
        explanation:
          vi: Dùng cho việc đã hẹn sẵn, kèm ngày giờ. Dạng này không chỉ có nghĩa "đang", và không được bỏ "am/is/are".
          ja: 予定表に入っている約束は、will より進行形が自然です。日時を添えると未来の話だと伝わります。
          es: Se usa para citas ya acordadas. Donde decimos "mañana veo a Helen", el inglés prefiere "I'm seeing".
          pt: Use para compromissos já marcados. Onde dizemos "amanhã eu vejo", o inglês prefere "I'm seeing".
          th: ใช้กับนัดที่ตกลงไว้แล้วโดยบอกวันเวลาด้วย รูปนี้ไม่ได้แปลว่า "กำลัง" เสมอไป
          id: Pakai untuk janji yang sudah pasti, disertai waktunya. Bentuk ini tidak selalu berarti "sedang".
        example:
          speaker: maya
          text: <I'm meeting> Laura tomorrow morning.
          accepted:
            - I'm meeting with Laura tomorrow morning.
            - Tomorrow morning I'm meeting Laura.
            - I'm seeing Laura tomorrow morning.
          translation:
            vi: Sáng mai tôi sẽ gặp Laura.
            ja: 明日の朝、ローラさんと会う予定です。
            es: Voy a reunirme con Laura mañana por la mañana.
            pt: Vou me reunir com a Laura amanhã de manhã.
            th: พรุ่งนี้เช้าฉันจะพบลอร่าค่ะ
            id: Saya akan bertemu Laura besok pagi.
        use:
          order: Daniel / is / visiting / a client on Friday.
          distractors:
            - visit
          translation:
            vi: Thứ Sáu Daniel sẽ đi thăm một khách hàng.
            ja: ダニエルさんは金曜日に顧客を訪問する予定です。
            es: Daniel va a visitar a un cliente el viernes.
            pt: O Daniel vai visitar um cliente na sexta.
            th: วันศุกร์แดเนียลจะไปเยี่ยมลูกค้า
            id: Daniel akan mengunjungi klien pada hari Jumat.
          hint:
            vi: 'Kế hoạch đã định cần hai phần: trợ động từ và động từ có đuôi.'
            ja: 決まった予定は、be 動詞と形を変えた動詞で表します。
            es: Un plan fijado lleva auxiliar y un verbo con terminación.
            pt: Um plano marcado leva auxiliar e verbo com terminação.
            th: แผนที่นัดไว้แล้วต้องมีกริยาช่วยกับกริยาที่เติมท้าย
            id: Rencana pasti memerlukan kata bantu dan kata kerja berakhiran.
        react:
          question: What's on your calendar for tomorrow?
          replies:
            - <I'm visiting> the warehouse at nine.
            - <I'm having> lunch with Emma.
        reviews:
          - gap: It's all arranged. We <are meeting> next Monday.
            distractors:
              - meeting
              - are meet
          - prompt: Ask about Ben's plans for tomorrow's meeting.
            choice: Are you coming to the meeting tomorrow?
            distractors:
              - Are you come to the meeting tomorrow?
              - Did you come to the meeting tomorrow?
  - id: move-a-meeting
    title:
      en: Move a meeting politely
      vi: Lịch sự dời cuộc họp
      ja: 会議の日程を丁寧に変更する
      es: Cambiar una reunión con cortesía
      pt: Remarcar uma reunião com educação
      th: ขอเลื่อนประชุมอย่างสุภาพ
      id: Mengubah jadwal rapat dengan sopan
    concepts:
      - id: reschedule
        kind: verb
        text: reschedule
        meaning:
          vi: dời lịch
          ja: 日程を変更する
          es: reprogramar
          pt: remarcar
          th: เลื่อนนัด
          id: menjadwalkan ulang
        explanation:
          vi: Dùng khi đổi sang giờ khác chứ không hủy hẳn. Hãy đề xuất luôn giờ mới sau "for".
          ja: 中止ではなく日時を変えるときに使い、新しい日時は for で示します。「リスケ」と略しても通じません。
          es: Es cambiar la fecha, no cancelar. Ofrezca enseguida el nuevo día con "for".
          pt: É mudar a data, sem cancelar. Não diga "remark", que significa comentar.
          th: ใช้เมื่อเปลี่ยนวันเวลา ไม่ใช่ยกเลิก ควรเสนอเวลาใหม่ต่อท้ายด้วย for
          id: Pakai saat mengganti waktu, bukan membatalkan. Sebutkan waktu barunya dengan "for".
        example:
          speaker: daniel
          text: Could we <reschedule> the call for Friday?
          accepted:
            - Can we reschedule the call for Friday?
            - Could we move the call to Friday?
          translation:
            vi: Chúng ta dời cuộc gọi sang thứ Sáu được không?
            ja: 電話を金曜日に変更できますか。
            es: ¿Podríamos reprogramar la llamada para el viernes?
            pt: Poderíamos remarcar a ligação para sexta?
            th: เราเลื่อนนัดคุยโทรศัพท์เป็นวันศุกร์ได้ไหมครับ
            id: Bisakah kita menjadwalkan ulang panggilannya ke hari Jumat?
        use:
          gap: I can't make it today, so I need <to reschedule>.
          distractors:
            - reschedule
            - to rescheduling
          hint:
            vi: Nhớ lại dạng động từ đứng sau "need".
            ja: need の後ろに動詞を続ける形を思い出しましょう。
            es: Recuerde qué forma del verbo sigue a "need".
            pt: Lembre qual forma do verbo vem depois de "need".
            th: นึกถึงรูปกริยาที่ตามหลัง need
            id: Ingat bentuk kata kerja setelah "need".
        react:
          question: Helen can't come on Thursday. What should we do?
          replies:
            - Let's <reschedule> for next week.
            - We can <reschedule> the meeting for Monday.
        reviews:
          - prompt: The client is sick today. Suggest a new day.
            choice: Shall we reschedule for Wednesday?
            distractors:
              - Shall we rescheduled for Wednesday?
              - Shall we reschedule at Wednesday?
          - prompt: Tell the team that Emma changed the training date.
            order: Emma / rescheduled / the training for / June.
            distractors:
              - rescheduling
      - id: come-up
        kind: verb
        text: come up
        meaning:
          vi: phát sinh (việc đột xuất)
          ja: （急用が）入る
          es: surgir
          pt: surgir
          th: มี (ธุระ) เข้ามากะทันหัน
          id: muncul mendadak
        explanation:
          vi: '"Something came up" là cách lịch sự để báo có việc đột xuất mà không cần kể rõ. Người nghe thường không hỏi thêm.'
          ja: Something came up. で「急用が入りました」です。詳しい理由を言わなくても失礼になりません。
          es: '"Something came up" permite excusarse sin dar detalles. El sujeto va primero, al revés que en "surgió algo".'
          pt: '"Something came up" equivale a "surgiu um imprevisto". O sujeito vem antes do verbo.'
          th: Something came up ใช้บอกว่าติดธุระด่วนโดยไม่ต้องเล่ารายละเอียด ประธานคือเรื่องนั้น ไม่ใช่ I
          id: '"Something came up" berarti "ada urusan mendadak". Anda tidak perlu menjelaskan urusannya.'
        example:
          speaker: daniel
          text: I'm sorry, something urgent <came up>.
          accepted:
            - Sorry, something urgent came up.
            - I'm sorry, something urgent has come up.
          translation:
            vi: Tôi xin lỗi, có việc gấp phát sinh.
            ja: すみません、急ぎの用が入りました。
            es: Lo siento, surgió algo urgente.
            pt: Desculpe, surgiu algo urgente.
            th: ขอโทษครับ มีเรื่องด่วนเข้ามา
            id: Maaf, tiba-tiba ada urusan mendesak.
        use:
          prompt: You have a sudden problem. Explain why you can't attend.
          choice: Something came up at the warehouse.
          distractors:
            - Came up something at the warehouse.
            - Something came on at the warehouse.
          hint:
            vi: Chủ ngữ đứng đầu, và từ sau động từ chỉ hướng đi lên.
            ja: 主語を先に置き、「浮上する」イメージの語を選びます。
            es: El sujeto va primero, y la partícula indica "hacia arriba".
            pt: O sujeito vem primeiro, e a partícula indica "para cima".
            th: ประธานต้องมาก่อน และคำหลังกริยามีความหมายว่า "ขึ้น"
            id: Subjek ada di depan, dan kata setelah kata kerja berarti "naik".
        react:
          question: Why weren't you at the meeting?
          replies:
            - Sorry, a problem <came up> with a delivery.
            - Something <came up> at home.
        reviews:
          - prompt: Tell Tom to phone you if there is a sudden problem.
            order: Call me if / anything / comes / up.
            distractors:
              - come
          - gap: Laura canceled yesterday because something <came up>.
            distractors:
              - comes up
              - came over
      - id: short-notice
        kind: noun
        text: short notice
        meaning:
          vi: việc báo gấp, báo sát giờ
          ja: 急な連絡
          es: poca anticipación
          pt: aviso em cima da hora
          th: การแจ้งกระชั้นชิด
          id: pemberitahuan mendadak
        explanation:
          vi: Dùng để xin lỗi hoặc cảm ơn khi bạn báo sát giờ. Ở đây tiếng Anh dùng "short" (ngắn), không dùng "fast".
          ja: Sorry for the short notice. は「急なご連絡ですみません」に当たります。直前の変更や依頼に添えましょう。
          es: Se usa al disculparse por avisar con poco tiempo. "Notice" es aviso, no noticia.
          pt: Use ao se desculpar por avisar em cima da hora. "Notice" é aviso, não notícia.
          th: ใช้ขอโทษหรือขอบคุณเมื่อแจ้งกะทันหัน สำนวนนี้ใช้ short ไม่ใช่ fast
          id: Pakai untuk meminta maaf karena mengabari mendadak. Ungkapannya memakai "short", bukan "fast".
        example:
          speaker: daniel
          text: I'm sorry for the <short notice>.
          accepted:
            - Sorry for the short notice.
            - I'm sorry about the short notice.
            - I apologize for the short notice.
          translation:
            vi: Tôi xin lỗi vì báo gấp.
            ja: 急なご連絡ですみません。
            es: Disculpe que le avise con tan poca anticipación.
            pt: Desculpe avisar em cima da hora.
            th: ขอโทษที่แจ้งกระชั้นชิดนะครับ
            id: Maaf atas pemberitahuan yang mendadak.
        use:
          order: Thanks for / coming on / such / short / notice.
          distractors:
            - news
          translation:
            vi: Cảm ơn anh đã đến dù được báo gấp như vậy.
            ja: 急なご連絡にもかかわらず、お越しいただきありがとうございます。
            es: Gracias por venir con tan poca anticipación.
            pt: Obrigado por vir tão em cima da hora.
            th: ขอบคุณที่มาแม้จะแจ้งกระชั้นชิดขนาดนี้
            id: Terima kasih sudah datang meski dikabari semendadak ini.
          hint:
            vi: Hãy cảm ơn trước, rồi dùng từ chỉ "thông báo" chứ không phải "tin tức".
            ja: お礼から始め、「ニュース」ではなく「通知」を表す語を使います。
            es: Agradezca primero y termine con "aviso", no con "noticia".
            pt: Agradeça primeiro e termine com "aviso", não com "notícia".
            th: ขอบคุณก่อน แล้วใช้คำที่แปลว่า "การแจ้ง" ไม่ใช่ "ข่าว"
            id: Berterima kasihlah dulu, lalu pakai kata "pemberitahuan", bukan "berita".
        react:
          question: Can you attend a meeting in ten minutes?
          replies:
            - That's <short notice>, but I can make it.
            - Sorry, I can't come on such <short notice>.
        reviews:
          - gap: I know it's <short notice>, but can we meet today?
            distractors:
              - small notice
              - short news
          - prompt: You cancel a call one hour before it starts. Be polite.
            choice: Please excuse the short notice.
            distractors:
              - Please excuse the short news.
              - Please excuse the notice short.
      - id: have-to-verb
        kind: grammar
        text: have to + verb
        say: I have to go
        meaning:
          vi: phải
          ja: 〜しなければならない
          es: tener que
          pt: ter que
          th: ต้อง, จำเป็นต้อง
          id: harus
        explanation:
          vi: Dùng khi hoàn cảnh buộc bạn phải làm, nên nghe nhẹ hơn "I want to" khi dời lịch. Với "he" và "she", dùng "has to".
          ja: 事情があってやむを得ないことを伝えます。発音は「ハフトゥ」で、he や she には has to を使います。
          es: Indica una obligación que no depende de usted. El "que" de "tener que" es "to", no "that".
          pt: Indica uma obrigação que não depende de você. O "que" de "ter que" é "to", não "that".
          th: ใช้เมื่อสถานการณ์บังคับ ในที่นี้ have ไม่ได้แปลว่า "มี" และถ้าประธานเป็น he หรือ she ให้ใช้ has to
          id: Pakai saat keadaan mengharuskan Anda. Untuk "he" dan "she", bentuknya "has to".
        example:
          speaker: daniel
          text: I <have to> visit a client on Thursday.
          accepted:
            - On Thursday I have to visit a client.
            - I need to visit a client on Thursday.
          translation:
            vi: Thứ Năm tôi phải đi thăm một khách hàng.
            ja: 木曜日は顧客を訪問しなければなりません。
            es: Tengo que visitar a un cliente el jueves.
            pt: Tenho que visitar um cliente na quinta.
            th: วันพฤหัสบดีผมต้องไปเยี่ยมลูกค้าครับ
            id: Saya harus mengunjungi klien hari Kamis.
        use:
          gap: Laura <has to> leave at three today.
          distractors:
            - have to
            - has that
          hint:
            vi: Chủ ngữ là một người khác, và cần đúng từ nối trước động từ.
            ja: 主語は三人称単数で、動詞につなぐ語にも注意が必要です。
            es: El sujeto es "ella", y el "que" no se traduce literalmente.
            pt: O sujeito é "ela", e o "que" não se traduz ao pé da letra.
            th: ประธานเป็นบุคคลที่สามคนเดียว และต้องเลือกคำเชื่อมให้ถูก
            id: Subjeknya orang ketiga tunggal, dan perhatikan kata penghubungnya.
        react:
          question: Why do you want to reschedule?
          replies:
            - I <have to> go to the warehouse.
            - Because I <have to> see a doctor.
        reviews:
          - prompt: Ask Laura if it is necessary for you to attend.
            choice: Do I have to attend?
            distractors:
              - Do I have attend?
              - Am I have to attend?
          - prompt: The room is double-booked. Say what is necessary.
            order: We / have to / change / rooms.
            distractors:
              - has to
roleplay:
  - speaker: daniel
    text: Maya, we need to discuss Greenwood's next order.
    concepts:
      - discuss
    translation:
      vi: Maya, chúng ta cần bàn về đơn hàng tới của Greenwood.
      ja: マヤさん、グリーンウッドの次の注文について話し合う必要があります。
      es: Maya, necesitamos hablar del próximo pedido de Greenwood.
      pt: Maya, precisamos discutir o próximo pedido da Greenwood.
      th: คุณมายา เราต้องหารือเรื่องคำสั่งซื้อครั้งหน้าของกรีนวูดครับ
      id: Maya, kita perlu membahas pesanan Greenwood berikutnya.
  - speaker: maya
    text: Sure. Shall we arrange a meeting for Wednesday?
    concepts:
      - shall-we-verb
      - arrange
    translation:
      vi: Vâng. Chúng ta sắp xếp họp vào thứ Tư nhé?
      ja: そうですね。水曜日に会議を設定しましょうか。
      es: Claro. ¿Le parece si organizamos una reunión para el miércoles?
      pt: Claro. Vamos marcar uma reunião para quarta?
      th: ได้ค่ะ เรานัดประชุมวันพุธดีไหมคะ
      id: Tentu. Bagaimana kalau kita atur rapat hari Rabu?
  - speaker: daniel
    text: I can't make it. I'm visiting the factory that day.
    concepts:
      - make-it
      - be-ing-for-plans
    translation:
      vi: Tôi không dự được. Hôm đó tôi đi thăm nhà máy.
      ja: 都合がつきません。その日は工場を訪問する予定です。
      es: No puedo. Ese día voy a visitar la fábrica.
      pt: Não consigo. Vou visitar a fábrica nesse dia.
      th: ผมมาไม่ได้ครับ วันนั้นผมจะไปเยี่ยมโรงงาน
      id: Saya tidak bisa. Hari itu saya akan mengunjungi pabrik.
  - speaker: maya
    text: How about Thursday morning? Is that convenient?
    concepts:
      - how-about-time
      - convenient
    translation:
      vi: Sáng thứ Năm thì sao? Có tiện cho anh không?
      ja: 木曜日の午前はどうですか。ご都合はよろしいですか。
      es: ¿Qué tal el jueves por la mañana? ¿Le conviene?
      pt: Que tal quinta de manhã? É conveniente?
      th: เช้าวันพฤหัสบดีดีไหมคะ สะดวกไหม
      id: Bagaimana kalau Kamis pagi? Apakah cocok?
  - speaker: daniel
    text: Yes, my calendar shows half an hour free at ten.
    concepts:
      - calendar
      - half-an-hour
    translation:
      vi: Được, lịch của tôi trống nửa tiếng lúc mười giờ.
      ja: はい、予定表では10時から30分空いています。
      es: Sí, en mi agenda hay media hora libre a las diez.
      pt: Sim, minha agenda tem meia hora livre às dez.
      th: ได้ครับ ในตารางผมว่างครึ่งชั่วโมงตอนสิบโมง
      id: Ya, di kalender saya ada setengah jam kosong pada jam sepuluh.
  - speaker: maya
    text: Good. I'll invite Tom. He can attend in person.
    concepts:
      - invite
      - attend
      - in-person
    translation:
      vi: Tốt quá. Tôi sẽ mời Tom. Anh ấy có thể dự trực tiếp.
      ja: よかったです。トムさんを招待します。対面で出席できるそうです。
      es: Bien. Invitaré a Tom. Puede asistir en persona.
      pt: Ótimo. Vou convidar o Tom. Ele pode participar pessoalmente.
      th: ดีค่ะ ฉันจะเชิญทอม เขามาเข้าร่วมด้วยตัวเองได้
      id: Bagus. Saya akan mengundang Tom. Dia bisa hadir langsung.
  - speaker: daniel
    text: Oh, wait, a message from Robert. Something came up.
    concepts:
      - come-up
    translation:
      vi: Ồ, khoan đã, có tin nhắn của Robert. Có việc phát sinh rồi.
      ja: あ、待ってください、ロバートさんからメッセージです。急用が入りました。
      es: Ah, espere, un mensaje de Robert. Surgió algo.
      pt: Ah, espere, mensagem do Robert. Surgiu um imprevisto.
      th: อ๊ะ เดี๋ยวนะครับ มีข้อความจากโรเบิร์ต มีธุระด่วนเข้ามา
      id: Oh, tunggu, ada pesan dari Robert. Ada urusan mendadak.
  - speaker: maya
    text: Do we have to reschedule already?
    concepts:
      - have-to-verb
      - reschedule
    translation:
      vi: Chưa gì chúng ta đã phải dời lịch sao?
      ja: もう日程を変更しないといけませんか。
      es: ¿Ya tenemos que reprogramar?
      pt: Já temos que remarcar?
      th: เราต้องเลื่อนนัดแล้วหรือคะ
      id: Apakah kita sudah harus menjadwalkan ulang?
  - speaker: daniel
    text: Yes. Sorry, it's short notice, but are you free now?
    concepts:
      - short-notice
    translation:
      vi: Vâng. Xin lỗi vì báo gấp, nhưng bây giờ chị rảnh không?
      ja: はい。急ですみませんが、今は空いていますか。
      es: Sí. Perdón por la poca anticipación, pero ¿está libre ahora?
      pt: Sim. Desculpe, é em cima da hora, mas você está livre agora?
      th: ครับ ขอโทษที่กระชั้นชิด ตอนนี้คุณว่างไหมครับ
      id: Ya. Maaf mendadak, tetapi apakah Anda ada waktu sekarang?
  - speaker: maya
    text: I am. Shall we use the Blue Room?
    concepts:
      - shall-we-verb
    translation:
      vi: Tôi rảnh. Chúng ta dùng Phòng Xanh Dương nhé?
      ja: 空いています。ブルールームを使いましょうか。
      es: Sí. ¿Le parece si usamos la Sala Azul?
      pt: Estou. Vamos usar a Sala Azul?
      th: ว่างค่ะ เราใช้ห้องสีฟ้ากันดีไหมคะ
      id: Ada. Bagaimana kalau kita pakai Ruang Biru?
