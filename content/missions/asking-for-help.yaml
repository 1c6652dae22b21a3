icon: live-help
title:
  en: Asking for help
  vi: Nhờ giúp đỡ
  ja: 助けを求める
  es: Pedir ayuda
  pt: Pedir ajuda
  th: ขอความช่วยเหลือ
  id: Meminta bantuan
goal:
  en: Ask a busy colleague for help, explain the problem and say thanks.
  vi: Nhờ đồng nghiệp đang bận giúp, nêu vấn đề và cảm ơn.
  ja: 忙しい同僚に声をかけ、困っていることを説明してお礼を言いましょう。
  es: Pida ayuda a un colega ocupado, explique el problema y agradezca.
  pt: Peça ajuda a um colega ocupado, explique o problema e agradeça.
  th: ขอให้เพื่อนร่วมงานที่ยุ่งอยู่ช่วย อธิบายปัญหา และขอบคุณ
  id: Minta bantuan rekan yang sibuk, jelaskan masalahnya, lalu berterima kasih.
lessons:
  - id: ask-for-a-moment
    title:
      en: Ask for a moment of help
      vi: Xin chút thời gian để nhờ giúp
      ja: 少し手を貸してほしいと頼む
      es: Pedir un momento de ayuda
      pt: Pedir um minuto de ajuda
      th: ขอเวลาให้ช่วยสักครู่
      id: Meminta bantuan sebentar
    concepts:
      - id: have-a-minute
        kind: phrase
        text: have a minute
        meaning:
          vi: rảnh một chút
          ja: 少し時間がある
          es: tener un minuto
          pt: ter um minuto
          th: มีเวลาสักครู่
          id: ada waktu sebentar
        explanation:
          vi: Hỏi câu này trước khi nhờ, để người kia có thể từ chối. Không cần thêm "free".
          ja: 「今ちょっとよろしいですか」に当たります。Do you have the time? だと時刻を聞く意味になります。
          es: Pregúntelo antes de pedir ayuda. "Do you have the time?" pregunta la hora.
          pt: Pergunte isso antes de pedir ajuda. "Do you have the time?" pergunta as horas.
          th: ใช้ถามก่อนขอให้ช่วย เหมือน "ว่างสักครู่ไหม" ส่วน Do you have the time? ถามว่ากี่โมง
          id: Tanyakan ini sebelum meminta bantuan. "Do you have the time?" berarti menanyakan jam.
        example:
          speaker: maya
          text: Daniel, do you <have a minute>?
          accepted:
            - Do you have a minute, Daniel?
            - Daniel, do you have a moment?
          translation:
            vi: Anh Daniel, anh có rảnh một chút không?
            ja: ダニエルさん、少しお時間ありますか。
            es: Daniel, ¿tiene un minuto?
            pt: Daniel, você tem um minuto?
            th: คุณแดเนียล มีเวลาสักครู่ไหมคะ
            id: Daniel, apakah Anda ada waktu sebentar?
        use:
          order: Call me / when / you have / a minute.
          accepted:
            - When you have a minute, call me.
          distractors:
            - minutes
          translation:
            vi: Khi nào rảnh một chút, hãy gọi cho tôi.
            ja: 少し時間があるときに電話してください。
            es: Llámeme cuando tenga un minuto.
            pt: Ligue para mim quando tiver um minuto.
            th: โทรหาฉันเมื่อมีเวลาสักครู่นะ
            id: Telepon saya kalau Anda ada waktu sebentar.
          hint:
            vi: Cụm này dùng danh từ số ít có mạo từ.
            ja: 冠詞の付いた単数形を使います。
            es: La frase usa el singular con artículo.
            pt: A expressão usa o singular com artigo.
            th: สำนวนนี้ใช้นามเอกพจน์ที่มีคำนำหน้า
            id: Ungkapan ini memakai benda tunggal dengan kata sandang.
        react:
          question: Hi, are you looking for me?
          replies:
            - Yes, do you <have a minute>?
            - Yes, if you <have a minute>.
        reviews:
          - prompt: You want a short talk with Laura. Ask if she is free.
            choice: Do you have a minute to talk?
            distractors:
              - Are you have a minute to talk?
              - Do you have minute to talk?
          - gap: Sure, I <have a minute> before my call.
            distractors:
              - am a minute
              - have the minute
      - id: give-a-hand
        kind: phrase
        text: give a hand
        meaning:
          vi: giúp một tay
          ja: 手を貸す
          es: dar una mano
          pt: dar uma mão
          th: ช่วยหน่อย
          id: membantu
        explanation:
          vi: 'Giống "giúp một tay", dùng thân mật với đồng nghiệp. Người được giúp đứng giữa: "give me a hand".'
          ja: 「手を貸す」と同じ発想の気軽な表現です。your hand と言うと、本当に手を差し出す意味になります。
          es: Es informal, como "dar una mano". Con "your hand" pediría la mano de verdad.
          pt: É informal, como "dar uma mão". Com "your hand", você pediria a mão de verdade.
          th: ใช้ขอแรงเพื่อนร่วมงานแบบกันเอง ต้องเป็น a hand ถ้าพูด your hand จะหมายถึงขอจับมือ
          id: Cara santai meminta bantuan. Harus "a hand", karena "your hand" berarti tangan sungguhan.
        example:
          speaker: maya
          text: Could you <give me a hand>?
          accepted:
            - Can you give me a hand?
            - Could you give me a hand, please?
          translation:
            vi: Anh giúp tôi một tay được không?
            ja: 手を貸していただけますか。
            es: ¿Podría darme una mano?
            pt: Você poderia me dar uma mão?
            th: ช่วยฉันหน่อยได้ไหมคะ
            id: Bisakah Anda membantu saya?
        use:
          prompt: Tom is carrying heavy boxes. Offer help.
          choice: Let me give you a hand.
          distractors:
            - Let me give you my hand.
            - Let me give you hands.
          hint:
            vi: Thành ngữ này dùng mạo từ, không nói về bàn tay thật.
            ja: 本物の手ではないので、不定冠詞を使います。
            es: No es una mano real, así que lleva artículo indefinido.
            pt: Não é uma mão de verdade, então leva artigo indefinido.
            th: สำนวนนี้ไม่ได้หมายถึงมือจริง ๆ จึงใช้คำนำหน้านาม
            id: Ini bukan tangan sungguhan, jadi pakai kata sandang.
        react:
          question: These boxes are too heavy for me.
          replies:
            - I can <give you a hand>.
            - Wait, I'll <give you a hand>.
        reviews:
          - gap: Nina is very busy. Let's <give her a hand>.
            distractors:
              - give she a hand
              - give her hand
          - prompt: Ask the room for help with the chairs.
            order: Can / someone give / me / a hand with / these chairs?
            distractors:
              - an arm with
      - id: bother
        kind: verb
        text: bother
        meaning:
          vi: làm phiền
          ja: 邪魔をする、手間をかける
          es: molestar
          pt: incomodar
          th: รบกวน
          id: mengganggu
        explanation:
          vi: '"Sorry to bother you" là lời mở đầu lịch sự khi ai đó đang bận. Đừng đọc thành "brother".'
          ja: Sorry to bother you は「お忙しいところすみません」に当たります。brother と混同しないようにしましょう。
          es: '"Sorry to bother you" abre un pedido con cortesía. Nunca use "molest", que significa abusar sexualmente.'
          pt: '"Sorry to bother you" abre um pedido com educação. Não confunda com "brother".'
          th: Sorry to bother you คือ "ขอโทษที่รบกวน" เป็นวิธีแสดงความเกรงใจก่อนขอให้ช่วย
          id: '"Sorry to bother you" sama dengan "maaf mengganggu". Jangan tertukar dengan "brother".'
        example:
          speaker: maya
          text: I'm sorry to <bother> you.
          accepted:
            - Sorry to bother you.
          translation:
            vi: Tôi xin lỗi đã làm phiền anh.
            ja: お邪魔してすみません。
            es: Perdón por molestarlo.
            pt: Desculpe incomodar você.
            th: ขอโทษที่รบกวนนะคะ
            id: Maaf saya mengganggu Anda.
        use:
          gap: Sorry to <bother> you, but I have a question.
          distractors:
            - brother
            - bothering
          hint:
            vi: Cần động từ nguyên mẫu, không phải từ chỉ người thân.
            ja: 家族を表す語ではなく、動詞の原形です。
            es: Es un verbo en forma base, no un pariente.
            pt: É um verbo na forma básica, não um parente.
            th: ต้องเป็นกริยารูปเดิม ไม่ใช่คำเรียกญาติ
            id: Perlu kata kerja dasar, bukan sebutan saudara.
        react:
          question: Why don't you ask Laura?
          replies:
            - I don't want to <bother> her.
            - She's busy, so I won't <bother> her.
        reviews:
          - prompt: Robert is on an important call. Warn Ben.
            order: Please / don't / bother / him now.
            accepted:
              - Don't bother him now, please.
            distractors:
              - bothering
          - prompt: You need to ask Sofia a second question. Begin politely.
            choice: Sorry to bother you again.
            distractors:
              - Sorry to bother with you again.
              - Sorry for bother you again.
      - id: help-someone-with-noun
        kind: grammar
        text: help someone with + noun
        say: help me with this
        meaning:
          vi: giúp ai việc gì
          ja: （人）の〜を手伝う
          es: ayudar a alguien con algo
          pt: ajudar alguém com algo
          th: ช่วยใครเรื่องอะไร
          id: membantu seseorang dalam sesuatu
        explanation:
          vi: Người đứng ngay sau "help", công việc đứng sau "with". Đừng bỏ "with" như trong "giúp tôi việc này".
          ja: help の目的語は人です。「仕事を手伝う」は help my work ではなく help me with my work と言います。
          es: 'La persona va sin "to" y la tarea con "with": "help Tom with the boxes".'
          pt: A pessoa vem logo após "help", e a tarefa após "with". "Ajudar no relatório" não leva "in".
          th: คนอยู่หลัง help และงานอยู่หลัง with "ช่วยงานฉัน" จึงไม่ใช่ help my work
          id: Orangnya setelah "help", dan tugasnya setelah "with". "Bantu pekerjaan saya" bukan "help my work".
        example:
          speaker: maya
          text: Can you <help me with> this report?
          accepted:
            - Could you help me with this report?
          translation:
            vi: Anh giúp tôi làm báo cáo này được không?
            ja: この報告書を手伝ってもらえますか。
            es: ¿Puede ayudarme con este informe?
            pt: Você pode me ajudar com este relatório?
            th: ช่วยฉันเรื่องรายงานนี้ได้ไหมคะ
            id: Bisakah Anda membantu saya dengan laporan ini?
        use:
          order: I can / help / you with / the numbers.
          distractors:
            - to you with
          translation:
            vi: Tôi có thể giúp bạn phần số liệu.
            ja: 数字の部分を手伝えますよ。
            es: Puedo ayudarle con los números.
            pt: Posso ajudar você com os números.
            th: ฉันช่วยคุณเรื่องตัวเลขได้
            id: Saya bisa membantu Anda dengan angka-angkanya.
          hint:
            vi: Người đứng trước, rồi đến giới từ và công việc.
            ja: 人、前置詞、作業の順に並べます。
            es: Primero la persona, luego la preposición y la tarea.
            pt: Primeiro a pessoa, depois a preposição e a tarefa.
            th: เรียงเป็นคน บุพบท แล้วจึงเป็นงาน
            id: Orangnya dahulu, lalu kata depan dan tugasnya.
        react:
          question: You look worried. What do you need?
          replies:
            - Could you <help me with> this order?
            - Please <help me with> the printer.
        reviews:
          - prompt: You can't write an email alone. Ask Emma.
            choice: Can you help me with my email?
            distractors:
              - Can you help my email?
              - Can you help to me with my email?
          - gap: Kevin often <helps us with> computer problems.
            distractors:
              - helps us
              - helps to us with
  - id: explain-what-is-hard
    title:
      en: Explain what you can't do
      vi: Nói rõ mình vướng ở đâu
      ja: できないことを説明する
      es: Explicar qué no logra hacer
      pt: Explicar o que você não consegue fazer
      th: อธิบายว่าติดตรงไหน
      id: Menjelaskan kesulitan Anda
    concepts:
      - id: be-stuck
        kind: phrase
        text: be stuck
        meaning:
          vi: bị bí, bị vướng
          ja: 行き詰まっている
          es: estar atascado
          pt: estar travado, empacado
          th: ติดอยู่ ไปต่อไม่ได้
          id: buntu, mentok
        explanation:
          vi: Cho biết bạn đã thử nhưng không làm tiếp được. Chỗ vướng đứng sau "on".
          ja: やってみたけれど先に進めない状態です。どこで詰まったかは on で示します。
          es: Dice que lo intentó y no puede avanzar. El punto difícil va después de "on".
          pt: Diz que você tentou e não consegue avançar. O ponto difícil vem depois de "on".
          th: ใช้บอกว่าลองแล้วแต่ไปต่อไม่ได้ บอกจุดที่ติดด้วย on
          id: Menyatakan Anda sudah mencoba tetapi mentok. Perlu "am", "is", atau "are", dan bagian sulitnya setelah "on".
        example:
          speaker: maya
          text: <I'm stuck> on the last step.
          accepted:
            - I'm stuck on the final step.
            - I'm stuck at the last step.
          translation:
            vi: Tôi bị vướng ở bước cuối.
            ja: 最後の手順で行き詰まっています。
            es: Estoy atascada en el último paso.
            pt: Estou travada na última etapa.
            th: ฉันติดอยู่ที่ขั้นตอนสุดท้ายค่ะ
            id: Saya mentok di langkah terakhir.
        use:
          prompt: You can't continue your task. Tell Ben.
          choice: I'm really stuck.
          distractors:
            - I'm really stick.
            - I'm really stock.
          hint:
            vi: Hãy để ý nguyên âm của từ cuối.
            ja: 最後の語の母音に注意しましょう。
            es: Fíjese en la vocal de la última palabra.
            pt: Repare na vogal da última palavra.
            th: สังเกตสระของคำสุดท้าย
            id: Perhatikan huruf vokal kata terakhir.
        react:
          question: How is the report going?
          replies:
            - Not well. <I'm stuck> on page two.
            - <I'm stuck>, and I need some help.
        reviews:
          - gap: Ask Sofia if you <are stuck>.
            distractors:
              - are stick
              - are stucking
          - prompt: Ask Ben if he can't continue with the design. Ask a full question.
            order: Are / you / stuck on / the design?
            distractors:
              - Do
      - id: spreadsheet
        kind: noun
        text: spreadsheet
        meaning:
          vi: bảng tính
          ja: 表計算シート
          es: hoja de cálculo
          pt: planilha
          th: สเปรดชีต, ตารางคำนวณ
          id: lembar kerja (tabel hitung)
        explanation:
          vi: Tên chung cho tệp có hàng và cột. Đọc liền cụm "spr" và kéo dài âm /iː/ ở "sheet".
          ja: Excel などで作る表の総称です。英語では特定の製品だけを指す語ではありません。
          es: Es cualquier archivo de filas y columnas. Alargue la vocal de "sheet" y no ponga "e" al inicio.
          pt: É qualquer arquivo de linhas e colunas. Alongue a vogal de "sheet", ou soará como um palavrão.
          th: เป็นคำเรียกไฟล์ตารางทั่วไป ไม่เจาะจงโปรแกรม ออกเสียง spr ติดกัน
          id: Sebutan umum untuk file berisi baris dan kolom. Panjangkan vokal pada "sheet".
        example:
          speaker: daniel
          text: The prices are in this <spreadsheet>.
          accepted:
            - The prices are on this spreadsheet.
          translation:
            vi: Giá nằm trong bảng tính này.
            ja: 価格はこの表計算シートに入っています。
            es: Los precios están en esta hoja de cálculo.
            pt: Os preços estão nesta planilha.
            th: ราคาอยู่ในสเปรดชีตนี้ครับ
            id: Harga-harganya ada di lembar kerja ini.
        use:
          gap: Add a new column to the <spreadsheet>.
          distractors:
            - spread
            - calculator
          hint:
            vi: Cần tên loại tệp có hàng và cột.
            ja: 行と列のあるファイルの名前です。
            es: Necesita el nombre del archivo con filas y columnas.
            pt: Você precisa do nome do arquivo com linhas e colunas.
            th: ต้องเป็นชื่อไฟล์ที่มีแถวและคอลัมน์
            id: Perlu nama file yang berisi baris dan kolom.
        react:
          question: Where do you keep the sales numbers?
          replies:
            - I keep them in a <spreadsheet>.
            - They're all in Sofia's <spreadsheet>.
        reviews:
          - prompt: Ask Daniel for the file with the numbers.
            order: Could / you send / me / the spreadsheet?
            distractors:
              - you sending
          - prompt: Your file of orders has 500 rows. Describe it.
            choice: It's a big spreadsheet.
            distractors:
              - It's a spreadsheet big.
              - It's big spreadsheet.
      - id: take-a-look
        kind: phrase
        text: take a look
        meaning:
          vi: xem qua
          ja: ちょっと見る
          es: echar un vistazo
          pt: dar uma olhada
          th: ช่วยดู, ลองดู
          id: melihat sebentar
        explanation:
          vi: Nhờ "xem qua" nghe nhẹ hơn nhờ sửa giúp. Vật cần xem đứng sau "at".
          ja: 「ちょっと見てください」と軽く頼む表現です。見る対象は at の後ろに置きます。
          es: Pide una revisión rápida. Lo que se mira va después de "at", no de "to".
          pt: Pede uma olhada rápida. O verbo é "take", não "give", e o objeto vem depois de "at".
          th: ใช้ขอให้ดูให้หน่อยแบบไม่กดดัน สิ่งที่ให้ดูอยู่หลัง at
          id: Cara ringan meminta orang memeriksa sesuatu. Bendanya disebut setelah "at".
        example:
          speaker: daniel
          text: Let me <take a look> at it.
          accepted:
            - Let me have a look at it.
            - Let me take a look.
          translation:
            vi: Để tôi xem qua.
            ja: ちょっと見せてください。
            es: Permítame echarle un vistazo.
            pt: Deixe-me dar uma olhada nisso.
            th: ขอผมลองดูหน่อยครับ
            id: Biar saya lihat sebentar.
        use:
          order: Could / you take / a look / at / my screen?
          distractors:
            - to
          translation:
            vi: Bạn xem qua màn hình của tôi được không?
            ja: 私の画面をちょっと見ていただけますか。
            es: ¿Podría echar un vistazo a mi pantalla?
            pt: Você poderia dar uma olhada na minha tela?
            th: ช่วยดูหน้าจอของฉันหน่อยได้ไหม
            id: Bisakah Anda melihat layar saya sebentar?
          hint:
            vi: Dùng giới từ vẫn đi với động từ "nhìn".
            ja: 「見る」の動詞といつも組む前置詞を使います。
            es: Use la preposición que siempre acompaña a "mirar".
            pt: Use a preposição que sempre acompanha "olhar".
            th: ใช้บุพบทที่มักคู่กับกริยา "มอง"
            id: Pakai kata depan yang biasa menyertai "memandang".
        react:
          question: Something is wrong with this total.
          replies:
            - I'll <take a look> now.
            - Can I <take a look>?
        reviews:
          - prompt: You want Sofia to check your numbers quickly.
            choice: Please take a look at these.
            distractors:
              - Please take a see at these.
              - Please make a look at these.
          - gap: I'm busy now, but I can <take a look> later.
            distractors:
              - take look
              - take a watch
      - id: how-to-verb
        kind: grammar
        text: how to + verb
        say: how to print
        meaning:
          vi: cách làm gì
          ja: 〜のしかた
          es: cómo + verbo
          pt: como + verbo
          th: วิธี...
          id: cara + kata kerja
        explanation:
          vi: Dùng sau "know" hoặc "show me" để nói về cách làm. "Biết dùng" là "know how to use".
          ja: know や show me の後ろで「やり方」を表します。How to...? だけでは質問の文になりません。
          es: 'Va tras "know" o "show me". "Sé usarlo" necesita "how": "I know how to use it".'
          pt: 'Vem depois de "know" ou "show me". "Sei usar" precisa de "how": "I know how to use it".'
          th: ใช้หลัง know หรือ show me "ทำไม่เป็น" คือ I don't know how to do it
          id: Dipakai setelah "know" atau "show me". "How to...?" saja bukan kalimat tanya yang lengkap.
        example:
          speaker: maya
          text: I don't know <how to add> a column.
          accepted:
            - I don't know how to insert a column.
          translation:
            vi: Tôi không biết cách thêm một cột.
            ja: 列の追加のしかたがわかりません。
            es: No sé cómo agregar una columna.
            pt: Não sei como adicionar uma coluna.
            th: ฉันไม่รู้วิธีเพิ่มคอลัมน์ค่ะ
            id: Saya tidak tahu cara menambahkan kolom.
        use:
          prompt: The scanner is new to you. Ask Nina.
          choice: Can you show me how to use it?
          distractors:
            - Can you show me how use it?
            - Can you show me how to using it?
          hint:
            vi: Sau từ để hỏi là từ nối và động từ nguyên mẫu.
            ja: 疑問詞の後ろに不定詞を続けます。
            es: Tras "cómo" va el infinitivo inglés completo.
            pt: Depois de "como" vem o infinitivo completo do inglês.
            th: หลังคำว่า "อย่างไร" ต้องมีคำเชื่อมและกริยารูปเดิม
            id: Setelah kata tanya ada penghubung dan kata kerja dasar.
        react:
          question: What's the problem with the file?
          replies:
            - I don't know <how to open> it.
            - I'm not sure <how to print> it.
        reviews:
          - gap: Do you know <how to save> this file?
            distractors:
              - how save
              - how to saving
          - prompt: Offer to teach Maya to make a chart.
            order: I'll show / you / how to / make a chart.
            distractors:
              - making a chart
  - id: thank-a-helper
    title:
      en: Try it and say thanks
      vi: Làm thử và cảm ơn
      ja: やってみてお礼を言う
      es: Intentarlo y dar las gracias
      pt: Tentar e agradecer
      th: ลองทำและขอบคุณ
      id: Mencoba lalu berterima kasih
    concepts:
      - id: figure-out
        kind: verb
        text: figure out
        meaning:
          vi: tìm ra, nghĩ ra cách
          ja: 考えて解き明かす
          es: descifrar, lograr entender
          pt: descobrir, conseguir entender
          th: คิดออก, หาทางได้
          id: menemukan jawabannya
        explanation:
          vi: 'Là hiểu ra sau khi suy nghĩ hoặc thử. "It" đứng giữa: "figure it out".'
          ja: 考えたり試したりして答えにたどり着くことです。it は figure it out と間に入れます。
          es: 'Es entender algo tras pensarlo o probar. "It" va en medio: "figure it out".'
          pt: 'É entender algo depois de pensar ou testar. "It" fica no meio: "figure it out".'
          th: คือเข้าใจได้หลังจากคิดหรือลองทำ "คิดไม่ออก" คือ can't figure it out ไม่ใช่ think out
          id: 'Artinya memahami setelah berpikir atau mencoba. "It" di tengah: "figure it out".'
        example:
          speaker: maya
          text: I can't <figure out> the problem.
          accepted:
            - I can't figure the problem out.
          translation:
            vi: Tôi không tìm ra được vấn đề.
            ja: 何が問題なのか突き止められません。
            es: No logro descifrar el problema.
            pt: Não consigo descobrir o problema.
            th: ฉันคิดไม่ออกว่าปัญหาคืออะไรค่ะ
            id: Saya tidak bisa menemukan masalahnya.
        use:
          gap: Don't worry. We can <figure it out> together.
          distractors:
            - figure out it
            - figure it up
          hint:
            vi: Đại từ đứng giữa động từ và từ có nghĩa "ra".
            ja: 代名詞は、動詞と「外へ」を表す語の間です。
            es: El pronombre va entre el verbo y la partícula "afuera".
            pt: O pronome fica entre o verbo e a partícula "para fora".
            th: สรรพนามอยู่ระหว่างกริยากับคำที่แปลว่า "ออก"
            id: Kata gantinya di antara kata kerja dan kata "keluar".
        react:
          question: Do you still need help with the chart?
          replies:
            - No, thanks. I <figured it out>.
            - Yes, I can't <figure it out>.
        reviews:
          - prompt: Say that you are trying to understand the new system.
            order: I'm trying / to / figure / out / the new system.
            accepted:
              - I'm trying to figure the new system out.
            distractors:
              - up
          - prompt: Ben finds the answer alone. Tell Laura.
            choice: He figured it out.
            distractors:
              - He figured out it.
              - He figured it off.
      - id: appreciate
        kind: verb
        text: appreciate
        meaning:
          vi: cảm kích, trân trọng
          ja: ありがたく思う
          es: agradecer
          pt: agradecer, ficar grato por
          th: ซาบซึ้ง, ขอบคุณสำหรับ
          id: menghargai
        explanation:
          vi: Lời cảm ơn chân thành hơn "thanks". Theo sau là việc được giúp hoặc "it", không có "for".
          ja: Thank you に添えると「助かります」の気持ちが伝わります。後ろには your help や it を必ず置きます。
          es: Agradece con más fuerza que "thanks". Necesita objeto, como "it" o "your help", sin "for".
          pt: Agradece com mais ênfase que "thanks". Precisa de objeto, como "it" ou "your help", sem "for".
          th: เป็นคำขอบคุณที่จริงใจกว่า thanks ต้องมีกรรม เช่น it หรือ your help และไม่มี for
          id: Ucapan terima kasih yang lebih dalam daripada "thanks". Perlu objek, seperti "it" atau "your help", tanpa "for".
        example:
          speaker: maya
          text: I really <appreciate> your help.
          accepted:
            - I appreciate your help very much.
            - I appreciate your help a lot.
          translation:
            vi: Tôi thật sự cảm kích sự giúp đỡ của anh.
            ja: 手伝っていただき、本当にありがたく思います。
            es: De verdad agradezco su ayuda.
            pt: Agradeço muito a sua ajuda.
            th: ฉันซาบซึ้งในความช่วยเหลือของคุณจริง ๆ ค่ะ
            id: Saya sangat menghargai bantuan Anda.
        use:
          order: We / appreciate / your / time.
          distractors:
            - for
          translation:
            vi: Chúng tôi cảm kích vì anh đã dành thời gian.
            ja: お時間をいただき、ありがたく思います。
            es: Agradecemos su tiempo.
            pt: Agradecemos o seu tempo.
            th: เราขอบคุณที่คุณสละเวลา
            id: Kami menghargai waktu Anda.
          hint:
            vi: Động từ này không đi với giới từ.
            ja: この動詞に前置詞は付きません。
            es: Este verbo no lleva preposición.
            pt: Este verbo não leva preposição.
            th: กริยานี้ไม่ต้องมีบุพบท
            id: Kata kerja ini tidak memakai kata depan.
        react:
          question: I can stay late and help you.
          replies:
            - Thank you, I <appreciate> it.
            - I <appreciate> that, Maya.
        reviews:
          - prompt: Kevin solves your problem. Thank him warmly.
            choice: Thanks, I really appreciate it.
            distractors:
              - Thanks, I'm really appreciate.
              - Thanks, I really appreciate for it.
          - gap: Thank you, Sofia. I <appreciate> your advice.
            distractors:
              - am appreciate
              - appreciate for
      - id: anytime
        kind: adverb
        text: anytime
        meaning:
          vi: bất cứ lúc nào
          ja: いつでもどうぞ
          es: cuando quiera
          pt: quando precisar, disponha
          th: ได้ทุกเมื่อ
          id: kapan saja
        explanation:
          vi: Đáp lời cảm ơn và ngụ ý lần sau cứ nhờ tiếp. Đừng nhầm với "every time" (mỗi lần).
          ja: お礼への返事で「またいつでもどうぞ」という意味です。every time（毎回）とは違います。
          es: Responde a un gracias y ofrece ayuda futura. "Every time" significa cada vez.
          pt: Responde a um obrigado e oferece ajuda futura. "Every time" significa toda vez.
          th: ใช้ตอบคำขอบคุณและบอกว่ายินดีช่วยอีก ส่วน every time แปลว่าทุกครั้ง
          id: Jawaban atas terima kasih yang berarti siap membantu lagi. "Every time" berarti setiap kali.
        example:
          speaker: daniel
          text: You can ask me <anytime>.
          accepted:
            - You can ask me at any time.
            - You can ask me any time.
          translation:
            vi: Chị có thể hỏi tôi bất cứ lúc nào.
            ja: いつでも私に聞いてください。
            es: Puede preguntarme cuando quiera.
            pt: Você pode me perguntar quando precisar.
            th: คุณถามผมได้ทุกเมื่อครับ
            id: Anda boleh bertanya kepada saya kapan saja.
        use:
          prompt: Maya thanks you. Show that you will gladly help again.
          choice: Anytime, Maya!
          distractors:
            - Every time, Maya!
            - Sometimes, Maya!
          hint:
            vi: Ý là "lúc nào cũng được", không nói về tần suất.
            ja: 頻度ではなく、「いつでもよい」という意味の語です。
            es: Significa "en cualquier momento", no una frecuencia.
            pt: Significa "a qualquer hora", não uma frequência.
            th: ความหมายคือ "เมื่อไรก็ได้" ไม่ใช่ความถี่
            id: Maksudnya "kapan pun", bukan frekuensi.
        react:
          question: Thank you so much for your help.
          replies:
            - <Anytime>! I'm happy to help.
            - You're welcome. Call me <anytime>.
        reviews:
          - gap: My door is open. Come and see me <anytime>.
            distractors:
              - anything
              - any times
          - prompt: Tell a new colleague that there is no wrong time to phone you.
            order: Just call / my / extension / anytime.
            accepted:
              - Anytime, just call my extension.
            distractors:
              - anything
      - id: how-do-i-verb
        kind: grammar
        text: How do I + verb
        say: How do I print this?
        meaning:
          vi: làm thế nào để...?
          ja: どうやって〜すればいいですか
          es: ¿cómo hago para...?
          pt: como eu faço para...?
          th: '...อย่างไร'
          id: bagaimana cara saya...?
        explanation:
          vi: Câu hỏi đầy đủ để xin hướng dẫn. Dùng nó thay cho "How to...?".
          ja: 操作や手順を尋ねる質問です。人に聞くときは How to...? ではなくこの形にします。
          es: 'Pide instrucciones. "¿Cómo se hace?" necesita "do" y un sujeto: "How do I do it?".'
          pt: 'Pede instruções. "Como eu faço?" precisa do auxiliar: "How do I do it?".'
          th: เป็นคำถามเต็มรูปสำหรับขอวิธีทำ ใช้แทน How to...? ซึ่งไม่ใช่ประโยค
          id: Ini pertanyaan lengkap untuk meminta petunjuk. Pakai ini, bukan "How to...?".
        example:
          speaker: maya
          text: <How do I copy> this table?
          accepted:
            - How can I copy this table?
          translation:
            vi: Làm thế nào để sao chép bảng này?
            ja: この表はどうやってコピーすればいいですか。
            es: ¿Cómo copio esta tabla?
            pt: Como eu copio esta tabela?
            th: ฉันจะคัดลอกตารางนี้อย่างไรคะ
            id: Bagaimana cara saya menyalin tabel ini?
        use:
          gap: <How do I> change the date here?
          distractors:
            - How I
            - How am I
          hint:
            vi: Câu hỏi cần một trợ động từ không phải "be".
            ja: be 動詞以外の助動詞が必要です。
            es: La pregunta necesita un auxiliar que no es "be".
            pt: A pergunta precisa de um auxiliar que não é "be".
            th: คำถามต้องมีกริยาช่วยที่ไม่ใช่ verb to be
            id: Pertanyaan ini perlu kata bantu yang bukan "be".
        react:
          question: The table is ready. Any more questions?
          replies:
            - Yes, <how do I print> it?
            - Just one. <How do I send> it to Laura?
        reviews:
          - prompt: Ask for the way to remove a row.
            order: How / do / I / delete / a row?
            distractors:
              - to
          - prompt: Ask Nina for the way to print in color.
            choice: How do I print in color?
            distractors:
              - How I print in color?
              - How do I to print in color?
roleplay:
  - speaker: maya
    text: Sorry to bother you, Daniel. Do you have a minute?
    concepts:
      - bother
      - have-a-minute
    translation:
      vi: Xin lỗi đã làm phiền anh Daniel. Anh có rảnh một chút không?
      ja: お忙しいところすみません、ダニエルさん。少しお時間ありますか。
      es: Perdón por molestarlo, Daniel. ¿Tiene un minuto?
      pt: Desculpe incomodar, Daniel. Você tem um minuto?
      th: ขอโทษที่รบกวนค่ะคุณแดเนียล มีเวลาสักครู่ไหมคะ
      id: Maaf mengganggu, Daniel. Ada waktu sebentar?
  - speaker: daniel
    text: Sure. What can I help you with?
    concepts:
      - help-someone-with-noun
    translation:
      vi: Có chứ. Tôi giúp được gì cho chị?
      ja: もちろんです。何を手伝いましょうか。
      es: Claro. ¿Con qué puedo ayudarla?
      pt: Claro. Com o que posso ajudar?
      th: ได้ครับ ให้ช่วยเรื่องอะไรครับ
      id: Tentu. Apa yang bisa saya bantu?
  - speaker: maya
    text: I'm stuck on this spreadsheet. The total is wrong.
    concepts:
      - be-stuck
      - spreadsheet
    translation:
      vi: Tôi bị vướng ở bảng tính này. Số tổng bị sai.
      ja: この表計算シートで行き詰まっています。合計が違うんです。
      es: Estoy atascada con esta hoja de cálculo. El total está mal.
      pt: Estou travada nesta planilha. O total está errado.
      th: ฉันติดอยู่ที่สเปรดชีตนี้ค่ะ ยอดรวมผิด
      id: Saya mentok di lembar kerja ini. Totalnya salah.
  - speaker: daniel
    text: Let's take a look. Ah, two rows are hidden.
    concepts:
      - take-a-look
    translation:
      vi: Để mình xem qua nào. À, có hai hàng bị ẩn.
      ja: ちょっと見てみましょう。ああ、2行が非表示になっています。
      es: Echemos un vistazo. Ah, hay dos filas ocultas.
      pt: Vamos dar uma olhada. Ah, duas linhas estão ocultas.
      th: ลองดูกันครับ อ๋อ มีสองแถวถูกซ่อนอยู่
      id: Mari kita lihat. Ah, ada dua baris yang tersembunyi.
  - speaker: maya
    text: Really? How do I show them again?
    concepts:
      - how-do-i-verb
    translation:
      vi: Thật à? Làm thế nào để hiện chúng lại?
      ja: 本当ですか。どうやって再表示すればいいですか。
      es: ¿De verdad? ¿Cómo las muestro de nuevo?
      pt: Sério? Como eu as mostro de novo?
      th: จริงหรือคะ จะให้แสดงอีกครั้งอย่างไรคะ
      id: Benarkah? Bagaimana cara menampilkannya lagi?
  - speaker: daniel
    text: Click here. Can you figure out the rest?
    concepts:
      - figure-out
    translation:
      vi: Nhấp vào đây. Phần còn lại chị tự tìm ra được chứ?
      ja: ここをクリックします。あとは自分でわかりそうですか。
      es: Haga clic aquí. ¿Puede descifrar el resto?
      pt: Clique aqui. Consegue descobrir o resto?
      th: คลิกตรงนี้ครับ ที่เหลือคิดออกไหมครับ
      id: Klik di sini. Bisakah Anda menemukan sisanya sendiri?
  - speaker: maya
    text: Yes, now I know how to do it.
    concepts:
      - how-to-verb
    translation:
      vi: Được, giờ tôi biết cách làm rồi.
      ja: はい、もうやり方がわかりました。
      es: Sí, ahora sé cómo hacerlo.
      pt: Sim, agora sei como fazer.
      th: ค่ะ ตอนนี้รู้วิธีทำแล้ว
      id: Bisa, sekarang saya tahu caranya.
  - speaker: daniel
    text: Good. I'm always happy to give you a hand.
    concepts:
      - give-a-hand
    translation:
      vi: Tốt. Tôi luôn sẵn lòng giúp chị một tay.
      ja: よかったです。いつでも喜んで手を貸しますよ。
      es: Bien. Siempre es un gusto darle una mano.
      pt: Ótimo. É sempre um prazer dar uma mão.
      th: ดีครับ ผมยินดีช่วยเสมอ
      id: Bagus. Saya selalu senang membantu Anda.
  - speaker: maya
    text: I appreciate it. I know you're busy.
    concepts:
      - appreciate
    translation:
      vi: Tôi cảm kích lắm. Tôi biết anh đang bận.
      ja: お忙しいのに、ありがとうございます。
      es: Se lo agradezco. Sé que está ocupado.
      pt: Agradeço muito. Sei que você está ocupado.
      th: ขอบคุณจริง ๆ ค่ะ ฉันรู้ว่าคุณยุ่ง
      id: Saya menghargainya. Saya tahu Anda sibuk.
  - speaker: daniel
    text: Anytime. That's what colleagues are for.
    concepts:
      - anytime
    translation:
      vi: Lúc nào cũng được. Đồng nghiệp là để giúp nhau mà.
      ja: いつでもどうぞ。同僚なんですから。
      es: Cuando quiera. Para eso estamos los colegas.
      pt: Disponha. Colega é para isso.
      th: ได้ทุกเมื่อครับ เพื่อนร่วมงานก็ต้องช่วยกัน
      id: Kapan saja. Itulah gunanya rekan kerja.
