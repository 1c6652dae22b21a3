icon: hearing
title:
  en: Asking someone to repeat
  vi: Nhờ người khác nhắc lại
  ja: 聞き返す
  es: Pedir que repitan
  pt: Pedir para repetir
  th: ขอให้พูดซ้ำ
  id: Meminta orang mengulang
goal:
  en: Say when you don't understand, and check what you heard.
  vi: Nói ra khi chưa hiểu và kiểm tra lại điều vừa nghe.
  ja: わからないときはそう伝え、聞いた内容を確認しましょう。
  es: Avise cuando no entienda y compruebe lo que oyó.
  pt: Avise quando não entender e confira o que ouviu.
  th: บอกเมื่อไม่เข้าใจ และตรวจสอบสิ่งที่ได้ยิน
  id: Katakan saat Anda tidak paham, lalu pastikan apa yang Anda dengar.
pronunciations:
  HR: EY2 CH AA1 R
  PO: P IY2 OW1
  CEO: S IY2 IY2 OW1
lessons:
  - id: ask-to-hear-again
    title:
      en: Ask to hear it again
      vi: Xin nghe lại lần nữa
      ja: もう一度言ってもらう
      es: Pedir que lo digan otra vez
      pt: Pedir para ouvir de novo
      th: ขอฟังอีกครั้ง
      id: Meminta diucapkan sekali lagi
    concepts:
      - id: didnt-catch
        kind: phrase
        text: didn't catch
        meaning:
          vi: không nghe kịp
          ja: 聞き取れませんでした
          es: no alcancé a oír
          pt: não consegui ouvir
          th: ฟังไม่ทัน
          id: tidak menangkap
        explanation:
          vi: Cách nhẹ nhàng để nói bạn chưa nghe rõ. Lịch sự hơn nhiều so với "What?".
          ja: 聞き取れなかったときの柔らかい言い方です。笑顔でうなずくより、すぐに伝えるほうが好印象です。
          es: Es una forma suave de decir que no oyó bien. Suena mucho más cortés que "What?".
          pt: É um jeito suave de dizer que não ouviu bem. Soa bem mais educado que "What?".
          th: เป็นวิธีบอกอย่างนุ่มนวลว่าฟังไม่ทัน ไม่ต้องเกรงใจ เพราะดีกว่าพยักหน้าทั้งที่ไม่เข้าใจ
          id: Cara halus mengatakan bahwa Anda kurang jelas mendengar. Jauh lebih sopan daripada "What?".
        example:
          speaker: maya
          text: Sorry, I <didn't catch> your name.
          accepted:
            - I'm sorry, I didn't catch your name.
          translation:
            vi: Xin lỗi, tôi không nghe kịp tên anh.
            ja: すみません、お名前が聞き取れませんでした。
            es: Perdón, no alcancé a oír su nombre.
            pt: Desculpe, não consegui ouvir seu nome.
            th: ขอโทษค่ะ ฉันฟังชื่อคุณไม่ทัน
            id: Maaf, saya tidak menangkap nama Anda.
        use:
          gap: It's noisy here. I <didn't catch> that.
          distractors:
            - didn't caught
            - not catch
          hint:
            vi: Cần trợ động từ quá khứ, rồi đến động từ nguyên mẫu.
            ja: 過去を表すのは助動詞だけで、動詞は原形です。
            es: El auxiliar marca el pasado, y el verbo no cambia.
            pt: O auxiliar marca o passado, e o verbo não muda.
            th: กริยาช่วยบอกอดีตแล้ว กริยาหลักจึงเป็นรูปเดิม
            id: Kata bantunya menandai lampau, jadi kata kerjanya tetap.
        react:
          question: Did you hear the room number?
          replies:
            - No, I <didn't catch> it.
            - Sorry, I <didn't catch> the number.
        reviews:
          - prompt: You missed the end of Daniel's sentence. Tell him.
            order: I / didn't / catch / the last word.
            distractors:
              - caught
          - prompt: Laura said a time very quickly. Tell her politely.
            choice: Sorry, I didn't catch the time.
            distractors:
              - Sorry, I didn't take the time.
              - Sorry, I wasn't catch the time.
      - id: repeat
        kind: verb
        text: repeat
        meaning:
          vi: nhắc lại
          ja: 繰り返す、もう一度言う
          es: repetir
          pt: repetir
          th: พูดซ้ำ
          id: mengulang
        explanation:
          vi: Dùng khi nhờ ai nói lại. Hãy nêu rõ phần cần nghe, như "the date", để họ không phải nói lại hết.
          ja: repeat the date のように、聞きたい部分を指定すると親切です。One more だけでは「もう1個」に聞こえます。
          es: Diga qué parte necesita, como "the date". "Repítame" no es "repeat me".
          pt: Diga qual parte você precisa, como "the date". O "r" inicial não soa como o de "rato".
          th: ใช้ขอให้พูดอีกครั้ง ควรระบุส่วนที่ต้องการ เช่น the date และออกเสียง r ไม่ให้เป็น l
          id: Sebutkan bagian yang perlu diulang, misalnya "the date". Tidak perlu menambahkan "again".
        example:
          speaker: maya
          text: Can you <repeat> the last part?
          accepted:
            - Could you repeat the last part?
            - Can you repeat the last part, please?
          translation:
            vi: Anh nhắc lại phần cuối được không?
            ja: 最後の部分をもう一度言ってもらえますか。
            es: ¿Puede repetir la última parte?
            pt: Você pode repetir a última parte?
            th: ช่วยพูดส่วนสุดท้ายซ้ำได้ไหมคะ
            id: Bisakah Anda mengulang bagian terakhir?
        use:
          order: Please / repeat / the / address.
          accepted:
            - Repeat the address, please.
          distractors:
            - me
          translation:
            vi: Vui lòng nhắc lại địa chỉ.
            ja: 住所をもう一度言ってください。
            es: Por favor, repita la dirección.
            pt: Por favor, repita o endereço.
            th: กรุณาพูดที่อยู่ซ้ำอีกครั้ง
            id: Tolong ulangi alamatnya.
          hint:
            vi: Sau động từ là điều cần nhắc lại, không phải người nghe.
            ja: 動詞の後ろには人ではなく、言い直す内容を置きます。
            es: Tras el verbo va la información, no la persona.
            pt: Depois do verbo vem a informação, não a pessoa.
            th: หลังกริยาคือข้อมูลที่ต้องพูดซ้ำ ไม่ใช่คนฟัง
            id: Setelah kata kerja ada informasinya, bukan orangnya.
        react:
          question: The door code is seven, four, one, nine.
          replies:
            - Sorry, can you <repeat> that?
            - Please <repeat> the first two numbers.
        reviews:
          - prompt: You didn't hear the question. Ask for it again.
            choice: Can you repeat the question?
            distractors:
              - Can you repeat me the question?
              - Can you return the question?
          - gap: I didn't hear the price. Can you <repeat> it?
            distractors:
              - repeating
              - repeats
      - id: more-slowly
        kind: adverb
        text: more slowly
        meaning:
          vi: chậm hơn
          ja: もっとゆっくり
          es: más despacio
          pt: mais devagar
          th: ช้าลง
          id: lebih lambat
        explanation:
          vi: Dùng khi người kia nói quá nhanh. Thêm "a little" phía trước để lời nhờ nhẹ nhàng hơn.
          ja: 相手が速すぎるときに使います。前に a little を付けると柔らかい頼み方になります。
          es: Úselo cuando le hablen muy rápido. Con "a little" delante suena más amable.
          pt: Use quando falarem rápido demais. Com "a little" antes, o pedido fica mais gentil.
          th: ใช้เมื่ออีกฝ่ายพูดเร็วเกินไป เติม a little ข้างหน้าจะได้ความรู้สึกแบบคำว่า "หน่อย"
          id: Pakai saat lawan bicara terlalu cepat. Ini soal kecepatan; suara yang lebih pelan adalah "more quietly".
        example:
          speaker: maya
          text: Please speak a little <more slowly>.
          accepted:
            - Speak a little more slowly, please.
            - Please speak a bit more slowly.
          translation:
            vi: Anh vui lòng nói chậm hơn một chút.
            ja: もう少しゆっくり話してください。
            es: Por favor, hable un poco más despacio.
            pt: Por favor, fale um pouco mais devagar.
            th: ช่วยพูดช้าลงหน่อยนะคะ
            id: Tolong bicara sedikit lebih lambat.
        use:
          prompt: Daniel talks too fast for you. Ask for a change.
          choice: Can you talk more slowly?
          distractors:
            - Can you talk more quietly?
            - Can you talk more slower?
          hint:
            vi: Vấn đề là tốc độ, và chỉ cần một dấu hiệu so sánh.
            ja: 問題は速さで、比較の形は一つで十分です。
            es: El problema es la velocidad, y basta una marca de comparación.
            pt: O problema é a velocidade, e basta uma marca de comparação.
            th: ปัญหาคือความเร็ว และใช้รูปเปรียบเทียบแค่แบบเดียว
            id: Masalahnya kecepatan, dan cukup satu penanda perbandingan.
        react:
          question: Am I speaking too fast?
          replies:
            - A little. Please speak <more slowly>.
            - Yes, can you go <more slowly>?
        reviews:
          - gap: That was too fast. Please read it <more slowly>.
            distractors:
              - more slower
              - slowly more
          - prompt: Ask Emma to say the number again at a lower speed.
            order: Can / you / say it more / slowly?
            distractors:
              - slower
      - id: could-you-verb
        kind: grammar
        text: Could you + verb
        say: Could you help me?
        meaning:
          vi: bạn có thể vui lòng... không?
          ja: 〜していただけますか
          es: ¿podría...?
          pt: você poderia...?
          th: ช่วย...ได้ไหม
          id: bisakah Anda...?
        explanation:
          vi: Lịch sự hơn "Can you", dùng được với sếp và khách hàng. Ở đây "could" không mang nghĩa quá khứ.
          ja: 上司や顧客にも使える丁寧な依頼です。Please で始める文は指示に聞こえることがあるので、こちらが安全です。
          es: Es más cortés que "Can you" y sirve con jefes y clientes. El verbo va sin "to", y la "l" no suena.
          pt: É mais educado que "Can you" e serve para chefes e clientes. O verbo vem sem "to", e o "l" é mudo.
          th: สุภาพกว่า Can you ใช้กับหัวหน้าและลูกค้าได้ ไม่ต้องเติม help แทนคำว่า "ช่วย"
          id: Lebih sopan daripada "Can you", cocok untuk atasan dan pelanggan. Di sini "could" tidak bermakna lampau.
        example:
          speaker: maya
          text: <Could you say> that again, please?
          accepted:
            - Could you please say that again?
            - Could you repeat that, please?
          translation:
            vi: Anh có thể vui lòng nói lại được không?
            ja: もう一度言っていただけますか。
            es: ¿Podría decirlo otra vez, por favor?
            pt: Você poderia dizer isso de novo, por favor?
            th: ช่วยพูดอีกครั้งได้ไหมคะ
            id: Bisakah Anda mengatakannya sekali lagi?
        use:
          gap: <Could you close> the door? I can't hear.
          distractors:
            - Could you closed
            - Could you to close
          hint:
            vi: Động từ chính ở dạng nguyên mẫu, không thêm gì.
            ja: 過去の話ではないので、動詞は原形です。
            es: El verbo principal va en su forma base, sin nada más.
            pt: O verbo principal fica na forma básica, sem mais nada.
            th: กริยาหลักเป็นรูปเดิม ไม่ต้องเติมอะไร
            id: Kata kerja utamanya berbentuk dasar tanpa tambahan.
        react:
          question: Is my voice loud enough?
          replies:
            - Not really. <Could you speak> louder?
            - Almost. <Could you come> a little closer?
        reviews:
          - prompt: Politely ask Robert to point to the page.
            order: Could / you / show / me / the page?
            distractors:
              - showing
          - prompt: Politely ask a customer to give you a moment.
            choice: Could you wait a moment?
            distractors:
              - Could you waiting a moment?
              - Do you could wait a moment?
  - id: ask-about-a-word
    title:
      en: Ask what a word means
      vi: Hỏi nghĩa của một từ
      ja: 言葉の意味を尋ねる
      es: Preguntar qué significa una palabra
      pt: Perguntar o que uma palavra significa
      th: ถามความหมายของคำ
      id: Menanyakan arti kata
    concepts:
      - id: stand-for
        kind: verb
        text: stand for
        meaning:
          vi: là viết tắt của
          ja: 〜の略である
          es: ser la sigla de
          pt: ser a sigla de
          th: ย่อมาจาก
          id: merupakan singkatan dari
        explanation:
          vi: Dùng để hỏi hoặc giải thích chữ viết tắt, rất hay gặp ở công ty mới. Nó không liên quan đến việc đứng.
          ja: 社内の略語を尋ねたり説明したりするときに使います。質問でも最後の for を忘れずに。
          es: Sirve para preguntar o explicar una sigla. En la pregunta, "for" queda al final.
          pt: Serve para perguntar ou explicar uma sigla. Na pergunta, "for" fica no fim.
          th: ใช้ถามหรืออธิบายตัวย่อ "ย่อมาจาก" ใช้ for ไม่ใช่ from
          id: Pakai untuk menanyakan atau menjelaskan singkatan. "Dari" di sini menjadi "for", bukan "from".
        example:
          speaker: daniel
          text: HR <stands for> human resources.
          accepted:
            - HR is short for human resources.
          translation:
            vi: HR là viết tắt của "nhân sự" trong tiếng Anh.
            ja: HR は「人事」を意味する英語の略です。
            es: HR es la sigla en inglés de recursos humanos.
            pt: HR é a sigla em inglês de recursos humanos.
            th: HR ย่อมาจากคำว่าทรัพยากรบุคคลในภาษาอังกฤษครับ
            id: HR adalah singkatan bahasa Inggris dari sumber daya manusia.
        use:
          order: What / do / these letters / stand / for?
          accepted:
            - For what do these letters stand?
          distractors:
            - from
          translation:
            vi: Những chữ cái này là viết tắt của từ gì?
            ja: これらの文字は何の略ですか。
            es: ¿Qué significan estas siglas?
            pt: O que significa esta sigla?
            th: ตัวอักษรเหล่านี้ย่อมาจากอะไร
            id: Huruf-huruf ini singkatan dari apa?
          hint:
            vi: Câu hỏi kết thúc bằng giới từ, nhưng không phải giới từ chỉ nguồn gốc.
            ja: 文末の前置詞は「〜から」ではありません。
            es: La pregunta termina en una preposición que no indica origen.
            pt: A pergunta termina em uma preposição que não indica origem.
            th: คำถามจบด้วยบุพบท แต่ไม่ใช่คำที่แปลว่า "จาก"
            id: Pertanyaannya diakhiri kata depan yang bukan penunjuk asal.
        react:
          question: Do you know the letters CEO?
          replies:
            - Yes, they <stand for> chief executive officer.
            - No, what do they <stand for>?
        reviews:
          - prompt: Tell Maya the full name of IT.
            choice: It stands for information technology.
            distractors:
              - It stands from information technology.
              - It stand for information technology.
          - gap: In our files, the letter Q <stands for> quantity.
            distractors:
              - stands of
              - standing for
      - id: explain
        kind: verb
        text: explain
        meaning:
          vi: giải thích
          ja: 説明する
          es: explicar
          pt: explicar
          th: อธิบาย
          id: menjelaskan
        explanation:
          vi: 'Nêu điều cần giải thích trước, rồi "to" và người nghe: "explain it to me". Không dùng "for" cho chữ "cho".'
          ja: 「私に説明して」は explain it to me です。tell と違い、直後に人は置けません。
          es: '"Explíqueme" no es "explain me". Diga primero la cosa y luego "to me".'
          pt: '"Me explica" não é "explain me". Diga primeiro a coisa e depois "to me".'
          th: บอกเรื่องก่อน แล้วตามด้วย to และคนฟัง เช่น explain it to me ไม่ใช่ explain me
          id: 'Sebut halnya dahulu, lalu "to" dan orangnya: "explain it to me". Tidak perlu "about".'
        example:
          speaker: maya
          text: Could you <explain> this form to me?
          accepted:
            - Can you explain this form to me?
            - Could you please explain this form to me?
          translation:
            vi: Anh có thể giải thích mẫu đơn này cho tôi không?
            ja: この用紙について私に説明していただけますか。
            es: ¿Podría explicarme este formulario?
            pt: Você poderia me explicar este formulário?
            th: ช่วยอธิบายแบบฟอร์มนี้ให้ฉันฟังได้ไหมคะ
            id: Bisakah Anda menjelaskan formulir ini kepada saya?
        use:
          prompt: The rule isn't clear to you. Ask Emma.
          choice: Please explain it to me.
          distractors:
            - Please explain me it.
            - Please explain me.
          hint:
            vi: Người nghe đứng cuối, sau một giới từ.
            ja: 説明を受ける人は、前置詞の後ろに置きます。
            es: La persona va al final, tras una preposición.
            pt: A pessoa vai no fim, depois de uma preposição.
            th: คนฟังอยู่ท้ายสุด ต่อจากบุพบท
            id: Pendengarnya di akhir, setelah kata depan.
        react:
          question: I don't understand this table.
          replies:
            - I can <explain> it to you.
            - Ask Sofia. She can <explain> the numbers.
        reviews:
          - gap: Kevin can <explain the system to you>.
            distractors:
              - explain you the system
              - explain the system you
          - prompt: Say that Laura makes things easy to understand.
            order: Laura / explains / things very / clearly.
            distractors:
              - explain
      - id: for-example
        kind: phrase
        text: for example
        meaning:
          vi: ví dụ
          ja: 例えば
          es: por ejemplo
          pt: por exemplo
          th: ตัวอย่างเช่น
          id: misalnya
        explanation:
          vi: Dùng trước một trường hợp cụ thể để người nghe dễ hiểu. Đừng bỏ "for".
          ja: 具体例を出すときに使います。わからないときに For example? と聞き返すのも便利です。
          es: Introduce un caso concreto. Aquí "por" es "for", no "by".
          pt: Introduz um caso concreto. Aqui "por" é "for", não "by", e o "x" soa como /gz/.
          th: ใช้นำหน้าตัวอย่าง หรือถามกลับว่า For example? เมื่ออยากได้ตัวอย่าง
          id: Pakai sebelum contoh nyata. Bentuknya tetap, tanpa "a" atau "the".
        example:
          speaker: daniel
          text: We use short names, <for example>, Ops.
          accepted:
            - We use short names, for instance, Ops.
            - We use short names, Ops, for example.
          translation:
            vi: Chúng tôi dùng tên gọi tắt, ví dụ như Ops.
            ja: 私たちは略称を使います。例えば Ops です。
            es: Usamos nombres cortos, por ejemplo, Ops.
            pt: Usamos nomes curtos, por exemplo, Ops.
            th: เราใช้ชื่อย่อ ตัวอย่างเช่น Ops ครับ
            id: Kami memakai nama singkat, misalnya Ops.
        use:
          gap: Some words are new to me, <for example>, "stock".
          distractors:
            - by example
            - for examples
          hint:
            vi: Cụm cố định này dùng danh từ số ít, hãy xem lại giới từ.
            ja: 名詞は単数形のままで、前置詞にも注意しましょう。
            es: Es una frase fija en singular; revise la preposición.
            pt: É uma expressão fixa no singular; confira a preposição.
            th: สำนวนนี้ใช้นามเอกพจน์ และให้ดูบุพบท
            id: Ungkapan tetap ini berbentuk tunggal, dan periksa kata depannya.
        react:
          question: Which words are difficult for you?
          replies:
            - Money words, <for example>, profit.
            - <For example>, the names of our products.
        reviews:
          - prompt: Name one customer to show what you mean. Start with "Take" and use "example".
            order: Take / Greenwood Hotels, / for / example.
            accepted:
              - Take, for example, Greenwood Hotels.
            distractors:
              - by
          - prompt: Maya asks who can help her. Give one possible name.
            choice: You can ask Tom, for example.
            distractors:
              - You can ask Tom, by example.
              - You can ask Tom, for the example.
      - id: what-does-word-mean
        kind: grammar
        text: What does + word + mean
        say: What does this word mean?
        meaning:
          vi: '... nghĩa là gì?'
          ja: 〜はどういう意味ですか
          es: ¿qué significa...?
          pt: o que significa...?
          th: '...แปลว่าอะไร'
          id: apa arti...?
        explanation:
          vi: Đặt từ bạn chưa hiểu vào giữa "does" và "mean". Đừng dùng "is" vì "mean" là động từ.
          ja: わからない語を does と mean の間に入れます。mean は動詞なので、is は使いません。
          es: La palabra desconocida va entre "does" y "mean". "What means...?" es un calco del español.
          pt: A palavra desconhecida fica entre "does" e "mean". "What means...?" é tradução literal e está errado.
          th: ใส่คำที่ไม่เข้าใจไว้ระหว่าง does กับ mean และไม่ใช้ is เพราะ mean เป็นกริยา
          id: Letakkan kata yang ditanyakan di antara "does" dan "mean". Jangan pakai "is", karena "mean" kata kerja.
        example:
          speaker: maya
          text: <What does this word mean>?
          accepted:
            - What is the meaning of this word?
          translation:
            vi: Từ này nghĩa là gì?
            ja: この単語はどういう意味ですか。
            es: ¿Qué significa esta palabra?
            pt: O que significa esta palavra?
            th: คำนี้แปลว่าอะไรคะ
            id: Apa arti kata ini?
        use:
          order: What / does / this sign / mean?
          distractors:
            - means
          translation:
            vi: Biển báo này nghĩa là gì?
            ja: この標識はどういう意味ですか。
            es: ¿Qué significa este letrero?
            pt: O que significa esta placa?
            th: ป้ายนี้หมายความว่าอะไร
            id: Apa arti tanda ini?
          hint:
            vi: Động từ chính đứng cuối và không thêm -s.
            ja: 動詞は文末に置き、-s は付けません。
            es: El verbo principal va al final y sin -s.
            pt: O verbo principal vai no fim e sem -s.
            th: กริยาหลักอยู่ท้ายประโยคและไม่เติม -s
            id: Kata kerja utamanya di akhir dan tanpa -s.
        react:
          question: Please send this to our vendor.
          replies:
            - Sorry, <what does vendor mean>?
            - Sure, but <what does that word mean>?
        reviews:
          - prompt: You don't know the word "bulk". Ask.
            choice: What does "bulk" mean?
            distractors:
              - What means "bulk"?
              - What is "bulk" mean?
          - gap: What <does> the red light mean?
            distractors:
              - is
              - do
  - id: check-you-understood
    title:
      en: Check that you understood
      vi: Kiểm tra xem mình hiểu đúng chưa
      ja: 理解が正しいか確かめる
      es: Comprobar que entendió
      pt: Conferir se entendeu
      th: ตรวจสอบว่าเข้าใจถูก
      id: Memastikan pemahaman Anda
    concepts:
      - id: did-you-say
        kind: phrase
        text: Did you say
        meaning:
          vi: có phải bạn vừa nói
          ja: 〜とおっしゃいましたか
          es: ¿dijo...?
          pt: você disse...?
          th: เมื่อกี้พูดว่า...ใช่ไหม
          id: apakah tadi Anda bilang
        explanation:
          vi: Dùng để kiểm tra một chi tiết dễ nghe nhầm, như 15 và 50. Nhắc lại điều bạn nghe được ngay sau "say".
          ja: 15 と 50 のように紛らわしい点を確認する表現です。聞こえた言葉を say の後ろに続けます。
          es: Comprueba un dato fácil de confundir, como 15 y 50. Después de "did" va "say", no "said".
          pt: Confere um dado fácil de confundir, como 15 e 50. Depois de "did" vem "say", não "said".
          th: ใช้ตรวจข้อมูลที่ฟังผิดง่าย เช่น 15 กับ 50 ใช้ say ไม่ใช่ speak หรือ talk
          id: Pakai untuk memastikan hal yang mudah salah dengar, seperti 15 dan 50. Kata kerjanya "say", bukan "speak".
        example:
          speaker: maya
          text: <Did you say> fifteen or fifty?
          accepted:
            - Did you just say fifteen or fifty?
          translation:
            vi: Anh vừa nói mười lăm hay năm mươi?
            ja: 15とおっしゃいましたか、50ですか。
            es: ¿Dijo quince o cincuenta?
            pt: Você disse quinze ou cinquenta?
            th: เมื่อกี้คุณพูดว่าสิบห้าหรือห้าสิบคะ
            id: Tadi Anda bilang lima belas atau lima puluh?
        use:
          prompt: You think that you heard "Tuesday". Check.
          choice: Did you say Tuesday?
          distractors:
            - Did you said Tuesday?
            - Did you talk Tuesday?
          hint:
            vi: Dùng động từ để dẫn lại lời, ở dạng nguyên mẫu.
            ja: 言葉を引用する動詞を、原形で使います。
            es: Use el verbo "decir" en su forma base.
            pt: Use o verbo "dizer" na forma básica.
            th: ใช้กริยาที่แปลว่า "พูดว่า" ในรูปเดิม
            id: Pakai kata kerja "mengatakan" dalam bentuk dasar.
        react:
          question: Please bring thirteen copies to the meeting.
          replies:
            - Sorry, <did you say> thirteen?
            - <Did you say> thirteen or thirty?
        reviews:
          - gap: Sorry, <did you say> the third floor?
            distractors:
              - did you said
              - did you speak
          - prompt: Check that you heard the right room. Ask a full question.
            order: Did you / say / the Blue / Room?
            accepted:
              - The Blue Room, did you say?
            distractors:
              - said
      - id: write-down
        kind: verb
        text: write down
        meaning:
          vi: ghi lại
          ja: 書き留める
          es: anotar
          pt: anotar
          th: จด
          id: mencatat
        explanation:
          vi: 'Dùng khi ghi tên hay con số cho khỏi quên. "It" đứng ở giữa: "write it down".'
          ja: 「メモする」は memo ではなく write down です。it は間に入れて write it down と言います。
          es: Se usa para apuntar un nombre o un número. "It" va en medio, y la "w" no suena.
          pt: Use para anotar um nome ou número. "It" fica no meio, e o "w" é mudo.
          th: ใช้เมื่อจดชื่อหรือตัวเลขกันลืม it ต้องอยู่ตรงกลาง เช่น write it down
          id: 'Pakai saat mencatat nama atau angka. "It" harus di tengah: "write it down".'
        example:
          speaker: daniel
          text: Please <write down> this number.
          accepted:
            - Please write this number down.
            - Write down this number, please.
          translation:
            vi: Chị hãy ghi lại số này.
            ja: この番号を書き留めてください。
            es: Por favor, anote este número.
            pt: Por favor, anote este número.
            th: ช่วยจดหมายเลขนี้ไว้ครับ
            id: Tolong catat nomor ini.
        use:
          gap: That's a long name. Could you <write it down>?
          distractors:
            - write down it
            - write it under
          hint:
            vi: Đại từ đứng giữa động từ và từ có nghĩa "xuống".
            ja: 代名詞は、動詞と「下へ」を表す語の間に入ります。
            es: El pronombre va entre el verbo y la partícula "abajo".
            pt: O pronome fica entre o verbo e a partícula "para baixo".
            th: สรรพนามอยู่ระหว่างกริยากับคำที่แปลว่า "ลง"
            id: Kata gantinya di antara kata kerja dan kata "turun".
        react:
          question: How do you remember new words?
          replies:
            - I <write them down> in a notebook.
            - I always <write down> an example.
        reviews:
          - prompt: Ask Daniel to put the address on paper.
            order: Could you / write down / the / address?
            distractors:
              - write under
          - prompt: The codes are hard to remember. Say what you want to do.
            choice: I want to write them down.
            distractors:
              - I want to write down them.
              - I want to memo them.
      - id: got-it
        kind: phrase
        text: got it
        meaning:
          vi: hiểu rồi
          ja: わかりました
          es: entendido
          pt: entendi
          th: เข้าใจแล้ว
          id: paham, mengerti
        explanation:
          vi: Cách nói thân mật để báo bạn đã hiểu. Với khách hàng, "I understand" trang trọng hơn.
          ja: 同僚に「了解です」と伝える気軽な表現です。I know は「そんなことは知っている」と響くので避けましょう。
          es: Confirma de manera informal que entendió. Con un cliente, "I understand" es más formal.
          pt: Confirma de modo informal que você entendeu. Não omita o "it".
          th: ใช้บอกเพื่อนร่วมงานอย่างเป็นกันเองว่าเข้าใจแล้ว กับลูกค้าใช้ I understand จะสุภาพกว่า
          id: Cara santai menyatakan sudah paham. Kepada pelanggan, "I understand" lebih resmi.
        example:
          speaker: maya
          text: Okay, <got it>. Thank you, Daniel.
          accepted:
            - Okay, I got it. Thank you, Daniel.
            - Okay, got it. Thanks, Daniel.
          translation:
            vi: Vâng, tôi hiểu rồi. Cảm ơn anh Daniel.
            ja: はい、わかりました。ありがとうございます、ダニエルさん。
            es: De acuerdo, entendido. Gracias, Daniel.
            pt: Certo, entendi. Obrigada, Daniel.
            th: โอเค เข้าใจแล้วค่ะ ขอบคุณค่ะคุณแดเนียล
            id: Oke, paham. Terima kasih, Daniel.
        use:
          order: Thanks, / I've / got / it now.
          accepted:
            - I've got it now, thanks.
          distractors:
            - get
          translation:
            vi: Cảm ơn, giờ tôi hiểu rồi.
            ja: ありがとうございます、これでわかりました。
            es: Gracias, ya lo entendí.
            pt: Obrigado, agora entendi.
            th: ขอบคุณ ตอนนี้เข้าใจแล้ว
            id: Terima kasih, sekarang saya paham.
          hint:
            vi: Bạn đã hiểu xong, nên động từ không ở dạng nguyên mẫu.
            ja: もう理解した後なので、動詞は原形ではありません。
            es: Ya entendió, así que el verbo no va en su forma base.
            pt: Você já entendeu, então o verbo não fica na forma básica.
            th: เข้าใจไปแล้ว กริยาจึงไม่ใช่รูปเดิม
            id: Anda sudah paham, jadi kata kerjanya bukan bentuk dasar.
        react:
          question: Press the green button first, okay?
          replies:
            - <Got it>. The green button first.
            - Yes, <got it>, thanks.
        reviews:
          - prompt: Kevin explains the printer. Now you understand.
            choice: Got it, thanks a lot.
            distractors:
              - Get it, thanks a lot.
              - Got, thanks a lot.
          - gap: Room four at two o'clock? <Got it>.
            distractors:
              - Got
              - Took it
      - id: dont-doesnt-verb
        kind: grammar
        text: don't, doesn't + verb
        say: I don't know, it doesn't matter
        meaning:
          vi: không + động từ
          ja: 〜しません
          es: no + verbo
          pt: não + verbo
          th: ไม่ + กริยา
          id: tidak + kata kerja
        explanation:
          vi: Phủ định động từ thường bằng "don't", hoặc "doesn't" với he, she, it. Không dùng "not" một mình.
          ja: 一般動詞の否定には don't、主語が he、she、it なら doesn't を使います。後ろの動詞は原形です。
          es: 'Para negar un verbo no basta "no": use "don''t", o "doesn''t" con he, she e it.'
          pt: 'Para negar um verbo não basta "no" ou "not": use "don''t", ou "doesn''t" com he, she e it.'
          th: ปฏิเสธกริยาทั่วไปด้วย don't หรือ doesn't สำหรับ he, she, it ใช้ no หรือ not เดี่ยว ๆ ไม่ได้
          id: '"Tidak" sebelum kata kerja adalah "don''t", atau "doesn''t" untuk he, she, it. Jangan katakan "I''m not understand".'
        example:
          speaker: maya
          text: I <don't understand> this email.
          accepted:
            - I can't understand this email.
          translation:
            vi: Tôi không hiểu email này.
            ja: このメールの内容がわかりません。
            es: No entiendo este correo.
            pt: Eu não entendo este e-mail.
            th: ฉันไม่เข้าใจอีเมลฉบับนี้ค่ะ
            id: Saya tidak memahami email ini.
        use:
          prompt: A word is new to you. Say so.
          choice: I don't know that word.
          distractors:
            - I no know that word.
            - I'm not know that word.
          hint:
            vi: Động từ thường cần một trợ động từ để phủ định.
            ja: 一般動詞の否定に be 動詞は使いません。
            es: La negación necesita un auxiliar que no es "be".
            pt: A negação precisa de um auxiliar que não é "be".
            th: กริยาทั่วไปต้องมีกริยาช่วยที่ไม่ใช่ verb to be
            id: Kalimat negatif ini perlu kata bantu yang bukan "be".
        react:
          question: Is everything clear now?
          replies:
            - Not yet. I <don't understand> step two.
            - Almost, but this number <doesn't look> right.
        reviews:
          - gap: Ben <doesn't speak> Spanish.
            distractors:
              - don't speaks
              - doesn't speaks
          - prompt: Say that the name is not in your memory.
            order: I / don't / remember / his name.
            distractors:
              - doesn't
roleplay:
  - speaker: daniel
    text: Maya, Greenwood needs a new PO for fifteen lamps.
    translation:
      vi: Chị Maya, Greenwood cần một PO mới cho mười lăm chiếc đèn.
      ja: マヤさん、グリーンウッドのランプ15台に新しい PO が必要です。
      es: Maya, Greenwood necesita una nueva PO por quince lámparas.
      pt: Maya, a Greenwood precisa de uma nova PO para quinze luminárias.
      th: คุณมายา กรีนวูดต้องการ PO ใหม่สำหรับโคมไฟสิบห้าอันครับ
      id: Maya, Greenwood perlu PO baru untuk lima belas lampu.
  - speaker: maya
    text: Sorry, I didn't catch that. Could you repeat it more slowly?
    concepts:
      - didnt-catch
      - could-you-verb
      - repeat
      - more-slowly
    translation:
      vi: Xin lỗi, tôi không nghe kịp. Anh nhắc lại chậm hơn được không?
      ja: すみません、聞き取れませんでした。もっとゆっくり言っていただけますか。
      es: Perdón, no alcancé a oír. ¿Podría repetirlo más despacio?
      pt: Desculpe, não consegui ouvir. Poderia repetir mais devagar?
      th: ขอโทษค่ะ ฟังไม่ทัน ช่วยพูดซ้ำช้าลงได้ไหมคะ
      id: Maaf, saya tidak menangkapnya. Bisakah diulang lebih lambat?
  - speaker: daniel
    text: Of course. We need a PO for fifteen lamps.
    translation:
      vi: Được chứ. Chúng ta cần một PO cho mười lăm chiếc đèn.
      ja: もちろんです。ランプ15台の PO が必要です。
      es: Claro. Necesitamos una PO por quince lámparas.
      pt: Claro. Precisamos de uma PO para quinze luminárias.
      th: ได้ครับ เราต้องการ PO สำหรับโคมไฟสิบห้าอัน
      id: Tentu. Kita perlu PO untuk lima belas lampu.
  - speaker: maya
    text: I don't know that word. What does PO mean?
    concepts:
      - dont-doesnt-verb
      - what-does-word-mean
    translation:
      vi: Tôi không biết từ đó. PO nghĩa là gì?
      ja: その言葉を知りません。PO とはどういう意味ですか。
      es: No conozco esa palabra. ¿Qué significa PO?
      pt: Não conheço essa palavra. O que significa PO?
      th: ฉันไม่รู้จักคำนั้นค่ะ PO แปลว่าอะไรคะ
      id: Saya tidak tahu kata itu. Apa arti PO?
  - speaker: daniel
    text: It stands for purchase order. This form, for example.
    concepts:
      - stand-for
      - for-example
    translation:
      vi: Đó là viết tắt của "đơn đặt hàng". Ví dụ như mẫu này.
      ja: 「発注書」の略です。例えばこの用紙です。
      es: Es la sigla de orden de compra. Este formulario, por ejemplo.
      pt: É a sigla de pedido de compra. Este formulário, por exemplo.
      th: ย่อมาจากใบสั่งซื้อครับ ตัวอย่างเช่นแบบฟอร์มนี้
      id: Itu singkatan dari surat pesanan. Misalnya formulir ini.
  - speaker: maya
    text: I see. And did you say fifty lamps?
    concepts:
      - did-you-say
    translation:
      vi: Ra vậy. Mà anh vừa nói năm mươi chiếc đèn phải không?
      ja: なるほど。それと、ランプ50台とおっしゃいましたか。
      es: Ya veo. ¿Y dijo cincuenta lámparas?
      pt: Entendi. E você disse cinquenta luminárias?
      th: อ๋อ แล้วเมื่อกี้พูดว่าโคมไฟห้าสิบอันใช่ไหมคะ
      id: Oh, begitu. Tadi Anda bilang lima puluh lampu?
  - speaker: daniel
    text: No, fifteen. One, five. I can write it down.
    concepts:
      - write-down
    translation:
      vi: Không, mười lăm. Một, năm. Tôi có thể ghi lại cho chị.
      ja: いいえ、15です。1、5です。書いておきましょうか。
      es: No, quince. Uno, cinco. Puedo anotarlo.
      pt: Não, quinze. Um, cinco. Posso anotar.
      th: ไม่ใช่ครับ สิบห้า หนึ่ง ห้า ผมจดให้ได้ครับ
      id: Bukan, lima belas. Satu, lima. Bisa saya catatkan.
  - speaker: maya
    text: Fifteen, got it. You explain things well.
    concepts:
      - got-it
      - explain
    translation:
      vi: Mười lăm, tôi hiểu rồi. Anh giải thích dễ hiểu lắm.
      ja: 15ですね、わかりました。説明がお上手ですね。
      es: Quince, entendido. Usted explica bien las cosas.
      pt: Quinze, entendi. Você explica bem as coisas.
      th: สิบห้า เข้าใจแล้วค่ะ คุณอธิบายได้ดีมาก
      id: Lima belas, paham. Penjelasan Anda bagus.
  - speaker: daniel
    text: And you ask good questions, Maya.
    translation:
      vi: Còn chị thì hỏi rất đúng chỗ, Maya.
      ja: マヤさんこそ、いい質問をしますね。
      es: Y usted hace buenas preguntas, Maya.
      pt: E você faz boas perguntas, Maya.
      th: คุณมายาก็ถามได้ดีเหมือนกันครับ
      id: Pertanyaan Anda juga bagus, Maya.
