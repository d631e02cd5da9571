import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { usePickedField } from '@/components/forms/usePickedField';
import { SKETCH_TILE_SIZE, SketchGallery } from '@/components/sketches/SketchGallery';
import { Chip } from '@/components/ui/Chips';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_SKETCH_COUNT } from '@/constants/limits';
import { createStylesHook, useTheme } from '@/contexts/ThemeContext';
import { useDeviceAction } from '@/hooks/useDeviceAction';
import { radius } from '@/theme/tokens';
import { formatCount } from '@/utils/numbers';
import type { Sketch } from '@/utils/sketches';

import type { OrderForm, OrderFormInput } from './orderSchema';
import type { OrderSketches } from './useOrderSketches';

const SOURCES = [
  { source: 'camera', label: 'Camera', icon: 'camera-outline' },
  { source: 'gallery', label: 'Gallery', icon: 'image-outline' },
] as const;

const DENIAL_TITLES = { camera: 'Taanka can’t use the camera', gallery: 'Taanka can’t open your photos' };

interface SketchesSectionProps extends OrderSketches {
  control: OrderForm['control'];
}

export function SketchesSection({
  control,
  sketches,
  isBusy,
  deniedSource,
  uncopiedCount,
  pickSketches,
  removeSketch,
}: SketchesSectionProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const runDeviceAction = useDeviceAction();
  const { ref, error } = usePickedField<OrderFormInput, Sketch[]>({ control, name: 'addedSketches' });
  const isFull = sketches.length >= MAX_SKETCH_COUNT;
  const hint = isFull ? `An order can have up to ${MAX_SKETCH_COUNT} sketches. Tap one to remove it.` : undefined;

  return (
    <>
      <SectionTitle title="Sketches" />
      <FieldFrame ref={ref} hideLabel label="Sketches" error={error} hint={hint}>
        <SketchGallery urls={sketches.map((sketch) => sketch.url)} onRemove={removeSketch}>
          {isBusy ? (
            <View style={styles.tile}>
              <ActivityIndicator accessible accessibilityLabel="Adding sketches" color={colors.brand} />
            </View>
          ) : (
            !isFull &&
            SOURCES.map(({ source, label, icon }) => (
              <Touchable key={source} aria-label={label} onPress={() => void pickSketches(source)} style={styles.tile}>
                <Icon name={icon} tone="brand" />
                <Text variant="label" tone="brand" maxFontSizeMultiplier={1.2}>
                  {label}
                </Text>
              </Touchable>
            ))
          )}
        </SketchGallery>
      </FieldFrame>
      {deniedSource && (
        <Notice
          tone="warning"
          title={DENIAL_TITLES[deniedSource]}
          message="Allow access in your phone’s settings to add sketches this way."
        >
          <Chip label="Open settings" onPress={() => void runDeviceAction((device) => device.openAppSettings())} />
        </Notice>
      )}
      {uncopiedCount > 0 && (
        <Notice
          tone="info"
          message={`${formatCount(uncopiedCount, 'sketch', 'sketches')} of the earlier order couldn’t be copied. That needs a connection.`}
        />
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    width: SKETCH_TILE_SIZE,
    height: SKETCH_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radius.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.brand,
  },
}));
