kind: case-study
topic: leadership
icon: movie-creation
title: How Pixar makes bad movies good
sources:
  - http://blog.fastcompany.com/tagged/Pixar
  - https://alearningaday.blog/2020/09/09/braintrust-meetings/
  - https://ecorner.stanford.edu/clips/inside-the-braintrust/
  - https://johndrake.typepad.com/advertising/2015/11/on-team-ownership.html
  - https://ludtoussaint.substack.com/p/all-pixar-movies-are-bad-but-thats
business_words:
  - feedback
  - version
levels:
  A2: |
    Pixar has made many popular movies, like Toy Story. But one of its leaders says that all its movies are bad at first. They become good because people talk honestly about them.

    Every few months, a group of experienced movie makers watches the unfinished film. Then they tell the director what works and what does not. There is one important rule. The group cannot give orders. It shows the problems, and the director decides how to fix them. So the director can listen without feeling afraid.

    You can ask for this kind of help, too. Show your work to two or three people before it is finished. Ask, "Which part is not clear?" Listen, and do not argue. Then choose what to change. It is still your work, and now it is better.
  B1: |
    Ed Catmull, who led the movie studio Pixar for many years, says that all its films are bad at the beginning. The company does not expect a great first version. Instead, it has a regular way of making a weak one better.

    About every three months, a group of experienced directors and writers watches the latest version of a film. Afterward, they tell its director honestly what is working and what is not. People who have spent years on one story often cannot see it clearly anymore.

    The surprising part is that this group has no power. Nobody has to follow its advice, even when the advice comes from the top. Its job is to point out problems, and the director chooses the solutions. Since there is nothing to fight against, it is easier to listen.

    In many offices, comments from a manager are really orders, so people hide their work until the last moment. When you give feedback, say clearly whether it is a suggestion or a decision. And try describing the problem first. "I got lost on page two" is often more helpful than writing the page again yourself.
  B2: |
    People who admire Pixar's movies might imagine that they begin with a brilliant script. Ed Catmull, who led the studio for many years, insists that the early versions are all bad. This is less surprising than it sounds, since anyone who spends years on a complicated creative project can get lost in it. The studio's real skill lies in helping people find the way out.

    Roughly every three months, a group of experienced directors and writers watches the current version of each film. They then tell its director frankly what is working and what is not. The members are people who have struggled with the same difficulties themselves, so their opinions are respected, and the discussion is about the film and never about the person who made it.

    What makes the meeting unusual is that it has no authority. None of its comments has to be followed, even those from the most senior person in the room. The group identifies problems, and the director decides what to do about them. This may sound weak, but it changes how people listen. Someone who cannot be forced to do anything has no need to prepare a defense.

    In most offices, feedback and approval happen in the same conversation, with the result that people show their work as late as possible and then argue for it. Try separating the two. Ask a few colleagues to look at an early version, making it clear that you want reactions and not permission. When it is your turn to comment, describe where you were confused or bored, and trust the owner of the work to find the cure.
