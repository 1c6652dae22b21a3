icon: campaign
title:
  en: Pitching an idea
  vi: Thuyết phục về một ý tưởng
  ja: アイデアを売り込む
  es: Vender una idea
  pt: Vender uma ideia
  th: เสนอไอเดีย
  id: Mempresentasikan gagasan
goal:
  en: Show a problem, propose your solution and ask for a yes.
  vi: Chỉ ra vấn đề, đề xuất giải pháp và xin phê duyệt.
  ja: 課題を示し、解決策を提案して、承認を求めましょう。
  es: Muestre un problema, proponga su solución y pida el sí.
  pt: Mostre um problema, proponha a solução e peça um sim.
  th: ชี้ปัญหา เสนอทางแก้ และขอการอนุมัติ
  id: Tunjukkan masalah, usulkan solusi, dan mintalah persetujuan.
lessons:
  - id: frame-a-problem
    title:
      en: Show the problem and the chance
      vi: Chỉ ra vấn đề và cơ hội
      ja: 課題と好機を示す
      es: Mostrar el problema y la oportunidad
      pt: Mostrar o problema e a oportunidade
      th: ชี้ปัญหาและโอกาส
      id: Menunjukkan masalah dan peluang
    concepts:
      - id: pain-point
        kind: noun
        text: pain point
        meaning:
          vi: vấn đề nhức nhối
          ja: 悩みの種、課題
          es: problema recurrente
          pt: dor do cliente
          th: ปัญหากวนใจ
          id: masalah yang mengganggu
        explanation:
          vi: Chỉ điều thường xuyên gây khó chịu cho khách hàng. Không dùng cho chỗ đau trên cơ thể.
          ja: 顧客が繰り返し困っている点を指すビジネス用語です。体の痛みには使いません。
          es: Es lo que molesta una y otra vez al cliente. Se usa en negocios, no en el médico.
          pt: É a "dor" do cliente, no jargão de negócios. Em inglês, diga as duas palavras.
          th: คือเรื่องที่ลูกค้าเจอซ้ำ ๆ จนรำคาญ เป็นนามนับได้ จึงต้องมี a หรือ s
          id: Hal yang terus-menerus menyulitkan pelanggan. Istilah bisnis, bukan untuk sakit di tubuh.
        example:
          speaker: maya
          text: Broken lamps are a real <pain point> for hotels.
          accepted:
            - For hotels, broken lamps are a real pain point.
          translation:
            vi: Đèn hỏng thực sự là vấn đề nhức nhối với các khách sạn.
            ja: 壊れたランプはホテルにとって本当に悩みの種です。
            es: Las lámparas rotas son un verdadero problema recurrente para los hoteles.
            pt: Luminárias quebradas são uma verdadeira dor para os hotéis.
            th: โคมไฟเสียเป็นปัญหากวนใจของโรงแรมจริง ๆ ค่ะ
            id: Lampu rusak adalah masalah yang sungguh mengganggu bagi hotel.
        use:
          gap: Customers say that slow service is their biggest <pain point>.
          distractors:
            - hurt point
            - point pain
          hint:
            vi: Cụm này gồm hai danh từ, "điểm" đứng sau.
            ja: 名詞二つの表現で、「点」が後ろです。
            es: Son dos sustantivos, y "punto" va al final.
            pt: São dois substantivos, e "ponto" vem no fim.
            th: เป็นคำนามสองคำ โดย "จุด" อยู่ท้าย
            id: Terdiri dari dua kata benda, dan "titik" di akhir.
        react:
          question: What do clients complain about most?
          replies:
            - Their main <pain point> is waiting for parts.
            - Repairs are the biggest <pain point> by far.
        reviews:
          - prompt: Say that your survey found three common problems.
            choice: We found three pain points.
            distractors:
              - We found three pains point.
              - We found three pain point.
          - prompt: Ask which customer problem the idea fixes.
            order: Which / pain point / does this / solve?
            distractors:
              - solves?
      - id: opportunity
        kind: noun
        text: opportunity
        meaning:
          vi: cơ hội
          ja: 好機、機会
          es: oportunidad
          pt: oportunidade
          th: โอกาส
          id: peluang
        explanation:
          vi: Dùng để biến vấn đề thành điều tích cực. Theo sau là "to" và động từ, hoặc "for" và danh từ.
          ja: 課題を前向きに言い換える語です。ビジネスの「チャンス」はこちらが自然です。
          es: Convierte un problema en algo positivo. Lleva doble "p" y el acento en "tu".
          pt: Transforma um problema em algo positivo. A sílaba forte é "tu".
          th: ใช้พลิกปัญหาเป็นเรื่องดี ถ้าหมายถึงความน่าจะเป็นให้ใช้ chance
          id: Mengubah masalah menjadi hal positif. Untuk "peluang" dalam arti kemungkinan, pakai "chance".
        example:
          speaker: maya
          text: I see a big <opportunity> here.
          accepted:
            - I see a great opportunity here.
            - I can see a big opportunity here.
          translation:
            vi: Tôi thấy một cơ hội lớn ở đây.
            ja: ここに大きな好機があると思います。
            es: Veo una gran oportunidad aquí.
            pt: Vejo uma grande oportunidade aqui.
            th: ฉันเห็นโอกาสใหญ่ตรงนี้ค่ะ
            id: Saya melihat peluang besar di sini.
        use:
          prompt: Say that this is a chance to win new clients.
          choice: This is an opportunity to win new clients.
          distractors:
            - This is an opportunity for win new clients.
            - This is a opportunity to win new clients.
          hint:
            vi: Xem mạo từ và từ đứng trước động từ.
            ja: 冠詞と、動詞の前の語を確認しましょう。
            es: Revise el artículo y la palabra antes del verbo.
            pt: Confira o artigo e a palavra antes do verbo.
            th: ดูคำนำหน้านามและคำที่อยู่หน้ากริยา
            id: Periksa artikel dan kata sebelum kata kerja.
        react:
          question: None of our competitors offer repairs, do they?
          replies:
            - No, and that's our <opportunity>.
            - They don't, so it's an <opportunity> to stand out.
        reviews:
          - gap: There are many <opportunities> in the school market.
            distractors:
              - opportunity
              - opportune
          - prompt: Urge the team not to lose this chance.
            order: We / shouldn't / waste / this opportunity.
            distractors:
              - to
      - id: miss-out-on
        kind: verb
        text: miss out on
        meaning:
          vi: bỏ lỡ
          ja: 〜を逃す
          es: perderse
          pt: deixar de aproveitar
          th: พลาด (สิ่งดี ๆ)
          id: melewatkan
        explanation:
          vi: Nhấn mạnh lợi ích sẽ mất nếu không hành động. Không dùng cho lỡ tàu xe.
          ja: 動かなければ得られない利益を強調します。電車に乗り遅れる場合は miss だけです。
          es: Destaca lo que se pierde por no actuar. Para oportunidades es "miss", no "lose".
          pt: Destaca o que se perde por não agir. Para ônibus ou voo, use só "miss".
          th: ใช้เน้นประโยชน์ที่จะเสียไปถ้าไม่ลงมือ ไม่ใช้กับการตกรถ
          id: Menekankan keuntungan yang hilang jika diam saja. Bukan untuk ketinggalan kendaraan.
        example:
          speaker: maya
          text: We're <missing out on> a lot of revenue.
          accepted:
            - We're missing out on lots of revenue.
          translation:
            vi: Chúng ta đang bỏ lỡ rất nhiều doanh thu.
            ja: 私たちは多くの売上を逃しています。
            es: Nos estamos perdiendo muchos ingresos.
            pt: Estamos deixando de aproveitar muita receita.
            th: เรากำลังพลาดรายได้ไปมากค่ะ
            id: Kita sedang melewatkan banyak pendapatan.
        use:
          order: Let's not / miss out / on / this market.
          distractors:
            - of
          translation:
            vi: Đừng bỏ lỡ thị trường này.
            ja: この市場を逃さないようにしましょう。
            es: No nos perdamos este mercado.
            pt: Não vamos deixar de aproveitar este mercado.
            th: อย่าพลาดตลาดนี้กันเลย
            id: Jangan sampai kita melewatkan pasar ini.
          hint:
            vi: Cụm động từ có ba từ, kết thúc bằng giới từ "trên".
            ja: 三語の句動詞で、最後は「〜の上に」の前置詞です。
            es: El verbo tiene tres partes y la última significa "sobre".
            pt: O verbo tem três partes, e a última significa "sobre".
            th: กริยาวลีมีสามคำ คำสุดท้ายแปลว่า "บน"
            id: Ungkapannya tiga kata, dan yang terakhir berarti "di atas".
        react:
          question: What happens if we wait another year?
          replies:
            - We'll <miss out on> several big contracts.
            - We could <miss out on> our best chance.
        reviews:
          - gap: Last year we <missed out on> two hotel deals.
            distractors:
              - missed out of
              - missed on out
          - prompt: Say that you don't want clients to lose the discount.
            choice: I don't want them to miss out on the discount.
            distractors:
              - I don't want them to miss out at the discount.
              - I don't want them to missing out on the discount.
      - id: its-time-we-past
        kind: grammar
        text: It's time we + past
        say: It's time we changed
        meaning:
          vi: đã đến lúc chúng ta
          ja: そろそろ〜すべきだ
          es: ya es hora de que
          pt: já é hora de
          th: ถึงเวลาที่เราควร
          id: sudah saatnya kita
        explanation:
          vi: Thúc giục làm điều lẽ ra nên làm sớm hơn. Động từ ở quá khứ nhưng nói về hiện tại.
          ja: もう始めるべきだと促す表現です。今の話でも動詞は過去形にします。
          es: Urge a hacer algo pendiente. Donde el español usa subjuntivo, el inglés usa el pasado.
          pt: Cobra algo que já devia ter sido feito. O verbo vai no passado, mas o sentido é presente.
          th: ใช้กระตุ้นให้ทำสิ่งที่ควรทำนานแล้ว กริยาเป็นรูปอดีตแต่หมายถึงตอนนี้
          id: Mendesak hal yang mestinya sudah dilakukan. Kata kerjanya lampau, tetapi maknanya sekarang.
        example:
          speaker: maya
          text: <It's time we> tried something new.
          accepted:
            - It's time to try something new.
            - It's time that we tried something new.
          translation:
            vi: Đã đến lúc chúng ta thử điều gì đó mới.
            ja: そろそろ新しいことを試すべきです。
            es: Ya es hora de que probemos algo nuevo.
            pt: Já é hora de tentarmos algo novo.
            th: ถึงเวลาที่เราควรลองอะไรใหม่ ๆ แล้วค่ะ
            id: Sudah saatnya kita mencoba sesuatu yang baru.
        use:
          gap: It's time we <listened> to our customers.
          distractors:
            - will listen
            - listening
          hint:
            vi: Cấu trúc này lùi thì dù nói về hiện tại.
            ja: 今のことでも時制を一つ戻します。
            es: La estructura pide un tiempo anterior al presente.
            pt: A estrutura pede um tempo anterior ao presente.
            th: โครงสร้างนี้ถอยกาลแม้พูดถึงปัจจุบัน
            id: Pola ini memundurkan kala meski membahas sekarang.
        react:
          question: We throw away fifty lamps a month. Is that okay?
          replies:
            - No. <It's time we> started repairing them.
            - No, <it's time we> did something about it.
        reviews:
          - prompt: The website is ten years old. Urge a change.
            choice: It's time we updated the website.
            distractors:
              - It's time we will update the website.
              - It's time we to update the website.
          - prompt: Urge the team to decide now.
            order: It's / time / we / made / a decision.
            distractors:
              - making
  - id: propose-a-solution
    title:
      en: Propose your solution
      vi: Đề xuất giải pháp
      ja: 解決策を提案する
      es: Proponer su solución
      pt: Propor sua solução
      th: เสนอทางแก้
      id: Mengusulkan solusi
    concepts:
      - id: propose
        kind: verb
        text: propose
        meaning:
          vi: đề xuất
          ja: 提案する
          es: proponer
          pt: propor
          th: เสนอ
          id: mengusulkan
        explanation:
          vi: Trang trọng hơn "suggest", dùng cho kế hoạch cụ thể. Đừng nhầm với "purpose" (mục đích).
          ja: 具体的な計画を正式に提案する語です。propose to 人 は「求婚する」になるので注意しましょう。
          es: Es más formal que "suggest". "Les propongo" es "I propose that we", no "I propose you".
          pt: É mais formal que "suggest". "Propose to someone" é pedir em casamento.
          th: เป็นทางการกว่า suggest ใช้กับแผนที่ชัดเจน อย่าสับสนกับ purpose
          id: Lebih resmi daripada "suggest". Jangan tertukar dengan "purpose" (tujuan).
        example:
          speaker: maya
          text: I <propose> that we start a repair service.
          accepted:
            - I propose starting a repair service.
            - I propose we start a repair service.
          translation:
            vi: Tôi đề xuất chúng ta mở một dịch vụ sửa chữa.
            ja: 修理サービスを始めることを提案します。
            es: Propongo que iniciemos un servicio de reparación.
            pt: Proponho que comecemos um serviço de reparos.
            th: ฉันขอเสนอให้เราเริ่มบริการซ่อมค่ะ
            id: Saya mengusulkan agar kita memulai layanan perbaikan.
        use:
          prompt: Put forward a simple answer to the problem.
          choice: I'd like to propose a simple solution.
          distractors:
            - I'd like to purpose a simple solution.
            - I'd like to proposal a simple solution.
          hint:
            vi: Trong ba từ gần giống nhau, hãy tìm động từ.
            ja: 似た三語の中から「提案する」の動詞を選びます。
            es: Entre tres palabras parecidas, busque el verbo.
            pt: Entre três palavras parecidas, ache o verbo.
            th: หาคำกริยาจากสามคำที่คล้ายกัน
            id: Cari kata kerjanya di antara tiga kata yang mirip.
        react:
          question: So what do you want us to do?
          replies:
            - I <propose> fixing lamps in our own warehouse.
            - I <propose> that we hire one technician.
        reviews:
          - gap: Ben <proposed> a design with fewer parts.
            distractors:
              - proposed us
              - proposal
          - prompt: Ask for the details of a colleague's idea.
            order: What / exactly are / you / proposing?
            distractors:
              - propose?
      - id: in-a-nutshell
        kind: phrase
        text: in a nutshell
        meaning:
          vi: nói ngắn gọn
          ja: ひとことで言えば
          es: en pocas palabras
          pt: em poucas palavras
          th: สรุปสั้น ๆ
          id: singkatnya
        explanation:
          vi: Dẫn vào một câu tóm tắt cả ý tưởng. Hợp với văn nói hơn văn bản trang trọng.
          ja: アイデアを一文にまとめる前置きです。直訳は「木の実の殻の中に」で、会話向きです。
          es: 'Introduce la idea en una sola frase. Es fija: siempre con "a".'
          pt: 'Introduz a ideia em uma frase só. É fixa: sempre com "a".'
          th: ใช้นำประโยคเดียวที่สรุปทั้งไอเดีย เป็นสำนวนตายตัว ต้องมี a
          id: Membuka ringkasan satu kalimat. Ungkapan tetap ini selalu memakai "a".
        example:
          speaker: maya
          text: <In a nutshell>, we fix lamps for a monthly fee.
          accepted:
            - In a nutshell, we repair lamps for a monthly fee.
          translation:
            vi: Nói ngắn gọn, chúng ta sửa đèn và thu phí hằng tháng.
            ja: ひとことで言えば、月額料金でランプを修理します。
            es: En pocas palabras, reparamos lámparas por una cuota mensual.
            pt: Em poucas palavras, consertamos luminárias por uma taxa mensal.
            th: สรุปสั้น ๆ คือเราซ่อมโคมไฟโดยคิดค่าบริการรายเดือนค่ะ
            id: Singkatnya, kita memperbaiki lampu dengan biaya bulanan.
        use:
          order: That's / my idea / in / a / nutshell.
          accepted:
            - In a nutshell that's my idea.
            - That's, in a nutshell, my idea.
          distractors:
            - the
          translation:
            vi: Nói ngắn gọn thì ý tưởng của tôi là vậy.
            ja: ひとことで言えば、それが私のアイデアです。
            es: Esa es mi idea en pocas palabras.
            pt: Essa é a minha ideia em poucas palavras.
            th: นั่นคือไอเดียของฉันโดยสรุป
            id: Itulah gagasan saya secara singkat.
          hint:
            vi: Thành ngữ này dùng mạo từ không xác định.
            ja: この慣用句には不定冠詞を使います。
            es: La expresión lleva artículo indefinido.
            pt: A expressão leva artigo indefinido.
            th: สำนวนนี้ใช้คำนำหน้านามแบบไม่ชี้เฉพาะ
            id: Ungkapan ini memakai artikel tak tentu.
        react:
          question: I only have a minute. What's the idea?
          replies:
            - <In a nutshell>, repair instead of replace.
            - <In a nutshell>, we help clients keep lamps longer.
        reviews:
          - gap: <In a nutshell>, it saves time and money.
            distractors:
              - On a nutshell
              - In nutshell
          - prompt: Ask for a very short summary.
            choice: Can you put it in a nutshell?
            distractors:
              - Can you put it in the nutshell?
              - Can you put it on a nutshell?
      - id: cost-effective
        kind: adjective
        text: cost-effective
        meaning:
          vi: hiệu quả về chi phí
          ja: 費用対効果の高い
          es: rentable
          pt: de bom custo-benefício
          th: คุ้มค่า
          id: hemat biaya
        explanation:
          vi: Nghĩa là đáng đồng tiền, không nhất thiết là rẻ. Rất thuyết phục khi nói với quản lý.
          ja: 「コスパが良い」の自然な英語です。cost performance はあまり通じません。
          es: Significa que rinde por lo que cuesta. "Rentable" en inglés quiere decir que se puede alquilar.
          pt: É o que vale o que custa. Não diga "good cost-benefit".
          th: หมายถึงได้ผลคุ้มกับเงินที่จ่าย ไม่จำเป็นต้องราคาถูก
          id: Artinya hasilnya sepadan dengan biaya, belum tentu murah. Meyakinkan bagi atasan.
        example:
          speaker: maya
          text: Repairing is more <cost-effective> than replacing.
          accepted:
            - It's more cost-effective to repair than to replace.
          translation:
            vi: Sửa chữa hiệu quả về chi phí hơn thay mới.
            ja: 修理は交換より費用対効果が高いです。
            es: Reparar es más rentable que reemplazar.
            pt: Consertar tem melhor custo-benefício do que substituir.
            th: การซ่อมคุ้มค่ากว่าการเปลี่ยนใหม่ค่ะ
            id: Memperbaiki lebih hemat biaya daripada mengganti.
        use:
          gap: Training our own staff is the most <cost-effective> option.
          distractors:
            - cost-effect
            - cost-benefit
          hint:
            vi: Cần một tính từ ghép.
            ja: 形容詞の語尾を持つ語を選びましょう。
            es: Necesita un adjetivo compuesto.
            pt: Você precisa de um adjetivo composto.
            th: ต้องใช้คำคุณศัพท์ประสม
            id: Perlu kata sifat majemuk.
        react:
          question: Why not use an outside repair shop?
          replies:
            - Doing it ourselves is more <cost-effective>.
            - At their prices, it wouldn't be <cost-effective>.
        reviews:
          - prompt: Ask whether the plan is worth its cost.
            choice: Is this plan really cost-effective?
            distractors:
              - Is this plan really cost performance?
              - Does this plan really cost-effective?
          - prompt: Describe your idea as good value.
            order: It's / a / cost-effective / way to / keep clients.
            distractors:
              - an
      - id: which-for-a-whole-clause
        kind: grammar
        text: which for a whole clause
        say: It's simple, which saves time
        meaning:
          vi: và điều đó
          ja: そしてそのことが
          es: lo cual, lo que
          pt: o que
          th: ซึ่ง
          id: yang mana, sehingga
        explanation:
          vi: Nối một sự việc với lợi ích của nó. "Which" thay cho cả vế trước, nên động từ ở số ít.
          ja: 前の内容全体を受けて、その効果を続けます。この用法では that や what は使えません。
          es: Une un hecho con su efecto. Este "lo que" es "which", nunca "what".
          pt: Liga um fato ao seu efeito. Esse "o que" é "which", nunca "what".
          th: ใช้โยงข้อเท็จจริงกับผลดี which แทนทั้งท่อนหน้า จึงไม่ต้องมี it ซ้ำ
          id: Menghubungkan fakta dengan dampaknya. "Which" mewakili seluruh klausa, jadi tanpa "it" lagi.
        example:
          speaker: maya
          text: We already have the parts, <which> keeps costs low.
          accepted:
            - We already have the parts, which keeps costs down.
          translation:
            vi: Chúng ta đã có sẵn linh kiện, và điều đó giữ chi phí ở mức thấp.
            ja: 部品はすでにあり、そのおかげで費用を低く抑えられます。
            es: Ya tenemos las piezas, lo que mantiene bajos los costos.
            pt: Já temos as peças, o que mantém os custos baixos.
            th: เรามีอะไหล่อยู่แล้ว ซึ่งช่วยให้ต้นทุนต่ำค่ะ
            id: Kita sudah punya suku cadangnya, sehingga biaya tetap rendah.
        use:
          prompt: Link monthly payments with their good effect.
          choice: Clients pay monthly, which helps our cash flow.
          distractors:
            - Clients pay monthly, what helps our cash flow.
            - Clients pay monthly, which it helps our cash flow.
          hint:
            vi: Từ nối đã là chủ ngữ, và nó không có nghĩa "cái gì".
            ja: つなぐ語自体が主語になり、「何」の語は使いません。
            es: El relativo ya es el sujeto y no significa "qué".
            pt: O relativo já é o sujeito e não significa "o quê".
            th: คำเชื่อมเป็นประธานอยู่แล้ว และไม่ใช่คำว่า "อะไร"
            id: Penghubungnya sudah menjadi subjek, dan bukan kata "apa".
        react:
          question: How does this help the environment?
          replies:
            - Lamps last longer, <which> means less waste.
            - We ship fewer boxes, <which> saves fuel.
        reviews:
          - gap: Repairs take only a day, <which> clients will love.
            distractors:
              - what
              - who
          - prompt: Say that Tom's experience is an advantage.
            order: Tom has / done this before, / which / is a big help.
            distractors:
              - what
  - id: ask-for-approval
    title:
      en: Ask for a yes
      vi: Xin phê duyệt
      ja: 承認を求める
      es: Pedir el sí
      pt: Pedir um sim
      th: ขอการอนุมัติ
      id: Meminta persetujuan
    concepts:
      - id: pilot
        kind: noun
        text: pilot
        meaning:
          vi: đợt thí điểm
          ja: 試験運用
          es: prueba piloto
          pt: projeto-piloto
          th: โครงการนำร่อง
          id: uji coba
        explanation:
          vi: Xin thí điểm nhỏ thì dễ được duyệt hơn cả dự án. Động từ đi kèm là "run".
          ja: 小規模な試行のことで、承認を得やすくなります。「実施する」は run を使います。
          es: Pedir una prueba pequeña facilita el sí. Va con "run" y suena "PAI-lot".
          pt: Pedir um teste pequeno facilita o sim. Vai com "run" e soa "PAI-lot".
          th: คือการทดลองขนาดเล็ก ซึ่งขออนุมัติง่ายกว่า ใช้กับกริยา run
          id: Percobaan berskala kecil, lebih mudah disetujui. Pasangannya "run", dan dibaca "PAI-let".
        example:
          speaker: maya
          text: Let's run a three-month <pilot> with Greenwood.
          accepted:
            - Let's do a three-month pilot with Greenwood.
          translation:
            vi: Hãy chạy thí điểm ba tháng với Greenwood.
            ja: グリーンウッドと3か月の試験運用をしましょう。
            es: Hagamos una prueba piloto de tres meses con Greenwood.
            pt: Vamos fazer um piloto de três meses com a Greenwood.
            th: มาทำโครงการนำร่องสามเดือนกับกรีนวูดกันค่ะ
            id: Mari jalankan uji coba tiga bulan dengan Greenwood.
        use:
          order: We / could start with / a small / pilot.
          distractors:
            - piloting.
          translation:
            vi: Chúng ta có thể bắt đầu bằng một đợt thí điểm nhỏ.
            ja: 小規模な試験運用から始められます。
            es: Podríamos empezar con una pequeña prueba piloto.
            pt: Poderíamos começar com um pequeno piloto.
            th: เราเริ่มจากโครงการนำร่องเล็ก ๆ ก็ได้
            id: Kita bisa mulai dengan uji coba kecil.
          hint:
            vi: Câu kết thúc bằng một danh từ đếm được.
            ja: 文末には数えられる名詞が来ます。
            es: La oración termina en un sustantivo contable.
            pt: A frase termina com um substantivo contável.
            th: ประโยคจบด้วยคำนามนับได้
            id: Kalimatnya diakhiri kata benda terhitung.
        react:
          question: Isn't it risky to offer this to everyone?
          replies:
            - Yes, so I suggest a <pilot> with one client.
            - That's why we'd run a <pilot> first.
        reviews:
          - gap: If the <pilot> goes well, we'll offer the service everywhere.
            distractors:
              - piloted
              - pilots
          - prompt: Ask for permission to test the service.
            choice: Can we run a pilot this spring?
            distractors:
              - Can we drive a pilot this spring?
              - Can we run pilot this spring?
      - id: pay-off
        kind: verb
        text: pay off
        meaning:
          vi: đem lại thành quả
          ja: 報われる、元が取れる
          es: dar frutos
          pt: compensar, dar retorno
          th: ให้ผลคุ้มค่า
          id: membuahkan hasil
        explanation:
          vi: Nói rằng khoản đầu tư hay công sức sẽ có kết quả. Chủ ngữ là khoản đầu tư, không phải người.
          ja: 投資や努力が実を結ぶことです。「報われる」でも受け身にはしません。
          es: El sujeto es la inversión o el esfuerzo. Con una deuda como objeto, significa saldarla.
          pt: O sujeito é o investimento ou o esforço. Com uma dívida como objeto, significa quitar.
          th: ประธานคือการลงทุนหรือความพยายาม ไม่ใช่คน รูปอดีตคือ paid off
          id: Subjeknya investasi atau usaha, bukan orang. Bentuk lampaunya "paid off".
        example:
          speaker: maya
          text: This investment will <pay off> within a year.
          accepted:
            - Within a year, this investment will pay off.
            - This investment will pay off in a year.
          translation:
            vi: Khoản đầu tư này sẽ đem lại thành quả trong vòng một năm.
            ja: この投資は1年以内に元が取れます。
            es: Esta inversión dará frutos en menos de un año.
            pt: Este investimento vai dar retorno em até um ano.
            th: การลงทุนนี้จะให้ผลคุ้มค่าภายในหนึ่งปีค่ะ
            id: Investasi ini akan membuahkan hasil dalam setahun.
        use:
          gap: We took a risk on the Nova, and it <paid off>.
          distractors:
            - paid up
            - pays of
          hint:
            vi: Cần thì quá khứ và tiểu từ chỉ sự thành công.
            ja: 過去形で、成功を表す組み合わせを選びます。
            es: Use el pasado y la partícula que indica éxito.
            pt: Use o passado e a partícula que indica sucesso.
            th: ใช้รูปอดีตกับคำที่ทำให้หมายถึงสำเร็จ
            id: Pakai bentuk lampau dan partikel yang menyatakan keberhasilan.
        react:
          question: Is the training really worth the money?
          replies:
            - Yes, it will <pay off> very quickly.
            - I think it'll <pay off> in the long run.
        reviews:
          - prompt: Say that the team's effort is bringing results.
            choice: Our hard work is paying off.
            distractors:
              - Our hard work is paying on.
              - Our hard work is pay off.
          - prompt: Ask when the project will bring a return.
            order: How soon / will the / project / pay off?
            distractors:
              - pays off?
      - id: on-board
        kind: phrase
        text: on board
        meaning:
          vi: đồng tình, cùng tham gia
          ja: 賛同して
          es: de acuerdo, a bordo
          pt: de acordo, junto
          th: เห็นด้วยและร่วมมือ
          id: setuju dan ikut mendukung
        explanation:
          vi: Nghĩa là ủng hộ và sẵn sàng tham gia. Thuyết phục ai là "get someone on board".
          ja: 賛成して協力する状態です。人を巻き込むのは get someone on board と言います。
          es: Significa que alguien apoya el plan. "On the board" es estar en la junta directiva.
          pt: Quer dizer que alguém topou o plano. "On the board" é estar no conselho.
          th: หมายถึงเอาด้วยกับแผน ถ้าเติม the จะแปลว่าเป็นกรรมการบริษัท
          id: Berarti mendukung rencana. Dengan "the", artinya menjadi anggota dewan direksi.
        example:
          speaker: maya
          text: The warehouse team is already <on board>.
          accepted:
            - The warehouse team is on board already.
          translation:
            vi: Nhóm kho đã đồng tình rồi.
            ja: 倉庫チームはすでに賛同しています。
            es: El equipo del almacén ya está de acuerdo.
            pt: A equipe do depósito já está de acordo.
            th: ทีมคลังสินค้าเห็นด้วยแล้วค่ะ
            id: Tim gudang sudah setuju.
        use:
          prompt: Ask whether Daniel supports the plan.
          choice: Are you on board with the plan?
          distractors:
            - Are you in board with the plan?
            - Do you on board with the plan?
          hint:
            vi: Cụm này đi với "be" và giới từ như khi lên tàu.
            ja: be 動詞と、乗船を表す前置詞を使います。
            es: Va con "be" y la preposición de subir a un barco.
            pt: Vai com "be" e a preposição de embarcar.
            th: ใช้กับ verb to be และบุพบทเดียวกับการขึ้นเรือ
            id: Dipakai dengan "be" dan kata depan untuk naik kapal.
        react:
          question: What does Laura think of your idea?
          replies:
            - She's completely <on board> with it.
            - She likes it, but Finance isn't <on board> yet.
        reviews:
          - gap: We need to get Robert <on board> with this idea.
            distractors:
              - at board
              - on boarding
          - prompt: Say that you are pleased to have Sofia's support.
            order: I'm glad / that Sofia / is / on / board.
            distractors:
              - at
      - id: all-we-need-is-noun
        kind: grammar
        text: All we need is + noun
        say: All we need is time
        meaning:
          vi: chúng ta chỉ cần
          ja: 必要なのは〜だけだ
          es: lo único que necesitamos es
          pt: tudo de que precisamos é
          th: สิ่งที่เราต้องการมีแค่
          id: yang kita perlukan hanyalah
        explanation:
          vi: Làm cho đề nghị nghe nhỏ và dễ chấp nhận. "All" ở đây nghĩa là "chỉ", và đừng quên "is".
          ja: 要求を小さく感じさせる言い方です。この all は「すべて」ではなく「〜だけ」です。
          es: Hace que el pedido parezca pequeño. No ponga "what" después de "all".
          pt: Faz o pedido parecer pequeno. "Tudo o que" é só "all", sem "what".
          th: ทำให้คำขอฟังดูเล็ก all ในที่นี้แปลว่า "แค่" และต้องมี is
          id: Membuat permintaan terasa ringan. "All" di sini berarti "hanya", dan "is" wajib ada.
        example:
          speaker: maya
          text: <All we need is> your approval.
          accepted:
            - All that we need is your approval.
            - We only need your approval.
          translation:
            vi: Chúng tôi chỉ cần sự phê duyệt của anh.
            ja: 必要なのはご承認だけです。
            es: Lo único que necesitamos es su aprobación.
            pt: Tudo de que precisamos é a sua aprovação.
            th: สิ่งที่เราต้องการมีแค่การอนุมัติจากคุณค่ะ
            id: Yang kami perlukan hanyalah persetujuan Anda.
        use:
          order: All / we / need / is / one technician.
          accepted:
            - One technician is all we need.
          distractors:
            - All what
          translation:
            vi: Chúng ta chỉ cần một kỹ thuật viên.
            ja: 必要なのは技術者一人だけです。
            es: Lo único que necesitamos es un técnico.
            pt: Tudo de que precisamos é um técnico.
            th: สิ่งที่เราต้องการมีแค่ช่างหนึ่งคน
            id: Yang kita perlukan hanyalah satu teknisi.
          hint:
            vi: Không cần từ nối sau từ đầu tiên.
            ja: 最初の語の後ろに、つなぐ語は要りません。
            es: No hace falta un relativo tras la primera palabra.
            pt: Não é preciso um relativo depois da primeira palavra.
            th: หลังคำแรกไม่ต้องมีคำเชื่อม
            id: Tidak perlu penghubung setelah kata pertama.
        react:
          question: Will this require a lot of money?
          replies:
            - No, <all we need is> five thousand dollars.
            - Not really. <All we need is> some basic tools.
        reviews:
          - gap: All we <need is> a corner of the warehouse.
            distractors:
              - need
              - needs is
          - prompt: Say that two weeks is enough to get ready.
            choice: All we need is two weeks.
            distractors:
              - All what we need is two weeks.
              - All we need it is two weeks.
roleplay:
  - speaker: maya
    text: 'Daniel, our clients have one big pain point: nobody repairs their lamps.'
    concepts:
      - pain-point
    translation:
      vi: 'Anh Daniel, khách hàng có một vấn đề nhức nhối: không ai sửa đèn cho họ.'
      ja: ダニエルさん、顧客には大きな悩みがあります。ランプを修理する人がいないのです。
      es: 'Daniel, los clientes tienen un gran problema: nadie repara sus lámparas.'
      pt: 'Daniel, nossos clientes têm uma grande dor: ninguém conserta as luminárias.'
      th: คุณแดเนียล ลูกค้ามีปัญหากวนใจใหญ่อยู่ข้อหนึ่ง คือไม่มีใครซ่อมโคมไฟให้ค่ะ
      id: 'Daniel, klien kita punya satu masalah besar: tak ada yang memperbaiki lampu mereka.'
  - speaker: daniel
    text: True. Do you think we're missing out on an opportunity?
    concepts:
      - miss-out-on
      - opportunity
    translation:
      vi: Đúng vậy. Chị nghĩ ta đang bỏ lỡ một cơ hội à?
      ja: 確かに。好機を逃していると思いますか。
      es: Cierto. ¿Cree que nos estamos perdiendo una oportunidad?
      pt: Verdade. Você acha que estamos perdendo uma oportunidade?
      th: จริงครับ คุณคิดว่าเรากำลังพลาดโอกาสหรือ
      id: Benar. Menurut Anda kita melewatkan peluang?
  - speaker: maya
    text: I do, and it's time we acted. I propose a repair service.
    concepts:
      - its-time-we-past
      - propose
    translation:
      vi: Vâng, và đã đến lúc hành động. Tôi đề xuất một dịch vụ sửa chữa.
      ja: はい、そろそろ動くべきです。修理サービスを提案します。
      es: Sí, y ya es hora de actuar. Propongo un servicio de reparación.
      pt: Acho, e já é hora de agirmos. Proponho um serviço de reparos.
      th: ใช่ค่ะ ถึงเวลาลงมือแล้ว ฉันขอเสนอบริการซ่อม
      id: Ya, dan sudah saatnya kita bertindak. Saya mengusulkan layanan perbaikan.
  - speaker: daniel
    text: Interesting. How would it work, in a nutshell?
    concepts:
      - in-a-nutshell
    translation:
      vi: Hay đấy. Nói ngắn gọn thì nó vận hành thế nào?
      ja: 面白いですね。ひとことで言うと、どんな仕組みですか。
      es: Interesante. En pocas palabras, ¿cómo funcionaría?
      pt: Interessante. Em poucas palavras, como funcionaria?
      th: น่าสนใจครับ สรุปสั้น ๆ ว่าทำอย่างไร
      id: Menarik. Singkatnya, bagaimana cara kerjanya?
  - speaker: maya
    text: Our drivers collect broken lamps during deliveries, which makes it cost-effective.
    concepts:
      - which-for-a-whole-clause
      - cost-effective
    translation:
      vi: Tài xế thu đèn hỏng khi đi giao hàng, nhờ đó rất hiệu quả về chi phí.
      ja: 配達のついでに壊れたランプを回収するので、費用対効果が高くなります。
      es: Los conductores recogen las lámparas rotas al entregar, lo que lo hace rentable.
      pt: Os motoristas recolhem as quebradas nas entregas, o que dá bom custo-benefício.
      th: คนขับรับโคมไฟเสียกลับมาตอนไปส่งของ ซึ่งทำให้คุ้มค่าค่ะ
      id: Sopir mengambil lampu rusak saat mengantar barang, sehingga hemat biaya.
  - speaker: daniel
    text: Robert will ask when it's going to pay off.
    concepts:
      - pay-off
    translation:
      vi: Ông Robert sẽ hỏi khi nào nó đem lại thành quả.
      ja: ロバートさんは、いつ元が取れるか聞くでしょうね。
      es: Robert preguntará cuándo dará frutos.
      pt: O Robert vai perguntar quando isso vai dar retorno.
      th: คุณโรเบิร์ตต้องถามแน่ว่าจะคุ้มทุนเมื่อไร
      id: Robert akan bertanya kapan ini membuahkan hasil.
  - speaker: maya
    text: In about ten months. All we need is a small pilot to prove it.
    concepts:
      - all-we-need-is-noun
      - pilot
    translation:
      vi: Khoảng mười tháng. Ta chỉ cần một đợt thí điểm nhỏ để chứng minh.
      ja: 約10か月です。証明に必要なのは小さな試験運用だけです。
      es: En unos diez meses. Solo necesitamos una pequeña prueba piloto para demostrarlo.
      pt: Em uns dez meses. Só precisamos de um pequeno piloto para provar.
      th: ประมาณสิบเดือนค่ะ ขอแค่โครงการนำร่องเล็ก ๆ เพื่อพิสูจน์
      id: Sekitar sepuluh bulan. Kita hanya perlu uji coba kecil untuk membuktikannya.
  - speaker: daniel
    text: Then I'm on board. Let's show him on Monday.
    concepts:
      - on-board
    translation:
      vi: Vậy tôi ủng hộ. Thứ Hai ta trình ông ấy nhé.
      ja: それなら賛成です。月曜日に見せましょう。
      es: Entonces cuente conmigo. Mostrémoselo el lunes.
      pt: Então estou dentro. Vamos mostrar a ele na segunda.
      th: งั้นผมเอาด้วยครับ วันจันทร์ไปเสนอเขากัน
      id: Kalau begitu saya mendukung. Mari tunjukkan kepadanya hari Senin.
