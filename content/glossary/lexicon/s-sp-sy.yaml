space.noun: chỗ, không gian | スペース | espacio | espaço | พื้นที่ | ruang
spare.adjective: dự phòng | 予備の | de reserva | de reserva | สำรอง | cadangan
spare.verb: dành ra | （時間を）割く | dedicar | dispor de | สละ (เวลา) | meluangkan
speak.verb: nói | 話す | hablar | falar | พูด | berbicara
speaker.noun: người nói | 話し手 | hablante, orador | falante, palestrante | ผู้พูด | pembicara, penutur
special.adjective: đặc biệt | 特別な | especial | especial | พิเศษ | khusus
specialist.noun: chuyên viên | 専門家 | especialista | especialista | ผู้เชี่ยวชาญ | spesialis
specific.adjective: cụ thể | 具体的な | específico | específico | เฉพาะเจาะจง | spesifik
speech.noun: bài phát biểu, lời nói | スピーチ、話し言葉 | discurso, habla | discurso, fala | สุนทรพจน์, การพูด | pidato, ucapan
speed.noun: tốc độ | 速さ | velocidad | velocidade | ความเร็ว | kecepatan
spell.verb: viết (chính tả) | つづる | escribir, deletrear | escrever, soletrar | สะกด | mengeja
spelling.noun: chính tả | つづり | ortografía | ortografia | การสะกด | ejaan
spend.verb: dành (thời gian), tiêu (tiền) | 費やす | pasar (tiempo), gastar | passar (tempo), gastar | ใช้ (เวลา, เงิน) | menghabiskan
spill.verb: đổ ra | こぼれる | derramarse | derramar | หก | tumpah
spin.verb: xoay | 回転させる | hacer girar | girar | หมุน | memutar
sport.noun: thể thao | スポーツ | deporte | esporte | กีฬา | olahraga
spot.noun: chỗ | 場所 | lugar | lugar | จุด | tempat
spot.verb: phát hiện | 見つける | detectar | perceber | สังเกตเห็น | menemukan
spread.verb: lan rộng | 広がる | extenderse | espalhar-se | แพร่กระจาย | menyebar
spring.noun: mùa xuân | 春 | primavera | primavera | ฤดูใบไม้ผลิ | musim semi
square.adjective: vuông | 正方形の、平方 | cuadrado | quadrado | สี่เหลี่ยม, ตาราง | persegi
square.noun: hình vuông | 正方形 | cuadrado | quadrado | สี่เหลี่ยมจัตุรัส | persegi
squeeze.verb: nhét | 押し込む | meter a la fuerza | encaixar | ยัด | menyelipkan
staff.noun: nhân viên | 従業員 | personal | funcionários | พนักงาน | staf
stage.noun: giai đoạn | 段階 | etapa | etapa | ขั้น | tahap
stall.noun: quầy hàng | 屋台 | puesto | barraca | แผงขายของ | kios
stamp.noun: tem | 切手 | estampilla | selo | แสตมป์ | prangko
stand.verb: đứng | 立つ | estar de pie | ficar de pé | ยืน | berdiri
standard.adjective: tiêu chuẩn, thông thường | 標準の | estándar | padrão | มาตรฐาน | standar
standard.noun: tiêu chuẩn | 基準 | estándar | padrão | มาตรฐาน | standar
star.noun: ngôi sao | 星、主役 | estrella | estrela | ดาว | bintang
stare.verb: nhìn chằm chằm | 見つめる | mirar fijamente | olhar fixamente | จ้อง | menatap
start.noun: sự khởi đầu | 始まり | inicio | início | จุดเริ่มต้น | awal
start.verb: bắt đầu, lập ra | 始める、始まる | empezar, fundar | começar, fundar | เริ่ม, ก่อตั้ง | mulai, mendirikan
state.noun: nhà nước | 国、国営 | Estado | Estado | รัฐ | negara
state.verb: nêu rõ | 明記する | indicar | declarar | ระบุ | menyatakan
statement.noun: lời tuyên bố | 声明 | declaración | declaração | คำแถลง | pernyataan
station.noun: ga, trạm | 駅、基地局 | estación | estação | สถานี | stasiun
stay.noun: kỳ lưu trú | 滞在 | estadía | estadia | การเข้าพัก | masa menginap
stay.verb: ở lại, giữ nguyên | とどまる、〜のままでいる | quedarse, mantenerse | ficar, continuar | อยู่, คงอยู่ | tetap, tinggal
steady.adjective: ổn định | 安定した | estable | estável | คงที่ | stabil
steal.verb: cướp | 奪う | robar | roubar | ขโมย | merebut
steel.noun: thép | 鉄鋼 | acero | aço | เหล็กกล้า | baja
step.noun: bước | 手順、一歩 | paso | passo, etapa | ขั้นตอน, ก้าว | langkah
stick.noun: que | 棒 | palito | palito | ไม้เสียบ | tangkai
stick.verb: dính, dán, cắm | くっつく、貼る、刺す | pegar(se), clavar | grudar, espetar | ติด, เสียบ | menempel, menancap
sticky.adjective: dính | べたつく | pegajoso | grudento | เหนียว | lengket
still.adverb: vẫn | まだ、それでも | todavía, aun así | ainda, mesmo assim | ยังคง | masih, tetap
still.adverb.comparative: còn hơn nữa | さらに | aún (más) | ainda (mais) | ยิ่งขึ้นไปอีก | lebih lagi
stock.noun: hàng tồn kho | 在庫 | existencias | estoque | สต็อกสินค้า | stok
stomach.noun: bụng | 腹 | abdomen | barriga | ท้อง | perut
stop.noun: lần dừng, điểm dừng | 停止、停車 | parada | parada | การหยุด, จุดจอด | perhentian
stop.verb: dừng, ngăn | やめる、止まる、止める | parar, dejar de | parar | หยุด | berhenti, menghentikan
storage.noun: sự lưu trữ | 保管、保存 | almacenamiento | armazenamento | การจัดเก็บ | penyimpanan
store.noun: cửa hàng | 店 | tienda | loja | ร้าน | toko
store.verb: lưu trữ | 保管する | almacenar | armazenar | เก็บ | menyimpan
storm.noun: cơn bão | 嵐 | tormenta | tempestade | พายุ | badai
story.noun: câu chuyện | 話 | historia | história | เรื่องราว | cerita
straight.adverb: thẳng | まっすぐに | directamente | direto | ตรง | langsung
strange.adjective: lạ | 奇妙な | extraño | estranho | แปลก | aneh
strangely.adverb: lạ thay | 不思議なことに | curiosamente | curiosamente | น่าแปลกที่ | anehnya
stranger.noun: người lạ | 見知らぬ人 | desconocido | desconhecido | คนแปลกหน้า | orang asing
strap.noun: quai | 鼻緒 | tira | tira | สายรองเท้า | tali
strategy.noun: chiến lược | 戦略 | estrategia | estratégia | กลยุทธ์ | strategi
straw.noun: ống hút | ストロー | popote, pajilla | canudo | หลอด | sedotan
straw.noun.plant: rơm | わら | paja | palha | ฟาง | jerami
street.noun: đường phố | 通り | calle | rua | ถนน | jalan
strengthen.verb: củng cố | 強化する | fortalecer | fortalecer | เสริมให้แข็งแกร่ง | memperkuat
stress.verb: nhấn mạnh | 強調する | recalcar | enfatizar | เน้นย้ำ | menekankan
strict.adjective: nghiêm ngặt | 厳しい | estricto | rígido | เข้มงวด | ketat
strike.verb: khiến (ai) chợt thấy | ふと思わせる | parecerle, ocurrírsele | parecer, ocorrer a | ทำให้ฉุกคิด | terkesan, terlintas
strong.adjective: mạnh | 強い | fuerte | forte | แข็งแกร่ง | kuat
strongly.adverb: mạnh mẽ | 強く | enérgicamente | fortemente | อย่างหนักแน่น | dengan tegas
structure.noun: cấu trúc | 構成 | estructura | estrutura | โครงสร้าง | struktur
struggle.noun: sự vật lộn | 苦労 | lucha | luta | การดิ้นรน | perjuangan
struggle.verb: chật vật | 苦労する | tener dificultades | ter dificuldade | ดิ้นรน, ลำบาก | kesulitan
stubborn.adjective: kiên quyết | 頑固な | terco | teimoso | ดื้อ | keras kepala
stuck.adjective: bế tắc | 行き詰まった | atascado | travado | ติดขัด | buntu
student.noun: học sinh, sinh viên | 学生 | estudiante | estudante | นักเรียน | pelajar
studio.noun: hãng phim | スタジオ | estudio | estúdio | สตูดิโอ | studio
study.noun: nghiên cứu | 調査 | estudio | estudo | การศึกษา | studi
study.verb: học, nghiên cứu | 勉強する、調べる | estudiar | estudar | เรียน, ศึกษา | belajar, mempelajari
stupid.adjective: ngốc | 愚かな | estúpido | burro | โง่ | bodoh
style.noun: phong cách | スタイル | estilo | estilo | รูปแบบ | gaya
stylish.adjective: sành điệu | おしゃれな | con estilo | estiloso | มีสไตล์ | bergaya
subject.noun: chủ đề | 話題、件名 | tema, asunto | assunto | หัวข้อ | topik, subjek
subscription.noun: gói thuê bao | 定額制 | suscripción | assinatura | การสมัครสมาชิก | langganan
succeed.verb: thành công | 成功する | tener éxito | ter sucesso | สำเร็จ | berhasil
success.noun: thành công | 成功 | éxito | sucesso | ความสำเร็จ | keberhasilan
successful.adjective: thành công | 成功した | exitoso | bem-sucedido | ประสบความสำเร็จ | sukses
sudden.adjective: đột ngột | 突然の | repentino | repentino | กะทันหัน | mendadak
suddenly.adverb: đột nhiên | 突然 | de repente | de repente | จู่ ๆ | tiba-tiba
suffer.verb: chịu khổ | 苦しむ | sufrir | sofrer | เดือดร้อน | menderita
suggest.verb: đề xuất, gợi ra | 提案する、示唆する | sugerir | sugerir | เสนอ, ชี้ให้เห็น | menyarankan, menyiratkan
suggestion.noun: đề xuất | 提案 | sugerencia | sugestão | ข้อเสนอแนะ | saran
suit.verb: hợp với | 合う | convenir, ajustarse a | convir, servir para | เหมาะกับ | cocok untuk
suitable.adjective: phù hợp | 適した | adecuado | adequado | เหมาะสม | sesuai
sum.noun: khoản tiền | 金額 | suma | quantia | จำนวนเงิน | jumlah uang
summary.noun: bản tóm tắt | 要約 | resumen | resumo | บทสรุป | ringkasan
summer.noun: mùa hè | 夏 | verano | verão | ฤดูร้อน | musim panas
sunlight.noun: ánh nắng | 日光 | luz del sol | luz do sol | แสงแดด | sinar matahari
supermarket.noun: siêu thị | スーパー | supermercado | supermercado | ซูเปอร์มาร์เก็ต | pasar swalayan
supervisor.noun: người giám sát | 監督者 | supervisor | supervisor | หัวหน้างาน | penyelia
supplier.noun: nhà cung cấp | 仕入れ先 | proveedor | fornecedor | ซัพพลายเออร์ | pemasok
supply.noun: nguồn cung, vật tư | 供給、備品 | suministro | suprimento | การจัดหา, ของใช้ | pasokan, perlengkapan
supply.verb: cung cấp | 供給する | abastecer, aportar | abastecer, fornecer | จัดหาให้ | memasok
support.noun: sự hỗ trợ, ủng hộ | 支援 | apoyo | apoio | การสนับสนุน | dukungan
support.verb: hỗ trợ, ủng hộ | 支える | apoyar, sostener | apoiar, sustentar | สนับสนุน | mendukung
supporter.noun: người ủng hộ | 支援者 | partidario | apoiador | ผู้สนับสนุน | pendukung
suppose.verb: giả sử, cho là | 仮定する | suponer | supor | สมมติ | mengandaikan
sure.adjective: chắc chắn | 確信して | seguro | certo, com certeza | แน่ใจ | yakin
surely.adverb: chắc chắn | きっと | seguramente | com certeza | แน่นอน | pasti
surface.noun: bề mặt | 表面 | superficie | superfície | พื้นผิว | permukaan
surprise.noun: điều bất ngờ | 驚き | sorpresa | surpresa | เรื่องไม่คาดคิด | kejutan
surprise.verb: làm ngạc nhiên | 驚かせる | sorprender | surpreender | ทำให้ประหลาดใจ | mengejutkan
surprised.adjective: ngạc nhiên | 驚いた | sorprendido | surpreso | ประหลาดใจ | terkejut
surprising.adjective: đáng ngạc nhiên | 意外な | sorprendente | surpreendente | น่าประหลาดใจ | mengejutkan
surprisingly.adverb: đến bất ngờ | 意外なほど | sorprendentemente | surpreendentemente | อย่างน่าประหลาดใจ | di luar dugaan
surround.verb: bao quanh | 囲む | rodear | cercar | ล้อมรอบ | mengelilingi
survey.noun: khảo sát | アンケート | encuesta | pesquisa | แบบสำรวจ | survei
survive.verb: sống sót | 生き残る | sobrevivir | sobreviver | อยู่รอด | bertahan
survivor.noun: thứ còn sót lại | 生き残り | sobreviviente | sobrevivente | สิ่งที่รอดมา | yang selamat
suspect.verb: nghi rằng | 〜ではないかと思う | sospechar | suspeitar | สงสัย | menduga
suspicion.noun: mối nghi ngờ | 疑念 | sospecha | suspeita | ความสงสัย | kecurigaan
sweet.adjective: ngọt | 甘い | dulce | doce | หวาน | manis
sweet.noun: kẹo | 菓子 | dulce, golosina | doce, guloseima | ขนมหวาน | permen
swim.verb: bơi | 泳ぐ | nadar | nadar | ว่ายน้ำ | berenang
switch.verb: chuyển sang | 切り替える | cambiar | mudar | เปลี่ยน | beralih
switch.verb.on: bật | 作動させる | encender | ligar | เปิด | menyalakan
symbol.noun: biểu tượng | 象徴、記号 | símbolo | símbolo | สัญลักษณ์ | simbol
sympathy.noun: sự cảm thông | 同情 | comprensión | compreensão | ความเห็นใจ | simpati
system.noun: hệ thống | システム | sistema | sistema | ระบบ | sistem
