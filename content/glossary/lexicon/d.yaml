daily.adjective: hằng ngày | 毎日の、毎日 | diario, a diario | diário, diariamente | ประจำวัน, ทุกวัน | harian, setiap hari
damage.noun: thiệt hại | 損害 | daño | dano | ความเสียหาย | kerusakan
damage.verb: làm hư hại | 傷つける | dañar | danificar, prejudicar | ทำให้เสียหาย | merusak
danger.noun: mối nguy | 危険 | peligro | perigo | อันตราย | bahaya
dangerous.adjective: nguy hiểm | 危険な | peligroso | perigoso | อันตราย | berbahaya
dare.verb: dám | 思い切って〜する | atreverse | ousar | กล้า | berani
dark.adjective: tối | 暗い | oscuro | escuro | มืด | gelap
data.noun: dữ liệu | データ | datos | dados | ข้อมูล | data
date.noun: ngày tháng | 日付、期日 | fecha | data | วันที่ | tanggal
daughter.noun: con gái | 娘 | hija | filha | ลูกสาว | anak perempuan
day.noun: ngày | 日 | día | dia | วัน | hari
deadline.noun: hạn chót | 締め切り | fecha límite | prazo | กำหนดส่ง | tenggat
deal.noun: thương vụ | 取引 | trato, negocio | acordo, negócio | ข้อตกลง | kesepakatan
dear.adjective: kính gửi | 〜様 | estimado | prezado | เรียน | yang terhormat
death.noun: cái chết | 死 | muerte | morte | การเสียชีวิต | kematian
debate.verb: tranh luận | 議論する | debatir | debater | ถกเถียง | memperdebatkan
debt.noun: nợ | 負債 | deuda | dívida | หนี้ | utang
decade.noun: thập kỷ | 10年間 | década | década | ทศวรรษ | dasawarsa
decide.verb: quyết định | 決める | decidir | decidir | ตัดสินใจ | memutuskan
decision.noun: quyết định | 決定 | decisión | decisão | การตัดสินใจ | keputusan
declare.verb: tuyên bố | 宣言する | declarar | declarar | ประกาศ | menyatakan
deep.adjective: sâu | 深い | hondo | fundo | ลึก | dalam
deeply.adverb: vô cùng | ひどく | profundamente | profundamente | อย่างยิ่ง | sangat
defend.verb: bảo vệ, biện hộ | 守る、弁護する | defender | defender | ปกป้อง | membela
defense.noun: lời biện hộ | 弁明 | defensa | defesa | คำแก้ต่าง | pembelaan
define.verb: định nghĩa | 定義する | definir | definir | นิยาม | mendefinisikan
degree.noun: bằng cấp | 学位 | título | diploma | ปริญญา | gelar
delay.noun: sự chậm trễ | 遅れ | retraso | atraso | ความล่าช้า | penundaan
delay.verb: trì hoãn | 遅らせる | retrasar | atrasar, adiar | ทำให้ล่าช้า | menunda
delete.verb: xóa | 削除する | borrar | apagar | ลบ | menghapus
deliberate.adjective: có chủ ý | 意図的な | deliberado | proposital | จงใจ | disengaja
deliberately.adverb: một cách có chủ ý | 意図的に | a propósito | de propósito | โดยตั้งใจ | dengan sengaja
delicate.adjective: dễ hỏng | 壊れやすい | delicado | delicado | บอบบาง | rapuh
delight.verb: làm vui thích | 喜ばせる | encantar | encantar | ทำให้ปลื้ม | menyenangkan
delighted.adjective: rất vui | 大喜びの | encantado | encantado | ดีใจมาก | sangat senang
deliver.verb: giao | 届ける | entregar | entregar | ส่ง | mengantar
deliver.verb.speak: trình bày, nói ra | （話を）する、伝える | pronunciar, comunicar | apresentar, comunicar | กล่าว, แจ้ง | menyampaikan
delivery.noun: việc giao hàng | 配達 | entrega | entrega | การจัดส่ง | pengiriman
demand.noun: nhu cầu, đòi hỏi | 需要、要求 | demanda, exigencia | demanda, exigência | ความต้องการ, ข้อเรียกร้อง | permintaan, tuntutan
demand.verb: đòi hỏi | 要求する | exigir | exigir | เรียกร้อง | menuntut
demanding.adjective: đòi hỏi cao | 要求の厳しい | exigente | exigente | ที่เรียกร้องสูง | banyak menuntut
demonstrate.verb: trình diễn | 実演する | demostrar | demonstrar | สาธิต | memperagakan
demonstration.noun: sự minh họa, trình diễn | 実演 | demostración | demonstração | การสาธิต | peragaan
department.noun: phòng ban | 部署 | departamento | departamento | แผนก | departemen
describe.verb: mô tả | 説明する | describir | descrever | บรรยาย | menggambarkan
description.noun: bản mô tả | 説明 | descripción | descrição | คำอธิบาย | deskripsi
deserve.verb: xứng đáng | 〜に値する | merecer | merecer | สมควรได้ | layak mendapat
design.noun: thiết kế | デザイン | diseño | design | การออกแบบ | desain
design.verb: thiết kế | 設計する | diseñar | projetar | ออกแบบ | merancang
designer.noun: nhà thiết kế | デザイナー | diseñador | designer | นักออกแบบ | perancang
desk.noun: bàn làm việc | 机 | escritorio | mesa de trabalho | โต๊ะทำงาน | meja kerja
desperately.adverb: vô cùng | どうしても | desesperadamente | desesperadamente | อย่างยิ่งยวด | amat sangat
despite.preposition: mặc dù | 〜にもかかわらず | a pesar de | apesar de | แม้จะมี | meskipun
destroy.verb: phá hủy | 破壊する | destruir | destruir | ทำลาย | menghancurkan
detail.noun: chi tiết | 詳細 | detalle | detalhe | รายละเอียด | detail
detailed.adjective: chi tiết | 詳しい | detallado | detalhado | ละเอียด | terperinci
determination.noun: lòng quyết tâm | 強い意志 | determinación | determinação | ความมุ่งมั่น | tekad
determine.verb: quyết định | 決定づける | determinar | determinar | กำหนด | menentukan
determined.adjective: quyết tâm | 決意した | decidido | determinado | มุ่งมั่น | bertekad
develop.verb: phát triển | 開発する、育てる | desarrollar | desenvolver | พัฒนา | mengembangkan
device.noun: thiết bị | 機器 | dispositivo | aparelho | อุปกรณ์ | perangkat
diary.noun: nhật ký | 日誌 | diario | diário | สมุดบันทึก | catatan harian
die.verb: chết | 死ぬ、枯れる | morir | morrer | ตาย | meninggal, mati
diet.noun: thói quen ăn uống | 食生活 | alimentación | alimentação | อาหารที่กินประจำ | pola makan
differ.verb: khác nhau | 異なる | diferir | diferir | แตกต่าง | berbeda
difference.noun: sự khác biệt | 違い | diferencia | diferença | ความแตกต่าง | perbedaan
different.adjective: khác | 違う | diferente | diferente | แตกต่าง | berbeda
differently.adverb: theo cách khác | 違うやり方で | de otra manera | de outro jeito | ต่างออกไป | secara berbeda
difficult.adjective: khó | 難しい | difícil | difícil | ยาก | sulit
difficulty.noun: khó khăn | 困難 | dificultad | dificuldade | ความยากลำบาก | kesulitan
digital.adjective: kỹ thuật số | デジタルの | digital | digital | ดิจิทัล | digital
dinner.noun: bữa tối | 夕食 | cena | jantar | มื้อเย็น | makan malam
direct.adjective: thẳng thắn | 率直な | directo | direto | ตรงไปตรงมา | terus terang
direct.verb: hướng | 向ける | dirigir | direcionar | ชี้นำ | mengarahkan
direction.noun: hướng | 方向 | dirección | direção | ทิศทาง | arah
directly.adverb: trực tiếp | 直接 | directamente | diretamente | โดยตรง | secara langsung
director.noun: giám đốc | 部長、役員 | director | diretor | ผู้อำนวยการ | direktur
dirty.adjective: bẩn | 汚い | sucio | sujo | สกปรก | kotor
disadvantage.noun: điểm bất lợi | 不利な点 | desventaja | desvantagem | ข้อเสีย | kekurangan
disagree.verb: không đồng ý | 反対する | no estar de acuerdo | discordar | ไม่เห็นด้วย | tidak setuju
disagreement.noun: sự bất đồng | 意見の相違 | desacuerdo | divergência | ความเห็นไม่ตรงกัน | perbedaan pendapat
disappear.verb: biến mất | 消える | desaparecer | desaparecer | หายไป | menghilang
disappoint.verb: làm thất vọng | 失望させる | decepcionar | decepcionar | ทำให้ผิดหวัง | mengecewakan
disappointed.adjective: thất vọng | がっかりした | decepcionado | decepcionado | ผิดหวัง | kecewa
disappointing.adjective: đáng thất vọng | 期待外れの | decepcionante | decepcionante | น่าผิดหวัง | mengecewakan
disappointment.noun: sự thất vọng | 失望 | decepción | decepção | ความผิดหวัง | kekecewaan
disaster.noun: thảm họa | 大惨事、大失敗 | desastre | desastre | หายนะ | bencana
discipline.noun: kỷ luật | 規律 | disciplina | disciplina | วินัย | disiplin
discomfort.noun: sự khó chịu | 不快感 | incomodidad | desconforto | ความไม่สบาย | ketidaknyamanan
disconnect.verb: ngắt kết nối | 接続を切る | desconectar | desconectar | ตัดการเชื่อมต่อ | memutus sambungan
discount.noun: giảm giá | 値引き | descuento | desconto | ส่วนลด | diskon
discouraged.adjective: nản lòng | やる気を失った | desanimado | desanimado | ท้อแท้ | patah semangat
discover.verb: phát hiện | 発見する、気づく | descubrir | descobrir | ค้นพบ | menemukan
discovery.noun: phát hiện | 発見 | descubrimiento | descoberta | การค้นพบ | penemuan
discuss.verb: thảo luận | 話し合う | hablar de, tratar | discutir | หารือ | membahas
discussion.noun: cuộc thảo luận | 話し合い | discusión | discussão | การหารือ | diskusi
dish.noun: món ăn; bát đĩa | 料理、皿 | plato | prato | อาหาร, จาน | hidangan, piring
disk.noun: ổ đĩa | ディスク | disco | disco | ดิสก์ | cakram, disk
dislike.verb: không thích | 嫌う | no gustar | não gostar de | ไม่ชอบ | tidak suka
dismiss.verb: gạt bỏ | 退ける | descartar | descartar | ปัดตก | menepis
display.verb: trưng bày | 陳列する | exhibir | expor | จัดวางโชว์ | memajang
distance.noun: khoảng cách, đằng xa | 距離、遠く | distancia | distância | ระยะไกล | jarak, kejauhan
distant.adjective: ở xa | 遠い | lejano | distante | ห่างไกล | jauh
distinction.noun: sự phân biệt | 区別 | distinción | distinção | การแยกแยะ | pembedaan
distinctly.adverb: rõ rệt | 明らかに | claramente | nitidamente | อย่างเห็นได้ชัด | jelas sekali
divide.verb: chia | 分ける | dividir | dividir | แบ่ง | membagi
do.verb.emphatic: thực sự (nhấn mạnh động từ) | 本当に、確かに（動詞の強調） | sí (da énfasis al verbo) | de fato (dá ênfase ao verbo) | จริง ๆ (เน้นคำกริยา) | memang (penegas kata kerja)
doctor.noun: bác sĩ | 医師 | médico | médico | แพทย์ | dokter
document.noun: tài liệu | 文書 | documento | documento | เอกสาร | dokumen
document.verb: ghi chép lại | 記録する | documentar | documentar | บันทึก | mendokumentasikan
dog.noun: con chó | 犬 | perro | cachorro | สุนัข | anjing
dollar.noun: đô la | ドル | dólar | dólar | ดอลลาร์ | dolar
dominate.verb: thống trị | 支配する | dominar | dominar | ครอง | mendominasi
done.adjective: xong | 終わった | terminado | pronto, terminado | เสร็จ | selesai
door.noun: cửa | ドア | puerta | porta | ประตู | pintu
dose.noun: liều | 1回分の量 | dosis | dose | ปริมาณต่อครั้ง | dosis
double.adjective: gấp đôi | 二重の | doble | duplo | สองเท่า | ganda
double.verb: tăng gấp đôi | 倍になる | duplicarse | dobrar | เพิ่มเป็นสองเท่า | berlipat dua
doubt.noun: sự nghi ngờ | 疑い | duda | dúvida | ข้อสงสัย | keraguan
doubt.verb: nghi ngờ | 疑う | dudar | duvidar | สงสัย | meragukan
down.adjective: ngừng hoạt động | 停止している | caído, fuera de servicio | fora do ar | ล่ม | mati, tidak aktif
down.adverb: xuống | 下へ | abajo | para baixo | ลง | ke bawah, turun
dozen.noun: tá; (số nhiều) hàng chục | ダース、（複数形で）数十 | docena, decenas | dúzia, dezenas | โหล, หลายสิบ | lusin, puluhan
draft.noun: bản nháp | 下書き | borrador | rascunho | ฉบับร่าง | draf
dramatic.adjective: kịch tính | 劇的な | dramático | dramático | น่าตื่นเต้น | dramatis
draw.verb: vẽ | 描く | dibujar | desenhar | วาด | menggambar
draw.verb.attract: rút ra, thu hút | 引き出す、引く | sacar, atraer | tirar, chamar | ดึง, สรุป | menarik
drawer.noun: ngăn kéo | 引き出し | cajón | gaveta | ลิ้นชัก | laci
drawing.noun: bản vẽ | 図、絵 | dibujo | desenho | ภาพวาด | gambar
dreadful.adjective: rất tệ | ひどい | espantoso | péssimo | แย่มาก | sangat buruk
dream.verb: mơ ước | 夢見る | soñar | sonhar | ฝัน | memimpikan
drink.noun: đồ uống | 飲み物 | bebida | bebida | เครื่องดื่ม | minuman
drink.verb: uống | 飲む | beber | beber | ดื่ม | minum
drive.noun: chuyến lái xe | ドライブ | viaje en auto | viagem de carro | การขับรถ | perjalanan bermobil
drive.verb: lái xe | 運転する | conducir | dirigir | ขับรถ | mengemudi
driver.noun: tài xế | 運転手 | conductor | motorista | คนขับ | pengemudi
drop.noun: sự sụt giảm | 落ち込み | caída | queda | การลดลง | penurunan
drop.noun.liquid: giọt | 滴 | gota | gota | หยด | tetes
drop.verb: giảm, rớt | 下がる、落ちる | caer, bajar | cair | ลดลง, หลุด | turun, jatuh
drop.verb.abandon: bỏ | やめる、外す | abandonar, quitar | abandonar, tirar | เลิก, ตัดออก | meninggalkan, mencoret
drop.verb.put: thả | 入れる、落とす | echar, dejar caer | jogar, deixar cair | หย่อน | memasukkan
dry.adjective: khô | 乾いた | seco | seco | แห้ง | kering
dull.adjective: tẻ nhạt | 退屈な | aburrido | sem graça | น่าเบื่อ | membosankan
dust.noun: bụi | ほこり | polvo | poeira | ฝุ่น | debu
duty.noun: nhiệm vụ | 職務 | deber | dever | หน้าที่ | tugas
