icon: videocam
title:
  en: Joining a video call
  vi: Tham gia cuộc gọi video
  ja: ビデオ会議に参加する
  es: Entrar a una videollamada
  pt: Entrar em uma videochamada
  th: เข้าร่วมวิดีโอคอล
  id: Mengikuti panggilan video
goal:
  en: Check your sound, handle a bad connection and show a document.
  vi: Kiểm tra âm thanh, xử lý khi mạng yếu và trình chiếu tài liệu.
  ja: 音声を確認し、接続の不調に対応して、資料を見せましょう。
  es: Revise el sonido, resuelva una mala conexión y muestre un documento.
  pt: Confira o som, lide com uma conexão ruim e mostre um documento.
  th: เช็กเสียง รับมือกับสัญญาณไม่ดี และแสดงเอกสาร
  id: Periksa suara, atasi koneksi buruk, dan tampilkan dokumen.
template: interrupted-call-recap
lessons:
  - id: check-your-sound
    title:
      en: Check your sound and camera
      vi: Kiểm tra âm thanh và camera
      ja: 音声とカメラを確認する
      es: Revisar el sonido y la cámara
      pt: Conferir o som e a câmera
      th: เช็กเสียงและกล้อง
      id: Memeriksa suara dan kamera
    concepts:
      - id: on-mute
        kind: phrase
        text: on mute
        meaning:
          vi: đang tắt mic
          ja: ミュートになっている
          es: con el micrófono apagado
          pt: no mudo
          th: ปิดไมค์อยู่
          id: mikrofonnya mati
        explanation:
          vi: '"You''re on mute" là cách nhắc bình thường, nói với sếp cũng được. Nhớ giữ âm /t/ cuối.'
          ja: You're on mute. は上司にも言える普通の声かけです。最後を「ト」と母音付きで言わないようにしましょう。
          es: '"You''re on mute" es un aviso normal, incluso para un jefe. Sin "on", diría que la persona es muda.'
          pt: '"You''re on mute" é um aviso normal, até para o chefe. "No mudo" leva "on", sem artigo.'
          th: You're on mute ใช้เตือนได้ทุกคน รวมถึงหัวหน้า อย่าพูดว่า You close mic
          id: '"You''re on mute" wajar diucapkan, juga kepada atasan. Kata "on" di sini tidak berarti mikrofonnya menyala.'
        example:
          speaker: maya
          text: Daniel, you're <on mute>.
          accepted:
            - You're on mute, Daniel.
            - Daniel, you're muted.
          translation:
            vi: Anh Daniel, anh đang tắt mic.
            ja: ダニエルさん、ミュートになっていますよ。
            es: Daniel, tiene el micrófono apagado.
            pt: Daniel, você está no mudo.
            th: คุณแดเนียล คุณปิดไมค์อยู่ค่ะ
            id: Daniel, mikrofon Anda mati.
        use:
          gap: Ben is talking, but there's no sound. He's <on mute>.
          distractors:
            - in mute
            - on the mute
          hint:
            vi: Dùng cùng giới từ với "đang nghỉ phép", và không có mạo từ.
            ja: 「休暇中」と同じ前置詞を使い、冠詞は付けません。
            es: Use la misma preposición que con "vacation", sin artículo.
            pt: Use a mesma preposição de "vacation", sem artigo.
            th: ใช้บุพบทเดียวกับ "ลาพักร้อน" และไม่มีคำนำหน้านาม
            id: Pakai kata depan yang sama dengan "sedang cuti", tanpa kata sandang.
        react:
          question: Hello? I can't hear you at all.
          replies:
            - Sorry, I was <on mute>.
            - Oh, was I <on mute>? Is this better?
        reviews:
          - prompt: Your office is noisy, so you keep your microphone off.
            choice: I'll stay on mute for now.
            distractors:
              - I'll stay in mute for now.
              - I'll stay on muting for now.
          - prompt: Nobody answers you. Ask if your microphone is off.
            order: Am / I / on / mute?
            distractors:
              - Do
      - id: turn-on
        kind: verb
        text: turn on
        meaning:
          vi: bật
          ja: （機器を）オンにする
          es: encender
          pt: ligar
          th: เปิด (อุปกรณ์)
          id: menyalakan
        explanation:
          vi: Dùng cho camera, mic và đèn; tắt là "turn off". "Mở camera" không phải "open".
          ja: カメラやマイクに使い、反対は turn off です。it は turn it on と間に入れます。
          es: 'Se usa con la cámara, el micrófono o la luz. El pronombre va en medio: "turn it on".'
          pt: Use com câmera, microfone ou luz. "Abrir a câmera" não é "open".
          th: ใช้กับกล้อง ไมค์ และไฟ "เปิดกล้อง" ไม่ใช้ open ส่วน "ปิด" คือ turn off
          id: Pakai untuk kamera, mikrofon, dan lampu. "Buka kamera" bukan "open", dan "on cam" bukan kata kerja.
        example:
          speaker: maya
          text: Could you <turn on> your camera?
          accepted:
            - Could you turn your camera on?
            - Can you turn on your camera?
          translation:
            vi: Anh bật camera lên được không?
            ja: カメラをオンにしていただけますか。
            es: ¿Podría encender su cámara?
            pt: Você poderia ligar sua câmera?
            th: ช่วยเปิดกล้องได้ไหมคะ
            id: Bisakah Anda menyalakan kamera?
        use:
          prompt: Your camera is off, and Laura wants to see you.
          choice: One moment, I'll turn it on.
          distractors:
            - One moment, I'll turn on it.
            - One moment, I'll turn it off.
          hint:
            vi: Bạn muốn camera hoạt động, và đại từ có vị trí cố định.
            ja: カメラを動かす場面で、代名詞の位置にも注意が必要です。
            es: Quiere que la cámara funcione, y el pronombre tiene un lugar fijo.
            pt: Você quer a câmera funcionando, e o pronome tem lugar fixo.
            th: คุณต้องการให้กล้องทำงาน และสรรพนามมีตำแหน่งเฉพาะ
            id: Anda ingin kameranya menyala, dan kata gantinya punya posisi tetap.
        react:
          question: Your room looks very dark.
          replies:
            - Let me <turn on> the light.
            - Sorry, I forgot to <turn on> my lamp.
        reviews:
          - prompt: Ask Kevin for help with your microphone.
            order: How do I / turn / on / my microphone?
            accepted:
              - How do I turn my microphone on?
            distractors:
              - in
          - gap: We want to see the slides. Please <turn on> the projector.
            distractors:
              - turn off
              - turn in
      - id: link
        kind: noun
        text: link
        meaning:
          vi: đường dẫn
          ja: リンク
          es: enlace
          pt: link
          th: ลิงก์
          id: tautan
        explanation:
          vi: Dùng khi xin đường dẫn vào cuộc họp. Nhớ bật âm /k/ cuối, đừng đọc là "linh".
          ja: 会議の URL は、会話では link と呼ぶのが普通です。l は舌先を歯ぐきに付けて発音します。
          es: Es el enlace para entrar a la reunión. Pronuncie la "k" final y una "i" corta.
          pt: É o endereço para entrar na reunião. Termine no "k", sem dizer "linki".
          th: ใช้ขอลิงก์เข้าประชุม ต้องออกเสียง k ท้ายคำ ไม่ใช่แค่ "ลิ้ง"
          id: Pakai saat meminta tautan rapat. Bunyikan "k" di akhir, jangan hanya "ling".
        example:
          speaker: daniel
          text: Can you send me the meeting <link>?
          accepted:
            - Could you send me the meeting link?
            - Can you send me the link to the meeting?
            - Can you send me the link for the meeting?
          translation:
            vi: Chị gửi cho tôi đường dẫn cuộc họp được không?
            ja: 会議のリンクを送ってもらえますか。
            es: ¿Puede enviarme el enlace de la reunión?
            pt: Você pode me enviar o link da reunião?
            th: ช่วยส่งลิงก์ประชุมให้ผมได้ไหมครับ
            id: Bisakah Anda mengirimi saya tautan rapatnya?
        use:
          order: This / link / doesn't / work.
          distractors:
            - don't
          translation:
            vi: Đường dẫn này không vào được.
            ja: このリンクは使えません。
            es: Este enlace no funciona.
            pt: Este link não funciona.
            th: ลิงก์นี้ใช้ไม่ได้
            id: Tautan ini tidak berfungsi.
          hint:
            vi: Chỉ có một đường dẫn, hãy chọn trợ động từ cho đúng.
            ja: 主語は単数なので、否定の語に注意しましょう。
            es: Es un solo enlace, así que elija bien el auxiliar.
            pt: É um link só, então escolha bem o auxiliar.
            th: มีลิงก์เดียว จึงต้องเลือกกริยาช่วยให้ถูก
            id: Tautannya hanya satu, jadi pilih kata bantu yang sesuai.
        react:
          question: How do I join the call?
          replies:
            - Just click the <link> in the invitation.
            - I'll email you the <link> right away.
        reviews:
          - gap: To join the meeting, <click on the link>.
            distractors:
              - click at the link
              - click to the link
          - prompt: You can't find a way into the call. Ask Nina.
            choice: Where can I find the link?
            distractors:
              - Where I can find the link?
              - Where can find the link?
      - id: can-hear-see
        kind: grammar
        text: can + hear, see
        say: I can hear you
        meaning:
          vi: nghe được, thấy được
          ja: 聞こえる、見える
          es: oír, ver (en este momento)
          pt: conseguir ouvir, ver
          th: ได้ยิน, มองเห็น
          id: bisa mendengar, melihat
        explanation:
          vi: Dùng để kiểm tra tiếng và hình đầu cuộc gọi. "Nghe thấy" là "hear", không phải "listen".
          ja: 「聞こえますか」は Can you hear me? です。listen や look は「意識して聞く、見る」なので使いません。
          es: '"¿Me escucha?" es "Can you hear me?". No use "listen" ni "look" para comprobar la señal.'
          pt: '"Está me ouvindo?" é "Can you hear me?". Não use "listening" nem "seeing" aqui.'
          th: ใช้เช็กเสียงและภาพตอนเริ่มประชุม "ได้ยิน" คือ hear ส่วน listen คือ "ตั้งใจฟัง"
          id: Pakai untuk mengecek suara dan gambar. "Suara saya terdengar?" cukup "Can you hear me?".
        example:
          speaker: daniel
          text: I <can see> you, but I <can't hear> you.
          accepted:
            - I see you, but I can't hear you.
          translation:
            vi: Tôi thấy chị, nhưng không nghe được chị nói.
            ja: 姿は見えますが、声が聞こえません。
            es: Puedo verla, pero no puedo oírla.
            pt: Consigo ver você, mas não consigo ouvir você.
            th: ผมเห็นคุณ แต่ไม่ได้ยินเสียงครับ
            id: Saya bisa melihat Anda, tetapi tidak bisa mendengar Anda.
        use:
          gap: Hello, everyone. Can you <hear> me?
          distractors:
            - listen
            - hearing
          hint:
            vi: Bạn hỏi âm thanh có tới tai họ không, và động từ giữ nguyên mẫu.
            ja: 音が届いているかを尋ねる動詞を、原形で使います。
            es: Pregunta si el sonido llega, no si le prestan atención.
            pt: Você pergunta se o som chega, não se prestam atenção.
            th: คุณถามว่าเสียงไปถึงหรือไม่ และใช้กริยารูปเดิม
            id: Anda bertanya apakah suara sampai, dengan kata kerja dasar.
        react:
          question: Is my camera working now?
          replies:
            - Yes, I <can see> you now.
            - No, we still <can't see> you.
        reviews:
          - prompt: Laura tests her microphone. The sound is good.
            choice: We can hear you well.
            distractors:
              - We can listen you well.
              - We can to hear you well.
          - prompt: Ask if Tom's screen shows your picture.
            order: Can / you / see / me, Tom?
            distractors:
              - look
  - id: handle-a-bad-connection
    title:
      en: Handle a bad connection
      vi: Xử lý khi mạng yếu
      ja: 接続の不調に対応する
      es: Resolver una mala conexión
      pt: Lidar com uma conexão ruim
      th: รับมือกับสัญญาณไม่ดี
      id: Mengatasi koneksi buruk
    concepts:
      - id: break-up
        kind: verb
        text: break up
        meaning:
          vi: bị ngắt quãng (tiếng)
          ja: （音声が）途切れる
          es: entrecortarse
          pt: picotar, falhar (a voz)
          th: (เสียง) ขาด ๆ หาย ๆ
          id: putus-putus (suara)
        explanation:
          vi: '"You''re breaking up" cho biết tiếng người kia bị chập chờn. Trong cuộc gọi, nó không có nghĩa "chia tay".'
          ja: You're breaking up. で「音声が途切れています」です。主語は you ですが、相手を責める響きはありません。
          es: '"You''re breaking up" equivale a "se le corta la voz". El sujeto es la persona.'
          pt: '"You''re breaking up" equivale a "sua voz está picotando". Na chamada, não tem a ver com terminar namoro.'
          th: You're breaking up แปลว่าเสียงของอีกฝ่ายขาด ๆ หาย ๆ ในการโทรไม่ได้แปลว่า "เลิกกัน"
          id: '"You''re breaking up" berarti "suara Anda putus-putus". Dalam panggilan, ini bukan soal putus hubungan.'
        example:
          speaker: maya
          text: Sorry, you're <breaking up>.
          accepted:
            - I'm sorry, you're breaking up.
            - Sorry, your voice is breaking up.
            - Sorry, you're cutting out.
          translation:
            vi: Xin lỗi, tiếng anh bị ngắt quãng.
            ja: すみません、音声が途切れています。
            es: Perdón, su voz se entrecorta.
            pt: Desculpe, sua voz está picotando.
            th: ขอโทษค่ะ เสียงคุณขาด ๆ หาย ๆ
            id: Maaf, suara Anda putus-putus.
        use:
          prompt: You hear only half of Tom's words. Tell him.
          choice: Tom, you're breaking up a little.
          distractors:
            - Tom, you're breaking in a little.
            - Tom, you're break up a little.
          hint:
            vi: Việc đang diễn ra, và từ đi kèm chỉ hướng lên.
            ja: 進行形にして、「上」を表す語を続けます。
            es: Está pasando ahora, y la partícula indica "hacia arriba".
            pt: Está acontecendo agora, e a partícula indica "para cima".
            th: เหตุการณ์กำลังเกิดขึ้น และคำที่ตามมาแปลว่า "ขึ้น"
            id: Sedang terjadi, dan kata pendampingnya berarti "naik".
        react:
          question: Did you get the order number?
          replies:
            - No, you were <breaking up>. Could you repeat it?
            - Only half. The sound keeps <breaking up>.
        reviews:
          - prompt: Your internet is slow. Ask if your voice is cutting out.
            order: Am / I / breaking / up?
            distractors:
              - break
          - gap: Her voice is <breaking up>, so I can't understand her.
            distractors:
              - breaking out
              - broke up
      - id: connection
        kind: noun
        text: connection
        meaning:
          vi: kết nối, đường truyền
          ja: 接続、回線
          es: conexión
          pt: conexão
          th: การเชื่อมต่อ, สัญญาณ
          id: koneksi
        explanation:
          vi: Dùng để giải thích khi hình hoặc tiếng bị giật. "Mạng yếu" là "a bad connection".
          ja: 映像や音声が乱れる理由を伝えます。「電波が悪い」は My connection is bad. で十分です。
          es: Explica por qué falla la imagen o el sonido. Puede ser "good", "bad" o "slow".
          pt: Explica por que a imagem ou o som falha. "A conexão caiu" é "I lost the connection", não "fell".
          th: ใช้อธิบายเมื่อภาพหรือเสียงกระตุก "เน็ตไม่ดี" พูดว่า My connection is bad
          id: Pakai untuk menjelaskan gangguan gambar atau suara. "Jaringan saya jelek" adalah "My connection is bad".
        example:
          speaker: daniel
          text: My <connection> is very slow today.
          accepted:
            - Today my connection is very slow.
            - My internet connection is very slow today.
            - My connection is really slow today.
          translation:
            vi: Hôm nay đường truyền của tôi rất chậm.
            ja: 今日は回線がとても遅いです。
            es: Mi conexión está muy lenta hoy.
            pt: Minha conexão está muito lenta hoje.
            th: วันนี้การเชื่อมต่อของผมช้ามากครับ
            id: Koneksi saya sangat lambat hari ini.
        use:
          order: We / have / a / bad / connection.
          distractors:
            - connect
          translation:
            vi: Đường truyền của chúng ta kém.
            ja: 接続の状態が悪いです。
            es: Tenemos una mala conexión.
            pt: Estamos com uma conexão ruim.
            th: การเชื่อมต่อของเราไม่ดี
            id: Koneksi kita buruk.
          hint:
            vi: Sau tính từ cần một danh từ, không phải động từ.
            ja: 形容詞の後ろには、動詞ではなく名詞を置きます。
            es: Después del adjetivo va un sustantivo, no un verbo.
            pt: Depois do adjetivo vem um substantivo, não um verbo.
            th: หลังคุณศัพท์ต้องเป็นคำนาม ไม่ใช่กริยา
            id: Setelah kata sifat perlu kata benda, bukan kata kerja.
        react:
          question: Why did you leave the call?
          replies:
            - Sorry, I lost my <connection>.
            - The <connection> here isn't very good.
        reviews:
          - gap: Kevin, could you check my internet <connection>?
            distractors:
              - connect
              - connected
          - prompt: The picture and the sound are good again. Tell the team.
            choice: The connection is better now.
            distractors:
              - The connect is better now.
              - The connection is more good now.
      - id: speak-up
        kind: verb
        text: speak up
        meaning:
          vi: nói to lên
          ja: もっと大きな声で話す
          es: hablar más fuerte
          pt: falar mais alto
          th: พูดดังขึ้น
          id: berbicara lebih keras
        explanation:
          vi: Dùng khi tiếng người kia quá nhỏ. Thêm "Could you" và "a little" để không giống ra lệnh.
          ja: 相手の声が小さいときに使います。Could you と a little を添えると柔らかくなります。
          es: Pide más volumen, y con "Could you" suena cortés. No diga "speak stronger".
          pt: Pede mais volume, e com "Could you" soa educado. "Speak higher" seria falar mais agudo.
          th: ใช้เมื่ออีกฝ่ายเสียงเบา เติม Could you และ a little เพื่อให้สุภาพ
          id: Pakai saat suara lawan bicara terlalu pelan. Di sini artinya bukan "berani bersuara".
        example:
          speaker: maya
          text: Could you <speak up> a little?
          accepted:
            - Can you speak up a little?
            - Could you speak a little louder?
            - Could you speak up a bit?
          translation:
            vi: Anh nói to lên một chút được không?
            ja: もう少し大きな声で話していただけますか。
            es: ¿Podría hablar un poco más fuerte?
            pt: Você poderia falar um pouco mais alto?
            th: ช่วยพูดดังขึ้นอีกนิดได้ไหมคะ
            id: Bisakah Anda berbicara sedikit lebih keras?
        use:
          gap: Your voice is very quiet. Please <speak up>.
          distractors:
            - speak high
            - speak strong
          hint:
            vi: Dùng từ chỉ hướng, giống khi tăng âm lượng.
            ja: 音量を「上げる」ときと同じ、方向の語を使います。
            es: Use una palabra de dirección, como al subir el volumen.
            pt: Use uma palavra de direção, como ao aumentar o volume.
            th: ใช้คำบอกทิศทาง เหมือนตอนเพิ่มเสียง
            id: Pakai kata arah, seperti saat menaikkan volume.
        react:
          question: It's hard to hear you from here.
          replies:
            - Sorry, I'll <speak up>.
            - Okay, I'll try to <speak up>.
        reviews:
          - prompt: Sofia's voice is too quiet. Ask her politely.
            choice: Sofia, can you speak up, please?
            distractors:
              - Sofia, can you speak more high, please?
              - Sofia, can you say up, please?
          - prompt: Ask if your voice needs to be louder.
            order: Do I / need / to / speak / up?
            distractors:
              - high
      - id: try-ing
        kind: grammar
        text: try + -ing
        say: Try calling again
        meaning:
          vi: thử (làm gì) xem
          ja: 試しに〜してみる
          es: probar (una solución)
          pt: experimentar (fazer algo)
          th: ลอง...ดู
          id: coba (lakukan)
        explanation:
          vi: Dùng để gợi ý một cách khắc phục, giống "thử ... xem". "Try to" thì nghiêng về "cố gắng".
          ja: 解決策として「試しに〜してみて」と勧める形です。try to は「〜しようと努力する」になります。
          es: Sugiere una posible solución, como "pruebe reiniciando". "Try to" indica esfuerzo.
          pt: Sugere uma possível solução, como "experimente reiniciar". "Try to" indica esforço.
          th: ใช้แนะนำวิธีแก้ปัญหาแบบ "ลองดู" ส่วน try to แปลว่า "พยายาม"
          id: Pakai untuk menyarankan solusi, seperti "coba nyalakan ulang". "Try to" berarti "berusaha".
        example:
          speaker: maya
          text: <Try turning> off your video.
          accepted:
            - Try turning your video off.
            - Try switching off your video.
          translation:
            vi: Anh thử tắt video xem.
            ja: ビデオをオフにしてみてください。
            es: Pruebe apagando su video.
            pt: Experimente desligar seu vídeo.
            th: ลองปิดวิดีโอดูค่ะ
            id: Coba matikan video Anda.
        use:
          prompt: Ben's laptop froze. Suggest a solution.
          choice: Try restarting your laptop.
          distractors:
            - Try restart your laptop.
            - Try to restarting your laptop.
          hint:
            vi: Động từ thứ hai cần một đuôi, và không có từ nối.
            ja: 2つ目の動詞は形を変え、間には何も入れません。
            es: El segundo verbo lleva terminación y nada delante.
            pt: O segundo verbo leva terminação e nada antes.
            th: กริยาตัวที่สองต้องเติมท้าย และไม่มีคำเชื่อม
            id: Kata kerja kedua perlu akhiran, tanpa penghubung.
        react:
          question: My sound isn't working. What can I do?
          replies:
            - <Try joining> the call again.
            - You could <try using> your phone.
        reviews:
          - prompt: Daniel's connection is bad. Suggest a different room.
            order: You could / try / moving / to another room.
            distractors:
              - moved
          - gap: If the link doesn't open, try <using> a different computer.
            distractors:
              - use
              - for use
  - id: show-a-document
    title:
      en: Show a document on a call
      vi: Trình chiếu tài liệu
      ja: 通話中に資料を見せる
      es: Mostrar un documento en la llamada
      pt: Mostrar um documento na chamada
      th: แสดงเอกสารระหว่างประชุม
      id: Menampilkan dokumen dalam panggilan
    concepts:
      - id: share
        kind: verb
        text: share
        meaning:
          vi: chia sẻ
          ja: 共有する
          es: compartir
          pt: compartilhar
          th: แชร์, แบ่งปัน
          id: membagikan
        explanation:
          vi: Nói "share my screen" trước khi trình chiếu. Người nhận đứng sau "with", không phải "for".
          ja: 画面共有は share my screen と言います。共有する相手は with で示します。
          es: Diga "share my screen" antes de mostrar algo. Si lo pronuncia con "ch", suena a "chair".
          pt: Diga "share my screen" antes de mostrar algo. Quem recebe vem depois de "with".
          th: พูดว่า share my screen ก่อนแสดงหน้าจอ "แชร์ให้" ใครใช้ with และอย่าออกเสียงเป็น chair
          id: Ucapkan "share my screen" sebelum menampilkan layar. Penerimanya disebut setelah "with".
        example:
          speaker: maya
          text: Let me <share> my screen.
          accepted:
            - I'll share my screen.
            - I'm going to share my screen.
          translation:
            vi: Để tôi chia sẻ màn hình của mình.
            ja: 画面を共有させてください。
            es: Déjeme compartir mi pantalla.
            pt: Deixe-me compartilhar minha tela.
            th: ขอฉันแชร์หน้าจอนะคะ
            id: Izinkan saya membagikan layar saya.
        use:
          order: I'll / share / the file with / everyone.
          distractors:
            - the file at
          translation:
            vi: Tôi sẽ chia sẻ tệp với mọi người.
            ja: ファイルを全員に共有します。
            es: Compartiré el archivo con todos.
            pt: Vou compartilhar o arquivo com todos.
            th: ฉันจะแชร์ไฟล์ให้ทุกคน
            id: Saya akan membagikan berkasnya kepada semua orang.
          hint:
            vi: Nêu thứ được chia sẻ trước, rồi dùng giới từ "cùng với".
            ja: 共有する物を先に言い、「〜と一緒に」の前置詞を続けます。
            es: Diga primero qué comparte y luego use la preposición de compañía.
            pt: Diga primeiro o que compartilha e depois use a preposição de companhia.
            th: บอกสิ่งที่แชร์ก่อน แล้วใช้บุพบทที่แปลว่า "กับ"
            id: Sebutkan yang dibagikan dulu, lalu kata depan "bersama".
        react:
          question: Can we look at the numbers together?
          replies:
            - Sure, I'll <share> the spreadsheet.
            - Yes, I'm <sharing> them now.
        reviews:
          - gap: Daniel, you're still <sharing> your screen.
            distractors:
              - share
              - shares
          - prompt: You want to see Ben's design on the call. Ask him.
            choice: Could you share your screen, Ben?
            distractors:
              - Could you sharing your screen, Ben?
              - Could you divide your screen, Ben?
      - id: zoom-in
        kind: verb
        text: zoom in
        meaning:
          vi: phóng to
          ja: 拡大する
          es: acercar, ampliar
          pt: ampliar, dar zoom
          th: ซูมเข้า, ขยาย
          id: memperbesar tampilan
        explanation:
          vi: Dùng khi chữ trên màn hình quá nhỏ; thu nhỏ là "zoom out". Phần cần xem đứng sau "on".
          ja: 画面の文字が小さいときに頼む表現で、縮小は zoom out です。「アップにする」を up とは言いません。
          es: Se pide cuando la letra es muy pequeña; lo contrario es "zoom out". Es verbo, así que no diga "make zoom".
          pt: Peça quando a letra estiver pequena; o contrário é "zoom out". É verbo, então não diga "give zoom".
          th: ใช้เมื่อตัวหนังสือบนจอเล็กเกินไป ตรงข้ามกับ zoom out ส่วนที่จะดูวางไว้หลัง on
          id: Pakai saat tulisan di layar terlalu kecil; lawannya "zoom out". Bagian yang dilihat disebut setelah "on".
        example:
          speaker: daniel
          text: Can you <zoom in> on the table?
          accepted:
            - Could you zoom in on the table?
          translation:
            vi: Chị phóng to cái bảng được không?
            ja: 表を拡大してもらえますか。
            es: ¿Puede ampliar la tabla?
            pt: Você pode ampliar a tabela?
            th: ช่วยซูมเข้าไปที่ตารางได้ไหมครับ
            id: Bisakah Anda memperbesar tabelnya?
        use:
          gap: The words are very small. Could you <zoom in>?
          distractors:
            - zoom out
            - make zoom
          hint:
            vi: Bạn muốn nhìn gần hơn, và "zoom" tự nó đã là động từ.
            ja: 近づいて見たい場面で、zoom 自体が動詞です。
            es: Quiere ver más de cerca, y "zoom" ya es el verbo.
            pt: Você quer ver mais de perto, e "zoom" já é o verbo.
            th: คุณอยากเห็นใกล้ขึ้น และ zoom เป็นกริยาอยู่แล้ว
            id: Anda ingin melihat lebih dekat, dan "zoom" sudah kata kerja.
        react:
          question: I can't read the last line.
          replies:
            - One moment, I'll <zoom in>.
            - Let me <zoom in> for you.
        reviews:
          - prompt: Daniel can't read the price. Offer to make it bigger.
            choice: Should I zoom in on the price?
            distractors:
              - Should I zoom out on the price?
              - Should I give zoom on the price?
          - prompt: Say that you will make the photo bigger.
            order: I'll / zoom / in on / the photo.
            distractors:
              - out on
      - id: in-the-chat
        kind: phrase
        text: in the chat
        meaning:
          vi: trong khung chat
          ja: チャットに、チャットで
          es: en el chat
          pt: no chat
          th: ในช่องแชต
          id: di kolom obrolan
        explanation:
          vi: Dùng khi gửi đường dẫn, tên hay con số khó nghe. Động từ thường đi kèm là "put" hoặc "type".
          ja: 聞き取りにくい名前や数字は、put it in the chat と頼めば確実です。the を忘れないようにしましょう。
          es: Sirve para pasar enlaces, nombres o cifras difíciles de oír. El verbo habitual es "put" o "type".
          pt: Serve para passar links, nomes ou números difíceis de ouvir. "Chat" começa com som de "tch".
          th: ใช้ส่งลิงก์ ชื่อ หรือตัวเลขที่ฟังยาก มักใช้กับ put หรือ type
          id: Pakai untuk tautan, nama, atau angka yang sulit didengar. "Di" di sini adalah "in", bukan "at".
        example:
          speaker: maya
          text: I'll put the address <in the chat>.
          accepted:
            - I'll type the address in the chat.
            - I'll write the address in the chat.
            - I'll send the address in the chat.
          translation:
            vi: Tôi sẽ gửi địa chỉ vào khung chat.
            ja: 住所をチャットに書きます。
            es: Pondré la dirección en el chat.
            pt: Vou colocar o endereço no chat.
            th: ฉันจะพิมพ์ที่อยู่ไว้ในช่องแชตค่ะ
            id: Saya akan menulis alamatnya di kolom obrolan.
        use:
          prompt: You didn't catch a name on the call. Ask for it in writing.
          choice: Could you type it in the chat?
          distractors:
            - Could you type it at the chat?
            - Could you type in the chat it?
          hint:
            vi: Chữ nằm bên trong khung, và tân ngữ đứng ngay sau động từ.
            ja: 文字は欄の「中」に入り、目的語は動詞の直後です。
            es: El texto queda dentro, y el objeto va justo después del verbo.
            pt: O texto fica dentro, e o objeto vem logo após o verbo.
            th: ข้อความอยู่ข้างในช่อง และกรรมอยู่หลังกริยาทันที
            id: Tulisannya ada di dalam kolom, dan objek langsung mengikuti kata kerja.
        react:
          question: Where can I find that document?
          replies:
            - The link is <in the chat>.
            - I've already put it <in the chat>.
        reviews:
          - prompt: Somebody typed a question. Tell Laura where it is.
            order: There's a / question / in / the chat.
            accepted:
              - In the chat there's a question.
            distractors:
              - at
          - gap: If your microphone isn't working, write <in the chat>.
            distractors:
              - at the chat
              - in the chatting
      - id: too-adjective
        kind: grammar
        text: too + adjective
        say: It's too small
        meaning:
          vi: quá (đến mức không ổn)
          ja: 〜すぎる
          es: demasiado + adjetivo
          pt: adjetivo + demais
          th: '...เกินไป'
          id: terlalu + kata sifat
        explanation:
          vi: Dùng để nêu một vấn đề, và đứng trước tính từ. Lời khen "đẹp quá" dùng "very", không dùng "too".
          ja: 程度が過ぎて困るときに使います。ほめるつもりの「すごすぎる」には使わず、very にしましょう。
          es: Señala un problema, a diferencia de "very". Ante un adjetivo no se agrega "much".
          pt: Aponta um problema e vem antes do adjetivo. O elogio "bom demais" pede "very" ou "so".
          th: ใช้บอกว่ามากจนเป็นปัญหา วางไว้หน้าคุณศัพท์ ต่างจาก "เกินไป" ที่อยู่ข้างหลัง
          id: Pakai untuk menyatakan masalah, tidak seperti "very". Jangan tambahkan "much" sebelum kata sifat.
        example:
          speaker: daniel
          text: The text is <too small> for me.
          accepted:
            - The text is too small for me to read.
            - The writing is too small for me.
          translation:
            vi: Chữ quá nhỏ đối với tôi.
            ja: 私には文字が小さすぎます。
            es: El texto es demasiado pequeño para mí.
            pt: O texto está pequeno demais para mim.
            th: ตัวหนังสือเล็กเกินไปสำหรับผมครับ
            id: Tulisannya terlalu kecil bagi saya.
        use:
          order: This file / is / too / big to / send.
          distractors:
            - too much
          translation:
            vi: Tệp này quá lớn nên không gửi được.
            ja: このファイルは大きすぎて送れません。
            es: Este archivo es demasiado grande para enviarlo.
            pt: Este arquivo é grande demais para enviar.
            th: ไฟล์นี้ใหญ่เกินไปที่จะส่ง
            id: Berkas ini terlalu besar untuk dikirim.
          hint:
            vi: Chỉ cần một từ đứng trước tính từ.
            ja: 形容詞の前に置く語は一つだけです。
            es: Solo va una palabra antes del adjetivo.
            pt: Só vai uma palavra antes do adjetivo.
            th: หน้าคุณศัพท์มีแค่คำเดียว
            id: Hanya ada satu kata sebelum kata sifat.
        react:
          question: Can you see the photo clearly?
          replies:
            - No, it's <too dark>.
            - Not really. It's <too small> on my phone.
        reviews:
          - gap: I can't talk here. This room is <too noisy>.
            distractors:
              - too much noisy
              - too noise
          - prompt: Daniel changes the pages before you can read them.
            choice: Sorry, that's too fast for me.
            distractors:
              - Sorry, that's too much fast for me.
              - Sorry, that's too slow for me.
roleplay:
  - speaker: daniel
    text: Hi, Maya. Thanks for the link. Can you hear me?
    concepts:
      - link
      - can-hear-see
    translation:
      vi: Chào Maya. Cảm ơn chị đã gửi đường dẫn. Chị nghe được tôi không?
      ja: こんにちは、マヤさん。リンクをありがとうございます。聞こえますか。
      es: Hola, Maya. Gracias por el enlace. ¿Me oye?
      pt: Oi, Maya. Obrigado pelo link. Você está me ouvindo?
      th: สวัสดีครับคุณมายา ขอบคุณสำหรับลิงก์ ได้ยินผมไหมครับ
      id: Halo, Maya. Terima kasih tautannya. Apakah suara saya terdengar?
  - speaker: maya
    text: Sorry, I was on mute. Yes, but you're breaking up.
    concepts:
      - on-mute
      - break-up
    translation:
      vi: Xin lỗi, tôi vừa tắt mic. Tôi nghe được, nhưng tiếng anh bị ngắt quãng.
      ja: すみません、ミュートでした。聞こえますが、途切れています。
      es: Perdón, tenía el micrófono apagado. Sí, pero su voz se entrecorta.
      pt: Desculpe, eu estava no mudo. Sim, mas sua voz está picotando.
      th: ขอโทษค่ะ ฉันปิดไมค์อยู่ ได้ยินค่ะ แต่เสียงคุณขาด ๆ หาย ๆ
      id: Maaf, tadi mikrofon saya mati. Ya, tetapi suara Anda putus-putus.
  - speaker: daniel
    text: I'm at the factory, and the connection is bad.
    concepts:
      - connection
    translation:
      vi: Tôi đang ở nhà máy, đường truyền kém lắm.
      ja: 工場にいて、接続が悪いんです。
      es: Estoy en la fábrica y la conexión es mala.
      pt: Estou na fábrica, e a conexão está ruim.
      th: ผมอยู่ที่โรงงาน สัญญาณไม่ดีครับ
      id: Saya di pabrik, dan koneksinya buruk.
  - speaker: maya
    text: Try turning off your camera for a minute.
    concepts:
      - try-ing
    translation:
      vi: Anh thử tắt camera một lát xem.
      ja: 少しの間、カメラをオフにしてみてください。
      es: Pruebe apagando la cámara un momento.
      pt: Experimente desligar a câmera por um minuto.
      th: ลองปิดกล้องสักครู่ดูค่ะ
      id: Coba matikan kamera Anda sebentar.
  - speaker: daniel
    text: Okay, I'll turn it on later. Is that better?
    concepts:
      - turn-on
    translation:
      vi: Được, lát nữa tôi bật lại. Đỡ hơn chưa?
      ja: わかりました、後でオンにします。よくなりましたか。
      es: Bien, la enciendo después. ¿Así está mejor?
      pt: Certo, ligo depois. Melhorou?
      th: ได้ครับ เดี๋ยวค่อยเปิด ดีขึ้นไหมครับ
      id: Baik, nanti saya nyalakan lagi. Sudah lebih baik?
  - speaker: maya
    text: Much better, but please speak up a little.
    concepts:
      - speak-up
    translation:
      vi: Đỡ hơn nhiều, nhưng anh nói to lên một chút nhé.
      ja: ずっとよくなりました。ただ、もう少し大きな声でお願いします。
      es: Mucho mejor, pero hable un poco más fuerte, por favor.
      pt: Bem melhor, mas fale um pouco mais alto, por favor.
      th: ดีขึ้นมากค่ะ แต่ช่วยพูดดังขึ้นอีกนิดนะคะ
      id: Jauh lebih baik, tetapi tolong bicara sedikit lebih keras.
  - speaker: daniel
    text: Sure. Could you share the delivery plan?
    concepts:
      - share
    translation:
      vi: Được. Chị chia sẻ kế hoạch giao hàng được không?
      ja: はい。配送計画を共有してもらえますか。
      es: Claro. ¿Podría compartir el plan de entregas?
      pt: Claro. Você poderia compartilhar o plano de entregas?
      th: ได้ครับ ช่วยแชร์แผนการจัดส่งได้ไหมครับ
      id: Tentu. Bisakah Anda membagikan rencana pengirimannya?
  - speaker: maya
    text: Here it is. Can you see my screen?
    concepts:
      - can-hear-see
    translation:
      vi: Đây ạ. Anh thấy màn hình của tôi không?
      ja: こちらです。画面は見えますか。
      es: Aquí está. ¿Ve mi pantalla?
      pt: Aqui está. Você consegue ver minha tela?
      th: นี่ค่ะ เห็นหน้าจอของฉันไหมคะ
      id: Ini dia. Apakah layar saya terlihat?
  - speaker: daniel
    text: Yes, but the dates are too small. Please zoom in.
    concepts:
      - too-adjective
      - zoom-in
    translation:
      vi: Có, nhưng ngày tháng nhỏ quá. Chị phóng to lên nhé.
      ja: 見えますが、日付が小さすぎます。拡大してください。
      es: Sí, pero las fechas son demasiado pequeñas. Amplíe, por favor.
      pt: Sim, mas as datas estão pequenas demais. Amplie, por favor.
      th: เห็นครับ แต่วันที่เล็กเกินไป ช่วยซูมเข้าหน่อยครับ
      id: Ya, tetapi tanggalnya terlalu kecil. Tolong perbesar.
  - speaker: maya
    text: Done. I'll also put the file in the chat.
    concepts:
      - in-the-chat
    translation:
      vi: Xong rồi. Tôi cũng sẽ gửi tệp vào khung chat.
      ja: 拡大しました。ファイルもチャットに送りますね。
      es: Listo. También pondré el archivo en el chat.
      pt: Pronto. Também vou colocar o arquivo no chat.
      th: เรียบร้อยค่ะ ฉันจะส่งไฟล์ไว้ในช่องแชตด้วย
      id: Sudah. Saya juga akan menaruh berkasnya di kolom obrolan.
