greet-manager:
  vi: Chào quản lý bằng tên một cách thân thiện.
  ja: 上司に名前で親しみを込めて挨拶しましょう。
  es: Salude a su jefe por su nombre, en tono cordial.
  pt: Cumprimente seu gestor pelo nome, em tom cordial.
  th: ทักทายหัวหน้าด้วยชื่ออย่างเป็นกันเอง
  id: Sapa atasan Anda dengan namanya secara ramah.
greet-manager-formal:
  vi: Chào quản lý bằng tên một cách trang trọng.
  ja: 上司に名前で改まった挨拶をしましょう。
  es: Salude a su jefe por su nombre, en tono formal.
  pt: Cumprimente seu gestor pelo nome, em tom formal.
  th: ขึ้นต้นถึงหัวหน้าด้วยชื่ออย่างเป็นทางการ
  id: Sapa atasan Anda dengan namanya secara resmi.
greet-colleague:
  vi: Chào đồng nghiệp bằng tên một cách thân thiện.
  ja: 同僚に名前で親しみを込めて挨拶しましょう。
  es: Salude a su colega por su nombre, en tono cordial.
  pt: Cumprimente seu colega pelo nome, em tom cordial.
  th: ทักทายเพื่อนร่วมงานด้วยชื่ออย่างเป็นกันเอง
  id: Sapa rekan kerja Anda dengan namanya secara ramah.
greet-client:
  vi: Chào khách hàng bằng tên một cách thân thiện.
  ja: お客様に名前で親しみを込めて挨拶しましょう。
  es: Salude al cliente por su nombre, en tono cordial.
  pt: Cumprimente o cliente pelo nome, em tom cordial.
  th: ทักทายลูกค้าด้วยชื่ออย่างเป็นมิตร
  id: Sapa klien dengan namanya secara ramah.
greet-client-formal:
  vi: Chào khách hàng bằng tên một cách trang trọng.
  ja: お客様に名前で改まった挨拶をしましょう。
  es: Salude al cliente por su nombre, en tono formal.
  pt: Cumprimente o cliente pelo nome, em tom formal.
  th: ขึ้นต้นถึงลูกค้าด้วยชื่ออย่างเป็นทางการ
  id: Sapa klien dengan namanya secara resmi.
greet-recipient:
  vi: Chào người nhận bằng tên một cách thân thiện.
  ja: 相手に名前で親しみを込めて挨拶しましょう。
  es: Salude al destinatario por su nombre, en tono cordial.
  pt: Cumprimente o destinatário pelo nome, em tom cordial.
  th: ทักทายผู้รับด้วยชื่ออย่างเป็นมิตร
  id: Sapa penerima dengan namanya secara ramah.
greet-recipient-formal:
  vi: Chào người nhận bằng tên một cách trang trọng.
  ja: 相手に名前で改まった挨拶をしましょう。
  es: Salude al destinatario por su nombre, en tono formal.
  pt: Cumprimente o destinatário pelo nome, em tom formal.
  th: ขึ้นต้นถึงผู้รับด้วยชื่ออย่างเป็นทางการ
  id: Sapa penerima dengan namanya secara resmi.
greet-team:
  vi: Chào cả nhóm một cách thân thiện.
  ja: チームに親しみを込めて挨拶しましょう。
  es: Salude al equipo en tono cordial.
  pt: Cumprimente a equipe em tom cordial.
  th: ทักทายทีมอย่างเป็นกันเอง
  id: Sapa tim Anda secara ramah.
greet-everyone:
  vi: Chào tất cả mọi người.
  ja: 全員に挨拶しましょう。
  es: Salude a todos.
  pt: Cumprimente a todos.
  th: ทักทายทุกคน
  id: Sapa semua orang.
greet-any-reader:
  vi: Chào thân thiện khi chưa biết tên người đọc.
  ja: 名前の分からない相手に親しみを込めて挨拶しましょう。
  es: Salude cordialmente a alguien cuyo nombre no conoce.
  pt: Cumprimente cordialmente alguém cujo nome você não sabe.
  th: ทักทายผู้อ่านที่ไม่ทราบชื่ออย่างเป็นมิตร
  id: Sapa dengan ramah pembaca yang belum Anda ketahui namanya.
close-neutral:
  vi: Kết thư bằng lời chào lịch sự thông dụng.
  ja: 一般的で丁寧な結びの言葉を書きましょう。
  es: Despídase con una fórmula cortés y habitual.
  pt: Despeça-se com uma fórmula educada e comum.
  th: ลงท้ายด้วยคำสุภาพที่ใช้ทั่วไป
  id: Tutup dengan salam sopan yang umum.
close-warm:
  vi: Kết thư bằng lời chào lịch sự và ấm áp.
  ja: 丁寧で温かい結びの言葉を書きましょう。
  es: Despídase de forma cortés y cálida.
  pt: Despeça-se de forma educada e calorosa.
  th: ลงท้ายอย่างสุภาพและอบอุ่น
  id: Tutup dengan salam yang sopan dan hangat.
close-formal:
  vi: Kết thư một cách trang trọng.
  ja: 改まった結びの言葉を書きましょう。
  es: Despídase de manera formal.
  pt: Despeça-se de maneira formal.
  th: ลงท้ายอย่างเป็นทางการ
  id: Tutup dengan salam resmi.
close-thanks:
  vi: Kết thư bằng lời cảm ơn nhiều.
  ja: 感謝を込めた結びの言葉を書きましょう。
  es: Despídase dando muchas gracias.
  pt: Despeça-se agradecendo muito.
  th: ลงท้ายด้วยการขอบคุณมาก
  id: Tutup dengan ucapan banyak terima kasih.
close-thank-you:
  vi: Kết thư bằng lời cảm ơn ngắn gọn.
  ja: 短いお礼の言葉で結びましょう。
  es: Despídase con un agradecimiento breve.
  pt: Despeça-se com um agradecimento breve.
  th: ลงท้ายด้วยคำขอบคุณสั้น ๆ
  id: Tutup dengan ucapan terima kasih singkat.
close-good-wishes:
  vi: Kết thư bằng lời chúc tốt đẹp.
  ja: 相手の幸せを願う言葉で結びましょう。
  es: Despídase con sus mejores deseos.
  pt: Despeça-se com votos de tudo de bom.
  th: ลงท้ายด้วยความปรารถนาดี
  id: Tutup dengan harapan terbaik.
