import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

import { useServices } from '../../contexts/services';
import { useSettings } from '../../hooks/queries';
import { useRoom } from '../../hooks/useLayout';
import { t } from '../../locales';
import type { Report } from '../../reports/report';
import { reportDocument } from '../../reports/reportDocument';
import { Actions } from '../UI/Actions';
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
  const output = { shape: useRoom() === 'narrow' ? 'stacked' : 'pill', waiting: isPending } as const;

  return (
    <>
      {isError && <Notice isError text={t('report.documentFailed')} />}
      {data === 'saved' && <Notice icon="checkmark-circle-outline" text={t('report.savedToFile')} />}
      <Actions
        buttons={[
          {
            ...output,
            icon: 'mail-outline',
            label: t('report.email'),
            onPress: () => (settings?.mail ? setIsMailing(true) : run('share')),
          },
          { ...output, icon: 'print-outline', label: t('report.print'), onPress: () => run('print') },
          { ...output, icon: 'share-outline', label: t('report.shareFile'), onPress: () => run('share') },
          {
            ...output,
            icon: 'download-outline',
            label: t('report.saveToFile'),
            onPress: () => run('saveToFile'),
          },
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
