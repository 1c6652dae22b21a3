- id: solid-foundation
  level: A2
  title:
    en: Solid Foundation
    vi: Nền tảng vững chắc
    ja: しっかり基礎固め
    es: Bases sólidas
    pt: Base sólida
    th: ปูพื้นฐานให้แน่น
    id: Dasar yang Kuat
  description:
    en: Everyday English for the office, from your first day to your first business trip.
    vi: Tiếng Anh công sở hằng ngày, từ ngày đầu đi làm đến chuyến công tác đầu tiên.
    ja: 出社初日から初めての出張まで、職場で毎日使う英語を学びます。
    es: Inglés cotidiano para la oficina, desde su primer día hasta su primer viaje de negocios.
    pt: Inglês para o dia a dia do escritório, do primeiro dia à primeira viagem a trabalho.
    th: ภาษาอังกฤษที่ใช้ทุกวันในออฟฟิศ ตั้งแต่วันแรกจนถึงการเดินทางไปติดต่องานครั้งแรก
    id: Bahasa Inggris sehari-hari di kantor, dari hari pertama hingga perjalanan dinas pertama Anda.
  units:
    - id: first-week
      title:
        en: Your first week
        vi: Tuần đầu đi làm
        ja: 最初の1週間
        es: Su primera semana
        pt: Sua primeira semana
        th: สัปดาห์แรกของคุณ
        id: Minggu pertama Anda
      missions:
        - introducing-yourself
        - meeting-your-team
        - an-office-tour
        - saying-what-you-do
        - borrowing-politely
        - asking-someone-to-repeat
    - id: phone
      title:
        en: On the phone
        vi: Nói chuyện điện thoại
        ja: 電話応対
        es: Al teléfono
        pt: Ao telefone
        th: คุยโทรศัพท์
        id: Di telepon
      missions:
        - answering-the-phone
        - taking-a-message
        - names-and-numbers
        - confirming-by-phone
        - calling-in-sick
    - id: office
      title:
        en: Around the office
        vi: Trong văn phòng
        ja: オフィスの日常
        es: En la oficina
        pt: No escritório
        th: ชีวิตในออฟฟิศ
        id: Seputar kantor
      missions:
        - small-talk
        - lunch-with-colleagues
        - asking-for-help
        - reporting-an-it-problem
        - running-late
        - booking-a-meeting-room
    - id: time-and-tasks
      title:
        en: Time and tasks
        vi: Thời gian và công việc
        ja: 予定と仕事の管理
        es: Tiempo y tareas
        pt: Tempo e tarefas
        th: เวลาและงาน
        id: Waktu dan tugas
      missions:
        - setting-up-a-meeting
        - getting-instructions
        - a-daily-update
        - asking-for-time-off
        - apologizing-for-a-mistake
    - id: visitors-and-trips
      title:
        en: Visitors and trips
        vi: Tiếp khách và đi công tác
        ja: 来客と出張
        es: Visitas y viajes
        pt: Visitas e viagens
        th: ผู้มาเยือนและการเดินทาง
        id: Tamu dan perjalanan dinas
      missions:
        - welcoming-a-visitor
        - joining-a-video-call
        - ordering-supplies
        - a-business-trip
        - thanking-and-saying-goodbye
- id: ready-for-work
  level: B1-B2
  title:
    en: Ready for Work
    vi: Sẵn sàng làm việc
    ja: 仕事で実践
    es: Listos para trabajar
    pt: Prontos para o trabalho
    th: พร้อมลุยงาน
    id: Siap Bekerja
  description:
    en: Lead meetings, run projects, win clients and move your career forward.
    vi: Chủ trì cuộc họp, điều hành dự án, chinh phục khách hàng và phát triển sự nghiệp.
    ja: 会議の進行、プロジェクト運営、商談、キャリアアップのための英語を学びます。
    es: Dirija reuniones, gestione proyectos, gane clientes y avance en su carrera.
    pt: Conduza reuniões, gerencie projetos, conquiste clientes e avance na carreira.
    th: นำการประชุม บริหารโปรเจกต์ ชนะใจลูกค้า และก้าวหน้าในอาชีพ
    id: Pimpin rapat, jalankan proyek, raih klien, dan majukan karier Anda.
  units:
    - id: meetings
      title:
        en: Meetings
        vi: Cuộc họp
        ja: 会議
        es: Reuniones
        pt: Reuniões
        th: การประชุม
        id: Rapat
      missions:
        - opening-a-meeting
        - giving-your-opinion
        - disagreeing-politely
        - interrupting-and-clarifying
        - brainstorming
        - agreeing-on-action-items
    - id: projects
      title:
        en: Projects
        vi: Dự án
        ja: プロジェクト
        es: Proyectos
        pt: Projetos
        th: โปรเจกต์
        id: Proyek
      missions:
        - kicking-off-a-project
        - giving-a-status-report
        - asking-for-more-time
        - delegating
        - saying-no-to-extra-work
        - reviewing-what-went-wrong
    - id: clients
      title:
        en: Clients
        vi: Khách hàng
        ja: 顧客対応
        es: Clientes
        pt: Clientes
        th: ลูกค้า
        id: Klien
      missions:
        - a-first-client-call
        - giving-a-product-demo
        - negotiating-a-price
        - handling-a-complaint
        - explaining-a-delay
        - chasing-a-late-payment
    - id: presenting
      title:
        en: Presenting
        vi: Thuyết trình
        ja: プレゼンテーション
        es: Presentaciones
        pt: Apresentações
        th: การนำเสนอ
        id: Presentasi
      missions:
        - opening-a-presentation
        - explaining-charts-and-numbers
        - handling-hard-questions
        - pitching-an-idea
        - networking-at-a-conference
    - id: career
      title:
        en: Your career
        vi: Sự nghiệp của bạn
        ja: キャリア
        es: Su carrera
        pt: Sua carreira
        th: เส้นทางอาชีพของคุณ
        id: Karier Anda
      missions:
        - a-job-interview
        - giving-and-receiving-feedback
        - a-performance-review
        - asking-for-a-raise
        - handing-over-your-work
