category: report
title:
  en: Report a broken machine
  vi: Báo máy bị hỏng
  ja: 機械の故障を報告する
  es: Informar una máquina averiada
  pt: Relatar uma máquina quebrada
  th: รายงานเครื่องจักรเสีย
  id: Melaporkan mesin rusak
subject: Packing machine is down
greeting:
  text: Hi {manager},
  cue: greet-manager
  accepted:
    - Hello {manager},
  distractors:
    - Mister
body:
  - text: The packing machine broke down at {time}.
    cue:
      vi: Cho biết máy đóng gói bị hỏng lúc mấy giờ.
      ja: 包装機が何時に故障したか伝えましょう。
      es: Diga a qué hora se averió la máquina empacadora.
      pt: Diga a que horas a máquina de embalar quebrou.
      th: บอกว่าเครื่องบรรจุเสียตอนกี่โมง
      id: Sebutkan jam berapa mesin pengemas rusak.
    accepted:
      - At {time}, the packing machine broke down.
    distractors:
      - breaked
  - text: It made a loud noise and then stopped.
    cue:
      vi: Nói máy phát ra tiếng động lớn rồi dừng.
      ja: 大きな音を立て、それから止まったと伝えましょう。
      es: Diga que hizo un ruido fuerte y luego se detuvo.
      pt: Diga que ela fez um barulho alto e depois parou.
      th: บอกว่าเครื่องส่งเสียงดังแล้วก็หยุด
      id: Katakan mesin itu berbunyi keras lalu berhenti.
    accepted:
      - It made a loud sound and then stopped.
      - It made a loud noise and stopped.
    distractors:
      - did
  - text: I turned off the power and called a technician.
    cue:
      vi: Nói bạn đã tắt nguồn và gọi kỹ thuật viên.
      ja: 電源を切って技術者を呼んだと伝えましょう。
      es: Diga que cortó la corriente y llamó a un técnico.
      pt: Diga que desligou a energia e chamou um técnico.
      th: บอกว่าคุณปิดไฟเครื่องและเรียกช่างแล้ว
      id: Katakan Anda mematikan listriknya dan memanggil teknisi.
    accepted:
      - I turned the power off and called a technician.
    distractors:
      - closed
  - text: The repair will take about {hours}.
    cue:
      vi: Cho biết việc sửa sẽ mất khoảng bao lâu.
      ja: 修理にどのくらいかかるか伝えましょう。
      es: Diga cuánto tardará la reparación, aproximadamente.
      pt: Diga quanto o conserto vai levar, aproximadamente.
      th: บอกว่าการซ่อมจะใช้เวลาประมาณเท่าไร
      id: Sebutkan kira-kira berapa lama perbaikannya.
    accepted:
      - The repair will take around {hours}.
    distractors:
      - taking
  - text: For now, we are packing by hand.
    new_paragraph: true
    cue:
      vi: Nói tạm thời nhóm đang đóng gói bằng tay.
      ja: 当面は手作業で包装していると伝えましょう。
      es: Diga que, por ahora, están empacando a mano.
      pt: Diga que, por enquanto, vocês estão embalando à mão.
      th: บอกว่าตอนนี้เราบรรจุด้วยมือไปก่อน
      id: Katakan untuk sementara, kalian mengemas dengan tangan.
    accepted:
      - We are packing by hand for now.
    distractors:
      - hands
sign_off:
  text: Thank you,
  cue: close-thank-you
  accepted:
    - Thanks,
    - Many thanks,
  distractors:
    - your
