import type { Storage } from '../services/storage/Storage';
import { TASKS } from '../tasks';
import { drawMaterial, reviseMaterial } from '../tasks/material';
import { applicableOptions } from '../tasks/options';
import type { Run } from '../types/material';
import type { Session, SessionSettings, TaskOptions } from '../types/session';
import { seededRandom } from '../utils/random';
import { itemsAsked } from './history';
import { Journal } from './Journal';
import type { PlaybackServices } from './Playback';
import { type RunnerServices, SessionRunner } from './SessionRunner';

export interface SessionServices extends PlaybackServices {
  storage: Storage;
  newId: () => string;
  newSeed: () => number;
}

interface Material extends Pick<RunnerServices, 'redraw' | 'revise'> {
  drawRun: (options: TaskOptions) => Promise<Run>;
}

async function materialFor(
  { clientId, settings, seed }: Session,
  { storage, clock, newId }: SessionServices,
): Promise<Material> {
  const source = { records: await storage.clients.records(clientId), now: clock.date() };
  const random = settings.randomize ? seededRandom(seed) : null;

  async function drawRun(chosen: TaskOptions): Promise<Run> {
    const options = applicableOptions(chosen);
    const exposure = await storage.results.exposure(clientId, options.taskType);
    return { id: newId(), options, ...drawMaterial(options, source, exposure, random) };
  }

  return {
    drawRun,
    async redraw({ run, step }, level) {
      const options = applicableOptions({
        ...run.options,
        level,
        itemCount: run.items.length - step.item,
        startItem: run.options.startItem + step.item,
      });
      if (TASKS[options.taskType].source === 'bundled') return drawRun(options);
      // The client's own records are the same at every level, so they keep their turn.
      const items = reviseMaterial({ ...run, options }, step.item, source, random).slice(step.item);
      return { ...run, id: newId(), options, items };
    },
    revise: (history) =>
      Object.fromEntries(
        history.runs
          .filter(({ options }) => TASKS[options.taskType].source !== 'bundled')
          .map((run) => [run.id, reviseMaterial(run, itemsAsked(history, run), source, random)]),
      ),
  };
}

/** Draws the material and stores the session, abandoning the client's unfinished one. Returns its id. */
export async function createSession(
  clientId: string,
  settings: SessionSettings,
  services: SessionServices,
): Promise<string> {
  const { storage, clock, newId, newSeed } = services;
  const session: Session = {
    id: newId(),
    clientId,
    startedAt: clock.date(),
    endedAt: null,
    status: 'inProgress',
    settings,
    seed: newSeed(),
    note: '',
  };
  const { drawRun } = await materialFor(session, services);
  const journal = new Journal([], settings.delayMs, clock, (change) =>
    storage.sessions.create(session, change),
  );
  await journal.append({ type: 'start', runs: await Promise.all(settings.tasks.map(drawRun)) });
  return session.id;
}

/** Opens a stored session, paused where its log leaves it. */
export async function openSession(sessionId: string, services: SessionServices): Promise<SessionRunner> {
  const { sessions } = services.storage;
  const [session, log] = await Promise.all([sessions.get(sessionId), sessions.log(sessionId)]);
  return new SessionRunner(session.settings, log, {
    ...services,
    ...(await materialFor(session, services)),
    store: (change) => sessions.append(sessionId, change),
  });
}
