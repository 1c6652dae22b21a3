category: report
title:
  en: Report a rise in complaints
  vi: Báo cáo khiếu nại gia tăng
  ja: 苦情の増加を報告する
  es: Informar un aumento de quejas
  pt: Relatar aumento de reclamações
  th: รายงานข้อร้องเรียนที่เพิ่มขึ้น
  id: Melaporkan kenaikan keluhan
subject: Rise in complaints about {product}
greeting:
  text: Hi {manager},
  cue: greet-manager
  accepted:
    - Hello {manager},
  distractors:
    - Mister
body:
  - text: Complaints about {product} have been rising steadily since {month}.
    cue:
      vi: Báo khiếu nại về sản phẩm tăng đều kể từ tháng đó.
      ja: 製品への苦情がその月から着実に増え続けていると伝えましょう。
      es: Diga que las quejas sobre el producto vienen subiendo sin pausa desde ese mes.
      pt: Diga que as reclamações sobre o produto vêm subindo continuamente desde esse mês.
      th: รายงานว่าข้อร้องเรียนเรื่องสินค้าเพิ่มขึ้นต่อเนื่องตั้งแต่เดือนนั้น
      id: Laporkan bahwa keluhan tentang produk terus naik sejak bulan itu.
    accepted:
      - Since {month}, complaints about {product} have been rising steadily.
      - Complaints about {product} have been steadily rising since {month}.
    distractors:
      - raising
  - text: Battery life accounts for {percent} of the cases.
    cue:
      vi: Cho biết thời lượng pin chiếm bao nhiêu phần trăm số trường hợp.
      ja: 電池の持ちが件数の何％を占めるか伝えましょう。
      es: Diga qué porcentaje de los casos representa la duración de la batería.
      pt: Diga que porcentagem dos casos a duração da bateria representa.
      th: บอกว่าเรื่องอายุแบตเตอรี่คิดเป็นกี่เปอร์เซ็นต์ของกรณีทั้งหมด
      id: Sebutkan berapa persen kasus yang menyangkut daya tahan baterai.
    accepted:
      - Battery life makes up {percent} of the cases.
      - Battery life accounts for {percent} of cases.
    distractors:
      - account
  - text: The increase coincides with our change of supplier.
    cue:
      vi: Nói mức tăng này trùng với lúc công ty đổi nhà cung cấp.
      ja: この増加は仕入先の変更と時期が重なると伝えましょう。
      es: Diga que el aumento coincide con el cambio de proveedor.
      pt: Diga que o aumento coincide com a troca de fornecedor.
      th: บอกว่าการเพิ่มขึ้นตรงกับช่วงที่เราเปลี่ยนซัพพลายเออร์
      id: Katakan kenaikan itu bertepatan dengan pergantian pemasok kita.
    accepted:
      - The rise coincides with our change of supplier.
    distractors:
      - coincidence
  - text: It is too early to say whether the two are linked.
    cue:
      vi: Nói còn quá sớm để khẳng định hai việc có liên quan hay không.
      ja: 両者に関連があるかを言うのは早すぎると伝えましょう。
      es: Diga que es muy pronto para decir si ambas cosas están relacionadas.
      pt: Diga que é cedo demais para dizer se as duas coisas estão ligadas.
      th: บอกว่ายังเร็วเกินไปที่จะบอกว่าสองเรื่องนี้เกี่ยวกันหรือไม่
      id: Katakan terlalu dini untuk menyebut apakah keduanya berkaitan.
    accepted:
      - It is too soon to say if the two are linked.
    distractors:
      - linking
  - text: I strongly recommend having the batteries tested independently.
    new_paragraph: true
    cue:
      vi: Nói bạn đặc biệt khuyến nghị cho kiểm định pin một cách độc lập.
      ja: 電池を第三者に検査してもらうことを強く勧めましょう。
      es: Recomiende firmemente mandar a probar las baterías de forma independiente.
      pt: Recomende fortemente mandar testar as baterias de forma independente.
      th: แนะนำอย่างยิ่งให้ส่งแบตเตอรี่ไปทดสอบโดยหน่วยงานอิสระ
      id: Sarankan dengan tegas agar baterai diuji secara independen.
    accepted:
      - I strongly recommend having the batteries independently tested.
    distractors:
      - testing
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
