icon: thumbs-up-down
title:
  en: Disagreeing politely
  vi: Phản đối một cách lịch sự
  ja: 丁寧に反対する
  es: Discrepar con cortesía
  pt: Discordar com educação
  th: แย้งอย่างสุภาพ
  id: Berbeda pendapat dengan sopan
goal:
  en: Question an idea, offer another and find a plan that everyone accepts.
  vi: Phản biện một ý, đưa ra ý khác và tìm phương án mọi người cùng chấp nhận.
  ja: 疑問を伝えて代案を出し、全員が納得できる案を見つけましょう。
  es: Cuestione una idea, proponga otra y logre un plan que todos acepten.
  pt: Questione uma ideia, sugira outra e chegue a um plano que todos aceitem.
  th: ตั้งข้อสงสัย เสนอทางเลือก และหาแผนที่ทุกคนยอมรับได้
  id: Pertanyakan gagasan, tawarkan yang lain, dan temukan rencana yang diterima semua.
lessons:
  - id: disagree-softly
    title:
      en: Disagree without offending
      vi: Phản đối mà không làm mất lòng
      ja: 角を立てずに反対する
      es: Discrepar sin ofender
      pt: Discordar sem ofender
      th: แย้งโดยไม่ให้เสียน้ำใจ
      id: Tidak setuju tanpa menyinggung
    concepts:
      - id: i-see-what-you-mean
        kind: phrase
        text: I see what you mean
        meaning:
          vi: tôi hiểu ý bạn
          ja: おっしゃることは分かります
          es: entiendo lo que quiere decir
          pt: entendo o que você quer dizer
          th: ฉันเข้าใจที่คุณหมายถึง
          id: saya paham maksud Anda
        explanation:
          vi: Nói câu này trước "but" để người kia thấy mình được lắng nghe. "See" ở đây là "hiểu".
          ja: 反論の前に置くクッション言葉です。これだけだと賛成に聞こえるので、but で自分の考えを続けます。
          es: Dígalo antes de "but" para mostrar que escuchó. "Querer decir" es "mean", no "want to say".
          pt: Diga antes do "but" para mostrar que ouviu. "Querer dizer" é "mean", não "want to say".
          th: พูดก่อน but เพื่อแสดงว่ารับฟังแล้ว ถ้าหยุดแค่นี้อีกฝ่ายอาจคิดว่าเห็นด้วย
          id: Ucapkan sebelum "but" agar lawan bicara merasa didengar. "Maksud Anda" bukan "your mean".
        example:
          speaker: maya
          text: <I see what you mean>, but TV ads are expensive.
          accepted:
            - I see what you mean, but TV commercials are expensive.
          translation:
            vi: Tôi hiểu ý anh, nhưng quảng cáo trên TV rất đắt.
            ja: おっしゃることは分かりますが、テレビ広告は高額です。
            es: Entiendo lo que quiere decir, pero los anuncios de TV son caros.
            pt: Entendo o que você quer dizer, mas anúncios de TV são caros.
            th: ฉันเข้าใจที่คุณหมายถึงค่ะ แต่โฆษณาทีวีมีราคาแพง
            id: Saya paham maksud Anda, tetapi iklan TV itu mahal.
        use:
          order: I see / what / you / mean, / but I disagree.
          distractors:
            - do you
          translation:
            vi: Tôi hiểu ý anh, nhưng tôi không đồng ý.
            ja: おっしゃることは分かりますが、私は反対です。
            es: Entiendo lo que quiere decir, pero no estoy de acuerdo.
            pt: Entendo o que você quer dizer, mas discordo.
            th: ฉันเข้าใจที่คุณหมายถึง แต่ฉันไม่เห็นด้วย
            id: Saya paham maksud Anda, tetapi saya tidak setuju.
          hint:
            vi: Đây là câu kể, không dùng trật tự câu hỏi.
            ja: 疑問文の語順にはしません。
            es: Es una afirmación, sin orden de pregunta.
            pt: É uma afirmação, sem ordem de pergunta.
            th: นี่เป็นประโยคบอกเล่า ไม่เรียงคำแบบคำถาม
            id: Ini pernyataan, jadi jangan pakai susunan pertanyaan.
        react:
          question: More colors will bring us more customers. Don't you agree?
          replies:
            - <I see what you mean>, but they cost more.
            - <I see what you mean>, but our warehouse is full.
        reviews:
          - prompt: Show Ben that you understand before you disagree.
            choice: I see what you mean, but it's too late.
            distractors:
              - I see what do you mean, but it's too late.
              - I look what you mean, but it's too late.
          - gap: I see what you <mean> about the price, but quality matters too.
            distractors:
              - meaning
              - are mean
      - id: not-convinced
        kind: phrase
        text: not convinced
        meaning:
          vi: chưa thấy thuyết phục
          ja: 納得していない
          es: no estar convencido
          pt: não estar convencido
          th: ยังไม่มั่นใจ, ยังไม่คล้อยตาม
          id: belum yakin
        explanation:
          vi: Nhẹ hơn "you're wrong" và để ngỏ cho người kia giải thích thêm. Cần "am" và đuôi -ed.
          ja: 相手を否定せずに「まだ納得できない」と伝えます。「難しいですね」より誤解なく伝わります。
          es: Expresa duda sin decir que el otro se equivoca. Agregue "completely" para suavizarlo.
          pt: Expressa dúvida sem dizer que o outro errou. Não tem o sentido de "metido", e o -ed soa "t".
          th: ใช้บอกว่ายังไม่เชื่อโดยไม่หักหน้าใคร ความรู้สึกของเราใช้ convinced ไม่ใช่ convincing
          id: Menyatakan keraguan tanpa menyalahkan. Untuk perasaan Anda, pakai "convinced", bukan "convincing".
        example:
          speaker: maya
          text: I'm <not convinced> that we need a big party.
          accepted:
            - I'm not convinced we need a big party.
          translation:
            vi: Tôi chưa thấy thuyết phục rằng chúng ta cần một bữa tiệc lớn.
            ja: 盛大なパーティーが必要だとは納得できていません。
            es: No estoy convencida de que necesitemos una gran fiesta.
            pt: Não estou convencida de que precisamos de uma grande festa.
            th: ฉันยังไม่มั่นใจว่าเราต้องจัดงานเลี้ยงใหญ่ค่ะ
            id: Saya belum yakin bahwa kita perlu pesta besar.
        use:
          prompt: Daniel has explained his plan twice. You still have doubts.
          choice: Sorry, I'm still not convinced.
          distractors:
            - Sorry, I'm still not convincing.
            - Sorry, I still don't convince.
          hint:
            vi: Bạn là người được thuyết phục, không phải người đi thuyết phục.
            ja: あなたは説得する側ではなく、される側です。
            es: Usted no es quien intenta convencer.
            pt: Não é você quem tenta convencer.
            th: คุณเป็นฝ่ายถูกโน้มน้าว ไม่ใช่ฝ่ายโน้มน้าว
            id: Anda pihak yang diyakinkan, bukan yang meyakinkan.
        react:
          question: A famous actor could sell thousands of lamps. What do you think?
          replies:
            - I'm <not convinced>. Hotels care more about price.
            - Honestly, I'm <not convinced> it will work.
        reviews:
          - gap: Sofia has seen the numbers, but she's not <convinced>.
            distractors:
              - convince
              - convinces
          - prompt: Say that you doubt the lower price will help.
            order: I'm / not / convinced that / a discount will help.
            distractors:
              - convincing that
      - id: up-to-a-point
        kind: phrase
        text: up to a point
        meaning:
          vi: ở một mức độ nào đó
          ja: ある程度までは
          es: hasta cierto punto
          pt: até certo ponto
          th: ในระดับหนึ่ง
          id: sampai batas tertentu
        explanation:
          vi: Dùng khi chỉ đồng ý một phần. Người nghe sẽ chờ bạn nói tiếp phần không đồng ý.
          ja: 部分的な賛成を表します。相手は反論が続くと受け取るので、理由を添えましょう。
          es: Indica un acuerdo parcial. Este "hasta" es "up to", no "until", y se dice "I agree", sin "am".
          pt: Indica concordância parcial. Esse "até" é "up to", não "until".
          th: ใช้เมื่อเห็นด้วยเพียงบางส่วน ควรบอกต่อว่าส่วนไหนที่ไม่เห็นด้วย
          id: Pakai saat hanya setuju sebagian. "Sampai" di sini adalah "up to", bukan "until".
        example:
          speaker: daniel
          text: I agree with you <up to a point>.
          accepted:
            - Up to a point, I agree with you.
          translation:
            vi: Tôi đồng ý với chị ở một mức độ nào đó.
            ja: ある程度まではあなたに賛成です。
            es: Estoy de acuerdo con usted hasta cierto punto.
            pt: Concordo com você até certo ponto.
            th: ผมเห็นด้วยกับคุณในระดับหนึ่งครับ
            id: Saya setuju dengan Anda sampai batas tertentu.
        use:
          gap: That's true <up to a point>, but not for every customer.
          distractors:
            - until a point
            - up to point
          hint:
            vi: Cụm này nói về mức độ, không phải thời gian, và có mạo từ.
            ja: 時間ではなく程度の表現で、冠詞も必要です。
            es: Habla de grado, no de tiempo, y lleva artículo.
            pt: Fala de grau, não de tempo, e leva artigo.
            th: สำนวนนี้บอกระดับ ไม่ใช่เวลา และมีคำนำหน้านาม
            id: Ini soal kadar, bukan waktu, dan perlu kata sandang.
        react:
          question: Price is the only thing that customers care about, right?
          replies:
            - <Up to a point>, but design matters too.
            - Only <up to a point>. They also want quality.
        reviews:
          - prompt: Say that Laura is partly correct.
            order: Laura is right / up to / a / point.
            accepted:
              - Up to a point, Laura is right.
            distractors:
              - until
          - prompt: You accept only part of Ben's argument.
            choice: I agree up to a point, Ben.
            distractors:
              - I am agree up to a point, Ben.
              - I agree up to the points, Ben.
      - id: although-clause
        kind: grammar
        text: although + clause
        say: although I like the idea
        meaning:
          vi: mặc dù
          ja: 〜だけれども
          es: aunque
          pt: embora
          th: แม้ว่า
          id: meskipun
        explanation:
          vi: Khen trước rồi mới nêu điểm chưa ổn. Khác "mặc dù... nhưng", đã có "although" thì không dùng "but".
          ja: 良い点を認めてから反対するときに使います。although は認める内容の先頭に置き、but は重ねません。
          es: Reconoce lo bueno antes de objetar. Va seguido de sujeto y verbo, sin subjuntivo.
          pt: Reconhece o lado bom antes da ressalva. Vem com sujeito e verbo, sem subjuntivo.
          th: ใช้ชมก่อนแล้วจึงแย้ง ต่างจาก "แม้ว่า...แต่" ตรงที่มี although แล้วไม่ใช้ but
          id: Akui sisi baiknya sebelum menyanggah. Berbeda dari "meskipun... tetapi", jangan tambahkan "but".
        example:
          speaker: maya
          text: <Although> I like the idea, it costs too much.
          accepted:
            - Although I like the idea, it's too expensive.
          translation:
            vi: Mặc dù tôi thích ý tưởng này nhưng nó quá tốn kém.
            ja: そのアイデアは気に入っていますが、費用がかかりすぎます。
            es: Aunque me gusta la idea, cuesta demasiado.
            pt: Embora eu goste da ideia, ela custa caro demais.
            th: แม้ว่าฉันจะชอบความคิดนี้ แต่มันแพงเกินไปค่ะ
            id: Meskipun saya suka idenya, biayanya terlalu mahal.
        use:
          order: Although / the ad is funny, / it / doesn't show / the lamp.
          accepted:
            - It doesn't show the lamp, although the ad is funny.
            - The ad is funny, although it doesn't show the lamp.
            - Although it doesn't show the lamp, the ad is funny.
          distractors:
            - Despite
          translation:
            vi: Mặc dù quảng cáo vui nhưng nó không cho thấy chiếc đèn.
            ja: その広告は面白いのですが、ランプが映っていません。
            es: Aunque el anuncio es gracioso, no muestra la lámpara.
            pt: Embora o anúncio seja engraçado, ele não mostra a luminária.
            th: แม้ว่าโฆษณาจะตลก แต่ไม่ได้แสดงให้เห็นโคมไฟ
            id: Meskipun iklannya lucu, lampunya tidak ditampilkan.
          hint:
            vi: Chọn từ nối đi được với cả chủ ngữ lẫn động từ.
            ja: 主語と動詞を続けられる接続詞を選びます。
            es: Elija el conector que admite sujeto y verbo.
            pt: Escolha o conector que aceita sujeito e verbo.
            th: เลือกคำเชื่อมที่ตามด้วยประธานและกริยาได้
            id: Pilih penghubung yang bisa diikuti subjek dan kata kerja.
        react:
          question: Ben's gold box looks great. Shall we use it?
          replies:
            - <Although> it looks great, it's too heavy.
            - Yes, let's use it, <although> it isn't cheap.
        reviews:
          - prompt: Admit that the supplier is cheap, then object.
            choice: Although they're cheap, they're often late.
            distractors:
              - Although they're cheap, but they're often late.
              - Although of they're cheap, they're often late.
          - gap: <Although> the survey was small, the results are useful.
            distractors:
              - Despite
              - However
  - id: raise-a-concern
    title:
      en: Raise a concern
      vi: Nêu điều lo ngại
      ja: 懸念を伝える
      es: Plantear una inquietud
      pt: Levantar uma preocupação
      th: แจ้งข้อกังวล
      id: Menyampaikan kekhawatiran
    concepts:
      - id: concern
        kind: noun
        text: concern
        meaning:
          vi: mối lo ngại
          ja: 懸念
          es: inquietud, preocupación
          pt: preocupação
          th: ข้อกังวล
          id: kekhawatiran
        explanation:
          vi: Nghe chuyên nghiệp và nhẹ hơn "problem". Nói "a concern about" rồi đến điều bạn lo.
          ja: problem より穏やかに問題点を示せます。上司や顧客にも My concern is... と切り出せます。
          es: Suena más diplomático que "problem". Es la palabra habitual en el trabajo, no "preoccupation".
          pt: Soa mais diplomático que "problem". É a palavra usual no trabalho, e não "preoccupation".
          th: สุภาพกว่า problem ใช้กับหัวหน้าหรือลูกค้าได้ เป็นคำนาม จึงพูดว่า I have a concern
          id: Lebih halus daripada "problem". Artinya kekhawatiran, bukan "fokus" seperti dalam obrolan kantor kita.
        example:
          speaker: maya
          text: My main <concern> is the delivery time.
          accepted:
            - The delivery time is my main concern.
            - My biggest concern is the delivery time.
          translation:
            vi: Mối lo ngại chính của tôi là thời gian giao hàng.
            ja: 私の一番の懸念は配送にかかる時間です。
            es: Mi principal inquietud es el tiempo de entrega.
            pt: Minha principal preocupação é o prazo de entrega.
            th: ข้อกังวลหลักของฉันคือระยะเวลาจัดส่งค่ะ
            id: Kekhawatiran utama saya adalah waktu pengiriman.
        use:
          prompt: One part of the plan worries you. Tell Robert.
          choice: I have a concern about the cost.
          distractors:
            - I am concern about the cost.
            - I have a concerned about the cost.
          hint:
            vi: Hãy dùng từ này như một danh từ.
            ja: この語は名詞として使います。
            es: Use la palabra como sustantivo.
            pt: Use a palavra como substantivo.
            th: ให้ใช้คำนี้เป็นคำนาม
            id: Gunakan kata ini sebagai kata benda.
        react:
          question: You look worried. Is something wrong with the plan?
          replies:
            - My only <concern> is the warehouse space.
            - Yes, I have one <concern> about the date.
        reviews:
          - gap: Does anyone have any <concerns> about this plan?
            distractors:
              - concerned
              - concerning
          - prompt: Tell Sofia that you understand her worry.
            order: I understand / your / concern about / the price.
            distractors:
              - concerned about
      - id: downside
        kind: noun
        text: downside
        meaning:
          vi: mặt trái, điểm bất lợi
          ja: マイナス面、デメリット
          es: desventaja, lado negativo
          pt: desvantagem, lado ruim
          th: ข้อเสีย
          id: sisi negatif, kekurangan
        explanation:
          vi: Dùng để nêu mặt chưa tốt của một ý nhìn chung là hay. Mẫu thường gặp là "The downside is that...".
          ja: 良い案のマイナス面を指摘する語です。「デメリット」は demerit ではなく downside と言います。
          es: Señala lo malo de una idea que por lo demás es buena. Su opuesto es "upside".
          pt: Aponta o lado ruim de uma ideia que, no geral, é boa. O oposto é "upside".
          th: ใช้ชี้ข้อเสียของความคิดที่โดยรวมดี ออกเสียง d ท้ายคำด้วย จะได้ไม่ฟังเป็น downsize
          id: Pakai untuk menunjukkan kekurangan dari ide yang sebenarnya baik. Lawannya "upside".
        example:
          speaker: daniel
          text: The only <downside> is that it takes longer.
          accepted:
            - The only downside is it takes longer.
            - The only downside is that it takes more time.
          translation:
            vi: Điểm bất lợi duy nhất là nó mất nhiều thời gian hơn.
            ja: 唯一のマイナス面は、より時間がかかることです。
            es: La única desventaja es que toma más tiempo.
            pt: A única desvantagem é que leva mais tempo.
            th: ข้อเสียอย่างเดียวคือใช้เวลานานกว่าครับ
            id: Satu-satunya kekurangannya adalah waktunya lebih lama.
        use:
          gap: Air shipping is fast. The <downside> is the high price.
          distractors:
            - advantage
            - downsize
          hint:
            vi: Giá cao là điều tốt hay xấu?
            ja: 価格の高さは良い面でしょうか、悪い面でしょうか。
            es: Un precio alto, ¿es el lado bueno o el malo?
            pt: Preço alto é o lado bom ou o ruim?
            th: ราคาสูงเป็นด้านดีหรือด้านไม่ดี
            id: Harga tinggi itu sisi baik atau sisi buruk?
        react:
          question: A big discount sounds perfect to me. Am I missing something?
          replies:
            - The <downside> is that we'll earn less.
            - There's one <downside>. People will always expect it.
        reviews:
          - prompt: Ask if the idea has any bad points.
            order: Are / there / any / downsides to / this idea?
            distractors:
              - Do
          - prompt: Name the bad side of a glass base.
            choice: The downside is that glass breaks easily.
            distractors:
              - The upside is that glass breaks easily.
              - The downside that is glass breaks easily.
      - id: realistic
        kind: adjective
        text: realistic
        meaning:
          vi: thực tế, khả thi
          ja: 現実的な
          es: realista
          pt: realista
          th: เป็นไปได้จริง
          id: realistis
        explanation:
          vi: Hỏi "Is that realistic?" lịch sự hơn nói "impossible". Đừng nhầm với "real" (có thật).
          ja: 「無理です」と言わずに計画や目標を問い直せます。「リアルな」の real とは別の語です。
          es: Cuestiona una meta sin llamarla imposible. El adjetivo es "realistic"; "realist" es la persona.
          pt: Questiona uma meta sem chamá-la de impossível. O adjetivo é "realistic"; "realist" é a pessoa.
          th: ใช้ถามว่าเป้าหมายทำได้จริงไหม สุภาพกว่า impossible และต่างจาก real ที่แปลว่าของจริง
          id: Pakai untuk mempertanyakan target tanpa menyebutnya mustahil. Akhirannya berbunyi "-tik", bukan "-tis".
        example:
          speaker: maya
          text: I don't think that deadline is <realistic>.
          accepted:
            - I don't think that's a realistic deadline.
            - I don't think the deadline is realistic.
          translation:
            vi: Tôi nghĩ hạn chót đó không thực tế.
            ja: その締め切りは現実的ではないと思います。
            es: No creo que esa fecha límite sea realista.
            pt: Não acho que esse prazo seja realista.
            th: ฉันคิดว่ากำหนดส่งนั้นไม่น่าจะทำได้จริงค่ะ
            id: Saya rasa tenggat itu tidak realistis.
        use:
          order: We need / a more / realistic / plan.
          distractors:
            - reality
          translation:
            vi: Chúng ta cần một kế hoạch thực tế hơn.
            ja: もっと現実的な計画が必要です。
            es: Necesitamos un plan más realista.
            pt: Precisamos de um plano mais realista.
            th: เราต้องการแผนที่เป็นไปได้จริงมากกว่านี้
            id: Kita perlu rencana yang lebih realistis.
          hint:
            vi: Cần một tính từ đứng trước danh từ.
            ja: 名詞の前には形容詞を置きます。
            es: Necesita un adjetivo antes del sustantivo.
            pt: Você precisa de um adjetivo antes do substantivo.
            th: ต้องใช้คำคุณศัพท์หน้าคำนาม
            id: Perlu kata sifat sebelum kata benda.
        react:
          question: Can the factory make ten thousand lamps by June?
          replies:
            - I'm afraid that isn't <realistic>.
            - Three thousand is a more <realistic> number.
        reviews:
          - prompt: Politely question a two-week schedule.
            choice: Is two weeks realistic for the factory?
            distractors:
              - Is two weeks realist for the factory?
              - Does two weeks realistic for the factory?
          - gap: Let's be <realistic> about how many we can sell.
            distractors:
              - reality
              - realistically
      - id: wouldnt-it-be-comparative
        kind: grammar
        text: Wouldn't it be + comparative
        say: Wouldn't it be better to wait?
        meaning:
          vi: chẳng phải sẽ... hơn sao?
          ja: 〜したほうが…ではないでしょうか
          es: ¿no sería más...?
          pt: não seria mais...?
          th: จะไม่...กว่าหรือ
          id: bukankah akan lebih...?
        explanation:
          vi: Biến lời phản đối thành câu hỏi, hợp khi nói với cấp trên. Sau tính từ so sánh là "to" và động từ.
          ja: 反対意見を質問の形にするので上司にも使えます。賛成の返事は Yes です。
          es: Convierte una objeción en pregunta, ideal con un jefe. No omita "it".
          pt: Transforma a objeção em pergunta, ótimo com a chefia. Não omita o "it".
          th: เปลี่ยนคำแย้งให้เป็นคำถาม เหมาะกับการพูดกับหัวหน้า คำที่ลงท้าย -er แล้วไม่ต้องเติม more
          id: Mengubah sanggahan menjadi pertanyaan, cocok untuk atasan. Kata berakhiran -er tidak perlu "more".
        example:
          speaker: maya
          text: <Wouldn't it be safer> to start with two colors?
          accepted:
            - Wouldn't it be safer to begin with two colors?
          translation:
            vi: Chẳng phải bắt đầu với hai màu sẽ an toàn hơn sao?
            ja: 2色から始めたほうが安全ではないでしょうか。
            es: ¿No sería más seguro empezar con dos colores?
            pt: Não seria mais seguro começar com duas cores?
            th: เริ่มจากสองสีจะไม่ปลอดภัยกว่าหรือคะ
            id: Bukankah akan lebih aman memulai dengan dua warna?
        use:
          prompt: Robert wants to rent a hall. Suggest the office instead.
          choice: Wouldn't it be cheaper to use our office?
          distractors:
            - Wouldn't be cheaper to use our office?
            - Wouldn't it be more cheaper to use our office?
          hint:
            vi: Câu cần chủ ngữ và chỉ một dấu hiệu so sánh.
            ja: 主語が必要で、比較の印は一つだけです。
            es: Hace falta un sujeto y un solo comparativo.
            pt: É preciso um sujeito e um só comparativo.
            th: ต้องมีประธาน และใช้รูปเปรียบเทียบเพียงครั้งเดียว
            id: Perlu subjek dan cukup satu penanda perbandingan.
        react:
          question: I plan to visit all forty hotels in person. Any thoughts?
          replies:
            - <Wouldn't it be faster> to call them?
            - <Wouldn't it be easier> to send a video?
        reviews:
          - gap: Wouldn't it be better <to ask> our customers first?
            distractors:
              - ask
              - for ask
          - prompt: Suggest that one big order is less complicated.
            order: Wouldn't / it / be / simpler to / place one order?
            distractors:
              - more
  - id: offer-an-alternative
    title:
      en: Offer an alternative
      vi: Đưa ra phương án khác
      ja: 代案を出す
      es: Ofrecer una alternativa
      pt: Oferecer uma alternativa
      th: เสนอทางเลือกอื่น
      id: Menawarkan alternatif
    concepts:
      - id: alternative
        kind: noun
        text: alternative
        meaning:
          vi: phương án thay thế
          ja: 代案
          es: alternativa
          pt: alternativa
          th: ทางเลือกอื่น
          id: alternatif
        explanation:
          vi: Khi phản đối, hãy kèm một phương án khác. "Thay cho" là "an alternative to".
          ja: 反対するときは代案を添えると建設的です。「〜の代案」は to でつなぎ、ter を強く読みます。
          es: Ofrecer una hace constructiva su objeción. El acento cae en "ter", no en "ti".
          pt: Oferecer uma torna a discordância construtiva. A sílaba forte é "ter", não "ti".
          th: เมื่อแย้งควรเสนอทางเลือกด้วย ใช้กับ to และเน้นเสียงพยางค์ที่สอง
          id: Sertakan alternatif agar sanggahan Anda membangun. Pasangannya "to", dan tekanannya pada "ter".
        example:
          speaker: maya
          text: Can I suggest a cheaper <alternative>?
          accepted:
            - May I suggest a cheaper alternative?
            - Could I suggest a cheaper alternative?
          translation:
            vi: Tôi có thể đề xuất một phương án thay thế rẻ hơn không?
            ja: もっと安い代案を提案してもいいですか。
            es: ¿Puedo sugerir una alternativa más barata?
            pt: Posso sugerir uma alternativa mais barata?
            th: ฉันขอเสนอทางเลือกอื่นที่ถูกกว่าได้ไหมคะ
            id: Bolehkah saya menyarankan alternatif yang lebih murah?
        use:
          gap: Online videos are a good <alternative to> TV ads.
          distractors:
            - alternative than
            - alternatively to
          hint:
            vi: Cần danh từ, và đây không phải cấu trúc so sánh hơn.
            ja: 名詞が必要で、比較級の文ではありません。
            es: Necesita un sustantivo, y no es un comparativo.
            pt: Você precisa de um substantivo, e não é um comparativo.
            th: ต้องใช้คำนาม และนี่ไม่ใช่รูปเปรียบเทียบขั้นกว่า
            id: Perlu kata benda, dan ini bukan bentuk perbandingan.
        react:
          question: If we don't have a party, what can we do?
          replies:
            - One <alternative> is a short online event.
            - As an <alternative>, we could visit our best clients.
        reviews:
          - prompt: Ask if something can replace plastic.
            order: Is / there / an alternative / to / plastic?
            distractors:
              - than
          - prompt: Atlas is the only possible supplier. Tell the team.
            choice: I'm afraid we have no alternative.
            distractors:
              - I'm afraid we have not alternative.
              - I'm afraid we have no alternatively.
      - id: on-the-other-hand
        kind: phrase
        text: on the other hand
        meaning:
          vi: mặt khác, ngược lại
          ja: 一方で
          es: por otro lado
          pt: por outro lado
          th: ในทางกลับกัน
          id: di sisi lain
        explanation:
          vi: Dùng để nêu mặt đối lập của vấn đề. Khác "mặt khác", cụm này không dùng để thêm một ý cùng chiều.
          ja: 同じ問題の反対の面を示します。単に情報を足すときには使いません。
          es: Introduce un contraste. A diferencia de "por otro lado", no sirve para cambiar de tema.
          pt: Introduz um contraste. Em inglês é "mão", não "lado", e começa com "on".
          th: ใช้เสนออีกด้านของเรื่องเดียวกัน ขึ้นต้นด้วย on ไม่ใช่ in แม้ไทยจะพูดว่า "ใน"
          id: Pakai untuk menunjukkan sisi yang berlawanan. Diawali "on", bukan "in".
        example:
          speaker: daniel
          text: Metal is expensive. <On the other hand>, it lasts longer.
          accepted:
            - Metal is expensive, but on the other hand, it lasts longer.
          translation:
            vi: Kim loại thì đắt. Mặt khác, nó bền hơn.
            ja: 金属は高価です。一方で、より長持ちします。
            es: El metal es caro. Por otro lado, dura más.
            pt: O metal é caro. Por outro lado, dura mais.
            th: โลหะมีราคาแพง ในทางกลับกัน มันใช้ได้นานกว่าครับ
            id: Logam itu mahal. Di sisi lain, logam lebih awet.
        use:
          order: On / the other / hand, / waiting could cost us orders.
          accepted:
            - Waiting could cost us orders, on the other hand.
          distractors:
            - In
          translation:
            vi: Mặt khác, chờ đợi có thể khiến chúng ta mất đơn hàng.
            ja: 一方で、待っていると注文を逃すかもしれません。
            es: Por otro lado, esperar podría costarnos pedidos.
            pt: Por outro lado, esperar pode nos custar pedidos.
            th: ในทางกลับกัน การรออาจทำให้เราเสียคำสั่งซื้อ
            id: Di sisi lain, menunggu bisa membuat kita kehilangan pesanan.
          hint:
            vi: Hãy hình dung một vật đặt trên bàn tay.
            ja: 手のひらの上に載せるイメージです。
            es: Imagine algo puesto sobre la mano.
            pt: Imagine algo apoiado sobre a mão.
            th: นึกภาพของที่วางอยู่บนมือ
            id: Bayangkan sesuatu terletak di atas tangan.
        react:
          question: Stores take a big share of the price. Isn't that bad for us?
          replies:
            - Yes. <On the other hand>, they bring new customers.
            - True, but <on the other hand>, people can try the lamp.
        reviews:
          - prompt: You said that the trip is long. Now give the good side.
            choice: On the other hand, we'll meet the buyers.
            distractors:
              - In the other hand, we'll meet the buyers.
              - On another hands, we'll meet the buyers.
          - gap: Black sells well. White, <on the other hand>, is less popular.
            distractors:
              - by other side
              - on other hand
      - id: consider
        kind: verb
        text: consider
        meaning:
          vi: cân nhắc
          ja: 検討する
          es: considerar
          pt: considerar
          th: พิจารณา
          id: mempertimbangkan
        explanation:
          vi: Hỏi "Have you considered...?" là cách gợi ý rất khéo. Không thêm "about" cho chữ "về".
          ja: Have you considered...? で控えめに提案できます。about は付けず、「検討します」のような断りの含みもありません。
          es: Preguntar "Have you considered...?" sugiere sin imponer. El verbo siguiente lleva -ing, no infinitivo.
          pt: Perguntar "Have you considered...?" sugere sem impor. O verbo seguinte leva -ing, não infinitivo.
          th: ถามว่า Have you considered...? เป็นการเสนอแบบนุ่มนวล ไม่ต้องมี about และกริยาที่ตามมาเติม -ing
          id: Bertanya "Have you considered...?" adalah saran yang halus. "Untuk" tidak diterjemahkan; pakai -ing.
        example:
          speaker: maya
          text: Have you <considered> using a smaller box?
          accepted:
            - Did you consider using a smaller box?
          translation:
            vi: Anh đã cân nhắc việc dùng hộp nhỏ hơn chưa?
            ja: もっと小さい箱を使うことは検討しましたか。
            es: ¿Ha considerado usar una caja más pequeña?
            pt: Você já considerou usar uma caixa menor?
            th: คุณเคยพิจารณาใช้กล่องที่เล็กลงไหมคะ
            id: Sudahkah Anda mempertimbangkan memakai kotak yang lebih kecil?
        use:
          prompt: Suggest thinking about a second supplier.
          choice: We should consider finding a second supplier.
          distractors:
            - We should consider to find a second supplier.
            - We should consider about a second supplier.
          hint:
            vi: Sau động từ này không có giới từ hay dạng nguyên mẫu.
            ja: この動詞の後ろに前置詞や不定詞は来ません。
            es: A este verbo no le sigue preposición ni infinitivo.
            pt: Esse verbo não pede preposição nem infinitivo.
            th: กริยานี้ไม่ตามด้วยบุพบทหรือ to
            id: Kata kerja ini tidak diikuti kata depan atau "to".
        react:
          question: The hall costs five thousand dollars. What should I do?
          replies:
            - You could <consider> a smaller place.
            - Have you <considered> asking for a discount?
        reviews:
          - gap: Would you consider <waiting> until the fall?
            distractors:
              - to wait
              - wait
          - prompt: Ask the team to think about every choice.
            order: Let's / consider / all the / alternatives.
            distractors:
              - about
      - id: would-rather-verb
        kind: grammar
        text: would rather + verb
        say: I would rather wait
        meaning:
          vi: muốn... hơn
          ja: むしろ〜したい
          es: preferiría
          pt: preferiria
          th: อยากจะ...มากกว่า
          id: lebih memilih
        explanation:
          vi: Nêu lựa chọn của mình mà không bác thẳng ý người khác. Sau "rather" là động từ, không có "to".
          ja: 相手の案を否定せずに自分の希望を伝えます。後ろは to なしの原形で、否定は would rather not です。
          es: Dice su preferencia sin rechazar de frente la otra. No lleva "to", y se compara con "than".
          pt: Mostra sua preferência sem rejeitar a outra de cara. Não leva "to", e compara com "than".
          th: ใช้บอกสิ่งที่อยากทำมากกว่าโดยไม่ปฏิเสธตรง ๆ ตามด้วยกริยาเลย ไม่มี to
          id: Menyatakan pilihan tanpa menolak terang-terangan. Kata kerjanya langsung mengikuti, tanpa "to".
        example:
          speaker: maya
          text: <I'd rather> spend the money on better packaging.
          accepted:
            - I'd rather use the money for better packaging.
          translation:
            vi: Tôi muốn dành số tiền đó để cải thiện bao bì hơn.
            ja: そのお金はむしろ、より良い梱包に使いたいです。
            es: Preferiría gastar el dinero en un mejor empaque.
            pt: Eu preferiria gastar o dinheiro em uma embalagem melhor.
            th: ฉันอยากใช้เงินนั้นกับบรรจุภัณฑ์ที่ดีขึ้นมากกว่าค่ะ
            id: Saya lebih memilih memakai uangnya untuk kemasan yang lebih baik.
        use:
          gap: I'd rather <test> the lamp first than fix it later.
          distractors:
            - to test
            - testing
          hint:
            vi: Hai động từ được so sánh có cùng một dạng.
            ja: 比べる二つの動詞は同じ形です。
            es: Los dos verbos comparados tienen la misma forma.
            pt: Os dois verbos comparados têm a mesma forma.
            th: กริยาสองตัวที่เทียบกันต้องอยู่ในรูปเดียวกัน
            id: Kedua kata kerja yang dibandingkan berbentuk sama.
        react:
          question: Shall we decide on the price today?
          replies:
            - <I'd rather> wait for Sofia's numbers.
            - <I'd rather> not, because Laura isn't here.
        reviews:
          - prompt: Say that you prefer to keep the same supplier.
            order: I'd / rather not / change / suppliers.
            distractors:
              - to
          - prompt: Ask Daniel which he prefers.
            choice: Would you rather call or visit them?
            distractors:
              - Would you rather to call or visit them?
              - Are you rather call or visit them?
  - id: find-common-ground
    title:
      en: Find common ground
      vi: Tìm tiếng nói chung
      ja: 合意点を見つける
      es: Encontrar puntos en común
      pt: Encontrar pontos em comum
      th: หาจุดร่วม
      id: Mencari titik temu
    concepts:
      - id: compromise
        kind: noun
        text: compromise
        meaning:
          vi: giải pháp dung hòa, sự thỏa hiệp
          ja: 妥協案、歩み寄り
          es: solución intermedia
          pt: meio-termo
          th: การประนีประนอม, ทางสายกลาง
          id: kompromi, jalan tengah
        explanation:
          vi: Là giải pháp mà mỗi bên nhường một chút, mang nghĩa tích cực. Thường đi với "reach" hoặc "find".
          ja: 双方が少しずつ譲る解決策で、「妥協」より前向きな響きです。最後は「マイズ」と読みます。
          es: Es un acuerdo en el que ambos ceden. Un "compromiso" es "commitment".
          pt: É um acordo em que os dois cedem. "Compromisso" é "commitment" ou "appointment".
          th: คือทางออกที่ต่างฝ่ายยอมถอยคนละก้าว พยางค์ท้ายอ่านว่า "ไมซ์" ไม่เหมือน promise
          id: Ini jalan tengah saat kedua pihak mengalah, bukan sekadar berunding. Akhirnya dibaca "maiz".
        example:
          speaker: daniel
          text: I'm sure we can find a <compromise>.
          accepted:
            - I'm sure we can reach a compromise.
            - I'm sure that we can find a compromise.
          translation:
            vi: Tôi chắc chúng ta có thể tìm được giải pháp dung hòa.
            ja: きっと妥協案を見つけられると思います。
            es: Estoy seguro de que podemos encontrar una solución intermedia.
            pt: Tenho certeza de que podemos encontrar um meio-termo.
            th: ผมมั่นใจว่าเราหาทางสายกลางได้ครับ
            id: Saya yakin kita bisa menemukan jalan tengah.
        use:
          order: That / sounds like / a fair / compromise.
          distractors:
            - commitment
          translation:
            vi: Nghe có vẻ là một giải pháp dung hòa công bằng.
            ja: それは公平な妥協案のようですね。
            es: Esa parece una solución intermedia justa.
            pt: Esse parece um meio-termo justo.
            th: ฟังดูเป็นการประนีประนอมที่ยุติธรรม
            id: Itu terdengar seperti kompromi yang adil.
          hint:
            vi: Chọn từ chỉ sự nhượng bộ, không phải lời cam kết.
            ja: 「約束」ではなく「譲り合い」の語を選びます。
            es: Busque la palabra de ceder, no la de prometer.
            pt: Procure a palavra de ceder, não a de prometer.
            th: เลือกคำที่หมายถึงการยอมกัน ไม่ใช่คำมั่น
            id: Pilih kata untuk saling mengalah, bukan berjanji.
        react:
          question: You want two colors, and I want six. What now?
          replies:
            - How about four as a <compromise>?
            - Let's find a <compromise> and make three.
        reviews:
          - prompt: Both teams gave up something. Report the result.
            choice: We finally reached a compromise.
            distractors:
              - We finally arrived a compromise.
              - We finally reached to a compromise.
          - gap: Ben wanted metal and Sofia wanted plastic, so using both is a <compromise>.
            distractors:
              - promise
              - compromised
      - id: common-ground
        kind: noun
        text: common ground
        meaning:
          vi: tiếng nói chung, điểm chung
          ja: 合意できる点、共通の土台
          es: puntos en común
          pt: pontos em comum
          th: จุดร่วม
          id: titik temu
        explanation:
          vi: Dùng để kéo cuộc tranh luận về những điều cả hai đã đồng ý. Không đếm được, nên không có "a" hay -s.
          ja: 議論が対立したとき、一致している点に目を向ける表現です。数えられないので some を付けます。
          es: Lleva una discusión hacia lo que ambos aceptan. Es incontable, aunque en español sea plural.
          pt: Leva a discussão para o que os dois aceitam. É incontável, embora em português seja plural.
          th: ใช้ดึงการโต้เถียงกลับมาที่เรื่องที่เห็นตรงกัน เป็นนามนับไม่ได้ จึงไม่เติม -s
          id: Pakai untuk mengarahkan debat ke hal yang disepakati. Tidak dapat dihitung, jadi tanpa -s.
        example:
          speaker: maya
          text: Let's try to find some <common ground>.
          accepted:
            - Let's try to find common ground.
          translation:
            vi: Chúng ta hãy cố tìm tiếng nói chung.
            ja: 合意できる点を探してみましょう。
            es: Tratemos de encontrar algunos puntos en común.
            pt: Vamos tentar encontrar alguns pontos em comum.
            th: มาลองหาจุดร่วมกันดูนะคะ
            id: Mari kita coba mencari titik temu.
        use:
          prompt: You and Daniel agree on several things. Say so.
          choice: We already have a lot of common ground.
          distractors:
            - We already have many common ground.
            - We already have a lot of common floor.
          hint:
            vi: Danh từ này không đếm được và có nghĩa gốc là "mặt đất".
            ja: 「地面」を表す、数えられない名詞です。
            es: El sustantivo es incontable y significa "terreno".
            pt: O substantivo é incontável e significa "terreno".
            th: คำนามนี้นับไม่ได้ และความหมายเดิมคือพื้นดิน
            id: Kata bendanya tak terhitung dan berarti "tanah".
        react:
          question: Do Sales and Finance agree on anything at all?
          replies:
            - Yes, there's some <common ground> on the price.
            - Not yet, but we're looking for <common ground>.
        reviews:
          - gap: After an hour, the two teams found <common ground>.
            distractors:
              - common floor
              - ground common
          - prompt: Ask whether the two plans share anything.
            order: Is there / any / common / ground between / the plans?
            distractors:
              - many
      - id: go-along-with
        kind: verb
        text: go along with
        meaning:
          vi: thuận theo, chấp nhận theo
          ja: （案）に同意して従う
          es: aceptar, sumarse a
          pt: aceitar, ir junto com (uma ideia)
          th: ยอมตาม, เอาด้วย
          id: mengikuti, menerima (usul)
        explanation:
          vi: Dùng khi chấp nhận một ý dù đó không phải lựa chọn đầu của bạn. Đừng nhầm với "get along with" (hòa hợp).
          ja: 第一希望ではない案を受け入れるときに使います。get along with（仲良くする）と区別しましょう。
          es: Acepta una idea que no era su favorita. "Get along with" es otra cosa, llevarse bien.
          pt: Aceita uma ideia que não era a sua favorita. "Get along with" é outra coisa, dar-se bem.
          th: ใช้ยอมรับความคิดที่ไม่ใช่ตัวเลือกแรกของเรา อย่าสับสนกับ get along with ที่แปลว่าเข้ากันได้
          id: Pakai saat menerima usul yang bukan pilihan utama Anda. "Get along with" berarti akur.
        example:
          speaker: daniel
          text: Okay, I'll <go along with> your plan.
          accepted:
            - All right, I'll go along with your plan.
          translation:
            vi: Được, tôi sẽ theo kế hoạch của chị.
            ja: 分かりました、あなたの計画に従います。
            es: De acuerdo, aceptaré su plan.
            pt: Tudo bem, vou aceitar o seu plano.
            th: ตกลงครับ ผมจะยอมตามแผนของคุณ
            id: Baik, saya akan mengikuti rencana Anda.
        use:
          gap: It isn't my first choice, but I can <go along with> the decision.
          distractors:
            - get along with
            - go along
          hint:
            vi: Cụm này có ba từ và không nói về quan hệ giữa người với người.
            ja: 3語の表現で、人間関係の話ではありません。
            es: Son tres palabras, y no se trata de llevarse bien.
            pt: São três palavras, e não se trata de se dar bem.
            th: วลีนี้มีสามคำ และไม่เกี่ยวกับการเข้ากับคนอื่น
            id: Frasanya tiga kata dan bukan soal akur.
        react:
          question: Most of us prefer the blue box. Can you accept that?
          replies:
            - Yes, I can <go along with> that.
            - Sure, I'll <go along with> the team.
        reviews:
          - prompt: Ask whether Robert will accept the idea.
            order: Will Robert / go / along with / this idea?
            distractors:
              - get
          - prompt: Sofia had doubts yesterday but accepted the plan.
            choice: In the end, she went along with it.
            distractors:
              - In the end, she went along it.
              - In the end, she goes along to it.
      - id: as-long-as-clause
        kind: grammar
        text: as long as + clause
        say: as long as it stays simple
        meaning:
          vi: miễn là
          ja: 〜でさえあれば
          es: siempre y cuando
          pt: desde que, contanto que
          th: ตราบใดที่, ขอแค่
          id: asalkan
        explanation:
          vi: Dùng để đồng ý kèm một điều kiện. Vế sau dùng thì hiện tại, dù nói về tương lai.
          ja: 条件付きで賛成するときに使います。範囲を表す as far as と違い、こちらは条件です。
          es: Acepta con una condición. Va con presente simple donde el español usa subjuntivo.
          pt: Aceita com uma condição. Esse "desde que" não é "since", e o verbo fica no presente.
          th: ใช้ตกลงแบบมีเงื่อนไข ไม่เกี่ยวกับความยาว และตามด้วยปัจจุบันกาล
          id: Pakai untuk setuju dengan satu syarat. Sesudahnya pakai bentuk kini, tanpa "will".
        example:
          speaker: maya
          text: That's fine, <as long as> we don't spend more.
          accepted:
            - That's okay, as long as we don't spend more.
            - As long as we don't spend more, that's fine.
          translation:
            vi: Vậy cũng được, miễn là chúng ta không chi thêm.
            ja: 支出を増やさないのであれば、それで構いません。
            es: Está bien, siempre y cuando no gastemos más.
            pt: Tudo bem, desde que não gastemos mais.
            th: ได้ค่ะ ตราบใดที่เราไม่ใช้เงินเพิ่ม
            id: Tidak masalah, asalkan kita tidak mengeluarkan uang lebih.
        use:
          order: I'll agree / as long / as / Sofia / approves it.
          accepted:
            - As long as Sofia approves it, I'll agree.
          distractors:
            - than
          translation:
            vi: Tôi sẽ đồng ý miễn là Sofia duyệt.
            ja: ソフィアさんが承認するのであれば、賛成します。
            es: Aceptaré siempre y cuando Sofia lo apruebe.
            pt: Vou concordar desde que a Sofia aprove.
            th: ฉันจะตกลง ขอแค่คุณโซเฟียอนุมัติ
            id: Saya akan setuju asalkan Sofia menyetujuinya.
          hint:
            vi: Cụm chỉ điều kiện mở đầu và kết thúc bằng cùng một từ.
            ja: 条件の表現は、最初と最後が同じ単語です。
            es: La expresión empieza y termina con la misma palabra.
            pt: A expressão começa e termina com a mesma palavra.
            th: วลีบอกเงื่อนไขขึ้นต้นและลงท้ายด้วยคำเดียวกัน
            id: Ungkapan syaratnya diawali dan diakhiri kata yang sama.
        react:
          question: Can I invite a few more clients to the event?
          replies:
            - Yes, <as long as> we have enough seats.
            - Sure, <as long as> you tell me by Friday.
        reviews:
          - prompt: Accept a cheaper cable on one condition.
            choice: We can use it as long as it's safe.
            distractors:
              - We can use it as long it's safe.
              - We can use it as long as is safe.
          - gap: Any color is fine <as long as> it arrives on time.
            distractors:
              - as well as
              - as long than
roleplay:
  - speaker: daniel
    text: I want a big event for the Nova, with three hundred guests.
    translation:
      vi: Tôi muốn tổ chức sự kiện lớn cho Nova, với ba trăm khách.
      ja: ノヴァのために、300人を招く大きなイベントを開きたいです。
      es: Quiero un gran evento para la Nova, con trescientos invitados.
      pt: Quero um grande evento para a Nova, com trezentos convidados.
      th: ผมอยากจัดงานใหญ่ให้โนวา เชิญแขกสามร้อยคนครับ
      id: Saya ingin acara besar untuk Nova, dengan tiga ratus tamu.
  - speaker: maya
    text: Although it sounds exciting, I'm not convinced. My concern is the cost.
    concepts:
      - although-clause
      - not-convinced
      - concern
    translation:
      vi: Dù nghe hấp dẫn, tôi chưa thấy thuyết phục. Tôi lo về chi phí.
      ja: 楽しそうですが、納得はできていません。懸念は費用です。
      es: Aunque suena emocionante, no estoy convencida. Me preocupa el costo.
      pt: Embora pareça empolgante, não estou convencida. Minha preocupação é o custo.
      th: แม้จะฟังดูน่าตื่นเต้น แต่ฉันยังไม่มั่นใจค่ะ ข้อกังวลคือค่าใช้จ่าย
      id: Meskipun terdengar seru, saya belum yakin. Saya khawatir soal biayanya.
  - speaker: daniel
    text: I see what you mean. On the other hand, people need to see the lamp.
    concepts:
      - i-see-what-you-mean
      - on-the-other-hand
    translation:
      vi: Tôi hiểu ý chị. Mặt khác, mọi người cần được thấy chiếc đèn.
      ja: おっしゃることは分かります。一方で、実物を見てもらう必要があります。
      es: Entiendo lo que quiere decir. Por otro lado, la gente necesita ver la lámpara.
      pt: Entendo o que você quer dizer. Por outro lado, as pessoas precisam ver a luminária.
      th: ผมเข้าใจครับ แต่ในทางกลับกัน คนต้องได้เห็นโคมไฟ
      id: Saya paham maksud Anda. Di sisi lain, orang perlu melihat lampunya.
  - speaker: maya
    text: I agree up to a point. Wouldn't it be cheaper to make a video?
    concepts:
      - up-to-a-point
      - wouldnt-it-be-comparative
    translation:
      vi: Tôi đồng ý phần nào. Chẳng phải làm video sẽ rẻ hơn sao?
      ja: ある程度は賛成です。動画を作るほうが安くないでしょうか。
      es: Estoy de acuerdo hasta cierto punto. ¿No sería más barato hacer un video?
      pt: Concordo até certo ponto. Não seria mais barato fazer um vídeo?
      th: เห็นด้วยในระดับหนึ่งค่ะ ทำวิดีโอจะไม่ถูกกว่าหรือคะ
      id: Saya setuju sampai batas tertentu. Bukankah lebih murah membuat video?
  - speaker: daniel
    text: The downside is that nobody can touch it. I'd rather meet buyers in person.
    concepts:
      - downside
      - would-rather-verb
    translation:
      vi: Bất lợi là không ai chạm được vào đèn. Tôi muốn gặp người mua trực tiếp hơn.
      ja: 誰も触れないのがマイナス面です。むしろバイヤーに直接会いたいです。
      es: La desventaja es que nadie puede tocarla. Preferiría ver a los compradores en persona.
      pt: A desvantagem é que ninguém pode tocá-la. Prefiro encontrar os compradores pessoalmente.
      th: ข้อเสียคือไม่มีใครได้จับของจริง ผมอยากพบผู้ซื้อด้วยตัวเองมากกว่าครับ
      id: Kekurangannya, tak ada yang bisa menyentuhnya. Saya lebih memilih bertemu pembeli langsung.
  - speaker: maya
    text: Then here's an alternative. Would you consider inviting thirty buyers to our office?
    concepts:
      - alternative
      - consider
    translation:
      vi: Vậy có phương án khác đây. Anh cân nhắc mời ba mươi người mua đến văn phòng nhé?
      ja: では代案です。バイヤー30人をオフィスに招くことを検討しませんか。
      es: Entonces tengo una alternativa. ¿Consideraría invitar a treinta compradores a la oficina?
      pt: Então tenho uma alternativa. Você consideraria convidar trinta compradores para o escritório?
      th: งั้นมีอีกทางเลือกค่ะ ลองพิจารณาเชิญผู้ซื้อสามสิบคนมาที่ออฟฟิศไหมคะ
      id: Kalau begitu, ada alternatif. Maukah Anda mempertimbangkan mengundang tiga puluh pembeli ke kantor?
  - speaker: daniel
    text: I can go along with that, as long as I choose the guests.
    concepts:
      - go-along-with
      - as-long-as-clause
    translation:
      vi: Tôi có thể theo cách đó, miễn là tôi được chọn khách.
      ja: 招待客を私が選べるなら、その案で構いません。
      es: Puedo aceptarlo, siempre y cuando yo elija a los invitados.
      pt: Posso aceitar, desde que eu escolha os convidados.
      th: ผมยอมตามนั้นได้ครับ ขอแค่ผมเป็นคนเลือกแขก
      id: Saya bisa menerimanya, asalkan saya yang memilih tamunya.
  - speaker: maya
    text: That's a realistic compromise. I'm glad we found common ground.
    concepts:
      - realistic
      - compromise
      - common-ground
    translation:
      vi: Đó là cách dung hòa thực tế. Tôi mừng vì ta đã tìm được tiếng nói chung.
      ja: 現実的な妥協案ですね。合意点が見つかってよかったです。
      es: Es una solución intermedia realista. Me alegra que encontráramos puntos en común.
      pt: É um meio-termo realista. Que bom que encontramos pontos em comum.
      th: เป็นทางสายกลางที่ทำได้จริงค่ะ ดีใจที่เราหาจุดร่วมกันได้
      id: Itu kompromi yang realistis. Saya senang kita menemukan titik temu.
