category: report
title:
  en: Report campaign results
  vi: Báo cáo kết quả chiến dịch
  ja: 広告の成果を報告する
  es: Informar los resultados de una campaña
  pt: Relatar os resultados de uma campanha
  th: รายงานผลแคมเปญโฆษณา
  id: Melaporkan hasil kampanye
subject: Results of your {product} campaign
greeting:
  text: Dear {client},
  cue: greet-client-formal
  accepted:
    - Hello {client},
  distractors:
    - Dears
body:
  - text: The campaign for {product} has exceeded our expectations.
    cue:
      vi: Báo chiến dịch cho sản phẩm đã vượt kỳ vọng.
      ja: 製品のキャンペーンは期待を上回ったと伝えましょう。
      es: Diga que la campaña del producto ha superado sus expectativas.
      pt: Diga que a campanha do produto superou as expectativas.
      th: รายงานว่าแคมเปญของสินค้าเกินความคาดหมายของเรา
      id: Laporkan bahwa kampanye produk itu telah melampaui harapan kalian.
    accepted:
      - The {product} campaign has exceeded our expectations.
    distractors:
      - exceed
  - text: It generated {number} leads at a total cost of {amount}.
    cue:
      vi: Cho biết chiến dịch tạo ra bao nhiêu khách tiềm năng với tổng chi phí nào.
      ja: 総額いくらで何件の見込み客を生んだか伝えましょう。
      es: Diga cuántos prospectos generó y con qué costo total.
      pt: Diga quantos leads ela gerou e a que custo total.
      th: บอกว่าสร้างผู้มุ่งหวังได้กี่รายด้วยต้นทุนรวมเท่าไร
      id: Sebutkan berapa prospek yang dihasilkan dan dengan total biaya berapa.
    accepted:
      - At a total cost of {amount}, it generated {number} leads.
    distractors:
      - generation
  - text: Video ads performed far better than static images.
    cue:
      vi: Nói quảng cáo video hiệu quả hơn hẳn ảnh tĩnh.
      ja: 動画広告は静止画よりはるかに成果が良かったと伝えましょう。
      es: Diga que los anuncios en video rindieron mucho mejor que las imágenes estáticas.
      pt: Diga que os anúncios em vídeo tiveram desempenho muito melhor que imagens estáticas.
      th: บอกว่าโฆษณาวิดีโอได้ผลดีกว่าภาพนิ่งมาก
      id: Katakan iklan video berkinerja jauh lebih baik daripada gambar statis.
    accepted:
      - Video ads performed much better than static images.
    distractors:
      - very
  - text: Based on these results, we propose shifting more money to video.
    new_paragraph: true
    cue:
      vi: Nói dựa trên kết quả này, bên bạn đề xuất chuyển thêm tiền sang video.
      ja: この結果に基づき、動画へ予算をさらに移すことを提案しましょう。
      es: Diga que, con base en estos resultados, proponen pasar más dinero a video.
      pt: Diga que, com base nesses resultados, vocês propõem transferir mais dinheiro para vídeo.
      th: บอกว่าจากผลเหล่านี้ เราเสนอให้โยกเงินไปที่วิดีโอมากขึ้น
      id: Katakan berdasarkan hasil ini, kalian mengusulkan mengalihkan lebih banyak dana ke video.
    accepted:
      - We propose shifting more money to video, based on these results.
    distractors:
      - Basing
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
