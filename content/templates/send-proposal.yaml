category: client
title:
  en: Send a proposal
  vi: Gửi bản đề xuất
  ja: 提案書を送る
  es: Enviar una propuesta
  pt: Enviar uma proposta
  th: ส่งข้อเสนอโครงการ
  id: Mengirim proposal
subject: Proposal for {project}
greeting:
  text: Dear {client},
  cue: greet-client-formal
  accepted:
    - Hello {client},
  distractors:
    - Dears
body:
  - text: I am pleased to submit our proposal for {project}.
    cue:
      vi: Nói bạn hân hạnh nộp bản đề xuất cho dự án.
      ja: プロジェクトの提案書を喜んで提出すると伝えましょう。
      es: Diga que le complace presentar su propuesta para el proyecto.
      pt: Diga que tem o prazer de apresentar a proposta para o projeto.
      th: บอกว่ายินดีที่ได้ยื่นข้อเสนอสำหรับโครงการ
      id: Katakan Anda dengan senang hati mengajukan proposal untuk proyek itu.
    accepted:
      - I am happy to submit our proposal for {project}.
      - I am pleased to submit our {project} proposal.
    distractors:
      - pleasure
  - text: It outlines our approach, timeline and fees.
    cue:
      vi: Nói bản này trình bày cách làm, tiến độ và chi phí, theo thứ tự đó.
      ja: 進め方、日程、料金の順に、その概要を示していると伝えましょう。
      es: Diga que describe su enfoque, cronograma y honorarios, en ese orden.
      pt: Diga que ela descreve abordagem, cronograma e honorários, nessa ordem.
      th: บอกว่าเอกสารสรุปแนวทาง กำหนดเวลา และค่าบริการ ตามลำดับ
      id: Katakan isinya menguraikan pendekatan, jadwal, dan biaya, sesuai urutan itu.
    accepted:
      - It describes our approach, timeline and fees.
    distractors:
      - outline
  - text: We estimate that the work can be completed within {duration}.
    cue:
      vi: Cho biết bên bạn ước tính công việc có thể xong trong vòng bao lâu.
      ja: 作業がどの期間内に完了できる見込みか伝えましょう。
      es: Diga en cuánto tiempo estiman que puede completarse el trabajo.
      pt: Diga em quanto tempo vocês estimam que o trabalho pode ser concluído.
      th: บอกว่าเราประเมินว่างานจะเสร็จได้ภายในระยะเท่าไร
      id: Sebutkan dalam berapa lama kalian memperkirakan pekerjaan bisa diselesaikan.
    accepted:
      - We estimate the work can be completed within {duration}.
    distractors:
      - completing
  - text: I would be glad to walk you through the details.
    new_paragraph: true
    cue:
      vi: Nói bạn sẵn lòng giải thích từng chi tiết cho họ.
      ja: 詳細を喜んで順に説明すると伝えましょう。
      es: Diga que con gusto le explicaría los detalles paso a paso.
      pt: Diga que teria prazer em explicar os detalhes passo a passo.
      th: บอกว่ายินดีอธิบายรายละเอียดให้ทีละขั้น
      id: Katakan Anda dengan senang hati menjelaskan rinciannya satu per satu.
    accepted:
      - I would be happy to take you through the details.
    distractors:
      - though
sign_off:
  text: Sincerely,
  cue: close-formal
  accepted:
    - Yours sincerely,
    - Sincerely yours,
  distractors:
    - Sincere
