abandon.verb: từ bỏ | 捨てる | abandonar | abandonar | ละทิ้ง | meninggalkan
ability.noun: khả năng | 能力 | capacidad | capacidade | ความสามารถ | kemampuan
able.adjective: có thể | 〜できる | capaz | capaz | สามารถ | mampu
above.preposition: phía trên | 〜の上に | encima de | acima de | เหนือ | di atas
abroad.adverb: nước ngoài | 海外 | en el extranjero | no exterior | ต่างประเทศ | luar negeri
absence.noun: sự vắng mặt | 不在 | ausencia | ausência | การไม่อยู่ | ketidakhadiran
absent.adjective: vắng mặt | 欠席の | ausente | ausente | ไม่มา | tidak hadir
absolutely.adverb: hoàn toàn | まったく | absolutamente | absolutamente | โดยสิ้นเชิง | sama sekali
absorb.verb: tiếp thu | 理解する | asimilar | assimilar | ซึมซับ | mencerna
accept.verb: chấp nhận | 受け入れる | aceptar | aceitar | ยอมรับ | menerima
acceptable.adjective: chấp nhận được | 許容できる | aceptable | aceitável | ยอมรับได้ | dapat diterima
access.noun: sự tiếp cận, truy cập | 利用、アクセス | acceso | acesso | การเข้าถึง | akses
accident.noun: tai nạn; sự tình cờ | 事故、偶然 | accidente, casualidad | acidente, acaso | อุบัติเหตุ, เหตุบังเอิญ | kecelakaan, kebetulan
accordingly.adverb: theo đó | それに応じて | en consecuencia | de acordo com isso | ตามนั้น | sesuai dengan itu
account.noun: tài khoản | 口座、アカウント | cuenta | conta | บัญชี | akun, rekening
account.noun.client: khách hàng (hợp đồng) | 取引先 | cuenta (cliente) | conta (cliente) | ลูกค้าที่ดูแล | akun klien
account.noun.report: bản tường thuật | 報告、記述 | relato | relato | รายงานเหตุการณ์ | laporan kejadian
accounting.noun: kế toán | 会計、経理 | contabilidad | contabilidade | การบัญชี | akuntansi
accuracy.noun: độ chính xác | 正確さ | precisión | precisão | ความแม่นยำ | ketepatan
accurate.adjective: chính xác | 正確な | preciso | preciso | แม่นยำ | akurat
achieve.verb: đạt được | 達成する | lograr | alcançar | บรรลุ | mencapai
achievement.noun: thành tích | 成果 | logro | conquista | ความสำเร็จ | pencapaian
act.noun: hành động | 行い | acto | ato | การกระทำ | perbuatan
act.verb: hành động | 行動する | actuar | agir | ลงมือทำ | bertindak
action.noun: hành động | 行動 | acción | ação | การกระทำ | tindakan
active.adjective: chỉ hành động, chủ động | 動作を表す、能動的な | activo, de acción | ativo, de ação | ที่แสดงการกระทำ | aktif
activity.noun: hoạt động | 活動 | actividad | atividade | กิจกรรม | kegiatan
actor.noun: diễn viên | 俳優 | actor | ator | นักแสดง | aktor
actual.adjective: thực tế | 実際の | real | real | ที่แท้จริง | sebenarnya
actually.adverb: thực sự | 実際に | realmente | realmente | จริง ๆ | sebenarnya
ad.noun: quảng cáo | 広告 | anuncio | anúncio | โฆษณา | iklan
adapt.verb: điều chỉnh, cải biến | 合わせて変える | adaptar | adaptar | ดัดแปลง | menyesuaikan
add.verb: thêm | 加える | agregar | acrescentar | เพิ่ม | menambahkan
address.noun: địa chỉ | 住所、宛先 | dirección | endereço | ที่อยู่ | alamat
address.verb: nói với | 話しかける | dirigirse a | dirigir-se a | พูดกับ | berbicara kepada
address.verb.solve: giải quyết | 対処する | atender, resolver | tratar, resolver | จัดการ | menangani
adjective.noun: tính từ | 形容詞 | adjetivo | adjetivo | คำคุณศัพท์ | kata sifat
adjust.verb: điều chỉnh | 調整する | ajustar | ajustar | ปรับ | menyesuaikan
adjustment.noun: sự điều chỉnh | 調整 | ajuste | ajuste | การปรับ | penyesuaian
admire.verb: ngưỡng mộ | 尊敬する | admirar | admirar | ชื่นชม | mengagumi
admit.verb: thừa nhận | 認める | admitir | admitir | ยอมรับ | mengakui
adopt.verb: áp dụng | 採用する | adoptar | adotar | นำมาใช้ | mengadopsi
adult.noun: người lớn | 大人 | adulto | adulto | ผู้ใหญ่ | orang dewasa
advanced.adjective: tiên tiến | 高度な | avanzado | avançado | ล้ำสมัย | canggih
advantage.noun: lợi thế | 利点 | ventaja | vantagem | ข้อได้เปรียบ | keunggulan
adventure.noun: cuộc phiêu lưu | 冒険 | aventura | aventura | การผจญภัย | petualangan
advertise.verb: quảng cáo | 宣伝する | anunciar | anunciar | โฆษณา | mengiklankan
advertisement.noun: mẩu quảng cáo | 広告 | anuncio | anúncio | โฆษณา, ประกาศ | iklan
advertising.noun: việc quảng cáo | 広告、宣伝 | publicidad | publicidade | การโฆษณา | periklanan
advice.noun: lời khuyên | 助言 | consejo | conselho | คำแนะนำ | nasihat
advise.verb: khuyên | 助言する | aconsejar | aconselhar | แนะนำ | menasihati
adviser.noun: cố vấn | 助言者 | asesor | consultor | ที่ปรึกษา | penasihat
affect.verb: ảnh hưởng | 影響する | afectar | afetar | ส่งผลกระทบ | memengaruhi
afford.verb: đủ khả năng chi trả | 〜する余裕がある | poder costear | poder bancar | จ่ายไหว | mampu membiayai
afraid.adjective: sợ, e ngại | 恐れて | con miedo | com medo | กลัว | takut
afraid.adjective.regret: e rằng | あいにく〜だ | temerse (me temo que) | recear (receio que) | เกรงว่า | sayangnya
afternoon.noun: buổi chiều | 午後 | tarde | tarde | ตอนบ่าย | siang, sore
afterward.adverb: sau đó | その後 | después | depois | หลังจากนั้น | sesudahnya
again.adverb: lại, lần nữa | 再び | otra vez | de novo | อีกครั้ง | lagi
age.noun: tuổi | 年齢 | edad | idade | อายุ | usia
age.verb: lão hóa | 老化する | envejecer | envelhecer | แก่ลง | menua
agency.noun: công ty dịch vụ | 代理店 | agencia | agência | เอเจนซี | agensi
agenda.noun: chương trình họp | 議題 | agenda, orden del día | pauta | วาระการประชุม | agenda rapat
ago.adverb: cách đây | 〜前に | hace (tiempo) | atrás, há | ที่แล้ว | yang lalu
agree.verb: đồng ý, thống nhất | 同意する、合意する | estar de acuerdo, acordar | concordar, combinar | เห็นด้วย, ตกลง | setuju, sepakat
agreement.noun: sự đồng ý, thỏa thuận | 合意 | acuerdo | acordo | การเห็นพ้อง, ข้อตกลง | kesepakatan
ahead.adverb: phía trước, trước | 先に | adelante, por adelantado | à frente, antes | ข้างหน้า, ล่วงหน้า | di depan, lebih dulu
aim.noun: mục tiêu | 狙い | objetivo | objetivo | เป้าหมาย | tujuan
aim.verb: nhắm tới | 狙う | apuntar | mirar | ตั้งเป้า | membidik
air.noun: không khí | 空気 | aire | ar | อากาศ | udara
aircraft.noun: máy bay | 航空機 | aeronave | aeronave | อากาศยาน | pesawat
airline.noun: hãng hàng không | 航空会社 | aerolínea | companhia aérea | สายการบิน | maskapai
airport.noun: sân bay | 空港 | aeropuerto | aeroporto | สนามบิน | bandara
aisle.noun: lối đi giữa kệ hàng | 通路 | pasillo | corredor | ช่องทางเดิน | lorong
alarm.noun: chuông báo | アラーム | alarma | alarme | สัญญาณเตือน | alarm
alike.adverb: như nhau | 同様に | por igual | igualmente | เหมือนกัน | sama-sama
alive.adjective: còn sống, tồn tại | 存続して | vivo | vivo | อยู่รอด | hidup
allow.verb: cho phép | 許す、可能にする | permitir | permitir | อนุญาต, ทำให้ทำได้ | mengizinkan, memungkinkan
almost.adverb: gần như | ほとんど | casi | quase | เกือบ | hampir
alone.adverb: một mình, chỉ riêng | 一人で、〜だけで | solo | sozinho | ลำพัง | sendiri
along.adverb: theo cùng | 一緒に | consigo | junto | ไปด้วย | ikut serta
along.preposition: dọc theo, theo | 〜に沿って | a lo largo de | ao longo de | ตาม | sepanjang
alongside.preposition: cùng với | 〜と並んで | junto con | ao lado de | ควบคู่กับ | bersama
aloud.adverb: thành tiếng | 声に出して | en voz alta | em voz alta | ออกเสียง | dengan bersuara
already.adverb: đã, rồi | すでに | ya | já | แล้ว | sudah
alternative.noun: phương án khác | 代案 | alternativa | alternativa | ทางเลือกอื่น | alternatif
alternatively.adverb: hoặc là | あるいは | como alternativa | como alternativa | อีกทางหนึ่ง | sebagai alternatif
aluminum.noun: nhôm | アルミニウム | aluminio | alumínio | อะลูมิเนียม | aluminium
always.adverb: luôn luôn | いつも | siempre | sempre | เสมอ | selalu
amateur.noun: người nghiệp dư | 素人 | aficionado | amador | มือสมัครเล่น | amatir
amazed.adjective: kinh ngạc | 驚いた | asombrado | admirado | ประหลาดใจ | takjub
amazing.adjective: tuyệt vời | すばらしい | asombroso | incrível | น่าทึ่ง | menakjubkan
ambitious.adjective: đầy tham vọng | 野心的な | ambicioso | ambicioso | ทะเยอทะยาน | ambisius
amount.noun: lượng, khoản | 量、金額 | cantidad | quantidade, quantia | จำนวน | jumlah
amusing.adjective: vui nhộn | 面白い | divertido | divertido | น่าขบขัน | lucu
analyze.verb: phân tích | 分析する | analizar | analisar | วิเคราะห์ | menganalisis
ancient.adjective: cổ đại | 古代の | antiguo | antigo | โบราณ | kuno
anger.noun: cơn giận | 怒り | enojo | raiva | ความโกรธ | kemarahan
angry.adjective: tức giận | 怒った | enojado | irritado | โกรธ | marah
animal.noun: con vật | 動物 | animal | animal | สัตว์ | hewan
anniversary.noun: lễ kỷ niệm | 記念日 | aniversario | aniversário | วันครบรอบ | hari jadi
announce.verb: thông báo | 発表する | anunciar | anunciar | ประกาศ | mengumumkan
announcement.noun: thông báo | 発表 | anuncio | comunicado | ประกาศ | pengumuman
annoy.verb: làm bực mình | いらだたせる | molestar | irritar | ทำให้รำคาญ | menjengkelkan
annoyed.adjective: bực mình | いらだった | molesto | irritado | รำคาญ | jengkel
annoying.adjective: gây khó chịu | わずらわしい | molesto | irritante | น่ารำคาญ | menjengkelkan
annual.adjective: hằng năm | 年間の | anual | anual | ประจำปี | tahunan
answer.noun: câu trả lời, lời giải | 答え | respuesta | resposta | คำตอบ | jawaban
answer.verb: trả lời | 答える | responder | responder | ตอบ | menjawab
anxious.adjective: lo lắng | 不安な、気にして | preocupado | preocupado | กังวล | cemas
anybody.pronoun: bất cứ ai | 誰でも、誰も | cualquiera, nadie | qualquer um, ninguém | ใครก็ตาม | siapa pun
anymore.adverb: nữa | もはや | ya (no) | (não) mais | อีกต่อไป | lagi
anyway.adverb: dù sao | いずれにせよ | de todos modos | de qualquer forma | อยู่ดี | bagaimanapun
anywhere.adverb: bất cứ đâu | どこでも、どこかに | en cualquier parte | em qualquer lugar | ที่ไหนก็ตาม | di mana pun
apologize.verb: xin lỗi | 謝る | disculparse | pedir desculpas | ขอโทษ | meminta maaf
apology.noun: lời xin lỗi | 謝罪 | disculpa | pedido de desculpas | คำขอโทษ | permintaan maaf
app.noun: ứng dụng | アプリ | aplicación | aplicativo | แอป | aplikasi
appear.verb: xuất hiện | 現れる | aparecer | aparecer | ปรากฏ | muncul
appear.verb.seem: có vẻ | 〜のように見える | parecer | parecer | ดูเหมือน | tampak
applaud.verb: vỗ tay | 拍手する | aplaudir | aplaudir | ปรบมือ | bertepuk tangan
apple.noun: quả táo | りんご | manzana | maçã | แอปเปิล | apel
application.noun: đơn xin, hồ sơ ứng tuyển | 応募、申請 | solicitud | candidatura, pedido | การสมัคร, คำขอ | lamaran, permohonan
apply.verb: áp dụng | 当てはめる、当てはまる | aplicar | aplicar | นำไปใช้, ใช้ได้กับ | menerapkan, berlaku
apply.verb.request: nộp đơn | 応募する、申し込む | postularse, solicitar | candidatar-se, solicitar | สมัคร | melamar, mendaftar
appreciate.verb: trân trọng | ありがたく思う | valorar | valorizar | เห็นคุณค่า | menghargai
approach.noun: cách làm | やり方 | enfoque | abordagem | แนวทาง | pendekatan
approach.verb: đến gần, tìm đến | 近づく | acercarse | aproximar-se | เข้าใกล้, เข้าหา | mendekati
approval.noun: sự phê duyệt | 承認 | aprobación | aprovação | การอนุมัติ | persetujuan
approve.verb: phê duyệt | 承認する | aprobar | aprovar | อนุมัติ | menyetujui
architect.noun: kiến trúc sư | 建築家 | arquitecto | arquiteto | สถาปนิก | arsitek
area.noun: khu vực, lĩnh vực | 地域、分野 | área, zona | área, região | พื้นที่, ด้าน | daerah, bidang
argue.verb: tranh luận, lập luận | 言い争う、主張する | discutir, sostener | discutir, argumentar | โต้แย้ง, ให้เหตุผล | berdebat, berpendapat
argument.noun: lý lẽ; cuộc tranh cãi | 論拠、口論 | argumento, discusión | argumento, discussão | เหตุผล, การโต้เถียง | argumen, perdebatan
arise.verb: nảy sinh | 生じる | surgir | surgir | เกิดขึ้น | timbul
arrange.verb: sắp xếp | 手配する、並べる | organizar | organizar | จัด | mengatur
arrive.verb: đến | 着く、届く | llegar | chegar | มาถึง | tiba
article.noun: bài báo | 記事 | artículo | artigo | บทความ | artikel
artist.noun: họa sĩ, nghệ sĩ | 芸術家 | artista | artista | ศิลปิน | seniman
ask.verb: hỏi, nhờ | 尋ねる、頼む | preguntar, pedir | perguntar, pedir | ถาม, ขอ | bertanya, meminta
assignment.noun: nhiệm vụ | 任務 | encargo | tarefa | งานที่ได้รับมอบหมาย | tugas
assistant.noun: trợ lý | アシスタント | asistente | assistente | ผู้ช่วย | asisten
associate.verb: gắn với | 結びつける | asociar | associar | เชื่อมโยง | mengaitkan
assume.verb: cho rằng | 思い込む、想定する | suponer | supor | ทึกทัก, สันนิษฐาน | menganggap
assumption.noun: giả định | 前提 | suposición | suposição | ข้อสันนิษฐาน | anggapan
assure.verb: cam đoan | 請け合う | asegurar | garantir | รับรอง | meyakinkan
astonished.adjective: sửng sốt | びっくりした | asombrado | espantado | ตกตะลึง | tercengang
astonishing.adjective: đáng kinh ngạc | 驚くべき | asombroso | espantoso | น่าประหลาดใจมาก | mencengangkan
attach.verb: đính kèm, gắn | 添付する、取り付ける | adjuntar, fijar | anexar, fixar | แนบ, ติด | melampirkan, memasang
attachment.noun: tệp đính kèm | 添付ファイル | archivo adjunto | anexo | ไฟล์แนบ | lampiran
attack.noun: cuộc tấn công | 攻撃 | ataque | ataque | การโจมตี | serangan
attack.verb: tấn công | 攻撃する | atacar | atacar | โจมตี | menyerang
attempt.noun: lần thử, nỗ lực | 試み | intento | tentativa | ความพยายาม | upaya
attempt.verb: cố gắng | 試みる | intentar | tentar | พยายาม | mencoba
attend.verb: tham dự | 出席する | asistir | comparecer | เข้าร่วม | menghadiri
attention.noun: sự chú ý | 注意、注目 | atención | atenção | ความสนใจ | perhatian
attitude.noun: thái độ | 姿勢 | actitud | atitude | ทัศนคติ | sikap
attract.verb: thu hút | 引きつける | atraer | atrair | ดึงดูด | menarik
attractive.adjective: hấp dẫn | 魅力的な | atractivo | atraente | น่าดึงดูด | menarik
audience.noun: người nghe, người đọc | 聞き手、読み手 | público | público | ผู้ฟัง, ผู้อ่าน | audiens
author.noun: tác giả | 著者 | autor | autor | ผู้เขียน | penulis
authority.noun: quyền hạn | 権限 | autoridad | autoridade | อำนาจ | wewenang
automatic.adjective: tự động | 自動の | automático | automático | อัตโนมัติ | otomatis
automatically.adverb: một cách tự động | 自動的に | automáticamente | automaticamente | โดยอัตโนมัติ | secara otomatis
available.adjective: có sẵn, còn trống | 利用できる、空いている | disponible | disponível | มีให้ใช้, ว่าง | tersedia
average.adjective: trung bình | 平均的な | promedio | médio | โดยเฉลี่ย | rata-rata
average.noun: mức trung bình | 平均 | promedio | média | ค่าเฉลี่ย | rata-rata
avoid.verb: tránh | 避ける | evitar | evitar | หลีกเลี่ยง | menghindari
awake.adjective: thức | 眠れずに | despierto | acordado | ตื่นอยู่ | terjaga
award.noun: giải thưởng | 賞 | premio | prêmio | รางวัล | penghargaan
award.verb: trao tặng | 授与する | otorgar | conceder | มอบ | menganugerahkan
aware.adjective: biết, nhận thức | 気づいて | consciente | ciente | ตระหนัก | sadar
away.adverb: xa, đi khỏi, vắng | 離れて、不在で | lejos, fuera | longe, fora | ห่างออกไป, ไม่อยู่ | jauh, pergi
awkward.adjective: khó xử | やっかいな、気まずい | incómodo | complicado, constrangedor | น่าอึดอัด | canggung, sulit
