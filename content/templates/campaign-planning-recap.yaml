category: recap
title:
  en: Recap campaign planning
  vi: Tóm tắt buổi lên kế hoạch chiến dịch
  ja: キャンペーン企画会議をまとめる
  es: Resumir la planificación de una campaña
  pt: Resumir o planejamento de campanha
  th: สรุปการวางแผนแคมเปญ
  id: Merangkum perencanaan kampanye
subject: Plan for the {month} campaign
greeting:
  text: Hi team,
  cue: greet-team
  accepted:
    - Hello team,
  distractors:
    - staffs
body:
  - text: We decided to aim the campaign at young parents.
    cue:
      vi: Nói nhóm quyết định hướng chiến dịch đến các cha mẹ trẻ.
      ja: キャンペーンの対象を若い親にすると決めたと伝えましょう。
      es: Diga que decidieron dirigir la campaña a padres jóvenes.
      pt: Diga que vocês decidiram direcionar a campanha a pais jovens.
      th: บอกว่าเราตัดสินใจให้แคมเปญมุ่งไปที่พ่อแม่วัยหนุ่มสาว
      id: Katakan kita memutuskan mengarahkan kampanye kepada orang tua muda.
    accepted:
      - We decided to target young parents with the campaign.
    distractors:
      - aiming
  - text: The key message is that {product} saves time.
    cue:
      vi: Nói thông điệp chính là sản phẩm giúp tiết kiệm thời gian.
      ja: 中心となるメッセージは製品が時間を節約することだと伝えましょう。
      es: Diga que el mensaje clave es que el producto ahorra tiempo.
      pt: Diga que a mensagem principal é que o produto economiza tempo.
      th: บอกว่าสารหลักคือสินค้าช่วยประหยัดเวลา
      id: Katakan pesan utamanya adalah produk itu menghemat waktu.
    accepted:
      - The main message is that {product} saves time.
      - The key message is {product} saves time.
    distractors:
      - save
  - text: Most of the money will go to online ads.
    cue:
      vi: Nói phần lớn tiền sẽ dành cho quảng cáo trực tuyến.
      ja: 予算の大半はオンライン広告に回すと伝えましょう。
      es: Diga que la mayor parte del dinero irá a anuncios en línea.
      pt: Diga que a maior parte do dinheiro irá para anúncios on-line.
      th: บอกว่าเงินส่วนใหญ่จะใช้กับโฆษณาออนไลน์
      id: Katakan sebagian besar dana akan dipakai untuk iklan daring.
    accepted:
      - Most of the money will be spent on online ads.
    distractors:
      - Almost
  - text: '{colleague} is writing the text, and I am booking the photographer.'
    new_paragraph: true
    cue:
      vi: Nói đồng nghiệp đang viết nội dung, còn bạn đang đặt lịch thợ ảnh.
      ja: 同僚が文章を書き、自分はカメラマンを手配していると伝えましょう。
      es: Diga que su colega está escribiendo el texto y usted está reservando al fotógrafo.
      pt: Diga que seu colega está escrevendo o texto e você está agendando o fotógrafo.
      th: บอกว่าเพื่อนร่วมงานกำลังเขียนข้อความ ส่วนคุณกำลังจองช่างภาพ
      id: Katakan rekan Anda sedang menulis teksnya dan Anda sedang memesan fotografer.
    accepted:
      - I am booking the photographer, and {colleague} is writing the text.
    distractors:
      - write
sign_off:
  text: Many thanks,
  cue: close-thanks
  accepted:
    - Thanks,
    - Thank you,
  distractors:
    - thank
