import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { usePalette } from '../../hooks/theme';
import type { Progress } from '../../services/sync/passphrase';
import { plural } from '../../utils/format';
import { Button } from '../UI/Button';
import { EmptyState } from '../UI/EmptyState';
import { ProgressBar } from '../UI/ProgressBar';

interface Props {
  progress: Progress;
  onCancel: () => void;
}

export function TaskProgress({ progress, onCancel }: Props): ReactNode {
  const { primary } = usePalette();
  const isKey = progress.step === 'key';
  return (
    <EmptyState
      icon={isKey ? 'key-outline' : 'cloud-download-outline'}
      title={isKey ? 'Working out your key' : 'Fetching your data'}
      message={
        isKey
          ? 'This is slow on purpose, which makes your passphrase hard to guess.'
          : `${plural(progress.count, 'record')} so far`
      }
    >
      {isKey ? (
        <ProgressBar percent={progress.percent} label="Working out your key" />
      ) : (
        <ActivityIndicator aria-label="Fetching your data" color={primary} />
      )}
      <Button variant="plain" label="Cancel" onPress={onCancel} />
    </EmptyState>
  );
}
