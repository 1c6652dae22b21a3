icon: question-answer
title:
  en: Handling hard questions
  vi: Xử lý câu hỏi khó
  ja: 難しい質問に対応する
  es: Responder preguntas difíciles
  pt: Lidar com perguntas difíceis
  th: รับมือคำถามยาก
  id: Menghadapi pertanyaan sulit
goal:
  en: Stay calm when people challenge you, even when you don't have the answer.
  vi: Giữ bình tĩnh khi bị chất vấn, kể cả lúc chưa có câu trả lời.
  ja: 答えが分からないときも、厳しい質問に落ち着いて対応しましょう。
  es: Mantenga la calma cuando lo cuestionen, aunque no tenga la respuesta.
  pt: Mantenha a calma ao ser questionado, mesmo sem ter a resposta.
  th: ตั้งสติเมื่อถูกซักถาม แม้จะยังไม่มีคำตอบ
  id: Tetap tenang saat dipertanyakan, meski Anda belum punya jawabannya.
pronunciations:
  elaborate: IH0 L AE1 B ER0 EY2 T
  address: AH0 D R EH1 S
lessons:
  - id: take-a-question
    title:
      en: Take a hard question
      vi: Tiếp nhận câu hỏi khó
      ja: 難しい質問を受け止める
      es: Recibir una pregunta difícil
      pt: Receber uma pergunta difícil
      th: รับคำถามยาก
      id: Menerima pertanyaan sulit
    concepts:
      - id: bring-up
        kind: verb
        text: bring up
        meaning:
          vi: nêu ra
          ja: 話題に出す
          es: mencionar, plantear
          pt: levantar (um assunto)
          th: หยิบยกขึ้นมา
          id: mengangkat (topik)
        explanation:
          vi: Cảm ơn người nêu vấn đề giúp bạn có thêm thời gian nghĩ. "That" và "it" đứng giữa cụm.
          ja: 指摘に礼を言うと考える時間が作れます。that や it は bring と up の間に置きます。
          es: Agradecer que saquen el tema le da tiempo para pensar. "That" e "it" van en medio.
          pt: Agradecer a quem levantou o assunto dá tempo para pensar. "That" e "it" ficam no meio.
          th: การขอบคุณคนที่ยกประเด็นช่วยให้มีเวลาคิด วาง that หรือ it ไว้ตรงกลาง
          id: Berterima kasih atas topik yang diangkat memberi waktu berpikir. "That" dan "it" ada di tengah.
        example:
          speaker: maya
          text: I'm glad you <brought that up>.
          accepted:
            - I'm glad that you brought that up.
            - I'm glad you brought it up.
          translation:
            vi: Tôi mừng vì anh đã nêu điều đó ra.
            ja: その点を挙げていただいてよかったです。
            es: Me alegra que haya mencionado eso.
            pt: Que bom que você levantou isso.
            th: ดีใจที่คุณหยิบยกเรื่องนั้นขึ้นมาค่ะ
            id: Saya senang Anda mengangkat hal itu.
        use:
          gap: The delay matters, so thanks for <bringing it up>.
          distractors:
            - bringing up it
            - bring it up
          hint:
            vi: Chú ý vị trí đại từ và dạng động từ sau "for".
            ja: 代名詞の位置と、for の後ろの形に注意しましょう。
            es: Revise dónde va el pronombre y la forma tras "for".
            pt: Confira a posição do pronome e a forma depois de "for".
            th: ดูตำแหน่งสรรพนามและรูปกริยาหลัง for
            id: Periksa letak kata ganti dan bentuk setelah "for".
        react:
          question: Did anyone ask about the damaged lamps?
          replies:
            - Yes, Robert <brought up> that problem.
            - No, nobody <brought it up> today.
        reviews:
          - prompt: Ask to mention a different issue.
            choice: May I bring up another issue?
            distractors:
              - May I bring up about another issue?
              - May I take up to another issue?
          - prompt: Say which topic Sofia mentioned.
            order: Sofia / brought / up / the cost of repairs.
            accepted:
              - Sofia brought the cost of repairs up.
            distractors:
              - bringed
      - id: elaborate-on
        kind: verb
        text: elaborate on
        meaning:
          vi: nói rõ thêm về
          ja: 〜を詳しく述べる
          es: dar más detalles sobre
          pt: detalhar
          th: ขยายความ
          id: menjelaskan lebih lanjut
        explanation:
          vi: Cách lịch sự để xin thêm chi tiết khi câu hỏi còn chung chung. Cần "on" trước chủ đề.
          ja: 質問が漠然としているときに詳細を求める丁寧な表現です。話題の前に on が必要です。
          es: Pide más detalles con cortesía. No significa "elaborar" un informe; eso es "prepare".
          pt: Pede mais detalhes com educação. Não é "elaborar" um relatório; isso é "prepare".
          th: ใช้ขอรายละเอียดเพิ่มอย่างสุภาพ ต้องมี on หน้าหัวข้อ
          id: Cara sopan meminta perincian. "Tentang" di sini adalah "on".
        example:
          speaker: daniel
          text: Could you <elaborate on> that last point?
          accepted:
            - Can you elaborate on that last point?
            - Could you elaborate on the last point?
          translation:
            vi: Chị có thể nói rõ thêm về ý cuối đó không?
            ja: その最後の点を詳しく説明していただけますか。
            es: ¿Podría dar más detalles sobre ese último punto?
            pt: Você poderia detalhar esse último ponto?
            th: ช่วยขยายความประเด็นสุดท้ายนั้นได้ไหมครับ
            id: Bisakah Anda menjelaskan lebih lanjut poin terakhir itu?
        use:
          prompt: Promise more detail about the risks later.
          choice: I'll elaborate on the risks later.
          distractors:
            - I'll elaborate at the risks later.
            - I'll elaboration on the risks later.
          hint:
            vi: Cần một động từ và giới từ chỉ chủ đề.
            ja: 動詞と、話題を示す前置詞を選びます。
            es: Use un verbo y la preposición que introduce un tema.
            pt: Use um verbo e a preposição que introduz um tema.
            th: ต้องใช้กริยากับบุพบทที่บอกหัวข้อ
            id: Perlu kata kerja dan kata depan penunjuk topik.
        react:
          question: I'm not happy with these numbers.
          replies:
            - Could you <elaborate on> your concern?
            - I see. Shall I <elaborate on> how we got them?
        reviews:
          - gap: I'd be happy to <elaborate on> our plan.
            distractors:
              - elaborate to
              - elaborating on
          - prompt: Say that the speaker gave no more details.
            order: She / didn't / elaborate on / her answer.
            distractors:
              - elaborated on
      - id: rephrase
        kind: verb
        text: rephrase
        meaning:
          vi: diễn đạt lại
          ja: 言い換える
          es: reformular
          pt: reformular
          th: พูดใหม่ด้วยคำอื่น
          id: menyampaikan dengan kata lain
        explanation:
          vi: Dùng khi bạn nghe rõ nhưng chưa hiểu. "Repeat" chỉ là nói lại y nguyên.
          ja: 聞こえたのに意味が分からないときに使います。repeat では同じ言葉が返ってきます。
          es: Úselo si oyó la pregunta pero no la entendió. Con "repeat" oirá las mismas palabras.
          pt: Use se ouviu a pergunta, mas não entendeu. Com "repeat", virão as mesmas palavras.
          th: ใช้เมื่อได้ยินแต่ไม่เข้าใจ ถ้าใช้ repeat จะได้ฟังคำเดิม
          id: Pakai saat Anda mendengar tetapi belum paham. "Repeat" hanya mengulang kata yang sama.
        example:
          speaker: maya
          text: Sorry, could you <rephrase> the question?
          accepted:
            - Sorry, can you rephrase the question?
            - Sorry, could you rephrase your question?
          translation:
            vi: Xin lỗi, anh có thể diễn đạt lại câu hỏi không?
            ja: すみません、質問を言い換えていただけますか。
            es: Perdón, ¿podría reformular la pregunta?
            pt: Desculpe, você poderia reformular a pergunta?
            th: ขอโทษค่ะ ช่วยถามใหม่ด้วยคำอื่นได้ไหมคะ
            id: Maaf, bisakah Anda menyampaikan pertanyaannya dengan kata lain?
        use:
          order: Let / me / rephrase / my answer.
          distractors:
            - to
          translation:
            vi: Để tôi diễn đạt lại câu trả lời của mình.
            ja: 答えを言い換えさせてください。
            es: Permítame reformular mi respuesta.
            pt: Deixe-me reformular minha resposta.
            th: ขอตอบใหม่ด้วยคำอื่น
            id: Izinkan saya menyampaikan jawaban dengan kata lain.
          hint:
            vi: Sau "let" và tân ngữ là động từ nguyên mẫu trần.
            ja: let と人の後ろは動詞の原形だけです。
            es: Tras "let" y la persona, el verbo va solo.
            pt: Depois de "let" e da pessoa, o verbo vem sozinho.
            th: หลัง let กับกรรม ใช้กริยารูปเดิมทันที
            id: Setelah "let" dan objeknya, langsung kata kerja dasar.
        react:
          question: I don't understand what you're asking.
          replies:
            - Sorry, I'll <rephrase> it more simply.
            - Let me <rephrase> that. Is the plan too expensive?
        reviews:
          - gap: Those words confused people, so I'll <rephrase> the sentence.
            distractors:
              - rephrased
              - rephrasing
          - prompt: Ask politely to hear it in different words.
            choice: Would you mind rephrasing that?
            distractors:
              - Would you mind rephrase that?
              - Would you mind to rephrasing that?
      - id: whether-clause
        kind: grammar
        text: whether + clause
        say: whether it will work
        meaning:
          vi: liệu... hay không
          ja: 〜かどうか
          es: si (o no)
          pt: se (ou não)
          th: ว่า...หรือไม่
          id: apakah
        explanation:
          vi: Dùng để nhắc lại câu hỏi có hay không trước khi trả lời. Theo sau là trật tự câu kể.
          ja: 答える前に質問を確認するのに便利です。後ろは肯定文の語順で、発音は weather と同じです。
          es: Retoma una pregunta de sí o no; no es el "si" condicional. Suena igual que "weather".
          pt: Retoma uma pergunta de sim ou não; não é o "se" de condição. Soa como "weather".
          th: ใช้ทวนคำถามแบบใช่หรือไม่ก่อนตอบ ตามด้วยประโยคบอกเล่า ออกเสียงเหมือน weather
          id: Untuk mengulang pertanyaan ya atau tidak. Sesudahnya pakai susunan kalimat berita.
        example:
          speaker: maya
          text: You're asking <whether> the price is too high.
          accepted:
            - You're asking if the price is too high.
          translation:
            vi: Anh đang hỏi liệu giá có quá cao hay không.
            ja: 価格が高すぎるかどうか、というご質問ですね。
            es: Usted pregunta si el precio es demasiado alto.
            pt: Você está perguntando se o preço está alto demais.
            th: คุณกำลังถามว่าราคาสูงเกินไปหรือไม่ใช่ไหมคะ
            id: Anda bertanya apakah harganya terlalu tinggi.
        use:
          gap: The question is whether <we can> keep growing.
          distractors:
            - can we
            - do we can
          hint:
            vi: Đây là câu hỏi gián tiếp nên không đảo ngữ.
            ja: 間接疑問なので倒置しません。
            es: En una pregunta indirecta no hay inversión.
            pt: Na pergunta indireta não há inversão.
            th: คำถามทางอ้อมไม่สลับประธานกับกริยา
            id: Pertanyaan tak langsung tidak dibalik susunannya.
        react:
          question: What exactly does Robert want to know?
          replies:
            - He's asking <whether> the Nova makes money.
            - He wants to know <whether> we need more staff.
        reviews:
          - prompt: Say that the decision on hiring is still open.
            choice: We haven't decided whether we'll hire anyone.
            distractors:
              - We haven't decided whether will we hire anyone.
              - We haven't decided weather we'll hire anyone.
          - prompt: Say that you doubt the clients noticed.
            order: I'm not / sure whether / the clients / noticed.
            distractors:
              - did
  - id: admit-you-do-not-know
    title:
      en: Answer when you don't know
      vi: Trả lời khi chưa biết
      ja: 分からないときに答える
      es: Responder cuando no sabe
      pt: Responder quando não sabe
      th: ตอบเมื่อไม่รู้คำตอบ
      id: Menjawab saat belum tahu
    concepts:
      - id: as-far-as-i-know
        kind: phrase
        text: as far as I know
        meaning:
          vi: theo tôi biết
          ja: 私の知る限り
          es: que yo sepa
          pt: pelo que eu sei
          th: เท่าที่ทราบ
          id: setahu saya
        explanation:
          vi: Cho thấy thông tin của bạn có thể chưa đầy đủ. Đừng nhầm với "as long as" (miễn là).
          ja: 情報が完全ではないかもしれないと断る表現です。条件を表す as long as と混同しないでください。
          es: Avisa que su información podría estar incompleta. "Hasta donde sé" no lleva "until".
          pt: Avisa que sua informação pode estar incompleta. "Até onde sei" não leva "until".
          th: ใช้ออกตัวว่าข้อมูลอาจไม่ครบ far ในที่นี้ไม่เกี่ยวกับระยะทาง
          id: Menandakan informasi Anda mungkin belum lengkap. Mirip "sejauh yang saya tahu".
        example:
          speaker: maya
          text: <As far as I know>, nobody has complained.
          accepted:
            - Nobody has complained, as far as I know.
            - As far as I know, no one has complained.
          translation:
            vi: Theo tôi biết, chưa có ai phàn nàn.
            ja: 私の知る限り、誰も苦情を言っていません。
            es: Que yo sepa, nadie se ha quejado.
            pt: Pelo que eu sei, ninguém reclamou.
            th: เท่าที่ฉันทราบ ยังไม่มีใครร้องเรียนค่ะ
            id: Setahu saya, belum ada yang mengeluh.
        use:
          prompt: You believe the contract is signed, but you aren't certain.
          choice: As far as I know, it's signed.
          distractors:
            - As long as I know, it's signed.
            - As far I know, it's signed.
          hint:
            vi: Cụm này dùng từ chỉ khoảng cách, kẹp giữa hai từ giống nhau.
            ja: 距離を表す語を、同じ二語で挟みます。
            es: La palabra de distancia va entre dos palabras iguales.
            pt: A palavra de distância fica entre duas palavras iguais.
            th: คำบอกระยะทางอยู่ระหว่างคำเดียวกันสองคำ
            id: Kata jarak diapit dua kata yang sama.
        react:
          question: Is Atlas planning to raise its prices?
          replies:
            - Not <as far as I know>.
            - <As far as I know>, their prices are fixed.
        reviews:
          - gap: The factory is on schedule, <as far as I know>.
            distractors:
              - until I know
              - as far as I'm knowing
          - prompt: Say that you believe nothing has changed.
            order: As far / as / I know, / nothing has changed.
            accepted:
              - Nothing has changed, as far as I know.
            distractors:
              - long
      - id: at-hand
        kind: phrase
        text: at hand
        meaning:
          vi: có sẵn trong tay
          ja: 手元に
          es: a mano
          pt: à mão
          th: อยู่ในมือ, อยู่ใกล้ตัว
          id: tersedia, di tangan
        explanation:
          vi: Dùng khi không có sẵn số liệu, rồi hứa gửi sau. Người Mỹ cũng nói "on hand".
          ja: 資料が手元にないと伝え、後で送ると添えます。米国では on hand もよく使います。
          es: Admite que no tiene un dato consigo; "on hand" también vale. "By hand" es hecho a mano.
          pt: Admite que você não tem o dado ali; "on hand" também vale. "By hand" é feito à mão.
          th: ใช้บอกว่าไม่มีข้อมูลอยู่กับตัว ใช้ on hand ก็ได้ ไม่ต้องมี my หรือ the
          id: Untuk mengakui datanya tidak Anda bawa; "on hand" juga lazim. Tanpa "my" atau "the".
        example:
          speaker: maya
          text: I don't have those figures <at hand>.
          accepted:
            - I don't have those numbers at hand.
            - I don't have those figures on hand.
          translation:
            vi: Tôi không có sẵn những số liệu đó trong tay.
            ja: その数字は手元にありません。
            es: No tengo esas cifras a mano.
            pt: Não tenho esses números à mão.
            th: ฉันไม่มีตัวเลขเหล่านั้นอยู่ในมือค่ะ
            id: Angka-angka itu sedang tidak ada di tangan saya.
        use:
          order: Do you / have the / report / at / hand?
          distractors:
            - by
          translation:
            vi: Anh có sẵn báo cáo trong tay không?
            ja: 報告書はお手元にありますか。
            es: ¿Tiene el informe a mano?
            pt: Você tem o relatório à mão?
            th: คุณมีรายงานอยู่กับตัวไหม
            id: Apakah laporannya ada di tangan Anda?
          hint:
            vi: Cần giới từ chỉ vị trí, không phải cách thức.
            ja: 手段ではなく位置を表す前置詞です。
            es: La preposición indica lugar, no modo.
            pt: A preposição indica lugar, não modo.
            th: ใช้บุพบทบอกตำแหน่ง ไม่ใช่วิธีการ
            id: Kata depannya menyatakan tempat, bukan cara.
        react:
          question: How many lamps were returned in May?
          replies:
            - I don't have that <at hand>, but I'll check.
            - Luckily, I have the number <at hand>. It was nine.
        reviews:
          - gap: Keep your notes <at hand> in case someone asks.
            distractors:
              - by hand
              - at the hand
          - prompt: You left the exact date in your office.
            choice: I'm afraid I don't have the date at hand.
            distractors:
              - I'm afraid I don't have the date at hands.
              - I'm afraid I don't have the date by hand.
      - id: too-early-to-say
        kind: phrase
        text: too early to say
        meaning:
          vi: còn quá sớm để nói
          ja: 判断するのは時期尚早だ
          es: es pronto para saberlo
          pt: é cedo para dizer
          th: เร็วเกินไปที่จะบอก
          id: terlalu dini untuk dipastikan
        explanation:
          vi: Dùng khi chưa đủ dữ liệu; nên nói thêm khi nào sẽ biết. Câu cần chủ ngữ "it".
          ja: まだデータが足りないときの答えです。「早い」は fast ではなく early を使います。
          es: Evita adivinar cuando faltan datos. La oración necesita el sujeto "it".
          pt: Evita chutar quando faltam dados. A frase precisa do sujeito "it".
          th: ใช้เมื่อข้อมูลยังไม่พอ "เร็ว" ในที่นี้คือ early ไม่ใช่ fast
          id: Untuk saat datanya belum cukup. Kalimatnya perlu subjek "it", dan pakai "early", bukan "fast".
        example:
          speaker: daniel
          text: It's <too early to say> for sure.
          accepted:
            - It's too early to say for certain.
            - It's too soon to say for sure.
          translation:
            vi: Còn quá sớm để nói chắc.
            ja: 確かなことを言うにはまだ早すぎます。
            es: Es demasiado pronto para decirlo con certeza.
            pt: É cedo demais para dizer com certeza.
            th: ยังเร็วเกินไปที่จะบอกได้แน่ชัดครับ
            id: Terlalu dini untuk mengatakannya dengan pasti.
        use:
          gap: We launched yesterday, so it's <too early to say>.
          distractors:
            - too fast to say
            - too early for say
          hint:
            vi: Ý ở đây là thời điểm, theo sau là động từ nguyên mẫu.
            ja: 速度ではなく時期の話で、不定詞が続きます。
            es: Se habla del momento, y sigue un infinitivo.
            pt: Fala-se do momento, e depois vem um infinitivo.
            th: พูดถึงช่วงเวลา ไม่ใช่ความเร็ว และดูคำหน้ากริยา
            id: Ini soal waktu, bukan kecepatan, lalu diikuti infinitif.
        react:
          question: Will the new ads increase sales?
          replies:
            - It's <too early to say>, but we're hopeful.
            - It's <too early to say>. Ask me in June.
        reviews:
          - prompt: You have only one week of results.
            choice: It's still too early to say.
            distractors:
              - Is still too early to say.
              - It's still too early to saying.
          - prompt: Say that you can't judge the trend yet.
            order: It's / too early / to say / whether / it will last.
            accepted:
              - Whether it will last, it's too early to say.
            distractors:
              - very
      - id: it-depends-on-wh-clause
        kind: grammar
        text: It depends on + wh-clause
        say: It depends on what you need
        meaning:
          vi: còn tùy vào
          ja: 〜によります
          es: depende de
          pt: depende de
          th: ขึ้นอยู่กับว่า
          id: tergantung pada
        explanation:
          vi: Dùng khi câu trả lời tùy thuộc một yếu tố. Sau từ để hỏi là chủ ngữ rồi mới đến động từ.
          ja: 答えが条件次第のときに使います。疑問詞の後ろは主語、動詞の順です。
          es: Nombra el factor que decide. Es "on", nunca "of", y no se omite "it".
          pt: Aponta o fator que decide. É "on", nunca "of", e o "it" não some.
          th: ใช้บอกปัจจัยที่กำหนดคำตอบ อย่าพูดว่า It's depend และหลังคำถามให้เรียงแบบบอกเล่า
          id: Menyebut faktor penentunya. Jangan ucapkan "It's depend"; setelah kata tanya, subjek lebih dulu.
        example:
          speaker: maya
          text: <It depends on> how many we sell.
          accepted:
            - That depends on how many we sell.
          translation:
            vi: Điều đó còn tùy vào việc chúng ta bán được bao nhiêu chiếc.
            ja: それは何台売れるかによります。
            es: Depende de cuántas vendamos.
            pt: Depende de quantas vamos vender.
            th: ขึ้นอยู่กับว่าเราขายได้กี่ตัวค่ะ
            id: Itu tergantung pada berapa banyak yang kita jual.
        use:
          prompt: The date is not certain until the parts arrive.
          choice: It depends on when the parts arrive.
          distractors:
            - It depends of when the parts arrive.
            - It depends on when do the parts arrive.
          hint:
            vi: Kiểm tra giới từ, và đừng dùng trật tự câu hỏi.
            ja: 前置詞を確認し、疑問文の語順は避けます。
            es: Revise la preposición y evite el orden de pregunta.
            pt: Confira a preposição e evite a ordem de pergunta.
            th: ดูบุพบท และอย่าเรียงแบบประโยคคำถาม
            id: Periksa kata depannya, dan hindari susunan pertanyaan.
        react:
          question: Will we lower the price next year?
          replies:
            - <It depends on> what our competitors do.
            - <It depends on> how much the cables cost.
        reviews:
          - gap: It depends on where <the client is>.
            distractors:
              - is the client
              - does the client be
          - prompt: Say that Robert's decision will settle it.
            order: It / depends on / what Robert / decides.
            distractors:
              - depends of
  - id: answer-a-doubt
    title:
      en: Answer a doubt calmly
      vi: Bình tĩnh giải đáp nghi ngờ
      ja: 疑念に落ち着いて答える
      es: Responder a una duda con calma
      pt: Responder a uma dúvida com calma
      th: ตอบข้อกังขาอย่างใจเย็น
      id: Menjawab keraguan dengan tenang
    concepts:
      - id: valid
        kind: adjective
        text: valid
        meaning:
          vi: xác đáng
          ja: もっともな
          es: válido, razonable
          pt: válido
          th: สมเหตุสมผล
          id: beralasan
        explanation:
          vi: Công nhận ý kiến là có lý trước khi đáp lại. Nói vậy chưa có nghĩa là bạn đồng ý.
          ja: 反論の前に相手の指摘を認める語です。同意したことにはなりません。
          es: Reconoce una objeción sin darle toda la razón. La "v" no suena como "b".
          pt: Reconhece uma objeção sem concordar de todo. Termine no "d", sem som de "dji".
          th: ใช้ยอมรับว่าอีกฝ่ายมีเหตุผลก่อนตอบ ไม่ได้แปลว่ายังไม่หมดอายุอย่างเดียว
          id: Mengakui keberatan itu masuk akal sebelum menjawab. Bedakan bunyi "v" dari "f".
        example:
          speaker: maya
          text: That's a very <valid> question.
          accepted:
            - That's a really valid question.
          translation:
            vi: Đó là một câu hỏi rất xác đáng.
            ja: それはごもっともなご質問です。
            es: Esa es una pregunta muy válida.
            pt: Essa é uma pergunta muito válida.
            th: นั่นเป็นคำถามที่สมเหตุสมผลมากค่ะ
            id: Itu pertanyaan yang sangat beralasan.
        use:
          order: You / have / a valid / point.
          distractors:
            - a validly
          translation:
            vi: Anh có một ý kiến xác đáng.
            ja: ごもっともなご指摘です。
            es: Usted tiene un argumento válido.
            pt: Você tem um argumento válido.
            th: ประเด็นของคุณสมเหตุสมผล
            id: Anda punya pendapat yang beralasan.
          hint:
            vi: Đặt tính từ giữa mạo từ và danh từ.
            ja: 冠詞と名詞の間に形容詞を置きます。
            es: Ponga el adjetivo antes del sustantivo.
            pt: Ponha o adjetivo antes do substantivo.
            th: วางคำคุณศัพท์หน้าคำนาม
            id: Letakkan kata sifat sebelum kata benda.
        react:
          question: Aren't we relying too much on one supplier?
          replies:
            - That's a <valid> concern, and we're comparing others.
            - It's a <valid> worry, so we have a backup plan.
        reviews:
          - gap: Your criticism is completely <valid>.
            distractors:
              - value
              - validity
          - prompt: Accept that both objections are reasonable.
            choice: Both of those concerns are valid.
            distractors:
              - Both of those concerns are invalid.
              - Both of those concerns are validity.
      - id: evidence
        kind: noun
        text: evidence
        meaning:
          vi: bằng chứng
          ja: 根拠、証拠
          es: pruebas, evidencia
          pt: evidências, provas
          th: หลักฐาน
          id: bukti
        explanation:
          vi: Là dữ liệu làm cơ sở cho nhận định. Không đếm được, nên không có "an" hay "s".
          ja: 主張を支える根拠です。数えられないので an も s も付けません。
          es: 'Son los datos que respaldan lo dicho. Es incontable: nunca "evidences".'
          pt: 'São os dados que sustentam o que você diz. É incontável: nunca "evidences".'
          th: คือข้อมูลที่สนับสนุนคำพูด เป็นนามนับไม่ได้ จึงไม่มี an หรือ s
          id: Data yang mendukung pernyataan. Tak terhitung, jadi "bukti-bukti" tetap "evidence".
        example:
          speaker: daniel
          text: Do you have any <evidence> for that?
          accepted:
            - Do you have any evidence of that?
            - Do you have evidence for that?
          translation:
            vi: Chị có bằng chứng nào cho điều đó không?
            ja: それには何か根拠がありますか。
            es: ¿Tiene alguna prueba de eso?
            pt: Você tem alguma evidência disso?
            th: คุณมีหลักฐานเรื่องนั้นไหมครับ
            id: Apakah Anda punya bukti untuk itu?
        use:
          gap: There is <strong evidence> that customers want this.
          distractors:
            - strong evidences
            - a strong evidence
          hint:
            vi: Danh từ này không đếm được.
            ja: この名詞は数えられません。
            es: Este sustantivo no se puede contar.
            pt: Este substantivo não se conta.
            th: คำนามนี้นับไม่ได้
            id: Kata benda ini tidak bisa dihitung.
        react:
          question: How do you know that people like it?
          replies:
            - Our reviews are the best <evidence>.
            - We have <evidence> from three hundred surveys.
        reviews:
          - prompt: Say that you don't have enough data yet.
            choice: We don't have much evidence yet.
            distractors:
              - We don't have many evidences yet.
              - We don't have an evidence yet.
          - prompt: Say that the data is on your side.
            order: All / the evidence / supports / our decision.
            accepted:
              - The evidence all supports our decision.
            distractors:
              - support
      - id: address
        kind: verb
        text: address
        meaning:
          vi: giải quyết, giải đáp
          ja: (問題に)対処する
          es: abordar
          pt: tratar de, abordar
          th: จัดการ, ตอบ (ประเด็น)
          id: menangani
        explanation:
          vi: Là động từ, nghĩa là xử lý một mối lo hay vấn đề. Không thêm giới từ phía sau.
          ja: 動詞では「問題に取り組む」の意味です。「〜に」につられて to を付けないでください。
          es: Como verbo es ocuparse de un problema. No lleva preposición.
          pt: Como verbo, é tratar de um problema, não só "endereçar". Não leva preposição.
          th: เมื่อเป็นกริยาแปลว่าจัดการปัญหา ไม่ใช่ที่อยู่ และเน้นเสียงพยางค์หลัง
          id: Sebagai kata kerja artinya menangani masalah, bukan alamat. Tanpa kata depan.
        example:
          speaker: maya
          text: Let me <address> your concern about quality.
          accepted:
            - I'll address your concern about quality.
          translation:
            vi: Để tôi giải đáp mối lo của anh về chất lượng.
            ja: 品質に関するご懸念にお答えします。
            es: Permítame abordar su inquietud sobre la calidad.
            pt: Deixe-me tratar da sua preocupação com a qualidade.
            th: ขอตอบข้อกังวลของคุณเรื่องคุณภาพนะคะ
            id: Izinkan saya menanggapi kekhawatiran Anda tentang kualitas.
        use:
          prompt: Say that you have dealt with that problem.
          choice: We've already addressed that problem.
          distractors:
            - We've already addressed to that problem.
            - We've already address that problem.
          hint:
            vi: Cần phân từ, và tân ngữ theo ngay sau.
            ja: 過去分詞の直後に目的語を置きます。
            es: Use el participio, seguido directamente del objeto.
            pt: Use o particípio, seguido direto do objeto.
            th: ใช้กริยาช่องสาม แล้วตามด้วยกรรมทันที
            id: Pakai bentuk ketiga, langsung diikuti objek.
        react:
          question: What about the late deliveries?
          replies:
            - I'll <address> that on the next slide.
            - We're <addressing> them with a second carrier.
        reviews:
          - gap: The new design <addresses> both complaints.
            distractors:
              - addresses to
              - address
          - prompt: Check that you dealt with the listener's question.
            order: Does / that / address / your question?
            distractors:
              - address to
      - id: despite-noun
        kind: grammar
        text: despite + noun
        say: despite the delay
        meaning:
          vi: mặc dù, bất chấp
          ja: 〜にもかかわらず
          es: a pesar de
          pt: apesar de
          th: แม้จะมี
          id: meskipun ada
        explanation:
          vi: Thừa nhận khó khăn rồi nêu kết quả tốt. Theo sau là danh từ, và vế kia không có "but".
          ja: 不利な点を認めつつ成果を示します。後ろは名詞で、of は付けません。
          es: Admite un problema y destaca el resultado. A diferencia de "a pesar de", no lleva "of".
          pt: Admite um problema e destaca o resultado. Ao contrário de "apesar de", não leva "of".
          th: ใช้ยอมรับอุปสรรคแล้วชี้ผลดี ตามด้วยคำนาม และอีกท่อนไม่ต้องมี but
          id: Mengakui kendala lalu menonjolkan hasil. Diikuti kata benda, dan tanpa "but" di bagian lain.
        example:
          speaker: maya
          text: <Despite> the delay, we reached our goal.
          accepted:
            - We reached our goal despite the delay.
            - Despite the delay, we achieved our goal.
          translation:
            vi: Bất chấp sự chậm trễ, chúng ta đã đạt mục tiêu.
            ja: 遅れにもかかわらず、目標を達成しました。
            es: A pesar de la demora, alcanzamos nuestra meta.
            pt: Apesar do atraso, alcançamos nossa meta.
            th: แม้จะมีความล่าช้า เราก็ทำได้ตามเป้าค่ะ
            id: Meskipun ada keterlambatan, kita mencapai tujuan.
        use:
          order: Sales / grew / despite / the higher price.
          accepted:
            - Despite the higher price sales grew.
            - Sales, despite the higher price, grew.
          distractors:
            - of
          translation:
            vi: Doanh số vẫn tăng bất chấp giá cao hơn.
            ja: 値上げにもかかわらず、売上は伸びました。
            es: Las ventas crecieron a pesar del precio más alto.
            pt: As vendas cresceram apesar do preço mais alto.
            th: ยอดขายเติบโตแม้ราคาจะสูงขึ้น
            id: Penjualan tumbuh meskipun harganya lebih tinggi.
          hint:
            vi: Danh từ theo ngay sau từ chỉ sự nhượng bộ.
            ja: 逆接の語の直後に名詞を置きます。
            es: El sustantivo sigue al conector sin nada en medio.
            pt: O substantivo segue o conector sem nada no meio.
            th: คำนามตามหลังคำแสดงความขัดแย้งทันที
            id: Kata bendanya langsung mengikuti kata pertentangan.
        react:
          question: Didn't the shortage cost us any clients?
          replies:
            - No, we kept them all <despite> the shortage.
            - No. <Despite> the long wait, nobody canceled.
        reviews:
          - gap: <Despite> a small budget, the launch went well.
            distractors:
              - Although
              - Despite of
          - prompt: Say that you are confident even with the risks.
            choice: I'm confident despite the risks.
            distractors:
              - I'm confident despite of the risks.
              - I'm confident despite there are risks.
roleplay:
  - speaker: daniel
    text: I'd like to bring up the returns. Those numbers worry me.
    concepts:
      - bring-up
    translation:
      vi: Tôi muốn nêu chuyện hàng trả lại. Những con số đó làm tôi lo.
      ja: 返品の件を取り上げたいのですが。あの数字が心配です。
      es: Quisiera mencionar las devoluciones. Esas cifras me preocupan.
      pt: Quero levantar a questão das devoluções. Esses números me preocupam.
      th: ผมขอยกเรื่องสินค้าที่ถูกส่งคืนครับ ตัวเลขน่ากังวล
      id: Saya ingin mengangkat soal retur. Angkanya membuat saya khawatir.
  - speaker: maya
    text: Of course. Could you elaborate on what worries you?
    concepts:
      - elaborate-on
    translation:
      vi: Vâng. Anh nói rõ thêm điều anh lo được không?
      ja: はい。ご心配な点を詳しく教えていただけますか。
      es: Claro. ¿Podría detallar qué le preocupa?
      pt: Claro. Você pode detalhar o que o preocupa?
      th: ได้ค่ะ ช่วยขยายความได้ไหมคะว่ากังวลเรื่องอะไร
      id: Tentu. Bisa jelaskan lebih lanjut apa yang Anda khawatirkan?
  - speaker: daniel
    text: I'll rephrase it. I'm asking whether the Nova has a design problem.
    concepts:
      - rephrase
      - whether-clause
    translation:
      vi: Tôi nói cách khác nhé. Tôi muốn hỏi liệu Nova có lỗi thiết kế không.
      ja: 言い換えます。ノヴァに設計上の問題があるかどうかを伺いたいのです。
      es: Lo reformulo. Pregunto si la Nova tiene un problema de diseño.
      pt: Vou reformular. Pergunto se a Nova tem um problema de projeto.
      th: ขอถามใหม่ครับ ผมอยากรู้ว่าโนวามีปัญหาการออกแบบหรือไม่
      id: Saya ubah pertanyaannya. Saya bertanya apakah Nova punya masalah desain.
  - speaker: maya
    text: That's a valid concern, but the evidence points to weak boxes.
    concepts:
      - valid
      - evidence
    translation:
      vi: Mối lo đó xác đáng, nhưng bằng chứng cho thấy là do thùng yếu.
      ja: もっともなご懸念ですが、根拠が示しているのは箱の弱さです。
      es: Es una inquietud válida, pero las pruebas apuntan a cajas débiles.
      pt: É uma preocupação válida, mas as evidências apontam para caixas fracas.
      th: เป็นข้อกังวลที่สมเหตุสมผลค่ะ แต่หลักฐานชี้ว่ากล่องไม่แข็งแรง
      id: Kekhawatiran itu beralasan, tetapi buktinya mengarah ke kotak yang lemah.
  - speaker: daniel
    text: Have you addressed that? And how much did it cost us?
    concepts:
      - address
    translation:
      vi: Chị đã xử lý việc đó chưa? Và ta tốn bao nhiêu?
      ja: 対処はしましたか。費用はいくらかかりましたか。
      es: ¿Ya lo abordaron? ¿Y cuánto nos costó?
      pt: Vocês já trataram disso? E quanto nos custou?
      th: จัดการแล้วหรือยังครับ แล้วเราเสียไปเท่าไร
      id: Sudahkah itu ditangani? Dan berapa biayanya?
  - speaker: maya
    text: Yes, we changed them. I don't have the cost at hand, but I'll email it.
    concepts:
      - at-hand
    translation:
      vi: Rồi, chúng tôi đã đổi thùng. Tôi không có sẵn chi phí, nhưng sẽ gửi email.
      ja: はい、箱を変えました。費用は手元にないので、メールでお送りします。
      es: Sí, las cambiamos. No tengo el costo a mano, pero lo enviaré por correo.
      pt: Sim, trocamos as caixas. Não tenho o custo à mão, mas mando por e-mail.
      th: เปลี่ยนกล่องแล้วค่ะ ตัวเลขค่าใช้จ่ายไม่ได้อยู่กับตัว แต่จะอีเมลให้
      id: Sudah, kami menggantinya. Data biayanya tidak saya bawa, tetapi akan saya emailkan.
  - speaker: daniel
    text: Will Greenwood order again despite the trouble?
    concepts:
      - despite-noun
    translation:
      vi: Greenwood có đặt hàng nữa không, dù đã gặp rắc rối?
      ja: トラブルにもかかわらず、グリーンウッドはまた注文してくれますか。
      es: ¿Greenwood volverá a pedir a pesar del problema?
      pt: A Greenwood vai pedir de novo apesar do problema?
      th: กรีนวูดจะสั่งอีกไหมครับ แม้จะมีปัญหา
      id: Apakah Greenwood akan memesan lagi meskipun ada masalah itu?
  - speaker: maya
    text: It's too early to say. It depends on when their next hotel opens.
    concepts:
      - too-early-to-say
      - it-depends-on-wh-clause
    translation:
      vi: Còn quá sớm để nói. Còn tùy khi nào khách sạn tiếp theo của họ khai trương.
      ja: まだ何とも言えません。次のホテルがいつ開業するかによります。
      es: Es pronto para saberlo. Depende de cuándo abra su próximo hotel.
      pt: É cedo para dizer. Depende de quando o próximo hotel deles abrir.
      th: ยังเร็วเกินไปที่จะบอกค่ะ ขึ้นอยู่กับว่าโรงแรมแห่งใหม่จะเปิดเมื่อไร
      id: Terlalu dini untuk dipastikan. Tergantung kapan hotel mereka berikutnya dibuka.
  - speaker: daniel
    text: As far as I know, that's in May. Thanks for being honest.
    concepts:
      - as-far-as-i-know
    translation:
      vi: Theo tôi biết thì là tháng Năm. Cảm ơn chị đã thẳng thắn.
      ja: 私の知る限り5月ですね。率直な回答をありがとうございます。
      es: Que yo sepa, será en mayo. Gracias por su franqueza.
      pt: Pelo que sei, é em maio. Obrigado pela franqueza.
      th: เท่าที่ผมทราบคือเดือนพฤษภาคม ขอบคุณที่ตอบตรง ๆ ครับ
      id: Setahu saya bulan Mei. Terima kasih sudah jujur.
