import { type ComponentType, type Context, createContext, use } from 'react';

import type { SessionRunner } from '../runner/SessionRunner';
import type { SessionServices } from '../runner/sessions';
import type { Documents } from '../services/documents/Documents';
import type { Mail, MailPassword } from '../services/mail/Mail';
import type { Storage } from '../services/storage/Storage';

export interface DatePickerProps {
  title: string;
  value: Date;
  latest: Date;
  startsOnYear: boolean;
  /** Called once: with the date, or with null on cancel. */
  onClose: (date: Date | null) => void;
}

export interface Services extends SessionServices {
  documents: Documents;
  mail: Mail;
  mailPassword: MailPassword;
  /** Open for as long as it is mounted. */
  DatePicker: ComponentType<DatePickerProps>;
}

/** What an entry point hands to the app. */
export interface EntryServices extends Omit<Services, 'storage'> {
  openStorage: () => Promise<Storage>;
}

export const ServicesContext = createContext<Services | null>(null);
export const RunnerContext = createContext<SessionRunner | null>(null);

function useProvided<Value>(context: Context<Value | null>): Value {
  const value = use(context);
  if (!value) throw new Error('Used outside its provider');
  return value;
}

export const useServices = (): Services => useProvided(ServicesContext);
export const useRunner = (): SessionRunner => useProvided(RunnerContext);
