o'clock.adverb: giờ (đúng) | 〜時 | en punto | horas (em ponto) | นาฬิกา, โมง | pukul
obey.verb: tuân theo | 従う | obedecer | obedecer | ทำตาม | mematuhi
object.verb: phản đối | 反対する | oponerse | opor-se | คัดค้าน | berkeberatan
objection.noun: ý kiến phản đối | 反対意見 | objeción | objeção | ข้อคัดค้าน | keberatan
observe.verb: quan sát, nhận xét | 観察する、指摘する | observar | observar | สังเกต | mengamati
obstacle.noun: trở ngại | 障害 | obstáculo | obstáculo | อุปสรรค | hambatan
obvious.adjective: hiển nhiên | 明らかな | obvio | óbvio | ชัดเจน | jelas
obviously.adverb: hiển nhiên | 明らかに | obviamente | obviamente | เห็นได้ชัดว่า | jelas
occasion.noun: dịp | 機会 | ocasión | ocasião | ครั้ง, โอกาส | kesempatan
occasionally.adverb: thỉnh thoảng | 時折 | de vez en cuando | de vez em quando | เป็นครั้งคราว | sesekali
odd.adjective: kỳ lạ | 奇妙な | raro | estranho | แปลก | aneh
oddly.adverb: lạ thay | 妙なことに | curiosamente | curiosamente | น่าแปลกที่ | anehnya
off.adverb: ra khỏi, tắt | 離れて、外れて | fuera, apagado | fora, desligado | ออก, ปิด | lepas, mati
off.preposition: khỏi | 〜から離れて | fuera de | para fora de | ออกจาก | dari, lepas dari
offend.verb: làm phật lòng | 気を悪くさせる | ofender | ofender | ทำให้ขุ่นเคือง | menyinggung
offense.noun: sự phật lòng | 不快感 | ofensa | ofensa | ความขุ่นเคือง | rasa tersinggung
offer.noun: lời đề nghị, ưu đãi | 申し出、提示 | oferta | oferta | ข้อเสนอ | tawaran
offer.verb: đưa ra, cung cấp | 提供する、申し出る | ofrecer | oferecer | เสนอ | menawarkan
office.noun: văn phòng | オフィス | oficina | escritório | สำนักงาน | kantor
official.noun: quan chức | 当局者 | funcionario | autoridade | เจ้าหน้าที่ | pejabat
officially.adverb: chính thức | 正式に | oficialmente | oficialmente | อย่างเป็นทางการ | secara resmi
offline.adjective: ngoại tuyến | オフラインの | desconectado | desconectado | ออฟไลน์ | luring
often.adverb: thường | よく | a menudo | muitas vezes | บ่อย | sering
oh.interjection: ồ | ああ | ah | ah | อ้อ | oh
old.adjective: cũ, già | 古い、年を取った | viejo, antiguo | velho, antigo | เก่า, แก่ | lama, tua
old.adjective.age: tuổi; đã được (bao lâu) | 〜歳の、〜前の | de edad, de antigüedad | de idade | อายุ | berumur
once.adverb: một lần; từng | 一度、かつて | una vez | uma vez | ครั้งหนึ่ง | sekali; pernah
once.conjunction: một khi | いったん〜すると | una vez que | assim que | เมื่อ…แล้ว | begitu, setelah
online.adjective: trực tuyến | オンラインの、ネットで | en línea | on-line | ออนไลน์ | daring
only.adjective: duy nhất | 唯一の | único | único | เพียงหนึ่งเดียว | satu-satunya
only.adverb: chỉ | 〜だけ | solo | só, apenas | เท่านั้น | hanya
onto.preposition: lên trên | 〜の上へ | a, sobre | para cima de | ขึ้นไปบน | ke atas
open.adjective: mở, cởi mở, còn ngỏ | 開いた、率直な | abierto | aberto | เปิด, เปิดเผย | terbuka
open.adjective.unresolved: còn dang dở | 未解決の | pendiente | pendente | ยังค้างอยู่ | belum selesai
open.verb: mở | 開く | abrir | abrir | เปิด | membuka
opening.noun: phần mở đầu | 出だし | inicio, apertura | abertura | การเปิดเรื่อง | pembuka
openly.adverb: công khai | 率直に | abiertamente | abertamente | อย่างเปิดเผย | secara terbuka
openness.noun: sự cởi mở | 開かれた姿勢 | apertura | abertura | ความเปิดเผย | keterbukaan
operate.verb: vận hành | 操作する、運営する | operar | operar | ใช้งาน, ดำเนินงาน | mengoperasikan, beroperasi
operation.noun: hoạt động vận hành | 業務 | operación | operação | การปฏิบัติงาน | operasi
opinion.noun: ý kiến | 意見 | opinión | opinião | ความคิดเห็น | pendapat
opportunity.noun: cơ hội | 機会 | oportunidad | oportunidade | โอกาส | kesempatan
opposite.adjective: ngược lại | 反対の | opuesto | oposto | ตรงกันข้าม | berlawanan
opposite.noun: điều ngược lại | 反対 | lo contrario | o contrário | สิ่งตรงกันข้าม | kebalikan
optimistic.adjective: lạc quan | 楽観的な | optimista | otimista | มองในแง่ดี | optimistis
option.noun: phương án | 選択肢 | opción | opção | ทางเลือก | pilihan
orange.noun: quả cam | オレンジ | naranja | laranja | ส้ม | jeruk
order.noun: đơn hàng | 注文 | pedido | pedido | คำสั่งซื้อ | pesanan
order.noun.command: mệnh lệnh | 命令 | orden, mandato | ordem, comando | คำสั่ง | perintah
order.noun.sequence: thứ tự | 順序 | orden | ordem | ลำดับ | urutan
order.verb: đặt hàng | 注文する | pedir, encargar | pedir, encomendar | สั่งซื้อ | memesan
order.verb.command: ra lệnh | 命じる | ordenar | ordenar | สั่ง | memerintahkan
ordinary.adjective: bình thường | 普通の | común y corriente | comum | ธรรมดา | biasa
organization.noun: tổ chức | 組織 | organización | organização | องค์กร | organisasi
organize.verb: tổ chức, sắp xếp | 企画する、整理する | organizar | organizar | จัด | mengatur, menyelenggarakan
origin.noun: nguồn gốc | 出どころ | origen | origem | แหล่งที่มา | asal
original.adjective: ban đầu | 元の | original | original | ดั้งเดิม | asli, awal
original.noun: bản gốc | 元のもの | original | original | ต้นฉบับ, แบบดั้งเดิม | versi asli
otherwise.adverb: nếu không | さもなければ | de lo contrario | caso contrário | มิฉะนั้น | kalau tidak
ours.pronoun: của chúng tôi | 私たちのもの | el nuestro | o nosso | ของเรา | milik kami
out.adverb: ra, ra ngoài | 外へ | fuera | fora | ออก | keluar
outcome.noun: kết quả | 結果 | resultado | resultado | ผลลัพธ์ | hasil
outdoor.adjective: ngoài trời | アウトドアの | para el aire libre | para o ar livre | กลางแจ้ง | luar ruang
outline.noun: dàn ý | 概要 | esquema | esboço | โครงร่าง | kerangka
outside.preposition: bên ngoài | 〜の外に | fuera (de) | fora (de) | ข้างนอก | di luar
outsider.noun: người ngoài | 部外者 | persona de fuera | pessoa de fora | คนนอก | orang luar
over.adjective: kết thúc | 終わって | terminado | encerrado | จบแล้ว | selesai
over.adverb: lại, qua (phía khác) | ひっくり返して、向こうへ | al otro lado, de nuevo | para o outro lado, de novo | กลับด้าน, ข้ามไป | berbalik, ke sana
over.preposition.during: trong suốt, trong lúc | 〜の間に、〜しながら | a lo largo de, durante | ao longo de, durante | ตลอด, ระหว่าง | selama, sambil
over.preposition.more: hơn | 〜を超える | más de | mais de | มากกว่า | lebih dari
overlook.verb: bỏ sót | 見落とす | pasar por alto | deixar passar | มองข้าม | melewatkan
overnight.adjective: qua đêm | 翌日着の | de un día para otro | de um dia para o outro | ข้ามคืน | dalam semalam
overtake.verb: vượt qua | 追い越す | superar | ultrapassar | แซง | menyalip
owe.verb: nợ | 借りがある | deber | dever | เป็นหนี้ | berutang
own.adjective: của riêng mình | 自分自身の | propio | próprio | ของตัวเอง | sendiri
own.adjective.alone: một mình (on one's own) | 一人で（on one's own） | solo (on one's own) | sozinho (on one's own) | ตามลำพัง (on one's own) | sendirian (on one's own)
own.verb: sở hữu | 所有する | poseer | possuir | เป็นเจ้าของ | memiliki
owner.noun: chủ sở hữu | 所有者 | dueño | dono | เจ้าของ | pemilik
