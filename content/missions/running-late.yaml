icon: directions-run
title:
  en: Running late
  vi: Báo đến muộn
  ja: 遅刻の連絡をする
  es: Llegar tarde
  pt: Chegar atrasado
  th: เมื่อมาสาย
  id: Datang terlambat
goal:
  en: Say that you will be late, give a time and apologize when you arrive.
  vi: Báo mình sẽ đến muộn, nói giờ đến và xin lỗi khi tới nơi.
  ja: 遅れることと到着時刻を伝え、着いたらおわびしましょう。
  es: Avise que llegará tarde, dé una hora y discúlpese al llegar.
  pt: Avise que vai se atrasar, dê um horário e peça desculpas ao chegar.
  th: แจ้งว่าจะมาสาย บอกเวลาถึง และขอโทษเมื่อมาถึง
  id: Kabarkan bahwa Anda terlambat, sebutkan waktunya, dan minta maaf saat tiba.
lessons:
  - id: say-you-are-late
    title:
      en: Say that you will be late
      vi: Báo rằng mình sẽ đến muộn
      ja: 遅れることを伝える
      es: Avisar que llegará tarde
      pt: Avisar que vai se atrasar
      th: แจ้งว่าจะมาสาย
      id: Mengabarkan bahwa Anda akan terlambat
    concepts:
      - id: run-late
        kind: phrase
        text: run late
        meaning:
          vi: bị trễ giờ
          ja: 予定より遅れている
          es: ir con retraso
          pt: estar atrasado
          th: กำลังจะสาย
          id: terlambat dari jadwal
        explanation:
          vi: Nói "I'm running late" trước giờ hẹn, ngay khi biết mình sẽ trễ. Nó không có nghĩa là bạn đang chạy.
          ja: 約束の時刻より前に「遅れそうです」と伝える表現です。実際に走っているわけではありません。
          es: Diga "I'm running late" antes de la hora, en cuanto lo sepa. No significa que esté corriendo.
          pt: Diga "I'm running late" antes do horário, assim que souber. Não significa que você está correndo.
          th: พูดว่า I'm running late ทันทีที่รู้ว่าจะไปไม่ทัน ไม่ได้แปลว่ากำลังวิ่ง
          id: Ucapkan "I'm running late" begitu tahu akan telat. Artinya bukan sedang berlari.
        example:
          speaker: maya
          text: Sorry, I'm <running late> this morning.
          accepted:
            - I'm sorry, I'm running late this morning.
          translation:
            vi: Xin lỗi, sáng nay tôi bị trễ giờ.
            ja: すみません、今朝は予定より遅れています。
            es: Perdón, voy con retraso esta mañana.
            pt: Desculpe, estou atrasada esta manhã.
            th: ขอโทษค่ะ เช้านี้ฉันกำลังจะสาย
            id: Maaf, saya terlambat pagi ini.
        use:
          gap: Daniel called. He's <running late>.
          distractors:
            - running lately
            - run late
          hint:
            vi: Cần dạng -ing, và không dùng từ có nghĩa "gần đây".
            ja: 進行形にし、「最近」の意味の語は避けます。
            es: Use el gerundio, y no la palabra "últimamente".
            pt: Use o gerúndio, e não a palavra "ultimamente".
            th: ใช้รูป -ing และไม่ใช่คำที่แปลว่า "หมู่นี้"
            id: Pakai bentuk -ing, dan bukan kata "akhir-akhir ini".
        react:
          question: It's almost nine. Is everything okay?
          replies:
            - Yes, but I'm <running late>.
            - Sorry, my bus is <running late>.
        reviews:
          - prompt: Tell a customer that Laura is not here yet.
            order: I'm afraid / Laura / is running / late.
            accepted:
              - Laura is running late, I'm afraid.
              - Laura, I'm afraid, is running late.
            distractors:
              - latest.
          - prompt: It is 8:55, and you are far from the office. Text Laura.
            choice: I'm running late, sorry.
            distractors:
              - I'm running early, sorry.
              - I'm running lately, sorry.
      - id: on-my-way
        kind: phrase
        text: on my way
        meaning:
          vi: đang trên đường
          ja: 向かっているところで
          es: en camino
          pt: a caminho
          th: กำลังไป
          id: sedang dalam perjalanan
        explanation:
          vi: Cho biết bạn đã đi và đang tới. "In my way" lại nghĩa là cản đường tôi.
          ja: 「今向かっています」の定番です。in my way だと「邪魔になっている」という意味になります。
          es: 'Confirma que ya salió. Lleva "on": "in my way" significa que algo le estorba.'
          pt: 'Confirma que você já saiu. Leva "on": "in my way" significa que algo está atrapalhando.'
          th: ใช้บอกว่าออกเดินทางแล้ว ส่วน in my way แปลว่าขวางทาง
          id: Ini asal singkatan "OTW", tetapi ucapkan lengkap. Pakai hanya jika Anda benar-benar sudah berangkat.
        example:
          speaker: maya
          text: I'm <on my way> to the office.
          accepted:
            - I'm on the way to the office.
          translation:
            vi: Tôi đang trên đường đến văn phòng.
            ja: オフィスに向かっているところです。
            es: Voy en camino a la oficina.
            pt: Estou a caminho do escritório.
            th: ฉันกำลังไปออฟฟิศค่ะ
            id: Saya sedang dalam perjalanan ke kantor.
        use:
          order: Don't worry, / I'm / on / my way.
          accepted:
            - I'm on my way, don't worry.
          distractors:
            - in
          translation:
            vi: Đừng lo, tôi đang trên đường đến.
            ja: 心配しないでください、今向かっています。
            es: No se preocupe, voy en camino.
            pt: Não se preocupe, estou a caminho.
            th: ไม่ต้องห่วง ฉันกำลังไป
            id: Jangan khawatir, saya sedang dalam perjalanan.
          hint:
            vi: Bạn ở "trên" đường, không phải "trong" đường.
            ja: 道の「上」にいると考えます。
            es: Piense que está sobre el camino, no dentro.
            pt: Pense que você está sobre o caminho, não dentro dele.
            th: คุณอยู่ "บน" ทาง ไม่ใช่ "ใน" ทาง
            id: Anda berada "di atas" jalan, bukan "di dalam".
        react:
          question: Are you still at home?
          replies:
            - No, I'm <on my way> now.
            - No, I'm <on my way> to the station.
        reviews:
          - prompt: You are in a taxi to the client. Tell her.
            choice: I'm on my way, Ms. Carter.
            distractors:
              - I'm in my way, Ms. Carter.
              - I'm by the way, Ms. Carter.
          - gap: I'll buy coffee <on my way> to work.
            distractors:
              - at my way
              - on my road
      - id: traffic
        kind: noun
        text: traffic
        meaning:
          vi: giao thông, xe cộ
          ja: 交通（量）、渋滞
          es: tráfico
          pt: trânsito
          th: การจราจร, รถติด
          id: lalu lintas
        explanation:
          vi: '"Kẹt xe" là "the traffic is bad" hoặc "I''m stuck in traffic". Từ này không đếm được.'
          ja: 渋滞は heavy traffic や bad traffic と言います。数えられないので a や many は使いません。
          es: 'Es incontable: "a lot of traffic", nunca "many traffics". Estar en un embotellamiento es "stuck in traffic".'
          pt: Esse trânsito é "traffic", não "transit" (transporte público). É incontável.
          th: '"รถติด" คือ the traffic is bad หรือ I''m stuck in traffic ไม่ใช่ car stuck'
          id: '"Macet" adalah "the traffic is bad" atau "I''m stuck in traffic". Kata ini tidak bisa dihitung.'
        example:
          speaker: daniel
          text: The <traffic> is terrible today.
          accepted:
            - Traffic is terrible today.
            - The traffic is really bad today.
          translation:
            vi: Hôm nay giao thông tệ quá.
            ja: 今日は渋滞がひどいです。
            es: El tráfico está terrible hoy.
            pt: O trânsito está horrível hoje.
            th: วันนี้รถติดมากครับ
            id: Lalu lintasnya parah sekali hari ini.
        use:
          prompt: The road is full of cars. Explain why you are late.
          choice: There's a lot of traffic.
          distractors:
            - There are many traffics.
            - There's a big traffic.
          hint:
            vi: Danh từ này không đếm được.
            ja: この名詞は数えられません。
            es: Este sustantivo es incontable.
            pt: Este substantivo é incontável.
            th: คำนามนี้นับไม่ได้
            id: Kata benda ini tidak bisa dihitung.
        react:
          question: Why is your taxi so slow?
          replies:
            - We're stuck in <traffic>.
            - The <traffic> on the bridge is bad.
        reviews:
          - gap: I leave early to avoid <the traffic>.
            distractors:
              - a traffic
              - the traffics
          - prompt: Ask Daniel about the roads downtown.
            order: Is there / much / traffic / downtown?
            accepted:
              - Is there much downtown traffic?
              - Downtown, is there much traffic?
            distractors:
              - many
      - id: be-going-to-verb
        kind: grammar
        text: be going to + verb
        say: I'm going to be late
        meaning:
          vi: sắp, sẽ (đã thấy trước)
          ja: 〜しそうだ、〜するつもりだ
          es: ir a + verbo
          pt: ir + verbo
          th: จะ... (เห็นแนวโน้มแล้ว)
          id: akan (sudah terlihat tandanya)
        explanation:
          vi: Dùng khi bạn đã thấy trước điều sắp xảy ra hoặc đã có dự định. Cần đủ "be", "going" và "to".
          ja: 今の状況から見込まれることや、決めてある予定に使います。「遅れそうです」は I'm going to be late です。
          es: Equivale a "voy a" para planes y cosas que ya se ven venir. No olvide "am", "is" o "are".
          pt: Equivale a "vou" mais verbo, para planos e o que já dá para prever. Não diga "I go to be late".
          th: ใช้เมื่อเห็นแล้วว่าจะเกิดอะไรหรือวางแผนไว้ going ในที่นี้ไม่ได้แปลว่าไป
          id: Pakai untuk rencana atau hal yang sudah tampak akan terjadi. Di sini "going" bukan berarti pergi.
        example:
          speaker: maya
          text: <I'm going to be> ten minutes late.
          accepted:
            - I'll be ten minutes late.
            - I'm going to be late by ten minutes.
          translation:
            vi: Tôi sẽ đến muộn mười phút.
            ja: 10分遅れそうです。
            es: Voy a llegar diez minutos tarde.
            pt: Vou me atrasar dez minutos.
            th: ฉันจะไปสายสิบนาทีค่ะ
            id: Saya akan terlambat sepuluh menit.
        use:
          gap: Hurry! We <are going to miss> the start.
          distractors:
            - going to miss
            - are going miss
          hint:
            vi: Cấu trúc này cần cả "be" lẫn từ nối trước động từ.
            ja: be 動詞と、動詞の前の1語の両方が必要です。
            es: Hacen falta "be" y la palabra que precede al verbo.
            pt: São necessários o "be" e a palavra antes do verbo.
            th: โครงสร้างนี้ต้องมีทั้ง verb to be และคำเชื่อมหน้ากริยา
            id: Pola ini perlu "be" dan penghubung sebelum kata kerja.
        react:
          question: There are no buses. What's your plan?
          replies:
            - <I'm going to take> a taxi.
            - <I'm going to walk> to the office.
        reviews:
          - prompt: The sky is very dark. Warn Ben.
            order: It's / going / to / rain.
            distractors:
              - raining
          - prompt: Ben's train isn't moving. Tell Laura what you expect.
            choice: He's going to be late.
            distractors:
              - He going to be late.
              - He's going to late.
  - id: give-an-arrival-time
    title:
      en: Say why and when you will arrive
      vi: Nói lý do và giờ đến
      ja: 理由と到着時刻を伝える
      es: Decir por qué y cuándo llegará
      pt: Dizer o motivo e quando vai chegar
      th: บอกเหตุผลและเวลาที่จะถึง
      id: Menyebutkan alasan dan waktu tiba
    concepts:
      - id: miss-the-train
        kind: phrase
        text: miss the train
        meaning:
          vi: lỡ tàu
          ja: 電車に乗り遅れる
          es: perder el tren
          pt: perder o trem
          th: ตกรถไฟ
          id: ketinggalan kereta
        explanation:
          vi: Dùng khi đến ga quá muộn, và cũng dùng được với "bus" hay "flight". Ở đây "miss" không phải là nhớ.
          ja: 乗り遅れることで、bus や flight にも使えます。「乗り遅れました」は missed です。
          es: Perder un transporte es "miss", no "lose". También sirve con "bus" y "flight".
          pt: Perder a condução é "miss", não "lose". Também vale para "bus" e "flight".
          th: '"ตกรถ" ใช้ miss ไม่ใช่ fall และใช้กับ bus หรือ flight ได้ด้วย'
          id: '"Ketinggalan" kendaraan adalah "miss", bukan "left". Bisa juga dengan "bus" atau "flight".'
        example:
          speaker: maya
          text: I <missed the train> by one minute.
          accepted:
            - I missed my train by one minute.
            - I missed the train by a minute.
          translation:
            vi: Tôi lỡ tàu chỉ vì chậm một phút.
            ja: 1分の差で電車に乗り遅れました。
            es: Perdí el tren por un minuto.
            pt: Perdi o trem por um minuto.
            th: ฉันตกรถไฟเพราะช้าไปนาทีเดียวค่ะ
            id: Saya ketinggalan kereta karena telat satu menit.
        use:
          order: I don't / want to / miss / the train.
          distractors:
            - lose
          translation:
            vi: Tôi không muốn lỡ tàu.
            ja: 電車に乗り遅れたくありません。
            es: No quiero perder el tren.
            pt: Não quero perder o trem.
            th: ฉันไม่อยากตกรถไฟ
            id: Saya tidak mau ketinggalan kereta.
          hint:
            vi: Bạn đến không kịp, chứ không làm mất đồ.
            ja: 物をなくすのではなく、間に合わないという動詞です。
            es: No llega a tiempo; no extravía nada.
            pt: Você não chega a tempo; não some com nada.
            th: คุณไปไม่ทัน ไม่ได้ทำของหาย
            id: Anda tidak sempat naik, bukan kehilangan barang.
        react:
          question: Why are you still at the station?
          replies:
            - I <missed the train>, sorry.
            - Because I <missed my train>.
        reviews:
          - prompt: The 8:10 left before you arrived. Explain.
            choice: I missed the early train.
            distractors:
              - I lost the early train.
              - I fell the early train.
          - gap: Leave now, or you'll <miss the train>.
            distractors:
              - lose the train
              - missed the train
      - id: delayed
        kind: adjective
        text: delayed
        meaning:
          vi: bị chậm, bị hoãn
          ja: 遅延している
          es: retrasado, demorado
          pt: atrasado (transporte)
          th: ล่าช้า
          id: tertunda
        explanation:
          vi: Dùng cho tàu, xe, chuyến bay chậm hơn lịch. Cần "is" và đuôi -ed.
          ja: 電車や飛行機の遅延に使います。自分の寝坊などで遅れるときは late です。
          es: Se usa para trenes y vuelos que no van a su hora. Si usted se quedó dormido, diga "late".
          pt: Use para trens e voos fora do horário. Se você dormiu demais, diga "late".
          th: ใช้กับรถหรือเที่ยวบินที่ช้ากว่ากำหนด ต้องพูดว่า is delayed ไม่ใช่ is delay
          id: Dipakai untuk kereta atau pesawat yang terlambat. Katakan "is delayed", bukan "is delay".
        example:
          speaker: maya
          text: My train is <delayed> again.
          accepted:
            - My train is late again.
          translation:
            vi: Tàu của tôi lại bị chậm.
            ja: 私の電車がまた遅延しています。
            es: Mi tren está retrasado otra vez.
            pt: Meu trem está atrasado de novo.
            th: รถไฟของฉันล่าช้าอีกแล้วค่ะ
            id: Kereta saya tertunda lagi.
        use:
          prompt: Your bus will come 20 minutes after its time. Tell Laura.
          choice: The bus is delayed.
          distractors:
            - The bus is delay.
            - The bus is deleted.
          hint:
            vi: Cần dạng tính từ, và chuyến xe không bị xóa.
            ja: 形容詞の形が必要で、「削除」ではありません。
            es: Necesita el participio, y nada fue borrado.
            pt: Você precisa do particípio, e nada foi apagado.
            th: ต้องใช้รูปคำคุณศัพท์ และไม่มีอะไรถูกลบ
            id: Perlu bentuk kata sifat, dan tidak ada yang dihapus.
        react:
          question: Is your flight leaving at six?
          replies:
            - No, it's <delayed> until eight.
            - No, all flights are <delayed>.
        reviews:
          - gap: All trains are <delayed> because of the snow.
            distractors:
              - delay
              - delays
          - prompt: Tell a customer that the truck will be an hour late.
            order: The truck / is / delayed by / an hour.
            distractors:
              - delay by
      - id: get-there
        kind: phrase
        text: get there
        meaning:
          vi: đến đó
          ja: そこに着く
          es: llegar allí
          pt: chegar lá
          th: ไปถึงที่นั่น
          id: sampai di sana
        explanation:
          vi: Cách nói thường ngày của "arrive". Không dùng "to" trước "there".
          ja: 会話では arrive よりよく使います。there の前に to は付けません。
          es: Es la forma cotidiana de "llegar". No ponga "to" antes de "there".
          pt: É o jeito cotidiano de dizer "chegar lá". Não ponha "to" nem "in" antes de "there".
          th: เป็นภาษาพูดของ arrive และไม่มี to หน้า there
          id: Cara sehari-hari untuk "arrive". "Di" pada "di sana" tidak diterjemahkan.
        example:
          speaker: maya
          text: I'll <get there> at nine fifteen.
          accepted:
            - I'll be there at nine fifteen.
            - I'll arrive there at nine fifteen.
          translation:
            vi: Tôi sẽ đến đó lúc chín giờ mười lăm.
            ja: 9時15分にそちらに着きます。
            es: Llegaré allí a las nueve y cuarto.
            pt: Vou chegar lá às nove e quinze.
            th: ฉันจะไปถึงที่นั่นตอนเก้าโมงสิบห้าค่ะ
            id: Saya akan sampai di sana pukul sembilan lewat lima belas.
        use:
          gap: Call me when you <get there>.
          distractors:
            - get to there
            - get at there
          hint:
            vi: Từ chỉ nơi chốn này không cần giới từ.
            ja: この「そこに」には前置詞が要りません。
            es: Este adverbio de lugar no lleva preposición.
            pt: Este advérbio de lugar não leva preposição.
            th: คำบอกสถานที่นี้ไม่ต้องมีบุพบท
            id: Kata keterangan tempat ini tidak perlu kata depan.
        react:
          question: When can you be at the warehouse?
          replies:
            - I can <get there> before ten.
            - I'll <get there> around noon.
        reviews:
          - prompt: Ask for the fastest way to the client's office.
            order: What's / the fastest / way to get / there?
            distractors:
              - to there
          - prompt: The meeting is at two. Say that you will arrive before it.
            choice: I'll get there early.
            distractors:
              - I'll get to there early.
              - I'll getting there early.
      - id: in-length-of-time
        kind: grammar
        text: in + length of time
        say: in ten minutes
        meaning:
          vi: '... nữa'
          ja: （今から）〜後に
          es: en, dentro de + tiempo
          pt: em, daqui a + tempo
          th: ในอีก...
          id: '... lagi'
        explanation:
          vi: 'Tính từ bây giờ: "mười phút nữa" là "in ten minutes". Không dùng "after" hay "more".'
          ja: 今から数えて「10分後に」は in ten minutes です。after や later は使いません。
          es: Cuenta desde ahora. "Dentro de diez minutos" es "in ten minutes", no "inside".
          pt: Conta a partir de agora. "Daqui a dez minutos" é só "in ten minutes".
          th: นับจากตอนนี้ "อีกสิบนาที" คือ in ten minutes ไม่ใช่ more ten minutes
          id: Dihitung dari sekarang. "Sepuluh menit lagi" adalah "in ten minutes", bukan "ten minutes again".
        example:
          speaker: maya
          text: I'll be there <in twenty minutes>.
          accepted:
            - I'll get there in twenty minutes.
            - In twenty minutes I'll be there.
          translation:
            vi: Hai mươi phút nữa tôi sẽ có mặt.
            ja: 20分後にそちらに着きます。
            es: Estaré allí en veinte minutos.
            pt: Estarei aí em vinte minutos.
            th: ฉันจะไปถึงในอีกยี่สิบนาทีค่ะ
            id: Saya akan tiba dua puluh menit lagi.
        use:
          order: The next bus / comes in / five / minutes.
          distractors:
            - comes at
          translation:
            vi: Năm phút nữa chuyến xe buýt tiếp theo sẽ đến.
            ja: 次のバスは5分後に来ます。
            es: El próximo autobús llega en cinco minutos.
            pt: O próximo ônibus chega em cinco minutos.
            th: รถเมล์คันต่อไปจะมาในอีกห้านาที
            id: Bus berikutnya datang lima menit lagi.
          hint:
            vi: Đây là khoảng thời gian tính từ bây giờ, không phải giờ đồng hồ.
            ja: 時刻ではなく、今からの経過時間です。
            es: Es un lapso desde ahora, no una hora del reloj.
            pt: É um intervalo a partir de agora, não um horário.
            th: นี่คือช่วงเวลานับจากตอนนี้ ไม่ใช่เวลาบนนาฬิกา
            id: Ini rentang dari sekarang, bukan jam tertentu.
        react:
          question: How soon can you be here?
          replies:
            - I can be there <in ten minutes>.
            - Probably <in about an hour>.
        reviews:
          - prompt: It is 9:45, and the meeting is at 10:00. Tell Ben.
            choice: It starts in fifteen minutes.
            distractors:
              - It starts fifteen minutes ago.
              - It starts fifteen minutes again.
          - gap: I'm parking now. See you <in> two minutes.
            distractors:
              - at
              - 'on'
  - id: arrive-late
    title:
      en: Apologize when you arrive
      vi: Xin lỗi khi đến nơi
      ja: 到着しておわびする
      es: Disculparse al llegar
      pt: Pedir desculpas ao chegar
      th: ขอโทษเมื่อมาถึง
      id: Meminta maaf saat tiba
    concepts:
      - id: on-time
        kind: phrase
        text: on time
        meaning:
          vi: đúng giờ
          ja: 時間どおりに
          es: puntual, a la hora
          pt: no horário, pontualmente
          th: ตรงเวลา
          id: tepat waktu
        explanation:
          vi: Nghĩa là đúng giờ đã hẹn. "In time" là kịp lúc trước khi quá muộn.
          ja: 予定の時刻どおりという意味です。in time は「間に合って」で、少し意味が違います。
          es: Significa a la hora acordada. "In time" es a tiempo, antes de que sea tarde.
          pt: Significa no horário combinado. "In time" é a tempo, antes que seja tarde.
          th: หมายถึงตรงตามเวลานัด ส่วน in time คือทันเวลา
          id: Artinya sesuai jam yang dijanjikan. "In time" berarti masih sempat.
        example:
          speaker: daniel
          text: Our meetings always start <on time>.
          accepted:
            - Our meetings always begin on time.
          translation:
            vi: Các cuộc họp của chúng ta luôn bắt đầu đúng giờ.
            ja: 私たちの会議はいつも時間どおりに始まります。
            es: Nuestras reuniones siempre empiezan a la hora.
            pt: Nossas reuniões sempre começam no horário.
            th: การประชุมของเราเริ่มตรงเวลาเสมอครับ
            id: Rapat kita selalu mulai tepat waktu.
        use:
          prompt: Sofia is never late. Describe her.
          choice: She's always on time.
          distractors:
            - She's always at time.
            - She's always on the time.
          hint:
            vi: Cụm này không có mạo từ, hãy xem giới từ.
            ja: 冠詞は付きません。前置詞も確認しましょう。
            es: La frase no lleva artículo; revise la preposición.
            pt: A expressão não leva artigo; confira a preposição.
            th: สำนวนนี้ไม่มีคำนำหน้านาม และให้ดูบุพบท
            id: Ungkapan ini tanpa kata sandang, dan periksa kata depannya.
        react:
          question: Is your train late today?
          replies:
            - No, it's <on time> for once.
            - Yes, it's never <on time>.
        reviews:
          - gap: Please be <on time> tomorrow.
            distractors:
              - at time
              - on hour
          - prompt: Ask if the delivery came at the planned hour.
            order: Did / the delivery / arrive / on / time?
            distractors:
              - at
      - id: start-without
        kind: phrase
        text: start without
        meaning:
          vi: bắt đầu mà không cần chờ
          ja: 〜抜きで始める
          es: empezar sin
          pt: começar sem
          th: เริ่มไปก่อนโดยไม่ต้องรอ
          id: mulai tanpa
        explanation:
          vi: Nói "Please start without me" để mọi người khỏi chờ bạn. Sau "without" dùng "me", không dùng "I".
          ja: 「先に始めていてください」は Please start without me です。遅れるときの気配りの一言です。
          es: '"Please start without me" evita que los demás esperen. Tras "without" va "me", no "I".'
          pt: '"Please start without me" evita que os outros esperem. Depois de "without" vem "me", não "I".'
          th: '"เริ่มไปก่อนเลย" คือ Please start without me ใช้เพื่อไม่ให้คนอื่นต้องรอ'
          id: '"Mulai duluan saja" adalah "Please start without me". Setelah "without", pakai "me", bukan "I".'
        example:
          speaker: maya
          text: Please <start without> me, Daniel.
          accepted:
            - Daniel, please start without me.
            - Please begin without me, Daniel.
          translation:
            vi: Anh Daniel cứ bắt đầu, không cần chờ tôi.
            ja: ダニエルさん、私抜きで始めてください。
            es: Por favor, empiecen sin mí, Daniel.
            pt: Por favor, comecem sem mim, Daniel.
            th: เริ่มไปก่อนโดยไม่ต้องรอฉันเลยค่ะ คุณแดเนียล
            id: Silakan mulai tanpa saya, Daniel.
        use:
          gap: Ben is late. Let's start <without him>.
          distractors:
            - without he
            - not with him
          hint:
            vi: Dùng một giới từ duy nhất, rồi đại từ tân ngữ.
            ja: 前置詞1語の後ろに、目的格を置きます。
            es: Use una sola preposición y el pronombre de objeto.
            pt: Use uma só preposição e o pronome de objeto.
            th: ใช้บุพบทคำเดียว ตามด้วยสรรพนามรูปกรรม
            id: Pakai satu kata depan, lalu kata ganti objek.
        react:
          question: Everyone is here. Should we wait for you?
          replies:
            - No, you can <start without> me.
            - No, <start without> me and I'll join soon.
        reviews:
          - prompt: Laura has the numbers, so you must wait for her.
            order: We / can't start / without / Laura.
            accepted:
              - Without Laura we can't start.
            distractors:
              - within
          - prompt: You and Tom are late. Tell the team not to wait.
            choice: Just start without us.
            distractors:
              - Just start without we.
              - Just start with us.
      - id: keep-someone-waiting
        kind: phrase
        text: keep someone waiting
        say: keep you waiting
        meaning:
          vi: để ai phải chờ
          ja: （人）を待たせる
          es: hacer esperar a alguien
          pt: deixar alguém esperando
          th: ปล่อยให้รอ
          id: membuat orang menunggu
        explanation:
          vi: '"Sorry to keep you waiting" là lời xin lỗi chuẩn khi bạn đến muộn. Dùng được với cả khách hàng.'
          ja: Sorry to keep you waiting は「お待たせしました」に当たり、電話でも対面でも使えます。
          es: '"Sorry to keep you waiting" es la disculpa habitual al llegar. El segundo verbo lleva -ing.'
          pt: '"Sorry to keep you waiting" é a desculpa habitual ao chegar. Esse "deixar" é "keep", não "let".'
          th: Sorry to keep you waiting คือ "ขอโทษที่ให้รอ" ใช้กับลูกค้าได้ และ wait ต้องเติม -ing
          id: '"Sorry to keep you waiting" adalah permintaan maaf yang lazim saat tiba. Kata kerja keduanya berakhiran -ing.'
        example:
          speaker: maya
          text: I'm sorry to <keep you waiting>.
          accepted:
            - Sorry to keep you waiting.
            - I'm sorry for keeping you waiting.
          translation:
            vi: Tôi xin lỗi đã để anh phải chờ.
            ja: お待たせして申し訳ありません。
            es: Perdón por hacerlo esperar.
            pt: Desculpe deixar você esperando.
            th: ขอโทษที่ปล่อยให้รอนะคะ
            id: Maaf membuat Anda menunggu.
        use:
          order: Don't / keep / the customer / waiting.
          distractors:
            - wait
          translation:
            vi: Đừng để khách hàng phải chờ.
            ja: お客様を待たせないでください。
            es: No haga esperar al cliente.
            pt: Não deixe o cliente esperando.
            th: อย่าปล่อยให้ลูกค้ารอ
            id: Jangan membuat pelanggan menunggu.
          hint:
            vi: Người chờ đứng giữa, và động từ cuối cần thêm đuôi.
            ja: 待つ人を間に置き、最後の動詞は -ing 形にします。
            es: La persona va en medio, y el último verbo en gerundio.
            pt: A pessoa fica no meio, e o último verbo no gerúndio.
            th: คนที่รออยู่ตรงกลาง และกริยาท้ายต้องเติมท้ายคำ
            id: Orangnya di tengah, dan kata kerja terakhir berakhiran.
        react:
          question: Ah, there you are at last!
          replies:
            - Sorry to <keep you waiting> so long.
            - I didn't want to <keep you waiting>.
        reviews:
          - prompt: You arrive ten minutes late to meet Helen.
            choice: Sorry to keep you waiting, Helen.
            distractors:
              - Sorry to keep you wait, Helen.
              - Sorry to keep waiting you, Helen.
          - gap: Mr. King is ready. Let's not <keep him waiting>.
            distractors:
              - keep him to wait
              - keep waiting him
      - id: irregular-past-verbs
        kind: grammar
        text: irregular past verbs
        say: took, left, came
        meaning:
          vi: động từ quá khứ bất quy tắc
          ja: 不規則動詞の過去形
          es: verbos irregulares en pasado
          pt: verbos irregulares no passado
          th: กริยาอดีตที่เปลี่ยนรูป
          id: kata kerja lampau tak beraturan
        explanation:
          vi: 'Nhiều động từ thông dụng không thêm -ed mà đổi dạng: take thành took, leave thành left. Bạn cần chúng để kể lý do đến muộn.'
          ja: よく使う動詞ほど -ed にならず、take は took、leave は left に変わります。遅れた事情の説明に欠かせません。
          es: 'Muchos verbos comunes no usan -ed: take pasa a took y leave a left. La forma es igual para todas las personas.'
          pt: 'Muitos verbos comuns não usam -ed: take vira took e leave vira left. A forma é igual para todas as pessoas.'
          th: กริยาที่ใช้บ่อยหลายคำไม่เติม -ed แต่เปลี่ยนรูป เช่น take เป็น took และ leave เป็น left
          id: 'Banyak kata kerja umum tidak memakai -ed: take menjadi took, leave menjadi left. Hafalkan yang sering Anda pakai.'
        example:
          speaker: maya
          text: I <took> the wrong bus.
          accepted:
            - I got on the wrong bus.
          translation:
            vi: Tôi đã đi nhầm xe buýt.
            ja: 違うバスに乗ってしまいました。
            es: Tomé el autobús equivocado.
            pt: Peguei o ônibus errado.
            th: ฉันขึ้นรถเมล์ผิดสายค่ะ
            id: Saya salah naik bus.
        use:
          prompt: Say when you went out of your home this morning.
          choice: I left home at seven.
          distractors:
            - I leaved home at seven.
            - I was leave home at seven.
          hint:
            vi: Động từ này đổi dạng chứ không thêm -ed.
            ja: この動詞は -ed を付けず、形そのものが変わります。
            es: Este verbo cambia de forma en vez de llevar -ed.
            pt: Este verbo muda de forma em vez de ganhar -ed.
            th: กริยานี้เปลี่ยนรูป ไม่ได้เติม -ed
            id: Kata kerja ini berubah bentuk, bukan diberi -ed.
        react:
          question: What happened to you this morning?
          replies:
            - The bus <came> very late.
            - I <forgot> my badge and went home.
        reviews:
          - gap: I <got> up late yesterday.
            distractors:
              - getted
              - get
          - prompt: Explain where you went by mistake this morning.
            order: I / went / to / the wrong building.
            distractors:
              - goed
roleplay:
  - speaker: maya
    text: Daniel, I'm running late. I'm going to miss the start.
    concepts:
      - run-late
      - be-going-to-verb
    translation:
      vi: Anh Daniel, tôi bị trễ giờ. Tôi sẽ lỡ phần đầu cuộc họp.
      ja: ダニエルさん、遅れています。開始に間に合いそうにありません。
      es: Daniel, voy con retraso. Me voy a perder el inicio.
      pt: Daniel, estou atrasada. Vou perder o começo.
      th: คุณแดเนียล ฉันกำลังจะสายค่ะ คงไม่ทันตอนเริ่มประชุม
      id: Daniel, saya terlambat. Saya akan ketinggalan bagian awal.
  - speaker: daniel
    text: But you're always on time! Did you miss the train?
    concepts:
      - on-time
      - miss-the-train
    translation:
      vi: Chị luôn đúng giờ mà! Chị lỡ tàu à?
      ja: いつも時間どおりなのに！電車に乗り遅れたんですか。
      es: ¡Pero usted siempre es puntual! ¿Perdió el tren?
      pt: Mas você é sempre pontual! Perdeu o trem?
      th: แต่คุณตรงเวลาตลอดนี่ครับ ตกรถไฟหรือครับ
      id: Padahal Anda selalu tepat waktu! Ketinggalan kereta?
  - speaker: maya
    text: No, it was delayed, so I took a taxi.
    concepts:
      - delayed
      - irregular-past-verbs
    translation:
      vi: Không, tàu bị chậm nên tôi đã đi taxi.
      ja: いいえ、遅延していたのでタクシーに乗りました。
      es: No, estaba retrasado, así que tomé un taxi.
      pt: Não, ele estava atrasado, então peguei um táxi.
      th: เปล่าค่ะ รถไฟล่าช้า ฉันเลยนั่งแท็กซี่
      id: Tidak, keretanya tertunda, jadi saya naik taksi.
  - speaker: daniel
    text: Good idea. How's the traffic?
    concepts:
      - traffic
    translation:
      vi: Ý hay đấy. Đường sá thế nào?
      ja: それがいいですね。道の混み具合はどうですか。
      es: Buena idea. ¿Cómo está el tráfico?
      pt: Boa ideia. Como está o trânsito?
      th: ดีแล้วครับ รถติดไหม
      id: Ide bagus. Bagaimana lalu lintasnya?
  - speaker: maya
    text: It's slow, but I'm on my way.
    concepts:
      - on-my-way
    translation:
      vi: Hơi chậm, nhưng tôi đang trên đường đến.
      ja: のろのろですが、向かっています。
      es: Está lento, pero voy en camino.
      pt: Está lento, mas estou a caminho.
      th: ช้าค่ะ แต่ฉันกำลังไป
      id: Lambat, tetapi saya sedang dalam perjalanan.
  - speaker: daniel
    text: We're meeting in the Green Room. When can you get there?
    concepts:
      - get-there
    translation:
      vi: Chúng ta họp ở Phòng Xanh Lá. Khi nào chị đến đó được?
      ja: 場所はグリーンルームです。いつ着けますか。
      es: Nos reunimos en la Sala Verde. ¿Cuándo puede llegar allí?
      pt: A reunião é na Sala Verde. Quando você consegue chegar lá?
      th: เราประชุมที่ห้องสีเขียวครับ คุณจะไปถึงได้เมื่อไร
      id: Rapatnya di Ruang Hijau. Kapan Anda bisa sampai di sana?
  - speaker: maya
    text: In fifteen minutes. Please start without me.
    concepts:
      - in-length-of-time
      - start-without
    translation:
      vi: Mười lăm phút nữa. Mọi người cứ bắt đầu, không cần chờ tôi.
      ja: 15分後です。先に始めていてください。
      es: En quince minutos. Por favor, empiecen sin mí.
      pt: Em quinze minutos. Por favor, comecem sem mim.
      th: อีกสิบห้านาทีค่ะ เริ่มไปก่อนได้เลย
      id: Lima belas menit lagi. Silakan mulai tanpa saya.
  - speaker: daniel
    text: We need your numbers, so we'll have coffee first.
    translation:
      vi: Chúng tôi cần số liệu của chị, nên sẽ uống cà phê trước.
      ja: マヤさんの数字が必要なので、先にコーヒーを飲んでいますね。
      es: Necesitamos sus cifras, así que tomaremos café primero.
      pt: Precisamos dos seus números, então vamos tomar um café antes.
      th: เราต้องใช้ตัวเลขของคุณ งั้นขอดื่มกาแฟกันก่อนครับ
      id: Kami perlu angka dari Anda, jadi kami minum kopi dahulu.
  - speaker: maya
    text: Thank you. I'm sorry to keep everyone waiting.
    concepts:
      - keep-someone-waiting
    translation:
      vi: Cảm ơn anh. Tôi xin lỗi đã để mọi người phải chờ.
      ja: ありがとうございます。皆さんをお待たせしてすみません。
      es: Gracias. Perdón por hacer esperar a todos.
      pt: Obrigada. Desculpe deixar todo mundo esperando.
      th: ขอบคุณค่ะ ขอโทษที่ปล่อยให้ทุกคนรอ
      id: Terima kasih. Maaf membuat semuanya menunggu.
  - speaker: daniel
    text: It's fine. Thanks for telling me early.
    translation:
      vi: Không sao. Cảm ơn chị đã gọi báo sớm.
      ja: 大丈夫です。早めの連絡をありがとうございます。
      es: No pasa nada. Gracias por avisar con tiempo.
      pt: Tudo bem. Obrigado por avisar cedo.
      th: ไม่เป็นไรครับ ขอบคุณที่โทรมาบอกแต่เนิ่น ๆ
      id: Tidak apa-apa. Terima kasih sudah mengabari lebih awal.
