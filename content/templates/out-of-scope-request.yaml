category: client
title:
  en: Explain that extra work costs more
  vi: Giải thích chi phí phát sinh
  ja: 追加作業の費用を説明する
  es: Explicar el costo del trabajo extra
  pt: Explicar o custo de trabalho extra
  th: ชี้แจงค่างานนอกขอบเขต
  id: Menjelaskan biaya pekerjaan tambahan
subject: Additional work on {project}
greeting:
  text: Dear {client},
  cue: greet-client-formal
  accepted:
    - Hello {client},
  distractors:
    - Dears
body:
  - text: The feature you suggested would be a valuable addition.
    cue:
      vi: Nói tính năng họ gợi ý sẽ là một bổ sung giá trị.
      ja: 提案された機能は価値ある追加になるだろうと伝えましょう。
      es: Diga que la función que sugirió sería una adición valiosa.
      pt: Diga que o recurso que ele sugeriu seria um acréscimo valioso.
      th: บอกว่าฟีเจอร์ที่เขาเสนอจะเป็นส่วนเพิ่มที่มีคุณค่า
      id: Katakan fitur yang ia usulkan akan menjadi tambahan berharga.
    accepted:
      - The feature that you suggested would be a valuable addition.
    distractors:
      - value
  - text: However, it falls outside the scope of our agreement.
    cue:
      vi: Nói tuy nhiên nó nằm ngoài phạm vi thỏa thuận.
      ja: ただし契約の範囲外になると伝えましょう。
      es: Diga que, sin embargo, queda fuera del alcance del acuerdo.
      pt: Diga que, porém, ele fica fora do escopo do acordo.
      th: บอกว่าอย่างไรก็ตาม สิ่งนี้อยู่นอกขอบเขตข้อตกลงของเรา
      id: Katakan namun itu berada di luar cakupan perjanjian kalian.
    accepted:
      - It falls outside the scope of our agreement, however.
    distractors:
      - fall
  - text: Building it would cost an additional {amount}.
    cue:
      vi: Cho biết việc xây dựng nó sẽ tốn thêm bao nhiêu.
      ja: それを作ると追加でいくらかかるか伝えましょう。
      es: Diga cuánto costaría adicionalmente desarrollarla.
      pt: Diga quanto custaria a mais desenvolvê-lo.
      th: บอกว่าการสร้างจะมีค่าใช้จ่ายเพิ่มเท่าไร
      id: Sebutkan berapa biaya tambahan untuk membuatnya.
    accepted:
      - It would cost an additional {amount} to build it.
    distractors:
      - Build
  - text: It would also push the launch back by {duration}.
    cue:
      vi: Nói việc đó cũng sẽ lùi ngày ra mắt thêm chừng đó thời gian.
      ja: 公開もその期間だけ後ろにずれると伝えましょう。
      es: Diga cuánto retrasaría también el lanzamiento.
      pt: Diga em quanto tempo isso também adiaria o lançamento.
      th: บอกว่าจะทำให้การเปิดตัวเลื่อนออกไปตามระยะนั้นด้วย
      id: Katakan itu juga akan memundurkan peluncuran selama sekian.
    accepted:
      - It would also push back the launch by {duration}.
      - It also would push the launch back by {duration}.
      - Also, it would push the launch back by {duration}.
      - It would also push the launch back {duration}.
    distractors:
      - pushing
  - text: Would you rather add it now or later?
    new_paragraph: true
    cue:
      vi: Hỏi họ muốn thêm bây giờ hay để sau.
      ja: 今追加するのと後にするのと、どちらがよいか尋ねましょう。
      es: Pregunte si preferiría agregarla ahora o más adelante.
      pt: Pergunte se ele prefere incluí-lo agora ou depois.
      th: ถามว่าอยากเพิ่มตอนนี้หรือภายหลังมากกว่า
      id: Tanyakan apakah ia lebih suka menambahkannya sekarang atau nanti.
    accepted:
      - Would you prefer to add it now or later?
      - Would you rather add it later or now?
    distractors:
      - adding
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
