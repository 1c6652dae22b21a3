category: leave
title:
  en: Hand over work before leave
  vi: Bàn giao trước kỳ nghỉ
  ja: 休暇前に引き継ぐ
  es: Traspasar tareas antes de ausentarse
  pt: Repassar tarefas antes das férias
  th: ส่งมอบงานก่อนลา
  id: Serah terima sebelum cuti
subject: Handover notes before my leave
greeting:
  text: Hi {colleague},
  cue: greet-colleague
  accepted:
    - Hello {colleague},
  distractors:
    - Friend
body:
  - text: Here is everything you need while I'm on leave.
    cue:
      vi: Nói đây là mọi thứ họ cần trong lúc bạn nghỉ.
      ja: 休暇中に必要なことをすべてここにまとめたと伝えましょう。
      es: Diga que aquí está todo lo necesario mientras usted esté de permiso.
      pt: Diga que aqui está tudo de que ele precisa enquanto você estiver de folga.
      th: บอกว่านี่คือทุกอย่างที่ต้องใช้ระหว่างที่คุณลา
      id: Katakan inilah semua yang ia perlukan selama Anda cuti.
    accepted:
      - Here is all you need while I'm on leave.
      - While I'm on leave, here is everything you need.
    distractors:
      - are
  - text: The files for {project} are in the shared folder.
    new_paragraph: true
    cue:
      vi: Nói các tệp của dự án nằm trong thư mục chung.
      ja: プロジェクトのファイルは共有フォルダーにあると伝えましょう。
      es: Diga que los archivos del proyecto están en la carpeta compartida.
      pt: Diga que os arquivos do projeto estão na pasta compartilhada.
      th: บอกว่าไฟล์ของโครงการอยู่ในโฟลเดอร์ที่ใช้ร่วมกัน
      id: Katakan berkas proyek ada di folder bersama.
    accepted:
      - The {project} files are in the shared folder.
    distractors:
      - sharing
  - text: '{client} is expecting a quote by {deadline}.'
    cue:
      vi: Nói khách hàng đang chờ nhận báo giá trước hạn đó.
      ja: お客様が期限までに見積もりを待っていると伝えましょう。
      es: Diga que el cliente espera una cotización para la fecha límite.
      pt: Diga que o cliente espera uma cotação até o prazo.
      th: บอกว่าลูกค้าคาดว่าจะได้ใบเสนอราคาภายในกำหนด
      id: Katakan klien menantikan penawaran harga paling lambat pada tenggat itu.
    accepted:
      - By {deadline}, {client} is expecting a quote.
    distractors:
      - waiting
  - text: Any discount must be approved by {manager}.
    cue:
      vi: Nói mọi khoản giảm giá đều phải được quản lý duyệt.
      ja: 値引きはすべて上司の承認が必要だと伝えましょう。
      es: Diga que cualquier descuento debe ser aprobado por el jefe.
      pt: Diga que qualquer desconto deve ser aprovado pelo gestor.
      th: บอกว่าส่วนลดใด ๆ ต้องได้รับอนุมัติจากหัวหน้า
      id: Katakan diskon apa pun harus disetujui atasan.
    accepted:
      - '{manager} must approve any discount.'
    distractors:
      - approving
  - text: Everything else can wait until I return.
    cue:
      vi: Nói mọi việc khác có thể chờ đến khi bạn về.
      ja: それ以外は戻るまで待てると伝えましょう。
      es: Diga que todo lo demás puede esperar hasta que vuelva.
      pt: Diga que todo o resto pode esperar até você voltar.
      th: บอกว่าเรื่องอื่นทั้งหมดรอจนคุณกลับมาได้
      id: Katakan hal lainnya bisa menunggu sampai Anda kembali.
    accepted:
      - Everything else can wait until I get back.
    distractors:
      - will
sign_off:
  text: Many thanks,
  cue: close-thanks
  accepted:
    - Thanks,
    - Thank you,
  distractors:
    - thank
