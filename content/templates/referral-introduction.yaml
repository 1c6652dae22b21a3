category: client
title:
  en: Write after a referral
  vi: Viết thư qua lời giới thiệu
  ja: 紹介を受けて連絡する
  es: Escribir por recomendación
  pt: Escrever por indicação
  th: ติดต่อตามที่มีคนแนะนำ
  id: Menghubungi lewat rekomendasi
subject: '{colleague} suggested I write to you'
greeting:
  text: Dear {client},
  cue: greet-client-formal
  accepted:
    - Hello {client},
  distractors:
    - Dears
body:
  - text: '{colleague} suggested that I contact you.'
    cue:
      vi: Nói đồng nghiệp đã gợi ý bạn liên hệ với họ.
      ja: 同僚から連絡するよう勧められたと伝えましょう。
      es: Diga que su colega le sugirió contactarle.
      pt: Diga que seu colega sugeriu que você entrasse em contato.
      th: บอกว่าเพื่อนร่วมงานแนะนำให้คุณติดต่อมา
      id: Katakan rekan Anda menyarankan agar Anda menghubunginya.
    accepted:
      - '{colleague} suggested I contact you.'
    distractors:
      - me
  - text: I hear you are looking for advice on {topic}.
    cue:
      vi: Nói bạn nghe nói họ đang tìm lời khuyên về chủ đề đó.
      ja: その分野の助言を探していると聞いていると伝えましょう。
      es: Diga que ha oído que busca asesoría sobre ese tema.
      pt: Diga que soube que ele procura orientação sobre esse tema.
      th: บอกว่าได้ยินว่าเขากำลังหาคำแนะนำเรื่องนั้น
      id: Katakan Anda dengar ia sedang mencari saran tentang topik itu.
    accepted:
      - I hear that you are looking for advice on {topic}.
    distractors:
      - advices
  - text: Our team has completed {number} projects in this field.
    cue:
      vi: Cho biết nhóm bạn đã hoàn thành bao nhiêu dự án trong lĩnh vực này.
      ja: チームがこの分野で完了した案件の数を伝えましょう。
      es: Diga cuántos proyectos ha completado su equipo en este campo.
      pt: Diga quantos projetos sua equipe já concluiu nessa área.
      th: บอกว่าทีมของคุณทำโครงการด้านนี้สำเร็จมากี่โครงการ
      id: Sebutkan berapa proyek yang telah diselesaikan tim Anda di bidang ini.
    accepted:
      - In this field, our team has completed {number} projects.
    distractors:
      - complete
  - text: Shall I send you a few examples?
    new_paragraph: true
    cue:
      vi: Ngỏ ý gửi cho họ một vài ví dụ.
      ja: 事例をいくつか送りましょうかと申し出ましょう。
      es: Ofrezca, con una pregunta, enviarle algunos ejemplos.
      pt: Ofereça, com uma pergunta, enviar alguns exemplos.
      th: ถามว่าให้คุณส่งตัวอย่างสักสองสามชิ้นไปให้ไหม
      id: Tawarkan dengan bertanya apakah Anda perlu mengirim beberapa contoh.
    accepted:
      - Would you like me to send you a few examples?
    distractors:
      - little
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
