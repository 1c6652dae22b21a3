icon: bar-chart
title:
  en: Explaining charts and numbers
  vi: Giải thích biểu đồ và số liệu
  ja: グラフと数字を説明する
  es: Explicar gráficos y cifras
  pt: Explicar gráficos e números
  th: อธิบายกราฟและตัวเลข
  id: Menjelaskan grafik dan angka
goal:
  en: Guide people through a chart, describe trends and compare results.
  vi: Dẫn người nghe qua biểu đồ, mô tả xu hướng và so sánh kết quả.
  ja: グラフの見方を示し、推移を説明して、結果を比較しましょう。
  es: Guíe al público por un gráfico, describa tendencias y compare resultados.
  pt: Conduza o público por um gráfico, descreva tendências e compare resultados.
  th: พาผู้ฟังดูกราฟ อธิบายแนวโน้ม และเปรียบเทียบผลลัพธ์
  id: Pandu hadirin membaca grafik, jelaskan tren, dan bandingkan hasil.
template: quarterly-results-report
lessons:
  - id: introduce-a-chart
    title:
      en: Introduce a chart
      vi: Giới thiệu biểu đồ
      ja: グラフを紹介する
      es: Presentar un gráfico
      pt: Apresentar um gráfico
      th: แนะนำกราฟ
      id: Memperkenalkan grafik
    concepts:
      - id: bar-chart
        kind: noun
        text: bar chart
        meaning:
          vi: biểu đồ cột
          ja: 棒グラフ
          es: gráfico de barras
          pt: gráfico de barras
          th: กราฟแท่ง
          id: diagram batang
        explanation:
          vi: Gọi tên loại biểu đồ trước khi nêu số liệu. Biểu đồ tròn là "pie chart".
          ja: 数字の前にグラフの種類を伝えます。「棒」は stick ではなく bar で、円グラフは pie chart です。
          es: Nombre el gráfico antes de dar cifras. "Bar" va en singular, y "graphic" es una ilustración.
          pt: Diga o tipo de gráfico antes dos números. "Bar" fica no singular, e "graphic" é ilustração.
          th: บอกชนิดกราฟก่อนพูดถึงตัวเลข ส่วนกราฟวงกลมคือ pie chart
          id: Sebut jenis grafik sebelum angkanya. Diagram lingkaran adalah "pie chart".
        example:
          speaker: maya
          text: This <bar chart> shows our monthly sales.
          accepted:
            - This bar graph shows our monthly sales.
          translation:
            vi: Biểu đồ cột này thể hiện doanh số hằng tháng của chúng ta.
            ja: この棒グラフは月別の売上を示しています。
            es: Este gráfico de barras muestra nuestras ventas mensuales.
            pt: Este gráfico de barras mostra nossas vendas mensais.
            th: กราฟแท่งนี้แสดงยอดขายรายเดือนของเราค่ะ
            id: Diagram batang ini menunjukkan penjualan bulanan kita.
        use:
          gap: Please look at the <bar chart> on the left.
          distractors:
            - bars chart
            - chart bar
          hint:
            vi: Từ chỉ loại đứng trước và ở số ít.
            ja: 種類を表す語は単数形で前に置きます。
            es: El tipo va primero y en singular.
            pt: O tipo vem primeiro e no singular.
            th: คำบอกชนิดอยู่หน้าและเป็นเอกพจน์
            id: Jenisnya disebut lebih dulu dan berbentuk tunggal.
        react:
          question: What's the best way to compare the four regions?
          replies:
            - A <bar chart> would be the clearest.
            - Let's put them in a <bar chart>.
        reviews:
          - prompt: Say what is on the next slide.
            choice: The next slide has a bar chart.
            distractors:
              - The next slide has a stick chart.
              - The next slide has a chart of bar.
          - prompt: Ask about the meaning of a chart.
            order: What / does / this bar chart / show?
            distractors:
              - shows?
      - id: represent
        kind: verb
        text: represent
        meaning:
          vi: biểu thị
          ja: 表す
          es: representar
          pt: representar
          th: แทน, แสดงถึง
          id: mewakili, menggambarkan
        explanation:
          vi: Dùng để giải thích màu sắc hay đường nét trên biểu đồ. Không thêm "for" phía sau.
          ja: 色や線が何を表すかを説明します。前置詞は不要で、アクセントは最後の sent です。
          es: Explica qué significa un color o una línea. El acento va al final y la "s" suena /z/.
          pt: Explica o que significa uma cor ou linha. Termine no "t", sem vogal extra.
          th: ใช้อธิบายว่าสีหรือเส้นหมายถึงอะไร ไม่ต้องมีบุพบทตาม
          id: Menjelaskan arti warna atau garis pada grafik. Objeknya tanpa kata depan.
        example:
          speaker: maya
          text: The blue line <represents> the Nova.
          accepted:
            - The blue line represents Nova.
          translation:
            vi: Đường màu xanh dương biểu thị đèn Nova.
            ja: 青い線はノヴァを表しています。
            es: La línea azul representa la Nova.
            pt: A linha azul representa a Nova.
            th: เส้นสีน้ำเงินแทนรุ่นโนวาค่ะ
            id: Garis biru mewakili Nova.
        use:
          prompt: Explain what one bar means.
          choice: Each bar represents one month.
          distractors:
            - Each bar represents for one month.
            - Each bar represent one month.
          hint:
            vi: Chủ ngữ là số ít, và không cần giới từ.
            ja: 主語は単数扱いで、前置詞は要りません。
            es: El sujeto es singular y no hace falta preposición.
            pt: O sujeito é singular e não há preposição.
            th: ประธานเป็นเอกพจน์ และไม่ต้องมีบุพบท
            id: Subjeknya tunggal, dan tidak perlu kata depan.
        react:
          question: What do the two colors mean?
          replies:
            - Green <represents> hotels, and gray <represents> schools.
            - They <represent> this year and last year.
        reviews:
          - gap: The red dots <represent> our biggest clients.
            distractors:
              - represents
              - are represent
          - prompt: Ask about the gray part of the chart.
            order: What / does / the gray area / represent?
            distractors:
              - represents?
      - id: quarter
        kind: noun
        text: quarter
        meaning:
          vi: quý
          ja: 四半期
          es: trimestre
          pt: trimestre
          th: ไตรมาส
          id: kuartal
        explanation:
          vi: Là ba tháng trong năm tài chính. Nói "in the first quarter", với số thứ tự đứng trước.
          ja: 3か月ごとの区切りです。in the first quarter のように the と序数を付けます。
          es: En los negocios, un trimestre es "quarter". "Trimester" se usa en embarazos y estudios.
          pt: Nos negócios, trimestre é "quarter". "Trimester" é usado para gravidez e estudos.
          th: คือช่วงสามเดือน ใช้ in the กับเลขลำดับที่ เช่น in the first quarter
          id: 'Periode tiga bulan atau triwulan. Bilangan urutnya di depan: "the first quarter".'
        example:
          speaker: daniel
          text: The fourth <quarter> is our busiest time.
          accepted:
            - Our busiest time is the fourth quarter.
            - The fourth quarter is our busiest period.
          translation:
            vi: Quý bốn là thời gian bận rộn nhất của chúng ta.
            ja: 第4四半期は最も忙しい時期です。
            es: El cuarto trimestre es nuestra época de más trabajo.
            pt: O quarto trimestre é a nossa época mais movimentada.
            th: ไตรมาสที่สี่เป็นช่วงที่เรายุ่งที่สุดครับ
            id: Kuartal keempat adalah masa tersibuk kita.
        use:
          order: Sales were slow / in / the / second / quarter.
          accepted:
            - In the second quarter sales were slow.
          distractors:
            - two quarter.
          translation:
            vi: Doanh số ảm đạm trong quý hai.
            ja: 第2四半期は売上が低調でした。
            es: Las ventas fueron flojas en el segundo trimestre.
            pt: As vendas foram fracas no segundo trimestre.
            th: ยอดขายซบเซาในไตรมาสที่สอง
            id: Penjualan lesu pada kuartal kedua.
          hint:
            vi: Dùng số thứ tự trước danh từ.
            ja: 名詞の前には序数を置きます。
            es: Use un ordinal antes del sustantivo.
            pt: Use um ordinal antes do substantivo.
            th: ใช้เลขลำดับที่หน้าคำนาม
            id: Pakai bilangan urut sebelum kata benda.
        react:
          question: What period does this chart cover?
          replies:
            - It covers the last three <quarters>.
            - Just the first <quarter>, January through March.
        reviews:
          - gap: We report our results every <quarter>.
            distractors:
              - quarters
              - quarterly
          - prompt: Talk about July, August and September.
            choice: The third quarter was excellent.
            distractors:
              - The three quarter was excellent.
              - The third quarterly was excellent.
      - id: as-you-can-see-clause
        kind: grammar
        text: as you can see + clause
        say: As you can see, sales are up
        meaning:
          vi: như các bạn thấy
          ja: ご覧のとおり
          es: como pueden ver
          pt: como vocês podem ver
          th: อย่างที่เห็น
          id: seperti yang Anda lihat
        explanation:
          vi: Dùng để hướng khán giả vào điểm chính của biểu đồ. Dùng "see", không dùng "look" hay "watch".
          ja: グラフの要点に注目させる前置きです。see の後ろに it は付けません。
          es: Lleva la mirada al dato clave. Ese "como" es "as", no "how".
          pt: Leva o olhar ao dado principal. Esse "como" é "as", não "how".
          th: ใช้ชี้ให้ผู้ฟังดูประเด็นสำคัญ ต้องมี you และใช้ see ไม่ใช่ look
          id: Mengarahkan hadirin ke inti grafik. Pakai "see", bukan "look" atau "watch".
        example:
          speaker: maya
          text: <As you can see>, October was a good month.
          accepted:
            - October was a good month, as you can see.
          translation:
            vi: Như các bạn thấy, tháng Mười là một tháng tốt.
            ja: ご覧のとおり、10月は好調な月でした。
            es: Como pueden ver, octubre fue un buen mes.
            pt: Como vocês podem ver, outubro foi um bom mês.
            th: อย่างที่เห็น ตุลาคมเป็นเดือนที่ดีค่ะ
            id: Seperti yang Anda lihat, Oktober adalah bulan yang baik.
        use:
          gap: <As you can see>, black is the most popular color.
          distractors:
            - How you can see
            - As you can look
          hint:
            vi: Không dùng từ để hỏi, và chọn động từ "thấy".
            ja: 疑問詞は使わず、「見える」の動詞を選びます。
            es: No use un interrogativo, y distinga "ver" de "mirar".
            pt: Não use um interrogativo, e distinga "ver" de "olhar".
            th: ไม่ใช้คำถาม และแยก "เห็น" กับ "มอง"
            id: Jangan pakai kata tanya, dan bedakan "melihat" dari "memandang".
        react:
          question: Which model is selling better?
          replies:
            - <As you can see>, the Classic is still ahead.
            - <As you can see>, they're almost equal now.
        reviews:
          - prompt: Point to the chart and mention lower costs.
            choice: As you can see, our costs are down.
            distractors:
              - As you can watch, our costs are down.
              - As can you see, our costs are down.
          - prompt: Point to the slide and say that returns are rare.
            order: As you / can see, / returns / are rare.
            accepted:
              - Returns are rare, as you can see.
              - Returns, as you can see, are rare.
            distractors:
              - can look,
  - id: describe-a-trend
    title:
      en: Describe a trend
      vi: Mô tả xu hướng
      ja: 推移を説明する
      es: Describir una tendencia
      pt: Descrever uma tendência
      th: อธิบายแนวโน้ม
      id: Menjelaskan tren
    concepts:
      - id: peak
        kind: verb
        text: peak
        meaning:
          vi: đạt đỉnh
          ja: ピークに達する
          es: alcanzar su máximo
          pt: atingir o pico
          th: ขึ้นถึงจุดสูงสุด
          id: mencapai puncak
        explanation:
          vi: Dùng "in" với thời điểm và "at" với con số. Nguyên âm dài, khác với "pick".
          ja: 動詞として使えます。時期は in、数値は at で示します。
          es: Use "in" para la fecha y "at" para la cifra. La vocal es larga, distinta de "pick".
          pt: Use "in" para a data e "at" para o número. A vogal é longa, diferente de "pick".
          th: ใช้เป็นกริยาได้เลย ใช้ in กับช่วงเวลา และ at กับตัวเลข
          id: Pakai "in" untuk waktu dan "at" untuk angka. Vokalnya panjang, berbeda dari "pick".
        example:
          speaker: maya
          text: Our sales <peaked> in December.
          accepted:
            - In December, our sales peaked.
            - Our sales reached a peak in December.
          translation:
            vi: Doanh số của chúng ta đạt đỉnh vào tháng Mười Hai.
            ja: 売上は12月にピークに達しました。
            es: Nuestras ventas alcanzaron su máximo en diciembre.
            pt: Nossas vendas atingiram o pico em dezembro.
            th: ยอดขายของเราขึ้นถึงจุดสูงสุดในเดือนธันวาคมค่ะ
            id: Penjualan kita mencapai puncak pada bulan Desember.
        use:
          prompt: The highest number of daily orders was ninety.
          choice: Daily orders peaked at ninety.
          distractors:
            - Daily orders picked at ninety.
            - Daily orders peaked on ninety.
          hint:
            vi: Chú ý nguyên âm của động từ và giới từ trước con số.
            ja: 動詞の母音と、数値の前の前置詞に注意しましょう。
            es: Fíjese en la vocal del verbo y en la preposición.
            pt: Repare na vogal do verbo e na preposição.
            th: สังเกตสระของกริยาและบุพบทหน้าตัวเลข
            id: Perhatikan vokal kata kerja dan kata depan sebelum angka.
        react:
          question: When do schools buy the most lamps?
          replies:
            - School orders usually <peak> in August.
            - Demand <peaks> just before classes start.
        reviews:
          - gap: Website visits <peaked> on launch day and then fell.
            distractors:
              - picked
              - peak
          - prompt: Ask when demand was highest.
            order: When / did / demand / peak?
            distractors:
              - peaked?
      - id: level-off
        kind: verb
        text: level off
        meaning:
          vi: chững lại
          ja: 横ばいになる
          es: estabilizarse
          pt: estabilizar-se
          th: เริ่มคงที่
          id: mendatar
        explanation:
          vi: Dùng khi số liệu ngừng tăng hoặc giảm rồi đi ngang. Quá khứ là "leveled off".
          ja: 上昇や下降の後に横ばいになることです。「レベルが下がる」という意味ではありません。
          es: Describe una cifra que deja de subir o bajar. No es reflexivo.
          pt: Descreve um número que para de subir ou cair. "Off" aqui não indica queda.
          th: ใช้เมื่อตัวเลขหยุดขึ้นหรือลงแล้วทรงตัว off ในที่นี้ไม่ได้แปลว่าลด
          id: Untuk angka yang berhenti naik atau turun. "Off" di sini tidak berarti turun.
        example:
          speaker: maya
          text: Orders <leveled off> after the holidays.
          accepted:
            - After the holidays, orders leveled off.
          translation:
            vi: Đơn hàng chững lại sau kỳ nghỉ lễ.
            ja: 休暇の後、注文は横ばいになりました。
            es: Los pedidos se estabilizaron después de las fiestas.
            pt: Os pedidos se estabilizaram depois das festas.
            th: ยอดสั่งซื้อเริ่มคงที่หลังช่วงวันหยุดค่ะ
            id: Pesanan mendatar setelah masa liburan.
        use:
          order: Prices / are starting / to / level off.
          distractors:
            - level of.
          translation:
            vi: Giá đang bắt đầu chững lại.
            ja: 価格は横ばいになり始めています。
            es: Los precios empiezan a estabilizarse.
            pt: Os preços estão começando a se estabilizar.
            th: ราคากำลังเริ่มคงที่
            id: Harga mulai mendatar.
          hint:
            vi: Tiểu từ đứng cuối; hãy xem kỹ chính tả.
            ja: 最後に来る短い語のつづりに注意しましょう。
            es: La partícula va al final; revise cómo se escribe.
            pt: A partícula vai no fim; confira a grafia.
            th: คำสั้น ๆ อยู่ท้ายสุด ดูตัวสะกดให้ดี
            id: Partikelnya di akhir; perhatikan ejaannya.
        react:
          question: Are shipping costs still going up?
          replies:
            - No, they <leveled off> in March.
            - Yes, but they should <level off> soon.
        reviews:
          - gap: Sales stopped growing and <leveled off> at five hundred a month.
            distractors:
              - leveled up
              - level off
          - prompt: The line on the chart became flat in June.
            choice: The numbers leveled off in June.
            distractors:
              - The numbers took off in June.
              - The numbers leveled off them in June.
      - id: decline
        kind: verb
        text: decline
        meaning:
          vi: giảm sút
          ja: 減少する
          es: disminuir
          pt: diminuir, cair
          th: ลดลง
          id: menurun
        explanation:
          vi: Trang trọng hơn "go down", hợp với báo cáo. Không thêm "down" phía sau.
          ja: go down より改まった報告向きの語です。自動詞なので受け身にしません。
          es: Es más formal que "go down". La cifra baja sola; para reducirla usted, use "reduce".
          pt: É mais formal que "go down". O número cai sozinho; para diminuí-lo, use "reduce".
          th: เป็นทางการกว่า go down และมีความหมายว่า "ลง" อยู่แล้ว ไม่ต้องเติม down
          id: Lebih resmi daripada "go down". Artinya "menurun"; untuk "menurunkan", pakai "reduce".
        example:
          speaker: daniel
          text: Store sales <declined> during the summer.
          accepted:
            - During the summer, store sales declined.
            - Store sales declined over the summer.
          translation:
            vi: Doanh số tại cửa hàng giảm trong mùa hè.
            ja: 店舗の売上は夏の間に減少しました。
            es: Las ventas en tienda disminuyeron durante el verano.
            pt: As vendas nas lojas caíram durante o verão.
            th: ยอดขายหน้าร้านลดลงในช่วงฤดูร้อนครับ
            id: Penjualan toko menurun selama musim panas.
        use:
          gap: Complaints have <declined> since we changed the boxes.
          distractors:
            - declined down
            - decline
          hint:
            vi: Cần phân từ, và không thêm từ chỉ hướng.
            ja: 過去分詞だけでよく、方向の語は不要です。
            es: Basta el participio, sin indicar dirección.
            pt: Basta o particípio, sem indicar direção.
            th: ใช้กริยาช่องสาม โดยไม่เติมคำบอกทิศทาง
            id: Cukup bentuk ketiga, tanpa penunjuk arah.
        react:
          question: What happened to the Classic after the launch?
          replies:
            - Its sales <declined> for about three months.
            - Demand <declined> a little, then recovered.
        reviews:
          - prompt: Say that you get fewer phone orders every year.
            choice: Phone orders are declining.
            distractors:
              - Phone orders are decline.
              - Phone orders are declining down.
          - prompt: Ask for the reason that profits fell.
            order: Why / did / our profits / decline?
            distractors:
              - declined?
      - id: verb-sharply-steadily
        kind: grammar
        text: verb + sharply, steadily
        say: rise sharply, grow steadily
        meaning:
          vi: mạnh, đều đặn
          ja: 急激に、着実に
          es: bruscamente, de forma constante
          pt: acentuadamente, de forma constante
          th: อย่างรวดเร็ว, อย่างต่อเนื่อง
          id: dengan tajam, secara stabil
        explanation:
          vi: '"Sharply" là nhanh và nhiều; "steadily" là đều đặn. Sau động từ phải có đuôi -ly.'
          ja: sharply は急な変化、steadily は一定の変化です。日本語と違い、普通は動詞の後ろに置きます。
          es: '"Sharply" es un cambio brusco; "steadily", uno constante. Tras el verbo no omita -ly.'
          pt: '"Sharply" é mudança brusca; "steadily", constante. Depois do verbo, não omita o -ly.'
          th: sharply คือเปลี่ยนเร็วและมาก steadily คือค่อย ๆ เปลี่ยนสม่ำเสมอ ต้องมี -ly เมื่อขยายกริยา
          id: '"Sharply" untuk perubahan mendadak, "steadily" untuk yang teratur. "Naik tajam" tetap perlu -ly.'
        example:
          speaker: maya
          text: Online orders <rose sharply> in November.
          accepted:
            - In November, online orders rose sharply.
            - Online orders increased sharply in November.
          translation:
            vi: Đơn hàng trực tuyến tăng mạnh vào tháng Mười Một.
            ja: オンライン注文は11月に急激に増えました。
            es: Los pedidos en línea subieron bruscamente en noviembre.
            pt: Os pedidos on-line subiram acentuadamente em novembro.
            th: ยอดสั่งซื้อออนไลน์พุ่งขึ้นอย่างรวดเร็วในเดือนพฤศจิกายนค่ะ
            id: Pesanan daring naik tajam pada bulan November.
        use:
          prompt: Sales went up by the same small amount every month.
          choice: Sales grew steadily all year.
          distractors:
            - Sales fell sharply all year.
            - Sales grew steadiness all year.
          hint:
            vi: Thay đổi ở đây đi lên, đều đặn và cần trạng từ.
            ja: 一定のペースの増加を、副詞で表します。
            es: El cambio es constante y al alza; use un adverbio.
            pt: A mudança é constante e para cima; use um advérbio.
            th: ยอดเพิ่มขึ้นสม่ำเสมอ และต้องใช้คำวิเศษณ์
            id: Perubahannya naik teratur, dan perlu kata keterangan.
        react:
          question: How did the price of cables change?
          replies:
            - It <fell sharply> at the end of spring.
            - It has <risen steadily> since January.
        reviews:
          - gap: Visits dropped <sharply>, from a thousand to ten in one day.
            distractors:
              - steadily
              - sharpness
          - prompt: Describe constant growth in your client list.
            order: Our client list / has / grown / steadily.
            accepted:
              - Our client list has steadily grown.
              - Our client list steadily has grown.
              - Steadily, our client list has grown.
            distractors:
              - steady
  - id: give-exact-figures
    title:
      en: Give figures clearly
      vi: Nêu số liệu rõ ràng
      ja: 数字を分かりやすく伝える
      es: Dar cifras con claridad
      pt: Dar números com clareza
      th: บอกตัวเลขให้ชัดเจน
      id: Menyampaikan angka dengan jelas
    concepts:
      - id: revenue
        kind: noun
        text: revenue
        meaning:
          vi: doanh thu
          ja: 売上高、収益
          es: ingresos
          pt: receita, faturamento
          th: รายได้
          id: pendapatan
        explanation:
          vi: Là tổng tiền thu về trước khi trừ chi phí. Phần còn lại mới là "profit".
          ja: 費用を引く前の売上全体です。引いた後の「利益」は profit です。
          es: Es todo lo que entra antes de restar costos. Suele ir en singular, a diferencia de "ingresos".
          pt: É tudo o que entra antes dos custos. "Recipe" é receita de cozinha, e "receipt" é recibo.
          th: คือรายรับทั้งหมดก่อนหักต้นทุน ส่วนกำไรคือ profit เสียง v ไม่ใช่ w
          id: Seluruh pemasukan sebelum dikurangi biaya, atau omzet. Labanya disebut "profit".
        example:
          speaker: daniel
          text: Our <revenue> reached nine million dollars.
          accepted:
            - Our revenue hit nine million dollars.
          translation:
            vi: Doanh thu của chúng ta đạt chín triệu đô la.
            ja: 売上高は900万ドルに達しました。
            es: Nuestros ingresos alcanzaron nueve millones de dólares.
            pt: Nossa receita chegou a nove milhões de dólares.
            th: รายได้ของเราแตะเก้าล้านดอลลาร์ครับ
            id: Pendapatan kita mencapai sembilan juta dolar.
        use:
          order: Most of / our revenue / comes from / hotels.
          distractors:
            - come from
          translation:
            vi: Phần lớn doanh thu của chúng ta đến từ khách sạn.
            ja: 売上の大半はホテルからのものです。
            es: La mayor parte de nuestros ingresos viene de hoteles.
            pt: A maior parte da nossa receita vem de hotéis.
            th: รายได้ส่วนใหญ่ของเรามาจากโรงแรม
            id: Sebagian besar pendapatan kita berasal dari hotel.
          hint:
            vi: Danh từ này không đếm được nên động từ ở số ít.
            ja: この名詞は単数扱いです。
            es: En inglés, este sustantivo es singular.
            pt: O sujeito conta como singular.
            th: คำนามนี้นับไม่ได้ กริยาจึงเป็นเอกพจน์
            id: Kata benda ini tak terhitung, jadi kata kerjanya tunggal.
        react:
          question: Is that number our profit?
          replies:
            - No, that's <revenue>, before any costs.
            - No, it's our total <revenue> for the year.
        reviews:
          - gap: Profit is <revenue> minus costs.
            distractors:
              - receipt
              - benefit
          - prompt: Ask about the money that the Nova brought in.
            choice: How much revenue did the Nova bring in?
            distractors:
              - How many revenue did the Nova bring in?
              - How much receipt did the Nova bring in?
      - id: roughly
        kind: adverb
        text: roughly
        meaning:
          vi: khoảng, xấp xỉ
          ja: およそ
          es: aproximadamente
          pt: aproximadamente
          th: ประมาณ
          id: kira-kira
        explanation:
          vi: Đặt trước con số đã làm tròn để người nghe dễ nhớ. "Gh" đọc là /f/.
          ja: 概数の前に置きます。ここでは「乱暴に」の意味はなく、gh は f の音です。
          es: Va antes de una cifra redondeada. Se pronuncia "RAF-li".
          pt: Vem antes de um número arredondado. O "gh" soa como "f".
          th: วางหน้าตัวเลขที่ปัดแล้ว ในที่นี้ไม่ได้แปลว่าหยาบ และ gh ออกเสียง f
          id: Diletakkan sebelum angka yang dibulatkan. Huruf "gh" dibaca "f".
        example:
          speaker: maya
          text: We sold <roughly> twenty thousand lamps.
          accepted:
            - We sold about twenty thousand lamps.
          translation:
            vi: Chúng ta đã bán khoảng hai mươi nghìn chiếc đèn.
            ja: ランプをおよそ2万台販売しました。
            es: Vendimos aproximadamente veinte mil lámparas.
            pt: Vendemos aproximadamente vinte mil luminárias.
            th: เราขายโคมไฟได้ประมาณสองหมื่นตัวค่ะ
            id: Kita menjual kira-kira dua puluh ribu lampu.
        use:
          gap: The figure is forty-nine percent, so <roughly> half.
          distractors:
            - exactly
            - rough
          hint:
            vi: Con số chỉ gần đúng, và cần một trạng từ.
            ja: ぴったりの数ではなく、副詞が必要です。
            es: La cifra no es exacta, y hace falta un adverbio.
            pt: O número não é exato, e falta um advérbio.
            th: ตัวเลขไม่ตรงพอดี และต้องใช้คำวิเศษณ์
            id: Angkanya tidak persis, dan perlu kata keterangan.
        react:
          question: How many new clients did we win?
          replies:
            - We won <roughly> thirty this year.
            - <Roughly> forty, including the small shops.
        reviews:
          - prompt: The cost was $9,950. Round it for your audience.
            choice: It cost roughly ten thousand dollars.
            distractors:
              - It cost hardly ten thousands dollars.
              - It cost rough ten thousand dollars.
          - prompt: Say that about a third of buyers come back.
            order: Roughly / a third of / buyers / order again.
            accepted:
              - A third of buyers, roughly, order again.
              - A third of buyers order again, roughly.
            distractors:
              - Rough
      - id: account-for
        kind: verb
        text: account for
        meaning:
          vi: chiếm (tỷ lệ)
          ja: 〜を占める
          es: representar, suponer
          pt: responder por
          th: คิดเป็นสัดส่วน
          id: menyumbang, mencakup
        explanation:
          vi: Dùng để nêu một phần chiếm bao nhiêu trong tổng thể. "Chiếm" ở đây không phải "occupy".
          ja: 全体に占める割合を示します。場所を占める occupy は使いません。
          es: Indica qué parte del total corresponde a algo. No tiene que ver con "contar".
          pt: Indica a fatia de algo no total. "Responder por" aqui não é "respond".
          th: ใช้บอกสัดส่วนจากทั้งหมด ในที่นี้ไม่เกี่ยวกับบัญชี และต้องมี for
          id: Menyatakan porsi dari keseluruhan. Tidak berkaitan dengan akun, dan "for" wajib ada.
        example:
          speaker: maya
          text: Hotels <account for> forty percent of our sales.
          accepted:
            - Hotels make up forty percent of our sales.
          translation:
            vi: Khách sạn chiếm bốn mươi phần trăm doanh số của chúng ta.
            ja: ホテルが売上の40パーセントを占めています。
            es: Los hoteles representan el cuarenta por ciento de nuestras ventas.
            pt: Os hotéis respondem por quarenta por cento das nossas vendas.
            th: โรงแรมคิดเป็นสี่สิบเปอร์เซ็นต์ของยอดขายของเราค่ะ
            id: Hotel menyumbang empat puluh persen penjualan kita.
        use:
          prompt: One fifth of your costs is shipping.
          choice: Shipping accounts for a fifth of our costs.
          distractors:
            - Shipping accounts a fifth of our costs.
            - Shipping is accounted a fifth of our costs.
          hint:
            vi: Động từ ở thể chủ động và cần giới từ.
            ja: 能動態で、前置詞が必要です。
            es: El verbo va en activa y con preposición.
            pt: O verbo fica na ativa e pede preposição.
            th: กริยาเป็นรูปผู้กระทำและต้องมีบุพบท
            id: Kata kerjanya aktif dan perlu kata depan.
        react:
          question: How important is the Nova now?
          replies:
            - It <accounts for> a third of our revenue.
            - Very. It already <accounts for> half of online orders.
        reviews:
          - gap: Last year, schools <accounted for> ten percent of orders.
            distractors:
              - accounted of
              - counted to
          - prompt: Say that two clients bring in most of the growth.
            order: Two clients / account / for / most of the growth.
            distractors:
              - accounts
      - id: rise-by-rise-to
        kind: grammar
        text: rise by, rise to
        say: rise by ten, rise to fifty
        meaning:
          vi: tăng thêm, tăng lên mức
          ja: 〜だけ増える、〜まで増える
          es: subir en, subir a
          pt: subir em, subir para
          th: เพิ่มขึ้นอีก, เพิ่มขึ้นเป็น
          id: naik sebesar, naik menjadi
        explanation:
          vi: '"By" chỉ mức chênh lệch, "to" chỉ con số cuối cùng. Quá khứ của "rise" là "rose".'
          ja: by は増えた差、to は到達した値です。取り違えると数字の意味が変わります。
          es: '"By" da la diferencia y "to", el valor final. "Subir en un 5%" no lleva "in".'
          pt: '"By" dá a diferença e "to", o valor final. "Subir para" não usa "for".'
          th: by บอกส่วนต่าง ส่วน to บอกตัวเลขสุดท้าย รูปอดีตของ rise คือ rose
          id: '"By" menyatakan selisih, "to" angka akhirnya. Bentuk lampau "rise" adalah "rose".'
        example:
          speaker: daniel
          text: Profits <rose by> twelve percent last year.
          accepted:
            - Last year, profits rose by twelve percent.
            - Profits increased by twelve percent last year.
          translation:
            vi: Năm ngoái lợi nhuận tăng thêm mười hai phần trăm.
            ja: 昨年、利益は12パーセント増えました。
            es: Las ganancias subieron un doce por ciento el año pasado.
            pt: Os lucros subiram doze por cento no ano passado.
            th: ปีที่แล้วกำไรเพิ่มขึ้นสิบสองเปอร์เซ็นต์ครับ
            id: Laba naik sebesar dua belas persen tahun lalu.
        use:
          order: The price / rose / to / sixty dollars.
          distractors:
            - by
          translation:
            vi: Giá đã tăng lên mức sáu mươi đô la.
            ja: 価格は60ドルまで上がりました。
            es: El precio subió a sesenta dólares.
            pt: O preço subiu para sessenta dólares.
            th: ราคาเพิ่มขึ้นเป็นหกสิบดอลลาร์
            id: Harganya naik menjadi enam puluh dolar.
          hint:
            vi: Con số này là mức cuối, không phải phần chênh.
            ja: この数字は差ではなく到達点です。
            es: La cifra es el valor final, no la diferencia.
            pt: O número é o valor final, não a diferença.
            th: ตัวเลขนี้คือราคาสุดท้าย ไม่ใช่ส่วนต่าง
            id: Angka ini nilai akhir, bukan selisih.
        react:
          question: How much did weekly orders grow?
          replies:
            - They <rose by> about fifteen percent.
            - They <rose to> three hundred a week.
        reviews:
          - gap: We had fifty staff and now have sixty, so the number rose <by> ten.
            distractors:
              - to
              - at
          - prompt: You had 80 clients. Now you have 100.
            choice: The number of clients rose to one hundred.
            distractors:
              - The number of clients rose by one hundred.
              - The number of clients rose to twenty.
  - id: compare-results
    title:
      en: Compare results
      vi: So sánh kết quả
      ja: 結果を比較する
      es: Comparar resultados
      pt: Comparar resultados
      th: เปรียบเทียบผลลัพธ์
      id: Membandingkan hasil
    concepts:
      - id: compared-with
        kind: phrase
        text: compared with
        meaning:
          vi: so với
          ja: 〜と比べて
          es: en comparación con
          pt: em comparação com
          th: เมื่อเทียบกับ
          id: dibandingkan dengan
        explanation:
          vi: Dùng để nêu mốc so sánh; "compared to" cũng đúng. Đừng bỏ đuôi -ed.
          ja: 比較の基準を示します。compared to も同じ意味で、comparing にはしません。
          es: Da el punto de referencia; "compared to" también vale. No diga "comparing with".
          pt: Dá o ponto de referência; "compared to" também vale. "Comparando com" não vira "comparing".
          th: ใช้บอกสิ่งที่นำมาเทียบ ใช้ compared to ก็ได้ แต่ต้องมี -ed
          id: Menyebut pembandingnya; "compared to" juga benar. Akhiran -ed mewakili awalan "di-".
        example:
          speaker: maya
          text: Sales are up <compared with> last year.
          accepted:
            - Compared with last year, sales are up.
            - Sales are up compared to last year.
          translation:
            vi: Doanh số tăng so với năm ngoái.
            ja: 昨年と比べて売上は伸びています。
            es: Las ventas han subido en comparación con el año pasado.
            pt: As vendas subiram em comparação com o ano passado.
            th: ยอดขายเพิ่มขึ้นเมื่อเทียบกับปีที่แล้วค่ะ
            id: Penjualan naik dibandingkan dengan tahun lalu.
        use:
          gap: <Compared with> the Classic, the Nova uses little power.
          distractors:
            - Compare with
            - Compared than
          hint:
            vi: Cần dạng phân từ và một giới từ.
            ja: 過去分詞と前置詞の組み合わせです。
            es: Use un participio y una preposición.
            pt: Use um particípio e uma preposição.
            th: ใช้กริยาช่องสามกับบุพบท
            id: Pakai bentuk ketiga dan kata depan.
        react:
          question: Is two percent a high return rate?
          replies:
            - No, it's low <compared with> other brands.
            - Not <compared with> last year's five percent.
        reviews:
          - prompt: Contrast 300 orders in May with 200 in April.
            choice: May was busy compared with April.
            distractors:
              - May was busy compare with April.
              - May was quiet compared with April.
          - prompt: Say that you spend little next to your rivals.
            order: Our budget / is small / compared / with theirs.
            accepted:
              - Compared with theirs our budget is small.
              - Our budget, compared with theirs, is small.
            distractors:
              - than
      - id: exceed
        kind: verb
        text: exceed
        meaning:
          vi: vượt
          ja: 上回る
          es: superar
          pt: superar, ultrapassar
          th: เกิน, สูงกว่า
          id: melampaui
        explanation:
          vi: Dùng khi kết quả cao hơn mục tiêu hay giới hạn. Không thêm "over" hoặc "than".
          ja: 目標や上限を上回ることです。over や than は付けません。
          es: Es pasar una meta o un límite, y suele ser positivo. No lleva "to" ni "than".
          pt: É passar de uma meta ou limite, muitas vezes no bom sentido. Não leva preposição.
          th: ใช้เมื่อผลสูงกว่าเป้าหรือขีดจำกัด ไม่ต้องเติม than แม้ภาษาไทยมี "กว่า"
          id: Untuk hasil di atas target atau batas. Tidak perlu "from" atau "than".
        example:
          speaker: daniel
          text: We <exceeded> our goal by ten percent.
          accepted:
            - We exceeded our target by ten percent.
          translation:
            vi: Chúng ta đã vượt mục tiêu mười phần trăm.
            ja: 目標を10パーセント上回りました。
            es: Superamos nuestra meta en un diez por ciento.
            pt: Superamos nossa meta em dez por cento.
            th: เราทำได้เกินเป้าสิบเปอร์เซ็นต์ครับ
            id: Kita melampaui target sebesar sepuluh persen.
        use:
          prompt: You spent more than the budget allowed.
          choice: Our costs exceeded the budget.
          distractors:
            - Our costs exceeded than the budget.
            - Our costs were exceeded the budget.
          hint:
            vi: Động từ chủ động, theo ngay sau là tân ngữ.
            ja: 能動態で、直後に目的語を置きます。
            es: El verbo va en activa, con objeto directo.
            pt: O verbo fica na ativa, com objeto direto.
            th: กริยาเป็นรูปผู้กระทำและตามด้วยกรรมทันที
            id: Kata kerjanya aktif dan langsung diikuti objek.
        react:
          question: Did the Nova sell as well as we hoped?
          replies:
            - Better. It <exceeded> all our estimates.
            - Yes, sales <exceeded> twenty thousand units.
        reviews:
          - gap: Demand may <exceed> our supply this winter.
            distractors:
              - excess
              - exceed than
          - prompt: Give the limit for travel costs.
            order: Travel costs / must not / exceed / two thousand dollars.
            distractors:
              - exceeds
      - id: forecast
        kind: noun
        text: forecast
        meaning:
          vi: dự báo
          ja: 予測
          es: pronóstico, previsión
          pt: previsão
          th: การคาดการณ์
          id: prakiraan, proyeksi
        explanation:
          vi: Dùng cho cả doanh số chứ không chỉ thời tiết. Giai đoạn dự báo đi với "for".
          ja: 天気だけでなく売上の予測にも使います。対象期間は for で示します。
          es: Sirve para las ventas, no solo para el clima. "Prevision" no se usa.
          pt: Vale para vendas, não só para o tempo. "Prevision" não se usa.
          th: ใช้กับยอดขายได้ ไม่ใช่แค่พยากรณ์อากาศ อย่าลืมเสียง /st/ ท้ายคำ
          id: Bukan hanya untuk cuaca, tetapi juga penjualan. Periodenya disebut dengan "for".
        example:
          speaker: daniel
          text: What's the <forecast> for next quarter?
          accepted:
            - What's the forecast for the next quarter?
          translation:
            vi: Dự báo cho quý tới là gì?
            ja: 来四半期の予測はどうなっていますか。
            es: ¿Cuál es el pronóstico para el próximo trimestre?
            pt: Qual é a previsão para o próximo trimestre?
            th: การคาดการณ์ไตรมาสหน้าเป็นอย่างไรครับ
            id: Bagaimana proyeksi untuk kuartal depan?
        use:
          order: Sofia / has updated / the sales / forecast.
          distractors:
            - prevision.
          translation:
            vi: Sofia đã cập nhật dự báo doanh số.
            ja: ソフィアさんが売上予測を更新しました。
            es: Sofia actualizó el pronóstico de ventas.
            pt: A Sofia atualizou a previsão de vendas.
            th: โซเฟียปรับการคาดการณ์ยอดขายแล้ว
            id: Sofia sudah memperbarui proyeksi penjualan.
          hint:
            vi: Danh từ chính đứng cuối và cũng dùng cho thời tiết.
            ja: 最後に来るのは、天気予報にも使う語です。
            es: Al final va la palabra que también se usa para el clima.
            pt: No fim vem a palavra usada também para o tempo.
            th: คำสุดท้ายใช้กับพยากรณ์อากาศด้วย
            id: Kata terakhirnya juga dipakai untuk cuaca.
        react:
          question: What does the dotted line show?
          replies:
            - That's our <forecast> for next year.
            - It shows the <forecast> that we made in January.
        reviews:
          - gap: Our <forecast> for next spring is five thousand orders.
            distractors:
              - prevision
              - forecasted
          - prompt: You predicted 400 orders and got 500.
            choice: The results were above our forecast.
            distractors:
              - The results were below our forecast.
              - The results were above our foresee.
      - id: whereas-clause
        kind: grammar
        text: whereas + clause
        say: Sales rose, whereas costs fell
        meaning:
          vi: trong khi đó
          ja: 一方で
          es: mientras que
          pt: ao passo que
          th: ในขณะที่
          id: sedangkan
        explanation:
          vi: Đối chiếu hai số liệu một cách trang trọng. Không dùng cho nghĩa thời gian, và không thêm "but".
          ja: 二つの事実を対比する改まった語です。後ろには主語と動詞が続きます。
          es: Contrasta dos datos en tono formal. No expresa tiempo ni lleva "that".
          pt: Contrasta dois dados em tom formal. Não indica tempo nem leva "that".
          th: ใช้เปรียบต่างสองเรื่องอย่างเป็นทางการ ไม่ใช้บอกเวลา และไม่เกี่ยวกับสถานที่
          id: Mempertentangkan dua data secara resmi. Harus diikuti subjek dan kata kerja.
        example:
          speaker: maya
          text: Hotels prefer black, <whereas> schools prefer white.
          accepted:
            - Whereas hotels prefer black, schools prefer white.
          translation:
            vi: Khách sạn thích màu đen, trong khi trường học thích màu trắng.
            ja: ホテルは黒を好む一方で、学校は白を好みます。
            es: Los hoteles prefieren el negro, mientras que las escuelas prefieren el blanco.
            pt: Os hotéis preferem preto, ao passo que as escolas preferem branco.
            th: โรงแรมชอบสีดำ ในขณะที่โรงเรียนชอบสีขาวค่ะ
            id: Hotel lebih suka hitam, sedangkan sekolah lebih suka putih.
        use:
          gap: Online sales doubled, <whereas> store sales stayed flat.
          distractors:
            - wherever
            - despite
          hint:
            vi: Cần liên từ đối chiếu hai mệnh đề.
            ja: 二つの文を対比する接続詞です。
            es: Necesita una conjunción que contraste dos oraciones.
            pt: Use uma conjunção que contraste duas orações.
            th: ต้องใช้คำเชื่อมที่เปรียบต่างสองประโยค
            id: Perlu kata hubung yang mempertentangkan dua klausa.
        react:
          question: How do the two regions compare?
          replies:
            - The West is growing, <whereas> the East is not.
            - Seattle buys the Nova, <whereas> Denver buys the Classic.
        reviews:
          - prompt: Contrast the two prices.
            choice: The Nova costs sixty, whereas the Classic costs forty.
            distractors:
              - The Nova costs sixty, whereas that the Classic costs forty.
              - The Nova costs sixty, wherever the Classic costs forty.
          - prompt: Contrast spring with fall.
            order: Spring was quiet, / whereas / fall / set a record.
            accepted:
              - Whereas spring was quiet, fall set a record.
              - Fall set a record, whereas spring was quiet.
              - Whereas fall set a record, spring was quiet.
            distractors:
              - despite
roleplay:
  - speaker: maya
    text: This bar chart shows our revenue for each quarter.
    concepts:
      - bar-chart
      - revenue
      - quarter
    translation:
      vi: Biểu đồ cột này thể hiện doanh thu từng quý của chúng ta.
      ja: この棒グラフは四半期ごとの売上高を示しています。
      es: Este gráfico de barras muestra los ingresos de cada trimestre.
      pt: Este gráfico de barras mostra a receita de cada trimestre.
      th: กราฟแท่งนี้แสดงรายได้ในแต่ละไตรมาสค่ะ
      id: Diagram batang ini menunjukkan pendapatan kita tiap kuartal.
  - speaker: daniel
    text: What do the orange bars represent?
    concepts:
      - represent
    translation:
      vi: Các cột màu cam biểu thị điều gì?
      ja: オレンジの棒は何を表していますか。
      es: ¿Qué representan las barras naranjas?
      pt: O que as barras laranja representam?
      th: แท่งสีส้มแทนอะไรครับ
      id: Batang oranye mewakili apa?
  - speaker: maya
    text: The Nova. As you can see, sales rose sharply and peaked in December.
    concepts:
      - as-you-can-see-clause
      - verb-sharply-steadily
      - peak
    translation:
      vi: Đèn Nova. Như anh thấy, doanh số tăng mạnh và đạt đỉnh vào tháng Mười Hai.
      ja: ノヴァです。ご覧のとおり、売上は急増して12月にピークに達しました。
      es: La Nova. Como ve, las ventas subieron bruscamente y tocaron su máximo en diciembre.
      pt: A Nova. Como você pode ver, as vendas dispararam e atingiram o pico em dezembro.
      th: โนวาค่ะ อย่างที่เห็น ยอดขายพุ่งขึ้นและสูงสุดในเดือนธันวาคม
      id: Nova. Seperti yang Anda lihat, penjualan naik tajam dan memuncak pada Desember.
  - speaker: daniel
    text: And did they decline after that?
    concepts:
      - decline
    translation:
      vi: Sau đó doanh số có giảm không?
      ja: その後は減少しましたか。
      es: ¿Y disminuyeron después?
      pt: E caíram depois disso?
      th: แล้วหลังจากนั้นลดลงไหมครับ
      id: Lalu apakah menurun setelah itu?
  - speaker: maya
    text: A little. The Nova leveled off, whereas the Classic kept falling.
    concepts:
      - level-off
      - whereas-clause
    translation:
      vi: Một chút. Nova chững lại, trong khi Classic tiếp tục giảm.
      ja: 少しだけです。ノヴァは横ばいになった一方、クラシックは下がり続けました。
      es: Un poco. La Nova se estabilizó, mientras que la Classic siguió bajando.
      pt: Um pouco. A Nova se estabilizou, ao passo que a Classic continuou caindo.
      th: เล็กน้อยค่ะ โนวาเริ่มคงที่ ในขณะที่คลาสสิกยังลดลงต่อ
      id: Sedikit. Nova mendatar, sedangkan Classic terus turun.
  - speaker: daniel
    text: So how are we doing compared with last year?
    concepts:
      - compared-with
    translation:
      vi: Vậy so với năm ngoái chúng ta thế nào?
      ja: では、昨年と比べてどうですか。
      es: Entonces, ¿cómo vamos en comparación con el año pasado?
      pt: Então, como estamos em comparação com o ano passado?
      th: แล้วเมื่อเทียบกับปีที่แล้วเราเป็นอย่างไรครับ
      id: Jadi bagaimana kinerja kita dibandingkan dengan tahun lalu?
  - speaker: maya
    text: Revenue rose by fifteen percent, and the Nova accounts for roughly a third.
    concepts:
      - rise-by-rise-to
      - account-for
      - roughly
    translation:
      vi: Doanh thu tăng mười lăm phần trăm, và Nova chiếm khoảng một phần ba.
      ja: 売上高は15パーセント増え、ノヴァがおよそ3分の1を占めています。
      es: Los ingresos subieron un quince por ciento y la Nova representa cerca de un tercio.
      pt: A receita subiu quinze por cento, e a Nova responde por cerca de um terço.
      th: รายได้เพิ่มขึ้นสิบห้าเปอร์เซ็นต์ และโนวาคิดเป็นประมาณหนึ่งในสามค่ะ
      id: Pendapatan naik lima belas persen, dan Nova menyumbang kira-kira sepertiga.
  - speaker: daniel
    text: Then we've exceeded the forecast. That's excellent news!
    concepts:
      - exceed
      - forecast
    translation:
      vi: Vậy là ta đã vượt dự báo. Tin tuyệt vời!
      ja: では予測を上回ったのですね。すばらしい！
      es: Entonces superamos el pronóstico. ¡Excelente noticia!
      pt: Então superamos a previsão. Excelente notícia!
      th: งั้นเราก็ทำได้เกินที่คาดการณ์ไว้ ข่าวดีมากครับ
      id: Berarti kita melampaui proyeksi. Kabar yang bagus sekali!
