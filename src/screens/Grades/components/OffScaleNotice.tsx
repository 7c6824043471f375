import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../../../components/UI/Button';
import { Notice } from '../../../components/UI/Notice';
import { countOffScale } from '../../../domain/grades/remap';
import type { Transcript } from '../../../types/transcript';
import { plural } from '../../../utils/format';

export function OffScaleNotice({ transcript }: { transcript: Transcript }): ReactNode {
  const navigation = useNavigation();
  const count = countOffScale(transcript);
  if (count === 0) return null;
  return (
    <Notice
      tone="amber"
      title={`${plural(count, 'grade')} from another scale`}
      message="Your CGPA mixes two scales until you re-map."
    >
      <Button
        variant="dashed"
        tone="amber"
        label="Re-map grades"
        onPress={() => navigation.navigate('GradingScale', { remapOnly: true })}
      />
    </Notice>
  );
}
