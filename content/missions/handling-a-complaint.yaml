icon: support-agent
title:
  en: Handling a complaint
  vi: Xử lý khiếu nại
  ja: 苦情に対応する
  es: Atender una queja
  pt: Lidar com uma reclamação
  th: รับมือข้อร้องเรียน
  id: Menangani keluhan
goal:
  en: Listen to an unhappy client, fix the problem and win back their trust.
  vi: Lắng nghe khách không hài lòng, khắc phục sự cố và lấy lại lòng tin.
  ja: 不満を持つ顧客の話を聞き、問題を解決して信頼を取り戻しましょう。
  es: Escuche a un cliente molesto, solucione el problema y recupere su confianza.
  pt: Ouça um cliente insatisfeito, resolva o problema e recupere a confiança dele.
  th: รับฟังลูกค้าที่ไม่พอใจ แก้ปัญหา และเรียกความไว้วางใจกลับมา
  id: Dengarkan klien yang kecewa, atasi masalahnya, dan raih kembali kepercayaannya.
template: damaged-goods-reply
pronunciations:
  refund: R IY1 F AH0 N D
lessons:
  - id: listen-to-a-complaint
    title:
      en: Listen to a complaint
      vi: Lắng nghe khiếu nại
      ja: 苦情を聞く
      es: Escuchar una queja
      pt: Ouvir uma reclamação
      th: รับฟังข้อร้องเรียน
      id: Mendengarkan keluhan
    concepts:
      - id: complaint
        kind: noun
        text: complaint
        meaning:
          vi: lời khiếu nại
          ja: 苦情
          es: queja
          pt: reclamação
          th: ข้อร้องเรียน
          id: keluhan
        explanation:
          vi: Danh từ này có /t/ cuối; thiếu nó sẽ thành động từ "complain". Khiếu nại là "make a complaint".
          ja: 日本語の「クレーム」は complaint です。claim は「主張、請求」の意味になります。
          es: Presentar una queja es "make a complaint". El motivo va con "about".
          pt: Fazer uma reclamação é "make a complaint". "Reclamation" é outra coisa.
          th: คำนามลงท้ายด้วย t ส่วน complain เป็นกริยา เรื่องที่ร้องเรียนใช้ about นำหน้า
          id: Kata bendanya berakhiran "t"; "complain" adalah kata kerja. Masalahnya disebut setelah "about".
        example:
          speaker: maya
          text: I have a <complaint> about our last order.
          accepted:
            - I have a complaint regarding our last order.
          translation:
            vi: Tôi có khiếu nại về đơn hàng vừa rồi của chúng tôi.
            ja: 前回の注文について苦情があります。
            es: Tengo una queja sobre nuestro último pedido.
            pt: Tenho uma reclamação sobre o nosso último pedido.
            th: ฉันมีข้อร้องเรียนเกี่ยวกับออร์เดอร์ล่าสุดของเราค่ะ
            id: Saya punya keluhan tentang pesanan terakhir kami.
        use:
          gap: We received a <complaint> from Greenwood this morning.
          distractors:
            - complain
            - complained
          hint:
            vi: Sau mạo từ cần một danh từ.
            ja: 冠詞の後ろには名詞が入ります。
            es: Después del artículo va un sustantivo.
            pt: Depois do artigo vem um substantivo.
            th: หลัง a ต้องเป็นคำนาม
            id: Setelah artikel perlu kata benda.
        react:
          question: Why did Helen call so early?
          replies:
            - She had a <complaint> about the lamps.
            - She wanted to make a <complaint>.
        reviews:
          - prompt: You are unhappy with a delivery. Say so formally.
            choice: I'd like to make a complaint.
            distractors:
              - I'd like to do a complaint.
              - I'd like to make a complain.
          - prompt: Ask who deals with unhappy clients.
            order: Who / handles / customer / complaints?
            distractors:
              - complains?
      - id: damaged
        kind: adjective
        text: damaged
        meaning:
          vi: bị hư hỏng
          ja: 破損した
          es: dañado
          pt: danificado
          th: เสียหาย, ชำรุด
          id: rusak
        explanation:
          vi: Dùng cho đồ vật bị móp, nứt hay trầy; người bị thương là "injured". Nhớ âm /d/ cuối.
          ja: 物の傷や破損に使い、人のけがには使いません。アクセントは最初の音節です。
          es: 'Describe cosas, no personas. Tiene dos sílabas: la "e" de "-ed" no suena.'
          pt: 'Descreve coisas, não pessoas. São duas sílabas: o "e" de "-ed" é mudo.'
          th: ใช้กับสิ่งของที่บุบหรือแตก ไม่ใช้กับคน และต้องลงท้ายด้วย -ed
          id: Untuk barang yang penyok atau retak, bukan orang. Jangan hilangkan akhiran -ed.
        example:
          speaker: maya
          text: Twelve of the lamps arrived <damaged>.
          accepted:
            - Twelve lamps arrived damaged.
          translation:
            vi: Mười hai chiếc đèn bị hư hỏng khi giao đến.
            ja: ランプのうち12台が破損した状態で届きました。
            es: Doce de las lámparas llegaron dañadas.
            pt: Doze das luminárias chegaram danificadas.
            th: โคมไฟสิบสองตัวมาถึงในสภาพชำรุดค่ะ
            id: Dua belas lampu tiba dalam keadaan rusak.
        use:
          prompt: Ask about the condition of the boxes.
          choice: Were the boxes damaged, too?
          distractors:
            - Were the boxes damage, too?
            - Were the boxes injured, too?
          hint:
            vi: Cần tính từ dùng cho đồ vật.
            ja: 物に使う形容詞を選びましょう。
            es: Elija el adjetivo que se usa con objetos.
            pt: Escolha o adjetivo usado com objetos.
            th: เลือกคำคุณศัพท์ที่ใช้กับสิ่งของ
            id: Pilih kata sifat untuk benda.
        react:
          question: What exactly is wrong with the order?
          replies:
            - Several of the shades are <damaged>.
            - We found <damaged> cables in two boxes.
        reviews:
          - gap: Please send us photos of the <damaged> items.
            distractors:
              - injured
              - damaging
          - prompt: Say that the problem happened on the way.
            order: The lamps / were / damaged during / shipping.
            distractors:
              - damage during
      - id: frustrating
        kind: adjective
        text: frustrating
        meaning:
          vi: gây bực bội
          ja: もどかしい、腹立たしい
          es: frustrante
          pt: frustrante
          th: น่าหงุดหงิด
          id: menjengkelkan
        explanation:
          vi: Dùng để tỏ ra thông cảm với khách. Sự việc là "frustrating", còn người là "frustrated".
          ja: 相手の不満に共感を示す語です。状況は frustrating、人の気持ちは frustrated です。
          es: Muestra empatía antes de dar soluciones. "Frustrante" termina en -ing; "frustrado", en -ed.
          pt: Mostra empatia antes da solução. "Frustrante" termina em -ing; "frustrado", em -ed.
          th: ใช้แสดงความเข้าใจลูกค้า สถานการณ์ใช้ frustrating ส่วนคนใช้ frustrated
          id: Menunjukkan empati kepada klien. Situasinya "frustrating", orangnya "frustrated".
        example:
          speaker: daniel
          text: I understand how <frustrating> this is.
          accepted:
            - I know how frustrating this is.
          translation:
            vi: Tôi hiểu chuyện này gây bực bội thế nào.
            ja: これがどれほど腹立たしいことか、よく分かります。
            es: Entiendo lo frustrante que es esto.
            pt: Entendo como isso é frustrante.
            th: ผมเข้าใจว่าเรื่องนี้น่าหงุดหงิดแค่ไหนครับ
            id: Saya paham betapa menjengkelkannya hal ini.
        use:
          order: That / sounds / really / frustrating.
          accepted:
            - That really sounds frustrating.
            - Really, that sounds frustrating.
            - That sounds frustrating, really.
          distractors:
            - frustrated.
          translation:
            vi: Chuyện đó nghe thật bực bội.
            ja: それは本当に腹立たしいですね。
            es: Eso suena muy frustrante.
            pt: Isso parece muito frustrante.
            th: ฟังดูน่าหงุดหงิดจริง ๆ
            id: Kedengarannya sangat menjengkelkan.
          hint:
            vi: Bạn đang tả sự việc, không phải cảm xúc của người.
            ja: 人の気持ちではなく、状況を表す形です。
            es: Describe la situación, no a la persona.
            pt: Você descreve a situação, não a pessoa.
            th: กำลังพูดถึงสถานการณ์ ไม่ใช่ความรู้สึกของคน
            id: Yang digambarkan situasinya, bukan orangnya.
        react:
          question: This is the third time I've called!
          replies:
            - I'm sorry. That must be very <frustrating>.
            - I apologize. I know the wait is <frustrating>.
        reviews:
          - gap: It's <frustrating> to open a box and find broken glass.
            distractors:
              - frustrated
              - frustrate
          - prompt: Show that you understand a client's bad week.
            choice: What a frustrating week for you!
            distractors:
              - What a frustrate week for you!
              - What a frustration week for you!
      - id: seem-to-verb
        kind: grammar
        text: seem to + verb
        say: There seems to be a problem
        meaning:
          vi: có vẻ, hình như
          ja: 〜のようだ
          es: parecer
          pt: parecer
          th: ดูเหมือนว่าจะ
          id: tampaknya
        explanation:
          vi: Nêu vấn đề mà không đổ lỗi. "Seem" là động từ, phải chia theo chủ ngữ và không đi sau "is".
          ja: 断定を避けて穏やかに問題を伝えます。seem は主語に合わせて変化し、to の後ろは原形です。
          es: Plantea un problema sin acusar. A diferencia de "parece faltar", necesita "to".
          pt: Aponta um problema sem acusar. Ao contrário de "parece faltar", exige "to".
          th: ใช้บอกปัญหาโดยไม่กล่าวโทษ seem เป็นกริยา จึงไม่ต้องมี is นำหน้า
          id: Menyampaikan masalah tanpa menuduh. Berbeda dari "tampaknya", "seem" diletakkan setelah subjek.
        example:
          speaker: maya
          text: There <seems to> be a problem with the switches.
          accepted:
            - It seems there's a problem with the switches.
          translation:
            vi: Có vẻ như công tắc có vấn đề.
            ja: スイッチに問題があるようです。
            es: Parece haber un problema con los interruptores.
            pt: Parece haver um problema com os interruptores.
            th: ดูเหมือนว่าจะมีปัญหาที่สวิตช์ค่ะ
            id: Tampaknya ada masalah dengan sakelarnya.
        use:
          gap: Two of the chargers <seem to be> broken.
          distractors:
            - seems to be
            - are seem to be
          hint:
            vi: Chỉ một động từ được chia, theo chủ ngữ số nhiều.
            ja: 主語は複数で、活用する動詞は一つだけです。
            es: Solo se conjuga un verbo, y el sujeto es plural.
            pt: Só um verbo é conjugado, e o sujeito é plural.
            th: ประธานเป็นพหูพจน์ และมีกริยาแท้ตัวเดียว
            id: Subjeknya jamak, dan kata kerja utamanya hanya satu.
        react:
          question: Are the other lamps all right?
          replies:
            - Yes, they <seem to> work normally.
            - No, some parts <seem to> be missing.
        reviews:
          - prompt: Say gently that the bulb is not working.
            choice: The bulb doesn't seem to work.
            distractors:
              - The bulb isn't seem to work.
              - The bulb doesn't seem work.
          - prompt: Say politely that you received the wrong model.
            order: We / seem / to have / the wrong model.
            distractors:
              - seems
  - id: investigate-a-complaint
    title:
      en: Apologize and investigate
      vi: Xin lỗi và tìm nguyên nhân
      ja: 謝罪して調査する
      es: Disculparse e investigar
      pt: Pedir desculpas e investigar
      th: ขอโทษและตรวจสอบ
      id: Meminta maaf dan menyelidiki
    concepts:
      - id: look-into
        kind: verb
        text: look into
        meaning:
          vi: xem xét, tìm hiểu
          ja: 調査する
          es: investigar, revisar
          pt: apurar, verificar
          th: ตรวจสอบ
          id: menyelidiki
        explanation:
          vi: Dùng để hứa tìm nguyên nhân khi chưa có câu trả lời. Không tách "look" và "into".
          ja: 原因を調べると約束する表現です。日本語の「検討します」と違い、実際の調査が期待されます。
          es: Promete buscar la causa. No lo confunda con "look for", que es buscar algo perdido.
          pt: Promete apurar a causa. Não confunda com "look for", que é procurar.
          th: ใช้รับปากว่าจะหาสาเหตุ อย่าสับสนกับ look for ที่แปลว่ามองหา
          id: Janji untuk mencari penyebab masalah. Berbeda dari "look for" (mencari barang).
        example:
          speaker: daniel
          text: I'll <look into> it right away.
          accepted:
            - I'll look into it immediately.
            - I'll look into this right away.
          translation:
            vi: Tôi sẽ xem xét việc này ngay.
            ja: すぐに調査いたします。
            es: Lo investigaré de inmediato.
            pt: Vou apurar isso imediatamente.
            th: ผมจะตรวจสอบเรื่องนี้ทันทีครับ
            id: Saya akan segera menyelidikinya.
        use:
          prompt: A client reports a billing error. Promise to investigate.
          choice: We'll look into it today.
          distractors:
            - We'll look it into today.
            - We'll look it today.
          hint:
            vi: Hai phần của cụm động từ này đi liền nhau.
            ja: この句動詞は二語を離しません。
            es: Las dos partes de este verbo van juntas.
            pt: As duas partes deste verbo ficam juntas.
            th: กริยาวลีนี้แยกจากกันไม่ได้
            id: Kedua bagian kata kerja ini tidak dipisah.
        react:
          question: Do you know why this happened?
          replies:
            - Not yet, but we're <looking into> it.
            - No, I've asked Tom to <look into> it.
        reviews:
          - gap: Falcon Shipping is <looking into> what went wrong.
            distractors:
              - looking in
              - look into
          - prompt: Ask Tom to investigate the complaint.
            order: Could / you look / into / this complaint?
            distractors:
              - up to
      - id: inconvenience
        kind: noun
        text: inconvenience
        meaning:
          vi: sự bất tiện
          ja: 不便、迷惑
          es: molestia, inconveniente
          pt: transtorno
          th: ความไม่สะดวก
          id: ketidaknyamanan
        explanation:
          vi: Dùng trong lời xin lỗi trang trọng với khách. Đuôi "-ence" là danh từ, "-ent" là tính từ.
          ja: 「ご迷惑をおかけしました」に当たる改まった謝罪で使います。for the を前に置きます。
          es: 'Aparece en disculpas formales. "Las molestias" va en singular: "the inconvenience".'
          pt: Aparece em desculpas formais. "Pelo transtorno" é "for the inconvenience".
          th: ใช้ขออภัยลูกค้าอย่างเป็นทางการ ลงท้าย -ence เป็นคำนาม ส่วน -ent เป็นคุณศัพท์
          id: Dipakai dalam permintaan maaf resmi. Kata "atas" di sini menjadi "for".
        example:
          speaker: daniel
          text: We sincerely apologize for the <inconvenience>.
          accepted:
            - We're truly sorry for the inconvenience.
          translation:
            vi: Chúng tôi chân thành xin lỗi vì sự bất tiện này.
            ja: ご迷惑をおかけし、心よりお詫び申し上げます。
            es: Nos disculpamos sinceramente por las molestias.
            pt: Pedimos sinceras desculpas pelo transtorno.
            th: เราขออภัยอย่างจริงใจในความไม่สะดวกครับ
            id: Kami dengan tulus meminta maaf atas ketidaknyamanannya.
        use:
          order: I'm sorry / for / any / inconvenience.
          accepted:
            - For any inconvenience, I'm sorry.
          distractors:
            - inconvenient.
          translation:
            vi: Tôi xin lỗi về mọi bất tiện.
            ja: ご不便をおかけして申し訳ありません。
            es: Lamento cualquier molestia.
            pt: Sinto muito por qualquer transtorno.
            th: ขออภัยหากเกิดความไม่สะดวก
            id: Saya mohon maaf atas segala ketidaknyamanan.
          hint:
            vi: Kết thúc câu bằng danh từ, không phải tính từ.
            ja: 最後は形容詞ではなく名詞です。
            es: Termine con el sustantivo, no con el adjetivo.
            pt: Termine com o substantivo, não com o adjetivo.
            th: จบประโยคด้วยคำนาม ไม่ใช่คุณศัพท์
            id: Akhiri dengan kata benda, bukan kata sifat.
        react:
          question: We had to close six guest rooms.
          replies:
            - I'm very sorry for the <inconvenience>.
            - That's a serious <inconvenience>, and I apologize.
        reviews:
          - gap: I know this has caused a lot of <inconvenience>.
            distractors:
              - inconvenient
              - unconvenience
          - prompt: Apologize to the hotel's guests.
            choice: We regret the inconvenience to your guests.
            distractors:
              - We regret the convenience to your guests.
              - We regret the inconvenient to your guests.
      - id: take-seriously
        kind: phrase
        text: take seriously
        meaning:
          vi: coi trọng, xem là nghiêm túc
          ja: 真剣に受け止める
          es: tomar en serio
          pt: levar a sério
          th: ให้ความสำคัญอย่างจริงจัง
          id: menanggapi dengan serius
        explanation:
          vi: Cho khách thấy bạn không xem nhẹ vấn đề. Sự việc đứng giữa "take" và "seriously".
          ja: 問題を軽視していないと伝えます。対象は take と seriously の間に置きます。
          es: Muestra que el asunto le importa. "En serio" es una sola palabra y va tras el objeto.
          pt: Mostra que o assunto importa. "A sério" é uma palavra só e vem depois do objeto.
          th: ใช้บอกว่าไม่มองข้ามปัญหา ไม่ได้แปลว่าเครียดแบบคำว่า "ซีเรียส"
          id: Menunjukkan Anda tidak menyepelekan masalah. Objeknya di antara "take" dan "seriously".
        example:
          speaker: daniel
          text: We <take every complaint seriously>.
          accepted:
            - We take all complaints seriously.
            - We take each complaint seriously.
          translation:
            vi: Chúng tôi coi trọng mọi lời khiếu nại.
            ja: 弊社はすべての苦情を真剣に受け止めています。
            es: Tomamos en serio cada queja.
            pt: Levamos toda reclamação a sério.
            th: เราให้ความสำคัญกับทุกข้อร้องเรียนอย่างจริงจังครับ
            id: Kami menanggapi setiap keluhan dengan serius.
        use:
          gap: Our director takes product safety very <seriously>.
          distractors:
            - in serious
            - seriousness
          hint:
            vi: Cần một trạng từ bổ nghĩa cho động từ.
            ja: 動詞を修飾する副詞が必要です。
            es: Necesita un adverbio de una sola palabra.
            pt: Use um advérbio de uma palavra só.
            th: ต้องใช้คำวิเศษณ์ขยายกริยา
            id: Perlu kata keterangan yang menerangkan kata kerja.
        react:
          question: Does anyone there care about this problem?
          replies:
            - Yes, we're <taking it very seriously>.
            - Of course. The whole team <takes this seriously>.
        reviews:
          - prompt: Promise that a client's concern matters to you.
            choice: I take your concern seriously.
            distractors:
              - I make your concern seriously.
              - I take your concern in serious.
          - prompt: Thank a supplier for treating the problem as important.
            order: Thank / you for / taking / this seriously.
            distractors:
              - take
      - id: must-have-participle
        kind: grammar
        text: must have + participle
        say: It must have fallen
        meaning:
          vi: chắc hẳn đã
          ja: 〜したに違いない
          es: debe de haber + participio
          pt: deve ter + particípio
          th: ต้อง...ไปแล้วแน่ ๆ
          id: pasti telah
        explanation:
          vi: Dùng khi bạn gần như chắc chắn về nguyên nhân trong quá khứ. "Must" ở đây không có nghĩa "phải".
          ja: 過去の原因を確信を持って推測します。義務の意味はなく、have の後ろは過去分詞です。
          es: Es una deducción sobre el pasado, no una obligación. "Have" nunca cambia a "has".
          pt: É uma dedução sobre o passado, não obrigação. "Should have" seria "deveria ter".
          th: ใช้คาดเดาเรื่องในอดีตอย่างมั่นใจ ไม่ใช่การบังคับ ตามด้วยกริยาช่องสาม
          id: Dugaan kuat tentang masa lalu. "Must" di sini berarti "pasti", bukan "harus".
        example:
          speaker: daniel
          text: The driver <must have dropped> the box.
          accepted:
            - The driver must have dropped the package.
          translation:
            vi: Chắc hẳn tài xế đã làm rơi thùng hàng.
            ja: 運転手が箱を落としたに違いありません。
            es: El conductor debe de haber dejado caer la caja.
            pt: O motorista deve ter deixado a caixa cair.
            th: คนขับต้องทำกล่องตกแน่ ๆ ครับ
            id: Sopirnya pasti telah menjatuhkan kotak itu.
        use:
          prompt: The boxes are wet. Say what you are sure happened.
          choice: Someone must have left them outside.
          distractors:
            - Someone must have leave them outside.
            - Someone must has left them outside.
          hint:
            vi: Trợ động từ giữ nguyên, còn động từ chính ở dạng phân từ.
            ja: 助動詞の後ろは原形、その次は過去分詞です。
            es: El auxiliar no cambia y le sigue un participio.
            pt: O auxiliar não muda e é seguido de particípio.
            th: กริยาช่วยไม่ผัน และตามด้วยช่องสาม
            id: Kata bantunya tetap, lalu diikuti bentuk ketiga.
        react:
          question: Why did we get white lamps instead of black?
          replies:
            - We <must have mixed> up two orders.
            - Someone <must have typed> the wrong code.
        reviews:
          - gap: They were fine here, so they <must have broken> on the truck.
            distractors:
              - must have broke
              - must broken
          - prompt: Guess why you never saw her email.
            order: It / must / have / gone / to my spam folder.
            distractors:
              - go
  - id: offer-a-solution
    title:
      en: Offer a solution
      vi: Đưa ra giải pháp
      ja: 解決策を示す
      es: Ofrecer una solución
      pt: Oferecer uma solução
      th: เสนอทางแก้ไข
      id: Menawarkan solusi
    concepts:
      - id: replacement
        kind: noun
        text: replacement
        meaning:
          vi: hàng thay thế
          ja: 交換品
          es: reemplazo
          pt: produto de reposição
          th: สินค้าทดแทน
          id: barang pengganti
        explanation:
          vi: Là món hàng mới gửi thay cho hàng lỗi. Động từ là "replace".
          ja: 不良品の代わりに送る品です。change ではなく、a replacement と数えて使います。
          es: Es el artículo nuevo que sustituye al defectuoso. "Reemplazo de" es "replacement for".
          pt: É o item novo enviado na troca. Não o chame de "change", que também é troco.
          th: คือสินค้าใหม่ที่ส่งไปแทนของเสีย เป็นคำนามนับได้ ส่วนกริยาคือ replace
          id: Barang baru untuk menggantikan yang cacat. Kata kerjanya "replace".
        example:
          speaker: daniel
          text: We'll send you twelve <replacements> today.
          accepted:
            - Today we'll send you twelve replacements.
            - We'll send twelve replacements to you today.
          translation:
            vi: Hôm nay chúng tôi sẽ gửi chị mười hai chiếc thay thế.
            ja: 本日、交換品を12台お送りします。
            es: Le enviaremos doce reemplazos hoy.
            pt: Vamos lhe enviar doze produtos de reposição hoje.
            th: วันนี้เราจะส่งสินค้าทดแทนให้คุณสิบสองตัวครับ
            id: Kami akan mengirimi Anda dua belas barang pengganti hari ini.
        use:
          order: When / will / the replacement / arrive?
          distractors:
            - the replace
          translation:
            vi: Khi nào hàng thay thế sẽ đến?
            ja: 交換品はいつ届きますか。
            es: ¿Cuándo llegará el reemplazo?
            pt: Quando o produto de reposição vai chegar?
            th: สินค้าทดแทนจะมาถึงเมื่อไร
            id: Kapan barang penggantinya tiba?
          hint:
            vi: Chủ ngữ phải là danh từ và đứng sau trợ động từ.
            ja: 主語は名詞で、助動詞の後ろに置きます。
            es: El sujeto es un sustantivo y sigue al auxiliar.
            pt: O sujeito é um substantivo e segue o auxiliar.
            th: ประธานต้องเป็นคำนามและอยู่หลังกริยาช่วย
            id: Subjeknya kata benda dan mengikuti kata bantu.
        react:
          question: Can you repair this broken lamp?
          replies:
            - It's faster to send a <replacement>.
            - No need. A <replacement> is on its way.
        reviews:
          - gap: Here is a <replacement for> the cracked shade.
            distractors:
              - replace for
              - replacement at
          - prompt: Ask for a new lamp in place of the broken one.
            choice: We'd like a replacement, please.
            distractors:
              - We'd like a replace, please.
              - We'd like a replaced, please.
      - id: refund
        kind: noun
        text: refund
        meaning:
          vi: tiền hoàn lại
          ja: 返金
          es: reembolso
          pt: reembolso
          th: เงินคืน
          id: pengembalian uang
        explanation:
          vi: Là tiền trả lại cho khách. Hoàn lại toàn bộ là "a full refund".
          ja: 代金を返すことで、全額返金は a full refund です。品物を返すのは return です。
          es: Es la devolución del dinero; la del producto es "return". No diga "devolution".
          pt: É a devolução do dinheiro; a do produto é "return". Não diga "devolution".
          th: คือการคืนเงิน ส่วนการคืนสินค้าคือ return คืนเต็มจำนวนคือ a full refund
          id: Uang yang dikembalikan; pengembalian barang adalah "return". Seluruhnya disebut "a full refund".
        example:
          speaker: daniel
          text: Would you prefer a full <refund>?
          accepted:
            - Would you rather have a full refund?
          translation:
            vi: Hay chị muốn được hoàn lại toàn bộ số tiền?
            ja: 全額返金のほうがよろしいですか。
            es: ¿Preferiría un reembolso completo?
            pt: Você prefere um reembolso total?
            th: คุณอยากรับเงินคืนเต็มจำนวนมากกว่าไหมครับ
            id: Apakah Anda lebih suka pengembalian uang penuh?
        use:
          gap: She wants her money back, so let's give her a <refund>.
          distractors:
            - replacement
            - receipt
          hint:
            vi: Khách muốn lấy lại tiền, không phải hàng hay giấy tờ.
            ja: 相手が求めているのは品物や書類ではなくお金です。
            es: Ella quiere dinero, no un producto ni un papel.
            pt: Ela quer dinheiro, não um produto nem um papel.
            th: ลูกค้าต้องการเงิน ไม่ใช่สินค้าหรือเอกสาร
            id: Ia ingin uang, bukan barang atau dokumen.
        react:
          question: Can I get my money back?
          replies:
            - Yes, you'll get a <refund> within five days.
            - Certainly. I'll arrange the <refund> now.
        reviews:
          - prompt: Ask for your money back on three lamps.
            choice: Could we have a refund for these three?
            distractors:
              - Could we have a devolution for these three?
              - Could we have a refunded for these three?
          - prompt: Say that the client wanted the money back.
            order: The client / asked / for / a refund.
            distractors:
              - to
      - id: free-of-charge
        kind: phrase
        text: free of charge
        meaning:
          vi: miễn phí
          ja: 無償で
          es: sin costo
          pt: sem custo
          th: โดยไม่คิดค่าใช้จ่าย
          id: tanpa biaya
        explanation:
          vi: Trang trọng hơn "for free", hợp khi nói với khách. Thường đặt cuối câu.
          ja: for free より改まった言い方で、顧客向きです。「サービスします」の意味で service は使えません。
          es: Es más formal que "for free". "Charge" aquí es un cobro, no una carga.
          pt: É mais formal que "for free". "Charge" aqui é cobrança, não carga.
          th: สุภาพกว่า for free เหมาะใช้กับลูกค้า มักวางท้ายประโยค
          id: Lebih resmi daripada "for free". "Charge" di sini berarti biaya, bukan mengisi daya.
        example:
          speaker: daniel
          text: We'll repair them <free of charge>.
          accepted:
            - We'll fix them free of charge.
          translation:
            vi: Chúng tôi sẽ sửa chúng miễn phí.
            ja: それらは無償で修理いたします。
            es: Las repararemos sin costo.
            pt: Vamos consertá-las sem custo.
            th: เราจะซ่อมให้โดยไม่คิดค่าใช้จ่ายครับ
            id: Kami akan memperbaikinya tanpa biaya.
        use:
          prompt: Tell the client that express delivery costs her nothing.
          choice: Express delivery is free of charge.
          distractors:
            - Express delivery is free for charge.
            - Express delivery is free of change.
          hint:
            vi: Kiểm tra giới từ và từ cuối cùng.
            ja: 前置詞と最後の単語のつづりを確認しましょう。
            es: Revise la preposición y la última palabra.
            pt: Confira a preposição e a última palavra.
            th: ดูบุพบทและคำสุดท้ายให้ดี
            id: Periksa kata depan dan kata terakhirnya.
        react:
          question: Do we have to pay for the new bulbs?
          replies:
            - No, they're completely <free of charge>.
            - No, we'll send them <free of charge>.
        reviews:
          - gap: Our driver will collect the boxes <free of charge>.
            distractors:
              - free off charge
              - freely of charge
          - prompt: Offer installation at no cost.
            order: We can install / them free / of / charge.
            distractors:
              - for
      - id: have-something-participle
        kind: grammar
        text: have something + participle
        say: have it repaired
        meaning:
          vi: cho (người khác) làm việc gì
          ja: 〜してもらう、〜させる
          es: mandar hacer algo
          pt: mandar fazer algo
          th: ให้คนอื่นทำให้
          id: meminta sesuatu dikerjakan
        explanation:
          vi: Dùng khi bạn thu xếp để người khác làm. Thứ tự là "have", đồ vật, rồi phân từ quá khứ.
          ja: 自分でせず手配することを表します。have、物、過去分詞の順です。
          es: Indica que usted lo encarga y otro lo hace. El objeto va antes del participio.
          pt: Indica que você providencia e outro faz. O objeto vem antes do particípio.
          th: ใช้เมื่อเราจัดการให้คนอื่นทำ เรียงเป็น have สิ่งของ แล้วกริยาช่องสาม
          id: Anda mengaturnya, orang lain yang mengerjakan. Urutannya "have", benda, lalu bentuk ketiga.
        example:
          speaker: daniel
          text: I'll <have the lamps delivered> tomorrow.
          accepted:
            - Tomorrow I'll have the lamps delivered.
            - I'll get the lamps delivered tomorrow.
          translation:
            vi: Tôi sẽ cho giao đèn vào ngày mai.
            ja: 明日ランプを配達させます。
            es: Haré que entreguen las lámparas mañana.
            pt: Vou mandar entregar as luminárias amanhã.
            th: ผมจะให้คนไปส่งโคมไฟพรุ่งนี้ครับ
            id: Saya akan meminta lampu-lampunya dikirim besok.
        use:
          order: We'll / have / it / tested / by an engineer.
          distractors:
            - test
          translation:
            vi: Chúng tôi sẽ cho kỹ sư kiểm tra nó.
            ja: 技術者にそれを検査してもらいます。
            es: Haremos que un ingeniero lo pruebe.
            pt: Vamos mandar um engenheiro testá-lo.
            th: เราจะให้วิศวกรทดสอบ
            id: Kami akan meminta barang itu diuji oleh teknisi.
          hint:
            vi: Đồ vật đứng trước phân từ.
            ja: 物を過去分詞の前に置きます。
            es: El objeto precede al participio.
            pt: O objeto vem antes do particípio.
            th: สิ่งของอยู่หน้ากริยาช่องสาม
            id: Bendanya mendahului bentuk ketiga.
        react:
          question: What should we do with the broken ones?
          replies:
            - I'll <have them picked> up on Monday.
            - Keep them there, and we'll <have them collected>.
        reviews:
          - gap: I'll have the invoice <corrected> by our finance team.
            distractors:
              - correcting
              - to correct
          - prompt: You will arrange for someone to fix the switch.
            choice: I'll have the switch repaired.
            distractors:
              - I'll have the switch to repair it.
              - I'll have repair the switch.
  - id: rebuild-trust
    title:
      en: Win back the client's trust
      vi: Lấy lại lòng tin của khách
      ja: 顧客の信頼を取り戻す
      es: Recuperar la confianza del cliente
      pt: Recuperar a confiança do cliente
      th: เรียกความไว้วางใจจากลูกค้าคืน
      id: Meraih kembali kepercayaan klien
    concepts:
      - id: resolve
        kind: verb
        text: resolve
        meaning:
          vi: giải quyết dứt điểm
          ja: 解決する
          es: resolver
          pt: resolver
          th: แก้ไขให้ลุล่วง
          id: menyelesaikan
        explanation:
          vi: Trang trọng hơn "fix", dùng cho khiếu nại hay sự cố. Không dùng để nói sửa đồ vật.
          ja: 苦情やトラブルを決着させる改まった語です。物の修理には使いません。
          es: Es más formal que "fix" y se usa con quejas o conflictos. La "s" suena /z/.
          pt: É mais formal que "fix" e vale para reclamações. O "e" final é mudo.
          th: เป็นทางการกว่า fix ใช้กับปัญหาหรือข้อร้องเรียน ไม่ใช้กับการซ่อมของ
          id: Lebih resmi daripada "fix", untuk keluhan atau masalah. Bukan untuk menyelesaikan tugas.
        example:
          speaker: daniel
          text: We want to <resolve> this problem quickly.
          accepted:
            - We want to resolve this issue quickly.
            - We'd like to resolve this problem quickly.
          translation:
            vi: Chúng tôi muốn giải quyết vấn đề này nhanh chóng.
            ja: この問題を早く解決したいと考えています。
            es: Queremos resolver este problema rápidamente.
            pt: Queremos resolver este problema rapidamente.
            th: เราต้องการแก้ไขปัญหานี้โดยเร็วครับ
            id: Kami ingin menyelesaikan masalah ini dengan cepat.
        use:
          gap: I'm glad that we <resolved> the issue yesterday.
          distractors:
            - resolution
            - dissolved
          hint:
            vi: Cần động từ quá khứ nghĩa là "giải quyết".
            ja: 「解決した」という動詞の過去形です。
            es: Necesita un verbo en pasado que signifique "solucionar".
            pt: Use um verbo no passado que signifique "solucionar".
            th: ต้องใช้กริยาอดีตที่แปลว่า "แก้ไข"
            id: Perlu kata kerja lampau yang berarti "mengatasi".
        react:
          question: How long will this take?
          replies:
            - We expect to <resolve> it by Friday.
            - We usually <resolve> complaints within two days.
        reviews:
          - prompt: Ask what would satisfy the client.
            choice: How can we resolve this for you?
            distractors:
              - How can we resolution this for you?
              - How can we resolve about this for you?
          - prompt: Thank Daniel for dealing with the matter.
            order: Thanks for / resolving / the / matter.
            distractors:
              - resolve
      - id: assure
        kind: verb
        text: assure
        meaning:
          vi: cam đoan
          ja: 保証する、請け合う
          es: asegurar
          pt: garantir, assegurar
          th: รับรอง, ยืนยันให้มั่นใจ
          id: meyakinkan, menjamin
        explanation:
          vi: Dùng để trấn an khách. Ngay sau "assure" phải là người nghe, không có "with".
          ja: 相手を安心させる約束です。必ず人を直後に置き、物事を確実にする ensure と区別します。
          es: 'Tranquiliza al cliente. Siempre lleva a la persona detrás y sin "to": "I assure you".'
          pt: 'Tranquiliza o cliente. Sempre leva a pessoa logo depois, sem "to": "I assure you".'
          th: ใช้ทำให้ลูกค้าสบายใจ ต้องตามด้วยคนทันที ไม่ต้องแปลคำว่า "กับ"
          id: Untuk menenangkan klien. Harus langsung diikuti orangnya, tanpa "to".
        example:
          speaker: daniel
          text: I <assure> you that it won't happen again.
          accepted:
            - I assure you it won't happen again.
            - I can assure you that it won't happen again.
          translation:
            vi: Tôi cam đoan với chị rằng việc đó sẽ không tái diễn.
            ja: 二度と起こらないことを保証いたします。
            es: Le aseguro que no volverá a pasar.
            pt: Eu lhe garanto que isso não vai acontecer de novo.
            th: ผมขอรับรองกับคุณว่าจะไม่เกิดขึ้นอีกครับ
            id: Saya jamin kepada Anda bahwa itu tidak akan terulang.
        use:
          prompt: Calm a client who worries about safety.
          choice: I can assure you that they're safe.
          distractors:
            - I can assure to you that they're safe.
            - I can insure you that they're safe.
          hint:
            vi: Không phải từ "bảo hiểm", và không cần giới từ.
            ja: 「保険をかける」の語ではなく、前置詞も不要です。
            es: No es el verbo de los seguros ni lleva preposición.
            pt: Não é o verbo de fazer seguro nem leva preposição.
            th: ไม่ใช่คำว่า "ทำประกัน" และไม่ต้องมีบุพบท
            id: Bukan kata "mengasuransikan", dan tanpa kata depan.
        react:
          question: Will the next order arrive in good condition?
          replies:
            - I <assure> you, we'll check every box.
            - Yes, I can <assure> you of that.
        reviews:
          - gap: Mark <assured me> that the driver is careful.
            distractors:
              - assured to me
              - assured with me
          - prompt: Tell Helen firmly that this is rare.
            order: Let me / assure / you / that this / is rare.
            distractors:
              - to
      - id: make-up-for
        kind: verb
        text: make up for
        meaning:
          vi: bù đắp cho
          ja: 埋め合わせをする
          es: compensar
          pt: compensar
          th: ชดเชย
          id: menebus
        explanation:
          vi: Dùng khi bạn làm thêm điều gì để bù cho sai sót. Sau "for" là sai sót, không phải người.
          ja: 迷惑の埋め合わせを申し出る表現です。for の後ろは相手ではなく、ミスや損失です。
          es: Ofrece algo extra tras un error. Sin "for", "make up" significa inventar.
          pt: Oferece algo a mais depois de um erro. Sem "for", "make up" é inventar.
          th: ใช้เมื่อเสนอสิ่งชดเชยความผิดพลาด ถ้าขาด for จะแปลว่าแต่งเรื่อง
          id: Menawarkan sesuatu setelah kesalahan. Tanpa "for", artinya menjadi mengarang.
        example:
          speaker: daniel
          text: How can we <make up for> our mistake?
          accepted:
            - How can we make up for our error?
          translation:
            vi: Chúng tôi có thể bù đắp cho sai sót của mình thế nào?
            ja: どうすれば弊社のミスの埋め合わせができますか。
            es: ¿Cómo podemos compensar nuestro error?
            pt: Como podemos compensar o nosso erro?
            th: เราจะชดเชยความผิดพลาดของเราได้อย่างไรครับ
            id: Bagaimana kami bisa menebus kesalahan kami?
        use:
          order: I hope / this discount / makes / up / for the delay.
          accepted:
            - This discount makes up for the delay, I hope.
            - This discount, I hope, makes up for the delay.
          distractors:
            - of
          translation:
            vi: Tôi hy vọng khoản giảm giá này bù đắp được sự chậm trễ.
            ja: この割引が遅れの埋め合わせになれば幸いです。
            es: Espero que este descuento compense la demora.
            pt: Espero que este desconto compense o atraso.
            th: หวังว่าส่วนลดนี้จะชดเชยความล่าช้าได้
            id: Saya harap diskon ini menebus keterlambatannya.
          hint:
            vi: Ba từ của cụm động từ đi liền nhau.
            ja: 三語の句動詞を続けて並べます。
            es: Las tres palabras del verbo van seguidas.
            pt: As três palavras do verbo ficam juntas.
            th: กริยาวลีสามคำนี้ต้องอยู่ติดกัน
            id: Ketiga kata dalam ungkapan ini berurutan.
        react:
          question: We lost two days because of this.
          replies:
            - To <make up for> it, shipping is free next time.
            - I'm sorry. We'd like to <make up for> that.
        reviews:
          - gap: We added ten bulbs to <make up for> the trouble.
            distractors:
              - make up
              - make for up
          - prompt: Say that an apology is not enough.
            choice: An apology doesn't make up for the damage.
            distractors:
              - An apology doesn't make up to the damage.
              - An apology doesn't do up for the damage.
      - id: has-been-participle
        kind: grammar
        text: has been + participle
        say: It has been fixed
        meaning:
          vi: đã được (làm xong)
          ja: すでに〜された
          es: ha sido + participio
          pt: já foi + particípio
          th: ได้รับการ...แล้ว
          id: sudah di-
        explanation:
          vi: Báo rằng việc đã xong mà không cần nêu ai làm. Chủ ngữ số nhiều dùng "have been".
          ja: 誰がしたかを言わずに対応済みだと報告します。主語が複数なら have been です。
          es: Informa un resultado sin nombrar al responsable, como "ya se envió". En plural es "have been".
          pt: Informa um resultado sem dizer quem fez. Equivale a "já foi", não a "tem sido".
          th: ใช้แจ้งว่าดำเนินการแล้วโดยไม่บอกว่าใครทำ ถ้าขาด been ประธานจะกลายเป็นผู้กระทำ
          id: Melaporkan hasil tanpa menyebut pelakunya. Subjek jamak memakai "have been".
        example:
          speaker: daniel
          text: Your new order <has been shipped>.
          accepted:
            - Your new order has been sent.
          translation:
            vi: Đơn hàng mới của chị đã được gửi đi.
            ja: 新しいご注文品は発送されました。
            es: Su nuevo pedido ha sido enviado.
            pt: Seu novo pedido já foi enviado.
            th: ออร์เดอร์ใหม่ของคุณได้รับการจัดส่งแล้วครับ
            id: Pesanan baru Anda sudah dikirim.
        use:
          gap: 'Good news: your refund <has been approved>.'
          distractors:
            - has been approve
            - have been approved
          hint:
            vi: Chủ ngữ số ít, và động từ cuối ở dạng phân từ.
            ja: 主語は単数で、最後は過去分詞です。
            es: El sujeto es singular y al final va un participio.
            pt: O sujeito é singular e no fim vem um particípio.
            th: ประธานเป็นเอกพจน์ และจบด้วยกริยาช่องสาม
            id: Subjeknya tunggal, dan diakhiri bentuk ketiga.
        react:
          question: What have you done about the packaging?
          replies:
            - It <has been changed> for all orders.
            - Thicker boxes <have been ordered> already.
        reviews:
          - prompt: Report that someone checked all the lamps.
            choice: All the lamps have been checked.
            distractors:
              - All the lamps has been checked.
              - All the lamps have been checking.
          - prompt: Say that the carrier now knows about the problem.
            order: The carrier / has / been / informed.
            distractors:
              - being
roleplay:
  - speaker: maya
    text: 'Daniel, it''s Helen. I have a complaint: twelve lamps seem to be damaged.'
    concepts:
      - complaint
      - seem-to-verb
      - damaged
    translation:
      vi: 'Anh Daniel, Helen đây. Tôi có khiếu nại: mười hai chiếc đèn có vẻ bị hỏng.'
      ja: ダニエルさん、ヘレンです。苦情なのですが、ランプが12台破損しているようです。
      es: 'Daniel, habla Helen. Tengo una queja: doce lámparas parecen estar dañadas.'
      pt: 'Daniel, é a Helen. Tenho uma reclamação: doze luminárias parecem estar danificadas.'
      th: คุณแดเนียล เฮเลนนะคะ มีเรื่องร้องเรียนค่ะ โคมไฟสิบสองตัวดูเหมือนจะชำรุด
      id: 'Daniel, ini Helen. Saya punya keluhan: dua belas lampu tampaknya rusak.'
  - speaker: daniel
    text: How frustrating! I'm so sorry for the inconvenience, Helen.
    concepts:
      - frustrating
      - inconvenience
    translation:
      vi: Thật bực quá! Tôi rất xin lỗi vì sự bất tiện này, chị Helen.
      ja: それはお困りですね。ご迷惑をおかけして本当に申し訳ありません。
      es: ¡Qué frustrante! Lamento mucho las molestias, Helen.
      pt: Que frustrante! Sinto muito pelo transtorno, Helen.
      th: น่าหงุดหงิดจริง ๆ ครับ ขออภัยในความไม่สะดวกมากครับคุณเฮเลน
      id: Pasti menjengkelkan! Mohon maaf atas ketidaknyamanannya, Helen.
  - speaker: maya
    text: The boxes were crushed. They must have fallen off something.
    concepts:
      - must-have-participle
    translation:
      vi: Các thùng bị bẹp. Chắc hẳn chúng đã bị rơi từ đâu đó.
      ja: 箱がつぶれていました。どこかから落ちたに違いありません。
      es: Las cajas estaban aplastadas. Deben de haberse caído de algún lado.
      pt: As caixas estavam amassadas. Devem ter caído de algum lugar.
      th: กล่องบุบหมดเลยค่ะ ต้องตกจากอะไรสักอย่างแน่ ๆ
      id: Kotaknya penyok. Pasti terjatuh dari sesuatu.
  - speaker: daniel
    text: We take this seriously, and I'll look into it myself.
    concepts:
      - take-seriously
      - look-into
    translation:
      vi: Chúng tôi rất coi trọng việc này, và tôi sẽ đích thân xem xét.
      ja: 真剣に受け止め、私自身が調査します。
      es: Nos lo tomamos en serio y lo investigaré personalmente.
      pt: Levamos isso a sério, e vou apurar pessoalmente.
      th: เราจริงจังกับเรื่องนี้ และผมจะตรวจสอบเองครับ
      id: Kami menanggapinya dengan serius, dan saya sendiri akan menyelidikinya.
  - speaker: maya
    text: Thanks, but our rooms open on Friday. A refund won't resolve that.
    concepts:
      - refund
      - resolve
    translation:
      vi: Cảm ơn anh, nhưng thứ Sáu phòng đã đón khách. Hoàn tiền không giải quyết được việc đó.
      ja: ありがたいですが、客室は金曜にオープンします。返金では解決しません。
      es: Gracias, pero las habitaciones abren el viernes. Un reembolso no resuelve eso.
      pt: Obrigada, mas os quartos abrem na sexta. Um reembolso não resolve isso.
      th: ขอบคุณค่ะ แต่ห้องพักเปิดวันศุกร์ การคืนเงินแก้ปัญหานี้ไม่ได้
      id: Terima kasih, tetapi kamar kami dibuka Jumat. Pengembalian uang tidak menyelesaikan itu.
  - speaker: daniel
    text: Then I'll have replacements sent overnight, free of charge.
    concepts:
      - have-something-participle
      - replacement
      - free-of-charge
    translation:
      vi: Vậy tôi sẽ cho gửi hàng thay thế qua đêm, miễn phí.
      ja: では、交換品を翌日便で無償でお送りするよう手配します。
      es: Entonces haré que envíen reemplazos esta noche, sin costo.
      pt: Então vou mandar enviar as reposições durante a noite, sem custo.
      th: งั้นผมจะให้ส่งสินค้าทดแทนแบบข้ามคืนโดยไม่คิดเงินครับ
      id: Kalau begitu, saya minta penggantinya dikirim malam ini, tanpa biaya.
  - speaker: maya
    text: That helps. Can you assure me they'll arrive in one piece?
    concepts:
      - assure
    translation:
      vi: Vậy thì tốt. Anh cam đoan hàng sẽ đến nguyên vẹn chứ?
      ja: 助かります。無事に届くと保証していただけますか。
      es: Eso ayuda. ¿Puede asegurarme que llegarán enteras?
      pt: Isso ajuda. Pode me garantir que vão chegar inteiras?
      th: ดีค่ะ รับรองได้ไหมคะว่าจะมาถึงในสภาพสมบูรณ์
      id: Itu membantu. Bisakah Anda menjamin barangnya tiba utuh?
  - speaker: daniel
    text: Yes. Our packaging has been improved, so the boxes are stronger.
    concepts:
      - has-been-participle
    translation:
      vi: Vâng. Bao bì đã được cải tiến nên thùng chắc hơn.
      ja: はい。梱包が改良され、箱がより丈夫になりました。
      es: Sí. Nuestro embalaje ha sido mejorado, así que las cajas son más resistentes.
      pt: Sim. Nossa embalagem já foi melhorada, então as caixas estão mais fortes.
      th: ครับ บรรจุภัณฑ์ได้รับการปรับปรุงแล้ว กล่องจึงแข็งแรงขึ้น
      id: Ya. Kemasan kami sudah diperbaiki, jadi kotaknya lebih kuat.
  - speaker: maya
    text: Good. That will make up for a difficult morning.
    concepts:
      - make-up-for
    translation:
      vi: Tốt. Như vậy cũng bù được một buổi sáng vất vả.
      ja: よかったです。それなら大変だった朝の埋め合わせになります。
      es: Bien. Eso compensará una mañana difícil.
      pt: Ótimo. Isso vai compensar uma manhã difícil.
      th: ดีค่ะ ถือว่าชดเชยเช้าที่วุ่นวายนี้ได้
      id: Bagus. Itu akan menebus pagi yang sulit ini.
