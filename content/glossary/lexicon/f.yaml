face.noun: khuôn mặt | 顔 | cara | rosto | ใบหน้า | wajah
face.verb: đối mặt | 直面する | enfrentar | enfrentar | เผชิญ | menghadapi
fact.noun: sự thật | 事実 | hecho | fato | ข้อเท็จจริง | fakta
factor.noun: yếu tố | 要因 | factor | fator | ปัจจัย | faktor
factory.noun: nhà máy | 工場 | fábrica | fábrica | โรงงาน | pabrik
fade.verb: phai, giảm dần | 薄れる | desvanecerse | desbotar, diminuir | จางลง | memudar
fail.verb: thất bại, hỏng | 失敗する、故障する | fracasar, fallar | fracassar, falhar | ล้มเหลว, ขัดข้อง | gagal, rusak
failed.adjective: thất bại | 失敗した | fallido | fracassado | ที่ล้มเหลว | yang gagal
failure.noun: sự thất bại | 失敗 | fracaso, falla | fracasso, falha | ความล้มเหลว | kegagalan
fair.adjective: công bằng | 公平な | justo | justo | ยุติธรรม | adil
fairly.adverb: khá | かなり | bastante | bastante | ค่อนข้าง | cukup
fall.noun: mùa thu | 秋 | otoño | outono | ฤดูใบไม้ร่วง | musim gugur
fall.verb: giảm, rơi | 下がる、落ちる | caer, bajar | cair | ลดลง, ตก | turun, jatuh
familiar.adjective: quen thuộc | なじみのある | conocido, familiarizado | conhecido, familiarizado | คุ้นเคย | akrab, dikenal
family.noun: gia đình | 家族 | familia | família | ครอบครัว | keluarga
famous.adjective: nổi tiếng | 有名な | famoso | famoso | มีชื่อเสียง | terkenal
famously.adverb: có tiếng là | 有名なほど | notoriamente | notoriamente | จนขึ้นชื่อ | terkenal
fan.noun: người hâm mộ | ファン | aficionado | fã | แฟน | penggemar
fantasy.noun: sự mơ tưởng | 空想 | fantasía | fantasia | จินตนาการ | khayalan
far.adverb: xa | 遠くに | lejos | longe | ไกล | jauh
far.adverb.degree: hơn nhiều | はるかに | mucho (más) | muito (mais) | มาก (กว่า) | jauh (lebih)
fare.noun: tiền xe, giá vé | 運賃 | tarifa | tarifa | ค่าโดยสาร | ongkos
farm.noun: trang trại | 農場 | granja | fazenda | ฟาร์ม | peternakan
farmer.noun: nông dân | 農家 | granjero | produtor rural | เกษตรกร | peternak
fashion.noun: thời trang, mốt | ファッション、流行 | moda | moda | แฟชั่น | mode
fashionable.adjective: hợp thời trang | おしゃれな | de moda | da moda | ทันสมัย | modis
fast.adjective: nhanh | 速い | rápido | rápido | เร็ว | cepat
fast.adverb: nhanh | 速く | rápido | rápido | อย่างรวดเร็ว | dengan cepat
fasten.verb: cài, thắt | 締める | abrochar | afivelar | คาด, รัด | mengencangkan
father.noun: cha | 父 | padre | pai | พ่อ | ayah
fault.noun: lỗi, khuyết điểm | 責任、欠点 | culpa, defecto | culpa, defeito | ความผิด, ข้อบกพร่อง | kesalahan, cacat
faulty.adjective: bị lỗi | 欠陥のある | defectuoso | com defeito | ชำรุด | rusak
favor.noun: sự giúp đỡ, phần lợi | 頼み事、有利 | favor | favor | ความช่วยเหลือ, ประโยชน์ | bantuan, keuntungan
favorite.adjective: yêu thích | お気に入りの | favorito | favorito | ที่ชื่นชอบ | favorit
favorite.noun: thứ được ưa thích | お気に入り | favorito | favorito | ของโปรด | kesukaan
fear.noun: nỗi sợ | 恐れ | miedo | medo | ความกลัว | rasa takut
fear.verb: lo sợ | 恐れる | temer | temer | กลัว | takut
feature.noun: tính năng | 機能 | función | recurso | คุณสมบัติ | fitur
feature.verb: có hình, làm nổi bật | 目立たせる | mostrar | destacar | แสดงเด่น | menampilkan
fee.noun: phí | 料金 | cuota, tarifa | taxa | ค่าธรรมเนียม | biaya
feedback.noun: góp ý | フィードバック | retroalimentación | feedback | ข้อเสนอแนะ | umpan balik
feel.verb: cảm thấy | 感じる | sentir(se) | sentir(-se) | รู้สึก | merasa, terasa
feeling.noun: cảm giác | 気持ち | sensación, sentimiento | sensação, sentimento | ความรู้สึก | perasaan
fewer.adjective: ít hơn | より少ない | menos | menos | น้อยกว่า | lebih sedikit
field.noun: lĩnh vực | 分野 | campo, sector | área | สายงาน | bidang
fifth.noun: một phần năm; thứ năm | 5分の1、5番目 | quinto | quinto | หนึ่งในห้า, ที่ห้า | seperlima, kelima
fiftieth.adjective: thứ năm mươi | 50番目の | quincuagésimo | quinquagésimo | ที่ห้าสิบ | kelima puluh
fight.noun: cuộc cãi vã | けんか | pelea | briga | การทะเลาะ | pertengkaran
fight.verb: tranh đấu | 争う | pelear | brigar, lutar | ต่อสู้ | bertikai, melawan
figure.noun: con số | 数字 | cifra | número | ตัวเลข | angka
file.noun: tệp | ファイル | archivo | arquivo | ไฟล์ | berkas
fill.verb: làm đầy | 満たす | llenar | encher | เติมให้เต็ม | mengisi
film.noun: phim (điện ảnh) | 映画 | película, video | filme | ภาพยนตร์ | film
film.noun.camera: phim chụp ảnh | 写真フィルム | rollo fotográfico | filme fotográfico | ฟิล์มถ่ายรูป | film kamera
filter.noun: bộ lọc | フィルター | filtro | filtro | ฟิลเตอร์ | filter
final.adjective: cuối cùng | 最終の | final | final | สุดท้าย | terakhir, final
finally.adverb: cuối cùng | ついに、最後に | por fin, finalmente | finalmente | ในที่สุด, สุดท้าย | akhirnya
finance.noun: tài chính | 財務 | finanzas | finanças | การเงิน | keuangan
financial.adjective: thuộc tài chính | 金融の、財務の | financiero | financeiro | ทางการเงิน | finansial
find.verb: tìm thấy, nhận thấy | 見つける、分かる | encontrar | encontrar, descobrir | หา, พบ | menemukan
find.verb.consider: thấy (là) | 〜だと感じる | parecerle a uno | achar | รู้สึกว่า | merasa
find.verb.discover: nhận thấy, phát hiện | 分かる、気づく | descubrir | descobrir | พบว่า | mendapati
finding.noun: phát hiện | 調査結果 | hallazgo | descoberta | ข้อค้นพบ | temuan
fine.adjective: ổn, tốt | 問題ない、結構な | bien, bueno | bem, bom | ดี, ไม่มีปัญหา | baik, tidak apa-apa
fine.verb: phạt tiền | 罰金を科す | multar | multar | ปรับเงิน | mendenda
finger.noun: ngón tay | 指 | dedo | dedo | นิ้ว | jari
finish.noun: lúc kết thúc | 終わり | final | fim | ตอนจบ | akhir
finish.verb: làm xong | 終える、終わる | terminar | terminar | ทำเสร็จ | menyelesaikan, selesai
finished.adjective: đã hoàn thành | 完成した | terminado | pronto | เสร็จแล้ว | selesai, jadi
firm.adjective: dứt khoát | 断固とした | firme | firme | หนักแน่น | tegas
firm.noun: công ty | 会社 | firma, empresa | firma, empresa | บริษัท | perusahaan
first.adjective: đầu tiên | 最初の | primero | primeiro | แรก | pertama
first.adverb: trước tiên, lần đầu | まず、初めて | primero, por primera vez | primeiro, pela primeira vez | ก่อน, ครั้งแรก | pertama-tama, lebih dulu
fit.verb: vừa, phù hợp | 収まる、合う | caber, encajar | caber, encaixar | พอดี, เข้ากัน | muat, cocok
fit.verb.install: lắp | 取り付ける | equipar | equipar | ติดตั้ง | memasangi
fix.verb: sửa, khắc phục | 直す | arreglar | consertar | แก้ไข, ซ่อม | memperbaiki
fixed.adjective: cố định | 固定の | fijo | fixo | ตายตัว | tetap
flag.noun: lá cờ | 旗 | bandera | bandeira | ธง | bendera
flat.adjective: phẳng, dẹt | 平らな | plano | plano | แบน, ราบ | datar, pipih
flat.adjective.direct: thẳng thừng | きっぱりした | rotundo | categórico | ตรง ๆ | tegas
flat.adjective.unchanged: đi ngang | 横ばいの | estancado | estagnado | ทรงตัว | stagnan
flavor.noun: hương vị | 味 | sabor | sabor | รสชาติ | rasa
flexible.adjective: linh hoạt | 柔軟な | flexible | flexível | ยืดหยุ่น | fleksibel
flight.noun: chuyến bay | フライト | vuelo | voo | เที่ยวบิน | penerbangan
flood.verb: làm tràn ngập | あふれさせる | inundar | inundar | ทำให้ท่วมท้น | membanjiri
floor.noun: sàn, tầng | 床、階 | piso | chão, andar | พื้น, ชั้น | lantai
flower.noun: bông hoa | 花 | flor | flor | ดอกไม้ | bunga
fluent.adjective: lưu loát | 流暢な | fluido, con fluidez | fluente | คล่อง | fasih
fly.verb: bay, chở bằng máy bay | 飛行機で行く、運ぶ | volar, llevar en avión | voar, levar de avião | บิน | terbang, menerbangkan
focus.verb: tập trung | 集中する | centrarse | focar | มุ่งเน้น | berfokus
fold.verb: gấp | 折る | doblar | dobrar | พับ | melipat
folder.noun: thư mục | フォルダー | carpeta | pasta | โฟลเดอร์ | folder
follow.verb: theo, theo sau | 従う、続く | seguir | seguir | ตาม | mengikuti, menyusul
following.adjective: tiếp theo | 次の | siguiente | seguinte | ถัดมา | berikutnya
food.noun: thức ăn | 食べ物 | comida | comida | อาหาร | makanan
fool.verb: đánh lừa | だます | engañar | enganar | หลอก | mengelabui
foolish.adjective: dại dột | 愚かな | tonto | tolo | โง่เขลา | bodoh
foot.noun: bàn chân | 足 | pie | pé | เท้า | kaki
force.verb: buộc | 強いる | obligar | obrigar | บังคับ | memaksa
foreign.adjective: nước ngoài | 外国の | extranjero | estrangeiro | ต่างประเทศ | asing
foreigner.noun: người nước ngoài | 外国人 | extranjero | estrangeiro | ชาวต่างชาติ | orang asing
forever.adverb: mãi mãi | 永遠に | para siempre | para sempre | ตลอดไป | selamanya
forget.verb: quên | 忘れる | olvidar | esquecer | ลืม | lupa
forgive.verb: tha thứ | 許す | perdonar | perdoar | ให้อภัย | memaafkan
fork.noun: nĩa | フォーク | tenedor | garfo | ส้อม | garpu
form.noun: biểu mẫu | 記入用紙 | formulario | formulário | แบบฟอร์ม | formulir
form.noun.shape: hình thức | 形 | forma | forma | รูปแบบ | bentuk
form.verb: hình thành | 形作る | formar | formar | ก่อขึ้น | membentuk
formal.adjective: trang trọng | 堅い | formal | formal | เป็นทางการ | resmi
formally.adverb: một cách chính thức | 正式に | formalmente | formalmente | อย่างเป็นทางการ | secara resmi
former.adjective: cũ, cựu | 以前の | antiguo, ex | antigo, ex- | อดีต | mantan
fortunately.adverb: may thay | 幸い | por suerte | felizmente | โชคดีที่ | untungnya
fortune.noun: khoản tiền lớn | 大金 | fortuna | fortuna | เงินมหาศาล | uang yang sangat banyak
forward.adverb: về phía trước | 前へ | hacia adelante | para a frente | ไปข้างหน้า | ke depan
forward.verb: chuyển tiếp | 転送する | reenviar | encaminhar | ส่งต่อ | meneruskan
found.verb: sáng lập | 設立する | fundar | fundar | ก่อตั้ง | mendirikan
foundation.noun: nền tảng | 土台 | base | base | รากฐาน | fondasi
founder.noun: nhà sáng lập | 創業者 | fundador | fundador | ผู้ก่อตั้ง | pendiri
fourth.adjective: thứ tư | 4番目の | cuarto | quarto | ที่สี่ | keempat
frankly.adverb: thẳng thắn | 率直に | con franqueza | francamente | อย่างตรงไปตรงมา | terus terang
free.adjective: miễn phí | 無料の | gratis | grátis | ฟรี | gratis
free.adjective.available: rảnh, tự do | 空いている、自由な | libre | livre | ว่าง, อิสระ | luang, bebas
freedom.noun: sự tự do | 自由 | libertad | liberdade | อิสระ | kebebasan
freely.adverb: thoải mái | 惜しみなく | libremente | livremente | โดยไม่หวง | dengan bebas
freeze.verb: bị treo; giữ nguyên (giá) | 固まる、据え置く | congelar(se) | travar, congelar | ค้าง, ตรึง | macet, membekukan
frequent.adjective: thường xuyên | 頻繁な | frecuente | frequente | บ่อย | sering
frequently.adverb: thường xuyên | しばしば | con frecuencia | com frequência | บ่อยครั้ง | sering kali
fresh.adjective: tươi, mới | 新鮮な | fresco, nuevo | fresco, novo | สด, ใหม่ | segar
fried.adjective: chiên | 揚げた | frito | frito | ทอด | goreng
friend.noun: bạn | 友人 | amigo | amigo | เพื่อน | teman
friendly.adjective: thân thiện | 親しみやすい | amable | simpático | เป็นมิตร | ramah
frightened.adjective: sợ hãi | おびえた | asustado | assustado | ตกใจกลัว | ketakutan
frightening.adjective: đáng sợ | 恐ろしい | aterrador | assustador | น่ากลัว | menakutkan
front.noun: phía trước | 前 | frente | frente | ด้านหน้า | depan
frustrating.adjective: gây bực bội | もどかしい | frustrante | frustrante | น่าหงุดหงิด | membuat frustrasi
frustration.noun: sự bực bội | いらだち | frustración | frustração | ความหงุดหงิด | rasa frustrasi
fuel.noun: nhiên liệu | 燃料 | combustible | combustível | เชื้อเพลิง | bahan bakar
full.adjective: đầy, đầy đủ | いっぱいの、完全な | lleno, completo | cheio, completo | เต็ม | penuh, lengkap
fully.adverb: đầy đủ | 十分に | por completo | totalmente | อย่างครบถ้วน | sepenuhnya
fun.adjective: vui | 楽しい | divertido | divertido | สนุก | seru
funny.adjective: buồn cười | おかしい | gracioso | engraçado | ตลก | lucu
furious.adjective: giận dữ | 激怒した | furioso | furioso | โกรธจัด | sangat marah
furniture.noun: đồ nội thất | 家具 | muebles | móveis | เฟอร์นิเจอร์ | mebel
further.adverb: xa hơn, thêm nữa | さらに先へ | más lejos, más | mais longe, mais | ไกลกว่า, ต่อไป | lebih jauh
future.adjective: trong tương lai | 今後の | futuro | futuro | ในอนาคต | mendatang
future.noun: tương lai | 将来 | futuro | futuro | อนาคต | masa depan
