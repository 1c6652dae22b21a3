icon: work
title:
  en: A job interview
  vi: Phỏng vấn xin việc
  ja: 採用面接を受ける
  es: Una entrevista de trabajo
  pt: Uma entrevista de emprego
  th: สัมภาษณ์งาน
  id: Wawancara kerja
goal:
  en: Describe your experience, give examples of success and ask good questions.
  vi: Kể về kinh nghiệm, nêu ví dụ thành công và đặt câu hỏi hay.
  ja: 経歴と成功例を伝え、的確な質問をしましょう。
  es: Describa su experiencia, dé ejemplos de logros y haga buenas preguntas.
  pt: Descreva sua experiência, dê exemplos de sucesso e faça boas perguntas.
  th: เล่าประสบการณ์ ยกตัวอย่างความสำเร็จ และถามคำถามที่ดี
  id: Ceritakan pengalaman, beri contoh keberhasilan, dan ajukan pertanyaan yang tepat.
pronunciations:
  used: Y UW1 S T
lessons:
  - id: describe-your-experience
    title:
      en: Describe your experience
      vi: Kể về kinh nghiệm
      ja: 経歴を話す
      es: Describir su experiencia
      pt: Descrever sua experiência
      th: เล่าประสบการณ์
      id: Menceritakan pengalaman
    concepts:
      - id: apply-for
        kind: verb
        text: apply for
        meaning:
          vi: ứng tuyển
          ja: 〜に応募する
          es: postularse a
          pt: candidatar-se a
          th: สมัคร
          id: melamar
        explanation:
          vi: Dùng "for" với công việc và "to" với công ty. Đừng bỏ giới từ.
          ja: 職には for、会社には to を使います。「〜に」をすべて to にしないようにしましょう。
          es: Use "for" con el puesto y "to" con la empresa. No es reflexivo.
          pt: Use "for" com a vaga e "to" com a empresa. Não é reflexivo.
          th: ใช้ for กับตำแหน่ง และ to กับบริษัท อย่าละบุพบทแบบ "สมัครงาน"
          id: Pakai "for" untuk pekerjaan dan "to" untuk perusahaan. "Melamar kerja" tetap perlu kata depan.
        example:
          speaker: daniel
          text: Why did you <apply for> this job?
          accepted:
            - Why did you apply for this position?
          translation:
            vi: Vì sao chị ứng tuyển công việc này?
            ja: なぜこの仕事に応募したのですか。
            es: ¿Por qué se postuló a este empleo?
            pt: Por que você se candidatou a esta vaga?
            th: ทำไมคุณถึงสมัครงานนี้ครับ
            id: Mengapa Anda melamar pekerjaan ini?
        use:
          gap: I'm <applying for> the role of operations manager.
          distractors:
            - applying
            - apply for
          hint:
            vi: Cần dạng tiếp diễn và một giới từ.
            ja: 進行形と前置詞の両方が必要です。
            es: Hacen falta el gerundio y una preposición.
            pt: É preciso o gerúndio e uma preposição.
            th: ต้องใช้รูปกำลังกระทำและมีบุพบท
            id: Perlu bentuk sedang berlangsung dan kata depan.
        react:
          question: Which job are you interested in?
          replies:
            - I <applied for> the manager's job in Operations.
            - I'd like to <apply for> the sales role.
        reviews:
          - prompt: Say how many people wanted the job.
            choice: Twelve people applied for it.
            distractors:
              - Twelve people applied it.
              - Twelve people applied themselves for it.
          - prompt: Ask whether she is trying to get other jobs.
            order: Have you / applied / for / any other jobs?
            distractors:
              - apply
      - id: background
        kind: noun
        text: background
        meaning:
          vi: nền tảng kinh nghiệm
          ja: 経歴
          es: trayectoria, formación
          pt: formação, trajetória
          th: พื้นฐานการศึกษาและการทำงาน
          id: latar belakang
        explanation:
          vi: Trong phỏng vấn, đây là học vấn và kinh nghiệm, không phải gia cảnh. Lĩnh vực đi với "in".
          ja: 面接では学歴と職歴のことで、生い立ちではありません。分野は in で示します。
          es: Abarca estudios y experiencia. "Formación" no es "formation"; el área va con "in".
          pt: Abrange estudos e experiência. "Formação" não é "formation"; a área vem com "in".
          th: ในการสัมภาษณ์หมายถึงการเรียนและงาน ไม่ใช่เรื่องครอบครัว ใช้ in นำหน้าสาขา
          id: Dalam wawancara artinya pendidikan dan pengalaman, bukan keluarga. Bidangnya disebut dengan "in".
        example:
          speaker: maya
          text: I have a <background> in shipping and logistics.
          accepted:
            - My background is in shipping and logistics.
          translation:
            vi: Tôi có nền tảng về vận chuyển và logistics.
            ja: 私には輸送と物流の経歴があります。
            es: Tengo trayectoria en transporte y logística.
            pt: Tenho experiência em transporte e logística.
            th: ฉันมีพื้นฐานด้านการขนส่งและโลจิสติกส์ค่ะ
            id: Saya punya latar belakang di bidang pengiriman dan logistik.
        use:
          prompt: Say that you studied and worked in finance.
          choice: My background is in finance.
          distractors:
            - My formation is in finance.
            - My background is at finance.
          hint:
            vi: Cần từ chỉ quá trình học và làm, cùng giới từ chỉ lĩnh vực.
            ja: 経歴を表す語と、分野を示す前置詞を選びます。
            es: Evite el falso amigo y revise la preposición.
            pt: Evite o falso cognato e confira a preposição.
            th: เลือกคำที่หมายถึงประวัติ และบุพบทบอกสาขา
            id: Pilih kata untuk riwayat dan kata depan penunjuk bidang.
        react:
          question: What did you do before you came here?
          replies:
            - My <background> is mainly in customer service.
            - I come from a sales <background>.
        reviews:
          - gap: Her technical <background> helps her talk to engineers.
            distractors:
              - formation
              - backward
          - prompt: Ask about someone's education and past work.
            order: Tell / me / about / your background.
            distractors:
              - Say
      - id: degree
        kind: noun
        text: degree
        meaning:
          vi: bằng đại học
          ja: 学位
          es: título universitario
          pt: diploma de graduação
          th: ปริญญา
          id: gelar
        explanation:
          vi: Là bằng cử nhân trở lên. Nói "a degree in" rồi đến ngành học.
          ja: 大学の学位です。専攻は a degree in の後ろに続けます。
          es: Es el título universitario. No diga "title" ni "career" para los estudios.
          pt: É o diploma superior. "Graduation" é a formatura, não o curso.
          th: หมายถึงวุฒิปริญญา บอกสาขาด้วย a degree in
          id: Gelar dari perguruan tinggi, bukan "title". Jurusannya disebut dengan "in".
        example:
          speaker: maya
          text: I have a <degree> in business.
          accepted:
            - I have a business degree.
          translation:
            vi: Tôi có bằng đại học ngành kinh doanh.
            ja: 経営学の学位を持っています。
            es: Tengo un título en negocios.
            pt: Tenho diploma em administração.
            th: ฉันมีปริญญาด้านธุรกิจค่ะ
            id: Saya memiliki gelar di bidang bisnis.
        use:
          order: Where / did you / get / your degree?
          distractors:
            - your title?
          translation:
            vi: Chị lấy bằng đại học ở đâu?
            ja: 学位はどちらで取得しましたか。
            es: ¿Dónde obtuvo su título?
            pt: Onde você obteve seu diploma?
            th: คุณได้ปริญญาจากที่ไหน
            id: Di mana Anda meraih gelar Anda?
          hint:
            vi: Chọn từ chỉ bằng cấp, không phải chức danh.
            ja: 肩書きではなく、学位を表す語です。
            es: No traduzca "título" literalmente.
            pt: Escolha a palavra para diploma, não para cargo.
            th: เลือกคำที่หมายถึงวุฒิ ไม่ใช่ตำแหน่ง
            id: Pilih kata untuk ijazah sarjana, bukan jabatan.
        react:
          question: What did you study in college?
          replies:
            - I earned a <degree> in economics.
            - Engineering, and I finished my <degree> in Singapore.
        reviews:
          - gap: Sofia has a <degree in> accounting.
            distractors:
              - degree at
              - graduation in
          - prompt: Ask whether college is necessary for the job.
            choice: Does this job require a degree?
            distractors:
              - Does this job require degree?
              - Is this job require a degree?
      - id: present-perfect-or-past-simple
        kind: grammar
        text: present perfect or past simple
        say: I've worked here for two years
        meaning:
          vi: hiện tại hoàn thành hay quá khứ đơn
          ja: 現在完了と過去形の使い分け
          es: presente perfecto o pasado simple
          pt: present perfect ou passado simples
          th: present perfect หรือ past simple
          id: present perfect atau past simple
        explanation:
          vi: Việc còn tiếp diễn dùng "have worked". Việc đã kết thúc, có "ago" hay "last year", dùng "worked".
          ja: 今も続く仕事は have worked、終わった仕事は worked です。ago と現在完了は一緒に使えません。
          es: '"Trabajo aquí desde hace años" es "I have worked". Con "ago" o una fecha pasada, use "worked".'
          pt: '"Trabalho aqui há anos" é "I have worked". Com "ago" ou data passada, use "worked".'
          th: งานที่ยังทำอยู่ใช้ have worked ส่วนงานที่จบแล้วหรือมี ago ใช้ worked
          id: Pekerjaan yang masih berjalan memakai "have worked". Yang sudah selesai, atau dengan "ago", memakai "worked".
        example:
          speaker: maya
          text: I <have worked> in Operations for three years.
          accepted:
            - I've been working in Operations for three years.
          translation:
            vi: Tôi đã làm ở phòng vận hành được ba năm.
            ja: 業務部で働いて3年になります。
            es: Trabajo en Operaciones desde hace tres años.
            pt: Trabalho em Operações há três anos.
            th: ฉันทำงานในแผนกปฏิบัติการมาสามปีแล้วค่ะ
            id: Saya sudah bekerja di bagian Operasional selama tiga tahun.
        use:
          gap: I <graduated> from college eight years ago.
          distractors:
            - have graduated
            - graduate
          hint:
            vi: Từ cuối câu cho biết đây là thời điểm đã qua.
            ja: 文末の語が、終わった時点を示しています。
            es: La última palabra marca un momento terminado.
            pt: A última palavra marca um momento encerrado.
            th: คำสุดท้ายบอกว่าเป็นเวลาที่ผ่านไปแล้ว
            id: Kata terakhir menandai waktu yang sudah lewat.
        react:
          question: Do you have experience leading projects?
          replies:
            - Yes, I <have led> three projects so far.
            - Yes, I <led> the Nova launch two years ago.
        reviews:
          - prompt: You started managing orders in March and still do.
            choice: I've managed orders since March.
            distractors:
              - I manage orders since March.
              - I've managed orders last March.
          - prompt: Say when you left your previous company.
            order: I / left / that company / three years / ago.
            accepted:
              - Three years ago I left that company.
            distractors:
              - have
  - id: discuss-your-strengths
    title:
      en: Talk about strengths and weaknesses
      vi: Nói về điểm mạnh, điểm yếu
      ja: 長所と短所を話す
      es: Hablar de fortalezas y debilidades
      pt: Falar de pontos fortes e fracos
      th: พูดถึงจุดแข็งและจุดอ่อน
      id: Membahas kelebihan dan kelemahan
    concepts:
      - id: strength
        kind: noun
        text: strength
        meaning:
          vi: điểm mạnh
          ja: 強み、長所
          es: fortaleza
          pt: ponto forte
          th: จุดแข็ง
          id: kelebihan
        explanation:
          vi: Nêu một điểm mạnh rồi kèm ví dụ. Từ này kết thúc bằng /θ/; tính từ là "strong".
          ja: 面接では謙遜せず、具体例と一緒に伝えます。一音節なので母音を挟まないようにしましょう。
          es: Nombre una y dé un ejemplo. Es una sola sílaba, sin "e" inicial.
          pt: Cite um e dê um exemplo. É uma sílaba só, sem "i" no começo.
          th: ควรบอกพร้อมตัวอย่าง คำนี้มีพยางค์เดียว และคำคุณศัพท์คือ strong
          id: Sebutkan satu beserta contohnya. Hanya satu suku kata; kata sifatnya "strong".
        example:
          speaker: maya
          text: My greatest <strength> is careful planning.
          accepted:
            - Careful planning is my greatest strength.
            - My biggest strength is careful planning.
          translation:
            vi: Điểm mạnh lớn nhất của tôi là lập kế hoạch cẩn thận.
            ja: 私の最大の強みは綿密な計画です。
            es: Mi mayor fortaleza es la planificación cuidadosa.
            pt: Meu maior ponto forte é o planejamento cuidadoso.
            th: จุดแข็งที่สำคัญที่สุดของฉันคือการวางแผนอย่างรอบคอบค่ะ
            id: Kelebihan terbesar saya adalah perencanaan yang cermat.
        use:
          prompt: Say that listening is something you do well.
          choice: Listening is one of my strengths.
          distractors:
            - Listening is one of my strongs.
            - Listening is one of my strength.
          hint:
            vi: Sau "one of" cần danh từ số nhiều.
            ja: one of の後ろは名詞の複数形です。
            es: '"One of" pide un sustantivo en plural.'
            pt: '"One of" pede um substantivo no plural.'
            th: หลัง one of ต้องเป็นคำนามพหูพจน์
            id: Setelah "one of" perlu kata benda jamak.
        react:
          question: What are you especially good at?
          replies:
            - My main <strength> is solving problems calmly.
            - I'd say that teamwork is my <strength>.
        reviews:
          - gap: What <strengths> would you bring to our team?
            distractors:
              - forces
              - strongs
          - prompt: Say what Daniel does best.
            order: Daniel's / biggest / strength / is / his energy.
            accepted:
              - His energy is Daniel's biggest strength.
            distractors:
              - strong
      - id: weakness
        kind: noun
        text: weakness
        meaning:
          vi: điểm yếu
          ja: 弱み、短所
          es: debilidad
          pt: ponto fraco
          th: จุดอ่อน
          id: kelemahan
        explanation:
          vi: Hãy nêu một điểm yếu thật và cách bạn đang khắc phục. Nhớ âm /s/ cuối.
          ja: 本当の短所を一つ挙げ、改善策も添えます。面接では weak point よりこちらが一般的です。
          es: Mencione una real y cómo la está mejorando. "Debility" es un término médico.
          pt: Cite um de verdade e como está melhorando. "Defect" é para produtos.
          th: ควรบอกจุดอ่อนจริงพร้อมวิธีปรับปรุง พหูพจน์คือ weaknesses
          id: Sebutkan yang nyata beserta upaya memperbaikinya. Jamaknya "weaknesses".
        example:
          speaker: daniel
          text: What's your biggest <weakness> at work?
          accepted:
            - What's your greatest weakness at work?
          translation:
            vi: Điểm yếu lớn nhất của chị trong công việc là gì?
            ja: 仕事上の最大の弱みは何ですか。
            es: ¿Cuál es su mayor debilidad en el trabajo?
            pt: Qual é o seu maior ponto fraco no trabalho?
            th: จุดอ่อนที่สำคัญที่สุดในการทำงานของคุณคืออะไรครับ
            id: Apa kelemahan terbesar Anda dalam bekerja?
        use:
          order: I'm / working / on / that / weakness.
          distractors:
            - weak.
          translation:
            vi: Tôi đang khắc phục điểm yếu đó.
            ja: その弱みの改善に取り組んでいます。
            es: Estoy trabajando en esa debilidad.
            pt: Estou trabalhando nesse ponto fraco.
            th: ฉันกำลังปรับปรุงจุดอ่อนนั้น
            id: Saya sedang memperbaiki kelemahan itu.
          hint:
            vi: Kết thúc bằng danh từ, không phải tính từ.
            ja: 文末は形容詞ではなく名詞です。
            es: Termine con el sustantivo, no el adjetivo.
            pt: Termine com o substantivo, não o adjetivo.
            th: จบด้วยคำนาม ไม่ใช่คุณศัพท์
            id: Akhiri dengan kata benda, bukan kata sifat.
        react:
          question: Is there anything you find difficult?
          replies:
            - My <weakness> is saying yes too often.
            - Public speaking is a <weakness>, so I'm taking classes.
        reviews:
          - gap: Everyone has a few <weaknesses>.
            distractors:
              - weakness
              - weaks
          - prompt: Admit that you find it hard to delegate.
            choice: Delegating is my main weakness.
            distractors:
              - Delegating is my main weak.
              - Delegating is my main debility.
      - id: under-pressure
        kind: phrase
        text: under pressure
        meaning:
          vi: dưới áp lực
          ja: プレッシャーの中で
          es: bajo presión
          pt: sob pressão
          th: ภายใต้ความกดดัน
          id: di bawah tekanan
        explanation:
          vi: Dùng để nói bạn vẫn làm tốt khi gấp gáp. Không có mạo từ; "ss" đọc là /ʃ/.
          ja: 厳しい状況でも力を出せると伝えます。「〜の中で」でも in ではなく under です。
          es: Describe cómo trabaja con plazos duros. "Bajo" es "under", no "below".
          pt: Descreve como você lida com prazos apertados. "Sob" é "under"; não confunda com "sobre".
          th: ใช้บอกว่าทำงานได้แม้สถานการณ์บีบคั้น ไม่ต้องมี a หรือ the
          id: Menjelaskan cara Anda bekerja saat terdesak. Pakai "under", bukan "below".
        example:
          speaker: maya
          text: I stay calm <under pressure>.
          accepted:
            - I keep calm under pressure.
            - I remain calm under pressure.
          translation:
            vi: Tôi giữ được bình tĩnh dưới áp lực.
            ja: プレッシャーの中でも冷静でいられます。
            es: Mantengo la calma bajo presión.
            pt: Mantenho a calma sob pressão.
            th: ฉันใจเย็นได้ภายใต้ความกดดันค่ะ
            id: Saya tetap tenang di bawah tekanan.
        use:
          gap: How well do you work <under pressure>?
          distractors:
            - below pressure
            - under pression
          hint:
            vi: Hãy hình dung áp lực đè lên bạn, và xem chính tả.
            ja: 重圧がのしかかる位置関係と、つづりを考えましょう。
            es: Revise la preposición y la terminación del sustantivo.
            pt: Confira a preposição e a terminação do substantivo.
            th: นึกถึงแรงที่กดทับอยู่ และดูตัวสะกด
            id: Bayangkan beban yang menindih, dan periksa ejaannya.
        react:
          question: How do you cope with tight deadlines?
          replies:
            - I make lists when I'm <under pressure>.
            - Quite well. I often work best <under pressure>.
        reviews:
          - prompt: Say that December is stressful for the team.
            choice: We're under pressure every December.
            distractors:
              - We're in pressure every December.
              - We under pressure every December.
          - prompt: Say that stress does not hurt your decisions.
            order: I can / make good decisions / under / pressure.
            accepted:
              - Under pressure I can make good decisions.
              - I can, under pressure, make good decisions.
            distractors:
              - below
      - id: be-used-to-ing
        kind: grammar
        text: be used to + -ing
        say: I'm used to working fast
        meaning:
          vi: đã quen với việc
          ja: 〜に慣れている
          es: estar acostumbrado a
          pt: estar acostumado a
          th: คุ้นเคยกับการ
          id: terbiasa
        explanation:
          vi: Cho thấy việc đó không còn khó với bạn. Thiếu "be" thì "used to" nghĩa là "trước đây từng".
          ja: 慣れていることをアピールします。be 動詞がない used to は「以前は〜した」です。
          es: Muestra que algo ya le resulta normal. Tras este "to" va -ing; sin "be" significa "solía".
          pt: Mostra que algo já é normal para você. Depois desse "to" vem -ing; sem "be", é "costumava".
          th: ใช้บอกว่าชินกับสิ่งนั้นแล้ว ถ้าไม่มี verb to be จะแปลว่า "เคยทำ"
          id: Menunjukkan hal itu sudah biasa bagi Anda. Tanpa "be", artinya menjadi "dulu biasa".
        example:
          speaker: maya
          text: I <am used to> managing several projects.
          accepted:
            - I'm used to handling several projects.
          translation:
            vi: Tôi đã quen với việc quản lý nhiều dự án.
            ja: 複数のプロジェクトを管理することに慣れています。
            es: Estoy acostumbrada a gestionar varios proyectos.
            pt: Estou acostumada a gerenciar vários projetos.
            th: ฉันคุ้นเคยกับการบริหารหลายโครงการค่ะ
            id: Saya terbiasa mengelola beberapa proyek.
        use:
          prompt: Early starts are normal for you now.
          choice: I'm used to starting early.
          distractors:
            - I'm used to start early.
            - I used to starting early.
          hint:
            vi: Cần "be", và "to" ở đây là giới từ.
            ja: be 動詞が必要で、この to は前置詞です。
            es: Necesita "be", y aquí "to" es preposición.
            pt: É preciso "be", e aqui "to" é preposição.
            th: ต้องมี verb to be และ to ตรงนี้เป็นบุพบท
            id: Perlu "be", dan "to" di sini kata depan.
        react:
          question: This job involves many difficult calls. Is that okay?
          replies:
            - Yes, I <am used to> dealing with complaints.
            - That's fine. I <am used to> negotiating with suppliers.
        reviews:
          - gap: Our team is used to <communicating> with foreign clients.
            distractors:
              - communicate
              - communicated
          - prompt: Ask whether travel is normal for her.
            order: Are you / used / to / traveling / for work?
            accepted:
              - For work, are you used to traveling?
            distractors:
              - traveled
  - id: tell-a-success-story
    title:
      en: Give an example of success
      vi: Nêu ví dụ thành công
      ja: 成功例を話す
      es: Dar un ejemplo de éxito
      pt: Dar um exemplo de sucesso
      th: ยกตัวอย่างความสำเร็จ
      id: Memberi contoh keberhasilan
    concepts:
      - id: challenge
        kind: noun
        text: challenge
        meaning:
          vi: thử thách
          ja: 難題、課題
          es: desafío
          pt: desafio
          th: ความท้าทาย
          id: tantangan
        explanation:
          vi: Nghe tích cực hơn "problem" khi kể chuyện. Đối mặt thử thách là "face a challenge".
          ja: problem より前向きな語です。「挑戦する」の意味で challenge a job とは言いません。
          es: Suena más positivo que "problem". Enfrentarlo es "face", sin preposición.
          pt: Soa mais positivo que "problem". O "ch" soa "tch".
          th: ฟังเป็นบวกกว่า problem ใช้กับกริยา face และเน้นเสียงพยางค์แรก
          id: Lebih positif daripada "problem". Menghadapinya adalah "face a challenge".
        example:
          speaker: maya
          text: Our biggest <challenge> was a late supplier.
          accepted:
            - A late supplier was our biggest challenge.
          translation:
            vi: Thử thách lớn nhất của chúng tôi là một nhà cung cấp giao trễ.
            ja: 最大の難題は納期に遅れた仕入先でした。
            es: Nuestro mayor desafío fue un proveedor atrasado.
            pt: Nosso maior desafio foi um fornecedor atrasado.
            th: ความท้าทายที่ใหญ่ที่สุดของเราคือซัพพลายเออร์ที่ส่งของช้าค่ะ
            id: Tantangan terbesar kami adalah pemasok yang terlambat.
        use:
          order: We / faced / a serious / challenge.
          distractors:
            - with
          translation:
            vi: Chúng tôi đã đối mặt với một thử thách lớn.
            ja: 私たちは深刻な難題に直面しました。
            es: Enfrentamos un desafío serio.
            pt: Enfrentamos um desafio sério.
            th: เราเผชิญกับความท้าทายครั้งใหญ่
            id: Kami menghadapi tantangan serius.
          hint:
            vi: Tân ngữ theo ngay sau động từ.
            ja: 動詞の直後に目的語を置きます。
            es: El objeto sigue al verbo sin preposición.
            pt: O objeto segue o verbo sem preposição.
            th: กรรมตามหลังกริยาโดยไม่มีบุพบท
            id: Objeknya langsung mengikuti kata kerja.
        react:
          question: Why do you want to change roles?
          replies:
            - I'm ready for a new <challenge>.
            - I'd enjoy the <challenge> of leading a team.
        reviews:
          - gap: Finding cables in one week was a real <challenge>.
            distractors:
              - challenging
              - challenged
          - prompt: Ask about a difficulty in her last job.
            choice: Describe a challenge that you faced.
            distractors:
              - Describe a challenge that you faced it.
              - Describe a challenging that you faced.
      - id: take-the-initiative
        kind: phrase
        text: take the initiative
        meaning:
          vi: chủ động làm
          ja: 率先して行動する
          es: tomar la iniciativa
          pt: tomar a iniciativa
          th: ริเริ่มทำเอง
          id: mengambil inisiatif
        explanation:
          vi: Là hành động trước khi được yêu cầu, điều nhà tuyển dụng đánh giá cao. Quá khứ là "took".
          ja: 指示される前に動くことで、面接で高く評価されます。「主導権を握る」より広い意味です。
          es: Es actuar sin que se lo pidan. La primera "ti" de "initiative" suena /ʃ/.
          pt: É agir sem que peçam. O primeiro "ti" de "initiative" soa como "ch".
          th: คือลงมือก่อนมีคนสั่ง ซึ่งนายจ้างชอบมาก รูปอดีตคือ took
          id: Bertindak sebelum diminta, sangat dihargai pewawancara. Bentuk lampaunya "took".
        example:
          speaker: maya
          text: I <took the initiative> and called another supplier.
          accepted:
            - I took the initiative to call another supplier.
          translation:
            vi: Tôi đã chủ động gọi cho một nhà cung cấp khác.
            ja: 率先して別の仕入先に電話しました。
            es: Tomé la iniciativa y llamé a otro proveedor.
            pt: Tomei a iniciativa e liguei para outro fornecedor.
            th: ฉันริเริ่มโทรหาซัพพลายเออร์รายอื่นเองค่ะ
            id: Saya mengambil inisiatif dan menelepon pemasok lain.
        use:
          gap: Nobody had a plan, so I <took> the initiative.
          distractors:
            - did
            - made
          hint:
            vi: Cụm này dùng động từ "nắm lấy".
            ja: 「取る」に当たる動詞を使います。
            es: El verbo es el mismo que en español.
            pt: O verbo é o mesmo do português.
            th: สำนวนนี้ใช้กริยาที่แปลว่า "หยิบ"
            id: Kata kerjanya berarti "mengambil".
        react:
          question: Did your manager ask you to do that?
          replies:
            - No, I <took the initiative> myself.
            - No, she was away, so I <took the initiative>.
        reviews:
          - prompt: Describe the kind of person that you want to hire.
            choice: We want someone who takes the initiative.
            distractors:
              - We want someone who does the initiative.
              - We want someone who take the initiative.
          - prompt: Say that Alex made a checklist without being asked.
            order: Alex / took / the initiative to / create / a checklist.
            distractors:
              - taken
      - id: as-a-result
        kind: phrase
        text: as a result
        meaning:
          vi: kết quả là
          ja: その結果
          es: como resultado
          pt: como resultado
          th: ผลก็คือ
          id: hasilnya
        explanation:
          vi: Dùng để kết câu chuyện bằng thành quả, tốt nhất là có con số. Luôn có "a".
          ja: 体験談を成果で締めくくる表現です。冠詞は the ではなく a です。
          es: Cierra su historia con un logro concreto. A diferencia del español, lleva "a".
          pt: Fecha sua história com um resultado concreto. Ao contrário do português, leva "a".
          th: ใช้จบเรื่องด้วยผลงาน ถ้ามีตัวเลขจะยิ่งดี ต้องมี a เสมอ
          id: Menutup cerita dengan capaian nyata. Selalu memakai "a".
        example:
          speaker: maya
          text: <As a result>, we saved three weeks.
          accepted:
            - We saved three weeks as a result.
          translation:
            vi: Kết quả là chúng tôi tiết kiệm được ba tuần.
            ja: その結果、3週間短縮できました。
            es: Como resultado, ahorramos tres semanas.
            pt: Como resultado, economizamos três semanas.
            th: ผลก็คือเราประหยัดเวลาได้สามสัปดาห์ค่ะ
            id: Hasilnya, kami menghemat tiga minggu.
        use:
          prompt: You changed the boxes. Give the outcome.
          choice: As a result, returns fell by half.
          distractors:
            - As result, returns fell by half.
            - Like a result, returns fell by half.
          hint:
            vi: Cụm này có ba từ, gồm cả mạo từ.
            ja: 冠詞を含む三語の表現です。
            es: Son tres palabras, y "como" no es de comparación.
            pt: São três palavras, e "como" não é de comparação.
            th: สำนวนนี้มีสามคำ รวมคำนำหน้านาม
            id: Ungkapannya tiga kata, termasuk artikel.
        react:
          question: What happened after you changed the process?
          replies:
            - <As a result>, orders went out a day earlier.
            - We made fewer mistakes <as a result>.
        reviews:
          - gap: I trained the whole team. <As a result>, errors dropped.
            distractors:
              - As a result of
              - In a result
          - prompt: Say that the outcome was a renewed contract.
            order: As / a / result, / the client / renewed the contract.
            accepted:
              - The client renewed the contract as a result.
              - The client, as a result, renewed the contract.
            distractors:
              - of
      - id: was-able-to-verb
        kind: grammar
        text: was able to + verb
        say: I was able to fix it
        meaning:
          vi: đã làm được
          ja: 〜することができた
          es: logré, pude
          pt: consegui
          th: สามารถทำได้สำเร็จ
          id: berhasil, dapat
        explanation:
          vi: Dùng cho một lần làm được việc khó. "Could" thường chỉ khả năng nói chung.
          ja: 一度きりの達成にはこちらを使います。could だと「やればできる」に聞こえがちです。
          es: Cuenta un logro puntual, como "pude". "Could" se parece más a "podía".
          pt: Conta uma conquista pontual, como "consegui". "Could" está mais para "podia".
          th: ใช้กับความสำเร็จครั้งหนึ่งในอดีต ส่วน could มักบอกความสามารถทั่วไป
          id: Untuk satu keberhasilan tertentu. "Could" lebih menunjukkan kemampuan umum.
        example:
          speaker: maya
          text: I <was able to> find a cheaper carrier.
          accepted:
            - I managed to find a cheaper carrier.
          translation:
            vi: Tôi đã tìm được một hãng vận chuyển rẻ hơn.
            ja: より安い運送会社を見つけることができました。
            es: Logré encontrar un transportista más barato.
            pt: Consegui encontrar uma transportadora mais barata.
            th: ฉันหาบริษัทขนส่งที่ถูกกว่าได้สำเร็จค่ะ
            id: Saya berhasil menemukan jasa angkut yang lebih murah.
        use:
          order: We / were / able / to / keep the client.
          distractors:
            - was
          translation:
            vi: Chúng tôi đã giữ được khách hàng đó.
            ja: その顧客を引き留めることができました。
            es: Logramos conservar al cliente.
            pt: Conseguimos manter o cliente.
            th: เรารักษาลูกค้าไว้ได้สำเร็จ
            id: Kami berhasil mempertahankan klien itu.
          hint:
            vi: Chia "be" theo chủ ngữ số nhiều.
            ja: be 動詞を複数の主語に合わせます。
            es: Ajuste "be" al sujeto plural.
            pt: Ajuste "be" ao sujeito plural.
            th: ผัน verb to be ตามประธานพหูพจน์
            id: Sesuaikan "be" dengan subjek jamak.
        react:
          question: Did you solve the problem in the end?
          replies:
            - Yes, I <was able to> get the parts in time.
            - Yes, we <were able to> launch in October.
        reviews:
          - gap: With Tom's help, I was able <to ship> everything that night.
            distractors:
              - ship
              - to shipped
          - prompt: Say that you succeeded in calming a client.
            choice: I was able to calm her down.
            distractors:
              - I could able to calm her down.
              - I able to calm her down.
  - id: ask-the-interviewer
    title:
      en: Ask about the role
      vi: Hỏi về vị trí
      ja: 職務について質問する
      es: Preguntar por el puesto
      pt: Perguntar sobre o cargo
      th: ถามเกี่ยวกับตำแหน่ง
      id: Bertanya tentang posisinya
    concepts:
      - id: position
        kind: noun
        text: position
        meaning:
          vi: vị trí công việc
          ja: 職、ポジション
          es: puesto
          pt: cargo, vaga
          th: ตำแหน่งงาน
          id: posisi, jabatan
        explanation:
          vi: Trang trọng hơn "job", hay dùng khi tuyển dụng. Chữ "s" đọc là /z/.
          ja: job より改まった語で、求人や面接で使います。空いている職は an open position です。
          es: Es más formal que "job". "Cargo" en inglés es carga, y "charge" tampoco sirve.
          pt: É mais formal que "job". "Cargo" em inglês significa carga.
          th: เป็นทางการกว่า job ใช้ในการสมัครงาน ตำแหน่งว่างคือ an open position
          id: Lebih resmi daripada "job". Lowongan disebut "an open position".
        example:
          speaker: maya
          text: Could you tell me more about the <position>?
          accepted:
            - Can you tell me more about the position?
          translation:
            vi: Anh có thể cho tôi biết thêm về vị trí này không?
            ja: この職についてもう少し教えていただけますか。
            es: ¿Podría contarme más sobre el puesto?
            pt: Você poderia me falar mais sobre o cargo?
            th: ช่วยเล่าเพิ่มเติมเกี่ยวกับตำแหน่งนี้ได้ไหมคะ
            id: Bisakah Anda bercerita lebih banyak tentang posisi ini?
        use:
          gap: Is this a full-time <position>?
          distractors:
            - work
            - charge
          hint:
            vi: Cần danh từ đếm được chỉ một chỗ làm.
            ja: 一つの職を表す可算名詞を選びます。
            es: Necesita un sustantivo contable para un empleo.
            pt: Use um substantivo contável para uma vaga.
            th: ต้องใช้คำนามนับได้ที่หมายถึงงานหนึ่งตำแหน่ง
            id: Perlu kata benda terhitung untuk satu pekerjaan.
        react:
          question: Is there anything you'd like to ask us?
          replies:
            - Yes. Does the <position> involve any travel?
            - Who would I report to in this <position>?
        reviews:
          - prompt: Ask whether the job is still available.
            choice: Is the position still open?
            distractors:
              - Is the position still opening?
              - Does the position still open?
          - prompt: Say when you want to hire someone.
            order: We hope / to fill the / position / by June.
            accepted:
              - By June we hope to fill the position.
              - We hope by June to fill the position.
            distractors:
              - until
      - id: a-good-fit
        kind: phrase
        text: a good fit
        meaning:
          vi: người (việc) phù hợp
          ja: 適任、相性が良いこと
          es: alguien que encaja
          pt: alguém com o perfil certo
          th: ความเหมาะสม
          id: orang atau hal yang cocok
        explanation:
          vi: Nói rằng người và công việc hợp nhau. Cần "a" phía trước và "for" phía sau.
          ja: 能力や人柄が職場に合うことです。この fit は名詞で、対象は for で続けます。
          es: Dice que persona y puesto encajan. No se refiere a estar en forma.
          pt: Diz que a pessoa tem o perfil da vaga. Não tem a ver com estar em forma.
          th: ใช้บอกว่าคนกับงานเหมาะกัน ไม่เกี่ยวกับ "ฟิต" ที่แปลว่าคับหรือแข็งแรง
          id: Menyatakan orang dan pekerjaannya cocok. Tidak berkaitan dengan "fit" yang berarti bugar.
        example:
          speaker: maya
          text: I think I'm <a good fit> for this team.
          accepted:
            - I believe I'm a good fit for this team.
            - I think that I'm a good fit for this team.
          translation:
            vi: Tôi nghĩ tôi là người phù hợp với nhóm này.
            ja: 私はこのチームに適任だと思います。
            es: Creo que encajo bien en este equipo.
            pt: Acho que tenho o perfil certo para esta equipe.
            th: ฉันคิดว่าตัวเองเหมาะกับทีมนี้ค่ะ
            id: Saya rasa saya cocok untuk tim ini.
        use:
          prompt: Say that Maya suits the role.
          choice: She's a good fit for the role.
          distractors:
            - She's good fit for the role.
            - She's a good fitting for the role.
          hint:
            vi: Cụm này là một danh từ ngắn, có mạo từ.
            ja: 冠詞の付いた短い名詞を使います。
            es: Es un sustantivo corto y lleva artículo.
            pt: É um substantivo curto e leva artigo.
            th: เป็นคำนามสั้น ๆ และต้องมีคำนำหน้า
            id: Ini kata benda pendek dan perlu artikel.
        react:
          question: Why should we hire you?
          replies:
            - My experience makes me <a good fit>.
            - I know your clients, so I'm <a good fit>.
        reviews:
          - gap: This job sounds like <a good fit> for me.
            distractors:
              - a well fit
              - good fit
          - prompt: Ask what kind of person would suit the team.
            order: Who / would / be / a good fit?
            distractors:
              - a well fit?
      - id: candidate
        kind: noun
        text: candidate
        meaning:
          vi: ứng viên
          ja: 候補者、応募者
          es: candidato
          pt: candidato
          th: ผู้สมัคร
          id: kandidat
        explanation:
          vi: Là người đang được cân nhắc cho vị trí. Đây chỉ là danh từ; "ứng tuyển" là "apply".
          ja: 選考の対象者です。最初の音節を強く読み、職は for で続けます。
          es: Es quien compite por el puesto. El acento va en la primera sílaba.
          pt: 'É quem disputa a vaga. Não existe como verbo: "candidatar-se" é "apply".'
          th: ใช้กับผู้สมัครงานได้ ไม่ใช่แค่การเลือกตั้ง เน้นเสียงพยางค์แรก
          id: Orang yang dipertimbangkan untuk suatu posisi. Tekanannya di suku kata pertama.
        example:
          speaker: maya
          text: What are you looking for in a <candidate>?
          accepted:
            - What do you look for in a candidate?
          translation:
            vi: Anh đang tìm kiếm điều gì ở một ứng viên?
            ja: 候補者に何を求めていらっしゃいますか。
            es: ¿Qué buscan en un candidato?
            pt: O que vocês procuram em um candidato?
            th: คุณมองหาอะไรในตัวผู้สมัครคะ
            id: Apa yang Anda cari dari seorang kandidat?
        use:
          order: We're / interviewing / three other / candidates.
          distractors:
            - others three
          translation:
            vi: Chúng tôi đang phỏng vấn ba ứng viên khác.
            ja: ほかに三人の候補者を面接しています。
            es: Estamos entrevistando a otros tres candidatos.
            pt: Estamos entrevistando outros três candidatos.
            th: เรากำลังสัมภาษณ์ผู้สมัครอีกสามคน
            id: Kami sedang mewawancarai tiga kandidat lain.
          hint:
            vi: Con số đứng trước, và chỉ danh từ mới có số nhiều.
            ja: 数を先に置き、複数形にするのは名詞だけです。
            es: El número va primero, y solo el sustantivo lleva plural.
            pt: O número vem primeiro, e só o substantivo vai no plural.
            th: ตัวเลขมาก่อน และเติม s เฉพาะคำนาม
            id: Angkanya lebih dulu, dan hanya kata benda yang jamak.
        react:
          question: When will you make a decision?
          replies:
            - After we meet the last <candidate> on Friday.
            - We'll call every <candidate> early next week.
        reviews:
          - gap: Maya is the strongest <candidate for> the job.
            distractors:
              - candidacy for
              - candidate at
          - prompt: Describe the perfect person for the job.
            choice: The ideal candidate knows our products.
            distractors:
              - The ideal candidacy knows our products.
              - The candidate ideal knows our products.
      - id: what-is-it-like-to-verb
        kind: grammar
        text: What is it like + to verb
        say: What is it like to work here?
        meaning:
          vi: (làm việc gì) thì thế nào?
          ja: 〜するのはどんな感じですか
          es: ¿cómo es + infinitivo?
          pt: como é + infinitivo?
          th: การ...เป็นอย่างไร
          id: bagaimana rasanya...?
        explanation:
          vi: Dùng để hỏi trải nghiệm của người phỏng vấn. "Like" ở đây không có nghĩa "thích".
          ja: 面接官に実際の様子を尋ねる質問です。「どんな」でも How ではなく What で始めます。
          es: Pregunta por una experiencia. Con "like", ese "cómo" es "what", no "how".
          pt: Pergunta sobre uma experiência. Com "like", esse "como" é "what", não "how".
          th: ใช้ถามประสบการณ์ของผู้สัมภาษณ์ like ในที่นี้ไม่ได้แปลว่าชอบ และขึ้นต้นด้วย what
          id: Menanyakan pengalaman pewawancara. "Like" di sini bukan "suka", dan awalnya "what", bukan "how".
        example:
          speaker: maya
          text: <What is it like> to work with Robert?
          accepted:
            - What's it like working with Robert?
          translation:
            vi: Làm việc với ông Robert thì thế nào?
            ja: ロバートさんと働くのはどんな感じですか。
            es: ¿Cómo es trabajar con Robert?
            pt: Como é trabalhar com o Robert?
            th: การทำงานกับคุณโรเบิร์ตเป็นอย่างไรคะ
            id: Bagaimana rasanya bekerja dengan Robert?
        use:
          gap: <What is it like> to manage a team here?
          distractors:
            - How is it like
            - What does it like
          hint:
            vi: Đừng dịch sát "thế nào", và dùng động từ "be".
            ja: 「どう」を直訳せず、be 動詞を使います。
            es: No traduzca "cómo" literalmente, y use "be".
            pt: Não traduza "como" ao pé da letra, e use "be".
            th: อย่าแปล "อย่างไร" ตรงตัว และใช้ verb to be
            id: Jangan terjemahkan "bagaimana" secara harfiah, dan pakai "be".
        react:
          question: Feel free to ask me about the company.
          replies:
            - Thanks. <What is it like> to be a manager here?
            - <What is it like> to work here in December?
        reviews:
          - prompt: Ask about the experience of visiting the factory.
            choice: What's it like to visit the factory?
            distractors:
              - How's it like to visit the factory?
              - What's like to visit the factory?
          - prompt: Ask about the experience of leading Sales.
            order: What / is it / like to lead / the sales team?
            distractors:
              - How
roleplay:
  - speaker: daniel
    text: Thanks for coming, Maya. Why did you apply for this position?
    concepts:
      - apply-for
      - position
    translation:
      vi: Cảm ơn chị đã đến, Maya. Vì sao chị ứng tuyển vị trí này?
      ja: マヤさん、お越しいただきありがとうございます。なぜこの職に応募したのですか。
      es: Gracias por venir, Maya. ¿Por qué se postuló a este puesto?
      pt: Obrigado por vir, Maya. Por que você se candidatou a este cargo?
      th: ขอบคุณที่มาครับคุณมายา ทำไมถึงสมัครตำแหน่งนี้
      id: Terima kasih sudah datang, Maya. Mengapa Anda melamar posisi ini?
  - speaker: maya
    text: I've worked here three years, and my background makes me a good fit.
    concepts:
      - present-perfect-or-past-simple
      - background
      - a-good-fit
    translation:
      vi: Tôi đã làm ở đây ba năm, và nền tảng của tôi rất phù hợp.
      ja: ここで3年働いてきましたし、経歴からも適任だと思います。
      es: Llevo tres años aquí y mi trayectoria encaja bien.
      pt: Trabalho aqui há três anos, e minha trajetória combina com o cargo.
      th: ฉันทำงานที่นี่มาสามปี และมีพื้นฐานที่เหมาะค่ะ
      id: Saya sudah tiga tahun di sini, dan latar belakang saya cocok.
  - speaker: daniel
    text: Give me one strength and one weakness, please.
    concepts:
      - strength
      - weakness
    translation:
      vi: Chị hãy nêu một điểm mạnh và một điểm yếu.
      ja: 強みと弱みを一つずつ教えてください。
      es: Dígame una fortaleza y una debilidad, por favor.
      pt: Cite um ponto forte e um ponto fraco, por favor.
      th: ช่วยบอกจุดแข็งและจุดอ่อนอย่างละข้อครับ
      id: Tolong sebutkan satu kelebihan dan satu kelemahan.
  - speaker: maya
    text: I'm used to working under pressure, but I'm still learning to delegate.
    concepts:
      - be-used-to-ing
      - under-pressure
    translation:
      vi: Tôi quen làm việc dưới áp lực, nhưng vẫn đang học cách giao việc.
      ja: プレッシャーの中で働くことには慣れていますが、人に任せることは勉強中です。
      es: Estoy acostumbrada a trabajar bajo presión, pero aún aprendo a delegar.
      pt: Estou acostumada a trabalhar sob pressão, mas ainda estou aprendendo a delegar.
      th: ฉันชินกับการทำงานภายใต้ความกดดัน แต่ยังฝึกมอบหมายงานอยู่ค่ะ
      id: Saya terbiasa bekerja di bawah tekanan, tetapi masih belajar mendelegasikan.
  - speaker: daniel
    text: Tell me about a challenge you handled well.
    concepts:
      - challenge
    translation:
      vi: Hãy kể về một thử thách chị đã xử lý tốt.
      ja: うまく対処できた難題について話してください。
      es: Cuénteme de un desafío que haya manejado bien.
      pt: Fale de um desafio com que você lidou bem.
      th: เล่าถึงความท้าทายที่คุณรับมือได้ดีหน่อยครับ
      id: Ceritakan tantangan yang Anda tangani dengan baik.
  - speaker: maya
    text: When Atlas was late, I took the initiative and shipped cables by air.
    concepts:
      - take-the-initiative
    translation:
      vi: Khi Atlas giao trễ, tôi đã chủ động chuyển dây cáp bằng đường hàng không.
      ja: アトラス社が遅れたとき、率先してケーブルを航空便で取り寄せました。
      es: Cuando Atlas se atrasó, tomé la iniciativa y traje cables por avión.
      pt: Quando a Atlas atrasou, tomei a iniciativa e trouxe cabos de avião.
      th: ตอนแอตลาสส่งช้า ฉันริเริ่มให้ส่งสายไฟมาทางอากาศค่ะ
      id: Saat Atlas terlambat, saya berinisiatif mendatangkan kabel lewat udara.
  - speaker: daniel
    text: And what difference did that make?
    translation:
      vi: Và việc đó tạo ra khác biệt gì?
      ja: それでどう変わりましたか。
      es: ¿Y qué cambió con eso?
      pt: E que diferença isso fez?
      th: แล้วมันช่วยอะไรได้บ้างครับ
      id: Lalu apa dampaknya?
  - speaker: maya
    text: As a result, we were able to launch before the holidays.
    concepts:
      - as-a-result
      - was-able-to-verb
    translation:
      vi: Kết quả là chúng ta đã kịp ra mắt trước kỳ nghỉ lễ.
      ja: その結果、休暇シーズン前に発売できました。
      es: Como resultado, logramos lanzar antes de las fiestas.
      pt: Como resultado, conseguimos lançar antes das festas.
      th: ผลก็คือเราเปิดตัวได้ทันก่อนช่วงวันหยุดค่ะ
      id: Hasilnya, kita berhasil meluncurkannya sebelum liburan.
  - speaker: daniel
    text: You're a strong candidate. What would you like to ask me?
    concepts:
      - candidate
    translation:
      vi: Chị là một ứng viên sáng giá. Chị muốn hỏi tôi điều gì?
      ja: 有力な候補者ですね。何か聞きたいことはありますか。
      es: Es una candidata sólida. ¿Qué le gustaría preguntarme?
      pt: Você é uma forte candidata. O que gostaria de me perguntar?
      th: คุณเป็นผู้สมัครที่โดดเด่นครับ อยากถามอะไรผมไหม
      id: Anda kandidat yang kuat. Apa yang ingin Anda tanyakan?
  - speaker: maya
    text: What is it like to be on the management team?
    concepts:
      - what-is-it-like-to-verb
    translation:
      vi: Làm trong ban quản lý thì thế nào?
      ja: 管理職の一員として働くのはどんな感じですか。
      es: ¿Cómo es formar parte del equipo directivo?
      pt: Como é fazer parte da equipe de gestão?
      th: การอยู่ในทีมผู้บริหารเป็นอย่างไรคะ
      id: Bagaimana rasanya berada di tim manajemen?
