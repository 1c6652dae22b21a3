icon: meeting-room
title:
  en: Booking a meeting room
  vi: Đặt phòng họp
  ja: 会議室を予約する
  es: Reservar una sala de reuniones
  pt: Reservar uma sala de reunião
  th: จองห้องประชุม
  id: Memesan ruang rapat
goal:
  en: Find a room that fits your meeting and solve a booking problem.
  vi: Tìm phòng phù hợp cho cuộc họp và xử lý khi bị trùng lịch.
  ja: 会議に合う部屋を見つけ、予約の重複を解決しましょう。
  es: Encuentre una sala adecuada y resuelva un problema de reserva.
  pt: Encontre uma sala adequada e resolva um problema de reserva.
  th: หาห้องที่เหมาะกับการประชุมและแก้ปัญหาจองซ้อน
  id: Temukan ruang yang sesuai dan atasi pemesanan yang bentrok.
lessons:
  - id: find-a-free-room
    title:
      en: Find a free room
      vi: Tìm phòng trống
      ja: 空いている部屋を探す
      es: Encontrar una sala libre
      pt: Encontrar uma sala livre
      th: หาห้องว่าง
      id: Mencari ruang kosong
    concepts:
      - id: book
        kind: verb
        text: book
        meaning:
          vi: đặt (phòng, chỗ)
          ja: 予約する
          es: reservar
          pt: reservar
          th: จอง
          id: memesan (tempat)
        explanation:
          vi: Dùng để đặt phòng, bàn hoặc vé. "Đặt hàng" là "order", nhưng "đặt phòng" là "book".
          ja: 部屋や席、チケットの予約に使う動詞で、reserve より日常的です。
          es: Como verbo, significa reservar una sala, una mesa o un boleto. Es más cotidiano que "reserve".
          pt: Como verbo, significa reservar sala, mesa ou passagem. "Marcar uma sala" não é "mark".
          th: เมื่อเป็นกริยาแปลว่าจองห้อง โต๊ะ หรือตั๋ว ไม่เกี่ยวกับหนังสือ
          id: Kata kerjanya "book", bukan "booking". Memesan ruang memakai "book", sedangkan memesan barang memakai "order".
        example:
          speaker: daniel
          text: I need to <book> a room for Thursday.
          accepted:
            - I need to reserve a room for Thursday.
            - I have to book a room for Thursday.
          translation:
            vi: Tôi cần đặt một phòng cho thứ Năm.
            ja: 木曜日に部屋を予約する必要があります。
            es: Necesito reservar una sala para el jueves.
            pt: Preciso reservar uma sala para quinta.
            th: ผมต้องจองห้องสำหรับวันพฤหัสบดีครับ
            id: Saya perlu memesan ruang untuk hari Kamis.
        use:
          order: Can / you book / the Blue Room for / me?
          distractors:
            - you booking
          translation:
            vi: Bạn đặt Phòng Xanh Dương giúp tôi được không?
            ja: ブルールームを予約してもらえますか。
            es: ¿Puede reservarme la Sala Azul?
            pt: Você pode reservar a Sala Azul para mim?
            th: ช่วยจองห้องสีฟ้าให้ฉันได้ไหม
            id: Bisakah Anda memesankan Ruang Biru untuk saya?
          hint:
            vi: Sau trợ động từ, dùng dạng nguyên mẫu.
            ja: 助動詞の後ろは動詞の原形です。
            es: Tras el auxiliar va la forma base.
            pt: Depois do auxiliar vem a forma básica.
            th: หลังกริยาช่วยใช้รูปเดิม
            id: Setelah kata bantu, pakai bentuk dasar.
        react:
          question: Do we have a room for tomorrow?
          replies:
            - Not yet. I'll <book> one now.
            - Yes, I <booked> the Green Room.
        reviews:
          - prompt: You want a meeting room on Monday. Tell Nina.
            choice: I'd like to book a room.
            distractors:
              - I'd like to booking a room.
              - I'd like to mark a room.
          - gap: Yesterday Emma <booked> a table for six.
            distractors:
              - books
              - booking
      - id: conference-room
        kind: noun
        text: conference room
        meaning:
          vi: phòng họp
          ja: 会議室
          es: sala de reuniones
          pt: sala de reunião
          th: ห้องประชุม
          id: ruang rapat
        explanation:
          vi: Ở văn phòng Mỹ, phòng họp thường được gọi như vậy dù nhỏ. "Meeting room" cũng đúng.
          ja: アメリカでは小さな会議室もこう呼びます。meeting room と同じ意味です。
          es: En Estados Unidos se llama así aunque sea pequeña. Una "sala" de oficina es "room", no "salon".
          pt: Nos Estados Unidos se chama assim mesmo quando é pequena. É sinônimo de "meeting room".
          th: ในออฟฟิศอเมริกันเรียกแบบนี้แม้เป็นห้องเล็ก ความหมายเดียวกับ meeting room
          id: Di kantor Amerika, ruang rapat kecil pun disebut begini. Artinya sama dengan "meeting room".
        example:
          speaker: daniel
          text: Is the big <conference room> free?
          accepted:
            - Is the large conference room free?
            - Is the big conference room available?
          translation:
            vi: Phòng họp lớn có trống không?
            ja: 大きい会議室は空いていますか。
            es: ¿Está libre la sala de reuniones grande?
            pt: A sala de reunião grande está livre?
            th: ห้องประชุมใหญ่ว่างไหมครับ
            id: Apakah ruang rapat yang besar kosong?
        use:
          prompt: Tell a visitor where the meeting is.
          choice: It's in the conference room.
          distractors:
            - It's in the room conference.
            - It's on the conference room.
          hint:
            vi: Từ "phòng" đứng cuối, và cuộc họp diễn ra bên trong.
            ja: 「部屋」が最後で、会議はその「中」で行われます。
            es: La sala se nombra al final, y la reunión ocurre dentro.
            pt: A sala vem por último, e a reunião acontece dentro dela.
            th: คำว่า "ห้อง" อยู่ท้าย และการประชุมอยู่ข้างใน
            id: Kata "ruang" di akhir, dan rapatnya ada di dalam.
        react:
          question: Where can we talk with the client?
          replies:
            - Let's use the small <conference room>.
            - There's a <conference room> on the fourth floor.
        reviews:
          - gap: Our office has two <conference rooms>.
            distractors:
              - conferences room
              - rooms conference
          - prompt: Say where you forgot your laptop.
            order: I / left / my laptop in the / conference room.
            distractors:
              - room conference
      - id: taken
        kind: adjective
        text: taken
        meaning:
          vi: đã có người dùng
          ja: ふさがっている
          es: ocupado
          pt: ocupado
          th: มีคนใช้แล้ว, ไม่ว่าง
          id: sudah dipakai, terisi
        explanation:
          vi: Dùng cho phòng hoặc ghế đã có người giữ. Trái nghĩa là "free".
          ja: 部屋や席がすでに使われている、または予約済みであることを表します。反対は free です。
          es: Se dice de una sala o un asiento que ya tiene dueño. Una persona ocupada está "busy".
          pt: Vale para sala ou assento que já tem dono. Uma pessoa ocupada está "busy".
          th: ใช้กับห้องหรือที่นั่งที่มีคนจองหรือใช้อยู่ ถ้าคนไม่ว่างใช้ busy
          id: Dipakai untuk ruang atau kursi yang sudah ada pemakainya. Lawannya "free".
        example:
          speaker: maya
          text: Sorry, that room is <taken>.
          accepted:
            - I'm sorry, that room is taken.
            - Sorry, that room is already taken.
          translation:
            vi: Xin lỗi, phòng đó đã có người dùng.
            ja: すみません、その部屋はふさがっています。
            es: Lo siento, esa sala está ocupada.
            pt: Desculpe, essa sala está ocupada.
            th: ขอโทษค่ะ ห้องนั้นมีคนใช้แล้ว
            id: Maaf, ruang itu sudah dipakai.
        use:
          gap: Excuse me, is this chair <taken>?
          distractors:
            - took
            - taking
          hint:
            vi: Cần dạng phân từ dùng như tính từ.
            ja: 形容詞として使う過去分詞が必要です。
            es: Necesita el participio, usado como adjetivo.
            pt: Você precisa do particípio, usado como adjetivo.
            th: ต้องใช้กริยาช่องสามที่ทำหน้าที่เป็นคำคุณศัพท์
            id: Perlu bentuk ketiga yang berfungsi sebagai kata sifat.
        react:
          question: Can we use the Blue Room at ten?
          replies:
            - No, it's <taken> all morning.
            - I'm afraid it's <taken> until eleven.
        reviews:
          - prompt: No room is free. Tell Daniel.
            order: All / the rooms / are / taken.
            accepted:
              - The rooms are all taken.
              - The rooms all are taken.
            distractors:
              - took
          - prompt: Someone already has the desk by the window. Tell Ben.
            choice: That desk is taken.
            distractors:
              - That desk is took.
              - That desk is free.
      - id: from-time-to-time
        kind: grammar
        text: from + time + to + time
        say: from two to three
        meaning:
          vi: từ... giờ đến... giờ
          ja: 〜時から〜時まで
          es: de... a... (horas)
          pt: das... às...
          th: ตั้งแต่...ถึง...
          id: dari pukul... sampai pukul...
        explanation:
          vi: Dùng để nêu giờ bắt đầu và kết thúc. Người Mỹ dùng hệ 12 giờ, nên 14 giờ là "two".
          ja: 開始と終了の時刻を伝えます。会話では24時間制を使わず、14時は two と言います。
          es: Marca el inicio y el final. Las horas van sin artículo, y este "de" es "from".
          pt: Marca o início e o fim. As horas vão sem artigo, e 14h se diz "two".
          th: ใช้บอกเวลาเริ่มและจบ ใช้ระบบ 12 ชั่วโมง เช่น สองทุ่มคือ eight ไม่ใช่ two
          id: Menyebut jam mulai dan selesai. Gunakan sistem 12 jam, jadi pukul 14 adalah "two".
        example:
          speaker: daniel
          text: We need it <from two to four>.
          accepted:
            - We need it from two until four.
            - We need it from two to four o'clock.
          translation:
            vi: Chúng tôi cần phòng đó từ hai giờ đến bốn giờ.
            ja: 2時から4時まで必要です。
            es: La necesitamos de dos a cuatro.
            pt: Precisamos dela das duas às quatro.
            th: เราต้องใช้ตั้งแต่บ่ายสองถึงสี่โมงครับ
            id: Kami memerlukannya dari pukul dua sampai pukul empat.
        use:
          order: The / room is free / from / nine to eleven.
          accepted:
            - From nine to eleven, the room is free.
          distractors:
            - since
          translation:
            vi: Phòng trống từ chín giờ đến mười một giờ.
            ja: その部屋は9時から11時まで空いています。
            es: La sala está libre de nueve a once.
            pt: A sala está livre das nove às onze.
            th: ห้องว่างตั้งแต่เก้าโมงถึงสิบเอ็ดโมง
            id: Ruangnya kosong dari pukul sembilan sampai sebelas.
          hint:
            vi: Giờ bắt đầu dùng cùng giới từ với quê quán.
            ja: 開始時刻には、出身地と同じ前置詞を使います。
            es: La hora inicial lleva la misma preposición que el origen.
            pt: A hora inicial leva a mesma preposição da origem.
            th: เวลาเริ่มใช้บุพบทเดียวกับการบอกบ้านเกิด
            id: Jam mulai memakai kata depan yang sama dengan asal.
        react:
          question: What time is the training?
          replies:
            - It's <from ten to twelve>.
            - It runs <from one to three> today.
        reviews:
          - prompt: Your meeting starts at 3:00 and ends at 4:00.
            choice: It's from three to four.
            distractors:
              - It's of three to four.
              - It's from three at four.
          - gap: Lunch is <from> twelve to one.
            distractors:
              - since
              - of
  - id: say-what-you-need
    title:
      en: Say what the room needs
      vi: Nói phòng cần có gì
      ja: 部屋に必要なものを伝える
      es: Decir qué necesita la sala
      pt: Dizer do que a sala precisa
      th: บอกว่าห้องต้องมีอะไร
      id: Menyebutkan kebutuhan ruang
    concepts:
      - id: projector
        kind: noun
        text: projector
        meaning:
          vi: máy chiếu
          ja: プロジェクター
          es: proyector
          pt: projetor
          th: เครื่องฉายภาพ, โปรเจกเตอร์
          id: proyektor
        explanation:
          vi: Hãy hỏi trước nếu bạn cần trình chiếu. Nhấn âm thứ hai.
          ja: スライドを使うなら予約時に確認しましょう。「ジェ」の部分を強く読みます。
          es: Pregunte por él si mostrará diapositivas. No lo llame "cannon" ni "data show".
          pt: Pergunte por ele se for mostrar slides. "Datashow" não existe em inglês.
          th: ควรถามก่อนถ้าต้องฉายสไลด์ เน้นเสียงพยางค์ที่สอง ไม่ใช่พยางค์ท้าย
          id: Tanyakan ini jika Anda akan menayangkan slide. Jangan menyebutnya "infocus" atau "LCD".
        example:
          speaker: daniel
          text: Does the room have a <projector>?
          accepted:
            - Is there a projector in the room?
          translation:
            vi: Phòng đó có máy chiếu không?
            ja: その部屋にプロジェクターはありますか。
            es: ¿La sala tiene proyector?
            pt: A sala tem projetor?
            th: ห้องนั้นมีโปรเจกเตอร์ไหมครับ
            id: Apakah ruangnya punya proyektor?
        use:
          prompt: You want to show slides on the wall. Say what you need.
          choice: I need a projector.
          distractors:
            - I need a project.
            - I need a protector.
          hint:
            vi: Cần tên một chiếc máy, hãy xem kỹ chính tả.
            ja: 機械の名前です。似たつづりの語に注意しましょう。
            es: Es el nombre de un aparato; revise la ortografía.
            pt: É o nome de um aparelho; confira a grafia.
            th: ต้องเป็นชื่อเครื่อง ดูตัวสะกดให้ดี
            id: Perlu nama alat, jadi periksa ejaannya.
        react:
          question: How will you show your slides?
          replies:
            - I'll use the <projector>.
            - There's a <projector> in the Green Room.
        reviews:
          - gap: Connect your laptop to the <projector> with this cable.
            distractors:
              - project
              - projection
          - prompt: Report a problem with the machine for slides.
            order: The / projector / won't / start.
            distractors:
              - starts.
      - id: seat
        kind: verb
        text: seat
        meaning:
          vi: có đủ chỗ cho
          ja: （〜人）座れる
          es: tener capacidad para
          pt: comportar (pessoas sentadas)
          th: นั่งได้ (กี่คน)
          id: memuat (orang duduk)
        explanation:
          vi: Dùng để nói sức chứa, với căn phòng làm chủ ngữ. Người thì "sit", phòng thì "seats".
          ja: 部屋を主語にして定員を表します。人が「座る」sit とは別の動詞で、母音を長く読みます。
          es: Indica cuántos caben sentados, con la sala como sujeto. La vocal es larga, a diferencia de "sit".
          pt: Diz quantos cabem sentados, com a sala como sujeito. A vogal é longa, ao contrário de "sit".
          th: ใช้บอกความจุโดยมีห้องเป็นประธาน ส่วนคนนั่งใช้ sit ซึ่งสระสั้นกว่า
          id: Menyatakan kapasitas, dengan ruang sebagai subjek. Vokalnya panjang, berbeda dengan "sit".
        example:
          speaker: maya
          text: The Green Room <seats> twelve people.
          accepted:
            - The Green Room seats twelve.
            - The Green Room can seat twelve people.
          translation:
            vi: Phòng Xanh Lá có đủ chỗ cho mười hai người.
            ja: グリーンルームは12人座れます。
            es: La Sala Verde tiene capacidad para doce personas.
            pt: A Sala Verde comporta doze pessoas.
            th: ห้องสีเขียวนั่งได้สิบสองคนค่ะ
            id: Ruang Hijau memuat dua belas orang.
        use:
          gap: This table <seats> eight people.
          distractors:
            - seat
            - is seat
          hint:
            vi: Chủ ngữ số ít nên động từ cần thêm đuôi.
            ja: 主語は三人称単数で、be 動詞は要りません。
            es: El sujeto es singular y basta un verbo.
            pt: O sujeito é singular e basta um verbo.
            th: ประธานเป็นเอกพจน์ และใช้กริยาตัวเดียว
            id: Subjeknya tunggal, dan cukup satu kata kerja.
        react:
          question: How big is the Blue Room?
          replies:
            - It <seats> six people.
            - It's small. It only <seats> six.
        reviews:
          - prompt: Ask about the size of the room.
            order: How many people / does / the room / seat?
            distractors:
              - seats
          - prompt: The training room has twenty chairs. Tell Emma.
            choice: The room seats twenty.
            distractors:
              - The room is seat twenty.
              - The room seating twenty.
      - id: set-up
        kind: verb
        text: set up
        meaning:
          vi: chuẩn bị, lắp đặt
          ja: 準備する、設置する
          es: preparar, montar
          pt: montar, preparar
          th: จัดเตรียม, ติดตั้ง
          id: menyiapkan, menata
        explanation:
          vi: 'Là chuẩn bị phòng hoặc thiết bị cho sẵn sàng. "It" đứng giữa: "set it up".'
          ja: 部屋や機材を使える状態にすることです。「セッティングする」を do setting とは言いません。
          es: 'Es dejar lista una sala o un equipo. "It" va en medio: "set it up".'
          pt: É deixar pronta uma sala ou um equipamento. "Montar" aqui não é "mount".
          th: คือเตรียมห้องหรืออุปกรณ์ให้พร้อมใช้ it อยู่ตรงกลาง เช่น set it up
          id: Artinya menyiapkan ruang atau alat. Jangan memakai "setting" sebagai kata kerja dasar.
        example:
          speaker: maya
          text: I'll <set up> the room before the meeting.
          accepted:
            - I'll set the room up before the meeting.
            - Before the meeting, I'll set up the room.
          translation:
            vi: Tôi sẽ chuẩn bị phòng trước cuộc họp.
            ja: 会議の前に部屋を準備します。
            es: Prepararé la sala antes de la reunión.
            pt: Vou preparar a sala antes da reunião.
            th: ฉันจะจัดเตรียมห้องก่อนการประชุมค่ะ
            id: Saya akan menyiapkan ruangnya sebelum rapat.
        use:
          order: Kevin / can / set / up / the projector.
          accepted:
            - Kevin can set the projector up.
          distractors:
            - setting
          translation:
            vi: Kevin có thể lắp đặt máy chiếu.
            ja: ケビンがプロジェクターを設置できます。
            es: Kevin puede montar el proyector.
            pt: O Kevin pode montar o projetor.
            th: เควินติดตั้งโปรเจกเตอร์ได้
            id: Kevin bisa menyiapkan proyektornya.
          hint:
            vi: Động từ gồm hai phần và ở dạng nguyên mẫu.
            ja: 2語の動詞を原形で使います。
            es: El verbo tiene dos partes y va en forma base.
            pt: O verbo tem duas partes e fica na forma básica.
            th: กริยามีสองส่วนและเป็นรูปเดิม
            id: Kata kerjanya dua bagian dan berbentuk dasar.
        react:
          question: Why do you need the room so early?
          replies:
            - I want to <set up> the chairs.
            - We need time to <set up>.
        reviews:
          - prompt: The new screen is still in its box. Offer to prepare it.
            choice: I can set it up.
            distractors:
              - I can set up it.
              - I can setting it up.
          - gap: Please help me <set up> the tables.
            distractors:
              - sit up
              - setting
      - id: enough-noun
        kind: grammar
        text: enough + noun
        say: enough chairs
        meaning:
          vi: đủ + danh từ
          ja: 十分な〜
          es: suficiente + sustantivo
          pt: substantivo + suficiente
          th: '...พอ'
          id: cukup + kata benda
        explanation:
          vi: Đặt "enough" trước danh từ, giống "đủ ghế". Âm cuối đọc là /f/.
          ja: 必要な数や量があることを表し、名詞の前に置きます。「足りない」は not enough です。
          es: Va antes del sustantivo y no tiene plural. La "gh" suena como /f/.
          pt: Vem antes do substantivo, ao contrário de "cadeiras suficientes". O "gh" soa como /f/.
          th: วาง enough หน้าคำนาม ซึ่งกลับกับ "เก้าอี้พอ" และ gh ออกเสียง f
          id: Letakkan sebelum kata benda. "Kurang" adalah "not enough", bukan "less".
        example:
          speaker: daniel
          text: Are there <enough chairs> for everyone?
          accepted:
            - Do we have enough chairs for everyone?
            - Are there enough chairs for everybody?
          translation:
            vi: Có đủ ghế cho mọi người không?
            ja: 全員に十分な数の椅子がありますか。
            es: ¿Hay suficientes sillas para todos?
            pt: Há cadeiras suficientes para todos?
            th: มีเก้าอี้พอสำหรับทุกคนไหมครับ
            id: Apakah ada cukup kursi untuk semua orang?
        use:
          prompt: Ten people are coming, but you have six cups.
          choice: We don't have enough cups.
          distractors:
            - We don't have enough of cups.
            - We have too many cups.
          hint:
            vi: Bạn đang thiếu, và không cần giới từ trước danh từ.
            ja: 足りない場面で、名詞の前に前置詞は要りません。
            es: Le faltan tazas, y no va preposición ante el sustantivo.
            pt: Faltam xícaras, e não há preposição antes do substantivo.
            th: ของไม่พอ และไม่ต้องมีบุพบทหน้าคำนาม
            id: Barangnya kurang, dan tidak perlu kata depan.
        react:
          question: Can ten people meet in the Blue Room?
          replies:
            - No, there isn't <enough space>.
            - No, it doesn't have <enough chairs>.
        reviews:
          - gap: One hour is <enough time> for this meeting.
            distractors:
              - enough of time
              - enough times
          - prompt: Ask if you need to print more.
            order: Do / we / have enough / copies?
            distractors:
              - of
  - id: solve-a-booking-clash
    title:
      en: Solve a booking problem
      vi: Xử lý khi trùng lịch phòng
      ja: 予約の問題を解決する
      es: Resolver un problema de reserva
      pt: Resolver um problema de reserva
      th: แก้ปัญหาการจอง
      id: Mengatasi masalah pemesanan
    concepts:
      - id: double-booked
        kind: adjective
        text: double-booked
        meaning:
          vi: bị đặt trùng
          ja: 予約が重なっている
          es: reservado dos veces
          pt: com reserva duplicada
          th: ถูกจองซ้อน
          id: dipesan ganda, bentrok
        explanation:
          vi: Dùng cho phòng hoặc người có hai lịch cùng giờ. Cách nói này nêu vấn đề mà không đổ lỗi.
          ja: 部屋にも人の予定にも使えます。形容詞なので It's double booking ではなく -ed の形にします。
          es: Se dice de una sala o persona con dos citas a la vez. Señala el problema sin culpar a nadie.
          pt: Vale para sala ou pessoa com dois compromissos no mesmo horário. Aponta o problema sem culpar ninguém.
          th: ใช้กับห้องหรือคนที่มีสองนัดในเวลาเดียวกัน เป็นการบอกปัญหาโดยไม่โทษใคร
          id: Dipakai untuk ruang atau orang yang jadwalnya bentrok. Menyebut masalah tanpa menyalahkan siapa pun.
        example:
          speaker: maya
          text: I think the room is <double-booked>.
          accepted:
            - I think that the room is double-booked.
            - I think this room is double-booked.
          translation:
            vi: Tôi nghĩ phòng này bị đặt trùng.
            ja: その部屋は予約が重なっていると思います。
            es: Creo que la sala está reservada dos veces.
            pt: Acho que a sala está com reserva duplicada.
            th: ฉันคิดว่าห้องถูกจองซ้อนค่ะ
            id: Sepertinya ruangnya dipesan ganda.
        use:
          gap: Two teams are here at ten. We're <double-booked>.
          distractors:
            - double-book
            - two-booked
          hint:
            vi: Cần từ "gấp đôi" và dạng có đuôi -ed.
            ja: 「二重の」を表す語と、過去分詞の組み合わせです。
            es: Use la palabra "doble" y el participio.
            pt: Use a palavra "duplo" e o particípio.
            th: ใช้คำที่แปลว่า "ซ้อน" กับรูปที่เติม -ed
            id: Pakai kata "ganda" dan bentuk berakhiran -ed.
        react:
          question: Why are those people in our room?
          replies:
            - It looks like it's <double-booked>.
            - Sorry, the room is <double-booked> today.
        reviews:
          - prompt: You have two meetings at three. Tell Laura.
            order: I / am / double-booked at / three.
            distractors:
              - double-book at
          - prompt: Sales and Finance both have the Blue Room at two.
            choice: The Blue Room is double-booked.
            distractors:
              - The Blue Room is double book.
              - The Blue Room is second-booked.
      - id: switch
        kind: verb
        text: switch
        meaning:
          vi: đổi (cho nhau)
          ja: 交換する、入れ替える
          es: intercambiar
          pt: trocar
          th: สลับ
          id: bertukar
        explanation:
          vi: 'Dùng khi hai bên đổi cho nhau. Danh từ ở số nhiều vì có hai thứ: "switch rooms".'
          ja: 互いに取り替えることです。部屋は二つあるので、switch rooms と複数形にします。
          es: Sirve para intercambiar con alguien. "Cambiar de sala" es "switch rooms", en plural y sin "of".
          pt: Serve para trocar com alguém. "Trocar de sala" é "switch rooms", no plural e sem "of".
          th: ใช้เมื่อสองฝ่ายสลับกัน คำนามเป็นพหูพจน์ เช่น switch rooms
          id: 'Pakai saat dua pihak saling bertukar. Bendanya jamak: "switch rooms".'
        example:
          speaker: daniel
          text: Could we <switch> rooms with you?
          accepted:
            - Can we switch rooms with you?
            - Could we swap rooms with you?
          translation:
            vi: Chúng tôi đổi phòng với chị được không?
            ja: 私たちと部屋を交換していただけますか。
            es: ¿Podríamos intercambiar salas con ustedes?
            pt: Poderíamos trocar de sala com vocês?
            th: เราขอสลับห้องกับคุณได้ไหมครับ
            id: Bisakah kami bertukar ruang dengan Anda?
        use:
          order: Let's / switch / seats for / a minute.
          distractors:
            - of
          translation:
            vi: Chúng ta đổi chỗ ngồi một lát nhé.
            ja: 少しの間、席を交換しましょう。
            es: Intercambiemos asientos un momento.
            pt: Vamos trocar de lugar por um minuto.
            th: เราสลับที่นั่งกันสักครู่เถอะ
            id: Mari bertukar kursi sebentar.
          hint:
            vi: Danh từ đi ngay sau động từ, không có giới từ.
            ja: 動詞の直後に、前置詞なしで名詞を置きます。
            es: El sustantivo sigue al verbo sin preposición.
            pt: O substantivo vem depois do verbo, sem preposição.
            th: คำนามตามหลังกริยาทันทีโดยไม่มีบุพบท
            id: Kata bendanya langsung setelah kata kerja, tanpa kata depan.
        react:
          question: Our room is too small for ten people.
          replies:
            - We can <switch> with you.
            - Ask Sofia to <switch> rooms.
        reviews:
          - prompt: You want Ben's time, and he can have yours. Ask him.
            choice: Can we switch times?
            distractors:
              - Can we switch of times?
              - Can we switching times?
          - gap: Emma is happy to <switch> rooms with us.
            distractors:
              - switching
              - switch of
      - id: instead
        kind: adverb
        text: instead
        meaning:
          vi: thay vào đó
          ja: 代わりに
          es: en su lugar
          pt: em vez disso
          th: แทน
          id: sebagai gantinya
        explanation:
          vi: Đặt cuối câu khi đưa ra lựa chọn thay thế. Chỉ thêm "of" khi nêu thứ bị thay.
          ja: 別の案を出すときに文末に置きます。「Aの代わりに」と言うときだけ instead of A にします。
          es: Va al final al proponer otra opción. Solo lleva "of" si nombra lo que se reemplaza.
          pt: Vai no fim ao propor outra opção. Só leva "of" se você disser o que é substituído.
          th: วางท้ายประโยคเหมือน "แทน" เติม of เฉพาะเมื่อบอกว่าแทนอะไร
          id: Letakkan di akhir saat menawarkan pilihan lain. Tambahkan "of" hanya jika yang diganti disebutkan.
        example:
          speaker: maya
          text: We can use the Blue Room <instead>.
          accepted:
            - Instead, we can use the Blue Room.
          translation:
            vi: Thay vào đó, chúng ta có thể dùng Phòng Xanh Dương.
            ja: 代わりにブルールームを使えます。
            es: Podemos usar la Sala Azul en su lugar.
            pt: Em vez disso, podemos usar a Sala Azul.
            th: เราใช้ห้องสีฟ้าแทนได้ค่ะ
            id: Sebagai gantinya, kita bisa memakai Ruang Biru.
        use:
          prompt: No room is free. Suggest the cafe.
          choice: Let's meet at the cafe instead.
          distractors:
            - Let's meet at the cafe instead of.
            - Let's meet at the cafe replace.
          hint:
            vi: Cuối câu cần một trạng từ đứng một mình.
            ja: 文末には副詞を1語だけ置きます。
            es: Al final va un adverbio solo.
            pt: No fim vai um advérbio sozinho.
            th: ท้ายประโยคเป็นคำวิเศษณ์คำเดียว
            id: Di akhir perlu satu kata keterangan saja.
        react:
          question: The Green Room is taken on Monday.
          replies:
            - Can we have it on Tuesday <instead>?
            - Then let's meet in my office <instead>.
        reviews:
          - gap: The projector is broken, so use the TV <instead>.
            distractors:
              - instead of
              - in place
          - prompt: Two o'clock is not possible. Suggest three.
            order: Can we / meet / at / three instead?
            distractors:
              - three instead of
      - id: comparative-than
        kind: grammar
        text: comparative + than
        say: bigger than
        meaning:
          vi: '... hơn...'
          ja: 〜より…だ
          es: más... que
          pt: mais... do que
          th: '...กว่า...'
          id: lebih... daripada
        explanation:
          vi: Tính từ ngắn thêm -er, tính từ dài dùng "more". Chỉ "than" thôi thì chưa đủ nghĩa "hơn".
          ja: 日本語と違い、形容詞の形も変えます。短い語には -er、長い語には more を使います。
          es: Los adjetivos cortos llevan -er, y los largos "more". Este "que" es "than", no "that".
          pt: Adjetivos curtos levam -er, e os longos, "more". Esse "que" é "than", não "that".
          th: คำคุณศัพท์สั้นเติม -er คำยาวใช้ more มีแค่ than อย่างเดียวไม่พอ
          id: Kata sifat pendek diberi -er, yang panjang memakai "more". Jangan pakai keduanya sekaligus.
        example:
          speaker: maya
          text: This room is <bigger than> that one.
          accepted:
            - This room is larger than that one.
            - This room is bigger than that room.
          translation:
            vi: Phòng này lớn hơn phòng kia.
            ja: この部屋はあの部屋より広いです。
            es: Esta sala es más grande que aquella.
            pt: Esta sala é maior do que aquela.
            th: ห้องนี้ใหญ่กว่าห้องนั้นค่ะ
            id: Ruang ini lebih besar daripada yang itu.
        use:
          gap: My office is <smaller than> yours.
          distractors:
            - small than
            - more smaller than
          hint:
            vi: Tính từ ngắn cần đúng một dấu hiệu so sánh.
            ja: 短い形容詞に、比較の印を一つだけ付けます。
            es: Un adjetivo corto lleva una sola marca de comparación.
            pt: Um adjetivo curto leva uma só marca de comparação.
            th: คำคุณศัพท์สั้นต้องมีรูปเปรียบเทียบเพียงแบบเดียว
            id: Kata sifat pendek perlu tepat satu penanda perbandingan.
        react:
          question: Why do you prefer the Green Room?
          replies:
            - It's <brighter than> the Blue Room.
            - It's <more comfortable than> the other one.
        reviews:
          - prompt: Compare the floors. The fourth has less noise.
            order: The fourth floor / is / quieter than / the third.
            distractors:
              - quieter that
          - prompt: Compare the new chairs with the old ones.
            choice: They're better than the old ones.
            distractors:
              - They're more good than the old ones.
              - They're better that the old ones.
roleplay:
  - speaker: daniel
    text: Maya, did you book the big conference room for Thursday?
    concepts:
      - book
      - conference-room
    translation:
      vi: Chị Maya, chị đặt phòng họp lớn cho thứ Năm phải không?
      ja: マヤさん、木曜日に大きい会議室を予約しましたか。
      es: Maya, ¿reservó la sala de reuniones grande para el jueves?
      pt: Maya, você reservou a sala de reunião grande para quinta?
      th: คุณมายา คุณจองห้องประชุมใหญ่วันพฤหัสบดีหรือเปล่าครับ
      id: Maya, apakah Anda memesan ruang rapat besar untuk hari Kamis?
  - speaker: maya
    text: Yes, from two to three. Why?
    concepts:
      - from-time-to-time
    translation:
      vi: Vâng, từ hai giờ đến ba giờ. Sao vậy anh?
      ja: はい、2時から3時までです。どうしてですか。
      es: Sí, de dos a tres. ¿Por qué?
      pt: Sim, das duas às três. Por quê?
      th: ค่ะ ตั้งแต่บ่ายสองถึงบ่ายสาม ทำไมหรือคะ
      id: Ya, dari pukul dua sampai tiga. Kenapa?
  - speaker: daniel
    text: It's double-booked. I have nine visitors at two.
    concepts:
      - double-booked
    translation:
      vi: Phòng bị đặt trùng rồi. Tôi có chín vị khách lúc hai giờ.
      ja: 予約が重なっています。2時に来客が9人あるんです。
      es: Está reservada dos veces. Tengo nueve visitantes a las dos.
      pt: A reserva está duplicada. Tenho nove visitantes às duas.
      th: ห้องถูกจองซ้อนครับ ผมมีแขกเก้าคนตอนบ่ายสอง
      id: Pemesanannya bentrok. Saya ada sembilan tamu pukul dua.
  - speaker: maya
    text: Oh no. Is the Blue Room taken?
    concepts:
      - taken
    translation:
      vi: Ôi không. Phòng Xanh Dương có ai dùng chưa?
      ja: 困りましたね。ブルールームはふさがっていますか。
      es: Ay, no. ¿Está ocupada la Sala Azul?
      pt: Ah, não. A Sala Azul está ocupada?
      th: แย่แล้ว ห้องสีฟ้ามีคนใช้ไหมคะ
      id: Aduh. Apakah Ruang Biru sudah dipakai?
  - speaker: daniel
    text: No, but it only seats six. There aren't enough chairs.
    concepts:
      - seat
      - enough-noun
    translation:
      vi: Chưa, nhưng phòng đó chỉ có sáu chỗ. Không đủ ghế.
      ja: いいえ、でも6人しか座れません。椅子が足りないんです。
      es: No, pero solo tiene capacidad para seis. No hay suficientes sillas.
      pt: Não, mas só comporta seis. Não há cadeiras suficientes.
      th: ไม่มีครับ แต่นั่งได้แค่หกคน เก้าอี้ไม่พอ
      id: Belum, tetapi hanya memuat enam orang. Kursinya tidak cukup.
  - speaker: maya
    text: My group is smaller than yours. Let's switch.
    concepts:
      - comparative-than
      - switch
    translation:
      vi: Nhóm tôi ít người hơn nhóm anh. Mình đổi nhé.
      ja: 私のほうが人数が少ないです。交換しましょう。
      es: Mi grupo es más pequeño que el suyo. Intercambiemos.
      pt: Meu grupo é menor do que o seu. Vamos trocar.
      th: กลุ่มของฉันเล็กกว่าของคุณค่ะ สลับกันเถอะ
      id: Kelompok saya lebih kecil daripada kelompok Anda. Mari bertukar.
  - speaker: daniel
    text: Thanks! But don't you need the projector?
    concepts:
      - projector
    translation:
      vi: Cảm ơn chị! Nhưng chị không cần máy chiếu sao?
      ja: ありがとうございます！でもプロジェクターは要りませんか。
      es: ¡Gracias! Pero ¿no necesita el proyector?
      pt: Obrigado! Mas você não precisa do projetor?
      th: ขอบคุณครับ แต่คุณไม่ต้องใช้โปรเจกเตอร์หรือครับ
      id: Terima kasih! Tapi tidakkah Anda perlu proyektornya?
  - speaker: maya
    text: No, we can look at my laptop instead.
    concepts:
      - instead
    translation:
      vi: Không, thay vào đó chúng tôi có thể xem trên máy tính của tôi.
      ja: はい、代わりに私のノートパソコンを見れば大丈夫です。
      es: No, podemos mirar mi laptop en su lugar.
      pt: Não, podemos olhar no meu notebook em vez disso.
      th: ไม่ค่ะ เราดูจากแล็ปท็อปของฉันแทนได้
      id: Tidak, sebagai gantinya kami bisa melihat laptop saya.
  - speaker: daniel
    text: Then I'll help you set up the Blue Room.
    concepts:
      - set-up
    translation:
      vi: Vậy tôi sẽ giúp chị chuẩn bị Phòng Xanh Dương.
      ja: では、ブルールームの準備を手伝いますね。
      es: Entonces la ayudaré a preparar la Sala Azul.
      pt: Então vou ajudar você a preparar a Sala Azul.
      th: งั้นผมจะช่วยจัดเตรียมห้องสีฟ้าให้ครับ
      id: Kalau begitu, saya bantu menyiapkan Ruang Biru.
  - speaker: maya
    text: Great. I'll change the booking now.
    translation:
      vi: Tốt quá. Tôi sẽ sửa lịch đặt phòng ngay.
      ja: 助かります。今、予約を変更します。
      es: Perfecto. Cambiaré la reserva ahora.
      pt: Ótimo. Vou alterar a reserva agora.
      th: ดีเลยค่ะ ฉันจะแก้การจองเดี๋ยวนี้
      id: Bagus. Saya ubah pemesanannya sekarang.
