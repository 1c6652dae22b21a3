kind: case-study
topic: operations
icon: factory
title: Why Toyota wants workers to call for help
sources:
  - https://www.leanblog.org/2026/06/andon-cord-stop-the-line-myth/
  - http://asq.org/qualitynews/qnt/execute/displaySetup?newsID=18918
business_words:
  - cord
levels:
  A2: |
    In a Toyota factory, cars move along a line. Each worker has only a short time for each job. What happens when something goes wrong? The worker pulls a cord or pushes a button. A yellow light comes on, and the team leader comes to help.

    Usually, they fix the problem in a few seconds, and the line keeps moving. If they need more time, the line stops. That costs money. But it is better than sending a bad car to the next worker, or to a customer.

    Many of us hide small problems because we do not want to look bad. Then the problems grow. Ask for help early, when it is still easy to fix things. And when someone asks you for help, go quickly and say thank you.
  B1: |
    Toyota is famous for a simple cord that hangs above its production lines. Any worker who sees a problem can pull it. In some factories, a yellow button now does the same job.

    People often say that the cord stops the whole factory, but that is not quite true. First, it turns on a yellow light and calls the team leader. The car keeps moving for a few more seconds, and most problems are solved in that time. The line stops only if the leader needs longer.

    The idea is to catch a mistake where it happens. A loose part is easy to fix right away. Once the car is finished, the same part may be hidden under many others, and a customer may be the one who finds it.

    Your office has no cord, so your team needs to agree on one. It could be a special message that means "I am stuck and need help now." The important part is what happens next. If someone comes quickly and nobody is blamed, people will use it. If not, they will stay quiet, and small problems will become large ones.
  B2: |
    One of the most widely copied ideas in manufacturing is a piece of cord. In Toyota's factories, it has traditionally hung above the production line, and any worker who notices a problem is expected to pull it. Some plants have since replaced it with a yellow button, but the principle remains the same: a fault should be dealt with where it appears, not passed along.

    The popular version of the story says that one worker can stop the entire factory. The reality is more interesting. A pull on the cord only gives a signal, with a sound and a yellow light, while the car continues toward a fixed point. The team leader has perhaps 5 to 30 seconds to arrive and help. Most problems are solved in that time, and the line stops only when they are not.

    In other words, the cord is mainly a call for help, and it works because somebody always answers. Stopping is expensive, but Toyota considers the alternative worse. A loose part that would take seconds to fix now will soon be buried under other parts. If nobody speaks up, the same error may be repeated on car after car until a customer discovers it.

    Plenty of managers tell their teams to raise problems early, but fewer make it easy or pleasant to do so. Think about what happens in your office when someone admits that they are stuck. Is there an agreed way to say it, and does help come within minutes or within days? Is the first response a question about the problem or about who caused it? People learn the answers quickly, and they decide accordingly whether to speak next time.
