kind: case-study
topic: leadership
icon: medication
title: Johnson & Johnson takes back 31 million bottles
sources:
  - https://www.reuters.com/article/us-johnsonandjohnson-credo/factbox-jj-product-recalls-test-companys-1943-credo-idUSTRE64461B20100505
  - https://retroreport.org/uncategorized/how-an-unsolved-mystery-changed-the-way-we-take-pills/
  - https://www.washingtonpost.com/archive/business/1982/10/11/tylenols-maker-shows-how-to-respond-to-crisis/bc8df898-3fcf-443f-bc2f-e6fbd639a5a3/
  - https://beamprogram.com/blog/2018/4/5/our-credo-johnson-johnson
  - https://larc.cardozo.yu.edu/clr/vol15/iss4/4/
  - https://businessethics.community.uaf.edu/2019/06/29/m6-maglaya/
business_words:
  - poison
  - package
  - profit
levels:
  A2: |
    In 1982, seven people died near Chicago after taking a popular medicine called Tylenol. Someone had put poison in the bottles after they left the factory. The maker, Johnson & Johnson, had to decide what to do.

    The company already had a list of its values. The list said that customers come first, before money. So it took back 31 million bottles from all over the country. They were worth about $100 million. Later, it sold the medicine in a new, safer package. People trusted the company, and they began to buy it again.

    In an emergency, there is little time to think. So decide early what is most important to your team. Is it safety, speed or cost? Put them in order. Then hard choices will be a little easier.
  B1: |
    In the fall of 1982, seven people in the Chicago area died after taking Tylenol, a common medicine for pain. Someone had added poison to the bottles after they left the factory. The maker, Johnson & Johnson, had not caused the deaths, but it had to respond.

    Tylenol brought in almost a fifth of the company's profit. The cheapest choice was to remove it only from stores around Chicago. Instead, the chairman, James Burke, took back 31 million bottles from the whole country. They were worth over $100 million.

    The leaders explained their decision by pointing to the company's written values. These put customers first and the owners of the business last. The medicine later returned in a package that showed if anyone had opened it. Customers came back, and the brand had recovered within about a year.

    Most lists of values say that everything is important, so they do not help with a real choice. A useful list puts things in order. Ask your team now what should win when quality and the deadline are in conflict. It is much harder to have that discussion in the middle of a crisis.
  B2: |
    In the fall of 1982, seven people in the Chicago area died after taking Tylenol, the most popular pain medicine in the United States. It soon became clear that someone had added poison to the bottles after they had left the factory. The manufacturer, Johnson & Johnson, was itself a victim of the crime, and nothing had gone wrong in its factories.

    There were strong arguments for a limited response. Tylenol accounted for nearly a fifth of the company's profits, and withdrawing it everywhere might suggest that the product itself was unsafe. Nevertheless, the chairman, James Burke, ordered 31 million bottles to be removed from stores nationwide. In the stores, they would have been worth over $100 million.

    In explaining the decision, its leaders pointed to the company's own written statement of values. Unlike most such documents, it ranked the company's responsibilities: customers came first, then employees and communities, and only then the shareholders. The medicine was later brought back in packaging designed to show whether anyone had opened it. Public confidence returned, and within about a year the Tylenol brand had recovered.

    Few of us will face a decision so serious, but smaller conflicts arise every month. Do you tell a client about an error that they have not noticed? Do you deliver on time or deliver something that has been properly checked? Values that simply praise both honesty and results are of no use at such moments. Discuss with your team, while things are calm, which one should win and what you would be willing to pay for it. Under pressure, people fall back on what has already been agreed.
