category: report
title:
  en: Report help desk activity
  vi: Báo cáo hoạt động hỗ trợ
  ja: 問い合わせ対応を報告する
  es: Informar la actividad de soporte
  pt: Relatar a atividade do suporte
  th: รายงานงานช่วยเหลือผู้ใช้
  id: Melaporkan kegiatan layanan bantuan
subject: Help desk report for {month}
greeting:
  text: Hi {manager},
  cue: greet-manager
  accepted:
    - Hello {manager},
  distractors:
    - Mister
body:
  - text: The help desk received {number} requests in {month}.
    cue:
      vi: Cho biết bộ phận hỗ trợ nhận bao nhiêu yêu cầu trong tháng đó.
      ja: ヘルプデスクがその月に受けた依頼の件数を伝えましょう。
      es: Diga cuántas solicitudes recibió la mesa de ayuda en ese mes.
      pt: Diga quantas solicitações o suporte recebeu nesse mês.
      th: บอกว่าฝ่ายช่วยเหลือได้รับคำขอกี่รายการในเดือนนั้น
      id: Sebutkan berapa permintaan yang diterima layanan bantuan pada bulan itu.
    accepted:
      - In {month}, the help desk received {number} requests.
    distractors:
      - request
  - text: We solved most of them on the same day.
    cue:
      vi: Nói nhóm giải quyết phần lớn ngay trong ngày.
      ja: その大半を当日中に解決したと伝えましょう。
      es: Diga que resolvieron la mayoría el mismo día.
      pt: Diga que vocês resolveram a maioria no mesmo dia.
      th: บอกว่าเราแก้ได้เป็นส่วนใหญ่ในวันเดียวกัน
      id: Katakan kalian menyelesaikan sebagian besarnya pada hari yang sama.
    accepted:
      - We fixed most of them on the same day.
      - We solved most of them the same day.
    distractors:
      - almost
  - text: The average waiting time was {hours}.
    cue:
      vi: Cho biết thời gian chờ trung bình.
      ja: 平均の待ち時間を伝えましょう。
      es: Diga cuál fue el tiempo de espera promedio.
      pt: Diga qual foi o tempo médio de espera.
      th: บอกเวลารอโดยเฉลี่ย
      id: Sebutkan waktu tunggu rata-ratanya.
    accepted:
      - The average wait was {hours}.
    distractors:
      - waited
  - text: The most common problem was forgotten passwords.
    cue:
      vi: Nói vấn đề phổ biến nhất là quên mật khẩu.
      ja: 最も多い問題はパスワード忘れだったと伝えましょう。
      es: Diga que el problema más común fueron las contraseñas olvidadas.
      pt: Diga que o problema mais comum foram senhas esquecidas.
      th: บอกว่าปัญหาที่พบบ่อยที่สุดคือลืมรหัสผ่าน
      id: Katakan masalah paling umum adalah lupa kata sandi.
    accepted:
      - The most frequent problem was forgotten passwords.
    distractors:
      - forgot
  - text: I am writing a short guide about this.
    new_paragraph: true
    cue:
      vi: Nói bạn đang viết một hướng dẫn ngắn về việc này.
      ja: これについて短い手引きを書いているところだと伝えましょう。
      es: Diga que está escribiendo una guía corta sobre esto.
      pt: Diga que está escrevendo um guia curto sobre isso.
      th: บอกว่าคุณกำลังเขียนคู่มือสั้น ๆ เรื่องนี้
      id: Katakan Anda sedang menulis panduan singkat tentang ini.
    accepted:
      - I am writing a short guide on this.
    distractors:
      - write
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
