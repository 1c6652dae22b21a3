table.noun: cái bàn | テーブル | mesa | mesa | โต๊ะ | meja
table.noun.data: bảng số liệu | 表 | tabla | tabela | ตาราง | tabel
tackle.verb: bắt tay giải quyết | 取り組む | abordar | enfrentar | จัดการ | menangani
take.verb: lấy, nhận, đưa đi | 取る、持っていく | tomar, llevar | pegar, levar | เอา, รับ, พาไป | mengambil, membawa
take.verb.accept: nhận, tiếp nhận | 引き受ける、受け止める | aceptar, asumir, tomar | aceitar, assumir, receber | รับ | menerima
take.verb.medicine: uống | 飲む | tomar (medicina, bebida) | tomar (remédio, bebida) | กิน, ดื่ม | minum
take.verb.perform: thực hiện, làm | （行動を）とる、する | hacer, dar (un paso), adoptar | fazer, dar (um passo), adotar | ทำ, ดำเนิน | melakukan, mengambil
take.verb.photo: chụp | 撮る | tomar (fotos) | tirar (fotos) | ถ่าย | mengambil (foto)
take.verb.time: mất, cần (thời gian, công sức) | （時間などが）かかる、要る | tardar, requerir | levar (tempo), exigir | ใช้ (เวลา), ต้องใช้ | memakan (waktu), memerlukan
take.verb.transport: đi bằng | 乗る | tomar (transporte) | pegar (transporte) | นั่ง (รถ) | naik
talent.noun: tài năng | 才能 | talento | talento | พรสวรรค์ | bakat
talk.noun: bài nói, cuộc nói chuyện | 講演、話 | charla | palestra, conversa | การบรรยาย, การพูดคุย | ceramah, pembicaraan
talk.noun.negotiation: đàm phán | 交渉 | negociaciones | negociações | การเจรจา | perundingan
talk.noun.rumor: lời đồn | うわさ | rumores | boatos | ข่าวลือ | desas-desus
talk.verb: nói chuyện | 話す | hablar | falar | พูดคุย | berbicara
tall.adjective: cao | 背の高い | alto | alto | สูง | tinggi
tape.noun: băng từ | テープ | cinta | fita | เทป | pita kaset
target.noun: mục tiêu | 目標 | objetivo | meta | เป้าหมาย | target
task.noun: việc cần làm | 作業 | tarea | tarefa | งาน | tugas
taste.noun: vị; sở thích | 味、好み | sabor; gusto | sabor; gosto | รสชาติ; รสนิยม | rasa; selera
taste.verb: có vị, nếm | 味がする、味見する | saber a, probar | ter gosto de, provar | มีรส, ชิม | terasa, mencicipi
taxi.noun: taxi | タクシー | taxi | táxi | แท็กซี่ | taksi
tea.noun: trà | お茶 | té | chá | ชา | teh
teach.verb: dạy | 教える | enseñar | ensinar | สอน | mengajar
teacher.noun: giáo viên | 教師 | maestro | professor | ครู | guru
team.noun: nhóm, đội | チーム | equipo | equipe | ทีม | tim
teammate.noun: đồng đội | チームの仲間 | compañero de equipo | colega de equipe | เพื่อนร่วมทีม | rekan setim
tear.noun: nước mắt | 涙 | lágrima | lágrima | น้ำตา | air mata
technical.adjective: kỹ thuật, chuyên môn | 技術的な、専門の | técnico | técnico | ทางเทคนิค | teknis
technician.noun: kỹ thuật viên | 技術者 | técnico | técnico | ช่างเทคนิค | teknisi
technology.noun: công nghệ | 技術 | tecnología | tecnologia | เทคโนโลยี | teknologi
teenage.adjective: tuổi thiếu niên | 10代の | adolescente | adolescente | วัยรุ่น | remaja
teenager.noun: thiếu niên | 10代の若者 | adolescente | adolescente | วัยรุ่น | remaja
telephone.noun: điện thoại | 電話 | teléfono | telefone | โทรศัพท์ | telepon
television.noun: truyền hình | テレビ | televisión | televisão | โทรทัศน์ | televisi
tell.verb: nói cho biết, kể, bảo | 伝える、言う | decir, contar | dizer, contar | บอก, เล่า | memberi tahu, menyuruh
tell.verb.distinguish: phân biệt, nhận biết | 見分ける、分かる | distinguir, saber | distinguir, saber | แยกออก, ดูออก | membedakan, tahu
temporary.adjective: tạm thời | 一時的な | temporal | temporário | ชั่วคราว | sementara
tempt.verb: cám dỗ | その気にさせる | tentar | tentar | ล่อใจ | menggoda
temptation.noun: sự cám dỗ | 誘惑 | tentación | tentação | สิ่งล่อใจ | godaan
tempting.adjective: dễ khiến ta muốn làm | ついしたくなる | tentador | tentador | ชวนให้อยากทำ | menggoda
tense.adjective: căng thẳng | ぎくしゃくした | tenso | tenso | ตึงเครียด | tegang
term.noun: thuật ngữ | 用語 | término | termo | ศัพท์ | istilah
term.noun.school: học kỳ | 学期 | semestre | semestre | ภาคเรียน | semester
terrible.adjective: rất tệ | ひどい | terrible | péssimo | แย่มาก | sangat buruk
test.noun: bài kiểm tra, thử nghiệm | テスト | prueba | teste | การทดสอบ | tes, uji coba
test.verb: thử nghiệm | 試す | probar | testar | ทดสอบ | menguji
text.noun: văn bản | 文章 | texto | texto | ข้อความ | teks
textbook.noun: sách giáo khoa | 教科書 | libro de texto | livro didático | ตำรา | buku pelajaran
thank.verb: cảm ơn | 感謝する | agradecer | agradecer | ขอบคุณ | berterima kasih
thank-you.noun: lời cảm ơn | お礼 | agradecimiento | agradecimento | คำขอบคุณ | ucapan terima kasih
thanks.interjection: cảm ơn | ありがとう | gracias | obrigado | ขอบคุณ | terima kasih
thanks.noun: lời cảm ơn | 感謝の言葉 | agradecimiento | agradecimento | คำขอบคุณ | ucapan terima kasih
theirs.pronoun: của họ | 彼らのもの | el suyo, de ellos | o deles | ของพวกเขา | milik mereka
theory.noun: giả thuyết | 仮説 | teoría | teoria | ทฤษฎี | teori
there's.contraction: có (there is) | 〜がある（there is） | hay (there is) | há (there is) | มี (there is) | ada (there is)
therefore.adverb: do đó | したがって | por lo tanto | portanto | ดังนั้น | oleh karena itu
thick.adjective: dày | 太い | grueso | grosso | หนา | tebal
thin.adjective: mỏng | 細い、薄い | delgado | fino | บาง | tipis
thing.noun: thứ, điều | 物、こと | cosa | coisa | สิ่ง | hal, benda
think.verb: nghĩ | 思う、考える | pensar, creer | pensar, achar | คิด | berpikir
thinking.noun: cách nghĩ, việc suy nghĩ | 考え方、思考 | razonamiento, reflexión | raciocínio, reflexão | การคิด | pemikiran
thinly.adverb: thưa thớt | まばらに | en pequeñas partes | em pequenas partes | ทีละนิด | tipis-tipis
third.adjective: thứ ba | 3番目の | tercero | terceiro | ที่สาม | ketiga
third.adverb: thứ ba là | 第三に | en tercer lugar | em terceiro lugar | ข้อสาม | ketiga
third.noun: một phần ba | 3分の1 | tercio | terço | หนึ่งในสาม | sepertiga
though.adverb: tuy nhiên, mặc dù | でも、〜だけれども | sin embargo, aunque | porém, embora | แต่, แม้ว่า | namun, meskipun
thought.noun: ý nghĩ | 考え | idea, pensamiento | ideia, pensamento | ความคิด | pikiran
thoughtful.adjective: chu đáo, sâu sắc | 思慮深い | considerado, reflexivo | atencioso, ponderado | ใส่ใจ, รอบคอบ | penuh pertimbangan
thousand.number: nghìn | 千 | mil, miles | mil, milhares | พัน | ribu
threat.noun: mối đe dọa | 脅威、脅し | amenaza | ameaça | ภัยคุกคาม, คำขู่ | ancaman
threaten.verb: đe dọa | 脅す | amenazar | ameaçar | ขู่ | mengancam
throughout.preposition: suốt, khắp | 〜の間ずっと、〜全体で | durante todo, en todo | durante todo, em todo | ตลอด, ทั่ว | sepanjang, di seluruh
throw.verb: ném | 投げる | lanzar | jogar | โยน | melempar
ticket.noun: vé | 切符 | boleto | passagem | ตั๋ว | tiket
tidy.verb: chỉnh cho gọn | 整える | ordenar | arrumar | จัดให้เรียบร้อย | merapikan
tie.verb: gắn | 結びつける | vincular | ligar | ผูก | mengaitkan
tight.adjective: chật, sít sao | きつい | ajustado | apertado | คับ, กระชั้น | ketat, sempit
time.noun: thời gian, lúc | 時間、時 | tiempo, hora | tempo, hora | เวลา | waktu
time.noun.occasion: lần | 回、〜倍 | vez | vez | ครั้ง, เท่า | kali
timing.noun: thời điểm | タイミング | momento elegido | momento escolhido | จังหวะเวลา | pemilihan waktu
tiny.adjective: rất nhỏ | ごく小さい | diminuto | minúsculo | เล็กจิ๋ว | mungil
tire.noun: lốp xe | タイヤ | neumático | pneu | ยางรถ | ban
tire.verb: làm mệt | 疲れさせる | cansar | cansar | ทำให้เหนื่อย | melelahkan
tired.adjective: mệt | 疲れた | cansado | cansado | เหนื่อย | lelah
tiredness.noun: sự mệt mỏi | 疲れ | cansancio | cansaço | ความเหนื่อย | kelelahan
tiring.adjective: gây mệt mỏi | 疲れさせる | agotador | cansativo | น่าเหนื่อย | melelahkan
title.noun: tiêu đề; chức danh | 題名、肩書き | título; cargo | título; cargo | ชื่อเรื่อง; ชื่อตำแหน่ง | judul; jabatan
today.adverb: hôm nay, ngày nay | 今日、現在 | hoy | hoje | วันนี้, ปัจจุบัน | hari ini, kini
together.adverb: cùng nhau | 一緒に | juntos | juntos | ด้วยกัน | bersama
toilet.noun: nhà vệ sinh | トイレ | baño | banheiro | ห้องน้ำ | toilet
tomorrow.adverb: ngày mai | 明日 | mañana | amanhã | พรุ่งนี้ | besok
ton.noun: tấn | トン | tonelada | tonelada | ตัน | ton
tone.noun: giọng điệu | 口調 | tono | tom | น้ำเสียง | nada
tool.noun: công cụ | 道具、ツール | herramienta | ferramenta | เครื่องมือ | alat
top.adjective: hàng đầu | トップの | principal, de primer nivel | principal, de ponta | ชั้นนำ | teratas
top.noun: phần trên cùng | 一番上 | parte superior | topo | ด้านบน | bagian atas
topic.noun: chủ đề | 話題 | tema | assunto | หัวข้อ | topik
total.noun: tổng số | 合計 | total | total | ยอดรวม | total
touch.verb: chạm | 触れる | tocar | tocar | สัมผัส | menyentuh
tourist.noun: du khách | 観光客 | turista | turista | นักท่องเที่ยว | wisatawan
town.noun: thị trấn | 町 | pueblo, ciudad | cidade | เมือง | kota kecil
toy.noun: đồ chơi | おもちゃ | juguete | brinquedo | ของเล่น | mainan
trace.noun: dấu vết | 痕跡 | rastro | rastro | ร่องรอย | jejak
track.verb: theo dõi | 追跡する | rastrear | rastrear | ติดตาม | melacak
trade.noun: thương mại, giao dịch | 貿易、取引 | comercio, transacción | comércio, transação | การค้า, การซื้อขาย | perdagangan, transaksi
trade.verb: buôn bán | 取引する | comerciar | negociar | ค้าขาย | berdagang
trader.noun: bên giao dịch | 取引業者 | operador | operador | ผู้ซื้อขาย | pedagang
tradition.noun: truyền thống | 伝統 | tradición | tradição | ประเพณี | tradisi
traditional.adjective: truyền thống | 従来の | tradicional | tradicional | แบบดั้งเดิม | tradisional
traditionally.adverb: theo truyền thống | 従来 | tradicionalmente | tradicionalmente | แต่เดิม | secara tradisional
traffic.noun: giao thông | 交通 | tráfico | trânsito | การจราจร | lalu lintas
train.noun: tàu hỏa | 列車 | tren | trem | รถไฟ | kereta
train.verb: đào tạo | 訓練する | capacitar | treinar | ฝึกอบรม | melatih
training.noun: việc đào tạo | 研修 | capacitación | treinamento | การฝึกอบรม | pelatihan
translate.verb: dịch | 翻訳する | traducir | traduzir | แปล | menerjemahkan
translation.noun: bản dịch | 翻訳 | traducción | tradução | คำแปล | terjemahan
transport.noun: vận tải | 輸送 | transporte | transporte | การขนส่ง | transportasi
transport.verb: vận chuyển | 輸送する | transportar | transportar | ขนส่ง | mengangkut
transportation.noun: ngành vận tải | 運輸 | transporte | transporte | การขนส่ง | transportasi
trap.noun: cái bẫy | わな | trampa | armadilha | กับดัก | jebakan
trap.verb: giữ lại bên trong | 閉じ込める | atrapar | prender | กักไว้ | memerangkap
trash.noun: rác, thùng rác | ごみ | basura | lixo | ขยะ | sampah
travel.noun: việc đi lại | 旅行、出張 | viajes | viagens | การเดินทาง | perjalanan
travel.verb: đi, lan truyền | 旅する、伝わる | viajar | viajar | เดินทาง, ส่งผ่าน | bepergian, menyebar
traveler.noun: khách du lịch | 旅行者 | viajero | viajante | นักเดินทาง | pelancong
treat.verb: coi, đối xử | 扱う、みなす | tratar | tratar | ปฏิบัติต่อ, ถือว่า | memperlakukan, menganggap
treatment.noun: sự xử lý, điều trị | 処理、治療 | tratamiento | tratamento | การบำบัด | pengolahan, pengobatan
trial.noun: đợt thử | 試行 | prueba | teste | การทดลอง | uji coba
trick.noun: mẹo | コツ | truco | truque | เคล็ดลับ | kiat
trillion.number: nghìn tỷ | 1兆 | billón | trilhão | ล้านล้าน | triliun
trip.noun: chuyến đi | 旅、移動 | viaje | viagem | การเดินทาง | perjalanan
trip.verb: vấp | つまずく | trabarse | tropeçar | สะดุด | tersandung
triumph.noun: thắng lợi lớn | 大成功 | triunfo | triunfo | ชัยชนะ | kemenangan
trouble.noun: rắc rối | 問題、面倒 | problemas | problemas | ปัญหา | masalah
truck.noun: xe tải | トラック | camión | caminhão | รถบรรทุก | truk
true.adjective: đúng, thật | 本当の | cierto | verdadeiro | จริง | benar
truly.adverb: thực sự | 本当に | de verdad | de verdade | อย่างแท้จริง | sungguh
trust.noun: lòng tin | 信頼 | confianza | confiança | ความไว้ใจ | kepercayaan
trust.verb: tin tưởng | 信頼する | confiar | confiar | ไว้ใจ | memercayai
truth.noun: sự thật | 真実 | verdad | verdade | ความจริง | kebenaran
try.noun: lần thử | 試み | intento | tentativa | การลอง | percobaan
try.verb: thử, cố gắng | 試す、〜しようとする | intentar, probar | tentar, experimentar | ลอง, พยายาม | mencoba
turn.noun: lượt | 順番 | turno | vez | ตา, คิว | giliran
turn.noun.road: lần rẽ | 曲がること | giro | curva, conversão | การเลี้ยว | belokan
turn.verb: quay, rẽ | 向く、曲がる | girar | virar | หัน, เลี้ยว | berbelok, berpaling
turn.verb.change: biến, chuyển thành | 変える、変わる | convertir, volverse | transformar, ficar | เปลี่ยนเป็น | mengubah, berubah
turn.verb.flip: lật | 裏返す | voltear | virar | พลิก | membalik
twice.adverb: hai lần | 2回、2倍 | dos veces | duas vezes | สองครั้ง, สองเท่า | dua kali
type.noun: loại | 種類 | tipo | tipo | ประเภท | jenis
type.verb: gõ | 入力する | teclear | digitar | พิมพ์ | mengetik
typical.adjective: điển hình | 典型的な | típico | típico | เป็นแบบปกติ | lazim
typically.adverb: thường | 通常 | normalmente | normalmente | โดยทั่วไป | biasanya
typing.noun: việc gõ phím | 入力 | tecleo | digitação | การพิมพ์ | pengetikan
