- id: mic-check
  family: speaking
  icon: mic
  title:
    en: Mic Check
    vi: Thử micro
    ja: マイクテスト
    es: Probando, probando
    pt: Testando o som
    th: ลองไมค์
    id: Tes Mikrofon
  description:
    en: Get your first recording scored.
    vi: Có bản ghi âm đầu tiên được chấm.
    ja: 初めて録音の採点を受ける。
    es: Reciba su primera nota de pronunciación.
    pt: Receba sua primeira nota de pronúncia.
    th: รับคะแนนการพูดครั้งแรก
    id: Dapatkan nilai rekaman pertama.
  metric: recordings_scored
  threshold: 1
- id: warming-up
  family: speaking
  icon: graphic-eq
  title:
    en: Warming Up
    vi: Khởi động giọng
    ja: 発声練習
    es: Calentando la voz
    pt: Aquecendo a voz
    th: วอร์มเสียง
    id: Pemanasan
  description:
    en: Get 10 recordings scored.
    vi: Có 10 bản ghi âm được chấm.
    ja: 録音の採点を10回受ける。
    es: Evalúe 10 grabaciones.
    pt: Avalie 10 gravações.
    th: รับคะแนนการพูด 10 ครั้ง
    id: Dapatkan nilai untuk 10 rekaman.
  metric: recordings_scored
  threshold: 10
- id: speaking-up
  family: speaking
  icon: record-voice-over
  title:
    en: Speaking Up
    vi: Mạnh dạn lên tiếng
    ja: 声に自信
    es: En voz alta
    pt: Soltando a voz
    th: กล้าพูด
    id: Berani Bicara
  description:
    en: Get 50 recordings scored.
    vi: Có 50 bản ghi âm được chấm.
    ja: 録音の採点を50回受ける。
    es: Evalúe 50 grabaciones.
    pt: Avalie 50 gravações.
    th: รับคะแนนการพูด 50 ครั้ง
    id: Dapatkan nilai untuk 50 rekaman.
  metric: recordings_scored
  threshold: 50
- id: chatterbox
  family: speaking
  icon: forum
  title:
    en: Chatterbox
    vi: Hay chuyện
    ja: おしゃべり好き
    es: Mucha labia
    pt: Tagarela
    th: ช่างคุย
    id: Doyan Ngobrol
  description:
    en: Get 100 recordings scored.
    vi: Có 100 bản ghi âm được chấm.
    ja: 録音の採点を100回受ける。
    es: Evalúe 100 grabaciones.
    pt: Avalie 100 gravações.
    th: รับคะแนนการพูด 100 ครั้ง
    id: Dapatkan nilai untuk 100 rekaman.
  metric: recordings_scored
  threshold: 100
- id: on-the-air
  family: speaking
  icon: radio
  title:
    en: On the Air
    vi: Lên sóng
    ja: オンエア
    es: Al aire
    pt: No ar
    th: ออกอากาศ
    id: Mengudara
  description:
    en: Get 250 recordings scored.
    vi: Có 250 bản ghi âm được chấm.
    ja: 録音の採点を250回受ける。
    es: Evalúe 250 grabaciones.
    pt: Avalie 250 gravações.
    th: รับคะแนนการพูด 250 ครั้ง
    id: Dapatkan nilai untuk 250 rekaman.
  metric: recordings_scored
  threshold: 250
- id: talk-show-host
  family: speaking
  icon: podcasts
  title:
    en: Talk Show Host
    vi: Dẫn chương trình
    ja: 名司会者
    es: Programa propio
    pt: Programa próprio
    th: พิธีกรมือโปร
    id: Pembawa Acara
  description:
    en: Get 500 recordings scored.
    vi: Có 500 bản ghi âm được chấm.
    ja: 録音の採点を500回受ける。
    es: Evalúe 500 grabaciones.
    pt: Avalie 500 gravações.
    th: รับคะแนนการพูด 500 ครั้ง
    id: Dapatkan nilai untuk 500 rekaman.
  metric: recordings_scored
  threshold: 500
- id: spokesperson
  family: speaking
  icon: campaign
  title:
    en: Spokesperson
    vi: Người phát ngôn
    ja: 広報の顔
    es: Portavoz
    pt: Porta-voz
    th: โฆษก
    id: Juru Bicara
  description:
    en: Get 1,000 recordings scored.
    vi: Có 1.000 bản ghi âm được chấm.
    ja: 録音の採点を1,000回受ける。
    es: Evalúe 1000 grabaciones.
    pt: Avalie 1.000 gravações.
    th: รับคะแนนการพูด 1,000 ครั้ง
    id: Dapatkan nilai untuk 1.000 rekaman.
  metric: recordings_scored
  threshold: 1000
- id: golden-voice
  family: speaking
  icon: mic-external-on
  title:
    en: Golden Voice
    vi: Giọng nói vàng
    ja: 黄金の声
    es: Voz de oro
    pt: Voz de ouro
    th: เสียงทอง
    id: Suara Emas
  description:
    en: Get 2,500 recordings scored.
    vi: Có 2.500 bản ghi âm được chấm.
    ja: 録音の採点を2,500回受ける。
    es: Evalúe 2500 grabaciones.
    pt: Avalie 2.500 gravações.
    th: รับคะแนนการพูด 2,500 ครั้ง
    id: Dapatkan nilai untuk 2.500 rekaman.
  metric: recordings_scored
  threshold: 2500
- id: green-light
  family: speaking
  icon: traffic
  title:
    en: Green Light
    vi: Đèn xanh
    ja: 青信号
    es: Luz verde
    pt: Sinal verde
    th: ไฟเขียว
    id: Lampu Hijau
  description:
    en: Get every word green in a recording.
    vi: Có một bản ghi âm xanh mọi từ.
    ja: 録音ですべての単語を緑にする。
    es: Logre una grabación toda en verde.
    pt: Faça uma gravação toda verde.
    th: พูดได้สีเขียวทุกคำ 1 ครั้ง
    id: Buat satu rekaman yang semua katanya hijau.
  metric: all_green_recordings
  threshold: 1
- id: loud-and-clear
  family: speaking
  icon: volume-up
  title:
    en: Loud and Clear
    vi: To và rõ
    ja: はっきりくっきり
    es: Fuerte y claro
    pt: Alto e bom som
    th: ชัดถ้อยชัดคำ
    id: Lantang dan Jelas
  description:
    en: Get every word green in 10 recordings.
    vi: Có 10 bản ghi âm xanh mọi từ.
    ja: 10回の録音で全単語を緑にする。
    es: Logre 10 grabaciones todas en verde.
    pt: Faça 10 gravações todas verdes.
    th: พูดได้สีเขียวทุกคำ 10 ครั้ง
    id: Buat 10 rekaman yang semua katanya hijau.
  metric: all_green_recordings
  threshold: 10
- id: clean-take
  family: speaking
  icon: movie
  title:
    en: Clean Take
    vi: Thu là đạt
    ja: OKテイク
    es: Toma limpia
    pt: Sem cortes
    th: เทกเดียวผ่าน
    id: Rekaman Mulus
  description:
    en: Get every word green in 25 recordings.
    vi: Có 25 bản ghi âm xanh mọi từ.
    ja: 25回の録音で全単語を緑にする。
    es: Logre 25 grabaciones todas en verde.
    pt: Faça 25 gravações todas verdes.
    th: พูดได้สีเขียวทุกคำ 25 ครั้ง
    id: Buat 25 rekaman yang semua katanya hijau.
  metric: all_green_recordings
  threshold: 25
- id: clear-as-a-bell
  family: speaking
  icon: notifications-active
  title:
    en: Clear as a Bell
    vi: Vang như chuông
    ja: よく通る声
    es: Claro como el agua
    pt: Claro como água
    th: ใสดั่งระฆัง
    id: Sejernih Lonceng
  description:
    en: Get every word green in 50 recordings.
    vi: Có 50 bản ghi âm xanh mọi từ.
    ja: 50回の録音で全単語を緑にする。
    es: Logre 50 grabaciones todas en verde.
    pt: Faça 50 gravações todas verdes.
    th: พูดได้สีเขียวทุกคำ 50 ครั้ง
    id: Buat 50 rekaman yang semua katanya hijau.
  metric: all_green_recordings
  threshold: 50
- id: smooth-talker
  family: speaking
  icon: waves
  title:
    en: Smooth Talker
    vi: Nói trôi chảy
    ja: 立て板に水
    es: Sin tropiezos
    pt: Sem tropeços
    th: พูดลื่นไหล
    id: Lancar Mengalir
  description:
    en: Get every word green in 100 recordings.
    vi: Có 100 bản ghi âm xanh mọi từ.
    ja: 100回の録音で全単語を緑にする。
    es: Logre 100 grabaciones todas en verde.
    pt: Faça 100 gravações todas verdes.
    th: พูดได้สีเขียวทุกคำ 100 ครั้ง
    id: Buat 100 rekaman yang semua katanya hijau.
  metric: all_green_recordings
  threshold: 100
- id: news-anchor
  family: speaking
  icon: live-tv
  title:
    en: News Anchor
    vi: Phát thanh viên
    ja: アナウンサー
    es: Voz de noticiero
    pt: Âncora do jornal
    th: ผู้ประกาศข่าว
    id: Penyiar Berita
  description:
    en: Get every word green in 250 recordings.
    vi: Có 250 bản ghi âm xanh mọi từ.
    ja: 250回の録音で全単語を緑にする。
    es: Logre 250 grabaciones todas en verde.
    pt: Faça 250 gravações todas verdes.
    th: พูดได้สีเขียวทุกคำ 250 ครั้ง
    id: Buat 250 rekaman yang semua katanya hijau.
  metric: all_green_recordings
  threshold: 250
- id: crystal-clear
  family: speaking
  icon: diamond
  title:
    en: Crystal Clear
    vi: Trong như pha lê
    ja: クリスタルボイス
    es: Voz cristalina
    pt: Voz cristalina
    th: ใสดุจคริสตัล
    id: Sebening Kristal
  description:
    en: Get every word green in 500 recordings.
    vi: Có 500 bản ghi âm xanh mọi từ.
    ja: 500回の録音で全単語を緑にする。
    es: Logre 500 grabaciones todas en verde.
    pt: Faça 500 gravações todas verdes.
    th: พูดได้สีเขียวทุกคำ 500 ครั้ง
    id: Buat 500 rekaman yang semua katanya hijau.
  metric: all_green_recordings
  threshold: 500
- id: green-shoots
  family: speaking
  icon: grass
  title:
    en: Green Shoots
    vi: Mầm xanh
    ja: 芽吹き
    es: Primeros brotes
    pt: Primeiros brotos
    th: ต้นกล้า
    id: Tunas Hijau
  description:
    en: Say 50 words that score green.
    vi: Nói 50 từ đạt màu xanh.
    ja: 緑の判定を50語で取る。
    es: Pronuncie 50 palabras en verde.
    pt: Pronuncie 50 palavras no verde.
    th: ออกเสียงได้สีเขียว 50 คำ
    id: Ucapkan 50 kata bernilai hijau.
  metric: green_words
  threshold: 50
- id: desk-plant
  family: speaking
  icon: eco
  title:
    en: Desk Plant
    vi: Cây để bàn
    ja: デスクの観葉植物
    es: Planta de oficina
    pt: Planta de mesa
    th: ต้นไม้บนโต๊ะ
    id: Tanaman Meja
  description:
    en: Say 250 words that score green.
    vi: Nói 250 từ đạt màu xanh.
    ja: 緑の判定を250語で取る。
    es: Pronuncie 250 palabras en verde.
    pt: Pronuncie 250 palavras no verde.
    th: ออกเสียงได้สีเขียว 250 คำ
    id: Ucapkan 250 kata bernilai hijau.
  metric: green_words
  threshold: 250
- id: green-thumb
  family: speaking
  icon: local-florist
  title:
    en: Green Thumb
    vi: Mát tay
    ja: 園芸名人
    es: Buena mano
    pt: Dedo verde
    th: มือเย็น
    id: Bertangan Dingin
  description:
    en: Say 1,000 words that score green.
    vi: Nói 1.000 từ đạt màu xanh.
    ja: 緑の判定を1,000語で取る。
    es: Pronuncie 1000 palabras en verde.
    pt: Pronuncie 1.000 palavras no verde.
    th: ออกเสียงได้สีเขียว 1,000 คำ
    id: Ucapkan 1.000 kata bernilai hijau.
  metric: green_words
  threshold: 1000
- id: roof-garden
  family: speaking
  icon: yard
  title:
    en: Roof Garden
    vi: Vườn sân thượng
    ja: 屋上庭園
    es: Jardín en lo alto
    pt: Jardim suspenso
    th: สวนดาดฟ้า
    id: Taman Atap
  description:
    en: Say 2,500 words that score green.
    vi: Nói 2.500 từ đạt màu xanh.
    ja: 緑の判定を2,500語で取る。
    es: Pronuncie 2500 palabras en verde.
    pt: Pronuncie 2.500 palavras no verde.
    th: ออกเสียงได้สีเขียว 2,500 คำ
    id: Ucapkan 2.500 kata bernilai hijau.
  metric: green_words
  threshold: 2500
- id: evergreen
  family: speaking
  icon: park
  title:
    en: Evergreen
    vi: Xanh bốn mùa
    ja: 常緑樹
    es: Siempre verde
    pt: Sempre verde
    th: เขียวตลอดปี
    id: Selalu Hijau
  description:
    en: Say 5,000 words that score green.
    vi: Nói 5.000 từ đạt màu xanh.
    ja: 緑の判定を5,000語で取る。
    es: Pronuncie 5000 palabras en verde.
    pt: Pronuncie 5.000 palavras no verde.
    th: ออกเสียงได้สีเขียว 5,000 คำ
    id: Ucapkan 5.000 kata bernilai hijau.
  metric: green_words
  threshold: 5000
- id: forest-of-words
  family: speaking
  icon: forest
  title:
    en: Forest of Words
    vi: Rừng từ ngữ
    ja: 言葉の森
    es: Bosque de palabras
    pt: Mata de palavras
    th: ป่าแห่งถ้อยคำ
    id: Rimba Kata
  description:
    en: Say 10,000 words that score green.
    vi: Nói 10.000 từ đạt màu xanh.
    ja: 緑の判定を10,000語で取る。
    es: Pronuncie 10 000 palabras en verde.
    pt: Pronuncie 10.000 palavras no verde.
    th: ออกเสียงได้สีเขียว 10,000 คำ
    id: Ucapkan 10.000 kata bernilai hijau.
  metric: green_words
  threshold: 10000
- id: new-hire
  family: missions
  icon: waving-hand
  title:
    en: New Hire
    vi: Lính mới
    ja: 期待の新人
    es: Cara nueva
    pt: Cara nova
    th: น้องใหม่
    id: Anak Baru
  description:
    en: Finish the mission on introducing yourself.
    vi: Hoàn thành nhiệm vụ giới thiệu bản thân.
    ja: 自己紹介のミッションを終える。
    es: Termine la misión sobre presentarse.
    pt: Conclua a missão sobre se apresentar.
    th: จบภารกิจแนะนำตัวเอง
    id: Selesaikan misi memperkenalkan diri.
  mission: introducing-yourself
- id: one-of-the-team
  family: missions
  icon: badge
  title:
    en: One of the Team
    vi: Người trong nhóm
    ja: チームの一員
    es: Parte del equipo
    pt: Parte do time
    th: ส่วนหนึ่งของทีม
    id: Bagian dari Tim
  description:
    en: Finish the last mission of "Your first week".
    vi: Hoàn thành nhiệm vụ cuối của "Tuần đầu đi làm".
    ja: 「最初の1週間」の最後のミッションを終える。
    es: Termine la última misión de "Su primera semana".
    pt: Conclua a última missão de "Sua primeira semana".
    th: จบภารกิจสุดท้ายของ "สัปดาห์แรกของคุณ"
    id: Selesaikan misi terakhir "Minggu pertama Anda".
  mission: asking-someone-to-repeat
- id: first-ring
  family: missions
  icon: call
  title:
    en: First Ring
    vi: Hồi chuông đầu
    ja: 電話デビュー
    es: Al primer timbre
    pt: Primeiro toque
    th: สายแรก
    id: Dering Pertama
  description:
    en: Finish the mission on answering the phone.
    vi: Hoàn thành nhiệm vụ nghe điện thoại.
    ja: 電話に出るミッションを終える。
    es: Termine la misión sobre contestar el teléfono.
    pt: Conclua a missão sobre atender o telefone.
    th: จบภารกิจรับโทรศัพท์
    id: Selesaikan misi menjawab telepon.
  mission: answering-the-phone
- id: phone-pro
  family: missions
  icon: phone-in-talk
  title:
    en: Phone Pro
    vi: Thạo điện thoại
    ja: 電話の達人
    es: As del teléfono
    pt: Fera no telefone
    th: เซียนโทรศัพท์
    id: Jago Telepon
  description:
    en: Finish the last mission of "On the phone".
    vi: Hoàn thành nhiệm vụ cuối của "Nói chuyện điện thoại".
    ja: 「電話応対」の最後のミッションを終える。
    es: Termine la última misión de "Al teléfono".
    pt: Conclua a última missão de "Ao telefone".
    th: จบภารกิจสุดท้ายของ "คุยโทรศัพท์"
    id: Selesaikan misi terakhir "Di telepon".
  mission: calling-in-sick
- id: office-insider
  family: missions
  icon: local-cafe
  title:
    en: Office Insider
    vi: Thổ địa công sở
    ja: オフィス通
    es: Como en casa
    pt: Já é de casa
    th: เจ้าถิ่นออฟฟิศ
    id: Hafal Kantor
  description:
    en: Finish the last mission of "Around the office".
    vi: Hoàn thành nhiệm vụ cuối của "Trong văn phòng".
    ja: 「オフィスの日常」の最後のミッションを終える。
    es: Termine la última misión de "En la oficina".
    pt: Conclua a última missão de "No escritório".
    th: จบภารกิจสุดท้ายของ "ชีวิตในออฟฟิศ"
    id: Selesaikan misi terakhir "Seputar kantor".
  mission: booking-a-meeting-room
- id: right-on-time
  family: missions
  icon: schedule
  title:
    en: Right on Time
    vi: Đúng hẹn
    ja: 段取り上手
    es: Justo a tiempo
    pt: Tudo em dia
    th: ตรงเวลาเป๊ะ
    id: Tepat Waktu
  description:
    en: Finish the last mission of "Time and tasks".
    vi: Hoàn thành nhiệm vụ cuối của "Thời gian và công việc".
    ja: 「予定と仕事の管理」の最後のミッションを終える。
    es: Termine la última misión de "Tiempo y tareas".
    pt: Conclua a última missão de "Tempo e tarefas".
    th: จบภารกิจสุดท้ายของ "เวลาและงาน"
    id: Selesaikan misi terakhir "Waktu dan tugas".
  mission: apologizing-for-a-mistake
- id: ready-for-takeoff
  family: missions
  icon: flight-takeoff
  title:
    en: Ready for Takeoff
    vi: Sẵn sàng cất cánh
    ja: 離陸準備完了
    es: A despegar
    pt: Hora de decolar
    th: พร้อมออกบิน
    id: Siap Lepas Landas
  description:
    en: Finish the last mission of "Visitors and trips".
    vi: Hoàn thành nhiệm vụ cuối của "Tiếp khách và đi công tác".
    ja: 「来客と出張」の最後のミッションを終える。
    es: Termine la última misión de "Visitas y viajes".
    pt: Conclua a última missão de "Visitas e viagens".
    th: จบภารกิจสุดท้ายของ "ผู้มาเยือนและการเดินทาง"
    id: Selesaikan misi terakhir "Tamu dan perjalanan dinas".
  mission: thanking-and-saying-goodbye
- id: diplomat
  family: missions
  icon: thumbs-up-down
  title:
    en: Diplomat
    vi: Nhà ngoại giao
    ja: 社内の外交官
    es: Pura diplomacia
    pt: Diplomata
    th: นักการทูต
    id: Sang Diplomat
  description:
    en: Finish the mission on disagreeing politely.
    vi: Hoàn thành nhiệm vụ phản đối lịch sự.
    ja: 丁寧に反対するミッションを終える。
    es: Termine la misión sobre discrepar con cortesía.
    pt: Conclua a missão sobre discordar com educação.
    th: จบภารกิจแย้งอย่างสุภาพ
    id: Selesaikan misi berbeda pendapat dengan sopan.
  mission: disagreeing-politely
- id: in-the-chair
  family: missions
  icon: event-seat
  title:
    en: In the Chair
    vi: Ghế chủ tọa
    ja: 名議長
    es: Con la batuta
    pt: No comando
    th: นั่งหัวโต๊ะ
    id: Pemimpin Rapat
  description:
    en: Finish the last mission of "Meetings".
    vi: Hoàn thành nhiệm vụ cuối của "Cuộc họp".
    ja: 「会議」の最後のミッションを終える。
    es: Termine la última misión de "Reuniones".
    pt: Conclua a última missão de "Reuniões".
    th: จบภารกิจสุดท้ายของ "การประชุม"
    id: Selesaikan misi terakhir "Rapat".
  mission: agreeing-on-action-items
- id: project-captain
  family: missions
  icon: rocket-launch
  title:
    en: Project Captain
    vi: Thuyền trưởng
    ja: 頼れるリーダー
    es: Al timón
    pt: No leme
    th: กัปตันโปรเจกต์
    id: Nakhoda Proyek
  description:
    en: Finish the last mission of "Projects".
    vi: Hoàn thành nhiệm vụ cuối của "Dự án".
    ja: 「プロジェクト」の最後のミッションを終える。
    es: Termine la última misión de "Proyectos".
    pt: Conclua a última missão de "Projetos".
    th: จบภารกิจสุดท้ายของ "โปรเจกต์"
    id: Selesaikan misi terakhir "Proyek".
  mission: reviewing-what-went-wrong
- id: deal-maker
  family: missions
  icon: handshake
  title:
    en: Deal Maker
    vi: Chốt đơn
    ja: 商談成立
    es: Trato hecho
    pt: Negócio fechado
    th: นักปิดดีล
    id: Jago Nego
  description:
    en: Finish the mission on negotiating a price.
    vi: Hoàn thành nhiệm vụ đàm phán giá.
    ja: 価格交渉のミッションを終える。
    es: Termine la misión sobre negociar un precio.
    pt: Conclua a missão sobre negociar um preço.
    th: จบภารกิจต่อรองราคา
    id: Selesaikan misi menegosiasikan harga.
  mission: negotiating-a-price
- id: client-favorite
  family: missions
  icon: support-agent
  title:
    en: Client Favorite
    vi: Được lòng khách
    ja: お客様のご指名
    es: De confianza
    pt: De confiança
    th: ขวัญใจลูกค้า
    id: Andalan Klien
  description:
    en: Finish the last mission of "Clients".
    vi: Hoàn thành nhiệm vụ cuối của "Khách hàng".
    ja: 「顧客対応」の最後のミッションを終える。
    es: Termine la última misión de "Clientes".
    pt: Conclua a última missão de "Clientes".
    th: จบภารกิจสุดท้ายของ "ลูกค้า"
    id: Selesaikan misi terakhir "Klien".
  mission: chasing-a-late-payment
- id: center-stage
  family: missions
  icon: co-present
  title:
    en: Center Stage
    vi: Làm chủ sân khấu
    ja: 舞台の主役
    es: En escena
    pt: No palco
    th: ดาวเด่นบนเวที
    id: Bintang Panggung
  description:
    en: Finish the last mission of "Presenting".
    vi: Hoàn thành nhiệm vụ cuối của "Thuyết trình".
    ja: 「プレゼンテーション」の最後のミッションを終える。
    es: Termine la última misión de "Presentaciones".
    pt: Conclua a última missão de "Apresentações".
    th: จบภารกิจสุดท้ายของ "การนำเสนอ"
    id: Selesaikan misi terakhir "Presentasi".
  mission: networking-at-a-conference
- id: moving-up
  family: missions
  icon: work
  title:
    en: Moving Up
    vi: Thăng tiến
    ja: 栄転
    es: En ascenso
    pt: Em ascensão
    th: ได้เลื่อนขั้น
    id: Naik Jabatan
  description:
    en: Finish the last mission of "Your career".
    vi: Hoàn thành nhiệm vụ cuối của "Sự nghiệp của bạn".
    ja: 「キャリア」の最後のミッションを終える。
    es: Termine la última misión de "Su carrera".
    pt: Conclua a última missão de "Sua carreira".
    th: จบภารกิจสุดท้ายของ "เส้นทางอาชีพของคุณ"
    id: Selesaikan misi terakhir "Karier Anda".
  mission: handing-over-your-work
- id: opening-night
  family: missions
  icon: theater-comedy
  title:
    en: Opening Night
    vi: Vai diễn đầu
    ja: 初舞台
    es: Noche de estreno
    pt: Noite de estreia
    th: รอบปฐมทัศน์
    id: Pentas Perdana
  description:
    en: Complete your first roleplay.
    vi: Hoàn thành bài nhập vai đầu tiên.
    ja: 初めてのロールプレイを終える。
    es: Complete su primer juego de roles.
    pt: Conclua sua primeira simulação.
    th: จบบทบาทสมมติบทแรก
    id: Selesaikan latihan peran pertama.
  metric: roleplays_completed
  threshold: 1
- id: scene-partner
  family: missions
  icon: people
  title:
    en: Scene Partner
    vi: Bạn diễn ăn ý
    ja: 名コンビ
    es: Buen dúo
    pt: Boa dupla
    th: คู่ซ้อมบท
    id: Lawan Main
  description:
    en: Complete 5 roleplays.
    vi: Hoàn thành 5 bài nhập vai.
    ja: ロールプレイを5本終える。
    es: Complete 5 juegos de roles.
    pt: Conclua 5 simulações.
    th: จบบทบาทสมมติ 5 บท
    id: Selesaikan 5 latihan peran.
  metric: roleplays_completed
  threshold: 5
- id: in-character
  family: missions
  icon: face
  title:
    en: In Character
    vi: Tròn vai
    ja: 役になりきる
    es: En su papel
    pt: No personagem
    th: อินกับบท
    id: Menjiwai Peran
  description:
    en: Complete 15 roleplays.
    vi: Hoàn thành 15 bài nhập vai.
    ja: ロールプレイを15本終える。
    es: Complete 15 juegos de roles.
    pt: Conclua 15 simulações.
    th: จบบทบาทสมมติ 15 บท
    id: Selesaikan 15 latihan peran.
  metric: roleplays_completed
  threshold: 15
- id: leading-role
  family: missions
  icon: theaters
  title:
    en: Leading Role
    vi: Vai chính
    ja: 堂々の主演
    es: Protagonista
    pt: Protagonista
    th: นักแสดงนำ
    id: Pemeran Utama
  description:
    en: Complete 30 roleplays.
    vi: Hoàn thành 30 bài nhập vai.
    ja: ロールプレイを30本終える。
    es: Complete 30 juegos de roles.
    pt: Conclua 30 simulações.
    th: จบบทบาทสมมติ 30 บท
    id: Selesaikan 30 latihan peran.
  metric: roleplays_completed
  threshold: 30
- id: standing-ovation
  family: missions
  icon: celebration
  title:
    en: Standing Ovation
    vi: Vỗ tay vang dội
    ja: 拍手喝采
    es: Ovación de pie
    pt: Aplausos de pé
    th: ปรบมือกึกก้อง
    id: Tepuk Meriah
  description:
    en: Complete all 55 roleplays.
    vi: Hoàn thành cả 55 bài nhập vai.
    ja: 全55本のロールプレイを終える。
    es: Complete los 55 juegos de roles.
    pt: Conclua as 55 simulações.
    th: จบบทบาทสมมติครบ 55 บท
    id: Selesaikan seluruh 55 latihan peran.
  metric: roleplays_completed
  threshold: 55
- id: clocked-in
  family: lessons
  icon: login
  title:
    en: Clocked In
    vi: Vào ca
    ja: 初出勤
    es: Manos a la obra
    pt: Ponto batido
    th: ตอกบัตรเข้างาน
    id: Mulai Bertugas
  description:
    en: Complete your first lesson.
    vi: Hoàn thành bài học đầu tiên.
    ja: 最初のレッスンを終える。
    es: Complete su primera lección.
    pt: Conclua sua primeira lição.
    th: เรียนจบบทแรก
    id: Selesaikan pelajaran pertama.
  metric: lessons_completed
  threshold: 1
- id: high-five
  family: lessons
  icon: back-hand
  title:
    en: High Five
    vi: Đập tay nào
    ja: ハイタッチ
    es: Choque esos cinco
    pt: Toca aqui
    th: ไฮไฟว์
    id: Tos Dulu
  description:
    en: Complete 5 lessons.
    vi: Hoàn thành 5 bài học.
    ja: レッスンを5つ終える。
    es: Complete 5 lecciones.
    pt: Conclua 5 lições.
    th: เรียนจบ 5 บท
    id: Selesaikan 5 pelajaran.
  metric: lessons_completed
  threshold: 5
- id: settling-in
  family: lessons
  icon: chair
  title:
    en: Settling In
    vi: Quen việc
    ja: 慣れてきた
    es: Tomando ritmo
    pt: Pegando o jeito
    th: เริ่มเข้าที่
    id: Mulai Betah
  description:
    en: Complete 10 lessons.
    vi: Hoàn thành 10 bài học.
    ja: レッスンを10個終える。
    es: Complete 10 lecciones.
    pt: Conclua 10 lições.
    th: เรียนจบ 10 บท
    id: Selesaikan 10 pelajaran.
  metric: lessons_completed
  threshold: 10
- id: busy-bee
  family: lessons
  icon: emoji-nature
  title:
    en: Busy Bee
    vi: Ong chăm chỉ
    ja: 働きバチ
    es: Como hormiguita
    pt: Formiguinha
    th: ผึ้งงาน
    id: Lebah Pekerja
  description:
    en: Complete 25 lessons.
    vi: Hoàn thành 25 bài học.
    ja: レッスンを25個終える。
    es: Complete 25 lecciones.
    pt: Conclua 25 lições.
    th: เรียนจบ 25 บท
    id: Selesaikan 25 pelajaran.
  metric: lessons_completed
  threshold: 25
- id: full-steam
  family: lessons
  icon: speed
  title:
    en: Full Steam
    vi: Hết tốc lực
    ja: エンジン全開
    es: A toda máquina
    pt: A todo vapor
    th: เต็มสูบ
    id: Tancap Gas
  description:
    en: Complete 50 lessons.
    vi: Hoàn thành 50 bài học.
    ja: レッスンを50個終える。
    es: Complete 50 lecciones.
    pt: Conclua 50 lições.
    th: เรียนจบ 50 บท
    id: Selesaikan 50 pelajaran.
  metric: lessons_completed
  threshold: 50
- id: over-halfway
  family: lessons
  icon: hiking
  title:
    en: Over Halfway
    vi: Qua nửa chặng
    ja: 折り返し地点
    es: Medio camino
    pt: Meio caminho
    th: เกินครึ่งทาง
    id: Separuh Jalan
  description:
    en: Complete 90 lessons.
    vi: Hoàn thành 90 bài học.
    ja: レッスンを90個終える。
    es: Complete 90 lecciones.
    pt: Conclua 90 lições.
    th: เรียนจบ 90 บท
    id: Selesaikan 90 pelajaran.
  metric: lessons_completed
  threshold: 90
- id: old-hand
  family: lessons
  icon: engineering
  title:
    en: Old Hand
    vi: Lão luyện
    ja: ベテラン
    es: Con oficio
    pt: Prata da casa
    th: มือเก๋า
    id: Kenyang Ilmu
  description:
    en: Complete 120 lessons.
    vi: Hoàn thành 120 bài học.
    ja: レッスンを120個終える。
    es: Complete 120 lecciones.
    pt: Conclua 120 lições.
    th: เรียนจบ 120 บท
    id: Selesaikan 120 pelajaran.
  metric: lessons_completed
  threshold: 120
- id: home-stretch
  family: lessons
  icon: sports-score
  title:
    en: Home Stretch
    vi: Chặng nước rút
    ja: ラストスパート
    es: Recta final
    pt: Reta final
    th: โค้งสุดท้าย
    id: Putaran Terakhir
  description:
    en: Complete 150 lessons.
    vi: Hoàn thành 150 bài học.
    ja: レッスンを150個終える。
    es: Complete 150 lecciones.
    pt: Conclua 150 lições.
    th: เรียนจบ 150 บท
    id: Selesaikan 150 pelajaran.
  metric: lessons_completed
  threshold: 150
- id: graduation-day
  family: lessons
  icon: school
  title:
    en: Graduation Day
    vi: Ngày tốt nghiệp
    ja: 卒業の日
    es: Graduación
    pt: Formatura
    th: วันรับปริญญา
    id: Hari Wisuda
  description:
    en: Complete all 179 lessons.
    vi: Hoàn thành cả 179 bài học.
    ja: 全179レッスンを終える。
    es: Complete las 179 lecciones.
    pt: Conclua as 179 lições.
    th: เรียนจบครบ 179 บท
    id: Selesaikan seluruh 179 pelajaran.
  metric: lessons_completed
  threshold: 179
- id: gold-star
  family: lessons
  icon: star
  title:
    en: Gold Star
    vi: Điểm son
    ja: 花まる
    es: Estrella dorada
    pt: Estrelinha
    th: ดาวทอง
    id: Bintang Emas
  description:
    en: Score 90 or more in a lesson.
    vi: Đạt từ 90 điểm trong một bài học.
    ja: レッスンで90点以上を取る。
    es: Obtenga 90 o más en una lección.
    pt: Tire 90 ou mais em uma lição.
    th: ได้ 90 คะแนนขึ้นไปใน 1 บท
    id: Raih nilai 90 ke atas di satu pelajaran.
  metric: high_score_lessons
  threshold: 1
- id: no-fluke
  family: lessons
  icon: track-changes
  title:
    en: No Fluke
    vi: Không hề ăn may
    ja: まぐれじゃない
    es: No fue suerte
    pt: Não foi sorte
    th: ไม่ใช่ฟลุก
    id: Bukan Kebetulan
  description:
    en: Score 90 or more in 5 lessons.
    vi: Đạt từ 90 điểm trong 5 bài học.
    ja: 5レッスンで90点以上を取る。
    es: Obtenga 90 o más en 5 lecciones.
    pt: Tire 90 ou mais em 5 lições.
    th: ได้ 90 คะแนนขึ้นไปใน 5 บท
    id: Raih nilai 90 ke atas di 5 pelajaran.
  metric: high_score_lessons
  threshold: 5
- id: quality-control
  family: lessons
  icon: verified
  title:
    en: Quality Control
    vi: Chuẩn chất lượng
    ja: 品質保証
    es: Sello de calidad
    pt: Selo de qualidade
    th: คุณภาพคับแก้ว
    id: Mutu Terjamin
  description:
    en: Score 90 or more in 20 lessons.
    vi: Đạt từ 90 điểm trong 20 bài học.
    ja: 20レッスンで90点以上を取る。
    es: Obtenga 90 o más en 20 lecciones.
    pt: Tire 90 ou mais em 20 lições.
    th: ได้ 90 คะแนนขึ้นไปใน 20 บท
    id: Raih nilai 90 ke atas di 20 pelajaran.
  metric: high_score_lessons
  threshold: 20
- id: top-performer
  family: lessons
  icon: military-tech
  title:
    en: Top Performer
    vi: Nhân viên ưu tú
    ja: 職場のエース
    es: Cuadro de honor
    pt: Destaque do time
    th: พนักงานดีเด่น
    id: Karyawan Teladan
  description:
    en: Score 90 or more in 50 lessons.
    vi: Đạt từ 90 điểm trong 50 bài học.
    ja: 50レッスンで90点以上を取る。
    es: Obtenga 90 o más en 50 lecciones.
    pt: Tire 90 ou mais em 50 lições.
    th: ได้ 90 คะแนนขึ้นไปใน 50 บท
    id: Raih nilai 90 ke atas di 50 pelajaran.
  metric: high_score_lessons
  threshold: 50
- id: hall-of-fame
  family: lessons
  icon: emoji-events
  title:
    en: Hall of Fame
    vi: Bảng vàng
    ja: 殿堂入り
    es: Salón de la fama
    pt: Galeria da fama
    th: หอเกียรติยศ
    id: Tinta Emas
  description:
    en: Score 90 or more in 100 lessons.
    vi: Đạt từ 90 điểm trong 100 bài học.
    ja: 100レッスンで90点以上を取る。
    es: Obtenga 90 o más en 100 lecciones.
    pt: Tire 90 ou mais em 100 lições.
    th: ได้ 90 คะแนนขึ้นไปใน 100 บท
    id: Raih nilai 90 ke atas di 100 pelajaran.
  metric: high_score_lessons
  threshold: 100
- id: spark
  family: streak
  icon: flare
  title:
    en: Spark
    vi: Tia lửa
    ja: 小さな火種
    es: Chispa
    pt: Faísca
    th: ประกายไฟ
    id: Percikan Api
  description:
    en: Practice 3 days in a row.
    vi: Luyện tập 3 ngày liên tiếp.
    ja: 3日連続で学習する。
    es: Practique 3 días seguidos.
    pt: Pratique 3 dias seguidos.
    th: ฝึกติดต่อกัน 3 วัน
    id: Berlatih 3 hari berturut-turut.
  metric: best_streak
  threshold: 3
- id: full-week
  family: streak
  icon: date-range
  title:
    en: Full Week
    vi: Trọn một tuần
    ja: 脱・三日坊主
    es: Semana redonda
    pt: Semana cheia
    th: ครบสัปดาห์
    id: Sepekan Penuh
  description:
    en: Practice 7 days in a row.
    vi: Luyện tập 7 ngày liên tiếp.
    ja: 7日連続で学習する。
    es: Practique 7 días seguidos.
    pt: Pratique 7 dias seguidos.
    th: ฝึกติดต่อกัน 7 วัน
    id: Berlatih 7 hari berturut-turut.
  metric: best_streak
  threshold: 7
- id: on-a-roll
  family: streak
  icon: directions-bike
  title:
    en: On a Roll
    vi: Đang vào guồng
    ja: 波に乗る
    es: Sobre ruedas
    pt: No embalo
    th: เครื่องติด
    id: Terus Melaju
  description:
    en: Practice 14 days in a row.
    vi: Luyện tập 14 ngày liên tiếp.
    ja: 14日連続で学習する。
    es: Practique 14 días seguidos.
    pt: Pratique 14 dias seguidos.
    th: ฝึกติดต่อกัน 14 วัน
    id: Berlatih 14 hari berturut-turut.
  metric: best_streak
  threshold: 14
- id: on-fire
  family: streak
  icon: local-fire-department
  title:
    en: On Fire
    vi: Rực lửa
    ja: 燃える闘志
    es: En llamas
    pt: Pegando fogo
    th: ไฟแรง
    id: Membara
  description:
    en: Practice 30 days in a row.
    vi: Luyện tập 30 ngày liên tiếp.
    ja: 30日連続で学習する。
    es: Practique 30 días seguidos.
    pt: Pratique 30 dias seguidos.
    th: ฝึกติดต่อกัน 30 วัน
    id: Berlatih 30 hari berturut-turut.
  metric: best_streak
  threshold: 30
- id: rain-or-shine
  family: streak
  icon: umbrella
  title:
    en: Rain or Shine
    vi: Bất kể nắng mưa
    ja: 雨の日も風の日も
    es: Llueva o truene
    pt: Chuva ou sol
    th: ไม่หวั่นแดดฝน
    id: Hujan atau Panas
  description:
    en: Practice 60 days in a row.
    vi: Luyện tập 60 ngày liên tiếp.
    ja: 60日連続で学習する。
    es: Practique 60 días seguidos.
    pt: Pratique 60 dias seguidos.
    th: ฝึกติดต่อกัน 60 วัน
    id: Berlatih 60 hari berturut-turut.
  metric: best_streak
  threshold: 60
- id: unstoppable
  family: streak
  icon: bolt
  title:
    en: Unstoppable
    vi: Không gì cản nổi
    ja: もう止まらない
    es: Imparable
    pt: Ninguém segura
    th: ฉุดไม่อยู่
    id: Tak Terbendung
  description:
    en: Practice 100 days in a row.
    vi: Luyện tập 100 ngày liên tiếp.
    ja: 100日連続で学習する。
    es: Practique 100 días seguidos.
    pt: Pratique 100 dias seguidos.
    th: ฝึกติดต่อกัน 100 วัน
    id: Berlatih 100 hari berturut-turut.
  metric: best_streak
  threshold: 100
- id: around-the-sun
  family: streak
  icon: wb-sunny
  title:
    en: Around the Sun
    vi: Một vòng mặt trời
    ja: 一年皆勤賞
    es: Vuelta al sol
    pt: Volta ao sol
    th: รอบดวงอาทิตย์
    id: Keliling Matahari
  description:
    en: Practice 365 days in a row.
    vi: Luyện tập 365 ngày liên tiếp.
    ja: 365日連続で学習する。
    es: Practique 365 días seguidos.
    pt: Pratique 365 dias seguidos.
    th: ฝึกติดต่อกัน 365 วัน
    id: Berlatih 365 hari berturut-turut.
  metric: best_streak
  threshold: 365
- id: showing-up
  family: streak
  icon: how-to-reg
  title:
    en: Showing Up
    vi: Có mặt!
    ja: 出席よし
    es: ¡Presente!
    pt: Presente!
    th: มาตามนัด
    id: Hadir!
  description:
    en: Practice on 5 different days.
    vi: Luyện tập tổng cộng 5 ngày.
    ja: 通算5日学習する。
    es: Practique 5 días en total.
    pt: Pratique 5 dias no total.
    th: ฝึกรวม 5 วัน
    id: Berlatih total 5 hari.
  metric: active_days
  threshold: 5
- id: familiar-face
  family: streak
  icon: emoji-people
  title:
    en: Familiar Face
    vi: Gương mặt quen
    ja: おなじみの顔
    es: Cara conocida
    pt: Rosto conhecido
    th: คนคุ้นหน้า
    id: Wajah Akrab
  description:
    en: Practice on 20 different days.
    vi: Luyện tập tổng cộng 20 ngày.
    ja: 通算20日学習する。
    es: Practique 20 días en total.
    pt: Pratique 20 dias no total.
    th: ฝึกรวม 20 วัน
    id: Berlatih total 20 hari.
  metric: active_days
  threshold: 20
- id: the-usual-please
  family: streak
  icon: coffee
  title:
    en: The Usual, Please
    vi: Khách ruột
    ja: いつもの常連
    es: Lo de siempre
    pt: O de sempre
    th: ขาประจำ
    id: Pelanggan Setia
  description:
    en: Practice on 50 different days.
    vi: Luyện tập tổng cộng 50 ngày.
    ja: 通算50日学習する。
    es: Practique 50 días en total.
    pt: Pratique 50 dias no total.
    th: ฝึกรวม 50 วัน
    id: Berlatih total 50 hari.
  metric: active_days
  threshold: 50
- id: force-of-habit
  family: streak
  icon: event-repeat
  title:
    en: Force of Habit
    vi: Đã thành nếp
    ja: 継続は力なり
    es: Ya es costumbre
    pt: Força do hábito
    th: ติดเป็นนิสัย
    id: Bisa karena Biasa
  description:
    en: Practice on 100 different days.
    vi: Luyện tập tổng cộng 100 ngày.
    ja: 通算100日学習する。
    es: Practique 100 días en total.
    pt: Pratique 100 dias no total.
    th: ฝึกรวม 100 วัน
    id: Berlatih total 100 hari.
  metric: active_days
  threshold: 100
- id: work-anniversary
  family: streak
  icon: cake
  title:
    en: Work Anniversary
    vi: Thâm niên
    ja: 勤続表彰
    es: Un año laboral
    pt: Tempo de casa
    th: ครบรอบปีทำงาน
    id: Setahun Mengabdi
  description:
    en: Practice on 250 different days.
    vi: Luyện tập tổng cộng 250 ngày.
    ja: 通算250日学習する。
    es: Practique 250 días en total.
    pt: Pratique 250 dias no total.
    th: ฝึกรวม 250 วัน
    id: Berlatih total 250 hari.
  metric: active_days
  threshold: 250
- id: rings-a-bell
  family: review
  icon: replay
  title:
    en: Rings a Bell
    vi: Nghe quen quen
    ja: 見覚えあり
    es: Me suena
    pt: Disso eu lembro
    th: คุ้น ๆ นะ
    id: Masih Ingat
  description:
    en: Answer a review question correctly.
    vi: Trả lời đúng một câu ôn tập.
    ja: 復習問題に初めて正解する。
    es: Acierte una pregunta de repaso.
    pt: Acerte uma questão de revisão.
    th: ตอบข้อทบทวนถูก 1 ข้อ
    id: Jawab satu soal ulasan dengan benar.
  metric: correct_reviews
  threshold: 1
- id: double-checker
  family: review
  icon: fact-check
  title:
    en: Double-Checker
    vi: Ôn đâu chắc đó
    ja: 指差し確認
    es: Doble revisión
    pt: Tudo conferido
    th: นักทวน
    id: Rajin Mengulang
  description:
    en: Answer 25 review questions correctly.
    vi: Trả lời đúng 25 câu ôn tập.
    ja: 復習問題に25問正解する。
    es: Acierte 25 preguntas de repaso.
    pt: Acerte 25 questões de revisão.
    th: ตอบข้อทบทวนถูก 25 ข้อ
    id: Jawab 25 soal ulasan dengan benar.
  metric: correct_reviews
  threshold: 25
- id: sharp-mind
  family: review
  icon: lightbulb
  title:
    en: Sharp Mind
    vi: Đầu óc nhạy bén
    ja: 頭が冴える
    es: Mente ágil
    pt: Mente afiada
    th: หัวไว
    id: Otak Encer
  description:
    en: Answer 100 review questions correctly.
    vi: Trả lời đúng 100 câu ôn tập.
    ja: 復習問題に100問正解する。
    es: Acierte 100 preguntas de repaso.
    pt: Acerte 100 questões de revisão.
    th: ตอบข้อทบทวนถูก 100 ข้อ
    id: Jawab 100 soal ulasan dengan benar.
  metric: correct_reviews
  threshold: 100
- id: safely-backed-up
  family: review
  icon: cloud-done
  title:
    en: Safely Backed Up
    vi: Đã sao lưu
    ja: バックアップ完了
    es: Todo respaldado
    pt: Backup feito
    th: สำรองไว้ในหัว
    id: Tersimpan Aman
  description:
    en: Answer 500 review questions correctly.
    vi: Trả lời đúng 500 câu ôn tập.
    ja: 復習問題に500問正解する。
    es: Acierte 500 preguntas de repaso.
    pt: Acerte 500 questões de revisão.
    th: ตอบข้อทบทวนถูก 500 ข้อ
    id: Jawab 500 soal ulasan dengan benar.
  metric: correct_reviews
  threshold: 500
- id: total-recall
  family: review
  icon: psychology
  title:
    en: Total Recall
    vi: Siêu trí nhớ
    ja: 記憶の達人
    es: Memoria de hierro
    pt: Memória de ferro
    th: ความจำเป็นเลิศ
    id: Ingatan Tajam
  description:
    en: Answer 1,000 review questions correctly.
    vi: Trả lời đúng 1.000 câu ôn tập.
    ja: 復習問題に1,000問正解する。
    es: Acierte 1000 preguntas de repaso.
    pt: Acerte 1.000 questões de revisão.
    th: ตอบข้อทบทวนถูก 1,000 ข้อ
    id: Jawab 1.000 soal ulasan dengan benar.
  metric: correct_reviews
  threshold: 1000
- id: starter-kit
  family: review
  icon: backpack
  title:
    en: Starter Kit
    vi: Hành trang đầu
    ja: 入門セット
    es: Kit básico
    pt: Kit básico
    th: ชุดเริ่มต้น
    id: Bekal Awal
  description:
    en: Learn 20 words, phrases or patterns.
    vi: Học 20 từ, cụm từ hoặc mẫu câu.
    ja: 表現を20個学ぶ。
    es: Aprenda 20 expresiones.
    pt: Aprenda 20 expressões.
    th: เรียนคำและสำนวน 20 รายการ
    id: Pelajari 20 ungkapan.
  metric: concepts_learned
  threshold: 20
- id: full-toolbox
  family: review
  icon: home-repair-service
  title:
    en: Full Toolbox
    vi: Đủ đồ nghề
    ja: 頼れる道具箱
    es: Buen repertorio
    pt: Bom repertório
    th: เครื่องมือครบ
    id: Perkakas Lengkap
  description:
    en: Learn 100 words, phrases or patterns.
    vi: Học 100 từ, cụm từ hoặc mẫu câu.
    ja: 表現を100個学ぶ。
    es: Aprenda 100 expresiones.
    pt: Aprenda 100 expressões.
    th: เรียนคำและสำนวน 100 รายการ
    id: Pelajari 100 ungkapan.
  metric: concepts_learned
  threshold: 100
- id: well-stocked
  family: review
  icon: inventory-2
  title:
    en: Well Stocked
    vi: Vốn từ dồi dào
    ja: 豊富な引き出し
    es: Bien surtido
    pt: Estoque cheio
    th: สต็อกแน่น
    id: Stok Melimpah
  description:
    en: Learn 250 words, phrases or patterns.
    vi: Học 250 từ, cụm từ hoặc mẫu câu.
    ja: 表現を250個学ぶ。
    es: Aprenda 250 expresiones.
    pt: Aprenda 250 expressões.
    th: เรียนคำและสำนวน 250 รายการ
    id: Pelajari 250 ungkapan.
  metric: concepts_learned
  threshold: 250
- id: word-warehouse
  family: review
  icon: warehouse
  title:
    en: Word Warehouse
    vi: Kho từ vựng
    ja: 言葉の宝庫
    es: Almacén de frases
    pt: Armazém de frases
    th: คลังสำนวน
    id: Gudang Kata
  description:
    en: Learn 500 words, phrases or patterns.
    vi: Học 500 từ, cụm từ hoặc mẫu câu.
    ja: 表現を500個学ぶ。
    es: Aprenda 500 expresiones.
    pt: Aprenda 500 expressões.
    th: เรียนคำและสำนวน 500 รายการ
    id: Pelajari 500 ungkapan.
  metric: concepts_learned
  threshold: 500
- id: human-dictionary
  family: review
  icon: menu-book
  title:
    en: Human Dictionary
    vi: Từ điển sống
    ja: 生き字引
    es: Diccionario vivo
    pt: Dicionário vivo
    th: พจนานุกรมเดินได้
    id: Kamus Berjalan
  description:
    en: Learn all 716 words, phrases and patterns.
    vi: Học cả 716 từ, cụm từ và mẫu câu.
    ja: 全716個の表現を学ぶ。
    es: Aprenda las 716 expresiones.
    pt: Aprenda as 716 expressões.
    th: เรียนคำและสำนวนครบ 716 รายการ
    id: Pelajari seluruh 716 ungkapan.
  metric: concepts_learned
  threshold: 716
- id: it-stuck
  family: review
  icon: push-pin
  title:
    en: It Stuck
    vi: Nhớ rồi nhé
    ja: 身についた
    es: Ya es mía
    pt: Ficou na cabeça
    th: จำได้แล้ว
    id: Sudah Melekat
  description:
    en: Master a word, phrase or pattern in reviews.
    vi: Ôn đến thành thạo một từ, cụm từ hoặc mẫu câu.
    ja: 復習で表現を1つ習得する。
    es: Domine una expresión con los repasos.
    pt: Domine uma expressão nas revisões.
    th: ทบทวนคำหรือสำนวนจนแม่น 1 รายการ
    id: Kuasai satu ungkapan lewat ulasan.
  metric: concepts_mastered
  threshold: 1
- id: by-heart
  family: review
  icon: favorite
  title:
    en: By Heart
    vi: Thuộc lòng
    ja: そらで言える
    es: De memoria
    pt: De cor
    th: จำขึ้นใจ
    id: Di Luar Kepala
  description:
    en: Master 25 words, phrases or patterns.
    vi: Thành thạo 25 từ, cụm từ hoặc mẫu câu.
    ja: 表現を25個習得する。
    es: Domine 25 expresiones.
    pt: Domine 25 expressões.
    th: จำคำและสำนวนได้แม่น 25 รายการ
    id: Kuasai 25 ungkapan.
  metric: concepts_mastered
  threshold: 25
- id: second-nature
  family: review
  icon: self-improvement
  title:
    en: Second Nature
    vi: Thành phản xạ
    ja: 口が覚えた
    es: Sale solo
    pt: Na ponta da língua
    th: พูดติดปาก
    id: Sudah Refleks
  description:
    en: Master 100 words, phrases or patterns.
    vi: Thành thạo 100 từ, cụm từ hoặc mẫu câu.
    ja: 表現を100個習得する。
    es: Domine 100 expresiones.
    pt: Domine 100 expressões.
    th: จำคำและสำนวนได้แม่น 100 รายการ
    id: Kuasai 100 ungkapan.
  metric: concepts_mastered
  threshold: 100
- id: set-in-stone
  family: review
  icon: foundation
  title:
    en: Set in Stone
    vi: Khắc vào đá
    ja: 揺るがぬ土台
    es: Grabado en piedra
    pt: Gravado na pedra
    th: สลักลงหิน
    id: Terukir di Batu
  description:
    en: Master 300 words, phrases or patterns.
    vi: Thành thạo 300 từ, cụm từ hoặc mẫu câu.
    ja: 表現を300個習得する。
    es: Domine 300 expresiones.
    pt: Domine 300 expressões.
    th: จำคำและสำนวนได้แม่น 300 รายการ
    id: Kuasai 300 ungkapan.
  metric: concepts_mastered
  threshold: 300
- id: black-belt
  family: review
  icon: sports-martial-arts
  title:
    en: Black Belt
    vi: Đai đen
    ja: 黒帯
    es: Cinturón negro
    pt: Faixa preta
    th: สายดำ
    id: Sabuk Hitam
  description:
    en: Master 500 words, phrases or patterns.
    vi: Thành thạo 500 từ, cụm từ hoặc mẫu câu.
    ja: 表現を500個習得する。
    es: Domine 500 expresiones.
    pt: Domine 500 expressões.
    th: จำคำและสำนวนได้แม่น 500 รายการ
    id: Kuasai 500 ungkapan.
  metric: concepts_mastered
  threshold: 500
- id: page-one
  family: library
  icon: article
  title:
    en: Page One
    vi: Trang đầu tiên
    ja: 最初の1ページ
    es: Primera página
    pt: Primeira página
    th: หน้าแรก
    id: Halaman Pertama
  description:
    en: Finish your first article.
    vi: Đọc xong bài đầu tiên.
    ja: 最初の記事を読み終える。
    es: Termine su primera lectura.
    pt: Termine sua primeira leitura.
    th: อ่านจบบทความแรก
    id: Selesaikan bacaan pertama.
  metric: reads_finished
  threshold: 1
- id: morning-paper
  family: library
  icon: newspaper
  title:
    en: Morning Paper
    vi: Báo buổi sáng
    ja: 朝刊の習慣
    es: Café y periódico
    pt: Café com jornal
    th: ข่าวยามเช้า
    id: Koran Pagi
  description:
    en: Finish 5 articles.
    vi: Đọc xong 5 bài.
    ja: 記事を5本読み終える。
    es: Termine 5 lecturas.
    pt: Termine 5 leituras.
    th: อ่านจบ 5 บทความ
    id: Selesaikan 5 bacaan.
  metric: reads_finished
  threshold: 5
- id: page-turner
  family: library
  icon: auto-stories
  title:
    en: Page Turner
    vi: Đọc say sưa
    ja: 読書に夢中
    es: Una página más
    pt: Só mais uma
    th: วางไม่ลง
    id: Asyik Membaca
  description:
    en: Finish 20 articles.
    vi: Đọc xong 20 bài.
    ja: 記事を20本読み終える。
    es: Termine 20 lecturas.
    pt: Termine 20 leituras.
    th: อ่านจบ 20 บทความ
    id: Selesaikan 20 bacaan.
  metric: reads_finished
  threshold: 20
- id: bookworm
  family: library
  icon: local-library
  title:
    en: Bookworm
    vi: Mọt sách
    ja: 本の虫
    es: Devoralibros
    pt: Devora-livros
    th: หนอนหนังสือ
    id: Kutu Buku
  description:
    en: Finish 50 articles.
    vi: Đọc xong 50 bài.
    ja: 記事を50本読み終える。
    es: Termine 50 lecturas.
    pt: Termine 50 leituras.
    th: อ่านจบ 50 บทความ
    id: Selesaikan 50 bacaan.
  metric: reads_finished
  threshold: 50
- id: armchair-mba
  family: library
  icon: insights
  title:
    en: Armchair MBA
    vi: MBA tại gia
    ja: おうちでMBA
    es: MBA de sillón
    pt: MBA de sofá
    th: MBA ที่บ้าน
    id: MBA Rumahan
  description:
    en: Finish 100 articles.
    vi: Đọc xong 100 bài.
    ja: 記事を100本読み終える。
    es: Termine 100 lecturas.
    pt: Termine 100 leituras.
    th: อ่านจบ 100 บทความ
    id: Selesaikan 100 bacaan.
  metric: reads_finished
  threshold: 100
- id: cover-to-cover
  family: library
  icon: library-books
  title:
    en: Cover to Cover
    vi: Không sót trang
    ja: 全巻読破
    es: De tapa a tapa
    pt: De capa a capa
    th: อ่านเกลี้ยงชั้น
    id: Tamat Semua
  description:
    en: Finish all 156 articles.
    vi: Đọc xong cả 156 bài.
    ja: 全156本の記事を読み終える。
    es: Termine las 156 lecturas.
    pt: Termine as 156 leituras.
    th: อ่านจบครบ 156 บทความ
    id: Selesaikan seluruh 156 bacaan.
  metric: reads_finished
  threshold: 156
- id: note-to-self
  family: library
  icon: bookmark-add
  title:
    en: Note to Self
    vi: Ghi lại kẻo quên
    ja: まずはメモ
    es: Tomo nota
    pt: Anotado
    th: จดกันลืม
    id: Catat Dulu
  description:
    en: Save your first word.
    vi: Lưu từ đầu tiên.
    ja: 最初の単語を保存する。
    es: Guarde su primera palabra.
    pt: Salve sua primeira palavra.
    th: บันทึกคำศัพท์คำแรก
    id: Simpan kata pertama.
  metric: words_saved
  threshold: 1
- id: sticky-notes
  family: library
  icon: sticky-note-2
  title:
    en: Sticky Notes
    vi: Giấy nhớ đầy bàn
    ja: 付箋だらけ
    es: Notas adhesivas
    pt: Mural de notas
    th: โน้ตเต็มโต๊ะ
    id: Catatan Tempel
  description:
    en: Save 25 words.
    vi: Lưu 25 từ.
    ja: 単語を25語保存する。
    es: Guarde 25 palabras.
    pt: Salve 25 palavras.
    th: บันทึกคำศัพท์ 25 คำ
    id: Simpan 25 kata.
  metric: words_saved
  threshold: 25
- id: word-collector
  family: library
  icon: collections-bookmark
  title:
    en: Word Collector
    vi: Nhà sưu tầm từ
    ja: 単語コレクター
    es: Coleccionista
    pt: Caça-palavras
    th: นักสะสมคำ
    id: Kolektor Kata
  description:
    en: Save 100 words.
    vi: Lưu 100 từ.
    ja: 単語を100語保存する。
    es: Guarde 100 palabras.
    pt: Salve 100 palavras.
    th: บันทึกคำศัพท์ 100 คำ
    id: Simpan 100 kata.
  metric: words_saved
  threshold: 100
- id: archivist
  family: library
  icon: archive
  title:
    en: Archivist
    vi: Người giữ sổ
    ja: 辞書の編集者
    es: Archivista
    pt: Arquivista
    th: บรรณารักษ์
    id: Juru Arsip
  description:
    en: Save 300 words.
    vi: Lưu 300 từ.
    ja: 単語を300語保存する。
    es: Guarde 300 palabras.
    pt: Salve 300 palavras.
    th: บันทึกคำศัพท์ 300 คำ
    id: Simpan 300 kata.
  metric: words_saved
  threshold: 300
- id: ready-to-send
  family: library
  icon: send
  title:
    en: Ready to Send
    vi: Sẵn sàng gửi
    ja: 送信準備OK
    es: Listo para enviar
    pt: É só enviar
    th: พร้อมส่ง
    id: Siap Kirim
  description:
    en: Complete your first email template.
    vi: Hoàn thành mẫu email đầu tiên.
    ja: 最初のメールテンプレートを仕上げる。
    es: Complete su primera plantilla de correo.
    pt: Conclua seu primeiro modelo de e-mail.
    th: เขียนอีเมลจากแม่แบบฉบับแรก
    id: Selesaikan templat email pertama.
  metric: templates_completed
  threshold: 1
- id: best-regards
  family: library
  icon: mail
  title:
    en: Best Regards
    vi: Trân trọng
    ja: 拝啓と敬具
    es: Saludos cordiales
    pt: Atenciosamente
    th: ด้วยความนับถือ
    id: Salam Hormat
  description:
    en: Complete 5 email templates.
    vi: Hoàn thành 5 mẫu email.
    ja: メールテンプレートを5通仕上げる。
    es: Complete 5 plantillas de correo.
    pt: Conclua 5 modelos de e-mail.
    th: เขียนอีเมลจากแม่แบบ 5 ฉบับ
    id: Selesaikan 5 templat email.
  metric: templates_completed
  threshold: 5
- id: quick-reply
  family: library
  icon: keyboard
  title:
    en: Quick Reply
    vi: Hồi âm thần tốc
    ja: 即レス名人
    es: Respuesta rápida
    pt: Resposta rápida
    th: ตอบไว
    id: Balas Kilat
  description:
    en: Complete 25 email templates.
    vi: Hoàn thành 25 mẫu email.
    ja: メールテンプレートを25通仕上げる。
    es: Complete 25 plantillas de correo.
    pt: Conclua 25 modelos de e-mail.
    th: เขียนอีเมลจากแม่แบบ 25 ฉบับ
    id: Selesaikan 25 templat email.
  metric: templates_completed
  threshold: 25
- id: wordsmith
  family: library
  icon: history-edu
  title:
    en: Wordsmith
    vi: Cây bút công sở
    ja: 文章の匠
    es: Buena pluma
    pt: Craque da escrita
    th: ปลายปากกาทอง
    id: Perangkai Kata
  description:
    en: Complete 100 email templates.
    vi: Hoàn thành 100 mẫu email.
    ja: メールテンプレートを100通仕上げる。
    es: Complete 100 plantillas de correo.
    pt: Conclua 100 modelos de e-mail.
    th: เขียนอีเมลจากแม่แบบ 100 ฉบับ
    id: Selesaikan 100 templat email.
  metric: templates_completed
  threshold: 100
- id: inbox-zero
  family: library
  icon: mark-email-read
  title:
    en: Inbox Zero
    vi: Sạch hộp thư
    ja: 未返信ゼロ
    es: Bandeja vacía
    pt: Caixa zerada
    th: ไม่มีเมลค้าง
    id: Kotak Masuk Beres
  description:
    en: Complete all 208 email templates.
    vi: Hoàn thành cả 208 mẫu email.
    ja: 全208通のメールテンプレートを仕上げる。
    es: Complete las 208 plantillas de correo.
    pt: Conclua os 208 modelos de e-mail.
    th: เขียนอีเมลจากแม่แบบครบ 208 ฉบับ
    id: Selesaikan seluruh 208 templat email.
  metric: templates_completed
  threshold: 208
- id: first-step-up
  family: levels
  icon: stairs
  title:
    en: First Step Up
    vi: Nấc thang đầu
    ja: 最初の一段
    es: Primer peldaño
    pt: Primeiro degrau
    th: บันไดขั้นแรก
    id: Tangga Pertama
  description:
    en: Reach level 2.
    vi: Đạt cấp 2.
    ja: レベル2になる。
    es: Llegue al nivel 2.
    pt: Chegue ao nível 2.
    th: ไปถึงเลเวล 2
    id: Capai level 2.
  metric: level
  threshold: 2
- id: rising-star
  family: levels
  icon: trending-up
  title:
    en: Rising Star
    vi: Ngôi sao đang lên
    ja: 注目の若手
    es: Gran promesa
    pt: Revelação
    th: ดาวรุ่ง
    id: Naik Daun
  description:
    en: Reach level 5.
    vi: Đạt cấp 5.
    ja: レベル5になる。
    es: Llegue al nivel 5.
    pt: Chegue ao nível 5.
    th: ไปถึงเลเวล 5
    id: Capai level 5.
  metric: level
  threshold: 5
- id: team-lead
  family: levels
  icon: groups
  title:
    en: Team Lead
    vi: Trưởng nhóm
    ja: チームリーダー
    es: Líder de equipo
    pt: Líder de equipe
    th: หัวหน้าทีม
    id: Ketua Tim
  description:
    en: Reach level 10.
    vi: Đạt cấp 10.
    ja: レベル10になる。
    es: Llegue al nivel 10.
    pt: Chegue ao nível 10.
    th: ไปถึงเลเวล 10
    id: Capai level 10.
  metric: level
  threshold: 10
- id: name-on-the-door
  family: levels
  icon: meeting-room
  title:
    en: Name on the Door
    vi: Phòng riêng
    ja: 自分の個室
    es: Oficina propia
    pt: Nome na porta
    th: ห้องส่วนตัว
    id: Ruangan Sendiri
  description:
    en: Reach level 15.
    vi: Đạt cấp 15.
    ja: レベル15になる。
    es: Llegue al nivel 15.
    pt: Chegue ao nível 15.
    th: ไปถึงเลเวล 15
    id: Capai level 15.
  metric: level
  threshold: 15
- id: corner-office
  family: levels
  icon: window
  title:
    en: Corner Office
    vi: Ghế giám đốc
    ja: 眺めのいい役員室
    es: Oficina con vista
    pt: Sala com vista
    th: ห้องวิวสวย
    id: Kursi Direktur
  description:
    en: Reach level 20.
    vi: Đạt cấp 20.
    ja: レベル20になる。
    es: Llegue al nivel 20.
    pt: Chegue ao nível 20.
    th: ไปถึงเลเวล 20
    id: Capai level 20.
  metric: level
  threshold: 20
- id: board-member
  family: levels
  icon: gavel
  title:
    en: Board Member
    vi: Vào ban quản trị
    ja: 取締役
    es: Junta directiva
    pt: No conselho
    th: กรรมการบริษัท
    id: Dewan Komisaris
  description:
    en: Reach level 25.
    vi: Đạt cấp 25.
    ja: レベル25になる。
    es: Llegue al nivel 25.
    pt: Chegue ao nível 25.
    th: ไปถึงเลเวล 25
    id: Capai level 25.
  metric: level
  threshold: 25
- id: top-floor
  family: levels
  icon: apartment
  title:
    en: Top Floor
    vi: Tầng cao nhất
    ja: 最上階
    es: Último piso
    pt: Último andar
    th: ชั้นสูงสุด
    id: Lantai Teratas
  description:
    en: Reach level 29.
    vi: Đạt cấp 29.
    ja: レベル29になる。
    es: Llegue al nivel 29.
    pt: Chegue ao nível 29.
    th: ไปถึงเลเวล 29
    id: Capai level 29.
  metric: level
  threshold: 29
- id: first-paycheck
  family: levels
  icon: payments
  title:
    en: First Paycheck
    vi: Tháng lương đầu
    ja: 初任給
    es: Primer sueldo
    pt: Primeiro salário
    th: เงินเดือนแรก
    id: Gaji Pertama
  description:
    en: Earn 100 coins.
    vi: Kiếm được 100 xu.
    ja: コインを100枚集める。
    es: Gane 100 monedas.
    pt: Ganhe 100 moedas.
    th: สะสม 100 เหรียญ
    id: Kumpulkan 100 koin.
  metric: coins
  threshold: 100
- id: piggy-bank
  family: levels
  icon: savings
  title:
    en: Piggy Bank
    vi: Heo đất
    ja: 貯金箱
    es: Alcancía llena
    pt: Cofrinho cheio
    th: กระปุกออมสิน
    id: Celengan Penuh
  description:
    en: Earn 500 coins.
    vi: Kiếm được 500 xu.
    ja: コインを500枚集める。
    es: Gane 500 monedas.
    pt: Ganhe 500 moedas.
    th: สะสม 500 เหรียญ
    id: Kumpulkan 500 koin.
  metric: coins
  threshold: 500
- id: year-end-bonus
  family: levels
  icon: redeem
  title:
    en: Year-End Bonus
    vi: Thưởng Tết
    ja: 冬のボーナス
    es: Aguinaldo
    pt: Décimo terceiro
    th: โบนัสสิ้นปี
    id: THR Cair
  description:
    en: Earn 1,000 coins.
    vi: Kiếm được 1.000 xu.
    ja: コインを1,000枚集める。
    es: Gane 1000 monedas.
    pt: Ganhe 1.000 moedas.
    th: สะสม 1,000 เหรียญ
    id: Kumpulkan 1.000 koin.
  metric: coins
  threshold: 1000
- id: shareholder
  family: levels
  icon: pie-chart
  title:
    en: Shareholder
    vi: Cổ đông
    ja: 大株主
    es: Accionista
    pt: Acionista
    th: ผู้ถือหุ้น
    id: Pemegang Saham
  description:
    en: Earn 2,000 coins.
    vi: Kiếm được 2.000 xu.
    ja: コインを2,000枚集める。
    es: Gane 2000 monedas.
    pt: Ganhe 2.000 moedas.
    th: สะสม 2,000 เหรียญ
    id: Kumpulkan 2.000 koin.
  metric: coins
  threshold: 2000
- id: tycoon
  family: levels
  icon: account-balance
  title:
    en: Tycoon
    vi: Đại gia
    ja: 大富豪
    es: Magnate
    pt: Magnata
    th: มหาเศรษฐี
    id: Konglomerat
  description:
    en: Earn 3,000 coins.
    vi: Kiếm được 3.000 xu.
    ja: コインを3,000枚集める。
    es: Gane 3000 monedas.
    pt: Ganhe 3.000 moedas.
    th: สะสม 3,000 เหรียญ
    id: Kumpulkan 3.000 koin.
  metric: coins
  threshold: 3000
