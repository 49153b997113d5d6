import { StyleSheet, View, type ViewProps } from 'react-native';

import { useFirstFocus } from './focus';

interface HeadingProps extends ViewProps {
  /** False puts it off. */
  takesFocus?: boolean;
}

/** Holds the title of a screen or sheet, where a screen reader starts. */
export function Heading({ takesFocus = true, style, ...rest }: HeadingProps) {
  const view = useFirstFocus(takesFocus);
  return (
    <View ref={view} accessible role="heading" tabIndex={-1} {...rest} style={[styles.heading, style]} />
  );
}

const styles = StyleSheet.create({
  heading: { maxWidth: '100%', outlineWidth: 0, outlineStyle: 'solid' },
});
