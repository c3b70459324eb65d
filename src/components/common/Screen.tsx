import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '../../constants/theme';
import { useColors } from '../../hooks/useTheme';
import { layout } from './layout';

interface Props {
  children: ReactNode;
  header?: ReactNode;
  /** Stays at the bottom, and above the keyboard. */
  footer?: ReactNode;
  /** The tab bar already keeps clear of the home bar. */
  aboveTabs?: boolean;
  /** The content is a list that scrolls itself. */
  list?: boolean;
}

/** Keeps clear of the system's bars. Content fills the screen where it fits, and scrolls where it does not. */
export function Screen({ children, header, footer, aboveTabs, list }: Props): ReactElement {
  const { canvas } = useColors();
  const { top, bottom } = useSafeAreaInsets();
  const homeBar = aboveTabs ? 0 : bottom;
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View style={[layout.fill, { paddingTop: top, backgroundColor: canvas }]}>
      {header}
      {list ? (
        children
      ) : (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + space.xl}
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          tabIndex={0}
          contentContainerStyle={[layout.stack, styles.content, !header && styles.withoutHeader]}
        >
          {children}
        </KeyboardAwareScrollView>
      )}
      <KeyboardStickyView offset={{ opened: homeBar }} style={{ paddingBottom: homeBar, backgroundColor: canvas }}>
        {footer && (
          <View style={styles.footer} onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
            {footer}
          </View>
        )}
      </KeyboardStickyView>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: space.lg, paddingBottom: space.xs },
  withoutHeader: { paddingTop: space.lg },
  footer: { gap: space.xs, paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.md },
});
