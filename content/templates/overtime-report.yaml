category: report
title:
  en: Report overtime
  vi: Báo cáo giờ làm thêm
  ja: 残業時間を報告する
  es: Informar las horas extra
  pt: Relatar horas extras
  th: รายงานชั่วโมงล่วงเวลา
  id: Melaporkan lembur
subject: Team overtime in {month}
greeting:
  text: Hi {manager},
  cue: greet-manager
  accepted:
    - Hello {manager},
  distractors:
    - Mister
body:
  - text: My team worked {number} extra hours in {month}.
    cue:
      vi: Cho biết nhóm bạn đã làm thêm bao nhiêu giờ trong tháng đó.
      ja: チームがその月に何時間残業したか伝えましょう。
      es: Diga cuántas horas extra trabajó su equipo en ese mes.
      pt: Diga quantas horas extras sua equipe trabalhou nesse mês.
      th: บอกว่าทีมคุณทำงานเพิ่มกี่ชั่วโมงในเดือนนั้น
      id: Sebutkan berapa jam tambahan tim Anda bekerja pada bulan itu.
    accepted:
      - In {month}, my team worked {number} extra hours.
      - My team worked {number} hours extra in {month}.
    distractors:
      - hour
  - text: We had a big order from {client_company}.
    cue:
      vi: Giải thích nhóm có một đơn lớn từ công ty khách.
      ja: 顧客企業から大きな注文があったと説明しましょう。
      es: Explique que tuvieron un pedido grande de la empresa cliente.
      pt: Explique que vocês tiveram um pedido grande da empresa cliente.
      th: อธิบายว่าเรามีคำสั่งซื้อใหญ่จากบริษัทลูกค้า
      id: Jelaskan bahwa kalian mendapat pesanan besar dari perusahaan klien.
    accepted:
      - We had a large order from {client_company}.
    distractors:
      - has
  - text: Our hours are back to normal now.
    cue:
      vi: Nói giờ làm của nhóm hiện đã trở lại bình thường.
      ja: 勤務時間は今は通常に戻っていると伝えましょう。
      es: Diga que sus horarios ya volvieron a la normalidad.
      pt: Diga que os horários agora voltaram ao normal.
      th: บอกว่าตอนนี้ชั่วโมงทำงานกลับเป็นปกติแล้ว
      id: Katakan jam kerja kalian sekarang sudah kembali normal.
    accepted:
      - Now our hours are back to normal.
      - Our hours are now back to normal.
    distractors:
      - normally
  - text: Could you sign the timesheets before {deadline}?
    new_paragraph: true
    cue:
      vi: Nhờ quản lý ký bảng chấm công trước hạn.
      ja: 期限より前に勤務表へ署名してもらえるか尋ねましょう。
      es: Pregunte si podría firmar las hojas de horas antes de la fecha límite.
      pt: Pergunte se ele poderia assinar as folhas de ponto antes do prazo.
      th: ขอให้ช่วยเซ็นใบลงเวลาก่อนกำหนด
      id: Tanyakan apakah atasan bisa menandatangani lembar waktu kerja sebelum tenggat.
    accepted:
      - Can you sign the timesheets before {deadline}?
    distractors:
      - signature
sign_off:
  text: Thank you,
  cue: close-thank-you
  accepted:
    - Thanks,
    - Many thanks,
  distractors:
    - your
