category: report
title:
  en: Report test results
  vi: Báo cáo kết quả kiểm thử
  ja: テスト結果を報告する
  es: Informar resultados de pruebas
  pt: Relatar resultados de testes
  th: รายงานผลการทดสอบ
  id: Melaporkan hasil pengujian
subject: Test results for {product}
greeting:
  text: Hi team,
  cue: greet-team
  accepted:
    - Hello team,
  distractors:
    - staffs
body:
  - text: We have finished testing the next release of {product}.
    cue:
      vi: Báo nhóm đã kiểm thử xong bản phát hành tiếp theo của sản phẩm.
      ja: 製品の次期リリースのテストを終えたと伝えましょう。
      es: Diga que han terminado de probar la próxima versión del producto.
      pt: Diga que vocês terminaram de testar a próxima versão do produto.
      th: แจ้งว่าเราทดสอบรุ่นถัดไปของผลิตภัณฑ์เสร็จแล้ว
      id: Laporkan bahwa kalian telah selesai menguji rilis berikutnya dari produk.
    accepted:
      - We finished testing the next release of {product}.
      - We have finished testing the next {product} release.
    distractors:
      - test
  - text: All the main features work as expected.
    cue:
      vi: Nói mọi tính năng chính đều chạy như mong đợi.
      ja: 主要な機能はすべて想定どおり動くと伝えましょう。
      es: Diga que todas las funciones principales funcionan como se esperaba.
      pt: Diga que todos os recursos principais funcionam como esperado.
      th: บอกว่าฟีเจอร์หลักทั้งหมดทำงานตามที่คาด
      id: Katakan semua fitur utama bekerja sesuai harapan.
    accepted:
      - All of the main features work as expected.
    distractors:
      - works
  - text: We logged {number} minor issues, none of which affect security.
    cue:
      vi: Cho biết nhóm ghi nhận bao nhiêu lỗi nhỏ, không lỗi nào ảnh hưởng bảo mật.
      ja: 軽微な問題を何件記録したかと、どれも安全性に影響しないことを伝えましょう。
      es: Diga cuántos problemas menores registraron, ninguno de los cuales afecta la seguridad.
      pt: Diga quantos problemas menores registraram, nenhum dos quais afeta a segurança.
      th: บอกว่าเราบันทึกปัญหาเล็กน้อยกี่รายการ ซึ่งไม่มีข้อใดกระทบความปลอดภัย
      id: Sebutkan berapa masalah kecil yang dicatat, yang tak satu pun memengaruhi keamanan.
    accepted:
      - We recorded {number} minor issues, none of which affect security.
    distractors:
      - what
  - text: In my opinion, it is safe to release on {date}.
    new_paragraph: true
    cue:
      vi: Nói theo ý bạn, phát hành vào ngày đó là an toàn.
      ja: 自分の意見では、その日に公開しても安全だと伝えましょう。
      es: Diga que, en su opinión, es seguro publicarla en esa fecha.
      pt: Diga que, na sua opinião, é seguro lançar nessa data.
      th: บอกว่าในความเห็นของคุณ ปล่อยในวันนั้นได้อย่างปลอดภัย
      id: Katakan menurut pendapat Anda, aman untuk merilis pada tanggal itu.
    accepted:
      - It is safe to release on {date}, in my opinion.
      - It is, in my opinion, safe to release on {date}.
    distractors:
      - safely
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
