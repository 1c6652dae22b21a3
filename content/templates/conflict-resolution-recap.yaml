category: recap
title:
  en: Recap a difficult conversation
  vi: Tóm tắt cuộc nói chuyện khó
  ja: 難しい話し合いをまとめる
  es: Resumir una conversación difícil
  pt: Resumir uma conversa difícil
  th: สรุปการคุยปรับความเข้าใจ
  id: Merangkum percakapan yang sulit
subject: Following up on our conversation
greeting:
  text: Hi {colleague},
  cue: greet-colleague
  accepted:
    - Hello {colleague},
  distractors:
    - Friend
body:
  - text: I'm glad we had a chance to clear the air.
    cue:
      vi: Nói bạn mừng vì hai người có dịp giải tỏa khúc mắc.
      ja: わだかまりを解く機会があってよかったと伝えましょう。
      es: Diga que le alegra que tuvieran la oportunidad de aclarar las cosas.
      pt: Diga que está feliz por terem tido a chance de esclarecer as coisas.
      th: บอกว่าดีใจที่เราได้มีโอกาสปรับความเข้าใจกัน
      id: Katakan Anda senang kalian berkesempatan menjernihkan suasana.
    accepted:
      - I'm glad that we had a chance to clear the air.
    distractors:
      - clean
  - text: I hadn't realized that you felt left out of decisions.
    cue:
      vi: Nói trước đó bạn không nhận ra họ thấy bị gạt khỏi các quyết định.
      ja: 決定から外されていると感じていたとは気づいていなかったと伝えましょう。
      es: Diga que no se había dado cuenta de que se sentía excluido de las decisiones.
      pt: Diga que não tinha percebido que ele se sentia excluído das decisões.
      th: บอกว่าคุณไม่เคยรู้เลยว่าเขารู้สึกถูกกันออกจากการตัดสินใจ
      id: Katakan Anda tadinya tidak sadar ia merasa tidak dilibatkan dalam keputusan.
    accepted:
      - I hadn't realized you felt left out of decisions.
    distractors:
      - fell
  - text: In the future, I will consult you before changing the plan.
    cue:
      vi: Nói sau này bạn sẽ hỏi ý họ trước khi đổi kế hoạch.
      ja: 今後は計画を変える前に相談すると伝えましょう。
      es: Diga que, en el futuro, le consultará antes de cambiar el plan.
      pt: Diga que, no futuro, o consultará antes de mudar o plano.
      th: บอกว่าต่อไปคุณจะปรึกษาเขาก่อนเปลี่ยนแผน
      id: Katakan ke depannya, Anda akan berkonsultasi dengannya sebelum mengubah rencana.
    accepted:
      - I will consult you before changing the plan in the future.
      - I will consult you in the future before changing the plan.
    distractors:
      - change
  - text: You offered to raise any concerns with me directly.
    cue:
      vi: Nhắc lại họ đã ngỏ ý sẽ nêu mọi băn khoăn trực tiếp với bạn.
      ja: 懸念があれば直接話すと相手が申し出たことを確認しましょう。
      es: Diga que se ofreció a plantearle directamente cualquier inquietud.
      pt: Diga que ele se dispôs a levar qualquer preocupação diretamente a você.
      th: ทวนว่าเขาเสนอจะยกข้อกังวลใด ๆ มาคุยกับคุณโดยตรง
      id: Katakan ia menawarkan untuk menyampaikan kekhawatiran langsung kepada Anda.
    accepted:
      - You offered to raise any concerns directly with me.
    distractors:
      - rise
  - text: I really value working with you.
    new_paragraph: true
    cue:
      vi: Nói bạn thật sự trân trọng việc được làm cùng họ.
      ja: 一緒に働けることを本当に大切に思っていると伝えましょう。
      es: Diga que de verdad valora trabajar con su colega.
      pt: Diga que realmente valoriza trabalhar com ele.
      th: บอกว่าคุณเห็นคุณค่าของการทำงานกับเขาจริง ๆ
      id: Katakan Anda sungguh menghargai bekerja bersamanya.
    accepted:
      - I truly value working with you.
    distractors:
      - work
sign_off:
  text: Kind regards,
  cue: close-warm
  accepted:
    - Warm regards,
    - Best regards,
  distractors:
    - Kindly
