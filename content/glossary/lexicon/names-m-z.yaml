M-Pesa.name: dịch vụ chuyển tiền di động ở Kenya | ケニアの携帯送金サービス | servicio keniano de dinero móvil | serviço queniano de dinheiro móvel | บริการโอนเงินมือถือของเคนยา | layanan uang seluler Kenya
Maersk.name: hãng vận tải biển Đan Mạch | デンマークの海運会社 | naviera danesa | empresa dinamarquesa de navegação | บริษัทเดินเรือเดนมาร์ก | perusahaan pelayaran Denmark
Magazine Luiza.name: chuỗi bán lẻ Brazil | ブラジルの小売チェーン | cadena minorista brasileña | rede varejista brasileira | เครือค้าปลีกบราซิล | jaringan ritel Brasil
Mai Kieu Lien.name: Mai Kiều Liên, tổng giám đốc Vinamilk | ビナミルクのCEO | directora de Vinamilk | presidente da Vinamilk | ซีอีโอของวินามิลค์ | CEO Vinamilk
Malcom McLean.name: người khởi xướng vận tải công-ten-nơ | コンテナ輸送の先駆者 | pionero del transporte en contenedores | pioneiro do transporte em contêineres | ผู้บุกเบิกการขนส่งด้วยตู้สินค้า | perintis angkutan peti kemas
Mali.name: tên nữ | 女性の名前 | nombre de mujer | nome de mulher | ชื่อผู้หญิง | nama perempuan
March.noun: tháng Ba | 3月 | marzo | março | มีนาคม | Maret
Marcos Galperin.name: nhà sáng lập Mercado Libre | メルカドリブレの創業者 | fundador de Mercado Libre | fundador do Mercado Livre | ผู้ก่อตั้งเมร์กาโดลิเบร | pendiri Mercado Libre
Mark Fields.name: một quản lý của Ford | フォードの幹部 | directivo de Ford | executivo da Ford | ผู้บริหารของฟอร์ด | manajer Ford
Masahiro Hara.name: kỹ sư tạo ra mã QR | 原昌宏、QRコードの開発者 | inventor del código QR | inventor do código QR | ผู้คิดค้นคิวอาร์โค้ด | penemu kode QR
Masao Ogura.name: cựu chủ tịch Yamato | 小倉昌男、ヤマト運輸の元社長 | expresidente de Yamato | ex-presidente da Yamato | อดีตประธานยามาโตะ | mantan pemimpin Yamato
Masaru Ibuka.name: đồng sáng lập Sony | 井深大、ソニーの共同創業者 | cofundador de Sony | cofundador da Sony | ผู้ร่วมก่อตั้งโซนี่ | salah satu pendiri Sony
Maurice McDonald.name: đồng sáng lập McDonald's | マクドナルドの共同創業者 | cofundador de McDonald's | cofundador do McDonald's | ผู้ร่วมก่อตั้งแมคโดนัลด์ | salah satu pendiri McDonald's
May.noun: tháng Năm | 5月 | mayo | maio | พฤษภาคม | Mei
Maya.name: tên nữ | 女性の名前 | nombre de mujer | nome de mulher | ชื่อผู้หญิง | nama perempuan
McDonald.name: họ của anh em sáng lập McDonald's | マクドナルドを創業した兄弟の姓 | apellido de los fundadores de McDonald's | sobrenome dos fundadores do McDonald's | นามสกุลของผู้ก่อตั้งแมคโดนัลด์ | nama keluarga pendiri McDonald's
McLean.name: người khởi xướng vận tải công-ten-nơ | コンテナ輸送の先駆者 | pionero del transporte en contenedores | pioneiro do transporte em contêineres | ผู้บุกเบิกการขนส่งด้วยตู้สินค้า | perintis angkutan peti kemas
Melanie Perkins.name: đồng sáng lập Canva | Canvaの共同創業者 | cofundadora de Canva | cofundadora do Canva | ผู้ร่วมก่อตั้งแคนวา | salah satu pendiri Canva
Mercado Libre.name: sàn mua bán trực tuyến Mỹ Latinh | 中南米の通販サイト | sitio latinoamericano de compras | Mercado Livre, site de compras | เว็บซื้อขายของลาตินอเมริกา | lokapasar Amerika Latin
Mercado Pago.name: dịch vụ thanh toán của Mercado Libre | メルカドリブレの決済サービス | servicio de pagos de Mercado Libre | serviço de pagamentos do Mercado Livre | บริการชำระเงินของเมร์กาโดลิเบร | layanan pembayaran Mercado Libre
Mercadona.name: chuỗi siêu thị Tây Ban Nha | スペインのスーパー | cadena española de supermercados | rede espanhola de supermercados | เครือซูเปอร์มาร์เก็ตสเปน | jaringan swalayan Spanyol
Mexican.adjective: của Mexico | メキシコの | mexicano | mexicano | ของเม็กซิโก | dari Meksiko
Mexico.name: nước Mexico | メキシコ | México | México | เม็กซิโก | Meksiko
Michael Dubin.name: nhà sáng lập Dollar Shave Club | ダラー・シェイブ・クラブの創業者 | fundador de Dollar Shave Club | fundador do Dollar Shave Club | ผู้ก่อตั้งดอลลาร์เชฟคลับ | pendiri Dollar Shave Club
Michelin.name: hãng lốp Pháp và họ của người sáng lập | フランスのタイヤ会社、その創業家 | fabricante francés de neumáticos y sus fundadores | fabricante francesa de pneus e seus fundadores | บริษัทยางฝรั่งเศสและตระกูลผู้ก่อตั้ง | produsen ban Prancis dan keluarga pendirinya
Microsoft.name: công ty phần mềm Mỹ | 米国のソフトウェア会社 | empresa estadounidense de software | empresa americana de software | บริษัทซอฟต์แวร์อเมริกัน | perusahaan perangkat lunak AS
Mike Krieger.name: đồng sáng lập Instagram | インスタグラムの共同創業者 | cofundador de Instagram | cofundador do Instagram | ผู้ร่วมก่อตั้งอินสตาแกรม | salah satu pendiri Instagram
Mikitani.name: nhà sáng lập Rakuten | 三木谷浩史、楽天の創業者 | fundador de Rakuten | fundador da Rakuten | ผู้ก่อตั้งราคูเท็น | pendiri Rakuten
Mobile World.name: Thế Giới Di Động | ベトナムの携帯電話販売チェーン | cadena vietnamita de celulares | rede vietnamita de celulares | เครือร้านมือถือเวียดนาม | jaringan toko ponsel Vietnam
Momofuku Ando.name: nhà sáng lập Nissin | 安藤百福、日清食品の創業者 | fundador de Nissin | fundador da Nissin | ผู้ก่อตั้งนิสชิน | pendiri Nissin
Monday.noun: thứ Hai | 月曜日 | lunes | segunda-feira | วันจันทร์ | Senin
Moore.name: đồng sáng lập Intel | インテルの共同創業者 | cofundador de Intel | cofundador da Intel | ผู้ร่วมก่อตั้งอินเทล | salah satu pendiri Intel
Mozambique.name: một nước ở đông nam châu Phi | モザンビーク | Mozambique | Moçambique | โมซัมบิก | Mozambik
Mulally.name: cựu tổng giám đốc Ford | フォードの元CEO | exdirector de Ford | ex-presidente da Ford | อดีตซีอีโอของฟอร์ด | mantan CEO Ford
Mutiara Djokosoetono.name: nhà sáng lập Blue Bird | ブルーバードの創業者 | fundadora de Blue Bird | fundadora da Blue Bird | ผู้ก่อตั้งบลูเบิร์ด | pendiri Blue Bird
Nadella.name: tổng giám đốc Microsoft | マイクロソフトのCEO | director de Microsoft | presidente da Microsoft | ซีอีโอของไมโครซอฟท์ | CEO Microsoft
Nestle.name: công ty thực phẩm Thụy Sĩ | スイスの食品会社 | empresa suiza de alimentos | empresa suíça de alimentos | บริษัทอาหารสวิส | perusahaan makanan Swiss
Netflix.name: dịch vụ xem phim trực tuyến | 動画配信サービス | servicio de películas en línea | serviço de filmes on-line | บริการดูหนังออนไลน์ | layanan film daring
New Event.name: nút "Sự kiện mới" | 「新しい予定」ボタン | botón "Nuevo evento" | botão "Novo evento" | ปุ่ม "กิจกรรมใหม่" | tombol "Acara Baru"
New Jersey.name: một bang của Mỹ | 米国の州 | estado de EE. UU. | estado dos EUA | รัฐหนึ่งในสหรัฐฯ | negara bagian AS
New York.name: một thành phố ở Mỹ | 米国の都市 | ciudad de EE. UU. | cidade dos EUA | เมืองหนึ่งในสหรัฐฯ | kota di AS
Nguyen Duc Tai.name: Nguyễn Đức Tài, nhà sáng lập Thế Giới Di Động | モバイル・ワールドの創業者 | fundador de Mobile World | fundador da Mobile World | ผู้ก่อตั้งโมบายล์เวิลด์ | pendiri Mobile World
Nigeria.name: một nước ở Tây Phi | ナイジェリア | Nigeria | Nigéria | ไนจีเรีย | Nigeria
Nigerian.noun: người Nigeria | ナイジェリア人 | nigeriano | nigeriano | ชาวไนจีเรีย | orang Nigeria
Nils Bohlin.name: kỹ sư của Volvo | ボルボの技術者 | ingeniero de Volvo | engenheiro da Volvo | วิศวกรของวอลโว่ | insinyur Volvo
Nintendo.name: hãng trò chơi Nhật Bản | 任天堂 | empresa japonesa de videojuegos | empresa japonesa de videogames | บริษัทเกมญี่ปุ่น | perusahaan gim Jepang
Nissin.name: hãng mì ăn liền Nhật Bản | 日清食品 | empresa japonesa de fideos | empresa japonesa de macarrão | บริษัทบะหมี่ญี่ปุ่น | perusahaan mi instan Jepang
November.noun: tháng Mười Một | 11月 | noviembre | novembro | พฤศจิกายน | November
Nubank.name: ngân hàng số Brazil | ブラジルのネット銀行 | banco digital brasileño | banco digital brasileiro | ธนาคารดิจิทัลบราซิล | bank digital Brasil
NUMMI.name: liên doanh của General Motors và Toyota | GMとトヨタの合弁会社 | empresa conjunta de General Motors y Toyota | empresa conjunta da General Motors e da Toyota | บริษัทร่วมทุนของจีเอ็มกับโตโยต้า | usaha patungan General Motors dan Toyota
O'Neill.name: cựu tổng giám đốc Alcoa | アルコアの元CEO | exdirector de Alcoa | ex-presidente da Alcoa | อดีตซีอีโอของอัลโคอา | mantan CEO Alcoa
October.noun: tháng Mười | 10月 | octubre | outubro | ตุลาคม | Oktober
Ogura.name: cựu chủ tịch Yamato | 小倉昌男、ヤマト運輸の元社長 | expresidente de Yamato | ex-presidente da Yamato | อดีตประธานยามาโตะ | mantan pemimpin Yamato
OK.adjective: ổn, được | 大丈夫な | bien | tudo bem | โอเค, ได้ | oke, boleh
Omar.name: tên nam | 男性の名前 | nombre de hombre | nome de homem | ชื่อผู้ชาย | nama laki-laki
OXO.name: hãng dụng cụ bếp Mỹ | 米国の台所用品ブランド | marca estadounidense de utensilios de cocina | marca americana de utensílios de cozinha | แบรนด์เครื่องครัวอเมริกัน | merek alat dapur AS
Patagonia.name: hãng đồ dã ngoại Mỹ | 米国のアウトドア衣料会社 | marca estadounidense de ropa de montaña | marca americana de roupas de aventura | แบรนด์เสื้อผ้ากลางแจ้งอเมริกัน | merek pakaian luar ruang AS
Paul O'Neill.name: cựu tổng giám đốc Alcoa | アルコアの元CEO | exdirector de Alcoa | ex-presidente da Alcoa | อดีตซีอีโอของอัลโคอา | mantan CEO Alcoa
PayPal.name: công ty thanh toán trực tuyến | オンライン決済会社 | empresa de pagos en línea | empresa de pagamentos on-line | บริษัทชำระเงินออนไลน์ | perusahaan pembayaran daring
Pepsi.name: hãng nước ngọt Mỹ | 米国の清涼飲料ブランド | marca estadounidense de refrescos | marca americana de refrigerantes | แบรนด์น้ำอัดลมอเมริกัน | merek minuman ringan AS
Perkins.name: đồng sáng lập Canva | Canvaの共同創業者 | cofundadora de Canva | cofundadora do Canva | ผู้ร่วมก่อตั้งแคนวา | salah satu pendiri Canva
Perth.name: một thành phố ở Úc | オーストラリアの都市 | ciudad de Australia | cidade da Austrália | เมืองหนึ่งในออสเตรเลีย | kota di Australia
Peru.name: nước Peru | ペルー | Perú | Peru | เปรู | Peru
Photoshop.name: phần mềm chỉnh ảnh của Adobe | アドビの画像編集ソフト | editor de imágenes de Adobe | editor de imagens da Adobe | โปรแกรมแต่งภาพของอะโดบี | penyunting gambar Adobe
Pixar.name: hãng phim hoạt hình Mỹ | 米国のアニメ制作会社 | estudio estadounidense de animación | estúdio americano de animação | สตูดิโอแอนิเมชันอเมริกัน | studio animasi AS
Portugal.name: Bồ Đào Nha | ポルトガル | Portugal | Portugal | โปรตุเกส | Portugal
Post-it Notes.name: giấy ghi chú có keo của 3M | 3Mの付箋 | notas adhesivas de 3M | notas adesivas da 3M | กระดาษโน้ตมีกาวของ 3M | kertas catatan tempel 3M
QR code.noun: mã QR | QRコード | código QR | código QR | คิวอาร์โค้ด | kode QR
Rakuten.name: công ty thương mại điện tử Nhật Bản | 楽天 | empresa japonesa de comercio en línea | empresa japonesa de comércio on-line | บริษัทค้าออนไลน์ญี่ปุ่น | perusahaan niaga daring Jepang
Ray Kroc.name: người mở rộng chuỗi McDonald's | マクドナルドを広めた実業家 | empresario que expandió McDonald's | empresário que expandiu o McDonald's | ผู้ขยายกิจการแมคโดนัลด์ | pengusaha yang membesarkan McDonald's
Red Bull.name: nhãn nước tăng lực | エナジードリンクのブランド | marca de bebida energética | marca de energético | แบรนด์เครื่องดื่มชูกำลัง | merek minuman energi
Reed Hastings.name: đồng sáng lập Netflix | ネットフリックスの共同創業者 | cofundador de Netflix | cofundador da Netflix | ผู้ร่วมก่อตั้งเน็ตฟลิกซ์ | salah satu pendiri Netflix
Ricardo Semler.name: chủ công ty Semco | セムコの経営者 | dueño de Semco | dono da Semco | เจ้าของเซมโก | pemilik Semco
Richard.name: tên nam | 男性の名前 | nombre de hombre | nome de homem | ชื่อผู้ชาย | nama laki-laki
Ritz-Carlton.name: chuỗi khách sạn hạng sang | 高級ホテルチェーン | cadena de hoteles de lujo | rede de hotéis de luxo | เครือโรงแรมหรู | jaringan hotel mewah
Safaricom.name: nhà mạng Kenya | ケニアの通信会社 | telefónica keniana | operadora queniana | ค่ายมือถือเคนยา | operator seluler Kenya
Salesforce.name: công ty phần mềm Mỹ | 米国のソフトウェア会社 | empresa estadounidense de software | empresa americana de software | บริษัทซอฟต์แวร์อเมริกัน | perusahaan perangkat lunak AS
Salvador Dali.name: họa sĩ Tây Ban Nha | スペインの画家 | pintor español | pintor espanhol | จิตรกรชาวสเปน | pelukis Spanyol
Sam.name: tên nam | 男性の名前 | nombre de hombre | nome de homem | ชื่อผู้ชาย | nama laki-laki
Sam Farber.name: nhà sáng lập OXO | OXOの創業者 | fundador de OXO | fundador da OXO | ผู้ก่อตั้ง OXO | pendiri OXO
Sao Paulo.name: thành phố lớn nhất Brazil | ブラジル最大の都市 | ciudad más grande de Brasil | São Paulo | เมืองใหญ่ที่สุดของบราซิล | kota terbesar di Brasil
Sasson.name: kỹ sư tạo ra máy ảnh số | デジタルカメラの発明者 | inventor de la cámara digital | inventor da câmera digital | ผู้ประดิษฐ์กล้องดิจิทัล | penemu kamera digital
Saturday.noun: thứ Bảy | 土曜日 | sábado | sábado | วันเสาร์ | Sabtu
Satya Nadella.name: tổng giám đốc Microsoft | マイクロソフトのCEO | director de Microsoft | presidente da Microsoft | ซีอีโอของไมโครซอฟท์ | CEO Microsoft
Sea-Land.name: hãng vận tải công-ten-nơ Mỹ | 米国のコンテナ海運会社 | naviera estadounidense de contenedores | empresa americana de contêineres | บริษัทขนส่งตู้สินค้าอเมริกัน | perusahaan pelayaran peti kemas AS
Sealed Air.name: công ty bao bì Mỹ | 米国の包装材会社 | empresa estadounidense de empaques | empresa americana de embalagens | บริษัทบรรจุภัณฑ์อเมริกัน | perusahaan kemasan AS
Semco.name: công ty máy móc Brazil | ブラジルの機械メーカー | empresa brasileña de maquinaria | empresa brasileira de máquinas | บริษัทเครื่องจักรบราซิล | perusahaan mesin Brasil
Semler.name: chủ công ty Semco | セムコの経営者 | dueño de Semco | dono da Semco | เจ้าของเซมโก | pemilik Semco
Senior Regional Supply Planning Specialist.name: chuyên viên cao cấp hoạch định cung ứng khu vực | 地域供給計画の上級専門職 | especialista sénior en planificación regional de suministros | especialista sênior em planejamento regional de suprimentos | ผู้เชี่ยวชาญอาวุโสด้านวางแผนจัดหาระดับภูมิภาค | spesialis senior perencanaan pasokan regional
Siam Cement.name: tập đoàn công nghiệp Thái Lan | タイの素材大手 | grupo industrial tailandés | grupo industrial tailandês | ปูนซิเมนต์ไทย | grup industri Thailand
Silver.name: nhà khoa học của 3M | 3Mの科学者 | científico de 3M | cientista da 3M | นักวิทยาศาสตร์ของ 3M | ilmuwan 3M
Slack.name: ứng dụng nhắn tin công việc | 業務用チャットツール | aplicación de chat para el trabajo | aplicativo de chat para o trabalho | แอปแชตสำหรับที่ทำงาน | aplikasi obrolan kerja
Sofia.name: tên nữ | 女性の名前 | nombre de mujer | nome de mulher | ชื่อผู้หญิง | nama perempuan
Sony.name: hãng điện tử Nhật Bản | 日本の電機メーカー | empresa japonesa de electrónica | empresa japonesa de eletrônicos | บริษัทอิเล็กทรอนิกส์ญี่ปุ่น | perusahaan elektronik Jepang
Sosro.name: công ty trà Indonesia | インドネシアの茶飲料会社 | empresa indonesia de té | empresa indonésia de chá | บริษัทชาอินโดนีเซีย | perusahaan teh Indonesia
Southeast Asia.name: Đông Nam Á | 東南アジア | Sudeste Asiático | Sudeste Asiático | เอเชียตะวันออกเฉียงใต้ | Asia Tenggara
Southwest.name: hãng hàng không Mỹ | 米国の航空会社 | aerolínea estadounidense | companhia aérea americana | สายการบินอเมริกัน | maskapai AS
Southwest Airlines.name: hãng hàng không Mỹ | 米国の航空会社 | aerolínea estadounidense | companhia aérea americana | สายการบินอเมริกัน | maskapai AS
Spain.name: Tây Ban Nha | スペイン | España | Espanha | สเปน | Spanyol
Spanish.adjective: của Tây Ban Nha | スペインの | español | espanhol | ของสเปน | dari Spanyol
Spencer Silver.name: nhà khoa học của 3M | 3Mの科学者 | científico de 3M | cientista da 3M | นักวิทยาศาสตร์ของ 3M | ilmuwan 3M
Steven Sasson.name: kỹ sư tạo ra máy ảnh số | デジタルカメラの発明者 | inventor de la cámara digital | inventor da câmera digital | ผู้ประดิษฐ์กล้องดิจิทัล | penemu kamera digital
Stewart Butterfield.name: đồng sáng lập Slack | Slackの共同創業者 | cofundador de Slack | cofundador do Slack | ผู้ร่วมก่อตั้ง Slack | salah satu pendiri Slack
Sunday.noun: Chủ nhật | 日曜日 | domingo | domingo | วันอาทิตย์ | Minggu
Sweden.name: Thụy Điển | スウェーデン | Suecia | Suécia | สวีเดน | Swedia
Swedish.adjective: của Thụy Điển | スウェーデンの | sueco | sueco | ของสวีเดน | dari Swedia
Taokaenoi.name: nhãn rong biển ăn liền Thái Lan | タイの海苔スナックのブランド | marca tailandesa de algas | marca tailandesa de algas | เถ้าแก่น้อย | merek camilan rumput laut Thailand
Teh Botol.name: trà đóng chai của Indonesia | インドネシアの瓶入り茶 | té embotellado indonesio | chá engarrafado indonésio | ชาบรรจุขวดของอินโดนีเซีย | merek teh dalam botol
Teh Botol Sosro.name: trà đóng chai của Indonesia | インドネシアの瓶入り茶 | té embotellado indonesio | chá engarrafado indonésio | ชาบรรจุขวดของอินโดนีเซีย | merek teh dalam botol
Teruo Yabe.name: lãnh đạo đổi mới công ty Tessei | 矢部輝夫、テッセイの改革者 | directivo que transformó Tessei | executivo que transformou a Tessei | ผู้บริหารที่พลิกโฉมเทสเซ | pemimpin yang mengubah Tessei
Tessei.name: công ty vệ sinh tàu cao tốc Nhật Bản | 新幹線の清掃会社 | empresa japonesa de limpieza de trenes | empresa japonesa de limpeza de trens | บริษัททำความสะอาดรถไฟญี่ปุ่น | perusahaan pembersih kereta Jepang
Texas.name: một bang của Mỹ | 米国の州 | estado de EE. UU. | estado dos EUA | รัฐหนึ่งในสหรัฐฯ | negara bagian AS
Thai.adjective: của Thái Lan | タイの | tailandés | tailandês | ของไทย | dari Thailand
Thai Life.name: công ty bảo hiểm nhân thọ Thái Lan | タイの生命保険会社 | aseguradora tailandesa | seguradora tailandesa | ไทยประกันชีวิต | perusahaan asuransi jiwa Thailand
Thai Life Insurance.name: công ty bảo hiểm nhân thọ Thái Lan | タイの生命保険会社 | aseguradora tailandesa | seguradora tailandesa | ไทยประกันชีวิต | perusahaan asuransi jiwa Thailand
Thailand.name: Thái Lan | タイ | Tailandia | Tailândia | ประเทศไทย | Thailand
The New York Times.name: một nhật báo Mỹ | 米国の新聞 | periódico estadounidense | jornal americano | หนังสือพิมพ์อเมริกัน | surat kabar AS
Thursday.noun: thứ Năm | 木曜日 | jueves | quinta-feira | วันพฤหัสบดี | Kamis
Tob.name: nhà sáng lập Taokaenoi | タオケーノイの創業者 | fundador de Taokaenoi | fundador da Taokaenoi | ต๊อบ อิทธิพัทธ์ ผู้ก่อตั้งเถ้าแก่น้อย | pendiri Taokaenoi
Tokyo.name: thủ đô Nhật Bản | 東京 | Tokio | Tóquio | โตเกียว | ibu kota Jepang
Tokyo Station.name: ga Tokyo | 東京駅 | estación de Tokio | estação de Tóquio | สถานีโตเกียว | Stasiun Tokyo
Tolaram.name: tập đoàn đưa Indomie vào Nigeria | インドミーをナイジェリアに広めた商社 | grupo que llevó Indomie a Nigeria | grupo que levou o Indomie à Nigéria | กลุ่มบริษัทที่นำอินโดมีเข้าไนจีเรีย | grup yang membawa Indomie ke Nigeria
Tony Hsieh.name: cựu tổng giám đốc Zappos | ザッポスの元CEO | exdirector de Zappos | ex-presidente da Zappos | อดีตซีอีโอของแซปโปส | mantan CEO Zappos
Toy Story.name: phim hoạt hình của Pixar | ピクサーのアニメ映画 | película animada de Pixar | animação da Pixar | แอนิเมชันของพิกซาร์ | film animasi Pixar
Toyota.name: hãng ô tô Nhật Bản | トヨタ自動車 | automotriz japonesa | montadora japonesa | ผู้ผลิตรถยนต์ญี่ปุ่น | produsen mobil Jepang
Tropicana.name: nhãn nước ép Mỹ | 米国のジュースブランド | marca estadounidense de jugos | marca americana de sucos | แบรนด์น้ำผลไม้อเมริกัน | merek jus AS
Tuesday.noun: thứ Ba | 火曜日 | martes | terça-feira | วันอังคาร | Selasa
TV.noun: ti vi | テレビ | televisión | televisão | ทีวี | televisi
Tylenol.name: nhãn thuốc giảm đau | 鎮痛薬のブランド | marca de analgésico | marca de analgésico | ยี่ห้อยาแก้ปวด | merek obat pereda nyeri
Unilever.name: tập đoàn hàng tiêu dùng | 日用品の大手企業 | multinacional de bienes de consumo | multinacional de bens de consumo | บริษัทสินค้าอุปโภคบริโภค | perusahaan barang konsumsi
United Airlines.name: hãng hàng không Mỹ | 米国の航空会社 | aerolínea estadounidense | companhia aérea americana | สายการบินอเมริกัน | maskapai AS
United Breaks Guitars.name: bài hát "United làm gãy đàn" | 「ユナイテッドはギターを壊す」という歌 | la canción "United rompe guitarras" | a canção "A United quebra violões" | เพลง "ยูไนเต็ดทำกีตาร์พัง" | lagu "United Merusak Gitar"
United States.name: Hoa Kỳ | アメリカ合衆国 | Estados Unidos | Estados Unidos | สหรัฐอเมริกา | Amerika Serikat
UPS.name: hãng chuyển phát Mỹ | 米国の宅配会社 | empresa estadounidense de paquetería | empresa americana de entregas | บริษัทส่งพัสดุอเมริกัน | perusahaan pengiriman AS
Vietnam.name: Việt Nam | ベトナム | Vietnam | Vietnã | เวียดนาม | Vietnam
Vietnamese.adjective: của Việt Nam | ベトナムの | vietnamita | vietnamita | ของเวียดนาม | dari Vietnam
Viettel.name: nhà mạng Việt Nam | ベトナムの通信会社 | telefónica vietnamita | operadora vietnamita | ค่ายมือถือเวียดนาม | operator seluler Vietnam
Vinamilk.name: công ty sữa Việt Nam | ベトナムの乳業会社 | empresa vietnamita de lácteos | empresa vietnamita de laticínios | บริษัทนมเวียดนาม | perusahaan susu Vietnam
Volvo.name: hãng ô tô Thụy Điển | スウェーデンの自動車メーカー | automotriz sueca | montadora sueca | ผู้ผลิตรถยนต์สวีเดน | produsen mobil Swedia
Walkman.name: máy nghe nhạc bỏ túi của Sony | ウォークマン | reproductor portátil de Sony | tocador portátil da Sony | เครื่องเล่นเพลงพกพาของโซนี่ | pemutar musik portabel Sony
Wednesday.noun: thứ Tư | 水曜日 | miércoles | quarta-feira | วันพุธ | Rabu
West Africa.name: Tây Phi | 西アフリカ | África Occidental | África Ocidental | แอฟริกาตะวันตก | Afrika Barat
World Cup.name: Cúp bóng đá thế giới | ワールドカップ | Copa del Mundo | Copa do Mundo | ฟุตบอลโลก | Piala Dunia
Yamato.name: hãng chuyển phát Nhật Bản | ヤマト運輸 | empresa japonesa de paquetería | empresa japonesa de entregas | บริษัทส่งพัสดุญี่ปุ่น | perusahaan pengiriman Jepang
Yuki.name: tên nữ | 女性の名前 | nombre de mujer | nome de mulher | ชื่อผู้หญิง | nama perempuan
Zappos.name: cửa hàng giày trực tuyến Mỹ | 米国の靴の通販会社 | zapatería en línea estadounidense | loja americana de calçados on-line | ร้านรองเท้าออนไลน์อเมริกัน | toko sepatu daring AS
Zara.name: hãng thời trang Tây Ban Nha | スペインの衣料品ブランド | marca española de ropa | marca espanhola de roupas | แบรนด์เสื้อผ้าสเปน | merek pakaian Spanyol
