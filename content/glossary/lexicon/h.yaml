habit.noun: thói quen | 習慣 | hábito | hábito | นิสัย | kebiasaan
half.noun: một nửa | 半分 | mitad, medio | metade, meio | ครึ่ง | setengah
halfway.adverb: giữa chừng | 途中で | a la mitad | no meio | กลางคัน | di tengah jalan
hall.noun: hành lang | 廊下 | pasillo | corredor | โถงทางเดิน | lorong
hand.noun: bàn tay | 手 | mano | mão | มือ | tangan
hand.verb: trao | 手渡す | entregar | entregar | ยื่นให้ | menyerahkan
handful.noun: một số ít | ひと握り | puñado | punhado | จำนวนหยิบมือ | segelintir
handle.noun: tay cầm | 持ち手 | mango | cabo | ด้ามจับ | gagang
handle.verb: xử lý | 扱う、対処する | manejar | lidar com | จัดการ | menangani
hang.verb: treo | つるす、下がる | colgar | pendurar | แขวน | menggantung
happen.verb: xảy ra | 起こる | ocurrir, pasar | acontecer | เกิดขึ้น | terjadi
happily.adverb: vui vẻ | 楽しそうに | con gusto | alegremente | อย่างมีความสุข | dengan gembira
happy.adjective: vui, sẵn lòng | うれしい、満足な | feliz, contento | feliz, contente | ยินดี, มีความสุข | senang
happy.adjective.lucky: may mắn | 幸運な | afortunado | feliz | โชคดี | menguntungkan
hard.adjective: khó | 難しい | difícil | difícil | ยาก | sulit
hard.adjective.effort: chăm chỉ, hết sức | 懸命な、懸命に | duro, con empeño | duro, com empenho | หนัก, เต็มที่ | keras, giat
hard.adjective.harsh: gay gắt | 厳しい | duro | duro | รุนแรง | keras
hardly.adverb: hầu như không | ほとんど〜ない | apenas, casi no | quase não | แทบจะไม่ | hampir tidak
harm.verb: gây hại | 害する | dañar | prejudicar | ทำอันตราย | merugikan
hate.verb: ghét | 嫌う | odiar | detestar | เกลียด | membenci
have.verb.cause: để, nhờ (ai làm gì) | 〜させる、〜してもらう | hacer que | fazer com que | ให้ (ใครทำ) | meminta, menyuruh
have.verb.consume: ăn, uống, dùng | 食べる、飲む | tomar (comida, bebida) | tomar, comer | กิน, ดื่ม | makan, minum
head.noun: đầu | 頭 | cabeza | cabeça | หัว | kepala
head.noun.leader: người đứng đầu | トップ | jefe, director | chefe, presidente | หัวหน้า | pimpinan
headed.adjective: có tiêu đề | 〜という見出しの | titulado | intitulado | มีหัวข้อว่า | berjudul
heading.noun: tiêu đề | 見出し | encabezado | título | หัวข้อ | judul
headphones.noun: tai nghe | ヘッドホン | audífonos | fones de ouvido | หูฟัง | headphone
health.noun: sức khỏe | 健康 | salud | saúde | สุขภาพ | kesehatan
healthy.adjective: tốt, vững | 健全な | sólido | saudável | ที่น่าพอใจ | sehat
hear.verb: nghe | 聞く | oír | ouvir | ได้ยิน, ฟัง | mendengar
heart.noun: trái tim | 心臓 | corazón | coração | หัวใจ | jantung
heart.noun.core: cốt lõi | 核心 | núcleo | essência | หัวใจหลัก | inti
heat.noun: nhiệt | 熱 | calor | calor | ความร้อน | panas
heavy.adjective: nặng | 重い | pesado | pesado | หนัก | berat
heavy.adjective.traffic: đông đúc | 渋滞した | denso | intenso | หนาแน่น | padat
height.noun: chiều cao | 高さ | altura | altura | ความสูง | tinggi
hello.interjection: xin chào | こんにちは | hola | olá | สวัสดี | halo
help.noun: sự giúp đỡ | 助け | ayuda | ajuda | ความช่วยเหลือ | bantuan
help.verb: giúp | 助ける、役立つ | ayudar | ajudar | ช่วย | membantu
helpful.adjective: hữu ích | 役に立つ | útil | útil | มีประโยชน์ | membantu
here's.contraction: đây là (here is) | これが〜です（here is） | aquí está (here is) | aqui está (here is) | นี่คือ (here is) | ini (here is)
hers.pronoun: của cô ấy | 彼女のもの | suyo, de ella | dela | ของเธอ | miliknya
hesitate.verb: do dự | ためらう | dudar | hesitar | ลังเล | ragu-ragu
hesitation.noun: sự do dự | ためらい | vacilación | hesitação | ความลังเล | keraguan
hi.interjection: chào | やあ、こんにちは | hola | oi | สวัสดี | hai
hide.verb: giấu, ẩn | 隠す、隠れる | ocultar, esconder | esconder | ซ่อน | menyembunyikan, bersembunyi
high.adjective: cao | 高い | alto | alto | สูง | tinggi
high-speed.adjective: cao tốc | 高速の | de alta velocidad | de alta velocidade | ความเร็วสูง | berkecepatan tinggi
highland.noun: cao nguyên | 高原 | tierras altas | planalto | ที่ราบสูง | dataran tinggi
hip.noun: hông | 腰 | cadera | quadril | สะโพก | pinggul
hire.verb: tuyển, thuê | 雇う | contratar | contratar | จ้าง | merekrut
history.noun: lịch sử, quá trình | 歴史、経緯 | historia, historial | história, histórico | ประวัติ | sejarah, riwayat
hold.verb: giữ, chứa | 保つ、持つ | sostener, contener | segurar, conter | ถือ, เก็บ, ยึด | memegang, menampung
hold.verb.event: tổ chức | 開催する | celebrar, realizar | realizar | จัด | mengadakan
hold.verb.own: nắm giữ | 保有する、就く | tener, ocupar | deter, ocupar | ถือครอง | memegang
hole.noun: lỗ | 穴 | agujero | furo | รู | lubang
holiday.noun: ngày lễ | 祝日、休暇 | día festivo | feriado | วันหยุด | hari libur
home.noun: nhà | 家 | casa, hogar | casa, lar | บ้าน | rumah
homework.noun: bài tập về nhà | 宿題 | tarea | dever de casa | การบ้าน | pekerjaan rumah
honest.adjective: trung thực | 正直な | honesto | honesto | ซื่อสัตย์ | jujur
honestly.adverb: thành thật | 正直に | con sinceridad | com sinceridade | อย่างซื่อตรง | dengan jujur
honesty.noun: sự trung thực | 正直さ | honestidad | honestidade | ความซื่อสัตย์ | kejujuran
honor.noun: vinh dự | 名誉 | honor | honra | เกียรติ | kehormatan
honor.verb: giữ đúng cam kết | （約束を）守る | cumplir | honrar | ทำตามสัญญา | menepati
hope.noun: hy vọng | 希望 | esperanza | esperança | ความหวัง | harapan
hope.verb: hy vọng | 望む | esperar | esperar | หวัง | berharap
hopeful.adjective: có hy vọng | 望みのある | esperanzador | promissor | มีความหวัง | memberi harapan
hopeless.adjective: vô vọng | どうしようもない | sin remedio | sem jeito | สิ้นหวัง | tanpa harapan
horror.noun: sự kinh hoàng | 恐怖 | horror | horror | ความสยอง | kengerian
hot.adjective: nóng | 熱い | caliente | quente | ร้อน | panas
hotel.noun: khách sạn | ホテル | hotel | hotel | โรงแรม | hotel
hour.noun: giờ | 時間 | hora | hora | ชั่วโมง | jam
house.noun: ngôi nhà | 家 | casa | casa | บ้าน | rumah
household.noun: hộ gia đình | 世帯 | hogar | lar | ครัวเรือน | rumah tangga
however.adverb: tuy nhiên | しかし | sin embargo | no entanto | อย่างไรก็ตาม | namun
however.adverb.degree: dù … đến đâu | どんなに〜でも | por muy … que | por mais … que | ไม่ว่าจะ…แค่ไหน | betapa pun
huge.adjective: rất lớn | 巨大な | enorme | enorme | ใหญ่มาก | sangat besar
human.adjective: của con người | 人間の、人間らしい | humano | humano | ของมนุษย์ | manusia, manusiawi
human.noun: con người | 人間 | ser humano | ser humano | มนุษย์ | manusia
humor.noun: sự hài hước | ユーモア | humor | humor | อารมณ์ขัน | humor
hundred.number: trăm | 百 | cien, cientos | cem, centenas | ร้อย | ratus
hunt.verb: săn tìm | 探し回る | buscar | caçar | ตามหา | memburu
hurry.verb: vội vã | 急ぐ | apresurarse | apressar-se | รีบ | bergegas
hurt.adjective: bị tổn thương | 傷ついた | herido, dolido | ferido, magoado | เจ็บ, เสียใจ | terluka
hurt.verb: làm đau, tổn thương | 痛める、傷つける | doler, herir | doer, magoar | เจ็บ, ทำร้าย | sakit, menyakiti
husband.noun: chồng | 夫 | esposo | marido | สามี | suami
