import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PurchaseOutcome } from '../../billing/startPurchases';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useRuntime } from '../../RuntimeContext';

type StoreRequest = 'purchasePremium' | 'restorePurchases';

type Props = {
  outcome: PurchaseOutcome | null;
  onOutcome: (outcome: PurchaseOutcome | null) => void;
};

export function PurchaseControls({ outcome, onOutcome }: Props) {
  const { t } = useTranslation('paywall');
  const { services, purchases } = useRuntime();
  const [activeRequest, setActiveRequest] = useState<StoreRequest | null>(null);
  const product = useQuery({
    queryKey: ['premiumProduct'],
    queryFn: services.billing.getProduct,
    staleTime: 0,
  });
  const notice = product.isError && outcome === null ? 'unreachable' : outcome;

  async function runRequest(request: StoreRequest): Promise<void> {
    if (activeRequest) return;
    onOutcome(null);
    setActiveRequest(request);
    onOutcome(await purchases[request]());
    setActiveRequest(null);
  }

  function getPurchaseButtonProps() {
    if (product.isError) return { label: t('tryAgain'), onPress: () => void product.refetch() };
    const onPress = () => void runRequest('purchasePremium');
    if (product.isPending) return { label: t('loadingPrice'), isBusy: true, onPress };
    if (activeRequest === 'purchasePremium')
      return { label: t('purchasing'), isBusy: true, onPress };
    return { label: t('unlock', { price: product.data.displayPrice }), onPress };
  }

  return (
    <>
      {notice !== null && notice !== 'cancelled' && (
        <Banner
          tone={notice === 'pending' || notice === 'nothingToRestore' ? 'warning' : 'error'}
          message={t('notice', {
            title: t(`outcomes.${notice}.title`),
            message: t(`outcomes.${notice}.message`),
          })}
        />
      )}
      <Button {...getPurchaseButtonProps()} />
      <Button
        variant="plain"
        isCompact
        label={t(activeRequest === 'restorePurchases' ? 'restoring' : 'restore')}
        isBusy={activeRequest === 'restorePurchases'}
        disabled={activeRequest === 'purchasePremium'}
        onPress={() => void runRequest('restorePurchases')}
      />
    </>
  );
}
