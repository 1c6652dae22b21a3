icon: computer
title:
  en: Reporting an IT problem
  vi: Báo sự cố máy tính
  ja: パソコンのトラブルを伝える
  es: Reportar un problema informático
  pt: Relatar um problema de TI
  th: แจ้งปัญหาไอที
  id: Melaporkan masalah TI
goal:
  en: Tell IT support what is wrong and follow their advice.
  vi: Báo cho bộ phận IT biết lỗi gì và làm theo hướng dẫn.
  ja: IT担当者に不具合を説明し、指示に従って対処しましょう。
  es: Explique a soporte técnico qué falla y siga sus indicaciones.
  pt: Explique ao suporte o que está errado e siga as orientações.
  th: บอกฝ่ายไอทีว่ามีอะไรเสียและทำตามคำแนะนำ
  id: Jelaskan masalah kepada tim TI dan ikuti sarannya.
lessons:
  - id: say-what-is-broken
    title:
      en: Say what isn't working
      vi: Nói thứ gì bị hỏng
      ja: 何が動かないかを伝える
      es: Decir qué no funciona
      pt: Dizer o que não funciona
      th: บอกว่าอะไรใช้ไม่ได้
      id: Menyebutkan apa yang tidak berfungsi
    concepts:
      - id: not-working
        kind: phrase
        text: not working
        meaning:
          vi: không hoạt động
          ja: 動かない、使えない
          es: no funciona
          pt: não está funcionando
          th: ใช้ไม่ได้
          id: tidak berfungsi
        explanation:
          vi: Cách báo lỗi đơn giản nhất khi bạn chưa biết nguyên nhân. Nhớ có "is" hoặc "are" phía trước.
          ja: 原因がわからない不具合全般に使えます。機械が「動かない」は move ではなく work で表します。
          es: Es la forma más simple de reportar una falla. Para las máquinas, "funcionar" es "work".
          pt: É o jeito mais simples de relatar um defeito. Para máquinas, "funcionar" é "work".
          th: เป็นวิธีแจ้งเสียที่ง่ายที่สุด อย่าแปล "ใช้ไม่ได้" ว่า it can't use
          id: Cara termudah melaporkan kerusakan. Pakai ini, bukan "my laptop is error".
        example:
          speaker: maya
          text: My keyboard is <not working>.
          accepted:
            - My keyboard doesn't work.
          translation:
            vi: Bàn phím của tôi không hoạt động.
            ja: 私のキーボードが動きません。
            es: Mi teclado no funciona.
            pt: Meu teclado não está funcionando.
            th: คีย์บอร์ดของฉันใช้ไม่ได้ค่ะ
            id: Papan ketik saya tidak berfungsi.
        use:
          prompt: Nothing comes out of the printer. Tell Kevin.
          choice: The printer is not working.
          distractors:
            - The printer is not work.
            - The printer can't use.
          hint:
            vi: Sau "be" và từ phủ định, động từ cần thêm đuôi.
            ja: be 動詞の否定の後ろは -ing 形です。
            es: Tras "be" y la negación va el gerundio.
            pt: Depois de "be" e da negação vem o gerúndio.
            th: หลัง verb to be และคำปฏิเสธ กริยาต้องเติมท้าย
            id: Setelah "be" dan kata ingkar, kata kerjanya berakhiran.
        react:
          question: IT support. What's the problem?
          replies:
            - My mouse is <not working>.
            - The internet is <not working> on this floor.
        reviews:
          - gap: The phones <are not working> today.
            distractors:
              - is not working
              - not work
          - prompt: Report a problem with your email.
            order: My email / is / not / working.
            distractors:
              - work
      - id: screen
        kind: noun
        text: screen
        meaning:
          vi: màn hình
          ja: 画面
          es: pantalla
          pt: tela
          th: หน้าจอ
          id: layar
        explanation:
          vi: Dùng cho màn hình máy tính và điện thoại. "Trên màn hình" là "on the screen".
          ja: パソコンやスマホの画面も screen です。「画面に」は on the screen と言います。
          es: Vale para computadoras y teléfonos. "En la pantalla" es "on the screen", no "in".
          pt: Vale para computador e celular. "Na tela" é "on the screen", não "in".
          th: ใช้ได้ทั้งจอคอมพิวเตอร์และโทรศัพท์ ออกเสียง scr ติดกัน ไม่ใช่ "สะกรีน"
          id: Dipakai untuk komputer maupun ponsel. "Di layar" adalah "on the screen".
        example:
          speaker: maya
          text: The <screen> is completely black.
          accepted:
            - The screen is totally black.
            - The screen is all black.
          translation:
            vi: Màn hình đen hoàn toàn.
            ja: 画面が真っ暗です。
            es: La pantalla está completamente negra.
            pt: A tela está completamente preta.
            th: หน้าจอดำสนิทค่ะ
            id: Layarnya hitam total.
        use:
          gap: What do you see <on the screen>?
          distractors:
            - at the screen
            - on the scream
          hint:
            vi: Hình ảnh nằm trên bề mặt, và hãy xem chữ cuối của danh từ.
            ja: 表面を表す前置詞と、名詞の最後の文字に注意しましょう。
            es: La imagen está sobre una superficie; revise la última letra.
            pt: A imagem fica sobre uma superfície; confira a última letra.
            th: ภาพอยู่บนพื้นผิว และดูตัวอักษรท้ายของคำนาม
            id: Gambarnya ada di permukaan, dan periksa huruf terakhirnya.
        react:
          question: Why can't you read the file?
          replies:
            - My <screen> is very dark.
            - There are lines on my <screen>.
        reviews:
          - prompt: Ask Kevin for a second display.
            order: Can I / have / a second / screen?
            distractors:
              - scream
          - prompt: You dropped your phone, and the glass broke. Tell Kevin.
            choice: My phone screen is broken.
            distractors:
              - My screen phone is broken.
              - My phone scream is broken.
      - id: freeze
        kind: verb
        text: freeze
        meaning:
          vi: bị treo, bị đơ
          ja: 固まる、フリーズする
          es: congelarse, trabarse
          pt: travar
          th: ค้าง
          id: macet, membeku
        explanation:
          vi: Dùng khi màn hình đứng yên và không phản hồi. Quá khứ là "froze", còn "đang bị treo" là "is frozen".
          ja: 日本語の「フリーズ」と同じ意味です。過去形は froze、「固まっている」は is frozen です。
          es: Se usa cuando la pantalla deja de responder. No es reflexivo, y su pasado es "froze".
          pt: Use quando a tela para de responder. "Travou" é "froze", não "locked".
          th: ใช้เมื่อหน้าจอนิ่งไม่ตอบสนอง หรือที่เรียกว่า "แฮงก์" รูปอดีตคือ froze
          id: Pakai saat layar diam dan tidak merespons, atau "nge-hang". Bentuk lampaunya "froze".
        example:
          speaker: maya
          text: My laptop <freezes> every morning.
          accepted:
            - Every morning my laptop freezes.
          translation:
            vi: Sáng nào máy tính xách tay của tôi cũng bị treo.
            ja: 私のノートパソコンは毎朝フリーズします。
            es: Mi laptop se congela todas las mañanas.
            pt: Meu notebook trava toda manhã.
            th: แล็ปท็อปของฉันค้างทุกเช้าค่ะ
            id: Laptop saya macet setiap pagi.
        use:
          order: The video / freezes during / long / calls.
          distractors:
            - freeze during
          translation:
            vi: Hình bị đơ trong các cuộc gọi dài.
            ja: 長い通話の間に映像が固まります。
            es: El video se congela durante las llamadas largas.
            pt: O vídeo trava durante chamadas longas.
            th: วิดีโอค้างระหว่างการโทรนาน ๆ
            id: Videonya macet selama panggilan yang lama.
          hint:
            vi: Chủ ngữ số ít nên động từ cần thêm đuôi.
            ja: 主語は三人称単数です。
            es: El sujeto es tercera persona del singular.
            pt: O sujeito está na terceira pessoa do singular.
            th: ประธานเป็นเอกพจน์ กริยาจึงต้องเติมท้าย
            id: Subjeknya tunggal, jadi kata kerjanya berakhiran.
        react:
          question: What happens when you open the spreadsheet?
          replies:
            - The whole computer <freezes>.
            - It <freezes> for about a minute.
        reviews:
          - prompt: The program often stops and nothing moves. Tell Kevin.
            choice: It often freezes.
            distractors:
              - It often is freeze.
              - It often frozen.
          - gap: Big files can make the app <freeze>.
            distractors:
              - froze
              - freezing
      - id: wont-verb-for-faults
        kind: grammar
        text: won't + verb for faults
        say: it won't start
        meaning:
          vi: mãi không chịu...
          ja: どうしても〜しない
          es: no quiere... (una máquina)
          pt: não quer... (uma máquina)
          th: ไม่ยอม...
          id: tidak mau... (mesin)
        explanation:
          vi: 'Giống "máy không chịu chạy": bạn đã thử mà vẫn không được. Ở đây "won''t" nói về hiện tại.'
          ja: 何度試しても動かないときの表現です。この won't は未来ではなく今の状態で、want とは母音が違います。
          es: 'Es como "no quiere abrir": lo intentó y nada. Aquí "won''t" habla del presente.'
          pt: 'É como "não quer abrir": você tentou e nada. Aqui "won''t" fala do presente.'
          th: เหมือน "เครื่องไม่ยอมติด" คือลองแล้วแต่ไม่ได้ผล won't ในที่นี้พูดถึงปัจจุบัน
          id: 'Seperti "tidak mau menyala": sudah dicoba tetapi gagal. Di sini "won''t" menyatakan keadaan sekarang.'
        example:
          speaker: maya
          text: This file <won't open> on my computer.
          accepted:
            - This file doesn't open on my computer.
            - On my computer, this file won't open.
          translation:
            vi: Tệp này mãi không chịu mở trên máy tính của tôi.
            ja: このファイルは私のパソコンでどうしても開きません。
            es: Este archivo no quiere abrir en mi computadora.
            pt: Este arquivo não quer abrir no meu computador.
            th: ไฟล์นี้ไม่ยอมเปิดในคอมพิวเตอร์ของฉันค่ะ
            id: File ini tidak mau terbuka di komputer saya.
        use:
          prompt: You press the power button many times. Nothing happens.
          choice: My computer won't start.
          distractors:
            - My computer won't starts.
            - My computer no want start.
          hint:
            vi: Dùng một trợ động từ phủ định, rồi động từ nguyên mẫu.
            ja: 否定の助動詞の後ろは動詞の原形です。
            es: Use un auxiliar negativo y la forma base.
            pt: Use um auxiliar negativo e a forma básica.
            th: ใช้กริยาช่วยรูปปฏิเสธ ตามด้วยกริยารูปเดิม
            id: Pakai kata bantu negatif, lalu kata kerja dasar.
        react:
          question: What's wrong with your tablet?
          replies:
            - The battery <won't charge>.
            - It <won't connect> to the internet.
        reviews:
          - gap: I click and click, but the page <won't load>.
            distractors:
              - won't to load
              - won't loading
          - prompt: You can't get paper out of the machine. Report it.
            order: The printer / won't / print / anything.
            distractors:
              - prints
  - id: report-a-login-problem
    title:
      en: Report a login problem
      vi: Báo lỗi đăng nhập
      ja: ログインの問題を伝える
      es: Reportar un problema de acceso
      pt: Relatar um problema de acesso
      th: แจ้งปัญหาการเข้าสู่ระบบ
      id: Melaporkan masalah login
    concepts:
      - id: log-in
        kind: verb
        text: log in
        meaning:
          vi: đăng nhập
          ja: ログインする
          es: iniciar sesión
          pt: fazer login, entrar
          th: เข้าสู่ระบบ
          id: masuk (ke akun)
        explanation:
          vi: 'Là động từ, nên không cần "do". Thêm "to" trước tên hệ thống: "log in to my email".'
          ja: これ自体が動詞なので do は要りません。「〜にログインする」は log in to です。
          es: 'Es entrar con usuario y contraseña. Antes del sistema va "to": "log in to my email".'
          pt: 'Já é um verbo: "fazer login" não leva "make" nem "do". Antes do sistema vem "to".'
          th: เป็นกริยาอยู่แล้ว ถ้าบอกชื่อระบบให้เติม to เช่น log in to my email
          id: Ini sudah kata kerja, jadi tidak perlu "do". Tambahkan "to" sebelum nama sistemnya.
        example:
          speaker: maya
          text: I can't <log in> to my account.
          accepted:
            - I can't log into my account.
            - I can't sign in to my account.
          translation:
            vi: Tôi không đăng nhập được vào tài khoản của mình.
            ja: 自分のアカウントにログインできません。
            es: No puedo iniciar sesión en mi cuenta.
            pt: Não consigo fazer login na minha conta.
            th: ฉันเข้าสู่ระบบบัญชีของตัวเองไม่ได้ค่ะ
            id: Saya tidak bisa masuk ke akun saya.
        use:
          gap: Use your email address to <log in>.
          distractors:
            - make login
            - logging in
          hint:
            vi: Chỉ cần một động từ nguyên mẫu, không thêm "làm".
            ja: 「する」を足さず、動詞の原形を使います。
            es: Basta el verbo en forma base, sin "hacer".
            pt: Basta o verbo na forma básica, sem "fazer".
            th: ใช้กริยารูปเดิม ไม่ต้องเติมคำว่า "ทำ"
            id: Cukup kata kerja dasar, tanpa "melakukan".
        react:
          question: Can you see your orders now?
          replies:
            - No, I still can't <log in>.
            - Yes, I can <log in> again.
        reviews:
          - prompt: Ask Kevin for the way into the system from home.
            order: How do / I log / in / from home?
            accepted:
              - From home, how do I log in?
            distractors:
              - make
          - prompt: Tell Ben to enter his user name and password.
            choice: Please log in first.
            distractors:
              - Please log out first.
              - Please make log in first.
      - id: password
        kind: noun
        text: password
        meaning:
          vi: mật khẩu
          ja: パスワード
          es: contraseña
          pt: senha
          th: รหัสผ่าน
          id: kata sandi
        explanation:
          vi: Nói đủ cả từ, vì "pass" không có nghĩa là mật khẩu. Đặt lại mật khẩu là "reset my password".
          ja: 「再設定する」は reset、「入力する」は enter と組み合わせます。数字の暗証番号は PIN です。
          es: Es la clave de una cuenta; no diga "key". Restablecerla es "reset".
          pt: É a senha de uma conta; a do cartão é "PIN". Redefini-la é "reset".
          th: ต้องพูดเต็มคำ เพราะ "พาส" เฉย ๆ ไม่ได้แปลว่ารหัสผ่าน การตั้งใหม่ใช้ reset
          id: Mengatur ulang kata sandi adalah "reset my password". Jangan lupa kata milik "my" atau "your".
        example:
          speaker: maya
          text: Could you reset my <password>?
          accepted:
            - Can you reset my password?
            - Could you reset my password, please?
          translation:
            vi: Anh đặt lại mật khẩu cho tôi được không?
            ja: パスワードを再設定していただけますか。
            es: ¿Podría restablecer mi contraseña?
            pt: Você poderia redefinir minha senha?
            th: ช่วยรีเซ็ตรหัสผ่านของฉันได้ไหมคะ
            id: Bisakah Anda mengatur ulang kata sandi saya?
        use:
          order: Never / tell / anyone / your / password.
          distractors:
            - passport
          translation:
            vi: Đừng bao giờ nói mật khẩu của bạn cho ai.
            ja: パスワードは決して誰にも教えないでください。
            es: Nunca le diga a nadie su contraseña.
            pt: Nunca diga sua senha a ninguém.
            th: อย่าบอกรหัสผ่านของคุณกับใครเด็ดขาด
            id: Jangan pernah memberi tahu siapa pun kata sandi Anda.
          hint:
            vi: Điều bí mật đứng cuối, và nó không phải giấy tờ đi lại.
            ja: 最後は旅行の書類ではなく、秘密の文字列です。
            es: Al final va el secreto, no un documento de viaje.
            pt: No fim vem o segredo, não um documento de viagem.
            th: สิ่งที่เป็นความลับอยู่ท้าย และไม่ใช่เอกสารเดินทาง
            id: Rahasianya di akhir, dan itu bukan dokumen perjalanan.
        react:
          question: Why can't you open your email?
          replies:
            - I don't remember my <password>.
            - My new <password> isn't working.
        reviews:
          - prompt: Your secret word for the system is old. Say what you need to do.
            choice: I need to change my password.
            distractors:
              - I need to change my passport.
              - I need to change my word pass.
          - gap: Your <password> must have twelve characters.
            distractors:
              - passport
              - word pass
      - id: error-message
        kind: noun
        text: error message
        meaning:
          vi: thông báo lỗi
          ja: エラーメッセージ
          es: mensaje de error
          pt: mensagem de erro
          th: ข้อความแจ้งข้อผิดพลาด
          id: pesan kesalahan
        explanation:
          vi: Bộ phận IT thường hỏi nội dung của nó. Dùng "get" để nói nó hiện ra và "says" để đọc nội dung.
          ja: 「エラーが出る」は I get an error message です。内容は It says... で伝えます。
          es: Soporte le preguntará qué dice. "Me sale un error" es "I get an error message".
          pt: O suporte vai perguntar o que ela diz. "Deu erro" é "I got an error message".
          th: ฝ่ายไอทีมักถามว่าข้อความเขียนว่าอะไร "มันขึ้นเออเรอร์" คือ I get an error message
          id: Tim TI biasanya menanyakan isinya. "Muncul eror" adalah "I get an error message".
        example:
          speaker: daniel
          text: What does the <error message> say?
          accepted:
            - What does that error message say?
          translation:
            vi: Thông báo lỗi ghi gì?
            ja: エラーメッセージには何と書いてありますか。
            es: ¿Qué dice el mensaje de error?
            pt: O que diz a mensagem de erro?
            th: ข้อความแจ้งข้อผิดพลาดเขียนว่าอะไรครับ
            id: Apa isi pesan kesalahannya?
        use:
          prompt: A red warning appears when you save. Tell Kevin.
          choice: I get an error message.
          distractors:
            - I get a message error.
            - I get a error message.
          hint:
            vi: Hãy xem trật tự từ và mạo từ trước nguyên âm.
            ja: 語順と、母音の前の冠詞を確認しましょう。
            es: Revise el orden y el artículo ante vocal.
            pt: Confira a ordem e o artigo antes de vogal.
            th: ดูลำดับคำและคำนำหน้าเสียงสระ
            id: Periksa urutan kata dan kata sandang sebelum vokal.
        react:
          question: Is there anything on the screen?
          replies:
            - Yes, there's an <error message>.
            - Only a long <error message>.
        reviews:
          - gap: Send me a photo of the <error message>.
            distractors:
              - message error
              - error massage
          - prompt: Say that the warning appears again and again.
            order: I see the / same / error message / every time.
            accepted:
              - Every time I see the same error message.
            distractors:
              - message error
      - id: keep-ing
        kind: grammar
        text: keep + -ing
        say: it keeps stopping
        meaning:
          vi: cứ... mãi
          ja: 何度も〜する
          es: no dejar de + verbo
          pt: ficar + gerúndio (toda hora)
          th: '...อยู่เรื่อย'
          id: terus-menerus...
        explanation:
          vi: Giống "cứ... mãi", dùng cho lỗi lặp đi lặp lại. Động từ sau "keep" thêm -ing.
          ja: 同じ不具合が繰り返し起きることを伝えます。keep の後ろに to は使えません。
          es: Describe una falla que se repite. Tras "keep" va -ing, nunca "to".
          pt: Descreve uma falha que se repete, como "fica caindo". Use "keep", não "stay".
          th: ใช้กับปัญหาที่เกิดซ้ำ ๆ keep ในที่นี้ไม่ได้แปลว่าเก็บ และกริยาที่ตามมาเติม -ing
          id: Pakai untuk gangguan yang berulang. Setelah "keep", kata kerjanya berakhiran -ing.
        example:
          speaker: maya
          text: The system <keeps asking> for my password.
          accepted:
            - The system keeps asking me for my password.
          translation:
            vi: Hệ thống cứ hỏi mật khẩu của tôi mãi.
            ja: システムが何度もパスワードを求めてきます。
            es: El sistema no deja de pedir mi contraseña.
            pt: O sistema fica pedindo minha senha.
            th: ระบบถามรหัสผ่านของฉันอยู่เรื่อยค่ะ
            id: Sistemnya terus-menerus meminta kata sandi saya.
        use:
          gap: My screen keeps <freezing>.
          distractors:
            - to freeze
            - freeze
          hint:
            vi: Động từ thứ hai cần đuôi chỉ sự tiếp diễn.
            ja: 二つ目の動詞は、続いていることを表す形です。
            es: El segundo verbo va en gerundio.
            pt: O segundo verbo fica no gerúndio.
            th: กริยาตัวที่สองต้องอยู่ในรูปต่อเนื่อง
            id: Kata kerja kedua perlu akhiran yang menyatakan berlanjut.
        react:
          question: Does this problem happen often?
          replies:
            - Yes, it <keeps happening>.
            - Yes, I <keep getting> the same message.
        reviews:
          - prompt: The app closes again and again. Report it.
            order: The app / keeps / closing by / itself.
            distractors:
              - closes by
          - prompt: You lose the internet every few minutes. Tell Kevin.
            choice: I keep losing the internet.
            distractors:
              - I keep to lose the internet.
              - I stay losing the internet.
  - id: say-what-happened
    title:
      en: Say what happened
      vi: Kể lại chuyện đã xảy ra
      ja: 何が起きたかを説明する
      es: Contar qué pasó
      pt: Contar o que aconteceu
      th: เล่าว่าเกิดอะไรขึ้น
      id: Menceritakan apa yang terjadi
    concepts:
      - id: crash
        kind: verb
        text: crash
        meaning:
          vi: bị sập, tự tắt
          ja: （ソフトが）落ちる
          es: fallar y cerrarse, caerse
          pt: fechar sozinho, cair
          th: ล่ม, เด้งออก
          id: mati mendadak (program)
        explanation:
          vi: Dùng khi chương trình đột ngột tắt, khác với "freeze" là đứng yên. Âm cuối là /ʃ/, không phải /s/.
          ja: ソフトが突然終了することです。「落ちる」を fall と訳さないようにしましょう。
          es: Es cuando un programa se cierra de golpe. "Se cayó el sistema" no se dice con "fall".
          pt: É quando o programa fecha de repente. "O sistema caiu" não se diz com "fall".
          th: ใช้เมื่อโปรแกรมปิดเองกะทันหัน ถ้าไม่ออกเสียง r จะกลายเป็น cash
          id: Pakai saat program tiba-tiba tertutup, berbeda dengan "freeze" yang hanya diam. Bunyi akhirnya seperti "sy".
        example:
          speaker: maya
          text: The program <crashed> this morning.
          accepted:
            - This morning the program crashed.
          translation:
            vi: Sáng nay chương trình bị sập.
            ja: 今朝、プログラムが落ちました。
            es: El programa falló y se cerró esta mañana.
            pt: O programa fechou sozinho hoje de manhã.
            th: โปรแกรมล่มเมื่อเช้านี้ค่ะ
            id: Programnya mati mendadak tadi pagi.
        use:
          order: My computer / crashed during / the / meeting.
          distractors:
            - fell during
          translation:
            vi: Máy tính của tôi bị sập trong cuộc họp.
            ja: 会議中にパソコンが落ちました。
            es: Mi computadora falló y se apagó durante la reunión.
            pt: Meu computador travou e desligou durante a reunião.
            th: คอมพิวเตอร์ของฉันล่มระหว่างประชุม
            id: Komputer saya mati mendadak saat rapat.
          hint:
            vi: Máy ngừng chạy chứ không rơi xuống đất.
            ja: 床に落ちたのではなく、動作が止まりました。
            es: La máquina dejó de funcionar, no cayó al suelo.
            pt: A máquina parou, não caiu no chão.
            th: เครื่องหยุดทำงาน ไม่ได้ตกพื้น
            id: Mesinnya berhenti, bukan jatuh ke lantai.
        react:
          question: Why is your report gone?
          replies:
            - The app <crashed> before I saved it.
            - My laptop <crashed> again.
        reviews:
          - prompt: The order system suddenly stopped an hour ago. Tell Laura.
            choice: The system crashed.
            distractors:
              - The system cashed.
              - The system was crash.
          - gap: Save often, because this program can <crash>.
            distractors:
              - crashed
              - crush
      - id: install
        kind: verb
        text: install
        meaning:
          vi: cài đặt
          ja: インストールする
          es: instalar
          pt: instalar
          th: ติดตั้ง
          id: memasang, menginstal
        explanation:
          vi: Dùng khi đưa phần mềm vào máy. "Cài vào máy" đi với "on", và nhấn âm thứ hai.
          ja: ソフトを「入れる」ことです。「パソコンに」は on my computer と言います。
          es: Se usa para programas y equipos. "En mi laptop" es "on my laptop".
          pt: Use para programas e equipamentos. "No meu notebook" é "on my laptop".
          th: ใช้กับการ "ลงโปรแกรม" ซึ่งไม่แปลว่า down และ "ในเครื่อง" ใช้ on
          id: Pakai untuk memasang program. "Di laptop saya" adalah "on my laptop".
        example:
          speaker: daniel
          text: Please <install> the new update.
          accepted:
            - Install the new update, please.
          translation:
            vi: Chị hãy cài đặt bản cập nhật mới.
            ja: 新しいアップデートをインストールしてください。
            es: Por favor, instale la nueva actualización.
            pt: Por favor, instale a nova atualização.
            th: กรุณาติดตั้งอัปเดตใหม่ครับ
            id: Tolong pasang pembaruan terbaru.
        use:
          prompt: You need a new app on your laptop. Ask Kevin.
          choice: Can you install it for me?
          distractors:
            - Can you installation it for me?
            - Can you installing it for me?
          hint:
            vi: Cần động từ ở dạng nguyên mẫu.
            ja: 名詞ではなく、動詞の原形が必要です。
            es: Necesita un verbo en su forma base.
            pt: Você precisa de um verbo na forma básica.
            th: ต้องใช้กริยารูปเดิม
            id: Perlu kata kerja bentuk dasar.
        react:
          question: Is there anything new on this computer?
          replies:
            - Yes, I <installed> an app yesterday.
            - No, I never <install> anything.
        reviews:
          - gap: Only Kevin can <install> software on our laptops.
            distractors:
              - installs
              - installation
          - prompt: Ask for permission to add a program.
            order: Can I / install / this program on / my laptop?
            distractors:
              - installing
      - id: restart
        kind: verb
        text: restart
        meaning:
          vi: khởi động lại
          ja: 再起動する
          es: reiniciar
          pt: reiniciar
          th: รีสตาร์ต, เปิดเครื่องใหม่
          id: menyalakan ulang
        explanation:
          vi: Là tắt rồi bật lại, việc đầu tiên IT sẽ bảo bạn làm. "Reset" có thể xóa các cài đặt.
          ja: 電源を切って入れ直すことです。reset は設定を初期化する意味になることがあります。
          es: Es apagar y volver a encender. "Reset" puede significar borrar la configuración.
          pt: É desligar e ligar de novo. "Reset" pode significar apagar as configurações.
          th: คือปิดแล้วเปิดใหม่ อย่าพูดว่า close and open กับเครื่องใช้ไฟฟ้า
          id: Artinya mematikan lalu menyalakan lagi. "Reset" bisa berarti menghapus pengaturan.
        example:
          speaker: daniel
          text: Save your work and <restart> the computer.
          accepted:
            - Save your work and restart your computer.
            - Save your work, then restart the computer.
          translation:
            vi: Hãy lưu công việc rồi khởi động lại máy tính.
            ja: 作業を保存して、パソコンを再起動してください。
            es: Guarde su trabajo y reinicie la computadora.
            pt: Salve seu trabalho e reinicie o computador.
            th: บันทึกงานแล้วรีสตาร์ตคอมพิวเตอร์ครับ
            id: Simpan pekerjaan Anda dan nyalakan ulang komputernya.
        use:
          gap: Turn it off and on. I mean, <restart> it.
          distractors:
            - repeat
            - return
          hint:
            vi: Cần động từ có nghĩa là "bắt đầu lại".
            ja: 「もう一度始める」という意味の動詞です。
            es: El verbo significa "empezar de nuevo".
            pt: O verbo significa "começar de novo".
            th: ต้องเป็นกริยาที่แปลว่า "เริ่มใหม่"
            id: Perlu kata kerja yang berarti "mulai lagi".
        react:
          question: My phone is frozen. What should I do?
          replies:
            - You should <restart> it.
            - <Restart> it and wait a minute.
        reviews:
          - prompt: Ask Kevin if you must turn the laptop off and on.
            order: Do I / need to / restart / my laptop?
            distractors:
              - restarting
          - prompt: The update is ready. Tell Ben the next step.
            choice: Now restart your computer.
            distractors:
              - Now restart to your computer.
              - Now restarts your computer.
      - id: past-simple-with-ed
        kind: grammar
        text: past simple with -ed
        say: I clicked, it stopped
        meaning:
          vi: quá khứ đơn với -ed
          ja: 過去形（-ed）
          es: pasado simple con -ed
          pt: passado simples com -ed
          th: กริยาอดีตเติม -ed
          id: bentuk lampau dengan -ed
        explanation:
          vi: Dùng để kể việc đã xảy ra, thay cho chữ "đã". Hãy đọc rõ âm cuối /t/ hoặc /d/.
          ja: 起きたことを順に伝える形です。-ed は clicked では /t/、opened では /d/、started では /ɪd/ と読みます。
          es: Cuenta lo que pasó, igual para todas las personas. La "e" de -ed solo suena tras "t" o "d".
          pt: Conta o que aconteceu, igual para todas as pessoas. O "e" de -ed só soa depois de "t" ou "d".
          th: ใช้เล่าสิ่งที่เกิดขึ้นแล้ว ต้องเติม -ed และออกเสียงท้าย แม้จะมีคำบอกเวลาอยู่แล้ว
          id: Pakai untuk menceritakan kejadian yang sudah lewat. Akhiran -ed tetap perlu walau ada kata "tadi".
        example:
          speaker: maya
          text: I <clicked> the button, and it stopped.
          accepted:
            - I clicked on the button, and it stopped.
            - I clicked the button, and then it stopped.
          translation:
            vi: Tôi đã nhấp vào nút đó, và nó dừng lại.
            ja: ボタンをクリックしたら、止まりました。
            es: Hice clic en el botón y se detuvo.
            pt: Eu cliquei no botão, e ele parou.
            th: ฉันคลิกปุ่มแล้วมันก็หยุดค่ะ
            id: Saya mengeklik tombolnya, lalu programnya berhenti.
        use:
          order: The problem / started two / days / ago.
          distractors:
            - starts two
          translation:
            vi: Sự cố bắt đầu cách đây hai ngày.
            ja: 問題は2日前に始まりました。
            es: El problema empezó hace dos días.
            pt: O problema começou há dois dias.
            th: ปัญหาเริ่มเมื่อสองวันก่อน
            id: Masalahnya mulai dua hari yang lalu.
          hint:
            vi: Việc đã qua cần đuôi quá khứ.
            ja: 過去の出来事なので、動詞の形を変えます。
            es: Un hecho terminado necesita la terminación de pasado.
            pt: Um fato concluído pede a terminação de passado.
            th: เรื่องที่ผ่านมาแล้วต้องใช้กริยารูปอดีต
            id: Kejadian yang sudah lewat perlu akhiran lampau.
        react:
          question: What did you do before the error?
          replies:
            - I <opened> an email.
            - I <changed> my password.
        reviews:
          - prompt: Tell Kevin about your phone call to IT yesterday.
            choice: I called you yesterday.
            distractors:
              - I call you yesterday.
              - I was call you yesterday.
          - gap: Everything <worked> fine last week.
            distractors:
              - works
              - is work
  - id: get-it-fixed
    title:
      en: Get the problem fixed
      vi: Nhờ khắc phục sự cố
      ja: 問題を直してもらう
      es: Resolver el problema
      pt: Resolver o problema
      th: ให้ช่วยแก้ปัญหา
      id: Meminta perbaikan
    concepts:
      - id: fix
        kind: verb
        text: fix
        meaning:
          vi: sửa
          ja: 直す
          es: arreglar
          pt: consertar
          th: ซ่อม, แก้
          id: memperbaiki
        explanation:
          vi: Từ thông dụng nhất cho cả sửa máy lẫn sửa lỗi. Đọc rõ /ks/ ở cuối.
          ja: 機械にも問題にも使える「直す」です。日本語の「日程をフィックスする」とは意味が違います。
          es: Es arreglar un aparato o un error. Aquí no significa fijar.
          pt: É consertar um aparelho ou corrigir um erro. Aqui não significa fixar.
          th: ใช้ได้ทั้งซ่อมเครื่องและแก้ปัญหา ไม่ได้แปลว่า "กำหนดตายตัว" แบบที่คนไทยพูดว่าฟิกซ์
          id: Dipakai untuk alat maupun masalah. Artinya bukan "sudah pasti" seperti "fix" dalam obrolan Indonesia.
        example:
          speaker: maya
          text: Can you <fix> it today?
          accepted:
            - Could you fix it today?
            - Can you repair it today?
          translation:
            vi: Hôm nay anh sửa được không?
            ja: 今日中に直せますか。
            es: ¿Puede arreglarlo hoy?
            pt: Você consegue consertar hoje?
            th: คุณซ่อมให้วันนี้ได้ไหมคะ
            id: Bisakah Anda memperbaikinya hari ini?
        use:
          prompt: The printer works again, thanks to Kevin. Tell Nina.
          choice: Kevin fixed the printer.
          distractors:
            - Kevin fit the printer.
            - Kevin was fixed the printer.
          hint:
            vi: Kevin là người làm, nên dùng động từ "sửa" ở thể chủ động.
            ja: 直したのはケビンなので、受け身にはしません。
            es: Kevin hizo el arreglo, así que la voz es activa.
            pt: Kevin fez o conserto, então a voz é ativa.
            th: เควินเป็นผู้ซ่อม ไม่ใช่ผู้ถูกซ่อม
            id: Kevin pelakunya, jadi kalimatnya aktif.
        react:
          question: Do you need a new laptop?
          replies:
            - No, Kevin can <fix> this one.
            - Maybe. Nobody can <fix> my old one.
        reviews:
          - gap: We need someone to <fix> the internet.
            distractors:
              - fixing
              - fixed
          - prompt: Ask Kevin about the way to solve the problem.
            order: How / can we / fix / this problem?
            distractors:
              - fixing
      - id: plug-in
        kind: verb
        text: plug in
        meaning:
          vi: cắm (điện, dây)
          ja: （プラグを）差し込む
          es: enchufar, conectar
          pt: ligar na tomada, conectar
          th: เสียบปลั๊ก
          id: mencolokkan
        explanation:
          vi: 'Dùng khi cắm dây điện hay dây cáp. Rút ra là "unplug", và "it" đứng giữa: "plug it in".'
          ja: 電源やケーブルをつなぐことです。抜くのは unplug で、it は plug it in と間に入れます。
          es: 'Es conectar un cable; lo contrario es "unplug". "It" va en medio: "plug it in".'
          pt: 'É conectar um cabo; o contrário é "unplug". "It" fica no meio: "plug it in".'
          th: ใช้เมื่อเสียบปลั๊กหรือสาย ถอดออกคือ unplug และ it อยู่ตรงกลาง
          id: 'Pakai saat mencolokkan kabel, dan mencabutnya adalah "unplug". "It" di tengah: "plug it in".'
        example:
          speaker: daniel
          text: First, <plug in> the charger.
          accepted:
            - First, plug the charger in.
            - Plug in the charger first.
          translation:
            vi: Trước tiên, hãy cắm cục sạc vào.
            ja: まず充電器を差し込んでください。
            es: Primero, enchufe el cargador.
            pt: Primeiro, ligue o carregador na tomada.
            th: ก่อนอื่นเสียบที่ชาร์จครับ
            id: Pertama, colokkan pengisi dayanya.
        use:
          gap: The battery is empty. Please <plug it in>.
          distractors:
            - plug in it
            - plug it on
          hint:
            vi: Đại từ đứng giữa động từ và từ có nghĩa "vào".
            ja: 代名詞は、動詞と「中へ」を表す語の間です。
            es: El pronombre va entre el verbo y la partícula "adentro".
            pt: O pronome fica entre o verbo e a partícula "para dentro".
            th: สรรพนามอยู่ระหว่างกริยากับคำที่แปลว่า "เข้า"
            id: Kata gantinya di antara kata kerja dan kata "masuk".
        react:
          question: This lamp won't light up.
          replies:
            - You need to <plug it in>.
            - <Plug in> the cable behind your desk.
        reviews:
          - prompt: Ask for a place to connect your laptop to power.
            order: Where can I / plug / in / my laptop?
            accepted:
              - Where can I plug my laptop in?
            distractors:
              - plugging
          - prompt: Ben's headphones are not connected. Tell him what to do.
            choice: Just plug them in.
            distractors:
              - Just plug in them.
              - Just unplug them.
      - id: back-up
        kind: verb
        text: back up
        meaning:
          vi: sao lưu
          ja: バックアップする
          es: respaldar, hacer una copia de seguridad
          pt: fazer backup
          th: สำรองข้อมูล
          id: mencadangkan
        explanation:
          vi: Là tạo bản sao để không mất tệp. Động từ viết thành hai từ, danh từ "backup" viết liền.
          ja: データの控えを取ることです。動詞は2語の back up、名詞は1語の backup です。
          es: 'Es copiar los archivos para no perderlos. El verbo son dos palabras; el sustantivo, una: "backup".'
          pt: 'Em inglês já é um verbo, sem "make". O verbo tem duas palavras; o substantivo, uma: "backup".'
          th: คือทำสำเนาไว้กันข้อมูลหาย กริยาเขียนแยกสองคำ ส่วนคำนามเขียนติดกัน
          id: 'Artinya membuat salinan agar file tidak hilang. Kata kerjanya dua kata, kata bendanya satu: "backup".'
        example:
          speaker: daniel
          text: Always <back up> your files.
          accepted:
            - Always back your files up.
          translation:
            vi: Hãy luôn sao lưu các tệp của chị.
            ja: 必ずファイルをバックアップしてください。
            es: Siempre respalde sus archivos.
            pt: Sempre faça backup dos seus arquivos.
            th: สำรองไฟล์ของคุณไว้เสมอนะครับ
            id: Selalu cadangkan file Anda.
        use:
          order: We / back / up / our data every night.
          distractors:
            - down
          translation:
            vi: Chúng tôi sao lưu dữ liệu mỗi đêm.
            ja: 私たちは毎晩データをバックアップします。
            es: Respaldamos nuestros datos todas las noches.
            pt: Fazemos backup dos nossos dados toda noite.
            th: เราสำรองข้อมูลทุกคืน
            id: Kami mencadangkan data setiap malam.
          hint:
            vi: Tiểu từ của động từ này có nghĩa là "lên".
            ja: 動詞と組むのは「上へ」を表す語です。
            es: La partícula de este verbo significa "arriba".
            pt: A partícula deste verbo significa "para cima".
            th: คำที่คู่กับกริยานี้แปลว่า "ขึ้น"
            id: Partikel kata kerja ini berarti "naik".
        react:
          question: Are your files safe?
          replies:
            - Yes, I <back them up> every Friday.
            - No, I need to <back up> my work.
        reviews:
          - prompt: Ben's photos exist only on his laptop. Give advice.
            choice: You should back them up.
            distractors:
              - You should back up them.
              - You should back them down.
          - gap: <Back up> your work before the update.
            distractors:
              - Back off
              - Backing up
      - id: did-you-verb
        kind: grammar
        text: Did you + verb
        say: Did you save it?
        meaning:
          vi: bạn đã... chưa?, có... không?
          ja: 〜しましたか
          es: preguntas en pasado con did
          pt: perguntas no passado com did
          th: ได้...หรือเปล่า
          id: apakah tadi Anda...?
        explanation:
          vi: Dùng để hỏi về việc đã qua. "Did" đã chỉ quá khứ nên động từ không thêm -ed.
          ja: 過去の行動を尋ねる形です。Did が過去を表すので、動詞は原形に戻します。
          es: Pregunta por una acción terminada. "Did" ya marca el pasado, así que el verbo no lleva -ed.
          pt: Pergunta sobre uma ação concluída. "Did" já marca o passado, então o verbo fica sem -ed.
          th: ใช้ถามถึงสิ่งที่ทำไปแล้ว did บอกอดีตอยู่แล้ว กริยาจึงไม่เติม -ed
          id: Pakai untuk menanyakan tindakan yang sudah lewat. "Did" sudah menandai lampau, jadi kata kerjanya tanpa -ed.
        example:
          speaker: daniel
          text: <Did you save> the file?
          accepted:
            - Did you save your file?
          translation:
            vi: Chị đã lưu tệp chưa?
            ja: ファイルを保存しましたか。
            es: ¿Guardó el archivo?
            pt: Você salvou o arquivo?
            th: คุณได้บันทึกไฟล์หรือเปล่าครับ
            id: Apakah tadi Anda menyimpan filenya?
        use:
          prompt: Ask Ben about the cable. You mean five minutes ago.
          choice: Did you check the cable?
          distractors:
            - Did you checked the cable?
            - Were you check the cable?
          hint:
            vi: Chỉ trợ động từ mang dấu hiệu quá khứ.
            ja: 過去を表すのは文頭の助動詞だけです。
            es: Solo el auxiliar lleva la marca de pasado.
            pt: Só o auxiliar leva a marca de passado.
            th: มีแค่กริยาช่วยที่เป็นรูปอดีต
            id: Hanya kata bantunya yang berbentuk lampau.
        react:
          question: My computer is still very slow.
          replies:
            - <Did you restart> it this morning?
            - <Did you call> Kevin about it?
        reviews:
          - gap: <Did you get> my email yesterday?
            distractors:
              - Did you got
              - Do you get
          - prompt: Ask Kevin if he found the problem.
            order: Did / you / find / the problem?
            distractors:
              - found
roleplay:
  - speaker: daniel
    text: IT support, Kevin speaking. What's wrong?
    translation:
      vi: Bộ phận IT, Kevin xin nghe. Có chuyện gì vậy?
      ja: ITサポートのケビンです。どうしましたか。
      es: Soporte técnico, habla Kevin. ¿Qué ocurre?
      pt: Suporte de TI, é o Kevin. O que houve?
      th: ฝ่ายไอที เควินพูดครับ มีปัญหาอะไรครับ
      id: Dukungan TI, dengan Kevin. Ada masalah apa?
  - speaker: maya
    text: Hi, Kevin. The order system is not working for me.
    concepts:
      - not-working
    translation:
      vi: Chào anh Kevin. Hệ thống đơn hàng không chạy trên máy tôi.
      ja: ケビンさん、受注システムが使えないんです。
      es: Hola, Kevin. El sistema de pedidos no me funciona.
      pt: Oi, Kevin. O sistema de pedidos não está funcionando para mim.
      th: สวัสดีค่ะคุณเควิน ระบบคำสั่งซื้อของฉันใช้ไม่ได้ค่ะ
      id: Halo, Kevin. Sistem pesanan saya tidak berfungsi.
  - speaker: daniel
    text: Can you log in with your password?
    concepts:
      - log-in
      - password
    translation:
      vi: Chị có đăng nhập được bằng mật khẩu không?
      ja: パスワードでログインはできますか。
      es: ¿Puede iniciar sesión con su contraseña?
      pt: Você consegue fazer login com sua senha?
      th: เข้าสู่ระบบด้วยรหัสผ่านได้ไหมครับ
      id: Bisakah Anda masuk dengan kata sandi Anda?
  - speaker: maya
    text: Yes, but the screen keeps freezing, and then it crashes.
    concepts:
      - screen
      - keep-ing
      - freeze
      - crash
    translation:
      vi: Được, nhưng màn hình cứ bị treo rồi chương trình sập.
      ja: はい。でも画面が何度も固まって、その後落ちます。
      es: Sí, pero la pantalla no deja de congelarse y luego se cierra.
      pt: Sim, mas a tela fica travando e depois fecha sozinha.
      th: ได้ค่ะ แต่หน้าจอค้างอยู่เรื่อย แล้วก็เด้งออก
      id: Bisa, tetapi layarnya terus macet, lalu mati mendadak.
  - speaker: daniel
    text: Did you install anything new?
    concepts:
      - did-you-verb
      - install
    translation:
      vi: Chị có cài gì mới không?
      ja: 何か新しくインストールしましたか。
      es: ¿Instaló algo nuevo?
      pt: Você instalou algo novo?
      th: ได้ติดตั้งอะไรใหม่หรือเปล่าครับ
      id: Apakah Anda memasang sesuatu yang baru?
  - speaker: maya
    text: I started an update yesterday, but it won't finish.
    concepts:
      - past-simple-with-ed
      - wont-verb-for-faults
    translation:
      vi: Hôm qua tôi chạy bản cập nhật, nhưng nó mãi không chịu xong.
      ja: 昨日アップデートを始めたのですが、どうしても終わりません。
      es: Inicié una actualización ayer, pero no quiere terminar.
      pt: Comecei uma atualização ontem, mas ela não quer terminar.
      th: เมื่อวานฉันเริ่มอัปเดต แต่มันไม่ยอมเสร็จค่ะ
      id: Kemarin saya memulai pembaruan, tetapi tidak mau selesai.
  - speaker: daniel
    text: Do you get an error message?
    concepts:
      - error-message
    translation:
      vi: Chị có thấy thông báo lỗi không?
      ja: エラーメッセージは出ますか。
      es: ¿Le aparece un mensaje de error?
      pt: Aparece alguma mensagem de erro?
      th: มีข้อความแจ้งข้อผิดพลาดขึ้นไหมครับ
      id: Apakah muncul pesan kesalahan?
  - speaker: maya
    text: Yes, it says the battery is too low.
    translation:
      vi: Có, nó báo pin quá yếu.
      ja: はい、バッテリー残量が少なすぎると出ます。
      es: Sí, dice que la batería está muy baja.
      pt: Sim, diz que a bateria está muito fraca.
      th: มีค่ะ เขียนว่าแบตเตอรี่ต่ำเกินไป
      id: Ya, katanya baterainya terlalu lemah.
  - speaker: daniel
    text: Plug in the laptop, back up your files, and restart.
    concepts:
      - plug-in
      - back-up
      - restart
    translation:
      vi: Chị cắm điện cho máy, sao lưu các tệp rồi khởi động lại.
      ja: 電源を差し込み、ファイルをバックアップして、再起動してください。
      es: Enchufe la laptop, respalde sus archivos y reinicie.
      pt: Ligue o notebook na tomada, faça backup dos arquivos e reinicie.
      th: เสียบปลั๊กแล็ปท็อป สำรองไฟล์ แล้วรีสตาร์ตครับ
      id: Colokkan laptopnya, cadangkan file Anda, lalu nyalakan ulang.
  - speaker: maya
    text: One moment. Oh, that fixed it! Thanks, Kevin.
    concepts:
      - fix
    translation:
      vi: Chờ tôi chút. Ồ, sửa được rồi! Cảm ơn anh Kevin.
      ja: 少し待ってください。あ、直りました！ありがとうございます、ケビンさん。
      es: Un momento. ¡Ah, eso lo arregló! Gracias, Kevin.
      pt: Um momento. Ah, isso resolveu! Obrigada, Kevin.
      th: สักครู่นะคะ โอ้ แก้ได้แล้วค่ะ ขอบคุณค่ะคุณเควิน
      id: Sebentar. Oh, sudah beres! Terima kasih, Kevin.
