export interface Client {
  id: string;
  firstName: string;
  lastName: string;
  birthYear: number | null;
  notes: string;
  /** Like every moment that the app stores, milliseconds since the epoch. */
  createdAt: number;
  updatedAt: number;
}

export type ClientListing = Pick<Client, 'id' | 'firstName' | 'lastName' | 'birthYear'>;

export interface PersonalFact {
  id: string;
  question: string;
  answer: string;
  /** Wrong choices only. */
  choices: string[];
}

export interface RecentEvent extends PersonalFact {
  /** A local calendar day, YYYY-MM-DD. */
  eventDate: string;
  description: string;
}

export interface ClientRecords {
  facts: PersonalFact[];
  events: RecentEvent[];
}
