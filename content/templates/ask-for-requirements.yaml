category: client
title:
  en: Ask what a client needs
  vi: Hỏi yêu cầu của khách
  ja: お客様の要件を尋ねる
  es: Preguntar qué necesita el cliente
  pt: Perguntar o que o cliente precisa
  th: สอบถามความต้องการของลูกค้า
  id: Menanyakan kebutuhan klien
subject: A few questions about {project}
greeting:
  text: Dear {client},
  cue: greet-client-formal
  accepted:
    - Hello {client},
  distractors:
    - Dears
body:
  - text: Before we prepare an estimate, I have a few questions.
    cue:
      vi: Nói trước khi bên bạn lập dự toán, bạn có vài câu hỏi.
      ja: 見積もりを作る前にいくつか質問があると伝えましょう。
      es: Diga que, antes de preparar un presupuesto, tiene algunas preguntas.
      pt: Diga que, antes de prepararem um orçamento, você tem algumas perguntas.
      th: บอกว่าก่อนที่เราจะประเมินราคา คุณมีคำถามสองสามข้อ
      id: Katakan sebelum kalian menyiapkan estimasi, Anda punya beberapa pertanyaan.
    accepted:
      - I have a few questions before we prepare an estimate.
    distractors:
      - little
  - text: How many people will use the system?
    new_paragraph: true
    cue:
      vi: Hỏi bao nhiêu người sẽ dùng hệ thống.
      ja: 何人がそのシステムを使うことになるか尋ねましょう。
      es: Pregunte cuántas personas usarán el sistema.
      pt: Pergunte quantas pessoas usarão o sistema.
      th: ถามว่าจะมีคนใช้ระบบกี่คน
      id: Tanyakan berapa orang yang akan memakai sistem itu.
    accepted:
      - How many people will be using the system?
    distractors:
      - much
      - peoples
  - text: Which features matter most to you?
    cue:
      vi: Hỏi những tính năng nào quan trọng nhất với họ.
      ja: どの機能が最も重要か尋ねましょう。
      es: Pregunte qué funciones le importan más.
      pt: Pergunte quais recursos mais importam para ele.
      th: ถามว่าฟีเจอร์ใดสำคัญกับเขามากที่สุด
      id: Tanyakan fitur mana yang paling penting baginya.
    accepted:
      - Which features are most important to you?
      - Which features matter to you most?
    distractors:
      - matters
  - text: Could you also tell me what your budget is?
    cue:
      vi: Nhờ họ cho biết thêm ngân sách là bao nhiêu.
      ja: 予算がいくらかも教えてもらえるか尋ねましょう。
      es: Pregunte si también podría decirle cuál es su presupuesto.
      pt: Pergunte se ele também poderia dizer qual é a verba disponível.
      th: ขอให้ช่วยบอกด้วยว่างบประมาณคือเท่าไร
      id: Tanyakan apakah ia juga bisa memberi tahu berapa anggarannya.
    accepted:
      - Can you also tell me what your budget is?
      - Also, could you tell me what your budget is?
    distractors:
      - does
  - text: Your answers will help us recommend the right plan.
    new_paragraph: true
    cue:
      vi: Nói câu trả lời của họ sẽ giúp bên bạn đề xuất gói phù hợp.
      ja: 回答が適切なプランの提案に役立つと伝えましょう。
      es: Diga que sus respuestas les ayudarán a recomendar el plan adecuado.
      pt: Diga que as respostas ajudarão vocês a recomendar o plano certo.
      th: บอกว่าคำตอบจะช่วยให้เราแนะนำแพ็กเกจที่เหมาะสม
      id: Katakan jawabannya akan membantu kalian merekomendasikan paket yang tepat.
    accepted:
      - Your answers will help us to recommend the right plan.
    distractors:
      - recommending
sign_off:
  text: Many thanks,
  cue: close-thanks
  accepted:
    - Thanks,
    - Thank you,
  distractors:
    - thank
