icon: move-up
title:
  en: Handing over your work
  vi: Bàn giao công việc
  ja: 仕事を引き継ぐ
  es: Traspasar su trabajo
  pt: Passar o seu trabalho adiante
  th: ส่งมอบงาน
  id: Serah terima pekerjaan
goal:
  en: Pass your tasks and knowledge to the next person and leave things in order.
  vi: Chuyển giao việc và kinh nghiệm cho người kế nhiệm, để lại mọi thứ gọn gàng.
  ja: 後任に業務と知識を伝え、きちんと整理して次へ進みましょう。
  es: Pase sus tareas y conocimientos a quien le sigue y deje todo en orden.
  pt: Passe suas tarefas e seu conhecimento ao sucessor e deixe tudo em ordem.
  th: ส่งต่องานและความรู้ให้คนถัดไป และจัดทุกอย่างให้เรียบร้อย
  id: Serahkan tugas dan pengetahuan kepada pengganti, dan tinggalkan semuanya dengan rapi.
template: handover-meeting-recap
lessons:
  - id: plan-a-handover
    title:
      en: Plan a handover
      vi: Lên kế hoạch bàn giao
      ja: 引き継ぎを計画する
      es: Planear un traspaso
      pt: Planejar a transição
      th: วางแผนส่งมอบงาน
      id: Merencanakan serah terima
    concepts:
      - id: hand-over
        kind: verb
        text: hand over
        meaning:
          vi: bàn giao
          ja: 引き継ぐ（渡す）
          es: traspasar
          pt: repassar
          th: ส่งมอบ
          id: menyerahkan
        explanation:
          vi: Dùng cho người giao việc; người nhận đi sau "to". "Hand in" là nộp bài hay báo cáo.
          ja: 仕事を渡す側の動詞です。日本語の「引き継ぐ」と違い、受ける側には使えません。
          es: Lo dice quien deja la tarea. "Hand in" es entregar un informe.
          pt: Quem deixa a tarefa usa este verbo. "Hand in" é entregar um relatório.
          th: ใช้กับฝ่ายที่ส่งงานต่อ ผู้รับอยู่หลัง to ส่วน hand in คือส่งรายงาน
          id: Dipakai oleh pihak yang menyerahkan. "Hand in" berarti mengumpulkan laporan.
        example:
          speaker: maya
          text: I'm <handing over> my accounts to Alex.
          accepted:
            - I'm handing my accounts over to Alex.
            - I'm handing over my clients to Alex.
          translation:
            vi: Tôi đang bàn giao các khách hàng của mình cho Alex.
            ja: 担当顧客をアレックスに引き継いでいるところです。
            es: Le estoy traspasando mis cuentas a Alex.
            pt: Estou repassando minhas contas para o Alex.
            th: ฉันกำลังส่งมอบลูกค้าที่ดูแลให้อเล็กซ์ค่ะ
            id: Saya sedang menyerahkan akun klien saya kepada Alex.
        use:
          gap: Before I move, I'll <hand over> my tasks to you.
          distractors:
            - take over
            - hand up
          hint:
            vi: Người nói là bên giao, không phải bên nhận.
            ja: 話し手は受け取る側ではなく渡す側です。
            es: Quien habla entrega; no recibe.
            pt: Quem fala entrega; não recebe.
            th: ผู้พูดเป็นฝ่ายให้ ไม่ใช่ฝ่ายรับ
            id: Pembicara yang memberi, bukan menerima.
        react:
          question: What will happen to your weekly reports?
          replies:
            - I'll <hand them over> to Alex.
            - I <handed over> that task last week.
        reviews:
          - prompt: The project is Alex's now. Say what you did.
            choice: I handed it over to Alex.
            distractors:
              - I handed over it to Alex.
              - I handed it over at Alex.
          - prompt: Ask about the date for passing on the keys.
            order: When / should I / hand over / the keys?
            distractors:
              - handing over
      - id: take-over
        kind: verb
        text: take over
        meaning:
          vi: tiếp quản
          ja: 引き継ぐ（受ける）
          es: hacerse cargo de
          pt: assumir
          th: รับช่วงต่อ
          id: mengambil alih
        explanation:
          vi: Dùng cho người nhận việc. Người tiền nhiệm đi sau "from".
          ja: 仕事を受ける側の動詞です。前任者は from で示します。
          es: Lo dice quien recibe la tarea. No use "assume", que suele ser suponer.
          pt: Quem recebe a tarefa usa este verbo. "Assume" costuma significar supor.
          th: ใช้กับฝ่ายที่รับงานต่อ ไม่ได้หมายถึงซื้อกิจการเท่านั้น คนเดิมอยู่หลัง from
          id: Dipakai oleh penerima tugas, tanpa kesan merebut. Pendahulunya disebut dengan "from".
        example:
          speaker: daniel
          text: I'll <take over> from Maya on Monday.
          accepted:
            - On Monday, I'll take over from Maya.
            - I'm taking over from Maya on Monday.
          translation:
            vi: Tôi sẽ tiếp quản công việc từ chị Maya vào thứ Hai.
            ja: 月曜日にマヤさんから引き継ぎます。
            es: El lunes me haré cargo en lugar de Maya.
            pt: Vou assumir o lugar da Maya na segunda.
            th: ผมจะรับช่วงต่อจากคุณมายาวันจันทร์ครับ
            id: Saya akan mengambil alih dari Maya hari Senin.
        use:
          prompt: Ask who will do Maya's old job.
          choice: Who is taking over Maya's job?
          distractors:
            - Who is taking off Maya's job?
            - Who is overtaking Maya's job?
          hint:
            vi: Chú ý tiểu từ và vị trí của nó.
            ja: 組み合わせる語と、その位置に注意しましょう。
            es: Revise la partícula y su posición.
            pt: Confira a partícula e a posição dela.
            th: ดูคำที่มาคู่กันและตำแหน่งของมัน
            id: Perhatikan partikel dan letaknya.
        react:
          question: Who will manage the Greenwood orders now?
          replies:
            - Alex will <take over> next week.
            - I'm <taking over> that account from Maya.
        reviews:
          - gap: Alex <took over> the stock reports in May.
            distractors:
              - overtook
              - taken over
          - prompt: Ask whether he is prepared to start the job.
            order: Are / you ready / to take / over?
            distractors:
              - to taking
      - id: ongoing
        kind: adjective
        text: ongoing
        meaning:
          vi: đang diễn ra
          ja: 進行中の
          es: en curso
          pt: em andamento
          th: ที่กำลังดำเนินอยู่
          id: yang sedang berjalan
        explanation:
          vi: Chỉ việc đã bắt đầu mà chưa xong. Viết liền và thường đứng trước danh từ.
          ja: 始まっていてまだ終わらない案件に使います。一語でつづり、名詞の前に置けます。
          es: Describe lo empezado y no terminado. "En curso" no es "in course".
          pt: Descreve o que começou e não acabou. É uma palavra só, geralmente antes do substantivo.
          th: ใช้กับงานที่เริ่มแล้วแต่ยังไม่จบ เขียนติดกันและมักวางหน้าคำนาม
          id: Untuk hal yang sudah dimulai tetapi belum selesai. Satu kata, biasanya sebelum kata benda.
        example:
          speaker: maya
          text: Here's a list of my <ongoing> projects.
          accepted:
            - This is a list of my ongoing projects.
          translation:
            vi: Đây là danh sách các dự án đang diễn ra của tôi.
            ja: こちらが進行中のプロジェクトの一覧です。
            es: Aquí hay una lista de mis proyectos en curso.
            pt: Aqui está uma lista dos meus projetos em andamento.
            th: นี่คือรายการโครงการที่ฉันกำลังทำอยู่ค่ะ
            id: Ini daftar proyek saya yang sedang berjalan.
        use:
          order: We have an / ongoing / problem / with Falcon.
          accepted:
            - With Falcon we have an ongoing problem.
          distractors:
            - outgoing
          translation:
            vi: Chúng ta đang có một vấn đề chưa dứt với Falcon.
            ja: ファルコン社とは継続中の問題があります。
            es: Tenemos un problema en curso con Falcon.
            pt: Temos um problema em andamento com a Falcon.
            th: เรามีปัญหาที่ยังไม่จบกับฟอลคอน
            id: Kita punya masalah yang masih berjalan dengan Falcon.
          hint:
            vi: Chọn tính từ nghĩa là "còn tiếp tục".
            ja: 「続いている」を表す形容詞を選びます。
            es: Elija el adjetivo que indica continuidad.
            pt: Escolha o adjetivo que indica continuidade.
            th: เลือกคำคุณศัพท์ที่แปลว่ายังดำเนินต่อ
            id: Pilih kata sifat yang berarti masih berlanjut.
        react:
          question: Are the talks with Atlas finished?
          replies:
            - No, they're still <ongoing>, I'm afraid.
            - Not yet. It's an <ongoing> discussion.
        reviews:
          - gap: Two tasks are finished, and three are <ongoing>.
            distractors:
              - outgoing
              - in course
          - prompt: Ask about problems that have not ended.
            choice: Are there any ongoing issues?
            distractors:
              - Are there any going on issues?
              - Are there any ongoings issues?
      - id: by-the-time-clause
        kind: grammar
        text: by the time + clause
        say: by the time I leave
        meaning:
          vi: đến lúc... thì đã
          ja: 〜する頃までには
          es: para cuando
          pt: quando (até lá)
          th: เมื่อถึงตอนที่
          id: pada saat... sudah
        explanation:
          vi: Cho biết việc sẽ xong trước một mốc. Vế sau "by the time" không dùng "will".
          ja: ある時点までに完了することを示します。継続の until と区別し、後ろは現在形にします。
          es: Indica que algo estará listo antes de ese momento. Le sigue el presente, sin "will".
          pt: Indica que algo estará pronto antes daquele momento. Depois vem o presente, sem "will".
          th: ใช้บอกว่างานจะเสร็จก่อนถึงเวลานั้น ท่อนที่ตามมาไม่ใช้ will
          id: Menyatakan sesuatu selesai sebelum saat itu. Klausa sesudahnya tanpa "will".
        example:
          speaker: maya
          text: You'll know everything <by the time> I leave.
          accepted:
            - By the time I leave, you'll know everything.
          translation:
            vi: Đến lúc tôi đi thì anh đã biết hết mọi thứ.
            ja: 私が離れる頃までには、すべて分かっていますよ。
            es: Lo sabrá todo para cuando me vaya.
            pt: Você já vai saber tudo quando eu sair.
            th: เมื่อถึงตอนที่ฉันไป คุณจะรู้ทุกอย่างแล้วค่ะ
            id: Pada saat saya pergi nanti, Anda sudah tahu semuanya.
        use:
          gap: By the time you <start>, the files will be ready.
          distractors:
            - will start
            - starting
          hint:
            vi: Vế chỉ thời gian không dùng thì tương lai.
            ja: 時を表す節では未来形を使いません。
            es: La oración de tiempo no va en futuro.
            pt: A oração de tempo não vai no futuro.
            th: ท่อนบอกเวลาไม่ใช้รูปอนาคต
            id: Klausa waktu tidak memakai bentuk masa depan.
        react:
          question: Will the handover notes be ready soon?
          replies:
            - They'll be done <by the time> we meet.
            - Yes, <by the time> you get back from lunch.
        reviews:
          - prompt: Promise to finish before Laura returns.
            choice: I'll be finished by the time Laura returns.
            distractors:
              - I'll be finished until the time Laura returns.
              - I'll be finished by the time Laura will return.
          - prompt: Say that he will be confident before the busy season.
            order: You'll be confident / by / the time / December comes.
            accepted:
              - By the time December comes you'll be confident.
            distractors:
              - until
  - id: share-what-you-know
    title:
      en: Share what you know
      vi: Chia sẻ điều bạn biết
      ja: 知識を共有する
      es: Compartir lo que sabe
      pt: Compartilhar o que você sabe
      th: ถ่ายทอดสิ่งที่รู้
      id: Membagikan pengetahuan
    concepts:
      - id: up-to-date
        kind: adjective
        text: up to date
        meaning:
          vi: được cập nhật
          ja: 最新の状態で
          es: al día, actualizado
          pt: atualizado, em dia
          th: เป็นปัจจุบัน
          id: mutakhir, terbaru
        explanation:
          vi: Tả tài liệu có thông tin mới nhất. "Update" là động từ, nên không nói "is update".
          ja: 情報が最新であることです。update は動詞なので is update とは言えません。
          es: Describe datos al día. "Actualizado" no es "actual" ni "actualized".
          pt: Descreve dados em dia. "Atualizado" não é "actual" nem "actualized".
          th: ใช้กับข้อมูลที่ใหม่ล่าสุด update เป็นกริยา จึงพูดว่า is update ไม่ได้
          id: Untuk data yang paling baru. "Update" kata kerja, jadi "is update" salah.
        example:
          speaker: maya
          text: The client list is <up to date>.
          accepted:
            - The list of clients is up to date.
            - The customer list is up to date.
          translation:
            vi: Danh sách khách hàng đã được cập nhật.
            ja: 顧客リストは最新の状態です。
            es: La lista de clientes está al día.
            pt: A lista de clientes está atualizada.
            th: รายชื่อลูกค้าเป็นปัจจุบันแล้วค่ะ
            id: Daftar kliennya sudah mutakhir.
        use:
          prompt: Ask whether the prices are the newest ones.
          choice: Are these prices up to date?
          distractors:
            - Are these prices update?
            - Are these prices up to day?
          hint:
            vi: Cần cụm ba từ, kết thúc bằng "ngày tháng".
            ja: 「日付」で終わる三語の表現です。
            es: Son tres palabras, y la última es "fecha".
            pt: São três palavras, e a última é "data".
            th: เป็นวลีสามคำที่จบด้วย "วันที่"
            id: Ungkapannya tiga kata dan berakhir dengan "tanggal".
        react:
          question: Can I trust the numbers in this spreadsheet?
          replies:
            - Yes, they're completely <up to date>.
            - Only the first page is <up to date>.
        reviews:
          - gap: Please keep the calendar <up to date>.
            distractors:
              - update
              - on to date
          - prompt: Offer to give Alex the latest news.
            order: Let me / bring you / up / to / date.
            distractors:
              - day.
      - id: keep-track-of
        kind: phrase
        text: keep track of
        meaning:
          vi: theo dõi
          ja: 〜を把握しておく
          es: llevar el control de
          pt: manter o controle de
          th: คอยติดตาม
          id: memantau, mencatat
        explanation:
          vi: Là ghi chép để luôn nắm được tình hình. Không có mạo từ trước "track".
          ja: 記録して常に状況をつかんでおくことです。track に冠詞は付けません。
          es: Es seguir y anotar algo que cambia. "Control" en inglés suena más a mandar.
          pt: É acompanhar e anotar algo que muda. "Accompany" é fazer companhia.
          th: คือจดและติดตามอยู่เสมอ ไม่ต้องมี a หรือ the หน้า track
          id: Mencatat terus agar selalu tahu keadaannya. Tanpa artikel sebelum "track".
        example:
          speaker: daniel
          text: How do you <keep track of> all the orders?
          accepted:
            - How do you keep track of all of the orders?
          translation:
            vi: Chị theo dõi tất cả đơn hàng bằng cách nào?
            ja: すべての注文をどうやって把握しているのですか。
            es: ¿Cómo lleva el control de todos los pedidos?
            pt: Como você mantém o controle de todos os pedidos?
            th: คุณคอยติดตามออร์เดอร์ทั้งหมดอย่างไรครับ
            id: Bagaimana Anda memantau semua pesanan?
        use:
          order: This sheet / keeps / track / of / our stock.
          distractors:
            - truck
          translation:
            vi: Bảng này theo dõi hàng tồn của chúng ta.
            ja: このシートで在庫を把握しています。
            es: Esta hoja lleva el control de nuestro inventario.
            pt: Esta planilha mantém o controle do nosso estoque.
            th: ตารางนี้ใช้ติดตามสต็อกของเรา
            id: Lembar ini mencatat stok kita.
          hint:
            vi: Một trong hai từ giống nhau nghĩa là "xe tải".
            ja: 似た二語の一つは、車の「トラック」です。
            es: Una de las dos palabras parecidas es "camión".
            pt: Uma das duas palavras parecidas é "caminhão".
            th: คำที่คล้ายกันคำหนึ่งแปลว่ารถบรรทุก
            id: Salah satu kata yang mirip berarti "truk".
        react:
          question: What's this blue notebook for?
          replies:
            - I use it to <keep track of> deliveries.
            - It helps me <keep track of> my promises to clients.
        reviews:
          - gap: It's hard to <keep track of> so many deadlines.
            distractors:
              - keep a track to
              - hold track of
          - prompt: Remind Alex to record his expenses.
            choice: Remember to keep track of your expenses.
            distractors:
              - Remember to keep track your expenses.
              - Remember to keeping track of your expenses.
      - id: access
        kind: noun
        text: access
        meaning:
          vi: quyền truy cập
          ja: アクセス権
          es: acceso
          pt: acesso
          th: สิทธิ์เข้าถึง
          id: akses
        explanation:
          vi: Là quyền dùng hệ thống hay thư mục. Nói "have access to", không có "an".
          ja: システムなどを使う権限です。名詞では to が必要ですが、動詞では付けません。
          es: Es el permiso para usar un sistema. No lleva "an", y el acento va al inicio.
          pt: É a permissão para usar um sistema. Não leva "an", e o "cc" soa "ks".
          th: คือสิทธิ์ใช้ระบบหรือโฟลเดอร์ นับไม่ได้ และตามด้วย to
          id: Izin memakai sistem atau folder. Tak terhitung, dan diikuti "to".
        example:
          speaker: daniel
          text: I don't have <access> to that folder.
          accepted:
            - I have no access to that folder.
            - I can't access that folder.
          translation:
            vi: Tôi không có quyền truy cập thư mục đó.
            ja: そのフォルダへのアクセス権がありません。
            es: No tengo acceso a esa carpeta.
            pt: Não tenho acesso a essa pasta.
            th: ผมไม่มีสิทธิ์เข้าถึงโฟลเดอร์นั้นครับ
            id: Saya tidak punya akses ke folder itu.
        use:
          gap: Kevin will give you <access to> the ordering system.
          distractors:
            - an access to
            - access of
          hint:
            vi: Danh từ không đếm được, đi với giới từ chỉ hướng.
            ja: 数えられない名詞で、方向の前置詞が続きます。
            es: Es incontable y lleva preposición de destino.
            pt: É incontável e pede preposição de destino.
            th: เป็นนามนับไม่ได้ ตามด้วยบุพบทบอกทิศทาง
            id: Tak terhitung, dan diikuti kata depan tujuan.
        react:
          question: Why can't I open the supplier files?
          replies:
            - You need <access>, so ask Kevin.
            - Sorry, I forgot to give you <access>.
        reviews:
          - prompt: Ask who can use the shared inbox.
            choice: Who has access to the shared inbox?
            distractors:
              - Who has access the shared inbox?
              - Who has excess to the shared inbox?
          - prompt: Say that you will lose your permissions on Friday.
            order: My / access ends / on / Friday.
            accepted:
              - On Friday my access ends.
            distractors:
              - in
      - id: whenever-whoever
        kind: grammar
        text: whenever, whoever
        say: whenever you need, whoever calls
        meaning:
          vi: bất cứ khi nào, bất cứ ai
          ja: 〜するときはいつでも、〜する人は誰でも
          es: siempre que, quien sea que
          pt: sempre que, quem quer que
          th: เมื่อไรก็ตาม, ใครก็ตาม
          id: kapan pun, siapa pun
        explanation:
          vi: Dùng để nêu quy tắc đúng mọi lúc, với mọi người. Sau "whoever", động từ ở số ít.
          ja: いつでも、誰にでも当てはまるルールを伝えます。whoever は単数扱いです。
          es: Dan reglas para cualquier momento o persona. Van con presente, no con futuro.
          pt: Dão regras para qualquer momento ou pessoa. Vêm com o presente, não com o futuro.
          th: ใช้บอกกฎที่ใช้ได้ทุกเวลาหรือทุกคน กริยาหลัง whoever เป็นเอกพจน์
          id: Untuk aturan yang berlaku setiap saat atau bagi semua orang. "Whoever" tidak diikuti "who".
        example:
          speaker: maya
          text: Call me <whenever> you need help.
          accepted:
            - Whenever you need help, call me.
          translation:
            vi: Hãy gọi tôi bất cứ khi nào anh cần giúp.
            ja: 助けが必要なときはいつでも電話してください。
            es: Llámeme siempre que necesite ayuda.
            pt: Me ligue sempre que precisar de ajuda.
            th: โทรหาฉันได้ทุกเมื่อที่ต้องการความช่วยเหลือค่ะ
            id: Telepon saya kapan pun Anda butuh bantuan.
        use:
          prompt: Explain that the person who takes an order must record it.
          choice: Whoever takes the order records it.
          distractors:
            - Whenever takes the order records it.
            - Whoever who takes the order records it.
          hint:
            vi: Chủ ngữ chỉ người và chỉ cần một từ.
            ja: 主語は人で、一語で足ります。
            es: El sujeto es una persona y basta una palabra.
            pt: O sujeito é uma pessoa, e basta uma palavra.
            th: ประธานเป็นคน และใช้คำเดียวพอ
            id: Subjeknya orang, dan cukup satu kata.
        react:
          question: When should I order more bulbs?
          replies:
            - Order them <whenever> stock drops below two hundred.
            - Do it <whenever> Tom asks for more.
        reviews:
          - gap: Give the form to <whoever> is at the front desk.
            distractors:
              - whenever
              - wherever
          - prompt: Tell Alex to inform Helen every time a date changes.
            order: Tell Helen / whenever / a date / changes.
            accepted:
              - Whenever a date changes tell Helen.
            distractors:
              - whoever
  - id: leave-things-in-order
    title:
      en: Leave everything in order
      vi: Để lại mọi thứ gọn gàng
      ja: すべて整えて離れる
      es: Dejar todo en orden
      pt: Deixar tudo em ordem
      th: จัดทุกอย่างให้เรียบร้อย
      id: Meninggalkan semuanya dengan rapi
    concepts:
      - id: loose-ends
        kind: noun
        text: loose ends
        meaning:
          vi: những việc lặt vặt còn dang dở
          ja: やり残した細かい仕事
          es: cabos sueltos
          pt: pontas soltas, pendências
          th: งานเล็ก ๆ ที่ยังค้าง
          id: urusan kecil yang belum beres
        explanation:
          vi: Là những việc nhỏ chưa xong trước khi rời đi. Giải quyết chúng là "tie up".
          ja: 異動前などに残っている細かい用事です。「片付ける」は tie up を使います。
          es: 'Son detalles pendientes, y también se "atan": "tie up". "Loose" no es "lose".'
          pt: 'São pequenas pendências, que se "amarram": "tie up". "Loose" não é "lose".'
          th: คืองานย่อยที่ยังไม่เสร็จก่อนย้ายงาน การสะสางใช้ tie up
          id: Hal-hal kecil yang tersisa sebelum pindah. Membereskannya adalah "tie up".
        example:
          speaker: maya
          text: I need to tie up a few <loose ends>.
          accepted:
            - I have to tie up a few loose ends.
            - I need to tie up some loose ends.
          translation:
            vi: Tôi cần giải quyết nốt vài việc còn dang dở.
            ja: やり残した細かい仕事をいくつか片付ける必要があります。
            es: Necesito atar algunos cabos sueltos.
            pt: Preciso amarrar algumas pontas soltas.
            th: ฉันต้องสะสางงานที่ยังค้างอีกสองสามอย่างค่ะ
            id: Saya perlu membereskan beberapa urusan kecil yang tersisa.
        use:
          order: I don't want / to leave / any loose / ends.
          distractors:
            - any lose
          translation:
            vi: Tôi không muốn để lại việc gì dang dở.
            ja: やり残しを一つも残したくありません。
            es: No quiero dejar ningún cabo suelto.
            pt: Não quero deixar nenhuma ponta solta.
            th: ฉันไม่อยากทิ้งงานค้างไว้เลย
            id: Saya tidak ingin meninggalkan urusan yang belum beres.
          hint:
            vi: Cần tính từ "lỏng", không phải động từ "mất".
            ja: 「失う」ではなく「ゆるい」の語です。
            es: Use el adjetivo "suelto", no el verbo "perder".
            pt: Use o adjetivo "solto", não o verbo "perder".
            th: ใช้คำว่า "หลวม" ไม่ใช่ "สูญเสีย"
            id: Pakai kata "longgar", bukan "kehilangan".
        react:
          question: Is everything ready for your move?
          replies:
            - Almost. There are just two <loose ends>.
            - Yes, I tied up the <loose ends> yesterday.
        reviews:
          - gap: Let's <tie up> the loose ends before Friday.
            distractors:
              - tie on
              - tying up
          - prompt: Ask whether any small tasks remain.
            choice: Are there any loose ends?
            distractors:
              - Are there any lost ends?
              - Is there any loose ends?
      - id: get-the-hang-of
        kind: phrase
        text: get the hang of
        meaning:
          vi: quen tay, nắm được cách làm
          ja: 〜のコツをつかむ
          es: agarrarle la mano a
          pt: pegar o jeito de
          th: จับทางได้, เริ่มคล่อง
          id: mulai menguasai
        explanation:
          vi: Cách nói thân mật để động viên người mới học. Luôn dùng "the", không liên quan đến "treo".
          ja: 覚えたての人を励ます口語表現です。冠詞は必ず the で、「吊るす」とは関係ありません。
          es: Es informal y anima a quien aprende. Lleva "hang", no "hand".
          pt: É informal e anima quem está aprendendo. Sempre com "the" e "of".
          th: เป็นภาษาพูดที่ใช้ให้กำลังใจคนเพิ่งหัด ไม่เกี่ยวกับการแขวน และต้องมี the
          id: Ungkapan santai untuk menyemangati pemula. Tidak berkaitan dengan menggantung; selalu dengan "the".
        example:
          speaker: maya
          text: You'll soon <get the hang of> it.
          accepted:
            - You'll get the hang of it soon.
          translation:
            vi: Anh sẽ sớm quen tay thôi.
            ja: すぐにコツをつかめますよ。
            es: Pronto le agarrará la mano.
            pt: Logo você vai pegar o jeito.
            th: เดี๋ยวคุณก็จับทางได้ค่ะ
            id: Anda akan segera menguasainya.
        use:
          gap: I'm finally <getting the hang of> the new system.
          distractors:
            - getting the hand of
            - getting a hang of
          hint:
            vi: Xem kỹ mạo từ và chữ cái cuối của danh từ.
            ja: 冠詞と、名詞の最後の文字に注意しましょう。
            es: Revise el artículo y la última letra del sustantivo.
            pt: Confira o artigo e a última letra do substantivo.
            th: ดูคำนำหน้าและอักษรตัวท้ายของคำนาม
            id: Periksa artikel dan huruf terakhir kata bendanya.
        react:
          question: How are you doing with the stock reports?
          replies:
            - I'm starting to <get the hang of> them.
            - I <got the hang of> them after a week.
        reviews:
          - prompt: Say that you needed a month to learn the job.
            choice: It took me a month to get the hang of it.
            distractors:
              - It took me a month to get the hang it.
              - It took me a month to take the hang of it.
          - prompt: Say that Alex learned the software.
            order: Alex / got / the hang / of / the software.
            distractors:
              - the hand
      - id: in-good-hands
        kind: phrase
        text: in good hands
        meaning:
          vi: được giao cho người đáng tin
          ja: 安心して任せられる
          es: en buenas manos
          pt: em boas mãos
          th: อยู่ในความดูแลของคนที่ไว้ใจได้
          id: di tangan yang tepat
        explanation:
          vi: Vừa trấn an khách, vừa khen người kế nhiệm. "Hands" ở số nhiều và không có mạo từ.
          ja: 顧客を安心させ、後任も立てる表現です。主語は任される人ではなく、顧客や仕事です。
          es: Tranquiliza al cliente y elogia a su sucesor. La persona va con "with".
          pt: Tranquiliza o cliente e elogia o sucessor. A pessoa vem com "with".
          th: ใช้ให้ลูกค้าสบายใจและชมผู้รับช่วงไปพร้อมกัน hands ต้องมี s
          id: Menenangkan klien sekaligus memuji pengganti. "Hands" jamak dan tanpa artikel.
        example:
          speaker: maya
          text: Don't worry, you're <in good hands> with Alex.
          accepted:
            - Don't worry, you'll be in good hands with Alex.
          translation:
            vi: Chị đừng lo, có Alex lo thì chị cứ yên tâm.
            ja: ご心配なく。アレックスになら安心して任せられます。
            es: No se preocupe, está en buenas manos con Alex.
            pt: Não se preocupe, você está em boas mãos com o Alex.
            th: ไม่ต้องห่วงค่ะ คุณอยู่ในความดูแลของอเล็กซ์ที่ไว้ใจได้
            id: Jangan khawatir, Anda di tangan yang tepat bersama Alex.
        use:
          prompt: Tell Helen that a capable person has her account.
          choice: Your account is in good hands.
          distractors:
            - Your account is on good hands.
            - Your account is in good hand.
          hint:
            vi: Xem giới từ, và nhớ là có hai bàn tay.
            ja: 前置詞を確認し、手は両手と考えます。
            es: Revise la preposición y el plural.
            pt: Confira a preposição e o plural.
            th: ดูบุพบท และนึกว่ามีสองมือ
            id: Periksa kata depannya, dan ingat tangannya dua.
        react:
          question: Are you worried about leaving your clients?
          replies:
            - No, I know they're <in good hands>.
            - Not at all. I'm leaving them <in good hands>.
        reviews:
          - gap: With Tom's team, the shipment is <in good hands>.
            distractors:
              - at good hands
              - in well hands
          - prompt: Say that you trust the next project leader.
            order: The project / will be / in / good / hands.
            distractors:
              - hand.
      - id: if-i-were-you
        kind: grammar
        text: If I were you
        meaning:
          vi: nếu tôi là bạn
          ja: 私があなたなら
          es: yo que usted
          pt: se eu fosse você
          th: ถ้าฉันเป็นคุณ
          id: kalau saya jadi Anda
        explanation:
          vi: Cách khuyên mà không ra lệnh. Dùng "were" với "I", và vế sau có "would".
          ja: 押しつけずに助言する形です。I でも were を使い、後半は would にします。
          es: Aconseja sin dar órdenes. Lleva "were", y la otra parte va con "would".
          pt: Aconselha sem mandar. Leva "were", e a outra parte vai com "would".
          th: ใช้แนะนำโดยไม่สั่ง ใช้ were กับ I และอีกท่อนใช้ would
          id: Memberi saran tanpa memerintah. Pakai "were" untuk "I", lalu "would" di bagian lain.
        example:
          speaker: maya
          text: <If I were you>, I'd call Helen first.
          accepted:
            - I'd call Helen first if I were you.
          translation:
            vi: Nếu tôi là anh, tôi sẽ gọi cho Helen trước.
            ja: 私があなたなら、まずヘレンさんに電話します。
            es: Yo que usted, llamaría primero a Helen.
            pt: Se eu fosse você, ligaria primeiro para a Helen.
            th: ถ้าฉันเป็นคุณ จะโทรหาคุณเฮเลนก่อนค่ะ
            id: Kalau saya jadi Anda, saya akan menelepon Helen dulu.
        use:
          order: If I / were / you, / I'd visit the warehouse.
          accepted:
            - I'd visit the warehouse if I were you.
          distractors:
            - am
          translation:
            vi: Nếu tôi là anh, tôi sẽ đến thăm kho.
            ja: 私があなたなら、倉庫を見に行きます。
            es: Yo que usted, visitaría el almacén.
            pt: Se eu fosse você, visitaria o depósito.
            th: ถ้าฉันเป็นคุณ จะไปดูคลังสินค้า
            id: Kalau saya jadi Anda, saya akan mengunjungi gudang.
          hint:
            vi: Đây là giả định không có thật nên không dùng hiện tại.
            ja: 現実ではない仮定なので現在形は使いません。
            es: Es una situación irreal, así que no va en presente.
            pt: É uma situação irreal, então não vai no presente.
            th: เป็นเรื่องสมมติ จึงไม่ใช้รูปปัจจุบัน
            id: Ini pengandaian, jadi bukan bentuk sekarang.
        react:
          question: Any advice for my first week?
          replies:
            - <If I were you>, I'd ask lots of questions.
            - I'd meet every supplier <if I were you>.
        reviews:
          - gap: If I were you, I <would> check the stock daily.
            distractors:
              - will
              - am
          - prompt: Advise Alex not to promise dates too quickly.
            choice: If I were you, I wouldn't promise a date yet.
            distractors:
              - If I am you, I wouldn't promise a date yet.
              - If I were you, I don't promise a date yet.
roleplay:
  - speaker: maya
    text: Alex, I'm handing over my work today. Ready to take over?
    concepts:
      - hand-over
      - take-over
    translation:
      vi: Alex, hôm nay tôi bàn giao công việc. Anh sẵn sàng tiếp quản chưa?
      ja: アレックスさん、今日仕事を引き継ぎます。準備はいいですか。
      es: Alex, hoy le traspaso mi trabajo. ¿Listo para hacerse cargo?
      pt: Alex, hoje vou repassar meu trabalho. Pronto para assumir?
      th: อเล็กซ์ วันนี้จะส่งมอบงานแล้วนะคะ พร้อมรับช่วงต่อไหม
      id: Alex, hari ini saya menyerahkan pekerjaan saya. Siap mengambil alih?
  - speaker: daniel
    text: I think so. How do I keep track of the ongoing orders?
    concepts:
      - keep-track-of
      - ongoing
    translation:
      vi: Tôi nghĩ là rồi. Tôi theo dõi các đơn đang xử lý thế nào?
      ja: 大丈夫だと思います。進行中の注文はどう把握すればいいですか。
      es: Creo que sí. ¿Cómo llevo el control de los pedidos en curso?
      pt: Acho que sim. Como controlo os pedidos em andamento?
      th: คิดว่าพร้อมครับ ผมจะติดตามออร์เดอร์ที่ดำเนินอยู่อย่างไร
      id: Sepertinya siap. Bagaimana saya memantau pesanan yang sedang berjalan?
  - speaker: maya
    text: Use this spreadsheet. It's up to date, and you already have access.
    concepts:
      - up-to-date
      - access
    translation:
      vi: Dùng bảng tính này. Nó đã được cập nhật, và anh có quyền truy cập rồi.
      ja: この表を使ってください。最新の状態で、アクセス権ももうあります。
      es: Use esta hoja de cálculo. Está al día y ya tiene acceso.
      pt: Use esta planilha. Está atualizada, e você já tem acesso.
      th: ใช้ตารางนี้ค่ะ ข้อมูลเป็นปัจจุบัน และคุณมีสิทธิ์เข้าถึงแล้ว
      id: Pakai lembar kerja ini. Datanya mutakhir, dan Anda sudah punya akses.
  - speaker: daniel
    text: Thanks. Are there any loose ends I should know about?
    concepts:
      - loose-ends
    translation:
      vi: Cảm ơn chị. Còn việc dang dở nào tôi nên biết không?
      ja: ありがとうございます。知っておくべきやり残しはありますか。
      es: Gracias. ¿Hay algún cabo suelto que deba conocer?
      pt: Obrigado. Há alguma pendência que eu deva saber?
      th: ขอบคุณครับ มีงานค้างอะไรที่ผมควรรู้ไหม
      id: Terima kasih. Ada urusan tersisa yang perlu saya tahu?
  - speaker: maya
    text: One late shipment. If I were you, I'd call Falcon today.
    concepts:
      - if-i-were-you
    translation:
      vi: Một lô hàng bị trễ. Nếu là anh, tôi sẽ gọi Falcon ngay hôm nay.
      ja: 遅れている荷物が一件あります。私なら今日ファルコンに電話します。
      es: Un envío atrasado. Yo que usted, llamaría hoy a Falcon.
      pt: Uma remessa atrasada. Se eu fosse você, ligaria hoje para a Falcon.
      th: มีสินค้าส่งช้าหนึ่งรายการ ถ้าเป็นฉันจะโทรหาฟอลคอนวันนี้
      id: Satu kiriman terlambat. Kalau saya jadi Anda, saya telepon Falcon hari ini.
  - speaker: daniel
    text: I will. I hope I get the hang of everything quickly.
    concepts:
      - get-the-hang-of
    translation:
      vi: Vâng. Mong là tôi sớm quen mọi việc.
      ja: そうします。早く全部のコツをつかめるといいのですが。
      es: Lo haré. Espero agarrarle la mano a todo rápido.
      pt: Vou ligar. Espero pegar o jeito de tudo rápido.
      th: ได้ครับ หวังว่าผมจะคล่องทุกอย่างได้เร็ว
      id: Baik. Semoga saya cepat menguasai semuanya.
  - speaker: maya
    text: You'll be an expert by the time summer comes. Ask me whenever you're stuck.
    concepts:
      - by-the-time-clause
      - whenever-whoever
    translation:
      vi: Đến mùa hè là anh thành thạo rồi. Cứ hỏi tôi bất cứ khi nào gặp khó.
      ja: 夏が来る頃にはベテランですよ。困ったらいつでも聞いてください。
      es: Será un experto para cuando llegue el verano. Pregúnteme siempre que se atasque.
      pt: Você já será especialista quando o verão chegar. Pergunte sempre que travar.
      th: พอถึงหน้าร้อนคุณก็เชี่ยวชาญแล้วค่ะ ติดขัดเมื่อไรก็ถามได้
      id: Saat musim panas tiba, Anda sudah ahli. Tanyakan kapan pun Anda kesulitan.
  - speaker: daniel
    text: Thank you, Maya. I've learned so much from you.
    translation:
      vi: Cảm ơn chị Maya. Tôi đã học được rất nhiều từ chị.
      ja: ありがとうございます、マヤさん。本当に多くを学びました。
      es: Gracias, Maya. He aprendido muchísimo de usted.
      pt: Obrigado, Maya. Aprendi muito com você.
      th: ขอบคุณครับคุณมายา ผมได้เรียนรู้จากคุณมากจริง ๆ
      id: Terima kasih, Maya. Saya belajar banyak sekali dari Anda.
  - speaker: maya
    text: And I know my clients are in good hands.
    concepts:
      - in-good-hands
    translation:
      vi: Và tôi biết khách hàng của mình đã được giao đúng người.
      ja: 私も、お客様を安心して任せられます。
      es: Y yo sé que mis clientes están en buenas manos.
      pt: E eu sei que meus clientes estão em boas mãos.
      th: และฉันก็รู้ว่าลูกค้าอยู่กับคนที่ไว้ใจได้ค่ะ
      id: Dan saya tahu klien saya berada di tangan yang tepat.
