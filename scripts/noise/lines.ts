// No names, things, places, days or numbers: a client must never overhear something that could be an answer.

export const BROADCAST = [
  'Hello again, and thank you for joining us.',
  'The debate about the economy continues, and opinion remains sharply divided.',
  'Analysts say that growth has been steadier than expected, although exports have slowed.',
  'Officials described the negotiations as constructive.',
  'Critics, however, argue that the proposal lacks ambition.',
  'So what does it all mean for the industry?',
  'Our correspondent has been following the latest developments.',
  'Further reaction is expected shortly.',
  'Do stay with us.',
];

export const SMALL_TALK = [
  'See, that is exactly what I was saying.',
  'Oh really? I had no idea.',
  'How have you been lately?',
  'It all worked out better than we expected.',
  'I suppose it depends on how you look at it.',
  'You should have seen their reaction.',
  'Honestly, I could hardly believe it myself.',
  'And then what happened?',
  'We talked it over for ages, and nobody could agree.',
  'That sounds wonderful, tell me more.',
  'Anyway, they changed their minds again.',
  'Yes, of course, you are absolutely right.',
  'I keep meaning to ask them about it.',
  'It was rather strange, now that you mention it.',
  'Do you think it would make any difference?',
  'Maybe so, but I would not count on it.',
  'Everyone seemed to be enjoying themselves.',
  'No, no, it was nothing like that at all.',
  'We really ought to do this more often.',
  'I never thought about it that way before.',
];
