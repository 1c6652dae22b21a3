wait.noun: thời gian chờ | 待ち時間 | espera | espera | การรอ | penantian
wait.verb: chờ | 待つ | esperar | esperar | รอ | menunggu
waiter.noun: người phục vụ | ウェイター | mesero | garçom | พนักงานเสิร์ฟ | pelayan
waiting.noun: sự chờ đợi | 待ち時間 | espera | espera | การรอ | waktu menunggu
walk.noun: cuộc đi dạo | 散歩 | paseo | caminhada | การเดินเล่น | jalan-jalan
walk.verb: đi bộ | 歩く | caminar | andar | เดิน | berjalan
wall.noun: bức tường | 壁 | pared | parede | ผนัง | dinding
wallpaper.noun: giấy dán tường | 壁紙 | papel tapiz | papel de parede | วอลล์เปเปอร์ | kertas dinding
wander.verb: lơ đãng | それる | distraerse | dispersar-se | วอกแวก | melayang
want.verb: muốn | 欲しい、〜したい | querer | querer | ต้องการ | ingin
war.noun: chiến tranh, cuộc chiến | 戦争 | guerra | guerra | สงคราม | perang
warehouse.noun: nhà kho | 倉庫 | almacén | armazém | คลังสินค้า | gudang
warm.adjective: ấm, ấm áp | 暖かい | cálido | quente, caloroso | อบอุ่น | hangat
warmth.noun: sự ấm áp | 温かみ | calidez | cordialidade | ความอบอุ่น | kehangatan
warn.verb: cảnh báo | 警告する | advertir | avisar | เตือน | memperingatkan
warning.noun: lời cảnh báo, báo trước | 警告、予告 | advertencia | aviso | คำเตือน | peringatan
wash.verb: rửa | 洗う | lavar | lavar | ล้าง | mencuci
waste.noun: phần thừa, rác thải | 無駄、廃棄物 | desperdicio, residuos | desperdício, resíduos | ของเสีย, ความสิ้นเปลือง | pemborosan, limbah
waste.verb: lãng phí | 無駄にする | desperdiciar | desperdiçar | ทำให้เสียเปล่า | membuang-buang
watch.verb: xem, quan sát | 見る、見守る | observar, ver | observar, assistir | ดู, เฝ้าดู | mengamati, menonton
water.noun: nước | 水 | agua | água | น้ำ | air
water.verb: tưới | 水をやる | regar | regar | รดน้ำ | menyiram
way.noun: cách | 方法、やり方、仕方 | manera | maneira | วิธี, แบบ | cara
way.noun.route: đường đi | 道、途中 | camino | caminho | ทาง | jalan
weak.adjective: yếu | 弱い | débil | fraco | อ่อน | lemah
weakness.noun: điểm yếu | 弱点 | debilidad | fraqueza | จุดอ่อน | kelemahan
wear.verb: mặc, đeo | 身に着ける | usar, llevar puesto | usar, vestir | สวม | memakai
weather.noun: thời tiết | 天気 | clima | tempo, clima | อากาศ | cuaca
website.noun: trang web | ウェブサイト | sitio web | site | เว็บไซต์ | situs web
wedding.noun: đám cưới | 結婚式 | boda | casamento | งานแต่งงาน | pernikahan
week.noun: tuần | 週 | semana | semana | สัปดาห์ | minggu
weekend.noun: cuối tuần | 週末 | fin de semana | fim de semana | สุดสัปดาห์ | akhir pekan
weekly.adjective: hằng tuần | 毎週の | semanal | semanal | รายสัปดาห์ | mingguan
weight.noun: trọng lượng | 重さ | peso | peso | น้ำหนัก | berat
welcome.adjective: được hoan nghênh | 歓迎される | bienvenido | bem-vindo | เป็นที่ต้อนรับ | disambut baik
welcome.verb: đón nhận | 歓迎する | recibir con gusto | receber bem | ยินดีรับ | menyambut
well.adjective: khỏe, ổn | 元気な、順調な | bien (de salud) | bem (de saúde) | สบายดี | sehat, baik
well.adverb: tốt, rõ | うまく、よく | bien | bem | ดี | dengan baik
well.adverb.degree: khá xa, rất (nhấn mạnh) | かなり、十分に | bastante, muy | bem, muito | มากทีเดียว | jauh, sangat
well.interjection: à thì | ええと | bueno | bem | ก็ | yah
wet.adjective: mưa nhiều | 雨の多い | lluvioso | chuvoso | ฝนชุก | banyak hujan
whatever.pronoun: bất cứ điều gì | 〜するものは何でも | lo que sea que | o que quer que | อะไรก็ตาม | apa pun
whenever.conjunction: bất cứ khi nào | 〜するたびに | siempre que | sempre que | เมื่อใดก็ตาม | setiap kali
whereas.conjunction: trong khi | 一方で | mientras que | ao passo que | ในขณะที่ | sedangkan
wherever.conjunction: bất cứ nơi nào | どこで〜しても | dondequiera que | onde quer que | ที่ใดก็ตาม | di mana pun
whisper.verb: thì thầm | ささやく | susurrar | sussurrar | กระซิบ | berbisik
white.adjective: trắng | 白い | blanco | branco | สีขาว | putih
whoever.pronoun: bất cứ ai | 〜する人は誰でも | quienquiera que | quem quer que | ใครก็ตาม | siapa pun
whole.adjective: toàn bộ | 全体の | entero, todo | inteiro, todo | ทั้งหมด | seluruh
whom.pronoun: ai, người mà | 誰を、その人を | a quién, a quien | quem | ใคร, ผู้ซึ่ง | siapa, yang
wide.adjective: rộng | 広い | amplio | amplo | กว้าง | luas
widely.adverb: rộng rãi | 広く | ampliamente | amplamente | อย่างกว้างขวาง | secara luas
wife.noun: vợ | 妻 | esposa | esposa | ภรรยา | istri
wild.adjective: liều lĩnh | 突飛な | descabellado | ousado | บ้าบิ่น | nekat
willing.adjective: sẵn lòng | 〜してもよい | dispuesto | disposto | เต็มใจ | bersedia
win.verb: thắng, giành được | 勝つ、勝ち取る | ganar | ganhar, vencer | ชนะ | menang
window.noun: tủ kính cửa hàng | ショーウィンドー | escaparate | vitrine | ตู้โชว์หน้าร้าน | etalase
wine.noun: rượu vang | ワイン | vino | vinho | ไวน์ | minuman anggur
winner.noun: người thắng, thứ thắng cuộc | 勝者 | ganador | vencedor | ผู้ชนะ | pemenang
winter.noun: mùa đông | 冬 | invierno | inverno | ฤดูหนาว | musim dingin
wipe.verb: lau | 拭く | limpiar | limpar | เช็ด | mengelap
wipe.verb.erase: xóa sạch | 消去する | borrar | apagar | ลบจนหมด | menghapus
wise.adjective: khôn ngoan | 賢明な | sensato | sensato | ฉลาด | bijak
wisely.adverb: một cách khôn ngoan | 賢明にも | sabiamente | sabiamente | อย่างฉลาด | dengan bijak
wish.noun: mong muốn | 願望 | deseo | desejo | ความปรารถนา | keinginan
wish.verb: ước, muốn | 願う | desear | desejar | ปรารถนา | berharap, ingin
withdraw.verb: thu hồi | 回収する | retirar | retirar | เรียกคืน | menarik
woman.noun: phụ nữ | 女性 | mujer | mulher | ผู้หญิง | perempuan
wonder.verb: tự hỏi | 疑問に思う | preguntarse | perguntar-se | สงสัย | bertanya-tanya
wonderful.adjective: tuyệt vời | すばらしい | maravilloso | maravilhoso | วิเศษ | luar biasa
wood.noun: gỗ | 木材 | madera | madeira | ไม้ | kayu
word.noun: từ, lời | 単語、言葉 | palabra | palavra | คำ | kata
wording.noun: cách dùng từ | 言葉遣い | redacción | redação | การใช้ถ้อยคำ | pilihan kata
work.noun: công việc | 仕事 | trabajo | trabalho | งาน | pekerjaan
work.verb: làm việc | 働く | trabajar | trabalhar | ทำงาน | bekerja
work.verb.function: hoạt động, có hiệu quả | 機能する、うまくいく | funcionar | funcionar | ใช้ได้, ได้ผล | berfungsi, berhasil
workday.noun: ngày làm việc | 勤務日 | jornada laboral | dia de trabalho | วันทำงาน | hari kerja
worker.noun: người lao động | 労働者 | trabajador | trabalhador | คนงาน | pekerja
working.adjective: làm việc, thuộc công việc | 仕事の、作業の | laboral, de trabajo | de trabalho, útil | ที่เกี่ยวกับการทำงาน | kerja
workplace.noun: nơi làm việc | 職場 | lugar de trabajo | local de trabalho | ที่ทำงาน | tempat kerja
world.noun: thế giới | 世界 | mundo | mundo | โลก | dunia
worn.adjective: mòn | すり減った | gastado | gasto | สึก | aus
worried.adjective: lo lắng | 心配して | preocupado | preocupado | กังวล | khawatir
worry.noun: nỗi lo | 心配 | preocupación | preocupação | ความกังวล | kekhawatiran
worry.verb: lo lắng | 心配する | preocupar(se) | preocupar(-se) | กังวล | khawatir
worse.adjective: tệ hơn | より悪い | peor | pior | แย่กว่า | lebih buruk
worst.adjective: tệ nhất | 最悪の | el peor | o pior | แย่ที่สุด | terburuk
worth.adjective: đáng, đáng giá | 〜の価値がある | que vale (la pena) | que vale (a pena) | คุ้มค่า, มีมูลค่า | layak, bernilai
worthwhile.adjective: đáng làm | やりがいのある | que vale la pena | que vale a pena | คุ้มค่า | bermanfaat
write.verb: viết | 書く | escribir | escrever | เขียน | menulis
writer.noun: người viết | 書き手 | autor | autor | ผู้เขียน | penulis
writing.noun: việc viết, văn viết | 書くこと、文章 | escritura | escrita | การเขียน | tulisan
wrong.adjective: sai | 間違った | equivocado, mal | errado | ผิด | salah
year.noun: năm | 年 | año | ano | ปี | tahun
yellow.adjective: vàng | 黄色の | amarillo | amarelo | สีเหลือง | kuning
yen.noun: đồng yên | 円 | yen | iene | เยน | yen
yes.interjection: vâng, đồng ý | はい | sí | sim | ใช่, ตกลง | ya
yesterday.adverb: hôm qua | 昨日 | ayer | ontem | เมื่อวาน | kemarin
yet.adverb: chưa, vẫn còn | まだ | todavía | ainda | ยัง | belum
yet.conjunction: thế nhưng | それでも | sin embargo, pero | mas, contudo | แต่กระนั้น | namun
young.adjective: trẻ | 若い | joven | jovem | อายุน้อย | muda
yours.pronoun: của bạn | あなたのもの | suyo, de usted | seu | ของคุณ | milik Anda
zoo.noun: sở thú | 動物園 | zoológico | zoológico | สวนสัตว์ | kebun binatang
