category: leave
title:
  en: Request paternity leave
  vi: Xin nghỉ khi vợ sinh con
  ja: 父親の育児休暇を申請する
  es: Pedir licencia de paternidad
  pt: Pedir licença-paternidade
  th: ขอลาเพื่อช่วยภรรยาดูแลบุตร
  id: Mengajukan cuti ayah
subject: Paternity leave in {month}
greeting:
  text: Hi {manager},
  cue: greet-manager
  accepted:
    - Hello {manager},
  distractors:
    - Mister
body:
  - text: Our baby is due in {month}.
    cue:
      vi: Cho biết con của vợ chồng bạn dự sinh vào tháng nào.
      ja: 赤ちゃんが何月に生まれる予定か伝えましょう。
      es: Diga en qué mes se espera que nazca su bebé.
      pt: Diga para que mês está previsto o nascimento do bebê de vocês.
      th: บอกว่าลูกของพวกคุณมีกำหนดคลอดเดือนไหน
      id: Sebutkan pada bulan apa bayi kalian diperkirakan lahir.
    accepted:
      - We are expecting our baby in {month}.
    distractors:
      - 'on'
  - text: I would like to take paternity leave for {duration}.
    cue:
      vi: Nói bạn muốn nghỉ chế độ làm cha trong bao lâu.
      ja: 父親の育児休暇を取りたい期間を伝えましょう。
      es: Diga por cuánto tiempo quisiera tomar la licencia de paternidad.
      pt: Diga por quanto tempo gostaria de tirar licença-paternidade.
      th: บอกว่าอยากใช้สิทธิลาสำหรับบิดานานเท่าไร
      id: Sebutkan berapa lama Anda ingin mengambil cuti ayah.
    accepted:
      - I would like to take {duration} of paternity leave.
    distractors:
      - during
  - text: The exact dates will depend on the birth.
    cue:
      vi: Nói ngày nghỉ chính xác sẽ tùy vào việc sinh nở.
      ja: 正確な日程は出産次第だと伝えましょう。
      es: Diga que las fechas exactas dependerán del nacimiento.
      pt: Diga que as datas exatas dependerão do nascimento.
      th: บอกว่าวันที่แน่นอนจะขึ้นอยู่กับการคลอด
      id: Katakan tanggal pastinya akan bergantung pada kelahiran.
    accepted:
      - The exact dates depend on the birth.
    distractors:
      - of
      - born
  - text: I will call you as soon as the baby arrives.
    cue:
      vi: Nói bạn sẽ gọi ngay khi em bé chào đời.
      ja: 赤ちゃんが生まれ次第電話すると伝えましょう。
      es: Diga que llamará en cuanto llegue el bebé.
      pt: Diga que ligará assim que o bebê chegar.
      th: บอกว่าจะโทรหาทันทีที่ลูกเกิด
      id: Katakan Anda akan menelepon begitu bayinya lahir.
    accepted:
      - As soon as the baby arrives, I will call you.
    distractors:
      - arrive
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
