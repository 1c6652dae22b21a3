icon: phone-callback
title:
  en: Confirming by phone
  vi: Xác nhận qua điện thoại
  ja: 電話で確認する
  es: Confirmar por teléfono
  pt: Confirmar por telefone
  th: ยืนยันทางโทรศัพท์
  id: Mengonfirmasi lewat telepon
goal:
  en: Confirm a time or an order, fix a wrong detail and end the call.
  vi: Xác nhận giờ hẹn hoặc đơn hàng, sửa chi tiết sai và kết thúc cuộc gọi.
  ja: 日時や注文を確認し、誤りを直して電話を終えましょう。
  es: Confirme una hora o un pedido, corrija un dato y termine la llamada.
  pt: Confirme um horário ou pedido, corrija um dado e encerre a ligação.
  th: ยืนยันเวลาหรือคำสั่งซื้อ แก้ข้อมูลที่ผิด และจบการสนทนา
  id: Konfirmasikan waktu atau pesanan, ralat data yang salah, lalu akhiri telepon.
lessons:
  - id: confirm-an-appointment
    title:
      en: Confirm an appointment
      vi: Xác nhận cuộc hẹn
      ja: 約束を確認する
      es: Confirmar una cita
      pt: Confirmar um compromisso
      th: ยืนยันนัดหมาย
      id: Mengonfirmasi janji temu
    concepts:
      - id: confirm
        kind: verb
        text: confirm
        meaning:
          vi: xác nhận
          ja: 確認する、確定する
          es: confirmar
          pt: confirmar
          th: ยืนยัน
          id: mengonfirmasi
        explanation:
          vi: Dùng để chốt lại điều đã thống nhất, như giờ hẹn hay đơn hàng. Sau nó không cần "about".
          ja: 決まっている内容に間違いがないと確かめる語です。単に「見ておく」という確認は check です。
          es: Sirve para dar por segura una hora o un pedido. "Confírmeme la hora" es "confirm the time", sin "me".
          pt: Serve para dar como certo um horário ou pedido. "Me confirme o horário" é "confirm the time", sem "me".
          th: ใช้ย้ำสิ่งที่ตกลงไว้แล้ว ต้องพูดเต็มคำ เพราะ "เฟิร์ม" เฉย ๆ ไม่ได้แปลว่ายืนยัน
          id: Pakai untuk memastikan hal yang sudah disepakati. Langsung diikuti objeknya, tanpa "about".
        example:
          speaker: maya
          text: Could you <confirm> the date, please?
          accepted:
            - Could you please confirm the date?
            - Can you confirm the date, please?
            - Could you confirm the date?
          translation:
            vi: Anh vui lòng xác nhận ngày được không?
            ja: 日付をご確認いただけますか。
            es: ¿Podría confirmar la fecha, por favor?
            pt: Você poderia confirmar a data, por favor?
            th: ช่วยยืนยันวันที่ได้ไหมคะ
            id: Bisakah Anda mengonfirmasi tanggalnya?
        use:
          prompt: You want to be sure of the address. Ask the customer.
          choice: Please confirm your address.
          distractors:
            - Please confirm about your address.
            - Please conform your address.
          hint:
            vi: Không có giới từ, và hãy xem kỹ nguyên âm của động từ.
            ja: 前置詞は不要です。動詞のつづりにも注意しましょう。
            es: No lleva preposición; fíjese en la vocal del verbo.
            pt: Não leva preposição; repare na vogal do verbo.
            th: ไม่ต้องมีบุพบท และดูสระของกริยาให้ดี
            id: Tanpa kata depan, dan perhatikan huruf vokal kata kerjanya.
        react:
          question: Is Helen coming on Thursday or not?
          replies:
            - I'll call her and <confirm>.
            - Yes, I can <confirm> that.
        reviews:
          - gap: I need to <confirm> the price with Daniel.
            distractors:
              - confirmation
              - confirm about
          - prompt: Say that you will make the order certain by email.
            order: I'll / confirm / the order by / email.
            distractors:
              - confirming
      - id: appointment
        kind: noun
        text: appointment
        meaning:
          vi: cuộc hẹn
          ja: （面会の）約束、予約
          es: cita
          pt: compromisso, hora marcada
          th: นัดหมาย
          id: janji temu
        explanation:
          vi: Là cuộc hẹn công việc hoặc hẹn khám. "Have a date" là có buổi hẹn hò, đừng dùng với khách hàng.
          ja: 人と会う約束のことで、「アポ」とは略しません。この意味で promise は使えません。
          es: Es una cita de trabajo o con el médico. Tener "a date" con alguien es una cita romántica.
          pt: É um horário marcado com alguém. "Compromise" não é compromisso, e sim um meio-termo.
          th: คือนัดเรื่องงานหรือนัดหมอ ส่วน have a date หมายถึงนัดเดต
          id: Ini janji bertemu untuk urusan kerja atau dokter. "Janji" di sini bukan "promise".
        example:
          speaker: daniel
          text: I have an <appointment> with Ms. Carter.
          accepted:
            - I've got an appointment with Ms. Carter.
          translation:
            vi: Tôi có cuộc hẹn với bà Carter.
            ja: カーターさんと面会の約束があります。
            es: Tengo una cita con la señora Carter.
            pt: Tenho hora marcada com a senhora Carter.
            th: ผมมีนัดกับคุณคาร์เตอร์ครับ
            id: Saya ada janji temu dengan Ibu Carter.
        use:
          gap: Your <appointment> with Mr. King is at two.
          distractors:
            - promise
            - compromise
          hint:
            vi: Cần từ chỉ một cuộc gặp đã định giờ.
            ja: 「誓い」ではなく、時間を決めた面会を表す語です。
            es: Es un encuentro con hora fija, no una promesa ni un acuerdo.
            pt: É um encontro com hora marcada; cuidado com o falso cognato.
            th: ต้องเป็นคำที่หมายถึงการนัดพบ ไม่ใช่คำสัญญา
            id: Perlu kata untuk pertemuan terjadwal, bukan ikrar.
        react:
          question: Does Mr. King know you're coming?
          replies:
            - Yes, I have an <appointment> at eleven.
            - No, I don't have an <appointment>.
        reviews:
          - prompt: Ask for a time to see the manager.
            order: Can I / make / an / appointment?
            distractors:
              - promise
          - prompt: You will see your dentist at four. Tell Laura.
            choice: I have an appointment at four.
            distractors:
              - I have a promise at four.
              - I have a compromise at four.
      - id: still-on
        kind: phrase
        text: still on
        meaning:
          vi: vẫn diễn ra như đã hẹn
          ja: 予定どおりで
          es: sigue en pie
          pt: ainda de pé
          th: ยังเป็นไปตามนัด
          id: tetap jadi
        explanation:
          vi: Cách hỏi thân mật xem kế hoạch có giữ nguyên không. "On" ở đây nghĩa là vẫn diễn ra.
          ja: 予定に変更がないかを気軽に確かめる表現です。反対に中止なら off と言います。
          es: Pregunta de modo informal si un plan sigue en pie. Este "todavía" es "still", no "yet".
          pt: Pergunta de modo informal se o plano está de pé. Esse "ainda" é "still", não "yet".
          th: ใช้ถามอย่างเป็นกันเองว่านัดยังเหมือนเดิมไหม ถ้ายกเลิกแล้วใช้ off
          id: Cara santai bertanya "jadi, kan?". "Jadi" di sini tidak diterjemahkan dengan "become".
        example:
          speaker: daniel
          text: Is our meeting <still on> for tomorrow?
          accepted:
            - Are we still on for tomorrow?
            - Is our meeting tomorrow still on?
          translation:
            vi: Cuộc họp ngày mai của chúng ta vẫn diễn ra chứ?
            ja: 明日の打ち合わせは予定どおりですか。
            es: ¿Sigue en pie nuestra reunión de mañana?
            pt: Nossa reunião de amanhã ainda está de pé?
            th: ประชุมของเราพรุ่งนี้ยังเป็นไปตามนัดไหมครับ
            id: Apakah rapat kita besok tetap jadi?
        use:
          order: Are we / still on / for / Friday?
          accepted:
            - For Friday, are we still on?
          distractors:
            - yet on
          translation:
            vi: Hẹn thứ Sáu của chúng ta vẫn giữ nguyên chứ?
            ja: 金曜日は予定どおりですか。
            es: ¿Sigue en pie lo del viernes?
            pt: Nosso encontro de sexta ainda está de pé?
            th: นัดวันศุกร์ของเรายังเหมือนเดิมไหม
            id: Apakah kita tetap jadi hari Jumat?
          hint:
            vi: Dùng từ có nghĩa "vẫn", không phải "chưa".
            ja: 「今も変わらず」を表す語を選びます。
            es: Use el "todavía" de algo que continúa.
            pt: Use o "ainda" de algo que continua.
            th: ใช้คำว่า "ยัง" ที่หมายถึงยังคงเป็นอยู่
            id: Pakai kata "masih", bukan "belum".
        react:
          question: Is there any change to Monday's visit?
          replies:
            - No, the visit is <still on>.
            - No change. We're <still on> for Monday.
        reviews:
          - prompt: It's snowing, but the training will happen. Tell Ben.
            choice: The training is still on.
            distractors:
              - The training is yet on.
              - The training is off.
          - gap: Good news, lunch with Helen is <still on>.
            distractors:
              - still at
              - yet on
      - id: at-on-in-time
        kind: grammar
        text: at, on, in + time
        say: at ten, on Monday, in May
        meaning:
          vi: lúc, vào (giờ, ngày, tháng)
          ja: 〜に（時刻・曜日・月）
          es: a las, el, en (hora, día, mes)
          pt: às, na, em (hora, dia, mês)
          th: ตอน, วัน, เดือน (บอกเวลา)
          id: pada (jam, hari, bulan)
        explanation:
          vi: 'Chữ "vào" có ba dạng: "at" cho giờ, "on" cho ngày, "in" cho tháng và năm.'
          ja: 日本語の「に」は三つに分かれます。時刻は at、曜日と日付は on、月と年は in です。
          es: Use "at" con horas, "on" con días e "in" con meses. "El lunes" es "on Monday", no "the Monday".
          pt: Use "at" com horas, "on" com dias e "in" com meses. "Na segunda" é "on Monday", sem artigo.
          th: ใช้ at กับเวลา on กับวัน และ in กับเดือนหรือปี
          id: '"Pada" punya tiga bentuk: "at" untuk jam, "on" untuk hari, dan "in" untuk bulan atau tahun.'
        example:
          speaker: maya
          text: See you <on Tuesday at ten>.
          accepted:
            - See you at ten on Tuesday.
            - I'll see you on Tuesday at ten.
          translation:
            vi: Hẹn gặp anh vào thứ Ba lúc mười giờ.
            ja: 火曜日の10時にお会いしましょう。
            es: Nos vemos el martes a las diez.
            pt: Até terça-feira, às dez.
            th: เจอกันวันอังคารตอนสิบโมงค่ะ
            id: Sampai jumpa pada hari Selasa pukul sepuluh.
        use:
          prompt: Tell a customer the day of the visit.
          choice: The visit is on Wednesday.
          distractors:
            - The visit is in Wednesday.
            - The visit is at Wednesday.
          hint:
            vi: Đây là một ngày, không phải giờ hay tháng.
            ja: 時刻でも月でもなく、曜日です。
            es: Es un día, no una hora ni un mes.
            pt: É um dia, não uma hora nem um mês.
            th: นี่คือวัน ไม่ใช่เวลาหรือเดือน
            id: Ini nama hari, bukan jam atau bulan.
        react:
          question: When is your appointment with Paul?
          replies:
            - It's <on Thursday> morning.
            - It's today <at three> o'clock.
        reviews:
          - gap: The new hotel opens <in> June.
            distractors:
              - 'on'
              - at
          - prompt: Say that the call begins at 9:15.
            order: The call / starts / at / nine fifteen.
            accepted:
              - At nine fifteen the call starts.
            distractors:
              - 'on'
  - id: check-order-details
    title:
      en: Check the details of an order
      vi: Kiểm tra chi tiết đơn hàng
      ja: 注文内容を確認する
      es: Revisar los datos de un pedido
      pt: Conferir os dados de um pedido
      th: ตรวจรายละเอียดคำสั่งซื้อ
      id: Memeriksa rincian pesanan
    concepts:
      - id: delivery
        kind: noun
        text: delivery
        meaning:
          vi: việc giao hàng, chuyến hàng
          ja: 配達、納品
          es: entrega
          pt: entrega
          th: การจัดส่ง
          id: pengiriman
        explanation:
          vi: Là danh từ, còn động từ là "deliver". Đừng dùng "ship" như danh từ theo kiểu "phí ship".
          ja: 出前に限らず、仕事の納品全般に使います。動詞は deliver で、「納期」は delivery date です。
          es: Es la entrega de cualquier mercancía, no solo de comida. El verbo es "deliver".
          pt: É a entrega de qualquer mercadoria, não só de comida. O verbo é "deliver".
          th: ใช้กับการส่งสินค้าทุกชนิด ไม่ใช่แค่อาหาร กริยาคือ deliver และเน้นพยางค์ที่สอง
          id: Dipakai untuk pengantaran barang apa pun, bukan hanya makanan. Kata kerjanya "deliver".
        example:
          speaker: maya
          text: The <delivery> is on Friday morning.
          accepted:
            - The delivery is Friday morning.
            - Delivery is on Friday morning.
          translation:
            vi: Hàng sẽ được giao vào sáng thứ Sáu.
            ja: 配達は金曜日の午前です。
            es: La entrega es el viernes por la mañana.
            pt: A entrega é na sexta de manhã.
            th: กำหนดจัดส่งคือเช้าวันศุกร์ค่ะ
            id: Pengirimannya pada Jumat pagi.
        use:
          gap: What's the <delivery> date for this order?
          distractors:
            - deliver
            - delivering
          hint:
            vi: Cần danh từ, không phải động từ.
            ja: 動詞ではなく名詞が必要です。
            es: Necesita el sustantivo, no el verbo.
            pt: Você precisa do substantivo, não do verbo.
            th: ต้องใช้คำนาม ไม่ใช่กริยา
            id: Perlu kata benda, bukan kata kerja.
        react:
          question: Why is there a truck outside?
          replies:
            - It's a <delivery> from Atlas Parts.
            - We have a big <delivery> today.
        reviews:
          - prompt: Tell a customer that she pays nothing for shipping.
            order: Delivery / is / free / in Portland.
            accepted:
              - In Portland delivery is free.
              - Delivery in Portland is free.
            distractors:
              - Deliver
          - prompt: Some boxes arrive for Tom. Tell him.
            choice: There's a delivery for you.
            distractors:
              - There's a deliver for you.
              - There's a delivered for you.
      - id: read-back
        kind: verb
        text: read back
        meaning:
          vi: đọc lại (để kiểm tra)
          ja: 復唱する
          es: releer en voz alta (para confirmar)
          pt: reler em voz alta (para conferir)
          th: อ่านทวน
          id: membacakan ulang
        explanation:
          vi: 'Là đọc lại điều vừa ghi để người kia kiểm tra. "It" hoặc "that" đứng giữa: "read that back".'
          ja: メモした内容を読み上げて確かめることです。「復唱します」は Let me read that back です。
          es: Es leer lo que anotó para que el otro lo compruebe. "It" o "that" van en medio.
          pt: É ler o que você anotou para a pessoa conferir. "It" ou "that" ficam no meio.
          th: คือการอ่านสิ่งที่จดให้อีกฝ่ายตรวจ เหมือน "ขอทวนนะคะ" โดย it หรือ that อยู่ตรงกลาง
          id: Artinya membacakan catatan Anda agar diperiksa lawan bicara. "It" atau "that" diletakkan di tengah.
        example:
          speaker: maya
          text: Let me <read back> your order.
          accepted:
            - Let me read your order back.
            - Let me read your order back to you.
          translation:
            vi: Để tôi đọc lại đơn hàng của anh.
            ja: ご注文を復唱します。
            es: Permítame leerle su pedido para confirmarlo.
            pt: Deixe-me reler seu pedido para confirmar.
            th: ขออ่านทวนคำสั่งซื้อของคุณนะคะ
            id: Biar saya bacakan ulang pesanan Anda.
        use:
          order: Could / you read / it / back / to me?
          distractors:
            - behind
          translation:
            vi: Bạn đọc lại cho tôi nghe được không?
            ja: それを復唱していただけますか。
            es: ¿Podría leérmelo para confirmar?
            pt: Você poderia reler isso para mim?
            th: ช่วยอ่านทวนให้ฉันฟังได้ไหม
            id: Bisakah Anda membacakannya ulang untuk saya?
          hint:
            vi: Đại từ đứng giữa động từ và từ có nghĩa "trở lại".
            ja: 代名詞は、動詞と「返す」を表す語の間です。
            es: El pronombre va entre el verbo y la partícula de regreso.
            pt: O pronome fica entre o verbo e a partícula de retorno.
            th: สรรพนามอยู่ระหว่างกริยากับคำที่แปลว่า "กลับ"
            id: Kata gantinya di antara kata kerja dan kata "kembali".
        react:
          question: Do you have all the details now?
          replies:
            - I think so. Let me <read them back>.
            - Yes. Can I <read back> the address?
        reviews:
          - prompt: You wrote down a phone number. Check it with the caller.
            choice: Let me read it back.
            distractors:
              - Let me read back it.
              - Let me read it backward.
          - gap: I'll <read back> the list, and you can check it.
            distractors:
              - read behind
              - reading back
      - id: correct
        kind: adjective
        text: correct
        meaning:
          vi: đúng, chính xác
          ja: 正しい
          es: correcto
          pt: correto
          th: ถูกต้อง
          id: benar
        explanation:
          vi: Dùng để hỏi hoặc xác nhận thông tin là đúng. Trang trọng hơn "right" một chút.
          ja: 情報が合っているかを確かめる語で、right より少し改まっています。l で発音すると collect になります。
          es: 'Confirma que un dato es exacto, algo más formal que "right". Necesita sujeto: "That''s correct".'
          pt: 'Confirma que um dado está certo, um pouco mais formal que "right". Precisa de sujeito: "That''s correct".'
          th: ใช้ยืนยันว่าข้อมูลถูก เป็นทางการกว่า right เล็กน้อย ถ้าออกเสียง r เป็น l จะกลายเป็น collect
          id: Pakai untuk memastikan data sudah tepat, sedikit lebih resmi daripada "right". Jangan lupa "is".
        example:
          speaker: maya
          text: Two hundred white lamps, is that <correct>?
          accepted:
            - Two hundred white lamps, is that right?
          translation:
            vi: Hai trăm chiếc đèn màu trắng, đúng không ạ?
            ja: 白いランプ200台で、間違いないでしょうか。
            es: Doscientas lámparas blancas, ¿es correcto?
            pt: Duzentas luminárias brancas, está correto?
            th: โคมไฟสีขาวสองร้อยอัน ถูกต้องไหมคะ
            id: Dua ratus lampu putih, apakah benar?
        use:
          prompt: Maya reads your address with no mistakes. Answer her.
          choice: Yes, that's correct.
          distractors:
            - Yes, that's collect.
            - Yes, that's correctly.
          hint:
            vi: Cần một tính từ, và hãy để ý chữ ở giữa từ.
            ja: 形容詞が必要です。r と l の違いにも注意しましょう。
            es: Necesita un adjetivo; fíjese en las letras del medio.
            pt: Você precisa de um adjetivo; repare nas letras do meio.
            th: ต้องใช้คำคุณศัพท์ และระวัง r กับ l
            id: Perlu kata sifat, dan perhatikan huruf di tengahnya.
        react:
          question: Your office is on the third floor, right?
          replies:
            - Yes, that is <correct>.
            - No, that isn't <correct>. It's the fourth.
        reviews:
          - gap: Is this the <correct> phone number?
            distractors:
              - collect
              - correctly
          - prompt: Tell Sofia that the prices have no mistakes.
            order: All / the prices / are / correct.
            accepted:
              - The prices are all correct.
              - The prices all are correct.
            distractors:
              - correctly
      - id: im-calling-to-verb
        kind: grammar
        text: I'm calling to + verb
        say: I'm calling to confirm
        meaning:
          vi: tôi gọi để...
          ja: 〜するためにお電話しました
          es: llamo para...
          pt: estou ligando para...
          th: โทรมาเพื่อ...
          id: saya menelepon untuk...
        explanation:
          vi: Nêu mục đích cuộc gọi ngay từ đầu. "Để" trước động từ là "to", không phải "for".
          ja: 英語の電話では、名乗ったらすぐ目的を言います。動詞なら to、名詞なら about を続けます。
          es: Dice el propósito al empezar la llamada. "Para" más verbo es "to", nunca "for".
          pt: Diz o objetivo logo no início da ligação. "Para" mais verbo é "to", nunca "for".
          th: ใช้บอกจุดประสงค์ตอนเริ่มคุย "เพื่อ" หน้ากริยาใช้ to ไม่ใช่ for
          id: Sebutkan tujuan di awal telepon. "Untuk" sebelum kata kerja adalah "to", bukan "for".
        example:
          speaker: maya
          text: <I'm calling to check> your address.
          accepted:
            - I'm calling to confirm your address.
          translation:
            vi: Tôi gọi để kiểm tra địa chỉ của anh.
            ja: ご住所を確かめるためにお電話しました。
            es: Llamo para verificar su dirección.
            pt: Estou ligando para verificar seu endereço.
            th: ฉันโทรมาเพื่อตรวจสอบที่อยู่ของคุณค่ะ
            id: Saya menelepon untuk memeriksa alamat Anda.
        use:
          gap: Hello, I'm calling <to ask> about my order.
          distractors:
            - for ask
            - for to ask
          hint:
            vi: Mục đích được nêu bằng một từ ngắn và động từ nguyên mẫu.
            ja: 目的は不定詞で表します。
            es: El propósito se expresa con el infinitivo inglés.
            pt: O objetivo se expressa com o infinitivo do inglês.
            th: บอกจุดประสงค์ด้วยคำสั้น ๆ คำเดียวตามด้วยกริยารูปเดิม
            id: Tujuan dinyatakan dengan satu kata pendek dan kata kerja dasar.
        react:
          question: Good morning. What can I do for you?
          replies:
            - <I'm calling to confirm> my appointment.
            - <I'm calling to change> our order.
        reviews:
          - prompt: Give the reason for your call. You want to thank Mark.
            order: I'm / calling to say / thank / you.
            distractors:
              - calling for say
          - prompt: You phone Helen because you want a time to meet. Tell her.
            choice: I'm calling to make an appointment.
            distractors:
              - I'm calling for make an appointment.
              - I calling to make an appointment.
  - id: end-a-call
    title:
      en: Correct a detail and end the call
      vi: Sửa chi tiết và kết thúc cuộc gọi
      ja: 誤りを直して電話を終える
      es: Corregir un dato y terminar la llamada
      pt: Corrigir um dado e encerrar a ligação
      th: แก้ข้อมูลและจบการสนทนา
      id: Meralat data dan mengakhiri telepon
    concepts:
      - id: actually
        kind: adverb
        text: actually
        meaning:
          vi: thật ra
          ja: 実は
          es: en realidad
          pt: na verdade
          th: ที่จริงแล้ว
          id: sebenarnya
        explanation:
          vi: Mở đầu câu để sửa thông tin một cách nhẹ nhàng. Nghe mềm hơn "No, you're wrong" rất nhiều.
          ja: 相手の思い違いをやんわり訂正するときに文頭で使います。No と言い切るより角が立ちません。
          es: 'Corrige un dato con suavidad. Es un falso amigo: no significa "actualmente".'
          pt: 'Corrige um dado com delicadeza. É um falso cognato: não significa "atualmente".'
          th: ใช้ขึ้นต้นประโยคเพื่อแก้ข้อมูลอย่างนุ่มนวล โดยอีกฝ่ายไม่เสียหน้า
          id: Pakai di awal kalimat untuk meralat dengan halus. Tidak berkaitan dengan "aktual" yang berarti terkini.
        example:
          speaker: daniel
          text: <Actually>, we need the black ones.
          accepted:
            - We actually need the black ones.
            - We need the black ones, actually.
          translation:
            vi: Thật ra, chúng tôi cần loại màu đen.
            ja: 実は、黒いほうが必要なんです。
            es: En realidad, necesitamos las negras.
            pt: Na verdade, precisamos das pretas.
            th: ที่จริงแล้วเราต้องการสีดำครับ
            id: Sebenarnya, kami perlu yang hitam.
        use:
          order: Actually, / the meeting / is / on Thursday.
          accepted:
            - The meeting is actually on Thursday.
            - The meeting actually is on Thursday.
            - The meeting is on Thursday, actually.
          distractors:
            - Actual,
          translation:
            vi: Thật ra, cuộc họp là vào thứ Năm.
            ja: 実は、会議は木曜日なんです。
            es: En realidad, la reunión es el jueves.
            pt: Na verdade, a reunião é na quinta.
            th: ที่จริงแล้วประชุมวันพฤหัสบดี
            id: Sebenarnya, rapatnya hari Kamis.
          hint:
            vi: Mở đầu bằng trạng từ, không phải tính từ.
            ja: 文頭には形容詞ではなく副詞を置きます。
            es: Empiece con el adverbio, no con el adjetivo.
            pt: Comece pelo advérbio, não pelo adjetivo.
            th: ขึ้นต้นด้วยคำวิเศษณ์ ไม่ใช่คำคุณศัพท์
            id: Awali dengan kata keterangan, bukan kata sifat.
        react:
          question: So you need thirty boxes, right?
          replies:
            - <Actually>, we only need thirteen.
            - Well, <actually>, we need forty.
        reviews:
          - prompt: A customer calls you Mia. Correct her gently.
            choice: Actually, it's Maya.
            distractors:
              - Currently, it's Maya.
              - Wrong, it's Maya.
          - gap: It looks like a one, but it's <actually> a seven.
            distractors:
              - actual
              - in actual
      - id: anything-else
        kind: phrase
        text: anything else
        meaning:
          vi: còn gì nữa không
          ja: ほかに何か
          es: algo más
          pt: mais alguma coisa
          th: อะไรอีกไหม
          id: ada lagi
        explanation:
          vi: Hỏi trước khi kết thúc để chắc không sót gì. "Else" luôn đứng sau "anything".
          ja: 話を終える前に「ほかにございますか」と確認する表現です。else は後ろに置きます。
          es: Se pregunta antes de terminar. En esta frase, "más" es "else", y va al final.
          pt: Pergunte antes de encerrar. Nessa expressão, "mais" é "else" e fica no fim.
          th: ใช้ถามก่อนจบการสนทนาว่ามีอะไรเพิ่มไหม else อยู่หลัง anything เสมอ
          id: Tanyakan sebelum menutup pembicaraan. "Lagi" di sini adalah "else", bukan "again".
        example:
          speaker: maya
          text: Do you need <anything else> today?
          accepted:
            - Is there anything else you need today?
          translation:
            vi: Hôm nay anh còn cần gì nữa không?
            ja: 本日、ほかに何か必要なものはありますか。
            es: ¿Necesita algo más hoy?
            pt: Você precisa de mais alguma coisa hoje?
            th: วันนี้คุณต้องการอะไรอีกไหมคะ
            id: Apakah ada lagi yang Anda perlukan hari ini?
        use:
          prompt: Before you end the call, ask if there are other questions.
          choice: Is there anything else?
          distractors:
            - Is there else anything?
            - Is there anything again?
          hint:
            vi: Từ có nghĩa "khác" đứng cuối, và không phải là "lần nữa".
            ja: 「ほかに」は最後に置き、「再び」とは別の語です。
            es: La palabra para "más" va al final y no significa "otra vez".
            pt: A palavra para "mais" fica no fim e não significa "de novo".
            th: คำว่า "อีก" อยู่ท้าย และไม่ใช่ "อีกครั้ง"
            id: Kata "lagi" di akhir, dan bukan berarti "sekali lagi".
        react:
          question: Please add ten bulbs to my order.
          replies:
            - Certainly. Do you want <anything else>?
            - Ten bulbs, okay. <Anything else>?
        reviews:
          - gap: Thanks, I don't need <anything else>.
            distractors:
              - nothing else
              - anything other
          - prompt: You answered one question. Ask if the caller needs more.
            order: Can I / help / with / anything else?
            distractors:
              - anything other
      - id: in-writing
        kind: phrase
        text: in writing
        meaning:
          vi: bằng văn bản
          ja: 書面で
          es: por escrito
          pt: por escrito
          th: เป็นลายลักษณ์อักษร
          id: secara tertulis
        explanation:
          vi: Dùng khi muốn có email hoặc giấy tờ ghi lại điều đã nói miệng. "Bằng" ở đây là "in".
          ja: 口頭の内容を記録に残したいときに使います。紙だけでなくメールも含みます。
          es: Pide constancia de lo hablado; un correo basta. "Por escrito" lleva "in", no "by" ni "for".
          pt: Pede um registro do que foi falado; um e-mail basta. "Por escrito" leva "in", não "by" nem "for".
          th: ใช้ขอหลักฐานของสิ่งที่คุยกัน อีเมลก็นับ ไม่จำเป็นต้องเขียนด้วยมือ
          id: Pakai untuk meminta catatan atas hal yang dibicarakan. Email sudah cukup, tidak harus tulisan tangan.
        example:
          speaker: daniel
          text: Could you confirm that <in writing>?
          accepted:
            - Can you confirm that in writing?
            - Could you confirm it in writing?
          translation:
            vi: Chị có thể xác nhận điều đó bằng văn bản không?
            ja: それを書面で確認していただけますか。
            es: ¿Podría confirmarlo por escrito?
            pt: Você poderia confirmar isso por escrito?
            th: ช่วยยืนยันเรื่องนั้นเป็นลายลักษณ์อักษรได้ไหมครับ
            id: Bisakah Anda mengonfirmasinya secara tertulis?
        use:
          gap: We need the new price <in writing>.
          distractors:
            - by written
            - in write
          hint:
            vi: Cần giới từ "trong" và dạng -ing.
            ja: 前置詞の後ろは -ing 形です。
            es: Tras la preposición va la forma con -ing.
            pt: Depois da preposição vem a forma com -ing.
            th: หลังบุพบทต้องเป็นรูป -ing
            id: Setelah kata depan, pakai bentuk -ing.
        react:
          question: Is a phone call enough for this change?
          replies:
            - No, we need it <in writing>.
            - Please send it <in writing>, too.
        reviews:
          - prompt: Promise to email the details.
            order: I'll put / the details / in / writing.
            accepted:
              - I'll put in writing the details.
            distractors:
              - written
          - prompt: You want an email about the agreement, not only a call.
            choice: Can I have that in writing?
            distractors:
              - Can I have that for written?
              - Can I have that in write?
      - id: thanks-for-ing
        kind: grammar
        text: Thanks for + -ing
        say: thanks for calling
        meaning:
          vi: cảm ơn vì đã...
          ja: 〜してくれてありがとう
          es: gracias por + verbo
          pt: obrigado por + verbo
          th: ขอบคุณที่...
          id: terima kasih sudah...
        explanation:
          vi: Dùng để cảm ơn về một việc cụ thể, rất hợp khi kết thúc cuộc gọi. Sau "for", động từ thêm -ing.
          ja: 具体的な行為へのお礼で、電話の締めによく使います。日本語で「すみません」と言う場面でも、感謝ならこちらです。
          es: Agradece algo concreto y cierra bien una llamada. Tras "for" va -ing, no el infinitivo.
          pt: Agradece algo concreto e encerra bem a ligação. Depois de "for" vem -ing, não o infinitivo.
          th: ใช้ขอบคุณสิ่งที่อีกฝ่ายทำ เหมาะกับตอนจบสาย หลัง for กริยาต้องเติม -ing
          id: Pakai untuk berterima kasih atas tindakan tertentu. Setelah "for", kata kerjanya berakhiran -ing, tanpa "already".
        example:
          speaker: maya
          text: <Thanks for calling>, and have a nice day.
          accepted:
            - Thank you for calling, and have a nice day.
            - Thanks for calling, and have a good day.
          translation:
            vi: Cảm ơn anh đã gọi, chúc anh một ngày tốt lành.
            ja: お電話ありがとうございました。よい一日を。
            es: Gracias por llamar, y que tenga un buen día.
            pt: Obrigada por ligar, e tenha um bom dia.
            th: ขอบคุณที่โทรมานะคะ ขอให้เป็นวันที่ดีค่ะ
            id: Terima kasih sudah menelepon, dan semoga hari Anda menyenangkan.
        use:
          order: Thanks for / checking / the / order.
          distractors:
            - check
          translation:
            vi: Cảm ơn bạn đã kiểm tra đơn hàng.
            ja: 注文を確認してくださってありがとうございます。
            es: Gracias por revisar el pedido.
            pt: Obrigado por conferir o pedido.
            th: ขอบคุณที่ตรวจสอบคำสั่งซื้อ
            id: Terima kasih sudah memeriksa pesanannya.
          hint:
            vi: Động từ sau giới từ cần thêm đuôi.
            ja: 前置詞の後ろの動詞は形が変わります。
            es: Tras una preposición, el verbo cambia de forma.
            pt: Depois de preposição, o verbo muda de forma.
            th: กริยาหลังบุพบทต้องเปลี่ยนรูป
            id: Kata kerja setelah kata depan berubah bentuk.
        react:
          question: Your lamps are on the truck now.
          replies:
            - Great, <thanks for telling> me.
            - Good news! <Thanks for calling>, Maya.
        reviews:
          - prompt: The caller was on hold for two minutes. Thank him.
            choice: Thanks for waiting.
            distractors:
              - Thanks for wait.
              - Thanks to wait.
          - gap: Thanks <for helping> me with this order.
            distractors:
              - for help
              - to help
roleplay:
  - speaker: maya
    text: Hello, Mark. I'm calling to confirm the Greenwood delivery.
    concepts:
      - im-calling-to-verb
      - confirm
      - delivery
    translation:
      vi: Chào anh Mark. Tôi gọi để xác nhận chuyến giao hàng cho Greenwood.
      ja: こんにちは、マークさん。グリーンウッドへの配達の確認でお電話しました。
      es: Hola, Mark. Llamo para confirmar la entrega de Greenwood.
      pt: Olá, Mark. Estou ligando para confirmar a entrega da Greenwood.
      th: สวัสดีค่ะคุณมาร์ก ฉันโทรมาเพื่อยืนยันการจัดส่งของกรีนวูดค่ะ
      id: Halo, Mark. Saya menelepon untuk mengonfirmasi pengiriman Greenwood.
  - speaker: daniel
    text: Hi, Maya. Yes, it's still on for this week.
    concepts:
      - still-on
    translation:
      vi: Chào chị Maya. Vâng, vẫn giao trong tuần này.
      ja: こんにちは、マヤさん。はい、予定どおり今週です。
      es: Hola, Maya. Sí, sigue en pie para esta semana.
      pt: Oi, Maya. Sim, ainda está de pé para esta semana.
      th: สวัสดีครับคุณมายา ยังเป็นสัปดาห์นี้ตามนัดครับ
      id: Halo, Maya. Ya, tetap jadi minggu ini.
  - speaker: maya
    text: Good. Could you read back the details?
    concepts:
      - read-back
    translation:
      vi: Tốt quá. Anh đọc lại chi tiết được không?
      ja: よかったです。内容を読み上げていただけますか。
      es: Bien. ¿Podría leerme los datos?
      pt: Ótimo. Poderia ler os dados para eu conferir?
      th: ดีค่ะ ช่วยอ่านทวนรายละเอียดได้ไหมคะ
      id: Bagus. Bisakah Anda membacakan ulang rinciannya?
  - speaker: daniel
    text: Two hundred lamps, on Friday at two. Is that correct?
    concepts:
      - at-on-in-time
      - correct
    translation:
      vi: Hai trăm chiếc đèn, thứ Sáu lúc hai giờ. Đúng không?
      ja: ランプ200台、金曜日の2時です。合っていますか。
      es: Doscientas lámparas, el viernes a las dos. ¿Es correcto?
      pt: Duzentas luminárias, na sexta às duas. Está correto?
      th: โคมไฟสองร้อยอัน วันศุกร์ตอนบ่ายสอง ถูกต้องไหมครับ
      id: Dua ratus lampu, hari Jumat pukul dua. Apakah benar?
  - speaker: maya
    text: Actually, the appointment at the hotel is at ten.
    concepts:
      - actually
      - appointment
    translation:
      vi: Thật ra, giờ hẹn ở khách sạn là mười giờ.
      ja: 実は、ホテルとの約束は10時なんです。
      es: En realidad, la cita en el hotel es a las diez.
      pt: Na verdade, o horário marcado no hotel é às dez.
      th: ที่จริงแล้วนัดที่โรงแรมคือสิบโมงค่ะ
      id: Sebenarnya, janji di hotel pukul sepuluh.
  - speaker: daniel
    text: Ten o'clock. I'll change it now. Anything else?
    concepts:
      - anything-else
    translation:
      vi: Mười giờ. Tôi sẽ sửa ngay. Còn gì nữa không?
      ja: 10時ですね。今直します。ほかに何かありますか。
      es: A las diez. Lo cambio ahora. ¿Algo más?
      pt: Dez horas. Vou alterar agora. Mais alguma coisa?
      th: สิบโมง ผมจะแก้เดี๋ยวนี้ครับ มีอะไรอีกไหมครับ
      id: Pukul sepuluh. Saya ubah sekarang. Ada lagi?
  - speaker: maya
    text: Yes, please send me the new time in writing.
    concepts:
      - in-writing
    translation:
      vi: Có, anh gửi cho tôi giờ mới bằng văn bản nhé.
      ja: はい、新しい時間を書面で送ってください。
      es: Sí, por favor envíeme la nueva hora por escrito.
      pt: Sim, por favor me envie o novo horário por escrito.
      th: ค่ะ ช่วยส่งเวลาใหม่ให้เป็นลายลักษณ์อักษรด้วยนะคะ
      id: Ya, tolong kirimi saya waktu yang baru secara tertulis.
  - speaker: daniel
    text: Of course. Thanks for checking, Maya.
    concepts:
      - thanks-for-ing
    translation:
      vi: Tất nhiên rồi. Cảm ơn chị đã kiểm tra, Maya.
      ja: もちろんです。確認してくださってありがとうございます、マヤさん。
      es: Claro. Gracias por verificarlo, Maya.
      pt: Claro. Obrigado por conferir, Maya.
      th: ได้ครับ ขอบคุณที่ตรวจสอบนะครับคุณมายา
      id: Tentu. Terima kasih sudah memeriksa, Maya.
  - speaker: maya
    text: You're welcome, Mark. Goodbye for now.
    translation:
      vi: Không có gì, anh Mark. Chào anh nhé.
      ja: どういたしまして、マークさん。では失礼します。
      es: De nada, Mark. Hasta luego.
      pt: De nada, Mark. Até logo.
      th: ยินดีค่ะคุณมาร์ก สวัสดีค่ะ
      id: Sama-sama, Mark. Sampai nanti.
