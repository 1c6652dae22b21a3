icon: today
title:
  en: A daily update
  vi: Báo cáo hằng ngày
  ja: 毎日の進捗報告
  es: El reporte diario
  pt: A atualização do dia
  th: อัปเดตงานประจำวัน
  id: Laporan harian
goal:
  en: Tell your team what is done, what is next and what you are waiting for.
  vi: Cho nhóm biết việc đã xong, việc sắp làm và điều bạn đang chờ.
  ja: 終わったこと、次にすること、待っていることをチームに伝えましょう。
  es: Cuente a su equipo qué terminó, qué sigue y qué está esperando.
  pt: Conte à equipe o que terminou, o que vem depois e o que está esperando.
  th: บอกทีมว่าทำอะไรเสร็จแล้ว จะทำอะไรต่อ และกำลังรออะไรอยู่
  id: Sampaikan kepada tim apa yang selesai, apa berikutnya, dan apa yang Anda tunggu.
template: daily-stand-up-recap
lessons:
  - id: say-what-is-done
    title:
      en: Say what you finished
      vi: Nói việc đã xong
      ja: 終わったことを伝える
      es: Decir qué terminó
      pt: Dizer o que terminou
      th: บอกงานที่ทำเสร็จแล้ว
      id: Menyampaikan apa yang sudah selesai
    concepts:
      - id: task
        kind: noun
        text: task
        meaning:
          vi: đầu việc, nhiệm vụ
          ja: 作業、タスク
          es: tarea
          pt: tarefa
          th: งาน (เป็นชิ้น)
          id: tugas
        explanation:
          vi: Chỉ một việc cụ thể và đếm được, khác với "work". Nhớ phát âm đủ /sk/ ở cuối.
          ja: 一つ一つの作業を指します。work と違って数えられるので、two tasks と言えます。
          es: Es un trabajo concreto y se puede contar, a diferencia de "work". La tarea escolar es "homework".
          pt: É um trabalho específico e contável, ao contrário de "work". Diga "two tasks", não "two works".
          th: หมายถึงงานเป็นชิ้น ๆ และนับได้ ต่างจาก work ต้องออกเสียง sk ท้ายคำด้วย
          id: Ini satu pekerjaan tertentu dan bisa dihitung, tidak seperti "work". Jamaknya "tasks".
        example:
          speaker: maya
          text: I finished three <tasks> yesterday.
          accepted:
            - Yesterday I finished three tasks.
            - I completed three tasks yesterday.
          translation:
            vi: Hôm qua tôi đã làm xong ba đầu việc.
            ja: 昨日は3つの作業を終えました。
            es: Ayer terminé tres tareas.
            pt: Terminei três tarefas ontem.
            th: เมื่อวานฉันทำงานเสร็จสามชิ้นค่ะ
            id: Saya menyelesaikan tiga tugas kemarin.
        use:
          order: This / task / is / very urgent.
          distractors:
            - tasks
          translation:
            vi: Việc này rất gấp.
            ja: この作業はとても急ぎです。
            es: Esta tarea es muy urgente.
            pt: Esta tarefa é muito urgente.
            th: งานชิ้นนี้ด่วนมาก
            id: Tugas ini sangat mendesak.
          hint:
            vi: Ở đây chỉ có một việc thôi.
            ja: 作業は一つだけです。
            es: Se habla de una sola tarea.
            pt: Trata-se de uma tarefa só.
            th: ในที่นี้มีงานแค่ชิ้นเดียว
            id: Tugasnya hanya satu.
        react:
          question: Are you very busy this morning?
          replies:
            - Yes, I have two urgent <tasks>.
            - No, I only have one small <task>.
        reviews:
          - gap: Laura gave me two new <tasks> this week.
            distractors:
              - task
              - homeworks
          - prompt: You finished your work. Ask Laura what to do now.
            choice: What's my next task?
            distractors:
              - What's my next tasks?
              - What's my task of next?
      - id: complete
        kind: verb
        text: complete
        meaning:
          vi: hoàn thành
          ja: 完了する
          es: completar, terminar
          pt: concluir
          th: ทำเสร็จสมบูรณ์
          id: menyelesaikan
        explanation:
          vi: Trang trọng hơn "finish", hợp khi báo cáo với sếp. Dạng quá khứ "completed" có thêm một âm tiết.
          ja: finish より少し改まった語で、上司への報告に向きます。アクセントは後ろの音節です。
          es: Es algo más formal que "finish" y va bien en un reporte. En "completed" sí se pronuncia la sílaba final.
          pt: É um pouco mais formal que "finish" e cai bem em relatórios. O "e" final é mudo.
          th: เป็นทางการกว่า finish เหมาะกับการรายงานหัวหน้า ถ้าเสร็จแล้วใช้ completed
          id: Sedikit lebih resmi daripada "finish", cocok untuk melapor ke atasan. Di sini artinya bukan "komplet".
        example:
          speaker: maya
          text: I <completed> the order form this morning.
          accepted:
            - This morning I completed the order form.
            - I finished the order form this morning.
          translation:
            vi: Sáng nay tôi đã hoàn thành đơn đặt hàng.
            ja: 今朝、注文書を完成させました。
            es: Completé el formulario de pedido esta mañana.
            pt: Concluí o formulário de pedido hoje de manhã.
            th: เมื่อเช้านี้ฉันทำแบบฟอร์มสั่งซื้อเสร็จแล้วค่ะ
            id: Saya menyelesaikan formulir pesanan tadi pagi.
        use:
          gap: Ben <completed> the new design last week.
          distractors:
            - completes
            - completely
          hint:
            vi: Cần một động từ cho việc của tuần trước.
            ja: 先週のことを表す動詞の形を選びます。
            es: Necesita un verbo para algo de la semana pasada.
            pt: Você precisa de um verbo para algo da semana passada.
            th: ต้องใช้กริยาสำหรับเรื่องของสัปดาห์ที่แล้ว
            id: Perlu kata kerja untuk kejadian minggu lalu.
        react:
          question: How is the safety training going?
          replies:
            - I <completed> it on Monday.
            - I'll <complete> the last part today.
        reviews:
          - prompt: Promise to finish the report by Friday.
            choice: I'll complete the report by Friday.
            distractors:
              - I'll completed the report by Friday.
              - I'll complete with the report until Friday.
          - prompt: Ask Kevin if he finished the task.
            order: Did / you / complete / the task?
            distractors:
              - completed
      - id: so-far
        kind: phrase
        text: so far
        meaning:
          vi: cho đến giờ
          ja: 今のところ
          es: hasta ahora
          pt: até agora
          th: จนถึงตอนนี้
          id: sejauh ini
        explanation:
          vi: Dùng để báo kết quả tạm thời khi việc còn tiếp tục. Ở đây nó không có nghĩa "xa quá".
          ja: まだ続いている仕事の途中経過を伝えます。文頭にも文末にも置けます。
          es: Presenta el resultado parcial de algo que continúa. Es más natural que "until now".
          pt: Apresenta o resultado parcial de algo que continua. É mais natural que "until now".
          th: ใช้รายงานผลระหว่างที่งานยังไม่จบ ในที่นี้ไม่ได้แปลว่า "ไกลมาก"
          id: Pakai untuk hasil sementara dari pekerjaan yang masih berjalan. Jangan terjemahkan menjadi "as far this".
        example:
          speaker: maya
          text: <So far>, everything is fine.
          accepted:
            - Everything is fine so far.
            - So far, everything is okay.
          translation:
            vi: Cho đến giờ, mọi thứ đều ổn.
            ja: 今のところ、すべて順調です。
            es: Hasta ahora, todo está bien.
            pt: Até agora, está tudo bem.
            th: จนถึงตอนนี้ทุกอย่างเรียบร้อยดีค่ะ
            id: Sejauh ini, semuanya baik.
        use:
          prompt: It is noon, and more orders will come. Give the number now.
          choice: We have twelve orders so far.
          distractors:
            - We have twelve orders so long.
            - We have twelve orders too far.
          hint:
            vi: Cụm chỉ "cho đến giờ" mượn một từ nói về khoảng cách.
            ja: 「今のところ」は距離を表す語を使い、「〜すぎる」は入りません。
            es: La expresión usa una palabra de distancia, sin idea de exceso.
            pt: A expressão usa uma palavra de distância, sem ideia de excesso.
            th: สำนวนนี้ใช้คำบอกระยะทาง และไม่มีความหมายว่า "เกินไป"
            id: Ungkapannya memakai kata jarak, tanpa arti "terlalu".
        react:
          question: How many boxes are ready?
          replies:
            - We have forty boxes <so far>.
            - <So far>, only ten are ready.
        reviews:
          - prompt: Ask a new colleague about her first days in the job.
            order: How / is / the / job so far?
            distractors:
              - job so long
          - gap: I'm still checking, but <so far> the numbers are correct.
            distractors:
              - as far
              - so long
      - id: have-already-participle
        kind: grammar
        text: have already + participle
        say: I have already sent it
        meaning:
          vi: đã ... rồi
          ja: もう〜しました
          es: ya + haber + participio
          pt: já + verbo no passado
          th: '...เรียบร้อยแล้ว'
          id: sudah + kata kerja
        explanation:
          vi: Dùng để báo việc đã xong rồi. "Already" đứng giữa "have" và phân từ, và không đi với "yesterday".
          ja: もう済んでいると報告する形です。have の後ろは過去分詞で、yesterday などとは一緒に使いません。
          es: Informa que algo ya está hecho. "Already" va entre "have" y el participio, no al principio como "ya".
          pt: Informa que algo já está feito. "Have sent" equivale a "enviei", não a "tenho enviado".
          th: ใช้รายงานว่าทำเสร็จแล้ว เติม already อย่างเดียวไม่พอ ต้องมี have กับกริยาช่องที่ 3 ด้วย
          id: Pakai untuk melaporkan hal yang sudah beres. Jangan hanya "already" + kata dasar; pakai "have" dan bentuk ketiga.
        example:
          speaker: maya
          text: <I've already sent> the form to Sofia.
          accepted:
            - I've already sent Sofia the form.
            - I already sent the form to Sofia.
          translation:
            vi: Tôi đã gửi mẫu đơn cho Sofia rồi.
            ja: 用紙はもうソフィアさんに送りました。
            es: Ya le he enviado el formulario a Sofia.
            pt: Já enviei o formulário para a Sofia.
            th: ฉันส่งแบบฟอร์มให้โซเฟียเรียบร้อยแล้วค่ะ
            id: Saya sudah mengirim formulirnya kepada Sofia.
        use:
          order: Tom / has already / packed the / lamps.
          distractors:
            - pack the
          translation:
            vi: Tom đã đóng gói đèn xong rồi.
            ja: トムさんはもうランプを梱包しました。
            es: Tom ya ha empacado las lámparas.
            pt: O Tom já embalou as luminárias.
            th: ทอมแพ็กโคมไฟเรียบร้อยแล้ว
            id: Tom sudah mengemas lampu-lampunya.
          hint:
            vi: Sau trợ động từ, động từ chính phải ở dạng phân từ.
            ja: 助動詞の後ろの動詞は過去分詞にします。
            es: Después del auxiliar va el participio.
            pt: Depois do auxiliar vem o particípio.
            th: หลังกริยาช่วยต้องใช้กริยาช่องที่ 3
            id: Setelah kata bantu, pakai kata kerja bentuk ketiga.
        react:
          question: Could you call Falcon Shipping today?
          replies:
            - <I've already called> them twice.
            - Actually, <I've already spoken> to them.
        reviews:
          - gap: Don't worry, I have already <written> the email.
            distractors:
              - wrote
              - write
          - prompt: Daniel asks you to book a room. It is done.
            choice: I've already booked one.
            distractors:
              - I've already book one.
              - I'm already book one.
  - id: say-what-is-next
    title:
      en: Say what you are doing today
      vi: Nói việc làm hôm nay
      ja: 今日することを伝える
      es: Decir qué hará hoy
      pt: Dizer o que vai fazer hoje
      th: บอกงานที่จะทำวันนี้
      id: Menyampaikan pekerjaan hari ini
    concepts:
      - id: work-on
        kind: verb
        text: work on
        meaning:
          vi: đang làm, xử lý (việc gì)
          ja: 〜に取り組む
          es: trabajar en
          pt: trabalhar em
          th: ทำ (งานชิ้นหนึ่ง) อยู่
          id: mengerjakan
        explanation:
          vi: Dùng để nói bạn đang làm dở việc gì. Đừng bỏ "on" trước tên công việc.
          ja: 今取り組んでいる仕事を伝える定番の表現です。仕事の名前の前に on が必要です。
          es: Dice qué tarea le ocupa. Con una tarea es "on"; "work in" es para un área o un lugar.
          pt: Diz de qual tarefa você está cuidando. Com tarefas é "on"; "work in" é para setor ou lugar.
          th: ใช้บอกว่ากำลังทำงานชิ้นไหนอยู่ ต้องมี on หน้าชื่องาน
          id: Pakai untuk menyebut tugas yang sedang dikerjakan. Jangan hilangkan "on" sebelum nama tugasnya.
        example:
          speaker: maya
          text: Today I'm <working on> the delivery plan.
          accepted:
            - I'm working on the delivery plan today.
          translation:
            vi: Hôm nay tôi đang làm kế hoạch giao hàng.
            ja: 今日は配送計画に取り組んでいます。
            es: Hoy estoy trabajando en el plan de entregas.
            pt: Hoje estou trabalhando no plano de entregas.
            th: วันนี้ฉันกำลังทำแผนการจัดส่งค่ะ
            id: Hari ini saya sedang mengerjakan rencana pengiriman.
        use:
          gap: Sofia is <working on> the monthly report.
          distractors:
            - working to
            - work on
          hint:
            vi: Việc đang diễn ra, và giới từ không phải là từ chỉ hướng.
            ja: 進行中の形にして、方向を表さない前置詞を選びます。
            es: La acción está en curso, y la preposición no es la de destino.
            pt: A ação está em andamento, e a preposição não é a de destino.
            th: งานกำลังดำเนินอยู่ และบุพบทไม่ใช่คำบอกทิศทาง
            id: Kegiatannya sedang berlangsung, dan kata depannya bukan penunjuk tujuan.
        react:
          question: What are you doing this afternoon?
          replies:
            - I'm <working on> the Greenwood order.
            - I have to <work on> my report.
        reviews:
          - prompt: Laura asks about a problem. You are fixing it now.
            choice: I'm working on it.
            distractors:
              - I'm work on it.
              - I working on it.
          - prompt: Ask Ben about his task right now.
            order: What / are you / working / on?
            accepted:
              - On what are you working?
            distractors:
              - do you
      - id: almost-done
        kind: phrase
        text: almost done
        meaning:
          vi: gần xong
          ja: もうすぐ終わる
          es: casi listo
          pt: quase pronto
          th: เกือบเสร็จ
          id: hampir selesai
        explanation:
          vi: Dùng để trấn an người đang chờ. Chủ ngữ là người hay công việc đều được, nhưng cần "am/is/are".
          ja: あと少しで終わると伝える会話表現です。主語は I でも仕事でもよく、be 動詞と一緒に使います。
          es: Tranquiliza a quien espera. Sirve para usted ("I'm almost done") o para el trabajo.
          pt: Tranquiliza quem está esperando. "I'm almost done" quer dizer "estou quase terminando".
          th: ใช้บอกคนที่รออยู่ ประธานเป็นคนหรืองานก็ได้ แต่ต้องมี am, is หรือ are
          id: Pakai untuk menenangkan orang yang menunggu. Perlu "am", "is", atau "are" sebelumnya.
        example:
          speaker: daniel
          text: The price list is <almost done>.
          accepted:
            - The price list is almost finished.
            - The price list is nearly done.
            - The price list is almost ready.
          translation:
            vi: Bảng giá gần xong rồi.
            ja: 価格表はもうすぐ完成します。
            es: La lista de precios está casi lista.
            pt: A lista de preços está quase pronta.
            th: รายการราคาเกือบเสร็จแล้วครับ
            id: Daftar harganya hampir selesai.
        use:
          prompt: You need five more minutes to finish. Tell Daniel.
          choice: Just a moment, I'm almost done.
          distractors:
            - Just a moment, I'm almost do.
            - Just a moment, I'm already done.
          hint:
            vi: Bạn chưa xong hẳn, và từ cuối phải chỉ trạng thái.
            ja: まだ終わってはおらず、最後の語は状態を表す形です。
            es: Todavía no termina, y la última palabra describe un estado.
            pt: Você ainda não terminou, e a última palavra descreve um estado.
            th: งานยังไม่เสร็จดี และคำสุดท้ายต้องบอกสภาพ
            id: Anda belum benar-benar selesai, dan kata terakhir menyatakan keadaan.
        react:
          question: Is the spreadsheet ready for me?
          replies:
            - It's <almost done>. Give me ten minutes.
            - I'm <almost done> with it.
        reviews:
          - prompt: Say that the team will finish the order very soon.
            order: We're almost / done with / the / order.
            distractors:
              - do with
          - gap: There is only one page left, so the report is <almost done>.
            distractors:
              - almost do
              - most done
      - id: to-do-list
        kind: noun
        text: to-do list
        meaning:
          vi: danh sách việc cần làm
          ja: やることリスト
          es: lista de pendientes
          pt: lista de tarefas
          th: รายการสิ่งที่ต้องทำ
          id: daftar tugas
        explanation:
          vi: '"It''s on my to-do list" cho biết bạn chưa làm nhưng không quên. "Trong danh sách" là "on".'
          ja: It's on my to-do list. で「忘れていません、これからやります」と伝わります。前置詞は on です。
          es: '"It''s on my to-do list" indica que no lo olvidó. No traduzca "pendientes" como "pendings".'
          pt: '"It''s on my to-do list" mostra que você não esqueceu. "Na lista" é "on the list".'
          th: It's on my to-do list บอกว่ายังไม่ได้ทำแต่ไม่ลืม "อยู่ในรายการ" ใช้ on
          id: '"It''s on my to-do list" berarti belum dikerjakan, tetapi tidak lupa. "Dalam daftar" memakai "on".'
        example:
          speaker: maya
          text: There are five things on my <to-do list>.
          accepted:
            - I have five things on my to-do list.
            - There are five items on my to-do list.
          translation:
            vi: Có năm việc trong danh sách việc cần làm của tôi.
            ja: 私のやることリストには5つの項目があります。
            es: Hay cinco cosas en mi lista de pendientes.
            pt: Há cinco coisas na minha lista de tarefas.
            th: ในรายการสิ่งที่ต้องทำของฉันมีห้าอย่างค่ะ
            id: Ada lima hal dalam daftar tugas saya.
        use:
          order: I'll / add / that to / my to-do list.
          distractors:
            - that at
          translation:
            vi: Tôi sẽ thêm việc đó vào danh sách việc cần làm.
            ja: それをやることリストに加えます。
            es: Agregaré eso a mi lista de pendientes.
            pt: Vou acrescentar isso à minha lista de tarefas.
            th: ฉันจะเพิ่มเรื่องนั้นลงในรายการสิ่งที่ต้องทำ
            id: Saya akan menambahkan itu ke daftar tugas saya.
          hint:
            vi: Nêu thứ được thêm trước, rồi dùng giới từ chỉ hướng đến.
            ja: 加えるものを先に言い、行き先を示す前置詞を使います。
            es: Diga primero qué agrega y use la preposición de destino.
            pt: Diga primeiro o que acrescenta e use a preposição de destino.
            th: บอกสิ่งที่เพิ่มก่อน แล้วใช้บุพบทบอกปลายทาง
            id: Sebutkan yang ditambahkan dulu, lalu kata depan penunjuk tujuan.
        react:
          question: Did you email Atlas Parts?
          replies:
            - No, but it's on my <to-do list>.
            - That's next on my <to-do list>.
        reviews:
          - gap: I write a short <to-do list> every morning.
            distractors:
              - list to-do
              - to-doing list
          - prompt: You have many tasks today. Tell Emma.
            choice: My to-do list is very long today.
            distractors:
              - My list to-do is very long today.
              - My to-do list very long today.
      - id: plan-to-verb
        kind: grammar
        text: plan to + verb
        say: I plan to finish today
        meaning:
          vi: dự định
          ja: 〜するつもりだ
          es: planear, pensar (hacer algo)
          pt: pretender, planejar
          th: วางแผนว่าจะ, ตั้งใจจะ
          id: berencana untuk
        explanation:
          vi: Dùng để nêu dự định mà chưa phải lời hứa. Cần có "to" trước động từ.
          ja: 約束ほど強くない予定を伝えます。to の後ろは動詞の原形です。
          es: Expresa una intención sin prometer. "Pienso terminar" no se dice con "think".
          pt: Expressa intenção sem prometer. "Pretendo" é "I plan to"; "pretend" significa fingir.
          th: ใช้บอกความตั้งใจโดยยังไม่ถึงกับรับปาก หลัง to เป็นกริยารูปเดิม ไม่ต้องเติม will
          id: Pakai untuk niat yang belum berupa janji. "Untuk" di sini adalah "to", bukan "for".
        example:
          speaker: maya
          text: I <plan to> call Tom after lunch.
          accepted:
            - After lunch I plan to call Tom.
            - I'm planning to call Tom after lunch.
          translation:
            vi: Tôi dự định gọi cho Tom sau bữa trưa.
            ja: 昼食の後、トムさんに電話するつもりです。
            es: Pienso llamar a Tom después del almuerzo.
            pt: Pretendo ligar para o Tom depois do almoço.
            th: ฉันตั้งใจจะโทรหาทอมหลังมื้อเที่ยงค่ะ
            id: Saya berencana menelepon Tom setelah makan siang.
        use:
          gap: We plan <to ship> the lamps on Monday.
          distractors:
            - for ship
            - ship
          hint:
            vi: Giữa hai động từ cần đúng một từ nối.
            ja: 二つの動詞をつなぐ語が必要です。
            es: Entre los dos verbos va la marca del infinitivo.
            pt: Entre os dois verbos vai a marca do infinitivo.
            th: ระหว่างกริยาสองตัวต้องมีคำเชื่อมที่ถูกต้อง
            id: Di antara dua kata kerja perlu penghubung yang tepat.
        react:
          question: When will you start the report?
          replies:
            - I <plan to> start it this afternoon.
            - I <plan to> work on it tomorrow.
        reviews:
          - prompt: Tell the team about Laura's plan for tomorrow.
            choice: Laura plans to visit the warehouse.
            distractors:
              - Laura plan to visit the warehouse.
              - Laura plans for visit the warehouse.
          - prompt: Ask Ben what day he wants to finish.
            order: When / do you plan / to / finish?
            distractors:
              - are you plan
  - id: say-what-blocks-you
    title:
      en: Say what you are waiting for
      vi: Nói điều bạn đang chờ
      ja: 待っていることを伝える
      es: Decir qué está esperando
      pt: Dizer o que está esperando
      th: บอกว่ากำลังรออะไร
      id: Menyampaikan apa yang ditunggu
    concepts:
      - id: wait-for
        kind: verb
        text: wait for
        meaning:
          vi: chờ, đợi
          ja: 〜を待つ
          es: esperar (algo o a alguien)
          pt: esperar por, aguardar
          th: รอ
          id: menunggu
        explanation:
          vi: Dùng để giải thích vì sao việc chưa tiến triển. Khác với "chờ", phải có "for" trước người hay vật.
          ja: 仕事が止まっている理由を伝えます。「〜を待つ」には for が必要です。
          es: Explica por qué una tarea no avanza. Siempre lleva "for", y no es lo mismo que "hope".
          pt: Explica por que uma tarefa está parada. O "for" é obrigatório, e não é o mesmo que "hope".
          th: ใช้อธิบายว่าทำไมงานยังไม่คืบหน้า ต้องมี for หน้าคนหรือสิ่งที่รอ
          id: Pakai untuk menjelaskan mengapa tugas tertahan. Harus ada "for" sebelum hal yang ditunggu.
        example:
          speaker: maya
          text: I'm <waiting for> Laura's signature.
          accepted:
            - I'm waiting for a signature from Laura.
          translation:
            vi: Tôi đang chờ chữ ký của Laura.
            ja: ローラさんの署名を待っています。
            es: Estoy esperando la firma de Laura.
            pt: Estou esperando a assinatura da Laura.
            th: ฉันกำลังรอลายเซ็นของลอร่าค่ะ
            id: Saya sedang menunggu tanda tangan Laura.
        use:
          prompt: The parts are late, so you can't start. Explain.
          choice: We're waiting for the parts.
          distractors:
            - We're waiting the parts.
            - We're waiting to the parts.
          hint:
            vi: Trước thứ được chờ cần đúng giới từ.
            ja: 待っている物の前に、正しい前置詞が必要です。
            es: Lo que se espera lleva una preposición, y no es la de destino.
            pt: O que se espera leva preposição, e não é a de destino.
            th: หน้าสิ่งที่รอต้องมีบุพบทที่ถูกต้อง
            id: Sebelum hal yang ditunggu perlu kata depan yang tepat.
        react:
          question: Why can't you send the order?
          replies:
            - I'm <waiting for> the new prices.
            - We have to <wait for> Helen's answer.
        reviews:
          - prompt: Sofia is late. Suggest that the meeting starts when she comes.
            order: Let's / wait for / Sofia / to arrive.
            distractors:
              - wait to
          - gap: I'm running late, so please don't <wait for> me.
            distractors:
              - wait
              - wait to
      - id: hear-back
        kind: verb
        text: hear back
        meaning:
          vi: nhận được hồi âm
          ja: 返事をもらう
          es: recibir respuesta
          pt: ter retorno
          th: ได้รับคำตอบกลับ
          id: mendapat kabar balasan
        explanation:
          vi: Dùng khi chờ hồi âm, kể cả qua email. Người trả lời đứng sau "from".
          ja: 電話でもメールでも、返事をもらうことを表します。相手は from で示し、過去形は heard です。
          es: Es recibir respuesta, también por correo. Quien responde va después de "from".
          pt: É ter retorno, mesmo por e-mail. Não diga "have a return"; quem responde vem após "from".
          th: ใช้กับการได้รับคำตอบ แม้เป็นอีเมลก็ใช้ hear ได้ ผู้ตอบอยู่หลัง from
          id: Pakai untuk balasan apa pun, termasuk email. Pemberi kabar disebut setelah "from".
        example:
          speaker: daniel
          text: Did you <hear back> from Helen?
          accepted:
            - Have you heard back from Helen?
            - Did you hear from Helen?
          translation:
            vi: Chị đã nhận được hồi âm từ Helen chưa?
            ja: ヘレンさんから返事はもらいましたか。
            es: ¿Recibió respuesta de Helen?
            pt: Você teve retorno da Helen?
            th: คุณได้รับคำตอบกลับจากเฮเลนหรือยังครับ
            id: Apakah Anda mendapat kabar balasan dari Helen?
        use:
          order: I'm waiting / to / hear back from / the factory.
          distractors:
            - listen back from
          translation:
            vi: Tôi đang chờ hồi âm từ nhà máy.
            ja: 工場からの返事を待っています。
            es: Estoy esperando recibir respuesta de la fábrica.
            pt: Estou esperando ter retorno da fábrica.
            th: ฉันกำลังรอคำตอบกลับจากโรงงาน
            id: Saya sedang menunggu kabar balasan dari pabrik.
          hint:
            vi: Chọn động từ "nghe thấy", không phải "lắng nghe".
            ja: 「耳を傾ける」ではなく「耳に入る」の動詞を使います。
            es: Use el verbo de "oír", no el de "escuchar".
            pt: Use o verbo de "ouvir", não o de "escutar com atenção".
            th: ใช้กริยา "ได้ยิน" ไม่ใช่ "ฟัง"
            id: Pakai kata kerja "mendengar", bukan "menyimak".
        react:
          question: Is there any news from Falcon Shipping?
          replies:
            - Yes, I <heard back> from Mark this morning.
            - No, but I should <hear back> today.
        reviews:
          - gap: We <heard back from> the client yesterday.
            distractors:
              - heard back to
              - hear back from
          - prompt: You sent a question to Grace. Ask when her answer will come.
            choice: When will I hear back from you?
            distractors:
              - When will I listen back from you?
              - When will I hear back to you?
      - id: let-someone-know
        kind: phrase
        text: let someone know
        meaning:
          vi: báo cho ai biết
          ja: （人に）知らせる
          es: avisar a alguien
          pt: avisar alguém
          th: แจ้งให้ทราบ
          id: mengabari
        explanation:
          vi: Nhẹ nhàng hơn "tell", dùng được với cả sếp và khách. Người nhận tin đứng giữa, và không có "to".
          ja: tell より柔らかく、上司や取引先にも使えます。「教えてください」は teach ではなく let me know です。
          es: Es el "avisar" de todos los días, no "advise". La persona va en medio, sin "to".
          pt: É o "avisar" do dia a dia, não "advise". A pessoa fica no meio, sem "to".
          th: นุ่มนวลกว่า tell ใช้กับหัวหน้าหรือลูกค้าได้ วางคนไว้ตรงกลางและไม่ต้องมี to
          id: Lebih halus daripada "tell", cocok untuk atasan dan klien. Orangnya ada di tengah, tanpa "to".
        example:
          speaker: daniel
          text: <Let me know> if you need help.
          accepted:
            - If you need help, let me know.
            - Let me know if you need any help.
            - Please let me know if you need help.
          translation:
            vi: Nếu cần giúp thì chị báo tôi biết nhé.
            ja: 手伝いが必要なら知らせてください。
            es: Avíseme si necesita ayuda.
            pt: Avise-me se precisar de ajuda.
            th: ถ้าต้องการความช่วยเหลือ แจ้งผมได้เลยครับ
            id: Kabari saya kalau Anda perlu bantuan.
        use:
          gap: I'll <let you know> when the boxes arrive.
          distractors:
            - let you to know
            - let know you
          hint:
            vi: Người nhận tin đứng giữa hai động từ, không thêm từ nào khác.
            ja: 知らせる相手を二つの動詞の間に置き、ほかには何も入れません。
            es: Entre los dos verbos solo va la persona.
            pt: Entre os dois verbos fica só a pessoa.
            th: ระหว่างกริยาสองตัวมีแค่ผู้รับข่าวเท่านั้น
            id: Di antara dua kata kerja hanya ada orangnya.
        react:
          question: The delivery will be one day late.
          replies:
            - Okay, I'll <let Helen know>.
            - Thanks for <letting me know>.
        reviews:
          - prompt: The room changed. Ask Nina to tell Tom.
            choice: Could you let Tom know?
            distractors:
              - Could you let know Tom?
              - Could you let Tom knows?
          - prompt: Ask a client to tell you her decision.
            order: Please let / us / know your / decision.
            distractors:
              - to
      - id: not-yet
        kind: grammar
        text: not + yet
        say: It isn't ready yet
        meaning:
          vi: chưa
          ja: まだ〜ない
          es: todavía no
          pt: ainda não
          th: ยังไม่
          id: belum
        explanation:
          vi: 'Cho biết việc chưa xong nhưng sẽ xong. "Chưa" tách làm hai: "not" đi với động từ, "yet" ở cuối câu.'
          ja: これから終わる見込みがあることを伝えます。否定文の最後に yet を置き、短く Not yet. とも言えます。
          es: Indica que algo falta, pero llegará. A diferencia de "todavía", "yet" suele ir al final.
          pt: Indica que algo ainda vai acontecer. Ao contrário de "ainda", "yet" costuma ir no fim.
          th: ใช้บอกว่ายังไม่เสร็จแต่กำลังจะเสร็จ yet อยู่ท้ายประโยค ต่างจาก "ยัง" ในภาษาไทย
          id: '"Belum" terbagi dua: "not" pada kata kerja dan "yet" di akhir. Jangan katakan "I not yet finish".'
        example:
          speaker: maya
          text: The boxes <haven't> arrived <yet>.
          accepted:
            - The boxes have not yet arrived.
            - The boxes still haven't arrived.
          translation:
            vi: Các thùng hàng vẫn chưa đến.
            ja: 箱はまだ届いていません。
            es: Las cajas todavía no han llegado.
            pt: As caixas ainda não chegaram.
            th: กล่องยังมาไม่ถึงค่ะ
            id: Kotak-kotaknya belum tiba.
        use:
          prompt: Daniel asks for the report. You are still working on it.
          choice: Sorry, I haven't finished it yet.
          distractors:
            - Sorry, I not yet finish it.
            - Sorry, I have finished it yet.
          hint:
            vi: Cần trợ động từ ở dạng phủ định.
            ja: 否定の助動詞がある文を選びましょう。
            es: Necesita un auxiliar en negativo.
            pt: Você precisa de um auxiliar na negativa.
            th: ต้องมีกริยาช่วยในรูปปฏิเสธ
            id: Perlu kata kerja bantu dalam bentuk negatif.
        react:
          question: Do we have the delivery date?
          replies:
            - <Not yet>. I'm waiting for Mark.
            - No, Mark <hasn't> called back <yet>.
        reviews:
          - prompt: Say that you are still waiting for Helen's reply.
            order: Helen / has / not / replied yet.
            distractors:
              - reply yet
          - gap: Please wait a minute. The room isn't ready <yet>.
            distractors:
              - already
              - no yet
roleplay:
  - speaker: daniel
    text: Morning, Maya. How is the Greenwood order going so far?
    concepts:
      - so-far
    translation:
      vi: Chào chị Maya. Đơn hàng Greenwood đến giờ thế nào rồi?
      ja: おはようございます、マヤさん。グリーンウッドの注文は今のところどうですか。
      es: Buenos días, Maya. ¿Cómo va hasta ahora el pedido de Greenwood?
      pt: Bom dia, Maya. Como está indo o pedido da Greenwood até agora?
      th: อรุณสวัสดิ์ครับคุณมายา ตอนนี้คำสั่งซื้อของกรีนวูดเป็นอย่างไรบ้าง
      id: Pagi, Maya. Bagaimana pesanan Greenwood sejauh ini?
  - speaker: maya
    text: Pretty good. I've already completed the first two tasks.
    concepts:
      - have-already-participle
      - complete
      - task
    translation:
      vi: Khá ổn. Tôi đã hoàn thành hai việc đầu rồi.
      ja: 順調です。最初の2つの作業はもう完了しました。
      es: Bastante bien. Ya completé las dos primeras tareas.
      pt: Muito bem. Já concluí as duas primeiras tarefas.
      th: ดีทีเดียวค่ะ ฉันทำงานสองชิ้นแรกเสร็จแล้ว
      id: Cukup baik. Saya sudah menyelesaikan dua tugas pertama.
  - speaker: daniel
    text: Great. What's on your to-do list today?
    concepts:
      - to-do-list
    translation:
      vi: Tốt quá. Hôm nay danh sách việc của chị có gì?
      ja: いいですね。今日のやることリストには何がありますか。
      es: Excelente. ¿Qué tiene hoy en su lista de pendientes?
      pt: Ótimo. O que há na sua lista de tarefas hoje?
      th: เยี่ยมครับ วันนี้มีอะไรต้องทำบ้างครับ
      id: Bagus. Apa saja daftar tugas Anda hari ini?
  - speaker: maya
    text: I'm working on the packing list. It's almost done.
    concepts:
      - work-on
      - almost-done
    translation:
      vi: Tôi đang làm phiếu đóng gói. Gần xong rồi.
      ja: 梱包リストに取り組んでいます。もうすぐ終わります。
      es: Estoy trabajando en la lista de empaque. Está casi lista.
      pt: Estou trabalhando na lista de embalagem. Está quase pronta.
      th: ฉันกำลังทำรายการบรรจุสินค้าค่ะ เกือบเสร็จแล้ว
      id: Saya sedang mengerjakan daftar kemasan. Hampir selesai.
  - speaker: daniel
    text: And can I give Helen a delivery date?
    translation:
      vi: Thế tôi báo ngày giao hàng cho Helen được chưa?
      ja: では、ヘレンさんに納品日を伝えてもいいですか。
      es: ¿Y puedo darle a Helen una fecha de entrega?
      pt: E posso passar uma data de entrega para a Helen?
      th: แล้วผมแจ้งวันส่งของให้เฮเลนได้หรือยังครับ
      id: Lalu, bisakah saya memberi Helen tanggal pengiriman?
  - speaker: maya
    text: Not yet. I'm still waiting for Falcon Shipping.
    concepts:
      - not-yet
      - wait-for
    translation:
      vi: Chưa được. Tôi vẫn đang chờ Falcon Shipping.
      ja: まだです。ファルコン・シッピングを待っているところです。
      es: Todavía no. Sigo esperando a Falcon Shipping.
      pt: Ainda não. Continuo esperando a Falcon Shipping.
      th: ยังค่ะ ฉันยังรอฟอลคอน ชิปปิ้งอยู่
      id: Belum. Saya masih menunggu Falcon Shipping.
  - speaker: daniel
    text: You didn't hear back from Mark yesterday?
    concepts:
      - hear-back
    translation:
      vi: Hôm qua chị không nhận được hồi âm từ Mark à?
      ja: 昨日、マークさんから返事はなかったのですか。
      es: ¿No recibió respuesta de Mark ayer?
      pt: Você não teve retorno do Mark ontem?
      th: เมื่อวานมาร์กไม่ได้ตอบกลับมาหรือครับ
      id: Kemarin Anda tidak mendapat kabar dari Mark?
  - speaker: maya
    text: No, so I plan to call him at ten.
    concepts:
      - plan-to-verb
    translation:
      vi: Không, nên tôi định gọi anh ấy lúc mười giờ.
      ja: なかったので、10時に電話するつもりです。
      es: No, así que pienso llamarlo a las diez.
      pt: Não, por isso pretendo ligar para ele às dez.
      th: ไม่ค่ะ ฉันเลยตั้งใจจะโทรหาเขาตอนสิบโมง
      id: Tidak, jadi saya berencana meneleponnya jam sepuluh.
  - speaker: daniel
    text: Good idea. Let me know what he says.
    concepts:
      - let-someone-know
    translation:
      vi: Ý hay đấy. Anh ấy nói gì thì báo tôi nhé.
      ja: それがいいですね。彼の返事を知らせてください。
      es: Buena idea. Avíseme qué le dice.
      pt: Boa ideia. Avise-me o que ele disser.
      th: ดีครับ เขาว่าอย่างไรแจ้งผมด้วยนะครับ
      id: Ide bagus. Kabari saya apa jawabannya.
  - speaker: maya
    text: Sure, I'll let you know by noon.
    concepts:
      - let-someone-know
    translation:
      vi: Vâng, chậm nhất trưa nay tôi sẽ báo anh.
      ja: はい、正午までにお知らせします。
      es: Claro, le aviso a más tardar al mediodía.
      pt: Claro, aviso você até o meio-dia.
      th: ได้ค่ะ ฉันจะแจ้งภายในเที่ยง
      id: Tentu, saya kabari paling lambat tengah hari.
