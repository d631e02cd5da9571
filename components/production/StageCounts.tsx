import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { STAGE_SEQUENCE, STAGES } from '@/constants/labels';
import { createStylesHook } from '@/contexts/ThemeContext';
import { radius, spacing } from '@/theme/tokens';
import type { Stage } from '@/types';
import { formatCount } from '@/utils/numbers';

interface StageCountsProps {
  getCount(stage: Stage): number;
  selectedStage: Stage | undefined;
  /** Receives undefined when the selected stage is tapped again. */
  onSelect(stage: Stage | undefined): void;
}

export function StageCounts({ getCount, selectedStage, onSelect }: StageCountsProps): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <Row gap="none">
        {STAGE_SEQUENCE.map((stage) => {
          const isSelected = stage === selectedStage;
          return (
            <Touchable
              key={stage}
              role="checkbox"
              aria-checked={isSelected}
              aria-label={`${STAGES[stage].label}: ${formatCount(getCount(stage), 'order')}`}
              onPress={() => onSelect(isSelected ? undefined : stage)}
              style={[styles.stage, isSelected && styles.selectedStage]}
            >
              <Text variant="figure" tone={isSelected ? 'brand' : undefined}>
                {getCount(stage)}
              </Text>
              <Text
                variant="label"
                tone={isSelected ? 'brand' : 'secondary'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.05}
                style={styles.label}
              >
                {STAGES[stage].label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { padding: spacing.xs },
  stage: { flexGrow: 1, alignItems: 'center', paddingVertical: spacing.sm, borderRadius: radius.control },
  selectedStage: { backgroundColor: colors.tints.brand },
  label: { fontSize: 11 },
}));
