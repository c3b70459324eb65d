import { StyleSheet } from 'react-native';

import { space } from '../../constants/theme';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  center: { alignItems: 'center', justifyContent: 'center' },
  noFocusRing: { outlineStyle: 'solid', outlineWidth: 0 },
  stack: { gap: space.md },
  tightStack: { gap: space.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  /** A row whose ends part, and that wraps rather than clips when text is long or large. */
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  /** Buttons side by side, or one above the other where they do not fit. */
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  /** Inside `buttons`: an even share, or more where the label needs it. */
  share: { flexGrow: 1, minWidth: '47%', maxWidth: '100%' },
});
