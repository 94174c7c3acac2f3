import { memo, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { MAX_RECEIVED } from '../../constants/limits';
import { calculateChange, isPayableInCash } from '../../domain/cashPayment';
import { formatInteger, formatWon } from '../../utils/money';
import AmountBoxes from './AmountBoxes';
import AmountPad from './AmountPad';
import MessagePanel from './MessagePanel';

const QUICK_AMOUNTS = [1_000, 5_000, 10_000, 50_000];

/** `entry` is null while Exact is chosen. */
function CashPanel({ total, received, entry, layout, onChangeEntry }) {
  const { t } = useTranslation();
  const result = describeChange(t, calculateChange(total, received));
  const announcement = entry && `${result.label} ${result.amountText}`;

  useEffect(() => {
    if (announcement) AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);

  if (!isPayableInCash(total)) {
    return (
      <MessagePanel
        icon="cash-outline"
        tone="warning"
        title={t('checkout.cashLimit.title')}
        message={t('checkout.cashLimit.message', { maxAmount: MAX_RECEIVED })}
      />
    );
  }

  const receivedLabel = t(received === MAX_RECEIVED ? 'checkout.receivedAtLimit' : 'checkout.received');
  return (
    <>
      <AmountBoxes input={{ label: receivedLabel, amountText: formatWon(received) }} result={result} layout={layout} />
      <AmountPad
        preset={{ label: t('checkout.exact'), isSelected: entry === null, onPress: () => onChangeEntry(null) }}
        quickAmounts={QUICK_AMOUNTS}
        maxAmount={MAX_RECEIVED}
        layout={layout}
        onChangeEntry={onChangeEntry}
      />
    </>
  );
}

export default memo(CashPanel);

function describeChange(t, change) {
  if (change >= 0) return { label: t('checkout.change'), amountText: formatWon(change), tone: 'success' };
  return { label: t('checkout.shortBy'), amountText: formatInteger(-change), tone: 'error', icon: 'alert-circle' };
}
