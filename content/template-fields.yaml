sender:
  label:
    en: Your name
    vi: Tên của bạn
    ja: あなたの名前
    es: Su nombre
    pt: Seu nome
    th: ชื่อของคุณ
    id: Nama Anda
  example: Linh Tran
manager:
  label:
    en: Manager's name
    vi: Tên quản lý
    ja: 上司の名前
    es: Nombre de su jefe
    pt: Nome do gestor
    th: ชื่อหัวหน้า
    id: Nama atasan
  example: Maya
colleague:
  label:
    en: Colleague's name
    vi: Tên đồng nghiệp
    ja: 同僚の名前
    es: Nombre del colega
    pt: Nome do colega
    th: ชื่อเพื่อนร่วมงาน
    id: Nama rekan kerja
  example: Daniel
client:
  label:
    en: Client's name
    vi: Tên khách hàng
    ja: お客様の名前
    es: Nombre del cliente
    pt: Nome do cliente
    th: ชื่อลูกค้า
    id: Nama klien
  example: Ms. Carter
recipient:
  label:
    en: Recipient's name
    vi: Tên người nhận
    ja: 宛先の名前
    es: Nombre del destinatario
    pt: Nome do destinatário
    th: ชื่อผู้รับ
    id: Nama penerima
  example: Alex
candidate:
  label:
    en: Candidate's name
    vi: Tên ứng viên
    ja: 応募者の名前
    es: Nombre del candidato
    pt: Nome do candidato
    th: ชื่อผู้สมัคร
    id: Nama kandidat
  example: Sam Rivera
company:
  label:
    en: Your company
    vi: Công ty của bạn
    ja: 自社名
    es: Su empresa
    pt: Sua empresa
    th: บริษัทของคุณ
    id: Perusahaan Anda
  example: Brightline
client_company:
  label:
    en: Client's company
    vi: Công ty của khách hàng
    ja: お客様の会社名
    es: Empresa del cliente
    pt: Empresa do cliente
    th: บริษัทของลูกค้า
    id: Perusahaan klien
  example: Harbor Foods
supplier:
  label:
    en: Supplier
    vi: Nhà cung cấp
    ja: 仕入先
    es: Proveedor
    pt: Fornecedor
    th: ซัพพลายเออร์
    id: Pemasok
  example: Delta Supply
competitor:
  label:
    en: Competitor
    vi: Đối thủ cạnh tranh
    ja: 競合他社
    es: Competidor
    pt: Concorrente
    th: คู่แข่ง
    id: Pesaing
  example: Nova Systems
team:
  label:
    en: Team name
    vi: Tên nhóm
    ja: チーム名
    es: Nombre del equipo
    pt: Nome da equipe
    th: ชื่อทีม
    id: Nama tim
  example: Sales
project:
  label:
    en: Project name
    vi: Tên dự án
    ja: プロジェクト名
    es: Nombre del proyecto
    pt: Nome do projeto
    th: ชื่อโครงการ
    id: Nama proyek
  example: Project Atlas
product:
  label:
    en: Product name
    vi: Tên sản phẩm
    ja: 製品名
    es: Nombre del producto
    pt: Nome do produto
    th: ชื่อสินค้า
    id: Nama produk
  example: OfficeLink Pro
event:
  label:
    en: Event name
    vi: Tên sự kiện
    ja: イベント名
    es: Nombre del evento
    pt: Nome do evento
    th: ชื่องาน
    id: Nama acara
  example: Asia Tech Expo
topic:
  label:
    en: Topic
    vi: Chủ đề
    ja: テーマ
    es: Tema
    pt: Tema
    th: หัวข้อ
    id: Topik
  example: data security
task:
  label:
    en: Piece of work
    vi: Phần việc
    ja: 担当する仕事
    es: Tarea
    pt: Tarefa
    th: ชิ้นงาน
    id: Tugas
  example: the price list
date:
  label:
    en: Date
    vi: Ngày
    ja: 日付
    es: Fecha
    pt: Data
    th: วันที่
    id: Tanggal
  example: March 3
dates:
  label:
    en: Range of dates
    vi: Khoảng ngày
    ja: 日程
    es: Rango de fechas
    pt: Intervalo de datas
    th: ช่วงวันที่
    id: Rentang tanggal
  example: March 10–14
start_date:
  label:
    en: First day
    vi: Ngày bắt đầu
    ja: 開始日
    es: Primer día
    pt: Primeiro dia
    th: วันเริ่มต้น
    id: Tanggal mulai
  example: March 10
end_date:
  label:
    en: Last day
    vi: Ngày kết thúc
    ja: 終了日
    es: Último día
    pt: Último dia
    th: วันสุดท้าย
    id: Tanggal selesai
  example: March 14
return_date:
  label:
    en: Day you return
    vi: Ngày đi làm lại
    ja: 復帰日
    es: Fecha de regreso
    pt: Data de retorno
    th: วันที่กลับมาทำงาน
    id: Tanggal masuk kembali
  example: March 17
new_date:
  label:
    en: New or next date
    vi: Ngày mới hoặc lần tới
    ja: 変更後・次回の日付
    es: Fecha nueva o próxima
    pt: Data nova ou próxima
    th: วันที่ใหม่หรือครั้งถัดไป
    id: Tanggal baru atau berikutnya
  example: March 24
deadline:
  label:
    en: Due date
    vi: Hạn chót
    ja: 期限
    es: Fecha límite
    pt: Prazo
    th: วันครบกำหนด
    id: Tenggat
  example: March 7
month:
  label:
    en: Month
    vi: Tháng
    ja: 月
    es: Mes
    pt: Mês
    th: เดือน
    id: Bulan
  example: April
time:
  label:
    en: Time
    vi: Giờ
    ja: 時刻
    es: Hora
    pt: Horário
    th: เวลา
    id: Jam
  example: 2:00 PM
duration:
  label:
    en: Days, weeks or months
    vi: Số ngày, tuần hoặc tháng
    ja: 期間（日・週・月）
    es: Días, semanas o meses
    pt: Dias, semanas ou meses
    th: จำนวนวัน สัปดาห์ หรือเดือน
    id: Jumlah hari, minggu, atau bulan
  example: two weeks
hours:
  label:
    en: Hours or minutes
    vi: Số giờ hoặc phút
    ja: 所要時間（時間・分）
    es: Horas o minutos
    pt: Horas ou minutos
    th: จำนวนชั่วโมงหรือนาที
    id: Jumlah jam atau menit
  example: 45 minutes
amount:
  label:
    en: Amount of money
    vi: Số tiền
    ja: 金額
    es: Monto
    pt: Valor
    th: จำนวนเงิน
    id: Jumlah uang
  example: $2,400
number:
  label:
    en: Number (2 or more)
    vi: Số lượng (từ 2 trở lên)
    ja: 数（2以上）
    es: Cantidad (2 o más)
    pt: Quantidade (2 ou mais)
    th: จำนวน (ตั้งแต่ 2 ขึ้นไป)
    id: Jumlah (2 atau lebih)
  example: '25'
percent:
  label:
    en: Percentage
    vi: Tỷ lệ phần trăm
    ja: 割合（％）
    es: Porcentaje
    pt: Porcentagem
    th: เปอร์เซ็นต์
    id: Persentase
  example: 12%
reference:
  label:
    en: Order, invoice or case number
    vi: Số đơn hàng, hóa đơn hoặc hồ sơ
    ja: 注文・請求書・受付番号
    es: Número de pedido, factura o caso
    pt: Número do pedido, da fatura ou do chamado
    th: เลขที่คำสั่งซื้อ ใบแจ้งหนี้ หรือเรื่องที่แจ้ง
    id: Nomor pesanan, faktur, atau laporan
  example: A-1042
city:
  label:
    en: City
    vi: Thành phố
    ja: 都市
    es: Ciudad
    pt: Cidade
    th: เมือง
    id: Kota
  example: Singapore
address:
  label:
    en: Street address
    vi: Địa chỉ
    ja: 住所
    es: Dirección
    pt: Endereço
    th: ที่อยู่
    id: Alamat
  example: 18 River Road
phone:
  label:
    en: Phone number
    vi: Số điện thoại
    ja: 電話番号
    es: Número de teléfono
    pt: Número de telefone
    th: หมายเลขโทรศัพท์
    id: Nomor telepon
  example: +1 202 555 0142
