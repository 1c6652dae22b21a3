category: recap
title:
  en: Recap a meeting with no decision
  vi: Tóm tắt cuộc họp chưa có quyết định
  ja: 結論の出なかった会議をまとめる
  es: Resumir una reunión sin decisión
  pt: Resumir uma reunião sem decisão
  th: สรุปประชุมที่ยังไม่ได้ข้อยุติ
  id: Merangkum rapat tanpa keputusan
subject: Open questions on {project}
greeting:
  text: Hello everyone,
  cue: greet-everyone
  accepted:
    - Hi everyone,
  distractors:
    - everyones
body:
  - text: We were unable to reach a decision on {project}.
    cue:
      vi: Nói mọi người chưa thể đi đến quyết định về dự án.
      ja: プロジェクトについて結論に至れなかったと伝えましょう。
      es: Diga que no lograron llegar a una decisión sobre el proyecto.
      pt: Diga que vocês não conseguiram chegar a uma decisão sobre o projeto.
      th: บอกว่าเราไม่สามารถได้ข้อยุติเรื่องโครงการ
      id: Katakan kita tidak dapat mencapai keputusan tentang proyek.
    accepted:
      - We could not reach a decision on {project}.
    distractors:
      - arrive
  - text: Some favor hiring an agency, while others prefer our own staff.
    cue:
      vi: Nói một số ủng hộ thuê công ty ngoài, còn số khác thích dùng nhân viên nội bộ.
      ja: 外部業者の起用を支持する人もいれば、自社の社員を望む人もいると伝えましょう。
      es: Diga que unos apoyan contratar una agencia, mientras que otros prefieren al personal propio.
      pt: Diga que uns apoiam contratar uma agência, enquanto outros preferem a própria equipe.
      th: บอกว่าบางคนสนับสนุนการจ้างเอเจนซี ขณะที่คนอื่นอยากใช้พนักงานของเราเอง
      id: Katakan sebagian mendukung menyewa agensi, sedangkan yang lain memilih staf sendiri.
    accepted:
      - While some favor hiring an agency, others prefer our own staff.
      - Some prefer our own staff, while others favor hiring an agency.
    distractors:
      - another
  - text: Neither option has been properly costed yet.
    cue:
      vi: Nói cả hai phương án đều chưa được tính chi phí kỹ.
      ja: どちらの案もまだきちんと費用を算出していないと伝えましょう。
      es: Diga que aún no se ha calculado bien el costo de ninguna de las dos opciones.
      pt: Diga que nenhuma das duas opções teve o custo bem calculado ainda.
      th: บอกว่ายังไม่มีทางเลือกใดในสองทางที่คำนวณต้นทุนอย่างถี่ถ้วน
      id: Katakan biaya kedua pilihan itu belum dihitung dengan benar.
    accepted:
      - Neither option has yet been properly costed.
      - Neither option has been costed properly yet.
    distractors:
      - options
  - text: '{colleague} will compare the two before we reconvene on {new_date}.'
    new_paragraph: true
    cue:
      vi: Nói đồng nghiệp sẽ so sánh hai phương án trước khi họp lại vào ngày tới.
      ja: 次の日程で再び集まる前に同僚が両案を比較すると伝えましょう。
      es: Diga que su colega comparará las dos antes de volver a reunirse en la próxima fecha.
      pt: Diga que seu colega comparará as duas antes de se reunirem de novo na próxima data.
      th: บอกว่าเพื่อนร่วมงานจะเปรียบเทียบทั้งสองทางก่อนประชุมอีกครั้งในวันถัดไปที่นัด
      id: Katakan rekan Anda akan membandingkan keduanya sebelum kita berkumpul lagi pada tanggal berikutnya.
    accepted:
      - Before we reconvene on {new_date}, {colleague} will compare the two.
    distractors:
      - comparison
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
