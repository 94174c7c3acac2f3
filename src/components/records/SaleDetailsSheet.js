import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { palette, radii, sizes, space } from '../../constants/theme';
import { getSale } from '../../db/saleRecords';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useSaleCorrections } from '../../hooks/useSaleCorrections';
import { indexById } from '../../utils/collections';
import ActionButton from '../ActionButton';
import AmountRow from '../AmountRow';
import AppText from '../AppText';
import BottomSheet from '../BottomSheet';
import Divider from '../Divider';
import NoticeBanner from '../NoticeBanner';
import PillChip from '../PillChip';
import { sharedStyles } from '../sharedStyles';
import SaleIcon from './SaleIcon';
import SaleLineRow from './SaleLineRow';

/** The receipt of one of the `sales` of `getSalePage`. It closes after a void or a correction is saved. */
export default function SaleDetailsSheet({ booth, sale: listedSale, onClose }) {
  const { t } = useTranslation();
  const formatDateAs = useDateFormatter();
  // The toast's Undo can void the sale while this sheet is open.
  const { data: storedSale } = useDatabaseQuery(getSale, { boothId: booth.id, saleId: listedSale.id });
  const sale = { ...listedSale, ...storedSale };
  const { requestVoid, requestMethodChange } = useSaleCorrections(sale, onClose);

  const membersById = indexById(booth.members);
  const isVoided = sale.status === 'voided';
  const isEditable = !isVoided && !booth.readOnlyReason;

  const header = (
    <AppText variant="small" color={palette.muted}>
      {formatDateAs('dateTime', sale.createdAt)}
    </AppText>
  );
  const footer = (
    <View style={styles.actions}>
      {isEditable && (
        <ActionButton variant="dangerText" icon="ban-outline" label={t('saleDetails.void')} onPress={requestVoid} />
      )}
      <ActionButton variant="neutral" label={t('common.done')} onPress={onClose} style={sharedStyles.fill} />
    </View>
  );

  return (
    <BottomSheet title={t('saleDetails.title')} header={header} footer={footer} contentStyle={styles.content}>
      {isVoided && (
        <NoticeBanner
          tone="error"
          icon="ban-outline"
          message={t('saleDetails.voidedAt', { dateTime: formatDateAs('dateTime', sale.voidedAt) })}
        />
      )}
      {sale.lines.map((line) => (
        <SaleLineRow key={line.id} line={line} owner={membersById.get(line.ownerMemberIdSnapshot)} />
      ))}
      <Divider />
      <AmountRow
        isTotal
        label={t('saleDetails.total')}
        amount={sale.total}
        color={isVoided ? palette.muted : palette.text}
      />
      <PaymentPanel sale={sale} onEdit={isEditable ? requestMethodChange : undefined} />
    </BottomSheet>
  );
}

function PaymentPanel({ sale, onEdit }) {
  const { t } = useTranslation();

  return (
    <View style={styles.paymentPanel}>
      <View style={styles.methodRow}>
        <SaleIcon sale={sale} />
        <AppText weight="semibold" style={sharedStyles.fill}>
          {t(`methods.${sale.method}`)}
        </AppText>
        {onEdit && <PillChip label={t('common.edit')} aria-label={t('saleDetails.editMethod')} onPress={onEdit} />}
      </View>
      {sale.method === 'cash' && (
        <>
          <AmountRow label={t('saleDetails.received')} amount={sale.received} />
          <AmountRow label={t('saleDetails.change')} amount={sale.change} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: space.sm },
  actions: { flexDirection: 'row', gap: space.sm },
  paymentPanel: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radii.card,
    backgroundColor: palette.page,
  },
  methodRow: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: sizes.button },
});
