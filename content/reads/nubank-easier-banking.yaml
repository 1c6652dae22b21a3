kind: case-study
topic: customers
icon: credit-card
title: Nubank begins with a bad day at the bank
sources:
  - https://www.techtudo.com.br/listas/2022/03/nubank-e-internacional-tem-milhas-6-perguntas-e-respostas-sobre-o-cartao.ghtml
  - https://www.bloomberglinea.com/negocios/el-ceo-de-nubank-arriesga-su-imperio-de-us82000-millones-en-una-expansion-global
  - https://www.semana.com/nacion/articulo/cuando-los-bancos-crecen-y-son-exitosos-se-olvidan-de-la-gente-la-dura-critica-de-david-velez-banquero-y-el-segundo-hombre-mas-rico-de-colombia/202244/
  - https://m.elcolombiano.com/negocios/empresas/david-gonzalez-creador-del-banco-nubank-GC16143522
  - https://estadao.com.br/link/empresas/nubank-saiba-como-pedir-o-cartao-consultar-a-fatura-e-fazer-pagamentos
  - https://radiotgw.gob.gt/colombiano-david-velez-creo-nubank-el-banco-digital-mas-grande-del-mundo-fuera-de-asia/
  - https://semana.com/amp/economia/empresas/articulo/david-velez-uno-de-los-duenos-de-nubank-se-sometio-al-poligrafo-esto-fue-lo-que-confeso/202212
business_words:
  - fee
  - app
  - document
levels:
  A2: |
    David Velez moved from Colombia to Brazil and needed a bank account. He thought that it would take ten minutes. First, the guards sent him outside to leave his phone and keys. Then he waited 45 minutes. He had to come back with more and more papers. It took almost five months.

    He thought that a bank could be much better. In 2013, he started Nubank with two other people. It had no branches. People asked for its purple credit card on their phones, and there was no fee each year. By 2021, it had 48 million customers.

    Is it easy to be your customer? Try it yourself. Call your company or fill in its form. Write down every step that is slow or confusing. Then fix the worst one.
  B1: |
    David Velez, a Colombian working in Brazil, expected to open a bank account in ten minutes. Instead, the guards sent him back outside because of the phone and keys in his pocket. He then waited 45 minutes for an employee who did not seem to want to help. The whole process took almost five months.

    Most people simply accepted this. Five large banks controlled the market, and his friends told him not to compete with them. But in 2013, he started Nubank with two partners.

    Its first product was a purple credit card with no annual fee. There were no branches and no lines. Customers applied through an app and could see their spending on their phones. By the end of 2021, the company had 48 million customers in three countries.

    When you work in a company every day, its difficult steps begin to look normal. You know the reason for each one, but your customers do not. Once a year, go through the whole process as a stranger would. Count the minutes and the documents, and ask which of them you could remove.
  B2: |
    David Velez has compared his first visit to a Brazilian bank to entering a prison. The Colombian, who was working in Sao Paulo, had expected to open an account in ten minutes. The metal detector objected to his keys and phone, so the guards sent him back out. After a 45-minute wait, he met an employee who made him feel that the bank was doing him a favor.

    That was only the beginning. Over nearly five months, he spent fifteen or twenty hours taking more documents to the branch, and his reward was an account with high fees. None of this was unusual. Five large banks controlled most of the market, and customers had learned to expect nothing better. Friends strongly advised him not to take them on.

    He founded Nubank with two partners in 2013, and its first product read like a list of his complaints reversed. The purple credit card had no annual fee, there were no branches to visit, and the entire application took place on a phone. People did not need to be persuaded that the old way was unpleasant. By the end of 2021, the company had 48 million customers in Brazil, Mexico and Colombia.

    A lack of complaints does not mean that customers are satisfied; they may just believe that they have no choice. The same is true of colleagues who must use your department's forms. Go through your own process from the outside, without any of the shortcuts that you know, and record how long it takes and how it makes you feel. Every step that annoys you is an opportunity, either for you or for a competitor.
