# Senses that a word has only in one construction; rules/constructions.yaml selects them.
be.verb.existence: có (trong there is, there are) | ある、いる（there is の形で） | haber (there is significa hay) | haver (there is significa há) | มี (ใน there is, there are) | ada (dalam there is, there are)
come.verb.form: được bán (ở dạng), đi kèm | （〜の形で）売られる、付いてくる | venir (en, con) | vir (em, com) | มา (ในรูปแบบ, พร้อมกับ) | hadir (dalam, bersama)
for.preposition.object: chỉ thứ được chờ, tìm hoặc xin | 〜を（待つ・探す・求める対象） | indica lo que se espera, busca o pide | indica o que se espera, procura ou pede | บอกสิ่งที่รอ หา หรือขอ | menandai hal yang ditunggu, dicari, atau diminta
for.preposition.price: với giá | 〜（の値段）で | por (un precio) | por (um preço) | ในราคา | seharga
for.preposition.reason: vì, về (lý do) | 〜のことで（理由） | por (motivo) | por (motivo) | เพราะ, ในเรื่อง | karena, atas
for the first time.phrase: lần đầu tiên | 初めて | por primera vez | pela primeira vez | เป็นครั้งแรก | untuk pertama kalinya
go on sale.verb: được mở bán | 発売される | salir a la venta | começar a ser vendido | เริ่มวางขาย | mulai dijual
go nowhere.verb: không đi đến đâu | どこにも進まない | no llegar a ninguna parte | não ir a lugar nenhum | ไปไม่ถึงไหน | tidak ke mana-mana, mandek
go.verb.change: chuyển (từ … sang …) | （〜から…へ）変わる | pasar (de … a …) | passar (de … para …) | เปลี่ยน (จาก…เป็น…) | berubah (dari … menjadi …)
go.verb.choose: chọn (go with) | 〜に決める（go with） | optar por (go with) | optar por (go with) | เลือก (go with) | memilih (go with)
go.verb.release: buông bỏ (let … go) | 手放す（let … go） | soltar, dejar ir (let … go) | deixar ir (let … go) | ปล่อยไป (let … go) | melepaskan (let … go)
go.verb.spend: bị tiêu hết, trôi đi | 使われる、なくなる | irse, gastarse | ir embora, ser gasto | หมดไป | habis terpakai
go.verb.transfer: được gửi, được trao (cho) | （〜に）届く、渡る | ir (a), ser para | ir (para) | ถูกส่งไป, ตกเป็นของ | dikirim, diberikan (kepada)
hold.verb.contain: chứa | 入っている、収める | contener | conter | บรรจุ, เก็บ | memuat, berisi
hold.verb.remain: giữ nguyên | 〜のままである | mantenerse | manter-se | คงอยู่ | bertahan
keep.verb.promise: giữ (lời hứa) | （約束を）守る | cumplir (una promesa) | cumprir (uma promessa) | รักษา (สัญญา) | menepati (janji)
pay.verb.attention: dành (sự chú ý) | （注意を）払う | prestar (atención) | prestar (atenção) | ให้ (ความสนใจ) | memberi (perhatian)
pay.verb.benefit: có lợi, đáng làm | 得になる | valer la pena | valer a pena | คุ้มค่า | ada gunanya
piece.noun.component: mảnh, bộ phận | 部品、ピース | pieza | peça | ชิ้นส่วน | keping, komponen
point.noun.place: chỗ, điểm | 箇所、地点 | punto (lugar) | ponto (lugar) | จุด | titik
put.verb.repair: sửa cho đúng (put … right) | 正す（put … right） | arreglar (put … right) | corrigir (put … right) | แก้ไข (put … right) | membereskan (put … right)
right.adjective.corrected: cho ổn thỏa (put … right là sửa sai) | 正しい状態に（put … right で正す） | bien (put … right es arreglar) | certo (put … right é corrigir) | ให้เรียบร้อย (put … right คือแก้ไข) | beres (put … right berarti membereskan)
run.verb.conduct: tiến hành | 実施する | llevar a cabo | realizar | ดำเนินการ | melaksanakan
by.preposition.alone: tự mình (by oneself) | 自分だけで、ひとりでに（by oneself） | por sí solo (by oneself) | sozinho (by oneself) | ด้วยตัวเอง (by oneself) | sendiri (by oneself)
little.adjective.some: một chút (a little) | 少しの（a little） | un poco de (a little) | um pouco de (a little) | เล็กน้อย (a little) | sedikit (a little)
in time.phrase.deadline: kịp thời hạn | 期限までに、間に合って | a tiempo | a tempo | ทันเวลา | tepat pada waktunya
