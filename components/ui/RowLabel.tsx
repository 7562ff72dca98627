import type { ColorRole } from '@/constants/colors';
import type { TextVariant } from '@/constants/typography';

import { Column } from './Layout';
import { Text } from './Text';

export interface RowLabelProps {
  label: string;
  description?: string;
}

/** The text of a settings row, which takes the width that the row's control leaves. */
export function RowLabel({
  label,
  description,
  variant = 'bodyStrong',
  color,
}: RowLabelProps & { variant?: TextVariant; color?: ColorRole }) {
  return (
    <Column fill gap="none">
      <Text variant={variant} color={color}>
        {label}
      </Text>
      {description !== undefined && (
        <Text variant="small" color="textSecondary">
          {description}
        </Text>
      )}
    </Column>
  );
}
