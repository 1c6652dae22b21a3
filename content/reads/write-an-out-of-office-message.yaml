kind: skill
topic: writing
icon: beach-access
title: A message that protects your vacation
business_words:
  - urgent
levels:
  A2: |
    Last year, Daniel went on vacation and left a short automatic reply: "I am out of the office." It didn't say when he was coming back. It didn't say who could help. So people called his phone, and he spent hours working at the beach.

    This year, his message is better. "Thank you for your email. I am away and will be back on Monday, July 15. I won't read email during this time. For help with orders, please contact Sofia." He adds her email address. Of course, he asked her first.

    A good message answers two questions. When will you be back? Who can help now? You don't need to say where you are going or why. Just check the dates before you leave, and turn the message off when you return.
  B1: |
    Last summer, Daniel's automatic reply said only, "I am currently out of the office." Customers couldn't tell whether he was gone for an hour or a month, so they called his phone. He spent much of his vacation walking up and down the beach, talking about orders.

    This year, he thought about what those people needed to know. "Thank you for your message," he wrote. "I'm away and won't be reading email. I'll be back on Monday, July 15. For help with an order, please contact Sofia at the address below. I'll answer everything else during my first week back."

    Notice that he gives the day he returns. "Away until Monday" leaves people wondering whether he works on Monday or not. He is also honest about email. If you say that you will check it sometimes, people will expect an answer.

    Always ask before you name a colleague, and make sure that she isn't away too. Leave out private details, because strangers will receive the same reply. It also helps to tell your most important customers a week before you go. That way, their urgent questions arrive while you are still at your desk.
  B2: |
    Last summer, Daniel's automatic reply said only, "I am currently out of the office with limited access to email." Customers couldn't tell whether he was gone for an hour or a month, and "limited" sounded hopeful, so they wrote again and then called. He spent much of his vacation walking up and down the beach, discussing orders while his family swam.

    This year, he started from what those people actually needed to know. "Thank you for your message," he wrote. "I'm away and won't be reading email. I'll be back on Monday, July 15. For help with an order, please contact Sofia at the address below. I'll reply to everything else by Wednesday, July 17." His phone didn't ring once.

    Each line has a purpose. He names the day he returns, because "away until Monday" leaves people guessing whether Monday is included. He is honest about not reading email, so nobody waits for an answer that isn't coming. He says which matters Sofia can handle, which protects her from all the rest. He even allows himself two days to catch up, instead of promising two hundred replies on his first morning.

    Always ask before naming a colleague, and check that her own automatic reply won't be sending people back to you. Leave out medical details and travel plans, since complete strangers will receive the same text. If you are away for a local holiday, say so, as clients abroad may never have heard of it. Best of all, warn your main contacts a week in advance: "I'll be away from July 1. Is there anything you need before I go?" The people who matter most shouldn't have to find out from a machine.
