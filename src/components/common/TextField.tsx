import { type ReactElement, useRef, useState } from 'react';
import { Pressable, StyleSheet, type TextInput, View } from 'react-native';

import { target } from '../../constants/theme';
import { lengthOf } from '../../lib/text/typedText';
import { useSurfaces } from './Card';
import { Icon } from './Icon';
import { Input, type InputProps } from './Input';
import { layout } from './layout';
import { Text } from './Text';

const NEARLY_FULL = 0.8;

/** A labelled input on a card. The whole card takes the tap. */
export function TextField({ onBlur, style, ...input }: InputProps): ReactElement {
  const surfaces = useSurfaces();
  const field = useRef<TextInput>(null);
  const [focused, setFocused] = useState(false);
  const length = lengthOf(input.value);
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => field.current?.focus()}
      style={[surfaces.card, layout.row, focused && surfaces.focused]}
    >
      <View style={layout.fill}>
        <View aria-hidden style={layout.spread}>
          <Text variant="label" color="softInk">
            {input.label}
          </Text>
          {length >= input.limit * NEARLY_FULL && (
            <Text variant="label" color={length < input.limit ? 'softInk' : 'warning'}>
              {length} / {input.limit}
            </Text>
          )}
        </View>
        <Input
          ref={field}
          onFocus={() => setFocused(true)}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[input.multiline ? styles.lines : styles.line, style]}
          {...input}
        />
      </View>
      <Icon name="pencil-outline" color={focused ? 'accent' : 'softInk'} size={20} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: 24 },
  lines: { minHeight: target.least, maxHeight: 176, textAlignVertical: 'top' },
});
