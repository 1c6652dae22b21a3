idea.noun: ý tưởng | アイデア、考え | idea | ideia | ความคิด | ide
ideal.adjective: lý tưởng | 理想的な | ideal | ideal | ในอุดมคติ | ideal
ideally.adverb: tốt nhất là | できれば | idealmente | de preferência | ถ้าจะให้ดี | idealnya
identical.adjective: giống hệt | 同一の | idéntico | idêntico | เหมือนกันทุกอย่าง | sama persis
identify.verb: xác định | 特定する | identificar | identificar | ระบุ | mengenali
identity.noun: bản sắc | らしさ、独自性 | identidad | identidade | ตัวตน | jati diri
ignorance.noun: sự không biết | 無知 | ignorancia | ignorância | ความไม่รู้ | ketidaktahuan
ignore.verb: phớt lờ | 無視する | ignorar | ignorar | เมิน | mengabaikan
illustrate.verb: minh họa | 例で示す | ilustrar | ilustrar | ยกตัวอย่างประกอบ | menggambarkan
image.noun: hình ảnh | イメージ、画像 | imagen | imagem | ภาพ, ภาพลักษณ์ | gambar, citra
imagination.noun: trí tưởng tượng | 想像力 | imaginación | imaginação | จินตนาการ | imajinasi
imaginative.adjective: giàu sáng tạo | 独創的な | imaginativo | criativo | เปี่ยมจินตนาการ | imajinatif
imagine.verb: tưởng tượng | 想像する | imaginar | imaginar | นึกภาพ | membayangkan
imitate.verb: bắt chước | まねる | imitar | imitar | เลียนแบบ | meniru
immediate.adjective: tức thì | 即座の | inmediato | imediato | ทันที | seketika
immediately.adverb: ngay lập tức | すぐに | de inmediato | imediatamente | ทันที | segera
import.verb: nhập khẩu | 輸入する | importar | importar | นำเข้า | mengimpor
importance.noun: tầm quan trọng | 重要性 | importancia | importância | ความสำคัญ | pentingnya
important.adjective: quan trọng | 重要な | importante | importante | สำคัญ | penting
importantly.adverb: điều quan trọng là | 重要なことに | lo importante es que | o importante é que | ที่สำคัญ | yang penting
impossible.adjective: không thể | 不可能な | imposible | impossível | เป็นไปไม่ได้ | mustahil
impress.verb: gây ấn tượng | 感心させる | impresionar | impressionar | ทำให้ประทับใจ | mengesankan
impression.noun: ấn tượng | 印象 | impresión | impressão | ความรู้สึกที่ได้รับ | kesan
impressive.adjective: ấn tượng | 見事な | impresionante | impressionante | น่าประทับใจ | mengesankan
improve.verb: cải thiện | 改善する、良くなる | mejorar | melhorar | ปรับปรุง, ดีขึ้น | memperbaiki, membaik
improvement.noun: sự cải thiện | 改善 | mejora | melhoria | การปรับปรุง | perbaikan
inbox.noun: hộp thư đến | 受信箱 | bandeja de entrada | caixa de entrada | กล่องจดหมายเข้า | kotak masuk
incident.noun: sự cố | 出来事、トラブル | incidente | incidente | เหตุการณ์ | insiden
include.verb: bao gồm | 含む | incluir | incluir | รวม | mencakup, menyertakan
including.preposition: kể cả | 〜を含めて | incluido | incluindo | รวมถึง | termasuk
income.noun: thu nhập | 収入 | ingresos | renda, receita | รายได้ | pendapatan
inconvenience.noun: sự bất tiện | 不便 | molestia | transtorno | ความไม่สะดวก | ketidaknyamanan
incorrect.adjective: sai | 誤った | incorrecto | incorreto | ผิด | keliru
incorrectly.adverb: sai | 誤って | incorrectamente | incorretamente | อย่างไม่ถูกต้อง | secara keliru
increase.noun: sự tăng | 増加 | aumento | aumento | การเพิ่มขึ้น | kenaikan
increase.verb: tăng | 増やす、増える | aumentar | aumentar | เพิ่ม | meningkatkan, meningkat
increasingly.adverb: ngày càng | ますます | cada vez más | cada vez mais | มากขึ้นเรื่อย ๆ | semakin
indicate.verb: chỉ ra | 示す | indicar | indicar | ระบุ | menunjukkan
individual.adjective: riêng lẻ | 個々の | individual | individual | แต่ละ | masing-masing
individual.noun: cá nhân | 個人 | individuo | indivíduo | บุคคล | individu
individually.adverb: từng người | 一人ずつ | uno por uno | um por um | ทีละคน | satu per satu
industrial.adjective: công nghiệp | 工業の | industrial | industrial | ด้านอุตสาหกรรม | industri
industry.noun: ngành | 業界 | industria, sector | setor, indústria | อุตสาหกรรม | industri
inform.verb: thông báo | 知らせる | informar | informar | แจ้ง | memberi tahu
information.noun: thông tin | 情報 | información | informação | ข้อมูล | informasi
informed.adjective: nắm được thông tin | 情報を得ている | informado | informado | รับทราบข้อมูล | mendapat informasi
inherit.verb: tiếp quản | 引き継ぐ | heredar | herdar | รับช่วง | mewarisi
injury.noun: chấn thương | けが | lesión | lesão | การบาดเจ็บ | cedera
innovation.noun: sự đổi mới | 革新 | innovación | inovação | นวัตกรรม | inovasi
inside.preposition: bên trong | 〜の中に | dentro (de) | dentro (de) | ข้างใน | di dalam
insist.verb: khăng khăng | 言い張る | insistir | insistir | ยืนกราน | bersikeras
inspection.noun: sự kiểm tra | 点検 | inspección | inspeção | การตรวจสอบ | pemeriksaan
inspire.verb: gợi cảm hứng | 着想を与える | inspirar | inspirar | ให้แรงบันดาลใจ | mengilhami
install.verb: cài đặt | 導入する | instalar | instalar | ติดตั้ง | memasang
instant.adjective: ăn liền | 即席の | instantáneo | instantâneo | กึ่งสำเร็จรูป | instan
instead.adverb: thay vào đó | 代わりに | en cambio, en su lugar | em vez disso | แทน | sebagai gantinya
instinct.noun: bản năng | 本能 | instinto | instinto | สัญชาตญาณ | naluri
instruct.verb: chỉ thị | 指示する | indicar | instruir | สั่ง | menginstruksikan
instruction.noun: chỉ dẫn | 指示 | instrucción | instrução | คำสั่ง, คำแนะนำ | petunjuk
instructor.noun: người hướng dẫn | 指導員 | instructor | instrutor | ผู้สอน | instruktur
instrument.noun: nhạc cụ | 楽器 | instrumento | instrumento | เครื่องดนตรี | alat musik
insulting.adjective: xúc phạm | 侮辱的な | insultante | ofensivo | ดูถูก | menghina
insurance.noun: bảo hiểm | 保険 | seguro | seguro | ประกันภัย | asuransi
intelligence.noun: trí thông minh | 知性 | inteligencia | inteligência | สติปัญญา | kecerdasan
intend.verb: dự định | 意図する | tener la intención | pretender | ตั้งใจ | bermaksud
intensive.adjective: chuyên sâu | 集中的な | intensivo | intensivo | เข้มข้น | intensif
interest.noun: sự quan tâm | 興味 | interés | interesse | ความสนใจ | minat
interest.verb: làm quan tâm | 興味を引く | interesar | interessar | ทำให้สนใจ | menarik minat
interested.adjective: quan tâm | 興味がある | interesado | interessado | สนใจ | tertarik
interesting.adjective: thú vị | 興味深い | interesante | interessante | น่าสนใจ | menarik
internal.adjective: nội bộ | 社内の | interno | interno | ภายใน | internal
international.adjective: quốc tế | 国際的な | internacional | internacional | นานาชาติ | internasional
internationally.adverb: trên trường quốc tế | 国際的に | a nivel internacional | internacionalmente | ในต่างประเทศ | secara internasional
internet.noun: mạng internet | インターネット | internet | internet | อินเทอร์เน็ต | internet
interrupt.verb: ngắt lời, làm gián đoạn | さえぎる | interrumpir | interromper | ขัดจังหวะ | menyela
interruption.noun: sự ngắt lời, gián đoạn | 割り込み | interrupción | interrupção | การขัดจังหวะ | interupsi
interview.noun: buổi phỏng vấn | 面接、インタビュー | entrevista | entrevista | การสัมภาษณ์ | wawancara
interviewer.noun: người phỏng vấn | 面接官 | entrevistador | entrevistador | ผู้สัมภาษณ์ | pewawancara
introduce.verb: giới thiệu, đưa vào | 紹介する、導入する | presentar, introducir | apresentar, introduzir | แนะนำ, เริ่มใช้ | memperkenalkan
introduction.noun: lời giới thiệu | 紹介 | presentación | apresentação | การแนะนำ | perkenalan
invent.verb: phát minh, nghĩ ra | 発明する、作り上げる | inventar | inventar | คิดค้น, แต่งขึ้น | menciptakan, mengarang
invention.noun: phát minh | 発明 | invento | invenção | สิ่งประดิษฐ์ | penemuan
inventor.noun: nhà phát minh | 発明者 | inventor | inventor | นักประดิษฐ์ | penemu
invest.verb: đầu tư | 投資する | invertir | investir | ลงทุน | berinvestasi
investigate.verb: điều tra | 調査する | investigar | investigar | สืบหา | menyelidiki
investigation.noun: cuộc điều tra | 調査 | investigación | investigação | การสอบสวน | penyelidikan
investment.noun: khoản đầu tư | 投資 | inversión | investimento | การลงทุน | investasi
investor.noun: nhà đầu tư | 投資家 | inversionista | investidor | นักลงทุน | investor
invisible.adjective: không thấy được | 見えない | invisible | invisível | มองไม่เห็น | tak terlihat
invitation.noun: lời mời | 招待 | invitación | convite | คำเชิญ | undangan
invite.verb: mời | 招く | invitar | convidar | เชิญ, ชวน | mengundang
involve.verb: bao gồm, liên quan | 伴う、関わらせる | implicar | envolver | เกี่ยวข้อง | melibatkan
irregular.adjective: không đều | 不定期の | irregular | irregular | ไม่สม่ำเสมอ | tidak tetap
isolation.noun: sự tách biệt | 孤立 | aislamiento | isolamento | การแยกโดดเดี่ยว | keterpisahan
issue.noun: vấn đề | 問題 | asunto, problema | questão, problema | ประเด็น, ปัญหา | masalah
item.noun: món, mục | 品目、項目 | artículo, punto | item | รายการ | barang, butir
