icon: volunteer-activism
title:
  en: Thanking and saying goodbye
  vi: Cảm ơn và tạm biệt
  ja: 感謝と別れのあいさつ
  es: Agradecer y despedirse
  pt: Agradecer e se despedir
  th: ขอบคุณและกล่าวลา
  id: Berterima kasih dan berpamitan
goal:
  en: Thank a colleague warmly, speak on their last day and stay in contact.
  vi: Chân thành cảm ơn đồng nghiệp, nói đôi lời trong ngày làm việc cuối của họ và giữ liên lạc.
  ja: 同僚に心から感謝し、最終日に言葉を贈り、これからも連絡を取り合いましょう。
  es: Agradezca a un colega, dedíquele unas palabras en su último día y siga en contacto.
  pt: Agradeça a um colega, diga algumas palavras no último dia dele e mantenha contato.
  th: ขอบคุณเพื่อนร่วมงานจากใจ กล่าวในวันทำงานวันสุดท้ายของเขา และติดต่อกันต่อไป
  id: Ucapkan terima kasih yang tulus, beri sambutan di hari terakhir rekan, dan tetap berkabar.
template: thank-for-cover
lessons:
  - id: thank-a-colleague
    title:
      en: Thank someone warmly
      vi: Cảm ơn chân thành
      ja: 心を込めてお礼を言う
      es: Agradecer con calidez
      pt: Agradecer com carinho
      th: ขอบคุณจากใจ
      id: Berterima kasih dengan tulus
    concepts:
      - id: grateful
        kind: adjective
        text: grateful
        meaning:
          vi: biết ơn
          ja: 感謝している
          es: agradecido
          pt: grato
          th: รู้สึกขอบคุณ, ซาบซึ้ง
          id: berterima kasih
        explanation:
          vi: Sâu sắc hơn "thanks", dành cho sự giúp đỡ lớn. Biết ơn vì điều gì dùng "for", biết ơn ai dùng "to".
          ja: 大きな助けに対する、thanks より深い感謝です。内容は for、相手は to で示します。
          es: Es más sentido que "thanks", para una ayuda importante. El motivo lleva "for", no "by".
          pt: É mais caloroso que "thanks", para uma ajuda importante. O motivo leva "for", não "by".
          th: ลึกซึ้งกว่า thanks ใช้กับความช่วยเหลือครั้งสำคัญ เป็นคุณศัพท์จึงต้องมี am, is หรือ are
          id: Lebih dalam daripada "thanks", untuk bantuan besar. Ini kata sifat, jadi perlu "am", "is", atau "are".
        example:
          speaker: maya
          text: I'm very <grateful> for your help.
          accepted:
            - I'm really grateful for your help.
            - I'm so grateful for your help.
            - I'm very thankful for your help.
          translation:
            vi: Tôi rất biết ơn sự giúp đỡ của anh.
            ja: 助けていただき、とても感謝しています。
            es: Estoy muy agradecida por su ayuda.
            pt: Sou muito grata pela sua ajuda.
            th: ฉันซาบซึ้งมากที่คุณช่วยเหลือค่ะ
            id: Saya sangat berterima kasih atas bantuan Anda.
        use:
          gap: We're all <grateful for> your hard work.
          distractors:
            - grateful by
            - gratefully for
          hint:
            vi: Cần một tính từ, rồi giới từ chỉ lý do.
            ja: 形容詞の後ろに、理由を表す前置詞を続けます。
            es: Use un adjetivo y la misma preposición que con "thanks".
            pt: Use um adjetivo e a mesma preposição de "thanks".
            th: ใช้คุณศัพท์ แล้วตามด้วยบุพบทบอกเหตุผล
            id: Pakai kata sifat, lalu kata depan penunjuk alasan.
        react:
          question: Tom stayed late to finish your order.
          replies:
            - I know. I'm so <grateful> to him.
            - Yes, and I'm really <grateful> for that.
        reviews:
          - prompt: Laura gave you good advice. Thank her warmly.
            choice: I'm grateful for your advice.
            distractors:
              - I grateful for your advice.
              - I'm grateful by your advice.
          - prompt: Say that the whole team wants to thank Tom.
            order: Everyone / is / grateful to / Tom.
            distractors:
              - are
      - id: support
        kind: noun
        text: support
        meaning:
          vi: sự hỗ trợ, ủng hộ
          ja: 支え、支援
          es: apoyo
          pt: apoio
          th: การสนับสนุน
          id: dukungan
        explanation:
          vi: Dùng để cảm ơn sự giúp đỡ trong thời gian dài. Từ này không đếm được, nên không thêm -s.
          ja: 「お世話になりました」は Thank you for your support. が近い表現です。数えられないので -s は付けません。
          es: Agradece una ayuda de mucho tiempo. No tiene plural ni significa "soportar".
          pt: Agradece uma ajuda de muito tempo. Não tem plural nem significa "suportar".
          th: ใช้ขอบคุณความช่วยเหลือที่มีมาตลอด เป็นคำนามนับไม่ได้ จึงไม่เติม -s
          id: Pakai untuk bantuan dalam waktu lama. Tidak bisa dihitung, jadi tanpa "a" atau -s.
        example:
          speaker: daniel
          text: Thank you for all your <support> this year.
          accepted:
            - Thanks for all your support this year.
            - Thank you for your support this year.
          translation:
            vi: Cảm ơn chị vì tất cả sự hỗ trợ trong năm nay.
            ja: 今年はいろいろと支えていただき、ありがとうございました。
            es: Gracias por todo su apoyo este año.
            pt: Obrigado por todo o seu apoio este ano.
            th: ขอบคุณสำหรับการสนับสนุนทั้งหมดในปีนี้ครับ
            id: Terima kasih atas semua dukungan Anda tahun ini.
        use:
          prompt: Your team helped you for many months. Tell Laura.
          choice: They gave me a lot of support.
          distractors:
            - They gave me many supports.
            - They gave me a lot of supporting.
          hint:
            vi: Cần một danh từ không đếm được.
            ja: 数えられない名詞として使います。
            es: Necesita un sustantivo incontable.
            pt: Você precisa de um substantivo incontável.
            th: ต้องใช้คำนามที่นับไม่ได้
            id: Perlu kata benda yang tidak bisa dihitung.
        react:
          question: How did you finish such a big order?
          replies:
            - I had great <support> from the warehouse.
            - With a lot of <support> from Tom.
        reviews:
          - prompt: Tell Daniel that his help is important to you.
            order: Your / support / means / a lot to me.
            distractors:
              - mean
          - gap: I really appreciate your <support> during my first month.
            distractors:
              - supports
              - supporter
      - id: my-pleasure
        kind: phrase
        text: my pleasure
        meaning:
          vi: rất hân hạnh, không có gì
          ja: どういたしまして（喜んで）
          es: con mucho gusto
          pt: foi um prazer
          th: ด้วยความยินดี
          id: dengan senang hati
        explanation:
          vi: Dùng để đáp lời cảm ơn, ấm áp và lịch sự hơn "no problem". Đừng đáp "nothing" theo kiểu "không có gì".
          ja: お礼への丁寧な返事で、取引先にも使えます。「いえいえ」のつもりで No, no. と言う必要はありません。
          es: Responde a un agradecimiento, con más calidez que "no problem". No traduzca "de nada" literalmente.
          pt: Responde a um agradecimento, com mais carinho que "no problem". Não traduza "de nada" nem "imagina".
          th: ใช้ตอบรับคำขอบคุณอย่างสุภาพ อย่าตอบว่า never mind แบบ "ไม่เป็นไร"
          id: Ini balasan terima kasih yang hangat dan sopan. Jangan terjemahkan "sama-sama" kata per kata.
        example:
          speaker: daniel
          text: It was <my pleasure>, Maya.
          accepted:
            - My pleasure, Maya.
            - It was a pleasure, Maya.
          translation:
            vi: Tôi rất hân hạnh được giúp chị, Maya.
            ja: どういたしまして、マヤさん。お役に立ててよかったです。
            es: Fue un placer, Maya.
            pt: Foi um prazer, Maya.
            th: ผมยินดีครับ คุณมายา
            id: Dengan senang hati, Maya.
        use:
          order: It's / my / pleasure to / help.
          distractors:
            - pleased to
          translation:
            vi: Tôi rất hân hạnh được giúp.
            ja: 喜んでお手伝いします。
            es: Es un placer para mí ayudar.
            pt: É um prazer para mim ajudar.
            th: ฉันยินดีที่ได้ช่วย
            id: Saya senang bisa membantu.
          hint:
            vi: Sau "my" cần danh từ, không phải tính từ.
            ja: my の後ろは、形容詞ではなく名詞です。
            es: Después de "my" va un sustantivo, no un adjetivo.
            pt: Depois de "my" vem um substantivo, não um adjetivo.
            th: หลัง my ต้องเป็นคำนาม ไม่ใช่คุณศัพท์
            id: Setelah "my", perlu kata benda, bukan kata sifat.
        react:
          question: Thank you so much for showing me around.
          replies:
            - <My pleasure>. Come back anytime.
            - It was <my pleasure>, really.
        reviews:
          - prompt: Helen thanks you for lunch. Answer her.
            gap: <My pleasure>, Ms. Carter.
            distractors:
              - My pressure
              - My pleased
          - prompt: A client says, "Thanks for the ride to the airport."
            choice: My pleasure. I was happy to drive you.
            distractors:
              - Of nothing. I was happy to drive you.
              - My fault. I was happy to drive you.
      - id: its-kind-of-you-to-verb
        kind: grammar
        text: It's kind of you to + verb
        say: It's kind of you to help
        meaning:
          vi: anh/chị thật tốt khi...
          ja: ご親切に〜してくださって
          es: es muy amable de su parte...
          pt: é muita gentileza sua...
          th: คุณใจดีมากที่...
          id: Anda baik sekali mau...
        explanation:
          vi: Dùng để cảm ơn khi ai đó tự nguyện làm điều tốt. Trước "you" là "of", không phải "for".
          ja: 相手の心遣いに感謝する丁寧な形です。人柄をほめるので、for you ではなく of you になります。
          es: Agradece un gesto que nadie pidió. "De su parte" es solo "of you".
          pt: Agradece um gesto que ninguém pediu. "Da sua parte" é só "of you".
          th: ใช้ขอบคุณน้ำใจที่อีกฝ่ายทำให้เอง เหมาะกับเวลารู้สึกเกรงใจ หน้า you ใช้ of
          id: Pakai untuk kebaikan yang tidak diminta, saat kita ingin bilang "jadi merepotkan". Sebelum "you" ada "of".
        example:
          speaker: maya
          text: <It's kind of you to> wait for me.
          accepted:
            - It's very kind of you to wait for me.
            - It's nice of you to wait for me.
          translation:
            vi: Anh thật tốt khi đã chờ tôi.
            ja: ご親切に待ってくださって、ありがとうございます。
            es: Es amable de su parte esperarme.
            pt: É gentileza sua esperar por mim.
            th: คุณใจดีมากที่รอฉันค่ะ
            id: Anda baik sekali mau menunggu saya.
        use:
          gap: It's kind <of you> to bring a cake.
          distractors:
            - for you
            - from you
          hint:
            vi: Lời khen này nói về tính cách người nghe, nên dùng giới từ sở hữu.
            ja: 相手の人柄を言うので、「〜の」に当たる前置詞を使います。
            es: Use la preposición de posesión, no la de origen.
            pt: Use a preposição de posse, não a de origem.
            th: คำชมนี้พูดถึงนิสัยของผู้ฟัง จึงใช้บุพบทที่แปลว่า "ของ"
            id: Pujian ini tentang sifat orangnya, jadi pakai kata depan kepemilikan.
        react:
          question: I can drive you to the station.
          replies:
            - Thanks. <It's kind of you to> offer.
            - <It's kind of you to> take me, thanks.
        reviews:
          - prompt: Helen invites you to dinner. Thank her.
            choice: It's kind of you to invite me.
            distractors:
              - It's kind of you invite me.
              - It's kind from you to invite me.
          - prompt: Laura says good things about your work. Thank her.
            order: It's / kind / of you to / say that.
            distractors:
              - from you to
  - id: mark-a-last-day
    title:
      en: Speak on a colleague's last day
      vi: Nói đôi lời trong ngày cuối của đồng nghiệp
      ja: 同僚の最終日に言葉を贈る
      es: Hablar en el último día de un colega
      pt: Falar no último dia de um colega
      th: กล่าวในวันทำงานวันสุดท้ายของเพื่อนร่วมงาน
      id: Berbicara di hari terakhir rekan
    concepts:
      - id: retire
        kind: verb
        text: retire
        meaning:
          vi: nghỉ hưu
          ja: 定年退職する、引退する
          es: jubilarse
          pt: aposentar-se
          th: เกษียณ
          id: pensiun
        explanation:
          vi: Chỉ dùng khi thôi làm việc hẳn, thường vì tuổi tác. Nghỉ để sang công ty khác là "leave".
          ja: 仕事から引退することです。転職のための退職には使わず、leave と言います。
          es: Es jubilarse, no retirarse de una sala ni retirar dinero. No es reflexivo.
          pt: É aposentar-se, não retirar algo. Não é reflexivo.
          th: ใช้เมื่อเลิกทำงานถาวรเพราะถึงวัย ไม่ได้แปลว่าถูกให้ออกแบบ "โดนรีไทร์"
          id: Pakai untuk berhenti bekerja karena usia. "Pension" dalam bahasa Inggris adalah uang pensiunnya.
        example:
          speaker: daniel
          text: Tom is going to <retire> next month.
          accepted:
            - Tom is retiring next month.
            - Tom will retire next month.
            - Next month Tom is going to retire.
          translation:
            vi: Tháng sau Tom sẽ nghỉ hưu.
            ja: トムさんは来月、定年退職します。
            es: Tom se va a jubilar el próximo mes.
            pt: O Tom vai se aposentar no mês que vem.
            th: ทอมจะเกษียณเดือนหน้าครับ
            id: Tom akan pensiun bulan depan.
        use:
          prompt: Your father stopped working last year, at 65.
          choice: My father retired last year.
          distractors:
            - My father retired himself last year.
            - My father pension last year.
          hint:
            vi: Cần một động từ ở quá khứ, không có tân ngữ.
            ja: 目的語を取らない動詞を、過去形で使います。
            es: Necesita un verbo en pasado, sin pronombre reflexivo.
            pt: Você precisa de um verbo no passado, sem pronome reflexivo.
            th: ต้องใช้กริยารูปอดีตที่ไม่มีกรรม
            id: Perlu kata kerja bentuk lampau, tanpa objek.
        react:
          question: Is Tom moving to another company?
          replies:
            - No, he's <retiring> after twenty years.
            - No, he wants to <retire> and travel.
        reviews:
          - prompt: Ask Tom about his plans for life after work.
            order: What / will you / do / after / you retire?
            accepted:
              - After you retire, what will you do?
            distractors:
              - you will retire
          - gap: Many people <retire> at sixty-five.
            distractors:
              - retirement
              - pension
      - id: congratulations
        kind: phrase
        text: congratulations
        meaning:
          vi: xin chúc mừng
          ja: おめでとうございます
          es: felicitaciones
          pt: parabéns
          th: ขอแสดงความยินดี
          id: selamat
        explanation:
          vi: Dùng cho thành tích hay cột mốc, không dùng cho năm mới hay sinh nhật. Luôn có -s, và lý do đứng sau "on".
          ja: 昇進や退職などの節目に使い、新年や誕生日には使いません。必ず -s を付け、理由は on で示します。
          es: Se usa para logros, no para cumpleaños. El motivo va después de "on".
          pt: Use para conquistas, não para aniversários. O motivo vem depois de "on".
          th: ใช้กับความสำเร็จหรือก้าวสำคัญในชีวิต ต้องมี -s เสมอ และบอกเรื่องที่ยินดีหลัง on
          id: Pakai untuk pencapaian, bukan hari raya atau ulang tahun. Selalu dengan -s, dan "atas" menjadi "on".
        example:
          speaker: maya
          text: <Congratulations> on your retirement, Tom!
          accepted:
            - Tom, congratulations on your retirement!
          translation:
            vi: Chúc mừng anh nghỉ hưu, anh Tom!
            ja: トムさん、ご退職おめでとうございます！
            es: ¡Felicitaciones por su jubilación, Tom!
            pt: Parabéns pela sua aposentadoria, Tom!
            th: ขอแสดงความยินดีกับการเกษียณค่ะ คุณทอม
            id: Selamat atas masa pensiun Anda, Tom!
        use:
          order: Congratulations / on / your / new / job!
          distractors:
            - by
          translation:
            vi: Chúc mừng công việc mới của anh!
            ja: 新しいお仕事、おめでとうございます！
            es: ¡Felicitaciones por su nuevo trabajo!
            pt: Parabéns pelo seu novo emprego!
            th: ขอแสดงความยินดีกับงานใหม่ของคุณ
            id: Selamat atas pekerjaan baru Anda!
          hint:
            vi: Giới từ trước lý do thường có nghĩa là "trên".
            ja: 理由の前には、普段「〜の上に」を表す前置詞を置きます。
            es: El "por" de esta frase no se traduce literalmente.
            pt: O "pelo" dessa frase não se traduz ao pé da letra.
            th: บุพบทหน้าเรื่องที่ยินดีปกติแปลว่า "บน"
            id: Kata depan sebelum alasannya biasanya berarti "di atas".
        react:
          question: Guess what? I passed my final exam!
          replies:
            - <Congratulations>! That's wonderful news.
            - <Congratulations>, you worked hard for it!
        reviews:
          - gap: Ten years at the company? <Congratulations>, Sofia!
            distractors:
              - Congratulation
              - Congratulate
          - prompt: Daniel just won a big order. Tell him that you are happy for him.
            choice: Congratulations on the big order!
            distractors:
              - Congratulations by the big order!
              - Congratulate on the big order!
      - id: learn-a-lot
        kind: phrase
        text: learn a lot
        meaning:
          vi: học được nhiều
          ja: 多くを学ぶ
          es: aprender mucho
          pt: aprender muito
          th: ได้เรียนรู้มาก
          id: belajar banyak
        explanation:
          vi: Là lời khen chân thành dành cho người đã chỉ dạy bạn. Người đó đứng sau "from".
          ja: 「大変勉強になりました」に当たります。身についたことを言うので、study ではなく learn です。
          es: Es un elogio sincero para quien le enseñó. "Aprender de" lleva "from", no "of".
          pt: É um elogio sincero a quem ensinou você. "Aprender com" alguém é "learn from".
          th: ใช้ชมคนที่เคยสอนงานเรา ใช้ learn ไม่ใช่ study และบอกคนสอนหลัง from
          id: Ini pujian tulus bagi orang yang membimbing Anda. "Belajar" di sini "learn", bukan "study".
        example:
          speaker: maya
          text: I <learned a lot> from you.
          accepted:
            - I've learned a lot from you.
            - I learned so much from you.
          translation:
            vi: Tôi đã học được rất nhiều từ anh.
            ja: あなたから多くを学びました。
            es: Aprendí mucho de usted.
            pt: Aprendi muito com você.
            th: ฉันได้เรียนรู้มากมายจากคุณค่ะ
            id: Saya belajar banyak dari Anda.
        use:
          gap: Tom is a great teacher. We <learned a lot from> him.
          distractors:
            - studied a lot from
            - learned a lot of
          hint:
            vi: Dùng động từ chỉ kiến thức thu được và giới từ chỉ nguồn.
            ja: 「身につける」の動詞と、出どころを表す前置詞を使います。
            es: Use el verbo de "aprender" y la preposición de origen.
            pt: Use o verbo de "aprender" e a preposição de origem.
            th: ใช้กริยาที่หมายถึงได้ความรู้ กับบุพบทบอกที่มา
            id: Pakai kata kerja "memperoleh ilmu" dan kata depan penunjuk sumber.
        react:
          question: How was your week at the warehouse?
          replies:
            - It was great. I <learned a lot>.
            - Busy, but I <learned a lot> from Tom.
        reviews:
          - prompt: Thank a trainer at the end of the day.
            choice: Thank you, I learned a lot today.
            distractors:
              - Thank you, I learned a lot of today.
              - Thank you, I learned many today.
          - prompt: Tell a new colleague that Laura is a good teacher.
            order: You'll / learn a lot / from / Laura.
            accepted:
              - From Laura, you'll learn a lot.
            distractors:
              - of
      - id: for-since
        kind: grammar
        text: for, since
        say: for ten years, since March
        meaning:
          vi: được (bao lâu), từ (khi nào)
          ja: 〜の間、〜以来
          es: durante, desde
          pt: há, desde
          th: เป็นเวลา, ตั้งแต่
          id: selama, sejak
        explanation:
          vi: '"For" đi với khoảng thời gian, "since" đi với mốc bắt đầu. Nếu việc còn tiếp diễn, dùng "have" + phân từ.'
          ja: for の後ろは期間、since の後ろは始まった時点です。今も続くことは have + 過去分詞で言います。
          es: '"For" va con una duración y "since" con un inicio. "Trabajo aquí desde" es "I''ve worked here since".'
          pt: '"For" vai com duração e "since" com o início. "Trabalho aqui há" é "I''ve worked here for".'
          th: for ใช้กับช่วงเวลา since ใช้กับจุดเริ่มต้น ถ้ายังทำอยู่ให้ใช้ have กับกริยาช่องที่ 3
          id: '"For" untuk lamanya, "since" untuk titik awalnya. Jika masih berlangsung, pakai "have" dan bentuk ketiga.'
        example:
          speaker: daniel
          text: Tom has worked here <for> twenty years.
          accepted:
            - Tom has been working here for twenty years.
            - Tom has been here for twenty years.
          translation:
            vi: Tom đã làm việc ở đây được hai mươi năm.
            ja: トムさんはここで20年間働いてきました。
            es: Tom ha trabajado aquí durante veinte años.
            pt: O Tom trabalha aqui há vinte anos.
            th: ทอมทำงานที่นี่มาเป็นเวลายี่สิบปีครับ
            id: Tom sudah bekerja di sini selama dua puluh tahun.
        use:
          prompt: You joined in March, and you still work here.
          choice: I've worked here since March.
          distractors:
            - I've worked here for March.
            - I work here since March.
          hint:
            vi: Tháng Ba là mốc bắt đầu, và việc này kéo dài đến nay.
            ja: 3月は始まった時点で、それが今まで続いています。
            es: Marzo es el inicio, y el presente simple no basta.
            pt: Março é o início, e o presente simples não basta.
            th: เดือนมีนาคมคือจุดเริ่มต้น และยังทำต่อเนื่องมาจนถึงตอนนี้
            id: Maret adalah titik awal, dan kegiatannya berlanjut sampai kini.
        react:
          question: How long have you known Tom?
          replies:
            - I've known him <since> my first day.
            - I've known him <for> six months.
        reviews:
          - prompt: Say how long Daniel has been at the company.
            order: Daniel has / been / here for / five years.
            distractors:
              - here since
          - gap: Greenwood has been our client <since> we opened.
            distractors:
              - for
              - during
  - id: say-goodbye
    title:
      en: Say goodbye and stay in contact
      vi: Tạm biệt và giữ liên lạc
      ja: 別れのあいさつをして連絡を約束する
      es: Despedirse y seguir en contacto
      pt: Despedir-se e manter contato
      th: กล่าวลาและติดต่อกันต่อไป
      id: Berpamitan dan tetap berkabar
    concepts:
      - id: keep-in-touch
        kind: phrase
        text: keep in touch
        meaning:
          vi: giữ liên lạc
          ja: 連絡を取り合う
          es: seguir en contacto
          pt: manter contato
          th: ติดต่อกันไว้
          id: tetap berkabar
        explanation:
          vi: Nói khi chia tay người mà bạn sẽ lâu không gặp. Đừng bỏ "in", và người kia đứng sau "with".
          ja: しばらく会えなくなる相手への別れの言葉です。毎日会う同僚には使いません。
          es: Se dice a quien dejará de ver por un tiempo. Aquí "touch" es contacto, no tocar.
          pt: Diga a quem você vai ficar um tempo sem ver. Ao contrário de "manter contato", leva "in".
          th: ใช้ลาคนที่จะไม่ได้เจอกันอีกนาน touch ตรงนี้หมายถึงการติดต่อ ไม่ใช่การสัมผัส
          id: Ucapkan kepada orang yang akan lama tidak Anda temui. Jangan hilangkan "in".
        example:
          speaker: maya
          text: Let's <keep in touch>, Tom.
          accepted:
            - Tom, let's keep in touch.
            - Let's stay in touch, Tom.
          translation:
            vi: Chúng ta giữ liên lạc nhé, anh Tom.
            ja: トムさん、これからも連絡を取り合いましょう。
            es: Sigamos en contacto, Tom.
            pt: Vamos manter contato, Tom.
            th: ติดต่อกันไว้นะคะ คุณทอม
            id: Mari tetap berkabar, Tom.
        use:
          order: Please / keep / in / touch with us.
          accepted:
            - Keep in touch with us, please.
          distractors:
            - 'on'
          translation:
            vi: Hãy giữ liên lạc với chúng tôi nhé.
            ja: これからも私たちと連絡を取り合ってください。
            es: Por favor, siga en contacto con nosotros.
            pt: Por favor, mantenha contato conosco.
            th: ติดต่อกับพวกเราไว้นะ
            id: Tetaplah berkabar dengan kami.
          hint:
            vi: Giới từ ở giữa cụm có nghĩa là "trong".
            ja: 「つながりの中にいる」と考えて、前置詞を選びましょう。
            es: La preposición del medio significa "dentro de".
            pt: A preposição do meio significa "dentro de".
            th: บุพบทกลางสำนวนแปลว่า "ใน"
            id: Kata depan di tengahnya berarti "di dalam".
        react:
          question: Here's my personal email address.
          replies:
            - Thanks, I'll <keep in touch>.
            - Great, now we can <keep in touch>.
        reviews:
          - gap: I still <keep in touch> with my old manager.
            distractors:
              - keep touch
              - keep on touch
          - prompt: Ben is leaving the company. Ask how to stay in contact.
            choice: How can we keep in touch?
            distractors:
              - How can we keep in touching?
              - How can we keep touch?
      - id: all-the-best
        kind: phrase
        text: all the best
        meaning:
          vi: chúc mọi điều tốt đẹp
          ja: ご活躍をお祈りします
          es: todo lo mejor
          pt: tudo de bom
          th: ขอให้โชคดีทุกอย่าง
          id: semoga sukses selalu
        explanation:
          vi: Là lời chúc khi ai đó sang chặng mới, dùng được cả khi nói lẫn cuối email. Nhớ giữ "the".
          ja: 新しい道に進む人への「お元気で、頑張ってください」です。メールの結びにも使えます。
          es: Es un buen deseo para quien empieza otra etapa, y también cierra un correo. Lleva "best", no "better".
          pt: É o "tudo de bom" para quem começa outra fase, e também fecha um e-mail. Não diga "all of good".
          th: ใช้อวยพรคนที่กำลังเริ่มต้นสิ่งใหม่ และใช้ลงท้ายอีเมลได้ อย่าลืม the
          id: Ini doa bagi orang yang memulai tahap baru, juga penutup email. Jangan hilangkan "the".
        example:
          speaker: daniel
          text: We wish you <all the best>.
          accepted:
            - We all wish you the best.
            - We wish you the very best.
          translation:
            vi: Chúng tôi chúc anh mọi điều tốt đẹp.
            ja: 私たち一同、ご多幸をお祈りしています。
            es: Le deseamos todo lo mejor.
            pt: Desejamos tudo de bom para você.
            th: พวกเราขอให้คุณโชคดีทุกอย่างครับ
            id: Kami mendoakan yang terbaik untuk Anda.
        use:
          gap: Goodbye, Ben, and <all the best> in your new job.
          distractors:
            - all the better
            - all of good
          hint:
            vi: Lời chúc này dùng dạng so sánh nhất.
            ja: この言葉には最上級を使います。
            es: Este deseo usa el superlativo.
            pt: Esse voto usa o superlativo.
            th: คำอวยพรนี้ใช้ขั้นสูงสุด
            id: Doa ini memakai bentuk "paling".
        react:
          question: Well, today is my last day here.
          replies:
            - We'll miss you. <All the best>!
            - <All the best> for the future!
        reviews:
          - prompt: You write in Tom's goodbye card.
            choice: All the best to you and your family!
            distractors:
              - All the better to you and your family!
              - All the good to you and your family!
          - prompt: Tell Laura what you said to Tom on his last day.
            order: I / wished / him / all the best.
            distractors:
              - hoped
      - id: have-a-safe-trip
        kind: phrase
        text: have a safe trip
        meaning:
          vi: chúc thượng lộ bình an
          ja: お気をつけて（よい旅を）
          es: buen viaje
          pt: boa viagem
          th: เดินทางปลอดภัย
          id: selamat jalan, hati-hati di jalan
        explanation:
          vi: Nói với khách hay đồng nghiệp sắp đi xa. Thêm "home" ở cuối nếu họ đang về nhà.
          ja: 遠くへ出発する人への「お気をつけて」です。Be careful. だと危険への警告に聞こえます。
          es: Se dice a quien sale de viaje, sin insinuar peligro. Agregue "home" si regresa a casa.
          pt: Diga a quem vai viajar, sem ideia de perigo. Acrescente "home" se a pessoa volta para casa.
          th: ใช้กับแขกหรือเพื่อนร่วมงานที่กำลังจะเดินทาง ใช้ safe ไม่ใช่ safety แบบ "เซฟตี้"
          id: Ini padanan "hati-hati di jalan". "Be careful" justru terdengar seperti peringatan bahaya.
        example:
          speaker: maya
          text: Goodbye, Helen. <Have a safe trip>.
          accepted:
            - Bye, Helen. Have a safe trip.
            - Goodbye, Helen. Have a good trip.
          translation:
            vi: Tạm biệt bà Helen. Chúc bà thượng lộ bình an.
            ja: さようなら、ヘレンさん。道中お気をつけて。
            es: Adiós, Helen. Que tenga buen viaje.
            pt: Tchau, Helen. Tenha uma boa viagem.
            th: ลาก่อนค่ะคุณเฮเลน เดินทางปลอดภัยนะคะ
            id: Sampai jumpa, Helen. Hati-hati di jalan.
        use:
          prompt: A visitor is leaving for the airport. Say goodbye.
          choice: Have a safe trip home!
          distractors:
            - Have a safety trip home!
            - Have a safe trip to home!
          hint:
            vi: Cần một tính từ, và "về nhà" không có giới từ.
            ja: 形容詞を使い、「家へ」の前に前置詞は置きません。
            es: Use un adjetivo, y "a casa" va sin preposición.
            pt: Use um adjetivo, e "para casa" vai sem preposição.
            th: ใช้คุณศัพท์ และ "กลับบ้าน" ไม่ต้องมีบุพบท
            id: Pakai kata sifat, dan "ke rumah" tanpa kata depan.
        react:
          question: My taxi is here, so I have to go.
          replies:
            - Thanks for coming. <Have a safe trip>!
            - Okay, <have a safe trip> to Seattle.
        reviews:
          - prompt: Daniel is leaving for the factory in Denver. Say goodbye.
            order: Have / a / safe / trip / to Denver!
            distractors:
              - safety
          - gap: See you next week, Robert. Have a <safe trip>!
            distractors:
              - save trip
              - safe travel
      - id: i-hope-clause
        kind: grammar
        text: I hope + clause
        say: I hope you like it
        meaning:
          vi: tôi hy vọng, mong là
          ja: 〜だといいですね
          es: espero que
          pt: espero que
          th: หวังว่า
          id: semoga, saya harap
        explanation:
          vi: Dùng cho lời chúc có thể thành sự thật, thường với thì hiện tại. Trước một mệnh đề, "chúc" là "hope", không phải "wish".
          ja: 実現しそうな願いを伝え、後ろは普通、現在形です。I wish は、かなわない願いに聞こえます。
          es: Expresa un buen deseo, con el verbo en presente. Este "espero" no es "wait".
          pt: Expressa um bom desejo, com o verbo no presente. Esse "espero" não é "wait".
          th: ใช้อวยพรสิ่งที่เป็นไปได้ ตามด้วยประโยครูปปัจจุบัน ส่วน I wish ใช้กับสิ่งที่ไม่เป็นจริง
          id: Pakai untuk harapan yang bisa terwujud, dengan bentuk kini. "I wish" dipakai untuk pengandaian.
        example:
          speaker: maya
          text: <I hope> you enjoy your free time.
          accepted:
            - I hope that you enjoy your free time.
            - I hope you'll enjoy your free time.
          translation:
            vi: Tôi hy vọng anh tận hưởng thời gian rảnh của mình.
            ja: 自由な時間を楽しめるといいですね。
            es: Espero que disfrute su tiempo libre.
            pt: Espero que você aproveite seu tempo livre.
            th: ฉันหวังว่าคุณจะมีความสุขกับเวลาว่างค่ะ
            id: Saya harap Anda menikmati waktu luang Anda.
        use:
          order: I / hope / we / meet again.
          accepted:
            - We meet again, I hope.
          distractors:
            - wait
          translation:
            vi: Tôi hy vọng chúng ta sẽ gặp lại.
            ja: またお会いできるといいですね。
            es: Espero que nos volvamos a ver.
            pt: Espero que nos encontremos de novo.
            th: ฉันหวังว่าเราจะได้พบกันอีก
            id: Saya harap kita bertemu lagi.
          hint:
            vi: Chọn động từ chỉ mong muốn, không phải chờ đợi.
            ja: 「待つ」ではなく「願う」の動詞を選びます。
            es: Use el verbo de deseo, no el de pasar el tiempo esperando.
            pt: Use o verbo de desejo, não o de ficar esperando.
            th: เลือกกริยาที่แปลว่า "หวัง" ไม่ใช่ "รอ"
            id: Pilih kata kerja "berharap", bukan "menunggu".
        react:
          question: I start my new job on Monday.
          replies:
            - <I hope> it goes well.
            - Good luck! <I hope> you like it there.
        reviews:
          - gap: Here's a small gift. I <hope> you like it.
            distractors:
              - wish
              - wait
          - prompt: Tom is leaving. Say that you want to see him at the office sometimes.
            choice: I hope you visit us soon.
            distractors:
              - I hope you to visit us soon.
              - I wait you visit us soon.
roleplay:
  - speaker: maya
    text: Tom, congratulations! I can't believe you're retiring today.
    concepts:
      - congratulations
      - retire
    translation:
      vi: Anh Tom, xin chúc mừng! Tôi không tin nổi hôm nay anh nghỉ hưu.
      ja: トムさん、おめでとうございます！今日で退職だなんて信じられません。
      es: ¡Tom, felicitaciones! No puedo creer que hoy se jubile.
      pt: Tom, parabéns! Não acredito que você se aposenta hoje.
      th: คุณทอม ยินดีด้วยค่ะ ไม่อยากเชื่อเลยว่าคุณจะเกษียณวันนี้
      id: Tom, selamat! Saya tidak percaya Anda pensiun hari ini.
  - speaker: daniel
    text: Thanks, Maya. It's kind of you to come to the warehouse.
    concepts:
      - its-kind-of-you-to-verb
    translation:
      vi: Cảm ơn Maya. Chị thật tốt khi đến tận kho.
      ja: ありがとうございます、マヤさん。わざわざ倉庫まで来てくれてうれしいです。
      es: Gracias, Maya. Es muy amable de su parte venir al almacén.
      pt: Obrigado, Maya. É gentileza sua vir até o depósito.
      th: ขอบคุณครับคุณมายา ใจดีจังที่มาถึงคลังสินค้า
      id: Terima kasih, Maya. Anda baik sekali mau datang ke gudang.
  - speaker: maya
    text: I'm so grateful for your support since March.
    concepts:
      - grateful
      - support
      - for-since
    translation:
      vi: Tôi rất biết ơn sự hỗ trợ của anh từ tháng Ba đến nay.
      ja: 3月からずっと支えていただき、本当に感謝しています。
      es: Estoy muy agradecida por su apoyo desde marzo.
      pt: Sou muito grata pelo seu apoio desde março.
      th: ฉันซาบซึ้งมากที่คุณคอยสนับสนุนมาตั้งแต่เดือนมีนาคมค่ะ
      id: Saya sangat berterima kasih atas dukungan Anda sejak Maret.
  - speaker: daniel
    text: My pleasure. I've loved this job for twenty years.
    concepts:
      - my-pleasure
      - for-since
    translation:
      vi: Tôi rất hân hạnh. Tôi đã yêu công việc này suốt hai mươi năm.
      ja: どういたしまして。20年間、この仕事が大好きでした。
      es: Con mucho gusto. He disfrutado este trabajo durante veinte años.
      pt: Foi um prazer. Adoro este trabalho há vinte anos.
      th: ด้วยความยินดีครับ ผมรักงานนี้มายี่สิบปีแล้ว
      id: Dengan senang hati. Saya mencintai pekerjaan ini selama dua puluh tahun.
  - speaker: maya
    text: We all learned a lot from you. What are your plans?
    concepts:
      - learn-a-lot
    translation:
      vi: Chúng tôi đều học được nhiều từ anh. Anh có dự định gì?
      ja: みんな、トムさんから多くを学びました。これからのご予定は？
      es: Todos aprendimos mucho de usted. ¿Qué planes tiene?
      pt: Todos nós aprendemos muito com você. Quais são seus planos?
      th: พวกเราได้เรียนรู้จากคุณมากเลยค่ะ คุณมีแผนอะไรต่อคะ
      id: Kami semua belajar banyak dari Anda. Apa rencana Anda?
  - speaker: daniel
    text: My wife and I are driving to Alaska next week.
    translation:
      vi: Tuần sau vợ chồng tôi sẽ lái xe đi Alaska.
      ja: 来週、妻と車でアラスカへ行きます。
      es: Mi esposa y yo iremos en auto a Alaska la próxima semana.
      pt: Minha esposa e eu vamos de carro para o Alasca na semana que vem.
      th: สัปดาห์หน้าผมกับภรรยาจะขับรถไปอะแลสกาครับ
      id: Minggu depan saya dan istri akan bermobil ke Alaska.
  - speaker: maya
    text: Have a safe trip! I hope the weather is good.
    concepts:
      - have-a-safe-trip
      - i-hope-clause
    translation:
      vi: Chúc anh chị thượng lộ bình an! Mong là thời tiết đẹp.
      ja: お気をつけて！天気がいいといいですね。
      es: ¡Buen viaje! Espero que haga buen tiempo.
      pt: Boa viagem! Espero que o tempo esteja bom.
      th: เดินทางปลอดภัยนะคะ หวังว่าอากาศจะดี
      id: Hati-hati di jalan! Semoga cuacanya bagus.
  - speaker: daniel
    text: Me too. I'll send the team some photos.
    translation:
      vi: Tôi cũng mong vậy. Tôi sẽ gửi ảnh cho cả nhóm.
      ja: そうですね。チームに写真を送りますよ。
      es: Yo también. Le enviaré unas fotos al equipo.
      pt: Eu também. Vou mandar umas fotos para a equipe.
      th: ผมก็หวังอย่างนั้น แล้วจะส่งรูปมาให้ทีมดูครับ
      id: Saya juga berharap begitu. Saya akan mengirim foto untuk tim.
  - speaker: maya
    text: Please do, and keep in touch.
    concepts:
      - keep-in-touch
    translation:
      vi: Anh nhớ gửi nhé, và giữ liên lạc nhé.
      ja: ぜひお願いします。これからも連絡をくださいね。
      es: Sí, por favor, y siga en contacto.
      pt: Mande, sim, e mantenha contato.
      th: ส่งมานะคะ แล้วติดต่อกันไว้นะคะ
      id: Kirim, ya, dan tetaplah berkabar.
  - speaker: daniel
    text: I will. All the best, Maya.
    concepts:
      - all-the-best
    translation:
      vi: Chắc chắn rồi. Chúc chị mọi điều tốt đẹp, Maya.
      ja: もちろんです。マヤさんのご活躍を祈っています。
      es: Lo haré. Le deseo todo lo mejor, Maya.
      pt: Pode deixar. Tudo de bom, Maya.
      th: แน่นอนครับ ขอให้โชคดีทุกอย่างนะครับ คุณมายา
      id: Pasti. Semoga sukses selalu, Maya.
