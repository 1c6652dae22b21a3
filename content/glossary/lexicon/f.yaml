face.noun: khuôn mặt | 顔 | cara | rosto | ใบหน้า | wajah
face.verb: đối mặt | 直面する | enfrentar | enfrentar | เผชิญ | menghadapi
fact.noun: sự thật | 事実 | hecho | fato | ข้อเท็จจริง | fakta
factor.noun: yếu tố | 要因 | factor | fator | ปัจจัย | faktor
factory.noun: nhà máy | 工場 | fábrica | fábrica | โรงงาน | pabrik
fade.verb: phai, giảm dần | 薄れる | desvanecerse | desbotar, diminuir | จางลง | memudar
fail.verb: thất bại, hỏng | 失敗する | fracasar, fallar | fracassar, falhar | ล้มเหลว | gagal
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
fault.noun: lỗi | 責任、欠点 | culpa, defecto | culpa, defeito | ความผิด, ข้อบกพร่อง | kesalahan, cacat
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
field.noun: lĩnh vực | 分野 | campo, sector | área | สายงาน | bidang
fifth.noun: một phần năm; thứ năm | 5分の1、5番目 | quinto | quinto | หนึ่งในห้า, ที่ห้า | seperlima, kelima
fiftieth.adjective: thứ năm mươi | 50番目の | quincuagésimo | quincuagésimo | ที่ห้าสิบ | kelima puluh
fight.noun: cuộc cãi vã | けんか | pelea | briga | การทะเลาะ | pertengkaran
fight.verb: tranh đấu | 争う | pelear | brigar, lutar | ต่อสู้ | bertikai, melawan
figure.noun: con số | 数字 | cifra | número | ตัวเลข | angka
file.noun: tệp | ファイル | archivo | arquivo | ไฟล์ | berkas
fill.verb: làm đầy | 満たす | llenar | encher | เติมให้เต็ม | mengisi
film.noun: phim | フィルム、映画 | película | filme | ฟิล์ม, ภาพยนตร์ | film
filter.noun: bộ lọc | フィルター | filtro | filtro | ฟิลเตอร์ | filter
further.adverb: xa hơn, thêm nữa | さらに先へ | más lejos, más | mais longe, mais | ไกลกว่า, ต่อไป | lebih jauh
