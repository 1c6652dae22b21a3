kind: skill
topic: meetings
icon: edit-note
title: Take notes that people will read
business_words:
  - decision
levels:
  A2: |
    It is Yuki's turn to take notes. She tries to write every word, but people speak too fast. After the meeting, she has four pages. She works on them for two hours, and nobody reads them.

    Omar shows her an easier way. He divides one page into three parts: decisions, tasks and open questions. "Listen for those three things," he says. "You can forget the rest." Words like "let's" and "I will" often come before something important.

    At the next meeting, Yuki writes only ten lines. When she isn't sure, she asks, "What should I write down for this?" The question helps the others, too. She sends the notes before lunch with a short message: "Please tell me if I missed anything." This time, three people write back to thank her.
  B1: |
    The first time Yuki took notes in English, she tried to record every word. She filled four pages, missed half the discussion, and spent two hours cleaning up the result. As far as she could tell, nobody read it.

    Her colleague Omar showed her his method. Before a meeting, he divides a page into three parts: decisions, tasks and open questions. Anything that doesn't fit stays out. "Imagine someone who was sick today," he said. "What does she need to know tomorrow?"

    Certain phrases tell you when to pick up your pen. "Let's go with" usually introduces a decision, and "I'll take care of it" means a task. "We need to find out" points to an open question. If a discussion ends without a clear result, ask, "What should I write down for this?" You will often find that the others aren't sure either.

    Yuki's notes are now about ten lines long. She adds a short reason to each decision, because people forget why they chose things. Then she sends the page the same day with one request: "Please let me know if I've missed anything."
  B2: |
    The first time Yuki took notes in English, she tried to record every word. She filled four pages, fell further and further behind, and had no attention left for joining the discussion. Afterward, she spent two hours turning it all into proper sentences. A week later, two colleagues argued about what had been agreed, and neither of them thought of opening her document.

    Omar showed her a lighter method. Before a meeting, he divides a page into three sections: decisions, tasks and open questions. Anything that doesn't belong in one of them is left out, including who said what. "Imagine a colleague who was sick today," he told her. "She doesn't want the whole story. She wants to know what has changed and whether she has to do anything."

    Certain phrases signal that it is time to pick up your pen. "Let's go with" usually introduces a decision, "Leave it with me" means that someone has accepted a task, and "We need to find out" marks an open question. When a discussion fades away without any of these, ask, "Just for the notes, what did we decide?" Far from making you look slow, this often reveals that the group hasn't decided anything yet.

    Yuki's notes now run to about ten lines, and she shares her screen so that people can correct them on the spot. Beside each decision, she adds a brief reason, since that is the part everyone forgets after a few months. She sends the page the same day, with the message, "Please let me know by tomorrow if I've missed anything." These days, when people disagree about what was said, they check her notes.
