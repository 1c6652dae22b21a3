category: client
title:
  en: Say a problem is fixed
  vi: Báo đã khắc phục sự cố
  ja: 不具合の解決を知らせる
  es: Avisar que se resolvió un problema
  pt: Avisar que o problema foi resolvido
  th: แจ้งว่าแก้ปัญหาแล้ว
  id: Mengabarkan masalah sudah diperbaiki
subject: Case {reference} has been resolved
greeting:
  text: Hello {client},
  cue: greet-client
  accepted:
    - Hi {client},
  distractors:
    - Customer
body:
  - text: We have fixed the problem with your account.
    cue:
      vi: Báo bên bạn đã sửa xong sự cố với tài khoản của họ.
      ja: アカウントの問題を直したと伝えましょう。
      es: Diga que han solucionado el problema con su cuenta.
      pt: Diga que vocês corrigiram o problema com a conta dele.
      th: แจ้งว่าเราแก้ปัญหาบัญชีของเขาแล้ว
      id: Sampaikan bahwa kalian telah memperbaiki masalah pada akunnya.
    accepted:
      - We fixed the problem with your account.
    distractors:
      - fix
  - text: Your email address was wrong in our system.
    cue:
      vi: Giải thích địa chỉ email của họ bị sai trong hệ thống bên bạn.
      ja: システム上のメールアドレスが間違っていたと説明しましょう。
      es: Explique que su dirección de correo estaba mal en el sistema.
      pt: Explique que o endereço de e-mail estava errado no sistema.
      th: อธิบายว่าที่อยู่อีเมลของเขาในระบบเราผิด
      id: Jelaskan bahwa alamat emailnya salah di sistem kalian.
    accepted:
      - In our system, your email address was wrong.
      - Your email address in our system was wrong.
    distractors:
      - were
  - text: Could you try to log in again?
    new_paragraph: true
    cue:
      vi: Nhờ họ thử đăng nhập lại.
      ja: もう一度ログインしてみてもらえるか尋ねましょう。
      es: Pregunte si podría intentar iniciar sesión de nuevo.
      pt: Pergunte se ele poderia tentar entrar de novo.
      th: ขอให้ลองเข้าสู่ระบบอีกครั้ง
      id: Tanyakan apakah ia bisa mencoba masuk lagi.
    accepted:
      - Can you try logging in again?
      - Could you try again to log in?
    distractors:
      - tried
  - text: If it doesn't work, send me a screenshot.
    cue:
      vi: Dặn nếu không được thì gửi bạn ảnh chụp màn hình.
      ja: うまくいかなければスクリーンショットを送るよう伝えましょう。
      es: Pida que, si no funciona, le envíe una captura de pantalla.
      pt: Peça que, se não funcionar, envie uma captura de tela.
      th: บอกว่าถ้าใช้ไม่ได้ ให้ส่งภาพหน้าจอมาให้คุณ
      id: Mintalah ia mengirim tangkapan layar jika tidak berhasil.
    accepted:
      - Send me a screenshot if it doesn't work.
    distractors:
      - don't
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
