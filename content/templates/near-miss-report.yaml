category: report
title:
  en: Report a near miss
  vi: Báo cáo tình huống suýt tai nạn
  ja: ヒヤリハットを報告する
  es: Informar un casi accidente
  pt: Relatar um quase acidente
  th: รายงานเหตุเกือบเกิดอุบัติเหตุ
  id: Melaporkan kejadian nyaris celaka
subject: Near miss in the loading area
greeting:
  text: Hi {manager},
  cue: greet-manager
  accepted:
    - Hello {manager},
  distractors:
    - Mister
body:
  - text: A forklift nearly hit a visitor on {date}.
    cue:
      vi: Báo một xe nâng suýt đâm vào khách vào ngày đó.
      ja: その日、フォークリフトが来客にぶつかりかけたと伝えましょう。
      es: Diga que un montacargas casi golpea a un visitante en esa fecha.
      pt: Diga que uma empilhadeira quase atingiu um visitante nessa data.
      th: รายงานว่ารถยกเกือบชนผู้มาติดต่อเมื่อวันนั้น
      id: Laporkan bahwa forklif hampir menabrak tamu pada tanggal itu.
    accepted:
      - On {date}, a forklift nearly hit a visitor.
      - A forklift almost hit a visitor on {date}.
    distractors:
      - hitted
  - text: The driver's view was blocked by a stack of pallets.
    cue:
      vi: Giải thích tầm nhìn của tài xế bị một chồng pa-lét che khuất.
      ja: 運転手の視界が積まれたパレットで遮られていたと説明しましょう。
      es: Explique que la vista del conductor estaba bloqueada por una pila de tarimas.
      pt: Explique que a visão do operador estava bloqueada por uma pilha de paletes.
      th: อธิบายว่าสายตาคนขับถูกกองพาเลตบัง
      id: Jelaskan bahwa pandangan pengemudi terhalang tumpukan palet.
    accepted:
      - A stack of pallets blocked the driver's view.
    distractors:
      - blocking
  - text: Although nobody was hurt, it could have been serious.
    cue:
      vi: Nói dù không ai bị thương, sự việc đã có thể nghiêm trọng.
      ja: けが人はなかったが、大事になりかねなかったと伝えましょう。
      es: Diga que, aunque nadie resultó herido, pudo haber sido grave.
      pt: Diga que, embora ninguém tenha se ferido, poderia ter sido grave.
      th: บอกว่าแม้ไม่มีใครบาดเจ็บ แต่ก็อาจร้ายแรงได้
      id: Katakan meski tidak ada yang terluka, akibatnya bisa saja serius.
    accepted:
      - It could have been serious, although nobody was hurt.
    distractors:
      - Despite
  - text: We should have a mirror installed at that corner.
    new_paragraph: true
    cue:
      vi: Nói nên cho lắp một chiếc gương ở góc đó.
      ja: その角にミラーを設置してもらうべきだと伝えましょう。
      es: Diga que deberían hacer instalar un espejo en esa esquina.
      pt: Diga que vocês deveriam mandar instalar um espelho naquela esquina.
      th: บอกว่าเราควรให้ติดตั้งกระจกที่มุมนั้น
      id: Katakan kita sebaiknya meminta cermin dipasang di sudut itu.
    accepted:
      - We should get a mirror installed at that corner.
    distractors:
      - installing
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
