parking lot.noun: bãi đỗ xe | 駐車場 | estacionamiento | estacionamento | ลานจอดรถ | tempat parkir
pass on.verb: chuyển tiếp | 伝える | transmitir | repassar | ส่งต่อ | meneruskan
pay attention.verb: chú ý | 注意を払う | prestar atención | prestar atenção | ใส่ใจ | memperhatikan
pay back.verb: trả nợ | 返済する | devolver | pagar de volta | ใช้คืน | melunasi
phone call.noun: cuộc gọi điện thoại | 電話 | llamada telefónica | ligação telefônica | การโทรศัพท์ | panggilan telepon
phone number.noun: số điện thoại | 電話番号 | número de teléfono | número de telefone | หมายเลขโทรศัพท์ | nomor telepon
pick up.verb: cầm lên; làm tiếp | 手に取る、再開する | tomar; retomar | pegar; retomar | หยิบ; ทำต่อ | mengambil; melanjutkan
piece by piece.phrase: từng món một | 一つずつ | pieza por pieza | peça por peça | ทีละชิ้น | satu per satu
pile up.verb: chồng lên | 積み重ねる | apilar | empilhar | ซ้อนกัน | menumpuk
playing card.noun: bài lá | トランプ、花札 | naipe | carta de baralho | ไพ่ | kartu permainan
plenty of.determiner: nhiều | たくさんの | mucho | bastante | มากมาย | banyak
point of view.noun: góc nhìn | 視点 | punto de vista | ponto de vista | มุมมอง | sudut pandang
point out.verb: chỉ ra | 指摘する | señalar | apontar | ชี้ให้เห็น | menunjukkan
pop up.verb: hiện lên | ぱっと現れる | aparecer de pronto | aparecer de repente | เด้งขึ้นมา | muncul
post office.noun: bưu điện | 郵便局 | oficina de correos | correio | ที่ทำการไปรษณีย์ | kantor pos
power cut.noun: sự mất điện | 停電 | apagón | queda de energia | ไฟดับ | mati listrik
prepare the ground.verb: dọn đường | 下地を作る | preparar el terreno | preparar o terreno | ปูทาง | membuka jalan
price list.noun: bảng giá | 価格表 | lista de precios | lista de preços | รายการราคา | daftar harga
production line.noun: dây chuyền sản xuất | 生産ライン | línea de producción | linha de produção | สายการผลิต | lini produksi
provided that.conjunction: với điều kiện là | 〜という条件で | siempre que | desde que | โดยมีเงื่อนไขว่า | asalkan
psychological safety.noun: an toàn tâm lý | 心理的安全性 | seguridad psicológica | segurança psicológica | ความปลอดภัยทางใจ | rasa aman psikologis
pull off.verb: bóc ra | はがす | despegar | descolar | ดึงออก | melepas
push up.verb: đẩy lên | 押し上げる | elevar | elevar | ดันให้สูงขึ้น | mendongkrak
put a stop to.verb: chấm dứt | やめさせる | poner fin a | pôr fim a | ยุติ | menghentikan
put away.verb: cất đi | しまう | guardar | guardar | เก็บ | menyimpan
put back.verb: đặt lại | 戻す | volver a poner | recolocar | ใส่คืน | mengembalikan
put down.verb: đặt xuống | 置く | dejar | largar | วางลง | meletakkan
put off.verb: trì hoãn | 先延ばしにする | aplazar | adiar | ผัดผ่อน | menunda
put on.verb: đeo, mặc vào | 身に着ける | ponerse | colocar, vestir | สวม | mengenakan
put up.verb: dựng lên | 立てる | colocar, instalar | colocar, instalar | ติดตั้ง | memasang
put up with.verb: chịu đựng | 我慢する | aguantar | aguentar | ทน | menahan, menoleransi
raw material.noun: nguyên liệu | 原料 | materia prima | matéria-prima | วัตถุดิบ | bahan baku
read out.verb: đọc to | 読み上げる | leer en voz alta | ler em voz alta | อ่านออกเสียง | membacakan
refer to.verb: gọi, nhắc đến | 〜と呼ぶ | referirse a | referir-se a | เรียก | menyebut
rely on.verb: dựa vào | 頼る | depender de, confiar en | contar com | พึ่งพา | mengandalkan
rent out.verb: cho thuê | 貸し出す | dar en alquiler | alugar (a alguém) | ปล่อยเช่า | menyewakan
result in.verb: dẫn đến | 〜という結果になる | dar como resultado | resultar em | ส่งผลให้เกิด | menghasilkan
right away.phrase: ngay lập tức | すぐに | de inmediato | na hora | ทันที | segera
right now.phrase: ngay bây giờ | 今すぐ、ちょうど今 | ahora mismo | agora mesmo | ตอนนี้เลย | sekarang juga
run late.verb: bị trễ | 遅れる | ir con retraso | estar atrasado | ล่าช้า | terlambat
run out.verb: hết | 尽きる | acabarse | acabar | หมด | habis
run out of.verb: hết | 〜を切らす | quedarse sin | ficar sem | หมด | kehabisan
seat belt.noun: dây an toàn | シートベルト | cinturón de seguridad | cinto de segurança | เข็มขัดนิรภัย | sabuk pengaman
second language.noun: ngôn ngữ thứ hai | 第二言語 | segundo idioma | segunda língua | ภาษาที่สอง | bahasa kedua
send back.verb: gửi trả, bắt quay lại | 送り返す | mandar de vuelta | mandar de volta | ส่งกลับ | mengirim kembali
send out.verb: gửi đi | 送り出す | enviar | enviar | ส่งออกไป | mengirimkan
set aside.verb: dành riêng, gác lại | 取っておく | reservar, apartar | reservar, separar | กันไว้ | menyisihkan
set out.verb: bắt tay vào, lên đường | 乗り出す、出発する | proponerse, partir | propor-se, partir | ตั้งใจเริ่ม, ออกเดินทาง | berniat, berangkat
set up.verb: thiết lập, thành lập | 設ける | montar, crear | montar, criar | จัดตั้ง | mendirikan, menyiapkan
settle for.verb: đành chấp nhận | 〜で手を打つ | conformarse con | contentar-se com | ยอมรับแค่ | puas dengan
settle on.verb: chốt | 〜に決める | decidirse por | decidir-se por | ตกลงเลือก | memutuskan
share price.noun: giá cổ phiếu | 株価 | precio de las acciones | preço das ações | ราคาหุ้น | harga saham
shopping cart.noun: xe đẩy mua hàng | ショッピングカート | carrito de compras | carrinho de compras | รถเข็นซื้อของ | troli belanja
show off.verb: khoe khoang | 見せびらかす | presumir | exibir-se | อวด | pamer
shower curtain.noun: rèm phòng tắm | シャワーカーテン | cortina de ducha | cortina de chuveiro | ม่านห้องน้ำ | tirai kamar mandi
side by side.phrase: cạnh nhau | 並べて | lado a lado | lado a lado | เคียงกัน | berdampingan
sign off.verb: kết thúc ngày làm việc, đăng xuất | 仕事を切り上げる | desconectarse | encerrar o expediente | เลิกงาน | pamit selesai kerja
sign up.verb: đăng ký | 登録する | inscribir(se) | cadastrar(-se) | สมัคร | mendaftar
sink in.verb: thấm, ngấm | 十分に理解される | calar | ser assimilado | ซึมเข้าใจ | meresap
sit down.verb: ngồi xuống | 座る | sentarse | sentar-se | นั่งลง | duduk
sit in on.verb: dự thính | 傍聴する | asistir como oyente a | assistir como ouvinte a | เข้าร่วมสังเกตการณ์ | ikut menyimak
skin care.noun: chăm sóc da | スキンケア | cuidado de la piel | cuidados com a pele | การดูแลผิว | perawatan kulit
slow down.verb: chậm lại, làm chậm | 遅くなる、遅らせる | ir más despacio, frenar | desacelerar | ช้าลง, ทำให้ช้า | melambat, memperlambat
so much for.phrase: thế là xong về | 〜についてはここまで | hasta aquí lo de | isso é tudo sobre | จบเรื่อง | sekian tentang
soft drink.noun: nước ngọt | 清涼飲料 | refresco | refrigerante | น้ำอัดลม | minuman ringan
sort out.verb: giải quyết | 解決する | resolver | resolver | สะสาง | membereskan
speak up.verb: lên tiếng | はっきり言う | decirlo, hablar | manifestar-se | พูดออกมา | angkat bicara
speed up.verb: đẩy nhanh | 速める | acelerar | acelerar | เร่ง | mempercepat
stand up.verb: đứng dậy | 立ち上がる | ponerse de pie | levantar-se | ลุกขึ้นยืน | berdiri
step by step.phrase: từng bước | 一歩ずつ | paso a paso | passo a passo | ทีละขั้น | langkah demi langkah
stick to.verb: bám sát | 〜に絞る、守る | ceñirse a | ater-se a | ยึดอยู่กับ | berpegang pada
sticky note.noun: giấy ghi chú có keo | 付箋 | nota adhesiva | nota adhesiva | กระดาษโน้ตมีกาว | kertas catatan tempel
stock market.noun: thị trường chứng khoán | 株式市場 | bolsa de valores | bolsa de valores | ตลาดหุ้น | pasar saham
stop by.verb: ghé qua | 立ち寄る | pasar un momento | dar uma passada | แวะมา | mampir
strictly speaking.phrase: nói đúng ra | 厳密に言えば | en rigor | a rigor | ว่ากันตามจริง | tepatnya
subject line.noun: dòng tiêu đề thư | 件名 | línea de asunto | linha de assunto | หัวเรื่องอีเมล | baris subjek
supposed to.adjective: lẽ ra phải, được cho là | 〜するはずの | que se supone que debe | que deveria | ควรจะ | seharusnya
sweep up.verb: gom dọn | まとめて片づける | recoger | recolher | กวาดเก็บ | membereskan
take a break.verb: nghỉ giải lao | 休憩する | tomar un descanso | fazer uma pausa | พัก | beristirahat
take a breath.verb: hít một hơi | ひと息つく | tomar aire | respirar fundo | สูดหายใจ | menarik napas
take a look.verb: xem qua | 見てみる | echar un vistazo | dar uma olhada | ลองดู | melihat sebentar
take advantage of.verb: tận dụng | 利用する | aprovechar | aproveitar | ใช้ประโยชน์จาก | memanfaatkan
take away.verb: lấy đi | 取り去る | quitar | tirar | เอาออกไป | mengambil
take back.verb: thu hồi, rút lại | 回収する、撤回する | retirar | recolher, retirar | เรียกคืน, ถอนคำ | menarik kembali
take care.verb: cẩn thận | 気をつける | tener cuidado | tomar cuidado | ระวัง | berhati-hati
take care of.verb: lo liệu | 面倒を見る | ocuparse de | cuidar de | ดูแล | mengurus
take charge of.verb: nắm quyền điều hành | 指揮を執る | hacerse cargo de | assumir o comando de | เข้ามาคุม | mengambil kendali
take for granted.verb: coi là đương nhiên | 当然と思う | dar por sentado | dar como certo | มองเป็นของตาย | menganggap biasa
take in.verb: tiếp thu | 理解する | asimilar | assimilar | รับรู้เข้าใจ | menyerap
take notes.verb: ghi chép | メモを取る | tomar notas | fazer anotações | จดบันทึก | mencatat
take notice.verb: để ý | 注目する | prestar atención | prestar atenção | หันมาสนใจ | memperhatikan
take off.verb: tháo ra | 外す | quitar | tirar | ถอดออก | melepas
take on.verb: đảm nhận | 引き受ける | asumir | assumir | รับทำ | mengemban
take out.verb: lấy ra | 取り出す | sacar | tirar | เอาออก | mengeluarkan
take over.verb: tiếp quản, chiếm ưu thế | 引き継ぐ、取って代わる | hacerse cargo, imponerse | assumir, dominar | รับช่วง, เข้ามาแทน | mengambil alih
take part.verb: tham gia | 参加する | participar | participar | เข้าร่วม | ikut serta
take place.verb: diễn ra | 行われる | tener lugar | acontecer | เกิดขึ้น | berlangsung
take turns.verb: thay phiên | 交代でする | turnarse | revezar-se | ผลัดกัน | bergiliran
take up.verb: chiếm | 占める | ocupar | ocupar | กิน (ที่, เวลา) | memakan
talk down to.verb: nói kiểu bề trên với | 見下して話す | hablar con condescendencia a | falar com condescendência a | พูดข่ม | berbicara merendahkan
talk over.verb: nói chen lời | かぶせて話す | hablar encima de | falar por cima de | พูดทับ | memotong pembicaraan
team leader.noun: trưởng nhóm | チームリーダー | líder de equipo | líder de equipe | หัวหน้าทีม | ketua tim
team player.noun: người có tinh thần đồng đội | 協調性のある人 | persona que trabaja bien en equipo | pessoa que trabalha bem em equipe | คนที่ทำงานเป็นทีมได้ดี | orang yang pandai bekerja sama
tell off.verb: mắng | しかる | regañar | dar bronca em | ดุ | memarahi
tend to.verb: có xu hướng | 〜しがちだ | tender a | tender a | มักจะ | cenderung
thank you.interjection: cảm ơn | ありがとう | gracias | obrigado | ขอบคุณ | terima kasih
the hard way.phrase: qua trải nghiệm cay đắng | 苦い経験を通して | por las malas | do jeito mais difícil | จากบทเรียนราคาแพง | lewat pengalaman pahit
think of.verb: nghĩ đến, nghĩ ra, coi là | 考える、思いつく、みなす | pensar en, considerar | pensar em, considerar | นึกถึง, มองว่า | memikirkan, menganggap
throw away.verb: vứt bỏ | 捨てる | tirar, desechar | jogar fora | ทิ้ง | membuang
time clock.noun: máy chấm công | タイムレコーダー | reloj checador | relógio de ponto | เครื่องตอกบัตร | mesin absensi
time zone.noun: múi giờ | タイムゾーン | zona horaria | fuso horário | เขตเวลา | zona waktu
tired of.adjective: chán | 〜にうんざりして | harto de | cansado de | เบื่อ | bosan dengan
to its credit.phrase: đáng khen là | 立派なことに | hay que reconocerle que | é preciso reconhecer que | น่าชื่นชมที่ | patut dipuji
tour guide.noun: hướng dẫn viên du lịch | ツアーガイド | guía turístico | guia turístico | มัคคุเทศก์ | pemandu wisata
truck stop.noun: trạm dừng xe tải | トラックの休憩所 | parada de camiones | parada de caminhões | จุดพักรถบรรทุก | tempat istirahat truk
turn around.verb: xoay lại, xoay chuyển | 向きを変える、立て直す | dar la vuelta | virar, dar a volta | หมุนกลับ, พลิกฟื้น | memutar balik
turn back.verb: quay lại | 引き返す | volver atrás | voltar atrás | ย้อนกลับ | berbalik
turn down.verb: từ chối | 断る | rechazar | recusar | ปฏิเสธ | menolak
turn into.verb: biến thành | 〜に変わる | convertir(se) en | transformar(-se) em | กลายเป็น | berubah menjadi
turn off.verb: tắt | オフにする | apagar | desligar | ปิด | mematikan
turn on.verb: bật | つける | encender | ligar, acender | เปิด | menyalakan
turn out.verb: hóa ra | 〜だと分かる | resultar | revelar-se | ปรากฏว่า | ternyata
turn to.verb: chuyển sang; tìm đến | 〜に移る、頼る | pasar a; acudir a | passar a; recorrer a | หันไปที่; หันไปพึ่ง | beralih ke; meminta bantuan
turn up.verb: xuất hiện | 現れる | aparecer | aparecer | โผล่มา | muncul
turning point.noun: bước ngoặt | 転機 | punto de inflexión | ponto de virada | จุดเปลี่ยน | titik balik
up and down.preposition: qua lại | 行ったり来たり | de un lado a otro de | de um lado para outro de | ไปมา | mondar-mandir di
up to.preposition: tối đa, cho đến | 最大〜、〜まで | hasta | até | มากถึง, จนถึง | hingga
up to date.adjective: cập nhật | 最新の | al día | em dia | เป็นปัจจุบัน | mutakhir
used to.adjective.accustomed: quen với | 〜に慣れている | acostumbrado a | acostumado a | ชินกับ | terbiasa dengan
used to.verb: từng, trước đây thường | 以前は〜していた | solía | costumava | เคย | dulu biasa
vacuum cleaner.noun: máy hút bụi | 掃除機 | aspiradora | aspirador de pó | เครื่องดูดฝุ่น | penyedot debu
video call.noun: cuộc gọi video | ビデオ通話 | videollamada | chamada de vídeo | วิดีโอคอล | panggilan video
wake up.verb: bừng tỉnh | 目を覚ます | despertar | acordar | ตื่น | terbangun
washing machine.noun: máy giặt | 洗濯機 | lavadora | máquina de lavar | เครื่องซักผ้า | mesin cuci
way out.noun: lối thoát | 抜け道、解決策 | salida | saída | ทางออก | jalan keluar
wear out.verb: làm kiệt sức, mòn | 疲れさせる、すり減る | agotar, desgastar | esgotar, desgastar | ทำให้หมดแรง | menguras tenaga
weather forecast.noun: dự báo thời tiết | 天気予報 | pronóstico del tiempo | previsão do tempo | พยากรณ์อากาศ | prakiraan cuaca
work on.verb: làm, tập trung cải thiện | 取り組む | trabajar en | trabalhar em | ทำ, ลงแรงกับ | mengerjakan
work out.verb: tính ra, tìm ra | 考え出す、割り出す | calcular, averiguar | calcular, descobrir | คิดหา | mencari tahu, menghitung
working day.noun: ngày làm việc | 営業日 | día hábil | dia útil | วันทำการ | hari kerja
would like.verb: muốn | 〜したい | quisiera | gostaria | อยากจะ | ingin
wrap up.verb: kết thúc | 締めくくる | concluir | encerrar | ปิดท้าย | mengakhiri
write back.verb: viết trả lời | 返信する | responder por escrito | responder por escrito | เขียนตอบ | membalas
write down.verb: ghi lại | 書き留める | anotar | anotar | จด | mencatat
write out.verb: viết ra đầy đủ | 全部書き出す | escribir completo | escrever por extenso | เขียนออกมาทั้งหมด | menuliskan lengkap
young adult.noun: thanh niên | 若者 | adulto joven | jovem adulto | คนหนุ่มสาว | dewasa muda
