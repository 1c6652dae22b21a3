category: report
title:
  en: Report survey results
  vi: Báo cáo kết quả khảo sát
  ja: アンケート結果を報告する
  es: Informar los resultados de una encuesta
  pt: Relatar os resultados de uma pesquisa
  th: รายงานผลแบบสำรวจ
  id: Melaporkan hasil survei
subject: Customer survey results
greeting:
  text: Hello everyone,
  cue: greet-everyone
  accepted:
    - Hi everyone,
  distractors:
    - everyones
body:
  - text: A total of {number} customers completed our survey.
    cue:
      vi: Cho biết tổng cộng bao nhiêu khách hàng đã làm khảo sát.
      ja: 合計で何人の顧客がアンケートに回答したか伝えましょう。
      es: Diga cuántos clientes en total completaron la encuesta.
      pt: Diga quantos clientes, no total, responderam à pesquisa.
      th: บอกว่ามีลูกค้าตอบแบบสำรวจรวมกี่คน
      id: Sebutkan total pelanggan yang mengisi survei kita.
    accepted:
      - In total, {number} customers completed our survey.
    distractors:
      - completing
  - text: The majority said they were satisfied with our service.
    cue:
      vi: Nói đa số cho biết họ hài lòng với dịch vụ.
      ja: 大多数がサービスに満足していると答えたと伝えましょう。
      es: Diga que la mayoría dijo estar satisfecha con el servicio.
      pt: Diga que a maioria disse estar satisfeita com o atendimento.
      th: บอกว่าคนส่วนใหญ่กล่าวว่าพอใจกับบริการของเรา
      id: Katakan mayoritas menyatakan puas dengan layanan kita.
    accepted:
      - The majority said that they were satisfied with our service.
    distractors:
      - satisfying
  - text: Our friendly staff received the highest score.
    cue:
      vi: Nói đội ngũ nhân viên thân thiện nhận điểm cao nhất.
      ja: 親切なスタッフが最高の評価を得たと伝えましょう。
      es: Diga que su amable personal recibió la puntuación más alta.
      pt: Diga que a equipe simpática recebeu a nota mais alta.
      th: บอกว่าพนักงานที่เป็นมิตรของเราได้คะแนนสูงสุด
      id: Katakan staf kita yang ramah mendapat nilai tertinggi.
    accepted:
      - Our friendly staff got the highest score.
    distractors:
      - most
  - text: However, {percent} found our opening hours inconvenient.
    cue:
      vi: Nói tuy nhiên có tỷ lệ đó thấy giờ mở cửa bất tiện.
      ja: ただしその割合の人が営業時間を不便だと感じたと伝えましょう。
      es: Diga que, sin embargo, ese porcentaje consideró incómodo el horario de atención.
      pt: Diga que, porém, essa porcentagem achou o horário de funcionamento inconveniente.
      th: บอกว่าอย่างไรก็ตาม มีเปอร์เซ็นต์นั้นที่เห็นว่าเวลาทำการไม่สะดวก
      id: Katakan namun sekian persen menganggap jam buka kita tidak praktis.
    accepted:
      - '{percent}, however, found our opening hours inconvenient.'
      - "{percent} found our opening hours inconvenient, however."
    distractors:
      - inconvenience
  - text: We are considering staying open later on weekdays.
    new_paragraph: true
    cue:
      vi: Nói công ty đang cân nhắc mở cửa muộn hơn vào ngày thường.
      ja: 平日の営業時間を遅くまで延ばすことを検討中だと伝えましょう。
      es: Diga que están considerando abrir hasta más tarde entre semana.
      pt: Diga que vocês estão considerando ficar abertos até mais tarde nos dias úteis.
      th: บอกว่าเรากำลังพิจารณาเปิดให้ดึกขึ้นในวันธรรมดา
      id: Katakan kita sedang mempertimbangkan buka lebih malam pada hari kerja.
    accepted:
      - We are thinking about staying open later on weekdays.
      - On weekdays, we are considering staying open later.
    distractors:
      - stay
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
