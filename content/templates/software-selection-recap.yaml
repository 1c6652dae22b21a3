category: recap
title:
  en: Recap a choice between tools
  vi: Tóm tắt việc chọn phần mềm
  ja: ツール選定の会議をまとめる
  es: Resumir la elección de una herramienta
  pt: Resumir a escolha de uma ferramenta
  th: สรุปการเลือกซอฟต์แวร์
  id: Merangkum pemilihan perangkat lunak
subject: We have chosen {product}
greeting:
  text: Hello everyone,
  cue: greet-everyone
  accepted:
    - Hi everyone,
  distractors:
    - everyones
body:
  - text: After comparing several tools, we selected {product}.
    cue:
      vi: Nói sau khi so sánh vài công cụ, nhóm đã chọn sản phẩm đó.
      ja: 複数のツールを比較した結果、その製品を選んだと伝えましょう。
      es: Diga que, tras comparar varias herramientas, seleccionaron ese producto.
      pt: Diga que, após comparar várias ferramentas, vocês selecionaram esse produto.
      th: บอกว่าหลังเปรียบเทียบหลายเครื่องมือ เราเลือกผลิตภัณฑ์นั้น
      id: Katakan setelah membandingkan beberapa alat, kita memilih produk itu.
    accepted:
      - We selected {product} after comparing several tools.
    distractors:
      - compare
  - text: It wasn't the cheapest, but it was the easiest to use.
    cue:
      vi: Nói nó không rẻ nhất nhưng dễ dùng nhất.
      ja: 最も安くはなかったが最も使いやすかったと伝えましょう。
      es: Diga que no era el más barato, pero sí el más fácil de usar.
      pt: Diga que não era o mais barato, mas era o mais fácil de usar.
      th: บอกว่าไม่ได้ถูกที่สุด แต่ใช้ง่ายที่สุด
      id: Katakan itu bukan yang termurah, tetapi yang paling mudah dipakai.
    accepted:
      - It was the easiest to use, but it wasn't the cheapest.
    distractors:
      - cheaper
  - text: The {team} team will try it first.
    cue:
      vi: Nói nhóm đó sẽ dùng thử trước.
      ja: まずそのチームが試すと伝えましょう。
      es: Diga que ese equipo lo probará primero.
      pt: Diga que essa equipe vai testá-lo primeiro.
      th: บอกว่าทีมนั้นจะลองใช้ก่อน
      id: Katakan tim itu akan mencobanya lebih dulu.
    accepted:
      - First, the {team} team will try it.
    distractors:
      - tries
  - text: The rest of us will switch in {month}.
    cue:
      vi: Nói những người còn lại sẽ chuyển sang vào tháng đó.
      ja: 残りのメンバーはその月に切り替えると伝えましょう。
      es: Diga que los demás se cambiarán en ese mes.
      pt: Diga que os demais vão migrar nesse mês.
      th: บอกว่าพวกเราที่เหลือจะเปลี่ยนไปใช้ในเดือนนั้น
      id: Katakan kita yang lain akan beralih pada bulan itu.
    accepted:
      - In {month}, the rest of us will switch.
    distractors:
      - our
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
