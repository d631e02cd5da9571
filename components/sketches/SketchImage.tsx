import { Image, type ImageContentFit } from 'expo-image';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { createStylesHook } from '@/contexts/ThemeContext';

import { useSketchSource } from './useSketchSource';

interface SketchImageProps {
  /** A server path, or the URI of a file that is not uploaded yet. */
  url: string;
  style: StyleProp<ViewStyle>;
  contentFit?: ImageContentFit;
}

/** Decorative: the control around it carries the label. */
export function SketchImage(props: SketchImageProps): ReactElement {
  // The key drops the load state of the previous sketch when a list recycles the row.
  return <SketchContent key={props.url} {...props} />;
}

function SketchContent({ url, style, contentFit = 'cover' }: SketchImageProps): ReactElement {
  const styles = useStyles();
  const { source, onError } = useSketchSource(url);
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {source ? (
        <Image source={source} contentFit={contentFit} onError={onError} style={StyleSheet.absoluteFill} />
      ) : (
        <Icon name="image-outline" size={22} />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', backgroundColor: colors.input },
}));
