import { type ReactElement, useEffect } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import { createStylesHook, InverseTheme } from '@/contexts/ThemeContext';
import { useIsOnline } from '@/hooks/useSync';
import { resumeToast, type ToastAction, type ToastKind } from '@/services/toasts';
import { radius, spacing, type Tone } from '@/theme/tokens';
import type { IconName } from '@/types/icons';

import { Row } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';

const APPEARANCES: Record<ToastKind, { name: IconName; tone: Tone }> = {
  success: { name: 'checkmark-circle', tone: 'success' },
  info: { name: 'information-circle', tone: 'info' },
  error: { name: 'alert-circle', tone: 'danger' },
};

type ToastParams = ToastConfigParams<{ action?: ToastAction } | undefined>;

function ToastCard({ type, text1, props, hide, isVisible }: ToastParams): ReactElement {
  const styles = useStyles();
  const action = props?.action;
  return (
    <Row role="status" aria-live="polite" aria-hidden={!isVisible} gap="sm" style={styles.toast}>
      <Icon {...APPEARANCES[type as ToastKind]} />
      <Text variant="label" style={styles.text}>
        {text1}
      </Text>
      {action && (
        <TextButton
          label={action.label}
          onPress={() => {
            hide();
            action.onPress();
          }}
        />
      )}
    </Row>
  );
}

const renderToast = (params: ToastParams) => (
  <InverseTheme>
    <ToastCard {...params} />
  </InverseTheme>
);
const TOAST_CONFIG = { success: renderToast, info: renderToast, error: renderToast };

/** The heights of a screen's header and of the offline banner, which a toast leaves uncovered. */
const HEADER_CLEARANCE = 70;
const BANNER_CLEARANCE = 36;

export function Toasts({ isInSheet }: { isInSheet?: boolean }): ReactElement {
  useEffect(resumeToast, []);
  const { top } = useSafeAreaInsets();
  const screenClearance = HEADER_CLEARANCE + (useIsOnline() ? 0 : BANNER_CLEARANCE);
  return <Toast config={TOAST_CONFIG} topOffset={top + (isInSheet ? spacing.xs : screenClearance)} />;
}

const useStyles = createStylesHook((colors) => ({
  toast: {
    maxWidth: '92%',
    minHeight: 46,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  text: { flexShrink: 1 },
}));
