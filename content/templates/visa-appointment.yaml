category: leave
title:
  en: Take time off to renew a visa
  vi: Xin nghỉ để gia hạn thị thực
  ja: ビザ更新のために休む
  es: Ausentarse para renovar la visa
  pt: Ausentar-se para renovar o visto
  th: ขอลาไปต่อวีซ่า
  id: Izin untuk memperpanjang visa
subject: Visa appointment on {date}
greeting:
  text: Hi {manager},
  cue: greet-manager
  accepted:
    - Hello {manager},
  distractors:
    - Mister
body:
  - text: My work visa expires in {month}.
    cue:
      vi: Cho biết thị thực lao động của bạn hết hạn vào tháng nào.
      ja: 就労ビザが何月に切れるか伝えましょう。
      es: Diga en qué mes vence su visa de trabajo.
      pt: Diga em que mês seu visto de trabalho vence.
      th: บอกว่าวีซ่าทำงานของคุณหมดอายุเดือนไหน
      id: Sebutkan pada bulan apa visa kerja Anda berakhir.
    accepted:
      - In {month}, my work visa expires.
    distractors:
      - expire
  - text: I must renew it in person on {date}.
    cue:
      vi: Nói bạn phải đích thân đi gia hạn vào ngày đó.
      ja: その日に本人が出向いて更新しなければならないと伝えましょう。
      es: Diga que debe renovarla en persona en esa fecha.
      pt: Diga que precisa renová-lo pessoalmente nessa data.
      th: บอกว่าต้องไปต่ออายุด้วยตนเองในวันนั้น
      id: Katakan Anda harus memperpanjangnya secara langsung pada tanggal itu.
    accepted:
      - On {date}, I must renew it in person.
      - I must renew it on {date} in person.
    distractors:
      - to
  - text: The lines are long, so I need the whole day.
    cue:
      vi: Nói phải xếp hàng dài nên bạn cần cả ngày.
      ja: 行列が長いので丸一日必要だと伝えましょう。
      es: Diga que las filas son largas, así que necesita todo el día.
      pt: Diga que as filas são longas, então precisa do dia inteiro.
      th: บอกว่าคิวยาว จึงต้องใช้เวลาทั้งวัน
      id: Katakan antreannya panjang, jadi Anda perlu sehari penuh.
    accepted:
      - The lines are long, so I need the entire day.
    distractors:
      - is
  - text: Could you also sign a letter confirming my employment?
    new_paragraph: true
    cue:
      vi: Nhờ quản lý ký thêm thư xác nhận việc làm của bạn.
      ja: 在職を証明する書面への署名もお願いしましょう。
      es: Pregunte si también podría firmar una carta que confirme su empleo.
      pt: Pergunte se também poderia assinar uma carta confirmando seu emprego.
      th: ขอให้ช่วยเซ็นหนังสือรับรองการทำงานของคุณด้วย
      id: Mintalah atasan juga menandatangani surat keterangan kerja Anda.
    accepted:
      - Can you also sign a letter that confirms my employment?
      - Also, could you sign a letter confirming my employment?
    distractors:
      - confirm
sign_off:
  text: Thank you,
  cue: close-thank-you
  accepted:
    - Thanks,
    - Many thanks,
  distractors:
    - your
