3M.name: công ty Mỹ làm giấy ghi chú Post-it | ポストイットを作る米国企業 | empresa estadounidense que fabrica Post-it | empresa americana que fabrica o Post-it | บริษัทอเมริกันผู้ผลิตโพสต์อิท | perusahaan AS pembuat Post-it
7-Eleven.name: chuỗi cửa hàng tiện lợi | コンビニのチェーン | cadena de tiendas de conveniencia | rede de lojas de conveniência | เครือร้านสะดวกซื้อ | jaringan minimarket
Adobe.name: công ty phần mềm Mỹ | 米国のソフトウェア会社 | empresa estadounidense de software | empresa americana de software | บริษัทซอฟต์แวร์อเมริกัน | perusahaan perangkat lunak AS
Africa.name: châu Phi | アフリカ | África | África | แอฟริกา | Afrika
Airbnb.name: trang web cho thuê chỗ ở | 民泊の予約サイト | sitio web de alojamientos | site de hospedagem | เว็บไซต์จองที่พัก | situs sewa penginapan
Airbus.name: hãng chế tạo máy bay châu Âu | 欧州の航空機メーカー | fabricante europeo de aviones | fabricante europeia de aviões | ผู้ผลิตเครื่องบินของยุโรป | produsen pesawat Eropa
Alan Mulally.name: cựu tổng giám đốc Ford | フォードの元CEO | exdirector de Ford | ex-presidente da Ford | อดีตซีอีโอของฟอร์ด | mantan CEO Ford
Alcoa.name: công ty nhôm của Mỹ | 米国のアルミ会社 | empresa estadounidense de aluminio | empresa americana de alumínio | บริษัทอะลูมิเนียมอเมริกัน | perusahaan aluminium AS
Aldi.name: chuỗi siêu thị Đức | ドイツのスーパー | cadena alemana de supermercados | rede alemã de supermercados | เครือซูเปอร์มาร์เก็ตเยอรมัน | jaringan swalayan Jerman
Amazon.name: công ty bán lẻ và điện toán đám mây Mỹ | 米国の通販・クラウド企業 | empresa de comercio en línea y nube | empresa de comércio on-line e nuvem | บริษัทค้าออนไลน์และคลาวด์ | perusahaan ritel daring dan komputasi awan
America.name: nước Mỹ | アメリカ | Estados Unidos | Estados Unidos | อเมริกา | Amerika
American.adjective: của Mỹ | アメリカの | estadounidense | americano | อเมริกัน | dari Amerika
American.noun: người Mỹ | アメリカ人 | estadounidense | americano | ชาวอเมริกัน | orang Amerika
Ana.name: tên nữ | 女性の名前 | nombre de mujer | nome de mulher | ชื่อผู้หญิง | nama perempuan
Ando.name: nhà sáng lập Nissin | 安藤百福、日清食品の創業者 | fundador de Nissin | fundador da Nissin | ผู้ก่อตั้งนิสชิน | pendiri Nissin
Andy Grove.name: cựu lãnh đạo Intel | インテルの元経営者 | exdirectivo de Intel | ex-dirigente da Intel | อดีตผู้บริหารอินเทล | mantan pemimpin Intel
April.noun: tháng Tư | 4月 | abril | abril | เมษายน | April
Argentina.name: nước Argentina | アルゼンチン | Argentina | Argentina | อาร์เจนตินา | Argentina
Art Fry.name: nhà khoa học 3M nghĩ ra Post-it | ポストイットを考案した研究者 | inventor de las notas Post-it | inventor do Post-it | ผู้คิดค้นโพสต์อิท | penemu Post-it
Asia.name: châu Á | アジア | Asia | Ásia | เอเชีย | Asia
Astalift.name: nhãn mỹ phẩm của Fujifilm | 富士フイルムの化粧品ブランド | marca de cosméticos de Fujifilm | marca de cosméticos da Fujifilm | แบรนด์บำรุงผิวของฟูจิฟิล์ม | merek perawatan kulit Fujifilm
August.noun: tháng Tám | 8月 | agosto | agosto | สิงหาคม | Agustus
Australia.name: nước Úc | オーストラリア | Australia | Austrália | ออสเตรเลีย | Australia
Austria.name: nước Áo | オーストリア | Austria | Áustria | ออสเตรีย | Austria
Austrian.adjective: người Áo, của Áo | オーストリア（人）の | austriaco | austríaco | ชาวออสเตรีย | dari Austria
Bangkok.name: thủ đô Thái Lan | バンコク | capital de Tailandia | capital da Tailândia | กรุงเทพฯ | ibu kota Thailand
Bernat.name: nhà sáng lập Chupa Chups | チュッパチャプスの創業者 | fundador de Chupa Chups | fundador da Chupa Chups | ผู้ก่อตั้งจูปาจุ๊ปส์ | pendiri Chupa Chups
Betsey.name: tên nữ | 女性の名前 | nombre de mujer | nome de mulher | ชื่อผู้หญิง | nama perempuan
Betsey Farber.name: vợ của nhà sáng lập OXO | OXO創業者の妻 | esposa del fundador de OXO | esposa do fundador da OXO | ภรรยาของผู้ก่อตั้ง OXO | istri pendiri OXO
Bill Franklin.name: một quản lý của Southwest Airlines | サウスウエスト航空の管理職 | gerente de Southwest Airlines | gerente da Southwest Airlines | ผู้จัดการของเซาท์เวสต์แอร์ไลน์ | manajer Southwest Airlines
Blue Bird.name: hãng taxi Indonesia | インドネシアのタクシー会社 | empresa indonesia de taxis | empresa indonésia de táxis | บริษัทแท็กซี่อินโดนีเซีย | perusahaan taksi Indonesia
Boeing.name: hãng chế tạo máy bay Mỹ | 米国の航空機メーカー | fabricante estadounidense de aviones | fabricante americana de aviões | ผู้ผลิตเครื่องบินอเมริกัน | produsen pesawat AS
Bohlin.name: kỹ sư của Volvo | ボルボの技術者 | ingeniero de Volvo | engenheiro da Volvo | วิศวกรของวอลโว่ | insinyur Volvo
Brazil.name: nước Brazil | ブラジル | Brasil | Brasil | บราซิล | Brasil
Brazilian.adjective: của Brazil | ブラジルの | brasileño | brasileiro | ของบราซิล | dari Brasil
Britain.name: nước Anh | イギリス | Gran Bretaña | Grã-Bretanha | บริเตน | Britania
Bubble Wrap.name: màng xốp hơi gói hàng | 気泡緩衝材 | plástico de burbujas | plástico-bolha | พลาสติกกันกระแทก | plastik gelembung
Buddhist.adjective: thuộc Phật giáo | 仏教の | budista | budista | ในพุทธศาสนา | Buddhis
Budi.name: tên nam | 男性の名前 | nombre de hombre | nome de homem | ชื่อผู้ชาย | nama laki-laki
Buenos Aires.name: thủ đô Argentina | アルゼンチンの首都 | capital de Argentina | capital da Argentina | เมืองหลวงของอาร์เจนตินา | ibu kota Argentina
Burbn.name: ứng dụng tiền thân của Instagram | インスタグラムの前身のアプリ | aplicación que precedió a Instagram | aplicativo que antecedeu o Instagram | แอปก่อนจะเป็นอินสตาแกรม | aplikasi pendahulu Instagram
California.name: một bang của Mỹ | 米国の州 | estado de EE. UU. | estado dos EUA | รัฐหนึ่งในสหรัฐฯ | negara bagian AS
Canadian.adjective: người Canada | カナダの | canadiense | canadense | ชาวแคนาดา | dari Kanada
Canva.name: công cụ thiết kế trực tuyến của Úc | 豪州発のデザインツール | herramienta australiana de diseño | ferramenta australiana de design | เครื่องมือออกแบบจากออสเตรเลีย | alat desain asal Australia
Carlos.name: tên nam | 男性の名前 | nombre de hombre | nome de homem | ชื่อผู้ชาย | nama laki-laki
Carol Dweck.name: nhà tâm lý học Mỹ | 米国の心理学者 | psicóloga estadounidense | psicóloga americana | นักจิตวิทยาชาวอเมริกัน | psikolog AS
Carroll.name: nhạc sĩ Canada | カナダの音楽家 | músico canadiense | músico canadense | นักดนตรีชาวแคนาดา | musisi Kanada
Cemex.name: công ty xi măng Mexico | メキシコのセメント会社 | cementera mexicana | cimenteira mexicana | บริษัทปูนซีเมนต์เม็กซิโก | perusahaan semen Meksiko
Chaleo Yoovidhya.name: doanh nhân Thái tạo ra Red Bull gốc | レッドブルの原型を作ったタイの実業家 | creador tailandés del Red Bull original | criador tailandês do Red Bull original | เฉลียว อยู่วิทยา ผู้คิดค้นกระทิงแดง | pencipta Red Bull asli dari Thailand
Chicago.name: một thành phố ở Mỹ | 米国の都市 | ciudad de EE. UU. | cidade dos EUA | เมืองหนึ่งในสหรัฐฯ | kota di AS
Chumpol NaLamlieng.name: cựu chủ tịch Siam Cement | サイアム・セメントの元社長 | expresidente de Siam Cement | ex-presidente da Siam Cement | ชุมพล ณ ลำเลียง อดีตผู้บริหารปูนซิเมนต์ไทย | mantan pemimpin Siam Cement
Chupa Chups.name: nhãn kẹo mút Tây Ban Nha | スペインの棒付きあめ | marca española de paletas | marca espanhola de pirulitos | แบรนด์อมยิ้มจากสเปน | merek lolipop Spanyol
Coca-Cola.name: hãng nước ngọt Mỹ | 米国の清涼飲料ブランド | marca estadounidense de refrescos | marca americana de refrigerantes | แบรนด์น้ำอัดลมอเมริกัน | merek minuman ringan AS
Colombia.name: nước Colombia | コロンビア | Colombia | Colômbia | โคลอมเบีย | Kolombia
Colombian.noun: người Colombia | コロンビア人 | colombiano | colombiano | ชาวโคลอมเบีย | orang Kolombia
Customer Information.name: tiêu đề "Thông tin khách hàng" | 題名「顧客情報」 | título "Información del cliente" | título "Informações do cliente" | หัวข้อ "ข้อมูลลูกค้า" | judul "Informasi Pelanggan"
Customer Service Information.name: tiêu đề "Thông tin dịch vụ khách hàng" | 題名「顧客サービス情報」 | título "Información de atención al cliente" | título "Informações de atendimento ao cliente" | หัวข้อ "ข้อมูลบริการลูกค้า" | judul "Informasi Layanan Pelanggan"
Customer Service Overview.name: tiêu đề "Tổng quan dịch vụ khách hàng" | 題名「顧客サービスの概要」 | título "Resumen de atención al cliente" | título "Visão geral do atendimento ao cliente" | หัวข้อ "ภาพรวมบริการลูกค้า" | judul "Ikhtisar Layanan Pelanggan"
Dali.name: họa sĩ Tây Ban Nha | スペインの画家 | pintor español | pintor espanhol | จิตรกรชาวสเปน | pelukis Spanyol
Daniel.name: tên nam | 男性の名前 | nombre de hombre | nome de homem | ชื่อผู้ชาย | nama laki-laki
Danish.adjective: của Đan Mạch | デンマークの | danés | dinamarquês | ของเดนมาร์ก | dari Denmark
Dave Carroll.name: nhạc sĩ Canada | カナダの音楽家 | músico canadiense | músico canadense | นักดนตรีชาวแคนาดา | musisi Kanada
David Velez.name: nhà sáng lập Nubank | ヌーバンクの創業者 | fundador de Nubank | fundador do Nubank | ผู้ก่อตั้งนูแบงก์ | pendiri Nubank
December.noun: tháng Mười Hai | 12月 | diciembre | dezembro | ธันวาคม | Desember
Delete.name: phím Xóa | 削除キー | tecla Suprimir | tecla Excluir | ปุ่มลบ | tombol Hapus
Denmark.name: Đan Mạch | デンマーク | Dinamarca | Dinamarca | เดนมาร์ก | Denmark
Denso.name: hãng phụ tùng ô tô Nhật Bản | 日本の自動車部品メーカー | fabricante japonés de autopartes | fabricante japonesa de autopeças | ผู้ผลิตชิ้นส่วนรถยนต์ญี่ปุ่น | produsen suku cadang mobil Jepang
Dietrich Mateschitz.name: đồng sáng lập Red Bull | レッドブルの共同創業者 | cofundador de Red Bull | cofundador da Red Bull | ผู้ร่วมก่อตั้งเรดบูล | salah satu pendiri Red Bull
Dollar Shave Club.name: công ty Mỹ bán dao cạo theo tháng | 米国のかみそり定期便の会社 | empresa de máquinas de afeitar por suscripción | empresa de barbeadores por assinatura | บริษัทส่งมีดโกนรายเดือน | perusahaan pisau cukur berlangganan
Domino's.name: chuỗi pizza Mỹ | 米国のピザチェーン | cadena estadounidense de pizzerías | rede americana de pizzarias | เครือร้านพิซซ่าอเมริกัน | jaringan piza AS
Domino's Pizza.name: chuỗi pizza Mỹ | 米国のピザチェーン | cadena estadounidense de pizzerías | rede americana de pizzarias | เครือร้านพิซซ่าอเมริกัน | jaringan piza AS
Dropbox.name: dịch vụ lưu trữ tệp trực tuyến | オンラインのファイル保存サービス | servicio de almacenamiento en línea | serviço de armazenamento on-line | บริการเก็บไฟล์ออนไลน์ | layanan penyimpanan daring
Dubin.name: nhà sáng lập Dollar Shave Club | ダラー・シェイブ・クラブの創業者 | fundador de Dollar Shave Club | fundador do Dollar Shave Club | ผู้ก่อตั้งดอลลาร์เชฟคลับ | pendiri Dollar Shave Club
DVD.noun: đĩa DVD | DVD（映像ディスク） | DVD | DVD | ดีวีดี | DVD
Dweck.name: nhà tâm lý học Mỹ | 米国の心理学者 | psicóloga estadounidense | psicóloga americana | นักจิตวิทยาชาวอเมริกัน | psikolog AS
Dyson.name: nhà phát minh Anh, lập công ty cùng tên | 英国の発明家で同名企業の創業者 | inventor británico y su empresa | inventor britânico e sua empresa | นักประดิษฐ์อังกฤษและบริษัทของเขา | penemu Inggris dan perusahaannya
eBay.name: trang mua bán trực tuyến Mỹ | 米国のオークションサイト | sitio estadounidense de subastas | site americano de leilões | เว็บประมูลสินค้าอเมริกัน | situs lelang AS
Ed Catmull.name: đồng sáng lập Pixar | ピクサーの共同創業者 | cofundador de Pixar | cofundador da Pixar | ผู้ร่วมก่อตั้งพิกซาร์ | salah satu pendiri Pixar
Embraer.name: hãng chế tạo máy bay Brazil | ブラジルの航空機メーカー | fabricante brasileño de aviones | fabricante brasileira de aviões | ผู้ผลิตเครื่องบินของบราซิล | produsen pesawat Brasil
Emma.name: tên nữ | 女性の名前 | nombre de mujer | nome de mulher | ชื่อผู้หญิง | nama perempuan
England.name: nước Anh | イングランド | Inglaterra | Inglaterra | อังกฤษ | Inggris
English.noun: tiếng Anh | 英語 | inglés | inglês | ภาษาอังกฤษ | bahasa Inggris
Enric Bernat.name: nhà sáng lập Chupa Chups | チュッパチャプスの創業者 | fundador de Chupa Chups | fundador da Chupa Chups | ผู้ก่อตั้งจูปาจุ๊ปส์ | pendiri Chupa Chups
Europe.name: châu Âu | ヨーロッパ | Europa | Europa | ยุโรป | Eropa
Facebook.name: công ty mạng xã hội Mỹ | 米国のSNS企業 | empresa de redes sociales | empresa de redes sociais | บริษัทโซเชียลมีเดีย | perusahaan media sosial
February.noun: tháng Hai | 2月 | febrero | fevereiro | กุมภาพันธ์ | Februari
Fields.name: một quản lý của Ford | フォードの幹部 | directivo de Ford | executivo da Ford | ผู้บริหารของฟอร์ด | manajer Ford
Finance.noun: phòng Tài chính | 財務部 | departamento de Finanzas | setor Financeiro | ฝ่ายการเงิน | bagian Keuangan
Flickr.name: trang chia sẻ ảnh | 写真共有サイト | sitio para compartir fotos | site para compartilhar fotos | เว็บไซต์แชร์ภาพ | situs berbagi foto
Ford.name: hãng ô tô Mỹ | 米国の自動車メーカー | automotriz estadounidense | montadora americana | ผู้ผลิตรถยนต์อเมริกัน | produsen mobil AS
France.name: nước Pháp | フランス | Francia | França | ฝรั่งเศส | Prancis
Franklin.name: một quản lý của Southwest Airlines | サウスウエスト航空の管理職 | gerente de Southwest Airlines | gerente da Southwest Airlines | ผู้จัดการของเซาท์เวสต์แอร์ไลน์ | manajer Southwest Airlines
Fremont.name: một thành phố ở Mỹ | 米国の都市 | ciudad de EE. UU. | cidade dos EUA | เมืองหนึ่งในสหรัฐฯ | kota di AS
Friday.noun: thứ Sáu | 金曜日 | viernes | sexta-feira | วันศุกร์ | Jumat
Fry.name: nhà khoa học 3M nghĩ ra Post-it | ポストイットを考案した研究者 | inventor de las notas Post-it | inventor do Post-it | ผู้คิดค้นโพสต์อิท | penemu Post-it
Fujifilm.name: hãng phim chụp ảnh Nhật Bản | 富士フイルム | empresa japonesa de fotografía | empresa japonesa de fotografia | บริษัทฟิล์มถ่ายภาพญี่ปุ่น | perusahaan film foto Jepang
Galperin.name: nhà sáng lập Mercado Libre | メルカドリブレの創業者 | fundador de Mercado Libre | fundador do Mercado Livre | ผู้ก่อตั้งเมร์กาโดลิเบร | pendiri Mercado Libre
Game Boy.name: máy chơi game cầm tay của Nintendo | ゲームボーイ | consola portátil de Nintendo | console portátil da Nintendo | เครื่องเกมพกพาของนินเทนโด | konsol genggam Nintendo
General Motors.name: hãng ô tô Mỹ | 米国の自動車メーカー | automotriz estadounidense | montadora americana | ผู้ผลิตรถยนต์อเมริกัน | produsen mobil AS
Germany.name: nước Đức | ドイツ | Alemania | Alemanha | เยอรมนี | Jerman
Gillis Lundgren.name: nhà thiết kế của IKEA | イケアのデザイナー | diseñador de IKEA | designer da IKEA | นักออกแบบของอิเกีย | perancang IKEA
GitLab.name: dịch vụ cho nhóm làm phần mềm | ソフト開発者向けサービス | servicio para equipos de software | serviço para equipes de software | บริการสำหรับทีมซอฟต์แวร์ | layanan untuk tim perangkat lunak
Gojek.name: công ty gọi xe Indonesia | インドネシアの配車サービス | empresa indonesia de transporte por aplicación | empresa indonésia de transporte por aplicativo | บริษัทเรียกรถอินโดนีเซีย | perusahaan ojek daring Indonesia
Google.name: công ty công nghệ Mỹ | 米国のIT企業 | empresa tecnológica estadounidense | empresa americana de tecnologia | บริษัทเทคโนโลยีอเมริกัน | perusahaan teknologi AS
Gordon Moore.name: đồng sáng lập Intel | インテルの共同創業者 | cofundador de Intel | cofundador da Intel | ผู้ร่วมก่อตั้งอินเทล | salah satu pendiri Intel
Green Morning.name: tên được đề xuất, "Buổi sáng xanh" | 名前の案「緑の朝」 | nombre propuesto, "Mañana verde" | nome sugerido, "Manhã verde" | ชื่อที่เสนอ "เช้าสีเขียว" | usulan nama, "Pagi Hijau"
Grove.name: cựu lãnh đạo Intel | インテルの元経営者 | exdirectivo de Intel | ex-dirigente da Intel | อดีตผู้บริหารอินเทล | mantan pemimpin Intel
Gunpei Yokoi.name: kỹ sư tạo ra Game Boy | 横井軍平、ゲームボーイの開発者 | creador del Game Boy | criador do Game Boy | ผู้สร้างเกมบอย | pencipta Game Boy
Hara.name: kỹ sư tạo ra mã QR | 原昌宏、QRコードの開発者 | inventor del código QR | inventor do código QR | ผู้คิดค้นคิวอาร์โค้ด | penemu kode QR
Harvard Business School.name: Trường Kinh doanh Harvard | ハーバード大学経営大学院 | Escuela de Negocios de Harvard | Escola de Negócios de Harvard | คณะบริหารธุรกิจฮาร์วาร์ด | Sekolah Bisnis Harvard
Hastings.name: đồng sáng lập Netflix | ネットフリックスの共同創業者 | cofundador de Netflix | cofundador da Netflix | ผู้ร่วมก่อตั้งเน็ตฟลิกซ์ | salah satu pendiri Netflix
Havaianas.name: nhãn dép Brazil | ブラジルのサンダルブランド | marca brasileña de sandalias | marca brasileira de chinelos | แบรนด์รองเท้าแตะบราซิล | merek sandal Brasil
Hiroshi Mikitani.name: nhà sáng lập Rakuten | 三木谷浩史、楽天の創業者 | fundador de Rakuten | fundador da Rakuten | ผู้ก่อตั้งราคูเท็น | pendiri Rakuten
Ho Chi Minh City.name: Thành phố Hồ Chí Minh | ホーチミン市 | ciudad más grande de Vietnam | maior cidade do Vietnã | นครโฮจิมินห์ | kota terbesar di Vietnam
Horst Schulze.name: cựu lãnh đạo Ritz-Carlton | リッツ・カールトンの元社長 | expresidente de Ritz-Carlton | ex-presidente do Ritz-Carlton | อดีตผู้บริหารริทซ์-คาร์ลตัน | mantan pemimpin Ritz-Carlton
Hsieh.name: cựu tổng giám đốc Zappos | ザッポスの元CEO | exdirector de Zappos | ex-presidente da Zappos | อดีตซีอีโอของแซปโปส | mantan CEO Zappos
IBM.name: công ty công nghệ Mỹ | 米国のIT企業 | empresa tecnológica estadounidense | empresa americana de tecnologia | บริษัทเทคโนโลยีอเมริกัน | perusahaan teknologi AS
Ibuka.name: đồng sáng lập Sony | 井深大、ソニーの共同創業者 | cofundador de Sony | cofundador da Sony | ผู้ร่วมก่อตั้งโซนี่ | salah satu pendiri Sony
Ignasius Jonan.name: cựu lãnh đạo đường sắt Indonesia | インドネシア国鉄の元社長 | exdirector del ferrocarril indonesio | ex-presidente da ferrovia indonésia | อดีตผู้บริหารการรถไฟอินโดนีเซีย | mantan direktur utama KAI
IKEA.name: công ty nội thất Thụy Điển | スウェーデンの家具会社 | empresa sueca de muebles | empresa sueca de móveis | บริษัทเฟอร์นิเจอร์สวีเดน | perusahaan mebel Swedia
Inamori.name: doanh nhân vực dậy Japan Airlines | 稲盛和夫、日本航空を再建した実業家 | empresario que rescató Japan Airlines | empresário que salvou a Japan Airlines | นักธุรกิจผู้กอบกู้เจแปนแอร์ไลน์ | pengusaha penyelamat Japan Airlines
Inca Kola.name: nước ngọt của Peru | ペルーの炭酸飲料 | gaseosa peruana | refrigerante peruano | น้ำอัดลมของเปรู | minuman bersoda Peru
Indomie.name: nhãn mì ăn liền Indonesia | インドネシアの即席麺 | marca indonesia de fideos instantáneos | marca indonésia de macarrão instantâneo | บะหมี่กึ่งสำเร็จรูปของอินโดนีเซีย | merek mi instan Indonesia
Indonesia.name: nước Indonesia | インドネシア | Indonesia | Indonésia | อินโดนีเซีย | Indonesia
Indonesian.adjective: của Indonesia | インドネシアの | indonesio | indonésio | ของอินโดนีเซีย | dari Indonesia
Instagram.name: ứng dụng chia sẻ ảnh | 写真共有アプリ | aplicación para compartir fotos | aplicativo para compartilhar fotos | แอปแชร์ภาพ | aplikasi berbagi foto
Intel.name: hãng sản xuất chip Mỹ | 米国の半導体メーカー | fabricante estadounidense de chips | fabricante americana de chips | ผู้ผลิตชิปอเมริกัน | produsen cip AS
IT.noun: công nghệ thông tin | 情報技術 | informática | TI, informática | ไอที | teknologi informasi
Itthipat Peeradechapan.name: nhà sáng lập Taokaenoi | タオケーノイの創業者 | fundador de Taokaenoi | fundador da Taokaenoi | ต๊อบ อิทธิพัทธ์ ผู้ก่อตั้งเถ้าแก่น้อย | pendiri Taokaenoi
Jakarta.name: thành phố lớn nhất Indonesia | インドネシア最大の都市 | ciudad más grande de Indonesia | maior cidade da Indonésia | เมืองใหญ่ที่สุดของอินโดนีเซีย | kota terbesar di Indonesia
James Burke.name: cựu chủ tịch Johnson & Johnson | ジョンソン・エンド・ジョンソンの元会長 | expresidente de Johnson & Johnson | ex-presidente da Johnson & Johnson | อดีตประธานจอห์นสัน แอนด์ จอห์นสัน | mantan pemimpin Johnson & Johnson
James Dyson.name: nhà phát minh người Anh | 英国の発明家 | inventor británico | inventor britânico | นักประดิษฐ์ชาวอังกฤษ | penemu asal Inggris
January.noun: tháng Một | 1月 | enero | janeiro | มกราคม | Januari
Japan.name: Nhật Bản | 日本 | Japón | Japão | ญี่ปุ่น | Jepang
Japan Airlines.name: hãng hàng không Nhật Bản | 日本航空 | aerolínea japonesa | companhia aérea japonesa | สายการบินของญี่ปุ่น | maskapai Jepang
Japanese.adjective: của Nhật, tiếng Nhật | 日本の、日本語 | japonés | japonês | ของญี่ปุ่น, ภาษาญี่ปุ่น | Jepang, bahasa Jepang
Johnson.name: Johnson & Johnson, hãng dược Mỹ | 米国の医薬品会社ジョンソン・エンド・ジョンソン | Johnson & Johnson, farmacéutica estadounidense | Johnson & Johnson, farmacêutica americana | จอห์นสัน แอนด์ จอห์นสัน บริษัทยาอเมริกัน | Johnson & Johnson, perusahaan farmasi AS
Jonan.name: cựu lãnh đạo đường sắt Indonesia | インドネシア国鉄の元社長 | exdirector del ferrocarril indonesio | ex-presidente da ferrovia indonésia | อดีตผู้บริหารการรถไฟอินโดนีเซีย | mantan direktur utama KAI
July.noun: tháng Bảy | 7月 | julio | julho | กรกฎาคม | Juli
June.noun: tháng Sáu | 6月 | junio | junho | มิถุนายน | Juni
KAI.name: công ty đường sắt quốc gia Indonesia | インドネシアの国営鉄道 | ferrocarril estatal de Indonesia | ferrovia estatal da Indonésia | การรถไฟอินโดนีเซีย | Kereta Api Indonesia
Kazuo Inamori.name: doanh nhân vực dậy Japan Airlines | 稲盛和夫、日本航空を再建した実業家 | empresario que rescató Japan Airlines | empresário que salvou a Japan Airlines | นักธุรกิจผู้กอบกู้เจแปนแอร์ไลน์ | pengusaha penyelamat Japan Airlines
Kenji.name: tên nam | 男性の名前 | nombre de hombre | nome de homem | ชื่อผู้ชาย | nama laki-laki
Kenya.name: nước Kenya | ケニア | Kenia | Quênia | เคนยา | Kenya
Kenyan.adjective: của Kenya | ケニアの | keniano | queniano | ของเคนยา | dari Kenya
Kevin Systrom.name: đồng sáng lập Instagram | インスタグラムの共同創業者 | cofundador de Instagram | cofundador do Instagram | ผู้ร่วมก่อตั้งอินสตาแกรม | salah satu pendiri Instagram
KFC.name: chuỗi nhà hàng gà rán | フライドチキンのチェーン | cadena de pollo frito | rede de frango frito | เครือร้านไก่ทอด | jaringan restoran ayam goreng
KitKat.name: nhãn bánh sô-cô-la | チョコレート菓子のブランド | marca de chocolate | marca de chocolate | แบรนด์ช็อกโกแลต | merek cokelat
Knight.name: công ty giao dịch chứng khoán Mỹ | 米国の証券取引会社 | firma bursátil estadounidense | corretora americana | บริษัทซื้อขายหุ้นอเมริกัน | perusahaan perdagangan saham AS
Knight Capital.name: công ty giao dịch chứng khoán Mỹ | 米国の証券取引会社 | firma bursátil estadounidense | corretora americana | บริษัทซื้อขายหุ้นอเมริกัน | perusahaan perdagangan saham AS
Kodak.name: hãng phim chụp ảnh Mỹ | 米国の写真フィルム会社 | empresa estadounidense de fotografía | empresa americana de fotografia | บริษัทฟิล์มถ่ายภาพอเมริกัน | perusahaan film foto AS
Latin America.name: Mỹ Latinh | 中南米 | América Latina | América Latina | ลาตินอเมริกา | Amerika Latin
Lego.name: hãng đồ chơi Đan Mạch | デンマークの玩具会社 | empresa danesa de juguetes | empresa dinamarquesa de brinquedos | บริษัทของเล่นเดนมาร์ก | perusahaan mainan Denmark
Lima.name: thủ đô Peru | ペルーの首都 | capital de Perú | capital do Peru | เมืองหลวงของเปรู | ibu kota Peru
Lindley.name: gia đình tạo ra Inca Kola | インカ・コーラを作った一家 | familia creadora de Inca Kola | família criadora da Inca Kola | ตระกูลผู้สร้างอินคาโคลา | keluarga pencipta Inca Kola
Linh.name: tên nữ | 女性の名前 | nombre de mujer | nome de mulher | ชื่อผู้หญิง | nama perempuan
London.name: thủ đô nước Anh | ロンドン | Londres | Londres | ลอนดอน | ibu kota Inggris
Lunar New Year.name: Tết Nguyên đán | 旧正月 | Año Nuevo Lunar | Ano-Novo Lunar | ปีใหม่ตามจันทรคติ (ตรุษจีน) | Tahun Baru Imlek
