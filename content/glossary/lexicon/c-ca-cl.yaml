cable.noun: dây cáp | ケーブル | cable | cabo | สายเคเบิล | kabel
cafe.noun: quán cà phê | カフェ | cafetería | cafeteria | ร้านกาแฟ | kafe
cafeteria.noun: căng tin | 社員食堂 | comedor | refeitório | โรงอาหาร | kantin
cake.noun: bánh ngọt | ケーキ | pastel | bolo | เค้ก | kue
calculate.verb: tính toán | 計算する | calcular | calcular | คำนวณ | menghitung
calculation.noun: phép tính | 計算 | cálculo | cálculo | การคำนวณ | perhitungan
calculator.noun: máy tính bỏ túi | 電卓 | calculadora | calculadora | เครื่องคิดเลข | kalkulator
calendar.noun: lịch | 予定表 | calendario | agenda | ปฏิทิน | kalender
call.noun: cuộc gọi | 電話、通話 | llamada | ligação, chamada | การโทร, สาย | panggilan
call.verb: gọi, gọi điện | 電話する、呼ぶ | llamar | ligar, chamar | โทร, เรียก | menelepon, memanggil
call.verb.name: gọi là | 〜と呼ぶ | llamar, denominar | chamar de | เรียกว่า | menyebut, menamai
calm.adjective: bình tĩnh | 落ち着いた | tranquilo | calmo | สงบ | tenang
calm.noun: sự bình tĩnh | 落ち着き | calma | calma | ความสงบ | ketenangan
calm.verb: làm dịu | なだめる | calmar | acalmar | ทำให้สงบ | menenangkan
calmly.adverb: một cách bình tĩnh | 落ち着いて | con calma | com calma | อย่างใจเย็น | dengan tenang
camera.noun: máy ảnh, camera | カメラ | cámara | câmera | กล้อง | kamera
campaign.noun: chiến dịch | キャンペーン | campaña | campanha | แคมเปญ | kampanye
can.noun: lon | 缶 | lata | lata | กระป๋อง | kaleng
cancel.verb: hủy | 取り消す | cancelar | cancelar | ยกเลิก | membatalkan
candidate.noun: ứng viên | 候補者 | candidato | candidato | ผู้สมัคร | kandidat
candy.noun: kẹo | あめ | dulce, caramelo | doce, bala | ลูกอม | permen
capable.adjective: có năng lực | 有能な | capaz | capaz | มีความสามารถ | cakap
car.noun: ô tô | 車 | auto | carro | รถยนต์ | mobil
card.noun: thẻ | カード | tarjeta | cartão | บัตร, การ์ด | kartu
cardboard.noun: bìa cứng | 段ボール | cartón | papelão | กระดาษแข็ง | kardus
care.noun: sự cẩn thận, chăm sóc | 注意、手入れ | cuidado | cuidado | ความใส่ใจ | kehati-hatian, perawatan
care.verb: quan tâm | 気にかける | importarle a uno | importar-se | ใส่ใจ | peduli
career.noun: sự nghiệp | キャリア | carrera profesional | carreira | อาชีพ | karier
careful.adjective: cẩn thận | 注意深い | cuidadoso | cuidadoso | ระมัดระวัง | hati-hati
carefully.adverb: một cách cẩn thận | 注意深く | con cuidado | com cuidado | อย่างรอบคอบ | dengan cermat
careless.adjective: bất cẩn | 不注意な | descuidado | descuidado | สะเพร่า | ceroboh
carrier.noun: hãng vận tải | 運送会社 | transportista | transportadora | ผู้ขนส่ง | perusahaan pengangkut
carry.verb: mang, chở | 運ぶ | llevar | levar, carregar | ถือ, ขน | membawa
cart.noun: xe đẩy | カート | carrito | carrinho | รถเข็น | troli
case.noun: trường hợp | 場合、事例 | caso | caso | กรณี | kasus
case.noun.argument: lý lẽ | 主張、論拠 | argumento | argumento | ข้อสนับสนุน | argumen
cash.noun: tiền mặt | 現金 | efectivo | dinheiro | เงินสด | uang tunai
cat.noun: con mèo | 猫 | gato | gato | แมว | kucing
catch.verb: phát hiện, bắt được | 見つける、とらえる | detectar, captar | detectar, captar | ตรวจพบ, จับได้ | menemukan, menangkap
catch.verb.hear: nghe kịp | 聞き取る | alcanzar a oír | conseguir ouvir | ฟังทัน | menangkap (ucapan)
catch.verb.trick: làm mắc lỗi, làm bất ngờ | 引っかける、不意をつく | hacer caer, tomar desprevenido | pegar (desprevenido) | ทำให้พลาด, ทำให้ตั้งตัวไม่ทัน | mengecoh, mengejutkan
category.noun: loại | 分類 | categoría | categoria | หมวดหมู่ | kategori
cause.noun: nguyên nhân | 原因 | causa | causa | สาเหตุ | penyebab
cause.verb: gây ra | 引き起こす | causar | causar | ก่อให้เกิด | menyebabkan
cease.verb: thôi, ngừng | やめる | dejar de | deixar de | เลิก | berhenti
celebrate.verb: ăn mừng, tôn vinh | 祝う、たたえる | celebrar | comemorar | ฉลอง, ยกย่อง | merayakan
celebration.noun: lễ kỷ niệm | 祝典 | celebración | comemoração | งานฉลอง | perayaan
celebrity.noun: người nổi tiếng | 有名人 | celebridad | celebridade | คนดัง | selebritas
cell.noun: ô (trong bảng) | セル | celda | célula | ช่องตาราง | sel
cement.noun: xi măng | セメント | cemento | cimento | ปูนซีเมนต์ | semen
cent.noun: xu | セント | centavo | centavo | เซนต์ | sen
center.noun: trung tâm | センター、中心 | centro | centro | ศูนย์ | pusat
central.adjective: trung tâm, cốt lõi | 中心の | central | central | ส่วนกลาง, เป็นแกนหลัก | pusat, inti
century.noun: thế kỷ | 世紀 | siglo | século | ศตวรรษ | abad
certain.adjective: chắc chắn; nhất định | 確信して、特定の | seguro; cierto | certo | แน่ใจ; บางอย่าง | yakin; tertentu
certainly.adverb: chắc chắn | 確かに | sin duda | certamente | แน่นอน | tentu
chain.noun: chuỗi | チェーン | cadena | rede, cadeia | เครือ, เชน | jaringan, rantai
chair.noun: ghế | 椅子 | silla | cadeira | เก้าอี้ | kursi
chairman.noun: chủ tịch | 会長 | presidente | presidente | ประธาน | ketua
challenge.noun: thử thách | 挑戦 | desafío | desafio | ความท้าทาย | tantangan
challenge.verb: thách thức | 挑む | desafiar | desafiar | ท้าทาย | menantang
chance.noun: cơ hội, khả năng | 機会、見込み | oportunidad, posibilidad | chance | โอกาส | kesempatan, kemungkinan
change.noun: sự thay đổi | 変化、変更 | cambio | mudança | การเปลี่ยนแปลง | perubahan
change.verb: thay đổi | 変える、変わる | cambiar | mudar, trocar | เปลี่ยน | mengubah, berubah
chaos.noun: sự hỗn loạn | 混乱 | caos | caos | ความโกลาหล | kekacauan
chapter.noun: chương | 章 | capítulo | capítulo | บท | bab
character.noun: tính cách | 人柄 | carácter | caráter | นิสัย | watak
character.noun.letter: ký tự | 文字 | carácter (letra) | caractere | อักขระ | karakter (huruf)
charge.verb: thu phí | 料金を取る | cobrar | cobrar | เก็บเงิน | mengenakan biaya
chart.noun: biểu đồ | グラフ | gráfico | gráfico | แผนภูมิ | grafik
chat.noun: tin nhắn, cuộc trò chuyện | チャット、雑談 | chat, charla | chat, conversa | แชต, การพูดคุย | obrolan
chat.verb: trò chuyện | 雑談する | charlar | conversar | คุยเล่น | mengobrol
cheap.adjective: rẻ | 安い | barato | barato | ราคาถูก | murah
cheaply.adverb: với giá rẻ | 安く | a bajo costo | a baixo custo | ในราคาถูก | dengan murah
cheat.verb: gian lận | ごまかす | hacer trampa | trapacear | โกง | curang
check.noun: sự kiểm tra | 確認 | verificación | verificação | การตรวจสอบ | pemeriksaan
check.verb: kiểm tra | 確認する | revisar | verificar | ตรวจสอบ | memeriksa
checklist.noun: danh sách kiểm tra | チェックリスト | lista de verificación | lista de verificação | รายการตรวจสอบ | daftar periksa
cheerful.adjective: vui tươi | 陽気な | alegre | alegre | ร่าเริง | ceria
cheese.noun: phô mai | チーズ | queso | queijo | ชีส | keju
chef.noun: bếp trưởng | シェフ | chef | chef | เชฟ | koki
chemical.noun: hóa chất | 化学製品 | producto químico | produto químico | เคมีภัณฑ์ | bahan kimia
chest.noun: ngực | 胸 | pecho | peito | หน้าอก | dada
chestnut.noun: hạt dẻ | 栗 | castaña | castanha | เกาลัด | kastanye
chicken.noun: thịt gà | 鶏肉 | pollo | frango | ไก่ | ayam
chief.adjective: trưởng | 主任の | jefe, principal | chefe, principal | หัวหน้า | kepala
chief.noun: người đứng đầu | 責任者 | jefe | chefe | หัวหน้า | kepala
child.noun: trẻ em | 子ども | niño | criança | เด็ก | anak
childhood.noun: tuổi thơ | 子ども時代 | infancia | infância | วัยเด็ก | masa kecil
chip.noun: con chip | 半導体チップ | chip | chip | ชิป | cip
chocolate.noun: sô-cô-la | チョコレート | chocolate | chocolate | ช็อกโกแลต | cokelat
choice.noun: sự lựa chọn | 選択、選択肢 | elección, opción | escolha | ตัวเลือก, การเลือก | pilihan
choose.verb: chọn | 選ぶ | elegir | escolher | เลือก | memilih
chopstick.noun: đũa | 箸 | palillo chino | hashi | ตะเกียบ | sumpit
church.noun: nhà thờ | 教会 | iglesia | igreja | โบสถ์ | gereja
circle.noun: vòng tròn | 円、輪 | círculo | círculo | วงกลม | lingkaran
city.noun: thành phố | 都市 | ciudad | cidade | เมือง | kota
claim.noun: lời khẳng định | 主張 | afirmación | afirmação | ข้อกล่าวอ้าง | klaim
claim.verb: khẳng định, nhận là của mình | 主張する、自分のものとする | afirmar, reclamar | afirmar, reivindicar | อ้าง, จับจอง | mengklaim
clap.verb: vỗ tay | 拍手する | aplaudir | aplaudir | ปรบมือ | bertepuk tangan
class.noun: lớp học | 授業、クラス | clase | aula, turma | ชั้นเรียน | kelas
clean.adjective: sạch, gọn | きれいな | limpio | limpo | สะอาด | bersih
clean.verb: lau dọn | 掃除する | limpiar | limpar | ทำความสะอาด | membersihkan
cleaner.noun: nhân viên vệ sinh | 清掃員 | persona de limpieza | profissional de limpeza | พนักงานทำความสะอาด | petugas kebersihan
cleaner.noun.machine: máy hút bụi | 掃除機 | aspiradora | aspirador | เครื่องดูดฝุ่น | penyedot debu
cleaning.noun: việc lau dọn | 清掃 | limpieza | limpeza | การทำความสะอาด | pembersihan
cleanly.adverb: gọn, không để lại vết | きれいに | limpiamente | sem deixar marcas | โดยไม่ทิ้งรอย | tanpa bekas
clear.adjective: rõ ràng | 明確な | claro | claro | ชัดเจน | jelas
clearly.adverb: rõ ràng | はっきりと、明らかに | claramente | claramente | อย่างชัดเจน | dengan jelas
clever.adjective: khéo léo, thông minh | 賢い | ingenioso | esperto | ฉลาด | cerdik
click.verb: nhấp chuột | クリックする | hacer clic | clicar | คลิก | mengeklik
client.noun: khách hàng | 顧客 | cliente | cliente | ลูกค้า | klien
climb.verb: tăng lên | 上昇する | subir | subir | ไต่ขึ้น | naik
clock.noun: đồng hồ | 時計 | reloj | relógio | นาฬิกา | jam
close.adjective: gần, sát, thân | 近い、親しい | cercano | próximo | ใกล้, สนิท | dekat
close.verb: đóng, kết thúc | 閉じる、終える | cerrar | fechar, encerrar | ปิด | menutup
closed.adjective: đóng cửa | 閉まった | cerrado | fechado | ปิดอยู่ | tutup
closely.adverb: chặt chẽ, kỹ | 密接に、注意深く | de cerca, estrechamente | de perto, intimamente | อย่างใกล้ชิด | dengan erat, saksama
closing.adjective: kết thúc | 締めくくりの | final, de cierre | final, de encerramento | ปิดท้าย | penutup
clothes.noun: quần áo | 服 | ropa | roupas | เสื้อผ้า | pakaian
clothing.noun: trang phục | 衣料品 | ropa | vestuário | เครื่องแต่งกาย | pakaian
clue.noun: manh mối | 手がかり | pista | pista | เบาะแส | petunjuk
