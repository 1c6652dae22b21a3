category: leave
title:
  en: Attend a school event
  vi: Xin nghỉ dự sự kiện ở trường con
  ja: 子どもの学校行事に出る
  es: Asistir a un acto escolar
  pt: Ir a um evento da escola
  th: ขอลาไปงานโรงเรียนลูก
  id: Menghadiri acara sekolah anak
subject: Afternoon off on {date}
greeting:
  text: Hi {manager},
  cue: greet-manager
  accepted:
    - Hello {manager},
  distractors:
    - Mister
body:
  - text: My child is in a school concert on {date}.
    cue:
      vi: Nói con bạn biểu diễn trong buổi hòa nhạc của trường vào ngày đó.
      ja: その日に子どもが学校の音楽会に出ると伝えましょう。
      es: Diga que su hijo participa en un concierto escolar en esa fecha.
      pt: Diga que seu filho participa de um concerto da escola nessa data.
      th: บอกว่าลูกจะแสดงคอนเสิร์ตของโรงเรียนในวันนั้น
      id: Katakan anak Anda tampil di konser sekolah pada tanggal itu.
    accepted:
      - On {date}, my child is in a school concert.
    distractors:
      - children
  - text: I really don't want to miss it.
    cue:
      vi: Nói bạn thật sự không muốn bỏ lỡ dịp này.
      ja: どうしても見逃したくないと伝えましょう。
      es: Diga que de verdad no quiere perdérselo.
      pt: Diga que realmente não quer perder isso.
      th: บอกว่าคุณไม่อยากพลาดจริง ๆ
      id: Katakan Anda benar-benar tidak ingin melewatkannya.
    accepted:
      - I don't want to miss it.
    distractors:
      - lose
  - text: Can I have the afternoon off?
    cue:
      vi: Hỏi bạn có thể nghỉ buổi chiều không.
      ja: 午後に休めるか尋ねましょう。
      es: Pregunte si puede tener la tarde libre.
      pt: Pergunte se pode ter a tarde de folga.
      th: ถามว่าขอหยุดช่วงบ่ายได้ไหม
      id: Tanyakan apakah Anda boleh libur setelah tengah hari.
    accepted:
      - Could I take the afternoon off?
    distractors:
      - of
  - text: I will send you {task} before lunch.
    cue:
      vi: Nói bạn sẽ gửi phần việc đó trước bữa trưa.
      ja: 昼食前にその仕事を送ると伝えましょう。
      es: Diga que le enviará el trabajo antes del almuerzo.
      pt: Diga que enviará o trabalho antes do almoço.
      th: บอกว่าจะส่งงานนั้นให้ก่อนมื้อเที่ยง
      id: Katakan Anda akan mengirim tugas itu sebelum makan siang.
    accepted:
      - Before lunch, I will send you {task}.
    distractors:
      - sending
sign_off:
  text: Thank you,
  cue: close-thank-you
  accepted:
    - Thanks,
    - Many thanks,
  distractors:
    - your
