category: report
title:
  en: Report your own mistake
  vi: Báo cáo lỗi của chính mình
  ja: 自分のミスを報告する
  es: Informar un error propio
  pt: Relatar um erro seu
  th: รายงานความผิดพลาดของตนเอง
  id: Melaporkan kesalahan sendiri
subject: A mistake I made on {date}
greeting:
  text: Hi {manager},
  cue: greet-manager
  accepted:
    - Hello {manager},
  distractors:
    - Mister
body:
  - text: I need to tell you about a mistake I made.
    cue:
      vi: Nói bạn cần báo với quản lý về một lỗi bạn đã mắc.
      ja: 自分がしたミスについて話す必要があると伝えましょう。
      es: Diga que necesita contarle un error que cometió.
      pt: Diga que precisa contar sobre um erro que cometeu.
      th: บอกว่าคุณต้องแจ้งเรื่องความผิดพลาดที่คุณทำ
      id: Katakan Anda perlu memberi tahu tentang kesalahan yang Anda buat.
    accepted:
      - I need to tell you about a mistake that I made.
    distractors:
      - did
  - text: I accidentally sent an internal price list to {client}.
    cue:
      vi: Nói bạn đã vô tình gửi bảng giá nội bộ cho khách.
      ja: 社内用の価格表をうっかりお客様に送ってしまったと伝えましょう。
      es: Diga que envió por accidente una lista de precios interna al cliente.
      pt: Diga que enviou sem querer uma lista de preços interna ao cliente.
      th: บอกว่าคุณเผลอส่งรายการราคาภายในให้ลูกค้า
      id: Katakan Anda tidak sengaja mengirim daftar harga internal kepada klien.
    accepted:
      - I accidentally sent {client} an internal price list.
      - I sent an internal price list to {client} accidentally.
    distractors:
      - accidental
  - text: As soon as I noticed, I called to explain.
    cue:
      vi: Nói ngay khi nhận ra, bạn đã gọi để giải thích.
      ja: 気づいてすぐ、説明の電話をしたと伝えましょう。
      es: Diga que, en cuanto se dio cuenta, llamó para explicar.
      pt: Diga que, assim que percebeu, ligou para explicar.
      th: บอกว่าทันทีที่รู้ตัว คุณโทรไปอธิบาย
      id: Katakan begitu menyadarinya, Anda menelepon untuk menjelaskan.
    accepted:
      - I called to explain as soon as I noticed.
    distractors:
      - explaining
  - text: The client has agreed to delete the file.
    cue:
      vi: Nói khách hàng đã đồng ý xóa tệp.
      ja: お客様はファイルの削除に同意したと伝えましょう。
      es: Diga que el cliente ha aceptado borrar el archivo.
      pt: Diga que o cliente concordou em apagar o arquivo.
      th: บอกว่าลูกค้าตกลงจะลบไฟล์แล้ว
      id: Katakan klien telah setuju menghapus berkasnya.
    accepted:
      - The client agreed to delete the file.
    distractors:
      - agree
  - text: I take full responsibility for what happened.
    new_paragraph: true
    cue:
      vi: Nói bạn nhận hoàn toàn trách nhiệm về việc đã xảy ra.
      ja: 起きたことの全責任を負うと伝えましょう。
      es: Diga que asume toda la responsabilidad por lo ocurrido.
      pt: Diga que assume total responsabilidade pelo que aconteceu.
      th: บอกว่าคุณรับผิดชอบเต็มที่ต่อสิ่งที่เกิดขึ้น
      id: Katakan Anda bertanggung jawab penuh atas apa yang terjadi.
    accepted:
      - I accept full responsibility for what happened.
    distractors:
      - responsible
  - text: From now on, I will check every attachment twice.
    cue:
      vi: Nói từ nay bạn sẽ kiểm tra mọi tệp đính kèm hai lần.
      ja: 今後はすべての添付ファイルを2回確認すると伝えましょう。
      es: Diga que, de ahora en adelante, revisará cada adjunto dos veces.
      pt: Diga que, de agora em diante, conferirá cada anexo duas vezes.
      th: บอกว่าจากนี้ไปจะตรวจไฟล์แนบทุกไฟล์สองครั้ง
      id: Katakan mulai sekarang, Anda akan memeriksa setiap lampiran dua kali.
    accepted:
      - I will check every attachment twice from now on.
    distractors:
      - attachments
sign_off:
  text: Sincerely,
  cue: close-formal
  accepted:
    - Yours sincerely,
    - Sincerely yours,
  distractors:
    - Sincere
