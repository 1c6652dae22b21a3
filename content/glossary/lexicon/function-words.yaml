# Determiners
the.determiner: mạo từ xác định (cái đó, người đó) | その（定冠詞） | el, la, los, las | o, a, os, as | คำนำหน้านามที่เจาะจง (นั้น) | itu, -nya (penanda benda tertentu)
a.determiner: một | ある、ひとつの（不定冠詞） | un, una | um, uma | หนึ่ง (คำนำหน้านามที่ไม่เจาะจง) | sebuah, seorang, suatu
a.determiner.per: mỗi | 〜につき | por, al, a la | por | ต่อ, ละ | per, setiap
this.determiner: này | この | este, esta | este, esta, esse, essa | นี้ | ini
that.determiner: đó, ấy | その、あの | ese, esa, aquel | esse, essa, aquele | นั้น | itu
these.determiner: những … này | これらの | estos, estas | estes, estas, esses, essas | เหล่านี้ | ini (jamak)
those.determiner: những … đó | それらの | esos, esas | esses, essas, aqueles | เหล่านั้น | itu (jamak)
my.determiner: của tôi | 私の | mi, mis | meu, minha | ของฉัน | milik saya
your.determiner: của bạn | あなたの | su, sus (de usted) | seu, sua (de você) | ของคุณ | milik Anda
his.determiner: của anh ấy | 彼の | su, sus (de él) | dele | ของเขา (ผู้ชาย) | -nya, miliknya (laki-laki)
her.determiner: của cô ấy | 彼女の | su, sus (de ella) | dela | ของเธอ | -nya, miliknya (perempuan)
its.determiner: của nó | その、それの | su, sus (de una cosa o empresa) | seu, sua (de uma coisa ou empresa) | ของมัน, ของสิ่งนั้น | -nya, miliknya (benda)
our.determiner: của chúng tôi, của chúng ta | 私たちの | nuestro, nuestra | nosso, nossa | ของเรา | milik kami, milik kita
their.determiner: của họ, của chúng | 彼らの、それらの | su, sus (de ellos) | deles, delas | ของพวกเขา | milik mereka
whose.determiner: của ai; mà … của người đó | 誰の、その人の | de quién; cuyo, cuya | de quem; cujo, cuja | ของใคร, ซึ่ง…ของเขา | milik siapa; yang …-nya
each.determiner: mỗi, từng | それぞれの | cada | cada | แต่ละ | setiap, masing-masing
every.determiner: mọi, mỗi | すべての、毎〜 | cada, todos los | todo, cada | ทุก | setiap
some.determiner: một vài, một ít | いくつかの、一部の | algunos, algo de | alguns, um pouco de | บาง, บ้าง | beberapa, sebagian
any.determiner: bất kỳ, nào | どんな〜でも、何か（否定：少しも） | cualquier, algún, ningún | qualquer, algum, nenhum | ใด ๆ | apa pun, mana pun
no.determiner: không có | 〜がない | ningún, nada de | nenhum, nada de | ไม่มี | tidak ada
all.determiner: tất cả, toàn bộ | すべての、全部 | todo, todos | todo, todos | ทั้งหมด | semua, seluruh
both.determiner: cả hai | 両方の | ambos, los dos | ambos, os dois | ทั้งสอง | kedua, keduanya
another.determiner: một … khác, một … nữa | 別の、もうひとつの | otro, otra | outro, outra | อีกหนึ่ง, อื่น | yang lain, satu lagi
other.adjective: khác, còn lại | ほかの、もう一方の | otro, otra | outro, outra | อื่น | lain
many.adjective: nhiều | 多くの | muchos, muchas | muitos, muitas | หลาย, จำนวนมาก | banyak
much.adjective: nhiều | 多くの、たくさん | mucho, mucha | muito, muita | มาก | banyak
much.adverb: nhiều, hơn nhiều | ずっと、大いに | mucho | muito | มาก | jauh, sangat
more.adjective: nhiều hơn, thêm | もっと多くの | más | mais | มากกว่า, เพิ่ม | lebih banyak
more.adverb: hơn, nhiều hơn | もっと、より | más | mais | มากกว่า, มากขึ้น | lebih
most.adjective: hầu hết, nhiều nhất | ほとんどの、最も多くの | la mayoría de, la mayor parte | a maioria de, a maior parte | ส่วนใหญ่, มากที่สุด | kebanyakan, sebagian besar
most.adverb: nhất | 最も | el más, más | o mais, mais | ที่สุด | paling
less.adjective: ít hơn | より少ない | menos | menos | น้อยกว่า | lebih sedikit
less.adverb: ít hơn, kém | より少なく、それほど〜でない | menos | menos | น้อยลง, น้อยกว่า | kurang
few.adjective: ít, vài | 少数の、ほとんどない | pocos, pocas | poucos, poucas | ไม่กี่, น้อย | sedikit, beberapa
a few.determiner: một vài | いくつかの、少しの | unos pocos, algunos | alguns, uns poucos | สองสาม, ไม่กี่ | beberapa
a lot of.determiner: nhiều | たくさんの | mucho, muchos | muito, muitos | มาก, หลาย | banyak
several.determiner: vài, một số | いくつかの | varios, varias | vários, várias | หลาย | beberapa
such.determiner: như vậy, như thế | そのような | tal, así | tal, assim | เช่นนั้น | seperti itu

# Pronouns
I.pronoun: tôi | 私は | yo | eu | ฉัน, ผม | saya
you.pronoun: bạn, các bạn | あなた、あなたたち | usted, ustedes | você, vocês | คุณ | Anda
he.pronoun: anh ấy, ông ấy | 彼は | él | ele | เขา (ผู้ชาย) | dia (laki-laki)
she.pronoun: cô ấy, bà ấy | 彼女は | ella | ela | เธอ | dia (perempuan)
it.pronoun: nó, điều đó (cũng là chủ ngữ giả) | それ（形式主語にもなる） | eso, lo, la (también sujeto impersonal) | isso, ele, ela (também sujeito impessoal) | มัน, สิ่งนั้น (ใช้เป็นประธานลอยด้วย) | itu, -nya (juga subjek pengisi)
we.pronoun: chúng tôi, chúng ta | 私たちは | nosotros, nosotras | nós | พวกเรา | kami, kita
they.pronoun: họ, chúng | 彼らは、それらは | ellos, ellas | eles, elas | พวกเขา, พวกมัน | mereka
me.pronoun: tôi (tân ngữ) | 私を、私に | me, a mí | me, mim | ฉัน (กรรม) | saya (objek)
him.pronoun: anh ấy (tân ngữ) | 彼を、彼に | lo, le, a él | o, lhe, ele | เขา (กรรม) | dia (laki-laki, objek)
her.pronoun: cô ấy (tân ngữ) | 彼女を、彼女に | la, le, a ella | a, lhe, ela | เธอ (กรรม) | dia (perempuan, objek)
us.pronoun: chúng tôi, chúng ta (tân ngữ) | 私たちを、私たちに | nos, a nosotros | nos, a nós | พวกเรา (กรรม) | kami, kita (objek)
them.pronoun: họ, chúng (tân ngữ) | 彼らを、それらを | los, las, les | os, as, lhes, eles | พวกเขา, พวกมัน (กรรม) | mereka, -nya (objek)
myself.pronoun: chính tôi, tự tôi | 私自身 | yo mismo, me | eu mesmo, me | ตัวฉันเอง | diri saya, sendiri
yourself.pronoun: chính bạn, tự bạn | あなた自身 | usted mismo, se | você mesmo, se | ตัวคุณเอง | diri Anda, sendiri
himself.pronoun: chính anh ấy | 彼自身 | él mismo, se | ele mesmo, se | ตัวเขาเอง | dirinya sendiri (laki-laki)
herself.pronoun: chính cô ấy | 彼女自身 | ella misma, se | ela mesma, se | ตัวเธอเอง | dirinya sendiri (perempuan)
itself.pronoun: chính nó | それ自体 | sí mismo, en sí | si mesmo, em si | ตัวมันเอง | itu sendiri
ourselves.pronoun: chính chúng tôi, chính chúng ta | 私たち自身 | nosotros mismos | nós mesmos | ตัวเราเอง | diri kami, diri kita
themselves.pronoun: chính họ, tự họ | 彼ら自身、それら自体 | ellos mismos, se | eles mesmos, se | ตัวพวกเขาเอง | mereka sendiri
each other.pronoun: nhau | お互い | el uno al otro, entre sí | um ao outro, entre si | กันและกัน | satu sama lain
this.pronoun: điều này, cái này | これ | esto | isto, isso | สิ่งนี้ | ini, hal ini
that.pronoun: điều đó; mà (đại từ quan hệ) | それ、〜する（関係代名詞） | eso; que | isso; que | สิ่งนั้น; ที่, ซึ่ง | itu; yang
these.pronoun: những cái này | これら | estos, estas | estes, estas | สิ่งเหล่านี้ | ini (jamak)
those.pronoun: những cái đó, những người | それら、〜な人々 | esos, aquellos | esses, aqueles | สิ่งเหล่านั้น, บรรดาผู้ | itu (jamak), mereka
one.pronoun: cái, người (thay cho danh từ) | もの、人（名詞の代わり） | uno, el que (sustituye a un sustantivo) | um, aquele (substitui um substantivo) | อัน, คน (ใช้แทนคำนาม) | yang (pengganti kata benda)
others.pronoun: những người khác, những cái khác | ほかの人々、ほかのもの | otros, los demás | outros, os demais | คนอื่น, สิ่งอื่น | orang lain, yang lain
who.pronoun: ai; người mà | 誰、〜する（人） | quién; que | quem; que | ใคร; ผู้ที่ | siapa; yang
what.pronoun: cái gì; điều mà | 何、〜すること | qué; lo que | o que; qual | อะไร; สิ่งที่ | apa; apa yang
which.pronoun: nào; mà, điều này | どれ、どの、〜する（関係代名詞） | cuál; que, lo cual | qual; que, o que | อันไหน; ซึ่ง | yang mana; yang
someone.pronoun: ai đó | 誰か | alguien | alguém | ใครบางคน | seseorang
anyone.pronoun: bất kỳ ai, ai | 誰か、誰でも（否定：誰も） | alguien, cualquiera, nadie | alguém, qualquer pessoa, ninguém | ใครก็ตาม | siapa pun
everyone.pronoun: mọi người | みんな | todos | todos, todo mundo | ทุกคน | semua orang
nobody.pronoun: không ai | 誰も〜ない | nadie | ninguém | ไม่มีใคร | tak seorang pun
no one.pronoun: không ai | 誰も〜ない | nadie | ninguém | ไม่มีใคร | tak seorang pun
something.pronoun: điều gì đó, cái gì đó | 何か | algo | algo, alguma coisa | บางสิ่ง | sesuatu
anything.pronoun: bất cứ điều gì, gì | 何か、何でも（否定：何も） | algo, cualquier cosa, nada | algo, qualquer coisa, nada | อะไรก็ตาม | apa pun
everything.pronoun: mọi thứ | すべて | todo | tudo | ทุกอย่าง | semuanya
nothing.pronoun: không có gì | 何も〜ない | nada | nada | ไม่มีอะไร | tidak ada apa-apa
there.pronoun: có (trong there is, there are) | 〜がある（there is の形で） | hay (en there is, there are) | há (em there is, there are) | มี (ใน there is, there are) | ada (dalam there is, there are)

# Auxiliary and modal verbs
be.verb: là, thì, ở | 〜である、いる | ser, estar | ser, estar | เป็น, อยู่, คือ | adalah, berada
be.verb.continuous: đang (be + V-ing) | 〜している（進行形） | estar (+ gerundio) | estar (+ gerúndio) | กำลัง (be + V-ing) | sedang (be + V-ing)
be.verb.passive: được, bị (thể bị động) | 〜される（受け身） | ser, estar (+ participio) | ser, estar (+ particípio) | ถูก, ได้รับ (ประโยคถูกกระทำ) | di- (kalimat pasif)
have.verb: có | 持っている、ある | tener | ter | มี | mempunyai
have.verb.perfect: đã (trợ động từ thì hoàn thành) | 〜した、〜してきた（完了形） | haber (+ participio) | ter (+ particípio) | ได้…แล้ว (กริยาช่วยใน perfect tense) | sudah, telah
have to.verb: phải | 〜しなければならない | tener que | ter que | ต้อง | harus
do.verb: làm | する | hacer | fazer | ทำ | melakukan
do.verb.auxiliary: trợ động từ trong câu hỏi, câu phủ định | 疑問文・否定文を作る助動詞 | auxiliar de preguntas y negaciones | auxiliar de perguntas e negações | กริยาช่วยในประโยคคำถามและปฏิเสธ | kata bantu dalam kalimat tanya dan negatif
can.verb: có thể | 〜できる、〜しうる | poder | poder, conseguir | สามารถ, ได้ | bisa, dapat
cannot.verb: không thể | 〜できない | no poder | não poder | ไม่สามารถ | tidak bisa
could.verb: có thể (quá khứ hoặc lịch sự) | 〜できた、〜できるだろう（丁寧な依頼にも） | podía, podría | podia, poderia | สามารถ, อาจ (อดีตหรือแบบสุภาพ) | bisa (lampau atau sopan)
will.verb: sẽ | 〜するだろう、〜するつもりだ | indica futuro | indica futuro | จะ | akan
would.verb: sẽ (giả định, quá khứ hoặc lịch sự) | 〜だろう（仮定・過去・丁寧） | indica condicional (-ría) | indica condicional (-ria) | จะ (สมมติ อดีต หรือแบบสุภาพ) | akan (pengandaian, lampau, atau sopan)
should.verb: nên | 〜すべきだ、〜のはずだ | debería | deveria | ควร | sebaiknya, seharusnya
must.verb: phải; chắc hẳn | 〜しなければならない、〜に違いない | deber, tener que | dever, ter que | ต้อง | harus; pasti
may.verb: có thể, có lẽ | 〜かもしれない、〜してもよい | puede que, poder | pode ser que, poder | อาจจะ; ได้ (อนุญาต) | mungkin; boleh
might.verb: có thể, có lẽ | 〜かもしれない | podría, quizá | poderia, talvez | อาจจะ | mungkin
shall.verb: nhé, có nên (lời đề nghị) | 〜しましょうか | ¿le parece si…? (propuesta) | vamos…?, que tal…? (proposta) | …กันไหม (เสนอ) | bagaimana kalau (usulan)

# Prepositions
to.preposition: đến, tới, cho, với | 〜へ、〜に | a, hacia, para | para, a | ไปยัง, ถึง, แก่ | ke, kepada
to.preposition.infinitive: để; đứng trước động từ nguyên mẫu | 〜すること、〜するために（不定詞） | marca el infinitivo; para | marca o infinitivo; para | ที่จะ, เพื่อ (นำหน้ากริยา) | untuk (sebelum kata kerja)
of.preposition: của, trong số, về | 〜の | de | de | ของ, ใน | dari, milik
in.preposition: trong, ở, vào, bằng | 〜の中に、〜で、〜に | en, dentro de | em, dentro de | ใน | di, dalam, pada
on.preposition: trên, vào (ngày), về | 〜の上に、〜に、〜について | en, sobre, el (día) | em, sobre, no (dia) | บน, ใน (วัน), เกี่ยวกับ | di, pada, tentang
at.preposition: tại, ở, vào lúc, ở mức | 〜で、〜に | en, a | em, a | ที่, ณ, ตอน | di, pada
for.preposition: cho, để, vì, đối với | 〜のために、〜にとって、〜に対して | para, por | para, por | สำหรับ, เพื่อ, เพราะ | untuk, bagi, karena
for.preposition.duration: trong (khoảng thời gian) | 〜の間 | durante, por | durante, por | เป็นเวลา | selama
with.preposition: với, bằng, có | 〜と、〜で、〜のある | con | com | กับ, ด้วย | dengan
without.preposition: không có, mà không | 〜なしで | sin | sem | โดยไม่, ปราศจาก | tanpa
from.preposition: từ, khỏi | 〜から | de, desde | de, desde | จาก | dari
by.preposition: bởi; bằng, bằng cách | 〜によって、〜で | por, mediante | por, por meio de | โดย, ด้วย | oleh; dengan
by.preposition.deadline: trước, chậm nhất là, tính đến | 〜までに | para, a más tardar | até, no máximo em | ภายใน, เมื่อถึง | paling lambat, menjelang
about.preposition: về | 〜について | sobre, acerca de | sobre | เกี่ยวกับ | tentang
about.adverb: khoảng | 約、およそ | aproximadamente | cerca de | ประมาณ | sekitar
into.preposition: vào, thành | 〜の中へ、〜に（変化） | en, dentro de | em, para dentro de | เข้าไปใน, เป็น | ke dalam, menjadi
as.preposition: như, là, với tư cách | 〜として、〜のように | como | como | ในฐานะ, เป็น, เหมือน | sebagai, seperti
as.preposition.comparison: bằng, như (as … as) | 〜と同じくらい（as … as） | tan … como | tão … quanto | เท่ากับ (as … as) | se-, sama … dengan
as.conjunction: khi, vì, như | 〜するにつれて、〜なので、〜のとおり | a medida que, ya que, como | à medida que, já que, como | ขณะที่, เนื่องจาก, ตามที่ | saat, karena, seperti
such as.preposition: chẳng hạn như | たとえば〜など | como, por ejemplo | como, por exemplo | เช่น | seperti, misalnya
like.preposition: giống như, như | 〜のような、〜のように | como | como | เหมือน, เช่น | seperti
like.verb: thích, muốn | 好む、〜したい | gustar, querer | gostar, querer | ชอบ, อยาก | suka, ingin
than.preposition: hơn, so với | 〜よりも | que, de (en comparaciones) | do que, de (em comparações) | กว่า | daripada
before.preposition: trước, trước khi | 〜の前に | antes de, antes de que | antes de, antes que | ก่อน | sebelum
before.adverb: trước đây | 以前に | antes | antes | ก่อนหน้านี้ | sebelumnya
after.preposition: sau, sau khi | 〜の後に | después de, después de que | depois de, depois que | หลังจาก | setelah
until.preposition: cho đến, cho đến khi | 〜まで | hasta, hasta que | até, até que | จนถึง, จนกระทั่ง | sampai
since.preposition: từ, kể từ khi | 〜以来 | desde, desde que | desde, desde que | ตั้งแต่ | sejak
since.conjunction: vì; kể từ khi | 〜なので、〜して以来 | ya que; desde que | já que; desde que | เนื่องจาก; ตั้งแต่ | karena; sejak
during.preposition: trong suốt, trong lúc | 〜の間に | durante | durante | ระหว่าง | selama
between.preposition: giữa | 〜の間に | entre | entre | ระหว่าง | antara
through.preposition: qua, xuyên qua, thông qua | 〜を通して | a través de, por | através de, por | ผ่าน | melalui
under.preposition: dưới | 〜の下に、〜未満で | bajo, debajo de | sob, debaixo de | ใต้, ภายใต้ | di bawah
over.preposition: trên, hơn, qua, trong suốt | 〜の上に、〜を超えて、〜にわたって | sobre, más de, a lo largo de | sobre, mais de, ao longo de | เหนือ, มากกว่า, ตลอด | di atas, lebih dari, selama
across.preposition: khắp, băng qua | 〜の至る所で、〜を横切って | por todo, al otro lado de | por todo, do outro lado de | ทั่ว, ข้าม | di seluruh, melintasi
around.preposition: quanh, khắp; khoảng | 〜の周りに、約 | alrededor de | ao redor de, por volta de | รอบ ๆ, ทั่ว, ประมาณ | di sekitar, sekitar
against.preposition: chống lại, đối chiếu với | 〜に反対して、〜に対して | contra | contra | ต่อต้าน, เทียบกับ | melawan, terhadap
among.preposition: trong số, giữa | 〜の中で | entre | entre | ท่ามกลาง, ในบรรดา | di antara
behind.preposition: phía sau | 〜の後ろに、〜の背後に | detrás de | atrás de, por trás de | ข้างหลัง, เบื้องหลัง | di belakang, di balik
within.preposition: trong vòng, bên trong | 〜以内に | dentro de, en menos de | dentro de | ภายใน | dalam
toward.preposition: về phía | 〜の方へ | hacia | em direção a | ไปทาง | ke arah
near.preposition: gần | 〜の近くに | cerca de | perto de | ใกล้ | dekat
out of.preposition: ra khỏi, trong số | 〜の外へ、〜のうち | fuera de, de cada | fora de, de cada | ออกจาก, จากทั้งหมด | keluar dari, dari
because of.preposition: vì, do | 〜のせいで、〜のおかげで | debido a | por causa de | เพราะ, เนื่องจาก | karena
instead of.preposition: thay vì | 〜の代わりに | en lugar de | em vez de | แทนที่จะ | alih-alih
rather than.preposition: thay vì, hơn là | 〜ではなく、〜よりむしろ | en lugar de, más que | em vez de | แทนที่จะ, มากกว่าที่จะ | daripada, alih-alih

# Conjunctions
and.conjunction: và | そして、〜と | y | e | และ | dan
but.conjunction: nhưng | しかし | pero, sino | mas | แต่ | tetapi
or.conjunction: hoặc, hay | または | o | ou | หรือ | atau
so.conjunction: vì vậy, nên; để | だから、〜するように | así que; para que | então, por isso; para que | ดังนั้น; เพื่อให้ | jadi, sehingga; supaya
so that.conjunction: để, để cho | 〜するように | para que | para que | เพื่อให้ | supaya
because.conjunction: bởi vì | なぜなら、〜だから | porque | porque | เพราะว่า | karena
if.conjunction: nếu; liệu | もし〜なら、〜かどうか | si | se | ถ้า; ว่า…หรือไม่ | jika; apakah
that.conjunction: rằng; mà | 〜ということ、〜する（節を導く） | que | que | ว่า; ที่ | bahwa; yang
when.conjunction: khi; khi nào | 〜するとき、いつ | cuando; cuándo | quando | เมื่อ; เมื่อไร | ketika; kapan
where.conjunction: nơi mà; ở đâu | 〜する場所、どこ | donde; dónde | onde | ที่ซึ่ง; ที่ไหน | tempat; di mana
while.conjunction: trong khi | 〜する間、一方で | mientras | enquanto | ขณะที่ | sementara, selagi
whether.conjunction: liệu … có hay không | 〜かどうか | si (… o no) | se (… ou não) | ว่า…หรือไม่ | apakah
although.conjunction: mặc dù | 〜だけれども | aunque | embora | แม้ว่า | meskipun
unless.conjunction: trừ khi | 〜でない限り | a menos que | a menos que | เว้นแต่ | kecuali jika

# Adverbs
not.adverb: không | 〜ない | no | não | ไม่ | tidak, bukan
no.interjection: không (câu trả lời) | いいえ | no | não | ไม่ (คำตอบ) | tidak
how.adverb: như thế nào, bằng cách nào, bao nhiêu | どのように、どれほど | cómo, cuán | como, quão | อย่างไร, แค่ไหน | bagaimana, seberapa
why.adverb: tại sao | なぜ | por qué | por que | ทำไม | mengapa
so.adverb: rất, đến mức; như vậy | とても、そのように | tan; así | tão; assim | มาก; เช่นนั้น | begitu, sangat
then.adverb: sau đó, khi đó | それから、そのとき | luego, entonces | depois, então | จากนั้น, ตอนนั้น | lalu, saat itu
there.adverb: ở đó | そこに、そこで | allí, ahí | lá, ali | ที่นั่น | di sana
here.adverb: ở đây, đây | ここに、ここで | aquí | aqui | ที่นี่ | di sini
very.adverb: rất | とても | muy | muito | มาก | sangat
too.adverb: quá | 〜すぎる | demasiado | demais | เกินไป | terlalu
too.adverb.also: cũng, nữa | 〜もまた | también | também | ด้วย, เช่นกัน | juga
also.adverb: cũng | 〜もまた | también | também | ด้วย, ยัง | juga
please.adverb: xin, vui lòng | どうぞ、お願いします | por favor | por favor | กรุณา, โปรด | tolong, silakan

# Contractions
I'm.contraction: I am (tôi là, tôi đang) | I am の短縮形（私は〜だ） | I am (soy, estoy) | I am (sou, estou) | I am (ฉันเป็น, ฉันกำลัง) | I am (saya adalah, saya sedang)
I'll.contraction: I will (tôi sẽ) | I will の短縮形（私は〜します） | I will (yo, en futuro) | I will (eu, no futuro) | I will (ฉันจะ) | I will (saya akan)
I'd.contraction: I would (tôi sẽ, tôi muốn) | I would の短縮形（私は〜だろう） | I would (yo, en condicional) | I would (eu, no condicional) | I would (ฉันจะ, ฉันอยาก) | I would (saya akan, saya ingin)
I've.contraction: I have (tôi đã) | I have の短縮形（私は〜した） | I have (yo he) | I have (eu tenho, eu já) | I have (ฉันได้…แล้ว) | I have (saya sudah)
you're.contraction: you are (bạn là, bạn đang) | you are の短縮形（あなたは〜だ） | you are (usted es, está) | you are (você é, está) | you are (คุณเป็น, คุณกำลัง) | you are (Anda adalah, Anda sedang)
you'll.contraction: you will (bạn sẽ) | you will の短縮形（あなたは〜するだろう） | you will (usted, en futuro) | you will (você, no futuro) | you will (คุณจะ) | you will (Anda akan)
you'd.contraction: you would (bạn sẽ, bạn muốn) | you would の短縮形（あなたは〜だろう） | you would (usted, en condicional) | you would (você, no condicional) | you would (คุณจะ, คุณอยาก) | you would (Anda akan, Anda ingin)
you've.contraction: you have (bạn đã) | you have の短縮形（あなたは〜した） | you have (usted ha) | you have (você tem, você já) | you have (คุณได้…แล้ว) | you have (Anda sudah)
we're.contraction: we are (chúng ta là, đang) | we are の短縮形（私たちは〜だ） | we are (somos, estamos) | we are (somos, estamos) | we are (เราเป็น, เรากำลัง) | we are (kita adalah, kita sedang)
we'll.contraction: we will (chúng ta sẽ) | we will の短縮形（私たちは〜します） | we will (nosotros, en futuro) | we will (nós, no futuro) | we will (เราจะ) | we will (kita akan)
we've.contraction: we have (chúng ta đã) | we have の短縮形（私たちは〜した） | we have (hemos) | we have (nós temos, nós já) | we have (เราได้…แล้ว) | we have (kita sudah)
they're.contraction: they are (họ là, họ đang) | they are の短縮形（彼らは〜だ） | they are (son, están) | they are (são, estão) | they are (พวกเขาเป็น, กำลัง) | they are (mereka adalah, sedang)
it's.contraction: it is (nó là) | it is の短縮形（それは〜だ） | it is (es, está) | it is (é, está) | it is (มันเป็น) | it is (itu adalah)
that's.contraction: that is (đó là) | that is の短縮形（それは〜だ） | that is (eso es) | that is (isso é) | that is (นั่นคือ) | that is (itu adalah)
what's.contraction: what is (cái gì là) | what is の短縮形（何が〜か） | what is (qué es) | what is (o que é) | what is (อะไรคือ) | what is (apa)
let's.contraction: let us (chúng ta hãy) | let us の短縮形（〜しましょう） | let us (vamos a) | let us (vamos) | let us (…กันเถอะ) | let us (mari kita)
don't.contraction: do not (không, đừng) | do not の短縮形（〜しない、〜するな） | do not (no) | do not (não) | do not (ไม่, อย่า) | do not (tidak, jangan)
doesn't.contraction: does not (không) | does not の短縮形（〜しない） | does not (no) | does not (não) | does not (ไม่) | does not (tidak)
didn't.contraction: did not (đã không) | did not の短縮形（〜しなかった） | did not (no, en pasado) | did not (não, no passado) | did not (ไม่ได้) | did not (tidak, lampau)
isn't.contraction: is not (không phải, không) | is not の短縮形（〜ではない） | is not (no es, no está) | is not (não é, não está) | is not (ไม่ใช่, ไม่) | is not (bukan, tidak)
aren't.contraction: are not (không phải, không) | are not の短縮形（〜ではない） | are not (no son, no están) | are not (não são, não estão) | are not (ไม่ใช่, ไม่) | are not (bukan, tidak)
wasn't.contraction: was not (đã không) | was not の短縮形（〜ではなかった） | was not (no era, no estaba) | was not (não era, não estava) | was not (ไม่ใช่, ไม่ได้) | was not (bukan, tidak; lampau)
weren't.contraction: were not (đã không) | were not の短縮形（〜ではなかった） | were not (no eran, no estaban) | were not (não eram, não estavam) | were not (ไม่ใช่, ไม่ได้) | were not (bukan, tidak; lampau)
haven't.contraction: have not (chưa) | have not の短縮形（まだ〜していない） | have not (no he, no han) | have not (ainda não) | have not (ยังไม่ได้) | have not (belum)
hasn't.contraction: has not (chưa) | has not の短縮形（まだ〜していない） | has not (no ha) | has not (ainda não) | has not (ยังไม่ได้) | has not (belum)
hadn't.contraction: had not (trước đó chưa) | had not の短縮形（〜していなかった） | had not (no había) | had not (não tinha) | had not (ตอนนั้นยังไม่ได้) | had not (saat itu belum)
can't.contraction: cannot (không thể) | cannot の短縮形（〜できない） | cannot (no poder) | cannot (não poder) | cannot (ไม่สามารถ) | cannot (tidak bisa)
couldn't.contraction: could not (đã không thể) | could not の短縮形（〜できなかった） | could not (no podía) | could not (não conseguia) | could not (ไม่สามารถ) | could not (tidak bisa, lampau)
won't.contraction: will not (sẽ không) | will not の短縮形（〜しないだろう） | will not (no, en futuro) | will not (não, no futuro) | will not (จะไม่) | will not (tidak akan)
wouldn't.contraction: would not (sẽ không) | would not の短縮形（〜しないだろう） | would not (no, en condicional) | would not (não, no condicional) | would not (จะไม่, คงไม่) | would not (tidak akan)
shouldn't.contraction: should not (không nên) | should not の短縮形（〜すべきではない） | should not (no debería) | should not (não deveria) | should not (ไม่ควร) | should not (sebaiknya tidak)
