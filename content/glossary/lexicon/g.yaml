gain.verb: có được | 得る | ganar, obtener | ganhar, obter | ได้รับ | memperoleh
gallon.noun: ga-lông (khoảng 3,8 lít) | ガロン | galón | galão | แกลลอน | galon
game.noun: trò chơi | ゲーム | juego | jogo | เกม | permainan
gap.noun: khoảng trống | すき間、間 | hueco, pausa | lacuna, pausa | ช่องว่าง | celah, jeda
garage.noun: nhà để xe | ガレージ | garaje | garagem | โรงรถ | garasi
garden.noun: khu vườn | 庭 | jardín | jardim | สวน | taman
gas.noun: xăng | ガソリン | gasolina | gasolina | น้ำมัน | bensin
gate.noun: cửa ra máy bay | 搭乗口 | puerta de embarque | portão de embarque | ประตูขึ้นเครื่อง | gerbang keberangkatan
gate.noun.entrance: cổng | 門 | portón | portão | ประตูรั้ว | gerbang
gather.verb: tụ họp, thu gom | 集まる、集める | reunir(se) | reunir(-se) | รวมตัว, รวบรวม | berkumpul, mengumpulkan
general.adjective: chung chung, tổng quát | 一般的な | general | geral | ทั่วไป | umum
generally.adverb: nói chung | 一般に | por lo general | geralmente | โดยทั่วไป | umumnya
generous.adjective: rộng lượng | 寛大な | generoso | generoso | ใจกว้าง | murah hati
gentle.adjective: nhẹ nhàng | 穏やかな | suave | suave | นุ่มนวล | halus
gently.adverb: một cách nhẹ nhàng | やんわりと | con suavidad | com delicadeza | อย่างนุ่มนวล | dengan halus
genuine.adjective: thật sự | 本物の | auténtico | genuíno | แท้จริง | sungguh-sungguh
genuinely.adverb: thật sự | 本当に | de verdad | realmente | อย่างแท้จริง | benar-benar
get.verb: nhận được, lấy, có được | 得る、もらう、手に入れる | obtener, recibir | conseguir, receber | ได้, ได้รับ | mendapat, mengambil
get.verb.arrive: đến | 着く | llegar | chegar | ไปถึง | sampai
get.verb.become: trở nên, bị | 〜になる、〜される | ponerse, volverse, ser | ficar, ser | กลายเป็น, ถูก | menjadi, di-
get.verb.cause: làm cho | 〜の状態にする | lograr que, dejar | fazer com que, deixar | ทำให้ | membuat
giant.adjective: khổng lồ | 巨大な | gigante | gigante | ยักษ์ใหญ่ | raksasa
giant.noun: gã khổng lồ | 巨大企業 | gigante | gigante | ยักษ์ใหญ่ | raksasa
gift.noun: món quà | 贈り物 | regalo | presente | ของขวัญ | hadiah
girl.noun: bé gái | 女の子 | niña | menina | เด็กหญิง | anak perempuan
girlfriend.noun: bạn gái | 恋人（女性） | novia | namorada | แฟนสาว | pacar perempuan
give.verb: cho, đưa | 与える | dar | dar | ให้ | memberi
glad.adjective: vui | うれしい | contento | contente | ดีใจ | senang
glamorous.adjective: hào nhoáng | 華やかな | glamoroso | glamouroso | หรูหรา | glamor
glance.verb: liếc nhìn | ちらっと見る | echar un vistazo | dar uma olhada | เหลือบมอง | melirik
glass.noun: ly; thủy tinh | グラス、ガラス | vaso, copa; vidrio | copo, taça; vidro | แก้ว | gelas; kaca
global.adjective: toàn cầu | 世界的な | global | global | ระดับโลก | global
globally.adverb: trên toàn cầu | 世界的に | a nivel mundial | globalmente | ทั่วโลก | secara global
glue.noun: keo dán | 接着剤 | pegamento | cola | กาว | lem
go.verb: đi | 行く | ir | ir | ไป | pergi
go.verb.become: trở nên | 〜になる | ponerse, quedarse | ficar | กลายเป็น | menjadi
go.verb.belong: được đưa vào, được đặt | 入る、置かれる | ir (colocarse) | ir (ser colocado) | ถูกใส่ไว้ | ditaruh, masuk
go.verb.progress: diễn ra | 進む | ir, marchar (bien o mal) | ir, correr (bem ou mal) | ดำเนินไป | berjalan
goal.noun: mục tiêu | 目標 | meta | meta | เป้าหมาย | tujuan
gone.adjective: không còn, đi vắng | なくなった、不在の | desaparecido, ausente | esgotado, ausente | หมดไป, ไม่อยู่ | habis, pergi
good.adjective: tốt, giỏi | 良い | bueno | bom | ดี | baik
goodbye.noun: lời tạm biệt | 別れのあいさつ | adiós | adeus | คำลา | salam perpisahan
goods.noun: hàng hóa | 商品 | mercancías | mercadorias | สินค้า | barang
government.noun: chính phủ | 政府 | gobierno | governo | รัฐบาล | pemerintah
grade.noun: điểm số | 成績 | calificación | nota | คะแนน | nilai
gradual.adjective: từ từ | 緩やかな | gradual | gradual | ค่อยเป็นค่อยไป | bertahap
gradually.adverb: dần dần | 徐々に | poco a poco | aos poucos | ทีละน้อย | lambat laun
grammar.noun: ngữ pháp | 文法 | gramática | gramática | ไวยากรณ์ | tata bahasa
grand.adjective: to lớn | 壮大な | grandioso | grandioso | ยิ่งใหญ่ | megah
grateful.adjective: biết ơn | 感謝して | agradecido | grato | ซาบซึ้ง | berterima kasih
gray.adjective: xám | 灰色の | gris | cinza | สีเทา | abu-abu
great.adjective: tuyệt vời, lớn | すばらしい、大きな | gran, excelente | grande, ótimo | ยอดเยี่ยม, มาก | hebat, besar
green.adjective: xanh lá | 緑の | verde | verde | สีเขียว | hijau
greenhouse.noun: nhà kính | 温室 | invernadero | estufa | เรือนกระจก | rumah kaca
greet.verb: chào | あいさつする | saludar | cumprimentar | ทักทาย | menyapa
greeting.noun: lời chào | あいさつ | saludo | saudação | คำทักทาย | salam
ground.noun: mặt đất | 地上 | suelo, tierra | solo | พื้นดิน | darat, tanah
group.noun: nhóm, tập đoàn | グループ | grupo | grupo | กลุ่ม | kelompok, grup
group.verb: gom nhóm | まとめる | agrupar | agrupar | จัดกลุ่ม | mengelompokkan
grow.verb: phát triển, tăng | 成長する、増える | crecer | crescer | เติบโต | tumbuh
growth.noun: sự tăng trưởng | 成長 | crecimiento | crescimento | การเติบโต | pertumbuhan
guarantee.verb: bảo đảm | 保証する | garantizar | garantir | รับประกัน | menjamin
guard.noun: bảo vệ | 警備員 | guardia | segurança | ยาม | satpam
guess.noun: sự phỏng đoán | 推測 | suposición | palpite | การคาดเดา | tebakan
guess.verb: đoán | 推測する | adivinar | adivinhar | เดา | menebak
guest.noun: khách | 客 | huésped, invitado | hóspede, convidado | แขก | tamu
guide.noun: sách hướng dẫn, sự chỉ dẫn | ガイド、手引き | guía | guia | คู่มือ, สิ่งนำทาง | panduan
guide.verb: hướng dẫn | 導く | guiar | orientar | แนะนำ | membimbing
guilty.adjective: áy náy | 後ろめたい | culpable | culpado | รู้สึกผิด | bersalah
guitar.noun: đàn ghi-ta | ギター | guitarra | violão | กีตาร์ | gitar
