import { DEFAULT_SETTINGS } from '../../src/constants/defaults';
import { EMPTY_DRAFT } from '../../src/runner/answers';
import { questionKey } from '../../src/runner/history';
import { Journal } from '../../src/runner/Journal';
import { scoreMove } from '../../src/runner/moves';
import { createSession, type SessionServices } from '../../src/runner/sessions';
import { defaultSession } from '../../src/tasks/options';
import type { TaskOptions } from '../../src/types/session';
import type { Random } from '../../src/utils/random';

interface PastSession {
  clientId: string;
  at: number;
  tasks: TaskOptions[];
  /** The chance of a correct answer. */
  skill: number;
}

/** Stores a made-up completed session by the same path that a real one takes. */
export async function addPastSession(
  { clientId, at, tasks, skill }: PastSession,
  services: SessionServices,
  random: Random,
): Promise<void> {
  const { sessions } = services.storage;
  const clock = { ...services.clock, date: () => at };
  const settings = { ...defaultSession(DEFAULT_SETTINGS), tasks };
  const id = await createSession(clientId, settings, { ...services, clock });
  const journal = new Journal(await sessions.log(id), settings.delayMs, clock, (change) =>
    sessions.append(id, change),
  );

  while (journal.position) {
    const { position } = journal;
    if (random() < 0.1)
      await journal.append({ type: 'cue', questionKey: questionKey(position), cue: 'hint' });
    const moment = {
      history: journal.history,
      position,
      draft: EMPTY_DRAFT,
      recallMs: 2500 + 5000 * random(),
      unspoken: false,
      date: at,
      newId: services.newId,
    };
    await journal.append({
      type: 'move',
      move: scoreMove(moment, random() < skill ? 'correct' : 'incorrect'),
    });
  }
}
