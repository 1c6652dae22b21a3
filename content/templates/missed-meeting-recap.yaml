category: recap
title:
  en: Update someone who missed a meeting
  vi: Cập nhật cho người vắng họp
  ja: 欠席者に会議内容を伝える
  es: Poner al día a quien faltó
  pt: Atualizar quem faltou à reunião
  th: แจ้งสรุปให้คนที่ไม่ได้เข้าประชุม
  id: Mengabari rekan yang absen rapat
subject: What you missed today
greeting:
  text: Hi {colleague},
  cue: greet-colleague
  accepted:
    - Hello {colleague},
  distractors:
    - Friend
body:
  - text: We missed you at the meeting today.
    cue:
      vi: Nói mọi người tiếc vì họ vắng trong cuộc họp hôm nay.
      ja: 今日の会議にいなくて残念だったと伝えましょう。
      es: Diga que le extrañaron en la reunión de hoy.
      pt: Diga que sentiram a falta dele na reunião de hoje.
      th: บอกว่าเราเสียดายที่เขาไม่อยู่ในการประชุมวันนี้
      id: Katakan kalian menyayangkan ia tidak hadir di rapat hari ini.
    accepted:
      - Today we missed you at the meeting.
      - We missed you today at the meeting.
    distractors:
      - lost
  - text: The big news is that {project} starts early.
    cue:
      vi: Nói tin lớn là dự án sẽ bắt đầu sớm.
      ja: 大きなニュースはプロジェクトが早く始まることだと伝えましょう。
      es: Diga que la gran noticia es que el proyecto empieza antes.
      pt: Diga que a grande novidade é que o projeto começa mais cedo.
      th: บอกว่าข่าวใหญ่คือโครงการจะเริ่มเร็วขึ้น
      id: Katakan kabar besarnya adalah proyek dimulai lebih awal.
    accepted:
      - The big news is {project} starts early.
    distractors:
      - are
  - text: '{manager} wants you to check {task}.'
    cue:
      vi: Nói quản lý muốn họ kiểm tra phần việc đó.
      ja: 上司がその仕事を確認してほしがっていると伝えましょう。
      es: Diga que el jefe quiere que revise ese trabajo.
      pt: Diga que o gestor quer que ele confira esse trabalho.
      th: บอกว่าหัวหน้าอยากให้เขาตรวจงานนั้น
      id: Katakan atasan ingin ia memeriksa tugas itu.
    accepted:
      - '{manager} would like you to check {task}.'
    distractors:
      - want
  - text: Call me if you want more details.
    new_paragraph: true
    cue:
      vi: Bảo họ gọi cho bạn nếu muốn biết thêm chi tiết.
      ja: 詳しく知りたければ電話するよう伝えましょう。
      es: Dígale que le llame si quiere más detalles.
      pt: Diga que ligue para você se quiser mais detalhes.
      th: บอกให้โทรหาคุณถ้าต้องการรายละเอียดเพิ่ม
      id: Katakan agar ia menelepon Anda jika ingin rincian lebih lanjut.
    accepted:
      - If you want more details, call me.
    distractors:
      - wants
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
