import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

import { useServices } from '../../contexts/services';
import { useSettings } from '../../hooks/queries';
import { useRoom } from '../../hooks/useLayout';
import { t } from '../../locales';
import type { Report } from '../../reports/report';
import { reportDocument } from '../../reports/reportDocument';
import { Actions } from '../UI/Actions';
import type { ButtonProps } from '../UI/Button';
import type { IconName } from '../UI/Icon';
import { Notice } from '../UI/Notice';
import { MailDialog } from './MailDialog';

type Job = 'print' | 'share' | 'saveToFile';

export function ReportActions({ report, onDone }: { report: Report; onDone: () => void }): ReactNode {
  const { documents } = useServices();
  const settings = useSettings();
  const [isMailing, setIsMailing] = useState(false);
  const {
    mutate: run,
    isPending,
    variables,
    isError,
    data,
  } = useMutation({
    async mutationFn(job: Job) {
      const document = reportDocument(report);
      return job === 'print'
        ? documents.print(document).catch(() => documents.share(document))
        : documents[job](document);
    },
  });
  const shape = useRoom() === 'narrow' ? 'stacked' : 'pill';
  // Only the job under way waits, so that a dialog that never answers blocks no other.
  const button = (job: Job, icon: IconName, label: string): ButtonProps => ({
    shape,
    icon,
    label,
    waiting: isPending && variables === job,
    onPress: () => run(job),
  });

  return (
    <>
      {isError && <Notice isError text={t('report.documentFailed')} />}
      {data === 'saved' && <Notice icon="checkmark-circle-outline" text={t('report.savedToFile')} />}
      <Actions
        buttons={[
          {
            ...button('share', 'mail-outline', t('report.email')),
            ...(settings?.mail && { onPress: () => setIsMailing(true) }),
          },
          button('print', 'print-outline', t('report.print')),
          button('share', 'share-outline', t('report.shareFile')),
          button('saveToFile', 'download-outline', t('report.saveToFile')),
          { kind: 'primary', label: t('report.done'), onPress: onDone },
        ]}
      />
      {isMailing && settings?.mail && (
        <MailDialog
          report={report}
          account={settings.mail}
          senderName={settings.clinicianName}
          onShare={() => run('share')}
          onClose={() => setIsMailing(false)}
        />
      )}
    </>
  );
}
