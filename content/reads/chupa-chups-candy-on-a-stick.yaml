kind: case-study
topic: marketing
icon: storefront
title: Chupa Chups thinks like a child
sources:
  - https://www.printmag.com/daily-heller/dali-pops/
  - https://www.finetime.org/2005/08/11/how-chupa-chups-innovates-to-make-suckers-of-us-all.html
  - http://thepixeljunkie.blogspot.com/2010/06/chupa-chups-by-salvador-dali.html
  - https://artrepublic.com/blogs/news/221-who-knew-that-salvador-dalis-real-masterpiece-was-the-logo-for-chupa-chups-html
  - https://euro-excellence.ca/marques/chupa-chups/?lang=en
business_words:
  - stick
  - sticky
  - logo
  - counter
levels:
  A2: |
    In the 1950s, a Spanish businessman named Enric Bernat noticed a problem. Children loved candy, but it made their hands sticky. Then their parents got angry. In 1958, he began to sell a ball of candy on a stick. It became Chupa Chups.

    He also thought about the stores. Candy was usually behind the counter, where children could not reach it. He asked stores to put his candy at the front. Later, the famous artist Salvador Dali drew the logo. He said to put it on top, so people could see all of it.

    Good work is not enough if people cannot find it. Where does your reader look first? Put the most important thing there. In an email, that is the subject and the first line. Do not hide it at the end.
  B1: |
    Enric Bernat thought that candy companies had forgotten their main customers. Children ate sweets with their fingers, got sticky and were in trouble with their parents. In 1958, the Spanish businessman started selling a round candy on a stick, which became Chupa Chups.

    Then he looked at stores from a child's height. Sweets were normally kept behind the counter, out of reach. Bernat asked store owners to put his product next to the place where people paid, so that children could see it and take one.

    Even the logo was placed with care. It was drawn in 1969 by the artist Salvador Dali, who insisted that it should go on top of the candy. If it stayed on the side, the name would be much harder for people to read.

    None of these decisions changed the taste. They were all about how the customer meets the product. Think about your own work in the same way. A useful number on page twelve is like candy on a high shelf. Move it to the first line, where a busy person can see it and use it.
  B2: |
    In the 1950s, the Spanish businessman Enric Bernat came to a surprising conclusion: candy was not designed for children. They ate it with their fingers, wiped their sticky hands on their clothes and were then told off by the very people who had paid for it. In 1958, he began selling a round candy on a stick, which kept both the child and the parent happy. It became known as Chupa Chups.

    Bernat applied the same thinking to the store. Sweets were traditionally kept behind the counter, where a child could hardly see them and had to ask an adult for help. He instructed store owners to place his product beside the cash register instead, within reach of small hands. It was waiting at exactly the moment when a parent had money out.

    When the brand was growing internationally in 1969, he asked the artist Salvador Dali for a logo. Dali drew the flower shape that is still used, but his most practical contribution concerned its position. He insisted that it should sit on top of the candy and not on the side, so that it could always be seen whole.

    Each of these choices came from imagining one particular person at one particular moment. We often skip this step at work, putting all our effort into the content and none into how it will be found. Picture your manager opening your message on a phone between two meetings. Is the request visible in the first line, and can she answer without opening a file? If not, you have left your candy behind the counter.
