import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

import { MAX_NOTE_LENGTH } from '../../constants/limits';
import { useServices } from '../../contexts/services';
import { t } from '../../locales';
import type { Report } from '../../reports/report';
import { lengthError } from '../../utils/inputs';
import { Input, Labelled } from '../UI/Input';
import { LeaveGuard } from '../UI/LeaveGuard';
import { SaveFailure } from '../UI/Notice';
import { Page } from '../UI/Page';
import { Text } from '../UI/Text';
import { ReportActions } from './ReportActions';
import { ReportResults } from './ReportResults';

interface Props {
  sessionId: string;
  report: Report;
  onDone: () => void;
}

export function ReportView({ sessionId, report, onDone }: Props): ReactNode {
  const { storage } = useServices();
  const [note, setNote] = useState(report.note);
  const save = useMutation({ mutationFn: (text: string) => storage.sessions.saveNote(sessionId, text) });
  const error = lengthError(note, MAX_NOTE_LENGTH);

  // Every keystroke is stored, so that not even a force-quit loses any of the note.
  function write(text: string): void {
    setNote(text);
    if (!lengthError(text, MAX_NOTE_LENGTH)) save.mutate(text);
  }

  return (
    <Page
      title={t('report.title')}
      footer={
        <>
          {save.isError && <SaveFailure onRetry={() => write(note)} />}
          <ReportActions report={{ ...report, note }} onDone={onDone} />
        </>
      }
    >
      <ReportResults report={report} />
      <Labelled label={t('report.note')} hint={t('report.noteHint')} error={error}>
        <Input
          multiline
          label={t('report.note')}
          value={note}
          onChangeText={write}
          isInvalid={error !== undefined}
        />
      </Labelled>
      <Text variant="caption" tone="secondary">
        {t('report.method')} {t('about.disclaimer')}
      </Text>
      <LeaveGuard hasEdits={save.isError || error !== undefined} />
    </Page>
  );
}
