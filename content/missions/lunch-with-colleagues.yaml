icon: restaurant
title:
  en: Lunch with colleagues
  vi: Ăn trưa với đồng nghiệp
  ja: 同僚とのランチ
  es: Almuerzo con colegas
  pt: Almoço com colegas
  th: มื้อเที่ยงกับเพื่อนร่วมงาน
  id: Makan siang bersama rekan
goal:
  en: Invite a colleague to lunch, order your food and pay.
  vi: Rủ đồng nghiệp ăn trưa, gọi món và thanh toán.
  ja: 同僚をランチに誘い、注文して支払いをしましょう。
  es: Invite a un colega a almorzar, pida su comida y pague.
  pt: Convide um colega para almoçar, faça o pedido e pague.
  th: ชวนเพื่อนร่วมงานไปกินข้าวเที่ยง สั่งอาหาร และจ่ายเงิน
  id: Ajak rekan makan siang, pesan makanan, lalu bayar.
lessons:
  - id: invite-someone-to-lunch
    title:
      en: Invite someone to lunch
      vi: Rủ đi ăn trưa
      ja: ランチに誘う
      es: Invitar a almorzar
      pt: Convidar para almoçar
      th: ชวนไปกินข้าวเที่ยง
      id: Mengajak makan siang
    concepts:
      - id: grab-lunch
        kind: phrase
        text: grab lunch
        meaning:
          vi: đi ăn trưa nhanh
          ja: 軽くランチをとる
          es: ir a almorzar algo rápido
          pt: almoçar rapidinho
          th: ไปหาข้าวเที่ยงกิน
          id: makan siang sebentar
        explanation:
          vi: Cách rủ thân mật giữa đồng nghiệp, không hàm ý bạn sẽ trả tiền. Không dùng "a" trước "lunch".
          ja: 同僚を気軽に誘う言い方です。lunch に冠詞は付けず、顧客には have lunch のほうが無難です。
          es: Es una invitación informal, y no implica que usted pague. "Lunch" va sin artículo.
          pt: É um convite informal entre colegas. "Lunch" é almoço, não lanche, e vai sem artigo.
          th: เป็นคำชวนแบบกันเอง อย่าแปล "กินข้าว" ว่า eat rice และ grab ในที่นี้ไม่เกี่ยวกับแอปส่งอาหาร
          id: Ajakan santai antarrekan, tanpa berarti Anda mentraktir. "Grab" di sini bukan nama aplikasi.
        example:
          speaker: daniel
          text: Do you want to <grab lunch>?
          accepted:
            - Would you like to grab lunch?
            - Do you want to grab some lunch?
          translation:
            vi: Chị có muốn đi ăn trưa nhanh không?
            ja: 軽くランチに行きませんか。
            es: ¿Quiere ir a almorzar algo rápido?
            pt: Você quer almoçar rapidinho?
            th: ไปหาข้าวเที่ยงกินกันไหมครับ
            id: Apakah Anda mau makan siang sebentar?
        use:
          gap: I'm hungry. Can we <grab lunch> now?
          distractors:
            - grab to lunch
            - grab for lunch
          hint:
            vi: Động từ có nghĩa "chộp nhanh" đi liền với tên bữa ăn.
            ja: 「さっとつかむ」の動詞に、食事名を直接続けます。
            es: El verbo "agarrar" va directo con la comida.
            pt: O verbo "pegar rápido" vem direto com a refeição.
            th: กริยาที่แปลว่า "คว้า" ตามด้วยชื่อมื้ออาหารทันที
            id: Kata kerja "menyambar" langsung diikuti nama waktu makan.
        react:
          question: It's noon already, and I'm so hungry.
          replies:
            - Me too. We can <grab lunch> now.
            - Do you want to <grab lunch> together?
        reviews:
          - prompt: Say where you eat at noon on most days.
            order: I usually / grab / lunch at / the cafe.
            distractors:
              - grabs
          - prompt: Invite Kevin to eat with you at noon.
            choice: Want to grab lunch with me?
            distractors:
              - Want to grab dinner with me?
              - Want to grabbing lunch with me?
      - id: id-love-to
        kind: phrase
        text: I'd love to
        meaning:
          vi: tôi rất sẵn lòng
          ja: ぜひ
          es: me encantaría
          pt: eu adoraria
          th: ยินดีเลย, อยากไปมาก
          id: dengan senang hati
        explanation:
          vi: Dùng để vui vẻ nhận lời mời. Giữ "to" ở cuối dù không có động từ theo sau.
          ja: 誘いを喜んで受ける表現で、最後の to は省きません。but を続ければ柔らかい断りにもなります。
          es: Acepta una invitación con entusiasmo. Conserve el "to" final, aunque no siga un verbo.
          pt: Aceita um convite com entusiasmo. Mantenha o "to" no fim, mesmo sem verbo depois.
          th: ใช้ตอบรับคำชวนอย่างยินดี ไม่เกี่ยวกับความรัก และต้องมี to ปิดท้าย
          id: Pakai untuk menerima ajakan dengan antusias. "To" di akhir tetap ada walau tanpa kata kerja.
        example:
          speaker: maya
          text: Thanks, <I'd love to> come.
          accepted:
            - Thank you, I'd love to come.
            - Thanks, I'd love to go.
          translation:
            vi: Cảm ơn anh, tôi rất sẵn lòng đi.
            ja: ありがとうございます、ぜひ行きたいです。
            es: Gracias, me encantaría ir.
            pt: Obrigada, eu adoraria ir.
            th: ขอบคุณค่ะ ฉันอยากไปมากเลย
            id: Terima kasih, saya ikut dengan senang hati.
        use:
          order: I'd / love / to / join you.
          distractors:
            - joining you
          translation:
            vi: Tôi rất sẵn lòng đi cùng các bạn.
            ja: ぜひご一緒したいです。
            es: Me encantaría acompañarlos.
            pt: Eu adoraria ir com vocês.
            th: ฉันอยากไปกับพวกคุณมากเลย
            id: Saya ikut kalian dengan senang hati.
          hint:
            vi: Sau cụm này là động từ nguyên mẫu có từ nối.
            ja: この表現の後ろは不定詞です。
            es: Después de la expresión va el infinitivo.
            pt: Depois da expressão vem o infinitivo.
            th: หลังสำนวนนี้เป็นกริยารูปเดิมที่มีคำเชื่อม
            id: Setelah ungkapan ini ada penghubung dan kata kerja dasar.
        react:
          question: Would you like to eat with us today?
          replies:
            - Yes, <I'd love to>!
            - <I'd love to>, but I have a meeting.
        reviews:
          - prompt: Emma invites you to lunch. Say yes warmly.
            choice: Sure, I'd love to!
            distractors:
              - Sure, I'd love!
              - Sure, I'm love to!
          - gap: Try the new cafe? <I'd love to>!
            distractors:
              - I'd love
              - I'd loving to
      - id: maybe-next-time
        kind: phrase
        text: maybe next time
        meaning:
          vi: để lần sau nhé
          ja: また今度
          es: quizá la próxima vez
          pt: quem sabe na próxima
          th: ไว้คราวหน้านะ
          id: mungkin lain kali
        explanation:
          vi: Dùng để từ chối nhẹ nhàng mà vẫn giữ thiện cảm. Hãy cảm ơn hoặc nêu lý do ngắn trước.
          ja: 誘いを柔らかく断る一言です。「ちょっと…」と濁さず、行けないと伝えてから添えましょう。
          es: Rechaza una invitación sin cerrar la puerta. Esta "vez" es "time", y no lleva preposición.
          pt: 'Recusa um convite sem fechar a porta. "Na próxima" fica sem preposição: "next time".'
          th: ใช้ปฏิเสธอย่างรักษาน้ำใจ ควรขอบคุณหรือบอกเหตุผลสั้น ๆ ก่อน
          id: Pakai untuk menolak dengan halus. Ucapkan terima kasih atau alasan singkat lebih dahulu.
        example:
          speaker: maya
          text: Sorry, I'm busy today. <Maybe next time>.
          accepted:
            - I'm sorry, I'm busy today. Maybe next time.
            - Sorry, I'm busy today. Maybe another time.
          translation:
            vi: Xin lỗi, hôm nay tôi bận. Để lần sau nhé.
            ja: すみません、今日は忙しいんです。また今度。
            es: Lo siento, hoy estoy ocupada. Quizá la próxima vez.
            pt: Desculpe, estou ocupada hoje. Quem sabe na próxima.
            th: ขอโทษค่ะ วันนี้ฉันยุ่ง ไว้คราวหน้านะคะ
            id: Maaf, saya sibuk hari ini. Mungkin lain kali.
        use:
          prompt: You can't go to lunch today. Say no kindly.
          choice: Thanks, maybe next time.
          distractors:
            - Thanks, maybe last time.
            - Thanks, maybe in next time.
          hint:
            vi: Hãy nói về tương lai, và không dùng giới từ.
            ja: 先の機会のことで、前置詞は要りません。
            es: Hable del futuro, sin preposición.
            pt: Fale do futuro, sem preposição.
            th: พูดถึงอนาคต และไม่ต้องมีบุพบท
            id: Bicarakan masa depan, tanpa kata depan.
        react:
          question: We're going for pizza. Are you coming?
          replies:
            - I can't today. <Maybe next time>!
            - Thanks, but I have a sandwich. <Maybe next time>.
        reviews:
          - gap: You can't come? That's okay, <maybe next time>.
            distractors:
              - maybe after time
              - maybe last time
          - prompt: Say no for today, but leave the future open.
            order: Not / today, but maybe / next / time.
            distractors:
              - last
      - id: lets-verb
        kind: grammar
        text: Let's + verb
        say: let's go
        meaning:
          vi: chúng ta cùng... nhé
          ja: 〜しましょう
          es: vamos a... (propuesta)
          pt: vamos... (sugestão)
          th: '...กันเถอะ'
          id: ayo..., mari...
        explanation:
          vi: Dùng để rủ mọi người cùng làm. Nhớ âm /s/ cuối và không thêm "we" hay "to".
          ja: 一緒にすることを提案する形です。後ろは動詞の原形で、「レッツ・クッキング」のような -ing は誤りです。
          es: 'Propone hacer algo juntos. La "a" de "vamos a" no se traduce: el verbo va sin "to".'
          pt: Propõe fazer algo juntos. "Vamos comer" é "let's eat"; não precisa de "go".
          th: ใช้ชวนทำอะไรด้วยกัน วางไว้ต้นประโยคและตามด้วยกริยารูปเดิม
          id: Pakai untuk mengajak. "Kita" sudah termasuk dalam "let's", jadi jangan tambahkan "we".
        example:
          speaker: daniel
          text: <Let's try> the new Thai restaurant.
          accepted:
            - Let's try that new Thai restaurant.
            - Let's try the new Thai place.
          translation:
            vi: Chúng ta cùng thử nhà hàng Thái mới nhé.
            ja: 新しいタイ料理店に行ってみましょう。
            es: Probemos el nuevo restaurante tailandés.
            pt: Vamos experimentar o novo restaurante tailandês.
            th: ไปลองร้านอาหารไทยร้านใหม่กันเถอะครับ
            id: Ayo coba restoran Thailand yang baru.
        use:
          gap: <Let's meet> at the elevator at noon.
          distractors:
            - Let's to meet
            - Let's meeting
          hint:
            vi: Động từ theo ngay sau và giữ nguyên dạng.
            ja: 直後に動詞の原形を置きます。
            es: El verbo sigue directamente, en su forma base.
            pt: O verbo vem logo depois, na forma básica.
            th: กริยาตามมาทันทีในรูปเดิม
            id: Kata kerjanya langsung menyusul dalam bentuk dasar.
        react:
          question: Where do you want to eat?
          replies:
            - <Let's go> to the cafe downstairs.
            - <Let's get> some noodles.
        reviews:
          - prompt: It is sunny. Suggest a table in the garden.
            order: Let's / sit / outside in / the sun.
            distractors:
              - sitting
          - prompt: The restaurant is close. Suggest going on foot.
            choice: Let's walk there.
            distractors:
              - Let's we walk there.
              - Let's walking there.
  - id: order-a-meal
    title:
      en: Order a meal
      vi: Gọi món
      ja: 料理を注文する
      es: Pedir la comida
      pt: Pedir a refeição
      th: สั่งอาหาร
      id: Memesan makanan
    concepts:
      - id: recommend
        kind: verb
        text: recommend
        meaning:
          vi: gợi ý, khuyên dùng
          ja: 勧める
          es: recomendar
          pt: recomendar
          th: แนะนำ (ว่าดี)
          id: merekomendasikan
        explanation:
          vi: Dùng để hỏi hoặc gợi ý món ngon. "Giới thiệu một món" là "recommend", không phải "introduce".
          ja: 「おすすめは何ですか」は What do you recommend? です。勧める物を直後に置きます。
          es: Sirve para pedir o dar una sugerencia. "¿Qué me recomienda?" se dice sin "me".
          pt: Serve para pedir ou dar uma sugestão. "O que você me recomenda?" se diz sem "me".
          th: ใช้แนะนำว่าอะไรดีหรืออร่อย ส่วน introduce ใช้แนะนำคนให้รู้จักกัน
          id: Pakai untuk meminta atau memberi saran menu. Saat menyarankan, katakan "I recommend", bukan "I recommended".
        example:
          speaker: maya
          text: What do you <recommend> here?
          accepted:
            - What would you recommend here?
          translation:
            vi: Ở đây anh gợi ý món gì?
            ja: ここのおすすめは何ですか。
            es: ¿Qué recomienda aquí?
            pt: O que você recomenda aqui?
            th: ที่นี่คุณแนะนำอะไรคะ
            id: Apa yang Anda rekomendasikan di sini?
        use:
          order: Can you / recommend / a good / restaurant?
          distractors:
            - introduce
          translation:
            vi: Bạn có thể gợi ý một nhà hàng ngon không?
            ja: いいレストランを勧めてもらえますか。
            es: ¿Puede recomendar un buen restaurante?
            pt: Você pode recomendar um bom restaurante?
            th: ช่วยแนะนำร้านอาหารดี ๆ ได้ไหม
            id: Bisakah Anda merekomendasikan restoran yang enak?
          hint:
            vi: Bạn xin lời khuyên, không phải làm quen với ai.
            ja: 人を引き合わせる動詞ではありません。
            es: Pide un consejo, no que le presenten a alguien.
            pt: Você pede uma dica, não uma apresentação.
            th: กำลังขอคำแนะนำ ไม่ใช่ให้พาไปรู้จักใคร
            id: Anda meminta saran, bukan perkenalan.
        react:
          question: What's good on this menu?
          replies:
            - I <recommend> the chicken soup.
            - Ben always <recommends> the fish.
        reviews:
          - prompt: You think that the salad is very good. Tell Maya.
            choice: I recommend the salad.
            distractors:
              - I'm recommend the salad.
              - I recommendation the salad.
          - gap: The curry is great. I really <recommend> it.
            distractors:
              - recommends
              - introduce
      - id: allergic-to
        kind: phrase
        text: allergic to
        meaning:
          vi: dị ứng với
          ja: 〜アレルギーがある
          es: alérgico a
          pt: alérgico a
          th: แพ้ (อาหาร)
          id: alergi terhadap
        explanation:
          vi: Hãy nói trước khi gọi món. "Dị ứng với" dùng "to", không dùng "with".
          ja: 注文前に伝えましょう。発音は「アレルギー」ではなく「アラージック」に近く、「ラ」を強く読みます。
          es: Dígalo antes de pedir. La "g" suena como la "j" de "job", no como la jota.
          pt: Avise antes de pedir. "Tenho alergia a" é "I'm allergic to", com o verbo "be".
          th: ควรบอกก่อนสั่งอาหาร ใช้กับ verb to be และ "แพ้" ในที่นี้ไม่ใช่ lose
          id: Sampaikan sebelum memesan. "Saya alergi" adalah "I'm allergic", bukan "I'm allergy".
        example:
          speaker: maya
          text: I'm <allergic to> peanuts and shrimp.
          accepted:
            - I'm allergic to shrimp and peanuts.
          translation:
            vi: Tôi bị dị ứng với đậu phộng và tôm.
            ja: ピーナッツとエビのアレルギーがあります。
            es: Soy alérgica al maní y a los camarones.
            pt: Sou alérgica a amendoim e camarão.
            th: ฉันแพ้ถั่วลิสงและกุ้งค่ะ
            id: Saya alergi kacang tanah dan udang.
        use:
          prompt: Eggs make you sick. Tell the server.
          choice: I'm allergic to eggs.
          distractors:
            - I'm allergy to eggs.
            - I'm allergic with eggs.
          hint:
            vi: Cần tính từ, và giới từ không phải là "với".
            ja: 形容詞の形と、後ろの前置詞を確認しましょう。
            es: Necesita el adjetivo y la preposición "a".
            pt: Você precisa do adjetivo e da preposição "a".
            th: ต้องใช้คำคุณศัพท์ และบุพบทไม่ใช่คำว่า "กับ"
            id: Perlu kata sifat, dan kata depannya bukan "dengan".
        react:
          question: Is there anything you can't eat?
          replies:
            - Yes, I'm <allergic to> fish.
            - No, I'm not <allergic to> anything.
        reviews:
          - gap: Sofia is <allergic to> milk.
            distractors:
              - allergic of
              - allergy to
          - prompt: Before you order for the team, ask about nuts.
            order: Is / anyone / allergic / to / nuts?
            distractors:
              - with
      - id: to-go
        kind: phrase
        text: to go
        meaning:
          vi: mang đi
          ja: 持ち帰りで
          es: para llevar
          pt: para viagem
          th: ซื้อกลับ
          id: dibawa pulang, dibungkus
        explanation:
          vi: Đặt sau tên món khi muốn mang đi. Ăn tại chỗ là "for here".
          ja: アメリカの店で「テイクアウトで」と頼む言い方です。店内で食べるなら for here です。
          es: Va tras el pedido cuando es para llevar. Para comer en el local se dice "for here".
          pt: Vem depois do pedido; "para viagem" não é "for travel". Para comer no local, diga "for here".
          th: วางหลังชื่ออาหารเมื่อจะซื้อกลับ ถ้ากินที่ร้านพูดว่า for here
          id: Letakkan setelah pesanan untuk "dibungkus". Makan di tempat adalah "for here".
        example:
          speaker: daniel
          text: Two coffees <to go>, please.
          accepted:
            - Two cups of coffee to go, please.
          translation:
            vi: Cho tôi hai ly cà phê mang đi.
            ja: コーヒーを二つ、持ち帰りでお願いします。
            es: Dos cafés para llevar, por favor.
            pt: Dois cafés para viagem, por favor.
            th: ขอกาแฟสองแก้วกลับบ้านครับ
            id: Tolong dua kopi untuk dibawa pulang.
        use:
          gap: I'll eat at my desk. Can I get this <to go>?
          distractors:
            - for go
            - for here
          hint:
            vi: Bạn không ăn ở quán, hãy xem từ đứng trước động từ.
            ja: 店内では食べません。動詞の前の語に注意しましょう。
            es: No comerá en el local; revise la palabra ante el verbo.
            pt: Você não vai comer no local; confira a palavra antes do verbo.
            th: คุณไม่ได้กินที่ร้าน และให้ดูคำหน้ากริยา
            id: Anda tidak makan di tempat, dan periksa kata sebelum kata kerjanya.
        react:
          question: Will you eat here or take it with you?
          replies:
            - I'll take it <to go>, please.
            - <To go>, please. I have a meeting.
        reviews:
          - prompt: Order a sandwich for the office. End with "please".
            order: One / sandwich to / go, / please.
            distractors:
              - sandwich for
          - prompt: You want to take your soup back to the office.
            choice: A tomato soup to go, please.
            distractors:
              - A tomato soup for travel, please.
              - A tomato soup for here, please.
      - id: id-like-noun
        kind: grammar
        text: I'd like + noun
        say: I'd like the soup
        meaning:
          vi: cho tôi...
          ja: 〜をお願いします
          es: quisiera...
          pt: eu gostaria de...
          th: ขอ...
          id: saya ingin... (sopan)
        explanation:
          vi: Cách gọi món lịch sự, thay cho "Give me". Thiếu âm /d/ sẽ thành "I like" (tôi thích).
          ja: I want より丁寧な注文の形です。「私はパスタ」を I'm pasta と言わないようにしましょう。
          es: Es la forma cortés de pedir; "Give me" suena brusco. Sin la "d", solo dice que le gusta.
          pt: É o jeito educado de pedir, sem "of" depois. Sem o "d", você só diz que gosta.
          th: เป็นวิธีสั่งที่สุภาพกว่า I want ถ้าไม่ออกเสียง d จะกลายเป็น "ฉันชอบ"
          id: Cara memesan yang lebih sopan daripada "I want". Tanpa bunyi /d/, artinya menjadi "saya suka".
        example:
          speaker: maya
          text: <I'd like the chicken salad>, please.
          accepted:
            - I'd like the chicken salad.
            - I'd like a chicken salad, please.
          translation:
            vi: Cho tôi món salad gà.
            ja: チキンサラダをお願いします。
            es: Quisiera la ensalada de pollo, por favor.
            pt: Eu gostaria da salada de frango, por favor.
            th: ขอสลัดไก่ค่ะ
            id: Saya ingin salad ayam.
        use:
          order: I'd / like / a glass / of water.
          distractors:
            - to
          translation:
            vi: Cho tôi một ly nước.
            ja: お水を1杯お願いします。
            es: Quisiera un vaso de agua.
            pt: Eu gostaria de um copo de água.
            th: ขอน้ำหนึ่งแก้ว
            id: Saya ingin segelas air.
          hint:
            vi: Tên món đi ngay sau động từ.
            ja: 名詞は動詞の直後に置きます。
            es: El sustantivo va justo después del verbo.
            pt: O substantivo vem logo depois do verbo.
            th: คำนามอยู่ต่อจากกริยาทันที
            id: Kata bendanya langsung mengikuti kata kerja.
        react:
          question: Are you ready to order?
          replies:
            - Yes, <I'd like the fish>, please.
            - <I'd like a burger> and some tea.
        reviews:
          - prompt: The server asks what you want. Order politely.
            choice: I'd like the pasta.
            distractors:
              - I'm the pasta.
              - I'd like of the pasta.
          - gap: For dessert, <I'd like> the apple pie.
            distractors:
              - I'd like to
              - I'm like
  - id: pay-for-lunch
    title:
      en: Pay for lunch
      vi: Trả tiền bữa trưa
      ja: ランチの支払いをする
      es: Pagar el almuerzo
      pt: Pagar o almoço
      th: จ่ายค่าอาหาร
      id: Membayar makan siang
    concepts:
      - id: split-the-bill
        kind: phrase
        text: split the bill
        meaning:
          vi: chia tiền
          ja: 割り勘にする
          es: dividir la cuenta
          pt: dividir a conta
          th: หารกัน
          id: patungan, membagi tagihan
        explanation:
          vi: Đồng nghiệp ở Mỹ thường chia tiền, kể cả khi một người rủ. Hóa đơn nhà hàng còn gọi là "check".
          ja: 同僚同士では割り勘が普通です。アメリカでは split the check とも言います。
          es: Es lo habitual entre colegas. La cuenta del restaurante es "bill" o "check", no "account".
          pt: É o habitual entre colegas. A conta do restaurante é "bill" ou "check", não "account".
          th: ใช้เมื่อหารค่าอาหารกัน คำว่า "อเมริกันแชร์" และ "เช็กบิล" คนอเมริกันไม่ใช้
          id: Ini hal biasa di antara rekan kerja. Tagihan restoran disebut "bill" atau "check", bukan "bon".
        example:
          speaker: maya
          text: Can we <split the bill>?
          accepted:
            - Could we split the bill?
            - Can we split the check?
          translation:
            vi: Chúng ta chia tiền được không?
            ja: 割り勘にできますか。
            es: ¿Podemos dividir la cuenta?
            pt: Podemos dividir a conta?
            th: เราหารกันได้ไหมคะ
            id: Bisakah kita membagi tagihannya?
        use:
          prompt: Suggest that each person pays half.
          choice: Let's split the bill.
          distractors:
            - Let's split the account.
            - Let's spill the bill.
          hint:
            vi: Cần động từ "chia" và từ chỉ hóa đơn nhà hàng.
            ja: 「分ける」の動詞と、飲食店の「勘定」を表す語です。
            es: Use "dividir" y la cuenta del restaurante, no la del banco.
            pt: Use "dividir" e a conta do restaurante, não a do banco.
            th: ใช้กริยา "แบ่ง" กับคำที่หมายถึงบิลร้านอาหาร
            id: Pakai kata "membagi" dan kata untuk tagihan restoran.
        react:
          question: How do you want to pay?
          replies:
            - We'd like to <split the bill>.
            - Let's <split the bill> between us.
        reviews:
          - gap: There are four of us, so we can <split the bill>.
            distractors:
              - break the bill
              - split the count
          - prompt: Say how your team always pays at lunch.
            order: We always / split / the / bill.
            distractors:
              - splits
      - id: my-treat
        kind: phrase
        text: my treat
        meaning:
          vi: tôi mời, tôi bao
          ja: 私のおごりです
          es: yo invito
          pt: é por minha conta
          th: ฉันเลี้ยงเอง
          id: saya yang traktir
        explanation:
          vi: Cho biết bạn sẽ trả tiền. "I invite you" chỉ là rủ đi, không có nghĩa là bao.
          ja: 自分が払うと伝える一言です。おごってもらったら、Thank you とお礼を言いましょう。
          es: Deja claro que usted paga. "I invite" no tiene ese sentido en inglés.
          pt: Deixa claro que você paga. "Por minha conta" não se traduz com "account".
          th: ใช้บอกว่าจะเป็นคนจ่าย "เลี้ยง" ในความหมายนี้ไม่ใช่ feed
          id: Menyatakan bahwa Anda yang membayar. Jangan tertukar dengan "threat" (ancaman).
        example:
          speaker: daniel
          text: Lunch is <my treat> today.
          accepted:
            - Today lunch is my treat.
            - Lunch is on me today.
          translation:
            vi: Bữa trưa hôm nay tôi mời.
            ja: 今日のランチは私のおごりです。
            es: Hoy yo invito el almuerzo.
            pt: Hoje o almoço é por minha conta.
            th: มื้อเที่ยงวันนี้ผมเลี้ยงเองครับ
            id: Makan siang hari ini saya yang traktir.
        use:
          gap: Put your wallet away. It's <my treat>.
          distractors:
            - my threat
            - me treat
          hint:
            vi: Cần từ sở hữu, và danh từ không có nghĩa là đe dọa.
            ja: 「私の」の形と、「脅し」に似た語のつづりに注意しましょう。
            es: Use el posesivo, y no la palabra "amenaza".
            pt: Use o possessivo, e não a palavra "ameaça".
            th: ใช้คำแสดงความเป็นเจ้าของ และไม่ใช่คำที่แปลว่าข่มขู่
            id: Pakai kata milik, dan bukan kata "ancaman".
        react:
          question: How much do I owe you for the coffee?
          replies:
            - Nothing, it's <my treat>.
            - Don't worry about it. <My treat>!
        reviews:
          - prompt: Offer to pay for the dessert.
            order: The dessert / is / my / treat.
            accepted:
              - My treat is the dessert.
            distractors:
              - invite
          - prompt: It is Ben's birthday. Say that you will pay.
            choice: Happy birthday! It's my treat.
            distractors:
              - Happy birthday! It's your treat.
              - Happy birthday! It's my account.
      - id: pay-by-card
        kind: phrase
        text: pay by card
        meaning:
          vi: trả bằng thẻ
          ja: カードで払う
          es: pagar con tarjeta
          pt: pagar com cartão
          th: จ่ายด้วยบัตร
          id: membayar dengan kartu
        explanation:
          vi: Sau "by" không có mạo từ. Trả tiền mặt là "pay in cash".
          ja: 支払い方法を伝える表現で、by の後ろに a は付けません。現金なら pay in cash です。
          es: Indica la forma de pago, sin artículo tras "by". En efectivo es "in cash".
          pt: Indica a forma de pagamento; "no cartão" é "by card". Em dinheiro é "in cash".
          th: ใช้บอกวิธีจ่าย หลัง by ไม่มี a หรือ the ถ้าจ่ายเงินสดใช้ in cash
          id: Menyebut cara membayar, tanpa "a" setelah "by". Membayar tunai adalah "pay in cash".
        example:
          speaker: maya
          text: Can I <pay by card> here?
          accepted:
            - Can I pay with a card here?
            - Can I pay by credit card here?
          translation:
            vi: Ở đây tôi trả bằng thẻ được không?
            ja: ここではカードで払えますか。
            es: ¿Puedo pagar con tarjeta aquí?
            pt: Posso pagar com cartão aqui?
            th: ที่นี่จ่ายด้วยบัตรได้ไหมคะ
            id: Bisakah saya membayar dengan kartu di sini?
        use:
          order: I'd like / to / pay / by / card.
          distractors:
            - in
          translation:
            vi: Tôi muốn trả bằng thẻ.
            ja: カードで払いたいのですが。
            es: Quisiera pagar con tarjeta.
            pt: Eu gostaria de pagar com cartão.
            th: ฉันขอจ่ายด้วยบัตร
            id: Saya ingin membayar dengan kartu.
          hint:
            vi: Dùng giới từ chỉ phương tiện, như khi đi xe buýt.
            ja: 交通手段と同じ前置詞を使います。
            es: Use la misma preposición que para los medios de transporte.
            pt: Use a mesma preposição dos meios de transporte.
            th: ใช้บุพบทเดียวกับการเดินทางด้วยรถเมล์
            id: Pakai kata depan yang sama seperti untuk kendaraan.
        react:
          question: Do you have any cash?
          replies:
            - No, I always <pay by card>.
            - Not today. I'll <pay by card>.
        reviews:
          - prompt: The food truck takes only cash. Warn Ben.
            choice: You can't pay by card there.
            distractors:
              - You can't pay in card there.
              - You can't pay for card there.
          - gap: Most customers <pay by card>.
            distractors:
              - pay in card
              - pay by a cards
      - id: how-much-be
        kind: grammar
        text: How much + be
        say: How much is it?
        meaning:
          vi: '... giá bao nhiêu?'
          ja: 〜はいくらですか
          es: ¿cuánto cuesta...?
          pt: quanto custa...?
          th: '...ราคาเท่าไร'
          id: berapa harga...?
        explanation:
          vi: Dùng để hỏi giá, với "how much" ở đầu câu. Một món dùng "is", nhiều món dùng "are".
          ja: 値段を尋ねる形です。品物が一つなら is、複数なら are を使います。
          es: 'Pregunta el precio. No diga "How much costs": use "is" para una cosa y "are" para varias.'
          pt: 'Pergunta o preço. Não diga "How much costs": use "is" para uma coisa e "are" para várias.'
          th: ใช้ถามราคา โดย how much อยู่ต้นประโยค ของชิ้นเดียวใช้ is หลายชิ้นใช้ are
          id: Pakai untuk menanyakan harga, tanpa kata "price". Satu benda memakai "is", lebih dari satu "are".
        example:
          speaker: daniel
          text: <How much is> the lunch special?
          accepted:
            - How much does the lunch special cost?
          translation:
            vi: Suất ăn trưa đặc biệt giá bao nhiêu?
            ja: ランチスペシャルはいくらですか。
            es: ¿Cuánto cuesta el almuerzo especial?
            pt: Quanto custa o prato especial do almoço?
            th: เมนูพิเศษมื้อเที่ยงราคาเท่าไรครับ
            id: Berapa harga menu spesial makan siangnya?
        use:
          prompt: Ask the price of a sandwich.
          choice: How much is this sandwich?
          distractors:
            - How many is this sandwich?
            - How much costs this sandwich?
          hint:
            vi: Bạn hỏi giá chứ không hỏi số lượng, và dùng "be".
            ja: 個数ではなく値段を、be 動詞で尋ねます。
            es: Pregunte el precio, no el número, con el verbo "be".
            pt: Pergunte o preço, não a quantidade, com o verbo "be".
            th: ถามราคา ไม่ใช่จำนวน และใช้ verb to be
            id: Tanyakan harga, bukan jumlah, dengan "be".
        react:
          question: Would you like a drink with that?
          replies:
            - Maybe. <How much is> the orange juice?
            - <How much are> the iced teas?
        reviews:
          - gap: <How much are> these cookies?
            distractors:
              - How much is
              - How many are
          - prompt: Ask about the price of the soup.
            order: How / much is / the / soup?
            distractors:
              - many is
roleplay:
  - speaker: daniel
    text: Maya, let's grab lunch at the cafe.
    concepts:
      - lets-verb
      - grab-lunch
    translation:
      vi: Chị Maya, mình ra quán ăn trưa nhanh nhé.
      ja: マヤさん、カフェで軽くランチにしましょう。
      es: Maya, vamos a almorzar algo en la cafetería.
      pt: Maya, vamos almoçar rapidinho no café.
      th: คุณมายา ไปหาข้าวเที่ยงกินที่คาเฟ่กันเถอะครับ
      id: Maya, ayo makan siang di kafe.
  - speaker: maya
    text: I'd love to. What do you recommend there?
    concepts:
      - id-love-to
      - recommend
    translation:
      vi: Tôi rất sẵn lòng. Ở đó anh gợi ý món gì?
      ja: ぜひ。そこのおすすめは何ですか。
      es: Me encantaría. ¿Qué recomienda allí?
      pt: Eu adoraria. O que você recomenda lá?
      th: ยินดีเลยค่ะ ที่นั่นคุณแนะนำอะไรคะ
      id: Dengan senang hati. Apa yang Anda rekomendasikan di sana?
  - speaker: daniel
    text: The peanut noodles are the best thing on the menu.
    translation:
      vi: Mì sốt đậu phộng là món ngon nhất trong thực đơn.
      ja: メニューの中ではピーナッツ麺が一番です。
      es: Los fideos con maní son lo mejor del menú.
      pt: O macarrão com amendoim é a melhor coisa do cardápio.
      th: บะหมี่ซอสถั่วลิสงอร่อยที่สุดในเมนูครับ
      id: Mi bumbu kacangnya paling enak di menu.
  - speaker: maya
    text: Oh, I'm allergic to peanuts. I'd like something else.
    concepts:
      - allergic-to
      - id-like-noun
    translation:
      vi: Ôi, tôi dị ứng với đậu phộng. Tôi muốn món khác.
      ja: あ、ピーナッツアレルギーなんです。ほかのものがいいです。
      es: Ay, soy alérgica al maní. Quisiera otra cosa.
      pt: Ah, sou alérgica a amendoim. Eu gostaria de outra coisa.
      th: อุ๊ย ฉันแพ้ถั่วลิสงค่ะ ขอเป็นอย่างอื่นดีกว่า
      id: Oh, saya alergi kacang tanah. Saya ingin yang lain.
  - speaker: daniel
    text: Then try the fish tacos. We can get them to go.
    concepts:
      - to-go
    translation:
      vi: Vậy chị thử taco cá đi. Mình có thể mua mang đi.
      ja: では魚のタコスはどうですか。持ち帰りもできますよ。
      es: Entonces pruebe los tacos de pescado. Podemos pedirlos para llevar.
      pt: Então experimente os tacos de peixe. Podemos pedir para viagem.
      th: งั้นลองทาโก้ปลาครับ เราซื้อกลับมากินได้
      id: Kalau begitu, coba taco ikan. Bisa kita bungkus.
  - speaker: maya
    text: How much are they? Can I pay by card?
    concepts:
      - how-much-be
      - pay-by-card
    translation:
      vi: Món đó bao nhiêu tiền? Tôi trả bằng thẻ được không?
      ja: いくらですか。カードで払えますか。
      es: ¿Cuánto cuestan? ¿Puedo pagar con tarjeta?
      pt: Quanto custam? Posso pagar com cartão?
      th: ราคาเท่าไรคะ จ่ายด้วยบัตรได้ไหม
      id: Berapa harganya? Bisakah saya membayar dengan kartu?
  - speaker: daniel
    text: Don't worry about that. Today is my treat.
    concepts:
      - my-treat
    translation:
      vi: Chị đừng lo chuyện đó. Hôm nay tôi mời.
      ja: 気にしないでください。今日は私のおごりです。
      es: No se preocupe por eso. Hoy invito yo.
      pt: Não se preocupe com isso. Hoje é por minha conta.
      th: ไม่ต้องห่วงครับ วันนี้ผมเลี้ยงเอง
      id: Jangan pikirkan itu. Hari ini saya yang traktir.
  - speaker: maya
    text: Are you sure? I'm happy to split the bill.
    concepts:
      - split-the-bill
    translation:
      vi: Anh chắc chứ? Chia tiền cũng được mà.
      ja: いいんですか。割り勘でかまいませんよ。
      es: ¿Está seguro? Con gusto dividimos la cuenta.
      pt: Tem certeza? Por mim, podemos dividir a conta.
      th: แน่ใจหรือคะ หารกันก็ได้นะคะ
      id: Yakin? Saya tidak keberatan patungan.
  - speaker: daniel
    text: Maybe next time. Today we're celebrating your first month!
    concepts:
      - maybe-next-time
    translation:
      vi: Để lần sau nhé. Hôm nay mình mừng tháng đầu tiên của chị!
      ja: それはまた今度。今日は入社1か月のお祝いです！
      es: Quizá la próxima vez. ¡Hoy celebramos su primer mes!
      pt: Quem sabe na próxima. Hoje comemoramos seu primeiro mês!
      th: ไว้คราวหน้าครับ วันนี้เราฉลองที่คุณทำงานครบเดือนแรก
      id: Mungkin lain kali. Hari ini kita merayakan bulan pertama Anda!
  - speaker: maya
    text: That's so nice of you, Daniel. Thank you!
    translation:
      vi: Anh tốt quá, Daniel. Cảm ơn anh!
      ja: ご親切に、ダニエルさん。ありがとうございます！
      es: Qué amable, Daniel. ¡Gracias!
      pt: Que gentileza, Daniel. Obrigada!
      th: ใจดีจังค่ะคุณแดเนียล ขอบคุณนะคะ
      id: Anda baik sekali, Daniel. Terima kasih!
