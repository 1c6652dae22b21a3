icon: receipt-long
title:
  en: Chasing a late payment
  vi: Nhắc thanh toán trễ hạn
  ja: 支払いを催促する
  es: Cobrar un pago atrasado
  pt: Cobrar um pagamento atrasado
  th: ติดตามยอดค้างชำระ
  id: Menagih pembayaran yang terlambat
goal:
  en: Ask for an unpaid invoice politely and agree on a firm date.
  vi: Lịch sự nhắc hóa đơn chưa trả và chốt ngày thanh toán.
  ja: 未払いの請求を丁寧に催促し、支払日を確定しましょう。
  es: Reclame con cortesía una factura impaga y acuerde una fecha firme.
  pt: Cobre uma fatura com educação e combine uma data certa.
  th: ทวงใบแจ้งหนี้อย่างสุภาพและตกลงวันชำระที่แน่นอน
  id: Tagih faktur dengan sopan dan sepakati tanggal yang pasti.
template: payment-reminder
lessons:
  - id: send-a-reminder
    title:
      en: Remind a client to pay
      vi: Nhắc khách thanh toán
      ja: 支払いを促す
      es: Recordar un pago al cliente
      pt: Lembrar o cliente de pagar
      th: เตือนลูกค้าให้ชำระเงิน
      id: Mengingatkan klien untuk membayar
    concepts:
      - id: overdue
        kind: adjective
        text: overdue
        meaning:
          vi: quá hạn
          ja: 期限を過ぎた
          es: vencido
          pt: vencido, em atraso
          th: เกินกำหนด
          id: lewat jatuh tempo
        explanation:
          vi: Nói về hóa đơn chứ không trách người, nên nghe lịch sự. Số ngày đứng trước "overdue".
          ja: 相手ではなく請求書を主語にすると角が立ちません。日数は overdue の前に置きます。
          es: 'Una factura vencida está "overdue", no "expired". El tiempo va antes: "a week overdue".'
          pt: 'Fatura vencida é "overdue", não "expired". O tempo vem antes: "a week overdue".'
          th: ใช้ใบแจ้งหนี้เป็นประธานจะฟังสุภาพ วางจำนวนวันไว้หน้า overdue
          id: Jadikan faktur sebagai subjek agar sopan. "Due" berarti jatuh tempo; "overdue" sudah lewat.
        example:
          speaker: daniel
          text: Your invoice is two weeks <overdue>.
          accepted:
            - Your invoice is overdue by two weeks.
          translation:
            vi: Hóa đơn của chị đã quá hạn hai tuần.
            ja: 御社宛ての請求書は支払期限を2週間過ぎています。
            es: Su factura lleva dos semanas vencida.
            pt: Sua fatura está vencida há duas semanas.
            th: ใบแจ้งหนี้ของคุณเกินกำหนดมาสองสัปดาห์แล้วครับ
            id: Faktur Anda sudah dua minggu lewat jatuh tempo.
        use:
          gap: The deadline was last Friday, so the payment is now <overdue>.
          distractors:
            - overtime
            - outdated
          hint:
            vi: Cần từ chỉ khoản tiền đã qua ngày phải trả.
            ja: 支払期日を過ぎた状態を表す語です。
            es: Busque la palabra para un pago fuera de plazo.
            pt: Procure a palavra para um pagamento fora do prazo.
            th: หาคำที่หมายถึงเลยวันต้องจ่ายแล้ว
            id: Cari kata untuk pembayaran yang melewati tenggat.
        react:
          question: Has Parker Books paid us yet?
          replies:
            - No, their payment is a month <overdue>.
            - Not yet. They have two <overdue> invoices.
        reviews:
          - prompt: Say why you are calling the client.
            choice: I'm calling about an overdue invoice.
            distractors:
              - I'm calling about an overdo invoice.
              - I'm calling about a overdue invoice.
          - prompt: Ask Sofia for the number of late invoices.
            order: How / many invoices / are / overdue?
            distractors:
              - is
      - id: reminder
        kind: noun
        text: reminder
        meaning:
          vi: lời nhắc
          ja: 催促、リマインダー
          es: recordatorio
          pt: lembrete
          th: การแจ้งเตือน
          id: pengingat
        explanation:
          vi: Thêm "friendly" phía trước để lần nhắc đầu nghe nhẹ nhàng. Động từ là "remind".
          ja: 最初の催促は a friendly reminder と言うと穏やかです。remind は動詞です。
          es: El primer aviso suele ser "a friendly reminder". Un "remainder" es un resto.
          pt: O primeiro aviso costuma ser "a friendly reminder". "Remainder" é o que sobra.
          th: การทวงครั้งแรกมักใช้ a friendly reminder ซึ่งนุ่มนวลกว่า warning มาก
          id: Penagihan pertama biasanya disebut "a friendly reminder". "Warning" terdengar mengancam.
        example:
          speaker: daniel
          text: This is just a friendly <reminder>.
          accepted:
            - It's just a friendly reminder.
            - This is only a friendly reminder.
          translation:
            vi: Đây chỉ là một lời nhắc nhẹ thôi.
            ja: これは念のためのお知らせです。
            es: Esto es solo un recordatorio amistoso.
            pt: Este é só um lembrete amigável.
            th: นี่เป็นเพียงการแจ้งเตือนอย่างเป็นมิตรครับ
            id: Ini sekadar pengingat saja.
        use:
          prompt: Check that the client saw your email about the bill.
          choice: Did you get our reminder?
          distractors:
            - Did you get our remember?
            - Did you get our remind?
          hint:
            vi: Sau "our" cần danh từ, không phải động từ.
            ja: our の後ろは動詞ではなく名詞です。
            es: Tras "our" va un sustantivo, no un verbo.
            pt: Depois de "our" vem substantivo, não verbo.
            th: หลัง our ต้องเป็นคำนาม ไม่ใช่กริยา
            id: Setelah "our" perlu kata benda, bukan kata kerja.
        react:
          question: Does Susan know that the payment is late?
          replies:
            - She should. We sent a <reminder> on Monday.
            - Maybe not, so I'll email her a <reminder>.
        reviews:
          - gap: We've already sent two <reminders> about this invoice.
            distractors:
              - reminds
              - remembers
          - prompt: Thank someone who reminded you.
            order: Thank / you for / the / reminder.
            distractors:
              - remind.
      - id: according-to
        kind: phrase
        text: according to
        meaning:
          vi: theo (nguồn tin)
          ja: 〜によると
          es: según
          pt: de acordo com
          th: ตามข้อมูลของ
          id: menurut
        explanation:
          vi: Dẫn sổ sách hoặc hợp đồng để lời nhắc khách quan. Không nói "according to me".
          ja: 記録や契約を根拠にすると、責めずに指摘できます。自分の意見には使いません。
          es: Cita registros o contratos sin acusar. No se usa para la opinión propia.
          pt: Cita registros ou contratos sem acusar. A preposição é "to", não "with".
          th: ใช้อ้างบันทึกหรือสัญญาโดยไม่กล่าวหา ไม่ใช้กับความเห็นของตัวเอง
          id: Untuk mengutip catatan atau kontrak. "Menurut saya" bukan "according to me", melainkan "in my opinion".
        example:
          speaker: daniel
          text: <According to> our records, you haven't paid yet.
          accepted:
            - You haven't paid yet, according to our records.
          translation:
            vi: Theo sổ sách của chúng tôi, chị vẫn chưa thanh toán.
            ja: 弊社の記録によると、まだお支払いいただいていません。
            es: Según nuestros registros, aún no ha pagado.
            pt: De acordo com nossos registros, você ainda não pagou.
            th: ตามบันทึกของเรา คุณยังไม่ได้ชำระเงินครับ
            id: Menurut catatan kami, Anda belum membayar.
        use:
          order: According / to / the contract, / payment is due today.
          accepted:
            - Payment is due today, according to the contract.
          distractors:
            - with
          translation:
            vi: Theo hợp đồng, hôm nay là hạn thanh toán.
            ja: 契約書によると、支払期日は本日です。
            es: Según el contrato, el pago vence hoy.
            pt: De acordo com o contrato, o pagamento vence hoje.
            th: ตามสัญญา ครบกำหนดชำระวันนี้
            id: Menurut kontrak, pembayaran jatuh tempo hari ini.
          hint:
            vi: Giới từ cần dùng không có nghĩa là "với".
            ja: 情報源の前は、方向を表す前置詞です。
            es: No traduzca el "con" de "de acuerdo con".
            pt: Não traduza o "com" ao pé da letra.
            th: บุพบทที่ใช้ไม่ได้แปลว่า "กับ"
            id: Kata depannya bukan yang berarti "dengan".
        react:
          question: How much do we owe you?
          replies:
            - <According to> our system, it's eight hundred dollars.
            - Eight hundred dollars, <according to> the invoice.
        reviews:
          - gap: <According to> Sofia, nothing came in this week.
            distractors:
              - According with
              - According
          - prompt: Report what the bank told you.
            choice: According to the bank, the check never arrived.
            distractors:
              - According the bank, the check never arrived.
              - Accord to the bank, the check never arrived.
      - id: was-were-participle
        kind: grammar
        text: was, were + participle
        say: It was sent on Monday
        meaning:
          vi: đã được, đã bị
          ja: 〜された
          es: fue + participio, se + verbo
          pt: foi, foram + particípio
          th: ถูก...แล้ว (ในอดีต)
          id: di- (pada masa lalu)
        explanation:
          vi: Nêu sự việc đã xảy ra mà không chỉ đích danh ai. Số ít dùng "was", số nhiều dùng "were".
          ja: 誰がしたかを言わずに過去の事実を伝えます。日付と一緒に使うことが多い形です。
          es: 'Expone hechos sin señalar a nadie. "Se envió la factura" empieza por el sujeto: "The invoice was sent".'
          pt: 'Expõe fatos sem apontar ninguém. O sujeito vem primeiro: "The invoice was sent".'
          th: ใช้บอกข้อเท็จจริงโดยไม่ระบุคนทำ ใช้กับเรื่องทั่วไปได้ ไม่จำเป็นต้องเป็นเรื่องร้าย
          id: Menyebut fakta tanpa menunjuk pelaku. Pakai "was" untuk tunggal dan "were" untuk jamak.
        example:
          speaker: daniel
          text: The invoice <was sent> on March first.
          accepted:
            - The invoice was sent on the first of March.
          translation:
            vi: Hóa đơn đã được gửi vào ngày một tháng Ba.
            ja: 請求書は3月1日に送付されました。
            es: La factura fue enviada el primero de marzo.
            pt: A fatura foi enviada em primeiro de março.
            th: ใบแจ้งหนี้ถูกส่งไปเมื่อวันที่หนึ่งมีนาคมครับ
            id: Fakturnya dikirim pada tanggal satu Maret.
        use:
          gap: The lamps <were delivered> to your store six weeks ago.
          distractors:
            - was delivered
            - were deliver
          hint:
            vi: Chủ ngữ số nhiều, và động từ chính là phân từ.
            ja: 主語は複数で、過去分詞が続きます。
            es: El sujeto es plural y hace falta un participio.
            pt: O sujeito é plural e falta um particípio.
            th: ประธานเป็นพหูพจน์ และต้องใช้กริยาช่องสาม
            id: Subjeknya jamak, dan perlu bentuk ketiga.
        react:
          question: Are you sure we received that bill?
          replies:
            - Yes, it <was emailed> to you in April.
            - Yes, two copies <were mailed> to your store.
        reviews:
          - prompt: Say that someone paid the last invoice late.
            choice: The last invoice was paid late.
            distractors:
              - The last invoice was pay late.
              - The last invoice were paid late.
          - prompt: Ask about the date of the order.
            order: When / was / the order / placed?
            distractors:
              - did
  - id: ask-about-a-payment
    title:
      en: Ask what is holding up payment
      vi: Hỏi lý do chậm thanh toán
      ja: 支払いが遅れている理由を聞く
      es: Preguntar qué frena el pago
      pt: Perguntar o que impede o pagamento
      th: ถามสาเหตุที่ยังไม่ชำระ
      id: Menanyakan kendala pembayaran
    concepts:
      - id: outstanding
        kind: adjective
        text: outstanding
        meaning:
          vi: chưa thanh toán
          ja: 未払いの
          es: pendiente de pago
          pt: pendente, em aberto
          th: ค้างชำระ
          id: belum dibayar
        explanation:
          vi: Nói về tiền, từ này nghĩa là còn nợ chứ không phải "xuất sắc". Khoản đó có thể chưa quá hạn.
          ja: お金の話では「優れた」ではなく「未払いの」です。期限前の分にも使えます。
          es: Con dinero significa pendiente, no sobresaliente. Puede que aún no esté vencido.
          pt: Com dinheiro, quer dizer em aberto, não excelente. Pode ainda não estar vencido.
          th: เมื่อพูดเรื่องเงินแปลว่าค้างชำระ ไม่ใช่โดดเด่น และอาจยังไม่เกินกำหนดก็ได้
          id: Dalam urusan uang artinya belum lunas, bukan luar biasa. Belum tentu lewat jatuh tempo.
        example:
          speaker: daniel
          text: The <outstanding> balance is eight hundred dollars.
          accepted:
            - The outstanding amount is eight hundred dollars.
          translation:
            vi: Số dư chưa thanh toán là tám trăm đô la.
            ja: 未払い残高は800ドルです。
            es: El saldo pendiente es de ochocientos dólares.
            pt: O saldo em aberto é de oitocentos dólares.
            th: ยอดค้างชำระคือแปดร้อยดอลลาร์ครับ
            id: Saldo yang belum dibayar delapan ratus dolar.
        use:
          prompt: The client paid one of two invoices. Mention the other.
          choice: One invoice is still outstanding.
          distractors:
            - One invoice is still standing out.
            - One invoice still outstanding.
          hint:
            vi: Cần động từ "be" và tính từ viết liền.
            ja: be 動詞と、一語の形容詞が必要です。
            es: Necesita "be" y un adjetivo de una sola palabra.
            pt: Use "be" e um adjetivo de uma palavra só.
            th: ต้องมี verb to be และคุณศัพท์คำเดียว
            id: Perlu "be" dan kata sifat satu kata.
        react:
          question: Have we paid for everything now?
          replies:
            - Almost. Two hundred dollars is still <outstanding>.
            - Yes, there are no <outstanding> invoices.
        reviews:
          - gap: When can you pay the <outstanding> amount?
            distractors:
              - outstanded
              - standing out
          - prompt: Offer to send a list of unpaid bills.
            order: I'll send / a list / of / outstanding / invoices.
            accepted:
              - I'll send a list of invoices outstanding.
            distractors:
              - outstand
      - id: bank-transfer
        kind: noun
        text: bank transfer
        meaning:
          vi: chuyển khoản ngân hàng
          ja: 銀行振込
          es: transferencia bancaria
          pt: transferência bancária
          th: การโอนเงินผ่านธนาคาร
          id: transfer bank
        explanation:
          vi: Khi nói cách thanh toán, dùng "by bank transfer", không có mạo từ.
          ja: 「振込で」は by bank transfer で、冠詞は付けません。
          es: Como forma de pago va con "by" y sin artículo. No diga "transference".
          pt: Como forma de pagamento, vai com "by" e sem artigo. Não diga "transference".
          th: บอกวิธีจ่ายด้วย by bank transfer โดยวาง bank ไว้ข้างหน้า
          id: Sebagai cara bayar, pakai "by bank transfer". Urutannya kebalikan dari "transfer bank".
        example:
          speaker: maya
          text: Can I pay by <bank transfer>?
          accepted:
            - Could I pay by bank transfer?
            - May I pay by bank transfer?
          translation:
            vi: Tôi có thể trả bằng chuyển khoản ngân hàng không?
            ja: 銀行振込で支払えますか。
            es: ¿Puedo pagar por transferencia bancaria?
            pt: Posso pagar por transferência bancária?
            th: ฉันจ่ายด้วยการโอนผ่านธนาคารได้ไหมคะ
            id: Bisakah saya membayar lewat transfer bank?
        use:
          order: A bank / transfer / takes / two days.
          distractors:
            - take
          translation:
            vi: Chuyển khoản ngân hàng mất hai ngày.
            ja: 銀行振込は2日かかります。
            es: Una transferencia bancaria tarda dos días.
            pt: Uma transferência bancária leva dois dias.
            th: การโอนผ่านธนาคารใช้เวลาสองวัน
            id: Transfer bank memakan waktu dua hari.
          hint:
            vi: Chủ ngữ là số ít, hãy chia động từ.
            ja: 主語は単数なので動詞の形に注意しましょう。
            es: El sujeto es singular; revise el verbo.
            pt: O sujeito é singular; confira o verbo.
            th: ประธานเป็นเอกพจน์ ดูรูปกริยาให้ดี
            id: Subjeknya tunggal; perhatikan kata kerjanya.
        react:
          question: How would you like us to pay?
          replies:
            - A <bank transfer> would be fastest.
            - By <bank transfer>, if that's convenient.
        reviews:
          - gap: Most of our clients pay <by bank transfer>.
            distractors:
              - by transfer bank
              - on bank transfer
          - prompt: Say that you sent the money through your bank today.
            choice: I made a bank transfer this morning.
            distractors:
              - I made a transfer bank this morning.
              - I made a bank transferred this morning.
      - id: cash-flow
        kind: noun
        text: cash flow
        meaning:
          vi: dòng tiền
          ja: 資金繰り
          es: flujo de caja
          pt: fluxo de caixa
          th: กระแสเงินสด
          id: arus kas
        explanation:
          vi: Nói "cash flow problems" là cách tế nhị để bảo đang thiếu tiền tạm thời.
          ja: cash flow problems は、一時的に資金が足りないことの遠回しな言い方です。
          es: '"Cash flow problems" es una forma discreta de decir que falta dinero por ahora.'
          pt: '"Cash flow problems" é um jeito discreto de dizer que falta dinheiro no momento.'
          th: cash flow problems เป็นวิธีบอกอ้อม ๆ ว่าหมุนเงินไม่ทัน อย่าลืมเสียง l ใน flow
          id: '"Cash flow problems" adalah cara halus menyatakan dana sedang seret. "Cash" berakhir dengan bunyi "sy".'
        example:
          speaker: maya
          text: We're having <cash flow> problems this month.
          accepted:
            - This month we're having cash flow problems.
            - We have cash flow problems this month.
          translation:
            vi: Tháng này chúng tôi đang gặp vấn đề về dòng tiền.
            ja: 今月は資金繰りに問題を抱えています。
            es: Tenemos problemas de flujo de caja este mes.
            pt: Estamos com problemas de fluxo de caixa este mês.
            th: เดือนนี้เรามีปัญหากระแสเงินสดค่ะ
            id: Kami sedang mengalami masalah arus kas bulan ini.
        use:
          gap: Late payments hurt our <cash flow>.
          distractors:
            - flow cash
            - cash fly
          hint:
            vi: Từ chỉ tiền đứng trước từ chỉ dòng chảy.
            ja: 「現金」の後ろに「流れ」を表す語が来ます。
            es: Primero va el dinero y luego su movimiento.
            pt: Primeiro vem o dinheiro, depois o movimento.
            th: คำว่าเงินสดมาก่อนคำว่ากระแส
            id: Kata untuk uang mendahului kata untuk arus.
        react:
          question: Is there a reason for the late payment?
          replies:
            - Yes, our <cash flow> is tight after the holidays.
            - Sales were slow, so <cash flow> has been difficult.
        reviews:
          - prompt: Say that you expect more money to come in soon.
            choice: Our cash flow should improve in June.
            distractors:
              - Our flow cash should improve in June.
              - Our cash flow should improves in June.
          - prompt: Say why small shops need prompt payment.
            order: Small shops / depend / on / steady / cash flow.
            distractors:
              - of
      - id: said-that-reported-speech
        kind: grammar
        text: said that + reported speech
        say: She said that she would pay
        meaning:
          vi: đã nói rằng
          ja: 〜と言っていた
          es: dijo que
          pt: disse que
          th: บอกว่า
          id: mengatakan bahwa
        explanation:
          vi: 'Dùng để nhắc lại lời đã hứa. Động từ thường lùi thì: "will" thành "would".'
          ja: 相手の以前の発言を確認します。時制を一つ過去にずらし、will は would にします。
          es: Recuerda lo prometido; "will" pasa a "would". "Me dijo" es "told me", nunca "said me".
          pt: Relembra o prometido; "will" vira "would". "Me disse" é "told me", nunca "said me".
          th: ใช้ทวนสิ่งที่เคยรับปากไว้ มักเปลี่ยน will เป็น would และไม่ใช้ said me
          id: 'Untuk mengingatkan janji seseorang. Kata kerjanya biasanya mundur: "will" menjadi "would".'
        example:
          speaker: daniel
          text: You <said that> you would pay last week.
          accepted:
            - You said you would pay last week.
          translation:
            vi: Chị đã nói rằng chị sẽ trả vào tuần trước.
            ja: 先週お支払いになるとおっしゃっていましたね。
            es: Usted dijo que pagaría la semana pasada.
            pt: Você disse que pagaria na semana passada.
            th: คุณบอกว่าจะจ่ายเมื่อสัปดาห์ที่แล้วครับ
            id: Anda mengatakan bahwa Anda akan membayar minggu lalu.
        use:
          prompt: Yesterday Susan said, "I am busy." Report it.
          choice: Susan said that she was busy.
          distractors:
            - Susan said me that she was busy.
            - Susan told that she was busy.
          hint:
            vi: Chỉ một trong hai động từ "nói" đi được mà không cần người nghe.
            ja: 聞き手を後ろに置かない動詞はどちらでしょうか。
            es: Un verbo exige oyente y el otro no lo admite así.
            pt: Um verbo exige o ouvinte e o outro não o aceita assim.
            th: กริยาตัวหนึ่งต้องมีผู้ฟังตามหลัง อีกตัวไม่ต้อง
            id: Satu kata kerja wajib diikuti pendengar, yang lain tidak.
        react:
          question: What did their accountant tell you?
          replies:
            - He <said that> the check was in the mail.
            - She <said that> they had lost the invoice.
        reviews:
          - gap: In May, they said that they <would call>, but they never did.
            distractors:
              - will call
              - would called
          - prompt: The owner told you, "I need more time." Report what she said.
            order: She / said that she / needed / more time.
            distractors:
              - said me she
  - id: agree-on-payment
    title:
      en: Agree firmly on a payment date
      vi: Chốt ngày thanh toán
      ja: 支払日をはっきり決める
      es: Fijar una fecha de pago
      pt: Definir uma data de pagamento
      th: ตกลงวันชำระให้ชัดเจน
      id: Menetapkan tanggal pembayaran
    concepts:
      - id: settle
        kind: verb
        text: settle
        meaning:
          vi: thanh toán dứt điểm
          ja: 清算する
          es: saldar, liquidar
          pt: quitar
          th: ชำระให้ครบ
          id: melunasi
        explanation:
          vi: Trang trọng hơn "pay" và nghĩa là trả hết. Đi với "invoice", "bill" hoặc "account".
          ja: pay より改まった語で、全額を払い終えることです。invoice や account を目的語にします。
          es: Es pagar todo lo que se debe, en tono formal. No use "cancel", que significa anular.
          pt: É pagar tudo o que se deve. Não use "quit", que significa desistir.
          th: เป็นทางการกว่า pay และหมายถึงจ่ายจนครบ ใช้กับ invoice หรือ account
          id: Lebih resmi daripada "pay" dan berarti membayar sampai lunas. Objeknya tagihan, bukan orang.
        example:
          speaker: daniel
          text: When can you <settle> the invoice?
          accepted:
            - When could you settle the invoice?
            - When can you settle the bill?
          translation:
            vi: Khi nào chị có thể thanh toán dứt điểm hóa đơn?
            ja: 請求書はいつ清算していただけますか。
            es: ¿Cuándo puede saldar la factura?
            pt: Quando você pode quitar a fatura?
            th: คุณจะชำระใบแจ้งหนี้ให้ครบได้เมื่อไรครับ
            id: Kapan Anda bisa melunasi fakturnya?
        use:
          order: Please / settle your / account by / Friday.
          accepted:
            - Settle your account by Friday, please.
          distractors:
            - account until
          translation:
            vi: Vui lòng thanh toán hết công nợ chậm nhất là thứ Sáu.
            ja: 金曜日までにご清算ください。
            es: Por favor, salde su cuenta a más tardar el viernes.
            pt: Por favor, quite sua conta até sexta-feira.
            th: กรุณาชำระยอดให้ครบภายในวันศุกร์
            id: Mohon lunasi tagihan Anda paling lambat Jumat.
          hint:
            vi: Đặt khoản nợ ngay sau động từ, rồi đến hạn chót.
            ja: 動詞の直後に目的語、最後に期限を置きます。
            es: Tras el verbo va la deuda y luego el plazo.
            pt: Depois do verbo vem a dívida e então o prazo.
            th: วางยอดหนี้หลังกริยา แล้วตามด้วยกำหนดเวลา
            id: Tagihannya mengikuti kata kerja, lalu tenggatnya.
        react:
          question: Can we place another order today?
          replies:
            - Yes, once you <settle> the last invoice.
            - We need you to <settle> the balance first.
        reviews:
          - gap: Parker Books finally <settled> its bill yesterday.
            distractors:
              - set
              - settling
          - prompt: Promise to pay everything you owe.
            choice: We'll settle the full amount next week.
            distractors:
              - We'll settle down the full amount next week.
              - We'll settlement the full amount next week.
      - id: installment
        kind: noun
        text: installment
        meaning:
          vi: đợt trả góp
          ja: 分割払いの一回分
          es: cuota
          pt: parcela
          th: งวด
          id: cicilan
        explanation:
          vi: Là một lần trả trong nhiều đợt. Trả góp là "pay in installments".
          ja: 分割払いは pay in installments です。「設置」の installation と混同しないようにしましょう。
          es: Pagar en cuotas es "pay in installments". "Quota" significa cupo.
          pt: Parcelar é "pay in installments". "Parcel" significa pacote.
          th: ผ่อนเป็นงวดคือ pay in installments อย่าสับสนกับ installation ที่แปลว่าการติดตั้ง
          id: Mencicil adalah "pay in installments". "Installation" berarti pemasangan.
        example:
          speaker: maya
          text: Could we pay in two <installments>?
          accepted:
            - Can we pay in two installments?
          translation:
            vi: Chúng tôi có thể trả làm hai đợt không?
            ja: 2回の分割で支払えますか。
            es: ¿Podríamos pagar en dos cuotas?
            pt: Poderíamos pagar em duas parcelas?
            th: เราขอจ่ายเป็นสองงวดได้ไหมคะ
            id: Bisakah kami membayar dalam dua cicilan?
        use:
          gap: The first <installment> of four hundred dollars is due Monday.
          distractors:
            - installation
            - parcel
          hint:
            vi: Cần từ chỉ một phần của khoản thanh toán.
            ja: 支払いの一回分を表す語です。
            es: Busque la palabra para una parte del pago.
            pt: Cuidado com o falso cognato para uma parte do pagamento.
            th: หาคำที่หมายถึงเงินส่วนหนึ่งของยอดชำระ
            id: Cari kata untuk satu bagian pembayaran.
        react:
          question: We can't pay the whole amount at once.
          replies:
            - You could pay in monthly <installments>.
            - Would three <installments> be easier for you?
        reviews:
          - prompt: Say that the client pays a part each month.
            choice: They're paying in installments.
            distractors:
              - They're paying in installations.
              - They're paying in parcels.
          - prompt: Confirm that the final part of the money came.
            order: We / received / your last / installment.
            distractors:
              - installation.
      - id: late-fee
        kind: noun
        text: late fee
        meaning:
          vi: phí trả chậm
          ja: 延滞料
          es: recargo por mora
          pt: multa por atraso
          th: ค่าปรับชำระล่าช้า
          id: denda keterlambatan
        explanation:
          vi: Nêu khoản phí này như điều khoản hợp đồng, đừng như lời đe dọa. Tính phí là "charge".
          ja: 脅しではなく契約条件として伝えます。「請求する」は charge を使います。
          es: Menciónelo como condición del contrato, no como amenaza. Cobrarlo es "charge".
          pt: Cite como regra do contrato, não como ameaça. "Fine" é multa aplicada por autoridade.
          th: ควรพูดในฐานะเงื่อนไขสัญญา ไม่ใช่คำขู่ ใช้กับกริยา charge
          id: Sebutkan sebagai ketentuan kontrak, bukan ancaman. "Mengenakan" denda adalah "charge".
        example:
          speaker: daniel
          text: We charge a <late fee> after thirty days.
          accepted:
            - After thirty days, we charge a late fee.
          translation:
            vi: Chúng tôi tính phí trả chậm sau ba mươi ngày.
            ja: 30日を過ぎると延滞料を請求します。
            es: Cobramos un recargo por mora después de treinta días.
            pt: Cobramos multa por atraso depois de trinta dias.
            th: เราคิดค่าปรับชำระล่าช้าหลังจากสามสิบวันครับ
            id: Kami mengenakan denda keterlambatan setelah tiga puluh hari.
        use:
          prompt: Tell the client how to avoid an extra charge.
          choice: Pay today, and there's no late fee.
          distractors:
            - Pay today, and there's no lately fee.
            - Pay today, and there's no late free.
          hint:
            vi: Chú ý hai từ có cách viết gần giống.
            ja: つづりの似た単語に注意しましょう。
            es: Cuidado con las palabras de escritura parecida.
            pt: Cuidado com as palavras de grafia parecida.
            th: ระวังคำที่สะกดคล้ายกัน
            id: Hati-hati dengan kata yang ejaannya mirip.
        react:
          question: What happens if we pay next month?
          replies:
            - We'd have to add a <late fee>.
            - There will be a <late fee> of two percent.
        reviews:
          - gap: Just this once, we won't charge the <late fee>.
            distractors:
              - lately fee
              - fee late
          - prompt: Ask about the size of the penalty.
            order: How much / is / the / late fee?
            distractors:
              - many
      - id: id-appreciate-it-if-past
        kind: grammar
        text: I'd appreciate it if + past
        say: I'd appreciate it if you called
        meaning:
          vi: tôi sẽ rất cảm kích nếu
          ja: 〜していただけると助かります
          es: le agradecería que
          pt: eu agradeceria se
          th: จะขอบคุณมากหาก
          id: saya akan berterima kasih jika
        explanation:
          vi: Lời yêu cầu lịch sự nhưng cương quyết. Đừng bỏ "it"; sau "if" dùng quá khứ hoặc "could".
          ja: 丁寧ながら強めの依頼です。it を落とさず、if の後ろは過去形か could にします。
          es: Es un pedido cortés pero firme. No olvide "it", que no existe en español.
          pt: É um pedido educado, mas firme. Não esqueça o "it", que não existe em português.
          th: เป็นคำขอที่สุภาพแต่หนักแน่น ต้องมี it และรูปอดีตหลัง if ใช้เพื่อความสุภาพ
          id: Permintaan yang sopan tetapi tegas. Jangan hilangkan "it"; bentuk lampaunya menandai kesopanan.
        example:
          speaker: daniel
          text: <I'd appreciate it if> you paid this week.
          accepted:
            - I'd appreciate it if you could pay this week.
          translation:
            vi: Tôi sẽ rất cảm kích nếu chị thanh toán trong tuần này.
            ja: 今週お支払いいただけると助かります。
            es: Le agradecería que pagara esta semana.
            pt: Eu agradeceria se você pagasse esta semana.
            th: จะขอบคุณมากหากคุณชำระในสัปดาห์นี้ครับ
            id: Saya akan berterima kasih jika Anda membayar minggu ini.
        use:
          order: I'd appreciate / it / if / you confirmed / the date.
          accepted:
            - If you confirmed the date, I'd appreciate it.
          distractors:
            - for
          translation:
            vi: Tôi sẽ rất cảm kích nếu chị xác nhận ngày.
            ja: 日付をご確認いただけると助かります。
            es: Le agradecería que confirmara la fecha.
            pt: Eu agradeceria se você confirmasse a data.
            th: จะขอบคุณมากหากคุณยืนยันวันที่
            id: Saya akan berterima kasih jika Anda memastikan tanggalnya.
          hint:
            vi: Cần một tân ngữ ngắn trước vế điều kiện.
            ja: 条件の前に、決まった短い目的語が入ります。
            es: Antes de la condición va un pronombre fijo.
            pt: Antes da condição vem um pronome fixo.
            th: ต้องมีกรรมสั้น ๆ ก่อนส่วนเงื่อนไข
            id: Perlu objek pendek sebelum syaratnya.
        react:
          question: Do you need anything else from me?
          replies:
            - <I'd appreciate it if> you sent the receipt.
            - <I'd appreciate it if> you could call Sofia.
        reviews:
          - gap: I'd appreciate it if you <told> me about delays earlier.
            distractors:
              - telling
              - to tell
          - prompt: Ask firmly but politely for an answer today.
            choice: I'd appreciate it if you replied today.
            distractors:
              - I'd appreciate you if you replied today.
              - I'd appreciated it if you replied today.
roleplay:
  - speaker: daniel
    text: Hi, Susan. It's Daniel, with a reminder about an overdue invoice.
    concepts:
      - reminder
      - overdue
    translation:
      vi: Chào chị Susan. Daniel đây, tôi gọi nhắc về một hóa đơn quá hạn.
      ja: スーザンさん、ダニエルです。期限を過ぎた請求書の件でご連絡しました。
      es: Hola, Susan. Soy Daniel; le recuerdo que hay una factura vencida.
      pt: Oi, Susan. É o Daniel, com um lembrete sobre uma fatura vencida.
      th: สวัสดีครับคุณซูซาน แดเนียลโทรมาเตือนเรื่องใบแจ้งหนี้ที่เกินกำหนดครับ
      id: Halo, Susan. Ini Daniel, ingin mengingatkan soal faktur yang lewat jatuh tempo.
  - speaker: maya
    text: Oh, I thought that was paid in April.
    concepts:
      - was-were-participle
    translation:
      vi: Ồ, tôi tưởng khoản đó đã được trả hồi tháng Tư.
      ja: あら、4月に支払われたと思っていました。
      es: Ah, creí que se había pagado en abril.
      pt: Ah, achei que ela tinha sido paga em abril.
      th: อ้าว นึกว่าจ่ายไปแล้วเมื่อเดือนเมษายนค่ะ
      id: Oh, saya kira sudah dibayar bulan April.
  - speaker: daniel
    text: According to our records, eight hundred dollars is still outstanding.
    concepts:
      - according-to
      - outstanding
    translation:
      vi: Theo sổ sách của chúng tôi, vẫn còn tám trăm đô la chưa thanh toán.
      ja: 記録によると、800ドルが未払いのままです。
      es: Según nuestros registros, siguen pendientes ochocientos dólares.
      pt: De acordo com nossos registros, oitocentos dólares continuam em aberto.
      th: ตามบันทึกของเรา ยังค้างอยู่แปดร้อยดอลลาร์ครับ
      id: Menurut catatan kami, delapan ratus dolar masih belum dibayar.
  - speaker: maya
    text: You're right, sorry. My accountant said that our cash flow was tight.
    concepts:
      - said-that-reported-speech
      - cash-flow
    translation:
      vi: Anh nói đúng, tôi xin lỗi. Kế toán của tôi có nói dòng tiền đang eo hẹp.
      ja: そうでした、すみません。会計士が資金繰りが厳しいと言っていました。
      es: Tiene razón, perdón. Mi contador dijo que el flujo de caja estaba ajustado.
      pt: Tem razão, desculpe. Meu contador disse que o fluxo de caixa estava apertado.
      th: จริงด้วยค่ะ ขอโทษที นักบัญชีบอกว่ากระแสเงินสดของเราตึงตัว
      id: Anda benar, maaf. Akuntan saya bilang arus kas kami sedang seret.
  - speaker: daniel
    text: I understand. Could you settle it in two installments?
    concepts:
      - settle
      - installment
    translation:
      vi: Tôi hiểu. Chị có thể trả dứt điểm trong hai đợt không?
      ja: 分かりました。2回の分割で清算していただけますか。
      es: Entiendo. ¿Podría saldarla en dos cuotas?
      pt: Entendo. Você poderia quitar em duas parcelas?
      th: เข้าใจครับ แบ่งชำระให้ครบในสองงวดได้ไหมครับ
      id: Saya paham. Bisakah Anda melunasinya dalam dua cicilan?
  - speaker: maya
    text: That would help. Will there be a late fee?
    concepts:
      - late-fee
    translation:
      vi: Được vậy thì đỡ quá. Có phí trả chậm không?
      ja: 助かります。延滞料はかかりますか。
      es: Eso ayudaría. ¿Habrá recargo por mora?
      pt: Isso ajudaria. Vai ter multa por atraso?
      th: ช่วยได้มากค่ะ จะมีค่าปรับไหมคะ
      id: Itu membantu. Apakah ada denda keterlambatan?
  - speaker: daniel
    text: Not this time, but I'd appreciate it if you paid half today.
    concepts:
      - id-appreciate-it-if-past
    translation:
      vi: Lần này thì không, nhưng tôi rất cảm kích nếu chị trả một nửa hôm nay.
      ja: 今回は結構ですが、本日半額をお支払いいただけると助かります。
      es: Esta vez no, pero le agradecería que pagara la mitad hoy.
      pt: Desta vez não, mas eu agradeceria se você pagasse metade hoje.
      th: ครั้งนี้ไม่มีครับ แต่จะขอบคุณมากหากจ่ายครึ่งหนึ่งวันนี้
      id: Kali ini tidak, tetapi saya berterima kasih jika Anda membayar separuh hari ini.
  - speaker: maya
    text: I'll make a bank transfer now and send the rest on June first.
    concepts:
      - bank-transfer
    translation:
      vi: Tôi sẽ chuyển khoản ngay và gửi phần còn lại vào ngày một tháng Sáu.
      ja: 今すぐ振り込んで、残りは6月1日に送ります。
      es: Haré una transferencia ahora y enviaré el resto el primero de junio.
      pt: Faço uma transferência agora e mando o resto em primeiro de junho.
      th: ฉันจะโอนเดี๋ยวนี้ และส่งที่เหลือวันที่หนึ่งมิถุนายนค่ะ
      id: Saya transfer sekarang dan mengirim sisanya tanggal satu Juni.
