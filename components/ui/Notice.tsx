import { StyleSheet } from 'react-native';

import { toneColorRoles, type ColorRole, type StatusTone } from '@/constants/colors';
import { radius } from '@/constants/radius';
import { spacing } from '@/constants/spacing';
import { useErrorAnnouncement } from '@/hooks/form/useErrorAnnouncement';
import { useTheme } from '@/providers/ThemeProvider';

import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { TextLink } from './TextLink';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: StatusTone;
  icon?: IconName;
  value?: string;
  action?: Action;
}

const DEFAULT_ICONS: Partial<Record<StatusTone, IconName>> = {
  success: 'check-circle-outline',
  waiting: 'clock-outline',
  error: 'alert-circle-outline',
};

const ACCENT_COLOR_ROLES: { fill: ColorRole; text: ColorRole } = {
  fill: 'accentTint',
  text: 'waitingText',
};

export function Notice({ message, title, tone = 'accent', icon, value, action }: NoticeProps) {
  const { colors } = useTheme();
  const roles = tone === 'accent' ? ACCENT_COLOR_ROLES : toneColorRoles[tone];
  const isError = tone === 'error';
  useErrorAnnouncement(isError ? message : undefined);
  const textColor = isError ? roles.text : 'text';
  return (
    <Row style={[styles.notice, { backgroundColor: colors[roles.fill] }]}>
      <Icon
        name={icon ?? DEFAULT_ICONS[tone] ?? 'information-outline'}
        size={19}
        color={roles.text}
      />
      <Column fill gap="sm">
        <Column
          accessible
          role={isError ? 'alert' : undefined}
          aria-live={isError ? 'polite' : undefined}
          gap="none"
        >
          {title !== undefined && (
            <Text variant="smallStrong" color={textColor}>
              {title}
            </Text>
          )}
          <Text variant="small" color={textColor}>
            {message}
          </Text>
        </Column>
        {action && <TextLink {...action} color={roles.text} isUnderlined />}
      </Column>
      {value !== undefined && <Text variant="smallStrong">{value}</Text>}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignItems: 'flex-start',
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radius.field,
  },
});
