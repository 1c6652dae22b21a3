icon: healing
title:
  en: Apologizing for a mistake
  vi: Xin lỗi khi mắc lỗi
  ja: ミスを謝る
  es: Disculparse por un error
  pt: Pedir desculpas por um erro
  th: ขอโทษเมื่อทำผิดพลาด
  id: Meminta maaf atas kesalahan
goal:
  en: Admit a mistake, explain what happened and say how you will fix it.
  vi: Nhận lỗi, giải thích chuyện đã xảy ra và nói cách khắc phục.
  ja: ミスを認めて経緯を説明し、どう直すかを伝えましょう。
  es: Reconozca un error, explique qué pasó y diga cómo lo resolverá.
  pt: Admita um erro, explique o que houve e diga como vai corrigir.
  th: ยอมรับความผิดพลาด อธิบายสิ่งที่เกิดขึ้น และบอกว่าจะแก้ไขอย่างไร
  id: Akui kesalahan, jelaskan apa yang terjadi, dan sampaikan cara memperbaikinya.
template: wrong-item-apology
lessons:
  - id: admit-a-mistake
    title:
      en: Admit a mistake
      vi: Nhận lỗi
      ja: ミスを認める
      es: Reconocer un error
      pt: Admitir um erro
      th: ยอมรับความผิดพลาด
      id: Mengakui kesalahan
    concepts:
      - id: make-a-mistake
        kind: phrase
        text: make a mistake
        meaning:
          vi: mắc lỗi, làm sai
          ja: ミスをする
          es: cometer un error
          pt: cometer um erro
          th: ทำผิดพลาด
          id: membuat kesalahan
        explanation:
          vi: 'Hãy nói sớm và thẳng với sếp: "I made a mistake". "Làm sai" dùng "make", không dùng "do".'
          ja: 上司には早めに I made a mistake. と伝えましょう。「ミス」を名詞の miss で言っても通じません。
          es: 'Dígalo pronto y sin rodeos: "I made a mistake". El verbo es "make", no "do".'
          pt: 'Diga logo e sem rodeios: "I made a mistake". O verbo é "make", não "do".'
          th: ควรบอกหัวหน้าตรง ๆ ว่า I made a mistake คำว่า "ทำ" ในที่นี้ใช้ make ไม่ใช่ do
          id: 'Sampaikan segera dan terus terang: "I made a mistake". "Melakukan" di sini "make", bukan "do".'
        example:
          speaker: maya
          text: I <made a mistake> in the price list.
          accepted:
            - I made a mistake on the price list.
            - I've made a mistake in the price list.
          translation:
            vi: Tôi đã mắc một lỗi trong bảng giá.
            ja: 価格表でミスをしてしまいました。
            es: Cometí un error en la lista de precios.
            pt: Cometi um erro na lista de preços.
            th: ฉันทำผิดพลาดในรายการราคาค่ะ
            id: Saya membuat kesalahan di daftar harga.
        use:
          prompt: You typed the wrong date yesterday. Tell Laura.
          choice: I made a mistake with the date.
          distractors:
            - I did a mistake with the date.
            - I made a miss with the date.
          hint:
            vi: Đừng dịch từng chữ "làm", và dùng đúng danh từ chỉ lỗi.
            ja: 「する」も「ミス」も、そのまま英語にはなりません。
            es: El verbo es el de "fabricar", y el sustantivo debe significar "error".
            pt: O verbo é o de "fabricar", e o substantivo deve significar "erro".
            th: ใช้กริยาที่แปลว่า "สร้าง" กับคำนามที่แปลว่า "ข้อผิดพลาด"
            id: Pakai kata kerja "membuat" dan kata benda "kesalahan".
        react:
          question: This total looks wrong to me.
          replies:
            - You're right, I <made a mistake>.
            - Sorry, I think I <made a mistake> there.
        reviews:
          - gap: Check the numbers slowly, so you don't <make a mistake>.
            distractors:
              - do a mistake
              - make a wrong
          - prompt: Laura looks at your report for a long time. Ask if something is wrong.
            order: Did / I / make / a / mistake?
            distractors:
              - made
      - id: my-fault
        kind: phrase
        text: my fault
        meaning:
          vi: lỗi của tôi
          ja: 私のせい
          es: mi culpa
          pt: minha culpa
          th: ความผิดของฉัน
          id: salah saya
        explanation:
          vi: Dùng để nhận trách nhiệm khi đúng là do bạn. Nói "It's my fault", không nói "It's my wrong".
          ja: 自分の責任をはっきり認める表現です。「すみません」のように、軽い挨拶代わりには使いません。
          es: Asume la responsabilidad con claridad. "Tengo la culpa" se dice con "It's", no con "I have".
          pt: Assume a responsabilidade com clareza. Aqui "culpa" é "fault"; "guilt" é o sentimento.
          th: ใช้เมื่อรับผิดชอบว่าเราเป็นต้นเหตุ พูดว่า It's my fault ไม่ใช่ It's my wrong
          id: Pakai untuk mengakui tanggung jawab. "Salah saya" adalah "my fault", bukan "my wrong".
        example:
          speaker: maya
          text: It was <my fault>, not Tom's.
          accepted:
            - It's my fault, not Tom's.
            - That was my fault, not Tom's.
          translation:
            vi: Đó là lỗi của tôi, không phải của Tom.
            ja: トムさんではなく、私のせいでした。
            es: Fue mi culpa, no de Tom.
            pt: Foi minha culpa, não do Tom.
            th: มันเป็นความผิดของฉันค่ะ ไม่ใช่ของทอม
            id: Itu salah saya, bukan salah Tom.
        use:
          gap: I gave you the wrong address. It's <my fault>.
          distractors:
            - my wrong
            - my false
          hint:
            vi: Sau "my" cần một danh từ chỉ trách nhiệm.
            ja: my の後ろには「責任」を表す名詞が来ます。
            es: Después de "my" va un sustantivo de responsabilidad.
            pt: Depois de "my" vem um substantivo de responsabilidade.
            th: หลัง my ต้องเป็นคำนามที่บอกความรับผิด
            id: Setelah "my", perlu kata benda tentang tanggung jawab.
        react:
          question: Why did Helen get the old file?
          replies:
            - That's <my fault>. I attached the wrong one.
            - I'm sorry, it was <my fault>.
        reviews:
          - prompt: Say that the order is late because of you.
            order: The late / order is / my / fault.
            distractors:
              - wrong
          - prompt: Ben says sorry, but you caused the problem. Tell him.
            choice: No, Ben, it's my fault.
            distractors:
              - No, Ben, it's your fault.
              - No, Ben, I have the fault.
      - id: apologize
        kind: verb
        text: apologize
        meaning:
          vi: xin lỗi (trang trọng)
          ja: おわびする
          es: disculparse
          pt: pedir desculpas
          th: ขออภัย
          id: meminta maaf
        explanation:
          vi: Trang trọng hơn "sorry", hợp với khách hàng. Xin lỗi ai dùng "to", vì việc gì dùng "for".
          ja: sorry より改まった語で、取引先へのおわびに向きます。相手は to、理由は for で示します。
          es: 'Es más formal que "sorry" y va bien con clientes. No es reflexivo: la persona lleva "to" y el motivo, "for".'
          pt: É mais formal que "sorry" e cai bem com clientes. A pessoa leva "to" e o motivo, "for".
          th: เป็นทางการกว่า sorry เหมาะกับลูกค้า เป็นกริยาจึงไม่ต้องมี am และบอกสาเหตุด้วย for
          id: Lebih resmi daripada "sorry", cocok untuk klien. Ini kata kerja, jadi bukan "I'm apologize".
        example:
          speaker: maya
          text: I <apologize> for sending the wrong file.
          accepted:
            - I'm sorry for sending the wrong file.
          translation:
            vi: Tôi thành thật xin lỗi vì đã gửi nhầm tệp.
            ja: 間違ったファイルをお送りしたことをおわびします。
            es: Me disculpo por enviar el archivo equivocado.
            pt: Peço desculpas por enviar o arquivo errado.
            th: ฉันขออภัยที่ส่งไฟล์ผิดค่ะ
            id: Saya meminta maaf karena mengirim berkas yang salah.
        use:
          order: We / apologize for / the late / reply.
          distractors:
            - are
          translation:
            vi: Chúng tôi xin lỗi vì hồi âm muộn.
            ja: ご返信が遅れたことをおわびします。
            es: Nos disculpamos por la respuesta tardía.
            pt: Pedimos desculpas pela resposta atrasada.
            th: เราขออภัยที่ตอบกลับล่าช้า
            id: Kami meminta maaf atas balasan yang terlambat.
          hint:
            vi: Từ "xin lỗi" ở đây đã là động từ rồi.
            ja: 「おわびする」は動詞なので、be 動詞は要りません。
            es: La palabra para disculparse ya es el verbo.
            pt: A palavra de pedir desculpas já é o verbo.
            th: คำว่า "ขออภัย" เป็นกริยาอยู่แล้ว
            id: Kata "meminta maaf" sudah merupakan kata kerja.
        react:
          question: Helen isn't happy about the wrong prices.
          replies:
            - I'll call her and <apologize>.
            - I know. I've already <apologized> to her.
        reviews:
          - prompt: A client got the wrong color. Say sorry formally.
            choice: I apologize for the mistake.
            distractors:
              - I'm apologize for the mistake.
              - I apologize me for the mistake.
          - gap: You should <apologize to> Sofia for that email.
            distractors:
              - apologize
              - apology to
      - id: forget-to-verb
        kind: grammar
        text: forget to + verb
        say: I forgot to call
        meaning:
          vi: quên làm gì
          ja: 〜し忘れる
          es: olvidar (hacer algo)
          pt: esquecer de
          th: ลืม (ทำอะไร)
          id: lupa (melakukan)
        explanation:
          vi: Dùng cho việc lẽ ra phải làm mà chưa làm. Khi xin lỗi, dùng quá khứ "forgot" và đừng bỏ "to".
          ja: すべきことをしなかったときの形です。謝るときは過去形の forgot を使い、-ing は続けません。
          es: Se usa para lo que debía hacer y no hizo. "Se me olvidó" es simplemente "I forgot".
          pt: Use para o que devia ter feito e não fez. O "de" de "esqueci de" é "to", não "of".
          th: ใช้กับสิ่งที่ควรทำแต่ไม่ได้ทำ เวลาขอโทษให้ใช้รูปอดีต forgot และต้องมี to
          id: Pakai untuk hal yang seharusnya dilakukan. Saat meminta maaf, pakai bentuk lampau "forgot" dan "to".
        example:
          speaker: maya
          text: I <forgot to> change the date.
          accepted:
            - I forgot to update the date.
          translation:
            vi: Tôi đã quên đổi ngày.
            ja: 日付を変更し忘れました。
            es: Olvidé cambiar la fecha.
            pt: Esqueci de mudar a data.
            th: ฉันลืมเปลี่ยนวันที่ค่ะ
            id: Saya lupa mengubah tanggalnya.
        use:
          prompt: You sent an email without the file. Explain.
          choice: Sorry, I forgot to attach it.
          distractors:
            - Sorry, I forgot attach it.
            - Sorry, I forgot of attaching it.
          hint:
            vi: Giữa hai động từ cần đúng một từ nối.
            ja: 二つの動詞をつなぐ語を確かめましょう。
            es: El segundo verbo va en infinitivo completo.
            pt: O segundo verbo vai no infinitivo completo.
            th: ระหว่างกริยาสองตัวต้องมีคำเชื่อมที่ถูกต้อง
            id: Di antara dua kata kerja perlu penghubung yang tepat.
        react:
          question: Why didn't Tom come to the meeting?
          replies:
            - I'm sorry, I <forgot to> invite him.
            - I <forgot to> tell him the time.
        reviews:
          - gap: Yesterday Ben <forgot to> book the room.
            distractors:
              - forgets to
              - forgot
          - prompt: Remind Daniel about his signature.
            order: Don't / forget / to sign the / form.
            distractors:
              - to signing the
  - id: explain-a-mistake
    title:
      en: Explain what went wrong
      vi: Giải thích sai ở đâu
      ja: 何があったか説明する
      es: Explicar qué salió mal
      pt: Explicar o que deu errado
      th: อธิบายว่าผิดพลาดตรงไหน
      id: Menjelaskan apa yang salah
    concepts:
      - id: mix-up
        kind: verb
        text: mix up
        meaning:
          vi: nhầm lẫn (cái này với cái kia)
          ja: 取り違える
          es: confundir
          pt: confundir, trocar
          th: จำสลับ, สับสน
          id: tertukar, keliru membedakan
        explanation:
          vi: Dùng khi nhầm hai thứ giống nhau, như tên hay ngày. Thiếu "up" thì chỉ còn nghĩa "trộn".
          ja: 似た名前や日付を取り違えたときに使います。up がないと「混ぜる」の意味になります。
          es: Es confundir dos cosas parecidas, como nombres o fechas. Sin "up", solo significa mezclar.
          pt: É trocar duas coisas parecidas, como nomes ou datas. Não use "change" nesse sentido.
          th: ใช้เมื่อสลับของสองอย่างที่คล้ายกัน เช่น ชื่อหรือวันที่ ถ้าไม่มี up จะแปลว่า "ผสม"
          id: 'Pakai saat dua hal mirip tertukar. Subjeknya Anda sendiri: "I mixed up the dates".'
        example:
          speaker: maya
          text: I <mixed up> the two files.
          accepted:
            - I mixed the two files up.
            - I got the two files mixed up.
            - I confused the two files.
          translation:
            vi: Tôi đã nhầm lẫn hai tệp với nhau.
            ja: 2つのファイルを取り違えました。
            es: Confundí los dos archivos.
            pt: Confundi os dois arquivos.
            th: ฉันสลับไฟล์สองไฟล์กันค่ะ
            id: Saya keliru membedakan kedua berkas itu.
        use:
          gap: I came on the wrong day. I <mixed up> the dates.
          distractors:
            - mixed out
            - mix up
          hint:
            vi: Việc đã xảy ra, và từ đi kèm chỉ hướng lên.
            ja: 過去のことで、動詞の後ろには「上」を表す語が付きます。
            es: Ya ocurrió, y la partícula indica "hacia arriba".
            pt: Já aconteceu, e a partícula indica "para cima".
            th: เรื่องเกิดขึ้นแล้ว และคำที่ตามมาแปลว่า "ขึ้น"
            id: Sudah terjadi, dan kata pendampingnya berarti "naik".
        react:
          question: Why did Greenwood get black lamps, not white?
          replies:
            - We <mixed up> two orders.
            - I'm afraid I <mixed up> the colors.
        reviews:
          - prompt: You called Nina "Emma". Explain.
            order: I / mixed / up / your names.
            accepted:
              - I mixed your names up.
            distractors:
              - out
          - prompt: The two order numbers look the same. Warn Tom.
            choice: Please don't mix them up.
            distractors:
              - Please don't mix up them.
              - Please don't mixed them up.
      - id: notice
        kind: verb
        text: notice
        meaning:
          vi: nhận ra, để ý thấy
          ja: 気づく
          es: notar, darse cuenta de
          pt: notar, perceber
          th: สังเกตเห็น
          id: menyadari, melihat
        explanation:
          vi: Dùng để kể bạn phát hiện lỗi khi nào. Đừng nhầm với "notify", nghĩa là thông báo cho ai.
          ja: ミスにいつ気づいたかを説明する動詞です。「〜に気づく」の「に」に当たる前置詞は要りません。
          es: Sirve para contar cuándo vio el error. No es reflexivo ni lleva "of".
          pt: Serve para contar quando você viu o erro. Não significa noticiar nem notificar.
          th: ใช้เล่าว่าเห็นข้อผิดพลาดเมื่อไร อย่าสับสนกับ notify ที่แปลว่า "แจ้ง"
          id: Pakai untuk menceritakan kapan kesalahan terlihat. Jangan tertukar dengan "notify", yang berarti memberi tahu.
        example:
          speaker: daniel
          text: When did you <notice> the problem?
          accepted:
            - When did you see the problem?
          translation:
            vi: Chị nhận ra vấn đề khi nào?
            ja: いつその問題に気づきましたか。
            es: ¿Cuándo notó el problema?
            pt: Quando você notou o problema?
            th: คุณสังเกตเห็นปัญหาเมื่อไรครับ
            id: Kapan Anda menyadari masalahnya?
        use:
          order: I / didn't / notice / the wrong / address.
          distractors:
            - noticed
          translation:
            vi: Tôi đã không để ý thấy địa chỉ bị sai.
            ja: 間違った住所に気づきませんでした。
            es: No noté la dirección equivocada.
            pt: Não notei o endereço errado.
            th: ฉันไม่ทันสังเกตว่าที่อยู่ผิด
            id: Saya tidak menyadari alamat yang salah itu.
          hint:
            vi: Từ phủ định đã chỉ quá khứ, nên động từ giữ nguyên.
            ja: 否定の語が過去を表すので、動詞は原形です。
            es: El auxiliar negativo ya marca el pasado.
            pt: O auxiliar negativo já marca o passado.
            th: คำปฏิเสธบอกอดีตแล้ว กริยาจึงใช้รูปเดิม
            id: Kata negatifnya sudah menandai lampau, jadi kata kerjanya tetap dasar.
        react:
          question: Who found the mistake in the report?
          replies:
            - Sofia <noticed> it this morning.
            - I <noticed> it after the meeting.
        reviews:
          - prompt: You just saw an error on page two. Tell Ben.
            choice: I noticed a mistake on page two.
            distractors:
              - I was notice a mistake on page two.
              - I noticed of a mistake on page two.
          - gap: Let me know if you <notice> anything strange.
            distractors:
              - notify
              - notice at
      - id: in-a-hurry
        kind: phrase
        text: in a hurry
        meaning:
          vi: đang vội
          ja: 急いで
          es: con prisa
          pt: com pressa
          th: รีบ
          id: terburu-buru
        explanation:
          vi: Dùng sau "be" để giải thích, rồi hãy nói cách sửa để không giống bao biện. Đừng nói "I'm hurry".
          ja: be 動詞と一緒に、急いでいた事情を説明します。言い訳に聞こえないよう、対策も添えましょう。
          es: '"Tener prisa" se dice con "be", no con "have". Explica el error, pero no sustituye la disculpa.'
          pt: '"Estar com pressa" usa "in a", não "with". Explica o erro, mas não substitui as desculpas.'
          th: ใช้กับ be เพื่ออธิบายว่ารีบอยู่ อย่าพูดว่า I'm hurry
          id: Pakai setelah "be" untuk menjelaskan keadaan. Jangan katakan "I'm hurry".
        example:
          speaker: maya
          text: I was <in a hurry> yesterday.
          accepted:
            - Yesterday I was in a hurry.
            - I was in a rush yesterday.
          translation:
            vi: Hôm qua tôi đang vội.
            ja: 昨日は急いでいました。
            es: Ayer tenía prisa.
            pt: Eu estava com pressa ontem.
            th: เมื่อวานฉันรีบค่ะ
            id: Kemarin saya terburu-buru.
        use:
          prompt: You have no time to talk now. Tell Kevin.
          choice: Sorry, Kevin, I'm in a hurry.
          distractors:
            - Sorry, Kevin, I'm hurry.
            - Sorry, Kevin, I have hurry.
          hint:
            vi: Từ "vội" ở đây là danh từ, cần giới từ và mạo từ.
            ja: 「急ぎ」は名詞なので、前置詞と冠詞が必要です。
            es: No traduzca "tener"; hacen falta una preposición y un artículo.
            pt: '"Pressa" pede uma preposição e um artigo.'
            th: คำว่า "รีบ" ตรงนี้เป็นคำนาม ต้องมีบุพบทและคำนำหน้า
            id: '"Buru-buru" di sini kata benda, jadi perlu kata depan dan kata sandang.'
        react:
          question: Why didn't you double-check the file?
          replies:
            - I was <in a hurry> to leave.
            - I'm sorry, I sent it <in a hurry>.
        reviews:
          - gap: Daniel wrote the address <in a hurry>, and it's wrong.
            distractors:
              - with hurry
              - on a hurry
          - prompt: Laura is walking very fast. Ask if she has little time.
            order: Are / you / in / a / hurry?
            distractors:
              - Do
      - id: was-were-ing
        kind: grammar
        text: was, were + -ing
        say: I was working
        meaning:
          vi: (lúc đó) đang
          ja: 〜していました
          es: estaba + gerundio
          pt: estava + gerúndio
          th: (ตอนนั้น) กำลัง
          id: (waktu itu) sedang
        explanation:
          vi: Dùng để kể bạn đang làm gì lúc lỗi xảy ra. "Was" đi với I, he, she; "were" đi với you, we, they.
          ja: ミスが起きたときの状況を説明します。I、he、she には was、you、we、they には were を使います。
          es: Describe qué hacía cuando ocurrió el error. Use "was" con I, he y she, y "were" con you, we y they.
          pt: Descreve o que você fazia na hora do erro. Use "was" com I, he e she, e "were" com you, we e they.
          th: ใช้เล่าว่าตอนเกิดเรื่องกำลังทำอะไรอยู่ was ใช้กับ I, he, she ส่วน were ใช้กับ you, we, they
          id: Pakai untuk kegiatan yang berlangsung saat kesalahan terjadi. "Was" untuk I, he, she; "were" untuk you, we, they.
        example:
          speaker: maya
          text: I <was talking> on the phone at the time.
          accepted:
            - At the time, I was talking on the phone.
            - I was on the phone at the time.
            - I was talking on the phone then.
          translation:
            vi: Lúc đó tôi đang nói chuyện điện thoại.
            ja: そのとき、私は電話で話していました。
            es: En ese momento estaba hablando por teléfono.
            pt: Eu estava falando ao telefone naquela hora.
            th: ตอนนั้นฉันกำลังคุยโทรศัพท์อยู่ค่ะ
            id: Waktu itu saya sedang berbicara di telepon.
        use:
          gap: We <were using> an old price list last week.
          distractors:
            - was using
            - are using
          hint:
            vi: Chủ ngữ ở số nhiều, và chuyện xảy ra tuần trước.
            ja: 主語は複数で、先週の話です。
            es: El sujeto es plural y se habla de la semana pasada.
            pt: O sujeito é plural e o assunto é a semana passada.
            th: ประธานเป็นพหูพจน์ และเป็นเรื่องของสัปดาห์ที่แล้ว
            id: Subjeknya jamak, dan kejadiannya minggu lalu.
        react:
          question: Why didn't you answer my call?
          replies:
            - Sorry, I <was helping> a customer.
            - Tom and I <were counting> boxes.
        reviews:
          - prompt: Ask Ben about his work at the moment of the crash.
            order: What / were you / working / on?
            accepted:
              - On what were you working?
            distractors:
              - was you
          - prompt: Say what you were in the middle of when the laptop froze.
            choice: I was writing an email.
            distractors:
              - I was write an email.
              - I were writing an email.
  - id: put-it-right
    title:
      en: Put it right
      vi: Khắc phục lỗi
      ja: ミスを正す
      es: Corregir el error
      pt: Corrigir o erro
      th: แก้ไขให้ถูกต้อง
      id: Memperbaiki kesalahan
    concepts:
      - id: right-away
        kind: adverb
        text: right away
        meaning:
          vi: ngay lập tức
          ja: すぐに
          es: de inmediato
          pt: imediatamente
          th: ทันที
          id: segera
        explanation:
          vi: Đặt ở cuối câu để cho thấy bạn sẽ làm ngay. Chỉ nói khi bạn thật sự bắt tay vào làm luôn.
          ja: 文末に置き、すぐ取りかかることを伝えます。soon は「近いうちに」なので、おわびには弱く聞こえます。
          es: Va al final y promete acción inmediata. A diferencia de "ahorita", nunca significa "más tarde".
          pt: Vai no fim e promete ação imediata. É mais forte que "soon", que significa "em breve".
          th: วางท้ายประโยคเพื่อบอกว่าจะทำเดี๋ยวนี้ หนักแน่นกว่า soon ที่แปลว่า "เร็ว ๆ นี้"
          id: Letakkan di akhir untuk menyatakan Anda langsung bertindak. Ini lebih tegas daripada "soon".
        example:
          speaker: maya
          text: I'll send the correct file <right away>.
          accepted:
            - I'll send the right file right away.
            - I'll send the correct file immediately.
            - I'll send the correct file right now.
          translation:
            vi: Tôi sẽ gửi đúng tệp ngay lập tức.
            ja: 正しいファイルをすぐに送ります。
            es: Enviaré el archivo correcto de inmediato.
            pt: Vou enviar o arquivo correto imediatamente.
            th: ฉันจะส่งไฟล์ที่ถูกต้องให้ทันทีค่ะ
            id: Saya akan segera mengirim berkas yang benar.
        use:
          order: I'll / fix / it right / away.
          distractors:
            - far
          translation:
            vi: Tôi sẽ sửa ngay.
            ja: すぐに直します。
            es: Lo arreglaré de inmediato.
            pt: Vou corrigir isso imediatamente.
            th: ฉันจะแก้ไขทันที
            id: Saya akan segera memperbaikinya.
          hint:
            vi: Cụm cuối câu nói về thời gian, không phải khoảng cách.
            ja: 文末の2語は、距離ではなく時間を表します。
            es: Las dos últimas palabras hablan de tiempo, no de distancia.
            pt: As duas últimas palavras falam de tempo, não de distância.
            th: สองคำสุดท้ายบอกเวลา ไม่ใช่ระยะทาง
            id: Dua kata terakhir menyatakan waktu, bukan jarak.
        react:
          question: Can you call the warehouse about this?
          replies:
            - Yes, I'll call them <right away>.
            - Of course. I'll do it <right away>.
        reviews:
          - prompt: The problem is urgent. Promise to tell Laura now.
            choice: I'll let Laura know right away.
            distractors:
              - I'll let Laura know some day.
              - I'll let Laura know right way.
          - gap: If you see a mistake, tell your manager <right away>.
            distractors:
              - right way
              - immediate
      - id: happen-again
        kind: phrase
        text: happen again
        meaning:
          vi: tái diễn, xảy ra lần nữa
          ja: また起こる
          es: volver a pasar
          pt: acontecer de novo
          th: เกิดขึ้นอีก
          id: terulang
        explanation:
          vi: '"It won''t happen again" là câu kết quen thuộc khi xin lỗi. Chủ ngữ là sự việc, không phải bạn.'
          ja: It won't happen again. は「二度とないようにします」に当たります。主語は I ではなく it です。
          es: '"It won''t happen again" cierra una disculpa. "Volver a" se expresa con "again", no con "return".'
          pt: '"It won''t happen again" fecha um pedido de desculpas. Não omita o sujeito "it".'
          th: It won't happen again ใช้ปิดท้ายคำขอโทษ ประธานคือเหตุการณ์ ไม่ใช่ตัวเรา
          id: '"It won''t happen again" menutup permintaan maaf. "Happen" tidak dipasifkan, meski "terulang" berawalan "ter-".'
        example:
          speaker: maya
          text: I promise it won't <happen again>.
          accepted:
            - I promise that it won't happen again.
            - I promise this won't happen again.
          translation:
            vi: Tôi hứa chuyện này sẽ không tái diễn.
            ja: 二度と起こらないとお約束します。
            es: Prometo que no volverá a pasar.
            pt: Prometo que não vai acontecer de novo.
            th: ฉันสัญญาว่าจะไม่เกิดขึ้นอีกค่ะ
            id: Saya berjanji hal itu tidak akan terulang.
        use:
          gap: We'll make sure this doesn't <happen again>.
          distractors:
            - happens again
            - return to happen
          hint:
            vi: Dùng động từ nguyên mẫu, và ý "lần nữa" nằm ở cuối.
            ja: 動詞は原形で、「また」は後ろに置きます。
            es: El verbo va sin terminación, y "volver a" no se traduce literalmente.
            pt: O verbo fica sem terminação, e "voltar a" não se traduz ao pé da letra.
            th: ใช้กริยารูปเดิม และคำว่า "อีก" อยู่ท้าย
            id: Pakai kata kerja dasar, dan kata "lagi" ada di akhir.
        react:
          question: This is the second late order this month.
          replies:
            - I'm very sorry. It won't <happen again>.
            - You're right. It shouldn't <happen again>.
        reviews:
          - prompt: You were late for a meeting. End your apology.
            choice: Sorry, that won't happen again.
            distractors:
              - Sorry, I won't happen again.
              - Sorry, that won't be happened again.
          - prompt: Kevin fixed an error. Ask if it can come back.
            order: Could / it / happen / again?
            distractors:
              - happens
      - id: from-now-on
        kind: phrase
        text: from now on
        meaning:
          vi: từ giờ trở đi
          ja: 今後は
          es: de ahora en adelante
          pt: de agora em diante
          th: ต่อจากนี้ไป
          id: mulai sekarang
        explanation:
          vi: Dùng để nêu thói quen mới sau một lỗi. Đừng bỏ "on" ở cuối.
          ja: これから先ずっと続ける対策を伝えます。「今から出かける」のような一度きりの行動には使いません。
          es: Presenta un hábito nuevo después de un error. Empieza con "from", no con "since".
          pt: Apresenta um hábito novo depois de um erro. Começa com "from", não com "since".
          th: ใช้บอกวิธีทำงานใหม่ที่จะทำต่อไปตลอด อย่าลืม on ท้ายวลี
          id: Pakai untuk kebiasaan baru setelah kesalahan. "Mulai" di sini "from", dan jangan lupa "on".
        example:
          speaker: maya
          text: <From now on>, I'll double-check every file.
          accepted:
            - I'll double-check every file from now on.
            - From now on, I'll check every file twice.
          translation:
            vi: Từ giờ trở đi, tôi sẽ kiểm tra lại từng tệp.
            ja: 今後は、すべてのファイルを再確認します。
            es: De ahora en adelante, revisaré dos veces cada archivo.
            pt: De agora em diante, vou conferir duas vezes cada arquivo.
            th: ต่อจากนี้ไป ฉันจะตรวจซ้ำทุกไฟล์ค่ะ
            id: Mulai sekarang, saya akan memeriksa ulang setiap berkas.
        use:
          prompt: Tell the team about a new rule that starts today.
          choice: From now on, Sofia checks all prices.
          distractors:
            - Since now on, Sofia checks all prices.
            - Until now on, Sofia checks all prices.
          hint:
            vi: Cần giới từ chỉ điểm bắt đầu hướng tới tương lai.
            ja: 未来に向かう起点を表す前置詞を選びます。
            es: Use la preposición de un punto de partida hacia el futuro.
            pt: Use a preposição de um ponto de partida para o futuro.
            th: ใช้บุพบทบอกจุดเริ่มต้นไปสู่อนาคต
            id: Pakai kata depan untuk titik awal menuju masa depan.
        react:
          question: How can we stop this kind of mistake?
          replies:
            - <From now on>, let's use one price list.
            - I'll write everything down <from now on>.
        reviews:
          - prompt: Promise to take more care, and say when this starts.
            order: I'll be / more / careful / from now on.
            accepted:
              - From now on, I'll be more careful.
            distractors:
              - since now on
          - gap: <From now on>, please put the date in every file name.
            distractors:
              - Since now
              - From now to
      - id: will-wont-for-promises
        kind: grammar
        text: will, won't for promises
        say: I will, I won't
        meaning:
          vi: (hứa) sẽ, sẽ không
          ja: 必ず〜します、もう〜しません
          es: futuro para prometer
          pt: futuro para prometer
          th: (สัญญาว่า) จะ, จะไม่
          id: (berjanji) akan, tidak akan
        explanation:
          vi: Dùng để hứa sẽ làm hoặc không làm gì. Đọc "won't" với âm "âu" để không lẫn với "want".
          ja: その場で約束するときは現在形ではなく will を使います。won't は「ウォウント」で、want と区別しましょう。
          es: Para prometer no basta el presente, como en "mañana lo hago". Use "will" o "won't" sin "to".
          pt: Para prometer não basta o presente, como em "amanhã eu faço". Use "will" ou "won't" sem "to".
          th: ใช้รับปากว่าจะทำหรือไม่ทำ won't ออกเสียงคล้าย "โวนท์" ต่างจาก want
          id: Pakai untuk berjanji, diikuti kata kerja dasar. Ucapkan "won't" dengan "ou" agar tidak terdengar seperti "want".
        example:
          speaker: maya
          text: I <will> call Helen, and I <won't> forget.
          accepted:
            - I'm going to call Helen, and I won't forget.
          translation:
            vi: Tôi sẽ gọi cho Helen, và tôi sẽ không quên đâu.
            ja: ヘレンさんに必ず電話します。忘れません。
            es: Llamaré a Helen y no lo olvidaré.
            pt: Vou ligar para a Helen e não vou esquecer.
            th: ฉันจะโทรหาเฮเลน และจะไม่ลืมค่ะ
            id: Saya akan menelepon Helen, dan saya tidak akan lupa.
        use:
          order: I / won't / miss / the next / deadline.
          distractors:
            - want
          translation:
            vi: Tôi sẽ không trễ hạn chót lần tới.
            ja: 次の締め切りには遅れません。
            es: No incumpliré la próxima fecha límite.
            pt: Não vou perder o próximo prazo.
            th: ฉันจะไม่พลาดกำหนดส่งครั้งหน้า
            id: Saya tidak akan melewatkan tenggat berikutnya.
          hint:
            vi: Cần từ phủ định của tương lai, không phải từ "muốn".
            ja: 「欲しい」と音の似た、未来の否定形を使います。
            es: Necesita el futuro negativo, no el verbo "querer".
            pt: Você precisa do futuro negativo, não do verbo "querer".
            th: ต้องใช้รูปปฏิเสธของอนาคต ไม่ใช่คำว่า "ต้องการ"
            id: Perlu bentuk negatif masa depan, bukan kata "ingin".
        react:
          question: I really need the new list by three.
          replies:
            - Don't worry, I <won't> be late.
            - You <will> have it by two.
        reviews:
          - gap: I promise I <will finish> it before lunch.
            distractors:
              - will to finish
              - will finishing
          - prompt: Promise Laura not to use the old list again.
            choice: I won't use it again.
            distractors:
              - I don't will use it again.
              - I won't to use it again.
roleplay:
  - speaker: maya
    text: Daniel, do you have a minute? I made a mistake.
    concepts:
      - make-a-mistake
    translation:
      vi: Anh Daniel, anh có rảnh một chút không? Tôi đã mắc lỗi.
      ja: ダニエルさん、少しよろしいですか。ミスをしてしまいました。
      es: Daniel, ¿tiene un minuto? Cometí un error.
      pt: Daniel, você tem um minuto? Cometi um erro.
      th: คุณแดเนียล มีเวลาสักครู่ไหมคะ ฉันทำผิดพลาดค่ะ
      id: Daniel, ada waktu sebentar? Saya membuat kesalahan.
  - speaker: daniel
    text: Okay. Tell me what happened.
    translation:
      vi: Được. Chị kể tôi nghe chuyện gì nào.
      ja: わかりました。何があったか話してください。
      es: Bien. Cuénteme qué pasó.
      pt: Certo. Conte o que aconteceu.
      th: ครับ เล่าให้ผมฟังหน่อยว่าเกิดอะไรขึ้น
      id: Baik. Ceritakan apa yang terjadi.
  - speaker: maya
    text: I mixed up two files and sent Helen last year's prices.
    concepts:
      - mix-up
    translation:
      vi: Tôi nhầm hai tệp và đã gửi cho Helen giá năm ngoái.
      ja: 2つのファイルを取り違えて、ヘレンさんに去年の価格を送ってしまいました。
      es: Confundí dos archivos y le envié a Helen los precios del año pasado.
      pt: Confundi dois arquivos e enviei à Helen os preços do ano passado.
      th: ฉันสลับไฟล์สองไฟล์ เลยส่งราคาปีที่แล้วให้เฮเลนค่ะ
      id: Dua berkas tertukar, dan saya mengirimi Helen harga tahun lalu.
  - speaker: daniel
    text: I see. How did you notice it?
    concepts:
      - notice
    translation:
      vi: Ra vậy. Sao chị nhận ra?
      ja: そうですか。どうやって気づいたのですか。
      es: Entiendo. ¿Cómo se dio cuenta?
      pt: Entendi. Como você percebeu?
      th: อย่างนี้เอง คุณสังเกตเห็นได้อย่างไรครับ
      id: Begitu. Bagaimana Anda menyadarinya?
  - speaker: maya
    text: I was reading the email again this morning.
    concepts:
      - was-were-ing
    translation:
      vi: Sáng nay lúc tôi đang đọc lại email.
      ja: 今朝、メールを読み返していたときです。
      es: Estaba releyendo el correo esta mañana.
      pt: Eu estava relendo o e-mail hoje de manhã.
      th: เมื่อเช้าฉันกำลังอ่านอีเมลซ้ำอยู่ค่ะ
      id: Tadi pagi saya sedang membaca ulang emailnya.
  - speaker: daniel
    text: Well, we were all in a hurry yesterday.
    concepts:
      - in-a-hurry
    translation:
      vi: Ừ, hôm qua ai cũng vội cả.
      ja: まあ、昨日はみんな急いでいましたからね。
      es: Bueno, ayer todos teníamos prisa.
      pt: Bom, ontem estávamos todos com pressa.
      th: ก็นะครับ เมื่อวานเรารีบกันทุกคน
      id: Yah, kemarin kita semua terburu-buru.
  - speaker: maya
    text: Yes, but it's my fault. I forgot to check.
    concepts:
      - my-fault
      - forget-to-verb
    translation:
      vi: Vâng, nhưng đó là lỗi của tôi. Tôi đã quên kiểm tra.
      ja: はい、でも私のせいです。確認し忘れました。
      es: Sí, pero es mi culpa. Olvidé revisar.
      pt: Sim, mas a culpa é minha. Esqueci de conferir.
      th: ค่ะ แต่เป็นความผิดของฉันเอง ฉันลืมตรวจ
      id: Ya, tetapi ini salah saya. Saya lupa memeriksa.
  - speaker: daniel
    text: Can you send her the new prices today?
    translation:
      vi: Hôm nay chị gửi giá mới cho chị ấy được không?
      ja: 今日中に新しい価格を送れますか。
      es: ¿Puede enviarle hoy los precios nuevos?
      pt: Você pode enviar os preços novos para ela hoje?
      th: วันนี้คุณส่งราคาใหม่ให้เธอได้ไหมครับ
      id: Bisakah Anda mengiriminya harga baru hari ini?
  - speaker: maya
    text: I will send them right away and apologize.
    concepts:
      - will-wont-for-promises
      - right-away
      - apologize
    translation:
      vi: Tôi sẽ gửi ngay và xin lỗi chị ấy.
      ja: すぐに送って、おわびします。
      es: Los enviaré de inmediato y me disculparé.
      pt: Vou enviar imediatamente e pedir desculpas.
      th: ฉันจะส่งทันทีและขออภัยเธอค่ะ
      id: Saya akan segera mengirimnya dan meminta maaf.
  - speaker: daniel
    text: Good. From now on, let's keep old files in another folder.
    concepts:
      - from-now-on
    translation:
      vi: Tốt. Từ giờ trở đi, ta để tệp cũ ở thư mục khác nhé.
      ja: お願いします。今後は、古いファイルは別のフォルダーに入れましょう。
      es: Bien. De ahora en adelante, guardemos los archivos viejos en otra carpeta.
      pt: Ótimo. De agora em diante, vamos guardar os arquivos antigos em outra pasta.
      th: ดีครับ ต่อจากนี้ไปเราเก็บไฟล์เก่าไว้อีกโฟลเดอร์กันเถอะ
      id: Bagus. Mulai sekarang, mari simpan berkas lama di folder lain.
  - speaker: maya
    text: I'll move them today. This won't happen again.
    concepts:
      - happen-again
      - will-wont-for-promises
    translation:
      vi: Hôm nay tôi sẽ chuyển chúng đi. Chuyện này sẽ không tái diễn.
      ja: 今日移動します。二度とこのようなことがないようにします。
      es: Los moveré hoy. Esto no volverá a pasar.
      pt: Vou movê-los hoje. Isso não vai acontecer de novo.
      th: ฉันจะย้ายวันนี้เลยค่ะ เรื่องนี้จะไม่เกิดขึ้นอีก
      id: Saya akan memindahkannya hari ini. Hal ini tidak akan terulang.
