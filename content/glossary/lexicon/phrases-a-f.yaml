a couple of.determiner: một vài | 2、3の | un par de | alguns | สองสาม | beberapa
a great deal.phrase: rất nhiều | たくさん | muchísimo | muitíssimo | อย่างมาก | banyak sekali
a little.phrase: một chút | 少し | un poco | um pouco | เล็กน้อย | sedikit
a lot.phrase: nhiều | たくさん、大いに | mucho | muito | มาก | banyak
about to.adjective: sắp | 今にも〜しようとして | a punto de | prestes a | กำลังจะ | hampir, akan segera
above all.phrase: trên hết | 何よりも | sobre todo | acima de tudo | เหนือสิ่งอื่นใด | yang terpenting
according to.preposition: theo | 〜によると | según | segundo | ตามที่ | menurut
account for.verb: chiếm | 〜を占める | representar | representar | คิดเป็น | mencakup
account for.verb.explain: giải trình | 説明する | dar cuenta de | prestar contas de | ชี้แจง | mempertanggungjawabkan
act on.verb: hành động theo | 〜に基づいて動く | actuar según | agir com base em | ลงมือทำตาม | menindaklanjuti
add up.verb: cộng lại | 合計する、積み重なる | sumar | somar | รวมกัน | menjumlahkan
add up to.verb: tổng cộng thành | 合計〜になる | sumar en total | somar no total | รวมเป็น | berjumlah
after all.phrase: xét cho cùng | 結局のところ | después de todo | afinal | ท้ายที่สุดแล้ว | bagaimanapun
again and again.phrase: hết lần này đến lần khác | 何度も | una y otra vez | repetidas vezes | ครั้งแล้วครั้งเล่า | berulang-ulang
all along.phrase: ngay từ đầu | 最初からずっと | desde el principio | desde o início | มาตลอด | sejak awal
all over.preposition: khắp | 〜の至る所で | por todo | por todo | ทั่ว | di seluruh
all over again.phrase: lại từ đầu | またしても | otra vez | tudo de novo | ซ้ำอีกครั้ง | lagi dari awal
all right.adjective: ổn | 大丈夫な | bien | tudo bem | ไม่เป็นไร | tidak apa-apa
all the time.phrase: luôn luôn | いつも | todo el tiempo | o tempo todo | ตลอดเวลา | sepanjang waktu
along the way.phrase: trên đường đi, trong quá trình | 途中で | en el camino | no caminho | ระหว่างทาง | di sepanjang jalan
along with.preposition: cùng với | 〜と一緒に | junto con | junto com | พร้อมกับ | bersama dengan
apart from.preposition: ngoài | 〜を除いて | aparte de | além de, exceto | นอกจาก | selain
apply for.verb: nộp đơn xin | 応募する、申請する | solicitar | candidatar-se a | สมัคร | melamar, mengajukan
as a result.phrase: kết quả là | その結果 | como resultado | como resultado | ผลก็คือ | akibatnya
as a whole.phrase: nói chung, toàn bộ | 全体として | en conjunto | como um todo | โดยรวม | secara keseluruhan
as far as.preposition: đến mức, xa đến | 〜まで、〜の限り | hasta (el punto de) | até (o ponto de) | ไกลถึง, ถึงขั้น | sejauh
as for.preposition: còn về | 〜については | en cuanto a | quanto a | ส่วนเรื่อง | adapun
as if.conjunction: như thể | まるで〜のように | como si | como se | ราวกับว่า | seolah-olah
as in.preposition: như trong | 例えば〜のように | como en | como em | อย่างเช่นใน | seperti dalam
as long as.conjunction: miễn là; lâu bằng | 〜する限り、〜と同じ長さ | siempre que; tanto tiempo como | desde que; tanto tempo quanto | ตราบใดที่; นานเท่า | asalkan; selama
as opposed to.preposition: khác với | 〜ではなく | a diferencia de | em oposição a | ซึ่งต่างจาก | berbeda dengan
as soon as.conjunction: ngay khi | 〜するとすぐに | en cuanto | assim que | ทันทีที่ | segera setelah
as soon as possible.phrase: càng sớm càng tốt | できるだけ早く | lo antes posible | o quanto antes | โดยเร็วที่สุด | secepat mungkin
as though.conjunction: như thể | まるで〜のように | como si | como se | ราวกับว่า | seolah-olah
as usual.phrase: như thường lệ | いつものように | como de costumbre | como de costume | ตามเคย | seperti biasa
as well.phrase: cũng | 〜もまた | también | também | ด้วย | juga
as well as.conjunction: cũng như | 〜に加えて | además de | além de | รวมทั้ง | serta
ask for.verb: xin, yêu cầu | 求める | pedir | pedir | ขอ | meminta
at a glance.phrase: chỉ cần nhìn qua | ひと目で | de un vistazo | de relance | เพียงมองแวบเดียว | sekilas
at a time.phrase: mỗi lần | 一度に | a la vez | de cada vez | ทีละ | setiap kali
at all.phrase: chút nào | まったく | en absoluto | de modo algum | เลย | sama sekali
at all times.phrase: mọi lúc | 常に | en todo momento | o tempo todo | ตลอดเวลา | setiap saat
at best.phrase: cùng lắm | せいぜい | en el mejor de los casos | na melhor das hipóteses | อย่างดีก็แค่ | paling-paling
at first.phrase: lúc đầu | 最初は | al principio | no início | ตอนแรก | awalnya
at home.phrase: ở nhà; ở trong nước | 家で、本国で | en casa; en su país | em casa; em seu país | ที่บ้าน; ในประเทศ | di rumah; di dalam negeri
at last.phrase: cuối cùng | ついに | por fin | finalmente | ในที่สุด | akhirnya
at least.phrase: ít nhất | 少なくとも | al menos | pelo menos | อย่างน้อย | setidaknya
at no charge.phrase: miễn phí | 無料で | sin costo | sem custo | โดยไม่คิดเงิน | tanpa biaya
at once.phrase: cùng lúc; ngay lập tức | 一度に、すぐに | a la vez; de inmediato | de uma vez; imediatamente | พร้อมกัน; ทันที | sekaligus; segera
at the moment.phrase: lúc này | 今のところ | en este momento | no momento | ขณะนี้ | saat ini
at the same time.phrase: cùng lúc | 同時に | al mismo tiempo | ao mesmo tempo | ในเวลาเดียวกัน | pada saat yang sama
at the time.phrase: vào lúc đó | 当時 | en ese entonces | na época | ในตอนนั้น | pada waktu itu
bad luck.noun: vận rủi | 不運 | mala suerte | azar | โชคร้าย | nasib buruk
bank account.noun: tài khoản ngân hàng | 銀行口座 | cuenta bancaria | conta bancária | บัญชีธนาคาร | rekening bank
bar code.noun: mã vạch | バーコード | código de barras | código de barras | บาร์โค้ด | kode batang
based on.preposition: dựa trên | 〜に基づいて | basado en | com base em | อิงจาก | berdasarkan
bear in mind.verb: ghi nhớ | 心に留める | tener en cuenta | ter em mente | จำไว้ว่า | mengingat
before long.phrase: chẳng bao lâu | まもなく | al poco tiempo | em pouco tempo | ไม่นานนัก | tak lama kemudian
best known.adjective: nổi tiếng nhất | 最も有名な | más conocido | mais conhecido | เป็นที่รู้จักมากที่สุด | paling terkenal
best seller.noun: hàng bán chạy nhất | 一番の売れ筋 | el más vendido | o mais vendido | สินค้าขายดีที่สุด | produk terlaris
blind spot.noun: điểm mù | 盲点 | punto ciego | ponto cego | จุดบอด | titik buta
break down.verb: hỏng; chia nhỏ | 故障する、分解する | averiarse; desglosar | quebrar; dividir | เสีย; แยกย่อย | rusak; memerinci
breathe in.verb: hít vào | 息を吸う | inhalar | inspirar | หายใจเข้า | menarik napas
breathe out.verb: thở ra | 息を吐く | exhalar | expirar | หายใจออก | mengembuskan napas
bring back.verb: đưa trở lại | 戻す | traer de vuelta | trazer de volta | นำกลับมา | mengembalikan
bring in.verb: mang về, đưa vào | もたらす、取り入れる | generar, incorporar | trazer | นำเข้ามา | mendatangkan
bring out.verb: cho ra mắt, đưa ra | 出す | sacar | lançar, tirar | นำออกมา | mengeluarkan
bring up.verb: nuôi dạy; nêu ra | 育てる、持ち出す | criar; mencionar | criar; mencionar | เลี้ยงดู; หยิบยก | membesarkan; mengangkat
build on.verb: phát triển dựa trên | 〜を土台にする | basarse en | basear-se em | ต่อยอดจาก | membangun di atas
build up.verb: tích lũy | 積み上げる | acumular | acumular | สั่งสม | menumpuk
business card.noun: danh thiếp | 名刺 | tarjeta de presentación | cartão de visita | นามบัตร | kartu nama
business trip.noun: chuyến công tác | 出張 | viaje de negocios | viagem de negócios | การเดินทางไปติดต่องาน | perjalanan dinas
by accident.phrase: tình cờ | 偶然に | por accidente | por acaso | โดยบังเอิญ | secara tidak sengaja
by contrast.phrase: ngược lại | 対照的に | en cambio | em contraste | ในทางกลับกัน | sebaliknya
by hand.phrase: bằng tay | 手作業で | a mano | à mão | ด้วยมือ | secara manual
by heart.phrase: thuộc lòng | 暗記して | de memoria | de cor | จนขึ้นใจ | di luar kepala
by the time.conjunction: đến lúc | 〜する頃には | para cuando | quando (já) | กว่าจะถึงตอนที่ | pada saat
by the way.phrase: nhân tiện | ところで | por cierto | a propósito | อ้อ อีกอย่าง | omong-omong
call back.verb: gọi lại | かけ直す | devolver la llamada | ligar de volta | โทรกลับ | menelepon balik
call center.noun: tổng đài | コールセンター | centro de llamadas | central de atendimento | คอลเซ็นเตอร์ | pusat panggilan
call for.verb: đòi hỏi, kêu gọi | 必要とする、求める | requerir, pedir | exigir, pedir | ต้องใช้, ร้องขอ | memerlukan, meminta
calm down.verb: bình tĩnh lại | 落ち着く | calmarse | acalmar-se | ใจเย็นลง | menenangkan diri
care about.verb: quan tâm đến | 大切に思う | preocuparse por | importar-se com | ใส่ใจ | peduli pada
carry on.verb: tiếp tục | 続ける | continuar | continuar | ทำต่อไป | melanjutkan
carry out.verb: tiến hành | 実施する | llevar a cabo | realizar | ดำเนินการ | melaksanakan
cash register.noun: máy tính tiền | レジ | caja registradora | caixa registradora | เครื่องคิดเงิน | mesin kasir
catch up.verb: bắt kịp | 追いつく | ponerse al día | alcançar, pôr-se em dia | ตามทัน | mengejar ketinggalan
check in.verb: hỏi thăm tình hình | 様子を確認する | preguntar cómo va | ver como vai | สอบถามความคืบหน้า | menanyakan kabar
chewing gum.noun: kẹo cao su | ガム | chicle | chiclete | หมากฝรั่ง | permen karet
chief executive.noun: tổng giám đốc | 最高経営責任者 | director ejecutivo | diretor-presidente | ประธานเจ้าหน้าที่บริหาร | direktur utama
clean up.verb: dọn dẹp | 片づける | limpiar, ordenar | arrumar | เก็บกวาด | membereskan
come across.verb: tình cờ gặp | 偶然見つける | toparse con | deparar com | บังเอิญเจอ | menjumpai
come away.verb: bong ra | はがれる | despegarse | soltar-se | หลุดออก | terlepas
come away.verb.leave: ra về (với) | 〜を得て帰る | salir (con) | sair (com) | กลับออกมา (พร้อม) | pulang (membawa)
come back.verb: quay lại | 戻る | volver | voltar | กลับมา | kembali
come first.verb: được đặt lên trước | 最初に来る、最優先である | ir primero | vir primeiro | มาก่อน | didahulukan
come from.verb: đến từ, bắt nguồn từ | 〜から来る | venir de | vir de | มาจาก | berasal dari
come in.verb: vào, đến | 入ってくる | entrar, llegar | entrar, chegar | เข้ามา | masuk
come off.verb: bong ra | はがれる | despegarse | soltar-se | หลุดออก | terlepas
come on.verb: bật sáng | 点灯する | encenderse | acender | ติดขึ้น | menyala
come out.verb: ra mắt, lộ ra | 出る、明らかになる | salir | sair | ออกมา | keluar, terbit
come up.verb: nảy sinh, được nêu ra | 持ち上がる | surgir | surgir | เกิดขึ้น, ถูกพูดถึง | muncul
come up with.verb: nghĩ ra | 思いつく | idear | bolar | คิดขึ้นมา | mencetuskan
convenience store.noun: cửa hàng tiện lợi | コンビニ | tienda de conveniencia | loja de conveniência | ร้านสะดวกซื้อ | minimarket
credit card.noun: thẻ tín dụng | クレジットカード | tarjeta de crédito | cartão de crédito | บัตรเครดิต | kartu kredit
cross off.verb: gạch bỏ | 線を引いて消す | tachar | riscar | ขีดฆ่า | mencoret
cross out.verb: gạch bỏ | 線を引いて消す | tachar | riscar | ขีดฆ่า | mencoret
customer care.noun: chăm sóc khách hàng | 顧客対応 | atención al cliente | atendimento ao cliente | การดูแลลูกค้า | layanan pelanggan
customer service.noun: dịch vụ khách hàng | 顧客サービス | atención al cliente | atendimento ao cliente | บริการลูกค้า | layanan pelanggan
cut off.verb: cắt ngang, ngắt | さえぎる、切る | cortar | cortar | ตัด | memotong
deal with.verb: xử lý, làm việc với | 対処する | ocuparse de, tratar con | lidar com | รับมือกับ | menangani
depend on.verb: phụ thuộc vào | 〜次第である、頼る | depender de | depender de | ขึ้นอยู่กับ, พึ่งพา | bergantung pada
do the job.verb: làm được việc | 用を果たす | cumplir, hacer el trabajo | dar conta do trabalho | ทำงานนั้นได้ | menyelesaikan pekerjaan
door to door.phrase: từng nhà một | 一軒ずつ | de puerta en puerta | de porta em porta | ตามบ้าน | dari pintu ke pintu
dress code.noun: quy định trang phục | 服装規定 | código de vestimenta | código de vestimenta | ระเบียบการแต่งกาย | aturan berpakaian
drift off.verb: lơ đãng | ぼんやりする | distraerse | distrair-se | ใจลอย | melamun
dry up.verb: cạn kiệt | 尽きる | agotarse | secar, acabar | เหือดหาย | habis
due to.preposition: do, vì | 〜のために | debido a | devido a | เนื่องจาก | karena
end up.verb: rốt cuộc | 結局〜になる | terminar, acabar | acabar | ลงเอย | akhirnya menjadi
energy drink.noun: nước tăng lực | エナジードリンク | bebida energética | energético | เครื่องดื่มชูกำลัง | minuman energi
entrance exam.noun: kỳ thi tuyển sinh | 入学試験 | examen de ingreso | exame de admissão | การสอบเข้า | ujian masuk
even if.conjunction: ngay cả khi | たとえ〜でも | aunque, incluso si | mesmo que | แม้ว่า | sekalipun
even so.phrase: dù vậy | それでも | aun así | mesmo assim | ถึงอย่างนั้น | meskipun begitu
even though.conjunction: mặc dù | 〜だけれども | aunque | embora | ทั้งที่ | meskipun
ever since.phrase: từ đó đến nay | それ以来ずっと | desde entonces | desde então | นับแต่นั้นมา | sejak itu
every so often.phrase: thỉnh thoảng | ときどき | de vez en cuando | de vez em quando | เป็นครั้งคราว | sesekali
face to face.phrase: trực tiếp | 対面で | cara a cara | cara a cara | ต่อหน้า | bertatap muka
factory floor.noun: xưởng sản xuất | 工場の現場 | planta de producción | chão de fábrica | หน้างานในโรงงาน | lantai produksi
fade away.verb: nhạt dần | 消えていく | desvanecerse | desaparecer aos poucos | ค่อย ๆ หายไป | memudar
fall asleep.verb: ngủ thiếp đi | 眠り込む | quedarse dormido | pegar no sono | ผล็อยหลับ | tertidur
fall back on.verb: dựa lại vào | 〜に頼る | recurrir a | recorrer a | หันไปพึ่ง | kembali mengandalkan
fall down.verb: ngã | 倒れる | caerse | cair | ล้มลง | terjatuh
fall out.verb: rơi ra | 抜け落ちる | caerse | cair | หล่นออกมา | terjatuh
far away.phrase: ở xa | 遠くに | lejos | longe | ไกลออกไป | jauh
far from.preposition: không hề; xa | 〜どころではない、〜から遠い | lejos de | longe de | ห่างไกลจาก | jauh dari
fast food.noun: đồ ăn nhanh | ファストフード | comida rápida | fast-food | อาหารจานด่วน | makanan cepat saji
feel at home.verb: thấy thoải mái | なじむ、くつろぐ | sentirse en casa | sentir-se em casa | รู้สึกเป็นกันเอง | merasa betah
feel free.verb: cứ tự nhiên | 遠慮なく〜する | no dudar en | ficar à vontade | เชิญตามสบาย | jangan sungkan
feel like.verb: có cảm giác như | 〜のように感じる | sentirse como, parecer | parecer, sentir-se como | รู้สึกเหมือน | terasa seperti
fight back.verb: đáp trả | 反撃する | contraatacar | revidar | ตอบโต้ | melawan balik
file for.verb: nộp đơn xin | 申請する | solicitar, declararse en | entrar com pedido de | ยื่นขอ | mengajukan
fill in.verb: điền | 記入する | llenar | preencher | กรอก | mengisi
find out.verb: tìm ra, biết được | 調べる、知る | averiguar, enterarse | descobrir | หาคำตอบ, ได้รู้ | mencari tahu, mengetahui
finishing line.noun: vạch đích | ゴール | línea de meta | linha de chegada | เส้นชัย | garis finis
first name.noun: tên riêng | （姓でなく）名 | nombre de pila | primeiro nome | ชื่อต้น | nama depan
follow up.verb: theo dõi tiếp | 後で確認する | dar seguimiento | dar seguimento | ติดตามผล | menindaklanjuti
for a while.phrase: một thời gian | しばらく | por un tiempo | por um tempo | สักพัก | beberapa waktu
for example.phrase: ví dụ | 例えば | por ejemplo | por exemplo | ตัวอย่างเช่น | contohnya
for free.phrase: miễn phí | 無料で | gratis | de graça | ฟรี | secara gratis
for instance.phrase: chẳng hạn | 例えば | por ejemplo | por exemplo | เช่น | misalnya
for now.phrase: tạm thời | 今のところは | por ahora | por enquanto | สำหรับตอนนี้ | untuk sekarang
free of charge.phrase: miễn phí | 無料で | sin costo | sem custo | โดยไม่คิดเงิน | tanpa biaya
front desk.noun: quầy lễ tân | 受付 | recepción | recepção | แผนกต้อนรับ | meja resepsionis
full time.phrase: toàn thời gian | フルタイムで | a tiempo completo | em tempo integral | เต็มเวลา | penuh waktu
