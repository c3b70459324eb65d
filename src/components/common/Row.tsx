import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { type PressableProps, StyleSheet, View } from 'react-native';

import { type ColorRole, space, target } from '../../constants/theme';
import { Card, Divider } from './Card';
import { SectionLabel } from './Headings';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function RowGroup({ title, children }: { title?: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.group}>
      {title && <SectionLabel>{title}</SectionLabel>}
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

interface Props extends Pick<PressableProps, 'role' | 'aria-checked'> {
  label: string;
  detail?: string;
  /** Marks the row as an action. */
  color?: ColorRole;
  value?: string;
  icon?: IconName;
  children?: ReactNode;
  onPress?(): void;
}

export function Row({ label, detail, color, value, icon, children, onPress, ...access }: Props): ReactElement {
  const content = (
    <>
      <View style={detail ? layout.fill : layout.shrink}>
        <Text variant={color ? 'strong' : 'body'} color={color}>
          {label}
        </Text>
        {detail && (
          <Text variant="caption" color="softInk">
            {detail}
          </Text>
        )}
      </View>
      <View style={[layout.row, styles.end]}>
        {value && (
          <Text color="softInk" style={layout.shrink}>
            {value}
          </Text>
        )}
        {icon && <Icon name={icon} color={color ?? 'softInk'} size={20} />}
        {children}
      </View>
    </>
  );
  const style = [layout.spread, styles.row];
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable label={[label, value, detail].filter(Boolean).join(', ')} onPress={onPress} style={style} {...access}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.xs },
  card: { paddingVertical: 0 },
  row: { minHeight: target.control + space.xs, paddingVertical: space.sm, rowGap: space.xs },
  end: { maxWidth: '100%', gap: space.xs },
});
