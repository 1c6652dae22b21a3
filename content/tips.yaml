AA:
  example_word: job
  tip:
    vi: Hạ hàm thật thấp, không tròn môi, gần như "a" kéo dài. Đừng đọc thành "o" theo mặt chữ.
    ja: あくびのように口を縦に開け、奥から「アー」と言います。つづりにつられて「オ」にしないようにしましょう。
    es: Abra bien la boca y diga una "a" desde atrás. Aunque se escriba con "o", no redondee los labios.
    pt: Abra bem a boca e diga um "á" lá do fundo. Não faça o "ó" que a escrita sugere.
    th: อ้าปากกว้างและออกเสียงคล้าย "อา" จากด้านใน อย่าห่อปากเป็น "ออ" ตามตัวสะกด
    id: Buka mulut lebar dan ucapkan "a" dari belakang. Jangan membulatkan bibir menjadi "o" karena ejaannya.
AE:
  example_word: manager
  tip:
    vi: Mở rộng miệng, kéo khóe môi sang hai bên, âm nằm giữa "a" và "e". Nếu chỉ nói "e", "bad" sẽ thành "bed".
    ja: 「エ」の口のままあごを下げて「ア」と言います。普通の「ア」では bag が bug に聞こえます。
    es: Baje la mandíbula y estire los labios, entre "a" y "e". Con la "a" española, "cap" puede sonar a "cop".
    pt: Diga "é" e abaixe mais o queixo. Com o "é" comum, "bad" vira "bed".
    th: ออกเสียง "แอ" โดยลดคางให้ต่ำ อย่าตัดสั้นหรือหุบปากจน bad กลายเป็น bed
    id: Turunkan rahang dan lebarkan bibir, di antara "a" dan "e". Dengan "e" biasa, "bad" terdengar seperti "bed".
AH:
  example_word: budget
  tip:
    vi: Thả lỏng miệng và nói ngắn như "â". Ở âm tiết không nhấn, hãy lướt nhẹ chứ đừng đọc rõ theo mặt chữ.
    ja: 口をあまり開けず、力を抜いて短く「ア」と言います。弱い音節では、つづりどおりの母音にせず曖昧に発音します。
    es: Relaje la boca y haga una vocal corta y neutra. No lea "u" ni "o", y debilítela en las sílabas sin acento.
    pt: Relaxe a boca, como no "a" final de "mesa". Não leia "u" ou "ó" por causa da escrita.
    th: ผ่อนปากแล้วออกเสียงสั้นระหว่าง "อะ" กับ "เออะ" ในพยางค์ที่ไม่เน้นให้ออกเบา ๆ อย่าลากเสียง
    id: Lemaskan mulut, mirip "e" pada "emas" tetapi sedikit lebih terbuka. Jangan membacanya "u" atau "o" menurut ejaan.
AO:
  example_word: call
  tip:
    vi: Hạ hàm, hơi tròn môi và ngân như "o" trong "cho". Đừng khép thành "ô" hay "âu".
    ja: あごを下げ、唇を軽く丸めて「オー」と言います。口が狭いと call が coal に聞こえます。
    es: Diga una "o" larga con la mandíbula baja. No lea "au" ni "aw" como dos vocales.
    pt: Faça o "ó" de "avó", um pouco mais longo. Não feche em "ô", ou "call" vira "coal".
    th: ออกเสียง "ออ" ยาวโดยห่อปากเล็กน้อย อย่าให้แคบเป็น "โอ" จน call กลายเป็น coal
    id: Turunkan rahang dan tahan "o" seperti pada "tokoh". Jangan membaca "au" atau "aw" sebagai dua vokal.
AW:
  example_word: account
  tip:
    vi: Trượt từ "a" sang "u" như trong "ao". Đừng dừng ở đó mà bỏ phụ âm theo sau, như /nt/ trong "account".
    ja: 「ア」を強く言い、軽い「ウ」へ滑らせます。「ア・ウ」と2拍に分けないようにしましょう。
    es: Deslice de "a" a "u", como en "auto". No lea "ou" ni "ow" tal como se escriben.
    pt: Deslize de "a" para "u", como em "mau". Antes de "n", não deixe virar "ão".
    th: เลื่อนจาก "อา" ไป "อู" คล้าย "อาว" อย่าทิ้งตัวสะกดที่ตามมา เช่น /nt/ ใน account
    id: Luncurkan "a" ke "u", seperti pada "harimau". Jangan meringkasnya menjadi "o".
AY:
  example_word: client
  tip:
    vi: Trượt từ "a" sang "i" như trong "ai". Nhớ giữ phụ âm theo sau, kẻo "time" thành "tie".
    ja: 「ア」を長めに言い、軽く「イ」を添えます。二つを同じ強さで区切らないようにしましょう。
    es: Deslice de "a" a "i", como en "aire". No la lea como la "i" española en "price" o "client".
    pt: Deslize de "a" para "i", como em "pai". Em "time" e "sign", não deixe o som sair pelo nariz.
    th: เลื่อนจาก "อา" ไป "อี" คล้าย "อาย" ต้องออกตัวสะกดต่อด้วย ไม่เช่นนั้น time จะกลายเป็น tie
    id: Luncurkan "a" ke "i" dengan jelas, seperti pada "hai". Jangan meringkasnya menjadi "e" seperti "pante".
B:
  example_word: business
  tip:
    vi: Khép môi rồi bật ra, cổ họng rung. Ở cuối từ như "job", đừng đổi thành "p".
    ja: 唇を閉じ、声を出しながら開きます。job の最後に「ウ」を足さないようにしましょう。
    es: Cierre los labios por completo y suéltelos con voz. Entre vocales, no la suavice como en "sabe".
    pt: Feche os lábios e solte com voz, como em "bola". No fim de "job", não acrescente "i".
    th: ปิดปากแล้วปล่อยเสียงก้องเหมือน "บ" ท้ายคำอย่าง job ต้องให้คอสั่นต่อ ไม่กักเสียงแบบแม่กบ
    id: Katupkan bibir lalu lepaskan dengan suara. Di akhir kata seperti "job", jangan ubah menjadi "p".
CH:
  example_word: check
  tip:
    vi: Chu môi, chặn hơi bằng lưỡi rồi bật mạnh. Âm này nhiều hơi hơn "ch" tiếng Việt và phải nghe rõ ở cuối "lunch".
    ja: 唇を突き出し、息だけで「チ」と言います。lunch の最後に母音の「イ」を残さないようにしましょう。
    es: Es la "ch" de "mucho", con más aire. Al final de "lunch", no la suavice ni agregue "e".
    pt: Faça o "tch" de "tchau". Não use o "ch" de "chá", ou "chair" vira "share".
    th: แตะลิ้นกักลมก่อนแล้วปล่อยคล้าย "ช" ท้ายคำอย่าง much ต้องพ่นลม อย่าเปลี่ยนเป็นแม่กด
    id: Ucapkan "c" dengan bibir maju dan embusan kuat. Di akhir "much", jangan ganti dengan "t" atau "s".
D:
  example_word: deadline
  tip:
    vi: Chạm đầu lưỡi vào lợi trên và bật như "đ". Ở cuối "need", đừng bỏ âm hoặc đổi thành "t".
    ja: 舌先を上の歯ぐきに当て、声とともに離します。語末を「ド」にせず、母音なしで止めましょう。
    es: Toque con la lengua la encía, no los dientes. No la suavice como en "nada" ni la pierda al final.
    pt: Toque a gengiva com a ponta da língua e solte com voz. Antes de "i" ou no fim da palavra, não diga "dji".
    th: แตะปลายลิ้นที่ปุ่มเหงือกแล้วออกเสียงเหมือน "ด" ท้ายคำอย่าง need ต้องยังก้องอยู่ ไม่กลืนหาย
    id: Sentuhkan ujung lidah ke gusi atas sambil bersuara. Di akhir kata, jaga getarannya agar "send" tidak menjadi "sent".
DH:
  example_word: this
  tip:
    vi: Đặt đầu lưỡi giữa hai hàm răng và rung giọng. Đừng thay bằng "đ" hay "d".
    ja: 舌先を前歯に軽く当て、声を出しながら息を通します。「ザ」や「ダ」の音にしないようにしましょう。
    es: Asome la lengua entre los dientes, como en la "d" de "cada". Al inicio, no la endurezca, o "they" suena a "day".
    pt: Ponha a língua entre os dentes e faça vibrar. Não troque por "d" nem por "z".
    th: แลบปลายลิ้นระหว่างฟันแล้วเปล่งเสียงให้สั่น อย่าใช้ "ด" เพราะ they จะกลายเป็น day
    id: Letakkan ujung lidah di antara gigi dan getarkan suara. Dengan "d", "they" terdengar seperti "day".
EH:
  example_word: desk
  tip:
    vi: Mở miệng vừa phải và nói "e" thật ngắn. Đừng khép thành "ê" hay kéo thành "ây".
    ja: 「エ」より少し口を開け、短く言います。check のように、後ろに小さい「ッ」を入れすぎないようにしましょう。
    es: Diga una "e" corta y algo más abierta. Si la cierra, "test" se acerca a "taste".
    pt: Faça o "é" curto de "pé". Antes de "n", como em "send", não feche em "ein".
    th: ออกเสียงสั้นระหว่าง "เอะ" กับ "แอะ" อย่าลากยาวจน test ฟังเหมือน taste
    id: Ucapkan "e" pendek seperti pada "nenek". Jangan pakai "e" lemah seperti pada "emas".
ER:
  example_word: work
  tip:
    vi: Nói "ơ" và cong lưỡi về sau, không chạm vòm miệng. Đừng chỉ nói "ơ" hoặc đọc "work" với âm "o".
    ja: 口をあまり開けず、舌を奥に引いてうなるように言います。「アー」と開くと hurt が heart に聞こえます。
    es: Retraiga la lengua sin tocar el paladar y sostenga un solo sonido. No diga una vocal seguida de "r" vibrante.
    pt: Recue a língua sem tocar o céu da boca, como no "r" caipira. Não ponha "ó" ou "i" antes dele.
    th: ออกเสียง "เออ" พร้อมงอลิ้นไปด้านหลังโดยไม่แตะเพดาน ถ้าลิ้นแบน เสียง r จะหายไป
    id: Ucapkan "e" seperti pada "kerja" sambil menarik lidah ke belakang. Jangan getarkan "r"-nya.
EY:
  example_word: email
  tip:
    vi: Trượt từ "ê" sang "i", gần như "ây". Khi có phụ âm cuối, đừng rút ngắn kẻo "late" thành "let".
    ja: 「エ」から軽い「イ」へ滑らせます。「メール」のように「エー」と伸ばさないようにしましょう。
    es: Deslice de "e" a "i", como en "seis". Sin ese final, "late" suena a "let".
    pt: Deslize de "ê" para "i", como em "lei". Não engula o "i", como às vezes acontece em "dinheiro".
    th: เริ่มที่ "เอ" แล้วเลื่อนไป "อิ" อย่าค้างเป็น "เอ" เสียงเดียวแบบคำว่า "เมล"
    id: Luncurkan "e" ke "i", seperti pada "survei". Tanpa luncuran itu, "late" menjadi "let".
F:
  example_word: file
  tip:
    vi: Đặt răng trên lên môi dưới và thổi như "ph". Ở cuối "staff", đừng khép môi thành "p".
    ja: 上の歯を下唇に軽く当てて息を出します。両唇で吹く「フ」にならないようにしましょう。
    es: Apoye los dientes en el labio inferior y sople. Que se oiga también al final de "staff".
    pt: Apoie os dentes no lábio de baixo e sopre. Termine "staff" no sopro, sem "i".
    th: วางฟันบนแตะริมฝีปากล่างแล้วเป่าลมเหมือน "ฟ" ท้ายคำอย่าง staff อย่าปิดปากเป็นแม่กบ
    id: Tempelkan gigi atas ke bibir bawah lalu embuskan. Jika bibir terkatup, "file" menjadi "pile".
G:
  example_word: goal
  tip:
    vi: Nâng cuống lưỡi chặn hẳn hơi rồi bật ra có tiếng. Đừng để hơi xát như "g" tiếng Việt, hay đổi thành "c" ở cuối từ.
    ja: 舌の奥で息を止め、声とともに離します。bag の最後に「ウ」を足さないようにしましょう。
    es: Corte el aire con la parte posterior de la lengua, como en "tengo". No la suavice como en "agua".
    pt: Faça o "g" de "gato". No fim de "big", pare sem acrescentar "i".
    th: ยกโคนลิ้นเหมือน "ก" แต่ให้คอสั่นด้วย ถ้าไม่ก้อง bag จะกลายเป็น back
    id: Ucapkan "g" seperti pada "gaji". Di akhir kata, tetap bersuara agar "bag" tidak menjadi "back".
HH:
  example_word: help
  tip:
    vi: Thở nhẹ ra như "h" trong "hai". Đừng cọ cuống lưỡi thành "kh".
    ja: のどの奥から息だけを出します。who では唇で「フ」と吹かないようにしましょう。
    es: Exhale suave, como al empañar un vidrio. No la omita ni la raspe como una "j" fuerte.
    pt: 'Solte o ar como quem embaça um vidro. Esse "h" não é mudo: sem ele, "hold" vira "old".'
    th: พ่นลมเบา ๆ จากลำคอเหมือน "ฮ" กลางคำอย่าง behind ก็ต้องมีลมให้ได้ยิน
    id: Embuskan napas seperti pada "hari". Di tengah kata seperti "ahead", jangan hilangkan seperti pada "lihat".
IH:
  example_word: print
  tip:
    vi: Thả lỏng môi và nói ngắn, giữa "i" và "ê". Nếu căng như "i", "fill" sẽ thành "feel".
    ja: 力を抜き、「イ」と「エ」の中間の音を短く出します。鋭い「イ」では fill が feel に聞こえます。
    es: Relaje los labios y diga una vocal breve entre "i" y "e". Con la "i" española, "live" suena a "leave".
    pt: Relaxe a boca num som curto entre "i" e "ê". Com o nosso "i", "live" vira "leave".
    th: ผ่อนปากแล้วออกเสียงสั้นระหว่าง "อิ" กับ "เอะ" อย่าเกร็งยิ้มจน fill ฟังเหมือน feel
    id: Lemaskan bibir, seperti "i" pada "adik" yang mendekati "e". Jika tegang, "live" menjadi "leave".
IY:
  example_word: team
  tip:
    vi: Kéo môi như cười và ngân "i" dài. Đừng cắt ngắn trước phụ âm cuối, kẻo "seat" thành "sit".
    ja: 唇を横に引き、鋭く「イー」と言います。長さだけでなく、舌の緊張で sit と seat を区別しましょう。
    es: Sonría y sostenga una "i" tensa. Si la acorta, "seat" se confunde con "sit".
    pt: Sorria e segure um "i" tenso. No fim de "coffee" e "copy", não o engula.
    th: ฉีกยิ้มแล้วออกเสียง "อี" ท้ายคำอย่าง copy ให้ออกเบา ๆ ไม่เน้นเป็น "ปี้"
    id: Tarik bibir seperti tersenyum dan tahan "i". Jika terlalu pendek, "seat" menjadi "sit".
JH:
  example_word: join
  tip:
    vi: Chu môi, chặn hơi bằng lưỡi rồi bật ra với giọng rung. Đừng thay bằng "d", "gi" hay "ch".
    ja: 舌を歯ぐきに付けてから「ヂ」と破裂させます。page の最後に「イ」を残さないようにしましょう。
    es: Diga "ch" haciendo vibrar la garganta. Sin voz, "joke" suena a "choke"; si la lengua no toca el paladar, a "yolk".
    pt: Faça o "dj" de "adjetivo", encostando a língua. Não use o "j" de "já".
    th: ทำปากเหมือน "จ" แต่ยื่นปากและให้คอสั่น ท้ายคำอย่าง page อย่าเปลี่ยนเป็นแม่กด
    id: Ucapkan "j" dengan bibir agak maju. Di akhir "page", jangan ganti dengan "c" atau "s".
K:
  example_word: client
  tip:
    vi: Nói "c" kèm một luồng hơi ở đầu từ, nhưng không xát như "kh". Ở cuối "work", hãy bật nhẹ cho nghe rõ.
    ja: 舌の奥で息を止め、強く吐き出します。client や desk で「ク」と母音を入れないようにしましょう。
    es: Diga "k" con un soplo al inicio de la palabra. Sin ese aire, "coat" puede sonar a "goat".
    pt: Diga "k" com um sopro no começo da palavra. No fim de "work", não acrescente "i".
    th: ต้นคำให้พ่นลมเหมือน "ค" ท้ายคำอย่าง desk ต้องปล่อยเสียงออกมา อย่ากลืนหาย
    id: Di awal kata, ucapkan "k" dengan embusan. Di akhir, lepaskan bunyinya, jangan ditahan seperti pada "bapak".
L:
  example_word: late
  tip:
    vi: Chạm đầu lưỡi vào lợi trên và cho hơi thoát hai bên. Ở cuối "call", đừng bỏ âm hay đổi thành "n".
    ja: 舌先を上の歯ぐきに付けたまま声を出します。ラ行のように弾くと r と区別できません。
    es: Apoye la punta de la lengua en la encía. Al final de "call", suba también la parte de atrás para oscurecerla.
    pt: Encoste a ponta da língua na gengiva e mantenha. No fim de "email", não troque por "u".
    th: แตะปลายลิ้นค้างที่ปุ่มเหงือกเหมือน "ล" ท้ายคำอย่าง bill อย่าเปลี่ยนเป็น "น" หรือ "ว"
    id: Tempelkan ujung lidah ke gusi atas. Dalam gugus seperti "help", jangan sisipkan "e" sesudahnya.
M:
  example_word: meeting
  tip:
    vi: Khép môi và ngân qua mũi. Sau âm "ai" như trong "time", vẫn phải khép môi.
    ja: 唇を閉じ、鼻から声を出します。team の最後は「ム」と開かず、閉じたまま終えましょう。
    es: Cierre los labios y deje salir la voz por la nariz. Al final de "team", no la cambie por "n".
    pt: Feche os lábios e solte a voz pelo nariz. No fim de "team", feche de verdade, sem só nasalizar a vogal.
    th: ปิดปากและให้เสียงออกทางจมูกเหมือน "ม" หลังเสียง "อาย" อย่างใน time ก็ต้องปิดปากด้วย
    id: Katupkan bibir dan dengungkan lewat hidung. Pada "film" dan "form", jangan sisipkan "e" sebelumnya.
N:
  example_word: name
  tip:
    vi: Chạm đầu lưỡi vào lợi trên và ngân qua mũi. Đừng lẫn với "l" hay bỏ mất ở cuối "line".
    ja: 舌先を上の歯ぐきに付け、鼻から声を出します。語末でも、舌が浮く「ン」にしないようにしましょう。
    es: Apoye la lengua en la encía y saque la voz por la nariz. Al final, no la lleve atrás, o "thin" suena a "thing".
    pt: Encoste a língua na gengiva e solte a voz pelo nariz. No fim de "plan", não basta nasalizar a vogal.
    th: แตะปลายลิ้นที่ปุ่มเหงือกเหมือน "น" อย่าทิ้งเสียงท้ายจน line กลายเป็น lie
    id: Tempelkan ujung lidah ke gusi dan dengungkan. Pada "sign" dan "design", jangan bunyikan "g"-nya.
NG:
  example_word: booking
  tip:
    vi: Nâng cuống lưỡi và ngân như "ng". Sau "i", đừng đổi thành "nh" như trong "tinh".
    ja: 舌の奥を上あごに付け、鼻から声を出します。最後に「グ」を付けないようにしましょう。
    es: Haga la "n" de "tengo" y deténgase antes de la "g". No la cambie por una "n" normal en "-ing".
    pt: Suba o fundo da língua, como em "manga", e pare antes do "g". Não termine "-ing" em "gui".
    th: ยกโคนลิ้นเหมือน "ง" ในพยางค์ -ing ให้ออกเบา ๆ ไม่เน้นเป็น "อิ้ง"
    id: Ucapkan "ng" seperti pada "uang". Pada "think" dan "bank", bunyi "k" sesudahnya harus tetap terdengar.
OW:
  example_word: phone
  tip:
    vi: Trượt từ "ô" sang "u", gần như "âu". Đừng rút thành "ô" ngắn khi có phụ âm cuối.
    ja: 「オ」から唇をすぼめて「ウ」へ移ります。「オー」と伸ばすだけでは low が law に聞こえます。
    es: Empiece en "o" y cierre los labios hacia "u". Con una "o" simple, "low" suena a "law".
    pt: Deslize de "ô" para "u". Não corte o "u", como fazemos em "falou".
    th: เริ่มที่ "โอ" แล้วห่อปากต่อไปหา "อู" อย่าค้างเป็น "โอ" เสียงเดียว
    id: Mulai dari "o" lalu bulatkan bibir ke "u". Dengan "o" datar, "low" menjadi "law".
OY:
  example_word: invoice
  tip:
    vi: Trượt từ "o" sang "i" như trong "oi". Nhớ giữ phụ âm theo sau, như /s/ trong "invoice".
    ja: 唇を丸めた「オ」から軽い「イ」へ滑らせます。「オ・イ」と2拍にしないようにしましょう。
    es: Deslice de "o" a "i", como en "hoy". Manténgala en una sílaba, sin separarla como en "oído".
    pt: Deslize de "ó" para "i", como em "dói". Em "point" e "join", não deixe nasal como em "põe".
    th: เลื่อนจาก "ออ" ไป "อี" คล้าย "ออย" อย่าทิ้งตัวสะกดจน join กลายเป็น joy
    id: Luncurkan "o" ke "i", seperti pada "amboi". Jangan memecah "point" menjadi dua suku kata seperti "po-in".
P:
  example_word: price
  tip:
    vi: Khép môi rồi bật mạnh hơi, không rung giọng. Đừng đổi thành "b" hay "ph", kẻo "pay" thành "bay".
    ja: 唇を閉じ、息を強く破裂させます。price や help で「プ」と母音を入れないようにしましょう。
    es: Suelte los labios con un soplo al inicio de la palabra. Sin aire, "pay" puede sonar a "bay".
    pt: Solte os lábios com um sopro no começo da palavra. No fim de "stop", não acrescente "i".
    th: ต้นคำให้พ่นลมเหมือน "พ" ไม่ใช่ "ป" ท้ายคำอย่าง help ต้องปิดปากแล้วปล่อยเสียงเบา ๆ
    id: Lepaskan bibir dengan embusan di awal kata. Tanpa embusan "pay" mirip "bay", dan jangan tertukar dengan "f".
R:
  example_word: report
  tip:
    vi: Hơi chu môi, cong lưỡi về sau mà không chạm vòm miệng. Đừng rung lưỡi hay đọc thành "d".
    ja: 唇を少しすぼめ、舌をどこにも付けずに奥へ引きます。舌が当たると right が light に聞こえます。
    es: Curve la lengua hacia atrás sin tocar el paladar. No la haga vibrar como en "pero" o "perro".
    pt: Recue a língua sem tocar o céu da boca. Com o "r" de "rato", "red" vira "head".
    th: งอลิ้นไปด้านหลังโดยไม่แตะเพดานและไม่รัว อย่าใช้ "ล" หรือทิ้งเสียงในคำควบอย่าง price
    id: Tarik lidah ke belakang tanpa menyentuh langit-langit. Jangan digetarkan seperti "r" pada "rapat".
S:
  example_word: sales
  tip:
    vi: Để lưỡi gần lợi trên và xì hơi như "x". Đừng bỏ âm ở cuối "price" hay uốn lưỡi thành "sh".
    ja: 舌先を歯ぐきに近づけ、細く息を出します。「シ」にすると seat が sheet に聞こえます。
    es: Deje salir un silbido continuo, sin voz. En "staff" o "speak", no ponga una "e" delante.
    pt: Solte um sopro fino e contínuo, como o "s" de "sapo". Não ponha "i" antes de "staff" nem faça "z" em "basic".
    th: ปล่อยลมผ่านปลายลิ้นเหมือน "ส" ท้ายคำอย่าเปลี่ยนเป็นแม่กด และอย่าแทรก "อะ" ใน staff
    id: Desiskan seperti pada "saya". Jangan hilangkan di akhir "tasks" atau sisipkan "e" pada "staff".
SH:
  example_word: shift
  tip:
    vi: Chu môi, lùi lưỡi và thổi như khi ra hiệu im lặng. Nếu nói như "x", "she" sẽ thành "see".
    ja: 唇を丸く突き出し、「シ」より奥で息を出します。cash の最後に「ュ」を足さないようにしましょう。
    es: Sople como al pedir silencio, sin tocar el paladar. Con "ch", "share" suena a "chair".
    pt: Faça o "ch" de "chave". Ele também aparece em "-tion", como em "option", onde não se diz "s".
    th: ยื่นปากแล้วเป่าลมยาวโดยลิ้นไม่แตะเพดาน ถ้าใช้ "ช" คำว่า share จะกลายเป็น chair
    id: Majukan bibir dan ucapkan "sy" seperti pada "syarat". Dengan "s" biasa, "she" menjadi "see".
T:
  example_word: task
  tip:
    vi: Chạm đầu lưỡi vào lợi rồi bật hơi, gần với "th" tiếng Việt. Đừng bỏ âm ở cuối "late" hay "cost".
    ja: 舌先を歯ぐきに当て、息で弾きます。two を「ツー」、語末を「ト」にしないようにしましょう。
    es: Toque la encía, no los dientes, y suelte un soplo. No la pierda al final de "cost" o "sent".
    pt: Toque a gengiva e solte um sopro. Em "team" e no fim de "late", não diga "tchi".
    th: ต้นคำให้พ่นลมเหมือน "ท" ไม่ใช่ "ต" ท้ายคำอย่าง cost อย่าทิ้งเสียงนี้
    id: Sentuh gusi atas dengan lidah dan beri embusan. Jangan hilangkan di akhir "cost" atau "next".
TH:
  example_word: thanks
  tip:
    vi: Đặt đầu lưỡi giữa hai hàm răng và thổi nhẹ. Đây không phải "th" tiếng Việt, vì hơi không bị chặn.
    ja: 舌先を前歯の間に軽く出し、息だけを通します。サ行で言うと think が sink になります。
    es: Asome la lengua entre los dientes y sople sin voz. Con "t" o "s", "thank" suena a "tank" o "sank".
    pt: Ponha a língua entre os dentes e sopre sem voz. Com "t" ou "f", "three" vira "tree" ou "free".
    th: แลบปลายลิ้นระหว่างฟันแล้วเป่าลมเบา ๆ อย่าใช้ "ต" หรือ "ท" เพราะ three จะกลายเป็น tree
    id: Letakkan ujung lidah di antara gigi lalu embuskan. Dengan "t", "three" menjadi "tree".
UH:
  example_word: book
  tip:
    vi: Hơi tròn môi và nói ngắn, giữa "u" và "ư". Đừng chu căng môi, kẻo "full" thành "fool".
    ja: 唇を軽く丸め、「ウ」と「オ」の中間を短く言います。伸ばすと full が fool に聞こえます。
    es: Relaje los labios y diga una vocal breve entre "u" y "o". Con la "u" española, "full" suena a "fool".
    pt: Relaxe os lábios num som curto entre "u" e "ô". Com o nosso "u", "full" vira "fool".
    th: ห่อปากหลวม ๆ แล้วออกเสียงสั้นคล้าย "อุ" อย่าเกร็งหรือลากจน full กลายเป็น fool
    id: Lemaskan bibir, seperti "u" kedua pada "duduk" yang mendekati "o". Jika tegang, "full" menjadi "fool".
UW:
  example_word: room
  tip:
    vi: Chu tròn môi và ngân "u" dài. Đừng cắt ngắn trước phụ âm cuối, như trong "group".
    ja: 唇をしっかり丸めて突き出し、「ウー」と言います。日本語の「ウ」のように唇を平らにしないようにしましょう。
    es: Redondee bien los labios y sostenga la "u". Si la acorta, "pool" se confunde con "pull".
    pt: Faça um bico e segure o "u". Em "room" e "soon", não o encurte nem o deixe nasal.
    th: ห่อปากให้แน่นแล้วออกเสียง "อู" อย่าตัดสั้นเป็น "อุ" ในคำอย่าง group
    id: Bulatkan bibir dan tahan "u". Jika terlalu pendek, "pool" menjadi "pull".
V:
  example_word: visit
  tip:
    vi: Đặt răng trên lên môi dưới và rung giọng. Đừng đọc thành "d" kiểu miền Nam hay bỏ âm cuối trong "save".
    ja: 上の歯を下唇に当て、声で震わせます。両唇を閉じると very が berry になります。
    es: Apoye los dientes en el labio inferior y hágalo vibrar. Si junta los labios, "very" suena a "berry".
    pt: Faça o "v" de "vida". No fim de "save", mantenha a vibração e não acrescente "i".
    th: วางฟันบนแตะริมฝีปากล่างแล้วทำเสียงสั่น อย่าใช้ "ว" เพราะ vest จะกลายเป็น west
    id: Tempelkan gigi atas ke bibir bawah dan getarkan suara. Tanpa getaran, "save" menjadi "safe".
W:
  example_word: week
  tip:
    vi: Chu tròn môi rồi mở nhanh, như đầu vần "oa". Đừng thêm "g" hay "q" ở trước.
    ja: 唇を強くすぼめてから一気に開きます。would を母音の「ウ」だけで始めないようにしましょう。
    es: Redondee los labios y ábralos rápido. No ponga una "g" delante, o "would" suena a "good".
    pt: Faça um bico e abra rápido, como o "u" de "quase". Em "would", não comece direto na vogal.
    th: ห่อปากแล้วคลายออกเร็ว ๆ เหมือน "ว" อย่าให้ฟันแตะริมฝีปากจนเป็นเสียง v
    id: Bulatkan bibir lalu buka cepat, seperti pada "waktu". Pada "would", jangan langsung mulai dari "u".
Y:
  example_word: year
  tip:
    vi: Bắt đầu từ "i" rồi lướt nhanh sang nguyên âm sau. Đừng tạo tiếng xát như "d" miền Bắc.
    ja: 舌を上あごに近づけ、ヤ行の出だしの音を作ります。「イ」の前でも落とさず、year と ear を区別しましょう。
    es: Deslice desde una "i", como en "bien". Si la lengua toca el paladar, "yet" suena a "jet".
    pt: Deslize a partir de um "i" bem rápido. Não o perca antes de outro "i", ou "year" vira "ear".
    th: ยกกลางลิ้นแล้วเลื่อนเสียงเหมือน "ย" ในคำอย่าง few ต้องได้ยิน "ยู" ไม่ใช่ "อิว"
    id: Ucapkan "y" seperti pada "yakin". Bunyi ini juga ada di awal "use" dan "unit", jadi jangan baca "u" saja.
Z:
  example_word: busy
  tip:
    vi: Xì hơi như "x" nhưng rung cổ họng. Ở cuối "please", đừng bỏ âm hay đổi thành "x".
    ja: 舌を歯ぐきに付けず、s に声を乗せます。busy の音を「ジ」にしないようにしましょう。
    es: Diga "s" con vibración, como un zumbido. Sin voz, "prize" suena a "price".
    pt: Faça o "z" de "zero". No fim de "please", continue vibrando, sem virar "s".
    th: ทำเสียง "ซ" แล้วให้คอสั่นเหมือนผึ้งบิน ถ้าไม่สั่น prize จะกลายเป็น price
    id: Desiskan sambil bersuara, seperti pada "zat". Jangan ganti dengan "j", atau dengan "s" di akhir kata.
ZH:
  example_word: decision
  tip:
    vi: Chu môi như âm "sh" rồi rung cổ họng. Đừng dẹt môi thành "d" hay "x".
    ja: 「シュ」の口で、舌を付けずに声を出します。舌が当たると「ヂ」の音になってしまいます。
    es: Sople como al pedir silencio y agregue voz. En "decision", no diga "s" ni "ch".
    pt: Faça o "j" de "já". Em "usual" e "decision", não leia o "s" como "z".
    th: ยื่นปากเป่าลมแบบ sh แล้วให้คอสั่น อย่าให้ลิ้นแตะเพดานจนเป็น "ช"
    id: Ucapkan "sy" sambil menggetarkan suara. Pada "decision", jangan ganti dengan "s" atau "j".
