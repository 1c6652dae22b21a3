icon: manage-search
title:
  en: Reviewing what went wrong
  vi: Rút kinh nghiệm sau sự cố
  ja: うまくいかなかった点を振り返る
  es: Analizar qué salió mal
  pt: Analisar o que deu errado
  th: ทบทวนสิ่งที่ผิดพลาด
  id: Meninjau apa yang salah
goal:
  en: Describe a failure, find its cause without blame and agree on changes.
  vi: Mô tả sự cố, tìm nguyên nhân mà không đổ lỗi và thống nhất điều cần thay đổi.
  ja: 失敗を整理し、誰も責めずに原因を探り、改善点を決めましょう。
  es: Describa una falla, halle su causa sin culpar y acuerde cambios.
  pt: Descreva uma falha, ache a causa sem culpar ninguém e combine mudanças.
  th: อธิบายความผิดพลาด หาสาเหตุโดยไม่โทษใคร และตกลงว่าจะปรับอะไร
  id: Uraikan kegagalan, cari penyebabnya tanpa menyalahkan, dan sepakati perbaikan.
template: retrospective-recap
lessons:
  - id: describe-what-went-wrong
    title:
      en: Describe what went wrong
      vi: Mô tả điều đã trục trặc
      ja: 何が起きたかを説明する
      es: Describir qué salió mal
      pt: Descrever o que deu errado
      th: อธิบายว่าอะไรผิดพลาด
      id: Menguraikan apa yang salah
    concepts:
      - id: go-wrong
        kind: phrase
        text: go wrong
        meaning:
          vi: trục trặc, đi sai hướng
          ja: うまくいかない
          es: salir mal
          pt: dar errado
          th: ผิดพลาด, ไม่เป็นไปตามแผน
          id: tidak berjalan semestinya
        explanation:
          vi: Chủ ngữ là sự việc chứ không phải người, nên không ai bị trách. Quá khứ là "went wrong".
          ja: 物事を主語にするので、誰も責めずに済みます。Who was wrong? ではなく What went wrong? と聞きましょう。
          es: Habla del problema sin señalar a nadie. Este "salir" es "go", sin "out".
          pt: Fala do problema sem apontar ninguém. Esse "dar" é "go", não "give".
          th: ประธานเป็นเหตุการณ์ ไม่ใช่คน จึงไม่มีใครเสียหน้า รูปอดีตคือ went wrong
          id: Subjeknya adalah keadaan, jadi tak ada yang dituding. Bentuk lampaunya "went wrong".
        example:
          speaker: maya
          text: Let's talk about what <went wrong> with the launch.
          accepted:
            - Let's discuss what went wrong with the launch.
          translation:
            vi: Hãy nói về những gì đã trục trặc trong đợt ra mắt.
            ja: 発売で何がうまくいかなかったのか話しましょう。
            es: Hablemos de qué salió mal con el lanzamiento.
            pt: Vamos falar sobre o que deu errado no lançamento.
            th: มาคุยกันว่าอะไรผิดพลาดในการเปิดตัวค่ะ
            id: Mari bicarakan apa yang tidak berjalan semestinya dalam peluncuran.
        use:
          order: Something / went / wrong / with / the cable order.
          accepted:
            - With the cable order, something went wrong.
            - Something with the cable order went wrong.
          distractors:
            - gave
          translation:
            vi: Đã có gì đó trục trặc với đơn đặt dây cáp.
            ja: ケーブルの注文で何かがうまくいきませんでした。
            es: Algo salió mal con el pedido de cables.
            pt: Algo deu errado com o pedido de cabos.
            th: มีบางอย่างผิดพลาดกับคำสั่งซื้อสายไฟ
            id: Ada yang tidak beres dengan pesanan kabelnya.
          hint:
            vi: Dùng quá khứ của một động từ chỉ sự di chuyển.
            ja: 移動を表す動詞の過去形を使います。
            es: Use el pasado de un verbo de movimiento.
            pt: Use o passado de um verbo de movimento.
            th: ใช้รูปอดีตของกริยาที่บอกการเคลื่อนที่
            id: Pakai bentuk lampau kata kerja gerak.
        react:
          question: The launch was a success in the end. Why are we meeting?
          replies:
            - Because a few things <went wrong> along the way.
            - To understand what <went wrong> in August.
        reviews:
          - prompt: Ask about the moment when the problems began.
            choice: When did things start to go wrong?
            distractors:
              - When did things start to give wrong?
              - When did things start to went wrong?
          - gap: The first month was fine, but then everything <went wrong>.
            distractors:
              - got wrongly
              - goes wrong
      - id: overlook
        kind: verb
        text: overlook
        meaning:
          vi: bỏ sót
          ja: 見落とす
          es: pasar por alto
          pt: deixar passar, não notar
          th: มองข้าม
          id: luput memperhatikan
        explanation:
          vi: Dùng khi vô ý không thấy một chi tiết. Khác với "look over" (xem qua) và "ignore" (cố ý lờ đi).
          ja: うっかり見落とすことです。語順が逆の look over は「目を通す」なので注意しましょう。
          es: Admite un descuido involuntario. "Ignore" daría a entender que lo hizo a propósito.
          pt: Admite um descuido sem intenção. "Ignore" daria a entender que foi de propósito.
          th: ใช้เมื่อพลาดรายละเอียดโดยไม่ตั้งใจ ต่างจาก look over ที่แปลว่าตรวจดู
          id: Untuk hal yang terlewat tanpa sengaja. "Look over" justru berarti memeriksa.
        example:
          speaker: maya
          text: We <overlooked> one line in the contract.
          accepted:
            - We overlooked a line in the contract.
          translation:
            vi: Chúng ta đã bỏ sót một dòng trong hợp đồng.
            ja: 契約書の1行を見落としていました。
            es: Pasamos por alto una línea del contrato.
            pt: Deixamos passar uma linha do contrato.
            th: เรามองข้ามข้อความหนึ่งบรรทัดในสัญญาค่ะ
            id: Kita luput memperhatikan satu baris dalam kontrak.
        use:
          prompt: You didn't notice Grace's email. Admit it.
          choice: I'm afraid I overlooked her email.
          distractors:
            - I'm afraid I looked over her email.
            - I'm afraid I oversaw her email.
          hint:
            vi: Bạn không hề đọc hay giám sát nó, mà đã không thấy nó.
            ja: 目を通したのでも監督したのでもなく、気づかなかったのです。
            es: No lo revisó ni lo supervisó, simplemente no lo notó.
            pt: Você não o revisou nem supervisionou, apenas não notou.
            th: คุณไม่ได้ตรวจหรือกำกับดูแล แต่ไม่ทันเห็น
            id: Anda tidak memeriksa atau mengawasinya, tetapi melewatkannya.
        react:
          question: Why didn't the plan include the factory's summer break?
          replies:
            - I simply <overlooked> it when I made the timeline.
            - We all <overlooked> that detail.
        reviews:
          - gap: The note was very small, so it was easy to <overlook>.
            distractors:
              - oversee
              - overlooked
          - prompt: Ask if the team has missed something.
            order: Have / we / overlooked / anything / important?
            distractors:
              - overlook
      - id: turn-out
        kind: verb
        text: turn out
        meaning:
          vi: hóa ra
          ja: 結局〜だと分かる
          es: resultar
          pt: acabar se revelando
          th: ปรากฏว่า
          id: ternyata
        explanation:
          vi: Dùng cho sự thật về sau mới biết. Khác "hóa ra", câu tiếng Anh cần chủ ngữ, thường là "it".
          ja: 後から分かった意外な事実を伝えます。It turned out that... か turned out to be の形で使います。
          es: Presenta un hecho que se supo después. "Resultó que" es "It turned out that", no "It resulted".
          pt: Apresenta um fato descoberto depois. Equivale a "no fim, descobrimos que" e precisa de sujeito.
          th: ใช้กับความจริงที่มารู้ทีหลัง ต่างจาก "ปรากฏว่า" ตรงที่ต้องมีประธาน เช่น it
          id: Untuk fakta yang baru diketahui belakangan. Berbeda dari "ternyata", ini kata kerja yang perlu subjek.
        example:
          speaker: daniel
          text: It <turned out> that the cables were too short.
          accepted:
            - It turned out the cables were too short.
            - The cables turned out to be too short.
          translation:
            vi: Hóa ra dây cáp quá ngắn.
            ja: 結局、ケーブルが短すぎたことが分かりました。
            es: Resultó que los cables eran demasiado cortos.
            pt: No fim, descobriu-se que os cabos eram curtos demais.
            th: ปรากฏว่าสายไฟสั้นเกินไปครับ
            id: Ternyata kabelnya terlalu pendek.
        use:
          gap: The cheap boxes <turned out> to be too weak.
          distractors:
            - resulted
            - turned off
          hint:
            vi: Cần cụm động từ chỉ sự thật lộ ra ngoài.
            ja: 事実が「外に」現れる句動詞です。
            es: No traduzca "resultar" con su parecido, y nada se apaga.
            pt: Use o verbo em que a verdade vem para fora.
            th: ต้องใช้วลีที่ความจริงเผยออกมา
            id: Perlu frasa untuk kenyataan yang muncul ke luar.
        react:
          question: We thought the website was broken. What was the real problem?
          replies:
            - It <turned out> that the link was wrong.
            - It <turned out> to be a password problem.
        reviews:
          - prompt: Say that the job was more difficult than you expected.
            order: The job / turned / out / to be / harder.
            distractors:
              - off
          - prompt: You learned later that Sofia was right.
            choice: It turned out that Sofia was right.
            distractors:
              - It was turned out that Sofia was right.
              - It resulted that Sofia was right.
      - id: had-participle
        kind: grammar
        text: had + participle
        say: They had already left
        meaning:
          vi: đã (làm) trước đó
          ja: （その時すでに）〜していた
          es: había + participio
          pt: tinha + particípio
          th: ได้ทำ...ไปก่อนหน้านั้นแล้ว
          id: sudah (sebelum kejadian lampau lain)
        explanation:
          vi: Làm rõ việc nào xảy ra trước trong hai việc quá khứ. Việc xảy ra trước dùng "had".
          ja: 過去の二つの出来事のうち、先に起きたほうに使います。経緯を正確に説明できます。
          es: Ordena dos hechos pasados, igual que "había hecho". "Had" es igual para todos los sujetos.
          pt: Ordena dois fatos passados, como "tinha feito". Use o particípio, como "sent" ou "gone".
          th: ใช้บอกว่าเหตุการณ์ไหนในอดีตเกิดก่อน สิ่งที่เกิดก่อนใช้ had กับกริยาช่องที่สาม
          id: Menunjukkan mana yang lebih dulu dari dua kejadian lampau. Yang lebih dulu memakai "had".
        example:
          speaker: maya
          text: When I called, Atlas <had already shipped> the order.
          accepted:
            - Atlas had already shipped the order when I called.
            - When I called, Atlas had already sent the order.
          translation:
            vi: Khi tôi gọi thì Atlas đã gửi đơn hàng đi trước đó rồi.
            ja: 私が電話したとき、アトラス社はすでに注文品を発送していました。
            es: Cuando llamé, Atlas ya había enviado el pedido.
            pt: Quando liguei, a Atlas já tinha enviado o pedido.
            th: ตอนที่ฉันโทรไป แอตลาสได้ส่งของออกไปแล้วค่ะ
            id: Ketika saya menelepon, Atlas sudah mengirim pesanannya.
        use:
          order: Nobody had / told / the factory about / the change.
          distractors:
            - tell
          translation:
            vi: Trước đó không ai báo cho nhà máy về sự thay đổi.
            ja: 誰も工場に変更を伝えていませんでした。
            es: Nadie le había avisado a la fábrica del cambio.
            pt: Ninguém tinha avisado a fábrica sobre a mudança.
            th: ก่อนหน้านั้นไม่มีใครบอกโรงงานเรื่องการเปลี่ยนแปลง
            id: Sebelumnya tak seorang pun memberi tahu pabrik soal perubahan itu.
          hint:
            vi: Sau trợ động từ là quá khứ phân từ.
            ja: 助動詞の後ろは過去分詞です。
            es: Al auxiliar le sigue un participio.
            pt: Depois do auxiliar vem um particípio.
            th: หลังกริยาช่วยใช้กริยาช่องที่สาม
            id: Setelah kata bantu, pakai bentuk ketiga.
        react:
          question: Why did the posters show the wrong date?
          replies:
            - We <had printed> them before the date changed.
            - Ben <hadn't seen> the new timeline.
        reviews:
          - prompt: The truck left at two. You arrived at three.
            choice: When I arrived, the truck had left.
            distractors:
              - When I arrived, the truck has left.
              - When I arrived, the truck had leave.
          - gap: Last week we found out that the supplier <had changed> the size.
            distractors:
              - had change
              - have changed
  - id: find-the-cause
    title:
      en: Find the cause without blame
      vi: Tìm nguyên nhân mà không đổ lỗi
      ja: 責めずに原因を探る
      es: Hallar la causa sin culpar
      pt: Achar a causa sem culpar
      th: หาสาเหตุโดยไม่โทษใคร
      id: Mencari penyebab tanpa menyalahkan
    concepts:
      - id: root-cause
        kind: noun
        text: root cause
        meaning:
          vi: nguyên nhân gốc rễ
          ja: 根本原因
          es: causa raíz
          pt: causa raiz
          th: ต้นตอของปัญหา
          id: akar masalah
        explanation:
          vi: Là lý do sâu xa nhất, sửa nó thì lỗi không lặp lại. "Root" đứng trước "cause".
          ja: 表面の現象ではなく、おおもとの原因です。cause は「コース」ではなく、語尾を z で発音します。
          es: Es el origen real de un problema, no su síntoma. El orden es inverso al de "causa raíz".
          pt: É a origem real do problema, não o sintoma. A ordem é inversa à de "causa raiz".
          th: คือสาเหตุที่แท้จริง ไม่ใช่อาการที่เห็น ตามด้วย of แล้วจึงเป็นปัญหา
          id: Ini penyebab paling dasar, bukan gejalanya. Masalahnya disebut setelah "of".
        example:
          speaker: daniel
          text: What was the <root cause> of the delay?
          accepted:
            - What was the delay's root cause?
          translation:
            vi: Nguyên nhân gốc rễ của sự chậm trễ là gì?
            ja: 遅れの根本原因は何だったのですか。
            es: ¿Cuál fue la causa raíz del retraso?
            pt: Qual foi a causa raiz do atraso?
            th: ต้นตอของความล่าช้าคืออะไรครับ
            id: Apa akar masalah dari keterlambatan itu?
        use:
          prompt: You don't want a quick fix. You want the real reason.
          choice: We need to find the root cause.
          distractors:
            - We need to find the cause root.
            - We need to find the root because.
          hint:
            vi: Danh từ chính đứng cuối, và nó không phải liên từ.
            ja: 中心の名詞は最後に来て、接続詞ではありません。
            es: El sustantivo principal va al final y no es un conector.
            pt: O substantivo principal vem no fim e não é um conector.
            th: คำนามหลักอยู่ท้าย และไม่ใช่คำเชื่อม
            id: Kata benda inti ada di akhir dan bukan kata penghubung.
        react:
          question: So was the late truck the real problem?
          replies:
            - No, the <root cause> was an old drawing.
            - I don't think that was the <root cause>.
        reviews:
          - gap: We kept asking why until we found the <root cause>.
            distractors:
              - route cause
              - cause root
          - prompt: Name poor communication as the real reason.
            order: The / root cause / was / poor communication.
            accepted:
              - Poor communication was the root cause.
            distractors:
              - cause root
      - id: blame
        kind: verb
        text: blame
        meaning:
          vi: đổ lỗi, trách
          ja: 責める、〜のせいにする
          es: culpar
          pt: culpar
          th: โทษ, กล่าวโทษ
          id: menyalahkan
        explanation:
          vi: Nói rõ từ đầu rằng không ai bị trách, mọi người sẽ nói thật hơn. Mẫu là "blame someone for".
          ja: 振り返りの冒頭で「犯人探しではない」と伝えるのに使います。理由は for で続けます。
          es: Aclare que no busca culpables y la gente hablará con franqueza. No lleva "to" ante la persona.
          pt: Deixe claro que não procura culpados e todos falarão com franqueza. O motivo vem com "for".
          th: บอกตั้งแต่ต้นว่าจะไม่โทษใคร ทุกคนจะกล้าพูดขึ้น ใช้ for ตามด้วยเรื่องที่ผิด
          id: Tegaskan sejak awal bahwa tak ada yang disalahkan. Polanya "blame someone for".
        example:
          speaker: maya
          text: We're not here to <blame> anyone.
          accepted:
            - We're not here to blame anybody.
          translation:
            vi: Chúng ta họp không phải để đổ lỗi cho ai.
            ja: 誰かを責めるために集まったのではありません。
            es: No estamos aquí para culpar a nadie.
            pt: Não estamos aqui para culpar ninguém.
            th: เราไม่ได้มาที่นี่เพื่อโทษใครค่ะ
            id: Kita berkumpul bukan untuk menyalahkan siapa pun.
        use:
          gap: We can't <blame> Atlas for our own mistake.
          distractors:
            - blame to
            - fault of
          hint:
            vi: Cần động từ, và người bị trách theo ngay sau.
            ja: 動詞の直後に、責める相手を置きます。
            es: Necesita un verbo sin la "a" personal.
            pt: Use um verbo seguido direto de quem leva a culpa.
            th: ต้องใช้กริยาที่ตามด้วยผู้ถูกโทษทันที
            id: Perlu kata kerja yang langsung diikuti pihak yang disalahkan.
        react:
          question: I sent the wrong file. Is everyone angry with me?
          replies:
            - No, nobody <blames> you for that.
            - Don't <blame> yourself. The names were almost the same.
        reviews:
          - prompt: Say that the delay isn't Alex's fault, in your view.
            order: I don't / blame / Alex for / the delay.
            distractors:
              - Alex of
          - prompt: Ask the team to stop accusing one another.
            choice: Let's stop blaming each other.
            distractors:
              - Let's stop blaming to each other.
              - Let's stop blame each other.
      - id: lead-to
        kind: verb
        text: lead to
        meaning:
          vi: dẫn đến
          ja: 〜につながる、〜を招く
          es: llevar a, provocar
          pt: levar a
          th: นำไปสู่
          id: mengakibatkan, berujung pada
        explanation:
          vi: Nối nguyên nhân với kết quả một cách khách quan. Quá khứ là "led", theo sau là danh từ.
          ja: 原因と結果を客観的につなぎます。過去形は led で、read と違い l の音で始めます。
          es: Une causa y efecto de forma neutral. Este "llevar" no es "take", y el pasado es "led".
          pt: Liga causa e efeito de forma neutra. Esse "levar" não é "take", e o passado é "led".
          th: ใช้เชื่อมเหตุกับผลอย่างเป็นกลาง รูปอดีตคือ led และตามด้วยคำนาม
          id: Menghubungkan sebab dan akibat secara netral. Bentuk lampaunya "led", diikuti kata benda.
        example:
          speaker: maya
          text: One small mistake <led to> a long delay.
          accepted:
            - A small mistake led to a long delay.
            - One small error led to a long delay.
          translation:
            vi: Một lỗi nhỏ đã dẫn đến sự chậm trễ kéo dài.
            ja: 一つの小さなミスが長い遅れを招きました。
            es: Un pequeño error llevó a un largo retraso.
            pt: Um pequeno erro levou a um longo atraso.
            th: ความผิดพลาดเล็ก ๆ ครั้งเดียวนำไปสู่ความล่าช้าที่ยาวนานค่ะ
            id: Satu kesalahan kecil mengakibatkan keterlambatan panjang.
        use:
          order: Unclear instructions often / lead / to / errors.
          distractors:
            - take
          translation:
            vi: Chỉ dẫn không rõ ràng thường dẫn đến sai sót.
            ja: あいまいな指示はしばしばミスにつながります。
            es: Las instrucciones poco claras suelen llevar a errores.
            pt: Instruções pouco claras costumam levar a erros.
            th: คำสั่งที่ไม่ชัดเจนมักนำไปสู่ข้อผิดพลาด
            id: Instruksi yang tidak jelas sering mengakibatkan kesalahan.
          hint:
            vi: Nêu nguyên nhân trước, và dùng động từ "dẫn đường".
            ja: 原因が先で、「導く」の動詞を使います。
            es: La causa va primero, con el verbo de "guiar".
            pt: A causa vem primeiro, com o verbo de "conduzir".
            th: บอกสาเหตุก่อน และใช้กริยาที่แปลว่านำทาง
            id: Sebut sebabnya dulu, dengan kata kerja "menuntun".
        react:
          question: What happened after the cables came late?
          replies:
            - That <led to> three weeks of overtime.
            - It <led to> much higher shipping costs.
        reviews:
          - prompt: Ask what caused last month's confusion.
            choice: What led to the misunderstanding?
            distractors:
              - What leaded to the misunderstanding?
              - What took to the misunderstanding?
          - gap: Skipping the final test could <lead to> more complaints.
            distractors:
              - lead at
              - led to
      - id: should-have-participle
        kind: grammar
        text: should have + participle
        say: We should have checked
        meaning:
          vi: lẽ ra nên
          ja: 〜すべきだった
          es: debería haber + participio
          pt: deveria ter + particípio
          th: น่าจะ...เสียตั้งแต่ตอนนั้น
          id: seharusnya dulu
        explanation:
          vi: Nói về việc đúng mà đã không làm. Với "I" hay "we" là nhận trách nhiệm, với "you" dễ thành trách móc.
          ja: しなかったことへの反省を表します。主語を you にすると非難になるので、I か we にしましょう。
          es: Reconoce lo que no se hizo. Con "we" asume la responsabilidad; con "you" suena a reproche.
          pt: Reconhece o que não foi feito. Com "we" você assume a falha; com "you" soa como bronca.
          th: ใช้กับสิ่งที่ควรทำแต่ไม่ได้ทำ ใช้ I หรือ we เพื่อรับผิดชอบ ถ้าใช้ you จะเป็นการตำหนิ
          id: Untuk hal yang semestinya dilakukan tetapi tidak. Tanpa "have", artinya menjadi saran untuk sekarang.
        example:
          speaker: maya
          text: I <should have called> the supplier earlier.
          accepted:
            - I should have called the supplier sooner.
          translation:
            vi: Lẽ ra tôi nên gọi cho nhà cung cấp sớm hơn.
            ja: もっと早く仕入先に電話すべきでした。
            es: Debería haber llamado antes al proveedor.
            pt: Eu deveria ter ligado para o fornecedor mais cedo.
            th: ฉันน่าจะโทรหาซัพพลายเออร์ให้เร็วกว่านั้นค่ะ
            id: Seharusnya saya menelepon pemasok lebih awal.
        use:
          prompt: You didn't ask for a sample last May. You regret it.
          choice: We should have asked for a sample.
          distractors:
            - We should asked for a sample.
            - We should had asked for a sample.
          hint:
            vi: Giữa "should" và phân từ cần một trợ động từ nguyên mẫu.
            ja: should と過去分詞の間に、原形の語が一つ入ります。
            es: Entre "should" y el participio va un auxiliar sin conjugar.
            pt: Entre "should" e o particípio vai um auxiliar sem conjugar.
            th: ระหว่าง should กับกริยาช่องที่สามต้องมีกริยาช่วยรูปเดิม
            id: Di antara "should" dan bentuk ketiga perlu kata bantu dasar.
        react:
          question: Helen heard about the delay very late. Was that a mistake?
          replies:
            - Yes, we <should have told> her in August.
            - It was. I <should have given> her a heads-up.
        reviews:
          - gap: The date was never realistic. We shouldn't have <promised> it.
            distractors:
              - promise
              - promising
          - prompt: Say that the team was wrong to have no second plan.
            order: We / should / have / made a / backup plan.
            distractors:
              - make a
  - id: draw-lessons
    title:
      en: Agree on what to change
      vi: Thống nhất điều cần thay đổi
      ja: 改善点を決める
      es: Acordar qué cambiar
      pt: Combinar o que mudar
      th: ตกลงว่าจะปรับอะไร
      id: Menyepakati apa yang diubah
    concepts:
      - id: in-hindsight
        kind: phrase
        text: in hindsight
        meaning:
          vi: giờ nhìn lại
          ja: 今にして思えば
          es: en retrospectiva
          pt: olhando para trás
          th: เมื่อมองย้อนกลับไป
          id: kalau dilihat kembali
        explanation:
          vi: Nhận sai nhưng ngụ ý lúc đó khó mà biết được. Thường đi cùng "should have".
          ja: 当時は分からなかったという含みを持たせて反省できます。should have とよく一緒に使います。
          es: Admite un error que entonces no era evidente. No lleva artículo, y sus dos "i" suenan "ai".
          pt: Admite um erro que na época não era óbvio. Não leva artigo, e os dois "i" soam "ai".
          th: ใช้ยอมรับข้อผิดพลาดที่ตอนนั้นมองไม่ออก มักใช้คู่กับ should have
          id: Mengakui kesalahan yang dulu belum tampak. Sering dipakai bersama "should have".
        example:
          speaker: daniel
          text: <In hindsight>, September was too early.
          accepted:
            - September was too early, in hindsight.
            - In hindsight, September was too soon.
          translation:
            vi: Giờ nhìn lại, tháng Chín là quá sớm.
            ja: 今にして思えば、9月は早すぎました。
            es: En retrospectiva, septiembre era demasiado pronto.
            pt: Olhando para trás, setembro era cedo demais.
            th: เมื่อมองย้อนกลับไป เดือนกันยายนเร็วเกินไปครับ
            id: Kalau dilihat kembali, September terlalu dini.
        use:
          gap: It seemed fine then, but <in hindsight>, it was a big risk.
          distractors:
            - in advance
            - on hindsight
          hint:
            vi: Bạn đang nhìn về phía sau, và giới từ có nghĩa "trong".
            ja: 後から振り返る表現で、前置詞は「中に」の語です。
            es: Usted mira hacia atrás, y la preposición significa "dentro de".
            pt: Você olha para trás, e a preposição significa "dentro de".
            th: คุณกำลังมองกลับไปข้างหลัง และบุพบทแปลว่า "ใน"
            id: Anda menoleh ke belakang, dan kata depannya berarti "dalam".
        react:
          question: Do you still think that one supplier was enough?
          replies:
            - No. <In hindsight>, we needed two.
            - <In hindsight>, it was the wrong decision.
        reviews:
          - prompt: Say that now you can see how clear the warning was.
            order: In / hindsight, / the warning / was obvious.
            accepted:
              - The warning was obvious in hindsight.
              - The warning, in hindsight, was obvious.
            distractors:
              - At
          - prompt: You now see that the budget was too small.
            choice: In hindsight, we needed a bigger budget.
            distractors:
              - In the hindsight, we needed a bigger budget.
              - In behind sight, we needed a bigger budget.
      - id: prevent
        kind: verb
        text: prevent
        meaning:
          vi: ngăn ngừa
          ja: 防ぐ
          es: evitar, impedir
          pt: evitar, impedir
          th: ป้องกันไม่ให้เกิด
          id: mencegah
        explanation:
          vi: Dùng khi bàn cách để lỗi không lặp lại. "Ngăn không cho" là "prevent... from", không thêm "not".
          ja: 再発防止を話すときの動詞です。prevent A from -ing の形で、not は入れません。
          es: Sirve para hablar de que algo no se repita. "Evitar que pase" es "prevent it from happening".
          pt: Serve para falar de como não repetir o erro. "Evitar que aconteça" é "prevent it from happening".
          th: ใช้กับการกันไม่ให้ปัญหาเกิด ส่วนการปกป้องสิ่งของใช้ protect และหลัง from ไม่ต้องมี not
          id: Pakai saat membahas agar masalah tak terulang. "Mencegah agar tidak" tidak memakai "not".
        example:
          speaker: maya
          text: How can we <prevent> this from happening again?
          accepted:
            - How do we prevent this from happening again?
            - How can we prevent it from happening again?
          translation:
            vi: Làm sao chúng ta ngăn việc này xảy ra lần nữa?
            ja: どうすればこれが再び起きるのを防げるでしょうか。
            es: ¿Cómo podemos evitar que esto vuelva a pasar?
            pt: Como podemos evitar que isso aconteça de novo?
            th: เราจะป้องกันไม่ให้เรื่องนี้เกิดขึ้นอีกได้อย่างไรคะ
            id: Bagaimana kita bisa mencegah hal ini terjadi lagi?
        use:
          order: A checklist will / prevent / us / from / forgetting steps.
          distractors:
            - to
          translation:
            vi: Một bảng kiểm sẽ giúp chúng ta không quên các bước.
            ja: チェックリストがあれば、手順を忘れるのを防げます。
            es: Una lista de control evitará que olvidemos pasos.
            pt: Uma lista de verificação vai evitar que esqueçamos etapas.
            th: รายการตรวจสอบจะป้องกันไม่ให้เราลืมขั้นตอน
            id: Daftar periksa akan mencegah kita melupakan langkah.
          hint:
            vi: Dùng giới từ chỉ sự tách xa khỏi điều gì.
            ja: 「遠ざける」意味の前置詞を使います。
            es: Use la preposición que aleja, no la que acerca.
            pt: Use a preposição que afasta, não a que aproxima.
            th: ใช้บุพบทที่บอกการออกห่าง
            id: Pakai kata depan yang menjauhkan, bukan menuju.
        react:
          question: Why do you want two people to check each order?
          replies:
            - It will <prevent> expensive mistakes.
            - To <prevent> the same problem from coming back.
        reviews:
          - prompt: Explain why you want stronger boxes.
            choice: They prevent the lamps from breaking.
            distractors:
              - They prevent the lamps to break.
              - They prevent the lamps from not breaking.
          - gap: A weekly call with Atlas could <prevent> future delays.
            distractors:
              - protect
              - prevention
      - id: takeaway
        kind: noun
        text: takeaway
        meaning:
          vi: bài học rút ra
          ja: 得られた教訓、要点
          es: aprendizaje clave
          pt: principal aprendizado
          th: ข้อคิดที่ได้
          id: pelajaran utama
        explanation:
          vi: Là điều đáng nhớ nhất sau cuộc họp hay dự án. Ở công sở Mỹ, từ này không chỉ đồ ăn mang đi.
          ja: 会議や経験から持ち帰る学びのことです。「持ち帰って検討する」という意味ではありません。
          es: Es la lección que se lleva de una reunión o proyecto. Suele ir con "key" o "main".
          pt: É a lição que você leva de uma reunião ou projeto. Costuma vir com "key" ou "main".
          th: คือสิ่งสำคัญที่ได้เรียนรู้จากการประชุมหรือโครงการ ในที่นี้ไม่ใช่อาหารกลับบ้าน
          id: Ini pelajaran yang dibawa pulang dari rapat atau proyek, bukan makanan bungkus.
        example:
          speaker: daniel
          text: My main <takeaway> is that we need two suppliers.
          accepted:
            - My main takeaway is we need two suppliers.
            - My key takeaway is that we need two suppliers.
          translation:
            vi: Bài học chính tôi rút ra là chúng ta cần hai nhà cung cấp.
            ja: 私が得た一番の教訓は、仕入先が2社必要だということです。
            es: Mi principal aprendizaje es que necesitamos dos proveedores.
            pt: Meu principal aprendizado é que precisamos de dois fornecedores.
            th: ข้อคิดหลักที่ผมได้คือเราต้องมีซัพพลายเออร์สองรายครับ
            id: Pelajaran utama bagi saya adalah kita perlu dua pemasok.
        use:
          prompt: Ask the team what they learned from the project.
          choice: What are your key takeaways?
          distractors:
            - What are your key takeoffs?
            - What are your key takes away?
          hint:
            vi: Đây là một từ ghép liền, và không liên quan đến máy bay.
            ja: 1語の名詞で、飛行機とは関係ありません。
            es: Es una sola palabra, sin relación con aviones.
            pt: É uma palavra só, sem relação com aviões.
            th: เป็นคำเดียวเขียนติดกัน และไม่เกี่ยวกับเครื่องบิน
            id: Ini satu kata dan tidak berkaitan dengan pesawat.
        react:
          question: What did you learn from leading this project?
          replies:
            - My biggest <takeaway> is to ask for help early.
            - One <takeaway> is that plans need spare time.
        reviews:
          - gap: I'll circulate the three main <takeaways> from today's review.
            distractors:
              - takeaway
              - takeovers
          - prompt: Say that this lesson will help the team next time.
            order: That's a / useful / takeaway / for / our next project.
            accepted:
              - For our next project, that's a useful takeaway.
              - That's a takeaway useful for our next project.
            distractors:
              - takeoff
      - id: if-had-would-have
        kind: grammar
        text: if + had, would have
        say: If we had known, we would have waited
        meaning:
          vi: nếu lúc đó... thì đã...
          ja: もし〜していたら、…していただろう
          es: si hubiera..., habría...
          pt: se tivesse..., teria...
          th: ถ้าตอนนั้น...ก็คงจะ...ไปแล้ว
          id: seandainya dulu..., tentu sudah...
        explanation:
          vi: Hình dung một quá khứ khác để rút bài học. Vế "if" dùng "had", vế kết quả dùng "would have".
          ja: 過去の事実と違う仮定から教訓を引き出します。if の側は had、結果の側は would have です。
          es: Imagina otro pasado para sacar una lección. Aunque diga "hubiera" dos veces, "would" va solo en el resultado.
          pt: Imagina outro passado para tirar uma lição. "Tivesse" é "had" e "teria" é "would have".
          th: ใช้สมมติอดีตที่ไม่ได้เกิดขึ้นเพื่อถอดบทเรียน ทั้งสองส่วนใช้กริยาช่องที่สาม
          id: Mengandaikan masa lalu yang berbeda untuk menarik pelajaran. Kedua bagian memakai bentuk ketiga.
        example:
          speaker: maya
          text: <If we had ordered> earlier, we would have finished on time.
          accepted:
            - We would have finished on time if we had ordered earlier.
            - If we had ordered sooner, we would have finished on time.
          translation:
            vi: Nếu lúc đó đặt hàng sớm hơn thì chúng ta đã xong đúng hạn.
            ja: もっと早く注文していたら、期日どおりに終わっていたでしょう。
            es: Si hubiéramos pedido antes, habríamos terminado a tiempo.
            pt: Se tivéssemos pedido antes, teríamos terminado no prazo.
            th: ถ้าตอนนั้นเราสั่งเร็วกว่านี้ ก็คงเสร็จทันเวลาไปแล้วค่ะ
            id: Seandainya dulu kita memesan lebih awal, tentu kita selesai tepat waktu.
        use:
          gap: If I <had seen> the email, I would have answered it.
          distractors:
            - would have seen
            - have seen
          hint:
            vi: Vế điều kiện lùi về trước quá khứ và không có "would".
            ja: 条件の側は過去完了で、would は入りません。
            es: La condición va en pluscuamperfecto, sin "would".
            pt: A condição vai no mais-que-perfeito, sem "would".
            th: ส่วนเงื่อนไขใช้อดีตสมบูรณ์และไม่มี would
            id: Bagian syarat memakai lampau sempurna, tanpa "would".
        react:
          question: Could we have avoided the extra costs?
          replies:
            - Yes. <If we had checked> the size, we would have saved money.
            - We would have avoided them <if we had planned> better.
        reviews:
          - prompt: Say that you didn't help only because you didn't know.
            order: I would / have helped if / I had / known.
            distractors:
              - knew.
          - prompt: You didn't test the box, so you didn't notice the problem.
            choice: If we had tested it, we would have noticed.
            distractors:
              - If we had tested it, we will have noticed.
              - If we have tested it, we would have noticed.
roleplay:
  - speaker: daniel
    text: The Nova is selling well, but we launched a month late. What went wrong?
    concepts:
      - go-wrong
    translation:
      vi: Nova bán tốt, nhưng ta ra mắt trễ một tháng. Đã trục trặc ở đâu?
      ja: ノヴァは好調ですが、発売は1か月遅れました。何がいけなかったのでしょう。
      es: La Nova se vende bien, pero salió un mes tarde. ¿Qué salió mal?
      pt: A Nova vende bem, mas lançamos com um mês de atraso. O que deu errado?
      th: โนวาขายดี แต่เราเปิดตัวช้าไปหนึ่งเดือน อะไรผิดพลาดครับ
      id: Nova laris, tetapi peluncurannya terlambat sebulan. Apa yang salah?
  - speaker: maya
    text: It turned out that we had sent Atlas an old drawing.
    concepts:
      - turn-out
      - had-participle
    translation:
      vi: Hóa ra trước đó ta đã gửi cho Atlas một bản vẽ cũ.
      ja: アトラス社に古い図面を送っていたことが分かりました。
      es: Resultó que le habíamos enviado a Atlas un plano viejo.
      pt: Descobrimos que tínhamos enviado um desenho antigo à Atlas.
      th: ปรากฏว่าเราส่งแบบเก่าไปให้แอตลาสค่ะ
      id: Ternyata kita telah mengirim gambar lama kepada Atlas.
  - speaker: daniel
    text: And that led to the cable delay. Didn't anyone check it?
    concepts:
      - lead-to
    translation:
      vi: Và việc đó dẫn đến dây cáp bị trễ. Không ai kiểm tra sao?
      ja: それがケーブルの遅れを招いたのですね。誰も確認しなかったのですか。
      es: Y eso llevó al retraso de los cables. ¿Nadie lo revisó?
      pt: E isso levou ao atraso dos cabos. Ninguém conferiu?
      th: แล้วนั่นก็นำไปสู่ความล่าช้าของสายไฟ ไม่มีใครตรวจเลยหรือครับ
      id: Dan itu mengakibatkan kabelnya terlambat. Tidak ada yang memeriksa?
  - speaker: maya
    text: I overlooked the date on the file. I should have asked Ben.
    concepts:
      - overlook
      - should-have-participle
    translation:
      vi: Tôi đã bỏ sót ngày ghi trên tệp. Lẽ ra tôi nên hỏi Ben.
      ja: ファイルの日付を見落としました。ベンさんに聞くべきでした。
      es: Pasé por alto la fecha del archivo. Debería haberle preguntado a Ben.
      pt: Deixei passar a data do arquivo. Eu deveria ter perguntado ao Ben.
      th: ฉันมองข้ามวันที่บนไฟล์ค่ะ น่าจะถามคุณเบนเสียตั้งแต่ตอนนั้น
      id: Saya luput melihat tanggal berkasnya. Seharusnya saya bertanya kepada Ben.
  - speaker: daniel
    text: I don't blame you. The root cause is our messy folders.
    concepts:
      - blame
      - root-cause
    translation:
      vi: Tôi không trách chị. Nguyên nhân gốc là các thư mục lộn xộn của ta.
      ja: あなたを責めてはいません。根本原因は整理されていないフォルダです。
      es: No la culpo. La causa raíz es el desorden de nuestras carpetas.
      pt: Não culpo você. A causa raiz é a bagunça das nossas pastas.
      th: ผมไม่โทษคุณครับ ต้นตอคือโฟลเดอร์ของเราที่ไม่เป็นระเบียบ
      id: Saya tidak menyalahkan Anda. Akar masalahnya adalah folder kita yang berantakan.
  - speaker: maya
    text: In hindsight, if we had requested a sample, we would have seen the problem.
    concepts:
      - in-hindsight
      - if-had-would-have
    translation:
      vi: Giờ nhìn lại, nếu lúc đó xin hàng mẫu thì ta đã thấy vấn đề.
      ja: 今にして思えば、サンプルを頼んでいたら問題に気づいたでしょう。
      es: En retrospectiva, si hubiéramos pedido una muestra, habríamos visto el problema.
      pt: Olhando para trás, se tivéssemos pedido uma amostra, teríamos visto o problema.
      th: เมื่อมองย้อนกลับไป ถ้าเราขอตัวอย่างมา ก็คงเห็นปัญหาแล้วค่ะ
      id: Kalau dilihat kembali, seandainya kita meminta sampel, tentu masalahnya terlihat.
  - speaker: daniel
    text: True. So how do we prevent it next time?
    concepts:
      - prevent
    translation:
      vi: Đúng vậy. Thế lần sau ta ngăn ngừa bằng cách nào?
      ja: 確かに。では、次回はどう防ぎましょうか。
      es: Cierto. Entonces, ¿cómo lo evitamos la próxima vez?
      pt: Verdade. Então, como evitamos isso da próxima vez?
      th: จริงครับ แล้วครั้งหน้าเราจะป้องกันอย่างไร
      id: Benar. Jadi, bagaimana kita mencegahnya lain kali?
  - speaker: maya
    text: I have two takeaways. Keep one folder for drawings, and always approve a sample.
    concepts:
      - takeaway
    translation:
      vi: Tôi rút ra hai bài học. Để bản vẽ trong một thư mục, và luôn duyệt hàng mẫu.
      ja: 教訓は二つです。図面は一つのフォルダにまとめ、必ずサンプルを承認することです。
      es: Me llevo dos aprendizajes. Tener una sola carpeta de planos y aprobar siempre una muestra.
      pt: Tenho dois aprendizados. Manter uma só pasta de desenhos e sempre aprovar uma amostra.
      th: ฉันได้ข้อคิดสองข้อค่ะ เก็บแบบไว้ในโฟลเดอร์เดียว และอนุมัติตัวอย่างก่อนเสมอ
      id: Ada dua pelajaran. Simpan gambar dalam satu folder, dan selalu setujui sampel dulu.
