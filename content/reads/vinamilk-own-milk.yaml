kind: case-study
topic: strategy
icon: agriculture
title: Vinamilk learns not to depend on others
sources:
  - https://asianagribizblog.wordpress.com/2016/12/12/rags-to-riches-communist-vietnams-dairy-giant-on-privatisation-drive/
  - https://www.bbc.co.uk/news/world-asia-23497558
  - https://thongtin.vietnam.vn/en/ba-mai-kieu-lien-ky-uc-tu-la-thu-dac-biet-den-thuyen-truong-thuong-hieu-sua-quoc-dan-ty-do
business_words:
  - powder
  - engineer
  - import
  - export
  - supplier
levels:
  A2: |
    In 1976, Mai Kieu Lien was a young engineer at a milk factory in Vietnam. The factory had a big problem. It needed milk powder from other countries, and it could not get enough. The workers had nothing to do. They made cookies and candy to keep their jobs.

    She did not forget those days. In 1992, she became the leader of the company, Vinamilk. She wanted it to have milk from Vietnam. The company began to buy from thousands of small farmers. It also built its own large farms. Today, it even sells milk to other countries.

    What does your work depend on? Maybe it is one supplier, one computer or one person. What will you do if it is not there tomorrow? Make a second plan before you need it.
  B1: |
    When Mai Kieu Lien joined Vinamilk as a young engineer in 1976, her factory had almost nothing to work with. Vietnam imported nearly all its milk as powder, and after the war the supply was running out. To avoid losing its workers, the factory made cookies and candy instead.

    She spent much of the next ten years searching for materials and for the foreign money to pay for them. In 1992, she became the head of the company. She was determined that the country should produce milk of its own.

    This could not be done quickly. Vinamilk signed contracts with about 5,000 small farmers and set up large farms as well. It grew into one of the biggest milk companies in Asia. By 2015, exports made up 13 percent of its income.

    When the same emergency keeps returning, being good at emergencies is not enough. Look for the one thing that your work cannot continue without. It might be a single supplier, or the only colleague who understands a system. Then start building a second option, even if it takes a long time.
  B2: |
    A milk factory with no milk is a memorable place to begin a career. When Mai Kieu Lien joined Vinamilk as a young engineer in 1976, Vietnam imported nearly all its milk in the form of powder, and after the war supplies were running out. She later recalled that the workers had nothing to do. To avoid letting them go, the factory switched to making cookies and candy.

    For the next ten years, much of her energy went into finding raw materials and the foreign currency needed to buy them. It was necessary work, but each success only solved the problem until the next delivery. After becoming head of the company in 1992, she pursued a more lasting answer: Vietnam would have to develop a milk industry of its own.

    That meant investing far beyond the factory gate. Vinamilk signed contracts with around 5,000 small farmers and established a series of large farms in the highlands. Over the following decades, it became one of the biggest companies of its kind in Asia. By 2015, exports accounted for 13 percent of its income, something that she said they could never have imagined in the early days.

    Most teams have a weak point of this kind, whether it is a single supplier, an old program or the one colleague who knows how the monthly figures are prepared. People often become so skilled at managing the resulting emergencies that they stop seeing them as a problem. List what your work could not continue without, and choose the item that worries you most. Building an alternative is slow and never urgent, which is exactly why it needs a place in your schedule.
