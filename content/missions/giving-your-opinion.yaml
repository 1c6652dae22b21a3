icon: record-voice-over
title:
  en: Giving your opinion
  vi: Nêu ý kiến
  ja: 意見を述べる
  es: Dar su opinión
  pt: Dar sua opinião
  th: แสดงความคิดเห็น
  id: Menyampaikan pendapat
goal:
  en: Say what you think, give your reasons and invite other views.
  vi: Nói điều bạn nghĩ, đưa ra lý do và mời người khác góp ý.
  ja: 考えと理由を伝え、ほかの人の意見も引き出しましょう。
  es: Diga lo que piensa, dé sus razones y pida otras opiniones.
  pt: Diga o que pensa, dê seus motivos e peça outras opiniões.
  th: บอกสิ่งที่คิด ให้เหตุผล และถามความเห็นของคนอื่น
  id: Sampaikan pikiran Anda, beri alasan, dan minta pendapat orang lain.
template: design-review-recap
lessons:
  - id: state-a-view
    title:
      en: State your view
      vi: Nêu quan điểm của bạn
      ja: 自分の考えを言う
      es: Expresar su postura
      pt: Expor seu ponto de vista
      th: บอกมุมมองของคุณ
      id: Menyatakan pandangan Anda
    concepts:
      - id: in-my-opinion
        kind: phrase
        text: in my opinion
        meaning:
          vi: theo ý tôi
          ja: 私の意見では
          es: en mi opinión
          pt: na minha opinião
          th: ในความเห็นของฉัน
          id: menurut pendapat saya
        explanation:
          vi: Mở đầu một ý kiến rõ ràng trong cuộc họp. Đừng dịch "theo tôi" thành "follow me" hay "according to me".
          ja: 会議ではっきり意見を述べるときの前置きです。後ろに I think を重ねる必要はありません。
          es: Presenta una postura firme en una reunión. No traduzca "según yo" como "according to me".
          pt: Introduz uma posição firme na reunião. O "na" vira só "in", sem "the".
          th: ใช้เปิดความเห็นอย่างชัดเจนในที่ประชุม ไม่ต้องตามด้วย I think ซ้ำอีก
          id: Pakai untuk membuka pendapat yang tegas. "Menurut saya" bukan "according to me".
        example:
          speaker: daniel
          text: <In my opinion>, we should sell the Nova online.
          accepted:
            - We should sell the Nova online, in my opinion.
          translation:
            vi: Theo ý tôi, chúng ta nên bán Nova trực tuyến.
            ja: 私の意見では、ノヴァはオンラインで売るべきです。
            es: En mi opinión, deberíamos vender la Nova en línea.
            pt: Na minha opinião, deveríamos vender a Nova on-line.
            th: ในความเห็นของผม เราควรขายโนวาทางออนไลน์ครับ
            id: Menurut pendapat saya, kita sebaiknya menjual Nova secara daring.
        use:
          gap: <In my opinion>, sixty dollars is a fair price.
          distractors:
            - On my opinion
            - According my opinion
          hint:
            vi: Cụm này dùng giới từ có nghĩa "ở trong".
            ja: 「〜の中で」に当たる前置詞を使います。
            es: Aquí "en" significa "dentro de", no "sobre".
            pt: Aqui "na" significa "dentro de", não "sobre".
            th: สำนวนนี้ใช้บุพบทที่แปลว่า "ใน"
            id: Ungkapan ini memakai kata depan yang berarti "dalam".
        react:
          question: Which color should we make first, black or white?
          replies:
            - <In my opinion>, we should start with black.
            - White is the better choice, <in my opinion>.
        reviews:
          - prompt: Criticize the packaging, and make clear that it is only your view.
            order: In my / opinion, / the box / is / too big.
            accepted:
              - The box is too big, in my opinion.
              - The box, in my opinion, is too big.
              - The box is, in my opinion, too big.
            distractors:
              - On my
          - prompt: Robert asks what you think of the new logo.
            choice: In my opinion, it looks very modern.
            distractors:
              - For my opinion, it looks very modern.
              - In my opinion is it looks very modern.
      - id: personally
        kind: adverb
        text: personally
        meaning:
          vi: cá nhân tôi thì
          ja: 個人的には
          es: personalmente, en lo personal
          pt: pessoalmente, particularmente
          th: โดยส่วนตัว
          id: secara pribadi
        explanation:
          vi: Cho thấy đây chỉ là ý riêng của bạn, nên nghe nhẹ nhàng hơn. Đặt đầu câu rồi nói tiếp với "I".
          ja: 部署の見解ではなく自分の考えだと示します。文頭に置くと主張がやわらぎます。
          es: Aclara que habla solo por usted. Para decir "cara a cara" se usa "in person".
          pt: Mostra que você fala só por si. O nosso "particularmente, eu acho" é "personally", não "particularly".
          th: ใช้บอกว่าเป็นความเห็นของตัวเอง ไม่ใช่ของทีม ต้องมี -ly ท้ายคำเสมอ
          id: Menandakan bahwa ini pendapat Anda sendiri. "Saya pribadi" memakai "personally", bukan "privately".
        example:
          speaker: maya
          text: <Personally>, I prefer the smaller design.
          accepted:
            - I personally prefer the smaller design.
            - Personally, I like the smaller design better.
          translation:
            vi: Cá nhân tôi thích thiết kế nhỏ hơn.
            ja: 個人的には、小さいほうのデザインが好みです。
            es: En lo personal, prefiero el diseño más pequeño.
            pt: Pessoalmente, prefiro o design menor.
            th: โดยส่วนตัว ฉันชอบแบบที่เล็กกว่าค่ะ
            id: Secara pribadi, saya lebih suka desain yang lebih kecil.
        use:
          prompt: Your team likes September. Give your own, different view.
          choice: Personally, I think it's too early.
          distractors:
            - Personal, I think it's too early.
            - In person, I think it's too early.
          hint:
            vi: Cần một trạng từ, không phải cụm "gặp trực tiếp".
            ja: 「対面で」ではなく、文全体にかかる副詞を選びます。
            es: Necesita un adverbio que no signifique "cara a cara".
            pt: Você precisa de um advérbio que não signifique "cara a cara".
            th: ต้องใช้คำวิเศษณ์ที่ไม่ได้แปลว่า "เจอตัวจริง"
            id: Pilih kata keterangan yang bukan berarti "tatap muka".
        react:
          question: Would you pay sixty dollars for this lamp?
          replies:
            - <Personally>, yes. I love the charger.
            - <Personally>, I think it's a little expensive.
        reviews:
          - gap: I can't speak for Laura, but <personally>, I like it.
            distractors:
              - personal
              - personality
          - prompt: Say that you yourself never buy lamps on the internet.
            order: Personally, I / never / buy / lamps online.
            distractors:
              - Personal, I
      - id: point-of-view
        kind: noun
        text: point of view
        meaning:
          vi: quan điểm, góc nhìn
          ja: 視点、立場
          es: punto de vista
          pt: ponto de vista
          th: มุมมอง
          id: sudut pandang
        explanation:
          vi: Dùng để xét vấn đề từ vị trí của khách hay một phòng ban. Thường đi với "from".
          ja: 顧客や部署の立場から見るときに from ... point of view と言います。view の v は唇を軽くかみます。
          es: Sirve para ver un tema como lo ve un cliente o un área. "Desde" es "from", no "since".
          pt: Serve para olhar o tema como um cliente ou setor. "Do ponto de vista" começa com "from", não "of".
          th: ใช้มองเรื่องจากฝั่งลูกค้าหรือแผนกใดแผนกหนึ่ง มักใช้กับ from และ view ออกเสียง v ไม่ใช่ ว
          id: Pakai untuk melihat masalah dari sisi pelanggan atau suatu bagian. Biasanya didahului "from".
        example:
          speaker: maya
          text: From the customer's <point of view>, the charger is very useful.
          accepted:
            - The charger is very useful from the customer's point of view.
            - From a customer's point of view, the charger is very useful.
          translation:
            vi: Từ góc nhìn của khách hàng, bộ sạc rất hữu ích.
            ja: お客様の視点から見ると、充電器はとても便利です。
            es: Desde el punto de vista del cliente, el cargador es muy útil.
            pt: Do ponto de vista do cliente, o carregador é muito útil.
            th: จากมุมมองของลูกค้า ที่ชาร์จมีประโยชน์มากค่ะ
            id: Dari sudut pandang pelanggan, pengisi dayanya sangat berguna.
        use:
          order: I'd like / to hear / Sofia's / point / of view.
          distractors:
            - of sight
          translation:
            vi: Tôi muốn nghe quan điểm của Sofia.
            ja: ソフィアさんの見方を聞きたいです。
            es: Me gustaría escuchar el punto de vista de Sofia.
            pt: Eu gostaria de ouvir o ponto de vista da Sofia.
            th: ฉันอยากฟังมุมมองของคุณโซเฟีย
            id: Saya ingin mendengar sudut pandang Sofia.
          hint:
            vi: Tên người đứng trước, và cụm này không nói về thị lực.
            ja: 人の名前が先で、「視力」の語は使いません。
            es: El nombre va primero, y no se trata del sentido de la vista.
            pt: O nome vem primeiro, e não se trata do sentido da visão.
            th: ชื่อคนมาก่อน และสำนวนนี้ไม่เกี่ยวกับสายตา
            id: Nama orang di depan, dan ini bukan soal penglihatan.
        react:
          question: Is a bigger box a problem for your team?
          replies:
            - From our <point of view>, yes. It needs more space.
            - No, from my <point of view>, it's fine.
        reviews:
          - prompt: Speak for the sales department.
            choice: From a sales point of view, it's perfect.
            distractors:
              - Since a sales point of view, it's perfect.
              - From a sales view of point, it's perfect.
          - gap: Ben and Sofia have very different <points of view>.
            distractors:
              - point of view
              - points of sight
      - id: i-dont-think-clause
        kind: grammar
        text: I don't think + clause
        say: I don't think it's ready
        meaning:
          vi: tôi nghĩ là không
          ja: 〜ではないと思う
          es: no creo que
          pt: acho que não, não acho que
          th: ฉันคิดว่าไม่
          id: saya rasa tidak
        explanation:
          vi: Cách nhẹ nhàng để nêu ý phủ định. Tiếng Anh chuyển chữ "không" lên trước "think", vế sau để khẳng định.
          ja: 否定的な意見をやわらかく伝えます。日本語と違い、否定は think の側に付けます。
          es: Suaviza una opinión negativa. Lo que sigue va en indicativo y con sujeto.
          pt: Suaviza uma opinião negativa. Em "acho que não", a negação passa para antes de "think".
          th: ใช้แสดงความเห็นเชิงปฏิเสธอย่างนุ่มนวล ภาษาอังกฤษย้าย "ไม่" ไปไว้หน้า think
          id: Ini cara halus menyatakan pendapat negatif. Kata "tidak" pindah ke depan "think".
        example:
          speaker: maya
          text: <I don't think> we need five different colors.
          accepted:
            - I don't think that we need five different colors.
          translation:
            vi: Tôi nghĩ chúng ta không cần năm màu khác nhau.
            ja: 5種類もの色は必要ないと思います。
            es: No creo que necesitemos cinco colores diferentes.
            pt: Não acho que precisamos de cinco cores diferentes.
            th: ฉันคิดว่าเราไม่จำเป็นต้องมีถึงห้าสีค่ะ
            id: Saya rasa kita tidak perlu lima warna berbeda.
        use:
          gap: It's too heavy. I don't think students <will buy> it.
          distractors:
            - won't buy
            - to buy
          hint:
            vi: Câu đã có một từ phủ định rồi.
            ja: 否定はすでに文の前半に入っています。
            es: La oración ya tiene una negación.
            pt: A frase já tem uma negação.
            th: ประโยคนี้มีคำปฏิเสธอยู่แล้ว
            id: Kalimat ini sudah memiliki satu kata ingkar.
        react:
          question: Should we stop making the Classic?
          replies:
            - No, <I don't think> that's a good idea.
            - <I don't think> we should. Hotels still love it.
        reviews:
          - prompt: Say softly that the price is okay.
            order: I don't / think the price / is / a problem.
            distractors:
              - be
          - prompt: You feel that the ad needs more work. Say so gently.
            choice: I don't think the ad is ready.
            distractors:
              - I don't think the ad isn't ready.
              - I'm not think the ad is ready.
  - id: support-a-view
    title:
      en: Give reasons for your view
      vi: Đưa ra lý do cho ý kiến
      ja: 意見の根拠を示す
      es: Justificar su opinión
      pt: Justificar sua opinião
      th: ให้เหตุผลสนับสนุนความเห็น
      id: Memberi alasan atas pendapat
    concepts:
      - id: based-on
        kind: phrase
        text: based on
        meaning:
          vi: dựa trên
          ja: 〜に基づいて
          es: con base en, basado en
          pt: com base em
          th: โดยอิงจาก
          id: berdasarkan
        explanation:
          vi: Nêu dữ liệu đứng sau ý kiến của bạn. Đừng bỏ đuôi -ed, đọc là /t/.
          ja: 意見の根拠となるデータや経験を示します。所在地を表す based in と区別しましょう。
          es: Presenta los datos que respaldan su opinión. Lleva "on"; "based in" indica una sede.
          pt: Apresenta os dados por trás da sua opinião. Pede "on"; "based in" indica a sede.
          th: ใช้อ้างข้อมูลที่สนับสนุนความเห็น อย่าลืม -ed แม้ภาษาพูดไทยจะว่า "เบสออน"
          id: Pakai untuk menyebut data di balik pendapat Anda. Tulis "based on", bukan "base on".
        example:
          speaker: daniel
          text: <Based on> our survey, most customers want a charger.
          accepted:
            - Most customers want a charger, based on our survey.
          translation:
            vi: Dựa trên khảo sát của chúng ta, hầu hết khách hàng muốn có bộ sạc.
            ja: 当社のアンケートに基づくと、ほとんどのお客様が充電器を求めています。
            es: Con base en nuestra encuesta, la mayoría de los clientes quiere un cargador.
            pt: Com base na nossa pesquisa, a maioria dos clientes quer um carregador.
            th: อิงจากผลสำรวจของเรา ลูกค้าส่วนใหญ่ต้องการที่ชาร์จครับ
            id: Berdasarkan survei kita, sebagian besar pelanggan menginginkan pengisi daya.
        use:
          prompt: Laura asks where your numbers come from.
          choice: They're based on last year's orders.
          distractors:
            - They're base on last year's orders.
            - They're based at last year's orders.
          hint:
            vi: Kiểm tra đuôi động từ và giới từ.
            ja: 動詞の語尾と前置詞を確かめましょう。
            es: Revise la terminación del verbo y la preposición.
            pt: Confira a terminação do verbo e a preposição.
            th: ตรวจท้ายคำกริยาและบุพบท
            id: Periksa akhiran kata kerja dan kata depannya.
        react:
          question: Why are you so sure that hotels will like it?
          replies:
            - It's <based on> my calls with Helen.
            - <Based on> my experience, guests always need chargers.
        reviews:
          - gap: We chose the price <based on> our costs.
            distractors:
              - base on
              - based of
          - prompt: Ask Daniel what supports his opinion.
            order: What / is / your opinion based / on?
            accepted:
              - On what is your opinion based?
            distractors:
              - your opinion base
      - id: advantage
        kind: noun
        text: advantage
        meaning:
          vi: lợi thế, ưu điểm
          ja: 利点、メリット
          es: ventaja
          pt: vantagem
          th: ข้อดี, ข้อได้เปรียบ
          id: keunggulan, kelebihan
        explanation:
          vi: Dùng để nêu điểm hơn của một phương án. Trọng âm ở âm giữa, và kết thúc bằng /dʒ/.
          ja: 案の長所を述べる語です。日本語の「メリット」は、会話では merit より advantage が自然です。
          es: Destaca lo mejor de una opción. Para compararla con otra, diga "an advantage over".
          pt: Destaca o lado bom de uma opção. O "d" é seco, sem "i" depois.
          th: ใช้บอกว่าทางเลือกหนึ่งดีกว่าอย่างไร เน้นพยางค์กลาง และใช้ of ตามด้วยสิ่งนั้น
          id: Pakai untuk menyebut kelebihan suatu pilihan. Keuntungan berupa uang adalah "profit".
        example:
          speaker: maya
          text: The main <advantage> of this plan is the low cost.
          accepted:
            - The main advantage of this plan is its low cost.
            - This plan's main advantage is the low cost.
          translation:
            vi: Ưu điểm chính của kế hoạch này là chi phí thấp.
            ja: この案の主な利点はコストの低さです。
            es: La principal ventaja de este plan es el bajo costo.
            pt: A principal vantagem deste plano é o baixo custo.
            th: ข้อดีหลักของแผนนี้คือต้นทุนต่ำค่ะ
            id: Keunggulan utama rencana ini adalah biayanya yang rendah.
        use:
          order: What's / the advantage of / selling / online?
          accepted:
            - What's the advantage of online selling?
          distractors:
            - sell
          translation:
            vi: Bán trực tuyến có lợi thế gì?
            ja: オンラインで売る利点は何ですか。
            es: ¿Cuál es la ventaja de vender en línea?
            pt: Qual é a vantagem de vender on-line?
            th: ข้อดีของการขายออนไลน์คืออะไร
            id: Apa keunggulan berjualan secara daring?
          hint:
            vi: Động từ sau giới từ phải đổi dạng.
            ja: 前置詞の後ろでは動詞の形が変わります。
            es: El verbo cambia de forma tras la preposición.
            pt: O verbo muda de forma após a preposição.
            th: กริยาหลังบุพบทต้องเปลี่ยนรูป
            id: Kata kerja berubah bentuk setelah kata depan.
        react:
          question: Why should we sell to hotels first?
          replies:
            - One <advantage> is that they already know us.
            - The biggest <advantage> is their large orders.
        reviews:
          - prompt: Say why the charger helps you beat other brands.
            choice: It gives us an advantage over other brands.
            distractors:
              - It gives us an advantage than other brands.
              - It gives us an advance over other brands.
          - gap: A smaller box has two <advantages> for the warehouse.
            distractors:
              - advantage
              - advices
      - id: make-sense
        kind: phrase
        text: make sense
        meaning:
          vi: hợp lý
          ja: 理にかなう、納得できる
          es: tener sentido
          pt: fazer sentido
          th: สมเหตุสมผล
          id: masuk akal
        explanation:
          vi: Dùng khi thấy một ý hay lý do là hợp lý. Đây là động từ, nên không thêm "is" phía trước.
          ja: 案や説明に納得したときに使います。「センスがある」という意味ではありません。
          es: Indica que una idea es lógica. En inglés el sentido se "hace", así que no diga "have sense".
          pt: Indica que uma ideia é lógica. Não esqueça o sujeito "it" ou "that" antes de "makes sense".
          th: ใช้เมื่อเห็นว่าความคิดนั้นมีเหตุผล เป็นกริยา จึงพูดว่า It makes sense ไม่ใช่ It's make sense
          id: Pakai saat suatu gagasan terasa logis. Ini kata kerja, jadi jangan didahului "is".
        example:
          speaker: daniel
          text: It <makes sense> to start with our biggest client.
          accepted:
            - It makes sense to begin with our biggest client.
            - It makes sense to start with our largest client.
          translation:
            vi: Bắt đầu với khách hàng lớn nhất của chúng ta là hợp lý.
            ja: 当社最大の顧客から始めるのが理にかなっています。
            es: Tiene sentido empezar con nuestro cliente más grande.
            pt: Faz sentido começar pelo nosso maior cliente.
            th: การเริ่มจากลูกค้ารายใหญ่ที่สุดของเราสมเหตุสมผลครับ
            id: Masuk akal untuk memulai dari klien terbesar kita.
        use:
          gap: Thanks for explaining. Your plan <makes sense> to me now.
          distractors:
            - has sense
            - is make sense
          hint:
            vi: Cụm này chỉ có một động từ, nghĩa gốc là "làm".
            ja: 「作る」の動詞を一つだけ使います。
            es: El verbo no es "tener" ni "ser".
            pt: O verbo não é "ter" nem "ser".
            th: สำนวนนี้ไม่ใช้ "มี" หรือ verb to be
            id: Ungkapan ini tidak memakai "punya" atau "be".
        react:
          question: I want to test the lamp with students first. What do you think?
          replies:
            - That <makes sense>. They use desk lamps every day.
            - It <makes sense>, but it will take time.
        reviews:
          - prompt: Check that your reasons are clear to everyone.
            order: Does / that / make / sense to everyone?
            distractors:
              - makes
          - prompt: Two separate deliveries seem wasteful to you.
            choice: It doesn't make sense to ship twice.
            distractors:
              - It isn't make sense to ship twice.
              - It doesn't have sense to ship twice.
      - id: if-present-will
        kind: grammar
        text: if + present, will
        say: If we wait, we will lose orders
        meaning:
          vi: nếu... thì sẽ...
          ja: もし〜すれば、…だろう
          es: si + presente, futuro
          pt: se + condição real, futuro
          th: ถ้า...ก็จะ...
          id: jika..., akan...
        explanation:
          vi: Dùng để nêu kết quả có thể xảy ra của một đề xuất. "Will" chỉ nằm ở vế kết quả, không ở vế "if".
          ja: 提案がもたらす現実的な結果を示します。未来の話でも if の中は現在形です。
          es: Muestra el resultado probable de una propuesta. Como en español, tras "if" va el presente; el resultado lleva "will".
          pt: Mostra o resultado provável de uma proposta. O "se fizermos" vira presente simples, sem "will".
          th: ใช้บอกผลที่น่าจะเกิดจากข้อเสนอ แม้ไทยพูดว่า "ถ้าจะ" แต่หลัง if ไม่ใส่ will
          id: Pakai untuk menunjukkan akibat yang mungkin dari suatu usul. "Will" hanya ada di bagian akibat.
        example:
          speaker: daniel
          text: <If> we lower the price, we'll sell more lamps.
          accepted:
            - We'll sell more lamps if we lower the price.
            - If we reduce the price, we'll sell more lamps.
          translation:
            vi: Nếu hạ giá, chúng ta sẽ bán được nhiều đèn hơn.
            ja: 価格を下げれば、ランプはもっと売れるでしょう。
            es: Si bajamos el precio, venderemos más lámparas.
            pt: Se baixarmos o preço, venderemos mais luminárias.
            th: ถ้าเราลดราคา เราจะขายโคมไฟได้มากขึ้นครับ
            id: Jika kita menurunkan harga, kita akan menjual lebih banyak lampu.
        use:
          prompt: Explain why Helen should see the Nova soon.
          choice: If she likes it, she'll place an order.
          distractors:
            - If she will like it, she places an order.
            - If she like it, she'll place an order.
          hint:
            vi: Vế điều kiện dùng hiện tại và phải hợp với chủ ngữ.
            ja: 条件の部分は、主語に合った現在形にします。
            es: La condición va en presente y concuerda con el sujeto.
            pt: A condição fica no presente e concorda com o sujeito.
            th: ส่วนเงื่อนไขใช้ปัจจุบันกาลและต้องตรงกับประธาน
            id: Bagian syarat memakai bentuk kini yang sesuai dengan subjeknya.
        react:
          question: Why can't we wait until January?
          replies:
            - <If> we wait, we'll miss the holiday sales.
            - Customers will buy other lamps <if> we wait.
        reviews:
          - gap: If the factory <starts> next week, we'll be ready by fall.
            distractors:
              - starting
              - would start
          - prompt: Predict the result of using smaller boxes.
            order: Shipping will be cheaper / if / we / use / smaller boxes.
            accepted:
              - If we use smaller boxes, shipping will be cheaper.
            distractors:
              - uses
  - id: ask-for-views
    title:
      en: Ask for views and agree
      vi: Hỏi ý kiến và đồng tình
      ja: 意見を求めて賛成する
      es: Pedir opiniones y coincidir
      pt: Pedir opiniões e concordar
      th: ถามความเห็นและเห็นด้วย
      id: Meminta pendapat dan menyetujui
    concepts:
      - id: your-take-on
        kind: phrase
        text: your take on
        meaning:
          vi: ý kiến của bạn về
          ja: 〜についてのあなたの見方
          es: su opinión sobre
          pt: sua visão sobre
          th: ความเห็นของคุณเรื่อง
          id: pandangan Anda tentang
        explanation:
          vi: Cách thân mật để mời đồng nghiệp nêu ý kiến. "Take" ở đây là danh từ, không có nghĩa "lấy".
          ja: 同僚に気軽に見解を聞く表現です。「どう」につられて How で始めず、What's で聞きます。
          es: Es una forma cercana de pedir la opinión de un colega. Aquí "take" es un sustantivo.
          pt: É um jeito informal de pedir a opinião de um colega. Aqui "take" é substantivo.
          th: ใช้ถามความเห็นเพื่อนร่วมงานแบบเป็นกันเอง take ในที่นี้เป็นคำนาม และถามด้วย What's
          id: Ini cara santai meminta pendapat rekan. Meski artinya "bagaimana", tanyakan dengan "What's".
        example:
          speaker: maya
          text: Daniel, what's <your take on> the new design?
          accepted:
            - What's your take on the new design, Daniel?
          translation:
            vi: Anh Daniel, ý kiến của anh về thiết kế mới là gì?
            ja: ダニエルさん、新しいデザインについてどう見ていますか。
            es: Daniel, ¿cuál es su opinión sobre el nuevo diseño?
            pt: Daniel, qual é a sua visão sobre o novo design?
            th: คุณแดเนียล มีความเห็นอย่างไรเรื่องแบบใหม่คะ
            id: Daniel, bagaimana pandangan Anda tentang desain baru itu?
        use:
          order: I'd love / to hear / your / take on / this.
          distractors:
            - taking on
          translation:
            vi: Tôi rất muốn nghe ý kiến của anh về việc này.
            ja: この件についてのお考えをぜひ聞きたいです。
            es: Me encantaría escuchar su opinión sobre esto.
            pt: Eu adoraria ouvir sua visão sobre isso.
            th: ฉันอยากฟังความเห็นของคุณเรื่องนี้มาก
            id: Saya ingin sekali mendengar pandangan Anda tentang ini.
          hint:
            vi: Từ chỉ "ý kiến" không thêm đuôi nào.
            ja: 「見方」を表す名詞に語尾は付きません。
            es: La palabra para "opinión" no lleva terminación.
            pt: A palavra para "opinião" não leva terminação.
            th: คำที่แปลว่า "ความเห็น" ไม่ต้องเติมท้ายคำ
            id: Kata untuk "pandangan" tidak diberi akhiran.
        react:
          question: I've read the survey results. Do you want to ask me anything?
          replies:
            - Yes, what's <your take on> the comments about price?
            - I do. Can I get <your take on> them?
        reviews:
          - prompt: Sofia has been quiet. Ask what she thinks.
            choice: Sofia, what's your take on the costs?
            distractors:
              - Sofia, how's your take on the costs?
              - Sofia, what do you take on the costs?
          - gap: You know hotels well, so I need your <take> on this idea.
            distractors:
              - taken
              - think
      - id: in-favor-of
        kind: phrase
        text: in favor of
        meaning:
          vi: ủng hộ, tán thành
          ja: 〜に賛成で
          es: a favor de
          pt: a favor de
          th: สนับสนุน, เห็นชอบกับ
          id: mendukung, setuju dengan
        explanation:
          vi: Dùng khi ủng hộ một đề xuất hay khi biểu quyết. Cần "be" phía trước, và danh từ hoặc -ing phía sau.
          ja: 提案への賛成や採決で使います。前に be 動詞、後ろに名詞か -ing 形を置きます。
          es: Se usa para apoyar una propuesta o votar. Empieza con "in", no con "a" ni "at".
          pt: Use para apoiar uma proposta ou votar. Começa com "in", e o verbo seguinte leva -ing.
          th: ใช้สนับสนุนข้อเสนอหรือตอนลงมติ ต้องมี verb to be นำหน้า และไม่ได้แปลว่าชื่นชอบ
          id: Pakai saat mendukung usul atau memberi suara. Perlu "be" di depannya, lalu kata benda atau -ing.
        example:
          speaker: daniel
          text: I'm <in favor of> offering a small discount.
          accepted:
            - I'm in favor of giving a small discount.
          translation:
            vi: Tôi ủng hộ việc giảm giá một chút.
            ja: 少し割引をすることに賛成です。
            es: Estoy a favor de ofrecer un pequeño descuento.
            pt: Sou a favor de oferecer um pequeno desconto.
            th: ผมสนับสนุนให้เสนอส่วนลดเล็กน้อยครับ
            id: Saya mendukung pemberian sedikit diskon.
        use:
          gap: Most of the team is <in favor of> Ben's idea.
          distractors:
            - at favor of
            - in favor to
          hint:
            vi: Kiểm tra cả giới từ đầu và giới từ cuối.
            ja: 最初と最後の前置詞を両方確かめましょう。
            es: Revise las dos preposiciones.
            pt: Confira as duas preposições.
            th: ตรวจบุพบททั้งตัวหน้าและตัวหลัง
            id: Periksa kedua kata depannya.
        react:
          question: Do you want to sell in stores or online?
          replies:
            - I'm <in favor of> doing both.
            - Personally, I'm <in favor of> selling online.
        reviews:
          - prompt: Start a vote on the second plan.
            order: Who / is / in favor of / the second plan?
            distractors:
              - in favor to
          - prompt: You support a change of supplier.
            choice: I'm in favor of changing suppliers.
            distractors:
              - I'm in favor of change suppliers.
              - I in favor of changing suppliers.
      - id: a-good-point
        kind: phrase
        text: a good point
        meaning:
          vi: một ý hay, ý xác đáng
          ja: もっともな指摘
          es: una buena observación
          pt: uma boa observação
          th: ประเด็นที่ดี
          id: poin yang bagus
        explanation:
          vi: Dùng để ghi nhận lý lẽ của người khác, kể cả khi chưa đồng ý hẳn. Đừng quên "a".
          ja: 相手の指摘を認める「確かに」に当たります。ここでは「長所」の意味ではありません。
          es: Reconoce un argumento aunque no coincida en todo. Con una persona se usa "have" o "make", no "do".
          pt: Reconhece um argumento, mesmo sem concordar com tudo. Com pessoa, use "have" ou "make", não "do".
          th: ใช้ยอมรับว่าอีกฝ่ายพูดมีเหตุผล แม้ยังไม่เห็นด้วยทั้งหมด อย่าลืม a
          id: Pakai untuk menghargai argumen orang lain meski belum setuju sepenuhnya. Jangan lupa "a".
        example:
          speaker: maya
          text: That's <a good point> about the delivery costs.
          accepted:
            - That's a good point about delivery costs.
            - That's a good point about the shipping costs.
          translation:
            vi: Đó là một ý hay về chi phí giao hàng.
            ja: 配送コストについては、もっともなご指摘ですね。
            es: Esa es una buena observación sobre los costos de entrega.
            pt: Essa é uma boa observação sobre os custos de entrega.
            th: นั่นเป็นประเด็นที่ดีเรื่องค่าจัดส่งค่ะ
            id: Itu poin yang bagus tentang biaya pengiriman.
        use:
          prompt: Ben notices something that you missed. Give him credit.
          choice: You've made a good point, Ben.
          distractors:
            - You've done a good point, Ben.
            - You've made good point, Ben.
          hint:
            vi: Chú ý động từ đi kèm và mạo từ.
            ja: 組み合わせる動詞と冠詞に注意しましょう。
            es: Fíjese en cuál "hacer" corresponde y en el artículo.
            pt: Veja qual "fazer" cabe aqui e confira o artigo.
            th: ดูกริยาที่ใช้คู่กันและคำนำหน้านาม
            id: Perhatikan pasangan kata kerjanya dan kata sandangnya.
        react:
          question: Students don't have much money. Have you thought about that?
          replies:
            - No, I haven't. That's <a good point>.
            - You have <a good point>. Let's check the price again.
        reviews:
          - gap: Sofia has <a good point>. We can't spend more.
            distractors:
              - good point
              - a well point
          - prompt: Praise what Laura said earlier on the subject of quality.
            order: Laura / made / a good / point about / quality.
            distractors:
              - did
      - id: so-do-i-neither-do-i
        kind: grammar
        text: So do I, Neither do I
        say: So do I. Neither do I.
        meaning:
          vi: tôi cũng vậy; tôi cũng không
          ja: 私もです（肯定・否定への同意）
          es: yo también; yo tampoco
          pt: eu também; eu também não
          th: ฉันก็เหมือนกัน, ฉันก็ไม่เหมือนกัน
          id: saya juga; saya juga tidak
        explanation:
          vi: Đồng tình với câu khẳng định bằng "So do I", với câu phủ định bằng "Neither do I". Sau "neither" không thêm "not".
          ja: 日本語はどちらも「私も」ですが、肯定文には So、否定文には Neither で応じます。
          es: Use "So do I" como "yo también" y "Neither do I" como "yo tampoco". El auxiliar va antes de "I".
          pt: Concorde com afirmações usando "So do I" e com negações usando "Neither do I". O "não" já está em "neither".
          th: เห็นด้วยกับประโยคบอกเล่าใช้ So do I กับประโยคปฏิเสธใช้ Neither do I และไม่ต้องเติม not
          id: Tanggapi kalimat positif dengan "So do I" dan kalimat negatif dengan "Neither do I". Jangan tambahkan "not".
        example:
          speaker: daniel
          text: Ben likes the white lamp, and <so do I>.
          accepted:
            - Ben likes the white lamp, and I do too.
          translation:
            vi: Ben thích chiếc đèn trắng, và tôi cũng vậy.
            ja: ベンさんは白いランプが好きで、私もそうです。
            es: A Ben le gusta la lámpara blanca, y a mí también.
            pt: O Ben gosta da luminária branca, e eu também.
            th: คุณเบนชอบโคมไฟสีขาว และผมก็เหมือนกันครับ
            id: Ben menyukai lampu yang putih, dan saya juga.
        use:
          order: Laura doesn't / want to wait, / and / neither / do I.
          distractors:
            - so do I.
          translation:
            vi: Laura không muốn chờ, và tôi cũng không.
            ja: ローラさんは待ちたくないそうで、私もそうです。
            es: Laura no quiere esperar, y yo tampoco.
            pt: A Laura não quer esperar, e eu também não.
            th: คุณลอราไม่อยากรอ และฉันก็ไม่อยากเหมือนกัน
            id: Laura tidak mau menunggu, dan saya juga tidak.
          hint:
            vi: Bạn đang đồng tình với một câu phủ định.
            ja: 同意する相手の文は否定文です。
            es: Está coincidiendo con una oración negativa.
            pt: Você está concordando com uma frase negativa.
            th: คุณกำลังเห็นด้วยกับประโยคปฏิเสธ
            id: Anda menyetujui kalimat negatif.
        react:
          question: I think the Nova will sell well. How about you?
          replies:
            - <So do I>. The charger is a great idea.
            - <So do I>, based on the survey.
        reviews:
          - prompt: Daniel says "I don't like this slogan." You feel the same.
            choice: Neither do I. It's too long.
            distractors:
              - So do I. It's too long.
              - Neither I do. It's too long.
          - gap: Sofia thinks we need more data, and <so do I>.
            distractors:
              - so am I
              - neither do I
roleplay:
  - speaker: maya
    text: Daniel, what's your take on selling the Nova in stores?
    concepts:
      - your-take-on
    translation:
      vi: Anh Daniel, anh nghĩ sao về việc bán Nova ở cửa hàng?
      ja: ダニエルさん、ノヴァを店頭で売ることをどう思いますか。
      es: Daniel, ¿qué opina de vender la Nova en tiendas?
      pt: Daniel, qual é a sua visão sobre vender a Nova em lojas?
      th: คุณแดเนียล คิดอย่างไรเรื่องขายโนวาในร้านค้าคะ
      id: Daniel, bagaimana pandangan Anda tentang menjual Nova di toko?
  - speaker: daniel
    text: Personally, I don't think stores are the best place to start.
    concepts:
      - personally
      - i-dont-think-clause
    translation:
      vi: Cá nhân tôi nghĩ cửa hàng không phải nơi tốt nhất để bắt đầu.
      ja: 個人的には、店頭から始めるのが最善だとは思いません。
      es: En lo personal, no creo que las tiendas sean el mejor comienzo.
      pt: Pessoalmente, não acho que as lojas sejam o melhor começo.
      th: โดยส่วนตัว ผมคิดว่าร้านค้าไม่ใช่จุดเริ่มที่ดีที่สุดครับ
      id: Secara pribadi, saya rasa toko bukan tempat terbaik untuk memulai.
  - speaker: maya
    text: Neither do I. So where should we begin?
    concepts:
      - so-do-i-neither-do-i
    translation:
      vi: Tôi cũng thấy không phải. Vậy ta nên bắt đầu từ đâu?
      ja: 私もです。では、どこから始めるべきでしょう。
      es: Yo tampoco. Entonces, ¿por dónde empezamos?
      pt: Eu também não. Então, por onde devemos começar?
      th: ฉันก็ว่าไม่ใช่ค่ะ แล้วเราควรเริ่มที่ไหนคะ
      id: Saya rasa juga bukan. Jadi, kita mulai dari mana?
  - speaker: daniel
    text: Based on last year's orders, I'm in favor of hotels.
    concepts:
      - based-on
      - in-favor-of
    translation:
      vi: Dựa trên đơn hàng năm ngoái, tôi ủng hộ chọn khách sạn.
      ja: 昨年の注文に基づくと、ホテルに賛成です。
      es: Con base en los pedidos del año pasado, estoy a favor de los hoteles.
      pt: Com base nos pedidos do ano passado, sou a favor dos hotéis.
      th: อิงจากคำสั่งซื้อปีที่แล้ว ผมสนับสนุนให้เริ่มที่โรงแรมครับ
      id: Berdasarkan pesanan tahun lalu, saya mendukung hotel.
  - speaker: maya
    text: That makes sense. From my point of view, large orders are easier to deliver.
    concepts:
      - make-sense
      - point-of-view
    translation:
      vi: Hợp lý đấy. Từ góc nhìn của tôi, đơn lớn dễ giao hơn.
      ja: なるほど。私の立場から見ても、大口注文のほうが配送しやすいです。
      es: Tiene sentido. Desde mi punto de vista, los pedidos grandes son más fáciles de entregar.
      pt: Faz sentido. Do meu ponto de vista, pedidos grandes são mais fáceis de entregar.
      th: สมเหตุสมผลค่ะ จากมุมมองของฉัน คำสั่งซื้อใหญ่จัดส่งง่ายกว่า
      id: Masuk akal. Dari sudut pandang saya, pesanan besar lebih mudah dikirim.
  - speaker: daniel
    text: There's another advantage. If guests like the lamp, they'll want one at home.
    concepts:
      - advantage
      - if-present-will
    translation:
      vi: Còn một lợi thế nữa. Nếu khách thích đèn, họ sẽ muốn có một chiếc ở nhà.
      ja: 利点はもう一つあります。宿泊客が気に入れば、家にも欲しくなるでしょう。
      es: Hay otra ventaja. Si a los huéspedes les gusta, querrán una en casa.
      pt: Há outra vantagem. Se os hóspedes gostarem, vão querer uma em casa.
      th: มีข้อดีอีกอย่างครับ ถ้าแขกชอบโคมไฟ เขาก็จะอยากมีไว้ที่บ้าน
      id: Ada keunggulan lain. Jika tamu menyukai lampunya, mereka akan menginginkannya di rumah.
  - speaker: maya
    text: That's a good point. Should we sell it on our website, too?
    concepts:
      - a-good-point
    translation:
      vi: Ý hay đấy. Ta có nên bán cả trên trang web không?
      ja: 確かにそうですね。自社サイトでも売るべきでしょうか。
      es: Buena observación. ¿Deberíamos venderla también en nuestro sitio web?
      pt: Boa observação. Devemos vendê-la também no nosso site?
      th: เป็นประเด็นที่ดีค่ะ เราควรขายบนเว็บไซต์ด้วยไหมคะ
      id: Poin yang bagus. Perlukah kita menjualnya di situs kita juga?
  - speaker: daniel
    text: In my opinion, yes, from the very first day.
    concepts:
      - in-my-opinion
    translation:
      vi: Theo ý tôi là nên, ngay từ ngày đầu tiên.
      ja: 私の意見では、初日から売るべきです。
      es: En mi opinión, sí, desde el primer día.
      pt: Na minha opinião, sim, desde o primeiro dia.
      th: ในความเห็นของผม ควรขายตั้งแต่วันแรกเลยครับ
      id: Menurut pendapat saya, ya, sejak hari pertama.
