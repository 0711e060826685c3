/** Noon on January 7, 2027, local time. */
export const TODAY = new Date(2027, 0, 7, 12).getTime();

export const aClient = (changes = {}) => ({
  id: 'margaret',
  firstName: 'Margaret',
  lastName: 'Okafor',
  birthYear: 1948,
  notes: 'Left hemisphere stroke',
  createdAt: TODAY,
  updatedAt: TODAY,
  ...changes,
});

/** Three facts and three recent events. The last fact and the last two events have no wrong choices. */
export const recordsOf = (clientId = 'margaret') => ({
  facts: [
    ['Your daughter’s name?', 'Helena', ['Ruth', 'Hazel', 'Joan']],
    ['Your street?', 'Juniper', ['Maple', 'Cedar', 'Willow']],
    ['Your dog’s name?', 'Pepper', []],
  ].map(([question, answer, choices], index) => ({
    id: `${clientId}-fact-${index + 1}`,
    question,
    answer,
    choices,
  })),
  events: [
    ['2027-01-06', 'Lunch at home', 'Who came to lunch?', 'Walter', ['Dennis', 'Wayne']],
    ['2027-01-04', 'A trip to the library', 'Where did you go on Monday?', 'Library', []],
    ['2027-01-01', 'Holiday dinner', 'What was for dessert?', 'Cobbler', []],
  ].map(([eventDate, description, question, answer, choices], index) => ({
    id: `${clientId}-event-${index + 1}`,
    eventDate,
    description,
    question,
    answer,
    choices,
  })),
});
