kind: case-study
topic: innovation
icon: camera
title: The camera Kodak did not want
sources:
  - http://www.digitalcamerareview.com/news/troubled-kodak-files-for-chapter-11-bankruptcy-protection/
  - https://uniladtech.com/news/tech-news/kodak-went-from-a-31-billion-photography-company-to-bankrupt-998672-20241211
  - https://www.oreilly.com/library/view/sense-and-respond/9781633691896/Text/frontmatter01.html
business_words:
  - digital
  - engineer
  - bankruptcy
levels:
  A2: |
    In 1975, a young engineer at Kodak built the first digital camera. His name was Steven Sasson. The camera was heavy and slow. It needed almost 30 seconds to save one small, black and white picture.

    Sasson showed it to his managers. They were not excited. Kodak made a lot of money from film, and this camera did not use any. In 1989, the company had a much better digital camera, but its leaders did not support it. Other companies made their own, and people stopped buying film. In 2012, Kodak could not pay its bills.

    New ideas often look bad at first. When you see one, do not ask only how good it is today. Ask how good it could be in ten years. Then start learning about it early.
  B1: |
    The first digital camera was not invented by a small new company. It was built at Kodak, the king of camera film. In 1975, an engineer named Steven Sasson created a heavy machine that took almost 30 seconds to save one black and white picture.

    His managers were not impressed, and it is easy to see why. The pictures were poor, and Kodak earned much of its money from selling film. Sasson guessed that his invention would need fifteen or twenty years to become a real rival to film.

    The engineers kept working, and by 1989 they had a camera that was good enough to sell. The company's leaders still did not support it, because it was a threat to film. Digital photography arrived anyway. In 2012, Kodak filed for bankruptcy.

    When a new tool appears in your field, it is comforting to list the things that it cannot do. Try a different question: how fast is it improving? If it could replace part of your work one day, it is better to be the person who learns it first.
  B2: |
    It is often said that Kodak failed to see digital photography coming. The truth is stranger: the company invented it. In 1975, an engineer named Steven Sasson built the first digital camera in one of its laboratories. The machine was heavy, stored its pictures on tape and took almost 30 seconds to record a single, very rough black and white image.

    When he demonstrated it, the managers were far from enthusiastic. Kodak was the leading maker of film and earned much of its money from it, and here was a camera that needed none. By Sasson's own estimate, film was safe for another fifteen or twenty years. To people responsible for this year's results, that must have sounded like somebody else's problem.

    The research continued, and by 1989 the engineers had a digital camera that was good enough to sell. Once again, the company's leaders refused to support it, since every success for the new product would damage the profitable old one. For a while, this looked wise, and in 1996 the company was worth $31 billion. Kodak did sell digital cameras in the end, but it was late and earned little from them. In 2012, it filed for bankruptcy.

    Individuals face the same trap. The better you are at the current way of working, the more reasons you will find to dismiss a new one, and at first your criticism will be correct. So judge a new tool by how quickly it is improving as well as by what it can do today. Refusing to use it will not prevent it from arriving; it only means that someone else will learn it first.
