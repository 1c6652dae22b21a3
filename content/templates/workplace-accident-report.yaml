category: report
title:
  en: Report an accident
  vi: Báo cáo tai nạn
  ja: 事故を報告する
  es: Informar un accidente
  pt: Relatar um acidente
  th: รายงานอุบัติเหตุ
  id: Melaporkan kecelakaan
subject: Accident report, {date}
greeting:
  text: Dear {manager},
  cue: greet-manager-formal
  accepted:
    - Hello {manager},
  distractors:
    - Dears
body:
  - text: An accident occurred in the kitchen at {time} on {date}.
    cue:
      vi: Báo một tai nạn xảy ra trong bếp, nêu giờ và ngày.
      ja: キッチンで事故が起きたことを時刻と日付とともに伝えましょう。
      es: Diga que ocurrió un accidente en la cocina, con hora y fecha.
      pt: Diga que ocorreu um acidente na cozinha, com horário e data.
      th: รายงานว่าเกิดอุบัติเหตุในครัว พร้อมเวลาและวันที่
      id: Laporkan bahwa terjadi kecelakaan di dapur, dengan jam dan tanggalnya.
    accepted:
      - At {time} on {date}, an accident occurred in the kitchen.
      - An accident occurred in the kitchen on {date} at {time}.
      - On {date} at {time}, an accident occurred in the kitchen.
      - An accident occurred at {time} on {date} in the kitchen.
    distractors:
      - was
  - text: '{colleague} slipped on the wet floor while carrying a tray.'
    cue:
      vi: Nói đồng nghiệp trượt trên sàn ướt khi đang bưng khay.
      ja: 同僚がトレーを運んでいる最中にぬれた床で滑ったと伝えましょう。
      es: Diga que su colega resbaló en el piso mojado mientras llevaba una bandeja.
      pt: Diga que seu colega escorregou no chão molhado enquanto carregava uma bandeja.
      th: บอกว่าเพื่อนร่วมงานลื่นบนพื้นเปียกขณะถือถาด
      id: Katakan rekan Anda terpeleset di lantai basah saat membawa nampan.
    accepted:
      - While carrying a tray, {colleague} slipped on the wet floor.
    distractors:
      - during
  - text: I gave first aid and arranged a ride to the clinic.
    cue:
      vi: Nói bạn đã sơ cứu và thu xếp xe đến phòng khám.
      ja: 応急手当をし、診療所への車を手配したと伝えましょう。
      es: Diga que dio primeros auxilios y organizó el traslado a la clínica.
      pt: Diga que prestou os primeiros socorros e providenciou transporte até a clínica.
      th: บอกว่าคุณปฐมพยาบาลและจัดรถไปส่งคลินิก
      id: Katakan Anda memberi pertolongan pertama dan mengatur tumpangan ke klinik.
    accepted:
      - I provided first aid and arranged a ride to the clinic.
    distractors:
      - gived
  - text: Fortunately, no bones were broken.
    cue:
      vi: Nói may là không gãy xương.
      ja: 幸い骨折はなかったと伝えましょう。
      es: Diga que, por suerte, no hubo huesos rotos.
      pt: Diga que, felizmente, nenhum osso foi quebrado.
      th: บอกว่าโชคดีที่ไม่มีกระดูกหัก
      id: Katakan untungnya tidak ada tulang yang patah.
    accepted:
      - No bones were broken, fortunately.
    distractors:
      - broke
  - text: There was no warning sign at the time.
    cue:
      vi: Nói lúc đó không có biển cảnh báo.
      ja: 当時は注意の表示がなかったと伝えましょう。
      es: Diga que no había señal de advertencia en ese momento.
      pt: Diga que não havia placa de aviso na hora.
      th: บอกว่าขณะนั้นไม่มีป้ายเตือน
      id: Katakan tidak ada tanda peringatan saat itu.
    accepted:
      - At the time, there was no warning sign.
    distractors:
      - not
  - text: I recommend putting rubber mats near the sink.
    new_paragraph: true
    cue:
      vi: Đề xuất đặt thảm cao su gần bồn rửa.
      ja: 流しの近くにゴムマットを敷くことを勧めましょう。
      es: Recomiende poner tapetes de goma cerca del fregadero.
      pt: Recomende colocar tapetes de borracha perto da pia.
      th: แนะนำให้วางแผ่นยางใกล้อ่างล้างจาน
      id: Sarankan meletakkan alas karet di dekat bak cuci.
    accepted:
      - I recommend placing rubber mats near the sink.
    distractors:
      - put
sign_off:
  text: Sincerely,
  cue: close-formal
  accepted:
    - Yours sincerely,
    - Sincerely yours,
  distractors:
    - Sincere
