eager.adjective: háo hức | しきりに〜したがる | deseoso | ávido, com muita vontade | กระตือรือร้น | bersemangat
ear.noun: tai | 耳 | oído | ouvido | หู | telinga
earlier.adjective: trước đó | 以前の | anterior | anterior | ก่อนหน้า | sebelumnya
earlier.adverb: trước đó, sớm hơn | 以前に、より早く | antes | antes | ก่อนหน้านั้น, เร็วกว่า | sebelumnya, lebih awal
early.adjective: sớm, ban đầu | 早い、初期の | temprano, inicial | cedo, inicial | เร็ว, ช่วงต้น | awal
early.adverb: sớm | 早く | temprano, pronto | cedo | เร็ว, แต่เนิ่น ๆ | lebih awal
earn.verb: kiếm được, giành được | 稼ぐ、得る | ganar | ganhar | หาได้, ได้รับ | memperoleh
easily.adverb: dễ dàng | 簡単に | fácilmente | facilmente | อย่างง่ายดาย | dengan mudah
easy.adjective: dễ | 簡単な | fácil | fácil | ง่าย | mudah
eat.verb: ăn | 食べる | comer | comer | กิน | makan
economic.adjective: thuộc kinh tế | 経済の | económico | econômico | ทางเศรษฐกิจ | ekonomi
edit.verb: biên tập | 編集する | editar | editar | แก้ไข | menyunting
education.noun: giáo dục, học vấn | 教育、学歴 | educación | educação | การศึกษา | pendidikan
effect.noun: tác động | 影響、効果 | efecto | efeito | ผล | dampak
efficiency.noun: hiệu suất | 効率 | eficiencia | eficiência | ประสิทธิภาพ | efisiensi
efficient.adjective: hiệu quả | 効率的な | eficiente | eficiente | มีประสิทธิภาพ | efisien
effort.noun: nỗ lực | 努力 | esfuerzo | esforço | ความพยายาม | usaha
eighth.adjective: thứ tám | 8番目の | octavo | oitavo | ที่แปด | kedelapan
either.adverb: cũng (không) | 〜もまた（ない） | tampoco | também não | ก็ไม่เช่นกัน | juga (tidak)
either.conjunction: hoặc; một trong hai | どちらか | o bien; cualquiera de los dos | ou; qualquer um dos dois | อย่างใดอย่างหนึ่ง | entah; salah satu
elaborate.adjective: cầu kỳ | 手の込んだ | elaborado | elaborado | ซับซ้อน | rumit
elderly.adjective: cao tuổi | 高齢の | anciano | idoso | สูงอายุ | lanjut usia
electricity.noun: điện | 電気 | electricidad | eletricidade | ไฟฟ้า | listrik
electronic.adjective: điện tử | 電子の | electrónico | eletrônico | อิเล็กทรอนิกส์ | elektronik
electronics.noun: đồ điện tử | 電子機器 | electrónica | eletrônicos | อุปกรณ์อิเล็กทรอนิกส์ | elektronika
elevator.noun: thang máy | エレベーター | ascensor | elevador | ลิฟต์ | lift
else.adverb: khác | ほかの | más, otro | mais, outro | อื่น | lain
elsewhere.adverb: nơi khác | ほかの場所で | en otra parte | em outro lugar | ที่อื่น | di tempat lain
email.noun: thư điện tử | メール | correo electrónico | e-mail | อีเมล | email
embarrass.verb: làm ngượng | 恥をかかせる | avergonzar | constranger | ทำให้อาย | mempermalukan
embarrassed.adjective: ngượng | 恥ずかしい | avergonzado | constrangido | อาย | malu
embarrassing.adjective: đáng xấu hổ | ばつの悪い | vergonzoso | constrangedor | น่าอาย | memalukan
embarrassingly.adverb: đến mức xấu hổ | 恥ずかしいほど | vergonzosamente | vergonhosamente | อย่างน่าอาย | secara memalukan
embarrassment.noun: sự ngượng ngùng | 気まずさ | vergüenza | constrangimento | ความอาย | rasa malu
emerge.verb: lộ ra | 明らかになる | salir a la luz | vir à tona | ปรากฏออกมา | terungkap
emergency.noun: tình huống khẩn cấp | 緊急事態 | emergencia | emergência | เหตุฉุกเฉิน | keadaan darurat
emotional.adjective: giàu cảm xúc | 感情に訴える | emotivo | emocional | สะเทือนอารมณ์ | emosional
empire.noun: đế chế | 帝国 | imperio | império | จักรวรรดิ | kekaisaran
employee.noun: nhân viên | 従業員 | empleado | funcionário | พนักงาน | karyawan
employer.noun: nhà tuyển dụng | 雇用主 | empleador | empregador | นายจ้าง | pemberi kerja
empty.adjective: trống rỗng | 空の、中身のない | vacío | vazio | ว่างเปล่า | kosong
empty.verb: trút hết | 空にする、中身をあける | vaciar | despejar | เทออก | mengosongkan, menuang habis
encourage.verb: khuyến khích | 促す | animar | incentivar | ส่งเสริม | mendorong
encouragement.noun: sự khích lệ | 励まし | aliento | incentivo | การให้กำลังใจ, การส่งเสริม | dorongan
end.noun: phần cuối, sự kết thúc | 終わり、端 | fin, final | fim | ตอนจบ, ปลาย | akhir, ujung
end.verb: kết thúc | 終わる、終える | terminar | terminar | จบ | berakhir, mengakhiri
ending.noun: phần kết | 結び | final | final | ตอนจบ | penutup
endless.adjective: vô tận | 果てしない | interminable | interminável | ไม่สิ้นสุด | tak berujung
energy.noun: năng lượng, sức lực | エネルギー、気力 | energía | energia | พลังงาน, แรง | energi
engine.noun: động cơ | エンジン | motor | motor | เครื่องยนต์ | mesin
engineer.noun: kỹ sư | 技術者 | ingeniero | engenheiro | วิศวกร | insinyur
engineering.noun: kỹ thuật | 工学 | ingeniería | engenharia | วิศวกรรม | teknik
enjoy.verb: thích | 楽しむ | disfrutar | gostar de | ชอบ, สนุกกับ | menikmati
enormous.adjective: khổng lồ | 巨大な | enorme | enorme | มหาศาล | sangat besar
enormously.adverb: rất nhiều | 非常に | enormemente | enormemente | อย่างมหาศาล | luar biasa
enough.adverb: đủ | 十分な、十分に | suficiente | suficiente | เพียงพอ | cukup
enter.verb: nhập, đi vào | 入力する、入る | ingresar, entrar | inserir, entrar | ป้อน, เข้า | memasukkan, masuk
entertaining.adjective: thú vị | 楽しい | entretenido | divertido | สนุก | menghibur
enthusiasm.noun: sự nhiệt tình | 熱意 | entusiasmo | entusiasmo | ความกระตือรือร้น | antusiasme
enthusiastic.adjective: hào hứng | 乗り気の | entusiasmado | entusiasmado | กระตือรือร้น | antusias
entire.adjective: toàn bộ | 全体の | entero | inteiro | ทั้งหมด | seluruh
entirely.adverb: hoàn toàn | すっかり | totalmente | totalmente | โดยสิ้นเชิง | sepenuhnya
entry.noun: mục ghi | 記入項目 | anotación | registro | รายการ | entri
environment.noun: môi trường | 環境 | medio ambiente | meio ambiente | สิ่งแวดล้อม | lingkungan
equal.adjective: bằng | 等しい | igual | igual | เท่ากับ | setara
equal.noun: người ngang hàng | 対等の人 | igual | igual | ผู้เท่าเทียม | orang yang setara
equally.adverb: không kém | 同じくらい | igualmente | igualmente | พอ ๆ กัน | sama-sama
equipment.noun: thiết bị | 機材 | equipo | equipamento | อุปกรณ์ | peralatan
error.noun: lỗi | 誤り | error | erro | ข้อผิดพลาด | kesalahan
escape.noun: sự thoát ra | 脱出 | escape | fuga | การหนี | pelarian
escape.verb: thoát khỏi | 逃れる | escapar | escapar | หนี, หลุดไป | lolos, lari dari
especially.adverb: đặc biệt là | 特に | especialmente | especialmente | โดยเฉพาะ | terutama
essential.adjective: thiết yếu | 不可欠な | esencial | essencial | จำเป็น | sangat penting
establish.verb: thành lập | 設立する | establecer | estabelecer | จัดตั้ง | mendirikan
established.adjective: đã định hình | 確立した | establecido | estabelecido | ที่ใช้กันมานาน, มั่นคง | mapan, baku
estimate.noun: ước tính | 見積もり | estimación | estimativa | การประมาณ | perkiraan
estimate.verb: ước tính | 見積もる | estimar | estimar | ประมาณ | memperkirakan
even.adverb: thậm chí, ngay cả | 〜さえ、さらに | incluso, aun | até, mesmo | แม้แต่, ยิ่ง | bahkan
evening.noun: buổi tối | 夕方、晩 | tarde, noche | noite | ตอนเย็น | malam
event.noun: sự kiện | 出来事、イベント | evento, suceso | evento | เหตุการณ์, งาน | acara, peristiwa
eventually.adverb: cuối cùng | 最終的に | con el tiempo, al final | por fim | ในที่สุด | akhirnya
ever.adverb: từng, bao giờ | これまでに、いつか | alguna vez, jamás | já, jamais | เคย | pernah
everybody.pronoun: mọi người | みんな | todos | todo mundo | ทุกคน | semua orang
everyday.adjective: thường ngày | 日常の | cotidiano | cotidiano | ประจำวัน | sehari-hari
everything's.contraction: mọi thứ đều (everything is) | すべてが〜だ（everything is） | todo está (everything is) | tudo está (everything is) | ทุกอย่างอยู่ (everything is) | semuanya ada (everything is)
everywhere.adverb: khắp nơi | どこでも | en todas partes | em todo lugar | ทุกที่ | di mana-mana
evidence.noun: bằng chứng | 証拠 | pruebas | provas | หลักฐาน | bukti
exact.adjective: chính xác | 正確な | exacto | exato | แน่นอน, เป๊ะ | tepat
exactly.adverb: chính xác | 正確に、まさに | exactamente | exatamente | อย่างแน่ชัด, พอดี | persis
exaggerate.verb: phóng đại | 誇張する | exagerar | exagerar | ทำให้เกินจริง | melebih-lebihkan
exam.noun: kỳ thi | 試験 | examen | prova | การสอบ | ujian
examine.verb: xem xét | 調べる | examinar | examinar | ตรวจสอบ | meneliti
example.noun: ví dụ | 例 | ejemplo | exemplo | ตัวอย่าง | contoh
excellent.adjective: xuất sắc | 優れた | excelente | excelente | ยอดเยี่ยม | sangat baik
except.preposition: ngoại trừ | 〜以外 | excepto | exceto | ยกเว้น | kecuali
exchange.noun: sự trao đổi | やり取り | intercambio | troca | การแลกเปลี่ยน | pertukaran
exchange.verb: đổi, trao đổi | 交換する | cambiar | trocar | แลก | menukar
excited.adjective: hào hứng | わくわくした | entusiasmado | empolgado | ตื่นเต้น | bersemangat
exciting.adjective: hấp dẫn | わくわくする | emocionante | empolgante | น่าตื่นเต้น | seru
excuse.noun: cái cớ | 言い訳、口実 | excusa | desculpa | ข้ออ้าง | dalih
excuse.verb: bào chữa cho | 正当化する | disculpar | desculpar | เป็นข้อแก้ตัวให้ | membenarkan
exhausted.adjective: kiệt sức | 疲れ果てた | agotado | exausto | หมดแรง | kelelahan
exist.verb: tồn tại | 存在する | existir | existir | มีอยู่ | ada
existing.adjective: hiện có | 既存の | existente | existente | ที่มีอยู่ | yang sudah ada
expand.verb: mở rộng | 拡大する | expandir(se) | expandir(-se) | ขยาย | memperluas, berekspansi
expansion.noun: sự mở rộng | 拡大 | expansión | expansão | การขยายตัว | ekspansi
expect.verb: mong đợi, dự kiến | 予想する、期待する | esperar | esperar | คาดหวัง, คาดว่า | mengharapkan, menduga
expectation.noun: sự mong đợi | 期待 | expectativa | expectativa | ความคาดหวัง | harapan
expense.noun: chi phí | 経費 | gasto | despesa | ค่าใช้จ่าย | pengeluaran
expensive.adjective: đắt | 高価な | caro | caro | แพง | mahal
experience.noun: kinh nghiệm, trải nghiệm | 経験 | experiencia | experiência | ประสบการณ์ | pengalaman
experience.verb: trải nghiệm | 体験する | experimentar | vivenciar | ได้สัมผัส | mengalami
experienced.adjective: giàu kinh nghiệm | 経験豊富な | experimentado | experiente | มีประสบการณ์ | berpengalaman
experiment.noun: thử nghiệm | 実験 | experimento | experimento | การทดลอง | percobaan
experiment.verb: thử nghiệm | 実験する | experimentar | experimentar | ทดลอง | bereksperimen
expert.noun: chuyên gia | 専門家 | experto | especialista | ผู้เชี่ยวชาญ | ahli
expertise.noun: chuyên môn | 専門知識 | pericia | conhecimento especializado | ความเชี่ยวชาญ | keahlian
explain.verb: giải thích | 説明する | explicar | explicar | อธิบาย | menjelaskan
explanation.noun: lời giải thích | 説明 | explicación | explicação | คำอธิบาย | penjelasan
export.noun: hàng xuất khẩu | 輸出 | exportación | exportação | การส่งออก | ekspor
export.verb: xuất khẩu | 輸出する | exportar | exportar | ส่งออก | mengekspor
expose.verb: làm lộ ra | 明らかにする | revelar | expor | เผยให้เห็น | mengungkap
express.verb: diễn đạt | 表現する | expresar | expressar | แสดงออก | mengungkapkan
expression.noun: cách diễn đạt | 表現 | expresión | expressão | สำนวน, การแสดงออก | ungkapan
expression.noun.face: vẻ mặt | 表情 | expresión (del rostro) | expressão (do rosto) | สีหน้า | raut wajah
extent.noun: mức độ | 程度 | magnitud | extensão | ขอบเขต | besarnya
extra.adjective: thêm | 追加の | adicional | extra | เพิ่มเติม | tambahan
extraordinary.adjective: phi thường | 驚異的な | extraordinario | extraordinário | ไม่ธรรมดา | luar biasa
extreme.adjective: mạo hiểm, cực độ | 過激な | extremo | radical | ผาดโผน | ekstrem
extreme.noun: thái cực | 極端 | extremo | extremo | สุดโต่ง | titik ekstrem
extremely.adverb: cực kỳ | 極めて | sumamente | extremamente | อย่างยิ่ง | amat
eye.noun: mắt | 目 | ojo | olho | ตา | mata
