icon: do-not-disturb-on
title:
  en: Saying no to extra work
  vi: Từ chối việc làm thêm
  ja: 追加の仕事を断る
  es: Decir que no al trabajo extra
  pt: Dizer não ao trabalho extra
  th: ปฏิเสธงานเพิ่ม
  id: Menolak pekerjaan tambahan
goal:
  en: Explain that you are busy, agree on priorities and still be helpful.
  vi: Giải thích rằng bạn đang bận, thống nhất việc ưu tiên mà vẫn giúp được người khác.
  ja: 忙しさを説明し、優先順位を決め、できる範囲で協力しましょう。
  es: Explique que está ocupado, acuerde prioridades y ayude de otra forma.
  pt: Explique que está ocupado, combine prioridades e ajude de outro jeito.
  th: อธิบายว่างานล้นมือ ตกลงลำดับความสำคัญ และยังช่วยเท่าที่ทำได้
  id: Jelaskan kesibukan Anda, sepakati prioritas, dan tetap membantu.
template: priority-meeting-recap
lessons:
  - id: explain-your-workload
    title:
      en: Explain that you are at your limit
      vi: Giải thích rằng bạn đã quá tải
      ja: 手一杯だと説明する
      es: Explicar que está al límite
      pt: Explicar que está no limite
      th: อธิบายว่างานเต็มมือแล้ว
      id: Menjelaskan bahwa Anda sudah penuh
    concepts:
      - id: workload
        kind: noun
        text: workload
        meaning:
          vi: khối lượng công việc
          ja: 仕事量
          es: carga de trabajo
          pt: carga de trabalho
          th: ปริมาณงาน, ภาระงาน
          id: beban kerja
        explanation:
          vi: Từ trung tính để nói với sếp mà không giống than phiền. Nhiều việc là "heavy", ít việc là "light".
          ja: 愚痴に聞こえずに仕事量を相談できる語です。「多い」は many ではなく heavy です。
          es: Permite hablar con su jefe sin sonar a queja. Es "heavy" o "light", y no se dice "charge".
          pt: Permite falar com a chefia sem soar como reclamação. É "heavy" ou "light", e não se diz "charge".
          th: เป็นคำกลาง ๆ ใช้คุยกับหัวหน้าโดยไม่เหมือนบ่น งานเยอะใช้ heavy ไม่ใช่ many
          id: Kata netral untuk berbicara dengan atasan tanpa terkesan mengeluh. Sifatnya "heavy" atau "light".
        example:
          speaker: maya
          text: My <workload> is very heavy this month.
          accepted:
            - I have a very heavy workload this month.
            - My workload is really heavy this month.
          translation:
            vi: Khối lượng công việc của tôi tháng này rất nặng.
            ja: 今月は私の仕事量がとても多いです。
            es: Mi carga de trabajo es muy pesada este mes.
            pt: Minha carga de trabalho está muito pesada este mês.
            th: ภาระงานของฉันเดือนนี้หนักมากค่ะ
            id: Beban kerja saya sangat berat bulan ini.
        use:
          gap: With the launch coming, everyone has a <heavy> workload.
          distractors:
            - many
            - strong
          hint:
            vi: Hãy nghĩ công việc như một gánh hàng phải mang.
            ja: 仕事を、運ぶ荷物だと考えましょう。
            es: Piense en cómo se describe una carga.
            pt: Pense em como se descreve uma carga.
            th: นึกว่างานเป็นของที่ต้องแบก
            id: Bayangkan pekerjaan sebagai barang yang dipikul.
        react:
          question: You look tired these days. Is everything all right?
          replies:
            - Honestly, my <workload> has doubled since June.
            - I'm okay, but I'd like to discuss my <workload>.
        reviews:
          - prompt: Ask Laura for a talk about how much work you have.
            order: Could we / talk / about / my / workload?
            distractors:
              - work charge?
          - prompt: After the launch you will have less to do.
            choice: My workload will be lighter in November.
            distractors:
              - My workload will be fewer in November.
              - My load work will be lighter in November.
      - id: on-my-plate
        kind: phrase
        text: on my plate
        meaning:
          vi: (việc) tôi đang phải lo
          ja: 自分が抱えている（仕事）
          es: entre manos, pendiente
          pt: sob minha responsabilidade agora
          th: (งาน) ที่อยู่ในมือ
          id: yang sedang saya tangani
        explanation:
          vi: Cách nói thân mật rằng bạn đang có nhiều việc, như chiếc đĩa đã đầy. Thường đi với "a lot" hoặc "too much".
          ja: 仕事を皿の料理にたとえた口語表現です。I'm busy より、断る理由として角が立ちません。
          es: Es una forma amable de decir que ya tiene mucho que hacer. Lleva "on", y no se dice "dish".
          pt: É um jeito simpático de dizer que já tem muito a fazer. Leva "on", e não se diz "dish".
          th: เป็นภาษาพูดคล้าย "งานล้นมือ" แต่ภาษาอังกฤษเปรียบกับจานที่เต็ม
          id: Ungkapan santai yang mengibaratkan tugas sebagai isi piring. Biasanya dengan "a lot" atau "too much".
        example:
          speaker: maya
          text: I already have a lot <on my plate>.
          accepted:
            - I have a lot on my plate already.
            - I've already got a lot on my plate.
          translation:
            vi: Tôi đã có nhiều việc phải lo rồi.
            ja: すでにたくさんの仕事を抱えています。
            es: Ya tengo muchas cosas entre manos.
            pt: Já tenho muita coisa sob minha responsabilidade.
            th: ฉันมีงานอยู่ในมือเยอะแล้วค่ะ
            id: Sudah banyak yang sedang saya tangani.
        use:
          order: There's too / much on / my plate / right now.
          accepted:
            - Right now there's too much on my plate.
          distractors:
            - my dish
          translation:
            vi: Hiện giờ tôi có quá nhiều việc phải lo.
            ja: 今は抱えている仕事が多すぎます。
            es: Ahora mismo tengo demasiadas cosas entre manos.
            pt: Tenho coisa demais para fazer agora.
            th: ตอนนี้ฉันมีงานในมือมากเกินไป
            id: Saat ini terlalu banyak yang saya tangani.
          hint:
            vi: Thành ngữ dùng từ chỉ cái đĩa dẹt, không phải món ăn.
            ja: 「料理」ではなく「平皿」の語を使います。
            es: El modismo usa la pieza de vajilla, no el platillo que se come.
            pt: A expressão usa a peça de louça, não a receita.
            th: สำนวนนี้ใช้คำว่าจานแบน ไม่ใช่คำที่แปลว่าเมนูอาหาร
            id: Ungkapannya memakai piring datar, bukan hidangan.
        react:
          question: Could you also organize the holiday party?
          replies:
            - Sorry, I have three projects <on my plate>.
            - Not this year. I have enough <on my plate>.
        reviews:
          - prompt: Explain why you can't join another project.
            choice: I've got too much on my plate this week.
            distractors:
              - I've got too much in my dish this week.
              - I've got too many on my plates this week.
          - gap: Laura took two tasks away, so there's less <on my plate>.
            distractors:
              - at my plate
              - on my dish
      - id: swamped
        kind: adjective
        text: swamped
        meaning:
          vi: ngập đầu trong công việc
          ja: 仕事に忙殺されて
          es: saturado de trabajo
          pt: atolado de trabalho
          th: งานท่วมหัว
          id: kewalahan
        explanation:
          vi: Mạnh hơn "busy" và hợp với đồng nghiệp hơn là khách hàng. Chỉ một âm tiết, đuôi -ed đọc là /t/.
          ja: busy より強い口語で、同僚向きです。顧客には言い訳に聞こえるので避けましょう。
          es: Es más fuerte que "busy" y se usa entre colegas. Tiene una sola sílaba, y -ed suena "t".
          pt: É o nosso "atolado", para usar entre colegas. Tem uma sílaba só, e o -ed soa "t".
          th: แรงกว่า busy ใช้กับเพื่อนร่วมงาน ไม่ควรใช้กับลูกค้า บอกสาเหตุด้วย with
          id: Lebih kuat daripada "busy" dan cocok untuk sesama rekan. Penyebabnya disebut dengan "with".
        example:
          speaker: daniel
          text: Sorry, I'm completely <swamped> this week.
          accepted:
            - Sorry, I'm totally swamped this week.
            - I'm sorry, I'm completely swamped this week.
          translation:
            vi: Xin lỗi, tuần này tôi hoàn toàn ngập đầu trong công việc.
            ja: すみません、今週は完全に仕事に忙殺されています。
            es: Lo siento, esta semana estoy totalmente saturado.
            pt: Desculpe, estou completamente atolado esta semana.
            th: ขอโทษครับ สัปดาห์นี้ผมงานท่วมหัวเลย
            id: Maaf, saya benar-benar kewalahan minggu ini.
        use:
          prompt: The warehouse has far too many orders today.
          choice: We're swamped with orders today.
          distractors:
            - We're swamping with orders today.
            - We swamped of orders today.
          hint:
            vi: Bạn là người bị ngập, nên cần dạng bị động.
            ja: 仕事に「のみ込まれる」側なので受け身です。
            es: Ustedes reciben la avalancha, así que va "be" con participio.
            pt: Vocês sofrem a enxurrada, então use "be" com particípio.
            th: คุณเป็นฝ่ายถูกท่วม จึงใช้รูปถูกกระทำ
            id: Anda yang kebanjiran, jadi pakai bentuk pasif.
        react:
          question: Do you have an hour to look at my slides?
          replies:
            - I'm <swamped> today. How about tomorrow?
            - Sorry, I'm <swamped> with launch work.
        reviews:
          - gap: Don't ask Sofia now. She's <swamped> at the end of every month.
            distractors:
              - swamp
              - swapped
          - prompt: Say that Kevin has far too many requests.
            order: Kevin / is / swamped / with / requests.
            distractors:
              - swamping
      - id: i-wish-i-could-verb
        kind: grammar
        text: I wish I could + verb
        say: I wish I could help
        meaning:
          vi: giá mà tôi có thể
          ja: 〜できればいいのですが
          es: ojalá pudiera
          pt: quem me dera poder
          th: ก็อยากจะ...อยู่หรอก แต่ทำไม่ได้
          id: andai saya bisa
        explanation:
          vi: Lời từ chối ấm áp nhưng rõ ràng. "I hope I can" thì khác, người nghe sẽ tưởng bạn có thể nhận.
          ja: 残念な気持ちを込めた、はっきりした断りです。I hope I can だと期待を持たせてしまいます。
          es: Es un no amable pero claro. "Pudiera" es "could"; con "I hope I can" deja la puerta abierta.
          pt: É um não gentil, mas claro. Use "could"; com "I hope I can" você deixa a porta aberta.
          th: เป็นการปฏิเสธที่นุ่มนวลแต่ชัดเจน ถ้าพูด I hope I can อีกฝ่ายจะคิดว่าอาจทำให้
          id: Ini penolakan yang hangat tetapi jelas. "I hope I can" justru memberi harapan.
        example:
          speaker: maya
          text: <I wish I could> help, but I have a deadline.
          accepted:
            - I wish I could help you, but I have a deadline.
          translation:
            vi: Giá mà tôi giúp được, nhưng tôi đang có hạn chót.
            ja: お手伝いできればいいのですが、締め切りがあるんです。
            es: Ojalá pudiera ayudar, pero tengo una fecha límite.
            pt: Quem me dera poder ajudar, mas tenho um prazo.
            th: ก็อยากช่วยอยู่นะคะ แต่ฉันมีกำหนดส่งงาน
            id: Andai saya bisa membantu, tetapi saya punya tenggat.
        use:
          gap: I wish I <could> join you, but I'm in Denver that day.
          distractors:
            - can
            - will
          hint:
            vi: Điều này không có thật, nên động từ lùi về quá khứ.
            ja: 実現しない願いなので、過去の形にします。
            es: Es un deseo imposible, así que use una forma de pasado.
            pt: É um desejo impossível, então use uma forma de passado.
            th: เป็นสิ่งที่ทำไม่ได้จริง จึงใช้รูปอดีต
            id: Ini tidak mungkin terjadi, jadi pakai bentuk lampau.
        react:
          question: Can you come to Seattle with me on Thursday?
          replies:
            - <I wish I could> go, but I'm visiting the factory.
            - <I wish I could>, but Thursday is impossible.
        reviews:
          - prompt: Say that you are sorry that you can't do more.
            order: I wish / I / could / do / more.
            distractors:
              - can
          - prompt: Refuse Emma's request kindly but clearly.
            choice: I wish I could say yes, Emma.
            distractors:
              - I wish I can say yes, Emma.
              - I wish I could to say yes, Emma.
  - id: discuss-priorities
    title:
      en: Ask what comes first
      vi: Hỏi việc nào cần làm trước
      ja: 何を優先するか尋ねる
      es: Preguntar qué va primero
      pt: Perguntar o que vem primeiro
      th: ถามว่างานไหนมาก่อน
      id: Menanyakan mana yang didahulukan
    concepts:
      - id: priority
        kind: noun
        text: priority
        meaning:
          vi: việc ưu tiên
          ja: 優先事項
          es: prioridad
          pt: prioridade
          th: สิ่งที่ต้องทำก่อน
          id: prioritas
        explanation:
          vi: Hỏi về việc ưu tiên giúp sếp tự chọn, thay vì bạn phải nói không. Đây là danh từ; động từ là "prioritize".
          ja: 断る代わりに優先順位を尋ねれば、上司に判断してもらえます。最優先は top priority です。
          es: Preguntar por la prioridad deja la elección a su jefe. La primera "i" suena "ai".
          pt: Perguntar a prioridade deixa a escolha com a chefia. O primeiro "i" soa "ai".
          th: ถามว่างานไหนสำคัญกว่าเพื่อให้หัวหน้าเลือก แทนการปฏิเสธตรง ๆ สำคัญที่สุดคือ top priority
          id: Menanyakan prioritas membuat atasan yang memilih. Prioritas utama adalah "top priority".
        example:
          speaker: maya
          text: Which of these tasks is the top <priority>?
          accepted:
            - Which of these tasks is the highest priority?
            - Which of these tasks has top priority?
          translation:
            vi: Trong những việc này, việc nào là ưu tiên hàng đầu?
            ja: これらの仕事のうち、どれが最優先ですか。
            es: ¿Cuál de estas tareas es la máxima prioridad?
            pt: Qual destas tarefas é a maior prioridade?
            th: ในงานเหล่านี้ งานไหนต้องทำเป็นอันดับแรกคะ
            id: Di antara tugas ini, mana prioritas utamanya?
        use:
          order: The launch / has to be / my first / priority.
          accepted:
            - My first priority has to be the launch.
          distractors:
            - prioritize.
          translation:
            vi: Việc ra mắt phải là ưu tiên số một của tôi.
            ja: 発売を私の最優先事項にしなければなりません。
            es: El lanzamiento tiene que ser mi primera prioridad.
            pt: O lançamento tem que ser minha primeira prioridade.
            th: การเปิดตัวต้องเป็นสิ่งที่ฉันทำก่อนเป็นอันดับแรก
            id: Peluncuran harus menjadi prioritas pertama saya.
          hint:
            vi: Sau "my" cần một danh từ, không phải động từ.
            ja: my に続くのは動詞ではなく名詞です。
            es: El posesivo pide un sustantivo, no un verbo.
            pt: O possessivo pede um substantivo, não um verbo.
            th: หลัง my ต้องเป็นคำนาม ไม่ใช่กริยา
            id: Setelah "my" perlu kata benda, bukan kata kerja.
        react:
          question: I need the stock report and the price list today. Okay?
          replies:
            - I can only finish one. Which is the <priority>?
            - That's tight. Is the report a higher <priority>?
        reviews:
          - prompt: The old files can wait. Say so.
            choice: The old files are a low priority.
            distractors:
              - The old files are a top priority.
              - The old files are a low prioritize.
          - gap: I have two <priorities> this week, the cables and the manual.
            distractors:
              - priority
              - prioritize
      - id: put-on-hold
        kind: phrase
        text: put on hold
        meaning:
          vi: tạm gác lại
          ja: 保留にする
          es: dejar en pausa
          pt: deixar em espera, suspender
          th: พักไว้ก่อน
          id: menangguhkan
        explanation:
          vi: Là tạm dừng chứ không hủy, dùng khi cần nhường chỗ cho việc mới. Tên việc đứng ngay sau "put".
          ja: 中止ではなく一時的に止めることです。「ペンディングにする」は、英語ではこの形が自然です。
          es: Pausa una tarea sin cancelarla. La tarea va entre "put" y "on hold".
          pt: Pausa uma tarefa sem cancelar. É mais natural que o nosso "deixar em stand-by".
          th: คือหยุดชั่วคราว ไม่ใช่ยกเลิก วางชื่องานไว้ระหว่าง put กับ on hold
          id: Menghentikan sementara, bukan membatalkan. Untuk "di-pending", bahasa Inggris memakai frasa ini.
        example:
          speaker: maya
          text: I'll have to <put the manual on hold>.
          accepted:
            - I'll need to put the manual on hold.
          translation:
            vi: Tôi sẽ phải tạm gác cuốn sách hướng dẫn lại.
            ja: 説明書は保留にしなければならなくなります。
            es: Tendré que dejar el manual en pausa.
            pt: Vou ter que deixar o manual em espera.
            th: ฉันคงต้องพักงานคู่มือไว้ก่อนค่ะ
            id: Saya harus menangguhkan buku panduannya.
        use:
          prompt: Suggest pausing the survey until November.
          choice: Let's put the survey on hold until November.
          distractors:
            - Let's put the survey in hold until November.
            - Let's put the survey hold on until November.
          hint:
            vi: Kiểm tra giới từ và vị trí của nó.
            ja: 前置詞の種類と位置を確かめましょう。
            es: Revise cuál es la preposición y dónde va.
            pt: Confira qual é a preposição e onde ela fica.
            th: ตรวจดูบุพบทและตำแหน่งของมัน
            id: Periksa kata depan dan letaknya.
        react:
          question: This new job is urgent. What can you stop for now?
          replies:
            - I could <put the survey on hold>.
            - We can <put the training on hold> for a week.
        reviews:
          - gap: Robert put the office move <on hold> to save money.
            distractors:
              - in hold
              - hold on
          - prompt: Ask Laura which task you should pause.
            order: Which task / should I / put / on hold?
            distractors:
              - in hold?
      - id: overtime
        kind: noun
        text: overtime
        meaning:
          vi: giờ làm thêm, tăng ca
          ja: 残業
          es: horas extra
          pt: hora extra
          th: การทำงานล่วงเวลา
          id: lembur
        explanation:
          vi: Tăng ca là "work overtime". Hãy nói cả từ, vì không phải ai cũng hiểu "OT".
          ja: 「残業する」は work overtime です。overwork は「働きすぎ」で、意味が違います。
          es: Se dice "work overtime", no "make extra hours". Es incontable, sin -s.
          pt: Diz-se "work overtime", não "make extra hours". É incontável, sem -s.
          th: ทำโอทีคือ work overtime ควรพูดเต็มคำ เพราะบางคนไม่เข้าใจคำว่า OT
          id: Bekerja lembur adalah "work overtime". "Overtime" sendiri bukan kata kerja.
        example:
          speaker: maya
          text: I've worked <overtime> every day this week.
          accepted:
            - I worked overtime every day this week.
            - I've been working overtime every day this week.
          translation:
            vi: Tuần này ngày nào tôi cũng tăng ca.
            ja: 今週は毎日残業しています。
            es: He trabajado horas extra todos los días esta semana.
            pt: Fiz hora extra todos os dias esta semana.
            th: สัปดาห์นี้ฉันทำงานล่วงเวลาทุกวันเลยค่ะ
            id: Saya lembur setiap hari minggu ini.
        use:
          gap: I can't <work overtime> tonight because I have a class.
          distractors:
            - make overtimes
            - overtime
          hint:
            vi: Từ này cần một động từ đi kèm và không có số nhiều.
            ja: この語には動詞が必要で、複数形にはなりません。
            es: Necesita un verbo, que no es "hacer", y no lleva plural.
            pt: Precisa de um verbo, que não é "fazer", e não tem plural.
            th: คำนี้ต้องมีกริยานำหน้าและไม่เติม -s
            id: Kata ini perlu kata kerja dan tidak dijamakkan.
        react:
          question: Can your team finish both orders by Friday?
          replies:
            - Only if we work <overtime> on Thursday.
            - Not without <overtime>, and the team is tired.
        reviews:
          - prompt: Ask if the company pays for extra hours.
            order: Do / we / get paid for / overtime?
            distractors:
              - overtimes?
          - prompt: Say how much extra Alex worked.
            choice: Alex did six hours of overtime.
            distractors:
              - Alex did six hours of overtimes.
              - Alex overtimed for six hours.
      - id: unless-clause
        kind: grammar
        text: unless + clause
        say: unless it is urgent
        meaning:
          vi: trừ khi
          ja: 〜でない限り
          es: a menos que
          pt: a menos que
          th: เว้นแต่ว่า
          id: kecuali jika
        explanation:
          vi: Nêu điều kiện duy nhất khiến bạn nhận lời. "Unless" đã mang nghĩa phủ định, nên không thêm "not".
          ja: 引き受けられる唯一の条件を示します。「〜ない」は unless に含まれるので、not は足しません。
          es: Nombra la única condición que cambiaría su no. Va con presente simple, sin subjuntivo ni "that".
          pt: Indica a única condição que mudaria o seu não. Vai com presente simples, sem "that".
          th: ใช้บอกเงื่อนไขเดียวที่จะทำให้รับงานได้ มีความหมาย "ถ้าไม่" อยู่แล้ว จึงไม่เติม not
          id: Menyebut satu-satunya syarat yang mengubah jawaban. Maknanya sudah "jika tidak", jadi tanpa "not".
        example:
          speaker: maya
          text: I can't finish today <unless> someone helps me.
          accepted:
            - Unless someone helps me, I can't finish today.
            - I can't finish today unless somebody helps me.
          translation:
            vi: Tôi không thể xong hôm nay trừ khi có người giúp tôi.
            ja: 誰かが手伝ってくれない限り、今日は終えられません。
            es: No puedo terminar hoy a menos que alguien me ayude.
            pt: Não consigo terminar hoje a menos que alguém me ajude.
            th: ฉันทำเสร็จวันนี้ไม่ได้ เว้นแต่จะมีคนช่วยค่ะ
            id: Saya tidak bisa selesai hari ini kecuali ada yang membantu.
        use:
          order: I'll do it on Monday / unless / it's / urgent.
          accepted:
            - Unless it's urgent, I'll do it on Monday.
          distractors:
            - without
          translation:
            vi: Tôi sẽ làm vào thứ Hai, trừ khi việc đó gấp.
            ja: 急ぎでない限り、月曜日にやります。
            es: Lo haré el lunes, a menos que sea urgente.
            pt: Vou fazer na segunda, a menos que seja urgente.
            th: ฉันจะทำวันจันทร์ เว้นแต่ว่าเป็นเรื่องด่วน
            id: Saya kerjakan hari Senin, kecuali jika mendesak.
          hint:
            vi: Cần từ nối đi được với cả một mệnh đề.
            ja: 主語と動詞を続けられる語を選びます。
            es: Necesita un conector que admita sujeto y verbo.
            pt: Você precisa de um conector que aceite sujeito e verbo.
            th: ต้องใช้คำเชื่อมที่ตามด้วยประธานและกริยาได้
            id: Perlu penghubung yang bisa diikuti subjek dan kata kerja.
        react:
          question: Can you add one more report this week?
          replies:
            - Not <unless> we push back something else.
            - I can't, <unless> Alex takes my other tasks.
        reviews:
          - prompt: You will be late if you get no help.
            choice: We'll be late unless we get help.
            distractors:
              - We'll be late unless we don't get help.
              - We'll be late unless we will get help.
          - gap: I won't change the plan <unless> Laura asks me to.
            distractors:
              - without
              - despite
  - id: decline-helpfully
    title:
      en: Say no and still help
      vi: Từ chối mà vẫn giúp
      ja: 断りつつ力になる
      es: Decir que no y aun así ayudar
      pt: Dizer não e ainda ajudar
      th: ปฏิเสธแต่ยังช่วยได้
      id: Menolak sambil tetap membantu
    concepts:
      - id: turn-down
        kind: verb
        text: turn down
        meaning:
          vi: từ chối
          ja: 断る
          es: rechazar
          pt: recusar
          th: ปฏิเสธ
          id: menolak
        explanation:
          vi: Dùng cho lời mời hay đề nghị, nhẹ hơn "refuse". "Deny" là phủ nhận, không dùng ở đây.
          ja: 依頼や誘いを断ることで、refuse より穏やかです。代名詞は turn it down と間に入れます。
          es: Es más suave que "refuse" o "reject". El pronombre va en medio, como en "turn it down".
          pt: É mais suave que "refuse" ou "reject". O pronome fica no meio, como em "turn it down".
          th: ใช้ปฏิเสธคำขอหรือข้อเสนอ เบากว่า refuse ส่วน deny ใช้ปฏิเสธข้อกล่าวหา
          id: Untuk menolak tawaran atau permintaan, lebih halus daripada "refuse". Kata ganti ada di tengah.
        example:
          speaker: maya
          text: I'm sorry, but I have to <turn down> this project.
          accepted:
            - I'm sorry, but I have to turn this project down.
            - Sorry, but I have to turn down this project.
          translation:
            vi: Tôi xin lỗi, nhưng tôi phải từ chối dự án này.
            ja: 申し訳ありませんが、このプロジェクトはお断りしなければなりません。
            es: Lo siento, pero tengo que rechazar este proyecto.
            pt: Sinto muito, mas tenho que recusar este projeto.
            th: ขอโทษค่ะ แต่ฉันต้องปฏิเสธโครงการนี้
            id: Maaf, tetapi saya harus menolak proyek ini.
        use:
          prompt: Emma asked you to lead a course, and you said no.
          choice: It was a nice offer, but I turned it down.
          distractors:
            - It was a nice offer, but I turned down it.
            - It was a nice offer, but I turned it off.
          hint:
            vi: Đại từ đứng giữa, và bạn không tắt thiết bị nào.
            ja: 代名詞は間に入り、電源を切る話ではありません。
            es: El pronombre va en medio, y no se apaga nada.
            pt: O pronome fica no meio, e nada é desligado.
            th: สรรพนามอยู่ตรงกลาง และไม่ได้ปิดเครื่องอะไร
            id: Kata ganti ada di tengah, dan tak ada yang dimatikan.
        react:
          question: Robert asked you to join the hiring team. What did you say?
          replies:
            - I had to <turn him down> this time.
            - I <turned down> the offer because of the launch.
        reviews:
          - gap: Ben was too busy, so he turned <down> the extra work.
            distractors:
              - off
              - back
          - prompt: Tell Daniel that you dislike saying no to him.
            order: I hate / to / turn / you / down.
            distractors:
              - turning
      - id: fit-in
        kind: verb
        text: fit in
        meaning:
          vi: thu xếp thời gian cho
          ja: （予定に）入れ込む
          es: hacer un hueco para
          pt: encaixar (na agenda)
          th: หาเวลาแทรกให้
          id: menyelipkan (dalam jadwal)
        explanation:
          vi: Dùng khi tìm được chỗ trống trong lịch kín. Hữu ích để đề nghị một thời điểm khác thay vì từ chối hẳn.
          ja: 詰まった予定の合間に入れることです。断る代わりに、できる時期を示すのに便利です。
          es: Es encontrar tiempo en una agenda llena. Sirve para ofrecer otro momento en vez de un no.
          pt: É o nosso "encaixar" na agenda cheia. A vogal é curta, diferente de "feet".
          th: ใช้เมื่อหาช่องว่างในตารางที่แน่น ช่วยเสนอเวลาอื่นแทนการปฏิเสธไปเลย
          id: Artinya mencari celah dalam jadwal padat. "Fit" di sini bukan berarti bugar.
        example:
          speaker: daniel
          text: I can <fit in> a short meeting on Thursday.
          accepted:
            - I can fit a short meeting in on Thursday.
            - On Thursday, I can fit in a short meeting.
          translation:
            vi: Tôi có thể thu xếp một cuộc họp ngắn vào thứ Năm.
            ja: 木曜日なら短い打ち合わせを入れ込めます。
            es: Puedo hacer un hueco para una reunión corta el jueves.
            pt: Consigo encaixar uma reunião curta na quinta.
            th: ผมหาเวลาแทรกประชุมสั้น ๆ ให้ได้ในวันพฤหัสบดีครับ
            id: Saya bisa menyelipkan rapat singkat pada hari Kamis.
        use:
          gap: It's a small job, so I'll try to <fit it in> tomorrow.
          distractors:
            - fit in it
            - fit it out
          hint:
            vi: Việc được đưa vào lịch, và đại từ đứng giữa.
            ja: 予定の「中へ」入れ、代名詞は間に置きます。
            es: La tarea entra en la agenda, y el pronombre va en medio.
            pt: A tarefa entra na agenda, e o pronome fica no meio.
            th: งานถูกใส่เข้าไปในตาราง และสรรพนามอยู่ตรงกลาง
            id: Tugasnya masuk ke jadwal, dan kata ganti ada di tengah.
        react:
          question: If not today, when could you check my numbers?
          replies:
            - I could <fit it in> on Friday morning.
            - I can <fit in> half an hour tomorrow.
        reviews:
          - prompt: Ask Laura to find time for you before she leaves.
            order: Could you fit / me / in / before you leave?
            accepted:
              - Before you leave, could you fit me in?
            distractors:
              - on
          - prompt: Your calendar is completely full today.
            choice: I can't fit in another call today.
            distractors:
              - I can't fit on another call today.
              - I'm not fit in another call today.
      - id: in-the-meantime
        kind: phrase
        text: in the meantime
        meaning:
          vi: trong lúc chờ
          ja: それまでの間
          es: mientras tanto
          pt: enquanto isso
          th: ระหว่างนี้
          id: sementara itu
        explanation:
          vi: Dùng để gợi ý cách tạm thời cho đến khi bạn rảnh. Cụm này đứng riêng, không nối mệnh đề như "while".
          ja: 自分が対応できるまでのつなぎの案を出すときに使います。断った後に添えると親切です。
          es: Ofrece una solución provisional hasta que pueda ayudar. Lleva "in" y "the".
          pt: Oferece uma saída provisória até você poder ajudar. Não se diz "while this".
          th: ใช้เสนอทางแก้ชั่วคราวจนกว่าเราจะว่าง ต้องมีทั้ง in และ the
          id: Menawarkan jalan sementara sampai Anda sempat. "Meantime" ditulis satu kata, didahului "the".
        example:
          speaker: maya
          text: <In the meantime>, you can use last month's report.
          accepted:
            - You can use last month's report in the meantime.
          translation:
            vi: Trong lúc chờ, anh có thể dùng báo cáo tháng trước.
            ja: それまでの間は、先月の報告書を使えますよ。
            es: Mientras tanto, puede usar el informe del mes pasado.
            pt: Enquanto isso, você pode usar o relatório do mês passado.
            th: ระหว่างนี้คุณใช้รายงานของเดือนที่แล้วได้ค่ะ
            id: Sementara itu, Anda bisa memakai laporan bulan lalu.
        use:
          order: In / the meantime, / Alex can answer your / questions.
          accepted:
            - Alex can answer your questions in the meantime.
          distractors:
            - At
          translation:
            vi: Trong lúc chờ, Alex có thể trả lời các câu hỏi của anh.
            ja: それまでの間は、アレックスさんが質問に答えられます。
            es: Mientras tanto, Alex puede responder sus preguntas.
            pt: Enquanto isso, o Alex pode responder às suas perguntas.
            th: ระหว่างนี้คุณอเล็กซ์ตอบคำถามของคุณได้
            id: Sementara itu, Alex bisa menjawab pertanyaan Anda.
          hint:
            vi: Đây là một khoảng thời gian, không phải một thời điểm.
            ja: 時点ではなく、期間の中を表します。
            es: Es un período, no un momento exacto.
            pt: É um período, não um momento exato.
            th: นี่คือช่วงเวลา ไม่ใช่จุดเวลา
            id: Ini rentang waktu, bukan satu titik waktu.
        react:
          question: So you can't start until Monday. What should I do until then?
          replies:
            - <In the meantime>, you could collect the numbers.
            - Try asking Sofia <in the meantime>.
        reviews:
          - prompt: The new list comes Friday. Offer something until then.
            choice: In the meantime, here's the old list.
            distractors:
              - In meantime, here's the old list.
              - While this, here's the old list.
          - gap: I'll be free at four. <In the meantime>, read my notes.
            distractors:
              - On the meantime
              - During
      - id: if-past-would
        kind: grammar
        text: if + past, would
        say: If I had time, I would help
        meaning:
          vi: nếu... thì đã... (không có thật ở hiện tại)
          ja: もし〜なら…するのですが
          es: si + imperfecto de subjuntivo, condicional
          pt: se + imperfeito do subjuntivo, futuro do pretérito
          th: ถ้า...ก็คงจะ... (สมมติ)
          id: seandainya..., akan...
        explanation:
          vi: Cho thấy bạn sẵn lòng nhưng hoàn cảnh không cho phép. Dạng quá khứ ở đây nói về hiện tại không có thật.
          ja: 気持ちはあるが状況が許さないと伝えます。過去形でも、今の事実と違う仮定の話です。
          es: Muestra buena voluntad ante algo imposible. "Si tuviera" es pasado simple, y "would" va solo en el resultado.
          pt: Mostra boa vontade diante do impossível. "Se eu tivesse" é passado simples, e "would" fica só no resultado.
          th: ใช้บอกว่าเต็มใจแต่สถานการณ์ไม่อำนวย รูปอดีตในที่นี้หมายถึงเรื่องสมมติในปัจจุบัน
          id: Menunjukkan niat baik meski keadaan tidak memungkinkan. Bentuk lampau menandai pengandaian masa kini.
        example:
          speaker: maya
          text: <If I had> more time, I would do it myself.
          accepted:
            - I would do it myself if I had more time.
          translation:
            vi: Nếu có nhiều thời gian hơn thì tôi đã tự làm.
            ja: もっと時間があれば、自分でやるのですが。
            es: Si tuviera más tiempo, lo haría yo misma.
            pt: Se eu tivesse mais tempo, eu mesma faria.
            th: ถ้าฉันมีเวลามากกว่านี้ ก็คงจะทำเองค่ะ
            id: Seandainya punya lebih banyak waktu, saya akan mengerjakannya sendiri.
        use:
          prompt: You have no assistant. Imagine having one.
          choice: If I had an assistant, I'd say yes.
          distractors:
            - If I would have an assistant, I'd say yes.
            - If I had an assistant, I'll say yes.
          hint:
            vi: Cả hai vế đều là giả định, nhưng chỉ vế kết quả có "would".
            ja: どちらも仮定の形で、would は結果の側だけです。
            es: Ambas partes son hipotéticas, pero solo una lleva "would".
            pt: As duas partes são hipotéticas, mas só uma leva "would".
            th: ทั้งสองส่วนเป็นเรื่องสมมติ แต่ would อยู่เฉพาะส่วนผล
            id: Kedua bagian adalah pengandaian, tetapi hanya satu memakai "would".
        react:
          question: Are you sure you can't train the new people?
          replies:
            - <If I did> that, the launch would fall behind.
            - I would do it <if I had> a free day.
        reviews:
          - gap: If I took this on, I <would miss> my own deadline.
            distractors:
              - will missing
              - had missed
          - prompt: Say that you can't help only because you are busy.
            order: I would help / if / I / weren't / so busy.
            accepted:
              - If I weren't so busy, I would help.
            distractors:
              - won't be
roleplay:
  - speaker: daniel
    text: Maya, could you make a new catalog for me by Friday?
    translation:
      vi: Chị Maya, chị làm giúp tôi catalog mới trước thứ Sáu được không?
      ja: マヤさん、金曜日までに新しいカタログを作ってもらえますか。
      es: Maya, ¿podría hacerme un catálogo nuevo para el viernes?
      pt: Maya, você poderia fazer um catálogo novo para mim até sexta?
      th: คุณมายา ช่วยทำแคตตาล็อกใหม่ให้ผมภายในวันศุกร์ได้ไหมครับ
      id: Maya, bisakah Anda membuatkan katalog baru paling lambat Jumat?
  - speaker: maya
    text: I wish I could, but I'm swamped. The launch is my priority.
    concepts:
      - i-wish-i-could-verb
      - swamped
      - priority
    translation:
      vi: Giá mà tôi làm được, nhưng tôi đang ngập việc. Ra mắt là ưu tiên của tôi.
      ja: できればいいのですが、手一杯です。発売が優先なんです。
      es: Ojalá pudiera, pero estoy saturada. El lanzamiento es mi prioridad.
      pt: Quem me dera, mas estou atolada. O lançamento é minha prioridade.
      th: ก็อยากช่วยนะคะ แต่งานท่วมหัวเลย การเปิดตัวต้องมาก่อน
      id: Andai bisa, tetapi saya kewalahan. Peluncuran adalah prioritas saya.
  - speaker: daniel
    text: I know your workload is heavy. Couldn't you fit it in somewhere?
    concepts:
      - workload
      - fit-in
    translation:
      vi: Tôi biết chị nhiều việc. Chị không thu xếp vào lúc nào được sao?
      ja: 仕事量が多いのは分かっています。どこかに入れ込めませんか。
      es: Sé que su carga de trabajo es pesada. ¿No podría hacerle un hueco?
      pt: Sei que sua carga de trabalho está pesada. Não dá para encaixar?
      th: ผมรู้ว่าภาระงานคุณหนัก หาเวลาแทรกให้ไม่ได้เลยหรือครับ
      id: Saya tahu beban kerja Anda berat. Tidak bisakah diselipkan?
  - speaker: maya
    text: Not unless I put Greenwood's order on hold. I'm already working overtime.
    concepts:
      - unless-clause
      - put-on-hold
      - overtime
    translation:
      vi: Không, trừ khi tôi gác đơn của Greenwood lại. Tôi đang phải tăng ca rồi.
      ja: グリーンウッドの注文を保留にしない限り無理です。すでに残業しています。
      es: No, a menos que deje en pausa el pedido de Greenwood. Ya trabajo horas extra.
      pt: Não, a menos que eu suspenda o pedido da Greenwood. Já estou fazendo hora extra.
      th: ไม่ได้ค่ะ เว้นแต่จะพักคำสั่งซื้อของกรีนวูดไว้ ตอนนี้ก็ทำล่วงเวลาอยู่แล้ว
      id: Tidak, kecuali pesanan Greenwood saya tangguhkan. Saya sudah lembur.
  - speaker: daniel
    text: No, don't do that. If we delayed their order, Helen would be upset.
    concepts:
      - if-past-would
    translation:
      vi: Không, đừng làm vậy. Nếu ta làm trễ đơn của họ, Helen sẽ phật lòng.
      ja: いえ、それは困ります。注文を遅らせたら、ヘレンさんが気を悪くするでしょう。
      es: No, no haga eso. Si retrasáramos su pedido, Helen se molestaría.
      pt: Não, não faça isso. Se atrasássemos o pedido, a Helen ficaria chateada.
      th: อย่าเลยครับ ถ้าเราทำให้คำสั่งซื้อช้า คุณเฮเลนคงไม่พอใจ
      id: Jangan. Seandainya pesanan mereka kita tunda, Helen akan kecewa.
  - speaker: maya
    text: Then I have to turn you down. Next month I'll have less on my plate.
    concepts:
      - turn-down
      - on-my-plate
    translation:
      vi: Vậy tôi đành từ chối anh. Tháng sau tôi sẽ bớt việc hơn.
      ja: それではお断りするしかありません。来月なら抱えている仕事が減ります。
      es: Entonces tengo que decirle que no. El próximo mes tendré menos pendientes.
      pt: Então vou ter que recusar. No mês que vem terei menos coisas para fazer.
      th: งั้นฉันต้องขอปฏิเสธค่ะ เดือนหน้างานในมือจะน้อยลง
      id: Kalau begitu saya harus menolak. Bulan depan tugas saya berkurang.
  - speaker: daniel
    text: That's fair. What can I show clients in the meantime?
    concepts:
      - in-the-meantime
    translation:
      vi: Cũng phải. Trong lúc chờ tôi có thể cho khách xem gì?
      ja: もっともです。それまでの間、顧客には何を見せればいいでしょう。
      es: Es justo. ¿Qué puedo mostrar a los clientes mientras tanto?
      pt: É justo. O que posso mostrar aos clientes enquanto isso?
      th: มีเหตุผลครับ ระหว่างนี้ผมเอาอะไรให้ลูกค้าดูได้บ้าง
      id: Masuk akal. Sementara itu, apa yang bisa saya tunjukkan kepada klien?
  - speaker: maya
    text: Use Ben's photos and the price list. I'll send you both now.
    translation:
      vi: Anh dùng ảnh của Ben và bảng giá nhé. Tôi gửi cả hai ngay bây giờ.
      ja: ベンさんの写真と価格表を使ってください。今、両方送ります。
      es: Use las fotos de Ben y la lista de precios. Le envío ambas ahora.
      pt: Use as fotos do Ben e a lista de preços. Vou enviar as duas coisas agora.
      th: ใช้รูปของคุณเบนกับรายการราคาค่ะ ฉันจะส่งให้ทั้งสองอย่างเดี๋ยวนี้
      id: Pakai foto Ben dan daftar harga. Saya kirim keduanya sekarang.
