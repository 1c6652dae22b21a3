category: recap
title:
  en: Recap a contract review
  vi: Tóm tắt buổi rà soát hợp đồng
  ja: 契約書の検討会をまとめる
  es: Resumir la revisión de un contrato
  pt: Resumir a revisão de um contrato
  th: สรุปการตรวจสัญญา
  id: Merangkum tinjauan kontrak
subject: Legal review of the {supplier} contract
greeting:
  text: Hi {manager},
  cue: greet-manager
  accepted:
    - Hello {manager},
  distractors:
    - Mister
body:
  - text: Our lawyer and I went over the contract with {supplier}.
    cue:
      vi: Nói luật sư và bạn đã xem kỹ hợp đồng với nhà cung cấp.
      ja: 弁護士と自分で仕入先との契約書を精査したと伝えましょう。
      es: Diga que su abogado y usted repasaron el contrato con el proveedor.
      pt: Diga que o advogado e você revisaram o contrato com o fornecedor.
      th: บอกว่าทนายของเรากับคุณตรวจสัญญากับซัพพลายเออร์แล้ว
      id: Katakan pengacara kita dan Anda menelaah kontrak dengan pemasok.
    accepted:
      - Our lawyer and I reviewed the contract with {supplier}.
      - Our lawyer and I went over the {supplier} contract.
    distractors:
      - gone
  - text: The main issue is a clause that renews it automatically.
    cue:
      vi: Nói vấn đề chính là một điều khoản tự động gia hạn hợp đồng.
      ja: 主な問題は契約を自動更新する条項だと伝えましょう。
      es: Diga que el problema principal es una cláusula que lo renueva automáticamente.
      pt: Diga que o principal problema é uma cláusula que o renova automaticamente.
      th: บอกว่าประเด็นหลักคือข้อสัญญาที่ต่ออายุโดยอัตโนมัติ
      id: Katakan masalah utamanya adalah klausul yang memperpanjangnya secara otomatis.
    accepted:
      - The main issue is a clause that automatically renews it.
      - A clause that renews it automatically is the main issue.
    distractors:
      - automatic
  - text: It is also unclear who would be liable for damage.
    cue:
      vi: Nói cũng chưa rõ ai sẽ chịu trách nhiệm pháp lý về thiệt hại.
      ja: 損害の責任を誰が負うのかも不明確だと伝えましょう。
      es: Diga que tampoco está claro quién sería responsable de los daños.
      pt: Diga que também não está claro quem seria responsável por danos.
      th: บอกว่ายังไม่ชัดเจนด้วยว่าใครจะต้องรับผิดต่อความเสียหาย
      id: Katakan juga tidak jelas siapa yang akan bertanggung jawab atas kerusakan.
    accepted:
      - Also, it is unclear who would be liable for damage.
    distractors:
      - liability
  - text: We were advised not to sign until both points are resolved.
    new_paragraph: true
    cue:
      vi: Nói bên mình được khuyên không ký cho đến khi cả hai điểm được giải quyết.
      ja: 両方の点が解決するまで署名しないよう助言されたと伝えましょう。
      es: Diga que les aconsejaron no firmar hasta que se resuelvan ambos puntos.
      pt: Diga que foram aconselhados a não assinar até os dois pontos serem resolvidos.
      th: บอกว่าเราได้รับคำแนะนำไม่ให้เซ็นจนกว่าจะแก้ทั้งสองประเด็น
      id: Katakan kita disarankan tidak menandatangani sampai kedua hal itu diselesaikan.
    accepted:
      - Until both points are resolved, we were advised not to sign.
    distractors:
      - don't
  - text: I will propose new wording by {deadline}.
    cue:
      vi: Nói bạn sẽ đề xuất câu chữ mới trước hạn.
      ja: 期限までに新しい文言を提案すると伝えましょう。
      es: Diga que propondrá una nueva redacción para la fecha límite.
      pt: Diga que proporá uma nova redação até o prazo.
      th: บอกว่าคุณจะเสนอถ้อยคำใหม่ภายในกำหนด
      id: Katakan Anda akan mengusulkan rumusan baru paling lambat pada tenggat.
    accepted:
      - By {deadline}, I will propose new wording.
    distractors:
      - proposal
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
