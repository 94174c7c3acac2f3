import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import NoticeBanner from './NoticeBanner';

/** Says why `booth` is read-only. Renders nothing for a writable booth. */
export default function ReadOnlyBanner({ booth, style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { readOnlyReason } = booth;

  if (!readOnlyReason) return null;
  return (
    <NoticeBanner
      icon="lock-closed"
      message={t(`readOnly.${readOnlyReason}`)}
      actionLabel={t('readOnly.viewPlan')}
      onAction={
        readOnlyReason === 'plan_limit' ? () => navigation.navigate('Plan', { reason: 'booth_limit' }) : undefined
      }
      style={style}
    />
  );
}
