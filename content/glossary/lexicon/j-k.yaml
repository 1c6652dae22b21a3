jacket.noun: áo khoác | ジャケット | chaqueta | jaqueta | เสื้อแจ็กเก็ต | jaket
jet.noun: máy bay phản lực | ジェット機 | avión a reacción | jato | เครื่องบินไอพ่น | pesawat jet
jewelry.noun: trang sức | アクセサリー | joyería | joias | เครื่องประดับ | perhiasan
job.noun: công việc | 仕事 | trabajo, empleo | trabalho, emprego | งาน | pekerjaan
join.verb: tham gia, nối | 加わる、つなぐ | unir(se) | entrar, juntar(-se) | เข้าร่วม, เชื่อม | bergabung, menyatukan
jointly.adverb: cùng chung | 共同で | conjuntamente | em conjunto | ร่วมกัน | bersama-sama
joke.noun: câu đùa | 冗談 | chiste, broma | piada | มุกตลก | lelucon
joke.verb: nói đùa | 冗談を言う | bromear | brincar | พูดเล่น | bercanda
journalist.noun: nhà báo | 記者 | periodista | jornalista | นักข่าว | wartawan
journey.noun: hành trình | 旅、道のり | viaje, trayecto | viagem, trajeto | การเดินทาง | perjalanan
judge.noun: người đánh giá | 判定者 | juez | juiz | ผู้ตัดสิน | penilai
judge.verb: đánh giá | 判断する | juzgar | julgar | ตัดสิน | menilai
judgment.noun: óc phán đoán | 判断力 | criterio, juicio | julgamento, bom senso | วิจารณญาณ | pertimbangan
juice.noun: nước ép | ジュース | jugo | suco | น้ำผลไม้ | jus
jump.noun: bước nhảy vọt | 飛躍、急増 | salto | salto | การก้าวกระโดด | lompatan, lonjakan
jump.verb: nhảy, tăng vọt | 跳ぶ、急増する | saltar, dispararse | saltar, disparar | กระโดด, พุ่งขึ้น | melompat, melonjak
just.adverb: chỉ | ただ〜だけ | solo, simplemente | só, apenas | แค่ | hanya
just.adverb.exactly: đúng, ngay, hệt | ちょうど、まったく | justo, igual de | bem, exatamente | พอดี, เช่นเดียวกัน | tepat, persis
just.adverb.recent: vừa mới | たった今、〜したばかり | recién (acabar de) | agora há pouco (acabar de) | เพิ่งจะ | baru saja
justify.verb: giải trình, biện minh | 正当化する | justificar | justificar | ให้เหตุผลรองรับ | membenarkan
keep.verb: giữ | 保つ、取っておく | mantener, guardar | manter, guardar | เก็บ, รักษา | menjaga, menyimpan
keep.verb.continue: cứ, tiếp tục | 〜し続ける | seguir (haciendo) | continuar (fazendo) | ทำต่อไปเรื่อย ๆ | terus
keep.verb.record: ghi, lập (danh sách, nhật ký) | （記録を）つける | llevar (un registro) | manter (um registro) | จด (บันทึก) | membuat (catatan)
ketchup.noun: xốt cà chua | ケチャップ | kétchup | ketchup | ซอสมะเขือเทศ | saus tomat
key.adjective: then chốt | 重要な | clave | principal, chave | สำคัญ | kunci, utama
key.noun: phím | キー | tecla | tecla | ปุ่ม | tombol
key.noun.door: chìa khóa | 鍵 | llave | chave | กุญแจ | kunci
keyboard.noun: bàn phím | キーボード | teclado | teclado | แป้นพิมพ์ | papan ketik
kill.verb: làm chết, dập tắt | 死なせる、つぶす | matar | matar | ฆ่า, ทำให้ตาย | menewaskan, mematikan
kind.adjective: tử tế | 親切な | amable | gentil | ใจดี | baik hati
kind.noun: loại | 種類 | tipo | tipo | ชนิด | jenis
kindness.noun: lòng tốt | 親切 | bondad | bondade | น้ำใจ | kebaikan
king.noun: vua | 王者 | rey | rei | ราชา | raja
kit.noun: bộ dụng cụ | キット | kit | kit | ชุดอุปกรณ์ | perangkat
kitchen.noun: nhà bếp | 台所 | cocina | cozinha | ครัว | dapur
knock.verb: gõ | たたく | tocar, golpear | bater | เคาะ | mengetuk
know.verb: biết | 知っている | saber, conocer | saber, conhecer | รู้, รู้จัก | tahu, mengenal
know-it-all.adjective: tự cho là biết tuốt | 何でも知っているつもりの | de sabelotodo | de sabe-tudo | รู้ไปหมด | sok tahu
knowledge.noun: kiến thức | 知識 | conocimiento | conhecimento | ความรู้ | pengetahuan
known.adjective: được biết đến | 知られた | conocido | conhecido | เป็นที่รู้จัก | dikenal
