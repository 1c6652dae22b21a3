category: leave
title:
  en: Take leave after a work injury
  vi: Nghỉ sau tai nạn lao động
  ja: 業務中のけがで休む
  es: Ausentarse por una lesión laboral
  pt: Afastar-se por lesão no trabalho
  th: ลาหลังบาดเจ็บจากงาน
  id: Cuti setelah cedera kerja
subject: Leave after an injury at work
greeting:
  text: Dear {recipient},
  cue: greet-recipient-formal
  accepted:
    - Hello {recipient},
  distractors:
    - Dears
body:
  - text: I injured my back at work on {date}.
    cue:
      vi: Báo bạn bị chấn thương lưng tại nơi làm việc vào ngày đó.
      ja: その日に職場で腰を痛めたと伝えましょう。
      es: Diga que se lesionó la espalda en el trabajo en esa fecha.
      pt: Diga que machucou as costas no trabalho nessa data.
      th: แจ้งว่าคุณบาดเจ็บที่หลังในที่ทำงานเมื่อวันนั้น
      id: Sampaikan bahwa punggung Anda cedera di tempat kerja pada tanggal itu.
    accepted:
      - On {date}, I injured my back at work.
      - I injured my back on {date} at work.
    distractors:
      - injury
  - text: I reported the accident to {manager} immediately.
    cue:
      vi: Nói bạn đã báo ngay tai nạn cho quản lý.
      ja: 事故はすぐ上司に報告したと伝えましょう。
      es: Diga que reportó el accidente a su jefe de inmediato.
      pt: Diga que relatou o acidente ao gestor imediatamente.
      th: บอกว่าคุณรายงานอุบัติเหตุต่อหัวหน้าทันที
      id: Katakan Anda langsung melaporkan kecelakaan itu kepada atasan.
    accepted:
      - I immediately reported the accident to {manager}.
      - I reported the accident immediately to {manager}.
    distractors:
      - immediate
  - text: The doctor has ordered {duration} of complete rest.
    cue:
      vi: Cho biết bác sĩ yêu cầu nghỉ ngơi hoàn toàn trong bao lâu.
      ja: 医師に指示された完全な安静の期間を伝えましょう。
      es: Diga cuánto tiempo de reposo absoluto ha ordenado el médico.
      pt: Diga quanto tempo de repouso absoluto o médico determinou.
      th: บอกว่าแพทย์สั่งให้พักอย่างเต็มที่นานเท่าไร
      id: Sebutkan berapa lama dokter memerintahkan istirahat total.
    accepted:
      - The doctor ordered {duration} of complete rest.
    distractors:
      - completely
  - text: Could you confirm whether this absence is covered by insurance?
    new_paragraph: true
    cue:
      vi: Nhờ xác nhận đợt nghỉ này có được bảo hiểm chi trả không.
      ja: この休業が保険の対象になるか確認をお願いしましょう。
      es: Pregunte si podría confirmar si el seguro cubre esta ausencia.
      pt: Pergunte se poderia confirmar se esse afastamento é coberto pelo seguro.
      th: ขอให้ช่วยยืนยันว่าการหยุดงานครั้งนี้ประกันคุ้มครองหรือไม่
      id: Mintalah konfirmasi apakah ketidakhadiran ini ditanggung asuransi.
    accepted:
      - Can you confirm if this absence is covered by insurance?
    distractors:
      - absent
sign_off:
  text: Sincerely,
  cue: close-formal
  accepted:
    - Yours sincerely,
    - Sincerely yours,
  distractors:
    - Sincere
