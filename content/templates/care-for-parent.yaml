category: leave
title:
  en: Take leave to care for a parent
  vi: Xin nghỉ chăm sóc cha mẹ
  ja: 親の介護で休暇を取る
  es: Pedir licencia para cuidar a sus padres
  pt: Pedir licença para cuidar dos pais
  th: ขอลาดูแลพ่อแม่
  id: Mengajukan cuti merawat orang tua
subject: Request for caregiver leave
greeting:
  text: Dear {manager},
  cue: greet-manager-formal
  accepted:
    - Hello {manager},
  distractors:
    - Dears
body:
  - text: One of my parents is coming home from the hospital on {date}.
    cue:
      vi: Báo bố hoặc mẹ bạn sẽ từ bệnh viện về nhà vào ngày đó.
      ja: 親の一人がその日に退院して家に戻ると伝えましょう。
      es: Diga que uno de sus padres vuelve a casa del hospital en esa fecha.
      pt: Diga que um dos seus pais volta do hospital para casa nessa data.
      th: แจ้งว่าพ่อหรือแม่ของคุณจะกลับจากโรงพยาบาลในวันนั้น
      id: Sampaikan bahwa salah satu orang tua Anda pulang dari rumah sakit pada tanggal itu.
    accepted:
      - On {date}, one of my parents is coming home from the hospital.
      - One of my parents is coming home on {date} from the hospital.
    distractors:
      - are
  - text: Nobody else is available to provide daily care.
    cue:
      vi: Nói không còn ai khác có thể chăm sóc hằng ngày.
      ja: 毎日の介護ができる人がほかにいないと伝えましょう。
      es: Diga que nadie más está disponible para dar los cuidados diarios.
      pt: Diga que ninguém mais está disponível para os cuidados diários.
      th: บอกว่าไม่มีคนอื่นว่างมาดูแลทุกวัน
      id: Katakan tidak ada orang lain yang bisa merawat setiap hari.
    accepted:
      - No one else is available to provide daily care.
    distractors:
      - isn't
  - text: I am therefore requesting {duration} of caregiver leave.
    cue:
      vi: Nói vì vậy bạn xin nghỉ chăm người thân trong thời gian đó.
      ja: そのため、その期間の介護休暇を申請すると伝えましょう。
      es: Diga que, por lo tanto, solicita ese tiempo de licencia por cuidados.
      pt: Diga que, por isso, solicita esse período de licença para cuidador.
      th: บอกว่าจึงขอลาเพื่อดูแลผู้ป่วยตามระยะนั้น
      id: Katakan karena itu Anda mengajukan cuti merawat selama waktu tersebut.
    accepted:
      - Therefore, I am requesting {duration} of caregiver leave.
      - I therefore am requesting {duration} of caregiver leave.
    distractors:
      - requested
  - text: I could still join important meetings online.
    new_paragraph: true
    cue:
      vi: Nói bạn vẫn có thể dự trực tuyến các cuộc họp quan trọng.
      ja: 重要な会議にはオンラインで参加できると伝えましょう。
      es: Diga que aún podría unirse en línea a las reuniones importantes.
      pt: Diga que ainda poderia participar on-line das reuniões importantes.
      th: บอกว่ายังเข้าประชุมสำคัญทางออนไลน์ได้
      id: Katakan Anda masih bisa mengikuti rapat penting secara daring.
    accepted:
      - I could still attend important meetings online.
      - I could still join important online meetings.
    distractors:
      - yet
sign_off:
  text: Kind regards,
  cue: close-warm
  accepted:
    - Warm regards,
    - Best regards,
  distractors:
    - Kindly
