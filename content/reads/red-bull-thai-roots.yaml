kind: case-study
topic: marketing
icon: bolt
title: From Thai truck stops to Red Bull
sources:
  - http://archive.asianage.com/international/thai-tycoon-chaleo-red-bull-co-founder-dies-741
  - https://www.20min.ch/story/nach-tod-des-red-bull-gruenders-wird-jetzt-mateschitz-junior-der-neue-chef-835562327122
  - https://curionic.io/blog/2018/2/7/red-bull-was-actually-created-in-thailand-in-1976-as-an-energy-drink-for-truck-drivers?format=amp
  - https://scmp.com/lifestyle/food-drink/article/2156996/red-bull-story-how-worlds-top-energy-drink-began-thailand-it
business_words:
  - energy
  - partner
  - truck
  - version
levels:
  A2: |
    Red Bull began in Thailand. In 1976, a businessman there started to sell a sweet energy drink. It came in small bottles, and it was cheap. Truck drivers and other workers drank it when they felt tired.

    In 1982, a visitor from Austria tried the drink after a long flight. It helped him, too. The two men started a new company together. For Europe, they changed the taste of the drink and gave it a higher price. They sold it in places where people go skiing. Later, it became famous all over the world.

    The idea was the same, but the customers were different. So the message changed. Remember this when you share an idea at work. Your boss and your customer care about different things. Think about who is listening first.
  B1: |
    Many people think that Red Bull was born in Europe, but its story starts in Thailand. In 1976, Chaleo Yoovidhya introduced a sweet energy drink there. It was cheap, and it became popular with truck drivers and others who worked long hours.

    Six years later, an Austrian businessman named Dietrich Mateschitz tried it on a work trip. He found that it helped him after the long flight. In 1984, the two men became partners, and each put $500,000 into a new company.

    They did not simply send the same bottles to Europe. The new version had bubbles and a different taste. It was sold as a fashionable, expensive drink and was first introduced at ski resorts in Austria. Red Bull became the world's leading energy drink, while the original stayed on sale in Thailand.

    As Red Bull shows, one idea can need two very different stories. When you present a plan, the finance team may want to hear about cost, while the sales team cares about speed. Keep the heart of your idea, but change the examples and the language for each audience.
  B2: |
    In Bangkok, a tired taxi driver can buy a small glass bottle with two red animals on the label. In Europe, a very similar picture appears on a drink associated with extreme sports. The two products share one history. The Thai businessman Chaleo Yoovidhya introduced the original in 1976, and it became a favorite of truck drivers and laborers who needed cheap energy for long shifts.

    In 1982, Dietrich Mateschitz, an Austrian who worked in marketing, tried the drink on a business trip and found that it helped him recover from the flight. Two years later, the men founded a company together, each investing $500,000. They then spent three years preparing the product for customers who had never heard of an energy drink.

    The recipe was adjusted, with bubbles added and the taste changed to suit Europe, but the greater change was in its image. When Red Bull went on sale in Austria in 1987, it was presented as a fashionable product with a high price, and it was introduced at ski resorts. It went on to become the world's leading energy drink. Meanwhile, the original continued to sell to working people at home, at a price that they could afford.

    Marketing experts call this positioning: deciding whom a product is for and what it should mean to them. You do the same thing whenever you present an idea at work. A proposal that saves time might be about lower costs for the finance director and about leaving earlier for the team. Both descriptions are honest, and choosing the right one for each audience is often what gets you a yes.
