code.noun: mã | コード | código | código | รหัส, โค้ด | kode
coffee.noun: cà phê | コーヒー | café | café | กาแฟ | kopi
coin.noun: đồng xu | 硬貨 | moneda | moeda | เหรียญ | koin
cold.adjective: lạnh, lạnh nhạt | 冷たい | frío | frio | เย็น, เย็นชา | dingin
collagen.noun: collagen | コラーゲン | colágeno | colágeno | คอลลาเจน | kolagen
collapse.verb: sụp đổ | 破綻する、暴落する | derrumbarse | desmoronar | ล้ม, ทรุด | runtuh
colleague.noun: đồng nghiệp | 同僚 | colega | colega | เพื่อนร่วมงาน | rekan kerja
collect.verb: thu thập, gom | 集める | reunir, recoger | reunir, recolher | รวบรวม, เก็บ | mengumpulkan
collection.noun: bộ sưu tập, những thứ gom lại | 集めたもの | colección | coleção | สิ่งที่สะสมไว้ | kumpulan
color.noun: màu sắc | 色 | color | cor | สี | warna
colored.adjective: có màu | 色付きの | de color | colorido | มีสี | berwarna
combination.noun: sự kết hợp | 組み合わせ | combinación | combinação | การผสมผสาน | kombinasi
combine.verb: kết hợp | 組み合わせる | combinar | combinar | รวม | menggabungkan
come.verb: đến | 来る | venir, llegar | vir, chegar | มา | datang
comedy.noun: hài kịch | コメディー | comedia | comédia | การแสดงตลก | komedi
comfort.noun: sự thoải mái | 快適さ | comodidad | conforto | ความสบาย | kenyamanan
comfort.verb: an ủi | 慰める | consolar | consolar | ปลอบ | menghibur
comfortable.adjective: thoải mái | 快適な | cómodo | confortável | สบาย | nyaman
comfortably.adverb: một cách thoải mái | 無理なく | con comodidad | tranquilamente | อย่างสบายใจ | dengan nyaman
comforting.adjective: làm yên lòng | 安心させる | reconfortante | reconfortante | ทำให้สบายใจ | menenangkan
command.noun: lệnh | コマンド | comando | comando | คำสั่ง | perintah
comment.noun: lời nhận xét | コメント | comentario | comentário | ความเห็น | komentar
commit.verb: cam kết, ràng buộc | 約束する、義務づける | comprometer(se) | comprometer(-se) | ผูกมัด | berkomitmen, mengikat
commitment.noun: sự tận tâm | 熱意 | compromiso | comprometimento | ความทุ่มเท | komitmen
common.adjective: thường gặp | よくある | común | comum | ที่พบบ่อย | umum
commonly.adverb: thường | 一般に | comúnmente | geralmente | โดยทั่วไป | umumnya
communicate.verb: giao tiếp | 意思疎通する | comunicarse | comunicar-se | สื่อสาร | berkomunikasi
communication.noun: sự giao tiếp | 意思疎通 | comunicación | comunicação | การสื่อสาร | komunikasi
community.noun: cộng đồng | 地域社会 | comunidad | comunidade | ชุมชน | masyarakat
company.noun: công ty | 会社 | empresa | empresa | บริษัท | perusahaan
company.noun.companionship: sự bầu bạn | 人と一緒にいること | compañía | companhia | การมีคนอยู่ด้วย | teman
compare.verb: so sánh | 比べる | comparar | comparar | เปรียบเทียบ | membandingkan
comparison.noun: sự so sánh | 比較 | comparación | comparação | การเปรียบเทียบ | perbandingan
compete.verb: cạnh tranh | 競争する | competir | competir | แข่งขัน | bersaing
competition.noun: sự cạnh tranh | 競争 | competencia | concorrência | การแข่งขัน | persaingan
competitor.noun: đối thủ | 競合相手 | competidor | concorrente | คู่แข่ง | pesaing
complain.verb: phàn nàn | 不満を言う | quejarse | reclamar | บ่น, ร้องเรียน | mengeluh
complaint.noun: lời phàn nàn | 苦情 | queja | reclamação | ข้อร้องเรียน | keluhan
complete.adjective: đầy đủ, hoàn toàn | 完全な | completo | completo | สมบูรณ์ | lengkap, total
complete.verb: hoàn thành | 完成させる | completar | concluir | ทำให้เสร็จ | menyelesaikan
completely.adverb: hoàn toàn | 完全に | completamente | completamente | โดยสิ้นเชิง | sepenuhnya
complexity.noun: sự phức tạp | 複雑さ | complejidad | complexidade | ความซับซ้อน | kerumitan
complicated.adjective: phức tạp | 複雑な | complicado | complicado | ซับซ้อน | rumit
compliment.noun: lời khen | 褒め言葉 | cumplido | elogio | คำชม | pujian
compose.verb: soạn | 書く | redactar | redigir | เรียบเรียง | menyusun
compromise.noun: sự thỏa hiệp | 妥協案 | punto medio | meio-termo | ทางสายกลาง | jalan tengah
computer.noun: máy tính | コンピューター | computadora | computador | คอมพิวเตอร์ | komputer
computing.noun: tin học | コンピューター分野 | informática | informática | งานคอมพิวเตอร์ | komputasi
concentrate.verb: tập trung | 集中する | concentrarse | concentrar-se | มุ่งเน้น | berkonsentrasi
concern.noun: mối lo ngại | 懸念 | preocupación | preocupação | ข้อกังวล | kekhawatiran
concern.verb: liên quan đến | 〜に関わる | referirse a | dizer respeito a | เกี่ยวกับ | menyangkut
concerned.adjective: lo ngại | 心配して | preocupado | preocupado | กังวล | khawatir
conclude.verb: kết luận | 結論づける | concluir | concluir | สรุป | menyimpulkan
conclusion.noun: kết luận | 結論 | conclusión | conclusão | ข้อสรุป | kesimpulan
condition.noun: điều kiện, tình trạng | 条件、状態 | condición | condição | เงื่อนไข, สภาพ | syarat, kondisi
condition.noun.illness: chứng bệnh | 持病 | afección | problema de saúde | โรค, อาการ | penyakit
conference.noun: hội nghị | 会議、大会 | congreso | conferência | งานประชุม | konferensi
confession.noun: lời thú nhận | 告白 | confesión | confissão | คำสารภาพ | pengakuan
confidence.noun: lòng tin | 信頼 | confianza | confiança | ความเชื่อมั่น | kepercayaan
confident.adjective: tự tin, tin chắc | 自信のある | seguro | confiante | มั่นใจ | yakin
confidently.adverb: một cách tự tin | 自信を持って | con seguridad | com confiança | อย่างมั่นใจ | dengan yakin
confirm.verb: xác nhận | 確認する | confirmar | confirmar | ยืนยัน | mengonfirmasi
conflict.noun: xung đột | 対立 | conflicto | conflito | ความขัดแย้ง | konflik
confuse.verb: nhầm lẫn, làm rối | 混同する、混乱させる | confundir | confundir | สับสน, ทำให้งง | mencampuradukkan, membingungkan
confused.adjective: bối rối | 混乱した | confundido | confuso | สับสน | bingung
confusing.adjective: khó hiểu | 分かりにくい | confuso | confuso | ชวนสับสน | membingungkan
confusion.noun: sự nhầm lẫn | 混乱 | confusión | confusão | ความสับสน | kebingungan
congratulate.verb: chúc mừng | 祝う | felicitar | parabenizar | แสดงความยินดี | memberi selamat
connect.verb: kết nối | つなぐ | conectar | conectar | เชื่อมต่อ | menghubungkan
connection.noun: kết nối, mối liên hệ | 接続、つながり | conexión | conexão | การเชื่อมต่อ | koneksi, hubungan
consider.verb: cân nhắc, coi là | 検討する、みなす | considerar | considerar | พิจารณา, ถือว่า | mempertimbangkan, menganggap
considerably.adverb: đáng kể | かなり | considerablemente | consideravelmente | อย่างมาก | cukup banyak
consist.verb: gồm có | 〜から成る | consistir | consistir | ประกอบด้วย | terdiri
consistent.adjective: nhất quán | 一貫した | constante | consistente | สม่ำเสมอ | konsisten
consistently.adverb: một cách nhất quán | 一貫して | de forma constante | de forma consistente | อย่างสม่ำเสมอ | secara konsisten
constant.adjective: thường trực | 絶え間ない | constante | constante | ตลอดเวลา | terus-menerus
construction.noun: xây dựng | 建設 | construcción | construção | การก่อสร้าง | konstruksi
consumer.noun: người tiêu dùng | 消費者 | consumidor | consumidor | ผู้บริโภค | konsumen
consumption.noun: mức tiêu thụ | 消費 | consumo | consumo | การบริโภค | konsumsi
contact.noun: người liên hệ, sự tiếp xúc | 連絡相手、接触 | contacto | contato | ผู้ติดต่อ, การติดต่อ | kontak
contact.verb: liên hệ | 連絡する | contactar | contatar | ติดต่อ | menghubungi
contain.verb: chứa | 含む | contener | conter | มีอยู่ข้างใน | berisi
container.noun: công-ten-nơ, đồ chứa | コンテナ、容器 | contenedor | contêiner | ตู้สินค้า, ภาชนะ | peti kemas, wadah
content.noun: nội dung | 内容 | contenido | conteúdo | เนื้อหา | isi
contest.noun: cuộc đua tranh | 競争 | contienda | disputa | การแข่งขัน | persaingan
context.noun: ngữ cảnh | 文脈 | contexto | contexto | บริบท | konteks
continue.verb: tiếp tục | 続ける | continuar | continuar | ทำต่อ | melanjutkan
contract.noun: hợp đồng | 契約 | contrato | contrato | สัญญา | kontrak
contrast.noun: sự tương phản | 対照 | contraste | contraste | ความต่าง | kontras
contribution.noun: sự đóng góp | 貢献 | aporte | contribuição | สิ่งที่มีส่วนช่วย | sumbangan
control.noun: sự kiểm soát | 管理、制御 | control | controle | การควบคุม | kendali
control.verb: kiểm soát | 支配する、管理する | controlar | controlar | ควบคุม | mengendalikan
convenient.adjective: thuận tiện | 都合のよい | conveniente | conveniente | สะดวก | praktis
conversation.noun: cuộc trò chuyện | 会話 | conversación | conversa | การสนทนา | percakapan
convince.verb: thuyết phục | 納得させる | convencer | convencer | โน้มน้าว | meyakinkan
convinced.adjective: tin chắc | 確信した | convencido | convencido | เชื่อมั่น | yakin
convincing.adjective: có sức thuyết phục | 説得力のある | convincente | convincente | น่าเชื่อ | meyakinkan
cook.noun: người nấu ăn | 料理人 | cocinero | cozinheiro | คนทำอาหาร | juru masak
cook.verb: nấu | 料理する | cocinar | cozinhar | ทำอาหาร | memasak
cookie.noun: bánh quy | クッキー | galleta | biscoito | คุกกี้ | kue kering
cooking.noun: việc nấu ăn | 料理 | cocina | culinária | การทำอาหาร | masak-memasak
cool.verb: nguội đi | 冷める | enfriarse | esfriar | เย็นลง | mendingin
cooperation.noun: sự hợp tác | 協力 | cooperación | cooperação | ความร่วมมือ | kerja sama
cope.verb: xoay xở | 対処する | arreglárselas | dar conta | รับมือ | mengatasi
copy.noun: bản sao, bản | コピー、部 | copia | cópia | สำเนา, ฉบับ | salinan
copy.noun.book: bản in | 部 | ejemplar | exemplar | เล่ม | eksemplar
copy.noun.email: đồng gửi (CC) | 写しの送信先（CC） | copia (CC) | cópia (CC) | สำเนาถึง (CC) | tembusan (CC)
copy.verb: sao chép, bắt chước | 写す、まねる | copiar | copiar | คัดลอก, เลียนแบบ | menyalin, meniru
copy.verb.email: đồng gửi (CC) | CCに入れる | poner en copia | colocar em cópia | ใส่สำเนาถึง (CC) | menembuskan (CC)
cord.noun: sợi dây | ひも | cordón | corda | เชือก | tali
corner.noun: góc | 隅 | esquina, rincón | canto | มุม | sudut
correct.adjective: đúng | 正しい | correcto | correto | ถูกต้อง | benar
correct.verb: sửa | 訂正する | corregir | corrigir | แก้ไข | mengoreksi
correction.noun: sự chỉnh sửa | 修正 | corrección | correção | การแก้ไข | koreksi
cost.noun: chi phí | 費用 | costo | custo | ต้นทุน, ค่าใช้จ่าย | biaya
cost.verb: tốn, có giá | （費用が）かかる | costar | custar | มีราคา, ทำให้เสีย | berharga, memakan biaya
cotton.noun: bông | 綿 | algodón | algodão | ฝ้าย | kapas
count.noun: phương diện | 点 | aspecto | aspecto | ประเด็น | segi
count.verb: đếm, tính; có giá trị | 数える、価値がある | contar | contar | นับ, มีความหมาย | menghitung, berarti
counter.noun: quầy | カウンター | mostrador | balcão | เคาน์เตอร์ | konter
country.noun: đất nước | 国 | país | país | ประเทศ | negara
countryside.noun: nông thôn | 地方 | campo | interior | ชนบท | pedesaan
couple.noun: cặp vợ chồng | 夫婦 | pareja | casal | คู่สามีภรรยา | pasangan
courage.noun: lòng can đảm | 勇気 | valor | coragem | ความกล้า | keberanian
course.noun: khóa học | 講座 | curso | curso | หลักสูตร | kursus
cover.noun: bìa | 表紙 | portada | capa | ปก | sampul
cover.verb: bao gồm, đề cập, bao phủ | 扱う、カバーする | cubrir, abarcar | cobrir, abordar | ครอบคลุม | mencakup
cover.verb.pay: trang trải | まかなう | cubrir (gastos) | cobrir (custos) | ครอบคลุม (ค่าใช้จ่าย) | menutup (biaya)
cover.verb.substitute: làm thay | 代わりを務める | cubrir, suplir | cobrir, substituir | ทำแทน | menggantikan
coworker.noun: đồng nghiệp | 同僚 | compañero de trabajo | colega de trabalho | เพื่อนร่วมงาน | rekan kerja
crash.noun: vụ va chạm | 衝突事故 | choque | batida | การชน | tabrakan
crash.verb: bị sập | ダウンする | caerse | sair do ar | ล่ม | tumbang
crazy.adjective: điên rồ | 正気でない | loco | louco | บ้า | gila
cream.noun: kem | クリーム | crema | creme | ครีม | krim
create.verb: tạo ra | 作り出す | crear | criar | สร้าง | menciptakan
creative.adjective: sáng tạo | 創造的な | creativo | criativo | สร้างสรรค์ | kreatif
creator.noun: người tạo ra | 作り手 | creador | criador | ผู้สร้าง | pencipta
credit.noun: tín dụng | 融資、信用 | crédito | crédito | สินเชื่อ | kredit
credit.noun.praise: công lao | 手柄 | mérito | mérito | ความดีความชอบ | pengakuan jasa
crime.noun: tội ác | 犯罪 | delito | crime | อาชญากรรม | kejahatan
crisis.noun: khủng hoảng | 危機 | crisis | crise | วิกฤต | krisis
critic.noun: người chỉ trích | 批判する人 | crítico | crítico | ผู้วิจารณ์ | pengkritik
criticism.noun: lời phê bình | 批判 | crítica | crítica | คำวิจารณ์ | kritik
criticize.verb: phê bình | 批判する | criticar | criticar | วิจารณ์ | mengkritik
cross.verb: vắt qua, băng qua | 横切る | cruzar | cruzar | พาดผ่าน, ข้าม | melintasi
cross.verb.strike: gạch | 線を引いて消す | tachar | riscar | ขีดฆ่า | mencoret
crowd.noun: đám đông | 群衆 | multitud | multidão | ฝูงชน | kerumunan
crowded.adjective: chật kín | 混み合った | abarrotado | lotado | แน่น | padat
crucially.adverb: điều cốt yếu là | 重要なことに | lo decisivo es que | o essencial é que | ที่สำคัญยิ่ง | yang terpenting
cry.verb: khóc | 泣く | llorar | chorar | ร้องไห้ | menangis
culture.noun: văn hóa | 文化 | cultura | cultura | วัฒนธรรม | budaya
cup.noun: cốc | カップ | vaso, taza | copo, xícara | ถ้วย | gelas, cangkir
cure.noun: cách chữa | 解決法 | remedio | remédio | ทางแก้ | obat, solusi
curiosity.noun: sự tò mò; vật lạ | 好奇心、珍しい物 | curiosidad | curiosidade | ความอยากรู้, ของแปลก | rasa ingin tahu, barang unik
curious.adjective: tò mò; kỳ lạ | 好奇心の強い、奇妙な | curioso | curioso | อยากรู้, แปลก | ingin tahu, aneh
currency.noun: tiền tệ | 通貨 | moneda, divisa | moeda | สกุลเงิน | mata uang
current.adjective: hiện tại | 現在の | actual | atual | ปัจจุบัน | saat ini
currently.adverb: hiện nay | 現在 | actualmente | atualmente | ขณะนี้ | saat ini
curve.noun: đường cong | 曲線 | curva | curva | เส้นโค้ง | kurva
custom.noun: tập quán | 慣習 | costumbre | costume | ธรรมเนียม | kebiasaan
customer.noun: khách hàng | 客 | cliente | cliente | ลูกค้า | pelanggan
cut.verb: cắt, cắt giảm | 削る、切る | recortar, cortar | cortar | ตัด, ลด | memotong, memangkas
cycle.noun: chu trình | サイクル | ciclo | ciclo | วงจร | siklus
