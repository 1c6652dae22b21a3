ugly.adjective: xấu | 醜い | feo | feio | น่าเกลียด | jelek
um.interjection: ừm | えーと | eh, este | hã, é | เอ่อ | em, anu
unable.adjective: không thể | 〜できない | incapaz | incapaz | ไม่สามารถ | tidak mampu
unacceptable.adjective: không thể chấp nhận | 容認できない | inaceptable | inaceitável | ยอมรับไม่ได้ | tidak dapat diterima
unavailable.adjective: không dùng được | 利用できない | no disponible | indisponível | ใช้งานไม่ได้ | tidak tersedia
unaware.adjective: không hay biết | 気づいていない | sin saber | sem saber | ไม่รู้ตัว | tidak sadar
uncertainty.noun: sự không chắc chắn | 不確かさ | incertidumbre | incerteza | ความไม่แน่นอน | ketidakpastian
unclear.adjective: không rõ | 不明確な | poco claro | pouco claro | ไม่ชัดเจน | tidak jelas
uncomfortable.adjective: khó chịu | 気まずい、不快な | incómodo | desconfortável | อึดอัด | tidak nyaman
uncover.verb: làm lộ ra | 明らかにする | sacar a la luz | revelar | เผย | menyingkap
underestimate.verb: đánh giá thấp | 過小評価する | subestimar | subestimar | ประเมินต่ำไป | meremehkan
underneath.adverb: bên dưới | その下に | debajo | embaixo | ข้างใต้ | di bawahnya
understand.verb: hiểu | 理解する | entender | entender | เข้าใจ | memahami
understanding.noun: cách hiểu | 理解 | comprensión | entendimento | ความเข้าใจ | pemahaman
unexpected.adjective: bất ngờ | 予想外の | inesperado | inesperado | ไม่คาดคิด | tak terduga
unexplained.adjective: chưa được giải thích | 原因不明の | sin explicación | sem explicação | ที่อธิบายไม่ได้ | tanpa penjelasan
unfair.adjective: không công bằng | 不公平な | injusto | injusto | ไม่ยุติธรรม | tidak adil
unfamiliar.adjective: xa lạ | なじみのない | desconocido | desconhecido | ไม่คุ้นเคย | asing
unfinished.adjective: dang dở | 未完成の | sin terminar | inacabado | ยังไม่เสร็จ | belum selesai
unfortunately.adverb: không may | 残念ながら | por desgracia | infelizmente | น่าเสียดาย | sayangnya
unhappy.adjective: không hài lòng | 不満な | descontento | insatisfeito | ไม่พอใจ | tidak puas
unit.noun: đơn vị; chiếc | 単位、台 | unidad | unidade | หน่วย, เครื่อง | unit
university.noun: đại học | 大学 | universidad | universidade | มหาวิทยาลัย | universitas
unkind.adjective: không tử tế | 不親切な | poco amable | indelicado | ใจร้าย | tidak ramah
unknown.adjective: vô danh | 無名の | desconocido | desconhecido | ไม่มีใครรู้จัก | tak dikenal
unlike.preposition: không giống | 〜と違って | a diferencia de | ao contrário de | ต่างจาก | tidak seperti
unlikely.adjective: khó có khả năng | ありそうにない | improbable | improvável | ไม่น่าจะ | kecil kemungkinannya
unlucky.adjective: xui xẻo | 運の悪い | desafortunado | azarado | โชคร้าย | sial
unnecessary.adjective: không cần thiết | 不要な | innecesario | desnecessário | ไม่จำเป็น | tidak perlu
unpleasant.adjective: khó chịu | 不快な | desagradable | desagradável | ไม่น่าพอใจ | tidak menyenangkan
unprofessional.adjective: thiếu chuyên nghiệp | プロらしくない | poco profesional | pouco profissional | ไม่เป็นมืออาชีพ | tidak profesional
unreasonable.adjective: vô lý, quá mức | 法外な、不合理な | irrazonable | exagerado, absurdo | เกินเหตุ | tidak wajar
unreliable.adjective: không đáng tin | 当てにならない | poco confiable | pouco confiável | พึ่งไม่ได้ | tidak andal
unsafe.adjective: không an toàn | 安全でない | inseguro | inseguro | ไม่ปลอดภัย | tidak aman
unstoppable.adjective: không thể cản | 止められない | imparable | imparável | หยุดไม่อยู่ | tak terbendung
unsure.adjective: không chắc | 確信がない | inseguro | incerto | ไม่แน่ใจ | tidak yakin
untouched.adjective: chưa đụng tới | 手つかずの | intacto | intocado | ยังไม่ได้แตะ | belum tersentuh
untrue.adjective: không đúng | 事実でない | falso | falso | ไม่จริง | tidak benar
unusual.adjective: khác thường | 珍しい | inusual | incomum | ไม่ธรรมดา | tidak biasa
unusually.adverb: một cách khác thường | 異例なほど | inusualmente | excepcionalmente | ผิดปกติ | luar biasa
unwelcome.adjective: không được hoan nghênh | 歓迎されない | mal recibido | malvisto | ไม่เป็นที่ต้องการ | tidak disukai
unwise.adjective: không khôn ngoan | 賢明でない | imprudente | imprudente | ไม่ฉลาด | tidak bijak
unwritten.adjective: bất thành văn | 暗黙の | no escrito | não escrito | ไม่เป็นลายลักษณ์อักษร | tidak tertulis
up.adverb: lên | 上へ | arriba | para cima | ขึ้น | naik, ke atas
update.noun: bản cập nhật tình hình | 近況報告 | informe de avance | atualização | รายงานความคืบหน้า | kabar terbaru
update.verb: cập nhật | 更新する | actualizar | atualizar | อัปเดต | memperbarui
upset.adjective: buồn bực | 動揺した | molesto | chateado | ไม่พอใจ | kesal
upset.verb: làm buồn bực | 動揺させる | molestar | chatear | ทำให้ไม่พอใจ | membuat kesal
urge.noun: sự thôi thúc | 衝動 | impulso | impulso | แรงอยาก | dorongan
urgent.adjective: khẩn cấp | 緊急の | urgente | urgente | ด่วน | mendesak
use.noun: công dụng, việc dùng | 用途、使用 | uso | uso | การใช้, ประโยชน์ | kegunaan
use.verb: dùng | 使う | usar | usar | ใช้ | menggunakan
used.adjective: đã qua sử dụng | 使用済みの | usado | usado | ที่ใช้แล้ว | bekas
useful.adjective: hữu ích | 役に立つ | útil | útil | มีประโยชน์ | berguna
useless.adjective: vô dụng | 役に立たない | inútil | inútil | ไร้ประโยชน์ | tidak berguna
user.noun: người dùng | 利用者 | usuario | usuário | ผู้ใช้ | pengguna
usual.adjective: thông thường | いつもの | habitual | habitual | ตามปกติ | biasa
usually.adverb: thường | たいてい | normalmente | geralmente | โดยปกติ | biasanya
vacation.noun: kỳ nghỉ | 休暇 | vacaciones | férias | วันหยุดพักผ่อน | liburan
vague.adjective: mơ hồ | あいまいな | vago | vago | คลุมเครือ | samar
valuable.adjective: có giá trị | 価値のある | valioso | valioso | มีค่า | berharga
value.noun: giá trị | 価値 | valor | valor | คุณค่า, มูลค่า | nilai
value.verb: coi trọng | 重んじる | valorar | valorizar | ให้คุณค่า | menghargai
vanish.verb: biến mất | 消える | desaparecer | sumir | หายไป | lenyap
variety.noun: chủng loại | 種類 | variedad | variedade | ชนิด | ragam
vary.verb: khác nhau | さまざまである | variar | variar | แตกต่างกันไป | berbeda-beda
verb.noun: động từ | 動詞 | verbo | verbo | คำกริยา | kata kerja
version.noun: phiên bản | 版 | versión | versão | เวอร์ชัน, ฉบับ | versi
victim.noun: nạn nhân | 被害者 | víctima | vítima | เหยื่อ | korban
video.noun: video | 動画、ビデオ | video | vídeo | วิดีโอ | video
view.noun: quan điểm, tầm nhìn | 見方、視界 | opinión, vista | opinião, visão | มุมมอง | pandangan
view.verb: xem | 視聴する | ver | assistir | ชม | menonton
viewer.noun: người xem | 視聴者 | espectador | espectador | ผู้ชม | penonton
village.noun: làng | 村 | aldea | vilarejo | หมู่บ้าน | desa
virtual.adjective: ảo | 仮想の | virtual | virtual | เสมือน | virtual
virus.noun: vi-rút | ウイルス | virus | vírus | ไวรัส | virus
visible.adjective: dễ thấy | 目に見える | visible | visível | มองเห็นได้ | terlihat
visit.noun: chuyến thăm | 訪問 | visita | visita | การเยือน | kunjungan
visit.verb: đến thăm | 訪れる | visitar | visitar | ไปเยือน | mengunjungi
visitor.noun: khách đến thăm | 訪問者 | visitante | visitante | ผู้มาเยือน | pengunjung
vocabulary.noun: vốn từ | 語彙 | vocabulario | vocabulário | คำศัพท์ | kosakata
voice.noun: giọng nói | 声 | voz | voz | เสียง | suara
volunteer.verb: xung phong | 進んで引き受ける | ofrecerse | oferecer-se | อาสา | mengajukan diri
vote.noun: cuộc bình chọn | 投票 | votación | votação | การลงคะแนน | pemungutan suara
vote.verb: bỏ phiếu | 投票する | votar | votar | ลงคะแนน | memberi suara
