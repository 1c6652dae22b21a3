category: recap
title:
  en: Recap a risk workshop
  vi: Tóm tắt buổi đánh giá rủi ro
  ja: リスク検討会をまとめる
  es: Resumir un taller de riesgos
  pt: Resumir uma oficina de riscos
  th: สรุปเวิร์กช็อปความเสี่ยง
  id: Merangkum lokakarya risiko
subject: Risks to {project}
greeting:
  text: Hello everyone,
  cue: greet-everyone
  accepted:
    - Hi everyone,
  distractors:
    - everyones
body:
  - text: We listed and ranked {number} risks to {project}.
    cue:
      vi: Cho biết nhóm đã liệt kê và xếp hạng bao nhiêu rủi ro của dự án.
      ja: プロジェクトのリスクをいくつ挙げて順位づけしたか伝えましょう。
      es: Diga cuántos riesgos del proyecto enumeraron y clasificaron.
      pt: Diga quantos riscos ao projeto vocês listaram e classificaram.
      th: บอกว่าเราระบุและจัดอันดับความเสี่ยงของโครงการกี่ข้อ
      id: Sebutkan berapa risiko proyek yang kita daftar dan urutkan.
    accepted:
      - We identified and ranked {number} risks to {project}.
    distractors:
      - risky
  - text: The most serious is our dependence on {supplier}.
    cue:
      vi: Nói nghiêm trọng nhất là sự phụ thuộc vào nhà cung cấp đó.
      ja: 最も深刻なのはその仕入先への依存だと伝えましょう。
      es: Diga que el más grave es su dependencia del proveedor.
      pt: Diga que o mais grave é a dependência do fornecedor.
      th: บอกว่าข้อที่ร้ายแรงที่สุดคือการพึ่งพาซัพพลายเออร์รายนั้น
      id: Katakan yang paling serius adalah ketergantungan kita pada pemasok itu.
    accepted:
      - Our dependence on {supplier} is the most serious.
    distractors:
      - dependent
  - text: If they failed to deliver, production would stop within days.
    cue:
      vi: Nói giả sử họ không giao được hàng, sản xuất sẽ dừng trong vài ngày.
      ja: 仮に先方が納品できなければ数日で生産が止まるだろうと伝えましょう。
      es: Diga que, si no lograran entregar, la producción se detendría en días.
      pt: Diga que, se eles deixassem de entregar, a produção pararia em dias.
      th: บอกว่าสมมติพวกเขาส่งของไม่ได้ การผลิตจะหยุดภายในไม่กี่วัน
      id: Katakan andai mereka gagal mengirim, produksi akan berhenti dalam hitungan hari.
    accepted:
      - Production would stop within days if they failed to deliver.
    distractors:
      - delivering
  - text: '{colleague} has been asked to find an alternative source.'
    new_paragraph: true
    cue:
      vi: Nói đồng nghiệp đã được giao tìm một nguồn cung thay thế.
      ja: 同僚が代わりの調達先を探すよう頼まれたと伝えましょう。
      es: Diga que se le ha pedido a su colega encontrar una fuente alternativa.
      pt: Diga que foi pedido ao seu colega que encontre uma fonte alternativa.
      th: บอกว่าเพื่อนร่วมงานได้รับมอบหมายให้หาแหล่งสำรอง
      id: Katakan rekan Anda telah diminta mencari sumber alternatif.
    accepted:
      - '{colleague} has been asked to find another source.'
    distractors:
      - asking
  - text: The remaining risks will be monitored monthly.
    cue:
      vi: Nói các rủi ro còn lại sẽ được theo dõi hằng tháng.
      ja: 残りのリスクは毎月監視すると伝えましょう。
      es: Diga que los riesgos restantes se vigilarán mensualmente.
      pt: Diga que os riscos restantes serão monitorados mensalmente.
      th: บอกว่าความเสี่ยงที่เหลือจะถูกติดตามทุกเดือน
      id: Katakan risiko sisanya akan dipantau setiap bulan.
    accepted:
      - The remaining risks will be monitored every month.
    distractors:
      - remained
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
