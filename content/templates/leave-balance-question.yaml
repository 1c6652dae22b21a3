category: leave
title:
  en: Ask how much leave you have
  vi: Hỏi số ngày phép còn lại
  ja: 休暇の残日数を尋ねる
  es: Consultar sus días disponibles
  pt: Consultar o saldo de férias
  th: สอบถามวันลาคงเหลือ
  id: Menanyakan sisa cuti
subject: My vacation days
greeting:
  text: Hello {recipient},
  cue: greet-recipient
  accepted:
    - Hi {recipient},
  distractors:
    - Mister
body:
  - text: I joined the {team} team in {month}.
    cue:
      vi: Cho biết bạn vào nhóm đó từ tháng nào.
      ja: 何月にそのチームに入ったか伝えましょう。
      es: Diga en qué mes se incorporó a ese equipo.
      pt: Diga em que mês entrou nessa equipe.
      th: บอกว่าคุณเข้าทีมนั้นเมื่อเดือนไหน
      id: Sebutkan pada bulan apa Anda bergabung dengan tim itu.
    accepted:
      - In {month}, I joined the {team} team.
    distractors:
      - to
  - text: How many vacation days do I have this year?
    cue:
      vi: Hỏi năm nay bạn có bao nhiêu ngày phép.
      ja: 今年は休暇が何日あるか尋ねましょう。
      es: Pregunte cuántos días de vacaciones tiene este año.
      pt: Pergunte quantos dias de férias você tem este ano.
      th: ถามว่าปีนี้คุณมีวันลาพักร้อนกี่วัน
      id: Tanyakan berapa hari cuti yang Anda miliki tahun ini.
    accepted:
      - This year, how many vacation days do I have?
    distractors:
      - much
  - text: I can't find this information on the website.
    cue:
      vi: Nói bạn không tìm thấy thông tin này trên trang web.
      ja: ウェブサイトでこの情報が見つからないと伝えましょう。
      es: Diga que no encuentra esta información en el sitio web.
      pt: Diga que não consegue achar essa informação no site.
      th: บอกว่าหาข้อมูลนี้ในเว็บไซต์ไม่พบ
      id: Katakan Anda tidak bisa menemukan informasi ini di situs web.
    accepted:
      - On the website, I can't find this information.
    distractors:
      - informations
  - text: Also, where can I get the request form?
    cue:
      vi: Hỏi thêm bạn có thể lấy mẫu đơn ở đâu.
      ja: あわせて、申請書はどこで入手できるか尋ねましょう。
      es: Pregunte, además, dónde puede conseguir el formulario de solicitud.
      pt: Pergunte também onde pode conseguir o formulário de solicitação.
      th: ถามเพิ่มว่ารับแบบฟอร์มคำขอได้ที่ไหน
      id: Tanyakan juga di mana Anda bisa mendapat formulir pengajuan.
    accepted:
      - Where can I get the request form?
    distractors:
      - getting
sign_off:
  text: Thank you,
  cue: close-thank-you
  accepted:
    - Thanks,
    - Many thanks,
  distractors:
    - your
