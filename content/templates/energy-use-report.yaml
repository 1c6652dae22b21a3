category: report
title:
  en: Report energy use
  vi: Báo cáo mức dùng năng lượng
  ja: 電力の使用状況を報告する
  es: Informar el consumo de energía
  pt: Relatar o consumo de energia
  th: รายงานการใช้พลังงาน
  id: Melaporkan pemakaian energi
subject: Our energy use in {month}
greeting:
  text: Hello everyone,
  cue: greet-everyone
  accepted:
    - Hi everyone,
  distractors:
    - everyones
body:
  - text: We used {percent} less electricity in {month}.
    cue:
      vi: Cho biết tháng đó công ty dùng ít điện hơn bao nhiêu phần trăm.
      ja: その月に電気の使用が何％少なかったか伝えましょう。
      es: Diga qué porcentaje menos de electricidad usaron en ese mes.
      pt: Diga quantos por cento a menos de eletricidade vocês usaram nesse mês.
      th: บอกว่าเราใช้ไฟฟ้าน้อยลงกี่เปอร์เซ็นต์ในเดือนนั้น
      id: Sebutkan berapa persen lebih sedikit listrik yang kita pakai pada bulan itu.
    accepted:
      - In {month}, we used {percent} less electricity.
    distractors:
      - fewer
  - text: Our bill went down by {amount}.
    cue:
      vi: Cho biết hóa đơn giảm bao nhiêu tiền.
      ja: 請求額がいくら下がったか伝えましょう。
      es: Diga cuánto bajó la cuenta.
      pt: Diga quanto a conta baixou.
      th: บอกว่าค่าไฟของเราลดลงเท่าไร
      id: Sebutkan berapa tagihan kita turun.
    accepted:
      - Our bill fell by {amount}.
    distractors:
      - goed
  - text: The new lights made the biggest difference.
    cue:
      vi: Nói hệ thống đèn mới tạo ra khác biệt lớn nhất.
      ja: 新しい照明が最も大きな効果を生んだと伝えましょう。
      es: Diga que las luces nuevas marcaron la mayor diferencia.
      pt: Diga que as lâmpadas novas fizeram a maior diferença.
      th: บอกว่าหลอดไฟใหม่สร้างความแตกต่างมากที่สุด
      id: Katakan lampu baru memberi perbedaan terbesar.
    accepted:
      - The new lights helped the most.
    distractors:
      - different
  - text: Air conditioning is still our highest cost.
    cue:
      vi: Nói điều hòa vẫn là khoản chi cao nhất.
      ja: 空調が今も最大の費用だと伝えましょう。
      es: Diga que el aire acondicionado sigue siendo el mayor costo.
      pt: Diga que o ar-condicionado ainda é o maior custo.
      th: บอกว่าเครื่องปรับอากาศยังเป็นค่าใช้จ่ายสูงสุดของเรา
      id: Katakan AC masih menjadi biaya tertinggi kita.
    accepted:
      - Our highest cost is still air conditioning.
    distractors:
      - yet
  - text: Please turn it off when you leave a room.
    new_paragraph: true
    cue:
      vi: Đề nghị tắt nó khi rời phòng.
      ja: 部屋を出るときは消すようお願いしましょう。
      es: Pida que lo apaguen al salir de una sala.
      pt: Peça que o desliguem ao sair de uma sala.
      th: ขอให้ปิดเมื่อออกจากห้อง
      id: Mintalah mereka mematikannya saat meninggalkan ruangan.
    accepted:
      - When you leave a room, please turn it off.
      - Turn it off when you leave a room, please.
    distractors:
      - close
sign_off:
  text: Many thanks,
  cue: close-thanks
  accepted:
    - Thanks,
    - Thank you,
  distractors:
    - thank
