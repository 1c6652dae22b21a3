icon: dialpad
title:
  en: Names and numbers
  vi: Tên và con số
  ja: 名前と数字
  es: Nombres y números
  pt: Nomes e números
  th: ชื่อและตัวเลข
  id: Nama dan angka
goal:
  en: Give and check names, phone numbers, email addresses and prices.
  vi: Đọc và kiểm tra tên, số điện thoại, địa chỉ email và giá cả.
  ja: 名前、電話番号、メールアドレス、価格を正確にやり取りしましょう。
  es: Dé y compruebe nombres, teléfonos, correos y precios.
  pt: Informe e confira nomes, telefones, e-mails e preços.
  th: บอกและตรวจสอบชื่อ เบอร์โทร อีเมล และราคา
  id: Sebutkan dan periksa nama, nomor telepon, alamat email, dan harga.
lessons:
  - id: spell-a-name
    title:
      en: Spell a name
      vi: Đánh vần tên
      ja: 名前のつづりを伝える
      es: Deletrear un nombre
      pt: Soletrar um nome
      th: สะกดชื่อ
      id: Mengeja nama
    concepts:
      - id: spell
        kind: verb
        text: spell
        meaning:
          vi: đánh vần
          ja: つづりを言う
          es: deletrear
          pt: soletrar
          th: สะกด
          id: mengeja
        explanation:
          vi: Nhờ đánh vần tên là chuyện bình thường khi gọi điện. Trong tiếng Anh, chỉ cần đọc tên từng chữ cái.
          ja: 電話で名前のつづりを聞くのは失礼ではありません。spell は動詞で、名詞の「スペル」は spelling です。
          es: Pedir que deletreen un nombre es normal por teléfono. Empiece con /s/, sin "e" delante.
          pt: Pedir para soletrar é normal ao telefone. Termine com a língua no /l/, sem som de "u".
          th: การขอให้สะกดชื่อทางโทรศัพท์เป็นเรื่องปกติ ออกเสียง sp ติดกัน ไม่ใช่ "สะเปล"
          id: Meminta ejaan nama itu wajar di telepon. Ingat, huruf A, E, dan I dibaca berbeda dalam bahasa Inggris.
        example:
          speaker: maya
          text: How do you <spell> your name?
          accepted:
            - How is your name spelled?
          translation:
            vi: Tên anh đánh vần thế nào?
            ja: お名前はどうつづりますか。
            es: ¿Cómo se deletrea su nombre?
            pt: Como se soletra seu nome?
            th: ชื่อของคุณสะกดอย่างไรคะ
            id: Bagaimana Anda mengeja nama Anda?
        use:
          gap: Could you <spell> that, letter by letter?
          distractors:
            - spelling
            - spill
          hint:
            vi: Cần động từ nguyên mẫu, và nó không có nghĩa là làm đổ.
            ja: 動詞の原形で、「こぼす」とは母音が違います。
            es: Use la forma base, y no el verbo "derramar".
            pt: Use a forma básica, e não o verbo "derramar".
            th: ใช้กริยารูปเดิม และไม่ใช่คำที่แปลว่าทำหก
            id: Pakai bentuk dasar, dan bukan kata "menumpahkan".
        react:
          question: My name is Kathryn Leigh.
          replies:
            - Sorry, could you <spell> that, please?
            - How do you <spell> your first name?
        reviews:
          - prompt: Your name is hard to write. Offer to give the letters.
            order: Let me / spell / it for / you.
            distractors:
              - spelling
          - prompt: Ask for the letters in a street name.
            choice: How do you spell it?
            distractors:
              - How you spell it?
              - How to spell it?
      - id: last-name
        kind: noun
        text: last name
        meaning:
          vi: họ
          ja: 名字
          es: apellido
          pt: sobrenome
          th: นามสกุล
          id: nama belakang
        explanation:
          vi: '"Last name" là họ, như Nguyễn, dù tiếng Việt đặt họ ở đầu. "Mr." và "Ms." đi với họ.'
          ja: 日本語では先に言う名字が last name です。family name とも言います。
          es: Es el apellido; si tiene dos, aclare cuál usa. "Mr." y "Ms." van con él.
          pt: É o sobrenome, que acompanha "Mr." e "Ms.". "Nickname" é apelido.
          th: คือนามสกุล ในภาษาอังกฤษ Mr. และ Ms. ใช้กับนามสกุล ไม่ใช่ชื่อต้น
          id: Ini nama keluarga, yang dipakai bersama "Mr." dan "Ms.". Jika nama Anda hanya satu kata, katakan saja.
        example:
          speaker: maya
          text: My <last name> is Chen.
          accepted:
            - My family name is Chen.
            - Chen is my last name.
          translation:
            vi: Họ của tôi là Chen.
            ja: 私の名字はチェンです。
            es: Mi apellido es Chen.
            pt: Meu sobrenome é Chen.
            th: นามสกุลของฉันคือเฉินค่ะ
            id: Nama belakang saya Chen.
        use:
          order: May I / have / your / last / name?
          distractors:
            - late
          translation:
            vi: Cho tôi xin họ của anh được không?
            ja: 名字を伺ってもよろしいですか。
            es: ¿Me permite su apellido?
            pt: Poderia me informar seu sobrenome?
            th: ขอทราบนามสกุลของคุณได้ไหม
            id: Bolehkah saya tahu nama belakang Anda?
          hint:
            vi: Dùng từ có nghĩa "cuối cùng", không phải "muộn".
            ja: 「遅い」ではなく「最後の」を表す語です。
            es: Use la palabra "último", no "tarde".
            pt: Use a palavra "último", não "atrasado".
            th: ใช้คำที่แปลว่า "สุดท้าย" ไม่ใช่ "สาย"
            id: Pakai kata "terakhir", bukan "terlambat".
        react:
          question: Is Taylor your first name?
          replies:
            - No, Taylor is my <last name>.
            - Yes, and my <last name> is Brown.
        reviews:
          - prompt: His full name is Paul Wilson. Tell Nina about "Wilson".
            choice: That's his last name.
            distractors:
              - That's his first name.
              - That's his nickname.
          - gap: I know her as Helen. What's her <last name>?
            distractors:
              - back name
              - end name
      - id: as-in
        kind: phrase
        text: as in
        meaning:
          vi: như trong từ
          ja: 〜の（頭文字）
          es: de (como en)
          pt: de (como em)
          th: แบบในคำว่า
          id: seperti pada kata
        explanation:
          vi: Dùng khi đánh vần để phân biệt các chữ dễ nhầm, như B và P. Hãy chọn một từ ai cũng biết.
          ja: B と V など紛らわしい文字を「Boston の B」のように示します。英語では文字が先です。
          es: Aclara letras parecidas, como B y V. "B de Boston" es "B as in Boston", no "B of Boston".
          pt: Esclarece letras parecidas. "B de Boston" é "B as in Boston", não "B of Boston".
          th: ใช้แยกตัวอักษรที่เสียงคล้ายกัน เหมือนพูดว่า "บ ใบไม้" ควรเลือกคำที่ทุกคนรู้จัก
          id: Pakai untuk membedakan huruf yang mirip, seperti F, P, dan V. Pilih kata yang dikenal semua orang.
        example:
          speaker: daniel
          text: That's B <as in> Boston.
          accepted:
            - It's B as in Boston.
          translation:
            vi: Đó là chữ B như trong từ Boston.
            ja: Boston の B です。
            es: Es B de Boston.
            pt: É B de Boston.
            th: ตัว B แบบในคำว่า Boston ครับ
            id: Itu B seperti pada kata Boston.
        use:
          prompt: The caller hears B, but you mean V. Make it clear.
          choice: No, V as in Victor.
          distractors:
            - No, V of Victor.
            - No, V as on Victor.
          hint:
            vi: Chữ cái nằm "trong" từ ví dụ.
            ja: 「の」を直訳せず、「〜の中にあるような」と考えます。
            es: 'No traduzca "de": la letra está "como en" la palabra.'
            pt: 'Não traduza "de": a letra está "como em" uma palavra.'
            th: ตัวอักษรนั้นอยู่ "ใน" คำตัวอย่าง
            id: Hurufnya ada "di dalam" kata contoh.
        react:
          question: Did you say M or N?
          replies:
            - I said M <as in> Mary.
            - It's N <as in> November.
        reviews:
          - gap: The first letter is D <as in> Denver.
            distractors:
              - as on
              - same of
          - prompt: Check a letter with the word "Paul".
            order: Is that P / as / in / Paul?
            distractors:
              - of
      - id: name-s
        kind: grammar
        text: name + 's
        say: Daniel's number
        meaning:
          vi: của + tên người
          ja: 〜さんの
          es: de + nombre
          pt: de + nome
          th: ของ + ชื่อคน
          id: milik + nama
        explanation:
          vi: Thêm 's vào tên để chỉ sở hữu. Chủ đứng trước, vật đứng sau, ngược với tiếng Việt.
          ja: 日本語の「の」と同じ語順で、持ち主の名前に 's を付けます。
          es: Indica de quién es algo, con el dueño primero. "El número de Tom" es "Tom's number", sin "the".
          pt: Indica de quem é algo, com o dono primeiro. "O número do Tom" é "Tom's number", sem "the".
          th: เติม 's หลังชื่อเพื่อบอกเจ้าของ เจ้าของมาก่อนสิ่งของ ซึ่งกลับกับภาษาไทย
          id: Tambahkan 's pada nama pemilik. "Nomor Tom" dibalik menjadi "Tom's number".
        example:
          speaker: maya
          text: Do you know <Mark's> last name?
          accepted:
            - Do you know Mark's family name?
          translation:
            vi: Anh có biết họ của Mark không?
            ja: マークさんの名字を知っていますか。
            es: ¿Sabe el apellido de Mark?
            pt: Você sabe o sobrenome do Mark?
            th: คุณทราบนามสกุลของมาร์กไหมคะ
            id: Apakah Anda tahu nama belakang Mark?
        use:
          gap: I can't find <Helen's number>.
          distractors:
            - number Helen
            - the Helen's number
          hint:
            vi: Chủ sở hữu đứng trước và không có mạo từ.
            ja: 持ち主が先で、人名に冠詞は付きません。
            es: La dueña va primero y sin artículo.
            pt: A dona vem primeiro e sem artigo.
            th: เจ้าของมาก่อน และไม่มีคำนำหน้านาม
            id: Pemiliknya di depan, tanpa kata sandang.
        react:
          question: Whose number is on this note?
          replies:
            - I think it's <Paul's> number.
            - That's <Laura's> new number.
        reviews:
          - prompt: Say that the name of Tom is not on the list.
            order: Tom's / name / isn't / on the list.
            distractors:
              - Tom
          - prompt: This desk belongs to Emma. Tell a visitor.
            choice: This is Emma's desk.
            distractors:
              - This is desk Emma.
              - This is the Emma's desk.
  - id: give-a-phone-number
    title:
      en: Give a phone number
      vi: Đọc số điện thoại
      ja: 電話番号を伝える
      es: Dar un número de teléfono
      pt: Dar um número de telefone
      th: บอกเบอร์โทรศัพท์
      id: Menyebutkan nomor telepon
    concepts:
      - id: area-code
        kind: noun
        text: area code
        meaning:
          vi: mã vùng
          ja: 市外局番
          es: código de área
          pt: código de área, DDD
          th: รหัสพื้นที่
          id: kode area
        explanation:
          vi: Ở Mỹ, đó là ba số đầu của số điện thoại. Số 0 đọc là "zero" hoặc "oh".
          ja: アメリカでは電話番号の最初の3桁です。0 は zero とも oh とも読みます。
          es: En Estados Unidos son los tres primeros dígitos del teléfono. El 0 se lee "zero" u "oh".
          pt: É o equivalente ao DDD, sigla que não existe em inglês. O 0 se lê "zero" ou "oh".
          th: ในอเมริกาคือเลขสามตัวแรกของเบอร์โทร เลข 0 อ่านว่า zero หรือ oh
          id: Di Amerika, ini tiga angka pertama nomor telepon. Angka 0 dibaca "zero" atau "oh", bukan "empty".
        example:
          speaker: daniel
          text: The <area code> is five zero three.
          accepted:
            - The area code is five oh three.
          translation:
            vi: Mã vùng là năm không ba.
            ja: 市外局番は503です。
            es: El código de área es cinco, cero, tres.
            pt: O código de área é cinco, zero, três.
            th: รหัสพื้นที่คือห้าศูนย์สามครับ
            id: Kode areanya lima nol tiga.
        use:
          order: What's / the area / code / for Seattle?
          accepted:
            - For Seattle, what's the area code?
          distractors:
            - cord
          translation:
            vi: Mã vùng của Seattle là gì?
            ja: シアトルの市外局番は何番ですか。
            es: ¿Cuál es el código de área de Seattle?
            pt: Qual é o código de área de Seattle?
            th: รหัสพื้นที่ของซีแอตเทิลคืออะไร
            id: Berapa kode area Seattle?
          hint:
            vi: Từ chỉ "vùng" đứng trước từ chỉ "mã".
            ja: 「地域」が先で、後ろは電気のコードではありません。
            es: La zona se nombra antes que el código.
            pt: A área vem antes do código.
            th: คำว่า "พื้นที่" มาก่อนคำว่า "รหัส"
            id: Urutannya kebalikan dari bahasa Indonesia.
        react:
          question: My number is five five five, zero one four two.
          replies:
            - Thanks. And what's the <area code>?
            - Is the <area code> five zero three?
        reviews:
          - prompt: You need the first part of a Denver phone number. Ask.
            choice: What's the area code?
            distractors:
              - What's the zip code?
              - What's the code area?
          - gap: To call another city, dial the <area code> first.
            distractors:
              - code area
              - zip code
      - id: cell-phone
        kind: noun
        text: cell phone
        meaning:
          vi: điện thoại di động
          ja: 携帯電話
          es: celular
          pt: celular
          th: โทรศัพท์มือถือ
          id: ponsel
        explanation:
          vi: Người Mỹ nói "cell phone" hoặc chỉ "cell", người Anh nói "mobile". "Gọi vào di động" dùng "on".
          ja: アメリカでは cell phone、イギリスでは mobile と言います。「スマホ」「ケータイ」は通じません。
          es: En Estados Unidos se dice "cell phone" o "cell". "Llámeme al celular" lleva "on".
          pt: Nos Estados Unidos se diz "cell phone" ou "cell". "No meu celular" leva "on".
          th: คนอเมริกันเรียก cell phone หรือ cell อย่าแปล "มือถือ" ตรงตัว
          id: Di Amerika disebut "cell phone" atau "cell". "Handphone" dan "HP" tidak lazim di sana.
        example:
          speaker: daniel
          text: Call me on my <cell phone>.
          accepted:
            - Please call me on my cell phone.
            - Call my cell phone.
          translation:
            vi: Hãy gọi vào điện thoại di động của tôi.
            ja: 私の携帯電話にかけてください。
            es: Llámeme a mi celular.
            pt: Ligue para o meu celular.
            th: โทรเข้ามือถือของผมนะครับ
            id: Hubungi saya di ponsel saya.
        use:
          prompt: Daniel is traveling. Tell a caller how to reach him.
          choice: Try his cell phone.
          distractors:
            - Try his phone cell.
            - Try his sell phone.
          hint:
            vi: Hãy xem trật tự từ, và từ này không liên quan đến bán hàng.
            ja: 語順と、「売る」と同じ音の語のつづりに注意しましょう。
            es: Revise el orden; no tiene que ver con vender.
            pt: Confira a ordem; não tem a ver com vender.
            th: ดูลำดับคำ และคำนี้ไม่เกี่ยวกับการขาย
            id: Periksa urutannya, dan ini tidak berkaitan dengan menjual.
        react:
          question: Is this your office number?
          replies:
            - No, it's my <cell phone> number.
            - Yes, but my <cell phone> is better.
        reviews:
          - gap: I'm not at my desk, so text my <cell phone>.
            distractors:
              - phone cell
              - sell phone
          - prompt: Ask Paul for the number of the phone in his pocket.
            order: Can I / have / your / cell phone number?
            distractors:
              - phone cell number
      - id: digit
        kind: noun
        text: digit
        meaning:
          vi: chữ số
          ja: （数字の）桁
          es: dígito
          pt: dígito
          th: หลัก, ตัวเลข
          id: digit, angka
        explanation:
          vi: Là từng chữ số từ 0 đến 9. Dùng khi cần kiểm tra một phần của dãy số.
          ja: 0から9の数字一つひとつのことです。「下4桁」は the last four digits と言います。
          es: Es cada cifra del 0 al 9. En inglés, los teléfonos se leen dígito por dígito, no de dos en dos.
          pt: É cada algarismo de 0 a 9. A sílaba forte é a primeira, e não há "i" no fim.
          th: คือตัวเลขแต่ละตัวตั้งแต่ 0 ถึง 9 "สี่ตัวท้าย" คือ the last four digits
          id: Ini tiap angka dari 0 sampai 9. Huruf "g" dibaca seperti "j" pada "jari".
        example:
          speaker: maya
          text: Could you repeat the last four <digits>?
          accepted:
            - Can you repeat the last four digits?
            - Could you repeat the last four digits, please?
          translation:
            vi: Anh nhắc lại bốn chữ số cuối được không?
            ja: 下4桁をもう一度言っていただけますか。
            es: ¿Podría repetir los últimos cuatro dígitos?
            pt: Você poderia repetir os últimos quatro dígitos?
            th: ช่วยพูดเลขสี่หลักสุดท้ายซ้ำได้ไหมคะ
            id: Bisakah Anda mengulang empat digit terakhir?
        use:
          gap: A phone number here has ten <digits>.
          distractors:
            - digit
            - digitals
          hint:
            vi: Cần danh từ ở dạng số nhiều.
            ja: 10あるので、名詞の複数形にします。
            es: Necesita el sustantivo en plural.
            pt: Você precisa do substantivo no plural.
            th: ต้องใช้คำนามรูปพหูพจน์
            id: Perlu kata benda bentuk jamak.
        react:
          question: Is the number on my note right?
          replies:
            - No, the last <digit> is a seven.
            - Almost. One <digit> is wrong.
        reviews:
          - prompt: The number starts with 9. Tell the caller.
            order: The / first digit / is / nine.
            accepted:
              - Nine is the first digit.
            distractors:
              - first digits
          - prompt: Your extension is 215. Describe it.
            choice: It has three digits.
            distractors:
              - It has three letters.
              - It has three digit.
      - id: whats-your-noun
        kind: grammar
        text: What's your + noun
        say: What's your number?
        meaning:
          vi: '... của bạn là gì?'
          ja: あなたの〜は何ですか
          es: ¿cuál es su...?
          pt: qual é o seu...?
          th: '...ของคุณคืออะไร'
          id: apa, berapa... Anda?
        explanation:
          vi: Dùng để hỏi tên, số hay địa chỉ. Hỏi số điện thoại cũng dùng "what", không dịch "bao nhiêu" thành "how much".
          ja: 名前・番号・住所を尋ねる基本形です。住所を聞くときも Where ではなく What を使います。
          es: Pide un dato, como un número o una dirección. Este "cuál" es "what", no "which".
          pt: Pede um dado, como número ou endereço. Esse "qual" é "what", não "which".
          th: ใช้ถามชื่อ เบอร์ หรือที่อยู่ ถามเบอร์ก็ใช้ what ไม่ใช่ how much
          id: Pakai untuk menanyakan data. "Berapa nomor Anda" dan "siapa nama Anda" sama-sama memakai "what".
        example:
          speaker: maya
          text: <What's your> phone number, Mr. Davis?
          accepted:
            - Mr. Davis, what's your phone number?
            - What's your number, Mr. Davis?
          translation:
            vi: Số điện thoại của ông là gì, thưa ông Davis?
            ja: デイビス様、お電話番号は何番ですか。
            es: ¿Cuál es su número de teléfono, señor Davis?
            pt: Qual é o seu número de telefone, senhor Davis?
            th: เบอร์โทรศัพท์ของคุณคืออะไรคะ คุณเดวิส
            id: Berapa nomor telepon Anda, Pak Davis?
        use:
          order: What's / your / office / number?
          distractors:
            - How much
          translation:
            vi: Số điện thoại văn phòng của bạn là gì?
            ja: 会社の電話番号は何番ですか。
            es: ¿Cuál es el número de su oficina?
            pt: Qual é o número do seu escritório?
            th: เบอร์ออฟฟิศของคุณคืออะไร
            id: Berapa nomor telepon kantor Anda?
          hint:
            vi: Bạn hỏi một thông tin, không phải số lượng.
            ja: 量ではなく、情報を尋ねています。
            es: Pregunta por un dato, no por una cantidad.
            pt: Você pergunta por um dado, não por uma quantidade.
            th: กำลังถามข้อมูล ไม่ใช่ปริมาณ
            id: Anda menanyakan data, bukan jumlah.
        react:
          question: Please ask Daniel to call me.
          replies:
            - Of course. <What's your> number?
            - Certainly. <What's your> name, please?
        reviews:
          - prompt: Ask a caller for her full name.
            choice: What's your full name?
            distractors:
              - How's your full name?
              - Who's your full name?
          - gap: And <what's your> home address?
            distractors:
              - how's your
              - what your
  - id: give-an-email-address
    title:
      en: Give an email address
      vi: Đọc địa chỉ email
      ja: メールアドレスを伝える
      es: Dar una dirección de correo
      pt: Dar um endereço de e-mail
      th: บอกที่อยู่อีเมล
      id: Menyebutkan alamat email
    concepts:
      - id: email-address
        kind: noun
        text: email address
        meaning:
          vi: địa chỉ email
          ja: メールアドレス
          es: dirección de correo electrónico
          pt: endereço de e-mail
          th: ที่อยู่อีเมล
          id: alamat email
        explanation:
          vi: Khi đọc địa chỉ email, ký hiệu @ là "at", không phải "a còng".
          ja: mail address ではなく email address と言います。@ は「アットマーク」ではなく at だけです。
          es: '"Dirección" es "address", no "direction". La arroba se lee "at".'
          pt: Ao ditar o endereço, a arroba se lê "at". "Address" tem dois "d" e dois "s".
          th: เวลาบอกอีเมล เครื่องหมาย @ อ่านว่า at และคำว่า email อยู่หน้า address
          id: Saat mendiktekannya, tanda @ dibaca "at". Kata "email" diletakkan sebelum "address".
        example:
          speaker: maya
          text: Could you give me your <email address>?
          accepted:
            - Can you give me your email address?
            - Could I have your email address?
          translation:
            vi: Anh cho tôi xin địa chỉ email được không?
            ja: メールアドレスを教えていただけますか。
            es: ¿Podría darme su dirección de correo electrónico?
            pt: Você poderia me dar seu endereço de e-mail?
            th: ขอที่อยู่อีเมลของคุณได้ไหมคะ
            id: Bisakah Anda memberi saya alamat email Anda?
        use:
          prompt: You want to write to Grace online. Ask Laura.
          choice: What's her email address?
          distractors:
            - What's her email direction?
            - What's her address email?
          hint:
            vi: Từ "địa chỉ" đứng cuối và không phải là "phương hướng".
            ja: 「住所」を表す語が最後に来ます。
            es: Cuidado con el falso amigo y con el orden.
            pt: Confira a ordem; a palavra não é "direção".
            th: คำว่า "ที่อยู่" อยู่ท้าย และไม่ใช่คำว่า "ทิศทาง"
            id: Kata "alamat" di akhir, dan bukan kata "arah".
        react:
          question: Where can I send the photos?
          replies:
            - I'll give you my <email address>.
            - Please use my work <email address>.
        reviews:
          - gap: My message came back. The <email address> is wrong.
            distractors:
              - email direction
              - address email
          - prompt: Tell a customer that your address for email has changed.
            order: I / have / a new / email address.
            distractors:
              - email direction
      - id: dot
        kind: noun
        text: dot
        meaning:
          vi: dấu chấm (trong email, trang web)
          ja: ドット
          es: punto (en correos y sitios web)
          pt: ponto (em e-mails e sites)
          th: จุด (ในอีเมล เว็บไซต์)
          id: titik (pada email, situs web)
        explanation:
          vi: Dấu chấm trong email và địa chỉ web đọc là "dot". Trong số thập phân thì là "point".
          ja: メールアドレスや URL の「.」は dot、小数点は point です。語尾に「オ」を足さないようにしましょう。
          es: En correos y sitios web, el punto es "dot". "Point" es para los decimales.
          pt: Em e-mails e sites, o ponto é "dot". "Point" é para números decimais.
          th: จุดในอีเมลและเว็บไซต์อ่านว่า dot ส่วนจุดทศนิยมอ่านว่า point
          id: Titik pada email dan situs web dibaca "dot". "Point" untuk angka desimal.
        example:
          speaker: maya
          text: It starts with Maya <dot> Chen.
          accepted:
            - It begins with Maya dot Chen.
          translation:
            vi: Nó bắt đầu bằng Maya chấm Chen.
            ja: Maya ドット Chen で始まります。
            es: Empieza con Maya punto Chen.
            pt: Começa com Maya ponto Chen.
            th: ขึ้นต้นด้วย Maya จุด Chen ค่ะ
            id: Diawali dengan Maya titik Chen.
        use:
          gap: Our web address ends in <dot> com.
          distractors:
            - point
            - period
          hint:
            vi: Địa chỉ web không dùng từ của số thập phân hay cuối câu.
            ja: 小数点や文末のピリオドとは呼び方が違います。
            es: No es la palabra de los decimales ni la del final de una oración.
            pt: Não é a palavra dos decimais nem a do fim da frase.
            th: ไม่ใช่คำที่ใช้กับทศนิยมหรือจบประโยค
            id: Bukan kata untuk desimal atau akhir kalimat.
        react:
          question: Is there anything between your two names?
          replies:
            - Yes, there's a <dot> between them.
            - Just a <dot>, and no spaces.
        reviews:
          - prompt: Ask about the mark after "Paul" in an email address.
            order: Is / there a / dot / after Paul?
            accepted:
              - After Paul, is there a dot?
            distractors:
              - dots
          - prompt: Read "ben.hill" from an email address aloud.
            choice: Ben dot Hill.
            distractors:
              - Ben point Hill.
              - Ben dash Hill.
      - id: all-one-word
        kind: phrase
        text: all one word
        meaning:
          vi: viết liền
          ja: 続けて1語で
          es: todo junto
          pt: tudo junto
          th: เขียนติดกันหมด
          id: disambung semua
        explanation:
          vi: Cho biết không có dấu cách hay dấu chấm giữa các từ. Rất hữu ích khi đọc email hoặc tên đăng nhập.
          ja: スペースや記号を入れずに続けて書くことを伝えます。アドレスやユーザー名の説明に便利です。
          es: Aclara que no hay espacios ni puntos. Es la forma habitual de decir "todo junto" al dictar.
          pt: Avisa que não há espaços nem pontos. É o jeito usual de dizer "tudo junto" ao ditar.
          th: ใช้บอกว่าไม่มีเว้นวรรคหรือจุดคั่น มีประโยชน์เวลาบอกอีเมลหรือชื่อผู้ใช้
          id: Menjelaskan bahwa tidak ada spasi atau titik. Berguna saat mendiktekan email atau nama pengguna.
        example:
          speaker: maya
          text: Harbor Lighting is <all one word>.
          accepted:
            - Harbor Lighting is written all one word.
          translation:
            vi: Harbor Lighting viết liền.
            ja: Harbor Lighting は続けて1語です。
            es: Harbor Lighting va todo junto.
            pt: Harbor Lighting é tudo junto.
            th: Harbor Lighting เขียนติดกันหมดค่ะ
            id: Harbor Lighting ditulis disambung semua.
        use:
          order: Is / that / all one / word?
          distractors:
            - words
          translation:
            vi: Cái đó viết liền phải không?
            ja: それは続けて1語ですか。
            es: ¿Eso va todo junto?
            pt: Isso é tudo junto?
            th: เขียนติดกันหมดเลยใช่ไหม
            id: Apakah itu disambung semua?
          hint:
            vi: Chỉ có một từ, nên danh từ ở số ít.
            ja: 1語だけなので、名詞は単数形です。
            es: Es una sola palabra, así que va en singular.
            pt: É uma palavra só, então fica no singular.
            th: มีแค่คำเดียว คำนามจึงเป็นเอกพจน์
            id: Hanya satu kata, jadi bendanya tunggal.
        react:
          question: Is there a space in your user name?
          replies:
            - No, it's <all one word>.
            - No space. Type it <all one word>.
        reviews:
          - prompt: Your address has "salesteam" with no space. Explain.
            choice: Sales team, all one word.
            distractors:
              - Sales team, all one words.
              - Sales team, all one letter.
          - gap: Type "greenwoodhotels", <all one word>.
            distractors:
              - all one letter
              - every one word
      - id: send-person-thing
        kind: grammar
        text: send + person + thing
        say: send me the file
        meaning:
          vi: gửi cho ai cái gì
          ja: （人）に（物）を送る
          es: enviarle algo a alguien
          pt: enviar algo a alguém
          th: ส่งอะไรให้ใคร
          id: mengirimi seseorang sesuatu
        explanation:
          vi: 'Khi người nhận đứng trước, không dùng giới từ: "send me the file". Đừng dịch "gửi cho tôi" thành "send for me".'
          ja: 「send＋人＋物」の順なら to は不要です。物を先に言うときは send the file to me となります。
          es: 'Si la persona va primero, no lleva "to": "send me the file". Si va después, sí: "send the file to me".'
          pt: 'Se a pessoa vem primeiro, não leva "to": "send me the file". Se vem depois, use "to", não "for".'
          th: ถ้าคนรับมาก่อนไม่ต้องมีบุพบท เช่น send me the file ถ้าของมาก่อนให้ใช้ to
          id: 'Jika penerima disebut dahulu, tidak perlu kata depan: "send me the file". Jika sesudah bendanya, pakai "to".'
        example:
          speaker: daniel
          text: Please <send me the price list>.
          accepted:
            - Send me the price list, please.
            - Please send the price list to me.
          translation:
            vi: Vui lòng gửi cho tôi bảng giá.
            ja: 私に価格表を送ってください。
            es: Por favor, envíeme la lista de precios.
            pt: Por favor, envie-me a lista de preços.
            th: กรุณาส่งรายการราคาให้ผมด้วยครับ
            id: Tolong kirimi saya daftar harganya.
        use:
          prompt: Paul wants some photos. Offer them.
          choice: I'll send you some photos.
          distractors:
            - I'll send for you some photos.
            - I'll send some photos you.
          hint:
            vi: Người nhận đứng ngay sau động từ, không có giới từ.
            ja: 受け取る人は、前置詞なしで動詞の直後です。
            es: El destinatario va justo tras el verbo, sin preposición.
            pt: O destinatário vem logo após o verbo, sem preposição.
            th: ผู้รับอยู่ต่อจากกริยาทันทีโดยไม่มีบุพบท
            id: Penerima langsung setelah kata kerja, tanpa kata depan.
        react:
          question: I don't have your office address.
          replies:
            - I'll <send you a map>.
            - I can <send you the address> now.
        reviews:
          - gap: Could you <send her> the form today?
            distractors:
              - send for her
              - send she
          - prompt: Offer to write an email to Mark.
            order: I'll / send / him / an email.
            distractors:
              - he
  - id: give-quantities
    title:
      en: Give quantities and prices
      vi: Nói số lượng và giá
      ja: 数量と価格を伝える
      es: Dar cantidades y precios
      pt: Informar quantidades e preços
      th: บอกจำนวนและราคา
      id: Menyebutkan jumlah dan harga
    concepts:
      - id: hundred
        kind: noun
        text: hundred
        meaning:
          vi: trăm
          ja: 百
          es: cien, cientos
          pt: cem, centena
          th: ร้อย
          id: ratus
        explanation:
          vi: 'Sau một con số, "hundred" không thêm -s: "two hundred lamps". Một trăm là "a hundred" hoặc "one hundred".'
          ja: 数の後ろでは複数形にせず two hundred と言います。100 は前に a か one が必要です。
          es: A diferencia de "doscientos", no lleva -s tras un número. "Cien" es "a hundred" u "one hundred".
          pt: Ao contrário de "duzentos", não leva -s depois de número. "Cem" é "a hundred" ou "one hundred".
          th: เมื่อตามหลังตัวเลขไม่ต้องเติม -s เช่น two hundred แต่คำนามที่ตามมาต้องเติม
          id: 'Setelah angka, "hundred" tidak diberi -s: "two hundred". Seratus adalah "a hundred" atau "one hundred".'
        example:
          speaker: daniel
          text: Greenwood needs two <hundred> lamps.
          accepted:
            - Greenwood wants two hundred lamps.
          translation:
            vi: Greenwood cần hai trăm chiếc đèn.
            ja: グリーンウッドはランプを200台必要としています。
            es: Greenwood necesita doscientas lámparas.
            pt: A Greenwood precisa de duzentas luminárias.
            th: กรีนวูดต้องการโคมไฟสองร้อยอันครับ
            id: Greenwood membutuhkan dua ratus lampu.
        use:
          gap: We have <three hundred> boxes in the warehouse.
          distractors:
            - three hundreds
            - three hundred of
          hint:
            vi: Sau con số cụ thể, không thêm đuôi hay giới từ.
            ja: 具体的な数には、-s も前置詞も付きません。
            es: Una cifra exacta no lleva plural ni preposición.
            pt: Um número exato não leva plural nem preposição.
            th: จำนวนที่แน่นอนไม่ต้องเติมท้ายคำหรือบุพบท
            id: Angka pasti tidak perlu akhiran atau kata depan.
        react:
          question: How big is the order?
          replies:
            - It's for five <hundred> lamps.
            - About one <hundred> boxes.
        reviews:
          - prompt: The total is $400. Tell the customer.
            order: The total / is / four / hundred / dollars.
            accepted:
              - Four hundred dollars is the total.
            distractors:
              - hundreds
          - prompt: The hotel has 600 rooms. Say it.
            choice: It has six hundred rooms.
            distractors:
              - It has six hundreds rooms.
              - It has six thousand rooms.
      - id: each
        kind: adverb
        text: each
        meaning:
          vi: mỗi cái
          ja: 一つにつき
          es: cada uno
          pt: cada um
          th: ชิ้นละ, อันละ
          id: masing-masing, per buah
        explanation:
          vi: Đặt sau giá tiền để nói giá của một món. Không dùng "every" ở vị trí này.
          ja: 金額の後ろに置いて単価を示します。この位置に every は使えません。
          es: Va tras el precio para dar el valor por unidad. "Every" no puede ir solo.
          pt: Vem depois do preço para dar o valor por unidade. "Every" não pode ficar sozinho.
          th: วางหลังราคาเพื่อบอกราคาต่อชิ้น ใช้ every แทนไม่ได้
          id: Letakkan setelah harga untuk menyebut harga satuan. "Every" tidak bisa dipakai di sini.
        example:
          speaker: maya
          text: The lamps are forty dollars <each>.
          accepted:
            - The lamps cost forty dollars each.
            - Each lamp is forty dollars.
          translation:
            vi: Đèn có giá bốn mươi đô la mỗi chiếc.
            ja: ランプは1台40ドルです。
            es: Las lámparas cuestan cuarenta dólares cada una.
            pt: As luminárias custam quarenta dólares cada.
            th: โคมไฟราคาอันละสี่สิบดอลลาร์ค่ะ
            id: Harga lampunya empat puluh dolar per buah.
        use:
          order: The bulbs / cost three / dollars / each.
          accepted:
            - The bulbs each cost three dollars.
          distractors:
            - every
          translation:
            vi: Bóng đèn giá ba đô la mỗi cái.
            ja: 電球は1個3ドルです。
            es: Los focos cuestan tres dólares cada uno.
            pt: As lâmpadas custam três dólares cada.
            th: หลอดไฟราคาหลอดละสามดอลลาร์
            id: Harga bohlamnya tiga dolar per buah.
          hint:
            vi: Chọn từ có thể đứng một mình sau giá tiền.
            ja: 金額の後ろに単独で置ける語を選びます。
            es: Elija la palabra que puede ir sola tras el precio.
            pt: Escolha a palavra que pode ficar sozinha depois do preço.
            th: เลือกคำที่อยู่เดี่ยว ๆ หลังราคาได้
            id: Pilih kata yang bisa berdiri sendiri setelah harga.
        react:
          question: Is that the price for all ten?
          replies:
            - No, they're twelve dollars <each>.
            - Yes, so they're five dollars <each>.
        reviews:
          - prompt: One cable costs $2. Give the price of the cables.
            choice: They're two dollars each.
            distractors:
              - They're two dollars every.
              - They're two dollars each other.
          - gap: These chairs are ninety dollars <each>.
            distractors:
              - every
              - per
      - id: order-number
        kind: noun
        text: order number
        meaning:
          vi: mã đơn hàng
          ja: 注文番号
          es: número de pedido
          pt: número do pedido
          th: หมายเลขคำสั่งซื้อ
          id: nomor pesanan
        explanation:
          vi: Hãy hỏi mã này trước khi tra đơn hàng của khách. "Number of orders" lại là số lượng đơn.
          ja: 注文を調べる前に尋ねる番号です。number of orders は「注文の件数」になります。
          es: Pídalo antes de buscar un pedido. "Number of orders" es la cantidad de pedidos.
          pt: Peça-o antes de localizar um pedido. "Number of orders" é a quantidade de pedidos.
          th: ควรถามก่อนค้นหาคำสั่งซื้อของลูกค้า ส่วน number of orders คือจำนวนคำสั่งซื้อ
          id: Tanyakan ini sebelum mencari pesanan pelanggan. Urutannya "order number", bukan "number order".
        example:
          speaker: maya
          text: Do you have the <order number>?
          accepted:
            - Do you have your order number?
            - Have you got the order number?
          translation:
            vi: Anh có mã đơn hàng không?
            ja: 注文番号はお持ちですか。
            es: ¿Tiene el número de pedido?
            pt: Você tem o número do pedido?
            th: คุณมีหมายเลขคำสั่งซื้อไหมคะ
            id: Apakah Anda punya nomor pesanannya?
        use:
          prompt: You want to find one customer's order. Ask for its code.
          choice: What's the order number?
          distractors:
            - What's the number order?
            - What's the number of orders?
          hint:
            vi: Bạn cần mã của một đơn, và danh từ chính đứng cuối.
            ja: 件数ではなく1件の番号で、語順は日本語と同じです。
            es: Necesita el código de un pedido, con el sustantivo principal al final.
            pt: Você quer o código de um pedido, com o substantivo principal no fim.
            th: ต้องการรหัสของคำสั่งซื้อเดียว และคำนามหลักอยู่ท้าย
            id: Anda perlu kode satu pesanan, dan kata intinya di akhir.
        react:
          question: What do you need to find my order?
          replies:
            - Just your <order number>, please.
            - I need the <order number> from your email.
        reviews:
          - gap: Your <order number> is at the top of the page.
            distractors:
              - number order
              - ordered number
          - prompt: Tell a customer the code of her order, 628.
            order: Your / order number / is / six two eight.
            accepted:
              - Six two eight is your order number.
            distractors:
              - number order
      - id: how-many-plural
        kind: grammar
        text: How many + plural
        say: How many lamps?
        meaning:
          vi: bao nhiêu (đếm được)
          ja: いくつの〜
          es: ¿cuántos...?
          pt: quantos...?
          th: กี่...
          id: berapa banyak...?
        explanation:
          vi: Dùng để hỏi số lượng đếm được. Cụm này đứng đầu câu, và danh từ theo sau phải có -s.
          ja: 数えられる物の数を尋ねます。How many のすぐ後ろに複数形の名詞を置きます。
          es: Pregunta por cosas que se cuentan. "How much" es para dinero y lo que no se cuenta.
          pt: Pergunta por coisas contáveis. "How much" é para dinheiro e o que não se conta.
          th: ใช้ถามจำนวนของที่นับได้ วางไว้ต้นประโยคและตามด้วยนามพหูพจน์
          id: Pakai untuk benda yang bisa dihitung. Kata benda sesudahnya harus jamak.
        example:
          speaker: maya
          text: <How many lamps> do you need?
          accepted:
            - How many lamps do you want?
            - How many lamps would you like?
          translation:
            vi: Anh cần bao nhiêu chiếc đèn?
            ja: ランプは何台必要ですか。
            es: ¿Cuántas lámparas necesita?
            pt: De quantas luminárias você precisa?
            th: คุณต้องการโคมไฟกี่อันคะ
            id: Berapa banyak lampu yang Anda butuhkan?
        use:
          gap: <How many boxes> are on the truck?
          distractors:
            - How much boxes
            - How many box
          hint:
            vi: Thùng đếm được, và có nhiều hơn một.
            ja: 箱は数えられ、複数形にします。
            es: Las cajas se cuentan y van en plural.
            pt: Caixas são contáveis e ficam no plural.
            th: กล่องนับได้ และต้องเป็นพหูพจน์
            id: Kardus bisa dihitung dan harus jamak.
        react:
          question: We want some lamps for our hotel rooms.
          replies:
            - Great. <How many rooms> do you have?
            - Certainly. <How many lamps> would you like?
        reviews:
          - prompt: Ask about the number of people in Sales.
            order: How / many people / work in / Sales?
            distractors:
              - much people
          - prompt: Ask Laura about the number of copies.
            choice: How many copies do we need?
            distractors:
              - How much copies do we need?
              - How many copy do we need?
roleplay:
  - speaker: daniel
    text: Hello, I'm calling from Lakeside College about desk lamps.
    translation:
      vi: Xin chào, tôi gọi từ trường Lakeside College để hỏi về đèn bàn.
      ja: こんにちは、レイクサイド大学ですが、デスクランプの件でお電話しました。
      es: Hola, llamo de Lakeside College por unas lámparas de escritorio.
      pt: Olá, estou ligando do Lakeside College a respeito de luminárias de mesa.
      th: สวัสดีครับ ผมโทรจากวิทยาลัยเลกไซด์เรื่องโคมไฟตั้งโต๊ะครับ
      id: Halo, saya menelepon dari Lakeside College tentang lampu meja.
  - speaker: maya
    text: Certainly. How many lamps are you looking for?
    concepts:
      - how-many-plural
    translation:
      vi: Vâng ạ. Ông đang cần bao nhiêu chiếc đèn?
      ja: かしこまりました。何台お探しですか。
      es: Con gusto. ¿Cuántas lámparas busca?
      pt: Claro. Quantas luminárias o senhor procura?
      th: ค่ะ ต้องการโคมไฟกี่อันคะ
      id: Baik. Berapa banyak lampu yang Bapak cari?
  - speaker: daniel
    text: Maybe three hundred, next year. What's your price?
    concepts:
      - hundred
      - whats-your-noun
    translation:
      vi: Có lẽ ba trăm chiếc, vào năm sau. Giá bên chị thế nào?
      ja: 来年、300台ほどです。価格はいくらですか。
      es: Quizá trescientas, el próximo año. ¿Cuál es su precio?
      pt: Talvez trezentas, no ano que vem. Qual é o preço de vocês?
      th: อาจจะสามร้อยอันในปีหน้าครับ ราคาเท่าไรครับ
      id: Mungkin tiga ratus, tahun depan. Berapa harganya?
  - speaker: maya
    text: Forty dollars each. Could you spell your last name?
    concepts:
      - each
      - spell
      - last-name
    translation:
      vi: Bốn mươi đô la mỗi chiếc. Ông đánh vần họ của mình được không?
      ja: 1台40ドルです。名字のつづりを教えていただけますか。
      es: Cuarenta dólares cada una. ¿Podría deletrear su apellido?
      pt: Quarenta dólares cada. Poderia soletrar seu sobrenome?
      th: อันละสี่สิบดอลลาร์ค่ะ ช่วยสะกดนามสกุลได้ไหมคะ
      id: Empat puluh dolar per buah. Bisakah Bapak mengeja nama belakang Bapak?
  - speaker: daniel
    text: It's Wilson, with one L as in London.
    concepts:
      - as-in
    translation:
      vi: Là Wilson, có một chữ L như trong từ London.
      ja: Wilson です。London の L が一つです。
      es: Es Wilson, con una L de Londres.
      pt: É Wilson, com um L de Londres.
      th: Wilson ครับ มี L ตัวเดียว แบบในคำว่า London
      id: Wilson, dengan satu L seperti pada kata London.
  - speaker: maya
    text: Thank you. And what's your email address?
    concepts:
      - email-address
      - whats-your-noun
    translation:
      vi: Cảm ơn ông. Địa chỉ email của ông là gì ạ?
      ja: ありがとうございます。メールアドレスもお願いできますか。
      es: Gracias. ¿Y cuál es su dirección de correo?
      pt: Obrigada. E qual é o seu endereço de e-mail?
      th: ขอบคุณค่ะ แล้วที่อยู่อีเมลคืออะไรคะ
      id: Terima kasih. Apa alamat email Bapak?
  - speaker: daniel
    text: Paul at Lakeside College, all one word, dot org.
    concepts:
      - all-one-word
      - dot
    translation:
      vi: Paul a còng Lakeside College, viết liền, chấm org.
      ja: Paul、アットマーク、Lakeside College を続けて1語、ドット org です。
      es: Paul arroba Lakeside College, todo junto, punto org.
      pt: Paul arroba Lakeside College, tudo junto, ponto org.
      th: Paul แอต Lakeside College เขียนติดกันหมด จุด org ครับ
      id: Paul at Lakeside College, disambung semua, titik org.
  - speaker: maya
    text: Got it. Is this number your cell phone?
    concepts:
      - cell-phone
    translation:
      vi: Tôi ghi rồi. Số này là di động của ông phải không?
      ja: 承知しました。この番号は携帯電話ですか。
      es: Entendido. ¿Este número es de su celular?
      pt: Anotado. Este número é do seu celular?
      th: รับทราบค่ะ เบอร์นี้เป็นมือถือของคุณใช่ไหมคะ
      id: Baik. Apakah ini nomor ponsel Bapak?
  - speaker: daniel
    text: Yes, with the area code five four one.
    concepts:
      - area-code
    translation:
      vi: Vâng, mã vùng là năm bốn một.
      ja: はい、市外局番は541です。
      es: Sí, con el código de área cinco, cuatro, uno.
      pt: Sim, com o código de área cinco, quatro, um.
      th: ใช่ครับ รหัสพื้นที่ห้าสี่หนึ่ง
      id: Ya, dengan kode area lima empat satu.
  - speaker: maya
    text: Perfect. I'll send you our catalog and Daniel's number.
    concepts:
      - send-person-thing
      - name-s
    translation:
      vi: Tốt quá. Tôi sẽ gửi ông danh mục sản phẩm và số của anh Daniel.
      ja: ありがとうございます。カタログとダニエルの番号をお送りします。
      es: Perfecto. Le enviaré nuestro catálogo y el número de Daniel.
      pt: Perfeito. Vou lhe enviar nosso catálogo e o número do Daniel.
      th: เรียบร้อยค่ะ ฉันจะส่งแคตตาล็อกและเบอร์ของคุณแดเนียลให้นะคะ
      id: Baik. Saya akan mengirimi Bapak katalog kami dan nomor Daniel.
