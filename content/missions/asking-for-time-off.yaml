icon: beach-access
title:
  en: Asking for time off
  vi: Xin nghỉ phép
  ja: 休みを申請する
  es: Pedir días libres
  pt: Pedir folga
  th: ขอลางาน
  id: Meminta cuti
goal:
  en: Ask for a day off or a vacation, and get ready to be away.
  vi: Xin nghỉ một ngày hoặc nghỉ phép dài và chuẩn bị trước khi vắng mặt.
  ja: 休みや休暇を申請し、不在の間の準備をしましょう。
  es: Pida un día libre o vacaciones y prepare su ausencia.
  pt: Peça uma folga ou férias e prepare sua ausência.
  th: ขอลาหยุดหรือลาพักร้อน และเตรียมงานก่อนไม่อยู่
  id: Mintalah libur sehari atau cuti, lalu siapkan pekerjaan sebelum pergi.
template: annual-leave-request
lessons:
  - id: request-a-day-off
    title:
      en: Ask for a day off
      vi: Xin nghỉ một ngày
      ja: 1日の休みをお願いする
      es: Pedir un día libre
      pt: Pedir um dia de folga
      th: ขอลาหยุดหนึ่งวัน
      id: Meminta libur sehari
    concepts:
      - id: day-off
        kind: noun
        text: day off
        meaning:
          vi: ngày nghỉ
          ja: 休みの日
          es: día libre
          pt: dia de folga
          th: วันหยุด, วันลา
          id: hari libur, cuti sehari
        explanation:
          vi: Xin nghỉ là "take a day off". Đừng dùng "off" như động từ kiểu "mai em off".
          ja: 「休みを取る」は take a day off で、rest は使いません。複数形は days off です。
          es: Se pide con "take a day off", no con "free day". El plural es "days off".
          pt: '"Tirar uma folga" é "take a day off". O plural é "days off".'
          th: '"ลาหยุด" คือ take a day off อย่าใช้ stop work และพหูพจน์คือ days off'
          id: '"Ambil cuti sehari" adalah "take a day off". Jangan pakai "off" sebagai kata kerja.'
        example:
          speaker: maya
          text: Could I take a <day off> next week?
          accepted:
            - Can I take a day off next week?
            - Could I have a day off next week?
          translation:
            vi: Tuần sau tôi xin nghỉ một ngày được không?
            ja: 来週、1日休みを取ってもよろしいですか。
            es: ¿Podría tomarme un día libre la próxima semana?
            pt: Eu poderia tirar um dia de folga na semana que vem?
            th: สัปดาห์หน้าฉันขอลาหยุดหนึ่งวันได้ไหมคะ
            id: Bolehkah saya mengambil cuti sehari minggu depan?
        use:
          gap: I'd like to take two <days off> in May.
          distractors:
            - day offs
            - day off
          hint:
            vi: Có hai ngày, hãy xem từ nào cần ở số nhiều.
            ja: 2日なので、どの語を複数形にするか考えましょう。
            es: Son dos, así que piense qué palabra lleva el plural.
            pt: São dois, então pense em qual palavra vai para o plural.
            th: มีสองวัน ลองดูว่าคำไหนต้องเป็นพหูพจน์
            id: Ada dua hari, jadi pikirkan kata mana yang dijamakkan.
        react:
          question: Why isn't Kevin at his desk?
          replies:
            - Today is his <day off>.
            - He's taking a <day off> today.
        reviews:
          - prompt: You are very tired and want to stay home on Friday. Tell Laura.
            choice: I need a day off on Friday.
            distractors:
              - I need to off on Friday.
              - I need day offs on Friday.
          - prompt: Nina doesn't work tomorrow. Say something nice.
            order: Enjoy / your / day off, / Nina!
            accepted:
              - Nina, enjoy your day off!
            distractors:
              - day of
      - id: personal
        kind: adjective
        text: personal
        meaning:
          vi: cá nhân, riêng
          ja: 個人的な、私用の
          es: personal
          pt: pessoal, particular
          th: ส่วนตัว
          id: pribadi
        explanation:
          vi: Nói "for personal reasons" là đủ khi bạn không muốn kể lý do. Đồng nghiệp thường sẽ không hỏi thêm.
          ja: 「私用のため」は for personal reasons です。これだけで十分で、詳しく説明する必要はありません。
          es: '"For personal reasons" basta si no quiere dar detalles. Se acentúa la primera sílaba y no tiene plural.'
          pt: '"For personal reasons" basta se não quiser dar detalhes. "Particular" em inglês quer dizer específico.'
          th: '"ติดธุระส่วนตัว" พูดว่า for personal reasons ก็พอ ไม่ต้องอธิบายเพิ่ม'
          id: '"For personal reasons" setara dengan "ada keperluan pribadi". Anda tidak perlu merincinya.'
        example:
          speaker: maya
          text: I need the day off for <personal> reasons.
          accepted:
            - I need a day off for personal reasons.
            - I need that day off for personal reasons.
          translation:
            vi: Tôi cần nghỉ ngày hôm đó vì lý do cá nhân.
            ja: 個人的な理由で、その日は休みが必要です。
            es: Necesito el día libre por motivos personales.
            pt: Preciso do dia de folga por motivos pessoais.
            th: ฉันต้องลาวันนั้นด้วยเหตุผลส่วนตัวค่ะ
            id: Saya perlu cuti hari itu karena alasan pribadi.
        use:
          prompt: You will be out at two. You don't want to give details.
          choice: I have a personal appointment.
          distractors:
            - I have a personally appointment.
            - I have an appointment personal.
          hint:
            vi: Cần một tính từ đứng trước danh từ.
            ja: 名詞の前に置く形容詞を選びます。
            es: Necesita un adjetivo antes del sustantivo.
            pt: Você precisa de um adjetivo antes do substantivo.
            th: ต้องใช้คำคุณศัพท์วางหน้าคำนาม
            id: Perlu kata sifat sebelum kata benda.
        react:
          question: Is your trip for work?
          replies:
            - No, it's a <personal> trip.
            - No, I'm going for <personal> reasons.
        reviews:
          - prompt: You need to phone your family. Tell a colleague.
            order: I have / to / make / a personal call.
            accepted:
              - I have a personal call to make.
            distractors:
              - a call personal
          - gap: Sorry, it's a <personal> matter, not a work problem.
            distractors:
              - person
              - personality
      - id: leave-early
        kind: phrase
        text: leave early
        meaning:
          vi: về sớm
          ja: 早退する
          es: salir temprano
          pt: sair mais cedo
          th: กลับก่อนเวลา
          id: pulang lebih awal
        explanation:
          vi: Dùng khi xin về trước giờ tan làm, và nên nói rõ mấy giờ. "Sớm" ở đây là "early", không phải "soon".
          ja: 早退を申し出るときに使い、時刻も添えると親切です。時間が「早い」は fast ではなく early です。
          es: Se usa para irse antes de la hora. "Salir" del trabajo es "leave", no "go out".
          pt: Use para ir embora antes do horário. "Sair" do trabalho é "leave", não "go out".
          th: ใช้เมื่อขอกลับก่อนเลิกงาน "กลับเร็ว" ใช้ early ไม่ใช่ fast
          id: Pakai saat izin pulang sebelum jamnya. "Pulang cepat" memakai "early", bukan "fast".
        example:
          speaker: daniel
          text: I have to <leave early> today.
          accepted:
            - I need to leave early today.
            - Today I have to leave early.
          translation:
            vi: Hôm nay tôi phải về sớm.
            ja: 今日は早退しなければなりません。
            es: Hoy tengo que salir temprano.
            pt: Hoje tenho que sair mais cedo.
            th: วันนี้ผมต้องกลับก่อนเวลาครับ
            id: Hari ini saya harus pulang lebih awal.
        use:
          order: Can / I leave / early on / Friday?
          distractors:
            - fast
          translation:
            vi: Thứ Sáu tôi về sớm được không?
            ja: 金曜日は早退してもいいですか。
            es: ¿Puedo salir temprano el viernes?
            pt: Posso sair mais cedo na sexta?
            th: วันศุกร์ฉันขอกลับก่อนเวลาได้ไหม
            id: Bolehkah saya pulang lebih awal hari Jumat?
          hint:
            vi: Ở đây nói về giờ giấc, không phải tốc độ.
            ja: 速さではなく、時刻の早さを表す語を使います。
            es: Se habla de la hora, no de la velocidad.
            pt: A questão é o horário, não a velocidade.
            th: เรื่องนี้เกี่ยวกับเวลา ไม่ใช่ความเร็ว
            id: Ini soal waktu, bukan kecepatan.
        react:
          question: Can you stay until six today?
          replies:
            - Sorry, I need to <leave early>.
            - I'm afraid I'm <leaving early> today.
        reviews:
          - gap: Sofia <left early> yesterday to see a doctor.
            distractors:
              - leaved early
              - leaves early
          - prompt: You finish at five, but today you go at three. Tell Ben.
            choice: I'm leaving early this afternoon.
            distractors:
              - I'm leaving late this afternoon.
              - I'm living early this afternoon.
      - id: is-it-okay-if-clause
        kind: grammar
        text: Is it okay if + clause
        say: Is it okay if I leave?
        meaning:
          vi: tôi ... có được không?
          ja: 〜してもいいですか
          es: ¿está bien si...?
          pt: tudo bem se...?
          th: จะได้ไหมถ้า...
          id: bolehkah kalau...?
        explanation:
          vi: Cách xin phép lịch sự mà thân thiện với sếp trực tiếp. Sau "if" dùng thì hiện tại, không dùng "will".
          ja: 身近な上司に許可を求める柔らかい言い方です。先のことでも、if の後ろは現在形にします。
          es: Pide permiso a su jefe con tono cordial. No omita "it", y use el presente después de "if".
          pt: Pede permissão ao chefe em tom cordial. Não omita "it", e use o presente depois de "if".
          th: ใช้ขออนุญาตหัวหน้าแบบสุภาพและเป็นกันเอง หลัง if ใช้รูปปัจจุบัน ไม่ใช้ will
          id: Ini cara meminta izin yang sopan dan akrab. Setelah "if", pakai bentuk kini, tanpa "will".
        example:
          speaker: maya
          text: <Is it okay if> I come in late tomorrow?
          accepted:
            - Is it all right if I come in late tomorrow?
            - Is it okay if I come late tomorrow?
            - Is it okay if I arrive late tomorrow?
          translation:
            vi: Ngày mai tôi đến muộn có được không?
            ja: 明日、遅れて出社してもいいですか。
            es: ¿Está bien si llego tarde mañana?
            pt: Tudo bem se eu chegar tarde amanhã?
            th: จะได้ไหมคะถ้าพรุ่งนี้ฉันเข้างานสาย
            id: Bolehkah kalau saya masuk terlambat besok?
        use:
          gap: Is it okay if <I work> from home on Monday?
          distractors:
            - I working
            - me work
          hint:
            vi: Sau "if" cần chủ ngữ và động từ ở thì hiện tại đơn.
            ja: if の後ろは、主語と現在形の動詞です。
            es: Después de "if" van un sujeto y un verbo en presente.
            pt: Depois de "if" vêm sujeito e verbo no presente.
            th: หลัง if ต้องเป็นประธานกับกริยารูปปัจจุบัน
            id: Setelah "if", perlu subjek dan kata kerja bentuk kini.
        react:
          question: You wanted to ask me something?
          replies:
            - Yes. <Is it okay if> I take Friday off?
            - <Is it okay if> I leave at four?
        reviews:
          - prompt: Ask Laura for permission to take a longer lunch.
            choice: Is it okay if I take a longer lunch?
            distractors:
              - Is okay if I take a longer lunch?
              - Is it okay if I taking a longer lunch?
          - prompt: Ask for permission to begin work at ten.
            order: Is / it / okay / if / I start at ten?
            accepted:
              - If I start at ten, is it okay?
            distractors:
              - I starting at ten
  - id: plan-a-vacation
    title:
      en: Plan a vacation
      vi: Lên kế hoạch nghỉ phép
      ja: 休暇の計画を立てる
      es: Planear las vacaciones
      pt: Planejar as férias
      th: วางแผนลาพักร้อน
      id: Merencanakan liburan
    concepts:
      - id: on-vacation
        kind: phrase
        text: on vacation
        meaning:
          vi: đang nghỉ phép, đi nghỉ
          ja: 休暇中で
          es: de vacaciones
          pt: de férias
          th: ลาพักร้อน
          id: sedang cuti, berlibur
        explanation:
          vi: Dùng với "be" hoặc "go" để báo ai đó nghỉ phép, kể cả khi họ ở nhà. Không dùng cho nghỉ ốm.
          ja: be や go と一緒に使い、旅行に行かなくても言えます。「バカンス」ではなく vacation です。
          es: Avisa a colegas o clientes de una ausencia. Va en singular y con "on", no con "of".
          pt: Avisa colegas ou clientes de uma ausência. Fica no singular e leva "on", não "of".
          th: ใช้กับ be หรือ go เพื่อบอกว่าลาพักร้อน แม้จะอยู่บ้านก็ใช้ได้ แต่ไม่ใช้กับการลาป่วย
          id: Pakai dengan "be" atau "go" untuk cuti tahunan, bukan cuti sakit. Kata depannya "on", bukan "in".
        example:
          speaker: maya
          text: I'll be <on vacation> in July.
          accepted:
            - In July I'll be on vacation.
            - I'm going on vacation in July.
            - I'm on vacation in July.
          translation:
            vi: Tôi sẽ nghỉ phép vào tháng Bảy.
            ja: 7月は休暇で不在の予定です。
            es: Estaré de vacaciones en julio.
            pt: Estarei de férias em julho.
            th: ฉันจะลาพักร้อนในเดือนกรกฎาคมค่ะ
            id: Saya akan cuti pada bulan Juli.
        use:
          prompt: A caller asks for Emma. She is at the beach this week.
          choice: I'm afraid she's on vacation.
          distractors:
            - I'm afraid she's of vacations.
            - I'm afraid she's in vacation.
          hint:
            vi: Hãy xem lại giới từ, và danh từ ở số ít.
            ja: 前置詞を確かめ、名詞は単数形にします。
            es: El sustantivo va en singular, y la preposición no es "de" ni "dentro de".
            pt: O substantivo fica no singular, e a preposição não é "de" nem "dentro de".
            th: ตรวจบุพบทให้ดี และคำนามเป็นเอกพจน์
            id: Periksa kata depannya, dan kata bendanya tunggal.
        react:
          question: Can Tom attend the meeting next week?
          replies:
            - No, he'll be <on vacation>.
            - Sorry, he's <on vacation> until August.
        reviews:
          - prompt: Ask Daniel for the date of his summer trip.
            order: When / are you / going / on / vacation?
            distractors:
              - of
          - gap: Robert went <on vacation> with his family.
            distractors:
              - to vacation
              - of vacations
      - id: public-holiday
        kind: noun
        text: public holiday
        meaning:
          vi: ngày nghỉ lễ
          ja: 祝日
          es: día feriado
          pt: feriado
          th: วันหยุดราชการ, วันหยุดนักขัตฤกษ์
          id: hari libur nasional
        explanation:
          vi: Chỉ ngày cả nước được nghỉ, như Quốc khánh. Ở Mỹ, kỳ nghỉ phép của riêng bạn là "vacation".
          ja: 国が定めた休日のことです。アメリカでは、個人の休暇は holiday ではなく vacation と言います。
          es: Es un feriado oficial. En Estados Unidos, sus días de descanso personales son "vacation".
          pt: É um feriado oficial. Nos Estados Unidos, as suas férias são "vacation".
          th: หมายถึงวันหยุดของทั้งประเทศ ในอเมริกา วันลาพักร้อนของเราเองเรียกว่า vacation
          id: Ini yang kita sebut "tanggal merah". Jangan terjemahkan menjadi "red date".
        example:
          speaker: daniel
          text: Next Monday is a <public holiday>.
          accepted:
            - Next Monday is a holiday.
            - Next Monday is a national holiday.
          translation:
            vi: Thứ Hai tuần sau là ngày nghỉ lễ.
            ja: 来週の月曜日は祝日です。
            es: El próximo lunes es día feriado.
            pt: A próxima segunda é feriado.
            th: วันจันทร์หน้าเป็นวันหยุดราชการครับ
            id: Senin depan adalah hari libur nasional.
        use:
          order: The / office is / closed / on public holidays.
          accepted:
            - On public holidays, the office is closed.
          distractors:
            - on public vacations
          translation:
            vi: Văn phòng đóng cửa vào các ngày nghỉ lễ.
            ja: 祝日はオフィスが閉まっています。
            es: La oficina está cerrada los días feriados.
            pt: O escritório fica fechado nos feriados.
            th: ออฟฟิศปิดในวันหยุดราชการ
            id: Kantor tutup pada hari libur nasional.
          hint:
            vi: Đây là ngày lễ chung, không phải kỳ nghỉ riêng.
            ja: 個人の休暇ではなく、国の休日を表す語を使います。
            es: Son días oficiales, no las vacaciones de alguien.
            pt: São dias oficiais, não as férias de alguém.
            th: นี่คือวันหยุดของทุกคน ไม่ใช่วันลาส่วนตัว
            id: Ini libur resmi, bukan cuti seseorang.
        react:
          question: Why are there no deliveries on Thursday?
          replies:
            - Because it's a <public holiday>.
            - Thursday is a <public holiday> here.
        reviews:
          - gap: Banks are closed on January first. It's a <public holiday>.
            distractors:
              - public vacation
              - holiday public
          - prompt: Ask if the whole country is off work tomorrow.
            choice: Is tomorrow a public holiday?
            distractors:
              - Is tomorrow a personal holiday?
              - Is tomorrow a holiday public?
      - id: days-left
        kind: phrase
        text: days left
        meaning:
          vi: số ngày còn lại
          ja: 残りの日数
          es: días que quedan
          pt: dias restantes
          th: จำนวนวันที่เหลือ
          id: sisa hari
        explanation:
          vi: Dùng để hỏi hoặc nói số ngày phép còn lại. "Left" ở đây là "còn lại" và đứng sau danh từ.
          ja: 有給の残りは I have five days left. のように言います。この left は「左」ではなく「残っている」です。
          es: '"Me quedan cinco días" es "I have five days left". El sujeto es usted, y "left" va al final.'
          pt: '"Ainda tenho cinco dias" é "I have five days left". Aqui "left" não é esquerda.'
          th: ใช้บอกวันลาที่เหลือ เช่น I have five days left คำว่า left ตรงนี้ไม่ได้แปลว่า "ซ้าย"
          id: 'Pakai untuk sisa cuti: "I have five days left". "Left" di sini bukan "kiri" dan terletak di belakang.'
        example:
          speaker: maya
          text: I have ten vacation <days left>.
          accepted:
            - I have ten days of vacation left.
            - I still have ten vacation days.
          translation:
            vi: Tôi còn mười ngày phép.
            ja: 休暇があと10日残っています。
            es: Me quedan diez días de vacaciones.
            pt: Tenho dez dias de férias restantes.
            th: ฉันเหลือวันลาพักร้อนสิบวันค่ะ
            id: Sisa cuti saya sepuluh hari.
        use:
          gap: I took two weeks in May, so I only have three <days left>.
          distractors:
            - left days
            - days stay
          hint:
            vi: Từ chỉ "còn lại" đứng sau danh từ và không phải là "ở lại".
            ja: 「残っている」を表す語は名詞の後ろに置き、「とどまる」の動詞は使いません。
            es: La palabra va después del sustantivo y no es la de "quedarse".
            pt: A palavra vem após o substantivo e não é a de "ficar".
            th: คำว่า "เหลือ" อยู่หลังคำนาม และไม่ใช่คำว่า "อยู่"
            id: Kata untuk "sisa" ada di belakang kata benda dan bukan "tinggal".
        react:
          question: Can you take another week off this year?
          replies:
            - Yes, I still have seven <days left>.
            - No, I don't have any <days left>.
        reviews:
          - prompt: You used all your vacation days. Tell Ben.
            choice: I have no days left.
            distractors:
              - I have no left days.
              - I have many days left.
          - prompt: Ask Emma about your vacation days.
            order: How many / days / do I / have left?
            distractors:
              - How much
      - id: how-long-question
        kind: grammar
        text: How long + question
        say: How long is your vacation?
        meaning:
          vi: bao lâu?
          ja: どのくらいの間〜ですか
          es: ¿cuánto tiempo...?
          pt: quanto tempo...?
          th: นานแค่ไหน
          id: berapa lama?
        explanation:
          vi: Dùng để hỏi khoảng thời gian. Khác với "bao lâu", cụm này đứng đầu câu, rồi đến trợ động từ.
          ja: 期間を尋ねる形で、後ろは疑問文の語順です。答えるときは for two weeks のように言います。
          es: Pregunta por la duración. No agregue "time", y ponga el auxiliar antes del sujeto.
          pt: Pergunta a duração. Não acrescente "time", e ponha o auxiliar antes do sujeito.
          th: ใช้ถามระยะเวลา วางไว้ต้นประโยค ตามด้วยกริยาช่วยแล้วจึงเป็นประธาน
          id: Pakai untuk menanyakan durasi. "Lama" di sini "long", bukan "old", dan kata bantu mendahului subjek.
        example:
          speaker: daniel
          text: <How long> will you be away?
          accepted:
            - How long will you be gone?
            - How long are you going to be away?
            - How long will you be out?
          translation:
            vi: Chị sẽ đi vắng bao lâu?
            ja: どのくらいの間、不在になりますか。
            es: ¿Cuánto tiempo estará fuera?
            pt: Quanto tempo você vai ficar fora?
            th: คุณจะไม่อยู่นานแค่ไหนครับ
            id: Berapa lama Anda akan pergi?
        use:
          prompt: Ask Sofia about the length of her trip.
          choice: How long is your trip?
          distractors:
            - How long time is your trip?
            - How long your trip is?
          hint:
            vi: Không cần từ "thời gian", và động từ đứng trước chủ ngữ.
            ja: 「時間」に当たる語は不要で、動詞は主語の前です。
            es: Sobra la palabra "tiempo", y el verbo va antes del sujeto.
            pt: A palavra "tempo" sobra, e o verbo vem antes do sujeito.
            th: ไม่ต้องมีคำว่า "เวลา" และกริยาอยู่หน้าประธาน
            id: Kata "waktu" tidak perlu, dan kata kerja mendahului subjek.
        react:
          question: I'm going to Mexico in August.
          replies:
            - Nice! <How long> are you staying?
            - Sounds fun. <How long> will you be there?
        reviews:
          - prompt: Ask Laura about the longest vacation that you can take.
            order: How / long / can / I / stay away?
            distractors:
              - time
          - prompt: Ben answers, "Two weeks." What was the question?
            gap: <How long> was your vacation?
            distractors:
              - How often
              - How many
  - id: get-leave-approved
    title:
      en: Get your leave approved
      vi: Xin duyệt đơn nghỉ
      ja: 休暇の承認をもらう
      es: Lograr que aprueben sus días
      pt: Conseguir a aprovação da folga
      th: ขออนุมัติวันลา
      id: Mendapat persetujuan cuti
    concepts:
      - id: request
        kind: noun
        text: request
        meaning:
          vi: đơn xin, yêu cầu
          ja: 申請、依頼
          es: solicitud
          pt: solicitação, pedido
          th: คำขอ
          id: permohonan, pengajuan
        explanation:
          vi: Chỉ lời đề nghị chính thức, như đơn xin nghỉ. Điều bạn xin đứng sau "for".
          ja: 「リクエスト」より改まった語で、社内の申請に使います。申請する内容は for で示します。
          es: Es una solicitud formal, como la de vacaciones. Lo que pide va después de "for".
          pt: É um pedido formal, como o de férias. Um pedido de compra é "order".
          th: ใช้กับคำขอที่เป็นทางการ เช่น ใบลา สิ่งที่ขอวางไว้หลัง for
          id: Ini pengajuan resmi, misalnya cuti. Hal yang diminta disebut setelah "for".
        example:
          speaker: maya
          text: I sent my vacation <request> yesterday.
          accepted:
            - Yesterday I sent my vacation request.
            - I sent my leave request yesterday.
            - I sent in my vacation request yesterday.
          translation:
            vi: Hôm qua tôi đã gửi đơn xin nghỉ phép.
            ja: 昨日、休暇の申請を送りました。
            es: Envié mi solicitud de vacaciones ayer.
            pt: Enviei minha solicitação de férias ontem.
            th: ฉันส่งคำขอลาพักร้อนไปเมื่อวานค่ะ
            id: Saya mengirim permohonan cuti saya kemarin.
        use:
          order: Did you / get my / request / for / time off?
          distractors:
            - to
          translation:
            vi: Chị đã nhận được đơn xin nghỉ của tôi chưa?
            ja: 私の休みの申請は届きましたか。
            es: ¿Recibió mi solicitud de días libres?
            pt: Você recebeu minha solicitação de folga?
            th: คุณได้รับคำขอลาหยุดของฉันหรือยัง
            id: Apakah Anda menerima permohonan cuti saya?
          hint:
            vi: Trước điều bạn xin, dùng giới từ chỉ mục đích.
            ja: 申請の内容の前には、「〜を求めて」の前置詞を置きます。
            es: Antes de lo que pide va la preposición de propósito.
            pt: Antes do que você pede vem a preposição de finalidade.
            th: หน้าสิ่งที่ขอให้ใช้บุพบทที่แปลว่า "สำหรับ"
            id: Sebelum hal yang diminta, pakai kata depan yang berarti "untuk".
        react:
          question: Does Laura know about your vacation?
          replies:
            - Yes, she has my <request>.
            - Not yet. I'll send a <request> today.
        reviews:
          - gap: To take a day off, fill out a <request> form.
            distractors:
              - require
              - requests
          - prompt: You asked for leave last week. Ask Emma for news.
            choice: Is there any news about my request?
            distractors:
              - Is there any news about my require?
              - Is there any news about my requested?
      - id: approve
        kind: verb
        text: approve
        meaning:
          vi: phê duyệt
          ja: 承認する
          es: aprobar
          pt: aprovar
          th: อนุมัติ
          id: menyetujui
        explanation:
          vi: Dùng khi cấp trên chính thức đồng ý. Người duyệt là chủ ngữ, và nhớ giữ âm /v/ ở cuối.
          ja: 上司が正式に認めることです。申請を承認するときは、前置詞なしで目的語を続けます。
          es: Es dar el visto bueno oficial. Se escribe con doble "p" y suena con "u".
          pt: É dar a autorização oficial. A sílaba forte soa "pruv", não "prov".
          th: ใช้เมื่อหัวหน้ายอมรับอย่างเป็นทางการ ถ้าอนุมัติแล้วใช้ approved และต้องออกเสียง v
          id: Pakai saat atasan memberi persetujuan resmi atau "ACC". Singkatan "ACC" tidak dipahami dalam bahasa Inggris.
        example:
          speaker: daniel
          text: Laura has to <approve> your request.
          accepted:
            - Laura needs to approve your request.
            - Laura must approve your request.
          translation:
            vi: Laura phải phê duyệt đơn của chị.
            ja: ローラさんがあなたの申請を承認する必要があります。
            es: Laura tiene que aprobar su solicitud.
            pt: A Laura tem que aprovar sua solicitação.
            th: ลอร่าต้องอนุมัติคำขอของคุณครับ
            id: Laura harus menyetujui permohonan Anda.
        use:
          gap: Good news! Robert <approved> my vacation this morning.
          distractors:
            - approval
            - approve
          hint:
            vi: Cần một động từ cho việc đã xảy ra.
            ja: すでに起きたことを表す動詞の形が必要です。
            es: Necesita un verbo para algo que ya pasó.
            pt: Você precisa de um verbo para algo que já aconteceu.
            th: ต้องใช้กริยาสำหรับเรื่องที่เกิดขึ้นแล้ว
            id: Perlu kata kerja untuk hal yang sudah terjadi.
        react:
          question: Can you book your flights now?
          replies:
            - Yes, Laura <approved> my dates today.
            - No, Laura hasn't <approved> my request yet.
        reviews:
          - prompt: Ask Laura to say yes to your day off in the system.
            choice: Could you approve my day off?
            distractors:
              - Could you approval my day off?
              - Could you improve my day off?
          - prompt: Ask which person says yes to vacation requests.
            order: Who / approves / vacation / requests?
            distractors:
              - approve
      - id: in-advance
        kind: adverb
        text: in advance
        meaning:
          vi: trước (một thời gian)
          ja: 前もって、事前に
          es: con anticipación
          pt: com antecedência
          th: ล่วงหน้า
          id: sebelumnya, jauh-jauh hari
        explanation:
          vi: 'Dùng để nói phải báo trước bao lâu. Khoảng thời gian đứng trước cụm này: "two weeks in advance".'
          ja: 申請や予約を前もって行うときに使います。「2週間前に」は two weeks in advance の順です。
          es: 'Indica con cuánto tiempo avisar. El plazo va delante: "two weeks in advance".'
          pt: 'Indica com quanto tempo avisar. O prazo vem antes: "two weeks in advance".'
          th: ใช้บอกว่าต้องแจ้งก่อนนานเท่าไร ระยะเวลาอยู่ข้างหน้า เช่น two weeks in advance
          id: 'Pakai untuk menyebut berapa lama sebelumnya. Jangka waktunya di depan: "two weeks in advance".'
        example:
          speaker: daniel
          text: Please ask two weeks <in advance>.
          accepted:
            - Ask two weeks in advance, please.
            - Please ask two weeks ahead.
          translation:
            vi: Vui lòng xin trước hai tuần.
            ja: 2週間前までに申し出てください。
            es: Por favor, pídalo con dos semanas de anticipación.
            pt: Por favor, peça com duas semanas de antecedência.
            th: กรุณาขอล่วงหน้าสองสัปดาห์ครับ
            id: Tolong ajukan dua minggu sebelumnya.
        use:
          prompt: Ben tells you his July plans in May. Thank him.
          choice: Thanks for telling me in advance.
          distractors:
            - Thanks for telling me in advanced.
            - Thanks for telling me with advance.
          hint:
            vi: Kiểm tra giới từ, và từ cuối không có đuôi.
            ja: 前置詞を確かめ、最後の語には何も付けません。
            es: No traduzca "con", y no agregue terminación.
            pt: Não traduza "com", e não acrescente terminação.
            th: ตรวจบุพบท และคำสุดท้ายไม่ต้องเติมอะไร
            id: Periksa kata depannya, dan kata terakhir tanpa akhiran.
        react:
          question: When should I send my request?
          replies:
            - Send it a month <in advance>.
            - At least ten days <in advance>.
        reviews:
          - prompt: Say that you always buy tickets early.
            order: I always / buy / tickets in / advance.
            distractors:
              - tickets in advanced
          - gap: Summer is busy, so we plan our vacations <in advance>.
            distractors:
              - on advance
              - in advanced
      - id: might-verb
        kind: grammar
        text: might + verb
        say: I might go
        meaning:
          vi: có thể sẽ (chưa chắc)
          ja: 〜かもしれない
          es: quizá, puede que
          pt: talvez, pode ser que
          th: อาจจะ
          id: mungkin akan
        explanation:
          vi: Dùng để báo trước điều chưa chắc. Đừng dùng "can" cho nghĩa này, và không thêm "to".
          ja: まだ決まっていない予定を伝えます。形は過去のようですが、これからの話に使います。
          es: Anuncia algo posible, pero no decidido. No lleva "to" ni cambia con la persona.
          pt: Anuncia algo possível, mas não decidido. Não leva "to" nem muda com a pessoa.
          th: ใช้บอกสิ่งที่ยังไม่แน่นอน ตามด้วยกริยารูปเดิม ไม่ต้องเติม will สำหรับคำว่า "จะ"
          id: Pakai untuk rencana yang belum pasti. Langsung diikuti kata kerja dasar, tanpa "will" atau "to".
        example:
          speaker: maya
          text: I <might> need one more day.
          accepted:
            - I may need one more day.
            - I might need another day.
            - I might need an extra day.
          translation:
            vi: Có thể tôi sẽ cần thêm một ngày.
            ja: もう1日必要になるかもしれません。
            es: Puede que necesite un día más.
            pt: Talvez eu precise de mais um dia.
            th: ฉันอาจจะต้องใช้เวลาอีกหนึ่งวันค่ะ
            id: Saya mungkin akan perlu satu hari lagi.
        use:
          order: We / might / be / very busy in July.
          distractors:
            - to
          translation:
            vi: Tháng Bảy có thể chúng ta sẽ rất bận.
            ja: 7月はとても忙しくなるかもしれません。
            es: Puede que estemos muy ocupados en julio.
            pt: Talvez fiquemos muito ocupados em julho.
            th: เดือนกรกฎาคมเราอาจจะยุ่งมาก
            id: Kita mungkin akan sangat sibuk pada bulan Juli.
          hint:
            vi: Động từ đứng ngay sau từ chỉ khả năng.
            ja: 可能性を表す語の直後に動詞を置きます。
            es: El verbo va justo después de la palabra de posibilidad.
            pt: O verbo vem logo depois da palavra de possibilidade.
            th: กริยาตามหลังคำบอกความเป็นไปได้ทันที
            id: Kata kerja langsung mengikuti kata penanda kemungkinan.
        react:
          question: Do you have any plans for the summer?
          replies:
            - I <might> visit my family in Singapore.
            - I'm not sure. I <might> stay home.
        reviews:
          - gap: Ben isn't sure yet, but he <might take> Friday off.
            distractors:
              - might takes
              - might to take
          - prompt: You are not sure that you can come on Monday.
            choice: I might not be here on Monday.
            distractors:
              - I don't might be here on Monday.
              - I might not to be here on Monday.
  - id: prepare-to-be-away
    title:
      en: Prepare to be away
      vi: Chuẩn bị trước khi nghỉ
      ja: 不在に備える
      es: Preparar su ausencia
      pt: Preparar sua ausência
      th: เตรียมงานก่อนลา
      id: Bersiap sebelum cuti
    concepts:
      - id: take-care-of
        kind: verb
        text: take care of
        meaning:
          vi: lo, phụ trách
          ja: 〜を引き受ける、対応する
          es: encargarse de
          pt: cuidar de
          th: ดูแล, จัดการ
          id: mengurus
        explanation:
          vi: Dùng để nói ai sẽ lo một việc hay một khách hàng. Đừng bỏ "of" như khi nói "take care khách".
          ja: 人の世話だけでなく、仕事を引き受けるときにも使います。I'll take care of it. は「お任せください」です。
          es: Dice quién se encarga de una tarea o un cliente. Sin "of", "take care" es una despedida.
          pt: Diz quem vai cuidar de uma tarefa ou cliente. Sem "of", "take care" é uma despedida.
          th: ใช้ได้ทั้งกับงานและลูกค้า ต้องมี of เสมอ ต่างจาก "เทคแคร์" ที่เราพูดกัน
          id: Pakai untuk menyebut siapa yang mengurus tugas atau klien. Jangan hilangkan "of".
        example:
          speaker: maya
          text: Tom will <take care of> the deliveries.
          accepted:
            - Tom is going to take care of the deliveries.
            - Tom will handle the deliveries.
          translation:
            vi: Tom sẽ lo việc giao hàng.
            ja: トムさんが配送を引き受けてくれます。
            es: Tom se encargará de las entregas.
            pt: O Tom vai cuidar das entregas.
            th: ทอมจะดูแลเรื่องการจัดส่งค่ะ
            id: Tom akan mengurus pengiriman.
        use:
          gap: Don't worry, I'll <take care of> your clients.
          distractors:
            - take care
            - take care for
          hint:
            vi: Cụm này kết thúc bằng một giới từ cố định.
            ja: この表現は、決まった前置詞で終わります。
            es: La expresión termina con una preposición fija.
            pt: A expressão termina com uma preposição fixa.
            th: สำนวนนี้ลงท้ายด้วยบุพบทเฉพาะ
            id: Ungkapan ini diakhiri kata depan yang tetap.
        react:
          question: Who will check the orders next week?
          replies:
            - Laura will <take care of> them.
            - I can <take care of> that.
        reviews:
          - prompt: Maya is worried about an urgent order. Offer to do it.
            choice: I'll take care of it.
            distractors:
              - I'll take care it.
              - I'll make care of it.
          - prompt: Ask Sofia to look after the payments.
            order: Could you / take / care / of / the payments?
            distractors:
              - on
      - id: automatic-reply
        kind: noun
        text: automatic reply
        meaning:
          vi: thư trả lời tự động
          ja: 自動返信
          es: respuesta automática
          pt: resposta automática
          th: ข้อความตอบกลับอัตโนมัติ
          id: balasan otomatis
        explanation:
          vi: Là email tự gửi khi bạn vắng mặt. Hãy ghi ngày bạn quay lại và người có thể liên hệ.
          ja: 不在中に自動で送られるメールです。戻る日と代わりの連絡先を書いておきましょう。
          es: Es el correo que sale solo cuando usted no está. El adjetivo va primero, y el artículo es "an".
          pt: É o e-mail enviado sozinho quando você está fora. O adjetivo vem primeiro, e o artigo é "an".
          th: คืออีเมลที่ระบบตอบให้ตอนเราไม่อยู่ ควรบอกวันกลับและชื่อคนที่ติดต่อแทนได้
          id: Ini email yang terkirim sendiri saat Anda pergi. Urutannya kebalikan dari "balasan otomatis".
        example:
          speaker: daniel
          text: Remember to set up an <automatic reply>.
          accepted:
            - Don't forget to set up an automatic reply.
            - Remember to set an automatic reply.
          translation:
            vi: Chị nhớ cài thư trả lời tự động nhé.
            ja: 自動返信を忘れずに設定してください。
            es: Recuerde configurar una respuesta automática.
            pt: Lembre-se de configurar uma resposta automática.
            th: อย่าลืมตั้งข้อความตอบกลับอัตโนมัตินะครับ
            id: Ingatlah untuk memasang balasan otomatis.
        use:
          prompt: You emailed Helen, but only her computer answered.
          choice: I got an automatic reply.
          distractors:
            - I got a reply automatic.
            - I got an automatically reply.
          hint:
            vi: Cần một tính từ đứng trước danh từ.
            ja: 名詞の前には、副詞ではなく形容詞を置きます。
            es: Use un adjetivo y póngalo antes del sustantivo.
            pt: Use um adjetivo e coloque-o antes do substantivo.
            th: ใช้คำคุณศัพท์และวางไว้หน้าคำนาม
            id: Pakai kata sifat dan letakkan sebelum kata benda.
        react:
          question: How will clients know that you're away?
          replies:
            - They'll get my <automatic reply>.
            - I've already written an <automatic reply>.
        reviews:
          - prompt: Mark's email says that he is away. Tell Laura.
            order: His / automatic reply / says he's / away.
            distractors:
              - say he's
          - gap: Put your return date in your <automatic reply>.
            distractors:
              - automatic replay
              - reply automatic
      - id: contact
        kind: verb
        text: contact
        meaning:
          vi: liên hệ
          ja: 連絡する
          es: contactar, comunicarse con
          pt: entrar em contato com
          th: ติดต่อ
          id: menghubungi
        explanation:
          vi: Dùng cho cả gọi điện lẫn email. Tiếng Việt nói "liên hệ với", nhưng sau động từ này không có "with".
          ja: 電話でもメールでも使えます。「〜に連絡する」につられて to を付けないようにしましょう。
          es: Vale para teléfono o correo. La persona va justo después, sin "with" ni "to".
          pt: Vale para telefone ou e-mail. A pessoa vem logo depois, sem "with".
          th: ใช้ได้ทั้งโทรศัพท์และอีเมล "ติดต่อกับ" ไม่ต้องเติม with
          id: Berlaku untuk telepon maupun email. Orangnya langsung disebut, tanpa "to" atau "with".
        example:
          speaker: maya
          text: For urgent questions, please <contact> Laura.
          accepted:
            - Please contact Laura for urgent questions.
            - Please contact Laura with urgent questions.
          translation:
            vi: Nếu có câu hỏi gấp, vui lòng liên hệ Laura.
            ja: お急ぎのご質問は、ローラまでご連絡ください。
            es: Para preguntas urgentes, por favor contacte a Laura.
            pt: Para dúvidas urgentes, por favor entre em contato com a Laura.
            th: หากมีคำถามด่วน กรุณาติดต่อลอร่าค่ะ
            id: Untuk pertanyaan mendesak, silakan hubungi Laura.
        use:
          order: You / can / contact / me by email.
          distractors:
            - with
          translation:
            vi: Anh có thể liên hệ với tôi qua email.
            ja: 私にはメールで連絡できます。
            es: Puede contactarme por correo.
            pt: Você pode entrar em contato comigo por e-mail.
            th: คุณติดต่อฉันทางอีเมลได้
            id: Anda bisa menghubungi saya lewat email.
          hint:
            vi: Người được liên hệ đứng ngay sau động từ.
            ja: 連絡する相手は動詞の直後に置きます。
            es: La persona va justo después del verbo.
            pt: A pessoa vem logo depois do verbo.
            th: วางคนที่จะติดต่อไว้หลังกริยาทันที
            id: Orang yang dihubungi langsung mengikuti kata kerja.
        react:
          question: What should I do if there's a problem?
          replies:
            - Please <contact> Tom at the warehouse.
            - You can <contact> me on my cell phone.
        reviews:
          - gap: I'll <contact> the client before my vacation.
            distractors:
              - contact to
              - contact at
          - prompt: Sofia is away next week. Ask about the person to call.
            choice: Who should I contact next week?
            distractors:
              - Who should I contact to next week?
              - Who I should contact next week?
      - id: while-clause
        kind: grammar
        text: while + clause
        say: while I'm away
        meaning:
          vi: trong khi, trong lúc
          ja: 〜している間に
          es: mientras
          pt: enquanto
          th: ระหว่างที่
          id: selama, selagi
        explanation:
          vi: Sau "while" là chủ ngữ và động từ; trước danh từ thì dùng "during". Dù nói về tương lai, vẫn dùng thì hiện tại.
          ja: while の後ろは主語と動詞、during の後ろは名詞です。先のことでも現在形を使います。
          es: Va con sujeto y verbo; ante un sustantivo se usa "during". Para el futuro, use el presente.
          pt: Vai com sujeito e verbo; antes de substantivo, use "during". "Enquanto eu estiver" é "while I'm".
          th: หลัง while เป็นประธานกับกริยา ถ้าเป็นคำนามให้ใช้ during แม้เป็นอนาคตก็ใช้รูปปัจจุบัน
          id: '"While" diikuti subjek dan kata kerja, sedangkan "during" diikuti kata benda. Tidak perlu "will" sesudahnya.'
        example:
          speaker: maya
          text: Nina will answer my phone <while> I'm away.
          accepted:
            - While I'm away, Nina will answer my phone.
            - Nina will answer my phone while I'm out.
            - Nina will answer my calls while I'm away.
          translation:
            vi: Nina sẽ nghe điện thoại của tôi trong lúc tôi đi vắng.
            ja: 私が不在の間、ニーナさんが私の電話に出てくれます。
            es: Nina contestará mi teléfono mientras estoy fuera.
            pt: A Nina vai atender meu telefone enquanto eu estiver fora.
            th: นีน่าจะรับโทรศัพท์แทนระหว่างที่ฉันไม่อยู่ค่ะ
            id: Nina akan menjawab telepon saya selama saya pergi.
        use:
          gap: Please don't check your email <while> you're on vacation.
          distractors:
            - during
            - meanwhile
          hint:
            vi: Sau chỗ trống là cả chủ ngữ lẫn động từ.
            ja: 空欄の後ろには主語と動詞が続いています。
            es: Después del espacio hay sujeto y verbo.
            pt: Depois da lacuna há sujeito e verbo.
            th: หลังช่องว่างมีทั้งประธานและกริยา
            id: Setelah bagian kosong ada subjek dan kata kerja.
        react:
          question: Is there anything I can do for you?
          replies:
            - Could you water my plant <while> I'm away?
            - Please call Helen <while> I'm on vacation.
        reviews:
          - prompt: Daniel is back from lunch. Tell him about a call.
            choice: Helen called while you were out.
            distractors:
              - Helen called during you were out.
              - Helen called while you out.
          - prompt: Ben is going on a trip. Offer to do his work, and say when.
            order: I'll cover for you / while / you're / away.
            accepted:
              - While you're away, I'll cover for you.
            distractors:
              - during
roleplay:
  - speaker: maya
    text: Daniel, Laura is away. Can you approve a vacation request?
    concepts:
      - approve
      - request
    translation:
      vi: Anh Daniel, Laura đi vắng. Anh duyệt giúp tôi đơn nghỉ phép được không?
      ja: ダニエルさん、ローラさんが不在なのですが、休暇の申請を承認していただけますか。
      es: Daniel, Laura no está. ¿Puede aprobar una solicitud de vacaciones?
      pt: Daniel, a Laura está fora. Você pode aprovar uma solicitação de férias?
      th: คุณแดเนียล ลอร่าไม่อยู่ คุณอนุมัติคำขอลาพักร้อนได้ไหมคะ
      id: Daniel, Laura sedang pergi. Bisakah Anda menyetujui permohonan cuti?
  - speaker: daniel
    text: Yes, I can. How long do you need?
    concepts:
      - how-long-question
    translation:
      vi: Được chứ. Chị cần nghỉ bao lâu?
      ja: はい、できますよ。どのくらい必要ですか。
      es: Sí, puedo. ¿Cuánto tiempo necesita?
      pt: Posso, sim. De quanto tempo você precisa?
      th: ได้ครับ คุณต้องการลานานแค่ไหน
      id: Ya, bisa. Berapa lama yang Anda perlukan?
  - speaker: maya
    text: Is it okay if I take two weeks in July?
    concepts:
      - is-it-okay-if-clause
    translation:
      vi: Tôi nghỉ hai tuần vào tháng Bảy có được không?
      ja: 7月に2週間休んでもいいですか。
      es: ¿Está bien si me tomo dos semanas en julio?
      pt: Tudo bem se eu tirar duas semanas em julho?
      th: จะได้ไหมคะถ้าฉันลาสองสัปดาห์ในเดือนกรกฎาคม
      id: Bolehkah kalau saya cuti dua minggu pada bulan Juli?
  - speaker: daniel
    text: Thanks for asking in advance. Do you have enough days left?
    concepts:
      - in-advance
      - days-left
    translation:
      vi: Cảm ơn chị đã xin trước. Chị còn đủ ngày phép không?
      ja: 事前に相談してくださってありがとうございます。日数は十分に残っていますか。
      es: Gracias por pedirlo con anticipación. ¿Le quedan suficientes días?
      pt: Obrigado por pedir com antecedência. Você ainda tem dias suficientes?
      th: ขอบคุณที่ขอล่วงหน้าครับ วันลาเหลือพอไหม
      id: Terima kasih sudah meminta jauh-jauh hari. Apakah sisa cuti Anda cukup?
  - speaker: maya
    text: Yes, and one of those days is a public holiday.
    concepts:
      - public-holiday
    translation:
      vi: Đủ ạ, và trong đó có một ngày nghỉ lễ.
      ja: はい、それにそのうち1日は祝日です。
      es: Sí, y uno de esos días es feriado.
      pt: Tenho, e um desses dias é feriado.
      th: พอค่ะ และในนั้นมีวันหยุดราชการหนึ่งวัน
      id: Cukup, dan salah satu harinya libur nasional.
  - speaker: daniel
    text: Who will take care of Greenwood while you're on vacation?
    concepts:
      - take-care-of
      - while-clause
      - on-vacation
    translation:
      vi: Ai sẽ lo cho Greenwood trong lúc chị nghỉ phép?
      ja: 休暇の間、グリーンウッドは誰が対応しますか。
      es: ¿Quién se encargará de Greenwood mientras está de vacaciones?
      pt: Quem vai cuidar da Greenwood enquanto você estiver de férias?
      th: ใครจะดูแลกรีนวูดระหว่างที่คุณลาพักร้อนครับ
      id: Siapa yang akan mengurus Greenwood selama Anda cuti?
  - speaker: maya
    text: Tom will. My automatic reply will ask people to contact him.
    concepts:
      - automatic-reply
      - contact
    translation:
      vi: Tom sẽ lo. Thư trả lời tự động của tôi sẽ nhắn mọi người liên hệ anh ấy.
      ja: トムさんです。自動返信で、彼に連絡するよう案内します。
      es: Tom. Mi respuesta automática pedirá que lo contacten a él.
      pt: O Tom. Minha resposta automática vai pedir que entrem em contato com ele.
      th: ทอมค่ะ ข้อความตอบกลับอัตโนมัติของฉันจะแจ้งให้ติดต่อเขา
      id: Tom. Balasan otomatis saya akan meminta orang menghubunginya.
  - speaker: daniel
    text: That's fine with me. Is that everything?
    translation:
      vi: Tôi thấy ổn. Còn gì nữa không?
      ja: それなら大丈夫です。ほかにはありませんか。
      es: Me parece bien. ¿Eso es todo?
      pt: Por mim, tudo bem. É só isso?
      th: ผมไม่ขัดข้องครับ มีแค่นี้ใช่ไหม
      id: Saya setuju. Itu saja?
  - speaker: maya
    text: I might leave early on the day before my trip.
    concepts:
      - might-verb
      - leave-early
    translation:
      vi: Có thể tôi sẽ về sớm vào hôm trước chuyến đi.
      ja: 出発の前日は早退するかもしれません。
      es: Puede que salga temprano el día antes de mi viaje.
      pt: Talvez eu saia mais cedo na véspera da viagem.
      th: ฉันอาจจะขอกลับก่อนเวลาในวันก่อนเดินทางค่ะ
      id: Saya mungkin pulang lebih awal sehari sebelum berangkat.
  - speaker: daniel
    text: No problem. I'll approve it right now.
    concepts:
      - approve
    translation:
      vi: Không sao. Tôi sẽ duyệt ngay bây giờ.
      ja: 問題ありません。今すぐ承認します。
      es: No hay problema. La apruebo ahora mismo.
      pt: Sem problema. Vou aprovar agora mesmo.
      th: ไม่มีปัญหาครับ ผมจะอนุมัติให้เดี๋ยวนี้เลย
      id: Tidak masalah. Saya setujui sekarang juga.
