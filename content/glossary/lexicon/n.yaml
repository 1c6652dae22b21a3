name.noun: tên | 名前 | nombre | nome | ชื่อ | nama
name.verb: đặt tên, nêu rõ | 名付ける、挙げる | nombrar | nomear, citar | ตั้งชื่อ, ระบุ | menamai, menyebutkan
named.adjective: tên là | 〜という名の | llamado | chamado | ชื่อว่า | bernama
narrow.adjective: hẹp | 狭い | estrecho | estreito | แคบ | sempit
narrow.verb: thu hẹp | 絞られる | reducirse | afunilar | แคบลง | menyempit
nation.noun: quốc gia | 国、国民 | nación | nação | ชาติ | bangsa
national.adjective: quốc gia | 国の | nacional | nacional | แห่งชาติ | nasional
nationwide.adverb: trên toàn quốc | 全国で | en todo el país | em todo o país | ทั่วประเทศ | di seluruh negeri
natural.adjective: tự nhiên | 自然な | natural | natural | เป็นธรรมชาติ | alami, wajar
naturally.adverb: một cách tự nhiên | 自然に | con naturalidad | naturalmente | อย่างเป็นธรรมชาติ | secara alami
nearby.adjective: gần đó | 近くの | cercano | próximo | ใกล้ ๆ | di dekatnya
nearest.adjective: gần nhất | 最も近い | más cercano | mais próximo | ใกล้ที่สุด | terdekat
nearly.adverb: gần như | ほぼ | casi | quase | เกือบ | hampir
necessarily.adverb: nhất thiết | 必ずしも | necesariamente | necessariamente | เสมอไป | selalu, pasti
necessary.adjective: cần thiết | 必要な | necesario | necessário | จำเป็น | perlu
need.noun: nhu cầu, sự cần thiết | 必要 | necesidad | necessidade | ความจำเป็น | kebutuhan
need.verb: cần | 必要とする | necesitar | precisar | ต้องการ, จำเป็นต้อง | perlu, membutuhkan
needn't.contraction: không cần (need not) | 〜する必要はない（need not） | no hace falta (need not) | não precisa (need not) | ไม่จำเป็นต้อง (need not) | tidak perlu (need not)
negotiate.verb: thương lượng | 交渉する | negociar | negociar | ต่อรอง | bernegosiasi, menawar
negotiation.noun: cuộc thương lượng | 交渉 | negociación | negociação | การเจรจา | negosiasi
neighbor.noun: hàng xóm, người bên cạnh | 隣の人 | vecino | vizinho | เพื่อนบ้าน, คนข้าง ๆ | tetangga, orang di sebelah
neighborhood.noun: khu dân cư | 近所 | barrio | bairro | ละแวกบ้าน | lingkungan sekitar
neither.determiner: cả hai đều không | どちらも〜ない | ninguno de los dos, ni | nenhum dos dois, nem | ไม่ทั้งสองอย่าง | tidak satu pun dari keduanya
nerves.noun: sự hồi hộp | 緊張 | nervios | nervosismo | ความประหม่า | rasa gugup
nervous.adjective: hồi hộp | 緊張した | nervioso | nervoso | ประหม่า | gugup
network.noun: mạng lưới | ネットワーク | red | rede | เครือข่าย | jaringan
never.adverb: không bao giờ | 決して〜ない | nunca | nunca | ไม่เคย, อย่า | tidak pernah
nevertheless.adverb: tuy vậy | それでも | no obstante | mesmo assim | ถึงกระนั้น | meskipun demikian
new.adjective: mới | 新しい | nuevo | novo | ใหม่ | baru
newcomer.noun: người mới | 新人 | recién llegado | recém-chegado | คนมาใหม่ | pendatang baru
news.noun: tin tức | 知らせ | noticias | notícias | ข่าว | kabar, berita
newsletter.noun: bản tin | メールマガジン | boletín | boletim | จดหมายข่าว | buletin
newspaper.noun: tờ báo | 新聞 | periódico | jornal | หนังสือพิมพ์ | koran
next.adjective: tiếp theo | 次の | siguiente, próximo | seguinte, próximo | ถัดไป | berikutnya
next.adverb: tiếp theo | 次に | luego, a continuación | em seguida | ต่อไป | selanjutnya
nice.adjective: hay, dễ chịu | 良い、感じのよい | agradable, bonito | agradável, legal | ดี | bagus, menyenangkan
night.noun: đêm | 夜 | noche | noite | กลางคืน | malam
no.noun: lời từ chối, câu "không" | ノー、断り | un no, negativa | um não, recusa | คำปฏิเสธ | jawaban tidak
nod.verb: gật đầu | うなずく | asentir | acenar que sim | พยักหน้า | mengangguk
noise.noun: tiếng ồn | 音、騒音 | ruido | barulho | เสียง | bunyi
noisy.adjective: ồn ào | 騒がしい | ruidoso | barulhento | เสียงดัง | bising
none.pronoun: không cái nào, không ai | どれも〜ない | ninguno, nada | nenhum, nada | ไม่มีเลย | tidak satu pun
noodle.noun: mì | 麺 | fideo | macarrão | บะหมี่ | mi
noon.noun: giữa trưa | 正午 | mediodía | meio-dia | เที่ยงวัน | tengah hari
nor.conjunction: cũng không | 〜もまた…ない | ni, tampoco | nem | และไม่ | maupun, juga tidak
normal.adjective: bình thường | 普通の | normal | normal | ปกติ | biasa
normally.adverb: thông thường | 普段は | normalmente | normalmente | โดยปกติ | biasanya
note.noun: ghi chú, lời nhắn | メモ | nota | nota, anotação | บันทึก, โน้ต | catatan
note.verb: ghi lại | 書き留める | anotar | anotar | จดไว้ | mencatat
notebook.noun: sổ tay | ノート | cuaderno | caderno | สมุด | buku catatan
notice.noun: sự báo trước | 予告 | aviso previo | aviso prévio | การแจ้งล่วงหน้า | pemberitahuan
notice.verb: nhận thấy | 気づく | notar | notar | สังเกต | menyadari
noticeably.adverb: rõ rệt | 目に見えて | notablemente | visivelmente | อย่างเห็นได้ชัด | secara nyata
noun.noun: danh từ | 名詞 | sustantivo | substantivo | คำนาม | kata benda
now.adverb: bây giờ | 今 | ahora | agora | ตอนนี้ | sekarang
nowhere.adverb: không nơi nào | どこにも〜ない | en ninguna parte | lugar nenhum | ไม่มีที่ไหน | tidak di mana pun
number.noun: con số, số lượng | 数、番号 | número | número | ตัวเลข, จำนวน | angka, jumlah
number.verb: đánh số | 番号を付ける | numerar | numerar | ใส่หมายเลข | menomori
