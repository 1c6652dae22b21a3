category: report
title:
  en: Write a shift report
  vi: Viết báo cáo giao ca
  ja: シフトの申し送りを書く
  es: Escribir un informe de turno
  pt: Escrever um relatório de turno
  th: เขียนรายงานส่งกะ
  id: Menulis laporan pergantian sif
subject: Night shift report, {date}
greeting:
  text: Hi {colleague},
  cue: greet-colleague
  accepted:
    - Hello {colleague},
  distractors:
    - Friend
body:
  - text: It was a quiet night with no accidents.
    cue:
      vi: Nói đêm qua yên ổn, không có tai nạn.
      ja: 事故のない静かな夜だったと伝えましょう。
      es: Diga que fue una noche tranquila, sin accidentes.
      pt: Diga que foi uma noite tranquila, sem acidentes.
      th: บอกว่าเป็นคืนที่เงียบสงบและไม่มีอุบัติเหตุ
      id: Katakan malamnya tenang tanpa kecelakaan.
    accepted:
      - It was a quiet night without any accidents.
    distractors:
      - not
  - text: We got {number} orders ready for pickup.
    cue:
      vi: Cho biết ca bạn đã chuẩn bị sẵn bao nhiêu đơn để lấy hàng.
      ja: 集荷に向けて何件の注文を準備したか伝えましょう。
      es: Diga cuántos pedidos dejaron listos para recoger.
      pt: Diga quantos pedidos vocês deixaram prontos para coleta.
      th: บอกว่าเราเตรียมคำสั่งซื้อพร้อมให้มารับกี่รายการ
      id: Sebutkan berapa pesanan yang kalian siapkan untuk diambil.
    accepted:
      - We prepared {number} orders for pickup.
    distractors:
      - order
  - text: The back door doesn't close properly.
    cue:
      vi: Báo cửa sau không đóng được kín.
      ja: 裏口のドアがきちんと閉まらないと伝えましょう。
      es: Diga que la puerta trasera no cierra bien.
      pt: Diga que a porta dos fundos não fecha direito.
      th: แจ้งว่าประตูหลังปิดไม่สนิท
      id: Sampaikan bahwa pintu belakang tidak menutup dengan benar.
    accepted:
      - The back door doesn't shut properly.
    distractors:
      - closes
  - text: A truck from {supplier} is coming at {time}.
    cue:
      vi: Báo xe tải của nhà cung cấp sẽ đến vào giờ đó.
      ja: 仕入先のトラックがその時刻に来ると伝えましょう。
      es: Diga que un camión del proveedor viene a esa hora.
      pt: Diga que um caminhão do fornecedor vem nesse horário.
      th: แจ้งว่ารถบรรทุกจากซัพพลายเออร์จะมาเวลานั้น
      id: Sampaikan bahwa truk dari pemasok datang pada jam itu.
    accepted:
      - At {time}, a truck from {supplier} is coming.
      - A truck is coming from {supplier} at {time}.
      - A truck is coming at {time} from {supplier}.
    distractors:
      - come
  - text: I put the keys in the top drawer.
    new_paragraph: true
    cue:
      vi: Nói bạn đã để chìa khóa trong ngăn kéo trên cùng.
      ja: 鍵は一番上の引き出しに入れたと伝えましょう。
      es: Diga que puso las llaves en el cajón de arriba.
      pt: Diga que colocou as chaves na gaveta de cima.
      th: บอกว่าคุณใส่กุญแจไว้ในลิ้นชักบนสุด
      id: Katakan Anda menaruh kunci di laci paling atas.
    accepted:
      - I left the keys in the top drawer.
    distractors:
      - putted
sign_off:
  text: Thank you,
  cue: close-thank-you
  accepted:
    - Thanks,
    - Many thanks,
  distractors:
    - your
