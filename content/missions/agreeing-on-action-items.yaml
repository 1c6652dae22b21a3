icon: task-alt
title:
  en: Agreeing on action items
  vi: Thống nhất việc cần làm
  ja: やるべきことを決める
  es: Acordar las tareas
  pt: Definir as próximas ações
  th: ตกลงงานที่ต้องทำต่อ
  id: Menyepakati tindak lanjut
goal:
  en: Confirm a decision, agree on who does what and close the meeting.
  vi: Chốt quyết định, thống nhất ai làm gì và kết thúc cuộc họp.
  ja: 決定事項と担当を確認して、会議を締めくくりましょう。
  es: Confirme una decisión, acuerde quién hace qué y cierre la reunión.
  pt: Confirme a decisão, combine quem faz o quê e encerre a reunião.
  th: ยืนยันมติ ตกลงว่าใครทำอะไร และปิดการประชุม
  id: Pastikan keputusan, sepakati siapa mengerjakan apa, dan tutup rapat.
template: action-item-check-recap
lessons:
  - id: confirm-a-decision
    title:
      en: Confirm a decision
      vi: Xác nhận quyết định
      ja: 決定を確認する
      es: Confirmar una decisión
      pt: Confirmar uma decisão
      th: ยืนยันการตัดสินใจ
      id: Memastikan keputusan
    concepts:
      - id: reach-a-decision
        kind: phrase
        text: reach a decision
        meaning:
          vi: đi đến quyết định
          ja: 結論に達する
          es: llegar a una decisión
          pt: chegar a uma decisão
          th: ได้ข้อสรุป
          id: mencapai keputusan
        explanation:
          vi: Dùng khi cả nhóm chốt được sau khi bàn bạc. Không thêm "to" cho chữ "đến".
          ja: 話し合いの末に決まったことを表します。「〜に達する」でも to は付けません。
          es: Indica que un grupo decidió tras debatir. Aunque sea "llegar a", no lleva "to".
          pt: Indica que o grupo decidiu após debater. Embora seja "chegar a", não leva "to".
          th: ใช้เมื่อที่ประชุมตัดสินใจได้หลังหารือกัน หลัง reach ไม่มี to
          id: Pakai saat kelompok memutuskan setelah berdiskusi. "Reach" langsung diikuti objek.
        example:
          speaker: maya
          text: We need to <reach a decision> before lunch.
          accepted:
            - We have to reach a decision before lunch.
          translation:
            vi: Chúng ta cần đi đến quyết định trước bữa trưa.
            ja: 昼食の前に結論を出す必要があります。
            es: Necesitamos llegar a una decisión antes del almuerzo.
            pt: Precisamos chegar a uma decisão antes do almoço.
            th: เราต้องได้ข้อสรุปก่อนมื้อเที่ยงค่ะ
            id: Kita perlu mencapai keputusan sebelum makan siang.
        use:
          order: Have / we / reached / a decision about the price?
          distractors:
            - to
          translation:
            vi: Chúng ta đã đi đến quyết định về giá chưa?
            ja: 価格について結論は出ましたか。
            es: ¿Hemos llegado a una decisión sobre el precio?
            pt: Chegamos a uma decisão sobre o preço?
            th: เราได้ข้อสรุปเรื่องราคาหรือยัง
            id: Sudahkah kita mencapai keputusan soal harga?
          hint:
            vi: Không có giới từ ngay sau động từ chính.
            ja: 動詞の直後に前置詞は入りません。
            es: No hay preposición justo después del verbo.
            pt: Não há preposição logo depois do verbo.
            th: ไม่มีบุพบทตามหลังกริยาหลัก
            id: Tidak ada kata depan tepat setelah kata kerjanya.
        react:
          question: How did the meeting about colors go?
          replies:
            - Very well. We <reached a decision> in ten minutes.
            - Not well. We couldn't <reach a decision>.
        reviews:
          - prompt: Tell Robert that the team has finally decided.
            choice: The team has finally reached a decision.
            distractors:
              - The team has finally reached to a decision.
              - The team has finally reached a decide.
          - gap: It took two meetings to <reach> a decision.
            distractors:
              - arrive
              - do
      - id: on-the-same-page
        kind: phrase
        text: on the same page
        meaning:
          vi: hiểu giống nhau, cùng thống nhất
          ja: 認識が一致している
          es: en la misma sintonía
          pt: alinhado, na mesma página
          th: เข้าใจตรงกัน
          id: sepemahaman
        explanation:
          vi: Dùng để kiểm tra mọi người có hiểu giống nhau không. Cụm này không nói về trang tài liệu.
          ja: 「認識合わせ」に当たる表現です。会議の終わりに、理解のずれがないか確かめます。
          es: Comprueba que todos entendieron lo mismo. Lleva "on", no "in".
          pt: É o nosso "estar alinhado". A preposição é "on", não "in".
          th: ใช้เช็กว่าทุกคนเข้าใจตรงกัน ไม่ได้หมายถึงหน้าเอกสารจริง ๆ
          id: Pakai untuk menyamakan persepsi. Kata depannya "on", dan "the" wajib ada.
        example:
          speaker: daniel
          text: I want to make sure we're <on the same page>.
          accepted:
            - I want to make sure that we're on the same page.
            - I want to be sure we're on the same page.
          translation:
            vi: Tôi muốn chắc rằng chúng ta hiểu giống nhau.
            ja: 私たちの認識が一致しているか確かめたいです。
            es: Quiero asegurarme de que estamos en la misma sintonía.
            pt: Quero garantir que estamos alinhados.
            th: ผมอยากแน่ใจว่าเราเข้าใจตรงกันครับ
            id: Saya ingin memastikan kita sepemahaman.
        use:
          prompt: Check that everyone understands the plan in the same way.
          choice: Are we all on the same page?
          distractors:
            - Are we all in the same page?
            - Are we all on the same paper?
          hint:
            vi: Hãy nghĩ đến chữ in trên một trang sách.
            ja: 本のページの上にいるイメージです。
            es: Piense en algo escrito sobre una página.
            pt: Pense em algo escrito sobre uma página.
            th: นึกถึงตัวหนังสือที่อยู่บนหน้าหนังสือ
            id: Bayangkan tulisan di atas halaman buku.
        react:
          question: So it's sixty dollars, in two colors. Is that your understanding?
          replies:
            - Yes, we're <on the same page>.
            - Exactly. I'm glad we're <on the same page>.
        reviews:
          - gap: Sales expects June and the factory expects July. They aren't <on the same page>.
            distractors:
              - on same page
              - at the same page
          - prompt: Say that you and Laura have the same understanding.
            order: Laura and I / are / on / the same / page.
            distractors:
              - in
      - id: objection
        kind: noun
        text: objection
        meaning:
          vi: ý kiến phản đối
          ja: 異議、反対意見
          es: objeción
          pt: objeção
          th: ข้อคัดค้าน
          id: keberatan
        explanation:
          vi: Người chủ trì hỏi "Any objections?" trước khi chốt. Im lặng lúc này được hiểu là đồng ý.
          ja: 決定の直前に異議の有無を確かめる語です。黙っていると賛成と見なされます。
          es: Quien dirige pregunta "Any objections?" antes de decidir. La "j" suena como en "job".
          pt: Quem conduz pergunta "Any objections?" antes de bater o martelo. Não ponha "i" depois do "b".
          th: ประธานมักถาม Any objections? ก่อนสรุป ถ้าเงียบเพราะเกรงใจจะถือว่าเห็นด้วย
          id: Pemimpin rapat bertanya "Any objections?" sebelum memutuskan. Diam karena sungkan dianggap setuju.
        example:
          speaker: maya
          text: Does anyone have an <objection> to this plan?
          accepted:
            - Does anyone have any objections to this plan?
            - Does anybody have an objection to this plan?
          translation:
            vi: Có ai có ý kiến phản đối kế hoạch này không?
            ja: この計画に異議のある方はいますか。
            es: ¿Alguien tiene alguna objeción a este plan?
            pt: Alguém tem alguma objeção a este plano?
            th: มีใครมีข้อคัดค้านแผนนี้ไหมคะ
            id: Adakah yang punya keberatan terhadap rencana ini?
        use:
          gap: If there are no <objections>, we'll choose the blue box.
          distractors:
            - objects
            - objectives
          hint:
            vi: Cần từ chỉ sự phản đối, không phải đồ vật hay mục tiêu.
            ja: 「物」や「目標」と似た語に注意しましょう。
            es: No son cosas ni metas, sino protestas.
            pt: Não são coisas nem metas, e sim discordâncias.
            th: ระวังคำหน้าตาคล้ายกันที่แปลว่าสิ่งของหรือเป้าหมาย
            id: Hati-hati dengan kata mirip yang berarti benda atau sasaran.
        react:
          question: I'd like to start the contest in August. Is anyone against that?
          replies:
            - No, I have no <objection>.
            - My only <objection> is that students are away then.
        reviews:
          - prompt: Say that Sofia accepts the price.
            order: Sofia / has / no / objection to / the price.
            distractors:
              - not
          - prompt: You are happy to invite Helen. Say so formally.
            choice: I have no objection to inviting her.
            distractors:
              - I am no objection to inviting her.
              - I have no objection for invite her.
      - id: agree-to-verb
        kind: grammar
        text: agree to + verb
        say: We agreed to wait
        meaning:
          vi: đồng ý (làm gì)
          ja: 〜することに合意する
          es: acordar, aceptar + infinitivo
          pt: concordar em + infinitivo
          th: ตกลงที่จะ
          id: sepakat untuk
        explanation:
          vi: Dùng để ghi nhận việc ai đó đã nhận làm. Đồng ý với người là "agree with", đồng ý làm là "agree to".
          ja: 決まった行動を確認する形です。意見への賛成は agree with、行動の合意は agree to です。
          es: Deja claro qué aceptó hacer cada quien. "Agree" es un verbo, así que no lleva "be".
          pt: Registra o que cada um aceitou fazer. O "em" de "concordar em" vira "to", não "in".
          th: ใช้ยืนยันว่าใครตกลงจะทำอะไร agree เป็นกริยา จึงไม่มี is หรือ are นำหน้า
          id: Menegaskan siapa bersedia melakukan apa. "Agree" adalah kata kerja, jadi tanpa "is" atau "are".
        example:
          speaker: maya
          text: We <agreed to> sell the Nova for sixty dollars.
          accepted:
            - We have agreed to sell the Nova for sixty dollars.
            - We agreed to sell the Nova at sixty dollars.
          translation:
            vi: Chúng ta đã đồng ý bán Nova với giá sáu mươi đô la.
            ja: ノヴァを60ドルで売ることに合意しました。
            es: Acordamos vender la Nova a sesenta dólares.
            pt: Concordamos em vender a Nova por sessenta dólares.
            th: เราตกลงที่จะขายโนวาในราคาหกสิบดอลลาร์ค่ะ
            id: Kita sepakat untuk menjual Nova seharga enam puluh dolar.
        use:
          order: Ben / has agreed / to / design the poster.
          distractors:
            - with
          translation:
            vi: Ben đã đồng ý thiết kế áp phích.
            ja: ベンさんはポスターをデザインすることに同意しました。
            es: Ben ha aceptado diseñar el cartel.
            pt: O Ben concordou em criar o cartaz.
            th: คุณเบนตกลงที่จะออกแบบโปสเตอร์
            id: Ben sudah setuju untuk merancang posternya.
          hint:
            vi: Theo sau là một hành động, không phải một người.
            ja: 後ろに来るのは人ではなく行動です。
            es: Lo que sigue es una acción, no una persona.
            pt: O que vem depois é uma ação, não uma pessoa.
            th: สิ่งที่ตามมาคือการกระทำ ไม่ใช่คน
            id: Yang mengikuti adalah tindakan, bukan orang.
        react:
          question: I left early. What did you decide about the event?
          replies:
            - We <agreed to> hold it in our office.
            - Everyone <agreed to> invite thirty buyers.
        reviews:
          - prompt: Report what the factory accepted.
            choice: They agreed to start in July.
            distractors:
              - They were agree to start in July.
              - They agreed in start in July.
          - gap: Did Robert agree <to pay> for the prizes?
            distractors:
              - paying
              - with pay
  - id: assign-actions
    title:
      en: Agree on who does what
      vi: Thống nhất ai làm việc gì
      ja: 担当を決める
      es: Acordar quién hace qué
      pt: Combinar quem faz o quê
      th: ตกลงว่าใครทำอะไร
      id: Menyepakati pembagian tugas
    concepts:
      - id: action-item
        kind: noun
        text: action item
        meaning:
          vi: việc cần làm sau cuộc họp
          ja: （会議で決まった）対応事項
          es: tarea acordada en una reunión
          pt: ação definida em reunião
          th: งานที่ต้องทำหลังประชุม
          id: butir tindak lanjut
        explanation:
          vi: Là việc được giao trong cuộc họp, có người làm và hạn chót. Số nhiều chỉ thêm -s vào "item".
          ja: 会議で決まる「宿題」のことで、homework とは言いません。担当者と期限をセットにします。
          es: Es una tarea que sale de una reunión, con responsable y fecha. El plural es "action items".
          pt: É a tarefa que sai da reunião, com dono e prazo. O plural é "action items".
          th: คืองานที่มอบหมายในที่ประชุม มีผู้รับผิดชอบและกำหนดส่ง ไม่เรียกว่า homework
          id: Ini tugas hasil rapat, lengkap dengan pelaksana dan tenggat. Jangan sebut "homework" seperti "PR".
        example:
          speaker: maya
          text: Every <action item> needs a name and a date.
          accepted:
            - Each action item needs a name and a date.
          translation:
            vi: Mỗi việc cần làm đều phải có tên người làm và ngày hoàn thành.
            ja: どの対応事項にも名前と日付が必要です。
            es: Cada tarea acordada necesita un nombre y una fecha.
            pt: Cada ação definida precisa de um nome e uma data.
            th: งานที่ต้องทำทุกข้อต้องมีชื่อและวันที่ค่ะ
            id: Setiap butir tindak lanjut perlu nama dan tanggal.
        use:
          prompt: The meeting gave you three tasks. Tell Laura.
          choice: I have three action items from the meeting.
          distractors:
            - I have three actions item from the meeting.
            - I have three items action from the meeting.
          hint:
            vi: Danh từ chính đứng sau và mang đuôi số nhiều.
            ja: 複数形になるのは後ろの名詞です。
            es: El sustantivo principal va al final y lleva el plural.
            pt: O substantivo principal vem por último e leva o plural.
            th: คำนามหลักอยู่ข้างหลังและเป็นตัวที่เติม -s
            id: Kata benda inti ada di belakang dan dijamakkan.
        react:
          question: Is there anything for me to do after this meeting?
          replies:
            - Yes, your <action item> is to call Helen.
            - You have two <action items>, both due Friday.
        reviews:
          - gap: Let's go over last week's <action items> and see what's done.
            distractors:
              - acting items
              - items action
          - prompt: Ask who will do the last task.
            order: Who / will take / the last / action item?
            distractors:
              - actions item?
      - id: volunteer
        kind: verb
        text: volunteer
        meaning:
          vi: xung phong
          ja: 進んで引き受ける
          es: ofrecerse
          pt: oferecer-se, voluntariar-se
          th: อาสา
          id: menawarkan diri
        explanation:
          vi: Ở công sở, từ này là xung phong nhận việc, không chỉ là làm từ thiện. Trọng âm ở âm cuối.
          ja: 職場では奉仕活動ではなく「自分から手を挙げる」意味です。最後の teer を強く読みます。
          es: Es ofrecerse para una tarea. No es reflexivo, y el acento va al final.
          pt: É se oferecer para uma tarefa. Não é reflexivo, e a sílaba forte é a última.
          th: ในที่ทำงานหมายถึงอาสารับงาน ตามด้วย to กับกริยา และเน้นพยางค์ท้าย
          id: Di kantor artinya bersedia mengambil tugas, bukan hanya menjadi relawan. Tekanannya di akhir.
        example:
          speaker: daniel
          text: I'll <volunteer> to call the hotels.
          accepted:
            - I volunteer to call the hotels.
          translation:
            vi: Tôi sẽ xung phong gọi cho các khách sạn.
            ja: ホテルへの電話は私が進んで引き受けます。
            es: Me ofrezco para llamar a los hoteles.
            pt: Eu me ofereço para ligar para os hotéis.
            th: ผมขออาสาโทรหาโรงแรมต่าง ๆ ครับ
            id: Saya menawarkan diri untuk menelepon hotel-hotel itu.
        use:
          gap: Nobody asked Alex. He <volunteered> to count the stock.
          distractors:
            - voluntary
            - was volunteer
          hint:
            vi: Cần một động từ ở thì quá khứ.
            ja: 動詞の過去形が必要です。
            es: Necesita un verbo en pasado.
            pt: Você precisa de um verbo no passado.
            th: ต้องใช้กริยารูปอดีต
            id: Perlu kata kerja bentuk lampau.
        react:
          question: Someone has to write the contest rules. Who wants to?
          replies:
            - I'm happy to <volunteer> for that.
            - Emma has already <volunteered> to write them.
        reviews:
          - prompt: Ask if someone wants to offer help.
            order: Would / anyone / like / to volunteer?
            distractors:
              - voluntary?
          - prompt: Ben offered to take the photos. Thank him.
            choice: Thanks for volunteering, Ben.
            distractors:
              - Thanks for voluntary, Ben.
              - Thanks to volunteer, Ben.
      - id: follow-up
        kind: verb
        text: follow up
        meaning:
          vi: theo dõi tiếp, liên hệ lại
          ja: その後の確認をする
          es: dar seguimiento
          pt: fazer o acompanhamento
          th: ติดตาม
          id: menindaklanjuti
        explanation:
          vi: Dùng khi liên hệ lại để việc không bị bỏ quên. Với người dùng "with", với việc dùng "on".
          ja: 後日連絡して進み具合を確かめることです。人を助ける意味の「フォローする」とは違います。
          es: Es volver a contactar para que algo avance. Use "with" con personas y "on" con asuntos.
          pt: É retomar o contato para algo andar. Já é verbo; use "with" para pessoas e "on" para assuntos.
          th: ใช้เมื่อตามงานภายหลัง ตามคนใช้ with ตามเรื่องใช้ on ถ้าใช้ follow เฉย ๆ จะแปลว่าเดินตาม
          id: Artinya menghubungi lagi agar urusan berjalan. Untuk orang pakai "with", untuk urusan pakai "on".
        example:
          speaker: maya
          text: I'll <follow up> with the factory on Monday.
          accepted:
            - On Monday, I'll follow up with the factory.
          translation:
            vi: Thứ Hai tôi sẽ liên hệ lại với nhà máy.
            ja: 月曜日に工場へその後の確認をします。
            es: Daré seguimiento con la fábrica el lunes.
            pt: Vou fazer o acompanhamento com a fábrica na segunda-feira.
            th: ฉันจะติดตามเรื่องกับโรงงานในวันจันทร์ค่ะ
            id: Saya akan menindaklanjuti dengan pihak pabrik hari Senin.
        use:
          order: Can you / follow / up on / that order?
          distractors:
            - up of
          translation:
            vi: Anh theo dõi tiếp đơn hàng đó được không?
            ja: その注文のその後を確認してもらえますか。
            es: ¿Puede darle seguimiento a ese pedido?
            pt: Você pode acompanhar esse pedido?
            th: ช่วยติดตามคำสั่งซื้อนั้นได้ไหม
            id: Bisakah Anda menindaklanjuti pesanan itu?
          hint:
            vi: Nói hết cụm động từ rồi mới đến giới từ chỉ chủ đề.
            ja: 句動詞の後ろに、話題を示す前置詞を置きます。
            es: Complete el verbo y luego agregue la preposición de tema.
            pt: Complete o verbo e depois ponha a preposição de assunto.
            th: พูดกริยาวลีให้ครบ แล้วตามด้วยบุพบทบอกเรื่อง
            id: Lengkapi frasa kerjanya, lalu kata depan penunjuk topik.
        react:
          question: Atlas hasn't answered our email. What should we do?
          replies:
            - I'll <follow up> with Grace this afternoon.
            - Let's <follow up> by phone tomorrow.
        reviews:
          - prompt: Promise to contact Helen again next week.
            choice: I'll follow up with Helen next week.
            distractors:
              - I'll follow Helen next week.
              - I'll following up with Helen next week.
          - gap: I'm calling to follow <up on> yesterday's meeting.
            distractors:
              - up of
              - on up
      - id: once-present
        kind: grammar
        text: once + present
        say: once we have the numbers
        meaning:
          vi: một khi, sau khi
          ja: 〜したら
          es: una vez que
          pt: assim que, depois que
          th: เมื่อ...แล้ว
          id: begitu, setelah
        explanation:
          vi: Cho biết việc nào phải xong trước. Ở đây "once" không phải "một lần", và sau nó không dùng "will".
          ja: 先に済ませる作業を示します。「一度」の意味ではなく、未来のことでも現在形を続けます。
          es: Marca qué paso va primero. Donde el español usa subjuntivo, el inglés usa presente, sin "will".
          pt: Marca qual passo vem primeiro. "Assim que tivermos" vira presente simples, sem "will".
          th: ใช้บอกว่างานไหนต้องเสร็จก่อน ไม่ได้แปลว่าครั้งเดียว และไม่ตามด้วย will
          id: Menunjukkan langkah yang harus selesai dulu. Di sini bukan "sekali", dan tidak diikuti "will".
        example:
          speaker: daniel
          text: <Once> I have the photos, I'll update the website.
          accepted:
            - I'll update the website once I have the photos.
            - Once I get the photos, I'll update the website.
          translation:
            vi: Một khi có ảnh, tôi sẽ cập nhật trang web.
            ja: 写真が手に入ったら、ウェブサイトを更新します。
            es: Una vez que tenga las fotos, actualizaré el sitio web.
            pt: Assim que eu tiver as fotos, vou atualizar o site.
            th: เมื่อได้รูปแล้ว ผมจะอัปเดตเว็บไซต์ครับ
            id: Begitu saya punya fotonya, saya akan memperbarui situs web.
        use:
          prompt: First Robert approves, and then you order. Say the plan.
          choice: We'll order once Robert approves it.
          distractors:
            - We'll order once Robert will approve it.
            - We'll order once Robert approving it.
          hint:
            vi: Vế chỉ thời gian không dùng dạng tương lai.
            ja: 時を表す部分は未来形にしません。
            es: La parte que indica el momento no va en futuro.
            pt: A parte que indica o momento não vai no futuro.
            th: ส่วนที่บอกเวลาไม่ใช้รูปอนาคต
            id: Bagian penunjuk waktu tidak memakai bentuk masa depan.
        react:
          question: When can you print the posters?
          replies:
            - I'll print them <once> Ben finishes the design.
            - <Once> we agree on a slogan, I can start.
        reviews:
          - gap: Once the boxes <arrive>, we'll start packing.
            distractors:
              - will arrive
              - arriving
          - prompt: Ask to be told when the list is finished.
            order: Let me know / once / the list / is / ready.
            accepted:
              - Once the list is ready, let me know.
            distractors:
              - will be
  - id: close-a-meeting
    title:
      en: Sum up and close
      vi: Tóm tắt và kết thúc
      ja: まとめて締めくくる
      es: Resumir y cerrar
      pt: Resumir e encerrar
      th: สรุปและปิดประชุม
      id: Merangkum dan menutup
    concepts:
      - id: sum-up
        kind: verb
        text: sum up
        meaning:
          vi: tóm tắt, tóm lại
          ja: 要点をまとめる
          es: resumir
          pt: resumir
          th: สรุป
          id: merangkum
        explanation:
          vi: Nói "To sum up" để báo bạn sắp nhắc lại các ý chính. Khép môi ở âm /m/ rồi nối sang "up".
          ja: To sum up で要点のまとめに入ります。合計を出すという意味ではありません。
          es: Con "To sum up" anuncia las ideas clave. "Resume" es un falso amigo que significa reanudar.
          pt: Com "To sum up" você anuncia os pontos principais. "Resume" é falso cognato e significa retomar.
          th: พูด To sum up เพื่อบอกว่ากำลังจะสรุปประเด็นหลัก ไม่ได้หมายถึงรวมยอด
          id: Ucapkan "To sum up" sebelum mengulang poin utama. "Resume" dalam bahasa Inggris berarti melanjutkan.
        example:
          speaker: maya
          text: To <sum up>, we'll start with hotels and students.
          accepted:
            - To sum up, we'll begin with hotels and students.
          translation:
            vi: Tóm lại, chúng ta sẽ bắt đầu với khách sạn và sinh viên.
            ja: まとめると、ホテルと学生から始めます。
            es: Para resumir, empezaremos con hoteles y estudiantes.
            pt: Para resumir, vamos começar com hotéis e estudantes.
            th: สรุปคือ เราจะเริ่มที่โรงแรมและนักศึกษาค่ะ
            id: Sebagai rangkuman, kita akan mulai dari hotel dan mahasiswa.
        use:
          gap: Before we leave, let me <sum up> the main points.
          distractors:
            - resume
            - summary
          hint:
            vi: Cần động từ nghĩa "tóm tắt", không phải "tiếp tục".
            ja: 「レジュメ」につられず、動詞を選びましょう。
            es: Evite el falso amigo y el sustantivo.
            pt: Evite o falso cognato e o substantivo.
            th: ต้องใช้กริยาที่แปลว่าสรุป ไม่ใช่ทำต่อ
            id: Perlu kata kerja "merangkum", bukan "melanjutkan".
        react:
          question: That was a long discussion. What did we actually decide?
          replies:
            - To <sum up>, two colors and one price.
            - Let me <sum up>. The contest starts in September.
        reviews:
          - prompt: Ask for a very short version of the plan.
            order: Can you / sum / it / up / in one sentence?
            accepted:
              - In one sentence, can you sum it up?
              - Can you, in one sentence, sum it up?
            distractors:
              - down
          - prompt: Begin your final summary.
            choice: To sum up, everyone likes the design.
            distractors:
              - For sum up, everyone likes the design.
              - To summary, everyone likes the design.
      - id: wrap-up
        kind: verb
        text: wrap up
        meaning:
          vi: kết thúc, khép lại
          ja: 締めくくる、切り上げる
          es: concluir, ir cerrando
          pt: encerrar
          th: ปิด, จบ (การประชุม)
          id: mengakhiri, menyudahi
        explanation:
          vi: Cách thân thiện để báo cuộc họp sắp hết. Chữ "w" không đọc.
          ja: 「そろそろ終わりにしましょう」の気軽な言い方です。w は発音せず、r の音で始めます。
          es: Anuncia con amabilidad que la reunión termina. La "w" no se pronuncia.
          pt: Avisa de modo simpático que a reunião está acabando. O "w" é mudo, e o "r" não soa como "h".
          th: ใช้บอกอย่างเป็นกันเองว่าจะจบประชุมแล้ว ไม่ออกเสียง w
          id: Ini cara ramah menyudahi rapat. Huruf w tidak dibaca.
        example:
          speaker: daniel
          text: It's almost noon, so we should <wrap up>.
          accepted:
            - It's nearly noon, so we should wrap up.
            - It's almost noon, so we should wrap it up.
          translation:
            vi: Gần trưa rồi, chúng ta nên kết thúc thôi.
            ja: もうすぐ正午なので、締めくくったほうがいいですね。
            es: Es casi mediodía, así que deberíamos ir cerrando.
            pt: É quase meio-dia, então devemos encerrar.
            th: เกือบเที่ยงแล้ว เราควรปิดประชุมครับ
            id: Sudah hampir tengah hari, jadi sebaiknya kita sudahi.
        use:
          order: Let's / wrap / up / the meeting here.
          distractors:
            - out
          translation:
            vi: Chúng ta kết thúc cuộc họp ở đây nhé.
            ja: 会議はここで締めくくりましょう。
            es: Concluyamos la reunión aquí.
            pt: Vamos encerrar a reunião aqui.
            th: ขอปิดการประชุมไว้ตรงนี้
            id: Mari kita akhiri rapat di sini.
          hint:
            vi: Tiểu từ này cũng có trong cụm "tóm lại".
            ja: 「まとめる」の句動詞と同じ副詞を使います。
            es: Lleva la misma partícula que el verbo para "resumir".
            pt: Leva a mesma partícula do verbo para "resumir".
            th: ใช้คำท้ายตัวเดียวกับวลีที่แปลว่าสรุป
            id: Partikelnya sama dengan frasa untuk "merangkum".
        react:
          question: Another team needs this room in five minutes. Are we done?
          replies:
            - Almost. We'll <wrap up> in two minutes.
            - Yes, we can <wrap up> now.
        reviews:
          - prompt: Ask for last questions before the end.
            choice: Any questions before we wrap up?
            distractors:
              - Any questions before we wrap down?
              - Any questions before we wrapping up?
          - gap: Yesterday we <wrapped up> ten minutes early.
            distractors:
              - wrap up
              - wrapped out
      - id: circulate
        kind: verb
        text: circulate
        meaning:
          vi: gửi cho mọi người
          ja: 回覧する、全員に配る
          es: hacer circular, distribuir
          pt: distribuir, enviar a todos
          th: ส่งเวียน
          id: mengedarkan
        explanation:
          vi: Từ khá trang trọng, chỉ việc gửi tài liệu cho cả nhóm. Gửi cho một người thì dùng "send".
          ja: 議事録や資料を関係者全員に送ることです。「展開する」を expand と訳さないようにしましょう。
          es: Es enviar un documento a todo el grupo, en tono formal. No necesita "make" delante.
          pt: É enviar um documento ao grupo todo, em tom formal. Não significa fazer um círculo em volta.
          th: ค่อนข้างเป็นทางการ ใช้กับการส่งเอกสารให้ทั้งกลุ่ม ถ้าส่งให้คนเดียวใช้ send
          id: Agak resmi, untuk mengirim dokumen ke seluruh kelompok. Untuk satu orang, pakai "send".
        example:
          speaker: maya
          text: I'll <circulate> the minutes this afternoon.
          accepted:
            - This afternoon, I'll circulate the minutes.
          translation:
            vi: Chiều nay tôi sẽ gửi biên bản cho mọi người.
            ja: 今日の午後、議事録を回覧します。
            es: Distribuiré la minuta esta tarde.
            pt: Vou distribuir a ata hoje à tarde.
            th: ฉันจะส่งเวียนบันทึกการประชุมบ่ายนี้ค่ะ
            id: Saya akan mengedarkan notulen sore ini.
        use:
          prompt: Ask Alex to send the list to the whole team.
          choice: Alex, could you circulate the list?
          distractors:
            - Alex, could you circle the list?
            - Alex, could you circulation the list?
          hint:
            vi: Cần động từ chỉ việc gửi đi, không phải khoanh tròn.
            ja: 「丸で囲む」ではなく「回す」の動詞です。
            es: Busque el verbo de repartir, no el de marcar con un círculo.
            pt: Procure o verbo de distribuir, não o de marcar com um círculo.
            th: ต้องใช้กริยาที่แปลว่าส่งต่อ ไม่ใช่วงกลมล้อม
            id: Cari kata kerja untuk membagikan, bukan melingkari.
        react:
          question: Will we all get a copy of the action items?
          replies:
            - Yes, I'll <circulate> them by five.
            - Of course. Alex will <circulate> them tomorrow.
        reviews:
          - gap: Laura <circulated> the report to all managers last week.
            distractors:
              - circled
              - circulates
          - prompt: The prices are secret. Ask people not to pass them around.
            order: Please don't / circulate / these / prices.
            distractors:
              - circulation
      - id: be-supposed-to-verb
        kind: grammar
        text: be supposed to + verb
        say: I'm supposed to call her
        meaning:
          vi: theo kế hoạch thì phải
          ja: 〜することになっている
          es: se supone que debe
          pt: ter ficado de, dever
          th: ตามที่ตกลงไว้ต้อง
          id: seharusnya, ditugasi untuk
        explanation:
          vi: Dùng để nhắc việc đã được giao hay đã hẹn. "Was supposed to" thường ngụ ý việc đó chưa làm.
          ja: 取り決めや担当を確認する形です。過去形にすると「するはずだったのに」という含みが出ます。
          es: Recuerda lo que se acordó hacer. El sujeto es la persona, no un "it" como en "se supone".
          pt: Equivale ao nosso "fiquei de". Precisa de "be" e do -ed, e não tem a ver com suposição.
          th: ใช้พูดถึงสิ่งที่ได้รับมอบหมายไว้ ถ้าเป็น was supposed to มักแปลว่าไม่ได้ทำ
          id: Mengingatkan tugas yang sudah disepakati. "Was supposed to" biasanya berarti tidak terlaksana.
        example:
          speaker: daniel
          text: Who <is supposed to> book the photographer?
          accepted:
            - Who is supposed to hire the photographer?
          translation:
            vi: Theo kế hoạch thì ai phải đặt lịch thợ chụp ảnh?
            ja: 誰がカメラマンを予約することになっていますか。
            es: ¿Quién se supone que debe reservar al fotógrafo?
            pt: Quem ficou de agendar o fotógrafo?
            th: ตามที่ตกลงไว้ ใครต้องจองช่างภาพครับ
            id: Siapa yang seharusnya memesan fotografer?
        use:
          gap: Ben <is supposed to> send the poster by Friday.
          distractors:
            - supposes to
            - is suppose to
          hint:
            vi: Cấu trúc này có dạng bị động.
            ja: この表現は受け身の形です。
            es: La estructura tiene forma de pasiva.
            pt: A estrutura tem forma de voz passiva.
            th: โครงสร้างนี้อยู่ในรูปถูกกระทำ
            id: Pola ini berbentuk pasif.
        react:
          question: Sorry, I forgot. What's my task for this week?
          replies:
            - You're <supposed to> call five hotels.
            - You're <supposed to> choose the guests by Thursday.
        reviews:
          - prompt: Ask what your next task is.
            order: What / am I / supposed to / do next?
            distractors:
              - suppose to
          - prompt: It was your job to call Grace, but you forgot.
            choice: I was supposed to call her yesterday.
            distractors:
              - I supposed to call her yesterday.
              - I was supposed calling her yesterday.
roleplay:
  - speaker: maya
    text: So we've agreed to run the contest in September. Any objections?
    concepts:
      - agree-to-verb
      - objection
    translation:
      vi: Vậy ta đã đồng ý tổ chức cuộc thi vào tháng Chín. Có ai phản đối không?
      ja: では、9月にコンテストを行うことで合意ですね。異議はありますか。
      es: Entonces acordamos hacer el concurso en septiembre. ¿Alguna objeción?
      pt: Então concordamos em fazer o concurso em setembro. Alguma objeção?
      th: เราตกลงจะจัดประกวดเดือนกันยายนนะคะ มีข้อคัดค้านไหม
      id: Jadi, kita sepakat mengadakan lomba pada September. Ada keberatan?
  - speaker: daniel
    text: None from me. I'm glad we reached a decision.
    concepts:
      - reach-a-decision
    translation:
      vi: Tôi thì không. Mừng là ta đã đi đến quyết định.
      ja: 私はありません。結論が出てよかったです。
      es: De mi parte, ninguna. Me alegra que llegáramos a una decisión.
      pt: Da minha parte, nenhuma. Que bom que chegamos a uma decisão.
      th: ผมไม่มีครับ ดีใจที่เราได้ข้อสรุป
      id: Dari saya tidak ada. Saya senang kita mencapai keputusan.
  - speaker: maya
    text: Now for the action items. Who can contact the colleges?
    concepts:
      - action-item
    translation:
      vi: Giờ đến các việc cần làm. Ai có thể liên hệ các trường?
      ja: 次は対応事項です。どなたか大学に連絡できますか。
      es: Ahora, las tareas. ¿Quién puede contactar a las universidades?
      pt: Agora, as ações. Quem pode contatar as faculdades?
      th: ต่อไปเป็นงานที่ต้องทำค่ะ ใครติดต่อวิทยาลัยได้บ้าง
      id: Sekarang tindak lanjutnya. Siapa yang bisa menghubungi kampus-kampus?
  - speaker: daniel
    text: I'll volunteer. I can email them once the poster is ready.
    concepts:
      - volunteer
      - once-present
    translation:
      vi: Tôi xung phong. Khi áp phích xong tôi có thể gửi email cho họ.
      ja: 私が引き受けます。ポスターができたらメールを送れます。
      es: Me ofrezco. Puedo escribirles una vez que el cartel esté listo.
      pt: Eu me ofereço. Posso mandar e-mail assim que o cartaz estiver pronto.
      th: ผมอาสาครับ เมื่อโปสเตอร์เสร็จแล้วผมส่งอีเมลได้เลย
      id: Saya bersedia. Saya bisa mengirim email begitu posternya siap.
  - speaker: maya
    text: Ben is supposed to finish it on Wednesday. I'll follow up with him.
    concepts:
      - be-supposed-to-verb
      - follow-up
    translation:
      vi: Theo kế hoạch Ben phải xong vào thứ Tư. Tôi sẽ hỏi lại anh ấy.
      ja: ベンさんが水曜日に仕上げることになっています。私から確認します。
      es: Se supone que Ben lo termina el miércoles. Le daré seguimiento.
      pt: O Ben ficou de terminar na quarta. Vou acompanhar com ele.
      th: คุณเบนต้องทำเสร็จวันพุธค่ะ ฉันจะตามเรื่องกับเขา
      id: Ben seharusnya menyelesaikannya hari Rabu. Saya akan menindaklanjutinya.
  - speaker: daniel
    text: Could you sum up, so we're all on the same page?
    concepts:
      - sum-up
      - on-the-same-page
    translation:
      vi: Chị tóm tắt lại để mọi người hiểu giống nhau được không?
      ja: 全員の認識がそろうように、まとめてもらえますか。
      es: ¿Podría resumir, para que todos estemos en sintonía?
      pt: Você poderia resumir, para ficarmos todos alinhados?
      th: ช่วยสรุปหน่อยได้ไหมครับ ทุกคนจะได้เข้าใจตรงกัน
      id: Bisa Anda rangkum, supaya kita semua sepemahaman?
  - speaker: maya
    text: Ben makes the poster, you email the colleges, and I circulate the minutes.
    concepts:
      - circulate
    translation:
      vi: Ben làm áp phích, anh gửi email cho các trường, còn tôi gửi biên bản.
      ja: ベンさんがポスター、ダニエルさんが大学へのメール、私が議事録の回覧です。
      es: Ben hace el cartel, usted escribe a las universidades y yo distribuyo la minuta.
      pt: O Ben faz o cartaz, você escreve às faculdades e eu distribuo a ata.
      th: คุณเบนทำโปสเตอร์ คุณส่งอีเมลถึงวิทยาลัย และฉันส่งเวียนบันทึกการประชุมค่ะ
      id: Ben membuat poster, Anda mengirim email ke kampus, dan saya mengedarkan notulen.
  - speaker: daniel
    text: Perfect. Let's wrap up and grab lunch.
    concepts:
      - wrap-up
    translation:
      vi: Tuyệt. Ta kết thúc rồi đi ăn trưa thôi.
      ja: 完璧です。締めくくって、お昼にしましょう。
      es: Perfecto. Cerremos y vamos a almorzar.
      pt: Perfeito. Vamos encerrar e almoçar.
      th: เยี่ยมครับ ปิดประชุมแล้วไปกินข้าวเที่ยงกัน
      id: Sempurna. Mari kita sudahi dan makan siang.
