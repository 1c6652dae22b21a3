icon: assignment-ind
title:
  en: Delegating
  vi: Giao việc
  ja: 仕事を任せる
  es: Delegar
  pt: Delegar
  th: มอบหมายงาน
  id: Mendelegasikan tugas
goal:
  en: Give someone a task, explain what you expect and offer support.
  vi: Giao việc cho người khác, nói rõ mong đợi và đề nghị hỗ trợ.
  ja: 仕事を頼み、期待することを伝え、サポートを申し出ましょう。
  es: Encargue una tarea, explique qué espera y ofrezca apoyo.
  pt: Passe uma tarefa, explique o que espera e ofereça apoio.
  th: มอบหมายงาน อธิบายสิ่งที่คาดหวัง และเสนอความช่วยเหลือ
  id: Berikan tugas, jelaskan harapan Anda, dan tawarkan dukungan.
lessons:
  - id: hand-out-a-task
    title:
      en: Ask someone to take a task
      vi: Nhờ ai đó nhận việc
      ja: 仕事を引き受けてもらう
      es: Pedir que asuman una tarea
      pt: Pedir que assumam uma tarefa
      th: ขอให้ใครรับงาน
      id: Meminta seseorang mengambil tugas
    concepts:
      - id: delegate
        kind: verb
        text: delegate
        meaning:
          vi: giao (việc), ủy quyền
          ja: 任せる、委任する
          es: delegar
          pt: delegar
          th: มอบหมาย
          id: mendelegasikan
        explanation:
          vi: Dùng khi nói về việc giao bớt phần việc của mình. Nêu việc trước, rồi "to" và người nhận.
          ja: 自分の仕事の一部を人に任せることです。本人に頼む場面では、この語より依頼の表現を使います。
          es: Es pasar parte de su trabajo a otro. "Delegar en alguien" lleva "to", no "in".
          pt: É passar parte do seu trabalho a alguém. "Delegar para" leva "to", não "for".
          th: ใช้พูดถึงการแบ่งงานของเราให้คนอื่นทำ บอกงานก่อน แล้วตามด้วย to กับผู้รับ
          id: Artinya melimpahkan sebagian tugas Anda. Sebut tugasnya dulu, lalu "to" dan orangnya.
        example:
          speaker: daniel
          text: You should <delegate> some of your tasks to Alex.
          accepted:
            - You should delegate some of your work to Alex.
            - You should delegate some tasks to Alex.
          translation:
            vi: Chị nên giao bớt một số việc của mình cho Alex.
            ja: 仕事の一部をアレックスさんに任せたほうがいいですよ。
            es: Debería delegar algunas de sus tareas en Alex.
            pt: Você deveria delegar algumas das suas tarefas ao Alex.
            th: คุณควรมอบหมายงานบางส่วนให้คุณอเล็กซ์ครับ
            id: Anda sebaiknya mendelegasikan sebagian tugas Anda kepada Alex.
        use:
          prompt: You gave the stock count to Alex. Tell Laura.
          choice: I delegated the stock count to Alex.
          distractors:
            - I delegated the stock count in Alex.
            - I delegated the stock count at Alex.
          hint:
            vi: Công việc đi từ bạn đến người nhận.
            ja: 仕事が相手へ渡る方向を表す語が必要です。
            es: La tarea va hacia la otra persona.
            pt: A tarefa vai em direção à outra pessoa.
            th: งานเคลื่อนจากคุณไปหาผู้รับ
            id: Tugasnya berpindah menuju orang lain.
        react:
          question: You can't do everything alone. What will you do?
          replies:
            - I'll <delegate> the smaller jobs to my team.
            - You're right. I need to <delegate> more.
        reviews:
          - gap: Good managers <delegate> work instead of doing everything themselves.
            distractors:
              - delegation
              - delegating
          - prompt: Ask Maya what she can give to other people.
            order: Which / tasks / can you / delegate?
            distractors:
              - delegation?
      - id: take-on
        kind: verb
        text: take on
        meaning:
          vi: đảm nhận
          ja: 引き受ける
          es: asumir
          pt: assumir
          th: รับ (งาน) เพิ่ม
          id: mengambil, memikul (tugas)
        explanation:
          vi: Dùng khi nhận thêm một việc hay trách nhiệm mới. Với đại từ, nói "take it on".
          ja: 新しい仕事や責任を引き受けることです。人の仕事を引き継ぐ take over とは少し違います。
          es: Es aceptar una responsabilidad nueva. "Assume" suele entenderse como "suponer".
          pt: É aceitar uma nova responsabilidade. "Assume" costuma ser entendido como "supor".
          th: ใช้เมื่อรับงานหรือหน้าที่ใหม่ "รับงาน" ไม่ใช้ receive และพูดว่า take it on
          id: Pakai saat menerima tanggung jawab baru. Dengan kata ganti, ucapkan "take it on".
        example:
          speaker: maya
          text: Do you have time to <take on> a new task?
          accepted:
            - Have you got time to take on a new task?
          translation:
            vi: Anh có thời gian đảm nhận một việc mới không?
            ja: 新しい仕事を引き受ける時間はありますか。
            es: ¿Tiene tiempo para asumir una nueva tarea?
            pt: Você tem tempo para assumir uma nova tarefa?
            th: คุณมีเวลารับงานใหม่เพิ่มไหมคะ
            id: Apakah Anda punya waktu untuk mengambil tugas baru?
        use:
          gap: Alex is ready to <take on> more responsibility.
          distractors:
            - take off
            - take after
          hint:
            vi: Hãy nghĩ đến việc đặt thêm gánh lên vai.
            ja: 荷物を肩の上に載せるイメージです。
            es: Piense en ponerse una carga sobre los hombros.
            pt: Pense em pôr uma carga sobre os ombros.
            th: นึกถึงการแบกของไว้บนบ่า
            id: Bayangkan menaruh beban di atas bahu.
        react:
          question: I need someone for the guest list. Are you interested?
          replies:
            - Sure, I can <take on> the guest list.
            - Yes, I'd be glad to <take it on>.
        reviews:
          - prompt: Thank Ben for accepting the job.
            order: Thanks / for / taking / this on.
            distractors:
              - this off.
          - prompt: Last month you accepted more work than you could do.
            choice: I took on too much last month.
            distractors:
              - I took off too much last month.
              - I taken on too much last month.
      - id: handle
        kind: verb
        text: handle
        meaning:
          vi: xử lý, lo liệu
          ja: 対応する、担当する
          es: encargarse de
          pt: cuidar de, dar conta de
          th: จัดการ
          id: menangani
        explanation:
          vi: Dùng để chia việc, hoặc nói "I can handle it" khi bạn lo được. Không thêm "with".
          ja: 仕事をさばく、担当するという動詞です。車の「ハンドル」は steering wheel で、別の語です。
          es: Sirve para repartir tareas o decir que puede con algo. No lleva "of" ni "with".
          pt: Serve para dividir tarefas ou dizer que dá conta. Ao contrário de "lidar com", não leva "with".
          th: ใช้แบ่งงานหรือบอกว่าเอาอยู่ "จัดการกับ" ไม่ต้องเติม with
          id: Pakai untuk membagi tugas atau menyatakan sanggup. Objeknya langsung mengikuti, tanpa "with".
        example:
          speaker: maya
          text: Can you <handle> the online orders this week?
          accepted:
            - Could you handle the online orders this week?
          translation:
            vi: Tuần này anh xử lý các đơn hàng trực tuyến được không?
            ja: 今週、オンラインの注文に対応してもらえますか。
            es: ¿Puede encargarse de los pedidos en línea esta semana?
            pt: Você pode cuidar dos pedidos on-line esta semana?
            th: สัปดาห์นี้คุณช่วยจัดการคำสั่งซื้อออนไลน์ได้ไหมคะ
            id: Bisakah Anda menangani pesanan daring minggu ini?
        use:
          order: Nina / will / handle / all / the phone calls.
          distractors:
            - with
          translation:
            vi: Nina sẽ xử lý tất cả các cuộc gọi.
            ja: 電話はすべてニーナさんが対応します。
            es: Nina se encargará de todas las llamadas.
            pt: A Nina vai cuidar de todas as ligações.
            th: คุณนีนาจะจัดการสายโทรศัพท์ทั้งหมด
            id: Nina akan menangani semua panggilan telepon.
          hint:
            vi: Tân ngữ theo ngay sau động từ này.
            ja: この動詞には目的語が直接続きます。
            es: El objeto sigue al verbo sin preposición.
            pt: O objeto segue o verbo sem preposição.
            th: กรรมตามหลังกริยานี้ทันที
            id: Objek langsung mengikuti kata kerja ini.
        react:
          question: There are fifty orders today. Is that too many for you?
          replies:
            - No, I can <handle> fifty.
            - It's a lot, but Alex and I will <handle> it.
        reviews:
          - prompt: Praise Alex for his work with an angry customer.
            choice: You handled that very well.
            distractors:
              - You handled with that very well.
              - You handed that very well.
          - gap: Who <handles> the invoices when Sofia is away?
            distractors:
              - handles of
              - handle with
      - id: would-you-mind-ing
        kind: grammar
        text: Would you mind + -ing
        say: Would you mind helping me?
        meaning:
          vi: phiền bạn... được không?
          ja: 〜していただけませんか
          es: ¿le importaría + infinitivo?
          pt: você se importaria de...?
          th: รบกวนช่วย...ได้ไหม
          id: apakah Anda keberatan untuk...?
        explanation:
          vi: Cách nhờ lịch sự, kể cả với cấp dưới. Muốn nhận lời thì đáp "Not at all", không phải "Yes".
          ja: 部下にも他部署にも使える丁寧な依頼です。引き受ける返事は Yes ではなく Not at all です。
          es: Encarga algo sin que suene a orden. Donde el español pone infinitivo, aquí va -ing.
          pt: Pede algo sem soar como ordem. O "de" desaparece, e o verbo leva -ing.
          th: ใช้ขอให้ช่วยอย่างสุภาพแม้กับลูกน้อง ถ้ายินดีทำให้ตอบ Not at all ไม่ใช่ Yes
          id: Meminta tolong tanpa terdengar memerintah. "Untuk" tidak menjadi "to"; pakai bentuk -ing.
        example:
          speaker: maya
          text: <Would you mind checking> these addresses for me?
          accepted:
            - Do you mind checking these addresses for me?
          translation:
            vi: Phiền anh kiểm tra giúp tôi những địa chỉ này được không?
            ja: これらの住所を私の代わりに確認していただけませんか。
            es: ¿Le importaría revisar estas direcciones por mí?
            pt: Você se importaria de conferir estes endereços para mim?
            th: รบกวนช่วยตรวจที่อยู่เหล่านี้ให้ฉันได้ไหมคะ
            id: Apakah Anda keberatan memeriksa alamat-alamat ini untuk saya?
        use:
          prompt: Politely ask Alex to phone the carrier.
          choice: Would you mind calling Falcon Shipping?
          distractors:
            - Would you mind to call Falcon Shipping?
            - Would you mind call Falcon Shipping?
          hint:
            vi: Động từ sau "mind" phải có đuôi.
            ja: mind の後ろの動詞には語尾が付きます。
            es: Tras "mind" no va un infinitivo.
            pt: Depois de "mind" não vem infinitivo.
            th: กริยาหลัง mind ต้องเติมท้ายคำ
            id: Kata kerja setelah "mind" perlu akhiran.
        react:
          question: I have a free hour. Can I do anything for you?
          replies:
            - Yes. <Would you mind printing> the labels?
            - Thanks! <Would you mind updating> the guest list?
        reviews:
          - gap: Would you mind <taking> the minutes tomorrow?
            distractors:
              - to take
              - take
          - prompt: Politely ask Ben to send the file again.
            order: Would / you / mind / sending / the file again?
            distractors:
              - to send
  - id: set-expectations
    title:
      en: Explain what you expect
      vi: Nói rõ điều bạn mong đợi
      ja: 期待することを伝える
      es: Explicar lo que espera
      pt: Explicar o que você espera
      th: อธิบายสิ่งที่คาดหวัง
      id: Menjelaskan harapan Anda
    concepts:
      - id: guidelines
        kind: noun
        text: guidelines
        meaning:
          vi: bản hướng dẫn, nguyên tắc chung
          ja: 指針、目安
          es: pautas, lineamientos
          pt: diretrizes, orientações
          th: แนวทาง
          id: pedoman
        explanation:
          vi: Là chỉ dẫn chung, mềm hơn "rules". Thường ở số nhiều và đi với "follow".
          ja: rules ほど厳格でない進め方の指針です。ふつう複数形で、「守る」は follow を使います。
          es: Orientan el trabajo con menos rigidez que "rules". Se usan con "follow".
          pt: Orientam o trabalho com menos rigidez que "rules". "Orientações" aqui não é "orientations".
          th: คือแนวปฏิบัติที่ไม่เคร่งเท่า rules มักเป็นพหูพจน์และใช้กับ follow
          id: Ini arahan umum yang lebih longgar daripada "rules". Biasanya jamak dan dipakai dengan "follow".
        example:
          speaker: maya
          text: I've written some <guidelines> to help you.
          accepted:
            - I wrote some guidelines to help you.
            - I've written a few guidelines to help you.
          translation:
            vi: Tôi đã viết vài hướng dẫn để giúp anh.
            ja: 参考になるよう、指針をいくつか書きました。
            es: He escrito algunas pautas para ayudarle.
            pt: Escrevi algumas diretrizes para ajudar você.
            th: ฉันเขียนแนวทางไว้บางข้อเพื่อช่วยคุณค่ะ
            id: Saya sudah menulis beberapa pedoman untuk membantu Anda.
        use:
          gap: These <guidelines> explain how to pack the lamps.
          distractors:
            - guideline
            - deadlines
          hint:
            vi: Cần từ chỉ các chỉ dẫn, ở số nhiều.
            ja: やり方を示すもので、複数形が必要です。
            es: Son varias indicaciones, no fechas.
            pt: São várias instruções, não datas.
            th: ต้องใช้คำที่หมายถึงคำแนะนำหลายข้อ
            id: Perlu kata untuk arahan, dalam bentuk jamak.
        react:
          question: I've never answered customer emails. How will I know what to write?
          replies:
            - Just follow the <guidelines> in this folder.
            - I'll send you our <guidelines> and some examples.
        reviews:
          - prompt: Ask if there is advice about using the logo.
            order: Are there / any / guidelines for / using the logo?
            distractors:
              - Have there
          - prompt: Ask Alex to work in the recommended way.
            choice: Please follow the safety guidelines.
            distractors:
              - Please follow to the safety guidelines.
              - Please follow the guidelines safety.
      - id: keep-in-mind
        kind: phrase
        text: keep in mind
        meaning:
          vi: lưu ý, ghi nhớ
          ja: 頭に入れておく
          es: tener en cuenta
          pt: ter em mente
          th: คำนึงไว้, จำไว้
          id: mengingat, memperhatikan
        explanation:
          vi: Dùng để dặn một điều quan trọng, nhẹ hơn "don't forget". Không cần "your" trước "mind".
          ja: 注意点を穏やかに伝えます。Don't forget より押しつけがましくなく、your は入れません。
          es: Señala algo importante sin regañar. "Tener en cuenta" no es "have in count".
          pt: Destaca algo importante sem dar bronca. Para alertar, o verbo é "keep", não "have".
          th: ใช้ฝากข้อควรระวัง นุ่มนวลกว่า don't forget และไม่ได้แปลว่าเก็บความรู้สึกไว้ในใจ
          id: Mengingatkan hal penting dengan lebih halus daripada "don't forget". Tidak perlu "your" sebelum "mind".
        example:
          speaker: maya
          text: <Keep in mind> that the warehouse closes at five.
          accepted:
            - Keep in mind the warehouse closes at five.
            - Please keep in mind that the warehouse closes at five.
          translation:
            vi: Lưu ý rằng nhà kho đóng cửa lúc năm giờ.
            ja: 倉庫は5時に閉まることを頭に入れておいてください。
            es: Tenga en cuenta que el almacén cierra a las cinco.
            pt: Tenha em mente que o armazém fecha às cinco.
            th: จำไว้นะคะว่าคลังสินค้าปิดห้าโมง
            id: Ingatlah bahwa gudang tutup pukul lima.
        use:
          order: Thanks, I'll / keep that / in / mind.
          distractors:
            - on
          translation:
            vi: Cảm ơn, tôi sẽ lưu ý điều đó.
            ja: ありがとうございます、頭に入れておきます。
            es: Gracias, lo tendré en cuenta.
            pt: Obrigado, vou ter isso em mente.
            th: ขอบคุณ ฉันจะจำเรื่องนั้นไว้
            id: Terima kasih, akan saya ingat itu.
          hint:
            vi: Điều cần nhớ đứng ngay sau động từ và nằm bên trong đầu.
            ja: 代名詞は動詞の直後で、頭の「中に」置きます。
            es: El pronombre sigue al verbo, y la idea queda dentro de la mente.
            pt: O pronome segue o verbo, e a ideia fica dentro da mente.
            th: สรรพนามตามหลังกริยา และเรื่องนั้นอยู่ข้างในใจ
            id: Kata ganti mengikuti kata kerja, dan hal itu ada di dalam pikiran.
        react:
          question: Is there anything I should know before I order the food?
          replies:
            - <Keep in mind> that Helen is allergic to nuts.
            - Just <keep in mind> that the budget is tight.
        reviews:
          - prompt: Remind Alex that Denver has a different time.
            choice: Keep in mind that Denver is an hour ahead.
            distractors:
              - Keep on mind that Denver is an hour ahead.
              - Have in count that Denver is an hour ahead.
          - gap: When you choose a date, <keep in mind> that Monday is a holiday.
            distractors:
              - keep in head
              - take in mind
      - id: up-to-you
        kind: phrase
        text: up to you
        meaning:
          vi: tùy bạn
          ja: あなたに任せる、あなた次第
          es: usted decide
          pt: você decide, fica a seu critério
          th: แล้วแต่คุณ
          id: terserah Anda
        explanation:
          vi: Dùng để trao quyền quyết định. Nói đủ "It's up to you", vì nói cụt có thể nghe như hờ hững.
          ja: 判断を相手にゆだねる表現です。どこまで任せるかを主語で示すと誤解がありません。
          es: Deja la decisión en manos del otro. Evite "as you want", que suena indiferente.
          pt: Deixa a decisão com o outro. "Você que sabe" não é "you know".
          th: ใช้ให้อีกฝ่ายตัดสินใจ ควรพูดเต็มว่า It's up to you เพราะพูดห้วน ๆ อาจฟังเหมือนไม่ใส่ใจ
          id: Menyerahkan keputusan tanpa kesan kesal seperti "terserah". Ucapkan lengkap dengan "is".
        example:
          speaker: maya
          text: The design of the invitation is <up to you>.
          accepted:
            - The invitation design is up to you.
          translation:
            vi: Thiết kế của thiệp mời thì tùy anh.
            ja: 招待状のデザインはお任せします。
            es: El diseño de la invitación lo decide usted.
            pt: O design do convite fica a seu critério.
            th: แบบของบัตรเชิญแล้วแต่คุณเลยค่ะ
            id: Desain undangannya terserah Anda.
        use:
          prompt: Let Alex choose how to do the job.
          choice: How you do it is up to you.
          distractors:
            - How you do it up to you.
            - How you do it is up for you.
          hint:
            vi: Câu cần một động từ chính và đúng giới từ.
            ja: 文の動詞と、正しい前置詞が必要です。
            es: Hacen falta un verbo principal y la preposición correcta.
            pt: São necessários um verbo principal e a preposição certa.
            th: ประโยคต้องมีกริยาหลักและบุพบทที่ถูกต้อง
            id: Kalimatnya perlu kata kerja utama dan kata depan yang tepat.
        react:
          question: Should I call the guests or email them?
          replies:
            - That's <up to you>. Both are fine.
            - It's <up to you>, as long as everyone knows.
        reviews:
          - gap: You can start today or tomorrow. It's <up to> you.
            distractors:
              - up on
              - depend on
          - prompt: Tell Ben that he makes the last choice.
            order: The final decision / is / up / to / you.
            distractors:
              - for
      - id: id-like-you-to-verb
        kind: grammar
        text: I'd like you to + verb
        say: I'd like you to lead this
        meaning:
          vi: tôi muốn nhờ bạn
          ja: あなたに〜してほしいのですが
          es: quisiera que usted
          pt: eu gostaria que você
          th: ฉันอยากให้คุณ
          id: saya ingin Anda
        explanation:
          vi: Cách giao việc rõ ràng mà lịch sự với người trong nhóm mình. Với sếp, hãy dùng câu hỏi.
          ja: 部下や後輩への丁寧な指示です。上司に使うと命令に聞こえるので、Could you にしましょう。
          es: Es una instrucción cortés para su equipo. "Que usted haga" no lleva "that", sino "you to".
          pt: É uma instrução educada para a sua equipe. "Que você faça" não leva "that", e sim "you to".
          th: ใช้สั่งงานลูกทีมอย่างสุภาพ "ให้" ไม่ต้องแปลเป็น let และไม่ควรใช้กับหัวหน้า
          id: Ini instruksi sopan untuk anggota tim, bukan untuk atasan. Jangan lupa "to" setelah "you".
        example:
          speaker: daniel
          text: <I'd like you to> prepare the sales report.
          accepted:
            - I'd like you to put together the sales report.
          translation:
            vi: Tôi muốn nhờ chị chuẩn bị báo cáo bán hàng.
            ja: 売上報告書を準備してほしいのですが。
            es: Quisiera que usted preparara el informe de ventas.
            pt: Eu gostaria que você preparasse o relatório de vendas.
            th: ผมอยากให้คุณเตรียมรายงานยอดขายครับ
            id: Saya ingin Anda menyiapkan laporan penjualan.
        use:
          gap: I'd like <you to count> the boxes before Friday.
          distractors:
            - you count
            - you counting
          hint:
            vi: Động từ sau người làm có cùng dạng như sau "want".
            ja: する人を先に置き、不定詞を続けます。
            es: Nombre a la persona y siga con un infinitivo.
            pt: Cite a pessoa e continue com um infinitivo.
            th: กริยาหลังคนทำใช้รูปเดียวกับกริยาที่ตามหลัง want
            id: Kata kerja setelah pelakunya berbentuk sama seperti setelah "want".
        react:
          question: What's my role at the launch event?
          replies:
            - <I'd like you to> welcome the guests.
            - <I'd like you to> show people the charger.
        reviews:
          - prompt: Tell Alex to run tomorrow's meeting.
            order: I'd / like / you / to lead / tomorrow's meeting.
            distractors:
              - that
          - prompt: Ask your trainee to come to the factory with you.
            choice: I'd like you to come with me.
            distractors:
              - I like you to coming with me.
              - I'd like you come with me.
  - id: offer-backup
    title:
      en: Offer support and check progress
      vi: Hỗ trợ và theo dõi tiến độ
      ja: 支えながら進み具合を確かめる
      es: Ofrecer apoyo y revisar el avance
      pt: Oferecer apoio e acompanhar
      th: ช่วยเหลือและติดตามงาน
      id: Menawarkan dukungan dan memantau
    concepts:
      - id: count-on
        kind: verb
        text: count on
        meaning:
          vi: trông cậy vào
          ja: 頼りにする
          es: contar con
          pt: contar com
          th: ไว้ใจ, พึ่งพา
          id: mengandalkan
        explanation:
          vi: Dùng để tỏ lòng tin khi giao việc, hoặc để hứa khi nhận việc. Không liên quan đến "đếm".
          ja: 任せるときの「頼りにしています」にも、受けるときの「お任せください」にも使えます。
          es: Expresa confianza al dar o aceptar una tarea. "Contar con" lleva "on", no "with".
          pt: Mostra confiança ao passar ou aceitar uma tarefa. "Contar com" leva "on", não "with".
          th: ใช้แสดงความไว้ใจตอนมอบงานหรือรับปากตอนรับงาน ไม่เกี่ยวกับการนับ
          id: Menunjukkan kepercayaan saat memberi atau menerima tugas. Tidak berkaitan dengan menghitung.
        example:
          speaker: maya
          text: I know I can <count on> you.
          accepted:
            - I know that I can count on you.
          translation:
            vi: Tôi biết tôi có thể trông cậy vào anh.
            ja: あなたなら頼りにできると分かっています。
            es: Sé que puedo contar con usted.
            pt: Sei que posso contar com você.
            th: ฉันรู้ว่าไว้ใจคุณได้ค่ะ
            id: Saya tahu saya bisa mengandalkan Anda.
        use:
          order: The whole team / is / counting / on / you.
          distractors:
            - with
          translation:
            vi: Cả nhóm đang trông cậy vào anh.
            ja: チーム全員があなたを頼りにしています。
            es: Todo el equipo cuenta con usted.
            pt: A equipe toda está contando com você.
            th: ทั้งทีมกำลังฝากความหวังไว้ที่คุณ
            id: Seluruh tim mengandalkan Anda.
          hint:
            vi: Hãy nghĩ đến việc tựa lên ai đó.
            ja: 人の上に寄りかかるイメージです。
            es: No traduzca "con" literalmente.
            pt: Não traduza "com" ao pé da letra.
            th: นึกถึงการพิงอยู่บนใครสักคน
            id: Bayangkan bersandar di atas sesuatu.
        react:
          question: This order is very important. Will it be ready on time?
          replies:
            - Yes, you can <count on> me.
            - It will. You can always <count on> our team.
        reviews:
          - prompt: Ask Kevin if he will surely help on launch day.
            choice: Can I count on your help that day?
            distractors:
              - Can I count with your help that day?
              - Can I account on your help that day?
          - gap: I'm counting <on> Ben to finish the poster today.
            distractors:
              - with
              - in
      - id: touch-base
        kind: phrase
        text: touch base
        meaning:
          vi: trao đổi nhanh tình hình
          ja: 軽く状況を確認し合う
          es: hablar brevemente para ver cómo va todo
          pt: alinhar rapidamente
          th: คุยอัปเดตกันสั้น ๆ
          id: saling mengabari sebentar
        explanation:
          vi: Hẹn một cuộc trao đổi ngắn, không tạo cảm giác bị kiểm tra. Không có "the" trước "base".
          ja: 野球から来た表現で、短く連絡を取り合うことです。監視している印象を与えずに進捗を聞けます。
          es: Propone una charla corta de seguimiento sin sonar a control. No lleva artículo.
          pt: Propõe uma conversa curta de acompanhamento sem soar como cobrança. Não leva artigo.
          th: ใช้นัดคุยสั้น ๆ โดยไม่ให้รู้สึกว่าถูกจับผิด ไม่มี the หน้า base
          id: Mengajak bicara singkat tanpa kesan mengawasi. Tidak ada "the" sebelum "base".
        example:
          speaker: maya
          text: Let's <touch base> on Wednesday morning.
          accepted:
            - Let's touch base Wednesday morning.
          translation:
            vi: Sáng thứ Tư mình trao đổi nhanh tình hình nhé.
            ja: 水曜日の朝に、軽く状況を確認し合いましょう。
            es: Hablemos brevemente el miércoles por la mañana para ver cómo va todo.
            pt: Vamos alinhar rapidamente na quarta de manhã.
            th: เช้าวันพุธมาคุยอัปเดตกันสั้น ๆ นะคะ
            id: Mari saling mengabari sebentar pada Rabu pagi.
        use:
          prompt: Promise to have a quick talk with Alex later.
          choice: I'll touch base with you after lunch.
          distractors:
            - I'll touch the base with you after lunch.
            - I'll touch base you after lunch.
          hint:
            vi: Cụm này không có mạo từ nhưng cần giới từ trước người.
            ja: 冠詞は不要ですが、人の前には前置詞が要ります。
            es: No lleva artículo, pero sí preposición ante la persona.
            pt: Não leva artigo, mas pede preposição antes da pessoa.
            th: ไม่มี the แต่ต้องมีบุพบทหน้าคน
            id: Tanpa kata sandang, tetapi perlu kata depan sebelum orang.
        react:
          question: When do you want an update from me?
          replies:
            - Let's <touch base> at the end of the day.
            - We can <touch base> once you've started.
        reviews:
          - gap: I'm just calling to <touch base> about the invitations.
            distractors:
              - touch basis
              - take base
          - prompt: Ask for a short check tomorrow.
            order: Can / we touch / base / tomorrow?
            accepted:
              - Tomorrow, can we touch base?
            distractors:
              - the
      - id: feel-free-to
        kind: phrase
        text: feel free to
        meaning:
          vi: cứ thoải mái
          ja: 遠慮なく〜する
          es: no dude en
          pt: fique à vontade para
          th: '...ได้เลย ไม่ต้องเกรงใจ'
          id: jangan sungkan untuk
        explanation:
          vi: Dùng để cho phép và khuyến khích ai làm gì. Đây là lời mời, không dùng để giao việc bắt buộc.
          ja: 「遠慮なくどうぞ」と許可する表現です。必ずしてほしい依頼には使いません。
          es: Da permiso con calidez. No es reflexivo, así que no diga "feel yourself free".
          pt: Dá permissão de modo acolhedor. Não é reflexivo, então nada de "feel yourself free".
          th: ตรงกับ "ไม่ต้องเกรงใจ" ใช้เชิญชวน ไม่ใช้สั่งงานที่ต้องทำ
          id: Ini padanan "jangan sungkan". Sifatnya tawaran, bukan tugas wajib.
        example:
          speaker: daniel
          text: <Feel free to> call me if you have questions.
          accepted:
            - If you have questions, feel free to call me.
            - Feel free to call me if you have any questions.
          translation:
            vi: Cứ thoải mái gọi cho tôi nếu chị có câu hỏi.
            ja: 質問があれば遠慮なく電話してください。
            es: No dude en llamarme si tiene preguntas.
            pt: Fique à vontade para me ligar se tiver dúvidas.
            th: ถ้ามีคำถามโทรหาผมได้เลย ไม่ต้องเกรงใจครับ
            id: Jangan sungkan menelepon saya jika ada pertanyaan.
        use:
          gap: It's only a draft, so <feel free to> change anything.
          distractors:
            - feel freely to
            - feel you free to
          hint:
            vi: Ngay sau "feel" là một tính từ.
            ja: feel の直後は形容詞です。
            es: A "feel" le sigue un adjetivo, sin pronombre.
            pt: Depois de "feel" vem um adjetivo, sem pronome.
            th: หลัง feel เป็นคำคุณศัพท์ทันที
            id: Tepat setelah "feel" ada kata sifat.
        react:
          question: Is it okay if I use your spreadsheet?
          replies:
            - Of course. <Feel free to> copy it.
            - Sure, and <feel free to> add new columns.
        reviews:
          - prompt: Tell Alex that he is welcome to ask Kevin.
            order: Feel / free / to ask / Kevin for help.
            distractors:
              - for ask
          - prompt: Invite Ben to use your desk while you are away.
            choice: Feel free to use my desk.
            distractors:
              - Feel free use my desk.
              - Feel yourself free to use my desk.
      - id: need-to-be-participle
        kind: grammar
        text: need to be + participle
        say: It needs to be done today
        meaning:
          vi: cần được (làm)
          ja: 〜される必要がある
          es: hay que, tiene que + ser + participio
          pt: precisar ser + particípio
          th: ต้องได้รับการ...
          id: perlu di-...
        explanation:
          vi: Nêu việc cần làm mà không ra lệnh cho ai. "Hàng cần gửi" phải dùng bị động, vì hàng không tự gửi.
          ja: 物を主語にするので、命令調にならずに必要な作業を伝えられます。be を落とさないようにしましょう。
          es: Dice qué hay que hacer sin dar órdenes. La cosa es el sujeto, y "need" concuerda con ella.
          pt: Diz o que precisa ser feito sem dar ordens. Não esqueça o "to" antes de "be".
          th: ใช้บอกงานที่ต้องทำโดยไม่สั่งใคร "ของต้องส่ง" ต้องใช้ be กับกริยาช่องที่สาม
          id: Menyebut pekerjaan tanpa memerintah. Awalan "di-" menjadi "be" ditambah bentuk ketiga.
        example:
          speaker: maya
          text: The invitations <need to be sent> by Friday.
          accepted:
            - The invitations need to be sent out by Friday.
          translation:
            vi: Các thiệp mời cần được gửi đi chậm nhất vào thứ Sáu.
            ja: 招待状は金曜日までに発送する必要があります。
            es: Las invitaciones tienen que ser enviadas para el viernes.
            pt: Os convites precisam ser enviados até sexta-feira.
            th: บัตรเชิญต้องส่งออกไปภายในวันศุกร์ค่ะ
            id: Undangannya perlu dikirim paling lambat Jumat.
        use:
          order: Each box / needs / to / be / labeled.
          distractors:
            - need
          translation:
            vi: Mỗi thùng cần được dán nhãn.
            ja: それぞれの箱にラベルを貼る必要があります。
            es: Hay que etiquetar cada caja.
            pt: Cada caixa precisa ser etiquetada.
            th: แต่ละกล่องต้องติดป้าย
            id: Setiap kotak perlu diberi label.
          hint:
            vi: Chủ ngữ có "each" là số ít.
            ja: each の付いた主語は単数扱いです。
            es: Un sujeto con "each" es singular.
            pt: Sujeito com "each" é singular.
            th: ประธานที่มี each เป็นเอกพจน์
            id: Subjek dengan "each" bersifat tunggal.
        react:
          question: I've finished the labels. What's left to do?
          replies:
            - The boxes <need to be weighed> now.
            - The guest list still <needs to be checked>.
        reviews:
          - prompt: The contract has no signature yet.
            choice: This contract needs to be signed.
            distractors:
              - This contract needs to sign.
              - This contract needs be signed.
          - gap: All the prices need to be <updated> before the launch.
            distractors:
              - update
              - updating
roleplay:
  - speaker: maya
    text: Daniel, I have to delegate something. Could you take on the launch event?
    concepts:
      - delegate
      - take-on
    translation:
      vi: Anh Daniel, tôi phải giao bớt việc. Anh đảm nhận sự kiện ra mắt được không?
      ja: ダニエルさん、お任せしたい仕事があります。発売イベントを引き受けてもらえますか。
      es: Daniel, tengo que delegar algo. ¿Podría asumir el evento de lanzamiento?
      pt: Daniel, preciso delegar uma coisa. Você poderia assumir o evento de lançamento?
      th: คุณแดเนียล ฉันต้องแบ่งงานออกไปบ้าง คุณรับงานเปิดตัวได้ไหมคะ
      id: Daniel, saya harus mendelegasikan sesuatu. Bisakah Anda memegang acara peluncuran?
  - speaker: daniel
    text: I can handle that. What needs to be done first?
    concepts:
      - handle
      - need-to-be-participle
    translation:
      vi: Tôi lo được. Việc gì cần được làm trước?
      ja: 対応できますよ。最初に何をする必要がありますか。
      es: Puedo encargarme. ¿Qué hay que hacer primero?
      pt: Eu dou conta. O que precisa ser feito primeiro?
      th: ผมจัดการได้ครับ อะไรต้องทำก่อน
      id: Bisa saya tangani. Apa yang perlu dikerjakan dulu?
  - speaker: maya
    text: I'd like you to invite the thirty buyers this week.
    concepts:
      - id-like-you-to-verb
    translation:
      vi: Tôi muốn nhờ anh mời ba mươi người mua trong tuần này.
      ja: 今週中にバイヤー30人を招待してほしいのです。
      es: Quisiera que invitara a los treinta compradores esta semana.
      pt: Eu gostaria que você convidasse os trinta compradores esta semana.
      th: ฉันอยากให้คุณเชิญผู้ซื้อสามสิบคนภายในสัปดาห์นี้ค่ะ
      id: Saya ingin Anda mengundang ketiga puluh pembeli minggu ini.
  - speaker: daniel
    text: Sure. Are there any guidelines for the food and music?
    concepts:
      - guidelines
    translation:
      vi: Được. Có hướng dẫn gì về đồ ăn và âm nhạc không?
      ja: 分かりました。料理と音楽について指針はありますか。
      es: Claro. ¿Hay alguna pauta para la comida y la música?
      pt: Claro. Há alguma diretriz para a comida e a música?
      th: ได้ครับ มีแนวทางเรื่องอาหารกับดนตรีไหม
      id: Tentu. Adakah pedoman untuk makanan dan musiknya?
  - speaker: maya
    text: That's up to you. Just keep in mind that we have two thousand dollars.
    concepts:
      - up-to-you
      - keep-in-mind
    translation:
      vi: Cái đó tùy anh. Chỉ lưu ý là ta có hai nghìn đô la.
      ja: そこはお任せします。予算が2,000ドルということだけ頭に入れておいてください。
      es: Eso lo decide usted. Solo tenga en cuenta que tenemos dos mil dólares.
      pt: Fica a seu critério. Só tenha em mente que temos dois mil dólares.
      th: แล้วแต่คุณเลยค่ะ แค่จำไว้ว่าเรามีงบสองพันดอลลาร์
      id: Itu terserah Anda. Ingat saja bahwa dana kita dua ribu dolar.
  - speaker: daniel
    text: Understood. Would you mind lending me Alex for a day?
    concepts:
      - would-you-mind-ing
    translation:
      vi: Tôi hiểu rồi. Phiền chị cho tôi mượn Alex một ngày được không?
      ja: 了解です。アレックスさんを1日貸していただけませんか。
      es: Entendido. ¿Le importaría prestarme a Alex por un día?
      pt: Entendido. Você se importaria de me emprestar o Alex por um dia?
      th: เข้าใจครับ รบกวนขอยืมตัวคุณอเล็กซ์สักวันได้ไหม
      id: Paham. Apakah Anda keberatan meminjamkan Alex sehari?
  - speaker: maya
    text: Not at all. Feel free to ask him. Shall we touch base on Friday?
    concepts:
      - feel-free-to
      - touch-base
    translation:
      vi: Không phiền gì. Anh cứ hỏi cậu ấy. Thứ Sáu mình trao đổi nhanh nhé?
      ja: 構いません。遠慮なく頼んでください。金曜日に状況を確認しましょうか。
      es: Para nada. No dude en pedírselo. ¿Hablamos un momento el viernes?
      pt: De jeito nenhum. Fique à vontade para pedir a ele. Alinhamos na sexta?
      th: ได้เลยค่ะ ขอเขาได้ไม่ต้องเกรงใจ วันศุกร์คุยอัปเดตกันไหมคะ
      id: Tidak sama sekali. Jangan sungkan memintanya. Kita saling mengabari hari Jumat?
  - speaker: daniel
    text: Friday works. You can count on me.
    concepts:
      - count-on
    translation:
      vi: Thứ Sáu được. Chị cứ trông cậy vào tôi.
      ja: 金曜日で大丈夫です。お任せください。
      es: El viernes está bien. Puede contar conmigo.
      pt: Sexta está ótimo. Pode contar comigo.
      th: วันศุกร์ได้ครับ ไว้ใจผมได้เลย
      id: Jumat bisa. Anda bisa mengandalkan saya.
