import dayjs from 'dayjs';

import type { SessionServices } from '../../src/runner/sessions';
import { defaultOptions } from '../../src/tasks/options';
import type { Client } from '../../src/types/client';
import type { TaskType } from '../../src/types/session';
import { LEVELS } from '../../src/types/stimulus';
import { daysBefore } from '../../src/utils/dates';
import { seededRandom } from '../../src/utils/random';
import { addPastSession } from './pastSession';

type DemoClient = Pick<Client, 'firstName' | 'lastName' | 'birthYear' | 'notes'> & {
  sessions: number;
  taskTypes: TaskType[];
};

const CLIENTS: DemoClient[] = [
  {
    firstName: 'Margaret',
    lastName: 'Okafor',
    birthYear: 1946,
    notes: 'Made-up client. Stroke last spring; wears hearing aids.',
    sessions: 14,
    taskTypes: ['object', 'sentences', 'personal'],
  },
  {
    firstName: 'Walter',
    lastName: "O'Brien",
    birthYear: 1941,
    notes: '',
    sessions: 5,
    taskTypes: ['scene', 'words'],
  },
  {
    firstName: 'Zoë',
    lastName: 'Lindqvist',
    birthYear: 1978,
    notes: '',
    sessions: 3,
    taskTypes: ['paragraph'],
  },
  { firstName: 'Luis', lastName: 'Herrera', birthYear: 1953, notes: '', sessions: 0, taskTypes: [] },
];

const FACTS = [
  { question: 'What is your daughter’s name?', answer: 'Helen', choices: ['Hannah', 'Ruth', 'Carol'] },
  { question: 'Which street do you live on?', answer: 'Maple Street', choices: ['Mill Road', 'Park Avenue'] },
  { question: 'Where do you keep your glasses?', answer: 'On the nightstand', choices: [] },
];

const EVENTS = [
  {
    daysAgo: 20,
    description: 'An afternoon out',
    question: 'Where did you go with Helen?',
    answer: 'The library',
    choices: [],
  },
  {
    daysAgo: 6,
    description: 'A family lunch',
    question: 'Who came to lunch?',
    answer: 'Daniel',
    choices: ['David', 'Peter'],
  },
  {
    daysAgo: 3,
    description: 'Something for the window box',
    question: 'What did you plant?',
    answer: 'Tulips',
    choices: ['Pansies'],
  },
  {
    daysAgo: 1,
    description: 'A warm supper',
    question: 'What did you cook?',
    answer: 'Lentil soup',
    choices: [],
  },
];

const SESSIONS_PER_LEVEL = 5;

export async function addDemoClients(services: SessionServices): Promise<void> {
  const { storage, clock, newId } = services;
  const now = clock.date();
  const random = seededRandom(7);

  for (const { sessions, taskTypes, ...particulars } of CLIENTS) {
    const clientId = newId();
    await storage.clients.save(
      { ...particulars, id: clientId, createdAt: now, updatedAt: now },
      {
        facts: FACTS.map((fact) => ({ ...fact, id: newId() })),
        events: EVENTS.map(({ daysAgo, ...event }) => ({
          ...event,
          id: newId(),
          eventDate: daysBefore(now, daysAgo),
        })),
      },
    );
    for (let session = 0; session < sessions; session++) {
      const level = LEVELS[Math.floor(session / SESSIONS_PER_LEVEL)] ?? 5;
      const at = dayjs(daysBefore(now, 3 * (sessions - session)))
        .hour(10)
        .valueOf();
      const tasks = taskTypes.map((taskType) => ({ ...defaultOptions(taskType), level }));
      await addPastSession(
        { clientId, at, tasks, skill: 0.6 + 0.08 * (session % SESSIONS_PER_LEVEL) },
        services,
        random,
      );
    }
  }
}
