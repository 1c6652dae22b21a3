category: client
title:
  en: Ask for a testimonial
  vi: Xin lời nhận xét để giới thiệu
  ja: 推薦の言葉を依頼する
  es: Pedir un testimonio
  pt: Pedir um depoimento
  th: ขอคำนิยมจากลูกค้า
  id: Meminta testimoni
subject: A small favor
greeting:
  text: Hello {client},
  cue: greet-client
  accepted:
    - Hi {client},
  distractors:
    - Customer
body:
  - text: We were delighted to hear that {project} was a success.
    cue:
      vi: Nói bên bạn rất vui khi nghe dự án đã thành công.
      ja: プロジェクトが成功したと聞いて大変うれしかったと伝えましょう。
      es: Diga que les encantó saber que el proyecto fue un éxito.
      pt: Diga que vocês ficaram muito felizes em saber que o projeto foi um sucesso.
      th: บอกว่าเรายินดีมากที่ทราบว่าโครงการประสบความสำเร็จ
      id: Katakan kalian sangat gembira mendengar proyek itu sukses.
    accepted:
      - We were delighted to hear {project} was a success.
    distractors:
      - succeed
  - text: Would you mind writing a few lines about your experience?
    cue:
      vi: Hỏi họ có phiền viết vài dòng về trải nghiệm của mình không.
      ja: 体験について数行書いてもらっても構わないか尋ねましょう。
      es: Pregunte si le molestaría escribir unas líneas sobre su experiencia.
      pt: Pergunte se ele se importaria de escrever algumas linhas sobre a experiência.
      th: ถามว่าจะรบกวนเขียนเล่าประสบการณ์สักสองสามบรรทัดได้ไหม
      id: Tanyakan apakah ia keberatan menulis beberapa baris tentang pengalamannya.
    accepted:
      - Would you mind writing a few sentences about your experience?
    distractors:
      - write
  - text: We would like to feature your comments on our website.
    cue:
      vi: Nói bên bạn muốn đăng nhận xét của họ trên trang web.
      ja: そのコメントを自社サイトで紹介したいと伝えましょう。
      es: Diga que les gustaría destacar sus comentarios en su sitio web.
      pt: Diga que vocês gostariam de destacar os comentários no site.
      th: บอกว่าเราอยากนำความเห็นของเขาขึ้นเว็บไซต์
      id: Katakan kalian ingin menampilkan komentarnya di situs web.
    accepted:
      - On our website, we would like to feature your comments.
    distractors:
      - featuring
  - text: Nothing will be published without your permission.
    cue:
      vi: Nói sẽ không có gì được đăng khi chưa có sự cho phép của họ.
      ja: 許可なく公開されるものはないと伝えましょう。
      es: Diga que no se publicará nada sin su permiso.
      pt: Diga que nada será publicado sem a permissão dele.
      th: บอกว่าจะไม่มีการเผยแพร่สิ่งใดโดยไม่ได้รับอนุญาต
      id: Katakan tidak ada yang akan diterbitkan tanpa izinnya.
    accepted:
      - Without your permission, nothing will be published.
    distractors:
      - Anything
sign_off:
  text: Kind regards,
  cue: close-warm
  accepted:
    - Warm regards,
    - Best regards,
  distractors:
    - Kindly
