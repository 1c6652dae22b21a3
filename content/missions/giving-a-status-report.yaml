icon: timeline
title:
  en: Giving a status report
  vi: Báo cáo tiến độ
  ja: 進捗を報告する
  es: Dar un informe de avance
  pt: Relatar o andamento
  th: รายงานความคืบหน้า
  id: Melaporkan status proyek
goal:
  en: Say what is going well, what is late and what happens next.
  vi: Nói việc gì đang tốt, việc gì bị chậm và bước tiếp theo là gì.
  ja: 順調な点、遅れている点、今後の動きを伝えましょう。
  es: Diga qué va bien, qué está atrasado y qué sigue.
  pt: Diga o que vai bem, o que está atrasado e o que vem a seguir.
  th: บอกว่าอะไรไปได้ดี อะไรล่าช้า และจะทำอะไรต่อ
  id: Sampaikan apa yang lancar, apa yang terlambat, dan langkah berikutnya.
template: weekly-status-report
lessons:
  - id: report-progress
    title:
      en: Report your progress
      vi: Báo cáo việc đã tiến triển
      ja: 進み具合を伝える
      es: Informar de su avance
      pt: Relatar seu progresso
      th: รายงานงานที่คืบหน้า
      id: Melaporkan kemajuan Anda
    concepts:
      - id: on-track
        kind: phrase
        text: on track
        meaning:
          vi: đúng tiến độ
          ja: 予定どおりに進んで
          es: según lo previsto
          pt: dentro do previsto
          th: เป็นไปตามแผน
          id: sesuai rencana
        explanation:
          vi: Câu trả lời ngắn gọn khi sếp hỏi tiến độ. "On track" nói việc đang chạy tốt, còn "on time" là đúng giờ.
          ja: 「順調です」に当たる報告の定番です。the は入れず、truck（トラック）と母音を区別します。
          es: Dice que un trabajo avanza como se planeó. No lleva artículo, y la meta se agrega con "for".
          pt: Diz que o trabalho avança como planejado. Não leva artigo, e a meta vem com "for".
          th: ใช้ตอบหัวหน้าว่างานเดินตามแผน ไม่มี the และต้องมี verb to be นำหน้า
          id: Menyatakan pekerjaan berjalan sesuai rencana. Cukup "on track", bukan "on the track".
        example:
          speaker: maya
          text: The packaging is <on track> for next Friday.
          accepted:
            - Packaging is on track for next Friday.
          translation:
            vi: Phần bao bì đang đúng tiến độ để xong vào thứ Sáu tới.
            ja: 梱包材は来週の金曜日に向けて予定どおり進んでいます。
            es: El empaque va según lo previsto para el próximo viernes.
            pt: A embalagem está dentro do previsto para a próxima sexta.
            th: งานบรรจุภัณฑ์เป็นไปตามแผนสำหรับวันศุกร์หน้าค่ะ
            id: Kemasannya berjalan sesuai rencana untuk Jumat depan.
        use:
          gap: Don't worry, we're <on track> to finish by August.
          distractors:
            - in track
            - on truck
          hint:
            vi: Hãy nghĩ đến đoàn tàu chạy trên đường ray.
            ja: 線路の上を走る列車をイメージしましょう。
            es: Piense en un tren que va sobre la vía.
            pt: Pense em um trem sobre os trilhos.
            th: นึกถึงรถไฟที่วิ่งอยู่บนราง
            id: Bayangkan kereta yang berjalan di atas rel.
        react:
          question: Will the website be ready for the launch?
          replies:
            - Yes, everything is <on track> so far.
            - It will. Kevin says we're <on track>.
        reviews:
          - prompt: Ask if the project is still going as planned.
            order: Is / the project / still / on / track?
            accepted:
              - Is the project on track still?
            distractors:
              - in
          - prompt: Last week's problem is solved, and the schedule is fine again.
            choice: We're back on track now.
            distractors:
              - We're off track now.
              - We're back in the track now.
      - id: make-progress
        kind: phrase
        text: make progress
        meaning:
          vi: có tiến triển
          ja: 進展する、はかどる
          es: avanzar, progresar
          pt: avançar, fazer progresso
          th: มีความคืบหน้า
          id: mencapai kemajuan
        explanation:
          vi: Dùng khi việc chưa xong nhưng đang tiến lên. "Progress" không đếm được, nên không có "a" hay -s.
          ja: 未完了でも前進していると伝えます。progress は数えられないので a は付けません。
          es: Muestra que avanza aunque no haya terminado. "Progress" es incontable y va con "make", no con "do".
          pt: Mostra avanço mesmo sem ter terminado. "Progress" não tem plural e vai com "make", não com "do".
          th: ใช้เมื่องานยังไม่เสร็จแต่เดินหน้าอยู่ "มี" ในที่นี้ใช้ make และ progress ไม่เติม -s
          id: Pakai saat pekerjaan maju meski belum selesai. "Progress" tidak dapat dihitung, jadi tanpa "a".
        example:
          speaker: daniel
          text: We're <making good progress> with the hotels.
          accepted:
            - We've made good progress with the hotels.
          translation:
            vi: Chúng tôi đang có tiến triển tốt với các khách sạn.
            ja: ホテルとの話は順調に進展しています。
            es: Estamos avanzando bien con los hoteles.
            pt: Estamos fazendo um bom progresso com os hotéis.
            th: เรามีความคืบหน้าที่ดีกับทางโรงแรมครับ
            id: Kami mencapai kemajuan yang baik dengan pihak hotel.
        use:
          prompt: A lot of work got done this week. Report it.
          choice: We made a lot of progress this week.
          distractors:
            - We made many progresses this week.
            - We did a lot of progress this week.
          hint:
            vi: Danh từ này không đếm được, và hãy xem lại động từ đi kèm.
            ja: 数えられない名詞で、相性の良い動詞は一つです。
            es: El sustantivo es incontable, y solo un "hacer" sirve.
            pt: O substantivo é incontável, e só um "fazer" serve.
            th: คำนามนี้นับไม่ได้ และให้ดูกริยาที่ใช้คู่กัน
            id: Kata bendanya tak terhitung, dan periksa pasangan kata kerjanya.
        react:
          question: How is the instruction manual coming along?
          replies:
            - We're <making progress>. Half of it is done.
            - Ben has <made progress> on the pictures.
        reviews:
          - gap: Have you <made> any progress on the price list?
            distractors:
              - done
              - make
          - prompt: Admit that very little has moved forward.
            order: We / haven't / made / much / progress.
            distractors:
              - many
      - id: ahead-of-schedule
        kind: phrase
        text: ahead of schedule
        meaning:
          vi: sớm hơn tiến độ
          ja: 予定より早く
          es: antes de lo previsto
          pt: adiantado em relação ao prazo
          th: เร็วกว่ากำหนด
          id: lebih cepat dari jadwal
        explanation:
          vi: Dùng để báo tin vui là việc đi nhanh hơn kế hoạch. Số ngày đứng trước "ahead".
          ja: 「前倒しで進んでいる」という良い報告です。日数は two days ahead のように前に置きます。
          es: Da la buena noticia de que va adelantado. No se dice "advanced", y la cantidad va antes de "ahead".
          pt: Dá a boa notícia de que está adiantado. Não se diz "advanced", e o tempo vem antes de "ahead".
          th: ใช้แจ้งข่าวดีว่างานเร็วกว่าแผน จำนวนวันอยู่หน้า ahead และไม่ใช้ than
          id: Menyampaikan kabar baik bahwa pekerjaan lebih cepat. Jumlah harinya disebut sebelum "ahead".
        example:
          speaker: maya
          text: We finished the safety test <ahead of schedule>.
          accepted:
            - We completed the safety test ahead of schedule.
          translation:
            vi: Chúng tôi đã hoàn thành kiểm tra an toàn sớm hơn tiến độ.
            ja: 安全試験を予定より早く終えました。
            es: Terminamos la prueba de seguridad antes de lo previsto.
            pt: Terminamos o teste de segurança antes do prazo.
            th: เราทดสอบความปลอดภัยเสร็จเร็วกว่ากำหนดค่ะ
            id: Kami menyelesaikan uji keamanan lebih cepat dari jadwal.
        use:
          order: The factory / is three days / ahead / of / schedule.
          distractors:
            - than
          translation:
            vi: Nhà máy đang sớm hơn tiến độ ba ngày.
            ja: 工場は予定より3日早く進んでいます。
            es: La fábrica lleva tres días de adelanto sobre lo previsto.
            pt: A fábrica está três dias adiantada.
            th: โรงงานทำได้เร็วกว่ากำหนดสามวัน
            id: Pabrik tiga hari lebih cepat dari jadwal.
          hint:
            vi: Nêu số ngày trước, và đây không phải dạng so sánh hơn.
            ja: 日数が先で、比較級の形は使いません。
            es: Los días van primero, y no es un comparativo.
            pt: Os dias vêm primeiro, e não é um comparativo.
            th: บอกจำนวนวันก่อน และไม่ใช้รูปขั้นกว่า
            id: Sebut jumlah hari dulu, dan ini bukan bentuk perbandingan.
        react:
          question: The posters are here already? I expected them next week.
          replies:
            - Yes, the printer finished <ahead of schedule>.
            - That's right. We're a week <ahead of schedule>.
        reviews:
          - prompt: The boxes were due Friday and came on Tuesday.
            choice: The boxes arrived ahead of schedule.
            distractors:
              - The boxes arrived behind schedule.
              - The boxes arrived ahead than schedule.
          - gap: Ben is <ahead of> schedule, so he has time to help you.
            distractors:
              - advanced of
              - in front
      - id: have-been-ing
        kind: grammar
        text: have been + -ing
        say: I have been working on it
        meaning:
          vi: đã và đang (làm gì)
          ja: ずっと〜している
          es: llevar + gerundio
          pt: estar fazendo há, vir fazendo
          th: ทำ...มาตลอดจนถึงตอนนี้
          id: sudah dan masih (melakukan)
        explanation:
          vi: Dùng cho việc bắt đầu từ trước và vẫn đang làm. Có "since" hay "for" thì không dùng "am doing".
          ja: 以前から続く作業を報告する形です。「〜しています」でも、期間を言うなら現在進行形にはしません。
          es: Cuenta lo que lleva un tiempo haciendo. "Trabajo en esto desde mayo" no va en presente en inglés.
          pt: Conta o que você vem fazendo. "Estou testando desde maio" não fica no presente em inglês.
          th: ใช้กับงานที่เริ่มไว้และยังทำอยู่ ถ้ามี since หรือ for ไม่ใช้ am doing
          id: Untuk pekerjaan yang dimulai dulu dan masih berjalan. Dengan "since" atau "for", jangan pakai "am doing".
        example:
          speaker: maya
          text: <We've been testing> the charger since Monday.
          accepted:
            - Since Monday, we've been testing the charger.
          translation:
            vi: Chúng tôi đã và đang thử bộ sạc từ thứ Hai.
            ja: 月曜日からずっと充電器をテストしています。
            es: Llevamos probando el cargador desde el lunes.
            pt: Estamos testando o carregador desde segunda-feira.
            th: เราทดสอบที่ชาร์จมาตั้งแต่วันจันทร์ค่ะ
            id: Kami sudah menguji pengisi daya itu sejak Senin.
        use:
          gap: Ben <has been working> on the manual since June.
          distractors:
            - is working
            - has been work
          hint:
            vi: Việc kéo dài từ quá khứ đến nay, không chỉ ở hiện tại.
            ja: 今だけでなく、過去から続いている動作です。
            es: La acción viene del pasado y sigue hoy.
            pt: A ação vem do passado e continua hoje.
            th: การกระทำต่อเนื่องจากอดีตถึงตอนนี้
            id: Tindakannya berlanjut dari dulu sampai sekarang.
        react:
          question: I haven't seen you all week. What's keeping you busy?
          replies:
            - <I've been preparing> the warehouse for the Nova.
            - <I've been talking> to the factory every day.
        reviews:
          - prompt: Ask about the length of Alex's wait.
            order: How long / have / you / been / waiting?
            distractors:
              - are
          - prompt: You started calling stores at nine and haven't stopped.
            choice: I've been calling stores all morning.
            distractors:
              - I've been call stores all morning.
              - I'm been calling stores all morning.
  - id: flag-a-problem
    title:
      en: Flag a problem
      vi: Báo có vấn đề
      ja: 問題を知らせる
      es: Señalar un problema
      pt: Sinalizar um problema
      th: แจ้งปัญหา
      id: Melaporkan masalah
    concepts:
      - id: fall-behind
        kind: verb
        text: fall behind
        meaning:
          vi: bị chậm tiến độ
          ja: 遅れをとる
          es: atrasarse
          pt: ficar atrasado
          th: ล่าช้ากว่าแผน
          id: tertinggal
        explanation:
          vi: Dùng khi công việc dần chậm so với kế hoạch. Hãy báo sớm, và dùng "on" trước tên việc.
          ja: 作業が予定より遅れていくことです。遅刻の be late とは別で、過去形は fell です。
          es: Indica que un trabajo pierde ritmo. No es reflexivo, y el pasado es "fell", no "felt".
          pt: Indica que o trabalho perdeu o ritmo. O passado é "fell", não "felt".
          th: ใช้เมื่องานค่อย ๆ ช้ากว่าแผน ไม่ใช้กับการมาสาย รูปอดีตคือ fell
          id: Pakai saat pekerjaan makin tertinggal dari jadwal, bukan saat datang terlambat. Bentuk lampaunya "fell".
        example:
          speaker: maya
          text: Without the cables, production will <fall behind>.
          accepted:
            - Production will fall behind without the cables.
          translation:
            vi: Không có dây cáp, việc sản xuất sẽ bị chậm tiến độ.
            ja: ケーブルがないと、生産が遅れてしまいます。
            es: Sin los cables, la producción se atrasará.
            pt: Sem os cabos, a produção vai ficar atrasada.
            th: ถ้าไม่มีสายไฟ การผลิตจะล่าช้ากว่าแผนค่ะ
            id: Tanpa kabel itu, produksi akan tertinggal.
        use:
          order: We fell / behind / when / the machine broke.
          accepted:
            - When the machine broke, we fell behind.
          distractors:
            - We felt
          translation:
            vi: Chúng tôi bị chậm tiến độ khi cái máy hỏng.
            ja: 機械が壊れたときに遅れが出ました。
            es: Nos atrasamos cuando se descompuso la máquina.
            pt: Ficamos atrasados quando a máquina quebrou.
            th: เราล่าช้ากว่าแผนตอนที่เครื่องจักรเสีย
            id: Kami tertinggal ketika mesinnya rusak.
          hint:
            vi: Cần quá khứ của "rơi", không phải của "cảm thấy".
            ja: 「感じる」ではなく「落ちる」の過去形です。
            es: Use el pasado de "caer", no el de "sentir".
            pt: Use o passado de "cair", não o de "sentir".
            th: ใช้รูปอดีตของ "ตก" ไม่ใช่ของ "รู้สึก"
            id: Pakai bentuk lampau "jatuh", bukan "merasa".
        react:
          question: Is the factory still on schedule?
          replies:
            - No, they've <fallen behind> by a week.
            - Not quite. They're starting to <fall behind>.
        reviews:
          - prompt: Admit that your reports are getting late.
            choice: I'm falling behind on my reports.
            distractors:
              - I'm falling back on my reports.
              - I'm fall behind on my reports.
          - gap: Two people are sick, so the team has <fallen> behind.
            distractors:
              - fell
              - falling
      - id: run-into
        kind: verb
        text: run into
        meaning:
          vi: gặp phải (trục trặc)
          ja: （問題）にぶつかる
          es: toparse con
          pt: deparar-se com
          th: เจอ (ปัญหา)
          id: menemui (kendala)
        explanation:
          vi: Dùng để báo trục trặc bất ngờ mà không trách ai. "Gặp vấn đề" không phải "meet a problem".
          ja: 予期しない問題を、誰も責めずに報告できます。ran（過去形）と run（過去分詞）に注意しましょう。
          es: Informa de un problema inesperado sin culpar a nadie. No lleva "with".
          pt: Relata um problema inesperado sem culpar ninguém. Não leva "with".
          th: ใช้แจ้งปัญหาที่ไม่คาดคิดโดยไม่โทษใคร "เจอปัญหา" ไม่ใช้ meet
          id: Melaporkan kendala tak terduga tanpa menyalahkan. "Menemui masalah" bukan "meet a problem".
        example:
          speaker: maya
          text: We've <run into> a problem with the cables.
          accepted:
            - We ran into a problem with the cables.
          translation:
            vi: Chúng tôi đã gặp phải một vấn đề với dây cáp.
            ja: ケーブルの件で問題にぶつかりました。
            es: Nos hemos topado con un problema con los cables.
            pt: Nós nos deparamos com um problema com os cabos.
            th: เราเจอปัญหาเรื่องสายไฟค่ะ
            id: Kami menemui masalah dengan kabelnya.
        use:
          prompt: Ask Kevin if anything was difficult.
          choice: Did you run into any trouble?
          distractors:
            - Did you run out of any trouble?
            - Did you ran into any trouble?
          hint:
            vi: Bạn đâm vào rắc rối, và "did" đã chỉ quá khứ rồi.
            ja: 問題に「突っ込む」形で、過去は did が示しています。
            es: Usted choca con el problema, y "did" ya marca el pasado.
            pt: Você esbarra no problema, e "did" já marca o passado.
            th: คุณวิ่งชนปัญหา และ did บอกอดีตอยู่แล้ว
            id: Anda menabrak masalah, dan "did" sudah menandai lampau.
        react:
          question: Why isn't the online store open yet?
          replies:
            - We <ran into> some problems with card payments.
            - Kevin has <run into> a technical issue.
        reviews:
          - gap: Call me if you <run into> any difficulties.
            distractors:
              - run with
              - run to
          - prompt: Report that the factory had an unexpected delay.
            order: The factory / ran / into / an unexpected / delay.
            distractors:
              - out
      - id: bottleneck
        kind: noun
        text: bottleneck
        meaning:
          vi: điểm nghẽn
          ja: 全体を遅らせる工程、ボトルネック
          es: cuello de botella
          pt: gargalo
          th: คอขวด
          id: titik hambatan
        explanation:
          vi: Là khâu chậm khiến mọi khâu khác phải chờ. Nên nói về công đoạn, đừng chỉ vào một người.
          ja: 流れ全体を止めている工程です。日本語のように「ネック」と略すと通じません。
          es: Es el paso lento que frena todo lo demás. Es una sola palabra, con "bottle" primero.
          pt: É a etapa lenta que segura todo o resto. Use para processos, pois soa duro para pessoas.
          th: คือขั้นตอนที่ช้าจนงานอื่นต้องรอ ลำดับคำกลับกับ "คอขวด" และควรใช้กับขั้นตอน ไม่ใช่ตัวคน
          id: Ini tahap lambat yang menahan semua tahap lain. Pakai untuk proses, jangan untuk menuding orang.
        example:
          speaker: daniel
          text: Where is the <bottleneck> in the process?
          accepted:
            - Where in the process is the bottleneck?
          translation:
            vi: Điểm nghẽn nằm ở đâu trong quy trình?
            ja: 工程のどこがボトルネックですか。
            es: ¿Dónde está el cuello de botella en el proceso?
            pt: Onde está o gargalo do processo?
            th: คอขวดของกระบวนการอยู่ตรงไหนครับ
            id: Di mana titik hambatan dalam prosesnya?
        use:
          gap: Only one person checks the lamps, so testing is a <bottleneck>.
          distractors:
            - neck
            - milestone
          hint:
            vi: Cần từ ghép chỉ chỗ hẹp làm chậm dòng chảy.
            ja: 流れが細くなる場所を、略さずに言います。
            es: Busque la palabra compuesta para un paso estrecho.
            pt: Procure a palavra composta para uma passagem estreita.
            th: หาคำประสมที่หมายถึงจุดแคบซึ่งทำให้ไหลช้า
            id: Cari kata majemuk untuk bagian sempit yang memperlambat aliran.
        react:
          question: We make lamps quickly, so why do orders leave so slowly?
          replies:
            - Packing is the <bottleneck> right now.
            - There's a <bottleneck> at the warehouse.
        reviews:
          - prompt: Say that a second machine would solve the slow step.
            order: A second machine / would / remove / the / bottleneck.
            distractors:
              - neck.
          - prompt: Every order waits days for a signature. Name the problem.
            choice: Approvals have become a bottleneck.
            distractors:
              - Approvals have become a neck bottle.
              - Approvals have become an advantage.
      - id: is-being-participle
        kind: grammar
        text: is being + participle
        say: It is being fixed
        meaning:
          vi: đang được (làm)
          ja: 今〜されているところだ
          es: se está + gerundio
          pt: está sendo + particípio
          th: กำลังได้รับการ...
          id: sedang di-...
        explanation:
          vi: Báo rằng việc đang được xử lý mà không cần nêu ai làm. Bỏ "being" thì thành việc đã xong.
          ja: 「対応中です」と、誰がしているかを言わずに伝えます。being を落とすと完了の意味になります。
          es: Dice que algo está en proceso sin nombrar a nadie. "Se está reparando" no es "is repairing".
          pt: Diz que algo está em andamento sem citar quem faz. É "being", não "been".
          th: ใช้บอกว่ามีคนกำลังจัดการอยู่ "เครื่องกำลังซ่อม" ต้องใช้รูปถูกกระทำ ไม่ใช่ is repairing
          id: Menyatakan sesuatu sedang ditangani tanpa menyebut pelaku. Tanpa "being", artinya sudah selesai.
        example:
          speaker: maya
          text: The machine <is being repaired> right now.
          accepted:
            - The machine is being fixed right now.
            - Right now, the machine is being repaired.
          translation:
            vi: Cái máy đang được sửa ngay lúc này.
            ja: 機械はちょうど今、修理されているところです。
            es: La máquina se está reparando en este momento.
            pt: A máquina está sendo consertada neste momento.
            th: เครื่องจักรกำลังได้รับการซ่อมอยู่ตอนนี้ค่ะ
            id: Mesinnya sedang diperbaiki saat ini.
        use:
          order: The manual / is / being / translated / into Spanish.
          distractors:
            - been
          translation:
            vi: Sách hướng dẫn đang được dịch sang tiếng Tây Ban Nha.
            ja: 説明書はスペイン語に翻訳されているところです。
            es: El manual se está traduciendo al español.
            pt: O manual está sendo traduzido para o espanhol.
            th: คู่มือกำลังได้รับการแปลเป็นภาษาสเปน
            id: Buku panduannya sedang diterjemahkan ke bahasa Spanyol.
          hint:
            vi: Việc vẫn đang diễn ra, nên cần một dạng -ing.
            ja: まだ進行中なので、-ing 形が一つ必要です。
            es: Sigue en curso, así que necesita una forma en -ing.
            pt: Ainda está em curso, então precisa de uma forma em -ing.
            th: งานยังดำเนินอยู่ จึงต้องมีรูป -ing
            id: Masih berlangsung, jadi perlu bentuk -ing.
        react:
          question: Is anyone doing anything about the website error?
          replies:
            - Yes, it <is being fixed> as we speak.
            - The page <is being tested> by Kevin now.
        reviews:
          - prompt: Workers are packing the order at this moment.
            choice: Your order is being packed now.
            distractors:
              - Your order is been packed now.
              - Your order is being pack now.
          - gap: The new boxes <are being printed> at the moment.
            distractors:
              - is being printed
              - are been printed
  - id: give-next-steps
    title:
      en: Say what happens next
      vi: Nói về bước tiếp theo
      ja: 今後の動きを伝える
      es: Decir qué sigue
      pt: Dizer o que vem a seguir
      th: บอกขั้นตอนต่อไป
      id: Menyampaikan langkah berikutnya
    concepts:
      - id: catch-up
        kind: verb
        text: catch up
        meaning:
          vi: bắt kịp (tiến độ)
          ja: 遅れを取り戻す
          es: ponerse al día
          pt: recuperar o atraso
          th: เร่งให้ทัน
          id: mengejar ketertinggalan
        explanation:
          vi: Sau khi báo chậm, hãy nói cách bắt kịp. Dùng "on" trước phần việc còn tồn.
          ja: 遅れを報告したら、挽回の見込みも伝えましょう。たまった仕事は on で続けます。
          es: Tras informar un atraso, diga cómo lo recuperará. El trabajo pendiente va con "on".
          pt: Depois de relatar o atraso, diga como vai recuperá-lo. O trabalho acumulado vem com "on".
          th: เมื่อแจ้งว่าช้าแล้ว ควรบอกด้วยว่าจะเร่งให้ทันอย่างไร รูปอดีตคือ caught
          id: Setelah melaporkan keterlambatan, jelaskan cara mengejarnya. Bentuk lampaunya "caught".
        example:
          speaker: maya
          text: We can <catch up> if the factory works on Saturdays.
          accepted:
            - If the factory works on Saturdays, we can catch up.
            - We can catch up if the factory works Saturdays.
          translation:
            vi: Chúng ta có thể bắt kịp nếu nhà máy làm cả các thứ Bảy.
            ja: 工場が毎週土曜日に稼働すれば、遅れを取り戻せます。
            es: Podemos ponernos al día si la fábrica trabaja los sábados.
            pt: Podemos recuperar o atraso se a fábrica trabalhar aos sábados.
            th: เราเร่งให้ทันได้ถ้าโรงงานทำงานวันเสาร์ค่ะ
            id: Kita bisa mengejar ketertinggalan jika pabrik bekerja setiap Sabtu.
        use:
          prompt: You were two days late, but now you aren't.
          choice: We've finally caught up.
          distractors:
            - We've finally catched up.
            - We've finally caught on.
          hint:
            vi: Đây là động từ bất quy tắc, và tiểu từ hướng lên.
            ja: 不規則動詞で、副詞は「上へ」の語です。
            es: El verbo es irregular, y la partícula apunta hacia arriba.
            pt: O verbo é irregular, e a partícula aponta para cima.
            th: กริยานี้ผันไม่ปกติ และคำท้ายแปลว่า "ขึ้น"
            id: Kata kerjanya tak beraturan, dan partikelnya mengarah ke atas.
        react:
          question: You've lost three days. What's your plan?
          replies:
            - We'll <catch up> by adding a second shift.
            - With Alex's help, I can <catch up> this week.
        reviews:
          - gap: I need a quiet morning to catch up <on> my email.
            distractors:
              - of
              - at
          - prompt: Ask about the time needed to recover the delay.
            order: How long / will it / take / to catch / up?
            accepted:
              - To catch up, how long will it take?
            distractors:
              - out?
      - id: sign-off-on
        kind: verb
        text: sign off on
        meaning:
          vi: ký duyệt, phê duyệt
          ja: 〜を最終承認する
          es: dar el visto bueno a
          pt: dar o aval para
          th: อนุมัติขั้นสุดท้าย
          id: memberi persetujuan akhir atas
        explanation:
          vi: Chỉ việc người có thẩm quyền duyệt lần cuối. Không nhất thiết phải có chữ ký thật.
          ja: 「決裁する」に近い表現です。実際の署名や押印がなくても、メールでの承認に使えます。
          es: Es la aprobación final de quien tiene autoridad. No hace falta una firma real.
          pt: É a aprovação final de quem tem autoridade. Não precisa haver assinatura de verdade.
          th: ใช้เมื่อผู้มีอำนาจอนุมัติครั้งสุดท้าย ไม่จำเป็นต้องเซ็นจริง และอย่าลืม on
          id: Mirip "ACC" dari atasan, istilah yang tidak dikenal dalam bahasa Inggris. Tidak harus ada tanda tangan.
        example:
          speaker: daniel
          text: Robert still has to <sign off on> the budget.
          accepted:
            - Robert still needs to sign off on the budget.
          translation:
            vi: Robert vẫn còn phải ký duyệt ngân sách.
            ja: まだロバートさんが予算を最終承認する必要があります。
            es: Robert todavía tiene que dar el visto bueno al presupuesto.
            pt: O Robert ainda tem que dar o aval para o orçamento.
            th: คุณโรเบิร์ตยังต้องอนุมัติงบประมาณอีกครับ
            id: Robert masih harus memberi persetujuan akhir atas anggarannya.
        use:
          gap: We can print the boxes once Laura <signs off on> the design.
          distractors:
            - signs out of
            - signs off of
          hint:
            vi: Bà ấy duyệt chứ không đăng xuất.
            ja: ログアウトではなく、承認の表現です。
            es: Ella aprueba algo, no cierra una sesión.
            pt: Ela aprova algo, não sai de um sistema.
            th: เธออนุมัติ ไม่ได้ออกจากระบบ
            id: Ia menyetujui, bukan keluar dari akun.
        react:
          question: Can I send the new price list to clients today?
          replies:
            - Not until Sofia <signs off on> it.
            - Yes, Robert <signed off on> it this morning.
        reviews:
          - prompt: Ask who gives the final approval for the change.
            order: Who / needs to / sign off on / this change?
            distractors:
              - sign out of
          - prompt: Laura approved the extra cost. Tell the team.
            choice: Laura has signed off on the extra cost.
            distractors:
              - Laura has signed in the extra cost.
              - Laura has sign off on the extra cost.
      - id: keep-someone-posted
        kind: phrase
        text: keep someone posted
        meaning:
          vi: thường xuyên báo tin cho ai
          ja: （人）に随時状況を知らせる
          es: mantener a alguien informado
          pt: manter alguém informado
          th: คอยแจ้งความคืบหน้า
          id: terus mengabari
        explanation:
          vi: Câu kết thân thiện, hứa sẽ báo khi có tin mới. Không liên quan đến đăng bài hay bưu điện.
          ja: 「進展があればご連絡します」に当たる締めの言葉です。投稿や郵便とは関係ありません。
          es: Es un cierre amable que promete novedades. No tiene que ver con publicar nada.
          pt: É um fecho simpático que promete novidades. Não tem a ver com postar nada.
          th: ใช้ปิดท้ายเพื่อบอกว่าจะแจ้งเมื่อมีข่าวใหม่ ไม่เกี่ยวกับการโพสต์
          id: Ini penutup ramah yang menjanjikan kabar terbaru. Tidak berkaitan dengan unggahan atau pos.
        example:
          speaker: maya
          text: I'll <keep you posted> on the delivery.
          accepted:
            - I'll keep you posted about the delivery.
          translation:
            vi: Tôi sẽ thường xuyên báo tin cho anh về việc giao hàng.
            ja: 納品については随時お知らせします。
            es: Lo mantendré informado sobre la entrega.
            pt: Vou manter você informado sobre a entrega.
            th: ฉันจะคอยแจ้งความคืบหน้าเรื่องการจัดส่งให้คุณทราบค่ะ
            id: Saya akan terus mengabari Anda soal pengirimannya.
        use:
          order: Keep / me / posted on / the test results.
          distractors:
            - posting on
          translation:
            vi: Hãy thường xuyên báo cho tôi về kết quả thử nghiệm.
            ja: 試験結果について随時知らせてください。
            es: Manténgame informado sobre los resultados de la prueba.
            pt: Mantenha-me informado sobre os resultados do teste.
            th: คอยแจ้งผลการทดสอบให้ฉันทราบด้วย
            id: Terus kabari saya soal hasil ujinya.
          hint:
            vi: Bạn là người được báo tin, nên cần dạng bị động.
            ja: 自分は知らされる側なので、受け身の形です。
            es: Usted recibe la información, así que va un participio.
            pt: Você recebe a informação, então vai um particípio.
            th: คุณเป็นฝ่ายได้รับแจ้ง จึงใช้รูปถูกกระทำ
            id: Anda pihak yang dikabari, jadi pakai bentuk pasif.
        react:
          question: I'm away next week. Will you tell me if anything changes?
          replies:
            - Of course. I'll <keep you posted> by email.
            - Don't worry, we'll <keep you posted>.
        reviews:
          - prompt: Ask Grace to send you regular news.
            choice: Please keep us posted, Grace.
            distractors:
              - Please keep posted us, Grace.
              - Please keep us post, Grace.
          - gap: Helen is worried, so I promised to <keep> her posted.
            distractors:
              - stay
              - hold
      - id: manage-to-verb
        kind: grammar
        text: manage to + verb
        say: We managed to fix it
        meaning:
          vi: xoay xở làm được
          ja: なんとか〜する
          es: lograr + infinitivo
          pt: conseguir + infinitivo
          th: ทำ...จนได้
          id: berhasil
        explanation:
          vi: Dùng khi đã làm được một việc khó. Ở đây "manage" không có nghĩa "quản lý".
          ja: 苦労して実現したことを報告します。一度きりの「できた」には could よりこの形が自然です。
          es: Informa un logro que costó trabajo. Para un éxito puntual, "pude" es "managed to", no "could".
          pt: Relata algo feito com esforço. "Consegui fazer" é "managed to", não "got to".
          th: ใช้เมื่อทำเรื่องยากสำเร็จ manage ในที่นี้ไม่ได้แปลว่าบริหาร
          id: Pakai saat berhasil melakukan hal yang sulit. "Berhasil" bukan "success to".
        example:
          speaker: maya
          text: We <managed to> get five hundred cables from Atlas.
          accepted:
            - We've managed to get five hundred cables from Atlas.
          translation:
            vi: Chúng tôi đã xoay xở lấy được năm trăm dây cáp từ Atlas.
            ja: アトラス社からなんとかケーブルを500本入手しました。
            es: Logramos conseguir quinientos cables de Atlas.
            pt: Conseguimos obter quinhentos cabos da Atlas.
            th: เราหาสายไฟห้าร้อยเส้นจากแอตลาสมาจนได้ค่ะ
            id: Kami berhasil mendapatkan lima ratus kabel dari Atlas.
        use:
          prompt: It was hard, but you found a truck. Tell Daniel.
          choice: I managed to find a truck.
          distractors:
            - I managed finding a truck.
            - I managed to found a truck.
          hint:
            vi: Chỉ động từ đầu ở quá khứ, động từ sau ở dạng nguyên mẫu.
            ja: 過去形は最初の動詞だけで、次は不定詞です。
            es: Solo el primer verbo va en pasado, y le sigue un infinitivo.
            pt: Só o primeiro verbo fica no passado, seguido de infinitivo.
            th: เฉพาะกริยาตัวแรกเป็นอดีต ตัวหลังเป็นรูปเดิม
            id: Hanya kata kerja pertama yang lampau, lalu bentuk dasar.
        react:
          question: Grace is very hard to reach. Did you have any luck?
          replies:
            - Yes, I finally <managed to> speak to her.
            - I only <managed to> leave a message.
        reviews:
          - gap: How did you manage <to finish> so quickly?
            distractors:
              - finishing
              - to finished
          - prompt: Report that Kevin succeeded in saving the files.
            order: Kevin / managed / to / save / the files.
            distractors:
              - saving
roleplay:
  - speaker: daniel
    text: Maya, how's the Nova project? Are we on track?
    concepts:
      - on-track
    translation:
      vi: Chị Maya, dự án Nova sao rồi? Ta có đúng tiến độ không?
      ja: マヤさん、ノヴァの件はどうですか。予定どおりですか。
      es: Maya, ¿cómo va el proyecto Nova? ¿Vamos según lo previsto?
      pt: Maya, como vai o projeto Nova? Estamos dentro do previsto?
      th: คุณมายา โครงการโนวาเป็นอย่างไรครับ เป็นไปตามแผนไหม
      id: Maya, bagaimana proyek Nova? Apakah sesuai rencana?
  - speaker: maya
    text: We've made good progress, and the packaging is ahead of schedule.
    concepts:
      - make-progress
      - ahead-of-schedule
    translation:
      vi: Ta tiến triển tốt, và phần bao bì còn sớm hơn tiến độ.
      ja: 順調に進んでいて、梱包材は予定より早いです。
      es: Hemos avanzado bien, y el empaque va adelantado.
      pt: Avançamos bem, e a embalagem está adiantada.
      th: คืบหน้าไปดีค่ะ และงานบรรจุภัณฑ์เร็วกว่ากำหนด
      id: Kemajuannya baik, dan kemasan lebih cepat dari jadwal.
  - speaker: daniel
    text: That's good news. Have you run into any problems?
    concepts:
      - run-into
    translation:
      vi: Tin tốt đấy. Chị có gặp phải vấn đề gì không?
      ja: 良い知らせですね。何か問題にぶつかりましたか。
      es: Buena noticia. ¿Se ha topado con algún problema?
      pt: Boa notícia. Você se deparou com algum problema?
      th: ข่าวดีเลยครับ เจอปัญหาอะไรบ้างไหม
      id: Kabar baik. Apakah Anda menemui masalah?
  - speaker: maya
    text: Cables are the bottleneck. We've been waiting for them for two weeks.
    concepts:
      - bottleneck
      - have-been-ing
    translation:
      vi: Dây cáp là điểm nghẽn. Chúng tôi chờ đã hai tuần nay.
      ja: ケーブルがボトルネックです。2週間ずっと待っています。
      es: Los cables son el cuello de botella. Llevamos dos semanas esperándolos.
      pt: Os cabos são o gargalo. Estamos esperando há duas semanas.
      th: สายไฟเป็นคอขวดค่ะ เรารอมาสองสัปดาห์แล้ว
      id: Kabel menjadi hambatannya. Kami sudah menunggu dua minggu.
  - speaker: daniel
    text: So the factory is falling behind. What's being done about it?
    concepts:
      - fall-behind
      - is-being-participle
    translation:
      vi: Vậy là nhà máy đang chậm. Việc đó đang được xử lý thế nào?
      ja: では工場が遅れているのですね。どんな対応がされていますか。
      es: Entonces la fábrica se está atrasando. ¿Qué se está haciendo?
      pt: Então a fábrica está ficando atrasada. O que está sendo feito?
      th: แสดงว่าโรงงานกำลังล่าช้า ตอนนี้จัดการอย่างไรอยู่ครับ
      id: Jadi, pabrik mulai tertinggal. Apa yang sedang dilakukan?
  - speaker: maya
    text: I managed to get a few boxes by air. Saturday shifts could help us catch up.
    concepts:
      - manage-to-verb
      - catch-up
    translation:
      vi: Tôi đã xoay được vài thùng gửi máy bay. Ca thứ Bảy có thể giúp ta bắt kịp.
      ja: なんとか数箱を航空便で確保しました。土曜の稼働で遅れを取り戻せるかもしれません。
      es: Logré traer unas cajas por avión. Trabajar los sábados podría ponernos al día.
      pt: Consegui algumas caixas por avião. Turnos aos sábados podem ajudar a recuperar o atraso.
      th: ฉันให้ส่งมาทางอากาศจนได้สองสามกล่องค่ะ กะวันเสาร์อาจช่วยให้เราเร่งทัน
      id: Saya berhasil mendapat beberapa kotak lewat udara. Sif Sabtu bisa membantu kita mengejar.
  - speaker: daniel
    text: Has Laura signed off on the extra shifts?
    concepts:
      - sign-off-on
    translation:
      vi: Laura đã duyệt các ca làm thêm chưa?
      ja: ローラさんは追加のシフトを承認しましたか。
      es: ¿Laura ya dio el visto bueno a los turnos extra?
      pt: A Laura já deu o aval para os turnos extras?
      th: คุณลอราอนุมัติกะพิเศษหรือยังครับ
      id: Sudahkah Laura menyetujui sif tambahan itu?
  - speaker: maya
    text: I'm seeing her at three. I'll keep you posted.
    concepts:
      - keep-someone-posted
    translation:
      vi: Ba giờ tôi gặp chị ấy. Tôi sẽ báo tin cho anh.
      ja: 3時に会います。随時お知らせしますね。
      es: La veo a las tres. Lo mantendré informado.
      pt: Vou falar com ela às três. Mantenho você informado.
      th: ฉันจะพบเธอตอนบ่ายสามค่ะ แล้วจะคอยแจ้งให้ทราบ
      id: Saya menemuinya pukul tiga. Anda akan terus saya kabari.
