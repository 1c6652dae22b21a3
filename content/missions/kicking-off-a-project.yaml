icon: rocket-launch
title:
  en: Kicking off a project
  vi: Khởi động dự án
  ja: プロジェクトを立ち上げる
  es: Poner en marcha un proyecto
  pt: Dar início a um projeto
  th: เริ่มต้นโครงการ
  id: Memulai proyek
goal:
  en: Present a new project's goals, people, dates and risks.
  vi: Trình bày mục tiêu, nhân sự, thời gian và rủi ro của dự án mới.
  ja: 新しいプロジェクトの目標、体制、日程、リスクを説明しましょう。
  es: Presente las metas, el equipo, las fechas y los riesgos de un proyecto.
  pt: Apresente as metas, a equipe, as datas e os riscos de um projeto.
  th: นำเสนอเป้าหมาย ทีมงาน กำหนดเวลา และความเสี่ยงของโครงการใหม่
  id: Paparkan sasaran, tim, jadwal, dan risiko proyek baru.
template: project-kickoff-recap
lessons:
  - id: set-project-goals
    title:
      en: Set the goals of a project
      vi: Đặt mục tiêu cho dự án
      ja: プロジェクトの目標を定める
      es: Fijar las metas de un proyecto
      pt: Definir as metas do projeto
      th: ตั้งเป้าหมายของโครงการ
      id: Menetapkan sasaran proyek
    concepts:
      - id: kick-off
        kind: verb
        text: kick off
        meaning:
          vi: khởi động
          ja: 始動する、立ち上げる
          es: arrancar, poner en marcha
          pt: dar o pontapé inicial
          th: เริ่ม, เปิด (โครงการ)
          id: memulai
        explanation:
          vi: Cách nói hào hứng khi bắt đầu dự án hay sự kiện. Buổi họp đầu tiên gọi là "kickoff meeting".
          ja: プロジェクトや催しの開始に使う活気のある表現です。英語ではそのまま動詞になります。
          es: Da energía al inicio de un proyecto o evento. No lo confunda con "kick out", expulsar.
          pt: Dá energia ao início de um projeto ou evento. Já é verbo, então não precisa de "give".
          th: ใช้เปิดโครงการหรืองานอย่างคึกคัก อย่าสับสนกับ kick out ที่แปลว่าไล่ออก
          id: Ini cara bersemangat untuk memulai proyek atau acara. "Kick out" berarti mengusir.
        example:
          speaker: maya
          text: Today we're <kicking off> the Nova project.
          accepted:
            - We're kicking off the Nova project today.
            - Today we kick off the Nova project.
          translation:
            vi: Hôm nay chúng ta khởi động dự án Nova.
            ja: 本日、ノヴァ・プロジェクトを始動します。
            es: Hoy ponemos en marcha el proyecto Nova.
            pt: Hoje estamos dando o pontapé inicial no projeto Nova.
            th: วันนี้เราจะเริ่มโครงการโนวากันค่ะ
            id: Hari ini kita memulai proyek Nova.
        use:
          prompt: Tell Robert when the project begins.
          choice: The project kicks off next Monday.
          distractors:
            - The project kicks out next Monday.
            - The project kick offs next Monday.
          hint:
            vi: Chia động từ chứ không chia tiểu từ, và không ai bị đuổi cả.
            ja: 活用するのは動詞で、「追い出す」話ではありません。
            es: Se conjuga el verbo, no la partícula, y nadie es expulsado.
            pt: Conjugue o verbo, não a partícula, e ninguém é expulso.
            th: เติม -s ที่กริยา และประโยคนี้ไม่ได้ไล่ใครออก
            id: Akhiran melekat pada kata kerja, dan tak ada yang diusir.
        react:
          question: Robert has approved the plan. When do we begin?
          replies:
            - We <kick off> on the first of May.
            - Let's <kick off> with a team meeting tomorrow.
        reviews:
          - gap: We <kicked off> the project two weeks ago.
            distractors:
              - kick off
              - kicked out
          - prompt: Suggest beginning with introductions.
            order: Let's / kick / off with / some introductions.
            distractors:
              - out with
      - id: objective
        kind: noun
        text: objective
        meaning:
          vi: mục tiêu
          ja: 目標
          es: objetivo
          pt: objetivo
          th: วัตถุประสงค์, เป้าหมาย
          id: sasaran
        explanation:
          vi: Là kết quả cụ thể, đo được mà dự án phải đạt. Trang trọng hơn "goal", trọng âm ở âm giữa.
          ja: 測定できる具体的な目標を指し、goal より硬い語です。object（物）と区別しましょう。
          es: Es un resultado concreto y medible. El acento va en "jec", no en "ti".
          pt: É um resultado concreto e mensurável. A sílaba forte é "jec", e o "e" final é mudo.
          th: คือผลลัพธ์ที่ชัดเจนและวัดได้ เป็นทางการกว่า goal และเน้นพยางค์กลาง
          id: Ini hasil yang konkret dan terukur. Sebagai kata benda, artinya bukan "objektif" atau netral.
        example:
          speaker: maya
          text: Our <objective> is to sell five thousand lamps this year.
          accepted:
            - Our objective this year is to sell five thousand lamps.
          translation:
            vi: Mục tiêu của chúng ta là bán năm nghìn chiếc đèn trong năm nay.
            ja: 私たちの目標は、今年ランプを5,000台売ることです。
            es: Nuestro objetivo es vender cinco mil lámparas este año.
            pt: Nosso objetivo é vender cinco mil luminárias este ano.
            th: เป้าหมายของเราคือขายโคมไฟให้ได้ห้าพันดวงในปีนี้ค่ะ
            id: Sasaran kita adalah menjual lima ribu lampu tahun ini.
        use:
          gap: The project's main <objective> is to win new customers.
          distractors:
            - objection
            - objectives
          hint:
            vi: Cần một mục tiêu duy nhất, không phải lời phản đối.
            ja: 「異議」ではなく、一つの「目標」です。
            es: Es una sola meta, no una protesta.
            pt: É uma meta só, não uma discordância.
            th: เป็นเป้าหมายข้อเดียว ไม่ใช่ข้อคัดค้าน
            id: Ini satu sasaran saja, bukan keberatan.
        react:
          question: What exactly do we want from this project?
          replies:
            - The <objective> is to win ten new clients.
            - We have two <objectives>, higher sales and lower costs.
        reviews:
          - prompt: Say that the team needs goals that everyone understands.
            order: We / need / three clear / objectives.
            distractors:
              - objections.
          - prompt: The team did what it planned to do. Report it.
            choice: We met all our objectives.
            distractors:
              - We met all our objects.
              - We arrived all our objectives.
      - id: scope
        kind: noun
        text: scope
        meaning:
          vi: phạm vi (công việc)
          ja: （業務の）範囲
          es: alcance
          pt: escopo
          th: ขอบเขตงาน
          id: ruang lingkup
        explanation:
          vi: Chỉ những việc dự án có làm và không làm. "Out of scope" là cách từ chối mà không mất lòng.
          ja: プロジェクトに含む作業の範囲です。「対象外」は out of scope と言います。
          es: Define qué incluye un proyecto y qué no. Este "alcance" no es "reach", y no lleva "e" inicial.
          pt: Define o que entra ou não no projeto. Tem uma sílaba só, sem vogal antes do "s".
          th: บอกว่าโครงการทำอะไรและไม่ทำอะไร out of scope ใช้ปฏิเสธงานที่เกินขอบเขตได้อย่างสุภาพ
          id: Menentukan apa yang termasuk dalam proyek. "Out of scope" adalah cara netral menolak tugas tambahan.
        example:
          speaker: daniel
          text: Is the new website part of the project's <scope>?
          accepted:
            - Is the new website part of the project scope?
            - Is the new website in the scope of the project?
          translation:
            vi: Trang web mới có thuộc phạm vi dự án không?
            ja: 新しいウェブサイトはプロジェクトの範囲に含まれますか。
            es: ¿El nuevo sitio web es parte del alcance del proyecto?
            pt: O novo site faz parte do escopo do projeto?
            th: เว็บไซต์ใหม่อยู่ในขอบเขตงานของโครงการไหมครับ
            id: Apakah situs baru termasuk ruang lingkup proyek?
        use:
          order: Selling in Canada is / out / of / scope.
          distractors:
            - from
          translation:
            vi: Việc bán ở Canada nằm ngoài phạm vi.
            ja: カナダでの販売は範囲外です。
            es: Vender en Canadá está fuera del alcance.
            pt: Vender no Canadá está fora do escopo.
            th: การขายในแคนาดาอยู่นอกขอบเขตงาน
            id: Penjualan di Kanada berada di luar ruang lingkup.
          hint:
            vi: Cụm "ngoài" ở đây giống trong cụm "hết hàng".
            ja: 「在庫切れ」と同じ形で「範囲外」を作ります。
            es: Se forma igual que la expresión para "agotado".
            pt: Forma-se como a expressão para "sem estoque".
            th: ใช้รูปแบบเดียวกับสำนวน "ของหมด"
            id: Polanya sama dengan ungkapan "stok habis".
        react:
          question: Can we also design a floor lamp in this project?
          replies:
            - I'm afraid that's outside the <scope>.
            - Not now. The <scope> only includes the Nova.
        reviews:
          - prompt: Suggest deciding what the project includes.
            choice: Let's agree on the scope first.
            distractors:
              - Let's agree in the scope first.
              - Let's agree on the scoop first.
          - gap: If we add more tasks, the project's <scope> will be too wide.
            distractors:
              - score
              - scopes
      - id: in-order-to-verb
        kind: grammar
        text: in order to + verb
        say: in order to save time
        meaning:
          vi: để, nhằm
          ja: 〜するために
          es: con el fin de, para
          pt: a fim de, para
          th: เพื่อที่จะ
          id: agar dapat, demi
        explanation:
          vi: Trang trọng hơn "to", hợp khi trình bày kế hoạch. Ngay sau nó là động từ, không có chủ ngữ.
          ja: to だけより改まった形で、計画の狙いをはっきり示します。「注文」の order とは無関係です。
          es: Es más formal que "to" y sirve para justificar un plan. Nunca se dice "in order for" ante un verbo.
          pt: É mais formal que "to" e ajuda a justificar um plano. O "de" de "a fim de" não vira "of".
          th: เป็นทางการกว่า to เหมาะกับการอธิบายแผน ตามด้วยกริยารูปเดิมทันที
          id: Lebih resmi daripada "to", cocok untuk memaparkan rencana. Langsung diikuti kata kerja dasar.
        example:
          speaker: maya
          text: We'll meet every week <in order to> find problems early.
          accepted:
            - In order to find problems early, we'll meet every week.
            - We'll meet weekly in order to find problems early.
          translation:
            vi: Chúng ta sẽ họp hằng tuần nhằm phát hiện vấn đề sớm.
            ja: 問題を早く見つけるために、毎週集まります。
            es: Nos reuniremos cada semana con el fin de detectar problemas a tiempo.
            pt: Vamos nos reunir toda semana a fim de encontrar problemas cedo.
            th: เราจะประชุมทุกสัปดาห์เพื่อที่จะพบปัญหาแต่เนิ่น ๆ ค่ะ
            id: Kita akan bertemu setiap minggu agar dapat menemukan masalah lebih awal.
        use:
          prompt: Explain why you are buying the parts early.
          choice: We're buying early in order to avoid delays.
          distractors:
            - We're buying early in order avoid delays.
            - We're buying early in order to avoiding delays.
          hint:
            vi: Cụm có ba từ, sau đó là động từ nguyên mẫu.
            ja: 3語の表現の後ろに原形が続きます。
            es: Son tres palabras seguidas de la forma base.
            pt: São três palavras seguidas da forma básica.
            th: วลีมีสามคำ แล้วตามด้วยกริยารูปเดิม
            id: Ungkapannya tiga kata, lalu kata kerja dasar.
        react:
          question: Why are we making only two colors?
          replies:
            - We chose two <in order to> keep costs low.
            - <In order to> be ready by September.
        reviews:
          - gap: We need more space in order <to store> the new lamps.
            distractors:
              - for store
              - of storing
          - prompt: Explain why Daniel is traveling to Seattle.
            order: He's going / in order to / meet / Helen.
            accepted:
              - In order to meet Helen, he's going.
            distractors:
              - in order for
  - id: define-project-roles
    title:
      en: Say who is involved
      vi: Nói rõ ai tham gia
      ja: 関係者を紹介する
      es: Decir quién participa
      pt: Dizer quem está envolvido
      th: บอกว่าใครเกี่ยวข้องบ้าง
      id: Menyebutkan siapa yang terlibat
    concepts:
      - id: in-charge-of
        kind: phrase
        text: in charge of
        meaning:
          vi: phụ trách
          ja: 〜の責任者で
          es: a cargo de
          pt: encarregado de
          th: เป็นผู้ดูแลรับผิดชอบ
          id: bertanggung jawab atas, memimpin
        explanation:
          vi: Cho biết ai có quyền quyết định một mảng việc. Cần "be" phía trước, và "charge" kết thúc bằng /dʒ/.
          ja: 単なる担当ではなく、決定権を持つ責任者という響きです。主語は仕事ではなく人です。
          es: Dice quién dirige un área. Empieza con "in" y no lleva artículo.
          pt: Diz quem comanda uma área. Não leva artigo, e o verbo seguinte fica com -ing.
          th: ใช้บอกว่าใครมีอำนาจดูแลงานส่วนนั้น ต้องมี verb to be นำหน้า และไม่เกี่ยวกับการชาร์จ
          id: Menyebut siapa yang memimpin suatu bidang. Singkatan "PIC" jarang dikenal di Amerika, jadi pakai frasa ini.
        example:
          speaker: maya
          text: Daniel is <in charge of> sales and advertising.
          accepted:
            - Daniel is in charge of advertising and sales.
          translation:
            vi: Daniel phụ trách bán hàng và quảng cáo.
            ja: ダニエルさんは営業と広告の責任者です。
            es: Daniel está a cargo de las ventas y la publicidad.
            pt: O Daniel é o encarregado de vendas e publicidade.
            th: คุณแดเนียลเป็นผู้ดูแลการขายและการโฆษณาค่ะ
            id: Daniel bertanggung jawab atas penjualan dan periklanan.
        use:
          gap: Ben will be <in charge of> the packaging.
          distractors:
            - in the charge of
            - at charge of
          hint:
            vi: Cụm này không có mạo từ, và hãy xem lại giới từ đầu.
            ja: 冠詞は入らず、最初の前置詞にも注意が必要です。
            es: No lleva artículo, y la primera preposición no es "a".
            pt: Não leva artigo, e vale conferir a primeira preposição.
            th: สำนวนนี้ไม่มี the และให้ดูบุพบทตัวแรกด้วย
            id: Frasa ini tanpa kata sandang, dan periksa kata depan pertamanya.
        react:
          question: Who decides how we spend the money?
          replies:
            - Sofia is <in charge of> that.
            - I'm <in charge of> the project, so I decide.
        reviews:
          - prompt: Ask who leads the tests.
            order: Who / is / in charge / of / testing?
            distractors:
              - for
          - prompt: Say that ordering parts is your area.
            choice: I'm in charge of ordering the parts.
            distractors:
              - I'm in charge of order the parts.
              - I in charge of ordering the parts.
      - id: stakeholder
        kind: noun
        text: stakeholder
        meaning:
          vi: bên liên quan
          ja: 利害関係者
          es: parte interesada
          pt: parte interessada
          th: ผู้มีส่วนได้ส่วนเสีย
          id: pemangku kepentingan
        explanation:
          vi: Là bất kỳ ai chịu ảnh hưởng của dự án, trong hay ngoài công ty. Đừng nhầm với "shareholder" (cổ đông).
          ja: プロジェクトの影響を受ける人すべてを指し、社内の「関係者」にも使います。株主は shareholder です。
          es: Es cualquier persona a quien afecta el proyecto. Un accionista es "shareholder".
          pt: É qualquer pessoa afetada pelo projeto. Acionista é "shareholder".
          th: คือทุกคนที่ได้รับผลจากโครงการ ทั้งในและนอกบริษัท ส่วนผู้ถือหุ้นคือ shareholder
          id: Ini siapa pun yang terdampak proyek. Pemegang saham adalah "shareholder".
        example:
          speaker: maya
          text: I'll send a weekly report to all the <stakeholders>.
          accepted:
            - I'll send all the stakeholders a weekly report.
            - I'll send a weekly report to all stakeholders.
          translation:
            vi: Tôi sẽ gửi báo cáo hằng tuần cho tất cả các bên liên quan.
            ja: すべての利害関係者に週次報告を送ります。
            es: Enviaré un informe semanal a todas las partes interesadas.
            pt: Vou enviar um relatório semanal a todas as partes interessadas.
            th: ฉันจะส่งรายงานประจำสัปดาห์ให้ผู้มีส่วนได้ส่วนเสียทุกคนค่ะ
            id: Saya akan mengirim laporan mingguan kepada semua pemangku kepentingan.
        use:
          order: Who / are / the key / stakeholders?
          distractors:
            - is
          translation:
            vi: Các bên liên quan chính là những ai?
            ja: 主な利害関係者はどなたたちですか。
            es: ¿Quiénes son las principales partes interesadas?
            pt: Quem são as principais partes interessadas?
            th: ผู้มีส่วนได้ส่วนเสียหลักมีใครบ้าง
            id: Siapa saja pemangku kepentingan utamanya?
          hint:
            vi: Câu hỏi về nhiều người.
            ja: 複数の人について尋ねています。
            es: La pregunta es sobre varias personas.
            pt: A pergunta é sobre várias pessoas.
            th: คำถามนี้ถามถึงหลายคน
            id: Pertanyaannya tentang beberapa orang.
        react:
          question: Why did you invite people from the warehouse?
          replies:
            - They're <stakeholders>, because they'll ship every lamp.
            - I want to hear from every <stakeholder>.
        reviews:
          - prompt: The project will change Sofia's work. Explain why she is here.
            choice: Sofia is an important stakeholder.
            distractors:
              - Sofia is an important stakeholders.
              - Sofia is important stakeholder.
          - gap: The change affects many teams, so let's ask all the <stakeholders>.
            distractors:
              - stakeholder
              - interested
      - id: point-of-contact
        kind: noun
        text: point of contact
        meaning:
          vi: đầu mối liên hệ
          ja: 連絡窓口
          es: persona de contacto
          pt: ponto focal, pessoa de contato
          th: ผู้ประสานงาน
          id: narahubung
        explanation:
          vi: Là người mà ai có câu hỏi cũng tìm đến trước. Cụm này chỉ người, không chỉ địa điểm.
          ja: 問い合わせを受ける担当者のことです。「窓口」を window と訳しても通じません。
          es: Es la persona a quien se escribe primero. Use "at" para su empresa y "for" para el tema.
          pt: É a pessoa a quem se recorre primeiro, o nosso "ponto focal". Use "at" para a empresa e "for" para o tema.
          th: คือคนที่ต้องติดต่อเป็นคนแรกเมื่อมีคำถาม หมายถึงคน ไม่ใช่สถานที่
          id: Ini orang pertama yang dihubungi. Sebut lengkap, karena singkatan "CP" tidak dikenal.
        example:
          speaker: maya
          text: Grace Lee is our <point of contact> at Atlas.
          accepted:
            - Our point of contact at Atlas is Grace Lee.
          translation:
            vi: Grace Lee là đầu mối liên hệ của chúng ta ở Atlas.
            ja: アトラス社の連絡窓口はグレース・リーさんです。
            es: Grace Lee es nuestra persona de contacto en Atlas.
            pt: A Grace Lee é o nosso ponto focal na Atlas.
            th: คุณเกรซ ลี เป็นผู้ประสานงานของเราที่แอตลาสค่ะ
            id: Grace Lee adalah narahubung kita di Atlas.
        use:
          prompt: Tell the factory to bring all questions to you.
          choice: I'll be your main point of contact.
          distractors:
            - I'll be your main contact of point.
            - I'll be your main window of contact.
          hint:
            vi: Cụm này mở đầu bằng từ có nghĩa "điểm".
            ja: 「窓」ではなく「点」の語で始まります。
            es: La expresión empieza con la palabra para "punto".
            pt: A expressão começa com a palavra para "ponto".
            th: วลีนี้ขึ้นต้นด้วยคำที่แปลว่า "จุด"
            id: Frasanya diawali kata yang berarti "titik".
        react:
          question: If I have a shipping question, who should I call?
          replies:
            - Mark Davis is your <point of contact> at Falcon.
            - Call me. I'm the <point of contact> for shipping.
        reviews:
          - gap: It's less confusing if the client has one point <of contact>.
            distractors:
              - to contacting
              - of contract
          - prompt: Ask who your team should speak to at the factory.
            order: Who is / our / point / of contact / at the factory?
            accepted:
              - At the factory, who is our point of contact?
            distractors:
              - of contract
      - id: who-that-clauses
        kind: grammar
        text: who, that clauses
        say: the person who leads the team
        meaning:
          vi: người mà..., thứ mà...
          ja: 〜する人、〜する物（関係詞）
          es: la persona que, la cosa que
          pt: a pessoa que, a coisa que
          th: คนที่..., สิ่งที่...
          id: orang yang, hal yang
        explanation:
          vi: Dùng để nói rõ người nào, vật nào. Tiếng Việt có thể bỏ "mà", nhưng trước động từ tiếng Anh phải có "who" hoặc "that".
          ja: 役割を説明するのに便利です。日本語と逆に説明は名詞の後ろに置き、人は who、物は that でつなぎます。
          es: Identifica a alguien o algo por su función. "Que" es "who" para personas y "that" para cosas, nunca "what".
          pt: Identifica alguém ou algo pela função. "Que" é "who" para pessoas e "that" para coisas, sem repetir "he" ou "it".
          th: ใช้ระบุว่าคนไหนหรือสิ่งไหน "ที่" สำหรับคนใช้ who สำหรับสิ่งของใช้ that และไม่ซ้ำประธานอีก
          id: Menjelaskan orang atau benda yang mana. "Yang" menjadi "who" untuk orang dan "that" untuk benda.
        example:
          speaker: daniel
          text: Ben is the person <who designed> the Nova.
          accepted:
            - Ben is the person that designed the Nova.
            - Ben is the one who designed the Nova.
          translation:
            vi: Ben là người đã thiết kế Nova.
            ja: ベンさんがノヴァをデザインした人です。
            es: Ben es la persona que diseñó la Nova.
            pt: O Ben é a pessoa que projetou a Nova.
            th: คุณเบนคือคนที่ออกแบบโนวาครับ
            id: Ben adalah orang yang merancang Nova.
        use:
          gap: Atlas is the company <that makes> our cables.
          distractors:
            - what makes
            - that it makes
          hint:
            vi: Từ nối đã là chủ ngữ và không phải từ "cái gì".
            ja: つなぐ語が主語を兼ね、「何」の語は使いません。
            es: El relativo ya es el sujeto y no significa "lo que".
            pt: O relativo já é o sujeito e não significa "o que".
            th: คำเชื่อมทำหน้าที่ประธานอยู่แล้ว และไม่ใช่คำว่า "อะไร"
            id: Penghubungnya sudah menjadi subjek dan bukan berarti "apa".
        react:
          question: I don't know Alex yet. What does he do on this project?
          replies:
            - He's the trainee <who checks> the stock.
            - He updates the list <that shows> our orders.
        reviews:
          - prompt: Say that the team needs a Spanish speaker.
            order: We need / someone / who / speaks / Spanish.
            distractors:
              - which
          - prompt: Introduce Sofia by her role.
            choice: She's the one who pays the invoices.
            distractors:
              - She's the one pays the invoices.
              - She's the one who she pays the invoices.
  - id: present-a-timeline
    title:
      en: Present the timeline
      vi: Trình bày tiến độ dự kiến
      ja: 日程を説明する
      es: Presentar el cronograma
      pt: Apresentar o cronograma
      th: นำเสนอกำหนดเวลา
      id: Memaparkan jadwal proyek
    concepts:
      - id: timeline
        kind: noun
        text: timeline
        meaning:
          vi: lịch trình, tiến độ dự kiến
          ja: 全体の日程、工程
          es: cronograma
          pt: cronograma
          th: กำหนดเวลาของโครงการ
          id: jadwal, linimasa
        explanation:
          vi: Là toàn bộ các bước theo thời gian. Còn "deadline" chỉ là một ngày hạn.
          ja: 開始から完了までの流れを指します。仕事では SNS の画面ではなく「工程表」の意味です。
          es: Muestra todas las etapas con sus fechas. "Chronogram" no se usa en la oficina.
          pt: Mostra todas as etapas com as datas. "Chronogram" não se usa no escritório.
          th: คือลำดับงานทั้งหมดตามเวลา ส่วน deadline คือวันส่งวันเดียว
          id: Menunjukkan semua tahap beserta tanggalnya. "Deadline" hanya satu tanggal akhir.
        example:
          speaker: maya
          text: This <timeline> shows every step from May to September.
          accepted:
            - This timeline shows each step from May to September.
          translation:
            vi: Lịch trình này thể hiện mọi bước từ tháng Năm đến tháng Chín.
            ja: この日程表は5月から9月までのすべての工程を示しています。
            es: Este cronograma muestra cada paso de mayo a septiembre.
            pt: Este cronograma mostra cada etapa de maio a setembro.
            th: กำหนดเวลานี้แสดงทุกขั้นตอนตั้งแต่พฤษภาคมถึงกันยายนค่ะ
            id: Jadwal ini menunjukkan setiap tahap dari Mei sampai September.
        use:
          order: What's / the / timeline / for / this project?
          accepted:
            - For this project, what's the timeline?
          distractors:
            - chronogram
          translation:
            vi: Lịch trình của dự án này thế nào?
            ja: このプロジェクトの日程はどうなっていますか。
            es: ¿Cuál es el cronograma de este proyecto?
            pt: Qual é o cronograma deste projeto?
            th: กำหนดเวลาของโครงการนี้เป็นอย่างไร
            id: Bagaimana jadwal proyek ini?
          hint:
            vi: Từ cần dùng ghép từ "thời gian" và "đường".
            ja: 「時間」と「線」を合わせた語を使います。
            es: La palabra une "tiempo" y "línea".
            pt: A palavra junta "tempo" e "linha".
            th: คำนี้ประสมจาก "เวลา" กับ "เส้น"
            id: Katanya gabungan "waktu" dan "garis".
        react:
          question: How will I know when each step happens?
          replies:
            - I'll circulate the <timeline> after this meeting.
            - All the dates are on the <timeline>.
        reviews:
          - prompt: You doubt that four months is enough. Ask.
            choice: Is a four-month timeline realistic?
            distractors:
              - Is a four-months timeline realistic?
              - Is a four-month timeline realist?
          - gap: The project <timeline> has three stages and lasts five months.
            distractors:
              - deadline
              - time zone
      - id: milestone
        kind: noun
        text: milestone
        meaning:
          vi: cột mốc
          ja: 節目、中間目標
          es: hito
          pt: marco
          th: หมุดหมายสำคัญ
          id: tonggak pencapaian
        explanation:
          vi: Là điểm quan trọng cho thấy một giai đoạn đã xong. Thường đi với "reach" hoặc "miss".
          ja: 一つの段階の完了を示す節目です。達成は reach、遅れは miss と組み合わせます。
          es: Marca el fin de una etapa importante. Se combina con "reach" o "miss".
          pt: Indica o fim de uma etapa importante. Esse "marco" não é "mark".
          th: คือจุดสำคัญที่บอกว่างานช่วงหนึ่งเสร็จแล้ว มักใช้กับ reach หรือ miss
          id: Menandai selesainya tahap penting. Biasanya dipakai dengan "reach" atau "miss".
        example:
          speaker: maya
          text: Our first <milestone> is the safety test in June.
          accepted:
            - The safety test in June is our first milestone.
          translation:
            vi: Cột mốc đầu tiên của chúng ta là đợt kiểm tra an toàn vào tháng Sáu.
            ja: 私たちの最初の節目は、6月の安全試験です。
            es: Nuestro primer hito es la prueba de seguridad en junio.
            pt: Nosso primeiro marco é o teste de segurança em junho.
            th: หมุดหมายแรกของเราคือการทดสอบความปลอดภัยในเดือนมิถุนายนค่ะ
            id: Tonggak pertama kita adalah uji keamanan pada bulan Juni.
        use:
          prompt: The first lamp has left the factory. Tell the team.
          choice: We've reached an important milestone.
          distractors:
            - We've reached to an important milestone.
            - We've missed an important milestone.
          hint:
            vi: Đây là tin vui, và động từ không cần giới từ.
            ja: 良い知らせで、動詞に前置詞は要りません。
            es: Es una buena noticia, y el verbo no lleva preposición.
            pt: É uma boa notícia, e o verbo não leva preposição.
            th: นี่เป็นข่าวดี และกริยาไม่ต้องมีบุพบท
            id: Ini kabar baik, dan kata kerjanya tanpa kata depan.
        react:
          question: What's the next big step after the safety test?
          replies:
            - The next <milestone> is the start of production.
            - Our second <milestone> is the first delivery.
        reviews:
          - gap: The plan has four <milestones>, one at the end of each month.
            distractors:
              - milestone
              - miles
          - prompt: Ask for the date of the next key step.
            order: When / is / our / next / milestone?
            distractors:
              - does
      - id: launch
        kind: verb
        text: launch
        meaning:
          vi: ra mắt, tung ra
          ja: 発売する、公開する
          es: lanzar
          pt: lançar
          th: เปิดตัว
          id: meluncurkan
        explanation:
          vi: Dùng khi đưa sản phẩm ra thị trường, và cũng là danh từ. Nguyên âm dài, khác với "lunch".
          ja: 新製品やサービスを世に出すことで、名詞にもなります。lunch と違い、母音を長く伸ばします。
          es: Es sacar un producto al mercado, y también es sustantivo. Su vocal es larga, distinta de "lunch".
          pt: É pôr um produto no mercado, e também é substantivo. A vogal é aberta, diferente de "lunch".
          th: ใช้กับการนำสินค้าออกสู่ตลาด เป็นคำนามได้ด้วย "เปิดตัว" ไม่ใช้ open
          id: Artinya membawa produk ke pasar. Kata kerja dasarnya "launch", bukan "launching".
        example:
          speaker: daniel
          text: We plan to <launch> the Nova in September.
          accepted:
            - We're planning to launch the Nova in September.
          translation:
            vi: Chúng ta dự định ra mắt Nova vào tháng Chín.
            ja: ノヴァは9月に発売する予定です。
            es: Planeamos lanzar la Nova en septiembre.
            pt: Planejamos lançar a Nova em setembro.
            th: เราวางแผนจะเปิดตัวโนวาในเดือนกันยายนครับ
            id: Kita berencana meluncurkan Nova pada bulan September.
        use:
          gap: We <launched> the Classic six years ago.
          distractors:
            - lunched
            - launching
          hint:
            vi: Cần dạng quá khứ, và đừng nhầm với bữa trưa.
            ja: 過去形が必要で、「昼食」とつづりが違います。
            es: Necesita el pasado, y no se trata del almuerzo.
            pt: Você precisa do passado, e não se trata do almoço.
            th: ต้องใช้รูปอดีต และอย่าสับสนกับมื้อเที่ยง
            id: Perlu bentuk lampau, dan ini bukan makan siang.
        react:
          question: When can customers buy the new lamp?
          replies:
            - We'll <launch> it on September fifteenth.
            - Right after the <launch> in September.
        reviews:
          - prompt: Ask if the product can go on sale now.
            order: Are / we / ready / to / launch?
            distractors:
              - launches?
          - prompt: Tell Helen about next month's new product.
            choice: We're launching a new model next month.
            distractors:
              - We're launch a new model next month.
              - We will launching a new model next month.
      - id: will-be-ing
        kind: grammar
        text: will be + -ing
        say: We will be testing it
        meaning:
          vi: sẽ đang (làm gì)
          ja: （その頃）〜していることになる
          es: estará + gerundio
          pt: estará + gerúndio
          th: จะกำลังทำ...อยู่
          id: akan sedang
        explanation:
          vi: Tả việc đang diễn ra ở một thời điểm trong kế hoạch. Phải có cả "be" lẫn đuôi -ing.
          ja: 予定の中のある時期に進行中の作業を示します。意志ではなく、決まった流れとして伝わります。
          es: Describe lo que estará en marcha en cierta fecha. Es muy común al presentar planes.
          pt: Descreve o que estará em andamento em certa data. Em inglês é natural e não soa como gerundismo.
          th: ใช้บอกงานที่จะดำเนินอยู่ในช่วงหนึ่งของแผน ต้องมีทั้ง be และ -ing
          id: Menggambarkan kegiatan yang berlangsung pada suatu waktu nanti. "Be" dan -ing sama-sama wajib.
        example:
          speaker: maya
          text: In July, the factory <will be making> the first lamps.
          accepted:
            - The factory will be making the first lamps in July.
            - In July, the factory will be producing the first lamps.
          translation:
            vi: Vào tháng Bảy, nhà máy sẽ đang trong giai đoạn sản xuất những chiếc đèn đầu tiên.
            ja: 7月には、工場が最初のランプを作っていることになります。
            es: En julio, la fábrica estará haciendo las primeras lámparas.
            pt: Em julho, a fábrica estará fazendo as primeiras luminárias.
            th: ในเดือนกรกฎาคม โรงงานจะกำลังผลิตโคมไฟชุดแรกอยู่ค่ะ
            id: Pada bulan Juli nanti, pabrik sedang membuat lampu-lampu pertama.
        use:
          order: Alex / will / be / helping me all summer.
          distractors:
            - being
          translation:
            vi: Alex sẽ hỗ trợ tôi suốt mùa hè.
            ja: 夏の間ずっと、アレックスさんが私を手伝ってくれることになります。
            es: Alex me estará ayudando todo el verano.
            pt: O Alex estará me ajudando o verão todo.
            th: คุณอเล็กซ์จะช่วยงานฉันอยู่ตลอดฤดูร้อน
            id: Alex akan membantu saya sepanjang musim panas.
          hint:
            vi: Sau "will", động từ giữ dạng nguyên mẫu.
            ja: will の直後は原形です。
            es: Tras "will", el auxiliar no se conjuga.
            pt: Depois de "will", o auxiliar não se conjuga.
            th: หลัง will กริยาต้องเป็นรูปเดิม
            id: Setelah "will", kata bantunya berbentuk dasar.
        react:
          question: What will your team be doing in August?
          replies:
            - <We'll be packing> the first orders.
            - <We'll be preparing> the warehouse for the launch.
        reviews:
          - prompt: Explain why Daniel can't meet at ten tomorrow.
            choice: He'll be flying to Seattle then.
            distractors:
              - He'll flying to Seattle then.
              - He'll be fly to Seattle then.
          - gap: This time next week, we <will be testing> the charger.
            distractors:
              - will testing
              - will be test
  - id: plan-for-risks
    title:
      en: Talk about budget and risks
      vi: Nói về ngân sách và rủi ro
      ja: 予算とリスクを話し合う
      es: Hablar de presupuesto y riesgos
      pt: Falar de orçamento e riscos
      th: พูดถึงงบประมาณและความเสี่ยง
      id: Membahas anggaran dan risiko
    concepts:
      - id: budget
        kind: noun
        text: budget
        meaning:
          vi: ngân sách
          ja: 予算
          es: presupuesto
          pt: orçamento, verba
          th: งบประมาณ
          id: anggaran
        explanation:
          vi: Là số tiền dự án được phép chi. Vượt ngân sách là "over budget", trong mức là "within budget".
          ja: 使える金額の枠です。「予算オーバー」は語順が逆で over budget と言います。
          es: Es el dinero disponible. El "presupuesto" que envía un proveedor es "quote".
          pt: É a verba disponível. O "orçamento" que um fornecedor envia é "quote".
          th: คือวงเงินที่โครงการใช้ได้ เกินงบคือ over budget และเน้นเสียงพยางค์แรก
          id: Ini dana yang boleh dipakai. Ucapannya "ba-jit", bukan "bu-jet".
        example:
          speaker: maya
          text: We have a <budget> of eighty thousand dollars.
          accepted:
            - Our budget is eighty thousand dollars.
          translation:
            vi: Chúng ta có ngân sách tám mươi nghìn đô la.
            ja: 私たちには8万ドルの予算があります。
            es: Tenemos un presupuesto de ochenta mil dólares.
            pt: Temos um orçamento de oitenta mil dólares.
            th: เรามีงบประมาณแปดหมื่นดอลลาร์ค่ะ
            id: Kita punya anggaran delapan puluh ribu dolar.
        use:
          prompt: The video cost more than you planned. Tell Sofia.
          choice: The video went over budget.
          distractors:
            - The video went budget over.
            - The video came in under budget.
          hint:
            vi: Bạn đã chi nhiều hơn, và giới từ đứng trước danh từ.
            ja: 使いすぎた話で、前置詞は名詞の前です。
            es: Gastó de más, y la preposición va antes del sustantivo.
            pt: Você gastou a mais, e a preposição vem antes do substantivo.
            th: คุณใช้เงินเกิน และบุพบทอยู่หน้าคำนาม
            id: Biayanya berlebih, dan kata depan mendahului kata benda.
        react:
          question: Can we hire a famous photographer?
          replies:
            - I'm afraid that isn't in the <budget>.
            - Yes, as long as we stay within <budget>.
        reviews:
          - gap: We spent less than we planned, so we're <under budget>.
            distractors:
              - over budget
              - down budget
          - prompt: Ask how much money remains.
            order: How much / is / left / in / the budget?
            accepted:
              - In the budget, how much is left?
              - How much in the budget is left?
            distractors:
              - How many
      - id: risk
        kind: noun
        text: risk
        meaning:
          vi: rủi ro
          ja: リスク、危険性
          es: riesgo
          pt: risco
          th: ความเสี่ยง
          id: risiko
        explanation:
          vi: Là điều xấu có thể xảy ra, nêu sớm được xem là chuyên nghiệp. Đọc đủ cụm /sk/ ở cuối.
          ja: まだ起きていない問題のことです。「リスクを取る」は take a risk で、語尾に母音を足しません。
          es: Es un problema que aún no ocurre. El adjetivo es "risky", y "riesgo de perder" es "risk of losing".
          pt: É um problema que ainda não aconteceu. O "r" inicial não soa como "h", e não há vogal no fim.
          th: คือปัญหาที่อาจเกิดขึ้น ออกเสียง sk ท้ายคำให้ครบ ถ้าเป็นคุณศัพท์ใช้ risky
          id: Ini masalah yang mungkin terjadi. Kata sifatnya "risky", dan bunyi /sk/ di akhir harus lengkap.
        example:
          speaker: maya
          text: The biggest <risk> is a late delivery of cables.
          accepted:
            - The biggest risk is a late cable delivery.
            - A late delivery of cables is the biggest risk.
          translation:
            vi: Rủi ro lớn nhất là dây cáp bị giao trễ.
            ja: 最大のリスクはケーブルの納品の遅れです。
            es: El mayor riesgo es una entrega tardía de los cables.
            pt: O maior risco é uma entrega atrasada dos cabos.
            th: ความเสี่ยงที่ใหญ่ที่สุดคือการส่งสายไฟล่าช้าค่ะ
            id: Risiko terbesarnya adalah pengiriman kabel yang terlambat.
        use:
          gap: There's a <risk of> running out of stock.
          distractors:
            - risk to
            - risky of
          hint:
            vi: Cần danh từ và giới từ đi được với dạng -ing.
            ja: 名詞と、「〜の」に当たる前置詞が必要です。
            es: Necesita el sustantivo y la preposición "de".
            pt: Você precisa do substantivo e da preposição "de".
            th: ต้องใช้คำนามกับบุพบทที่แปลว่า "ของ"
            id: Perlu kata benda dan kata depan yang cocok dengan -ing.
        react:
          question: Is it okay to use only one supplier?
          replies:
            - It's cheaper, but it's a big <risk>.
            - No, I don't want to take that <risk>.
        reviews:
          - prompt: Ask how the team can make the danger smaller.
            order: How / can we / reduce the / risk?
            distractors:
              - risky?
          - prompt: Warn that the price of metal may rise.
            choice: There's a risk that prices will rise.
            distractors:
              - It has a risk that prices will rise.
              - There's a risky that prices will rise.
      - id: backup-plan
        kind: noun
        text: backup plan
        meaning:
          vi: phương án dự phòng
          ja: 予備の計画、次善の策
          es: plan de respaldo
          pt: plano reserva, plano B
          th: แผนสำรอง
          id: rencana cadangan
        explanation:
          vi: Là cách làm khác nếu kế hoạch chính không thành. "Backup" đứng trước "plan".
          ja: 本来の計画がだめなときの代わりの案です。データの保存や「応援」の意味ではありません。
          es: Es lo que hará si falla el plan principal. Entre colegas también se dice "plan B".
          pt: É o que você fará se o plano principal falhar. Não se diz "reserve plan".
          th: คือแผนที่ใช้เมื่อแผนหลักไม่สำเร็จ backup อยู่หน้า plan ซึ่งกลับกับภาษาไทย
          id: Ini langkah pengganti jika rencana utama gagal. Urutannya kebalikan dari "rencana cadangan".
        example:
          speaker: daniel
          text: Do we have a <backup plan> if Atlas is late?
          accepted:
            - If Atlas is late, do we have a backup plan?
          translation:
            vi: Chúng ta có phương án dự phòng nếu Atlas trễ không?
            ja: アトラス社が遅れた場合の予備の計画はありますか。
            es: ¿Tenemos un plan de respaldo si Atlas se retrasa?
            pt: Temos um plano reserva se a Atlas atrasar?
            th: เรามีแผนสำรองไหมครับถ้าแอตลาสส่งช้า
            id: Apakah kita punya rencana cadangan jika Atlas terlambat?
        use:
          order: Our / backup plan / is / to ship by air.
          accepted:
            - To ship by air is our backup plan.
          distractors:
            - plan backup
          translation:
            vi: Phương án dự phòng của chúng ta là gửi bằng đường hàng không.
            ja: 予備の計画は航空便で送ることです。
            es: Nuestro plan de respaldo es enviar por avión.
            pt: Nosso plano reserva é enviar por via aérea.
            th: แผนสำรองของเราคือส่งทางอากาศ
            id: Rencana cadangan kita adalah mengirim lewat udara.
          hint:
            vi: Từ chỉ "dự phòng" đứng trước danh từ chính.
            ja: 「予備」の語を、中心の名詞の前に置きます。
            es: La palabra para "respaldo" va antes del sustantivo.
            pt: A palavra para "reserva" vem antes do substantivo.
            th: คำที่แปลว่า "สำรอง" อยู่หน้าคำนามหลัก
            id: Kata untuk "cadangan" mendahului kata benda inti.
        react:
          question: What will we do if our warehouse is full?
          replies:
            - The <backup plan> is to rent extra space.
            - Good question. We still need a <backup plan>.
        reviews:
          - prompt: The first plan has failed. Say what happens now.
            choice: It's time to use our backup plan.
            distractors:
              - It's time to use our plan backup.
              - It's time to use our backward plan.
          - gap: The event is outside, so we need a <backup plan> for rain.
            distractors:
              - plan backup
              - backed plan
      - id: in-case-clause
        kind: grammar
        text: in case + clause
        say: in case something breaks
        meaning:
          vi: phòng khi
          ja: 〜するといけないので
          es: por si
          pt: para o caso de
          th: เผื่อว่า
          id: untuk berjaga-jaga kalau
        explanation:
          vi: Nói về việc làm trước để đề phòng. Nó là "phòng khi", còn "trong trường hợp" thường là "if".
          ja: 前もって備える理由を示します。「〜の場合は」は if で、in case とは意味が違います。
          es: Explica una precaución que toma desde ahora. "En caso de que" suele ser "if".
          pt: Explica uma precaução tomada desde já. O "caso" de condição costuma ser "if".
          th: ใช้กับสิ่งที่เตรียมไว้ก่อน ตรงกับ "เผื่อว่า" ส่วน "ในกรณีที่" มักใช้ if
          id: Menjelaskan tindakan pencegahan sejak sekarang. Sesudahnya pakai bentuk kini, tanpa "will".
        example:
          speaker: maya
          text: Let's order extra bulbs <in case> some break.
          accepted:
            - Let's order extra bulbs in case some of them break.
            - Let's order more bulbs in case some break.
          translation:
            vi: Hãy đặt thêm bóng đèn phòng khi có vài cái bị vỡ.
            ja: いくつか割れるといけないので、電球を余分に注文しましょう。
            es: Pidamos focos extra por si algunos se rompen.
            pt: Vamos pedir lâmpadas extras para o caso de algumas quebrarem.
            th: สั่งหลอดไฟเพิ่มกันเถอะค่ะ เผื่อว่าบางหลอดแตก
            id: Mari pesan bohlam ekstra untuk berjaga-jaga kalau ada yang pecah.
        use:
          prompt: You added one spare week to the plan. Explain why.
          choice: I added a week in case the test fails.
          distractors:
            - I added a week in case of the test fails.
            - I added a week in case the test failing.
          hint:
            vi: Ngay sau cụm này là chủ ngữ và động từ ở thì hiện tại.
            ja: この表現の直後に、主語と現在形の動詞が来ます。
            es: Siguen directamente el sujeto y un verbo en presente.
            pt: Logo depois vêm o sujeito e um verbo no presente.
            th: ตามด้วยประธานและกริยาปัจจุบันกาลทันที
            id: Langsung diikuti subjek dan kata kerja bentuk kini.
        react:
          question: Why are you keeping five thousand dollars unused?
          replies:
            - I'm keeping it <in case> shipping costs go up.
            - Just <in case> we need a second test.
        reviews:
          - gap: Bring two lamps to the demo <in case> one doesn't work.
            distractors:
              - in case of
              - on case
          - prompt: Give Alex your number, because he may need help.
            order: Here's my number / in / case you / need help.
            accepted:
              - In case you need help, here's my number.
            distractors:
              - of
roleplay:
  - speaker: maya
    text: Let's kick off. Our objective is to launch the Nova on September fifteenth.
    concepts:
      - kick-off
      - objective
      - launch
    translation:
      vi: Ta khởi động thôi. Mục tiêu là ra mắt Nova vào ngày 15 tháng Chín.
      ja: 始めましょう。目標は9月15日にノヴァを発売することです。
      es: Arranquemos. Nuestro objetivo es lanzar la Nova el quince de septiembre.
      pt: Vamos começar. Nosso objetivo é lançar a Nova em quinze de setembro.
      th: เริ่มกันเลยค่ะ เป้าหมายคือเปิดตัวโนวาวันที่สิบห้ากันยายน
      id: Mari kita mulai. Sasaran kita meluncurkan Nova pada lima belas September.
  - speaker: daniel
    text: Does the scope include advertising? And what's the budget?
    concepts:
      - scope
      - budget
    translation:
      vi: Phạm vi có gồm quảng cáo không? Và ngân sách là bao nhiêu?
      ja: 範囲に広告は含まれますか。予算はいくらですか。
      es: ¿El alcance incluye la publicidad? ¿Y cuál es el presupuesto?
      pt: O escopo inclui publicidade? E qual é o orçamento?
      th: ขอบเขตงานรวมการโฆษณาไหมครับ แล้วงบเท่าไร
      id: Apakah ruang lingkupnya mencakup iklan? Dan berapa anggarannya?
  - speaker: maya
    text: Yes, and you're in charge of it. You have twenty thousand dollars.
    concepts:
      - in-charge-of
    translation:
      vi: Có, và anh phụ trách phần đó. Anh có hai mươi nghìn đô la.
      ja: はい、その責任者はあなたです。2万ドル使えます。
      es: Sí, y usted está a cargo. Tiene veinte mil dólares.
      pt: Sim, e você é o encarregado. Você tem vinte mil dólares.
      th: รวมค่ะ และคุณเป็นผู้ดูแล คุณมีงบสองหมื่นดอลลาร์
      id: Ya, dan Anda penanggung jawabnya. Anda punya dua puluh ribu dolar.
  - speaker: daniel
    text: Good. I need the timeline in order to plan my visits.
    concepts:
      - timeline
      - in-order-to-verb
    translation:
      vi: Tốt. Tôi cần lịch trình để sắp xếp các chuyến thăm khách.
      ja: 分かりました。訪問を計画するために日程が必要です。
      es: Bien. Necesito el cronograma para planear mis visitas.
      pt: Ótimo. Preciso do cronograma a fim de planejar minhas visitas.
      th: ดีครับ ผมต้องการกำหนดเวลาเพื่อจะวางแผนเยี่ยมลูกค้า
      id: Bagus. Saya perlu jadwalnya agar dapat merencanakan kunjungan.
  - speaker: maya
    text: The first milestone is in June. In July, we'll be building the lamps.
    concepts:
      - milestone
      - will-be-ing
    translation:
      vi: Cột mốc đầu tiên là tháng Sáu. Sang tháng Bảy là ta đang lắp ráp đèn rồi.
      ja: 最初の節目は6月です。7月にはランプを製造しているでしょう。
      es: El primer hito es en junio. En julio estaremos fabricando las lámparas.
      pt: O primeiro marco é em junho. Em julho, estaremos fabricando as luminárias.
      th: หมุดหมายแรกคือเดือนมิถุนายนค่ะ เดือนกรกฎาคมเราจะกำลังผลิตโคมไฟอยู่
      id: Tonggak pertama ada di bulan Juni. Pada Juli, kita sedang merakit lampunya.
  - speaker: daniel
    text: That sounds fast. What's the biggest risk?
    concepts:
      - risk
    translation:
      vi: Nghe nhanh đấy. Rủi ro lớn nhất là gì?
      ja: 速いですね。最大のリスクは何ですか。
      es: Suena rápido. ¿Cuál es el mayor riesgo?
      pt: Parece rápido. Qual é o maior risco?
      th: ฟังดูเร็วนะครับ ความเสี่ยงที่ใหญ่ที่สุดคืออะไร
      id: Cepat juga. Apa risiko terbesarnya?
  - speaker: maya
    text: Atlas is the only supplier that makes our cables.
    concepts:
      - who-that-clauses
    translation:
      vi: Atlas là nhà cung cấp duy nhất làm dây cáp cho ta.
      ja: 当社のケーブルを作っている仕入先がアトラス社だけなのです。
      es: Atlas es el único proveedor que fabrica nuestros cables.
      pt: A Atlas é a única fornecedora que faz os nossos cabos.
      th: แอตลาสเป็นซัพพลายเออร์รายเดียวที่ผลิตสายไฟให้เราค่ะ
      id: Atlas satu-satunya pemasok yang membuat kabel kita.
  - speaker: daniel
    text: Then we need a backup plan in case they're late.
    concepts:
      - backup-plan
      - in-case-clause
    translation:
      vi: Vậy ta cần phương án dự phòng phòng khi họ trễ.
      ja: では、遅れたときに備えて予備の計画が必要ですね。
      es: Entonces necesitamos un plan de respaldo por si se retrasan.
      pt: Então precisamos de um plano reserva para o caso de atrasarem.
      th: งั้นเราต้องมีแผนสำรองเผื่อเขาส่งช้าครับ
      id: Kalau begitu, kita perlu rencana cadangan kalau-kalau mereka terlambat.
  - speaker: maya
    text: I'll ask my point of contact there, and then update the stakeholders.
    concepts:
      - point-of-contact
      - stakeholder
    translation:
      vi: Tôi sẽ hỏi đầu mối bên đó rồi báo lại cho các bên liên quan.
      ja: 先方の窓口に聞いてから、関係者に報告します。
      es: Le preguntaré a mi contacto allí y luego informaré a las partes interesadas.
      pt: Vou perguntar ao meu ponto focal lá e depois atualizar as partes interessadas.
      th: ฉันจะถามผู้ประสานงานที่นั่น แล้วแจ้งผู้เกี่ยวข้องค่ะ
      id: Saya akan bertanya kepada narahubung di sana, lalu mengabari para pemangku kepentingan.
