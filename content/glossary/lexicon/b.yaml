back.adverb: lại, trở lại | 戻って | de vuelta | de volta | กลับ | kembali
back.noun: phía sau | 後ろ | parte de atrás | parte de trás | ด้านหลัง | bagian belakang
back.verb: hỗ trợ | 裏付ける | respaldar | apoiar | สนับสนุน | mendukung
background.noun: bối cảnh, nền tảng | 背景、経歴 | contexto, antecedentes | contexto, histórico | ความเป็นมา, พื้นฐาน | latar belakang
background.noun.sound: nền (nhạc nền) | 背景（BGM） | de fondo | de fundo, ambiente | พื้นหลัง (เพลงคลอ) | latar
backup.noun: bản dự phòng | 予備 | respaldo | reserva, backup | สำรอง | cadangan
backward.adverb: lùi lại | 後ろへ | hacia atrás | para trás | ถอยหลัง | mundur
bad.adjective: xấu, tệ | 悪い | malo | ruim | แย่ | buruk
badly.adverb: tệ, nặng nề | ひどく、悪く | mal, gravemente | mal, gravemente | อย่างแย่, อย่างหนัก | dengan buruk, parah
bag.noun: túi | 袋 | bolsa | saco | ถุง | kantong
baggage.noun: hành lý | 手荷物 | equipaje | bagagem | สัมภาระ | bagasi
baht.noun: đồng baht Thái | バーツ | baht, moneda tailandesa | baht, moeda tailandesa | บาท | baht, mata uang Thailand
balance.noun: sự cân bằng | バランス | equilibrio | equilíbrio | สมดุล | keseimbangan
balance.verb: cân bằng | 釣り合わせる | equilibrar | equilibrar | ถ่วงดุล | mengimbangi
ball.noun: viên tròn | 玉 | bola | bola | ก้อนกลม | bola
ban.verb: cấm | 禁止する | prohibir | proibir | ห้าม | melarang
banana.noun: chuối | バナナ | plátano, banana | banana | กล้วย | pisang
bank.noun: ngân hàng | 銀行 | banco | banco | ธนาคาร | bank
banker.noun: lãnh đạo ngân hàng | 銀行家 | banquero | banqueiro | นายธนาคาร | bankir
bankruptcy.noun: sự phá sản | 破産 | quiebra | falência | การล้มละลาย | kebangkrutan
bar.noun: thanh, thỏi | 板、棒 | barra | barra | แท่ง | batang
barely.adverb: hầu như không | ほとんど〜ない | apenas | mal, quase não | แทบจะไม่ | nyaris tidak
base.noun: đế bánh | 生地 | base, masa | massa | แป้งฐาน | dasar piza
base.noun.foundation: nền tảng | 土台 | base | base | ฐาน | pijakan
basic.adjective: cơ bản | 基本的な | básico | básico | พื้นฐาน | dasar
battery.noun: pin | 電池 | pila | pilha | แบตเตอรี่ | baterai
beach.noun: bãi biển | 浜辺 | playa | praia | ชายหาด | pantai
bean.noun: đậu | 豆 | frijol | feijão | ถั่ว | kacang
beat.verb: đánh bại | 打ち負かす | vencer | vencer | เอาชนะ | mengalahkan
beat.verb.heart: đập | 鼓動する | latir | bater | เต้น | berdetak
beautiful.adjective: đẹp | 美しい | hermoso | bonito | สวย | indah
beauty.noun: sắc đẹp, làm đẹp | 美容 | belleza | beleza | ความงาม | kecantikan
become.verb: trở thành | 〜になる | volverse, llegar a ser | tornar-se | กลายเป็น | menjadi
bed.noun: giường | ベッド | cama | cama | เตียง | tempat tidur
beforehand.adverb: từ trước | 事前に | de antemano | de antemão | ล่วงหน้า | sebelumnya
begin.verb: bắt đầu | 始める、始まる | comenzar | começar | เริ่ม | mulai
beginner.noun: người mới bắt đầu | 初心者 | principiante | iniciante | มือใหม่ | pemula
beginning.noun: lúc đầu | 始まり | comienzo | começo | ตอนต้น | awal
behave.verb: cư xử | 振る舞う | comportarse | comportar-se | ประพฤติ | berperilaku
behavior.noun: hành vi | 行動 | conducta | comportamento | พฤติกรรม | perilaku
belief.noun: niềm tin | 信念 | creencia | crença | ความเชื่อ | keyakinan
believe.verb: tin | 信じる、思う | creer | acreditar | เชื่อ | percaya
belong.verb: thuộc về | 属する | pertenecer | pertencer | เป็นของ, ควรอยู่ใน | menjadi milik, termasuk
below.preposition: bên dưới | 〜の下に | debajo (de) | abaixo (de) | ข้างใต้ | di bawah
belt.noun: dây đai | ベルト | cinturón | cinto | เข็มขัด | sabuk
beneath.preposition: không xứng tầm | 〜に値しない | indigno de | indigno de | ไม่คู่ควรกับ | terlalu remeh bagi
benefit.noun: lợi ích | 利点 | beneficio | benefício | ประโยชน์ | manfaat
benefit.verb: hưởng lợi | 恩恵を受ける | beneficiarse | beneficiar-se | ได้ประโยชน์ | mendapat manfaat
beside.preposition: bên cạnh | 〜のそばに | al lado de | ao lado de | ข้าง | di samping
best.adjective: tốt nhất | 最も良い | el mejor | o melhor | ดีที่สุด | terbaik
best.adverb: tốt nhất | 最も良く | mejor (superlativo) | melhor (superlativo) | ได้ดีที่สุด | paling baik
best.noun: hết sức, điều tốt nhất | 最善 | lo mejor posible | o melhor possível | สุดความสามารถ | yang terbaik
bet.noun: sự đánh cược | 賭け | apuesta | aposta | การเดิมพัน | taruhan
bet.verb: đặt cược | 賭ける | apostar | apostar | เดิมพัน | bertaruh
better.adjective: tốt hơn | より良い | mejor | melhor | ดีกว่า, ดีขึ้น | lebih baik
better.adverb: tốt hơn, rõ hơn | より良く | mejor | melhor | ดีกว่า, ดีขึ้น | lebih baik
beyond.preposition: vượt ra ngoài | 〜を越えて | más allá de | além de | เกินกว่า | melampaui
big.adjective: lớn | 大きい | grande | grande | ใหญ่ | besar
bill.noun: hóa đơn | 請求書 | factura | fatura, conta | ใบแจ้งหนี้ | tagihan
billing.noun: việc lập hóa đơn | 請求 | facturación | faturamento | การเรียกเก็บเงิน | penagihan
billion.number: tỷ | 10億 | mil millones | bilhão | พันล้าน | miliar
birthday.noun: sinh nhật | 誕生日 | cumpleaños | aniversário | วันเกิด | ulang tahun
bitter.adjective: cay đắng | 恨みがましい | resentido | amargurado | ขมขื่น | sakit hati
bitterly.adverb: một cách cay đắng | 苦々しく | con amargura | com amargura | อย่างขมขื่น | dengan getir
black.adjective: đen | 黒い | negro | preto | สีดำ | hitam
blade.noun: lưỡi dao | 刃 | hoja, cuchilla | lâmina | ใบมีด | mata pisau
blame.noun: sự đổ lỗi | 非難 | culpa | culpa | การกล่าวโทษ | tindakan menyalahkan
blame.verb: đổ lỗi | 責める | culpar | culpar | โทษ | menyalahkan
blank.adjective: trống | 空白の | en blanco | em branco | ว่างเปล่า | kosong
block.noun: dãy nhà | 街区 | cuadra | quarteirão | ช่วงตึก | blok
block.verb: làm tắc, chặn | ふさぐ | obstruir, bloquear | entupir, bloquear | อุดตัน, กั้น | menyumbat
blue.adjective: xanh dương | 青い | azul | azul | สีน้ำเงิน | biru
blunt.adjective: thẳng thừng | 率直な | tajante | direto | ขวานผ่าซาก | blak-blakan
board.noun: bảng | ボード | pizarra | quadro | กระดาน | papan
board.noun.directors: hội đồng quản trị | 取締役会 | junta directiva | conselho de administração | คณะกรรมการบริษัท | dewan direksi
board.verb: lên (máy bay, tàu) | 乗り込む | abordar | embarcar em | ขึ้น (เครื่องบิน, รถ) | naik
boast.verb: khoe khoang | 自慢する | presumir | gabar-se | โอ้อวด | menyombong
body.noun: cơ thể | 体 | cuerpo | corpo | ร่างกาย | tubuh
boil.verb: đun sôi | 沸かす | hervir | ferver | ต้ม | merebus
book.noun: sách | 本 | libro | livro | หนังสือ | buku
book.verb: đặt trước | 予約する | reservar | reservar | จอง | memesan
bookcase.noun: tủ sách | 本棚 | librero | estante | ตู้หนังสือ | rak buku
booking.noun: việc đặt chỗ | 予約 | reserva | reserva | การจอง | pemesanan
bored.adjective: chán | 退屈した | aburrido | entediado | เบื่อ | bosan
boring.adjective: nhàm chán | 退屈な | aburrido | chato | น่าเบื่อ | membosankan
born.adjective: ra đời | 生まれた | nacido | nascido | เกิด | lahir
borrow.verb: vay, mượn | 借りる | tomar prestado | pegar emprestado | ยืม, กู้ | meminjam
boss.noun: sếp | 上司、トップ | jefe | chefe | เจ้านาย | bos
bother.verb: làm phiền; chịu khó | 煩わせる、わざわざ〜する | molestar(se) | incomodar(-se) | รบกวน, ใส่ใจทำ | mengganggu, mau repot
bottle.noun: chai, lọ | ボトル、瓶 | botella, frasco | garrafa, frasco | ขวด | botol
bottled.adjective: đóng chai | 瓶入りの | embotellado | engarrafado | บรรจุขวด | dalam botol
bottom.noun: phần dưới cùng | 一番下、底 | parte inferior | parte de baixo | ด้านล่าง | bagian bawah
boundary.noun: ranh giới | 境界 | límite | limite | ขอบเขต | batas
bow.verb: cúi chào | お辞儀する | hacer una reverencia | curvar-se | โค้งคำนับ | membungkuk
bowl.noun: bát, tô | どんぶり | tazón | tigela | ชาม | mangkuk
box.noun: hộp, thùng | 箱 | caja | caixa | กล่อง | kotak
boy.noun: bé trai | 男の子 | niño | menino | เด็กชาย | anak laki-laki
brain.noun: bộ não | 脳 | cerebro | cérebro | สมอง | otak
branch.noun: chi nhánh | 支店 | sucursal | filial, agência | สาขา | cabang
brand.noun: thương hiệu | ブランド | marca | marca | แบรนด์ | merek
brave.adjective: dũng cảm | 勇敢な | valiente | corajoso | กล้าหาญ | berani
bread.noun: bánh mì, đế bánh | パン、生地 | pan, masa | pão, massa | ขนมปัง, แป้ง | roti
break.noun: giờ nghỉ | 休憩 | descanso | pausa | การพัก | istirahat
break.verb: làm hỏng, bị hỏng, phá vỡ | 壊す、壊れる、破る | romper(se) | quebrar | ทำพัง, เสีย, ฝ่าฝืน | merusak, rusak, melanggar
breath.noun: hơi thở | 息 | respiración | respiração | ลมหายใจ | napas
breathe.verb: thở | 呼吸する | respirar | respirar | หายใจ | bernapas
brick.noun: viên gạch xếp hình | ブロック | bloque | bloco | ตัวต่อ | balok
bridge.noun: cầu nối | 橋渡し | puente | ponte | ตัวเชื่อม | jembatan
brief.adjective: ngắn gọn | 簡潔な | breve | breve | สั้น | singkat
bright.adjective: tươi, sáng | 鮮やかな | brillante | vivo | สดใส | cerah
brilliant.adjective: xuất sắc | 優れた | brillante | brilhante | ยอดเยี่ยม | cemerlang
bring.verb: mang đến | 持ってくる、もたらす | traer | trazer | นำมา | membawa
broad.adjective: rộng | 広い | amplio | amplo | กว้าง | luas
brochure.noun: tờ quảng cáo | パンフレット | folleto | folheto | แผ่นพับ | brosur
broken.adjective: bị hỏng | 壊れた | roto | quebrado | เสีย | rusak
brother.noun: anh, em trai | 兄弟 | hermano | irmão | พี่ชาย, น้องชาย | saudara laki-laki
bubble.noun: bong bóng | 泡 | burbuja | bolha | ฟอง | gelembung
bucket.noun: xô | バケツ型容器 | cubeta | balde | ถัง | ember
budget.noun: ngân sách | 予算 | presupuesto | orçamento | งบประมาณ | anggaran
build.verb: xây dựng, chế tạo | 作る、築く | construir | construir | สร้าง | membangun
building.noun: tòa nhà; việc xây dựng | 建物、建築 | edificio, construcción | prédio, construção | อาคาร, การก่อสร้าง | gedung, pembangunan
bury.verb: vùi lấp | 埋もれさせる | enterrar | enterrar | ฝัง, ซ่อน | mengubur
bus.noun: xe buýt | バス | autobús | ônibus | รถเมล์ | bus
business.noun: việc kinh doanh, doanh nghiệp | 事業、会社 | negocio | negócio | ธุรกิจ | bisnis
businessman.noun: doanh nhân | 実業家 | empresario | empresário | นักธุรกิจ | pengusaha
busy.adjective: bận rộn | 忙しい | ocupado, ajetreado | ocupado, movimentado | ยุ่ง | sibuk
button.noun: nút bấm | ボタン | botón | botão | ปุ่ม | tombol
buy.verb: mua | 買う | comprar | comprar | ซื้อ | membeli
buyer.noun: người mua | 買い手 | comprador | comprador | ผู้ซื้อ | pembeli
by.preposition.amount: (tăng, giảm) một mức | 〜だけ（増減の幅） | en (cantidad de cambio) | em (valor da variação) | (เพิ่ม, ลด) ไป | sebesar
by.preposition.near: cạnh | 〜のそばに | junto a | junto a | ข้าง | di dekat
