import { useTranslation } from 'react-i18next';

import { groupBy } from '../../utils/collections';
import { getMemberColors } from '../../utils/colors';
import ChipRow from '../ChipRow';
import PillChip from '../PillChip';

/** Replaces the Set `checkedIds` with all of `products`, with those of one member, or with the shared ones. */
export default function SelectionPresetChips({ members, products, checkedIds, onChange }) {
  const { t } = useTranslation();
  const productsByOwnerId = groupBy(products, (product) => product.ownerMemberId);
  const owners = members.filter((member) => productsByOwnerId.has(member.id));
  const chipProps = { checkedIds, onChange };

  return (
    <ChipRow>
      <PresetChip {...chipProps} label={t('stats.sum.selectAll')} products={products} />
      {owners.map(({ id, name, position }) => (
        <PresetChip
          key={id}
          {...chipProps}
          label={name}
          icon="person"
          iconColor={getMemberColors(position).accent}
          products={productsByOwnerId.get(id)}
        />
      ))}
      {owners.length > 0 && productsByOwnerId.has(null) && (
        <PresetChip {...chipProps} label={t('common.shared')} icon="people" products={productsByOwnerId.get(null)} />
      )}
    </ChipRow>
  );
}

function PresetChip({ label, icon, iconColor, products, checkedIds, onChange }) {
  const productIds = products.map((product) => product.id);
  const isSelected = productIds.length === checkedIds.size && productIds.every((id) => checkedIds.has(id));

  return (
    <PillChip
      label={label}
      icon={icon}
      iconColor={isSelected ? undefined : iconColor}
      isSelected={isSelected}
      onPress={() => onChange(new Set(isSelected ? [] : productIds))}
    />
  );
}
