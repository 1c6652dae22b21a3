category: report
title:
  en: Report a lost laptop
  vi: Báo mất máy tính
  ja: パソコンの紛失を報告する
  es: Informar la pérdida de una laptop
  pt: Comunicar a perda de um notebook
  th: แจ้งแล็ปท็อปหาย
  id: Melaporkan laptop hilang
subject: Lost work laptop
greeting:
  text: Hello {recipient},
  cue: greet-recipient
  accepted:
    - Hi {recipient},
  distractors:
    - Mister
body:
  - text: I left my work laptop on a train today.
    cue:
      vi: Báo hôm nay bạn để quên máy tính công ty trên tàu.
      ja: 今日、仕事用のノートパソコンを電車に置き忘れたと伝えましょう。
      es: Diga que hoy dejó su laptop del trabajo en un tren.
      pt: Diga que hoje deixou o notebook do trabalho em um trem.
      th: แจ้งว่าวันนี้คุณลืมแล็ปท็อปที่ใช้ทำงานไว้บนรถไฟ
      id: Laporkan bahwa hari ini laptop kerja Anda tertinggal di kereta.
    accepted:
      - Today I left my work laptop on a train.
    distractors:
      - leaved
  - text: I called the station, but they don't have it.
    cue:
      vi: Nói bạn đã gọi nhà ga nhưng họ không giữ nó.
      ja: 駅に電話したが届いていないと伝えましょう。
      es: Diga que llamó a la estación, pero no la tienen.
      pt: Diga que ligou para a estação, mas eles não estão com ele.
      th: บอกว่าคุณโทรไปที่สถานีแล้ว แต่เขาไม่มีเครื่อง
      id: Katakan Anda menelepon stasiun, tetapi laptopnya tidak ada pada mereka.
    accepted:
      - I phoned the station, but they don't have it.
    distractors:
      - doesn't
  - text: It has some customer files on it.
    cue:
      vi: Nói trong máy có một số tệp của khách hàng.
      ja: 中に顧客のファイルがいくつか入っていると伝えましょう。
      es: Diga que contiene algunos archivos de clientes.
      pt: Diga que ele contém alguns arquivos de clientes.
      th: บอกว่าในเครื่องมีไฟล์ลูกค้าอยู่บ้าง
      id: Katakan di dalamnya ada beberapa berkas pelanggan.
    accepted:
      - There are some customer files on it.
    distractors:
      - have
  - text: I have already changed my password.
    cue:
      vi: Nói bạn đã đổi mật khẩu rồi.
      ja: パスワードはすでに変更したと伝えましょう。
      es: Diga que ya cambió su contraseña.
      pt: Diga que já trocou sua senha.
      th: บอกว่าคุณเปลี่ยนรหัสผ่านแล้ว
      id: Katakan Anda sudah mengganti kata sandi.
    accepted:
      - I have changed my password already.
      - I already have changed my password.
    distractors:
      - change
  - text: Can you lock the laptop from your computer?
    new_paragraph: true
    cue:
      vi: Hỏi họ có thể khóa máy đó từ máy tính của họ không.
      ja: そちらのコンピューターからロックできるか尋ねましょう。
      es: Pregunte si puede bloquear la laptop desde su computadora.
      pt: Pergunte se ele pode bloquear o notebook pelo computador dele.
      th: ถามว่าล็อกแล็ปท็อปจากคอมพิวเตอร์ของเขาได้ไหม
      id: Tanyakan apakah ia bisa mengunci laptop itu dari komputernya.
    accepted:
      - Could you lock the laptop from your computer?
    distractors:
      - locking
sign_off:
  text: Thank you,
  cue: close-thank-you
  accepted:
    - Thanks,
    - Many thanks,
  distractors:
    - your
