category: report
title:
  en: Report staff turnover
  vi: Báo cáo tỷ lệ nghỉ việc
  ja: 離職率を報告する
  es: Informar la rotación de personal
  pt: Relatar a rotatividade de pessoal
  th: รายงานอัตราการลาออก
  id: Melaporkan pergantian karyawan
subject: Staff turnover this year
greeting:
  text: Dear {manager},
  cue: greet-manager-formal
  accepted:
    - Hello {manager},
  distractors:
    - Dears
body:
  - text: Staff turnover has climbed to {percent} over the past year.
    cue:
      vi: Cho biết tỷ lệ nghỉ việc đã leo lên mức nào trong năm qua.
      ja: この1年で離職率が何％まで上がったか伝えましょう。
      es: Diga a qué porcentaje ha subido la rotación de personal en el último año.
      pt: Diga a que porcentagem a rotatividade subiu no último ano.
      th: บอกว่าอัตราการลาออกไต่ขึ้นถึงกี่เปอร์เซ็นต์ในปีที่ผ่านมา
      id: Sebutkan hingga berapa persen pergantian karyawan naik selama setahun terakhir.
    accepted:
      - Over the past year, staff turnover has climbed to {percent}.
      - Staff turnover over the past year has climbed to {percent}.
    distractors:
      - passed
  - text: The {team} team has been hit particularly hard.
    cue:
      vi: Nói nhóm đó bị ảnh hưởng đặc biệt nặng.
      ja: そのチームが特に大きな打撃を受けていると伝えましょう。
      es: Diga que ese equipo se ha visto especialmente golpeado.
      pt: Diga que essa equipe foi atingida de forma especialmente dura.
      th: บอกว่าทีมนั้นได้รับผลกระทบหนักเป็นพิเศษ
      id: Katakan tim itu terkena dampak yang sangat berat.
    accepted:
      - The {team} team has been particularly hard hit.
    distractors:
      - hardly
  - text: Most of those who left cited limited career opportunities.
    cue:
      vi: Nói phần lớn người nghỉ nêu lý do ít cơ hội thăng tiến.
      ja: 退職者の大半がキャリアの機会の少なさを理由に挙げたと伝えましょう。
      es: Diga que la mayoría de quienes se fueron citó las limitadas oportunidades de carrera.
      pt: Diga que a maioria dos que saíram citou oportunidades de carreira limitadas.
      th: บอกว่าคนที่ลาออกส่วนใหญ่อ้างถึงโอกาสก้าวหน้าที่จำกัด
      id: Katakan kebanyakan yang keluar menyebut terbatasnya peluang karier.
    accepted:
      - Most of those who left mentioned limited career opportunities.
    distractors:
      - which
  - text: Replacing each employee costs us roughly {amount}.
    cue:
      vi: Cho biết thay mỗi nhân viên tốn của công ty khoảng bao nhiêu.
      ja: 社員1人の補充におよそいくらかかるか伝えましょう。
      es: Diga cuánto les cuesta aproximadamente reemplazar a cada empleado.
      pt: Diga quanto custa a vocês, aproximadamente, substituir cada funcionário.
      th: บอกว่าการหาคนแทนพนักงานแต่ละคนทำให้เราเสียเงินราวเท่าไร
      id: Sebutkan kira-kira biaya kita untuk mengganti setiap karyawan.
    accepted:
      - It costs us roughly {amount} to replace each employee.
    distractors:
      - costing
  - text: A clearer promotion path would help us retain people.
    new_paragraph: true
    cue:
      vi: Nói lộ trình thăng tiến rõ hơn sẽ giúp giữ người.
      ja: より明確な昇進の道筋が人材の定着に役立つだろうと伝えましょう。
      es: Diga que una ruta de ascenso más clara les ayudaría a retener a la gente.
      pt: Diga que um caminho de promoção mais claro ajudaria a reter as pessoas.
      th: บอกว่าเส้นทางเลื่อนตำแหน่งที่ชัดขึ้นจะช่วยให้เรารักษาคนไว้ได้
      id: Katakan jalur promosi yang lebih jelas akan membantu kita mempertahankan orang.
    accepted:
      - A clearer promotion path would help us to retain people.
    distractors:
      - retaining
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
