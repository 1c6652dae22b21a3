category: recap
title:
  en: Recap a safety briefing
  vi: Tóm tắt buổi phổ biến an toàn
  ja: 安全説明会をまとめる
  es: Resumir una charla de seguridad
  pt: Resumir uma orientação de segurança
  th: สรุปการชี้แจงความปลอดภัย
  id: Merangkum pengarahan keselamatan
subject: Safety briefing, {date}
greeting:
  text: Hello everyone,
  cue: greet-everyone
  accepted:
    - Hi everyone,
  distractors:
    - everyones
body:
  - text: Remember these rules from this morning's safety talk.
    cue:
      vi: Nhắc mọi người nhớ các quy tắc này từ buổi nói chuyện an toàn sáng nay.
      ja: 今朝の安全講話のルールを覚えておくよう伝えましょう。
      es: Pida que recuerden estas reglas de la charla de seguridad de esta mañana.
      pt: Peça que se lembrem destas regras da conversa de segurança de hoje cedo.
      th: ขอให้จำกฎเหล่านี้จากการพูดคุยเรื่องความปลอดภัยเมื่อเช้า
      id: Mintalah mereka mengingat aturan ini dari pengarahan keselamatan pagi tadi.
    accepted:
      - Keep in mind these rules from this morning's safety talk.
    distractors:
      - Remind
  - text: You must wear a helmet in the warehouse.
    new_paragraph: true
    cue:
      vi: Nói phải đội mũ bảo hộ trong kho.
      ja: 倉庫ではヘルメットをかぶらなければならないと伝えましょう。
      es: Diga que deben usar casco en el almacén.
      pt: Diga que eles devem usar capacete no depósito.
      th: บอกว่าต้องสวมหมวกนิรภัยในคลังสินค้า
      id: Katakan mereka wajib memakai helm di gudang.
    accepted:
      - In the warehouse, you must wear a helmet.
    distractors:
      - to
  - text: Never leave boxes in front of the exits.
    cue:
      vi: Dặn không bao giờ để thùng hàng trước lối thoát.
      ja: 出口の前に箱を決して置かないよう伝えましょう。
      es: Indique que nunca dejen cajas frente a las salidas.
      pt: Oriente que nunca deixem caixas na frente das saídas.
      th: บอกว่าอย่าวางกล่องไว้หน้าทางออกเด็ดขาด
      id: Ingatkan jangan pernah meninggalkan kotak di depan pintu keluar.
    accepted:
      - Do not leave boxes in front of the exits.
    distractors:
      - leaving
  - text: Ask someone to help you lift heavy things.
    cue:
      vi: Dặn hãy nhờ người giúp khi nâng vật nặng.
      ja: 重い物を持ち上げるのは誰かに手伝ってもらうよう伝えましょう。
      es: Indique que pidan a alguien que les ayude a levantar cosas pesadas.
      pt: Oriente que peçam a alguém que ajude a levantar coisas pesadas.
      th: บอกให้ขอคนช่วยยกของหนัก
      id: Ingatkan untuk meminta seseorang membantu mengangkat barang berat.
    accepted:
      - Ask someone to help you to lift heavy things.
    distractors:
      - lifting
  - text: If you see any danger, tell {manager}.
    cue:
      vi: Dặn nếu thấy nguy hiểm thì báo quản lý.
      ja: 危険を見つけたら上司に知らせるよう伝えましょう。
      es: Indique que, si ven algún peligro, avisen al jefe.
      pt: Oriente que, se virem algum perigo, avisem o gestor.
      th: บอกว่าหากเห็นอันตราย ให้แจ้งหัวหน้า
      id: Sampaikan jika melihat bahaya, beri tahu atasan.
    accepted:
      - Tell {manager} if you see any danger.
    distractors:
      - dangerous
sign_off:
  text: Thank you,
  cue: close-thank-you
  accepted:
    - Thanks,
    - Many thanks,
  distractors:
    - your
