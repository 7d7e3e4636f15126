import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { useTranslation } from '@/infrastructure/localization/LocalizationProvider';
import { SPACING } from '@/infrastructure/theme/tokens';

import { NoticeCard } from './NoticeCard';
import { ValueList } from './ValueList';
import type { Receipt, RemoteReceipt, UnappliedEdits } from '../../domain/receipt';
import { useCommandRunner } from '../hooks/useCommandRunner';

interface NoticeProps {
  receipt: Receipt;
}

interface ConflictNoticeProps extends NoticeProps {
  /** Receives the id of the copy that has replaced `receipt`. */
  onSentAsNew?: (receiptId: string) => void;
}

function RevisionNotice({ receipt, remote }: NoticeProps & { remote: RemoteReceipt }): ReactNode {
  const { t } = useTranslation();
  const { runCommand, isRunning } = useCommandRunner();
  const versions = [
    { choice: 'local', values: receipt, otherValues: remote },
    { choice: 'remote', values: remote, otherValues: receipt },
  ] as const;
  return (
    <NoticeCard
      icon="sync-problem"
      variant="warning"
      title={t('receipts.conflict.changedTitle')}
      message={t('receipts.conflict.changedMessage')}
    >
      {versions.map(({ choice, values, otherValues }) => (
        <Card key={choice} testID={`${choice}-version`} style={styles.card}>
          <AppText role="heading" weight="bold">
            {t(`receipts.conflict.${choice}.title`)}
          </AppText>
          <ValueList values={values} otherValues={otherValues} />
          <Button
            variant="outline"
            label={t(`receipts.conflict.${choice}.action`)}
            disabled={isRunning}
            onPress={() => runCommand((commands) => commands.resolveConflict(receipt.id, choice))}
            style={styles.choiceButton}
          />
        </Card>
      ))}
      {receipt.remoteImageId !== remote.imageId && (
        <AppText variant="label">{t('receipts.conflict.differentImage')}</AppText>
      )}
    </NoticeCard>
  );
}

function DeletedNotice({ receipt, onSentAsNew }: ConflictNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { runCommand, isRunning } = useCommandRunner();
  return (
    <NoticeCard
      icon="sync-problem"
      variant="warning"
      title={t('receipts.conflict.deletedTitle')}
      message={t('receipts.conflict.deletedMessage')}
    >
      <Button
        label={t('receipts.conflict.sendAsNew')}
        disabled={isRunning}
        onPress={() =>
          runCommand((commands) => commands.sendAsNewReceipt(receipt.id).then(onSentAsNew))
        }
      />
    </NoticeCard>
  );
}

function UnappliedNotice({ receipt, edits }: NoticeProps & { edits: UnappliedEdits }): ReactNode {
  const { t } = useTranslation();
  const { runCommand } = useCommandRunner();
  return (
    <NoticeCard
      icon="warning"
      variant="warning"
      title={t('receipts.conflict.unappliedTitle')}
      message={t('receipts.conflict.unappliedMessage')}
    >
      <Card style={styles.card}>
        <ValueList values={edits} otherValues={receipt} />
        {edits.isRecropped && (
          <AppText variant="label">{t('receipts.conflict.unappliedCrop')}</AppText>
        )}
      </Card>
      <Button
        variant="link"
        label={t('receipts.conflict.dismiss')}
        onPress={() => runCommand((commands) => commands.dismissUnappliedEdits(receipt.id))}
      />
    </NoticeCard>
  );
}

/** Explains how the server's record differs from this device's edits, if it does. */
export function ConflictNotice({ receipt, onSentAsNew }: ConflictNoticeProps): ReactNode {
  if (receipt.unappliedEdits) {
    return <UnappliedNotice receipt={receipt} edits={receipt.unappliedEdits} />;
  }
  if (receipt.errorCode === 'revision_conflict' && receipt.remote) {
    return <RevisionNotice receipt={receipt} remote={receipt.remote} />;
  }
  return (
    receipt.errorCode === 'receipt_deleted' && (
      <DeletedNotice receipt={receipt} onSentAsNew={onSentAsNew} />
    )
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, padding: SPACING.md },
  choiceButton: { marginTop: SPACING.xs },
});
