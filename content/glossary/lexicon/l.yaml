label.noun: nhãn | ラベル | etiqueta | rótulo, etiqueta | ฉลาก | label
label.verb: ghi nhãn | 名前を付ける | rotular | rotular | ใส่ป้ายชื่อ | memberi label
laboratory.noun: phòng thí nghiệm | 研究所 | laboratorio | laboratório | ห้องทดลอง | laboratorium
laborer.noun: người lao động chân tay | 労働者 | obrero | operário | ผู้ใช้แรงงาน | buruh
lack.noun: sự thiếu | 不足 | falta | falta | การขาด | ketiadaan
lack.verb: thiếu | 欠く | carecer de | não ter | ขาด | tidak memiliki
land.verb: đến, đáp xuống | 届く、着陸する | llegar, aterrizar | chegar, pousar | มาถึง, ลงจอด | tiba, mendarat
language.noun: ngôn ngữ | 言語、言葉 | idioma, lenguaje | idioma, linguagem | ภาษา | bahasa
laptop.noun: máy tính xách tay | ノートパソコン | computadora portátil | notebook | แล็ปท็อป | laptop
large.adjective: lớn | 大きい | grande | grande | ใหญ่ | besar
last.adjective: cuối cùng | 最後の | último | último | สุดท้าย | terakhir
last.adjective.previous: trước, vừa qua | この前の | pasado | passado | ที่แล้ว | lalu
last.adverb: sau cùng | 最後に | al final, por último | por último | เป็นลำดับสุดท้าย | terakhir
last.verb: kéo dài | 続く | durar | durar | คงอยู่, กินเวลา | berlangsung, bertahan
lasting.adjective: lâu dài | 長続きする | duradero | duradouro | ยั่งยืน | langgeng
late.adjective: muộn, trễ | 遅い、遅れて | tarde, atrasado | tarde, atrasado | สาย, ช้า, ดึก | terlambat, larut
later.adverb: sau đó | 後で、〜後に | después, más tarde | depois, mais tarde | ต่อมา, ทีหลัง | kemudian, nanti
latest.adjective: mới nhất | 最新の | más reciente | mais recente | ล่าสุด | terbaru
laugh.verb: cười | 笑う | reír | rir | หัวเราะ | tertawa
laughter.noun: tiếng cười | 笑い声 | risas | risadas | เสียงหัวเราะ | tawa
launch.noun: sự ra mắt | 発売、開始 | lanzamiento | lançamento | การเปิดตัว | peluncuran
launch.verb: ra mắt | 発売する、始める | lanzar | lançar | เปิดตัว | meluncurkan
law.noun: luật | 法律 | derecho | direito | กฎหมาย | hukum
lazy.adjective: lười | 怠けた | perezoso | preguiçoso | ขี้เกียจ | malas
lead.noun: vị trí dẫn đầu | 首位 | delantera | liderança | ตำแหน่งผู้นำ | posisi terdepan
lead.verb: dẫn dắt | 率いる、導く | dirigir, llevar | liderar, levar | นำ | memimpin
leader.noun: người lãnh đạo | リーダー | líder | líder | ผู้นำ, หัวหน้า | pemimpin
leadership.noun: sự lãnh đạo | 指導、経営陣 | liderazgo | liderança | การนำ, ผู้บริหาร | kepemimpinan
leading.adjective: hàng đầu | トップの | líder | líder | ชั้นนำ | terkemuka
lean.verb: nghiêng người | 身を乗り出す | inclinarse | inclinar-se | โน้มตัว | mencondongkan badan
learn.verb: học, biết được | 学ぶ、知る | aprender, enterarse | aprender, ficar sabendo | เรียนรู้, ได้รู้ | belajar, mengetahui
learn-it-all.adjective: ham học mọi thứ | 何でも学ぼうとする | de aprenderlo todo | de aprender tudo | พร้อมเรียนรู้ทุกอย่าง | mau belajar segalanya
least.noun: điều nhỏ nhất | 最も小さいもの | lo de menos | o menor | สิ่งที่เล็กน้อยที่สุด | yang paling kecil
leave.verb: rời đi, nghỉ (việc, học) | 去る、出る、辞める | irse, salir de, dejar | sair, ir embora, deixar | ออกจาก | pergi, meninggalkan
leave.verb.keep: để lại, để nguyên | 残す、〜のままにする | dejar | deixar | ทิ้งไว้, ปล่อยไว้ | meninggalkan, membiarkan
lecture.noun: bài thuyết giảng | 説教 | sermón | sermão | การเทศนา | ceramah
left.adjective: bên trái | 左の、左へ | izquierdo, a la izquierda | esquerdo, à esquerda | ซ้าย | kiri
left.adjective.remaining: còn lại | 残っている | restante | restante | ที่เหลือ | tersisa
left.noun: bên trái | 左 | izquierda | esquerda | ด้านซ้าย | kiri
leg.noun: chân | 脚 | pata, pierna | perna | ขา | kaki
lend.verb: cho mượn, cho vay | 貸す | prestar | emprestar | ให้ยืม | meminjamkan
lender.noun: bên cho vay | 貸し手 | prestamista | credor | ผู้ให้กู้ | pemberi pinjaman
length.noun: độ dài | 長さ | duración | duração | ความยาว | lamanya
lesson.noun: bài học | 教訓 | lección | lição | บทเรียน | pelajaran
let.verb: để cho | 〜させる | dejar, permitir | deixar | ให้, ปล่อยให้ | membiarkan
let.verb.inform: báo cho biết (let … know) | 知らせる（let … know） | avisar (let … know) | avisar (let … know) | แจ้งให้ทราบ (let … know) | memberi tahu (let … know)
letter.noun: lá thư | 手紙 | carta | carta | จดหมาย | surat
letter.noun.alphabet: chữ cái | 文字 | letra | letra | ตัวอักษร | huruf
level.noun: mức, trình độ | 水準 | nivel | nível | ระดับ | tingkat
license.noun: giấy phép | 免許 | licencia | licença | ใบอนุญาต | izin
lie.verb: nằm, nằm ở | ある、横になる | estar, radicar | estar, ficar | อยู่, นอน | terletak, berbaring
lie.verb.deceive: nói dối | うそをつく | mentir | mentir | โกหก | berbohong
life.noun: cuộc sống | 生活、人生 | vida | vida | ชีวิต | kehidupan
lift.verb: nhấc | 持ち上げる | levantar | levantar | ยก | mengangkat
light.adjective: nhẹ | 軽い | ligero | leve | เบา | ringan
light.noun: đèn, ánh sáng | 明かり、光 | luz | luz | ไฟ, แสง | lampu, cahaya
like.verb.would: muốn (would like) | 〜したい（would like） | querer (would like) | gostar de (would like) | อยาก (would like) | ingin (would like)
likely.adjective: có khả năng | ありそうな | probable | provável | น่าจะ | mungkin
limit.noun: giới hạn | 上限、限度 | límite | limite | ขีดจำกัด | batas
limit.verb: hạn chế | 制限する | limitar | limitar | จำกัด | membatasi
limited.adjective: hạn chế | 限られた | limitado | limitado | จำกัด | terbatas
line.noun: dòng, đường | 行、線 | línea | linha | บรรทัด, เส้น | baris, garis
line.noun.production: dây chuyền | 生産ライン | línea de producción | linha de produção | สายการผลิต | lini produksi
line.noun.queue: hàng | 列 | fila | fila | แถว | barisan, antrean
link.noun: đường dẫn | リンク | enlace | link | ลิงก์ | tautan
lip.noun: môi | 唇 | labio | lábio | ริมฝีปาก | bibir
list.noun: danh sách | リスト | lista | lista | รายการ | daftar
list.verb: liệt kê | 列挙する、掲載する | enumerar | listar | แจกแจงรายการ | mencantumkan
listen.verb: lắng nghe | 聞く | escuchar | escutar | ฟัง | mendengarkan
listener.noun: người nghe | 聞き手 | oyente | ouvinte | ผู้ฟัง | pendengar
liter.noun: lít | リットル | litro | litro | ลิตร | liter
little.adjective: nhỏ | 小さな | pequeño | pequeno | เล็ก | kecil
little.adjective.amount: ít, hầu như không | ほとんどない | poco | pouco | น้อย | sedikit
live.adjective: đang chạy thật | 実際に動いている | en vivo | ao vivo | ที่ใช้งานสด | langsung
live.verb: sống | 住む、生きる | vivir | viver, morar | อาศัย, อยู่ | tinggal, hidup
lively.adjective: sôi nổi | 活発な | animado | animado | คึกคัก | hidup, ramai
load.noun: lô hàng | 積み荷 | carga | carga | สินค้าที่บรรทุก | muatan
load.verb: chất hàng; tải | 積む、読み込む | cargar | carregar | ขนขึ้น, โหลด | memuat
loading.noun: việc bốc xếp | 積み込み | carga | carregamento | การขนสินค้าขึ้นเรือ | pemuatan
loan.noun: khoản vay | 融資 | préstamo | empréstimo | เงินกู้ | pinjaman
local.adjective: địa phương | 地元の | local | local | ท้องถิ่น | setempat
location.noun: vị trí | 位置 | ubicación | localização | ตำแหน่งที่อยู่ | lokasi
lock.verb: khóa | 鍵をかける | bloquear, cerrar con llave | trancar, bloquear | ล็อก | mengunci
logic.noun: lý lẽ | 理屈 | lógica | lógica | เหตุผล | logika
logo.noun: biểu trưng | ロゴ | logotipo | logotipo | โลโก้ | logo
lonely.adjective: trơ trọi | ぽつんとした | solitario | solitário | โดดเดี่ยว | sendirian
long.adjective: dài, lâu | 長い、長く | largo, mucho tiempo | longo, muito tempo | ยาว, นาน | panjang, lama
longer.adjective: dài hơn, lâu hơn | より長い、より長く | más largo, más tiempo | mais longo, mais tempo | ยาวกว่า, นานกว่า | lebih panjang, lebih lama
look.noun: cái nhìn, vẻ ngoài | 見ること、外観 | vistazo, aspecto | olhada, visual | การดู, รูปลักษณ์ | pandangan, tampilan
look.verb: nhìn | 見る | mirar | olhar | มอง, ดู | melihat
look.verb.seem: trông có vẻ | 〜に見える | parecer, verse | parecer | ดูเหมือน | tampak
loose.adjective: lỏng | 緩んだ | suelto | solto | หลวม | longgar
lose.verb: mất, thua | 失う、負ける | perder | perder | เสีย, แพ้ | kehilangan, rugi, kalah
loss.noun: khoản lỗ, tổn thất | 損失 | pérdida | perda, prejuízo | การขาดทุน, ความสูญเสีย | kerugian
loud.adjective: to (tiếng) | 大きな声の | fuerte | alto | เสียงดัง | keras
loudly.adverb: to tiếng | 大声で | en voz alta | alto | เสียงดัง | dengan keras
love.noun: tình yêu thương | 愛 | amor | amor | ความรัก | kasih sayang
love.verb: rất thích | 大好きである | encantar, amar | adorar | ชอบมาก | sangat menyukai
low.adjective: thấp | 低い | bajo | baixo | ต่ำ | rendah
lower.verb: hạ | 下げる | bajar | baixar | ลด | menurunkan
loyal.adjective: trung thành | 忠実な | leal, fiel | leal, fiel | ภักดี | setia
loyalty.noun: lòng trung thành | 忠誠心 | lealtad | lealdade | ความภักดี | kesetiaan
luck.noun: vận may | 運 | suerte | sorte | โชค | nasib, keberuntungan
lucky.adjective: may mắn | 幸運な | afortunado, de la suerte | sortudo, de sorte | โชคดี | beruntung
lunch.noun: bữa trưa | 昼食 | almuerzo | almoço | มื้อกลางวัน | makan siang
lunchtime.noun: giờ ăn trưa | 昼どき | hora del almuerzo | hora do almoço | เวลาพักเที่ยง | jam makan siang
luxury.noun: sự sang trọng, xa xỉ | 高級、ぜいたく品 | lujo | luxo | ความหรูหรา | kemewahan
