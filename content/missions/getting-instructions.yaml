icon: checklist
title:
  en: Getting instructions
  vi: Nhận hướng dẫn
  ja: 指示を受ける
  es: Recibir instrucciones
  pt: Receber instruções
  th: รับคำสั่งงาน
  id: Menerima instruksi
goal:
  en: Follow the steps of a task and check what is needed and when.
  vi: Làm theo các bước và hỏi rõ cần gì, khi nào phải xong.
  ja: 作業の手順を理解し、必要なものと期限を確認しましょう。
  es: Siga los pasos de una tarea y confirme qué se necesita y para cuándo.
  pt: Siga as etapas de uma tarefa e confirme o que é preciso e para quando.
  th: ทำงานตามขั้นตอน และถามให้แน่ใจว่าต้องใช้อะไรและส่งเมื่อไร
  id: Ikuti langkah-langkah tugas, lalu pastikan apa yang diperlukan dan kapan.
lessons:
  - id: follow-the-steps
    title:
      en: Follow the steps of a task
      vi: Làm theo các bước
      ja: 作業の手順に従う
      es: Seguir los pasos de una tarea
      pt: Seguir as etapas de uma tarefa
      th: ทำงานตามขั้นตอน
      id: Mengikuti langkah-langkah tugas
    concepts:
      - id: fill-out
        kind: verb
        text: fill out
        meaning:
          vi: điền (mẫu đơn)
          ja: （用紙に）記入する
          es: llenar (un formulario)
          pt: preencher
          th: กรอก (แบบฟอร์ม)
          id: mengisi (formulir)
        explanation:
          vi: 'Dùng khi điền cả một mẫu đơn. Nếu dùng "it", hãy đặt vào giữa: "fill it out".'
          ja: 書類全体に記入するときは write ではなくこの表現です。it は fill it out と間に入れます。
          es: 'Se usa con formularios, en papel o en línea. El pronombre va en medio: "fill it out".'
          pt: 'Use com formulários, em papel ou on-line. O pronome fica no meio: "fill it out".'
          th: ใช้กับแบบฟอร์มทั้งกระดาษและออนไลน์ ถ้าใช้ it ต้องวางไว้ตรงกลางเป็น fill it out
          id: 'Pakai untuk formulir kertas maupun daring. Kata "it" diletakkan di tengah: "fill it out".'
        example:
          speaker: daniel
          text: First, <fill out> the order form.
          accepted:
            - First, fill in the order form.
            - Fill out the order form first.
          translation:
            vi: Trước tiên, hãy điền mẫu đơn đặt hàng.
            ja: まず、注文書に記入してください。
            es: Primero, llene el formulario de pedido.
            pt: Primeiro, preencha o formulário de pedido.
            th: ก่อนอื่น กรอกแบบฟอร์มสั่งซื้อครับ
            id: Pertama, isi formulir pesanannya.
        use:
          prompt: Give Ben a form and ask him to write his details on it.
          choice: Could you fill it out, please?
          distractors:
            - Could you fill out it, please?
            - Could you full it out, please?
          hint:
            vi: Cần một động từ, và hãy chú ý vị trí của đại từ.
            ja: 動詞を選び、代名詞の位置に注意しましょう。
            es: Use un verbo y fíjese dónde va el pronombre.
            pt: Use um verbo e repare onde fica o pronome.
            th: ต้องใช้กริยา และสังเกตตำแหน่งของสรรพนาม
            id: Pakai kata kerja, dan perhatikan letak kata gantinya.
        react:
          question: How do I get a new ID badge?
          replies:
            - You have to <fill out> a form.
            - Just <fill out> this page for Emma.
        reviews:
          - gap: I <filled out> the form yesterday.
            distractors:
              - fill out
              - filled off
          - prompt: There are two forms. Ask which one to use.
            order: Which form / should I / fill / out?
            distractors:
              - to
      - id: after-that
        kind: phrase
        text: after that
        meaning:
          vi: sau đó
          ja: その後で
          es: después de eso, luego
          pt: depois disso
          th: หลังจากนั้น
          id: setelah itu
        explanation:
          vi: Dùng để chuyển sang bước tiếp theo, sau "first" và "then". Đừng bỏ "that" khi mở đầu câu.
          ja: 手順の説明で、first や then に続けて次の作業を示します。文頭では that を省かないようにしましょう。
          es: Introduce el paso siguiente de una explicación. No agregue "of" por el "de" de "después de".
          pt: Introduz a próxima etapa de uma explicação. Não ponha "of" por causa do "de" de "depois disso".
          th: ใช้บอกขั้นตอนถัดไปต่อจาก first หรือ then ไม่ต้องแปลคำว่า "จาก" เป็น from
          id: Pakai untuk langkah berikutnya, sesudah "first" atau "then". Di awal kalimat, jangan hilangkan "that".
        example:
          speaker: daniel
          text: <After that>, send it to Sofia.
          accepted:
            - Then send it to Sofia.
            - Send it to Sofia after that.
          translation:
            vi: Sau đó, hãy gửi nó cho Sofia.
            ja: その後で、それをソフィアさんに送ってください。
            es: Después de eso, envíeselo a Sofia.
            pt: Depois disso, envie-o para a Sofia.
            th: หลังจากนั้น ส่งให้โซเฟียครับ
            id: Setelah itu, kirimkan kepada Sofia.
        use:
          gap: First, save the file. <After that>, close the program.
          distractors:
            - After of that
            - After from that
          hint:
            vi: Cụm chỉ bước tiếp theo không có giới từ ở giữa.
            ja: 次の手順を示す表現に、余分な前置詞は入りません。
            es: No hay preposición en medio de esta expresión.
            pt: Não há preposição no meio dessa expressão.
            th: วลีบอกขั้นตอนถัดไปไม่มีบุพบทคั่นกลาง
            id: Tidak ada kata depan di tengah ungkapan ini.
        react:
          question: I printed the form. What's the next step?
          replies:
            - <After that>, you give it to Laura.
            - Sign it, and <after that>, call Tom.
        reviews:
          - prompt: You understand step one. Ask about the next step.
            order: What / do I / do / after / that?
            accepted:
              - After that, what do I do?
            distractors:
              - of
          - prompt: Step one is to count the boxes. Give step two.
            choice: After that, write down the number.
            distractors:
              - Before that, write down the number.
              - After of that, write down the number.
      - id: attach
        kind: verb
        text: attach
        meaning:
          vi: đính kèm
          ja: 添付する
          es: adjuntar
          pt: anexar
          th: แนบ
          id: melampirkan
        explanation:
          vi: 'Dùng khi gửi tệp kèm email: "attach" + tệp + "to" + email. Nhớ bật âm /tʃ/ cuối, kẻo nghe thành "attack".'
          ja: メールにファイルを付けるときに使います。添付先は to で示し、添付ファイルは attachment です。
          es: Se usa al enviar un archivo con un correo. El correo va después de "to".
          pt: Use ao mandar um arquivo por e-mail. Não diga "annex"; o anexo é "attachment".
          th: ใช้เมื่อส่งไฟล์ไปกับอีเมล "แนบไปกับ" ใช้ to และต้องออกเสียง ch ท้ายคำ
          id: Pakai saat mengirim berkas lewat email. Bunyi akhirnya "c", bukan "k" seperti pada "attack".
        example:
          speaker: daniel
          text: Please <attach> the price list to the email.
          accepted:
            - Attach the price list to the email, please.
          translation:
            vi: Chị đính kèm bảng giá vào email nhé.
            ja: メールに価格表を添付してください。
            es: Por favor, adjunte la lista de precios al correo.
            pt: Por favor, anexe a lista de preços ao e-mail.
            th: ช่วยแนบรายการราคาไปกับอีเมลด้วยครับ
            id: Tolong lampirkan daftar harga pada emailnya.
        use:
          order: I / attached / a photo to / my message.
          distractors:
            - a photo at
          translation:
            vi: Tôi đã đính kèm một tấm ảnh vào tin nhắn.
            ja: メッセージに写真を添付しました。
            es: Adjunté una foto a mi mensaje.
            pt: Anexei uma foto à minha mensagem.
            th: ฉันแนบรูปไปกับข้อความแล้ว
            id: Saya melampirkan foto pada pesan saya.
          hint:
            vi: Nêu thứ được gửi kèm trước, rồi dùng giới từ chỉ hướng đến.
            ja: 添付する物を先に言い、行き先を示す前置詞を続けます。
            es: Nombre primero el archivo y use la preposición de destino.
            pt: Diga primeiro o arquivo e use a preposição de destino.
            th: บอกสิ่งที่แนบก่อน แล้วใช้บุพบทบอกปลายทาง
            id: Sebutkan lampirannya dulu, lalu pakai kata depan penunjuk tujuan.
        react:
          question: How will you send me the spreadsheet?
          replies:
            - I'll <attach> it to an email.
            - I can <attach> it to the meeting invitation.
        reviews:
          - prompt: Kevin's email has no file in it. Ask him politely.
            choice: Could you attach the file again?
            distractors:
              - Could you attack the file again?
              - Could you attached the file again?
          - gap: How do I <attach> a document to this form?
            distractors:
              - attachment
              - attaching
      - id: imperatives
        kind: grammar
        text: imperatives
        say: Open the file
        meaning:
          vi: câu mệnh lệnh (hãy..., đừng...)
          ja: 命令文（〜してください）
          es: imperativo (haga, no haga)
          pt: imperativo (faça, não faça)
          th: ประโยคคำสั่ง (ให้ทำ, อย่าทำ)
          id: kalimat perintah (lakukan, jangan)
        explanation:
          vi: Khi hướng dẫn từng bước, hãy bắt đầu bằng động từ; "đừng" là "don't". Khi nhờ cấp trên, nên dùng "Could you".
          ja: 手順の説明なら、動詞の原形で始めても失礼ではありません。上司への依頼には Could you を使いましょう。
          es: Para explicar pasos, empiece con el verbo, igual para tú y usted. La negación es "don't", no "no".
          pt: Para explicar etapas, comece pelo verbo, sem sujeito. A negação é "don't", não "no".
          th: เวลาบอกขั้นตอนให้ขึ้นต้นด้วยกริยาได้เลย "อย่า" คือ don't แต่ถ้าขอให้หัวหน้าทำ ควรใช้ Could you
          id: Untuk menjelaskan langkah, mulai dengan kata kerja dasar; "jangan" adalah "don't". Kepada atasan, pakai "Could you".
        example:
          speaker: daniel
          text: <Open> the file, but <don't change> the prices.
          accepted:
            - Open the file, but please don't change the prices.
          translation:
            vi: Hãy mở tệp, nhưng đừng thay đổi giá.
            ja: ファイルを開いてください。ただし、価格は変えないでください。
            es: Abra el archivo, pero no cambie los precios.
            pt: Abra o arquivo, mas não mude os preços.
            th: เปิดไฟล์ แต่อย่าเปลี่ยนราคานะครับ
            id: Buka berkasnya, tetapi jangan ubah harganya.
        use:
          prompt: The form is old. Tell a new colleague not to use it.
          choice: Don't use that form.
          distractors:
            - No use that form.
            - Not to use that form.
          hint:
            vi: Câu "đừng làm" cần một trợ động từ phủ định.
            ja: 禁止を表すには、否定の助動詞が必要です。
            es: La orden negativa necesita un auxiliar.
            pt: A ordem negativa precisa de um auxiliar.
            th: การห้ามต้องใช้กริยาช่วยรูปปฏิเสธ
            id: Larangan memerlukan kata kerja bantu negatif.
        react:
          question: How do I print this page?
          replies:
            - <Click> the green button at the top.
            - <Open> the menu and <choose> Print.
        reviews:
          - gap: To save your work, <press> this key.
            distractors:
              - pressing
              - presses
          - prompt: Tell a colleague where the order number goes.
            order: Write the / order number / at / the top.
            accepted:
              - At the top, write the order number.
            distractors:
              - Writing the
  - id: ask-about-deadlines
    title:
      en: Ask when it is due
      vi: Hỏi hạn nộp
      ja: 期限を尋ねる
      es: Preguntar para cuándo es
      pt: Perguntar qual é o prazo
      th: ถามกำหนดส่ง
      id: Menanyakan tenggat
    concepts:
      - id: deadline
        kind: noun
        text: deadline
        meaning:
          vi: hạn chót
          ja: 締め切り
          es: fecha límite
          pt: prazo final
          th: กำหนดส่ง, เส้นตาย
          id: tenggat, batas waktu
        explanation:
          vi: Hãy hỏi ngay khi nhận việc. Từ này chỉ thời hạn, không chỉ bản thân công việc như trong "chạy deadline".
          ja: 仕事を頼まれたら必ず確認しましょう。「守る」は meet、「遅れる」は miss を使います。
          es: Pregúntela al recibir una tarea. Cumplirla es "meet" y no llegar es "miss", nunca "lose".
          pt: Pergunte ao receber uma tarefa. Cumprir o prazo é "meet"; perder é "miss", nunca "lose".
          th: ควรถามทันทีที่รับงาน ส่งทันใช้ meet ส่งไม่ทันใช้ miss
          id: Tanyakan saat menerima tugas. Menepatinya adalah "meet", melewatkannya "miss".
        example:
          speaker: maya
          text: When is the <deadline> for this report?
          accepted:
            - What is the deadline for this report?
            - When is this report due?
          translation:
            vi: Hạn chót của báo cáo này là khi nào?
            ja: この報告書の締め切りはいつですか。
            es: ¿Cuándo es la fecha límite de este informe?
            pt: Quando é o prazo final deste relatório?
            th: กำหนดส่งรายงานนี้คือเมื่อไรคะ
            id: Kapan tenggat laporan ini?
        use:
          gap: Please work fast. We can't <miss the deadline>.
          distractors:
            - lose the deadline
            - late the deadline
          hint:
            vi: Dùng cùng động từ với "lỡ chuyến tàu".
            ja: 「電車に乗り遅れる」と同じ動詞を使います。
            es: Use el mismo verbo que para no alcanzar un tren.
            pt: Use o mesmo verbo de quando o trem sai sem você.
            th: ใช้กริยาเดียวกับ "ตกรถไฟ"
            id: Pakai kata kerja yang sama dengan "ketinggalan kereta".
        react:
          question: Why are you working so late?
          replies:
            - I have a <deadline> tomorrow morning.
            - The <deadline> for this order is today.
        reviews:
          - prompt: You need more time. Ask about a different date.
            order: Can / we / change / the / deadline?
            distractors:
              - changing
          - prompt: Friday is the last day to send the form. Tell Ben.
            choice: The deadline is Friday.
            distractors:
              - The deadline is at Friday.
              - The deadline Friday.
      - id: due
        kind: adjective
        text: due
        meaning:
          vi: đến hạn
          ja: 期限である
          es: que vence, para (una fecha)
          pt: com entrega para, que vence
          th: ครบกำหนด
          id: jatuh tempo, harus diserahkan
        explanation:
          vi: Dùng để nói khi nào phải nộp hay thanh toán. Chủ ngữ là công việc, và trước "due" cần "is" hoặc "are".
          ja: 提出物や支払いを主語にして、be due + 日時の形で使います。発音は do とほぼ同じです。
          es: '"El informe es para el lunes" se dice con "is due". Es adjetivo, así que necesita "be".'
          pt: '"O relatório é para segunda" se diz com "is due". É adjetivo, então precisa de "be".'
          th: ใช้บอกวันส่งงานหรือวันจ่ายเงิน ประธานคือตัวงาน และต้องมี is หรือ are นำหน้า
          id: Pakai untuk waktu penyerahan atau pembayaran. Subjeknya adalah tugasnya, diikuti "is" atau "are".
        example:
          speaker: daniel
          text: The report is <due> on Monday.
          accepted:
            - The report is due Monday.
          translation:
            vi: Báo cáo đến hạn nộp vào thứ Hai.
            ja: 報告書は月曜日が期限です。
            es: El informe se debe entregar el lunes.
            pt: O relatório deve ser entregue na segunda.
            th: รายงานครบกำหนดส่งวันจันทร์ครับ
            id: Laporannya harus diserahkan hari Senin.
        use:
          order: When / is the / order form / due?
          distractors:
            - does the
          translation:
            vi: Khi nào đơn đặt hàng đến hạn nộp?
            ja: 注文書の期限はいつですか。
            es: ¿Para cuándo es el formulario de pedido?
            pt: Para quando é o formulário de pedido?
            th: แบบฟอร์มสั่งซื้อครบกำหนดส่งเมื่อไร
            id: Kapan formulir pesanan harus diserahkan?
          hint:
            vi: Từ chỉ "đến hạn" là tính từ và đứng cuối câu hỏi.
            ja: 「期限である」は形容詞で、質問の最後に来ます。
            es: La palabra del plazo es un adjetivo y va al final.
            pt: A palavra do prazo é um adjetivo e vai no fim.
            th: คำว่า "ครบกำหนด" เป็นคุณศัพท์และอยู่ท้ายคำถาม
            id: Kata "jatuh tempo" adalah kata sifat dan terletak di akhir.
        react:
          question: When does Sofia need these numbers?
          replies:
            - They're <due> tomorrow at noon.
            - I think they're <due> next week.
        reviews:
          - prompt: Remind Tom that today is the last day for his list.
            choice: Your list is due today.
            distractors:
              - Your list dues today.
              - Your list is do today.
          - gap: These two forms <are due> on Wednesday.
            distractors:
              - is due
              - are deadline
      - id: hand-in
        kind: verb
        text: hand in
        meaning:
          vi: nộp
          ja: 提出する
          es: entregar
          pt: entregar
          th: ส่ง (งาน), ยื่น
          id: menyerahkan, mengumpulkan
        explanation:
          vi: Dùng khi nộp báo cáo hay giấy tờ cho người phụ trách. Với đại từ, hãy nói "hand it in".
          ja: 書類を上司や担当者に出すときの、submit より会話的な表現です。it は hand it in と間に入れます。
          es: Es entregar un trabajo o documento a quien lo pidió. Para mercancías se usa "deliver".
          pt: É entregar um trabalho ou documento a quem pediu. Para mercadorias, use "deliver".
          th: ใช้เมื่อส่งงานหรือเอกสารให้ผู้รับผิดชอบ ถ้าใช้ it ให้พูดว่า hand it in
          id: Pakai saat menyerahkan tugas atau dokumen. "Mengumpulkan" tugas bukan "collect".
        example:
          speaker: maya
          text: Can I <hand in> the report tomorrow?
          accepted:
            - Can I hand the report in tomorrow?
            - Could I hand in the report tomorrow?
            - Can I turn in the report tomorrow?
          translation:
            vi: Ngày mai tôi nộp báo cáo được không?
            ja: 報告書は明日提出してもいいですか。
            es: ¿Puedo entregar el informe mañana?
            pt: Posso entregar o relatório amanhã?
            th: ฉันส่งรายงานพรุ่งนี้ได้ไหมคะ
            id: Bolehkah saya menyerahkan laporannya besok?
        use:
          prompt: Laura asks about your form. You gave it to Emma this morning.
          choice: I handed it in this morning.
          distractors:
            - I handed in it this morning.
            - I hand it in this morning.
          hint:
            vi: Việc đã xong rồi, và hãy chú ý vị trí của đại từ.
            ja: 済んだことを表す形と、代名詞の位置を確かめましょう。
            es: Ya ocurrió, y el pronombre tiene un lugar fijo.
            pt: Já aconteceu, e o pronome tem lugar fixo.
            th: เรื่องนี้เกิดขึ้นแล้ว และสรรพนามมีตำแหน่งเฉพาะ
            id: Hal ini sudah terjadi, dan kata gantinya punya posisi tetap.
        react:
          question: Is your sales report ready?
          replies:
            - Yes, I'll <hand in> the report after lunch.
            - Almost. I can <hand it in> at three.
        reviews:
          - gap: Please <hand in> your forms to Emma by noon.
            distractors:
              - hand at
              - handing in
          - prompt: You filled out a form. Ask where it goes.
            order: Where / do I / hand / it / in?
            distractors:
              - am I
      - id: by-until
        kind: grammar
        text: by, until
        say: by Friday, until Friday
        meaning:
          vi: chậm nhất là; cho đến
          ja: 〜までに、〜まで
          es: a más tardar; hasta
          pt: até (prazo); até (duração)
          th: ภายใน, จนถึง
          id: paling lambat; sampai
        explanation:
          vi: '"By" là hạn chót để làm xong một việc. "Until" là việc kéo dài liên tục đến lúc đó.'
          ja: by は「〜までに」という期限、until は「〜までずっと」という継続です。提出や完了には by を使います。
          es: '"By" marca el plazo para terminar algo. "Until" indica que algo continúa hasta ese momento.'
          pt: Os dois viram "até". Use "by" para o prazo de entrega e "until" para o que continua até aquela hora.
          th: by คือ "ภายใน" ใช้กับกำหนดเสร็จ ส่วน until คือ "จนถึง" ใช้กับสิ่งที่ทำต่อเนื่อง
          id: '"By" berarti paling lambat, untuk tenggat. "Until" berarti terus berlangsung sampai saat itu.'
        example:
          speaker: daniel
          text: I'm here <until> six, so send it <by> five.
          accepted:
            - I'm here till six, so send it by five.
            - I'll be here until six, so send it by five.
          translation:
            vi: Tôi ở đây đến sáu giờ, nên chị gửi chậm nhất lúc năm giờ nhé.
            ja: 6時までここにいるので、5時までに送ってください。
            es: Estoy aquí hasta las seis, así que envíelo a más tardar a las cinco.
            pt: Estou aqui até as seis, então envie no máximo até as cinco.
            th: ผมอยู่ที่นี่จนถึงหกโมง ดังนั้นส่งมาภายในห้าโมงนะครับ
            id: Saya di sini sampai jam enam, jadi kirimkan paling lambat jam lima.
        use:
          gap: Please finish the price list <by> Thursday.
          distractors:
            - until
            - at
          hint:
            vi: Đây là hạn chót, không phải việc kéo dài.
            ja: 続くことではなく、期限を表す語を選びます。
            es: Es un plazo, no una acción que continúa.
            pt: É um prazo, não uma ação que continua.
            th: นี่คือกำหนดเสร็จ ไม่ใช่การทำต่อเนื่อง
            id: Ini tenggat, bukan kegiatan yang terus berlangsung.
        react:
          question: When can you send me the numbers?
          replies:
            - I can send them <by> noon.
            - I'm busy <until> two. Is three okay?
        reviews:
          - prompt: Laura's meeting ends at four. Tell a caller.
            order: She's in / a meeting / until / four.
            accepted:
              - Until four, she's in a meeting.
            distractors:
              - by
          - prompt: The warehouse closes at seven. Tell a driver.
            choice: The warehouse is open until seven.
            distractors:
              - The warehouse is open since seven.
              - The warehouse is open until to seven.
  - id: check-what-is-required
    title:
      en: Check what is required
      vi: Hỏi rõ những gì cần có
      ja: 必要なことを確認する
      es: Confirmar qué se necesita
      pt: Confirmar o que é necessário
      th: ตรวจสอบสิ่งที่ต้องทำ
      id: Memastikan apa yang diperlukan
    concepts:
      - id: make-sure
        kind: phrase
        text: make sure
        meaning:
          vi: đảm bảo, nhớ (làm gì)
          ja: 必ず〜する、確かめる
          es: asegurarse de
          pt: certificar-se de
          th: ดูให้แน่ใจว่า
          id: memastikan
        explanation:
          vi: Dùng để dặn điều quan trọng. Theo sau là một mệnh đề ở thì hiện tại, không cần "will".
          ja: 大事な点を念押しする表現です。後ろの文は、未来のことでも現在形にします。
          es: Sirve para recalcar lo importante. No es reflexivo, y lo que sigue va en presente.
          pt: Serve para reforçar o que é importante. Não é reflexivo, e o que vem depois fica no presente.
          th: ใช้ย้ำเรื่องสำคัญ ตามด้วยประโยครูปปัจจุบัน ในภาษาอังกฤษไม่ได้ใช้แค่ sure คำเดียวแบบ "ให้ชัวร์"
          id: Pakai untuk menekankan hal penting. Sesudahnya ada kalimat bentuk kini, tanpa "will".
        example:
          speaker: daniel
          text: <Make sure> the address is correct.
          accepted:
            - Make sure that the address is correct.
            - Make sure the address is right.
            - Please make sure the address is correct.
          translation:
            vi: Hãy đảm bảo địa chỉ là đúng.
            ja: 住所が正しいことを確かめてください。
            es: Asegúrese de que la dirección sea correcta.
            pt: Certifique-se de que o endereço está correto.
            th: ดูให้แน่ใจว่าที่อยู่ถูกต้องนะครับ
            id: Pastikan alamatnya benar.
        use:
          order: Make / sure / you / attach / the file.
          distractors:
            - Making
          translation:
            vi: Hãy nhớ đính kèm tệp.
            ja: 必ずファイルを添付してください。
            es: Asegúrese de adjuntar el archivo.
            pt: Certifique-se de anexar o arquivo.
            th: ดูให้แน่ใจว่าคุณแนบไฟล์ด้วย
            id: Pastikan Anda melampirkan berkasnya.
          hint:
            vi: Mở đầu bằng cụm dặn dò hai từ, rồi đến chủ ngữ và động từ.
            ja: 念押しの2語で始め、主語と動詞を続けます。
            es: Empiece con la expresión de dos palabras y siga con sujeto y verbo.
            pt: Comece pela expressão de duas palavras e siga com sujeito e verbo.
            th: ขึ้นต้นด้วยวลีย้ำสองคำ แล้วตามด้วยประธานและกริยา
            id: Mulai dengan ungkapan dua kata, lalu subjek dan kata kerja.
        react:
          question: Greenwood needs the lamps by Friday.
          replies:
            - I'll <make sure> they arrive on time.
            - Okay, I'll <make sure> Tom knows.
        reviews:
          - prompt: You leave first. Remind Ben about the door.
            choice: Make sure the door is locked.
            distractors:
              - Do sure the door is locked.
              - Make you sure the door is locked.
          - gap: I'm calling to <make sure> you got my email.
            distractors:
              - make surely
              - do sure
      - id: double-check
        kind: verb
        text: double-check
        meaning:
          vi: kiểm tra lại
          ja: 再確認する
          es: volver a revisar
          pt: conferir de novo
          th: ตรวจซ้ำ
          id: memeriksa ulang
        explanation:
          vi: Dùng khi kiểm tra thêm một lần cho chắc. Nói vậy không có ý nghi ngờ người nghe.
          ja: 念のためもう一度確かめることです。日本語の「ダブルチェック」と違い、二人で行うとは限りません。
          es: Es revisar otra vez para estar seguro, sin ofender a nadie. No necesita "again".
          pt: É conferir mais uma vez por segurança, sem ofender ninguém. Não precisa de "again".
          th: ใช้เมื่อตรวจอีกรอบเพื่อความแน่ใจ เจ้าของภาษานิยมคำนี้มากกว่า recheck
          id: Pakai saat memeriksa sekali lagi agar yakin. Ini lebih lazim daripada "cross-check" untuk pemeriksaan biasa.
        example:
          speaker: maya
          text: I'll <double-check> all the numbers.
          accepted:
            - I'll check all the numbers again.
            - I'm going to double-check all the numbers.
          translation:
            vi: Tôi sẽ kiểm tra lại tất cả các con số.
            ja: 数字をすべて再確認します。
            es: Volveré a revisar todos los números.
            pt: Vou conferir de novo todos os números.
            th: ฉันจะตรวจตัวเลขทั้งหมดซ้ำอีกรอบค่ะ
            id: Saya akan memeriksa ulang semua angkanya.
        use:
          prompt: You think the price is right, but you want to look again.
          choice: Let me double-check the price.
          distractors:
            - Let me to double-check the price.
            - Let me two-check the price.
          hint:
            vi: Dùng từ chỉ "gấp đôi", và không thêm gì sau "Let me".
            ja: 「二重」を表す語を使い、Let me の直後に動詞を置きます。
            es: Use la palabra para "doble", justo después de "Let me".
            pt: Use a palavra para "duplo", logo depois de "Let me".
            th: ใช้คำที่แปลว่า "สองเท่า" และวางต่อจาก Let me ทันที
            id: Pakai kata untuk "ganda", tepat setelah "Let me".
        react:
          question: Are you sure about the delivery date?
          replies:
            - I think so, but I'll <double-check>.
            - Yes, I <double-checked> it with Tom.
        reviews:
          - gap: Sofia always <double-checks> the total before she pays.
            distractors:
              - double-check
              - double-checking
          - prompt: Ask Daniel to look at the address one more time.
            order: Could / you / double-check / the address?
            distractors:
              - to
      - id: signature
        kind: noun
        text: signature
        meaning:
          vi: chữ ký
          ja: 署名、サイン
          es: firma
          pt: assinatura
          th: ลายเซ็น
          id: tanda tangan
        explanation:
          vi: Dùng khi xin chữ ký trên giấy tờ. "Signature" là danh từ, còn "ký" là "sign".
          ja: 書類の「サイン」は signature です。名詞の sign は「看板」の意味になります。
          es: Es la firma de un documento. "Firm" es una empresa, y el verbo firmar es "sign".
          pt: É a assinatura em um documento; o verbo é "sign". Assinatura de um serviço é "subscription".
          th: ใช้เมื่อขอลายเซ็นในเอกสาร signature เป็นคำนาม ส่วน "เซ็น" คือ sign
          id: Pakai saat meminta tanda tangan dokumen. "Signature" adalah kata benda, sedangkan kata kerjanya "sign".
        example:
          speaker: maya
          text: Do I need Laura's <signature>?
          accepted:
            - Do I need a signature from Laura?
          translation:
            vi: Tôi có cần chữ ký của Laura không?
            ja: ローラさんの署名は必要ですか。
            es: ¿Necesito la firma de Laura?
            pt: Eu preciso da assinatura da Laura?
            th: ฉันต้องใช้ลายเซ็นของลอร่าไหมคะ
            id: Apakah saya perlu tanda tangan Laura?
        use:
          gap: Excuse me, I need your <signature> on this form.
          distractors:
            - sign
            - firm
          hint:
            vi: Sau "your" cần danh từ chỉ tên bạn tự viết ra.
            ja: 「看板」や「会社」ではなく、署名を表す名詞を選びます。
            es: Evite el falso amigo y no use el verbo.
            pt: Você precisa do substantivo, não do verbo.
            th: หลัง your ต้องเป็นคำนามที่หมายถึงชื่อที่เราเขียน
            id: Setelah "your", perlu kata benda untuk nama yang dibubuhkan.
        react:
          question: Why did Sofia return the form?
          replies:
            - It doesn't have Laura's <signature>.
            - She needs a <signature> on page two.
        reviews:
          - prompt: Show a client where to sign.
            order: Your / signature / goes / here.
            accepted:
              - Here goes your signature.
            distractors:
              - go
          - prompt: Robert didn't sign the letter. Tell Nina.
            choice: There's no signature on the letter.
            distractors:
              - There's no signed on the letter.
              - It has not signature on the letter.
      - id: dont-have-to-verb
        kind: grammar
        text: don't have to + verb
        say: You don't have to wait
        meaning:
          vi: không cần phải
          ja: 〜しなくてもよい
          es: no tener que, no hacer falta
          pt: não precisar
          th: ไม่จำเป็นต้อง
          id: tidak perlu
        explanation:
          vi: Dùng để nói việc gì đó không bắt buộc. Muốn nói "không được phép", hãy dùng "can't".
          ja: 「しなくてよい」と伝える形で、禁止ではありません。he や she には doesn't を使います。
          es: Indica que algo es opcional. A diferencia de "no tiene que", nunca expresa una prohibición.
          pt: Indica que algo é opcional, como "não precisa". Para proibir, use "can't".
          th: ใช้บอกว่าไม่ทำก็ได้ ไม่ใช่การห้าม ถ้าประธานเป็น he หรือ she ให้ใช้ doesn't
          id: Artinya tidak wajib, bukan dilarang. Untuk "tidak boleh", pakai "can't".
        example:
          speaker: daniel
          text: You <don't have to> print the form.
          accepted:
            - You don't need to print the form.
          translation:
            vi: Chị không cần phải in mẫu đơn.
            ja: 用紙は印刷しなくてもいいです。
            es: No hace falta que imprima el formulario.
            pt: Você não precisa imprimir o formulário.
            th: คุณไม่จำเป็นต้องพิมพ์แบบฟอร์มครับ
            id: Anda tidak perlu mencetak formulirnya.
        use:
          order: Ben / doesn't / have to / attend / the meeting.
          distractors:
            - has to
          translation:
            vi: Ben không cần phải dự cuộc họp.
            ja: ベンさんは会議に出席しなくてもいいです。
            es: No hace falta que Ben asista a la reunión.
            pt: O Ben não precisa participar da reunião.
            th: เบนไม่จำเป็นต้องเข้าประชุม
            id: Ben tidak perlu menghadiri rapat itu.
          hint:
            vi: Trợ động từ đã chia rồi, nên phần sau giữ nguyên mẫu.
            ja: 否定の語が三人称の形なので、後ろは原形です。
            es: El auxiliar ya marca la tercera persona.
            pt: O auxiliar já marca a terceira pessoa.
            th: กริยาช่วยผันตามประธานแล้ว คำถัดไปจึงใช้รูปเดิม
            id: Kata bantunya sudah mengikuti subjek, jadi sesudahnya bentuk dasar.
        react:
          question: Should I finish this list today?
          replies:
            - No, you <don't have to> finish it today.
            - You <don't have to> hurry. It's due Friday.
        reviews:
          - prompt: The training is optional. Tell Nina that she can choose.
            choice: You don't have to go.
            distractors:
              - You can't go.
              - You not have to go.
          - gap: The coffee is free, so we <don't have to> pay.
            distractors:
              - doesn't have to
              - aren't have to
roleplay:
  - speaker: maya
    text: Daniel, how do I prepare the Greenwood order?
    translation:
      vi: Anh Daniel, tôi chuẩn bị đơn hàng Greenwood thế nào đây?
      ja: ダニエルさん、グリーンウッドの注文はどう準備すればいいですか。
      es: Daniel, ¿cómo preparo el pedido de Greenwood?
      pt: Daniel, como eu preparo o pedido da Greenwood?
      th: คุณแดเนียล ฉันต้องเตรียมคำสั่งซื้อของกรีนวูดอย่างไรคะ
      id: Daniel, bagaimana cara menyiapkan pesanan Greenwood?
  - speaker: daniel
    text: Fill out this form. After that, attach Helen's email.
    concepts:
      - fill-out
      - after-that
      - attach
      - imperatives
    translation:
      vi: Chị điền mẫu này. Sau đó, đính kèm email của Helen.
      ja: この用紙に記入してください。その後、ヘレンさんのメールを添付します。
      es: Llene este formulario. Luego, adjunte el correo de Helen.
      pt: Preencha este formulário. Depois disso, anexe o e-mail da Helen.
      th: กรอกแบบฟอร์มนี้ หลังจากนั้นแนบอีเมลของเฮเลนครับ
      id: Isi formulir ini. Setelah itu, lampirkan email Helen.
  - speaker: maya
    text: Got it. Does the form need a signature?
    concepts:
      - signature
    translation:
      vi: Tôi hiểu rồi. Mẫu này có cần chữ ký không?
      ja: わかりました。用紙に署名は必要ですか。
      es: Entendido. ¿El formulario necesita firma?
      pt: Entendi. O formulário precisa de assinatura?
      th: เข้าใจแล้วค่ะ แบบฟอร์มต้องมีลายเซ็นไหมคะ
      id: Mengerti. Apakah formulirnya perlu tanda tangan?
  - speaker: daniel
    text: Yes, make sure Laura signs it online.
    concepts:
      - make-sure
    translation:
      vi: Có, chị nhớ nhờ Laura ký trực tuyến.
      ja: はい、必ずローラさんにオンラインで署名してもらってください。
      es: Sí, asegúrese de que Laura lo firme en línea.
      pt: Sim, certifique-se de que a Laura assine on-line.
      th: ครับ ดูให้แน่ใจว่าลอร่าเซ็นทางออนไลน์
      id: Ya, pastikan Laura menandatanganinya secara daring.
  - speaker: maya
    text: So I don't have to print anything?
    concepts:
      - dont-have-to-verb
    translation:
      vi: Vậy là tôi không cần in gì cả?
      ja: では、何も印刷しなくていいのですね。
      es: ¿Entonces no hace falta imprimir nada?
      pt: Então não preciso imprimir nada?
      th: แปลว่าฉันไม่ต้องพิมพ์อะไรเลยใช่ไหมคะ
      id: Jadi, saya tidak perlu mencetak apa pun?
  - speaker: daniel
    text: That's right. But please double-check the quantities.
    concepts:
      - double-check
    translation:
      vi: Đúng vậy. Nhưng chị kiểm tra lại số lượng nhé.
      ja: そのとおりです。ただ、数量は再確認してください。
      es: Así es. Pero vuelva a revisar las cantidades, por favor.
      pt: Isso mesmo. Mas confira de novo as quantidades, por favor.
      th: ใช่ครับ แต่ช่วยตรวจจำนวนซ้ำด้วยนะครับ
      id: Betul. Tetapi tolong periksa ulang jumlahnya.
  - speaker: maya
    text: Of course. And what's the deadline?
    concepts:
      - deadline
    translation:
      vi: Tất nhiên rồi. Thế hạn chót là khi nào?
      ja: もちろんです。それで、締め切りはいつですか。
      es: Por supuesto. ¿Y cuál es la fecha límite?
      pt: Claro. E qual é o prazo?
      th: ได้ค่ะ แล้วกำหนดส่งคือเมื่อไรคะ
      id: Tentu. Lalu, kapan tenggatnya?
  - speaker: daniel
    text: It's due Thursday, but Laura is away until Wednesday.
    concepts:
      - due
      - by-until
    translation:
      vi: Hạn là thứ Năm, nhưng Laura đi vắng đến thứ Tư.
      ja: 期限は木曜日ですが、ローラさんは水曜日まで不在です。
      es: Es para el jueves, pero Laura está fuera hasta el miércoles.
      pt: É para quinta, mas a Laura está fora até quarta.
      th: ครบกำหนดวันพฤหัสบดีครับ แต่ลอร่าไม่อยู่จนถึงวันพุธ
      id: Tenggatnya Kamis, tetapi Laura pergi sampai Rabu.
  - speaker: maya
    text: Okay, I'll hand it in by noon on Thursday.
    concepts:
      - hand-in
      - by-until
    translation:
      vi: Vâng, tôi sẽ nộp chậm nhất vào trưa thứ Năm.
      ja: わかりました。木曜日の正午までに提出します。
      es: Bien, lo entregaré a más tardar el jueves al mediodía.
      pt: Certo, vou entregar até o meio-dia de quinta.
      th: ได้ค่ะ ฉันจะส่งภายในเที่ยงวันพฤหัสบดี
      id: Baik, saya akan menyerahkannya paling lambat Kamis siang.
  - speaker: daniel
    text: Perfect. Call me if you're stuck.
    concepts:
      - imperatives
    translation:
      vi: Tuyệt. Nếu vướng gì thì gọi tôi nhé.
      ja: 完璧です。困ったら電話してください。
      es: Perfecto. Llámeme si se atasca.
      pt: Perfeito. Ligue para mim se tiver dificuldade.
      th: เยี่ยมครับ ถ้าติดตรงไหนโทรหาผมได้เลย
      id: Bagus. Telepon saya kalau Anda kesulitan.
