machine.noun: máy | 機械 | máquina | máquina | เครื่อง | mesin
machinery.noun: máy móc | 機械類 | maquinaria | maquinário | เครื่องจักร | permesinan
magazine.noun: tạp chí | 雑誌 | revista | revista | นิตยสาร | majalah
magnificent.adjective: hoành tráng | 堂々たる | magnífico | magnífico | ยิ่งใหญ่ | megah
mail.noun: thư, bưu điện | 郵便、メール | correo | correio | ไปรษณีย์, จดหมาย | pos, surat
mail.verb: gửi qua bưu điện | 郵送する | enviar por correo | enviar pelo correio | ส่งไปรษณีย์ | mengirim lewat pos
main.adjective: chính | 主な | principal | principal | หลัก | utama
mainly.adverb: chủ yếu | 主に | principalmente | principalmente | เป็นหลัก | terutama
major.adjective: lớn, quan trọng | 主要な | importante | importante | ใหญ่, สำคัญ | besar
make.verb: làm, tạo ra | 作る、する | hacer | fazer | ทำ, สร้าง | membuat
make.verb.attend: đến dự được | 都合がつく | poder asistir | conseguir comparecer | ไปได้ | bisa hadir
make.verb.cause: khiến, làm cho | 〜させる、〜にする | hacer que, volver | fazer com que, tornar | ทำให้ | membuat (menjadi)
make.verb.earn: kiếm được | 稼ぐ | ganar (dinero) | ganhar, faturar | ทำเงินได้ | menghasilkan
make.verb.perform: thực hiện, đưa ra, mắc (lỗi) | （決定・誤りなどを）する | hacer, tomar (decisión), cometer (error) | fazer, tomar (decisão), cometer (erro) | ทำ (การตัดสินใจ, ความผิดพลาด ฯลฯ) | membuat, melakukan
make.verb.think: nghĩ sao (về) | 〜をどう思う | opinar (de) | achar (de) | คิดอย่างไร (กับ) | berpendapat (tentang)
maker.noun: nhà sản xuất | メーカー、作り手 | fabricante, creador | fabricante, criador | ผู้ผลิต | pembuat
man.noun: người đàn ông | 男性 | hombre | homem | ผู้ชาย | pria
manage.verb: quản lý, xoay xở | 管理する、何とかやる | gestionar, lograr | gerenciar, conseguir | บริหาร, ทำได้สำเร็จ | mengelola, berhasil
management.noun: việc quản lý | 管理職、経営 | gerencia | gestão | งานบริหาร | manajemen
manager.noun: người quản lý | 上司、管理職 | gerente | gerente | ผู้จัดการ | manajer
manners.noun: phép lịch sự | 礼儀 | modales | boas maneiras | มารยาท | sopan santun
manual.noun: sổ tay hướng dẫn | マニュアル | manual | manual | คู่มือ | buku panduan
manufacturer.noun: nhà sản xuất | 製造業者 | fabricante | fabricante | ผู้ผลิต | produsen
manufacturing.noun: việc sản xuất | 製造 | fabricación | fabricação | การผลิต | manufaktur
map.noun: bản đồ, dàn ý | 地図、見取り図 | mapa | mapa | แผนที่, โครงเรื่อง | peta
map.verb: vẽ sơ đồ | 図にする | trazar | mapear | ทำแผนผัง | memetakan
march.verb: dẫn đi một mạch | 連れ回す | hacer desfilar | fazer marchar | พาเดินดุ่ม | menggiring
mark.verb: đánh dấu | 印を付ける | marcar | marcar | ทำเครื่องหมาย | menandai
market.noun: thị trường | 市場 | mercado | mercado | ตลาด | pasar
marketing.noun: tiếp thị | マーケティング | marketing | marketing | การตลาด | pemasaran
match.verb: khớp với | 一致する | coincidir con | corresponder a | ตรงกับ | cocok dengan
material.noun: vật liệu | 材料 | material | material | วัสดุ | bahan
math.noun: phép tính | 計算 | cálculos | contas | การคำนวณ | hitungan
matter.noun: vấn đề | 事柄 | asunto | assunto, questão | เรื่อง | urusan, soal
matter.verb: quan trọng | 重要である | importar | importar | สำคัญ | penting, berarti
mature.adjective: đã hoàn thiện | 成熟した | maduro | maduro | ที่พัฒนาเต็มที่แล้ว | matang
maybe.adverb: có lẽ | たぶん | quizá | talvez | บางที | mungkin
meal.noun: bữa ăn | 食事 | comida | refeição | มื้ออาหาร | makanan
mean.verb: có nghĩa là, có ý | 意味する | significar, querer decir | significar, querer dizer | หมายความว่า | berarti, bermaksud
mean.verb.intend: định, dành cho, nói thật lòng | 意図する、本気で言う | tener la intención, decir en serio | ter a intenção, falar sério | ตั้งใจ, หมายตามนั้นจริง | bermaksud, bersungguh-sungguh
meaning.noun: ý nghĩa | 意味 | significado | significado | ความหมาย | makna
meanwhile.adverb: trong khi đó | 一方、その間に | mientras tanto | enquanto isso | ขณะเดียวกัน | sementara itu
measure.noun: biện pháp | 措置 | medida | medida | มาตรการ | langkah
measure.verb: đo lường | 測る | medir | medir | วัด | mengukur
mechanic.noun: thợ máy | 整備士 | mecánico | mecânico | ช่างเครื่อง | montir
mechanically.adverb: máy móc | 機械的に | mecánicamente | mecanicamente | เหมือนเครื่องจักร | seperti mesin
medical.adjective: y tế | 医療の | médico | médico | ทางการแพทย์ | medis
medicine.noun: thuốc | 薬 | medicamento | remédio | ยา | obat
meet.verb: gặp | 会う | reunirse, conocer | encontrar, conhecer | พบ | bertemu
meet.verb.gather: họp | 集まる | reunirse | reunir-se | ประชุม | mengadakan rapat
meet.verb.satisfy: đáp ứng | （期限などを）守る | cumplir | cumprir | ทำได้ตาม | memenuhi
meeting.noun: cuộc họp | 会議 | reunión | reunião | การประชุม | rapat
member.noun: thành viên | メンバー | miembro | membro | สมาชิก | anggota
memorable.adjective: dễ nhớ | 記憶に残る | memorable | memorável | น่าจดจำ | mudah diingat
memory.noun: trí nhớ, ký ức | 記憶、思い出 | memoria, recuerdo | memória, lembrança | ความจำ, ความทรงจำ | ingatan, kenangan
memory.noun.computer: bộ nhớ máy tính | メモリー | memoria (de computadora) | memória (de computador) | หน่วยความจำ | memori komputer
mention.verb: nhắc đến | 言及する | mencionar | mencionar | เอ่ยถึง | menyebut
menu.noun: thực đơn | メニュー | menú | cardápio | เมนู | menu
merely.adverb: chỉ | 単に | simplemente | apenas | เพียงแค่ | sekadar
message.noun: tin nhắn, thông điệp | メッセージ | mensaje | mensagem | ข้อความ | pesan
messy.adjective: lộn xộn | 散らかる | desordenado | bagunçado | เลอะเทอะ | berantakan
metal.noun: kim loại | 金属 | metal | metal | โลหะ | logam
meter.noun: đồng hồ tính cước | メーター | taxímetro | taxímetro | มิเตอร์ | argometer
meter.noun.length: mét | メートル | metro | metro | เมตร | meter
method.noun: phương pháp | 方法 | método | método | วิธี | metode
microphone.noun: micrô | マイク | micrófono | microfone | ไมโครโฟน | mikrofon
middle.noun: giữa | 真ん中、半ば | medio, mitad | meio | กลาง | tengah
midnight.noun: nửa đêm | 真夜中 | medianoche | meia-noite | เที่ยงคืน | tengah malam
mile.noun: dặm | マイル | milla | milha | ไมล์ | mil
military.adjective: quân sự | 軍用の | militar | militar | ทางทหาร | militer
milk.noun: sữa | 牛乳 | leche | leite | นม | susu
million.number: triệu | 100万 | millón | milhão | ล้าน | juta
mind.noun: tâm trí | 頭、心 | mente | mente | ใจ, ความคิด | pikiran
mind.noun.opinion: ý (trong change one's mind, đổi ý) | 考え（change one's mind で気が変わる） | opinión (cambiar de opinión) | ideia (mudar de ideia) | ใจ (เปลี่ยนใจ) | pikiran (berubah pikiran)
mind.verb: thấy phiền | 気にする | molestarle a uno | importar-se | ถือสา | keberatan
mine.pronoun: của tôi | 私のもの | mío | meu | ของฉัน | milik saya
minor.adjective: nhỏ | ささいな | menor | pequeno | เล็กน้อย | kecil
minute.noun: phút | 分 | minuto | minuto | นาที | menit
miserable.adjective: khổ sở | みじめな | muy triste | arrasado | ทุกข์ใจ | merana
mislead.verb: gây hiểu lầm | 誤解させる | engañar | enganar | ทำให้เข้าใจผิด | menyesatkan
misleading.adjective: gây hiểu lầm | 誤解を招く | engañoso | enganoso | ชวนให้เข้าใจผิด | menyesatkan
miss.verb: bỏ lỡ, bỏ sót | 逃す、見落とす | perderse, pasar por alto | perder, deixar passar | พลาด | melewatkan
miss.verb.lack: thấy thiếu, nhớ | ないと困る | echar de menos | sentir falta de | รู้สึกขาด | merasa kehilangan
missing.adjective: còn thiếu | 欠けている | faltante | que falta | ที่ขาดไป | hilang, kurang
mistake.noun: lỗi | 間違い | error | erro | ความผิดพลาด | kesalahan
mistake.verb: nhầm | 取り違える | confundir | confundir | เข้าใจผิด | salah mengira
misunderstand.verb: hiểu lầm | 誤解する | malinterpretar | entender mal | เข้าใจผิด | salah paham
misunderstanding.noun: sự hiểu lầm | 誤解 | malentendido | mal-entendido | ความเข้าใจผิด | kesalahpahaman
mix.noun: sự kết hợp | 組み合わせ | mezcla | mistura | ส่วนผสม | perpaduan
model.noun: mẫu, mô hình | モデル、手本 | modelo | modelo | รุ่น, แบบ | model
modern.adjective: hiện đại | 現代的な | moderno | moderno | ทันสมัย | modern
modest.adjective: khiêm tốn | 控えめな | modesto | modesto | ถ่อมตัว, พอประมาณ | rendah hati, sederhana
moment.noun: khoảnh khắc, một lát | 瞬間、少しの間 | momento | momento | ชั่วขณะ | saat
money.noun: tiền | お金 | dinero | dinheiro | เงิน | uang
monk.noun: nhà sư | 僧侶 | monje | monge | พระ | biksu
monster.noun: quái vật | 怪物 | monstruo | monstro | สัตว์ประหลาด | monster
month.noun: tháng | 月 | mes | mês | เดือน | bulan
monthly.adjective: hằng tháng | 毎月の、毎月 | mensual | mensal | รายเดือน | bulanan
mood.noun: tâm trạng | 気分 | ánimo | humor | อารมณ์ | suasana hati
morning.noun: buổi sáng | 朝 | mañana | manhã | ตอนเช้า | pagi
mostly.adverb: phần lớn | 主に | sobre todo | principalmente | ส่วนใหญ่ | sebagian besar
mother.noun: mẹ | 母 | madre | mãe | แม่ | ibu
motivated.adjective: có động lực | やる気のある | motivado | motivado | มีแรงจูงใจ | termotivasi
motivation.noun: động lực | やる気 | motivación | motivação | แรงจูงใจ | motivasi
mountain.noun: núi | 山 | montaña | montanha | ภูเขา | gunung
mouth.noun: miệng | 口 | boca | boca | ปาก | mulut
move.noun: việc chuyển đi, bước đi | 移転、動き | traslado, movimiento | mudança, movimento | การย้าย, การขยับ | perpindahan, langkah
move.verb: chuyển, di chuyển | 動く、移す | mover(se), trasladar | mover(-se), mudar | ย้าย, เคลื่อน | bergerak, pindah
movement.noun: sự biến động | 動き | movimiento | movimento | ความเคลื่อนไหว | pergerakan
movie.noun: bộ phim | 映画 | película | filme | ภาพยนตร์ | film
music.noun: âm nhạc | 音楽 | música | música | ดนตรี | musik
musician.noun: nhạc sĩ | 音楽家 | músico | músico | นักดนตรี | musisi
