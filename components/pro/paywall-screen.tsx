import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LegalLinks } from '@/components/legal/legal-links';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { Screen, ScreenHeader } from '@/components/ui/screen';
import { Notice, Skeleton } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { goBack } from '@/hooks/use-back';
import { useIsPro } from '@/hooks/use-is-pro';
import { useIsShortScreen } from '@/hooks/use-is-short-screen';
import { useProgress } from '@/hooks/use-progress';
import { useProducts, usePurchase, useRestore } from '@/hooks/use-purchases';
import { PRODUCT_PERIODS, type ProductId } from '@/services/purchase-service';

import { PlanOptions } from './plan-options';
import { ProBenefits } from './pro-benefits';
import { ProHeading } from './pro-heading';
import { useProStatus } from './pro-row';

const PLAN_SKELETON = [68, 56];

function ActivePro(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      header={<ScreenHeader icon="close" />}
      footer={<Button label={t('common.continue')} onPress={goBack} />}
    >
      <ProHeading title={t('pro.activeTitle')} message={useProStatus()} />
      <ProBenefits />
      <Text variant="detail" tint="neutral" isCentered>
        {t('pro.manageInStore')}
      </Text>
    </Screen>
  );
}

function ProOffer({ reason }: { reason: string | undefined }): ReactNode {
  const { t } = useTranslation();
  const { rules } = useProgress();
  // The prices must be in view beside the button that charges them.
  const isShortScreen = useIsShortScreen();
  const products = useProducts();
  const purchase = usePurchase();
  const restore = useRestore();
  const [chosenId, setChosenId] = useState<ProductId>();
  const productId = chosenId ?? products.data?.[0]?.id;
  const hasLoadError = products.isError && !products.data && !products.isFetching;
  const lastOutcome = (purchase.submittedAt > restore.submittedAt ? purchase : restore).data;
  const outcome = hasLoadError ? (lastOutcome ?? 'storeUnreachable') : lastOutcome;
  const limitName = reason === 'lessons' || reason === 'reads' ? reason : 'none';
  const limit = reason === 'reads' ? rules.freeReadsPerMonth : rules.freeLessonsPerDay;
  const isBusy = purchase.isPending || restore.isPending;

  const header = (
    <ScreenHeader icon="close">
      <Chip label={t('pro.restore')} onPress={() => !isBusy && restore.mutate()} />
    </ScreenHeader>
  );
  const footer = (
    <>
      {outcome && outcome !== 'cancelled' && (
        <Notice
          icon="info-outline"
          tint={outcome === 'pending' || outcome === 'active' ? 'blue' : 'red'}
          message={t(`pro.outcome.${outcome}`)}
        />
      )}
      {hasLoadError ? (
        <Button label={t('common.tryAgain')} onPress={() => void products.refetch()} />
      ) : (
        <Button
          label={t('pro.buy')}
          isDisabled={!productId}
          isBusy={isBusy}
          onPress={() => productId && purchase.mutate(productId)}
        />
      )}
      {productId && (
        <Text variant="caption" tint="neutral" isCentered>
          {t(`pro.renewal.${PRODUCT_PERIODS[productId]}`)}
        </Text>
      )}
      <LegalLinks />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <ProHeading
        title={t(`pro.limit.${limitName}.title`, { limit })}
        message={t(`pro.limit.${limitName}.message`, { limit })}
      />
      {!isShortScreen && <ProBenefits />}
      {products.data && productId ? (
        <PlanOptions products={products.data} selectedId={productId} onSelect={setChosenId} />
      ) : (
        !hasLoadError && <Skeleton heights={PLAN_SKELETON} />
      )}
      {isShortScreen && <ProBenefits />}
    </Screen>
  );
}

/** `reason` names the free limit that was hit: "lessons" or "reads". */
export function PaywallScreen({ reason }: { reason: string | undefined }): ReactNode {
  return useIsPro() ? <ActivePro /> : <ProOffer reason={reason} />;
}
