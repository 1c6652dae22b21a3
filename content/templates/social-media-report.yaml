category: report
title:
  en: Report on social media
  vi: Báo cáo mạng xã hội
  ja: SNSの状況を報告する
  es: Informar sobre redes sociales
  pt: Relatar as redes sociais
  th: รายงานผลโซเชียลมีเดีย
  id: Melaporkan media sosial
subject: Social media update for {month}
greeting:
  text: Hi {manager},
  cue: greet-manager
  accepted:
    - Hello {manager},
  distractors:
    - Mister
body:
  - text: We got {number} new followers in {month}.
    cue:
      vi: Cho biết có thêm bao nhiêu người theo dõi mới trong tháng đó.
      ja: その月に新しいフォロワーが何人増えたか伝えましょう。
      es: Diga cuántos seguidores nuevos consiguieron en ese mes.
      pt: Diga quantos seguidores novos vocês ganharam nesse mês.
      th: บอกว่าเราได้ผู้ติดตามใหม่กี่คนในเดือนนั้น
      id: Sebutkan berapa pengikut baru yang kita dapat pada bulan itu.
    accepted:
      - In {month}, we got {number} new followers.
    distractors:
      - follower
  - text: Our best post was a photo of the team.
    cue:
      vi: Nói bài đăng tốt nhất là một bức ảnh của nhóm.
      ja: 一番良かった投稿はチームの写真だったと伝えましょう。
      es: Diga que la mejor publicación fue una foto del equipo.
      pt: Diga que a melhor postagem foi uma foto da equipe.
      th: บอกว่าโพสต์ที่ดีที่สุดของเราคือรูปทีม
      id: Katakan unggahan terbaik kita adalah foto tim.
    accepted:
      - A photo of the team was our best post.
      - Our best post was a team photo.
    distractors:
      - goodest
  - text: People often ask about prices in the comments.
    cue:
      vi: Nói mọi người hay hỏi về giá trong phần bình luận.
      ja: コメントでは価格についてよく質問されると伝えましょう。
      es: Diga que la gente suele preguntar por los precios en los comentarios.
      pt: Diga que as pessoas costumam perguntar sobre preços nos comentários.
      th: บอกว่าคนมักถามเรื่องราคาในคอมเมนต์
      id: Katakan orang sering bertanya tentang harga di komentar.
    accepted:
      - In the comments, people often ask about prices.
      - People in the comments often ask about prices.
    distractors:
      - asks
  - text: I am going to add prices to our posts.
    new_paragraph: true
    cue:
      vi: Nói bạn định thêm giá vào các bài đăng.
      ja: 投稿に価格を載せるつもりだと伝えましょう。
      es: Diga que va a agregar precios a las publicaciones.
      pt: Diga que vai incluir preços nas postagens.
      th: บอกว่าคุณจะเพิ่มราคาลงในโพสต์ของเรา
      id: Katakan Anda akan menambahkan harga pada unggahan kita.
    accepted:
      - I will add prices to our posts.
    distractors:
      - addition
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
