import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RadioIcon } from '@/components/ui/icon';
import { Fill } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { COLORS, RADIUS, SPACING } from '@/constants/theme';
import { useLocale } from '@/hooks/use-locale';
import { createThemedStyles } from '@/hooks/use-theme';
import { compareYearlyPrice } from '@/lib/progress/entitlement';
import { type Product, PRODUCT_PERIODS, type ProductId } from '@/services/purchase-service';

interface PlanOptionsProps {
  products: Product[];
  selectedId: ProductId;
  onSelect: (id: ProductId) => void;
}

export function PlanOptions({ products, selectedId, onSelect }: PlanOptionsProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useLocale();
  const styles = useStyles();
  const monthly = products.find(({ id }) => PRODUCT_PERIODS[id] === 'monthly');

  return products.map((product) => {
    const period = PRODUCT_PERIODS[product.id];
    const isSelected = product.id === selectedId;
    const saving = period === 'yearly' && monthly ? compareYearlyPrice(product, monthly) : undefined;
    return (
      <Touchable
        key={product.id}
        role="radio"
        aria-checked={isSelected}
        onPress={() => onSelect(product.id)}
        style={[styles.plan, isSelected && styles.selected]}
      >
        <RadioIcon isChecked={isSelected} />
        <Fill>
          <Text variant="label">{t(`pro.period.${period}`)}</Text>
          {saving && saving.savedPercent > 0 && (
            <Text variant="detail" tint="neutral">
              {t('pro.yearlySaving', {
                price: formatNumber(saving.monthlyPrice, { style: 'currency', currency: product.currency }),
                percent: saving.savedPercent,
              })}
            </Text>
          )}
        </Fill>
        <Text variant="label">{product.displayPrice}</Text>
      </Touchable>
    );
  });
}

const useStyles = createThemedStyles((theme) => ({
  plan: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.list,
    borderWidth: 2,
    borderColor: theme.surface,
    backgroundColor: theme.surface,
  },
  selected: { borderColor: COLORS.primary },
}));
