category: recap
title:
  en: Write board meeting minutes
  vi: Viết biên bản họp hội đồng quản trị
  ja: 取締役会の議事録を書く
  es: Redactar el acta del directorio
  pt: Redigir a ata do conselho
  th: เขียนรายงานประชุมคณะกรรมการ
  id: Menulis notulen rapat direksi
subject: Minutes of the board meeting on {date}
greeting:
  text: Dear {recipient},
  cue: greet-recipient-formal
  accepted:
    - Hello {recipient},
  distractors:
    - Dears
body:
  - text: The board met on {date}, with all members present.
    cue:
      vi: Ghi rằng hội đồng đã họp vào ngày đó với đầy đủ thành viên.
      ja: 取締役会がその日に全員出席で開かれたと記しましょう。
      es: Diga que el directorio se reunió en esa fecha, con todos los miembros presentes.
      pt: Diga que o conselho se reuniu nessa data, com todos os membros presentes.
      th: ระบุว่าคณะกรรมการประชุมเมื่อวันนั้นโดยมีกรรมการมาครบ
      id: Tuliskan bahwa direksi bersidang pada tanggal itu dengan semua anggota hadir.
    accepted:
      - On {date}, the board met with all members present.
      - With all members present, the board met on {date}.
      - The board met with all members present on {date}.
    distractors:
      - presence
  - text: The previous minutes were approved without changes.
    cue:
      vi: Ghi rằng biên bản kỳ trước được thông qua không sửa đổi.
      ja: 前回の議事録は修正なしで承認されたと記しましょう。
      es: Diga que el acta anterior se aprobó sin cambios.
      pt: Diga que a ata anterior foi aprovada sem alterações.
      th: ระบุว่ารายงานการประชุมครั้งก่อนได้รับการรับรองโดยไม่มีการแก้ไข
      id: Tuliskan bahwa notulen sebelumnya disetujui tanpa perubahan.
    accepted:
      - The previous minutes were approved with no changes.
    distractors:
      - was
  - text: Members voted unanimously to invest {amount} in {project}.
    cue:
      vi: Ghi rằng các thành viên nhất trí biểu quyết đầu tư số tiền đó vào dự án.
      ja: その金額をプロジェクトに投資することを全会一致で議決したと記しましょう。
      es: Diga que los miembros votaron por unanimidad invertir ese monto en el proyecto.
      pt: Diga que os membros votaram por unanimidade investir esse valor no projeto.
      th: ระบุว่ากรรมการลงมติเป็นเอกฉันท์ให้ลงทุนเงินจำนวนนั้นในโครงการ
      id: Tuliskan bahwa anggota dengan suara bulat memutuskan menanam sejumlah itu di proyek.
    accepted:
      - Members unanimously voted to invest {amount} in {project}.
    distractors:
      - unanimous
  - text: The discussion of executive pay was postponed until {month}.
    cue:
      vi: Ghi rằng việc thảo luận lương lãnh đạo được hoãn đến tháng đó.
      ja: 役員報酬の審議はその月まで延期されたと記しましょう。
      es: Diga que la discusión del sueldo de los ejecutivos se pospuso hasta ese mes.
      pt: Diga que a discussão da remuneração dos executivos foi adiada até esse mês.
      th: ระบุว่าการพิจารณาค่าตอบแทนผู้บริหารเลื่อนไปถึงเดือนนั้น
      id: Tuliskan bahwa pembahasan gaji eksekutif ditunda sampai bulan itu.
    accepted:
      - The discussion of executive pay was put off until {month}.
    distractors:
      - postpone
  - text: With no further business, the meeting closed at {time}.
    cue:
      vi: Ghi rằng không còn nội dung nào khác, cuộc họp bế mạc lúc đó.
      ja: ほかに議題はなく、その時刻に閉会したと記しましょう。
      es: Diga que, sin más asuntos, la reunión se cerró a esa hora.
      pt: Diga que, sem mais assuntos, a reunião foi encerrada nesse horário.
      th: ระบุว่าเมื่อไม่มีวาระอื่น จึงปิดประชุมในเวลานั้น
      id: Tuliskan bahwa karena tidak ada urusan lain, rapat ditutup pada jam itu.
    accepted:
      - With no further business, the meeting ended at {time}.
      - The meeting closed at {time} with no further business.
    distractors:
      - farther
  - text: Any corrections should be sent to me by {deadline}.
    new_paragraph: true
    cue:
      vi: Nói mọi đính chính cần được gửi cho bạn trước hạn.
      ja: 訂正があれば期限までに自分宛てに送るよう伝えましょう。
      es: Diga que cualquier corrección debe enviársele para la fecha límite.
      pt: Diga que quaisquer correções devem ser enviadas a você até o prazo.
      th: บอกว่าข้อแก้ไขใด ๆ ควรส่งถึงคุณภายในกำหนด
      id: Katakan koreksi apa pun sebaiknya dikirim kepada Anda paling lambat pada tenggat.
    accepted:
      - Any corrections should reach me by {deadline}.
      - By {deadline}, any corrections should be sent to me.
    distractors:
      - sending
sign_off:
  text: Sincerely,
  cue: close-formal
  accepted:
    - Yours sincerely,
    - Sincerely yours,
  distractors:
    - Sincere
