pack.verb: đóng gói | 梱包する | empacar | embalar | บรรจุ | mengemas
package.noun: gói hàng, bao bì | 荷物、パッケージ | paquete, envase | pacote, embalagem | พัสดุ, บรรจุภัณฑ์ | paket, kemasan
packaging.noun: bao bì | 包装 | empaque | embalagem | บรรจุภัณฑ์ | kemasan
page.noun: trang | ページ | página | página | หน้า | halaman
pain.noun: cơn đau | 痛み | dolor | dor | ความเจ็บปวด | nyeri
painful.adjective: đau đớn | 痛い、つらい | doloroso | doloroso | เจ็บปวด | menyakitkan
painfully.adverb: đến mức khó chịu | ひどく | dolorosamente | dolorosamente | เหลือเกิน | amat sangat
pair.noun: đôi, cặp | 一組 | par, pareja | par, dupla | คู่ | pasang, pasangan
panic.noun: sự hoảng loạn | パニック | pánico | pânico | ความตื่นตระหนก | kepanikan
panic.verb: hoảng loạn | うろたえる | entrar en pánico | entrar em pânico | ตื่นตระหนก | panik
paper.noun: giấy | 紙 | papel | papel | กระดาษ | kertas
paragraph.noun: đoạn văn | 段落 | párrafo | parágrafo | ย่อหน้า | paragraf
parent.noun: cha mẹ | 親 | padre o madre | pai ou mãe | พ่อแม่ | orang tua
park.noun: công viên | 公園、テーマパーク | parque | parque | สวน, สวนสนุก | taman
park.verb: đỗ xe | 駐車する | estacionar | estacionar | จอด | memarkir
parking.noun: việc đỗ xe | 駐車 | estacionamiento | estacionamento | การจอดรถ | parkir
part.noun: phần, bộ phận | 部分、部品 | parte, pieza | parte, peça | ส่วน, ชิ้นส่วน | bagian, komponen
part-time.adjective: bán thời gian | パートの | de medio tiempo | de meio período | พาร์ตไทม์ | paruh waktu
particular.adjective: cụ thể, đặc biệt | 特定の、特別な | particular | específico, especial | เฉพาะ | tertentu, khusus
particularly.adverb: đặc biệt | 特に | especialmente | especialmente | โดยเฉพาะ | khususnya
partly.adverb: một phần | 部分的に | en parte | em parte | บางส่วน | sebagian
partner.noun: đối tác, cộng sự | パートナー | socio | sócio, parceiro | หุ้นส่วน, คู่ค้า | mitra
partnership.noun: quan hệ hợp tác | 提携 | alianza | parceria | การเป็นพันธมิตร | kemitraan
party.noun: bữa tiệc | パーティー | fiesta | festa | งานเลี้ยง | pesta
pass.verb: trôi qua, vượt qua, chuyển | 過ぎる、渡す | pasar | passar | ผ่าน, ส่งต่อ | berlalu, melewati, meneruskan
pass.verb.skip: xin bỏ lượt | パスする | pasar (el turno) | passar (a vez) | ขอผ่าน | melewatkan giliran
passenger.noun: hành khách | 乗客 | pasajero | passageiro | ผู้โดยสาร | penumpang
passport.noun: hộ chiếu | パスポート | pasaporte | passaporte | หนังสือเดินทาง | paspor
password.noun: mật khẩu | パスワード | contraseña | senha | รหัสผ่าน | kata sandi
past.adjective: vừa qua | 過去の | pasado, último | passado, último | ที่ผ่านมา | yang lalu
past.noun: quá khứ | 過去 | pasado | passado | อดีต | masa lalu
past.preposition: qua khỏi | 〜を過ぎて | más allá de | além de | เลยผ่าน | melewati
patent.noun: bằng sáng chế | 特許 | patente | patente | สิทธิบัตร | paten
path.noun: con đường, mạch ý | 道筋 | camino | caminho | เส้นทาง | jalur
patience.noun: sự kiên nhẫn | 忍耐 | paciencia | paciência | ความอดทน | kesabaran
patient.adjective: kiên nhẫn | 忍耐強い | paciente | paciente | อดทน | sabar
patiently.adverb: một cách kiên nhẫn | 辛抱強く | con paciencia | com paciência | อย่างอดทน | dengan sabar
pattern.noun: khuôn mẫu, hoa văn | パターン、模様 | patrón | padrão | รูปแบบ, ลวดลาย | pola
pause.noun: quãng ngừng | 間 | pausa | pausa | การหยุดชั่วครู่ | jeda
pause.verb: tạm ngừng | 間を置く | hacer una pausa | fazer uma pausa | หยุดชั่วครู่ | berhenti sejenak
pay.noun: tiền lương | 給料 | sueldo | salário | ค่าจ้าง | gaji
pay.verb: trả tiền | 支払う | pagar | pagar | จ่าย | membayar
payment.noun: khoản thanh toán | 支払い | pago | pagamento | การชำระเงิน | pembayaran
peak.noun: đỉnh | 頂点 | punto máximo | auge | จุดสูงสุด | puncak
peel.verb: gọt vỏ | 皮をむく | pelar | descascar | ปอก | mengupas
pen.noun: bút | ペン | bolígrafo | caneta | ปากกา | pena
penalty.noun: hình phạt | 罰 | sanción | punição | บทลงโทษ | sanksi
pencil.noun: bút chì | 鉛筆 | lápiz | lápis | ดินสอ | pensil
people.noun: người, mọi người | 人々 | gente, personas | pessoas | ผู้คน | orang-orang
per.preposition: mỗi | 〜につき | por | por | ต่อ | per
percent.noun: phần trăm | パーセント | por ciento | por cento | เปอร์เซ็นต์ | persen
perfect.adjective: hoàn hảo | 完璧な | perfecto | perfeito | สมบูรณ์แบบ | sempurna
perfectly.adverb: hoàn toàn, hoàn hảo | 完璧に、まったく | perfectamente | perfeitamente | อย่างสมบูรณ์ | dengan sempurna
perform.verb: hoạt động, đạt kết quả | 成果を上げる | rendir | ter desempenho | ทำผลงาน | berkinerja
performance.noun: màn trình diễn | 演技 | actuación | encenação | การแสดง | pertunjukan
perhaps.adverb: có lẽ | もしかすると | tal vez | talvez | บางที | barangkali
period.noun: giai đoạn | 期間 | período | período | ช่วงเวลา | masa
permission.noun: sự cho phép | 許可 | permiso | permissão | การอนุญาต | izin
person.noun: người | 人 | persona | pessoa | คน | orang
personal.adjective: cá nhân | 個人的な | personal | pessoal | ส่วนตัว | pribadi
personality.noun: tính cách | 性格 | personalidad | personalidade | บุคลิก | kepribadian
perspective.noun: góc nhìn tổng thể | 全体の中での見方 | perspectiva | perspectiva | มุมมองภาพรวม | sudut pandang
persuade.verb: thuyết phục | 説得する | persuadir | convencer | โน้มน้าว | membujuk
persuasive.adjective: có sức thuyết phục | 説得力のある | persuasivo | persuasivo | โน้มน้าวใจ | meyakinkan
phone.noun: điện thoại | 電話 | teléfono | telefone | โทรศัพท์ | telepon
phone.verb: gọi điện | 電話する | telefonear | telefonar | โทรหา | menelepon
photo.noun: bức ảnh | 写真 | foto | foto | รูปถ่าย | foto
photograph.noun: bức ảnh | 写真 | fotografía | fotografia | ภาพถ่าย | foto
photograph.verb: chụp ảnh | 撮影する | fotografiar | fotografar | ถ่ายภาพ | memotret
photographer.noun: thợ chụp ảnh | 写真家 | fotógrafo | fotógrafo | ช่างภาพ | fotografer
photography.noun: nhiếp ảnh | 写真技術 | fotografía | fotografia | การถ่ายภาพ | fotografi
phrase.noun: cụm từ | 言い回し | frase | expressão | วลี | frasa
physically.adverb: bằng tay thật | 実際に手で | físicamente | fisicamente | ด้วยมือจริง ๆ | secara fisik
pick.verb: chọn | 選ぶ | escoger | escolher | เลือก | memilih
picture.noun: hình ảnh | 写真、画像 | imagen, foto | imagem, foto | ภาพ | gambar
picture.verb: hình dung | 思い描く | imaginar | imaginar | นึกภาพ | membayangkan
piece.noun: mảnh, mẩu, món | 一片、一つ | pieza, pedazo | peça, pedaço | ชิ้น | potong, bagian
pile.noun: đống | 山 | montón | pilha | กอง | tumpukan
pillow.noun: gối | 枕 | almohada | travesseiro | หมอน | bantal
pilot.noun: phi công | パイロット | piloto | piloto | นักบิน | pilot
pizza.noun: bánh pizza | ピザ | pizza | pizza | พิซซ่า | piza
place.noun: nơi, chỗ | 場所 | lugar | lugar | ที่, สถานที่ | tempat
place.noun.rank: hạng, vị trí | 順位、地位 | puesto | posição | อันดับ | peringkat
place.verb: đặt | 置く | colocar | colocar | วาง | menempatkan
plain.adjective: đơn giản | 簡素な、平易な | sencillo | simples | เรียบง่าย | sederhana
plainly.adverb: rõ ràng | はっきりと | claramente | claramente | อย่างชัดเจน | dengan gamblang
plan.noun: kế hoạch; gói dịch vụ | 計画、プラン | plan | plano | แผน, แพ็กเกจ | rencana, paket
plan.verb: lên kế hoạch | 計画する | planear | planejar | วางแผน | merencanakan
plane.noun: máy bay | 飛行機 | avión | avião | เครื่องบิน | pesawat
planner.noun: người lập kế hoạch | 計画を立てる人 | planificador | planejador | นักวางแผน | perencana
planning.noun: việc lập kế hoạch | 計画立案 | planificación | planejamento | การวางแผน | perencanaan
plant.noun: cây | 植物 | planta | planta | ต้นไม้, พืช | tanaman
plant.noun.factory: nhà máy | 工場 | planta, fábrica | fábrica | โรงงาน | pabrik
plant.verb: đặt vững | しっかり据える | plantar | firmar | วางให้มั่น | menapakkan
plastic.noun: nhựa | プラスチック | plástico | plástico | พลาสติก | plastik
plate.noun: đĩa | 皿 | plato | prato | จาน | piring
platform.noun: sân ga | ホーム | andén | plataforma | ชานชาลา | peron
play.verb: chơi, phát (nhạc) | 遊ぶ、再生する | jugar, reproducir | brincar, tocar | เล่น | bermain, memutar
player.noun: máy phát nhạc | プレーヤー | reproductor | tocador | เครื่องเล่น | pemutar
player.noun.game: người chơi | プレーヤー（遊ぶ人） | jugador | jogador | ผู้เล่น | pemain
playful.adjective: tinh nghịch | 遊び心のある | juguetón | brincalhão | ขี้เล่น | jenaka
pleasant.adjective: dễ chịu | 心地よい | agradable | agradável | น่าพอใจ | menyenangkan
please.verb: làm hài lòng | 喜ばせる | complacer | agradar | ทำให้พอใจ | menyenangkan
pleased.adjective: hài lòng | 満足した | complacido | satisfeito | พอใจ | senang
pleasure.noun: niềm vui | 喜び | placer | prazer | ความเพลิดเพลิน | kesenangan
plenty.noun: nhiều, thừa đủ | たくさん、十分 | mucho, de sobra | muito, de sobra | มากมาย | banyak
pocket.noun: túi áo, túi quần | ポケット | bolsillo | bolso | กระเป๋าเสื้อ | saku
point.noun: ý, điểm | 要点、点 | punto, idea | ponto | ประเด็น, จุด | poin, inti
point.noun.moment: thời điểm | 時点 | momento | momento | ช่วงเวลา | saat
point.noun.purpose: ích gì, mục đích | 意味、狙い | sentido, propósito | sentido, propósito | ประโยชน์, จุดมุ่งหมาย | gunanya, tujuan
point.noun.score: điểm thưởng | ポイント | punto (de premio) | ponto (de prêmio) | แต้ม | poin
point.verb: chỉ, hướng | 指す | señalar | apontar | ชี้ | menunjuk
poison.noun: chất độc | 毒 | veneno | veneno | ยาพิษ | racun
poison.verb: bỏ độc | 毒を入れる | envenenar | envenenar | วางยาพิษ | meracuni
police.noun: cảnh sát | 警察 | policía | polícia | ตำรวจ | polisi
policy.noun: chính sách | 方針 | política | política | นโยบาย | kebijakan
polish.noun: sự trau chuốt | 磨き上げ | pulido | refinamento | การขัดเกลา | polesan
polish.verb: trau chuốt | 磨き上げる | pulir | aprimorar | ขัดเกลา | memoles
polished.adjective: chỉn chu | 洗練された | pulido | bem-acabado | เรียบร้อยสมบูรณ์ | rapi
polite.adjective: lịch sự | 丁寧な | cortés | educado | สุภาพ | sopan
politely.adverb: một cách lịch sự | 丁寧に | cortésmente | educadamente | อย่างสุภาพ | dengan sopan
politeness.noun: sự lịch sự | 礼儀正しさ | cortesía | cortesia | ความสุภาพ | kesopanan
poor.adjective: kém | 質の悪い | malo, deficiente | ruim, fraco | แย่, ด้อย | buruk
poor.adjective.money: nghèo | 貧しい | pobre | pobre | ยากจน | miskin
poorly.adverb: kém | 不十分に | mal | mal | ได้ไม่ดี | dengan buruk
popular.adjective: được ưa chuộng | 人気のある | popular | popular | เป็นที่นิยม | populer
population.noun: dân số | 人口 | población | população | ประชากร | penduduk
port.noun: cảng | 港 | puerto | porto | ท่าเรือ | pelabuhan
position.noun: vị trí | 職、位置 | puesto, posición | cargo, posição | ตำแหน่ง | posisi
positioning.noun: định vị thương hiệu | ポジショニング | posicionamiento | posicionamento | การวางตำแหน่งสินค้า | pemosisian
possibility.noun: khả năng | 可能性 | posibilidad | possibilidade | ความเป็นไปได้ | kemungkinan
possible.adjective: có thể | 可能な | posible | possível | เป็นไปได้ | mungkin
possibly.adverb: (không) thể nào | とても（〜ない） | (no) de ningún modo | (não) de jeito nenhum | (ไม่) มีทาง | (tidak) mungkin
post.verb: đăng | 投稿する | publicar | postar | โพสต์ | mengunggah
postal.adjective: bưu chính | 郵便の | postal | postal | ไปรษณีย์ | pos
pot.noun: nồi | 鍋 | olla | panela | หม้อ | panci
pour.verb: rót | 注ぐ | verter | despejar | เท | menuang
poverty.noun: sự nghèo | 貧困 | pobreza | pobreza | ความยากจน | kemiskinan
powder.noun: bột | 粉 | polvo | pó | ผง | bubuk
power.noun: sức mạnh, điện | 力、電力 | poder, potencia | poder, potência | พลัง, กำลัง | kekuatan, daya
power.noun.electricity: điện | 電力 | electricidad | energia elétrica | ไฟฟ้า | listrik
powerful.adjective: mạnh mẽ | 強力な | poderoso | poderoso | ทรงพลัง | kuat
practical.adjective: thiết thực | 実用的な | práctico | prático | ใช้ได้จริง | praktis
practically.adverb: gần như | ほとんど | prácticamente | praticamente | แทบจะ | hampir
practice.noun: sự luyện tập, thực hành | 練習、実践 | práctica | prática | การฝึก, การปฏิบัติ | latihan, praktik
practice.verb: luyện tập | 練習する | practicar | praticar | ฝึก | berlatih
praise.noun: lời khen | 称賛 | elogio | elogio | คำชม | pujian
praise.verb: khen | 褒める | elogiar | elogiar | ชมเชย | memuji
precise.adjective: chính xác | 正確な | preciso | preciso | เจาะจง | tepat
precisely.adverb: chính là | まさに | precisamente | justamente | นั่นเอง | justru
predict.verb: dự đoán | 予測する | predecir | prever | คาดการณ์ | memprediksi
prediction.noun: dự đoán | 予測 | predicción | previsão | การคาดการณ์ | prediksi
prefer.verb: thích hơn | 〜の方を好む | preferir | preferir | ชอบมากกว่า | lebih suka
preference.noun: sự ưu tiên | 優先 | preferencia | preferência | การเลือกก่อน | preferensi
preparation.noun: sự chuẩn bị | 準備 | preparación | preparação | การเตรียมตัว | persiapan
prepare.verb: chuẩn bị | 準備する | preparar | preparar | เตรียม | menyiapkan
present.adjective: có mặt | 出席している | presente | presente | ที่อยู่ในที่นั้น | hadir
present.noun: món quà | プレゼント | regalo | presente | ของขวัญ | hadiah
present.verb: trình bày, giới thiệu | 発表する、示す | presentar | apresentar | นำเสนอ | menyajikan
presentation.noun: bài thuyết trình | プレゼン | presentación | apresentação | การนำเสนอ | presentasi
president.noun: chủ tịch | 社長 | presidente | presidente | ประธาน | presiden direktur
press.noun: báo chí | 報道機関 | prensa | imprensa | สื่อมวลชน | pers
press.verb: nhấn, ép | 押す | presionar | apertar | กด | menekan
pressure.noun: áp lực | 圧力 | presión | pressão | แรงกดดัน | tekanan
pretend.verb: giả vờ | ふりをする | fingir | fingir | แกล้งทำ | berpura-pura
prevent.verb: ngăn chặn | 防ぐ | evitar | evitar | ป้องกัน | mencegah
prevention.noun: sự phòng ngừa | 予防 | prevención | prevenção | การป้องกัน | pencegahan
previous.adjective: trước đó | 前の | anterior | anterior | ก่อนหน้า | sebelumnya
price.noun: giá | 価格 | precio | preço | ราคา | harga
pride.noun: niềm tự hào | 誇り | orgullo | orgulho | ความภูมิใจ | kebanggaan
principle.noun: nguyên tắc | 原則 | principio | princípio | หลักการ | prinsip
print.verb: in | 印刷する | imprimir | imprimir | พิมพ์ | mencetak
printer.noun: máy in | プリンター | impresora | impressora | เครื่องพิมพ์ | printer
priority.noun: việc ưu tiên | 優先事項 | prioridad | prioridade | สิ่งสำคัญอันดับแรก | prioritas
prison.noun: nhà tù | 刑務所 | cárcel | prisão | เรือนจำ | penjara
private.adjective: riêng, tư nhân | 個人の、民間の | privado | privado, particular | ส่วนตัว, เอกชน | pribadi, swasta
privately.adverb: riêng | 内々に | en privado | em particular | เป็นการส่วนตัว | secara pribadi
prize.noun: giải thưởng | 賞 | premio | prêmio | รางวัล | penghargaan
probably.adverb: có lẽ | おそらく | probablemente | provavelmente | น่าจะ | mungkin
problem.noun: vấn đề | 問題 | problema | problema | ปัญหา | masalah
procedure.noun: quy trình | 手順 | procedimiento | procedimento | ขั้นตอน | prosedur
process.noun: quy trình | 工程、手順 | proceso | processo | กระบวนการ | proses
processor.noun: bộ xử lý | プロセッサー | procesador | processador | หน่วยประมวลผล | prosesor
produce.verb: sản xuất, tạo ra | 生み出す | producir | produzir | ผลิต | menghasilkan
producer.noun: nhà sản xuất | 生産者 | productor | produtor | ผู้ผลิต | produsen
product.noun: sản phẩm | 製品 | producto | produto | สินค้า | produk
productive.adjective: hiệu quả | 実りのある | productivo | produtivo | ได้ผล | produktif
professional.adjective: chuyên nghiệp | プロらしい、専門の | profesional | profissional | เป็นมืออาชีพ | profesional
professional.noun: người chuyên nghiệp | プロ | profesional | profissional | มืออาชีพ | seorang profesional
profit.noun: lợi nhuận | 利益 | ganancia | lucro | กำไร | laba
profitable.adjective: có lãi | 利益の出る | rentable | lucrativo | ทำกำไร | menguntungkan
program.noun: chương trình | プログラム | programa | programa | โครงการ, โปรแกรม | program
programmer.noun: lập trình viên | プログラマー | programador | programador | โปรแกรมเมอร์ | pemrogram
progress.noun: sự tiến bộ | 進歩 | progreso | progresso | ความก้าวหน้า | kemajuan
project.noun: dự án | プロジェクト | proyecto | projeto | โครงการ | proyek
promise.noun: lời hứa | 約束 | promesa | promessa | คำสัญญา | janji
promise.verb: hứa | 約束する | prometer | prometer | สัญญา | berjanji
promising.adjective: đầy hứa hẹn | 有望な | prometedor | promissor | มีแววดี | menjanjikan
promote.verb: quảng bá | 宣伝する | promocionar | promover | โปรโมต | mempromosikan
pronounce.verb: phát âm | 発音する | pronunciar | pronunciar | ออกเสียง | melafalkan
proof.noun: bằng chứng | 証拠 | prueba | prova | หลักฐาน | bukti
proper.adjective: đúng nghĩa, đúng mức | きちんとした | adecuado, de verdad | adequado, de verdade | เหมาะสม | layak
properly.adverb: đúng cách | きちんと | bien, debidamente | direito, devidamente | อย่างถูกต้อง | dengan benar
proposal.noun: đề xuất | 提案 | propuesta | proposta | ข้อเสนอ | usulan
propose.verb: đề xuất | 提案する | proponer | propor | เสนอ | mengusulkan
protect.verb: bảo vệ | 守る | proteger | proteger | ปกป้อง | melindungi
protection.noun: sự bảo vệ | 保護 | protección | proteção | การป้องกัน | perlindungan
protest.noun: thư phản đối | 抗議 | protesta | protesto | การประท้วง | protes
protest.verb: phản đối | 抗議する | protestar | protestar | ประท้วง | memprotes
proud.adjective: tự hào | 誇りに思う | orgulloso | orgulhoso | ภูมิใจ | bangga
proudly.adverb: một cách tự hào | 誇らしげに | con orgullo | com orgulho | อย่างภูมิใจ | dengan bangga
prove.verb: chứng minh | 証明する | demostrar | provar | พิสูจน์ | membuktikan
provide.verb: cung cấp | 提供する | proporcionar | fornecer | จัดให้ | menyediakan
psychologist.noun: nhà tâm lý học | 心理学者 | psicólogo | psicólogo | นักจิตวิทยา | psikolog
public.adjective: công khai, công cộng | 公の | público | público | สาธารณะ | umum, publik
public.noun: công chúng | 一般の人々 | público | público | สาธารณชน | masyarakat umum
publicly.adverb: công khai | 公に | públicamente | publicamente | ต่อสาธารณะ | secara terbuka
publish.verb: công bố, xuất bản | 公表する、出版する | publicar | publicar | เผยแพร่ | menerbitkan
pull.verb: kéo | 引く | jalar, tirar de | puxar | ดึง | menarik
punctuation.noun: dấu câu | 句読点 | puntuación | pontuação | เครื่องหมายวรรคตอน | tanda baca
punish.verb: phạt | 罰する | castigar | punir | ลงโทษ | menghukum
purchase.noun: khoản mua sắm | 買い物 | compra | compra | การซื้อ | pembelian
purple.adjective: tím | 紫の | morado | roxo | สีม่วง | ungu
purpose.noun: mục đích | 目的 | propósito | propósito | จุดประสงค์ | tujuan
pursue.verb: theo đuổi | 追求する | perseguir | buscar | มุ่งหา | mengejar
push.verb: đẩy, nhấn, thúc ép | 押す、迫る | empujar, presionar | empurrar, pressionar | ดัน, กด | mendorong, menekan
put.verb: đặt, để | 置く、入れる | poner | pôr, colocar | วาง, ใส่ | menaruh
put.verb.attribute: quy cho (put … down to) | 〜のせいにする（put … down to） | atribuir (put … down to) | atribuir (put … down to) | โทษว่าเป็นเพราะ (put … down to) | menganggap akibat (put … down to)
put.verb.express: diễn đạt | 言い表す | expresar | expressar | พูด, เรียบเรียง | mengungkapkan
