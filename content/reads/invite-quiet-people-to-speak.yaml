kind: skill
topic: meetings
icon: hearing
title: Make room for the quiet voices
levels:
  A2: |
    In Daniel's meetings, the same two people did most of the talking. Mali almost never spoke. One day, the team chose a date for a big sale. Later, Mali told Daniel, "That day is a holiday in Thailand. Our stores will be closed."

    "Why didn't you tell us?" he asked. "Everyone was talking so fast," she said.

    Quiet people often know important things, but they may need time to think. Now Daniel sends his questions the day before. In the meeting, he says, "Let's hear from each person." He also asks clear questions: "Mali, will this work for your stores?" Then he counts to seven in his head. The wait feels long, but he doesn't speak. Very often, the best answer of the day comes next.
  B1: |
    In Daniel's meetings, the same two people did most of the talking, and he believed that everyone else agreed. Then the team chose a date for a big sale. Afterward, Mali quietly told him that it was a holiday in Thailand and her stores would be closed. She had tried to say so, but she never found a gap.

    Silence doesn't always mean agreement. Some people need time to think, especially in a second language. Others were taught that it is rude to speak before an older colleague does.

    Daniel changed three habits. First, he began sending his questions the day before. Second, he stopped asking, "Any comments?" and asked about each person's own area: "Mali, how would this work in your stores?" Third, he learned to count to seven in his head before speaking again.

    Be careful not to surprise a shy colleague. Give a little warning, such as, "Let's hear from Omar, and then I'd like Mali's view." Let people write their answers if they prefer. When someone finally does speak, thank them and use what they said. That is the best invitation to speak again.
  B2: |
    In Daniel's meetings, the same two people did most of the talking, and he assumed that everyone else agreed with them. Then the team picked a date for a big sale. Afterward, Mali quietly pointed out that it was a holiday in Thailand and her stores would be closed. She had been waiting for a gap in the conversation for fifteen minutes, but one had never appeared.

    Silence is easily mistaken for agreement, although it can mean many things. Some people like to think before they speak, particularly in a second language. Others were brought up to believe that it is rude to give an opinion before a senior colleague has done so. If you only hear from the fastest speakers, you are making decisions with a small part of what your team knows.

    Daniel changed three habits. He began sending his questions the day before, so that people could prepare. He gave up asking, "Any comments?" and instead asked about each person's own area: "Mali, what problems could this cause in your stores?" Hardest of all, he learned to count to seven in his head before speaking again. The pause felt uncomfortable, but somebody nearly always filled it with something useful.

    An invitation shouldn't feel like a test, so give a little warning: "Let's hear from Omar, and then I'd like Mali's view." Make it acceptable to pass, or to send thoughts in writing later that day. If someone is interrupted, bring them back with, "I don't think Mali had finished." Above all, show that speaking up made a difference. A colleague who sees her comment change the plan will need less encouragement next time.
