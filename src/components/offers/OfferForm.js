import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_OFFER_NAME_LENGTH } from '../../constants/limits';
import { palette } from '../../constants/theme';
import { toOfferFormValues } from '../../domain/offerForm';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useOfferActions } from '../../hooks/useOfferActions';
import ActionButton from '../ActionButton';
import FormTextField from '../FormTextField';
import IconButton from '../IconButton';
import ReadOnlyBanner from '../ReadOnlyBanner';
import ScreenLayout from '../ScreenLayout';
import ScrollPage from '../ScrollPage';
import BundlePriceField from './BundlePriceField';
import OfferKindField from './OfferKindField';
import OfferProductsField from './OfferProductsField';
import TierListField from './TierListField';

/** Edits the one of `offers` that has `offerId`, or a new offer without it. */
export default function OfferForm({ title, booth, products, offers, offerId }) {
  const { t } = useTranslation();
  const offer = offers.find(({ id }) => id === offerId);
  const { control, formState, handleSubmit } = useForm({ defaultValues: toOfferFormValues(offer) });
  const { submitOffer, confirmDelete } = useOfferActions({ boothId: booth.id, offerId, hasChanges: formState.isDirty });
  const [submitForm, isSaving] = useAsyncAction(handleSubmit(submitOffer));

  const [kind, productIds] = useWatch({ control, name: ['kind', 'productIds'] });
  const selectedIds = new Set(productIds);
  const selectedProducts = products.filter((product) => selectedIds.has(product.id));
  const isReadOnly = booth.readOnlyReason !== null;
  const fieldProps = { control, selectedProducts, isReadOnly };

  return (
    <ScreenLayout
      title={isReadOnly ? t('offers.viewTitle') : title}
      isModal
      action={
        offer &&
        !isReadOnly && (
          <IconButton icon="trash-outline" color={palette.error} label={t('offers.delete')} onPress={confirmDelete} />
        )
      }
      footer={!isReadOnly && <ActionButton label={t('common.save')} isBusy={isSaving} onPress={submitForm} />}
    >
      <ScrollPage>
        <ReadOnlyBanner booth={booth} />
        <OfferKindField control={control} isReadOnly={isReadOnly} />
        <OfferProductsField
          {...fieldProps}
          products={products}
          otherOffers={offers.filter((other) => other !== offer)}
        />
        {kind === 'bundle' ? <BundlePriceField {...fieldProps} /> : <TierListField {...fieldProps} />}
        <FormTextField
          control={control}
          name="name"
          label={t('offers.name')}
          placeholder={t('common.optional')}
          hint={t('offers.nameHint')}
          maxLength={MAX_OFFER_NAME_LENGTH}
          readOnly={isReadOnly}
        />
      </ScrollPage>
    </ScreenLayout>
  );
}
