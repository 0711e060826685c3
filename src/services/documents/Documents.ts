export interface ReportDocument {
  html: string;
  /** As typed, such as "Zoë O'Brien 2027-01-07". The file is named after it. */
  title: string;
}

export interface Documents {
  /** Resolves on cancel too. Rejects on failure, and the caller then shares. */
  print(doc: ReportDocument): Promise<void>;
  /** Resolves once the sheet is open, since it may never say that it has closed. */
  share(doc: ReportDocument): Promise<void>;
  /** A picker that is left open for long counts as cancelled. */
  saveToFile(doc: ReportDocument): Promise<'saved' | 'cancelled'>;
  /** The PDF, ready for a mail. */
  attachment(doc: ReportDocument): Promise<{ fileName: string; base64: string }>;
  /** Removes every cached report. */
  sweep(): Promise<void>;
}
