kind: skill
topic: career
icon: description
title: Put results on your resume
business_words:
  - resume
levels:
  A2: |
    Ana has sent her resume to twenty companies, but nobody has called. She shows it to her friend Omar. One line says, "My job was to answer emails and order office things." Omar says, "This describes the job. It doesn't describe you. What got better because you were there?"

    Ana thinks. "I found a cheaper company for our paper," she says. "We saved 2,000 dollars a year." Omar smiles. "Write that!"

    Look at each line of your own resume. Start with a strong verb, like "saved," "built" or "trained." Add a number if you can. How many people did you help? How much time did you save? Always tell the truth, because people will ask about it. Then read the job advertisement again, and put your most useful lines at the top.
  B1: |
    After twenty applications and no replies, Ana showed her resume to Omar. He read the first line aloud: "Responsible for office supplies and customer emails." Then he said, "The worst person who ever had your job could write that too. What improved because you were there?"

    She thought for a while. She had compared prices and changed to a cheaper supplier. She had also written standard replies, so customers got answers the same day. Her new lines said, "Cut supply costs by 2,000 dollars a year" and "Reduced reply time from three days to one."

    Employers already know what an office assistant does. They want to know how well you did it. Begin each line with an active verb, such as "organized," "trained" or "improved," and add the result. If you can't measure the result, show the size of the job: "Arranged travel for forty staff." Never use a number that you couldn't explain in an interview.

    Finally, adjust your resume for each application. Read the advertisement, notice what the company needs most, and move your best matching lines to the top. A busy reader may never reach the bottom of the page.
  B2: |
    After twenty applications and not a single reply, Ana showed her resume to Omar. He read the first line aloud: "Responsible for office supplies and customer emails." Then he put the page down. "The worst person who ever held your job could write exactly the same thing," he said. "What was better when you left than when you arrived?"

    At first, she insisted that she had only done her duty. Under questioning, however, she admitted to comparing prices and switching to a cheaper supplier. She had also written a set of standard replies, which the whole team still used. Half an hour later, the line had become two: "Cut supply costs by 2,000 dollars a year" and "Reduced average reply time from three days to one." She hardly recognized this impressive person.

    Employers already know what an office assistant does, so a list of duties tells them nothing. Begin each line with an active verb, such as "organized," "trained" or "introduced," and follow it with the outcome. Where the outcome can't be measured, indicate the scale instead: "Arranged travel for forty staff in three countries." Delete claims like "excellent team player," which anyone can make, and never include a figure that you couldn't comfortably explain in an interview.

    Finally, adapt the page to each application. Study the advertisement, work out which three things the employer cares about most, and move your strongest evidence for them to the top. Use their terms where these honestly fit, since both software and tired humans search for familiar words. If you are applying abroad, check local customs too, as a photograph is expected in some countries and unwelcome in others. Five careful applications will usually take you further than fifty identical ones.
