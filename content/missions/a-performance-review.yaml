icon: grading
title:
  en: A performance review
  vi: Đánh giá hiệu quả công việc
  ja: 人事評価の面談
  es: Una evaluación de desempeño
  pt: Uma avaliação de desempenho
  th: การประเมินผลงาน
  id: Penilaian kinerja
goal:
  en: Present your results, be honest about what was hard and set new goals.
  vi: Trình bày kết quả, thẳng thắn về khó khăn và đặt mục tiêu mới.
  ja: 成果を伝え、苦労した点を率直に話し、次の目標を立てましょう。
  es: Presente sus resultados, reconozca las dificultades y fije nuevas metas.
  pt: Apresente seus resultados, reconheça as dificuldades e defina novas metas.
  th: นำเสนอผลงาน พูดถึงอุปสรรคอย่างตรงไปตรงมา และตั้งเป้าหมายใหม่
  id: Sampaikan hasil kerja, akui kesulitan, dan tetapkan tujuan baru.
template: performance-review-recap
lessons:
  - id: review-your-year
    title:
      en: Talk about your results
      vi: Nói về kết quả của bạn
      ja: 成果を話す
      es: Hablar de sus resultados
      pt: Falar dos seus resultados
      th: พูดถึงผลงาน
      id: Membicarakan hasil kerja
    concepts:
      - id: achievement
        kind: noun
        text: achievement
        meaning:
          vi: thành tích
          ja: 成果、実績
          es: logro
          pt: conquista
          th: ความสำเร็จ, ผลงาน
          id: pencapaian
        explanation:
          vi: Là kết quả cụ thể nhờ nỗ lực. Khi đánh giá, nêu thành tích không bị coi là khoe khoang.
          ja: 努力して得た具体的な成果です。評価面談では、はっきり述べても自慢にはなりません。
          es: Es un resultado ganado con esfuerzo. No diga "exit" por "éxito".
          pt: É um resultado obtido com esforço. "Conquest" lembra guerra e não serve.
          th: คือผลสำเร็จที่จับต้องได้ การพูดถึงตอนประเมินไม่ถือว่าอวด
          id: Hasil nyata dari usaha. Menyebutnya saat penilaian tidak dianggap sombong.
        example:
          speaker: maya
          text: My biggest <achievement> was the repair service.
          accepted:
            - The repair service was my biggest achievement.
            - My greatest achievement was the repair service.
          translation:
            vi: Thành tích lớn nhất của tôi là dịch vụ sửa chữa.
            ja: 私の最大の成果は修理サービスでした。
            es: Mi mayor logro fue el servicio de reparación.
            pt: Minha maior conquista foi o serviço de reparos.
            th: ผลงานที่ใหญ่ที่สุดของฉันคือบริการซ่อมค่ะ
            id: Pencapaian terbesar saya adalah layanan perbaikan.
        use:
          gap: Cutting delivery time in half is a real <achievement>.
          distractors:
            - achieve
            - achieved
          hint:
            vi: Sau tính từ cần danh từ.
            ja: 形容詞の後ろは名詞です。
            es: Después del adjetivo va un sustantivo.
            pt: Depois do adjetivo vem um substantivo.
            th: หลังคำคุณศัพท์ต้องเป็นคำนาม
            id: Setelah kata sifat perlu kata benda.
        react:
          question: What went especially well this year?
          replies:
            - Keeping every major client was our best <achievement>.
            - My main <achievement> was reducing shipping errors.
        reviews:
          - prompt: Praise a colleague for winning an award.
            choice: That's quite an achievement.
            distractors:
              - That's quite an achieve.
              - That's quite a achievement.
          - prompt: Ask someone to name her main successes.
            order: Please / list your / main / achievements.
            accepted:
              - List your main achievements, please.
            distractors:
              - achieves.
      - id: meet-a-target
        kind: phrase
        text: meet a target
        meaning:
          vi: đạt chỉ tiêu
          ja: 目標を達成する
          es: cumplir una meta
          pt: bater uma meta
          th: ทำได้ตามเป้า
          id: mencapai target
        explanation:
          vi: Dùng cho chỉ tiêu có con số. "Meet" ở đây là "đạt"; quá khứ là "met".
          ja: 数値目標の達成に使います。「クリアする」は clear ではなく meet です。
          es: Se usa con metas medibles. Aquí "meet" es cumplir, y va sin "with".
          pt: Vale para metas mensuráveis. "Beat" seria superar a meta, não só atingi-la.
          th: ใช้กับเป้าที่วัดเป็นตัวเลข meet ในที่นี้แปลว่าทำได้ถึง รูปอดีตคือ met
          id: Untuk target yang terukur. "Meet" di sini berarti memenuhi; bentuk lampaunya "met".
        example:
          speaker: maya
          text: We <met our target> in every quarter.
          accepted:
            - We met our target every quarter.
            - We met our targets every quarter.
          translation:
            vi: Chúng tôi đạt chỉ tiêu trong tất cả các quý.
            ja: すべての四半期で目標を達成しました。
            es: Cumplimos nuestra meta en todos los trimestres.
            pt: Batemos nossa meta em todos os trimestres.
            th: เราทำได้ตามเป้าทุกไตรมาสค่ะ
            id: Kami mencapai target di setiap kuartal.
        use:
          prompt: Ask whether Daniel reached his sales goal.
          choice: Did you meet your sales target?
          distractors:
            - Did you met your sales target?
            - Did you meet with your sales target?
          hint:
            vi: Sau "did" là nguyên mẫu, và không có giới từ.
            ja: did の後ろは原形で、前置詞は不要です。
            es: Tras "did" va la forma base, sin preposición.
            pt: Depois de "did" vem a forma básica, sem preposição.
            th: หลัง did ใช้รูปเดิม และไม่มีบุพบท
            id: Setelah "did" pakai bentuk dasar, tanpa kata depan.
        react:
          question: Your goal was to cut costs by five percent.
          replies:
            - Yes, and I <met that target> in September.
            - We <met the target> two months early.
        reviews:
          - gap: The warehouse has <met> all its targets so far.
            distractors:
              - meet
              - arrived
          - prompt: Say that you expect to reach the goal.
            order: We're on / track / to meet / the target.
            distractors:
              - for meet
      - id: proud-of
        kind: adjective
        text: proud of
        meaning:
          vi: tự hào về
          ja: 〜を誇りに思う
          es: orgulloso de
          pt: orgulhoso de
          th: ภูมิใจใน
          id: bangga akan
        explanation:
          vi: Cách tự nhiên để nêu thành quả của mình hay của nhóm. Đi với "of", không phải "about".
          ja: 自分やチームの成果を自然に伝えられます。名詞の pride と混同しないようにしましょう。
          es: Destaca un logro sin sonar arrogante. Tras "of", el verbo lleva -ing.
          pt: Destaca um feito sem arrogância. "Tenho orgulho" é "I'm proud", com "be".
          th: ใช้พูดถึงผลงานของตัวเองหรือทีม "ภูมิใจใน" ใช้ of ไม่ใช่ in
          id: Menonjolkan hasil tanpa terkesan sombong. "Bangga dengan" memakai "of", bukan "with".
        example:
          speaker: maya
          text: I'm very <proud of> my team.
          accepted:
            - I'm really proud of my team.
          translation:
            vi: Tôi rất tự hào về nhóm của mình.
            ja: チームをとても誇りに思っています。
            es: Estoy muy orgullosa de mi equipo.
            pt: Tenho muito orgulho da minha equipe.
            th: ฉันภูมิใจในทีมของฉันมากค่ะ
            id: Saya sangat bangga akan tim saya.
        use:
          order: What / are you / most / proud / of?
          accepted:
            - Of what are you most proud?
            - What are you proud of most?
          distractors:
            - pride
          translation:
            vi: Chị tự hào nhất về điều gì?
            ja: 最も誇りに思うことは何ですか。
            es: ¿De qué se siente más orgullosa?
            pt: Do que você mais se orgulha?
            th: คุณภูมิใจในเรื่องใดมากที่สุด
            id: Apa yang paling Anda banggakan?
          hint:
            vi: Dùng tính từ, và để giới từ ở cuối.
            ja: 形容詞を使い、前置詞は文末に残します。
            es: Use el adjetivo y deje la preposición al final.
            pt: Use o adjetivo e deixe a preposição no fim.
            th: ใช้คำคุณศัพท์ และวางบุพบทไว้ท้าย
            id: Pakai kata sifat, dan taruh kata depan di akhir.
        react:
          question: How do you feel about this year's results?
          replies:
            - I'm <proud of> what we achieved.
            - I'm especially <proud of> our customer reviews.
        reviews:
          - gap: You should be <proud of> your progress.
            distractors:
              - proud with
              - pride of
          - prompt: Say that training Alex makes you feel good.
            choice: I'm proud of training Alex.
            distractors:
              - I'm proud of train Alex.
              - I have proud of training Alex.
      - id: over-the-past-period
        kind: grammar
        text: over the past + period
        say: over the past six months
        meaning:
          vi: trong ... vừa qua
          ja: この〜の間に
          es: en los últimos
          pt: nos últimos
          th: ในช่วง...ที่ผ่านมา
          id: selama ... terakhir
        explanation:
          vi: Dùng để tổng kết một giai đoạn kéo đến hiện tại. Thường đi với hiện tại hoàn thành.
          ja: 今までの一定期間を振り返る表現です。普通は現在完了と一緒に使います。
          es: Resume un periodo que llega hasta hoy. Suele ir con "have" y participio.
          pt: Resume um período que vai até hoje. Costuma vir com "have" e particípio.
          th: ใช้สรุปช่วงเวลาจนถึงปัจจุบัน มักใช้กับ present perfect และไม่เติม ago
          id: Merangkum masa hingga sekarang. Biasanya dengan present perfect, tanpa "ago".
        example:
          speaker: maya
          text: <Over the past> year, I've trained four people.
          accepted:
            - I've trained four people over the past year.
            - Over the last year, I've trained four people.
          translation:
            vi: Trong năm vừa qua, tôi đã đào tạo bốn người.
            ja: この一年の間に四人を育成しました。
            es: En el último año, he capacitado a cuatro personas.
            pt: No último ano, treinei quatro pessoas.
            th: ในช่วงปีที่ผ่านมา ฉันฝึกอบรมพนักงานสี่คนค่ะ
            id: Selama setahun terakhir, saya telah melatih empat orang.
        use:
          gap: Errors have fallen <over the past> six months.
          distractors:
            - over the passed
            - since the past
          hint:
            vi: Cần giới từ chỉ cả khoảng thời gian và một tính từ.
            ja: 期間全体を表す前置詞と形容詞を選びます。
            es: La preposición abarca todo el periodo; revise la ortografía.
            pt: A preposição cobre o período todo; confira a grafia.
            th: ใช้บุพบทที่ครอบคลุมทั้งช่วง และดูตัวสะกด
            id: Kata depannya mencakup seluruh masa; periksa ejaannya.
        react:
          question: How has your work changed recently?
          replies:
            - I've led more meetings <over the past> few months.
            - <Over the past> quarter, I've focused on suppliers.
        reviews:
          - prompt: Sum up your last two years.
            choice: I've learned a lot over the past two years.
            distractors:
              - I've learned a lot over the past two years ago.
              - I learn a lot over past two years.
          - prompt: Say how many clients you have added lately, and in what period.
            order: We've added ten clients / over / the past three / months.
            accepted:
              - Over the past three months we've added ten clients.
            distractors:
              - ago.
  - id: discuss-weak-areas
    title:
      en: Discuss what was hard
      vi: Trao đổi về khó khăn
      ja: 苦労した点を話す
      es: Hablar de lo que costó
      pt: Falar do que foi difícil
      th: พูดถึงสิ่งที่ยาก
      id: Membahas hal yang sulit
    concepts:
      - id: struggle-with
        kind: verb
        text: struggle with
        meaning:
          vi: chật vật với
          ja: 〜に苦労する
          es: tener dificultades con
          pt: ter dificuldade com
          th: ประสบปัญหากับ
          id: kesulitan dengan
        explanation:
          vi: Thừa nhận khó khăn mà vẫn cho thấy bạn cố gắng. Sau "with" là danh từ hoặc động từ thêm -ing.
          ja: 努力しつつ苦戦したことを認める語で、I'm bad at より前向きです。
          es: Admite una dificultad y muestra esfuerzo. Empieza con "s", sin "e".
          pt: Admite a dificuldade e mostra esforço. Soa melhor que "I'm bad at".
          th: ใช้ยอมรับว่ายากแต่พยายามอยู่ ฟังดีกว่า I'm bad at
          id: Mengakui kesulitan sambil menunjukkan usaha. Ini kata kerja; jangan katakan "I'm difficult".
        example:
          speaker: maya
          text: At first, I <struggled with> the budget.
          accepted:
            - I struggled with the budget at first.
          translation:
            vi: Lúc đầu, tôi chật vật với ngân sách.
            ja: 最初は予算に苦労しました。
            es: Al principio, tuve dificultades con el presupuesto.
            pt: No começo, tive dificuldade com o orçamento.
            th: ตอนแรกฉันประสบปัญหากับงบประมาณค่ะ
            id: Awalnya, saya kesulitan dengan anggaran.
        use:
          prompt: Admit that planning your time is still hard.
          choice: I still struggle with time management.
          distractors:
            - I'm still difficult with time management.
            - I'm still struggle with time management.
          hint:
            vi: Chỉ cần một động từ, và đừng tả mình là người khó tính.
            ja: 動詞は一つだけで、自分を「難しい人」にしないようにします。
            es: Basta un verbo; no diga que usted es difícil.
            pt: Basta um verbo; não diga que você é difícil.
            th: ใช้กริยาตัวเดียว และอย่าบอกว่าตัวเองเป็นคนเรื่องมาก
            id: Cukup satu kata kerja; jangan sebut diri Anda orang yang sulit.
        react:
          question: What was the hardest part of the year?
          replies:
            - I <struggled with> the workload in December.
            - We <struggled with> the new ordering system.
        reviews:
          - gap: Alex is <struggling with> the stock reports.
            distractors:
              - struggle with
              - struggling of
          - prompt: Ask what she found hard.
            order: What / did you / struggle / with?
            accepted:
              - With what did you struggle?
            distractors:
              - struggled
      - id: fall-short
        kind: phrase
        text: fall short
        meaning:
          vi: không đạt
          ja: 及ばない
          es: quedarse corto
          pt: ficar aquém
          th: ไม่ถึงเป้า
          id: tidak mencapai
        explanation:
          vi: Nhẹ hơn "fail" khi kết quả thấp hơn mục tiêu. Thêm "of" trước mục tiêu.
          ja: fail より穏やかに未達を伝えます。目標は of で続け、過去形は fell です。
          es: Es más suave que "fail". La meta va con "of", y el pasado es "fell".
          pt: É mais leve que "fail". A meta vem com "of", e o passado é "fell".
          th: เบากว่า fail ใช้ of นำหน้าเป้าหมาย รูปอดีตคือ fell
          id: Lebih halus daripada "fail". Targetnya disebut dengan "of"; bentuk lampaunya "fell".
        example:
          speaker: maya
          text: We <fell short> of our goal in July.
          accepted:
            - In July, we fell short of our goal.
            - We fell short of our target in July.
          translation:
            vi: Chúng tôi không đạt mục tiêu trong tháng Bảy.
            ja: 7月は目標に及びませんでした。
            es: Nos quedamos cortos respecto a la meta en julio.
            pt: Ficamos aquém da nossa meta em julho.
            th: เดือนกรกฎาคมเราทำได้ไม่ถึงเป้าค่ะ
            id: Kami tidak mencapai tujuan pada bulan Juli.
        use:
          order: The savings / fell / short / of the forecast.
          distractors:
            - felt
          translation:
            vi: Khoản tiết kiệm không đạt mức dự báo.
            ja: 削減額は予測に及びませんでした。
            es: Los ahorros quedaron por debajo del pronóstico.
            pt: A economia ficou aquém da previsão.
            th: ยอดที่ประหยัดได้ไม่ถึงที่คาดการณ์
            id: Penghematannya tidak mencapai proyeksi.
          hint:
            vi: Dùng quá khứ của "rơi", không phải "cảm thấy".
            ja: 「感じる」ではなく「落ちる」の過去形です。
            es: Use el pasado de "caer", no de "sentir".
            pt: Use o passado de "cair", não de "sentir".
            th: ใช้รูปอดีตของ "ตก" ไม่ใช่ "รู้สึก"
            id: Pakai bentuk lampau "jatuh", bukan "merasa".
        react:
          question: Did you reach all of your goals?
          replies:
            - Almost. I <fell short> on staff training.
            - No, we <fell short> by about three percent.
        reviews:
          - gap: Without more staff, we'll <fall short of> the target.
            distractors:
              - fall short to
              - fall shortly of
          - prompt: Ask about the areas with weak results.
            choice: Where did we fall short?
            distractors:
              - Where did we fell short?
              - Where did we fall shortly?
      - id: expectations
        kind: noun
        text: expectations
        meaning:
          vi: kỳ vọng
          ja: 期待、求められる水準
          es: expectativas
          pt: expectativas
          th: ความคาดหวัง
          id: harapan, ekspektasi
        explanation:
          vi: Là mức công ty yêu cầu ở bạn. "Meet" là đạt, "exceed" là vượt kỳ vọng.
          ja: 評価では、希望ではなく「求められる水準」です。満たすは meet、上回るは exceed です。
          es: Es el nivel que se espera de usted. Se cumplen con "meet" y se superan con "exceed".
          pt: É o nível que esperam de você. "Atender" é "meet", e "expectatives" não existe.
          th: คือมาตรฐานที่บริษัทคาดหวัง มักเป็นพหูพจน์ ใช้กับ meet หรือ exceed
          id: Standar yang dituntut dari Anda, bukan sekadar "hope". Pasangannya "meet" atau "exceed".
        example:
          speaker: daniel
          text: Your work has exceeded our <expectations>.
          accepted:
            - Your work exceeded our expectations.
          translation:
            vi: Công việc của chị đã vượt kỳ vọng của chúng tôi.
            ja: あなたの仕事は私たちの期待を上回りました。
            es: Su trabajo ha superado nuestras expectativas.
            pt: Seu trabalho superou nossas expectativas.
            th: งานของคุณเกินความคาดหวังของเราครับ
            id: Pekerjaan Anda melampaui harapan kami.
        use:
          gap: Robert has high <expectations> of his managers.
          distractors:
            - expectatives
            - expects
          hint:
            vi: Cần danh từ có đuôi quen thuộc trong tiếng Anh.
            ja: 動詞ではなく、正しい語尾の名詞を選びます。
            es: No calque la terminación española.
            pt: Não copie a terminação do português.
            th: ต้องใช้คำนามที่ลงท้ายถูกต้อง
            id: Perlu kata benda dengan akhiran yang benar.
        react:
          question: Why was the first month so hard?
          replies:
            - The <expectations> weren't clear to me.
            - My own <expectations> were too high.
        reviews:
          - prompt: Ask whether your work is good enough.
            choice: Am I meeting your expectations?
            distractors:
              - Am I attending your expectations?
              - Am I meeting your expects?
          - prompt: Ask what your manager wants next year.
            order: What / are / your expectations / for next year?
            accepted:
              - For next year, what are your expectations?
            distractors:
              - is
      - id: i-wish-i-had-participle
        kind: grammar
        text: I wish I had + participle
        say: I wish I had known
        meaning:
          vi: giá mà tôi đã
          ja: 〜すればよかった
          es: ojalá hubiera
          pt: queria ter, quem dera eu tivesse
          th: รู้อย่างนี้น่าจะ
          id: andai saja dulu saya
        explanation:
          vi: Bày tỏ tiếc nuối về quá khứ và cho thấy bạn đã rút kinh nghiệm. Không dùng "hope" ở đây.
          ja: 過去への後悔を表し、学びを示せます。hope は使えず、had の後ろは過去分詞です。
          es: Lamenta algo pasado y muestra que aprendió. Este "ojalá" es "I wish", no "I hope".
          pt: Lamenta algo passado e mostra aprendizado. Use "had", não "have", antes do particípio.
          th: ใช้เสียดายเรื่องในอดีตและแสดงว่าได้บทเรียน ใช้ hope แทนไม่ได้
          id: Menyesali masa lalu sambil menunjukkan pelajaran. "Hope" tidak bisa dipakai di sini.
        example:
          speaker: maya
          text: <I wish I had> hired someone earlier.
          accepted:
            - I wish I had hired someone sooner.
          translation:
            vi: Giá mà tôi đã tuyển người sớm hơn.
            ja: もっと早く人を雇えばよかったです。
            es: Ojalá hubiera contratado a alguien antes.
            pt: Queria ter contratado alguém mais cedo.
            th: รู้อย่างนี้น่าจะจ้างคนให้เร็วกว่านี้ค่ะ
            id: Andai saja saya merekrut orang lebih awal.
        use:
          prompt: You didn't check the numbers, and you regret it.
          choice: I wish I had checked the numbers.
          distractors:
            - I hope I had checked the numbers.
            - I wish I have checked the numbers.
          hint:
            vi: Cần động từ chỉ điều trái thực tế và thì lùi về quá khứ.
            ja: 事実と反対の願いを表す動詞と、過去完了を使います。
            es: Es un deseo imposible sobre el pasado.
            pt: É um desejo impossível sobre o passado.
            th: เป็นความปรารถนาที่ย้อนไปแก้ไม่ได้ จึงต้องถอยกาล
            id: Ini pengandaian tentang masa lalu, jadi kalanya mundur.
        react:
          question: Is there anything you regret?
          replies:
            - <I wish I had> delegated more work.
            - Yes, <I wish I had> spoken to you sooner.
        reviews:
          - gap: I wish I had <taken> that course last spring.
            distractors:
              - took
              - take
          - prompt: Say that you regret not listening to Tom.
            order: I wish / I / had / listened / to Tom.
            distractors:
              - have
  - id: set-career-goals
    title:
      en: Set goals for next year
      vi: Đặt mục tiêu năm tới
      ja: 来年の目標を立てる
      es: Fijar metas para el próximo año
      pt: Definir metas para o próximo ano
      th: ตั้งเป้าหมายปีหน้า
      id: Menetapkan tujuan tahun depan
    concepts:
      - id: long-term
        kind: adjective
        text: long-term
        meaning:
          vi: dài hạn
          ja: 長期的な
          es: a largo plazo
          pt: de longo prazo
          th: ระยะยาว
          id: jangka panjang
        explanation:
          vi: Đứng trước "goal" hoặc "plan" khi nói về vài năm tới. Trái nghĩa là "short-term".
          ja: 数年先の目標に使い、名詞の前に置きます。long-time は「長年の」という別の意味です。
          es: Va antes de "goal" o "plan". "Largo" es "long", no "large".
          pt: Vem antes de "goal" ou "plan", sem preposição. O oposto é "short-term".
          th: วางหน้า goal หรือ plan เมื่อพูดถึงหลายปีข้างหน้า ตรงข้ามกับ short-term
          id: Diletakkan sebelum "goal" atau "plan". Lawannya "short-term".
        example:
          speaker: daniel
          text: What are your <long-term> career goals?
          accepted:
            - What are your long-term goals for your career?
          translation:
            vi: Mục tiêu nghề nghiệp dài hạn của chị là gì?
            ja: 長期的なキャリアの目標は何ですか。
            es: ¿Cuáles son sus metas profesionales a largo plazo?
            pt: Quais são suas metas de carreira de longo prazo?
            th: เป้าหมายอาชีพระยะยาวของคุณคืออะไรครับ
            id: Apa tujuan karier jangka panjang Anda?
        use:
          order: Let's / make / a long-term / plan.
          distractors:
            - a large-term
          translation:
            vi: Hãy lập một kế hoạch dài hạn.
            ja: 長期的な計画を立てましょう。
            es: Hagamos un plan a largo plazo.
            pt: Vamos fazer um plano de longo prazo.
            th: มาวางแผนระยะยาวกัน
            id: Mari buat rencana jangka panjang.
          hint:
            vi: Tính từ nói về độ dài và đứng trước danh từ.
            ja: 大きさではなく長さの語を名詞の前に置きます。
            es: El adjetivo habla de duración, no de tamaño.
            pt: O adjetivo fala de duração, não de tamanho.
            th: คำคุณศัพท์บอกความยาวและอยู่หน้าคำนาม
            id: Kata sifatnya tentang panjang dan mendahului kata benda.
        react:
          question: Where do you see yourself in five years?
          replies:
            - My <long-term> goal is to lead the department.
            - I see a <long-term> future at this company.
        reviews:
          - gap: Training costs money, but it has <long-term> benefits.
            distractors:
              - long-terms
              - term-long
          - prompt: Say that overtime can't fix the problem forever.
            choice: Overtime isn't a long-term solution.
            distractors:
              - Overtime isn't long-term solution.
              - Overtime isn't a large-term solution.
      - id: mentor
        kind: noun
        text: mentor
        meaning:
          vi: người cố vấn
          ja: メンター、助言者
          es: mentor
          pt: mentor
          th: พี่เลี้ยงในการทำงาน
          id: mentor, pembimbing
        explanation:
          vi: Là người giàu kinh nghiệm dìu dắt sự nghiệp của bạn. Không nhất thiết là sếp trực tiếp.
          ja: キャリアの相談に乗る経験者です。「先輩」と違い、年次ではなく役割を指します。
          es: Es quien guía su carrera, sea o no su jefe. El acento va en "men".
          pt: É quem orienta sua carreira, seja ou não seu chefe. A sílaba forte é "men".
          th: คือผู้มีประสบการณ์ที่ให้คำแนะนำเรื่องอาชีพ ไม่จำเป็นต้องเป็นหัวหน้า
          id: Orang berpengalaman yang membimbing karier Anda. Tidak harus atasan langsung.
        example:
          speaker: maya
          text: I'd like to find a <mentor> in Finance.
          accepted:
            - I want to find a mentor in Finance.
          translation:
            vi: Tôi muốn tìm một người cố vấn ở phòng tài chính.
            ja: 財務部でメンターを見つけたいです。
            es: Me gustaría encontrar un mentor en Finanzas.
            pt: Eu gostaria de encontrar um mentor no Financeiro.
            th: ฉันอยากหาพี่เลี้ยงในฝ่ายการเงินค่ะ
            id: Saya ingin mencari mentor di bagian Keuangan.
        use:
          gap: Laura guides my career, so she's my <mentor>.
          distractors:
            - trainee
            - monitor
          hint:
            vi: Cô ấy là người hướng dẫn, không phải người học.
            ja: 教わる側ではなく、導く側の人です。
            es: Ella guía; no aprende ni vigila.
            pt: Ela orienta; não aprende nem fiscaliza.
            th: เธอเป็นผู้แนะนำ ไม่ใช่ผู้เรียน
            id: Dia yang membimbing, bukan yang belajar.
        react:
          question: What support do you need from us?
          replies:
            - A <mentor> would help me a lot.
            - Could Sofia be my <mentor> for a year?
        reviews:
          - prompt: Ask Laura to guide your career.
            choice: Would you be my mentor?
            distractors:
              - Would you do my mentor?
              - Would you be my mentoring?
          - prompt: Say who gave you useful advice.
            order: My / mentor / gave me / some good advice.
            distractors:
              - advices.
      - id: promotion
        kind: noun
        text: promotion
        meaning:
          vi: sự thăng chức
          ja: 昇進
          es: ascenso
          pt: promoção
          th: การเลื่อนตำแหน่ง
          id: kenaikan jabatan
        explanation:
          vi: Là lên chức, chưa chắc là tăng lương. Nói "get a promotion to" rồi đến chức mới.
          ja: 職場では販促ではなく「昇進」の意味になります。get a promotion の形で使います。
          es: En su carrera, es un ascenso. No diga "ascent", que es subir una montaña.
          pt: É subir de cargo, e vai com "get". O novo cargo vem com "to".
          th: ในเรื่องอาชีพหมายถึงเลื่อนตำแหน่ง ไม่ใช่ "โปรโมชัน" ลดราคา
          id: Dalam karier artinya naik jabatan, bukan promo. Pasangannya "get".
        example:
          speaker: maya
          text: I'm working toward a <promotion> next year.
          accepted:
            - I'm working towards a promotion next year.
            - I'm aiming for a promotion next year.
          translation:
            vi: Tôi đang phấn đấu để được thăng chức vào năm sau.
            ja: 来年の昇進を目指して努力しています。
            es: Estoy trabajando para lograr un ascenso el próximo año.
            pt: Estou trabalhando por uma promoção no ano que vem.
            th: ฉันกำลังมุ่งสู่การเลื่อนตำแหน่งในปีหน้าค่ะ
            id: Saya sedang mengupayakan kenaikan jabatan tahun depan.
        use:
          prompt: Maya is now a manager. Congratulate her.
          choice: Congratulations on your promotion!
          distractors:
            - Congratulations on your promote!
            - Congratulations on your ascent!
          hint:
            vi: Cần danh từ dùng trong công việc.
            ja: 職場で使う名詞を選びましょう。
            es: Necesita el sustantivo que se usa en el trabajo.
            pt: Use o substantivo próprio do trabalho.
            th: ต้องใช้คำนามที่ใช้ในที่ทำงาน
            id: Perlu kata benda yang dipakai di dunia kerja.
        react:
          question: Why is Alex so happy today?
          replies:
            - He just got a <promotion>.
            - Laura offered him a <promotion> to coordinator.
        reviews:
          - gap: She got a <promotion to> team leader.
            distractors:
              - promote to
              - promotion at
          - prompt: Ask when you could move up.
            order: When / could I / be considered / for a promotion?
            distractors:
              - consider
      - id: get-better-at-ing
        kind: grammar
        text: get better at + -ing
        say: get better at planning
        meaning:
          vi: giỏi hơn trong việc
          ja: 〜がもっと上手になる
          es: mejorar en
          pt: ficar melhor em
          th: เก่งขึ้นในเรื่อง
          id: menjadi lebih mahir dalam
        explanation:
          vi: Nêu mục tiêu mà không nói mình kém. Dùng "at", rồi đến động từ thêm -ing.
          ja: 苦手と言わずに目標を伝えられます。「スキルアップ」は英語では通じにくい表現です。
          es: Plantea una meta sin decir que lo hace mal. La preposición es "at", seguida de -ing.
          pt: Define uma meta sem dizer que você é ruim. A preposição é "at", seguida de -ing.
          th: ใช้บอกเป้าหมายโดยไม่ว่าตัวเองไม่เก่ง ใช้ at ตามด้วยกริยาเติม -ing
          id: Menyebut tujuan tanpa merendahkan diri. Pakai "at" dan -ing, tanpa "more".
        example:
          speaker: maya
          text: I want to <get better at> negotiating.
          accepted:
            - I'd like to get better at negotiating.
          translation:
            vi: Tôi muốn giỏi hơn trong việc đàm phán.
            ja: 交渉がもっと上手になりたいです。
            es: Quiero mejorar en la negociación.
            pt: Quero ficar melhor em negociar.
            th: ฉันอยากเจรจาต่อรองให้เก่งขึ้นค่ะ
            id: Saya ingin lebih mahir bernegosiasi.
        use:
          order: You're / getting / better at / delegating.
          distractors:
            - delegate.
          translation:
            vi: Chị đang giao việc giỏi hơn rồi.
            ja: 仕事を任せるのが上手になってきましたね。
            es: Está mejorando en delegar.
            pt: Você está ficando melhor em delegar.
            th: คุณมอบหมายงานเก่งขึ้นแล้ว
            id: Anda makin mahir mendelegasikan.
          hint:
            vi: Động từ sau giới từ phải đổi dạng.
            ja: 前置詞の後ろの動詞は形が変わります。
            es: El verbo cambia de forma tras la preposición.
            pt: O verbo muda de forma depois da preposição.
            th: กริยาหลังบุพบทต้องเปลี่ยนรูป
            id: Kata kerja berubah setelah kata depan.
        react:
          question: Which skill do you want to develop?
          replies:
            - I'd like to <get better at> giving feedback.
            - I need to <get better at> reading financial reports.
        reviews:
          - gap: With practice, I got better <at presenting>.
            distractors:
              - to present
              - at present
          - prompt: Ask for advice on saying no.
            choice: How can I get better at saying no?
            distractors:
              - How can I get more better at saying no?
              - How can I get better at say no?
roleplay:
  - speaker: daniel
    text: As your director, Maya, I'd like to hear about your main achievement.
    concepts:
      - achievement
    translation:
      vi: Với tư cách giám đốc, tôi muốn nghe thành tích chính của chị, Maya.
      ja: マヤさん、社長として、あなたの主な成果を聞かせてください。
      es: Como su director, Maya, quisiera conocer su principal logro.
      pt: Como seu diretor, Maya, quero ouvir sua principal conquista.
      th: ในฐานะกรรมการผู้จัดการ ผมอยากฟังผลงานหลักของคุณครับคุณมายา
      id: Sebagai direktur Anda, Maya, saya ingin mendengar pencapaian utama Anda.
  - speaker: maya
    text: Over the past year, we met every delivery target. I'm proud of that, Robert.
    concepts:
      - over-the-past-period
      - meet-a-target
      - proud-of
    translation:
      vi: Trong năm qua, chúng tôi đạt mọi chỉ tiêu giao hàng. Tôi tự hào về điều đó, ông Robert.
      ja: この一年、配送目標をすべて達成しました。それを誇りに思います、ロバートさん。
      es: En el último año cumplimos todas las metas de entrega. Estoy orgullosa de eso, Robert.
      pt: No último ano, batemos todas as metas de entrega. Tenho orgulho disso, Robert.
      th: ปีที่ผ่านมาเราส่งของได้ตามเป้าทุกข้อ ฉันภูมิใจมากค่ะคุณโรเบิร์ต
      id: Setahun terakhir, kami mencapai semua target pengiriman. Saya bangga akan itu, Robert.
  - speaker: daniel
    text: That's above my expectations. Did you fall short anywhere?
    concepts:
      - expectations
      - fall-short
    translation:
      vi: Vượt kỳ vọng của tôi đấy. Có chỗ nào chị chưa đạt không?
      ja: 期待以上です。及ばなかった点はありますか。
      es: Supera mis expectativas. ¿Se quedó corta en algo?
      pt: Está acima das minhas expectativas. Você ficou aquém em algo?
      th: เกินความคาดหวังของผมครับ มีตรงไหนที่ไม่ถึงเป้าไหม
      id: Itu di atas harapan saya. Adakah yang tidak tercapai?
  - speaker: maya
    text: I struggled with costs. I wish I had tracked them weekly.
    concepts:
      - struggle-with
      - i-wish-i-had-participle
    translation:
      vi: Tôi chật vật với chi phí. Giá mà tôi đã theo dõi hằng tuần.
      ja: コストに苦労しました。毎週確認すればよかったです。
      es: Tuve dificultades con los costos. Ojalá los hubiera revisado cada semana.
      pt: Tive dificuldade com os custos. Queria tê-los acompanhado toda semana.
      th: ฉันมีปัญหาเรื่องต้นทุนค่ะ น่าจะติดตามทุกสัปดาห์
      id: Saya kesulitan dengan biaya. Andai saja saya memantaunya tiap minggu.
  - speaker: daniel
    text: That's honest. What would help you get better at budgeting?
    concepts:
      - get-better-at-ing
    translation:
      vi: Chị thẳng thắn đấy. Điều gì giúp chị lập ngân sách giỏi hơn?
      ja: 率直ですね。予算管理が上達するには何が役立ちますか。
      es: Es sincera. ¿Qué la ayudaría a mejorar con los presupuestos?
      pt: Você foi sincera. O que ajudaria a melhorar nos orçamentos?
      th: ตรงไปตรงมาดีครับ อะไรจะช่วยให้คุณทำงบเก่งขึ้น
      id: Jawaban yang jujur. Apa yang bisa membantu Anda lebih mahir menyusun anggaran?
  - speaker: maya
    text: I'd love to have Sofia as a mentor.
    concepts:
      - mentor
    translation:
      vi: Tôi rất muốn có Sofia làm cố vấn.
      ja: ソフィアさんにメンターになってもらえたらうれしいです。
      es: Me encantaría tener a Sofia como mentora.
      pt: Eu adoraria ter a Sofia como mentora.
      th: อยากให้คุณโซเฟียเป็นพี่เลี้ยงค่ะ
      id: Saya ingin sekali Sofia menjadi mentor saya.
  - speaker: daniel
    text: I'll ask her. And what's your long-term plan?
    concepts:
      - long-term
    translation:
      vi: Tôi sẽ hỏi cô ấy. Còn kế hoạch dài hạn của chị?
      ja: 頼んでみましょう。長期的な計画はどうですか。
      es: Se lo pediré. ¿Y cuál es su plan a largo plazo?
      pt: Vou falar com ela. E qual é o seu plano de longo prazo?
      th: ผมจะถามให้ครับ แล้วแผนระยะยาวของคุณล่ะ
      id: Akan saya tanyakan. Lalu apa rencana jangka panjang Anda?
  - speaker: maya
    text: I hope to earn a promotion to head of department one day.
    concepts:
      - promotion
    translation:
      vi: Tôi mong một ngày được thăng chức trưởng phòng.
      ja: いつか部長に昇進したいと思っています。
      es: Espero ganarme algún día un ascenso a jefa de departamento.
      pt: Espero um dia conquistar uma promoção a chefe de departamento.
      th: หวังว่าวันหนึ่งจะได้เลื่อนเป็นหัวหน้าฝ่ายค่ะ
      id: Saya berharap suatu hari naik jabatan menjadi kepala departemen.
