category: report
title:
  en: Report a software bug
  vi: Báo lỗi phần mềm
  ja: ソフトの不具合を報告する
  es: Informar un error de software
  pt: Relatar um bug
  th: รายงานบั๊กของซอฟต์แวร์
  id: Melaporkan bug perangkat lunak
subject: Bug in {product}
greeting:
  text: Hi {colleague},
  cue: greet-colleague
  accepted:
    - Hello {colleague},
  distractors:
    - Friend
body:
  - text: I found a bug in the latest version of {product}.
    cue:
      vi: Báo bạn phát hiện một lỗi trong phiên bản mới nhất của sản phẩm.
      ja: 製品の最新版で不具合を見つけたと伝えましょう。
      es: Diga que encontró un error en la última versión del producto.
      pt: Diga que achou um bug na versão mais recente do produto.
      th: แจ้งว่าคุณพบบั๊กในเวอร์ชันล่าสุดของผลิตภัณฑ์
      id: Laporkan bahwa Anda menemukan bug di versi terbaru produk.
    accepted:
      - In the latest version of {product}, I found a bug.
      - I found a bug in the latest {product} version.
    distractors:
      - founded
  - text: The app crashes whenever I upload a large photo.
    cue:
      vi: Nói ứng dụng bị sập mỗi khi bạn tải lên ảnh lớn.
      ja: 大きな写真をアップロードするたびにアプリが落ちると伝えましょう。
      es: Diga que la aplicación se cierra cada vez que sube una foto grande.
      pt: Diga que o aplicativo trava sempre que você envia uma foto grande.
      th: บอกว่าแอปล่มทุกครั้งที่คุณอัปโหลดรูปขนาดใหญ่
      id: Katakan aplikasi mogok setiap kali Anda mengunggah foto besar.
    accepted:
      - Whenever I upload a large photo, the app crashes.
    distractors:
      - crash
  - text: It should show an error message instead.
    cue:
      vi: Nói lẽ ra nó phải hiện thông báo lỗi.
      ja: 本来は代わりにエラーメッセージを表示すべきだと伝えましょう。
      es: Diga que, en cambio, debería mostrar un mensaje de error.
      pt: Diga que, em vez disso, ele deveria mostrar uma mensagem de erro.
      th: บอกว่าควรแสดงข้อความแจ้งข้อผิดพลาดแทน
      id: Katakan seharusnya aplikasi menampilkan pesan kesalahan sebagai gantinya.
    accepted:
      - Instead, it should show an error message.
    distractors:
      - showing
  - text: The same thing happens on other phones.
    cue:
      vi: Nói điều tương tự xảy ra trên các điện thoại khác.
      ja: ほかの端末でも同じことが起きると伝えましょう。
      es: Diga que lo mismo pasa en otros teléfonos.
      pt: Diga que a mesma coisa acontece em outros celulares.
      th: บอกว่าเกิดแบบเดียวกันบนโทรศัพท์เครื่องอื่น
      id: Katakan hal yang sama terjadi di ponsel lain.
    accepted:
      - On other phones, the same thing happens.
    distractors:
      - happen
  - text: I added a video to ticket {reference}.
    new_paragraph: true
    cue:
      vi: Nói bạn đã thêm một video vào phiếu số đó.
      ja: その番号のチケットに動画を追加したと伝えましょう。
      es: Diga que agregó un video a ese ticket.
      pt: Diga que adicionou um vídeo a esse chamado.
      th: บอกว่าคุณเพิ่มวิดีโอในทิกเก็ตเลขที่นั้นแล้ว
      id: Katakan Anda menambahkan video ke tiket bernomor itu.
    accepted:
      - I attached a video to ticket {reference}.
    distractors:
      - adding
sign_off:
  text: Many thanks,
  cue: close-thanks
  accepted:
    - Thanks,
    - Thank you,
  distractors:
    - thank
