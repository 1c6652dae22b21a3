category: client
title:
  en: Welcome a new client
  vi: Chào mừng khách hàng mới
  ja: 新しいお客様を歓迎する
  es: Dar la bienvenida a un cliente
  pt: Dar boas-vindas a um cliente
  th: ต้อนรับลูกค้าใหม่
  id: Menyambut klien baru
subject: Welcome to {company}
greeting:
  text: Dear {client},
  cue: greet-client-formal
  accepted:
    - Hello {client},
  distractors:
    - Dears
body:
  - text: Thank you for choosing {company}.
    cue:
      vi: Cảm ơn họ đã chọn công ty bạn.
      ja: 自社を選んでくれたお礼を言いましょう。
      es: Agradezca que haya elegido su empresa.
      pt: Agradeça por escolher sua empresa.
      th: ขอบคุณที่เลือกบริษัทของคุณ
      id: Ucapkan terima kasih karena memilih perusahaan Anda.
    accepted:
      - Thanks for choosing {company}.
    distractors:
      - choice
  - text: Your account is ready to use.
    cue:
      vi: Báo tài khoản của họ đã sẵn sàng để dùng.
      ja: アカウントが使える状態になったと伝えましょう。
      es: Diga que su cuenta está lista para usarse.
      pt: Diga que a conta está pronta para usar.
      th: แจ้งว่าบัญชีพร้อมใช้งานแล้ว
      id: Sampaikan bahwa akunnya siap digunakan.
    accepted:
      - Your account is ready for use.
    distractors:
      - using
  - text: You will get your password in a separate email.
    cue:
      vi: Nói họ sẽ nhận mật khẩu trong một email riêng.
      ja: パスワードは別のメールで届くと伝えましょう。
      es: Diga que recibirá su contraseña en un correo aparte.
      pt: Diga que ele receberá a senha em um e-mail separado.
      th: บอกว่าจะได้รับรหัสผ่านในอีเมลอีกฉบับ
      id: Katakan ia akan menerima kata sandi dalam email terpisah.
    accepted:
      - In a separate email, you will get your password.
    distractors:
      - separately
  - text: '{colleague} will help you get started.'
    new_paragraph: true
    cue:
      vi: Nói đồng nghiệp của bạn sẽ giúp họ bắt đầu.
      ja: 使い始めは同僚が手伝うと伝えましょう。
      es: Diga que su colega le ayudará a empezar.
      pt: Diga que seu colega o ajudará a começar.
      th: บอกว่าเพื่อนร่วมงานของคุณจะช่วยเขาเริ่มต้นใช้งาน
      id: Katakan rekan Anda akan membantunya memulai.
    accepted:
      - '{colleague} will help you to get started.'
    distractors:
      - helping
  - text: We are glad to have you with us.
    cue:
      vi: Nói bên bạn rất vui khi có họ đồng hành.
      ja: お迎えできてうれしいと伝えましょう。
      es: Diga que les alegra tenerle con ustedes.
      pt: Diga que vocês estão felizes em tê-lo com vocês.
      th: บอกว่าเราดีใจที่ได้เขามาเป็นลูกค้า
      id: Katakan kalian senang ia bergabung bersama kalian.
    accepted:
      - We are happy to have you with us.
    distractors:
      - our
sign_off:
  text: Best wishes,
  cue: close-good-wishes
  accepted:
    - All the best,
  distractors:
    - wish
