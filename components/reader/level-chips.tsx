import type { ReactNode } from 'react';

import { Chip } from '@/components/ui/chip';
import { Row } from '@/components/ui/layout';
import { useReadLevel } from '@/hooks/use-reads';
import { READ_LEVELS } from '@/lib/library/reads';
import { playHaptic } from '@/services/haptics';

export function LevelChips(): ReactNode {
  const [selectedLevel, setLevel] = useReadLevel();
  return (
    <Row role="tablist">
      {READ_LEVELS.map((level) => (
        <Chip
          key={level}
          role="tab"
          label={level}
          isSelected={level === selectedLevel}
          onPress={() => {
            playHaptic('selection');
            setLevel(level);
          }}
        />
      ))}
    </Row>
  );
}
