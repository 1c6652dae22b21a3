category: client
title:
  en: Announce planned maintenance
  vi: Thông báo bảo trì
  ja: メンテナンスを予告する
  es: Anunciar un mantenimiento
  pt: Avisar sobre manutenção programada
  th: แจ้งปิดปรับปรุงระบบ
  id: Mengumumkan pemeliharaan terjadwal
subject: Maintenance on {date}
greeting:
  text: Dear {client},
  cue: greet-client-formal
  accepted:
    - Hello {client},
  distractors:
    - Dears
body:
  - text: We will update our servers on {date}.
    cue:
      vi: Báo bên bạn sẽ cập nhật máy chủ vào ngày đó.
      ja: その日にサーバーを更新すると伝えましょう。
      es: Diga que actualizarán sus servidores en esa fecha.
      pt: Diga que vocês atualizarão os servidores nessa data.
      th: แจ้งว่าเราจะอัปเดตเซิร์ฟเวอร์ในวันนั้น
      id: Sampaikan bahwa kalian akan memperbarui server pada tanggal itu.
    accepted:
      - On {date}, we will update our servers.
    distractors:
      - updating
  - text: The work will start at {time} and last {hours}.
    cue:
      vi: Cho biết công việc sẽ bắt đầu lúc mấy giờ và kéo dài bao lâu.
      ja: 作業の開始時刻と所要時間を伝えましょう。
      es: Diga a qué hora empezará el trabajo y cuánto durará.
      pt: Diga a que horas o trabalho começará e quanto vai durar.
      th: บอกว่างานจะเริ่มกี่โมงและนานเท่าไร
      id: Sebutkan jam berapa pekerjaan dimulai dan berapa lama berlangsung.
    accepted:
      - The work will begin at {time} and take {hours}.
    distractors:
      - lasts
  - text: '{product} will be unavailable during this time.'
    cue:
      vi: Nói sản phẩm sẽ không dùng được trong thời gian này.
      ja: その間は製品が利用できなくなると伝えましょう。
      es: Diga que el producto no estará disponible durante ese tiempo.
      pt: Diga que o produto ficará indisponível durante esse tempo.
      th: บอกว่าผลิตภัณฑ์จะใช้งานไม่ได้ในช่วงนี้
      id: Katakan produk tidak akan tersedia selama waktu ini.
    accepted:
      - During this time, {product} will be unavailable.
    distractors:
      - while
  - text: We recommend saving your work beforehand.
    new_paragraph: true
    cue:
      vi: Khuyên họ lưu công việc từ trước.
      ja: 事前に作業を保存することを勧めましょう。
      es: Diga que recomiendan guardar su trabajo de antemano.
      pt: Diga que vocês recomendam salvar o trabalho antes.
      th: บอกว่าเราแนะนำให้บันทึกงานไว้ก่อน
      id: Katakan kalian menyarankan menyimpan pekerjaannya terlebih dahulu.
    accepted:
      - We recommend that you save your work beforehand.
    distractors:
      - save
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
