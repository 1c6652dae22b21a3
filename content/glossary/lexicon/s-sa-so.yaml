sad.adjective: buồn | 悲しい | triste | triste | เศร้า | sedih
safe.adjective: an toàn | 安全な | seguro | seguro | ปลอดภัย | aman
safely.adverb: một cách an toàn | 安全に、安心して | sin riesgo | com segurança | อย่างปลอดภัย | dengan aman
safety.noun: sự an toàn | 安全 | seguridad | segurança | ความปลอดภัย | keselamatan, keamanan
salary.noun: lương | 給与 | salario | salário | เงินเดือน | gaji
sale.noun: việc bán, doanh số | 販売、売上 | venta | venda | การขาย, ยอดขาย | penjualan
salesman.noun: người bán hàng | セールスマン | vendedor | vendedor | พนักงานขาย | wiraniaga
salesperson.noun: nhân viên bán hàng | 販売員 | vendedor | vendedor | พนักงานขาย | tenaga penjual
same.adjective: giống, cùng | 同じ | mismo | mesmo | เดียวกัน | sama
sample.noun: hàng mẫu | 見本 | muestra | amostra | ตัวอย่าง | sampel
sandal.noun: dép | サンダル | sandalia | sandália | รองเท้าแตะ | sandal
sandwich.noun: bánh mì kẹp | サンドイッチ | sándwich | sanduíche | แซนด์วิช | roti lapis
satisfaction.noun: sự hài lòng | 満足 | satisfacción | satisfação | ความพึงพอใจ | kepuasan
satisfied.adjective: hài lòng | 満足した | satisfecho | satisfeito | พึงพอใจ | puas
satisfying.adjective: làm thỏa lòng | 気持ちのよい | satisfactorio | gratificante | น่าพอใจ | memuaskan
sauce.noun: nước xốt | ソース | salsa | molho | ซอส | saus
save.verb: tiết kiệm | 節約する | ahorrar | economizar | ประหยัด | menghemat
save.verb.rescue: cứu | 救う | salvar | salvar | ช่วยให้รอด | menyelamatkan
save.verb.store: lưu, để dành | 保存する、取っておく | guardar | salvar, guardar | บันทึก, เก็บไว้ | menyimpan
savings.noun: khoản tiết kiệm | 節約、貯金 | ahorros | economias | เงินที่ประหยัดได้, เงินเก็บ | penghematan, tabungan
say.verb: nói | 言う | decir | dizer | พูด, บอก | berkata
scale.noun: quy mô | 規模 | escala | escala | ขนาด | skala
scan.verb: quét | 読み取る | escanear | escanear | สแกน | memindai
scattered.adjective: rải rác | 散らばった | disperso | espalhado | กระจัดกระจาย | tersebar
schedule.noun: lịch trình | 予定 | horario, calendario | cronograma, agenda | กำหนดการ | jadwal
schedule.verb: hẹn giờ | 予約設定する | programar | agendar | ตั้งเวลา | menjadwalkan
school.noun: trường học | 学校 | escuela | escola | โรงเรียน | sekolah
scientist.noun: nhà khoa học | 科学者 | científico | cientista | นักวิทยาศาสตร์ | ilmuwan
score.noun: điểm số | 得点 | puntaje | pontuação | คะแนน | skor
screen.noun: màn hình | 画面 | pantalla | tela | หน้าจอ | layar
script.noun: kịch bản | 台本 | guion | roteiro | บท | naskah
seal.verb: hàn kín | 密着させる | sellar | selar | ผนึก | merekatkan
search.noun: việc tìm kiếm | 検索 | búsqueda | busca | การค้นหา | pencarian
search.verb: tìm kiếm | 探す、検索する | buscar | procurar | ค้นหา | mencari
season.noun: mùa | 時期 | temporada | temporada | ฤดู, ช่วง | musim
seat.noun: ghế ngồi | 座席 | asiento | assento | ที่นั่ง | kursi
seaweed.noun: rong biển | 海苔 | alga marina | alga marinha | สาหร่าย | rumput laut
second.adjective: thứ hai | 2番目の | segundo (2.º) | segundo (2.º) | ที่สอง | kedua
second.adverb: thứ hai là | 第二に | en segundo lugar | em segundo lugar | ข้อสอง | kedua
second.noun: giây | 秒 | segundo | segundo | วินาที | detik
secret.adjective: bí mật | 秘密の | secreto | secreto | ลับ | rahasia
secret.noun: bí quyết, bí mật | 秘訣、秘密 | secreto | segredo | เคล็ดลับ, ความลับ | rahasia
secretly.adverb: lén lút | こっそり | en secreto | em segredo | อย่างลับ ๆ | diam-diam
section.noun: phần, mục | 部分、節 | sección | seção | ส่วน | bagian
secure.adjective: yên tâm, ổn định | 安心な、安定した | seguro | seguro | มั่นคง | aman, terjamin
security.noun: an ninh, sự bảo đảm | セキュリティー、保障 | seguridad | segurança | ความปลอดภัย, ความมั่นคง | keamanan, jaminan
see.verb: thấy, hiểu | 見る、分かる | ver, entender | ver, entender | เห็น, เข้าใจ | melihat, mengerti
seem.verb: có vẻ | 〜のようだ | parecer | parecer | ดูเหมือน | tampaknya
seldom.adverb: hiếm khi | めったに〜ない | rara vez | raramente | แทบไม่ | jarang
select.verb: chọn | 選ぶ | seleccionar | selecionar | เลือก | memilih
selfish.adjective: ích kỷ | 自分勝手な | egoísta | egoísta | เห็นแก่ตัว | egois
sell.verb: bán | 売る | vender | vender | ขาย | menjual
seller.noun: người bán | 売り手 | vendedor | vendedor | ผู้ขาย | penjual
send.verb: gửi, cử đi | 送る | enviar | enviar | ส่ง | mengirim
senior.adjective: cấp cao | 上級の、先輩の | de mayor rango | sênior | อาวุโส | senior
sense.noun: ý nghĩa, cảm giác | 意味、感覚 | sentido | sentido | ความหมาย, ความรู้สึก | arti, rasa
sense.noun.judgment: sự sáng suốt | 分別 | sensatez | bom senso | สามัญสำนึก | akal sehat
sense.verb: cảm nhận | 感じ取る | percibir | perceber | รู้สึกได้ | merasakan
sensible.adjective: hợp lý | 理にかなった | sensato | sensato | สมเหตุสมผล | masuk akal
sensibly.adverb: một cách khôn ngoan | 賢明にも | con sensatez | com sensatez | อย่างมีสติ | dengan bijak
sensitive.adjective: nhạy cảm | デリケートな | delicado | delicado | ละเอียดอ่อน | sensitif
sentence.noun: câu | 文 | oración | frase | ประโยค | kalimat
separate.adjective: riêng biệt | 別々の | separado | separado | แยกต่างหาก | terpisah
separate.verb: tách | 分ける | separar | separar | แยก | memisahkan
separately.adverb: riêng rẽ | 別々に | por separado | separadamente | แยกกัน | secara terpisah
series.noun: loạt | 一連 | serie | série | ชุด | serangkaian
serious.adjective: nghiêm trọng, nghiêm túc | 深刻な、本気の | serio, grave | sério, grave | ร้ายแรง, จริงจัง | serius
seriously.adverb: một cách nghiêm túc | 真剣に | en serio | a sério | อย่างจริงจัง | dengan serius
serve.verb: phục vụ | サービスする、役立つ | atender, servir | atender, servir | ให้บริการ | melayani
server.noun: máy chủ | サーバー | servidor | servidor | เซิร์ฟเวอร์ | server
service.noun: dịch vụ | サービス | servicio | serviço | บริการ | layanan
session.noun: buổi | セッション、回 | sesión | sessão | รอบ, ช่วงกิจกรรม | sesi
set.noun: bộ | 一式 | conjunto, juego | conjunto | ชุด | set, kumpulan
set.verb: đặt, định ra | 設定する | fijar, establecer | definir | ตั้ง, กำหนด | menetapkan
settle.verb: giải quyết | 決着をつける | resolver | resolver | ยุติ, ตกลงกัน | menyelesaikan
setup.noun: cách thiết lập | 仕組み、設定 | configuración | configuração | การตั้งค่า | pengaturan
severe.adjective: nghiêm trọng | 深刻な | grave | grave | รุนแรง | parah
shake.noun: sự run | 震え | temblor | tremor | การสั่น | getaran
shake.verb: run, lắc | 震える、振る | temblar, sacudir | tremer, balançar | สั่น, ส่าย | gemetar, menggelengkan
shape.noun: hình dạng | 形 | forma | forma | รูปร่าง | bentuk
shape.verb: định hình | 左右する | moldear | moldar | กำหนด | membentuk
share.noun: cổ phiếu | 株 | acción (de bolsa) | ação (da bolsa) | หุ้น | saham
share.noun.part: phần | 分担 | parte | parte | ส่วน | bagian
share.verb: chia sẻ | 共有する | compartir | compartilhar | แบ่งปัน | berbagi
shared.adjective: chung | 共有の | compartido | compartilhado | ที่ใช้ร่วมกัน | bersama
shareholder.noun: cổ đông | 株主 | accionista | acionista | ผู้ถือหุ้น | pemegang saham
sharp.adjective: gay gắt | とげのある | cortante | ríspido | ห้วน | tajam
sharply.adverb: mạnh, rõ rệt | 急激に、鋭く | bruscamente, con fuerza | bruscamente, com força | อย่างรุนแรง | dengan tajam
sheet.noun: tờ | （紙）1枚 | hoja | folha | แผ่น | lembar
shelf.noun: kệ | 棚 | estante | prateleira | ชั้นวาง | rak
shift.noun: ca làm | 勤務シフト | turno | turno | กะทำงาน | giliran kerja
shift.verb: chuyển | 移す、移る | cambiar, desplazar | mudar, deslocar | เปลี่ยน, ย้าย | beralih, mengalihkan
ship.noun: tàu thủy | 船 | barco | navio | เรือ | kapal
ship.verb: vận chuyển | 発送する | enviar | enviar | จัดส่ง | mengirim
shipping.noun: vận tải biển | 海運 | transporte marítimo | transporte marítimo | การขนส่งทางเรือ | pelayaran
shock.noun: cú sốc | 衝撃 | conmoción | choque | เรื่องน่าตกใจ | kejutan besar
shocked.adjective: sốc | ショックを受けた | impactado | chocado | ตกใจ | terkejut
shoe.noun: giày dép | 靴 | zapato | sapato | รองเท้า | sepatu
shop.noun: cửa hàng | 店 | tienda | loja | ร้าน | toko
shop.verb: mua sắm | 買い物する | hacer compras | fazer compras | ซื้อของ | berbelanja
shopper.noun: người mua sắm | 買い物客 | comprador | comprador | คนซื้อของ | orang yang berbelanja
shopping.noun: việc mua sắm | 買い物 | compras | compras | การซื้อของ | belanja
short.adjective: ngắn | 短い | corto, breve | curto, breve | สั้น | pendek, singkat
shortage.noun: sự thiếu hụt | 不足 | escasez | escassez | การขาดแคลน | kekurangan
shortcut.noun: lối tắt | 近道 | atajo | atalho | ทางลัด | jalan pintas
shorten.verb: rút ngắn | 短くする | acortar | encurtar | ทำให้สั้นลง | mempersingkat
shortly.adverb: không lâu | まもなく | poco (después) | pouco (depois) | ไม่นาน | tak lama
shoulder.noun: vai | 肩 | hombro | ombro | ไหล่ | bahu
shout.verb: hét | 叫ぶ | gritar | gritar | ตะโกน | berteriak
show.noun: chương trình | 番組 | programa | programa | รายการ | acara
show.verb: cho thấy, cho xem | 見せる、示す | mostrar | mostrar | แสดง | menunjukkan
shrink.verb: thu nhỏ | 縮む、縮める | reducir(se) | encolher | หดตัว, ย่อ | menyusut, mengecilkan
shut.verb: đóng | 閉める | cerrar | fechar | ปิด | menutup
shy.adjective: nhút nhát | 内気な | tímido | tímido | ขี้อาย | pemalu
sick.adjective: ốm | 病気の | enfermo | doente | ป่วย | sakit
side.noun: phía, bên | 側 | lado | lado | ด้าน, ฝ่าย | sisi, pihak
side.noun.minor: phụ, bên lề | わきの | secundario, lateral | paralelo, lateral | ย่อย, นอกวง | sampingan, kecil
sigh.noun: tiếng thở dài | ため息 | suspiro | suspiro | การถอนหายใจ | helaan napas
sight.noun: thị lực, tầm nhìn | 視力、視界 | vista | visão | สายตา | penglihatan
sign.noun: dấu hiệu; biển báo | 兆し、表示 | señal; letrero | sinal; placa | สัญญาณ; ป้าย | tanda; papan petunjuk
sign.verb: ký | 署名する | firmar | assinar | ลงชื่อ | menandatangani
signal.noun: tín hiệu | 合図 | señal | sinal | สัญญาณ | isyarat, sinyal
signal.verb: ra hiệu | 合図する | indicar | sinalizar | ส่งสัญญาณ | memberi isyarat
signature.noun: chữ ký | 署名 | firma | assinatura | ลายเซ็น | tanda tangan
significant.adjective: quan trọng | 重要な | significativo | significativo | สำคัญ | penting
silence.noun: sự im lặng | 沈黙 | silencio | silêncio | ความเงียบ | keheningan
silent.adjective: im lặng | 黙った | en silencio | em silêncio | เงียบ | diam
silently.adverb: thầm | 黙って | en silencio | em silêncio | ในใจ | dalam hati
silly.adjective: ngớ ngẩn | ばかげた | tonto | bobo | ไร้สาระ | konyol
similar.adjective: tương tự | 似た | similar | parecido | คล้ายกัน | serupa
simple.adjective: đơn giản | 簡単な | sencillo | simples | ง่าย | sederhana
simplify.verb: đơn giản hóa | 簡素にする | simplificar | simplificar | ทำให้ง่ายขึ้น | menyederhanakan
simply.adverb: chỉ, đơn giản | 単に | simplemente | simplesmente | เพียงแค่ | hanya, begitu saja
sincerely.adverb: chân thành | 心から | sinceramente | sinceramente | อย่างจริงใจ | dengan tulus
sing.verb: hát | 歌う | cantar | cantar | ร้องเพลง | bernyanyi
singer.noun: ca sĩ | 歌手 | cantante | cantor | นักร้อง | penyanyi
single.adjective: một, duy nhất | たった一つの | único, solo | único | เพียงหนึ่ง | satu, tunggal
sister.noun: chị, em gái | 姉妹 | hermana | irmã | พี่สาว, น้องสาว | saudara perempuan
sit.verb: ngồi, nằm yên | 座る、置かれている | sentarse, quedarse | sentar-se, ficar | นั่ง, วางอยู่ | duduk, tergeletak
site.noun: trang web | サイト | sitio web | site | เว็บไซต์ | situs
situation.noun: tình huống | 状況 | situación | situação | สถานการณ์ | situasi
sixth.adjective: thứ sáu | 6番目の | sexto | sexto | ที่หก | keenam
size.noun: kích cỡ | 大きさ | tamaño | tamanho | ขนาด | ukuran
ski.noun: trượt tuyết | スキー | esquí | esqui | สกี | ski
ski.verb: trượt tuyết | スキーをする | esquiar | esquiar | เล่นสกี | bermain ski
skill.noun: kỹ năng | 技能 | habilidad | habilidade | ทักษะ | keterampilan
skilled.adjective: thành thạo | 上手な | hábil | hábil | ชำนาญ | terampil
skin.noun: da | 肌 | piel | pele | ผิว | kulit
skip.verb: bỏ qua | 抜かす | saltarse | pular | ข้าม | melewatkan
sleep.noun: giấc ngủ | 睡眠 | sueño | sono | การนอน | tidur
sleep.verb: ngủ | 眠る | dormir | dormir | นอนหลับ | tidur
slide.noun: trang trình chiếu | スライド | diapositiva | slide | สไลด์ | salindia, slide
slight.adjective: nhỏ, nhẹ | わずかな | leve | leve | เล็กน้อย | sedikit
slightly.adverb: hơi | わずかに | un poco | um pouco | เล็กน้อย | sedikit
slip.noun: sơ suất | うっかりミス | desliz | deslize | ความพลั้งเผลอ | kekhilafan
slip.noun.paper: mẩu giấy | 紙切れ | tira de papel | tira de papel | เศษกระดาษ | secarik kertas
slip.verb: trượt, tụt | 滑る、ずれ込む | resbalar, decaer | escorregar, decair | ลื่น, เลื่อนถอย | tergelincir, merosot
slow.adjective: chậm | 遅い | lento | lento | ช้า | lambat
slow.verb: làm chậm | 遅らせる | frenar | retardar | ทำให้ช้า | memperlambat
slowly.adverb: chậm rãi | ゆっくり | despacio | devagar | อย่างช้า ๆ | perlahan
small.adjective: nhỏ | 小さい | pequeño | pequeno | เล็ก | kecil
smart.adjective: thông minh | 頭のよい | inteligente | inteligente | ฉลาด | pintar
smile.verb: mỉm cười | ほほえむ | sonreír | sorrir | ยิ้ม | tersenyum
smoke.noun: khói | 煙 | humo | fumaça | ควัน | asap
smooth.adjective: suôn sẻ | 円滑な | sin problemas | tranquilo | ราบรื่น | lancar
smoothly.adverb: suôn sẻ | 順調に | sin problemas | sem problemas | อย่างราบรื่น | dengan lancar
snack.noun: đồ ăn vặt | スナック | botana, bocadillo | salgadinho | ขนมขบเคี้ยว | camilan
sneeze.verb: hắt hơi | くしゃみする | estornudar | espirrar | จาม | bersin
soap.noun: xà phòng | 洗剤 | jabón | sabão | สบู่, ผงซักฟอก | sabun
soda.noun: nước ngọt có ga | 炭酸飲料 | refresco | refrigerante | น้ำอัดลม | minuman bersoda
soft.adjective: mềm, nhẹ nhàng | 柔らかい | suave | macio, suave | นุ่ม | lembut
software.noun: phần mềm | ソフトウェア | software | software | ซอฟต์แวร์ | perangkat lunak
sole.noun: đế dép | 靴底 | suela | sola | พื้นรองเท้า | sol
solid.adjective: vững chắc | 確かな | sólido | sólido | หนักแน่น | kokoh
solution.noun: giải pháp | 解決策 | solución | solução | ทางแก้ | solusi
solve.verb: giải quyết | 解決する | resolver | resolver | แก้ | memecahkan
somebody.pronoun: ai đó | 誰か | alguien | alguém | ใครบางคน | seseorang
somehow.adverb: bằng cách nào đó | なぜか | de algún modo | de algum modo | ด้วยเหตุใดไม่รู้ | entah bagaimana
sometime.adverb: lúc nào đó | いつか | en algún momento | em algum momento | สักเวลา | suatu saat
sometimes.adverb: đôi khi | 時々 | a veces | às vezes | บางครั้ง | kadang-kadang
somewhere.adverb: nơi nào đó | どこかに | en algún lugar | em algum lugar | ที่ไหนสักแห่ง | di suatu tempat
son.noun: con trai | 息子 | hijo | filho | ลูกชาย | anak laki-laki
song.noun: bài hát | 歌 | canción | canção | เพลง | lagu
soon.adverb: sớm, chẳng bao lâu | すぐに | pronto | logo | ในไม่ช้า | segera
sorry.adjective: xin lỗi, lấy làm tiếc | すまなく思う | perdón, lo siento | desculpe, sinto muito | ขอโทษ, เสียใจ | maaf, menyesal
sort.verb: phân loại | 分類する | clasificar | classificar | จัดหมวด | memilah
sound.verb: nghe có vẻ | 〜に聞こえる | sonar | soar | ฟังดู | terdengar
sound.verb.alarm: làm vang lên | 鳴らす | hacer sonar | fazer soar | ทำให้ดัง | membunyikan
source.noun: nguồn | 出どころ、源 | fuente | fonte | แหล่ง | sumber
south.noun: miền nam | 南部 | sur | sul | ภาคใต้ | selatan
