icon: sticky-note-2
title:
  en: Taking a message
  vi: Nhận lời nhắn
  ja: 伝言を受ける
  es: Tomar un mensaje
  pt: Anotar um recado
  th: รับฝากข้อความ
  id: Menerima pesan
goal:
  en: Take, leave and pass on a phone message.
  vi: Nhận, để lại và chuyển lời nhắn qua điện thoại.
  ja: 電話で伝言を受け、残し、取り次ぎましょう。
  es: Tome, deje y transmita un mensaje telefónico.
  pt: Anote, deixe e repasse um recado por telefone.
  th: รับฝาก ฝาก และส่งต่อข้อความทางโทรศัพท์
  id: Terima, tinggalkan, dan sampaikan pesan telepon.
lessons:
  - id: offer-to-take-a-message
    title:
      en: Offer to take a message
      vi: Đề nghị nhận lời nhắn
      ja: 伝言を申し出る
      es: Ofrecerse a tomar un mensaje
      pt: Oferecer-se para anotar um recado
      th: เสนอรับฝากข้อความ
      id: Menawarkan untuk mencatat pesan
    concepts:
      - id: take-a-message
        kind: phrase
        text: take a message
        meaning:
          vi: nhận lời nhắn
          ja: 伝言を預かる
          es: tomar un mensaje
          pt: anotar um recado
          th: รับฝากข้อความ
          id: mencatat pesan
        explanation:
          vi: Người nghe máy dùng câu này khi đồng nghiệp đi vắng. Động từ là "take", không phải "receive".
          ja: 電話を受けた側が「ご伝言を承りましょうか」と申し出るときの表現です。
          es: Lo dice quien contesta cuando un colega no está. No olvide el artículo "a".
          pt: Quem atende diz isso quando o colega não está. O verbo é "take", não "note".
          th: ผู้รับสายใช้เมื่อเพื่อนร่วมงานไม่อยู่ กริยาที่ใช้คือ take ไม่ใช่ receive
          id: Diucapkan penerima telepon saat rekannya tidak ada. Kata kerjanya "take", bukan "receive".
        example:
          speaker: maya
          text: Can I <take a message> for him?
          accepted:
            - May I take a message for him?
          translation:
            vi: Tôi có thể nhận lời nhắn giúp anh ấy không?
            ja: 彼への伝言をお預かりしましょうか。
            es: ¿Puedo tomar un mensaje para él?
            pt: Posso anotar um recado para ele?
            th: ให้ฉันรับฝากข้อความถึงเขาไหมคะ
            id: Boleh saya catat pesan untuknya?
        use:
          prompt: You answer Sofia's phone. Offer to write down the caller's words.
          choice: May I take a message?
          distractors:
            - May I leave a message?
            - May I take a massage?
          hint:
            vi: Bạn là người nhận, và hãy xem kỹ nguyên âm của danh từ.
            ja: あなたは預かる側です。名詞のつづりにも注意しましょう。
            es: Usted recibe el recado; fíjese en la vocal del sustantivo.
            pt: Você recebe o recado; repare na vogal do substantivo.
            th: คุณเป็นฝ่ายรับ และดูสระของคำนามให้ดี
            id: Anda yang menerima, dan perhatikan huruf vokal kata bendanya.
        react:
          question: Oh, Daniel isn't there? That's too bad.
          replies:
            - I can <take a message> for you.
            - Sorry. Can I <take a message>?
        reviews:
          - gap: Laura is busy, but I can <take a message>.
            distractors:
              - take message
              - catch a message
          - prompt: Ask Nina to write down what any caller says.
            order: Could you / take / a / message for me?
            distractors:
              - make
      - id: out-of-the-office
        kind: phrase
        text: out of the office
        meaning:
          vi: không có ở văn phòng
          ja: 外出中で、不在で
          es: fuera de la oficina
          pt: fora do escritório
          th: ไม่อยู่ที่ออฟฟิศ
          id: sedang tidak di kantor
        explanation:
          vi: Báo ai đó vắng mặt mà không cần nói lý do riêng. Đừng nhầm với "out of work" (thất nghiệp).
          ja: 外出にも休みにも使え、理由を言わずに済みます。out of work は「失業中」なので注意しましょう。
          es: Informa de una ausencia sin dar motivos personales. "Out of work" significa desempleado.
          pt: Informa a ausência sem dar motivos pessoais. "Out of work" significa desempregado.
          th: ใช้บอกว่าไม่อยู่โดยไม่ต้องให้เหตุผลส่วนตัว ระวัง out of work ซึ่งแปลว่าตกงาน
          id: Menyatakan seseorang tidak ada tanpa menyebut alasan pribadi. "Out of work" berarti menganggur.
        example:
          speaker: maya
          text: Daniel is <out of the office> today.
          accepted:
            - Today Daniel is out of the office.
          translation:
            vi: Hôm nay anh Daniel không có ở văn phòng.
            ja: ダニエルは本日不在です。
            es: Daniel está fuera de la oficina hoy.
            pt: O Daniel está fora do escritório hoje.
            th: วันนี้คุณแดเนียลไม่อยู่ที่ออฟฟิศค่ะ
            id: Daniel sedang tidak di kantor hari ini.
        use:
          gap: Laura is visiting a customer. She's <out of the office>.
          distractors:
            - out of work
            - out from the office
          hint:
            vi: Chị ấy vẫn có việc làm, và hãy xem lại giới từ.
            ja: 失業したわけではありません。前置詞も確認しましょう。
            es: Ella sigue teniendo empleo; revise la preposición.
            pt: Ela continua empregada; confira a preposição.
            th: เธอไม่ได้ตกงาน และให้ดูบุพบท
            id: Dia masih punya pekerjaan, dan periksa kata depannya.
        react:
          question: Is Emma at work this week?
          replies:
            - No, she's <out of the office> until Monday.
            - I'm afraid she's <out of the office>.
        reviews:
          - prompt: Robert is away this morning. Tell a caller.
            order: He's / out of / the office / until noon.
            accepted:
              - Until noon, he's out of the office.
            distractors:
              - out from
          - prompt: Tom is at the dentist. Tell a caller, without private details.
            choice: He's out of the office now.
            distractors:
              - He's out of work now.
              - He's out of order now.
      - id: call-back
        kind: verb
        text: call back
        meaning:
          vi: gọi lại
          ja: 折り返す、かけ直す
          es: devolver la llamada, volver a llamar
          pt: retornar a ligação
          th: โทรกลับ
          id: menelepon balik
        explanation:
          vi: 'Dùng cho cả gọi lại sau và gọi đáp lại. Người nhận đứng giữa, không có "to" hay "for": "call you back".'
          ja: 「折り返す」にも「かけ直す」にも使えます。相手は間に入れて call you back と言います。
          es: 'Sirve para devolver una llamada o volver a llamar. La persona va en medio y sin "to": "call you back".'
          pt: 'Serve para retornar ou ligar de novo. "Ligar para você" não leva "to": "call you back".'
          th: ใช้ได้ทั้งโทรกลับและโทรมาใหม่ วางคนไว้ตรงกลางโดยไม่มี to เช่น call you back
          id: 'Pakai untuk menelepon balik atau menelepon lagi. Orangnya di tengah, tanpa "to": "call you back".'
        example:
          speaker: daniel
          text: I can <call back> in the afternoon.
          accepted:
            - I can call back this afternoon.
            - I can call you back in the afternoon.
          translation:
            vi: Tôi có thể gọi lại vào buổi chiều.
            ja: 午後にかけ直せます。
            es: Puedo volver a llamar por la tarde.
            pt: Posso ligar de novo à tarde.
            th: ผมโทรกลับมาตอนบ่ายได้ครับ
            id: Saya bisa menelepon lagi sore nanti.
        use:
          order: Can I call / you / back / after lunch?
          accepted:
            - After lunch, can I call you back?
          distractors:
            - to
          translation:
            vi: Tôi gọi lại cho bạn sau bữa trưa được không?
            ja: 昼食の後に折り返してもいいですか。
            es: ¿Puedo devolverle la llamada después del almuerzo?
            pt: Posso retornar sua ligação depois do almoço?
            th: ฉันโทรกลับหาคุณหลังมื้อเที่ยงได้ไหม
            id: Bolehkah saya menelepon Anda balik setelah makan siang?
          hint:
            vi: Người nhận cuộc gọi đứng ngay sau động từ.
            ja: 電話する相手は、動詞の直後に置きます。
            es: La persona va justo después del verbo.
            pt: A pessoa vem logo depois do verbo.
            th: คนที่จะโทรหาอยู่ต่อจากกริยาทันที
            id: Orang yang ditelepon langsung mengikuti kata kerja.
        react:
          question: Sorry, Ms. Carter is busy at the moment.
          replies:
            - That's okay. I can <call back> later.
            - Could she <call me back>, please?
        reviews:
          - prompt: You missed Helen's call. Say what you need to do.
            choice: I need to call her back.
            distractors:
              - I need to call back her.
              - I need to call to her back.
          - gap: I'm driving now. Please <call me back> at five.
            distractors:
              - call back me
              - call to me back
      - id: would-you-like-to-verb
        kind: grammar
        text: Would you like to + verb
        say: Would you like to wait?
        meaning:
          vi: anh, chị có muốn... không?
          ja: 〜なさいますか
          es: ¿le gustaría...?
          pt: você gostaria de...?
          th: ต้องการจะ...ไหม
          id: apakah Anda ingin...?
        explanation:
          vi: Cách lịch sự để đưa ra lựa chọn cho khách. "Do you like" lại hỏi về sở thích.
          ja: 相手の希望を丁寧に尋ねる形です。Do you like...? だと好みを聞く質問になります。
          es: Ofrece una opción con cortesía. "Do you like" pregunta por gustos, no por lo que quiere ahora.
          pt: Oferece uma opção com educação. O "de" de "gostaria de" vira "to", não "of".
          th: ใช้เสนอทางเลือกอย่างสุภาพ like ในที่นี้แปลว่าต้องการ ส่วน Do you like ถามความชอบ
          id: Cara sopan menawarkan pilihan. Di sini "like" berarti ingin, sedangkan "Do you like" menanyakan kesukaan.
        example:
          speaker: maya
          text: <Would you like to wait> a moment?
          accepted:
            - Would you like to wait for a moment?
            - Would you like to wait a minute?
          translation:
            vi: Anh có muốn chờ một lát không?
            ja: 少しお待ちになりますか。
            es: ¿Le gustaría esperar un momento?
            pt: Você gostaria de esperar um momento?
            th: คุณต้องการจะรอสักครู่ไหมคะ
            id: Apakah Anda ingin menunggu sebentar?
        use:
          prompt: Laura is away. Offer the caller a talk with Tom now.
          choice: Would you like to speak to Tom?
          distractors:
            - Do you like to speak to Tom?
            - Would you like speak to Tom?
          hint:
            vi: Đây là lời mời chứ không hỏi sở thích, và hai động từ cần từ nối.
            ja: 好みではなく希望を尋ね、動詞の間には1語必要です。
            es: Es una oferta, y falta una palabra entre los verbos.
            pt: É uma oferta, e há uma palavra entre os verbos.
            th: นี่คือการเสนอ ไม่ใช่ถามความชอบ และต้องมีคำเชื่อมกริยา
            id: Ini tawaran, dan kedua kata kerjanya perlu penghubung.
        react:
          question: His line is still busy? What can I do?
          replies:
            - <Would you like to call> back later?
            - <Would you like to hold> on?
        reviews:
          - gap: Would you like <to try> again tomorrow?
            distractors:
              - trying
              - try
          - prompt: Offer a caller a talk with your manager.
            order: Would / you / like / to talk / to my manager?
            distractors:
              - talk
  - id: leave-a-message
    title:
      en: Leave a clear message
      vi: Để lại lời nhắn rõ ràng
      ja: わかりやすい伝言を残す
      es: Dejar un mensaje claro
      pt: Deixar um recado claro
      th: ฝากข้อความให้ชัดเจน
      id: Meninggalkan pesan yang jelas
    concepts:
      - id: leave-a-message
        kind: phrase
        text: leave a message
        meaning:
          vi: để lại lời nhắn
          ja: 伝言を残す
          es: dejar un mensaje
          pt: deixar um recado
          th: ฝากข้อความ
          id: meninggalkan pesan
        explanation:
          vi: Người gọi là người "leave" lời nhắn. Người nhận lời nhắn đứng sau "for".
          ja: 電話をかけた側が使う表現です。誰あての伝言かは for で示します。
          es: Lo dice quien llama. Este "dejar" es "leave", no "let".
          pt: Quem liga é quem diz isso. Esse "deixar" é "leave", não "let".
          th: ผู้โทรเป็นฝ่าย leave ข้อความ และบอกว่าฝากถึงใครด้วย for
          id: Diucapkan penelepon untuk "titip pesan". Penerimanya disebut setelah "for".
        example:
          speaker: daniel
          text: Can I <leave a message> for Laura?
          accepted:
            - Could I leave a message for Laura?
            - May I leave a message for Laura?
          translation:
            vi: Tôi có thể để lại lời nhắn cho chị Laura không?
            ja: ローラさんに伝言を残してもいいですか。
            es: ¿Puedo dejar un mensaje para Laura?
            pt: Posso deixar um recado para a Laura?
            th: ผมขอฝากข้อความถึงคุณลอร่าได้ไหมครับ
            id: Bolehkah saya meninggalkan pesan untuk Laura?
        use:
          gap: We're closed now. Please <leave a message> after the tone.
          distractors:
            - let a message
            - take a message
          hint:
            vi: Người gọi để lại chứ không nhận, cũng không phải "cho phép".
            ja: かけた人が「残す」という意味の動詞を選びます。
            es: Quien llama deja algo; no lo toma ni lo permite.
            pt: Quem liga deixa algo; não pega nem permite.
            th: ผู้โทรเป็นฝ่ายฝากไว้ ไม่ใช่ฝ่ายรับ
            id: Penelepon meninggalkan sesuatu, bukan menerima atau mengizinkan.
        react:
          question: I'm sorry, Mr. Wilson isn't here today.
          replies:
            - May I <leave a message> for him?
            - Okay. Could I <leave a message>?
        reviews:
          - prompt: Daniel is out. Tell a caller what she can do.
            order: You can / leave / a message for / him.
            distractors:
              - let
          - prompt: You call Helen, but her assistant answers. You have news for Helen.
            choice: I want to leave a message.
            distractors:
              - I want to let a message.
              - I want to live a message.
      - id: call-about
        kind: verb
        text: call about
        meaning:
          vi: gọi về việc
          ja: 〜の件で電話する
          es: llamar por (un asunto)
          pt: ligar a respeito de
          th: โทรมาเรื่อง
          id: menelepon tentang
        explanation:
          vi: Nói ngay sau khi xưng tên để nêu lý do gọi. Dạng thường gặp là "I'm calling about".
          ja: 「〜の件でお電話しました」は、過去形でなく I'm calling about と言います。
          es: Da el motivo de la llamada. "Llamo por" es "I'm calling about", no "I call by".
          pt: Dá o motivo da ligação logo após seu nome. A forma usual é "I'm calling about".
          th: ใช้บอกธุระหลังแนะนำตัว "โทรมาเรื่อง" คือ I'm calling about ไม่ต้องใช้ story
          id: Sebutkan setelah nama Anda untuk menyatakan keperluan. Bentuk lazimnya "I'm calling about".
        example:
          speaker: daniel
          text: I'm <calling about> our lamp order.
          accepted:
            - I'm calling about our order for lamps.
          translation:
            vi: Tôi gọi về đơn đặt đèn của chúng tôi.
            ja: ランプの注文の件でお電話しています。
            es: Llamo por nuestro pedido de lámparas.
            pt: Estou ligando a respeito do nosso pedido de luminárias.
            th: ผมโทรมาเรื่องคำสั่งซื้อโคมไฟของเราครับ
            id: Saya menelepon tentang pesanan lampu kami.
        use:
          order: Helen / is calling / about / the new prices.
          distractors:
            - by
          translation:
            vi: Helen đang gọi về bảng giá mới.
            ja: ヘレンさんが新しい価格の件で電話しています。
            es: Helen llama por los nuevos precios.
            pt: A Helen está ligando a respeito dos novos preços.
            th: เฮเลนโทรมาเรื่องราคาใหม่
            id: Helen menelepon tentang harga baru.
          hint:
            vi: Dùng giới từ nêu chủ đề.
            ja: 話題を示す前置詞を使います。
            es: Use la preposición que introduce un tema.
            pt: Use a preposição que introduz um assunto.
            th: ใช้บุพบทที่บอกหัวข้อ
            id: Pakai kata depan yang menunjukkan topik.
        react:
          question: May I ask the reason for your call?
          replies:
            - I'm <calling about> tomorrow's meeting.
            - Yes, I'm <calling about> a late order.
        reviews:
          - prompt: You phone a company because of its job ad. Give your reason.
            choice: I'm calling about the job.
            distractors:
              - I'm calling by the job.
              - I calling about the job.
          - gap: Many customers <call about> the price list.
            distractors:
              - call of
              - calling about
      - id: urgent
        kind: adjective
        text: urgent
        meaning:
          vi: gấp, khẩn
          ja: 緊急の
          es: urgente
          pt: urgente
          th: ด่วน
          id: mendesak
        explanation:
          vi: Dùng cho sự việc, không dùng cho người. "Tôi đang gấp" không phải là "I'm urgent".
          ja: 用件が急ぎであることを表し、人には使いません。「急いでいます」を I'm urgent と言わないようにしましょう。
          es: Describe un asunto, no a una persona. "Me urge" se dice "It's urgent".
          pt: 'Descreve um assunto, não uma pessoa. "É urgente" precisa de sujeito: "It''s urgent".'
          th: ใช้กับเรื่องหรืองาน ไม่ใช้กับคน "ฉันรีบ" จึงไม่ใช่ I'm urgent
          id: Dipakai untuk urusan, bukan orang. "Saya buru-buru" bukan "I'm urgent".
        example:
          speaker: daniel
          text: Please tell her it's <urgent>.
          accepted:
            - Please tell her that it's urgent.
            - Tell her it's urgent, please.
          translation:
            vi: Nhờ chị nói với chị ấy là việc gấp.
            ja: 緊急だと彼女に伝えてください。
            es: Por favor, dígale a ella que es urgente.
            pt: Por favor, diga a ela que é urgente.
            th: ช่วยบอกเธอว่าเป็นเรื่องด่วนครับ
            id: Tolong beri tahu dia bahwa ini mendesak.
        use:
          prompt: Your problem can't wait. Tell the receptionist.
          choice: It's very urgent.
          distractors:
            - I'm very urgent.
            - It's very hurry.
          hint:
            vi: Tính từ này mô tả sự việc, không mô tả bạn.
            ja: 急ぎなのは自分ではなく用件で、形容詞が必要です。
            es: El adjetivo describe el problema, no a usted.
            pt: O adjetivo descreve o problema, não você.
            th: คำคุณศัพท์นี้ขยายเรื่อง ไม่ได้ขยายตัวคุณ
            id: Kata sifatnya menerangkan masalah, bukan diri Anda.
        react:
          question: Can this wait until tomorrow?
          replies:
            - No, I'm afraid it's <urgent>.
            - Yes, it can. It isn't <urgent>.
        reviews:
          - gap: I have an <urgent> message for Robert.
            distractors:
              - urgently
              - hurry
          - prompt: Ask a caller if her problem needs a quick answer.
            order: Is / this / an / urgent / problem?
            distractors:
              - a
      - id: ask-someone-to-verb
        kind: grammar
        text: ask someone to + verb
        say: ask him to call
        meaning:
          vi: nhờ ai làm gì
          ja: （人）に〜するよう頼む
          es: pedirle a alguien que...
          pt: pedir para alguém...
          th: ขอให้ใครทำอะไร
          id: meminta seseorang untuk...
        explanation:
          vi: Dùng để nhắn ai đó làm việc gì. Thứ tự là "ask", người, "to", rồi động từ.
          ja: 伝言で依頼を伝える形です。「ask＋人＋to＋動詞」の順で、tell より丁寧に響きます。
          es: Transmite un pedido. "Pídale que llame" es "ask him to call", sin "that".
          pt: Repassa um pedido. "Peça para ele ligar" é "ask him to call", sem preposição antes da pessoa.
          th: ใช้ฝากให้ใครทำอะไร เรียงเป็น ask คน to กริยา ในที่นี้ ask แปลว่าขอ ไม่ใช่ถาม
          id: Pakai untuk menitipkan permintaan. Urutannya "ask", orang, "to", lalu kata kerja.
        example:
          speaker: daniel
          text: Please <ask him to call> me.
          accepted:
            - Ask him to call me, please.
            - Could you ask him to call me?
          translation:
            vi: Nhờ chị bảo anh ấy gọi cho tôi.
            ja: 私に電話するよう彼に頼んでください。
            es: Por favor, pídale a él que me llame.
            pt: Por favor, peça para ele me ligar.
            th: ช่วยขอให้เขาโทรหาผมด้วยครับ
            id: Tolong minta dia menelepon saya.
        use:
          gap: Could you <ask her to send> the price list?
          distractors:
            - ask her send
            - ask to her send
          hint:
            vi: Người đứng ngay sau động từ đầu, và động từ thứ hai cần từ nối.
            ja: 人は動詞の直後で、次の動詞の前に1語必要です。
            es: La persona va sin preposición, pero el segundo verbo lleva una.
            pt: A pessoa vem sem preposição, mas o segundo verbo leva uma.
            th: คนอยู่ต่อจากกริยาแรก และกริยาที่สองต้องมีคำเชื่อม
            id: Orangnya langsung setelah kata kerja pertama, lalu ada penghubung.
        react:
          question: What's your message for Tom?
          replies:
            - Please <ask him to check> the boxes.
            - <Ask him to email> me, please.
        reviews:
          - prompt: You want an email from Sofia. Tell her colleague.
            order: Please / ask / Sofia / to / email me.
            accepted:
              - Ask Sofia to email me, please.
              - Ask Sofia to please email me.
              - Ask Sofia, please, to email me.
            distractors:
              - emails me
          - prompt: You want Ben in the Blue Room. Tell Nina.
            choice: Please ask Ben to come here.
            distractors:
              - Please ask Ben come here.
              - Please ask to Ben to come here.
  - id: pass-on-a-message
    title:
      en: Pass on a message
      vi: Chuyển lời nhắn
      ja: 伝言を取り次ぐ
      es: Transmitir un mensaje
      pt: Repassar um recado
      th: ส่งต่อข้อความ
      id: Menyampaikan pesan
    concepts:
      - id: pass-on
        kind: verb
        text: pass on
        meaning:
          vi: chuyển (lời)
          ja: （伝言を）伝える
          es: transmitir, hacer llegar
          pt: repassar
          th: บอกต่อ, ส่งต่อ
          id: menyampaikan
        explanation:
          vi: Dùng khi chuyển lời nhắn hay thông tin cho người khác. Với "it", hãy nói "pass it on".
          ja: 預かった伝言を本人に伝えることで、「申し伝えます」に当たります。it は pass it on と間に入れます。
          es: 'Es hacer llegar un mensaje a otra persona. "It" va en medio: "pass it on".'
          pt: 'É fazer o recado chegar a outra pessoa. "It" fica no meio: "pass it on".'
          th: ใช้เมื่อนำข้อความไปบอกอีกคน ถ้าใช้ it ให้พูดว่า pass it on
          id: Pakai saat meneruskan pesan kepada orang lain. Dengan "it", bentuknya "pass it on".
        example:
          speaker: maya
          text: I can <pass on> your message today.
          accepted:
            - I can pass your message on today.
          translation:
            vi: Tôi có thể chuyển lời nhắn của anh trong hôm nay.
            ja: 本日中にご伝言をお伝えできます。
            es: Puedo transmitir su mensaje hoy.
            pt: Posso repassar seu recado hoje.
            th: ฉันส่งต่อข้อความของคุณให้ได้วันนี้ค่ะ
            id: Saya bisa menyampaikan pesan Anda hari ini.
        use:
          order: Please / pass / it on / to Daniel.
          accepted:
            - Pass it on to Daniel, please.
            - Pass it on, please, to Daniel.
          distractors:
            - on it
          translation:
            vi: Vui lòng chuyển lại điều đó cho anh Daniel.
            ja: それをダニエルに伝えてください。
            es: Por favor, transmítaselo a Daniel.
            pt: Por favor, repasse isso ao Daniel.
            th: กรุณาบอกต่อเรื่องนี้ให้แดเนียลด้วย
            id: Tolong sampaikan itu kepada Daniel.
          hint:
            vi: Đại từ nằm giữa động từ và tiểu từ chỉ sự tiếp nối.
            ja: 代名詞は、動詞と「先へ」を表す語の間です。
            es: El pronombre va entre el verbo y la partícula de continuar.
            pt: O pronome fica entre o verbo e a partícula de continuar.
            th: สรรพนามอยู่ระหว่างกริยากับคำที่สื่อว่า "ต่อไป"
            id: Kata gantinya di antara kata kerja dan partikel "terus".
        react:
          question: Can you give Laura my new number?
          replies:
            - Yes, I can <pass it on>.
            - Sure, I can <pass on> your number.
        reviews:
          - prompt: Helen sends her thanks to the team. Say what you will do with her message.
            choice: I'll pass it on.
            distractors:
              - I'll pass it out.
              - I'll pass away it.
          - gap: Could you <pass on> this news to your team?
            distractors:
              - pass away
              - passing on
      - id: reach
        kind: verb
        text: reach
        meaning:
          vi: liên lạc được với
          ja: 連絡がつく
          es: localizar, contactar
          pt: conseguir falar com
          th: ติดต่อได้
          id: menghubungi
        explanation:
          vi: Nghĩa là gọi được cho ai đó. Dùng "reach me at" trước số điện thoại, không thêm "with".
          ja: 電話などで相手がつかまることです。連絡先は You can reach me at... と伝えます。
          es: Es lograr comunicarse con alguien. La persona va sin preposición, y el número con "at".
          pt: É conseguir falar com alguém. A pessoa vem sem preposição, e o número com "at".
          th: หมายถึงติดต่อถึงตัวได้ ตามด้วยคนได้เลย และใช้ at หน้าเบอร์โทร
          id: Artinya berhasil menghubungi seseorang. Orangnya tanpa kata depan, dan nomornya memakai "at".
        example:
          speaker: daniel
          text: She can <reach> me at this number.
          accepted:
            - She can reach me on this number.
          translation:
            vi: Chị ấy có thể liên lạc với tôi theo số này.
            ja: 彼女はこの番号で私に連絡がつきます。
            es: Ella puede localizarme en este número.
            pt: Ela consegue falar comigo neste número.
            th: เธอติดต่อผมได้ที่เบอร์นี้ครับ
            id: Dia bisa menghubungi saya di nomor ini.
        use:
          prompt: You called Tom three times with no answer. Tell Laura.
          choice: I can't reach him.
          distractors:
            - I can't reach with him.
            - I can't arrive him.
          hint:
            vi: Dùng động từ "liên lạc được", không kèm giới từ.
            ja: 「到着する」ではなく、前置詞も要りません。
            es: No es el verbo "llegar", y no lleva preposición.
            pt: Não é o verbo "chegar", e não leva preposição.
            th: ไม่ใช่กริยา "มาถึง" และไม่ต้องมีบุพบท
            id: Bukan kata kerja "tiba", dan tanpa kata depan.
        react:
          question: How can I contact you this afternoon?
          replies:
            - You can <reach> me at the office.
            - You can <reach> me by email.
        reviews:
          - gap: What's the best way to <reach> you?
            distractors:
              - reach with
              - arrive
          - prompt: Ask a caller for the best number for Daniel to use.
            order: Where / can Daniel / reach / you?
            distractors:
              - arrive
      - id: as-soon-as-possible
        kind: phrase
        text: as soon as possible
        meaning:
          vi: càng sớm càng tốt
          ja: できるだけ早く
          es: lo antes posible
          pt: o mais rápido possível
          th: โดยเร็วที่สุด
          id: secepat mungkin
        explanation:
          vi: Đặt cuối câu khi việc cần làm gấp. Với sếp hay khách, hãy thêm "please" để khỏi giống ra lệnh.
          ja: 「なるべく早く」より強く、最優先という響きがあります。依頼では please を添えましょう。
          es: Va al final y transmite verdadera prisa. Lleva "as" dos veces; agregue "please" al pedir.
          pt: Vai no fim e transmite pressa de verdade. Tem "as" duas vezes; acrescente "please" ao pedir.
          th: วางท้ายประโยคเมื่อเรื่องด่วนจริง ๆ มี as สองครั้ง และควรเติม please เวลาขอ
          id: Letakkan di akhir kalimat untuk hal yang mendesak. Ada dua "as", dan tambahkan "please" saat meminta.
        example:
          speaker: maya
          text: Please call Mr. Wilson <as soon as possible>.
          accepted:
            - Call Mr. Wilson as soon as possible, please.
            - Please call Mr. Wilson as soon as you can.
          translation:
            vi: Anh hãy gọi cho ông Wilson càng sớm càng tốt.
            ja: できるだけ早くウィルソンさんに電話してください。
            es: Por favor, llame al señor Wilson lo antes posible.
            pt: Por favor, ligue para o senhor Wilson o mais rápido possível.
            th: กรุณาโทรหาคุณวิลสันโดยเร็วที่สุดค่ะ
            id: Tolong telepon Pak Wilson secepat mungkin.
        use:
          gap: Helen needs an answer <as soon as possible>.
          distractors:
            - as soon possible
            - the most soon possible
          hint:
            vi: Một từ ngắn xuất hiện hai lần trong cụm này.
            ja: 同じ短い単語が2回出てきます。
            es: Una palabra corta aparece dos veces.
            pt: Uma palavra curta aparece duas vezes.
            th: สำนวนนี้มีคำสั้น ๆ คำหนึ่งซ้ำสองครั้ง
            id: Ada satu kata pendek yang muncul dua kali.
        react:
          question: When do you need the new lamps?
          replies:
            - We need them <as soon as possible>.
            - <As soon as possible>, please.
        reviews:
          - prompt: Ask Tom to send the boxes very quickly.
            order: Send the boxes / as soon / as / possible.
            accepted:
              - As soon as possible, send the boxes.
            distractors:
              - than
          - prompt: The driver can't wait long. Tell Tom.
            choice: Please come as soon as possible.
            distractors:
              - Please come as soon than possible.
              - Please come as soon as impossible.
      - id: ill-verb
        kind: grammar
        text: I'll + verb
        say: I'll tell her
        meaning:
          vi: tôi sẽ... (quyết định ngay lúc nói)
          ja: （その場で決めて）〜します
          es: lo haré (decisión del momento)
          pt: eu vou... (decisão na hora)
          th: เดี๋ยวฉันจะ...
          id: saya akan... (diputuskan saat itu)
        explanation:
          vi: Dùng khi bạn vừa quyết định hoặc nhận làm việc gì. Hãy phát âm /l/ cuối, nếu không sẽ nghe thành "I".
          ja: その場で引き受けるときの形です。「伝えます」を I tell him と現在形にしないようにしましょう。
          es: 'Se usa al decidir u ofrecer algo en el momento. "Yo le aviso" no va en presente: es "I''ll tell him".'
          pt: 'Use ao decidir ou oferecer algo na hora. "Eu aviso" não fica no presente: é "I''ll tell him".'
          th: ใช้เมื่อตัดสินใจหรือรับปากในตอนนั้น ต้องออกเสียง l ท้าย ไม่เช่นนั้นจะเหลือแค่ I
          id: Pakai saat memutuskan atau menyanggupi sesuatu saat itu juga, seperti "nanti saya". Kata kerjanya tanpa "to".
        example:
          speaker: maya
          text: <I'll tell> him after his meeting.
          accepted:
            - After his meeting, I'll tell him.
            - I'll tell him after the meeting.
          translation:
            vi: Tôi sẽ báo anh ấy sau cuộc họp của anh ấy.
            ja: 彼の会議の後に伝えます。
            es: Se lo diré a él después de su reunión.
            pt: Vou avisá-lo depois da reunião dele.
            th: เดี๋ยวฉันจะบอกเขาหลังเขาประชุมเสร็จค่ะ
            id: Saya akan memberitahunya setelah rapatnya.
        use:
          order: I'll / put / a note on / her desk.
          distractors:
            - to
          translation:
            vi: Tôi sẽ để một mẩu giấy nhắn trên bàn chị ấy.
            ja: 彼女の机にメモを置いておきます。
            es: Pondré una nota en su escritorio.
            pt: Vou pôr um bilhete na mesa dela.
            th: เดี๋ยวฉันจะวางโน้ตไว้บนโต๊ะของเธอ
            id: Saya akan menaruh catatan di mejanya.
          hint:
            vi: Động từ đi liền sau trợ động từ, không có từ xen giữa.
            ja: 助動詞と動詞の間には何も入りません。
            es: No va nada entre el auxiliar y el verbo.
            pt: Não há nada entre o auxiliar e o verbo.
            th: ไม่มีคำใดคั่นระหว่างกริยาช่วยกับกริยา
            id: Tidak ada kata di antara kata bantu dan kata kerja.
        react:
          question: Could you give Daniel this message?
          replies:
            - Of course. <I'll give> it to him.
            - Sure, <I'll text> him now.
        reviews:
          - prompt: The phone rings. Offer to answer it.
            choice: I'll get it.
            distractors:
              - I'll getting it.
              - I'll to get it.
          - gap: Thanks for the message. <I'll call> her now.
            distractors:
              - I'll calling
              - I'll called
roleplay:
  - speaker: daniel
    text: Hello, this is Paul Wilson from Lakeside College. Is Robert there?
    translation:
      vi: Xin chào, tôi là Paul Wilson ở trường Lakeside College. Anh Robert có đó không?
      ja: こんにちは、レイクサイド大学のポール・ウィルソンです。ロバートさんはいらっしゃいますか。
      es: Hola, soy Paul Wilson, de Lakeside College. ¿Está Robert?
      pt: Olá, aqui é Paul Wilson, do Lakeside College. O Robert está?
      th: สวัสดีครับ ผมพอล วิลสัน จากวิทยาลัยเลกไซด์ คุณโรเบิร์ตอยู่ไหมครับ
      id: Halo, saya Paul Wilson dari Lakeside College. Apakah Robert ada?
  - speaker: maya
    text: I'm afraid he's out of the office this morning.
    concepts:
      - out-of-the-office
    translation:
      vi: Rất tiếc, sáng nay anh ấy không có ở văn phòng.
      ja: あいにく、今朝は外出しております。
      es: Me temo que está fuera de la oficina esta mañana.
      pt: Infelizmente, ele está fora do escritório esta manhã.
      th: เกรงว่าเช้านี้เขาไม่อยู่ที่ออฟฟิศค่ะ
      id: Mohon maaf, beliau sedang tidak di kantor pagi ini.
  - speaker: daniel
    text: Oh, I see. I really need to talk to him.
    translation:
      vi: Ồ, vậy à. Tôi rất cần nói chuyện với anh ấy.
      ja: そうですか。どうしてもお話ししたいのですが。
      es: Ah, entiendo. De verdad necesito hablar con él.
      pt: Ah, entendo. Preciso muito falar com ele.
      th: อ้อ ครับ ผมจำเป็นต้องคุยกับเขาจริง ๆ
      id: Oh, begitu. Saya sangat perlu bicara dengannya.
  - speaker: maya
    text: Would you like to leave a message?
    concepts:
      - would-you-like-to-verb
      - leave-a-message
    translation:
      vi: Ông có muốn để lại lời nhắn không ạ?
      ja: ご伝言を残されますか。
      es: ¿Le gustaría dejar un mensaje?
      pt: O senhor gostaria de deixar um recado?
      th: ต้องการจะฝากข้อความไว้ไหมคะ
      id: Apakah Bapak ingin meninggalkan pesan?
  - speaker: daniel
    text: Yes, please. I'm calling about his talk for our students.
    concepts:
      - call-about
    translation:
      vi: Vâng. Tôi gọi về buổi nói chuyện của anh ấy với sinh viên.
      ja: お願いします。学生向けの講演の件でお電話しました。
      es: Sí, por favor. Llamo por su charla para nuestros estudiantes.
      pt: Sim, por favor. Estou ligando a respeito da palestra dele para nossos alunos.
      th: ครับ ผมโทรมาเรื่องที่เขาจะมาบรรยายให้นักศึกษาของเรา
      id: Ya. Saya menelepon tentang ceramahnya untuk mahasiswa kami.
  - speaker: maya
    text: All right. Is it urgent, Mr. Wilson?
    concepts:
      - urgent
    translation:
      vi: Vâng. Việc này có gấp không, thưa ông Wilson?
      ja: かしこまりました。お急ぎでしょうか、ウィルソン様。
      es: Muy bien. ¿Es urgente, señor Wilson?
      pt: Certo. É urgente, senhor Wilson?
      th: ได้ค่ะ เป็นเรื่องด่วนไหมคะคุณวิลสัน
      id: Baik. Apakah ini mendesak, Pak Wilson?
  - speaker: daniel
    text: Yes, it's tomorrow. Please ask him to call me back.
    concepts:
      - ask-someone-to-verb
      - call-back
    translation:
      vi: Có, ngày mai là diễn ra rồi. Nhờ chị bảo anh ấy gọi lại cho tôi.
      ja: はい、明日なんです。折り返しお電話くださるようお伝えください。
      es: Sí, es mañana. Por favor, pídale que me devuelva la llamada.
      pt: Sim, é amanhã. Por favor, peça para ele retornar a ligação.
      th: ด่วนครับ งานมีพรุ่งนี้ ช่วยขอให้เขาโทรกลับหาผมด้วย
      id: Ya, acaranya besok. Tolong minta dia menelepon saya balik.
  - speaker: maya
    text: Certainly. Can he reach you at this number?
    concepts:
      - reach
    translation:
      vi: Vâng ạ. Anh ấy có thể liên lạc với ông theo số này không?
      ja: 承知しました。この番号でご連絡がつきますか。
      es: Por supuesto. ¿Puede localizarlo en este número?
      pt: Claro. Ele consegue falar com o senhor neste número?
      th: ได้ค่ะ เขาติดต่อคุณที่เบอร์นี้ได้ไหมคะ
      id: Tentu. Bisakah beliau menghubungi Bapak di nomor ini?
  - speaker: daniel
    text: Yes, I'm here until five o'clock.
    translation:
      vi: Được, tôi ở đây đến năm giờ.
      ja: はい、5時までここにおります。
      es: Sí, estoy aquí hasta las cinco.
      pt: Sim, fico aqui até as cinco.
      th: ได้ครับ ผมอยู่ที่นี่ถึงห้าโมง
      id: Bisa, saya di sini sampai pukul lima.
  - speaker: maya
    text: I'll pass on your message as soon as possible.
    concepts:
      - ill-verb
      - pass-on
      - as-soon-as-possible
    translation:
      vi: Tôi sẽ chuyển lời nhắn của ông sớm nhất có thể.
      ja: できるだけ早く申し伝えます。
      es: Transmitiré su mensaje lo antes posible.
      pt: Vou repassar seu recado o mais rápido possível.
      th: ฉันจะส่งต่อข้อความของคุณโดยเร็วที่สุดค่ะ
      id: Saya akan menyampaikan pesan Bapak secepat mungkin.
