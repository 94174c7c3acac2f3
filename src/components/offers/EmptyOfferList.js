import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { space } from '../../constants/theme';
import EmptyState from '../EmptyState';
import SurfaceCard from '../SurfaceCard';
import OfferKindSummary, { OFFER_KINDS } from './OfferKindSummary';

export default function EmptyOfferList() {
  const { t } = useTranslation();
  return (
    <EmptyState icon="pricetags-outline" title={t('offers.emptyTitle')} message={t('offers.explanation')}>
      <SurfaceCard style={styles.kinds}>
        {OFFER_KINDS.map((kind) => (
          <OfferKindSummary key={kind} kind={kind} />
        ))}
      </SurfaceCard>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  kinds: { gap: space.lg, width: 340, maxWidth: '100%' },
});
