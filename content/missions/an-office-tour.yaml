icon: apartment
title:
  en: An office tour
  vi: Tham quan văn phòng
  ja: オフィスを案内してもらう
  es: Un recorrido por la oficina
  pt: Um passeio pelo escritório
  th: เดินชมออฟฟิศ
  id: Berkeliling kantor
goal:
  en: Ask where things are and learn the rules of the building.
  vi: Hỏi vị trí các nơi và nắm nội quy tòa nhà.
  ja: どこに何があるかを尋ね、ビルのルールを覚えましょう。
  es: Pregunte dónde está cada cosa y conozca las reglas del edificio.
  pt: Pergunte onde ficam as coisas e conheça as regras do prédio.
  th: ถามว่าอะไรอยู่ตรงไหนและเรียนรู้กฎของอาคาร
  id: Tanyakan letak berbagai tempat dan kenali aturan gedung.
pronunciations:
  ID: AY2 D IY1
lessons:
  - id: find-your-way
    title:
      en: Find your way around
      vi: Tìm đường trong văn phòng
      ja: 社内の場所を覚える
      es: Orientarse en la oficina
      pt: Orientar-se no escritório
      th: หาทางในออฟฟิศ
      id: Mengenal tata letak kantor
    concepts:
      - id: show-around
        kind: verb
        text: show around
        meaning:
          vi: dẫn đi tham quan
          ja: 案内して回る
          es: mostrar el lugar
          pt: mostrar o lugar
          th: พาเดินชม
          id: mengajak berkeliling
        explanation:
          vi: 'Dùng khi dẫn người mới hoặc khách đi xem một vòng. Người được dẫn đứng ở giữa: "show you around".'
          ja: 新人や来客を案内するときは guide よりこちらが自然です。相手は show と around の間に入れます。
          es: 'Se usa al darle un recorrido a alguien nuevo. La persona va en medio y sin "to": "show you around".'
          pt: 'Use ao mostrar o local a alguém novo. A pessoa fica no meio, sem "to": "show you around".'
          th: ใช้เมื่อพาคนใหม่หรือแขกเดินดูสถานที่ วางคนไว้ตรงกลาง เช่น show you around
          id: 'Pakai saat mengantar orang baru atau tamu melihat-lihat. Orangnya diletakkan di tengah: "show you around".'
        example:
          speaker: daniel
          text: I can <show you around> now.
          accepted:
            - Now I can show you around.
          translation:
            vi: Tôi có thể dẫn chị đi tham quan ngay bây giờ.
            ja: 今から案内して回れますよ。
            es: Puedo mostrarle el lugar ahora.
            pt: Posso mostrar o lugar para você agora.
            th: ผมพาคุณเดินชมตอนนี้ได้ครับ
            id: Saya bisa mengajak Anda berkeliling sekarang.
        use:
          gap: It's her first day. Please <show her around>.
          distractors:
            - show around her
            - show to her around
          hint:
            vi: Người được dẫn đứng ngay sau động từ.
            ja: 案内される人は動詞のすぐ後ろに置きます。
            es: La persona va justo después del verbo.
            pt: A pessoa vem logo depois do verbo.
            th: คนที่ถูกพาชมอยู่ต่อจากกริยาทันที
            id: Orang yang diantar langsung mengikuti kata kerja.
        react:
          question: Our new colleague doesn't know the building.
          replies:
            - I can <show her around> after lunch.
            - Nina can <show him around>.
        reviews:
          - prompt: You are new. Ask Emma for a tour.
            order: Please / show / me around / the office.
            accepted:
              - Show me around the office, please.
            distractors:
              - look
          - prompt: Two visitors want to see the factory. Offer a tour.
            choice: I can show them around.
            distractors:
              - I can show around them.
              - I can look them around.
      - id: floor
        kind: noun
        text: floor
        meaning:
          vi: tầng
          ja: 階
          es: piso, planta
          pt: andar
          th: ชั้น
          id: lantai
        explanation:
          vi: Nói "on the third floor" với số thứ tự. Ở Mỹ, tầng trệt chính là "the first floor".
          ja: 「3階に」は on the third floor です。in ではなく on を使い、数は序数にします。
          es: Se dice "on the third floor", con "on" y un ordinal. En Estados Unidos, la planta baja es "the first floor".
          pt: Diga "on the third floor", com "on" e um ordinal. Nos Estados Unidos, o térreo é "the first floor".
          th: '"ชั้นสาม" คือ the third floor ใช้เลขลำดับที่และบุพบท on'
          id: '"Di lantai tiga" adalah "on the third floor". Pakai "on" dan bilangan urutan.'
        example:
          speaker: daniel
          text: Your desk is on the third <floor>.
          accepted:
            - You have a desk on the third floor.
          translation:
            vi: Bàn của chị ở tầng ba.
            ja: あなたの席は3階にあります。
            es: Su escritorio está en el tercer piso.
            pt: Sua mesa fica no terceiro andar.
            th: โต๊ะของคุณอยู่ชั้นสามครับ
            id: Meja Anda ada di lantai tiga.
        use:
          order: Finance / is / on / the fourth / floor.
          accepted:
            - On the fourth floor is Finance.
          distractors:
            - in
          translation:
            vi: Phòng tài chính ở tầng bốn.
            ja: 経理部は4階にあります。
            es: Finanzas está en el cuarto piso.
            pt: O Financeiro fica no quarto andar.
            th: ฝ่ายการเงินอยู่ชั้นสี่
            id: Bagian Keuangan ada di lantai empat.
          hint:
            vi: Với tầng nhà, hãy dùng giới từ có nghĩa là "trên".
            ja: 階には「〜の上に」を表す前置詞を使います。
            es: Piense que está sobre el piso, no dentro.
            pt: Pense que você está sobre o andar, não dentro dele.
            th: ชั้นของอาคารใช้บุพบทที่แปลว่า "บน"
            id: Untuk lantai, pakai kata depan yang berarti "di atas".
        react:
          question: Where is Robert's office?
          replies:
            - It's on the fourth <floor>.
            - On the top <floor>, near the stairs.
        reviews:
          - prompt: The cafe is on level 2. Tell a visitor.
            choice: It's on the second floor.
            distractors:
              - It's on the two floor.
              - It's on the floor second.
          - gap: Which <floor> is the sales department on?
            distractors:
              - flour
              - ground
      - id: elevator
        kind: noun
        text: elevator
        meaning:
          vi: thang máy
          ja: エレベーター
          es: ascensor, elevador
          pt: elevador
          th: ลิฟต์
          id: lift
        explanation:
          vi: Người Mỹ nói "elevator", người Anh nói "lift". "Đi thang máy" là "take the elevator".
          ja: 「エレベーターで行く」は take the elevator です。最初の「エ」を強く発音します。
          es: 'Se usa con "take": "take the elevator". El acento cae en la primera sílaba.'
          pt: '"Pegar o elevador" é "take the elevator". A sílaba forte é a primeira.'
          th: คนอเมริกันเรียกลิฟต์ว่า elevator และ "ขึ้นลิฟต์" คือ take the elevator
          id: Di Amerika, lift disebut "elevator". "Naik lift" adalah "take the elevator".
        example:
          speaker: daniel
          text: Take the <elevator> to the fourth floor.
          accepted:
            - Please take the elevator to the fourth floor.
            - Take the elevator up to the fourth floor.
          translation:
            vi: Hãy đi thang máy lên tầng bốn.
            ja: エレベーターで4階まで行ってください。
            es: Tome el ascensor hasta el cuarto piso.
            pt: Pegue o elevador até o quarto andar.
            th: ขึ้นลิฟต์ไปชั้นสี่ครับ
            id: Naiklah lift ke lantai empat.
        use:
          prompt: A visitor has heavy bags. Tell her how to go up.
          choice: Please take the elevator.
          distractors:
            - Please drive the elevator.
            - Please up the elevator.
          hint:
            vi: Hãy dùng động từ giống như khi đi xe buýt.
            ja: バスに乗るときと同じ動詞を使います。
            es: Use el mismo verbo que para el autobús.
            pt: Use o mesmo verbo que para o ônibus.
            th: ใช้กริยาเดียวกับการขึ้นรถเมล์
            id: Pakai kata kerja yang sama seperti untuk naik bus.
        react:
          question: Do you want to use the stairs?
          replies:
            - No, thanks. I prefer the <elevator>.
            - Yes, the <elevator> is very slow.
        reviews:
          - gap: The doors of the <elevator> are closing.
            distractors:
              - escalator
              - elevation
          - prompt: Tell a visitor where to find the way up.
            order: The / elevator / is / on / your left.
            accepted:
              - On your left is the elevator.
            distractors:
              - in
      - id: there-is-there-are
        kind: grammar
        text: there is, there are
        say: there is a printer, there are two printers
        meaning:
          vi: có (ở đâu đó)
          ja: 〜があります
          es: hay
          pt: há, tem
          th: มี (อยู่ที่ใดที่หนึ่ง)
          id: ada
        explanation:
          vi: Dùng để nói ở đâu có gì, thay vì mở đầu câu bằng "have". Một thứ dùng "is", nhiều thứ dùng "are".
          ja: 相手がまだ知らない物の存在を伝えます。一つなら is、二つ以上なら are です。
          es: 'Equivale a "hay", pero distingue el número: "is" para una cosa y "are" para varias.'
          pt: O "tem" de "tem uma cozinha aqui" não é "have". Use "there is" no singular e "there are" no plural.
          th: '"มี" ที่บอกว่าอะไรอยู่ที่ไหนไม่ใช้ have ของชิ้นเดียวใช้ there is หลายชิ้นใช้ there are'
          id: Pakai untuk menyatakan keberadaan sesuatu. Satu benda memakai "is", lebih dari satu memakai "are".
        example:
          speaker: daniel
          text: <There are> two meeting rooms here.
          accepted:
            - Here there are two meeting rooms.
          translation:
            vi: Ở đây có hai phòng họp.
            ja: ここには会議室が二つあります。
            es: Aquí hay dos salas de reuniones.
            pt: Há duas salas de reunião aqui.
            th: ที่นี่มีห้องประชุมสองห้องครับ
            id: Ada dua ruang rapat di sini.
        use:
          gap: <There is> a printer near your desk.
          distractors:
            - There are
            - Have
          hint:
            vi: Chỉ có một máy in, và không ai sở hữu nó trong câu này.
            ja: プリンターは1台で、「持っている」という話ではありません。
            es: Es una sola impresora, y no se habla de posesión.
            pt: É uma impressora só, e não se trata de posse.
            th: เครื่องพิมพ์มีเครื่องเดียว และไม่ได้พูดถึงการเป็นเจ้าของ
            id: Printernya hanya satu, dan ini bukan soal kepemilikan.
        react:
          question: Where can I get some coffee?
          replies:
            - <There is> a machine in the kitchen.
            - <There are> two cafes on this street.
        reviews:
          - prompt: Tell Maya how many people sit on this floor.
            order: There / are / thirty / people on this floor.
            distractors:
              - is
          - prompt: Tell Maya about the three free desks.
            choice: There are three free desks.
            distractors:
              - Have three free desks.
              - There have three free desks.
  - id: say-where-things-are
    title:
      en: Say where things are
      vi: Nói vị trí của các nơi
      ja: 場所を説明する
      es: Decir dónde están las cosas
      pt: Dizer onde ficam as coisas
      th: บอกตำแหน่งของสิ่งต่าง ๆ
      id: Menyebutkan letak sesuatu
    concepts:
      - id: next-to
        kind: phrase
        text: next to
        meaning:
          vi: bên cạnh
          ja: 〜の隣に
          es: al lado de
          pt: ao lado de
          th: ข้าง ๆ, ติดกับ
          id: di sebelah
        explanation:
          vi: Dùng khi hai thứ ở sát nhau. Đừng bỏ "to", vì "next" một mình nghĩa là "tiếp theo".
          ja: すぐ隣にあるものを示します。「Aの隣」は next to A と、日本語とは逆の順になります。
          es: Indica que algo está justo al lado. Termina en "to", no en "of".
          pt: Indica que algo está bem ao lado. "Próximo", no sentido de perto, é "near".
          th: ใช้เมื่อของสองอย่างอยู่ติดกัน อย่าลืม to เพราะ next คำเดียวแปลว่า "ถัดไป"
          id: Pakai untuk dua hal yang bersebelahan. Tanpa "to", "next" berarti "berikutnya".
        example:
          speaker: maya
          text: My desk is <next to> the window.
          accepted:
            - My desk is beside the window.
          translation:
            vi: Bàn của tôi ở bên cạnh cửa sổ.
            ja: 私の席は窓の隣です。
            es: Mi escritorio está al lado de la ventana.
            pt: Minha mesa fica ao lado da janela.
            th: โต๊ะของฉันอยู่ข้างหน้าต่างค่ะ
            id: Meja saya di sebelah jendela.
        use:
          order: The kitchen is / next / to / the elevator.
          distractors:
            - of
          translation:
            vi: Nhà bếp ở bên cạnh thang máy.
            ja: キッチンはエレベーターの隣にあります。
            es: La cocina está al lado del ascensor.
            pt: A cozinha fica ao lado do elevador.
            th: ห้องครัวอยู่ข้างลิฟต์
            id: Dapur ada di sebelah lift.
          hint:
            vi: Bắt đầu bằng nhà bếp, rồi chọn đúng giới từ.
            ja: キッチンを主語にし、「の」につられない前置詞を選びます。
            es: Empiece por la cocina y no traduzca "de" literalmente.
            pt: Comece pela cozinha e não traduza "de" ao pé da letra.
            th: ขึ้นต้นด้วยห้องครัว แล้วเลือกบุพบทให้ถูก
            id: Mulailah dengan dapur, lalu pilih kata depan yang tepat.
        react:
          question: Where do you sit?
          replies:
            - I sit <next to> Sofia.
            - Over there, <next to> the door.
        reviews:
          - prompt: The paper is beside the printer. Tell Ben.
            choice: It's next to the printer.
            distractors:
              - It's next the printer.
              - It's next of the printer.
          - gap: Come and sit <next to> me.
            distractors:
              - next
              - next of
      - id: across-from
        kind: phrase
        text: across from
        meaning:
          vi: đối diện
          ja: 〜の向かいに
          es: enfrente de
          pt: em frente a
          th: ตรงข้ามกับ
          id: di seberang
        explanation:
          vi: Dùng khi hai nơi đối diện nhau qua hành lang hoặc con đường. Nhớ có "from".
          ja: 廊下や道を挟んだ向かい側を示します。in front of は「すぐ手前」なので意味が違います。
          es: Indica el otro lado del pasillo o de la calle. "In front of" significa delante, del mismo lado.
          pt: Indica o outro lado do corredor ou da rua. "In front of" é logo adiante, do mesmo lado.
          th: ใช้เมื่ออยู่คนละฝั่งของทางเดินหรือถนน "กับ" ในที่นี้คือ from ไม่ใช่ with
          id: Pakai untuk tempat yang berhadapan, dipisahkan lorong atau jalan. Pasangannya "from", bukan "with".
        example:
          speaker: daniel
          text: My office is <across from> the kitchen.
          accepted:
            - My office is opposite the kitchen.
          translation:
            vi: Phòng làm việc của tôi đối diện nhà bếp.
            ja: 私の部屋はキッチンの向かいです。
            es: Mi oficina está enfrente de la cocina.
            pt: Minha sala fica em frente à cozinha.
            th: ห้องทำงานของผมอยู่ตรงข้ามกับห้องครัวครับ
            id: Ruangan saya di seberang dapur.
        use:
          prompt: The bank and your office face each other. Say where the bank is.
          choice: It's across from our office.
          distractors:
            - It's across with our office.
            - It's cross from our office.
          hint:
            vi: Kiểm tra cả từ đầu lẫn giới từ theo sau.
            ja: 「渡る」という動詞ではないことと、前置詞に注意しましょう。
            es: No use el verbo "cruzar", y revise la preposición.
            pt: Não use o verbo "cruzar" e confira a preposição.
            th: อย่าใช้กริยา "ข้าม" และดูบุพบทให้ดี
            id: Jangan pakai kata kerja "menyeberang", dan periksa kata depannya.
        react:
          question: I can't find the Blue Room.
          replies:
            - It's <across from> the elevator.
            - Look <across from> Laura's office.
        reviews:
          - gap: The bus stop is <across from> our building.
            distractors:
              - across with
              - cross from
          - prompt: Ben's desk faces yours. Say where he sits.
            order: Ben / sits / across / from / me.
            accepted:
              - Across from me sits Ben.
            distractors:
              - with
      - id: down-the-hall
        kind: phrase
        text: down the hall
        meaning:
          vi: đi dọc hành lang này
          ja: 廊下の先に
          es: más adelante por el pasillo
          pt: mais adiante no corredor
          th: ตรงไปตามทางเดิน
          id: terus menyusuri lorong
        explanation:
          vi: Dùng để chỉ một nơi cùng tầng, đi thêm một đoạn là tới. "Down" ở đây không có nghĩa là xuống.
          ja: 同じ階の少し先を示します。この down は「下へ」ではなく、hall は「廊下」です。
          es: Señala un lugar del mismo piso. Aquí "down" no significa bajar, y "hall" es el pasillo.
          pt: Aponta um lugar no mesmo andar. Aqui "down" não é descer, e "hall" é o corredor.
          th: ใช้ชี้ทางในชั้นเดียวกัน down ในที่นี้ไม่ได้แปลว่าลง และ hall คือทางเดิน
          id: Menunjuk tempat di lantai yang sama. Di sini "down" bukan turun, dan "hall" berarti lorong.
        example:
          speaker: daniel
          text: The restrooms are <down the hall>.
          accepted:
            - The restroom is down the hall.
            - The bathrooms are down the hall.
          translation:
            vi: Nhà vệ sinh ở phía trước, dọc hành lang này.
            ja: お手洗いは廊下の先にあります。
            es: Los baños están más adelante por el pasillo.
            pt: Os banheiros ficam mais adiante no corredor.
            th: ห้องน้ำอยู่ตรงไปตามทางเดินครับ
            id: Toilet ada di depan, terus menyusuri lorong.
        use:
          gap: Go <down the hall> and turn left.
          distractors:
            - down hall
            - under the hall
          hint:
            vi: Bạn đi dọc hành lang, và cụm này cần mạo từ.
            ja: 廊下に沿って進む表現で、冠詞も必要です。
            es: Avanza por el pasillo, y hace falta el artículo.
            pt: Você segue pelo corredor, e o artigo é necessário.
            th: เดินไปตามทางเดิน และต้องมีคำนำหน้านาม
            id: Anda menyusuri lorong, dan perlu kata sandang.
        react:
          question: Is Emma's office far from here?
          replies:
            - No, it's just <down the hall>.
            - It's <down the hall>, on the right.
        reviews:
          - prompt: Tell a visitor where the Green Room is.
            order: The Green Room / is / down / the / hall.
            accepted:
              - Down the hall is the Green Room.
            distractors:
              - under
          - prompt: Kevin sits on this floor, a few doors away. Tell Maya.
            choice: He's just down the hall.
            distractors:
              - He's just downstairs.
              - He's just under the hall.
      - id: is-there
        kind: grammar
        text: Is there + ...?
        say: Is there a kitchen?
        meaning:
          vi: có... không?
          ja: 〜はありますか
          es: ¿hay...?
          pt: tem...?, há...?
          th: มี...ไหม
          id: apakah ada...?
        explanation:
          vi: Dùng để hỏi ở đây có thứ gì đó không. Với số nhiều, đổi thành "Are there".
          ja: 設備などの有無を尋ねる形です。単数には a を付け、複数なら Are there にします。
          es: Pregunta si existe algo en un lugar. El verbo pasa al principio, y en plural es "Are there".
          pt: Pergunta se existe algo no local; não comece com "Have". No plural, use "Are there".
          th: ใช้ถามว่าที่นี่มีสิ่งนั้นไหม อย่าขึ้นต้นด้วย Have ถ้าหลายชิ้นใช้ Are there
          id: Pakai untuk menanyakan ada tidaknya sesuatu. Untuk benda jamak, gunakan "Are there".
        example:
          speaker: maya
          text: <Is there> a printer on this floor?
          accepted:
            - Is there a printer here on this floor?
          translation:
            vi: Tầng này có máy in không?
            ja: この階にプリンターはありますか。
            es: ¿Hay una impresora en este piso?
            pt: Tem uma impressora neste andar?
            th: ชั้นนี้มีเครื่องพิมพ์ไหมคะ
            id: Apakah ada printer di lantai ini?
        use:
          order: Is / there / a / cafe near here?
          distractors:
            - Have
          translation:
            vi: Gần đây có quán cà phê không?
            ja: この近くにカフェはありますか。
            es: ¿Hay una cafetería cerca de aquí?
            pt: Tem um café aqui perto?
            th: แถวนี้มีร้านกาแฟไหม
            id: Apakah ada kafe di dekat sini?
          hint:
            vi: Câu hỏi này bắt đầu bằng một dạng của "be".
            ja: be 動詞から始まる質問です。
            es: La pregunta empieza con una forma de "be".
            pt: A pergunta começa com uma forma de "be".
            th: คำถามนี้ขึ้นต้นด้วย verb to be
            id: Pertanyaan ini diawali bentuk "be".
        react:
          question: What do you want to know about the building?
          replies:
            - <Is there> a place for bikes?
            - <Is there> a gym for employees?
        reviews:
          - prompt: You want to keep your lunch cold. Ask.
            choice: Is there a fridge here?
            distractors:
              - Have a fridge here?
              - Are there a fridge here?
          - gap: <Is there> a parking lot behind the building?
            distractors:
              - Are there
              - Has there
  - id: learn-office-rules
    title:
      en: Learn the office rules
      vi: Tìm hiểu nội quy văn phòng
      ja: オフィスのルールを知る
      es: Conocer las reglas de la oficina
      pt: Conhecer as regras do escritório
      th: เรียนรู้กฎของออฟฟิศ
      id: Mengenal aturan kantor
    concepts:
      - id: id-badge
        kind: noun
        text: ID badge
        meaning:
          vi: thẻ nhân viên
          ja: 社員証
          es: credencial, gafete
          pt: crachá
          th: บัตรพนักงาน
          id: kartu pengenal pegawai
        explanation:
          vi: Là tấm thẻ có tên và ảnh để ra vào công ty. "Đeo thẻ" là "wear your badge".
          ja: 首から下げる社員証も badge と呼びます。「身に着ける」には wear を使います。
          es: Es la tarjeta con su foto para entrar al edificio. Llevarla puesta es "wear".
          pt: É o cartão com sua foto para entrar no prédio. "Usar o crachá" no pescoço é "wear", não "use".
          th: คือบัตรที่มีชื่อและรูปสำหรับเข้าอาคาร "ห้อยบัตร" ใช้กริยา wear
          id: Ini kartu berfoto untuk masuk gedung. "Memakai" kartu di badan adalah "wear".
        example:
          speaker: daniel
          text: Please wear your <ID badge> every day.
          accepted:
            - Wear your ID badge every day, please.
          translation:
            vi: Chị nhớ đeo thẻ nhân viên mỗi ngày nhé.
            ja: 毎日、社員証を着けてください。
            es: Por favor, lleve puesta su credencial todos los días.
            pt: Por favor, use seu crachá todos os dias.
            th: กรุณาห้อยบัตรพนักงานทุกวันนะครับ
            id: Harap pakai kartu pengenal Anda setiap hari.
        use:
          prompt: The door opens with your company card, but it's at home. Tell Nina.
          choice: My ID badge is at home.
          distractors:
            - My badge ID is at home.
            - My ID bag is at home.
          hint:
            vi: Từ chỉ tấm thẻ đứng sau, và nó không phải cái túi.
            ja: 語順と、「かばん」に似た単語に注意しましょう。
            es: El objeto se nombra al final, y no es una bolsa.
            pt: O objeto vem por último, e não é uma bolsa.
            th: คำที่แปลว่าบัตรอยู่ข้างหลัง และไม่ใช่กระเป๋า
            id: Nama bendanya di belakang, dan itu bukan tas.
        react:
          question: What opens this door?
          replies:
            - Your <ID badge> opens it.
            - You need an <ID badge> for that.
        reviews:
          - gap: Show your <ID badge> to the guard.
            distractors:
              - badge ID
              - ID batch
          - prompt: You lost your company card. Tell Emma what you need.
            order: I / need / a new / ID badge.
            distractors:
              - badge ID
      - id: break-room
        kind: noun
        text: break room
        meaning:
          vi: phòng nghỉ giải lao
          ja: 休憩室
          es: sala de descanso
          pt: sala de descanso, copa
          th: ห้องพักพนักงาน
          id: ruang istirahat
        explanation:
          vi: Là nơi nhân viên ăn trưa, uống cà phê. Đừng gọi là "restroom", vì đó là nhà vệ sinh.
          ja: コーヒーや昼食をとる部屋です。「休む部屋」のつもりで restroom と言うとトイレの意味になります。
          es: 'Es donde el personal come o toma café. Cuidado: "restroom" es el baño.'
          pt: 'É onde a equipe almoça ou toma café. Cuidado: "restroom" é o banheiro.'
          th: คือห้องที่พนักงานกินข้าวหรือดื่มกาแฟ ระวังคำว่า restroom ซึ่งแปลว่าห้องน้ำ
          id: Ini tempat pegawai makan atau minum kopi. Hati-hati, "restroom" berarti toilet.
        example:
          speaker: daniel
          text: We eat lunch in the <break room>.
          accepted:
            - We have lunch in the break room.
          translation:
            vi: Chúng tôi ăn trưa trong phòng nghỉ giải lao.
            ja: 私たちは休憩室で昼食をとります。
            es: Almorzamos en la sala de descanso.
            pt: Nós almoçamos na sala de descanso.
            th: เรากินข้าวเที่ยงในห้องพักพนักงานครับ
            id: Kami makan siang di ruang istirahat.
        use:
          gap: There's free coffee in the <break room>.
          distractors:
            - restroom
            - broken room
          hint:
            vi: Đó không phải nhà vệ sinh, cũng không có gì bị hỏng.
            ja: トイレでも、壊れた部屋でもありません。
            es: No es el baño, y no hay nada roto.
            pt: Não é o banheiro, e nada está quebrado.
            th: ไม่ใช่ห้องน้ำ และไม่มีอะไรพัง
            id: Itu bukan toilet, dan tidak ada yang rusak.
        react:
          question: Where can I heat my lunch?
          replies:
            - There's a microwave in the <break room>.
            - In the <break room>, down the hall.
        reviews:
          - prompt: Kevin is having coffee. Say where he is.
            order: Kevin is / in / the break / room.
            distractors:
              - broken
          - prompt: Invite Maya to have tea with you.
            choice: Come to the break room for tea.
            distractors:
              - Come to the restroom for tea.
              - Come to the room break for tea.
      - id: emergency-exit
        kind: noun
        text: emergency exit
        meaning:
          vi: lối thoát hiểm
          ja: 非常口
          es: salida de emergencia
          pt: saída de emergência
          th: ทางออกฉุกเฉิน
          id: pintu darurat
        explanation:
          vi: Hãy hỏi vị trí này ngay ngày đầu ở tòa nhà mới. "Exit" (lối ra) đứng sau "emergency".
          ja: 初めてのビルでは場所を確認しておきましょう。母音で始まるので、冠詞は a ではなく an です。
          es: Pregunte por ella al llegar a un edificio nuevo. "Exit" es salida, no éxito.
          pt: Pergunte por ela ao chegar a um prédio novo. "Exit" é saída, não êxito.
          th: ควรถามหาตั้งแต่วันแรกในอาคารใหม่ คำว่า exit (ทางออก) อยู่หลัง emergency
          id: Tanyakan letaknya saat pertama masuk gedung baru. "Exit" (jalan keluar) diletakkan setelah "emergency".
        example:
          speaker: maya
          text: Where is the nearest <emergency exit>?
          accepted:
            - Where is the closest emergency exit?
          translation:
            vi: Lối thoát hiểm gần nhất ở đâu?
            ja: 一番近い非常口はどこですか。
            es: ¿Dónde está la salida de emergencia más cercana?
            pt: Onde fica a saída de emergência mais próxima?
            th: ทางออกฉุกเฉินที่ใกล้ที่สุดอยู่ที่ไหนคะ
            id: Di mana pintu darurat terdekat?
        use:
          order: This door is / an / emergency / exit.
          distractors:
            - a
          translation:
            vi: Cánh cửa này là lối thoát hiểm.
            ja: このドアは非常口です。
            es: Esta puerta es una salida de emergencia.
            pt: Esta porta é uma saída de emergência.
            th: ประตูนี้เป็นทางออกฉุกเฉิน
            id: Pintu ini adalah pintu darurat.
          hint:
            vi: Chọn mạo từ đi trước nguyên âm, và đặt từ "lối ra" ở cuối.
            ja: 母音の前に使う冠詞を選びましょう。
            es: Elija el artículo que va ante vocal y deje la salida al final.
            pt: Escolha o artigo usado antes de vogal e deixe a saída para o fim.
            th: เลือกคำนำหน้าที่ใช้กับเสียงสระ และวางคำว่าทางออกไว้ท้าย
            id: Pilih kata sandang untuk bunyi vokal, dan taruh "jalan keluar" di akhir.
        react:
          question: What do we do in a fire?
          replies:
            - We go to the <emergency exit>.
            - Use the <emergency exit>, not the elevator.
        reviews:
          - prompt: There are boxes in front of the fire door. Warn Ben.
            choice: Please don't block the emergency exit.
            distractors:
              - Please don't block the exit emergency.
              - Please don't block the emergency exist.
          - gap: In a fire, leave by the <emergency exit>.
            distractors:
              - emergency entrance
              - exit emergency
      - id: can-cant-for-rules
        kind: grammar
        text: can, can't for rules
        say: you can, you can't
        meaning:
          vi: được phép, không được phép
          ja: 〜してよい、〜してはいけない
          es: se puede, no se puede
          pt: pode, não pode
          th: ทำได้, ห้ามทำ
          id: boleh, tidak boleh
        explanation:
          vi: Dùng "you can" và "you can't" để nói nội quy. Động từ theo sau giữ nguyên, không có "to".
          ja: can は能力だけでなく規則も表します。can は弱く、can't は強く発音すると聞き分けてもらえます。
          es: Para las reglas, "se puede" es "you can". El verbo que sigue va sin "to".
          pt: Para regras, diga "you can" ou "you can't", sempre com sujeito. O verbo seguinte vem sem "to".
          th: ใช้บอกกฎว่าอะไรทำได้หรือไม่ได้ can อยู่หน้ากริยา ไม่ใช่ท้ายประโยคแบบ "ได้"
          id: Dalam aturan, "can" berarti boleh. Kata kerja sesudahnya tanpa "to" dan tanpa "-ing".
        example:
          speaker: daniel
          text: You <can't smoke> in the building.
          accepted:
            - You can't smoke inside the building.
          translation:
            vi: Chị không được hút thuốc trong tòa nhà.
            ja: 建物の中でたばこを吸ってはいけません。
            es: No se puede fumar en el edificio.
            pt: Você não pode fumar no prédio.
            th: คุณสูบบุหรี่ในอาคารไม่ได้ครับ
            id: Anda tidak boleh merokok di dalam gedung.
        use:
          prompt: The sign says "No parking". Tell a visitor.
          choice: Sorry, you can't park here.
          distractors:
            - Sorry, you can't to park here.
            - Sorry, you don't can park here.
          hint:
            vi: Dạng phủ định này không cần thêm từ phụ nào.
            ja: この否定形には、ほかの助動詞も to も要りません。
            es: Esta negación no necesita ninguna palabra de apoyo.
            pt: Essa negação não precisa de nenhuma palavra de apoio.
            th: รูปปฏิเสธนี้ไม่ต้องมีคำช่วยเพิ่ม
            id: Bentuk negatif ini tidak perlu kata bantu lain.
        react:
          question: Are jeans okay in this office?
          replies:
            - Yes, you <can wear> jeans on Fridays.
            - No, we <can't wear> jeans here.
        reviews:
          - gap: You <can use> any cup in the kitchen.
            distractors:
              - can to use
              - can using
          - prompt: Explain the rule about food in the Green Room.
            order: You / can't / eat / in this room.
            accepted:
              - In this room you can't eat.
            distractors:
              - to
roleplay:
  - speaker: daniel
    text: Ready, Maya? It's time to show you around.
    concepts:
      - show-around
    translation:
      vi: Sẵn sàng chưa, Maya? Đến lúc dẫn chị đi tham quan rồi.
      ja: マヤさん、いいですか。社内を案内しますね。
      es: ¿Lista, Maya? Es hora de mostrarle el lugar.
      pt: Pronta, Maya? É hora de mostrar o lugar para você.
      th: พร้อมไหมครับคุณมายา ได้เวลาพาเดินชมแล้ว
      id: Siap, Maya? Saatnya mengajak Anda berkeliling.
  - speaker: maya
    text: Thanks! Is the whole company on this floor?
    concepts:
      - floor
    translation:
      vi: Cảm ơn anh! Cả công ty đều ở tầng này à?
      ja: ありがとうございます！会社は全部この階ですか。
      es: ¡Gracias! ¿Toda la empresa está en este piso?
      pt: Obrigada! A empresa toda fica neste andar?
      th: ขอบคุณค่ะ ทั้งบริษัทอยู่ชั้นนี้หรือคะ
      id: Terima kasih! Apakah seluruh perusahaan ada di lantai ini?
  - speaker: daniel
    text: No, there are more offices upstairs.
    concepts:
      - there-is-there-are
    translation:
      vi: Không, trên lầu còn có các phòng làm việc khác.
      ja: いいえ、上の階にもオフィスがあります。
      es: No, hay más oficinas arriba.
      pt: Não, há mais salas no andar de cima.
      th: ไม่ครับ ชั้นบนยังมีห้องทำงานอีก
      id: Tidak, masih ada ruang kerja di lantai atas.
  - speaker: maya
    text: Is there a place to have lunch?
    concepts:
      - is-there
    translation:
      vi: Có chỗ nào để ăn trưa không?
      ja: 昼食をとれる場所はありますか。
      es: ¿Hay un lugar para almorzar?
      pt: Tem um lugar para almoçar?
      th: มีที่กินข้าวเที่ยงไหมคะ
      id: Apakah ada tempat untuk makan siang?
  - speaker: daniel
    text: Yes, the break room is down the hall.
    concepts:
      - break-room
      - down-the-hall
    translation:
      vi: Có, đi dọc hành lang này là tới phòng nghỉ giải lao.
      ja: はい、廊下の先に休憩室があります。
      es: Sí, la sala de descanso está más adelante por el pasillo.
      pt: Sim, a sala de descanso fica mais adiante no corredor.
      th: มีครับ ห้องพักพนักงานอยู่ตรงไปตามทางเดิน
      id: Ada, terus saja menyusuri lorong ke ruang istirahat.
  - speaker: maya
    text: And what's that door next to the elevator?
    concepts:
      - next-to
      - elevator
    translation:
      vi: Còn cánh cửa cạnh thang máy kia là gì?
      ja: エレベーターの隣のあのドアは何ですか。
      es: ¿Y qué es esa puerta al lado del ascensor?
      pt: E o que é aquela porta ao lado do elevador?
      th: แล้วประตูข้างลิฟต์นั่นคืออะไรคะ
      id: Lalu, pintu di sebelah lift itu apa?
  - speaker: daniel
    text: That's the emergency exit. You can't enter that way.
    concepts:
      - emergency-exit
      - can-cant-for-rules
    translation:
      vi: Đó là lối thoát hiểm. Chị không được vào bằng lối đó.
      ja: 非常口です。あそこから入ってはいけません。
      es: Es la salida de emergencia. No se puede entrar por ahí.
      pt: É a saída de emergência. Você não pode entrar por ali.
      th: นั่นทางออกฉุกเฉินครับ เข้าทางนั้นไม่ได้
      id: Itu pintu darurat. Anda tidak boleh masuk lewat sana.
  - speaker: maya
    text: Okay. Where do I get my ID badge?
    concepts:
      - id-badge
    translation:
      vi: Vâng. Tôi nhận thẻ nhân viên ở đâu?
      ja: わかりました。社員証はどこでもらえますか。
      es: De acuerdo. ¿Dónde recojo mi credencial?
      pt: Certo. Onde eu pego meu crachá?
      th: ได้ค่ะ ฉันรับบัตรพนักงานได้ที่ไหนคะ
      id: Baik. Di mana saya mengambil kartu pengenal saya?
  - speaker: daniel
    text: From Emma. Her office is across from the printer.
    concepts:
      - across-from
    translation:
      vi: Ở chỗ Emma. Phòng chị ấy đối diện máy in.
      ja: エマからです。彼女の部屋はプリンターの向かいです。
      es: Con Emma. Su oficina está enfrente de la impresora.
      pt: Com a Emma. A sala dela fica em frente à impressora.
      th: ที่เอ็มม่าครับ ห้องของเธออยู่ตรงข้ามเครื่องพิมพ์
      id: Dari Emma. Ruangannya di seberang printer.
  - speaker: maya
    text: Thank you for the tour, Daniel.
    translation:
      vi: Cảm ơn anh Daniel đã dẫn tôi đi tham quan.
      ja: ダニエルさん、案内してくださってありがとうございます。
      es: Gracias por el recorrido, Daniel.
      pt: Obrigada pelo passeio, Daniel.
      th: ขอบคุณที่พาชมนะคะ คุณแดเนียล
      id: Terima kasih sudah mengajak saya berkeliling, Daniel.
