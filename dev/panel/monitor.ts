import type { ReportDocument } from '../../src/services/documents/Documents';
import type { MailMessage } from '../../src/services/mail/Mail';

export const FAULTS = {
  speech: 'Speech fails',
  noise: 'Noise fails',
  saving: 'Saving fails',
  printing: 'Printing fails',
} as const;

export type Fault = keyof typeof FAULTS;

interface Observed {
  faults: Fault[];
  spoken: string[];
  noise: { loop: string; playing: boolean; volume: number } | null;
  /** Print, share and mail calls. */
  calls: string[];
  /** The report that a stand-in has open in place of the system's sheet. */
  sheet: (ReportDocument & { name: string }) | null;
  /** The last message that the mail stand-in took. */
  mail: MailMessage | null;
}

let observed: Observed = { faults: [], spoken: [], noise: null, calls: [], sheet: null, mail: null };
const listeners = new Set<() => void>();

/** What the preview's services did, and which of them are set to fail. */
export const monitor = {
  get: (): Observed => observed,
  has: (fault: Fault): boolean => observed.faults.includes(fault),
  set(change: Partial<Observed>): void {
    observed = { ...observed, ...change };
    listeners.forEach((listener) => listener());
  },
  record(list: 'spoken' | 'calls', line: string): void {
    monitor.set({ [list]: [...observed[list].slice(-99), line] });
  },
  subscribe(listener: () => void): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
