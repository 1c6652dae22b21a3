category: client
title:
  en: Reconnect with a former client
  vi: Nối lại liên lạc với khách cũ
  ja: 以前のお客様に再び連絡する
  es: Retomar contacto con un antiguo cliente
  pt: Retomar contato com um antigo cliente
  th: กลับไปติดต่อลูกค้าเก่า
  id: Menghubungi kembali klien lama
subject: Checking in from {company}
greeting:
  text: Hello {client},
  cue: greet-client
  accepted:
    - Hi {client},
  distractors:
    - Customer
body:
  - text: It has been a while since we last spoke.
    cue:
      vi: Nói đã khá lâu kể từ lần cuối hai bên trò chuyện.
      ja: 最後に話してからしばらく経ったと伝えましょう。
      es: Diga que ha pasado un tiempo desde la última vez que hablaron.
      pt: Diga que já faz um tempo desde a última vez que se falaram.
      th: บอกว่านานพอควรแล้วตั้งแต่คุยกันครั้งล่าสุด
      id: Katakan sudah cukup lama sejak terakhir kalian berbicara.
    accepted:
      - It has been some time since we last spoke.
      - It has been a while since we spoke last.
    distractors:
      - spoken
  - text: I hope things are going well at {client_company}.
    cue:
      vi: Nói bạn hy vọng mọi việc ở công ty họ đều tốt đẹp.
      ja: 先方の会社が順調であることを願っていると伝えましょう。
      es: Diga que espera que las cosas vayan bien en su empresa.
      pt: Diga que espera que as coisas estejam indo bem na empresa dele.
      th: บอกว่าหวังว่าทุกอย่างที่บริษัทของเขาราบรื่นดี
      id: Katakan Anda berharap segalanya berjalan baik di perusahaannya.
    accepted:
      - I hope everything is going well at {client_company}.
    distractors:
      - is
  - text: We have added several services that might interest you.
    cue:
      vi: Nói bên bạn đã thêm vài dịch vụ có thể khiến họ quan tâm.
      ja: 関心を持ってもらえそうなサービスをいくつか追加したと伝えましょう。
      es: Diga que han agregado varios servicios que podrían interesarle.
      pt: Diga que vocês acrescentaram vários serviços que podem interessar a ele.
      th: บอกว่าเราเพิ่มบริการหลายอย่างที่เขาอาจสนใจ
      id: Katakan kalian telah menambah beberapa layanan yang mungkin menarik baginya.
    accepted:
      - We have added several services which may interest you.
    distractors:
      - interested
  - text: How about catching up over coffee in {month}?
    new_paragraph: true
    cue:
      vi: Rủ họ đi cà phê hàn huyên vào tháng đó.
      ja: その月にコーヒーを飲みながら近況を話すのはどうかと誘いましょう。
      es: Proponga ponerse al día con un café en ese mes.
      pt: Proponha colocar a conversa em dia com um café nesse mês.
      th: ชวนดื่มกาแฟคุยอัปเดตกันในเดือนนั้น
      id: Usulkan bertukar kabar sambil minum kopi pada bulan itu.
    accepted:
      - How about catching up in {month} over coffee?
      - What about catching up over coffee in {month}?
    distractors:
      - catch
sign_off:
  text: Best wishes,
  cue: close-good-wishes
  accepted:
    - All the best,
  distractors:
    - wish
