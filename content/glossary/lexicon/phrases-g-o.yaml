get back.verb: trở lại, lấy lại | 戻る、取り戻す | volver, recuperar | voltar, recuperar | กลับ, ได้คืน | kembali, mendapat kembali
get back to.verb: phản hồi lại; quay lại với | 返事をする、〜に戻る | responder a; volver a | dar retorno a; voltar a | ติดต่อกลับ; กลับไปที่ | mengabari lagi; kembali ke
get behind.verb: ủng hộ | 支持する | respaldar | apoiar | สนับสนุน | mendukung
get by.verb: xoay xở được | 何とかやっていく | arreglárselas | virar-se | พอเอาตัวรอด | bertahan seadanya
get in the way.verb: cản trở | 邪魔になる | interponerse | atrapalhar | ขัดขวาง | menghalangi
get into.verb: lọt vào, đi vào | 入り込む | entrar en | entrar em | เข้าไปใน | masuk ke
get lost.verb: bị lạc, thất lạc | 迷う、埋もれる | perderse | perder-se | หลง, สูญหาย | tersesat, hilang
get off.verb: xuống (xe, tàu) | 降りる | bajarse | descer | ลง (รถ) | turun
get rid of.verb: loại bỏ | なくす | deshacerse de | livrar-se de | กำจัด | menyingkirkan
get started.verb: bắt đầu | 取りかかる | empezar | começar | เริ่มลงมือ | memulai
get through.verb: lọt qua, vượt qua | 通り抜ける、切り抜ける | pasar, superar | passar, superar | ผ่านไปได้ | lolos, melewati
get used to.verb: quen với | 慣れる | acostumbrarse a | acostumar-se com | ชินกับ | terbiasa dengan
give away.verb: cho không | 無料で配る | regalar | dar de graça | แจกฟรี | membagikan gratis
give out.verb: phân phát | 配る | repartir | distribuir | แจก | membagikan
give up.verb: từ bỏ | あきらめる、手放す | rendirse, renunciar a | desistir, abrir mão de | ยอมแพ้, สละ | menyerah, melepaskan
give up on.verb: không còn tin vào, bỏ cuộc với | 見切りをつける | dar por perdido | desistir de | เลิกหวังกับ | menyerah pada
give way.verb: nhường | 譲る | ceder | ceder | ยอมให้ | mengalah
go ahead.verb: cứ tiến hành | 先へ進める | seguir adelante | ir em frente | เดินหน้า | jalan terus
go away.verb: biến mất, đi khỏi | 消える、去る | desaparecer, irse | sumir, ir embora | หายไป, จากไป | hilang, pergi
go back.verb: quay lại | 戻る、さかのぼる | volver, remontarse | voltar, remontar | กลับไป | kembali
go blank.verb: trở nên trống rỗng | 真っ白になる | quedarse en blanco | dar branco, ficar em branco | ว่างเปล่าไปหมด | mendadak kosong
go down.verb: giảm, đi xuống | 下がる | bajar | cair, descer | ลดลง | turun
go off.verb: bị cắt (điện) | （電気が）切れる | cortarse (la luz) | cair (a energia) | (ไฟ) ดับ | padam
go on.verb: tiếp diễn | 続く | continuar | continuar | ดำเนินต่อ | berlanjut
go on.verb.use: dựa vào | 判断の材料にする | guiarse por | basear-se em | ใช้เป็นหลักตัดสิน | berpatokan pada
go on to.verb: sau đó tiếp tục | その後〜する | pasar después a | vir depois a | ต่อมาได้ | kemudian
go out.verb: ra ngoài, được gửi đi | 出る、送られる | salir | sair | ออกไป | keluar, terkirim
go through.verb: trải qua, xem qua | 経る、目を通す | pasar por, revisar | passar por, revisar | ผ่าน, ไล่ดู | melalui, menelusuri
go up.verb: tăng, đi lên | 上がる | subir | subir | ขึ้น | naik
go well.verb: diễn ra tốt đẹp | うまくいく | salir bien | correr bem | เป็นไปด้วยดี | berjalan lancar
go wrong.verb: gặp trục trặc | うまくいかない | salir mal | dar errado | ผิดพลาด | bermasalah
going to.verb: sẽ, sắp | 〜するつもりだ | ir a (futuro) | ir (futuro) | กำลังจะ | akan
good luck.noun: may mắn | 幸運 | buena suerte | boa sorte | โชคดี | keberuntungan
had better.verb: tốt hơn là nên | 〜したほうがよい | más vale que | é melhor que | ควรจะ…ดีกว่า | sebaiknya
hand out.verb: phân phát | 配る | repartir | distribuir | แจก | membagikan
hand over.verb: bàn giao | 引き渡す | entregar, traspasar | entregar, repassar | ส่งมอบ | menyerahkan
have nothing to do with.verb: không liên quan gì đến | 〜とは関係がない | no tener nada que ver con | não ter nada a ver com | ไม่เกี่ยวกับ | tidak ada hubungannya dengan
head office.noun: trụ sở chính | 本社 | sede central | sede | สำนักงานใหญ่ | kantor pusat
hear from.verb: nghe ý kiến, nhận tin từ | 〜から話を聞く、連絡をもらう | escuchar a, tener noticias de | ouvir, ter notícias de | ได้ฟังจาก, ได้ข่าวจาก | mendengar dari
hear of.verb: nghe nói đến | 〜のことを耳にする | oír hablar de | ouvir falar de | เคยได้ยินเรื่อง | mendengar tentang
help desk.noun: bộ phận hỗ trợ | ヘルプデスク | mesa de ayuda | central de suporte | ฝ่ายช่วยเหลือ | meja bantuan
hit a wall.verb: gặp bế tắc | 壁にぶつかる | toparse con un muro | esbarrar em um obstáculo | เจอทางตัน | menemui jalan buntu
hold back.verb: kìm lại | 抑える | contener, frenar | conter, segurar | ยั้งไว้ | menahan
hold on to.verb: bám giữ | しがみつく、保持する | aferrarse a | segurar-se a | ยึดไว้ | berpegang pada
home town.noun: quê | 故郷 | ciudad natal | cidade natal | บ้านเกิด | kampung halaman
how about.phrase: hay là | 〜はどう | qué tal | que tal | …ดีไหม | bagaimana kalau
how long.phrase: bao lâu | どのくらいの間 | cuánto tiempo | quanto tempo | นานเท่าไร | berapa lama
how many.determiner: bao nhiêu | いくつの | cuántos | quantos | กี่ | berapa
how much.determiner: bao nhiêu | どれくらい | cuánto | quanto | เท่าไร | berapa banyak
in a hurry.phrase: đang vội | 急いで | con prisa | com pressa | รีบ | terburu-buru
in a row.phrase: liên tiếp | 続けて | seguidos | seguidos | ติดต่อกัน | berturut-turut
in a sense.phrase: theo một nghĩa nào đó | ある意味で | en cierto sentido | em certo sentido | ในแง่หนึ่ง | dalam arti tertentu
in addition.phrase: ngoài ra | さらに | además | além disso | นอกจากนี้ | selain itu
in advance.phrase: trước | 前もって | por adelantado | com antecedência | ล่วงหน้า | sebelumnya
in between.phrase: ở giữa | その間の | en medio | no meio | ตรงกลาง | di antaranya
in case.conjunction: phòng khi | 〜の場合に備えて | por si | caso | เผื่อว่า | kalau-kalau
in charge.adjective: phụ trách, nắm quyền | 責任者である | a cargo | no comando | เป็นผู้ดูแล | memegang kendali
in common.phrase: chung | 共通して | en común | em comum | ร่วมกัน | sama-sama dimiliki
in detail.phrase: một cách chi tiết | 詳しく | en detalle | em detalhes | อย่างละเอียด | secara terperinci
in exchange.phrase: đổi lại | 引き換えに | a cambio | em troca | เพื่อแลกกัน | sebagai gantinya
in fact.phrase: thực ra | 実際は | de hecho | na verdade | ที่จริง | sebenarnya
in front of.preposition: trước | 〜の前で | delante de | na frente de | ต่อหน้า, หน้า | di depan
in good hands.phrase: được giao cho người đáng tin | 安心して任せられて | en buenas manos | em boas mãos | อยู่ในมือคนที่ไว้ใจได้ | di tangan yang tepat
in mind.phrase: trong đầu, ghi nhớ | 念頭に | en mente | em mente | ไว้ในใจ | dalam pikiran
in one go.phrase: trong một lần | 一度に | de una vez | de uma vez | ในรวดเดียว | sekaligus
in order to.preposition: để | 〜するために | para | para | เพื่อที่จะ | untuk
in other words.phrase: nói cách khác | 言い換えれば | en otras palabras | em outras palavras | กล่าวอีกอย่าง | dengan kata lain
in particular.phrase: nói riêng | 特に | en particular | em particular | โดยเฉพาะ | khususnya
in passing.phrase: tiện thể | ついでに | de pasada | de passagem | แบบผ่าน ๆ | sambil lalu
in place.phrase: đúng chỗ, sẵn có | 所定の位置に | en su lugar | no lugar | อยู่กับที่ | pada tempatnya
in private.phrase: riêng | 人のいない所で | en privado | em particular | เป็นการส่วนตัว | secara pribadi
in return.phrase: đổi lại | 見返りに | a cambio | em troca | เป็นการตอบแทน | sebagai imbalan
in stock.phrase: có sẵn hàng | 在庫がある | en existencia | em estoque | มีในสต็อก | tersedia
in the end.phrase: cuối cùng | 結局 | al final | no fim | ในที่สุด | pada akhirnya
in the least.phrase: chút nào | 少しも | en lo más mínimo | nem um pouco | แม้แต่น้อย | sedikit pun
in the long run.phrase: về lâu dài | 長い目で見れば | a largo plazo | a longo prazo | ในระยะยาว | dalam jangka panjang
in the short run.phrase: trong ngắn hạn | 短期的には | a corto plazo | a curto prazo | ในระยะสั้น | dalam jangka pendek
in the short term.phrase: trong ngắn hạn | 短期的には | a corto plazo | a curto prazo | ในระยะสั้น | dalam jangka pendek
in time.phrase: dần dà | やがて | con el tiempo | com o tempo | ในเวลาต่อมา | lambat laun
in touch.phrase: giữ liên lạc | 連絡を取って | en contacto | em contato | ติดต่อกัน | tetap berhubungan
in writing.phrase: bằng văn bản | 書面で | por escrito | por escrito | เป็นลายลักษณ์อักษร | secara tertulis
job title.noun: chức danh | 肩書き | nombre del puesto | nome do cargo | ชื่อตำแหน่ง | nama jabatan
jump in.verb: xen vào | 口をはさむ | intervenir | entrar na conversa | ขอแทรก | menyela
keep an eye on.verb: để mắt đến | 目を配る | estar pendiente de | ficar de olho em | คอยดู | mengawasi
keep going.verb: tiếp tục | 続ける | seguir adelante | seguir em frente | ทำต่อไป | terus maju
keep track of.verb: theo dõi | 把握しておく | llevar el control de | acompanhar | ติดตาม | memantau
keep up.verb: theo kịp, duy trì | ついていく、続ける | seguir el ritmo | acompanhar | ตามทัน | mengimbangi
lay out.verb: trình bày rõ | 整理して示す | exponer | expor | แจกแจง | memaparkan
lead to.verb: dẫn đến | 〜につながる | llevar a | levar a | นำไปสู่ | mengarah ke
leave behind.verb: để lại | 後に残す | dejar atrás | deixar para trás | ทิ้งไว้ | meninggalkan
leave out.verb: bỏ ra, gạt ra | 省く、外す | omitir, excluir | omitir, excluir | ตัดออก | tidak menyertakan
less than.preposition: ít hơn, chưa đến | 〜より少なく、〜未満 | menos de, menos que | menos de, menos que | น้อยกว่า | kurang dari
let down.verb: làm thất vọng | 失望させる | defraudar | decepcionar | ทำให้ผิดหวัง | mengecewakan
let go.verb: buông tay | 手放す | soltar | soltar, deixar ir | ปล่อยมือ | melepaskan
life insurance.noun: bảo hiểm nhân thọ | 生命保険 | seguro de vida | seguro de vida | ประกันชีวิต | asuransi jiwa
line up.verb: xếp hàng, căn thẳng | 並ぶ、そろえる | alinear(se) | alinhar(-se) | เรียงแถว, จัดให้ตรง | berbaris, meluruskan
living room.noun: phòng khách | 居間 | sala de estar | sala de estar | ห้องนั่งเล่น | ruang keluarga
lock up.verb: khóa kín | しまい込む | guardar bajo llave | trancar | ล็อกเก็บ | mengunci
look after.verb: trông nom | 面倒を見る | encargarse de | cuidar de | ดูแล | mengurus
look at.verb: nhìn, xem xét | 見る、検討する | mirar, revisar | olhar, examinar | ดู, พิจารณา | melihat
look back.verb: nhìn lại | 振り返る | mirar atrás | olhar para trás | มองย้อน | menengok ke belakang
look for.verb: tìm kiếm | 探す | buscar | procurar | มองหา | mencari
look into.verb: tìm hiểu | 調べる | investigar | investigar | ตรวจสอบ | menyelidiki
look like.verb: trông giống | 〜のように見える | parecer | parecer | ดูเหมือน | tampak seperti
look out.verb: để ý tìm | 気をつけて見る | estar atento | ficar atento | คอยสังเกต | memperhatikan
look through.verb: xem qua | 目を通す | revisar | examinar | ไล่ดู | menelusuri
look up.verb: ngẩng lên; tra cứu | 顔を上げる、調べる | alzar la vista; consultar | erguer os olhos; consultar | เงยหน้า; ค้นดู | mendongak; mencari
loose end.noun: việc còn dang dở | やり残し | cabo suelto | ponta solta | เรื่องที่ค้างอยู่ | urusan yang belum tuntas
make a difference.verb: tạo khác biệt | 違いを生む | marcar la diferencia | fazer diferença | สร้างความแตกต่าง | membawa perubahan
make a point of.verb: chú ý luôn làm | 必ず〜するようにする | procurar siempre | fazer questão de | ตั้งใจทำเสมอ | sengaja selalu
make money.verb: kiếm tiền | もうける | ganar dinero | ganhar dinheiro | ทำเงิน | menghasilkan uang
make room.verb: dành chỗ | 場所を空ける | hacer espacio | abrir espaço | เปิดที่ให้ | memberi ruang
make sense.verb: hợp lý, dễ hiểu | 筋が通る | tener sentido | fazer sentido | สมเหตุสมผล | masuk akal
make sure.verb: bảo đảm | 必ず〜する | asegurarse | garantir | ทำให้แน่ใจ | memastikan
make the most of.verb: tận dụng tối đa | 最大限に生かす | aprovechar al máximo | aproveitar ao máximo | ใช้ให้คุ้มที่สุด | memanfaatkan sebaik-baiknya
make up.verb: chiếm, tạo thành | 〜を占める | constituir | compor | ประกอบเป็น | membentuk
meeting room.noun: phòng họp | 会議室 | sala de reuniones | sala de reunião | ห้องประชุม | ruang rapat
memory chip.noun: chip nhớ | メモリーチップ | chip de memoria | chip de memória | ชิปหน่วยความจำ | cip memori
metal detector.noun: máy dò kim loại | 金属探知機 | detector de metales | detector de metais | เครื่องตรวจโลหะ | detektor logam
mobile phone.noun: điện thoại di động | 携帯電話 | celular | celular | โทรศัพท์มือถือ | ponsel
more than.preposition: hơn | 〜より多く、〜以上に | más de, más que | mais de, mais que | มากกว่า | lebih dari
motorcycle taxi.noun: xe ôm | バイクタクシー | mototaxi | mototáxi | วินมอเตอร์ไซค์ | ojek
move on.verb: chuyển sang việc khác | 次へ進む | pasar a otra cosa | seguir adiante | ไปเรื่องต่อไป | beralih
native speaker.noun: người bản ngữ | 母語話者 | hablante nativo | falante nativo | เจ้าของภาษา | penutur asli
next door.phrase: ngay bên cạnh | 隣の | de al lado | ao lado | ข้าง ๆ กัน | di sebelah
next to.preposition: bên cạnh | 〜の隣に | junto a | ao lado de | ข้าง ๆ | di sebelah
no longer.phrase: không còn | もはや〜ない | ya no | não mais | ไม่…อีกต่อไป | tidak lagi
no matter.conjunction: bất kể | たとえ〜でも | sin importar | não importa | ไม่ว่า | tak peduli
no problem.interjection: không sao, được thôi | 問題ありません | no hay problema | sem problema | ไม่มีปัญหา | tidak masalah
note down.verb: ghi lại | 書き留める | anotar | anotar | จดไว้ | mencatat
nothing but.preposition: chỉ, không gì ngoài | 〜だけ | nada más que | nada além de | ไม่มีอะไรนอกจาก | tidak ada selain
occur to.verb: chợt nảy ra trong đầu | 思い浮かぶ | ocurrírsele a | ocorrer a | ผุดขึ้นในใจ | terpikir oleh
of course.phrase: tất nhiên | もちろん | por supuesto | claro | แน่นอน | tentu saja
off topic.adjective: lạc đề | 本題から外れた | fuera de tema | fora do assunto | นอกเรื่อง | di luar topik
on average.phrase: trung bình | 平均して | en promedio | em média | โดยเฉลี่ย | rata-rata
on board.phrase: lên tàu | 船上に | a bordo | a bordo | ขึ้นเรือ | ke atas kapal
on earth.phrase: rốt cuộc (nhấn mạnh) | いったい | diablos (para dar énfasis) | afinal (para dar ênfase) | กันแน่ (ใช้เน้น) | sih (penegas)
on hand.phrase: có mặt sẵn | 待機して | a mano, disponible | à disposição | พร้อมช่วย | siap sedia
on offer.phrase: đang có để chọn | 提供されている | disponible | disponível | ที่มีให้เลือก | yang ditawarkan
on our own.phrase: mỗi người tự làm | 各自で | cada uno por su cuenta | cada um por si | ต่างคนต่างทำ | sendiri-sendiri
on sale.phrase: được bày bán | 販売中で | a la venta | à venda | วางขาย | dijual
on the other hand.phrase: mặt khác | 一方で | por otro lado | por outro lado | ในทางกลับกัน | di sisi lain
on the side.phrase.job: làm thêm bên ngoài | 副業で | por su cuenta, aparte | por fora | เป็นงานเสริม | sebagai sampingan
on the spot.phrase: ngay tại chỗ | その場で | en el acto | na hora | ทันทีตรงนั้น | saat itu juga
on time.phrase: đúng giờ | 時間どおりに | a tiempo | no prazo | ตรงเวลา | tepat waktu
on track.adjective: đúng tiến độ | 予定どおりで | según lo previsto | dentro do previsto | เป็นไปตามแผน | sesuai rencana
once in a while.phrase: thỉnh thoảng | 時々 | de vez en cuando | de vez em quando | นาน ๆ ครั้ง | sesekali
one another.pronoun: lẫn nhau | お互い | unos a otros | uns aos outros | กันและกัน | satu sama lain
one by one.phrase: lần lượt từng cái | 一つずつ | uno por uno | um por um | ทีละหนึ่ง | satu per satu
ought to.verb: nên | 〜すべきだ | debería | deveria | ควรจะ | seharusnya
out loud.phrase: thành tiếng | 声に出して | en voz alta | em voz alta | ออกเสียง | dengan bersuara
out of business.phrase: phá sản | 倒産して | a la quiebra | à falência | เลิกกิจการ | bangkrut
out of date.adjective: lỗi thời | 古くなった | desactualizado | desatualizado | ล้าสมัย | usang
out of the office.phrase: vắng mặt ở văn phòng | 不在で | fuera de la oficina | fora do escritório | ไม่อยู่ที่สำนักงาน | sedang tidak di kantor
over time.phrase: theo thời gian | 時がたつにつれて | con el tiempo | com o tempo | เมื่อเวลาผ่านไป | lama-kelamaan
