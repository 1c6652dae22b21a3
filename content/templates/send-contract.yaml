category: client
title:
  en: Send a contract
  vi: Gửi hợp đồng
  ja: 契約書を送る
  es: Enviar un contrato
  pt: Enviar um contrato
  th: ส่งสัญญา
  id: Mengirim kontrak
subject: Contract for {project}
greeting:
  text: Dear {client},
  cue: greet-client-formal
  accepted:
    - Hello {client},
  distractors:
    - Dears
body:
  - text: The contract for {project} is attached to this email.
    cue:
      vi: Nói hợp đồng của dự án được đính kèm email này.
      ja: プロジェクトの契約書をこのメールに添付していると伝えましょう。
      es: Diga que el contrato del proyecto va adjunto a este correo.
      pt: Diga que o contrato do projeto está anexado a este e-mail.
      th: บอกว่าสัญญาของโครงการแนบมากับอีเมลนี้
      id: Katakan kontrak proyek terlampir pada email ini.
    accepted:
      - Attached to this email is the contract for {project}.
      - The {project} contract is attached to this email.
    distractors:
      - attach
  - text: It includes all the changes you requested.
    cue:
      vi: Nói hợp đồng gồm tất cả thay đổi họ đã yêu cầu.
      ja: 要望のあった変更をすべて含んでいると伝えましょう。
      es: Diga que incluye todos los cambios que solicitó.
      pt: Diga que ele inclui todas as alterações solicitadas.
      th: บอกว่าสัญญารวมการแก้ไขทั้งหมดที่ขอไว้แล้ว
      id: Katakan isinya mencakup semua perubahan yang ia minta.
    accepted:
      - It includes all the changes that you asked for.
    distractors:
      - request
  - text: Please read it carefully and sign the last page.
    new_paragraph: true
    cue:
      vi: Đề nghị họ đọc kỹ và ký vào trang cuối.
      ja: よく読んで最後のページに署名するようお願いしましょう。
      es: Pida que lo lea con atención y firme la última página.
      pt: Peça que leia com atenção e assine a última página.
      th: ขอให้อ่านอย่างละเอียดและลงนามหน้าสุดท้าย
      id: Mintalah ia membacanya dengan teliti dan menandatangani halaman terakhir.
    accepted:
      - Read it carefully and sign the last page, please.
      - Please carefully read it and sign the last page.
    distractors:
      - careful
  - text: Once we receive it, we can begin work.
    cue:
      vi: Nói khi nhận được, bên bạn có thể bắt đầu làm.
      ja: 受け取り次第、作業を始められると伝えましょう。
      es: Diga que, una vez que lo reciban, pueden empezar a trabajar.
      pt: Diga que, assim que o receberem, vocês podem começar o trabalho.
      th: บอกว่าเมื่อได้รับแล้ว เราก็เริ่มงานได้
      id: Katakan begitu menerimanya, kalian bisa mulai bekerja.
    accepted:
      - We can begin work once we receive it.
    distractors:
      - received
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
