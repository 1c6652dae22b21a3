icon: play-circle-outline
title:
  en: Opening a meeting
  vi: Mở đầu cuộc họp
  ja: 会議を始める
  es: Abrir una reunión
  pt: Abrir uma reunião
  th: เปิดการประชุม
  id: Membuka rapat
goal:
  en: Start a meeting, say what it is for and keep it moving.
  vi: Bắt đầu cuộc họp, nêu mục đích và giữ đúng nhịp.
  ja: 会議を始め、目的を伝えて、スムーズに進行しましょう。
  es: Inicie una reunión, explique su propósito y hágala avanzar.
  pt: Comece a reunião, explique o propósito e mantenha o ritmo.
  th: เริ่มประชุม บอกจุดประสงค์ และดำเนินการประชุมให้ราบรื่น
  id: Mulai rapat, sampaikan tujuannya, dan jaga alurnya.
template: weekly-team-meeting-recap
lessons:
  - id: start-the-meeting
    title:
      en: Get a meeting started
      vi: Bắt đầu cuộc họp
      ja: 会議の開始を告げる
      es: Dar inicio a una reunión
      pt: Dar início à reunião
      th: เริ่มการประชุม
      id: Memulai rapat
    concepts:
      - id: get-started
        kind: phrase
        text: get started
        meaning:
          vi: bắt đầu
          ja: 始める、取りかかる
          es: empezar
          pt: começar
          th: เริ่มกันเลย
          id: mulai
        explanation:
          vi: Cách thân thiện để mọi người ngừng nói chuyện và vào họp. Nhớ đọc rõ đuôi /ɪd/ của "started".
          ja: 雑談を切り上げて会議に入る合図です。「お忙しいところ」のような長い前置きは要りません。
          es: Es una señal amable para dejar la charla y empezar. "Started" no cambia, aunque hable del futuro.
          pt: É um jeito simpático de encerrar o bate-papo. "Started" não muda, mesmo falando do futuro.
          th: ใช้ชวนทุกคนเข้าเรื่องอย่างเป็นกันเอง started ต้องมี -ed เสมอแม้ยังไม่ได้เริ่ม
          id: Ini ajakan ramah untuk memulai rapat. "Started" tetap berakhiran -ed meski rapatnya belum dimulai.
        example:
          speaker: maya
          text: It's ten o'clock, so let's <get started>.
          accepted:
            - It's ten, so let's get started.
          translation:
            vi: Mười giờ rồi, chúng ta bắt đầu thôi.
            ja: 10時になりましたので、始めましょう。
            es: Son las diez, así que empecemos.
            pt: São dez horas, então vamos começar.
            th: สิบโมงแล้ว เรามาเริ่มกันเลยค่ะ
            id: Sudah pukul sepuluh, jadi mari kita mulai.
        use:
          prompt: Everyone has sat down. Suggest that the meeting begins.
          choice: Shall we get started, everyone?
          distractors:
            - Shall we get start, everyone?
            - Shall we got started, everyone?
          hint:
            vi: Chỉ động từ thứ hai trong cụm mới đổi dạng.
            ja: 形が変わるのは二つ目の動詞だけです。
            es: Solo el segundo verbo cambia de forma.
            pt: Só o segundo verbo muda de forma.
            th: เฉพาะกริยาตัวที่สองเท่านั้นที่เปลี่ยนรูป
            id: Hanya kata kerja kedua yang berubah bentuk.
        react:
          question: Ben is running late. Should we wait for him?
          replies:
            - No, let's <get started> without him.
            - Let's wait two minutes and then <get started>.
        reviews:
          - gap: We have a lot to discuss, so we should <get started>.
            distractors:
              - get start
              - getting started
          - prompt: Ask the team if they are ready to begin.
            order: Is / everyone / ready to / get / started?
            distractors:
              - Are
      - id: take-the-minutes
        kind: phrase
        text: take the minutes
        meaning:
          vi: ghi biên bản họp
          ja: 議事録を取る
          es: tomar la minuta, levantar el acta
          pt: fazer a ata
          th: จดบันทึกการประชุม
          id: membuat notulen
        explanation:
          vi: Hãy nhờ người ghi biên bản ngay đầu buổi. "Minutes" ở đây không phải "phút" và luôn có -s.
          ja: 会議の冒頭で書記を頼むときに使います。「議事録」の意味では常に複数形です。
          es: Úselo al pedir que alguien anote lo acordado. Aunque sea una sola minuta, va en plural.
          pt: Use ao pedir que alguém registre as decisões. Mesmo sendo uma ata só, fica no plural.
          th: ใช้ขอให้ใครจดบันทึกตอนเริ่มประชุม minutes ในที่นี้ไม่ได้แปลว่านาที และต้องมี -s เสมอ
          id: Pakai saat menunjuk notulis di awal rapat. "Minutes" di sini bukan "menit" dan selalu jamak.
        example:
          speaker: maya
          text: Alex, could you <take the minutes> today?
          accepted:
            - Could you take the minutes today, Alex?
            - Alex, can you take the minutes today?
          translation:
            vi: Alex, hôm nay bạn ghi biên bản được không?
            ja: アレックスさん、今日は議事録を取ってもらえますか。
            es: Alex, ¿podría tomar la minuta hoy?
            pt: Alex, você poderia fazer a ata hoje?
            th: คุณอเล็กซ์ วันนี้ช่วยจดบันทึกการประชุมได้ไหมคะ
            id: Alex, bisakah Anda membuat notulen hari ini?
        use:
          gap: Sofia took the <minutes> at last week's meeting.
          distractors:
            - minute
            - acts
          hint:
            vi: Từ chỉ biên bản luôn ở số nhiều và trông giống một đơn vị thời gian.
            ja: 時間の単位と同じつづりで、常に複数形です。
            es: No traduzca "acta" literalmente y revise el número.
            pt: Não traduza "ata" ao pé da letra e confira o plural.
            th: คำนี้สะกดเหมือนหน่วยเวลาและเป็นพหูพจน์เสมอ
            id: Kata ini mirip satuan waktu dan selalu jamak.
        react:
          question: We need a record of today's decisions. Who can help?
          replies:
            - I can <take the minutes> this time.
            - Let's ask Alex to <take the minutes>.
        reviews:
          - prompt: Ask which person is writing the record.
            order: Who / is / taking the / minutes?
            distractors:
              - minute
          - prompt: Offer to write the record of the meeting.
            choice: I'm happy to take the minutes.
            distractors:
              - I'm happy to take a minute.
              - I'm happy to taking the minutes.
      - id: fill-someone-in
        kind: verb
        text: fill someone in
        meaning:
          vi: cập nhật tình hình cho ai
          ja: （人）に経緯を伝える
          es: poner a alguien al tanto
          pt: pôr alguém a par
          th: เล่าเรื่องที่พลาดไปให้ฟัง
          id: memberi tahu hal yang terlewat
        explanation:
          vi: Dùng khi kể lại cho người đến muộn hoặc vắng mặt. Người nghe đứng giữa "fill" và "in".
          ja: 遅れた人や欠席者に内容を伝えるときに使います。人は fill と in の間に置き、話題は on で続けます。
          es: Se usa con quien se perdió algo. El pronombre va en medio, y el tema se agrega con "on".
          pt: Use com quem perdeu alguma coisa. O pronome fica no meio, e o assunto vem com "on".
          th: ใช้กับคนที่มาสายหรือไม่ได้เข้าประชุม วางคนไว้ระหว่าง fill กับ in
          id: Pakai untuk rekan yang terlambat atau absen. Orangnya disebut di antara "fill" dan "in".
        example:
          speaker: daniel
          text: I missed the last meeting. Can you <fill me in>?
          accepted:
            - I missed the last meeting. Could you fill me in?
          translation:
            vi: Tôi đã lỡ cuộc họp trước. Chị cập nhật cho tôi được không?
            ja: 前回の会議に出られませんでした。内容を教えてもらえますか。
            es: Me perdí la última reunión. ¿Puede ponerme al tanto?
            pt: Perdi a última reunião. Você pode me pôr a par?
            th: ผมพลาดการประชุมครั้งที่แล้ว ช่วยเล่าให้ฟังหน่อยได้ไหมครับ
            id: Saya melewatkan rapat terakhir. Bisa ceritakan apa yang terlewat?
        use:
          order: Let me / fill / you / in on / the details.
          distractors:
            - out on
          translation:
            vi: Để tôi cập nhật chi tiết cho anh.
            ja: 詳しい経緯をお伝えしますね。
            es: Permítame ponerlo al tanto de los detalles.
            pt: Deixe-me pôr você a par dos detalhes.
            th: ขอเล่ารายละเอียดให้คุณฟังนะคะ
            id: Biar saya sampaikan rinciannya kepada Anda.
          hint:
            vi: Đại từ chỉ người nằm giữa hai phần của cụm động từ.
            ja: 代名詞は句動詞の間に入ります。
            es: El pronombre separa las dos partes del verbo.
            pt: O pronome separa as duas partes do verbo.
            th: สรรพนามต้องอยู่กลางกริยาวลี
            id: Kata ganti berada di tengah frasa kerjanya.
        react:
          question: Laura can't attend. How will she know what we decided?
          replies:
            - I'll <fill her in> after lunch.
            - Don't worry, Alex can <fill her in> tomorrow.
        reviews:
          - prompt: Ben arrives late. Promise to tell him what he missed.
            choice: Have a seat, and I'll fill you in.
            distractors:
              - Have a seat, and I'll fill in you.
              - Have a seat, and I'll fill you up.
          - gap: Robert was on vacation, so I filled him <in> on the plan.
            distractors:
              - out
              - up
      - id: now-that-clause
        kind: grammar
        text: now that + clause
        say: now that everyone is here
        meaning:
          vi: giờ đã... thì
          ja: 〜したので、今や〜なので
          es: ahora que
          pt: agora que
          th: ในเมื่อตอนนี้...แล้ว
          id: karena sekarang sudah
        explanation:
          vi: Dùng khi tình hình vừa thay đổi nên có thể sang bước tiếp. Không thêm "so" cho chữ "thì" ở vế sau.
          ja: 状況が整って次へ進むときに使います。後ろには主語と動詞が続きます。
          es: Presenta un cambio que permite dar el siguiente paso. No omita el sujeto que le sigue.
          pt: Apresenta uma mudança que permite seguir adiante. Não omita o sujeito depois de "that".
          th: ใช้เมื่อสถานการณ์พร้อมให้ทำขั้นต่อไป ไม่ต้องเติม so แทนคำว่า "ก็"
          id: Pakai saat keadaan baru memungkinkan langkah berikutnya. Jangan tambahkan "so" untuk "maka".
        example:
          speaker: maya
          text: <Now that> everyone is here, we can begin.
          accepted:
            - Now that everyone is here, we can start.
            - Now that everyone is here, we can get started.
          translation:
            vi: Giờ mọi người đã có mặt, chúng ta có thể bắt đầu.
            ja: 全員そろったので、始められますね。
            es: Ahora que están todos aquí, podemos comenzar.
            pt: Agora que todos estão aqui, podemos começar.
            th: ในเมื่อทุกคนมาครบแล้ว เราก็เริ่มได้ค่ะ
            id: Karena semua sudah hadir, kita bisa mulai.
        use:
          prompt: Kevin has just fixed the projector. Continue the meeting.
          choice: Now that it works, let's see the design.
          distractors:
            - Now that works it, let's see the design.
            - Now that it working, let's see the design.
          hint:
            vi: Vế đầu cần đủ chủ ngữ và động từ đã chia.
            ja: 前半には主語と、きちんと活用した動詞が必要です。
            es: La primera parte necesita sujeto y verbo conjugado.
            pt: A primeira parte precisa de sujeito e verbo conjugado.
            th: ส่วนแรกต้องมีทั้งประธานและกริยาแท้
            id: Bagian pertama perlu subjek dan kata kerja yang lengkap.
        react:
          question: Ben has finished the Nova's design. What can we do next?
          replies:
            - <Now that> it's finished, we can choose a price.
            - <Now that> we have the design, let's call the factory.
        reviews:
          - gap: <Now that> Sofia has arrived, we can talk about costs.
            distractors:
              - Now what
              - Because of
          - prompt: Suggest a meeting, and give Daniel's return as the reason.
            order: Now that Daniel / is / back, / let's meet.
            accepted:
              - Let's meet now that Daniel is back.
            distractors:
              - Now what Daniel
  - id: state-the-purpose
    title:
      en: State the purpose
      vi: Nêu mục đích
      ja: 目的を伝える
      es: Explicar el propósito
      pt: Explicar o propósito
      th: บอกจุดประสงค์
      id: Menyampaikan tujuan
    concepts:
      - id: agenda
        kind: noun
        text: agenda
        meaning:
          vi: chương trình họp
          ja: 議題の一覧
          es: orden del día
          pt: pauta
          th: วาระการประชุม
          id: agenda rapat
        explanation:
          vi: Là danh sách nội dung sẽ bàn. "Trong chương trình" là "on the agenda".
          ja: 議題のリスト全体を指します。個々の議題を an agenda とは言いません。
          es: Es la lista de temas de una reunión. Su agenda personal es "calendar" o "planner".
          pt: É a pauta da reunião. Sua agenda de compromissos é "calendar" ou "schedule".
          th: คือรายการเรื่องที่จะประชุมทั้งหมด "อยู่ในวาระ" ใช้ on the agenda
          id: Ini daftar pokok bahasan, bukan buku agenda. Huruf g dibaca seperti j.
        example:
          speaker: maya
          text: There are three topics on today's <agenda>.
          accepted:
            - We have three topics on today's agenda.
            - There are three topics on the agenda today.
          translation:
            vi: Có ba chủ đề trong chương trình họp hôm nay.
            ja: 本日の議題には三つのテーマがあります。
            es: Hay tres temas en el orden del día de hoy.
            pt: Há três assuntos na pauta de hoje.
            th: วาระการประชุมวันนี้มีสามหัวข้อค่ะ
            id: Ada tiga topik dalam agenda hari ini.
        use:
          gap: Before each meeting, Maya sends the <agenda> so we know the topics.
          distractors:
            - minutes
            - diary
          hint:
            vi: Đây là tài liệu có trước cuộc họp, không phải bản ghi sau đó.
            ja: 会議の後の記録ではなく、前に配るものです。
            es: Es el documento previo, no el registro posterior.
            pt: É o documento de antes, não o registro de depois.
            th: เป็นเอกสารก่อนประชุม ไม่ใช่บันทึกหลังประชุม
            id: Ini dokumen sebelum rapat, bukan catatan sesudahnya.
        react:
          question: Are we going to talk about the price today?
          replies:
            - Yes, it's first on the <agenda>.
            - No, it isn't on the <agenda> this week.
        reviews:
          - prompt: Check that people have the list of topics.
            order: Does / everyone / have / a copy of / the agenda?
            distractors:
              - has
          - prompt: You want the meeting to cover packaging too.
            choice: Can we add packaging to the agenda?
            distractors:
              - Can we add packaging at the agenda?
              - Can we adding packaging to the agenda?
      - id: purpose
        kind: noun
        text: purpose
        meaning:
          vi: mục đích
          ja: 目的
          es: propósito
          pt: propósito, finalidade
          th: จุดประสงค์
          id: tujuan, maksud
        explanation:
          vi: Nêu lý do họp bằng "The purpose is to...". Trọng âm ở âm đầu, và đừng bỏ âm /s/ cuối.
          ja: The purpose is to... で会議の狙いを先に示します。後半は「ポーズ」ではなく弱く「パス」と読みます。
          es: Abra una reunión formal con "The purpose is to...". No lo confunda con "propose", proponer.
          pt: Abra uma reunião formal com "The purpose is to...". Não confunda com "proposal", proposta.
          th: ใช้ The purpose is to... บอกว่าประชุมเพื่ออะไร เน้นเสียงที่พยางค์แรก
          id: Buka rapat resmi dengan "The purpose is to...". "Untuk" di sini adalah "to", bukan "for".
        example:
          speaker: maya
          text: The <purpose> of this meeting is to choose a price.
          accepted:
            - The purpose of this meeting is to decide on a price.
          translation:
            vi: Mục đích của cuộc họp này là chọn một mức giá.
            ja: この会議の目的は価格を決めることです。
            es: El propósito de esta reunión es elegir un precio.
            pt: O propósito desta reunião é escolher um preço.
            th: จุดประสงค์ของการประชุมนี้คือการเลือกราคาค่ะ
            id: Tujuan rapat ini adalah memilih harga.
        use:
          order: What's / the main / purpose of / tomorrow's call?
          distractors:
            - propose of
          translation:
            vi: Mục đích chính của cuộc gọi ngày mai là gì?
            ja: 明日の電話の主な目的は何ですか。
            es: ¿Cuál es el propósito principal de la llamada de mañana?
            pt: Qual é o principal propósito da ligação de amanhã?
            th: จุดประสงค์หลักของการโทรคุยพรุ่งนี้คืออะไร
            id: Apa tujuan utama panggilan besok?
          hint:
            vi: Có hai từ gần giống nhau, hãy chọn danh từ.
            ja: 似た二つの語のうち、名詞を選びます。
            es: De las dos palabras parecidas, elija el sustantivo.
            pt: Das duas palavras parecidas, escolha o substantivo.
            th: มีสองคำที่คล้ายกัน ให้เลือกคำนาม
            id: Dari dua kata yang mirip, pilih kata bendanya.
        react:
          question: Why do we need another meeting this week?
          replies:
            - The <purpose> is to agree on a date.
            - Its main <purpose> is to hear Ben's ideas.
        reviews:
          - prompt: Tell the factory why you are visiting.
            choice: The purpose of my visit is to check quality.
            distractors:
              - The purpose of my visit is for check quality.
              - The propose of my visit is to check quality.
          - gap: Every meeting should have a clear <purpose>.
            distractors:
              - propose
              - purposes
      - id: go-over
        kind: verb
        text: go over
        meaning:
          vi: điểm lại, xem lại
          ja: 確認する、見直す
          es: repasar
          pt: repassar, revisar
          th: ทบทวน
          id: meninjau, mengulas
        explanation:
          vi: Dùng khi cùng xem lại từng điểm của kế hoạch hay số liệu. Cụm này không nói về việc đi lại.
          ja: 資料や数字を順に確認するときの表現です。目的語は必ず over の後ろに置きます。
          es: Sirve para revisar algo punto por punto con otros. No se separa, así que diga "go over it".
          pt: Serve para rever algo ponto a ponto com a equipe. Não se separa, então diga "go over it".
          th: ใช้เมื่อไล่ดูแผนหรือตัวเลขทีละข้อ กรรมอยู่หลัง over เสมอ
          id: Pakai saat meninjau rencana atau angka satu per satu. Objeknya selalu setelah "over".
        example:
          speaker: daniel
          text: First, let's <go over> last month's sales.
          accepted:
            - Let's go over last month's sales first.
          translation:
            vi: Trước tiên, hãy điểm lại doanh số tháng trước.
            ja: まず、先月の売上を確認しましょう。
            es: Primero, repasemos las ventas del mes pasado.
            pt: Primeiro, vamos repassar as vendas do mês passado.
            th: ก่อนอื่น มาทบทวนยอดขายเดือนที่แล้วกันครับ
            id: Pertama, mari kita tinjau penjualan bulan lalu.
        use:
          prompt: The plan isn't clear to you. Ask to review it.
          choice: Could we go over it one more time?
          distractors:
            - Could we go it over one more time?
            - Could we go above it one more time?
          hint:
            vi: Cụm động từ này không tách ra và không chỉ độ cao.
            ja: この句動詞は分けられず、高さとも無関係です。
            es: Este verbo no se separa ni habla de altura.
            pt: Esse verbo não se separa nem fala de altura.
            th: กริยาวลีนี้แยกกันไม่ได้และไม่เกี่ยวกับความสูง
            id: Frasa ini tidak bisa dipisah dan bukan soal ketinggian.
        react:
          question: I don't understand these numbers. Can you help?
          replies:
            - Sure, let's <go over> them together.
            - Of course. We'll <go over> them in the meeting.
        reviews:
          - gap: Yesterday we <went over> the costs with Sofia.
            distractors:
              - go over
              - went above
          - prompt: Say that you want to review the topics.
            order: I'd like / to go / over / the agenda.
            distractors:
              - going
      - id: were-here-to-verb
        kind: grammar
        text: We're here to + verb
        say: We're here to make a plan
        meaning:
          vi: chúng ta họp ở đây để
          ja: 〜するために集まりました
          es: estamos aquí para
          pt: estamos aqui para
          th: เรามาที่นี่เพื่อ
          id: kita berkumpul untuk
        explanation:
          vi: Cách ngắn gọn để nêu lý do họp. "Để" là "to" cộng động từ nguyên mẫu, không phải "for".
          ja: 「お集まりいただいたのは〜のためです」を簡潔に言う形です。to の後ろは動詞の原形です。
          es: Dice en pocas palabras el motivo de la reunión. Este "para" es "to", no "for".
          pt: Resume o motivo da reunião. Antes de verbo, esse "para" é "to", não "for".
          th: ใช้บอกเหตุผลของการประชุมสั้น ๆ "เพื่อ" หน้ากริยาใช้ to ไม่ใช่ for
          id: Ini cara singkat menyebut alasan rapat. Jangan hilangkan "are" sebelum "here".
        example:
          speaker: maya
          text: <We're here to> talk about our new lamp.
          accepted:
            - We're here to discuss our new lamp.
          translation:
            vi: Chúng ta họp ở đây để bàn về chiếc đèn mới của mình.
            ja: 私たちの新しいランプについて話すために集まりました。
            es: Estamos aquí para hablar de nuestra nueva lámpara.
            pt: Estamos aqui para falar da nossa nova luminária.
            th: เรามาที่นี่เพื่อคุยเรื่องโคมไฟรุ่นใหม่ของเราค่ะ
            id: Kita berkumpul untuk membicarakan lampu baru kita.
        use:
          gap: We're here <to decide> which colors to sell.
          distractors:
            - for decide
            - to deciding
          hint:
            vi: Hãy dùng dạng động từ chỉ mục đích.
            ja: 目的を表す不定詞の形を考えましょう。
            es: La finalidad se expresa con un infinitivo.
            pt: A finalidade se expressa com o infinitivo.
            th: ใช้รูปกริยาที่บอกจุดประสงค์
            id: Pakai bentuk kata kerja yang menyatakan tujuan.
        react:
          question: Sorry, what is this meeting about?
          replies:
            - <We're here to> go over the new design.
            - <We're here to> choose a date for the Nova.
        reviews:
          - prompt: Say that the meeting is for finding an answer.
            order: We're here / to / find / a solution.
            distractors:
              - for find
          - prompt: Tell a client why your team has come.
            choice: We're here to listen to your ideas.
            distractors:
              - We here to listen to your ideas.
              - We're here for listen to your ideas.
  - id: manage-the-agenda
    title:
      en: Move through the agenda
      vi: Đi qua từng mục họp
      ja: 議題に沿って進める
      es: Avanzar por el orden del día
      pt: Avançar pela pauta
      th: ดำเนินการตามวาระ
      id: Menjalankan agenda
    concepts:
      - id: item
        kind: noun
        text: item
        meaning:
          vi: mục (trong chương trình họp)
          ja: 項目、（個々の）議題
          es: punto, tema
          pt: item, ponto
          th: หัวข้อ, วาระ
          id: butir, pokok bahasan
        explanation:
          vi: Chỉ một mục trong chương trình họp. Nói "item two" hoặc "the second item".
          ja: agenda に並ぶ一つ一つの議題です。「アイテム」と違い、品物以外にも使います。
          es: Es cada punto del orden del día. La "i" inicial suena "ai".
          pt: É cada ponto da pauta. O "i" inicial soa "ai", e o "m" fecha os lábios.
          th: คือแต่ละหัวข้อในวาระการประชุม "วาระที่สอง" คือ item two ไม่ใช่ agenda two
          id: Ini satu butir dalam agenda. "Agenda kedua" adalah "the second item", bukan "the second agenda".
        example:
          speaker: maya
          text: The first <item> on the agenda is packaging.
          accepted:
            - Packaging is the first item on the agenda.
          translation:
            vi: Mục đầu tiên trong chương trình họp là bao bì.
            ja: 議題の最初の項目は梱包です。
            es: El primer punto del orden del día es el empaque.
            pt: O primeiro item da pauta é a embalagem.
            th: หัวข้อแรกในวาระการประชุมคือบรรจุภัณฑ์ค่ะ
            id: Butir pertama dalam agenda adalah kemasan.
        use:
          order: We have ten minutes / for / each / item.
          accepted:
            - For each item we have ten minutes.
          distractors:
            - items
          translation:
            vi: Chúng ta có mười phút cho mỗi mục.
            ja: 各項目の持ち時間は10分です。
            es: Tenemos diez minutos para cada punto.
            pt: Temos dez minutos para cada item.
            th: เรามีเวลาสิบนาทีสำหรับแต่ละหัวข้อ
            id: Kita punya sepuluh menit untuk setiap butir.
          hint:
            vi: Xem danh từ sau "each" là số ít hay số nhiều.
            ja: each の後ろの名詞の数に注意しましょう。
            es: Revise el número del sustantivo tras "each".
            pt: Confira o número do substantivo após "each".
            th: ดูว่าคำนามหลัง each ต้องเป็นพจน์ใด
            id: Perhatikan bentuk kata benda setelah "each".
        react:
          question: I have a call soon. Are we almost done?
          replies:
            - Yes, there's only one <item> left.
            - Almost. The last <item> won't take long.
        reviews:
          - prompt: Time is short. Suggest leaving out the third topic.
            choice: Let's skip item three for now.
            distractors:
              - Let's skip items three for now.
              - Let's skip three item for now.
          - gap: Laura added two more <items> to the agenda.
            distractors:
              - item
              - agendas
      - id: stick-to
        kind: verb
        text: stick to
        meaning:
          vi: bám sát
          ja: 〜から外れない、〜を守る
          es: ceñirse a
          pt: ater-se a
          th: ยึดตาม
          id: berpegang pada
        explanation:
          vi: Dùng để nhắc cả nhóm bám sát chủ đề hay kế hoạch. Thêm "let's" để không giống ra lệnh.
          ja: 話題や計画から外れないよう促す表現です。Let's を付けると角が立ちません。
          es: Pide no apartarse de un tema o plan. No es reflexivo, y no lleva una "e" antes de la "s".
          pt: Pede que ninguém fuja do tema ou do plano. Não é reflexivo, e o passado é "stuck".
          th: ใช้เตือนให้อยู่ในประเด็นหรือทำตามแผน เติม let's จะฟังนุ่มนวลขึ้น
          id: Pakai untuk mengajak tetap pada topik atau rencana. Bentuk lampaunya "stuck".
        example:
          speaker: maya
          text: We don't have much time, so let's <stick to> the agenda.
          accepted:
            - We don't have a lot of time, so let's stick to the agenda.
          translation:
            vi: Chúng ta không có nhiều thời gian, nên hãy bám sát chương trình họp.
            ja: あまり時間がないので、議題に沿って進めましょう。
            es: No tenemos mucho tiempo, así que ciñámonos al orden del día.
            pt: Não temos muito tempo, então vamos nos ater à pauta.
            th: เรามีเวลาไม่มาก ขอให้ยึดตามวาระการประชุมนะคะ
            id: Waktu kita tidak banyak, jadi mari berpegang pada agenda.
        use:
          prompt: People are guessing. Ask them to discuss only the facts.
          choice: Please try to stick to the facts.
          distractors:
            - Please try to stick at the facts.
            - Please try to stick you to the facts.
          hint:
            vi: Kiểm tra giới từ và xem có từ nào thừa không.
            ja: 前置詞と、余分な語の有無を確かめましょう。
            es: Revise la preposición y evite el reflexivo.
            pt: Confira a preposição e evite o reflexivo.
            th: ตรวจบุพบทและดูว่ามีคำเกินหรือไม่
            id: Periksa kata depannya dan cari kata yang berlebih.
        react:
          question: Can we also talk about the office party?
          replies:
            - Maybe later. Let's <stick to> the Nova for now.
            - Sorry, we need to <stick to> today's topics.
        reviews:
          - gap: We finished on time because we <stuck to> the schedule.
            distractors:
              - sticked to
              - stuck at
          - prompt: Tell Ben that the first plan should not change.
            order: We should / stick / to / the original plan.
            distractors:
              - on
      - id: move-on-to
        kind: verb
        text: move on to
        meaning:
          vi: chuyển sang
          ja: （次の話題）に移る
          es: pasar a
          pt: passar para
          th: ไปต่อที่
          id: beralih ke
        explanation:
          vi: Dùng để khép một mục và mở mục mới. Nếu không nêu mục mới thì chỉ nói "move on".
          ja: 一つの議題を終えて次へ進む合図です。次の話題を言わないときは to を付けません。
          es: Cierra un tema y abre el siguiente. No traduzca "pasar a" como "pass to".
          pt: Fecha um assunto e abre o próximo. Não traduza "passar para" como "pass to".
          th: ใช้จบหัวข้อหนึ่งแล้วขึ้นหัวข้อใหม่ ในที่ประชุมไม่ได้แปลว่าตัดใจแบบ "มูฟออน"
          id: Pakai untuk berganti topik rapat. Di sini "move on" tidak berarti melupakan masa lalu.
        example:
          speaker: maya
          text: Let's <move on to> the next item.
          accepted:
            - Let's move on to the next topic.
          translation:
            vi: Chúng ta hãy chuyển sang mục tiếp theo.
            ja: 次の項目に移りましょう。
            es: Pasemos al siguiente punto.
            pt: Vamos passar para o próximo item.
            th: ไปต่อที่หัวข้อถัดไปกันค่ะ
            id: Mari beralih ke butir berikutnya.
        use:
          gap: If there are no questions, I'll <move on to> delivery times.
          distractors:
            - move on
            - move on at
          hint:
            vi: Cần giới từ chỉ hướng trước chủ đề mới.
            ja: 次の話題の前には方向を表す語が必要です。
            es: El tema nuevo necesita una preposición de destino.
            pt: O novo assunto pede uma preposição de destino.
            th: หน้าหัวข้อใหม่ต้องมีบุพบทบอกทิศทาง
            id: Topik baru perlu didahului kata depan penunjuk arah.
        react:
          question: That's all I have on sales. What's next?
          replies:
            - Thanks. Now we'll <move on to> the design.
            - Let's <move on to> Sofia's report.
        reviews:
          - prompt: Ask to begin the final topic.
            order: Can we / move on / to / the last item?
            distractors:
              - at
          - prompt: The price is agreed. Advertising comes next.
            choice: It's time to move on to advertising.
            distractors:
              - It's time to move on at advertising.
              - It's time to moving on to advertising.
      - id: before-after-ing
        kind: grammar
        text: before, after + -ing
        say: before making a decision
        meaning:
          vi: trước khi, sau khi (làm gì)
          ja: 〜する前に、〜した後で
          es: antes de, después de + infinitivo
          pt: antes de, depois de + infinitivo
          th: ก่อนทำ, หลังทำ
          id: sebelum, setelah (melakukan)
        explanation:
          vi: Dùng để nêu thứ tự các việc của cùng một người. Không có chủ ngữ theo sau thì động từ phải thêm -ing.
          ja: 同じ人がする動作の順序を示します。「〜した後」でも過去形ではなく -ing 形です。
          es: Ordena dos acciones del mismo sujeto. No lleva "of" ni infinitivo, sino -ing.
          pt: Ordena duas ações do mesmo sujeito. Não leva "of" nem infinitivo, e sim -ing.
          th: ใช้เรียงลำดับสิ่งที่คนเดียวกันทำ ถ้าไม่มีประธานตามมา กริยาต้องเติม -ing
          id: Pakai untuk mengurutkan dua tindakan oleh pelaku yang sama. Tanpa subjek, kata kerjanya harus berakhiran -ing.
        example:
          speaker: daniel
          text: Let's hear from Sofia <before choosing> a price.
          accepted:
            - Before choosing a price, let's hear from Sofia.
            - Let's listen to Sofia before choosing a price.
          translation:
            vi: Hãy nghe Sofia nói trước khi chọn mức giá.
            ja: 価格を選ぶ前に、ソフィアさんの話を聞きましょう。
            es: Escuchemos a Sofia antes de elegir un precio.
            pt: Vamos ouvir a Sofia antes de escolher um preço.
            th: มาฟังคุณโซเฟียก่อนเลือกราคากันครับ
            id: Mari dengarkan Sofia sebelum memilih harga.
        use:
          order: Please read the agenda / before / coming to / the meeting.
          accepted:
            - Before coming to the meeting, please read the agenda.
          distractors:
            - come to
          translation:
            vi: Vui lòng đọc chương trình trước khi đến họp.
            ja: 会議に来る前に議題を読んでください。
            es: Por favor, lea el orden del día antes de venir a la reunión.
            pt: Por favor, leia a pauta antes de vir à reunião.
            th: กรุณาอ่านวาระก่อนมาประชุม
            id: Mohon baca agenda sebelum datang ke rapat.
          hint:
            vi: Sau giới từ không dùng động từ nguyên mẫu.
            ja: 前置詞の後ろに不定詞は置けません。
            es: Tras una preposición no va el infinitivo.
            pt: Depois de preposição não vem infinitivo.
            th: หลังบุพบทใช้กริยารูปเดิมไม่ได้
            id: Kata depan tidak diikuti kata kerja dasar.
        react:
          question: When are we going to take a break?
          replies:
            - We'll take one <after discussing> the design.
            - Let's take one <before moving> on to costs.
        reviews:
          - prompt: You will see the lamp first and vote second.
            choice: We'll vote after seeing the lamp.
            distractors:
              - We'll vote after to see the lamp.
              - We'll vote before seeing the lamp.
          - gap: I have one question before <moving> on.
            distractors:
              - to move
              - move
roleplay:
  - speaker: maya
    text: Now that Daniel is here, let's get started.
    concepts:
      - now-that-clause
      - get-started
    translation:
      vi: Giờ anh Daniel đã đến, chúng ta bắt đầu thôi.
      ja: ダニエルさんが来たので、始めましょう。
      es: Ahora que llegó Daniel, empecemos.
      pt: Agora que o Daniel chegou, vamos começar.
      th: ในเมื่อคุณแดเนียลมาแล้ว เริ่มกันเลยค่ะ
      id: Karena Daniel sudah hadir, mari kita mulai.
  - speaker: daniel
    text: Sorry, I was away last week. Could you fill me in?
    concepts:
      - fill-someone-in
    translation:
      vi: Xin lỗi, tuần trước tôi đi vắng. Chị cập nhật giúp tôi nhé?
      ja: すみません、先週は不在でした。経緯を教えてもらえますか。
      es: Perdón, estuve fuera la semana pasada. ¿Podría ponerme al tanto?
      pt: Desculpe, estive fora semana passada. Pode me pôr a par?
      th: ขอโทษครับ สัปดาห์ที่แล้วผมไม่อยู่ ช่วยเล่าให้ฟังได้ไหมครับ
      id: Maaf, minggu lalu saya pergi. Bisa ceritakan yang terlewat?
  - speaker: maya
    text: The Nova's design is ready. We're here to plan how to sell it.
    concepts:
      - were-here-to-verb
    translation:
      vi: Thiết kế của Nova đã xong. Chúng ta họp để lên kế hoạch bán nó.
      ja: ノヴァのデザインが完成しました。売り方を考えるために集まりました。
      es: El diseño de la Nova está listo. Estamos aquí para planear cómo venderla.
      pt: O design da Nova está pronto. Estamos aqui para planejar como vendê-la.
      th: แบบของโนวาเสร็จแล้วค่ะ เรามาเพื่อวางแผนว่าจะขายอย่างไร
      id: Desain Nova sudah siap. Kita berkumpul untuk merencanakan penjualannya.
  - speaker: daniel
    text: Great. I'll take the minutes. What's the first item?
    concepts:
      - take-the-minutes
      - item
    translation:
      vi: Tốt quá. Tôi sẽ ghi biên bản. Mục đầu tiên là gì?
      ja: いいですね。私が議事録を取ります。最初の項目は何ですか。
      es: Muy bien. Yo tomo la minuta. ¿Cuál es el primer punto?
      pt: Ótimo. Eu faço a ata. Qual é o primeiro item?
      th: ดีครับ ผมจะจดบันทึกเอง หัวข้อแรกคืออะไรครับ
      id: Bagus. Saya yang membuat notulen. Apa butir pertamanya?
  - speaker: maya
    text: We'll go over the costs before discussing the price.
    concepts:
      - go-over
      - before-after-ing
    translation:
      vi: Chúng ta sẽ điểm lại chi phí trước khi bàn về giá.
      ja: 価格を話し合う前に、コストを確認します。
      es: Repasaremos los costos antes de hablar del precio.
      pt: Vamos repassar os custos antes de discutir o preço.
      th: เราจะทบทวนต้นทุนก่อนคุยเรื่องราคาค่ะ
      id: Kita akan meninjau biaya sebelum membahas harga.
  - speaker: daniel
    text: Could we also talk about my trip to Seattle?
    translation:
      vi: Chúng ta bàn luôn về chuyến đi Seattle của tôi được không?
      ja: 私のシアトル出張の話もできますか。
      es: ¿Podríamos hablar también de mi viaje a Seattle?
      pt: Podemos falar também da minha viagem a Seattle?
      th: ขอคุยเรื่องที่ผมไปซีแอตเทิลด้วยได้ไหมครับ
      id: Bisakah kita juga membahas perjalanan saya ke Seattle?
  - speaker: maya
    text: We only have half an hour. Can we stick to the agenda?
    concepts:
      - stick-to
      - agenda
    translation:
      vi: Chúng ta chỉ có nửa tiếng. Mình bám sát chương trình được không?
      ja: 30分しかありません。議題どおりに進めてもいいですか。
      es: Solo tenemos media hora. ¿Podemos ceñirnos al orden del día?
      pt: Só temos meia hora. Podemos nos ater à pauta?
      th: เรามีแค่ครึ่งชั่วโมง ขอยึดตามวาระได้ไหมคะ
      id: Waktu kita hanya setengah jam. Bisakah kita berpegang pada agenda?
  - speaker: daniel
    text: Of course. Let's move on to the costs, then.
    concepts:
      - move-on-to
    translation:
      vi: Tất nhiên. Vậy ta chuyển sang chi phí nhé.
      ja: もちろんです。では、コストの話に移りましょう。
      es: Claro. Pasemos a los costos, entonces.
      pt: Claro. Então vamos passar para os custos.
      th: ได้ครับ งั้นไปต่อที่เรื่องต้นทุนกันเลย
      id: Tentu. Kalau begitu, mari beralih ke biaya.
