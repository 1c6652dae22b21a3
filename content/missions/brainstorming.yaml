icon: lightbulb
title:
  en: Brainstorming
  vi: Cùng tìm ý tưởng
  ja: アイデアを出し合う
  es: Hacer una lluvia de ideas
  pt: Fazer um brainstorming
  th: ระดมความคิด
  id: Curah gagasan
goal:
  en: Suggest ideas, develop other people's and choose the best one together.
  vi: Đề xuất ý tưởng, phát triển ý của người khác và cùng chọn ý hay nhất.
  ja: 案を出し、人の案を発展させ、一番良いものを一緒に選びましょう。
  es: Proponga ideas, desarrolle las de otros y elijan juntos la mejor.
  pt: Sugira ideias, desenvolva as dos outros e escolha a melhor em equipe.
  th: เสนอไอเดีย ต่อยอดของคนอื่น และเลือกอันที่ดีที่สุดด้วยกัน
  id: Usulkan ide, kembangkan ide orang lain, dan pilih yang terbaik bersama.
template: brainstorm-recap
lessons:
  - id: suggest-ideas
    title:
      en: Suggest ideas
      vi: Đề xuất ý tưởng
      ja: アイデアを出す
      es: Proponer ideas
      pt: Sugerir ideias
      th: เสนอไอเดีย
      id: Mengusulkan ide
    concepts:
      - id: come-up-with
        kind: verb
        text: come up with
        meaning:
          vi: nghĩ ra
          ja: 思いつく、考え出す
          es: idear, ocurrírsele
          pt: bolar, ter (uma ideia)
          th: คิด...ขึ้นมาได้
          id: menemukan, mencetuskan (ide)
        explanation:
          vi: Dùng khi nghĩ ra ý tưởng, cái tên hay giải pháp. Đừng dịch "nghĩ ra" thành "think out".
          ja: 案や名前を考え出すときの定番です。主語は人で、with を落とすと「話題に上る」の意味になります。
          es: Se usa al idear un plan o un nombre. A diferencia de "se me ocurrió", el sujeto es la persona.
          pt: Use ao bolar um plano ou um nome. As três palavras ficam juntas, e o passado é "came".
          th: ใช้เมื่อคิดไอเดีย ชื่อ หรือทางแก้ได้ อย่าแปล "คิดออก" ว่า think out
          id: Pakai saat menemukan ide, nama, atau solusi. Ketiga katanya tidak boleh dipisah.
        example:
          speaker: maya
          text: We need to <come up with> a good slogan.
          accepted:
            - We have to come up with a good slogan.
          translation:
            vi: Chúng ta cần nghĩ ra một khẩu hiệu hay.
            ja: 良いキャッチコピーを考え出す必要があります。
            es: Necesitamos idear un buen eslogan.
            pt: Precisamos bolar um bom slogan.
            th: เราต้องคิดสโลแกนดี ๆ ขึ้นมาค่ะ
            id: Kita perlu menemukan slogan yang bagus.
        use:
          gap: Ben <came up with> the name Nova last year.
          distractors:
            - came up
            - comes up with
          hint:
            vi: Việc đã xảy ra rồi, và cụm này có ba từ.
            ja: 過去の話で、3語がそろう必要があります。
            es: Ya ocurrió, y el verbo tiene tres palabras.
            pt: Já aconteceu, e o verbo tem três palavras.
            th: เรื่องเกิดไปแล้ว และวลีนี้มีสามคำ
            id: Ini sudah terjadi, dan frasanya terdiri dari tiga kata.
        react:
          question: How many ideas do you want from each of us?
          replies:
            - Please <come up with> at least three.
            - Try to <come up with> five by noon.
        reviews:
          - prompt: You love this idea. Ask whose it was.
            order: Who / came / up / with / this idea?
            distractors:
              - did
          - prompt: Promise to think of a better plan.
            choice: I'll come up with something better.
            distractors:
              - I'll come up something better.
              - I'll came up with something better.
      - id: brainstorm
        kind: verb
        text: brainstorm
        meaning:
          vi: cùng động não tìm ý
          ja: 自由にアイデアを出し合う
          es: hacer una lluvia de ideas
          pt: fazer um brainstorming
          th: ระดมความคิด
          id: bertukar gagasan secara bebas
        explanation:
          vi: Là cùng nêu thật nhiều ý mà chưa đánh giá. Sau nó có thể là danh từ luôn, như "brainstorm names".
          ja: 評価せずに案を出し合うことです。「ブレスト」と略すと通じません。
          es: Es proponer muchas ideas sin juzgarlas. Ya es un verbo, así que no necesita "make".
          pt: É levantar muitas ideias sem julgá-las. Em inglês já é verbo, então dispensa "make".
          th: คือช่วยกันเสนอไอเดียโดยยังไม่ตัดสิน ใช้เป็นกริยาได้เลย และออกเสียงควบ br กับ st
          id: Artinya mengumpulkan banyak ide tanpa menilai dulu. Kata kerja dasarnya tanpa -ing.
        example:
          speaker: daniel
          text: Let's <brainstorm> for ten minutes before we decide.
          accepted:
            - Let's brainstorm for ten minutes before deciding.
            - Before we decide, let's brainstorm for ten minutes.
          translation:
            vi: Hãy cùng động não mười phút trước khi quyết định.
            ja: 決める前に、10分間アイデアを出し合いましょう。
            es: Hagamos una lluvia de ideas por diez minutos antes de decidir.
            pt: Vamos fazer um brainstorming por dez minutos antes de decidir.
            th: มาระดมความคิดกันสิบนาทีก่อนตัดสินใจครับ
            id: Mari bertukar gagasan sepuluh menit sebelum memutuskan.
        use:
          order: We're here / to / brainstorm / ideas for the video.
          distractors:
            - brainstorming
          translation:
            vi: Chúng ta họp để cùng tìm ý tưởng cho video.
            ja: 動画のアイデアを出し合うために集まりました。
            es: Estamos aquí para hacer una lluvia de ideas para el video.
            pt: Estamos aqui para levantar ideias para o vídeo.
            th: เรามาเพื่อระดมความคิดสำหรับวิดีโอ
            id: Kita berkumpul untuk mencari ide bersama untuk video itu.
          hint:
            vi: Sau "to" chỉ mục đích là động từ nguyên mẫu.
            ja: 目的の to の後ろは原形です。
            es: Tras el "to" de finalidad va la forma base.
            pt: Depois do "to" de finalidade vem a forma básica.
            th: หลัง to ที่บอกจุดประสงค์ใช้กริยารูปเดิม
            id: Setelah "to" penunjuk tujuan, pakai bentuk dasar.
        react:
          question: I have no ideas for the ad. What can we do?
          replies:
            - Let's <brainstorm> with the whole team.
            - We could <brainstorm> together after lunch.
        reviews:
          - prompt: Invite Ben to think of product names with you.
            choice: Do you want to brainstorm some names?
            distractors:
              - Do you want to brainstorming some names?
              - Do you want to make brainstorm some names?
          - gap: Yesterday we <brainstormed> for an hour and got thirty ideas.
            distractors:
              - brainstorming
              - were brainstorm
      - id: off-the-top-of-my-head
        kind: phrase
        text: off the top of my head
        meaning:
          vi: nghĩ nhanh thì, chưa tính kỹ thì
          ja: ぱっと思いつくところでは
          es: así, sin pensarlo mucho
          pt: assim de cabeça
          th: เท่าที่นึกออกตอนนี้
          id: yang langsung terpikir
        explanation:
          vi: Báo trước rằng đây là ý chợt nghĩ ra, chưa kiểm tra. Dùng trong văn nói với đồng nghiệp.
          ja: 「思いつきですが」と断る口語表現です。調べていない数字を言うときにも使えます。
          es: Avisa que habla sin haberlo comprobado. Es informal y fija, y empieza con "off".
          pt: Avisa que você fala sem ter conferido. É informal e fixa, então não encurte para "of head".
          th: ใช้ออกตัวว่าเพิ่งนึกได้และยังไม่ได้ตรวจสอบ เป็นภาษาพูดที่เปลี่ยนคำไม่ได้
          id: Menandakan jawaban spontan yang belum dicek. Ini ungkapan lisan dengan susunan tetap.
        example:
          speaker: daniel
          text: <Off the top of my head>, we could try a contest.
          accepted:
            - We could try a contest, off the top of my head.
            - Off the top of my head, we could try a competition.
          translation:
            vi: Nghĩ nhanh thì chúng ta có thể thử một cuộc thi.
            ja: ぱっと思いつくところでは、コンテストを試せそうです。
            es: Así, sin pensarlo mucho, podríamos probar un concurso.
            pt: Assim de cabeça, poderíamos tentar um concurso.
            th: เท่าที่นึกออกตอนนี้ เราลองจัดประกวดได้ครับ
            id: Yang langsung terpikir, kita bisa mencoba lomba.
        use:
          prompt: Laura asks for a number. You can only guess.
          choice: Off the top of my head, about two hundred.
          distractors:
            - On the top of my head, about two hundred.
            - Off the top of my brain, about two hundred.
          hint:
            vi: Ý tưởng bật ra khỏi đầu, chứ không nằm trên đó.
            ja: 頭の上に載るのではなく、頭から離れて出てくるイメージです。
            es: La idea sale de la cabeza, no se queda encima.
            pt: A ideia sai da cabeça, não fica em cima dela.
            th: ความคิดหลุดออกจากหัว ไม่ได้วางอยู่บนหัว
            id: Idenya lepas dari kepala, bukan bertengger di atasnya.
        react:
          question: Quick, who else might need a desk lamp?
          replies:
            - <Off the top of my head>, students and teachers.
            - Libraries, just <off the top of my head>.
        reviews:
          - gap: I don't know the cost off the top of my <head>.
            distractors:
              - mind
              - heads
          - prompt: Say that you can't recall it without checking.
            order: I can't remember / off / the top / of / my head.
            accepted:
              - Off the top of my head, I can't remember.
            distractors:
              - in
      - id: what-if-we-past
        kind: grammar
        text: What if we + past
        say: What if we tried something new?
        meaning:
          vi: nếu chúng ta... thì sao?
          ja: 〜してみたらどうでしょう
          es: ¿y si + imperfecto de subjuntivo?
          pt: e se nós + imperfeito do subjuntivo?
          th: ถ้าเราลอง...ล่ะ
          id: bagaimana kalau kita...?
        explanation:
          vi: Dùng để thử nêu một ý táo bạo. Dạng quá khứ chỉ làm lời gợi ý nhẹ hơn, không nói về chuyện đã qua.
          ja: 大胆な案を控えめに出せます。過去形は「仮の話」の印で、過去のことではありません。
          es: Lanza una idea sin imponerla. El pasado simple hace el papel de "hiciéramos".
          pt: Lança uma ideia sem impor. O passado simples faz o papel de "fizéssemos".
          th: ใช้ลองเสนอไอเดียใหม่ รูปอดีตทำให้ฟังเป็นเรื่องสมมติและนุ่มนวล ไม่ได้หมายถึงอดีต
          id: Pakai untuk melontarkan ide. Bentuk lampau menandai pengandaian, dan awalnya "What if", bukan "How if".
        example:
          speaker: maya
          text: <What if we gave> free lamps to a library?
          accepted:
            - What if we gave a library free lamps?
            - What if we gave some free lamps to a library?
          translation:
            vi: Nếu chúng ta tặng đèn miễn phí cho một thư viện thì sao?
            ja: 図書館にランプを無料で提供したらどうでしょう。
            es: ¿Y si le diéramos lámparas gratis a una biblioteca?
            pt: E se nós déssemos luminárias grátis a uma biblioteca?
            th: ถ้าเราลองให้โคมไฟฟรีแก่ห้องสมุดล่ะคะ
            id: Bagaimana kalau kita memberikan lampu gratis kepada perpustakaan?
        use:
          gap: What if we <sold> the lamps in pairs?
          distractors:
            - selling
            - to sell
          hint:
            vi: Sau chủ ngữ cần động từ đã chia, mang ý giả định.
            ja: 主語の後ろには、仮定を表す活用形が必要です。
            es: Tras el sujeto va un verbo conjugado que marque hipótesis.
            pt: Após o sujeito vem um verbo conjugado que indique hipótese.
            th: หลังประธานต้องเป็นกริยาแท้ในรูปสมมติ
            id: Setelah subjek perlu bentuk kata kerja untuk pengandaian.
        react:
          question: Nobody opens our sales emails. Any ideas?
          replies:
            - <What if we sent> a short video instead?
            - <What if we made> them much shorter?
        reviews:
          - prompt: Suggest asking customers for pictures.
            order: What / if / we asked / customers for photos?
            distractors:
              - How
          - prompt: Gently suggest a red model.
            choice: What if we made a red one?
            distractors:
              - How if we made a red one?
              - What if we making a red one?
  - id: build-on-ideas
    title:
      en: Build on an idea
      vi: Phát triển một ý tưởng
      ja: アイデアを発展させる
      es: Desarrollar una idea
      pt: Desenvolver uma ideia
      th: ต่อยอดไอเดีย
      id: Mengembangkan ide
    concepts:
      - id: build-on
        kind: verb
        text: build on
        meaning:
          vi: phát triển thêm từ
          ja: 〜を発展させる
          es: partir de, ampliar
          pt: desenvolver, partir de
          th: ต่อยอด
          id: mengembangkan dari
        explanation:
          vi: Dùng để thêm ý của mình mà vẫn ghi nhận người nói trước. Quá khứ là "built".
          ja: 人の案に「乗っかって」付け加える表現です。相手を立てながら発言できます。
          es: Suma algo a la idea de otro y le da crédito. La "u" de "build" no suena.
          pt: Acrescenta algo à ideia do colega, dando crédito a ele. O "u" de "build" não soa.
          th: ใช้เสริมไอเดียของคนอื่นพร้อมให้เกียรติเจ้าของ ไม่เกี่ยวกับคำว่า "บิ๊ว" อารมณ์
          id: Pakai untuk menambah ide rekan sambil menghargainya. Bentuk lampaunya "built".
        example:
          speaker: daniel
          text: I'd like to <build on> Ben's idea.
          accepted:
            - I want to build on Ben's idea.
          translation:
            vi: Tôi muốn phát triển thêm ý tưởng của Ben.
            ja: ベンさんのアイデアを発展させたいと思います。
            es: Me gustaría ampliar la idea de Ben.
            pt: Eu gostaria de desenvolver a ideia do Ben.
            th: ผมอยากต่อยอดไอเดียของคุณเบนครับ
            id: Saya ingin mengembangkan ide Ben.
        use:
          order: Can I / build / on / what / you said?
          distractors:
            - at
          translation:
            vi: Tôi phát triển thêm điều anh vừa nói được không?
            ja: 今のお話を発展させてもいいですか。
            es: ¿Puedo ampliar lo que usted dijo?
            pt: Posso desenvolver o que você disse?
            th: ขอต่อยอดจากที่คุณพูดได้ไหม
            id: Bolehkah saya mengembangkan apa yang Anda katakan?
          hint:
            vi: Ý của người kia là nền móng để bạn xây lên trên.
            ja: 相手の案は土台で、その上に積みます。
            es: La idea del otro es la base sobre la que construye.
            pt: A ideia do outro é a base sobre a qual você constrói.
            th: ไอเดียของเขาเป็นฐานให้คุณสร้างไว้ข้างบน
            id: Ide rekan adalah fondasi, dan Anda membangun di atasnya.
        react:
          question: My idea is a photo contest. Can you add anything?
          replies:
            - To <build on> that, the winner could get a lamp.
            - Let me <build on> it. Students could vote online.
        reviews:
          - prompt: The Classic sold well. Suggest using that as a base.
            choice: Let's build on the Classic's success.
            distractors:
              - Let's build at the Classic's success.
              - Let's built on the Classic's success.
          - gap: Sofia <built on> my idea and made it much better.
            distractors:
              - builded on
              - built at
      - id: promising
        kind: adjective
        text: promising
        meaning:
          vi: có triển vọng
          ja: 有望な
          es: prometedor
          pt: promissor
          th: ดูมีแวว
          id: menjanjikan
        explanation:
          vi: Khen một ý có tiềm năng mà chưa cam kết làm. Hay đi sau "sounds" hoặc "looks".
          ja: 見込みのある案をほめる形容詞です。「約束する」意味はなく、採用を決めたことにもなりません。
          es: Elogia una idea con futuro sin comprometerse. Suele ir tras "sounds" o "looks".
          pt: Elogia uma ideia com futuro sem assumir compromisso. Costuma vir após "sounds" ou "looks".
          th: ใช้ชมไอเดียที่น่าจะไปได้ดี ไม่ได้แปลว่ากำลังสัญญา
          id: Memuji ide yang berpotensi tanpa berkomitmen. Biasanya mengikuti "sounds" atau "looks".
        example:
          speaker: maya
          text: The library idea sounds very <promising>.
          accepted:
            - The library idea seems very promising.
            - The library idea sounds really promising.
          translation:
            vi: Ý tưởng thư viện nghe rất có triển vọng.
            ja: 図書館の案はとても有望に聞こえます。
            es: La idea de la biblioteca suena muy prometedora.
            pt: A ideia da biblioteca parece muito promissora.
            th: ไอเดียเรื่องห้องสมุดฟังดูมีแววมากค่ะ
            id: Ide perpustakaan itu terdengar sangat menjanjikan.
        use:
          prompt: The first test went well. Give a hopeful report.
          choice: The early results look promising.
          distractors:
            - The early results look promised.
            - The early results look promise.
          hint:
            vi: Cần tính từ tả một thứ đem lại hy vọng.
            ja: 期待を「抱かせる」側の形容詞を選びます。
            es: Busque el equivalente de "prometedor", no de "prometido".
            pt: Procure o equivalente de "promissor", não de "prometido".
            th: ต้องใช้คุณศัพท์ที่บอกว่าสิ่งนั้นให้ความหวัง
            id: Perlu kata sifat untuk sesuatu yang memberi harapan.
        react:
          question: Three colleges have already asked about the Nova. What do you think?
          replies:
            - That's a very <promising> start.
            - It sounds <promising>. Let's call them.
        reviews:
          - gap: Of all today's ideas, the contest is the most <promising>.
            distractors:
              - promised
              - promise
          - prompt: Say that colleges could become good customers.
            order: Colleges / are / a / promising / market.
            distractors:
              - promised
      - id: worth-a-try
        kind: phrase
        text: worth a try
        meaning:
          vi: đáng để thử
          ja: 試す価値がある
          es: valer la pena intentarlo
          pt: valer a tentativa
          th: น่าลอง, คุ้มที่จะลอง
          id: layak dicoba
        explanation:
          vi: Dùng để ủng hộ một ý chưa chắc thành công. Phía trước cần "is", và "worth" kết thúc bằng /θ/.
          ja: 「だめもとでやってみよう」と背中を押す表現です。worth は動詞ではないので is が必要です。
          es: Anima a probar algo incierto. "Worth" no es un verbo como "valer", así que necesita "is".
          pt: Incentiva a testar algo incerto. "Worth" não é verbo como "valer", então precisa de "is".
          th: ใช้สนับสนุนไอเดียที่ยังไม่แน่ว่าจะสำเร็จ ต้องมี is หน้า worth
          id: Pakai untuk mendukung ide yang belum pasti. Bukan "worth it to try", cukup "worth a try".
        example:
          speaker: daniel
          text: It might not work, but it's <worth a try>.
          accepted:
            - It may not work, but it's worth a try.
            - It might not work, but it's worth trying.
          translation:
            vi: Có thể không hiệu quả, nhưng cũng đáng để thử.
            ja: うまくいかないかもしれませんが、試す価値はあります。
            es: Puede que no funcione, pero vale la pena intentarlo.
            pt: Pode não funcionar, mas vale a tentativa.
            th: อาจไม่ได้ผล แต่ก็น่าลองครับ
            id: Mungkin tidak berhasil, tetapi layak dicoba.
        use:
          gap: A contest costs almost nothing, so it <is worth> a try.
          distractors:
            - worths
            - is worthy
          hint:
            vi: Từ "đáng" không tự chia như động từ và không có đuôi -y.
            ja: この語は動詞ではなく、語尾に y も付きません。
            es: Esta palabra no se conjuga ni termina en -y.
            pt: Essa palavra não se conjuga nem termina em -y.
            th: คำนี้ไม่ใช่กริยาและไม่ลงท้ายด้วย -y
            id: Kata ini bukan kata kerja dan tidak berakhiran -y.
        react:
          question: Should I ask the newspaper to write about us?
          replies:
            - Why not? It's <worth a try>.
            - Yes, I think that's <worth a try>.
        reviews:
          - prompt: Ask if the team should test the idea.
            order: Is / this idea / worth / a / try?
            distractors:
              - Does
          - prompt: Encourage Alex to test his unusual plan.
            choice: Your plan is definitely worth a try.
            distractors:
              - Your plan definitely worths a try.
              - Your plan is definitely worth to try.
      - id: suggest-ing
        kind: grammar
        text: suggest + -ing
        say: I suggest starting small
        meaning:
          vi: đề xuất (làm gì)
          ja: 〜することを提案する
          es: sugerir + infinitivo
          pt: sugerir + infinitivo
          th: เสนอให้ (ทำ)
          id: menyarankan untuk
        explanation:
          vi: Trang trọng hơn "let's" một chút, hợp khi họp với cấp trên. Động từ sau nó thêm -ing, không dùng "to".
          ja: Let's より少し改まった提案です。suggest to do とは言わず、-ing 形を続けます。
          es: Es algo más formal que "let's". "Sugiero hacer" lleva -ing, nunca "to".
          pt: É um pouco mais formal que "let's". "Sugiro fazer" leva -ing, nunca "to".
          th: เป็นทางการกว่า let's เล็กน้อย อย่าแปล "เสนอให้" เป็น suggest to ให้ใช้กริยาเติม -ing
          id: Sedikit lebih resmi daripada "let's". "Untuk" tidak menjadi "to"; pakai bentuk -ing.
        example:
          speaker: maya
          text: I <suggest testing> the idea in one store.
          accepted:
            - I suggest trying the idea in one store.
            - I suggest we test the idea in one store.
          translation:
            vi: Tôi đề xuất thử nghiệm ý tưởng ở một cửa hàng.
            ja: その案を1店舗で試すことを提案します。
            es: Sugiero probar la idea en una tienda.
            pt: Sugiro testar a ideia em uma loja.
            th: ฉันเสนอให้ทดลองไอเดียนี้ในร้านเดียวก่อนค่ะ
            id: Saya menyarankan untuk menguji ide itu di satu toko.
        use:
          order: Ben / suggested / filming / real / customers.
          distractors:
            - to film
          translation:
            vi: Ben đã đề xuất quay phim khách hàng thật.
            ja: ベンさんは本物のお客様を撮影することを提案しました。
            es: Ben sugirió filmar a clientes reales.
            pt: O Ben sugeriu filmar clientes reais.
            th: คุณเบนเสนอให้ถ่ายวิดีโอลูกค้าจริง
            id: Ben menyarankan untuk merekam pelanggan sungguhan.
          hint:
            vi: Động từ "đề xuất" không đi với dạng nguyên mẫu.
            ja: 「提案する」の後ろに不定詞は置けません。
            es: Aquí no sirve el infinitivo del español.
            pt: Aqui não serve o infinitivo do português.
            th: กริยา "เสนอ" ไม่ตามด้วย to
            id: Kata "menyarankan" tidak diikuti "to".
        react:
          question: How can we find out which slogan is best?
          replies:
            - I <suggest asking> twenty customers.
            - I <suggest putting> both on our website.
        reviews:
          - prompt: Everyone is tired. Propose a short rest.
            choice: I suggest taking a short break.
            distractors:
              - I suggest to take a short break.
              - I suggest you to take a short break.
          - gap: Laura suggests <adding> a prize for the best photo.
            distractors:
              - to add
              - add
  - id: choose-an-idea
    title:
      en: Choose the best idea
      vi: Chọn ý tưởng hay nhất
      ja: 一番良い案を選ぶ
      es: Elegir la mejor idea
      pt: Escolher a melhor ideia
      th: เลือกไอเดียที่ดีที่สุด
      id: Memilih ide terbaik
    concepts:
      - id: narrow-down
        kind: verb
        text: narrow down
        meaning:
          vi: thu hẹp, rút gọn (lựa chọn)
          ja: 絞り込む
          es: reducir (las opciones)
          pt: reduzir, afunilar (as opções)
          th: คัดให้เหลือน้อยลง
          id: mempersempit (pilihan)
        explanation:
          vi: Dùng khi rút danh sách dài còn vài lựa chọn. Số còn lại đi sau "to".
          ja: 候補を減らす段階で使います。「三つに絞る」は narrow it down to three です。
          es: Se usa al pasar de muchas opciones a pocas. El pronombre va en medio, como en "narrow it down".
          pt: Use ao passar de muitas opções para poucas. O pronome fica no meio, como em "narrow it down".
          th: ใช้เมื่อคัดตัวเลือกให้น้อยลง จำนวนที่เหลือตามหลัง to
          id: Pakai saat menyaring banyak pilihan. Jumlah yang tersisa disebut setelah "to".
        example:
          speaker: maya
          text: Let's <narrow down> the list to three ideas.
          accepted:
            - Let's narrow the list down to three ideas.
          translation:
            vi: Hãy rút gọn danh sách còn ba ý tưởng.
            ja: リストを三つの案に絞り込みましょう。
            es: Reduzcamos la lista a tres ideas.
            pt: Vamos reduzir a lista a três ideias.
            th: มาคัดรายการให้เหลือสามไอเดียกันค่ะ
            id: Mari persempit daftarnya menjadi tiga ide.
        use:
          prompt: There are twenty slogans on the board. You need fewer.
          choice: We need to narrow them down.
          distractors:
            - We need to narrow down them.
            - We need to narrow them up.
          hint:
            vi: Số lượng giảm xuống, và đại từ đứng giữa cụm.
            ja: 数は減る方向で、代名詞は間に入ります。
            es: La cantidad baja, y el pronombre va en medio.
            pt: A quantidade desce, e o pronome fica no meio.
            th: จำนวนลดลง และสรรพนามอยู่ตรงกลาง
            id: Jumlahnya turun, dan kata ganti ada di tengah.
        react:
          question: We have thirty ideas now. What's the next step?
          replies:
            - Let's <narrow them down> to five.
            - We should <narrow down> the list by voting.
        reviews:
          - gap: We've narrowed it down <to> two designs.
            distractors:
              - until
              - at
          - prompt: Ask how the team can have fewer choices.
            order: How / can we / narrow down / our options?
            distractors:
              - narrow up
      - id: rule-out
        kind: verb
        text: rule out
        meaning:
          vi: loại trừ
          ja: 候補から外す
          es: descartar
          pt: descartar
          th: ตัดออก
          id: mencoret (dari pilihan)
        explanation:
          vi: Dùng khi loại hẳn một phương án, thường kèm lý do. Cụm này không liên quan đến "quy định".
          ja: 選択肢を除外するときに使います。「ルール違反」や「アウト」の意味ではありません。
          es: Elimina una opción, normalmente con un motivo. "Don't rule it out" pide dejarla abierta.
          pt: Elimina uma opção, em geral com um motivo. Para opções, é mais natural que "discard".
          th: ใช้ตัดตัวเลือกทิ้งโดยมีเหตุผล ไม่เกี่ยวกับกฎ และ it ต้องอยู่ตรงกลาง
          id: Pakai untuk mencoret suatu pilihan. Tidak berkaitan dengan aturan, dan "it" ada di tengah.
        example:
          speaker: daniel
          text: We can <rule out> TV because of the cost.
          accepted:
            - We can rule TV out because of the cost.
            - Because of the cost, we can rule out TV.
          translation:
            vi: Chúng ta có thể loại TV vì chi phí.
            ja: 費用の点から、テレビは候補から外せます。
            es: Podemos descartar la TV por el costo.
            pt: Podemos descartar a TV por causa do custo.
            th: เราตัดทีวีออกได้เพราะค่าใช้จ่ายครับ
            id: Kita bisa mencoret TV karena biayanya.
        use:
          gap: Radio might still work, so let's not <rule it out> yet.
          distractors:
            - rule out it
            - rule it down
          hint:
            vi: Phương án bị đưa ra ngoài, và đại từ đứng giữa.
            ja: 「外へ」出す表現で、代名詞は間に入ります。
            es: La opción queda fuera, y el pronombre va en medio.
            pt: A opção fica de fora, e o pronome vai no meio.
            th: ตัวเลือกถูกเอาออกไป และสรรพนามอยู่ตรงกลาง
            id: Pilihannya dikeluarkan, dan kata ganti ada di tengah.
        react:
          question: Which of these ideas is impossible for us?
          replies:
            - We can <rule out> the famous actor.
            - I'd <rule out> the big party. There's no time.
        reviews:
          - prompt: Ask why the team rejected the contest.
            order: Why did / we / rule / out / the contest?
            accepted:
              - Why did we rule the contest out?
            distractors:
              - ruled
          - prompt: A discount is still possible. Say so.
            choice: We haven't ruled out a discount.
            distractors:
              - We have ruled out a discount.
              - We haven't rule out a discount.
      - id: pros-and-cons
        kind: noun
        text: pros and cons
        meaning:
          vi: ưu và nhược điểm
          ja: 長所と短所
          es: pros y contras
          pt: prós e contras
          th: ข้อดีข้อเสีย
          id: kelebihan dan kekurangan
        explanation:
          vi: Dùng khi cân nhắc hai mặt trước khi chọn. Cả hai từ đều có -s, đọc là /z/.
          ja: 「メリット・デメリット」に当たる自然な英語です。語順は固定で、どちらも複数形です。
          es: Sirve para sopesar una opción antes de decidir. "Contras" se acorta a "cons".
          pt: Serve para pesar uma opção antes de decidir. "Contras" encurta para "cons".
          th: ใช้ชั่งน้ำหนักก่อนตัดสินใจ สลับลำดับไม่ได้ และต้องมี -s ทั้งสองคำ
          id: Artinya untung rugi suatu pilihan, bukan perdebatan seperti "pro dan kontra".
        example:
          speaker: maya
          text: What are the <pros and cons> of each idea?
          accepted:
            - What are each idea's pros and cons?
          translation:
            vi: Ưu và nhược điểm của từng ý tưởng là gì?
            ja: それぞれの案の長所と短所は何ですか。
            es: ¿Cuáles son los pros y los contras de cada idea?
            pt: Quais são os prós e contras de cada ideia?
            th: ข้อดีข้อเสียของแต่ละไอเดียคืออะไรคะ
            id: Apa kelebihan dan kekurangan setiap ide?
        use:
          order: Both plans / have / pros / and cons.
          distractors:
            - and contras.
          translation:
            vi: Cả hai kế hoạch đều có ưu và nhược điểm.
            ja: どちらの案にも長所と短所があります。
            es: Ambos planes tienen pros y contras.
            pt: Os dois planos têm prós e contras.
            th: ทั้งสองแผนมีทั้งข้อดีและข้อเสีย
            id: Kedua rencana punya kelebihan dan kekurangan.
          hint:
            vi: Mỗi từ trong cặp này chỉ có một âm tiết.
            ja: 対になる語はどちらも1音節です。
            es: En inglés, las dos palabras son de una sílaba.
            pt: Em inglês, as duas palavras têm uma sílaba só.
            th: ทั้งสองคำมีพยางค์เดียว
            id: Kedua kata itu hanya bersuku satu.
        react:
          question: I can't choose between the video and the contest. Can you help?
          replies:
            - Sure, let's list the <pros and cons>.
            - Let's go over the <pros and cons> together.
        reviews:
          - prompt: Ask for time to look at both sides.
            choice: I need to weigh the pros and cons.
            distractors:
              - I need to weigh the pro and contra.
              - I need to weight the pros and cons.
          - gap: We discussed the pros and <cons> of selling online.
            distractors:
              - con
              - againsts
      - id: as-adjective-as
        kind: grammar
        text: as + adjective + as
        say: as good as the first idea
        meaning:
          vi: '... bằng, ... như'
          ja: 〜と同じくらい…
          es: tan... como
          pt: tão... quanto
          th: '...เท่ากับ'
          id: se-..., sama... dengan
        explanation:
          vi: Dùng để so sánh ngang bằng, và cần đủ hai chữ "as". "Not as good as" là cách chê nhẹ nhàng.
          ja: 二つが同程度だと示します。not as good as は worse よりやわらかく聞こえます。
          es: Compara dos opciones iguales; tanto "tan" como "como" son "as". En negativo suaviza una crítica.
          pt: Compara duas opções iguais; "tão" e "quanto" viram "as". Na negativa, suaviza uma crítica.
          th: ใช้เทียบสิ่งที่เท่ากัน ต้องมี as ทั้งหน้าและหลัง รูปปฏิเสธใช้ติอย่างนุ่มนวล
          id: Membandingkan dua hal yang setara, dengan dua "as". Bentuk negatifnya adalah kritik halus.
        example:
          speaker: daniel
          text: A contest isn't <as expensive as> a video.
          accepted:
            - A competition isn't as expensive as a video.
          translation:
            vi: Một cuộc thi không đắt bằng một video.
            ja: コンテストは動画ほど高くありません。
            es: Un concurso no es tan caro como un video.
            pt: Um concurso não é tão caro quanto um vídeo.
            th: การประกวดไม่แพงเท่าวิดีโอครับ
            id: Lomba tidak semahal video.
        use:
          prompt: The two slogans are equally good. Say so.
          choice: Ben's slogan is as good as mine.
          distractors:
            - Ben's slogan is as better as mine.
            - Ben's slogan is as good than mine.
          hint:
            vi: So sánh bằng không dùng gì của so sánh hơn.
            ja: 同等の比較に比較級の形は使いません。
            es: La igualdad no usa nada del comparativo de superioridad.
            pt: A igualdade não usa nada do comparativo de superioridade.
            th: การเทียบว่าเท่ากันไม่ใช้รูปขั้นกว่า
            id: Perbandingan setara tidak memakai bentuk "lebih".
        react:
          question: Why don't you want to use the radio?
          replies:
            - It isn't <as popular as> it was.
            - Online ads are just <as good as> radio ads.
        reviews:
          - gap: The second idea isn't as <simple> as the first.
            distractors:
              - simpler
              - simplest
          - prompt: Say that the box matters just like the lamp.
            order: The box is / as / important / as the lamp.
            distractors:
              - than the lamp.
roleplay:
  - speaker: maya
    text: Let's brainstorm. We need to come up with a way to reach students.
    concepts:
      - brainstorm
      - come-up-with
    translation:
      vi: Cùng động não nào. Ta cần nghĩ ra cách tiếp cận sinh viên.
      ja: アイデアを出し合いましょう。学生に届く方法を考え出す必要があります。
      es: Hagamos una lluvia de ideas. Hay que idear cómo llegar a los estudiantes.
      pt: Vamos levantar ideias. Precisamos bolar um jeito de chegar aos estudantes.
      th: มาระดมความคิดกันค่ะ เราต้องคิดวิธีเข้าถึงนักศึกษา
      id: Mari bertukar gagasan. Kita perlu menemukan cara menjangkau mahasiswa.
  - speaker: daniel
    text: Off the top of my head, radio ads, posters or a photo contest.
    concepts:
      - off-the-top-of-my-head
    translation:
      vi: Nghĩ nhanh thì có quảng cáo radio, áp phích hoặc cuộc thi ảnh.
      ja: ぱっと思いつくのは、ラジオ広告、ポスター、写真コンテストです。
      es: Sin pensarlo mucho, anuncios de radio, carteles o un concurso de fotos.
      pt: Assim de cabeça, anúncios de rádio, cartazes ou um concurso de fotos.
      th: เท่าที่นึกออกก็มีโฆษณาวิทยุ โปสเตอร์ หรือประกวดภาพถ่ายครับ
      id: Yang langsung terpikir, iklan radio, poster, atau lomba foto.
  - speaker: maya
    text: The contest sounds promising. What if we asked for photos of messy desks?
    concepts:
      - promising
      - what-if-we-past
    translation:
      vi: Cuộc thi nghe có triển vọng. Nếu ta xin ảnh bàn học bừa bộn thì sao?
      ja: コンテストは有望ですね。散らかった机の写真を募集したらどうでしょう。
      es: El concurso suena prometedor. ¿Y si pidiéramos fotos de escritorios desordenados?
      pt: O concurso parece promissor. E se pedíssemos fotos de mesas bagunçadas?
      th: การประกวดดูมีแววค่ะ ถ้าเราขอรูปโต๊ะรก ๆ ล่ะคะ
      id: Lombanya terdengar menjanjikan. Bagaimana kalau kita minta foto meja berantakan?
  - speaker: daniel
    text: To build on that, I suggest giving the winner a Nova.
    concepts:
      - build-on
      - suggest-ing
    translation:
      vi: Phát triển thêm ý đó, tôi đề xuất tặng người thắng một chiếc Nova.
      ja: それを発展させて、優勝者にノヴァを贈ることを提案します。
      es: Partiendo de eso, sugiero darle una Nova al ganador.
      pt: Partindo disso, sugiro dar uma Nova ao vencedor.
      th: ต่อยอดจากนั้น ผมเสนอให้มอบโนวาแก่ผู้ชนะครับ
      id: Mengembangkan ide itu, saya sarankan memberi pemenangnya sebuah Nova.
  - speaker: maya
    text: Nice. Now let's narrow down the list. Can we rule out radio?
    concepts:
      - narrow-down
      - rule-out
    translation:
      vi: Hay đấy. Giờ hãy rút gọn danh sách. Ta loại radio được không?
      ja: いいですね。では絞り込みましょう。ラジオは外してもいいですか。
      es: Bien. Ahora reduzcamos la lista. ¿Podemos descartar la radio?
      pt: Boa. Agora vamos reduzir a lista. Podemos descartar o rádio?
      th: ดีค่ะ ทีนี้มาคัดรายการกัน เราตัดวิทยุออกได้ไหมคะ
      id: Bagus. Sekarang mari persempit daftarnya. Bisakah radio kita coret?
  - speaker: daniel
    text: Yes. What about the pros and cons of posters?
    concepts:
      - pros-and-cons
    translation:
      vi: Được. Còn ưu và nhược điểm của áp phích thì sao?
      ja: はい。ポスターの長所と短所はどうでしょう。
      es: Sí. ¿Y los pros y los contras de los carteles?
      pt: Sim. E os prós e contras dos cartazes?
      th: ได้ครับ แล้วข้อดีข้อเสียของโปสเตอร์ล่ะครับ
      id: Ya. Bagaimana dengan kelebihan dan kekurangan poster?
  - speaker: maya
    text: They're cheap, but they aren't as exciting as a contest.
    concepts:
      - as-adjective-as
    translation:
      vi: Rẻ, nhưng không hấp dẫn bằng cuộc thi.
      ja: 安いですが、コンテストほどわくわくしません。
      es: Son baratos, pero no son tan emocionantes como un concurso.
      pt: São baratos, mas não são tão empolgantes quanto um concurso.
      th: ราคาถูก แต่ไม่น่าตื่นเต้นเท่าการประกวดค่ะ
      id: Murah, tetapi tidak semenarik lomba.
  - speaker: daniel
    text: Then let's choose the contest. It's certainly worth a try.
    concepts:
      - worth-a-try
    translation:
      vi: Vậy ta chọn cuộc thi. Chắc chắn là đáng thử.
      ja: ではコンテストにしましょう。試す価値は十分あります。
      es: Entonces elijamos el concurso. Sin duda vale la pena intentarlo.
      pt: Então vamos escolher o concurso. Com certeza vale a tentativa.
      th: งั้นเลือกการประกวดครับ น่าลองแน่นอน
      id: Kalau begitu, kita pilih lomba. Jelas layak dicoba.
