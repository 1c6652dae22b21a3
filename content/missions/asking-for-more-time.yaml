icon: more-time
title:
  en: Asking for more time
  vi: Xin thêm thời gian
  ja: 期限の延長を頼む
  es: Pedir más tiempo
  pt: Pedir mais prazo
  th: ขอเวลาเพิ่ม
  id: Meminta tambahan waktu
goal:
  en: Warn people early, propose a new date and promise what you can deliver.
  vi: Báo sớm, đề xuất ngày mới và hứa điều bạn làm được.
  ja: 早めに知らせ、新しい期日を提案し、守れる約束をしましょう。
  es: Avise a tiempo, proponga otra fecha y prometa lo que puede cumplir.
  pt: Avise cedo, proponha uma nova data e prometa o que pode entregar.
  th: แจ้งแต่เนิ่น ๆ เสนอวันใหม่ และรับปากในสิ่งที่ทำได้
  id: Beri tahu lebih awal, usulkan tanggal baru, dan janjikan yang sanggup dipenuhi.
template: project-delay-report
lessons:
  - id: warn-of-a-delay
    title:
      en: Warn that you need longer
      vi: Báo trước rằng cần thêm thời gian
      ja: 遅れそうだと前もって伝える
      es: Avisar que tardará más
      pt: Avisar que vai demorar mais
      th: แจ้งล่วงหน้าว่าต้องใช้เวลานานขึ้น
      id: Mengabarkan bahwa Anda perlu waktu lebih
    concepts:
      - id: tight
        kind: adjective
        text: tight
        meaning:
          vi: sát, gấp, eo hẹp
          ja: （日程や予算が）厳しい
          es: ajustado, apretado
          pt: apertado
          th: กระชั้น, ตึง
          id: ketat, mepet
        explanation:
          vi: Dùng cho lịch hay ngân sách gần như không dư chút nào. Bật âm /t/ cuối để không thành "tie".
          ja: 余裕のない日程や予算に使います。この「厳しい」は strict ではなく、「無理」という断りにもなりません。
          es: Describe un plazo o presupuesto sin margen. "Ajustado" no es "adjusted".
          pt: Descreve prazo ou orçamento sem folga. O "gh" é mudo, e o "t" final não vira "tchi".
          th: ใช้กับเวลาหรืองบที่แทบไม่มีเหลือ ออกเสียง t ท้ายคำ ไม่เช่นนั้นจะฟังเป็น Thai
          id: Untuk jadwal atau anggaran yang nyaris tanpa sisa. Aturan yang "ketat" adalah "strict".
        example:
          speaker: maya
          text: The schedule is too <tight> for the factory.
          accepted:
            - The timeline is too tight for the factory.
          translation:
            vi: Lịch này quá sát đối với nhà máy.
            ja: その日程は工場には厳しすぎます。
            es: El calendario es demasiado ajustado para la fábrica.
            pt: O cronograma está apertado demais para a fábrica.
            th: กำหนดการกระชั้นเกินไปสำหรับโรงงานค่ะ
            id: Jadwalnya terlalu mepet untuk pabrik.
        use:
          order: We're / working on / a very / tight / deadline.
          distractors:
            - adjusted
          translation:
            vi: Chúng tôi đang làm với một hạn chót rất sát.
            ja: とても厳しい締め切りで作業しています。
            es: Trabajamos con un plazo muy ajustado.
            pt: Estamos trabalhando com um prazo muito apertado.
            th: เรากำลังทำงานกับกำหนดส่งที่กระชั้นมาก
            id: Kami bekerja dengan tenggat yang sangat mepet.
          hint:
            vi: Chọn từ cũng dùng để tả đôi giày chật.
            ja: きつい靴にも使う語を選びます。
            es: No traduzca "ajustado" literalmente; piense en un zapato apretado.
            pt: Use a palavra que também descreve um sapato apertado.
            th: ใช้คำเดียวกับที่บอกว่ารองเท้าคับ
            id: Pakai kata yang juga menggambarkan sepatu sesak.
        react:
          question: Can you finish the report by tomorrow morning?
          replies:
            - That's very <tight>. Could I have until noon?
            - It will be <tight>, but I'll try.
        reviews:
          - prompt: There is almost no spare time this week.
            choice: Time is really tight this week.
            distractors:
              - Time is really tightly this week.
              - Time is really adjusted this week.
          - gap: We can't hire extra help because the budget is <tight>.
            distractors:
              - tied
              - tightly
      - id: underestimate
        kind: verb
        text: underestimate
        meaning:
          vi: ước tính thấp, đánh giá thấp
          ja: 少なく見積もる
          es: subestimar
          pt: subestimar
          th: ประเมินต่ำไป
          id: memperkirakan terlalu rendah
        explanation:
          vi: Cách chuyên nghiệp để nhận mình đã tính thiếu thời gian hay chi phí. Không mang ý coi thường ai.
          ja: 「見通しが甘かった」と率直に認める動詞です。長い謝罪より、これと対策を伝えるほうが好まれます。
          es: Admite con profesionalismo que calculó de menos. El prefijo es "under", no "sub".
          pt: Admite com profissionalismo que você calculou para menos. O prefixo é "under", não "sub".
          th: ใช้ยอมรับอย่างมืออาชีพว่ากะเวลาหรือค่าใช้จ่ายน้อยไป ตามด้วยกรรมได้เลย
          id: Mengakui bahwa perkiraan Anda kurang, bukan hanya "meremehkan" orang. Objeknya langsung mengikuti.
        example:
          speaker: maya
          text: I <underestimated> how long the tests would take.
          accepted:
            - I underestimated how much time the tests would take.
            - I underestimated how long the testing would take.
          translation:
            vi: Tôi đã ước tính thiếu thời gian cần cho các đợt kiểm tra.
            ja: 試験にかかる時間を少なく見積もっていました。
            es: Subestimé cuánto tardarían las pruebas.
            pt: Subestimei quanto tempo os testes levariam.
            th: ฉันประเมินต่ำไปว่าการทดสอบจะใช้เวลานานแค่ไหนค่ะ
            id: Perkiraan saya terlalu rendah soal lamanya pengujian.
        use:
          prompt: You planned two days, but the job needs five.
          choice: I'm sorry, I underestimated the work.
          distractors:
            - I'm sorry, I overestimated the work.
            - I'm sorry, I underestimated about the work.
          hint:
            vi: Bạn đã đoán quá thấp, và động từ không cần giới từ.
            ja: 見積もりは少なすぎで、前置詞は不要です。
            es: Calculó de menos, y el verbo no lleva preposición.
            pt: Você calculou para menos, e o verbo não leva preposição.
            th: คุณกะไว้น้อยเกินไป และกริยาไม่ต้องมีบุพบท
            id: Perkiraan Anda terlalu rendah, dan tak perlu kata depan.
        react:
          question: Why is the manual taking so long?
          replies:
            - We <underestimated> the number of pages.
            - Honestly, I <underestimated> how hard it would be.
        reviews:
          - gap: Shipping cost twice as much as we planned. We <underestimated> it.
            distractors:
              - overestimated
              - subestimated
          - prompt: Warn Alex that packing takes longer than people think.
            order: Don't / underestimate / the time for / packing.
            distractors:
              - about
      - id: heads-up
        kind: noun
        text: heads-up
        meaning:
          vi: lời báo trước
          ja: 事前のお知らせ
          es: aviso anticipado
          pt: aviso antecipado, um toque
          th: การบอกล่วงหน้า
          id: pemberitahuan awal
        explanation:
          vi: Lời báo trước thân mật để đồng nghiệp kịp chuẩn bị. Luôn có -s ở "heads", dù đi với "a".
          ja: 「念のため先にお伝えします」という気軽な予告です。a が付いても heads の s は残ります。
          es: Es un aviso informal para que nadie se sorprenda. Se da con "give", y "heads" siempre lleva -s.
          pt: É o nosso "dar um toque" antes de algo acontecer. Vai com "give", e "heads" sempre tem -s.
          th: ใช้บอกเพื่อนร่วมงานล่วงหน้าแบบเป็นกันเอง heads ต้องมี -s เสมอแม้มี a นำหน้า
          id: Ini kabar awal yang santai agar rekan bisa bersiap. "Heads" selalu memakai -s meski ada "a".
        example:
          speaker: maya
          text: I want to give you a <heads-up> about the launch.
          accepted:
            - I'd like to give you a heads-up about the launch.
            - I wanted to give you a heads-up about the launch.
          translation:
            vi: Tôi muốn báo trước cho anh về việc ra mắt.
            ja: 発売の件で、事前にお知らせしておきたいことがあります。
            es: Quiero darle un aviso anticipado sobre el lanzamiento.
            pt: Quero dar um toque a você sobre o lançamento.
            th: ฉันอยากบอกคุณล่วงหน้าเรื่องการเปิดตัวค่ะ
            id: Saya ingin memberi Anda pemberitahuan awal soal peluncurannya.
        use:
          gap: Just a <heads-up>, my report will be a day late.
          distractors:
            - head-up
            - hands-up
          hint:
            vi: Từ này nói về những cái đầu, ở số nhiều.
            ja: 手ではなく頭で、複数形です。
            es: Se trata de cabezas, en plural.
            pt: Trata-se de cabeças, no plural.
            th: คำนี้เกี่ยวกับศีรษะ และเป็นพหูพจน์
            id: Kata ini tentang kepala, dalam bentuk jamak.
        react:
          question: Just so you know, Robert may ask about the delay today.
          replies:
            - Thanks for the <heads-up>. I'll prepare an answer.
            - I appreciate the <heads-up>, Daniel.
        reviews:
          - prompt: Suggest warning Helen early.
            order: Let's / give / Helen / a / heads-up.
            distractors:
              - giving
          - prompt: Ask Grace to warn you early about any change.
            choice: Give me a heads-up if anything changes.
            distractors:
              - Make me a heads-up if anything changes.
              - Give me a hands-up if anything changes.
      - id: wont-be-able-to-verb
        kind: grammar
        text: won't be able to + verb
        say: I won't be able to finish
        meaning:
          vi: sẽ không thể
          ja: 〜できそうにない
          es: no podrá + infinitivo
          pt: não vai conseguir
          th: จะไม่สามารถ
          id: tidak akan bisa
        explanation:
          vi: Nhẹ hơn "can't" khi báo việc sắp tới không làm được. Không ghép "will" với "can".
          ja: can't よりやわらかく、しかもはっきり断れます。It's difficult では「できる」と取られかねません。
          es: Avisa con suavidad de algo que no podrá hacer. "Can" no tiene futuro, así que no existe "won't can".
          pt: Avisa com delicadeza o que não vai dar para fazer. "Can" não tem futuro, então não existe "won't can".
          th: นุ่มนวลกว่า can't เมื่อแจ้งว่าจะทำไม่ได้ ใช้ will คู่กับ can ไม่ได้
          id: Lebih halus daripada "can't" untuk hal mendatang. "Tidak akan bisa" bukan "won't can".
        example:
          speaker: maya
          text: I'm afraid we <won't be able to> launch in September.
          accepted:
            - I'm afraid that we won't be able to launch in September.
            - Unfortunately, we won't be able to launch in September.
          translation:
            vi: Tôi e rằng chúng ta sẽ không thể ra mắt vào tháng Chín.
            ja: 残念ながら、9月には発売できそうにありません。
            es: Me temo que no podremos lanzar en septiembre.
            pt: Receio que não vamos conseguir lançar em setembro.
            th: เกรงว่าเราจะไม่สามารถเปิดตัวในเดือนกันยายนได้ค่ะ
            id: Sayangnya kita tidak akan bisa meluncurkannya pada September.
        use:
          order: Atlas / won't / be / able / to deliver on time.
          distractors:
            - can
          translation:
            vi: Atlas sẽ không thể giao hàng đúng hạn.
            ja: アトラス社は期日どおりに納品できそうにありません。
            es: Atlas no podrá entregar a tiempo.
            pt: A Atlas não vai conseguir entregar no prazo.
            th: แอตลาสจะไม่สามารถส่งของได้ทันเวลา
            id: Atlas tidak akan bisa mengirim tepat waktu.
          hint:
            vi: Hai động từ khuyết thiếu không đứng cạnh nhau.
            ja: 助動詞は二つ続けられません。
            es: No pueden ir dos verbos modales seguidos.
            pt: Dois verbos modais não ficam juntos.
            th: กริยาช่วยสองตัวอยู่ติดกันไม่ได้
            id: Dua kata kerja modal tidak boleh berurutan.
        react:
          question: Will I have the final numbers by Wednesday?
          replies:
            - Sorry, I <won't be able to> send them until Friday.
            - No, we <won't be able to> finish by then.
        reviews:
          - prompt: Warn Laura that you will miss tomorrow's deadline.
            choice: I won't be able to meet tomorrow's deadline.
            distractors:
              - I won't can meet tomorrow's deadline.
              - I won't able to meet tomorrow's deadline.
          - gap: Without the photos, Ben won't be able <to complete> the poster.
            distractors:
              - complete
              - completing
  - id: propose-a-new-date
    title:
      en: Propose a new date
      vi: Đề xuất ngày mới
      ja: 新しい期日を提案する
      es: Proponer otra fecha
      pt: Propor uma nova data
      th: เสนอวันใหม่
      id: Mengusulkan tanggal baru
    concepts:
      - id: push-back
        kind: verb
        text: push back
        meaning:
          vi: lùi (lịch), dời lại
          ja: 後ろ倒しにする
          es: aplazar, posponer
          pt: adiar
          th: เลื่อนออกไป
          id: memundurkan (jadwal)
        explanation:
          vi: Là dời sang ngày muộn hơn. Dùng "to" trước ngày mới và "by" trước khoảng thời gian.
          ja: 予定を遅い日にずらすことです。新しい日付は to、ずらす幅は by で示します。
          es: Mueve algo a una fecha posterior. Use "to" para la nueva fecha y "by" para la diferencia.
          pt: Move algo para uma data posterior. "Push" é empurrar, não puxar, e a nova data vem com "to".
          th: คือเลื่อนให้ช้าลงเท่านั้น ใช้ to กับวันใหม่ และ by กับระยะเวลาที่เลื่อน
          id: Artinya menggeser ke tanggal yang lebih lambat. Pakai "to" untuk tanggal baru dan "by" untuk selisihnya.
        example:
          speaker: maya
          text: Could we <push back> the launch to October?
          accepted:
            - Could we push the launch back to October?
            - Can we push back the launch to October?
          translation:
            vi: Chúng ta có thể lùi ngày ra mắt sang tháng Mười không?
            ja: 発売を10月に後ろ倒しにできないでしょうか。
            es: ¿Podríamos aplazar el lanzamiento a octubre?
            pt: Poderíamos adiar o lançamento para outubro?
            th: เราเลื่อนการเปิดตัวออกไปเป็นเดือนตุลาคมได้ไหมคะ
            id: Bisakah kita memundurkan peluncurannya ke Oktober?
        use:
          gap: The lamps aren't ready for the event, so let's <push it back> a week.
          distractors:
            - push back it
            - pull it back
          hint:
            vi: Bạn đẩy ngày ra xa, và đại từ đứng giữa.
            ja: 日付を向こうへ押しやり、代名詞は間に入れます。
            es: Usted empuja la fecha, y el pronombre va en medio.
            pt: Você empurra a data, e o pronome fica no meio.
            th: คุณดันวันออกไป และสรรพนามอยู่ตรงกลาง
            id: Anda mendorong tanggalnya, dan kata ganti ada di tengah.
        react:
          question: The photographer is coming Monday, but we have no lamps. What now?
          replies:
            - Let's <push back> the photos to Thursday.
            - I'll call and <push it back> by a week.
        reviews:
          - prompt: Report that the test now happens two days later.
            order: We / pushed back / the test by / two days.
            distractors:
              - pushing back
          - prompt: The review moves from the fifth to the ninth.
            choice: The review was pushed back to the ninth.
            distractors:
              - The review was pushed back by the ninth.
              - The review was push back to the ninth.
      - id: extend
        kind: verb
        text: extend
        meaning:
          vi: gia hạn, kéo dài
          ja: 延長する
          es: prorrogar, ampliar
          pt: prorrogar, estender
          th: ขยาย (เวลา)
          id: memperpanjang
        explanation:
          vi: Dùng để xin kéo dài hạn chót hay hợp đồng. Đừng nhầm với "expand" (mở rộng quy mô).
          ja: 締め切りや契約の期間を延ばす語です。会議の日を「延期」するときには使いません。
          es: Alarga un plazo o un contrato. "Expand" es para el tamaño, y una prórroga es "an extension".
          pt: Alonga um prazo ou contrato. "Expand" é para tamanho, e a prorrogação é "an extension".
          th: ใช้ขยายกำหนดส่งหรือสัญญา ส่วนขยายกิจการใช้ expand
          id: Untuk memperpanjang tenggat atau kontrak. Memperluas usaha adalah "expand".
        example:
          speaker: daniel
          text: We can <extend> the deadline by one week.
          accepted:
            - We can extend the deadline by a week.
          translation:
            vi: Chúng ta có thể gia hạn thêm một tuần.
            ja: 締め切りを1週間延長できます。
            es: Podemos prorrogar el plazo una semana.
            pt: Podemos prorrogar o prazo em uma semana.
            th: เราขยายกำหนดส่งได้หนึ่งสัปดาห์ครับ
            id: Kita bisa memperpanjang tenggatnya satu minggu.
        use:
          prompt: Ask Laura to give you until Monday.
          choice: Could you extend my deadline to Monday?
          distractors:
            - Could you expand my deadline to Monday?
            - Could you extension my deadline to Monday?
          hint:
            vi: Cần động từ về độ dài thời gian, không phải kích cỡ.
            ja: 大きさではなく、長さを延ばす動詞です。
            es: Necesita un verbo de duración, no de tamaño.
            pt: Você precisa de um verbo de duração, não de tamanho.
            th: ต้องใช้กริยาเกี่ยวกับระยะเวลา ไม่ใช่ขนาด
            id: Perlu kata kerja soal durasi, bukan ukuran.
        react:
          question: The photo contest ends before the launch. Is that a problem?
          replies:
            - Yes, so let's <extend> it until October.
            - Not if we <extend> it by a month.
        reviews:
          - gap: Sofia <extended> the deadline, so we have three more days.
            distractors:
              - expanded
              - extension
          - prompt: Thank Robert for giving you more time.
            order: Thank you for / extending / the / deadline.
            distractors:
              - extend
      - id: flexible
        kind: adjective
        text: flexible
        meaning:
          vi: linh hoạt, có thể thay đổi
          ja: 融通がきく
          es: que admite cambios, flexible
          pt: flexível
          th: ยืดหยุ่น
          id: fleksibel, bisa disesuaikan
        explanation:
          vi: Hỏi ngày có "flexible" không là cách dò ý trước khi xin lùi. Dùng được cho cả người lẫn lịch.
          ja: 延長を頼む前に、日程を動かせるか探るときに便利です。人にも日程にも使えます。
          es: Sirve para tantear si una fecha puede moverse. El acento va en la primera sílaba.
          pt: Serve para sondar se a data pode mudar. A sílaba forte é a primeira.
          th: ใช้ลองถามก่อนว่าวันนั้นขยับได้ไหม ใช้ได้ทั้งกับคนและกำหนดการ
          id: Pakai untuk menjajaki apakah tanggal bisa digeser. Tekanannya pada suku pertama.
        example:
          speaker: maya
          text: How <flexible> is Greenwood about the delivery date?
          accepted:
            - How flexible is Greenwood on the delivery date?
            - How flexible is Greenwood with the delivery date?
          translation:
            vi: Greenwood linh hoạt đến đâu về ngày giao hàng?
            ja: グリーンウッドは納期についてどのくらい融通がききますか。
            es: ¿Qué tan flexible es Greenwood con la fecha de entrega?
            pt: Quão flexível é a Greenwood quanto à data de entrega?
            th: กรีนวูดยืดหยุ่นเรื่องวันส่งของแค่ไหนคะ
            id: Seberapa fleksibel Greenwood soal tanggal pengiriman?
        use:
          order: Thanks / for / being so / flexible.
          accepted:
            - For being so flexible, thanks.
          distractors:
            - flexibility.
          translation:
            vi: Cảm ơn anh đã linh hoạt như vậy.
            ja: 融通をきかせていただき、ありがとうございます。
            es: Gracias por ser tan flexible.
            pt: Obrigada por ser tão flexível.
            th: ขอบคุณที่ยืดหยุ่นให้ขนาดนี้
            id: Terima kasih sudah begitu fleksibel.
          hint:
            vi: Sau "so" là tính từ, không phải danh từ.
            ja: so の後ろは名詞ではありません。
            es: Tras "so" no va un sustantivo.
            pt: Depois de "so" não vem substantivo.
            th: หลัง so ไม่ใช่คำนาม
            id: Setelah "so" bukan kata benda.
        react:
          question: Do you really need my slides on Tuesday?
          replies:
            - No, the date is <flexible>. Thursday is fine.
            - I can be <flexible> if you need another day.
        reviews:
          - prompt: Ask whether the deadline can move.
            choice: Is the deadline flexible at all?
            distractors:
              - Does the deadline flexible at all?
              - Is the deadline flexibility at all?
          - gap: The price is fixed, but the dates are <flexible>.
            distractors:
              - flexibles
              - flexibly
      - id: i-was-wondering-if-clause
        kind: grammar
        text: I was wondering if + clause
        say: I was wondering if you could help
        meaning:
          vi: không biết liệu... có được không
          ja: 〜していただけないかと思いまして
          es: quería saber si
          pt: eu queria saber se
          th: ไม่ทราบว่า...จะได้ไหม
          id: kira-kira apakah bisa
        explanation:
          vi: Cách nhờ rất lịch sự cho việc khó mở lời. Dạng quá khứ chỉ để làm mềm, bạn vẫn đang nhờ lúc này.
          ja: 頼みにくいことを切り出す丁寧な形です。過去形は遠慮を表し、if の後ろは普通の語順です。
          es: Introduce un favor delicado, como nuestro "quería". Tras "if" van el sujeto y "could".
          pt: Introduz um pedido delicado, como o nosso "queria". Depois de "if" vêm o sujeito e "could".
          th: ใช้ขอเรื่องที่เกรงใจ รูปอดีตทำให้สุภาพขึ้น และหลัง if เรียงคำแบบบอกเล่า
          id: Ini pembuka sopan untuk permintaan yang sungkan. Setelah "if", subjek mendahului "could".
        example:
          speaker: maya
          text: <I was wondering if> I could have two more days.
          accepted:
            - I was wondering if I could have another two days.
            - I was wondering if I could get two more days.
          translation:
            vi: Không biết liệu tôi có thể có thêm hai ngày không.
            ja: あと2日いただけないかと思いまして。
            es: Quería saber si podría tener dos días más.
            pt: Eu queria saber se poderia ter mais dois dias.
            th: ไม่ทราบว่าฉันจะขอเวลาเพิ่มอีกสองวันได้ไหมคะ
            id: Kira-kira apakah saya bisa mendapat dua hari lagi?
        use:
          gap: I was wondering if <we could> talk about the schedule.
          distractors:
            - could we
            - we could to
          hint:
            vi: Sau "if" dùng trật tự câu kể, không thêm từ nào.
            ja: if の後ろは普通の語順で、余分な語は入りません。
            es: Tras "if" va el orden de afirmación, sin palabras extra.
            pt: Após "if" vem a ordem de afirmação, sem palavras extras.
            th: หลัง if เรียงคำแบบบอกเล่าและไม่มีคำเกิน
            id: Setelah "if" pakai susunan berita, tanpa kata tambahan.
        react:
          question: You wanted to see me. What do you need?
          replies:
            - <I was wondering if> we could change the deadline.
            - <I was wondering if> you could wait until Monday.
        reviews:
          - prompt: Ask very politely whether Friday is acceptable.
            order: I was / wondering if / Friday / would be okay.
            distractors:
              - wandering if
          - prompt: Ask Robert very politely for another week.
            choice: I was wondering if you could give us another week.
            distractors:
              - I was wondering if could you give us another week.
              - I was wonder if you could give us another week.
  - id: commit-to-a-date
    title:
      en: Commit to the new date
      vi: Cam kết với ngày mới
      ja: 新しい期日を約束する
      es: Comprometerse con la nueva fecha
      pt: Comprometer-se com a nova data
      th: รับปากตามวันใหม่
      id: Berkomitmen pada tanggal baru
    concepts:
      - id: at-the-latest
        kind: phrase
        text: at the latest
        meaning:
          vi: chậm nhất là
          ja: 遅くとも
          es: a más tardar
          pt: no mais tardar
          th: อย่างช้าที่สุด
          id: paling lambat
        explanation:
          vi: Nêu mốc cuối cùng bạn chắc chắn giữ được. Khác tiếng Việt, cụm này thường đứng sau ngày giờ.
          ja: 確実に守れる最終期限を示します。日本語と違い、ふつう日時の後ろに置きます。
          es: Fija el último momento posible y suele ir tras la fecha. "At last" es otra cosa, por fin.
          pt: Fixa o último momento possível e costuma vir após a data. "At last" é outra coisa, finalmente.
          th: ใช้บอกเวลาสุดท้ายที่รับปากได้ วางหลังวันเวลา อย่าสับสนกับ at last ที่แปลว่าในที่สุด
          id: Menetapkan batas akhir yang pasti. Berbeda dari "paling lambat", letaknya biasanya setelah tanggal.
        example:
          speaker: maya
          text: You'll have the report by Thursday <at the latest>.
          accepted:
            - You'll get the report by Thursday at the latest.
            - You'll have the report on Thursday at the latest.
          translation:
            vi: Anh sẽ có báo cáo chậm nhất là thứ Năm.
            ja: 遅くとも木曜日までには報告書がお手元に届きます。
            es: Tendrá el informe el jueves a más tardar.
            pt: Você terá o relatório até quinta, no mais tardar.
            th: คุณจะได้รับรายงานภายในวันพฤหัสบดีอย่างช้าที่สุดค่ะ
            id: Anda akan menerima laporannya paling lambat hari Kamis.
        use:
          order: The cables / will arrive / by Monday at the / latest.
          accepted:
            - By Monday at the latest, the cables will arrive.
          distractors:
            - last.
          translation:
            vi: Dây cáp sẽ đến chậm nhất là thứ Hai.
            ja: ケーブルは遅くとも月曜日までに届きます。
            es: Los cables llegarán el lunes a más tardar.
            pt: Os cabos chegam até segunda, no mais tardar.
            th: สายไฟจะมาถึงภายในวันจันทร์อย่างช้าที่สุด
            id: Kabelnya akan tiba paling lambat hari Senin.
          hint:
            vi: Dùng dạng so sánh nhất của "muộn".
            ja: 時間が「遅い」の最上級を使います。
            es: Use el superlativo de "tarde", no "último".
            pt: Use o superlativo de "tarde", não "último".
            th: ใช้รูปขั้นสุดของคำว่า "สาย"
            id: Pakai bentuk superlatif dari "terlambat".
        react:
          question: So when exactly can I tell Helen to expect the lamps?
          replies:
            - Tell her October twentieth <at the latest>.
            - She'll have them by the twentieth <at the latest>.
        reviews:
          - prompt: Noon is your limit. Tell Ben.
            choice: I need it by noon at the latest.
            distractors:
              - I need it by noon at the last.
              - I need it by noon at the most late.
          - gap: I'll try for today, but you'll get it tomorrow <at the latest>.
            distractors:
              - at the last
              - in the latest
      - id: draft
        kind: noun
        text: draft
        meaning:
          vi: bản nháp
          ja: 下書き、たたき台
          es: borrador
          pt: rascunho, versão preliminar
          th: ฉบับร่าง
          id: draf, rancangan
        explanation:
          vi: Khi xin lùi hạn, gửi bản nháp trước sẽ khiến người chờ yên tâm. Đọc đủ cụm /ft/ cuối.
          ja: 完成前の「たたき台」です。延長を頼むときに先に渡すと、相手は安心します。
          es: Ofrecer un borrador tranquiliza a quien espera. Puede ser "first", "rough" o "final".
          pt: Oferecer um rascunho tranquiliza quem espera. Termina em "ft", sem vogal depois.
          th: เมื่อขอเลื่อน การส่งฉบับร่างให้ก่อนช่วยให้อีกฝ่ายสบายใจ ออกเสียง ft ท้ายคำให้ครบ
          id: Menawarkan draf menenangkan pihak yang menunggu. "Konsep" surat adalah "draft", bukan "concept".
        example:
          speaker: maya
          text: I can send you a first <draft> today.
          accepted:
            - I can send a first draft to you today.
            - Today I can send you a first draft.
          translation:
            vi: Hôm nay tôi có thể gửi anh bản nháp đầu tiên.
            ja: 最初の下書きなら今日お送りできます。
            es: Puedo enviarle un primer borrador hoy.
            pt: Posso enviar a você um primeiro rascunho hoje.
            th: วันนี้ฉันส่งฉบับร่างแรกให้คุณได้ค่ะ
            id: Saya bisa mengirimi Anda draf pertama hari ini.
        use:
          prompt: The document isn't final. Warn the reader.
          choice: This is only a rough draft.
          distractors:
            - This is only rough draft.
            - This is only a draft rough.
          hint:
            vi: Danh từ này đếm được, và tính từ đứng trước nó.
            ja: 数えられる名詞で、形容詞はその前です。
            es: El sustantivo es contable, y el adjetivo va antes.
            pt: O substantivo é contável, e o adjetivo vem antes.
            th: คำนามนี้นับได้ และคุณศัพท์อยู่ข้างหน้า
            id: Kata bendanya dapat dihitung, dan kata sifat ada di depan.
        react:
          question: I can't wait until Friday. Is there anything I can read now?
          replies:
            - Yes, I have a <draft> of the first half.
            - I'll email you my <draft> right away.
        reviews:
          - gap: Please don't print the manual yet. It's still a <draft>.
            distractors:
              - drafts
              - drafted
          - prompt: Ask Laura to check your unfinished version.
            order: Could / you take a look / at / my / draft?
            distractors:
              - to
      - id: commit-to
        kind: verb
        text: commit to
        meaning:
          vi: cam kết
          ja: 〜を確約する
          es: comprometerse a
          pt: comprometer-se com
          th: รับปาก, ให้คำมั่น
          id: berkomitmen pada
        explanation:
          vi: Là lời hứa chắc chắn, mạnh hơn "try" nhiều. Sau "to" thường là ngày, danh từ hoặc -ing.
          ja: 「努力します」ではなく、必ず守るという約束です。確信がなければ I can't commit to that と言えます。
          es: Es una promesa firme, mucho más que "try". "Comprometerse" no es "compromise".
          pt: É uma promessa firme, bem mais que "try". "Comprometer-se" não é "compromise".
          th: เป็นคำสัญญาที่หนักแน่นกว่า try มาก ใช้เฉพาะเมื่อมั่นใจว่าทำได้
          id: Ini janji tegas, jauh lebih kuat daripada "saya usahakan". Kata depannya "to", bukan "with".
        example:
          speaker: daniel
          text: Can you <commit to> the new date?
          accepted:
            - Are you able to commit to the new date?
          translation:
            vi: Chị có thể cam kết với ngày mới không?
            ja: 新しい期日を確約できますか。
            es: ¿Puede comprometerse con la nueva fecha?
            pt: Você pode se comprometer com a nova data?
            th: คุณรับปากตามวันใหม่ได้ไหมครับ
            id: Bisakah Anda berkomitmen pada tanggal baru itu?
        use:
          gap: I can't <commit to> a date until I hear from Atlas.
          distractors:
            - compromise to
            - commit with
          hint:
            vi: Cần động từ "hứa chắc" và giới từ chỉ hướng.
            ja: 「妥協」ではない動詞と、方向の前置詞を選びます。
            es: Evite el falso amigo y no traduzca "con".
            pt: Evite o falso cognato e não traduza "com".
            th: ใช้กริยาที่แปลว่าให้คำมั่น กับบุพบทบอกทิศทาง
            id: Perlu kata kerja "berjanji" dan kata depan penunjuk arah.
        react:
          question: I need a date that won't change again. What can you promise?
          replies:
            - I can <commit to> October fifteenth.
            - We'll <commit to> shipping in the third week.
        reviews:
          - prompt: Report the factory's firm promise.
            order: The factory / has / committed to / two thousand lamps.
            distractors:
              - committed with
          - prompt: Promise firmly that you will finish by Friday.
            choice: I commit to finishing by Friday.
            distractors:
              - I compromise to finish by Friday.
              - I commit for finishing by Friday.
      - id: will-have-participle
        kind: grammar
        text: will have + participle
        say: We will have finished by then
        meaning:
          vi: sẽ (làm) xong trước lúc
          ja: （その時までに）〜し終えている
          es: habrá + participio
          pt: terá + particípio
          th: จะทำเสร็จแล้ว (ภายในเวลานั้น)
          id: akan sudah
        explanation:
          vi: Cho biết việc gì sẽ xong trước một mốc tương lai. Thường đi với "by", không phải "until".
          ja: 将来のある時点で完了していることを伝えます。「までに」は until ではなく by です。
          es: Asegura qué estará hecho en una fecha futura. "Para el viernes" es "by Friday", no "for Friday".
          pt: Garante o que estará pronto em uma data futura. Esse "até sexta" é "by Friday", não "until".
          th: ใช้บอกว่างานจะเสร็จก่อนเวลาหนึ่งในอนาคต มักใช้กับ by และตามด้วยกริยาช่องที่สาม
          id: Menegaskan apa yang sudah selesai pada waktu mendatang. Biasanya dengan "by", bukan "until".
        example:
          speaker: maya
          text: By October, we <will have tested> every lamp.
          accepted:
            - We will have tested every lamp by October.
            - By October, we will have tested all the lamps.
          translation:
            vi: Đến tháng Mười, chúng ta sẽ kiểm tra xong mọi chiếc đèn.
            ja: 10月までには、すべてのランプを検査し終えています。
            es: Para octubre, habremos probado cada lámpara.
            pt: Até outubro, teremos testado cada luminária.
            th: ภายในเดือนตุลาคม เราจะทดสอบโคมไฟครบทุกดวงแล้วค่ะ
            id: Paling lambat Oktober, kita sudah selesai menguji setiap lampu.
        use:
          order: Ben / will / have / written the / manual by Friday.
          distractors:
            - has
          translation:
            vi: Đến thứ Sáu, Ben sẽ viết xong sách hướng dẫn.
            ja: ベンさんは金曜日までに説明書を書き終えているでしょう。
            es: Ben habrá escrito el manual para el viernes.
            pt: O Ben terá escrito o manual até sexta.
            th: คุณเบนจะเขียนคู่มือเสร็จแล้วภายในวันศุกร์
            id: Paling lambat Jumat, Ben sudah selesai menulis buku panduannya.
          hint:
            vi: Sau "will", trợ động từ không chia theo chủ ngữ.
            ja: will の後ろは、主語が誰でも原形です。
            es: Tras "will", el auxiliar no cambia con el sujeto.
            pt: Depois de "will", o auxiliar não muda com o sujeito.
            th: หลัง will กริยาช่วยไม่ผันตามประธาน
            id: Setelah "will", kata bantunya tidak mengikuti subjek.
        react:
          question: How far along will you be at the end of the month?
          replies:
            - We <will have made> half of the lamps.
            - By then, we <will have packed> Greenwood's order.
        reviews:
          - prompt: Promise that the work will be complete before Laura returns.
            choice: I'll have finished it by the time she's back.
            distractors:
              - I'll have finish it by the time she's back.
              - I'll had finished it by the time she's back.
          - gap: By next week, Atlas will have <sent> all the cables.
            distractors:
              - send
              - sending
roleplay:
  - speaker: maya
    text: Daniel, a quick heads-up. We won't be able to make the September date.
    concepts:
      - heads-up
      - wont-be-able-to-verb
    translation:
      vi: Anh Daniel, tôi báo trước một chút. Ta sẽ không kịp mốc tháng Chín.
      ja: ダニエルさん、先にお知らせします。9月の期日には間に合いそうにありません。
      es: Daniel, un aviso rápido. No podremos cumplir la fecha de septiembre.
      pt: Daniel, um aviso rápido. Não vamos conseguir cumprir a data de setembro.
      th: คุณแดเนียล ขอแจ้งล่วงหน้าค่ะ เราจะทำไม่ทันกำหนดเดือนกันยายน
      id: Daniel, sekadar kabar awal. Kita tidak akan bisa memenuhi tanggal September.
  - speaker: daniel
    text: I knew the schedule was tight. What happened?
    concepts:
      - tight
    translation:
      vi: Tôi biết lịch rất sát mà. Có chuyện gì vậy?
      ja: 日程が厳しいのは分かっていました。何があったのですか。
      es: Sabía que el calendario era ajustado. ¿Qué pasó?
      pt: Eu sabia que o cronograma estava apertado. O que houve?
      th: ผมรู้อยู่ว่ากำหนดการกระชั้น เกิดอะไรขึ้นครับ
      id: Saya tahu jadwalnya mepet. Apa yang terjadi?
  - speaker: maya
    text: I underestimated the cable delay. I was wondering if we could push back the launch.
    concepts:
      - underestimate
      - i-was-wondering-if-clause
      - push-back
    translation:
      vi: Tôi đã đánh giá thấp việc dây cáp trễ. Không biết ta lùi ngày ra mắt được không.
      ja: ケーブルの遅れを甘く見ていました。発売を後ろ倒しにできないかと思いまして。
      es: Subestimé el retraso de los cables. Quería saber si podríamos aplazar el lanzamiento.
      pt: Subestimei o atraso dos cabos. Queria saber se poderíamos adiar o lançamento.
      th: ฉันประเมินความล่าช้าของสายไฟต่ำไปค่ะ ไม่ทราบว่าจะเลื่อนการเปิดตัวได้ไหม
      id: Saya salah memperkirakan keterlambatan kabel. Kira-kira bisakah peluncurannya kita mundurkan?
  - speaker: daniel
    text: Helen is fairly flexible, and I can extend the contest. How long do you need?
    concepts:
      - flexible
      - extend
    translation:
      vi: Helen khá linh hoạt, và tôi có thể kéo dài cuộc thi. Chị cần bao lâu?
      ja: ヘレンさんはわりと融通がききますし、コンテストも延長できます。どのくらい必要ですか。
      es: Helen es bastante flexible, y puedo prorrogar el concurso. ¿Cuánto necesita?
      pt: A Helen é bem flexível, e posso prorrogar o concurso. De quanto tempo você precisa?
      th: คุณเฮเลนค่อนข้างยืดหยุ่น และผมขยายเวลาประกวดได้ คุณต้องการเวลาเท่าไรครับ
      id: Helen cukup fleksibel, dan lombanya bisa saya perpanjang. Berapa lama waktu yang Anda perlukan?
  - speaker: maya
    text: One month. By October tenth, we'll have built two thousand lamps.
    concepts:
      - will-have-participle
    translation:
      vi: Một tháng. Đến ngày 10 tháng Mười, ta sẽ làm xong hai nghìn chiếc.
      ja: 1か月です。10月10日までに2,000台を作り終えています。
      es: Un mes. Para el diez de octubre habremos fabricado dos mil lámparas.
      pt: Um mês. Até dez de outubro, teremos fabricado duas mil luminárias.
      th: หนึ่งเดือนค่ะ ภายในสิบตุลาคม เราจะผลิตเสร็จแล้วสองพันดวง
      id: Satu bulan. Pada sepuluh Oktober nanti, kita sudah selesai membuat dua ribu lampu.
  - speaker: daniel
    text: I can only ask her once. Can you really commit to that?
    concepts:
      - commit-to
    translation:
      vi: Tôi chỉ xin chị ấy được một lần thôi. Chị cam kết được thật chứ?
      ja: 先方に頼めるのは一度きりです。本当に確約できますか。
      es: Solo puedo pedírselo una vez. ¿De verdad puede comprometerse?
      pt: Só posso pedir a ela uma vez. Você pode mesmo se comprometer?
      th: ผมขอเธอได้แค่ครั้งเดียว คุณรับปากได้จริงไหมครับ
      id: Saya hanya bisa memintanya sekali. Anda sungguh bisa berkomitmen?
  - speaker: maya
    text: Yes. We'll launch on October fifteenth at the latest.
    concepts:
      - at-the-latest
    translation:
      vi: Được. Ta sẽ ra mắt chậm nhất là ngày 15 tháng Mười.
      ja: はい。遅くとも10月15日には発売します。
      es: Sí. Lanzaremos el quince de octubre a más tardar.
      pt: Sim. Vamos lançar em quinze de outubro, no mais tardar.
      th: ได้ค่ะ เราจะเปิดตัววันที่สิบห้าตุลาคมอย่างช้าที่สุด
      id: Ya. Kita akan meluncurkannya paling lambat lima belas Oktober.
  - speaker: daniel
    text: All right. Send me a draft of the new timeline today.
    concepts:
      - draft
    translation:
      vi: Được rồi. Hôm nay chị gửi tôi bản nháp lịch trình mới nhé.
      ja: 分かりました。新しい日程の下書きを今日送ってください。
      es: De acuerdo. Envíeme hoy un borrador del nuevo cronograma.
      pt: Certo. Envie hoje um rascunho do novo cronograma.
      th: ตกลงครับ วันนี้ส่งร่างกำหนดเวลาใหม่ให้ผมด้วย
      id: Baiklah. Kirimi saya draf jadwal barunya hari ini.
