quality.noun: chất lượng | 品質 | calidad | qualidade | คุณภาพ | mutu
quantity.noun: số lượng | 量 | cantidad | quantidade | ปริมาณ | jumlah
quarter.noun: một phần tư | 4分の1 | cuarto | quarto | หนึ่งในสี่ | seperempat
quarter.noun.period: quý | 四半期 | trimestre | trimestre | ไตรมาส | kuartal
question.noun: câu hỏi | 質問 | pregunta | pergunta | คำถาม | pertanyaan
question.verb: đặt nghi vấn, gặng hỏi | 疑問を持つ、問いただす | cuestionar, interrogar | questionar | ตั้งคำถาม | mempertanyakan
quick.adjective: nhanh | 素早い | rápido | rápido | รวดเร็ว | cepat
quickly.adverb: nhanh chóng | 素早く | rápidamente | rapidamente | อย่างรวดเร็ว | dengan cepat
quiet.adjective: yên tĩnh, ít nói | 静かな | callado, tranquilo | quieto, silencioso | เงียบ | tenang, diam
quietly.adverb: khẽ, lặng lẽ | 静かに、ひそかに | en voz baja, en silencio | baixinho, em silêncio | เบา ๆ, เงียบ ๆ | pelan, diam-diam
quit.verb: nghỉ việc | 辞める | renunciar | pedir demissão | ลาออก | berhenti kerja
quite.adverb: khá, hẳn | かなり、まったく | bastante, del todo | bastante, totalmente | ค่อนข้าง, ทีเดียว | cukup, sepenuhnya
quote.verb: trích dẫn, báo (giá) | 引用する、提示する | citar, cotizar | citar, cotar | อ้างถึง, แจ้งราคา | mengutip, menyebut harga
race.verb: đập nhanh | どきどきする | acelerarse | disparar | เต้นรัว | berdebar
racing.noun: đua xe | レース | carreras | corrida | การแข่งรถ | balap
radio.noun: bộ đàm | 無線 | radio | rádio | วิทยุ | radio
railway.noun: đường sắt | 鉄道 | ferrocarril | ferrovia | การรถไฟ | kereta api
rainbow.noun: cầu vồng | 虹 | arcoíris | arco-íris | สายรุ้ง | pelangi
rainy.adjective: có mưa | 雨の | lluvioso | chuvoso | ที่ฝนตก | hujan
raise.noun: sự tăng lương | 昇給 | aumento de sueldo | aumento de salário | การขึ้นเงินเดือน | kenaikan gaji
raise.verb: nâng, tăng | 上げる | subir, levantar | aumentar, levantar | ยก, เพิ่ม | menaikkan, mengangkat
raise.verb.mention: nêu ra | （話題に）持ち出す | plantear | levantar (um assunto) | หยิบยก | mengemukakan
range.noun: khoảng, phạm vi | 幅、範囲 | rango, gama | faixa, gama | ช่วง | rentang
rank.verb: xếp thứ tự | 順位を付ける | ordenar por importancia | classificar | จัดลำดับ | mengurutkan
rare.adjective: hiếm | まれな | poco común | raro | หายาก | jarang
rarely.adverb: hiếm khi | めったに〜ない | rara vez | raramente | ไม่ค่อย | jarang
rate.noun: mức, tỷ lệ | 相場、率 | tarifa, tasa | valor, taxa | อัตรา | tarif, tingkat
rather.adverb: khá | かなり | bastante | bastante | ค่อนข้าง | agak
rather.adverb.preference: thà, muốn hơn (would rather) | むしろ〜したい（would rather） | preferir (would rather) | preferir (would rather) | อยากจะ…มากกว่า (would rather) | lebih suka (would rather)
razor.noun: dao cạo | かみそり | máquina de afeitar, rastrillo | barbeador | มีดโกน | pisau cukur
reach.noun: tầm với | 手の届く範囲 | alcance | alcance | ระยะเอื้อม | jangkauan
reach.verb: đến được, đạt tới | 届く、達する | llegar a, alcanzar | chegar a, alcançar | ไปถึง | mencapai
react.verb: phản ứng | 反応する | reaccionar | reagir | ตอบสนอง | bereaksi
reaction.noun: phản ứng | 反応 | reacción | reação | ปฏิกิริยา | reaksi
read.verb: đọc | 読む | leer | ler | อ่าน | membaca
reader.noun: người đọc | 読み手 | lector | leitor | ผู้อ่าน | pembaca
ready.adjective: sẵn sàng | 準備ができた | listo | pronto | พร้อม | siap
real.adjective: thật | 本当の | real, verdadero | real, verdadeiro | จริง | nyata, sungguhan
realistic.adjective: thực tế | 現実的な | realista | realista | เป็นไปได้จริง | realistis
reality.noun: thực tế | 現実 | realidad | realidade | ความเป็นจริง | kenyataan
realize.verb: nhận ra | 気づく | darse cuenta | perceber | ตระหนัก | menyadari
really.adverb: thật sự | 本当に | realmente | realmente | จริง ๆ | benar-benar
rearrange.verb: sắp xếp lại | 並べ替える | reordenar | reordenar | เรียงใหม่ | menyusun ulang
reason.noun: lý do | 理由 | razón | motivo | เหตุผล | alasan
reason.verb: lập luận | 推論する | razonar | raciocinar | ให้เหตุผล | menalar
reasonable.adjective: hợp lý | 妥当な | razonable | razoável | มีเหตุผล | masuk akal
reasonably.adverb: một cách hợp lý | 当然ながら | con razón | com razão | อย่างมีเหตุผล | sewajarnya
reasoning.noun: lập luận | 考え方 | razonamiento | raciocínio | การให้เหตุผล | penalaran
rebuild.verb: xây dựng lại | 作り直す | reconstruir | reconstruir | สร้างใหม่ | membangun ulang
recall.verb: nhớ lại, gợi nhớ | 思い出す、思い起こさせる | recordar | lembrar | นึกถึง | mengingat, mengingatkan
receive.verb: nhận | 受け取る | recibir | receber | ได้รับ | menerima
recent.adjective: gần đây | 最近の | reciente | recente | เมื่อไม่นานนี้ | baru-baru ini
recipe.noun: công thức | レシピ | receta | receita | สูตร | resep
recognize.verb: nhận ra, ghi nhận | 認識する、認める | reconocer | reconhecer | จำได้, ยอมรับ | mengenali, mengakui
recommend.verb: khuyên, giới thiệu | 勧める | recomendar | recomendar | แนะนำ | merekomendasikan
recommendation.noun: đề xuất, lời giới thiệu | 提言、推薦 | recomendación | recomendação | ข้อเสนอแนะ, คำรับรอง | rekomendasi
record.adjective: kỷ lục | 記録的な | récord | recorde | สูงเป็นประวัติการณ์ | rekor
record.noun: hồ sơ, bản ghi | 記録 | registro, historial | registro, histórico | บันทึก, ประวัติ | catatan
record.verb: ghi lại | 記録する、録音する | registrar, grabar | registrar, gravar | บันทึก | mencatat, merekam
recorder.noun: máy ghi âm | 録音機 | grabadora | gravador | เครื่องบันทึกเสียง | perekam
recording.noun: bản ghi | 録音 | grabación | gravação | เสียงที่บันทึก | rekaman
recover.verb: phục hồi, lấy lại | 立ち直る、取り戻す | recuperar(se) | recuperar(-se) | ฟื้นตัว, กู้คืน | pulih, memulihkan
recovery.noun: sự phục hồi | 回復 | recuperación | recuperação | การฟื้นตัว | pemulihan
recycle.verb: tái chế | リサイクルする | reciclar | reciclar | รีไซเคิล | mendaur ulang
red.adjective: đỏ | 赤い | rojo | vermelho | สีแดง | merah
redesign.verb: thiết kế lại | 設計し直す | rediseñar | redesenhar | ออกแบบใหม่ | merancang ulang
reduce.verb: giảm | 減らす | reducir | reduzir | ลด | mengurangi
reflect.verb: phản ánh | 反映する | reflejar | refletir | สะท้อน | mencerminkan
reform.noun: cải cách | 改革 | reforma | reforma | การปฏิรูป | reformasi
refresh.verb: làm tỉnh táo | 元気にする | reanimar | revigorar | ทำให้สดชื่น | menyegarkan
refrigerator.noun: tủ lạnh | 冷蔵庫 | refrigerador | geladeira | ตู้เย็น | kulkas
refusal.noun: lời từ chối | 拒否 | negativa | recusa | การปฏิเสธ | penolakan
refuse.verb: từ chối | 断る | negarse, rechazar | recusar | ปฏิเสธ | menolak
regain.verb: giành lại | 取り戻す | recuperar | recuperar | ได้คืนมา | meraih kembali
regard.verb: coi là | みなす | considerar | considerar | ถือว่า | menganggap
regardless.adverb: bất chấp | それでもなお | de todos modos | mesmo assim | โดยไม่สนใจ | tetap saja
region.noun: khu vực | 地域 | región | região | ภูมิภาค | kawasan
regional.adjective: thuộc khu vực | 地域の | regional | regional | ระดับภูมิภาค | regional
register.verb: đăng ký | 登録する | registrarse | cadastrar-se | ลงทะเบียน | mendaftar
regret.verb: lấy làm tiếc, hối hận | 遺憾に思う、後悔する | lamentar | lamentar | เสียใจ | menyesali
regular.adjective: đều đặn | 定期的な | regular, habitual | regular, habitual | เป็นประจำ | rutin
regularly.adverb: thường xuyên | 定期的に | con regularidad | regularmente | อย่างสม่ำเสมอ | secara rutin
reject.verb: bác bỏ | 却下する | rechazar | rejeitar | ปฏิเสธ | menolak
rejection.noun: sự từ chối | 不採用 | rechazo | rejeição | การถูกปฏิเสธ | penolakan
related.adjective: có liên quan | 関連した | relacionado | relacionado | ที่เกี่ยวข้อง | terkait
relationship.noun: mối quan hệ | 関係 | relación | relação | ความสัมพันธ์ | hubungan
relax.verb: thư giãn | くつろぐ | relajarse | relaxar | ผ่อนคลาย | bersantai
relaxed.adjective: thoải mái | 落ち着いた | relajado | tranquilo | ผ่อนคลาย | santai
release.verb: phát hành | 公開する | estrenar | lançar | เผยแพร่ | merilis
relevant.adjective: có liên quan | 関連のある | pertinente | relevante | ที่เกี่ยวข้อง | relevan
reliable.adjective: đáng tin cậy | 信頼できる | confiable | confiável | เชื่อถือได้ | andal
reliably.adverb: một cách đáng tin | 確実に | de forma fiable | de forma confiável | อย่างน่าเชื่อถือ | secara andal
relief.noun: sự nhẹ nhõm | 安心 | alivio | alívio | ความโล่งใจ | kelegaan
relieved.adjective: nhẹ nhõm | ほっとした | aliviado | aliviado | โล่งใจ | lega
remain.verb: vẫn, còn lại | 〜のままである、残る | permanecer, quedar | permanecer, restar | ยังคง, เหลืออยู่ | tetap, tersisa
remaining.adjective: còn lại | 残りの | restante | restante | ที่เหลือ | yang tersisa
remark.verb: nhận xét | 述べる | comentar | comentar | เอ่ย | berkomentar
remarkably.adverb: đặc biệt | 際立って | notablemente | notavelmente | อย่างน่าทึ่ง | luar biasa
remember.verb: nhớ | 覚えている、思い出す | recordar | lembrar | จำ, นึกได้ | ingat
remind.verb: nhắc | 思い出させる | recordar (a alguien) | lembrar (alguém) | เตือน | mengingatkan
reminder.noun: lời nhắc | 催促、リマインダー | recordatorio | lembrete | ข้อความเตือน | pengingat
remote.adjective: từ xa | リモートの | a distancia | remoto | ทางไกล | jarak jauh
remove.verb: loại bỏ | 取り除く | quitar, eliminar | remover | เอาออก | menghilangkan
rename.verb: đổi tên | 名前を変える | renombrar | renomear | เปลี่ยนชื่อ | mengganti nama
rent.noun: tiền thuê nhà | 家賃 | alquiler | aluguel | ค่าเช่า | uang sewa
rent.verb: thuê, cho thuê | 借りる、貸す | alquilar | alugar | เช่า, ให้เช่า | menyewa, menyewakan
reorganize.verb: sắp xếp lại | 再編する | reorganizar | reorganizar | จัดใหม่ | menata ulang
repair.noun: việc sửa chữa | 修理 | reparación | conserto | การซ่อม | perbaikan
repair.verb: sửa chữa | 修理する | reparar | consertar | ซ่อม | memperbaiki
repay.verb: đền đáp | 報いる | compensar | compensar | ตอบแทน | membayar kembali
repeat.noun: sự lặp lại | 再発 | repetición | repetição | การเกิดซ้ำ | pengulangan
repeat.verb: lặp lại | 繰り返す | repetir | repetir | ทำซ้ำ, พูดซ้ำ | mengulang
repeatedly.adverb: nhiều lần | 繰り返し | repetidamente | repetidamente | ซ้ำแล้วซ้ำเล่า | berulang kali
repetitive.adjective: lặp đi lặp lại | 繰り返しの多い | repetitivo | repetitivo | ซ้ำซาก | berulang-ulang
replace.verb: thay thế | 置き換える | reemplazar | substituir | แทนที่ | mengganti
replacement.noun: thứ thay thế | 代わりのもの | reemplazo | substituto | ของทดแทน | pengganti
reply.noun: lời hồi đáp | 返事 | respuesta | resposta | คำตอบ | balasan
reply.verb: trả lời | 返事する | responder | responder | ตอบ | membalas
report.noun: bản báo cáo | 報告書 | informe | relatório | รายงาน | laporan
report.verb: báo cáo | 報告する | informar | relatar | รายงาน | melaporkan
reporter.noun: phóng viên | 記者 | reportero | repórter | ผู้สื่อข่าว | wartawan
represent.verb: tương đương với | 〜に相当する | representar | representar | เท่ากับ | setara dengan
representative.noun: người đại diện | 担当者 | representante | representante | ตัวแทน | perwakilan
reproduce.verb: tái tạo | 再現する | reproducir | reproduzir | จำลอง, ทำซ้ำ | mereproduksi, meniru
reputation.noun: danh tiếng | 評判 | reputación | reputação | ชื่อเสียง | reputasi
request.noun: lời yêu cầu | 依頼 | solicitud | pedido | คำขอ | permintaan
request.verb: yêu cầu | 依頼する | solicitar | solicitar | ขอ | meminta
require.verb: đòi hỏi | 必要とする | requerir | exigir | ต้องใช้, กำหนดให้ | memerlukan
rescue.noun: cuộc giải cứu | 救済 | rescate | resgate | การกอบกู้ | penyelamatan
rescue.verb: giải cứu | 救う | rescatar | resgatar | กอบกู้ | menyelamatkan
research.noun: nghiên cứu | 調査、研究 | investigación | pesquisa | การวิจัย | riset
researcher.noun: nhà nghiên cứu | 研究者 | investigador | pesquisador | นักวิจัย | peneliti
reservation.noun: việc đặt trước | 予約 | reservación | reserva | การจอง | reservasi
reserve.noun: phần dự trữ | 予備 | reserva | reserva | ส่วนสำรอง | cadangan
reserve.verb: dành riêng | 取っておく | reservar | reservar | กันไว้ | mengkhususkan
resident.noun: cư dân | 住民 | residente | morador | คนในพื้นที่ | warga
resign.verb: xin nghỉ việc | 辞職する | renunciar | pedir demissão | ลาออก | mengundurkan diri
resignation.noun: việc nghỉ việc | 退職 | renuncia | pedido de demissão | การลาออก | pengunduran diri
resist.verb: cưỡng lại | こらえる | resistir | resistir | อดใจ | menahan diri
resolve.verb: quyết tâm | 決意する | decidirse a | resolver | ตั้งใจแน่วแน่ | bertekad
resort.noun: khu nghỉ dưỡng | リゾート | centro turístico | resort | รีสอร์ต | resor
respect.noun: sự tôn trọng | 敬意 | respeto | respeito | ความเคารพ | rasa hormat
respect.verb: tôn trọng | 尊重する | respetar | respeitar | เคารพ | menghormati
respectful.adjective: tôn trọng, lễ phép | 礼儀正しい | respetuoso | respeitoso | ให้เกียรติ | santun
respond.verb: phản hồi | 応じる | responder | responder | ตอบสนอง | menanggapi
response.noun: phản hồi | 対応、返答 | respuesta | resposta | การตอบสนอง | tanggapan
responsibility.noun: trách nhiệm | 責任 | responsabilidad | responsabilidade | ความรับผิดชอบ | tanggung jawab
responsible.adjective: chịu trách nhiệm | 責任がある | responsable | responsável | รับผิดชอบ | bertanggung jawab
responsibly.adverb: có trách nhiệm | 責任を持って | con responsabilidad | com responsabilidade | อย่างรับผิดชอบ | secara bertanggung jawab
rest.noun: phần còn lại | 残り | resto | resto | ที่เหลือ | sisanya
rest.noun.break: sự nghỉ ngơi | 休息 | descanso | descanso | การพักผ่อน | istirahat
restaurant.noun: nhà hàng | レストラン | restaurante | restaurante | ร้านอาหาร | restoran
restore.verb: khôi phục | 復元する | restaurar | restaurar | กู้คืน | memulihkan
result.noun: kết quả | 結果 | resultado | resultado | ผลลัพธ์ | hasil
resulting.adjective: thu được sau đó | その結果の | resultante | resultante | ที่ได้ออกมา | yang dihasilkan
resume.noun: sơ yếu lý lịch | 履歴書 | currículum | currículo | เรซูเม่ | daftar riwayat hidup
retire.verb: nghỉ hưu | 引退する | jubilarse | aposentar-se | เกษียณ | pensiun
retreat.verb: rút lui | 逃げ込む | refugiarse | refugiar-se | ถอย | mundur
return.noun: hàng trả lại | 返品 | devolución | devolução | การคืนสินค้า | retur
return.verb: trở lại, trả lại | 戻る、返す | volver, devolver | voltar, devolver | กลับ, คืน | kembali, mengembalikan
reveal.verb: tiết lộ | 明らかにする | revelar | revelar | เผย | mengungkapkan
revenue.noun: doanh thu | 売上 | ingresos | receita | รายได้ | pendapatan
reverse.verb: đảo ngược | 逆にする | invertir | inverter | กลับด้าน | membalik
review.noun: buổi đánh giá, rà soát | 評価、見直し | evaluación, revisión | avaliação, revisão | การประเมิน, การทบทวน | evaluasi, tinjauan
review.verb: xem lại | 見直す | revisar | revisar | ทบทวน | meninjau
revise.verb: chỉnh sửa | 修正する | modificar | revisar | ปรับแก้ | merevisi
reward.noun: phần thưởng | 報酬 | recompensa | recompensa | รางวัล | imbalan
reward.verb: thưởng | 報いる | recompensar | recompensar | ให้รางวัล | memberi imbalan
rewrite.verb: viết lại | 書き直す | reescribir | reescrever | เขียนใหม่ | menulis ulang
rice.noun: gạo, cơm | 米 | arroz | arroz | ข้าว | beras, nasi
rich.adjective: giàu | 裕福な | rico | rico | รวย | kaya
ride.noun: chuyến xe | 乗車 | viaje | corrida | การโดยสาร | perjalanan
ridiculous.adjective: lố bịch | ばかげた | ridículo | ridículo | น่าขัน | konyol
right.adjective: đúng, phù hợp | 正しい、適切な | correcto, adecuado | certo | ถูกต้อง | benar, tepat
right.adjective.side: bên phải | 右の、右へ | derecho, a la derecha | direito, à direita | ขวา | kanan
right.interjection: phải không | ですよね | ¿verdad? | certo? | ใช่ไหม | benar, kan?
right.noun: quyền | 権利 | derecho | direito | สิทธิ์ | hak
ring.verb: đổ chuông | 鳴る | sonar | tocar | ดัง | berdering
rise.verb: tăng lên | 上がる | subir | subir | เพิ่มขึ้น | naik
risk.noun: rủi ro | リスク | riesgo | risco | ความเสี่ยง | risiko
risky.adjective: rủi ro | 危険な | arriesgado | arriscado | เสี่ยง | berisiko
rival.noun: đối thủ | ライバル | rival | rival | คู่แข่ง | saingan
road.noun: con đường | 道路 | carretera | estrada | ถนน | jalan
roasted.adjective: rang | 焼いた | asado | assado | คั่ว | panggang
rob.verb: cướp | 奪う | asaltar | assaltar | ปล้น | merampok
role.noun: vai trò | 役割 | función, puesto | função, cargo | บทบาท | peran
room.noun: phòng | 部屋 | sala, habitación | sala, quarto | ห้อง | ruangan, kamar
room.noun.audience: mọi người trong phòng | その場の人たち | los presentes | os presentes | คนในห้อง | hadirin
room.noun.space: chỗ trống | 場所、余地 | espacio | espaço | ที่ว่าง | ruang
rough.adjective: sơ bộ, thô | 大まかな | preliminar, aproximado | preliminar, aproximado | คร่าว ๆ | kasar
rough.adjective.bumpy: gồ ghề | でこぼこの | con baches | esburacado | ขรุขระ | bergelombang
roughly.adverb: khoảng | およそ | aproximadamente | aproximadamente | ราว ๆ | kira-kira
round.adjective: tròn | 丸い、切りのよい | redondo | redondo | กลม | bulat
round.noun: vòng, lượt | 回 | ronda | rodada | รอบ | putaran
round.verb: làm tròn | 概数にする | redondear | arredondar | ปัดเศษ | membulatkan
route.noun: tuyến đường | ルート | ruta | rota | เส้นทาง | rute
routine.adjective: thường lệ | 定型の | rutinario | rotineiro | ประจำ | rutin
routine.noun: nếp làm việc | 日課 | rutina | rotina | กิจวัตร | rutinitas
rubber.noun: cao su | ゴム | goma | borracha | ยาง | karet
rude.adjective: bất lịch sự | 失礼な | grosero | grosseiro | หยาบคาย | kasar
rudeness.noun: sự bất lịch sự | 無礼 | grosería | grosseria | ความหยาบคาย | kekasaran
ruin.verb: làm hỏng | 台無しにする | arruinar | estragar | ทำลาย | merusak
rule.noun: quy tắc | ルール | regla | regra | กฎ | aturan
run.verb: điều hành, vận hành | 運営する、動かす | dirigir, funcionar | administrar, rodar | ดำเนินการ, ทำงาน | menjalankan, berjalan
run.verb.last: kéo dài | 続く、及ぶ | durar, extenderse | durar, estender-se | กินเวลา, ยาวถึง | berlangsung
run.verb.move: chạy | 走る | correr | correr | วิ่ง | berlari
rural.adjective: nông thôn | 農村の | rural | rural | ชนบท | pedesaan
rush.verb: vội vàng | 急ぐ | apresurarse | apressar-se | รีบ | terburu-buru
