kind: skill
topic: career
icon: meeting-room
title: How to leave a job well
business_words:
  - contract
levels:
  A2: |
    Daniel has found a new job, and he is excited. He wants to tell all his friends at work. But he waits until he has signed the new contract. Then he tells his manager first, in a private meeting.

    "I've decided to take another job," he says. "My last day will be June 30. Thank you for everything you taught me." He didn't like some things about the company, but he doesn't list them now. He asks, "How can I help before I go?"

    In his last weeks, he works as hard as before. He writes notes for the next person and thanks his team. Three years later, his old manager becomes his biggest customer. The world of work is small, and people remember how you left. Say goodbye in a way that lets you say hello again.
  B1: |
    After five years, Daniel has been offered a better job. He has often imagined this day, including a speech about everything that is wrong with the company. Fortunately, he decides not to give it.

    First, he waits until the new contract is signed and checks how much notice he has to give. Then he tells his manager before anyone else, in private. "I've decided to accept another position, and my last day will be June 30," he says. "I'm grateful for everything I've learned here. How can I make this easier for the team?" He follows up with a short letter that says the same thing.

    Notice the words "I've decided." If you say, "I'm thinking of leaving," your manager will hear the start of a negotiation. If you are asked why, talk about what you are moving toward: "It's a chance to lead a team."

    People remember your last month more clearly than the years before it. Daniel keeps arriving on time, writes notes for the next person, and thanks colleagues one by one. Three years later, he walks into a meeting with an important new customer. His old manager is sitting at the table.
  B2: |
    After five years, Daniel has been offered a better job. He has imagined this day many times, usually on Sunday evenings, and the fantasy includes a magnificent speech about everything that is wrong with the company. Now that the moment has come, he delivers the speech to his cat and prepares something shorter for the office.

    He waits until the new contract is signed, and checks how much notice his current one requires. Then he tells his manager privately, before she can hear it from anyone else. "I've decided to accept another position, and my last day will be June 30," he says. "I'm grateful for the opportunities I've had here, and I'd like to make the change as smooth as possible." A brief letter afterward confirms the date and adds nothing that he might regret.

    The words "I've decided" are important, because "I'm thinking of leaving" sounds like the start of a negotiation. Work out in advance how you would respond to an offer of more money, and whether it would fix what made you look elsewhere. When asked for your reasons, describe what you are moving toward rather than what you are escaping. If the company sincerely wants feedback, offer one or two practical suggestions, and keep them about the work rather than about individuals.

    Unfair as it may be, people will remember your final month more clearly than the five years before it. Daniel keeps arriving on time, finishes what he can, and leaves careful notes on the rest. He thanks his colleagues individually and takes no company files with him. Three years later, he walks into a meeting with a client that his new firm badly needs. His former manager looks up from the table and smiles.
