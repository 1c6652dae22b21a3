icon: flight-takeoff
title:
  en: A business trip
  vi: Đi công tác
  ja: 出張する
  es: Un viaje de trabajo
  pt: Uma viagem de trabalho
  th: เดินทางไปติดต่องาน
  id: Perjalanan dinas
goal:
  en: Book a flight, get through the airport, check in at a hotel and claim your expenses.
  vi: Đặt vé, làm thủ tục ở sân bay, nhận phòng và xin hoàn công tác phí.
  ja: 航空券を予約し、空港とホテルで手続きをして、経費を精算しましょう。
  es: Reserve un vuelo, pase por el aeropuerto, regístrese en el hotel y reporte sus gastos.
  pt: Reserve um voo, passe pelo aeroporto, faça o check-in no hotel e peça o reembolso.
  th: จองเที่ยวบิน ผ่านขั้นตอนที่สนามบิน เช็กอินโรงแรม และเบิกค่าใช้จ่าย
  id: Pesan tiket, lewati bandara, masuk hotel, dan klaim biaya Anda.
template: expense-report
lessons:
  - id: plan-a-trip
    title:
      en: Plan a business trip
      vi: Lên kế hoạch công tác
      ja: 出張の計画を立てる
      es: Planear un viaje de trabajo
      pt: Planejar uma viagem de trabalho
      th: วางแผนเดินทางไปติดต่องาน
      id: Merencanakan perjalanan dinas
    concepts:
      - id: business-trip
        kind: noun
        text: business trip
        meaning:
          vi: chuyến công tác
          ja: 出張
          es: viaje de trabajo
          pt: viagem de trabalho
          th: การเดินทางไปติดต่องาน
          id: perjalanan dinas
        explanation:
          vi: '"Đi công tác" là "go on a business trip". Đừng bỏ "on a" sau "go".'
          ja: 「出張する」は go on a business trip、「出張中」は be on a business trip です。
          es: Se dice "go on a business trip". Un viaje concreto es "trip", no "travel".
          pt: Diga "go on a business trip". Uma viagem específica é "trip", não "travel".
          th: พูดว่า go on a business trip ใช้ได้กับพนักงานทุกคน ไม่เฉพาะเจ้าของธุรกิจ
          id: '"Pergi dinas" adalah "go on a business trip". Satu perjalanan disebut "trip", bukan "travel".'
        example:
          speaker: daniel
          text: I'm going on a <business trip> next week.
          accepted:
            - Next week I'm going on a business trip.
            - I'm taking a business trip next week.
          translation:
            vi: Tuần sau tôi sẽ đi công tác.
            ja: 来週、出張に行きます。
            es: Me voy de viaje de trabajo la próxima semana.
            pt: Vou fazer uma viagem de trabalho na semana que vem.
            th: สัปดาห์หน้าผมจะเดินทางไปติดต่องานครับ
            id: Minggu depan saya akan melakukan perjalanan dinas.
        use:
          prompt: A caller asks for Daniel. He is working in Seattle this week.
          choice: He's on a business trip.
          distractors:
            - He's on a business travel.
            - He's at business trip.
          hint:
            vi: Cần danh từ đếm được chỉ một chuyến đi, cùng đúng giới từ.
            ja: 1回の旅を表す数えられる名詞と、前置詞を確かめましょう。
            es: Necesita el sustantivo contable de un viaje y su preposición.
            pt: Você precisa do substantivo contável de viagem e da preposição certa.
            th: ต้องใช้คำนามนับได้ที่หมายถึงการเดินทางหนึ่งครั้ง กับบุพบทที่ถูกต้อง
            id: Perlu kata benda untuk satu perjalanan dan kata depan yang tepat.
        react:
          question: Are you going to Denver on vacation?
          replies:
            - No, it's a <business trip>.
            - No, I'm on a <business trip> with Laura.
        reviews:
          - prompt: Robert is back from a client visit in Chicago. Ask about it.
            order: How / was / your / business trip?
            distractors:
              - were
          - gap: Daniel goes on two <business trips> a month.
            distractors:
              - business travels
              - trips business
      - id: round-trip
        kind: noun
        text: round trip
        meaning:
          vi: khứ hồi
          ja: 往復
          es: ida y vuelta
          pt: ida e volta
          th: ไป-กลับ
          id: pulang pergi
        explanation:
          vi: Dùng khi đặt vé cả đi lẫn về; một chiều là "one way". Đừng dịch "hai chiều" từng chữ.
          ja: 航空券などの「往復」で、片道は one way です。「周遊旅行」の意味ではありません。
          es: Se usa al comprar un boleto de ida y vuelta. Solo ida es "one way".
          pt: Use ao comprar passagem de ida e volta. Só ida é "one way".
          th: ใช้เมื่อจองตั๋วทั้งขาไปและขากลับ เที่ยวเดียวคือ one way อย่าแปลตรงตัวว่า go-back
          id: Pakai saat memesan tiket PP. Sekali jalan adalah "one way".
        example:
          speaker: daniel
          text: How much is a <round trip> to Seattle?
          accepted:
            - How much is a round-trip ticket to Seattle?
            - How much does a round trip to Seattle cost?
          translation:
            vi: Vé khứ hồi đi Seattle giá bao nhiêu?
            ja: シアトルまで往復でいくらですか。
            es: ¿Cuánto cuesta un viaje de ida y vuelta a Seattle?
            pt: Quanto custa uma viagem de ida e volta para Seattle?
            th: ไป-กลับซีแอตเทิลราคาเท่าไรครับ
            id: Berapa harga perjalanan pulang pergi ke Seattle?
        use:
          order: Please / book / a / round / trip.
          accepted:
            - Book a round trip, please.
          distractors:
            - circle
          translation:
            vi: Vui lòng đặt vé khứ hồi.
            ja: 往復で予約してください。
            es: Por favor, reserve un viaje de ida y vuelta.
            pt: Por favor, reserve uma viagem de ida e volta.
            th: กรุณาจองแบบไป-กลับ
            id: Tolong pesan perjalanan pulang pergi.
          hint:
            vi: Dùng tính từ "tròn", không phải danh từ "vòng tròn".
            ja: 「円」という名詞ではなく、「丸い」という形容詞を使います。
            es: Use el adjetivo "redondo", no el sustantivo "círculo".
            pt: Use o adjetivo "redondo", não o substantivo "círculo".
            th: ใช้คุณศัพท์ "กลม" ไม่ใช่คำนาม "วงกลม"
            id: Pakai kata sifat "bundar", bukan kata benda "lingkaran".
        react:
          question: Do you need a flight back, too?
          replies:
            - Yes, a <round trip>, please.
            - Yes, it's a <round trip>. I return on Friday.
        reviews:
          - gap: Is that price for one way or a <round trip>?
            distractors:
              - go and back
              - trip round
          - prompt: You fly to Denver on Monday and home on Wednesday.
            choice: I need a round trip to Denver.
            distractors:
              - I need a one-way trip to Denver.
              - I need a go and back to Denver.
      - id: aisle-seat
        kind: noun
        text: aisle seat
        meaning:
          vi: ghế cạnh lối đi
          ja: 通路側の席
          es: asiento de pasillo
          pt: assento no corredor
          th: ที่นั่งริมทางเดิน
          id: kursi dekat lorong
        explanation:
          vi: Dùng khi chọn chỗ; ghế cạnh cửa sổ là "window seat". Chữ "s" trong "aisle" là âm câm.
          ja: 座席を選ぶときに使い、窓側は window seat です。aisle の s は発音せず、I'll と同じ音です。
          es: Se pide al elegir asiento; el de ventana es "window seat". "Aisle" suena "ail", sin "s".
          pt: Peça ao escolher o lugar; o da janela é "window seat". "Aisle" soa "ail", sem "s".
          th: ใช้ตอนเลือกที่นั่ง ริมหน้าต่างคือ window seat ตัว s ใน aisle ไม่ออกเสียง
          id: Pakai saat memilih kursi; dekat jendela adalah "window seat". "Aisle" dibaca "ail", tanpa "s".
        example:
          speaker: daniel
          text: Could I have an <aisle seat>, please?
          accepted:
            - Can I have an aisle seat, please?
            - Could I get an aisle seat, please?
            - Could I please have an aisle seat?
          translation:
            vi: Cho tôi một ghế cạnh lối đi được không?
            ja: 通路側の席をお願いできますか。
            es: ¿Podría darme un asiento de pasillo, por favor?
            pt: Poderia me dar um assento no corredor, por favor?
            th: ขอที่นั่งริมทางเดินได้ไหมครับ
            id: Bolehkah saya minta kursi dekat lorong?
        use:
          prompt: You are booking a flight.
          gap: I like to get up and walk, so I want <an aisle seat>.
          distractors:
            - a aisle seat
            - a corridor seat
          hint:
            vi: Lối đi trên máy bay có từ riêng, bắt đầu bằng nguyên âm.
            ja: 機内の通路には専用の語があり、母音で始まります。
            es: El pasillo de un avión tiene su propia palabra, que empieza con vocal.
            pt: O corredor do avião tem palavra própria, que começa com vogal.
            th: ทางเดินบนเครื่องบินมีคำเฉพาะ ซึ่งขึ้นต้นด้วยสระ
            id: Lorong pesawat punya kata sendiri, yang diawali vokal.
        react:
          question: Would you like to sit by the window?
          replies:
            - No, thanks. I'd like an <aisle seat>.
            - Actually, an <aisle seat> is better for me.
        reviews:
          - prompt: You don't want the window or the middle. Ask the agent.
            choice: Are there any aisle seats left?
            distractors:
              - Are there any window seats left?
              - Are there any seats aisle left?
          - prompt: Say that your place on the plane is next to the walkway.
            order: I / have / an / aisle / seat.
            distractors:
              - a
      - id: prefer-noun
        kind: grammar
        text: prefer + noun
        say: I prefer the train
        meaning:
          vi: thích ... hơn
          ja: 〜のほうが好きだ
          es: preferir
          pt: preferir
          th: ชอบ...มากกว่า
          id: lebih suka
        explanation:
          vi: Dùng để nêu lựa chọn một cách lịch sự. "Thích A hơn B" là "prefer A to B", không dùng "than".
          ja: 希望を穏やかに伝える動詞です。「B より A」は prefer A to B で、than は使いません。
          es: Expresa una elección con cortesía. "Prefiero A que B" es "prefer A to B", sin "than".
          pt: Expressa uma escolha com educação. "Prefiro A a B" é "prefer A to B", sem "than".
          th: ใช้บอกตัวเลือกอย่างสุภาพ มีความหมาย "มากกว่า" อยู่แล้ว จึงใช้ prefer A to B โดยไม่มี more
          id: Sudah berarti "lebih suka", jadi jangan tambahkan "more". "Daripada" di sini adalah "to".
        example:
          speaker: daniel
          text: I <prefer> the morning flight.
          accepted:
            - I'd prefer the morning flight.
            - I like the morning flight better.
          translation:
            vi: Tôi thích chuyến bay buổi sáng hơn.
            ja: 私は朝の便のほうがいいです。
            es: Prefiero el vuelo de la mañana.
            pt: Prefiro o voo da manhã.
            th: ผมชอบเที่ยวบินตอนเช้ามากกว่าครับ
            id: Saya lebih suka penerbangan pagi.
        use:
          prompt: You like trains more than planes. Tell Nina.
          choice: I prefer trains to planes.
          distractors:
            - I prefer trains that planes.
            - I more prefer trains to planes.
          hint:
            vi: Động từ đã có nghĩa "hơn", và hai lựa chọn nối bằng giới từ.
            ja: 動詞に「より」の意味があり、二つは前置詞でつなぎます。
            es: El verbo ya compara, y el "que" no se traduce literalmente.
            pt: O verbo já compara, e o "que" não se traduz ao pé da letra.
            th: กริยานี้เปรียบเทียบอยู่แล้ว และเชื่อมสองสิ่งด้วยบุพบท
            id: Kata kerjanya sudah membandingkan, dan dua pilihan dihubungkan kata depan.
        react:
          question: Do you want a hotel downtown or near the airport?
          replies:
            - I <prefer> a hotel downtown.
            - I <prefer> the one near the airport.
        reviews:
          - prompt: Nina found two hotels. Ask Daniel to choose.
            order: Which / hotel / do you / prefer?
            distractors:
              - are you
          - gap: Laura <prefers> direct flights.
            distractors:
              - prefer
              - is prefer
  - id: get-through-the-airport
    title:
      en: Get through the airport
      vi: Làm thủ tục ở sân bay
      ja: 空港で手続きをする
      es: Pasar por el aeropuerto
      pt: Passar pelo aeroporto
      th: ผ่านขั้นตอนที่สนามบิน
      id: Melewati bandara
    concepts:
      - id: boarding-pass
        kind: noun
        text: boarding pass
        meaning:
          vi: thẻ lên máy bay
          ja: 搭乗券
          es: pase de abordar
          pt: cartão de embarque
          th: บัตรขึ้นเครื่อง
          id: pas naik pesawat
        explanation:
          vi: Bạn trình thẻ này ở cửa an ninh và cửa ra máy bay. Nó khác "ticket", là vé bạn đã mua.
          ja: 保安検査と搭乗口で提示を求められます。購入した航空券の ticket とは別の物です。
          es: Se lo piden en seguridad y en la puerta. No es el "ticket", que es el boleto comprado.
          pt: Pedem na segurança e no portão. Não é o "ticket", que é a passagem comprada.
          th: ต้องแสดงที่จุดตรวจและประตูขึ้นเครื่อง ต่างจาก ticket ที่เป็นตั๋วที่ซื้อไว้
          id: Tunjukkan di pemeriksaan keamanan dan di gerbang. Ini berbeda dari "ticket" yang Anda beli.
        example:
          speaker: maya
          text: May I see your <boarding pass>?
          accepted:
            - Can I see your boarding pass?
            - Could I see your boarding pass?
          translation:
            vi: Cho tôi xem thẻ lên máy bay của ông được không ạ?
            ja: 搭乗券を拝見できますか。
            es: ¿Me permite ver su pase de abordar?
            pt: Posso ver seu cartão de embarque?
            th: ขอดูบัตรขึ้นเครื่องได้ไหมคะ
            id: Boleh saya lihat pas naik pesawat Anda?
        use:
          order: My / boarding / pass / is / on my phone.
          distractors:
            - board
          translation:
            vi: Thẻ lên máy bay của tôi ở trong điện thoại.
            ja: 搭乗券はスマートフォンに入っています。
            es: Mi pase de abordar está en mi teléfono.
            pt: Meu cartão de embarque está no meu celular.
            th: บัตรขึ้นเครื่องของฉันอยู่ในโทรศัพท์
            id: Pas naik pesawat saya ada di ponsel.
          hint:
            vi: Từ chỉ việc lên máy bay có đuôi và đứng trước từ "thẻ".
            ja: 「搭乗」は語尾の付いた形で、「券」の前に置きます。
            es: La palabra de "abordar" lleva terminación y va primero.
            pt: A palavra de "embarque" leva terminação e vem primeiro.
            th: คำว่า "ขึ้นเครื่อง" ต้องเติมท้ายและอยู่หน้าคำว่า "บัตร"
            id: Kata "naik pesawat" berakhiran dan terletak sebelum "pas".
        react:
          question: Do you know your seat number?
          replies:
            - It's here on my <boarding pass>.
            - Let me check my <boarding pass>.
        reviews:
          - gap: You can't get on the plane without a <boarding pass>.
            distractors:
              - pass boarding
              - board pass
          - prompt: Your phone battery is dead. Ask for a paper copy.
            choice: Could you print my boarding pass?
            distractors:
              - Could you print my pass boarding?
              - Could you print my board pass?
      - id: carry-on
        kind: noun
        text: carry-on
        meaning:
          vi: hành lý xách tay
          ja: 機内持ち込み手荷物
          es: equipaje de mano
          pt: bagagem de mão
          th: กระเป๋าถือขึ้นเครื่อง
          id: bagasi kabin
        explanation:
          vi: Là túi bạn mang lên máy bay; hành lý ký gửi là "checked bag". "Handbag" là túi xách nữ.
          ja: 機内に持ち込むかばんのことです。預ける荷物は checked bag と言います。
          es: Es la maleta que sube al avión, y se puede contar. "Handbag" es un bolso de mujer.
          pt: É a mala que vai com você no avião, e é contável. "Handbag" é bolsa feminina.
          th: คือกระเป๋าที่นำขึ้นเครื่อง ส่วนกระเป๋าที่ "โหลด" เรียกว่า checked bag
          id: Ini tas yang dibawa ke kabin. Tas yang masuk bagasi disebut "checked bag".
        example:
          speaker: daniel
          text: I only have one <carry-on>.
          accepted:
            - I have only one carry-on.
            - I just have one carry-on.
            - I only have one carry-on bag.
          translation:
            vi: Tôi chỉ có một kiện hành lý xách tay.
            ja: 機内持ち込みの荷物が1つだけです。
            es: Solo tengo una maleta de mano.
            pt: Só tenho uma bagagem de mão.
            th: ผมมีกระเป๋าถือขึ้นเครื่องแค่ใบเดียวครับ
            id: Saya hanya membawa satu bagasi kabin.
        use:
          gap: This small bag stays with me. It's my <carry-on>.
          distractors:
            - carry-out
            - checked bag
          hint:
            vi: Chiếc túi này đi cùng bạn lên máy bay.
            ja: このかばんは、自分と一緒に飛行機に乗ります。
            es: Esta maleta sube con usted al avión.
            pt: Essa mala entra com você no avião.
            th: กระเป๋าใบนี้ขึ้นเครื่องไปกับคุณ
            id: Tas ini ikut naik ke pesawat bersama Anda.
        react:
          question: Are you checking any bags today?
          replies:
            - No, I just have this <carry-on>.
            - Yes, one bag. This is my <carry-on>.
        reviews:
          - prompt: You want to keep your bag on the plane. Ask about its size.
            choice: Is my carry-on too big?
            distractors:
              - Is my carry-in too big?
              - Is my carry-on too much big?
          - prompt: Tell the security officer where your laptop is.
            order: My / laptop is / in / my carry-on.
            distractors:
              - at
      - id: gate
        kind: noun
        text: gate
        meaning:
          vi: cửa ra máy bay
          ja: 搭乗口
          es: puerta de embarque
          pt: portão de embarque
          th: ประตูขึ้นเครื่อง
          id: gerbang keberangkatan
        explanation:
          vi: Ở sân bay, "cửa" là "gate", không phải "door". Khi có số đi kèm thì không dùng "the".
          ja: 番号が付くときは gate twelve のように the を付けません。母音は「エー」ではなく「エイ」です。
          es: En el aeropuerto, la puerta es "gate", no "door". Con número, va sin "the".
          pt: No aeroporto, o portão é "gate". Com número, vai sem "the".
          th: ประตูในสนามบินใช้ gate ไม่ใช่ door ถ้ามีหมายเลขตามหลังก็ไม่ต้องมี the
          id: Di bandara, pintu keberangkatan adalah "gate", bukan "door". Jika ada nomornya, tanpa "the".
        example:
          speaker: daniel
          text: Excuse me, where is <gate> twelve?
          accepted:
            - Excuse me, where is gate number twelve?
          translation:
            vi: Xin lỗi, cửa ra máy bay số mười hai ở đâu ạ?
            ja: すみません、12番搭乗口はどこですか。
            es: Disculpe, ¿dónde está la puerta de embarque doce?
            pt: Com licença, onde fica o portão doze?
            th: ขอโทษครับ ประตูขึ้นเครื่องหมายเลขสิบสองอยู่ที่ไหน
            id: Permisi, di mana gerbang dua belas?
        use:
          prompt: You and Laura are at the airport. Say where you will wait to board.
          choice: I'll wait for you at the gate.
          distractors:
            - I'll wait for you at the port.
            - I'll wait you at the gate.
          hint:
            vi: Sân bay có từ riêng cho "cửa", và "chờ" cần giới từ.
            ja: 搭乗口を表す語を選び、「待つ」の前置詞も確かめましょう。
            es: Evite el falso amigo de "puerta", y "esperar" lleva preposición.
            pt: Evite o falso cognato de "portão", e "esperar" pede preposição.
            th: สนามบินมีคำเฉพาะสำหรับ "ประตู" และ "รอ" ต้องมีบุพบท
            id: Bandara punya kata khusus untuk "gerbang", dan "menunggu" perlu kata depan.
        react:
          question: Where do we get on the plane?
          replies:
            - At <gate> five, down this hall.
            - Our <gate> is next to the coffee shop.
        reviews:
          - prompt: You heard an announcement. Ask if you board somewhere else now.
            order: Did / our / gate / change?
            distractors:
              - changed
          - gap: The flight to Seattle is boarding at <gate> nine.
            distractors:
              - port
              - the door
      - id: present-simple-for-timetables
        kind: grammar
        text: present simple for timetables
        say: The flight leaves at nine
        meaning:
          vi: hiện tại đơn cho lịch trình
          ja: 時刻表の予定を表す現在形
          es: presente para horarios
          pt: presente para horários
          th: รูปปัจจุบันสำหรับตารางเวลา
          id: bentuk kini untuk jadwal
        explanation:
          vi: Giờ tàu xe, máy bay dùng thì hiện tại đơn dù là ngày mai. Nhớ thêm -s cho động từ.
          ja: 時刻表で決まっていることは、明日のことでも現在形で言います。三単現の -s を忘れないようにしましょう。
          es: Igual que en "el vuelo sale mañana", los horarios van en presente. Recuerde la -s y pregunte con "does".
          pt: Como em "o voo sai amanhã", horários ficam no presente. Lembre-se do -s e pergunte com "does".
          th: เวลาตามตารางใช้รูปปัจจุบันแม้เป็นเรื่องพรุ่งนี้ อย่าลืมเติม -s ที่กริยา
          id: Jadwal tetap memakai bentuk kini, meski untuk besok. Jangan lupa -s pada kata kerjanya.
        example:
          speaker: daniel
          text: My flight <leaves> at seven tomorrow.
          accepted:
            - My flight leaves tomorrow at seven.
            - My flight departs at seven tomorrow.
            - Tomorrow my flight leaves at seven.
          translation:
            vi: Chuyến bay của tôi khởi hành lúc bảy giờ ngày mai.
            ja: 私の便は明日7時に出発します。
            es: Mi vuelo sale mañana a las siete.
            pt: Meu voo sai amanhã às sete.
            th: เที่ยวบินของผมออกพรุ่งนี้เจ็ดโมงครับ
            id: Penerbangan saya berangkat besok jam tujuh.
        use:
          order: What time / does / the plane / land?
          distractors:
            - lands
          translation:
            vi: Mấy giờ máy bay hạ cánh?
            ja: 飛行機は何時に着陸しますか。
            es: ¿A qué hora aterriza el avión?
            pt: A que horas o avião pousa?
            th: เครื่องบินลงจอดกี่โมง
            id: Jam berapa pesawatnya mendarat?
          hint:
            vi: Trợ động từ đã mang đuôi, nên động từ chính thì không.
            ja: 助動詞に -s が付くので、動詞には付けません。
            es: El auxiliar ya lleva la terminación de tercera persona.
            pt: O auxiliar já leva a terminação de terceira pessoa.
            th: กริยาช่วยผันแล้ว กริยาหลักจึงไม่ต้องเติมอะไร
            id: Kata bantunya sudah berakhiran, jadi kata kerja utamanya tidak.
        react:
          question: When is the next train to the airport?
          replies:
            - It <leaves> at ten fifteen.
            - The next one <comes> in five minutes.
        reviews:
          - gap: Please hurry. Boarding <starts> in ten minutes.
            distractors:
              - start
              - is start
          - prompt: Tell Helen the time of tomorrow's flight.
            choice: The flight arrives at noon tomorrow.
            distractors:
              - The flight arrive at noon tomorrow.
              - The flight arrived at noon tomorrow.
  - id: check-in-at-a-hotel
    title:
      en: Check in at a hotel
      vi: Nhận phòng khách sạn
      ja: ホテルにチェックインする
      es: Registrarse en un hotel
      pt: Fazer o check-in no hotel
      th: เช็กอินที่โรงแรม
      id: Melapor masuk di hotel
    concepts:
      - id: check-in
        kind: verb
        text: check in
        meaning:
          vi: nhận phòng, làm thủ tục
          ja: チェックインする
          es: registrarse
          pt: fazer o check-in
          th: เช็กอิน
          id: melakukan check-in, melapor masuk
        explanation:
          vi: Dùng ở khách sạn và sân bay; trả phòng là "check out". Nó không có nghĩa chụp ảnh ở điểm du lịch.
          ja: ホテルでも空港でも使い、そのまま動詞になります。2語をつなげて「チェッキン」のように言います。
          es: Vale para el hotel y el aeropuerto. Ya es un verbo, así que no diga "make check-in".
          pt: Vale para hotel e aeroporto. Já é verbo, então não diga "make check-in".
          th: ใช้ได้ทั้งที่โรงแรมและสนามบิน ตอนคืนห้องคือ check out ถ้าเป็นอดีตใช้ checked in
          id: Pakai di hotel dan bandara; saat pergi, "check out". Bentuk lampaunya "checked in".
        example:
          speaker: daniel
          text: Good evening. I'd like to <check in>.
          accepted:
            - Good evening. I want to check in.
            - Good evening. I'd like to check in, please.
          translation:
            vi: Chào buổi tối. Tôi muốn nhận phòng.
            ja: こんばんは。チェックインをお願いします。
            es: Buenas noches. Quisiera registrarme.
            pt: Boa noite. Eu gostaria de fazer o check-in.
            th: สวัสดีตอนเย็นครับ ผมต้องการเช็กอินครับ
            id: Selamat malam. Saya ingin melakukan check-in.
        use:
          gap: I arrive at noon. Can I <check in> early?
          distractors:
            - make check in
            - checking in
          hint:
            vi: Cụm này tự nó là động từ, và giữ nguyên mẫu sau "can".
            ja: この表現自体が動詞で、can の後ろでは原形です。
            es: La expresión ya es un verbo y no necesita "hacer".
            pt: A expressão já é um verbo e não precisa de "fazer".
            th: วลีนี้เป็นกริยาในตัว และใช้รูปเดิมหลัง can
            id: Ungkapan ini sudah kata kerja, berbentuk dasar setelah "can".
        react:
          question: Welcome to our hotel. How can I help you?
          replies:
            - Hello, I'm here to <check in>.
            - I'd like to <check in> for two nights.
        reviews:
          - prompt: You just arrived at the hotel and got your key. Tell Maya.
            choice: I've already checked in.
            distractors:
              - I've already checked out.
              - I've already check in.
          - prompt: Ask the hotel when your room will be ready.
            order: What time / can / I / check / in?
            distractors:
              - make
      - id: reservation
        kind: noun
        text: reservation
        meaning:
          vi: sự đặt chỗ, đặt phòng
          ja: 予約
          es: reserva, reservación
          pt: reserva
          th: การจอง
          id: reservasi
        explanation:
          vi: Dùng cho phòng, bàn ăn hay vé. Hẹn gặp một người thì dùng "appointment".
          ja: ホテルやレストランの予約に使います。人と会う約束や診察の予約は appointment です。
          es: Vale para hoteles, mesas y vuelos. "A nombre de" se dice "under".
          pt: Vale para hotéis, mesas e voos. "No nome de" se diz "under".
          th: ใช้กับห้องพัก โต๊ะอาหาร หรือตั๋ว ส่วนการนัดพบคนใช้ appointment
          id: Pakai untuk kamar, meja, atau tiket. "Atas nama" adalah "under", bukan "above".
        example:
          speaker: daniel
          text: I have a <reservation> for two nights.
          accepted:
            - I have a booking for two nights.
          translation:
            vi: Tôi có đặt phòng hai đêm.
            ja: 2泊で予約をしています。
            es: Tengo una reserva para dos noches.
            pt: Tenho uma reserva para duas noites.
            th: ผมจองไว้สองคืนครับ
            id: Saya punya reservasi untuk dua malam.
        use:
          prompt: You booked a hotel room last week. Tell the clerk.
          choice: I made a reservation last week.
          distractors:
            - I made an appointment last week.
            - I made a reserve last week.
          hint:
            vi: Cần danh từ dùng cho phòng, không phải cuộc hẹn với người.
            ja: 人との約束ではなく、部屋の予約を表す名詞を選びます。
            es: No es una cita, y el sustantivo es más largo que en español.
            pt: Não é um compromisso, e o substantivo é mais longo que em português.
            th: ต้องใช้คำนามสำหรับการจองห้อง ไม่ใช่การนัดคน
            id: Perlu kata benda untuk pesanan kamar, bukan janji temu.
        react:
          question: Did you book a room with us?
          replies:
            - Yes, the <reservation> is under Harbor Lighting.
            - Yes, here's my <reservation> number.
        reviews:
          - prompt: Your trip is one day later now. Call the hotel.
            order: I / need to / change / my / reservation.
            distractors:
              - reserve
          - gap: The hotel is full. Do you have a <reservation>?
            distractors:
              - reserve
              - reserved
      - id: included
        kind: adjective
        text: included
        meaning:
          vi: đã bao gồm (trong giá)
          ja: （料金に）含まれている
          es: incluido
          pt: incluído
          th: รวมอยู่ (ในราคา)
          id: sudah termasuk
        explanation:
          vi: Dùng để hỏi một dịch vụ đã tính trong giá chưa. Cần có "is" và đuôi -ed.
          ja: 料金に含まれるかを確かめる語です。Is breakfast included? の形で覚えましょう。
          es: 'Pregunta si algo ya está en el precio. Va después del sujeto: "Is breakfast included?".'
          pt: 'Pergunta se algo já está no preço. Pronuncie a última sílaba: "in-clu-did".'
          th: ใช้ถามว่ารวมในราคาแล้วหรือยัง ต้องมี is และเติม -ed
          id: Pakai untuk menanyakan apakah sudah termasuk harga. Jangan katakan "is include"; perlu -ed.
        example:
          speaker: daniel
          text: Is breakfast <included> in the price?
          accepted:
            - Does the price include breakfast?
            - Is breakfast included?
          translation:
            vi: Bữa sáng đã bao gồm trong giá chưa?
            ja: 朝食は料金に含まれていますか。
            es: ¿El desayuno está incluido en el precio?
            pt: O café da manhã está incluído no preço?
            th: อาหารเช้ารวมอยู่ในราคาไหมครับ
            id: Apakah sarapan sudah termasuk dalam harga?
        use:
          order: Parking / is / not / included.
          distractors:
            - include
          translation:
            vi: Phí đỗ xe chưa bao gồm trong giá.
            ja: 駐車料金は含まれていません。
            es: El estacionamiento no está incluido.
            pt: O estacionamento não está incluído.
            th: ไม่รวมค่าที่จอดรถ
            id: Parkir tidak termasuk.
          hint:
            vi: Sau "is", từ cuối cần ở dạng bị động.
            ja: 「含まれる」は受け身の形にします。
            es: Después de "is" hace falta un participio.
            pt: Depois de "is" é preciso um particípio.
            th: หลัง is คำสุดท้ายต้องเป็นรูปถูกกระทำ
            id: Setelah "is", kata terakhir berbentuk pasif.
        react:
          question: Do we have to pay for the internet?
          replies:
            - No, it's <included> with the room.
            - No, internet and breakfast are <included>.
        reviews:
          - gap: The room is ninety dollars, and tax is <included>.
            distractors:
              - include
              - includes
          - prompt: Ask if the hotel price covers the airport bus.
            choice: Is the airport bus included?
            distractors:
              - Is the airport bus include?
              - Does the airport bus included?
      - id: it-takes-time
        kind: grammar
        text: It takes + time
        say: It takes ten minutes
        meaning:
          vi: mất (bao lâu)
          ja: （時間が）かかる
          es: se tarda, toma
          pt: leva, demora
          th: ใช้เวลา
          id: perlu waktu
        explanation:
          vi: Dùng để nói đi lại hay làm việc gì mất bao lâu. "Mất" ở đây là "takes", không phải "loses".
          ja: 移動や作業の所要時間を伝えます。主語は It にし、尋ねるときは How long does it take? です。
          es: Dice cuánto se tarda. No omita "it" ni use "delay".
          pt: Diz quanto algo demora. Não omita "it" nem use "delay".
          th: ใช้บอกเวลาเดินทางหรือทำงาน "ใช้เวลา" คือ takes ไม่ใช่ uses และต้องมี It นำหน้า
          id: Pakai untuk lama perjalanan atau pekerjaan. "Makan waktu" adalah "takes", dengan subjek "it".
        example:
          speaker: maya
          text: <It takes> twenty minutes by taxi.
          accepted:
            - By taxi, it takes twenty minutes.
            - It's twenty minutes by taxi.
          translation:
            vi: Đi taxi mất hai mươi phút.
            ja: タクシーで20分かかります。
            es: Se tarda veinte minutos en taxi.
            pt: Leva vinte minutos de táxi.
            th: นั่งแท็กซี่ใช้เวลายี่สิบนาทีค่ะ
            id: Perlu waktu dua puluh menit naik taksi.
        use:
          gap: <It takes> an hour to get to the airport.
          distractors:
            - Takes
            - It uses
          hint:
            vi: Câu cần chủ ngữ, và động từ không phải "dùng".
            ja: 主語が必要で、動詞は「使う」ではありません。
            es: Hace falta un sujeto, y el verbo es el de "tomar".
            pt: É preciso um sujeito, e o verbo é o de "levar".
            th: ประโยคต้องมีประธาน และกริยาไม่ใช่คำว่า "ใช้"
            id: Kalimatnya perlu subjek, dan kata kerjanya bukan "memakai".
        react:
          question: Is the Greenwood office far from the hotel?
          replies:
            - No, <it takes> five minutes on foot.
            - A little. <It takes> half an hour by bus.
        reviews:
          - prompt: Say how long the drive to Seattle is.
            choice: It takes three hours by car.
            distractors:
              - It take three hours by car.
              - It delays three hours by car.
          - prompt: Ask about the travel time to the station.
            order: How long / does / it / take to / get there?
            distractors:
              - takes
  - id: claim-your-expenses
    title:
      en: Claim your expenses
      vi: Xin hoàn công tác phí
      ja: 経費を精算する
      es: Pedir el reembolso de sus gastos
      pt: Pedir o reembolso das despesas
      th: เบิกค่าใช้จ่าย
      id: Mengklaim biaya
    concepts:
      - id: receipt
        kind: noun
        text: receipt
        meaning:
          vi: biên lai
          ja: 領収書、レシート
          es: recibo
          pt: recibo
          th: ใบเสร็จ
          id: kuitansi, struk
        explanation:
          vi: Hãy xin mỗi khi trả tiền trong chuyến công tác. Chữ "p" là âm câm, và trọng âm ở âm tiết sau.
          ja: 領収書もレシートもこの一語です。p は発音せず、後ろの音節を強く言います。
          es: Pídalo en cada pago del viaje. La "p" es muda, y no es "receta", que se dice "recipe".
          pt: Peça em cada pagamento da viagem. O "p" é mudo, e não é "receita", que se diz "recipe".
          th: ควรขอทุกครั้งที่จ่ายเงินระหว่างเดินทาง ตัว p ไม่ออกเสียง อ่านว่า "รีซีท"
          id: Mintalah setiap kali membayar saat dinas. Huruf "p" tidak dibunyikan, dan artinya bukan "resep".
        example:
          speaker: daniel
          text: Could I have a <receipt>, please?
          accepted:
            - Can I have a receipt, please?
            - Could I get a receipt, please?
            - May I have a receipt, please?
          translation:
            vi: Cho tôi xin biên lai được không?
            ja: 領収書をいただけますか。
            es: ¿Podría darme un recibo, por favor?
            pt: Poderia me dar um recibo, por favor?
            th: ขอใบเสร็จได้ไหมครับ
            id: Bolehkah saya minta kuitansinya?
        use:
          prompt: You paid for a taxi. Ask the driver for proof.
          choice: I need a receipt for my company.
          distractors:
            - I need a recipe for my company.
            - I need a receive for my company.
          hint:
            vi: Cần danh từ chỉ giấy xác nhận đã trả tiền, không phải công thức nấu ăn.
            ja: 料理の作り方でも動詞でもない語を選びます。
            es: No es una receta de cocina ni un verbo.
            pt: Não é uma receita de cozinha nem um verbo.
            th: ไม่ใช่สูตรอาหารและไม่ใช่กริยา
            id: Bukan resep masakan dan bukan kata kerja.
        react:
          question: How much was your dinner with Helen?
          replies:
            - Sixty dollars. Here's the <receipt>.
            - I'm not sure. Let me find the <receipt>.
        reviews:
          - prompt: You can't find the paper from the taxi. Tell Sofia.
            order: I / lost / the taxi / receipt.
            distractors:
              - recipe
          - gap: Keep all your <receipts> from the trip for Finance.
            distractors:
              - recipes
              - receives
      - id: expenses
        kind: noun
        text: expenses
        meaning:
          vi: chi phí, công tác phí
          ja: 経費
          es: gastos
          pt: despesas
          th: ค่าใช้จ่าย
          id: biaya, pengeluaran
        explanation:
          vi: Là tiền bạn chi cho công việc và công ty sẽ hoàn lại. Đừng nhầm với tính từ "expensive".
          ja: 仕事で立て替えた費用のことで、普通は複数形です。経費精算書は expense report と言います。
          es: Son los gastos de trabajo que la empresa reembolsa. No confunda con "expensive", caro.
          pt: São os gastos de trabalho que a empresa reembolsa. Não confunda com "expensive", caro.
          th: คือเงินที่จ่ายไปเพื่องานและเบิกคืนได้ อย่าสับสนกับ expensive ที่แปลว่า "แพง"
          id: Ini pengeluaran kerja yang diganti kantor. Jangan tertukar dengan "expensive", yang berarti mahal.
        example:
          speaker: daniel
          text: The company pays my travel <expenses>.
          accepted:
            - The company pays for my travel expenses.
            - The company covers my travel expenses.
          translation:
            vi: Công ty trả chi phí đi lại cho tôi.
            ja: 会社が私の出張経費を払ってくれます。
            es: La empresa paga mis gastos de viaje.
            pt: A empresa paga minhas despesas de viagem.
            th: บริษัทจ่ายค่าใช้จ่ายในการเดินทางให้ผมครับ
            id: Perusahaan membayar biaya perjalanan saya.
        use:
          order: Who / approves / my / travel / expenses?
          distractors:
            - expensive
          translation:
            vi: Ai phê duyệt chi phí đi lại của tôi?
            ja: 私の出張経費は誰が承認しますか。
            es: ¿Quién aprueba mis gastos de viaje?
            pt: Quem aprova minhas despesas de viagem?
            th: ใครอนุมัติค่าใช้จ่ายในการเดินทางของฉัน
            id: Siapa yang menyetujui biaya perjalanan saya?
          hint:
            vi: Câu kết thúc bằng danh từ, không phải tính từ "đắt".
            ja: 最後は「高い」という形容詞ではなく、名詞です。
            es: La oración termina con un sustantivo, no con "caro".
            pt: A frase termina com um substantivo, não com "caro".
            th: ประโยคจบด้วยคำนาม ไม่ใช่คุณศัพท์ "แพง"
            id: Kalimatnya diakhiri kata benda, bukan kata sifat "mahal".
        react:
          question: What is that form for?
          replies:
            - It's for my <expenses> from Seattle.
            - I have to report my hotel <expenses>.
        reviews:
          - gap: My <expenses> for the trip were four hundred dollars.
            distractors:
              - expensive
              - spends
          - prompt: You are back from a trip and want your money. Ask Sofia.
            choice: How do I report my expenses?
            distractors:
              - How do I report my expensives?
              - How do I report my spent?
      - id: pay-back
        kind: verb
        text: pay back
        meaning:
          vi: hoàn tiền, trả lại tiền
          ja: （立て替え分を）払い戻す
          es: reembolsar, devolver dinero
          pt: reembolsar
          th: จ่ายเงินคืน
          id: mengganti uang
        explanation:
          vi: 'Dùng khi công ty hay đồng nghiệp trả lại tiền bạn đã ứng. Người nhận đứng giữa: "pay me back".'
          ja: 立て替えたお金を返すことで、同僚にも会社にも使えます。返す相手は pay me back と間に入れます。
          es: 'Es devolver dinero que otro adelantó. La persona va en medio: "pay me back".'
          pt: 'É devolver o dinheiro que alguém adiantou. A pessoa fica no meio: "pay me back".'
          th: ใช้เมื่อบริษัทหรือเพื่อนคืนเงินที่เราออกไปก่อน วางคนรับไว้ตรงกลาง เช่น pay me back
          id: 'Pakai saat kantor atau rekan mengganti uang talangan. Orangnya di tengah: "pay me back".'
        example:
          speaker: daniel
          text: When will the company <pay me back>?
          accepted:
            - When is the company going to pay me back?
            - When will the company reimburse me?
          translation:
            vi: Khi nào công ty sẽ hoàn tiền cho tôi?
            ja: 会社はいつ払い戻してくれますか。
            es: ¿Cuándo me reembolsará la empresa?
            pt: Quando a empresa vai me reembolsar?
            th: บริษัทจะจ่ายเงินคืนให้ผมเมื่อไรครับ
            id: Kapan perusahaan akan mengganti uang saya?
        use:
          gap: Thanks for buying my ticket. I'll <pay you back> tomorrow.
          distractors:
            - pay back you
            - pay to you back
          hint:
            vi: Hãy chú ý vị trí của người nhận tiền.
            ja: お金を受け取る人の位置に注意しましょう。
            es: Fíjese dónde va la persona que recibe el dinero.
            pt: Repare onde fica a pessoa que recebe o dinheiro.
            th: สังเกตตำแหน่งของคนที่รับเงิน
            id: Perhatikan letak orang yang menerima uang.
        react:
          question: I paid for the hotel with my own card.
          replies:
            - Don't worry, we'll <pay you back>.
            - Sofia will <pay you back> next week.
        reviews:
          - prompt: Yesterday Ben returned the ten dollars that he borrowed.
            choice: Ben paid me back yesterday.
            distractors:
              - Ben paid back me yesterday.
              - Ben pays me back yesterday.
          - prompt: Ask Sofia if you can get your taxi money.
            order: Can / you / pay me back for / the taxi?
            distractors:
              - pay back me for
      - id: must-verb
        kind: grammar
        text: must + verb
        say: You must sign it
        meaning:
          vi: bắt buộc phải
          ja: 〜しなければならない（規則）
          es: deber (por norma)
          pt: dever (por regra)
          th: ต้อง (ตามกฎ)
          id: wajib, harus
        explanation:
          vi: Dùng cho quy định, mạnh hơn "have to", nên tránh dùng để nhờ đồng nghiệp. Không thêm "to" sau "must".
          ja: 規則を伝える強い言い方で、同僚への依頼には向きません。must not は「してはいけない」です。
          es: Expresa una norma y suena fuerte, así que no lo use para pedir favores. No lleva "to".
          pt: Expressa uma regra e soa forte, então não use para pedir favores. Não leva "to".
          th: ใช้กับกฎระเบียบ ฟังหนักกว่า have to จึงไม่ควรใช้ขอให้ใครช่วย และไม่ต้องมี to
          id: Pakai untuk peraturan; terlalu keras untuk meminta tolong. Jangan tambahkan "to".
        example:
          speaker: maya
          text: You <must> hand in your receipts by Friday.
          accepted:
            - You have to hand in your receipts by Friday.
            - You must turn in your receipts by Friday.
            - You must submit your receipts by Friday.
          translation:
            vi: Anh bắt buộc phải nộp biên lai chậm nhất vào thứ Sáu.
            ja: 金曜日までに領収書を提出しなければなりません。
            es: Debe entregar sus recibos a más tardar el viernes.
            pt: Você deve entregar seus recibos até sexta.
            th: คุณต้องส่งใบเสร็จภายในวันศุกร์ค่ะ
            id: Anda wajib menyerahkan kuitansi paling lambat hari Jumat.
        use:
          prompt: Explain the rule about expense forms.
          choice: Your manager must sign the form.
          distractors:
            - Your manager must to sign the form.
            - Your manager must signs the form.
          hint:
            vi: Động từ đứng ngay sau từ chỉ bắt buộc và không đổi dạng.
            ja: 義務を表す語の直後に、動詞の原形を置きます。
            es: El verbo sigue directamente y no se conjuga.
            pt: O verbo vem logo em seguida e não se conjuga.
            th: กริยาตามหลังคำว่า "ต้อง" ทันทีและไม่เปลี่ยนรูป
            id: Kata kerja langsung menyusul dan tidak berubah bentuk.
        react:
          question: Can I book a flight without asking Robert?
          replies:
            - No, he <must> approve every trip.
            - No, you <must> ask him first.
        reviews:
          - prompt: Explain the rule about proof of payment.
            order: All expenses / must / have / a receipt.
            distractors:
              - to
          - gap: It's a company rule. Employees <must book> the cheapest flight.
            distractors:
              - must to book
              - must booking
roleplay:
  - speaker: maya
    text: Good evening, sir. Would you like to check in?
    concepts:
      - check-in
    translation:
      vi: Chào ông. Ông muốn nhận phòng phải không ạ?
      ja: こんばんは。チェックインでございますか。
      es: Buenas noches, señor. ¿Desea registrarse?
      pt: Boa noite, senhor. Gostaria de fazer o check-in?
      th: สวัสดีค่ะ ต้องการเช็กอินไหมคะ
      id: Selamat malam, Pak. Apakah Bapak ingin melakukan check-in?
  - speaker: daniel
    text: Yes, I have a reservation under Brooks. It's a business trip.
    concepts:
      - reservation
      - business-trip
    translation:
      vi: Vâng, tôi có đặt phòng dưới tên Brooks. Tôi đi công tác.
      ja: はい、ブルックスの名前で予約しています。出張です。
      es: Sí, tengo una reserva a nombre de Brooks. Es un viaje de trabajo.
      pt: Sim, tenho uma reserva no nome de Brooks. É uma viagem de trabalho.
      th: ครับ ผมจองไว้ในชื่อบรูกส์ มาทำงานครับ
      id: Ya, saya punya reservasi atas nama Brooks. Ini perjalanan dinas.
  - speaker: maya
    text: Breakfast is included. Do you prefer a high floor?
    concepts:
      - included
      - prefer-noun
    translation:
      vi: Giá đã bao gồm bữa sáng. Ông có thích tầng cao hơn không ạ?
      ja: 朝食が含まれております。高い階のほうがよろしいですか。
      es: El desayuno está incluido. ¿Prefiere un piso alto?
      pt: O café da manhã está incluído. O senhor prefere um andar alto?
      th: รวมอาหารเช้าแล้วนะคะ คุณชอบชั้นสูงมากกว่าไหมคะ
      id: Sarapan sudah termasuk. Apakah Bapak lebih suka lantai atas?
  - speaker: daniel
    text: Any floor is fine. I only have this carry-on.
    concepts:
      - carry-on
    translation:
      vi: Tầng nào cũng được. Tôi chỉ có túi xách tay này thôi.
      ja: 何階でも大丈夫です。荷物はこの機内持ち込みのかばんだけです。
      es: Cualquier piso está bien. Solo traigo este equipaje de mano.
      pt: Qualquer andar serve. Só tenho esta bagagem de mão.
      th: ชั้นไหนก็ได้ครับ ผมมีแค่กระเป๋าถือขึ้นเครื่องใบนี้
      id: Lantai mana saja boleh. Saya hanya membawa tas kabin ini.
  - speaker: maya
    text: Here's your key. Will you need a receipt?
    concepts:
      - receipt
    translation:
      vi: Chìa khóa của ông đây ạ. Ông có cần biên lai không?
      ja: こちらが鍵でございます。領収書はご入用ですか。
      es: Aquí tiene su llave. ¿Necesitará un recibo?
      pt: Aqui está sua chave. Vai precisar de recibo?
      th: นี่กุญแจค่ะ ต้องการใบเสร็จไหมคะ
      id: Ini kuncinya. Apakah Bapak perlu kuitansi?
  - speaker: daniel
    text: Yes, for my expenses. My company will pay me back.
    concepts:
      - expenses
      - pay-back
    translation:
      vi: Có, để tính công tác phí. Công ty sẽ hoàn tiền cho tôi.
      ja: はい、経費の精算に使います。会社が払い戻してくれるので。
      es: Sí, para mis gastos. Mi empresa me reembolsará.
      pt: Sim, para minhas despesas. Minha empresa vai me reembolsar.
      th: ครับ ไว้เบิกค่าใช้จ่าย บริษัทจะจ่ายเงินคืนให้ผม
      id: Ya, untuk klaim biaya. Perusahaan akan mengganti uang saya.
  - speaker: maya
    text: Of course. When does your flight leave on Thursday?
    concepts:
      - present-simple-for-timetables
    translation:
      vi: Vâng ạ. Thứ Năm chuyến bay của ông khởi hành lúc nào?
      ja: かしこまりました。木曜日の便は何時に出発しますか。
      es: Por supuesto. ¿A qué hora sale su vuelo el jueves?
      pt: Claro. A que horas sai seu voo na quinta?
      th: ได้ค่ะ วันพฤหัสบดีเที่ยวบินของคุณออกกี่โมงคะ
      id: Tentu. Kapan penerbangan Bapak berangkat hari Kamis?
  - speaker: daniel
    text: At nine, but I must be at the gate by eight.
    concepts:
      - must-verb
      - gate
    translation:
      vi: Lúc chín giờ, nhưng tôi phải có mặt ở cửa ra máy bay trước tám giờ.
      ja: 9時ですが、8時までに搭乗口に着かなければなりません。
      es: A las nueve, pero debo estar en la puerta antes de las ocho.
      pt: Às nove, mas devo estar no portão até as oito.
      th: เก้าโมงครับ แต่ผมต้องถึงประตูขึ้นเครื่องภายในแปดโมง
      id: Jam sembilan, tetapi saya harus di gerbang paling lambat jam delapan.
  - speaker: maya
    text: It takes thirty minutes, so I'll book a taxi for seven.
    concepts:
      - it-takes-time
    translation:
      vi: Đi mất ba mươi phút, nên tôi sẽ đặt taxi lúc bảy giờ.
      ja: 30分かかりますので、7時にタクシーを予約いたします。
      es: Se tarda treinta minutos, así que reservaré un taxi para las siete.
      pt: Leva trinta minutos, então vou reservar um táxi para as sete.
      th: ใช้เวลาสามสิบนาที ฉันจะจองแท็กซี่ไว้ตอนเจ็ดโมงนะคะ
      id: Perlu tiga puluh menit, jadi saya pesankan taksi untuk jam tujuh.
  - speaker: daniel
    text: Thanks. Can I print my boarding pass here?
    concepts:
      - boarding-pass
    translation:
      vi: Cảm ơn cô. Tôi in thẻ lên máy bay ở đây được không?
      ja: ありがとうございます。ここで搭乗券を印刷できますか。
      es: Gracias. ¿Puedo imprimir aquí mi pase de abordar?
      pt: Obrigado. Posso imprimir meu cartão de embarque aqui?
      th: ขอบคุณครับ ผมพิมพ์บัตรขึ้นเครื่องที่นี่ได้ไหมครับ
      id: Terima kasih. Bisakah saya mencetak pas naik pesawat di sini?
  - speaker: maya
    text: Yes, anytime. Enjoy your stay, Mr. Brooks.
    translation:
      vi: Được ạ, bất cứ lúc nào. Chúc ông Brooks có kỳ lưu trú vui vẻ.
      ja: はい、いつでもどうぞ。ごゆっくりお過ごしください、ブルックス様。
      es: Sí, cuando guste. Disfrute su estadía, señor Brooks.
      pt: Sim, quando quiser. Boa estadia, senhor Brooks.
      th: ได้ทุกเวลาค่ะ ขอให้พักผ่อนอย่างสบายนะคะ คุณบรูกส์
      id: Bisa, kapan saja. Selamat menginap, Pak Brooks.
