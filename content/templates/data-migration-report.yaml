category: report
title:
  en: Report on a data migration
  vi: Báo cáo chuyển đổi dữ liệu
  ja: データ移行の状況を報告する
  es: Informar sobre una migración de datos
  pt: Relatar uma migração de dados
  th: รายงานการย้ายข้อมูล
  id: Melaporkan migrasi data
subject: Progress of the data migration
greeting:
  text: Hi {manager},
  cue: greet-manager
  accepted:
    - Hello {manager},
  distractors:
    - Mister
body:
  - text: So far, {percent} of our records have been transferred.
    cue:
      vi: Cho biết đến nay bao nhiêu phần trăm bản ghi đã được chuyển.
      ja: これまでにレコードの何％が移行されたか伝えましょう。
      es: Diga qué porcentaje de los registros se ha transferido hasta ahora.
      pt: Diga que porcentagem dos registros foi transferida até agora.
      th: บอกว่าจนถึงตอนนี้ย้ายระเบียนแล้วกี่เปอร์เซ็นต์
      id: Sebutkan berapa persen data kita yang sudah dipindahkan sejauh ini.
    accepted:
      - '{percent} of our records have been transferred so far.'
    distractors:
      - transferring
  - text: The process has been slowed by duplicate entries.
    cue:
      vi: Nói quá trình bị chậm lại do các mục trùng lặp.
      ja: 重複データのせいで作業が遅くなっていると伝えましょう。
      es: Diga que el proceso se ha visto frenado por entradas duplicadas.
      pt: Diga que o processo foi desacelerado por entradas duplicadas.
      th: บอกว่ากระบวนการช้าลงเพราะรายการซ้ำ
      id: Katakan prosesnya diperlambat oleh entri ganda.
    accepted:
      - Duplicate entries have slowed the process.
    distractors:
      - slowly
  - text: Each one has to be checked manually.
    cue:
      vi: Nói từng mục phải được kiểm tra thủ công.
      ja: 一つひとつ手作業で確認しなければならないと伝えましょう。
      es: Diga que cada una tiene que revisarse manualmente.
      pt: Diga que cada uma tem que ser conferida manualmente.
      th: บอกว่าแต่ละรายการต้องตรวจด้วยมือ
      id: Katakan setiap entri harus diperiksa secara manual.
    accepted:
      - Each one has to be manually checked.
    distractors:
      - have
  - text: Even so, we will have moved everything by {deadline}.
    new_paragraph: true
    cue:
      vi: Nói dù vậy, đến hạn đó nhóm sẽ chuyển xong mọi thứ.
      ja: それでも期限までにはすべて移し終えていると伝えましょう。
      es: Diga que, aun así, habrán trasladado todo para la fecha límite.
      pt: Diga que, mesmo assim, vocês terão movido tudo até o prazo.
      th: บอกว่าถึงอย่างนั้น เราจะย้ายทุกอย่างเสร็จแล้วภายในกำหนด
      id: Katakan meski begitu, kalian sudah akan memindahkan semuanya pada tenggat.
    accepted:
      - Even so, by {deadline} we will have moved everything.
      - We will have moved everything by {deadline}, even so.
    distractors:
      - moving
  - text: The old system can then be shut down.
    cue:
      vi: Nói khi đó có thể tắt hệ thống cũ.
      ja: その後、旧システムは停止できると伝えましょう。
      es: Diga que entonces podrá apagarse el sistema antiguo.
      pt: Diga que então o sistema antigo poderá ser desligado.
      th: บอกว่าจากนั้นก็ปิดระบบเก่าได้
      id: Katakan sistem lama kemudian bisa dimatikan.
    accepted:
      - Then the old system can be shut down.
      - The old system can be shut down then.
    distractors:
      - shutted
sign_off:
  text: Best regards,
  cue: close-neutral
  accepted:
    - Kind regards,
    - Regards,
  distractors:
    - regard
