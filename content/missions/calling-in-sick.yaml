icon: sick
title:
  en: Calling in sick
  vi: Gọi điện báo ốm
  ja: 病欠の連絡をする
  es: Avisar que está enfermo
  pt: Avisar que está doente
  th: โทรลาป่วย
  id: Menelepon untuk izin sakit
goal:
  en: Say that you are sick, arrange cover and follow up by email.
  vi: Báo ốm, nhờ người làm thay và gửi email sau đó.
  ja: 体調不良を伝え、仕事の代わりを頼み、メールでも連絡しましょう。
  es: Avise que está enfermo, pida que lo cubran y confírmelo por correo.
  pt: Avise que está doente, combine quem cobre você e confirme por e-mail.
  th: แจ้งว่าป่วย ฝากงาน และส่งอีเมลตามไป
  id: Kabarkan bahwa Anda sakit, atur pengganti, lalu susul dengan email.
template: sick-day-follow-up
lessons:
  - id: say-you-are-sick
    title:
      en: Say that you are sick
      vi: Báo rằng mình bị ốm
      ja: 体調が悪いと伝える
      es: Decir que está enfermo
      pt: Dizer que está doente
      th: บอกว่าไม่สบาย
      id: Mengatakan bahwa Anda sakit
    concepts:
      - id: call-in-sick
        kind: phrase
        text: call in sick
        meaning:
          vi: gọi điện xin nghỉ ốm
          ja: 病欠の電話をする
          es: llamar para reportarse enfermo
          pt: ligar avisando que está doente
          th: โทรลาป่วย
          id: menelepon untuk izin sakit
        explanation:
          vi: Là gọi cho công ty trước giờ làm để báo nghỉ ốm. Bạn không cần kể chi tiết bệnh.
          ja: 始業前に病欠を連絡することです。長く謝ったり、症状を詳しく説明したりする必要はありません。
          es: Es avisar antes del turno que faltará por enfermedad. La frase es fija, y no hace falta dar detalles.
          pt: É avisar antes do expediente que vai faltar por doença. A expressão é fixa, e não é preciso dar detalhes.
          th: คือโทรแจ้งที่ทำงานก่อนเวลาเข้างานว่าป่วย ไม่จำเป็นต้องเล่าอาการละเอียด
          id: Artinya mengabari kantor sebelum jam kerja bahwa Anda sakit. "Izin" tidak perlu diterjemahkan menjadi "permission".
        example:
          speaker: maya
          text: I'm sorry, I'm <calling in sick> today.
          accepted:
            - Sorry, I'm calling in sick today.
          translation:
            vi: Tôi xin lỗi, hôm nay tôi gọi để xin nghỉ ốm.
            ja: すみません、今日は病欠の連絡でお電話しています。
            es: Lo siento, llamo para reportarme enferma hoy.
            pt: Desculpe, estou ligando para avisar que estou doente hoje.
            th: ขอโทษค่ะ วันนี้ฉันโทรมาลาป่วย
            id: Maaf, saya menelepon untuk izin sakit hari ini.
        use:
          gap: If you're ill, please <call in sick> before nine.
          distractors:
            - call on sick
            - call in sickness
          hint:
            vi: Cụm cố định này kết thúc bằng tính từ, hãy xem lại giới từ.
            ja: 形容詞で終わる決まった表現です。前置詞も確認しましょう。
            es: La frase termina en un adjetivo; revise la preposición.
            pt: A expressão termina em adjetivo; confira a preposição.
            th: สำนวนนี้จบด้วยคำคุณศัพท์ และให้ดูบุพบท
            id: Ungkapan ini diakhiri kata sifat, dan periksa kata depannya.
        react:
          question: Why isn't Ben at his desk?
          replies:
            - He <called in sick> this morning.
            - I think he <called in sick>.
        reviews:
          - prompt: Say that Tom is never away because of illness.
            order: Tom / never / calls / in / sick.
            distractors:
              - sickness
          - prompt: You have the flu and can't work. Say what you must do.
            choice: I have to call in sick.
            distractors:
              - I have to call out of sick.
              - I have to call in sickness.
      - id: fever
        kind: noun
        text: fever
        meaning:
          vi: sốt
          ja: 熱
          es: fiebre
          pt: febre
          th: ไข้
          id: demam
        explanation:
          vi: '"Bị sốt" là "have a fever", không phải "I''m fever". Người Mỹ đo nhiệt độ bằng độ F.'
          ja: 「熱がある」は have a fever です。アメリカでは華氏なので、38度は約100度になります。
          es: '"Tener fiebre" lleva artículo en inglés: "have a fever".'
          pt: '"Estar com febre" é "have a fever", não "be with fever".'
          th: '"เป็นไข้" คือ have a fever ไม่ใช่ I''m fever และไม่ได้แปลว่าความนิยมแบบ "ฟีเวอร์"'
          id: '"Saya demam" adalah "I have a fever", bukan "I''m fever".'
        example:
          speaker: maya
          text: I have a high <fever>.
          accepted:
            - I've got a high fever.
          translation:
            vi: Tôi bị sốt cao.
            ja: 高い熱があります。
            es: Tengo fiebre alta.
            pt: Estou com febre alta.
            th: ฉันมีไข้สูงค่ะ
            id: Saya demam tinggi.
        use:
          order: My son / has / a / fever.
          distractors:
            - is
          translation:
            vi: Con trai tôi bị sốt.
            ja: 息子は熱があります。
            es: Mi hijo tiene fiebre.
            pt: Meu filho está com febre.
            th: ลูกชายของฉันเป็นไข้
            id: Anak laki-laki saya demam.
          hint:
            vi: Triệu chứng đi với động từ "có".
            ja: 症状には「持っている」の動詞を使います。
            es: Los síntomas van con el verbo "tener".
            pt: Em inglês, os sintomas vão com o verbo "ter".
            th: อาการป่วยใช้กับกริยาที่แปลว่า "มี"
            id: Gejala memakai kata kerja "mempunyai".
        react:
          question: Is your temperature normal?
          replies:
            - No, I have a slight <fever>.
            - Yes, I don't have a <fever> now.
        reviews:
          - prompt: Your temperature is very high. Tell Laura.
            choice: I have a fever.
            distractors:
              - I am fever.
              - I am with fever.
          - gap: Your face is hot. Do you have <a fever>?
            distractors:
              - a favor
              - feverish
      - id: sore-throat
        kind: noun
        text: sore throat
        meaning:
          vi: đau họng
          ja: のどの痛み
          es: dolor de garganta
          pt: dor de garganta
          th: เจ็บคอ
          id: sakit tenggorokan
        explanation:
          vi: Nói "I have a sore throat". "Throat" là họng, bắt đầu bằng âm /θ/, không phải "th" tiếng Việt.
          ja: 「のどが痛い」は I have a sore throat です。首の外側の痛みなら neck を使います。
          es: Se dice "I have a sore throat". Aunque se dice "headache", no diga "throatache".
          pt: Diga "I have a sore throat". O "th" se faz com a língua entre os dentes, não com /t/ ou /f/.
          th: พูดว่า I have a sore throat คอด้านในคือ throat ส่วน neck คือลำคอด้านนอก
          id: Ucapkan "I have a sore throat". "Sakit" di sini adalah "sore", bukan "sick".
        example:
          speaker: maya
          text: I have a cough and a <sore throat>.
          accepted:
            - I have a sore throat and a cough.
            - I've got a cough and a sore throat.
          translation:
            vi: Tôi bị ho và đau họng.
            ja: せきが出て、のどが痛いです。
            es: Tengo tos y dolor de garganta.
            pt: Estou com tosse e dor de garganta.
            th: ฉันไอและเจ็บคอค่ะ
            id: Saya batuk dan sakit tenggorokan.
        use:
          prompt: It hurts when you talk or drink. Explain.
          choice: I have a sore throat.
          distractors:
            - I am sore throat.
            - I have a sick throat.
          hint:
            vi: Dùng động từ "có" và tính từ nghĩa là đau rát.
            ja: 「持っている」の動詞と、「ひりひり痛む」の形容詞です。
            es: Use "tener" y el adjetivo para algo adolorido.
            pt: Use "ter" e o adjetivo para algo dolorido.
            th: ใช้กริยา "มี" กับคำคุณศัพท์ที่แปลว่าเจ็บ
            id: Pakai kata kerja "mempunyai" dan kata sifat untuk rasa perih.
        react:
          question: Your voice sounds strange. Are you okay?
          replies:
            - Not really. I have a <sore throat>.
            - It's just a <sore throat>.
        reviews:
          - gap: Hot tea is good for a <sore throat>.
            distractors:
              - throat sore
              - sick throat
          - prompt: Explain why Daniel can't talk much today.
            order: He / has / a bad / sore throat.
            distractors:
              - is
      - id: feel-adjective
        kind: grammar
        text: feel + adjective
        say: I feel tired
        meaning:
          vi: cảm thấy + tính từ
          ja: 〜な気分・体調である
          es: sentirse + adjetivo
          pt: sentir-se + adjetivo
          th: รู้สึก + คำคุณศัพท์
          id: merasa + kata sifat
        explanation:
          vi: Dùng để nói tình trạng sức khỏe. "I don't feel well" là đủ khi bạn không muốn kể chi tiết.
          ja: 体調は feel と形容詞で表します。My condition is bad より I don't feel well が自然です。
          es: 'Describe cómo está. No es reflexivo: "me siento mal" es "I feel sick", sin "me" ni "myself".'
          pt: 'Descreve como você está. Não é reflexivo: "me sinto mal" é "I feel sick", sem "me" nem "myself".'
          th: ใช้บอกอาการ "ไม่สบาย" คือ I don't feel well ไม่ใช่ not comfortable
          id: Pakai untuk kondisi badan. "Tidak enak badan" cukup dikatakan "I don't feel well".
        example:
          speaker: maya
          text: I <feel terrible> this morning.
          accepted:
            - This morning I feel terrible.
            - I feel awful this morning.
            - I'm feeling terrible this morning.
          translation:
            vi: Sáng nay tôi cảm thấy rất tệ.
            ja: 今朝はひどく具合が悪いです。
            es: Me siento muy mal esta mañana.
            pt: Estou me sentindo péssima esta manhã.
            th: เช้านี้ฉันรู้สึกแย่มากค่ะ
            id: Saya merasa sangat tidak enak badan pagi ini.
        use:
          gap: I <feel dizzy> when I stand up.
          distractors:
            - feel me dizzy
            - am feel dizzy
          hint:
            vi: Chỉ cần một động từ rồi đến tính từ.
            ja: 動詞一つの直後に形容詞を置きます。
            es: Basta un verbo, sin pronombre, y el adjetivo.
            pt: Basta um verbo, sem pronome, e o adjetivo.
            th: ใช้กริยาตัวเดียวแล้วตามด้วยคำคุณศัพท์
            id: Cukup satu kata kerja, lalu kata sifat.
        react:
          question: How are you today?
          replies:
            - I don't <feel well>, I'm afraid.
            - I <feel better> today, thanks.
        reviews:
          - prompt: Tell Laura that you have no energy.
            order: I / feel / very / tired.
            distractors:
              - me
          - prompt: Your stomach is upset. Tell Daniel.
            choice: I feel sick.
            distractors:
              - I feel me sick.
              - I'm feel sick.
  - id: say-you-will-stay-home
    title:
      en: Say that you need to stay home
      vi: Nói rằng mình cần ở nhà
      ja: 家で休むと伝える
      es: Decir que necesita quedarse en casa
      pt: Dizer que precisa ficar em casa
      th: บอกว่าต้องพักอยู่บ้าน
      id: Mengatakan bahwa Anda perlu di rumah
    concepts:
      - id: stay-home
        kind: phrase
        text: stay home
        meaning:
          vi: ở nhà
          ja: 家にいる
          es: quedarse en casa
          pt: ficar em casa
          th: อยู่บ้าน
          id: tinggal di rumah
        explanation:
          vi: Nghĩa là không đi làm mà ở nhà. Nói "stay home" hay "stay at home" đều được.
          ja: 出社せず家にいることです。home の前に in や the は付けません。
          es: 'Es no ir a la oficina. No es reflexivo y no lleva "in": "stay home" o "stay at home".'
          pt: 'É não ir ao escritório. Não leva "in": diga "stay home" ou "stay at home".'
          th: หมายถึงไม่ไปทำงานและอยู่ที่บ้าน ใช้ stay ไม่ใช่ live และใช้ home ไม่ใช่ house
          id: Artinya tidak ke kantor. "Tinggal" di sini adalah "stay", bukan "live".
        example:
          speaker: maya
          text: I want to <stay home> today.
          accepted:
            - I want to stay at home today.
            - I'd like to stay home today.
          translation:
            vi: Hôm nay tôi muốn ở nhà.
            ja: 今日は家にいたいです。
            es: Quiero quedarme en casa hoy.
            pt: Quero ficar em casa hoje.
            th: วันนี้ฉันอยากอยู่บ้านค่ะ
            id: Saya ingin tinggal di rumah hari ini.
        use:
          order: Please / stay / home / until Monday.
          accepted:
            - Stay home until Monday, please.
            - Until Monday, please stay home.
            - Please, until Monday, stay home.
            - Stay home, please, until Monday.
            - Until Monday, stay home, please.
          distractors:
            - house
          translation:
            vi: Hãy ở nhà đến thứ Hai.
            ja: 月曜日まで家にいてください。
            es: Por favor, quédese en casa hasta el lunes.
            pt: Por favor, fique em casa até segunda.
            th: กรุณาอยู่บ้านจนถึงวันจันทร์
            id: Silakan tinggal di rumah sampai Senin.
          hint:
            vi: Dùng từ chỉ nơi mình sống, không phải tòa nhà.
            ja: 建物ではなく「自宅」を表す語を使います。
            es: Use la palabra para el hogar, no para el edificio.
            pt: Use a palavra para o lar, não para a construção.
            th: ใช้คำที่หมายถึงที่อยู่ของตน ไม่ใช่ตัวอาคาร
            id: Pakai kata untuk tempat tinggal, bukan bangunannya.
        react:
          question: Are you coming to the office?
          replies:
            - No, I'll <stay home> this morning.
            - No, it's better to <stay home>.
        reviews:
          - prompt: Ben has a bad cold. Tell him not to come in.
            choice: Just stay home, Ben.
            distractors:
              - Just stay house, Ben.
              - Just live home, Ben.
          - gap: People with the flu must <stay home>.
            distractors:
              - stay to home
              - stay house
      - id: see-a-doctor
        kind: phrase
        text: see a doctor
        meaning:
          vi: đi khám bác sĩ
          ja: 医者に診てもらう
          es: ir al médico
          pt: ir ao médico
          th: ไปหาหมอ
          id: periksa ke dokter
        explanation:
          vi: '"Đi khám" là "see a doctor". Nói "go to the hospital" sẽ khiến đồng nghiệp nghĩ bạn bệnh nặng.'
          ja: 軽い病気で「病院に行く」はこの表現です。go to the hospital だと重病だと思われます。
          es: Es ir a consulta. El profesional es "doctor"; "medic" es un socorrista o médico militar.
          pt: É ir a uma consulta. O profissional é "doctor"; "medic" é socorrista ou médico militar.
          th: '"หาหมอ" ใช้ see ไม่ใช่ find ถ้าพูดว่า go to the hospital คนจะคิดว่าป่วยหนัก'
          id: Artinya berobat. Kata kerjanya "see", bukan "check", karena dokterlah yang memeriksa Anda.
        example:
          speaker: maya
          text: I'll <see a doctor> this afternoon.
          accepted:
            - This afternoon I'll see a doctor.
            - I'm going to see a doctor this afternoon.
          translation:
            vi: Chiều nay tôi sẽ đi khám bác sĩ.
            ja: 今日の午後、医者に診てもらいます。
            es: Iré al médico esta tarde.
            pt: Vou ao médico hoje à tarde.
            th: บ่ายนี้ฉันจะไปหาหมอค่ะ
            id: Saya akan periksa ke dokter sore ini.
        use:
          prompt: Kevin has had a cough for two weeks. Give advice.
          choice: Please see a doctor.
          distractors:
            - Please look a doctor.
            - Please check a doctor.
          hint:
            vi: Dùng động từ có nghĩa là "gặp".
            ja: 「会う」という意味もある動詞を使います。
            es: Use el verbo "ver", no "mirar" ni "revisar".
            pt: Use o verbo "ver", não "olhar" nem "examinar".
            th: ใช้กริยาที่แปลว่า "พบ"
            id: Pakai kata kerja yang berarti "menemui".
        react:
          question: Do you have any medicine?
          replies:
            - No, I need to <see a doctor> first.
            - Not yet. I'll <see a doctor> at two.
        reviews:
          - gap: If the fever doesn't stop, <see a doctor>.
            distractors:
              - watch a doctor
              - look a doctor
          - prompt: Ask Emma if she wants medical help.
            order: Do you / want to / see / a doctor?
            distractors:
              - look
      - id: get-some-rest
        kind: phrase
        text: get some rest
        meaning:
          vi: nghỉ ngơi
          ja: 休養をとる
          es: descansar un poco
          pt: descansar um pouco
          th: พักผ่อน
          id: beristirahat
        explanation:
          vi: Lời khuyên ân cần cho đồng nghiệp đang ốm hay mệt. "Rest" ở đây không thêm -s.
          ja: 体調の悪い同僚への「ゆっくり休んでください」に当たります。仕事の合間の休憩は take a break です。
          es: Es un consejo amable para un colega enfermo o cansado. Aquí "rest" es descanso, no el resto.
          pt: É um conselho gentil para um colega doente ou cansado. Aqui "rest" é descanso, não o resto.
          th: เป็นคำแนะนำที่อ่อนโยนสำหรับคนป่วยหรือเหนื่อย ถ้าพักสั้น ๆ ระหว่างงานใช้ take a break
          id: Saran yang ramah untuk rekan yang sakit atau lelah. Jeda singkat saat bekerja disebut "take a break".
        example:
          speaker: daniel
          text: Go to bed and <get some rest>.
          accepted:
            - Go to bed and get a little rest.
            - Please go to bed and get some rest.
          translation:
            vi: Chị đi nằm và nghỉ ngơi đi.
            ja: ベッドに入って、ゆっくり休んでください。
            es: Vaya a la cama y descanse un poco.
            pt: Vá para a cama e descanse um pouco.
            th: ไปนอนแล้วพักผ่อนนะครับ
            id: Pergilah tidur dan beristirahatlah.
        use:
          gap: You look tired. Try to <get some rest>.
          distractors:
            - get some rests
            - make some rest
          hint:
            vi: Danh từ này không đếm được, và bạn "nhận" nó chứ không "làm".
            ja: この名詞は数えられず、「作る」ものでもありません。
            es: El descanso no se cuenta ni se "hace".
            pt: O descanso não se conta nem se "faz".
            th: คำนามนี้นับไม่ได้ และไม่ใช้กับกริยา "ทำ"
            id: Kata benda ini tidak bisa dihitung dan tidak "dibuat".
        react:
          question: I have a headache, and I can't think.
          replies:
            - Go home and <get some rest>.
            - Please stop working and <get some rest>.
        reviews:
          - prompt: Say what you will do at home today.
            order: I'm going / to / get / some rest.
            distractors:
              - make
          - prompt: Maya is sick. End the call kindly.
            choice: Get some rest, Maya.
            distractors:
              - Get the rest, Maya.
              - Do some rest, Maya.
      - id: need-to-verb
        kind: grammar
        text: need to + verb
        say: I need to rest
        meaning:
          vi: cần phải...
          ja: 〜する必要がある
          es: necesitar + verbo
          pt: precisar + verbo
          th: จำเป็นต้อง...
          id: perlu + kata kerja
        explanation:
          vi: Nêu việc cần thiết, nghe có lý do hơn "want to". Đừng quên "to" trước động từ.
          ja: 必要なことを伝える形です。休みの連絡では want to より、事情があることが伝わります。
          es: Expresa una necesidad y justifica más que "want to". Entre los dos verbos va "to".
          pt: Expressa necessidade e justifica mais que "want to". Entre os dois verbos vai "to".
          th: ใช้บอกความจำเป็น ฟังมีเหตุผลกว่า want to และต้องมี to หน้ากริยา
          id: Menyatakan keperluan, lebih kuat daripada "want to". Jangan lupa "to" sebelum kata kerja.
        example:
          speaker: maya
          text: I <need to take> some medicine.
          accepted:
            - I have to take some medicine.
            - I need to take medicine.
          translation:
            vi: Tôi cần phải uống thuốc.
            ja: 薬を飲む必要があります。
            es: Necesito tomar un medicamento.
            pt: Preciso tomar um remédio.
            th: ฉันจำเป็นต้องกินยาค่ะ
            id: Saya perlu minum obat.
        use:
          order: She / needs / to / go home.
          distractors:
            - need
          translation:
            vi: Cô ấy cần phải về nhà.
            ja: 彼女は家に帰る必要があります。
            es: Ella necesita irse a casa.
            pt: Ela precisa ir para casa.
            th: เธอจำเป็นต้องกลับบ้าน
            id: Dia perlu pulang.
          hint:
            vi: Chủ ngữ là ngôi thứ ba, và hai động từ cần từ nối.
            ja: 主語は三人称単数で、動詞の間に1語入ります。
            es: El sujeto es tercera persona, y algo une los dos verbos.
            pt: O sujeito é terceira pessoa, e algo liga os dois verbos.
            th: ประธานเป็นบุคคลที่สาม และต้องมีคำเชื่อมกริยา
            id: Subjeknya orang ketiga, dan kedua kata kerja perlu penghubung.
        react:
          question: Can you work from home today?
          replies:
            - Sorry, I <need to sleep>.
            - No, I <need to stay> in bed.
        reviews:
          - prompt: You feel dizzy. Tell Emma.
            choice: I need to sit down.
            distractors:
              - I need sit down.
              - I'm need to sit down.
          - gap: I <need to call> my manager before nine.
            distractors:
              - need call
              - need calling
  - id: arrange-cover
    title:
      en: Arrange cover for your work
      vi: Nhờ người làm thay
      ja: 仕事の代わりを頼む
      es: Pedir que cubran su trabajo
      pt: Combinar quem cobre seu trabalho
      th: ฝากงานให้คนอื่นทำแทน
      id: Mengatur pengganti untuk pekerjaan Anda
    concepts:
      - id: cover-for
        kind: verb
        text: cover for
        meaning:
          vi: làm thay
          ja: 〜の代わりを務める
          es: cubrir a, reemplazar a
          pt: cobrir, substituir
          th: ทำงานแทน
          id: menggantikan sementara
        explanation:
          vi: Là làm thay khi đồng nghiệp vắng. "Replace me" lại nghe như thay hẳn vị trí của bạn.
          ja: 不在の同僚の仕事を一時的に引き受けることです。この意味の「フォローする」は follow ではありません。
          es: Es hacer el trabajo de un colega ausente. "Replace me" suena a quitarle el puesto.
          pt: É fazer o trabalho de um colega ausente. "Replace me" soa como tomar sua vaga.
          th: คือทำงานแทนชั่วคราว ส่วน replace me ฟังเหมือนมาแทนตำแหน่งถาวร
          id: Artinya mengerjakan tugas rekan yang absen. "Menggantikan saya" bukan "change me".
        example:
          speaker: maya
          text: Could you <cover for> me today?
          accepted:
            - Can you cover for me today?
          translation:
            vi: Hôm nay anh làm thay tôi được không?
            ja: 今日、私の代わりをしていただけますか。
            es: ¿Podría cubrirme hoy?
            pt: Você poderia me cobrir hoje?
            th: วันนี้ช่วยทำงานแทนฉันได้ไหมคะ
            id: Bisakah Anda menggantikan saya hari ini?
        use:
          prompt: Nina is sick. Offer to do her work today.
          choice: I can cover for her.
          distractors:
            - I can cover to her.
            - I can change her.
          hint:
            vi: Bạn làm việc "cho" cô ấy, không thay đổi cô ấy.
            ja: 彼女を変えるのではなく、彼女の「ために」働きます。
            es: Usted trabaja "por" ella, no la cambia.
            pt: Você trabalha "por" ela, não a troca.
            th: คุณทำงาน "เพื่อ" เธอ ไม่ได้เปลี่ยนตัวเธอ
            id: Anda bekerja "untuk" dia, bukan mengubahnya.
        react:
          question: Who will answer your calls today?
          replies:
            - Nina can <cover for> me.
            - I'll ask Tom to <cover for> me.
        reviews:
          - gap: Thanks for <covering for> me yesterday.
            distractors:
              - covering to
              - cover for
          - prompt: Ask who is doing Sofia's work this week.
            order: Who / is / covering for / Sofia?
            distractors:
              - covering to
      - id: cancel
        kind: verb
        text: cancel
        meaning:
          vi: hủy
          ja: 取り消す、中止する
          es: cancelar
          pt: cancelar
          th: ยกเลิก
          id: membatalkan
        explanation:
          vi: Dùng khi bỏ hẳn cuộc họp hay đơn hàng, không phải dời ngày. Nhấn âm đầu.
          ja: 会議や注文を取りやめることです。動詞なので do cancel とは言わず、そのまま目的語を続けます。
          es: Es anular una reunión o un pedido. En algunos países "cancelar" es pagar, pero "cancel" nunca lo es.
          pt: É desmarcar de vez uma reunião ou pedido. A sílaba forte é a primeira.
          th: ใช้เมื่อยกเลิกนัดหรือคำสั่งซื้อ ไม่ใช่เลื่อน ออกเสียง l ท้ายคำ ไม่ใช่ "แคนเซิ่น"
          id: Artinya membatalkan, bukan menunda. Tekanannya di suku kata pertama.
        example:
          speaker: maya
          text: Please <cancel> my ten o'clock meeting.
          accepted:
            - Please cancel my meeting at ten.
            - Please cancel my meeting at ten o'clock.
          translation:
            vi: Nhờ anh hủy cuộc họp lúc mười giờ của tôi.
            ja: 私の10時の会議を取り消してください。
            es: Por favor, cancele mi reunión de las diez.
            pt: Por favor, cancele minha reunião das dez.
            th: ช่วยยกเลิกประชุมตอนสิบโมงของฉันด้วยค่ะ
            id: Tolong batalkan rapat saya pukul sepuluh.
        use:
          gap: I'm sick, so I need to <cancel> our lunch.
          distractors:
            - canceled
            - make cancel
          hint:
            vi: Chỉ cần một động từ nguyên mẫu.
            ja: 動詞の原形一つで十分です。
            es: Basta un verbo en su forma base.
            pt: Basta um verbo na forma básica.
            th: ใช้กริยารูปเดิมเพียงตัวเดียว
            id: Cukup satu kata kerja bentuk dasar.
        react:
          question: What about your appointment with Mark?
          replies:
            - Could you <cancel> it for me?
            - I'll call him and <cancel> it.
        reviews:
          - prompt: Tell Daniel to keep the meeting.
            order: Please / don't cancel / the / meeting.
            accepted:
              - Don't cancel the meeting, please.
            distractors:
              - don't canceled
          - prompt: The trainer is sick, so there is no class. Say what you must do.
            choice: We need to cancel the class.
            distractors:
              - We need to cancel of the class.
              - We need to canceling the class.
      - id: get-well-soon
        kind: phrase
        text: get well soon
        meaning:
          vi: chúc mau khỏe
          ja: お大事に
          es: que se mejore pronto
          pt: melhoras
          th: หายไว ๆ
          id: semoga lekas sembuh
        explanation:
          vi: Lời chúc người ốm, dùng cả khi nói lẫn khi viết. Không cần dịch chữ "chúc".
          ja: 病気の人にかける定番の言葉で、電話にもメールにも使えます。
          es: Se le dice a alguien enfermo, de palabra o por escrito. "Mejorarse" aquí no es "improve".
          pt: Diga a quem está doente, falando ou por escrito. "Melhoras" não se traduz com "improve".
          th: ใช้อวยพรคนป่วยได้ทั้งพูดและเขียน ใช้ well ไม่ใช่ good
          id: Ucapan untuk orang sakit, lisan maupun tertulis. Ucapkan lengkap, karena "GWS" tidak lazim dalam percakapan Inggris.
        example:
          speaker: daniel
          text: Don't worry about work. <Get well soon>!
          accepted:
            - Don't worry about work. Get better soon!
          translation:
            vi: Đừng lo chuyện công việc. Chúc chị mau khỏe!
            ja: 仕事のことは心配しないでください。お大事に！
            es: No se preocupe por el trabajo. ¡Que se mejore pronto!
            pt: Não se preocupe com o trabalho. Melhoras!
            th: ไม่ต้องห่วงเรื่องงานครับ หายไว ๆ นะครับ
            id: Jangan khawatirkan pekerjaan. Semoga lekas sembuh!
        use:
          order: I hope you / get / well / soon.
          accepted:
            - I hope you soon get well.
          distractors:
            - good
          translation:
            vi: Mong bạn mau khỏe.
            ja: 早くよくなりますように。
            es: Espero que se mejore pronto.
            pt: Espero que você melhore logo.
            th: หวังว่าคุณจะหายไว ๆ
            id: Saya harap Anda lekas sembuh.
          hint:
            vi: Dùng từ có nghĩa "khỏe", không phải "giỏi".
            ja: 「上手な」ではなく「健康な」を表す語です。
            es: Use la palabra para "sano", no para "bueno".
            pt: Use a palavra para "saudável", não para "bom".
            th: ใช้คำที่แปลว่า "สบายดี" ไม่ใช่ "เก่ง"
            id: Pakai kata "sehat", bukan "bagus".
        react:
          question: I have the flu, so I'm staying in bed.
          replies:
            - Oh no! <Get well soon>.
            - Sorry to hear that. <Get well soon>!
        reviews:
          - prompt: Write a card for Ben, who is sick.
            choice: Get well soon, Ben!
            distractors:
              - Get good soon, Ben!
              - Improve you soon, Ben!
          - gap: We all miss you, Nina. <Get well soon>!
            distractors:
              - Get well early
              - Go well soon
      - id: should-verb
        kind: grammar
        text: should + verb
        say: you should rest
        meaning:
          vi: nên...
          ja: 〜したほうがいい
          es: debería...
          pt: deveria...
          th: ควร...
          id: sebaiknya...
        explanation:
          vi: Dùng để khuyên nhẹ nhàng. Động từ theo sau không có "to" và không thêm -s.
          ja: 助言の「〜したほうがいい」は should が自然です。had better は警告のように響きます。
          es: Da un consejo sin imponer. El verbo que sigue va sin "to" y sin -s.
          pt: Dá um conselho sem impor. O verbo seguinte vem sem "to", e o "l" é mudo.
          th: ใช้ให้คำแนะนำ แม้ภาษาไทยพูดว่า "ควรจะ" แต่หลัง should ไม่มี to หรือ will
          id: Pakai untuk memberi saran. Kata kerja sesudahnya tanpa "to" dan tanpa -s.
        example:
          speaker: daniel
          text: You <should drink> a lot of water.
          accepted:
            - You should drink lots of water.
            - You should drink plenty of water.
          translation:
            vi: Chị nên uống nhiều nước.
            ja: 水をたくさん飲んだほうがいいですよ。
            es: Debería tomar mucha agua.
            pt: Você deveria beber muita água.
            th: คุณควรดื่มน้ำเยอะ ๆ ครับ
            id: Anda sebaiknya minum banyak air.
        use:
          prompt: Ben is coughing at his desk. Give advice.
          choice: You should go home.
          distractors:
            - You should to go home.
            - You should going home.
          hint:
            vi: Động từ sau lời khuyên giữ nguyên dạng gốc.
            ja: 助動詞の直後は動詞の原形です。
            es: Tras el auxiliar, el verbo va solo.
            pt: Depois do auxiliar, o verbo vem sozinho.
            th: หลังกริยาช่วยเป็นกริยารูปเดิม
            id: Setelah kata bantu, kata kerjanya berbentuk dasar.
        react:
          question: I feel sick, but I have so much work.
          replies:
            - You <should rest> today.
            - You <should talk> to your manager.
        reviews:
          - gap: She <should tell> Laura about it.
            distractors:
              - should tells
              - should to tell
          - prompt: Advise a sick colleague not to come in.
            order: You / shouldn't / come / to the office.
            distractors:
              - coming
  - id: follow-up-by-email
    title:
      en: Follow up by email
      vi: Gửi email báo lại
      ja: メールでも連絡する
      es: Confirmar por correo
      pt: Confirmar por e-mail
      th: ส่งอีเมลแจ้งตามไป
      id: Menyusul dengan email
    concepts:
      - id: sick-leave
        kind: noun
        text: sick leave
        meaning:
          vi: nghỉ ốm, phép ốm
          ja: 病気休暇
          es: licencia por enfermedad
          pt: licença médica
          th: การลาป่วย
          id: cuti sakit
        explanation:
          vi: Từ trang trọng dùng trong email và với phòng nhân sự. "Đang nghỉ ốm" là "on sick leave".
          ja: 有給休暇とは別の、病気のための休みです。「病気休暇中」は on sick leave と言います。
          es: Es el término formal para correos y Recursos Humanos. Esta licencia es "leave", no "license".
          pt: É o termo formal para e-mails e RH. Essa licença é "leave", não "license".
          th: เป็นคำทางการที่ใช้ในอีเมลและกับฝ่ายบุคคล "ลาป่วยอยู่" คือ on sick leave
          id: Istilah resmi untuk email dan bagian SDM. "Sedang cuti sakit" adalah "on sick leave".
        example:
          speaker: maya
          text: I need two days of <sick leave>.
          accepted:
            - I need to take two days of sick leave.
          translation:
            vi: Tôi cần nghỉ ốm hai ngày.
            ja: 2日間の病気休暇が必要です。
            es: Necesito dos días de licencia por enfermedad.
            pt: Preciso de dois dias de licença médica.
            th: ฉันต้องลาป่วยสองวันค่ะ
            id: Saya perlu cuti sakit dua hari.
        use:
          gap: Tom is <on sick leave> this week.
          distractors:
            - in sick leave
            - on sick license
          hint:
            vi: Hãy xem giới từ, và đây không phải một loại giấy phép.
            ja: 前置詞に注意しましょう。「免許」の話ではありません。
            es: Revise la preposición y evite el falso amigo.
            pt: Confira a preposição e evite o falso cognato.
            th: ดูบุพบท และนี่ไม่ใช่ใบอนุญาต
            id: Periksa kata depannya, dan ini bukan soal lisensi.
        react:
          question: Is Emma on vacation this week?
          replies:
            - No, she's on <sick leave>.
            - No, she's taking <sick leave> until Friday.
        reviews:
          - prompt: Ask Emma if you get money when you are sick.
            order: Is / sick / leave / paid?
            distractors:
              - license
          - prompt: Start an email about your absence with the flu.
            choice: I am taking sick leave today.
            distractors:
              - I am taking sick license today.
              - I am taking leave sick today.
      - id: doctors-note
        kind: noun
        text: doctor's note
        meaning:
          vi: giấy xác nhận của bác sĩ
          ja: 診断書
          es: certificado médico
          pt: atestado médico
          th: ใบรับรองแพทย์
          id: surat dokter
        explanation:
          vi: Là giấy chứng nhận bạn bị ốm. Nhiều công ty yêu cầu khi bạn nghỉ vài ngày.
          ja: 病欠の証明に会社へ出す書類です。この note は「ノート」ではなく短い文書のことです。
          es: Es el justificante de su enfermedad. La receta de medicamentos es "prescription".
          pt: É o atestado que justifica a falta. A receita de remédios é "prescription".
          th: คือเอกสารยืนยันว่าป่วย หลายบริษัทขอเมื่อลาหลายวัน อย่าลืม 's หลัง doctor
          id: Ini surat keterangan sakit. Sebutan lazimnya memakai "note", dengan 's setelah "doctor".
        example:
          speaker: maya
          text: Do I need a <doctor's note>?
          accepted:
            - Do I need a note from the doctor?
          translation:
            vi: Tôi có cần giấy xác nhận của bác sĩ không?
            ja: 診断書は必要ですか。
            es: ¿Necesito un certificado médico?
            pt: Eu preciso de atestado médico?
            th: ฉันต้องใช้ใบรับรองแพทย์ไหมคะ
            id: Apakah saya perlu surat dokter?
        use:
          order: I'll / bring / a / doctor's / note.
          distractors:
            - notebook
          translation:
            vi: Tôi sẽ mang giấy xác nhận của bác sĩ đến.
            ja: 診断書を持っていきます。
            es: Traeré un certificado médico.
            pt: Vou trazer um atestado médico.
            th: ฉันจะนำใบรับรองแพทย์มา
            id: Saya akan membawa surat dokter.
          hint:
            vi: Đó là một tờ giấy ngắn, không phải cuốn sổ.
            ja: 1冊の帳面ではなく、1枚の文書です。
            es: Es un escrito breve, no un cuaderno.
            pt: É um texto curto, não um caderno.
            th: เป็นเอกสารสั้น ๆ ไม่ใช่สมุด
            id: Itu surat pendek, bukan buku catatan.
        react:
          question: Do you have anything from the clinic?
          replies:
            - Yes, I have a <doctor's note>.
            - Yes, I'll email you the <doctor's note>.
        reviews:
          - prompt: Emma needs proof that you were sick. Hand it to her.
            choice: Here's my doctor's note.
            distractors:
              - Here's my doctor's notebook.
              - Here's my note doctor.
          - gap: After three sick days, please send a <doctor's note>.
            distractors:
              - note doctor
              - doctor's recipe
      - id: be-back
        kind: phrase
        text: be back
        meaning:
          vi: quay lại, đi làm lại
          ja: 戻る、復帰する
          es: estar de vuelta
          pt: estar de volta
          th: กลับมา
          id: kembali masuk
        explanation:
          vi: Dùng để báo khi nào bạn đi làm lại. "Back" không tự làm động từ ở đây, nên cần "be".
          ja: いつ職場に戻るかを伝えます。I'll back ではなく、be を入れて I'll be back と言います。
          es: 'Indica cuándo regresa al trabajo. "Back" solo no significa volver: necesita "be".'
          pt: 'Indica quando você volta ao trabalho. "Back" sozinho não é voltar: precisa de "be".'
          th: ใช้บอกว่าจะกลับมาทำงานเมื่อไร back คำเดียวไม่ได้แปลว่า "กลับ" ต้องมี be ด้วย
          id: Pakai untuk memberi tahu kapan Anda masuk lagi. Jangan katakan "I will back", karena perlu "be".
        example:
          speaker: maya
          text: I hope to <be back> on Thursday.
          accepted:
            - I hope I'll be back on Thursday.
            - I hope to be back Thursday.
          translation:
            vi: Tôi hy vọng sẽ đi làm lại vào thứ Năm.
            ja: 木曜日には復帰したいと思っています。
            es: Espero estar de vuelta el jueves.
            pt: Espero estar de volta na quinta.
            th: ฉันหวังว่าจะกลับมาวันพฤหัสบดีค่ะ
            id: Saya berharap kembali masuk hari Kamis.
        use:
          prompt: Tell Laura that you will return to work tomorrow.
          choice: I'll be back tomorrow.
          distractors:
            - I'll back tomorrow.
            - I'll am back tomorrow.
          hint:
            vi: Sau trợ động từ cần một động từ nguyên mẫu.
            ja: 助動詞の後ろに動詞の原形が必要です。
            es: Tras el auxiliar hace falta un verbo en forma base.
            pt: Depois do auxiliar é preciso um verbo na forma básica.
            th: หลังกริยาช่วยต้องมีกริยารูปเดิม
            id: Setelah kata bantu perlu kata kerja bentuk dasar.
        react:
          question: When can you come to work again?
          replies:
            - I'll <be back> on Monday.
            - I should <be back> in two days.
        reviews:
          - gap: Laura will <be back> next week.
            distractors:
              - back
              - is back
          - prompt: Ask when Maya returns to work.
            order: When / will Maya / be / back?
            distractors:
              - does Maya
      - id: because-reason
        kind: grammar
        text: because + reason
        say: because I'm sick
        meaning:
          vi: vì + lý do
          ja: 〜なので
          es: porque + motivo
          pt: porque + motivo
          th: เพราะ + เหตุผล
          id: karena + alasan
        explanation:
          vi: Sau "because" là một mệnh đề đầy đủ. Khác với "vì... nên", không dùng "because" và "so" trong cùng một câu.
          ja: 英語では結論が先で、because の後ろに理由を続けます。メールでは Because だけの文を作らないようにしましょう。
          es: 'Introduce el motivo, con sujeto y verbo. "Porque estoy enfermo" necesita "I": "because I''m sick".'
          pt: 'Introduz o motivo, com sujeito e verbo. "Porque estou doente" precisa de "I": "because I''m sick".'
          th: หลัง because ต้องมีประธานและกริยา และไม่ใช้คู่กับ so แบบ "เพราะ...จึง"
          id: Setelah "because" harus ada subjek dan kata kerja. "Karena sakit" menjadi "because I'm sick".
        example:
          speaker: maya
          text: I can't come <because> I have the flu.
          accepted:
            - I can't come in because I have the flu.
            - Because I have the flu, I can't come.
          translation:
            vi: Tôi không thể đến vì tôi bị cúm.
            ja: インフルエンザなので行けません。
            es: No puedo ir porque tengo gripe.
            pt: Não posso ir porque estou com gripe.
            th: ฉันไปไม่ได้เพราะเป็นไข้หวัดใหญ่ค่ะ
            id: Saya tidak bisa datang karena saya kena flu.
        use:
          gap: I'm at home <because> my daughter is sick.
          distractors:
            - because of
            - why
          hint:
            vi: Sau chỗ trống là lý do có đủ chủ ngữ và động từ.
            ja: 空所の後ろは、主語と動詞のある理由の文です。
            es: Sigue un motivo con sujeto y verbo, no una pregunta.
            pt: Segue um motivo com sujeito e verbo, não uma pergunta.
            th: หลังช่องว่างเป็นเหตุผลที่มีทั้งประธานและกริยา
            id: Setelahnya ada alasan lengkap dengan subjek dan kata kerja.
        react:
          question: Why are you leaving so early?
          replies:
            - I'm leaving <because> I don't feel well.
            - <Because> I have a doctor's appointment.
        reviews:
          - prompt: Explain why Ben is away.
            order: Ben is away / because / he has / a cold.
            accepted:
              - Because he has a cold, Ben is away.
            distractors:
              - why
          - prompt: Write why you can't join the call.
            choice: I can't join because I'm sick.
            distractors:
              - I can't join because sick.
              - Because I'm sick, so I can't join.
roleplay:
  - speaker: maya
    text: Hi, Daniel. Laura isn't answering, and I'm calling in sick.
    concepts:
      - call-in-sick
    translation:
      vi: Chào anh Daniel. Chị Laura không nghe máy, tôi gọi để xin nghỉ ốm.
      ja: ダニエルさん、ローラが電話に出ないのですが、病欠の連絡です。
      es: Hola, Daniel. Laura no contesta, y llamo para reportarme enferma.
      pt: Oi, Daniel. A Laura não atende, e estou ligando para avisar que estou doente.
      th: สวัสดีค่ะคุณแดเนียล คุณลอร่าไม่รับสาย ฉันโทรมาลาป่วยค่ะ
      id: Halo, Daniel. Laura tidak mengangkat telepon, dan saya mau izin sakit.
  - speaker: daniel
    text: I'm sorry to hear that. What's wrong?
    translation:
      vi: Tội chị quá. Chị bị sao vậy?
      ja: それはいけませんね。どうしましたか。
      es: Lo lamento. ¿Qué le pasa?
      pt: Sinto muito. O que você tem?
      th: แย่เลยครับ เป็นอะไรหรือครับ
      id: Turut prihatin. Sakit apa?
  - speaker: maya
    text: I feel awful. I have a fever and a sore throat.
    concepts:
      - feel-adjective
      - fever
      - sore-throat
    translation:
      vi: Tôi thấy rất mệt. Tôi bị sốt và đau họng.
      ja: ひどく具合が悪いです。熱があって、のども痛いです。
      es: Me siento muy mal. Tengo fiebre y dolor de garganta.
      pt: Estou me sentindo péssima. Estou com febre e dor de garganta.
      th: ฉันรู้สึกแย่มากค่ะ มีไข้และเจ็บคอ
      id: Badan saya sangat tidak enak. Saya demam dan sakit tenggorokan.
  - speaker: daniel
    text: You should stay home and see a doctor.
    concepts:
      - should-verb
      - stay-home
      - see-a-doctor
    translation:
      vi: Chị nên ở nhà và đi khám bác sĩ.
      ja: 出社せずに、医者に診てもらったほうがいいですよ。
      es: Debería quedarse en casa e ir al médico.
      pt: Você deveria ficar em casa e ir ao médico.
      th: คุณควรอยู่บ้านและไปหาหมอครับ
      id: Sebaiknya Anda di rumah dan periksa ke dokter.
  - speaker: maya
    text: I will. Could you cover for me on the phones?
    concepts:
      - cover-for
    translation:
      vi: Vâng. Anh trực điện thoại thay tôi được không?
      ja: そうします。電話番を代わっていただけますか。
      es: Lo haré. ¿Podría cubrirme con las llamadas?
      pt: Vou fazer isso. Você poderia me cobrir no telefone?
      th: ค่ะ ช่วยรับโทรศัพท์แทนฉันได้ไหมคะ
      id: Baik. Bisakah Anda menggantikan saya menjawab telepon?
  - speaker: daniel
    text: Sure. Do I need to cancel anything?
    concepts:
      - need-to-verb
      - cancel
    translation:
      vi: Được chứ. Tôi có cần hủy lịch gì không?
      ja: もちろんです。何か取り消す必要はありますか。
      es: Claro. ¿Necesito cancelar algo?
      pt: Claro. Preciso cancelar alguma coisa?
      th: ได้ครับ ผมต้องยกเลิกอะไรไหม
      id: Tentu. Apakah saya perlu membatalkan sesuatu?
  - speaker: maya
    text: Just my call with Mark, because I can't talk much.
    concepts:
      - because-reason
    translation:
      vi: Chỉ cuộc gọi với anh Mark thôi, vì tôi không nói được nhiều.
      ja: あまり話せないので、マークさんとの電話だけお願いします。
      es: Solo mi llamada con Mark, porque no puedo hablar mucho.
      pt: Só minha ligação com o Mark, porque não consigo falar muito.
      th: แค่นัดโทรกับคุณมาร์กค่ะ เพราะฉันพูดมากไม่ได้
      id: Hanya telepon saya dengan Mark, karena saya tidak bisa banyak bicara.
  - speaker: daniel
    text: Okay. Please email Laura about your sick leave.
    concepts:
      - sick-leave
    translation:
      vi: Được. Chị nhớ email cho Laura về việc nghỉ ốm nhé.
      ja: わかりました。病気休暇の件はローラにメールしてください。
      es: De acuerdo. Escríbale a Laura sobre su licencia por enfermedad.
      pt: Certo. Mande um e-mail para a Laura sobre sua licença médica.
      th: ได้ครับ ช่วยอีเมลแจ้งลอร่าเรื่องลาป่วยด้วยนะครับ
      id: Baik. Tolong email Laura tentang cuti sakit Anda.
  - speaker: maya
    text: I'll send her the doctor's note and be back soon.
    concepts:
      - doctors-note
      - be-back
    translation:
      vi: Tôi sẽ gửi chị ấy giấy của bác sĩ và sớm đi làm lại.
      ja: 診断書を送って、早めに復帰します。
      es: Le enviaré el certificado médico y estaré de vuelta pronto.
      pt: Vou enviar o atestado para ela e estarei de volta logo.
      th: ฉันจะส่งใบรับรองแพทย์ให้เธอ และจะกลับมาเร็ว ๆ นี้ค่ะ
      id: Saya akan mengiriminya surat dokter dan segera kembali masuk.
  - speaker: daniel
    text: Get some rest, Maya, and get well soon.
    concepts:
      - get-some-rest
      - get-well-soon
    translation:
      vi: Nghỉ ngơi đi nhé Maya, chúc chị mau khỏe.
      ja: ゆっくり休んでください、マヤさん。お大事に。
      es: Descanse, Maya, y que se mejore pronto.
      pt: Descanse, Maya, e melhoras.
      th: พักผ่อนนะครับคุณมายา หายไว ๆ ครับ
      id: Beristirahatlah, Maya, dan semoga lekas sembuh.
