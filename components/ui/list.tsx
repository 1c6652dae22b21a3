import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING, type TintName } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { createThemedStyles } from '@/hooks/use-theme';

import { Icon, RadioIcon } from './icon';
import { Fill, Row } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

interface ListCellProps {
  index: number;
  count: number;
  children: ReactNode;
}

/** One slice of a grouped surface. Virtualized lists use it directly. */
export function ListCell({ index, count, children }: ListCellProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.cell,
        index === 0 ? styles.firstCell : styles.separated,
        index === count - 1 && styles.lastCell,
      ]}
    >
      {children}
    </View>
  );
}

export function ListGroup({ children }: { children: ReactNode }): ReactNode {
  const rows = Children.toArray(children);
  return (
    <View>
      {Children.map(rows, (row, index) => (
        <ListCell index={index} count={rows.length}>
          {row}
        </ListCell>
      ))}
    </View>
  );
}

interface ListRowProps {
  title: string;
  subtitle?: string;
  value?: string;
  titleTint?: TintName;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  /** A separate control beside the row, outside its touch target. */
  action?: ReactNode;
  /** Makes the row a radio button. */
  isChecked?: boolean;
  onPress?: () => void;
}

export function ListRow(props: ListRowProps): ReactNode {
  const { title, subtitle, value, titleTint, leading, trailing, action, isChecked, onPress } = props;
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const isRadio = isChecked !== undefined;
  const defaultTrailing = isRadio ? (
    <RadioIcon isChecked={isChecked} />
  ) : (
    onPress && !action && <Icon name="chevron-right" tint="neutral" />
  );
  const valueText = value !== undefined && (
    <Text variant="detail" tint="neutral" style={!isLargeText && styles.value}>
      {value}
    </Text>
  );
  const content = (
    <>
      {leading}
      <Fill>
        <Text variant="label" tint={titleTint}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="detail" tint="neutral">
            {subtitle}
          </Text>
        )}
        {isLargeText && valueText}
      </Fill>
      {!isLargeText && valueText}
      {trailing ?? defaultTrailing}
    </>
  );
  const rowStyle = [styles.row, Boolean(action) && styles.rowBeforeAction];

  return (
    <View style={styles.container}>
      {onPress ? (
        <Touchable
          role={isRadio ? 'radio' : 'button'}
          aria-checked={isChecked}
          onPress={onPress}
          style={rowStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View style={rowStyle}>{content}</View>
      )}
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

export function SectionHeader({ title, children }: { title: string; children?: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Row isWrapping style={styles.sectionHeader}>
      <Text role="heading" variant="overline" tint="neutral" style={styles.sectionTitle}>
        {title}
      </Text>
      {children}
    </Row>
  );
}

const useStyles = createThemedStyles((theme) => ({
  cell: { backgroundColor: theme.surface },
  firstCell: { borderTopLeftRadius: RADIUS.list, borderTopRightRadius: RADIUS.list },
  lastCell: { borderBottomLeftRadius: RADIUS.list, borderBottomRightRadius: RADIUS.list },
  separated: { borderTopWidth: 1, borderTopColor: theme.inset },
  container: { flexDirection: 'row', alignItems: 'center' },
  row: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
  },
  rowBeforeAction: { paddingRight: 0 },
  action: { paddingHorizontal: SPACING.xs },
  value: { maxWidth: '45%', textAlign: 'right' },
  sectionHeader: { paddingTop: SPACING.sm },
  sectionTitle: { flexGrow: 1, flexShrink: 1 },
}));
