category: leave
title:
  en: Stay home because of a storm
  vi: Nghỉ làm vì bão
  ja: 嵐で出勤できないと伝える
  es: Faltar por una tormenta
  pt: Faltar por causa de temporal
  th: หยุดงานเพราะพายุ
  id: Tidak masuk karena badai
subject: Unable to come in today
greeting:
  text: Hi {manager},
  cue: greet-manager
  accepted:
    - Hello {manager},
  distractors:
    - Mister
body:
  - text: The storm flooded my street last night.
    cue:
      vi: Báo đêm qua cơn bão làm ngập đường nhà bạn.
      ja: 昨夜の嵐で家の前の道が冠水したと伝えましょう。
      es: Diga que la tormenta inundó su calle anoche.
      pt: Diga que o temporal alagou sua rua ontem à noite.
      th: แจ้งว่าเมื่อคืนพายุทำให้ถนนบ้านคุณน้ำท่วม
      id: Sampaikan bahwa badai membanjiri jalan rumah Anda tadi malam.
    accepted:
      - Last night, the storm flooded my street.
    distractors:
      - flood
  - text: The buses and trains are not running.
    cue:
      vi: Nói xe buýt và tàu đều không chạy.
      ja: バスも電車も動いていないと伝えましょう。
      es: Diga que los autobuses y los trenes no están funcionando.
      pt: Diga que os ônibus e os trens não estão circulando.
      th: บอกว่ารถเมล์และรถไฟหยุดวิ่ง
      id: Katakan bus dan kereta tidak beroperasi.
    accepted:
      - The trains and buses are not running.
    distractors:
      - is
  - text: I have no power, so I can't work from home.
    cue:
      vi: Nói nhà mất điện nên bạn không thể làm việc tại nhà.
      ja: 停電しているので在宅勤務もできないと伝えましょう。
      es: Diga que no tiene luz, así que no puede trabajar desde casa.
      pt: Diga que está sem energia, então não pode trabalhar de casa.
      th: บอกว่าไฟดับ จึงทำงานจากบ้านไม่ได้
      id: Katakan listrik padam, jadi Anda tidak bisa bekerja dari rumah.
    accepted:
      - I don't have power, so I can't work from home.
    distractors:
      - not
  - text: I will come in when the roads are safe.
    cue:
      vi: Nói bạn sẽ đi làm khi đường sá an toàn.
      ja: 道路が安全になったら出社すると伝えましょう。
      es: Diga que irá cuando los caminos sean seguros.
      pt: Diga que irá quando as ruas estiverem seguras.
      th: บอกว่าจะเข้างานเมื่อถนนปลอดภัย
      id: Katakan Anda akan masuk saat jalanan sudah aman.
    accepted:
      - When the roads are safe, I will come in.
    distractors:
      - safety
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
