icon: groups
title:
  en: Meeting your team
  vi: Làm quen với nhóm
  ja: チームの人に会う
  es: Conocer a su equipo
  pt: Conhecer sua equipe
  th: ทำความรู้จักทีม
  id: Berkenalan dengan tim
goal:
  en: Introduce people and find out who does what.
  vi: Giới thiệu mọi người và tìm hiểu ai làm việc gì.
  ja: 人を紹介し、誰が何を担当しているかを知りましょう。
  es: Presente a otras personas y averigüe quién hace qué.
  pt: Apresente pessoas e descubra quem faz o quê.
  th: แนะนำผู้อื่นและรู้ว่าใครทำหน้าที่อะไร
  id: Perkenalkan orang lain dan cari tahu tugas masing-masing.
lessons:
  - id: introduce-a-colleague
    title:
      en: Introduce a colleague
      vi: Giới thiệu đồng nghiệp
      ja: 同僚を紹介する
      es: Presentar a un colega
      pt: Apresentar um colega
      th: แนะนำเพื่อนร่วมงาน
      id: Memperkenalkan rekan kerja
    concepts:
      - id: colleague
        kind: noun
        text: colleague
        meaning:
          vi: đồng nghiệp
          ja: 同僚
          es: colega, compañero de trabajo
          pt: colega de trabalho
          th: เพื่อนร่วมงาน
          id: rekan kerja
        explanation:
          vi: Dùng cho bất kỳ ai làm cùng công ty. Từ này kết thúc bằng âm /g/, đừng đọc thành "college" (trường cao đẳng).
          ja: 先輩・後輩を区別せず、一緒に働く人全般に使えます。college（大学）と混同しないようにしましょう。
          es: 'Es cualquier persona que trabaja con usted. Tiene dos sílabas: la "ue" final no suena.'
          pt: É quem trabalha com você; colega de classe é "classmate". O "ue" final não se pronuncia.
          th: ใช้เรียกคนที่ทำงานด้วยกัน ในบริบทงานเหมาะกว่า friend และอย่าสับสนกับ college (วิทยาลัย)
          id: Sebutan untuk siapa pun yang sekantor, lebih tepat daripada "friend". Jangan tertukar dengan "college" (perguruan tinggi).
        example:
          speaker: daniel
          text: Please meet my <colleague> Sofia.
          accepted:
            - Please meet my coworker Sofia.
          translation:
            vi: Xin giới thiệu đồng nghiệp của tôi, Sofia.
            ja: 同僚のソフィアをご紹介します。
            es: Le presento a mi colega Sofia.
            pt: Conheça minha colega Sofia.
            th: ขอแนะนำโซเฟีย เพื่อนร่วมงานของผมครับ
            id: Perkenalkan, rekan kerja saya, Sofia.
        use:
          gap: Ben and Emma are my <colleagues>.
          distractors:
            - colleges
            - colleague
          hint:
            vi: Có hai người, và họ không phải là trường học.
            ja: 2人いること、学校の話ではないことに注意しましょう。
            es: Son dos personas, no dos universidades.
            pt: São duas pessoas, não duas faculdades.
            th: มีสองคน และไม่ได้พูดถึงสถานศึกษา
            id: Ada dua orang, dan ini bukan soal kampus.
        react:
          question: How do you know Ben?
          replies:
            - He's my <colleague> at Harbor Lighting.
            - We're <colleagues> in the same department.
        reviews:
          - prompt: Say that you like the people at your new job.
            order: I / like / my / new / colleagues.
            distractors:
              - colleges
          - prompt: Nina works at your company. Tell a visitor.
            choice: Nina is my colleague.
            distractors:
              - Nina is my college.
              - Nina is my classmate.
      - id: manager
        kind: noun
        text: manager
        meaning:
          vi: quản lý, trưởng phòng
          ja: 上司、マネージャー
          es: gerente, jefe
          pt: gerente, gestor
          th: ผู้จัดการ, หัวหน้า
          id: manajer, atasan
        explanation:
          vi: '"My manager" là cách trung tính để nói về sếp trực tiếp. Khi nói chuyện với sếp, hãy gọi tên chứ đừng gọi chức danh.'
          ja: 直属の上司は my manager と言います。「部長」のように役職名で呼びかけることはせず、名前で呼びます。
          es: '"My manager" es la forma neutra de hablar de su jefe directo. No diga "chief" ni "chef".'
          pt: '"My manager" é o jeito neutro de falar do seu chefe direto. "Chef" é só o de cozinha.'
          th: my manager หมายถึงหัวหน้าโดยตรง เวลาคุยกับเขาให้เรียกชื่อ ไม่เรียกตำแหน่งแบบภาษาไทย
          id: '"My manager" adalah sebutan netral untuk atasan langsung. Saat menyapanya, pakai nama, bukan jabatan.'
        example:
          speaker: daniel
          text: Laura is your new <manager>.
          accepted:
            - Your new manager is Laura.
          translation:
            vi: Laura là quản lý mới của chị.
            ja: ローラがあなたの新しい上司です。
            es: Laura es su nueva gerente.
            pt: A Laura é sua nova gerente.
            th: ลอร่าเป็นผู้จัดการคนใหม่ของคุณครับ
            id: Laura adalah manajer baru Anda.
        use:
          order: Our / manager / is away / today.
          accepted:
            - Today our manager is away.
            - Our manager today is away.
          distractors:
            - manage
          translation:
            vi: Hôm nay quản lý của chúng tôi đi vắng.
            ja: 私たちの上司は今日は不在です。
            es: Nuestra gerente no está hoy.
            pt: Nossa gerente está fora hoje.
            th: วันนี้ผู้จัดการของเราไม่อยู่
            id: Manajer kami sedang tidak ada hari ini.
          hint:
            vi: Chủ ngữ phải là danh từ chỉ người, không phải động từ.
            ja: 主語には動詞ではなく、人を表す名詞を使います。
            es: El sujeto es una persona, no una acción.
            pt: O sujeito é uma pessoa, não uma ação.
            th: ประธานต้องเป็นคำนามที่หมายถึงคน ไม่ใช่กริยา
            id: Subjeknya harus kata benda untuk orang, bukan kata kerja.
        react:
          question: Is Robert your boss?
          replies:
            - No, my <manager> is Laura.
            - Yes, he's my <manager>.
        reviews:
          - prompt: Daniel leads the sales department. Give his job title.
            choice: He's the sales manager.
            distractors:
              - He's the sales manage.
              - He's the manager sales.
          - gap: I have a meeting with my <manager> at ten.
            distractors:
              - manage
              - managing
      - id: introduce
        kind: verb
        text: introduce
        meaning:
          vi: giới thiệu
          ja: 紹介する
          es: presentar (a alguien)
          pt: apresentar (alguém)
          th: แนะนำ (ให้รู้จัก)
          id: memperkenalkan
        explanation:
          vi: Dùng khi giới thiệu hai người với nhau. "Giới thiệu A với B" là "introduce A to B", không dùng "with".
          ja: 人を引き合わせるときは introduce A to B の形にします。自己紹介なら introduce myself です。
          es: Para presentar a un colega se dice "introduce", no "present". La otra persona va después de "to".
          pt: Para apresentar um colega, diga "introduce", não "present". A outra pessoa vem depois de "to".
          th: ใช้แนะนำคนให้รู้จักกันในรูป introduce A to B ถ้าแนะนำว่าอะไรดีให้ใช้ recommend
          id: 'Pakai saat mengenalkan dua orang: "introduce A to B". Kata depannya "to", bukan "with".'
        example:
          speaker: daniel
          text: I want to <introduce> you to Kevin.
          accepted:
            - I'd like to introduce you to Kevin.
          translation:
            vi: Tôi muốn giới thiệu chị với Kevin.
            ja: あなたをケビンに紹介したいと思います。
            es: Quiero presentarla con Kevin.
            pt: Quero apresentar você ao Kevin.
            th: ผมอยากแนะนำคุณให้เควินรู้จักครับ
            id: Saya ingin memperkenalkan Anda kepada Kevin.
        use:
          prompt: You want to meet Tom. Ask Daniel.
          choice: Please introduce me to Tom.
          distractors:
            - Please introduce me at Tom.
            - Please introduction me to Tom.
          hint:
            vi: Cần một động từ, cùng giới từ chỉ hướng tới người kia.
            ja: 動詞の形と、「〜に」を表す前置詞を確認しましょう。
            es: Necesita un verbo y la preposición que señala a la otra persona.
            pt: Você precisa de um verbo e da preposição que aponta para a outra pessoa.
            th: ต้องใช้คำกริยา และบุพบทที่ชี้ไปยังอีกคน
            id: Perlu kata kerja dan kata depan yang berarti "kepada".
        react:
          question: I don't know anyone in Finance.
          replies:
            - I can <introduce> you to Sofia.
            - Come with me. I can <introduce> you.
        reviews:
          - gap: Before we start, please <introduce yourself> to the team.
            distractors:
              - introduce you
              - introduction yourself
          - prompt: Offer to help Maya meet the designer.
            order: I can / introduce / you / to / our designer.
            accepted:
              - I can introduce our designer to you.
              - I can introduce to you our designer.
            distractors:
              - at
      - id: this-is-name
        kind: grammar
        text: This is + name
        say: This is Emma
        meaning:
          vi: đây là + tên
          ja: こちらは〜さんです
          es: le presento a + nombre
          pt: este é, esta é + nome
          th: นี่คือ + ชื่อ
          id: ini + nama
        explanation:
          vi: Dùng để giới thiệu người đang đứng cạnh bạn. Đừng mở đầu bằng "he" hay "she".
          ja: そばにいる人を紹介するときは、He や She ではなく This is で始めます。人に使っても失礼ではありません。
          es: Presenta a alguien que está a su lado, sea hombre o mujer. No empiece con "he is" ni "she is".
          pt: Apresenta quem está ao seu lado, homem ou mulher. Não ponha artigo antes do nome.
          th: ใช้แนะนำคนที่อยู่ข้าง ๆ ไม่ต้องเติม Mr. หรือ Ms. หน้าชื่อต้นแทนคำว่า "คุณ"
          id: Pakai untuk mengenalkan orang di samping Anda. Jangan tambahkan "Mr." atau "Ms." di depan nama depan.
        example:
          speaker: daniel
          text: Maya, <this is> Emma from Human Resources.
          accepted:
            - This is Emma from Human Resources, Maya.
          translation:
            vi: Chị Maya, đây là Emma ở phòng nhân sự.
            ja: マヤさん、こちらは人事部のエマです。
            es: Maya, le presento a Emma, de Recursos Humanos.
            pt: Maya, esta é a Emma, de Recursos Humanos.
            th: คุณมายาครับ นี่คือเอ็มม่าจากฝ่ายบุคคลครับ
            id: Maya, ini Emma dari bagian SDM.
        use:
          gap: Everyone, <this is> Maya, our new colleague.
          distractors:
            - this
            - these are
          hint:
            vi: Chỉ giới thiệu một người, và câu cần có động từ.
            ja: 紹介するのは1人で、動詞も必要です。
            es: Presenta a una sola persona y necesita un verbo.
            pt: Você apresenta uma pessoa só e precisa de um verbo.
            th: แนะนำคนเดียว และประโยคต้องมีกริยา
            id: Yang dikenalkan satu orang, dan kalimatnya perlu kata kerja.
        react:
          question: Oh, hello! Is your friend new here?
          replies:
            - Yes, <this is> Sam from Operations.
            - Yes. Daniel, <this is> my colleague Sam.
        reviews:
          - prompt: Robert is next to you. Introduce him.
            order: This / is / Robert, / our director.
            accepted:
              - This is our director, Robert.
            distractors:
              - are
          - prompt: Tom is next to you. Introduce him to Maya.
            choice: Maya, this is Tom.
            distractors:
              - Maya, this Tom.
              - Maya, this is the Tom.
  - id: ask-who-is-who
    title:
      en: Ask who is who
      vi: Hỏi xem ai là ai
      ja: 誰が誰かを尋ねる
      es: Preguntar quién es quién
      pt: Perguntar quem é quem
      th: ถามว่าใครเป็นใคร
      id: Menanyakan siapa saja anggota tim
    concepts:
      - id: team-leader
        kind: noun
        text: team leader
        meaning:
          vi: trưởng nhóm
          ja: チームリーダー
          es: líder de equipo
          pt: líder de equipe
          th: หัวหน้าทีม
          id: ketua tim
        explanation:
          vi: Chỉ người điều phối công việc hằng ngày của một nhóm nhỏ. Trật tự từ ngược với "trưởng nhóm".
          ja: 小さなチームの日々の仕事をまとめる人です。leader の l を r で発音すると reader（読者）になります。
          es: Es quien coordina el trabajo diario de un grupo pequeño. "Team" va primero y no lleva "of".
          pt: É quem coordena o dia a dia de um grupo pequeno. "Team" vem primeiro, e "time" em inglês é outra coisa.
          th: คือคนที่ดูแลงานประจำวันของทีมเล็ก ๆ ลำดับคำกลับกับ "หัวหน้าทีม"
          id: Ini orang yang mengatur kerja harian sebuah tim kecil. Urutan katanya kebalikan dari "ketua tim".
        example:
          speaker: maya
          text: Is Tom the <team leader>?
          accepted:
            - Is Tom the leader of the team?
          translation:
            vi: Tom có phải là trưởng nhóm không?
            ja: トムがチームリーダーですか。
            es: ¿Tom es el líder del equipo?
            pt: O Tom é o líder da equipe?
            th: ทอมเป็นหัวหน้าทีมใช่ไหมคะ
            id: Apakah Tom ketua timnya?
        use:
          order: Please / ask / your / team / leader.
          accepted:
            - Ask your team leader, please.
          distractors:
            - reader
          translation:
            vi: Hãy hỏi trưởng nhóm của bạn.
            ja: あなたのチームリーダーに聞いてください。
            es: Por favor, pregúntele a su líder de equipo.
            pt: Por favor, pergunte ao seu líder de equipe.
            th: กรุณาถามหัวหน้าทีมของคุณ
            id: Silakan tanya ketua tim Anda.
          hint:
            vi: Từ chỉ người dẫn dắt đứng cuối cụm.
            ja: 「読む人」ではなく「率いる人」を最後に置きます。
            es: La palabra para quien dirige va al final.
            pt: A palavra para quem comanda fica no fim.
            th: คำที่หมายถึงผู้นำอยู่ท้ายสุด
            id: Kata untuk orang yang memimpin ada di akhir.
        react:
          question: What's Tom's job at the warehouse?
          replies:
            - He's the <team leader> there.
            - Tom is the <team leader> for deliveries.
        reviews:
          - prompt: Emma leads a group of three people. Say her role.
            choice: She's a team leader.
            distractors:
              - She's a leader team.
              - She's a team reader.
          - gap: Our <team leader> plans the work every morning.
            distractors:
              - leader team
              - team leading
      - id: report-to
        kind: verb
        text: report to
        meaning:
          vi: làm việc dưới quyền
          ja: 〜の直属である
          es: depender de, reportar a
          pt: responder a, ser subordinado a
          th: ขึ้นตรงต่อ
          id: bertanggung jawab kepada
        explanation:
          vi: Dùng để nói ai là sếp trực tiếp của bạn. Ở đây nó không có nghĩa là nộp báo cáo.
          ja: 直属の上司が誰かを伝える表現です。この場合「報告書を出す」という意味ではありません。
          es: Indica quién es su jefe directo. No traduzca "dependo de" como "I depend on".
          pt: 'Diz quem é seu chefe direto. Não é reflexivo: "eu me reporto a" é só "I report to".'
          th: ใช้บอกว่าใครเป็นหัวหน้าโดยตรง ในที่นี้ไม่ได้แปลว่าส่งรายงาน
          id: Pakai untuk menyebut atasan langsung. Di sini artinya bukan menyerahkan laporan.
        example:
          speaker: daniel
          text: I <report to> Robert, the director.
          accepted:
            - I report to the director, Robert.
          translation:
            vi: Tôi làm việc dưới quyền Robert, giám đốc.
            ja: 私は取締役のロバートの直属です。
            es: Dependo de Robert, el director.
            pt: Eu respondo ao Robert, o diretor.
            th: ผมขึ้นตรงต่อโรเบิร์ตซึ่งเป็นผู้อำนวยการครับ
            id: Saya bertanggung jawab kepada Robert, direktur kita.
        use:
          prompt: Laura is your manager. Say it another way.
          choice: I report to Laura.
          distractors:
            - Laura reports to me.
            - I report Laura.
          hint:
            vi: Cấp dưới là chủ ngữ, và cần có giới từ.
            ja: 主語は部下のほうで、前置詞も必要です。
            es: El sujeto es el empleado, y hace falta una preposición.
            pt: O sujeito é o subordinado, e é preciso uma preposição.
            th: ประธานคือลูกน้อง และต้องมีบุพบท
            id: Subjeknya adalah bawahan, dan perlu kata depan.
        react:
          question: Is Laura or Robert your manager?
          replies:
            - I <report to> Laura Miller.
            - Laura is. I <report to> her.
        reviews:
          - gap: Daniel is a manager. Five people <report to> him.
            distractors:
              - report at
              - reports to
          - prompt: Tell Maya that Laura is the manager of both of you.
            order: We / both / report / to / Laura.
            distractors:
              - at
      - id: work-with
        kind: verb
        text: work with
        meaning:
          vi: làm việc cùng
          ja: 〜と一緒に働く
          es: trabajar con
          pt: trabalhar com
          th: ทำงานกับ
          id: bekerja dengan
        explanation:
          vi: Dùng để nói bạn thường phối hợp với ai. Nhớ giữ âm /k/ cuối từ "work".
          ja: 普段誰と仕事をしているかを伝えます。work を「ウォーク」と言うと walk（歩く）に聞こえます。
          es: Indica con quién colabora a diario. Después de "with" van "me", "him" o "her", no "I", "he" ni "she".
          pt: Diz com quem você colabora no dia a dia. "Com ela" é "with her", nunca "with she".
          th: ใช้บอกว่าทำงานร่วมกับใครเป็นประจำ หลัง with ใช้ me, him หรือ her
          id: Pakai untuk menyebut rekan kerja sehari-hari. Setelah "with", gunakan "me", "him", atau "her".
        example:
          speaker: maya
          text: I <work with> Tom every day.
          accepted:
            - Every day I work with Tom.
          translation:
            vi: Tôi làm việc cùng Tom mỗi ngày.
            ja: 私は毎日トムと一緒に働いています。
            es: Trabajo con Tom todos los días.
            pt: Eu trabalho com o Tom todos os dias.
            th: ฉันทำงานกับทอมทุกวันค่ะ
            id: Saya bekerja dengan Tom setiap hari.
        use:
          gap: Ben and I are on one team. I <work with> him.
          distractors:
            - work together
            - work to
          hint:
            vi: Cần một giới từ có nghĩa là "cùng với".
            ja: 相手の前には「〜と」に当たる前置詞が必要です。
            es: Antes de la persona va la preposición de compañía.
            pt: Antes da pessoa vem a preposição de companhia.
            th: หน้าบุคคลต้องมีบุพบทที่แปลว่า "กับ"
            id: Sebelum orangnya perlu kata depan yang berarti "dengan".
        react:
          question: Do you know Sofia well?
          replies:
            - Yes, I <work with> her a lot.
            - Not really. I <work with> other people.
        reviews:
          - prompt: Say that the people on your team are great.
            order: I / work / with / great / people.
            distractors:
              - to
          - prompt: Kevin is on your team. Tell Maya about him.
            choice: I work with him.
            distractors:
              - I work with he.
              - I work together him.
      - id: who-is
        kind: grammar
        text: Who is + ...?
        say: Who is that?
        meaning:
          vi: '... là ai?'
          ja: 〜は誰ですか
          es: ¿quién es...?
          pt: quem é...?
          th: '...คือใคร'
          id: siapa...?
        explanation:
          vi: Dùng để hỏi về một người thứ ba, với "who" ở đầu câu. Đừng hỏi thẳng "Who are you?" vì nghe khá gắt.
          ja: 第三者について尋ねる形です。本人に Who are you? と聞くと失礼に響きます。
          es: Pregunta por una tercera persona. Decir "Who are you?" a alguien suena brusco.
          pt: Pergunta sobre uma terceira pessoa. Dizer "Who are you?" a alguém soa grosseiro.
          th: ใช้ถามถึงบุคคลที่สาม โดย who อยู่ต้นประโยค การถามตรง ๆ ว่า Who are you? ฟังดูห้วน
          id: Pakai untuk menanyakan orang ketiga, dan jangan lupa "is". Bertanya "Who are you?" terdengar kasar.
        example:
          speaker: maya
          text: <Who is> the man by the window?
          accepted:
            - Who is that man by the window?
            - Who is the man near the window?
          translation:
            vi: Người đàn ông cạnh cửa sổ là ai vậy?
            ja: 窓のそばにいる男性は誰ですか。
            es: ¿Quién es el hombre junto a la ventana?
            pt: Quem é o homem perto da janela?
            th: ผู้ชายที่อยู่ริมหน้าต่างคือใครคะ
            id: Siapa pria di dekat jendela itu?
        use:
          order: Who / is your / team / leader?
          distractors:
            - are your
          translation:
            vi: Trưởng nhóm của bạn là ai?
            ja: あなたのチームリーダーは誰ですか。
            es: ¿Quién es su líder de equipo?
            pt: Quem é o seu líder de equipe?
            th: หัวหน้าทีมของคุณคือใคร
            id: Siapa ketua tim Anda?
          hint:
            vi: Từ để hỏi đứng đầu, và chỉ hỏi về một người.
            ja: 疑問詞が先頭で、尋ねている相手は1人です。
            es: El verbo concuerda con una sola persona.
            pt: O verbo concorda com uma pessoa só.
            th: คำถามอยู่ต้นประโยค และถามถึงคนเดียว
            id: Kata tanya di depan, dan yang ditanyakan satu orang.
        react:
          question: Do you know everyone in this room?
          replies:
            - Not everyone. <Who is> the tall woman?
            - Almost. <Who is> that man with Emma?
        reviews:
          - prompt: You don't know the woman with Robert. Ask Daniel.
            choice: Who is that woman?
            distractors:
              - Who that woman?
              - Who that woman is?
          - gap: <Who is> the manager of this department?
            distractors:
              - Who are
              - Whose
  - id: describe-your-team
    title:
      en: Describe your teammates
      vi: Nói về các thành viên trong nhóm
      ja: チームの人について話す
      es: Describir a sus compañeros
      pt: Descrever seus colegas
      th: บรรยายเพื่อนร่วมทีม
      id: Menggambarkan rekan satu tim
    concepts:
      - id: friendly
        kind: adjective
        text: friendly
        meaning:
          vi: thân thiện
          ja: 気さくな
          es: amable, simpático
          pt: simpático, amigável
          th: เป็นกันเอง
          id: ramah
        explanation:
          vi: Đây là lời khen an toàn cho bất kỳ đồng nghiệp nào. Nó là tính từ nên cần "is" hoặc "are" phía trước.
          ja: 話しかけやすい人をほめる言葉です。「フランクな人」は frank（率直な）ではなくこちらを使います。
          es: Es un elogio seguro para cualquier colega. "Sympathetic" no es simpático, sino comprensivo.
          pt: É um elogio seguro para qualquer colega. "Sympathetic" não é simpático, e sim solidário.
          th: เป็นคำชมที่ใช้ได้กับเพื่อนร่วมงานทุกคน เป็นคำคุณศัพท์จึงต้องมี is หรือ are นำหน้า
          id: Pujian yang aman untuk rekan mana pun. Ini kata sifat, jadi perlu "is" atau "are".
        example:
          speaker: maya
          text: Everyone here is very <friendly>.
          accepted:
            - Everybody here is very friendly.
            - Everyone is very friendly here.
          translation:
            vi: Mọi người ở đây đều rất thân thiện.
            ja: ここの皆さんはとても気さくです。
            es: Aquí todos son muy amables.
            pt: Todos aqui são muito simpáticos.
            th: ทุกคนที่นี่เป็นกันเองมากค่ะ
            id: Semua orang di sini sangat ramah.
        use:
          prompt: Nina smiles and says hello to everyone. Describe her.
          choice: She's very friendly.
          distractors:
            - She's very friend.
            - She very friendly.
          hint:
            vi: Câu cần cả động từ lẫn tính từ.
            ja: 動詞と形容詞の両方がある文を選びましょう。
            es: La oración necesita un verbo y un adjetivo.
            pt: A frase precisa de um verbo e de um adjetivo.
            th: ประโยคต้องมีทั้งกริยาและคำคุณศัพท์
            id: Kalimatnya perlu kata kerja dan kata sifat.
        react:
          question: Is Robert easy to talk to?
          replies:
            - Yes, he's really <friendly>.
            - Yes, he's busy but <friendly>.
        reviews:
          - gap: Don't be nervous. It's a <friendly> team.
            distractors:
              - friendship
              - friends
          - prompt: Say something nice about the people in Sales.
            order: The sales people / are / very / friendly.
            distractors:
              - friend
      - id: helpful
        kind: adjective
        text: helpful
        meaning:
          vi: hay giúp đỡ, hữu ích
          ja: 親切な、役に立つ
          es: servicial, útil
          pt: prestativo, útil
          th: ชอบช่วยเหลือ, มีประโยชน์
          id: suka membantu, bermanfaat
        explanation:
          vi: Dùng khen người hay giúp đỡ hoặc thông tin hữu ích. Với người, đừng dùng "useful".
          ja: 人にも情報にも使えるほめ言葉です。人に useful を使うと道具扱いのように聞こえます。
          es: Describe a una persona servicial o un dato útil. Llamar "useful" a un colega suena frío.
          pt: Descreve uma pessoa prestativa ou uma dica útil. Chamar um colega de "useful" soa frio.
          th: ใช้ชมคนที่ชอบช่วยหรือข้อมูลที่มีประโยชน์ อย่าใช้ useful กับคน เพราะฟังเหมือนพูดถึงสิ่งของ
          id: Pakai untuk orang yang suka membantu atau informasi yang berguna. Menyebut rekan "useful" terdengar dingin.
        example:
          speaker: daniel
          text: Kevin is always very <helpful>.
          accepted:
            - Kevin is always really helpful.
          translation:
            vi: Kevin lúc nào cũng rất nhiệt tình giúp đỡ.
            ja: ケビンはいつもとても親切です。
            es: Kevin siempre es muy servicial.
            pt: O Kevin é sempre muito prestativo.
            th: เควินชอบช่วยเหลือคนอื่นมากอยู่เสมอครับ
            id: Kevin selalu sangat membantu.
        use:
          gap: Thanks for the list of names. It's very <helpful>.
          distractors:
            - help
            - helpless
          hint:
            vi: Bạn đang khen, nên cần một tính từ mang nghĩa tốt.
            ja: お礼の場面なので、良い意味の形容詞を選びます。
            es: Está agradeciendo, así que necesita un adjetivo positivo.
            pt: Você está agradecendo, então use um adjetivo positivo.
            th: กำลังขอบคุณอยู่ จึงต้องใช้คำคุณศัพท์ความหมายดี
            id: Anda sedang berterima kasih, jadi pilih kata sifat yang positif.
        react:
          question: What do you think of Emma?
          replies:
            - She's kind and very <helpful>.
            - I like her. She's so <helpful>.
        reviews:
          - prompt: Thank Daniel for his good advice.
            order: Your / advice / is / really / helpful.
            accepted:
              - Your advice really is helpful.
              - Really, your advice is helpful.
              - Your advice is helpful, really.
            distractors:
              - helpless
          - prompt: Sofia answers all your questions. Describe her.
            choice: She's a helpful colleague.
            distractors:
              - She's a helpless colleague.
              - She's a colleague helpful.
      - id: experienced
        kind: adjective
        text: experienced
        meaning:
          vi: giàu kinh nghiệm
          ja: 経験豊富な
          es: con experiencia
          pt: experiente
          th: มีประสบการณ์
          id: berpengalaman
        explanation:
          vi: Dùng cho người đã làm lâu và thạo việc. Nhớ âm /t/ ở cuối, nếu thiếu sẽ thành danh từ "experience".
          ja: 「ベテラン」と言いたいときの自然な語です。veteran はアメリカでは退役軍人を指すことがよくあります。
          es: Describe a quien lleva años en su oficio. "Experimented" no significa experimentado.
          pt: Descreve quem tem anos de prática. O "-ed" soa como /t/, sem sílaba extra.
          th: ใช้กับคนที่ทำงานมานานจนชำนาญ ใช้คู่กับ is หรือ are ไม่ใช่ have
          id: Pakai untuk orang yang sudah lama menekuni pekerjaannya. Tanpa "-d" di akhir, artinya menjadi "pengalaman".
        example:
          speaker: daniel
          text: Laura is an <experienced> manager.
          accepted:
            - Laura is a manager with experience.
          translation:
            vi: Laura là một quản lý giàu kinh nghiệm.
            ja: ローラは経験豊富なマネージャーです。
            es: Laura es una gerente con experiencia.
            pt: A Laura é uma gerente experiente.
            th: ลอร่าเป็นผู้จัดการที่มีประสบการณ์ครับ
            id: Laura adalah manajer yang berpengalaman.
        use:
          order: We / need / an / experienced / designer.
          distractors:
            - experience
          translation:
            vi: Chúng tôi cần một nhà thiết kế giàu kinh nghiệm.
            ja: 経験豊富なデザイナーが必要です。
            es: Necesitamos un diseñador con experiencia.
            pt: Precisamos de um designer experiente.
            th: เราต้องการนักออกแบบที่มีประสบการณ์
            id: Kami membutuhkan desainer yang berpengalaman.
          hint:
            vi: Đặt tính từ, không phải danh từ, trước tên nghề.
            ja: 職業名の前には名詞ではなく形容詞を置きます。
            es: Antes de la profesión va el adjetivo, no el sustantivo.
            pt: Antes da profissão vem o adjetivo, não o substantivo.
            th: วางคำคุณศัพท์ไว้หน้าอาชีพ ไม่ใช่คำนาม
            id: Letakkan kata sifat, bukan kata benda, sebelum nama profesi.
        react:
          question: Is Tom new to this work?
          replies:
            - No, he's very <experienced>.
            - Not at all. He's an <experienced> team leader.
        reviews:
          - prompt: Tom has thirty years in this job. Describe him.
            choice: He's really experienced.
            distractors:
              - He's really experience.
              - He's really experimented.
          - gap: Ask Sofia. She's very <experienced> in finance.
            distractors:
              - experience
              - experiment
      - id: his-her-their
        kind: grammar
        text: his, her, their
        say: his name, her name, their names
        meaning:
          vi: của anh ấy, của chị ấy, của họ
          ja: 彼の、彼女の、彼らの
          es: su (de él, de ella, de ellos)
          pt: dele, dela, deles
          th: ของเขา, ของเธอ, ของพวกเขา
          id: -nya (pria, wanita), milik mereka
        explanation:
          vi: Dùng "his" cho nam, "her" cho nữ, "their" cho nhiều người. Chúng đứng trước danh từ, ngược với "của".
          ja: 男性は his、女性は her、複数は their です。日本語では省く「その人の」も英語では必ず言います。
          es: '"Su" tiene tres formas según el dueño: "his" (él), "her" (ella) y "their" (ellos). Lo poseído no influye.'
          pt: A escolha depende do dono, não da coisa. "Your" é só "de você", nunca "dele" ou "dela".
          th: ใช้ his กับผู้ชาย her กับผู้หญิง their กับหลายคน และวางไว้หน้าคำนามเสมอ
          id: 'Akhiran "-nya" dibedakan: "his" untuk pria dan "her" untuk wanita. "Their" untuk banyak orang, dan semuanya di depan kata benda.'
        example:
          speaker: daniel
          text: That's our receptionist. <Her> name is Nina.
          accepted:
            - That is our receptionist, and her name is Nina.
            - She's our receptionist. Her name is Nina.
          translation:
            vi: Kia là lễ tân của chúng ta. Tên cô ấy là Nina.
            ja: あちらが受付担当です。彼女の名前はニーナです。
            es: Esa es nuestra recepcionista. Su nombre es Nina.
            pt: Aquela é nossa recepcionista. O nome dela é Nina.
            th: นั่นพนักงานต้อนรับของเราครับ เธอชื่อนีน่า
            id: Itu resepsionis kita. Namanya Nina.
        use:
          prompt: Mr. King has an office upstairs. Tell Maya.
          choice: His office is upstairs.
          distractors:
            - Her office is upstairs.
            - He office is upstairs.
          hint:
            vi: Cần từ sở hữu dành cho một người nam.
            ja: 男性1人の持ち物を表す形を選びます。
            es: El dueño de la oficina es un hombre.
            pt: O dono da sala é um homem.
            th: เจ้าของห้องเป็นผู้ชายหนึ่งคน
            id: Pemilik ruangan itu seorang pria.
        react:
          question: Do you know those two men?
          replies:
            - Yes, <their> names are Ben and Kevin.
            - Only the tall one. <His> name is Ben.
        reviews:
          - gap: Ben and Kevin are at <their> desks.
            distractors:
              - they
              - there
          - prompt: Laura has a small team. Describe it.
            order: Her / team / is / quite / small.
            distractors:
              - She
roleplay:
  - speaker: daniel
    text: Maya, I want to introduce you to the team.
    concepts:
      - introduce
    translation:
      vi: Chị Maya, tôi muốn giới thiệu chị với cả nhóm.
      ja: マヤさん、チームのみんなに紹介しますね。
      es: Maya, quiero presentarla al equipo.
      pt: Maya, quero apresentar você à equipe.
      th: คุณมายา ผมอยากแนะนำคุณให้ทีมรู้จักครับ
      id: Maya, saya ingin memperkenalkan Anda kepada tim.
  - speaker: maya
    text: Great! Is my manager here today?
    concepts:
      - manager
    translation:
      vi: Hay quá! Hôm nay quản lý của tôi có ở đây không?
      ja: ありがとうございます！私の上司は今日いらっしゃいますか。
      es: ¡Qué bien! ¿Está mi gerente hoy?
      pt: Ótimo! Minha gerente está aqui hoje?
      th: ดีเลยค่ะ วันนี้ผู้จัดการของฉันอยู่ไหมคะ
      id: Bagus! Apakah manajer saya ada hari ini?
  - speaker: daniel
    text: No, you report to Laura, and she's in Denver.
    concepts:
      - report-to
    translation:
      vi: Không, chị làm dưới quyền Laura, mà chị ấy đang ở Denver.
      ja: いいえ、直属の上司はローラですが、今デンバーにいます。
      es: No, usted depende de Laura, y ella está en Denver.
      pt: Não, você responde à Laura, e ela está em Denver.
      th: ไม่อยู่ครับ คุณขึ้นตรงต่อลอร่า แต่เธออยู่ที่เดนเวอร์
      id: Tidak, atasan Anda Laura, dan dia sedang di Denver.
  - speaker: maya
    text: I see. Who is the man with the boxes?
    concepts:
      - who-is
    translation:
      vi: Ra vậy. Người đang bê mấy cái thùng là ai thế?
      ja: そうですか。箱を持っている男性は誰ですか。
      es: Entiendo. ¿Quién es el hombre de las cajas?
      pt: Entendi. Quem é o homem com as caixas?
      th: อย่างนี้นี่เอง ผู้ชายที่ถือกล่องคือใครคะ
      id: Oh, begitu. Siapa pria yang membawa kardus itu?
  - speaker: daniel
    text: His name is Tom. He's our warehouse team leader.
    concepts:
      - his-her-their
      - team-leader
    translation:
      vi: Anh ấy tên là Tom, trưởng nhóm kho của chúng ta.
      ja: 彼はトムです。倉庫のチームリーダーです。
      es: Su nombre es Tom. Es nuestro líder de equipo del almacén.
      pt: O nome dele é Tom. É o líder da equipe do depósito.
      th: เขาชื่อทอมครับ เป็นหัวหน้าทีมคลังสินค้าของเรา
      id: Namanya Tom. Dia ketua tim gudang kita.
  - speaker: maya
    text: Oh, I work with him on deliveries, right?
    concepts:
      - work-with
    translation:
      vi: À, tôi sẽ làm cùng anh ấy về việc giao hàng phải không?
      ja: あ、配送の仕事でご一緒する方ですね。
      es: Ah, trabajo con él en las entregas, ¿verdad?
      pt: Ah, eu trabalho com ele nas entregas, certo?
      th: อ๋อ ฉันต้องทำงานเรื่องส่งของกับเขาใช่ไหมคะ
      id: Oh, saya bekerja dengannya untuk pengiriman, kan?
  - speaker: daniel
    text: Yes. He's very experienced and always helpful.
    concepts:
      - experienced
      - helpful
    translation:
      vi: Đúng vậy. Anh ấy rất giàu kinh nghiệm và luôn sẵn lòng giúp đỡ.
      ja: はい。とても経験豊富で、いつも親切ですよ。
      es: Sí. Tiene mucha experiencia y siempre es servicial.
      pt: Isso. Ele é muito experiente e sempre prestativo.
      th: ใช่ครับ เขามีประสบการณ์มากและคอยช่วยเหลือเสมอ
      id: Ya. Dia sangat berpengalaman dan selalu membantu.
  - speaker: maya
    text: Good. He looks friendly, too.
    concepts:
      - friendly
    translation:
      vi: Tốt quá. Trông anh ấy cũng thân thiện nữa.
      ja: よかったです。気さくそうな方ですね。
      es: Qué bueno. Además se ve amable.
      pt: Que bom. Ele também parece simpático.
      th: ดีจังค่ะ เขาดูเป็นกันเองด้วย
      id: Syukurlah. Dia juga tampak ramah.
  - speaker: daniel
    text: Tom, this is Maya, your new colleague.
    concepts:
      - this-is-name
      - colleague
    translation:
      vi: Anh Tom, đây là Maya, đồng nghiệp mới của anh.
      ja: トム、こちらは新しい同僚のマヤさんです。
      es: Tom, le presento a Maya, su nueva colega.
      pt: Tom, esta é a Maya, sua nova colega.
      th: คุณทอม นี่คุณมายา เพื่อนร่วมงานคนใหม่ครับ
      id: Tom, ini Maya, rekan kerja baru Anda.
  - speaker: maya
    text: Hello, Tom. It's so nice to meet you.
    translation:
      vi: Chào anh Tom. Rất vui được gặp anh.
      ja: こんにちは、トムさん。お会いできてうれしいです。
      es: Hola, Tom. Es un gusto conocerlo.
      pt: Olá, Tom. Muito prazer em conhecer você.
      th: สวัสดีค่ะคุณทอม ยินดีมากที่ได้รู้จักค่ะ
      id: Halo, Tom. Senang sekali berkenalan dengan Anda.
