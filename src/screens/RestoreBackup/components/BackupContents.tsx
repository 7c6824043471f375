import type { ReactNode } from 'react';
import { Card } from '../../../components/UI/Card';
import { IconTile } from '../../../components/UI/IconTile';
import { Inline } from '../../../components/UI/Layout';
import { Notice } from '../../../components/UI/Notice';
import { Tag } from '../../../components/UI/Tag';
import { Text } from '../../../components/UI/Text';
import { ENTITIES, ENTITY_NOUNS } from '../../../domain/records/entities';
import type { PickedBackup } from '../../../state/data';
import { useSemesters } from '../../../state/records';
import { groupBy } from '../../../utils/collections';
import { plural } from '../../../utils/format';

export function BackupContents({ backup }: { backup: PickedBackup }): ReactNode {
  const phoneHasData = useSemesters().length > 0;
  const byEntity = groupBy(backup.records, ({ entity }) => entity);
  return (
    <>
      <Card>
        <Inline gap={12}>
          <IconTile icon="document-text-outline" tone="green" />
          <Text variant="strong">{backup.name}</Text>
        </Inline>
        <Inline wrap>
          {ENTITIES.filter((entity) => entity !== 'settings').map((entity) => (
            <Tag
              key={entity}
              label={plural(byEntity.get(entity)?.length ?? 0, ENTITY_NOUNS[entity])}
            />
          ))}
        </Inline>
      </Card>
      {phoneHasData && (
        <>
          <Notice
            icon="git-merge-outline"
            title="Merge"
            message="Adds what this phone lacks. Whatever you changed or deleted here after the backup stays as it is now."
          />
          <Notice
            tone="amber"
            title="Replace"
            message="Makes this phone the same as the backup. Whatever you added or changed after it is lost."
          />
        </>
      )}
    </>
  );
}
