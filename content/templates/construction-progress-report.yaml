category: report
title:
  en: Report construction progress
  vi: Báo cáo tiến độ thi công
  ja: 工事の進捗を報告する
  es: Informar el avance de una obra
  pt: Relatar o andamento de uma obra
  th: รายงานความคืบหน้างานก่อสร้าง
  id: Melaporkan kemajuan konstruksi
subject: Progress at {address}
greeting:
  text: Dear {client},
  cue: greet-client-formal
  accepted:
    - Hello {client},
  distractors:
    - Dears
body:
  - text: The building work at {address} is progressing well.
    cue:
      vi: Báo việc xây dựng tại địa chỉ đó đang tiến triển tốt.
      ja: その住所での建築工事は順調に進んでいると伝えましょう。
      es: Diga que la obra en esa dirección avanza bien.
      pt: Diga que a obra nesse endereço está progredindo bem.
      th: รายงานว่างานก่อสร้างที่ที่อยู่นั้นคืบหน้าด้วยดี
      id: Laporkan bahwa pembangunan di alamat itu berjalan baik.
    accepted:
      - The building work at {address} is going well.
    distractors:
      - good
  - text: The roof has been finished, and the windows are being installed.
    cue:
      vi: Nói mái đã làm xong và cửa sổ đang được lắp.
      ja: 屋根は完成し、窓は取り付け中だと伝えましょう。
      es: Diga que el techo se ha terminado y las ventanas se están instalando.
      pt: Diga que o telhado foi concluído e as janelas estão sendo instaladas.
      th: บอกว่าหลังคาเสร็จแล้ว และกำลังติดตั้งหน้าต่าง
      id: Katakan atap telah selesai dan jendela sedang dipasang.
    accepted:
      - The windows are being installed, and the roof has been finished.
    distractors:
      - installing
  - text: Rain stopped work for {duration}, but we have caught up.
    cue:
      vi: Nói mưa làm ngừng việc chừng đó thời gian nhưng đã bắt kịp tiến độ.
      ja: 雨でその期間作業が止まったが、遅れは取り戻したと伝えましょう。
      es: Diga que la lluvia detuvo la obra ese tiempo, pero ya se pusieron al día.
      pt: Diga que a chuva parou a obra por esse tempo, mas vocês recuperaram o atraso.
      th: บอกว่าฝนทำให้งานหยุดไปตามระยะนั้น แต่เราตามทันแล้ว
      id: Katakan hujan menghentikan pekerjaan selama itu, tetapi kalian sudah mengejarnya.
    accepted:
      - Rain halted work for {duration}, but we have caught up.
    distractors:
      - catched
  - text: The electrical inspection is scheduled for {date}.
    cue:
      vi: Cho biết đợt kiểm tra điện được lên lịch vào ngày nào.
      ja: 電気設備の検査が予定されている日を伝えましょう。
      es: Diga para cuándo está programada la inspección eléctrica.
      pt: Diga para quando está marcada a inspeção elétrica.
      th: บอกว่าการตรวจระบบไฟฟ้ากำหนดไว้วันไหน
      id: Sebutkan kapan inspeksi listrik dijadwalkan.
    accepted:
      - The electrical inspection is planned for {date}.
    distractors:
      - scheduling
  - text: You are welcome to visit the site anytime.
    new_paragraph: true
    cue:
      vi: Nói họ có thể đến thăm công trường bất cứ lúc nào.
      ja: いつでも現場の見学を歓迎すると伝えましょう。
      es: Diga que puede visitar la obra cuando guste.
      pt: Diga que ele é bem-vindo para visitar o canteiro a qualquer hora.
      th: บอกว่ายินดีให้มาเยี่ยมหน้างานได้ทุกเมื่อ
      id: Katakan ia dipersilakan mengunjungi lokasi kapan saja.
    accepted:
      - You are welcome to visit the site at any time.
    distractors:
      - sight
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
