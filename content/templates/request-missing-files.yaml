category: client
title:
  en: Ask for missing files
  vi: Xin các tệp còn thiếu
  ja: 不足のファイルを依頼する
  es: Pedir archivos que faltan
  pt: Pedir arquivos que faltam
  th: ขอไฟล์ที่ยังขาด
  id: Meminta berkas yang kurang
subject: Files needed for {project}
greeting:
  text: Hello {client},
  cue: greet-client
  accepted:
    - Hi {client},
  distractors:
    - Customer
body:
  - text: Thank you for the email you sent yesterday.
    cue:
      vi: Cảm ơn về email họ gửi hôm qua.
      ja: 昨日送ってくれたメールのお礼を言いましょう。
      es: Agradezca el correo que envió ayer.
      pt: Agradeça pelo e-mail que ele enviou ontem.
      th: ขอบคุณสำหรับอีเมลที่ส่งมาเมื่อวาน
      id: Ucapkan terima kasih atas email yang ia kirim kemarin.
    accepted:
      - Thanks for the email that you sent yesterday.
    distractors:
      - send
  - text: I think the attachments are missing.
    cue:
      vi: Nói bạn nghĩ là bị thiếu các tệp đính kèm.
      ja: 添付ファイルが抜けているようだと伝えましょう。
      es: Diga que cree que faltan los archivos adjuntos.
      pt: Diga que acha que os anexos estão faltando.
      th: บอกว่าคุณคิดว่าไฟล์แนบหายไป
      id: Katakan menurut Anda lampirannya tidak ada.
    accepted:
      - I think that the attachments are missing.
    distractors:
      - is
  - text: We can't continue without your logo and photos.
    cue:
      vi: Nói bên bạn không thể làm tiếp nếu thiếu logo và ảnh của họ.
      ja: ロゴと写真がないと先に進めないと伝えましょう。
      es: Diga que no pueden continuar sin su logo y sus fotos.
      pt: Diga que vocês não podem continuar sem o logotipo e as fotos.
      th: บอกว่าเราทำต่อไม่ได้หากไม่มีโลโก้และรูปของเขา
      id: Katakan kalian tidak bisa melanjutkan tanpa logo dan fotonya.
    accepted:
      - Without your logo and photos, we can't continue.
      - We can't continue without your photos and logo.
    distractors:
      - continuing
  - text: Could you send them again by {deadline}?
    new_paragraph: true
    cue:
      vi: Nhờ họ gửi lại trước hạn đó.
      ja: 期限までにもう一度送ってもらえるか尋ねましょう。
      es: Pregunte si podría enviarlos de nuevo para la fecha límite.
      pt: Pergunte se ele poderia enviá-los de novo até o prazo.
      th: ขอให้ช่วยส่งอีกครั้งภายในกำหนด
      id: Tanyakan apakah ia bisa mengirimnya lagi paling lambat pada tenggat itu.
    accepted:
      - Can you resend them by {deadline}?
    distractors:
      - they
sign_off:
  text: Many thanks,
  cue: close-thanks
  accepted:
    - Thanks,
    - Thank you,
  distractors:
    - thank
