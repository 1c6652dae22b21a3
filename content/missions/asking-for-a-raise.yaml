icon: payments
title:
  en: Asking for a raise
  vi: Đề nghị tăng lương
  ja: 昇給を願い出る
  es: Pedir un aumento
  pt: Pedir um aumento
  th: ขอขึ้นเงินเดือน
  id: Meminta kenaikan gaji
goal:
  en: Start a talk about pay, support your request and respond to the answer.
  vi: Mở lời về lương, đưa ra lý lẽ và phản hồi câu trả lời.
  ja: 給与の話を切り出し、根拠を示して、回答に応じましょう。
  es: Hable de su sueldo, justifique su pedido y reaccione a la respuesta.
  pt: Fale sobre salário, justifique seu pedido e reaja à resposta.
  th: เริ่มคุยเรื่องค่าตอบแทน ให้เหตุผล และตอบรับคำตอบที่ได้
  id: Buka pembicaraan soal gaji, beri alasan, dan tanggapi jawabannya.
template: salary-discussion-recap
lessons:
  - id: open-a-pay-talk
    title:
      en: Start a talk about pay
      vi: Mở lời về lương
      ja: 給与の話を切り出す
      es: Empezar a hablar del sueldo
      pt: Iniciar a conversa sobre salário
      th: เริ่มคุยเรื่องเงินเดือน
      id: Membuka pembicaraan soal gaji
    concepts:
      - id: raise
        kind: noun
        text: raise
        meaning:
          vi: sự tăng lương
          ja: 昇給
          es: aumento de sueldo
          pt: aumento de salário
          th: การขึ้นเงินเดือน
          id: kenaikan gaji
        explanation:
          vi: Ở Mỹ, chỉ cần nói "a raise" là hiểu tăng lương. Đọc âm cuối /z/, kẻo thành "race".
          ja: 米国では a raise だけで昇給を意味します。「ベースアップ」や salary up は通じません。
          es: '"A raise" ya implica sueldo. Se pide con "ask for", y termina en /z/.'
          pt: '"A raise" já implica salário. Peça com "ask for"; o "r" não soa como "h".'
          th: a raise คำเดียวก็หมายถึงขึ้นเงินเดือน ไม่พูดว่า up salary
          id: '"A raise" saja sudah berarti naik gaji. Memintanya adalah "ask for a raise".'
        example:
          speaker: maya
          text: I'd like to ask for a <raise>.
          accepted:
            - I would like to request a raise.
            - I'd like to ask for a pay raise.
          translation:
            vi: Tôi muốn đề nghị tăng lương.
            ja: 昇給をお願いしたいのですが。
            es: Me gustaría pedir un aumento.
            pt: Eu gostaria de pedir um aumento.
            th: ฉันอยากขอขึ้นเงินเดือนค่ะ
            id: Saya ingin meminta kenaikan gaji.
        use:
          gap: My last <raise> was two years ago.
          distractors:
            - salary up
            - raising
          hint:
            vi: Cần danh từ một từ, viết giống động từ "nâng".
            ja: 「上げる」の動詞と同じ形の名詞です。
            es: Es un sustantivo igual al verbo "subir algo".
            pt: É um substantivo igual ao verbo "levantar".
            th: เป็นคำนามคำเดียวที่สะกดเหมือนกริยา "ยก"
            id: Kata bendanya sama dengan kata kerja "menaikkan".
        react:
          question: What did you want to see me about?
          replies:
            - I'd like to discuss a <raise>.
            - It's about the possibility of a <raise>.
        reviews:
          - prompt: Say that your pay went up by five percent.
            choice: I got a five percent raise.
            distractors:
              - I got a five percents raise.
              - I got a five percent salary up.
          - prompt: Say that Alex has earned more pay.
            order: Alex / deserves / a / raise.
            distractors:
              - an
      - id: salary
        kind: noun
        text: salary
        meaning:
          vi: lương
          ja: 給与
          es: sueldo
          pt: salário
          th: เงินเดือน
          id: gaji
        explanation:
          vi: Là lương cố định; người Mỹ thường nêu theo năm. Lương "high" hoặc "low", không "expensive".
          ja: 固定給のことで、米国では年額で話します。多い・少ないは high と low で表します。
          es: Es el sueldo fijo; en Estados Unidos se expresa por año. El pago por hora es "wage".
          pt: É o pagamento fixo; nos Estados Unidos, fala-se do valor anual. Por hora é "wage".
          th: คือค่าจ้างประจำ คนอเมริกันมักพูดเป็นยอดต่อปี ไม่ใช่ต่อเดือน
          id: Gaji tetap; di Amerika biasanya disebut per tahun. Besar kecilnya "high" atau "low".
        example:
          speaker: maya
          text: Could we talk about my <salary>?
          accepted:
            - Can we talk about my salary?
            - Could we discuss my salary?
          translation:
            vi: Chúng ta có thể nói về lương của tôi không?
            ja: 私の給与についてお話しできますか。
            es: ¿Podríamos hablar de mi sueldo?
            pt: Podemos conversar sobre o meu salário?
            th: เราคุยเรื่องเงินเดือนของฉันได้ไหมคะ
            id: Bisakah kita membicarakan gaji saya?
        use:
          prompt: Say politely that you earn less than is usual.
          choice: My salary is low for this role.
          distractors:
            - My salary is few for this role.
            - My salary is short for this role.
          hint:
            vi: Mức lương được tả bằng độ cao.
            ja: 給与の額は高さで表します。
            es: Un sueldo se describe por su altura.
            pt: Um salário se descreve pela altura.
            th: ระดับเงินเดือนบอกด้วยความสูงต่ำ
            id: Tingkat gaji dinyatakan dengan tinggi rendah.
        react:
          question: Are you unhappy with your job?
          replies:
            - No, but my <salary> hasn't changed since my promotion.
            - I love the job. My only concern is <salary>.
        reviews:
          - gap: The annual <salary> for this position is seventy thousand dollars.
            distractors:
              - salaries
              - paid
          - prompt: Ask how often pay is reviewed.
            order: How often / is my / salary / reviewed?
            distractors:
              - does my
      - id: responsibilities
        kind: noun
        text: responsibilities
        meaning:
          vi: các trách nhiệm
          ja: 職責、担当業務
          es: responsabilidades
          pt: responsabilidades
          th: หน้าที่ความรับผิดชอบ
          id: tanggung jawab
        explanation:
          vi: Trách nhiệm tăng là lý do tốt để xin tăng lương. Nhận thêm việc là "take on".
          ja: 担当範囲の拡大は昇給の良い根拠です。この意味では過失の「責任」ではありません。
          es: 'Tener más es un buen argumento. Se escribe con "i": "responsibilities".'
          pt: 'Ter mais delas é um bom argumento. Escreve-se com "i": "responsibilities".'
          th: หน้าที่ที่เพิ่มขึ้นเป็นเหตุผลที่ดีในการขอ ใช้กับ take on เมื่อรับเพิ่ม
          id: Bertambahnya tugas adalah alasan yang kuat. Kata sifatnya "responsible".
        example:
          speaker: maya
          text: My <responsibilities> have grown a lot this year.
          accepted:
            - This year my responsibilities have grown a lot.
            - My responsibilities have increased a lot this year.
          translation:
            vi: Trách nhiệm của tôi đã tăng nhiều trong năm nay.
            ja: 今年は職責が大きく増えました。
            es: Mis responsabilidades han crecido mucho este año.
            pt: Minhas responsabilidades cresceram muito este ano.
            th: ปีนี้หน้าที่ความรับผิดชอบของฉันเพิ่มขึ้นมากค่ะ
            id: Tanggung jawab saya bertambah banyak tahun ini.
        use:
          order: I've / taken on / several / new responsibilities.
          distractors:
            - new responsible.
          translation:
            vi: Tôi đã nhận thêm vài trách nhiệm mới.
            ja: 新しい職責をいくつか引き受けました。
            es: He asumido varias responsabilidades nuevas.
            pt: Assumi várias responsabilidades novas.
            th: ฉันรับหน้าที่ใหม่เพิ่มมาหลายอย่าง
            id: Saya telah memikul beberapa tanggung jawab baru.
          hint:
            vi: Sau "several" cần danh từ số nhiều.
            ja: several の後ろには複数名詞が来ます。
            es: '"Several" pide un sustantivo en plural.'
            pt: '"Several" pede um substantivo no plural.'
            th: several ต้องตามด้วยคำนามพหูพจน์
            id: '"Several" memerlukan kata benda jamak.'
        react:
          question: How is your job different now?
          replies:
            - My <responsibilities> now include the repair service.
            - I have more <responsibilities>, such as hiring.
        reviews:
          - gap: Managing six people is one of my <responsibilities>.
            distractors:
              - responsibility
              - responsibles
          - prompt: Say that you can handle more duties.
            choice: I'm ready for more responsibilities.
            distractors:
              - I'm ready for more responsibles.
              - I'm ready to more responsibilities.
      - id: i-was-hoping-to-verb
        kind: grammar
        text: I was hoping to + verb
        say: I was hoping to talk to you
        meaning:
          vi: tôi đang mong được
          ja: できれば〜したいのですが
          es: quería, esperaba poder
          pt: eu queria, eu esperava poder
          th: หวังว่าจะได้
          id: saya berharap bisa
        explanation:
          vi: Cách mở lời rất nhẹ cho chuyện tế nhị. Dùng quá khứ để lịch sự, còn ý vẫn là hiện tại.
          ja: 言いにくい話を控えめに切り出します。過去進行形でも、今の希望を表します。
          es: Abre un tema delicado, como nuestro "quería". El pasado solo marca cortesía.
          pt: Abre um assunto delicado, como o nosso "queria". O passado só indica educação.
          th: ใช้เปิดเรื่องละเอียดอ่อนอย่างเกรงใจ รูปอดีตใช้เพื่อความสุภาพเท่านั้น
          id: Pembuka halus untuk topik peka. Bentuk lampaunya hanya menandai kesopanan.
        example:
          speaker: maya
          text: <I was hoping to> discuss my pay.
          accepted:
            - I was hoping to talk about my pay.
            - I was hoping to discuss my salary.
          translation:
            vi: Tôi đang mong được trao đổi về lương của mình.
            ja: できれば給与についてご相談したいのですが。
            es: Esperaba poder hablar de mi paga.
            pt: Eu esperava poder falar da minha remuneração.
            th: ฉันหวังว่าจะได้คุยเรื่องค่าตอบแทนค่ะ
            id: Saya berharap bisa membahas gaji saya.
        use:
          gap: I was <hoping to> get ten minutes with you today.
          distractors:
            - hope to
            - waiting that
          hint:
            vi: Cần dạng tiếp diễn của "hy vọng".
            ja: 「望む」の動詞を進行形にします。
            es: Este "esperar" es desear, y va en gerundio.
            pt: Esse "esperar" é desejar, e vai no gerúndio.
            th: ใช้กริยา "หวัง" ในรูป -ing
            id: Pakai bentuk -ing dari "berharap".
        react:
          question: What figure did you have in mind?
          replies:
            - <I was hoping to> reach eighty thousand.
            - <I was hoping to> get eight percent more.
        reviews:
          - prompt: Ask gently for a private talk.
            choice: I was hoping to speak with you privately.
            distractors:
              - I was hoping speak with you privately.
              - I was hope to speak with you privately.
          - prompt: Say gently that you would like an answer this month.
            order: I / was / hoping / to have / an answer this month.
            distractors:
              - having
  - id: make-your-case
    title:
      en: Make your case
      vi: Đưa ra lý lẽ
      ja: 根拠を示す
      es: Presentar sus argumentos
      pt: Apresentar seus argumentos
      th: ให้เหตุผลสนับสนุน
      id: Menyampaikan alasan
    concepts:
      - id: contribution
        kind: noun
        text: contribution
        meaning:
          vi: sự đóng góp
          ja: 貢献
          es: aporte, contribución
          pt: contribuição
          th: การมีส่วนช่วย
          id: kontribusi
        explanation:
          vi: Hãy nói về điều bạn mang lại cho công ty, thay vì nhu cầu cá nhân. Đi với "make" và "to".
          ja: 生活の事情ではなく、会社への貢献を根拠にします。make a contribution to の形です。
          es: Argumente con lo que aporta, no con sus gastos. Va con "make", no con "do".
          pt: Argumente com o que você entrega, não com suas contas. Vai com "make" e "to".
          th: ควรอ้างสิ่งที่ทำให้บริษัท ไม่ใช่ภาระส่วนตัว ใช้กับ make และ to
          id: Dasarkan permintaan pada sumbangan Anda, bukan kebutuhan pribadi. Pasangannya "make" dan "to".
        example:
          speaker: daniel
          text: We value your <contribution> to the company.
          accepted:
            - We appreciate your contribution to the company.
          translation:
            vi: Chúng tôi trân trọng đóng góp của chị cho công ty.
            ja: 会社への貢献を高く評価しています。
            es: Valoramos su aporte a la empresa.
            pt: Valorizamos sua contribuição para a empresa.
            th: เราเห็นคุณค่าของสิ่งที่คุณทำให้บริษัทครับ
            id: Kami menghargai kontribusi Anda bagi perusahaan.
        use:
          prompt: Say that you helped the company grow.
          choice: I've made a real contribution to our growth.
          distractors:
            - I've done a real contribution to our growth.
            - I've made a real contribute to our growth.
          hint:
            vi: Chọn đúng động từ đi kèm và dạng danh từ.
            ja: 組み合わせる動詞と、名詞の形を確認しましょう。
            es: Elija el "hacer" correcto y use el sustantivo.
            pt: Escolha o "fazer" certo e use o substantivo.
            th: เลือกกริยาที่คู่กันและใช้รูปคำนาม
            id: Pilih kata kerja pasangannya dan bentuk kata benda.
        react:
          question: Why do you think you deserve more?
          replies:
            - My <contribution> has saved us forty thousand dollars.
            - I've made a big <contribution> to keeping clients.
        reviews:
          - gap: Her <contribution to> the launch was huge.
            distractors:
              - contribute to
              - contribution at
          - prompt: Thank someone for noticing what you add.
            order: Thank you for / recognizing / my / contribution.
            distractors:
              - contribute.
      - id: market-rate
        kind: noun
        text: market rate
        meaning:
          vi: mức lương thị trường
          ja: 相場
          es: sueldo de mercado
          pt: média de mercado
          th: อัตราตลาด
          id: standar gaji pasar
        explanation:
          vi: Là mức các công ty khác trả cho cùng công việc. So sánh bằng "above" và "below".
          ja: 同じ職種に他社が払う水準です。上回るなら above、下回るなら below を使います。
          es: Es lo que otras empresas pagan por ese puesto. Compare con "above" y "below".
          pt: É o que outras empresas pagam pelo cargo. Compare com "above" e "below".
          th: คือค่าจ้างที่บริษัทอื่นจ่ายสำหรับงานเดียวกัน เทียบด้วย above และ below
          id: Bayaran di perusahaan lain untuk pekerjaan yang sama. Bandingkan dengan "above" dan "below".
        example:
          speaker: maya
          text: My salary is below the <market rate>.
          accepted:
            - My salary is below market rate.
            - My salary is lower than the market rate.
          translation:
            vi: Lương của tôi thấp hơn mức thị trường.
            ja: 私の給与は相場を下回っています。
            es: Mi sueldo está por debajo del nivel del mercado.
            pt: Meu salário está abaixo da média de mercado.
            th: เงินเดือนของฉันต่ำกว่าอัตราตลาดค่ะ
            id: Gaji saya di bawah standar pasar.
        use:
          order: What's / the market / rate / for managers?
          accepted:
            - For managers, what's the market rate?
          distractors:
            - the marketing
          translation:
            vi: Mức lương thị trường cho quản lý là bao nhiêu?
            ja: 管理職の相場はいくらですか。
            es: ¿Cuál es el sueldo de mercado para gerentes?
            pt: Qual é a média de mercado para gerentes?
            th: อัตราตลาดสำหรับผู้จัดการคือเท่าไร
            id: Berapa standar gaji pasar untuk manajer?
          hint:
            vi: Từ "thị trường" đứng trước từ "mức".
            ja: 「市場」の語を「水準」の前に置きます。
            es: '"Mercado" va antes del sustantivo principal.'
            pt: '"Mercado" vem antes do substantivo principal.'
            th: คำว่า "ตลาด" อยู่หน้าคำว่า "อัตรา"
            id: Kata "pasar" mendahului kata "tarif".
        react:
          question: Where did you get that number?
          replies:
            - It's the <market rate> for Portland.
            - I checked the <market rate> in three surveys.
        reviews:
          - gap: To keep good people, we pay above the <market rate>.
            distractors:
              - rate market
              - marketing rate
          - prompt: Say that you looked up typical pay.
            choice: I've researched the market rate.
            distractors:
              - I've researched the rate of market.
              - I've researched the marketing rate.
      - id: reflect
        kind: verb
        text: reflect
        meaning:
          vi: phản ánh, tương xứng với
          ja: 反映する
          es: reflejar
          pt: refletir
          th: สะท้อน
          id: mencerminkan
        explanation:
          vi: Cách khéo để nói lương nên tương xứng với công việc. Thêm "on" thì thành "suy ngẫm".
          ja: 給与が仕事に見合うべきだと穏やかに伝えます。reflect on は「振り返る」です。
          es: Dice con tacto que el sueldo debe corresponder al trabajo. Con "on" significa reflexionar.
          pt: Diz com tato que o salário deve condizer com o trabalho. Com "on", é pensar sobre algo.
          th: ใช้บอกอย่างนุ่มนวลว่าเงินเดือนควรสมกับงาน ถ้าเติม on จะแปลว่าทบทวน
          id: Cara halus mengatakan gaji harus sepadan. Dengan "on", artinya merenungkan.
        example:
          speaker: maya
          text: I'd like my pay to <reflect> my results.
          accepted:
            - I'd like my salary to reflect my results.
            - I want my pay to reflect my results.
          translation:
            vi: Tôi muốn lương phản ánh kết quả của mình.
            ja: 給与に成果を反映していただきたいです。
            es: Me gustaría que mi paga reflejara mis resultados.
            pt: Eu gostaria que minha remuneração refletisse meus resultados.
            th: ฉันอยากให้ค่าตอบแทนสะท้อนผลงานค่ะ
            id: Saya ingin gaji saya mencerminkan hasil kerja saya.
        use:
          gap: My current salary doesn't <reflect> my new role.
          distractors:
            - reflect to
            - reflex
          hint:
            vi: Cần động từ, theo ngay sau là tân ngữ.
            ja: 動詞の直後に目的語が続きます。
            es: Necesita un verbo con objeto directo.
            pt: Use um verbo com objeto direto.
            th: ต้องใช้กริยาที่ตามด้วยกรรมทันที
            id: Perlu kata kerja yang langsung diikuti objek.
        react:
          question: Why do you think eight percent is fair?
          replies:
            - It <reflects> the size of my team.
            - That figure <reflects> what similar managers earn.
        reviews:
          - prompt: Say that the offer matches her experience.
            choice: This offer reflects your experience.
            distractors:
              - This offer reflect your experience.
              - This offer is reflected your experience.
          - prompt: Say that job titles ought to match the work.
            order: A job title should / reflect / the actual / work.
            distractors:
              - reflects
      - id: given-noun
        kind: grammar
        text: given + noun
        say: given my experience
        meaning:
          vi: xét đến
          ja: 〜を考慮すると
          es: dado, teniendo en cuenta
          pt: considerando, dado
          th: เมื่อพิจารณาจาก
          id: mengingat
        explanation:
          vi: Nêu sự thật làm cơ sở cho đề nghị. Ở đây "given" không có nghĩa là "cho".
          ja: 要望の根拠となる事実を示す前置詞です。「与えられた」の意味ではありません。
          es: Presenta el hecho que respalda su pedido. No cambia de forma ni lleva "to".
          pt: Apresenta o fato que sustenta o pedido. Não varia nem leva preposição.
          th: ใช้ยกข้อเท็จจริงมารองรับคำขอ ไม่ได้แปลว่า "ให้" และไม่ต้องมี from
          id: Mengajukan fakta sebagai dasar permintaan. Di sini "given" bukan "diberikan".
        example:
          speaker: maya
          text: <Given> my results, I think that's fair.
          accepted:
            - I think that's fair, given my results.
          translation:
            vi: Xét đến kết quả của tôi, tôi nghĩ mức đó là hợp lý.
            ja: 私の成果を考慮すると、それは妥当だと思います。
            es: Dados mis resultados, creo que eso es justo.
            pt: Considerando meus resultados, acho que isso é justo.
            th: เมื่อพิจารณาจากผลงาน ฉันคิดว่านั่นยุติธรรมค่ะ
            id: Mengingat hasil kerja saya, saya rasa itu adil.
        use:
          prompt: Use your bigger workload as a reason.
          choice: Given my workload, a raise seems reasonable.
          distractors:
            - Giving my workload, a raise seems reasonable.
            - Given to my workload, a raise seems reasonable.
          hint:
            vi: Dùng phân từ quá khứ, theo ngay sau là danh từ.
            ja: 過去分詞の直後に名詞を置きます。
            es: Use el participio, seguido directamente del sustantivo.
            pt: Use o particípio, seguido direto do substantivo.
            th: ใช้กริยาช่องสาม แล้วตามด้วยคำนามทันที
            id: Pakai bentuk ketiga, langsung diikuti kata benda.
        react:
          question: Isn't ten percent rather a lot?
          replies:
            - Not <given> the growth of my department.
            - <Given> the market rate, I don't think so.
        reviews:
          - gap: <Given> our tight budget, I can only offer four percent.
            distractors:
              - Give
              - Given of
          - prompt: Say that her experience justifies more pay.
            order: Given / her experience, / she should / earn more.
            accepted:
              - She should earn more, given her experience.
              - She should, given her experience, earn more.
            distractors:
              - Giving
  - id: respond-to-an-offer
    title:
      en: Respond to the answer
      vi: Phản hồi câu trả lời
      ja: 回答に応じる
      es: Reaccionar a la respuesta
      pt: Reagir à resposta
      th: ตอบรับคำตอบ
      id: Menanggapi jawaban
    concepts:
      - id: bonus
        kind: noun
        text: bonus
        meaning:
          vi: tiền thưởng
          ja: 賞与、ボーナス
          es: bono
          pt: bônus
          th: โบนัส
          id: bonus
        explanation:
          vi: Là khoản thưởng một lần, không làm tăng lương cơ bản. Ở Mỹ thường không có "tháng mười ba".
          ja: 一時金で、基本給は上がりません。米国では日本の賞与ほど当然のものではありません。
          es: Es un pago extra que no sube el sueldo base. No es obligatorio como el aguinaldo.
          pt: É um extra que não muda o salário-base. Não é garantido como o décimo terceiro.
          th: เป็นเงินก้อนครั้งเดียว ไม่เพิ่มฐานเงินเดือน เน้นเสียงพยางค์แรก
          id: Bayaran tambahan yang tidak menaikkan gaji pokok. Tidak wajib seperti THR.
        example:
          speaker: daniel
          text: I can offer you a <bonus> instead.
          accepted:
            - Instead, I can offer you a bonus.
          translation:
            vi: Thay vào đó, tôi có thể dành cho chị một khoản thưởng.
            ja: 代わりに賞与を出すことはできます。
            es: Puedo ofrecerle un bono en su lugar.
            pt: Posso oferecer um bônus em vez disso.
            th: ผมเสนอโบนัสให้แทนได้ครับ
            id: Sebagai gantinya, saya bisa menawarkan bonus.
        use:
          order: Is / the bonus / based / on my results?
          distractors:
            - in my results?
          translation:
            vi: Tiền thưởng có dựa trên kết quả của tôi không?
            ja: 賞与は私の成果に基づくのですか。
            es: ¿El bono se basa en mis resultados?
            pt: O bônus é baseado nos meus resultados?
            th: โบนัสขึ้นอยู่กับผลงานของฉันไหม
            id: Apakah bonusnya berdasarkan hasil kerja saya?
          hint:
            vi: Bắt đầu bằng động từ, và nhớ giới từ "trên".
            ja: 動詞から始め、「基づく」の前置詞に注意します。
            es: Empiece por el verbo y no calque "en".
            pt: Comece pelo verbo e não traduza "em" ao pé da letra.
            th: ขึ้นต้นด้วยกริยา และใช้บุพบทที่แปลว่า "บน"
            id: Mulai dengan kata kerja, dan pakai kata depan "di atas".
        react:
          question: There's no money for raises this quarter.
          replies:
            - Would a <bonus> be possible, then?
            - Could we consider a year-end <bonus>?
        reviews:
          - gap: It's a one-time <bonus>, so your salary stays the same.
            distractors:
              - raise
              - bonuses
          - prompt: Say that good results bring extra money.
            choice: We get a bonus if we meet our targets.
            distractors:
              - We get bonus if we meet our targets.
              - We get a bonuses if we meet our targets.
      - id: think-over
        kind: verb
        text: think over
        meaning:
          vi: suy nghĩ kỹ
          ja: よく考える
          es: pensar con calma
          pt: pensar com calma
          th: คิดทบทวน
          id: memikirkan matang-matang
        explanation:
          vi: 'Dùng để xin thời gian trước khi quyết định. "It" đứng giữa: "think it over".'
          ja: 即答を避ける表現です。遠回しな断りではないので、後で必ず返事をします。
          es: 'Pide tiempo antes de decidir. "It" va en medio: "think it over".'
          pt: 'Pede tempo antes de decidir. O "it" fica no meio: "think it over".'
          th: ใช้ขอเวลาก่อนตัดสินใจ ไม่ได้แปลว่าคิดมาก ซึ่งคือ overthink
          id: Untuk meminta waktu sebelum memutuskan. Berbeda dari "overthink" (terlalu banyak berpikir).
        example:
          speaker: maya
          text: Can I <think it over> until Monday?
          accepted:
            - Could I think it over until Monday?
            - May I think it over until Monday?
          translation:
            vi: Tôi có thể suy nghĩ kỹ đến thứ Hai được không?
            ja: 月曜日までよく考えてもいいですか。
            es: ¿Puedo pensarlo con calma hasta el lunes?
            pt: Posso pensar com calma até segunda?
            th: ขอคิดทบทวนถึงวันจันทร์ได้ไหมคะ
            id: Boleh saya memikirkannya sampai Senin?
        use:
          gap: Thanks for the offer. I'd like to <think it over>.
          distractors:
            - thinking it over
            - overthink it
          hint:
            vi: Đại từ nằm giữa hai phần của động từ.
            ja: 代名詞は二語の間に置きます。
            es: El pronombre separa el verbo y la partícula.
            pt: O pronome separa o verbo e a partícula.
            th: สรรพนามอยู่ระหว่างสองคำ
            id: Kata gantinya berada di antara dua kata.
        react:
          question: I can offer five percent. Do you accept?
          replies:
            - Thank you. Let me <think it over> tonight.
            - I need a day to <think it over>.
        reviews:
          - prompt: Say that you have considered the offer carefully.
            choice: I've thought it over, and I accept.
            distractors:
              - I've thinked it over, and I accept.
              - I've think it over, and I accept.
          - prompt: Give someone time to consider it.
            order: Take a few / days to / think it / over.
            distractors:
              - thinking it
      - id: take-effect
        kind: phrase
        text: take effect
        meaning:
          vi: có hiệu lực
          ja: 適用される、発効する
          es: entrar en vigor
          pt: entrar em vigor
          th: มีผล
          id: mulai berlaku
        explanation:
          vi: Dùng để hỏi ngày thay đổi bắt đầu áp dụng. Không có mạo từ, và viết là "effect".
          ja: 変更の開始日を確認する表現です。「適用される」でも受け身にはしません。
          es: Indica desde cuándo rige un cambio. Es "effect", no "affect", y sin artículo.
          pt: Indica a partir de quando a mudança vale. É "effect", não "affect", e sem artigo.
          th: ใช้ถามวันที่การเปลี่ยนแปลงเริ่มใช้ "มีผล" ในที่นี้ใช้ take ไม่ใช่ have
          id: Menanyakan kapan perubahan dimulai. Ejaannya "effect", tanpa artikel.
        example:
          speaker: maya
          text: When would the raise <take effect>?
          accepted:
            - When will the raise take effect?
          translation:
            vi: Khi nào việc tăng lương sẽ có hiệu lực?
            ja: 昇給はいつから適用されますか。
            es: ¿Cuándo entraría en vigor el aumento?
            pt: Quando o aumento entraria em vigor?
            th: การขึ้นเงินเดือนจะมีผลเมื่อไรคะ
            id: Kapan kenaikan gajinya mulai berlaku?
        use:
          prompt: Say when the new salary starts.
          choice: Your new salary takes effect in January.
          distractors:
            - Your new salary takes affect in January.
            - Your new salary is taken effect in January.
          hint:
            vi: Câu chủ động, và từ thứ hai là danh từ.
            ja: 能動態で、二語目は名詞です。
            es: Va en activa, y la segunda palabra es un sustantivo.
            pt: Fica na ativa, e a segunda palavra é substantivo.
            th: เป็นรูปผู้กระทำ และคำที่สองเป็นคำนาม
            id: Kalimatnya aktif, dan kata keduanya kata benda.
        react:
          question: Will I see the change this month?
          replies:
            - No, it <takes effect> on April first.
            - Yes, it will <take effect> immediately.
        reviews:
          - gap: The new pay rules <took effect> last week.
            distractors:
              - made effect
              - took an effect
          - prompt: Ask for an earlier start to the change.
            order: Could / it / take / effect / sooner?
            distractors:
              - affect
      - id: what-would-it-take-to-verb
        kind: grammar
        text: What would it take + to verb
        say: What would it take to get there?
        meaning:
          vi: cần những gì để
          ja: 〜するには何が必要ですか
          es: ¿qué haría falta para...?
          pt: o que seria preciso para...?
          th: ต้องทำอย่างไรจึงจะ
          id: apa yang diperlukan untuk...?
        explanation:
          vi: Biến lời từ chối thành các điều kiện rõ ràng. Chủ ngữ luôn là "it".
          ja: 断られたときに条件を引き出す質問です。主語は I ではなく it です。
          es: Convierte un no en condiciones claras. Aquí "take" es "hacer falta", con sujeto "it".
          pt: Transforma um não em condições claras. Aqui "take" é "ser preciso", com sujeito "it".
          th: ใช้เปลี่ยนคำปฏิเสธเป็นเงื่อนไขที่ชัดเจน ประธานเป็น it เสมอ
          id: Mengubah penolakan menjadi syarat yang jelas. "Take" di sini berarti "memerlukan".
        example:
          speaker: maya
          text: <What would it take> to get eight percent?
          accepted:
            - What would it take for me to get eight percent?
          translation:
            vi: Cần những gì để được tám phần trăm?
            ja: 8パーセントにしていただくには何が必要ですか。
            es: ¿Qué haría falta para obtener un ocho por ciento?
            pt: O que seria preciso para conseguir oito por cento?
            th: ต้องทำอย่างไรจึงจะได้แปดเปอร์เซ็นต์คะ
            id: Apa yang diperlukan untuk mendapat delapan persen?
        use:
          order: What / would / it / take / to change your mind?
          accepted:
            - To change your mind, what would it take?
          distractors:
            - takes
          translation:
            vi: Cần những gì để ông đổi ý?
            ja: お考えを変えていただくには何が必要ですか。
            es: ¿Qué haría falta para que cambie de opinión?
            pt: O que seria preciso para você mudar de ideia?
            th: ต้องทำอย่างไรคุณจึงจะเปลี่ยนใจ
            id: Apa yang diperlukan agar Anda berubah pikiran?
          hint:
            vi: Trợ động từ đứng trước chủ ngữ, động từ chính không chia.
            ja: 助動詞を主語の前に置き、動詞は原形です。
            es: El modal precede al sujeto, y el verbo no cambia.
            pt: O modal vem antes do sujeito, e o verbo não muda.
            th: กริยาช่วยอยู่หน้าประธาน และกริยาหลักไม่ผัน
            id: Kata modal mendahului subjek, dan kata kerjanya tetap.
        react:
          question: I'm sorry, the answer is no for now.
          replies:
            - I understand. <What would it take> to qualify next year?
            - <What would it take> to review this in June?
        reviews:
          - gap: What would it take <to reach> the next pay level?
            distractors:
              - for reach
              - reaching
          - prompt: Ask about the conditions for a bonus.
            choice: What would it take to earn a bonus?
            distractors:
              - What it would take to earn a bonus?
              - What would take to earn a bonus?
roleplay:
  - speaker: maya
    text: Thanks for your time, Robert. I was hoping to discuss my salary.
    concepts:
      - i-was-hoping-to-verb
      - salary
    translation:
      vi: Cảm ơn ông đã dành thời gian, ông Robert. Tôi mong được trao đổi về lương.
      ja: ロバートさん、お時間をありがとうございます。給与についてご相談したいのですが。
      es: Gracias por su tiempo, Robert. Quería hablar de mi sueldo.
      pt: Obrigada pelo seu tempo, Robert. Eu queria falar do meu salário.
      th: ขอบคุณที่สละเวลาค่ะคุณโรเบิร์ต ฉันอยากคุยเรื่องเงินเดือน
      id: Terima kasih atas waktunya, Robert. Saya berharap bisa membahas gaji saya.
  - speaker: daniel
    text: Go ahead. What kind of raise are you thinking of?
    concepts:
      - raise
    translation:
      vi: Chị nói đi. Chị đang nghĩ đến mức tăng nào?
      ja: どうぞ。どのくらいの昇給を考えていますか。
      es: Adelante. ¿En qué aumento está pensando?
      pt: Pode falar. Em que aumento você está pensando?
      th: เชิญครับ คิดว่าจะขอขึ้นเท่าไร
      id: Silakan. Kenaikan seperti apa yang Anda pikirkan?
  - speaker: maya
    text: Given my new responsibilities, eight percent would reflect the market rate.
    concepts:
      - given-noun
      - responsibilities
      - reflect
      - market-rate
    translation:
      vi: Xét các trách nhiệm mới của tôi, tám phần trăm là tương xứng với mức thị trường.
      ja: 新しい職責を考えると、8パーセントが相場に見合うと思います。
      es: Dadas mis nuevas responsabilidades, un ocho por ciento reflejaría el mercado.
      pt: Considerando minhas novas responsabilidades, oito por cento refletiria a média de mercado.
      th: เมื่อดูจากหน้าที่ใหม่ แปดเปอร์เซ็นต์จะสะท้อนอัตราตลาดค่ะ
      id: Mengingat tanggung jawab baru saya, delapan persen mencerminkan standar pasar.
  - speaker: daniel
    text: Your contribution is clear. I can do five percent, plus a bonus.
    concepts:
      - contribution
      - bonus
    translation:
      vi: Đóng góp của chị rất rõ. Tôi có thể tăng năm phần trăm, kèm tiền thưởng.
      ja: 貢献は明らかです。5パーセントと賞与なら出せます。
      es: Su aporte es claro. Puedo dar un cinco por ciento, más un bono.
      pt: Sua contribuição é clara. Posso dar cinco por cento, mais um bônus.
      th: ผลงานของคุณชัดเจนครับ ผมให้ได้ห้าเปอร์เซ็นต์ พร้อมโบนัส
      id: Kontribusi Anda jelas. Saya bisa memberi lima persen, ditambah bonus.
  - speaker: maya
    text: I appreciate that. What would it take to reach eight?
    concepts:
      - what-would-it-take-to-verb
    translation:
      vi: Tôi rất cảm ơn. Cần những gì để đạt mức tám?
      ja: ありがとうございます。8パーセントに届くには何が必要ですか。
      es: Se lo agradezco. ¿Qué haría falta para llegar a ocho?
      pt: Agradeço. O que seria preciso para chegar a oito?
      th: ขอบคุณค่ะ ต้องทำอย่างไรจึงจะถึงแปดคะ
      id: Saya menghargainya. Apa yang diperlukan untuk mencapai delapan?
  - speaker: daniel
    text: Make the repair service profitable by June, and you'll get the rest.
    translation:
      vi: Hãy làm dịch vụ sửa chữa có lãi trước tháng Sáu, chị sẽ nhận phần còn lại.
      ja: 6月までに修理サービスを黒字にすれば、残りも出しましょう。
      es: Haga rentable el servicio de reparación para junio y tendrá el resto.
      pt: Torne o serviço de reparos lucrativo até junho e terá o restante.
      th: ทำให้บริการซ่อมมีกำไรภายในมิถุนายน แล้วคุณจะได้ส่วนที่เหลือ
      id: Buat layanan perbaikan untung sebelum Juni, dan Anda akan mendapat sisanya.
  - speaker: maya
    text: That's clear. When would the five percent take effect?
    concepts:
      - take-effect
    translation:
      vi: Rõ rồi ạ. Khi nào mức năm phần trăm có hiệu lực?
      ja: 分かりました。5パーセントはいつから適用されますか。
      es: Está claro. ¿Cuándo entraría en vigor el cinco por ciento?
      pt: Está claro. Quando os cinco por cento entrariam em vigor?
      th: ชัดเจนค่ะ ห้าเปอร์เซ็นต์จะมีผลเมื่อไรคะ
      id: Jelas. Kapan yang lima persen mulai berlaku?
  - speaker: daniel
    text: Next month. Think it over and tell me on Friday.
    concepts:
      - think-over
    translation:
      vi: Tháng sau. Chị suy nghĩ kỹ rồi thứ Sáu báo tôi.
      ja: 来月です。よく考えて、金曜日に返事をください。
      es: El próximo mes. Piénselo con calma y dígame el viernes.
      pt: Mês que vem. Pense com calma e me diga na sexta.
      th: เดือนหน้าครับ ลองคิดดูแล้วบอกผมวันศุกร์
      id: Bulan depan. Pikirkan matang-matang dan kabari saya hari Jumat.
