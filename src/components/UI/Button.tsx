import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { color, radius, space, stroke } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const TONES = { primary: 'onPrimary', outline: 'text', link: 'link', danger: 'danger' } as const;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  kind?: keyof typeof TONES;
  icon?: IconName;
  /** `round` shows the icon alone; `stacked` puts a small label under it. */
  shape?: 'pill' | 'round' | 'stacked';
}

export function Button({ kind = 'outline', shape = 'pill', icon, style, ...props }: ButtonProps): ReactNode {
  const tone = TONES[kind];
  return (
    <Touchable style={[styles.button, styles[shape], styles[kind], style]} {...props}>
      {icon && <Icon name={icon} tone={tone} />}
      {shape !== 'round' && (
        <Text
          centered
          tone={tone}
          variant={shape === 'stacked' ? 'caption' : kind === 'primary' ? 'strong' : 'body'}
        >
          {props.label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: stroke.card,
    borderColor: color.border,
    backgroundColor: color.page,
  },
  pill: { flexDirection: 'row', gap: space.small, paddingHorizontal: 20, paddingVertical: space.small },
  round: {},
  stacked: { borderRadius: radius.field, padding: space.hair },
  primary: { backgroundColor: color.text, borderColor: color.text },
  outline: {},
  link: { alignSelf: 'flex-start', borderWidth: 0, paddingHorizontal: 0, backgroundColor: 'transparent' },
  danger: { borderColor: color.danger },
});
