import { zipObject } from 'es-toolkit';
import { useState } from 'react';

import { useServices } from '../contexts/services';
import { buildReport, type Report } from '../reports/report';
import type { MailLogin } from '../services/mail/Mail';
import { adviseLevel, type LevelAdvice } from '../tasks/levelAdvice';
import type { Client, ClientListing, ClientRecords } from '../types/client';
import type { MaterialSource } from '../types/material';
import { type Session, type SessionListing, TASK_TYPES, type TaskType } from '../types/session';
import type { AppSettings } from '../types/settings';
import { fullName } from '../utils/text';
import { useStored } from './useStored';

export const HISTORY_PAGE = 12;

const { compare } = new Intl.Collator();

export const useSettings = (): AppSettings | undefined =>
  useStored(['settings'], ({ storage }) => storage.settings.get());

export const useClients = (): ClientListing[] | undefined =>
  useStored(['clients'], async ({ storage }) =>
    (await storage.clients.list()).sort((a, b) => compare(fullName(a), fullName(b))),
  );

export const useUnfinishedSessions = (): Session[] | undefined =>
  useStored(['unfinished'], ({ storage }) => storage.sessions.unfinished());

export const useLastSession = (clientId: string): SessionListing | null | undefined =>
  useStored(
    ['lastSession', clientId],
    async ({ storage }) =>
      (await storage.results.history(clientId, { limit: 1, status: 'completed' }))[0] ?? null,
  );

export interface ClientProgress {
  client: Client;
  counts: { ended: number; completed: number };
  /** One page of the history, newest first. */
  sessions: SessionListing[];
}

export const useClientProgress = (clientId: string, offset: number): ClientProgress | undefined =>
  useStored(['progress', clientId, offset], async ({ storage }) => ({
    client: await storage.clients.get(clientId),
    counts: await storage.results.sessionCounts(clientId),
    sessions: await storage.results.history(clientId, { offset, limit: HISTORY_PAGE }),
  }));

export interface ClientFile {
  client: Client;
  records: ClientRecords;
}

/** Without an id, a new client who is not stored yet. */
export function useClientFile(clientId: string | undefined): ClientFile | undefined {
  // Saving reads this again, and the client must still be the one who was saved.
  const [newClientId] = useState(useServices().newId);
  return useStored(['clientFile', clientId], async ({ storage, clock }) =>
    clientId
      ? { client: await storage.clients.get(clientId), records: await storage.clients.records(clientId) }
      : {
          client: {
            id: newClientId,
            firstName: '',
            lastName: '',
            birthYear: null,
            notes: '',
            createdAt: clock.date(),
            updatedAt: clock.date(),
          },
          records: { facts: [], events: [] },
        },
  );
}

export interface SetupData {
  client: Client;
  source: MaterialSource;
  settings: AppSettings;
  latest: Session | null;
  advice: Record<TaskType, LevelAdvice | null>;
}

export const useSetupData = (clientId: string): SetupData | undefined =>
  useStored(['setup', clientId], async ({ storage, clock }) => ({
    client: await storage.clients.get(clientId),
    source: { records: await storage.clients.records(clientId), now: clock.date() },
    settings: await storage.settings.get(),
    latest: await storage.sessions.latest(clientId),
    advice: zipObject(
      [...TASK_TYPES],
      await Promise.all(
        TASK_TYPES.map((taskType) => storage.results.latestRuns(clientId, taskType).then(adviseLevel)),
      ),
    ),
  }));

export const useReport = (sessionId: string): Report | undefined =>
  useStored(['report', sessionId], async ({ storage }) => {
    const session = await storage.sessions.get(sessionId);
    const { clinicianName } = await storage.settings.get();
    return buildReport(
      await storage.clients.get(session.clientId),
      session,
      await storage.results.ofSession(sessionId),
      clinicianName,
    );
  });

export const useMailLogin = (): MailLogin | null | undefined =>
  useStored(['mailLogin'], async ({ storage, mailPassword }) => {
    const { mail } = await storage.settings.get();
    return mail && { ...mail, password: (await mailPassword.read()) ?? '' };
  });
