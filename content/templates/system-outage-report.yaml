category: report
title:
  en: Report a system outage
  vi: Báo cáo sự cố hệ thống
  ja: システム障害を報告する
  es: Informar una caída del sistema
  pt: Relatar uma queda do sistema
  th: รายงานเหตุระบบล่ม
  id: Melaporkan gangguan sistem
subject: Outage report for {date}
greeting:
  text: Hello everyone,
  cue: greet-everyone
  accepted:
    - Hi everyone,
  distractors:
    - everyones
body:
  - text: Our ordering system was down for {hours} on {date}.
    cue:
      vi: Cho biết hệ thống đặt hàng ngừng hoạt động bao lâu, vào ngày nào.
      ja: 注文システムがいつ、どのくらい停止したか伝えましょう。
      es: Diga cuánto tiempo estuvo caído el sistema de pedidos y en qué fecha.
      pt: Diga por quanto tempo o sistema de pedidos ficou fora do ar e em que data.
      th: บอกว่าระบบสั่งซื้อล่มนานเท่าไรในวันไหน
      id: Sebutkan berapa lama dan kapan sistem pemesanan kita mati.
    accepted:
      - On {date}, our ordering system was down for {hours}.
      - Our ordering system was down on {date} for {hours}.
    distractors:
      - since
  - text: Approximately {number} customers were affected.
    cue:
      vi: Cho biết khoảng bao nhiêu khách hàng bị ảnh hưởng.
      ja: 影響を受けた顧客のおおよその数を伝えましょう。
      es: Diga aproximadamente cuántos clientes se vieron afectados.
      pt: Diga aproximadamente quantos clientes foram afetados.
      th: บอกว่ามีลูกค้าได้รับผลกระทบประมาณกี่ราย
      id: Sebutkan kira-kira berapa pelanggan yang terdampak.
    accepted:
      - About {number} customers were affected.
    distractors:
      - effected
  - text: We traced the failure to a certificate that had expired.
    cue:
      vi: Nói nhóm đã truy ra lỗi là do một chứng chỉ đã hết hạn.
      ja: 障害の原因を期限切れの証明書だと突き止めたと伝えましょう。
      es: Diga que rastrearon la falla hasta un certificado que había vencido.
      pt: Diga que vocês rastrearam a falha até um certificado que tinha expirado.
      th: บอกว่าเราสืบพบว่าความล้มเหลวมาจากใบรับรองที่หมดอายุ
      id: Katakan kita menelusuri kegagalan itu ke sertifikat yang telah kedaluwarsa.
    accepted:
      - We traced the failure to an expired certificate.
    distractors:
      - expire
  - text: Service was restored at {time}, and no data was lost.
    cue:
      vi: Nói dịch vụ được khôi phục lúc đó và không mất dữ liệu.
      ja: その時刻にサービスは復旧し、データの消失はなかったと伝えましょう。
      es: Diga que el servicio se restableció a esa hora y no se perdieron datos.
      pt: Diga que o serviço foi restabelecido nesse horário e nenhum dado foi perdido.
      th: บอกว่าบริการกลับมาในเวลานั้น และไม่มีข้อมูลสูญหาย
      id: Katakan layanan dipulihkan pada jam itu dan tidak ada data yang hilang.
    accepted:
      - No data was lost, and service was restored at {time}.
      - At {time}, service was restored, and no data was lost.
    distractors:
      - lose
  - text: Certificates will now be renewed automatically.
    new_paragraph: true
    cue:
      vi: Nói từ nay chứng chỉ sẽ được gia hạn tự động.
      ja: 今後、証明書は自動的に更新されると伝えましょう。
      es: Diga que ahora los certificados se renovarán automáticamente.
      pt: Diga que agora os certificados serão renovados automaticamente.
      th: บอกว่าจากนี้ใบรับรองจะต่ออายุโดยอัตโนมัติ
      id: Katakan sertifikat kini akan diperpanjang secara otomatis.
    accepted:
      - Certificates will now be automatically renewed.
      - Now certificates will be renewed automatically.
      - Certificates will be renewed automatically now.
    distractors:
      - automatic
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
